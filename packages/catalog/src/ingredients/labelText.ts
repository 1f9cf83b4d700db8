import { createLazyValue } from './createLazyValue';
import {
  ALLERGEN_SUMMARY,
  COMPANY_SUFFIXES,
  COMPONENT_NAMES,
  INGREDIENT_HEADINGS,
  INGREDIENT_NOTES,
  MINOR_INGREDIENT_MARKERS,
  NEGATIONS,
  PRODUCER_LABELS,
  SENTENCE_STATEMENTS,
  STATEMENTS,
  TRAILING_SECTIONS,
} from './data/labelPatterns';

const VOWEL_CLASSES: Record<string, string> = {
  a: '[aàáâä]',
  e: '[eèéêë]',
  i: '[iíîï]',
  o: '[oóôö]',
  u: '[uùúûü]',
};
const SENTENCE_REST = '(?:[^.。()]|\\.\\d|\\([^()]*\\))*';

function joinSources(sources: string[]): string {
  const source = sources.join('|').replace(/[aeiou]/g, (vowel) => VOWEL_CLASSES[vowel] ?? vowel);
  return `(?<![a-zà-ÿ])(?:${source})`;
}

const getPatterns = createLazyValue(() => {
  const heading = joinSources(INGREDIENT_HEADINGS);
  const sentenceStart = joinSources(SENTENCE_STATEMENTS);
  const producer = joinSources(PRODUCER_LABELS);
  const component = `[.,;]\\s${joinSources(COMPONENT_NAMES)} `;
  return {
    heading: new RegExp(
      `(?<![*养養]|\\* )${heading} ?[:;]|^ ?${heading}(?![a-zà-ÿ]| issu| in )`,
      'im',
    ),
    componentHeading: new RegExp(component + heading, 'i'),
    trailingComponentName: new RegExp(`${component}$`, 'i'),
    unpunctuatedHeading: new RegExp(`^[^,*]{0,200}?${heading}[. ](?!issu|in |from|agri|d)`, 'i'),
    lineBreakAfterList: new RegExp(
      `(?<![,;、(])\\n(?=${producer}|${joinSources([ALLERGEN_SUMMARY])} ?:)`,
      'gi',
    ),
    producerSection: new RegExp(
      `[.。] ?(?:${producer}|[^.。,:()]{0,40}${joinSources(COMPANY_SUFFIXES)}).*`,
      'i',
    ),
    trailingSection: new RegExp(`${joinSources(TRAILING_SECTIONS)}.*`, 'i'),
    statement: new RegExp(joinSources(STATEMENTS) + SENTENCE_REST, 'gi'),
    sentenceStatement: new RegExp(`[.。][ *(]*${sentenceStart}${SENTENCE_REST}`, 'gi'),
    note: new RegExp(`${joinSources(INGREDIENT_NOTES)}[^,;.:、()\\d]*`, 'gi'),
    minorMarker: new RegExp(`${joinSources(MINOR_INGREDIENT_MARKERS)} ?:?`, 'gi'),
    negation: new RegExp(`${joinSources(NEGATIONS)}.*`, 'i'),
  };
});

/**
 * Removes Open Food Facts' markup and footnote numbers, and corrects OCR's hyphens, spaces and
 * misread characters. OCR reads the frame around a text as vertical bars.
 */
function normalizeTypography(text: string): string {
  return text
    .replace(/[¹²³⁴]/g, '')
    .normalize('NFKC')
    .replace(/_([^_]*)_/g, '$1')
    .replace(/&[a-z]{2,6};|<\/?(?:span|strong|em|br|[bipu])\b[^<>]{0,40}>/g, ' ')
    .replace(/[[{【〔]/g, '(')
    .replace(/[\]}】〕]/g, ')')
    .replace(/(?:[^\S\n]|[_|])+/g, ' ')
    .replace(/ ?\n\s*/g, '\n')
    .replace(/(\p{L})[-\u00ad]\n/gu, '$1')
    .replace(/([\u3400-\u9fff]) (?=[\u3400-\u9fff])/g, '$1')
    .replace(/糖[桨槳]/g, '糖浆');
}

/** A line break separates ingredients only in a list that has no other separator. */
function joinLines(listText: string): string {
  const text = listText.replace(getPatterns().lineBreakAfterList, '.').replace(/([.。])\n/g, '$1 ');
  if (!/[,;、]/.test(text)) return text.replace(/\n/g, ',');
  return text.replace(/\n(?=[\u3400-\u9fff])/g, '').replace(/\n/g, ' ');
}

function removeStatements(text: string): string {
  const { trailingSection, producerSection, minorMarker, sentenceStatement, statement, note } =
    getPatterns();
  return (
    text
      .replace(trailingSection, '')
      .replace(producerSection, '')
      // The parser reads a bare percentage as the upper limit of the ingredients after it.
      .replace(minorMarker, ', 2%, ')
      .replace(sentenceStatement, '.')
      .replace(statement, '')
      .replace(note, '')
  );
}

/** Returns the text under each ingredient heading of a label, or all of it if it has no heading. */
export function extractIngredientLists(labelText: string): string[] {
  const { heading, unpunctuatedHeading, trailingComponentName } = getPatterns();
  const [preamble = '', ...sections] = normalizeTypography(labelText).split(heading);
  const isPreambleList = trailingComponentName.test(preamble);
  const headedLists = [...(isPreambleList ? [preamble] : []), ...sections]
    .map((section) => section.replace(trailingComponentName, ''))
    .filter((section) => /\p{L}/u.test(section));
  const lists = headedLists.length > 0 ? headedLists : [preamble.replace(unpunctuatedHeading, '')];
  return lists.map(joinLines).map(removeStatements);
}

export function hasIngredientHeading(labelText: string): boolean {
  return getPatterns().heading.test(normalizeTypography(labelText));
}

export function hasComponentHeading(labelText: string): boolean {
  return getPatterns().componentHeading.test(normalizeTypography(labelText));
}

export function removeNegation(ingredientText: string): string {
  return ingredientText.replace(getPatterns().negation, '');
}
