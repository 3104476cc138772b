import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { StackLayout } from '@/layouts/Stack.layout';
import { getFocusPrompt } from '@/lib/calm/focus-prompts';
import { useAppNavigation } from '@/navigation/hooks';

import { LengthStepper } from './components/LengthStepper';
import { PromptCard } from './components/PromptCard';
import { RecentSessions } from './components/RecentSessions';
import { useRecentSessions } from './hooks/useRecentSessions';

export function FocusScreen() {
  const navigation = useAppNavigation();
  const previous = useRecentSessions('focus', 30).at(-1)?.data;
  const [minutes, setMinutes] = useState(previous?.minutes ?? 5);
  const [promptIndex, setPromptIndex] = useState(() => new Date().getDate());
  return (
    <StackLayout title="Focus">
      <PromptCard
        prompt={getFocusPrompt(promptIndex)}
        onShuffle={() => setPromptIndex(promptIndex + 1)}
      />
      <Card>
        <LengthStepper kind="focus" minutes={minutes} onChange={setMinutes} />
      </Card>
      <Button
        icon={Play}
        label="Start focusing"
        onPress={() => navigation.navigate('FocusTimer', { promptIndex, minutes })}
      />
      <RecentSessions kind="focus" />
    </StackLayout>
  );
}
