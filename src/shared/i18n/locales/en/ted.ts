export const ted = {} as const;
