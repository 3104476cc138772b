import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/Button';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { getMoodLabel } from '@/components/mood/mood-scores';
import { MoodFace } from '@/components/mood/MoodFace';
import { StackLayout } from '@/layouts/Stack.layout';
import { shiftDate } from '@/lib/time/calendar';
import { formatRelativeDate } from '@/lib/time/format';
import { getLocalDate, getLocalTime } from '@/lib/time/local-time';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';
import { useRecordsInRange } from '@/stores/records';

export function MoodScreen() {
  const navigation = useAppNavigation();
  const formatTime = useTimeFormat();
  const today = useToday();
  const entries = useRecordsInRange('mood_entry', shiftDate(today, -29), today);
  return (
    <StackLayout
      title="Mood"
      footer={
        <Button icon={Plus} label="Check in" onPress={() => navigation.navigate('CheckIn', {})} />
      }
    >
      <ListGroup>
        {[...entries].reverse().map(({ id, data }) => (
          <ListRow
            key={id}
            leading={<MoodFace score={data.score} />}
            title={getMoodLabel(data.score)}
            subtitle={`${formatRelativeDate(getLocalDate(data.at, data.utc_offset_minutes), today)}, ${formatTime(getLocalTime(data.at, data.utc_offset_minutes))}`}
            onPress={() => navigation.navigate('CheckIn', { entryId: id })}
          />
        ))}
      </ListGroup>
    </StackLayout>
  );
}
