import { MoodPromptCard } from '@/components/mood/MoodPromptCard';
import { useAppNavigation } from '@/navigation/hooks';

export function MoodTodayCard({ isFirstUse }: { isFirstUse: boolean }) {
  const navigation = useAppNavigation();
  if (isFirstUse) return null;
  return (
    <MoodPromptCard
      question="How are you feeling?"
      onSelect={(score) => navigation.navigate('CheckIn', { score })}
    />
  );
}
