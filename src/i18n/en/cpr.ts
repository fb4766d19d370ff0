export const cpr = {} as const;
