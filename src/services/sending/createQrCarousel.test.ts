import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createPhoneChain, createTestPhone, type TestPhone } from '../../../test/support/createTestPhone';
import {
  getCodeContents,
  relaunchAfterHours,
  scanContents,
  sendByMesh,
  setFix,
  showByQr,
} from '../../../test/support/incidentPhones';
import { getInboxEntries, getSentStatuses } from '../../../test/support/phoneQueries';

const getPayload = (phone: TestPhone) => getCodeContents(phone)[0];

/** Returns the entry that a phone without any other link gets from the codes that `phone` shows. */
function scanEntry(phone: TestPhone) {
  const scanner = createTestPhone({ phoneId: 'Z' });
  scanContents(scanner, getCodeContents(phone));
  return getInboxEntries(scanner)[0];
}

async function showLocatedIncident(options = {}) {
  const sender = createTestPhone(options);
  const stopShowing = showByQr(sender, 'Lost');
  await advanceSeconds(2);
  return { sender, stopShowing };
}

describe("the user's codes", () => {
  it('are empty without an open incident', () => {
    const phone = createTestPhone();

    phone.services.qrCarousel.showIncident('distress');

    expect([getCodeContents(phone), phone.services.incident.getOwnIds()]).toEqual([[], []]);
  });

  it('are empty for a dismissed incident', () => {
    const phone = createTestPhone();
    phone.services.incident.openIncident();
    phone.services.incident.dismissIncident();

    phone.services.qrCarousel.showIncident('distress');

    expect(getCodeContents(phone)).toEqual([]);
  });

  it('are the SOS1 payload and then the signed packet', async () => {
    const { sender } = await showLocatedIncident();

    expect(getCodeContents(sender)).toEqual([
      expect.stringMatching(/^SOS1\|[\w-]+\|\|\d+\|Lost @46\.55832,7\.83521$/),
      expect.stringMatching(/^SOS2:/),
    ]);
  });

  it('gain a fix that arrives late', async () => {
    const { sender } = await showLocatedIncident({ location: null });

    setFix(sender, {});
    await advanceSeconds(2);

    expect(getPayload(sender)).toMatch(/@46\.55832,7\.83521$/);
  });

  it('follow a movement', async () => {
    const { sender } = await showLocatedIncident();

    setFix(sender, { northMeters: 67 });
    await advanceSeconds(70);

    expect(getPayload(sender)).toMatch(/@46\.55892,7\.83521$/);
  });

  it('keep the coordinates in the payload while live fixes confirm them', async () => {
    const { sender } = await showLocatedIncident();

    await advanceSeconds(300);

    expect(getPayload(sender)).toMatch(/@46\.55832,7\.83521$/);
  });

  it('move a stale location from the payload, which has no age, to the packet alone', async () => {
    const { sender } = await showLocatedIncident();

    sender.device.setState({ location: null });
    await advanceSeconds(121);

    expect(getPayload(sender)).toMatch(/\|Lost$/);
    expect(Date.now() - scanEntry(sender).location.locatedAtSteadyMs).toBeGreaterThanOrEqual(121_000);
  });

  it('include a live fix when the wall clock is 10 min ahead', async () => {
    const { sender } = await showLocatedIncident({ location: null });

    sender.device.setState({ wallClockOffsetMs: 600_000 });
    setFix(sender, {});
    await advanceSeconds(2);

    expect(getPayload(sender)).toMatch(/@46\.55832,7\.83521$/);
  });

  it('lose the location at once when its switch is turned off', async () => {
    const { sender } = await showLocatedIncident();

    sender.services.settings.updateSettings({ locationIncluded: false });

    expect(scanEntry(sender)).toMatchObject({ text: 'Lost', location: null });
  });

  it('never have a location while its switch is off', async () => {
    const sender = createTestPhone();
    await sender.services.location.requestPermission();
    sender.services.settings.updateSettings({ locationIncluded: false });

    showByQr(sender, 'Lost');
    await advanceSeconds(2);

    expect(scanEntry(sender)).toMatchObject({ text: 'Lost', location: null });
  });

  it('end when "Safe" is sent on another channel', async () => {
    const { sender } = await showLocatedIncident();

    await sendByMesh(sender, 'Safe');

    expect(getCodeContents(sender)).toEqual([]);
  });

  it('hold maximum brightness and the GPS receiver', async () => {
    const { sender } = await showLocatedIncident();

    expect(sender.device.getState()).toMatchObject({ brightness: 'maximum', isGpsRunning: true });
  });

  it('release the display and the GPS receiver when stopped', async () => {
    const { sender, stopShowing } = await showLocatedIncident();

    stopShowing();
    await advanceSeconds(1);

    expect(sender.device.getState()).toMatchObject({ brightness: 'system', isGpsRunning: false });
  });

  it.each([
    [3, 'stopped'],
    [4, 'sent'],
  ])('that were shown for %i s have the status %s', async (seconds, expectedStatus) => {
    const sender = createTestPhone();
    const stopShowing = showByQr(sender, 'Lost');
    await advanceSeconds(seconds);

    stopShowing();

    expect(getSentStatuses(sender)).toEqual([expectedStatus]);
  });
});

describe('an entry that was scanned', () => {
  it('is closed by the "Safe" code', () => {
    const [sender, scanner] = [createTestPhone(), createTestPhone()];
    showByQr(sender, 'Injured');
    scanContents(scanner, getCodeContents(sender));

    showByQr(sender, 'Safe');
    scanContents(scanner, getCodeContents(sender));

    expect(getInboxEntries(scanner)).toMatchObject([{ text: 'Injured', kind: 'safe' }]);
  });

  it('stays one entry through the beacon and "Safe" by mesh', async () => {
    const [sender, scanner] = createPhoneChain(2);
    const stopShowing = showByQr(sender, 'Injured');
    scanContents(scanner, getCodeContents(sender));
    stopShowing();
    sender.services.beacon.startBeacon();
    await advanceSeconds(3);

    await sendByMesh(sender, 'Safe');

    expect(getInboxEntries(scanner)).toMatchObject([{ kind: 'safe' }]);
  });
});

describe('the codes of a forwarded entry', () => {
  async function receiveIncident() {
    const [sender, carrier] = createPhoneChain(2);
    const id = await sendByMesh(sender, 'Lost');
    return { sender, carrier, id };
  }

  it('add a hop to the signed packet', async () => {
    const { carrier, id } = await receiveIncident();

    carrier.services.qrCarousel.showEntry(id);

    expect(scanEntry(carrier)).toMatchObject({ id, hops: 1 });
  });

  it('carry its real age', async () => {
    const { sender, carrier, id } = await receiveIncident();
    await relaunchAfterHours([sender, carrier], 48);

    carrier.services.qrCarousel.showEntry(id);

    expect((Date.now() - scanEntry(carrier).sentAtSteadyMs) / 3_600_000).toBeCloseTo(48, 1);
  });

  it('follow a movement of its sender', async () => {
    const { sender, carrier, id } = await receiveIncident();
    carrier.services.qrCarousel.showEntry(id);

    setFix(sender, { northMeters: 67 });
    await advanceSeconds(70);

    expect(scanEntry(carrier).location.lat).toBe(46.55892);
  });

  it('follow its "Safe"', async () => {
    const { sender, carrier, id } = await receiveIncident();
    carrier.services.qrCarousel.showEntry(id);

    await sendByMesh(sender, 'Safe');

    expect(scanEntry(carrier)).toMatchObject({ id, kind: 'safe' });
  });

  it('are empty once it is deleted', async () => {
    const { carrier, id } = await receiveIncident();
    carrier.services.qrCarousel.showEntry(id);

    carrier.services.inbox.deleteEntry(id);

    expect(getCodeContents(carrier)).toEqual([]);
  });
});
