import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SettingRow } from '@/screens/sessionDetail/SettingRow';
import { ListSection } from '@/ui/ListSection';
import { Text } from '@/ui/Text';

type ValueSectionProps = { title: string; rows: SettingRow[] };

export function ValueSection({ title, rows }: ValueSectionProps): ReactElement {
  return (
    <View className="mt-1.5">
      <ListSection title={title}>
        {rows.map(({ label, value }) => (
          <View
            key={label}
            accessible
            testID="detail-value-row"
            className="flex-row flex-wrap items-baseline justify-between gap-x-4 py-3"
          >
            <Text color="muted" className="shrink">
              {label}
            </Text>
            <Text weight="bold" className="shrink">
              {value}
            </Text>
          </View>
        ))}
      </ListSection>
    </View>
  );
}
