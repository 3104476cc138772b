import Chart from 'lucide-react-native/icons/chart-no-axes-column';
import Repeat from 'lucide-react-native/icons/repeat';
import Smile from 'lucide-react-native/icons/smile';
import { View } from 'react-native';

import { Glow } from '@/components/Glow';
import { IllustratedCard } from '@/components/IllustratedCard';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

import { NightSky } from './NightSky';
import { QualityMoon } from './QualityMoon';

const FEATURES = [
  { icon: Chart, title: 'Your nights side by side', subtitle: 'From bedtime to waking' },
  { icon: Smile, title: 'The day after', subtitle: 'Your hours beside your mood' },
  { icon: Repeat, title: 'Quick from then on', subtitle: 'Each night starts from the last one' },
];

const MOON_SIZES = [28, 34, 42, 50, 60];

export function FirstNightCards() {
  return (
    <>
      <IllustratedCard
        drawing={
          <View className="flex-1 bg-surface">
            <View className="absolute inset-0 bg-sleep opacity-12" />
            <Glow color="sleep" origin="top" />
            <NightSky />
          </View>
        }
        badge={
          <View className="flex-row items-center gap-1.5">
            {MOON_SIZES.map((size, index) => (
              <QualityMoon key={index} quality={index + 1} size={size} />
            ))}
          </View>
        }
        title="How did you sleep?"
        message="Log when you went to bed, when you woke up, and how it felt."
      />
      <ListGroup>
        {FEATURES.map((feature) => (
          <ListRow key={feature.title} color="sleep" {...feature} />
        ))}
      </ListGroup>
    </>
  );
}
