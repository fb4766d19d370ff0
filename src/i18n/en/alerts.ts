export const alerts = {
  channelName: 'Calls for help',
  saved: 'Saved to your inbox',
  severalMessages_one: '{{count}} new call for help',
  severalMessages_other: '{{count}} new calls for help',
  safe: '{{name}} is safe',
  anonymousSafe: 'A sender is safe',
  reply: '{{name}} says: I’m coming',
  anonymousReply: 'Someone says: I’m coming',
  reportedReply: '{{name}} says: I told emergency services',
  anonymousReportedReply: 'Someone says: I told emergency services',
  repliedAfterSafe: 'Sent before they got your “Safe”',
  keepSignalling: 'Keep signalling',
} as const;
