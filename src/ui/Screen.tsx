import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_CLASS, SCROLL_CONTENT_CLASS } from './theme/layout';
import { useFocusedInputScroll } from './useFocusedInputScroll';

type ScreenProps = {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the child is a virtualized list, and give that list SCROLL_CONTENT_CLASS. */
  isScrollable?: boolean;
  children: ReactNode;
  testID?: string;
};

export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
  testID,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const scrollViewRef = useRef<ScrollView>(null);
  useFocusedInputScroll(scrollViewRef);
  return (
    <View
      testID={testID}
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {/* Android draws edge to edge, so it does not resize the window for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {header !== undefined && (
          <View className={`${COLUMN_CLASS} gap-2 pt-1.5 pb-1`}>{header}</View>
        )}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            // Focusable, so that a keyboard can scroll content that has no control.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            contentContainerClassName={`${SCROLL_CONTENT_CLASS} grow gap-2.5`}
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer !== undefined && (
          <View className={`${COLUMN_CLASS} gap-2.5 pt-1.5 pb-3`}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
