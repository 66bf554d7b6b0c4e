import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/ui/ListSection';
import { Screen } from '@/ui/Screen';
import { ScreenTitle } from '@/ui/ScreenTitle';
import { Text } from '@/ui/Text';

import { version } from '../../../package.json';
import { DeleteAllRow } from './components/DeleteAllRow';
import { ExportRow } from './components/ExportRow';
import { ImportRow } from './components/ImportRow';
import { PlaybackSettings } from './components/PlaybackSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      testID="settings-screen"
      header={<ScreenTitle title={t('common.tabs.settings')} />}
    >
      <PlaybackSettings />
      <ListSection title={t('settings.dataSection')}>
        <ExportRow />
        <ImportRow />
        <DeleteAllRow />
      </ListSection>
      <Text
        variant="caption"
        weight="medium"
        color="muted"
        className="pb-2 text-center"
      >
        {t('settings.footer', { version })}
      </Text>
    </Screen>
  );
}
