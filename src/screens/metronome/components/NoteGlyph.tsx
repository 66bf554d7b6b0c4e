import type { ReactElement } from 'react';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';

import { useThemeColor, type ColorToken } from '@/ui/theme/useThemeColor';

const NOTE_SPACING = 20;
const HEIGHT = 54;
const HEAD_WIDTH = 14;
const HEAD_CENTER_Y = 47;
const STEM_WIDTH = 2;
const STEM_OFFSET_X = 11.4;
const STEM_TOP_Y = 15;
const BEAM_HEIGHT = 4;
const BEAM_SPACING = 7;
/** The numeral 3 above a triplet's middle stem. */
const TRIPLET_MARK_PATH = 'M29.5 1.5h5.5l-3.3 3.7a3 3 0 1 1 -2.6 4.6';

type NoteGlyphProps = {
  noteCount: number;
  beamCount: number;
  color: ColorToken;
};

/** One beat in notation. It is drawn, because the app's font has no music symbols. */
export function NoteGlyph({
  noteCount,
  beamCount,
  color,
}: NoteGlyphProps): ReactElement {
  const fill = useThemeColor(color);
  const beamLength = (noteCount - 1) * NOTE_SPACING;
  return (
    <Svg
      aria-hidden
      width={beamLength + HEAD_WIDTH}
      height={HEIGHT}
      fill={fill}
    >
      {Array.from({ length: noteCount }, (_, index) => (
        <G key={index} transform={`translate(${index * NOTE_SPACING} 0)`}>
          <Ellipse
            rx={6.7}
            ry={4.7}
            transform={`translate(${HEAD_WIDTH / 2} ${HEAD_CENTER_Y}) rotate(-22)`}
          />
          <Rect
            x={STEM_OFFSET_X}
            y={STEM_TOP_Y}
            width={STEM_WIDTH}
            height={HEAD_CENTER_Y - STEM_TOP_Y - 1}
          />
        </G>
      ))}
      {Array.from({ length: beamCount }, (_, index) => (
        <Rect
          key={index}
          x={STEM_OFFSET_X}
          y={STEM_TOP_Y + index * BEAM_SPACING}
          width={beamLength + STEM_WIDTH}
          height={BEAM_HEIGHT}
        />
      ))}
      {noteCount === 3 && (
        <Path
          d={TRIPLET_MARK_PATH}
          fill="none"
          stroke={fill}
          strokeWidth={1.7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
