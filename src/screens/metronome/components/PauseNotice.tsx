import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import type { PauseCause } from '@/stores/playbackStore';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

type PauseNoticeProps = { cause: PauseCause };

export function PauseNotice({ cause }: PauseNoticeProps): ReactElement {
  const { t } = useTranslation();
  const message = t(`metronome.pauseCauses.${cause}`);
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );
  return (
    <View
      role="status"
      testID="metronome-pause-notice"
      className="flex-row items-center gap-2.5 rounded-tile bg-secondary-soft px-4 py-3"
    >
      <Icon icon={CirclePause} color="secondary" />
      <Text variant="button" color="secondary" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
