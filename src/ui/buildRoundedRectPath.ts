type Rect = { x: number; y: number; width: number; height: number };

/** SVG path data. A chart joins many of these into one Path, which is one native view. */
export function buildRoundedRectPath(
  { x, y, width, height }: Rect,
  maxRadius: number,
): string {
  const radius = Math.min(maxRadius, width / 2, height / 2);
  const edgeWidth = width - 2 * radius;
  const edgeHeight = height - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}`,
    `h${edgeWidth} ${arc} ${radius} ${radius}`,
    `v${edgeHeight} ${arc} ${-radius} ${radius}`,
    `h${-edgeWidth} ${arc} ${-radius} ${-radius}`,
    `v${-edgeHeight} ${arc} ${radius} ${-radius}z`,
  ].join('');
}
