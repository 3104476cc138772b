import Pill from 'lucide-react-native/icons/pill';

import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { getUpcomingStart, type Medication } from '@/lib/medications/schedule';
import { formatDate } from '@/lib/time/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { LocalRecord } from '@/services/records/entities';
import { useToday } from '@/stores/clock';

import { formatDoseTitle } from '../dose-appearance';

export function MedicationList({
  medications,
}: {
  medications: readonly LocalRecord<'medication'>[];
}) {
  const navigation = useAppNavigation();
  const formatTime = useTimeFormat();
  const today = useToday();
  const hasEnded = ({ end }: Medication) => end !== null && end < today;

  function describeSchedule(medication: Medication): string {
    const { times, end } = medication;
    const start = getUpcomingStart(medication, today);
    if (end !== null && end < today) return `Finished ${formatDate(end, 'd MMM yyyy')}`;
    const parts = [
      `Daily at ${times.map(formatTime).join(', ')}`,
      start && `from ${formatDate(start, 'd MMM')}`,
      end && `until ${formatDate(end, 'd MMM')}`,
    ];
    return parts.filter(Boolean).join(' · ');
  }

  const sortedMedications = [...medications].sort(
    (first, second) =>
      Number(hasEnded(first.data)) - Number(hasEnded(second.data)) ||
      first.data.name.localeCompare(second.data.name),
  );
  return (
    <ListGroup>
      {sortedMedications.map(({ id, data }) => (
        <ListRow
          key={id}
          icon={Pill}
          color={hasEnded(data) ? 'muted' : 'medications'}
          title={formatDoseTitle(data)}
          subtitle={describeSchedule(data)}
          onPress={() => navigation.navigate('Medication', { medicationId: id })}
        />
      ))}
    </ListGroup>
  );
}
