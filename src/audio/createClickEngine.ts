import type { AudioOutput } from '@/services/AudioOutput';
import type {
  ClickEngine,
  InterruptionCause,
  StartOutputOptions,
} from '@/services/ClickEngine';
import { createEmitter } from '@/services/createEmitter';

import { REWRITE_MARGIN_SEC, START_DELAY_SEC } from './audioTiming';
import { BeatQueue } from './BeatQueue';
import { ChunkStream } from './ChunkStream';
import { ClickMixer } from './ClickMixer';
import { PreviewPlayer } from './PreviewPlayer';
import { SoundCache } from './SoundCache';

/** Exceeds the longest audio delay. It bounds the beat queue while nobody calls `emitDueBeat`. */
const BEAT_RETENTION_SEC = 1;

/** One `startOutput` call. `stream` is `null` until the output has resumed. */
type Playback = { fromSec: number; stream: ChunkStream | null };

export function createClickEngine(output: AudioOutput): ClickEngine {
  const sounds = new SoundCache();
  const mixer = new ClickMixer(sounds);
  const beats = new BeatQueue();
  const previewPlayer = new PreviewPlayer(output, sounds);
  const beat = createEmitter<[beatIndex: number, timeSec: number]>();
  const chunkEnded = createEmitter();
  const interrupted = createEmitter<[InterruptionCause]>();

  let playback: Playback | null = null;
  let pausedAtSec = 0;
  let committedSec = -Infinity;

  function now(): number {
    if (!playback) return pausedAtSec;
    const { stream, fromSec } = playback;
    return stream ? stream.getPositionSec() : fromSec - START_DELAY_SEC;
  }

  function cancelClicksFrom(timeSec: number): void {
    mixer.removeClicksFrom(timeSec);
    beats.removeBeatsFrom(timeSec);
    committedSec = Math.min(committedSec, timeSec);
    playback?.stream?.invalidateFrom(timeSec);
  }

  function discardAudio(): void {
    previewPlayer.stop();
    if (playback) {
      playback.stream?.stop();
      pausedAtSec = Math.max(playback.fromSec, now());
      playback = null;
    }
    cancelClicksFrom(-Infinity);
  }

  function pause(): void {
    discardAudio();
    output.suspend();
  }

  function stop(): void {
    discardAudio();
    output.release();
  }

  function interrupt(cause: InterruptionCause): void {
    previewPlayer.stop();
    if (!playback) return;
    pause();
    interrupted.emit(cause);
  }

  /** The audio library swallows exceptions from event handlers, and playback would just go silent. */
  function runGuarded(handler: () => void): void {
    try {
      handler();
    } catch (error) {
      console.error('An audio event handler failed', error);
      interrupt('outputFailure');
    }
  }

  function handleChunkEnded(): void {
    runGuarded(() => {
      beats.removeSupersededBeats(now() - BEAT_RETENTION_SEC);
      chunkEnded.emit();
      playback?.stream?.fillQueue(committedSec);
    });
  }

  function handleRouteChange(): void {
    // A replacement during the start delay would skip the first click.
    if (!playback?.stream || now() < playback.fromSec) return;
    playback.stream.replaceQueue();
    playback.stream.fillQueue(committedSec);
  }

  async function startOutput(options: StartOutputOptions): Promise<void> {
    const { fromSec, mixWithOtherAudio } = options;
    previewPlayer.cancel();
    playback?.stream?.stop();
    const started: Playback = { fromSec, stream: null };
    playback = started;
    try {
      await output.resume({ mixWithOtherAudio });
      // A pause, a stop or another start has superseded this one.
      if (playback !== started) return;
      started.stream = new ChunkStream(
        output,
        mixer,
        fromSec,
        handleChunkEnded,
      );
      started.stream.start(committedSec);
    } catch (error) {
      if (playback !== started) return;
      stop();
      pausedAtSec = fromSec;
      throw error;
    }
  }

  async function verifyOutput(): Promise<void> {
    const verified = playback;
    if (!verified?.stream) return;
    const isAdvancing = await output.isClockAdvancing();
    if (!isAdvancing && playback === verified) interrupt('outputFailure');
  }

  output.onInterrupted(interrupt);
  output.onRouteChanged(() => runGuarded(handleRouteChange));

  return {
    prepareSounds: soundIds => {
      const sampleRateHz = output.getSampleRateHz();
      soundIds.forEach(soundId => sounds.prepareSound(soundId, sampleRateHz));
    },
    schedule: (timeSec, soundId, gain, { pitch, layer, beatIndex }) => {
      mixer.addClick({ timeSec, soundId, gain, pitch, layer });
      if (beatIndex !== null) beats.addBeat({ beatIndex, timeSec });
    },
    commitClicks: untilSec => {
      committedSec = Math.max(committedSec, untilSec);
      playback?.stream?.fillQueue(committedSec);
    },
    getEarliestEditSec: () =>
      playback?.stream?.getEarliestEditSec() ??
      (playback?.fromSec ?? pausedAtSec) + REWRITE_MARGIN_SEC,
    cancelClicksFrom,
    startOutput,
    now,
    pause,
    stop,
    setVolume: output.setVolume,
    previewSound: (soundId, volume) => {
      if (playback) return;
      output.setVolume(volume);
      void previewPlayer.playSound(soundId);
    },
    emitDueBeat: delaySec => {
      if (!playback?.stream) return;
      const dueBeat = beats.takeDueBeat(now() - delaySec);
      if (dueBeat) beat.emit(dueBeat.beatIndex, dueBeat.timeSec);
    },
    verifyOutput: () => void verifyOutput(),
    onBeat: beat.subscribe,
    onChunkEnded: chunkEnded.subscribe,
    onInterrupted: interrupted.subscribe,
  };
}
