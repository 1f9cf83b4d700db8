- id: doner-kebab
  category: fastFood
  cuisine: mediterranean
  mealRole: handheld
  preparation: cooked
  frequency: everyday
  names:
    en: [Doner kebab, kebab, doner, donair, dürüm]
    fr: [Kebab, döner, sandwich grec, grec, sandwich kebab, dürüm]
    es: [Kebab, döner kebab, dürüm]
    de: [Döner, Döner Kebab, Kebap, Dürüm, Dönertasche, Yufka-Döner, Kalbsdöner]
    zh-Hans: [土耳其烤肉夹饼, 土耳其烤肉]
    zh-Hant: [土耳其烤肉堡, 土耳其旋轉烤肉]
  servings: { piece: 370, half: 185 }
  recipe: { origin: project, ingredients: { pita: 120, veal-cooked: 70, beef-ground-cooked: 60, lettuce: 20, red-cabbage: 20, tomato: 25, onion: 15, yogurt-plain: 40 } }

- id: shawarma-chicken
  category: fastFood
  cuisine: mediterranean
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Chicken shawarma, shawarma, chicken doner, chicken gyro]
    fr: [Chawarma au poulet, shawarma, kebab au poulet]
    es: [Shawarma de pollo, shawarma, kebab de pollo]
    de: [Hähnchendöner, Schawarma, Chicken Döner]
    zh-Hans: [沙威玛, 鸡肉沙威玛]
    zh-Hant: [沙威瑪, 雞肉沙威瑪]
  servings: { piece: 300, small: 180 }
  recipe: { origin: project, ingredients: { pita: 95, chicken-cooked: 115, tomato: 30, lettuce: 15, pickles: 15, yogurt-plain: 18, tahini: 12 } }

- id: gyro
  category: fastFood
  cuisine: mediterranean
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Gyro, gyros, gyro sandwich]
    fr: [Gyros, pita gyros]
    es: [Gyros]
    de: [Gyros Pita, Gyros]
    zh-Hans: [希腊烤肉卷饼]
    zh-Hant: [希臘烤肉捲餅]
  servings: { piece: 200, large: 320 }
  recipe: { origin: fndds, reference: '27516010', ingredients: { pita: 30, lamb-cooked: 14.9, beef-ground-cooked: 14.9, tomato: 15, yogurt-greek: 8.4, onion: 10, cucumber: 5.6 }, yieldGrams: 100 }

- id: couscous-meat
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Couscous with meat, couscous royal, lamb couscous]
    fr: [Couscous royal, couscous merguez, couscous au poulet, couscous à l'agneau, couscous garni, couscous]
    es: [Cuscús con carne, cuscús de cordero, cuscús con pollo]
    de: [Couscous mit Fleisch, Couscous mit Lamm]
    zh-Hans: [北非炖肉古斯米]
    zh-Hant: [北非燉肉庫斯庫斯]
  servings: { plate: 500 }
  recipe: { origin: project, ingredients: { couscous-cooked: 180, lamb-cooked: 45, chicken-cooked: 50, merguez: 40, carrot: 40, zucchini: 40, turnip: 25, chickpeas-cooked: 25, chicken-broth: 55 } }

- id: falafel
  category: dishes
  cuisine: mediterranean
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Falafel]
    fr: [Falafel]
    es: [Falafel]
    de: [Falafel, Kichererbsenbällchen]
    zh-Hans: [法拉费, 炸鹰嘴豆丸子]
    zh-Hant: [炸鷹嘴豆泥球, 法拉費]
  servings: { portion: 102, piece: 17 }
  recipe: { origin: project, ingredients: { chickpeas-dry: 250, onion: 80, parsley: 15, garlic: 10, wheat-flour: 20, water: 220, vegetable-oil: 70 }, yieldGrams: 580 }

- id: falafel-wrap
  category: fastFood
  cuisine: mediterranean
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Falafel wrap, falafel sandwich, falafel pita]
    fr: [Sandwich falafel]
    es: [Pita de falafel, dürüm de falafel]
    de: [Falafel-Sandwich, Falafeltasche, Falafel-Dürüm]
    zh-Hans: [法拉费卷饼]
    zh-Hant: [法拉費捲餅]
  servings: { piece: 215, large: 330 }
  recipe: { origin: project, ingredients: { pita: 60, falafel: 70, cucumber: 22, tomato: 22, onion: 13, lettuce: 10, yogurt-greek: 18 } }

- id: greek-salad
  category: dishes
  cuisine: mediterranean
  mealRole: vegetable
  preparation: ready
  frequency: common
  names:
    en: [Greek salad, horiatiki, shopska salad]
    fr: [Salade grecque]
    es: [Ensalada griega]
    de: [Griechischer Salat, Bauernsalat, Hirtensalat]
    zh-Hans: [希腊沙拉]
    zh-Hant: [希臘沙拉, 希臘沙律]
  servings: { plate: 280, cup: 150 }
  recipe: { origin: project, ingredients: { tomato: 100, cucumber: 70, feta: 50, onion: 15, bell-pepper-green: 15, olives: 18, olive-oil: 12 } }

- id: tabbouleh
  category: dishes
  cuisine: mediterranean
  mealRole: vegetable
  preparation: ready
  frequency: common
  names:
    en: [Tabbouleh, tabouli, bulgur salad, couscous salad]
    fr: [Taboulé, taboulé libanais, taboulé oriental]
    es: [Tabulé, ensalada de cuscús]
    de: [Taboulé, Bulgursalat, Couscoussalat, Kisir]
    zh-Hans: [塔布勒沙拉]
    zh-Hant: [塔布勒沙拉]
  servings: { cup: 160, halfCup: 80 }
  # bulgur-cooked is the sum of the dry bulgur and water in the reference recipe.
  recipe: { origin: fndds, reference: '58175110', ingredients: { bulgur-cooked: 38.7, tomato: 22.9, lemon: 11.7, olive-oil: 9.4, onion: 5.9, parsley: 5, spring-onion: 5 }, yieldGrams: 100 }

- id: tzatziki
  category: dishes
  cuisine: mediterranean
  mealRole: savorySpread
  preparation: ready
  frequency: common
  names:
    en: [Tzatziki, cacık, tarator]
    fr: [Tzatziki]
    es: [Tzatziki]
    de: [Zaziki, Tzatziki, Cacik]
    zh-Hans: [希腊酸奶黄瓜酱]
    zh-Hant: [希臘黃瓜優格醬]
  servings: { portion: 60, tablespoon: 15 }
  recipe: { origin: fndds, reference: '11440060', ingredients: { yogurt-greek: 56.2, cucumber: 37, vegetable-oil: 3.5, lemon: 1.9 }, yieldGrams: 100 }

- id: moussaka
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Moussaka, karnıyarık]
    fr: [Moussaka]
    es: [Musaka, moussaka, berenjenas rellenas]
    de: [Moussaka, Musaka, gefüllte Auberginen]
    zh-Hans: [穆萨卡, 希腊茄盒]
    zh-Hant: [慕莎卡, 希臘焗肉醬茄子]
  servings: { portion: 320 }
  recipe: { origin: project, ingredients: { eggplant: 900, beef-ground-cooked: 225, lamb-cooked: 225, potato: 300, tomato-canned: 400, white-sauce: 500, onion: 150, cheese-grated: 80, olive-oil: 70 }, yieldGrams: 2250 }

- id: souvlaki
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Souvlaki, pork skewer, shashlik]
    fr: [Souvlaki, brochette de porc]
    es: [Pincho moruno, souvlaki, brocheta de cerdo]
    de: [Souvlaki, Schaschlik, Fleischspieß, Dönerteller, Gyrosteller, Dönerfleisch]
    zh-Hans: [希腊烤肉串]
    zh-Hant: [希臘烤肉串]
  servings: { portion: 170, skewer: 85 }
  recipe: { origin: project, ingredients: { pork-cooked: 80, olive-oil: 3, lemon: 2 } }

- id: kofta
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Kofta, köfte, kefta, Adana kebab, ćevapi, mititei, pljeskavica]
    fr: [Kefta, köfte, brochette de kefta]
    es: [Kofta, kefta]
    de: [Köfte, Cevapcici, Adana Kebab, Bifteki]
    zh-Hans: [中东烤肉丸, 科夫塔]
    zh-Hant: [中東烤肉丸]
  servings: { portion: 160, skewer: 80, piece: 32 }
  recipe: { origin: project, ingredients: { beef-ground-cooked: 188, lamb-cooked: 188, onion: 80, breadcrumbs: 25, parsley: 8 }, yieldGrams: 460 }

- id: tagine-chicken
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken tagine, tagine, tajine]
    fr: [Tajine de poulet, tajine, tajine poulet citron olives]
    es: [Tayín de pollo, tajín de pollo, tajine]
    de: [Hähnchen-Tajine, Tajine]
    zh-Hans: [鸡肉塔吉锅, 塔吉锅]
    zh-Hant: [雞肉塔吉鍋, 塔吉鍋]
  servings: { plate: 330 }
  recipe: { origin: project, ingredients: { chicken-cooked: 560, onion: 300, carrot: 250, potato: 300, olives: 80, lemon: 40, olive-oil: 40, water: 200 }, yieldGrams: 1450 }

- id: tagine-lamb
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Lamb tagine, mrouzia]
    fr: [Tajine d'agneau, tajine aux pruneaux]
    es: [Tayín de cordero, tajín de cordero]
    de: [Lamm-Tajine]
    zh-Hans: [羊肉塔吉锅]
    zh-Hant: [羊肉塔吉鍋]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { lamb-cooked: 600, onion: 300, prunes: 200, almonds: 40, olive-oil: 40, water: 300 }, yieldGrams: 1250 }

- id: shakshuka
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Shakshuka, shakshouka, menemen]
    fr: [Chakchouka, shakshuka, ojja]
    es: [Shakshuka, huevos con tomate]
    de: [Shakshuka, Menemen]
    zh-Hans: [北非蛋]
    zh-Hant: [北非蛋]
  servings: { portion: 300 }
  recipe: { origin: project, ingredients: { egg: 100, tomato-canned: 180, bell-pepper-red: 55, onion: 35, olive-oil: 12 }, yieldGrams: 300 }

- id: lahmacun
  category: fastFood
  cuisine: mediterranean
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Lahmacun, Turkish pizza, pide]
    fr: [Lahmacun, pizza turque, pide]
    es: [Lahmacun, pizza turca]
    de: [Lahmacun, türkische Pizza, Pide mit Hackfleisch]
    zh-Hans: [土耳其肉末薄饼]
    zh-Hant: [土耳其肉末薄餅]
  servings: { piece: 160 }
  recipe: { origin: project, ingredients: { pizza-dough: 95, beef-ground-cooked: 38, tomato: 30, onion: 15, bell-pepper-red: 12, parsley: 2 }, yieldGrams: 160 }

- id: borek
  category: dishes
  cuisine: mediterranean
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Börek (spinach and cheese), spanakopita, burek, tiropita, banitsa]
    fr: [Börek, spanakopita, feuilleté épinards feta]
    es: [Börek, spanakopita]
    de: [Börek, Spinatbörek, Sigara Böregi, Spanakopita, Gözleme]
    zh-Hans: [菠菜奶酪酥饼]
    zh-Hant: [菠菜起司酥餅]
  servings: { piece: 130, small: 35 }
  recipe: { origin: project, ingredients: { filo-pastry: 350, spinach: 400, feta: 300, egg: 100, olive-oil: 80, onion: 80 }, yieldGrams: 1050 }

- id: dolma
  category: dishes
  cuisine: mediterranean
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Stuffed grape leaves, dolma, dolmades, stuffed vine leaves]
    fr: [Feuilles de vigne farcies, dolmas]
    es: [Hojas de parra rellenas, dolmas]
    de: [Gefüllte Weinblätter, Dolma, Dolmades]
    zh-Hans: [葡萄叶卷饭]
    zh-Hant: [葡萄葉飯捲]
  servings: { portion: 112, piece: 28 }
  # Collards substitute for grape leaves, which have no measurement.
  recipe: { origin: fndds, reference: '58161510', ingredients: { onion: 29.9, collards: 17.8, water: 16.1, spring-onion: 15.3, rice-white-dry: 8.4, olive-oil: 11.4 }, yieldGrams: 100 }

- id: baba-ghanoush
  category: dishes
  cuisine: mediterranean
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Baba ghanoush, eggplant dip, moutabal, zaalouk, eggplant salad]
    fr: [Caviar d'aubergine, baba ganoush, zaalouk]
    es: [Baba ganush, paté de berenjena]
    de: [Baba Ganoush, Auberginencreme]
    zh-Hans: [中东茄泥酱]
    zh-Hant: [中東茄子泥]
  servings: { portion: 70, tablespoon: 15 }
  recipe: { origin: fndds, reference: '75412030', ingredients: { eggplant: 68.8, tahini: 20, lemon: 10.3, olive-oil: 2.3, garlic: 1.5, parsley: 1.3 }, yieldGrams: 100 }

- id: harira
  category: soups
  cuisine: mediterranean
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Harira, chorba]
    fr: [Harira, chorba]
    es: [Harira]
    de: [Harira]
    zh-Hans: [摩洛哥哈里拉汤]
    zh-Hant: [摩洛哥哈里拉湯]
  servings: { bowl: 350, cup: 245 }
  recipe: { origin: project, ingredients: { lamb-cooked: 188, lentils-dry: 100, chickpeas-cooked: 200, tomato-canned: 500, onion: 150, celery: 60, wheat-flour: 40, water: 1400 }, yieldGrams: 2300 }

- id: baklava
  category: sweets
  cuisine: mediterranean
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Baklava, kanafeh]
    fr: [Baklava, pâtisserie orientale, baklawa, corne de gazelle, makrout]
    es: [Baklava]
    de: [Baklava]
    zh-Hans: [果仁蜜饼, 巴克拉瓦]
    zh-Hant: [果仁蜜餅, 巴克拉瓦]
  servings: { piece: 80, small: 35 }
  fructoseFlag: true
  # FNDDS 53441110 has 13% sugars, well below a traditional syrup-soaked recipe.
  recipe: { origin: project, ingredients: { filo-pastry: 400, butter: 220, walnuts: 200, pistachios: 150, sugar: 300, honey: 100, water: 200 }, yieldGrams: 1380 }

- id: halva
  category: sweets
  cuisine: mediterranean
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Halva, halvah]
    fr: [Halva]
    es: [Halva]
    de: [Halva, Helva]
    zh-Hans: [哈尔瓦芝麻糖]
    zh-Hant: [哈爾瓦芝麻糖]
  servings: { piece: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { tahini: 55, sugar: 45 } }

- id: stuffed-peppers
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Stuffed peppers, punjena paprika, gemista]
    fr: [Poivrons farcis]
    es: [Pimientos rellenos, morrones rellenos]
    de: [Gefüllte Paprika, gefüllte Paprikaschoten]
    zh-Hans: [甜椒酿肉饭]
    zh-Hant: [甜椒鑲肉飯]
  servings: { piece: 298, half: 149 }
  recipe: { origin: fndds, reference: '58162110', ingredients: { bell-pepper-green: 39.3, rice-white-cooked: 21, tomato-sauce: 9.1, cheddar: 7.5, egg: 6.6, beef-ground-cooked: 16.2, vegetable-oil: 5.6, celery: 2 }, yieldGrams: 100 }

- id: beef-stroganoff
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef Stroganoff, stroganoff]
    fr: [Bœuf Stroganoff]
    es: [Ternera Strogonoff, strogonoff]
    de: [Bœuf Stroganoff, Stroganoff]
    zh-Hans: [俄式酸奶油牛肉]
    zh-Hant: [俄式酸奶牛肉, 俄國牛柳絲]
  servings: { cup: 256 }
  recipe: { origin: fndds, reference: '27113100', ingredients: { beef-cooked: 29, cream-of-mushroom-soup: 25.9, sour-cream: 20.5, mushrooms-canned: 11.2, onion: 6.8, wheat-flour: 2.7, vegetable-oil: 2.4 }, yieldGrams: 100 }

- id: borscht
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Borscht, beet soup, borsch]
    fr: [Bortsch]
    es: [Borsch, sopa de remolacha]
    de: [Borschtsch, Rote-Bete-Suppe]
    zh-Hans: [红菜汤, 甜菜汤, 罗宋汤]
    zh-Hant: [甜菜湯, 紅菜湯, 羅宋湯]
  servings: { bowl: 350, cup: 245 }
  recipe: { origin: project, ingredients: { beef-broth: 1500, beetroot: 400, cabbage: 250, potato: 250, beef-cooked: 188, carrot: 100, onion: 100, tomato-paste: 30, sour-cream: 80 }, yieldGrams: 2650 }

- id: pierogi
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pierogi, varenyky, potato and cheese dumplings]
    fr: [Pierogi, raviolis polonais]
    es: [Pierogi, varenikes]
    de: [Piroggen, Pierogi, Wareniki]
    zh-Hans: [波兰饺子]
    zh-Hant: [波蘭餃子]
  servings: { portion: 240, piece: 40 }
  recipe: { origin: project, ingredients: { wheat-flour: 300, water: 190, potato-boiled: 400, quark: 200, onion: 80, butter: 40 } }

- id: pelmeni
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pelmeni, manti, khinkali]
    fr: [Pelmeni, raviolis russes, manti]
    es: [Pelmeni]
    de: [Pelmeni, Manti]
    zh-Hans: [俄式饺子]
    zh-Hant: [俄式餃子]
  servings: { portion: 220, piece: 14 }
  recipe: { origin: project, ingredients: { wheat-flour: 300, water: 170, egg: 50, beef-ground-cooked: 150, pork-ground-cooked: 150, onion: 100 } }
