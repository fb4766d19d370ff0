import { describeScreen } from './support/describeScreen';

describeScreen(
  'receive-microphone-refused',
  { route: '/receive?tab=acoustic' },
  async (phone, { captureState, openPhone }) => {
    const peer = await openPhone({ phoneId: 'B' });
    await phone.getByText('Microphone on').waitFor();
    await peer.evaluate(({ services }) => {
      services.acousticSender.setRepeating(true);
      services.sender.sendMessage('acoustic', 'HELP AT CAMP 2');
    });
    await phone.getByText('Saved to your inbox').waitFor();
    await phone.getByText('Message coming in').waitFor();
    await captureState('receive-acoustic');

    await phone.getByRole('button', { name: 'Dismiss' }).click();
    await peer.evaluate(({ services }) => services.acousticSender.stopSending());
    await phone.getByRole('button', { name: 'Stop listening' }).click();
    await captureState('receive-acoustic-stopped');

    await phone.setDevice({ permissions: { microphone: 'refused' } });
    await phone.getByRole('button', { name: 'Start listening' }).click();
  },
);

describeScreen('receive-decode-failed', { route: '/receive?tab=acoustic' }, async (phone, { openPhone }) => {
  const peer = await openPhone({ phoneId: 'B' });
  await peer.setEnvironment({ isByteCorrupted: true });
  await peer.evaluate(({ services }) => services.sender.sendMessage('acoustic', 'HELP AT CAMP 2'));
  await phone.getByText('Could not decode').waitFor();
});
