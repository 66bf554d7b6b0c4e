import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NewBest } from '@/domain/history/bests';
import { useBestFormatter } from '@/features/sessions/useBestFormatter';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import { Celebration } from './Celebration';

type NewBestCardProps = { best: NewBest; delayMs: number };

export function NewBestCard({ best, delayMs }: NewBestCardProps): ReactElement {
  const { t } = useTranslation();
  const { type, value, margin } = best;
  const { formatValue, unit } = useBestFormatter(type);
  // "Most beats" already names its unit.
  const unitSuffix = type === 'highestCadence' ? `\u00a0${unit}` : '';
  return (
    <Card isInverse accessible className="flex-row items-center gap-3 py-2">
      <Celebration delayMs={delayMs} sparkColor="inverse-accent">
        <Icon icon={Trophy} color="inverse-accent" size={30} />
      </Celebration>
      <View className="flex-1 py-1">
        <Text variant="caption" color="inverse-muted">
          {t('session.summary.newBest')}
        </Text>
        <Text variant="row" color="inverse-foreground">
          {`${t(`history.bests.${type}.name`)}: ${formatValue(value)}${unitSuffix}`}
        </Text>
      </View>
      {margin !== null && (
        <Text
          variant="fixed"
          color="inverse-accent"
        >{`+${formatValue(margin)}`}</Text>
      )}
    </Card>
  );
}
