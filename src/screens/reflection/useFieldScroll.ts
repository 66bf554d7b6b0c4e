import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

const BOTTOM_MARGIN = 10;

type FieldScroll<Field> = {
  /** Scrolls to `field`, and keeps it in view while the keyboard opens and the field grows. */
  revealField: (field: Field) => void;
  handleFieldLayout: (field: Field, event: LayoutChangeEvent) => void;
  handleViewportLayout: (event: LayoutChangeEvent) => void;
};

/** For fields that are direct children of the scroll view. Neither platform follows a field's counter or error. */
export function useFieldScroll<Field extends string>(
  scrollViewRef: RefObject<ScrollView | null>,
): FieldScroll<Field> {
  const activeFieldRef = useRef<Field>(null);
  const fieldBottomsRef = useRef(new Map<Field | null, number>());
  const viewportHeightRef = useRef(0);

  const scrollToActiveField = (): void => {
    const bottom = fieldBottomsRef.current.get(activeFieldRef.current);
    if (bottom === undefined) return;
    const y = Math.max(0, bottom + BOTTOM_MARGIN - viewportHeightRef.current);
    scrollViewRef.current?.scrollTo({ y });
  };

  return {
    revealField: field => {
      activeFieldRef.current = field;
      scrollToActiveField();
    },
    handleFieldLayout: (field, { nativeEvent: { layout } }) => {
      fieldBottomsRef.current.set(field, layout.y + layout.height);
      if (field === activeFieldRef.current) scrollToActiveField();
    },
    handleViewportLayout: ({ nativeEvent: { layout } }) => {
      viewportHeightRef.current = layout.height;
      scrollToActiveField();
    },
  };
}
