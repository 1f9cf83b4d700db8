import fc from 'fast-check';
import { analyzeIngredients } from './analyzeIngredients';

function getLabelVerdict(text, productName?) {
  return analyzeIngredients(text, productName).verdict;
}

describe('main ingredients', () => {
  it.each([
    ['counts the third ingredient', 'water, rice, chicken, salt', 'moderate'],
    ['skips the fourth ingredient', 'water, rice, carrots, chicken', 'safe'],
    ['counts a fourth ingredient of 20%', 'water, rice, carrots, chicken 20%', 'moderate'],
    ['skips an ingredient below 5%', 'riz, poulet 4,9 %', 'safe'],
    ['skips an ingredient after one below 5%', 'rice, carrots 4%, chicken', 'safe'],
    ['skips an ingredient after one above 95%', 'apples 97%, sugar', 'safe'],
    ['looks inside a compound ingredient', 'filling (mackerel, onion), flour, water', 'high'],
    ['uses the cooked form of pulses', 'red lentils', 'safe'],
    ['uses the dried form if it is named', 'getrocknete Shiitake', 'high'],
    ["skips baker's yeast", 'wheat flour, water, yeast, salt', 'safe'],
    ['skips herbs', 'potatoes, parsley, salt', 'safe'],
    ['skips a dried herb in first position', 'dried oregano, salt', 'safe'],
    ['skips the source of a fat', 'potatoes, duck fat, salt', 'safe'],
    ['skips the source of a flavouring', 'potatoes, oil, chicken flavour', 'safe'],
    ['counts meat beside its fat', 'viande et gras de porc, sel', 'moderate'],
    ['counts lean meat beside its fat', 'maigre et gras de porc, sel', 'moderate'],
    ['skips the source of milk', 'leche entera de cabra, Ziegenmolke', 'safe'],
    ['skips the bird that laid an egg', 'œufs de poules', 'safe'],
    ['skips tea leaves', 'green tea leaves', 'safe'],
    ['counts a fish in oil', 'tuna in sunflower oil', 'moderate'],
    ['splits German compounds', 'Makrelenfiletstücke, Trinkwasser', 'high'],
  ])('%s: "%s" is %s', (_rule, text, expectedVerdict) => {
    expect(getLabelVerdict(text)).toBe(expectedVerdict);
  });
});

describe('sugars', () => {
  it.each([
    ['raises the verdict once', 'water, sugar, fructose syrup', 'moderate'],
    ['raises Moderate to High-risk', 'pork, honey, salt', 'high'],
    ['counts fructose anywhere', 'milk, cream, oats, salt, sauce (water, fructose)', 'moderate'],
    ['counts sweet juice', 'water, pear juice from concentrate', 'moderate'],
    ['skips lemon juice', 'water, lemon juice', 'safe'],
    ['skips cider in a sauce', 'pork, cider, onion', 'moderate'],
    ['skips third-position sugar in bread', 'flour, water, sugar, yeast', 'safe'],
    ['skips third-position sugar in vegetables', 'carrots, water, sugar', 'safe'],
    ['skips third-position sugar in meat', 'pork, water, sugar', 'moderate'],
    ['counts third-position sugar in biscuits', 'flour, butter, sugar', 'moderate'],
    ['reads Chinese punctuation', '水，白砂糖，食品添加剂（柠檬酸、果胶）', 'moderate'],
  ])('%s: "%s" is %s', (_rule, text, expectedVerdict) => {
    expect(getLabelVerdict(text)).toBe(expectedVerdict);
  });
});

describe('minimums', () => {
  it.each([
    ['oil, water, egg, vinegar, anchovies 1%', 'moderate'],
    ['rice, water, onion, sauce (water, chicken liver)', 'moderate'],
    ['potatoes, oil, yeast extract', 'moderate'],
    ['potatoes, oil, salt, yeast extract', 'safe'],
    ['salt, starch, palm fat, yeast extract', 'moderate'],
    ['yeast extract, salt, vegetable extract, niacin', 'high'],
    ['yeast, emulsifier', 'high'],
  ])('"%s" is %s', (text, expectedVerdict) => {
    expect(getLabelVerdict(text)).toBe(expectedVerdict);
  });
});

describe('drinks', () => {
  it.each([
    ['hops, rice, barley malt', '', 'high'],
    ['Wasser, Gerstenmalz, Hopfenextrakt', 'Pils alkoholfrei', 'safe'],
    ['water, barley, hops', 'Lager 0.0', 'safe'],
    ['water, barley, hops. Fat 0.0', '', 'high'],
    ['water, barley, hops. No alcohol during pregnancy', '', 'high'],
    ['Wasser, Gerstenmalz, Hopfen. 4,9 % vol. Auch alkoholfrei erhältlich', '', 'high'],
    ['water, barley, hops. Alcohol free, 0.5% vol', '', 'safe'],
    ['Contains: water, barley malt, hops', '', 'high'],
    ['grapes, sulphites. 12,5% vol', '', 'moderate'],
    ['grapes, sulphites', 'Red wine', 'moderate'],
    ['water, alcohol, juniper', 'Dry gin', 'high'],
    ['flour, water, beer, salt', 'Beer bread', 'safe'],
    ['pommes', 'Jus de pomme', 'moderate'],
  ])('"%s" named "%s" is %s', (text, productName, expectedVerdict) => {
    expect(getLabelVerdict(text, productName)).toBe(expectedVerdict);
  });

  it('flags beer as alcohol although no ingredient is alcohol', () => {
    expect(analyzeIngredients('水、麦芽、啤酒花').flags).toEqual(['alcohol']);
  });

  it.each(['Root Beer', 'Ginger Ale'])('does not flag %s as alcohol', (productName) => {
    expect(analyzeIngredients('carbonated water, sugar', productName).flags).toEqual([]);
  });
});

describe('catalog aliases', () => {
  it('does not match the name of a sweet that is calculated from a recipe', () => {
    expect(analyzeIngredients('merlu, pâte à beignet').foodIds).not.toContain('doughnut');
  });

  it('does not match the one-word alias of a drink', () => {
    expect(analyzeIngredients('guarana extract').foodIds).toEqual([]);
  });

  it.each([
    ['carottes en julienne', 'carrot'],
    ['Kokosnussfruchtfleisch', 'coconut'],
    ['Paranusskerne', 'brazil-nuts'],
    ['date paste', 'dates'],
    ['地下水', 'water'],
  ])('matches "%s" to %s only', (text, expectedFoodId) => {
    expect(analyzeIngredients(text).foodIds).toEqual([expectedFoodId]);
  });
});

describe('unmatched ingredients', () => {
  it('gives no verdict instead of Safe if a main ingredient is unmatched', () => {
    expect(analyzeIngredients('water, Zorblat, salt')).toMatchObject({
      verdict: null,
      unmatchedTerms: ['Zorblat'],
    });
  });

  it('gives no verdict if only part of a main ingredient is matched', () => {
    expect(getLabelVerdict('lemon zorblat, salt')).toBeNull();
  });

  it('keeps a verdict that is worse than Safe', () => {
    expect(getLabelVerdict('zorblat, sugar')).toBe('moderate');
  });

  it('does not list the text after the ingredient list', () => {
    const text = 'oats, rice, salt. Valeurs moyennes: 1985 kJ. Gardena, CA 90248';
    expect(analyzeIngredients(text).unmatchedTerms).toEqual([]);
  });

  it('lists a term in a later sentence of the ingredient list', () => {
    const text = 'oats, rice, salt. Milk, zorblat, cocoa';
    expect(analyzeIngredients(text).unmatchedTerms).toEqual(['zorblat']);
  });

  it('does not list additives, flavourings or vitamins', () => {
    const text = 'water, E 330, natural flavouring, vitamin B12, Kaliumsorbat, 山梨酸钾';
    expect(analyzeIngredients(text).unmatchedTerms).toEqual([]);
  });

  it.each(['', ' ,.() ', 'May contain nuts.'])('gives no verdict for %j', (text) => {
    expect(getLabelVerdict(text)).toBeNull();
  });

  it('does not call a text Safe that is too long to read to its end', () => {
    expect(getLabelVerdict(`${'water, '.repeat(2000)}anchovies`)).toBeNull();
  });
});

describe('causes', () => {
  it('names each cause as printed, with its food or flag', () => {
    expect(analyzeIngredients('Eau, SUCRE 12 %, sel, vinaigre, Écrevisses').causes).toEqual([
      { text: 'Écrevisses', foodId: expect.stringContaining('crayfish'), flag: 'shellfish' },
      { text: 'SUCRE', foodId: 'sugar' },
    ]);
  });

  it('lists a cause exactly if the verdict is worse than Safe', () => {
    const fragment = fc.oneof(
      fc.constantFrom('sugar', 'water', 'liver', 'hops', 'malt', '4%', ...'(),:. \n'),
      fc.string({ unit: 'binary', maxLength: 5 }),
    );
    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 30 }), (fragments) => {
        const { verdict, causes } = analyzeIngredients(fragments.join(' '));
        expect(causes.length > 0).toBe(verdict === 'moderate' || verdict === 'high');
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

it('finds a flag inside thousands of brackets', () => {
  expect(analyzeIngredients(`${'('.repeat(7000)}anchovies`).flags).toEqual(['anchovyOrSardine']);
});
