import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/components/theme/colors';

// An upright hand whose raised index fingertip is centred on the origin.
const HAND_PATH =
  'M-24 0a24 24 0 0 1 48 0v78a19 19 0 0 1 38 2v10a18 18 0 0 1 36 2v12a16 16 0 0 1 32 2v52' +
  'c0 36-14 52-18 110H-4c-6-44-40-70-66-116-14-26 16-40 32-20l14 18z';
const FINGER_CREASES_PATH = 'M24 78v28M62 90v22M98 104v16M-9 52h18M-9 60h18';

/** The back of a phone, with a fingertip over its camera and flash. */
export function FingertipIllustration() {
  const getColor = useColors(['inset', 'separator', 'muted', 'vitals', 'surface', 'score-3']);
  return (
    <View aria-hidden className="items-center">
      <Svg width={288} height={270} viewBox="0 0 288 270">
        <Rect
          x={52}
          y={14}
          width={176}
          height={300}
          rx={34}
          fill={getColor('inset')}
          stroke={getColor('separator')}
          strokeWidth={3}
        />
        <Rect x={66} y={28} width={72} height={72} rx={22} fill={getColor('separator')} />
        <Circle cx={102} cy={64} r={58} fill={getColor('vitals')} fillOpacity={0.1} />
        <Circle cx={102} cy={64} r={42} fill={getColor('vitals')} fillOpacity={0.16} />
        <G transform="translate(101 60) rotate(-14)">
          <G
            stroke={getColor('vitals')}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d={HAND_PATH} fill={getColor('surface')} />
            <Path d={FINGER_CREASES_PATH} fill="none" />
          </G>
          <Circle
            r={12}
            fill="none"
            stroke={getColor('muted')}
            strokeWidth={2}
            strokeDasharray={[4, 3.5]}
          />
          <Circle r={5} fill={getColor('muted')} />
          <Circle cy={27} r={9} fill={getColor('score-3')} fillOpacity={0.3} />
          <Circle cy={27} r={5} fill={getColor('score-3')} />
        </G>
      </Svg>
    </View>
  );
}
