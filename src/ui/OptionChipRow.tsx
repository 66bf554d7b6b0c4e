import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

type OptionChip = {
  icon: LucideIcon;
  label: string;
  /** Read by screen readers instead of `label`. */
  accessibleLabel?: string;
  testID: string;
};

type OptionChipRowProps = { chips: readonly OptionChip[]; onPress: () => void };

/** A tool's active options. Each chip opens the options sheet. */
export function OptionChipRow({
  chips,
  onPress,
}: OptionChipRowProps): ReactElement | null {
  if (chips.length === 0) return null;
  // The chips are drawn smaller than their 44 pt targets, which extend into the gaps around the row.
  return (
    <View className="-my-1.5 flex-row flex-wrap gap-x-1.5">
      {chips.map(({ icon, label, accessibleLabel = label, testID }) => (
        <Pressable
          key={testID}
          aria-label={accessibleLabel}
          onPress={onPress}
          testID={testID}
          className="max-w-full py-1.5"
        >
          <View className="min-h-8 flex-row items-center gap-1.5 rounded-full bg-accent-soft px-2.5">
            <Icon icon={icon} color="accent-text" size={14} />
            <Text variant="dense" color="accent-text" className="shrink">
              {label}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
