import { useMemo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { HeatmapCell, HeatmapShade } from '@/domain/history/heatmap';
import { buildRoundedRectPath } from '@/ui/buildRoundedRectPath';
import { useThemeColor } from '@/ui/theme/useThemeColor';

/** In SVG units. The grid scales to its parent. */
const CELL_PITCH = 12;
const CELL_MARGIN = 1;
const CELL_RADIUS = 3;

export const HEATMAP_SHADES: HeatmapShade[] = [0, 1, 2, 3, 4];
const SHADE_OPACITIES = [0.55, 0.28, 0.5, 0.74, 1] as const;

function buildCellPath(index: number, rowCount: number): string {
  const size = CELL_PITCH - 2 * CELL_MARGIN;
  const x = Math.floor(index / rowCount) * CELL_PITCH + CELL_MARGIN;
  const y = (index % rowCount) * CELL_PITCH + CELL_MARGIN;
  return buildRoundedRectPath({ x, y, width: size, height: size }, CELL_RADIUS);
}

type HeatmapGridProps = {
  /** They fill each column from the top, and the columns from the left. */
  cells: Pick<HeatmapCell, 'shade'>[];
  rowCount: number;
  selectedIndex?: number;
};

/** Draws one path for each shade, however many cells there are. */
export function HeatmapGrid({
  cells,
  rowCount,
  selectedIndex,
}: HeatmapGridProps): ReactElement {
  const emptyColor = useThemeColor('track');
  const activeColor = useThemeColor('accent');
  const selectionColor = useThemeColor('foreground');
  const shadePaths = useMemo(
    () =>
      HEATMAP_SHADES.map(shade => (
        <Path
          key={shade}
          d={cells
            .map((cell, index) =>
              cell.shade === shade ? buildCellPath(index, rowCount) : '',
            )
            .join('')}
          fill={shade === 0 ? emptyColor : activeColor}
          fillOpacity={SHADE_OPACITIES[shade]}
        />
      )),
    [cells, rowCount, emptyColor, activeColor],
  );
  const width = Math.ceil(cells.length / rowCount) * CELL_PITCH;

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${rowCount * CELL_PITCH}`}
    >
      {shadePaths}
      {selectedIndex !== undefined && (
        <Path
          d={buildCellPath(selectedIndex, rowCount)}
          fill="none"
          stroke={selectionColor}
          strokeWidth={2 * CELL_MARGIN}
        />
      )}
    </Svg>
  );
}
