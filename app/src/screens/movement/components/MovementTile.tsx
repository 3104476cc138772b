import Footprints from 'lucide-react-native/icons/footprints';

import { ModuleTile } from '@/components/ModuleTile';
import { useAppNavigation } from '@/navigation/hooks';

export function MovementTile() {
  const navigation = useAppNavigation();
  return (
    <ModuleTile
      title="Movement"
      icon={Footprints}
      color="movement"
      onPress={() => navigation.navigate('Movement')}
      emptyPrompt="Count steps or log a workout"
      figure={null}
    />
  );
}
