export const home = {
  title: 'SOS Beacon',
} as const;
