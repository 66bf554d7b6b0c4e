import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { useIsWidthConstrained } from './useIsWidthConstrained';

export type RowContentProps = {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** The value or control at the end of the row. */
  children?: ReactNode;
};

/** The layout of a list row. It is not pressable; see LinkRow and SwitchRow. */
export function RowContent({
  label,
  description,
  icon,
  isDestructive = false,
  children,
}: RowContentProps): ReactElement {
  const isWidthConstrained = useIsWidthConstrained();
  return (
    <View className="min-h-13 flex-row items-center gap-3 py-1.5">
      {icon && !isWidthConstrained && <IconBadge icon={icon} size="small" />}
      <View className="flex-1 py-1">
        <Text
          variant="row"
          weight="semibold"
          color={isDestructive ? 'danger' : 'foreground'}
        >
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" weight="medium" color="muted">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
