import type { ColorToken } from './useThemeColor';

export type FontWeight = keyof typeof FONT_WEIGHT_CLASSES;
export type TextVariant = keyof typeof TEXT_VARIANTS;
export type TextColor = keyof typeof TEXT_COLOR_CLASSES;

export const FONT_WEIGHT_CLASSES = {
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
} as const;

type TextVariantStyle = {
  className: string;
  weight: FontWeight;
  maxScale: number;
};

/** `maxScale` limits the system text size for numerals that are already large and for fixed bars. */
export const TEXT_VARIANTS = {
  run: {
    className: 'text-run leading-[1.15] tracking-[-4px]',
    weight: 'bold',
    maxScale: 1,
  },
  tempo: {
    className: 'text-tempo leading-[1.15] tracking-[-3px]',
    weight: 'bold',
    maxScale: 1,
  },
  display: {
    className: 'text-display leading-[1.15] tracking-[-2px]',
    weight: 'bold',
    maxScale: 1,
  },
  title: {
    className: 'text-title leading-[1.3] tracking-[-0.8px]',
    weight: 'bold',
    maxScale: 1.2,
  },
  stat: {
    className: 'text-stat leading-[1.3] tracking-[-0.6px]',
    weight: 'bold',
    maxScale: 1.4,
  },
  heading: {
    className: 'text-heading leading-[1.3] tracking-[-0.3px]',
    weight: 'bold',
    maxScale: 1.6,
  },
  action: {
    className: 'text-action leading-[1.3]',
    weight: 'bold',
    maxScale: 1.4,
  },
  row: { className: 'text-row leading-[1.35]', weight: 'bold', maxScale: 2 },
  body: { className: 'text-body leading-[1.4]', weight: 'medium', maxScale: 2 },
  label: {
    className: 'text-label leading-[1.35]',
    weight: 'bold',
    maxScale: 2,
  },
  button: {
    className: 'text-button leading-[1.35]',
    weight: 'bold',
    maxScale: 1.4,
  },
  fixed: {
    className: 'text-fixed leading-[1.35]',
    weight: 'bold',
    maxScale: 1,
  },
  'fixed-small': {
    className: 'text-fixed-small leading-[1.4]',
    weight: 'bold',
    maxScale: 1,
  },
  caption: {
    className: 'text-caption leading-[1.4]',
    weight: 'semibold',
    maxScale: 2,
  },
  dense: {
    className: 'text-dense leading-[1.25]',
    weight: 'bold',
    maxScale: 1.5,
  },
  tiny: {
    className: 'text-tiny leading-[1.25]',
    weight: 'bold',
    maxScale: 1.5,
  },
  micro: {
    className: 'text-micro leading-[1.35]',
    weight: 'semibold',
    maxScale: 1.2,
  },
} as const satisfies Record<string, TextVariantStyle>;

export const TEXT_COLOR_CLASSES = {
  foreground: 'text-foreground',
  background: 'text-background',
  muted: 'text-muted',
  'inverse-foreground': 'text-inverse-foreground',
  'inverse-muted': 'text-inverse-muted',
  'inverse-accent': 'text-inverse-accent',
  'accent-foreground': 'text-accent-foreground',
  'accent-text': 'text-accent-text',
  secondary: 'text-secondary',
  danger: 'text-danger',
} as const satisfies Partial<Record<ColorToken, string>>;
