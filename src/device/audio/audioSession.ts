import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import type { ResumeOptions } from '@/services/AudioOutput';

/** The app's claim on the device's audio: the session on iOS, audio focus on Android. */
export type AudioSession = {
  activate: (options: ResumeOptions) => Promise<void>;
  deactivate: () => Promise<void>;
};

function createIosAudioSession(): AudioSession {
  // expo-audio owns the session. `setAudioSessionOptions` would undo this call.
  AudioManager.disableSessionManagement();
  // Unless interruptions are observed, the library resumes by itself when one ends.
  AudioManager.observeAudioInterruptions(true);

  return {
    activate: async ({ mixWithOtherAudio }) => {
      // An omitted field is reset to its default.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: mixWithOtherAudio ? 'mixWithOthers' : 'doNotMix',
        allowsRecording: false,
        allowsBackgroundRecording: false,
        shouldRouteThroughEarpiece: false,
      });
      await setIsAudioActiveAsync(true);
    },
    deactivate: () => setIsAudioActiveAsync(false),
  };
}

/** Leaves out expo-audio, whose mode call switches the speakerphone on. */
function createAndroidAudioSession(): AudioSession {
  function setAudioFocus(hasFocus: boolean): Promise<void> {
    AudioManager.observeAudioInterruptions(hasFocus ? 'gain' : false);
    return Promise.resolve();
  }

  return {
    activate: ({ mixWithOtherAudio }) => setAudioFocus(!mixWithOtherAudio),
    deactivate: () => setAudioFocus(false),
  };
}

export function createAudioSession(): AudioSession {
  return Platform.OS === 'ios'
    ? createIosAudioSession()
    : createAndroidAudioSession();
}
