import {
  type Candidate,
  getBackoffMs,
  MAX_CONNECTION_BACKOFF_MS,
} from '../../core/bluetooth/connectionRules';
import { MINUTE_MS, SECOND_MS } from '../../core/time';
import type { PhonePlatform } from '../../ports/Ports';
import type { EndedLink } from './createLinkTable';

/** Android reports a device again every 10 to 20 s, and iOS once per scan. */
const CANDIDATE_LIFETIMES_MS: Record<PhonePlatform, number> = { android: MINUTE_MS, ios: 5 * MINUTE_MS };
/** Longer than the 15 min for which a phone keeps an address. */
const RECORD_LIFETIME_MS = 20 * MINUTE_MS;
/** A device that fails, and has not been discovered for this long, is probably out of range. */
const MAX_RETRIED_DISCOVERY_AGE_MS = 30 * SECOND_MS;
const STABLE_LINK_AGE_MS = 30 * SECOND_MS;
const ROTATION_COOLDOWN_MS = 5 * MINUTE_MS;
/** Another app's service can set the same bit of the overflow area. */
const SERVICE_MISSING_BACKOFF_MS = 2 * MINUTE_MS;

interface Device {
  peerId: string | null;
  updatedAtSteadyMs: number;
  /** Null unless a scan has reported the device and it may still be in range. */
  discoveredAtSteadyMs: number | null;
}

interface Backoff {
  failureCount: number;
  untilSteadyMs: number;
}

/** Records discovered devices, their peer ids, and when each may be connected again. */
export interface DeviceRegistry {
  recordDiscovery: (deviceId: string, advertisedPeerId: string | null) => void;
  recordHello: (deviceId: string, peerId: string) => void;
  recordFailedAttempt: (deviceId: string, isServiceMissing: boolean) => void;
  recordEndedLink: (link: EndedLink) => void;
  /** The device is no candidate until it is discovered again. */
  clearDiscoveryTime: (deviceId: string) => void;
  clearCooldowns: () => void;
  getCandidates: () => Candidate[];
}

interface Dependencies {
  platform: PhonePlatform;
  getSteadyMs: () => number;
  isLinked: (deviceId: string, peerId: string | null) => boolean;
}

export function createDeviceRegistry({ platform, getSteadyMs, isLinked }: Dependencies): DeviceRegistry {
  const devices = new Map<string, Device>();
  /** Both are keyed by `getKey`, so that they persist across a change of address. */
  const backoffs = new Map<string, Backoff>();
  const cooldownEndsSteadyMs = new Map<string, number>();

  function getKey(deviceId: string): string {
    return devices.get(deviceId)?.peerId ?? deviceId;
  }

  function updateDevice(deviceId: string, changes: Partial<Device>): void {
    const device = devices.get(deviceId) ?? { peerId: null, discoveredAtSteadyMs: null };
    devices.set(deviceId, { ...device, ...changes, updatedAtSteadyMs: getSteadyMs() });
  }

  /** Deletes expired records, and the previous addresses of `advertisedPeerId`. */
  function pruneRecords(advertisedPeerId: string | null): void {
    const minSteadyMs = getSteadyMs() - RECORD_LIFETIME_MS;
    for (const [deviceId, { peerId, updatedAtSteadyMs }] of devices) {
      const isReplaced = peerId !== null && peerId === advertisedPeerId;
      if (isReplaced || updatedAtSteadyMs < minSteadyMs) devices.delete(deviceId);
    }
    for (const [key, { untilSteadyMs }] of backoffs) if (untilSteadyMs < minSteadyMs) backoffs.delete(key);
    for (const [key, endMs] of cooldownEndsSteadyMs)
      if (endMs < minSteadyMs) cooldownEndsSteadyMs.delete(key);
  }

  function recordDiscovery(deviceId: string, advertisedPeerId: string | null): void {
    if (!devices.has(deviceId)) pruneRecords(advertisedPeerId);
    const peerId = advertisedPeerId ?? devices.get(deviceId)?.peerId ?? null;
    updateDevice(deviceId, { peerId, discoveredAtSteadyMs: getSteadyMs() });
  }

  function clearDiscoveryTime(deviceId: string): void {
    updateDevice(deviceId, { discoveredAtSteadyMs: null });
  }

  function recordFailure(deviceId: string, key: string, minBackoffMs = 0): void {
    const failureCount = (backoffs.get(key)?.failureCount ?? 0) + 1;
    const backoffMs = Math.max(getBackoffMs(failureCount, MAX_CONNECTION_BACKOFF_MS), minBackoffMs);
    backoffs.set(key, { failureCount, untilSteadyMs: getSteadyMs() + backoffMs });
    const discoveredAtSteadyMs = devices.get(deviceId)?.discoveredAtSteadyMs ?? -Infinity;
    if (getSteadyMs() - discoveredAtSteadyMs > MAX_RETRIED_DISCOVERY_AGE_MS) clearDiscoveryTime(deviceId);
  }

  function recordEndedLink({ deviceId, peer, ageMs, reason }: EndedLink): void {
    const key = peer?.peerId ?? getKey(deviceId);
    if (reason === 'rotation' || ageMs >= STABLE_LINK_AGE_MS) backoffs.delete(key);
    if (reason === 'rotation') cooldownEndsSteadyMs.set(key, getSteadyMs() + ROTATION_COOLDOWN_MS);
    else recordFailure(deviceId, key);
  }

  function getCandidates(): Candidate[] {
    const minDiscoveredAtSteadyMs = getSteadyMs() - CANDIDATE_LIFETIMES_MS[platform];
    return [...devices].flatMap(([deviceId, { peerId, discoveredAtSteadyMs }]) => {
      if (discoveredAtSteadyMs === null || discoveredAtSteadyMs < minDiscoveredAtSteadyMs) return [];
      if (isLinked(deviceId, peerId)) return [];
      const key = getKey(deviceId);
      const { failureCount = 0, untilSteadyMs = 0 } = backoffs.get(key) ?? {};
      const readyAtSteadyMs = Math.max(untilSteadyMs, cooldownEndsSteadyMs.get(key) ?? 0);
      return [
        { deviceId, discoveredAtSteadyMs, failureCount, isUnidentified: peerId === null, readyAtSteadyMs },
      ];
    });
  }

  return {
    recordDiscovery,
    recordHello: (deviceId, peerId) => updateDevice(deviceId, { peerId }),
    recordFailedAttempt: (deviceId, isServiceMissing) =>
      recordFailure(deviceId, getKey(deviceId), isServiceMissing ? SERVICE_MISSING_BACKOFF_MS : 0),
    recordEndedLink,
    clearDiscoveryTime,
    clearCooldowns: () => cooldownEndsSteadyMs.clear(),
    getCandidates,
  };
}
