import { MINUTE_MS } from '../time';

const WINDOW_MS = MINUTE_MS;
const MAX_NEW_IDS_PER_ORIGIN = 10;
const MAX_NEW_IDS_PER_LINK = 600;

interface Admission {
  id: string;
  origin: string;
  /** Identifies a link and a priority, so that packets of one priority cannot exhaust another's limit. */
  linkKey: string;
  timeSteadyMs: number;
}

export interface RateLimiter {
  /** Counts a new id against its origin and its link, unless either is at its limit. */
  tryAdmit: (admission: Admission) => boolean;
}

function addToCount(counts: Map<string, number>, key: string, delta: number): void {
  const count = (counts.get(key) ?? 0) + delta;
  if (count > 0) counts.set(key, count);
  else counts.delete(key);
}

/** A sliding window. A refused id is not counted, so one faulty origin cannot exhaust a link's limit. */
export function createRateLimiter(): RateLimiter {
  /** In order of admission. */
  const admissions = new Map<string, Admission>();
  const countsByOrigin = new Map<string, number>();
  const countsByLink = new Map<string, number>();

  function updateCounts({ origin, linkKey }: Admission, delta: number): void {
    addToCount(countsByOrigin, origin, delta);
    addToCount(countsByLink, linkKey, delta);
  }

  function deleteAdmissionsUntil(timeSteadyMs: number): void {
    for (const [key, admission] of admissions) {
      if (admission.timeSteadyMs > timeSteadyMs) return;
      admissions.delete(key);
      updateCounts(admission, -1);
    }
  }

  return {
    tryAdmit: (admission) => {
      deleteAdmissionsUntil(admission.timeSteadyMs - WINDOW_MS);
      const key = `${admission.id} ${admission.origin}`;
      if (admissions.has(key)) return true;
      if ((countsByOrigin.get(admission.origin) ?? 0) >= MAX_NEW_IDS_PER_ORIGIN) return false;
      if ((countsByLink.get(admission.linkKey) ?? 0) >= MAX_NEW_IDS_PER_LINK) return false;
      admissions.set(key, admission);
      updateCounts(admission, 1);
      return true;
    },
  };
}
