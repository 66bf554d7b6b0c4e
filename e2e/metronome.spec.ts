import { expect, test, type Page } from '@playwright/test';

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

const readProbe = (page: Page) =>
  page.evaluate<AudioProbe>('window.audioProbe');

const readBpm = async (page: Page) =>
  Number(await page.getByTestId('metronome-bpm-input').inputValue());

/** Moves the mouse to the dial's ring, at `degrees` clockwise from 12 o'clock. */
async function moveOnDial(page: Page, degrees: number) {
  const box = (await page.getByTestId('metronome-bpm-dial').boundingBox())!;
  const radians = (degrees * Math.PI) / 180;
  const ringRadius = box.width / 2 - 14;
  await page.mouse.move(
    box.x + box.width / 2 + ringRadius * Math.sin(radians),
    box.y + box.height / 2 - ringRadius * Math.cos(radians),
  );
}

/** A slower machine only makes the drag slower, which keeps the dial at its finest resolution. */
async function dragSlowly(page: Page, fromDegrees: number, toDegrees: number) {
  await moveOnDial(page, fromDegrees);
  await page.mouse.down();
  const stepDegrees = Math.sign(toDegrees - fromDegrees);
  for (
    let degrees = fromDegrees;
    degrees !== toDegrees;
    degrees += stepDegrees
  ) {
    await page.waitForTimeout(60);
    await moveOnDial(page, degrees + stepDegrees);
  }
  await page.mouse.up();
}

test('the audio output has a click every 60/173 s at 173 BPM', async ({
  page,
}) => {
  await page.addInitScript(installAudioProbe, ONSET_PROCESSOR_SOURCE);
  await openPreview(page);
  await expect
    .poll(async () => (await readProbe(page)).sampleRateHz)
    .toBeGreaterThan(0);
  await typeNumber(page, 'metronome-bpm-input', '173');
  // Without the accent all clicks have one waveform, and cross the threshold at the same offset.
  await pressControls(
    page,
    'metronome-beat-1-button',
    'metronome-start-button',
  );

  await expect
    .poll(async () => (await readProbe(page)).onsetFrames.length, {
      timeout: 60_000,
    })
    .toBeGreaterThan(12);

  const { sampleRateHz, onsetFrames } = await readProbe(page);
  const framesPerBeat = (sampleRateHz * 60) / 173;
  for (const [beatIndex, frame] of onsetFrames.entries()) {
    const expectedFrame = onsetFrames[0]! + beatIndex * framesPerBeat;
    expect(
      Math.abs(frame - expectedFrame),
      `beat ${beatIndex}`,
    ).toBeLessThanOrEqual(1);
  }
});

test('a drag that starts far from the knob changes the tempo by 1 BPM in either direction', async ({
  page,
}) => {
  await openPreview(page);
  const input = page.getByTestId('metronome-bpm-input');

  await dragSlowly(page, 90, 94);
  await expect(input).toHaveValue('121');

  await dragSlowly(page, 0, -4);
  await expect(input).toHaveValue('120');
});

test('holding the plus button repeats until it is released', async ({
  page,
}) => {
  await openPreview(page);
  await page.getByTestId('metronome-bpm-increment-button').hover();

  await page.mouse.down();
  await expect
    .poll(() => readBpm(page), { intervals: [50] })
    .toBeGreaterThan(125);
  await page.mouse.up();

  await page.waitForTimeout(300);
  const releasedBpm = await readBpm(page);
  await page.waitForTimeout(500);
  expect(await readBpm(page)).toBe(releasedBpm);
});
