import { bytesToHex } from '@noble/hashes/utils.js';
import {
  BURST_DURATION_MS,
  getAttemptTimeoutMs,
  getRotationIntervalMs,
  MIN_BURST_INTERVAL_MS,
  selectCandidate,
} from '../../core/bluetooth/connectionRules';
import { PEER_ID_BYTE_COUNT } from '../../core/bluetooth/linkFrame';
import { SECOND_MS } from '../../core/time';
import type { AppLifecycle } from '../../ports/AppLifecycle';
import type { BluetoothRadio, RadioEvent } from '../../ports/BluetoothRadio';
import type { CancelTimer } from '../../ports/Clock';
import type { PhonePlatform } from '../../ports/Ports';
import type { RandomSource } from '../../ports/RandomSource';
import { createDeviceRegistry } from './createDeviceRegistry';
import type { EndedLink, LinkTable } from './createLinkTable';
import type { LinkTimers } from './createLinkTimers';
import { createReconnections } from './createReconnections';

/** Makes it unlikely that both ends connect at the same time. iOS connects at once, before it is suspended. */
const MAX_ANDROID_JITTER_MS = 2 * SECOND_MS;
/** A longer wait holds no wake lock. */
const MAX_WAKE_LOCK_WAIT_MS = 5 * SECOND_MS;
const ADMISSION_RETRY_MS = 10 * SECOND_MS;

/** Connects to discovered devices, one attempt at a time. */
export interface Connector {
  handleRadioEvent: (event: RadioEvent) => void;
  /** Ends the cooldown of rotated peers, and starts a burst. */
  handleNewPacket: () => void;
  stopConnector: () => void;
}

interface Dependencies {
  appLifecycle: AppLifecycle;
  links: LinkTable;
  platform: PhonePlatform;
  radio: BluetoothRadio;
  randomSource: RandomSource;
  timers: LinkTimers;
  isSending: () => boolean;
  onDisconnection: () => void;
}

export function startConnector(dependencies: Dependencies): Connector {
  const { appLifecycle, links, platform, radio, randomSource, timers, isSending, onDisconnection } =
    dependencies;
  const devices = createDeviceRegistry({
    platform,
    getSteadyMs: timers.getSteadyMs,
    isLinked: links.isLinked,
  });
  const reconnections = createReconnections({ radio, timers });
  let attempt: { linkId: string; deviceId: string } | null = null;
  let isJitterPending = false;
  /** Cancels the attempt's timeout, the jitter, or the wait for a candidate. */
  let cancelTimer: CancelTimer | undefined;
  let lastConnectedAtSteadyMs = -Infinity;
  let burstStartedAtSteadyMs = -Infinity;

  /**
   * An idle Android with links holds no wake lock for an attempt, which is often to a linked iPhone's new
   * address. The scan's repeated reports of its peers resume it.
   */
  function startTimer(callback: () => void, delayMs: number, canHoldWakeLock = true): void {
    const isDeferrable =
      !canHoldWakeLock || (platform === 'android' && links.getLinkCount() > 0 && !isSending());
    cancelTimer = (isDeferrable ? timers.startDeferrableTimeout : timers.startTimeout)(callback, delayMs);
  }

  /** Returns the time until an attempt may start, or Infinity without candidates. */
  function getWaitMs(): number {
    const nowSteadyMs = timers.getSteadyMs();
    const isUrgent = isSending() || nowSteadyMs - burstStartedAtSteadyMs < BURST_DURATION_MS;
    const rotationAtSteadyMs =
      lastConnectedAtSteadyMs + getRotationIntervalMs(links.getLinkCount(), isUrgent);
    if (rotationAtSteadyMs > nowSteadyMs) return rotationAtSteadyMs - nowSteadyMs;
    const readyAtSteadyMs = Math.min(
      ...devices.getCandidates().map((candidate) => candidate.readyAtSteadyMs),
    );
    if (readyAtSteadyMs > nowSteadyMs) return readyAtSteadyMs - nowSteadyMs;
    return links.canAdmitOutgoingLink() ? 0 : ADMISSION_RETRY_MS;
  }

  function scheduleAttempt(): void {
    if (attempt || isJitterPending) return;
    cancelTimer?.();
    const waitMs = getWaitMs();
    if (waitMs === Infinity) return;
    if (waitMs > 0) {
      startTimer(scheduleAttempt, waitMs, waitMs <= MAX_WAKE_LOCK_WAIT_MS);
      return;
    }
    if (platform === 'ios') {
      startAttempt();
      return;
    }
    const [randomByte = 0] = randomSource.getRandomBytes(1);
    isJitterPending = true;
    startTimer(startAttempt, (MAX_ANDROID_JITTER_MS * randomByte) / 0xff);
  }

  function startAttempt(): void {
    isJitterPending = false;
    const candidate = selectCandidate(devices.getCandidates(), timers.getSteadyMs());
    if (!candidate) {
      scheduleAttempt();
      return;
    }
    const { deviceId } = candidate;
    const linkId = reconnections.takeReconnection(deviceId) ?? radio.openLink(deviceId);
    const timeoutMs = getAttemptTimeoutMs(platform === 'ios' && appLifecycle.getStatus() === 'background');
    attempt = { linkId, deviceId };
    startTimer(() => {
      radio.closeLink(linkId);
      failAttempt(deviceId, false);
    }, timeoutMs);
  }

  function failAttempt(deviceId: string, isServiceMissing: boolean): void {
    attempt = null;
    devices.recordFailedAttempt(deviceId, isServiceMissing);
    onDisconnection();
    scheduleAttempt();
  }

  function handleRadioEvent(event: RadioEvent): void {
    if (event.type === 'deviceDiscovered') {
      const { deviceId, serviceData } = event;
      devices.recordDiscovery(
        deviceId,
        serviceData?.length === PEER_ID_BYTE_COUNT ? bytesToHex(serviceData) : null,
      );
      scheduleAttempt();
    }
    if (event.type !== 'linkOpened' && event.type !== 'linkClosed') return;
    reconnections.settleReconnection(event.linkId);
    if (event.linkId !== attempt?.linkId) return;
    if (event.type === 'linkClosed') {
      failAttempt(attempt.deviceId, event.reason === 'service-missing');
      return;
    }
    attempt = null;
    lastConnectedAtSteadyMs = timers.getSteadyMs();
    scheduleAttempt();
  }

  function handleEndedLink(link: EndedLink): void {
    const { deviceId, peer, reason } = link;
    // The end of a duplicate changes nothing for its peer.
    if (links.isLinked(deviceId, peer?.peerId ?? null)) {
      scheduleAttempt();
      return;
    }
    devices.recordEndedLink(link);
    if (reason === 'lost' && platform === 'ios' && peer?.platform === 'ios') {
      devices.clearDiscoveryTime(deviceId);
      reconnections.startReconnection(deviceId);
    }
    onDisconnection();
    scheduleAttempt();
  }

  const subscriptions = [
    links.subscribeToHellos(({ deviceId, peerId }) => devices.recordHello(deviceId, peerId)),
    links.subscribeToEndedLinks(handleEndedLink),
  ];

  return {
    handleRadioEvent,
    handleNewPacket: () => {
      const nowSteadyMs = timers.getSteadyMs();
      if (nowSteadyMs - burstStartedAtSteadyMs >= MIN_BURST_INTERVAL_MS) burstStartedAtSteadyMs = nowSteadyMs;
      devices.clearCooldowns();
      scheduleAttempt();
    },
    stopConnector: () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      cancelTimer?.();
      // Events are asynchronous, so the radio may have restarted before these attempts began.
      if (attempt) radio.closeLink(attempt.linkId);
      reconnections.cancelReconnections();
    },
  };
}
