import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { IconButton } from '@/components/IconButton';
import { StackLayout } from '@/layouts/Stack.layout';
import { useAppNavigation } from '@/navigation/hooks';
import { useHasRecords } from '@/stores/records';

import { FirstCheckInCards } from './components/FirstCheckInCards';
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
  const checkInButton = (
    <Button icon={Plus} label="Check in" onPress={() => navigation.navigate('CheckIn', {})} />
  );

  if (!hasEntries) {
    return (
      <StackLayout title="Mood" footer={checkInButton}>
        <FirstCheckInCards />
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
      footer={checkInButton}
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
