import type { ReactElement } from 'react';

import { Screen } from '@/ui/Screen';

export function MetronomeScreen(): ReactElement {
  return <Screen testID="metronome-screen">{null}</Screen>;
}
