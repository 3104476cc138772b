import { View } from 'react-native';

import { type ColorName, useColor } from '../theme/colors';

const HEIGHT = 36;
const MINIMUM_BAR_HEIGHT = 4;

/** A decorative run of recent values for a tile; the last one is highlighted. */
export function MiniBars({ values, color }: { values: (number | null)[]; color: ColorName }) {
  const backgroundColor = useColor(color);
  const maximum = Math.max(1, ...values.map((value) => value ?? 0));
  return (
    <View aria-hidden className="flex-row items-end gap-1" style={{ height: HEIGHT }}>
      {values.map((value, index) => (
        <View
          key={index}
          className="w-1.5 rounded-full"
          style={{
            backgroundColor,
            height: Math.max(MINIMUM_BAR_HEIGHT, ((value ?? 0) / maximum) * HEIGHT),
            opacity: index === values.length - 1 ? 1 : 0.35,
          }}
        />
      ))}
    </View>
  );
}
