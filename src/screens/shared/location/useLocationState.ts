import type { LocationState } from '../../../services/location/locationState';
import { useFocusedStore } from '../frame/useFocusedStore';
import { useServices } from '../useServices';

export function useLocationState(): LocationState {
  return useFocusedStore(useServices().location.store, (state) => state);
}
