import { LONG_PRESS } from '../e2e/support/longPress';
import { describeScreen } from './support/describeScreen';

describeScreen('home-resume', {}, async (phone, { captureState, openPhone }) => {
  await phone.getByRole('button', { name: 'Hold for SOS' }).click(LONG_PRESS);
  await phone.getByText('No reply yet').waitFor();
  await captureState('beacon');

  const peer = await openPhone({ phoneId: 'B' });
  const id = await phone.runScript(({ services }) => services.incident.store.getState().revision.id);
  await peer.runScript(({ services }, messageId) => {
    services.settings.updateSettings({ senderTag: 'Hut3' });
    services.replies.sendReply(messageId, 'coming');
  }, id);
  await phone.getByText('Hut3 says: I’m coming', { exact: true }).waitFor();
  await captureState('beacon-reply');

  await phone.getByText('A call pauses the whistle').scrollIntoViewIfNeeded();
  await captureState('beacon-scrolled');

  await phone.getByRole('button', { name: 'Back' }).click();
  await captureState('home-beacon-on');

  await phone.restartApp();
  await phone.getByText(/Beacon interrupted/i).waitFor();
});

describeScreen(
  'beacon-saving-controls',
  { device: { batteryPercent: 9, audioRoute: 'external' } },
  async (phone, { captureState }) => {
    await phone.getByRole('button', { name: 'Hold for SOS' }).click(LONG_PRESS);
    await phone.getByRole('button', { name: 'Next problem' }).waitFor();
    await captureState('beacon-low-battery');

    await phone.getByRole('button', { name: 'Next problem' }).click();
    await phone.getByRole('button', { name: 'Save battery now' }).click();
    await captureState('beacon-saving');

    await phone.getByRole('button', { name: 'Hold for controls' }).click(LONG_PRESS);
    await phone.getByRole('button', { name: 'Hold to stop' }).waitFor();
  },
);

describeScreen(
  'beacon-refused-controls',
  {
    device: {
      platform: 'android',
      permissions: { camera: 'refused', location: 'refused', nearby: 'refused' },
    },
  },
  async (phone, { captureState }) => {
    await phone.getByRole('button', { name: 'Hold for SOS' }).click(LONG_PRESS);
    await captureState('beacon-refused');

    await phone.getByRole('button', { name: 'Hold for controls' }).click(LONG_PRESS);
    await phone.getByRole('button', { name: 'Hold to stop' }).waitFor();
  },
);

describeScreen('cpr-swap-with-alert', { route: '/cpr' }, async (phone, { captureState }) => {
  await phone.getByRole('button', { name: 'Start' }).click();
  await phone.receiveMessage({ id: 'injured' });
  await captureState('cpr-with-alert');

  await phone.runScript(({ services: { sound } }) => {
    const { getElapsedMs } = sound;
    const offsetMs = 114_000 - getElapsedMs();
    sound.getElapsedMs = () => getElapsedMs() + offsetMs;
  });
  await phone.getByText('Swap if').waitFor();
});
