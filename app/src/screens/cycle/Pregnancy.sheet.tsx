import { parseISO } from 'date-fns';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { useCloseForm } from '@/components/feedback/DiscardGuard';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { DeleteRecordButton } from '@/components/forms/DeleteRecordButton';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import { Text } from '@/components/Text';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { PREGNANCY_DAY_COUNT } from '@/lib/cycle/pregnancy';
import { shiftDate, toCalendarDate } from '@/lib/time/calendar';
import { useToday } from '@/stores/clock';
import { useDevice } from '@/stores/device';

import { EndedPregnancies } from './components/EndedPregnancies';
import { useCycle } from './hooks/useCycle';

const MAXIMUM_OVERDUE_DAY_COUNT = 28;

export function PregnancySheet() {
  const today = useToday();
  const { random } = useDevice();
  const { current, pregnancy } = useCycle();
  const [saved] = useState(pregnancy);
  const [id] = useState(() => saved?.id ?? random.createUuid());
  const [initialDueDate] = useState(
    saved?.data.due_date ?? shiftDate(current?.lastStart ?? today, PREGNANCY_DAY_COUNT),
  );
  const [dueDate, setDueDate] = useState(initialDueDate);
  const [isEnding, setIsEnding] = useState(false);
  const [endDate, setEndDate] = useState(today);
  const { saveRecord, saveRecordWithUndo } = useRecordActions();
  const closeForm = useCloseForm();

  function savePregnancy() {
    const data = { due_date: dueDate, active: true, ended_on: null };
    if (saveRecord('pregnancy', id, data, 'Due date saved')) closeForm();
  }

  if (saved && isEnding) {
    const { data } = saved;
    const endPregnancy = () => {
      const endedData = { ...data, active: false, ended_on: endDate };
      if (saveRecordWithUndo('pregnancy', id, endedData, 'Pregnancy mode is off')) closeForm();
    };
    return (
      <SheetLayout
        title="Turn off pregnancy mode"
        footer={<Button label="Turn off" onPress={endPregnancy} />}
      >
        <Text className="text-muted">
          You don&apos;t need to give a reason. Estimates start again when you next log a period,
          and these weeks stay out of your averages.
        </Text>
        <DateTimeField
          label="Last day"
          mode="date"
          value={parseISO(endDate)}
          minimumDate={parseISO(shiftDate(data.due_date, -PREGNANCY_DAY_COUNT))}
          maximumDate={parseISO(today)}
          onChange={(date) => setEndDate(toCalendarDate(date))}
        />
      </SheetLayout>
    );
  }
  return (
    <SheetLayout
      title="Pregnancy mode"
      hasUnsavedChanges={dueDate !== initialDueDate}
      action={
        saved && (
          <DeleteRecordButton
            entity="pregnancy"
            id={saved.id}
            label="Delete this record"
            message="Record deleted"
          />
        )
      }
      footer={
        <>
          <Button label={saved ? 'Save due date' : 'Turn on'} onPress={savePregnancy} />
          {saved && (
            <Button
              isCompact
              variant="plain"
              label="Turn off pregnancy mode"
              onPress={() => setIsEnding(true)}
            />
          )}
        </>
      }
    >
      <Text className="text-muted">
        Dayleaf counts the weeks from your due date, and pauses cycle estimates.
      </Text>
      <DateTimeField
        label="Due date"
        mode="date"
        value={parseISO(dueDate)}
        minimumDate={parseISO(shiftDate(today, -MAXIMUM_OVERDUE_DAY_COUNT))}
        maximumDate={parseISO(shiftDate(today, PREGNANCY_DAY_COUNT))}
        onChange={(date) => setDueDate(toCalendarDate(date))}
      />
      {!saved && <EndedPregnancies />}
    </SheetLayout>
  );
}
