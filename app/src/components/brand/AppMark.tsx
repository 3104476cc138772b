import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColor } from '../theme/colors';
import { LEAF_MARK_PATH } from './leaf-mark';

export function AppMark({ size }: { size: number }) {
  const fill = useColor('accent-foreground');
  return (
    <View
      aria-hidden
      className="items-center justify-center bg-accent"
      style={{ width: size, height: size, borderRadius: size / 3 }}
    >
      <Svg width={size * 0.62} height={size * 0.62} viewBox="0 0 24 24">
        <Path d={LEAF_MARK_PATH} fill={fill} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
