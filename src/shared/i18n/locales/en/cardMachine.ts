export const cardMachine = {} as const;
