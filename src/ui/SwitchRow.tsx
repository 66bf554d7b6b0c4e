import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { twJoin } from 'tailwind-merge';

import { Pressable } from './Pressable';
import { RowContent, type RowContentProps } from './RowContent';

const THUMB_TRAVEL = 20;

type SwitchRowProps = Omit<RowContentProps, 'children'> & {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  testID?: string;
};

/** The whole row is the switch, so the touch target and the screen reader element are one. */
export function SwitchRow({
  isChecked,
  onChange,
  testID,
  ...contentProps
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, { duration: 160 }),
      },
    ],
  }));
  return (
    <Pressable
      role="switch"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      testID={testID}
    >
      <RowContent {...contentProps}>
        <View
          className={twJoin(
            'h-7 w-12 rounded-full p-[3px]',
            isChecked ? 'bg-accent' : 'bg-track',
          )}
        >
          <Animated.View style={thumbStyle}>
            <View className="size-5.5 rounded-full bg-thumb shadow-sm" />
          </Animated.View>
        </View>
      </RowContent>
    </Pressable>
  );
}
