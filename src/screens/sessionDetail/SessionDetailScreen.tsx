import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseConfigSnapshot } from '@/domain/history/configSnapshot';
import { MissingSession } from '@/features/sessions/MissingSession';
import { SessionFigures } from '@/features/sessions/SessionFigures';
import { SessionHeadline } from '@/features/sessions/SessionHeadline';
import { UnsavedSessionCard } from '@/features/sessions/UnsavedSessionCard';
import { useApplication } from '@/hooks/useApplication';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useHistory } from '@/hooks/useHistory';
import type { RootScreenProps } from '@/navigation/routes';
import { selectSession } from '@/stores/historyStore';
import { IconButton } from '@/ui/IconButton';
import { NavigationHeader } from '@/ui/NavigationHeader';
import { Screen } from '@/ui/Screen';

import { DeleteButton } from './components/DeleteButton';
import { ReflectionCard } from './components/ReflectionCard';
import { RepeatButton } from './components/RepeatButton';
import { SessionSettings } from './components/SessionSettings';
import { SessionTimes } from './components/SessionTimes';

export function SessionDetailScreen({
  route,
}: RootScreenProps<'SessionDetail'>): ReactElement {
  const { t } = useTranslation();
  const { history } = useApplication();
  const closeScreen = useCloseScreen();
  const { sessionId } = route.params;
  const session = useHistory(state => selectSession(state, sessionId));
  if (!session) return <MissingSession />;
  const snapshot = parseConfigSnapshot(session);

  return (
    <Screen
      testID="detail-screen"
      header={
        <NavigationHeader
          title={t(`common.tools.${session.tool}`)}
          leading={
            <IconButton
              label={t('ui.back')}
              icon={ChevronLeft}
              variant="surface"
              onPress={closeScreen}
              testID="detail-back-button"
            />
          }
          trailing={
            <DeleteButton
              label={t('session.detail.delete')}
              title={t('session.detail.deleteTitle')}
              message={t('session.detail.deleteMessage')}
              variant="surface"
              onDelete={() => {
                if (history.deleteSession(sessionId)) closeScreen();
              }}
              testID="detail-delete-button"
            />
          }
        />
      }
      footer={snapshot ? <RepeatButton snapshot={snapshot} /> : undefined}
    >
      <SessionHeadline session={session} testIdPrefix="detail" />
      <UnsavedSessionCard sessionId={sessionId} />
      <SessionFigures session={session} testIdPrefix="detail" />
      <ReflectionCard sessionId={sessionId} />
      <SessionSettings snapshot={snapshot} />
      <SessionTimes session={session} />
    </Screen>
  );
}
