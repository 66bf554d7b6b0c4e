import type { ReactElement } from 'react';

import { Screen } from '@/ui/Screen';

export function ReflectionScreen(): ReactElement {
  return <Screen testID="reflection-screen">{null}</Screen>;
}
