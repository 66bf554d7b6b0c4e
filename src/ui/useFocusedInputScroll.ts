import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

const BOTTOM_MARGIN = 12;

type ScrollTarget = Pick<ScrollView, 'getNativeScrollRef' | 'scrollTo'>;

function scrollToFocusedInput(scrollView: ScrollTarget | null): void {
  const input = TextInput.State.currentlyFocusedInput();
  const viewport = scrollView?.getNativeScrollRef();
  if (!input || !viewport?.contains(input)) return;
  const hiddenHeight =
    input.getBoundingClientRect().bottom +
    BOTTOM_MARGIN -
    viewport.getBoundingClientRect().bottom;
  if (hiddenHeight > 0)
    scrollView?.scrollTo({ y: viewport.scrollTop + hiddenHeight });
}

/** Reveals the focused input once the keyboard has shrunk the scroll view. Only Android does so by itself. */
export function useFocusedInputScroll(
  scrollViewRef: RefObject<ScrollTarget | null>,
): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(scrollViewRef.current),
    );
    return () => subscription.remove();
  }, [scrollViewRef]);
}
