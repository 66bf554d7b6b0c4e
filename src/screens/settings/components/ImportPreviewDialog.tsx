import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportPreview } from '@/application/backup/createBackupWorkflow';
import { useLocale } from '@/hooks/useLocale';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { DialogActions } from '@/ui/DialogActions';
import { FieldError } from '@/ui/FieldError';
import { Text } from '@/ui/Text';

const COUNT_NAMES = [
  'sessionCount',
  'reflectionCount',
  'badgeCount',
  'presetCount',
  'planCount',
] as const;

type ImportPreviewDialogProps = {
  preview: ImportPreview;
  onConfirm: () => void;
  onClose: () => void;
};

export function ImportPreviewDialog({
  preview,
  onConfirm,
  onClose,
}: ImportPreviewDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { fileName, hasChanges, invalidRecordCount } = preview;
  const textGroup = hasChanges ? 'preview' : 'noChanges';
  const rows: { label: string; value: string }[] = COUNT_NAMES.filter(
    name => preview[name] > 0,
  ).map(name => ({
    label: t(`settings.import.counts.${name}`),
    value: formatNumber(preview[name]),
  }));
  if (preview.restoresSettings)
    rows.push({
      label: t('common.tabs.settings'),
      value: t('settings.import.restored'),
    });

  return (
    <Dialog
      isOpen
      onClose={onClose}
      title={t(`settings.import.${textGroup}.title`)}
      message={t(`settings.import.${textGroup}.message`, { fileName })}
    >
      {hasChanges && (
        <View className="gap-2 rounded-[18px] bg-control px-4 py-3">
          {rows.map(({ label, value }) => (
            <View
              key={label}
              accessible
              className="flex-row flex-wrap justify-between gap-x-3"
            >
              <Text>{label}</Text>
              <Text weight="bold" isTabular>
                {value}
              </Text>
            </View>
          ))}
        </View>
      )}
      {invalidRecordCount > 0 && (
        <FieldError
          message={t('settings.import.invalidRecords', {
            count: invalidRecordCount,
          })}
        />
      )}
      {hasChanges ? (
        <DialogActions
          confirmLabel={t('settings.import.confirm')}
          onConfirm={onConfirm}
          onCancel={onClose}
        />
      ) : (
        <Button label={t('ui.close')} variant="inverse" onPress={onClose} />
      )}
    </Dialog>
  );
}
