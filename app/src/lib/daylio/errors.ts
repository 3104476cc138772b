export type DaylioFileErrorCode = 'not_daylio' | 'too_large' | 'not_utf8' | 'ambiguous_date';

/** No row of the file can be imported. `message` is written for the member. */
export class DaylioFileError extends Error {
  readonly code: DaylioFileErrorCode;

  constructor(code: DaylioFileErrorCode, message: string) {
    super(message);
    this.name = 'DaylioFileError';
    this.code = code;
  }
}

const REJECTION_REASONS = {
  broken_quotes: 'A quotation mark is never closed.',
  extra_fields: 'The row has more columns than the header.',
  invalid_date: 'The date is missing or can’t be read.',
  invalid_time: 'The time is missing or can’t be read.',
  future_date: 'The date is in the future.',
  missing_mood: 'The mood is missing.',
  journal_too_long: 'The note is too long for one journal entry.',
} as const;

export type RejectionCode = keyof typeof REJECTION_REASONS;

export interface RejectedRow {
  /** The line of the file on which the row starts, counted from 1. */
  line: number;
  code: RejectionCode;
  /** Written for the member. */
  reason: string;
}

export function rejectRow(line: number, code: RejectionCode): RejectedRow {
  return { line, code, reason: REJECTION_REASONS[code] };
}
