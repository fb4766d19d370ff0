import { LONG_PRESS } from '../e2e/support/longPress';
import { describeScreen } from './support/describeScreen';

const LOCATED = { permissions: { location: 'granted' } } as const;

describeScreen(
  'send-safe-offer',
  { route: '/send', device: LOCATED },
  async (phone, { captureState, openPhone }) => {
    await phone.getByRole('button', { name: 'Name tag' }).click();
    await phone.getByLabel('Your name or group').fill('North ridge group|2');
    await captureState('send-name-tag-error');
    await phone.getByLabel('Your name or group').fill('Trail2');
    await phone.getByRole('button', { name: 'Save' }).click();
    await captureState('send');

    await phone.getByRole('button', { name: 'Add details' }).click();
    await phone.getByRole('checkbox', { name: 'Trapped' }).click();
    await phone.getByRole('button', { name: 'More people' }).click({ clickCount: 3 });
    await captureState('send-details');
    await phone.getByRole('button', { name: 'Done' }).click();

    await phone.getByRole('button', { name: 'Send by mesh' }).click();
    await captureState('sending-alone');

    const peer = await openPhone({ phoneId: 'B' });
    await phone.getByText('phone reached').waitFor();
    await captureState('sending');

    const id = await phone.runScript(({ services }) => services.incident.store.getState().revision.id);
    await peer.runScript(({ services }, messageId) => {
      services.settings.updateSettings({ senderTag: 'Hut3' });
      services.replies.sendReply(messageId, 'coming');
    }, id);
    await phone.getByText('Hut3 says').last().waitFor();
    await captureState('sending-reply');

    await phone.getByRole('button', { name: 'Edit details' }).last().click();
    await captureState('sending-details');
    await phone.getByRole('button', { name: 'Done' }).click();

    await phone.setDevice({ permissions: { nearby: 'refused' } });
    await captureState('sending-mesh-refused');

    await phone.getByRole('button', { name: 'Hold to stop' }).click(LONG_PRESS);
  },
);

describeScreen(
  'send-sound-stopped',
  { route: '/send', isPro: true, device: LOCATED },
  async (phone, { captureState }) => {
    await phone.getByLabel('Your message').fill('Two of us at the café');
    await captureState('send-free-text');

    await phone.getByRole('radio', { name: 'Acoustic' }).click();
    await captureState('send-free-text-error');

    await phone.getByRole('radio', { name: 'Injured' }).click();
    await phone.getByText('Acoustic plays your message').scrollIntoViewIfNeeded();
    await captureState('send-acoustic');

    await phone.getByRole('button', { name: 'Play the message' }).click();
    await phone.getByRole('switch', { name: 'Repeat until stopped' }).click();
    await captureState('send-sound');

    await phone.getByRole('button', { name: 'Stop', exact: true }).click();
  },
);

describeScreen('forwarding', {}, async (phone) => {
  await phone.receiveMessage({ id: 'first', channel: 'qr', text: 'Injured', senderTag: 'Hut3' });
  await phone.receiveMessage({ id: 'second', channel: 'qr', text: 'Lost', senderTag: 'Tent7' });
  await phone.runScript(({ services: { alerts, inbox, sender } }) => {
    for (const id of ['first', 'second']) sender.forwardMessage('mesh', inbox.getEntry(id));
    alerts.dismissAlert();
  });
  await phone.getByRole('button', { name: 'Passing on' }).click();
});

describeScreen('home-incident-stopped', { device: LOCATED }, async (phone, { captureState }) => {
  await phone.runScript(({ services }) => services.sender.sendMessage('mesh', 'Injured'));
  await captureState('home-incident');

  await phone.restartApp();
  await phone.getByRole('button', { name: 'Resume' }).waitFor();
});

describeScreen('settings-contact', { route: '/settings' }, async (phone) => {
  await phone.getByRole('button', { name: 'Contact for help' }).click();
  await phone.getByLabel('Mobile number').fill('079 123 45 67');
});
