import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useColor } from '@/components/theme/colors';
import { useAppNavigation } from '@/navigation/hooks';

const RULE_POSITIONS = [8, 48, 88];

/** Tops Trends until something has been logged. */
export function FirstTrendCard() {
  const navigation = useAppNavigation();
  return (
    <Card glow={{ color: 'accent' }} className="gap-4">
      <View className="gap-1">
        <Text variant="section" role="heading">
          Every trend starts with one day
        </Text>
        <Text className="text-muted">Your charts draw themselves here as you log.</Text>
      </View>
      <EmptyChart />
      <Button icon={Plus} label="Log something" onPress={() => navigation.navigate('Add')} />
    </Card>
  );
}

function EmptyChart() {
  const accent = useColor('accent');
  const separator = useColor('separator');
  return (
    <View aria-hidden className="aspect-[10/3]">
      <Svg width="100%" height="100%" viewBox="0 0 320 96">
        {RULE_POSITIONS.map((y) => (
          <Line key={y} x1={0} x2={320} y1={y} y2={y} stroke={separator} />
        ))}
        <Path
          d="M20 68C52 68 62 38 94 38S136 62 168 58 212 22 244 26 284 40 314 20"
          fill="none"
          stroke={accent}
          strokeOpacity={0.55}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray={[0.1, 9]}
        />
        <Circle cx={20} cy={68} r={15} fill={accent} fillOpacity={0.18} />
        <Circle cx={20} cy={68} r={7} fill={accent} />
      </Svg>
    </View>
  );
}
