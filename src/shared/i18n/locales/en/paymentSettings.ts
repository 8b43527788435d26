export const paymentSettings = {} as const;
