import { buildDailySessions, buildSession } from '@test/buildSession';
import { runInTimeZone, TIME_ZONES } from '@test/timeZones';

import { calculateDailyTotals } from '../dailyTotals';
import { toLocalDate } from '../localDate';
import type { Session } from '../session';
import { calculateStreaks } from '../streaks';

function getStreaks(sessions: Session[], today: string) {
  return calculateStreaks(calculateDailyTotals(sessions), today);
}

function buildSessionsAt(...localTimes: string[]) {
  return localTimes.map(time =>
    buildSession({ startedAt: new Date(time).toISOString() }),
  );
}

it('has no streak without sessions', () => {
  expect(getStreaks([], '2027-01-13')).toEqual({
    currentDayCount: 0,
    longestDayCount: 0,
  });
});

it('keeps the days of New York sessions when they are viewed in Berlin', () => {
  const sessions = runInTimeZone('America/New_York', () =>
    buildSessionsAt('2027-01-07T08:00', '2027-01-08T20:00', '2027-01-09T08:00'),
  );

  const streaks = runInTimeZone('Europe/Berlin', () =>
    getStreaks(sessions, toLocalDate(new Date('2027-01-10T12:00'))),
  );

  expect(streaks.currentDayCount).toBe(3);
});

it('ends the current streak yesterday while today has 30 s', () => {
  const sessions = [
    buildSession({ activeSec: 30 }),
    ...buildDailySessions('2027-01-10', 3),
  ];

  expect(getStreaks(sessions, '2027-01-13').currentDayCount).toBe(3);
});

it('counts today once two sessions of 30 s total a minute', () => {
  const sessions = [
    buildSession({ activeSec: 30 }),
    buildSession({ activeSec: 30 }),
    ...buildDailySessions('2027-01-10', 3),
  ];

  expect(getStreaks(sessions, '2027-01-13').currentDayCount).toBe(4);
});

it('keeps only the longest streak after a day without a session', () => {
  expect(getStreaks(buildDailySessions('2027-01-09', 3), '2027-01-13')).toEqual(
    {
      currentDayCount: 0,
      longestDayCount: 3,
    },
  );
});

it('breaks a streak at a day of 59 s', () => {
  const sessions = [
    ...buildDailySessions('2027-01-12', 2),
    buildSession({ localDate: '2027-01-11', activeSec: 59 }),
    ...buildDailySessions('2027-01-07', 4),
  ];

  expect(getStreaks(sessions, '2027-01-13')).toEqual({
    currentDayCount: 2,
    longestDayCount: 4,
  });
});

it('ignores future days', () => {
  expect(getStreaks(buildDailySessions('2027-01-12', 9), '2027-01-13')).toEqual(
    {
      currentDayCount: 2,
      longestDayCount: 2,
    },
  );
});

it('gives a session that crosses midnight to the day on which it started', () => {
  const startedAt = new Date('2027-01-12T23:59').toISOString();

  const totals = calculateDailyTotals([
    buildSession({ startedAt, activeSec: 600 }),
  ]);

  expect([...totals]).toEqual([['2027-01-12', 600]]);
});

describe.each(TIME_ZONES)('in %s', timeZone => {
  it('steps by calendar day from 03-13 23:30 to 03-15 00:15', () => {
    const streaks = runInTimeZone(timeZone, () =>
      getStreaks(
        buildSessionsAt(
          '2027-03-13T23:30',
          '2027-03-14T12:00',
          '2027-03-15T00:15',
        ),
        toLocalDate(new Date('2027-03-15T00:20')),
      ),
    );

    expect(streaks.currentDayCount).toBe(3);
  });

  it('keeps a streak through every clock change of a leap year', () => {
    const streaks = runInTimeZone(timeZone, () =>
      getStreaks(buildDailySessions('2028-01-01', 367), '2029-01-01'),
    );

    expect(streaks.currentDayCount).toBe(367);
  });
});
