import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** Leaves part of the previous segment visible, to show that the row scrolls. */
const LEFT_MARGIN = 44;

type SegmentLayoutHandler = (index: number, event: LayoutChangeEvent) => void;

/** Keeps the selected segment in view in a row that is wider than its scroll view. */
export function useSegmentScroll(
  scrollViewRef: RefObject<ScrollView | null>,
  selectedIndex: number,
): SegmentLayoutHandler {
  const offsetsRef = useRef(new Map<number, number>());

  const scrollToSegment = (index: number, animated: boolean): void => {
    const offset = offsetsRef.current.get(index);
    if (offset === undefined) return;
    const x = Math.max(0, offset - LEFT_MARGIN);
    scrollViewRef.current?.scrollTo({ x, animated });
  };
  const emitScroll = useEffectEvent(scrollToSegment);
  useEffect(() => emitScroll(selectedIndex, true), [selectedIndex]);

  return (index, event) => {
    offsetsRef.current.set(index, event.nativeEvent.layout.x);
    if (index === selectedIndex) scrollToSegment(index, false);
  };
}
