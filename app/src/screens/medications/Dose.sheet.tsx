import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useCloseForm } from '@/components/feedback/DiscardGuard';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { formatRelativeDate } from '@/lib/time/format';
import { useRouteParameters } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

import { DoseWeek } from './components/DoseWeek';
import { MedicationLabel } from './components/MedicationLabel';
import { STATUS_APPEARANCE } from './dose-appearance';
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

  const { label, icon, color } = STATUS_APPEARANCE[dose.status];
  return (
    <SheetLayout
      title={`${formatTime(dose.time)} dose`}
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
      <View accessible className="-mt-3">
        <MedicationLabel name={dose.name} detail={dose.dose} />
      </View>
      <View className="gap-4 rounded-3xl bg-inset p-4">
        <View accessible className="flex-row items-center gap-3">
          <IconBadge icon={icon} color={color} size={52} isSolid />
          <View className="flex-1">
            <Text variant="figure">{label}</Text>
            <Text className="text-muted">{formatRelativeDate(date, today)}</Text>
          </View>
        </View>
        <DoseWeek dose={dose} />
      </View>
    </SheetLayout>
  );
}
