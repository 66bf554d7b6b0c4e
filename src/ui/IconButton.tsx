import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { twJoin } from 'tailwind-merge';

import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { CONTROL_STYLES, type ControlVariant } from './theme/controlStyles';

const SIZES = {
  small: { className: 'size-11', iconSize: 18 },
  medium: { className: 'size-13', iconSize: 22 },
  large: { className: 'size-17', iconSize: 22 },
  extraLarge: { className: 'size-23', iconSize: 32 },
} as const;

export type IconButtonProps = Omit<PressableProps, 'children'> & {
  /** Read by screen readers. */
  label: string;
  icon: LucideIcon;
  isIconFilled?: boolean;
  variant?: ControlVariant;
  size?: keyof typeof SIZES;
};

export function IconButton({
  label,
  icon,
  isIconFilled,
  variant = 'control',
  size = 'small',
  disabled,
  className,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const controlStyle = CONTROL_STYLES[variant];
  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      className={twJoin(
        'items-center justify-center rounded-full',
        SIZES[size].className,
        controlStyle.className,
        disabled && 'opacity-40',
        className,
      )}
      {...pressableProps}
    >
      <Icon
        icon={icon}
        color={controlStyle.color}
        size={SIZES[size].iconSize}
        isFilled={isIconFilled}
      />
    </Pressable>
  );
}
