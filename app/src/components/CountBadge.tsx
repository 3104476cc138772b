import { View } from 'react-native';

import { Text } from './Text';

const MAXIMUM_SHOWN_COUNT = 99;

/** Renders nothing for zero. The control around it states the count to screen readers. */
export function CountBadge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className="min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5"
    >
      <Text
        maxFontSizeMultiplier={1.2}
        className="font-bold text-accent-foreground text-xs tabular-nums"
      >
        {count > MAXIMUM_SHOWN_COUNT ? `${MAXIMUM_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
