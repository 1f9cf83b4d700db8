- id: oregano-dried
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Oregano (dried), dried oregano, marjoram]
    fr: [Origan (séché), marjolaine]
    es: [Orégano (seco), mejorana]
    de: [Oregano (getrocknet), Majoran]
    zh-Hans: [牛至（干）, 披萨草, 马郁兰]
    zh-Hant: [奧勒岡（乾）, 奧勒岡葉, 牛至, 披薩草, 馬鬱蘭, 俄力岡]
  servings: { teaspoon: 1, pinch: 0.2 }
  waterContent: { foodId: shiso, fromPercent: 92.06, toPercent: 9.93, reference: sr26 02044 02027 }

- id: mixed-herbs-dried
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Dried herbs, mixed herbs, Italian seasoning, herbes de Provence, dried basil, dried thyme, dried rosemary, dried sage, dried mint, dried dill, dried tarragon]
    fr: [Herbes séchées, herbes de Provence, thym séché, basilic séché, sarriette]
    es: [Hierbas secas, hierbas provenzales, tomillo seco, albahaca seca]
    de: [Getrocknete Kräuter, Kräuter der Provence, italienische Kräuter, Bohnenkraut]
    zh-Hans: [干香草, 意式混合香草, 罗勒碎]
    zh-Hant: [乾燥香草, 義式香料, 義大利綜合香料, 普羅旺斯香料, 乾燥羅勒, 雜香草]
  servings: { teaspoon: 1, pinch: 0.2 }
  waterContent: { foodId: shiso, fromPercent: 92.06, toPercent: 10.35, reference: sr26 02044 02003 }

- id: mixed-herbs-fresh
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: common
  names:
    en: [Herbs (fresh), fresh oregano, lemon balm, lovage, epazote]
    fr: [Herbes aromatiques (fraîches), fines herbes, mélisse, livèche]
    es: [Hierbas aromáticas (frescas), finas hierbas, epazote, huacatay, hoja santa]
    de: [Kräuter (frisch), Gartenkräuter, Zitronenmelisse, Liebstöckel]
    zh-Hans: [香草叶（鲜）, 香蜂草, 荆芥, 藿香]
    zh-Hant: [香草葉（鮮）, 新鮮香草, 香蜂草, 刺蔥]
  servings: { tablespoon: 3, handful: 10 }
  similarFoodId: shiso

- id: parsley-dried
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: rare
  names:
    en: [Parsley (dried), parsley flakes]
    fr: [Persil (séché)]
    es: [Perejil (seco)]
    de: [Petersilie (getrocknet)]
    zh-Hans: [欧芹（干）, 欧芹碎]
    zh-Hant: [巴西里（乾）, 乾燥巴西里, 洋香菜葉]
  servings: { teaspoon: 0.5, tablespoon: 1.6 }
  waterContent: { foodId: parsley, fromPercent: 87.71, toPercent: 5.89, reference: sr26 11297 02029 }

- id: tarragon
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: rare
  names:
    en: [Tarragon (fresh)]
    fr: [Estragon (frais)]
    es: [Estragón (fresco)]
    de: [Estragon (frisch)]
    zh-Hans: [龙蒿]
    zh-Hant: [龍蒿, 茵陳蒿, 他拉根]
  servings: { tablespoon: 3, teaspoon: 1 }
  similarFoodId: shiso

- id: chervil
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: rare
  names:
    en: [Chervil (fresh)]
    fr: [Cerfeuil (frais)]
    es: [Perifollo (fresco)]
    de: [Kerbel (frisch)]
    zh-Hans: [细叶芹]
    zh-Hant: [細葉香芹, 山蘿蔔葉]
  servings: { tablespoon: 3, teaspoon: 1 }
  similarFoodId: parsley

- id: lemongrass
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: common
  names:
    en: [Lemongrass, lemon grass]
    fr: [Citronnelle]
    es: [Hierba limón, citronela, limoncillo, zacate limón]
    de: [Zitronengras]
    zh-Hans: [香茅, 柠檬草]
    zh-Hant: [香茅, 檸檬草, 檸檬香茅]
  servings: { piece: 15, tablespoon: 5 }
  similarFoodId: welsh-onion

- id: lime-leaves
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: rare
  names:
    en: [Makrut lime leaves, kaffir lime leaves, lime leaf]
    fr: [Feuilles de combava]
    es: [Hojas de lima kaffir]
    de: [Kaffirlimettenblätter, Limettenblätter]
    zh-Hans: [青柠叶, 柠檬叶]
    zh-Hant: [泰國檸檬葉, 檸檬葉, 青檸葉, 卡菲爾萊姆葉]
  servings: { piece: 0.5 }
  similarFoodId: shiso

- id: curry-leaves
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: rare
  names:
    en: [Curry leaves, curry leaf, kadi patta]
    fr: [Feuilles de curry, caloupilé]
    es: [Hojas de curry]
    de: [Curryblätter]
    zh-Hans: [咖喱叶]
    zh-Hant: [咖哩葉, 咖喱葉]
  servings: { tablespoon: 2 }
  similarFoodId: shiso

- id: galangal
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: rare
  names:
    en: [Galangal]
    fr: [Galanga]
    es: [Galanga]
    de: [Galgant]
    zh-Hans: [南姜, 高良姜, 沙姜]
    zh-Hant: [南薑, 高良薑, 沙薑]
  servings: { slice: 3, tablespoon: 6 }
  similarFoodId: ginger

- id: horseradish
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: common
  names:
    en: [Horseradish, horseradish root, prepared horseradish, horseradish sauce]
    fr: [Raifort]
    es: [Rábano picante]
    de: [Meerrettich, Kren, Sahnemeerrettich]
    zh-Hans: [辣根]
    zh-Hant: [辣根, 辣根醬]
  servings: { teaspoon: 5, tablespoon: 15 }
  similarFoodId: radish

- id: garlic-powder
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Garlic powder, granulated garlic, garlic granules]
    fr: [Ail en poudre, ail semoule]
    es: [Ajo en polvo, ajo granulado]
    de: [Knoblauchpulver, Knoblauchgranulat]
    zh-Hans: [蒜粉, 大蒜粉]
    zh-Hant: [蒜粉, 大蒜粉, 香蒜粉, 香蒜粒]
  servings: { teaspoon: 3, pinch: 0.4 }
  waterContent: { foodId: garlic, fromPercent: 58.58, toPercent: 6.45, reference: sr26 11215 02020 }

- id: onion-powder
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Onion powder, onion granules, dried onion, onion flakes]
    fr: [Oignon en poudre]
    es: [Cebolla en polvo]
    de: [Zwiebelpulver]
    zh-Hans: [洋葱粉]
    zh-Hant: [洋蔥粉]
  servings: { teaspoon: 2.4, tablespoon: 7 }
  waterContent: { foodId: onion, fromPercent: 89.11, toPercent: 5.39, reference: sr26 11282 02026 }

- id: ginger-ground
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Ground ginger, ginger powder, dried ginger]
    fr: [Gingembre moulu, gingembre en poudre]
    es: [Jengibre molido, jengibre en polvo]
    de: [Ingwerpulver, gemahlener Ingwer]
    zh-Hans: [姜粉, 干姜]
    zh-Hant: [薑粉, 乾薑]
  servings: { teaspoon: 1.8, pinch: 0.3 }
  waterContent: { foodId: ginger, fromPercent: 78.89, toPercent: 9.94, reference: sr26 11216 02021 }

- id: zaatar
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: rare
  names:
    en: ["Za'atar", zaatar]
    fr: [Zaatar]
    es: [Zaatar]
    de: [Zatar, Zaatar]
    zh-Hans: [扎塔香料]
    zh-Hant: [薩塔香料, 中東綜合香料]
  servings: { teaspoon: 2.5, tablespoon: 8 }
  recipe:
    origin: project
    ingredients: { mixed-herbs-dried: 30, sesame-seeds: 35, spices: 28, salt: 7 }

- id: sorrel
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Sorrel]
    fr: [Oseille]
    es: [Acedera]
    de: [Sauerampfer]
    zh-Hans: [酸模]
    zh-Hant: [酸模]
  servings: { handful: 30, cup: 133 }
  similarFoodId: spinach

- id: wild-garlic
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Wild garlic, ramsons, ramps]
    fr: [Ail des ours]
    es: [Ajo de oso, ajo silvestre]
    de: [Bärlauch]
    zh-Hans: [熊葱]
    zh-Hant: [熊蔥, 野韭菜]
  servings: { handful: 20 }
  similarFoodId: welsh-onion

- id: nettles
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Nettles, stinging nettles]
    fr: [Orties]
    es: [Ortigas]
    de: [Brennnesseln]
    zh-Hans: [荨麻]
    zh-Hant: [蕁麻]
  servings: { cup: 89, handful: 20 }
  similarFoodId: spinach

- id: dandelion-greens
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Dandelion greens]
    fr: [Pissenlit]
    es: [Diente de león]
    de: [Löwenzahn]
    zh-Hans: [蒲公英, 婆婆丁]
    zh-Hant: [蒲公英葉]
  servings: { cup: 55, handful: 20 }
  similarFoodId: garland-chrysanthemum

- id: purslane
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Purslane]
    fr: [Pourpier]
    es: [Verdolagas]
    de: [Portulak, Postelein]
    zh-Hans: [马齿苋]
    zh-Hant: [馬齒莧, 豬母乳]
  servings: { cup: 43, portion: 100 }
  similarFoodId: spinach

- id: samphire
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Samphire, sea beans, sea asparagus]
    fr: [Salicorne]
    es: [Salicornia]
    de: [Queller, Meeresspargel]
    zh-Hans: [海蓬子, 海芦笋]
    zh-Hant: [海蘆筍, 海蓬子]
  servings: { portion: 50 }
  similarFoodId: spinach

- id: fiddlehead-ferns
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Fiddlehead ferns, fiddleheads, bracken]
    fr: [Crosses de fougère, têtes de violon]
    es: [Brotes de helecho]
    de: [Farnspitzen]
    zh-Hans: [蕨菜]
    zh-Hant: [過貓, 過溝菜蕨, 蕨菜]
  servings: { portion: 100 }
  similarFoodId: asparagus

- id: birds-nest-fern
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: ["Bird's-nest fern"]
    fr: ["Fougère nid d'oiseau"]
    es: [Helecho nido de ave]
    de: [Nestfarn]
    zh-Hans: [山苏]
    zh-Hant: [山蘇]
  servings: { portion: 100 }
  similarFoodId: asparagus

- id: chayote-shoots
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Chayote shoots, pumpkin shoots]
    fr: [Brèdes chouchou, pousses de chayote]
    es: [Guías de chayote]
    de: [Chayote-Triebe]
    zh-Hans: [佛手瓜苗, 南瓜尖, 南瓜藤]
    zh-Hant: [龍鬚菜, 佛手瓜苗, 南瓜苗]
  servings: { portion: 100 }
  similarFoodId: asparagus

- id: water-snowflake
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Water snowflake stems]
    fr: [Tiges de nymphoïde]
    es: [Tallos de ninfoides]
    de: [Seekannenstängel]
    zh-Hans: [水莲菜]
    zh-Hant: [水蓮, 野蓮, 水蓮菜]
  servings: { portion: 100 }
  similarFoodId: water-spinach

- id: gynura
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Okinawa spinach, gynura]
    fr: ["Épinard d'Okinawa"]
    es: [Espinaca de Okinawa]
    de: [Okinawa-Spinat]
    zh-Hans: [紫背天葵, 红凤菜, 血皮菜]
    zh-Hant: [紅鳳菜, 白鳳菜]
  servings: { portion: 100 }
  similarFoodId: garland-chrysanthemum

- id: madeira-vine
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Madeira vine leaves]
    fr: [Feuilles de boussingaultie]
    es: [Hojas de parra de Madeira]
    de: [Madeirawein-Blätter]
    zh-Hans: [藤三七]
    zh-Hant: [川七, 川七葉, 藤三七]
  servings: { portion: 100 }
  similarFoodId: spinach

- id: jute-leaves
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Jute leaves, molokhia leaves, saluyot]
    fr: [Corète potagère]
    es: [Hojas de yute]
    de: [Muskraut]
    zh-Hans: [麻叶, 帝王菜]
    zh-Hant: [麻薏, 埃及國王菜, 黃麻嬰]
  servings: { portion: 100, cup: 28 }
  similarFoodId: spinach

- id: shepherds-purse
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: ["Shepherd's purse"]
    fr: [Bourse-à-pasteur]
    es: [Bolsa de pastor]
    de: [Hirtentäschel]
    zh-Hans: [荠菜]
    zh-Hant: [薺菜]
  servings: { portion: 100 }
  similarFoodId: komatsuna

- id: ice-plant
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Ice plant]
    fr: [Ficoïde glaciale]
    es: [Ficoide glacial]
    de: [Eiskraut]
    zh-Hans: [冰草, 冰菜]
    zh-Hant: [冰花, 冰菜, 水晶冰菜]
  servings: { portion: 80 }
  similarFoodId: spinach

- id: squash-blossoms
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Squash blossoms, zucchini flowers, courgette flowers]
    fr: [Fleurs de courgette]
    es: [Flor de calabaza, flores de calabacín]
    de: [Zucchiniblüten]
    zh-Hans: [南瓜花, 西葫芦花]
    zh-Hant: [櫛瓜花, 南瓜花]
  servings: { cup: 33, piece: 2 }
  similarFoodId: pumpkin

- id: hearts-of-palm
  category: vegetables
  mealRole: vegetable
  preparation: ready
  frequency: rare
  names:
    en: [Hearts of palm, palm hearts]
    fr: [Cœurs de palmier]
    es: [Palmitos]
    de: [Palmherzen]
    zh-Hans: [棕榈心]
    zh-Hant: [棕櫚心, 半天筍, 檳榔心]
  servings: { halfCup: 73, piece: 33 }
  similarFoodId: bamboo-shoots

- id: cardoon
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Cardoon]
    fr: [Cardon]
    es: [Cardo]
    de: [Kardy, Karde]
    zh-Hans: [刺菜蓟]
    zh-Hant: [刺菜薊]
  servings: { cup: 178 }
  similarFoodId: asparagus

- id: nopales
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Nopales, cactus pads]
    fr: [Nopal, raquettes de cactus]
    es: [Nopales, nopalitos]
    de: [Kaktusblätter, Nopales]
    zh-Hans: [食用仙人掌]
    zh-Hant: [食用仙人掌]
  servings: { cup: 86, piece: 80 }
  similarFoodId: okra

- id: lily-bulb
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Lily bulb (fresh)]
    fr: [Bulbe de lys (frais)]
    es: [Bulbo de lirio (fresco)]
    de: [Lilienzwiebel (frisch)]
    zh-Hans: [百合（鲜）, 鲜百合]
    zh-Hant: [百合（鮮）, 鮮百合]
  servings: { portion: 50 }
  similarFoodId: garlic

- id: parsley-root
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Parsley root]
    fr: [Persil tubéreux]
    es: [Raíz de perejil]
    de: [Petersilienwurzel, Wurzelpetersilie]
    zh-Hans: [欧芹根]
    zh-Hant: [歐芹根]
  servings: { medium: 80 }
  similarFoodId: carrot

- id: mirepoix
  category: vegetables
  mealRole: cookingIngredient
  preparation: raw
  frequency: rare
  names:
    en: [Soup vegetables, mirepoix, soffritto]
    fr: [Légumes pour soupe, mirepoix, garniture aromatique]
    es: [Verduras para caldo]
    de: [Suppengrün, Suppengemüse, Wurzelwerk]
    zh-Hans: [煮汤用蔬菜]
    zh-Hant: [調味蔬菜, 煮湯用蔬菜]
  servings: { cup: 140, portion: 80 }
  recipe:
    origin: project
    ingredients: { carrot: 35, onion: 25, celery: 20, leek: 20 }

- id: capers
  category: condiments
  mealRole: seasoning
  preparation: cured
  frequency: common
  names:
    en: [Capers, caper berries]
    fr: [Câpres]
    es: [Alcaparras, alcaparrones]
    de: [Kapern, Kapernäpfel]
    zh-Hans: [刺山柑, 水瓜柳]
    zh-Hant: [酸豆, 續隨子, 水瓜柳, 刺山柑]
  servings: { tablespoon: 9, teaspoon: 3 }
  similarFoodId: rapeseed-blossoms

- id: onions-pickled
  category: vegetables
  mealRole: vegetable
  preparation: cured
  frequency: rare
  names:
    en: [Pickled onions, cocktail onions, pickled red onions]
    fr: [Oignons au vinaigre, "pickles d'oignon"]
    es: [Cebollitas en vinagre, cebolla encurtida]
    de: [Eingelegte Zwiebeln, Silberzwiebeln]
    zh-Hans: [腌洋葱, 藠头]
    zh-Hant: [醃洋蔥, 蕗蕎, 蕎頭]
  servings: { portion: 30, piece: 15 }
  recipe:
    origin: project
    ingredients: { onion: 80, vinegar: 16, sugar: 3, salt: 1 }

- id: ginger-pickled
  category: condiments
  mealRole: seasoning
  preparation: cured
  frequency: rare
  names:
    en: [Pickled ginger, gari, sushi ginger]
    fr: [Gingembre mariné]
    es: [Jengibre encurtido]
    de: [Eingelegter Ingwer, Sushi-Ingwer]
    zh-Hans: [寿司姜, 泡姜, 醋泡姜]
    zh-Hant: [壽司薑, 醃嫩薑, 紅薑絲, 酸薑]
  servings: { tablespoon: 10 }
  recipe:
    origin: project
    ingredients: { ginger: 70, vinegar-rice: 18, sugar: 10, salt: 2 }

- id: beetroot-pickled
  category: vegetables
  mealRole: vegetable
  preparation: cured
  frequency: rare
  names:
    en: [Pickled beets, pickled beetroot]
    fr: [Betteraves au vinaigre]
    es: [Remolacha encurtida]
    de: [Eingelegte Rote Bete]
    zh-Hans: [腌甜菜根]
    zh-Hant: [醃甜菜根]
  servings: { halfCup: 114, slice: 10 }
  recipe:
    origin: project
    ingredients: { beetroot: 75, vinegar: 16, sugar: 8, salt: 1 }

- id: vegetables-pickled
  category: vegetables
  mealRole: vegetable
  preparation: cured
  frequency: rare
  names:
    en: [Pickled vegetables, giardiniera, mixed pickles, piccalilli]
    fr: [Légumes au vinaigre, achards]
    es: [Verduras encurtidas, verduras en escabeche]
    de: [Mixed Pickles, eingelegtes Gemüse]
    zh-Hans: [什锦泡菜]
    zh-Hant: [醃漬蔬菜, 醬菜, 漬物, 醃菜]
  servings: { portion: 50 }
  recipe:
    origin: project
    ingredients: { cauliflower: 25, carrot: 25, cabbage: 20, bell-pepper-red: 10, vinegar: 15, sugar: 3, salt: 2 }

- id: onions-fried-crispy
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: common
  names:
    en: [Crispy fried onions, fried shallots, French fried onions]
    fr: [Oignons frits]
    es: [Cebolla frita crujiente]
    de: [Röstzwiebeln]
    zh-Hans: [油葱酥, 炸洋葱酥]
    zh-Hant: [油蔥酥, 紅蔥酥, 炸乾蔥]
  servings: { tablespoon: 7 }
  recipe:
    origin: project
    ingredients: { onion: 300, vegetable-oil: 40, wheat-flour: 20, salt: 1 }
    yieldGrams: 100

- id: onions-caramelized
  category: vegetables
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Caramelized onions, caramelised onions, fried onions, sautéed onions]
    fr: [Oignons caramélisés, "fondue d'oignons"]
    es: [Cebolla caramelizada, cebolla pochada]
    de: [Schmorzwiebeln, karamellisierte Zwiebeln]
    zh-Hans: [焦糖洋葱]
    zh-Hant: [焦糖洋蔥, 炒洋蔥]
  servings: { portion: 40, tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { onion: 300, butter: 15 }
    yieldGrams: 120

- id: radish-dried
  category: vegetables
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Dried radish, preserved radish, chai poh]
    fr: [Radis séché]
    es: [Rábano seco]
    de: [Getrockneter Rettich]
    zh-Hans: [萝卜干, 菜脯]
    zh-Hant: [菜脯, 蘿蔔乾, 老菜脯, 蘿蔔絲乾]
  servings: { tablespoon: 10, portion: 20 }
  waterContent: { foodId: daikon, fromPercent: 94.62, toPercent: 19.68, reference: sr26 11430 11432 }

- id: mustard-greens-dried
  category: vegetables
  mealRole: seasoning
  preparation: dried
  frequency: rare
  names:
    en: [Dried mustard greens, meigan cai, mui choy]
    fr: [Feuilles de moutarde séchées]
    es: [Hojas de mostaza secas]
    de: [Getrockneter Senfkohl]
    zh-Hans: [梅干菜, 梅菜, 霉干菜]
    zh-Hant: [梅乾菜, 梅干菜, 梅菜]
  servings: { portion: 15 }
  recipe:
    origin: project
    ingredients: { mustard-greens: 350, salt: 20 }
    yieldGrams: 100

- id: truffle
  category: mushroomsAndSeaweed
  mealRole: seasoning
  preparation: raw
  frequency: rare
  names:
    en: [Truffle (fungus), black truffle, white truffle]
    fr: [Truffe (champignon), truffe noire, truffe blanche]
    es: [Trufa (hongo), trufa negra, trufa blanca]
    de: [Trüffel (Pilz), schwarzer Trüffel, weißer Trüffel]
    zh-Hans: [松露, 黑松露]
    zh-Hant: [松露, 黑松露, 白松露]
  servings: { portion: 5 }
  similarFoodId: maitake

- id: truffle-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Truffle paste, tartufata]
    fr: [Tartufata, crème de truffe]
    es: [Tartufata, crema de trufa]
    de: [Trüffelpaste, Trüffelcreme]
    zh-Hans: [黑松露酱, 松露酱]
    zh-Hant: [松露醬, 黑松露醬]
  servings: { tablespoon: 15, teaspoon: 5 }
  recipe:
    origin: project
    ingredients: { mushrooms-cooked: 65, olive-oil: 25, olives: 5, truffle: 4, salt: 1 }

- id: matsutake
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Matsutake (fresh), pine mushroom]
    fr: [Matsutake (frais)]
    es: [Matsutake (fresco)]
    de: [Matsutake (frisch)]
    zh-Hans: [松茸（鲜）]
    zh-Hant: [松茸（鮮）]
  servings: { portion: 50, piece: 30 }
  similarFoodId: maitake

- id: porcini-dried
  category: mushroomsAndSeaweed
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Porcini (dried), dried ceps, dried wild mushrooms]
    fr: [Cèpes (séchés)]
    es: [Boletus (secos), boletus deshidratados]
    de: [Steinpilze (getrocknet)]
    zh-Hans: [牛肝菌（干）]
    zh-Hant: [牛肝菌（乾）, 乾燥牛肝菌]
  servings: { handful: 10 }
  similarFoodId: abalone-mushrooms-dried

- id: morels-dried
  category: mushroomsAndSeaweed
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Morels (dried)]
    fr: [Morilles (séchées)]
    es: [Colmenillas (secas)]
    de: [Morcheln (getrocknet)]
    zh-Hans: [羊肚菌（干）]
    zh-Hant: [羊肚菌（乾）, 羊肚菇]
  servings: { handful: 10 }
  similarFoodId: abalone-mushrooms-dried

- id: bamboo-fungus-dried
  category: mushroomsAndSeaweed
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Bamboo fungus (dried), bamboo pith]
    fr: [Champignon du bambou (séché)]
    es: [Hongo de bambú (seco)]
    de: [Bambuspilz (getrocknet)]
    zh-Hans: [竹荪（干）, 竹笙]
    zh-Hant: [竹笙（乾）, 竹蓀]
  servings: { portion: 5 }
  similarFoodId: tea-tree-mushrooms-dried

- id: almond-mushrooms-dried
  category: mushroomsAndSeaweed
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Almond mushrooms (dried), Agaricus blazei]
    fr: [Agaric blazei (séché)]
    es: [Champiñón del sol (seco)]
    de: [Mandelpilz (getrocknet)]
    zh-Hans: [姬松茸（干）]
    zh-Hant: [巴西蘑菇（乾）, 姬松茸]
  servings: { portion: 10 }
  similarFoodId: late-oyster-mushrooms-dried

- id: dulse-dried
  category: mushroomsAndSeaweed
  mealRole: seasoning
  preparation: dried
  frequency: rare
  names:
    en: [Dulse (dried), sea lettuce]
    fr: [Dulse (séchée)]
    es: [Alga dulse (seca)]
    de: [Dulse (getrocknet), Lappentang]
    zh-Hans: [掌状红皮藻（干）]
    zh-Hant: [紅皮藻（乾）]
  servings: { tablespoon: 3 }
  similarFoodId: nori

- id: tamarind
  category: fruit
  mealRole: cookingIngredient
  preparation: raw
  frequency: rare
  names:
    en: [Tamarind, tamarind paste, tamarind pulp, tamarind concentrate]
    fr: [Tamarin, pâte de tamarin]
    es: [Tamarindo, pulpa de tamarindo]
    de: [Tamarinde, Tamarindenpaste]
    zh-Hans: [酸角, 罗望子]
    zh-Hant: [羅望子, 羅望子醬, 酸子]
  servings: { tablespoon: 15, piece: 2 }
  similarFoodId: physalis

- id: elderberries
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Elderberries]
    fr: [Baies de sureau]
    es: [Bayas de saúco]
    de: [Holunderbeeren, Fliederbeeren]
    zh-Hans: [接骨木莓]
    zh-Hant: [接骨木莓]
  servings: { halfCup: 73 }
  similarFoodId: bayberry

- id: rambutan
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Rambutan]
    fr: [Ramboutan]
    es: [Rambután]
    de: [Rambutan]
    zh-Hans: [红毛丹]
    zh-Hant: [紅毛丹]
  servings: { portion: 90, piece: 9 }
  similarFoodId: mango

- id: acai
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Açaí (unsweetened pulp), acai berries]
    fr: [Açaï (pulpe non sucrée)]
    es: [Açaí (pulpa sin azúcar), asaí]
    de: [Açaí (ungesüßtes Püree)]
    zh-Hans: [巴西莓]
    zh-Hant: [巴西莓]
  servings: { packet: 100 }
  similarFoodId: avocado

- id: yuzu
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Yuzu, yuzu juice]
    fr: [Yuzu]
    es: [Yuzu]
    de: [Yuzu]
    zh-Hans: [日本柚子]
    zh-Hant: [日本柚子]
  servings: { tablespoon: 15, medium: 50 }
  similarFoodId: mandarin

- id: acerola
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Acerola]
    fr: [Acérola]
    es: [Acerola]
    de: [Acerola]
    zh-Hans: [针叶樱桃]
    zh-Hant: [西印度櫻桃]
  servings: { halfCup: 49, piece: 5 }
  similarFoodId: cherries

- id: sapodilla
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Sapodilla, chikoo, sapote, mamey]
    fr: [Sapotille]
    es: [Zapote, chicozapote, mamey, lúcuma]
    de: [Sapote, Breiapfel]
    zh-Hans: [人心果, 蛋黄果]
    zh-Hant: [人心果, 仙桃, 黃金果, 牛奶果]
  servings: { medium: 170 }
  similarFoodId: mango

- id: feijoa
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Feijoa, pineapple guava]
    fr: [Feijoa]
    es: [Feijoa]
    de: [Feijoa, Ananasguave]
    zh-Hans: [斐济果]
    zh-Hant: [斐濟果]
  servings: { piece: 42 }
  similarFoodId: mango

- id: tamarillo
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Tamarillo, tree tomato]
    fr: [Tamarillo]
    es: [Tomate de árbol, tamarillo]
    de: [Tamarillo, Baumtomate]
    zh-Hans: [树番茄]
    zh-Hant: [樹番茄]
  servings: { piece: 60 }
  similarFoodId: physalis

- id: hawthorn-fruit
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Hawthorn berries]
    fr: [Cenelles, azeroles]
    es: [Tejocote, majuelas]
    de: [Weißdornfrüchte]
    zh-Hans: [山楂, 山里红]
    zh-Hant: [山楂, 仙楂]
  servings: { handful: 50, piece: 8 }
  similarFoodId: jujube

- id: pear-canned
  category: fruit
  mealRole: fruit
  preparation: canned
  frequency: rare
  names:
    en: [Canned pears, tinned pears, pears in syrup]
    fr: [Poires au sirop]
    es: [Peras en almíbar]
    de: [Birnen aus der Dose, Dosenbirnen]
    zh-Hans: [梨罐头]
    zh-Hant: [西洋梨罐頭, 罐頭啤梨]
  servings: { halfCup: 133, half: 76 }
  recipe:
    origin: project
    ingredients: { pear: 60, water: 27, sugar: 13 }

- id: lemon-preserved
  category: condiments
  mealRole: seasoning
  preparation: cured
  frequency: rare
  names:
    en: [Preserved lemon]
    fr: [Citron confit au sel, citron confit]
    es: [Limón en salmuera, limón encurtido]
    de: [Salzzitrone]
    zh-Hans: [盐渍柠檬, 咸柠檬]
    zh-Hant: [鹽漬檸檬, 鹹檸檬]
  servings: { tablespoon: 15, piece: 50 }
  recipe:
    origin: project
    ingredients: { lemon: 88, salt: 12 }

- id: citrus-peel-candied
  category: sweets
  mealRole: cookingIngredient
  preparation: ready
  frequency: rare
  names:
    en: [Candied peel, mixed peel, candied fruit, candied orange peel]
    fr: [Fruits confits, "écorces d'orange confites"]
    es: [Fruta confitada, fruta escarchada, naranja confitada]
    de: [Orangeat, Zitronat, kandierte Früchte]
    zh-Hans: [糖渍橙皮]
    zh-Hant: [糖漬橙皮, 桔皮丁, 糖漬橘皮]
  servings: { tablespoon: 10 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { orange: 50, sugar: 70 }
    yieldGrams: 100

- id: cherries-candied
  category: sweets
  mealRole: cookingIngredient
  preparation: ready
  frequency: rare
  names:
    en: [Glacé cherries, maraschino cherries, candied cherries]
    fr: [Cerises confites, bigarreaux confits]
    es: [Cerezas confitadas, cerezas al marrasquino]
    de: [Belegkirschen, Cocktailkirschen, Amarenakirschen]
    zh-Hans: [糖渍樱桃]
    zh-Hant: [糖漬櫻桃, 酒漬櫻桃]
  servings: { piece: 5, handful: 30 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { cherries: 55, sugar: 65 }
    yieldGrams: 100

- id: ginger-candied
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Crystallized ginger, crystallised ginger, candied ginger, stem ginger]
    fr: [Gingembre confit]
    es: [Jengibre confitado]
    de: [Kandierter Ingwer]
    zh-Hans: [糖姜片]
    zh-Hant: [糖薑, 糖漬薑片]
  servings: { piece: 6, tablespoon: 12 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { ginger: 55, sugar: 75 }
    yieldGrams: 100

- id: tangerine-peel-dried
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: rare
  names:
    en: [Dried tangerine peel, chenpi]
    fr: [Écorce de mandarine séchée]
    es: [Cáscara de mandarina seca]
    de: [Getrocknete Mandarinenschale]
    zh-Hans: [陈皮]
    zh-Hant: [陳皮, 果皮]
  servings: { piece: 3 }
  recipe:
    origin: project
    ingredients: { mandarin: 400 }
    yieldGrams: 100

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
    zh-Hans: [莲子（干）]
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
    fr: ["Graines d'euryale (séchées)", makhana]
    es: [Semillas de euryale (secas), makhana]
    de: [Makhana (getrocknet)]
    zh-Hans: [芡实（干）]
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
    zh-Hans: [白果（熟）, 银杏果]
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
  similarFoodId: rice-bran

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
    de: [Buchweizen (gekocht)]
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
    de: [Nudelteig, frische Pasta]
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

- id: pasta-lentil-cooked
  category: legumes
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Lentil pasta (cooked), red lentil pasta]
    fr: [Pâtes de lentilles (cuites)]
    es: [Pasta de lentejas (cocida)]
    de: [Linsennudeln (gekocht)]
    zh-Hans: [扁豆意面（熟）]
    zh-Hant: [扁豆義大利麵（熟）]
  servings: { cup: 140, plate: 250 }
  recipe:
    origin: project
    ingredients: { lentils-dry: 100, water: 120 }

- id: pasta-chickpea-cooked
  category: legumes
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Chickpea pasta (cooked), Banza]
    fr: [Pâtes de pois chiches (cuites)]
    es: [Pasta de garbanzos (cocida)]
    de: [Kichererbsennudeln (gekocht)]
    zh-Hans: [鹰嘴豆意面（熟）]
    zh-Hant: [鷹嘴豆義大利麵（熟）]
  servings: { cup: 140, plate: 250 }
  recipe:
    origin: project
    ingredients: { chickpeas-dry: 100, water: 120 }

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

- id: pigeon-peas-cooked
  category: legumes
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Pigeon peas (cooked), toor dal, gungo peas]
    fr: ["Pois d'Angole (cuits)"]
    es: [Gandules (cocidos), guandú]
    de: [Straucherbsen (gekocht)]
    zh-Hans: [木豆（熟）]
    zh-Hant: [樹豆（熟）]
  servings: { cup: 168, halfCup: 84 }
  waterContent: { foodId: split-peas-dry, fromPercent: 10.59, toPercent: 68.55, reference: sr26 16101 16102 }

- id: black-gram-dry
  category: legumes
  mealRole: protein
  preparation: dry
  frequency: rare
  names:
    en: [Urad dal (dry), black gram]
    fr: [Haricots urd (secs)]
    es: [Frijol urd (seco)]
    de: [Urdbohnen (trocken)]
    zh-Hans: [黑吉豆（干）]
    zh-Hant: [黑吉豆（乾）]
  servings: { portion: 50, cup: 207 }
  similarFoodId: mung-beans-dry

- id: flageolet-beans-cooked
  category: legumes
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Flageolet beans (cooked)]
    fr: [Flageolets (cuits)]
    es: [Alubias verdinas (cocidas), pochas]
    de: [Flageolets (gekocht)]
    zh-Hans: [法国青芸豆（熟）]
    zh-Hant: [笛豆（熟）]
  servings: { cup: 179, halfCup: 90 }
  waterContent: { foodId: white-beans-dry, fromPercent: 11.32, toPercent: 63.08, reference: sr26 16049 16050 }

- id: cranberry-beans-cooked
  category: legumes
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Borlotti beans (cooked)]
    fr: [Haricots borlotti (cuits)]
    es: [Alubias borlotti (cocidas)]
    de: [Borlottibohnen (gekocht)]
    zh-Hans: [花芸豆（熟）]
    zh-Hant: [花豆（熟）]
  servings: { cup: 177, halfCup: 89 }
  waterContent: { foodId: cranberry-beans-dry, fromPercent: 12.39, toPercent: 64.65, reference: sr26 16019 16020 }

- id: black-beans-dry
  category: legumes
  mealRole: protein
  preparation: dry
  frequency: rare
  names:
    en: [Black beans (dry), dried black beans]
    fr: [Haricots noirs (secs)]
    es: [Frijoles negros (secos)]
    de: [Schwarze Bohnen (trocken)]
    zh-Hans: [黑芸豆（干）]
    zh-Hant: [黑龜豆（乾）]
  servings: { portion: 50, cup: 194 }
  similarFoodId: pinto-beans-dry

- id: lupini-beans
  category: legumes
  mealRole: snack
  preparation: cooked
  frequency: rare
  names:
    en: [Lupini beans, lupin beans]
    fr: [Lupins, graines de lupin]
    es: [Altramuces, chochos, tarwi]
    de: [Lupinen, Lupinenkerne]
    zh-Hans: [羽扇豆]
    zh-Hant: [羽扇豆, 魯冰豆]
  servings: { halfCup: 83, handful: 30 }
  waterContent: { foodId: soybeans-dry, fromPercent: 10.44, toPercent: 71.08, reference: sr26 16076 16077 }

- id: tofu-fermented
  category: condiments
  mealRole: seasoning
  preparation: cured
  frequency: common
  names:
    en: [Fermented tofu, fermented bean curd, furu]
    fr: [Tofu fermenté]
    es: [Tofu fermentado]
    de: [Fermentierter Tofu]
    zh-Hans: [腐乳, 豆腐乳, 南乳, 霉豆腐]
    zh-Hant: [豆腐乳, 腐乳, 南乳]
  servings: { piece: 11 }
  similarFoodId: tofu-pressed

- id: tofu-egg
  category: legumes
  mealRole: protein
  preparation: ready
  frequency: common
  names:
    en: [Egg tofu]
    fr: [Tofu aux œufs]
    es: [Tofu de huevo]
    de: [Eiertofu]
    zh-Hans: [日本豆腐, 鸡蛋豆腐, 玉子豆腐]
    zh-Hant: [雞蛋豆腐, 玉子豆腐, 芙蓉豆腐, 蛋豆腐]
  servings: { portion: 100, block: 300 }
  recipe:
    origin: project
    ingredients: { egg: 45, soy-milk: 54, salt: 1 }

- id: tofu-baiye
  category: legumes
  mealRole: protein
  preparation: ready
  frequency: common
  names:
    en: [Baiye tofu, Q tofu]
    fr: [Tofu baiye]
    es: [Tofu baiye]
    de: [Baiye-Tofu]
    zh-Hans: [千页豆腐, 千叶豆腐]
    zh-Hant: [百頁豆腐, 百葉豆腐, 千頁豆腐]
  servings: { portion: 100, slice: 20 }
  similarFoodId: tofu-fried

- id: pork-skin-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Pork skin (cooked)]
    fr: [Couenne (cuite)]
    es: [Cueritos, piel de cerdo]
    de: [Schweineschwarte (gekocht)]
    zh-Hans: [猪皮（熟）, 肉皮]
    zh-Hant: [豬皮（熟）, 滷豬皮]
  servings: { portion: 50 }
  isRedMeat: true
  similarFoodId: pork-trotter-cooked

- id: pork-cheek-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Pork cheek (cooked), pork jowl, "pig's cheeks"]
    fr: [Joue de porc (cuite)]
    es: [Carrillada de cerdo (cocida)]
    de: [Schweinebäckchen (gegart), Schweinebacke]
    zh-Hans: [猪脸肉（熟）, 猪头肉]
    zh-Hant: [豬頰肉（熟）, 菊花肉, 豬面肉, 豬頭皮, 豬頭肉]
  servings: { portion: 120 }
  isRedMeat: true
  similarFoodId: pork-cooked

- id: pork-tail-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: ["Pig's tail (cooked)", pork tail]
    fr: [Queue de porc (cuite)]
    es: [Rabo de cerdo (cocido)]
    de: [Schweineschwanz (gekocht)]
    zh-Hans: [猪尾巴（熟）, 猪尾]
    zh-Hant: [豬尾巴（熟）, 豬尾]
  servings: { portion: 85 }
  isRedMeat: true
  similarFoodId: pork-trotter-cooked

- id: mixed-ground-meat-raw
  category: meat
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Ground beef and pork (raw), mixed mince, meatloaf mix]
    fr: [Haché porc et bœuf (cru)]
    es: [Carne picada mixta (cruda)]
    de: [Gemischtes Hackfleisch (roh), Hack halb und halb]
    zh-Hans: [猪牛混合肉馅（生）]
    zh-Hant: [牛豬絞肉（生）, 豬牛絞肉, 混合絞肉]
  servings: { portion: 125, cup: 225 }
  isRedMeat: true
  recipe:
    origin: project
    ingredients: { beef-ground-raw: 50, pork-ground-raw: 50 }

- id: lamb-ground-raw
  category: meat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Ground lamb (raw), raw lamb mince]
    fr: [Agneau haché (cru)]
    es: [Carne picada de cordero (cruda)]
    de: [Lammhackfleisch (roh)]
    zh-Hans: [羊肉馅（生）]
    zh-Hant: [羊絞肉（生）, 免治羊肉]
  servings: { portion: 125, cup: 225 }
  isRedMeat: true
  similarFoodId: lamb-raw

- id: chicken-ground-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Ground chicken (cooked), chicken mince, minced chicken]
    fr: [Poulet haché (cuit)]
    es: [Carne picada de pollo (cocida)]
    de: [Hähnchenhackfleisch (gegart)]
    zh-Hans: [鸡肉末（熟）]
    zh-Hant: [雞絞肉（熟）, 雞肉末, 雞肉碎]
  servings: { portion: 100 }
  similarFoodId: chicken-cooked

- id: turkey-raw
  category: poultry
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Turkey (raw), raw turkey breast]
    fr: [Dinde (crue)]
    es: [Pavo (crudo)]
    de: [Putenfleisch (roh)]
    zh-Hans: [火鸡肉（生）]
    zh-Hant: [火雞肉（生）]
  servings: { portion: 150 }
  similarFoodId: chicken-raw

- id: ostrich-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Ostrich (cooked), emu]
    fr: [Autruche (cuite)]
    es: [Avestruz (cocinada)]
    de: [Straußenfleisch (gegart), Straußensteak]
    zh-Hans: [鸵鸟肉（熟）]
    zh-Hant: [鴕鳥肉（熟）]
  servings: { portion: 120, steak: 150 }
  isRedMeat: false
  similarFoodId: beef-cooked

- id: kangaroo-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Kangaroo (cooked)]
    fr: [Kangourou (cuit)]
    es: [Canguro (cocinado)]
    de: [Kängurufleisch (gegart)]
    zh-Hans: [袋鼠肉（熟）]
    zh-Hant: [袋鼠肉（熟）]
  servings: { portion: 120, steak: 150 }
  isRedMeat: true
  similarFoodId: beef-cooked

- id: lamb-kidney-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Lamb kidney (raw)]
    fr: ["Rognons d'agneau (crus)"]
    es: [Riñones de cordero (crudos)]
    de: [Lammnieren (roh)]
    zh-Hans: [羊腰（生）, 羊腰子]
    zh-Hant: [羊腰（生）]
  servings: { portion: 100, piece: 45 }
  isRedMeat: true
  similarFoodId: pork-kidney-raw

- id: pork-brain-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Pork brain (raw)]
    fr: [Cervelle de porc (crue)]
    es: [Sesos de cerdo (crudos)]
    de: [Schweinehirn (roh)]
    zh-Hans: [猪脑（生）, 脑花]
    zh-Hant: [豬腦（生）, 腦花]
  servings: { portion: 100 }
  isRedMeat: true
  similarFoodId: beef-brain-raw

- id: lamb-tripe-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Lamb tripe (cooked)]
    fr: ["Tripes d'agneau (cuites)"]
    es: [Callos de cordero (cocidos)]
    de: [Lammkutteln (gekocht)]
    zh-Hans: [羊肚（熟）]
    zh-Hant: [羊肚（熟）]
  servings: { portion: 100 }
  isRedMeat: true
  similarFoodId: pork-stomach-cooked

- id: duck-heart-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Duck hearts (cooked)]
    fr: [Cœurs de canard (cuits)]
    es: [Corazones de pato (cocidos)]
    de: [Entenherzen (gegart)]
    zh-Hans: [鸭心（熟）]
    zh-Hant: [鴨心（熟）]
  servings: { portion: 60, piece: 12 }
  similarFoodId: goose-heart-cooked

- id: mussels-cooked
  category: shellfish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Mussels (cooked), steamed mussels]
    fr: [Moules (cuites)]
    es: [Mejillones (cocidos)]
    de: [Miesmuscheln (gekocht)]
    zh-Hans: [贻贝（熟）, 青口]
    zh-Hant: [淡菜（熟）, 青口, 孔雀蛤]
  servings: { portion: 85, piece: 8 }
  waterContent: { foodId: mussels-raw, fromPercent: 80.58, toPercent: 61.15, reference: sr26 15164 15165 }

- id: scallops-cooked
  category: shellfish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Scallops (cooked), seared scallops]
    fr: [Noix de Saint-Jacques (cuites)]
    es: [Vieiras (cocinadas)]
    de: [Jakobsmuscheln (gebraten)]
    zh-Hans: [扇贝（熟）]
    zh-Hant: [扇貝（熟）, 煎干貝, 煎帶子]
  servings: { portion: 85, piece: 16 }
  waterContent: { foodId: scallops-raw, fromPercent: 82.53, toPercent: 70.25, reference: sr26 15172 90240 }

- id: octopus-cooked
  category: shellfish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Octopus (cooked), grilled octopus]
    fr: [Poulpe (cuit)]
    es: [Pulpo (cocido)]
    de: [Oktopus (gekocht)]
    zh-Hans: [章鱼（熟）]
    zh-Hant: [章魚（熟）]
  servings: { portion: 85 }
  waterContent: { foodId: octopus-raw, fromPercent: 80.25, toPercent: 60.5, reference: sr26 15166 15230 }

- id: haddock-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Haddock (raw)]
    fr: [Églefin (cru)]
    es: [Eglefino (crudo)]
    de: [Schellfisch (roh)]
    zh-Hans: [黑线鳕（生）]
    zh-Hant: [黑線鱈（生）]
  servings: { fillet: 193, portion: 150 }
  similarFoodId: cod-raw

- id: john-dory-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [John Dory (raw)]
    fr: [Saint-pierre (cru)]
    es: [Pez de San Pedro (crudo)]
    de: [Petersfisch (roh)]
    zh-Hans: [海鲂（生）]
    zh-Hant: [魴魚（生）, 海魴]
  servings: { fillet: 150 }
  similarFoodId: flounder-raw

- id: ling-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Ling (raw), lingcod, cusk]
    fr: [Lingue (crue), julienne]
    es: [Maruca (cruda)]
    de: [Lengfisch (roh), Leng]
    zh-Hans: [舒鳕（生）]
    zh-Hant: [魣鱈（生）]
  servings: { fillet: 150 }
  similarFoodId: rockfish-raw

- id: wahoo-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Wahoo (raw), ono]
    fr: [Thazard noir (cru)]
    es: [Peto (crudo)]
    de: [Wahoo (roh)]
    zh-Hans: [刺鲅（生）]
    zh-Hant: [石喬（生）, 棘鰆]
  servings: { steak: 170 }
  similarFoodId: spanish-mackerel-raw

- id: bluefish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Bluefish (raw)]
    fr: [Tassergal (cru)]
    es: [Anjova (cruda)]
    de: [Blaufisch (roh)]
    zh-Hans: [扁鲹（生）]
    zh-Hant: [扁鰺（生）]
  servings: { fillet: 150 }
  similarFoodId: mackerel-raw

- id: cobia-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Cobia (raw)]
    fr: [Cobia (cru)]
    es: [Cobia (cruda), esmedregal]
    de: [Cobia (roh), Offiziersbarsch]
    zh-Hans: [军曹鱼（生）]
    zh-Hant: [海鱺（生）, 海鱺魚]
  servings: { fillet: 150 }
  similarFoodId: yellowtail-raw

- id: threadfin-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Fourfinger threadfin (raw), threadfin]
    fr: [Barbure (cru)]
    es: [Barbudo (crudo)]
    de: [Fadenflosser (roh)]
    zh-Hans: [马友鱼（生）, 午鱼]
    zh-Hant: [午仔魚（生）, 午魚, 馬友, 馬友魚]
  servings: { portion: 150 }
  similarFoodId: yellow-croaker-raw

- id: butterfish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Japanese butterfish (raw), butterfish]
    fr: [Stromaté du Japon (cru)]
    es: [Pámpano del Pacífico (crudo)]
    de: [Japanischer Butterfisch (roh)]
    zh-Hans: [刺鲳（生）, 肉鲳]
    zh-Hant: [肉魚（生）, 肉鯽仔, 刺鯧]
  servings: { portion: 100 }
  similarFoodId: pomfret-raw

- id: bigeye-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Red bigeye (raw)]
    fr: [Beauclaire (cru)]
    es: [Catalufa (cruda)]
    de: [Großaugenbarsch (roh)]
    zh-Hans: [大眼鲷（生）]
    zh-Hant: [紅目鰱（生）, 大眼雞, 大眼鯛, 木棉魚]
  servings: { portion: 150 }
  similarFoodId: threadfin-bream-raw

- id: rabbitfish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Rabbitfish (raw)]
    fr: [Poisson-lapin (cru)]
    es: [Sigano (crudo)]
    de: [Kaninchenfisch (roh)]
    zh-Hans: [泥猛鱼（生）, 篮子鱼]
    zh-Hant: [臭肚魚（生）, 泥鯭, 象魚]
  servings: { portion: 150 }
  similarFoodId: grunt-raw

- id: parrotfish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Parrotfish (raw), wrasse]
    fr: [Poisson-perroquet (cru)]
    es: [Pez loro (crudo), vieja]
    de: [Papageifisch (roh)]
    zh-Hans: [青衣鱼（生）, 鹦哥鱼]
    zh-Hant: [鸚哥魚（生）, 青衣]
  servings: { portion: 150 }
  similarFoodId: grunt-raw

- id: mud-carp-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Mud carp (raw), dace]
    fr: [Carpe de vase (crue)]
    es: [Carpa de fango (cruda)]
    de: [Schlammkarpfen (roh)]
    zh-Hans: [鲮鱼（生）]
    zh-Hant: [鯪魚（生）, 鯪魚肉]
  servings: { portion: 150 }
  similarFoodId: crucian-carp-raw

- id: marlin-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Marlin (raw), sailfish]
    fr: [Marlin (cru)]
    es: [Marlín (crudo)]
    de: [Marlin (roh)]
    zh-Hans: [枪鱼（生）, 马林鱼]
    zh-Hant: [馬林魚（生）, 白旗魚, 黑皮旗魚]
  servings: { steak: 170 }
  similarFoodId: tuna-raw

- id: fish-skin-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Fish skin (raw), salmon skin, milkfish skin]
    fr: [Peau de poisson (crue), peau de saumon]
    es: [Piel de pescado (cruda), piel de salmón]
    de: [Fischhaut (roh), Lachshaut]
    zh-Hans: [鱼皮（生）, 三文鱼皮]
    zh-Hant: [魚皮（生）, 虱目魚皮, 鮭魚皮, 三文魚皮]
  servings: { portion: 50 }
  similarFoodId: mackerel-skin-raw

- id: pollock-roe-salted
  category: fish
  mealRole: smallDish
  preparation: cured
  frequency: rare
  names:
    en: [Mentaiko, tarako, salted pollock roe]
    fr: [Mentaiko]
    es: [Mentaiko]
    de: [Mentaiko]
    zh-Hans: [明太子]
    zh-Hant: [明太子, 鱈魚子]
  servings: { piece: 30, tablespoon: 14 }
  similarFoodId: fish-roe

- id: soy-yogurt
  category: legumes
  mealRole: breakfast
  preparation: ready
  frequency: rare
  names:
    en: [Soy yogurt (plain), soya yoghurt, vegan yogurt, dairy-free yogurt]
    fr: [Yaourt au soja (nature), yaourt végétal, Sojasun]
    es: [Yogur de soja (natural), yogur vegetal]
    de: [Sojajoghurt (natur), veganer Joghurt]
    zh-Hans: [大豆酸奶（原味）, 植物酸奶]
    zh-Hant: [豆漿優格（原味）, 豆乳優格, 植物優格]
  servings: { container: 150, cup: 245 }
  similarFoodId: soy-milk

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

- id: oat-yogurt
  category: grains
  mealRole: breakfast
  preparation: ready
  frequency: rare
  names:
    en: [Oat yogurt (plain), oat yoghurt]
    fr: ["Yaourt à l'avoine (nature)"]
    es: [Yogur de avena (natural)]
    de: [Haferjoghurt (natur)]
    zh-Hans: [燕麦基酸奶（原味）]
    zh-Hant: [燕麥奶優格（原味）]
  servings: { container: 150, cup: 245 }
  recipe:
    origin: project
    ingredients: { oats-dry: 12, water: 83, potato-starch: 3, vegetable-oil: 2 }

- id: almond-yogurt
  category: nuts
  mealRole: breakfast
  preparation: ready
  frequency: rare
  names:
    en: [Almond yogurt (plain), almond milk yogurt]
    fr: ["Yaourt au lait d'amande (nature)"]
    es: [Yogur de almendra (natural)]
    de: [Mandeljoghurt (natur)]
    zh-Hans: [巴旦木酸奶（原味）]
    zh-Hant: [杏仁奶優格（原味）]
  servings: { container: 150, cup: 245 }
  recipe:
    origin: project
    ingredients: { almonds: 10, water: 87, tapioca-dry: 3 }

- id: hemp-milk
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Hemp milk (unsweetened)]
    fr: [Lait de chanvre (non sucré)]
    es: [Leche de cáñamo (sin azúcar)]
    de: [Hanfdrink (ungesüßt), Hanfmilch]
    zh-Hans: [火麻奶（无糖）]
    zh-Hant: [火麻仁奶（無糖）]
  servings: { glass: 240, fluidOunce: 30 }
  recipe:
    origin: project
    ingredients: { hemp-seeds: 10, water: 230 }

- id: pea-milk
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Pea milk (unsweetened)]
    fr: [Lait de pois (non sucré)]
    es: [Leche de guisante (sin azúcar)]
    de: [Erbsendrink (ungesüßt), Erbsenmilch]
    zh-Hans: [豌豆奶（无糖）]
    zh-Hant: [豌豆奶（無糖）]
  servings: { glass: 240, fluidOunce: 30 }
  similarFoodId: soy-milk

- id: cheese-vegan
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: rare
  names:
    en: [Vegan cheese, dairy-free cheese, cashew cheese]
    fr: [Fromage végétal, faux-mage]
    es: [Queso vegano]
    de: [Veganer Käse]
    zh-Hans: [纯素奶酪]
    zh-Hant: [純素起司, 植物起司, 純素芝士]
  servings: { portion: 30, slice: 20 }
  recipe:
    origin: project
    ingredients: { water: 45, coconut-oil: 20, potato-starch: 18, cashews: 14, nutritional-yeast: 1.5, salt: 1.5 }

- id: garlic-butter
  category: dairyAndEggs
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Garlic butter, herb butter]
    fr: ["Beurre à l'ail", beurre persillé, "beurre maître d'hôtel"]
    es: [Mantequilla de ajo]
    de: [Kräuterbutter, Knoblauchbutter]
    zh-Hans: [蒜香黄油]
    zh-Hant: [大蒜奶油, 香蒜奶油, 蒜蓉牛油, 香蒜抹醬]
  servings: { tablespoon: 14, teaspoon: 5 }
  recipe:
    origin: project
    ingredients: { butter: 88, garlic: 8, parsley: 3, salt: 1 }

- id: cocoa-butter
  category: condiments
  mealRole: cookingIngredient
  preparation: ready
  frequency: rare
  names:
    en: [Cocoa butter, cacao butter]
    fr: [Beurre de cacao]
    es: [Manteca de cacao]
    de: [Kakaobutter]
    zh-Hans: [可可脂]
    zh-Hant: [可可脂]
  servings: { tablespoon: 14 }
  similarFoodId: margarine

- id: chili-crisp
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Chili crisp, chili oil, chilli oil, Lao Gan Ma]
    fr: [Huile pimentée, chili crisp]
    es: [Aceite de chile, salsa macha]
    de: [Chiliöl, Chili Crisp]
    zh-Hans: [油辣椒, 油泼辣子, 老干妈]
    zh-Hant: [油辣椒, 油潑辣子, 老乾媽, 辣渣, 潮州辣椒油]
  servings: { teaspoon: 5, tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { vegetable-oil: 60, chili-powder: 22, onion: 6, soybean-paste: 6, peanuts: 3, salt: 3 }

- id: shacha-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Shacha sauce, Chinese barbecue sauce]
    fr: [Sauce shacha]
    es: [Salsa shacha]
    de: [Shacha-Soße]
    zh-Hans: [沙茶酱]
    zh-Hant: [沙茶醬, 沙茶, 牛頭牌沙茶醬]
  servings: { tablespoon: 15, teaspoon: 5 }
  recipe:
    origin: project
    ingredients: { vegetable-oil: 55, anchovy-dried: 15, shrimp-dried: 5, garlic: 7, shallot: 6, sesame-seeds: 4, coconut-dried: 4, chili-powder: 2, salt: 2 }

- id: xo-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [XO sauce]
    fr: [Sauce XO]
    es: [Salsa XO]
    de: [XO-Soße]
    zh-Hans: [XO酱]
    zh-Hant: [XO醬, 干貝醬]
  servings: { tablespoon: 15, teaspoon: 5 }
  recipe:
    origin: project
    ingredients: { vegetable-oil: 40, scallops-dried: 20, shrimp-dried: 15, prosciutto: 5, shallot: 10, garlic: 7, chili-powder: 3 }

- id: ponzu
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Ponzu, ponzu sauce]
    fr: [Sauce ponzu]
    es: [Salsa ponzu]
    de: [Ponzu-Soße]
    zh-Hans: [柚子醋, 橙醋]
    zh-Hant: [柚子醋, 柑橘醋, 柚子醬油]
  servings: { tablespoon: 16 }
  recipe:
    origin: project
    ingredients: { soy-sauce: 45, lemon: 25, vinegar-rice: 10, mirin: 10, dashi: 10 }

- id: mentsuyu
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Mentsuyu, tsuyu]
    fr: [Sauce tsuyu]
    es: [Salsa tsuyu]
    de: [Tsuyu-Soße]
    zh-Hans: [日式面汁, 鲣鱼酱油]
    zh-Hant: [鰹魚露, 鰹魚醬油, 麵味露, 柴魚醬油]
  servings: { tablespoon: 17 }
  recipe:
    origin: project
    ingredients: { soy-sauce: 45, mirin: 20, water: 24, sugar: 10, dashi-powder: 1 }

- id: sesame-dressing
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Sesame dressing, goma dressing]
    fr: [Sauce au sésame]
    es: [Aderezo de sésamo]
    de: [Sesamdressing]
    zh-Hans: [焙煎芝麻沙拉汁]
    zh-Hant: [胡麻醬, 胡麻沙拉醬, 芝麻沙律醬]
  servings: { tablespoon: 15, portion: 30 }
  recipe:
    origin: project
    ingredients: { mayonnaise: 40, sesame-seeds: 15, soy-sauce: 13, vinegar-rice: 12, sugar: 10, water: 10 }

- id: shrimp-paste-fermented
  category: condiments
  mealRole: seasoning
  preparation: cured
  frequency: rare
  names:
    en: [Shrimp paste (fermented), belacan, terasi, bagoong]
    fr: [Pâte de crevettes]
    es: [Pasta de gambas, pasta de camarón]
    de: [Garnelenpaste]
    zh-Hans: [虾酱, 虾膏]
    zh-Hant: [蝦醬, 蝦膏, 馬拉盞]
  servings: { teaspoon: 6, tablespoon: 18 }
  recipe:
    origin: project
    ingredients: { shrimp-tiny-dried: 50, salt: 20, water: 30 }

- id: anchovy-paste
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: rare
  names:
    en: [Anchovy paste]
    fr: ["Crème d'anchois", anchoïade]
    es: [Pasta de anchoas]
    de: [Sardellenpaste]
    zh-Hans: [鳀鱼酱]
    zh-Hant: [鯷魚醬]
  servings: { teaspoon: 6 }
  recipe:
    origin: project
    ingredients: { anchovy-canned: 80, olive-oil: 12, salt: 8 }

- id: tapenade
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Tapenade, olive paste]
    fr: [Tapenade]
    es: [Tapenade, paté de aceitunas, olivada]
    de: [Tapenade, Olivenpaste]
    zh-Hans: [橄榄酱]
    zh-Hant: [橄欖醬, 酸豆橄欖醬]
  servings: { tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { olives: 70, olive-oil: 13, capers: 9, anchovy-canned: 6, garlic: 2 }

- id: chimichurri
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Chimichurri]
    fr: [Chimichurri]
    es: [Chimichurri]
    de: [Chimichurri]
    zh-Hans: [阿根廷青酱]
    zh-Hant: [阿根廷青醬]
  servings: { tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { olive-oil: 50, parsley: 22, vinegar: 18, garlic: 7, oregano-dried: 1, chili-powder: 1, salt: 1 }

- id: pesto-red
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Red pesto, sun-dried tomato pesto]
    fr: [Pesto rosso, pesto rouge]
    es: [Pesto rojo]
    de: [Pesto rosso, rotes Pesto]
    zh-Hans: [番茄干红酱]
    zh-Hant: [風乾番茄醬]
  servings: { tablespoon: 16, portion: 50 }
  recipe:
    origin: project
    ingredients: { tomato-sun-dried: 25, tomato: 20, olive-oil: 35, cashews: 8, parmesan: 7, basil: 3, garlic: 2 }

- id: chutney
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Chutney (sweet), mango chutney, onion chutney, Branston pickle]
    fr: [Chutney, "confit d'oignons"]
    es: [Chutney, chutney de mango]
    de: [Chutney, Mango-Chutney]
    zh-Hans: [印度甜酸酱, 芒果酸辣酱]
    zh-Hant: [印度甜酸醬, 芒果甜酸醬]
  servings: { tablespoon: 20 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { mango: 55, sugar: 45, vinegar: 15, onion: 5, spices: 1 }
    yieldGrams: 100

- id: balsamic-glaze
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Balsamic glaze, balsamic reduction]
    fr: [Crème de balsamique]
    es: [Crema de vinagre balsámico, reducción de Módena]
    de: [Balsamicocreme, Crema di Balsamico]
    zh-Hans: [意式黑醋膏]
    zh-Hant: [巴薩米克醋膏, 黑醋醬]
  servings: { teaspoon: 6, tablespoon: 18 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { vinegar: 100, sugar: 30 }
    yieldGrams: 100

- id: pomegranate-molasses
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Pomegranate molasses]
    fr: [Mélasse de grenade]
    es: [Melaza de granada]
    de: [Granatapfelsirup]
    zh-Hans: [石榴糖蜜]
    zh-Hant: [石榴糖蜜]
  servings: { tablespoon: 20, teaspoon: 7 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { fruit-juice: 350, sugar: 25 }
    yieldGrams: 100

- id: date-syrup
  category: condiments
  mealRole: sweetener
  preparation: ready
  frequency: rare
  names:
    en: [Date syrup, silan, date paste]
    fr: [Sirop de dattes, pâte de dattes]
    es: [Sirope de dátil]
    de: [Dattelsirup]
    zh-Hans: [椰枣糖浆]
    zh-Hant: [椰棗糖漿]
  servings: { tablespoon: 20, teaspoon: 7 }
  fructoseFlag: true
  similarFoodId: lychee-dried

- id: quince-paste
  category: condiments
  mealRole: sweetSpread
  preparation: ready
  frequency: rare
  names:
    en: [Quince paste, membrillo]
    fr: [Pâte de coing]
    es: [Dulce de membrillo, carne de membrillo, ate de membrillo]
    de: [Quittenbrot]
    zh-Hans: [榅桲膏]
    zh-Hant: [榅桲糕]
  servings: { slice: 30 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { quince: 70, sugar: 60 }
    yieldGrams: 100

- id: mincemeat-sweet
  category: condiments
  mealRole: cookingIngredient
  preparation: ready
  frequency: rare
  names:
    en: [Mincemeat (sweet pie filling)]
    fr: [Mincemeat (garniture aux fruits secs)]
    es: [Mincemeat (relleno de frutas)]
    de: [Mincemeat (Früchtefüllung)]
    zh-Hans: [英式百果馅]
    zh-Hant: [英式百果餡]
  servings: { tablespoon: 20 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { raisins: 35, apple: 22, sugar-brown: 30, citrus-peel-candied: 5, lard: 7, spices: 1 }

- id: fruit-pie-filling
  category: condiments
  mealRole: cookingIngredient
  preparation: canned
  frequency: rare
  names:
    en: [Fruit pie filling, cherry pie filling, apple pie filling]
    fr: [Garniture aux fruits pour tarte]
    es: [Relleno de fruta para tarta]
    de: [Fruchtfüllung]
    zh-Hans: [水果派馅]
    zh-Hant: [水果派餡]
  servings: { portion: 85, can: 595 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { cherries: 45, water: 28, sugar: 24, cornstarch: 3 }

- id: gelatin
  category: condiments
  mealRole: cookingIngredient
  preparation: dried
  frequency: common
  names:
    en: [Gelatin (unflavored), gelatine, gelatin sheets, leaf gelatine, gelatin powder]
    fr: [Gélatine, feuille de gélatine]
    es: [Gelatina sin sabor, grenetina, gelatina neutra, cola de pescado]
    de: [Gelatine, Blattgelatine]
    zh-Hans: [吉利丁, 明胶, 吉利丁片, 吉利丁粉, 鱼胶粉]
    zh-Hant: [吉利丁, 吉利丁片, 吉利丁粉, 明膠, 魚膠粉, 魚膠片]
  servings: { packet: 7, sheet: 2, teaspoon: 3 }
  isRedMeat: false
  recipe:
    origin: project
    ingredients: { beef-tendon: 300 }
    yieldGrams: 100

- id: agar
  category: condiments
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Agar, agar-agar, kanten]
    fr: [Agar-agar]
    es: [Agar-agar]
    de: [Agar-Agar, Agartine]
    zh-Hans: [琼脂, 寒天]
    zh-Hant: [洋菜, 洋菜粉, 寒天, 大菜, 寒天粉, 吉利T, 果凍粉]
  servings: { teaspoon: 2, packet: 4 }
  similarFoodId: kombu-dried

- id: pectin
  category: condiments
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Pectin]
    fr: [Pectine]
    es: [Pectina]
    de: [Pektin, Gelfix]
    zh-Hans: [果胶]
    zh-Hant: [果膠, 果膠粉]
  servings: { teaspoon: 3, packet: 50 }
  similarFoodId: potato-starch

- id: custard-powder
  category: condiments
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Custard powder]
    fr: [Poudre à crème, poudre à flan]
    es: [Preparado para natillas]
    de: [Puddingpulver, Vanillepuddingpulver]
    zh-Hans: [吉士粉, 卡仕达粉]
    zh-Hant: [卡士達粉, 吉士粉]
  servings: { tablespoon: 9, packet: 37 }
  similarFoodId: potato-starch

- id: cake-mix
  category: grains
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Cake mix (dry), brownie mix, muffin mix]
    fr: [Préparation pour gâteau]
    es: [Preparado para bizcocho, harina para pastel]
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
    es: [Harina para hot cakes, preparado para tortitas]
    de: [Pfannkuchenmischung]
    zh-Hans: [松饼粉]
    zh-Hant: [鬆餅粉, 班戟粉]
  servings: { portion: 50, cup: 130 }
  recipe:
    origin: project
    ingredients: { wheat-flour: 80, sugar: 11, milk-powder: 4, baking-powder: 4, salt: 1 }

- id: fondant-icing
  category: sweets
  mealRole: cookingIngredient
  preparation: ready
  frequency: rare
  names:
    en: [Fondant icing, sugar paste]
    fr: [Pâte à sucre]
    es: [Pasta de azúcar, fondant]
    de: [Rollfondant, Fondant]
    zh-Hans: [翻糖]
    zh-Hant: [翻糖]
  servings: { portion: 30 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { sugar: 82, syrup: 11, water: 4, vegetable-oil: 3 }

- id: sprinkles
  category: sweets
  mealRole: cookingIngredient
  preparation: ready
  frequency: rare
  names:
    en: [Sprinkles, hundreds and thousands]
    fr: [Vermicelles en sucre]
    es: [Fideos de colores, granillo, chispas de colores]
    de: [Zuckerstreusel]
    zh-Hans: [彩糖针, 装饰糖]
    zh-Hant: [彩色糖珠, 巧克力米, 朱古力針]
  servings: { teaspoon: 4, tablespoon: 12 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { sugar: 80, cornstarch: 12, vegetable-oil: 8 }

- id: ladyfingers
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Ladyfingers, sponge fingers, savoiardi]
    fr: [Biscuits à la cuillère, boudoirs]
    es: [Bizcochos de soletilla, soletas, vainillas]
    de: [Löffelbiskuit, Biskotten]
    zh-Hans: [手指饼干]
    zh-Hant: [手指餅乾, 手指餅]
  servings: { portion: 33, piece: 11 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { egg: 150, sugar: 120, wheat-flour: 130 }
    yieldGrams: 290

- id: amaretti
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Amaretti, amaretti biscuits]
    fr: [Amaretti]
    es: [Amaretti]
    de: [Amarettini, Amaretti]
    zh-Hans: [意式杏仁饼]
    zh-Hant: [義式杏仁餅]
  servings: { portion: 28, piece: 5 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { almonds: 100, sugar: 130, egg-white: 40 }
    yieldGrams: 240

- id: wine-fortified-dry
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Dry sherry or vermouth, dry sherry, fino, dry vermouth, cooking sherry, dry Marsala]
    fr: [Xérès ou vermouth sec, Noilly Prat]
    es: [Jerez seco, fino, amontillado, vermut seco]
    de: [Trockener Sherry, trockener Wermut]
    zh-Hans: [干型雪莉酒, 干味美思]
    zh-Hant: [不甜雪莉酒, 不甜香艾酒]
  servings: { glass: 75, tablespoon: 15, fluidOunce: 30 }
  alcoholType: wine
  similarFoodId: wine-red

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
    zh-Hans: [酒酿, 醪糟, 甜酒酿]
    zh-Hant: [酒釀, 甜酒釀]
  servings: { smallBowl: 150, tablespoon: 15 }
  fructoseFlag: true
  alcoholType: other
  recipe:
    origin: project
    ingredients: { rice-glutinous-cooked: 75, water: 25, yeast-dry: 0.3 }

- id: microgreens
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Microgreens]
    fr: [Micropousses]
    es: [Microbrotes]
    de: [Microgreens]
    zh-Hans: [微型菜苗, 芽苗菜]
    zh-Hant: [微型菜苗, 芽苗菜]
  servings: { handful: 15 }
  similarFoodId: broccoli-sprouts

- id: fenugreek-leaves
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Fenugreek leaves, methi]
    fr: [Feuilles de fenugrec]
    es: [Hojas de fenogreco]
    de: [Bockshornkleeblätter]
    zh-Hans: [胡芦巴叶]
    zh-Hant: [葫蘆巴葉]
  servings: { handful: 30 }
  similarFoodId: spinach

- id: moringa-leaves
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Moringa leaves, malunggay]
    fr: [Feuilles de moringa]
    es: [Hojas de moringa]
    de: [Moringablätter]
    zh-Hans: [辣木叶]
    zh-Hant: [辣木葉]
  servings: { cup: 21 }
  similarFoodId: spinach

- id: vine-leaves
  category: vegetables
  mealRole: cookingIngredient
  preparation: raw
  frequency: rare
  names:
    en: [Vine leaves, grape leaves]
    fr: [Feuilles de vigne (nature)]
    es: [Hojas de parra]
    de: [Weinblätter]
    zh-Hans: [葡萄叶]
    zh-Hant: [葡萄葉]
  servings: { piece: 3, cup: 14 }
  similarFoodId: spinach

- id: pandan-leaves
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: rare
  names:
    en: [Pandan leaves]
    fr: [Feuilles de pandan]
    es: [Hojas de pandano]
    de: [Pandanblätter]
    zh-Hans: [斑斓叶, 香兰叶]
    zh-Hant: [斑蘭葉, 香蘭葉, 七葉蘭]
  servings: { piece: 3 }
  similarFoodId: shiso

- id: goji-leaves
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Goji leaves, wolfberry leaves]
    fr: [Feuilles de goji]
    es: [Hojas de goji]
    de: [Gojiblätter]
    zh-Hans: [枸杞叶, 枸杞芽]
    zh-Hant: [枸杞葉, 枸杞菜]
  servings: { portion: 100 }
  similarFoodId: spinach

- id: black-nightshade-greens
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Black nightshade greens, managu]
    fr: [Brèdes morelle]
    es: [Hierba mora]
    de: [Nachtschatten-Blattgemüse]
    zh-Hans: [龙葵菜]
    zh-Hant: [龍葵, 黑甜菜, 烏甜仔菜]
  servings: { portion: 100 }
  similarFoodId: spinach

- id: winged-beans
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Winged beans]
    fr: [Haricots ailés]
    es: [Frijol alado]
    de: [Flügelbohnen]
    zh-Hans: [四棱豆]
    zh-Hant: [翼豆, 楊桃豆, 四角豆]
  servings: { portion: 80 }
  similarFoodId: yardlong-beans

- id: ivy-gourd
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Ivy gourd, tindora]
    fr: [Tindola]
    es: [Tindora]
    de: [Tindola]
    zh-Hans: [红瓜]
    zh-Hant: [紅瓜]
  servings: { portion: 100 }
  similarFoodId: snake-gourd

- id: banana-blossom
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Banana blossom, banana flower]
    fr: [Fleur de bananier]
    es: [Flor de plátano]
    de: [Bananenblüte]
    zh-Hans: [芭蕉花]
    zh-Hant: [香蕉花]
  servings: { portion: 100 }
  similarFoodId: bamboo-shoots

- id: breadfruit
  category: vegetables
  mealRole: staple
  preparation: raw
  frequency: rare
  names:
    en: [Breadfruit]
    fr: [Fruit à pain]
    es: [Fruta de pan, panapén]
    de: [Brotfrucht]
    zh-Hans: [面包果]
    zh-Hant: [麵包果]
  servings: { cup: 220 }
  similarFoodId: sweet-potato

- id: kudzu-root
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Kudzu root]
    fr: [Racine de kudzu]
    es: [Raíz de kudzu]
    de: [Kudzuwurzel]
    zh-Hans: [粉葛, 葛根]
    zh-Hant: [粉葛, 葛根]
  servings: { portion: 100 }
  similarFoodId: sweet-potato

- id: arrowhead
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Arrowhead (tuber)]
    fr: [Sagittaire (tubercule)]
    es: [Sagitaria (tubérculo)]
    de: [Pfeilkrautknolle]
    zh-Hans: [慈姑, 茨菰]
    zh-Hant: [慈菇, 慈姑]
  servings: { portion: 80, piece: 12 }
  similarFoodId: taro

- id: aloe-vera
  category: vegetables
  mealRole: cookingIngredient
  preparation: raw
  frequency: rare
  names:
    en: [Aloe vera (unsweetened flesh)]
    fr: [Aloe vera (pulpe non sucrée)]
    es: [Aloe vera (pulpa sin azúcar), sábila]
    de: [Aloe vera (ungesüßtes Mark)]
    zh-Hans: [芦荟]
    zh-Hant: [蘆薈]
  servings: { portion: 50 }
  similarFoodId: cucumber

- id: salak
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Salak, snake fruit]
    fr: [Salak]
    es: [Salak]
    de: [Salak, Schlangenfrucht]
    zh-Hans: [蛇皮果]
    zh-Hant: [蛇皮果]
  servings: { piece: 50 }
  similarFoodId: jujube

- id: sea-buckthorn-berries
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Sea buckthorn berries]
    fr: ["Baies d'argousier"]
    es: [Bayas de espino amarillo]
    de: [Sanddornbeeren, Sanddorn]
    zh-Hans: [沙棘果]
    zh-Hant: [沙棘果]
  servings: { handful: 40 }
  similarFoodId: bayberry

- id: mandarin-canned
  category: fruit
  mealRole: fruit
  preparation: canned
  frequency: rare
  names:
    en: [Canned mandarins, tinned mandarins, canned mandarin oranges]
    fr: [Mandarines au sirop]
    es: [Mandarinas en almíbar]
    de: [Mandarinen aus der Dose, Dosenmandarinen]
    zh-Hans: [橘子罐头]
    zh-Hant: [橘子罐頭]
  servings: { halfCup: 126 }
  recipe:
    origin: project
    ingredients: { mandarin: 60, water: 27, sugar: 13 }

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
    fr: ["Malt d'orge"]
    es: [Malta de cebada]
    de: [Gerstenmalz, Backmalz]
    zh-Hans: [麦芽粉]
    zh-Hant: [麥芽粉]
  servings: { tablespoon: 10, cup: 162 }
  similarFoodId: barley-dry

- id: potato-flakes
  category: vegetables
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Potato flakes, instant mashed potato powder]
    fr: [Flocons de pommes de terre]
    es: [Copos de patata]
    de: [Kartoffelflocken, Püreepulver]
    zh-Hans: [马铃薯雪花粉]
    zh-Hant: [馬鈴薯泥粉, 薯蓉粉]
  servings: { portion: 25, cup: 60 }
  waterContent: { foodId: potato, fromPercent: 79.34, toPercent: 6.58, reference: sr26 11352 11378 }

- id: furikake
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: rare
  names:
    en: [Furikake]
    fr: [Furikake]
    es: [Furikake]
    de: [Furikake]
    zh-Hans: [拌饭海苔香松, 香松]
    zh-Hant: [香鬆, 飯友, 飯素]
  servings: { teaspoon: 2.5, packet: 3 }
  recipe:
    origin: project
    ingredients: { sesame-seeds: 45, bonito-flakes: 20, nori: 10, sugar: 13, salt: 12 }

- id: kecap-manis
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Kecap manis, sweet soy sauce]
    fr: [Sauce soja sucrée, kecap manis]
    es: [Salsa de soja dulce, kecap manis]
    de: [Ketjap Manis, süße Sojasoße]
    zh-Hans: [印尼甜酱油]
    zh-Hant: [印尼甜醬油, 甜醬油]
  servings: { tablespoon: 20 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { soy-sauce: 45, sugar-brown: 55 }

- id: stir-fry-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Stir-fry sauce]
    fr: [Sauce wok]
    es: [Salsa para saltear, salsa wok]
    de: [Woksoße]
    zh-Hans: [小炒汁]
    zh-Hant: [熱炒醬, 炒醬]
  servings: { tablespoon: 17 }
  recipe:
    origin: project
    ingredients: { soy-sauce: 35, oyster-sauce: 25, water: 20, sugar: 10, cornstarch: 4, garlic: 3, sesame-oil: 3 }

- id: tom-yum-paste
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: rare
  names:
    en: [Tom yum paste]
    fr: [Pâte tom yum]
    es: [Pasta tom yum]
    de: [Tom-Yum-Paste]
    zh-Hans: [冬阴功酱]
    zh-Hant: [冬蔭功醬, 泰式酸辣湯醬]
  servings: { tablespoon: 16 }
  recipe:
    origin: project
    ingredients: { lemongrass: 22, vegetable-oil: 20, shallot: 14, galangal: 10, salt: 12, sugar: 8, chili-powder: 6, lime: 4, shrimp-dried: 4 }

- id: laksa-paste
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: rare
  names:
    en: [Laksa paste]
    fr: [Pâte laksa]
    es: [Pasta laksa]
    de: [Laksa-Paste]
    zh-Hans: [叻沙酱]
    zh-Hant: [叻沙醬, 喇沙醬]
  servings: { tablespoon: 16, portion: 45 }
  recipe:
    origin: project
    ingredients: { shallot: 28, vegetable-oil: 22, lemongrass: 12, shrimp-dried: 10, galangal: 7, chili-powder: 7, shrimp-paste-fermented: 5, salt: 7, turmeric: 2 }

- id: ganache
  category: sweets
  mealRole: cookingIngredient
  preparation: ready
  frequency: rare
  names:
    en: [Ganache, chocolate ganache]
    fr: [Ganache]
    es: [Ganache]
    de: [Ganache]
    zh-Hans: [甘纳许]
    zh-Hant: [甘納許]
  servings: { tablespoon: 18, portion: 40 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { dark-chocolate: 50, cream: 50 }

- id: duck-breast-smoked
  category: processedMeat
  mealRole: coldCut
  preparation: ready
  frequency: rare
  names:
    en: [Smoked duck breast]
    fr: [Magret fumé, magret séché]
    es: [Jamón de pato, pechuga de pato ahumada]
    de: [Geräucherte Entenbrust]
    zh-Hans: [烟熏鸭胸]
    zh-Hant: [煙燻鴨胸, 煙鴨胸]
  servings: { portion: 60, slice: 10 }
  similarFoodId: chicken-cooked

- id: sucuk
  category: processedMeat
  mealRole: coldCut
  preparation: cured
  frequency: rare
  names:
    en: [Sucuk, sujuk]
    fr: [Soudjouk, sucuk]
    es: [Sucuk]
    de: [Sucuk]
    zh-Hans: [土耳其牛肉香肠]
    zh-Hant: [土耳其牛肉香腸]
  servings: { portion: 40, slice: 6 }
  isRedMeat: true
  similarFoodId: salami

- id: venison-sausage
  category: processedMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Venison sausage (cooked), game sausage]
    fr: [Saucisse de gibier (cuite)]
    es: [Salchicha de venado (cocinada)]
    de: [Wildbratwurst]
    zh-Hans: [鹿肉香肠（熟）]
    zh-Hant: [鹿肉香腸（熟）]
  servings: { piece: 70 }
  isRedMeat: true
  similarFoodId: pork-sausage-cooked

- id: pork-tendon-raw
  category: meat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Pork tendon]
    fr: [Tendon de porc]
    es: [Tendón de cerdo]
    de: [Schweinesehne]
    zh-Hans: [猪蹄筋]
    zh-Hant: [豬腳筋, 豬蹄筋]
  servings: { portion: 80 }
  isRedMeat: true
  similarFoodId: beef-tendon

- id: seafood-mix-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Seafood mix (raw), mixed seafood, frutti di mare]
    fr: [Cocktail de fruits de mer (cru)]
    es: [Mezcla de mariscos (cruda), preparado de marisco]
    de: [Meeresfrüchtemischung (roh), Frutti di Mare]
    zh-Hans: [什锦海鲜（生）]
    zh-Hant: [綜合海鮮（生）, 雜錦海鮮]
  servings: { portion: 125 }
  recipe:
    origin: project
    ingredients: { shrimp-raw: 35, squid-raw: 35, mussels-raw: 30 }

- id: mussels-dried
  category: shellfish
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Dried mussels]
    fr: [Moules séchées]
    es: [Mejillones secos]
    de: [Getrocknete Miesmuscheln]
    zh-Hans: [淡菜干, 贻贝干]
    zh-Hant: [淡菜乾]
  servings: { portion: 20 }
  recipe:
    origin: project
    ingredients: { mussels-raw: 400 }
    yieldGrams: 100

- id: flounder-dried
  category: fish
  mealRole: seasoning
  preparation: dried
  frequency: rare
  names:
    en: [Dried flounder]
    fr: [Flet séché]
    es: [Platija seca]
    de: [Getrocknete Flunder]
    zh-Hans: [大地鱼干]
    zh-Hant: [扁魚, 大地魚, 扁魚酥]
  servings: { portion: 5 }
  recipe:
    origin: project
    ingredients: { flounder-raw: 400 }
    yieldGrams: 100

- id: marble-goby-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Marble goby (raw)]
    fr: [Gobie marbré (cru)]
    es: [Gobio marmolado (crudo)]
    de: [Marmorgrundel (roh)]
    zh-Hans: [笋壳鱼（生）]
    zh-Hant: [筍殼魚（生）]
  servings: { portion: 150 }
  similarFoodId: perch-raw

- id: garfish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Garfish (raw), halfbeak, needlefish]
    fr: [Orphie (crue)]
    es: [Pez aguja (crudo)]
    de: [Hornhecht (roh)]
    zh-Hans: [针鱼（生）, 马步鱼]
    zh-Hant: [水針魚（生）, 水針]
  servings: { portion: 120 }
  similarFoodId: saury-raw
