import type { Status } from '../../src/core/acoustic/status/statusPayload';
import { EMPTY_DETAILS } from '../../src/core/message/details';

/** Every coarse value equals one of the frame's limits, so the status decodes to itself. */
export function createTestStatus(overrides: Partial<Status> = {}): Status {
  return {
    idPrefix: '1f3a9c07',
    templateId: 'injured',
    details: EMPTY_DETAILS,
    location: { lat: 46.56037, lon: 7.83851, accuracyMeters: 10, ageMs: 60_000 },
    incidentAgeMs: 600_000,
    ...overrides,
  };
}
