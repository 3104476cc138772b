import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { Text } from '@/components/Text';

import { useStepCounting } from '../hooks/useSteps';

const PANELS = {
  off: {
    title: 'See your daily steps',
    message: 'Dayleaf can read the steps that this phone counts. They stay in your account.',
    actionLabel: 'Count my steps',
  },
  denied: {
    title: 'Steps are turned off for Dayleaf',
    message: 'Allow Dayleaf to read your steps in your phone’s settings, and they will show here.',
    actionLabel: 'Open settings',
  },
  'no-data': {
    title: 'No steps to read yet',
    message:
      'Health Connect has no steps from the last week. Connect an app that counts them, or allow Dayleaf to use physical activity.',
    actionLabel: 'Open settings',
  },
  failed: {
    title: 'Couldn’t read your steps',
    message: 'Your phone didn’t answer. The steps that it has counted aren’t lost.',
    actionLabel: 'Try again',
  },
};

/** Says why steps are missing or partial, and what to do. Renders nothing when they are complete. */
export function StepStatusPanel() {
  const { status, isBusy, setCounting, openSettings } = useStepCounting();
  if (status === 'complete') return null;
  if (status === 'partial') {
    return (
      <Notice
        icon={Info}
        message="A partial count: without Health Connect, this phone counts steps only while Dayleaf is open."
      />
    );
  }
  if (status === 'unavailable') {
    return (
      <Notice icon={Info} message="This phone can’t count steps. Runs and workouts still work." />
    );
  }
  const { title, message, actionLabel } = PANELS[status ?? 'off'];
  const needsSettings = status === 'denied' || status === 'no-data';
  return (
    <View className="gap-3 border-separator border-t pt-3">
      <View className="gap-0.5">
        <Text variant="label" role="heading">
          {title}
        </Text>
        <Text variant="caption">{message}</Text>
      </View>
      <Button
        isCompact
        variant="secondary"
        label={actionLabel}
        isBusy={isBusy}
        onPress={needsSettings ? openSettings : () => setCounting(true)}
      />
    </View>
  );
}
