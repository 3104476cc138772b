import { ScrollView, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { IsOnSurfaceContext } from '@/components/theme/surface';
import { getGpsStrength } from '@/lib/run/fix';
import { COUNTDOWN_MS } from '@/services/run/run-recorder';
import { type RunSnapshot, useActiveRun } from '@/stores/run';

import { Countdown } from './components/Countdown';
import { LiveMap, PANEL_OVERLAP } from './components/LiveMap';
import { LocationRequest } from './components/LocationRequest';
import { ReadyPanel } from './components/ReadyPanel';
import { RecordingPanel } from './components/RecordingPanel';
import { RunHeader } from './components/RunHeader';
import { WriteFailureNotice } from './components/WriteFailureNotice';
import { useClockValue } from './hooks/useClockValue';
import { type LocationAccessState, useLocationAccess } from './hooks/useLocationAccess';
import { useRunActions } from './hooks/useRunActions';
import { useWatchedFix } from './hooks/useWatchedFix';
import { LOCATION_PROBLEMS } from './location-problems';

function getCountdownSeconds(run: RunSnapshot | null, now: number): number {
  const remainingMs = run && !run.hasDistance ? run.startTime - now : 0;
  // A longer wait means that the clock was set back.
  return remainingMs > 0 && remainingMs <= COUNTDOWN_MS ? Math.ceil(remainingMs / 1000) : 0;
}

export function RunScreen() {
  const run = useActiveRun();
  const actions = useRunActions('replace');
  const locationAccess = useLocationAccess();
  const isGranted = locationAccess.access === 'granted';
  const isRecording = run?.status === 'recording';
  const watchedFix = useWatchedFix(isGranted && !isRecording);
  const runFix = run?.latestFix ?? null;
  const latestFix = (runFix?.t ?? 0) > (watchedFix?.t ?? 0) ? runFix : watchedFix;
  const strength = useClockValue((now) => getGpsStrength(latestFix, now));
  const countdownSeconds = useClockValue((now) => getCountdownSeconds(run, now));

  // A run in progress can be saved without location.
  if (!run && !isGranted) return <LocationRequest {...locationAccess} />;
  if (countdownSeconds > 0) {
    return <Countdown remainingSeconds={countdownSeconds} onCancel={() => actions.discard()} />;
  }

  return (
    <View className="flex-1 bg-surface">
      <RunHeader strength={strength} hasRun={run !== null} />
      <View className="min-h-52 flex-1">
        <LiveMap run={run} position={run?.stats.position ?? latestFix ?? run?.endPoint ?? null} />
      </View>
      <IsOnSurfaceContext value>
        <View
          className="shrink overflow-hidden rounded-t-4xl bg-surface"
          style={{ marginTop: -PANEL_OVERLAP }}
        >
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerClassName="gap-4 px-5 pt-6 pb-safe-offset-5"
          >
            <AccessNotice {...locationAccess} />
            {run?.hasWriteFailure && <WriteFailureNotice />}
            {run ? (
              <RecordingPanel run={run} actions={actions} />
            ) : (
              <ReadyPanel hasSignal={strength !== 'none'} onStart={actions.start} />
            )}
          </ScrollView>
        </View>
      </IsOnSurfaceContext>
    </View>
  );
}

function AccessNotice({ access, requestAccess, openSettings }: LocationAccessState) {
  if (!access || access === 'granted') return null;
  const { icon, title } = LOCATION_PROBLEMS[access];
  // A one-time permission expires when the process dies, and can then be requested again.
  const canAsk = access === 'undetermined' || access === 'denied';
  return (
    <Notice
      icon={icon}
      color="danger"
      message={`${title}. ${canAsk ? 'Allow it' : 'Open settings'} to record more.`}
      onPress={canAsk ? requestAccess : openSettings}
    />
  );
}
