import { synthesizeSound } from '@/domain/sound/synthesizeSound';

const STRIDE = 100;

/** Finds the start frames of the sound "click" in PCM. The clicks must not overlap. */
export class OnsetDetector {
  readonly onsetFrames: number[] = [];
  private readonly soundFrameCount: number;
  private readonly leadingZeroCount: number;
  private searchFromFrame = 0;

  constructor(sampleRateHz: number) {
    const sound = synthesizeSound('click', 'normal', sampleRateHz);
    this.soundFrameCount = sound.length;
    this.leadingZeroCount = sound.findIndex(sample => sample !== 0);
  }

  /** Call it with blocks in ascending `startFrame`. */
  addBlock = (samples: Float32Array, startFrame: number) => {
    const { length } = samples;
    let index = Math.max(0, this.searchFromFrame - startFrame);
    while (index < length) {
      // A click is many strides long, so two silent probes in a row have only silence between them.
      while (samples[index] === 0 && samples[index + STRIDE] === 0)
        index += STRIDE;
      while (index < length && samples[index] === 0) index++;
      if (index === length) return;
      const onsetFrame = startFrame + index - this.leadingZeroCount;
      this.onsetFrames.push(onsetFrame);
      this.searchFromFrame = onsetFrame + this.soundFrameCount;
      index = this.searchFromFrame - startFrame;
    }
  };
}
