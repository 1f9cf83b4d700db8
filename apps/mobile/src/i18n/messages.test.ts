import { createI18n, MESSAGES } from './createI18n';
import { Formatter } from './Formatter';

function flattenMessages(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function mapPlaceholders(tree) {
  return Object.fromEntries(
    flattenMessages(tree)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
  );
}

it.each(Object.keys(MESSAGES).slice(1))('uses the English placeholders in %s', (language) => {
  expect(mapPlaceholders(MESSAGES[language])).toEqual(mapPlaceholders(MESSAGES.en));
});

it.each([
  ['en', '1.5\u00a0cups'],
  ['fr', '1,5\u00a0tasse'],
  ['de', '1,5\u00a0Tassen'],
  ['zh-Hant', '1.5\u00a0杯'],
])('follows the number and plural rules of %s', (language, expected) => {
  expect(createI18n(language, 'US').t('food.units.cup', { count: 1.5 })).toBe(expected);
});

it.each([
  ['en', 'US', 'Mar 1 – Mar 4, 2026'],
  ['en', 'GB', '1 Mar – 4 Mar 2026'],
  ['zh-Hans', 'CN', '2026年3月1日 – 3月4日'],
])('formats a date range for %s in %s', (language, regionCode, expected) => {
  const formatter = new Formatter(createI18n(language, regionCode));
  expect(formatter.formatDateRange('2026-03-01', '2026-03-04')).toBe(expected);
});
