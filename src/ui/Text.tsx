import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { twJoin } from 'tailwind-merge';

import {
  FONT_WEIGHT_CLASSES,
  TEXT_COLOR_CLASSES,
  TEXT_VARIANTS,
  type FontWeight,
  type TextColor,
  type TextVariant,
} from './theme/typography';

type TextProps = Omit<NativeTextProps, 'maxFontSizeMultiplier'> & {
  variant?: TextVariant;
  color?: TextColor;
  weight?: FontWeight;
  /** Gives every digit the same width, for numbers that change. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  color = 'foreground',
  weight,
  isTabular = false,
  className,
  ...textProps
}: TextProps): ReactElement {
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.maxScale}
      className={twJoin(
        variantStyle.className,
        FONT_WEIGHT_CLASSES[weight ?? variantStyle.weight],
        TEXT_COLOR_CLASSES[color],
        isTabular && 'tabular-nums',
        className,
      )}
      {...textProps}
    />
  );
}
