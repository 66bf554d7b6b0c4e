import {
  useCallback,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import type { IntervalSet } from '@/domain/cadence/cadencePlan';
import { useCurrentPlan } from '@/screens/cadence/useCurrentPlan';
import { useSetEditor } from '@/screens/cadence/useSetEditor';
import { SCROLL_CONTENT_CLASS } from '@/ui/theme/layout';

import { SetListFooter } from './SetListFooter';
import { SetListHeading } from './SetListHeading';
import { SetRow } from './SetRow';

const DRAG_START_OFFSET = 8;
/** Turns off the library's default, which makes the dragged row translucent. */
const CELL_ANIMATIONS = { opacity: 1 };

type SetListProps = { header: ReactNode; footer: ReactNode };

/** Custom Interval's sets. The list is the screen's scroll view, so a drag can scroll the whole screen. */
export function SetList({ header, footer }: SetListProps): ReactElement {
  const { sets } = useCurrentPlan().plan;
  const { moveSet } = useSetEditor();
  const listRef = useRef<FlatList<IntervalSet>>(null);
  const focusedSetId = useRef<string | null>(null);
  // Horizontal drags belong to the volume slider.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_START_OFFSET, DRAG_START_OFFSET]),
    [],
  );

  const handleFocusChange = useCallback((setId: string | null) => {
    focusedSetId.current = setId;
  }, []);

  const scrollToFocusedSet = (): void => {
    const index = sets.findIndex(({ id }) => id === focusedSetId.current);
    if (index >= 0)
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  };

  return (
    <ReorderableList
      ref={listRef}
      data={sets}
      keyExtractor={set => set.id}
      renderItem={({ item, index }) => (
        <SetRow
          set={item}
          index={index}
          isLast={index === sets.length - 1}
          onFocusChange={handleFocusChange}
        />
      )}
      onReorder={({ from, to }) => moveSet(from, to)}
      panGesture={panGesture}
      cellAnimations={CELL_ANIMATIONS}
      shouldUpdateActiveItem
      // The keyboard shrinks the list.
      onLayout={scrollToFocusedSet}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerClassName={SCROLL_CONTENT_CLASS}
      testID="cadence-set-list"
      ListHeaderComponent={
        <View className="gap-2.5">
          {header}
          <SetListHeading hasSets={sets.length > 0} />
        </View>
      }
      ListFooterComponent={
        <View className="gap-2.5">
          <SetListFooter sets={sets} />
          {footer}
        </View>
      }
    />
  );
}
