import type { TFunction } from 'i18next';
import { shallow } from 'zustand/vanilla/shallow';

import type { Tool } from '@/domain/history/session';
import type { PlaybackPosition } from '@/domain/timeline/playbackPosition';
import type { Program } from '@/domain/timeline/program';
import type { InterruptionCause } from '@/services/ClickEngine';
import type { LocalNotificationContent } from '@/services/LocalNotifications';
import type { PlaybackNotificationContent } from '@/services/PlaybackNotification';

import type { PlaybackDependencies } from './PlaybackController';

/** The media notification, the local notifications and their permission. */
export type SessionNotifier = {
  showPlayback: (
    program: Program,
    position: PlaybackPosition,
    isPlaying: boolean,
  ) => void;
  hidePlayback: () => void;
  /** Asks at the first Start, and checks again at each Start while the answer is no. */
  requestPermission: () => void;
  announceInterruption: (cause: InterruptionCause) => void;
  announceRunComplete: () => void;
};

function formatTitle(t: TFunction, { tool, source }: Program): string {
  if (source.name !== null) return source.name;
  if (source.mode === 'regular') return t(`common.tools.${tool}`);
  return 'bpm' in source
    ? t(`common.modes.metronome.${source.mode}`)
    : t(`common.modes.cadence.${source.mode}`);
}

function formatStatus(
  t: TFunction,
  tool: Tool,
  { segmentType, rate, setNumber, setCount, nextPhase }: PlaybackPosition,
): string {
  if (setNumber === null || setCount === null)
    return t(`notification.playback.${tool}`, { rate });
  return segmentType === 'rest' && nextPhase
    ? t('notification.playback.rest', {
        setNumber,
        setCount,
        nextRate: nextPhase.rate,
      })
    : t('notification.playback.set', { setNumber, setCount, rate });
}

export function createSessionNotifier({
  services,
  playbackStore,
  t,
}: PlaybackDependencies): SessionNotifier {
  const { playbackNotification, localNotifications, appLifecycle } = services;
  let shownContent: PlaybackNotificationContent | null = null;
  let shouldRequestPermission = true;

  function announceInBackground(content: LocalNotificationContent): void {
    if (!appLifecycle.isActive()) localNotifications.show(content);
  }

  appLifecycle.onActiveChange(isActive => {
    if (isActive) localNotifications.dismiss();
  });

  return {
    showPlayback(program, position, isPlaying) {
      const status = formatStatus(t, program.tool, position);
      const content = {
        title: formatTitle(t, program),
        subtitle: isPlaying
          ? status
          : t('notification.playback.paused', { status }),
        isPlaying,
        canSkip: position.canSkip,
      };
      if (shallow(content, shownContent)) return;
      if (isPlaying && !shownContent?.isPlaying) localNotifications.dismiss();
      shownContent = content;
      playbackNotification.show(content);
    },

    hidePlayback() {
      if (shownContent) playbackNotification.hide();
      shownContent = null;
    },

    requestPermission() {
      if (!shouldRequestPermission) return;
      shouldRequestPermission = false;
      void localNotifications.requestPermission().then(permission => {
        const isNotificationDenied = permission === 'denied';
        shouldRequestPermission = isNotificationDenied;
        playbackStore.setState({ isNotificationDenied });
      });
    },

    announceInterruption: cause =>
      announceInBackground({
        title: t(`notification.interrupted.${cause}`),
        body: t('notification.interrupted.body'),
      }),

    announceRunComplete: () =>
      announceInBackground({
        title: t('notification.runComplete.title'),
        body: t('notification.runComplete.body'),
      }),
  };
}
