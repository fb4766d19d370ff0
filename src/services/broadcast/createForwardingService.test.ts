import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createIncomingMessage } from '../../../test/support/createIncomingMessage';
import { createPhoneChain, createTestPhone, type TestPhone } from '../../../test/support/createTestPhone';
import {
  getAgeHours,
  getCodeContents,
  relaunchAfterHours,
  scanContents,
  sendByMesh,
  setInRange,
  showByQr,
} from '../../../test/support/incidentPhones';
import { getInboxEntries } from '../../../test/support/phoneQueries';

const UNSIGNED_CODE = 'SOS1|hiker-1|Trail2|1718000000|Lost @46.56037,7.83851';

const getBroadcasts = ({ services }: TestPhone) => services.forwarding.store.getState().broadcasts;

async function forwardEntries(phone: TestPhone) {
  for (const entry of getInboxEntries(phone)) phone.services.sender.forwardMessage('mesh', entry);
  await advanceSeconds(3);
}

/** Returns a sender that is out of range, a carrier that scanned its codes, and the carrier's peer. */
function scanSender(text: string) {
  const [sender, carrier, helper] = createPhoneChain(3);
  setInRange(sender, carrier, false);
  showByQr(sender, text);
  scanContents(carrier, getCodeContents(sender));
  return { sender, carrier, helper };
}

describe('a scanned packet', () => {
  it('stays on the phone until it is forwarded', async () => {
    const { helper } = scanSender('Lost');

    await advanceSeconds(30);

    expect(getInboxEntries(helper)).toEqual([]);
  });

  it('is forwarded with its signature and one more hop', async () => {
    const { carrier, helper } = scanSender('Lost');

    await forwardEntries(carrier);

    expect(getInboxEntries(helper)).toMatchObject([{ text: 'Lost', sequence: 1, hops: 1 }]);
  });

  it.each([3, 48])('is forwarded after %i h with that age', async (hours) => {
    const { sender, carrier, helper } = scanSender('Lost');
    await relaunchAfterHours([sender, carrier, helper], hours);

    await forwardEntries(carrier);

    expect(getAgeHours(helper, getInboxEntries(helper)[0].sentAtSteadyMs)).toBe(hours);
  });

  it('is refused after 72 h', async () => {
    const { sender, carrier, helper } = scanSender('Lost');
    await relaunchAfterHours([sender, carrier, helper], 73);

    expect(carrier.services.forwarding.startForwarding(getInboxEntries(carrier)[0])).toBe(false);
  });

  it('excludes its original sender from acknowledgedPeerCount', async () => {
    const { sender, carrier, helper } = scanSender('Lost');
    setInRange(carrier, helper, false);
    setInRange(sender, carrier, true);

    await forwardEntries(carrier);

    expect(getBroadcasts(carrier)).toMatchObject([{ progress: { acknowledgedPeerCount: 0 } }]);
  });

  it('makes no entry on its original sender', async () => {
    const { sender, carrier } = scanSender('Lost');
    setInRange(sender, carrier, true);

    await forwardEntries(carrier);

    expect(getInboxEntries(sender)).toEqual([]);
  });

  it.each([
    ['Injured', { text: 'Injured', kind: 'distress' }],
    ['Safe', { kind: 'safe' }],
  ])('is followed by the later revision "%s"', async (text, expectedEntry) => {
    const { sender, carrier, helper } = scanSender('Lost');
    await forwardEntries(carrier);

    showByQr(sender, text);
    scanContents(carrier, getCodeContents(sender));
    await advanceSeconds(3);

    expect(getInboxEntries(helper)).toMatchObject([expectedEntry]);
  });

  it('leaves nothing running once its "Safe" is acknowledged', async () => {
    const { sender, carrier } = scanSender('Lost');
    await forwardEntries(carrier);

    showByQr(sender, 'Safe');
    scanContents(carrier, getCodeContents(sender));
    await advanceSeconds(3);

    expect([getBroadcasts(carrier), carrier.device.getState().isKeptAwake]).toEqual([[], false]);
  });
});

describe('an unsigned entry', () => {
  function scanUnsignedCode() {
    const [carrier, helper] = createPhoneChain(2);
    scanContents(carrier, [UNSIGNED_CODE]);
    return { carrier, helper };
  }

  it("is forwarded with its sender's id, tag and location", async () => {
    const { carrier, helper } = scanUnsignedCode();

    await forwardEntries(carrier);

    expect(getInboxEntries(helper)).toMatchObject([
      { id: 'hiker-1', senderTag: 'Trail2', location: { lat: 46.56037 } },
    ]);
  });

  it('is forwarded after 48 h with that age', async () => {
    const { carrier, helper } = scanUnsignedCode();
    await relaunchAfterHours([carrier, helper], 48);

    await forwardEntries(carrier);

    expect(getAgeHours(helper, getInboxEntries(helper)[0].sentAtSteadyMs)).toBe(48);
  });

  it('is followed by a later scan with another location', async () => {
    const { carrier, helper } = scanUnsignedCode();
    await forwardEntries(carrier);

    scanContents(carrier, ['SOS1|hiker-1|Trail2|1718000000|Lost @46.57000,7.83851']);
    await advanceSeconds(3);

    expect(getInboxEntries(helper)).toMatchObject([{ location: { lat: 46.57 } }]);
  });

  it('runs alongside another forwarded entry', async () => {
    const { carrier } = scanUnsignedCode();
    scanContents(carrier, ['SOS1|hiker-2|Tent7|1718000000|Injured']);

    await forwardEntries(carrier);

    const acknowledgedBroadcast = { progress: { acknowledgedPeerCount: 1 } };
    expect(getBroadcasts(carrier)).toMatchObject([acknowledgedBroadcast, acknowledgedBroadcast]);
  });

  it("runs alongside the user's own broadcast", async () => {
    const { carrier } = scanUnsignedCode();
    await forwardEntries(carrier);

    await sendByMesh(carrier, 'Injured');

    expect(getBroadcasts(carrier)).toMatchObject([{ id: 'hiker-1' }]);
  });
});

it('ends a forwarded broadcast when its entry is deleted', async () => {
  const carrier = createTestPhone();
  scanContents(carrier, [UNSIGNED_CODE]);
  await forwardEntries(carrier);

  carrier.services.inbox.deleteEntry('hiker-1');
  await advanceSeconds(1);

  expect([getBroadcasts(carrier), carrier.device.getState().isKeptAwake]).toEqual([[], false]);
});

it('omits an unconfirmed location if the signed packet is no longer stored', async () => {
  const [carrier, helper] = createPhoneChain(2);
  const location = { lat: 46.5, lon: 7.8, accuracyMeters: 8, locatedAtSteadyMs: null };
  carrier.services.inbox.receiveMessage(createIncomingMessage({ sequence: 1 }));
  carrier.services.inbox.receiveMessage(createIncomingMessage({ location }));

  await forwardEntries(carrier);

  expect(getInboxEntries(helper)).toMatchObject([{ location: null }]);
});
