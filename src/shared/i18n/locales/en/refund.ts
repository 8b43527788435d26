export const refund = {} as const;
