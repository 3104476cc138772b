import Shuffle from 'lucide-react-native/icons/shuffle';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useColor } from '@/components/theme/colors';
import type { FocusPrompt } from '@/lib/calm/focus-prompts';

const RIPPLE_SIZE = 168;
const RIPPLES = [
  { radius: 83, opacity: 0.16 },
  { radius: 66, opacity: 0.3 },
  { radius: 49, opacity: 0.5 },
  { radius: 33, opacity: 0.75 },
];

/** Grows to fill the screen until there are sessions to list below it. */
export function PromptCard({ prompt, onShuffle }: { prompt: FocusPrompt; onShuffle: () => void }) {
  return (
    <Card
      glow={{ color: 'calm', origin: 'top' }}
      className="grow items-center justify-center gap-4 py-6"
    >
      <Ripples />
      <View aria-live="polite" className="min-h-28 max-w-80 gap-1.5">
        <Text variant="figure" role="heading" className="text-center">
          {prompt.title}
        </Text>
        <Text className="text-center text-lg text-muted">{prompt.text}</Text>
      </View>
      <Button
        isCompact
        variant="secondary"
        icon={Shuffle}
        label="Another prompt"
        onPress={onShuffle}
      />
    </Card>
  );
}

function Ripples() {
  const color = useColor('calm');
  const center = { cx: RIPPLE_SIZE / 2, cy: RIPPLE_SIZE / 2 };
  return (
    <View aria-hidden>
      <Svg width={RIPPLE_SIZE} height={RIPPLE_SIZE}>
        {RIPPLES.map(({ radius, opacity }) => (
          <Circle
            key={radius}
            {...center}
            r={radius}
            fill={color}
            fillOpacity={0.06}
            stroke={color}
            strokeOpacity={opacity}
            strokeWidth={1.5}
          />
        ))}
        <Circle {...center} r={18} fill={color} />
      </Svg>
    </View>
  );
}
