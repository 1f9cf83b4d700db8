import 'intl-pluralrules';
import type { Language } from '@gout/domain';
import { createInstance, type i18n } from 'i18next';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { zhHans } from './locales/zh-Hans';
import { zhHant } from './locales/zh-Hant';
import type { ChineseMessages, Messages } from './messages';

export const MESSAGES: Record<Language, Messages | ChineseMessages> = {
  en,
  fr,
  es,
  de,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
};

/** Each name is in its own language, so that a user can find it from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  de: 'Deutsch',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};

/** `regionCode` selects the regional date and number formats, as in `en-GB` or `es-MX`. */
export function createI18n(language: Language, regionCode: string | null): i18n {
  const locale = regionCode ? `${language}-${regionCode}` : language;
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: false,
    resources: { [locale]: { translation: MESSAGES[language] } },
    initAsync: false,
    // React Native renders text literally. Code that builds HTML escapes the translated string.
    interpolation: { escapeValue: false },
  });
  return instance;
}
