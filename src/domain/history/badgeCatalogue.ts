import type { BadgeId } from './badge';
import { calculateDailyTotals } from './dailyTotals';
import type { LocalDate } from './localDate';
import type { Reflection } from './reflection';
import type { Session } from './session';
import { calculateStreaks, listStreaks, MIN_STREAK_DAY_SEC } from './streaks';

export type BadgeHistory = {
  /** Newest first. */
  sessions: Session[];
  reflections: Reflection[];
  today: LocalDate;
};

type Award = { earnedAt: string; sessionId: string };

type Evaluation = {
  progress: number;
  /** When `progress` first reached the target; `null` while it has not. */
  award: Award | null;
};

type Evaluator = (history: BadgeHistory, target: number) => Evaluation;

const RAMP_MODES = ['practiceRamp', 'countdownRamp', 'ramp'];

function createAward(session: Session | undefined): Award | null {
  return session ? { earnedAt: session.endedAt, sessionId: session.id } : null;
}

function createCountEvaluator(
  isCounted: (session: Session) => boolean,
): Evaluator {
  return ({ sessions }, target) => {
    const counted = sessions.filter(isCounted);
    return {
      progress: counted.length,
      award: createAward(counted.at(-target)),
    };
  };
}

function createMaximumEvaluator(
  getValue: (session: Session) => number,
): Evaluator {
  return ({ sessions }, target) => {
    let progress = 0;
    let oldestQualifying: Session | undefined;
    for (const session of sessions) {
      const value = getValue(session);
      if (value > progress) progress = value;
      if (value >= target) oldestQualifying = session;
    }
    return {
      progress: Math.floor(progress),
      award: createAward(oldestQualifying),
    };
  };
}

/** The session with which `date` began to count towards a streak. */
function findStreakDaySession(
  sessions: Session[],
  date: LocalDate,
): Session | undefined {
  const oldestFirst = sessions
    .filter(({ localDate }) => localDate === date)
    .reverse();
  let totalSec = 0;
  return oldestFirst.find(session => {
    totalSec += session.activeSec;
    return totalSec >= MIN_STREAK_DAY_SEC;
  });
}

const evaluateStreak: Evaluator = ({ sessions, today }, target) => {
  const dailyTotals = calculateDailyTotals(sessions);
  const awardDate = listStreaks(dailyTotals, today)
    .find(streak => streak.length >= target)
    ?.at(target - 1);
  return {
    progress: calculateStreaks(dailyTotals, today).longestDayCount,
    award: awardDate
      ? createAward(findStreakDaySession(sessions, awardDate))
      : null,
  };
};

const evaluateReflectionCount: Evaluator = ({ reflections }, target) => {
  const awarded = reflections
    .map(({ createdAt, sessionId }) => ({ earnedAt: createdAt, sessionId }))
    .sort((a, b) => Date.parse(a.earnedAt) - Date.parse(b.earnedAt))
    .at(target - 1);
  return { progress: reflections.length, award: awarded ?? null };
};

/** `target` is in sessions, days, minutes, SPM or reflections, according to the badge. */
export const BADGE_CATALOGUE: Record<
  BadgeId,
  { target: number; evaluate: Evaluator }
> = {
  firstBeat: { target: 1, evaluate: createCountEvaluator(() => true) },
  weekStreak: { target: 7, evaluate: evaluateStreak },
  monthStreak: { target: 30, evaluate: evaluateStreak },
  hourClub: {
    target: 60,
    evaluate: createMaximumEvaluator(session => session.activeSec / 60),
  },
  club170: {
    target: 170,
    evaluate: createMaximumEvaluator(session =>
      session.tool === 'cadence' && session.completed ? session.avgRate : 0,
    ),
  },
  rampMaster: {
    target: 10,
    evaluate: createCountEvaluator(
      session => session.completed && RAMP_MODES.includes(session.mode),
    ),
  },
  polymath: {
    target: 5,
    evaluate: createCountEvaluator(session => session.mode === 'poly'),
  },
  reflective: { target: 10, evaluate: evaluateReflectionCount },
};
