export const cpd = {} as const;
