import { Platform } from 'react-native';
import { PlaybackNotificationManager } from 'react-native-audio-api';

import { createEmitter } from '@/services/createEmitter';
import type {
  PlaybackCommand,
  PlaybackNotification,
  PlaybackNotificationContent,
} from '@/services/PlaybackNotification';

import { createLatestValueQueue } from './createLatestValueQueue';

const COMMAND_EVENTS = [
  ['playbackNotificationPause', 'pause'],
  ['playbackNotificationPlay', 'resume'],
  ['playbackNotificationNextTrack', 'skip'],
] as const;

/** Leaves only Play and Pause. Android starts with every control off, and iOS with every control on. */
async function configureControls(): Promise<void> {
  if (Platform.OS === 'android') {
    await PlaybackNotificationManager.enableControl('play', true);
    await PlaybackNotificationManager.enableControl('pause', true);
    return;
  }
  for (const control of [
    'previousTrack',
    'skipForward',
    'skipBackward',
    'seekTo',
  ] as const) {
    await PlaybackNotificationManager.enableControl(control, false);
  }
}

export function createDevicePlaybackNotification(): PlaybackNotification {
  const commands = createEmitter<[PlaybackCommand]>();
  for (const [eventName, command] of COMMAND_EVENTS) {
    PlaybackNotificationManager.addEventListener(eventName, () =>
      commands.emit(command),
    );
  }

  /** What the controls are configured for; `null` until they are, and again after hide() resets them. */
  let controls: { canSkip: boolean } | null = null;

  async function showContent({
    title,
    subtitle,
    isPlaying,
    canSkip,
  }: PlaybackNotificationContent): Promise<void> {
    // enableControl() also posts the notification, so the text must be set before it.
    await PlaybackNotificationManager.show({
      title,
      artist: subtitle,
      state: isPlaying ? 'playing' : 'paused',
      speed: isPlaying ? 1 : 0,
    });
    // Android drops frequent updates of a notification, so only changed controls are sent.
    if (controls === null) await configureControls();
    if (controls?.canSkip !== canSkip) {
      await PlaybackNotificationManager.enableControl('nextTrack', canSkip);
    }
    controls = { canSkip };
  }

  // iOS runs these calls on a concurrent queue, so they must not overlap. Skipping a hide()
  // that a show() follows keeps Android's foreground service, which cannot restart in the background.
  const setContent = createLatestValueQueue(
    async (content: PlaybackNotificationContent | null) => {
      if (content) return showContent(content);
      controls = null;
      // On iOS, hide() rejects if nothing was ever shown.
      if (await PlaybackNotificationManager.isActive()) {
        await PlaybackNotificationManager.hide();
      }
    },
  );

  return {
    show: setContent,
    hide: () => setContent(null),
    onCommand: commands.subscribe,
  };
}
