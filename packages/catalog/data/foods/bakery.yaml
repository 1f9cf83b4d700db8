# Laboratories differ more than white breads do, so baguette is merged here.
- id: bread-white
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: everyday
  names:
    en: [White bread, bread, toast, sandwich bread, sliced bread, white toast, buttered toast, Texas toast, soda bread]
    fr: [Pain de mie, pain blanc, pain grillé, toast, pain suédois]
    es: [Pan blanco, pan, pan de molde, pan tostado, pan de caja, tostada, pan Bimbo, pan lactal, tostada con mantequilla, tosta]
    de: [Weißbrot, Toast, Toastbrot, Sandwichbrot, Weizenbrot, Buttertoast, Weizentoast, Kastenweißbrot]
    zh-Hans: [白面包, 面包, 吐司, 切片面包, 土司, 面包片]
    zh-Hant: [白吐司, 麵包, 吐司, 白麵包, 方包, 多士, 土司, 厚片, 厚片吐司, 麪包]
  servings: { slice: 28, portion: 56 }
  measurements:
    - [usda-2025, 'Bread, white', 12.2]
    - [usda-2025, 'Bread, crusty (baguette)', 15.7]
    - [usda-2025, Bread (no further specified), 4.4]
    - [nhc-2024, 面包(带皮), 51]
    - [nhc-2024, 面包(去皮), 50]

- id: baguette
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: everyday
  names:
    en: [Baguette, French bread, crusty bread, ciabatta, Italian bread]
    fr: [Baguette, pain, baguette tradition, ficelle, flûte, tartine, ciabatta, tartine beurrée]
    es: [Barra de pan, baguette, pan francés, chapata]
    de: [Baguette, Ciabatta, Stangenbrot]
    zh-Hans: [法棍, 法式面包, 恰巴塔]
    zh-Hant: [法國麵包, 法棍, 巧巴達]
  servings: { portion: 60, slice: 25 }
  similarFoodId: bread-white

- id: bread-whole-wheat
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: everyday
  names:
    en: [Whole wheat bread, wholemeal bread, brown bread, wholegrain bread, multigrain bread, wheat bread, granary bread, whole wheat toast, wheat toast, wholemeal toast, brown toast, seeded bread, whole grain bread]
    fr: [Pain complet, pain aux céréales, pain de mie complet, pain aux graines, pain au son, pain d'épeautre, pain aux noix, pain de blé entier, pain intégral]
    es: [Pan integral, pan multicereales, pan de semillas]
    de: [Vollkornbrot, Mehrkornbrot, Vollkorntoast, Dinkelbrot, Körnerbrot, Vollkornbrötchen, Körnerbrötchen, Mehrkornbrötchen, Dinkelbrötchen, Kornspitz, Sonnenblumenbrot, Kürbiskernbrot, Dinkelvollkornbrot, Grahambrot, Vollkornsemmel]
    zh-Hans: [全麦面包, 杂粮面包, 全麦吐司]
    zh-Hant: [全麥麵包, 全麥吐司, 雜糧麵包, 麥包, 全麥麪包, 全麥土司]
  servings: { slice: 32, portion: 64 }
  waterContent: { foodId: wheat-flour-whole, fromPercent: 10.74, toPercent: 39.01, reference: sr26 20080 18075 }

- id: bread-roll
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: everyday
  names:
    en: [Bread roll, dinner roll, bap, kaiser roll, sub roll, hoagie roll, barm cake]
    fr: [Petit pain]
    es: [Panecillo, bolillo, telera, mollete, marraqueta, hallulla, pan amasado, birote]
    de: [Brötchen, Semmel, Schrippe, Weckle, Weggli, Aufbackbrötchen, Weizenbrötchen, Kaisersemmel, Kaiserbrötchen, Mohnbrötchen, Sesambrötchen, Weckerl, Wecken, Rundstück, Brötli, Bürli]
    zh-Hans: [小餐包, 餐包, 小面包]
    zh-Hant: [小餐包, 餐包, 豬仔包]
  servings: { piece: 50, small: 28 }
  similarFoodId: bread-white

- id: bread-sourdough
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Sourdough bread, sourdough, country bread, sourdough toast]
    fr: [Pain de campagne, pain au levain]
    es: [Pan de masa madre, pan de pueblo, hogaza]
    de: [Mischbrot, Brot, Sauerteigbrot, Bauernbrot, Graubrot, Roggenmischbrot, Weizenmischbrot, Landbrot, Ruchbrot, Krustenbrot, Butterbrot, Stulle, Walnussbrot, Zwiebelbrot]
    zh-Hans: [酸面包, 欧包, 乡村面包]
    zh-Hant: [酸種麵包, 歐式麵包, 鄉村麵包]
  servings: { slice: 45, portion: 90 }
  recipe: { origin: project, ingredients: { wheat-flour: 50, rye-flour: 22, water: 45, salt: 1 }, yieldGrams: 100 }

- id: bread-rye
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Rye bread, pumpernickel, rye toast]
    fr: [Pain de seigle, pain noir]
    es: [Pan de centeno, pan negro]
    de: [Roggenbrot, Schwarzbrot, Pumpernickel, Roggenbrötchen, Roggenvollkornbrot, Vinschgauer]
    zh-Hans: [黑麦面包, 黑面包]
    zh-Hant: [裸麥麵包, 黑麥麵包]
  servings: { slice: 32, portion: 64 }
  waterContent: { foodId: rye-flour, fromPercent: 10.97, toPercent: 37.3, reference: sr26 20064 18060 }

- id: burger-bun
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Burger bun, hamburger bun, hot dog bun, bun]
    fr: [Pain à burger, pain à hot-dog]
    es: [Pan de hamburguesa, pan de perrito]
    de: [Burgerbrötchen, Hotdog-Brötchen, Burger Buns]
    zh-Hans: [汉堡胚, 热狗面包]
    zh-Hant: [漢堡麵包, 熱狗麵包]
  servings: { piece: 52 }
  similarFoodId: bread-white

- id: tortilla-flour
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Flour tortilla, tortilla, wrap, tortilla wrap]
    fr: [Tortilla de blé, galette de blé, wrap, tortilla]
    es: [Tortilla de harina, tortilla de trigo]
    de: [Weizentortilla, Tortilla-Wrap, Wrap]
    zh-Hans: [墨西哥薄饼, 卷饼皮]
    zh-Hant: [墨西哥薄餅, 墨西哥餅皮]
  servings: { medium: 45, large: 70 }
  waterContent: { foodId: wheat-flour, fromPercent: 11.92, toPercent: 31.58, reference: sr26 20081 18364 }

- id: tortilla-corn
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Corn tortilla]
    fr: [Tortilla de maïs]
    es: [Tortilla de maíz, tortilla]
    de: [Maistortilla]
    zh-Hans: [墨西哥玉米薄饼]
    zh-Hant: [墨西哥玉米薄餅]
  servings: { portion: 72, piece: 24 }
  waterContent: { foodId: cornmeal, fromPercent: 11.18, toPercent: 45.89, reference: sr26 20022 18363 }

- id: pita
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Pita bread, pitta, flatbread, lavash]
    fr: [Pain pita, pain libanais]
    es: [Pan de pita, pan árabe]
    de: [Fladenbrot, Pita, Pitabrot]
    zh-Hans: [皮塔饼, 口袋饼]
    zh-Hant: [口袋餅, 皮塔餅]
  servings: { piece: 60, small: 28 }
  similarFoodId: bread-white

- id: naan
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Naan, naan bread, garlic naan]
    fr: [Naan, pain indien, cheese naan, naan au fromage]
    es: [Pan naan, naan]
    de: [Naan, Naanbrot]
    zh-Hans: [印度烤饼, 馕, 烤馕]
    zh-Hant: [印度烤餅, 饢]
  servings: { piece: 90, half: 45 }
  recipe: { origin: project, ingredients: { wheat-flour: 62, milk-whole: 20, water: 20, butter: 6, salt: 1 }, yieldGrams: 100 }

- id: chapati
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Chapati, roti, phulka]
    fr: [Chapati, roti indien]
    es: [Chapati, roti]
    de: [Chapati, Roti]
    zh-Hans: [印度全麦薄饼]
    zh-Hant: [印度全麥薄餅]
  servings: { portion: 80, piece: 40 }
  recipe: { origin: project, ingredients: { wheat-flour-whole: 68, water: 42, vegetable-oil: 5 }, yieldGrams: 100 }

- id: bagel
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Bagel, cinnamon raisin bagel, everything bagel]
    fr: [Bagel]
    es: [Bagel]
    de: [Bagel]
    zh-Hans: [贝果, 百吉饼]
    zh-Hant: [貝果, 比高包]
  servings: { piece: 105, half: 53 }
  similarFoodId: bread-white

- id: english-muffin
  category: bakery
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [English muffin, crumpet]
    fr: [Muffin anglais]
    es: [Panecillo inglés]
    de: [Toastbrötchen, Toasties]
    zh-Hans: [英式松饼, 英式麦芬]
    zh-Hant: [英式瑪芬, 滿福堡麵包]
  servings: { piece: 57 }
  similarFoodId: bread-white

- id: brioche
  category: bakery
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Brioche, challah, milk bread]
    fr: [Brioche, pain au lait, pain brioché, pain viennois, fouace, kouglof, gâche]
    es: [Brioche, pan de leche, medianoche, bollo, bollo suizo, roscón de Reyes, rosca de Reyes]
    de: [Hefezopf, Brioche, Milchbrötchen, Zopf, Striezel, Butterzopf, Stuten]
    zh-Hans: [布里欧修, 牛奶面包, 黄油面包, 手撕面包]
    zh-Hant: [布里歐, 牛奶麵包, 奶油麵包]
  servings: { slice: 35, piece: 60 }
  recipe: { origin: project, ingredients: { wheat-flour: 52, egg: 20, butter: 18, milk-whole: 12, sugar: 8, yeast-dry: 0.7 }, yieldGrams: 100 }

- id: pretzel-soft
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Soft pretzel]
    fr: [Bretzel]
    es: [Pretzel blando, bretzel]
    de: [Brezel, Breze, Laugenbrezel, Laugenstange, Laugenbrötchen, Brezn, Laugengebäck, Butterbrezel, Laugenecke]
    zh-Hans: [碱水面包, 碱水结]
    zh-Hant: [德國結麵包, 鹼水麵包]
  servings: { piece: 85, large: 143 }
  similarFoodId: bread-white

- id: crispbread
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Crispbread, Ryvita, Wasa]
    fr: [Pain croustillant, Wasa]
    es: [Pan crujiente de centeno]
    de: [Knäckebrot]
    zh-Hans: [黑麦脆饼]
    zh-Hant: [裸麥脆餅]
  servings: { portion: 20, slice: 10 }
  waterContent: { foodId: rye-flour, fromPercent: 10.97, toPercent: 6.1, reference: sr26 20064 18216 }

- id: rusk
  category: bakery
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Rusk, melba toast, breadsticks]
    fr: [Biscotte, gressin, Cracotte, Krisprolls, pain azyme]
    es: [Biscote, picos, colines, palitos de pan, regañás, rosquilletas, grisines]
    de: [Zwieback, Grissini]
    zh-Hans: [面包干]
    zh-Hant: [麵包脆片, 麵包乾]
  servings: { portion: 20, piece: 10 }
  waterContent: { foodId: bread-white, fromPercent: 36.34, toPercent: 5.5, reference: sr26 18069 18224 }

- id: breadcrumbs
  category: bakery
  mealRole: cookingIngredient
  preparation: dried
  frequency: common
  names:
    en: [Breadcrumbs, bread crumbs, panko, croutons]
    fr: [Chapelure, panko, croûtons]
    es: [Pan rallado, pan molido, panko, picatostes]
    de: [Paniermehl, Semmelbrösel, Panko, Croutons]
    zh-Hans: [面包糠, 面包屑]
    zh-Hant: [麵包粉, 麵包糠]
  servings: { tablespoon: 7, cup: 108 }
  waterContent: { foodId: bread-white, fromPercent: 36.34, toPercent: 6.51, reference: sr26 18069 18079 }

- id: pizza-dough
  category: bakery
  mealRole: cookingIngredient
  preparation: raw
  frequency: common
  names:
    en: [Pizza dough, pizza base, pizza crust]
    fr: [Pâte à pizza, pâte à pain]
    es: [Masa de pizza]
    de: [Pizzateig, Hefeteig, Flammkuchenteig]
    zh-Hans: [披萨面团, 披萨饼底]
    zh-Hant: [披薩麵團, 披薩餅皮]
  servings: { portion: 100, piece: 250 }
  recipe: { origin: project, ingredients: { wheat-flour: 60, water: 36, vegetable-oil: 2.5, salt: 1, yeast-dry: 0.5 } }

- id: puff-pastry
  category: bakery
  mealRole: cookingIngredient
  preparation: raw
  frequency: common
  names:
    en: [Puff pastry]
    fr: [Pâte feuilletée]
    es: [Hojaldre, masa de hojaldre]
    de: [Blätterteig]
    zh-Hans: [酥皮, 千层酥皮]
    zh-Hant: [酥皮, 起酥片]
  servings: { portion: 50, sheet: 245 }
  recipe: { origin: project, ingredients: { wheat-flour: 44, butter: 35, water: 20, salt: 1 } }

- id: shortcrust-pastry
  category: bakery
  mealRole: cookingIngredient
  preparation: raw
  frequency: common
  names:
    en: [Shortcrust pastry, pie crust, pie dough]
    fr: [Pâte brisée, pâte sablée, pâte à tarte]
    es: [Masa quebrada, masa brisa, masa de empanada]
    de: [Mürbeteig, Quicheteig]
    zh-Hans: [派皮, 挞皮]
    zh-Hant: [派皮, 塔皮]
  servings: { portion: 40, sheet: 230 }
  recipe: { origin: project, ingredients: { wheat-flour: 58, butter: 29, water: 12, salt: 1 } }

- id: dumpling-wrapper
  category: bakery
  mealRole: cookingIngredient
  preparation: raw
  frequency: common
  names:
    en: [Dumpling wrappers, wonton wrappers, gyoza wrappers, spring roll wrappers]
    fr: [Pâte à raviolis chinois, feuilles à wonton]
    es: [Masa para gyozas, pasta wonton]
    de: [Wan-Tan-Blätter, Gyoza-Teig, Frühlingsrollenteig]
    zh-Hans: [饺子皮, 馄饨皮, 春卷皮]
    zh-Hant: [水餃皮, 餛飩皮, 雲吞皮, 潤餅皮]
  servings: { portion: 64, piece: 8 }
  waterContent: { foodId: wheat-flour, fromPercent: 11.92, toPercent: 28.8, reference: sr26 20081 18368 }

- id: filo-pastry
  category: bakery
  mealRole: cookingIngredient
  preparation: raw
  frequency: rare
  names:
    en: [Filo pastry, phyllo dough]
    fr: [Pâte filo, feuille de brick]
    es: [Masa filo, pasta brick]
    de: [Filoteig, Strudelteig, Yufkateig]
    zh-Hans: [菲罗酥皮]
    zh-Hant: [薄脆酥皮]
  servings: { sheet: 19 }
  waterContent: { foodId: wheat-flour, fromPercent: 11.92, toPercent: 32.6, reference: sr26 20081 18338 }

- id: mantou
  category: bakery
  mealRole: staple
  preparation: cooked
  frequency: everyday
  names:
    en: [Plain steamed bun, mantou]
    fr: [Pain vapeur chinois, mantou]
    es: [Pan chino al vapor, mantou]
    de: [Mantou, gedämpftes Brötchen]
    zh-Hans: [馒头, 馍, 白馒头, 馍馍, 杂粮馒头, 玉米馒头, 全麦馒头, 红糖馒头]
    zh-Hant: [饅頭, 白饅頭, 銀絲卷, 黑糖饅頭, 全麥饅頭, 山東饅頭]
  servings: { piece: 100, small: 50 }
  measurements:
    - [nhc-2024, 馒头, 27]

- id: huajuan
  category: bakery
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Steamed flower roll, huajuan]
    fr: [Pain vapeur torsadé, huajuan]
    es: [Pan trenzado al vapor, huajuan]
    de: [Gedämpfte Blumenrolle, Huajuan]
    zh-Hans: [花卷, 葱花卷]
    zh-Hant: [花捲, 蔥花捲]
  servings: { piece: 80 }
  measurements:
    - [nhc-2024, 花卷, 45]

- id: youtiao
  category: bakery
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Fried dough stick, youtiao, Chinese cruller]
    fr: [Beignet chinois, youtiao]
    es: [Churro chino, youtiao]
    de: [Frittierte Teigstange, Youtiao]
    zh-Hans: [油条]
    zh-Hant: [油條, 油炸鬼]
  servings: { piece: 60 }
  measurements:
    - [nhc-2024, 油条, 19]

- id: shaobing
  category: bakery
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Sesame flatbread, shaobing]
    fr: [Galette chinoise au sésame, shaobing]
    es: [Pan chino de sésamo, shaobing]
    de: [Chinesischer Sesamfladen, Shaobing]
    zh-Hans: [烧饼, 芝麻烧饼, 火烧]
    zh-Hant: [燒餅, 芝麻燒餅]
  servings: { piece: 80 }
  measurements:
    - [nhc-2024, 烧饼, 27]

- id: youbing
  category: bakery
  mealRole: breakfast
  preparation: cooked
  frequency: rare
  names:
    en: [Chinese fried flatbread, youbing]
    fr: [Galette frite chinoise]
    es: [Torta frita china]
    de: [Frittierter Teigfladen]
    zh-Hans: [油饼, 炸油饼]
    zh-Hant: [油餅]
  servings: { piece: 100 }
  measurements:
    - [nhc-2024, 油饼, 27]

- id: grain-crepe
  category: bakery
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Shandong grain crepe]
    fr: [Crêpe de céréales du Shandong]
    es: [Crepe de cereales de Shandong]
    de: [Shandong-Getreidefladen]
    zh-Hans: [山东煎饼, 玉米煎饼, 大米煎饼, 煎饼]
    zh-Hant: [山東煎餅]
  servings: { piece: 70 }
  measurements:
    - [nhc-2024, 煎饼(大米味), 36]
    - [nhc-2024, 煎饼(玉米味), 46]

- id: corn-cake-steamed
  category: bakery
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Steamed corn cake]
    fr: [Gâteau de maïs à la vapeur]
    es: [Bizcocho de maíz al vapor]
    de: [Gedämpfter Maiskuchen]
    zh-Hans: [玉米面发糕, 发糕]
    zh-Hant: [玉米發糕]
  servings: { piece: 80 }
  measurements:
    - [nhc-2024, 玉米面发糕, 19]
