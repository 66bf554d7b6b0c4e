import type { TFunction } from 'i18next';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { PlannedPhase } from '@/domain/timeline/segment';
import { buildRoundedRectPath } from '@/ui/buildRoundedRectPath';
import { useThemeColor, type ColorToken } from '@/ui/theme/useThemeColor';

import {
  getProgressX,
  getWorkRateRange,
  layoutProfileBars,
  sumProfileSec,
  type ProfileBar,
} from './planProfileLayout';

const MAX_CORNER_RADIUS = 8;
/** A single phase has no heights to compare, so it is drawn as a progress bar. */
const SINGLE_PHASE_HEIGHT = 14;

type PlanProfileChartProps = {
  /** From `summarizePlan`. Nothing is drawn if it is empty. */
  profile: readonly PlannedPhase[];
  /** The profile after this time is drawn as not played. */
  progressSec?: number;
  height?: number;
  testID?: string;
};

/** A plan's phases as bars: width is time and height is cadence. */
export function PlanProfileChart({
  profile,
  progressSec,
  height: requestedHeight = 36,
  testID,
}: PlanProfileChartProps): ReactElement | null {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const bars = useMemo(
    () => layoutProfileBars(profile, width),
    [profile, width],
  );
  if (profile.length === 0) return null;

  const height = profile.length === 1 ? SINGLE_PHASE_HEIGHT : requestedHeight;
  const layerProps = { bars, width, height };
  const hasProgress = progressSec !== undefined;
  return (
    <View
      accessible
      role="img"
      aria-label={describeProfile(t, profile, progressSec)}
      testID={testID}
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {hasProgress && (
        <View className="absolute">
          <BarLayer {...layerProps} workColor="track" restColor="track" />
        </View>
      )}
      <View
        className="absolute overflow-hidden"
        style={{ width: hasProgress ? getProgressX(bars, progressSec) : width }}
      >
        <BarLayer {...layerProps} workColor="accent" restColor="secondary" />
      </View>
    </View>
  );
}

function describeProfile(
  t: TFunction,
  profile: readonly PlannedPhase[],
  progressSec: number | undefined,
): string {
  const { minRate, maxRate } = getWorkRateRange(profile);
  const restCount = profile.filter(phase => phase.phaseType === 'rest').length;
  const parts: string[] = [
    minRate === maxRate
      ? t('cadence.profile.constantRate', { rate: maxRate })
      : t('cadence.profile.rateRange', { minRate, maxRate }),
  ];
  if (restCount > 0)
    parts.push(t('cadence.profile.rests', { count: restCount }));
  if (progressSec !== undefined) {
    const ratio = Math.min(1, progressSec / sumProfileSec(profile));
    parts.push(
      t('cadence.profile.progress', { percent: Math.round(ratio * 100) }),
    );
  }
  return parts.join(', ');
}

function buildBarPath(
  { x, width, heightRatio }: ProfileBar,
  chartHeight: number,
): string {
  const height = heightRatio * chartHeight;
  return buildRoundedRectPath(
    { x, y: chartHeight - height, width, height },
    Math.min(MAX_CORNER_RADIUS, width / 3),
  );
}

type BarLayerProps = {
  bars: readonly ProfileBar[];
  width: number;
  height: number;
  workColor: ColorToken;
  restColor: ColorToken;
};

const BarLayer = memo(function BarLayer({
  bars,
  width,
  height,
  workColor,
  restColor,
}: BarLayerProps): ReactElement {
  const buildPath = (phaseType: PlannedPhase['phaseType']): string =>
    bars
      .filter(bar => bar.phaseType === phaseType)
      .map(bar => buildBarPath(bar, height))
      .join('');
  return (
    <View style={{ width, height }}>
      <Svg width={width} height={height}>
        <Path d={buildPath('work')} fill={useThemeColor(workColor)} />
        <Path d={buildPath('rest')} fill={useThemeColor(restColor)} />
      </Svg>
    </View>
  );
});
