import { decodeFrame } from '../../../src/core/mesh/frame';
import { MAX_SEQUENCE } from '../../../src/core/mesh/packet';
import { computeShortId } from '../../../src/core/mesh/shortId';
import { getIdPrefix } from '../../../src/core/message/idPrefix';
import { HOUR_MS } from '../../../src/core/time';
import type { Services } from '../../../src/services/Services';
import type { TestHardware } from '../../support/createTestHardware';

/** The 72 h of an incident, less the hour for which a killed app may not have recorded its transmission. */
const MIN_LIFETIME_MS = 71 * HOUR_MS;

/** One incident as the walk caused it, from the first distress message until "Safe", expiry or loss of the key. */
export interface Emergency {
  phoneId: string;
  id: string;
  startedAtUnixMs: number;
  transmittedAtUnixMs: number;
  isSaved: boolean;
  isClosed: boolean;
}

/** Records the walk's events on the true clock. It takes no time or age from the app. */
export function createGroundTruth() {
  const emergenciesByIdPrefix = new Map<string, Emergency>();
  const emergenciesByText = new Map<string, Emergency>();
  const lastEmergenciesByPhoneId = new Map<string, Emergency>();
  /** By `${id} ${sequence}`. */
  const signedAtUnixMs = new Map<string, number>();
  /** By `${phoneId} ${lat}`. */
  const departedAtUnixMs = new Map<string, number>();
  const idsByShortId = new Map<string, string>();
  /** The ids whose "Safe" a phone scanned, acknowledged or listed in a summary. */
  const safeIdsByPhoneId = new Map<string, Set<string>>();
  /** The phones whose disk has been full since their launch. */
  const phoneIdsWithFullDisk = new Set<string>();

  const getLocationKey = (phoneId: string, lat: number) => `${phoneId} ${lat.toFixed(4)}`;

  function findOrOpenEmergency(phoneId: string, id: string): Emergency {
    const last = lastEmergenciesByPhoneId.get(phoneId);
    const isContinued = last && !last.isClosed && Date.now() - last.transmittedAtUnixMs < MIN_LIFETIME_MS;
    const times = { startedAtUnixMs: Date.now(), transmittedAtUnixMs: Date.now() };
    return (
      emergenciesByIdPrefix.get(getIdPrefix(id)) ??
      (isContinued ? last : { phoneId, id, ...times, isSaved: false, isClosed: false })
    );
  }

  function recordSafeDelivery(phoneId: string, id: string) {
    safeIdsByPhoneId.get(phoneId)!.add(id);
  }

  function observeHardware({ bus, device, phoneId }: TestHardware) {
    safeIdsByPhoneId.set(phoneId, new Set());
    device.subscribe(({ isDiskFull, location }, previous) => {
      if (isDiskFull || previous.isDiskFull) phoneIdsWithFullDisk.add(phoneId);
      if (location === previous.location) return;
      departedAtUnixMs.set(getLocationKey(phoneId, previous.location.lat), Date.now());
      departedAtUnixMs.delete(getLocationKey(phoneId, location.lat));
    });
    bus.subscribeToSentFrames(({ senderId, bytes }) => {
      if (senderId !== phoneId) return;
      const frame = decodeFrame(bytes);
      if (!('entries' in frame)) return;
      for (const { shortId, revision } of frame.entries) {
        if (revision === MAX_SEQUENCE) recordSafeDelivery(phoneId, idsByShortId.get(shortId)!);
      }
    });
  }

  /** Call it at each launch. */
  function observeApp({ device, phoneId }: TestHardware, { incident, relay }: Services) {
    // What existed only in memory ends with the process.
    if (phoneIdsWithFullDisk.delete(phoneId)) safeIdsByPhoneId.get(phoneId)!.clear();
    if (lastEmergenciesByPhoneId.get(phoneId)?.isSaved === false) lastEmergenciesByPhoneId.delete(phoneId);

    relay.subscribeToPackets(({ packet, isOwn }) => {
      if (isOwn) signedAtUnixMs.set(`${packet.id} ${packet.sequence}`, Date.now());
    });
    incident.store.subscribe(({ revision, activeChannels }, previous) => {
      if (!revision || revision === previous.revision) return;
      const emergency = findOrOpenEmergency(phoneId, revision.id);
      emergenciesByIdPrefix.set(getIdPrefix(revision.id), emergency);
      idsByShortId.set(computeShortId(revision.id), revision.id);
      // Only the walk's typed texts contain a number, which makes them unique.
      if (/\d/.test(revision.text)) emergenciesByText.set(revision.text, emergency);
      if (!device.getState().isDiskFull) {
        emergency.isSaved = true;
        if (activeChannels.length > 0) emergency.transmittedAtUnixMs = Date.now();
      }
      if (revision.kind === 'safe') emergency.isClosed = true;
      lastEmergenciesByPhoneId.set(phoneId, emergency);
    });
  }

  return {
    observeHardware,
    observeApp,
    recordSafeDelivery,
    recordErasure: (phoneId: string) => lastEmergenciesByPhoneId.delete(phoneId),
    /** Returns undefined for a transmission that no phone of the walk sent. */
    findEmergency: ({ id, text }: { id: string; text: string }) =>
      emergenciesByIdPrefix.get(getIdPrefix(id)) ?? emergenciesByText.get(text),
    getSignedAtUnixMs: (id: string, sequence: number) => signedAtUnixMs.get(`${id} ${sequence}`),
    /** Returns undefined if the phone is still at that latitude. */
    getDepartedAtUnixMs: (phoneId: string, lat: number) => departedAtUnixMs.get(getLocationKey(phoneId, lat)),
    isSafeDelivered: (phoneId: string, id: string) => safeIdsByPhoneId.get(phoneId)!.has(id),
  };
}

export type GroundTruth = ReturnType<typeof createGroundTruth>;
