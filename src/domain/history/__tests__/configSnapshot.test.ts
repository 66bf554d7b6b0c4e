import { buildRun, buildSession } from '@test/buildSession';

import { DEFAULT_METRONOME_CONFIG } from '@/domain/metronome/metronomeConfig';

import { parseConfigSnapshot } from '../configSnapshot';

it('parses the configuration of a metronome session', () => {
  expect(parseConfigSnapshot(buildSession())).toEqual({
    tool: 'metronome',
    config: DEFAULT_METRONOME_CONFIG,
  });
});

it('parses the plan of a run', () => {
  expect(parseConfigSnapshot(buildRun())).toMatchObject({
    tool: 'cadence',
    plan: { targetSpm: 160 },
  });
});

it.each(['', '{"bpm":', 'null', '{}', buildRun().configSnapshot])(
  'returns null for corrupt snapshot %#',
  configSnapshot => {
    expect(parseConfigSnapshot(buildSession({ configSnapshot }))).toBeNull();
  },
);
