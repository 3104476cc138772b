import Calendar from 'lucide-react-native/icons/calendar';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { useCloseForm } from '@/components/feedback/DiscardGuard';
import { Chip } from '@/components/forms/Chip';
import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import { IconButton } from '@/components/IconButton';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { toMoodRecord, type ValidCheckInValues } from '@/lib/mood/check-in-form';
import { toLocalInstant } from '@/lib/time/local-time';
import { useRouteParameters } from '@/navigation/hooks';
import { useDevice } from '@/stores/device';
import { useRecord } from '@/stores/records';

import { CheckInFields } from './components/check-in/CheckInFields';
import { JournalEditor } from './components/check-in/JournalEditor';
import { SupportOffer } from './components/check-in/SupportOffer';
import { useCheckInForm } from './hooks/useCheckInForm';

const VERY_LOW_SCORE = 1;

export function CheckInSheet() {
  const parameters = useRouteParameters<'CheckIn'>();
  const isEditing = parameters.entryId !== undefined;
  const { random } = useDevice();
  const [id] = useState(() => parameters.entryId ?? random.createUuid());
  const stored = useRecord('mood_entry', id)?.data;
  // An entry that another phone deletes during the edit is saved again with its own time.
  const [storedAtOpening] = useState(stored);
  const saved = stored ?? storedAtOpening;
  const form = useCheckInForm(parameters, saved);
  const [step, setStep] = useState<'fields' | 'journal' | 'support'>('fields');
  const [isAddingTag, setIsAddingTag] = useState(false);
  const { saveRecord, removeRecord } = useRecordActions();
  const closeForm = useCloseForm();
  const instant = form.values.instant ?? (isEditing ? saved : undefined);

  function saveEntry(values: ValidCheckInValues) {
    const entry = toMoodRecord(values, saved, toLocalInstant(new Date()));
    const offersSupport = !isEditing && entry.score === VERY_LOW_SCORE;
    if (!saveRecord('mood_entry', id, entry, offersSupport ? undefined : 'Check-in saved')) return;
    form.removeDraft();
    if (offersSupport) setStep('support');
    else closeForm();
  }

  function deleteEntry() {
    if (!removeRecord('mood_entry', id, 'Check-in deleted')) return;
    form.removeDraft();
    closeForm();
  }

  if (step === 'support') return <SupportOffer />;
  if (step === 'journal') return <JournalEditor form={form} onClose={() => setStep('fields')} />;
  return (
    <SheetLayout
      title={instant ? 'How did you feel?' : 'How are you feeling?'}
      hasUnsavedChanges={isEditing ? form.isChanged : form.draftStatus === 'failed'}
      onDiscard={form.removeDraft}
      action={
        isEditing ? (
          <IconButton icon={Trash} color="danger" label="Delete check-in" onPress={deleteEntry} />
        ) : (
          !instant && (
            <NowButton onPress={() => form.setField('instant', toLocalInstant(new Date()))} />
          )
        )
      }
      footer={
        <Button
          label="Save check-in"
          // A save would drop the name of a tag that is still being typed.
          isDisabled={form.values.score === null || isAddingTag}
          onPress={form.handleSubmit(saveEntry)}
        />
      }
    >
      <CheckInFields
        key={form.resetCount}
        form={form}
        instant={instant}
        isAddingTag={isAddingTag}
        onAddingTagChange={setIsAddingTag}
        onOpenJournal={() => setStep('journal')}
      />
    </SheetLayout>
  );
}

function NowButton({ onPress }: { onPress: () => void }) {
  const accessibilityLabel = 'Now, change the time';
  return useIsLargeText() ? (
    <IconButton icon={Calendar} label={accessibilityLabel} onPress={onPress} />
  ) : (
    <Chip icon={Calendar} label="Now" accessibilityLabel={accessibilityLabel} onPress={onPress} />
  );
}
