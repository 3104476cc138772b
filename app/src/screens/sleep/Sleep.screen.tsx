import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/Button';
import { SectionHeader } from '@/components/SectionHeader';
import { StackLayout } from '@/layouts/Stack.layout';
import { groupSleepDays } from '@/lib/sleep/statistics';
import { useAppNavigation } from '@/navigation/hooks';
import { usePagedRecords } from '@/stores/paged-records';

import { FirstNightCards } from './components/FirstNightCards';
import { LatestNightCard } from './components/LatestNightCard';
import { NightList } from './components/NightList';
import { NightsCard } from './components/NightsCard';
import { SleepAndMoodCard } from './components/SleepAndMoodCard';

const RECENT_ENTRY_COUNT = 4;

export function SleepScreen() {
  const navigation = useAppNavigation();
  const { records } = usePagedRecords('sleep_entry');
  const latestDay = groupSleepDays(records.map(({ data }) => data)).at(-1);
  const logButton = (
    <Button icon={Plus} label="Log sleep" onPress={() => navigation.navigate('SleepEntry', {})} />
  );

  if (!latestDay) {
    return (
      <StackLayout title="Sleep" footer={logButton}>
        <FirstNightCards />
      </StackLayout>
    );
  }

  return (
    <StackLayout title="Sleep">
      <LatestNightCard day={latestDay} />
      {logButton}
      <NightsCard />
      <SleepAndMoodCard />
      <SectionHeader
        title="Recent"
        action={{ label: 'See all', onPress: () => navigation.navigate('SleepHistory') }}
      />
      <NightList records={records.slice(-RECENT_ENTRY_COUNT)} />
    </StackLayout>
  );
}
