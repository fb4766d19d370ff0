export const mesh = {
  service: {
    title: 'Listening for nearby phones',
    body: 'Calls for help are received and passed on.',
    channelName: 'Mesh running',
  },
} as const;
