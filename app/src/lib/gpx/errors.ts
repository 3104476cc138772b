import { formatInteger } from '../numbers/format';
import { MAX_ROUTE_POINT_COUNT } from '../run/route';

const MAX_GPX_MEGABYTES = 25;
/** Compare a file's size with this before reading it into memory. */
export const MAX_GPX_BYTES = MAX_GPX_MEGABYTES * 1024 * 1024;

const MESSAGES = {
  too_large: `This file is too large. You can import GPX files of up to ${MAX_GPX_MEGABYTES} MB.`,
  too_many_points: `This track is too long. You can import up to ${formatInteger(MAX_ROUTE_POINT_COUNT)} points.`,
  not_gpx: 'This isn’t a GPX file. Export the activity as GPX and try again.',
  truncated: 'This GPX file is incomplete. Download or export it again.',
  malformed: 'This GPX file is damaged. Export it again.',
  no_track:
    'This GPX file has no recorded track. Export an activity, not a planned route or places.',
  future_date: 'This activity is dated in the future, so it can’t be imported.',
  implausible: 'The dates or distances in this file aren’t plausible. Export it again.',
  timing_required: 'This GPX file has no times. Enter the date and duration.',
};

export type GpxErrorCode = keyof typeof MESSAGES;

/** `message` is for the member. `cause` holds the technical detail, if there is one. */
export class GpxError extends Error {
  override readonly name = 'GpxError';
  readonly code: GpxErrorCode;

  constructor(code: GpxErrorCode, cause?: unknown) {
    super(MESSAGES[code], { cause });
    this.code = code;
  }
}
