/** Every error code of the API, with the HTTP status that carries it. */
export const ERROR_STATUS = {
  invalid_input: 400,
  invalid_sign_in: 400,
  text_too_long: 400,
  unauthorized: 401,
  plan_limit: 402,
  forbidden: 403,
  origin_not_listed: 403,
  site_read_only: 403,
  not_found: 404,
  conflict: 409,
  agent_off: 409,
  agent_not_in_plan: 409,
  agent_quota_spent: 409,
  attachment_missing: 410,
  invite_invalid: 410,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  retryAfterMs?: number;
  /** The particular cause, for a client that words it in its own language. */
  reason?: { code: string; detail: string | null };
}

/** Thrown by the server to refuse a call, and rebuilt by clients from the answer. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterMs?: number,
    readonly reason?: ErrorBody['reason'],
  ) {
    super(message);
  }

  static from({ code, message, retryAfterMs, reason }: ErrorBody): ApiError {
    return new ApiError(code, message, retryAfterMs, reason);
  }

  toJSON(): ErrorBody {
    const { code, message, retryAfterMs, reason } = this;
    return { code, message, retryAfterMs, reason };
  }
}

const PASSING_FAULTS: readonly ErrorCode[] = [
  'unauthorized',
  'rate_limited',
  'internal',
  'unavailable',
];

/** A refusal would be given again. Any other failure, the network's included, is worth a retry. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !PASSING_FAULTS.includes(error.code);
}
