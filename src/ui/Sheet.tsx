import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from 'heroui-native/portal';
import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useId,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { IsInSheetContext } from './IsInSheetContext';
import { useOverlayRegistration } from './OverlayHost';
import { Text } from './Text';
import { COLUMN_CLASS } from './theme/layout';
import { useThemeColor } from './theme/useThemeColor';
import { useBackButton } from './useBackButton';

const TOP_MARGIN = 12;
const BOTTOM_MARGIN = 16;

type SheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Rendered in a portal: keep an input's state in a component inside the sheet. */
  children: ReactNode;
  testID?: string;
};

/** A scrollable bottom sheet as tall as its content. It is mounted only while it is visible. */
export function Sheet(props: SheetProps): ReactElement | null {
  const portalName = useId();
  const [isMounted, setIsMounted] = useState(false);
  if (props.isOpen && !isMounted) setIsMounted(true);
  useOverlayRegistration(props.isOpen);
  useBackButton(props.isOpen, props.onClose);
  if (!isMounted) return null;
  return (
    <Portal name={portalName}>
      <SheetPanel {...props} onHidden={() => setIsMounted(false)} />
    </Portal>
  );
}

function SheetPanel({
  isOpen,
  onClose,
  onHidden,
  title,
  subtitle,
  children,
  testID,
}: SheetProps & { onHidden: () => void }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);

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
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      >
        <View
          role="dialog"
          aria-modal={isOpen}
          aria-hidden={!isOpen}
          aria-label={title}
          onAccessibilityEscape={onClose}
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
