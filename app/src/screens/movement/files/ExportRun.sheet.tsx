import EyeOff from 'lucide-react-native/icons/eye-off';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { useToasts } from '@/components/feedback/useToasts';
import { waitForPaint } from '@/components/feedback/wait-for-paint';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { exportGpx } from '@/lib/gpx/export-gpx';
import { HIDDEN_END_METERS, hideRouteEnds } from '@/lib/gpx/hide-route-ends';
import { type FullWorkout, getWorkoutDate } from '@/lib/movement/workout';
import { getWorkoutNoun, getWorkoutTitle, WORKOUT_TYPES } from '@/lib/movement/workout-types';
import { formatElevation } from '@/lib/run/format';
import type { Route } from '@/lib/run/route';
import { useAppNavigation, useRouteParameters } from '@/navigation/hooks';
import { useDevice } from '@/stores/device';
import { useProfile } from '@/stores/profile';

import { RouteMap } from '../components/RouteMap';
import { useFullWorkout } from '../hooks/useWorkouts';

const TITLE = 'Export as GPX';

export function ExportRunSheet() {
  const workout = useFullWorkout(useRouteParameters<'ExportRun'>().workoutId);
  if (workout?.route) return <ExportForm workout={workout} route={workout.route} />;
  return (
    <SheetLayout title={TITLE}>
      <Notice icon={TriangleAlert} message="This route has been deleted." />
    </SheetLayout>
  );
}

function ExportForm({ workout, route }: { workout: FullWorkout; route: Route }) {
  const navigation = useAppNavigation();
  const { workoutId } = useRouteParameters<'ExportRun'>();
  const { files } = useDevice();
  const { units } = useProfile();
  const { showError } = useToasts();
  const [hidesEnds, setHidesEnds] = useState(true);
  const [isBusy, setIsBusy] = useState(false);
  const visibleRoute = useMemo(
    () => (hidesEnds ? hideRouteEnds(route) : route),
    [route, hidesEnds],
  );
  const isAllHidden = visibleRoute.length === 0;
  const hiddenDistance = formatElevation(HIDDEN_END_METERS, units);

  async function shareFile() {
    await waitForPaint();
    const type = WORKOUT_TYPES[workout.type].gpxType ?? workout.type;
    const exported = { id: workoutId, name: getWorkoutTitle(workout), type, route };
    const text = exportGpx(exported, { hidesEnds });
    if (text === null) return;
    const name = `${getWorkoutNoun(workout.type)}-${getWorkoutDate(workout)}.gpx`;
    await files.shareText({ name, mimeType: 'application/gpx+xml' }, text);
    if (navigation.isFocused()) navigation.goBack();
  }

  function startSharing() {
    setIsBusy(true);
    void shareFile()
      .catch(showError)
      .finally(() => setIsBusy(false));
  }

  return (
    <SheetLayout
      title={TITLE}
      footer={
        <Button
          icon={Share}
          label="Share file"
          isBusy={isBusy}
          isDisabled={isAllHidden}
          onPress={startSharing}
        />
      }
    >
      <RouteMap route={visibleRoute} className="h-52 rounded-3xl" />
      <SwitchRow
        icon={EyeOff}
        title="Hide the start and end"
        subtitle={`Leaves out ${hiddenDistance} around each`}
        isOn={hidesEnds}
        onChange={setHidesEnds}
      />
      {isAllHidden && (
        <Notice
          icon={TriangleAlert}
          color="mood"
          message={`The whole route lies within ${hiddenDistance} of its start or end, so nothing would be left. Turn hiding off to export all of it.`}
        />
      )}
      {!hidesEnds && (
        <Notice
          icon={TriangleAlert}
          color="mood"
          message="Anyone with this file can see exactly where you started and finished."
        />
      )}
    </SheetLayout>
  );
}
