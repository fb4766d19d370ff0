import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createPhoneChain, createTestPhone } from '../../../test/support/createTestPhone';
import {
  getAgeHours,
  getRevision,
  relaunchAfterHours,
  sendByMesh,
  setInRange,
} from '../../../test/support/incidentPhones';
import { getInboxEntries } from '../../../test/support/phoneQueries';
import { EMPTY_DETAILS } from '../../core/message/details';

const DETAILS = { personCount: 3, conditions: ['trapped'], floor: 2 } as const;

describe('an open incident', () => {
  it('keeps one entry two links away when its text changes', async () => {
    const [sender, , helper] = createPhoneChain(3);
    const id = await sendByMesh(sender, 'Lost');

    await sendByMesh(sender, 'Injured');

    expect(getInboxEntries(helper)).toMatchObject([{ id, text: 'Injured' }]);
  });

  it('is revised when the sender tag changes', async () => {
    const [sender, helper] = createPhoneChain(2);
    await sendByMesh(sender, 'Lost');

    sender.services.settings.updateSettings({ senderTag: 'Trail2' });
    await advanceSeconds(1);

    expect(getInboxEntries(helper)).toMatchObject([{ senderTag: 'Trail2' }]);
  });

  it('is revised when another text is sent during the beacon', async () => {
    const [sender, helper] = createPhoneChain(2);
    sender.services.beacon.startBeacon();
    await advanceSeconds(2);

    await sendByMesh(sender, 'Injured');

    expect(getInboxEntries(helper)).toMatchObject([{ text: 'Injured' }]);
  });

  it('continues after the broadcast was stopped', async () => {
    const [sender, helper] = createPhoneChain(2);
    const id = await sendByMesh(sender, 'Lost');
    sender.services.broadcast.stopBroadcast();

    await sendByMesh(sender, 'SOS – need help');

    expect(getInboxEntries(helper)).toMatchObject([{ id, text: 'SOS – need help' }]);
  });

  it('continues after 71 h without a transmission, with its real age', async () => {
    const [sender, helper] = createPhoneChain(2);
    const id = await sendByMesh(sender, 'Lost');
    await relaunchAfterHours([sender, helper], 71);

    await sendByMesh(sender, 'Lost');

    const [entry] = getInboxEntries(helper);
    expect(getInboxEntries(helper)).toMatchObject([{ id }]);
    expect([entry.startedAtSteadyMs, entry.sentAtSteadyMs].map((time) => getAgeHours(helper, time))).toEqual([
      71, 0,
    ]);
  });

  it('gives its real age to a helper that first links after 30 h', async () => {
    const [sender, helper] = createPhoneChain(2);
    setInRange(sender, helper, false);
    await sendByMesh(sender, 'Lost');
    await relaunchAfterHours([sender, helper], 30);
    await sendByMesh(sender, 'Lost');

    setInRange(sender, helper, true);
    await advanceSeconds(2);

    expect(getAgeHours(helper, getInboxEntries(helper)[0].startedAtSteadyMs)).toBe(30);
  });

  it('survives the loss of the stored packets', async () => {
    const [sender, helper] = createPhoneChain(2);
    const id = await sendByMesh(sender, 'Lost');
    sender.services.database.run('DELETE FROM StoredPacket');
    sender.restartApp();

    await sendByMesh(sender, 'Safe');

    expect(getInboxEntries(helper)).toMatchObject([{ id, kind: 'safe' }]);
  });

  it('sends its details with the battery level', async () => {
    const [sender, helper] = createPhoneChain(2, { batteryPercent: 14 });
    sender.services.sender.setDetails(DETAILS);

    await sendByMesh(sender, 'Injured');

    expect(getInboxEntries(helper)).toMatchObject([{ details: DETAILS, batteryPercent: 14 }]);
  });

  it('withdraws details that the user removed', async () => {
    const [sender, helper] = createPhoneChain(2);
    sender.services.sender.setDetails(DETAILS);
    await sendByMesh(sender, 'Injured');

    sender.services.sender.setDetails(EMPTY_DETAILS);
    await advanceSeconds(1);

    expect(getInboxEntries(helper)).toMatchObject([{ details: EMPTY_DETAILS }]);
  });

  it('does not enter the mesh when it is only sent by QR', async () => {
    const [sender, helper] = createPhoneChain(2);

    sender.services.sender.sendMessage('qr', 'Lost');
    await advanceSeconds(30);

    expect(getInboxEntries(helper)).toEqual([]);
  });

  it.each(['', 'x'.repeat(141), 'Safe'])('refuses the text %p', (text) => {
    expect(() => createTestPhone().services.incident.openIncident({ text })).toThrow(RangeError);
  });
});

describe('an incident without a transmission for 72 h', () => {
  async function expireIncident(hours: number) {
    const [sender, helper] = createPhoneChain(2);
    sender.services.sender.setDetails(DETAILS);
    const id = await sendByMesh(sender, 'Lost');
    sender.device.setState({ location: null });
    await relaunchAfterHours([sender, helper], hours);
    return { sender, helper, id };
  }

  it('is not open', async () => {
    const { sender } = await expireIncident(72.1);

    expect(getRevision(sender)).toBeNull();
  });

  it.each([73, 31 * 24])(
    'passes no id, text, details, location or age to an SOS %i h later',
    async (hours) => {
      const { sender, id } = await expireIncident(hours);

      const revision = sender.services.incident.openIncident();

      expect(revision.id).not.toBe(id);
      expect(revision).toMatchObject({ text: 'SOS – need help', details: EMPTY_DETAILS, location: null });
      expect(getAgeHours(sender, revision.startedAtSteadyMs)).toBe(0);
    },
  );

  it('is still closed by "Safe" after 29 days', async () => {
    const { sender, helper, id } = await expireIncident(29 * 24);

    await sendByMesh(sender, 'Safe');

    expect(getInboxEntries(helper)).toMatchObject([{ id, kind: 'safe' }]);
  });

  it('is closed together with the incident that followed it', async () => {
    const { sender, helper } = await expireIncident(73);
    await sendByMesh(sender, 'Injured');

    await sendByMesh(sender, 'Safe');

    expect(getInboxEntries(helper)).toMatchObject([{ kind: 'safe' }, { kind: 'safe' }]);
  });

  it('loses its key after 30 days', async () => {
    const { sender } = await expireIncident(30 * 24 + 1);

    expect(sender.services.database.getRows('SELECT * FROM Incident')).toEqual([]);
  });
});

describe('"Safe"', () => {
  it('closes the entry after a power-off of 7 h', async () => {
    const [sender, helper] = createPhoneChain(2);
    const id = await sendByMesh(sender, 'Lost');
    await relaunchAfterHours([sender, helper], 7);

    await sendByMesh(sender, 'Safe');

    expect(getInboxEntries(helper)).toMatchObject([{ id, kind: 'safe' }]);
  });

  it.each(['qr', 'acoustic'] as const)('by %s closes the entry that the mesh delivered', async (channel) => {
    const [sender, helper] = createPhoneChain(2);
    await sendByMesh(sender, 'Lost');

    sender.services.sender.sendMessage(channel, 'Safe');
    await advanceSeconds(2);

    expect(getInboxEntries(helper)).toMatchObject([{ kind: 'safe' }]);
  });

  it('carries no location, details or battery level', async () => {
    const sender = createTestPhone();
    sender.services.sender.setDetails(DETAILS);
    await sendByMesh(sender, 'Lost');

    const revision = sender.services.incident.closeIncident();

    expect(revision).toMatchObject({ location: null, details: EMPTY_DETAILS, batteryPercent: null });
  });

  it('erases the key', async () => {
    const sender = createTestPhone();
    await sendByMesh(sender, 'Lost');

    await sendByMesh(sender, 'Safe');

    expect(sender.services.database.getRows('SELECT secretKey FROM Incident')).toEqual([{ secretKey: null }]);
  });

  it('is the same revision when it is sent again after a restart', async () => {
    const sender = createTestPhone();
    await sendByMesh(sender, 'Lost');
    const { packet } = sender.services.incident.closeIncident();
    await relaunchAfterHours([sender], 1);

    expect(sender.services.incident.closeIncident().packet).toEqual(packet);
  });

  it('supersedes a revision that was sent but not written', async () => {
    const [sender, helper] = createPhoneChain(2);
    await sendByMesh(sender, 'Lost');
    sender.device.setState({ isDiskFull: true });
    await sendByMesh(sender, 'Injured');
    sender.restartApp();

    await sendByMesh(sender, 'Safe');

    expect(getInboxEntries(helper)).toMatchObject([{ kind: 'safe' }]);
  });

  it('does not enter the mesh when it closes nothing and is sent by QR', async () => {
    const [sender, helper] = createPhoneChain(2);

    sender.services.sender.sendMessage('qr', 'Safe');
    await advanceSeconds(30);

    expect(getInboxEntries(helper)).toEqual([]);
  });

  it('is followed by a new incident', async () => {
    const [sender, helper] = createPhoneChain(2);
    await sendByMesh(sender, 'Lost');
    await sendByMesh(sender, 'Safe');

    await sendByMesh(sender, 'Injured');

    expect(
      getInboxEntries(helper)
        .map(({ kind }) => kind)
        .sort(),
    ).toEqual(['distress', 'safe']);
  });

  it('ends every distress lease, also after a holder that throws', () => {
    const { incident } = createTestPhone().services;
    const onEnd = jest.fn();
    incident.openIncident();
    incident.acquireLease({
      channel: 'qr',
      onEnd: () => {
        throw new Error('deliberate');
      },
    });
    incident.acquireLease({ channel: 'beacon', onEnd });

    incident.closeIncident();

    expect([onEnd.mock.calls.length, incident.store.getState().activeChannels]).toEqual([1, []]);
  });
});
