import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useThemeColor, type ColorToken } from './theme/useThemeColor';

type IconProps = {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  isFilled?: boolean;
};

export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
  isFilled = false,
}: IconProps): ReactElement {
  const colorValue = useThemeColor(color);
  return (
    <Glyph
      aria-hidden
      color={colorValue}
      fill={isFilled ? colorValue : 'none'}
      size={size}
    />
  );
}
