import { type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

import { useDoubleTapGuard } from '../DoubleTapGuard';

const FADE_IN = FadeIn.duration(180);

interface DialogLayerProps {
  label: string;
  /** Called by Android's back button and by VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Fills the window above every screen and sheet. */
export function DialogLayer({ label, onRequestClose, children }: DialogLayerProps) {
  useEffect(() => Keyboard.dismiss(), []);
  useDoubleTapGuard();

  // An iOS Modal is a view controller. Its dismissal would overlap that of the sheet under it.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <Animated.View
          role="dialog"
          aria-label={label}
          entering={FADE_IN}
          style={StyleSheet.absoluteFill}
          onAccessibilityEscape={onRequestClose}
        >
          {children}
        </Animated.View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
