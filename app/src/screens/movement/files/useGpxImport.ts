import { useState } from 'react';

import { waitForPaint } from '@/components/feedback/wait-for-paint';
import { GpxError, MAX_GPX_BYTES } from '@/lib/gpx/errors';
import type { GpxTiming } from '@/lib/gpx/import-gpx';
import { type ParsedGpx, parseGpx } from '@/lib/gpx/parse-gpx';
import { buildGpxWorkout, findSavedCopy, type GpxWorkout } from '@/lib/movement/gpx-workout';
import { getWorkoutDate, type WorkoutRecord } from '@/lib/movement/workout';
import { shiftDate } from '@/lib/time/calendar';
import type { RecordStore } from '@/services/records/record-store';
import { useDevice } from '@/stores/device';
import { useProfile } from '@/stores/profile';
import { useRecordStore } from '@/stores/records';

const UNREADABLE_MESSAGE = 'This file couldn’t be opened. Save it to your phone and try again.';

export type ImportState =
  | { step: 'start' }
  | { step: 'reading' }
  | { step: 'failed'; message: string }
  | { step: 'timing'; gpx: ParsedGpx }
  | { step: 'duplicate'; savedCopy: WorkoutRecord }
  | { step: 'review'; imported: GpxWorkout };

function findCopyInStore(store: RecordStore, imported: GpxWorkout): WorkoutRecord | undefined {
  const date = getWorkoutDate(imported.data);
  // A copy with the same id may have been backdated, and another may have a different UTC offset.
  const nearbyWorkouts = store.listRange('workout', shiftDate(date, -2), shiftDate(date, 2));
  return store.get('workout', imported.id) ?? findSavedCopy(imported, nearbyWorkouts);
}

function describeFailure(error: unknown): ImportState {
  return {
    step: 'failed',
    message: error instanceof GpxError ? error.message : UNREADABLE_MESSAGE,
  };
}

export function useGpxImport() {
  const { files } = useDevice();
  const { units } = useProfile();
  const store = useRecordStore();
  const [state, setState] = useState<ImportState>({ step: 'start' });

  function prepareWorkout(gpx: ParsedGpx, timing?: GpxTiming): ImportState {
    try {
      const imported = buildGpxWorkout(gpx, { units, timing, currentTime: Date.now() });
      const savedCopy = findCopyInStore(store, imported);
      return savedCopy ? { step: 'duplicate', savedCopy } : { step: 'review', imported };
    } catch (error) {
      const needsTiming = error instanceof GpxError && error.code === 'timing_required';
      return needsTiming ? { step: 'timing', gpx } : describeFailure(error);
    }
  }

  async function showReading() {
    setState({ step: 'reading' });
    await waitForPaint();
  }

  async function chooseFile() {
    try {
      const file = await files.pickFile();
      if (!file) return;
      if (file.byteCount > MAX_GPX_BYTES) throw new GpxError('too_large');
      await showReading();
      setState(prepareWorkout(parseGpx(await file.readText())));
    } catch (error) {
      setState(describeFailure(error));
    }
  }

  async function applyTiming(gpx: ParsedGpx, timing: GpxTiming) {
    await showReading();
    setState(prepareWorkout(gpx, timing));
  }

  return { state, chooseFile, applyTiming };
}
