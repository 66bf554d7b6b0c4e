import { buildRun, buildSession } from '@test/buildSession';

import { findBests, findNewBests } from '../bests';

it('has no best without a session that competes for it', () => {
  expect(findBests([]).longestSession).toBeNull();
  expect(findBests([buildSession()]).highestCadence).toBeNull();
  expect(findBests([buildRun()]).mostBeats).toBeNull();
});

it('takes cadence from runs, beats from the metronome and duration from both', () => {
  const practice = buildSession({ activeSec: 60, peakRate: 420, beats: 420 });
  const run = buildRun({ activeSec: 600, peakRate: 172, beats: 1700 });

  expect(findBests([practice, run])).toEqual({
    longestSession: { value: 600, session: run },
    highestCadence: { value: 172, session: run },
    mostBeats: { value: 420, session: practice },
  });
});

it('leaves a best with the oldest of equal sessions', () => {
  const [newer, older] = [buildRun(), buildRun({ localDate: '2027-01-01' })];

  expect(findBests([newer, older]).highestCadence?.session).toBe(older);
});

it('highlights the first of two peaks of 170 only', () => {
  const [first, second] = [
    buildRun({ peakRate: 170 }),
    buildRun({ peakRate: 170 }),
  ];

  expect(findNewBests(first, [first])).toContainEqual({
    type: 'highestCadence',
    value: 170,
    margin: null,
  });
  expect(findNewBests(second, [second, first])).toEqual([]);
});

it('reports the margin over the previous best', () => {
  const run = buildRun({ peakRate: 175 });

  const newBests = findNewBests(run, [
    run,
    buildRun({ peakRate: 168 }),
    buildRun({ peakRate: 171 }),
  ]);

  expect(newBests).toEqual([{ type: 'highestCadence', value: 175, margin: 4 }]);
});

it('lets an incomplete session set a best', () => {
  const run = buildRun({
    activeSec: 90,
    completed: false,
    endReason: 'interrupted',
  });

  expect(findNewBests(run, [run, buildRun()])).toEqual([
    { type: 'longestSession', value: 90, margin: 30 },
  ]);
});
