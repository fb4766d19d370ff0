import { MINUTE_MS } from '../../core/time';
import type { BluetoothRadio } from '../../ports/BluetoothRadio';
import type { CancelTimer } from '../../ports/Clock';
import type { LinkTimers } from './createLinkTimers';

const MAX_RECONNECTION_COUNT = 2;
const RECONNECTION_TIMEOUT_MS = 15 * MINUTE_MS;

/** Attempts that iOS completes when a lost iPhone returns, even if both phones are locked and cannot scan for it. */
export interface Reconnections {
  /** Cancels the oldest attempt if there are too many. */
  startReconnection: (deviceId: string) => void;
  /** Removes the attempt to `deviceId` without cancelling it, and returns its link id. */
  takeReconnection: (deviceId: string) => string | undefined;
  /** Removes the attempt, if any, that opened or failed as `linkId`. */
  settleReconnection: (linkId: string) => void;
  cancelReconnections: () => void;
}

interface Dependencies {
  radio: Pick<BluetoothRadio, 'closeLink' | 'openLink'>;
  timers: LinkTimers;
}

export function createReconnections({ radio, timers }: Dependencies): Reconnections {
  const attemptsByDeviceId = new Map<string, { linkId: string; cancelTimeout: CancelTimer }>();

  function takeReconnection(deviceId: string): string | undefined {
    const attempt = attemptsByDeviceId.get(deviceId);
    attempt?.cancelTimeout();
    attemptsByDeviceId.delete(deviceId);
    return attempt?.linkId;
  }

  function cancelReconnection(deviceId: string): void {
    const linkId = takeReconnection(deviceId);
    if (linkId !== undefined) radio.closeLink(linkId);
  }

  function startReconnection(deviceId: string): void {
    if (attemptsByDeviceId.has(deviceId)) return;
    const [oldestDeviceId] = attemptsByDeviceId.keys();
    if (oldestDeviceId && attemptsByDeviceId.size >= MAX_RECONNECTION_COUNT)
      cancelReconnection(oldestDeviceId);
    attemptsByDeviceId.set(deviceId, {
      linkId: radio.openLink(deviceId),
      cancelTimeout: timers.startDeferrableTimeout(
        () => cancelReconnection(deviceId),
        RECONNECTION_TIMEOUT_MS,
      ),
    });
  }

  return {
    startReconnection,
    takeReconnection,
    settleReconnection: (linkId) => {
      for (const [deviceId, attempt] of attemptsByDeviceId) {
        if (attempt.linkId === linkId) takeReconnection(deviceId);
      }
    },
    cancelReconnections: () => [...attemptsByDeviceId.keys()].forEach(cancelReconnection),
  };
}
