import { zodResolver } from '@hookform/resolvers/zod';
import { startOfHour, subDays } from 'date-fns';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { FormTextField } from '@/components/forms/FormTextField';
import { StackLayout } from '@/layouts/Stack.layout';
import type { GpxTiming } from '@/lib/gpx/import-gpx';
import { createTimingFormSchema } from '@/lib/movement/gpx-workout';
import { toLocalInstant } from '@/lib/time/local-time';

import { StartField } from '../components/StartField';

const timingFormSchema = createTimingFormSchema(() => Date.now());

/** Asks for the start and duration of a file without times. */
export function ImportTimingForm({ onSubmit }: { onSubmit: (timing: GpxTiming) => void }) {
  const [start] = useState(() => toLocalInstant(startOfHour(subDays(new Date(), 1))));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(timingFormSchema),
    defaultValues: { start, minutes: '' },
  });
  const { field, fieldState } = useController({ control, name: 'start' });
  return (
    <StackLayout
      title="Import GPX"
      footer={<Button label="Continue" onPress={handleSubmit((timing) => onSubmit(timing))} />}
    >
      <Card className="gap-4">
        <CardHeader
          icon={Timer}
          color="movement"
          title="When was this?"
          subtitle="The file has a route, but no times."
        />
        <StartField
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
        <FormTextField
          control={control}
          name="minutes"
          dependentFields={['start']}
          label="Duration"
          unit="min"
          inputMode="numeric"
        />
      </Card>
    </StackLayout>
  );
}
