import { addMinutes } from 'date-fns/addMinutes';

import {
  DEFAULT_CADENCE_PLAN,
  type CadencePlan,
} from '@/domain/cadence/cadencePlan';
import type { EndReason } from '@/domain/history/session';
import {
  DEFAULT_METRONOME_CONFIG,
  type MetronomeConfig,
} from '@/domain/metronome/metronomeConfig';
import { PLAN_END_SEC } from '@dev/sampleData/randomSessions';
import { SAMPLE_CONFIGS, SAMPLE_PLANS } from '@dev/sampleData/samplePresets';
import {
  scheduleSession,
  simulateSession,
} from '@dev/sampleData/simulateSession';

let sessionCount = 0;

/** Each session starts a minute before the previous one. */
function playSession(
  source: MetronomeConfig | CadencePlan,
  stopSec = PLAN_END_SEC,
  stopReason?: EndReason,
) {
  return scheduleSession(
    simulateSession(source, stopSec, stopReason),
    addMinutes(new Date(), -++sessionCount),
  );
}

/** One session of each mode, with every ending among them. Newest first. */
export const SESSIONS = {
  intervals: playSession({
    ...DEFAULT_CADENCE_PLAN,
    mode: 'fixedInterval',
    targetSpm: 176,
    startCountdownSec: 5,
  }),
  interruptedRun: playSession(
    { ...SAMPLE_PLANS.track, restCueSpm: 120 },
    600,
    'interrupted',
  ),
  regular: playSession({
    ...DEFAULT_METRONOME_CONFIG,
    subdivision: 'eighth',
    swingPercent: 67,
    accents: ['accent', 'mute', 'accent', 'normal'],
    mutedMeasureCount: 1,
    measureLimit: 380,
  }),
  practiceRamp: playSession(SAMPLE_CONFIGS.etude, 120),
  poly: playSession({ ...SAMPLE_CONFIGS.poly, name: null }, 305),
  loop: playSession({
    ...SAMPLE_CONFIGS.cadenza,
    name: 'Violin concerto, third movement, cadenza',
  }),
  pyramid: playSession(SAMPLE_PLANS.pyramid),
  longRamp: playSession(
    {
      ...DEFAULT_CADENCE_PLAN,
      mode: 'ramp',
      rampEndSpm: 185,
      durationSec: 95 * 60,
    },
    95 * 60,
  ),
  countdownRamp: playSession(
    { ...DEFAULT_METRONOME_CONFIG, mode: 'countdownRamp', rampEndBpm: 60 },
    200,
  ),
  timedRun: playSession({ ...SAMPLE_PLANS.easyRun, name: null }, 754),
  regularRun: playSession(DEFAULT_CADENCE_PLAN, 1325),
};
