import { zodResolver } from '@hookform/resolvers/zod';
import { startOfHour, subDays } from 'date-fns';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { DiscardGuard } from '@/components/feedback/DiscardGuard';
import { FormTextField } from '@/components/forms/FormTextField';
import { InstantField } from '@/components/forms/InstantField';
import { StackLayout } from '@/layouts/Stack.layout';
import { getUntimedRoute, type GpxTiming } from '@/lib/gpx/import-gpx';
import type { ParsedGpx } from '@/lib/gpx/parse-gpx';
import { createTimingFormSchema } from '@/lib/movement/gpx-workout';
import { formatDistance } from '@/lib/run/format';
import { getRouteTotals } from '@/lib/run/route';
import { toLocalInstant } from '@/lib/time/local-time';
import { useProfile } from '@/stores/profile';

import { RouteMap } from '../components/RouteMap';

const timingFormSchema = createTimingFormSchema(() => Date.now());

interface ImportTimingFormProps {
  gpx: ParsedGpx;
  onSubmit: (timing: GpxTiming) => void;
}

/** Asks for the start and duration of a file without times. */
export function ImportTimingForm({ gpx, onSubmit }: ImportTimingFormProps) {
  const { units } = useProfile();
  const route = useMemo(() => getUntimedRoute(gpx), [gpx]);
  const { distanceMeters } = useMemo(() => getRouteTotals(route), [route]);
  const [start] = useState(() => toLocalInstant(startOfHour(subDays(new Date(), 1))));
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(timingFormSchema),
    defaultValues: { start, minutes: '' },
  });
  return (
    <StackLayout
      title="Import GPX"
      footer={<Button label="Continue" onPress={handleSubmit((timing) => onSubmit(timing))} />}
    >
      <Card className="gap-0 p-0">
        <RouteMap route={route} />
        <View className="gap-4 p-4">
          <CardHeader
            title="When was this?"
            subtitle={`The file has a route of ${formatDistance(distanceMeters, units)}, but no times.`}
          />
          <InstantField control={control} name="start" label="Started" />
          <FormTextField
            control={control}
            name="minutes"
            dependentFields={['start']}
            label="Duration"
            unit="min"
            inputMode="numeric"
          />
        </View>
      </Card>
      <DiscardGuard hasUnsavedChanges={formState.isDirty} />
    </StackLayout>
  );
}
