export const receive = {
  title: 'Receive',
  tabs: { mesh: 'Mesh', acoustic: 'Acoustic', qr: 'Scan QR' },
  listening: 'Listening',
  bluetooth: 'By Bluetooth',
  platformTransport: { ios: 'By Wi-Fi, if on', android: 'By Google Nearby' },
  transportStates: { on: 'Looking', off: 'Off', refused: 'Not allowed', unavailable: 'Not available' },
  linkedPhones_one: '{{count}} phone',
  linkedPhones_other: '{{count}} phones',
  carrying: 'Carrying for others',
  messages_one: '{{count}} message',
  messages_other: '{{count}} messages',
  openInbox: 'Open inbox',
} as const;
