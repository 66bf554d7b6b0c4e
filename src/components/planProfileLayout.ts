import type { PlannedPhase } from '@/domain/timeline/segment';

const MAX_GAP = 4;
/** With less width per phase the bars touch, because hairline gaps render as a moiré. */
const MIN_GAPPED_PHASE_WIDTH = 3;
const MIN_BAR_WIDTH = 5;
const SILENT_REST_HEIGHT_RATIO = 0.22;
const CUED_REST_HEIGHT_RATIO = 0.36;
const SLOWEST_WORK_HEIGHT_RATIO = 0.5;
/** Keeps a difference of 1 SPM from filling the whole height. */
const MIN_RATE_SPAN = 10;

export type ProfileBar = PlannedPhase & {
  x: number;
  width: number;
  /** In (0, 1]. */
  heightRatio: number;
};

type RateRange = { minRate: number; maxRate: number };

export function getWorkRateRange(profile: readonly PlannedPhase[]): RateRange {
  const rates = profile
    .filter(({ phaseType }) => phaseType === 'work')
    .map(({ rate }) => rate);
  return { minRate: Math.min(...rates), maxRate: Math.max(...rates) };
}

export function sumProfileSec(profile: readonly PlannedPhase[]): number {
  return profile.reduce((sumSec, phase) => sumSec + phase.durationSec, 0);
}

function getHeightRatio(
  { phaseType, rate }: PlannedPhase,
  { minRate, maxRate }: RateRange,
): number {
  if (phaseType === 'rest')
    return rate === 0 ? SILENT_REST_HEIGHT_RATIO : CUED_REST_HEIGHT_RATIO;
  const rateSpan = Math.max(MIN_RATE_SPAN, maxRate - minRate);
  return 1 - ((maxRate - rate) / rateSpan) * (1 - SLOWEST_WORK_HEIGHT_RATIO);
}

/** Each bar has a minimum width, and a share of the remaining width in proportion to its duration. */
export function layoutProfileBars(
  profile: readonly PlannedPhase[],
  chartWidth: number,
): ProfileBar[] {
  const phaseWidth = chartWidth / profile.length;
  const gap =
    phaseWidth < MIN_GAPPED_PHASE_WIDTH ? 0 : Math.min(MAX_GAP, phaseWidth / 4);
  const minWidth = Math.min(MIN_BAR_WIDTH, phaseWidth / 3);
  const sharedWidth = chartWidth + gap - profile.length * (minWidth + gap);
  const totalSec = sumProfileSec(profile);
  const rateRange = getWorkRateRange(profile);

  let nextX = 0;
  return profile.map(phase => {
    const x = nextX;
    const width = minWidth + (sharedWidth * phase.durationSec) / totalSec;
    nextX += width + gap;
    return {
      ...phase,
      x,
      width,
      heightRatio: getHeightRatio(phase, rateRange),
    };
  });
}

/** The x coordinate of `offsetSec` on the profile's time axis. */
export function getProgressX(
  bars: readonly ProfileBar[],
  offsetSec: number,
): number {
  let remainingSec = offsetSec;
  let endX = 0;
  for (const { x, width, durationSec } of bars) {
    if (remainingSec < durationSec)
      return x + (width * remainingSec) / durationSec;
    remainingSec -= durationSec;
    endX = x + width;
  }
  return endX;
}
