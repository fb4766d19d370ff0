import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createMeshNetwork } from '../../../test/support/meshNetwork';
import { createSignedPacket } from '../../../test/support/meshPackets';

const SOS = createSignedPacket();

/** Returns the entry's `directContact` after a relayed copy of `SOS` and then `duplicate` have arrived. */
async function getDirectContactAfter(duplicate) {
  const network = createMeshNetwork();
  const phone = await network.addPhone('B');
  const peer = network.addScriptedPeer('A', 'B');
  peer.sendPacket({ ...SOS, ttl: 4, hops: 1 });
  await advanceSeconds(2);
  peer.sendPacket({ ...duplicate, ttl: 4, hops: 0 });
  await advanceSeconds(2);
  return phone.inbox.getEntry(SOS.id).directContact;
}

describe('a duplicate with hops 0', () => {
  it('sets directContact if it equals the stored revision', async () => {
    expect(await getDirectContactAfter(SOS)).not.toBeNull();
  });

  it('does not set directContact if its signature is invalid', async () => {
    expect(await getDirectContactAfter({ ...SOS, signature: '0'.repeat(128) })).toBeNull();
  });
});
