import History from 'lucide-react-native/icons/history';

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

export function OnThisDayCard({ days }: { days: PastDay[] }) {
  const navigation = useAppNavigation();
  return (
    <Card glow={{ color: 'mood' }} className="gap-1 pb-2">
      <CardHeader title="On this day" trailing={<Icon icon={History} color="mood" size={18} />} />
      {days.map((day) => (
        <ListRow
          key={day.date}
          leading={<MoodFace score={day.mood} size={44} />}
          title={`${formatCount(day.yearsAgo, 'year')} ago · ${getMoodLabel(day.mood)}`}
          subtitle={describeDay(day)}
          subtitleLineCount={2}
          onPress={() => navigation.navigate('MoodDay', { date: day.date })}
        />
      ))}
    </Card>
  );
}
