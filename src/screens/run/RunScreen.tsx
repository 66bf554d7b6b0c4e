import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScopedTheme } from 'uniwind';

import { MIN_SESSION_SEC } from '@/domain/history/session';
import { usePlayback } from '@/hooks/usePlayback';
import type { RootScreenProps } from '@/navigation/routes';
import { useToast } from '@/ui/toast/toastContext';

import { ActiveRun } from './components/ActiveRun';
import { markRunReported } from './endedRuns';

const TOO_SHORT_TOAST_ID = 'run-too-short';

export function RunScreen({
  navigation,
}: RootScreenProps<'Run'>): ReactElement {
  const { t } = useTranslation();
  const { showToast, hideToast } = useToast();
  const isFocused = useIsFocused();
  const plan = usePlayback(state => state.plan);
  const endedSession = usePlayback(state => state.lastEndedSession);

  useEffect(() => hideToast(TOO_SHORT_TOAST_ID), [hideToast]);

  useEffect(() => {
    if (!endedSession || !isFocused) return;
    markRunReported(endedSession);
    if (endedSession.saveResult !== 'tooShort') {
      navigation.replace('Summary', { sessionId: endedSession.sessionId });
      return;
    }
    navigation.goBack();
    showToast({
      id: TOO_SHORT_TOAST_ID,
      title: t('run.tooShortTitle'),
      message: t('run.tooShortMessage', { seconds: MIN_SESSION_SEC }),
    });
  }, [endedSession, isFocused, navigation, showToast, t]);

  return (
    <ScopedTheme theme="dark">
      {isFocused && <StatusBar style="light" />}
      {plan ? (
        <ActiveRun plan={plan} />
      ) : (
        <View className="flex-1 bg-background" />
      )}
    </ScopedTheme>
  );
}
