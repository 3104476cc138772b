import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useCloseForm } from '@/components/feedback/DiscardGuard';
import { Notice } from '@/components/feedback/Notice';
import { ClockTimeField } from '@/components/forms/ClockTimeField';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { useUpdateProfile } from '@/components/hooks/useUpdateProfile';
import { Text } from '@/components/Text';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { getQuietHours, type QuietHours } from '@/lib/reminders/quiet-hours';
import { useProfile } from '@/stores/profile';

import { QuietHoursDial } from './components/QuietHoursDial';
import { useSilencedReminders } from './useSilencedReminders';

const SUGGESTED_QUIET_HOURS = { start: '22:00', end: '07:00' };

export function QuietHoursSheet() {
  const saved = getQuietHours(useProfile());
  const [initialHours] = useState(saved ?? SUGGESTED_QUIET_HOURS);
  const [quietHours, setQuietHours] = useState(initialHours);
  const silenced = useSilencedReminders(quietHours);
  const updateProfile = useUpdateProfile();
  const closeForm = useCloseForm();
  const formatTime = useTimeFormat();
  const isEmptyRange = quietHours.start === quietHours.end;

  function saveQuietHours(hours: QuietHours | null) {
    if (updateProfile({ quiet_start: hours?.start ?? null, quiet_end: hours?.end ?? null }))
      closeForm();
  }

  return (
    <SheetLayout
      title="Quiet hours"
      hasUnsavedChanges={
        quietHours.start !== initialHours.start || quietHours.end !== initialHours.end
      }
      footer={
        <>
          <Button
            label="Save quiet hours"
            isDisabled={isEmptyRange}
            onPress={() => saveQuietHours(quietHours)}
          />
          {saved && (
            <Button
              isCompact
              variant="plain"
              label="Turn off quiet hours"
              onPress={() => saveQuietHours(null)}
            />
          )}
        </>
      }
    >
      <Text className="text-muted">
        No reminder comes between these times, except for a sample collection.
      </Text>
      <QuietHoursDial quietHours={quietHours} silencedTimes={silenced.map(({ time }) => time)} />
      <View className="gap-2">
        <ClockTimeField
          label="From"
          value={quietHours.start}
          onChange={(start) => setQuietHours({ ...quietHours, start })}
        />
        <ClockTimeField
          label="Until"
          value={quietHours.end}
          error={isEmptyRange ? 'Choose a time that differs from the start.' : undefined}
          onChange={(end) => setQuietHours({ ...quietHours, end })}
        />
      </View>
      {silenced.length > 0 && (
        <Notice
          icon={BellOff}
          color="mood"
          message={`This silences ${silenced.map(({ name, time }) => `${name} at ${formatTime(time)}`).join(', ')}.`}
        />
      )}
    </SheetLayout>
  );
}
