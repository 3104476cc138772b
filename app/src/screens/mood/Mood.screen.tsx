import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Smile from 'lucide-react-native/icons/smile';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { StateCard } from '@/components/feedback/StateCard';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { IconButton } from '@/components/IconButton';
import { StackLayout } from '@/layouts/Stack.layout';
import { useAppNavigation } from '@/navigation/hooks';
import { useHasRecords } from '@/stores/records';

import { CalendarTab } from './components/history/CalendarTab';
import { JournalTab } from './components/history/JournalTab';
import { MoodToolList } from './components/MoodToolList';
import { PatternsTab } from './components/patterns/PatternsTab';

const TABS = [
  { value: 'patterns', label: 'Patterns' },
  { value: 'calendar', label: 'Calendar' },
  { value: 'journal', label: 'Journal' },
] as const;

export function MoodScreen() {
  const navigation = useAppNavigation();
  const hasEntries = useHasRecords(['mood_entry']);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('patterns');
  const openCheckIn = () => navigation.navigate('CheckIn', {});

  if (!hasEntries) {
    return (
      <StackLayout title="Mood">
        <StateCard
          icon={Smile}
          color="mood"
          title="Start with today"
          message="Each check-in takes two taps. They add up to a calendar, a journal and patterns."
          action={{ label: 'Check in', onPress: openCheckIn }}
        />
        <MoodToolList />
      </StackLayout>
    );
  }
  return (
    <StackLayout
      title="Mood"
      isScrollable={false}
      action={
        <IconButton
          icon={Search}
          label="Search"
          onPress={() => navigation.navigate('MoodSearch')}
        />
      }
      footer={<Button icon={Plus} label="Check in" onPress={openCheckIn} />}
    >
      <View className="px-4 pb-3">
        <SegmentedControl label="View" options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'patterns' && <PatternsTab />}
      {tab === 'calendar' && <CalendarTab />}
      {tab === 'journal' && <JournalTab />}
    </StackLayout>
  );
}
