type Excitation = {
  /** The initial amplitude, relative to the other components of the sound. */
  gain: number;
  /** The time in which the amplitude falls by 60 dB. */
  decaySec: number;
  /** The offset from the start of the sound. Defaults to 0. */
  startSec?: number;
};

/** One resonant mode: an exponentially decaying sine. */
export type ResonantPartial = Excitation & {
  type: 'partial';
  frequencyHz: number;
};

/** A mode whose frequency glides, as a drumhead's does, from `startFrequencyHz` to `frequencyHz`. */
export type Sweep = Excitation & {
  type: 'sweep';
  frequencyHz: number;
  startFrequencyHz: number;
  /** The time constant of the glide. */
  glideSec: number;
};

/** A burst of band-pass noise around `frequencyHz`. */
export type Noise = Excitation & {
  type: 'noise';
  frequencyHz: number;
  qualityFactor: number;
  /** The duration of a linear rise. Defaults to 0. */
  attackSec?: number;
};

export type SoundComponent = ResonantPartial | Sweep | Noise;

export type SoundParameters = {
  durationSec: number;
  components: readonly SoundComponent[];
};

type Mode = readonly [frequencyRatio: number, gain: number, decaySec: number];

/** The partials of one struck body, from a table of its modes. */
export function createPartials(
  fundamentalHz: number,
  modes: readonly Mode[],
): ResonantPartial[] {
  return modes.map(([frequencyRatio, gain, decaySec]) => ({
    type: 'partial',
    frequencyHz: fundamentalHz * frequencyRatio,
    gain,
    decaySec,
  }));
}

/** The noise of a stick or hand meeting the instrument. */
export function createStrike(frequencyHz: number, gain: number): Noise {
  return {
    type: 'noise',
    frequencyHz,
    qualityFactor: 0.7,
    gain,
    decaySec: 0.015,
  };
}

export function delayComponents(
  startSec: number,
  components: readonly SoundComponent[],
): SoundComponent[] {
  return components.map(component => ({ ...component, startSec }));
}
