import type { ReactElement } from 'react';

import { MissingSession } from '@/features/sessions/MissingSession';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useHistory } from '@/hooks/useHistory';
import type { RootScreenProps } from '@/navigation/routes';
import { selectReflection, selectSession } from '@/stores/historyStore';

import { ReflectionForm } from './components/ReflectionForm';

export function ReflectionScreen({
  route,
}: RootScreenProps<'Reflection'>): ReactElement {
  const closeScreen = useCloseScreen();
  const { sessionId } = route.params;
  const session = useHistory(state => selectSession(state, sessionId));
  const reflection = useHistory(state => selectReflection(state, sessionId));
  if (!session) return <MissingSession />;
  return (
    <ReflectionForm
      session={session}
      reflection={reflection}
      onClose={closeScreen}
    />
  );
}
