import type { ReactElement } from 'react';

import { Button } from './Button';

type ChipProps = {
  label: string;
  /** `radio` inside a `radiogroup`, `checkbox` for an independent choice. */
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  testID?: string;
};

export function Chip({ isSelected, ...buttonProps }: ChipProps): ReactElement {
  return (
    <Button
      size="small"
      variant={isSelected ? 'inverse' : 'surface'}
      aria-checked={isSelected}
      className="max-w-full"
      {...buttonProps}
    />
  );
}
