import { secondsInMinute } from 'date-fns/constants';
import { View } from 'react-native';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { Glow } from '@/components/Glow';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { getFocusPrompt } from '@/lib/calm/focus-prompts';
import { formatTimerDuration } from '@/lib/time/format';
import { useRouteParameters } from '@/navigation/hooks';

import { SessionFinished } from './components/SessionFinished';
import { TimerControls } from './components/TimerControls';
import { useSessionTimer } from './hooks/useSessionTimer';

export function FocusTimerScreen() {
  const { promptIndex, minutes } = useRouteParameters<'FocusTimer'>();
  const prompt = getFocusPrompt(promptIndex);
  const durationSeconds = minutes * secondsInMinute;
  const timer = useSessionTimer(null, durationSeconds);

  if (timer.status === 'finished') return <SessionFinished name="Your focus time" timer={timer} />;
  return (
    <StackLayout title={prompt.title} footer={<TimerControls timer={timer} />}>
      <View className="-mx-4 min-h-80 flex-1 items-center justify-center">
        <Glow color="calm" origin="center" />
        <ProgressRing
          progress={timer.remainingSeconds / durationSeconds}
          color="calm"
          size={260}
          strokeWidth={12}
        >
          <Text variant="display" className="text-[56px] leading-17 tabular-nums">
            {formatTimerDuration(timer.remainingSeconds)}
          </Text>
          <Text className="text-muted">{timer.status === 'paused' ? 'Paused' : 'left'}</Text>
        </ProgressRing>
      </View>
      <Text className="px-4 pb-4 text-center text-lg">{prompt.text}</Text>
    </StackLayout>
  );
}
