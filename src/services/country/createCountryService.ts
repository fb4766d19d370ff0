import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { findCountryByCoordinates, findCountryByTimeZone } from '../../core/geo/country';
import { DAY_MS, SECOND_MS } from '../../core/time';
import type { AppLifecycle } from '../../ports/AppLifecycle';
import type { Clock } from '../../ports/Clock';
import type { Database } from '../../ports/Database';
import {
  type CountryChoice,
  readCountryChoice,
  writeCountryChoice,
} from '../../storage/countryChoiceRepository';
import type { ErrorReporter } from '../feedback/createErrorReporter';
import type { LocationService } from '../location/createLocationService';
import type { LocalizationService } from '../settings/createLocalizationService';
import type { SettingsService } from '../settings/createSettingsService';
import type { SteadyClock } from '../time/createSteadyClock';

/** Defers the indexing of the borders until after the launch, during which the cached fix arrives. */
const BORDER_LOAD_DELAY_MS = SECOND_MS;
/** Ends a choice on a device that cannot detect the user's departure. */
const MAX_CHOICE_AGE_MS = 14 * DAY_MS;

export type CountrySource = 'chosen' | 'location' | 'time-zone' | 'region' | 'none';

export interface CountryState {
  /** ISO 3166-1 alpha-2. Null if `source` is `none`. */
  countryCode: string | null;
  source: CountrySource;
}

/** The country that the device is in: the user's choice, else that of the fix, the time zone or the region. */
export interface CountryService {
  store: StoreApi<CountryState>;
  /** Resolves the fix at once, instead of after `BORDER_LOAD_DELAY_MS`. */
  refreshCountry: () => void;
  /** Returns the distinct results of all sources, the most reliable first. */
  getDetectedCountryCodes: () => string[];
  /** Applies until the detected country changes, for at most `MAX_CHOICE_AGE_MS`. Null restores detection. */
  chooseCountry: (countryCode: string | null) => void;
  resetState: () => void;
}

interface Dependencies {
  appLifecycle: AppLifecycle;
  clock: Clock;
  database: Database;
  errorReporter: ErrorReporter;
  localization: LocalizationService;
  location: LocationService;
  settings: SettingsService;
  steadyClock: SteadyClock;
}

/** Schema version 1 stored a number without its country, and listed the numbers of the device's region. */
function migrateChosenNumber({ localization, settings }: Dependencies): void {
  const { emergencyNumber, emergencyNumberCountryCode } = settings.store.getState();
  const { regionCode } = localization.store.getState();
  if (emergencyNumber === null || emergencyNumberCountryCode !== null || regionCode === null) return;
  settings.updateSettings({ emergencyNumberCountryCode: regionCode });
}

export function createCountryService(dependencies: Dependencies): CountryService {
  const { appLifecycle, clock, database, errorReporter, localization, location, steadyClock } = dependencies;
  let choice = readCountryChoice(database);
  let borderState: 'unloaded' | 'scheduled' | 'loaded' = 'unloaded';
  const store = createStore<CountryState>(() => ({ countryCode: null, source: 'none' }));

  function detectCountries(): CountryState[] {
    const { fix } = location.store.getState();
    const { regionCode, timeZone } = localization.store.getState();
    const results: CountryState[] = [
      {
        source: 'location',
        countryCode: fix && borderState === 'loaded' ? findCountryByCoordinates(fix) : null,
      },
      { source: 'time-zone', countryCode: timeZone === null ? null : findCountryByTimeZone(timeZone) },
      { source: 'region', countryCode: regionCode },
    ];
    return results.filter(({ countryCode }) => countryCode !== null);
  }

  function detectCountry(): CountryState {
    return detectCountries()[0] ?? { countryCode: null, source: 'none' };
  }

  function setChoice(newChoice: CountryChoice | null): void {
    choice = newChoice;
    errorReporter.tryWrite('chooseCountry', () => writeCountryChoice(database, newChoice));
  }

  function isChoiceObsolete(
    { chosenAtSteadyMs, detectedCountryCode }: CountryChoice,
    detected: CountryState,
  ): boolean {
    if (steadyClock.getSteadyMs() - chosenAtSteadyMs > MAX_CHOICE_AGE_MS) return true;
    // Another source differs at each launch until the fix is loaded, so it only suspends the choice.
    return detected.source === 'location' && detected.countryCode !== detectedCountryCode;
  }

  function updateCountry(): void {
    const detected = detectCountry();
    if (choice && isChoiceObsolete(choice, detected)) setChoice(null);
    const state: CountryState =
      choice?.detectedCountryCode === detected.countryCode
        ? { countryCode: choice.countryCode, source: 'chosen' }
        : detected;
    if (!shallow(state, store.getState())) store.setState(state);
  }

  function refreshCountry(): void {
    borderState = 'loaded';
    updateCountry();
  }

  function chooseCountry(countryCode: string | null): void {
    refreshCountry();
    const detectedCountryCode = detectCountry().countryCode;
    const chosenAtSteadyMs = steadyClock.getSteadyMs();
    setChoice(countryCode === null ? null : { countryCode, detectedCountryCode, chosenAtSteadyMs });
    updateCountry();
  }

  location.store.subscribe(({ fix }, previousState) => {
    if (fix === previousState.fix) return;
    if (borderState === 'loaded') {
      updateCountry();
      return;
    }
    if (borderState === 'unloaded') clock.startTimeout(refreshCountry, BORDER_LOAD_DELAY_MS);
    borderState = 'scheduled';
  });
  localization.store.subscribe(updateCountry);
  appLifecycle.subscribe(updateCountry);
  migrateChosenNumber(dependencies);
  updateCountry();

  return {
    store,
    refreshCountry,
    getDetectedCountryCodes: () => [
      ...new Set(detectCountries().flatMap(({ countryCode }) => countryCode ?? [])),
    ],
    chooseCountry,
    resetState: () => {
      choice = null;
      updateCountry();
    },
  };
}
