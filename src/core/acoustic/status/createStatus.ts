import { EMPTY_DETAILS } from '../../message/details';
import { getIdPrefix } from '../../message/idPrefix';
import type { InboxEntry } from '../../message/message';
import { findTemplateId, getWireText } from '../../message/templates';
import type { Status } from './statusPayload';

/** The fields that a revision of the user's incident and an inbox entry have in common. */
export type StatusSource = Pick<
  InboxEntry,
  'id' | 'kind' | 'text' | 'details' | 'location' | 'startedAtSteadyMs'
>;

/** Returns the status with its exact ages at `nowSteadyMs`. "Safe" carries no location and no details. */
export function createStatus(source: StatusSource, nowSteadyMs: number): Status {
  const getAgeMs = (steadyMs: number | null): number | null =>
    steadyMs === null ? null : nowSteadyMs - steadyMs;
  const isSafe = source.kind === 'safe';
  const location = isSafe ? null : source.location;
  return {
    idPrefix: getIdPrefix(source.id),
    templateId: findTemplateId(getWireText(source)) ?? null,
    details: isSafe ? EMPTY_DETAILS : source.details,
    location: location && {
      lat: location.lat,
      lon: location.lon,
      accuracyMeters: location.accuracyMeters,
      ageMs: getAgeMs(location.locatedAtSteadyMs),
    },
    incidentAgeMs: getAgeMs(source.startedAtSteadyMs),
  };
}
