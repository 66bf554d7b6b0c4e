import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { RunWeek } from '@/domain/history/progressSummary';
import { getPlotY, getWeekCenterX } from '@/screens/history/chartGeometry';
import { buildRoundedRectPath } from '@/ui/buildRoundedRectPath';
import { useThemeColor } from '@/ui/theme/useThemeColor';

const DOT_RADIUS = 2.5;

type CadenceLineProps = {
  runWeeks: RunWeek[];
  selectedWeek: RunWeek | undefined;
  ticks: number[];
};

/** A dot for each week with a run. The line passes over the weeks without one. */
export function CadenceLine({
  runWeeks,
  selectedWeek,
  ticks,
}: CadenceLineProps): ReactElement {
  const color = useThemeColor('secondary');
  const surfaceColor = useThemeColor('surface');
  const points = runWeeks.map(({ weekIndex, spm }) => ({
    x: getWeekCenterX(weekIndex),
    y: getPlotY(spm, ticks),
  }));
  const line = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const baselineY = getPlotY(Math.min(...ticks), ticks);
  const area = `${line}V${baselineY}H${Math.min(...points.map(({ x }) => x))}z`;
  const size = 2 * DOT_RADIUS;
  const dots = points.map(({ x, y }) =>
    buildRoundedRectPath(
      { x: x - DOT_RADIUS, y: y - DOT_RADIUS, width: size, height: size },
      DOT_RADIUS,
    ),
  );

  return (
    <G>
      <Path d={area} fill={color} fillOpacity={0.12} />
      <Path
        d={line}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d={dots.join('')} fill={color} />
      {selectedWeek && (
        <Circle
          cx={getWeekCenterX(selectedWeek.weekIndex)}
          cy={getPlotY(selectedWeek.spm, ticks)}
          r={4.25}
          fill={surfaceColor}
          stroke={color}
          strokeWidth={3}
        />
      )}
    </G>
  );
}
