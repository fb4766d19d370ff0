import { advanceSeconds } from '../support/advanceSeconds';
import { createIncomingMessage } from '../support/createIncomingMessage';
import { createTestPhone } from '../support/createTestPhone';
import { getCodeContents, getRevision, sendByMesh } from '../support/incidentPhones';

/** Returns a phone whose open incident has a location and no transmission lease. */
async function createStoppedSender() {
  const phone = createTestPhone();
  await sendByMesh(phone, 'Injured');
  phone.services.broadcast.stopBroadcast();
  await advanceSeconds(1);
  expect(getRevision(phone).location).not.toBeNull();
  return phone;
}

describe('an open incident that is not being transmitted', () => {
  it('loses its location when locationIncluded becomes false', async () => {
    const phone = await createStoppedSender();

    phone.services.settings.updateSettings({ locationIncluded: false });

    expect(getRevision(phone).location).toBeNull();
  });

  it('loses its location at launch if locationIncluded was written without the revision', async () => {
    const phone = await createStoppedSender();
    phone.services.database.run('UPDATE Settings SET locationIncluded = 0');

    phone.restartApp();

    expect(getRevision(phone).location).toBeNull();
  });
});

it('omits the last location from the QR payload of a forwarded unsigned "Safe"', () => {
  const phone = createTestPhone();
  const { inbox, qrCarousel, steadyClock } = phone.services;
  const location = { lat: 46.5, lon: 7.8, accuracyMeters: 8, locatedAtSteadyMs: steadyClock.getSteadyMs() };
  inbox.receiveMessage(createIncomingMessage({ id: 'message-1', location }));
  qrCarousel.showEntry('message-1');
  expect(getCodeContents(phone)[0]).toContain('46.5');

  inbox.receiveMessage(createIncomingMessage({ id: 'message-1', text: 'Safe' }));

  expect(getCodeContents(phone)[0]).not.toContain('46.5');
});
