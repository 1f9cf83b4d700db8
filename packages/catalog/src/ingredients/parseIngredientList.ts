export interface LabelIngredient {
  /** As printed, without its percentage and brackets. Empty for a bare percentage. */
  text: string;
  percent?: number;
  /** The ingredients in its brackets or after its colon. */
  children: LabelIngredient[];
}

/** `section` follows a colon at the start of a sentence; `class` follows any other colon. */
type GroupKind = 'root' | 'bracket' | 'section' | 'class';

interface Group {
  kind: GroupKind;
  ingredients: LabelIngredient[];
  current: LabelIngredient;
  parent?: Group;
  depth: number;
}

/** Deeper groups are flattened, which bounds every recursion over the result. */
const MAX_DEPTH = 8;
/** A comma or period is a decimal separator if it stands between digits. */
const DELIMITER_PATTERN = /([():;、。•·●]|[,.](?!\d)|(?<!\d)[,.]| [-–—] )/;
/** Matches a share of the product, but not a fat or alcohol content. */
const PERCENT_PATTERN =
  /(\d{1,3}(?:[.,]\d{1,3})?) ?%(?! ?(?:de )?(?:milk ?(?:fat|$)|reduced|low|fat|lean|fett|m\.?g|mati|gras|vol\b))/i;
/** The period of an abbreviated genus, as in "L. casei", does not end a sentence. */
const GENUS_ABBREVIATION_PATTERN = /([,(:] ?[bls])\.(?= ?[a-z]{4})/gi;
const FOOTNOTE_MARK_PATTERN = /[*†‡°"<>≥≤]/g;

function createIngredient(): LabelIngredient {
  return { text: '', children: [] };
}

function appendText(ingredient: LabelIngredient, text: string): void {
  const percentText = PERCENT_PATTERN.exec(text)?.[1];
  if (percentText) ingredient.percent ??= Number(percentText.replace(',', '.'));
  ingredient.text += ` ${text.replace(PERCENT_PATTERN, '').replace(FOOTNOTE_MARK_PATTERN, '')}`;
}

function endIngredient(group: Group): void {
  const ingredient = { ...group.current, text: group.current.text.replace(/\s+/g, ' ').trim() };
  if (ingredient.text || ingredient.percent !== undefined || ingredient.children.length > 0) {
    group.ingredients.push(ingredient);
  }
  group.current = createIngredient();
}

function openGroup(parent: Group, kind: GroupKind): Group {
  if (parent.depth === MAX_DEPTH) {
    endIngredient(parent);
    return parent;
  }
  return { kind, ingredients: [], current: createIngredient(), parent, depth: parent.depth + 1 };
}

function closeGroup(group: Group): Group {
  endIngredient(group);
  if (!group.parent) return group;
  const owner = group.parent.current;
  const [first, ...others] = group.ingredients;
  const isOwnerPercent = first?.text === '' && first.children.length === 0;
  if (isOwnerPercent) owner.percent ??= first.percent;
  owner.children.push(...(isOwnerPercent ? others : group.ingredients));
  return group.parent;
}

function closeGroups(group: Group, kinds: GroupKind[]): Group {
  return kinds.includes(group.kind) ? closeGroups(closeGroup(group), kinds) : group;
}

/** Returns the ingredient trees of each sentence. The end of the text closes any open bracket. */
export function parseIngredientList(listText: string): LabelIngredient[][] {
  const sentences: LabelIngredient[][] = [];
  const tokens = listText.replace(GENUS_ABBREVIATION_PATTERN, '$1 ').split(DELIMITER_PATTERN);
  let group: Group = { kind: 'root', ingredients: [], current: createIngredient(), depth: 0 };
  let isSentenceStart = true;
  tokens.forEach((token, index) => {
    const isDelimiter = index % 2 === 1;
    if (!isDelimiter) {
      appendText(group.current, token);
    } else if (token === '(') {
      group = openGroup(group, 'bracket');
    } else if (token === ')') {
      group = closeGroup(closeGroups(group, ['class']));
    } else if (token === ':') {
      group = openGroup(group, isSentenceStart && group.kind === 'root' ? 'section' : 'class');
    } else {
      isSentenceStart = token === '.' || token === '。';
      group = closeGroups(group, isSentenceStart ? ['class', 'section'] : ['class']);
      endIngredient(group);
      if (isSentenceStart && group.kind === 'root') sentences.push(group.ingredients.splice(0));
    }
  });
  sentences.push(closeGroup(closeGroups(group, ['bracket', 'section', 'class'])).ingredients);
  return sentences.filter((sentence) => sentence.length > 0);
}
