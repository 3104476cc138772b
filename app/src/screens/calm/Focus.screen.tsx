import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { getFocusPrompt } from '@/lib/calm/focus-prompts';
import { useAppNavigation } from '@/navigation/hooks';

import { LengthStepper } from './components/LengthStepper';
import { RecentSessions } from './components/RecentSessions';
import { useRecentSessions } from './hooks/useRecentSessions';
import { SESSION_ICONS } from './session-icons';

export function FocusScreen() {
  const navigation = useAppNavigation();
  const previous = useRecentSessions('focus', 30).at(-1)?.data;
  const [minutes, setMinutes] = useState(previous?.minutes ?? 5);
  const [promptIndex, setPromptIndex] = useState(() => new Date().getDate());
  const prompt = getFocusPrompt(promptIndex);
  return (
    <StackLayout title="Focus">
      <Card glow={{ color: 'calm', origin: 'top' }} className="items-center pt-6">
        <IconBadge icon={SESSION_ICONS.focus} color="calm" size={56} isSolid />
        <View aria-live="polite" className="min-h-26 gap-1.5">
          <Text variant="section" role="heading" className="text-center">
            {prompt.title}
          </Text>
          <Text className="text-center text-lg text-muted">{prompt.text}</Text>
        </View>
        <Button
          isCompact
          variant="secondary"
          icon={Shuffle}
          label="Another prompt"
          onPress={() => setPromptIndex(promptIndex + 1)}
        />
      </Card>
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
