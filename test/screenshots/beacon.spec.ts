import { LONG_PRESS } from '../e2e/support/longPress';
import { describeScreen } from './support/describeScreen';

describeScreen('home-resume', {}, async (phone, { captureState, openPhone }) => {
  await phone.getByRole('button', { name: 'Hold for SOS' }).click(LONG_PRESS);
  await phone.getByText('Try calling first').waitFor();
  await captureState('beacon');

  const peer = await openPhone({ phoneId: 'B' });
  const id = await phone.evaluate(({ services }) => services.incident.store.getState().revision.id);
  await peer.evaluate(({ services }, messageId) => {
    services.settings.updateSettings({ senderTag: 'Hut3' });
    services.replies.sendReply(messageId, 'coming');
  }, id);
  await phone.getByText('Hut3 says').waitFor();
  await captureState('beacon-reply');

  await phone.getByText('A call pauses the whistle').scrollIntoViewIfNeeded();
  await captureState('beacon-scrolled');

  await phone.getByRole('button', { name: 'Back' }).click();
  await captureState('home-beacon-on');

  await phone.restartApp();
  await phone.getByText('Your beacon was interrupted').waitFor();
});

describeScreen(
  'beacon-saving-controls',
  { device: { batteryPercent: 14, audioRoute: 'external' } },
  async (phone, { captureState }) => {
    await phone.getByRole('button', { name: 'Hold for SOS' }).click(LONG_PRESS);
    await phone.getByText('Save battery now').waitFor();
    await captureState('beacon-low-battery');

    await phone.getByRole('button', { name: 'Save battery now' }).click();
    await captureState('beacon-saving');

    await phone.getByRole('button', { name: 'Hold for controls' }).click(LONG_PRESS);
  },
);

describeScreen(
  'beacon-no-flash-controls',
  { device: { hasTorch: false, location: null } },
  async (phone, { captureState }) => {
    await phone.getByRole('button', { name: 'Hold for SOS' }).click(LONG_PRESS);
    await captureState('beacon-no-flash');

    await phone.getByRole('button', { name: 'Hold for controls' }).click(LONG_PRESS);
  },
);
