import { resolveLanguage } from './language';

function buildLocale(languageCode, scriptCode = null, languageRegionCode = null) {
  return { languageCode, scriptCode, languageRegionCode, regionCode: null };
}

it.each(['TW', 'HK', 'MO'])('resolves zh-%s without a script to Traditional Chinese', (region) => {
  expect(resolveLanguage([buildLocale('zh', null, region)])).toBe('zh-Hant');
});

it('prefers the script to the region in zh-Hans-HK', () => {
  expect(resolveLanguage([buildLocale('zh', 'Hans', 'HK')])).toBe('zh-Hans');
});

it('uses the first supported preference', () => {
  expect(resolveLanguage([buildLocale('ca'), buildLocale('es'), buildLocale('fr')])).toBe('es');
});

it('falls back to English when no preference is supported', () => {
  expect(resolveLanguage([buildLocale('ja')])).toBe('en');
});
