import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/services/Services';

export function createDeviceHaptics(): Haptics {
  return {
    playBeat: isAccented => {
      impactAsync(
        isAccented ? ImpactFeedbackStyle.Heavy : ImpactFeedbackStyle.Medium,
      ).catch(console.error);
    },
    playSelection: () => {
      selectionAsync().catch(console.error);
    },
  };
}
