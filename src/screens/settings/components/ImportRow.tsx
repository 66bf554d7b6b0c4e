import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  ImportPreview,
  PickImportResult,
} from '@/application/backup/createBackupWorkflow';
import { MAX_IMPORT_SIZE_MB } from '@/application/backup/readExportFile';
import { useApplication } from '@/hooks/useApplication';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { LinkRow } from '@/ui/LinkRow';
import { useToast } from '@/ui/toast/toastContext';

import { ImportPreviewDialog } from './ImportPreviewDialog';

export function ImportRow(): ReactElement {
  const { t } = useTranslation();
  const { backup } = useApplication();
  const { showToast } = useToast();
  const [result, setResult] = useState<
    PickImportResult | { status: 'picking' } | null
  >(null);
  const closeDialog = (): void => setResult(null);

  const pickFile = (): void => {
    setResult({ status: 'picking' });
    void backup.pickImportFile().then(setResult);
  };

  const applyImport = (preview: ImportPreview): void => {
    if (!backup.applyImport(preview)) return;
    closeDialog();
    showToast({ id: 'import-finished', title: t('settings.import.finished') });
  };

  return (
    <>
      <LinkRow
        icon={Download}
        label={t('settings.import.label')}
        isBusy={result?.status === 'picking'}
        onPress={pickFile}
        testID="settings-import-button"
      />
      {result?.status === 'ready' && (
        <ImportPreviewDialog
          preview={result.preview}
          onConfirm={() => applyImport(result.preview)}
          onClose={closeDialog}
        />
      )}
      {result?.status === 'refused' && (
        <ConfirmDialog
          isOpen
          title={t('settings.import.refusedTitle')}
          message={t(`settings.import.refusals.${result.cause}`, {
            maxSizeMb: MAX_IMPORT_SIZE_MB,
          })}
          confirmLabel={t('settings.import.chooseAnother')}
          onConfirm={pickFile}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
