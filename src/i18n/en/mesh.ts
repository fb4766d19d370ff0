export const mesh = {
  service: {
    title: 'Listening for nearby phones',
    body: 'Calls for help are received and passed on.',
    channelName: 'Mesh running',
    pausedTitle: 'Not listening for nearby phones',
    relaunchBody: 'Open the app to receive calls for help from nearby phones again.',
  },
  platformLimit:
    'Mesh links iPhones and Androids that have this app, but two locked iPhones cannot find each other: keep a sending iPhone on screen.',
  phonesInRange_one: '{{count}} phone in range',
  phonesInRange_other: '{{count}} phones in range',
  titles: {
    off: 'Mesh is off',
    'permission-refused': 'Mesh unavailable',
    'bluetooth-off': 'Bluetooth is off',
    'location-off': 'Location is switched off',
    unsupported: 'No mesh on this phone',
    failed: 'Mesh could not start',
    searching: 'No phones in range yet',
  },
  bodies: {
    off: 'This phone does not receive or pass on calls for help from nearby phones.',
    'permission-refused': {
      ios: 'Allow Local Network in Settings to reach nearby phones. Everything else keeps working.',
      android: 'Allow Nearby devices in Settings to reach nearby phones. Everything else keeps working.',
    },
    'bluetooth-off': 'The mesh needs Bluetooth. You can turn it on in airplane mode too.',
    'location-off': 'This version of Android finds nearby phones only while Location is on.',
    unsupported: 'The mesh needs Google Play services. Light, sound, acoustic and QR still work.',
    failed: 'Light, sound, acoustic and QR still work.',
    searching: {
      ios: 'Wi-Fi must be on, also in airplane mode. No network is needed. An iPhone links only while the app is open.',
      android: 'Searching continues with the screen off. Bluetooth must stay on, also in airplane mode.',
    },
    connected: {
      ios: 'Calls for help are saved and passed on. An iPhone does this only while the app is open.',
      android: 'Calls for help are saved and passed on, even with the screen off.',
    },
  },
  badges: {
    off: 'Mesh off',
    'permission-refused': 'Mesh unavailable',
    'bluetooth-off': 'Bluetooth off',
    'location-off': 'Location off',
    unsupported: 'No mesh',
    failed: 'Mesh failed',
    searching: 'Searching',
    connected: '{{count}} nearby',
  },
  turnOn: 'Turn on mesh',
  turnOnBluetooth: 'Turn on Bluetooth',
  turnOnLocation: 'Turn on Location',
} as const;
