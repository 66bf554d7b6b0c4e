import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type ScreenTitleProps = {
  title: string;
  /** Buttons at the end of the row. */
  children?: ReactNode;
};

/** The title row of a tab. */
export function ScreenTitle({
  title,
  children,
}: ScreenTitleProps): ReactElement {
  return (
    <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {children !== undefined && (
        <View className="flex-row items-center gap-1.5">{children}</View>
      )}
    </View>
  );
}
