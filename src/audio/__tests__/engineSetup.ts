import { ClickTrain, type TrainLayer } from '@test/ClickTrain';
import { OnsetDetector } from '@test/OnsetDetector';
import { RecordingAudioOutput } from '@test/RecordingAudioOutput';

import { createClickEngine } from '../createClickEngine';

export const getClickLayers = (clicksPerMinute: number): TrainLayer[] => [
  { intervalSec: 60 / clicksPerMinute, soundId: 'click', layer: 'a' },
];

export function createEngine({
  layers = getClickLayers(173),
  sampleRateHz = 48_000,
} = {}) {
  const output = new RecordingAudioOutput({ sampleRateHz });
  const engine = createClickEngine(output);
  const onInterrupted = jest.fn();
  engine.onInterrupted(onInterrupted);
  const train = new ClickTrain(engine, layers);
  return { output, engine, train, onInterrupted };
}

export function findOnsetFrames(output: RecordingAudioOutput) {
  const detector = new OnsetDetector(output.sampleRateHz);
  detector.addBlock(output.getPcm(), 0);
  return detector.onsetFrames;
}

export async function startEngine(
  options?: Parameters<typeof createEngine>[0],
) {
  const setup = createEngine(options);
  const { output, engine, train } = setup;
  await train.start();
  const originFrame = output.lastStartFrame;

  return {
    ...setup,
    originFrame,
    /** The session frames at which a click is audible. */
    getHeardFrames: () =>
      findOnsetFrames(output).map(frame => frame - originFrame),
    /** The nearest session frame of each click that is past. */
    getExpectedFrames: () =>
      train.timesSec
        .filter(timeSec => timeSec < engine.now() - 0.0001)
        .map(timeSec => Math.round(timeSec * output.sampleRateHz)),
  };
}
