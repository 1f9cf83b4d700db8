- id: rice-white-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: everyday
  names:
    en: [White rice (cooked), rice, steamed rice, boiled rice, basmati rice, jasmine rice, long grain rice, sushi rice, pilau rice, rice pilaf]
    fr: [Riz blanc (cuit), riz, riz basmati, riz thaï, riz nature, riz long, riz pilaf]
    es: [Arroz blanco (cocido), arroz, arroz basmati, arroz hervido, arroz jazmín, arroz amarillo]
    de: [Reis (gekocht), weißer Reis, Basmatireis, Jasminreis, Langkornreis, Sushireis]
    zh-Hans: [米饭, 白米饭, 大米饭, 白饭, 饭]
    zh-Hant: [白飯, 米飯, 白米飯, 飯]
  servings: { bowl: 180, cup: 158, smallBowl: 120 }
  measurements:
    - [usda-2025, 'Rice, white, cooked', 5.9]

# The table does not state dry or cooked for spaghetti, soba or udon. Each is under half of its flour, so it is read as cooked.
- id: pasta-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: everyday
  names:
    en: [Pasta (cooked), spaghetti, penne, macaroni, fusilli, tagliatelle, linguine, fettuccine, rigatoni, farfalle, orzo, angel hair, rotini, ziti, pappardelle, elbow macaroni, vermicelli, pasta shells]
    fr: [Pâtes (cuites), spaghetti, coquillettes, tagliatelles, penne, macaroni, fusilli, farfalle, pâtes au beurre, linguine, torsades, cheveux d'ange, crozets, féculents]
    es: [Pasta (cocida), espaguetis, macarrones, tallarines, espirales, coditos, plumas, moñitos, tirabuzones]
    de: [Nudeln (gekocht), Pasta, Spaghetti, Penne, Makkaroni, Fusilli, Bandnudeln, Tagliatelle, Rigatoni, Farfalle, Teigwaren, Hörnli, Spirelli, Linguine, Hörnchennudeln, Spiralnudeln]
    zh-Hans: [意大利面（熟）, 意面, 通心粉, 螺旋面, 意粉]
    zh-Hant: [義大利麵（熟）, 意粉, 通心粉, 通粉, 筆管麵, 意大利粉, 意大利麵]
  servings: { plate: 250, cup: 140 }
  measurements:
    - [usda-2025, Spaghetti, 6.8]

- id: porridge
  category: grains
  mealRole: breakfast
  preparation: cooked
  frequency: everyday
  names:
    en: [Oatmeal (cooked), porridge, oat porridge, instant oatmeal, hot cereal, overnight oats]
    fr: [Porridge, bouillie d'avoine, gruau]
    es: [Gachas de avena, avena cocida, porridge]
    de: [Haferbrei, Porridge, Haferschleim]
    zh-Hans: [燕麦粥, 麦片粥]
    zh-Hant: [燕麥粥, 麥片粥, 麥皮]
  servings: { bowl: 234, smallBowl: 150 }
  waterContent: { foodId: oats-dry, fromPercent: 10.84, toPercent: 83.61, reference: sr26 08120 08121 }

- id: oats-dry
  category: grains
  mealRole: breakfast
  preparation: dry
  frequency: everyday
  names:
    en: [Oats (dry), rolled oats, oat flakes, steel-cut oats, porridge oats, oat flour]
    fr: [Flocons d'avoine, avoine]
    es: [Copos de avena, avena, hojuelas de avena, harina de avena]
    de: [Haferflocken, Hafer, Schmelzflocken, Getreideflocken, Dinkelflocken]
    zh-Hans: [燕麦（干）, 燕麦片, 麦片, 莜麦]
    zh-Hant: [燕麥（乾）, 燕麥片, 麥片]
  servings: { halfCup: 40, cup: 81, tablespoon: 5 }
  measurements:
    - [nhc-2024, 燕麦, 59]

- id: cornflakes
  category: grains
  mealRole: breakfast
  preparation: ready
  frequency: everyday
  names:
    en: [Cornflakes, corn flakes, cereal, breakfast cereal, corn cereal, Rice Krispies, Special K]
    fr: [Corn flakes, pétales de maïs, céréales, céréales du petit-déjeuner]
    es: [Copos de maíz, cereales, hojuelas de maíz, corn flakes, cereales de desayuno]
    de: [Cornflakes, Frühstücksflocken, Cerealien]
    zh-Hans: [早餐玉米片, 早餐谷物]
    zh-Hant: [早餐玉米片, 早餐穀片, 玉米脆片, 粟米片]
  servings: { bowl: 40, cup: 28 }
  measurements:
    - [usda-2025, Corn cereal, 1]

- id: wheat-noodles-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: everyday
  names:
    en: [Wheat noodles (cooked), noodles, Chinese noodles, somen]
    fr: [Nouilles de blé (cuites), nouilles, nouilles chinoises, vermicelles]
    es: [Fideos de trigo (cocidos), fideos, fideos chinos, noodles]
    de: [Weizennudeln (gekocht), Mie-Nudeln, Woknudeln, Suppennudeln, Fadennudeln]
    zh-Hans: [面条（熟）, 面, 手擀面, 刀削面, 切面]
    zh-Hant: [麵條（熟）, 麵, 白麵條, 麵線, 刀削麵, 關廟麵, 麪, 麪條]
  servings: { bowl: 220, cup: 176 }
  waterContent: { foodId: wheat-noodles-dry, fromPercent: 9.21, toPercent: 67.91, reference: sr26 20116 20117 }

- id: rice-brown-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Brown rice (cooked), wholegrain rice, wild rice]
    fr: [Riz complet (cuit), riz brun]
    es: [Arroz integral (cocido)]
    de: [Vollkornreis (gekocht), Naturreis, brauner Reis, Wildreis]
    zh-Hans: [糙米饭, 杂粮饭, 粗粮, 杂粮, 二米饭, 五谷饭, 红米饭]
    zh-Hant: [糙米飯, 胚芽飯, 五穀飯, 十穀飯, 雜糧飯, 紅米飯]
  servings: { bowl: 180, cup: 195 }
  waterContent: { foodId: rice-brown-dry, fromPercent: 10.37, toPercent: 73.09, reference: sr26 20036 20037 }

- id: muesli
  category: grains
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Muesli, granola, Weetabix, shredded wheat, bran flakes, Cheerios]
    fr: [Muesli, granola]
    es: [Muesli, granola]
    de: [Müsli, Knuspermüsli, Granola, Müesli, Früchtemüsli, Schokomüsli]
    zh-Hans: [什锦麦片, 格兰诺拉, 坚果麦片]
    zh-Hant: [綜合穀片, 什錦麥片, 烤燕麥]
  servings: { bowl: 60, cup: 85 }
  recipe: { origin: project, ingredients: { oats-dry: 75, cornflakes: 10, almonds: 8, sugar: 7 } }

- id: cereal-sweetened
  category: grains
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Sweetened cereal, frosted flakes, Frosties, chocolate cereal, Froot Loops, Coco Pops, Lucky Charms, Honey Nut Cheerios, Cinnamon Toast Crunch, raisin bran]
    fr: [Céréales sucrées, céréales au chocolat, céréales au miel, Chocapic]
    es: [Cereales azucarados, cereales de chocolate, Zucaritas]
    de: [Gezuckerte Cerealien, Frosties, Schokoflakes, Smacks]
    zh-Hans: [甜味早餐谷物, 可可球, 谷物圈]
    zh-Hant: [含糖早餐穀片, 香甜玉米片, 可可脆片]
  servings: { bowl: 40, cup: 40 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { cornflakes: 35, wheat-flour-whole: 30, sugar: 35 } }

- id: pasta-whole-wheat-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Whole wheat pasta (cooked), wholemeal pasta, whole wheat spaghetti, whole grain pasta]
    fr: [Pâtes complètes (cuites)]
    es: [Pasta integral (cocida), espaguetis integrales]
    de: [Vollkornnudeln (gekocht), Vollkornspaghetti, Dinkelnudeln]
    zh-Hans: [全麦意面（熟）]
    zh-Hant: [全麥義大利麵（熟）]
  servings: { plate: 250, cup: 140 }
  waterContent: { foodId: wheat-flour-whole, fromPercent: 10.74, toPercent: 67.15, reference: sr26 20080 20125 }

- id: egg-noodles-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Egg noodles (cooked)]
    fr: [Nouilles aux œufs (cuites), pâtes aux œufs, pâtes fraîches]
    es: [Fideos al huevo (cocidos), pasta al huevo, pasta fresca]
    de: [Eiernudeln (gekocht)]
    zh-Hans: [鸡蛋面（熟）, 伊面]
    zh-Hant: [雞蛋麵（熟）, 意麵, 全蛋麵, 伊麵]
  servings: { bowl: 220, cup: 160 }
  waterContent: { foodId: wheat-noodles-dry, fromPercent: 9.21, toPercent: 67.73, reference: sr26 20116 20110 }

- id: rice-noodles-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Rice noodles (cooked), rice vermicelli, rice sticks, ho fun]
    fr: [Nouilles de riz (cuites), vermicelles de riz]
    es: [Fideos de arroz (cocidos)]
    de: [Reisnudeln (gekocht), Reisbandnudeln]
    zh-Hans: [米粉（熟）, 米线, 河粉, 粿条]
    zh-Hant: [米粉（熟）, 粄條, 河粉, 米線, 米苔目, 瀨粉, 板條, 粿仔條, 粿條]
  servings: { bowl: 220, cup: 176 }
  waterContent: { foodId: rice-white-dry, fromPercent: 11.62, toPercent: 73.82, reference: sr26 20044 20134 }

- id: glass-noodles-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Glass noodles (cooked), cellophane noodles, bean thread noodles, sweet potato noodles]
    fr: [Vermicelles de soja (cuits), nouilles de patate douce]
    es: [Fideos de cristal (cocidos), fideos celofán]
    de: [Glasnudeln (gekocht)]
    zh-Hans: [粉丝（熟）, 粉条, 红薯粉, 宽粉, 土豆粉, 红薯粉条, 苕粉, 蕨根粉]
    zh-Hant: [冬粉（熟）, 粉絲, 寬粉]
  servings: { bowl: 200, cup: 176 }
  recipe: { origin: project, ingredients: { glass-noodles-dry: 30, water: 70 } }

- id: ramen-noodles-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Ramen noodles (cooked), alkaline noodles]
    fr: [Nouilles à ramen (cuites)]
    es: [Fideos para ramen (cocidos)]
    de: [Ramen-Nudeln (gekocht)]
    zh-Hans: [碱水面（熟）, 拉面面条]
    zh-Hant: [油麵（熟）, 拉麵麵條, 鹼水麵]
  servings: { bowl: 220, cup: 160 }
  measurements:
    - [usda-2025, 'Ramen, noodle', 21.6]

- id: udon-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Udon noodles (cooked), udon]
    fr: [Nouilles udon (cuites), udon]
    es: [Fideos udon (cocidos), udon]
    de: [Udon-Nudeln (gekocht), Udon]
    zh-Hans: [乌冬面（熟）, 乌冬]
    zh-Hant: [烏龍麵（熟）, 烏冬]
  servings: { bowl: 230, cup: 176 }
  measurements:
    - [usda-2025, Udon (wheat noodles), 12.1]

- id: soba-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Soba noodles (cooked), soba, buckwheat noodles]
    fr: [Nouilles soba (cuites), nouilles de sarrasin]
    es: [Fideos soba (cocidos), soba]
    de: [Soba-Nudeln (gekocht), Buchweizennudeln]
    zh-Hans: [荞麦面（熟）, 荞麦面条]
    zh-Hant: [蕎麥麵（熟）]
  servings: { bowl: 200, cup: 114 }
  measurements:
    - [usda-2025, Soba (buckwheat noodles), 7.6]

- id: instant-noodles-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: common
  names:
    en: [Instant noodles (dry), instant ramen, cup noodles, Pot Noodle]
    fr: [Nouilles instantanées (sèches)]
    es: [Fideos instantáneos (secos), Maruchan]
    de: [Instantnudeln (trocken)]
    zh-Hans: [方便面（干）, 泡面, 速食面, 干脆面, 火鸡面, 桶面]
    zh-Hant: [泡麵（乾）, 速食麵, 即食麵, 公仔麵, 科學麵, 王子麵, 出前一丁, 即食麪, 杯麵, 雞絲麵]
  servings: { packet: 85, half: 43 }
  measurements:
    - [nhc-2024, 方便面, 36]

- id: couscous-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Couscous (cooked), pearl couscous]
    fr: [Semoule de couscous (cuite), graine de couscous, semoule]
    es: [Cuscús (cocido), couscous]
    de: [Couscous (gekocht)]
    zh-Hans: [古斯米（熟）, 库斯库斯]
    zh-Hant: [北非小米（熟）, 庫斯庫斯]
  servings: { cup: 157, halfCup: 79 }
  waterContent: { foodId: wheat-flour, fromPercent: 11.92, toPercent: 72.57, reference: sr26 20081 20029 }

# No table has quinoa. Buckwheat flour is the highest measured pseudocereal.
- id: quinoa-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: rare
  names:
    en: [Quinoa (dry)]
    fr: [Quinoa (sec)]
    es: [Quinoa (seca)]
    de: [Quinoa (trocken)]
    zh-Hans: [藜麦（干）]
    zh-Hant: [藜麥（乾）]
  servings: { portion: 50, cup: 170 }
  similarFoodId: buckwheat-flour

- id: quinoa-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Quinoa (cooked)]
    fr: [Quinoa (cuit)]
    es: [Quinoa (cocida), quinua]
    de: [Quinoa (gekocht)]
    zh-Hans: [藜麦（熟）, 藜麦饭]
    zh-Hant: [藜麥（熟）, 紅藜]
  servings: { cup: 185, halfCup: 93 }
  waterContent: { foodId: quinoa-dry, fromPercent: 13.28, toPercent: 71.61, reference: sr26 20035 20137 }

- id: bulgur-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Bulgur (cooked), cracked wheat, bulgur wheat, freekeh]
    fr: [Boulgour (cuit), blé concassé, blé cuit, Ebly]
    es: [Bulgur (cocido), trigo partido]
    de: [Bulgur (gekocht), Weizengrütze]
    zh-Hans: [布格麦（熟）, 碎小麦]
    zh-Hant: [布格麥（熟）, 碎小麥]
  servings: { cup: 182, halfCup: 91 }
  waterContent: { foodId: wheat-flour-whole, fromPercent: 10.74, toPercent: 77.76, reference: sr26 20080 20013 }

- id: polenta-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Polenta (cooked), grits, cornmeal porridge, hominy]
    fr: [Polenta (cuite)]
    es: [Polenta (cocida), gachas de maíz]
    de: [Polenta (gekocht), Maisbrei]
    zh-Hans: [玉米糊, 玉米粥, 棒子面粥]
    zh-Hant: [玉米糊, 玉米粥]
  servings: { cup: 257, halfCup: 129 }
  waterContent: { foodId: cornmeal, fromPercent: 11.18, toPercent: 82.93, reference: sr26 20022 08091 }

- id: barley-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Barley (cooked), pearl barley, farro]
    fr: [Orge (cuite), orge perlé]
    es: [Cebada (cocida), cebada perlada]
    de: [Graupen (gekocht), Gerste, Rollgerste]
    zh-Hans: [大麦（熟）]
    zh-Hant: [大麥（熟）, 洋薏仁]
  servings: { cup: 157, halfCup: 79 }
  waterContent: { foodId: barley-dry, fromPercent: 10.09, toPercent: 68.8, reference: sr26 20005 20006 }

- id: rice-glutinous-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Sticky rice (cooked), glutinous rice]
    fr: [Riz gluant (cuit)]
    es: [Arroz glutinoso (cocido)]
    de: [Klebreis (gekocht)]
    zh-Hans: [糯米饭]
    zh-Hant: [糯米飯]
  servings: { bowl: 180, cup: 174 }
  waterContent: { foodId: rice-glutinous-dry, fromPercent: 10.46, toPercent: 76.63, reference: sr26 20054 20055 }

- id: rice-black-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Black rice (cooked), purple rice]
    fr: [Riz noir (cuit)]
    es: [Arroz de grano negro (cocido), arroz venere]
    de: [Schwarzer Reis (gekocht)]
    zh-Hans: [黑米饭, 紫米饭]
    zh-Hant: [紫米飯, 黑米飯]
  servings: { bowl: 180, cup: 195 }
  waterContent: { foodId: rice-black-dry, fromPercent: 10.37, toPercent: 73.09, reference: sr26 20036 20037 }

- id: millet-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Millet (cooked)]
    fr: [Millet (cuit)]
    es: [Mijo (cocido)]
    de: [Hirse (gekocht)]
    zh-Hans: [小米饭]
    zh-Hant: [小米飯]
  servings: { cup: 174, bowl: 180 }
  waterContent: { foodId: millet-dry, fromPercent: 8.67, toPercent: 71.41, reference: sr26 20031 20032 }

# USDA's "Rice, white, raw" is omitted: it is the mean of polished and unpolished rice.
- id: rice-white-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: common
  names:
    en: [White rice (dry), uncooked rice, arborio rice, risotto rice]
    fr: [Riz blanc (cru), riz rond, riz arborio, riz à risotto]
    es: [Arroz blanco (crudo), arroz bomba, arroz arborio]
    de: [Reis (ungekocht), Risottoreis, Rundkornreis]
    zh-Hans: [大米（生）, 白米, 粳米, 香米, 籼米, 米]
    zh-Hant: [白米（生）, 蓬萊米, 在來米, 香米, 米]
  servings: { portion: 65, cup: 185 }
  measurements:
    - [nhc-2024, 大米, 44]
    - [nhc-2024, 粳米, 31]
    - [cfct-2019, 稻花香米, 41]
    - [cfct-2019, 五常香米, 34]
    - [cfct-2019, 六三九米, 35]
    - [cfct-2019, 普通大米, 35]

- id: pasta-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: common
  names:
    en: [Pasta (dry), dry spaghetti, lasagna sheets, lasagne sheets]
    fr: [Pâtes (sèches), feuilles de lasagne]
    es: [Pasta (seca), placas de lasaña]
    de: [Nudeln (ungekocht), Lasagneplatten, Hartweizennudeln]
    zh-Hans: [意大利面（干）]
    zh-Hant: [義大利麵（乾）]
  servings: { portion: 85, cup: 105 }
  waterContent: { foodId: pasta-cooked, fromPercent: 62.13, toPercent: 9.9, reference: sr26 20121 20120 }

- id: wheat-flour
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: common
  names:
    en: [Wheat flour, flour, all-purpose flour, plain flour, white flour, self-raising flour, self-rising flour]
    fr: [Farine de blé, farine, farine blanche, farine T55]
    es: [Harina de trigo, harina, harina común, harina leudante]
    de: [Weizenmehl, Mehl, Weißmehl, Mehl Type 405]
    zh-Hans: [面粉, 小麦粉, 中筋面粉, 富强粉, 饺子粉]
    zh-Hant: [麵粉, 中筋麵粉, 小麥粉]
  servings: { portion: 30, cup: 125, tablespoon: 8 }
  measurements:
    - [nhc-2024, 面粉, 26]
    - [nhc-2024, 富强粉, 37]
    - [cfct-2019, 北大荒饺子粉, 26]
    - [cfct-2019, 小麦粉（绍兴）, 25]
    - [cfct-2019, 小麦粉（杭州）, 22]
    - [cfct-2019, 雪花粉（润良牌）, 18]
    - [cfct-2019, 饺子粉（鹤泉牌）, 17]

- id: wheat-flour-whole
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: common
  names:
    en: [Whole wheat flour, wholemeal flour, wheat]
    fr: [Farine complète, farine de blé complet, blé]
    es: [Harina integral, trigo]
    de: [Vollkornmehl, Weizenvollkornmehl, Weizen, Getreide]
    zh-Hans: [全麦粉, 全麦面粉, 小麦]
    zh-Hant: [全麥麵粉, 小麥]
  servings: { portion: 30, cup: 120, tablespoon: 8 }
  measurements:
    - [usda-2025, Whole-grain wheat flour, 11.5]
    - [nhc-2024, 全麦粉, 42]

- id: bread-flour
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Bread flour, strong flour]
    fr: [Farine à pain, farine de gruau]
    es: [Harina de fuerza]
    de: [Brotmehl, Pizzamehl]
    zh-Hans: [高筋面粉, 高筋粉, 面包粉]
    zh-Hant: [高筋麵粉]
  servings: { portion: 30, cup: 137 }
  measurements:
    - [usda-2025, Bread flour, 25.8]
    - [nhc-2024, 高筋粉, 21]

- id: cake-flour
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Cake flour, pastry flour]
    fr: [Farine pâtissière, farine T45]
    es: [Harina de repostería, harina floja]
    de: [Kuchenmehl]
    zh-Hans: [低筋面粉, 蛋糕粉]
    zh-Hant: [低筋麵粉]
  servings: { portion: 30, cup: 137 }
  measurements:
    - [usda-2025, Cake flour, 15.7]
    - [usda-2025, Pastry flour, 25.8]

- id: spelt-flour
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Spelt flour, spelt]
    fr: [Farine d'épeautre, épeautre]
    es: [Harina de espelta, espelta]
    de: [Dinkelmehl, Dinkel, Grünkern]
    zh-Hans: [斯佩尔特面粉]
    zh-Hant: [斯佩爾特麵粉]
  servings: { portion: 30, cup: 120 }
  similarFoodId: wheat-flour-whole

- id: rye-flour
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Rye flour, rye]
    fr: [Farine de seigle, seigle]
    es: [Harina de centeno, centeno]
    de: [Roggenmehl, Roggen]
    zh-Hans: [黑麦粉, 黑麦]
    zh-Hant: [裸麥粉, 黑麥]
  servings: { portion: 30, cup: 102 }
  similarFoodId: barley-dry

- id: semolina-dry
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Semolina (dry), farina, cream of wheat, sooji]
    fr: [Semoule de blé (sèche), semoule fine]
    es: [Sémola de trigo (seca), sémola]
    de: [Grieß (trocken), Hartweizengrieß, Weizengrieß]
    zh-Hans: [粗粒小麦粉]
    zh-Hant: [杜蘭小麥粉]
  servings: { portion: 40, cup: 167 }
  similarFoodId: wheat-flour

- id: rice-flour
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Rice flour, glutinous rice flour]
    fr: [Farine de riz]
    es: [Harina de arroz]
    de: [Reismehl, Klebreismehl]
    zh-Hans: [大米粉, 糯米粉, 粘米粉]
    zh-Hant: [米穀粉, 糯米粉, 在來米粉, 粘米粉]
  servings: { portion: 30, cup: 158 }
  similarFoodId: rice-glutinous-dry

- id: potato-starch
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Potato starch]
    fr: [Fécule de pomme de terre]
    es: [Fécula de patata, almidón de papa]
    de: [Kartoffelstärke, Kartoffelmehl]
    zh-Hans: [土豆淀粉, 马铃薯淀粉, 红薯淀粉]
    zh-Hant: [太白粉, 馬鈴薯澱粉, 生粉, 地瓜粉, 番薯粉]
  servings: { tablespoon: 8, cup: 128 }
  measurements:
    - [nhc-2024, 土豆淀粉, 5]

- id: cornstarch
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: common
  names:
    en: [Cornstarch, cornflour, starch]
    fr: [Fécule de maïs, Maïzena, fécule, amidon]
    es: [Almidón de maíz, maicena, fécula de maíz]
    de: [Speisestärke, Maisstärke, Stärke, Soßenbinder, Puddingpulver, Maizena, Mondamin]
    zh-Hans: [玉米淀粉, 淀粉, 生粉, 水淀粉]
    zh-Hant: [玉米澱粉, 粟粉, 澱粉]
  servings: { tablespoon: 8, cup: 128 }
  similarFoodId: potato-starch

- id: tapioca-dry
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Tapioca (dry), tapioca starch, tapioca pearls, sago]
    fr: [Tapioca (sec), perles du Japon]
    es: [Tapioca (seca), almidón de yuca]
    de: [Tapioka (trocken), Sago]
    zh-Hans: [木薯淀粉, 西米]
    zh-Hant: [樹薯粉, 木薯粉, 西谷米, 西米]
  servings: { portion: 30, cup: 152 }
  similarFoodId: potato-starch

- id: cornmeal
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: common
  names:
    en: [Cornmeal, maize flour, masa harina]
    fr: [Farine de maïs]
    es: [Harina de maíz, masa harina, harina PAN, Maseca, gofio, masa de maíz]
    de: [Maismehl]
    zh-Hans: [玉米面, 棒子面]
    zh-Hant: [玉米粉, 粗玉米粉]
  servings: { portion: 40, cup: 157 }
  measurements:
    - [nhc-2024, 玉米面, 12]

- id: corn-grits-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: rare
  names:
    en: [Corn grits (dry), cracked corn]
    fr: [Semoule de maïs (sèche)]
    es: [Sémola de maíz (seca)]
    de: [Maisgrieß (trocken)]
    zh-Hans: [玉米糁（干）, 玉米碴, 大碴子, 小碴子]
    zh-Hant: [碎玉米（乾）]
  servings: { portion: 40, cup: 156 }
  measurements:
    - [nhc-2024, 小馇子, 10]
    - [nhc-2024, 大馇子, 8]

- id: rice-brown-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: rare
  names:
    en: [Brown rice (dry)]
    fr: [Riz complet (cru)]
    es: [Arroz integral (crudo)]
    de: [Vollkornreis (ungekocht)]
    zh-Hans: [糙米（生）]
    zh-Hant: [糙米（生）, 五穀米, 十穀米]
  servings: { portion: 65, cup: 185 }
  measurements:
    - [nhc-2024, 糙米, 35]

- id: rice-glutinous-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: rare
  names:
    en: [Sticky rice (dry)]
    fr: [Riz gluant (cru)]
    es: [Arroz glutinoso (crudo)]
    de: [Klebreis (ungekocht)]
    zh-Hans: [糯米（生）, 江米]
    zh-Hant: [糯米（生）, 圓糯米, 長糯米]
  servings: { portion: 65, cup: 185 }
  measurements:
    - [nhc-2024, 糯米, 50]
    - [nhc-2024, 江米, 48]

- id: rice-black-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: rare
  names:
    en: [Black rice (dry)]
    fr: [Riz noir (cru)]
    es: [Arroz de grano negro (crudo)]
    de: [Schwarzer Reis (ungekocht)]
    zh-Hans: [黑米（生）, 紫米]
    zh-Hant: [黑米（生）, 紫米]
  servings: { portion: 65, cup: 185 }
  measurements:
    - [nhc-2024, 黑米, 63]

- id: rice-red-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: rare
  names:
    en: [Red rice (dry)]
    fr: [Riz rouge (cru)]
    es: [Arroz de grano rojo (crudo)]
    de: [Roter Reis (ungekocht)]
    zh-Hans: [红米（生）]
    zh-Hant: [紅米（生）]
  servings: { portion: 65, cup: 185 }
  measurements:
    - [nhc-2024, 红米, 33]

- id: barley-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: rare
  names:
    en: [Barley (dry)]
    fr: [Orge (sèche)]
    es: [Cebada (seca)]
    de: [Gerste (trocken)]
    zh-Hans: [大麦（干）, 青稞]
    zh-Hant: [大麥（乾）]
  servings: { portion: 50, cup: 200 }
  measurements:
    - [usda-2025, 'Barley, raw', 44.3]
    - [nhc-2024, 大麦, 47]

- id: millet-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: rare
  names:
    en: [Millet (dry), foxtail millet]
    fr: [Millet (sec)]
    es: [Mijo (seco)]
    de: [Hirse (trocken)]
    zh-Hans: [小米（干）]
    zh-Hant: [小米（乾）]
  servings: { portion: 50, cup: 200 }
  measurements:
    - [nhc-2024, 小米, 20]
    - [cfct-2019, 八家子小米, 20]

- id: proso-millet-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: rare
  names:
    en: [Proso millet (dry), glutinous millet]
    fr: [Millet commun (sec)]
    es: [Mijo común (seco)]
    de: [Rispenhirse (trocken)]
    zh-Hans: [黄米（干）, 大黄米, 黍米]
    zh-Hant: [黃米（乾）, 黍米]
  servings: { portion: 50, cup: 200 }
  measurements:
    - [nhc-2024, 黄米, 16]

- id: buckwheat-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: rare
  names:
    en: [Buckwheat (dry), kasha, buckwheat groats]
    fr: [Sarrasin (sec), blé noir]
    es: [Trigo sarraceno (seco), alforfón]
    de: [Buchweizen (trocken)]
    zh-Hans: [荞麦（干）, 荞麦米]
    zh-Hant: [蕎麥（乾）]
  servings: { portion: 50, cup: 170 }
  measurements:
    - [nhc-2024, 荞麦, 34]

- id: buckwheat-flour
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Buckwheat flour]
    fr: [Farine de sarrasin]
    es: [Harina de trigo sarraceno]
    de: [Buchweizenmehl]
    zh-Hans: [荞麦粉]
    zh-Hant: [蕎麥粉]
  servings: { portion: 30, cup: 120 }
  measurements:
    - [usda-2025, Buckwheat flour, 75.9]

- id: jobs-tears-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: rare
  names:
    en: [Job's tears (dry), coix seed, adlay]
    fr: [Larmes de Job (sèches)]
    es: [Lágrimas de Job (secas)]
    de: [Hiobstränen (trocken)]
    zh-Hans: [薏米（干）, 薏仁, 薏苡仁]
    zh-Hant: [薏仁（乾）, 薏米]
  servings: { portion: 50, tablespoon: 12 }
  measurements:
    - [nhc-2024, 薏米, 15]

- id: sorghum-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: rare
  names:
    en: [Sorghum (dry), jowar]
    fr: [Sorgho (sec)]
    es: [Sorgo (seco)]
    de: [Sorghum (trocken)]
    zh-Hans: [高粱米（干）, 高粱]
    zh-Hant: [高粱米（乾）]
  servings: { portion: 50, cup: 192 }
  measurements:
    - [nhc-2024, 高粱米, 15]

- id: wheat-noodles-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: rare
  names:
    en: [Wheat noodles (dry)]
    fr: [Nouilles de blé (sèches)]
    es: [Fideos de trigo (secos)]
    de: [Weizennudeln (trocken)]
    zh-Hans: [挂面（干）, 干面条, 龙须面]
    zh-Hant: [麵條（乾）, 掛麵]
  servings: { portion: 80 }
  measurements:
    - [nhc-2024, 挂面, 21]

- id: glass-noodles-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: rare
  names:
    en: [Glass noodles (dry)]
    fr: [Vermicelles de soja (secs)]
    es: [Fideos de cristal (secos)]
    de: [Glasnudeln (trocken)]
    zh-Hans: [粉条（干）, 干粉丝]
    zh-Hant: [冬粉（乾）]
  servings: { portion: 50, cup: 140 }
  measurements:
    - [usda-2025, Gelatin noodle (dried), 0.6]
    - [nhc-2024, 粉条, 2]
    - [nhc-2024, 番薯粉干, 2]

- id: starch-sheet-noodles
  category: grains
  mealRole: staple
  preparation: ready
  frequency: rare
  names:
    en: [Starch sheet noodles, lapi, mung bean sheets]
    fr: [Nouilles larges de fécule]
    es: [Fideos anchos de almidón]
    de: [Breite Stärkenudeln]
    zh-Hans: [拉皮, 粉皮, 东北大拉皮, 苕皮]
    zh-Hant: [粉皮, 拉皮]
  servings: { bowl: 200, smallBowl: 120 }
  measurements:
    - [nhc-2024, 拉皮, 3]

- id: rice-paper
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Rice paper, rice wrappers]
    fr: [Feuille de riz]
    es: [Papel de arroz, obleas de arroz]
    de: [Reispapier]
    zh-Hans: [越南米纸, 米纸]
    zh-Hant: [越南米紙, 米紙]
  servings: { sheet: 10 }
  similarFoodId: rice-white-dry

- id: rice-bran
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Rice bran]
    fr: [Son de riz]
    es: [Salvado de arroz]
    de: [Reiskleie]
    zh-Hans: [米糠]
    zh-Hant: [米糠]
  servings: { tablespoon: 7, cup: 118 }
  measurements:
    - [usda-2025, Rice bran, 100.2]

- id: bran
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Wheat or oat bran, bran, wheat bran, oat bran]
    fr: [Son de blé ou d'avoine, son de blé, son d'avoine]
    es: [Salvado de trigo o avena, salvado, salvado de avena]
    de: [Kleie, Weizenkleie, Haferkleie]
    zh-Hans: [麦麸, 燕麦麸]
    zh-Hant: [麥麩, 燕麥麩]
  servings: { tablespoon: 4, cup: 58 }
  similarFoodId: rice-bran
