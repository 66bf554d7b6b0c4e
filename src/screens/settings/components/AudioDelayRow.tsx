import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplication } from '@/hooks/useApplication';
import { useSettings } from '@/hooks/useSettings';
import { LinkRow } from '@/ui/LinkRow';
import { Sheet } from '@/ui/Sheet';

import { AudioDelayEditor } from './AudioDelayEditor';

export function AudioDelayRow(): ReactElement {
  const { t } = useTranslation();
  const { playback } = useApplication();
  const delayMs = useSettings(settings => settings.audioDelayMs);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('settings.audioDelay.label');

  const closeSheet = (): void => {
    playback.stopCalibration();
    setIsOpen(false);
  };

  return (
    <>
      <LinkRow
        icon={Bluetooth}
        label={label}
        value={t('settings.audioDelay.value', { delayMs })}
        onPress={() => setIsOpen(true)}
        testID="settings-audio-delay-button"
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={label}
        subtitle={t('settings.audioDelay.subtitle')}
      >
        <AudioDelayEditor />
      </Sheet>
    </>
  );
}
