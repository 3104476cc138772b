import { render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform } from 'react-native';
import { DialogLayer } from './DialogLayer';

const renderLayer = () => render(<DialogLayer label="Question" onRequestClose={jest.fn()} />);

it('presents a Modal only on Android, where a sheet is no view controller', () => {
  renderLayer();

  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

it('dismisses the keyboard, which would cover the buttons', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  renderLayer();

  expect(dismiss).toHaveBeenCalled();
});
