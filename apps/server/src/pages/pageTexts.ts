import type { Language } from '@gout/domain';
import { de } from './locales/de';
import { en, type PageTexts } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { zhHans } from './locales/zhHans';
import { zhHant } from './locales/zhHant';

export const PAGE_TEXTS: Record<Language, PageTexts> = {
  en,
  fr,
  es,
  de,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
};
