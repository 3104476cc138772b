import type { Speech } from '@/device/speech';
import { countCompletedSplits, getSplitAnnouncement } from '@/lib/run/split-announcement';
import { getRoute } from '@/lib/run/track';
import type { RecordStore } from '../records/record-store';
import type { ActiveRun } from './active-run';

/** Speaks the split that `run` has completed since `previousMeters`, if that setting is on. */
export function announceNewSplit(
  speech: Speech,
  records: RecordStore,
  run: ActiveRun,
  previousMeters: number,
): void {
  const units = records.listAll('profile')[0]?.data.units ?? 'metric';
  const splitCount = countCompletedSplits(run.maxDistanceMeters, units);
  if (splitCount === countCompletedSplits(previousMeters, units)) return;
  if (!records.listAll('movement_settings')[0]?.data.spoken_splits) return;
  speech.speak(getSplitAnnouncement(getRoute(run.recording.track), splitCount, units));
}
