export const beacon = {} as const;
