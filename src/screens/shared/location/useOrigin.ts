import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Coordinates } from '../../../core/geo/location';
import { useServices } from '../useServices';

/** About 11 m. */
const DECIMAL_COUNT = 4;

function roundDegrees(degrees: number | undefined): number | undefined {
  return degrees === undefined ? undefined : Number(degrees.toFixed(DECIMAL_COUNT));
}

/** Returns this phone's rounded coordinates, so that not every fix sorts or projects all entries again. */
export function useOrigin(): Coordinates | null {
  const { store } = useServices().location;
  const lat = useStore(store, ({ fix }) => roundDegrees(fix?.lat));
  const lon = useStore(store, ({ fix }) => roundDegrees(fix?.lon));
  return useMemo(() => (lat === undefined || lon === undefined ? null : { lat, lon }), [lat, lon]);
}
