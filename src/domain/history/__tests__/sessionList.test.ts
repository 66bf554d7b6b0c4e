import { buildDailySessions, buildRun, buildSession } from '@test/buildSession';

import {
  filterSessions,
  groupSessionsByDay,
  sortSessionsNewestFirst,
  upsertSession,
} from '../sessionList';

it('filters by tool', () => {
  const [practice, run] = [buildSession(), buildRun()];

  expect(filterSessions([practice, run], 'all')).toEqual([practice, run]);
  expect(filterSessions([practice, run], 'metronome')).toEqual([practice]);
  expect(filterSessions([practice, run], 'cadence')).toEqual([run]);
});

it('sorts by instant when the offsets differ', () => {
  const earlier = buildSession({ startedAt: '2027-01-13T10:00:00+05:00' });
  const later = buildSession({ startedAt: '2027-01-13T08:00:00Z' });

  expect(sortSessionsNewestFirst([earlier, later])).toEqual([later, earlier]);
});

it.each([0, 1, 2])('inserts a session at index %i by its start time', index => {
  const sessions = buildDailySessions('2027-01-11', 3);
  const others = sessions.filter(session => session !== sessions[index]);

  expect(upsertSession(others, sessions[index]!)).toEqual(sessions);
});

it('groups by stored date, also when travel interleaves two days', () => {
  const sessions = [
    buildSession({
      startedAt: '2027-01-13T03:00:00Z',
      localDate: '2027-01-12',
      activeSec: 10,
    }),
    buildSession({
      startedAt: '2027-01-13T01:00:00Z',
      localDate: '2027-01-13',
      activeSec: 20,
    }),
    buildSession({
      startedAt: '2027-01-12T12:00:00Z',
      localDate: '2027-01-12',
      activeSec: 40,
    }),
  ];

  expect(groupSessionsByDay(sessions)).toEqual([
    { localDate: '2027-01-13', activeSec: 20, sessions: [sessions[1]] },
    {
      localDate: '2027-01-12',
      activeSec: 50,
      sessions: [sessions[0], sessions[2]],
    },
  ]);
});
