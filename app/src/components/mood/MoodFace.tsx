import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useColor } from '../theme/colors';
import { getMoodColor, toMoodScore } from './mood-scores';

const MOUTH_PATHS = {
  1: 'M15 35.5q9-10.5 18 0',
  2: 'M16.5 33.5q7.5-5.5 15 0',
  3: 'M17 31.5h14',
  4: 'M16 29q8 7.5 16 0',
  5: 'M15 27.5h18a9 9 0 0 1-18 0z',
};

/** Decorative: name the score in text or in the label of the control around it. */
export function MoodFace({ score, size = 40 }: { score: number; size?: number | string }) {
  const roundedScore = toMoodScore(score);
  const faceColor = useColor(getMoodColor(score));
  const featureColor = useColor('score-foreground');
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={18} fill={faceColor} />
      <Circle cx={17.5} cy={19.5} r={2.4} fill={featureColor} />
      <Circle cx={30.5} cy={19.5} r={2.4} fill={featureColor} />
      <Path
        d={MOUTH_PATHS[roundedScore]}
        fill={roundedScore === 5 ? featureColor : 'none'}
        stroke={featureColor}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
