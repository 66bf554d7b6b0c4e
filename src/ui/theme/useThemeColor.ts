import { useCSSVariable } from 'uniwind';

export type ColorToken =
  | 'background'
  | 'surface'
  | 'control'
  | 'track'
  | 'foreground'
  | 'muted'
  | 'inverse'
  | 'inverse-foreground'
  | 'inverse-muted'
  | 'inverse-accent'
  | 'accent'
  | 'accent-foreground'
  | 'accent-text'
  | 'accent-soft'
  | 'secondary'
  | 'secondary-soft'
  | 'danger'
  | 'thumb'
  | 'backdrop';

/** A token's value in the current theme, for props that accept no className, such as SVG's. */
export function useThemeColor(token: ColorToken): string {
  return String(useCSSVariable(`--palette-${token}`));
}
