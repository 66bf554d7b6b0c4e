import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Two 44 pt buttons and a five-character value at the default text size. Two fit a 360 pt phone. */
const MIN_COLUMN_WIDTH = 139;

type FieldGridProps = { children: ReactNode };

/** Lays fields out in two columns, and stacks them on a narrow screen or at a large text size. */
export function FieldGrid({ children }: FieldGridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_COLUMN_WIDTH * Math.max(1, fontScale);
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2.5">
      {Children.toArray(children)
        .filter(isValidElement)
        .map(field => (
          <View
            key={field.key}
            className="min-w-[40%] shrink grow justify-end"
            style={{ flexBasis }}
          >
            {field}
          </View>
        ))}
    </View>
  );
}
