import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { cycleAccent, resizeAccents } from '@/domain/metronome/accentEditing';
import { useApplication } from '@/hooks/useApplication';
import { useMetronomeConfig } from '@/screens/metronome/useMetronomeConfig';
import { useServices } from '@/services/ServicesContext';

import { BeatCell } from './BeatCell';

const MIN_CELL_WIDTH = 36;
const CELL_GAP = 4;

/** The columns of the fewest rows that fit `rowWidth`, with the beats spread evenly over them. */
function calculateColumnCount(
  beatCount: number,
  rowWidth: number | null,
): number {
  if (rowWidth === null) return beatCount;
  const maxColumnCount = Math.floor(rowWidth / (MIN_CELL_WIDTH + CELL_GAP));
  return Math.ceil(beatCount / Math.ceil(beatCount / maxColumnCount));
}

/** Lights the current beat, and is the accent editor. */
export function BeatRow(): ReactElement {
  const { haptics } = useServices();
  const { updateCurrent } = useApplication().metronomeConfigs;
  const accents = useMetronomeConfig(useShallow(resizeAccents));
  const [rowWidth, setRowWidth] = useState<number | null>(null);
  const columnCount = calculateColumnCount(accents.length, rowWidth);
  // Rounded down, so that rounding never pushes a row's last cell onto the next row.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;

  return (
    <View
      onLayout={({ nativeEvent }) => {
        // A hidden tab has no width.
        if (nativeEvent.layout.width > 0) setRowWidth(nativeEvent.layout.width);
      }}
      testID="metronome-beat-row"
      className="flex-row flex-wrap"
      style={{ marginHorizontal: -CELL_GAP / 2, rowGap: CELL_GAP }}
    >
      {accents.map((level, index) => (
        <View
          key={index}
          style={{ width: `${widthPercent}%`, paddingHorizontal: CELL_GAP / 2 }}
        >
          <BeatCell
            index={index}
            level={level}
            onPress={() => {
              haptics.playSelection();
              updateCurrent({ accents: cycleAccent(accents, index) });
            }}
          />
        </View>
      ))}
    </View>
  );
}
