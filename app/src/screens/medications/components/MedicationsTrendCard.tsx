import Pill from 'lucide-react-native/icons/pill';

import { TrendCard } from '@/components/TrendCard';
import { useAppNavigation } from '@/navigation/hooks';

import { ADHERENCE_DAY_COUNT, useAdherenceDoses } from '../hooks/useDoses';
import { AdherenceChart } from './AdherenceChart';

export function MedicationsTrendCard() {
  const navigation = useAppNavigation();
  const doses = useAdherenceDoses();
  return (
    <TrendCard
      title="Medications"
      subtitle={doses ? `Last ${ADHERENCE_DAY_COUNT} days` : 'Mark a dose to see your record'}
      icon={Pill}
      color="medications"
      onPress={() => navigation.navigate('Medications')}
    >
      {doses && <AdherenceChart doses={doses} />}
    </TrendCard>
  );
}
