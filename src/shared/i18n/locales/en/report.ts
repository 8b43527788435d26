export const report = { shareFailed: "We couldn't share the file. Try again." } as const;
