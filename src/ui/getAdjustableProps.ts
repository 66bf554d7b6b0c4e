import type { ViewProps } from 'react-native';

import type { NumberRange } from './numberFormats';

type AdjustableOptions = {
  label: string;
  value: number;
  valueText: string;
  range: NumberRange;
  onStep: (direction: 1 | -1) => void;
};

/** The props that let a screen reader change a value by swiping up and down. */
export function getAdjustableProps({
  label,
  value,
  valueText,
  range,
  onStep,
}: AdjustableOptions): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': range.min,
    'aria-valuemax': range.max,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: event =>
      onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
