/** Each layer's configuration fields and colors. */
export const POLY_LAYERS = [
  {
    lane: 'a',
    name: 'A',
    countField: 'polyA',
    soundField: 'soundId',
    muteField: 'isPolyAMuted',
    textColor: 'accent-text',
    buttonVariant: 'accentSoft',
    borderClass: 'border-accent',
    fillClass: 'bg-accent',
  },
  {
    lane: 'b',
    name: 'B',
    countField: 'polyB',
    soundField: 'soundIdB',
    muteField: 'isPolyBMuted',
    textColor: 'secondary',
    buttonVariant: 'secondarySoft',
    borderClass: 'border-secondary',
    fillClass: 'bg-secondary',
  },
] as const;

export type PolyLayer = (typeof POLY_LAYERS)[number];
