import History from 'lucide-react-native/icons/history';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { getMoodLabel } from '@/components/mood/mood-scores';
import { MoodFace } from '@/components/mood/MoodFace';
import { formatCount } from '@/lib/numbers/format';
import { useAppNavigation } from '@/navigation/hooks';

import { describeDay } from '../../describe-day';
import type { PastDay } from '../../hooks/useOnThisDay';

interface OnThisDayCardProps {
  days: PastDay[];
  /** Shows only the first of `days`, and a button if there are more. */
  isCollapsed: boolean;
  onExpand: () => void;
}

export function OnThisDayCard({ days, isCollapsed, onExpand }: OnThisDayCardProps) {
  const navigation = useAppNavigation();
  return (
    <Card glow={{ color: 'mood' }} className="gap-1 pb-2">
      <CardHeader title="On this day" trailing={<Icon icon={History} color="mood" size={18} />} />
      {(isCollapsed ? days.slice(0, 1) : days).map((day) => (
        <ListRow
          key={day.date}
          leading={<MoodFace score={day.mood} size={44} />}
          title={`${formatCount(day.yearsAgo, 'year')} ago · ${getMoodLabel(day.mood)}`}
          subtitle={describeDay(day)}
          subtitleLineCount={2}
          onPress={() => navigation.navigate('MoodDay', { date: day.date })}
        />
      ))}
      {isCollapsed && days.length > 1 && (
        <Button label="Show earlier years" variant="plain" isCompact onPress={onExpand} />
      )}
    </Card>
  );
}
