import {
  DEFAULT_CADENCE_PLAN,
  type CadencePlan,
} from '@/domain/cadence/cadencePlan';
import {
  DEFAULT_METRONOME_CONFIG,
  type MetronomeConfig,
} from '@/domain/metronome/metronomeConfig';
import { createFormatters } from '@/i18n/createFormatters';
import { createI18n } from '@/i18n/createI18n';

import { listCadenceSettings } from '../listCadenceSettings';
import { listMetronomeSettings } from '../listMetronomeSettings';
import type { SettingRow } from '../SettingRow';

const { t } = createI18n(['en-US']);
const formatters = createFormatters('en-US', true, t);

const toObject = (rows: SettingRow[]) =>
  Object.fromEntries(rows.map(({ label, value }) => [label, value]));
const readConfig = (changes: Partial<MetronomeConfig>) =>
  toObject(
    listMetronomeSettings({ ...DEFAULT_METRONOME_CONFIG, ...changes }, t),
  );
const readPlan = (changes: Partial<CadencePlan>) =>
  toObject(
    listCadenceSettings({ ...DEFAULT_CADENCE_PLAN, ...changes }, t, formatters),
  );

const PATTERN = {
  'Beats per measure': '4',
  'Accented beats': '1',
  Subdivision: 'Quarter',
  Sound: 'Woodblock',
};

test.each<[Partial<MetronomeConfig>, object]>([
  [{ mode: 'regular' }, { Tempo: '120 BPM', ...PATTERN }],
  [
    { mode: 'practiceRamp' },
    {
      'Start tempo': '100 BPM',
      'End tempo': '140 BPM',
      Step: '5 BPM every 4 measures',
      ...PATTERN,
    },
  ],
  [
    { mode: 'countdownRamp', rampEndBpm: 60, rampEveryMeasures: 1 },
    {
      'Start tempo': '100 BPM',
      'End tempo': '60 BPM',
      Step: '5 BPM every measure',
      ...PATTERN,
    },
  ],
  [
    { mode: 'poly', isPolyBMuted: true },
    {
      Tempo: '120 BPM',
      'Beats per measure': '4',
      'Layer A': '3 × Woodblock',
      'Layer B': '2 × Cowbell, muted',
    },
  ],
  [
    { mode: 'loopFermata', loopRepeats: null },
    {
      Tempo: '120 BPM',
      Phrase: '4 measures',
      Fermata: '3 s',
      Repeats: 'Endless',
      ...PATTERN,
    },
  ],
])(
  'the configuration %j lists only what its mode plays',
  (changes, expectedRows) => {
    expect(readConfig(changes)).toEqual(expectedRows);
  },
);

test('the active practice options are listed', () => {
  expect(
    readConfig({
      subdivision: 'eighth',
      swingPercent: 67,
      mutedMeasureCount: 1,
      measureLimit: 8,
    }),
  ).toMatchObject({
    Swing: '67%',
    'Gap trainer': 'Play 2, mute 1',
    'Stop after': '8 measures',
  });
});

test('accents past the end of the measure are not listed', () => {
  expect(
    readConfig({
      beatsPerMeasure: 3,
      accents: ['accent', 'mute', 'accent', 'accent'],
    }),
  ).toMatchObject({
    'Accented beats': '1, 3',
    'Muted beats': '2',
  });
});

test.each<[Partial<CadencePlan>, object]>([
  [
    { mode: 'regular', startCountdownSec: 5 },
    { 'Target cadence': '170 SPM', Countdown: '5 s' },
  ],
  [
    { mode: 'timed' },
    { 'Target cadence': '170 SPM', 'Planned duration': '20:00' },
  ],
  [
    { mode: 'fixedInterval', restCueSpm: 120 },
    {
      'Target cadence': '170 SPM',
      Sets: '6 × 3:00',
      Rest: '1:30 at 120 SPM',
      'Ticks before a rest ends': 'On',
    },
  ],
  [
    { mode: 'fixedInterval', restSec: 0 },
    { 'Target cadence': '170 SPM', Sets: '6 × 3:00', Rest: 'None' },
  ],
  [
    { mode: 'customInterval' },
    { 'Set 1': '5:00 at 160 SPM', 'Set 2': '3:00 at 172 SPM' },
  ],
  [
    { mode: 'ramp' },
    {
      'Start cadence': '160 SPM',
      'End cadence': '170 SPM',
      'Planned duration': '20:00',
    },
  ],
])('the plan %j lists only what its mode plays', (changes, expectedRows) => {
  expect(readPlan(changes)).toEqual({ ...expectedRows, Sound: 'Woodblock' });
});
