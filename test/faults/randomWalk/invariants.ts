import { DEFAULT_DEVICE_INPUTS, IDLE_DEVICE_OUTPUTS } from '../../../dev/fakes/fakeDevice';
import { getIdPrefix } from '../../../src/core/message/idPrefix';
import { HOUR_MS } from '../../../src/core/time';
import { readStoredPackets } from '../../../src/storage/storedPacketRepository';
import { getInboxEntries, getSentStatuses } from '../../support/phoneQueries';
import type { WalkPhone } from './createWalkPhone';

/** The errors that the fakes raise for the faults of the walk. */
const INJECTED_ERROR =
  /disk is full|a call holds the audio|torch is absent|microphone permission|fake BillingClient returned/;

const MAX_ROW_COUNT = 10_000;

function stopActivities({ services, hardwareTester, screenCleanups }: WalkPhone) {
  screenCleanups.splice(0).forEach((cleanUp) => cleanUp());
  hardwareTester.stopTest();
  services.beacon.stopBeacon();
  services.light.stopLight();
  services.marquee.stopMarquee();
  services.sound.stopSound();
  services.acousticSender.stopSending();
  services.acousticListener.stopListening();
  services.qrCarousel.resetState();
  services.forwarding.resetState();
  services.broadcast.stopBroadcast();
}

/** Stops everything as the user would, without the restart that would also hide a leak. */
export async function expectIdleAfterStopping(phone: WalkPhone) {
  phone.device.setState({ isDiskFull: false, isCameraOpen: false });
  stopActivities(phone);
  // Longer than the retry interval of an unwritten entitlement.
  await jest.advanceTimersByTimeAsync(6000);

  const { notificationTitle, notificationTitlesByKind, notificationSoundCount } = phone.device.getState();
  expect(phone.device.getState()).toMatchObject({
    ...IDLE_DEVICE_OUTPUTS,
    notificationTitle,
    notificationTitlesByKind,
    notificationSoundCount,
    volume: DEFAULT_DEVICE_INPUTS.volume,
  });
  expect(phone.intervals.size).toBe(phone.idleIntervalCount);
}

export function expectOnlyInjectedErrors({ hardware }: WalkPhone) {
  expect(hardware.loggedErrors.filter(({ error }) => !INJECTED_ERROR.test(String(error)))).toEqual([]);
}

export function expectNoLostEntry(phone: WalkPhone) {
  expect([...phone.inboxRecord.expectedIds].filter((id) => !phone.services.inbox.getEntry(id))).toEqual([]);
  expect([...phone.inboxRecord.droppedIds]).toEqual([]);
}

export function expectNoDuplicateEntry(phone: WalkPhone) {
  const codeTexts = getInboxEntries(phone)
    .map(({ text }) => text)
    .filter((text) => text.startsWith('Code'));

  expect(phone.inboxRecord.duplicatedIds).toEqual([]);
  expect(new Set(codeTexts).size).toBe(codeTexts.length);
}

/** Every message that a phone is relaying has reached each phone, in its latest revision. */
export function expectConvergedInboxes(phones: WalkPhone[]) {
  const relayedPackets = phones
    .flatMap(({ services: { database, steadyClock } }) =>
      readStoredPackets(database, '', MAX_ROW_COUNT).filter(
        ({ createdAtSteadyMs, isOffered }) =>
          isOffered && steadyClock.getSteadyMs() - createdAtSteadyMs < HOUR_MS,
      ),
    )
    .map(({ packet }) => packet)
    .filter(({ replyTo, ttl }) => replyTo === undefined && ttl > 1);

  const staleEntries = phones.flatMap(({ services, hardware, inboxRecord }) =>
    relayedPackets.flatMap(({ id, sequence = 0 }) => {
      const entry = services.inbox.getEntry(id);
      const isCurrent = entry ? entry.sequence >= sequence : inboxRecord.knownIdPrefixes.has(getIdPrefix(id));
      return isCurrent ? [] : [{ phoneId: hardware.phoneId, id, sequence, entry }];
    }),
  );
  expect(relayedPackets).not.toEqual([]);
  expect(staleEntries).toEqual([]);
}

export function expectNoUnfinishedSentMessage(phone: WalkPhone) {
  expect(getSentStatuses(phone)).not.toContain('sending');
}
