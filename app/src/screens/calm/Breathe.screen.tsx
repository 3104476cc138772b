import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { BREATHING_PATTERN_IDS, BREATHING_PATTERNS } from '@/lib/calm/breathing';
import { useAppNavigation } from '@/navigation/hooks';

import { LengthStepper } from './components/LengthStepper';
import { PatternOption } from './components/PatternOption';
import { RecentSessions } from './components/RecentSessions';
import { useRecentSessions } from './hooks/useRecentSessions';

export function BreatheScreen() {
  const navigation = useAppNavigation();
  const previous = useRecentSessions('breath', 30).at(-1)?.data;
  const [patternId, setPatternId] = useState(previous?.pattern ?? 'box');
  const [minutes, setMinutes] = useState(previous?.minutes ?? 3);
  return (
    <StackLayout title="Breathe">
      <View role="radiogroup" aria-label="Pattern" className="gap-2">
        {BREATHING_PATTERN_IDS.map((id) => (
          <PatternOption
            key={id}
            pattern={BREATHING_PATTERNS[id]}
            isSelected={id === patternId}
            onPress={() => setPatternId(id)}
          />
        ))}
      </View>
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
