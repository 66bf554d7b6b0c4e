import type { ReactElement } from 'react';
import { twJoin } from 'tailwind-merge';

import { Pressable } from './Pressable';
import { Text } from './Text';

type TileProps = {
  label: string;
  value: string;
  onPress: () => void;
  className?: string;
  testID?: string;
};

/** Shows a setting and opens its editor. */
export function Tile({
  label,
  value,
  className,
  ...pressableProps
}: TileProps): ReactElement {
  return (
    <Pressable
      aria-label={`${label}, ${value}`}
      className={twJoin(
        'min-h-15 justify-center rounded-tile bg-surface px-3.5 py-2 shadow-card',
        className,
      )}
      {...pressableProps}
    >
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="row">{value}</Text>
    </Pressable>
  );
}
