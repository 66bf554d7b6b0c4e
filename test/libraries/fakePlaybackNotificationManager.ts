import type { PlaybackNotificationInfo } from 'react-native-audio-api';

const IOS_DEFAULT_CONTROLS = [
  'play',
  'pause',
  'nextTrack',
  'previousTrack',
  'skipForward',
  'skipBackward',
  'seekTo',
];

/** react-native-audio-api's PlaybackNotificationManager. A call takes effect one microtask after it is made. */
export function createFakePlaybackNotificationManager(
  platform: 'android' | 'ios',
) {
  const listeners = new Map<string, () => void>();
  let pendingCallCount = 0;
  let hasBeenShown = false;

  const state = {
    info: null as PlaybackNotificationInfo | null,
    controls: new Set(platform === 'ios' ? IOS_DEFAULT_CONTROLS : []),
    /** The title at each post; `undefined` is a notification without text. */
    postedTitles: [] as (string | undefined)[],
    /** Each start is also a start of Android's foreground service. */
    startCount: 0,
    hasOverlappingCalls: false,
    nextError: null as Error | null,
  };

  async function callNative<Result>(action: () => Result) {
    if (pendingCallCount++ > 0) state.hasOverlappingCalls = true;
    await Promise.resolve();
    pendingCallCount--;
    const error = state.nextError;
    state.nextError = null;
    if (error) throw error;
    return action();
  }

  function post(info: PlaybackNotificationInfo) {
    if (!state.info) state.startCount++;
    state.info = { ...state.info, ...info };
    state.postedTitles.push(state.info.title);
    hasBeenShown = true;
  }

  const manager = {
    show: (info: PlaybackNotificationInfo) => callNative(() => post(info)),
    enableControl: (control: string, isEnabled: boolean) =>
      callNative(() => {
        if (isEnabled) state.controls.add(control);
        else state.controls.delete(control);
        post({});
      }),
    hide: () =>
      callNative(() => {
        if (platform === 'ios' && !hasBeenShown)
          throw new Error('Failed to hide notification');
        if (platform === 'android') state.controls.clear();
        state.info = null;
      }),
    isActive: () => callNative(() => state.info !== null),
    addEventListener: (eventName: string, listener: () => void) =>
      listeners.set(eventName, listener),
  };

  return {
    manager,
    state,
    emitEvent: (eventName: string) => listeners.get(eventName)?.(),
  };
}
