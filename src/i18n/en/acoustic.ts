export const acoustic = {} as const;
