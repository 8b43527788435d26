export const registrationErrors = {
  merchant_not_active: "Your account can't sell or move money right now.",
} as const;
