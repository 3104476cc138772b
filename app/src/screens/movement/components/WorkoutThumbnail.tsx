import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { useColor } from '@/components/theme/colors';
import type { Workout } from '@/lib/movement/workout';
import { THUMBNAIL_SIZE } from '@/lib/run/outline';

import { WORKOUT_ICONS } from '../workout-icons';

const SIZE = 52;
const MARGIN = THUMBNAIL_SIZE / 4;
const VIEW_BOX_SIZE = THUMBNAIL_SIZE + 2 * MARGIN;

/** The shape of the workout's route, or else the icon of its type. */
export function WorkoutThumbnail({ workout }: { workout: Workout }) {
  const stroke = useColor('movement');
  const outline = workout.route_summary?.outline ?? [];
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-2xl bg-inset"
      style={{ width: SIZE, height: SIZE }}
    >
      {outline.length > 1 ? (
        <Svg
          width={SIZE}
          height={SIZE}
          viewBox={`${-MARGIN} ${-MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        >
          <Polyline
            points={outline.join(' ')}
            fill="none"
            stroke={stroke}
            strokeWidth={6.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon icon={WORKOUT_ICONS[workout.type]} color="movement" size={24} />
      )}
    </View>
  );
}
