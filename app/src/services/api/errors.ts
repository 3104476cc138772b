import type { ServerErrorCode } from './types';

/** `offline` and `timeout` mean that no reply arrived, so the request may still have been applied. */
export type ApiErrorCode = ServerErrorCode | 'offline' | 'timeout';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string = code) {
    super(message);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
