import { calculateMixturePurineMgPer100g, getRecipeYieldGrams } from './recipe';

describe('calculateMixturePurineMgPer100g', () => {
  it('weights each component by its grams', () => {
    const components = [
      { grams: 100, purineMgPer100g: 200 },
      { grams: 300, purineMgPer100g: 40 },
    ];
    expect(calculateMixturePurineMgPer100g(components, 400)).toBe(80);
  });

  it('concentrates purines when the yield is below the ingredient weight', () => {
    expect(calculateMixturePurineMgPer100g([{ grams: 100, purineMgPer100g: 120 }], 75)).toBe(160);
  });

  it('rounds to one decimal', () => {
    expect(calculateMixturePurineMgPer100g([{ grams: 100, purineMgPer100g: 100 }], 300)).toBe(33.3);
  });

  it.each([0, -1, NaN])('rejects a yield of %p g', (yieldGrams) => {
    expect(() => calculateMixturePurineMgPer100g([], yieldGrams)).toThrow('yieldGrams');
  });
});

describe('getRecipeYieldGrams', () => {
  const recipe = { ingredients: [{ foodId: 'lentils-dry', grams: 100 }], addedWaterGrams: 300 };

  it('adds the water to the ingredients', () => {
    expect(getRecipeYieldGrams({ ...recipe, finishedGrams: null })).toBe(400);
  });

  it('prefers the finished weight', () => {
    expect(getRecipeYieldGrams({ ...recipe, finishedGrams: 250 })).toBe(250);
  });
});
