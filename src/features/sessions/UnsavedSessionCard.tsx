import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApplication } from '@/hooks/useApplication';
import { useHistory } from '@/hooks/useHistory';
import { selectUnsavedSession } from '@/stores/historyStore';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconBadge } from '@/ui/IconBadge';
import { Text } from '@/ui/Text';

type UnsavedSessionCardProps = { sessionId: string };

/** Offers Retry while the session's save has failed, and otherwise renders nothing. */
export function UnsavedSessionCard({
  sessionId,
}: UnsavedSessionCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { sessionRecorder } = useApplication();
  const session = useHistory(state => selectUnsavedSession(state, sessionId));
  if (!session) return null;

  return (
    <Card className="gap-3 py-4">
      <View className="flex-row gap-3">
        <IconBadge icon={CircleAlert} variant="danger" />
        <View className="flex-1">
          <Text variant="row">{t('session.unsaved.title')}</Text>
          <Text variant="caption" weight="medium" color="muted">
            {t('session.unsaved.message')}
          </Text>
        </View>
      </View>
      <Button
        label={t('session.unsaved.retry')}
        size="small"
        variant="inverse"
        onPress={() => sessionRecorder.retrySave(sessionId)}
        testID="session-retry-button"
      />
    </Card>
  );
}
