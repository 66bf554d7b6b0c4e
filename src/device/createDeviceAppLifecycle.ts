import { AppState } from 'react-native';

import type { AppLifecycle } from '@/services/Services';

function isActive(): boolean {
  return AppState.currentState === 'active';
}

export function createDeviceAppLifecycle(): AppLifecycle {
  return {
    isActive,
    onActiveChange: listener => {
      let wasActive = isActive();
      const subscription = AppState.addEventListener('change', state => {
        // iOS passes through 'inactive' on its way to 'background'.
        if ((state === 'active') === wasActive) return;
        wasActive = !wasActive;
        listener(wasActive);
      });
      return () => subscription.remove();
    },
  };
}
