export const REQUEST_TIMEOUT_MS = 20_000;

/** Interval between requests for the status of a pending payment. */
export const STATUS_POLL_INTERVAL_MS = 2_000;

/** Time without any response after a query starts, at which the server's health is checked. */
export const SLOW_RESPONSE_THRESHOLD_MS = 3_000;

export const HEALTH_CHECK_TIMEOUT_MS = 5_000;

/** Interval between health checks while the server is unreachable. */
export const HEALTH_CHECK_INTERVAL_MS = 3_000;

/** Delay after a failed notification poll. It doubles with each further failure, up to the maximum. */
export const POLL_RETRY_DELAY_MS = 1_000;
export const MAX_POLL_RETRY_DELAY_MS = 30_000;
