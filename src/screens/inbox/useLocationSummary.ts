import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getFixQuality } from '../../core/geo/fixQuality';
import { getRelativePosition } from '../../core/geo/relativePosition';
import type { MessageLocation } from '../../core/message/message';
import { describeRelativePosition } from '../shared/describeEntry';
import { useClockValue } from '../shared/useClockValue';
import { useFormatter } from '../shared/useFormatter';
import { useServices } from '../shared/useServices';

/** Gives a distance only from a fresh and precise fix, because a row has no room to qualify it. */
export function useLocationSummary(senderLocation: MessageLocation | null): string | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { location, steadyClock } = useServices();
  const fix = useStore(location.store, (state) => state.fix);
  const isFixReliable = useClockValue(() => {
    const quality = fix && getFixQuality(fix, steadyClock.getSteadyMs());
    return quality !== null && !quality.isStale && !quality.isApproximate;
  });

  if (!senderLocation) return null;
  if (!fix || !isFixReliable) return t('inbox.hasPosition');
  return describeRelativePosition(t, formatter, getRelativePosition(fix, senderLocation));
}
