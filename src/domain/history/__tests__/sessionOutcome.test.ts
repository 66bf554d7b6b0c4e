import { buildSession } from '@test/buildSession';

import { getSessionOutcome } from '../sessionOutcome';

test.each([
  [true, 'finished', 'completed'],
  [true, 'stopped', 'completed'],
  [true, null, 'completed'],
  [false, 'stopped', 'endedEarly'],
  [false, null, 'endedEarly'],
  [false, 'interrupted', 'interrupted'],
] as const)(
  'completed: %s with endReason %s is %s',
  (completed, endReason, expectedOutcome) => {
    expect(getSessionOutcome(buildSession({ completed, endReason }))).toBe(
      expectedOutcome,
    );
  },
);
