export const STATUS_BY_SECURITY_ERROR = {
  invalid_credentials: 401,
  pin_not_set: 403,
  pin_already_set: 409,
  wrong_pin: 403,
  pin_locked: 423,
  wrong_password: 403,
  deletion_refused: 409,
} as const;
