import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SECOND_MS } from '../../core/time';
import { useClockValue } from '../shared/useClockValue';
import { useFormatter } from '../shared/useFormatter';
import { useServices } from '../shared/useServices';
import type { RowContext } from './describeRow';

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

/** One timer and one subscription for the whole list, because each row would otherwise need several. */
export function useRowContext(): RowContext & { refreshIndex: number } {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { location, steadyClock } = useServices();
  const fix = useStore(location.store, (state) => state.fix);
  const refreshIndex = useClockValue(() => Math.floor(steadyClock.getSteadyMs() / REFRESH_INTERVAL_MS));
  return useMemo(
    () => ({ t, formatter, clock: steadyClock, fix, refreshIndex }),
    [t, formatter, steadyClock, fix, refreshIndex],
  );
}
