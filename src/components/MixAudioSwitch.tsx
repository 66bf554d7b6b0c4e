import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useApplication } from '@/hooks/useApplication';
import { useSettings } from '@/hooks/useSettings';
import { SwitchRow } from '@/ui/SwitchRow';

/** The "Play over other audio" row. Its caption names what the platform gives up for it. */
export function MixAudioSwitch(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useApplication();
  const isChecked = useSettings(state => state.mixWithOtherAudio);
  return (
    <SwitchRow
      icon={Headphones}
      label={t('settings.mixAudio.label')}
      description={t(
        Platform.OS === 'android'
          ? 'settings.mixAudio.androidCaption'
          : 'settings.mixAudio.iosCaption',
      )}
      isChecked={isChecked}
      onChange={mixWithOtherAudio =>
        settings.updateSettings({ mixWithOtherAudio })
      }
      testID="settings-mix-audio-switch"
    />
  );
}
