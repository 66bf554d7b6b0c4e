import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Text } from './Text';

type StatProps = {
  label: string;
  value: string;
  unit?: string;
  /** For use on an inverse Card. */
  isInverse?: boolean;
  /** A smaller value, for several in a narrow row. */
  isCompact?: boolean;
  className?: string;
  /** The test id of the value. */
  testID?: string;
};

export function Stat({
  label,
  value,
  unit,
  isInverse = false,
  isCompact = false,
  className,
  testID,
}: StatProps): ReactElement {
  const mutedColor = isInverse ? 'inverse-muted' : 'muted';
  return (
    <View accessible className={twJoin('gap-0.5', className)}>
      <Text variant="caption" color={mutedColor}>
        {label}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Text
          variant={isCompact ? 'heading' : 'stat'}
          color={isInverse ? 'inverse-foreground' : 'foreground'}
          isTabular
          testID={testID}
        >
          {value}
        </Text>
        {unit !== undefined && (
          <Text variant="caption" color={mutedColor}>
            {unit}
          </Text>
        )}
      </View>
    </View>
  );
}
