import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { isNoticeAcknowledged } from '../../services/settings/createSettingsService';
import { useServices } from '../shared/useServices';
import { useStackOptions } from './useStackOptions';

/** Until the notice is acknowledged it is the only route, so a deep link cannot bypass it. */
export function RootLayout(): ReactNode {
  const isAcknowledged = useStore(useServices().settings.store, isNoticeAcknowledged);
  return (
    <ThemeProvider value={DarkTheme}>
      <StatusBar style="light" />
      <Stack screenOptions={useStackOptions()}>
        <Stack.Protected guard={isAcknowledged}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!isAcknowledged}>
          <Stack.Screen name="notice" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
