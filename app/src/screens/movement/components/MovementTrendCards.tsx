import Footprints from 'lucide-react-native/icons/footprints';

import { TrendCard } from '@/components/TrendCard';
import { useAppNavigation } from '@/navigation/hooks';

export function MovementTrendCards() {
  const navigation = useAppNavigation();
  return (
    <TrendCard
      title="Movement"
      subtitle="Count steps or log a workout to see your weeks"
      icon={Footprints}
      color="movement"
      onPress={() => navigation.navigate('Movement')}
    />
  );
}
