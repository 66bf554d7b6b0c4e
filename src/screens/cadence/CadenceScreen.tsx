import type { ReactElement } from 'react';

import { Screen } from '@/ui/Screen';

export function CadenceScreen(): ReactElement {
  return <Screen testID="cadence-screen">{null}</Screen>;
}
