import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Separator(): ReactElement {
  return <View className="h-px bg-track opacity-70" />;
}
