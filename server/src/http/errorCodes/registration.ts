export const STATUS_BY_REGISTRATION_ERROR = {
  merchant_not_active: 403,
} as const;
