import { Stack, useFocusEffect } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useCallback } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../../ui/tokens';
import { AlertOutlet } from '../alerts/AlertOutlet';
import { AudioStopButton } from './AudioStopButton';

/**
 * Renders a signal on the whole display: no system bars, and no back gesture or button that could end it by
 * accident.
 */
export function FullScreen({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
      return () => subscription.remove();
    }, []),
  );

  return (
    <View style={styles.screen}>
      <Stack.Screen
        options={{ gestureEnabled: false, navigationBarHidden: true, autoHideHomeIndicator: true }}
      />
      <StatusBar hidden />
      {children}
      <View style={[styles.alert, { top: insets.top + spacing.sm }]}>
        <AudioStopButton />
        <AlertOutlet canOpen={false} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  alert: { position: 'absolute', left: sizes.screenMargin, right: sizes.screenMargin },
});
