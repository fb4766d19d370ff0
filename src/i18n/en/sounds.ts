export const sounds = {
  names: {
    'rescue-whistle': 'Rescue whistle',
    'alpine-distress': 'Alpine distress',
    'morse-sos': 'Morse SOS',
    'personal-alarm': 'Personal alarm',
    siren: 'Siren',
    'low-horn': 'Low horn',
    'high-frequency-alert': 'High-frequency alert',
    'cpr-pacer': 'CPR pacer',
    'bear-bell': 'Bear bell',
    'animal-deterrent': 'Animal deterrent',
    tone: 'Tone',
    metronome: 'Metronome',
  },
  announcements: {
    playing: '{{name}} is playing.',
    interrupted: '{{name}} is paused by a call or another app. It will continue by itself.',
    unavailable: '{{name}} cannot play right now. Trying again.',
    stopped: '{{name}} has stopped.',
  },
} as const;
