import { t } from '@/i18n';
import type { ErrorBody } from '@/types/api';

/** An error response from this API. `message` is written for the user. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

/** No response from this API: no connection, a timeout, or a reply from a captive portal or proxy. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

/** 401 is retryable because the same request can succeed after the next sign-in. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns true when the server rejected the request itself, so that repeating it cannot succeed. */
export function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

export function isRequestError(error: unknown): error is ApiError | NetworkError {
  return error instanceof ApiError || error instanceof NetworkError;
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  return error instanceof NetworkError ? t('common.networkRequired') : t('common.unexpectedError');
}
