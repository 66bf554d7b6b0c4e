import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { twJoin } from 'tailwind-merge';

import {
  INTEGER_FORMAT,
  type NumberFormat,
  type NumberRange,
} from './numberFormats';
import { NumberInput } from './NumberInput';
import { StepButton } from './StepButton';
import { Text } from './Text';

/** A longer value, such as 60:00, fits between the buttons only in smaller type. */
const MAX_LARGE_TEXT_LENGTH = 4;

type StepperProps = {
  label: string;
  value: number;
  range: NumberRange;
  onChange: (value: number) => void;
  /** The buttons move to the next multiple of `step`. */
  step?: number;
  format?: NumberFormat;
  isInvalid?: boolean;
  disabled?: boolean;
  /** The prefix of `-input`, `-increment-button` and `-decrement-button`. */
  testID: string;
  className?: string;
};

export function Stepper({
  label,
  value,
  range,
  onChange,
  step = 1,
  format = INTEGER_FORMAT,
  isInvalid = false,
  disabled = false,
  testID,
  className,
}: StepperProps): ReactElement {
  const onStep = (direction: 1 | -1): void => {
    const stepIndex =
      direction === 1
        ? Math.floor(value / step) + 1
        : Math.ceil(value / step) - 1;
    onChange(clamp(stepIndex * step, range.min, range.max));
  };
  const buttonProps = { valueLabel: label, onStep, testID };
  return (
    <View className={twJoin('justify-between gap-1', className)}>
      <Text variant="caption" color={isInvalid ? 'danger' : 'muted'}>
        {label}
      </Text>
      <View className="flex-row items-center">
        <StepButton
          direction={-1}
          disabled={disabled || value <= range.min}
          {...buttonProps}
        />
        <NumberInput
          label={label}
          value={value}
          range={range}
          format={format}
          onChange={onChange}
          readOnly={disabled}
          variant={
            format.formatValue(value).length > MAX_LARGE_TEXT_LENGTH
              ? 'action'
              : 'heading'
          }
          color={isInvalid ? 'danger' : 'foreground'}
          className="min-h-11 w-0 flex-1"
          testID={`${testID}-input`}
        />
        <StepButton
          direction={1}
          disabled={disabled || value >= range.max}
          {...buttonProps}
        />
      </View>
    </View>
  );
}
