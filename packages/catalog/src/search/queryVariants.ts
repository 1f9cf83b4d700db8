import type { Language } from '@gout/domain';
import { removeNeutralWords } from './neutralWords';
import { containsHan } from './words';

/** Within a group, a word precedes any shorter word that it contains. */
const CHINESE_SYNONYM_GROUPS = [
  '西红柿 番茄',
  '马铃薯 土豆 洋芋',
  '馬鈴薯 薯仔',
  '鸡蛋 雞蛋 蛋',
  '肉丝 肉片 肉末 肉沫 肉丁',
  '蒜蓉 蒜茸 蒜泥 蒜香',
  '起司 起士 芝士',
  '三文魚 鮭魚',
  '吞拿魚 鮪魚',
  '八爪魚 章魚',
  '冰淇淋 雪糕',
  '巧克力 朱古力',
  '沙拉 沙律',
  '豬排 豬扒',
  '牛排 牛扒',
  '雞排 雞扒',
  '炖 烧 焖',
  '燉 燒 燜',
].map((group) => group.split(' '));

/** Two ingredients around a cooking method, which are named in either order. */
const INGREDIENT_PAIR_PATTERN = /^(.{2,})([炒炖烧焖燉燒燜拌])(.{2,})$/;

const MAX_VARIANT_COUNT = 18;

function listChineseVariants(text: string): string[] {
  let variants = [...new Set([text, text.replace(INGREDIENT_PAIR_PATTERN, '$3$2$1')])];
  for (const synonyms of CHINESE_SYNONYM_GROUPS) {
    const word = synonyms.find((synonym) => text.includes(synonym));
    if (word === undefined) continue;
    variants = variants
      .flatMap((variant) => synonyms.map((synonym) => variant.replace(word, synonym)))
      .slice(0, MAX_VARIANT_COUNT);
  }
  return variants;
}

/** Lists other wordings of the food that `words` name, such as `kale` for `fresh organic kale`. */
export function listQueryVariants(words: string[], language: Language): string[][] {
  const text = words.join('');
  const nameWords = removeNeutralWords(words, language);
  const variants = containsHan(text)
    ? [...new Set([text, nameWords.join('')].flatMap(listChineseVariants))].map((name) => [name])
    : [nameWords];
  return variants.filter((variant) => !['', text].includes(variant.join('')));
}
