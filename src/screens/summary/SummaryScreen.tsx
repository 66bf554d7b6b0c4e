import type { ReactElement } from 'react';

import { Screen } from '@/ui/Screen';

export function SummaryScreen(): ReactElement {
  return <Screen testID="summary-screen">{null}</Screen>;
}
