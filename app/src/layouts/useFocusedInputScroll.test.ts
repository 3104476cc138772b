import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { useFocusedInputScroll } from './useFocusedInputScroll';

const FOOTER_HEIGHT = 100;
const INPUT_HEIGHT = 50;

function renderSheet({ inputTop }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, inputTop, 300, INPUT_HEIGHT),
  });
  const { result } = renderHook(() => useFocusedInputScroll(FOOTER_HEIGHT));
  const { scrollViewProps, contentProps } = result.current;
  const scrollTo = jest.fn();
  scrollViewProps.ref.current = { scrollTo };
  contentProps.ref.current = {};
  return {
    scrollTo,
    setHeight: (height) => scrollViewProps.onLayout({ nativeEvent: { layout: { height } } }),
    setOffset: (y) => scrollViewProps.onScroll({ nativeEvent: { contentOffset: { y } } }),
  };
}

it('scrolls an input above the footer when the keyboard shrinks the sheet', () => {
  const sheet = renderSheet({ inputTop: 500 });

  sheet.setHeight(400);

  expect(sheet.scrollTo).toHaveBeenCalledWith({ y: 286, animated: false });
});

it('keeps the offset when the input is already above the footer', () => {
  const sheet = renderSheet({ inputTop: 500 });
  sheet.setOffset(300);

  sheet.setHeight(400);

  expect(sheet.scrollTo).not.toHaveBeenCalled();
});
