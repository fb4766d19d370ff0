export const send = {
  broadcasting: 'Sending to nearby phones',
  forwarding: 'Passing on a message',
} as const;
