import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconBadge } from './IconBadge';
import { Text } from './Text';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="gap-5 py-6">
      <View className="items-center gap-1.5">
        <IconBadge icon={icon} size="large" />
        <Text role="heading" variant="heading" className="mt-3 text-center">
          {title}
        </Text>
        <Text color="muted" className="max-w-72 text-center">
          {message}
        </Text>
      </View>
      {children !== undefined && <View className="gap-2.5">{children}</View>}
    </View>
  );
}
