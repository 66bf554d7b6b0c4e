import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApplication } from '@/hooks/useApplication';
import { useForegroundStore } from '@/hooks/useForegroundStore';
import { useMetronomeConfig } from '@/screens/metronome/useMetronomeConfig';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

/** The loaded preset's name, between buttons that load its neighbors. */
export function SetlistBar(): ReactElement | null {
  const { t } = useTranslation();
  const { store, loadPreset } = useApplication().metronomeConfigs;
  const presets = useForegroundStore(store, state => state.presets);
  const presetId = useMetronomeConfig(config => config.presetId);
  const index = presets.findIndex(({ id }) => id === presetId);
  const preset = presets[index];
  if (!preset) return null;
  const previous = presets[index - 1];
  const next = presets[index + 1];

  return (
    <View className="flex-row items-center rounded-tile bg-surface shadow-card">
      <IconButton
        label={t('metronome.setlist.previous')}
        icon={ChevronLeft}
        variant="surface"
        disabled={!previous}
        onPress={() => previous && loadPreset(previous.id)}
        testID="metronome-previous-preset-button"
      />
      <View accessible aria-live="polite" className="flex-1 items-center py-1">
        <Text
          variant="label"
          numberOfLines={1}
          className="max-w-full"
          testID="metronome-preset-name-value"
        >
          {preset.name}
        </Text>
        <Text variant="micro" color="muted" isTabular>
          {t('metronome.setlist.position', {
            presetNumber: index + 1,
            presetCount: presets.length,
          })}
        </Text>
      </View>
      <IconButton
        label={t('metronome.setlist.next')}
        icon={ChevronRight}
        variant="surface"
        disabled={!next}
        onPress={() => next && loadPreset(next.id)}
        testID="metronome-next-preset-button"
      />
    </View>
  );
}
