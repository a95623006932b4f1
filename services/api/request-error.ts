import type { ErrorCode, ErrorResponse } from '@/shared/api/api-error';

export type RequestFailure =
  /** No response, or a response that is not from the API, such as a captive portal's page. */
  | 'unreachable'
  /** A JSON response that fails its schema. */
  | 'invalid_response'
  | 'timeout'
  | 'aborted'
  | 'unauthorized'
  | 'account_deleted'
  | 'ai_limit_reached'
  | 'ai_failure_limit_reached'
  | 'rate_limited'
  | 'quota_exceeded'
  /** Any other 4xx response. */
  | 'rejected'
  | 'server_failed';

/** The only error that a request rejects with. */
export class RequestError extends Error {
  readonly failure: RequestFailure;

  constructor(failure: RequestFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.failure = failure;
  }
}

const FAILURES_BY_ERROR_CODE: Record<string, RequestFailure> = {
  invalid_request: 'rejected',
  not_found: 'rejected',
  payload_too_large: 'rejected',
  unauthorized: 'unauthorized',
  account_deleted: 'account_deleted',
  ai_limit_reached: 'ai_limit_reached',
  ai_failure_limit_reached: 'ai_failure_limit_reached',
  speech_limit_reached: 'rejected',
  rate_limited: 'rate_limited',
  quota_exceeded: 'quota_exceeded',
  upstream_timeout: 'timeout',
} satisfies Partial<Record<ErrorCode, RequestFailure>>;

export function toRequestError({ error }: ErrorResponse): RequestError {
  return new RequestError(FAILURES_BY_ERROR_CODE[error.code] ?? 'server_failed', error.message);
}

export function getRequestFailure(error: unknown): RequestFailure | undefined {
  return error instanceof RequestError ? error.failure : undefined;
}
