export const sms = {
  textForHelp: 'Text for help',
  noPosition: 'Position unknown',
  failed: 'Could not open a text message',
  failedDetail: 'This device may not send texts. Call, or use light and sound.',
  contact: {
    title: 'Contact for help',
    fieldLabel: 'Mobile number',
    hint: '“Text for help” writes to this number. Leave it empty to choose each time.',
    savedAs: 'Saved as {{phoneNumber}}',
    unknownCountry: 'Check the number, and start with + and its country code.',
    invalidNumber: 'No phone has this number. Check its country code and digits.',
  },
} as const;
