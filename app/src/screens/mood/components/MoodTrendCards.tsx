import Smile from 'lucide-react-native/icons/smile';

import { TrendCard } from '@/components/TrendCard';
import { useAppNavigation } from '@/navigation/hooks';

import { useMoodAnalysis } from '../hooks/useMoodAnalysis';
import { useRecentMoodDays } from '../hooks/useMoodEntries';
import { DEFAULT_DAY_COUNT, MIN_PATTERN_DAY_COUNT } from '../mood-ranges';
import { DailyMoodChart } from './patterns/DailyMoodChart';
import { PatternCards } from './patterns/PatternCards';

export function MoodTrendCards() {
  const navigation = useAppNavigation();
  const days = useRecentMoodDays(DEFAULT_DAY_COUNT);
  const analysis = useMoodAnalysis(MIN_PATTERN_DAY_COUNT);
  return (
    <>
      <TrendCard
        title="Mood"
        subtitle={days.length > 0 ? 'Daily average' : 'Check in to see your mood over time'}
        icon={Smile}
        color="mood"
        onPress={() => navigation.navigate('Mood')}
      >
        {days.length > 0 && <DailyMoodChart days={days} dayCount={DEFAULT_DAY_COUNT} />}
      </TrendCard>
      {analysis.loggedDayCount > 0 && (
        <PatternCards analysis={analysis} dayCount={MIN_PATTERN_DAY_COUNT} />
      )}
    </>
  );
}
