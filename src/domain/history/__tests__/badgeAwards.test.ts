import {
  buildDailySessions,
  buildReflection,
  buildRun,
  buildSession,
} from '@test/buildSession';

import type { BadgeId } from '../badge';
import {
  findDueBadges,
  findSessionBadges,
  listBadgeStatuses,
} from '../badgeAwards';
import type { Reflection } from '../reflection';
import type { Session } from '../session';

const today = '2027-01-13';

function findDue(
  badgeId: BadgeId,
  sessions: Session[],
  reflections: Reflection[] = [],
) {
  return findDueBadges([], { sessions, reflections, today }).find(
    ({ id }) => id === badgeId,
  );
}

function buildSessions(count: number, overrides: Partial<Session>) {
  return Array.from({ length: count }, () => buildSession(overrides));
}

it('awards nothing without sessions', () => {
  expect(findDueBadges([], { sessions: [], reflections: [], today })).toEqual(
    [],
  );
});

it('dates First Beat by the end of the oldest session', () => {
  const sessions = buildDailySessions('2027-01-01', 3);

  expect(findDue('firstBeat', sessions)).toEqual({
    id: 'firstBeat',
    earnedAt: sessions[2]!.endedAt,
    sessionId: sessions[2]!.id,
  });
});

it.each([
  ['weekStreak', 7],
  ['monthStreak', 30],
] as const)(
  'awards %s for a past streak of %i days, and not for one less',
  (id, dayCount) => {
    const sessions = buildDailySessions('2026-10-01', dayCount);

    expect(findDue(id, sessions)?.sessionId).toBe(sessions[0]!.id);
    expect(findDue(id, sessions.slice(1))).toBeUndefined();
  },
);

it('credits a streak badge to the session that brings its last day to a minute', () => {
  const lastDay = buildSessions(3, { activeSec: 30 });

  const badge = findDue('weekStreak', [
    ...lastDay,
    ...buildDailySessions('2027-01-07', 6),
  ]);

  expect(badge?.sessionId).toBe(lastDay[1]!.id);
});

it.each([
  [3599, false],
  [3600, true],
])('for a session of %i s awards Hour Club: %s', (activeSec, isAwarded) => {
  expect(findDue('hourClub', [buildSession({ activeSec })]) !== undefined).toBe(
    isAwarded,
  );
});

it('awards 170 Club for a completed run at 170 SPM', () => {
  expect(
    findDue('club170', [
      buildRun({ mode: 'timed', avgRate: 170, peakRate: 170 }),
    ]),
  ).toBeDefined();
});

it.each([
  [
    'a run that averages 167.5 and peaks at 175',
    buildRun({ avgRate: 167.5, peakRate: 175 }),
  ],
  ['an incomplete run', buildRun({ avgRate: 180, completed: false })],
  ['a metronome session', buildSession({ avgRate: 180 })],
])('does not award 170 Club for %s', (_, session) => {
  expect(findDue('club170', [session])).toBeUndefined();
});

it('counts completed sessions of all three ramp modes for Ramp Master', () => {
  const nineRamps = [
    ...buildSessions(3, { mode: 'practiceRamp' }),
    ...buildSessions(3, { mode: 'countdownRamp' }),
    ...buildSessions(3, { tool: 'cadence', mode: 'ramp' }),
  ];

  expect(
    findDue('rampMaster', [
      buildRun({ mode: 'ramp', completed: false }),
      ...nineRamps,
    ]),
  ).toBeUndefined();
  expect(
    findDue('rampMaster', [buildRun({ mode: 'ramp' }), ...nineRamps]),
  ).toBeDefined();
});

it('awards Polymath for the fifth Poly Rhythm session', () => {
  const sessions = buildSessions(6, { mode: 'poly' });

  expect(findDue('polymath', sessions.slice(2))).toBeUndefined();
  expect(findDue('polymath', sessions)?.sessionId).toBe(sessions[1]!.id);
});

it('dates Reflective by the tenth reflection', () => {
  const sessions = buildDailySessions('2027-01-01', 11);
  const reflections = sessions.map(session => buildReflection(session));

  expect(findDue('reflective', sessions, reflections.slice(2))).toBeUndefined();
  expect(findDue('reflective', sessions, reflections)?.earnedAt).toBe(
    reflections[1]!.createdAt,
  );
});

it('never awards an earned badge again', () => {
  const earned = {
    id: 'firstBeat',
    earnedAt: '2026-01-01T00:00:00Z',
    sessionId: null,
  } as const;

  expect(
    findDueBadges([earned], {
      sessions: [buildSession()],
      reflections: [],
      today,
    }),
  ).toEqual([]);
});

it('awards a badge whose record is locked', () => {
  const locked = { id: 'firstBeat', earnedAt: null, sessionId: null } as const;

  expect(
    findDueBadges([locked], {
      sessions: [buildSession()],
      reflections: [],
      today,
    }),
  ).toHaveLength(1);
});

it('lists the progress of all eight badges', () => {
  const run = buildRun({ activeSec: 3130, avgRate: 167.5 });
  const sessions = [
    run,
    buildSession({ mode: 'poly' }),
    ...buildDailySessions('2026-12-01', 12),
  ];
  const history = { sessions, reflections: [buildReflection(run)], today };

  const statuses = listBadgeStatuses(findDueBadges([], history), history);

  expect(
    statuses.map(({ id, progress, target, earnedAt }) => [
      id,
      progress,
      target,
      earnedAt !== null,
    ]),
  ).toEqual([
    ['firstBeat', 1, 1, true],
    ['weekStreak', 7, 7, true],
    ['monthStreak', 12, 30, false],
    ['hourClub', 52, 60, false],
    ['club170', 167, 170, false],
    ['rampMaster', 0, 10, false],
    ['polymath', 1, 5, false],
    ['reflective', 1, 10, false],
  ]);
});

it('finds the badges that one session earned', () => {
  const [hour, first] = [buildSession({ activeSec: 3600 }), buildSession()];
  const badges = findDueBadges([], {
    sessions: [hour, first],
    reflections: [],
    today,
  });

  expect(findSessionBadges(badges, hour.id).map(({ id }) => id)).toEqual([
    'hourClub',
  ]);
});
