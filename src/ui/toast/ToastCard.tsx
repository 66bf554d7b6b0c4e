import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, {
  FadeInDown,
  FadeInUp,
  FadeOut,
} from 'react-native-reanimated';

import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';

import type { Toast } from './toastContext';

const VISIBLE_MS = 8000;

type ToastCardProps = { toast: Toast; onHide: (id: string) => void };

export function ToastCard({ toast, onHide }: ToastCardProps): ReactElement {
  const { t } = useTranslation();
  const { title, message, action, isError = false } = toast;
  const isPersistent = isError && action !== undefined;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      `${toast.title}. ${toast.message ?? ''}`,
    );
    if (isPersistent) return;
    const timeout = setTimeout(() => onHide(toast.id), VISIBLE_MS);
    return () => clearTimeout(timeout);
  }, [toast, isPersistent, onHide]);

  const hideAndCall = (callback?: () => void): void => {
    onHide(toast.id);
    callback?.();
  };

  return (
    <Animated.View
      entering={(isError ? FadeInUp : FadeInDown).duration(220)}
      exiting={FadeOut.duration(150)}
    >
      <View
        role="alert"
        testID={`toast-${toast.id}`}
        className="flex-row flex-wrap items-center justify-end rounded-tile bg-inverse px-2 shadow-lg"
      >
        <Pressable
          disabled={isPersistent}
          onPress={() => hideAndCall(toast.onPress)}
          className="min-h-15 shrink grow basis-36 flex-row items-center gap-3 px-2 py-2.5"
        >
          {isError && <Icon icon={CircleAlert} color="inverse-accent" />}
          <View className="flex-1">
            <Text variant="label" color="inverse-foreground">
              {title}
            </Text>
            {message !== undefined && (
              <Text variant="caption" weight="medium" color="inverse-muted">
                {message}
              </Text>
            )}
          </View>
        </Pressable>
        {action && (
          <Pressable
            onPress={() => hideAndCall(action.onPress)}
            className="min-h-11 min-w-11 justify-center px-2"
          >
            <Text variant="label" color="inverse-accent">
              {action.label}
            </Text>
          </Pressable>
        )}
        {isPersistent && (
          <Pressable
            aria-label={t('ui.close')}
            onPress={() => hideAndCall()}
            className="size-11 items-center justify-center"
          >
            <Icon icon={X} color="inverse-muted" size={18} />
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}
