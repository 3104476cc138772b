import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';

import { AccountNotices } from '@/components/account/AccountNotices';
import { ConsultationNotice } from '@/components/consultations/ConsultationNotice';
import { Notice } from '@/components/feedback/Notice';
import { IconButton } from '@/components/IconButton';
import { TabLayout } from '@/layouts/Tab.layout';
import { formatCount } from '@/lib/numbers/format';
import { formatDate } from '@/lib/time/format';
import { useEnabledModules, useIsFirstUse, useModules } from '@/modules';
import { useAppNavigation } from '@/navigation/hooks';
import { useCurrentHour, useToday } from '@/stores/clock';
import { useSyncStatus } from '@/stores/sync';

import { FirstEntryCard } from './components/FirstEntryCard';
import { TodayBookings } from './components/TodayBookings';
import { describeSyncStatus } from './describe-sync-status';

function getGreeting(hour: number): string {
  if (hour >= 18 || hour < 4) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export function TodayScreen() {
  const today = useToday();
  const hour = useCurrentHour();
  const allModules = useModules();
  const modules = useEnabledModules();
  const isFirstUse = useIsFirstUse();
  return (
    <TabLayout
      overline={formatDate(today, 'EEEE d MMMM')}
      title={isFirstUse ? 'Welcome' : getGreeting(hour)}
      action={<SyncButton />}
    >
      <SyncNotices />
      {allModules.map(({ id, OngoingCard }) => OngoingCard && <OngoingCard key={id} />)}
      <AccountNotices />
      <ConsultationNotice kind="consultation_message" />
      <ConsultationNotice kind="consultation_closed" />
      {isFirstUse && <FirstEntryCard />}
      {modules.map(
        ({ id, TodayCard }) => TodayCard && <TodayCard key={id} isFirstUse={isFirstUse} />,
      )}
      <TodayBookings />
      <View role="group" aria-label="Today's tiles" className="flex-row flex-wrap gap-3">
        {modules.map(({ id, TodayTiles }) => (
          <TodayTiles key={id} />
        ))}
      </View>
    </TabLayout>
  );
}

function SyncButton() {
  const navigation = useAppNavigation();
  const { icon, color, title } = describeSyncStatus(useSyncStatus());
  return (
    <IconButton
      icon={icon}
      // Only a problem is coloured.
      color={color === 'accent' ? 'muted' : color}
      label={`Sync status: ${title}`}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}

function SyncNotices() {
  const navigation = useAppNavigation();
  const { phase, rejectedCount } = useSyncStatus();
  return (
    <>
      {phase === 'offline' && (
        <Notice icon={CloudOff} message="You're offline. Entries are saved on this phone." />
      )}
      {rejectedCount > 0 && (
        <Notice
          icon={CircleAlert}
          color="danger"
          message={`${formatCount(rejectedCount, 'entry', 'entries')} couldn't be synced.`}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      )}
    </>
  );
}
