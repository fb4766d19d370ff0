import type { AgeClock } from '../steadyTime';
import type { IncomingMessage } from './message';

/** Replaces the times of the incident and the location with null if their ages are only lower bounds. */
export function omitTimesBeforeGap<Message extends Pick<IncomingMessage, 'location' | 'startedAtSteadyMs'>>(
  message: Message,
  clock: Pick<AgeClock, 'hasGapSince'>,
): Message {
  const getKnownTimeMs = (steadyMs: number | null): number | null =>
    steadyMs === null || clock.hasGapSince(steadyMs) ? null : steadyMs;
  const { location, startedAtSteadyMs } = message;
  return {
    ...message,
    startedAtSteadyMs: getKnownTimeMs(startedAtSteadyMs),
    location: location && { ...location, locatedAtSteadyMs: getKnownTimeMs(location.locatedAtSteadyMs) },
  };
}
