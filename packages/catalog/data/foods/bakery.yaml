# Laboratories differ more than white breads do, so baguette is merged here.
- id: bread-white
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: everyday
  names:
    en: [White bread, bread, toast, sandwich bread, sliced bread, white toast, buttered toast, Texas toast, soda bread, potato bread, white sandwich bread, toast with butter, bread and butter, tiger bread, bloomer, Wonder Bread, light bread]
    fr: [Pain de mie, pain blanc, pain grillé, toast, pain suédois, Harrys, pain de mie sans croûte, pain toasté]
    es: [Pan blanco, pan, pan de molde, pan tostado, pan de caja, tostada, pan Bimbo, pan lactal, tostada con mantequilla, tosta, pan de miga, pan de sándwich, pan tajado, pan sin corteza, pan con mantequilla, pan con manteca, pan de trigo, pan candeal]
    de: [Weißbrot, Toast, Toastbrot, Sandwichbrot, Weizenbrot, Buttertoast, Weizentoast, Kastenweißbrot, Kartoffelbrot, Stockbrot, Knödelbrot, Toastscheibe, Halbweißbrot, Tessinerbrot, Semmelwürfel]
    zh-Hans: [白面包, 面包, 吐司, 切片面包, 土司, 面包片]
    zh-Hant: [白吐司, 麵包, 吐司, 白麵包, 方包, 多士, 土司, 厚片, 厚片吐司, 麪包, 生吐司, 牛奶吐司, 白方包, 三文治麵包, 烤吐司, 吐司麵包]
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
    en: [Baguette, French bread, crusty bread, ciabatta, Italian bread, ciabatta roll, ciabatta bread]
    fr: [Baguette, pain, baguette tradition, ficelle, flûte, tartine, ciabatta, tartine beurrée, pain beurre, pain baguette, baguette blanche, demi-baguette, tranche de pain, morceau de pain, bout de pain, pain tradition, bâtard, baguette de pain, khobz, pain sans sel]
    es: [Barra de pan, baguette, pan francés, chapata, pan de cristal, pan flauta, pan canilla, pan de agua, pan sobao, ciabatta]
    de: [Baguette, Ciabatta, Stangenbrot, Wurzelbrot, Baguettebrötchen, Zwiebelbaguette, Ciabattabrötchen, Stangenweißbrot, Olivenbrot]
    zh-Hans: [法棍, 法式面包, 恰巴塔]
    zh-Hant: [法國麵包, 法棍, 巧巴達, 長棍麵包, 法式長棍, 法包, 拖鞋麵包, 法國長棍麵包, 棍子麵包]
  servings: { portion: 60, slice: 25 }
  similarFoodId: bread-white

- id: bread-whole-wheat
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: everyday
  names:
    en: [Whole wheat bread, wholemeal bread, brown bread, wholegrain bread, multigrain bread, wheat bread, granary bread, whole wheat toast, wheat toast, wholemeal toast, brown toast, seeded bread, whole grain bread, oat bread, sprouted bread, Ezekiel bread, honey wheat bread, whole wheat roll, whole wheat bun, multigrain toast, whole wheat bagel, whole wheat English muffin, whole wheat pita, whole grain toast]
    fr: [Pain complet, pain aux céréales, pain de mie complet, pain aux graines, pain au son, pain d’épeautre, pain aux noix, pain de blé entier, pain intégral, baguette aux céréales, baguette aux graines, pain multicéréales, pain bis, pain de mie aux céréales, pain nordique, pain brun, pain aux figues]
    es: [Pan integral, pan multicereales, pan de semillas, pan de salvado, pan de cereales, pan de molde integral, tostada integral, pan multigrano, pan de espelta, pan de avena, pan de nueces]
    de: [Vollkornbrot, Mehrkornbrot, Vollkorntoast, Dinkelbrot, Körnerbrot, Vollkornbrötchen, Körnerbrötchen, Mehrkornbrötchen, Dinkelbrötchen, Kornspitz, Sonnenblumenbrot, Kürbiskernbrot, Dinkelvollkornbrot, Grahambrot, Vollkornsemmel, Leinsamenbrot, Haferbrot, Weltmeisterbrötchen, Weltmeisterbrot, Kürbiskernbrötchen, Sonnenblumenkernbrot, Sonnenblumenbrötchen, Weizenvollkornbrot, Saatenbrot, Fitnessbrot, Chiabrot, Karottenbrot, Sechskornbrot, Dreikornbrot, Dinkeltoast, Körnertoast, Grahamweckerl, Vollkornweckerl, Kornweckerl, Vollkornbaguette, Emmerbrot, Dinkelsemmel, Mehrkorntoast, Vollkorntoastbrot, Toastbrot Vollkorn, Körnersemmel, Dinkelstange]
    zh-Hans: [全麦面包, 杂粮面包, 全麦吐司]
    zh-Hant: [全麥麵包, 全麥吐司, 雜糧麵包, 麥包, 全麥麪包, 全麥土司, 全穀麵包, 多穀麵包, 五穀麵包, 全麥方包, 雜糧吐司, 麥方包]
  servings: { slice: 32, portion: 64 }
  waterContent: { foodId: wheat-flour-whole, fromPercent: 10.74, toPercent: 39.01, reference: sr26 20080 18075 }

- id: bread-roll
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: everyday
  names:
    en: [Bread roll, dinner roll, bap, kaiser roll, sub roll, hoagie roll, barm cake, Hawaiian roll, yeast roll, crusty roll, white roll]
    fr: [Petit pain, pistolet, ballon de pain]
    es: [Panecillo, bolillo, telera, mollete, marraqueta, hallulla, pan amasado, birote, pebete, pan de Viena, pan miñón, figacita, pan batido, bollo de pan, criollitos, dobladita, pancito]
    de: [Brötchen, Semmel, Schrippe, Weckle, Weggli, Aufbackbrötchen, Weizenbrötchen, Kaisersemmel, Kaiserbrötchen, Mohnbrötchen, Sesambrötchen, Weckerl, Wecken, Rundstück, Brötli, Bürli, Seele, Salzstangerl, Mohnflesserl, Kümmelstange, Weck, Mutschli, Semmeli, Sonntagsbrötchen, Partybrötchen, Handsemmel, Buttersemmel, Butterbrötchen, Kartoffelbrötchen, Zwiebelbrötchen, Sesamstange]
    zh-Hans: [小餐包, 餐包, 小面包]
    zh-Hant: [小餐包, 餐包, 豬仔包, 紡錘麵包, 奶油餐包, 奶油豬, 圓麵包, 小圓麵包]
  servings: { piece: 50, small: 28 }
  similarFoodId: bread-white

- id: bread-sourdough
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Sourdough bread, sourdough, country bread, sourdough toast]
    fr: [Pain de campagne, pain au levain, miche, boule de pain, pain paysan, pain Poilâne, baguette de campagne]
    es: [Pan de masa madre, pan de pueblo, hogaza, pan de payés, pan gallego, pan de campo, pan rústico, pan cateto, pan de hogaza]
    de: [Mischbrot, Brot, Sauerteigbrot, Bauernbrot, Graubrot, Roggenmischbrot, Weizenmischbrot, Landbrot, Ruchbrot, Krustenbrot, Butterbrot, Stulle, Walnussbrot, Zwiebelbrot, Holzofenbrot, Steinofenbrot, Hausbrot, Feinbrot, Gersterbrot, Paderborner, Frankenlaib, Basler Brot, Buttermilchbrot, Gewürzbrot, Bemme, Schnittlauchbrot, Brot mit Butter, Bauernbrötchen]
    zh-Hans: [酸面包, 欧包, 乡村面包]
    zh-Hant: [酸種麵包, 歐式麵包, 鄉村麵包, 酸麵包, 歐包, 酸麵團麵包]
  servings: { slice: 45, portion: 90 }
  recipe: { origin: project, ingredients: { wheat-flour: 50, rye-flour: 22, water: 45, salt: 1 }, yieldGrams: 100 }

- id: bread-rye
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Rye bread, pumpernickel, rye toast, pumpernickel bread]
    fr: [Pain de seigle, pain noir]
    es: [Pan de centeno, pan negro, pan de centeno integral]
    de: [Roggenbrot, Schwarzbrot, Pumpernickel, Roggenbrötchen, Roggenvollkornbrot, Vinschgauer, Kommissbrot, Schrotbrot, Walliser Roggenbrot, Schusterjunge, Röggelchen, Vinschgerl, Borodinski-Brot, Roggensemmel]
    zh-Hans: [黑麦面包, 黑面包]
    zh-Hant: [裸麥麵包, 黑麥麵包, 黑麵包]
  servings: { slice: 32, portion: 64 }
  waterContent: { foodId: rye-flour, fromPercent: 10.97, toPercent: 37.3, reference: sr26 20064 18060 }

- id: burger-bun
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Burger bun, hamburger bun, hot dog bun, bun, sandwich thins]
    fr: [Pain à burger, pain à hot-dog]
    es: [Pan de hamburguesa, pan de perrito, pan para hamburguesa, pan para hot dog, pan de pancho]
    de: [Burgerbrötchen, Hotdog-Brötchen, Burger Buns]
    zh-Hans: [汉堡胚, 热狗面包]
    zh-Hant: [漢堡麵包, 熱狗麵包, 漢堡胚, 熱狗包, 大亨堡麵包]
  servings: { piece: 52 }
  similarFoodId: bread-white

- id: tortilla-flour
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Flour tortilla, tortilla, wrap, tortilla wrap, low carb tortilla, spinach wrap]
    fr: [Tortilla de blé, galette de blé, wrap, tortilla]
    es: [Tortilla de harina, tortilla de trigo, tortillas para fajitas, tortillas para wraps, rapiditas, tortillinas]
    de: [Weizentortilla, Tortilla-Wrap, Wrap]
    zh-Hans: [墨西哥薄饼, 卷饼皮]
    zh-Hant: [墨西哥薄餅, 墨西哥餅皮, 墨西哥捲餅皮, 捲餅皮]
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
    es: [Tortilla de maíz, tortilla, tortilla de maíz azul, tortillas para tacos]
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
    de: [Fladenbrot, Pita, Pitabrot, Pidebrot, türkisches Fladenbrot, Lawasch, Bazlama, Lepinja, Tunnbröd]
    zh-Hans: [皮塔饼, 口袋饼]
    zh-Hant: [口袋餅, 皮塔餅, 口袋麵包, 彼得包]
  servings: { piece: 60, small: 28 }
  similarFoodId: bread-white

- id: naan
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Naan, naan bread, garlic naan, peshwari naan]
    fr: [Naan, pain indien, cheese naan, naan au fromage]
    es: [Pan naan, naan]
    de: [Naan, Naanbrot]
    zh-Hans: [印度烤饼, 馕, 烤馕]
    zh-Hant: [印度烤餅, 饢, 蒜香烤餅, 南餅, 饢餅, 印度烤饢]
  servings: { piece: 90, half: 45 }
  recipe: { origin: project, ingredients: { wheat-flour: 62, milk-whole: 20, water: 20, butter: 6, salt: 1 }, yieldGrams: 100 }

- id: chapati
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Chapati, roti, phulka, whole wheat tortilla, wholemeal wrap]
    fr: [Chapati, roti indien]
    es: [Chapati, roti, tortillas integrales]
    de: [Chapati, Roti, Vollkornwrap]
    zh-Hans: [印度全麦薄饼]
    zh-Hant: [印度全麥薄餅, 恰巴提, 查帕蒂, 印度麥餅]
  servings: { portion: 80, piece: 40 }
  recipe: { origin: project, ingredients: { wheat-flour-whole: 68, water: 42, vegetable-oil: 5 }, yieldGrams: 100 }

- id: bagel
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Bagel, cinnamon raisin bagel, everything bagel, blueberry bagel, sesame bagel]
    fr: [Bagel]
    es: [Bagel]
    de: [Bagel, Bialy]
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
    en: [English muffin, crumpet, pikelet]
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
    en: [Brioche, challah, milk bread, brioche bun, challah bread]
    fr: [Brioche, pain au lait, pain brioché, pain viennois, fouace, kouglof, gâche, brioche vendéenne, brioche tressée, tresse, cramique, cougnou, cuchaule, pogne, brioche au sucre, brioche aux pralines, gâteau des rois, mouna]
    es: [Brioche, pan de leche, medianoche, bollo, bollo suizo, roscón de Reyes, rosca de Reyes, mona de Pascua, rosca de Pascua, coca de San Juan]
    de: [Hefezopf, Brioche, Milchbrötchen, Zopf, Striezel, Butterzopf, Stuten, Osterbrot, Osterzopf, Weckmann, Stutenkerl, Grittibänz, Hefekranz, Osterpinze, Milchbrot, Einback, Martinsbrezel, Sonntagszopf, Kulitsch, Briochekipferl, Challa, Hefegebäck, Quarkbrötchen, Kürbisbrot]
    zh-Hans: [布里欧修, 牛奶面包, 黄油面包, 手撕面包, 老面包, 毛毛虫面包, 盼盼小面包, 奶油面包, 软面包, 椰蓉面包, 甜面包, 麻薯面包]
    zh-Hant: [布里歐, 牛奶麵包, 奶油麵包, 北海道牛奶麵包, 手撕麵包, 排包, 湯種麵包, 起司麵包, 芝士包, 布里歐修, 布莉歐, 布里歐麵包]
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
    de: [Brezel, Breze, Laugenbrezel, Laugenstange, Laugenbrötchen, Brezn, Laugengebäck, Butterbrezel, Laugenecke, Laugenweckle, Laugensemmel, Laugenweckerl, Laugenkonfekt, Laugenzopf, Silserli, Bretzel, Butterbreze]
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
    en: [Crispbread, Ryvita, Wasa, rye crackers]
    fr: [Pain croustillant, Wasa, biscotte complète, biscotte aux céréales]
    es: [Pan crujiente de centeno]
    de: [Knäckebrot, Schüttelbrot, Wasa, Roggenknäckebrot, Vollkornknäckebrot, Knäcke, Finn Crisp, Filinchen]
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
    fr: [Biscotte, gressin, Cracotte, Krisprolls, petit pain grillé, Heudebert, biscotte beurrée, tartine craquante, longuet]
    es: [Biscote, picos, colines, palitos de pan, regañás, rosquilletas, grisines, pan tostado de paquete, crostones, taralli]
    de: [Zwieback, Grissini, Brotchips]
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
    es: [Pan rallado, pan molido, panko, picatostes, crutones, rebozador, empanizador]
    de: [Paniermehl, Semmelbrösel, Panko, Croutons, Semmelmehl, Brösel, Weckmehl, Panade]
    zh-Hans: [面包糠, 面包屑]
    zh-Hant: [麵包粉, 麵包糠, 麵包屑, 麵包丁, 麪包糠, 麵包粒]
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
    es: [Masa de pizza, prepizza, base de pizza, masa para pizza, masa de pan]
    de: [Pizzateig, Hefeteig, Flammkuchenteig]
    zh-Hans: [披萨面团, 披萨饼底]
    zh-Hant: [披薩麵團, 披薩餅皮, 比薩餅皮, 薄餅底]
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
    zh-Hant: [酥皮, 起酥片, 千層酥皮, 起酥皮, 千層派皮]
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
    es: [Masa quebrada, masa brisa, masa de empanada, tapas de empanada, tapa de tarta, masa para tarta, masa para empanadas, obleas para empanadillas, discos de empanada]
    de: [Mürbeteig, Quicheteig]
    zh-Hans: [派皮, 挞皮]
    zh-Hant: [派皮, 塔皮, 撻皮, 批皮]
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
    zh-Hant: [水餃皮, 餛飩皮, 雲吞皮, 潤餅皮, 餃子皮, 春捲皮, 春卷皮, 燒賣皮]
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
    zh-Hant: [薄脆酥皮, 妃樂酥皮]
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
    zh-Hans: [馒头, 馍, 白馒头, 馍馍, 杂粮馒头, 玉米馒头, 全麦馒头, 红糖馒头, 烤馒头, 馒头片, 蒸馍, 刀切馒头, 奶香馒头, 南瓜馒头, 荞麦馒头, 紫薯馒头, 白面馒头, 饽饽, 荷叶饼, 馍片]
    zh-Hant: [饅頭, 白饅頭, 銀絲卷, 黑糖饅頭, 全麥饅頭, 山東饅頭, 芋頭饅頭, 鮮奶饅頭, 雜糧饅頭, 小饅頭, 饃饃]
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
    zh-Hans: [油条, 焦圈, 油炸鬼, 小油条]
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
    zh-Hans: [烧饼, 芝麻烧饼, 火烧, 黄桥烧饼, 蟹壳黄, 油酥饼, 白吉馍, 菜夹馍, 麻酱烧饼, 油酥烧饼, 光饼, 吊炉烧饼, 芝麻饼]
    zh-Hant: [燒餅, 芝麻燒餅, 光餅, 繼光餅, 鹹光餅, 蟹殼黃, 水潤餅, 厚燒餅]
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
    zh-Hans: [油饼, 炸油饼, 面窝, 油香]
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

- id: bread-high-protein
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: rare
  names:
    en: [High-protein bread, protein bread]
    fr: [Pain protéiné]
    es: [Pan proteico]
    de: [Eiweißbrot, Proteinbrot, Eiweißbrötchen, Low-Carb-Brot]
    zh-Hans: [高蛋白面包]
    zh-Hant: [高蛋白麵包]
  servings: { slice: 45 }
  recipe: { origin: project, ingredients: { seitan: 250, soy-flour: 70, soy-protein-powder: 40, flaxseed: 100, sunflower-seeds: 50, wheat-flour-whole: 70, bran: 30, yeast-fresh: 15, water: 250 }, yieldGrams: 780 }

- id: pretzel-with-cheese
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: rare
  names:
    en: [Cheese pretzel]
    fr: [Bretzel au fromage]
    es: [Pretzel con queso]
    de: [Käsebrezel, Käsebreze, Käsestange, Käselaugenstange]
    zh-Hans: [奶酪碱水面包]
    zh-Hant: [起司鹼水麵包]
  servings: { piece: 110 }
  recipe: { origin: project, ingredients: { pretzel-soft: 85, gouda: 25 } }

- id: lefse
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: rare
  names:
    en: [Lefse (potato flatbread)]
    fr: [Lefse]
    es: [Lefse]
    de: [Lefse, Kartoffelfladen, Lompe]
    zh-Hans: [挪威土豆薄饼]
    zh-Hant: [挪威馬鈴薯薄餅]
  servings: { piece: 50 }
  recipe: { origin: project, ingredients: { potato-boiled: 500, wheat-flour: 170, butter: 40, cream: 50 }, yieldGrams: 640 }

- id: simit
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: rare
  names:
    en: [Simit, koulouri]
    fr: [Simit]
    es: [Simit]
    de: [Simit, Sesamring, Sesamkringel]
    zh-Hans: [土耳其芝麻圈]
    zh-Hant: [土耳其芝麻圈]
  servings: { piece: 110 }
  recipe: { origin: project, ingredients: { wheat-flour: 70, water: 42, yeast-fresh: 2, sesame-seeds: 14, syrup: 4 }, yieldGrams: 110 }

- id: matzo
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: rare
  names:
    en: [Matzo, matzah]
    fr: [Pain azyme, matza]
    es: [Matzá, pan ácimo]
    de: [Matze, Mazze, ungesäuertes Brot]
    zh-Hans: [犹太无酵饼]
    zh-Hant: [猶太無酵餅]
  servings: { piece: 28 }
  recipe: { origin: fcid, reference: '18217', ingredients: { wheat-flour: 108.4 }, yieldGrams: 100 }

- id: toaster-pastry
  category: bakery
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Toaster pastry, Pop-Tart, Toaster Strudel]
    fr: [Pop-Tart]
    es: [Pop-Tart]
    de: [Pop-Tart]
    zh-Hans: [果酱夹心吐司饼]
    zh-Hant: [果醬夾心吐司餅]
  servings: { piece: 50, packet: 100 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { wheat-flour: 42, sugar: 22, jam: 20, vegetable-oil: 10, water: 6 }

- id: muffin-bran
  category: bakery
  mealRole: breakfast
  preparation: ready
  frequency: rare
  names:
    en: [Bran muffin, oat bran muffin, raisin bran muffin]
    fr: [Muffin au son]
    es: [Muffin de salvado]
    de: [Kleiemuffin]
    zh-Hans: [麦麸玛芬, 麦麸松饼]
    zh-Hant: [麥麩瑪芬]
  servings: { piece: 113 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { wheat-flour: 22, bran: 14, sugar: 22, buttermilk: 25, egg: 9, vegetable-oil: 9, raisins: 9 }
    yieldGrams: 100

- id: bread-gluten-free
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Gluten-free bread, gluten-free toast]
    fr: [Pain sans gluten]
    es: [Pan sin gluten]
    de: [Glutenfreies Brot]
    zh-Hans: [无麸质面包]
    zh-Hant: [無麩質麵包]
  servings: { slice: 32 }
  recipe:
    origin: project
    ingredients: { rice-flour: 30, tapioca-dry: 15, potato-starch: 10, water: 45, vegetable-oil: 5, egg-white: 4, yeast-dry: 1 }
    yieldGrams: 100

- id: bannock
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: rare
  names:
    en: [Bannock, fry bread, damper]
    fr: [Banique]
    es: [Pan bannock]
    de: [Bannock]
    zh-Hans: [班诺克面饼]
    zh-Hant: [班諾克麵餅]
  servings: { piece: 70 }
  recipe:
    origin: project
    ingredients: { wheat-flour: 60, water: 38, lard: 9, baking-powder: 2 }
    yieldGrams: 100

- id: casabe
  category: bakery
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Cassava flatbread]
    fr: [Cassave (galette de manioc)]
    es: [Casabe, cazabe, beiju]
    de: [Maniokfladen]
    zh-Hans: [木薯薄饼]
    zh-Hant: [樹薯薄餅]
  servings: { piece: 30 }
  recipe: { origin: project, ingredients: { cassava: 230 }, yieldGrams: 100 }

- id: sourdough-starter
  category: bakery
  mealRole: cookingIngredient
  preparation: raw
  frequency: rare
  names:
    en: [Sourdough starter, levain]
    fr: [Levain]
    es: [Masa madre]
    de: [Sauerteig (Ansatz), Anstellgut]
    zh-Hans: [天然酵种, 老面, 鲁邦种]
    zh-Hant: [酸種, 老麵, 魯邦種, 天然酵母種]
  servings: { portion: 50, tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { wheat-flour-whole: 50, water: 50, yeast-fresh: 2 }
