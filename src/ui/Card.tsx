import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { twJoin } from 'tailwind-merge';

type CardProps = ViewProps & { isInverse?: boolean };

/** A surface with horizontal padding. The caller sets the vertical padding. */
export function Card({
  isInverse = false,
  className,
  ...viewProps
}: CardProps): ReactElement {
  return (
    <View
      className={twJoin(
        'rounded-card px-4 shadow-card',
        isInverse ? 'bg-inverse' : 'bg-surface',
        className,
      )}
      {...viewProps}
    />
  );
}
