import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BadgeId } from '@/domain/history/badge';
import { BadgeMedal } from '@/features/sessions/BadgeMedal';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

import { Celebration } from './Celebration';

type NewBadgeCardProps = { badgeId: BadgeId; delayMs: number };

export function NewBadgeCard({
  badgeId,
  delayMs,
}: NewBadgeCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible className="flex-row items-center gap-3 py-3">
      <Celebration delayMs={delayMs} sparkColor="accent">
        <BadgeMedal badgeId={badgeId} isEarned />
      </Celebration>
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {t('session.summary.badgeEarned')}
        </Text>
        <Text variant="row">{t(`history.badges.${badgeId}.name`)}</Text>
      </View>
    </Card>
  );
}
