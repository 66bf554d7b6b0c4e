import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MissingSession } from '@/features/sessions/MissingSession';
import { SessionFigures } from '@/features/sessions/SessionFigures';
import { SessionHeadline } from '@/features/sessions/SessionHeadline';
import { UnsavedSessionCard } from '@/features/sessions/UnsavedSessionCard';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useHistory } from '@/hooks/useHistory';
import type { RootScreenProps } from '@/navigation/routes';
import { selectReflection, selectSession } from '@/stores/historyStore';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';

import { Achievements } from './components/Achievements';
import { StreakCard } from './components/StreakCard';

export function SummaryScreen({
  route,
  navigation,
}: RootScreenProps<'Summary'>): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { sessionId } = route.params;
  const session = useHistory(state => selectSession(state, sessionId));
  const reflection = useHistory(state => selectReflection(state, sessionId));
  if (!session) return <MissingSession />;

  return (
    <Screen
      testID="summary-screen"
      footer={
        <>
          <Button
            label={t(reflection ? 'reflection.edit' : 'reflection.add')}
            icon={NotebookPen}
            variant="surface"
            onPress={() => navigation.navigate('Reflection', { sessionId })}
            testID="summary-reflection-button"
          />
          <Button
            label={t('session.summary.done')}
            onPress={closeScreen}
            testID="summary-done-button"
          />
        </>
      }
    >
      <View className="grow justify-center gap-2.5 pt-2">
        <SessionHeadline session={session} testIdPrefix="summary" />
        <UnsavedSessionCard sessionId={sessionId} />
        <SessionFigures session={session} testIdPrefix="summary" />
        <Achievements session={session} />
        <StreakCard />
      </View>
    </Screen>
  );
}
