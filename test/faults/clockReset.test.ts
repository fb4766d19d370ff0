import { DAY_MS, HOUR_MS } from '../../src/core/time';
import { describeContact, describeEntryAge, describeReplyAge } from '../../src/i18n/describeEntryTime';
import { advanceSeconds } from '../support/advanceSeconds';
import { createIncomingMessage } from '../support/createIncomingMessage';
import { createPhoneChain, type TestPhone } from '../support/createTestPhone';
import {
  getAgeHours,
  getCodeContents,
  relaunchAfterHours,
  scanContents,
  sendByMesh,
  sendBySound,
  setInRange,
} from '../support/incidentPhones';
import { getInboxEntries } from '../support/phoneQueries';

/** Leaves the phone off for 7 h, which it cannot measure. */
async function rebootWithResetClock(phone: TestPhone) {
  jest.setSystemTime(Date.now() + 7 * HOUR_MS);
  phone.hardware.rebootDevice();
  phone.device.setState({ wallClockOffsetMs: -400 * DAY_MS });
  phone.restartApp();
  await advanceSeconds(3);
}

function describeTimes(phone: TestPhone) {
  const { t, steadyClock } = phone.services;
  const [entry] = getInboxEntries(phone);
  return {
    age: describeEntryAge(t, steadyClock, entry),
    contact: describeContact(t, steadyClock, entry),
    locatedAtSteadyMs: entry.location.locatedAtSteadyMs,
  };
}

describe('a message that a relay stored for 2 h before its clock was reset', () => {
  const LOWER_BOUND_TIMES = { age: 'at least 2 h ago', contact: null, locatedAtSteadyMs: null };

  async function resetRelayClock() {
    const [sender, relay, helper, nextHelper] = createPhoneChain(4);
    setInRange(relay, helper, false);
    await sendByMesh(sender, 'Lost');
    setInRange(sender, relay, false);
    await relaunchAfterHours([sender, relay], 2);
    relay.services.steadyClock.writeCheckpoint();
    await rebootWithResetClock(relay);
    return { relay, helper, nextHelper };
  }

  it('has a lower-bound age on every later phone', async () => {
    const { relay, helper, nextHelper } = await resetRelayClock();

    setInRange(relay, helper, true);
    await advanceSeconds(3);

    expect([helper, nextHelper].map(describeTimes)).toEqual([LOWER_BOUND_TIMES, LOWER_BOUND_TIMES]);
  });

  it('keeps its lower-bound age when the helper relaunches', async () => {
    const { relay, helper } = await resetRelayClock();
    setInRange(relay, helper, true);
    await advanceSeconds(3);

    helper.restartApp();

    expect(describeTimes(helper)).toEqual(LOWER_BOUND_TIMES);
  });

  it('has a lower-bound age when it is forwarded by QR', async () => {
    const { relay, helper } = await resetRelayClock();
    relay.services.qrCarousel.showEntry(getInboxEntries(relay)[0].id);

    scanContents(helper, getCodeContents(relay));

    expect(describeTimes(helper)).toEqual(LOWER_BOUND_TIMES);
  });
});

it('relays the exact age of an older message that arrived after the clock was reset', async () => {
  const [sender, carrier, relay, helper] = createPhoneChain(4);
  setInRange(carrier, relay, false);
  await sendByMesh(sender, 'Lost');
  setInRange(sender, carrier, false);
  relay.services.steadyClock.writeCheckpoint();
  await rebootWithResetClock(relay);

  setInRange(carrier, relay, true);
  await advanceSeconds(3);

  expect(getAgeHours(helper, describeTimes(helper).locatedAtSteadyMs)).toBe(7);
});

it('forwards an unsigned entry without the time of a location from before the reset', async () => {
  const [relay, helper] = createPhoneChain(2);
  const locatedAtSteadyMs = relay.services.steadyClock.getSteadyMs();
  const location = { lat: 46.5, lon: 7.8, accuracyMeters: 8, locatedAtSteadyMs };
  relay.services.inbox.receiveMessage(createIncomingMessage({ channel: 'acoustic', location }));
  await advanceSeconds(1);
  relay.services.steadyClock.writeCheckpoint();
  await rebootWithResetClock(relay);

  relay.services.sender.forwardMessage('mesh', getInboxEntries(relay)[0]);
  await advanceSeconds(3);

  expect(describeTimes(helper).locatedAtSteadyMs).toBeNull();
});

it('removes an unsigned location from before the reset when the revision that withdrew it arrives', async () => {
  const [sender, relay, helper] = createPhoneChain(3);
  setInRange(relay, helper, false);
  await sendBySound(sender, helper, 'Lost');
  sender.services.settings.updateSettings({ locationIncluded: false });
  await sendByMesh(sender, 'Lost');
  setInRange(sender, relay, false);
  await rebootWithResetClock(helper);

  setInRange(relay, helper, true);
  await advanceSeconds(3);

  expect(getInboxEntries(helper)).toMatchObject([{ text: 'Lost', location: null }]);
});

describe('a sender whose clock was reset', () => {
  async function resetSenderClock(deviceInputs = {}) {
    const [sender, helper] = createPhoneChain(2);
    setInRange(sender, helper, false);
    await sendByMesh(sender, 'Lost');
    sender.services.steadyClock.writeCheckpoint();
    sender.device.setState(deviceInputs);
    await rebootWithResetClock(sender);
    setInRange(sender, helper, true);
    await sendByMesh(sender, 'Injured');
    return helper;
  }

  it('sends no time for the start of the incident', async () => {
    const helper = await resetSenderClock();

    expect(getInboxEntries(helper)[0].startedAtSteadyMs).toBeNull();
  });

  it('sends no time for its last location', async () => {
    const helper = await resetSenderClock({ location: null });

    expect(describeTimes(helper).locatedAtSteadyMs).toBeNull();
  });

  it('sends the time of a new fix', async () => {
    const helper = await resetSenderClock();

    expect(describeTimes(helper).locatedAtSteadyMs).toEqual(expect.any(Number));
  });
});

it('gives a reply a lower-bound age if its author reset the clock before delivering it', async () => {
  const [sender, helper] = createPhoneChain(2);
  await sendByMesh(sender, 'Lost');
  const [{ id }] = getInboxEntries(helper);
  setInRange(sender, helper, false);
  helper.services.replies.sendReply(id, 'coming');
  await relaunchAfterHours([sender, helper], 2);
  helper.services.steadyClock.writeCheckpoint();
  await rebootWithResetClock(helper);

  setInRange(sender, helper, true);
  await advanceSeconds(3);
  sender.restartApp();

  const { replies, steadyClock, t } = sender.services;
  expect(describeReplyAge(t, steadyClock, replies.loadReplies(id)[0])).toBe('at least 2 h ago');
});
