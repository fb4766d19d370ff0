import { setFakePermission } from '../../../dev/fakes/fakeDevice';
import { createIncomingMessage } from '../../../test/support/createIncomingMessage';
import { createPhoneChain, createTestPhone } from '../../../test/support/createTestPhone';
import { sendByMesh } from '../../../test/support/incidentPhones';
import { getSystemEvents } from '../../../test/support/phoneQueries';
import { HOUR_MS, MINUTE_MS } from '../../core/time';

const BLEEDING = { personCount: null, conditions: ['bleeding'], floor: null };

function createReceiver(phone = createTestPhone()) {
  setFakePermission(phone.device, 'notifications', 'granted');
  return {
    phone,
    ...phone.services,
    receiveMessage: (fields = {}) => phone.services.inbox.receiveMessage(createIncomingMessage(fields)),
    getAlert: () => phone.services.alerts.store.getState().alert,
    getHaptics: () => getSystemEvents(phone, 'haptic').map(({ effect }) => effect),
    getSoundCount: () => phone.device.getState().notificationSoundCount,
    getTitles: () => phone.device.getState().notificationTitlesByKind,
  };
}

const createLockedReceiver = () => createReceiver(createTestPhone({ appStatus: 'background' }));

/** Returns a receiver that has an open incident, and a function that makes a peer reply to it. */
async function createReceiverWithIncident() {
  const [phone, peer] = createPhoneChain(2, { platform: 'android' });
  const id = await sendByMesh(phone, 'Lost');
  async function receiveReply() {
    peer.services.replies.sendReply(id, 'coming');
    await jest.advanceTimersByTimeAsync(2000);
  }
  return { ...createReceiver(phone), receiveReply };
}

describe('a distress message', () => {
  it('sounds and vibrates in the foreground', () => {
    const { receiveMessage, getHaptics, getSoundCount } = createReceiver();

    receiveMessage();

    expect([getSoundCount(), getHaptics()]).toEqual([1, ['alert']]);
  });

  it('posts a notification in the background', () => {
    const { receiveMessage, getTitles } = createLockedReceiver();

    receiveMessage({ text: 'Injured' });

    expect(getTitles()).toEqual({ distress: 'Call for help · Injured' });
  });

  it('is announced with its sender and a labelled time of reception', () => {
    const { phone, receiveMessage } = createReceiver();

    receiveMessage({ text: 'Injured', senderTag: 'Trail2' });

    expect(getSystemEvents(phone, 'announcement')).toMatchObject([
      { text: 'Call for help · Injured. No position\nTrail2 · received just now' },
    ]);
  });

  it('repeats its sound four times', () => {
    const { receiveMessage, getSoundCount } = createReceiver();

    receiveMessage();
    jest.advanceTimersByTime(10 * MINUTE_MS);

    expect(getSoundCount()).toBe(5);
  });

  it.each([
    ['is dismissed', ({ alerts }) => alerts.dismissAlert()],
    ['is opened', ({ alerts }) => alerts.markEntrySeen('message-1')],
    ['is deleted', ({ inbox }) => inbox.deleteEntry('message-1')],
    ['is muted', ({ alerts }) => alerts.muteAlerts()],
    ['is on screen after unlocking', ({ phone }) => phone.device.setState({ appStatus: 'active' })],
  ])('stops repeating when it %s', (_name, applyAction) => {
    const receiver = createLockedReceiver();
    receiver.receiveMessage();

    applyAction(receiver);
    jest.advanceTimersByTime(3 * MINUTE_MS);

    expect(receiver.getSoundCount()).toBe(1);
  });

  it('does not stop a running sound', async () => {
    const { phone, sound, receiveMessage } = createReceiver();
    sound.startSound({ kind: 'sound', id: 'rescue-whistle' });
    await jest.advanceTimersByTimeAsync(0);

    receiveMessage();
    await jest.advanceTimersByTimeAsync(1000);

    expect(phone.device.getState().playbackTitle).toBe('Rescue whistle');
  });

  it('keeps its alert when its provisional id is replaced', () => {
    const { inbox, receiveMessage, getAlert } = createReceiver();
    receiveMessage({ id: 'provisional', channel: 'acoustic' });

    inbox.receiveMessage(createIncomingMessage({ id: 'a1b2c3d4' }), { replacedId: 'provisional' });

    expect(getAlert()).toMatchObject({ entry: { id: 'a1b2c3d4' }, entryCount: 1 });
  });
});

describe('simultaneous distress messages', () => {
  it('form one alert that shows the most urgent', () => {
    const { receiveMessage, getAlert } = createReceiver();

    receiveMessage({ id: 'first' });
    receiveMessage({ id: 'second', details: BLEEDING });
    receiveMessage({ id: 'third', text: 'Lost' });

    expect(getAlert()).toMatchObject({ type: 'distress', entry: { id: 'second' }, entryCount: 3 });
  });

  it('sound and vibrate once', () => {
    const { receiveMessage, getHaptics, getSoundCount } = createReceiver();

    ['first', 'second', 'third'].forEach((id) => receiveMessage({ id }));

    expect([getSoundCount(), getHaptics()]).toEqual([1, ['alert']]);
  });

  it('are counted in the notification after the coalescing window', () => {
    const { receiveMessage, getTitles } = createLockedReceiver();

    ['first', 'second', 'third'].forEach((id) => receiveMessage({ id }));
    jest.advanceTimersByTime(3000);

    expect(getTitles()).toEqual({ distress: '3 new calls for help · Injured' });
  });

  it('exclude an entry whose sender is safe', () => {
    const { receiveMessage, getAlert } = createReceiver();
    ['first', 'second'].forEach((id) => receiveMessage({ id, sequence: 1 }));

    receiveMessage({ id: 'second', sequence: 2, text: 'Safe' });

    expect(getAlert()).toMatchObject({ type: 'distress', entry: { id: 'first' }, entryCount: 1 });
  });
});

describe('a revision', () => {
  it.each([
    ['more urgent', { sequence: 2, details: BLEEDING }, 2],
    ['equally urgent', { sequence: 2, senderTag: 'Hut' }, 1],
    ['a duplicate', { sequence: 1 }, 1],
  ])('that is %s gives the expected sound count', (_name, fields, soundCount) => {
    const { alerts, receiveMessage, getSoundCount } = createReceiver();
    receiveMessage({ sequence: 1 });
    alerts.dismissAlert();

    receiveMessage(fields);

    expect(getSoundCount()).toBe(soundCount);
  });

  it('that is "Safe" replaces the distress notification', () => {
    const { receiveMessage, getTitles } = createLockedReceiver();
    receiveMessage({ sequence: 1 });

    receiveMessage({ sequence: 2, text: 'Safe' });

    expect(getTitles()).toEqual({ update: 'Trail2 is safe' });
  });

  it('that is an unsigned "Safe" is labelled as not confirmed', () => {
    const { receiveMessage, getTitles } = createLockedReceiver();
    receiveMessage();

    receiveMessage({ text: 'Safe' });

    expect(getTitles()).toEqual({ update: '“Safe”, not confirmed' });
  });
});

describe('a less urgent message', () => {
  it('does not suppress the vibration of a distress message 1 s later', () => {
    const { receiveMessage, getHaptics } = createReceiver();
    receiveMessage({ id: 'first', text: 'Safe' });
    jest.advanceTimersByTime(1000);

    receiveMessage({ id: 'second' });

    expect(getHaptics()).toEqual(['success', 'alert']);
  });

  it('that is an unsigned "Safe" does not suppress the signed distress message', () => {
    const { receiveMessage, getTitles } = createLockedReceiver();
    receiveMessage({ text: 'Safe', channel: 'qr' });

    receiveMessage({ sequence: 1 });

    expect(getTitles()).toEqual({ distress: 'Call for help · Injured' });
  });

  it('that is the "Safe" of another sender does not replace a distress alert', () => {
    const { receiveMessage, getAlert } = createReceiver();
    receiveMessage({ id: 'first' });

    receiveMessage({ id: 'second', text: 'Safe' });

    expect(getAlert()).toMatchObject({ type: 'distress', entry: { id: 'first' } });
  });

  it('that is a reply is shown only after the distress alert is dismissed', async () => {
    const { alerts, receiveMessage, receiveReply, getAlert } = await createReceiverWithIncident();
    receiveMessage();
    await receiveReply();
    const firstType = getAlert().type;

    alerts.dismissAlert();

    expect([firstType, getAlert().type]).toEqual(['distress', 'reply']);
  });
});

describe('muting', () => {
  it('shows a distress alert without sound or vibration', () => {
    const { alerts, receiveMessage, getAlert, getHaptics, getSoundCount } = createReceiver();
    alerts.muteAlerts();

    receiveMessage();

    expect([getAlert().type, getSoundCount(), getHaptics()]).toEqual(['distress', 0, []]);
  });

  it('ends after an hour with the sound of an unseen alert', () => {
    const { alerts, receiveMessage, getSoundCount } = createReceiver();
    alerts.muteAlerts();
    receiveMessage();

    jest.advanceTimersByTime(HOUR_MS);

    expect(getSoundCount()).toBe(1);
  });

  it('ends on unmuteAlerts', () => {
    const { alerts, receiveMessage, getSoundCount } = createReceiver();
    alerts.muteAlerts();
    alerts.unmuteAlerts();

    receiveMessage();

    expect(getSoundCount()).toBe(1);
  });

  it("does not apply to a reply to the user's own message", async () => {
    const { alerts, receiveReply, getSoundCount } = await createReceiverWithIncident();
    alerts.muteAlerts();

    await receiveReply();

    expect(getSoundCount()).toBe(1);
  });
});

it('keeps the notification of a reply that a screen dismisses in the background', async () => {
  const { phone, alerts, receiveReply, getTitles } = await createReceiverWithIncident();
  phone.device.setState({ appStatus: 'background' });
  await receiveReply();

  alerts.dismissAlert();

  expect(getTitles()).toEqual({ update: 'Someone says: I’m coming' });
});

it('reports a restored entry as safe when the phone stores its "Safe"', async () => {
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

it('clears the alert and the mute period on resetState', () => {
  const { alerts, receiveMessage } = createReceiver();
  receiveMessage();
  alerts.muteAlerts();

  alerts.resetState();

  expect(alerts.store.getState()).toEqual({ alert: null, mutedUntilSteadyMs: null });
});
