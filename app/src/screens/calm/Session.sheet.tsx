import { useState } from 'react';

import { Button } from '@/components/Button';
import { useCloseForm } from '@/components/feedback/DiscardGuard';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { DeleteRecordButton } from '@/components/forms/DeleteRecordButton';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { getSessionName } from '@/lib/calm/sessions';
import { toLocalInstant, toWallClockDate } from '@/lib/time/local-time';
import { useRouteParameters } from '@/navigation/hooks';
import { useRecordStore } from '@/stores/records';

import { LengthStepper } from './components/LengthStepper';

export function SessionSheet() {
  const { sessionId } = useRouteParameters<'Session'>();
  const store = useRecordStore();
  const [saved] = useState(() => store.get('session', sessionId)?.data);
  const [session, setSession] = useState(saved);
  const [error, setError] = useState<string>();
  const { saveRecord } = useRecordActions();
  const closeForm = useCloseForm();
  if (!session) return <SheetLayout title="This session was deleted">{null}</SheetLayout>;

  const saveSession = () => {
    if (Date.parse(session.started_at) > Date.now()) return setError("That time hasn't come yet.");
    if (saveRecord('session', sessionId, session, 'Session saved')) closeForm();
  };
  return (
    <SheetLayout
      title={getSessionName(session)}
      hasUnsavedChanges={session !== saved}
      action={
        <DeleteRecordButton
          entity="session"
          id={sessionId}
          label="Delete session"
          message="Session deleted"
        />
      }
      footer={<Button label="Save session" onPress={saveSession} />}
    >
      <LengthStepper
        kind={session.kind}
        minutes={session.minutes}
        onChange={(minutes) => setSession({ ...session, minutes })}
      />
      <DateTimeField
        label="Started"
        mode="datetime"
        value={toWallClockDate({ ...session, at: session.started_at })}
        maximumDate={new Date()}
        error={error}
        onChange={(date) => {
          const { at, utc_offset_minutes } = toLocalInstant(date);
          setError(undefined);
          setSession({ ...session, started_at: at, utc_offset_minutes });
        }}
      />
    </SheetLayout>
  );
}
