export const settings = {
  title: 'Settings',
  sections: { rescue: 'Rescue', pro: 'Pro', safety: 'Safety and data' },
  version: 'SOS Beacon {{version}}',
  safetyNotice: 'Safety notice',
  emergencyNumber: {
    title: 'Emergency number',
    body: 'The Call button offers this number first in this country. Only a number that starts with + also applies abroad. CPR always offers the default.',
    regionDefault: '{{service}} · Default',
    custom: 'Another number',
    customDetail: 'Such as a local rescue service',
    customChosen: 'Your own number. Tap to change it.',
    fieldLabel: 'Phone number',
    hint: 'Only official emergency numbers connect without your own carrier’s signal.',
    errors: {
      empty: 'Type a number first.',
      'forbidden-character': 'A phone number cannot contain “{{character}}”.',
      'misplaced-plus': 'The + can only come first.',
      'too-short': 'A phone number has at least {{minLength}} digits.',
      'too-long': 'A phone number has at most {{maxLength}} digits. This one has {{length}}.',
    },
  },
  mesh: {
    title: 'Mesh',
    confirmTitle: 'Turn off the mesh?',
    confirmBody:
      'You are sending a message. With the mesh off it reaches no more phones and you get no replies. It continues when you turn the mesh back on.',
    keepOn: 'Keep it on',
    turnOff: 'Turn off',
  },
  accent: {
    title: 'Accent colour',
    names: {
      orange: 'Orange',
      yellow: 'Yellow',
      lime: 'Lime',
      green: 'Green',
      cyan: 'Cyan',
      blue: 'Blue',
      violet: 'Violet',
      pink: 'Pink',
    },
  },
  layout: {
    title: 'Edit layout',
    hint: 'Hold a tile and drag it, or tap it and use the buttons.',
    position: 'position {{position}} of {{total}}',
    moved: '{{name}} is now at position {{position}} of {{total}}.',
    earlier: 'Earlier',
    later: 'Later',
    hide: 'Hide from Home',
    show: 'Show on Home',
    alwaysShown: 'Always on Home',
    hidden: 'Hidden',
    reset: 'Reset layout',
    wasReset: 'Layout reset',
    lockedTitle: 'Arrange your Home',
    lockedBody:
      'With Pro you can put the tiles in your own order and hide the ones that a rescue does not need.',
  },
  privacy: {
    title: 'Privacy',
    storageTitle: 'Stored on this phone only',
    storageBody:
      'Messages and settings stay in the app and out of backups. There is no account, no server, no tracking and no advertising.',
    broadcastTitle: 'Anyone nearby can read what you send',
    broadcastBody:
      'Mesh, QR and sound are not encrypted, so that anyone who can help receives them. That includes your name tag and, if you share it, your position. Other phones keep a message and pass it on.',
    bluetoothTitle: 'Bluetooth shows that you have the app',
    bluetoothBody:
      'While the mesh is on, nearby devices can see the app and a random number, but no name or position. The number changes when the phone is alone and carries no message.',
    sensorsTitle: 'Nothing is recorded',
    sensorsBody: 'The camera and the microphone only look for messages. No picture or sound is kept.',
    storeTitle: 'Buying Pro goes through the store',
    storeBody: {
      ios: 'Apple handles buying and restoring Pro. The app never sees your payment details.',
      android: 'Google Play handles buying and restoring Pro. The app never sees your payment details.',
    },
    nearbyTitle: 'Google’s Nearby service',
    nearbyBody:
      'It runs only while you send, pass on a message or watch the Mesh tab. Nearby devices can then see your phone’s permanent Bluetooth address. It reports its own usage statistics to Google unless you turn off Usage & diagnostics in your Google settings.',
    translationsTitle: 'Translations',
    translationsBody: 'The Japanese and Spanish texts are machine-translated and may contain mistakes.',
  },
  licences: {
    title: 'Licences',
    body: 'The app is built with this font and these open-source libraries.',
    nameAndMore: '{{name}} and {{count}} more',
  },
  erase: {
    title: 'Delete all data',
    heading: 'This cannot be undone',
    deletedTitle: 'Deleted from this phone',
    deletedBody:
      'Every message, your name tag, settings, presets and saved codes. Pro is locked until you restore it, at no charge.',
    stoppedTitle: 'Everything stops',
    stoppedBody:
      'Light, sound and sending end. The mesh stays off until you confirm the safety notice again.',
    keptTitle: 'What remains',
    keptBody:
      'Random message numbers stay for 3 days, so that nearby phones do not refill your inbox. They hold no text, name or position. Other phones keep what you sent them.',
    confirm: 'Hold to delete',
    done: 'All data was deleted.',
    openTitle: 'Your call for help is still open',
    openBody: 'People may be looking for you. After deleting, you cannot mark that call as safe.',
    sendSafe: 'Send “Safe” first',
    skipSafe: 'Skip this',
    safeWaitingTitle: '“Safe” has reached no phone yet',
    safeWaitingBody:
      'It is being sent now, and deleting stops it. Wait until a phone is in range if you can.',
    safeReached_one: '“Safe” reached {{count}} phone',
    safeReached_other: '“Safe” reached {{count}} phones',
    safeReachedBody: 'It is passed on from there, even after you delete.',
    fileUnreadableTitle: 'The saved file cannot be erased',
    fileUnreadableBody:
      'It could not be opened, so this deletes only what is new since the app started. Uninstall the app to remove the file.',
    failures: {
      unchanged: {
        title: 'Nothing was deleted',
        text: 'Free some storage and try again, or uninstall the app.',
      },
      incomplete: {
        title: 'Deleting did not finish',
        text: 'Traces may remain. Free some storage and try again, or uninstall the app.',
      },
    },
  },
} as const;
