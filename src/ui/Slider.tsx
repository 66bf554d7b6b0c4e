import { Slider as HeroSlider } from 'heroui-native/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { getAdjustableProps } from './getAdjustableProps';
import type { NumberRange } from './numberFormats';
import { commitPendingInput } from './pendingInput';

type SliderProps = {
  label: string;
  value: number;
  valueText: string;
  range: NumberRange;
  step: number;
  onChange: (value: number) => void;
  testID?: string;
};

export function Slider({
  label,
  value,
  valueText,
  range,
  step,
  onChange,
  testID,
}: SliderProps): ReactElement {
  const changeValue = (nextValue: number): void => {
    commitPendingInput();
    onChange(nextValue);
  };
  const onStep = (direction: number): void =>
    changeValue(clamp(value + direction * step, range.min, range.max));
  return (
    <HeroSlider
      value={value}
      minValue={range.min}
      maxValue={range.max}
      step={step}
      onChange={nextValue => changeValue(Number(nextValue))}
    >
      <HeroSlider.Track className="h-11! bg-transparent!">
        <View className="h-2 rounded-full bg-track" />
        <HeroSlider.Fill className="top-4.5! bottom-4.5! bg-inverse!" />
        <HeroSlider.Thumb
          testID={testID}
          // HeroUI sets "slider", which iOS maps to no trait and prefers to "adjustable".
          role={undefined}
          className="size-6.5! rounded-full! border border-track bg-thumb! shadow-md"
          {...getAdjustableProps({ label, value, valueText, range, onStep })}
        >
          <View />
        </HeroSlider.Thumb>
      </HeroSlider.Track>
    </HeroSlider>
  );
}
