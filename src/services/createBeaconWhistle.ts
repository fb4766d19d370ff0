import { getSignalId } from '../core/signal/soundSignal';
import { SECOND_MS } from '../core/time';
import type { CancelTimer, Clock } from '../ports/Clock';
import type { SignalServices } from './signals/createSignalServices';
import type { SoundSession } from './signals/createSoundService';

const RESUME_POLL_INTERVAL_MS = SECOND_MS;
const WHISTLE_IDS = ['rescue-whistle', 'alpine-distress'] as const;

type WhistleId = (typeof WHISTLE_IDS)[number];

/** The beacon's sound. After another client took the audio device, it returns once the device is free. */
export interface BeaconWhistle {
  startWhistle: () => void;
  stopWhistle: () => void;
}

interface Dependencies extends Pick<SignalServices, 'audio' | 'sound'> {
  clock: Clock;
  getWhistleId: () => WhistleId;
}

export function isWhistlePlaying({ session }: { session: SoundSession | null }): boolean {
  return session !== null && WHISTLE_IDS.some((id) => id === getSignalId(session.signal));
}

export function createBeaconWhistle({ audio, clock, getWhistleId, sound }: Dependencies): BeaconWhistle {
  let isEnabled = false;
  let cancelPolling: CancelTimer | undefined;

  function startWhistle(): void {
    isEnabled = true;
    sound.startSound({ kind: 'sound', id: getWhistleId() });
  }

  function stopWhistle(): void {
    isEnabled = false;
    cancelPolling?.();
    if (isWhistlePlaying(sound.store.getState())) sound.stopSound();
  }

  function resumeIfFree(): void {
    if (!audio.isInUse()) startWhistle();
  }

  sound.store.subscribe((state, previousState) => {
    if (!isEnabled || isWhistlePlaying(state) === isWhistlePlaying(previousState)) return;
    cancelPolling?.();
    if (isWhistlePlaying(state)) return;
    // With the device free, the whistle ended because the user stopped it.
    isEnabled = audio.isInUse();
    if (isEnabled) cancelPolling = clock.startInterval(resumeIfFree, RESUME_POLL_INTERVAL_MS);
  });

  return { startWhistle, stopWhistle };
}
