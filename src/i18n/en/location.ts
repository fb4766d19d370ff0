export const location = {
  title: 'Position',
  live: 'Live',
  formats: { decimal: 'Decimal degrees', minutes: 'Degrees and minutes', mgrs: 'MGRS grid' },
  copy: 'Copy',
  copied: 'Copied',
  copyFailed: 'Could not copy',
  accuracy: 'Accuracy',
  altitude: 'Altitude',
  age: 'Updated',
  unknown: 'Unknown',
  advice: 'Name the format first. Then read every digit and letter slowly.',
  allow: 'Allow location',
  turnOn: 'Turn on Location',
  notification: {
    title: 'Updating your position',
    body: 'Your SOS keeps your latest position while the phone is locked.',
  },
  problems: {
    undetermined: {
      title: 'Find your position',
      body: 'Satellites find you without signal or internet. Your position leaves this phone only in a message that you send.',
    },
    refused: {
      title: 'Location is not allowed',
      body: 'Allow location in Settings to see where you are. Everything else keeps working.',
    },
    'switched-off': {
      title: 'Location is switched off',
      body: 'Turn on Location in your phone’s settings. It works in airplane mode too.',
    },
    searching: {
      title: 'Searching for satellites',
      body: 'Hold the phone still under open sky. Without signal this can take a few minutes.',
    },
    failed: {
      title: 'Location is not responding',
      body: 'Still trying. If this lasts, turn Location off and on again in your phone’s settings.',
    },
    stale: {
      title: 'Your position is old',
      body: 'You may have moved since. Hold the phone under open sky for a new one.',
    },
    approximate: {
      title: 'Your position is approximate',
      body: 'Move under open sky, and check that Precise Location is on for this app.',
    },
  },
  compassPoints: {
    north: 'north',
    'north-east': 'north-east',
    east: 'east',
    'south-east': 'south-east',
    south: 'south',
    'south-west': 'south-west',
    west: 'west',
    'north-west': 'north-west',
  },
  veryClose: 'Very close',
} as const;
