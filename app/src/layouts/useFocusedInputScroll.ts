import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { type LayoutChangeEvent, type NativeScrollEvent, TextInput, type View } from 'react-native';

// Leaves room for the hint or error under the input.
const INPUT_MARGIN = 36;

/**
 * Keeps the focused input above a sheet's footer. The keyboard only shrinks the scroll view of a
 * tall BottomSheet, and the footer covers the last `footerHeight` points of it.
 */
export function useFocusedInputScroll(footerHeight: number) {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function scrollToFocusedInput() {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const offset = top + height + INPUT_MARGIN + footerHeight - viewport.height;
        if (viewport.height > 0 && offset > viewport.offset) {
          scrollViewRef.current?.scrollTo({ y: offset, animated: false });
        }
      },
    );
  }

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout({ nativeEvent }: LayoutChangeEvent) {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollToFocusedInput();
      },
      onScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }) {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      },
    },
    // A multiline input grows the content as it is typed in.
    contentProps: {
      ref: contentRef,
      onFocus: scrollToFocusedInput,
      onLayout: scrollToFocusedInput,
    },
  };
}
