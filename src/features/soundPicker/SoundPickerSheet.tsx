import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SOUND_IDS, type SoundId } from '@/domain/sound/soundId';
import { useServices } from '@/services/ServicesContext';
import { Sheet } from '@/ui/Sheet';

import { SoundOption } from './SoundOption';

type SoundPickerSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  soundId: SoundId;
  /** The volume of the preview. */
  volume: number;
  onChange: (soundId: SoundId) => void;
};

/** Selecting a sound plays it and keeps the sheet open, so that users can compare. */
export function SoundPickerSheet({
  soundId,
  volume,
  onChange,
  ...sheetProps
}: SoundPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { clickEngine } = useServices();

  const selectSound = (selectedId: SoundId): void => {
    clickEngine.previewSound(selectedId, volume);
    onChange(selectedId);
  };

  return (
    <Sheet
      subtitle={t('common.soundPickerHint')}
      testID="sound-sheet"
      {...sheetProps}
    >
      <View
        role="radiogroup"
        aria-label={sheetProps.title}
        className="flex-row flex-wrap gap-2"
      >
        {SOUND_IDS.map(optionId => (
          <SoundOption
            key={optionId}
            soundId={optionId}
            isSelected={optionId === soundId}
            onPress={() => selectSound(optionId)}
          />
        ))}
      </View>
    </Sheet>
  );
}
