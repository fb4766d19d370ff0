import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { BeaconFlashFrame } from '../shared/signal/BeaconFlashFrame';
import { useStackOptions } from './useStackOptions';

export function MainLayout(): ReactNode {
  return (
    <>
      <Stack screenOptions={useStackOptions()} />
      <BeaconFlashFrame />
    </>
  );
}
