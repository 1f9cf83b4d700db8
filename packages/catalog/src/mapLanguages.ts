import { LANGUAGES, type Language } from '@gout/domain';

export function mapLanguages<Value>(
  getValue: (language: Language) => Value,
): Record<Language, Value> {
  const values = {} as Record<Language, Value>;
  for (const language of LANGUAGES) values[language] = getValue(language);
  return values;
}
