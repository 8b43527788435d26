export const pixReceive = {} as const;
