import {
  createLoadPacket,
  createLoadPackets,
  storePackets,
} from '../../../dev/meshSimulation/simulatedMessages';
import { createRelayNetwork } from '../../../test/support/relayNetwork';
import { encodeTtlUpdates } from '../../core/mesh/compactFrame';
import { computeShortId } from '../../core/mesh/shortId';

const SOS = createLoadPacket('sos');

async function createPhone() {
  const network = await createRelayNetwork();
  const phone = network.launchPhone(0);
  await network.advanceSeconds(0);
  return { ...network, phone };
}

describe('a forwarded packet', () => {
  it('is not evicted when it is the oldest packet of a full link', async () => {
    const { phone, addScriptedPeer, advanceSeconds } = await createPhone();
    storePackets(phone, [SOS], '1');
    phone.relay.startRepeating(SOS.id);
    await advanceSeconds(1);
    storePackets(phone, createLoadPackets(5000), '1');
    const newerPacket = createLoadPacket('newer');

    addScriptedPeer(1, 0).sendPackets([newerPacket]);
    await advanceSeconds(1);

    expect(phone.relay.getPacket(newerPacket.id)).toBeDefined();
    expect(phone.relay.getPacket(SOS.id)).toBeDefined();
  });

  it('that arrived with ttl 1 is sent with ttl 4 to a peer that links after the repeats', async () => {
    const { phone, addScriptedPeer, advanceSeconds, getPackets } = await createPhone();
    storePackets(phone, [{ ...SOS, ttl: 1, hops: 4 }]);
    const stopRepeating = phone.relay.startRepeating(SOS.id);
    stopRepeating();

    addScriptedPeer(1, 0);
    await advanceSeconds(1);

    expect(getPackets(0, 1)).toMatchObject([{ id: SOS.id, ttl: 4 }]);
  });
});

it('does not acknowledge a ttl update of a scanned packet that it does not relay', async () => {
  const { phone, addScriptedPeer, advanceSeconds, getAcknowledgements } = await createPhone();
  phone.relay.receiveScannedPacket(SOS);
  const update = { shortId: computeShortId(SOS.id), revision: 1, ttl: 4, hops: 1 };

  addScriptedPeer(1, 0).sendBytes(encodeTtlUpdates([update]));
  await advanceSeconds(3);

  expect(getAcknowledgements(0, 1)).toEqual([]);
});
