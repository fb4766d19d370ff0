export const marquee = {
  title: 'Marquee',
  messageLabel: 'Message',
  messages: { sos: 'SOS', help: 'HELP', custom: 'Your own' },
  preview: 'Preview: {{text}}',
  ownText: 'Your own text',
  locked: 'Your own text and presets',
  speed: 'Speed',
  speedValue: 'Speed {{speed}}',
  hint: 'Turn the phone sideways.\nHold the screen to stop.',
  presetsEmpty: 'Write your own text, then save it to bring it back with one tap.',
  announcements: { started: 'The screen is showing: {{text}}', stopped: 'The marquee has stopped.' },
} as const;
