import RouteOff from 'lucide-react-native/icons/route-off';

import { StateCard } from '@/components/feedback/StateCard';
import { StackLayout } from '@/layouts/Stack.layout';
import { useAppNavigation } from '@/navigation/hooks';

export function MissingRouteScreen() {
  const navigation = useAppNavigation();
  return (
    <StackLayout title="Workout">
      <StateCard
        icon={RouteOff}
        color="movement"
        title="This route isn’t here"
        message="It may have been deleted, on this phone or another."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </StackLayout>
  );
}
