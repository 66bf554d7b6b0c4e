import type { ReactElement, ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import {
  getPlotY,
  PLOT_HEIGHT,
  WEEK_WIDTH,
} from '@/screens/history/chartGeometry';
import { useThemeColor } from '@/ui/theme/useThemeColor';

type WeeklyPlotProps = {
  weekCount: number;
  ticks: number[];
  selectedIndex: number;
  children: ReactNode;
};

/** The grid lines and the selected week's band, behind a series. */
export function WeeklyPlot({
  weekCount,
  ticks,
  selectedIndex,
  children,
}: WeeklyPlotProps): ReactElement {
  const trackColor = useThemeColor('track');
  const width = weekCount * WEEK_WIDTH;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${PLOT_HEIGHT}`}>
      <Path
        d={ticks.map(tick => `M0 ${getPlotY(tick, ticks)}h${width}`).join('')}
        stroke={trackColor}
        strokeDasharray={[3, 4]}
      />
      <Rect
        x={selectedIndex * WEEK_WIDTH}
        width={WEEK_WIDTH}
        height={PLOT_HEIGHT}
        rx={WEEK_WIDTH / 2}
        fill={trackColor}
        fillOpacity={0.6}
      />
      {children}
    </Svg>
  );
}
