import {
  DEFAULT_METRONOME_CONFIG,
  type MetronomeConfig,
} from '../metronomeConfig';
import { listActiveOptions, suggestMeasureLimit } from '../practiceOptions';

const ALL_OPTIONS_CONFIG: MetronomeConfig = {
  ...DEFAULT_METRONOME_CONFIG,
  subdivision: 'eighth',
  measureLimit: 8,
  mutedMeasureCount: 1,
  swingPercent: 67,
};

describe('listActiveOptions', () => {
  it('lists nothing by default', () => {
    expect(listActiveOptions(DEFAULT_METRONOME_CONFIG)).toEqual([]);
  });

  it.each<[Partial<MetronomeConfig>, string[]]>([
    [{ mode: 'regular' }, ['measureLimit', 'gapTrainer', 'swing']],
    [{ mode: 'practiceRamp' }, ['gapTrainer', 'swing']],
    [{ mode: 'poly' }, ['measureLimit', 'gapTrainer']],
    [{ subdivision: 'triplet' }, ['measureLimit', 'gapTrainer']],
  ])(
    'lists only the options that have an effect with %j',
    (patch, expectedOptions) => {
      expect(listActiveOptions({ ...ALL_OPTIONS_CONFIG, ...patch })).toEqual(
        expectedOptions,
      );
    },
  );
});

describe('suggestMeasureLimit', () => {
  it.each([
    [0, 16],
    [16, 32],
    [40, 48],
    [995, 999],
  ])(
    'suggests, in measure %d, a limit of %d',
    (measureNumber, expectedLimit) => {
      expect(suggestMeasureLimit(measureNumber)).toBe(expectedLimit);
    },
  );
});
