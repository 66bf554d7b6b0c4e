import BellOff from 'lucide-react-native/icons/bell-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApplication } from '@/hooks/useApplication';
import { usePlayback } from '@/hooks/usePlayback';
import { useSettings } from '@/hooks/useSettings';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

/** Appears once the notification permission has been refused, until it is dismissed. */
export function NotificationHint(): ReactElement | null {
  const { t } = useTranslation();
  const isDenied = usePlayback(state => state.isNotificationDenied);
  const { updateSettings } = useApplication().settings;
  const isDismissed = useSettings(
    settings => settings.isNotificationHintDismissed,
  );
  if (!isDenied || isDismissed) return null;

  return (
    <View
      testID="notification-hint"
      className="flex-row items-center gap-3 rounded-tile bg-surface py-1.5 pr-1 pl-4"
    >
      <Icon icon={BellOff} color="muted" size={18} />
      <Text variant="caption" color="muted" className="flex-1 py-1">
        {t('notification.deniedHint')}
      </Text>
      <IconButton
        label={t('notification.dismissHint')}
        icon={X}
        variant="plain"
        onPress={() => updateSettings({ isNotificationHintDismissed: true })}
        testID="notification-hint-dismiss-button"
      />
    </View>
  );
}
