import {
  DEFAULT_CADENCE_PLAN,
  type CadencePlan,
} from '@/domain/cadence/cadencePlan';
import type { Session } from '@/domain/history/session';
import {
  DEFAULT_METRONOME_CONFIG,
  type MetronomeConfig,
} from '@/domain/metronome/metronomeConfig';
import { createFormatters } from '@/i18n/createFormatters';
import { createI18n } from '@/i18n/createI18n';
import { buildRun, buildSession } from '@test/buildSession';

import { describeSession } from '../describeSession';

const { t } = createI18n(['en-US']);
const formatters = createFormatters('en-US', true, t);

function readDescription(session: Session) {
  const { title, details } = describeSession(session, t, formatters);
  return `${title}: ${details}`.replaceAll('\u00a0', ' ');
}

function describePractice(
  changes: Partial<MetronomeConfig>,
  totals?: Partial<Session>,
) {
  const config = { ...DEFAULT_METRONOME_CONFIG, ...changes };
  return readDescription(
    buildSession({
      mode: config.mode,
      configSnapshot: JSON.stringify(config),
      ...totals,
    }),
  );
}

function describeRun(changes: Partial<CadencePlan>, totals?: Partial<Session>) {
  const plan = { ...DEFAULT_CADENCE_PLAN, ...changes };
  return readDescription(
    buildRun({
      mode: plan.mode,
      configSnapshot: JSON.stringify(plan),
      ...totals,
    }),
  );
}

test.each<[Partial<MetronomeConfig>, string]>([
  [{ mode: 'regular' }, 'Regular: 120 BPM'],
  [{ mode: 'countdownRamp', rampEndBpm: 60 }, 'Countdown Ramp: 100–60 BPM'],
  [{ mode: 'poly' }, 'Poly Rhythm: 3:2 · 120 BPM'],
  [{ mode: 'loopFermata' }, 'Loop/Fermata: 4 repeats · 120 BPM'],
  [{ name: 'Scales' }, 'Scales: 120 BPM'],
])('the configuration %j reads "%s"', (changes, expectedText) => {
  expect(describePractice(changes)).toBe(expectedText);
});

test.each<[Partial<CadencePlan>, string]>([
  [{ mode: 'timed' }, 'Timed Run: 160 SPM'],
  [{ mode: 'fixedInterval' }, 'Fixed Interval: 6 × 3:00 · 160 SPM'],
  [{ mode: 'customInterval' }, 'Custom Interval: 2 sets · 160 SPM'],
  [
    { mode: 'ramp', rampStartSpm: 150, rampEndSpm: 160 },
    'Cadence Ramp: 150–160 SPM',
  ],
])('the plan %j reads "%s"', (changes, expectedText) => {
  expect(describeRun(changes)).toBe(expectedText);
});

test('a rising ramp ends at the tempo reached, not at the one planned', () => {
  expect(
    describePractice(
      { mode: 'practiceRamp' },
      { peakRate: 115, completed: false },
    ),
  ).toBe('Practice Ramp: 100–115 BPM');
});

test('an incomplete falling ramp gives its average', () => {
  expect(
    describePractice(
      { mode: 'countdownRamp', rampEndBpm: 60 },
      { avgRate: 91.6, completed: false },
    ),
  ).toBe('Countdown Ramp: 92 BPM');
});

test('an unknown mode with a corrupt snapshot has the name of its tool', () => {
  expect(
    readDescription(buildRun({ mode: 'constructor', configSnapshot: '[' })),
  ).toBe('Cadence: 160 SPM');
});
