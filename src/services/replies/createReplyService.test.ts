import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createPhoneChain, type TestPhone } from '../../../test/support/createTestPhone';
import {
  getAgeHours,
  relaunchAfterHours,
  sendByMesh,
  setInRange,
} from '../../../test/support/incidentPhones';
import { getInboxEntries } from '../../../test/support/phoneQueries';
import { getReplyStatus, type ReplyKind } from '../../core/incident/reply';

/** The helper is two links from the sender. */
async function deliverIncident() {
  const [sender, relay, helper] = createPhoneChain(3);
  helper.services.settings.updateSettings({ senderTag: 'Hut3' });
  const id = await sendByMesh(sender, 'Lost');

  async function sendReply(kind: ReplyKind = 'coming') {
    helper.services.replies.sendReply(id, kind);
    await advanceSeconds(3);
  }

  const getReplies = ({ services }: TestPhone) => services.replies.loadReplies(id);
  const getStatuses = () =>
    getReplies(helper).map((reply) => getReplyStatus(reply, helper.services.steadyClock.getSteadyMs()));
  return { sender, relay, helper, phones: [sender, relay, helper], sendReply, getReplies, getStatuses };
}

describe('on the sender, a reply', () => {
  it.each(['coming', 'reported'] as const)('of the kind %s arrives over a relay', async (kind) => {
    const { sender, sendReply, getReplies } = await deliverIncident();

    await sendReply(kind);

    expect(getReplies(sender)).toMatchObject([{ kind, senderTag: 'Hut3', isOwn: false }]);
  });

  it('makes no inbox entry', async () => {
    const { sender, sendReply } = await deliverIncident();

    await sendReply();

    expect(getInboxEntries(sender)).toEqual([]);
  });

  it('stays with the incident after a change of text and a restart', async () => {
    const { sender, sendReply } = await deliverIncident();
    await sendReply();
    sender.restartApp();

    const id = await sendByMesh(sender, 'Injured');

    expect(sender.services.replies.loadReplies(id)).toHaveLength(1);
  });

  it('has its real age after it was carried for 3 h', async () => {
    const { sender, relay, phones, sendReply, getReplies } = await deliverIncident();
    setInRange(sender, relay, false);
    await sendReply();

    setInRange(sender, relay, true);
    await relaunchAfterHours(phones, 3);

    expect(getAgeHours(sender, getReplies(sender)[0].createdAtSteadyMs)).toBe(3);
  });

  it.each([
    ['Stop', ({ broadcast }) => broadcast.stopBroadcast(), true],
    ['"Safe"', ({ incident }) => incident.closeIncident(), false],
  ])(
    'that arrives after %s is reported with the state of the incident',
    async (_name, endBroadcast, isToOpenIncident) => {
      const { sender, sendReply } = await deliverIncident();
      const listener = jest.fn();
      sender.services.replies.subscribeToReplies(listener);
      endBroadcast(sender.services);

      await sendReply();

      expect(listener.mock.calls).toMatchObject([[{ isToOwnMessage: true, isToOpenIncident }]]);
    },
  );

  it('is shown when the disk is full', async () => {
    const { sender, sendReply, getReplies } = await deliverIncident();
    sender.device.setState({ isDiskFull: true });

    await sendReply();

    expect(getReplies(sender)).toHaveLength(1);
  });
});

describe('on the helper, a reply', () => {
  it('is sent once for each kind', async () => {
    const { sender, sendReply, getReplies } = await deliverIncident();

    for (const kind of ['coming', 'coming', 'reported', 'reported'] as const) await sendReply(kind);

    expect(getReplies(sender).map(({ kind }) => kind)).toEqual(['coming', 'reported']);
  });

  it('enables the mesh', async () => {
    const { helper, sendReply } = await deliverIncident();
    helper.services.settings.updateSettings({ meshEnabled: false });

    await sendReply();

    expect(helper.services.settings.store.getState().meshEnabled).toBe(true);
  });

  it('stays delivered after the link ends and the app restarts', async () => {
    const { relay, helper, sendReply, getStatuses } = await deliverIncident();
    await sendReply();

    setInRange(relay, helper, false);
    helper.restartApp();

    expect(getStatuses()).toEqual(['delivered']);
  });

  it.each([
    [71, 'waiting'],
    [73, 'expired'],
  ])('that no peer acknowledged in %i h is %s', async (hours, expectedStatus) => {
    const { relay, helper, phones, sendReply, getStatuses } = await deliverIncident();
    setInRange(relay, helper, false);
    await sendReply();

    await relaunchAfterHours(phones, hours);

    expect(getStatuses()).toEqual([expectedStatus]);
  });

  it('can be sent again after it expired', async () => {
    const { relay, helper, phones, sendReply, getStatuses } = await deliverIncident();
    setInRange(relay, helper, false);
    await sendReply();
    await relaunchAfterHours(phones, 73);

    await sendReply();

    expect(getStatuses()).toEqual(['expired', 'waiting']);
  });

  it('is sent when the disk is full', async () => {
    const { helper, sendReply, getStatuses } = await deliverIncident();
    helper.device.setState({ isDiskFull: true });

    await sendReply();

    expect(getStatuses()).toEqual(['delivered']);
  });
});

it("does not report a relayed reply as an answer to the relay's own message", async () => {
  const { relay, sendReply } = await deliverIncident();
  const listener = jest.fn();
  relay.services.replies.subscribeToReplies(listener);

  await sendReply();

  expect(listener.mock.calls).toMatchObject([[{ isToOwnMessage: false }]]);
});

it.each([
  [71, 1],
  [73, 0],
])('%i h after a reply to an unknown message keeps %i rows', async (hours, expectedCount) => {
  const [helper, relay] = createPhoneChain(2);
  helper.services.replies.sendReply('unknown', 'coming');
  await advanceSeconds(3);
  await relaunchAfterHours([helper, relay], hours - 1);

  await advanceSeconds(3600);

  expect(relay.services.database.getRows('SELECT 1 FROM Reply')).toHaveLength(expectedCount);
});
