import type { TextColor } from './typography';

export type ControlVariant = keyof typeof CONTROL_STYLES;

/** The background of a button or chip, and the color of its text and icon. */
export const CONTROL_STYLES = {
  accent: { className: 'bg-accent', color: 'accent-foreground' },
  accentSoft: { className: 'bg-accent-soft', color: 'accent-text' },
  secondary: { className: 'bg-secondary', color: 'accent-foreground' },
  secondarySoft: { className: 'bg-secondary-soft', color: 'secondary' },
  inverse: { className: 'bg-inverse', color: 'inverse-foreground' },
  surface: { className: 'bg-surface', color: 'foreground' },
  control: { className: 'bg-control', color: 'foreground' },
  danger: { className: 'bg-danger', color: 'accent-foreground' },
  disabled: { className: 'bg-track', color: 'muted' },
  plain: { className: '', color: 'muted' },
  plainDanger: { className: '', color: 'danger' },
} as const satisfies Record<string, { className: string; color: TextColor }>;
