import { useTranslation } from 'react-i18next';

import { useApplication } from '@/hooks/useApplication';

import { useHistoryToast } from './useHistoryToast';

/** One toast stands for all unsaved sessions, so that several failures do not cover the screen. */
export function useSaveFailedToast(): (canRetry: boolean) => void {
  const { t } = useTranslation();
  const { history, sessionRecorder } = useApplication();
  const showHistoryToast = useHistoryToast();

  const retrySaves = (): void => {
    for (const { id } of history.getStore().getState().unsavedSessions)
      sessionRecorder.retrySave(id);
  };

  return canRetry => {
    const content = canRetry
      ? {
          title: t('session.notices.saveFailed'),
          message: t('session.notices.storageMessage'),
          action: { label: t('session.unsaved.retry'), onPress: retrySaves },
        }
      : {
          title: t('session.notices.saveFailedAgain'),
          message: t('session.notices.saveFailedAgainMessage'),
        };
    showHistoryToast(
      { id: 'save-failed', isError: true, ...content },
      state => state.unsavedSessions.length > 0,
    );
  };
}
