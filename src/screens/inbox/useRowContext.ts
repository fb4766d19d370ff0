import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import type { LocationFix } from '../../core/geo/location';
import { SECOND_MS } from '../../core/time';
import { memoizeTranslate } from '../../i18n/memoizeTranslate';
import type { ScreenServices } from '../../services/createScreenServices';
import { useTranslation } from '../../ui/useTranslation';
import { useFormatter } from '../shared/useFormatter';
import { useServices } from '../shared/useServices';
import type { RowContext } from './describeRow';

const REFRESH_INTERVAL_MS = 3 * SECOND_MS;

interface Snapshot {
  fix: LocationFix | null;
  readAtSteadyMs: number;
}

/** Returns `previous` while it is recent, unless the first fix has arrived since. */
function readSnapshot({ location, steadyClock }: ScreenServices, previous?: Snapshot): Snapshot {
  const snapshot = { fix: location.store.getState().fix, readAtSteadyMs: steadyClock.getSteadyMs() };
  if (!previous || (snapshot.fix && !previous.fix)) return snapshot;
  return snapshot.readAtSteadyMs - previous.readAtSteadyMs < REFRESH_INTERVAL_MS ? previous : snapshot;
}

/** Returns a new object every few seconds while the screen is focused. One timer serves all rows. */
export function useRowContext(): RowContext {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const services = useServices();
  const [snapshot, setSnapshot] = useState(() => readSnapshot(services));

  useFocusEffect(
    useCallback(() => {
      const refreshSnapshot = (): void => setSnapshot((previous) => readSnapshot(services, previous));
      refreshSnapshot();
      const cancelTimer = services.clock.startInterval(refreshSnapshot, REFRESH_INTERVAL_MS);
      const unsubscribe = services.location.store.subscribe(refreshSnapshot);
      return () => {
        cancelTimer();
        unsubscribe();
      };
    }, [services]),
  );

  return useMemo(
    () => ({ t: memoizeTranslate(t), formatter, clock: services.steadyClock, fix: snapshot.fix }),
    [t, formatter, services, snapshot],
  );
}
