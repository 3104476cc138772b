import BellOff from 'lucide-react-native/icons/bell-off';
import Moon from 'lucide-react-native/icons/moon';

import { getQuietHours, isInQuietHours } from '@/lib/reminders/quiet-hours';
import { useAppNavigation } from '@/navigation/hooks';
import { useDevice } from '@/stores/device';
import { useProfile } from '@/stores/profile';
import { useReminderSettings, useReminderState } from '@/stores/reminders';

import { Notice } from '../feedback/Notice';
import { useTimeFormat } from '../hooks/useTimeFormat';

interface ReminderWarningProps {
  kind: 'medication' | 'habit' | 'checkin';
  /** HH:mm. */
  times: string[];
}

/** Says, beside the field that sets `times`, why their reminders would not come. */
export function ReminderWarning({ kind, times }: ReminderWarningProps) {
  const navigation = useAppNavigation();
  const { links } = useDevice();
  const formatTime = useTimeFormat();
  const quietHours = getQuietHours(useProfile());
  const { permission } = useReminderState();
  if (!useReminderSettings()[kind] || times.length === 0) return null;

  if (permission === 'denied') {
    return (
      <Notice
        icon={BellOff}
        color="mood"
        message="Notifications are off for Dayleaf, so no reminder will come. Open settings"
        onPress={() => void links.openSettings()}
      />
    );
  }
  const quietTimes = times.filter((time) => isInQuietHours(time, quietHours));
  if (quietTimes.length === 0) return null;
  return (
    <Notice
      icon={Moon}
      color="mood"
      message={`No reminder will come at ${quietTimes.map(formatTime).join(', ')}, in your quiet hours. Pick another time, or change quiet hours`}
      onPress={() => navigation.navigate('QuietHours')}
    />
  );
}
