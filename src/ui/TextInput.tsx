import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ReactElement } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { twJoin } from 'tailwind-merge';
import { withUniwind } from 'uniwind';

import { IsInSheetContext } from './IsInSheetContext';
import {
  FONT_WEIGHT_CLASSES,
  TEXT_COLOR_CLASSES,
  TEXT_VARIANTS,
  type FontWeight,
  type TextColor,
  type TextVariant,
} from './theme/typography';
import { useThemeColor } from './theme/useThemeColor';

// A sheet moves above the keyboard only for its own input component.
const SheetTextInput = withUniwind(BottomSheetTextInput);

export type TextInputProps = NativeTextInputProps & {
  /** Read by screen readers. */
  label: string;
  variant?: TextVariant;
  color?: TextColor;
  weight?: FontWeight;
};

/** An input with the app's typography and no frame. */
export function TextInput({
  label,
  variant = 'body',
  color = 'foreground',
  weight,
  className,
  ...inputProps
}: TextInputProps): ReactElement {
  const Input = useContext(IsInSheetContext) ? SheetTextInput : NativeTextInput;
  const variantStyle = TEXT_VARIANTS[variant];
  const accentColor = useThemeColor('accent');
  return (
    <Input
      aria-label={label}
      maxFontSizeMultiplier={variantStyle.maxScale}
      cursorColor={accentColor}
      selectionHandleColor={accentColor}
      placeholderTextColor={useThemeColor('muted')}
      className={twJoin(
        'min-w-0',
        variantStyle.className,
        // iOS centers an input's text only at the font's own line height.
        'ios:leading-[1.366]',
        FONT_WEIGHT_CLASSES[weight ?? variantStyle.weight],
        TEXT_COLOR_CLASSES[color],
        className,
      )}
      {...inputProps}
    />
  );
}
