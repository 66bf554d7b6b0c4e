import { StackActions, useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { findSessionBadges } from '@/domain/history/badgeAwards';
import { findNewBests } from '@/domain/history/bests';
import type { Session } from '@/domain/history/session';
import { describeSession } from '@/features/sessions/describeSession';
import { useApplication } from '@/hooks/useApplication';
import { useLocale } from '@/hooks/useLocale';
import { usePlayback } from '@/hooks/usePlayback';
import {
  selectReflection,
  selectSession,
  type HistoryState,
} from '@/stores/historyStore';
import { useToast, type Toast } from '@/ui/toast/toastContext';

import { useHistoryToast } from './useHistoryToast';

const TOAST_ID = 'session-saved';

/** Names the session's first badge, or else its first new best. Summary lists all of them. */
function describeAchievement(
  session: Session,
  { sessions, badges }: HistoryState,
  t: TFunction,
): string | null {
  const [badge] = findSessionBadges(badges, session.id);
  if (badge) {
    const name = t(`history.badges.${badge.id}.name`);
    return t('session.notices.badgeEarned', { name });
  }
  const [best] = findNewBests(session, sessions);
  if (!best) return null;
  const name = t(`history.bests.${best.type}.name`);
  return t('session.notices.newBest', { name });
}

/** The snackbar that follows a metronome session and a successful retry. */
export function useSessionSavedToast(): (sessionId: string) => void {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const { history } = useApplication();
  const { hideToast } = useToast();
  const showHistoryToast = useHistoryToast();

  // No screen may open above Run.
  const isRunActive = usePlayback(state => state.tool === 'cadence');
  useEffect(() => {
    if (isRunActive) hideToast(TOAST_ID);
  }, [isRunActive, hideToast]);

  /** The name of the top route, if that route shows the session. */
  const getSessionRouteName = (sessionId: string): string | null => {
    const { name = null, params = {} } =
      navigation.getState()?.routes.at(-1) ?? {};
    return 'sessionId' in params && params.sessionId === sessionId
      ? name
      : null;
  };

  const createLinks = (
    sessionId: string,
    hasReflection: boolean,
  ): Pick<Toast, 'action' | 'onPress'> => {
    // `navigate` would reuse a screen that shows another session, with its unsaved text.
    const pushScreen = (routeName: 'Summary' | 'Reflection'): void => {
      if (getSessionRouteName(sessionId) !== routeName)
        navigation.dispatch(StackActions.push(routeName, { sessionId }));
    };
    return {
      onPress: () => pushScreen('Summary'),
      action: {
        label: t(hasReflection ? 'reflection.edit' : 'reflection.add'),
        onPress: () => pushScreen('Reflection'),
      },
    };
  };

  return sessionId => {
    const state = history.getStore().getState();
    const session = selectSession(state, sessionId);
    if (!session) return;
    const { count } = describeSession(session, t, locale);
    const totals = `${locale.formatDuration(session.activeSec)} · ${count}`;
    const achievement = describeAchievement(session, state, t);
    const hasLinks = !isRunActive && getSessionRouteName(sessionId) === null;
    const hasReflection = selectReflection(state, sessionId) !== undefined;
    showHistoryToast(
      {
        id: TOAST_ID,
        title: t('session.notices.saved'),
        message: achievement ? `${totals}\n${achievement}` : totals,
        ...(hasLinks && createLinks(sessionId, hasReflection)),
      },
      nextState => selectSession(nextState, sessionId) !== undefined,
    );
  };
}
