import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SoundTile } from '@/features/soundPicker/SoundTile';
import { useApplication } from '@/hooks/useApplication';
import { useMetronomeConfig } from '@/screens/metronome/useMetronomeConfig';
import { Sheet } from '@/ui/Sheet';
import { Tile } from '@/ui/Tile';

import { BeatCountPicker } from './BeatCountPicker';
import { GroupingPicker } from './GroupingPicker';
import { SubdivisionPicker } from './SubdivisionPicker';

export function SettingTiles(): ReactElement {
  const { t } = useTranslation();
  const { updateCurrent } = useApplication().metronomeConfigs;
  const beatCount = useMetronomeConfig(config => config.beatsPerMeasure);
  const subdivision = useMetronomeConfig(config => config.subdivision);
  const selectedSoundId = useMetronomeConfig(config => config.soundId);
  const volume = useMetronomeConfig(config => config.volume);
  // Poly Rhythm has no accents or subdivision, and its panel holds the sounds.
  const isPoly = useMetronomeConfig(config => config.mode === 'poly');
  const [isBeatsOpen, setIsBeatsOpen] = useState(false);
  const [isSubdivisionOpen, setIsSubdivisionOpen] = useState(false);

  return (
    <View className="flex-row flex-wrap gap-2">
      <Tile
        label={t(
          isPoly ? 'metronome.beats.sheetTitle' : 'metronome.beats.title',
        )}
        value={String(beatCount)}
        onPress={() => setIsBeatsOpen(true)}
        className="min-w-[20%] grow"
        testID="metronome-beats-button"
      />
      {!isPoly && (
        <>
          <Tile
            label={t('metronome.subdivision.title')}
            value={t(`common.subdivisions.${subdivision}`)}
            onPress={() => setIsSubdivisionOpen(true)}
            className="grow"
            testID="metronome-subdivision-button"
          />
          <SoundTile
            soundId={selectedSoundId}
            volume={volume}
            onChange={soundId => updateCurrent({ soundId })}
            className="grow"
            testID="metronome-sound-button"
          />
        </>
      )}
      <Sheet
        isOpen={isBeatsOpen}
        onClose={() => setIsBeatsOpen(false)}
        title={t('metronome.beats.sheetTitle')}
        subtitle={isPoly ? undefined : t('metronome.beats.accentHint')}
        testID="metronome-beats-sheet"
      >
        <BeatCountPicker />
        {!isPoly && <GroupingPicker />}
      </Sheet>
      <Sheet
        isOpen={isSubdivisionOpen}
        onClose={() => setIsSubdivisionOpen(false)}
        title={t('metronome.subdivision.title')}
        testID="metronome-subdivision-sheet"
      >
        <SubdivisionPicker />
      </Sheet>
    </View>
  );
}
