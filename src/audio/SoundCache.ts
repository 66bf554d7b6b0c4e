import {
  soundIdSchema,
  type ClickPitch,
  type PlayableSoundId,
} from '@/domain/sound/soundId';
import { synthesizeSound } from '@/domain/sound/synthesizeSound';

type CachedSound = {
  samples: Float32Array;
  scaledSamplesByGain: Map<number, Float32Array>;
};

type SoundsByPitch = Partial<Record<ClickPitch, CachedSound>>;

/** More than the gains that one sound and pitch has in a session. It only bounds memory. */
const MAX_GAIN_COUNT = 8;

function getPitches(soundId: PlayableSoundId): ClickPitch[] {
  if (soundIdSchema.safeParse(soundId).success) {
    return ['normal', 'accent', 'downbeat'];
  }
  return soundId === 'countIn' ? ['normal', 'downbeat'] : ['normal'];
}

/** Synthesized PCM at the most recently requested sample rate. */
export class SoundCache {
  private sampleRateHz = 0;
  private sounds: Partial<Record<PlayableSoundId, SoundsByPitch>> = {};

  getSamples(
    soundId: PlayableSoundId,
    pitch: ClickPitch,
    sampleRateHz: number,
  ): Float32Array {
    return this.getSound(soundId, pitch, sampleRateHz).samples;
  }

  getScaledSamples(
    soundId: PlayableSoundId,
    pitch: ClickPitch,
    gain: number,
    sampleRateHz: number,
  ): Float32Array {
    const { samples, scaledSamplesByGain } = this.getSound(
      soundId,
      pitch,
      sampleRateHz,
    );
    let scaledSamples = scaledSamplesByGain.get(gain);
    if (!scaledSamples) {
      if (scaledSamplesByGain.size === MAX_GAIN_COUNT)
        scaledSamplesByGain.clear();
      scaledSamples = samples.map(sample => sample * gain);
      scaledSamplesByGain.set(gain, scaledSamples);
    }
    return scaledSamples;
  }

  prepareSound(soundId: PlayableSoundId, sampleRateHz: number): void {
    for (const pitch of getPitches(soundId)) {
      this.getSamples(soundId, pitch, sampleRateHz);
    }
  }

  private getSound(
    soundId: PlayableSoundId,
    pitch: ClickPitch,
    sampleRateHz: number,
  ): CachedSound {
    if (sampleRateHz !== this.sampleRateHz) {
      this.sampleRateHz = sampleRateHz;
      this.sounds = {};
    }
    const soundsByPitch = (this.sounds[soundId] ??= {});
    soundsByPitch[pitch] ??= {
      samples: synthesizeSound(soundId, pitch, sampleRateHz),
      scaledSamplesByGain: new Map(),
    };
    return soundsByPitch[pitch];
  }
}
