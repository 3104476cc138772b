import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FieldError } from '@/components/forms/FieldError';
import { InlineIcon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { TrailingRow } from '@/components/TrailingRow';
import { type LocalInstant, toLocalInstant, toWallClockDate } from '@/lib/time/local-time';

import type { CheckInForm } from '../../hooks/useCheckInForm';
import { DraftCaption } from './DraftCaption';
import { FeelingPicker } from './FeelingPicker';
import { MoodScorePicker } from './MoodScorePicker';
import { TagPicker } from './TagPicker';

interface CheckInFieldsProps {
  form: CheckInForm;
  /** Undefined for a check-in that takes the time of its save. */
  instant: LocalInstant | undefined;
  isAddingTag: boolean;
  onAddingTagChange: (isAddingTag: boolean) => void;
  onOpenJournal: () => void;
}

export function CheckInFields({
  form,
  instant,
  isAddingTag,
  onAddingTagChange,
  onOpenJournal,
}: CheckInFieldsProps) {
  const { values, errors, setField, draftStatus } = form;
  return (
    <>
      {draftStatus === 'restored' && (
        <View className="flex-row items-center gap-2.5 rounded-2xl bg-inset pl-3.5">
          <InlineIcon icon={NotebookPen} color="mood" size={18} />
          <TrailingRow
            trailing={
              <Button
                isCompact
                variant="danger-plain"
                label="Discard"
                onPress={form.discardDraft}
              />
            }
          >
            <Text className="py-2 text-sm">Your unsaved note is below.</Text>
          </TrailingRow>
        </View>
      )}
      {instant && (
        <DateTimeField
          label="When"
          mode="datetime"
          value={toWallClockDate(instant)}
          maximumDate={new Date()}
          error={errors.instant?.message}
          onChange={(date) => setField('instant', toLocalInstant(date))}
        />
      )}
      <MoodScorePicker value={values.score} onChange={(score) => setField('score', score)} />
      {values.score !== null && (
        <FeelingPicker
          key={values.score}
          score={values.score}
          value={values.feelings}
          onChange={(feelings) => setField('feelings', feelings)}
        />
      )}
      <FieldError message={errors.feelings?.message} />
      <TagPicker
        value={values.tags}
        onChange={(tags) => setField('tags', tags)}
        isAdding={isAddingTag}
        onAddingChange={onAddingTagChange}
      />
      <FieldError message={errors.tags?.message} />
      <Touchable
        aria-label={values.journal ? 'Edit your note' : 'Write a note'}
        onPress={onOpenJournal}
        className="min-h-24 justify-between gap-3 rounded-2xl bg-inset p-3.5"
      >
        <Text numberOfLines={3} className={values.journal ? undefined : 'text-muted'}>
          {values.journal || 'Write a note, if you like'}
        </Text>
        <DraftCaption status={draftStatus} />
      </Touchable>
      <FieldError message={errors.journal?.message} />
    </>
  );
}
