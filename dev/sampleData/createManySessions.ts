import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import type { Session } from '@/domain/history/session';

import { createRandom, pickInteger, pickItem } from './random';
import { simulatePractice, simulateRun } from './randomSessions';
import { SAMPLE_CONFIGS } from './samplePresets';
import { scheduleSession, simulateSession } from './simulateSession';

/** A professional's history up to yesterday: about 30 short sessions a day. Newest first. */
export function createManySessions(
  sessionCount: number,
  today: Date,
): Session[] {
  const random = createRandom(20_270_114);
  // Sessions share a pool of results, since simulating each one would take seconds.
  const results = [
    ...Array.from({ length: 280 }, () => simulatePractice(random, 240)),
    ...Array.from({ length: 15 }, () =>
      simulateSession(SAMPLE_CONFIGS.poly, pickInteger(random, 60, 240)),
    ),
    ...Array.from({ length: 10 }, () =>
      simulateRun(random, pickInteger(random, 160, 176)),
    ),
  ];

  const sessions: Session[] = [];
  for (let dayOffset = 1; sessions.length < sessionCount; dayOffset += 1) {
    let startedAt = setHours(startOfDay(subDays(today, dayOffset)), 21);
    const daySessionCount =
      dayOffset % 45 === 0 ? 0 : pickInteger(random, 5, 55);
    for (let index = 0; index < daySessionCount; index += 1) {
      const result = pickItem(random, results);
      startedAt = subMinutes(
        startedAt,
        Math.ceil(result.activeSec / 60) + pickInteger(random, 1, 5),
      );
      sessions.push(scheduleSession(result, startedAt));
    }
  }
  return sessions.slice(0, sessionCount);
}
