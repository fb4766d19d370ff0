import { setFakePermission } from '../../../dev/fakes/fakeDevice';
import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createPhoneChain, createTestPhone } from '../../../test/support/createTestPhone';
import { getRevision, relaunchAfterHours, sendByMesh, setFix } from '../../../test/support/incidentPhones';
import { getInboxEntries } from '../../../test/support/phoneQueries';

async function startIncident(fix = {}) {
  const sender = createTestPhone();
  setFix(sender, fix);
  await sendByMesh(sender, 'Lost');
  return sender;
}

describe('the location of a transmitted incident', () => {
  it('is added at the first fix, after the permission prompt', async () => {
    const [sender, helper] = createPhoneChain(2);

    await sendByMesh(sender, 'Lost');

    expect(getInboxEntries(helper)).toMatchObject([{ location: { lat: 46.55832, accuracyMeters: 8 } }]);
  });

  it.each([
    [45, 46.55832],
    [55, 46.55881],
  ])('after a movement of %i m has the latitude %d', async (northMeters, expectedLatitude) => {
    const sender = await startIncident();

    setFix(sender, { northMeters });
    await advanceSeconds(70);

    expect(getRevision(sender).location.lat).toBe(expectedLatitude);
  });

  it.each([
    [10, 46.55832],
    [45, 46.55872],
  ])('after a movement of %i m is confirmed at the latitude %d', async (northMeters, expectedLatitude) => {
    const sender = await startIncident();

    setFix(sender, { northMeters });
    await advanceSeconds(5);

    expect(sender.services.incident.getLocation().lat).toBeCloseTo(expectedLatitude, 5);
  });

  it('is revised at most once a minute', async () => {
    const sender = await startIncident();

    setFix(sender, { northMeters: 500 });
    await advanceSeconds(50);

    expect(getRevision(sender).location.lat).toBe(46.55832);
  });

  it('is revised when the accuracy improves from 1,500 m to 5 m, 30 m away', async () => {
    const sender = await startIncident({ accuracyMeters: 1500 });

    setFix(sender, { northMeters: 30, accuracyMeters: 5 });
    await advanceSeconds(70);

    expect(getRevision(sender).location.accuracyMeters).toBe(5);
  });

  it('is kept when the accuracy worsens from 8 m to 2,000 m, 900 m away', async () => {
    const sender = await startIncident();

    setFix(sender, { northMeters: 900, accuracyMeters: 2000 });
    await advanceSeconds(70);

    expect(getRevision(sender).location.accuracyMeters).toBe(8);
  });

  it('is kept over a coarse and consistent fix after a restart', async () => {
    const sender = await startIncident();
    setFix(sender, { northMeters: 900, accuracyMeters: 2000 });
    sender.restartApp();

    await sendByMesh(sender, 'Lost');

    expect(getRevision(sender).location.accuracyMeters).toBe(8);
  });

  it('keeps its real age when no new fix arrives', async () => {
    const sender = await startIncident();
    sender.device.setState({ location: null });
    await relaunchAfterHours([sender], 3);

    await sendByMesh(sender, 'Lost');

    expect(getRevision(sender).packet.fixAgeSeconds).toBeCloseTo(3 * 3600, -2);
  });

  it('is replaced at once by the first fresh fix', async () => {
    const sender = await startIncident();
    sender.device.setState({ location: null });
    await relaunchAfterHours([sender], 3);
    await sendByMesh(sender, 'Lost');

    setFix(sender, {});
    await advanceSeconds(2);

    expect(getRevision(sender).packet.fixAgeSeconds).toBe(0);
  });

  it('is renewed after an hour without movement', async () => {
    const [sender] = createPhoneChain(2);
    await sendByMesh(sender, 'Lost');
    const { sequence } = getRevision(sender).packet;

    await advanceSeconds(3610);

    expect(getRevision(sender).packet).toMatchObject({
      sequence: sequence + 1,
      incidentAgeSeconds: expect.closeTo(3600, -2),
    });
  });
});

describe('the location switch', () => {
  it('removes the location from the running broadcast at once', async () => {
    const sender = await startIncident();

    sender.services.settings.updateSettings({ locationIncluded: false });

    expect(getRevision(sender).packet).not.toHaveProperty('lat');
  });

  it('stops the GPS receiver when it is turned off', async () => {
    const sender = await startIncident();

    sender.services.settings.updateSettings({ locationIncluded: false });
    await advanceSeconds(1);

    expect(sender.device.getState().isGpsRunning).toBe(false);
  });

  it('causes no permission prompt while it is off', async () => {
    const sender = createTestPhone();
    sender.services.settings.updateSettings({ locationIncluded: false });

    await sendByMesh(sender, 'Lost');

    expect(sender.device.getState().permissions.location).toBe('undetermined');
  });

  it('counts as off once the permission is revoked', async () => {
    const sender = await startIncident();

    setFakePermission(sender.device, 'location', 'refused');
    await sender.services.permissions.refreshPermission('location');

    expect(getRevision(sender).location).toBeNull();
  });
});

it('revises the battery level after a drop of 10 points', async () => {
  const sender = await startIncident();
  sender.services.sender.setDetails({ personCount: 1, conditions: [], floor: null });

  sender.device.setState({ batteryPercent: 70 });
  await advanceSeconds(70);

  expect(getRevision(sender).batteryPercent).toBe(70);
});
