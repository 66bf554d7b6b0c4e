import { FADE_OUT_RATIO } from './amplitude';
import { getSoundParameters } from './getSoundParameters';
import { addNoise, addPartial, addSweep } from './oscillators';
import type { ClickPitch, PlayableSoundId } from './soundId';
import type { SoundComponent } from './soundParameters';

/** Unison, a major third and a fifth. */
const PITCH_RATIOS: Record<ClickPitch, number> = {
  normal: 1,
  accent: 1.25,
  downbeat: 1.5,
};

/** -1 dBFS. */
const PEAK_AMPLITUDE = 10 ** (-1 / 20);

/** The highest frequency that is rendered, as a share of the sample rate: below Nyquist, with room for a noise band. */
const MAX_FREQUENCY_RATIO = 0.42;

const DC_CUTOFF_HZ = 30;
const NOISE_SEED = 1_234_567;

function addComponent(
  output: Float32Array,
  component: SoundComponent,
  pitchRatio: number,
  sampleRateHz: number,
  seed: number,
): void {
  // The limit applies before transposition, so all pitches of a sound have the same components.
  const maxFrequencyHz =
    (MAX_FREQUENCY_RATIO * sampleRateHz) / PITCH_RATIOS.downbeat;
  const frequencyHz =
    Math.min(component.frequencyHz, maxFrequencyHz) * pitchRatio;
  switch (component.type) {
    case 'partial':
      if (component.frequencyHz > maxFrequencyHz) return;
      addPartial(output, { ...component, frequencyHz }, sampleRateHz);
      return;
    case 'sweep': {
      const startFrequencyHz = component.startFrequencyHz * pitchRatio;
      addSweep(
        output,
        { ...component, frequencyHz, startFrequencyHz },
        sampleRateHz,
      );
      return;
    }
    case 'noise':
      addNoise(output, { ...component, frequencyHz }, sampleRateHz, seed);
  }
}

/** Applies a one-pole high-pass filter in place. */
function removeDcOffset(samples: Float32Array, sampleRateHz: number): void {
  const smoothing = (2 * Math.PI * DC_CUTOFF_HZ) / sampleRateHz;
  const frameCount = samples.length;
  let offset = 0;
  for (let frame = 0; frame < frameCount; frame++) {
    const sample = (samples[frame] ?? 0) - offset;
    samples[frame] = sample;
    offset += smoothing * sample;
  }
}

function applyFadeOut(samples: Float32Array): void {
  const lastFrame = samples.length - 1;
  const fadeFrameCount = Math.round(samples.length * FADE_OUT_RATIO);
  for (let frame = lastFrame - fadeFrameCount; frame <= lastFrame; frame++) {
    samples[frame] =
      ((samples[frame] ?? 0) * (lastFrame - frame)) / fadeFrameCount;
  }
}

function normalizePeak(samples: Float32Array): void {
  const frameCount = samples.length;
  let peak = 0;
  for (let frame = 0; frame < frameCount; frame++) {
    const sample = samples[frame] ?? 0;
    if (sample > peak) peak = sample;
    else if (-sample > peak) peak = -sample;
  }
  const gain = PEAK_AMPLITUDE / peak;
  for (let frame = 0; frame < frameCount; frame++) {
    samples[frame] = (samples[frame] ?? 0) * gain;
  }
}

/** The same for every pitch and sample rate. */
export function getSoundDurationSec(soundId: PlayableSoundId): number {
  return getSoundParameters(soundId).durationSec;
}

/** Renders mono PCM that peaks at -1 dBFS and ends at zero. Equal arguments give equal samples. */
export function synthesizeSound(
  soundId: PlayableSoundId,
  pitch: ClickPitch,
  sampleRateHz: number,
): Float32Array {
  const { durationSec, components } = getSoundParameters(soundId);
  const samples = new Float32Array(Math.round(durationSec * sampleRateHz));
  components.forEach((component, index) => {
    const startFrame = Math.round((component.startSec ?? 0) * sampleRateHz);
    const endFrame = startFrame + Math.round(component.decaySec * sampleRateHz);
    addComponent(
      samples.subarray(startFrame, endFrame),
      component,
      PITCH_RATIOS[pitch],
      sampleRateHz,
      NOISE_SEED + index,
    );
  });
  removeDcOffset(samples, sampleRateHz);
  applyFadeOut(samples);
  normalizePeak(samples);
  return samples;
}
