import { SimulatedQueue } from '@test/SimulatedQueue';

import { fakeAudioDevice as device } from './fakeAudioDevice';

const RENDER_QUANTUM_FRAME_COUNT = 128;
const MAX_QUEUED_PARAM_EVENT_COUNT = 64;

type FakeAudioBuffer = { getChannelData: () => Float32Array };

/** Changes wait in a bounded queue, which is drained only while the node has a live source. */
class FakeGainNode {
  renderedGain = 1;
  private pendingGains: number[] = [];

  readonly gain = Object.defineProperty({}, 'value', {
    set: (gain: number) => {
      if (this.pendingGains.length < MAX_QUEUED_PARAM_EVENT_COUNT) {
        this.pendingGains.push(gain);
      }
    },
  });

  connect() {}

  process() {
    this.renderedGain = this.pendingGains.at(-1) ?? this.renderedGain;
    this.pendingGains = [];
  }
}

class FakeQueueSource {
  onBufferEnded: (() => void) | null = null;
  /** Only a finished node can be freed. */
  isFinished = false;
  private readonly queue = new SimulatedQueue();
  private gainNode: FakeGainNode | null = null;
  private isStopRequested = false;

  constructor(private readonly context: FakeAudioContext) {}

  connect(gainNode: FakeGainNode) {
    this.gainNode = gainNode;
  }

  enqueueBuffer(buffer: FakeAudioBuffer) {
    return String(this.queue.enqueue(buffer.getChannelData()));
  }

  dequeueBuffer(bufferId: string) {
    this.queue.dequeue(Number(bufferId));
  }

  start(when: number, offset = -1) {
    if (offset < 0) throw new RangeError(`offset is negative: ${offset}`);
    this.queue.startFrame = Math.trunc(when * this.context.sampleRate);
  }

  stop() {
    this.isStopRequested = true;
  }

  render(fromFrame: number, toFrame: number) {
    if (this.isFinished || !this.gainNode) return;
    this.gainNode.process();
    if (this.queue.chunks.length === 0) return;
    this.isFinished = this.isStopRequested;
    if (this.isFinished) return;
    const endedCount = this.queue.render(fromFrame, toFrame, device.onRender);
    const callback = this.onBufferEnded;
    if (endedCount > 0 && callback) this.context.pendingEvents.push(callback);
  }
}

/** The AudioContext of react-native-audio-api 0.13 with a manual clock. */
export class FakeAudioContext {
  static instances: FakeAudioContext[] = [];

  readonly sampleRate: number;
  readonly destination = {};
  readonly gainNode = new FakeGainNode();
  readonly sources: FakeQueueSource[] = [];
  /** Events on their way to JS. They arrive even after their node was stopped. */
  readonly pendingEvents: (() => void)[] = [];
  bufferCount = 0;
  isRunning = false;
  isClosed = false;
  /** A dead stream renders nothing and sends no event. */
  isStreamDead = false;
  private readonly isBroken = device.brokenContextCount-- > 0;
  private isTransitioning = false;
  private currentFrame = 0;

  constructor({ sampleRate }: { sampleRate: number }) {
    this.sampleRate = sampleRate;
    FakeAudioContext.instances.push(this);
  }

  get currentTime() {
    return this.currentFrame / this.sampleRate;
  }

  resume = () => this.setRunning(true);
  suspend = () => this.setRunning(false);
  close = async () => {
    await this.setRunning(false);
    this.isClosed = true;
  };

  createGain = () => this.gainNode;

  createBuffer(_channelCount: number, frameCount: number): FakeAudioBuffer {
    const samples = new Float32Array(frameCount);
    this.bufferCount += 1;
    return { getChannelData: () => samples };
  }

  createBufferQueueSource() {
    const source = new FakeQueueSource(this);
    this.sources.push(source);
    return source;
  }

  advanceSec(durationSec: number, { isJsStalled = false } = {}) {
    const targetFrame = this.currentFrame + durationSec * this.sampleRate;
    while (this.isRendering() && this.currentFrame < targetFrame) {
      const toFrame = this.currentFrame + RENDER_QUANTUM_FRAME_COUNT;
      this.sources.forEach(source => source.render(this.currentFrame, toFrame));
      this.currentFrame = toFrame;
      if (!isJsStalled) this.pendingEvents.splice(0).forEach(emit => emit());
    }
  }

  private isRendering() {
    return this.isRunning && !this.isStreamDead;
  }

  /** The library runs these calls on a thread pool, so overlapping calls have no order. */
  private async setRunning(isRunning: boolean) {
    if (this.isTransitioning) throw new Error('Context transitions overlap');
    this.isTransitioning = true;
    await Promise.resolve();
    this.isTransitioning = false;
    const hasSession = device.OS !== 'ios' || device.isSessionActive;
    if (isRunning && (this.isBroken || this.isClosed || !hasSession)) {
      throw new Error('Failed to resume audio context.');
    }
    this.isRunning = isRunning;
  }
}
