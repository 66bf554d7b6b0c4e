import { flushPromises } from '@test/flushPromises';
import { createFakePlaybackNotificationManager } from '@test/libraries/fakePlaybackNotificationManager';

import { createDevicePlaybackNotification } from '../createDevicePlaybackNotification';

let mockPlatform: 'android' | 'ios';
let mockLibrary: ReturnType<typeof createFakePlaybackNotificationManager>;

jest.mock('react-native', () => ({
  get Platform() {
    return { OS: mockPlatform };
  },
}));
jest.mock('react-native-audio-api', () => ({
  get PlaybackNotificationManager() {
    return mockLibrary.manager;
  },
}));

const CONTENT = {
  title: 'Set 1 of 6',
  subtitle: '164 SPM',
  isPlaying: true,
  canSkip: true,
};

afterEach(() => jest.restoreAllMocks());

describe.each(['android', 'ios'] as const)('on %s', platform => {
  function setUp() {
    mockPlatform = platform;
    mockLibrary = createFakePlaybackNotificationManager(platform);
    const notification = createDevicePlaybackNotification();
    async function showAndFlush(overrides = {}) {
      notification.show({ ...CONTENT, ...overrides });
      await flushPromises();
    }
    return { notification, showAndFlush, state: mockLibrary.state };
  }

  test.each([
    [true, 'playing', 1],
    [false, 'paused', 0],
  ])(
    'isPlaying %s shows the text as %s at speed %d',
    async (isPlaying, expectedState, speed) => {
      const { showAndFlush, state } = setUp();
      await showAndFlush({ isPlaying });
      expect(state.info).toEqual({
        title: 'Set 1 of 6',
        artist: '164 SPM',
        state: expectedState,
        speed,
      });
    },
  );

  test.each([
    [true, ['play', 'pause', 'nextTrack']],
    [false, ['play', 'pause']],
  ])('canSkip %s offers exactly %j', async (canSkip, expectedControls) => {
    const { showAndFlush, state } = setUp();
    await showAndFlush({ canSkip });
    expect(state.controls).toEqual(new Set(expectedControls));
  });

  test('removes Skip when canSkip turns false', async () => {
    const { showAndFlush, state } = setUp();
    await showAndFlush();
    await showAndFlush({ canSkip: false });
    expect(state.controls).not.toContain('nextTrack');
  });

  test('never posts a notification without text', async () => {
    const { showAndFlush, state } = setUp();
    await showAndFlush();
    expect(new Set(state.postedTitles)).toEqual(new Set([CONTENT.title]));
  });

  test('posts a change of text once', async () => {
    const { showAndFlush, state } = setUp();
    await showAndFlush();
    await showAndFlush({ title: 'Rest' });
    expect(state.postedTitles.filter(title => title === 'Rest')).toHaveLength(
      1,
    );
  });

  test('offers the controls again in the next session', async () => {
    const { notification, showAndFlush, state } = setUp();
    await showAndFlush();
    notification.hide();
    await flushPromises();
    await showAndFlush();
    expect(state.controls).toEqual(new Set(['play', 'pause', 'nextTrack']));
  });

  test('a hide() right before a show() does not restart the foreground service', async () => {
    const { notification, showAndFlush, state } = setUp();
    await showAndFlush();
    notification.hide();
    await showAndFlush({ title: 'Metronome' });
    expect(state).toMatchObject({
      startCount: 1,
      info: { title: 'Metronome' },
    });
  });

  test('a hide() during a show() waits for it and leaves no notification', async () => {
    const { notification, state } = setUp();
    notification.show(CONTENT);
    await Promise.resolve();
    notification.hide();
    await flushPromises();
    expect(state).toMatchObject({
      startCount: 1,
      info: null,
      hasOverlappingCalls: false,
    });
  });

  test('a hide() before any show() logs no error', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    setUp().notification.hide();
    await flushPromises();
    expect(logError).not.toHaveBeenCalled();
  });

  test('a rejected call does not block the next show()', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { showAndFlush, state } = setUp();
    state.nextError = new Error('Failed to show notification');
    await showAndFlush();
    await showAndFlush();
    expect(state.info?.title).toBe(CONTENT.title);
  });

  test.each([
    ['playbackNotificationPause', 'pause'],
    ['playbackNotificationPlay', 'resume'],
    ['playbackNotificationNextTrack', 'skip'],
  ])('reports %s as %s', (eventName, expectedCommand) => {
    const listener = jest.fn();
    setUp().notification.onCommand(listener);
    mockLibrary.emitEvent(eventName);
    expect(listener.mock.calls).toEqual([[expectedCommand]]);
  });
});
