export const acoustic = {
  playingTitle: 'Playing a message',
  decodeFailed: 'Could not decode – ask sender to repeat',
  announcements: { stopped: 'Message stopped playing' },
} as const;
