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
import { twJoin } from 'tailwind-merge';

import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { useHasLargeText } from '@/ui/useHasLargeText';

import type { Toast } from './toastContext';

const VISIBLE_MS = 8000;
/** For a toast that has only a title. */
const BRIEF_VISIBLE_MS = 3000;

type ToastCardProps = { toast: Toast; onHide: (id: string) => void };

export function ToastCard({ toast, onHide }: ToastCardProps): ReactElement {
  const { t } = useTranslation();
  const { title, message, action, isError = false } = toast;
  const hasLargeText = useHasLargeText();
  const isPersistent = isError && action !== undefined;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      `${toast.title}. ${toast.message ?? ''}`,
    );
    if (isPersistent) return;
    const visibleMs =
      toast.message === undefined ? BRIEF_VISIBLE_MS : VISIBLE_MS;
    const timeout = setTimeout(() => onHide(toast.id), visibleMs);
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
        className="-mx-0.5 flex-row flex-wrap items-center justify-end rounded-3xl border-2 border-background bg-inverse px-2 shadow-lg"
      >
        <Pressable
          disabled={isPersistent}
          onPress={() => hideAndCall(toast.onPress)}
          className={twJoin(
            'min-h-15 shrink grow flex-row items-center gap-3 px-2 py-2.5',
            hasLargeText ? 'basis-full' : 'basis-32',
          )}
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
