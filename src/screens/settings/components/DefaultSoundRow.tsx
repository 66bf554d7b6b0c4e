import Music from 'lucide-react-native/icons/music';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_VOLUME } from '@/domain/preset';
import { SoundPickerSheet } from '@/features/soundPicker/SoundPickerSheet';
import { useApplication } from '@/hooks/useApplication';
import { useSettings } from '@/hooks/useSettings';
import { LinkRow } from '@/ui/LinkRow';

export function DefaultSoundRow(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useApplication().settings;
  const soundId = useSettings(settings => settings.defaultSoundId);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('settings.defaultSound');
  return (
    <>
      <LinkRow
        icon={Music}
        label={label}
        value={t(`common.sounds.${soundId}`)}
        onPress={() => setIsOpen(true)}
        testID="settings-sound-button"
      />
      <SoundPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        soundId={soundId}
        volume={DEFAULT_VOLUME}
        onChange={defaultSoundId => updateSettings({ defaultSoundId })}
      />
    </>
  );
}
