import { registerRootComponent } from 'expo';
import { type ComponentType, lazy } from 'react';
import { Platform } from 'react-native';

/** Metro bundles a dynamic import on demand, so neither platform loads the other's code. */
async function loadRootComponent(): Promise<ComponentType> {
  if (Platform.OS === 'web') {
    const { loadSimulator } = await import('./simulator/loadSimulator');
    return loadSimulator();
  }
  const { createDeviceApp } = await import('./createDeviceApp');
  return createDeviceApp();
}

registerRootComponent(lazy(async () => ({ default: await loadRootComponent() })));
