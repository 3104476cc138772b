import { millisecondsInHour } from 'date-fns/constants';

import { MoodPromptCard } from '@/components/mood/MoodPromptCard';
import { getWorkoutSpan, type Workout } from '@/lib/movement/workout';
import { shiftDate } from '@/lib/time/calendar';
import { useEnabledModules } from '@/modules';
import { useAppNavigation } from '@/navigation/hooks';
import { useCurrentMinute, useToday } from '@/stores/clock';
import { useRecordsInRange } from '@/stores/records';

const PROMPT_PERIOD_MS = 3 * millisecondsInHour;

/** Asks about a run that is new or has just ended, until the member has checked in. */
export function CheckInPrompt({ workout, isNew }: { workout: Workout; isNew: boolean }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const isMoodEnabled = useEnabledModules().some(({ id }) => id === 'mood');
  const { endTime } = getWorkoutSpan(workout);
  const isRecent = useCurrentMinute() - endTime < PROMPT_PERIOD_MS;
  const hasCheckedIn = useRecordsInRange('mood_entry', shiftDate(today, -1), today).some(
    ({ data }) => Date.parse(data.at) >= endTime,
  );
  if (!isMoodEnabled || hasCheckedIn || !(isNew || isRecent)) return null;
  return (
    <MoodPromptCard
      question="How do you feel after it?"
      onSelect={(score) => navigation.navigate('CheckIn', { score })}
    />
  );
}
