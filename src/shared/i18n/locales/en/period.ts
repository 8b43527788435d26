export const period = {} as const;
