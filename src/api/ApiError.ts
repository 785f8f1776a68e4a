import type { AxiosError } from 'axios';

/** The members of an RFC 9457 problem document that the app reads. */
export interface Problem {
  code?: string;
  detail?: string;
  errors?: Record<string, string>;
}

/** Client errors that do not reject the request's content. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 426, 429];

export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;
  /** The server's stable error code, or null without a problem document. */
  readonly code: string | null;
  /** Validation messages by request field. */
  readonly fieldErrors: Record<string, string>;

  constructor(status: number | null, problem: Problem = {}) {
    super(problem.detail ?? `The request failed with status ${status}`);
    this.status = status;
    this.code = problem.code ?? null;
    this.fieldErrors = problem.errors ?? {};
  }

  static fromAxiosError({ response, message }: AxiosError): ApiError {
    if (!response) {
      return new ApiError(null, { detail: message });
    }
    // A proxy can respond with HTML or an empty body.
    const { status, data } = response;
    return new ApiError(status, data && typeof data === 'object' ? data : {});
  }
}

/** Whether the server refused the request's content, so that a retry would fail too. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

export function hasCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.some(code => code === error.code);
}
