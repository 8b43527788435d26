export const openCharge = {} as const;
