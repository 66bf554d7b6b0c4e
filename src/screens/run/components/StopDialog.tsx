import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_SESSION_SEC } from '@/domain/history/session';
import { useApplication } from '@/hooks/useApplication';
import { usePlayback } from '@/hooks/usePlayback';
import { ConfirmDialog } from '@/ui/ConfirmDialog';

type StopDialogProps = { onClose: () => void };

export function StopDialog({ onClose }: StopDialogProps): ReactElement {
  const { t } = useTranslation();
  const { playback } = useApplication();
  const isTooShort = usePlayback(
    state => state.position.elapsedSec < MIN_SESSION_SEC,
  );
  return (
    <ConfirmDialog
      isOpen
      title={t('run.stopDialog.title')}
      message={
        isTooShort
          ? t('run.stopDialog.tooShortMessage', { seconds: MIN_SESSION_SEC })
          : t('run.stopDialog.message')
      }
      confirmLabel={t('run.stopDialog.confirm')}
      cancelLabel={t('run.stopDialog.cancel')}
      onConfirm={playback.stop}
      onCancel={onClose}
    />
  );
}
