import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { RowContent, type RowContentProps } from './RowContent';
import { Text } from './Text';

type LinkRowProps = Omit<RowContentProps, 'children'> & {
  value?: string;
  onPress: () => void;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  testID?: string;
};

export function LinkRow({
  value,
  onPress,
  isBusy = false,
  testID,
  ...contentProps
}: LinkRowProps): ReactElement {
  return (
    <Pressable
      onPress={onPress}
      disabled={isBusy}
      aria-busy={isBusy}
      testID={testID}
    >
      <RowContent {...contentProps}>
        {value !== undefined && (
          <Text variant="button" weight="semibold" color="muted">
            {value}
          </Text>
        )}
        {isBusy ? (
          <ActivityIndicator aria-hidden colorClassName="accent-muted" />
        ) : (
          <Icon icon={ChevronRight} color="muted" size={18} />
        )}
      </RowContent>
    </Pressable>
  );
}
