import { createLoadPackets, storePackets } from '../../../dev/meshSimulation/simulatedMessages';
import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createMeshNetwork, launchPhone, restartPhone } from '../../../test/support/meshNetwork';
import { createPacket } from '../../../test/support/meshPackets';

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;

/** Phone B stores one new packet. `getSentAges` returns the ages, in minutes, of what a new peer then gets. */
async function createRelay(packet = createPacket()) {
  const network = createMeshNetwork();
  const phone = await network.addPhone('B');
  network.addScriptedPeer('A', 'B').sendPacket(packet);
  await advanceSeconds(2);
  return {
    phone,
    getSentAges: async () => {
      network.addScriptedPeer('C', 'B').sendSummary([]);
      await advanceSeconds(1);
      return network.getPackets('B', 'C').map(({ ageSeconds }) => Math.round(ageSeconds / 60));
    },
  };
}

/** Advances the real time, but neither the monotonic clock nor the timers, as while the phone sleeps. */
function skipTime(offsetMs: number) {
  jest.setSystemTime(Date.now() + offsetMs);
}

describe('the age of a stored packet', () => {
  it('deletes it after 72 h', async () => {
    const { phone } = await createRelay(createPacket({ ageSeconds: 72 * 3600 - 60 }));

    await advanceSeconds(120);

    expect([phone.countRows('StoredPacket'), phone.getMeshState().relayedMessageCount]).toEqual([0, 0]);
  });

  it.each([YEAR_MS, -YEAR_MS, 7 * HOUR_MS])('ignores a clock change of %d ms', async (wallClockOffsetMs) => {
    const { phone, getSentAges } = await createRelay();

    phone.hardware.device.setState({ wallClockOffsetMs });

    expect(await getSentAges()).toEqual([0]);
  });

  it.each([YEAR_MS, -YEAR_MS])(
    'ignores a clock change of %d ms between launches',
    async (wallClockOffsetMs) => {
      const { phone, getSentAges } = await createRelay();
      await advanceSeconds(600);

      phone.hardware.device.setState({ wallClockOffsetMs });
      await restartPhone(phone);

      expect(await getSentAges()).toEqual([10]);
    },
  );

  it('includes the time for which the phone slept', async () => {
    const { phone, getSentAges } = await createRelay();

    phone.hardware.device.setState({ appStatus: 'background' });
    skipTime(2 * HOUR_MS);
    phone.hardware.device.setState({ appStatus: 'active' });

    expect(await getSentAges()).toEqual([120]);
  });

  it('includes the time for which the app was closed', async () => {
    const { phone, getSentAges } = await createRelay();

    skipTime(2 * HOUR_MS);
    await restartPhone(phone);

    expect(await getSentAges()).toEqual([120]);
  });
});

it('delivers between phones whose clocks are wrong by a year', async () => {
  const network = createMeshNetwork();
  const phoneA = await network.addPhone('A', { clockOffsetMs: -YEAR_MS });
  await network.addPhone('B', { clockOffsetMs: YEAR_MS });
  const phoneC = await network.addPhone('C');
  network.bus.setInRange('A', 'B', true);
  network.bus.setInRange('B', 'C', true);

  phoneA.sendMessage();
  await advanceSeconds(1);

  expect(phoneC.getEntries()).toMatchObject([{ sentAtSteadyMs: expect.closeTo(Date.now(), -4) }]);
});

it('deletes at launch a packet that expired while the app was closed', async () => {
  const { phone } = await createRelay();

  skipTime(31 * 24 * HOUR_MS);

  expect((await restartPhone(phone)).countRows('StoredPacket')).toBe(0);
});

describe('after a launch with 250 stored packets', () => {
  async function createFilledPhone() {
    const { phone } = await createRelay();
    storePackets(phone, createLoadPackets(249));
    return phone;
  }

  it('finds a packet before the rows are loaded', async () => {
    const { relay } = launchPhone((await createFilledPhone()).hardware);

    expect(relay.getPacket('message-1')).toMatchObject({ packet: { text: 'Injured' }, isOffered: true });
  });

  it('loads every row', async () => {
    const phone = await restartPhone(await createFilledPhone());

    await advanceSeconds(1);

    expect(phone.getMeshState().relayedMessageCount).toBe(250);
  });
});

describe('a full disk', () => {
  /** A chain in which A has sent a message while the disk of `fullPhoneIndex` was full. */
  async function sendWithFullDisk(fullPhoneIndex: number) {
    const phones = await createMeshNetwork().addChain('A', 'B', 'C');
    phones[fullPhoneIndex].hardware.device.setState({ isDiskFull: true });
    const id = phones[0].sendMessage();
    await advanceSeconds(2);
    return { phones, id };
  }

  it('does not keep a phone from showing a message', async () => {
    const { phones, id } = await sendWithFullDisk(1);

    expect(phones[1].getEntries()).toMatchObject([{ id }]);
  });

  it('does not keep a phone from relaying', async () => {
    const { phones, id } = await sendWithFullDisk(1);

    expect(phones[2].getEntries()).toMatchObject([{ id }]);
  });

  it('does not keep the sender from seeing a reply', async () => {
    const { phones, id } = await sendWithFullDisk(0);
    const handleReply = jest.fn();
    phones[0].replies.subscribeToReplies(handleReply);

    phones[2].replies.sendReply(id, 'coming');
    await advanceSeconds(2);

    expect(handleReply.mock.calls).toMatchObject([[{ reply: { replyTo: id }, isToOpenIncident: true }]]);
  });

  it('loses no packet once a later write succeeds', async () => {
    const { phones, id } = await sendWithFullDisk(1);
    phones[1].hardware.device.setState({ isDiskFull: false });

    phones[2].sendMessage();
    await advanceSeconds(2);

    expect((await restartPhone(phones[1])).relay.getPacket(id)).toBeDefined();
  });

  it('loses no inbox entry whose packet a later write saves', async () => {
    const { phones, id } = await sendWithFullDisk(1);
    phones[0].broadcast.stopBroadcast();
    phones[1].hardware.device.setState({ isDiskFull: false });

    phones[2].sendMessage();
    await advanceSeconds(2);
    const restartedPhone = await restartPhone(phones[1]);
    await advanceSeconds(2);

    expect(restartedPhone.inbox.getEntry(id)).toBeDefined();
  });
});
