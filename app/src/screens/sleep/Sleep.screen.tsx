import MoonStar from 'lucide-react-native/icons/moon-star';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/Button';
import { StateCard } from '@/components/feedback/StateCard';
import { ListGroup } from '@/components/ListGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { StackLayout } from '@/layouts/Stack.layout';
import { groupSleepDays } from '@/lib/sleep/statistics';
import { useAppNavigation } from '@/navigation/hooks';
import { usePagedRecords } from '@/stores/paged-records';

import { LatestNightCard } from './components/LatestNightCard';
import { NightsCard } from './components/NightsCard';
import { SleepAndMoodCard } from './components/SleepAndMoodCard';
import { SleepRow } from './components/SleepRow';

const RECENT_ENTRY_COUNT = 4;

export function SleepScreen() {
  const navigation = useAppNavigation();
  const { records } = usePagedRecords('sleep_entry');
  const latestDay = groupSleepDays(records.map(({ data }) => data)).at(-1);
  const addAction = {
    label: 'Log sleep',
    icon: Plus,
    onPress: () => navigation.navigate('SleepEntry', {}),
  };

  if (!latestDay) {
    return (
      <StackLayout title="Sleep">
        <StateCard
          icon={MoonStar}
          color="sleep"
          title="How did you sleep?"
          message="Log when you went to bed and woke up. You'll see your nights side by side, and how the day after went."
          action={addAction}
        />
      </StackLayout>
    );
  }

  return (
    <StackLayout title="Sleep">
      <LatestNightCard day={latestDay} />
      <Button {...addAction} />
      <NightsCard />
      <SleepAndMoodCard />
      <SectionHeader
        title="Recent"
        action={{ label: 'See all', onPress: () => navigation.navigate('SleepHistory') }}
      />
      <ListGroup>
        {records
          .slice(-RECENT_ENTRY_COUNT)
          .reverse()
          .map((record) => (
            <SleepRow key={record.id} record={record} showsDate />
          ))}
      </ListGroup>
    </StackLayout>
  );
}
