import BottomSheet, {
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, use, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard, Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDoubleTapGuard } from '@/components/DoubleTapGuard';
import { DiscardGuard } from '@/components/feedback/DiscardGuard';
import { useHideToastOnMount } from '@/components/feedback/useToasts';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { IsOnSurfaceContext } from '@/components/theme/surface';

import { useFocusedInputScroll } from './useFocusedInputScroll';

const TOP_MARGIN = 12;

// BottomSheet remounts its footer when `footerComponent` changes, so the content comes by context.
const FooterContext = createContext<ReactNode>(null);

interface SheetLayoutProps {
  title: string;
  children: ReactNode;
  /** A control beside the close button. */
  action?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Asks before closing. After a save, close with useCloseForm. */
  hasUnsavedChanges?: boolean;
  /** Called when the member confirms that the changes are to be discarded. */
  onDiscard?: () => void;
}

/** The root of a route whose presentation is 'sheet'. Going back closes it. */
export function SheetLayout({
  title,
  children,
  action,
  footer,
  hasUnsavedChanges = false,
  onDiscard,
}: SheetLayoutProps) {
  const navigation = useNavigation();
  const sheetRef = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const topInset = insets.top + TOP_MARGIN;
  const { scrollViewProps, contentProps } = useFocusedInputScroll(footer ? footerHeight : 0);

  // An input of the screen underneath keeps its focus, and its keyboard would cover the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  // An earlier toast would cover the sheet's fields.
  useHideToastOnMount();
  useDoubleTapGuard();

  function closeSheet() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <View aria-modal role="dialog" aria-label={title} className="flex-1">
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="absolute inset-0 bg-backdrop"
        onPress={closeSheet}
      />
      <IsOnSurfaceContext value>
        <FooterContext
          value={
            <View
              className="gap-1 bg-surface px-5 pt-2 pb-safe-offset-4"
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          }
        >
          <BottomSheet
            ref={sheetRef}
            enablePanDownToClose
            enableBlurKeyboardOnGesture
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            keyboardBlurBehavior="restore"
            topInset={topInset}
            maxDynamicContentSize={height - topInset}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            footerComponent={footer ? SheetFooter : undefined}
            onClose={closeSheet}
          >
            <BottomSheetScrollView
              {...scrollViewProps}
              keyboardShouldPersistTaps="handled"
              showsVerticalScrollIndicator={false}
            >
              <View
                {...contentProps}
                className="gap-4 px-5"
                style={{ paddingBottom: footer ? 8 + footerHeight : 20 + insets.bottom }}
              >
                <View className="flex-row items-center gap-2">
                  <Text variant="section" role="heading" className="flex-1">
                    {title}
                  </Text>
                  {action}
                  <IconButton icon={X} label="Close" onPress={closeSheet} />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </FooterContext>
      </IsOnSurfaceContext>
      <DiscardGuard
        hasUnsavedChanges={hasUnsavedChanges}
        onDiscard={onDiscard}
        onKeepEditing={() => sheetRef.current?.expand()}
      />
    </View>
  );
}

function SheetBackground() {
  return <View className="pointer-events-none absolute inset-0 rounded-t-4xl bg-surface" />;
}

function SheetHandle() {
  return (
    <View className="items-center pt-2.5 pb-1.5">
      <View className="h-1.25 w-10 rounded-full bg-separator" />
    </View>
  );
}

function SheetFooter(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}
