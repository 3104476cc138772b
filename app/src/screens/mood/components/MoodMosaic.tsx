import Svg, { G, Rect } from 'react-native-svg';

import { getMoodColor, MOOD_SCORES } from '@/components/mood/mood-scores';
import { useColors } from '@/components/theme/colors';

const CELL_SIZE = 30;
const CELL_PITCH = 36;
// One digit per cell: a score, or 0 for an empty cell. The gap in the centre is for a badge.
const ROWS = [
  '4405434054434',
  '3454043545045',
  '05342   45324',
  '43054   34540',
  '54435   04453',
  '3045425430544',
  '4534054354405',
];
const CENTER_COLUMN = 6;
const CENTER_ROW = 3;

const CELLS = ROWS.flatMap((row, rowIndex) =>
  Array.from(row, (digit, columnIndex) => ({
    digit,
    x: (columnIndex - CENTER_COLUMN) * CELL_PITCH - CELL_SIZE / 2,
    y: (rowIndex - CENTER_ROW) * CELL_PITCH - CELL_SIZE / 2,
  })).filter(({ digit }) => digit !== ' '),
);

/** A drawing of a calendar in the mood colours, or with `isEmpty` in none. */
export function MoodMosaic({ isEmpty = false }: { isEmpty?: boolean }) {
  const getColor = useColors(['surface', ...MOOD_SCORES.map(getMoodColor)]);
  return (
    <Svg width="100%" height="100%" viewBox="-200 -80 400 160" preserveAspectRatio="xMidYMid slice">
      <G transform="rotate(-8)">
        {CELLS.map(({ digit, x, y }, index) => (
          <Rect
            key={index}
            x={x}
            y={y}
            width={CELL_SIZE}
            height={CELL_SIZE}
            rx={11}
            fill={getColor(isEmpty || digit === '0' ? 'surface' : getMoodColor(Number(digit)))}
            opacity={0.7}
          />
        ))}
      </G>
    </Svg>
  );
}
