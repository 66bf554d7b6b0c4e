import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { RowContent, type RowContentProps } from './RowContent';
import { Text } from './Text';

type LinkRowProps = Omit<RowContentProps, 'children'> & {
  value?: string;
  onPress: () => void;
  disabled?: boolean;
  testID?: string;
};

export function LinkRow({
  value,
  onPress,
  disabled,
  testID,
  ...contentProps
}: LinkRowProps): ReactElement {
  return (
    <Pressable onPress={onPress} disabled={disabled} testID={testID}>
      <RowContent {...contentProps}>
        {value !== undefined && (
          <Text
            variant="label"
            weight="semibold"
            color="muted"
            className="max-w-[45%] text-right"
          >
            {value}
          </Text>
        )}
        <Icon icon={ChevronRight} color="muted" size={18} />
      </RowContent>
    </Pressable>
  );
}
