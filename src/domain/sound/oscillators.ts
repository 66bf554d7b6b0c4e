// These loops run without a JIT, so each is a recurrence with no function call per frame.

import { calculateDecayFactor } from './amplitude';
import type { Noise, ResonantPartial, Sweep } from './soundParameters';

/** Adds `partial` to `output` with a two-pole resonator. */
export function addPartial(
  output: Float32Array,
  partial: ResonantPartial,
  sampleRateHz: number,
): void {
  const radiansPerFrame = (2 * Math.PI * partial.frequencyHz) / sampleRateHz;
  const decay = calculateDecayFactor(1 / sampleRateHz, partial.decaySec);
  const feedback1 = 2 * decay * Math.cos(radiansPerFrame);
  const feedback2 = decay * decay;
  const frameCount = output.length;
  let previous = 0;
  let current = partial.gain * Math.sin(radiansPerFrame);
  for (let frame = 1; frame < frameCount; frame++) {
    output[frame] = (output[frame] ?? 0) + current;
    const next = feedback1 * current - feedback2 * previous;
    previous = current;
    current = next;
  }
}

/** Adds `sweep` to `output` with a coupled-form oscillator, which keeps its amplitude while it is retuned. */
export function addSweep(
  output: Float32Array,
  sweep: Sweep,
  sampleRateHz: number,
): void {
  const calculateCoupling = (frequencyHz: number): number =>
    2 * Math.sin((Math.PI * frequencyHz) / sampleRateHz);
  const finalCoupling = calculateCoupling(sweep.frequencyHz);
  const glide = Math.exp(-1 / (sweep.glideSec * sampleRateHz));
  const decay = calculateDecayFactor(1 / sampleRateHz, sweep.decaySec);
  const frameCount = output.length;
  let couplingOffset =
    calculateCoupling(sweep.startFrequencyHz) - finalCoupling;
  let amplitude = sweep.gain;
  let sine = 0;
  let cosine = 1;
  for (let frame = 0; frame < frameCount; frame++) {
    output[frame] = (output[frame] ?? 0) + amplitude * sine;
    const coupling = finalCoupling + couplingOffset;
    sine += coupling * cosine;
    cosine -= coupling * sine;
    couplingOffset *= glide;
    amplitude *= decay;
  }
}

// The Park-Miller generator. Its products stay below 2^53, so they are exact in a double.
const RANDOM_MULTIPLIER = 48271;
const RANDOM_MODULUS = 2 ** 31 - 1;

/** Adds `noise` to `output`: white noise from `seed`, a positive integer, through two equal band-pass biquads. */
export function addNoise(
  output: Float32Array,
  noise: Noise,
  sampleRateHz: number,
  seed: number,
): void {
  const radiansPerFrame = (2 * Math.PI * noise.frequencyHz) / sampleRateHz;
  const alpha = Math.sin(radiansPerFrame) / (2 * noise.qualityFactor);
  const feedforward = alpha / (1 + alpha);
  const feedback1 = (2 * Math.cos(radiansPerFrame)) / (1 + alpha);
  const feedback2 = (1 - alpha) / (1 + alpha);
  const decay = calculateDecayFactor(1 / sampleRateHz, noise.decaySec);
  const attackFrameCount = (noise.attackSec ?? 0) * sampleRateHz;
  const frameCount = output.length;
  // The two filters pass about feedforward / 2 of the input's power, which is 1 / 12.
  // This gives the result the power of a sine of the same gain, at any bandwidth and sample rate.
  let amplitude = noise.gain * Math.sqrt(12 / feedforward);
  let random = seed;
  let input1 = 0;
  let input2 = 0;
  let middle1 = 0;
  let middle2 = 0;
  let result1 = 0;
  let result2 = 0;
  for (let frame = 0; frame < frameCount; frame++) {
    random = (random * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    const input = random / RANDOM_MODULUS - 0.5;
    const middle =
      feedforward * (input - input2) +
      feedback1 * middle1 -
      feedback2 * middle2;
    const result =
      feedforward * (middle - middle2) +
      feedback1 * result1 -
      feedback2 * result2;
    input2 = input1;
    input1 = input;
    middle2 = middle1;
    middle1 = middle;
    result2 = result1;
    result1 = result;
    const attack = frame < attackFrameCount ? frame / attackFrameCount : 1;
    output[frame] = (output[frame] ?? 0) + attack * amplitude * result;
    amplitude *= decay;
  }
}
