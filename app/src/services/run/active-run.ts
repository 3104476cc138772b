import { millisecondsInMinute } from 'date-fns/constants';

import { buildRouteWorkout, type FullWorkout } from '@/lib/movement/workout';
import { isUsableFix, type Fix } from '@/lib/run/fix';
import type { Coordinate } from '@/lib/run/geometry';
import { EMPTY_LIVE_LINES, extendLiveLines, type LiveLines } from '@/lib/run/live-lines';
import {
  applyEvent,
  createRecording,
  getActiveMs,
  type Recording,
  type RecordingClock,
  type RecordingEvent,
} from '@/lib/run/recording';
import { getLiveStats, getRoute, type LiveStats } from '@/lib/run/track';
import { DISTANCE_TOLERANCE_METERS } from '@/lib/run/units';
import type { ValueStore } from '../storage/value-store';
import { flushRunEvents, type RunStart } from './run-log';

/** An immutable view of the run in progress. */
export interface RunSnapshot extends RecordingClock {
  /** In the future during the countdown. */
  startTime: number;
  stats: LiveStats;
  hasDistance: boolean;
  liveLines: LiveLines;
  startPoint: Coordinate | null;
  /** The end of the route, or the runner's position where it is known. */
  endPoint: Coordinate | null;
  /** The newest fix of any accuracy, for the signal strength. */
  latestFix: Fix | null;
  /** True while storage refuses writes. The events wait in memory. */
  hasWriteFailure: boolean;
}

/** A recording, with the events that its log does not hold yet. */
export class ActiveRun {
  readonly recording: Recording;
  /** As of the last snapshot. The live distance can fall back below a split that it has passed. */
  maxDistanceMeters = 0;
  private hasWriteFailure = false;
  private readonly unsavedEvents: RecordingEvent[] = [];
  private liveLines = EMPTY_LIVE_LINES;
  private latestFix: Fix | null = null;

  constructor(
    readonly start: RunStart,
    storedEvents: readonly RecordingEvent[] = [],
  ) {
    this.recording = createRecording(start.startTime);
    storedEvents.forEach((event) => applyEvent(this.recording, event));
  }

  get isRecording(): boolean {
    return this.recording.status === 'recording';
  }

  addEvent(event: RecordingEvent): void {
    applyEvent(this.recording, event);
    this.unsavedEvents.push(event);
  }

  addFixes(fixes: readonly Fix[], now: number): void {
    for (const fix of fixes) {
      if (fix.t >= (this.latestFix?.t ?? -Infinity)) this.latestFix = fix;
    }
    // JSON stores NaN as null, so an invalid fix would make its whole chunk unreadable.
    this.addEvent({ type: 'fixes', t: now, fixes: fixes.filter(isUsableFix) });
  }

  /** Ends the current segment at its last event, so that the time since then is not counted. */
  interrupt(): void {
    this.addEvent({ type: 'interrupt', t: this.recording.lastEventTime });
  }

  /** Never throws: a failure sets `hasWriteFailure`, and the next call repeats the write. */
  flush(values: ValueStore<'account'>): void {
    try {
      flushRunEvents(values, this.unsavedEvents);
      this.hasWriteFailure = false;
    } catch {
      this.hasWriteFailure = true;
    }
  }

  createSnapshot(now: number): RunSnapshot {
    const { track, status, finishedMs, segmentStartTime } = this.recording;
    const stats = getLiveStats(track, now);
    this.maxDistanceMeters = Math.max(this.maxDistanceMeters, stats.distanceMeters);
    this.liveLines = extendLiveLines(this.liveLines, track.settledPoints, stats.pendingPoints);
    return {
      status,
      finishedMs,
      segmentStartTime,
      startTime: this.start.startTime,
      stats,
      hasDistance: stats.distanceMeters >= DISTANCE_TOLERANCE_METERS,
      liveLines: this.liveLines,
      startPoint: track.settledPoints[0] ?? stats.pendingPoints[0] ?? null,
      endPoint: stats.position ?? track.settledPoints.at(-1) ?? null,
      latestFix: this.latestFix,
      hasWriteFailure: this.hasWriteFailure,
    };
  }

  /** A run without a distance, as on a treadmill, keeps only its duration. */
  buildWorkout(now: number): FullWorkout {
    const { startTime, utcOffsetMinutes } = this.start;
    if (this.createSnapshot(now).hasDistance) {
      return buildRouteWorkout(getRoute(this.recording.track), { type: 'run', utcOffsetMinutes });
    }
    return {
      type: 'run',
      name: null,
      minutes: Math.max(1, Math.round(getActiveMs(this.recording, now) / millisecondsInMinute)),
      kcal: null,
      distance_m: null,
      started_at: new Date(startTime).toISOString(),
      utc_offset_minutes: utcOffsetMinutes,
      route_summary: null,
      route: null,
    };
  }
}
