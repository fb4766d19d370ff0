import { createStatus, type StatusSource } from '../../core/acoustic/status/createStatus';
import type { Status } from '../../core/acoustic/status/statusPayload';
import { omitTimesBeforeGap } from '../../core/message/omitTimesBeforeGap';
import type { AgeClock } from '../../core/steadyTime';
import type { IncidentService } from '../incident/IncidentService';

type IncidentReader = Pick<IncidentService, 'store' | 'getLocation'>;

/** Returns the current revision, with the time of the latest fix that confirms its location. */
export function getIncidentSource(incident: IncidentReader): StatusSource | null {
  const { revision } = incident.store.getState();
  return revision && { ...revision, location: incident.getLocation() };
}

export function getIncidentStatus(incident: IncidentReader, clock: AgeClock): Status | null {
  const source = getIncidentSource(incident);
  return source && createStatus(omitTimesBeforeGap(source, clock), clock.getSteadyMs());
}
