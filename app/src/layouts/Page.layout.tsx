import type { ReactNode } from 'react';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDoubleTapGuard } from '@/components/DoubleTapGuard';

const SCREEN_PADDING = 16;
const CARD_GAP = 12;

export interface PageLayoutProps {
  children: ReactNode;
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** False where `children` scrolls itself, as a virtualised list does, or fills the screen. */
  isScrollable?: boolean;
}

/** A full screen: one column inside the safe area that keeps fields clear of the keyboard. */
export function PageLayout({ children, header, footer, isScrollable = true }: PageLayoutProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useDoubleTapGuard();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          // A screen without controls can then be scrolled from a hardware keyboard.
          tabIndex={0}
          bottomOffset={(footer ? footerHeight : 0) + 2 * SCREEN_PADDING}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{
            flexGrow: 1,
            gap: CARD_GAP,
            paddingHorizontal: SCREEN_PADDING,
            paddingBottom: SCREEN_PADDING + (footer ? 0 : insets.bottom),
          }}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="gap-1 bg-background px-4 pt-2"
            style={{ paddingBottom: SCREEN_PADDING + insets.bottom }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
