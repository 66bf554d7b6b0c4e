import type { ReactElement } from 'react';

import { Screen } from '@/ui/Screen';

export function HistoryScreen(): ReactElement {
  return <Screen testID="history-screen">{null}</Screen>;
}
