import { describeScreen } from './support/describeScreen';

describeScreen('notice', { isNoticeAcknowledged: false }, async (phone) => {
  await phone.getByText('Call for help first').waitFor();
});

describeScreen(
  'notice-android',
  { isNoticeAcknowledged: false, device: { platform: 'android' } },
  async (phone) => {
    await phone.getByText('Call for help first').waitFor();
  },
);

describeScreen('home-call', {}, async (phone, { captureState, openPhone }) => {
  await captureState('home-first-launch');

  await phone.setDevice({ permissions: { location: 'granted' } });
  await phone.evaluate(({ services }) => services.location.loadLastKnownFix());
  await openPhone({ phoneId: 'B' });
  await phone.receiveMessage({ text: 'Injured', senderTag: 'Trail2' });
  await phone.getByText('1 nearby').waitFor();
  await captureState('home-alert');

  await phone.getByRole('button', { name: 'Dismiss' }).click();
  await captureState('home');

  await phone.getByRole('button', { name: 'Call 112' }).click();
});
