import {
  soundIdSchema,
  type ClickPitch,
  type PlayableSoundId,
} from '@/domain/sound/soundId';
import { synthesizeSound } from '@/domain/sound/synthesizeSound';

type SamplesByPitch = Partial<Record<ClickPitch, Float32Array>>;

function getPitches(soundId: PlayableSoundId): ClickPitch[] {
  if (soundIdSchema.safeParse(soundId).success) {
    return ['normal', 'accent', 'downbeat'];
  }
  return soundId === 'countIn' ? ['normal', 'downbeat'] : ['normal'];
}

/** Synthesized PCM at the most recently requested sample rate. */
export class SoundCache {
  private sampleRateHz = 0;
  private sounds: Partial<Record<PlayableSoundId, SamplesByPitch>> = {};

  getSamples(
    soundId: PlayableSoundId,
    pitch: ClickPitch,
    sampleRateHz: number,
  ): Float32Array {
    if (sampleRateHz !== this.sampleRateHz) {
      this.sampleRateHz = sampleRateHz;
      this.sounds = {};
    }
    const samplesByPitch = (this.sounds[soundId] ??= {});
    samplesByPitch[pitch] ??= synthesizeSound(soundId, pitch, sampleRateHz);
    return samplesByPitch[pitch];
  }

  prepareSound(soundId: PlayableSoundId, sampleRateHz: number): void {
    for (const pitch of getPitches(soundId)) {
      this.getSamples(soundId, pitch, sampleRateHz);
    }
  }
}
