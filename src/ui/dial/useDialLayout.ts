import { useWindowDimensions } from 'react-native';

import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

const MIN_TABLET_WIDTH = 600;
const MIN_TABLET_HEIGHT = 1000;

const LAYOUTS = {
  tablet: {
    size: 380,
    height: 364,
    labelVariant: 'fixed',
    numberVariant: 'run',
    captionVariant: 'action',
    numberClass: 'h-32 w-56',
    buttonSize: 'large',
    buttonsClass: 'justify-center gap-4',
  },
  large: {
    size: 250,
    height: 246,
    labelVariant: 'micro',
    numberVariant: 'tempo',
    captionVariant: 'fixed',
    numberClass: 'h-22 w-40',
    buttonSize: 'medium',
    buttonsClass: 'justify-center gap-2.5',
  },
  narrow: {
    size: 216,
    height: 212,
    labelVariant: 'micro',
    numberVariant: 'display',
    captionVariant: 'fixed-small',
    numberClass: 'h-15 w-28',
    buttonSize: 'small',
    buttonsClass: 'justify-center gap-2',
  },
  compact: {
    size: 200,
    height: 180,
    labelVariant: 'micro',
    numberVariant: 'display',
    captionVariant: 'fixed-small',
    numberClass: 'h-15 w-28',
    buttonSize: 'medium',
    buttonsClass: 'justify-between',
  },
} as const;

type DialLayout = (typeof LAYOUTS)[keyof typeof LAYOUTS];

/** `isCompact` leaves room for a panel below the dial. A tablet has room for both. */
export function useDialLayout(isCompact: boolean): DialLayout {
  const { width, height } = useWindowDimensions();
  // In a narrow window the compact layout's buttons would overlap the ring.
  if (useIsNarrowWindow()) return LAYOUTS.narrow;
  if (width >= MIN_TABLET_WIDTH && height >= MIN_TABLET_HEIGHT)
    return LAYOUTS.tablet;
  return isCompact ? LAYOUTS.compact : LAYOUTS.large;
}
