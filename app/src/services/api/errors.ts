import type { ServerErrorCode } from './types';

/** `offline` and `timeout` mean that no reply arrived, so the request may still have been applied. */
export type ApiErrorCode = ServerErrorCode | 'offline' | 'timeout';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** The Retry-After header of a `rate_limited` reply. */
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, message: string = code, retryAfterSeconds?: number) {
    super(message);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** A file download failed while the server was reachable. The system reports no status for it. */
export class DownloadError extends Error {
  override readonly name = 'DownloadError';
}
