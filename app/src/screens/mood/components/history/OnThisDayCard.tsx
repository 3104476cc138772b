import History from 'lucide-react-native/icons/history';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { ListRow } from '@/components/ListRow';
import { getMoodLabel } from '@/components/mood/mood-scores';
import { MoodFace } from '@/components/mood/MoodFace';
import { Icon } from '@/components/Icon';
import { formatCount } from '@/lib/numbers/format';
import { useAppNavigation } from '@/navigation/hooks';

import type { PastDay } from '../../hooks/useOnThisDay';

export function OnThisDayCard({ days }: { days: PastDay[] }) {
  const navigation = useAppNavigation();
  return (
    <Card glow={{ color: 'mood' }} className="gap-1 pb-2">
      <CardHeader title="On this day" trailing={<Icon icon={History} color="mood" size={18} />} />
      {days.map(({ date, mood, yearsAgo, entries }) => (
        <ListRow
          key={date}
          leading={<MoodFace score={mood} size={44} />}
          title={`${formatCount(yearsAgo, 'year')} ago · ${getMoodLabel(mood)}`}
          subtitle={
            entries.find(({ journal }) => journal)?.journal ??
            formatCount(entries.length, 'check-in')
          }
          subtitleLineCount={2}
          onPress={() => navigation.navigate('MoodDay', { date })}
        />
      ))}
    </Card>
  );
}
