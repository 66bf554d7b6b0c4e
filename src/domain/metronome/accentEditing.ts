import type { AccentLevel, MetronomeConfig } from './metronomeConfig';

type Measure = Pick<MetronomeConfig, 'beatsPerMeasure' | 'accents'>;

/** The beat count of each group in a measure, such as [2, 2, 3]. */
export type AccentGrouping = readonly number[];

const NEXT_LEVELS: Record<AccentLevel, AccentLevel> = {
  accent: 'normal',
  normal: 'mute',
  mute: 'accent',
};

const GROUPINGS_BY_BEAT_COUNT: Record<number, readonly AccentGrouping[]> = {
  5: [
    [2, 3],
    [3, 2],
  ],
  6: [
    [3, 3],
    [2, 2, 2],
  ],
  7: [
    [2, 2, 3],
    [2, 3, 2],
    [3, 2, 2],
  ],
  9: [
    [3, 3, 3],
    [2, 2, 2, 3],
    [3, 2, 2, 2],
  ],
  12: [
    [3, 3, 3, 3],
    [4, 4, 4],
    [3, 3, 2, 2, 2],
  ],
};

/** One level per beat: `accents` cut to `beatsPerMeasure`, or padded with `normal`. */
export function resizeAccents({
  beatsPerMeasure,
  accents,
}: Measure): AccentLevel[] {
  return Array.from(
    { length: beatsPerMeasure },
    (_, beatIndex) => accents[beatIndex] ?? 'normal',
  );
}

export function cycleAccent(
  accents: readonly AccentLevel[],
  beatIndex: number,
): AccentLevel[] {
  return accents.map((level, index) =>
    index === beatIndex ? NEXT_LEVELS[level] : level,
  );
}

export function listGroupings(
  beatsPerMeasure: number,
): readonly AccentGrouping[] {
  return GROUPINGS_BY_BEAT_COUNT[beatsPerMeasure] ?? [];
}

/** Accents the first beat of each group. */
export function buildGroupingAccents(grouping: AccentGrouping): AccentLevel[] {
  return grouping.flatMap(beatsPerMeasure =>
    resizeAccents({ beatsPerMeasure, accents: ['accent'] }),
  );
}

export function matchesGrouping(
  accents: readonly AccentLevel[],
  grouping: AccentGrouping,
): boolean {
  return buildGroupingAccents(grouping).every(
    (level, index) => level === accents[index],
  );
}
