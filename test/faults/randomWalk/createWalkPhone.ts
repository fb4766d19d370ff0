import type { SeededRandom } from '../../../dev/meshSimulation/createSeededRandom';
import { decodeFrame } from '../../../src/core/mesh/frame';
import { computeShortId } from '../../../src/core/mesh/shortId';
import { getIdPrefix } from '../../../src/core/message/idPrefix';
import type { Clock } from '../../../src/ports/Clock';
import type { Ports } from '../../../src/ports/Ports';
import { createServices } from '../../../src/services/createServices';
import { createHardwareTester } from '../../../src/services/readiness/createHardwareTester';
import type { Services } from '../../../src/services/Services';
import { createTestHardware, type TestHardwareOptions } from '../../support/createTestHardware';
import type { GroundTruth } from './createGroundTruth';

const MAX_LATENCY_MS = 40;

/** Returns a clock that keeps its running intervals in `intervals`. */
function trackIntervals(clock: Clock, intervals: Set<unknown>): Clock {
  return {
    ...clock,
    startInterval: (callback, intervalMs) => {
      const cancelInterval = clock.startInterval(callback, intervalMs);
      intervals.add(cancelInterval);
      return () => {
        intervals.delete(cancelInterval);
        cancelInterval();
      };
    },
  };
}

/** Delays the asynchronous device calls at random, so that later actions interleave with them. */
function addLatencies(ports: Ports, random: SeededRandom): Ports {
  const delayMethods = (port, ...names: string[]) => {
    const delayedMethods = names.map((name) => [
      name,
      async (...parameters: unknown[]) => {
        const latencyMs = random.getNumber(0, MAX_LATENCY_MS);
        await new Promise<void>((resolve) => ports.clock.startTimeout(resolve, latencyMs));
        return port[name](...parameters);
      },
    ]);
    return { ...port, ...Object.fromEntries(delayedMethods) };
  };
  return {
    ...ports,
    audioOutput: delayMethods(ports.audioOutput, 'startPlayback'),
    display: delayMethods(ports.display, 'maximizeBrightness', 'restoreBrightness'),
    locationSource: delayMethods(ports.locationSource, 'watchLocation', 'getLastKnownFix'),
    microphone: delayMethods(ports.microphone, 'startCapture'),
    permissions: delayMethods(ports.permissions, 'requestPermission'),
    systemVolume: delayMethods(ports.systemVolume, 'setVolume'),
    torch: delayMethods(ports.torch, 'playPattern', 'stopPattern'),
  };
}

/** The app's real services on slow fake hardware, with a record of what its inbox must contain. */
export function createWalkPhone(
  options: TestHardwareOptions,
  random: SeededRandom,
  groundTruth: GroundTruth,
) {
  const hardware = createTestHardware(options);
  groundTruth.observeHardware(hardware);
  const inboxRecord = {
    /** Entries that were created, and that the user has not removed since. */
    expectedIds: new Set<string>(),
    /** Ids that made an entry recently. Only a scan may make another entry of them. */
    recentIds: new Set<string>(),
    /** Of every id that ever made an entry, or that this phone sent. */
    knownIdPrefixes: new Set<string>(),
    /** Entries that were created in this launch while the disk was full. */
    unsavedIds: new Set<string>(),
    duplicatedIds: [] as string[],
    /** Messages that this phone acknowledged without having made an entry. */
    droppedIds: new Set<string>(),
  };

  function recordMessages({ inbox, incident }: Services) {
    incident.store.subscribe(({ revision }) => {
      if (revision) inboxRecord.knownIdPrefixes.add(getIdPrefix(revision.id));
    });
    inbox.subscribeToDecisions((decision) => {
      if (decision.outcome !== 'created') return;
      const { id, channel } = decision.entry;
      if (inboxRecord.recentIds.has(id) && channel !== 'qr') inboxRecord.duplicatedIds.push(id);
      inboxRecord.recentIds.add(id);
      inboxRecord.knownIdPrefixes.add(getIdPrefix(id));
      inboxRecord.expectedIds.add(id);
      if (hardware.device.getState().isDiskFull) inboxRecord.unsavedIds.add(id);
    });
  }

  const messageIdsByShortId = new Map<string, string>();
  hardware.bus.subscribeToSentFrames(({ senderId, bytes }) => {
    const frame = decodeFrame(bytes);
    if (frame.kind === 'packet' && frame.packet.replyTo === undefined) {
      messageIdsByShortId.set(computeShortId(frame.packet.id), frame.packet.id);
    }
    if (!('entries' in frame) || senderId !== hardware.phoneId) return;
    for (const { shortId } of frame.entries) {
      const id = messageIdsByShortId.get(shortId);
      if (id !== undefined && !inboxRecord.knownIdPrefixes.has(getIdPrefix(id)))
        inboxRecord.droppedIds.add(id);
    }
  });

  function launchApp() {
    const ports = addLatencies(hardware.createPorts(), random);
    const intervals = new Set();
    const services = createServices({
      ...ports,
      clock: trackIntervals(ports.clock, intervals),
      randomSource: random,
    });
    services.mesh.acquirePlatformLease();
    recordMessages(services);
    groundTruth.observeApp(hardware, services);
    return {
      services,
      hardwareTester: createHardwareTester(services),
      intervals,
      idleIntervalCount: intervals.size,
      /** The index in `loggedErrors` at which the errors after this launch begin. */
      earlierErrorCount: hardware.loggedErrors.length,
      /** The cleanup functions of the open screens. */
      screenCleanups: [] as (() => void)[],
    };
  }

  const phone = {
    ...launchApp(),
    hardware,
    device: hardware.device,
    groundTruth,
    inboxRecord,
    restartApp: () => {
      Object.assign(phone, launchApp());
      // An entry that existed only in memory ends with the process, and a peer may deliver it again.
      for (const id of inboxRecord.unsavedIds) {
        if (phone.services.inbox.getEntry(id)) continue;
        inboxRecord.expectedIds.delete(id);
        inboxRecord.recentIds.delete(id);
      }
      inboxRecord.unsavedIds.clear();
    },
  };
  phone.services.settings.acknowledgeNotice();
  return phone;
}

export type WalkPhone = ReturnType<typeof createWalkPhone>;
