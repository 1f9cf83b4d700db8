// Regular expression sources for the output of normalizeText.

export const MALT_PATTERN =
  '\\bmalt(s|ed|ee?s?|as?|ead[ao]s?)?\\b|barley|\\borge\\b|cebada|malz|gerste|大[麦麥]|[麦麥]芽(?!糖|糊)';
export const HOPS_PATTERN = '\\bhops?\\b|houblon|lupulo|hopfen|酒花|蛇麻';

export const ALCOHOL_FREE_PATTERN =
  '(alcohol free|non ?alcoholic|no alcohol(?! (during|wh|in preg))|de ?alcoholi|sans alcool|desalco|sin alcohol|cerveza sin$' +
  '|alkoholfrei|ohne alkohol|\\b0 0 (vol|al[ck]|abv)|[无無](醇|酒精)|不含酒精)';

/** Words that show a product to be a food, a sweet or a vinegar instead of a drink. */
export const SOLID_FOOD_PATTERN =
  '\\b(salt|sel|sal|flour|farine|harina|starch|amidon|almidon|butter|beurre|sauce|jam)\\b|salz|mehl|starke' +
  '|marm[ae]lade|confiture|mermelada|vinegar|vinaigre|vinagre|essig|gelatin|pe[ck]tin|[盐鹽醋]|[面麵淀澱麦麥]粉';
