import { ClickTrain } from '@test/ClickTrain';
import { FakeAudioContext } from '@test/libraries/FakeAudioContext';
import {
  fakeAudioDevice as device,
  resetFakeAudioDevice,
} from '@test/libraries/fakeAudioDevice';
import { OnsetDetector } from '@test/OnsetDetector';

import { createClickEngine } from '@/audio/createClickEngine';

import { createDeviceAudioOutput } from '../createDeviceAudioOutput';

jest.mock('react-native', () => ({
  Platform: jest.requireActual('@test/libraries/fakeAudioDevice')
    .fakeAudioDevice,
}));
jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.requireActual('@test/libraries/FakeAudioContext')
    .FakeAudioContext,
  AudioManager: jest.requireActual('@test/libraries/fakeAudioManager')
    .fakeAudioManager,
}));
jest.mock(
  'expo-audio',
  (): unknown =>
    jest.requireActual('@test/libraries/fakeExpoAudio').fakeExpoAudio,
);

jest.useFakeTimers();

const SAMPLE_RATE_HZ = 48_000;
const INTERVAL_SEC = 60 / 173;

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);
export const getContext = () => FakeAudioContext.instances.at(-1)!;
export const isAudioClaimed = () =>
  device.isSessionActive || device.hasAudioFocus;
export const getLayers = (intervalSec: number) => [
  { intervalSec, soundId: 'click', layer: 'a' } as const,
];

export function createEngine(platform: 'ios' | 'android') {
  resetFakeAudioDevice(platform);
  FakeAudioContext.instances = [];
  const detector = new OnsetDetector(SAMPLE_RATE_HZ);
  device.onRender = detector.addBlock;

  const output = createDeviceAudioOutput();
  const engine = createClickEngine(output);
  const onInterrupted = jest.fn();
  engine.onInterrupted(onInterrupted);
  const train = new ClickTrain(engine, getLayers(INTERVAL_SEC));
  const { onsetFrames } = detector;

  return {
    output,
    engine,
    train,
    onInterrupted,
    getHeardFrames: () => onsetFrames.map(frame => frame - onsetFrames[0]!),
    getExpectedFrames: () =>
      train.timesSec
        .filter(timeSec => timeSec < engine.now())
        .map(timeSec => Math.round(timeSec * SAMPLE_RATE_HZ)),
  };
}

export async function startEngine(platform: 'ios' | 'android') {
  const setup = createEngine(platform);
  await setup.train.start();
  getContext().advanceSec(1);
  return setup;
}
