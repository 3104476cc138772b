import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import PenLine from 'lucide-react-native/icons/pen-line';
import Settings from 'lucide-react-native/icons/settings';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';

import { Button } from '@/components/Button';
import { ErrorCard } from '@/components/feedback/ErrorCard';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { StackLayout } from '@/layouts/Stack.layout';
import { useAppNavigation } from '@/navigation/hooks';

import { RouteIntroCard } from '../../components/RouteIntroCard';
import type { LocationAccessState } from '../hooks/useLocationAccess';
import { LOCATION_PROBLEMS } from '../location-problems';

/** The screen before location can be used: the explanation, or the problem and its remedy. */
export function LocationRequest(props: LocationAccessState) {
  const { access, error, requestAccess, refreshAccess, openSettings } = props;
  const navigation = useAppNavigation();
  if (access === 'undetermined') return <LocationExplanation onContinue={requestAccess} />;
  if (!access || access === 'granted') {
    return (
      <StackLayout title="Run">
        {error && <ErrorCard error={error} onRetry={refreshAccess} />}
      </StackLayout>
    );
  }
  const { remedy, ...problem } = LOCATION_PROBLEMS[access];
  const retryAction =
    access === 'denied'
      ? { label: 'Ask me again', onPress: requestAccess }
      : { label: 'Check again', onPress: refreshAccess };
  return (
    <StackLayout
      title="Run"
      footer={
        <>
          <Button label="Open settings" onPress={openSettings} />
          <Button variant="plain" {...retryAction} />
        </>
      }
    >
      <RouteIntroCard {...problem} isRouteMissing />
      <ListGroup>
        <ListRow icon={Settings} color="movement" title="In Settings" subtitle={remedy} />
        <ListRow
          icon={PenLine}
          color="movement"
          title="Or add a workout yourself"
          subtitle="Enter its time and distance"
          onPress={() => navigation.replace('Workout', {})}
        />
      </ListGroup>
    </StackLayout>
  );
}

function LocationExplanation({ onContinue }: { onContinue: () => void }) {
  return (
    <StackLayout title="Run" footer={<Button label="Continue" onPress={onContinue} />}>
      <RouteIntroCard
        icon={MapPin}
        title="Map your run"
        message="Dayleaf uses your precise location to draw your route and measure distance and pace. Your phone will ask next."
      />
      <ListGroup>
        <ListRow
          icon={Timer}
          color="movement"
          title="Only for a run"
          subtitle="Nothing is recorded before you start, while you pause or after you stop"
        />
        <ListRow
          icon={Smartphone}
          color="movement"
          title="Works in your pocket"
          subtitle="Recording goes on with the screen locked"
        />
        <ListRow
          icon={EyeOff}
          color="movement"
          title="Your route is private"
          subtitle="It is saved to your account, and no employer or other member can see it"
        />
      </ListGroup>
    </StackLayout>
  );
}
