import { getLastPlayedClip, playIntoMicrophone } from '../../../test/support/acousticChannel';
import { sliceClip } from '../../../test/support/acousticClips';
import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createTestPhone } from '../../../test/support/createTestPhone';
import { getRevision, setFix, setInRange } from '../../../test/support/incidentPhones';
import { getInboxEntries } from '../../../test/support/phoneQueries';
import { rebootWithResetClock } from '../../../test/support/rebootWithResetClock';
import { startBeacon } from '../../../test/support/startBeacon';
import { describeDistance } from '../../i18n/describeDistance';

const TRAPPED = { personCount: null, conditions: ['trapped'], floor: null };

/** The searcher is 300 m north of the sender, and out of radio range. */
async function startSearch() {
  const { phone: sender } = await startBeacon();
  const searcher = createTestPhone({ phoneId: 'B', bus: sender.hardware.bus });
  setFix(searcher, { northMeters: 300 });
  await searcher.services.permissions.requestPermission('location');
  searcher.services.location.startTracking();
  await searcher.services.acousticListener.startListening();
  await advanceSeconds(3);
  return { sender, searcher };
}

/** Plays the status frame of the sender's loop, which follows 8 s of blasts. */
function receiveFrame(searcher, sender) {
  playIntoMicrophone(searcher, sliceClip(getLastPlayedClip(sender), 8, 21));
}

it('gives the distance and direction from the sound alone', async () => {
  const { sender, searcher } = await startSearch();
  const { localization, location, steadyClock, t } = searcher.services;

  receiveFrame(searcher, sender);

  const context = { t, formatter: localization.store.getState().formatter, clock: steadyClock };
  const distance = describeDistance(
    context,
    location.store.getState().fix,
    getInboxEntries(searcher)[0].location,
  );
  expect(distance).toMatchObject({ relativeLocation: { compassPoint: 'south' }, caveats: [] });
  expect(distance.relativeLocation.distanceMeters).toBeCloseTo(300, -1);
});

it('closes the one entry when the mesh copy and "Safe" follow the sound', async () => {
  const { sender, searcher } = await startSearch();
  receiveFrame(searcher, sender);
  setInRange(sender, searcher, true);
  await advanceSeconds(3);

  sender.services.sender.sendMessage('mesh', 'Safe');
  await advanceSeconds(3);

  expect(getInboxEntries(searcher)).toMatchObject([{ id: getRevision(sender).id, kind: 'safe' }]);
});

it('reopens a done entry for details that a sender adds after losing the fix', async () => {
  const { sender, searcher } = await startSearch();
  sender.services.sender.setDetails(TRAPPED);
  sender.device.setState({ location: null });
  await advanceSeconds(30);
  receiveFrame(searcher, sender);
  searcher.services.inbox.setProgress([getInboxEntries(searcher)[0].id], 'done');
  await advanceSeconds(150);

  sender.services.sender.setDetails({ ...TRAPPED, conditions: ['trapped', 'unconscious'] });
  await advanceSeconds(30);
  receiveFrame(searcher, sender);

  expect(getInboxEntries(searcher)).toMatchObject([
    { progress: 'open', details: { conditions: ['trapped', 'unconscious'] } },
  ]);
});

it('gives no time for a location from before a reboot that reset the wall clock', async () => {
  const { sender, searcher } = await startSearch();
  sender.device.setState({ location: null });
  await rebootWithResetClock(sender);
  sender.services.beacon.resumeBeacon();
  await advanceSeconds(6);

  receiveFrame(searcher, sender);

  expect(getInboxEntries(searcher)).toMatchObject([
    { startedAtSteadyMs: null, location: { lat: 46.55832, locatedAtSteadyMs: null } },
  ]);
});
