import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clampToRange } from '@/domain/integerRange';
import { getBinIndex } from '@/screens/history/chartGeometry';
import { useServices } from '@/services/ServicesContext';
import { getAdjustableProps } from '@/ui/getAdjustableProps';

/** A drag that moves this far sideways reads the chart; one that moves as far vertically first scrolls. */
const DRAG_THRESHOLD = 8;

type ChartScrubberProps = {
  label: string;
  /** The selected item, for screen readers. */
  valueText: string;
  /** The items fill each column from the top, and the columns from the left. */
  itemCount: number;
  rowCount?: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
  aspectRatio: number;
  children: ReactNode;
  testID: string;
};

/** Selects an item of a chart by a press, a sideways drag, or a screen reader's swipe. */
export function ChartScrubber({
  label,
  valueText,
  itemCount,
  rowCount = 1,
  selectedIndex,
  onSelect,
  aspectRatio,
  children,
  testID,
}: ChartScrubberProps): ReactElement {
  const { haptics } = useServices();
  const [width, setWidth] = useState(1);
  const range = { min: 0, max: itemCount - 1 };

  const selectIndex = (index: number): void => {
    const nextIndex = clampToRange(index, range);
    if (nextIndex !== selectedIndex) haptics.playSelection();
    onSelect(nextIndex);
  };
  const selectPoint = ({ x, y }: { x: number; y: number }): void =>
    selectIndex(
      getBinIndex(x, width, Math.ceil(itemCount / rowCount)) * rowCount +
        getBinIndex(y, width / aspectRatio, rowCount),
    );

  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId(`${testID}-drag`)
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectPoint),
    Gesture.Tap()
      .withTestId(`${testID}-tap`)
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(selectPoint),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps({
          label,
          value: clampToRange(selectedIndex, range),
          valueText,
          range,
          onStep: direction => selectIndex(selectedIndex + direction),
        })}
        collapsable={false}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={{ aspectRatio }}
        testID={testID}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
