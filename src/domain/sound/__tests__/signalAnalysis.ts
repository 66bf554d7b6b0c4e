export function sliceSamples(
  samples: Float32Array,
  fromSec: number,
  toSec: number,
  sampleRateHz: number,
) {
  return samples.subarray(
    Math.round(fromSec * sampleRateHz),
    Math.round(toSec * sampleRateHz),
  );
}

export function measurePeakDb(samples: Float32Array) {
  return (
    20 *
    Math.log10(
      samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
    )
  );
}

export function measureEnergy(samples: Float32Array) {
  return samples.reduce((sum, sample) => sum + sample * sample, 0);
}

/** The squared magnitude of the Fourier transform at `frequencyHz`, by Goertzel's algorithm. */
export function measurePower(
  samples: Float32Array,
  frequencyHz: number,
  sampleRateHz: number,
) {
  const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / sampleRateHz);
  let state1 = 0;
  let state2 = 0;
  for (let frame = 0; frame < samples.length; frame++) {
    const state = samples[frame]! + coefficient * state1 - state2;
    state2 = state1;
    state1 = state;
  }
  return state1 * state1 + state2 * state2 - coefficient * state1 * state2;
}

/** A weighted mean of the spectrum: the frequency of the sine whose slope has the same share of its energy. */
export function measureMeanFrequencyHz(
  samples: Float32Array,
  sampleRateHz: number,
) {
  const slopes = samples
    .subarray(1)
    .map((sample, frame) => sample - samples[frame]!);
  const slopeRatio = Math.sqrt(measureEnergy(slopes) / measureEnergy(samples));
  return (Math.asin(slopeRatio / 2) * sampleRateHz) / Math.PI;
}

/** A one-pole high-pass filter. */
export function applyHighPass(
  samples: Float32Array,
  cutoffHz: number,
  sampleRateHz: number,
) {
  const smoothing = 1 - Math.exp((-2 * Math.PI * cutoffHz) / sampleRateHz);
  let lowPassed = 0;
  return samples.map(sample => {
    lowPassed += smoothing * (sample - lowPassed);
    return sample - lowPassed;
  });
}
