- id: crackers
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: everyday
  names:
    en: [Crackers, saltines, soda crackers, cream crackers, water biscuits, butter crackers, Ritz, matzo, pita chips]
    fr: [Crackers, biscuits salés, biscuits apéritif, craquelins, gâteaux apéritifs, gâteaux apéro, Tuc]
    es: [Galletas saladas, galletas de soda, crackers]
    de: [Cracker, Kräcker, Salzgebäck]
    zh-Hans: [苏打饼干, 咸饼干, 梳打饼干]
    zh-Hant: [蘇打餅乾, 梳打餅, 鹹餅乾, 克力架]
  servings: { portion: 30, piece: 3 }
  recipe:
    origin: project
    ingredients: { wheat-flour: 92, vegetable-oil: 10, salt: 2, yeast-dry: 0.3 }
    yieldGrams: 100

- id: tortilla-chips
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: everyday
  names:
    en: [Tortilla chips, corn chips, Doritos, Fritos, totopo, taco shell]
    fr: [Chips de maïs, chips tortilla, Doritos]
    es: [Totopos, chips de maíz, Doritos, tostaditas]
    de: [Tortillachips, Maischips, Doritos]
    zh-Hans: [墨西哥玉米脆片, 多力多滋]
    zh-Hant: [墨西哥玉米脆片, 多力多滋]
  servings: { portion: 28, packet: 57, piece: 3 }
  recipe: { origin: fcid, reference: '19056', ingredients: { cornmeal: 76.8, vegetable-oil: 23.4 }, yieldGrams: 100 }

- id: cereal-bar
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: everyday
  names:
    en: [Cereal bar, granola bar, muesli bar, oat bar, flapjack, breakfast bar, energy bar, Rice Krispie treat]
    fr: [Barre de céréales, barre tendre, barre énergétique]
    es: [Barrita de cereales, barra de granola, barrita energética]
    de: [Müsliriegel, Getreideriegel, Energieriegel]
    zh-Hans: [谷物棒, 燕麦棒, 能量棒]
    zh-Hant: [穀物棒, 燕麥棒, 能量棒]
  servings: { bar: 35, large: 43 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { oats-dry: 42, cornflakes: 10, syrup: 20, sugar: 12, vegetable-oil: 9, almonds: 7 }

- id: protein-bar
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Protein bar, nutrition bar]
    fr: [Barre protéinée]
    es: [Barrita de proteínas, barra de proteína]
    de: [Proteinriegel, Eiweißriegel]
    zh-Hans: [蛋白棒]
    zh-Hant: [蛋白棒, 高蛋白棒]
  servings: { bar: 60 }
  recipe:
    origin: project
    ingredients: { whey-protein-powder: 22, soy-protein-powder: 16, syrup: 15, chocolate: 15, peanuts: 10, oats-dry: 12, water: 10 }

- id: pretzels-hard
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Pretzels (hard), pretzel sticks, mini pretzels]
    fr: [Bretzels apéritif, sticks salés]
    es: [Pretzels (crujientes), palitos salados]
    de: [Salzstangen, Salzbrezeln, Soletti]
    zh-Hans: [椒盐脆饼]
    zh-Hant: [椒鹽脆餅]
  servings: { portion: 28, piece: 3 }
  recipe:
    origin: project
    ingredients: { wheat-flour: 102, vegetable-oil: 3, salt: 3, yeast-dry: 0.5 }
    yieldGrams: 100

- id: cheese-puffs
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Cheese puffs, Cheetos, Wotsits, cheese curls, corn puffs]
    fr: [Soufflés de maïs au fromage, Cheetos]
    es: [Gusanitos, Cheetos, ganchitos, chizitos]
    de: [Käseflips, Maisflips, Flips, Erdnussflips]
    zh-Hans: [芝士玉米棒, 奇多, 膨化食品]
    zh-Hant: [起司玉米棒, 奇多, 芝士圈, 乖乖]
  servings: { portion: 28, packet: 57 }
  recipe:
    origin: project
    ingredients: { cornmeal: 60, vegetable-oil: 32, cheddar: 12, milk-powder: 4 }
    yieldGrams: 100

- id: cheese-crackers
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Cheese crackers, Cheez-It, Goldfish crackers, Mini Cheddars, cheese straw]
    fr: [Crackers au fromage]
    es: [Galletas saladas de queso]
    de: [Käsecracker, Käsegebäck]
    zh-Hans: [芝士饼干]
    zh-Hant: [起司餅乾, 芝士餅乾]
  servings: { portion: 30, piece: 3 }
  recipe:
    origin: project
    ingredients: { wheat-flour: 72, cheddar: 20, vegetable-oil: 18, yeast-dry: 0.3 }
    yieldGrams: 100

- id: whole-wheat-crackers
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Whole wheat crackers, wheat crackers, Wheat Thins, Triscuit, multigrain crackers, oatcakes]
    fr: [Crackers au blé complet]
    es: [Galletas saladas integrales]
    de: [Vollkorncracker]
    zh-Hans: [全麦饼干]
    zh-Hant: [全麥餅乾]
  servings: { portion: 30, piece: 4 }
  recipe:
    origin: project
    ingredients: { wheat-flour-whole: 88, vegetable-oil: 15, sugar: 5 }
    yieldGrams: 100

- id: graham-crackers
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Graham crackers, animal crackers]
    fr: [Biscuits Graham]
    es: [Galletas Graham, galletas de animalitos]
    de: [Graham-Cracker]
    zh-Hans: [格雷厄姆饼干, 动物饼干]
    zh-Hant: [葛拉漢餅乾, 動物餅乾]
  servings: { portion: 30, piece: 15 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { wheat-flour: 48, wheat-flour-whole: 22, sugar: 21, honey: 4, vegetable-oil: 10 }
    yieldGrams: 100

- id: caramel-popcorn
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Caramel popcorn, caramel corn, toffee popcorn, sweet popcorn, kettle corn]
    fr: [Pop-corn au caramel, pop-corn sucré]
    es: [Palomitas de caramelo, palomitas dulces]
    de: [Karamellpopcorn, süßes Popcorn]
    zh-Hans: [焦糖爆米花]
    zh-Hant: [焦糖爆米花, 焦糖爆谷]
  servings: { portion: 57, cup: 35 }
  fructoseFlag: true
  recipe: { origin: fcid, reference: '19039', ingredients: { sugar: 60.7, popcorn: 26, vegetable-oil: 8.1, milk-whole: 4.5 }, yieldGrams: 100 }

- id: trail-mix
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Trail mix, fruit and nut mix]
    fr: [Mélange de fruits secs et de noix, mélange étudiant, mélange montagnard]
    es: [Mezcla de frutos secos y pasas]
    de: [Studentenfutter]
    zh-Hans: [坚果果干混合]
    zh-Hant: [綜合堅果果乾]
  servings: { handful: 35, packet: 50, cup: 140 }
  recipe: { origin: fndds, reference: '42500000', ingredients: { raisins: 25, cranberries-dried: 25, peanuts: 19, sunflower-seeds: 7.5, almonds: 6, cashews: 6, pumpkin-seeds: 2.5, vegetable-oil: 1.8, brazil-nuts: 1.4, hazelnuts: 1.4, pecans: 1.4, pistachios: 1.4, walnuts: 1.4 }, yieldGrams: 100 }

- id: plantain-chips
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Plantain chips, banana chips]
    fr: [Chips de banane plantain, chips de banane]
    es: [Chips de plátano, platanitos, chifles, mariquitas]
    de: [Bananenchips, Kochbananenchips]
    zh-Hans: [香蕉片, 芭蕉片]
    zh-Hant: [香蕉脆片]
  servings: { portion: 28, cup: 38 }
  recipe:
    origin: project
    ingredients: { plantain: 190, vegetable-oil: 30 }
    yieldGrams: 100

- id: vegetable-chips
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Vegetable chips, vegetable crisps, veggie chips, sweet potato chips]
    fr: [Chips de légumes]
    es: [Chips de verduras]
    de: [Gemüsechips]
    zh-Hans: [蔬菜脆片, 红薯片]
    zh-Hant: [蔬菜脆片, 地瓜片]
  servings: { portion: 28, packet: 57 }
  recipe:
    origin: project
    ingredients: { sweet-potato: 150, beetroot: 90, parsnip: 90, vegetable-oil: 30 }
    yieldGrams: 100
