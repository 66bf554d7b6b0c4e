import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplication } from '@/hooks/useApplication';
import { LinkRow } from '@/ui/LinkRow';
import { useToast } from '@/ui/toast/toastContext';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { backup } = useApplication();
  const { showToast } = useToast();
  const [isBusy, setIsBusy] = useState(false);

  const exportData = async (): Promise<void> => {
    setIsBusy(true);
    const isExported = await backup.exportData();
    setIsBusy(false);
    if (isExported) return;
    showToast({
      id: 'export-failed',
      isError: true,
      title: t('settings.export.failedTitle'),
      message: t('settings.export.failedMessage'),
    });
  };

  return (
    <LinkRow
      icon={Share}
      label={t('settings.export.label')}
      isBusy={isBusy}
      onPress={() => void exportData()}
      testID="settings-export-button"
    />
  );
}
