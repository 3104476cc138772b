import Pill from 'lucide-react-native/icons/pill';

import { TrendCard } from '@/components/TrendCard';
import { useAppNavigation } from '@/navigation/hooks';

import { AdherenceChart, useAdherenceDoses } from './AdherenceChart';

export function MedicationsTrendCard() {
  const navigation = useAppNavigation();
  const doses = useAdherenceDoses();
  return (
    <TrendCard
      title="Medications"
      subtitle={doses ? 'Last 30 days' : 'Mark a dose to see your record'}
      icon={Pill}
      color="medications"
      onPress={() => navigation.navigate('Medications')}
    >
      {doses && <AdherenceChart doses={doses} />}
    </TrendCard>
  );
}
