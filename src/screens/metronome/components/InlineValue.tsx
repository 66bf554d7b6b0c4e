import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/Text';

type InlineValueProps = { label: string; value: string; testID: string };

/** A label and its value on one line, which screen readers read together. */
export function InlineValue({
  label,
  value,
  testID,
}: InlineValueProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-1">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="caption" weight="extrabold" isTabular testID={testID}>
        {value}
      </Text>
    </View>
  );
}
