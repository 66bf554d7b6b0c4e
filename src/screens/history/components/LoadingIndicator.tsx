import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useThemeColor } from '@/ui/theme/useThemeColor';

/** A history that loads sooner shows no indicator. */
const DELAY_MS = 200;

export function LoadingIndicator(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center">
      <Animated.View entering={FadeIn.delay(DELAY_MS)}>
        <ActivityIndicator
          aria-label={t('history.loading')}
          color={useThemeColor('muted')}
        />
      </Animated.View>
    </View>
  );
}
