export const requestErrors = {
  network_error: "We couldn't reach Tilim. Check your connection and try again.",
  timeout: 'Tilim took too long to answer. Try again.',
  malformed_request: "We couldn't read what was sent. Try again.",
  unauthorized: 'Your session has ended. Sign in again.',
  not_found: "We couldn't find this in your account.",
  payload_too_large: 'That is too large to send.',
  validation_failed: 'Some details are not valid. Check them and try again.',
  invalid_value: 'Check this field.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  internal_error: 'Something went wrong. Try again in a moment.',
  processor_unavailable: 'The payment network is not answering. Try again in a moment.',
  idempotency_key_reused:
    'This payment was already sent with other details. Check your statement and sales.',
  idempotency_key_canceled: 'This payment was canceled. No money was moved.',
} as const;
