import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { useCloseForm } from '@/components/feedback/DiscardGuard';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { TextField } from '@/components/forms/TextField';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import { IconButton } from '@/components/IconButton';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { toLocalInstant, toWallClockDate } from '@/lib/time/local-time';
import { useRouteParameters } from '@/navigation/hooks';
import { useDevice } from '@/stores/device';
import { useRecord } from '@/stores/records';

import { MoodScorePicker } from './components/MoodScorePicker';

const MAXIMUM_JOURNAL_LENGTH = 50_000;

export function CheckInSheet() {
  const parameters = useRouteParameters<'CheckIn'>();
  const { random } = useDevice();
  const [id] = useState(() => parameters.entryId ?? random.createUuid());
  const saved = useRecord('mood_entry', id)?.data;
  const [score, setScore] = useState(saved?.score ?? parameters.score ?? null);
  const [journal, setJournal] = useState(saved?.journal ?? '');
  const [instant, setInstant] = useState(() => saved ?? toLocalInstant(new Date()));
  const { saveRecord, removeRecord } = useRecordActions();
  const closeForm = useCloseForm();

  function saveEntry() {
    if (score === null) return;
    const entry = {
      score,
      tags: saved?.tags ?? [],
      feelings: saved?.feelings ?? [],
      journal: journal.trim() || null,
      at: instant.at,
      utc_offset_minutes: instant.utc_offset_minutes,
    };
    if (saveRecord('mood_entry', id, entry, 'Check-in saved')) closeForm();
  }

  function deleteEntry() {
    if (removeRecord('mood_entry', id, 'Check-in deleted')) closeForm();
  }

  return (
    <SheetLayout
      title="How are you feeling?"
      hasUnsavedChanges={journal !== (saved?.journal ?? '')}
      action={
        parameters.entryId && (
          <IconButton icon={Trash} color="danger" label="Delete check-in" onPress={deleteEntry} />
        )
      }
      footer={<Button label="Save check-in" isDisabled={score === null} onPress={saveEntry} />}
    >
      <MoodScorePicker value={score} onChange={setScore} />
      <DateTimeField
        label="When"
        mode="datetime"
        value={toWallClockDate(instant)}
        maximumDate={new Date()}
        onChange={(date) => setInstant(toLocalInstant(date))}
      />
      <TextField
        multiline
        isLabelHidden
        label="Journal"
        placeholder="Add a note, if you like"
        maxLength={MAXIMUM_JOURNAL_LENGTH}
        value={journal}
        onChangeText={setJournal}
      />
    </SheetLayout>
  );
}
