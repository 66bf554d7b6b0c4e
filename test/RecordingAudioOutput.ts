import type {
  AudioOutput,
  AudioQueue,
  ResumeOptions,
} from '@/services/AudioOutput';
import type { InterruptionCause } from '@/services/ClickEngine';
import { createEmitter } from '@/services/createEmitter';

import { type RenderListener, SimulatedQueue } from './SimulatedQueue';

type Options = {
  sampleRateHz?: number;
  /** Receives the rendered blocks, which are then not kept for `getPcm`. */
  onRender?: RenderListener;
};

/** An AudioOutput with a manual clock. It records what plays, before the volume is applied. */
export class RecordingAudioOutput implements AudioOutput {
  sampleRateHz: number;
  isRunning = false;
  hasAudioFocus = false;
  volume = 1;
  createdQueueCount = 0;
  /** The output frame at which the most recent queue was started. */
  lastStartFrame = NaN;
  /** Runs inside `resume`; it can throw or change the sample rate. */
  onResume = () => {};
  /** Runs before each enqueue; it can throw or stall. */
  onEnqueue = () => {};

  private currentFrame = 0;
  private readonly onRender: RenderListener;
  private readonly blocks: { samples: Float32Array; frame: number }[] = [];
  private readonly liveQueues = new Map<SimulatedQueue, () => void>();
  private readonly pendingEvents: SimulatedQueue[] = [];
  private readonly interrupted = createEmitter<[InterruptionCause]>();
  private readonly routeChanged = createEmitter();

  constructor({ sampleRateHz = 48_000, onRender }: Options = {}) {
    this.sampleRateHz = sampleRateHz;
    this.onRender =
      onRender ?? ((samples, frame) => this.blocks.push({ samples, frame }));
  }

  onInterrupted = this.interrupted.subscribe;
  onRouteChanged = this.routeChanged.subscribe;
  emitInterruption = this.interrupted.emit;
  emitRouteChange = this.routeChanged.emit;

  getSampleRateHz = () => this.sampleRateHz;
  getCurrentFrame = () => this.currentFrame;
  isClockAdvancing = () => Promise.resolve(this.isRunning);

  resume = async ({ mixWithOtherAudio }: ResumeOptions) => {
    this.isRunning = true;
    this.hasAudioFocus = !mixWithOtherAudio;
    await Promise.resolve();
    this.onResume();
  };

  suspend = () => {
    this.isRunning = false;
  };

  release = () => {
    this.isRunning = false;
    this.hasAudioFocus = false;
  };

  setVolume = (volume: number) => {
    this.volume = volume;
  };

  createQueue = (onChunkEnded: () => void): AudioQueue => {
    const queue = new SimulatedQueue();
    this.createdQueueCount += 1;
    this.liveQueues.set(queue, onChunkEnded);
    return {
      enqueue: samples => {
        this.onEnqueue();
        queue.enqueue(samples);
      },
      dequeueLast: () => queue.dequeue(queue.chunks.at(-1)?.id),
      start: outputFrame => {
        queue.startFrame = outputFrame;
        this.lastStartFrame = outputFrame;
      },
      stop: () => void this.liveQueues.delete(queue),
    };
  };

  get liveQueueCount() {
    return this.liveQueues.size;
  }

  /** Plays audio, and delivers each chunk event when its chunk ends. */
  advanceSec(durationSec: number) {
    const targetFrame = this.getFrameAfter(durationSec);
    this.deliverEvents();
    while (this.isRunning && this.currentFrame < targetFrame) {
      const chunkEndFrames = [...this.liveQueues.keys()].map(queue =>
        queue.getChunkEndFrame(this.currentFrame),
      );
      this.renderUntil(Math.min(targetFrame, ...chunkEndFrames));
      this.deliverEvents();
    }
  }

  /** Plays audio while JS is blocked. The next `advanceSec` delivers the events in a burst. */
  stallSec(durationSec: number) {
    if (this.isRunning) this.renderUntil(this.getFrameAfter(durationSec));
  }

  /** Everything that has played, indexed by output frame. */
  getPcm() {
    const pcm = new Float32Array(this.currentFrame);
    this.blocks.forEach(({ samples, frame }) => pcm.set(samples, frame));
    return pcm;
  }

  private getFrameAfter(durationSec: number) {
    return this.currentFrame + Math.round(durationSec * this.sampleRateHz);
  }

  private renderUntil(frame: number) {
    if (this.liveQueues.size > 1) {
      throw new Error(`${this.liveQueues.size} queues are playing at once`);
    }
    for (const queue of this.liveQueues.keys()) {
      const endedCount = queue.render(this.currentFrame, frame, this.onRender);
      this.pendingEvents.push(...Array<SimulatedQueue>(endedCount).fill(queue));
    }
    this.currentFrame = frame;
  }

  private deliverEvents() {
    while (this.pendingEvents.length > 0) {
      this.liveQueues.get(this.pendingEvents.shift()!)?.();
    }
  }
}
