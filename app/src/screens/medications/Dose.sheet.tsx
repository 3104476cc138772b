import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import { Button } from '@/components/Button';
import { useCloseForm } from '@/components/feedback/DiscardGuard';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { Text } from '@/components/Text';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { formatRelativeDate } from '@/lib/time/format';
import { useRouteParameters } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

import { DOSE_STATUS_LABELS, formatDoseTitle } from './dose-text';
import { useDoses, useLogDose } from './hooks/useDoses';

export function DoseSheet() {
  const { doseId, date } = useRouteParameters<'Dose'>();
  const today = useToday();
  const formatTime = useTimeFormat();
  const dose = useDoses(date, date).find(({ id }) => id === doseId);
  const logDose = useLogDose();
  const { removeRecord } = useRecordActions();
  const closeForm = useCloseForm();
  if (!dose) return <SheetLayout title="This dose is no longer scheduled">{null}</SheetLayout>;

  return (
    <SheetLayout
      title={formatDoseTitle(dose)}
      footer={
        <>
          {dose.status !== 'taken' && (
            <Button
              icon={Check}
              label="Mark as taken"
              className="mb-1"
              onPress={() => logDose(dose, 'taken') && closeForm()}
            />
          )}
          {dose.status !== 'skipped' && (
            <Button
              variant="secondary"
              icon={SkipForward}
              label="Mark as skipped"
              onPress={() => logDose(dose, 'skipped') && closeForm()}
            />
          )}
          {dose.isLogged && (
            <Button
              isCompact
              variant="plain"
              label="Clear this mark"
              onPress={() => removeRecord('dose_log', dose.id, 'Mark cleared') && closeForm()}
            />
          )}
        </>
      }
    >
      <Text className="text-muted">
        {DOSE_STATUS_LABELS[dose.status]} · {formatRelativeDate(date, today)},{' '}
        {formatTime(dose.time)}
      </Text>
    </SheetLayout>
  );
}
