import { useEffect, useId } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import { useColors } from '@/components/theme/colors';

const WIDTH = 112;
const HEIGHT = 144;
const GLASS_PATH = 'M10 0H102Q113 0 112 11L101 126Q99 144 82 144H30Q13 144 11 126L0 11Q-1 0 10 0Z';
// At three quarters, a half and a quarter of the goal.
const MARKS_PATH = 'M16 46.5h12M19 79h20M22 111.5h12';
const OUTLINE_WIDTH = 2.5;
// The y of the surface when the goal is met, and when empty, which puts its crests out of view.
const FULL_LEVEL = 14;
const EMPTY_LEVEL = HEIGHT + 8;
const FILL_TIMING = { duration: 450 };

const AnimatedPath = Animated.createAnimatedComponent(Path);

function drawWater(level: number, waveHeight: number): string {
  'worklet';
  return `M0 ${level}q${WIDTH / 4} ${waveHeight} ${WIDTH / 2} 0t${WIDTH / 2} 0V${EMPTY_LEVEL}H0Z`;
}

/** Decorative. `progress` is from 0 to 1; larger values fill the glass. */
export function WaterGlass({ progress }: { progress: number }) {
  const clipId = useId();
  const getColor = useColors(['nutrition', 'surface']);
  const targetLevel =
    progress === 0 ? EMPTY_LEVEL : HEIGHT - (HEIGHT - FULL_LEVEL) * Math.min(progress, 1);
  const level = useSharedValue(targetLevel);
  useEffect(() => level.set(withTiming(targetLevel, FILL_TIMING)), [level, targetLevel]);
  const backWave = useAnimatedProps(() => ({ d: drawWater(level.get() - 3, 9) }));
  const frontWave = useAnimatedProps(() => ({ d: drawWater(level.get(), -9) }));
  const fill = getColor('nutrition');
  return (
    <View aria-hidden className="w-[33%]" style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={GLASS_PATH} />
          </ClipPath>
        </Defs>
        <Path d={GLASS_PATH} fill={fill} fillOpacity={0.1} />
        <G clipPath={`url(#${clipId})`}>
          <AnimatedPath animatedProps={backWave} fill={fill} fillOpacity={0.4} />
          <AnimatedPath animatedProps={frontWave} fill={fill} />
          <Path d={GLASS_PATH} fill="none" stroke={fill} strokeWidth={2 * OUTLINE_WIDTH} />
        </G>
        <Path
          d={MARKS_PATH}
          stroke={getColor('surface')}
          strokeOpacity={0.7}
          strokeWidth={OUTLINE_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
