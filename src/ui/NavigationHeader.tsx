import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type NavigationHeaderProps = {
  title: string;
  /** The back or cancel button. */
  leading: ReactNode;
  trailing?: ReactNode;
};

/** The title row of a stacked screen. */
export function NavigationHeader({
  title,
  leading,
  trailing,
}: NavigationHeaderProps): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <View className="flex-1 items-start">{leading}</View>
      <Text role="heading" variant="action">
        {title}
      </Text>
      <View className="flex-1 items-end">{trailing}</View>
    </View>
  );
}
