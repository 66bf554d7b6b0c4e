import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SoundId } from '@/domain/sound/soundId';
import { Tile } from '@/ui/Tile';

import { SoundPickerSheet } from './SoundPickerSheet';

type SoundTileProps = {
  soundId: SoundId;
  volume: number;
  onChange: (soundId: SoundId) => void;
  className?: string;
  testID: string;
};

export function SoundTile({
  soundId,
  volume,
  onChange,
  ...tileProps
}: SoundTileProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tile
        label={t('common.sound')}
        value={t(`common.sounds.${soundId}`)}
        onPress={() => setIsOpen(true)}
        {...tileProps}
      />
      <SoundPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('common.sound')}
        soundId={soundId}
        volume={volume}
        onChange={onChange}
      />
    </>
  );
}
