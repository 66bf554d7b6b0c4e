import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConfigSnapshot } from '@/domain/history/configSnapshot';
import { useLocale } from '@/hooks/useLocale';
import { listCadenceSettings } from '@/screens/sessionDetail/listCadenceSettings';
import { listMetronomeSettings } from '@/screens/sessionDetail/listMetronomeSettings';
import { ListSection } from '@/ui/ListSection';
import { Text } from '@/ui/Text';

import { ValueSection } from './ValueSection';

type SessionSettingsProps = { snapshot: ConfigSnapshot | null };

export function SessionSettings({
  snapshot,
}: SessionSettingsProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const title = t('session.settings.title');
  if (!snapshot) {
    return (
      <ListSection title={title}>
        <Text color="muted" className="py-3">
          {t('session.settings.unreadable')}
        </Text>
      </ListSection>
    );
  }
  const rows =
    snapshot.tool === 'metronome'
      ? listMetronomeSettings(snapshot.config, t)
      : listCadenceSettings(snapshot.plan, t, locale);
  return <ValueSection title={title} rows={rows} />;
}
