import { z } from 'zod';

const ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  account_deleted: 401,
  not_found: 404,
  payload_too_large: 413,
  quota_exceeded: 413,
  ai_limit_reached: 429,
  ai_failure_limit_reached: 429,
  speech_limit_reached: 429,
  rate_limited: 429,
  internal_error: 500,
  upstream_failed: 502,
  service_unavailable: 503,
  upstream_timeout: 504,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.status = ERROR_STATUSES[code];
  }

  toResponse(): ErrorResponse {
    return { error: { code: this.code, message: this.message } };
  }
}

export function hasErrorCode(error: unknown, codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns `input` parsed by `schema`, or throws a 400 error that names the first invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError('invalid_request', `${issue?.path.join('.') || 'body'}: ${issue?.message}`);
}
