export const common = {
  saveFailed: 'Could not save',
  saveFailedDetail: 'Free some storage. Light and sound still work.',
} as const;
