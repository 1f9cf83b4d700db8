import { getPhotoOutcome } from './scanOutcome';

function getLabelOutcome(ingredientsText) {
  return getPhotoOutcome('ingredients', { isOk: true, value: { candidates: [], ingredientsText } });
}

it.each([
  'INGREDIENTS: wheat flour, water, salt, yeast',
  'Ingredients\nmilk',
  'ngredients: rice, water',
  'Pain. Ingrédients : farine de blé, eau, sel',
  'Ingredientes: harina de trigo, agua, sal',
  'Zutaten: Weizenmehl, Wasser, Salz',
  '配 料：小麦粉、水、食用盐',
  '成分：麵粉、水、鹽',
])('gives Safe for the list with a heading %j', (text) => {
  expect(getLabelOutcome(text).reading.verdict).toBe('safe');
});

it.each(['Lemon', 'Lemon, lime, mint', 'water, salt, rice'])(
  'gives no verdict instead of Safe for %j, which has no heading',
  (text) => {
    expect(getLabelOutcome(text).reading.verdict).toBeNull();
  },
);

it('keeps a verdict worse than Safe without a heading', () => {
  expect(getLabelOutcome('water, sugar, fructose syrup').reading.verdict).toBe('moderate');
});

it.each([undefined, ' \n'])('fails with noText for ingredientsText %j', (text) => {
  expect(getLabelOutcome(text).failure).toBe('noText');
});

it('omits a candidate that is not in the catalog', () => {
  const candidates = [
    { foodId: 'added-in-a-later-version', confidence: 0.6 },
    { foodId: 'hummus', confidence: 0.3 },
  ];
  const outcome = getPhotoOutcome('plate', { isOk: true, value: { candidates } });
  expect(outcome.candidates.map(({ food }) => food.id)).toEqual(['hummus']);
});

it.each([
  ['invalidImage', 'unreadablePhoto'],
  ['invalidResponse', 'serverError'],
  ['serverBusy', 'serverError'],
])('maps the API error %s to %s', (error, expected) => {
  expect(getPhotoOutcome('plate', { isOk: false, error }).failure).toBe(expected);
});
