// Regular expression sources for label text as printed. They ignore case, a vowel also matches its
// accented forms, and a match starts at the start of a word.

export const INGREDIENT_HEADINGS = [
  '(?:i|l|1)?ngr.d.{1,2}nt(?:e|s|es)?|composition|composicion|zu.a.en(?:liste)?',
  // A photo often crops the first letters.
  'g?r?e?diente?s?|u?taten',
  '配料表?|成分|成份|原材?料|內容物名稱',
];

/** A word that limits the heading after it to one component: "Sauce ingredients". */
export const COMPONENT_NAMES = [
  'other|sauce|seasoning|flavou?ring|filling|dressing|topping|coating|dip|soup|sachet|packet',
];

/** The start of a producer's name and address, but only at the start of a sentence or line. */
export const PRODUCER_LABELS = [
  '(?:distributed|manufactured|imported|made|produced|packed|packaged) (?:by|for)\\b',
  '(?:distribue|importe|fabrique|conditionne|emballe)e?s? (?:par|pour)\\b',
  '(?:distribuid|importad|fabricad|elaborad|envasad)(?:o|a) (?:por|para)\\b',
  'hergestellt (?:fur|von)\\b|hersteller|vertrieb',
  '(?:生[产產]|[制製]造|[经經][销銷]|[进進]口|委[托託])[厂廠]?商|地址|[电電][话話]',
];

export const COMPANY_SUFFIXES = [
  '(?:gmbh|inc\\.|ltd|llc|sarl|sas|s\\.a\\.|s\\.l\\.)(?!\\w)',
  '有限公司',
];

/** A section that follows the list and lasts until the next ingredient heading. */
export const TRAILING_SECTIONS = [
  'nutrition(?:al)? ?(?:facts|information|declaration|values?|per|:)|typical values|serving size',
  '(?:valeurs?|informations?|declaration) (?:nutri|energ)|(?:informacion|valores) nutri',
  'valor energetico|(?:durchschnittliche )?nahrwert|brennwert|energ(?:y|ie|ia) ?:? ?\\d',
  '[营營][养養](?:成分|成份|標示|資料|信息)',
];

/** A statement that names no ingredient and lasts until the end of its sentence or bracket. */
export const STATEMENTS = [
  // Allergen warnings
  '(?:this product )?(?:may|might|can|could) (?:also )?contain(?! one or more)',
  'allerg(?!en?e?s?\\)|en.?fre)|alerg|for allerg|(?:not |un)?suitable for|traces? ?(?:of|d|event|possi|:)|trazas',
  '(?:made|produced|processed|packed|packaged|manufactured|prepared) (?:in|on) (?:\\S{1,20} ){0,3}' +
    '(?:facilit|factor|plant |equipment|line|environment|bakery)',
  '(?:ce produit )?(?:peut|peuvent|pourrait|susceptibles? de) (?:\\S+ )?contenir|presence ',
  '(?:fabrique|elabore|conditionne|produit|emballe|prepare)e?s? (?:dans|sur) (?:une?|des) ',
  '(?:este producto )?pueden? contener|(?:elaborad|fabricad|envasad|procesad|hech)(?:o|a) en (?:una? |instalac|equipo|linea)',
  '(?:das produkt )?kann |(?:enthalt )?spuren(?!element)|in einem betrieb',
  '可能含|[过過致]敏|(?:本|此|该|該)(?:[产產]品|品|生?[产產][线線]|食品)(?:亦|也|还|還)?(?:含|可能|与|與|生[产產]|加工|[处處]理|[制製]程)',
  '生[产產](?:此|本|[线線]|[设設][备備]|[制製]程|[厂廠]房)',
  // Storage, dates, weights and addresses
  'store (?:in|at|below)|storage|keep (?:refri|fro|cool|in|away|dry)|refrigerate |best (?:before|by)',
  'once opened|shake well|net w(?:eigh)?t|distributed by',
  'poids net|distribue par|tenir au |(?:a )?conserver\\b|a consommer|apres ouverture',
  'dietary advice|ne pas recongeler|plus d.informations|bilan massique',
  'conserv(?:ar|ese)\\b|mantener|consumir |una vez abierto|mindestens haltbar|nach dem offnen',
  '(?:kuhl|trocken) (?:und|lagern)|vor warme|www\\.',
  '保[质質存]期|保存[方条條]|[贮貯储儲][存藏]|[产產]地|[净淨](?:含量|重)|有效日期|生[产產](?:日期|商|许可)',
];

/** A remark on one ingredient's origin or purpose, which lasts until the next delimiter or number. */
export const INGREDIENT_NOTES = [
  '(?:ingredients? |produits? )?(?:agricoles? )?issue?s? d|origine?\\b|origen\\b|herkunft|certifie(?!d)',
  '(?:elevee?s?|pechee?s?|cultivee?s?) (?:en|dans|au) |nourrie?s? |en proportions? variable',
  'pourcentages? exprime|exprimes? (?:sur|par)|mis(?:es?)? en (?:oe|œ)uvre|fumage|au bois de',
  '(?:zutaten )?aus (?:kontrolliert|biolog|okolog|bodenh|freiland)|in veranderlichen',
  '(?:ingredients? )?from organic (?:farm|agri)|in (?:varying|variable) prop|greatest first',
  '(?:added )?to (?:prevent|preserve|maintain|protect|retain|promote)|(?:added )?for (?:fresh|colo)',
  '(?:made|produced|packed|packaged|manufactured) (?:by|for) |made in |product of|in a protective',
  '(?:fabrique|conditionne|emballe)e?s? (?:en|par|sous) |(?:elaborad|envasad|hech)(?:o|a) (?:en|por) ',
  'hergestellt (?:in|fur|von)|unter schutz|添加量',
];

export const ALLERGEN_SUMMARY = '(?:contains?|contient|contiene|enthalt)\\b(?! al[ck]o)|含有';

/** An allergen summary or a list of absent ingredients, but only at the start of a sentence. */
export const SENTENCE_STATEMENTS = [
  ALLERGEN_SUMMARY,
  'does not contain|free (?:from|of)|made without|no |ne contient|sans |libre de|sin |frei von|ohne ',
];

/** Every later ingredient in the list is minor. */
export const MINOR_INGREDIENT_MARKERS = [
  '(?:and )?(?:contains? )?(?:less than|not more than) [\\d.]{1,4} ?(?:%|percent)(?: of)?(?: each of)?(?: the following)?',
  '(?:and )?(?:contains? )?[\\d.]{1,4} ?% or less(?: of)?(?: each of)?(?: the following)?',
];

/** Negates the rest of one ingredient's text. */
export const NEGATIONS = [
  '(?:with )?no (?!\\d)|without |sans |sin |ohne |keine? |free (?:from|of) |libre de |frei von ',
  '不含|[不未无無零]添加|[无無](?:加?蔗?糖|果糖|酒精|醇)',
];
