import { notificationAsync, selectionAsync } from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(),
}));

it('plays the success notification', () => {
  haptics.play('success');

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

it('handles the rejection of a device without a haptic engine', () => {
  const rejection = Promise.reject(new Error('Unavailable'));
  const catchRejection = jest.spyOn(rejection, 'catch');
  jest.mocked(selectionAsync).mockReturnValue(rejection);

  haptics.play('selection');

  expect(catchRejection).toHaveBeenCalled();
});
