import type { ReactElement } from 'react';

import { Screen } from '@/ui/Screen';

export function RunScreen(): ReactElement {
  return <Screen testID="run-screen">{null}</Screen>;
}
