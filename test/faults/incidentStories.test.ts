import { eraseAllData } from '../../src/services/settings/eraseAllData';
import { getLastPlayedClip, playIntoMicrophone } from '../support/acousticChannel';
import { advanceSeconds } from '../support/advanceSeconds';
import { createPhoneChain, type TestPhone } from '../support/createTestPhone';
import {
  getAgeHours,
  getCodeContents,
  getRevision,
  relaunchAfterHours,
  scanContents,
  sendByMesh,
  sendBySound,
  setFix,
  setInRange,
  showByQr,
} from '../support/incidentPhones';
import { getInboxEntries } from '../support/phoneQueries';

/** The sender is out of radio range, and the helper is linked to the third phone. */
function createIsolatedSender() {
  const [sender, helper, third] = createPhoneChain(3);
  setInRange(sender, helper, false);
  return { sender, helper, third };
}

async function forwardByMesh(phone: TestPhone) {
  phone.services.sender.forwardMessage('mesh', getInboxEntries(phone)[0]);
  await advanceSeconds(3);
}

describe('an incident that was received by sound and forwarded', () => {
  async function receiveSoundAndForward() {
    const phones = createIsolatedSender();
    await sendBySound(phones.sender, phones.helper, 'Lost');
    await forwardByMesh(phones.helper);
    return phones;
  }

  it('stays one entry on the third phone when a revision is scanned', async () => {
    const { sender, helper, third } = await receiveSoundAndForward();

    showByQr(sender, 'Injured');
    scanContents(helper, getCodeContents(sender));
    await advanceSeconds(3);

    expect(getInboxEntries(third)).toMatchObject([{ id: getRevision(sender).id, text: 'Injured' }]);
  });

  it('is closed on the third phone by "Safe" by sound', async () => {
    const { sender, helper, third } = await receiveSoundAndForward();

    await sendBySound(sender, helper, 'Safe');
    await advanceSeconds(3);

    expect(getInboxEntries(third)).toMatchObject([{ kind: 'safe' }]);
  });

  it('is closed on both phones by "Safe" by mesh 7 h later', async () => {
    const { sender, helper, third } = await receiveSoundAndForward();
    await relaunchAfterHours([sender, helper, third], 7);

    setInRange(sender, helper, true);
    await sendByMesh(sender, 'Safe');

    expect([helper, third].map(getInboxEntries)).toMatchObject([[{ kind: 'safe' }], [{ kind: 'safe' }]]);
  });

  it('is not reopened by the forwarded copy on a phone that has its "Safe"', async () => {
    const { sender, helper, third } = createIsolatedSender();
    await sendBySound(sender, helper, 'Lost');
    showByQr(sender, 'Safe');
    scanContents(third, getCodeContents(sender));

    await forwardByMesh(helper);

    expect(getInboxEntries(third)).toMatchObject([{ kind: 'safe' }]);
  });

  it('makes no entry on its sender', async () => {
    const { sender, helper } = await receiveSoundAndForward();

    setInRange(sender, helper, true);
    await advanceSeconds(15);

    expect(getInboxEntries(sender)).toEqual([]);
  });
});

describe('a location that arrives by sound after a signed revision without one', () => {
  async function receiveLocationBySound() {
    const [sender, helper] = createPhoneChain(2, { location: null });
    await sendByMesh(sender, 'Lost');
    setInRange(sender, helper, false);
    setFix(sender, {});
    await advanceSeconds(2);
    await sendBySound(sender, helper, 'Lost');
    return { sender, helper };
  }

  it('is unconfirmed, also after a relaunch', async () => {
    const { helper } = await receiveLocationBySound();

    helper.restartApp();

    expect(getInboxEntries(helper)).toMatchObject([{ sequence: 1, location: { isUnconfirmed: true } }]);
  });

  it('is removed by the revision of a sender who switched the location off', async () => {
    const { sender, helper } = await receiveLocationBySound();
    sender.services.settings.updateSettings({ locationIncluded: false });

    setInRange(sender, helper, true);
    await sendByMesh(sender, 'Lost');

    expect(getInboxEntries(helper)).toMatchObject([{ location: null }]);
  });
});

it('does not restore a location from a forwarded sound after scanning the revision that withdrew it', async () => {
  const [sender, relay, helper] = createPhoneChain(3);
  setInRange(relay, helper, false);
  await sendByMesh(sender, 'Lost');
  setInRange(sender, relay, false);
  sender.services.settings.updateSettings({ locationIncluded: false });
  showByQr(sender, 'Lost');
  scanContents(helper, getCodeContents(sender));
  await advanceSeconds(20);

  void helper.services.acousticListener.startListening();
  relay.services.sender.forwardMessage('acoustic', getInboxEntries(relay)[0]);
  await advanceSeconds(12);
  playIntoMicrophone(helper, getLastPlayedClip(relay));
  await advanceSeconds(1);

  expect(getInboxEntries(helper)).toMatchObject([{ location: null }]);
});

it('sends a live fix by sound while the wall clock is 10 min ahead of its timestamp', async () => {
  const { sender, helper } = createIsolatedSender();
  const { locationSource } = sender.services.ports;
  const { watchLocation } = locationSource;
  locationSource.getLastKnownFix = () => Promise.resolve(null);
  locationSource.watchLocation = (listener) =>
    watchLocation((reading) =>
      listener({ ...reading, measuredAtUnixMs: reading.measuredAtUnixMs - 600_000 }),
    );

  await sendBySound(sender, helper, 'Lost');

  const [{ location }] = getInboxEntries(helper);
  expect(helper.services.steadyClock.getSteadyMs() - location.locatedAtSteadyMs).toBeLessThanOrEqual(120_000);
});

it('gives a new helper the real age of a location that was lost before a power-off', async () => {
  const { sender, helper } = createIsolatedSender();
  await sendByMesh(sender, 'Lost');
  sender.device.setState({ location: null });
  await relaunchAfterHours([sender], 7);

  setInRange(sender, helper, true);
  await sendByMesh(sender, 'Injured');

  expect(getAgeHours(helper, getInboxEntries(helper)[0].location.locatedAtSteadyMs)).toBe(7);
});

describe('after 31 days without a launch', () => {
  async function relaunchAfterMonth() {
    const [sender, relay, newPeer] = createPhoneChain(3);
    setInRange(relay, newPeer, false);
    const id = await sendByMesh(sender, 'Lost');
    sender.device.setState({ location: null });
    await relaunchAfterHours([sender, relay, newPeer], 31 * 24);
    setInRange(relay, newPeer, true);
    await advanceSeconds(15);
    return { id, sender, newPeer };
  }

  it('the relay causes no alert on a new peer', async () => {
    const { newPeer } = await relaunchAfterMonth();

    expect(getInboxEntries(newPeer)).toEqual([]);
  });

  it('the beacon opens an incident without the earlier id, text and location', async () => {
    const { id, sender, newPeer } = await relaunchAfterMonth();

    sender.services.beacon.startBeacon();
    await advanceSeconds(3);

    expect(getInboxEntries(newPeer)).toMatchObject([
      { id: expect.not.stringMatching(id), text: 'SOS – need help', location: null },
    ]);
  });
});

it('keeps relaying a delivered "Safe" after its sender deleted all data', async () => {
  const [sender, relay, helper] = createPhoneChain(3);
  await sendByMesh(sender, 'Lost');
  setInRange(relay, helper, false);
  await sendByMesh(sender, 'Safe');
  eraseAllData(sender.services);

  setInRange(relay, helper, true);
  await advanceSeconds(3);

  expect(getInboxEntries(helper)).toMatchObject([{ kind: 'safe' }]);
});
