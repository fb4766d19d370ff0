export const receive = {
  title: 'Receive',
  tabs: { mesh: 'Mesh', acoustic: 'Acoustic', qr: 'Scan QR' },
  listening: 'Listening',
  phonesInRange_one: 'phone in range',
  phonesInRange_other: 'phones in range',
  carrying_one: 'Carrying {{count}} message for others',
  carrying_other: 'Carrying {{count}} messages for others',
  openInbox: 'Open inbox',
} as const;
