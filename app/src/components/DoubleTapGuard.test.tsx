import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { DoubleTapGuard } from './DoubleTapGuard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [300, 0],
  [350, 1],
])('%i ms after mounting, passes %i of one press', (elapsedMs, expectedPressCount) => {
  const onPress = jest.fn();
  render(
    <DoubleTapGuard>
      <Button title="Continue" onPress={onPress} />
    </DoubleTapGuard>,
  );

  act(() => jest.advanceTimersByTime(elapsedMs));
  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(expectedPressCount);
});
