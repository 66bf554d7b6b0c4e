import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { resizeAccents } from '@/domain/metronome/accentEditing';
import { METRONOME_RANGES } from '@/domain/metronome/metronomeConfig';
import { useApplication } from '@/hooks/useApplication';
import { useMetronomeConfig } from '@/screens/metronome/useMetronomeConfig';
import { Button } from '@/ui/Button';

const BEAT_COUNTS = Array.from(
  { length: METRONOME_RANGES.beatsPerMeasure.max },
  (_, index) => index + 1,
);

export function BeatCountPicker(): ReactElement {
  const { t } = useTranslation();
  const { updateCurrent } = useApplication().metronomeConfigs;
  const selectedCount = useMetronomeConfig(config => config.beatsPerMeasure);
  const accents = useMetronomeConfig(config => config.accents);
  return (
    <View
      role="radiogroup"
      aria-label={t('metronome.beats.sheetTitle')}
      className="flex-row flex-wrap gap-2"
    >
      {BEAT_COUNTS.map(beatsPerMeasure => (
        <Button
          key={beatsPerMeasure}
          label={String(beatsPerMeasure)}
          aria-label={t('metronome.beats.count', { count: beatsPerMeasure })}
          role="radio"
          aria-checked={beatsPerMeasure === selectedCount}
          variant={beatsPerMeasure === selectedCount ? 'inverse' : 'surface'}
          onPress={() =>
            updateCurrent({
              beatsPerMeasure,
              accents: resizeAccents({ beatsPerMeasure, accents }),
            })
          }
          className="grow basis-[21%] rounded-tile! px-0!"
          testID={`metronome-beat-count-${beatsPerMeasure}`}
        />
      ))}
    </View>
  );
}
