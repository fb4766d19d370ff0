import type { AgeClock } from '../../core/steadyTime';
import type { Translate } from '../Translate';

export interface ReportContext {
  t: Translate;
  clock: AgeClock & { convertToUnixMs: (steadyMs: number) => number };
  /** Positive east of Greenwich. Every time in the report has this offset, which the header states. */
  utcOffsetMinutes: number;
}
