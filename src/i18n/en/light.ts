export const light = {
  announcements: {
    strobe: 'The strobe is flashing.',
    morse: 'The light is flashing SOS.',
    steady: 'The light is flashing steadily.',
    torch: 'The light is on.',
    screenFallback: 'The camera flash is not available. The screen is lit instead.',
    stopped: 'The light is off.',
  },
  torchStopFailed: 'The camera flash may still be on',
  torchStopFailedDetail: 'Close the app to turn it off.',
} as const;
