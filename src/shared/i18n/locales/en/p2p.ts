export const p2p = {} as const;
