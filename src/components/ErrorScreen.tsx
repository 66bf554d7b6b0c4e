import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

type ErrorScreenProps = { error: Error; onRetry: () => void };

export function ErrorScreen({
  error,
  onRetry,
}: ErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      testID="error-screen"
      footer={
        <Button
          label={t('common.error.retry')}
          icon={RotateCcw}
          onPress={onRetry}
        />
      }
    >
      <View className="grow justify-center">
        <EmptyState
          icon={TriangleAlert}
          title={t('common.error.title')}
          message={t('common.error.message')}
        >
          <Card className="gap-1 py-3.5">
            <Text variant="caption" color="muted">
              {t('common.error.details')}
            </Text>
            <Text variant="label" weight="medium" selectable>
              {error.message}
            </Text>
          </Card>
        </EmptyState>
      </View>
    </Screen>
  );
}
