import type { StoreApi } from 'zustand/vanilla';

function getChanges<State extends object>(state: State, previousState: State): Partial<State> {
  const entries = Object.entries(state).filter(([key, value]) => value !== previousState[key as keyof State]);
  return Object.fromEntries(entries) as Partial<State>;
}

/**
 * Persists a store of plain JSON in localStorage, and synchronises it with the store of the same `name`
 * in every other window. Only changed keys are sent, so concurrent writes to different keys both apply.
 */
export function shareStore<State extends object>(name: string, store: StoreApi<State>): StoreApi<State> {
  const channel = new BroadcastChannel(name);
  let remoteState: State | null = null;

  store.setState(JSON.parse(localStorage.getItem(name) ?? '{}') as Partial<State>);

  channel.onmessage = ({ data }: MessageEvent<Partial<State>>) => {
    remoteState = { ...store.getState(), ...data };
    store.setState(remoteState, true);
  };
  store.subscribe((state, previousState) => {
    localStorage.setItem(name, JSON.stringify(state));
    if (state !== remoteState) channel.postMessage(getChanges(state, previousState));
  });
  return store;
}
