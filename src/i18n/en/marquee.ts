export const marquee = {} as const;
