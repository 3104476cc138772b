import BellOff from 'lucide-react-native/icons/bell-off';
import Eye from 'lucide-react-native/icons/eye';
import Flame from 'lucide-react-native/icons/flame';
import Moon from 'lucide-react-native/icons/moon';
import Pill from 'lucide-react-native/icons/pill';
import Smile from 'lucide-react-native/icons/smile';
import TestTube from 'lucide-react-native/icons/test-tube-diagonal';
import { View } from 'react-native';

import { ClockTimeField } from '@/components/forms/ClockTimeField';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ReminderWarning } from '@/components/reminders/ReminderWarning';
import { StackLayout } from '@/layouts/Stack.layout';
import { getQuietHours } from '@/lib/reminders/quiet-hours';
import { REMINDER_SETTINGS_ID, type ReminderSettings } from '@/lib/reminders/types';
import { useAppNavigation } from '@/navigation/hooks';
import { useProfile } from '@/stores/profile';
import { useReminderSettings } from '@/stores/reminders';

import { PermissionCard } from './components/PermissionCard';
import { useSilencedReminders } from './useSilencedReminders';

const KINDS = [
  {
    kind: 'medication',
    module: 'medications',
    icon: Pill,
    color: 'medications',
    title: 'Medications',
    subtitle: "At each dose's time",
  },
  {
    kind: 'habit',
    module: 'habits',
    icon: Flame,
    color: 'accent',
    title: 'Habits',
    subtitle: 'For habits with a reminder time',
  },
  {
    kind: 'visit',
    module: null,
    icon: TestTube,
    color: 'calm',
    title: 'Sample collections',
    subtitle: 'The evening before',
  },
  {
    kind: 'checkin',
    module: 'mood',
    icon: Smile,
    color: 'mood',
    title: 'Daily check-in',
    subtitle: "On days when you haven't checked in",
  },
] as const;

export function RemindersScreen() {
  const navigation = useAppNavigation();
  const profile = useProfile();
  const settings = useReminderSettings();
  const quietHours = getQuietHours(profile);
  const silenced = useSilencedReminders(quietHours).filter(({ openForm }) => openForm);
  const formatTime = useTimeFormat();
  const { saveRecord } = useRecordActions();
  const updateSettings = (changes: Partial<ReminderSettings>) =>
    saveRecord('reminder_settings', REMINDER_SETTINGS_ID, { ...settings, ...changes });

  return (
    <StackLayout title="Reminders">
      <PermissionCard />
      <ListGroup>
        {KINDS.filter(({ module }) => module === null || profile.modules.includes(module)).map(
          ({ kind, icon, color, title, subtitle }) => (
            <SwitchRow
              key={kind}
              {...{ icon, color, title, subtitle }}
              isOn={settings[kind]}
              onChange={(isOn) => updateSettings({ [kind]: isOn })}
            />
          ),
        )}
        {settings.checkin && profile.modules.includes('mood') && (
          <View className="gap-2 py-3">
            <ClockTimeField
              label="Check-in time"
              value={settings.checkin_time}
              onChange={(time) => updateSettings({ checkin_time: time })}
            />
            <ReminderWarning kind="checkin" times={[settings.checkin_time]} />
          </View>
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Moon}
          color="sleep"
          title="Quiet hours"
          subtitle={
            quietHours ? `${formatTime(quietHours.start)} to ${formatTime(quietHours.end)}` : 'Off'
          }
          onPress={() => navigation.navigate('QuietHours')}
        />
        {silenced.map(({ key, name, time, openForm }) => (
          <ListRow
            key={key}
            icon={BellOff}
            color="mood"
            title={name}
            subtitle={`Silenced at ${formatTime(time)}. Change its time`}
            onPress={openForm}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <SwitchRow
          icon={Eye}
          color="nutrition"
          title="Show names"
          subtitle="Anyone who sees your lock screen could read your medications and habits"
          isOn={settings.shows_names}
          onChange={(isOn) => updateSettings({ shows_names: isOn })}
        />
      </ListGroup>
    </StackLayout>
  );
}
