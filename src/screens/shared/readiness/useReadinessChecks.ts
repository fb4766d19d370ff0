import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import {
  getCheckedPermissions,
  getReadinessChecks,
  type ReadinessCheck,
} from '../../../services/readiness/getReadinessChecks';
import type { VolumeReading } from '../../../services/readiness/watchVolume';
import { useEmergencyNumbers } from '../call/useEmergencyNumbers';
import { useServices } from '../useServices';

function useVolumeReading(): VolumeReading | null {
  const { watchVolume } = useServices();
  const [reading, setReading] = useState<VolumeReading | null>(null);
  useFocusEffect(useCallback(() => watchVolume(setReading), [watchVolume]));
  return reading;
}

/** Returns the live checks. It shows no prompt and starts no device. */
export function useReadinessChecks(): ReadinessCheck[] {
  const { battery, country, location, mesh, permissions, platform, settings } = useServices();

  useFocusEffect(
    useCallback(() => {
      for (const name of getCheckedPermissions(platform)) void permissions.refreshPermission(name);
      void location.loadLastKnownFix();
      return battery.startMonitoring();
    }, [battery, location, permissions, platform]),
  );

  return getReadinessChecks({
    platform: platform,
    permissions: useStore(permissions.store),
    isLocationSwitchedOff: useStore(location.store, (state) => state.status === 'switched-off'),
    isLocationIncluded: useStore(settings.store, (state) => state.locationIncluded),
    mesh: useStore(mesh.store),
    battery: useStore(battery.store),
    volumeReading: useVolumeReading(),
    country: useStore(country.store),
    hasChosenNumber: useEmergencyNumbers().chosenNumber !== null,
  });
}
