import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { getPlotY, PLOT_HEIGHT } from '@/screens/history/chartGeometry';
import { Text } from '@/ui/Text';

type ValueAxisProps = { ticks: number[] };

export function ValueAxis({ ticks }: ValueAxisProps): ReactElement {
  const { formatNumber } = useLocale();
  return (
    <View aria-hidden className="w-9">
      {ticks.map(tick => (
        <View
          key={tick}
          className="absolute right-0 -mt-2.5 h-5 justify-center"
          style={{ top: `${(100 * getPlotY(tick, ticks)) / PLOT_HEIGHT}%` }}
        >
          <Text variant="micro" color="muted" numberOfLines={1}>
            {formatNumber(tick)}
          </Text>
        </View>
      ))}
    </View>
  );
}
