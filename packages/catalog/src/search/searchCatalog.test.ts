import { mapLanguages } from '../mapLanguages';
import { searchCatalog } from './searchCatalog';
import { buildSearchIndex } from './searchIndex';

function buildFood(
  name,
  { language = 'en', aliases = [], frequency = 'common', category = 'dishes' } = {},
) {
  return {
    id: name,
    names: { ...mapLanguages(() => ''), [language]: name },
    aliases: { ...mapLanguages(() => []), [language]: aliases },
    frequency,
    category,
    purineMgPer100g: 0,
  };
}

/** A string in `items` is the name of a common food in `language`. */
function searchItems(items, query, language) {
  const foods = items.map((item) =>
    typeof item === 'string' ? buildFood(item, { language }) : item,
  );
  const getFood = (id) => foods.find((food) => food.id === id);
  return searchCatalog({ getFood, index: buildSearchIndex(foods) }, query, language);
}

function listDirectNames(items, query, language = 'en') {
  return searchItems(items, query, language)
    .filter(({ isApproximate }) => !isApproximate)
    .map(({ food }) => food.id);
}

function listApproximateNames(items, query, language = 'en') {
  return searchItems(items, query, language)
    .filter(({ isApproximate }) => isApproximate)
    .map(({ food }) => food.id);
}

describe('direct matching', () => {
  it.each([
    ['en', 'ＴＯＦＵ', 'Tofu'],
    ['en', 'rice, brown', 'Brown rice'],
    ['en', 'cherry', 'Cherries'],
    ['en', 'tomatoes', 'Tomato'],
    ['en', 'hotdogs', 'Hot dog'],
    ['en', 'water melon', 'Watermelon'],
    ['en', 'shepherds pie', "Shepherd's pie"],
    ['en', 'fish & chips', 'Fish and chips'],
    ['en', 'cooked lentils', 'Lentils (cooked)'],
    ['en', 'berries', 'Strawberry'],
    ['fr', 'poireaux', 'Poireau'],
    ['fr', 'tarte à la pomme', 'Tarte aux pommes'],
    ['es', 'nueces', 'Nuez'],
    ['es', 'cafe co', 'Café con leche'],
    ['de', 'kaese', 'Käse'],
    ['de', 'kase', 'Käse'],
    ['de', 'Kartoffeln', 'Kartoffel'],
    ['de', 'wurst', 'Bratwurst'],
    ['zh-Hans', '干香菇', '香菇（干）'],
    ['zh-Hans', '香菇干', '香菇（干）'],
    ['zh-Hant', '蝦', '龍蝦'],
  ])('in %s matches %p to %p', (language, query, name) => {
    expect(listDirectNames([name], query, language)).toEqual([name]);
  });

  it('applies the qualifier to an alias', () => {
    const food = buildFood('Lentils (cooked)', { aliases: ['red lentils'] });
    expect(listDirectNames([food], 'cooked red lentils')).toEqual(['Lentils (cooked)']);
  });

  it('does not read a three-letter word as a plural', () => {
    expect(listDirectNames(['Ei'], 'Eis', 'de')).toEqual([]);
  });

  it('does not match a qualifier alone', () => {
    expect(listDirectNames(['Tuna (canned in oil)'], 'oil')).toEqual([]);
  });

  it('does not match three letters in the middle of a word', () => {
    expect(listDirectNames(['Steak'], 'tea')).toEqual([]);
  });

  it.each([
    ['de', 'Maggi', 'Pizza Quattro Formaggi'],
    ['de', 'Euter', 'Wildkräuter'],
    ['fr', 'oseille', 'Groseilles'],
    ['es', 'mote', 'Camote'],
  ])('in %s does not match %p to the end of %p', (language, query, name) => {
    expect(searchItems([name], query, language)).toEqual([]);
  });

  it.each([
    ['en', 'alcohol', 'Alcohol-free beer'],
    ['fr', 'alcool', 'Bière sans alcool'],
    ['de', 'Alkohol', 'Alkoholfreies Bier'],
    ['zh-Hans', '糖', '无糖可乐'],
  ])('in %s does not match %p to its negation %p', (language, query, name) => {
    expect(searchItems([name], query, language)).toEqual([]);
  });

  it.each([
    ['en', 'fresh organic kale', 'Kale'],
    ['es', 'sepia a la plancha', 'Sepia'],
    ['zh-Hans', '一碗米饭', '米饭'],
    ['zh-Hant', '韓式泡菜', '泡菜'],
  ])('in %s ignores the neutral words of %p', (language, query, name) => {
    expect(listDirectNames([name], query, language)).toEqual([name]);
  });

  it.each([
    ['鸡蛋炒西红柿', '番茄炒蛋'],
    ['土豆焖排骨', '排骨炖土豆'],
    ['起司蛋糕', '芝士蛋糕'],
  ])('matches %p to its variant %p', (query, name) => {
    expect(listDirectNames([name], query, 'zh-Hans')).toEqual([name]);
  });

  it.each([
    ['sweets', ['Snickers']],
    ['drinks', []],
  ])('ignores a class noun only if it describes the category %s', (category, expected) => {
    expect(listDirectNames([buildFood('Snickers', { category })], 'snickers bar')).toEqual(
      expected,
    );
  });

  it('keeps a neutral word that is part of a name', () => {
    expect(listDirectNames(['Beans', 'Baked beans'], 'baked beans')).toEqual(['Baked beans']);
  });

  it('does not match inside a Latin word of another language', () => {
    expect(listDirectNames([buildFood('Erdbeere', { language: 'de' })], 'beer')).toEqual([]);
  });
});

describe('ranking', () => {
  it('ranks exact before prefix before substring', () => {
    expect(listDirectNames(['Popcorn', 'Cornbread', 'Corn'], 'corn')).toEqual([
      'Corn',
      'Cornbread',
      'Popcorn',
    ]);
  });

  it('ranks common before rare', () => {
    const items = [buildFood('Rice (dry)', { frequency: 'rare' }), 'Rice (cooked)'];
    expect(listDirectNames(items, 'rice')[0]).toBe('Rice (cooked)');
  });

  it('ranks the typed word order first', () => {
    const items = ['Milk chocolate', 'Chocolate milk'];
    expect(listDirectNames(items, 'chocolate milk')[0]).toBe('Chocolate milk');
  });

  it('ranks a rare food first for its display name', () => {
    const items = ['Riz au lait', buildFood('Lait de riz', { language: 'fr', frequency: 'rare' })];
    expect(listDirectNames(items, 'lait de riz', 'fr')[0]).toBe('Lait de riz');
  });

  it('ranks a rare food first for an alias in the typed word order', () => {
    const items = [
      'Chicken gravy',
      buildFood('Fricassee', { aliases: ['gravy chicken'], frequency: 'rare' }),
    ];
    expect(listDirectNames(items, 'gravy chicken')[0]).toBe('Fricassee');
  });

  it('ranks a Chinese head noun before a prefix', () => {
    expect(listDirectNames(['酒粕', '啤酒'], '酒', 'zh-Hans')).toEqual(['啤酒', '酒粕']);
  });

  it('ranks the name with the typed accents first', () => {
    expect(listDirectNames(['Pâte', 'Pâté'], 'pâté', 'fr')[0]).toBe('Pâté');
  });

  it('ranks a completion before an exact match in another language', () => {
    const items = [buildFood('Sal', { language: 'es', frequency: 'everyday' }), 'Salmon'];
    expect(listDirectNames(items, 'sal')).toEqual(['Salmon', 'Sal']);
  });
});

describe('approximate matching', () => {
  it.each([
    ['brocoli', 'Broccoli'],
    ['brocolli', 'Broccoli'],
    ['slamon', 'Salmon'],
    ['chiken brest', 'Chicken breast'],
  ])('corrects %p to %p', (query, name) => {
    expect(listApproximateNames([name], query)).toEqual([name]);
  });

  it('ranks a corrected typo before a prefix in another language', () => {
    const items = [buildFood('Bierrettich', { language: 'de' }), 'Bière'];
    expect(listApproximateNames(items, 'bierre', 'fr')).toEqual(['Bière', 'Bierrettich']);
  });

  it('corrects a doubled last letter that also starts a following word', () => {
    expect(listApproximateNames(['Salmon nigiri', 'Salmon'], 'salmonn')[0]).toBe('Salmon');
  });

  it('includes a match in the middle of a Chinese name', () => {
    expect(listApproximateNames(['鲮鱼油麦菜'], '鱼油', 'zh-Hans')).toEqual(['鲮鱼油麦菜']);
  });

  it('does not correct a four-letter word to another', () => {
    expect(listApproximateNames(['Beet'], 'beef')).toEqual([]);
  });

  it('is absent when a food matches directly', () => {
    expect(listApproximateNames(['Batter', 'Butter'], 'batter')).toEqual([]);
  });

  it('finds the foods named in a phrase', () => {
    const items = ['Salmon', 'Rice', 'Rice cake'];
    expect(listApproximateNames(items, 'grilled salmon with rice')).toEqual(['Salmon', 'Rice']);
  });

  it('omits a food whose name is part of a longer match', () => {
    const items = ['Butter', 'Peanut butter'];
    expect(listApproximateNames(items, 'supermarket peanut butter')).toEqual(['Peanut butter']);
  });

  it.each([
    ['en', 'non alcoholic wine', 'Wine'],
    ['de', 'alkoholfreier Sekt', 'Sekt'],
    ['zh-Hant', '無糖可樂', '可樂'],
  ])('in %s keeps the negation of %p', (language, query, name) => {
    expect(searchItems([name], query, language)).toEqual([]);
  });

  it('finds the parts of an unknown German compound', () => {
    expect(listApproximateNames(['Butter', 'Sardelle'], 'Sardellenbutter', 'de')).toEqual([
      'Sardelle',
      'Butter',
    ]);
  });

  it('finds the foods in a Chinese dish name', () => {
    expect(listApproximateNames(['牛肉', '西兰花'], '西兰花炒牛肉', 'zh-Hans')).toEqual([
      '西兰花',
      '牛肉',
    ]);
  });

  it.each([
    ['酸汤鱼', ['鱼']],
    ['鱼香茄子', []],
  ])('accepts a one-character name only at the end of %p', (query, expected) => {
    expect(listApproximateNames(['鱼'], query, 'zh-Hans')).toEqual(expected);
  });
});
