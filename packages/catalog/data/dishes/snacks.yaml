- id: crackers
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: everyday
  names:
    en: [Crackers, saltines, soda crackers, cream crackers, water biscuits, butter crackers, Ritz, pita chips, oyster crackers, Club crackers, Ritz crackers, saltine crackers, water crackers, Town House crackers, bagel chips, cheese and crackers, TUC, Jatz, reduced-fat crackers]
    fr: [Crackers, biscuits salés, biscuits apéritif, craquelins, gâteaux apéritifs, gâteaux apéro, Tuc, Belin, biscuits apéro]
    es: [Galletas saladas, galletas de soda, crackers, galletitas de agua, Saladitas, galletas Ritz, bizcochitos de grasa]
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
    en: [Tortilla chips, corn chips, Doritos, Fritos, totopo, taco shell, Takis, Tostitos, SunChips, multigrain chips, nacho cheese chips, chips and salsa, Bugles, whole grain chips, corn tortilla chips]
    fr: [Chips de maïs, chips tortilla, Doritos]
    es: [Totopos, chips de maíz, Doritos, tostaditas, tostadas de maíz, Takis, Fritos]
    de: [Tortillachips, Maischips, Doritos]
    zh-Hans: [墨西哥玉米脆片, 多力多滋]
    zh-Hant: [墨西哥玉米脆片, 多力多滋, 墨西哥粟米片]
  servings: { portion: 28, packet: 57, piece: 3 }
  recipe: { origin: fcid, reference: '19056', ingredients: { cornmeal: 76.8, vegetable-oil: 23.4 }, yieldGrams: 100 }

- id: cereal-bar
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: everyday
  names:
    en: [Cereal bar, granola bar, muesli bar, oat bar, flapjack, breakfast bar, energy bar, Rice Krispie treat, Clif Bar, Kind bar, Nutri-Grain bar, Nature Valley, Lärabar, Fiber One bar, chewy granola bar, nut bar, fruit and grain bar, Rice Krispies treat]
    fr: [Barre de céréales, barre tendre, barre énergétique]
    es: [Barrita de cereales, barra de granola, barrita energética, barrita de muesli, alegría de amaranto]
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
    en: [Protein bar, nutrition bar, Quest bar, RXBAR, meal replacement bar, PowerBar]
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
    en: [Pretzels (hard), pretzel sticks, mini pretzels, pretzel crisps, peanut butter pretzels]
    fr: [Bretzels apéritif, sticks salés]
    es: [Pretzels (crujientes), palitos salados]
    de: [Salzstangen, Salzbrezeln, Soletti, Salzletten, Knabbergebäck, Knabberzeug]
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
    en: [Cheese puffs, Cheetos, Wotsits, cheese curls, corn puffs, Funyuns, Hot Cheetos, Twisties, Cheezels, Monster Munch, Pirate’s Booty, Cheezies]
    fr: [Soufflés de maïs au fromage, Cheetos, Curly, Monster Munch, Chipster, biscuits soufflés]
    es: [Gusanitos, Cheetos, ganchitos, chizitos]
    de: [Käseflips, Maisflips, Flips, Erdnussflips, Erdnusslocken]
    zh-Hans: [芝士玉米棒, 奇多, 膨化食品, 妙脆角, 浪味仙, 上好佳]
    zh-Hant: [起司玉米棒, 奇多, 芝士圈, 乖乖, 粟米條, 玉米棒, 金牛角餅乾]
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
    en: [Cheese crackers, Cheez-It, Goldfish crackers, Mini Cheddars, cheese straw, Cheez-Its, Cheese Nips, cheese sandwich crackers, cheese flavored crackers]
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
    en: [Whole wheat crackers, wheat crackers, Wheat Thins, Triscuit, multigrain crackers, oatcakes, whole grain crackers, woven wheat crackers]
    fr: [Crackers au blé complet]
    es: [Galletas saladas integrales]
    de: [Vollkorncracker, Vollkornzwieback]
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
    en: [Graham crackers, animal crackers, Teddy Grahams, animal cookies]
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
    en: [Caramel popcorn, caramel corn, toffee popcorn, sweet popcorn, kettle corn, Cracker Jack]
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
    zh-Hans: [香蕉片, 芭蕉片, 香蕉干]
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
    en: [Vegetable chips, vegetable crisps, veggie chips, sweet potato chips, veggie straws, kale chips]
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

- id: snack-mix
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Snack mix, Chex Mix, party mix, Gardetto’s, Bits and Bites]
    fr: [Mélange de biscuits apéritifs]
    es: [Mezcla de aperitivos salados]
    de: [Knabbermischung]
    zh-Hans: [什锦咸味零食]
    zh-Hant: [綜合鹹餅乾]
  servings: { portion: 30, cup: 50 }
  recipe:
    origin: project
    ingredients: { cornflakes: 30, cereal-whole-wheat: 20, pretzels-hard: 22, crackers: 12, peanuts: 8, vegetable-oil: 8 }

- id: bombay-mix
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Bombay mix, chevda, bhujia]
    fr: [Mélange apéritif indien]
    es: [Mezcla Bombay]
    de: [Bombay-Mix]
    zh-Hans: [印度香辣什锦脆]
    zh-Hant: [印度香辣什錦脆]
  servings: { portion: 30, handful: 30 }
  recipe:
    origin: project
    ingredients: { chickpea-flour: 40, vegetable-oil: 22, peanuts: 20, lentils-dry: 15, curry-powder: 3 }

- id: poppadom
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Poppadom, papadum, papad]
    fr: [Papadum]
    es: [Papadum]
    de: [Papadam]
    zh-Hans: [印度薄脆饼]
    zh-Hant: [印度薄脆餅, 印度脆餅, 帕帕丹]
  servings: { piece: 12 }
  recipe:
    origin: project
    ingredients: { mung-beans-dry: 70, vegetable-oil: 28, salt: 2 }

- id: sandwich-crackers
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Peanut butter crackers, sandwich crackers, peanut butter sandwich crackers, Ritz Bits, Nabs]
    fr: [Crackers au beurre de cacahuète]
    es: [Galletas saladas con crema de cacahuete]
    de: [Cracker mit Erdnussbutter]
    zh-Hans: [花生酱夹心饼干]
    zh-Hant: [花生醬夾心餅乾]
  servings: { packet: 39, piece: 7 }
  recipe:
    origin: project
    ingredients: { crackers: 70, peanut-butter: 25, sugar: 5 }

- id: corn-nuts
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Corn nuts, toasted corn]
    fr: [Maïs grillé salé]
    es: [Maíz tostado, kikos]
    de: [Gerösteter Mais]
    zh-Hans: [香脆玉米粒]
    zh-Hant: [香脆玉米粒]
  servings: { portion: 28 }
  recipe:
    origin: project
    ingredients: { cornmeal: 85, vegetable-oil: 14, salt: 1 }

- id: wasabi-peas
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Wasabi peas]
    fr: [Pois au wasabi]
    es: [Guisantes con wasabi]
    de: [Wasabi-Erbsen]
    zh-Hans: [芥末青豆]
    zh-Hant: [芥末豌豆]
  servings: { portion: 28 }
  recipe:
    origin: project
    ingredients: { split-peas-dry: 65, wheat-flour: 15, vegetable-oil: 10, sugar: 8, wasabi: 2 }

- id: latiao
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Latiao, spicy gluten sticks]
    fr: [Latiao, bâtonnets épicés]
    es: [Latiao, tiras picantes]
    de: [Latiao, scharfe Weizenstangen]
    zh-Hans: [辣条, 卫龙, 辣片, 麻辣王子]
    zh-Hant: [辣條]
  servings: { packet: 65 }
  recipe: { origin: project, ingredients: { wheat-flour: 55, vegetable-oil: 20, sugar: 6, chili-powder: 4, chicken-bouillon-powder: 2, water: 13 } }

- id: konjac-snack
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Spicy konjac snack]
    fr: [En-cas de konjac épicé]
    es: [Aperitivo picante de konjac]
    de: [Scharfer Konjak-Snack]
    zh-Hans: [魔芋爽, 素毛肚]
    zh-Hant: [麻辣蒟蒻條, 蒟蒻條, 魔芋爽]
  servings: { packet: 18 }
  recipe: { origin: project, ingredients: { konjac: 85, vegetable-oil: 9, chili-powder: 3, sugar: 2, chicken-bouillon-powder: 1 } }

- id: preserved-plum
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Preserved plum, huamei]
    fr: [Prune confite chinoise]
    es: [Ciruela confitada china]
    de: [Chinesische Würzpflaume]
    zh-Hans: [话梅, 蜜饯, 果脯, 梅子, 乌梅, 陈皮梅, 溜溜梅, 杏脯, 加应子]
    zh-Hant: [話梅, 蜜餞, 酸梅, 陳皮梅, 化核梅, 芒果青, 情人果, 嘉應子]
  servings: { handful: 20, piece: 4 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { prunes: 65, sugar: 30, salt: 5 } }

- id: jujube-candied
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Candied jujube]
    fr: [Jujube confit]
    es: [Azufaifa confitada]
    de: [Kandierte Jujube]
    zh-Hans: [蜜枣, 金丝蜜枣]
    zh-Hant: [金絲蜜棗]
  servings: { handful: 30, piece: 10 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { jujube-dried: 65, sugar: 35 } }

- id: sweet-potato-dried
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Dried sweet potato]
    fr: [Patate douce séchée]
    es: [Boniato deshidratado]
    de: [Getrocknete Süßkartoffel]
    zh-Hans: [红薯干, 地瓜干, 番薯干, 紫薯干]
    zh-Hant: [地瓜乾, 番薯乾]
  servings: { handful: 40 }
  waterContent: { foodId: sweet-potato, fromPercent: 77.28, toPercent: 23.01, reference: sr26 11507 09264 }

- id: broad-beans-fried
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Fried broad beans]
    fr: [Fèves frites]
    es: [Habas fritas]
    de: [Frittierte Ackerbohnen]
    zh-Hans: [兰花豆, 怪味胡豆, 炸蚕豆, 蟹黄蚕豆, 怪味豆, 茴香豆]
    zh-Hant: [蠶豆酥]
  servings: { handful: 30 }
  recipe: { origin: project, ingredients: { broad-beans-dry: 90, vegetable-oil: 16 }, yieldGrams: 100 }
