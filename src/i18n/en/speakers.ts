export const speakers = {} as const;
