/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
};

/** Chinese characters that have two written forms within one script. */
const HAN_VARIANTS: Record<string, string> = {
  麪: '麵',
  麫: '麵',
  鷄: '雞',
  臺: '台',
  蕃: '番',
  鹹: '咸',
  裡: '里',
  裏: '里',
  鳯: '鳳',
  捲: '卷',
  糰: '團',
  喱: '哩',
  滷: '鹵',
  燻: '熏',
  菓: '果',
  糉: '粽',
  綫: '線',
  蔥: '葱',
  麯: '麴',
};

const REPLACEMENTS = { ...LETTER_REPLACEMENTS, ...HAN_VARIANTS };
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/**
 * Folds case, accents, ligatures, character width and Chinese variant characters. The result holds
 * only letters and digits, with one space in place of each run of other characters.
 */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
