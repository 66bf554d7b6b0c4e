import type { PlaybackDependencies } from './PlaybackController';

/** How long after the audio clock the user hears a click. */
export function getAudioDelaySec({
  getSettings,
}: PlaybackDependencies): number {
  return getSettings().audioDelayMs / 1000;
}
