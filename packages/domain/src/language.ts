export const LANGUAGES = ['en', 'fr', 'es', 'de', 'zh-Hans', 'zh-Hant'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface DeviceLocale {
  languageCode: string | null;
  /** ISO 15924 script code. Android can report null. */
  scriptCode: string | null;
  /** Region subtag of the language, such as `TW` in `zh-TW`. */
  languageRegionCode: string | null;
  /** The device's region setting, which can differ from `languageRegionCode`. */
  regionCode: string | null;
}

const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

function findLanguage(locale: DeviceLocale): Language | undefined {
  if (locale.languageCode !== 'zh') {
    return LANGUAGES.find((language) => language === locale.languageCode);
  }
  const isTraditional =
    locale.scriptCode === null
      ? TRADITIONAL_CHINESE_REGIONS.includes(locale.languageRegionCode ?? '')
      : locale.scriptCode === 'Hant';
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the first supported language in `preferredLocales`, or English. */
export function resolveLanguage(preferredLocales: DeviceLocale[]): Language {
  return preferredLocales.map(findLanguage).find(Boolean) ?? 'en';
}
