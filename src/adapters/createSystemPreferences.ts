import { getCalendars, getLocales } from 'expo-localization';
import { AccessibilityInfo, AppState, Dimensions, PixelRatio } from 'react-native';
import { createEmitter } from '../core/createEmitter';
import type { Logger } from '../ports/Logger';
import type { Preferences, SystemPreferences } from '../ports/SystemPreferences';

/** A locale's region can also be empty or an area such as `419` (Latin America). */
const COUNTRY_CODE = /^[A-Z]{2}$/;

function readPreferences(isMotionReduced: boolean): Preferences {
  const locales = getLocales();
  const regionCode = locales[0].regionCode?.toUpperCase() ?? '';
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    regionCode: COUNTRY_CODE.test(regionCode) ? regionCode : null,
    timeZone: getCalendars()[0].timeZone,
    // The `uk` system uses miles on roads, but metres on maps.
    isMetric: locales[0].measurementSystem !== 'us',
    fontScale: PixelRatio.getFontScale(),
    isMotionReduced,
  };
}

/** Its system listeners last as long as the process. */
export function createSystemPreferences(logger: Logger): SystemPreferences {
  const changes = createEmitter<Preferences>();
  // The reduced-motion setting has only an asynchronous getter.
  let preferences = readPreferences(false);

  function refreshPreferences(isMotionReduced = preferences.isMotionReduced): void {
    const newPreferences = readPreferences(isMotionReduced);
    if (JSON.stringify(newPreferences) === JSON.stringify(preferences)) return;
    preferences = newPreferences;
    changes.emit(preferences);
  }

  // expo-localization reports changes only to React hooks, but the user must leave the app to make one.
  AppState.addEventListener('change', (status) => {
    if (status === 'active') refreshPreferences();
  });
  Dimensions.addEventListener('change', () => refreshPreferences());
  AccessibilityInfo.addEventListener('reduceMotionChanged', refreshPreferences);
  AccessibilityInfo.isReduceMotionEnabled()
    .then(refreshPreferences)
    .catch((error: unknown) => logger.logError('isReduceMotionEnabled', error));

  return { getPreferences: () => preferences, subscribe: changes.subscribe };
}
