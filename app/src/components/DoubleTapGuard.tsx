import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

// Both platforms count a second tap within 300 ms as a double tap.
const GUARD_DURATION_MS = 350;

interface DoubleTapGuardProps {
  children: ReactNode;
  className?: string;
}

/** Ignores touches just after it mounts, for buttons that appear where the last tap was. */
export function DoubleTapGuard({ children, className }: DoubleTapGuardProps) {
  const [isGuarding, setIsGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarding(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View className={className} style={{ pointerEvents: isGuarding ? 'none' : 'auto' }}>
      {children}
    </View>
  );
}
