import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { DEFAULT_CADENCE_PLAN } from '@/domain/cadence/cadencePlan';
import type { Session } from '@/domain/history/session';
import { sortSessionsNewestFirst } from '@/domain/history/sessionList';
import type { SessionResult } from '@/domain/history/summarizeSession';
import { DEFAULT_METRONOME_CONFIG } from '@/domain/metronome/metronomeConfig';

import { createRandom, pickInteger, type Random } from './random';
import { PLAN_END_SEC, simulatePractice, simulateRun } from './randomSessions';
import { SAMPLE_CONFIGS, SAMPLE_PLANS } from './samplePresets';
import { scheduleSession, simulateSession } from './simulateSession';

const DAY_COUNT = 26 * 7;

/** In days before today: a current streak of 12 days and an earlier one of 19. */
const STREAKS = [
  { newest: 0, oldest: 11 },
  { newest: 55, oldest: 73 },
];
const POLY_DAY_OFFSETS = [2, 9, 58];
const LONGEST_SESSION_DAY_OFFSET = 60;

/** 9:41, when the last of today's sessions has ended. */
const TODAY_END_MINUTE = 9 * 60 + 41;

function isActiveDay(random: Random, dayOffset: number): boolean {
  for (const { newest, oldest } of STREAKS) {
    if (dayOffset >= newest && dayOffset <= oldest) return true;
    if (dayOffset === newest - 1 || dayOffset === oldest + 1) return false;
  }
  // The gap every sixth day keeps all other streaks short.
  return dayOffset % 6 !== 0 && random() < 0.85 - (0.5 * dayOffset) / DAY_COUNT;
}

function simulateDay(random: Random, dayOffset: number): SessionResult[] {
  if (dayOffset === LONGEST_SESSION_DAY_OFFSET) {
    return [simulateSession(DEFAULT_METRONOME_CONFIG, 52 * 60 + 10)];
  }
  const results = Array.from({ length: pickInteger(random, 1, 3) }, () =>
    simulatePractice(random, 1000),
  );
  if (POLY_DAY_OFFSETS.includes(dayOffset)) {
    results.push(
      simulateSession(SAMPLE_CONFIGS.poly, pickInteger(random, 200, 500)),
    );
  }
  if (dayOffset === 1) {
    results.push(simulateSession(SAMPLE_PLANS.pyramid, PLAN_END_SEC));
  } else if (random() < 0.45) {
    results.push(
      simulateRun(random, Math.round(166 - (12 * dayOffset) / DAY_COUNT)),
    );
  }
  return results;
}

function createPastDaySessions(
  random: Random,
  today: Date,
  dayOffset: number,
): Session[] {
  const dayStart = startOfDay(subDays(today, dayOffset));
  let startMinute = pickInteger(random, 7 * 60, 18 * 60);
  return simulateDay(random, dayOffset).map(result => {
    const session = scheduleSession(result, addMinutes(dayStart, startMinute));
    startMinute +=
      Math.ceil(result.activeSec / 60) + pickInteger(random, 1, 20);
    return session;
  });
}

/** Before 9:41 the start times are compressed, so that none is later than `today`. */
function createTodaySessions(today: Date): Session[] {
  const dayStart = startOfDay(today);
  const scale = Math.min(
    1,
    Math.max(1, differenceInMinutes(today, dayStart)) / TODAY_END_MINUTE,
  );
  const getStart = (minute: number): Date =>
    addMinutes(dayStart, minute * scale);
  const intervals = {
    ...DEFAULT_CADENCE_PLAN,
    mode: 'fixedInterval',
    targetSpm: 172,
  } as const;
  return [
    scheduleSession(
      simulateSession(DEFAULT_METRONOME_CONFIG, 760),
      getStart(7 * 60 + 22),
    ),
    scheduleSession(
      simulateSession(SAMPLE_CONFIGS.etude, 248),
      getStart(7 * 60 + 40),
    ),
    scheduleSession(
      simulateSession(intervals, PLAN_END_SEC),
      getStart(9 * 60 + 15),
    ),
  ];
}

/** Half a year of a musician who runs, and who does both more often over time. Newest first. */
export function createTypicalSessions(today: Date): Session[] {
  const random = createRandom(20_270_113);
  const sessions = createTodaySessions(today);
  for (let dayOffset = 1; dayOffset < DAY_COUNT; dayOffset += 1) {
    if (isActiveDay(random, dayOffset)) {
      sessions.push(...createPastDaySessions(random, today, dayOffset));
    }
  }
  return sortSessionsNewestFirst(sessions);
}
