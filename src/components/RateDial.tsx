import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { twJoin } from 'tailwind-merge';

import { clampToRange, type IntegerRange } from '@/domain/integerRange';
import { useServices } from '@/services/ServicesContext';
import { DialFace } from '@/ui/dial/DialFace';
import { useDialGesture } from '@/ui/dial/useDialGesture';
import { useDialLayout } from '@/ui/dial/useDialLayout';
import { getAdjustableProps } from '@/ui/getAdjustableProps';
import { NumberInput } from '@/ui/NumberInput';
import { commitPendingInput } from '@/ui/pendingInput';
import { StepButton } from '@/ui/StepButton';
import { Text } from '@/ui/Text';

type RateDialProps = {
  /** Shown above the number, such as "BPM". */
  label: string;
  /** Follows the value for screen readers. */
  unit: string;
  /** Shown below the number. */
  caption: string;
  value: number;
  /** The arc between `value` and this is drawn lighter, for a ramp. */
  targetValue?: number;
  range: IntegerRange;
  onChange: (value: number) => void;
  isCompact?: boolean;
  isReadOnly?: boolean;
  /** Shown instead of the center, which stays mounted so that a number being typed is kept. */
  overlay?: ReactElement;
  /** The prefix of `-dial`, `-input`, `-increment-button` and `-decrement-button`. */
  testID: string;
};

/** A tempo or cadence that is set by dragging, by stepping or by typing. */
export function RateDial({
  label,
  unit,
  caption,
  value,
  targetValue,
  range,
  onChange,
  isCompact = false,
  isReadOnly = false,
  overlay,
  testID,
}: RateDialProps): ReactElement {
  const { haptics } = useServices();
  const layout = useDialLayout(isCompact);

  const changeValue = (nextValue: number): void => {
    if (isReadOnly) return;
    commitPendingInput();
    haptics.playSelection();
    onChange(clampToRange(nextValue, range));
  };
  const onStep = (direction: 1 | -1): void => changeValue(value + direction);
  const gesture = useDialGesture({
    size: layout.size,
    value,
    range,
    isEnabled: !isReadOnly,
    onChange: changeValue,
    testID: `${testID}-dial`,
  });
  const buttonProps = {
    valueLabel: label,
    onStep,
    testID,
    size: layout.buttonSize,
  } as const;

  return (
    <View
      className="w-full max-w-100 items-center self-center"
      style={{ height: layout.height }}
    >
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="absolute"
          aria-disabled={isReadOnly}
          testID={`${testID}-dial`}
          {...getAdjustableProps({
            label,
            value,
            valueText: `${value} ${unit}`,
            range,
            onStep,
          })}
        >
          <DialFace
            size={layout.size}
            value={value}
            targetValue={targetValue}
            range={range}
          />
        </View>
      </GestureDetector>
      <View
        pointerEvents="box-none"
        className={twJoin(
          'absolute items-center justify-center',
          overlay && 'opacity-0',
        )}
        style={{ height: layout.size }}
      >
        <Text variant={layout.labelVariant} color="muted" aria-hidden>
          {label}
        </Text>
        <NumberInput
          label={label}
          value={value}
          range={range}
          onChange={onChange}
          readOnly={isReadOnly}
          variant={layout.numberVariant}
          className={layout.numberClass}
          testID={`${testID}-input`}
        />
        <Text
          variant={layout.captionVariant}
          color="accent-text"
          isTabular
          testID={`${testID}-caption`}
        >
          {caption}
        </Text>
      </View>
      {overlay && (
        <View
          pointerEvents="none"
          className="absolute justify-center"
          style={{ height: layout.size }}
        >
          {overlay}
        </View>
      )}
      <View
        pointerEvents="box-none"
        className={twJoin(
          'absolute inset-x-0 bottom-0 flex-row',
          layout.buttonsClass,
        )}
      >
        <StepButton
          direction={-1}
          disabled={isReadOnly || value <= range.min}
          {...buttonProps}
        />
        <StepButton
          direction={1}
          disabled={isReadOnly || value >= range.max}
          {...buttonProps}
        />
      </View>
    </View>
  );
}
