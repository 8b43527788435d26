export const STATUS_BY_REQUEST_ERROR = {
  malformed_request: 400,
  unauthorized: 401,
  not_found: 404,
  payload_too_large: 413,
  validation_failed: 422,
  invalid_value: 422,
  rate_limited: 429,
  internal_error: 500,
  processor_unavailable: 503,
  idempotency_key_reused: 409,
  idempotency_key_canceled: 409,
} as const;
