import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';

import { Button } from '@/components/Button';
import { ErrorCard } from '@/components/feedback/ErrorCard';
import { StateCard } from '@/components/feedback/StateCard';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { StackLayout } from '@/layouts/Stack.layout';

import type { LocationAccessState } from '../hooks/useLocationAccess';
import { LOCATION_PROBLEMS } from '../location-problems';

/** The screen before location can be used: the explanation, or the problem and its remedy. */
export function LocationRequest(props: LocationAccessState) {
  const { access, error, requestAccess, refreshAccess, openSettings } = props;
  if (access === 'undetermined') return <LocationExplanation onContinue={requestAccess} />;
  return (
    <StackLayout title="Run">
      {!access && error && <ErrorCard error={error} onRetry={refreshAccess} />}
      {access && access !== 'granted' && (
        <StateCard
          {...LOCATION_PROBLEMS[access]}
          color="movement"
          action={{ label: 'Open settings', onPress: openSettings }}
          secondaryAction={
            access === 'denied'
              ? { label: 'Ask me again', onPress: requestAccess }
              : { label: 'Check again', onPress: refreshAccess }
          }
        />
      )}
    </StackLayout>
  );
}

function LocationExplanation({ onContinue }: { onContinue: () => void }) {
  return (
    <StackLayout title="Run" footer={<Button label="Continue" onPress={onContinue} />}>
      <StateCard
        icon={MapPin}
        color="movement"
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
