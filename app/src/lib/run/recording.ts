import type { Fix } from './fix';
import { addFixes, createTrack, endSegment, startSegment, type Track } from './track';

/** `interrupted` is a pause that the member did not ask for, as after the process died. */
export type RecordingStatus = 'recording' | 'paused' | 'interrupted';

/** `t` is the device time of the event, in epoch milliseconds. */
export type RecordingEvent =
  | { type: 'resume' | 'pause' | 'interrupt'; t: number }
  | { type: 'fixes'; t: number; fixes: Fix[] };

export interface RecordingClock {
  status: RecordingStatus;
  /** The duration of the finished segments. */
  finishedMs: number;
  segmentStartTime: number;
}

/** A run in progress. The same events always rebuild the same recording. */
export interface Recording extends RecordingClock {
  track: Track;
  /** The latest time at which the recording is known to have been running. */
  lastEventTime: number;
}

/** `startTime` may be in the future, for a countdown. */
export function createRecording(startTime: number): Recording {
  const track = createTrack();
  startSegment(track, startTime);
  return {
    track,
    status: 'recording',
    finishedMs: 0,
    segmentStartTime: startTime,
    lastEventTime: startTime,
  };
}

/** Returns the time since the start at `now`, without pauses and interruptions. */
export function getActiveMs(clock: RecordingClock, now: number): number {
  const segmentMs = clock.status === 'recording' ? Math.max(0, now - clock.segmentStartTime) : 0;
  return clock.finishedMs + segmentMs;
}

export function applyEvent(recording: Recording, event: RecordingEvent): void {
  recording.lastEventTime = event.t;
  if (event.type === 'pause' || event.type === 'interrupt') {
    recording.finishedMs = getActiveMs(recording, event.t);
    recording.status = event.type === 'pause' ? 'paused' : 'interrupted';
    endSegment(recording.track);
    return;
  }
  // Fixes are logged only while recording, so they also stand in for an unreadable `resume`.
  if (recording.status !== 'recording') {
    recording.status = 'recording';
    recording.segmentStartTime = event.t;
    startSegment(recording.track, event.t);
  }
  if (event.type === 'fixes') addFixes(recording.track, event.fixes);
}
