import { parseIngredientList } from './parseIngredientList';

function listTexts(ingredients) {
  return ingredients.map(({ text }) => text);
}

it.each([',', ';', '、', ' • ', ' - ', '. '])('splits a list at "%s"', (separator) => {
  expect(listTexts(parseIngredientList(`oats${separator}salt`))).toEqual(['oats', 'salt']);
});

it('nests bracketed ingredients', () => {
  expect(parseIngredientList('filling (ham (pork, salt), egg), water')).toMatchObject([
    {
      text: 'filling',
      children: [{ text: 'ham', children: [{ text: 'pork' }, { text: 'salt' }] }, { text: 'egg' }],
    },
    { text: 'water' },
  ]);
});

it.each(['miel 4,5 %', '4.5% miel', 'miel (4,5%)'])('reads the share in "%s"', (text) => {
  expect(parseIngredientList(text)).toEqual([{ text: 'miel', percent: 4.5, children: [] }]);
});

it('does not read a fat content as a share', () => {
  expect(parseIngredientList('Milch 3,5% Fett')[0].percent).toBeUndefined();
});

it('ends a section at the end of its sentence', () => {
  const sections = parseIngredientList('Dough: flour, water. Filling: pork, onion.');
  expect(sections.map(({ children }) => listTexts(children))).toEqual([
    ['flour', 'water'],
    ['pork', 'onion'],
  ]);
});

it('gives an additive class only the next ingredient', () => {
  const list = parseIngredientList('milk, thickener: pectin, sugar');
  expect(listTexts(list)).toEqual(['milk', 'thickener', 'sugar']);
});

it('keeps the ingredients of an unclosed bracket', () => {
  expect(listTexts(parseIngredientList('sauce (water, salt')[0].children)).toEqual([
    'water',
    'salt',
  ]);
});

it('keeps the ingredients after an unopened bracket', () => {
  expect(listTexts(parseIngredientList('water), salt'))).toEqual(['water', 'salt']);
});
