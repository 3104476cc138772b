import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pill from 'lucide-react-native/icons/pill';
import { View } from 'react-native';

import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ROW_CLASS_NAME } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { getUpcomingStart, type Medication } from '@/lib/medications/schedule';
import { formatDate } from '@/lib/time/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { LocalRecord } from '@/services/records/entities';
import { useToday } from '@/stores/clock';

import { MedicationBadge } from './MedicationBadge';
import { MedicationLabel } from './MedicationLabel';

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
        <Touchable
          key={id}
          className={ROW_CLASS_NAME}
          onPress={() => navigation.navigate('Medication', { medicationId: id })}
        >
          <MedicationBadge icon={Pill} color={hasEnded(data) ? 'muted' : 'medications'} />
          <View className="flex-1">
            <MedicationLabel
              name={data.name}
              detail={[data.dose, describeSchedule(data)].filter(Boolean).join('\n')}
            />
          </View>
          <Icon icon={ChevronRight} color="muted" size={18} />
        </Touchable>
      ))}
    </ListGroup>
  );
}
