import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DayPicker, getDayPickerRange, usePickedDate } from '@/components/DayPicker';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { computeAdherence } from '@/lib/medications/doses';
import { useAppNavigation } from '@/navigation/hooks';
import { useAllRecords } from '@/stores/records';

import { AdherenceChart } from './components/AdherenceChart';
import { DayDoses } from './components/DayDoses';
import { FirstMedicationCards } from './components/FirstMedicationCards';
import { MedicationList } from './components/MedicationList';
import { ADHERENCE_DAY_COUNT, useAdherenceDoses, useDoses } from './hooks/useDoses';

export function MedicationsScreen() {
  const navigation = useAppNavigation();
  const medications = useAllRecords('medication');
  const [date, setDate] = usePickedDate();
  const { fromDate, toDate } = getDayPickerRange(date);
  const pickerDoses = useDoses(fromDate, toDate);
  const adherenceDoses = useAdherenceDoses();
  const addAction = {
    icon: Plus,
    label: 'Add a medication',
    onPress: () => navigation.navigate('Medication', {}),
  };

  function getDayProgress(day: string) {
    const doses = pickerDoses.filter((dose) => dose.date === day);
    if (doses.length === 0) return { progress: 0, description: 'No doses' };
    const { taken } = computeAdherence(doses);
    return { progress: taken / doses.length, description: `${taken} of ${doses.length} taken` };
  }

  if (medications.length === 0) {
    return (
      <StackLayout title="Medications">
        <FirstMedicationCards action={addAction} />
      </StackLayout>
    );
  }
  return (
    <StackLayout title="Medications">
      <DayPicker date={date} onChange={setDate} color="medications" getDay={getDayProgress} />
      <DayDoses date={date} />
      <Button {...addAction} />
      <SectionHeader
        title={`Last ${ADHERENCE_DAY_COUNT} days`}
        action={{ label: 'History', onPress: () => navigation.navigate('DoseHistory') }}
      />
      <Card>
        {adherenceDoses ? (
          <AdherenceChart doses={adherenceDoses} />
        ) : (
          <Text className="text-muted">Doses appear here once you mark them.</Text>
        )}
      </Card>
      <SectionHeader title="Your medications" />
      <MedicationList medications={medications} />
      <Text variant="caption" className="px-4">
        Dayleaf doesn&apos;t check doses or interactions. Follow your prescriber&apos;s advice.
      </Text>
    </StackLayout>
  );
}
