import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { BREATHING_PATTERNS } from '@/lib/calm/breathing';
import { useAppNavigation } from '@/navigation/hooks';

import { BreathCurve } from './components/BreathCurve';
import { LengthStepper } from './components/LengthStepper';
import { RecentSessions } from './components/RecentSessions';
import { useRecentSessions } from './hooks/useRecentSessions';

const PATTERN_OPTIONS = [
  { value: 'box', label: 'Box' },
  { value: 'four_seven_eight', label: '4-7-8' },
  { value: 'coherent', label: 'Coherent' },
] as const;

export function BreatheScreen() {
  const navigation = useAppNavigation();
  const previous = useRecentSessions('breath', 30).at(-1)?.data;
  const [patternId, setPatternId] = useState(previous?.pattern ?? 'box');
  const [minutes, setMinutes] = useState(previous?.minutes ?? 3);
  const pattern = BREATHING_PATTERNS[patternId];
  return (
    <StackLayout title="Breathe">
      <SegmentedControl
        label="Pattern"
        options={PATTERN_OPTIONS}
        value={patternId}
        onChange={setPatternId}
      />
      <Card glow={{ color: 'calm', origin: 'top' }} className="grow justify-center gap-6 pt-6">
        <View aria-live="polite">
          <Text variant="figure" role="heading" className="text-center">
            {pattern.name}
          </Text>
          <Text className="text-center text-muted">{pattern.purpose}</Text>
        </View>
        <BreathCurve pattern={pattern} />
      </Card>
      <Card>
        <LengthStepper kind="breath" minutes={minutes} onChange={setMinutes} />
      </Card>
      <Button
        icon={Play}
        label="Start breathing"
        onPress={() => navigation.navigate('BreathingGuide', { patternId, minutes })}
      />
      <Text variant="caption" className="text-center">
        Sit comfortably, and stop if you feel dizzy.
      </Text>
      <RecentSessions kind="breath" />
    </StackLayout>
  );
}
