import { createContext, type ReactNode, use, useCallback, useLayoutEffect, useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

// From the start of one tap to the start of the next: the press, plus Android's 300 ms timeout.
const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 40;

type Tap = Pick<GestureResponderEvent['nativeEvent'], 'pageX' | 'pageY' | 'timestamp'>;

const ArmGuardContext = createContext(() => {});

function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    second.timestamp - first.timestamp <= DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) <= DOUBLE_TAP_RADIUS
  );
}

/**
 * Drops the second tap of a double tap if the first one armed the guard, by replacing the controls
 * under the finger. Responder capture follows the React tree, so one guard at the root also covers
 * native modals and overlays. It hides and disables nothing, so screen readers are unaffected.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const lastTapRef = useRef<Tap | null>(null);
  const isArmedRef = useRef(false);
  const armGuard = useCallback(() => {
    isArmedRef.current = true;
  }, []);

  // Timestamps come from the system, so a slow render between the taps does not separate them.
  function shouldDropTap({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent) {
    const tap = { pageX, pageY, timestamp };
    const lastTap = lastTapRef.current;
    if (isArmedRef.current && lastTap && isDoubleTap(lastTap, tap)) return true;
    lastTapRef.current = tap;
    isArmedRef.current = false;
    return false;
  }

  return (
    <ArmGuardContext value={armGuard}>
      <View
        className="flex-1"
        onStartShouldSetResponderCapture={shouldDropTap}
        onResponderRelease={(event) => event.preventDefault()}
      >
        {children}
      </View>
    </ArmGuardContext>
  );
}

/** Returns the function that arms the guard, for a press that removes its own control. */
export function useArmDoubleTapGuard(): () => void {
  return use(ArmGuardContext);
}

/**
 * Arms the guard when the caller mounts or unmounts, and when `contentKey` changes. The layouts and
 * dialogs call it, so a screen needs it only where it swaps controls within one layout.
 */
export function useDoubleTapGuard(contentKey?: string): void {
  const armGuard = useArmDoubleTapGuard();
  useLayoutEffect(() => {
    armGuard();
    return armGuard;
  }, [armGuard, contentKey]);
}
