import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { getLocale, isRightToLeft } from '../../i18n/locales';
import { createScreenServices, type ScreenServices } from '../../services/createScreenServices';
import type { Services } from '../../services/Services';
import { Direction } from '../../ui/Direction';
import { type Theme, ThemeContext } from '../../ui/theme';
import { colors } from '../../ui/tokens';
import { TranslationContext } from '../../ui/useTranslation';
import { ServicesContext } from '../shared/useServices';

const LARGE_FONT_SCALE = 1.3;

function useAppTheme({ billing, feedback, localization, settings }: ScreenServices): Theme {
  const isPro = useStore(billing.store, (state) => state.isPro);
  const accentHex = useStore(settings.store, (state) => state.accentHex);
  const accentColor = isPro && accentHex !== null ? accentHex : colors.defaultAccent;
  const isTextLarge = useStore(localization.store, (state) => state.fontScale >= LARGE_FONT_SCALE);
  const isMotionReduced = useStore(localization.store, (state) => state.isMotionReduced);
  const isUppercaseSupported = useStore(
    localization.store,
    (state) => !getLocale(state.language).hasDottedCapitalI,
  );

  return useMemo(
    () => ({
      accentColor,
      isTextLarge,
      isMotionReduced,
      isUppercaseSupported,
      announceText: feedback.announceText,
      playHaptic: feedback.playHaptic,
    }),
    [accentColor, feedback, isMotionReduced, isTextLarge, isUppercaseSupported],
  );
}

export function AppProviders({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  const screenServices = useMemo(() => createScreenServices(services), [services]);
  const theme = useAppTheme(screenServices);
  const { i18n, store } = services.localization;
  const language = useStore(store, (state) => state.language);
  const translation = useMemo(() => ({ t: i18n.getFixedT(language), language }), [i18n, language]);
  return (
    <ServicesContext value={screenServices}>
      <TranslationContext value={translation}>
        <ThemeContext value={theme}>
          <GestureHandlerRootView style={styles.root}>
            <Direction direction={isRightToLeft(language) ? 'rtl' : 'ltr'} style={styles.root}>
              {children}
            </Direction>
          </GestureHandlerRootView>
        </ThemeContext>
      </TranslationContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
