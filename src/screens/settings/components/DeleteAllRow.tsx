import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplication } from '@/hooks/useApplication';
import { Dialog } from '@/ui/Dialog';
import { LinkRow } from '@/ui/LinkRow';
import { useToast } from '@/ui/toast/toastContext';

import { DeleteAllForm } from './DeleteAllForm';

export function DeleteAllRow(): ReactElement {
  const { t } = useTranslation();
  const { backup } = useApplication();
  const { showToast, hideAllToasts } = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);

  const deleteAllData = (): void => {
    if (!backup.deleteAllData()) return;
    closeDialog();
    // An earlier toast can offer Retry for a session that no longer exists.
    hideAllToasts();
    showToast({ id: 'data-deleted', title: t('settings.deleteAll.finished') });
  };

  return (
    <>
      <LinkRow
        icon={Trash}
        label={t('settings.deleteAll.label')}
        isDestructive
        onPress={() => setIsOpen(true)}
        testID="settings-delete-button"
      />
      <Dialog
        isOpen={isOpen}
        onClose={closeDialog}
        title={t('settings.deleteAll.title')}
        message={t('settings.deleteAll.message')}
      >
        <DeleteAllForm onConfirm={deleteAllData} onCancel={closeDialog} />
      </Dialog>
    </>
  );
}
