/* The utility classes' colors, type sizes and radii. They replace HeroUI's of the same name. */

@theme inline static {
  --color-background: var(--palette-background);
  --color-surface: var(--palette-surface);
  --color-control: var(--palette-control);
  --color-track: var(--palette-track);
  --color-foreground: var(--palette-foreground);
  --color-muted: var(--palette-muted);
  --color-inverse: var(--palette-inverse);
  --color-inverse-foreground: var(--palette-inverse-foreground);
  --color-inverse-muted: var(--palette-inverse-muted);
  --color-inverse-accent: var(--palette-inverse-accent);
  --color-accent: var(--palette-accent);
  --color-accent-foreground: var(--palette-accent-foreground);
  --color-accent-text: var(--palette-accent-text);
  --color-accent-soft: var(--palette-accent-soft);
  --color-secondary: var(--palette-secondary);
  --color-secondary-soft: var(--palette-secondary-soft);
  --color-danger: var(--palette-danger);
  --color-thumb: var(--palette-thumb);
  --color-backdrop: var(--palette-backdrop);
}

@theme static {
  /* React Native needs one font family per weight. */
  --font-normal: 'Manrope_500Medium';
  --font-medium: 'Manrope_500Medium';
  --font-semibold: 'Manrope_600SemiBold';
  --font-bold: 'Manrope_700Bold';
  --font-extrabold: 'Manrope_800ExtraBold';

  --text-run: 112px;
  --text-tempo: 80px;
  --text-display: 56px;
  --text-title: 30px;
  --text-stat: 26px;
  --text-heading: 20px;
  --text-action: 17px;
  --text-row: 16px;
  --text-body: 15px;
  --text-label: 14px;
  --text-button: 14px;
  --text-fixed: 14px;
  --text-fixed-small: 12.5px;
  --text-caption: 12.5px;
  --text-dense: 12px;
  --text-micro: 11.5px;
  --text-tiny: 10.5px;

  --radius-card: 26px;
  --radius-tile: 22px;
  --radius-sheet: 34px;

  --spacing-gutter: 18px;
  --container-column: 640px;
}

@utility shadow-card {
  box-shadow: 0 6px 16px var(--palette-card-shadow);
}

@utility shadow-action {
  box-shadow: 0 6px 14px var(--palette-accent-shadow);
}
