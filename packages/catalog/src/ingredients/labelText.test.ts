import { analyzeIngredients } from './analyzeIngredients';
import { hasIngredientHeading } from './labelText';

it.each([
  'Oats. May contain shellfish.',
  'Oats. Contains: crustaceans, milk.',
  'Oats (may contain prawns, honey)',
  'Oats. No artificial colors, honey or fructose syrup.',
  'Avoine. Peut contenir des traces de crustacés, miel.',
  "Avoine* issue de l'agriculture biologique",
  '<span class="allergen">Oats</span>&nbsp;',
  'Avoine¹',
  'Avena. Puede contener moluscos.',
  '_Hafer_. Kann Spuren von Krebstieren enthalten.',
  '配料：燕麦。可能含有虾、蟹。',
  '成分：燕麥。本產品生產線亦處理蝦、蟹。',
  'Great with honey!\nINGREDIENTS: oats\nNutrition per 100 g\nSugars 1.1 g\nSalt 0 g',
  'Ingredients: oats\nContains: shrimp, milk',
  'Lemon, lime\nINGREDIENTS. oats',
  'Oats.\nManufactured by Acme, 12 Oyster Bay Road',
  'Hafer.\nMüller GmbH, Hauptstraße 5, 12345 Berlin',
  '配料：燕麦\n地址：北京市建国路88号',
  'Honey lovers choice Ingredients oats. Store in a cool, dry place.',
])('reads %j as oats only', (text) => {
  expect(analyzeIngredients(text)).toEqual({
    verdict: 'safe',
    flags: [],
    foodIds: ['oats-dry'],
    unmatchedTerms: [],
    causes: [],
  });
});

it.each(['without honey', 'sans alcool', 'sin fructosa', 'ohne Hefeextrakt', '不添加果糖'])(
  'sets no flag for the negation "%s"',
  (negation) => {
    expect(analyzeIngredients(`water, oats, salt, ${negation}`).flags).toEqual([]);
  },
);

it.each([
  'yeast\nextract',
  'Hefe- |\n| extrakt',
  'Hefe-\nextrakt',
  '酵 母 抽\n提 物',
  'yeast extraot',
  'Hefeextrakl',
])('reads the OCR text %j as yeast extract', (text) => {
  expect(analyzeIngredients(`water, ${text}`).flags).toEqual(['yeastExtract']);
});

it('reads one ingredient per line if the list has no separators', () => {
  expect(analyzeIngredients('water\nsalt\noats\nsugar').verdict).toBe('safe');
});

it('does not read "contains 2% or less of" as an allergen summary', () => {
  expect(analyzeIngredients('Milk. Contains 2% or less of: honey, salt.')).toMatchObject({
    verdict: 'safe',
    flags: ['fructoseRichSweetener'],
  });
});

it('uses the list in a supported language on a multilingual label', () => {
  expect(analyzeIngredients('Ingredienti: farro spezzato. Zutaten: Dinkel.').verdict).toBe('safe');
});

it('reads the list before the heading of a component', () => {
  expect(analyzeIngredients('Sardines, salt. Sauce ingredients: water').verdict).toBe('high');
});

it('gives no verdict if only one component is matched', () => {
  expect(analyzeIngredients('Ingredients: zorblat. Sauce ingredients: water').verdict).toBeNull();
});

it.each([
  'trace minerals',
  'Spurenelemente',
  'allergen-free oats',
  'tomatoes packed in juice',
  'avena libre de gluten',
  'rice product of Peru',
])('keeps the ingredients after "%s"', (text) => {
  expect(analyzeIngredients(`${text}, anchovies`).flags).toEqual(['anchovyOrSardine']);
});

it.each(['Bread. redients: oats', 'taten: Hafer', 'INGREDIENTS. oats', '配料燕麦'])(
  'finds the cropped or unpunctuated heading in %j',
  (text) => {
    expect(hasIngredientHeading(text)).toBe(true);
  },
);

it.each(['Made with natural ingredients and lemon', '营养成分：能量'])(
  'finds no ingredient heading in %j',
  (text) => {
    expect(hasIngredientHeading(text)).toBe(false);
  },
);
