- id: rice-white-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: everyday
  names:
    en: [White rice (cooked), rice, steamed rice, boiled rice, basmati rice, jasmine rice, long grain rice, sushi rice, pilau rice, rice pilaf, yellow rice, coconut rice, instant rice, cilantro lime rice, mushroom rice]
    fr: [Riz blanc (cuit), riz, riz basmati, riz thaï, riz nature, riz long, riz pilaf]
    es: [Arroz blanco (cocido), arroz, arroz basmati, arroz hervido, arroz jazmín, arroz amarillo, arroz redondo, arroz largo, arroz vaporizado, arroz de grano largo, arroz graneado, arroz parboil, arroz precocido]
    de: [Reis (gekocht), weißer Reis, Basmatireis, Jasminreis, Langkornreis, Sushireis, Butterreis, Kochbeutelreis, Parboiled Reis]
    zh-Hans: [米饭, 白米饭, 大米饭, 白饭, 饭, 主食, 蒸米饭, 干饭, 红薯饭, 猪油拌饭]
    zh-Hant: [白飯, 米飯, 白米飯, 飯, 壽司飯, 醋飯, 香米飯]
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
    en: [Pasta (cooked), spaghetti, penne, macaroni, fusilli, tagliatelle, linguine, fettuccine, rigatoni, farfalle, orzo, angel hair, rotini, ziti, pappardelle, elbow macaroni, vermicelli, pasta shells, buttered noodles, bucatini, orecchiette, ditalini, conchiglie]
    fr: [Pâtes (cuites), spaghetti, coquillettes, tagliatelles, penne, macaroni, fusilli, farfalle, pâtes au beurre, linguine, torsades, cheveux d’ange, crozets, féculents, spagetti, nouilles au beurre, papillons, pâtes blanches, assiette de pâtes, Panzani, Barilla]
    es: [Pasta (cocida), espaguetis, macarrones, tallarines, espirales, coditos, plumas, moñitos, tirabuzones, fideos cabello de ángel, fideos de letras, estrellitas, lacitos, mostacholes, pajaritas, hélices, tiburones de pasta, corbatitas, fetuchini, espaguetti, pasta para sopa, fideos finos, fideos con manteca]
    de: [Nudeln (gekocht), Pasta, Spaghetti, Penne, Makkaroni, Fusilli, Bandnudeln, Tagliatelle, Rigatoni, Farfalle, Teigwaren, Hörnli, Spirelli, Linguine, Hörnchennudeln, Spiralnudeln, Röhrennudeln, Muschelnudeln, Schmetterlingsnudeln, Fleckerl, Butternudeln, Spagetti, Gabelspaghetti]
    zh-Hans: [意大利面（熟）, 意面, 通心粉, 螺旋面, 意粉]
    zh-Hant: [義大利麵（熟）, 意粉, 通心粉, 通粉, 筆管麵, 意大利粉, 意大利麵, 螺旋麵, 蝴蝶麵, 天使麵, 天使細麵, 貝殼麵, 水管麵, 寬扁麵, 細扁麵, 鳥巢麵, 米型麵, 貓耳朵麵, 長通粉, 螺絲粉, 蝴蝶粉, 扁意粉, 闊條麵, 蜆殼粉, 義大利直麵, 斜管麵, 義大利寬麵, 義大利細麵, 通心麵]
  servings: { plate: 250, cup: 140 }
  measurements:
    - [usda-2025, Spaghetti, 6.8]

- id: porridge
  category: grains
  mealRole: breakfast
  preparation: cooked
  frequency: everyday
  names:
    en: [Oatmeal (cooked), porridge, oat porridge, instant oatmeal, hot cereal, overnight oats, Ready Brek, Quaker oatmeal, oatmeal with milk, steel-cut oatmeal]
    fr: [Porridge, bouillie d’avoine, gruau]
    es: [Gachas de avena, avena cocida, porridge, avena con leche]
    de: [Haferbrei, Porridge, Haferschleim]
    zh-Hans: [燕麦粥, 麦片粥, 牛奶燕麦, 牛奶麦片, 牛奶燕麦粥, 燕麦牛奶粥]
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
    fr: [Flocons d’avoine, avoine]
    es: [Copos de avena, avena, hojuelas de avena, harina de avena, avena instantánea, avena arrollada, avena Quaker]
    de: [Haferflocken, Hafer, Schmelzflocken, Getreideflocken, Dinkelflocken, zarte Haferflocken, kernige Haferflocken, Hafergrütze, Köllnflocken, Hafermehl]
    zh-Hans: [燕麦（干）, 燕麦片, 麦片, 莜麦, 燕麦米, 即食燕麦, 桂格燕麦]
    zh-Hant: [燕麥（乾）, 燕麥片, 麥片, 即食燕麥, 大燕麥片, 鋼切燕麥, 燕麥粒, 燕麥粉]
  servings: { halfCup: 40, cup: 81, tablespoon: 5 }
  measurements:
    - [nhc-2024, 燕麦, 59]

- id: cornflakes
  category: grains
  mealRole: breakfast
  preparation: ready
  frequency: everyday
  names:
    en: [Cornflakes, corn flakes, cereal, breakfast cereal, corn cereal, Rice Krispies, Special K, Chex, Rice Chex, Corn Chex, Kix, Crispix, Rice Bubbles, crispy rice cereal, puffed rice cereal, corn flakes cereal, Special K cereal, Rice Krispies cereal]
    fr: [Corn flakes, pétales de maïs, céréales, céréales du petit-déjeuner]
    es: [Copos de maíz, cereales, hojuelas de maíz, corn flakes, cereales de desayuno, arroz inflado]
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
    zh-Hans: [面条（熟）, 面, 手擀面, 刀削面, 切面, 面食, 白面条, 宽面, 细面, 煮面条, 猫耳朵, 面片, 碱面, 菠菜面, 杂粮面, 蔬菜面, 玉米面条]
    zh-Hant: [麵條（熟）, 麵, 白麵條, 麵線, 刀削麵, 關廟麵, 麪, 麪條, 細麵, 寬麵, 家常麵, 素麵, 上海麵, 紅麵線]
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
    es: [Arroz integral (cocido), arroz salvaje]
    de: [Vollkornreis (gekocht), Naturreis, brauner Reis, Wildreis]
    zh-Hans: [糙米饭, 杂粮饭, 粗粮, 杂粮, 二米饭, 五谷饭, 红米饭, 谷物, 全谷物, 五谷杂粮]
    zh-Hant: [糙米飯, 胚芽飯, 五穀飯, 十穀飯, 雜糧飯, 紅米飯, 野米]
  servings: { bowl: 180, cup: 195 }
  waterContent: { foodId: rice-brown-dry, fromPercent: 10.37, toPercent: 73.09, reference: sr26 20036 20037 }

- id: muesli
  category: grains
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Muesli, granola, granola cereal, low-fat granola, Alpen, Fruit ’n Fibre, oat clusters]
    fr: [Muesli, granola, muesli croustillant, muesli aux fruits, muesli au chocolat, Cruesli]
    es: [Muesli, granola]
    de: [Müsli, Knuspermüsli, Granola, Müesli, Früchtemüsli, Schokomüsli, Nussmüsli, Hafermüsli, Beerenmüsli]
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
    en: [Sweetened cereal, frosted flakes, Frosties, chocolate cereal, Froot Loops, Coco Pops, Lucky Charms, Honey Nut Cheerios, Cinnamon Toast Crunch, raisin bran, Frosted Mini-Wheats, Cap’n Crunch, Captain Crunch, Apple Jacks, Honey Bunches of Oats, Crunchy Nut, Cocoa Puffs, Fruity Pebbles, Cocoa Pebbles, Trix, Corn Pops, Golden Grahams, Reese’s Puffs, Honey Smacks, Sugar Puffs, Cookie Crisp, Life cereal, Fruit Loops, Sultana Bran, Cocoa Krispies, sugary cereal, frosted corn flakes, Raisin Bran cereal, Frosted Flakes cereal, Lucky Charms cereal, Froot Loops cereal, chocolate flavored cereal, fruit flavored cereal]
    fr: [Céréales sucrées, céréales au chocolat, céréales au miel, Chocapic, Miel Pops, Trésor, Smacks, Coco Pops, céréales fourrées, céréales Lion, Cheerios]
    es: [Cereales azucarados, cereales de chocolate, Zucaritas, Choco Krispis, Chocapic, Froot Loops]
    de: [Gezuckerte Cerealien, Frosties, Schokoflakes, Smacks, Haferpops, Honigpops]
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
    es: [Pasta integral (cocida), espaguetis integrales, macarrones integrales, fideos integrales]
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
    zh-Hant: [雞蛋麵（熟）, 意麵, 全蛋麵, 伊麵, 生麵, 幼麵]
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
    en: [Instant noodles (dry), instant ramen, cup noodles, Pot Noodle, Top Ramen, Maruchan, Super Noodles, two minute noodles]
    fr: [Nouilles instantanées (sèches)]
    es: [Fideos instantáneos (secos), Maruchan, sopa instantánea, Yatekomo]
    de: [Instantnudeln (trocken)]
    zh-Hans: [方便面（干）, 泡面, 速食面, 干脆面, 火鸡面, 桶面, 汤达人, 康师傅, 老坛酸菜面, 白象方便面, 今麦郎, 统一方便面, 康师傅方便面, 合味道, 杯面]
    zh-Hant: [泡麵（乾）, 速食麵, 即食麵, 公仔麵, 科學麵, 王子麵, 出前一丁, 即食麪, 杯麵, 雞絲麵, 辛拉麵, 韓式泡麵, 辣雞麵, 維力炸醬麵, 統一麵, 滿漢大餐, 媽咪麵, 點心麵, 張君雅]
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
    fr: [Quinoa (cuit), salade de quinoa]
    es: [Quinoa (cocida), quinua, ensalada de quinoa]
    de: [Quinoa (gekocht)]
    zh-Hans: [藜麦（熟）, 藜麦饭, 藜麦粥]
    zh-Hant: [藜麥（熟）, 紅藜, 三色藜麥, 紅藜麥, 白藜麥]
  servings: { cup: 185, halfCup: 93 }
  waterContent: { foodId: quinoa-dry, fromPercent: 13.28, toPercent: 71.61, reference: sr26 20035 20137 }

- id: bulgur-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Bulgur (cooked), cracked wheat, bulgur wheat, freekeh, bulghur]
    fr: [Boulgour (cuit), blé concassé, blé cuit]
    es: [Bulgur (cocido), trigo partido]
    de: [Bulgur (gekocht), Weizengrütze, Bulgur Pilavı]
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
    en: [Polenta (cooked), grits, cornmeal porridge, hominy, cheese grits, instant grits, cornmeal mush, grits with butter]
    fr: [Polenta (cuite)]
    es: [Polenta (cocida), gachas de maíz]
    de: [Polenta (gekocht), Maisbrei, Mămăligă, Mamaliga, Türkensterz, Riebel]
    zh-Hans: [玉米糊, 玉米粥, 棒子面粥, 玉米糁粥, 大碴粥, 玉米面粥, 玉米碴粥, 大碴子粥]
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
    en: [White rice (dry), uncooked rice, arborio rice, risotto rice, paella rice]
    fr: [Riz blanc (cru), riz rond, riz arborio, riz à risotto]
    es: [Arroz blanco (crudo), arroz bomba, arroz arborio, arroz para paella, arroz para sushi, arroz para risotto]
    de: [Reis (ungekocht), Risottoreis, Rundkornreis]
    zh-Hans: [大米（生）, 白米, 粳米, 香米, 籼米, 米, 五常大米, 稻米, 丝苗米]
    zh-Hant: [白米（生）, 蓬萊米, 在來米, 香米, 米, 泰國米, 茉莉香米, 印度香米, 長米, 長粒米, 壽司米, 越光米, 珍珠米, 絲苗米, 燉飯米, 義大利米, 池上米]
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
    es: [Pasta (seca), placas de lasaña, láminas de lasaña, pasta para lasaña, placas para canelones]
    de: [Nudeln (ungekocht), Lasagneplatten, Hartweizennudeln]
    zh-Hans: [意大利面（干）]
    zh-Hant: [義大利麵（乾）, 千層麵皮, 千層麵片]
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
    es: [Harina de trigo, harina, harina común, harina leudante, harina 000, harina 0000, harina para todo uso, harina blanca, harina para rebozar, harina sin polvos]
    de: [Weizenmehl, Mehl, Weißmehl, Mehl Type 405]
    zh-Hans: [面粉, 小麦粉, 中筋面粉, 富强粉, 饺子粉]
    zh-Hant: [麵粉, 中筋麵粉, 小麥粉, 自發粉, 自發麵粉, 通用麵粉, 麪粉, 中粉, 天婦羅粉, 酥炸粉]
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
    es: [Harina integral, trigo, harina de trigo integral]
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
    en: [Bread flour, strong flour, strong white flour]
    fr: [Farine à pain, farine de gruau]
    es: [Harina de fuerza]
    de: [Brotmehl, Pizzamehl]
    zh-Hans: [高筋面粉, 高筋粉, 面包粉]
    zh-Hant: [高筋麵粉, 高粉, 高筋麪粉]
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
    zh-Hant: [低筋麵粉, 低粉, 低筋麪粉]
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
    fr: [Farine d’épeautre, épeautre]
    es: [Harina de espelta, espelta]
    de: [Dinkelmehl, Dinkel, Dinkelvollkornmehl, Emmer, Einkorn]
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
    de: [Roggenmehl, Roggen, Roggenschrot, Roggenvollkornmehl]
    zh-Hans: [黑麦粉, 黑麦]
    zh-Hant: [裸麥粉, 黑麥, 黑麥粉, 裸麥麵粉, 黑麥麵粉]
  servings: { portion: 30, cup: 102 }
  similarFoodId: barley-dry

- id: semolina-dry
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Semolina (dry), sooji]
    fr: [Semoule de blé (sèche), semoule fine]
    es: [Sémola de trigo (seca), sémola]
    de: [Grieß (trocken), Hartweizengrieß, Weizengrieß, Dinkelgrieß, Weichweizengrieß]
    zh-Hans: [粗粒小麦粉]
    zh-Hant: [杜蘭小麥粉, 粗粒小麥粉, 杜蘭麥粉]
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
    zh-Hant: [米穀粉, 糯米粉, 在來米粉, 粘米粉, 蓬萊米粉, 白玉粉, 黏米粉]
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
    es: [Fécula de patata, almidón de papa, chuño, fécula de papa]
    de: [Kartoffelstärke, Kartoffelmehl]
    zh-Hans: [土豆淀粉, 马铃薯淀粉, 红薯淀粉]
    zh-Hant: [太白粉, 馬鈴薯澱粉, 生粉, 地瓜粉, 番薯粉, 片栗粉, 馬蹄粉]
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
    es: [Almidón de maíz, maicena, fécula de maíz, Maizena]
    de: [Speisestärke, Maisstärke, Stärke, Soßenbinder, Maizena, Mondamin, Tortenguss, Sahnesteif]
    zh-Hans: [玉米淀粉, 淀粉, 生粉, 水淀粉, 芡粉, 澄粉, 小麦淀粉, 豌豆淀粉]
    zh-Hant: [玉米澱粉, 粟粉, 澱粉, 鷹粟粉, 粟米粉, 澄粉, 澄麵, 小麥澱粉]
  servings: { tablespoon: 8, cup: 128 }
  similarFoodId: potato-starch

- id: tapioca-dry
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Tapioca (dry), tapioca starch, tapioca pearls, sago, cassava flour, tapioca flour]
    fr: [Tapioca (sec), perles du Japon]
    es: [Tapioca (seca), almidón de yuca, fécula de mandioca]
    de: [Tapioka (trocken), Sago]
    zh-Hans: [木薯淀粉, 西米]
    zh-Hant: [樹薯粉, 木薯粉, 西谷米, 西米, 木薯澱粉, 樹薯澱粉, 泰國生粉]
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
    es: [Harina de maíz, masa harina, harina PAN, Maseca, gofio, masa de maíz, harina para arepas, harina de maíz precocida, masa para tortillas, pinole]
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
    zh-Hans: [玉米糁（干）, 玉米碴, 大碴子, 小碴子, 玉米碴子, 玉米渣]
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
    zh-Hant: [糙米（生）, 五穀米, 十穀米, 胚芽米, 發芽米, 玄米]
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
    zh-Hans: [黑米（生）, 紫米, 血糯米, 黑糯米]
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
    en: [Barley (dry), barley flour]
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
    de: [Hirse (trocken), Hirseflocken]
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
    zh-Hans: [荞麦（干）, 荞麦米, 苦荞, 苦荞米]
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
    en: [Job’s tears (dry), coix seed, adlay]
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
    en: [Sorghum (dry), jowar, sorghum flour]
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
    zh-Hans: [挂面（干）, 干面条, 龙须面, 鸡蛋挂面]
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
    fr: [Son de blé ou d’avoine, son de blé, son d’avoine]
    es: [Salvado de trigo o avena, salvado, salvado de avena]
    de: [Kleie, Weizenkleie, Haferkleie]
    zh-Hans: [麦麸, 燕麦麸]
    zh-Hant: [麥麩, 燕麥麩]
  servings: { tablespoon: 4, cup: 58 }
  similarFoodId: rice-bran

- id: muesli-with-milk
  category: grains
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Muesli with milk, granola with milk]
    fr: [Muesli au lait]
    es: [Muesli con leche]
    de: [Müsli mit Milch, Haferflocken mit Milch]
    zh-Hans: [牛奶什锦麦片]
    zh-Hant: [牛奶什錦麥片]
  servings: { bowl: 240 }
  recipe: { origin: project, ingredients: { muesli: 60, milk-whole: 180 } }

- id: oatmeal-sweetened
  category: grains
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Flavored oatmeal (cooked), maple and brown sugar oatmeal, apple cinnamon oatmeal, flavored instant oatmeal, golden syrup porridge, porridge with honey, oatmeal with fruit]
    fr: [Porridge sucré]
    es: [Avena cocida endulzada]
    de: [Gesüßter Haferbrei]
    zh-Hans: [甜燕麦粥]
    zh-Hant: [甜燕麥粥]
  servings: { bowl: 240, cup: 240 }
  recipe:
    origin: project
    ingredients: { porridge: 94, sugar-brown: 6 }

- id: farina-cooked
  category: grains
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Cream of wheat, farina, Malt-O-Meal, semolina porridge]
    fr: [Bouillie de semoule]
    es: [Papilla de sémola, crema de trigo]
    de: [Grießsuppe (mit Wasser)]
    zh-Hans: [麦糊]
    zh-Hant: [小麥糊]
  servings: { bowl: 240, cup: 240 }
  recipe:
    origin: fndds
    reference: '56207016'
    ingredients: { water: 104, semolina-dry: 14 }
    yieldGrams: 100

- id: cereal-whole-wheat
  category: grains
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Whole wheat cereal, Weetabix, Weet-Bix, shredded wheat, Wheaties, Grape-Nuts, Shreddies, Wheat Chex, puffed wheat, wheat flakes, Total cereal, whole grain cereal, Kashi cereal, shredded wheat cereal]
    fr: [Céréales au blé complet, céréales complètes]
    es: [Cereales de trigo integral]
    de: [Vollkornweizen-Cerealien]
    zh-Hans: [全麦早餐麦片]
    zh-Hant: [全麥早餐穀片]
  servings: { bowl: 45, cup: 50, piece: 19 }
  recipe:
    origin: project
    ingredients: { wheat-flour-whole: 96, sugar: 4 }

- id: cereal-bran
  category: grains
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Bran cereal, All-Bran, bran flakes, Fiber One, high fiber cereal, Bran Buds, oat bran cereal]
    fr: [Céréales au son, All-Bran]
    es: [Cereales de salvado, All-Bran]
    de: [Kleie-Cerealien]
    zh-Hans: [麦麸早餐麦片]
    zh-Hant: [麥麩穀片]
  servings: { bowl: 40, cup: 60 }
  recipe:
    origin: project
    ingredients: { bran: 65, wheat-flour-whole: 18, sugar: 17 }

- id: cereal-oat-rings
  category: grains
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Toasted oat cereal, Cheerios, Cheerios cereal, oat cereal, Multigrain Cheerios]
    fr: [Anneaux d’avoine grillés]
    es: [Aros de avena]
    de: [Haferringe]
    zh-Hans: [燕麦圈]
    zh-Hant: [燕麥圈]
  servings: { bowl: 39, cup: 28 }
  recipe:
    origin: project
    ingredients: { oats-dry: 88, cornstarch: 7, sugar: 4, salt: 1 }

- id: psyllium-husk
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Psyllium husk, isabgol]
    fr: [Psyllium]
    es: [Psyllium, cáscara de psilio]
    de: [Flohsamenschalen, Flohsamen]
    zh-Hans: [洋车前子壳]
    zh-Hant: [洋車前子殼, 洋車前子粉]
  servings: { tablespoon: 5, teaspoon: 2 }
  similarFoodId: chia-seeds

- id: amaranth-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: rare
  names:
    en: [Amaranth (dry grain)]
    fr: [Amarante (graines sèches)]
    es: [Amaranto (grano seco), kiwicha]
    de: [Amarant (trocken), Amaranth]
    zh-Hans: [籽粒苋（干）]
    zh-Hant: [莧籽（乾）, 莧菜籽]
  servings: { portion: 48, cup: 193 }
  similarFoodId: buckwheat-flour

- id: teff-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: rare
  names:
    en: [Teff (dry), teff flour]
    fr: [Teff (sec)]
    es: [Teff (seco)]
    de: [Teff (trocken), Zwerghirse]
    zh-Hans: [苔麸（干）]
    zh-Hant: [苔麩（乾）]
  servings: { portion: 48, cup: 193 }
  similarFoodId: oats-dry

- id: couscous-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: rare
  names:
    en: [Couscous (dry)]
    fr: [Semoule de couscous (sèche)]
    es: [Cuscús (seco)]
    de: [Couscous (trocken)]
    zh-Hans: [古斯米（干）]
    zh-Hant: [北非小米（乾）]
  servings: { portion: 60, cup: 173 }
  similarFoodId: bread-flour

- id: bulgur-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: rare
  names:
    en: [Bulgur (dry)]
    fr: [Boulgour (sec)]
    es: [Bulgur (seco)]
    de: [Bulgur (trocken)]
    zh-Hans: [布格麦（干）]
    zh-Hant: [布格麥（乾）]
  servings: { portion: 50, cup: 140 }
  similarFoodId: wheat-flour-whole

- id: rice-noodles-dry
  category: grains
  mealRole: staple
  preparation: dry
  frequency: rare
  names:
    en: [Rice noodles (dry)]
    fr: [Nouilles de riz (sèches)]
    es: [Fideos de arroz (secos)]
    de: [Reisnudeln (trocken)]
    zh-Hans: [米粉（干）]
    zh-Hant: [米粉（乾）, 炊粉]
  servings: { portion: 57 }
  similarFoodId: rice-white-dry

- id: buckwheat-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Buckwheat (cooked)]
    fr: [Sarrasin (cuit)]
    es: [Trigo sarraceno (cocido)]
    de: [Buchweizen (gekocht), Buchweizengrütze, Kascha, Gretschka]
    zh-Hans: [荞麦饭]
    zh-Hant: [蕎麥飯]
  servings: { cup: 168, halfCup: 84 }
  waterContent: { foodId: buckwheat-dry, fromPercent: 8.41, toPercent: 75.63, reference: sr26 20009 20010 }

- id: wheat-berries-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Wheat berries (cooked), spelt berries, kamut, einkorn, emmer]
    fr: [Blé en grains (cuit), Ebly, petit épeautre]
    es: [Trigo en grano (cocido), trigo mote]
    de: [Weizenkörner (gekocht), Dinkelreis, Grünkern, Zartweizen]
    zh-Hans: [麦仁（熟）]
    zh-Hant: [小麥粒（熟）, 麥仁]
  servings: { cup: 194, halfCup: 97 }
  waterContent: { foodId: wheat-flour-whole, fromPercent: 11.02, toPercent: 66.56, reference: sr26 20140 20141 }

- id: pasta-fresh-raw
  category: grains
  mealRole: staple
  preparation: raw
  frequency: rare
  names:
    en: [Fresh egg pasta (uncooked), pasta dough]
    fr: [Pâtes fraîches (crues)]
    es: [Pasta fresca (cruda)]
    de: [Frische Eiernudeln (roh), frische Pasta, Nudelteig]
    zh-Hans: [鲜意面（生）]
    zh-Hant: [生義大利麵, 義大利麵麵團]
  servings: { portion: 125, sheet: 40 }
  recipe:
    origin: project
    ingredients: { wheat-flour: 100, egg: 50 }

- id: coconut-flour
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Coconut flour]
    fr: [Farine de coco]
    es: [Harina de coco]
    de: [Kokosmehl]
    zh-Hans: [椰子面粉]
    zh-Hant: [椰子麵粉, 椰子細粉]
  servings: { tablespoon: 7, cup: 112 }
  similarFoodId: almonds

- id: flour-gluten-free
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Gluten-free flour]
    fr: [Farine sans gluten]
    es: [Harina sin gluten]
    de: [Glutenfreies Mehl]
    zh-Hans: [无麸质面粉]
    zh-Hant: [無麩質麵粉]
  servings: { portion: 30, cup: 140 }
  recipe:
    origin: project
    ingredients: { rice-flour: 60, potato-starch: 25, tapioca-dry: 15 }

- id: pasta-gluten-free-cooked
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Gluten-free pasta (cooked), corn pasta, rice pasta]
    fr: [Pâtes sans gluten (cuites)]
    es: [Pasta sin gluten (cocida)]
    de: [Glutenfreie Nudeln (gekocht)]
    zh-Hans: [无麸质意面（熟）]
    zh-Hant: [無麩質義大利麵（熟）]
  servings: { cup: 140, plate: 250 }
  recipe:
    origin: project
    ingredients: { cornmeal: 60, rice-flour: 40, water: 130 }

- id: wheat-gluten-dry
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Vital wheat gluten, gluten flour]
    fr: [Gluten de blé]
    es: [Gluten de trigo]
    de: [Weizengluten, Glutenmehl]
    zh-Hans: [谷朊粉, 面筋粉]
    zh-Hant: [小麥蛋白粉, 麵筋粉]
  servings: { tablespoon: 8, cup: 120 }
  recipe:
    origin: project
    ingredients: { seitan: 300 }
    yieldGrams: 100

- id: arrowroot
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Arrowroot, arrowroot powder, kudzu starch]
    fr: [Arrow-root, fécule de marante]
    es: [Arrurruz]
    de: [Pfeilwurzelmehl]
    zh-Hans: [葛粉, 葛根粉]
    zh-Hant: [葛粉, 葛鬱金粉, 竹芋粉]
  servings: { tablespoon: 8 }
  similarFoodId: potato-starch

- id: oat-yogurt
  category: grains
  mealRole: breakfast
  preparation: ready
  frequency: rare
  names:
    en: [Oat yogurt (plain), oat yoghurt]
    fr: [Yaourt à l’avoine (nature)]
    es: [Yogur de avena (natural)]
    de: [Haferjoghurt (natur)]
    zh-Hans: [燕麦基酸奶（原味）]
    zh-Hant: [燕麥奶優格（原味）]
  servings: { container: 150, cup: 245 }
  recipe:
    origin: project
    ingredients: { oats-dry: 12, water: 83, potato-starch: 3, vegetable-oil: 2 }

- id: cake-mix
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Cake mix (dry), brownie mix, muffin mix]
    fr: [Préparation pour gâteau]
    es: [Preparado para bizcocho, harina para pastel, mezcla para pastel, premezcla para bizcochuelo]
    de: [Backmischung]
    zh-Hans: [蛋糕预拌粉]
    zh-Hant: [蛋糕預拌粉]
  servings: { portion: 43, packet: 432 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { cake-flour: 48, sugar: 43, vegetable-oil: 6, baking-powder: 3 }

- id: pancake-mix
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Pancake mix (dry), Bisquick, waffle mix]
    fr: [Préparation pour pancakes]
    es: [Harina para hot cakes, preparado para tortitas, mezcla para hot cakes, mezcla para panqueques]
    de: [Pfannkuchenmischung]
    zh-Hans: [松饼粉]
    zh-Hant: [鬆餅粉, 班戟粉]
  servings: { portion: 50, cup: 130 }
  recipe:
    origin: project
    ingredients: { wheat-flour: 80, sugar: 11, milk-powder: 4, baking-powder: 4, salt: 1 }

- id: rice-fermented-sweet
  category: grains
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sweet fermented rice, jiuniang]
    fr: [Riz fermenté sucré]
    es: [Arroz dulce fermentado]
    de: [Süßer fermentierter Reis]
    zh-Hans: [酒酿, 醪糟, 甜酒酿, 甜酒, 醪糟鸡蛋, 甜胚子]
    zh-Hant: [酒釀, 甜酒釀]
  servings: { smallBowl: 150, tablespoon: 15 }
  fructoseFlag: true
  alcoholType: other
  recipe:
    origin: project
    ingredients: { rice-glutinous-cooked: 75, water: 25, yeast-dry: 0.3 }

- id: chestnut-flour
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Chestnut flour]
    fr: [Farine de châtaigne]
    es: [Harina de castaña]
    de: [Kastanienmehl]
    zh-Hans: [板栗粉]
    zh-Hant: [栗子粉]
  servings: { portion: 30, cup: 100 }
  waterContent: { foodId: chestnuts, fromPercent: 40.48, toPercent: 9, reference: sr26 12167 12100 }

- id: malt-flour
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Barley malt, malt powder, malt flour]
    fr: [Malt d’orge]
    es: [Malta de cebada]
    de: [Gerstenmalz, Backmalz]
    zh-Hans: [麦芽粉]
    zh-Hant: [麥芽粉]
  servings: { tablespoon: 10, cup: 162 }
  similarFoodId: barley-dry

- id: rice-cake-plain
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Chinese rice cake, nian gao]
    fr: [Gâteau de riz chinois (nian gao)]
    es: [Pastel de arroz chino]
    de: [Chinesischer Reiskuchen]
    zh-Hans: [年糕, 水磨年糕, 宁波年糕, 年糕片, 饵块, 汤年糕]
    zh-Hant: [寧波年糕, 白年糕, 年糕（原味）, 年糕條, 年糕片, 鏡餅, 日本年糕]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { rice-flour: 60, water: 40 } }

- id: oat-noodles
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Oat noodles, youmian]
    fr: [Nouilles d’avoine]
    es: [Fideos de avena]
    de: [Hafernudeln]
    zh-Hans: [莜面, 莜面栲栳栳, 莜面鱼鱼, 莜面窝窝]
    zh-Hant: [莜麵]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { oats-dry: 100, water: 110 } }

- id: tsampa
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Tsampa]
    fr: [Tsampa]
    es: [Tsampa]
    de: [Tsampa]
    zh-Hans: [糌粑, 青稞炒面]
    zh-Hant: [糌粑]
  servings: { portion: 110 }
  recipe: { origin: project, ingredients: { barley-dry: 60, butter: 10, black-tea: 40 } }
