import type { ReactElement } from 'react';

import { Screen } from '@/ui/Screen';

export function SessionDetailScreen(): ReactElement {
  return <Screen testID="sessionDetail-screen">{null}</Screen>;
}
