export const beacon = {
  title: 'Beacon on',
  announcements: {
    started: 'Beacon on. Calling for help by light, whistle and nearby phones.',
    stopped: 'Beacon stopped',
  },
} as const;
