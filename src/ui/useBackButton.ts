import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's back button while `isEnabled`. The handler that was enabled last wins. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const emitBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        emitBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
