import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { twJoin } from 'tailwind-merge';

import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';
import { CONTROL_STYLES, type ControlVariant } from './theme/controlStyles';

const SIZES = {
  large: {
    className: 'min-h-14 gap-2.5 px-6',
    textVariant: 'action',
    iconSize: 20,
  },
  small: {
    className: 'min-h-11 gap-2 px-4',
    textVariant: 'button',
    iconSize: 16,
  },
} as const;

type ButtonProps = Omit<PressableProps, 'children'> & {
  label: string;
  variant?: ControlVariant;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  isIconFilled?: boolean;
};

export function Button({
  label,
  variant = 'accent',
  size = 'large',
  icon,
  isIconFilled,
  disabled,
  className,
  ...pressableProps
}: ButtonProps): ReactElement {
  const controlStyle = CONTROL_STYLES[disabled ? 'disabled' : variant];
  const sizeStyle = SIZES[size];
  const hasShadow = variant === 'accent' && size === 'large' && !disabled;
  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      className={twJoin(
        'flex-row items-center justify-center rounded-full py-1.5',
        sizeStyle.className,
        controlStyle.className,
        hasShadow && 'shadow-action',
        className,
      )}
      {...pressableProps}
    >
      {icon && (
        <Icon
          icon={icon}
          color={controlStyle.color}
          size={sizeStyle.iconSize}
          isFilled={isIconFilled}
        />
      )}
      <Text
        variant={sizeStyle.textVariant}
        color={controlStyle.color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
