import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createMeshNetwork, restartPhone } from '../../../test/support/meshNetwork';
import { createPacket } from '../../../test/support/meshPackets';

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;

/** Phone B holds one new packet. `getOfferedAges` returns the ages, in minutes, of what a new peer then gets. */
async function createHolder() {
  const network = createMeshNetwork();
  const phone = await network.addPhone('B');
  network.addScriptedPeer('A', 'B').sendPacket(createPacket());
  await advanceSeconds(2);
  return {
    phone,
    getOfferedAges: async () => {
      network.addScriptedPeer('C', 'B').sendSummary([]);
      await advanceSeconds(1);
      return network.getPackets('B', 'C').map(({ ageSeconds }) => Math.round(ageSeconds / 60));
    },
  };
}

/** Moves the wall clock and leaves the monotonic clock. */
function shiftWallClock(offsetMs: number) {
  jest.setSystemTime(Date.now() + offsetMs);
}

describe('the age of a held packet', () => {
  it('deletes it after 6 h', async () => {
    const { phone } = await createHolder();

    await advanceSeconds(6 * 3600 + 60);

    expect([phone.countRows('StoredPacket'), phone.getMeshState().relayedMessageCount]).toEqual([0, 0]);
  });

  it.each([YEAR_MS, -YEAR_MS, 7 * HOUR_MS])('ignores a clock change of %d ms on screen', async (offsetMs) => {
    const { getOfferedAges } = await createHolder();

    shiftWallClock(offsetMs);

    expect(await getOfferedAges()).toEqual([0]);
  });

  it.each([YEAR_MS, -YEAR_MS])('ignores a clock change of %d ms between launches', async (offsetMs) => {
    const { phone, getOfferedAges } = await createHolder();
    await advanceSeconds(600);

    shiftWallClock(offsetMs);
    await restartPhone(phone);

    expect(await getOfferedAges()).toEqual([10]);
  });

  it('includes the time for which the phone slept', async () => {
    const { phone, getOfferedAges } = await createHolder();

    phone.hardware.device.setState({ appStatus: 'background' });
    shiftWallClock(2 * HOUR_MS);
    phone.hardware.device.setState({ appStatus: 'active' });

    expect(await getOfferedAges()).toEqual([120]);
  });

  it('includes the time for which the app was closed', async () => {
    const { phone, getOfferedAges } = await createHolder();

    shiftWallClock(2 * HOUR_MS);
    await restartPhone(phone);

    expect(await getOfferedAges()).toEqual([120]);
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

it("holds 500 packets by evicting the oldest, never the user's own", async () => {
  const network = createMeshNetwork();
  const phone = await network.addPhone('B');
  const ownId = phone.sendMessage();
  phone.broadcast.stopBroadcast();
  const peer = network.addScriptedPeer('A', 'B');

  for (let index = 0; index < 501; index += 1) {
    peer.sendPacket(createPacket({ id: `id-${index}`, origin: `origin-${index}` }));
    await advanceSeconds(1);
  }

  const ids = phone.database.getRows('SELECT id FROM StoredPacket ORDER BY createdAtMs').map(({ id }) => id);
  expect([ids.length, ...ids.slice(0, 2)]).toEqual([500, ownId, 'id-2']);
});
