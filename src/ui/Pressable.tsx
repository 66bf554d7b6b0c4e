import type { ReactElement, Ref } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type View,
} from 'react-native';
import { twJoin } from 'tailwind-merge';

import { commitPendingInput } from './pendingInput';

export type PressableProps = Omit<
  NativePressableProps,
  'onPress' | 'onPressIn'
> & {
  ref?: Ref<View>;
  onPress?: () => void;
  onPressIn?: () => void;
};

/** The base of every control: a role, press feedback, and the commit of a number being typed. */
export function Pressable({
  className,
  onPress,
  onPressIn,
  ...pressableProps
}: PressableProps): ReactElement {
  return (
    <NativePressable
      role="button"
      className={twJoin('active:opacity-70', className)}
      onPressIn={() => {
        commitPendingInput();
        onPressIn?.();
      }}
      onPress={() => {
        // A screen reader activates the control without a press-in event.
        commitPendingInput();
        onPress?.();
      }}
      {...pressableProps}
    />
  );
}
