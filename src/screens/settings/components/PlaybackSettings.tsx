import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MixAudioSwitch } from '@/components/MixAudioSwitch';
import { SETTINGS_RANGES } from '@/domain/settings/appSettings';
import { useApplication } from '@/hooks/useApplication';
import { useSettings } from '@/hooks/useSettings';
import { ListSection } from '@/ui/ListSection';
import { RowContent } from '@/ui/RowContent';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SwitchRow } from '@/ui/SwitchRow';

import { AudioDelayRow } from './AudioDelayRow';
import { DefaultSoundRow } from './DefaultSoundRow';

const COUNT_IN_OPTIONS = Array.from(
  { length: SETTINGS_RANGES.countInMeasures.max + 1 },
  (_, value) => ({ value, label: String(value) }),
);

const SWITCHES = [
  { name: 'flash', icon: Zap, testID: 'settings-flash-switch' },
  { name: 'vibrate', icon: Vibrate, testID: 'settings-vibrate-switch' },
  { name: 'keepAwake', icon: Sun, testID: 'settings-keep-awake-switch' },
] as const;

export function PlaybackSettings(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useApplication().settings;
  const settings = useSettings(state => state);
  return (
    <ListSection title={t('settings.playbackSection')}>
      <DefaultSoundRow />
      <RowContent
        icon={Timer}
        label={t('settings.countIn.label')}
        description={t('settings.countIn.caption')}
      >
        <SegmentedControl
          label={t('settings.countIn.groupLabel')}
          options={COUNT_IN_OPTIONS}
          value={settings.countInMeasures}
          onChange={countInMeasures => updateSettings({ countInMeasures })}
          testID="settings-count-in"
        />
      </RowContent>
      {SWITCHES.map(({ name, ...rowProps }) => (
        <SwitchRow
          key={name}
          label={t(`settings.${name}`)}
          isChecked={settings[name]}
          onChange={isChecked => updateSettings({ [name]: isChecked })}
          {...rowProps}
        />
      ))}
      <MixAudioSwitch />
      <AudioDelayRow />
    </ListSection>
  );
}
