import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildModePatch } from '@/domain/metronome/configEditing';
import { METRONOME_MODES } from '@/domain/metronome/metronomeConfig';
import { useApplication } from '@/hooks/useApplication';
import { useMetronomeConfig } from '@/screens/metronome/useMetronomeConfig';
import { SegmentedControl } from '@/ui/SegmentedControl';

export function ModeSelector(): ReactElement {
  const { t } = useTranslation();
  const { store, updateCurrent } = useApplication().metronomeConfigs;
  const selectedMode = useMetronomeConfig(config => config.mode);
  return (
    <SegmentedControl
      isDense
      label={t('metronome.mode')}
      options={METRONOME_MODES.map(mode => ({
        value: mode,
        label: t(`common.modes.metronome.${mode}`),
        displayLabel: t(`metronome.modeSegments.${mode}`),
      }))}
      value={selectedMode}
      onChange={mode =>
        updateCurrent(buildModePatch(store.getState().current, mode))
      }
      testID="metronome-mode"
    />
  );
}
