import { useRef } from 'react';

type TapHandlers = { onPressIn: () => void; onPress: () => void };

/** For tapping a rhythm: calls `onTap` when the finger lands, which follows the beat more closely than its release. */
export function useTapHandlers(onTap: () => void): TapHandlers {
  const hasPressedIn = useRef(false);
  return {
    onPressIn: () => {
      hasPressedIn.current = true;
      onTap();
    },
    onPress: () => {
      // A screen reader activates the button without a press-in event.
      if (!hasPressedIn.current) onTap();
      hasPressedIn.current = false;
    },
  };
}
