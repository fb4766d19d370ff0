import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { SECOND_MS } from '../../core/time';
import type { VolumeReading } from '../../ports/SystemVolume';
import {
  getCheckedPermissions,
  getReadinessChecks,
  type ReadinessCheck,
} from '../../services/readiness/getReadinessChecks';
import { useEmergencyNumbers } from './useEmergencyNumbers';
import { useServices } from './useServices';

/** Polls while the screen is focused, because the port has no change event. */
function useVolumeReading(): VolumeReading | null {
  const { errorReporter, ports } = useServices();
  const [reading, setReading] = useState<VolumeReading | null>(null);

  useFocusEffect(
    useCallback(() => {
      async function updateReading(): Promise<void> {
        const nextReading = await ports.systemVolume.readVolume();
        setReading((previousReading) =>
          shallow(previousReading, nextReading) ? previousReading : nextReading,
        );
      }
      const pollVolume = (): void => errorReporter.logRejection('readVolume', updateReading());
      pollVolume();
      return ports.clock.startInterval(pollVolume, SECOND_MS);
    }, [errorReporter, ports]),
  );
  return reading;
}

/** Returns the live checks. It shows no prompt and starts no device. */
export function useReadinessChecks(): ReadinessCheck[] {
  const { battery, country, location, mesh, permissions, ports, settings } = useServices();

  useFocusEffect(
    useCallback(() => {
      for (const name of getCheckedPermissions(ports.platform)) void permissions.refreshPermission(name);
      void location.loadLastKnownFix();
      return battery.startMonitoring();
    }, [battery, location, permissions, ports]),
  );

  return getReadinessChecks({
    platform: ports.platform,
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
