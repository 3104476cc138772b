import { speak } from 'expo-speech';
import { speech } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

test('speaks English in an audio session that the system manages', () => {
  speech.speak('1 kilometre');

  expect(speak).toHaveBeenCalledWith('1 kilometre', {
    language: 'en',
    useApplicationAudioSession: false,
  });
});
