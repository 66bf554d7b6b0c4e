import { buildRun, buildSession } from '@test/buildSession';
import { runInTimeZone, TIME_ZONES } from '@test/timeZones';

import type { Session } from '../session';
import { calculateWeeklyProgress } from '../weeklyProgress';

function getCurrentWeek(sessions: Session[]) {
  return calculateWeeklyProgress(sessions, '2027-01-13', 1).at(-1);
}

it.each(TIME_ZONES)(
  'splits the active time at the first weekday in %s',
  timeZone => {
    const sessions = [
      buildSession({ localDate: '2027-01-13', activeSec: 600 }),
      buildRun({ localDate: '2027-01-11', activeSec: 300 }),
      buildSession({ localDate: '2027-01-10', activeSec: 120 }),
    ];

    const weeks = runInTimeZone(timeZone, () =>
      calculateWeeklyProgress(sessions, '2027-01-13', 1),
    );

    expect(weeks.slice(-3)).toEqual([
      { startDate: '2026-12-28', activeSec: 0, averageSpm: null },
      { startDate: '2027-01-04', activeSec: 120, averageSpm: null },
      { startDate: '2027-01-11', activeSec: 900, averageSpm: 160 },
    ]);
  },
);

it('weights the average cadence by active time', () => {
  const runs = [
    buildRun({ avgRate: 160, activeSec: 1800 }),
    buildRun({ avgRate: 180, activeSec: 600 }),
  ];

  expect(getCurrentWeek(runs)?.averageSpm).toBe(165);
});

it('leaves a run without a rate out of the average', () => {
  expect(
    getCurrentWeek([buildRun(), buildRun({ avgRate: 0 })])?.averageSpm,
  ).toBe(160);
});

it('ignores future days of the current week', () => {
  expect(
    getCurrentWeek([buildSession({ localDate: '2027-01-14' })])?.activeSec,
  ).toBe(0);
});
