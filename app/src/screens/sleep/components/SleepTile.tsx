import MoonStar from 'lucide-react-native/icons/moon-star';

import { MiniBars } from '@/components/charts/MiniBars';
import { ModuleTile } from '@/components/ModuleTile';
import { formatHours } from '@/lib/sleep/entry';
import { useAppNavigation } from '@/navigation/hooks';

import { useSleepDays } from '../hooks/useSleepDays';
import { getQualityText } from '../sleep-qualities';

const BAR_COUNT = 5;

export function SleepTile() {
  const navigation = useAppNavigation();
  const { dates, days } = useSleepDays(BAR_COUNT);
  const daysByDate = dates.map((date) => days.find((day) => day.date === date));
  const lastNight = daysByDate.at(-1);
  return (
    <ModuleTile
      title="Sleep"
      icon={MoonStar}
      color="sleep"
      onPress={() => navigation.navigate('Sleep')}
      emptyPrompt="Add last night's sleep"
      figure={
        lastNight
          ? {
              value: formatHours(lastNight.minutes),
              unit: 'h',
              caption: getQualityText(lastNight.mainEntry.quality).description,
            }
          : null
      }
      visual={<MiniBars color="sleep" values={daysByDate.map((day) => day?.minutes ?? null)} />}
    />
  );
}
