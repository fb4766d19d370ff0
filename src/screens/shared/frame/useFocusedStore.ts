import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { subscribeWhileFocused } from './subscribeWhileFocused';

/** `useStore` for state that changes often: a covered screen renders the changes only when it is focused again. */
export function useFocusedStore<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
): Value {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => subscribeWhileFocused(navigation, store.subscribe, listener),
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}
