import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createMeshNetwork } from '../../../test/support/meshNetwork';

it('keeps broadcasting "Safe" when a late acknowledgement of the distress revision arrives', async () => {
  const network = createMeshNetwork();
  const phone = await network.addPhone('A');
  const peer = network.addScriptedPeer('B', 'A');
  peer.sendSummary([]);
  const id = phone.sendMessage({ text: 'Injured' });
  await advanceSeconds(1);
  phone.sendMessage({ text: 'Safe' });

  peer.sendSummary([[id, 1, 5]]);
  await advanceSeconds(1);

  expect(phone.getProgress()).toMatchObject({ acknowledgedPeerCount: 0 });
});
