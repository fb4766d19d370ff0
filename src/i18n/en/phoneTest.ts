export const phoneTest = {
  title: 'Phone test',
  entryTitle: 'Test with another phone',
  entryDetail: 'Try mesh, sound and QR. Nobody is alerted.',
  thisPhone: 'This phone: {{name}}',
  waiting: 'Waiting for another phone',
  arrived: 'Arrived in {{seconds}} s',
  instructions: {
    mesh: 'Open this test on the other phone too. Nobody is alerted.',
    acoustic: 'Open this tab on each phone. One plays a loud sound while the others listen.',
    qr: 'Scan this code from the test on the other phone. Then swap.',
  },
  next: 'Next',
  play: 'Play test sound',
  scan: 'Scan a code',
  showCode: 'Show my code',
  busyTitle: 'A signal is running',
  busyBody: 'The test does not interrupt it. Try again afterwards.',
} as const;
