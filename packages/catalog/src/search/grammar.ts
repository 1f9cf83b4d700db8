import type { Language } from '@gout/domain';

/** Normalized articles and prepositions. Negations such as `sans` change the food and are absent. */
const STOP_WORDS: Record<Language, ReadonlySet<string>> = {
  en: new Set('a an and in n of on s the with'.split(' ')),
  fr: new Set('a au aux avec d de des du en et l la le les pour un une'.split(' ')),
  es: new Set('a al con de del el en la las los para un una y'.split(' ')),
  de: new Set('auf aus das der die ein eine fur im in mit und vom von'.split(' ')),
  'zh-Hans': new Set(),
  'zh-Hant': new Set(),
};

/** Maps a singular ending to the plural endings that can replace it. */
const PLURAL_ENDINGS: Record<Language, Record<string, string[]>> = {
  en: { '': ['s'], o: ['oes'], h: ['hes'], ss: ['sses'], y: ['ies'], f: ['ves'] },
  fr: { '': ['s'], u: ['ux'], al: ['aux'] },
  es: { '': ['s', 'es'], z: ['ces'] },
  de: { '': ['s', 'e', 'en', 'er'], e: ['en'], el: ['eln'], er: ['ern'] },
  'zh-Hans': {},
  'zh-Hant': {},
};

const MIN_STEM_LENGTH = 2;
/** German `Eis` is not the plural of `Ei`. */
const MIN_PLURAL_LENGTH = 4;

export function isStopWord(word: string, language: Language): boolean {
  return STOP_WORDS[language].has(word);
}

/** Returns `word` and its possible singulars and plurals. A form need not be a real word. */
export function listWordForms(word: string, language: Language): string[] {
  const forms = new Set([word]);
  function replaceEnding(ending: string, replacement: string): void {
    const stemLength = word.length - ending.length;
    if (stemLength < MIN_STEM_LENGTH || !word.endsWith(ending)) return;
    const form = word.slice(0, stemLength) + replacement;
    if (Math.max(word.length, form.length) >= MIN_PLURAL_LENGTH) forms.add(form);
  }
  for (const [singularEnding, pluralEndings] of Object.entries(PLURAL_ENDINGS[language])) {
    for (const pluralEnding of pluralEndings) {
      replaceEnding(singularEnding, pluralEnding);
      replaceEnding(pluralEnding, singularEnding);
    }
  }
  return [...forms];
}
