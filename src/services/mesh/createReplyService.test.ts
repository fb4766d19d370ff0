import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createMeshNetwork, restartPhone } from '../../../test/support/meshNetwork';
import { createPacket, createSignedPacket } from '../../../test/support/meshPackets';

/** A sends over B to C. */
async function createConversation() {
  const [phoneA, phoneB, phoneC] = await createMeshNetwork().addChain('A', 'B', 'C');
  const id = phoneA.sendMessage();
  await advanceSeconds(2);
  const sendReply = async () => {
    phoneC.replies.sendReply(id, 'Hut');
    await advanceSeconds(2);
  };
  return { phoneA, phoneB, phoneC, id, sendReply };
}

async function receivePackets(...packets) {
  const network = createMeshNetwork();
  const phone = await network.addPhone('B');
  packets.forEach(network.addScriptedPeer('A', 'B').sendPacket);
  await advanceSeconds(1);
  return phone;
}

it('reaches the sender over a relay', async () => {
  const { phoneA, id, sendReply } = await createConversation();

  await sendReply();

  expect(phoneA.replies.getReplies(id)).toMatchObject([{ senderTag: 'Hut', isOwn: false }]);
});

it('tells the sender, and not a relay, that it answers their own message', async () => {
  const { phoneA, phoneB, sendReply } = await createConversation();
  const events = [];
  for (const phone of [phoneB, phoneA]) phone.replies.subscribeToReplies((event) => events.push(event));

  await sendReply();

  expect(events).toMatchObject([{ isToOwnMessage: false }, { isToOwnMessage: true }]);
});

it('switches the mesh on', async () => {
  const { phoneA, phoneC, id, sendReply } = await createConversation();
  phoneC.settings.updateSettings({ meshEnabled: false });

  await sendReply();

  expect(phoneA.replies.getReplies(id)).toHaveLength(1);
});

it('changes the store', async () => {
  const { phoneA, sendReply } = await createConversation();

  await sendReply();

  expect(phoneA.replies.store.getState().changeCount).toBe(1);
});

it('makes no inbox entry and does not stop the broadcast', async () => {
  const { phoneA, id, sendReply } = await createConversation();

  await sendReply();

  expect([phoneA.getEntries(), phoneA.getBroadcastState().activeBroadcast?.id]).toEqual([[], id]);
});

it('is sent once however often the user taps', async () => {
  const { phoneA, id, sendReply } = await createConversation();

  await sendReply();
  await sendReply();

  expect(phoneA.replies.getReplies(id)).toHaveLength(1);
});

it("is remembered as the user's own across a restart", async () => {
  const { phoneC, id, sendReply } = await createConversation();

  await sendReply();

  expect((await restartPhone(phoneC)).replies.getReplies(id)).toMatchObject([{ isOwn: true }]);
});

it('is sent and shown when the database write fails', async () => {
  const { phoneA, phoneC, id, sendReply } = await createConversation();
  phoneC.hardware.device.setState({ isDiskFull: true });

  await sendReply();

  expect([phoneA, phoneC].map((phone) => phone.replies.getReplies(id).length)).toEqual([1, 1]);
});

it('is kept when it arrives before its message', async () => {
  const phone = await receivePackets(createPacket({ id: 'reply', replyTo: 'message-1' }), createPacket());

  expect(phone.replies.getReplies('message-1')).toMatchObject([{ id: 'reply' }]);
});

it('is deleted after a day if its message never arrives', async () => {
  const phone = await receivePackets(createPacket({ id: 'reply', replyTo: 'message-1' }));

  await advanceSeconds(25 * 3600);

  expect(phone.replies.getReplies('message-1')).toEqual([]);
});

it('cannot suppress a message by taking its id', async () => {
  const sos = createSignedPacket();

  const phone = await receivePackets(createPacket({ id: sos.id, replyTo: 'other' }), sos);

  expect(phone.getEntries()).toMatchObject([{ id: sos.id }]);
});
