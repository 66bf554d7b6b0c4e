import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { IconButton } from '@/ui/IconButton';
import { Pressable } from '@/ui/Pressable';
import { SwipeToDelete } from '@/ui/SwipeToDelete';
import { Text } from '@/ui/Text';

export type PresetDescription = {
  /** The tempo or cadence that the preset starts at. */
  rate: number;
  summary: string;
};

type PresetRowProps = {
  name: string;
  description: PresetDescription;
  isLoaded: boolean;
  isExpanded: boolean;
  onLoad: () => void;
  onToggleActions: () => void;
  onDelete: () => void;
};

export function PresetRow({
  name,
  description,
  isLoaded,
  isExpanded,
  onLoad,
  onToggleActions,
  onDelete,
}: PresetRowProps): ReactElement {
  const { t } = useTranslation();
  const { rate, summary } = description;
  return (
    <SwipeToDelete onDelete={onDelete}>
      <View className="flex-row items-center bg-surface">
        <Pressable
          aria-label={t(
            isLoaded ? 'presets.loadedRowLabel' : 'presets.rowLabel',
            { name, rate, summary },
          )}
          onPress={onLoad}
          className="min-h-16 flex-1 flex-row items-center gap-3 py-2.5"
        >
          <View
            className={twJoin(
              'size-11 items-center justify-center rounded-2xl',
              isLoaded ? 'bg-accent' : 'bg-accent-soft',
            )}
          >
            <Text
              variant="fixed"
              color={isLoaded ? 'accent-foreground' : 'accent-text'}
            >
              {rate}
            </Text>
          </View>
          <View className="flex-1">
            <Text variant="row">{name}</Text>
            <Text variant="caption" weight="medium" color="muted">
              {summary}
            </Text>
          </View>
        </Pressable>
        <IconButton
          label={t('presets.actionsLabel', { name })}
          icon={Ellipsis}
          variant={isExpanded ? 'control' : 'plain'}
          aria-expanded={isExpanded}
          testID="presets-actions-button"
          onPress={onToggleActions}
        />
      </View>
    </SwipeToDelete>
  );
}
