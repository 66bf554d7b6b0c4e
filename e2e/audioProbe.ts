import { expect, type Page } from '@playwright/test';

import { openPreview, pressControls, typeNumber } from './previewActions';

type AudioProbe = { sampleRateHz: number; onsetFrames: number[] };

/** Runs on the audio thread, so a busy main thread cannot disturb what it measures. */
const ONSET_PROCESSOR_SOURCE = `
registerProcessor('onset-detector', class extends AudioWorkletProcessor {
  lastLoudFrame = -Infinity;
  process([[samples = []]]) {
    samples.forEach((sample, index) => {
      if (Math.abs(sample) < 0.02) return;
      const frame = currentFrame + index;
      if (frame - this.lastLoudFrame > sampleRate / 20) this.port.postMessage(frame);
      this.lastLoudFrame = frame;
    });
    return true;
  }
});`;

/** Feeds whatever the page connects to its audio destination into the onset detector too. */
function installAudioProbe(processorSource: string) {
  const probe: AudioProbe = { sampleRateHz: 0, onsetFrames: [] };
  const connectNode = AudioNode.prototype.connect as (
    this: AudioNode,
    target: AudioNode,
  ) => AudioNode;

  async function attachDetector(source: AudioNode) {
    const { context } = source;
    const blob = new Blob([processorSource], { type: 'text/javascript' });
    await context.audioWorklet.addModule(URL.createObjectURL(blob));
    const detector = new AudioWorkletNode(context, 'onset-detector', {
      numberOfOutputs: 0,
    });
    detector.port.onmessage = ({ data }: MessageEvent<number>) =>
      probe.onsetFrames.push(data);
    connectNode.call(source, detector);
    probe.sampleRateHz = context.sampleRate;
  }

  Object.assign(window, { audioProbe: probe });
  Object.assign(AudioNode.prototype, {
    connect(this: AudioNode, target: AudioNode) {
      if (target instanceof AudioDestinationNode) void attachDetector(this);
      return connectNode.call(this, target);
    },
  });
}

export const addAudioProbe = (page: Page) =>
  page.addInitScript(installAudioProbe, ONSET_PROCESSOR_SOURCE);

export const readProbe = (page: Page) =>
  page.evaluate<AudioProbe>('window.audioProbe');

/** Opens the preview with the probe on its audio output, and starts the metronome. */
export async function startProbedMetronome(
  page: Page,
  bpm: number,
  scenario?: string,
) {
  await addAudioProbe(page);
  await openPreview(page, { scenario });
  await expect
    .poll(async () => (await readProbe(page)).sampleRateHz)
    .toBeGreaterThan(0);
  await typeNumber(page, 'metronome-bpm-input', String(bpm));
  // Without the accent all clicks have one waveform, and cross the threshold at the same offset.
  await pressControls(
    page,
    'metronome-beat-1-button',
    'metronome-start-button',
  );
}

/** Waits until `clickCount` further clicks have been heard. */
export async function waitForClicks(page: Page, clickCount: number) {
  const countClicks = async () => (await readProbe(page)).onsetFrames.length;
  const expectedCount = (await countClicks()) + clickCount;
  await expect
    .poll(countClicks, { timeout: 60_000 })
    .toBeGreaterThanOrEqual(expectedCount);
}

/** Every beat since the first was heard, within one frame of its time. */
export async function expectClicksOnGrid(page: Page, bpm: number) {
  const { sampleRateHz, onsetFrames } = await readProbe(page);
  const framesPerBeat = (sampleRateHz * 60) / bpm;
  for (const [beatIndex, frame] of onsetFrames.entries()) {
    const expectedFrame = onsetFrames[0]! + beatIndex * framesPerBeat;
    expect(
      Math.abs(frame - expectedFrame),
      `beat ${beatIndex}`,
    ).toBeLessThanOrEqual(1);
  }
}
