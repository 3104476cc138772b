import Smile from 'lucide-react-native/icons/smile';

import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { ModuleTile } from '@/components/ModuleTile';
import { getMoodLabel } from '@/components/mood/mood-scores';
import { MoodFace } from '@/components/mood/MoodFace';
import { getLocalTime } from '@/lib/time/local-time';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';
import { useRecordsInRange } from '@/stores/records';

export function MoodTile() {
  const navigation = useAppNavigation();
  const formatTime = useTimeFormat();
  const today = useToday();
  const entries = useRecordsInRange('mood_entry', today, today);
  const latest = entries.at(-1)?.data;
  return (
    <ModuleTile
      title="Mood"
      icon={Smile}
      color="mood"
      onPress={() => navigation.navigate('Mood')}
      emptyPrompt="Add how you feel today"
      figure={
        latest
          ? {
              value: getMoodLabel(latest.score),
              caption: `at ${formatTime(getLocalTime(latest.at, latest.utc_offset_minutes))}`,
            }
          : null
      }
      visual={latest && <MoodFace score={latest.score} />}
    />
  );
}
