- id: brewers-yeast
  category: supplements
  mealRole: supplement
  preparation: dried
  frequency: common
  names:
    en: [Brewer’s yeast, yeast tablets]
    fr: [Levure de bière]
    es: [Levadura de cerveza]
    de: [Bierhefe]
    zh-Hans: [啤酒酵母, 酵母片]
    zh-Hant: [啤酒酵母, 健素糖]
  servings: { tablespoon: 8, teaspoon: 3 }
  similarFoodId: yeast-dry

- id: nutritional-yeast
  category: supplements
  mealRole: seasoning
  preparation: dried
  frequency: rare
  names:
    en: [Nutritional yeast, yeast flakes]
    fr: [Levure maltée, levure nutritionnelle]
    es: [Levadura nutricional]
    de: [Hefeflocken, Nährhefe]
    zh-Hans: [营养酵母]
    zh-Hant: [營養酵母]
  servings: { tablespoon: 5 }
  similarFoodId: yeast-dry

- id: soy-protein-powder
  category: supplements
  mealRole: supplement
  preparation: dried
  frequency: rare
  names:
    en: [Soy protein powder, soy protein concentrate]
    fr: [Protéine de soja en poudre]
    es: [Proteína de soja en polvo]
    de: [Sojaproteinpulver]
    zh-Hans: [大豆蛋白粉]
    zh-Hant: [大豆蛋白粉]
  servings: { scoop: 28, tablespoon: 7 }
  measurements:
    - [usda-2025, 'Soy protein concentrate, produced by acid wash', 192.41]

- id: whey-protein-powder
  category: supplements
  mealRole: supplement
  preparation: dried
  frequency: common
  names:
    en: [Whey protein powder, whey protein, casein]
    fr: [Protéine de lactosérum en poudre, whey]
    es: [Proteína de suero en polvo, whey]
    de: [Molkenproteinpulver, Whey, Eiweißpulver, Proteinpulver]
    zh-Hans: [乳清蛋白粉]
    zh-Hant: [乳清蛋白粉, 乳清蛋白, 高蛋白粉]
  servings: { scoop: 30, tablespoon: 7 }
  similarFoodId: milk-powder
