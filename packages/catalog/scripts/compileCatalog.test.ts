import { stringify } from 'yaml';
import { mapLanguages } from '../src/mapLanguages';
import { compileCatalog } from './compileCatalog';

function buildEntry(id, fields) {
  return {
    id,
    category: 'vegetables',
    mealRole: 'vegetable',
    preparation: 'raw',
    frequency: 'common',
    names: mapLanguages(() => [id]),
    servings: { cup: 100 },
    ...fields,
  };
}

function buildMeasuredEntry(id, purineMgPer100g, fields) {
  return buildEntry(id, { measurements: [['usda-2025', id, purineMgPer100g]], ...fields });
}

function buildDish(id, ingredients, yieldGrams) {
  return buildEntry(id, { recipe: { origin: 'project', ingredients, yieldGrams } });
}

function compileEntries(entries) {
  return compileCatalog([{ filePath: 'foods/test.yaml', text: stringify(entries) }]);
}

function compileFirstFood(...entries) {
  const { foods, errors } = compileEntries(entries);
  expect(errors).toEqual([]);
  return foods[0];
}

function expectOneError(entries, message) {
  expect(compileEntries(entries).errors).toMatchObject([
    { message: expect.stringContaining(message) },
  ]);
}

const pork = buildMeasuredEntry('pork', 120, { category: 'meat', isRedMeat: true });
const rice = buildMeasuredEntry('rice', 20);
const sugar = buildMeasuredEntry('sugar', 0);

describe('derived values', () => {
  it('takes the upper median and its source', () => {
    const measurements = [
      ['usda-2025', 'a', 345],
      ['nhc-2024', 'b', 82],
      ['cfct-2019', 'c', 90],
      ['kaneko-2014', 'd', 210],
    ];
    expect(compileFirstFood(buildEntry('fish', { measurements }))).toMatchObject({
      purineMgPer100g: 210,
      sourceId: 'kaneko-2014',
    });
  });

  it('imputes the value, source and meat tag of the similar food', () => {
    expect(compileFirstFood(buildEntry('chop', { similarFoodId: 'pork' }), pork)).toMatchObject({
      valueMethod: 'imputed',
      purineMgPer100g: 120,
      sourceId: 'usda-2025',
      isRedMeat: true,
    });
  });

  it('defaults the yield to the ingredient weight', () => {
    const food = compileFirstFood(buildDish('bowl', { pork: 100, rice: 300 }), pork, rice);
    expect(food).toMatchObject({ yieldGrams: 400, purineMgPer100g: 45 });
  });

  it('resolves a nested recipe', () => {
    const bowl = buildDish('bowl', { roast: 100, rice: 100 });
    const roast = buildDish('roast', { pork: 100 }, 75);
    expect(compileFirstFood(bowl, roast, pork, rice).purineMgPer100g).toBe((160 + 20) / 2);
  });

  it('keeps the dry matter constant for waterContent', () => {
    const waterContent = { foodId: 'dry', fromPercent: 10, toPercent: 70, reference: 'sr26' };
    const food = compileFirstFood(
      buildEntry('wet', { waterContent }),
      buildMeasuredEntry('dry', 210),
    );
    expect(food).toMatchObject({ yieldGrams: 300, purineMgPer100g: 70 });
  });

  it('applies the flags to the verdict', () => {
    expect(compileFirstFood(buildMeasuredEntry('ale', 5, { alcoholType: 'beer' })).verdict).toBe(
      'high',
    );
  });

  it('appends the gram serving', () => {
    expect(compileFirstFood(rice).servings.at(-1)).toEqual({ unitKey: 'gram', grams: 1 });
  });

  it.each([
    [3, true],
    [2, false],
  ])('for %i g of pork in 100 g sets isRedMeat to %p', (grams, expected) => {
    const dish = buildDish('bowl', { pork: grams, rice: 100 - grams });
    expect(compileFirstFood(dish, pork, rice).isRedMeat).toBe(expected);
  });

  it('does not inherit isRedMeat from stock', () => {
    const stock = buildMeasuredEntry('stock', 10, { mealRole: 'stock', isRedMeat: true });
    const soup = buildDish('soup', { stock: 300, rice: 50 });
    expect(compileFirstFood(soup, stock, rice).isRedMeat).toBe(false);
  });

  it('inherits isOrganMeat from the organMeat category', () => {
    const liver = buildMeasuredEntry('liver', 300, { category: 'organMeat' });
    const dish = buildDish('bowl', { liver: 50, rice: 200 });
    expect(compileFirstFood(dish, liver, rice).isOrganMeat).toBe(true);
  });
});

describe('validation', () => {
  const names = mapLanguages(() => ['Name']);

  it.each([
    ['a missing language', { names: { ...names, de: undefined } }, 'names.de'],
    ['an empty name', { names: { ...names, fr: [' '] } }, 'names.fr'],
    ['unbalanced parentheses', { names: { ...names, en: ['Rice (white'] } }, 'unbalanced'],
    ['no everyday serving', { servings: {} }, 'everyday serving'],
    ['an unknown source', { measurements: [['blog', 'Rice', 20]] }, 'unknown sourceId "blog"'],
    ['a stated verdict', { verdict: 'safe' }, 'verdict'],
    ['two value fields', { assumedZero: true }, 'exactly one of'],
    ['a cooked serving of a dry food', { preparation: 'dry', servings: { bowl: 180 } }, '180 g'],
    ['a serving too heavy for its unit', { servings: { teaspoon: 50 } }, 'too heavy'],
    ['alcohol without alcoholType', { category: 'alcohol' }, 'requires alcoholType'],
    ['a fructose flag on whole fruit', { category: 'fruit', fructoseFlag: true }, 'whole fruit'],
    ['mammal meat without isRedMeat', { id: 'beef-raw', category: 'meat' }, 'requires isRedMeat'],
    ['isRedMeat on fish', { category: 'fish', isRedMeat: true }, 'isRedMeat must be false'],
    ['a dish without a cuisine', { category: 'dishes' }, 'requires cuisine'],
  ])('rejects %s', (_, fields, message) => {
    expectOneError([buildMeasuredEntry('food', 20, fields)], message);
  });

  it('rejects a duplicate id', () => {
    expectOneError([rice, buildMeasuredEntry('rice', 30, { names })], 'duplicate id "rice"');
  });

  it('rejects a duplicate display name in one language', () => {
    const entry = buildMeasuredEntry('other', 30, { names: { ...names, fr: ['RICE'] } });
    expectOneError([rice, entry], 'duplicate fr display name');
  });

  it('rejects a table row used twice', () => {
    const entry = buildEntry('other', { measurements: rice.measurements });
    expectOneError([rice, entry], 'duplicate table row');
  });

  it('rejects an unknown ingredient', () => {
    expectOneError([buildDish('bowl', { quinoa: 100 })], 'unknown food "quinoa"');
  });

  it('rejects cyclic ingredients', () => {
    expectOneError([buildDish('a', { b: 1 }), buildDish('b', { a: 1 })], 'a > b > a');
  });

  it('rejects imputation from a calculated food', () => {
    const entry = buildEntry('plate', { similarFoodId: 'bowl' });
    expectOneError([entry, buildDish('bowl', { rice: 100 }), rice], 'not a measured food');
  });

  it.each(['cooked', 'dried'])('rejects imputation of a %s food from a raw food', (preparation) => {
    const entry = buildEntry('chop', { preparation, similarFoodId: 'pork' });
    expectOneError([entry, pork], `"pork" is raw, but preparation is "${preparation}"`);
  });

  it('rejects a cut that is measured separately from its animal', () => {
    const entries = [
      buildMeasuredEntry('duck-raw', 142),
      buildMeasuredEntry('duck-ground-raw', 236),
    ];
    expectOneError(entries, 'belong in "duck-raw"');
  });

  it('accepts a measured cut if its animal has no measured entry', () => {
    expect(compileEntries([buildMeasuredEntry('turkey-ground-raw', 96)]).errors).toEqual([]);
  });

  it.each([
    ['drinks', 5],
    ['sweets', 23],
  ])('requires fructoseFlag on %s with %d g of sugar in 100 g', (category, sugarGrams) => {
    const dish = buildDish('sweet', { sugar: sugarGrams, rice: 100 - sugarGrams });
    expectOneError([{ ...dish, category }, sugar, rice], 'requires fructoseFlag');
  });

  it.each([
    ['drinks', 4.5],
    ['sweets', 22.5],
  ])('accepts unflagged %s with %d g of sugar in 100 g', (category, sugarGrams) => {
    const dish = buildDish('sweet', { sugar: sugarGrams, rice: 100 - sugarGrams });
    expect(compileEntries([{ ...dish, category }, sugar, rice]).errors).toEqual([]);
  });

  it('rejects a protective food that is not Safe', () => {
    expectOneError(
      [buildMeasuredEntry('herb', 100, { protectiveKind: 'vitaminC' })],
      'protectiveKind',
    );
  });

  it('rejects assumedZero on a food that can contain purines', () => {
    expectOneError([buildEntry('water-spinach', { assumedZero: true })], 'assumedZero');
  });

  it.each([20, 400])('rejects a yield of %i g from 100 g', (yieldGrams) => {
    expectOneError([buildDish('bowl', { rice: 100 }, yieldGrams), rice], 'implausible');
  });

  it('rejects a published recipe without a reference', () => {
    const recipe = { origin: 'fndds', ingredients: { rice: 100 } };
    expectOneError([buildEntry('bowl', { recipe }), rice], 'reference is required');
  });

  it('does not report an invalid ingredient again for the dish', () => {
    expectOneError([buildDish('bowl', { rice: 100 }), { ...rice, servings: {} }], 'servings');
  });

  it('reports every error with its file and id', () => {
    const { errors } = compileEntries([{ ...rice, servings: {} }, buildDish('bowl', { oats: 1 })]);
    expect(errors).toMatchObject([
      { filePath: 'foods/test.yaml', id: 'rice' },
      { filePath: 'foods/test.yaml', id: 'bowl' },
    ]);
  });

  it.each(['- id: [rice', 'id: rice'])('rejects the file content %p', (text) => {
    const { errors } = compileCatalog([{ filePath: 'foods/test.yaml', text }]);
    expect(errors).toMatchObject([{ filePath: 'foods/test.yaml' }]);
  });
});
