import { zodResolver } from '@hookform/resolvers/zod';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { useCloseForm } from '@/components/feedback/DiscardGuard';
import { DeleteRecordButton } from '@/components/forms/DeleteRecordButton';
import { InstantField } from '@/components/forms/InstantField';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import { useGlucoseUnit } from '@/components/hooks/useVitalUnits';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { toLocalInstant } from '@/lib/time/local-time';
import { CONTEXTS_BY_TYPE, type VitalType } from '@/lib/vitals/reading';
import {
  createBlankFormValues,
  createReadingFormSchema,
  toReadingFormValues,
} from '@/lib/vitals/reading-form';
import { getDisplayUnits } from '@/lib/vitals/units';
import { useAppNavigation, useRouteParameters } from '@/navigation/hooks';
import { useDevice } from '@/stores/device';
import { useProfile } from '@/stores/profile';
import { useRecordStore } from '@/stores/records';

import { ContextChips } from './components/ContextChips';
import { GlucoseUnitControl } from './components/GlucoseUnitControl';
import { ValueFields } from './components/ValueFields';
import { PERIODS, useReadingsInPeriod } from './hooks/useReadings';
import { TYPE_LABELS, TYPE_OPTIONS } from './vital-labels';

const ESTIMATE_HINT = 'A camera estimate. If you change the number, it is saved as your own.';

export function VitalReadingSheet() {
  const parameters = useRouteParameters<'VitalReading'>();
  const navigation = useAppNavigation();
  const { random } = useDevice();
  const store = useRecordStore();
  const { saveRecord } = useRecordActions();
  const closeForm = useCloseForm();
  const [id] = useState(() => parameters.readingId ?? random.createUuid());
  const [savedReading] = useState(() => store.getFullData('vital_reading', id));
  // Held in state, so that a setting synced from another phone cannot reinterpret a typed number.
  const [unitSystem] = useState(useProfile().units);
  const [glucoseUnit, setGlucoseUnit] = useState(useGlucoseUnit());
  const units = getDisplayUnits(unitSystem, glucoseUnit);
  const latestType = useReadingsInPeriod(PERIODS.month).at(-1)?.type;
  const [defaultValues] = useState(() =>
    savedReading
      ? toReadingFormValues(savedReading, units)
      : createBlankFormValues(
          parameters.type ?? latestType ?? 'weight',
          toLocalInstant(new Date()),
        ),
  );
  const form = useForm({
    defaultValues,
    resolver: zodResolver(
      createReadingFormSchema({ savedReading, units, getCurrentTime: Date.now }),
    ),
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });

  function changeType(nextType: VitalType) {
    const context = form.getValues('context');
    if (context && !CONTEXTS_BY_TYPE[nextType].includes(context)) form.resetField('context');
    form.setValue('type', nextType);
    form.clearErrors();
  }

  const saveReading = form.handleSubmit((reading) => {
    if (saveRecord('vital_reading', id, reading, 'Reading saved')) closeForm();
  });

  return (
    <SheetLayout
      title={savedReading ? `Edit ${TYPE_LABELS[type].toLowerCase()}` : 'Add a reading'}
      hasUnsavedChanges={Object.keys(form.formState.dirtyFields).some((name) => name !== 'type')}
      action={
        savedReading && (
          <DeleteRecordButton
            entity="vital_reading"
            id={id}
            label="Delete reading"
            message="Reading deleted"
          />
        )
      }
      footer={<Button label="Save reading" onPress={saveReading} />}
    >
      {!savedReading && (
        <SegmentedControl label="Type" options={TYPE_OPTIONS} value={type} onChange={changeType} />
      )}
      <ValueFields
        control={control}
        type={type}
        unit={units[type]}
        hint={savedReading?.source === 'camera' ? ESTIMATE_HINT : undefined}
      />
      {!savedReading && type === 'glucose' && (
        <GlucoseUnitControl
          value={glucoseUnit}
          onChange={(unit) => {
            setGlucoseUnit(unit);
            form.clearErrors('glucose');
          }}
        />
      )}
      {!savedReading && type === 'hr' && (
        <Button
          isCompact
          variant="secondary"
          icon={Camera}
          label="Measure with camera"
          onPress={() => navigation.replace('PulseScan')}
        />
      )}
      <Controller
        control={control}
        name="context"
        render={({ field }) => (
          <ContextChips type={type} value={field.value} onChange={field.onChange} />
        )}
      />
      <InstantField control={control} name="instant" />
    </SheetLayout>
  );
}
