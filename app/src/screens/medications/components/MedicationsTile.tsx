import Pill from 'lucide-react-native/icons/pill';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { ModuleTile } from '@/components/ModuleTile';
import { computeAdherence } from '@/lib/medications/doses';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';
import { useHasRecords } from '@/stores/records';

import { useDoses, useTodayDoses } from '../hooks/useDoses';

export function MedicationsTile() {
  const navigation = useAppNavigation();
  const formatTime = useTimeFormat();
  const hasMedications = useHasRecords(['medication']);
  const today = useToday();
  const doses = useDoses(today, today);
  const { taken } = computeAdherence(doses);
  const next = useTodayDoses().find(({ status }) => status === 'due' || status === 'upcoming');
  const caption = next ? `Next ${formatTime(next.time)}` : 'doses taken';
  return (
    <ModuleTile
      title="Medications"
      icon={Pill}
      color="medications"
      emptyPrompt={hasMedications ? 'No doses today' : 'Add a medication'}
      figure={
        doses.length > 0 ? { value: String(taken), unit: `of ${doses.length}`, caption } : null
      }
      visual={<ProgressRing color="medications" progress={taken / doses.length} />}
      onPress={() => navigation.navigate('Medications')}
    />
  );
}
