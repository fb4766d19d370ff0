import { useFocusEffect } from 'expo-router';
import { useStore } from 'zustand';
import type { BroadcastProgress } from '../../../services/broadcast/startPacketBroadcast';
import { useServices } from '../useServices';

/** Returns the progress of the user's broadcast, and registers the focused screen as its observer. */
export function useObservedBroadcast(): BroadcastProgress | null {
  const { broadcast } = useServices();
  useFocusEffect(broadcast.observeProgress);
  return useStore(broadcast.store, (state) => state.progress);
}
