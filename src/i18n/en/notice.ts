export const notice = {
  slogan: 'Be seen.{{separator}}Be heard.',
  sloganEnding: 'Even offline.',
  callTitle: 'Call for help first',
  callBody: 'This app does not replace official emergency services and cannot guarantee rescue.',
  flashTitle: 'Flashing lights',
  flashBody: 'They can cause seizures in people with photosensitive epilepsy.',
  dataTitle: 'Your data stays here',
  dataBody: {
    ios: 'No account and no ads. Only what you send reaches nearby phones.',
    android:
      'No account and no ads. Only what you send reaches nearby phones. While you send or watch the Mesh tab, Google’s Nearby service also runs. It reports its own usage statistics unless you turn off Usage & diagnostics in your Google settings.',
  },
  acknowledge: 'I understand',
} as const;
