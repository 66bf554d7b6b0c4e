import fc from 'fast-check';

import { START_DELAY_SEC } from '../audioTiming';
import {
  createEngine,
  findOnsetFrames,
  getClickLayers,
  startEngine,
} from './engineSetup';

describe.each([44_100, 48_000])('at %i Hz', sampleRateHz => {
  test.each([
    { name: '173 BPM', clicksPerMinute: 173 },
    { name: '417 BPM sixteenths', clicksPerMinute: 417 * 4 },
  ])(
    'every click at $name is within one frame of its exact time',
    async ({ clicksPerMinute }) => {
      const layers = getClickLayers(clicksPerMinute);
      const { output, getHeardFrames } = await startEngine({
        layers,
        sampleRateHz,
      });

      output.advanceSec(START_DELAY_SEC + 60);

      const intervalFrames = (60 * sampleRateHz) / clicksPerMinute;
      const errors = getHeardFrames().map((frame, index) =>
        Math.abs(frame - index * intervalFrames),
      );
      expect(errors).toHaveLength(clicksPerMinute);
      expect(Math.max(...errors)).toBeLessThanOrEqual(1);
    },
  );

  test('a start from any position keeps every click within one frame', async () => {
    const anyPositionSec = fc.double({ min: 0, max: 18_000, noNaN: true });
    await fc.assert(
      fc.asyncProperty(anyPositionSec, async fromSec => {
        const { output, train } = createEngine({ sampleRateHz });

        await train.start(fromSec);
        output.advanceSec(3);

        const errors = findOnsetFrames(output).map((frame, index) => {
          const exactFrame = (train.timesSec[index]! - fromSec) * sampleRateHz;
          return Math.abs(frame - output.lastStartFrame - exactFrame);
        });
        expect(errors.length).toBeGreaterThanOrEqual(8);
        expect(Math.max(...errors)).toBeLessThanOrEqual(1);
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});

describe('a JS stall of 1.5 s', () => {
  test.each([
    { name: 'right after the start', playedSec: 0 },
    { name: 'just before a refill', playedSec: 5.049 },
  ])('loses no click $name', async ({ playedSec }) => {
    const { output, getHeardFrames, getExpectedFrames } = await startEngine();

    output.advanceSec(playedSec);
    output.stallSec(1.5);
    output.advanceSec(4);

    expect(getHeardFrames()).toEqual(getExpectedFrames());
  });

  test('loses no click right after a rewrite', async () => {
    const { output, train, getHeardFrames, getExpectedFrames } =
      await startEngine();
    output.advanceSec(3);

    train.setLayers(getClickLayers(417));
    output.stallSec(1.5);
    output.advanceSec(4);

    expect(getHeardFrames()).toEqual(getExpectedFrames());
  });

  test('loses no click when it happens while the first chunks are enqueued', async () => {
    const { output, train } = createEngine();
    output.onEnqueue = jest.fn().mockImplementationOnce(() => {
      output.stallSec(1.5);
    });

    await train.start();
    output.advanceSec(1);

    expect(findOnsetFrames(output)[0]).toBe(output.lastStartFrame);
  });

  test('loses no click in any sequence with tempo changes', async () => {
    const anyStep = fc.record({
      playedSec: fc.double({ min: 0, max: 0.7, noNaN: true }),
      stallSec: fc.constantFrom(0, 0.4, 1.5),
      clicksPerMinute: fc.integer({ min: 40, max: 1680 }),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(anyStep), async steps => {
        const { output, train, getHeardFrames, getExpectedFrames } =
          await startEngine();

        for (const { playedSec, stallSec, clicksPerMinute } of steps) {
          output.advanceSec(playedSec);
          output.stallSec(stallSec);
          train.setLayers(getClickLayers(clicksPerMinute));
        }
        output.advanceSec(2.0123);

        expect(getHeardFrames()).toEqual(getExpectedFrames());
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});

describe('after an underrun', () => {
  type Setup = Awaited<ReturnType<typeof startEngine>>;

  const causes: Record<string, (setup: Setup) => void> = {
    'a 3 s stall': ({ output }) => output.stallSec(3),
    'a stall as long as the queue': ({ output }) => output.stallSec(1.95),
    'a stall in the refill that follows another stall': ({ output }) => {
      output.stallSec(1.5);
      output.onEnqueue = jest
        .fn()
        .mockImplementationOnce(() => output.stallSec(0.7));
    },
    'a stall between the dequeue and the enqueue of a rewrite': ({
      output,
      train,
    }) => {
      output.onEnqueue = jest
        .fn()
        .mockImplementationOnce(() => output.stallSec(0.7));
      train.setLayers(getClickLayers(173));
    },
    'a 3 s stall in a chunk listener after the last commit': setup => {
      const unsubscribe = setup.engine.onChunkEnded(() => {
        unsubscribe();
        setup.output.stallSec(3);
      });
    },
    'a route change': ({ output }) => output.emitRouteChange(),
  };

  describe.each(Object.entries(causes))('from %s', (_name, causeUnderrun) => {
    async function playThroughUnderrun() {
      const setup = await startEngine();
      setup.output.advanceSec(2);
      causeUnderrun(setup);
      setup.output.advanceSec(8);
      return {
        heardFrames: setup.getHeardFrames(),
        expectedFrames: setup.getExpectedFrames(),
      };
    }

    test('no click plays off the original grid', async () => {
      const { heardFrames, expectedFrames } = await playThroughUnderrun();

      expect(expectedFrames).toEqual(expect.arrayContaining(heardFrames));
    });

    test('playback continues', async () => {
      const { heardFrames, expectedFrames } = await playThroughUnderrun();

      expect(heardFrames.slice(-12)).toEqual(expectedFrames.slice(-12));
    });
  });

  test('the position is still the time since the start', async () => {
    const { output, engine } = await startEngine();

    output.stallSec(3);
    output.advanceSec(1);

    expect(engine.now()).toBeCloseTo(4 - START_DELAY_SEC, 6);
  });

  test('one new queue serves the whole burst of events', async () => {
    const { output } = await startEngine();

    output.stallSec(3);
    output.advanceSec(5);

    expect(output.createdQueueCount).toBe(2);
  });
});

test('a route change during the start delay keeps the first click', async () => {
  const { output, getHeardFrames } = await startEngine();
  output.advanceSec(0.1);

  output.emitRouteChange();
  output.advanceSec(1);

  expect(getHeardFrames()[0]).toBe(0);
});

test('an edit that is committed too late leaves the playing chunk alone', async () => {
  const { output, engine } = await startEngine();
  output.advanceSec(1);

  engine.cancelClicksFrom(engine.getEarliestEditSec());
  output.stallSec(0.55);
  engine.commitClicks(engine.now() + 1);

  expect(output.createdQueueCount).toBe(1);
});
