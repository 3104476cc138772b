import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Glow } from '@/components/Glow';
import { IconBadge } from '@/components/IconBadge';
import { MoodPromptCard } from '@/components/mood/MoodPromptCard';
import { Text } from '@/components/Text';
import { PageLayout } from '@/layouts/Page.layout';
import { formatCount } from '@/lib/numbers/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useProfile } from '@/stores/profile';

import type { SessionTimer } from '../hooks/useSessionTimer';

function describeSave(name: string, { minutes, isSaved }: SessionTimer): string {
  if (minutes === 0) return "Less than half a minute isn't saved. Come back any time.";
  return isSaved
    ? `${name} is saved to your day.`
    : `${name} couldn't be saved. Free up some space on this phone.`;
}

export function SessionFinished({ name, timer }: { name: string; timer: SessionTimer }) {
  const { minutes } = timer;
  const navigation = useAppNavigation();
  const tracksMood = useProfile().modules.includes('mood');
  return (
    <PageLayout footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <View className="-mx-4 min-h-80 flex-1 items-center justify-center gap-2 px-8">
        <Glow color="calm" origin="center" />
        <IconBadge icon={Check} color="calm" size={88} isSolid />
        <Text variant="title" role="heading" className="mt-4 text-center">
          {minutes > 0 ? `${formatCount(minutes, 'minute')} for you` : 'A short pause'}
        </Text>
        <Text className="text-center text-muted">{describeSave(name, timer)}</Text>
      </View>
      {tracksMood && (
        <MoodPromptCard
          question="How do you feel now?"
          onSelect={(score) => navigation.replace('CheckIn', { score })}
        />
      )}
    </PageLayout>
  );
}
