import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { isNoticeAcknowledged } from '../../services/settings/createSettingsService';
import { BeaconFlashFrame } from '../shared/signal/BeaconFlashFrame';
import { useServices } from '../shared/useServices';
import { NoticeScreen } from './NoticeScreen';
import { useStackOptions } from './useStackOptions';

/** The notice replaces the navigator until it is acknowledged, so a deep link cannot bypass it. */
export function RootLayout(): ReactNode {
  const isAcknowledged = useStore(useServices().settings.store, isNoticeAcknowledged);
  const stackOptions = useStackOptions();
  return (
    <ThemeProvider value={DarkTheme}>
      <StatusBar style="light" />
      {isAcknowledged ? <Stack screenOptions={stackOptions} /> : <NoticeScreen />}
      <BeaconFlashFrame />
    </ThemeProvider>
  );
}
