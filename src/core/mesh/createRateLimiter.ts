import { MINUTE_MS } from '../time';

const WINDOW_MS = MINUTE_MS;
const MAX_NEW_IDS_PER_ORIGIN = 10;
const MAX_NEW_IDS_PER_LINK = 100;

interface Admission {
  id: string;
  origin: string;
  peerId: string;
  timeMs: number;
}

export interface RateLimiter {
  /** Counts a new id against its origin and its link, unless either is at its limit. `timeMs` never decreases. */
  tryAdmit: (admission: Admission) => boolean;
}

/** A sliding window. A refused id is not counted, so one faulty origin cannot use up a link's allowance. */
export function createRateLimiter(): RateLimiter {
  let admissions: Admission[] = [];

  return {
    tryAdmit: (candidate) => {
      admissions = admissions.filter(({ timeMs }) => candidate.timeMs - timeMs < WINDOW_MS);
      const originAdmissions = admissions.filter(({ origin }) => origin === candidate.origin);
      if (originAdmissions.some(({ id }) => id === candidate.id)) return true;
      if (originAdmissions.length >= MAX_NEW_IDS_PER_ORIGIN) return false;
      const linkAdmissions = admissions.filter(({ peerId }) => peerId === candidate.peerId);
      if (linkAdmissions.length >= MAX_NEW_IDS_PER_LINK) return false;
      admissions.push(candidate);
      return true;
    },
  };
}
