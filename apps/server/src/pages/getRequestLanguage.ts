import { resolveLanguage, type DeviceLocale, type Language } from '@gout/domain';
import type { Request } from 'express';

/** Prefers the `language` query parameter to the Accept-Language header. */
export function getRequestLanguage(request: Request): Language {
  const { language } = request.query;
  const queryTags = typeof language === 'string' ? [language] : [];
  return resolveLanguage([...queryTags, ...request.acceptsLanguages()].flatMap(parseLanguageTag));
}

/** Returns no locale for `*` or a malformed tag. */
function parseLanguageTag(tag: string): DeviceLocale[] {
  try {
    const { language, script = null, region = null } = new Intl.Locale(tag);
    return [
      {
        languageCode: language,
        scriptCode: script,
        languageRegionCode: region,
        regionCode: region,
      },
    ];
  } catch {
    return [];
  }
}
