import { speak } from 'expo-speech';
import type { Speech } from '../speech';

export const speech: Speech = {
  // The app's default iOS audio session stops the member's music, and is silent on the lock screen.
  speak: (text) => speak(text, { language: 'en', useApplicationAudioSession: false }),
};
