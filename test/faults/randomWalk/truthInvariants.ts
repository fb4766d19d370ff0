import type { InboxEntry } from '../../../src/core/message/message';
import { getInboxEntries } from '../../support/phoneQueries';
import type { WalkPhone } from './createWalkPhone';

/** Each link rounds an age to whole seconds, and a frame's time in flight is not counted. */
const AGE_TOLERANCE_MS = 3000;

export function expectOneEntryPerEmergency(phone: WalkPhone) {
  const { findEmergency } = phone.groundTruth;
  const entries = getInboxEntries(phone);
  const emergencies = entries.map(findEmergency);

  const duplicates = entries.filter(
    (_, index) =>
      emergencies[index] &&
      emergencies.indexOf(emergencies[index]) !== emergencies.lastIndexOf(emergencies[index]),
  );
  expect(duplicates).toEqual([]);
}

function findUnderstatedAges({ groundTruth, services }: WalkPhone, entry: InboxEntry) {
  const emergency = groundTruth.findEmergency(entry);
  if (!emergency) return [];
  const { id, sequence, location } = entry;
  const times = [
    { name: 'incident', shownSteadyMs: entry.startedAtSteadyMs, trueUnixMs: emergency.startedAtUnixMs },
    {
      name: 'revision',
      shownSteadyMs: entry.sentAtSteadyMs,
      trueUnixMs: groundTruth.getSignedAtUnixMs(id, sequence),
    },
    {
      name: 'location',
      shownSteadyMs: location?.locatedAtSteadyMs ?? null,
      trueUnixMs: location ? groundTruth.getDepartedAtUnixMs(emergency.phoneId, location.lat) : undefined,
    },
  ];
  return times.flatMap(({ name, shownSteadyMs, trueUnixMs }) => {
    if (shownSteadyMs === null || trueUnixMs === undefined) return [];
    const shownAgeMs = services.steadyClock.getSteadyMs() - shownSteadyMs;
    const trueAgeMs = Date.now() - trueUnixMs;
    return shownAgeMs < trueAgeMs - AGE_TOLERANCE_MS ? [{ name, shownAgeMs, trueAgeMs, entry }] : [];
  });
}

export function expectNoUnderstatedAge(phone: WalkPhone) {
  expect(getInboxEntries(phone).flatMap((entry) => findUnderstatedAges(phone, entry))).toEqual([]);
}

function getEntriesWithDeliveredSafe(phone: WalkPhone) {
  const { groundTruth, hardware } = phone;
  return getInboxEntries(phone).filter(({ id }) => groundTruth.isSafeDelivered(hardware.phoneId, id));
}

export function expectClosedByDeliveredSafe(phone: WalkPhone) {
  expect(getEntriesWithDeliveredSafe(phone).filter(({ kind }) => kind !== 'safe')).toEqual([]);
}

/** Every phone sends "Safe" over the repaired network, which must close its entry on the other phones. */
export async function expectClosedAfterSendingSafe(phones: WalkPhone[]) {
  const ids = phones.map(({ services }) => services.incident.store.getState().revision.id);
  for (const { services } of phones) services.sender.sendMessage('mesh', 'Safe');
  await jest.advanceTimersByTimeAsync(30_000);

  for (const phone of phones) {
    expect(ids.map((id) => phone.services.inbox.getEntry(id)?.kind)).not.toContain('distress');
    expect(getEntriesWithDeliveredSafe(phone)).not.toEqual([]);
    expectClosedByDeliveredSafe(phone);
  }
}
