import { createIncomingMessage } from '../../../test/support/createIncomingMessage';
import {
  createPhoneChain,
  createTestPhone,
  type TestPhoneOptions,
} from '../../../test/support/createTestPhone';
import { getSystemEvents } from '../../../test/support/phoneQueries';
import type { IncomingMessage } from '../../core/message/message';

function createReceiver(options: TestPhoneOptions = {}) {
  const phone = createTestPhone(options);
  return {
    phone,
    receiveMessage: (fields: Partial<IncomingMessage> = {}) =>
      phone.services.inbox.receiveMessage(createIncomingMessage(fields)),
    getAlert: () => phone.services.alerts.store.getState().alert,
  };
}

it('vibrates for a new call for help', () => {
  const { phone, receiveMessage } = createReceiver();

  receiveMessage();

  expect(getSystemEvents(phone, 'haptic')).toEqual([{ type: 'haptic', effect: 'alert' }]);
});

it('announces a new call for help to a screen reader', () => {
  const { phone, receiveMessage } = createReceiver();

  receiveMessage({ text: 'Injured', senderTag: 'Trail2' });

  expect(getSystemEvents(phone, 'announcement')).toMatchObject([
    { text: 'Injured. Trail2 · Saved to your inbox' },
  ]);
});

it('raises no alert for a repeat', () => {
  const { phone, receiveMessage, getAlert } = createReceiver();
  receiveMessage();
  phone.services.alerts.dismissAlert();

  receiveMessage();

  expect(getAlert()).toBeNull();
});

it('counts messages that arrive together in one alert', () => {
  const { receiveMessage, getAlert } = createReceiver();

  ['first', 'second', 'third'].forEach((id) => receiveMessage({ id }));

  expect(getAlert()).toMatchObject({ type: 'help', messageCount: 3 });
});

it('vibrates once for messages that arrive together', () => {
  const { phone, receiveMessage } = createReceiver();

  ['first', 'second', 'third'].forEach((id) => receiveMessage({ id }));

  expect(getSystemEvents(phone, 'haptic')).toHaveLength(1);
});

it('replaces a call for help with the "Safe" of its sender', () => {
  const { receiveMessage, getAlert } = createReceiver();
  receiveMessage({ sequence: 1 });

  receiveMessage({ sequence: 2, text: 'Safe' });

  expect(getAlert()?.type).toBe('safe');
});

it('does not replace a call for help with the "Safe" of somebody else', () => {
  const { receiveMessage, getAlert } = createReceiver();
  receiveMessage({ id: 'first' });

  receiveMessage({ id: 'second', text: 'Safe' });

  expect(getAlert()).toMatchObject({ type: 'help', entryId: 'first' });
});

it.each([
  ['background', 'Injured'],
  ['active', null],
] as const)('with the app in the %s state posts the notification %s', (appStatus, notificationTitle) => {
  const { phone, receiveMessage } = createReceiver({ platform: 'android', appStatus });

  receiveMessage({ text: 'Injured' });

  expect(phone.device.getState().notificationTitle).toBe(notificationTitle);
});

it('reports a restored entry as safe when the phone holds its "Safe"', async () => {
  const [{ services }, sender] = createPhoneChain(2);
  sender.services.sender.sendMessage('mesh', 'Injured');
  sender.services.qrCarousel.showIncident('distress');
  const [code] = sender.services.qrCarousel.store.getState().codes;
  await jest.advanceTimersByTimeAsync(1000);
  sender.services.sender.sendMessage('mesh', 'Safe');
  services.inbox.deleteEntry(sender.services.incident.store.getState().revision.id);
  await jest.advanceTimersByTimeAsync(7000);

  services.qrScanner.handleScan(code.content);

  expect(services.alerts.store.getState().alert?.type).toBe('safe');
});

it('does not stop a running sound', async () => {
  const { phone, receiveMessage } = createReceiver();
  phone.services.sound.startSound({ kind: 'sound', id: 'rescue-whistle' });
  await jest.advanceTimersByTimeAsync(0);

  receiveMessage();
  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.device.getState().playbackTitle).toBe('Rescue whistle');
});

it('stops counting a call for help whose sender is safe', () => {
  const { receiveMessage, getAlert } = createReceiver();
  receiveMessage({ id: 'first', sequence: 1 });
  receiveMessage({ id: 'second', sequence: 1 });

  receiveMessage({ id: 'second', sequence: 2, text: 'Safe' });

  expect(getAlert()).toMatchObject({ type: 'help', entryId: 'first', messageCount: 1 });
});
