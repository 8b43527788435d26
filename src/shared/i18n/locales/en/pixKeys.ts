export const pixKeys = {} as const;
