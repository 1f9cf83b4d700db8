import type { Language } from '@gout/domain';

const CHINESE_PATTERN =
  /^(?:(?!三杯)[\d一二两兩三四五半]+[个個碗杯份盘盤片块塊根只隻条條颗顆瓶串]|新[鲜鮮]|有[机機]|冷[冻凍]|速[冻凍]|自[制製]|手工|家常|[传傳][统統]|古早味|招牌|正宗|原味|[台港中西日韩韓泰越美英法德意義墨广廣川]式|日本|[韩韓泰法德美英][国國]|越南|印度|[意義]大利|香港|台[湾灣]|老北京|[东東]北|清[炒蒸]|素炒|白灼|[凉涼]拌|蒜[蓉香]|[炝熗]炒|香煎|[烫燙蒸])+/;

/**
 * Matches the normalized words for an amount, origin, cut or plain cooking method. Frying, drying
 * and canning change the purine value, so their words are absent.
 */
const NEUTRAL_PATTERNS: Record<Language, RegExp> = {
  en: /^(?:\d+|fresh|frozen|organic|homemade|leftover|plain|regular|whole|small|medium|large|mini|baby|ripe|lean|boneless|skinless|seedless|sliced|chopped|diced|grated|shredded|peeled|cooked|boiled|steamed|grilled|baked|roasted|poached|toasted|crushed|minced|classic|assorted|(?:slice|piece|fillet|cup|bowl|plate|serving|bottle|scoop|chunk)s?|glass)$/,
  fr: /^(?:\d+|frais|bio|maison|nature|vapeur|four|morceaux?|(?:fraiche|surgele|congele|entier|petit|mini|tranche|emince|rape|pele|cuit|bouilli|grille|roti|poche|poele|filet|pave|verre|tasse|bol|part|portion|assiette|carre|boule|pot|cuillere)e?s?)$/,
  es: /^(?:\d+|natural(?:es)?|plancha|horno|vapor|parrilla|(?:filetead|picad|fresc|congelad|ecologic|organic|caser|enter|pequen|madur|trocead|rallad|pelad|cocid|hervid|asad)[ao]s?|(?:filete|rodaja|loncha|trozo|vaso|taza|copa|plato|rebanada|racion|porcion)s?)$/,
  de: /^(?:\d+|bio|tk|natur|mini|scheiben?|stuck|glas|tasse|teller|portion|becher|kugel|flasche|(?:frisch|tiefgekuhlt|gefroren|hausgemacht|selbstgemacht|ganz|klein|gross|reif|geschnitten|gehackt|gerieben|geschalt|gekocht|gedunstet|gedampft|gegrillt)(?:e[mnrs]?)?)$/,
  'zh-Hans': CHINESE_PATTERN,
  'zh-Hant': CHINESE_PATTERN,
};

export function removeNeutralWords(words: string[], language: Language): string[] {
  return words.map((word) => word.replace(NEUTRAL_PATTERNS[language], '')).filter(Boolean);
}
