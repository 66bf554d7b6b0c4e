import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Separator } from './Separator';
import { Text } from './Text';

type ListSectionProps = { title?: string; children: ReactNode };

/** A card of rows with separators between them. */
export function ListSection({
  title,
  children,
}: ListSectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-1.5">
      {title !== undefined && (
        <Text role="heading" variant="caption" color="muted" className="px-1.5">
          {title}
        </Text>
      )}
      <Card className="py-0.5">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
