import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { IsInSheetContext } from './IsInSheetContext';
import { useIsTopmostOverlay } from './OverlayHost';
import { Text } from './Text';
import { COLUMN_CLASS } from './theme/layout';
import { useThemeColor } from './theme/useThemeColor';
import { useFocusedInputScroll } from './useFocusedInputScroll';

const TOP_MARGIN = 12;
const BOTTOM_MARGIN = 16;

export type SheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Rendered in a portal: keep an input's state in a component inside the sheet. */
  children: ReactNode;
  testID?: string;
};

type SheetPanelProps = SheetProps & {
  overlayId: string;
  /** Called at the end of the closing animation. */
  onHidden: () => void;
};

export function SheetPanel({
  isOpen,
  onClose,
  onHidden,
  overlayId,
  title,
  subtitle,
  children,
  testID,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  useFocusedInputScroll(scrollViewRef);
  const isTopmost = useIsTopmostOverlay(overlayId);

  useEffect(() => {
    if (isOpen) return;
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
  }, [isOpen]);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + TOP_MARGIN}
      enablePanDownToClose
      // Horizontal drags belong to the sliders and swipe actions inside.
      activeOffsetY={[-8, 8]}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onClose={() => {
        onClose();
        onHidden();
      }}
    >
      <BottomSheetScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      >
        <View
          role="dialog"
          aria-modal={isTopmost}
          aria-hidden={!isTopmost}
          aria-label={title}
          onAccessibilityEscape={onClose}
          // The escape gesture travels up the native views, so this one must stay their parent.
          collapsable={false}
          testID={testID}
          className={`${COLUMN_CLASS} gap-2.5`}
          style={{ paddingBottom: insets.bottom + BOTTOM_MARGIN }}
        >
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="caption" color="muted">
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton
              label={t('ui.close')}
              icon={X}
              variant="surface"
              onPress={onClose}
              testID="sheet-close-button"
            />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const backgroundColor = useThemeColor('backdrop');
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, { backgroundColor }]}
    />
  );
}

function SheetBackground(): ReactElement {
  return (
    <View className="absolute inset-0 rounded-t-sheet border-t border-track bg-background" />
  );
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center pt-2.5 pb-3">
      <View className="h-1 w-10 rounded-full bg-muted opacity-30" />
    </View>
  );
}
