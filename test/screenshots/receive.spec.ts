import { describeScreen } from './support/describeScreen';

const TRANSMISSION_TIMEOUT_MS = 45_000;

describeScreen(
  'receive-microphone-refused',
  { route: '/receive?tab=acoustic' },
  async (phone, { captureState, openPhone }) => {
    const peer = await openPhone({ phoneId: 'B' });
    await phone.getByText('Microphone on').waitFor();
    await peer.runScript(({ services }) => {
      services.acousticSender.setRepeating(true);
      services.sender.sendMessage('acoustic', 'HELP AT CAMP 2');
    });
    await phone.getByText('HELP AT CAMP 2').waitFor();
    await captureState('receive-acoustic');

    await phone
      .getByTestId('emergency-banner')
      .getByRole('button', { name: 'Open' })
      .click({ timeout: TRANSMISSION_TIMEOUT_MS });
    await captureState('message-listening');

    await phone.getByRole('button', { name: 'Back' }).click();
    await peer.runScript(({ services }) => services.acousticSender.stopSending());
    await phone.getByRole('button', { name: 'Stop listening' }).click();
    await captureState('receive-acoustic-stopped');

    await phone.setDevice({ permissions: { microphone: 'refused' } });
    await phone.getByRole('button', { name: 'Start listening' }).click();
  },
);

describeScreen('receive-decode-failed', { route: '/receive?tab=acoustic' }, async (phone, { openPhone }) => {
  const peer = await openPhone({ phoneId: 'B' });
  await peer.setEnvironment({ isByteCorrupted: true });
  await peer.runScript(({ services }) => services.sender.sendMessage('acoustic', 'HELP AT CAMP 2'));
  await phone.getByText('Could not decode').waitFor();
});

describeScreen('receive-faint', { route: '/receive?tab=acoustic' }, async (phone) => {
  await phone.getByText('Microphone on').waitFor();
  // The simulator's noise is random, so no level is certain to leave a frame detected but undecoded.
  await phone.runScript(({ services }) =>
    services.acousticListener.store.setState({ outcome: { type: 'faint' } }),
  );
});

describeScreen('send-sound-details', { route: '/send-sound' }, async (phone) => {
  await phone.runScript(({ services }) => {
    services.incident.openIncident({
      text: 'Injured',
      details: { personCount: 2, conditions: ['cannotWalk'], floor: null },
    });
    services.acousticSender.setRepeating(true);
    services.acousticSender.sendIncident();
  });
  await phone.getByText(/^[56]\d\s?%$/).waitFor({ timeout: TRANSMISSION_TIMEOUT_MS });
});
