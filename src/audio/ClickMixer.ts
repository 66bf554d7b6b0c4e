import type { ClickPitch, PlayableSoundId } from '@/domain/sound/soundId';
import type { ClickLayer } from '@/services/ClickEngine';

import { mixVoices, type Voice } from './mixVoices';
import type { SoundCache } from './SoundCache';

type Click = {
  timeSec: number;
  soundId: PlayableSoundId;
  /** In [0, 1]. */
  gain: number;
  pitch: ClickPitch;
  layer: ClickLayer;
};

/** Long enough to be free of a pop, and shorter than the densest click interval (9 ms). */
const FADE_SEC = 0.002;

/** The scheduled clicks in ascending time. Every frame is a session frame. */
export class ClickMixer {
  private clicks: Click[] = [];

  constructor(private readonly sounds: SoundCache) {}

  addClick(click: Click): void {
    // A muted beat must not fade the previous sound of its layer.
    if (click.gain > 0) this.clicks.push(click);
  }

  removeClicksFrom(timeSec: number): void {
    this.clicks = this.clicks.filter(click => click.timeSec < timeSec);
  }

  /** Removes the clicks that start before `firstFrame` or have decayed by `playedFrame`. */
  removePastClicks(
    firstFrame: number,
    playedFrame: number,
    sampleRateHz: number,
  ): void {
    const keptIndex = this.clicks.findIndex(({ timeSec, soundId, pitch }) => {
      const frame = Math.round(timeSec * sampleRateHz);
      if (frame < firstFrame) return false;
      const { length } = this.sounds.getSamples(soundId, pitch, sampleRateHz);
      return frame + length > playedFrame;
    });
    this.clicks.splice(0, keptIndex === -1 ? this.clicks.length : keptIndex);
  }

  /** Fills `chunk` with the audio from `startFrame` on. Returns whether any sounds overlap. */
  mixChunk(
    chunk: Float32Array,
    startFrame: number,
    sampleRateHz: number,
  ): boolean {
    const fadeFrameCount = Math.round(FADE_SEC * sampleRateHz);
    const voices: Voice[] = [];
    const latestVoices: Partial<Record<ClickLayer, Voice>> = {};

    for (const { timeSec, soundId, gain, pitch, layer } of this.clicks) {
      const offset = Math.round(timeSec * sampleRateHz) - startFrame;
      if (offset >= chunk.length) break;
      const previousVoice = latestVoices[layer];
      if (previousVoice) previousVoice.fadeOffset = offset;
      const samples = this.sounds.getScaledSamples(
        soundId,
        pitch,
        gain,
        sampleRateHz,
      );
      const voice = { samples, offset, fadeOffset: Infinity };
      latestVoices[layer] = voice;
      voices.push(voice);
    }
    return mixVoices(chunk, voices, fadeFrameCount);
  }
}
