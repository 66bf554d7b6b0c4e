import { AudioManager } from 'react-native-audio-api';

import type { AudioOutput, ResumeOptions } from '@/services/AudioOutput';
import type { InterruptionCause } from '@/services/ClickEngine';
import { createEmitter } from '@/services/createEmitter';

import { AudioGraph, SAMPLE_RATE_HZ } from './AudioGraph';
import { createAudioSession } from './audioSession';

/** Longer than any hardware buffer, and than the pause of a route change. */
const CLOCK_CHECK_MS = 1000;

export function createDeviceAudioOutput(): AudioOutput {
  const session = createAudioSession();
  const interrupted = createEmitter<[InterruptionCause]>();
  const routeChanged = createEmitter();

  /** Created by the first resume, since a context opens a native stream. */
  let graph: AudioGraph | null = null;
  let volume = 1;
  let shouldRun = false;
  let isGraphStalled = false;
  let lastTransition: Promise<unknown> = Promise.resolve();

  /** Runs transitions one at a time, and skips one that a later call has reversed. */
  function enqueueTransition(
    isRunning: boolean,
    transition: () => Promise<void>,
  ): Promise<void> {
    shouldRun = isRunning;
    const result = lastTransition.then(() =>
      shouldRun === isRunning ? transition() : undefined,
    );
    lastTransition = result.catch(() => undefined);
    return result;
  }

  async function closeGraph(): Promise<void> {
    const closedGraph = graph;
    graph = null;
    isGraphStalled = false;
    await closedGraph?.context.close();
  }

  async function resumeGraph(): Promise<void> {
    graph ??= new AudioGraph(volume);
    try {
      await graph.context.resume();
    } catch (error) {
      await closeGraph();
      throw error;
    }
  }

  async function resume(options: ResumeOptions): Promise<void> {
    await session.activate(options);
    if (isGraphStalled) await closeGraph();
    // A context whose resume was rejected never recovers, but a new one can start.
    await resumeGraph().catch(resumeGraph);
  }

  function suspend({ shouldRelease }: { shouldRelease: boolean }): void {
    enqueueTransition(false, async () => {
      await graph?.context.suspend();
      if (shouldRelease) await session.deactivate();
    }).catch((error: unknown) => {
      console.error('Suspending the audio output failed', error);
    });
  }

  function getCurrentFrame(): number {
    return Math.round((graph?.context.currentTime ?? 0) * SAMPLE_RATE_HZ);
  }

  /** A dead stream sends no event. The timer is safe because this runs in the foreground. */
  async function isClockAdvancing(): Promise<boolean> {
    const startFrame = getCurrentFrame();
    await new Promise(resolve => setTimeout(resolve, CLOCK_CHECK_MS));
    const isAdvancing = getCurrentFrame() !== startFrame;
    if (!isAdvancing && shouldRun) isGraphStalled = true;
    return isAdvancing;
  }

  AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') interrupted.emit('focusLoss');
    // expo-audio reactivates the iOS session whenever an interruption ends.
    else if (!shouldRun) suspend({ shouldRelease: true });
  });

  // Only iOS sends this event. For these three reasons the library rebuilds its audio engine.
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') {
      interrupted.emit('headphonesDisconnected');
    } else if (
      reason === 'NewDeviceAvailable' ||
      reason === 'ConfigurationChange'
    ) {
      routeChanged.emit();
    }
  });

  return {
    getSampleRateHz: () => SAMPLE_RATE_HZ,
    getCurrentFrame,
    resume: options => enqueueTransition(true, () => resume(options)),
    suspend: () => suspend({ shouldRelease: false }),
    release: () => suspend({ shouldRelease: true }),
    createQueue: onChunkEnded => {
      if (!graph) throw new Error('createQueue requires a resolved resume');
      return graph.createQueue(onChunkEnded);
    },
    setVolume: nextVolume => {
      volume = nextVolume;
      graph?.setVolume(volume);
    },
    isClockAdvancing,
    onInterrupted: interrupted.subscribe,
    onRouteChanged: routeChanged.subscribe,
  };
}
