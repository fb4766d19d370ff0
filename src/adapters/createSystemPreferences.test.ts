import { getLocales } from 'expo-localization';
import { AccessibilityInfo, AppState, Dimensions } from 'react-native';
import { createSystemPreferences } from './createSystemPreferences';

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Asia/Tokyo' }],
  getLocales: jest.fn(),
}));

const LOCALE = { languageTag: 'de-CH', regionCode: 'CH', measurementSystem: 'metric' };

async function createPreferences() {
  const preferences = createSystemPreferences({ logError: jest.fn() });
  await jest.advanceTimersByTimeAsync(0);
  const listener = jest.fn();
  preferences.subscribe(listener);
  return { preferences, listener };
}

const emitEvent = (emitter, value) => emitter.addEventListener.mock.lastCall[1](value);
const setFontScale = (fontScale) => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

beforeEach(() => {
  getLocales.mockReturnValue([LOCALE, { languageTag: 'en-GB' }]);
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  setFontScale(1);
});

it('reads the system settings', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);

  const { preferences } = await createPreferences();

  expect(preferences.getPreferences()).toEqual({
    languageTags: ['de-CH', 'en-GB'],
    regionCode: 'CH',
    timeZone: 'Asia/Tokyo',
    isMetric: true,
    fontScale: 1,
    isMotionReduced: true,
  });
});

it.each([
  [{ regionCode: '419' }, { regionCode: null }],
  [{ regionCode: '' }, { regionCode: null }],
  [{ regionCode: null }, { regionCode: null }],
  [{ measurementSystem: 'us' }, { isMetric: false }],
  [{ measurementSystem: 'uk' }, { isMetric: true }],
])('maps the locale %j to %j', async (locale, expectedPreferences) => {
  getLocales.mockReturnValue([{ ...LOCALE, ...locale }]);

  const { preferences } = await createPreferences();

  expect(preferences.getPreferences()).toMatchObject(expectedPreferences);
});

it('reports a new language on return to the foreground', async () => {
  const { listener } = await createPreferences();
  getLocales.mockReturnValue([{ ...LOCALE, languageTag: 'fr-CH' }]);

  emitEvent(AppState, 'active');

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ languageTags: ['fr-CH'] }));
});

it('reports a new text size', async () => {
  const { listener } = await createPreferences();

  setFontScale(1.5);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ fontScale: 1.5 }));
});

it('reports a change of reduced motion', async () => {
  const { listener } = await createPreferences();

  emitEvent(AccessibilityInfo, true);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ isMotionReduced: true }));
});

it('reports nothing when nothing changed', async () => {
  const { listener } = await createPreferences();

  emitEvent(AppState, 'active');

  expect(listener).not.toHaveBeenCalled();
});
