import Pill from 'lucide-react-native/icons/pill';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { ModuleTile } from '@/components/ModuleTile';
import { computeAdherence, findNextDose } from '@/lib/medications/doses';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';
import { useHasRecords } from '@/stores/records';

import { useListedDoses } from '../hooks/useDoses';

export function MedicationsTile() {
  const navigation = useAppNavigation();
  const formatTime = useTimeFormat();
  const hasMedications = useHasRecords(['medication']);
  const today = useToday();
  const listedDoses = useListedDoses(today);
  const doses = listedDoses.filter(({ date }) => date === today);
  const { taken } = computeAdherence(doses);
  const next = findNextDose(listedDoses);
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
