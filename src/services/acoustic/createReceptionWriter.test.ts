import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createPhoneChain, createTestPhone } from '../../../test/support/createTestPhone';
import { createTestStatus } from '../../../test/support/createTestStatus';
import { getInboxEntries } from '../../../test/support/phoneQueries';
import { createReceptionWriter } from './createReceptionWriter';

const TEXT = 'Injured @46.56037,7.83851';
const FIX = { lat: 46.56037, lon: 7.83851, accuracyMeters: 8, altitudeMeters: null };

function receiveStatus({ services }, overrides = {}, text = null) {
  return createReceptionWriter(services)({ type: 'status', status: createTestStatus(overrides), text });
}

function receiveText({ services }, text = TEXT) {
  return createReceptionWriter(services)({ type: 'anonymous-text', text });
}

/** Delivers what `sender` is playing, without the modem. */
function receiveFromPhone({ services }, sender) {
  const { status, frameText } = sender.services.acousticSender.store.getState().message;
  return createReceptionWriter(services)({ type: 'status', status, text: frameText });
}

describe.each([
  [
    'with a status frame',
    (phone, lat = 46.56037) => receiveStatus(phone, { location: { ...createTestStatus().location, lat } }),
  ],
  ['without a status frame', (phone, lat = 46.56037) => receiveText(phone, `Injured @${lat},7.83851`)],
])('a repeat %s', (_, receiveRepeat) => {
  let phone;

  beforeEach(() => {
    phone = createTestPhone();
    receiveRepeat(phone);
  });

  it('makes no entry after 65 s', async () => {
    await advanceSeconds(65);

    receiveRepeat(phone);

    expect(getInboxEntries(phone)).toHaveLength(1);
  });

  it('updates the entry after a change of 1 m', async () => {
    await advanceSeconds(30);

    receiveRepeat(phone, 46.56038);

    expect(getInboxEntries(phone)).toMatchObject([{ location: { lat: 46.56038 } }]);
  });

  it('leaves a read entry read', () => {
    phone.services.inbox.markRead(getInboxEntries(phone)[0].id);

    receiveRepeat(phone);

    expect(getInboxEntries(phone)).toMatchObject([{ isRead: true }]);
  });

  it('makes no entry after a restart', () => {
    phone.restartApp();

    receiveRepeat(phone);

    expect(getInboxEntries(phone)).toHaveLength(1);
  });

  it('does not restore a deleted entry', async () => {
    phone.services.inbox.deleteEntry(getInboxEntries(phone)[0].id);
    await advanceSeconds(30);

    expect(receiveRepeat(phone)).toEqual({ outcome: 'deleted' });
  });
});

describe('different senders', () => {
  it('makes two entries for two people who send SOS without a location', () => {
    const phone = createTestPhone();

    receiveStatus(phone, { idPrefix: '00000001', templateId: 'sos', location: null }, 'SOS - need help');
    receiveStatus(phone, { idPrefix: '00000002', templateId: 'sos', location: null }, 'SOS - need help');

    expect(getInboxEntries(phone)).toHaveLength(2);
  });

  it('makes two entries for the same text from 100 m apart', () => {
    const phone = createTestPhone();

    receiveText(phone);
    receiveText(phone, 'Injured @46.56127,7.83851');

    expect(getInboxEntries(phone)).toHaveLength(2);
  });

  it('makes a new entry for the same text two days later', () => {
    const phone = createTestPhone();
    const nowSteadyMs = phone.services.steadyClock.getSteadyMs() + 2 * 86_400_000;
    receiveText(phone, 'Lost');

    receiveText({ services: { ...phone.services, steadyClock: { getSteadyMs: () => nowSteadyMs } } }, 'Lost');

    expect(getInboxEntries(phone)).toHaveLength(2);
  });
});

describe('the frames of one sender', () => {
  it('identifies an entry that the text frames made', () => {
    const phone = createTestPhone();
    receiveText(phone);

    receiveStatus(phone);

    expect(getInboxEntries(phone)).toMatchObject([{ id: '1f3a9c07', location: { accuracyMeters: 10 } }]);
  });

  it('keeps the accuracy when only the text frames of a repeat decode', () => {
    const phone = createTestPhone();
    receiveStatus(phone);

    receiveText(phone);

    expect(getInboxEntries(phone)).toMatchObject([{ id: '1f3a9c07', location: { accuracyMeters: 10 } }]);
  });

  it('adds a typed text to the entry that its status frame made', () => {
    const phone = createTestPhone();
    receiveStatus(phone, { templateId: null });

    receiveStatus(phone, { templateId: null }, 'Broken leg');

    expect(getInboxEntries(phone)).toMatchObject([{ text: 'Broken leg', location: { lat: 46.56037 } }]);
  });

  it('keeps a typed text when only the status frame of a repeat decodes', () => {
    const phone = createTestPhone();
    receiveStatus(phone, { templateId: null }, 'Broken leg');

    receiveStatus(phone, { templateId: null });

    expect(getInboxEntries(phone)).toMatchObject([{ text: 'Broken leg' }]);
  });

  it('closes an unsigned entry with an unconfirmed "Safe"', () => {
    const phone = createTestPhone();
    receiveStatus(phone);

    receiveStatus(phone, { templateId: 'safe', location: null }, 'Safe');

    expect(getInboxEntries(phone)).toMatchObject([{ kind: 'safe', sequence: 0 }]);
  });
});

describe('with other channels and phones', () => {
  async function sendOnBothChannels() {
    const [sender, receiver] = createPhoneChain(2, { location: FIX });
    sender.services.sender.sendMessage('acoustic', 'Injured');
    receiveFromPhone(receiver, sender);
    sender.services.sender.sendMessage('mesh', 'Injured');
    await advanceSeconds(10);
    return { sender, receiver };
  }

  it('makes one signed entry from the sound and the mesh copy', async () => {
    const { sender, receiver } = await sendOnBothChannels();

    receiveFromPhone(receiver, sender);

    expect(getInboxEntries(receiver)).toMatchObject([
      { id: sender.services.incident.store.getState().revision.id },
    ]);
  });

  it('leaves a signed entry open after "Safe" by sound', async () => {
    const { sender, receiver } = await sendOnBothChannels();

    sender.services.sender.sendMessage('acoustic', 'Safe');
    receiveFromPhone(receiver, sender);

    expect(getInboxEntries(receiver)).toMatchObject([
      { kind: 'distress', unconfirmedSafeAtSteadyMs: expect.any(Number) },
    ]);
  });

  it("ignores the user's own message that another phone forwards", async () => {
    const { sender, receiver } = await sendOnBothChannels();
    receiver.services.sender.forwardMessage('acoustic', getInboxEntries(receiver)[0]);

    expect(receiveFromPhone(sender, receiver)).toEqual({ outcome: 'own-message' });
  });

  it("ignores the user's own message that a phone without the status frame forwards", async () => {
    const { sender } = await sendOnBothChannels();

    expect(receiveText(sender)).toEqual({ outcome: 'own-message' });
  });
});
