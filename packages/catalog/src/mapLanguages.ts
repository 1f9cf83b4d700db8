import { LANGUAGES, type Language } from '@gout/domain';

export function mapLanguages<Value>(
  getValue: (language: Language) => Value,
): Record<Language, Value> {
  const entries = LANGUAGES.map((language) => [language, getValue(language)]);
  return Object.fromEntries(entries) as Record<Language, Value>;
}
