import {
  BEST_EFFORT_DISTANCES,
  findNewRecords,
  type BestEffortKey,
  type BestEfforts,
} from '../run/best-efforts';

export interface RunEfforts {
  workoutId: string;
  date: string;
  efforts: BestEfforts;
}

/** A run that was the fastest so far over at least one distance. */
export interface RecordRun extends RunEfforts {
  recordKeys: BestEffortKey[];
  /** The fastest times before this run. */
  previousBests: BestEfforts;
}

/** `runs` must be oldest first. */
export function listRecordRuns(runs: readonly RunEfforts[]): RecordRun[] {
  const recordRuns: RecordRun[] = [];
  const bests: BestEfforts = {};
  for (const run of runs) {
    const recordKeys = findNewRecords(run.efforts, [bests]);
    if (recordKeys.length === 0) continue;
    recordRuns.push({ ...run, recordKeys, previousBests: { ...bests } });
    for (const key of recordKeys) bests[key] = run.efforts[key];
  }
  return recordRuns;
}

/** Returns the standing record of each distance that has one, shortest distance first. */
export function listPersonalBests(recordRuns: readonly RecordRun[]) {
  return BEST_EFFORT_DISTANCES.flatMap((distance) => {
    const run = recordRuns.filter(({ recordKeys }) => recordKeys.includes(distance.key)).at(-1);
    const seconds = run?.efforts[distance.key];
    return run && seconds ? [{ ...distance, seconds, run }] : [];
  });
}
