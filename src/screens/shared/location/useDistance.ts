import { useStore } from 'zustand';
import type { MessageLocation } from '../../../core/message/message';
import { describeDistance, type DistanceDescription } from '../../../i18n/describeDistance';
import { useTranslation } from '../../../ui/useTranslation';
import { useClockValue } from '../time/useClockValue';
import { useFormatter } from '../useFormatter';
import { useServices } from '../useServices';

/** Returns the qualified distance from this phone to `target`, or null while either location is unknown. */
export function useDistance(target: MessageLocation | null): DistanceDescription | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { location, steadyClock } = useServices();
  const fix = useStore(location.store, (state) => state.fix);
  const getDescription = (): DistanceDescription | null =>
    fix && target && describeDistance({ t, formatter, clock: steadyClock }, fix, target);
  // Renders again when a caveat appears or its age changes.
  useClockValue(() => getDescription()?.caveats.join());
  return getDescription();
}
