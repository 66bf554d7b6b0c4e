import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { IconButton, type IconButtonProps } from './IconButton';
import { HOLD_DELAY_MS, useHoldToRepeat } from './useHoldToRepeat';

type StepButtonProps = Pick<IconButtonProps, 'size' | 'variant'> & {
  /** The name of the value that the button changes. */
  valueLabel: string;
  direction: 1 | -1;
  onStep: (direction: 1 | -1) => void;
  disabled?: boolean;
  /** The button's test id is `<testID>-increment-button` or `<testID>-decrement-button`. */
  testID: string;
};

/** A minus or plus button that repeats while it is held. */
export function StepButton({
  valueLabel,
  direction,
  onStep,
  disabled = false,
  testID,
  ...buttonProps
}: StepButtonProps): ReactElement {
  const { t } = useTranslation();
  const actionName = direction === 1 ? 'increment' : 'decrement';
  const buttonTestId = `${testID}-${actionName}-button`;
  const { gesture, isHolding } = useHoldToRepeat(
    () => onStep(direction),
    !disabled,
    buttonTestId,
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className={isHolding ? 'opacity-70' : undefined}
      >
        <IconButton
          label={t(`ui.${actionName}`, { label: valueLabel })}
          icon={direction === 1 ? Plus : Minus}
          disabled={disabled}
          onPress={() => onStep(direction)}
          // With this handler set, the release that ends a hold is not also a press.
          onLongPress={() => {}}
          delayLongPress={HOLD_DELAY_MS}
          testID={buttonTestId}
          {...buttonProps}
        />
      </View>
    </GestureDetector>
  );
}
