import { cn } from 'heroui-native';
import Plus from 'lucide-react-native/icons/plus';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { getMoodLabel } from '@/components/mood/mood-scores';
import { MoodFace } from '@/components/mood/MoodFace';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDate } from '@/lib/time/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

const MAX_FACE_SIZE = 34;
const FACE_SHARE_OF_SCREEN = 0.095;

interface DayButtonProps {
  date: string;
  /** Null for a day without a check-in. */
  mean: number | null;
  /** The date-fns pattern of the text under the face. */
  labelPattern: string;
  isHighlighted: boolean;
}

export function DayButton({ date, mean, labelPattern, isHighlighted }: DayButtonProps) {
  const navigation = useAppNavigation();
  const isFuture = date > useToday() && mean === null;
  const size = Math.min(MAX_FACE_SIZE, useWindowDimensions().width * FACE_SHARE_OF_SCREEN);
  return (
    <Touchable
      aria-label={`${formatDate(date, 'EEEE d MMMM')}, ${mean === null ? 'no check-in' : getMoodLabel(mean)}`}
      disabled={isFuture}
      onPress={() => navigation.navigate('MoodDay', { date })}
      className="w-full items-center gap-0.5 py-0.5"
    >
      {mean === null ? (
        <View
          className="items-center justify-center rounded-xl bg-inset"
          style={{ width: size, height: size }}
        >
          {!isFuture && <Icon icon={Plus} color="muted" size={14} />}
        </View>
      ) : (
        <MoodFace score={mean} size={size} />
      )}
      <View className={cn('rounded-full px-1', isHighlighted && 'bg-foreground')}>
        <Text
          maxFontSizeMultiplier={1.2}
          className={cn(
            'text-xs tabular-nums',
            isHighlighted ? 'font-semibold text-background' : 'text-muted',
          )}
        >
          {formatDate(date, labelPattern)}
        </Text>
      </View>
    </Touchable>
  );
}
