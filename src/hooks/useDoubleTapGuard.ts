import { useRef } from 'react';

import { useServices } from '@/services/ServicesContext';

const DOUBLE_TAP_MS = 300;

/** Returns a function that runs `action`, unless this press is the second of a double tap. */
export function useDoubleTapGuard(): (action: () => void) => void {
  const { clock } = useServices();
  const lastActionMs = useRef(-Infinity);
  return action => {
    if (clock.getMonotonicMs() - lastActionMs.current < DOUBLE_TAP_MS) return;
    action();
    // Read after the action: a second tap is not delivered until the action has returned.
    lastActionMs.current = clock.getMonotonicMs();
  };
}
