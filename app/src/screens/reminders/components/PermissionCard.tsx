import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import { Button } from '@/components/Button';
import { IntroCard } from '@/components/IntroCard';
import { useDevice } from '@/stores/device';
import { useReminderService, useReminderState } from '@/stores/reminders';

export function PermissionCard() {
  const { links } = useDevice();
  const reminderService = useReminderService();
  const { permission } = useReminderState();
  if (permission === 'denied') {
    return (
      <IntroCard
        icon={BellOff}
        color="mood"
        title="Notifications are off"
        message="Dayleaf can't remind you until you allow them in your phone's settings. Today still lists what is due."
      >
        <Button label="Open settings" onPress={() => void links.openSettings()} />
      </IntroCard>
    );
  }
  return (
    <IntroCard
      icon={Bell}
      title="Only what you asked for"
      message="Reminders for the same minute arrive as one, and none comes for something you have already done."
    >
      {permission === 'undetermined' && (
        <Button
          label="Allow notifications"
          onPress={() => void reminderService.requestPermission()}
        />
      )}
    </IntroCard>
  );
}
