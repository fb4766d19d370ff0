export const light = {} as const;
