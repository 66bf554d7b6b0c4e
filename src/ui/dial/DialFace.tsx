import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { NumberRange } from '@/ui/numberFormats';
import { useThemeColor } from '@/ui/theme/useThemeColor';

import {
  buildArcPath,
  convertPolarToPoint,
  convertValueToDegrees,
  START_DEGREES,
  SWEEP_DEGREES,
} from './dialGeometry';

const ARC_WIDTH = 12;
const KNOB_RADIUS = 11;
const KNOB_BORDER_WIDTH = 4;
const TICK_COUNT = 39;
const TICK_DEGREES = Array.from(
  { length: TICK_COUNT },
  (_, index) => START_DEGREES + (SWEEP_DEGREES * index) / (TICK_COUNT - 1),
);

function buildTicksPath(tickDegrees: number[], arcRadius: number): string {
  return tickDegrees
    .map(degrees => {
      const outer = convertPolarToPoint(degrees, arcRadius - 16);
      const inner = convertPolarToPoint(degrees, arcRadius - 21);
      return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
    })
    .join('');
}

type DialFaceProps = {
  size: number;
  value: number;
  targetValue?: number;
  range: NumberRange;
};

export function DialFace({
  size,
  value,
  targetValue = value,
  range,
}: DialFaceProps): ReactElement {
  const accentColor = useThemeColor('accent');
  const arcRadius = size / 2 - KNOB_RADIUS - KNOB_BORDER_WIDTH / 2;
  const valueDegrees = convertValueToDegrees(value, range);
  const targetDegrees = convertValueToDegrees(targetValue, range);
  const knobCenter = convertPolarToPoint(valueDegrees, arcRadius);
  const buildArcTo = (degrees: number): string =>
    buildArcPath(START_DEGREES, degrees, arcRadius);

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
    >
      <G fill="none" strokeLinecap="round" strokeWidth={ARC_WIDTH}>
        <Path
          d={buildArcTo(START_DEGREES + SWEEP_DEGREES)}
          stroke={useThemeColor('control')}
        />
        <Path
          d={buildArcTo(Math.max(valueDegrees, targetDegrees))}
          stroke={accentColor}
          opacity={0.32}
        />
        <Path
          d={buildArcTo(Math.min(valueDegrees, targetDegrees))}
          stroke={accentColor}
        />
      </G>
      <G strokeLinecap="round" strokeWidth={2}>
        <Path
          d={buildTicksPath(
            TICK_DEGREES.filter(degrees => degrees > valueDegrees),
            arcRadius,
          )}
          stroke={useThemeColor('track')}
        />
        <Path
          d={buildTicksPath(
            TICK_DEGREES.filter(degrees => degrees <= valueDegrees),
            arcRadius,
          )}
          stroke={useThemeColor('foreground')}
        />
      </G>
      <Circle
        cx={knobCenter.x}
        cy={knobCenter.y}
        r={KNOB_RADIUS}
        fill={useThemeColor('surface')}
        stroke={accentColor}
        strokeWidth={KNOB_BORDER_WIDTH}
      />
    </Svg>
  );
}
