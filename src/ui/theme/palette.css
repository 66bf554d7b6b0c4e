/* The only source of color values. */

@layer theme {
  :root {
    @variant light {
      --palette-background: #eae8e4;
      --palette-surface: #fcfbfa;
      --palette-control: #f1efeb;
      --palette-track: #dfdcd7;
      --palette-foreground: #1b1a18;
      --palette-muted: #635f58;
      --palette-inverse: #242220;
      --palette-inverse-foreground: #f4f2ef;
      --palette-inverse-muted: #b5b0a7;
      --palette-inverse-accent: #ff8f69;
      --palette-accent: #ce431c;
      --palette-accent-foreground: #ffffff;
      --palette-accent-text: #ae3714;
      --palette-accent-soft: #f8e7e0;
      --palette-secondary: #1f6a64;
      --palette-secondary-soft: #e0eeeb;
      --palette-danger: #b3261e;
      --palette-thumb: #ffffff;
      --palette-backdrop: #1b1a1873;
      --palette-card-shadow: #1b1a1810;
      --palette-accent-shadow: #ce431c3d;
    }

    @variant dark {
      --palette-background: #161513;
      --palette-surface: #242220;
      --palette-control: #312e2b;
      --palette-track: #3b3834;
      --palette-foreground: #f4f2ef;
      --palette-muted: #a8a39a;
      --palette-inverse: #f4f2ef;
      --palette-inverse-foreground: #161513;
      --palette-inverse-muted: #635f58;
      --palette-inverse-accent: #ae3714;
      --palette-accent: #ff7a4d;
      --palette-accent-foreground: #161513;
      --palette-accent-text: #ff7a4d;
      --palette-accent-soft: #3d2a22;
      --palette-secondary: #62c4b8;
      --palette-secondary-soft: #1e3431;
      --palette-danger: #ff8a80;
      --palette-thumb: #ffffff;
      --palette-backdrop: #000000a6;
      --palette-card-shadow: #00000000;
      --palette-accent-shadow: #00000000;
    }
  }
}
