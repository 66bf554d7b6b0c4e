import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Icon } from './Icon';
import { CONTROL_STYLES, type ControlVariant } from './theme/controlStyles';

const SIZES = {
  small: { className: 'size-8 rounded-[11px]', iconSize: 17 },
  medium: { className: 'size-9 rounded-[13px]', iconSize: 19 },
  large: { className: 'size-16 rounded-tile', iconSize: 30 },
} as const;

type IconBadgeProps = {
  icon: LucideIcon;
  variant?: ControlVariant;
  size?: keyof typeof SIZES;
};

export function IconBadge({
  icon,
  variant = 'accentSoft',
  size = 'medium',
}: IconBadgeProps): ReactElement {
  const controlStyle = CONTROL_STYLES[variant];
  return (
    <View
      className={twJoin(
        'items-center justify-center',
        SIZES[size].className,
        controlStyle.className,
      )}
    >
      <Icon
        icon={icon}
        color={controlStyle.color}
        size={SIZES[size].iconSize}
      />
    </View>
  );
}
