import { cn } from 'heroui-native';
import Vibrate from 'lucide-react-native/icons/vibrate';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import {
  BREATHING_PATTERNS,
  getBreathingPosition,
  getBreathingSeconds,
} from '@/lib/calm/breathing';
import { formatTimerDuration } from '@/lib/time/format';
import { useRouteParameters } from '@/navigation/hooks';
import { useDevice } from '@/stores/device';

import { BreathingCircle } from './components/BreathingCircle';
import { SessionFinished } from './components/SessionFinished';
import { TimerControls } from './components/TimerControls';
import { useSessionTimer } from './hooks/useSessionTimer';
import { PHASE_LABELS } from './phase-labels';

const INSTRUCTIONS = { in: 'Breathe in', hold: 'Hold', out: 'Breathe out' };

export function BreathingGuideScreen() {
  const { patternId, minutes } = useRouteParameters<'BreathingGuide'>();
  const { haptics } = useDevice();
  const pattern = BREATHING_PATTERNS[patternId];
  const timer = useSessionTimer(patternId, getBreathingSeconds(pattern, minutes));
  const [hasHaptics, setHasHaptics] = useState(true);
  const isRunning = timer.status === 'running';
  const { action, phaseIndex, secondsLeftInPhase } = getBreathingPosition(
    pattern,
    timer.elapsedSeconds,
  );

  useEffect(() => {
    if (!isRunning) return;
    if (hasHaptics) haptics.play('impact');
    AccessibilityInfo.announceForAccessibility(INSTRUCTIONS[action]);
  }, [action, isRunning, hasHaptics, haptics]);

  if (timer.status === 'finished') return <SessionFinished name={pattern.name} timer={timer} />;
  return (
    <StackLayout
      title={pattern.name}
      action={
        <IconButton
          icon={hasHaptics ? Vibrate : VibrateOff}
          label={hasHaptics ? 'Turn vibration off' : 'Turn vibration on'}
          onPress={() => setHasHaptics(!hasHaptics)}
        />
      }
      footer={<TimerControls timer={timer} />}
    >
      <BreathingCircle
        targetFullness={getBreathingPosition(pattern, timer.elapsedSeconds + 1).fullness}
      >
        <Text variant="display" className="text-accent-foreground tabular-nums">
          {secondsLeftInPhase}
        </Text>
        <Text variant="heading" maxFontSizeMultiplier={1.2} className="text-accent-foreground">
          {isRunning ? INSTRUCTIONS[action] : 'Paused'}
        </Text>
      </BreathingCircle>
      <View aria-hidden className="flex-row flex-wrap justify-center gap-1.5">
        {pattern.phases.map((phase, index) => (
          <View
            key={index}
            className={cn(
              'rounded-full px-3 py-2',
              index === phaseIndex ? 'bg-calm' : 'bg-surface',
            )}
          >
            <Text
              maxFontSizeMultiplier={1.4}
              className={cn(
                'font-semibold text-sm',
                index === phaseIndex ? 'text-accent-foreground' : 'text-muted',
              )}
            >
              {PHASE_LABELS[phase.action]} {phase.seconds}
            </Text>
          </View>
        ))}
      </View>
      <Text className="mt-2 text-center text-muted tabular-nums">
        {formatTimerDuration(timer.remainingSeconds)} left
      </Text>
    </StackLayout>
  );
}
