import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  PresetRecord,
  PresetWorkflow,
} from '@/application/presets/createPresetWorkflow';
import type { Tool } from '@/domain/history/session';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { Dialog } from '@/ui/Dialog';

import { PresetNameForm } from './PresetNameForm';

export type PresetDialogState =
  | { type: 'create' }
  | {
      type: 'rename' | 'overwrite' | 'delete';
      preset: { id: string; name: string };
    };

type PresetDialogsProps<T extends PresetRecord> = {
  tool: Tool;
  workflow: PresetWorkflow<T>;
  dialog: PresetDialogState;
  onClose: () => void;
};

/** A dialog stays open after a failed write, so that the typed name is not lost. */
export function PresetDialogs<T extends PresetRecord>({
  tool,
  workflow,
  dialog,
  onClose,
}: PresetDialogsProps<T>): ReactElement {
  const { t } = useTranslation();
  const closeIfStored = (isStored: boolean): void => {
    if (isStored) onClose();
  };

  switch (dialog.type) {
    case 'create':
      return (
        <Dialog
          isOpen
          onClose={onClose}
          title={t(`presets.${tool}.createTitle`)}
        >
          <PresetNameForm
            initialName=""
            placeholder={t(`presets.${tool}.namePlaceholder`)}
            onSubmit={name => closeIfStored(workflow.saveAsNew(name))}
            onCancel={onClose}
          />
        </Dialog>
      );
    case 'rename':
      return (
        <Dialog isOpen onClose={onClose} title={t('presets.rename')}>
          <PresetNameForm
            initialName={dialog.preset.name}
            onSubmit={name =>
              closeIfStored(workflow.renamePreset(dialog.preset.id, name))
            }
            onCancel={onClose}
          />
        </Dialog>
      );
    case 'overwrite':
      return (
        <ConfirmDialog
          isOpen
          title={t('presets.overwriteTitle', { name: dialog.preset.name })}
          message={t('presets.overwriteMessage')}
          confirmLabel={t('presets.overwrite')}
          onConfirm={() =>
            closeIfStored(workflow.overwritePreset(dialog.preset.id))
          }
          onCancel={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmDialog
          isOpen
          isDestructive
          title={t('presets.deleteTitle', { name: dialog.preset.name })}
          message={t('presets.deleteMessage')}
          confirmLabel={t('presets.delete')}
          onConfirm={() =>
            closeIfStored(workflow.deletePreset(dialog.preset.id))
          }
          onCancel={onClose}
        />
      );
  }
}
