import { Dialog as HeroDialog } from 'heroui-native/dialog';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScopedTheme, useUniwind } from 'uniwind';

import { useOverlayRegistration } from './OverlayHost';
import { Text } from './Text';

const CONTENT_ANIMATION = {
  entering: FadeInDown.duration(180),
  exiting: FadeOut.duration(120),
};

export type DialogProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  /** Rendered in a portal: keep an input's state in a component inside the dialog. */
  children: ReactNode;
  testID?: string;
};

export function Dialog({
  isOpen,
  onClose,
  title,
  message,
  children,
  testID,
}: DialogProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  // The portal is outside the caller's theme scope, such as a screen that is always dark.
  const { theme } = useUniwind();
  useOverlayRegistration(isOpen);
  if (!isOpen) return null;
  return (
    <HeroDialog isOpen onOpenChange={onClose} className="absolute">
      <HeroDialog.Portal disableFullWindowOverlay className="p-0!">
        <ScopedTheme theme={theme}>
          <HeroDialog.Overlay
            aria-hidden
            tabIndex={-1}
            className="bg-backdrop!"
          />
          <KeyboardAvoidingView
            behavior="padding"
            className="flex-1"
            pointerEvents="box-none"
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="grow justify-center px-5"
              contentContainerStyle={{
                paddingTop: insets.top + 12,
                paddingBottom: insets.bottom + 12,
              }}
            >
              <HeroDialog.Content
                isSwipeable={false}
                animation={CONTENT_ANIMATION}
                aria-label={title}
                aria-labelledby={undefined}
                aria-describedby={undefined}
                onAccessibilityEscape={onClose}
                testID={testID}
                className="w-full max-w-100 gap-4 self-center rounded-[30px]! bg-surface!"
              >
                <View className="gap-1.5">
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                  {message !== undefined && (
                    <Text color="muted">{message}</Text>
                  )}
                </View>
                {children}
              </HeroDialog.Content>
            </ScrollView>
          </KeyboardAvoidingView>
        </ScopedTheme>
      </HeroDialog.Portal>
    </HeroDialog>
  );
}
