import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplication } from '@/hooks/useApplication';
import { useForegroundStore } from '@/hooks/useForegroundStore';
import type { Notice } from '@/stores/noticeStore';
import { useToast } from '@/ui/toast/toastContext';

import { WRITE_FAILED_TOAST_ID } from './useHideWriteFailure';
import { useSaveFailedToast } from './useSaveFailedToast';
import { useSessionSavedToast } from './useSessionSavedToast';

/** Shows each notice as a toast. A notice from the background waits until the app returns. */
export function NoticeToasts(): null {
  const { t } = useTranslation();
  const { noticeStore, playbackStore, isReadOnly } = useApplication();
  const { showToast } = useToast();
  const showSessionSaved = useSessionSavedToast();
  const showSaveFailed = useSaveFailedToast();
  const pendingNotices = useForegroundStore(
    noticeStore,
    state => state.pendingNotices,
  );

  const showReadOnly = (): void =>
    showToast({
      id: 'read-only',
      isError: true,
      title: t('session.notices.readOnly'),
      message: t('session.notices.readOnlyMessage'),
    });

  const showNotice = useEffectEvent((notice: Notice): void => {
    switch (notice.type) {
      case 'sessionSaved':
        return showSessionSaved(notice.sessionId);
      case 'sessionSaveFailed':
        return isReadOnly() ? showReadOnly() : showSaveFailed(notice.canRetry);
      case 'writeFailed':
        if (isReadOnly()) return showReadOnly();
        return showToast({
          id: WRITE_FAILED_TOAST_ID,
          isError: true,
          title: t('session.notices.writeFailed'),
          message: t('session.notices.storageMessage'),
        });
      case 'sessionsRecovered':
        return showToast({
          id: 'sessions-recovered',
          title: t('session.notices.recovered', { count: notice.sessionCount }),
          message: t('session.notices.recoveredMessage'),
        });
      case 'audioFailed':
        // Run reports it in its banner, which the toast would cover.
        if (playbackStore.getState().tool === 'cadence') return;
        return showToast({
          id: 'audio-failed',
          isError: true,
          title: t('session.notices.audioFailed'),
          message: t('session.notices.audioFailedMessage'),
        });
    }
  });

  const showLaunchWarning = useEffectEvent((): void => {
    if (isReadOnly()) showReadOnly();
  });
  useEffect(() => showLaunchWarning(), []);

  useEffect(() => {
    if (pendingNotices.length === 0) return;
    // The store can hold a notice that was published after this render.
    const { pendingNotices: notices, clearNotices } = noticeStore.getState();
    clearNotices();
    for (const notice of notices) showNotice(notice);
  }, [noticeStore, pendingNotices]);

  return null;
}
