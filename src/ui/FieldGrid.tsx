import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Two 44 pt buttons and a five-character value at the default text size. */
const MIN_COLUMN_WIDTH = 146;

type FieldGridProps = { children: ReactNode };

/** Lays fields out side by side, and stacks them on a narrow screen or at a large text size. */
export function FieldGrid({ children }: FieldGridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_COLUMN_WIDTH * Math.max(1, fontScale);
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2.5">
      {Children.toArray(children)
        .filter(isValidElement)
        .map(field => (
          <View
            key={field.key}
            className="shrink grow justify-end"
            style={{ flexBasis }}
          >
            {field}
          </View>
        ))}
    </View>
  );
}
