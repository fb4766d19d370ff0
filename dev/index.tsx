import { registerRootComponent } from 'expo';
import { type ComponentType, lazy } from 'react';
import { Platform } from 'react-native';

/** Neither platform loads the other's code: the server bundles an import on demand, and an export drops the unused branch. */
async function loadRootComponent(): Promise<ComponentType> {
  if (Platform.OS === 'web') {
    const { loadSimulator } = await import('./simulator/loadSimulator');
    return loadSimulator();
  } else {
    const { createDeviceApp } = await import('./createDeviceApp');
    return createDeviceApp();
  }
}

registerRootComponent(lazy(async () => ({ default: await loadRootComponent() })));
