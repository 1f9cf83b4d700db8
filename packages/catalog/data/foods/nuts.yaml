- id: peanuts
  category: nuts
  mealRole: snack
  preparation: ready
  frequency: everyday
  names:
    en: [Peanuts (roasted), salted peanuts, groundnuts, monkey nuts, dry roasted peanuts]
    fr: [Cacahuètes (grillées), arachides, cacahuètes salées, Bénénuts, cacahouètes]
    es: [Cacahuetes (tostados), maní, cacahuates, cacahuates japoneses, maní salado, cacahuetes fritos, cacahuates enchilados, cacahuetes salados]
    de: [Erdnüsse (geröstet), Erdnuss, Erdnusskerne]
    zh-Hans: [花生（熟）, 花生米, 炒花生, 花生仁, 油炸花生米, 水煮花生, 老醋花生, 五香花生, 酒鬼花生, 盐水花生, 炸花生米, 煮花生, 麻辣花生, 花生豆]
    zh-Hant: [花生（熟）, 花生米, 花生仁, 土豆仁, 滷花生, 水煮花生, 蒜味花生, 花生碎, 帶殼花生]
  servings: { handful: 28, tablespoon: 9 }
  measurements:
    - [nhc-2024, 花生(熟), 85]

- id: almonds
  category: nuts
  mealRole: snack
  preparation: ready
  frequency: everyday
  names:
    en: [Almonds, flaked almonds, ground almonds, roasted almonds, almond flour, almond meal, salted almonds, slivered almonds]
    fr: [Amandes, amandes effilées, poudre d’amande]
    es: [Almendras, almendra molida, harina de almendra, almendras laminadas, almendras fileteadas, almendras tostadas, almendras crudas, almendras fritas]
    de: [Mandeln, gemahlene Mandeln, Mandelblättchen, Mandelmehl, Mandelstifte, Mandelkerne]
    zh-Hans: [巴旦木, 大杏仁, 扁桃仁, 杏仁, 巴达木, 巴坦木, 美国大杏仁]
    zh-Hant: [杏仁果, 杏仁, 杏仁片, 杏仁粉, 杏仁粒, 杏仁角, 美國杏仁, 扁桃仁, 杏仁條]
  servings: { handful: 28, piece: 1.2, tablespoon: 9 }
  measurements:
    - [usda-2025, Almonds, 31.4]
    - [nhc-2024, 大杏仁(熟), 45]

- id: walnuts
  category: nuts
  mealRole: snack
  preparation: ready
  frequency: everyday
  names:
    en: [Walnuts]
    fr: [Noix, cerneaux de noix, noix de Grenoble]
    es: [Nueces, nuez, nuez de Castilla]
    de: [Walnüsse, Walnuss, Walnusskerne, Baumnüsse]
    zh-Hans: [核桃, 核桃仁, 纸皮核桃, 胡桃, 鲜核桃]
    zh-Hant: [核桃, 合桃, 核桃仁, 碎核桃]
  servings: { handful: 28, half: 2, tablespoon: 7 }
  measurements:
    - [usda-2025, Walnuts, 19.6]
    - [nhc-2024, 核桃(熟), 40]

- id: peanut-butter
  category: nuts
  mealRole: sweetSpread
  preparation: ready
  frequency: everyday
  names:
    en: [Peanut butter, crunchy peanut butter, smooth peanut butter, reduced-fat peanut butter, natural peanut butter, Jif, Skippy, creamy peanut butter]
    fr: [Beurre de cacahuète, beurre d’arachide]
    es: [Crema de cacahuete, mantequilla de maní, crema de cacahuate, mantequilla de cacahuete, mantequilla de cacahuate, pasta de maní]
    de: [Erdnussbutter, Erdnussmus, Erdnusscreme]
    zh-Hans: [花生酱]
    zh-Hant: [花生醬]
  servings: { portion: 32, tablespoon: 16 }
  measurements:
    - [nhc-2024, 颗粒花生酱, 41]

- id: mixed-nuts
  category: nuts
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Mixed nuts, nuts]
    fr: [Mélange de fruits à coque, fruits secs, oléagineux]
    es: [Frutos secos, nueces mixtas, mezcla de frutos secos, cóctel de frutos secos]
    de: [Nussmischung, Nüsse, Nusskerne]
    zh-Hans: [混合坚果, 坚果, 每日坚果, 三只松鼠, 干果, 炒货, 果仁, 坚果类]
    zh-Hant: [綜合堅果, 堅果, 果仁]
  servings: { handful: 28, halfCup: 69 }
  recipe: { origin: project, ingredients: { peanuts: 30, cashews: 25, almonds: 20, walnuts: 15, hazelnuts: 10 } }

- id: cashews
  category: nuts
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Cashews, cashew nuts]
    fr: [Noix de cajou]
    es: [Anacardos, nuez de la India, marañón, castañas de cajú, merey]
    de: [Cashewkerne, Cashewnüsse, Cashews]
    zh-Hans: [腰果]
    zh-Hant: [腰果]
  servings: { handful: 28, tablespoon: 8.6 }
  measurements:
    - [nhc-2024, 腰果(熟), 80]

- id: pistachios
  category: nuts
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Pistachios, pistachio nuts]
    fr: [Pistaches]
    es: [Pistachos, pistaches]
    de: [Pistazien, Pistazienkerne]
    zh-Hans: [开心果]
    zh-Hant: [開心果]
  servings: { handful: 28, piece: 0.7 }
  measurements:
    - [nhc-2024, 开心果(熟), 70]

- id: hazelnuts
  category: nuts
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Hazelnuts, filberts]
    fr: [Noisettes]
    es: [Avellanas, avellanas tostadas]
    de: [Haselnüsse, Haselnuss, gemahlene Haselnüsse, Haselnusskerne]
    zh-Hans: [榛子]
    zh-Hant: [榛果, 榛子]
  servings: { handful: 28, piece: 1.4 }
  measurements:
    - [nhc-2024, 野生榛子(熟), 76]
    - [nhc-2024, 开口大榛子(熟), 42]

- id: pecans
  category: nuts
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Pecans, pecan nuts]
    fr: [Noix de pécan, pacanes]
    es: [Pacanas, nuez pecana]
    de: [Pekannüsse]
    zh-Hans: [碧根果, 山核桃, 小核桃, 长寿果]
    zh-Hant: [胡桃, 碧根果, 山核桃, 美國山核桃, 胡桃仁]
  servings: { handful: 28, halfCup: 50 }
  measurements:
    - [nhc-2024, 碧根果(熟), 32]

- id: macadamias
  category: nuts
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Macadamia nuts, macadamias]
    fr: [Noix de macadamia]
    es: [Nueces de macadamia]
    de: [Macadamianüsse]
    zh-Hans: [夏威夷果, 澳洲坚果]
    zh-Hant: [夏威夷豆, 夏威夷果仁, 夏威夷果, 澳洲堅果]
  servings: { handful: 28, piece: 2.6 }
  measurements:
    - [nhc-2024, 夏威夷果(熟), 26]

- id: brazil-nuts
  category: nuts
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Brazil nuts]
    fr: [Noix du Brésil]
    es: [Nueces de Brasil, castañas de Pará]
    de: [Paranüsse]
    zh-Hans: [巴西坚果, 鲍鱼果]
    zh-Hant: [巴西堅果]
  servings: { portion: 15, piece: 5 }
  measurements:
    - [nhc-2024, 鲍鱼果(熟), 16]

- id: pine-nuts
  category: nuts
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Pine nuts, pine kernels]
    fr: [Pignons de pin]
    es: [Piñones]
    de: [Pinienkerne]
    zh-Hans: [松子, 松仁, 松籽, 松子仁]
    zh-Hant: [松子, 松子仁, 松仁]
  servings: { tablespoon: 8.5, handful: 28 }
  measurements:
    - [nhc-2024, 松子(熟), 75]

- id: chestnuts
  category: nuts
  mealRole: snack
  preparation: cooked
  frequency: common
  names:
    en: [Chestnuts (cooked), roasted chestnuts]
    fr: [Châtaignes (cuites), marrons]
    es: [Castañas (asadas)]
    de: [Maronen (gegart), Esskastanien, Maroni, Marroni]
    zh-Hans: [栗子（熟）, 板栗, 糖炒栗子, 炒板栗, 板栗仁, 甘栗, 糖炒板栗]
    zh-Hant: [栗子（熟）, 甘栗]
  servings: { portion: 84, piece: 8.4 }
  measurements:
    - [nhc-2024, 栗子(熟), 35]

- id: sunflower-seeds
  category: nuts
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Sunflower seeds, sunflower butter]
    fr: [Graines de tournesol]
    es: [Pipas de girasol, semillas de girasol, pipas, semillas de maravilla, pipas saladas]
    de: [Sonnenblumenkerne]
    zh-Hans: [葵花子, 瓜子, 葵花籽, 洽洽瓜子, 香瓜子, 恰恰瓜子, 五香瓜子, 瓜子仁, 毛嗑, 葵瓜子]
    zh-Hant: [葵瓜子, 葵花子, 葵花籽]
  servings: { handful: 28, tablespoon: 8 }
  measurements:
    - [nhc-2024, 葵花子(熟), 27]

- id: pumpkin-seeds
  category: nuts
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Pumpkin seeds, pepitas]
    fr: [Graines de courge]
    es: [Pipas de calabaza, pepitas, semillas de calabaza]
    de: [Kürbiskerne]
    zh-Hans: [南瓜子, 南瓜籽, 白瓜子, 南瓜子仁]
    zh-Hant: [南瓜子, 南瓜籽, 白瓜子]
  servings: { handful: 28, tablespoon: 7.5 }
  measurements:
    - [nhc-2024, 南瓜子(熟), 61]

- id: sesame-seeds
  category: nuts
  mealRole: seasoning
  preparation: ready
  frequency: common
  names:
    en: [Sesame seeds, sesame, black sesame]
    fr: [Graines de sésame, sésame]
    es: [Sésamo, ajonjolí, semillas de sésamo, semillas de ajonjolí, sésamo negro]
    de: [Sesam, Sesamsamen]
    zh-Hans: [芝麻, 白芝麻, 黑芝麻]
    zh-Hant: [芝麻, 白芝麻, 黑芝麻, 芝麻粉, 黑芝麻粉]
  servings: { tablespoon: 9, teaspoon: 3 }
  measurements:
    - [usda-2025, Sesame, 36.3]
    - [nhc-2024, 白芝麻(熟), 66]
    - [nhc-2024, 黑芝麻(熟), 43]

- id: chia-seeds
  category: nuts
  mealRole: cookingIngredient
  preparation: dried
  frequency: common
  names:
    en: [Chia seeds]
    fr: [Graines de chia]
    es: [Semillas de chía]
    de: [Chiasamen]
    zh-Hans: [奇亚籽]
    zh-Hant: [奇亞籽]
  servings: { tablespoon: 12, teaspoon: 4 }
  measurements:
    - [usda-2025, Chia seeds, 58.64]

- id: flaxseed
  category: nuts
  mealRole: cookingIngredient
  preparation: dried
  frequency: common
  names:
    en: [Flaxseed, linseed, flax seeds, ground flaxseed]
    fr: [Graines de lin]
    es: [Linaza, semillas de lino]
    de: [Leinsamen]
    zh-Hans: [亚麻籽]
    zh-Hant: [亞麻仁籽, 亞麻籽, 亞麻籽粉, 亞麻仁粉]
  servings: { tablespoon: 10.3, teaspoon: 3.4 }
  similarFoodId: chia-seeds

- id: peanuts-raw
  category: nuts
  mealRole: snack
  preparation: raw
  frequency: common
  names:
    en: [Peanuts (raw)]
    fr: [Cacahuètes (crues)]
    es: [Cacahuetes (crudos), maní crudo]
    de: [Erdnüsse (roh)]
    zh-Hans: [花生（生）, 生花生]
    zh-Hant: [花生（生）, 生花生]
  servings: { handful: 28, tablespoon: 9 }
  measurements:
    - [usda-2025, 'Peanuts, raw', 49.1]

- id: almond-butter
  category: nuts
  mealRole: sweetSpread
  preparation: ready
  frequency: common
  names:
    en: [Almond butter, nut butter]
    fr: [Purée d’amande, beurre d’amande]
    es: [Crema de almendras, mantequilla de almendras]
    de: [Mandelmus, Nussmus]
    zh-Hans: [巴旦木酱, 杏仁酱]
    zh-Hant: [杏仁醬, 堅果醬]
  servings: { tablespoon: 16, portion: 32 }
  recipe: { origin: project, ingredients: { almonds: 100 } }

- id: tahini
  category: nuts
  mealRole: savorySpread
  preparation: ready
  frequency: common
  names:
    en: [Tahini, sesame paste]
    fr: [Tahini, purée de sésame, tahin]
    es: [Tahini, pasta de sésamo, tahina]
    de: [Tahin, Sesampaste, Sesammus]
    zh-Hans: [芝麻酱, 麻酱]
    zh-Hant: [芝麻醬, 麻醬, 白芝麻醬, 黑芝麻醬, 中東芝麻醬]
  servings: { tablespoon: 15, teaspoon: 5 }
  recipe: { origin: project, ingredients: { sesame-seeds: 100 } }

- id: coconut
  category: nuts
  mealRole: snack
  preparation: raw
  frequency: common
  names:
    en: [Coconut (fresh), coconut meat]
    fr: [Noix de coco (fraîche), coco]
    es: [Coco (fresco)]
    de: [Kokosnuss (frisch), Kokos]
    zh-Hans: [椰肉, 椰子]
    zh-Hant: [椰肉, 椰子]
  servings: { piece: 45, cup: 80 }
  # No table has coconut flesh. Macadamia is the measured nut nearest to it in fat and protein.
  similarFoodId: macadamias

- id: coconut-dried
  category: nuts
  mealRole: cookingIngredient
  preparation: dried
  frequency: common
  names:
    en: [Desiccated coconut, shredded coconut, coconut flakes]
    fr: [Noix de coco râpée]
    es: [Coco rallado]
    de: [Kokosraspeln, Kokosflocken, Kokoschips]
    zh-Hans: [椰蓉, 椰丝]
    zh-Hant: [椰子絲, 椰絲, 椰蓉, 椰子粉, 椰子片, 椰絲粉, 椰漿粉]
  servings: { tablespoon: 5, handful: 20 }
  waterContent: { foodId: coconut, fromPercent: 46.99, toPercent: 3, reference: sr26 12104 12108 }

- id: coconut-milk
  category: nuts
  mealRole: cookingIngredient
  preparation: canned
  frequency: common
  names:
    en: [Coconut milk (canned), coconut cream]
    fr: [Lait de coco, crème de coco]
    es: [Leche de coco]
    de: [Kokosmilch, Kokosnussmilch]
    zh-Hans: [椰浆, 椰奶]
    zh-Hant: [椰漿, 椰奶]
  servings: { halfCup: 113, tablespoon: 15, can: 400 }
  waterContent: { foodId: coconut, fromPercent: 46.99, toPercent: 72.88, reference: sr26 12104 12118 }

- id: hemp-seeds
  category: nuts
  mealRole: cookingIngredient
  preparation: ready
  frequency: rare
  names:
    en: [Hemp seeds, hemp hearts]
    fr: [Graines de chanvre]
    es: [Semillas de cáñamo]
    de: [Hanfsamen]
    zh-Hans: [火麻仁]
    zh-Hant: [火麻仁]
  servings: { tablespoon: 10, teaspoon: 3 }
  similarFoodId: sesame-seeds

- id: poppy-seeds
  category: nuts
  mealRole: seasoning
  preparation: ready
  frequency: rare
  names:
    en: [Poppy seeds]
    fr: [Graines de pavot]
    es: [Semillas de amapola]
    de: [Mohn, Mohnsamen]
    zh-Hans: [罂粟籽]
    zh-Hant: [罌粟籽]
  servings: { teaspoon: 2.8, tablespoon: 8.8 }
  similarFoodId: sesame-seeds

- id: watermelon-seeds
  category: nuts
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Watermelon seeds]
    fr: [Graines de pastèque]
    es: [Semillas de sandía]
    de: [Wassermelonenkerne]
    zh-Hans: [西瓜子, 吊瓜子, 黑瓜子]
    zh-Hant: [瓜子, 西瓜子, 黑瓜子]
  servings: { handful: 20, tablespoon: 7 }
  similarFoodId: pumpkin-seeds

- id: apricot-kernels
  category: nuts
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Sweet apricot kernels (roasted)]
    fr: [Amandes douces d’abricot (grillées)]
    es: [Almendras dulces de albaricoque (tostadas)]
    de: [Süße Aprikosenkerne (geröstet)]
    zh-Hans: [甜杏仁（熟）, 南杏仁]
    zh-Hant: [南杏（熟）, 甜杏仁]
  servings: { portion: 5, piece: 0.5 }
  measurements:
    - [nhc-2024, 小野杏(熟), 34]
    - [nhc-2024, 杏仁(熟), 32]

- id: torreya-nuts
  category: nuts
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Torreya nuts]
    fr: [Noix de torreya]
    es: [Nueces de torreya]
    de: [Torreya-Nüsse]
    zh-Hans: [香榧, 香榧子]
    zh-Hant: [香榧]
  servings: { handful: 20, piece: 1 }
  measurements:
    - [nhc-2024, 香榧(熟，干，绍兴诸暨枫桥), 37]

- id: nuts-candied
  category: nuts
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Candied nuts, honey roasted peanuts, honey roasted nuts, honey roasted cashews, honey roasted almonds, candied pecans, glazed walnuts, Candied walnuts]
    fr: [Cacahuètes caramélisées, chouchous, Noix caramélisées]
    es: [Frutos secos garrapiñados, Nueces caramelizadas]
    de: [Gebrannte Nüsse, Gebrannte Mandeln, Krokant, Wiener Mandeln, Kandierte Walnüsse]
    zh-Hans: [糖衣坚果, 琥珀花生, 琥珀核桃, 琥珀桃仁]
    zh-Hant: [蜜汁堅果, 琥珀核桃]
  servings: { handful: 28 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { peanuts: 70, sugar: 25, honey: 5 }

- id: lotus-seeds-dried
  category: nuts
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Lotus seeds (dried)]
    fr: [Graines de lotus (séchées)]
    es: [Semillas de loto (secas)]
    de: [Lotussamen (getrocknet)]
    zh-Hans: [莲子（干）, 莲蓬, 莲米]
    zh-Hant: [蓮子（乾）]
  servings: { handful: 20, cup: 32 }
  similarFoodId: cashews

- id: fox-nuts-dried
  category: nuts
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Fox nuts (dried), makhana, euryale seeds]
    fr: [Graines d’euryale (séchées), makhana]
    es: [Semillas de euryale (secas), makhana]
    de: [Makhana (getrocknet)]
    zh-Hans: [芡实（干）, 鸡头米]
    zh-Hant: [芡實（乾）, 茨實]
  servings: { handful: 20 }
  similarFoodId: cashews

- id: ginkgo-nuts
  category: nuts
  mealRole: cookingIngredient
  preparation: cooked
  frequency: rare
  names:
    en: [Ginkgo nuts (cooked)]
    fr: [Noix de ginkgo (cuites)]
    es: [Nueces de ginkgo (cocidas)]
    de: [Ginkgonüsse (gekocht)]
    zh-Hans: [白果（熟）, 银杏果, 银杏]
    zh-Hant: [白果（熟）, 銀杏]
  servings: { handful: 20, piece: 2 }
  similarFoodId: chestnuts

- id: tiger-nuts
  category: nuts
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Tiger nuts]
    fr: [Souchet]
    es: [Chufas]
    de: [Erdmandeln]
    zh-Hans: [油莎豆]
    zh-Hant: [油莎豆, 虎堅果]
  servings: { handful: 28 }
  similarFoodId: almonds

- id: cacao-nibs
  category: nuts
  mealRole: cookingIngredient
  preparation: ready
  frequency: rare
  names:
    en: [Cacao nibs, cocoa nibs, cocoa beans]
    fr: [Grué de cacao, fèves de cacao]
    es: [Nibs de cacao, granos de cacao]
    de: [Kakaonibs, Kakaobohnen]
    zh-Hans: [可可碎, 可可豆]
    zh-Hant: [可可碎粒, 可可豆]
  servings: { tablespoon: 8 }
  similarFoodId: almonds

- id: coconut-yogurt
  category: nuts
  mealRole: breakfast
  preparation: ready
  frequency: rare
  names:
    en: [Coconut yogurt (plain), coconut yoghurt]
    fr: [Yaourt au lait de coco (nature)]
    es: [Yogur vegetal de coco (natural)]
    de: [Kokosjoghurt (natur)]
    zh-Hans: [椰子酸奶（原味）]
    zh-Hant: [椰奶優格（原味）, 椰子優格]
  servings: { container: 150, cup: 245 }
  recipe:
    origin: project
    ingredients: { coconut-milk: 60, water: 37, tapioca-dry: 3 }

- id: almond-yogurt
  category: nuts
  mealRole: breakfast
  preparation: ready
  frequency: rare
  names:
    en: [Almond yogurt (plain), almond milk yogurt]
    fr: [Yaourt au lait d’amande (nature)]
    es: [Yogur de almendra (natural)]
    de: [Mandeljoghurt (natur)]
    zh-Hans: [巴旦木酸奶（原味）]
    zh-Hant: [杏仁奶優格（原味）]
  servings: { container: 150, cup: 245 }
  recipe:
    origin: project
    ingredients: { almonds: 10, water: 87, tapioca-dry: 3 }

- id: mixed-seeds
  category: nuts
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Mixed seeds, seeds]
    fr: [Mélange de graines]
    es: [Mezcla de semillas]
    de: [Kernemix, Salatkerne]
    zh-Hans: [混合籽仁]
    zh-Hant: [綜合種籽]
  servings: { tablespoon: 10, handful: 28 }
  recipe:
    origin: project
    ingredients: { sunflower-seeds: 35, pumpkin-seeds: 35, flaxseed: 15, sesame-seeds: 15 }

- id: cashew-butter
  category: nuts
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Cashew butter]
    fr: [Purée de noix de cajou]
    es: [Crema de anacardos]
    de: [Cashewmus]
    zh-Hans: [腰果酱]
    zh-Hant: [腰果醬]
  servings: { tablespoon: 16 }
  similarFoodId: cashews

- id: pistachio-paste
  category: nuts
  mealRole: cookingIngredient
  preparation: ready
  frequency: rare
  names:
    en: [Pistachio paste (unsweetened), pistachio butter]
    fr: [Purée de pistaches, pâte de pistache]
    es: [Pasta de pistacho]
    de: [Pistazienmus]
    zh-Hans: [开心果酱]
    zh-Hant: [開心果醬]
  servings: { tablespoon: 16 }
  similarFoodId: pistachios

- id: water-caltrop-cooked
  category: nuts
  mealRole: snack
  preparation: cooked
  frequency: rare
  names:
    en: [Water caltrop (cooked)]
    fr: [Mâcre (cuite)]
    es: [Abrojo de agua (cocido)]
    de: [Wassernuss (gekocht)]
    zh-Hans: [菱角（熟）, 菱角米]
    zh-Hant: [菱角（熟）]
  servings: { handful: 50 }
  similarFoodId: chestnuts
