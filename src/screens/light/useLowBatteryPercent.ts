import { useFocusEffect } from 'expo-router';
import { useStore } from 'zustand';
import { isBatteryLow } from '../../core/signal/battery';
import { useServices } from '../shared/useServices';

/** Returns the battery level while it is low, and otherwise null. */
export function useLowBatteryPercent(): number | null {
  const { battery } = useServices();
  useFocusEffect(battery.startMonitoring);
  return useStore(battery.store, ({ levelPercent }) => (isBatteryLow(levelPercent) ? levelPercent : null));
}
