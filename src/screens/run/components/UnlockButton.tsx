import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '@/services/ServicesContext';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { useThemeColor } from '@/ui/theme/useThemeColor';

const HOLD_MS = 1200;
/** The fill tells how long to hold, so it also runs with reduced motion. */
const FILL_TIMING = {
  duration: HOLD_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
const RELEASE_TIMING = { duration: 150 };
const FILL_OPACITY = 0.45;

type UnlockButtonProps = { onUnlock: () => void };

/** Unlocks after a hold, or at once when a screen reader activates it. */
export function UnlockButton({ onUnlock }: UnlockButtonProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [isHolding, setIsHolding] = useState(false);
  const fillRatio = useSharedValue(0);
  const finishHold = useEffectEvent(() => {
    haptics.playSelection();
    onUnlock();
  });

  // `onLongPress` is cancelled when the finger drifts by 10 pt, as a runner's does.
  useEffect(() => {
    fillRatio.set(
      isHolding ? withTiming(1, FILL_TIMING) : withTiming(0, RELEASE_TIMING),
    );
    if (!isHolding) return;
    const timeout = setTimeout(() => finishHold(), HOLD_MS);
    return () => clearTimeout(timeout);
  }, [isHolding, fillRatio]);

  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: fillRatio.get() }],
  }));
  const fillColor = useThemeColor('accent');

  return (
    <Pressable
      aria-label={t('run.lock.unlock')}
      accessibilityActions={[{ name: 'activate', label: t('run.lock.unlock') }]}
      onAccessibilityAction={onUnlock}
      onAccessibilityTap={onUnlock}
      onPressIn={() => setIsHolding(true)}
      onPressOut={() => setIsHolding(false)}
      testID="run-unlock-button"
      className="min-h-17 justify-center overflow-hidden rounded-full bg-control active:opacity-100!"
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {
            backgroundColor: fillColor,
            opacity: FILL_OPACITY,
            transformOrigin: 'left',
          },
          fillStyle,
        ]}
      />
      <View className="flex-row items-center justify-center gap-2.5 px-6">
        <Icon icon={Lock} />
        <Text variant="action" className="shrink">
          {t('run.lock.holdToUnlock')}
        </Text>
      </View>
    </Pressable>
  );
}
