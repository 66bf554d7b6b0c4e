import { CUE_SOUNDS } from '../cueSounds';
import { getSoundParameters } from '../getSoundParameters';
import {
  type ClickPitch,
  type CueSoundId,
  type PlayableSoundId,
  SOUND_IDS,
} from '../soundId';
import { getSoundDurationSec, synthesizeSound } from '../synthesizeSound';

import {
  applyHighPass,
  measureEnergy,
  measureMeanFrequencyHz,
  measurePeakDb,
  measurePower,
  sliceSamples,
} from './signalAnalysis';

const PITCHES: ClickPitch[] = ['normal', 'accent', 'downbeat'];
const PLAYABLE_SOUND_IDS = [
  ...SOUND_IDS,
  ...(Object.keys(CUE_SOUNDS) as CueSoundId[]),
];

describe.each([16_000, 24_000, 44_100, 48_000])('at %d Hz', sampleRateHz => {
  const renderings = PLAYABLE_SOUND_IDS.flatMap(soundId =>
    PITCHES.map(pitch => ({
      soundId,
      pitch,
      samples: synthesizeSound(soundId, pitch, sampleRateHz),
    })),
  );

  function findViolations(
    isValid: (samples: Float32Array, soundId: PlayableSoundId) => boolean,
  ) {
    return renderings
      .filter(({ samples, soundId }) => !isValid(samples, soundId))
      .map(({ soundId, pitch }) => `${soundId} ${pitch}`);
  }

  test('every sound is within 10 dB of its peak in the first 2 ms', () => {
    expect(
      findViolations(
        samples =>
          measurePeakDb(sliceSamples(samples, 0, 0.002, sampleRateHz)) > -11,
      ),
    ).toEqual([]);
  });

  test('every sound peaks at -1 dBFS', () => {
    expect(
      findViolations(samples => Math.abs(measurePeakDb(samples) + 1) < 0.01),
    ).toEqual([]);
  });

  test('no sound has a DC offset above -80 dBFS', () => {
    expect(
      findViolations(
        samples =>
          Math.abs(samples.reduce((sum, sample) => sum + sample)) /
            samples.length <
          1e-4,
      ),
    ).toEqual([]);
  });

  test('every sound fades to zero', () => {
    expect(
      findViolations(
        samples =>
          samples.at(-1) === 0 &&
          measurePeakDb(samples.subarray(-sampleRateHz / 2000)) < -30,
      ),
    ).toEqual([]);
  });

  test('every sound lasts getSoundDurationSec', () => {
    expect(
      findViolations(
        (samples, soundId) =>
          samples.length ===
          Math.round(getSoundDurationSec(soundId) * sampleRateHz),
      ),
    ).toEqual([]);
  });

  test.each([
    ['accent', 'normal'],
    ['downbeat', 'accent'],
  ] as const)(
    '%s is at least a semitone higher than %s in every sound',
    (higherPitch, lowerPitch) => {
      const measurePitchHz = (soundId: PlayableSoundId, pitch: ClickPitch) =>
        measureMeanFrequencyHz(
          synthesizeSound(soundId, pitch, sampleRateHz),
          sampleRateHz,
        );

      const violations = PLAYABLE_SOUND_IDS.filter(
        soundId =>
          measurePitchHz(soundId, higherPitch) <
          measurePitchHz(soundId, lowerPitch) * 2 ** (1 / 12),
      );

      expect(violations).toEqual([]);
    },
  );
});

test('a partial above the Nyquist frequency does not alias', () => {
  const samples = synthesizeSound('triangle', 'downbeat', 16_000);
  const partialsHz = getSoundParameters('triangle')
    .components.filter(component => component.type === 'partial')
    .map(partial => partial.frequencyHz * 1.5);

  const aliasPowers = partialsHz
    .filter(frequencyHz => frequencyHz > 8000)
    .map(frequencyHz => measurePower(samples, 16_000 - frequencyHz, 16_000));

  expect(aliasPowers).not.toHaveLength(0);
  expect(Math.max(...aliasPowers)).toBeLessThan(
    measurePower(samples, partialsHz[0]!, 16_000) / 1000,
  );
});

test('a noise sound has the same samples on every call', () => {
  expect(synthesizeSound('shaker', 'normal', 16_000)).toEqual(
    synthesizeSound('shaker', 'normal', 16_000),
  );
});

describe('character', () => {
  const SAMPLE_RATE_HZ = 48_000;
  const render = (soundId: PlayableSoundId) =>
    synthesizeSound(soundId, 'normal', SAMPLE_RATE_HZ);
  const renderSlice = (
    soundId: PlayableSoundId,
    fromSec: number,
    toSec: number,
  ) => sliceSamples(render(soundId), fromSec, toSec, SAMPLE_RATE_HZ);
  const measureNoteHz = (soundId: PlayableSoundId, fromSec: number) =>
    measureMeanFrequencyHz(
      renderSlice(soundId, fromSec, fromSec + 0.1),
      SAMPLE_RATE_HZ,
    );

  function measureSpeakerEnergy(soundId: PlayableSoundId) {
    const firstOrder = applyHighPass(
      renderSlice(soundId, 0, 0.1),
      400,
      SAMPLE_RATE_HZ,
    );
    return measureEnergy(applyHighPass(firstOrder, 400, SAMPLE_RATE_HZ));
  }

  test.each(SOUND_IDS)(
    '%s is at most 7 dB weaker than the woodblock on a speaker that cuts off at 400 Hz',
    soundId => {
      const ratio =
        measureSpeakerEnergy(soundId) / measureSpeakerEnergy('woodblock');
      expect(10 * Math.log10(ratio)).toBeGreaterThan(-7);
    },
  );

  test('the clap rises again after its first burst has decayed', () => {
    expect(measureEnergy(renderSlice('clap', 0.009, 0.012))).toBeGreaterThan(
      4 * measureEnergy(renderSlice('clap', 0.006, 0.009)),
    );
  });

  test('the kick falls by more than an octave', () => {
    expect(measureNoteHz('kick', 0.1)).toBeLessThan(
      measureNoteHz('kick', 0) / 2,
    );
  });

  test('the work chime rises', () => {
    expect(measureNoteHz('workChime', 0.2)).toBeGreaterThan(
      1.25 * measureNoteHz('workChime', 0),
    );
  });

  test('the rest chime falls', () => {
    expect(measureNoteHz('restChime', 0)).toBeGreaterThan(
      1.25 * measureNoteHz('restChime', 0.2),
    );
  });

  test('the finish chime lasts at most 1.5 s', () => {
    expect(getSoundDurationSec('finishChime')).toBeLessThanOrEqual(1.5);
  });

  test('the rest-end tick is softer than the woodblock', () => {
    expect(measureSpeakerEnergy('restEndTick')).toBeLessThan(
      measureSpeakerEnergy('woodblock') / 1.5,
    );
  });
});
