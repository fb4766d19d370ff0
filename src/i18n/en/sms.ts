export const sms = {
  textForHelp: 'Text for help',
  noPosition: 'Position unknown',
  failed: 'The text was not sent',
  failedDetail: 'Try again where you have signal, or call.',
  contact: {
    title: 'Contact for help',
    fieldLabel: 'Mobile number',
    hint: '“Text for help” writes to this number. Leave it empty to choose each time.',
    savedAs: 'Saved as {{phoneNumber}}',
    unknownCountry: 'Check the number, and start with + and its country code.',
    invalidNumber: 'No phone has this number. Check its country code and digits.',
  },
} as const;
