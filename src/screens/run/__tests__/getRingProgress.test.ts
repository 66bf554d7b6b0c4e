import {
  IDLE_POSITION,
  type PlaybackPosition,
} from '@/domain/timeline/playbackPosition';
import { buildPlan } from '@test/playbackFixtures';

import { getRingProgress } from '../getRingProgress';

const PLAN = buildPlan({ startCountdownSec: 10 });
const PHASE = {
  elapsedSec: 100,
  remainingSec: 260,
  phaseDurationSec: 30,
  phaseRemainingSec: 5,
};

it.each<[string, Partial<PlaybackPosition>, number, number]>([
  ['the countdown', { segmentType: 'countIn', countInRemaining: 7 }, 3, 10],
  ['the current set', { ...PHASE, setNumber: 2 }, 25, 30],
  ['a whole run without sets', PHASE, 100, 360],
  ['the current minute of a run without an end', { elapsedSec: 80 }, 20, 60],
])('spans %s', (_title, fields, playedSec, durationSec) => {
  expect(getRingProgress(PLAN, { ...IDLE_POSITION, ...fields })).toEqual({
    playedSec,
    durationSec,
  });
});
