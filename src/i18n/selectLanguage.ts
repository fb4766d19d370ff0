import { DEFAULT_LANGUAGE, getLocale, type Language, LANGUAGES } from './locales';

/** Captures the language, script and region subtags. */
const LANGUAGE_TAG = /^([a-z]{2,3})(?:-([A-Z][a-z]{3}))?(?:-([A-Z]{2}|\d{3}))?/;
/** Legacy codes, and languages that share a written form with one of the app's. */
const LANGUAGE_ALIASES: Partial<Record<string, string>> = { in: 'id', prs: 'fa', tl: 'fil', yue: 'zh' };
const TRADITIONAL_CHINESE_REGIONS = ['HK', 'MO', 'TW'];

interface LanguageSelection {
  /** Selects the texts. */
  language: Language;
  /** Selects the number and date formats. */
  languageTag: string;
}

function findLanguage(languageTag: string): Language | undefined {
  const [, subtag = '', statedScript, region = ''] = LANGUAGE_TAG.exec(languageTag) ?? [];
  const code = LANGUAGE_ALIASES[subtag] ?? subtag;
  const chineseScript = TRADITIONAL_CHINESE_REGIONS.includes(region) ? 'Hant' : 'Hans';
  const script = statedScript ?? (code === 'zh' ? chineseScript : undefined);
  return LANGUAGES.find(
    (language) =>
      language.split('-')[0] === code && (script === undefined || script === getLocale(language).script),
  );
}

/** Returns the first of the user's languages that the app has texts for, in the same script. */
export function selectLanguage(languageTags: readonly string[]): LanguageSelection {
  for (const languageTag of languageTags) {
    const language = findLanguage(languageTag);
    if (language) return { language, languageTag };
  }
  return { language: DEFAULT_LANGUAGE, languageTag: languageTags[0] ?? DEFAULT_LANGUAGE };
}

/** Returns English for a country whose language the app lacks. */
export function getCountryLanguage(countryCode: string): Language {
  const isCountryLanguage = (language: Language): boolean =>
    getLocale(language).countryCodes.split(' ').includes(countryCode);
  return LANGUAGES.find(isCountryLanguage) ?? DEFAULT_LANGUAGE;
}
