import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createPhoneChain, createTestPhone, type TestPhone } from '../../../test/support/createTestPhone';
import { relaunchAfterHours, sendByMesh, setInRange } from '../../../test/support/incidentPhones';
import { getInboxEntries, getSentStatuses } from '../../../test/support/phoneQueries';

const getProgress = ({ services }: TestPhone) => services.broadcast.store.getState().progress;

describe('a distress broadcast', () => {
  it('counts each peer that acknowledged it once, across revisions and repeats', async () => {
    const [, sender] = createPhoneChain(3);
    await sendByMesh(sender, 'Lost');

    await sendByMesh(sender, 'Injured');
    await advanceSeconds(30);

    expect(getProgress(sender).acknowledgedPeerCount).toBe(2);
  });

  it('counts a peer that already had it when it is started again', async () => {
    const [sender] = createPhoneChain(2);
    await sendByMesh(sender, 'Lost');
    sender.services.broadcast.stopBroadcast();

    await sendByMesh(sender, 'Lost');

    expect(getProgress(sender).acknowledgedPeerCount).toBe(1);
  });

  it('holds the keep-awake lock after an acknowledgement', async () => {
    const [sender] = createPhoneChain(2);

    await sendByMesh(sender, 'Lost');

    expect(sender.device.getState().isKeptAwake).toBe(true);
  });

  it('is sent from memory when the disk is full', async () => {
    const [sender, helper] = createPhoneChain(2);
    sender.device.setState({ isDiskFull: true });

    await sendByMesh(sender, 'Lost');

    expect(getInboxEntries(helper)).toMatchObject([{ text: 'Lost' }]);
  });

  it('does not run after a restart', async () => {
    const sender = createTestPhone();
    await sendByMesh(sender, 'Lost');

    sender.restartApp();

    expect(getProgress(sender)).toBeNull();
  });
});

describe('stopBroadcast', () => {
  it('sends the message to no further peer', async () => {
    const [sender, helper] = createPhoneChain(2);
    setInRange(sender, helper, false);
    await sendByMesh(sender, 'Lost');

    sender.services.broadcast.stopBroadcast();
    setInRange(sender, helper, true);
    await advanceSeconds(30);

    expect(getInboxEntries(helper)).toEqual([]);
  });

  it('releases the display and the GPS receiver', async () => {
    const sender = createTestPhone();
    await sendByMesh(sender, 'Lost');

    sender.services.broadcast.stopBroadcast();
    await advanceSeconds(1);

    expect(sender.device.getState()).toMatchObject({ isKeptAwake: false, isGpsRunning: false });
  });

  it.each([
    [1, 'stopped', false],
    [2, 'sent', true],
  ])('with %i phones leaves the status %s and isDelivered %p', async (phoneCount, status, isDelivered) => {
    const [sender] = createPhoneChain(phoneCount);
    await sendByMesh(sender, 'Lost');

    sender.services.broadcast.stopBroadcast();

    expect([getSentStatuses(sender), sender.services.incident.store.getState().isDelivered]).toEqual([
      [status],
      isDelivered,
    ]);
  });
});

describe('a "Safe" broadcast', () => {
  async function sendObservedSafe(isInRange: boolean) {
    const [sender, helper] = createPhoneChain(2);
    await sendByMesh(sender, 'Lost');
    setInRange(sender, helper, isInRange);
    const stopObserving = sender.services.broadcast.observeProgress();
    await sendByMesh(sender, 'Safe');
    return { sender, helper, stopObserving };
  }

  it('does not count a peer that has only the distress message', async () => {
    const { sender } = await sendObservedSafe(false);

    expect(getProgress(sender).acknowledgedPeerCount).toBe(0);
  });

  it.each([
    [false, true],
    [true, false],
  ])('that is observed, with isInRange %p, sets isKeptAwake to %p', async (isInRange, isKeptAwake) => {
    const { sender } = await sendObservedSafe(isInRange);

    expect(sender.device.getState().isKeptAwake).toBe(isKeptAwake);
  });

  it('releases the keep-awake lock when it is no longer observed', async () => {
    const { sender, stopObserving } = await sendObservedSafe(false);

    stopObserving();
    await advanceSeconds(1);

    expect(sender.device.getState().isKeptAwake).toBe(false);
  });

  it('ends once it is acknowledged and no longer observed', async () => {
    const { sender, stopObserving } = await sendObservedSafe(true);

    stopObserving();

    expect(getProgress(sender)).toBeNull();
  });

  it('is still relayed after a stop and a restart', async () => {
    const { sender, helper } = await sendObservedSafe(false);
    sender.services.broadcast.stopBroadcast();

    setInRange(sender, helper, true);
    await relaunchAfterHours([sender, helper], 1);

    expect(getInboxEntries(helper)).toMatchObject([{ kind: 'safe' }]);
  });

  it('that closes nothing ends after 6 h', async () => {
    const sender = createTestPhone();
    await sendByMesh(sender, 'Safe');

    jest.setSystemTime(Date.now() + 6 * 3_600_000);
    await advanceSeconds(10);

    expect(getProgress(sender)).toBeNull();
  });
});
