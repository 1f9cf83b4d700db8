import { parseIngredientList } from './parseIngredientList';

function parseIngredients(text) {
  return parseIngredientList(text).flat();
}

function listTexts(ingredients) {
  return ingredients.map(({ text }) => text);
}

it.each([',', ';', '、', ' • ', ' - ', '. '])('splits a list at "%s"', (separator) => {
  expect(listTexts(parseIngredients(`oats${separator}salt`))).toEqual(['oats', 'salt']);
});

it('nests bracketed ingredients', () => {
  expect(parseIngredients('filling (ham (pork, salt), egg), water')).toMatchObject([
    {
      text: 'filling',
      children: [{ text: 'ham', children: [{ text: 'pork' }, { text: 'salt' }] }, { text: 'egg' }],
    },
    { text: 'water' },
  ]);
});

it.each(['miel 4,5 %', '4.5% miel', 'miel (4,5%)'])('reads the share in "%s"', (text) => {
  expect(parseIngredients(text)).toEqual([{ text: 'miel', percent: 4.5, children: [] }]);
});

it('does not read a fat content as a share', () => {
  expect(parseIngredients('Milch 3,5% Fett')[0].percent).toBeUndefined();
});

it('ends a section at the end of its sentence', () => {
  const sections = parseIngredients('Dough: flour, water. Filling: pork, onion.');
  expect(sections.map(({ children }) => listTexts(children))).toEqual([
    ['flour', 'water'],
    ['pork', 'onion'],
  ]);
});

it('gives an additive class only the next ingredient', () => {
  const list = parseIngredients('milk, thickener: pectin, sugar');
  expect(listTexts(list)).toEqual(['milk', 'thickener', 'sugar']);
});

it('keeps the ingredients of an unclosed bracket', () => {
  expect(listTexts(parseIngredients('sauce (water, salt')[0].children)).toEqual(['water', 'salt']);
});

it('keeps the ingredients after an unopened bracket', () => {
  expect(listTexts(parseIngredients('water), salt'))).toEqual(['water', 'salt']);
});

it('groups the ingredients by sentence', () => {
  expect(parseIngredientList('oats, salt. milk.').map(listTexts)).toEqual([
    ['oats', 'salt'],
    ['milk'],
  ]);
});

it('does not split at the period of an abbreviated genus', () => {
  expect(listTexts(parseIngredients('milk, L. casei'))).toEqual(['milk', 'L casei']);
});
