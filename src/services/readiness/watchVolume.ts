import { shallow } from 'zustand/vanilla/shallow';
import { SECOND_MS } from '../../core/time';
import type { CancelTimer, Clock } from '../../ports/Clock';
import type { SystemVolume, VolumeReading } from '../../ports/SystemVolume';
import type { ErrorReporter } from '../feedback/createErrorReporter';

export type { VolumeReading };

interface Dependencies {
  clock: Clock;
  errorReporter: ErrorReporter;
  systemVolume: SystemVolume;
}

/** Reports the first reading and each change. It polls, because the port has no change event. */
export function watchVolume(
  { clock, errorReporter, systemVolume }: Dependencies,
  onChange: (reading: VolumeReading) => void,
): CancelTimer {
  let previousReading: VolumeReading | undefined;

  async function updateReading(): Promise<void> {
    const reading = await systemVolume.readVolume();
    if (shallow(previousReading, reading)) return;
    previousReading = reading;
    onChange(reading);
  }

  const pollVolume = (): void => errorReporter.logRejection('readVolume', updateReading());
  pollVolume();
  return clock.startInterval(pollVolume, SECOND_MS);
}
