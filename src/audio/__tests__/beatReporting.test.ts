import { START_DELAY_SEC } from '../audioTiming';
import { getClickLayers, startEngine } from './engineSetup';

/** Plays 60 BPM up to `positionSec`. */
async function playUntil(positionSec: number) {
  const setup = await startEngine({ layers: getClickLayers(60) });
  const onBeat = jest.fn();
  setup.engine.onBeat(onBeat);
  setup.output.advanceSec(START_DELAY_SEC + positionSec);
  return { ...setup, onBeat };
}

test('no beat is reported during the start delay', async () => {
  const { engine, onBeat } = await playUntil(-0.01);

  engine.emitDueBeat(0);

  expect(onBeat).not.toHaveBeenCalled();
});

test('a beat is reported once', async () => {
  const { engine, onBeat } = await playUntil(0);

  engine.emitDueBeat(0);
  engine.emitDueBeat(0);

  expect(onBeat.mock.calls).toEqual([[0, 0]]);
});

test('only the latest of several due beats is reported', async () => {
  const { engine, onBeat } = await playUntil(30.5);

  engine.emitDueBeat(0);

  expect(onBeat.mock.calls).toEqual([[30, 30]]);
});

test.each([
  { positionSec: 1.19, expectedIndex: 0 },
  { positionSec: 1.21, expectedIndex: 1 },
])(
  'with a delay of 200 ms, beat $expectedIndex is due at $positionSec s',
  async ({ positionSec, expectedIndex }) => {
    const { engine, onBeat } = await playUntil(positionSec);

    engine.emitDueBeat(0.2);

    expect(onBeat.mock.calls).toEqual([[expectedIndex, expectedIndex]]);
  },
);

test('a cancelled beat is not reported', async () => {
  const { output, engine, onBeat } = await playUntil(0.1);

  engine.cancelClicksFrom(engine.getEarliestEditSec());
  output.stallSec(1);
  engine.emitDueBeat(0);

  expect(onBeat.mock.calls).toEqual([[0, 0]]);
});
