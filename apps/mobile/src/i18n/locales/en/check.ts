export const check = {
  title: 'Check a food',
  addFoodTitle: 'Add food · {{date}}',
  searchLabel: 'Search foods',
  searchPlaceholder: 'Food, dish or drink',
  clearSearch: 'Clear search',
  scanFood: 'Scan food',
  protectiveFoods: 'Protective foods',
  recent: 'Recent',
  categories: 'Categories',
  didYouMean: 'Did you mean',
  noMatch: 'No match — try another name',
  noMatchHint: 'For a home-made dish, check its main ingredient or save it as a recipe.',
  noProtectiveMatchHint:
    'Only protective foods are shown. Turn the filter off to search all foods.',
  allVerdicts: 'All',
  verdictFilter: 'Filter by verdict',
  missingFood: 'This food is no longer available.',
  reasons: {
    safe: 'Low in purines: under 100 mg per 100 g.',
    moderate: 'Moderate in purines: 100 to 200 mg per 100 g.',
    high: 'High in purines: over 200 mg per 100 g.',
    beerOrSpirits: 'Beer and spirits are High-risk whatever their purine content.',
    otherAlcohol: 'Any alcoholic drink is at least Moderate, even with few purines.',
    fructose: 'Raised one level for its sugar: fructose is linked to higher uric acid.',
  },
  purinesInServing: 'Purines in {{serving}}',
  per100g: '{{value, number}} mg per 100 g',
  addToToday: 'Add to today',
  addToDate: 'Add to {{date}}',
  added: 'Added: {{name}}',
  alternatives: 'Milder choices',
  contributions: 'Where the purines come from',
  percent: '{{value, number}}%',
  minorIngredients: 'Under 1% each: {{names}}',
  goodToKnow: 'Good to know',
  evidence: {
    cherries: 'Cherries were linked to fewer flares in an observational study. This is not proven.',
    coffee:
      'A national dietary guideline for gout favours unsweetened coffee. It is not a treatment.',
    lowFatDairy: 'A national dietary guideline for gout favours dairy. It is not a treatment.',
    vitaminC:
      'Rich in vitamin C. The evidence is weak and applies to whole foods: a supplement had no useful effect in people with gout.',
    alcohol: 'Wine, beer and spirits were each linked to more flares within 24 hours.',
    animalPurines:
      'Purines from animals are more strongly linked to flares than purines from plants.',
    dailyReference:
      'The verdict is per 100 g, so the amount matters too. 400 mg a day is a reference, not a limit.',
  },
  sourceTitle: 'Source of this value',
  methods: {
    measured: 'Measured',
    calculated: 'Calculated from a typical recipe',
    waterContent: 'Calculated from {{name}}',
    user: 'Calculated from your recipe',
    imputed: 'Estimated from {{name}}',
    assumedZero: 'Contains no purines',
  },
  recipeOrigins: {
    fndds: 'Amounts follow USDA FNDDS 2021–2023. Your version may differ.',
    fcid: 'Amounts follow US EPA FCID 2005–2010. Your version may differ.',
    howToCook: 'Amounts follow the HowToCook recipe collection. Your version may differ.',
    project: 'The amounts are this app’s own estimate. Your version may differ.',
    waterContent: 'Adjusted for the water gained or lost in preparation, using USDA data.',
    user: 'Each ingredient uses its value in this app.',
  },
  imputedNote:
    'The published tables have no figure for this food, so it takes the value of a similar one.',
  measurementRange:
    'Published figures range from {{min, number}} to {{max, number}} mg per 100 g. The app uses the middle one, or the higher of the middle two.',
  spansVerdicts: 'Laboratories disagree: their figures run from {{from}} to {{to}}.',
  highPurineServing:
    'A usual serving is so large that it holds half of the daily reference or more.',
};
