import Leaf from 'lucide-react-native/icons/leaf';

import { StateCard } from '@/components/feedback/StateCard';
import { useAppNavigation } from '@/navigation/hooks';
import { useProfile } from '@/stores/profile';

export function FirstEntryCard() {
  const navigation = useAppNavigation();
  const tracksMood = useProfile().modules.includes('mood');
  return (
    <StateCard
      icon={Leaf}
      title="Log your first entry"
      message={
        tracksMood
          ? 'Start with how you feel. It takes a few seconds.'
          : 'Start with anything from today. It takes a few seconds.'
      }
      action={
        tracksMood
          ? { label: 'Check in', onPress: () => navigation.navigate('CheckIn', {}) }
          : { label: 'Add your first entry', onPress: () => navigation.navigate('Add') }
      }
    />
  );
}
