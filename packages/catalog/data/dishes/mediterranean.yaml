- id: doner-kebab
  category: fastFood
  cuisine: mediterranean
  mealRole: handheld
  preparation: cooked
  frequency: everyday
  names:
    en: [Doner kebab, kebab, doner, donair, dürüm, halal snack pack, lamb doner]
    fr: [Kebab, döner, sandwich grec, grec, sandwich kebab, dürüm]
    es: [Kebab, döner kebab, dürüm]
    de: [Döner, Döner Kebab, Kebap, Dürüm, Dönertasche, Yufka-Döner, Kalbsdöner]
    zh-Hans: [土耳其烤肉夹饼, 土耳其烤肉]
    zh-Hant: [土耳其烤肉堡, 土耳其旋轉烤肉, 卡巴, 土耳其烤肉]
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
    fr: [Couscous royal, couscous merguez, couscous au poulet, couscous à l’agneau, couscous garni, couscous, couscous au mouton, couscous au bœuf, couscous boulettes]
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
    en: [Greek salad, horiatiki]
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
    en: [Tabbouleh, tabouli, bulgur salad, couscous salad, quinoa salad]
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
    en: [Tzatziki, cacık, tarator, tzatziki sauce, tzatziki dip]
    fr: [Tzatziki]
    es: [Tzatziki]
    de: [Zaziki, Tzatziki, Cacik, Haydari]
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
    es: [Pincho moruno, souvlaki, brocheta de cerdo, pinchitos, chuzo]
    de: [Souvlaki, Schaschlik, Fleischspieß, Dönerteller, Gyrosteller, Dönerfleisch, Ražnjići, Grillspieß, Schaschlikspieß, Suflaki, Mzwadi, Chorowaz, Pfannengyros, Gyrosfleisch, Gyrospfanne]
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
    de: [Köfte, Cevapcici, Adana Kebab, Bifteki, Mici, Mititei, Ćevapi, Kebaptscheta, Adana Kebap, Lula Kebab, Urfa Kebap]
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
    fr: [Tajine d’agneau, tajine aux pruneaux, tajine de bœuf, tajine de veau, tajine de mouton]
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
    de: [Börek, Spinatbörek, Sigara Böregi, Spanakopita, Gözleme, Banitza, Baniza, Su Böreği, Zigarrenbörek, Gibanica, Käsebörek]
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
    fr: [Caviar d’aubergine, baba ganoush, zaalouk]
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
    fr: [Harira, chorba, chorba frik]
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
    fr: [Baklava, pâtisserie orientale, baklawa, corne de gazelle, makrout, makroud, makroudh]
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
    de: [Halva, Helva, Pişmaniye]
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
    en: [Stuffed peppers, punjena paprika, gemista, stuffed bell peppers]
    fr: [Poivrons farcis]
    es: [Pimientos rellenos, morrones rellenos, rocoto relleno]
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
    de: [Borschtsch, Rote-Bete-Suppe, Barszcz, Borscht, Borsch]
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
    de: [Piroggen, Pierogi, Wareniki, Pierogi ruskie]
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
    en: [Pelmeni, manti]
    fr: [Pelmeni, raviolis russes, manti]
    es: [Pelmeni]
    de: [Pelmeni, Manti, Kreplach, Uszka]
    zh-Hans: [俄式饺子]
    zh-Hant: [俄式餃子]
  servings: { portion: 220, piece: 14 }
  recipe: { origin: project, ingredients: { wheat-flour: 300, water: 170, egg: 50, beef-ground-cooked: 150, pork-ground-cooked: 150, onion: 100 } }

- id: doner-box
  category: fastFood
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Doner meat with fries, kapsalon]
    fr: [Barquette kebab-frites, kapsalon, kebab frites]
    es: [Kebab con patatas fritas, kapsalon]
    de: [Dönerbox, Pomm-Döner, Kapsalon, Döner mit Pommes, Gyros mit Pommes, Taxiteller]
    zh-Hans: [土耳其烤肉薯条盒]
    zh-Hant: [沙威瑪薯條盒]
  servings: { container: 350 }
  recipe: { origin: project, ingredients: { beef-cooked: 130, french-fries: 150, lettuce: 25, tzatziki: 45 } }

- id: iskender-kebab
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [İskender kebab]
    fr: [Kebab İskender]
    es: [Kebab İskender]
    de: [İskender Kebap, Iskender, Beyti Kebap, Joghurt-Kebap]
    zh-Hans: [伊斯坎德尔烤肉]
    zh-Hant: [伊斯坎德烤肉]
  servings: { plate: 420 }
  recipe: { origin: project, ingredients: { beef-cooked: 90, lamb-cooked: 70, pita: 80, tomato-sauce: 70, yogurt-plain: 90, butter: 20 } }

- id: doner-vegetarian
  category: fastFood
  cuisine: mediterranean
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Vegetarian doner (with cheese)]
    fr: [Kebab végétarien (au fromage)]
    es: [Kebab vegetariano (con queso)]
    de: [Vegetarischer Döner, Veggie-Döner, Halloumi-Döner, Döner ohne Fleisch, vegetarischer Dürüm]
    zh-Hans: [土耳其素夹饼]
    zh-Hant: [土耳其素食夾餅]
  servings: { piece: 330 }
  recipe: { origin: project, ingredients: { pita: 120, feta: 50, lettuce: 35, red-cabbage: 30, tomato: 35, onion: 15, tzatziki: 45 } }

- id: pide-cheese
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Cheese pide]
    fr: [Pide au fromage]
    es: [Pide de queso]
    de: [Pide mit Käse, Käsepide, Pide mit Spinat]
    zh-Hans: [土耳其奶酪船形饼]
    zh-Hant: [土耳其起司船形餅]
  servings: { piece: 280 }
  recipe: { origin: project, ingredients: { pizza-dough: 180, gouda: 60, feta: 40, spinach: 30, butter: 8 }, yieldGrams: 280 }

- id: cig-kofte
  category: dishes
  cuisine: mediterranean
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Çiğ köfte (meatless)]
    fr: [Çiğ köfte (sans viande)]
    es: [Çiğ köfte (sin carne)]
    de: [Çiğ Köfte (ohne Fleisch)]
    zh-Hans: [土耳其辣味麦团]
    zh-Hant: [土耳其辣味麥糰]
  servings: { portion: 150, piece: 25 }
  recipe: { origin: project, ingredients: { bulgur-cooked: 110, tomato-paste: 18, onion: 10, olive-oil: 6, chili-powder: 3, parsley: 3 } }

- id: kumpir
  category: fastFood
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Kumpir]
    fr: [Kumpir]
    es: [Kumpir]
    de: [Kumpir]
    zh-Hans: [土耳其夹馅烤土豆]
    zh-Hant: [土耳其夾餡烤馬鈴薯]
  servings: { piece: 480 }
  recipe: { origin: project, ingredients: { potato-baked: 300, butter: 15, gouda: 40, frankfurter: 35, sweet-corn-canned: 30, pickles: 20, olives: 20, mayonnaise: 20 } }

- id: imam-bayildi
  category: dishes
  cuisine: mediterranean
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [İmam bayıldı]
    fr: [İmam bayıldı]
    es: [İmam bayıldı]
    de: [İmam Bayıldı]
    zh-Hans: [土耳其橄榄油酿茄子]
    zh-Hant: [土耳其橄欖油鑲茄子]
  servings: { portion: 240 }
  recipe: { origin: project, ingredients: { eggplant: 200, onion: 50, tomato: 60, olive-oil: 25, garlic: 5 }, yieldGrams: 240 }

- id: kuru-fasulye
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Kuru fasulye (white bean stew with meat), pasulj]
    fr: [Kuru fasulye]
    es: [Kuru fasulye]
    de: [Kuru Fasulye, Pasulj, serbische Bohnensuppe, Grah]
    zh-Hans: [土耳其肉炖白豆]
    zh-Hant: [土耳其肉燉白豆]
  servings: { portion: 330 }
  recipe: { origin: project, ingredients: { white-beans-cooked: 180, beef-cooked: 40, beef-broth: 80, onion: 25, tomato-paste: 12, butter: 8 }, yieldGrams: 330 }

- id: pilav-turkish
  category: dishes
  cuisine: mediterranean
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Turkish rice pilav]
    fr: [Riz pilav turc]
    es: [Arroz pilav turco]
    de: [Pilav, türkischer Reis, Pilaw]
    zh-Hans: [土耳其黄油饭]
    zh-Hant: [土耳其奶油飯]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { rice-white-dry: 55, pasta-dry: 7, chicken-broth: 125, butter: 9 }, yieldGrams: 180 }

- id: kokorec
  category: fastFood
  cuisine: mediterranean
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Kokoreç (in bread), kokoretsi]
    fr: [Kokoreç (sandwich aux tripes)]
    es: [Kokoreç (bocadillo de tripas)]
    de: [Kokoreç (Lammdarm im Brot), Kokoretsi]
    zh-Hans: [土耳其烤羊肠夹饼]
    zh-Hant: [土耳其烤羊腸麵包]
  servings: { piece: 250 }
  recipe: { origin: project, ingredients: { lamb-tripe-cooked: 85, sweetbreads-cooked: 35, baguette: 105, tomato: 25 } }

- id: stuffed-mussels-turkish
  category: dishes
  cuisine: mediterranean
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Midye dolma (rice-stuffed mussels)]
    fr: [Midye dolma (moules farcies au riz)]
    es: [Midye dolma (mejillones rellenos de arroz)]
    de: [Midye Dolma (Muscheln mit Reisfüllung), gefüllte Muscheln]
    zh-Hans: [土耳其贻贝酿饭]
    zh-Hant: [土耳其淡菜鑲飯]
  servings: { portion: 160, piece: 20 }
  recipe: { origin: project, ingredients: { mussels-raw: 80, rice-white-cooked: 85, onion: 12, olive-oil: 7 }, yieldGrams: 160 }

- id: tantuni
  category: fastFood
  cuisine: mediterranean
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Tantuni]
    fr: [Tantuni]
    es: [Tantuni]
    de: [Tantuni]
    zh-Hans: [土耳其炒牛肉卷饼]
    zh-Hant: [土耳其炒牛肉捲餅]
  servings: { piece: 220 }
  recipe: { origin: project, ingredients: { beef-cooked: 85, tortilla-flour: 70, tomato: 35, onion: 18, parsley: 4, vegetable-oil: 8 } }

- id: yogurt-soup
  category: soups
  cuisine: mediterranean
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Turkish yogurt soup, yayla çorbası, tarhana soup]
    fr: [Soupe turque au yaourt]
    es: [Sopa turca de yogur]
    de: [Joghurtsuppe, Yayla Çorbası, Tarhana]
    zh-Hans: [土耳其酸奶汤]
    zh-Hant: [土耳其優格湯]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { chicken-broth: 190, yogurt-plain: 70, rice-white-cooked: 30, wheat-flour: 5, butter: 5 } }

- id: pogaca
  category: dishes
  cuisine: mediterranean
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Poğaça (cheese bun), pogácsa]
    fr: [Poğaça]
    es: [Poğaça]
    de: [Poğaça, Pogatschen, Pogatscherl, Açma]
    zh-Hans: [土耳其奶酪小面包]
    zh-Hant: [土耳其起司小麵包]
  servings: { piece: 75 }
  recipe: { origin: project, ingredients: { wheat-flour: 38, yogurt-plain: 15, butter: 14, feta: 14, egg: 4, yeast-fresh: 2 }, yieldGrams: 75 }

- id: kunefe
  category: sweets
  cuisine: mediterranean
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Künefe, knafeh, kunafa]
    fr: [Künefe, knafeh]
    es: [Künefe, knafeh]
    de: [Künefe, Knafeh, Kadayıf]
    zh-Hans: [库纳法]
    zh-Hant: [庫納法]
  servings: { portion: 170 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { filo-pastry: 55, mozzarella: 50, butter: 22, sugar: 40, water: 20, pistachios: 5 }, yieldGrams: 170 }

- id: tulumba
  category: sweets
  cuisine: mediterranean
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Tulumba, lokma, loukoumades]
    fr: [Tulumba, lokma]
    es: [Tulumba, lokma]
    de: [Tulumba, Lokma, Loukoumades]
    zh-Hans: [土耳其糖浆炸糕]
    zh-Hant: [土耳其糖漿炸糕]
  servings: { portion: 100, piece: 25 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 24, egg: 12, vegetable-oil: 13, sugar: 38, water: 30 }, yieldGrams: 100 }

- id: zucchini-fritters
  category: dishes
  cuisine: mediterranean
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Zucchini fritters, mücver]
    fr: [Galettes de courgettes, mücver]
    es: [Tortitas de calabacín]
    de: [Zucchinipuffer, Mücver, Gemüsepuffer, Zucchinilaibchen]
    zh-Hans: [西葫芦煎饼]
    zh-Hant: [櫛瓜煎餅]
  servings: { portion: 180, piece: 60 }
  recipe: { origin: project, ingredients: { zucchini: 500, egg: 100, wheat-flour: 90, feta: 80, vegetable-oil: 50 }, yieldGrams: 640 }

- id: guvec
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Güveç (lamb and vegetable casserole)]
    fr: [Güveç]
    es: [Güveç]
    de: [Güveç, Türlü, Sac Kavurma]
    zh-Hans: [土耳其砂锅炖肉]
    zh-Hant: [土耳其砂鍋燉肉]
  servings: { portion: 380 }
  recipe: { origin: project, ingredients: { lamb-cooked: 120, eggplant: 90, tomato: 90, potato: 60, bell-pepper-green: 35, onion: 30, olive-oil: 10 }, yieldGrams: 380 }

- id: sucuk-with-eggs
  category: dishes
  cuisine: mediterranean
  mealRole: breakfast
  preparation: cooked
  frequency: rare
  names:
    en: [Eggs with sucuk]
    fr: [Œufs au soudjouk]
    es: [Huevos con sucuk]
    de: [Sucuk mit Ei, Sucuklu Yumurta]
    zh-Hans: [土耳其香肠煎蛋]
    zh-Hant: [土耳其香腸煎蛋]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { sucuk: 55, fried-egg: 95 } }

- id: hunkar-begendi
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Hünkar beğendi (lamb on eggplant purée)]
    fr: [Hünkar beğendi]
    es: [Hünkar beğendi]
    de: [Hünkar Beğendi, Ali Nazik]
    zh-Hans: [土耳其羊肉配茄泥]
    zh-Hant: [土耳其羊肉配茄泥]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { lamb-cooked: 125, eggplant: 190, white-sauce: 70, tomato-sauce: 45, gouda: 15 }, yieldGrams: 380 }

- id: salt-cod-fritters
  category: dishes
  cuisine: mediterranean
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Portuguese cod cakes, pastéis de bacalhau, bolinhos de bacalhau]
    fr: [Croquettes de morue portugaises]
    es: [Croquetas de bacalao, buñuelos de bacalao, bacalaítos, tortitas de bacalao]
    de: [Portugiesische Stockfischbällchen]
    zh-Hans: [葡式鳕鱼球, 马介休球]
    zh-Hant: [馬介休球]
  servings: { portion: 120, piece: 30 }
  recipe: { origin: project, ingredients: { cod-cooked: 300, potato-boiled: 350, egg: 110, onion: 50, vegetable-oil: 60 }, yieldGrams: 780 }

- id: bacalhau-a-bras
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Bacalhau à Brás]
    fr: [Morue à Brás]
    es: [Bacalao dorado, bacalao a bras, revuelto de bacalao, tortilla de bacalao, bacalao a la portuguesa, atascaburras]
    de: [Bacalhau à Brás]
    zh-Hans: [葡式薯丝炒鳕鱼]
    zh-Hant: [薯絲炒馬介休]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { cod-cooked: 110, french-fries: 70, egg: 85, onion: 45, olive-oil: 15 }, yieldGrams: 300 }

- id: bacalhau-com-natas
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Bacalhau com natas]
    fr: [Morue à la crème]
    es: [Bacalao con nata, bacalao gratinado]
    de: [Stockfischauflauf mit Sahne]
    zh-Hans: [葡式奶油焗鳕鱼]
    zh-Hant: [白汁焗馬介休]
  servings: { plate: 320 }
  recipe: { origin: project, ingredients: { cod-cooked: 110, potato: 100, white-sauce: 70, cream: 40, onion: 35, olive-oil: 10 }, yieldGrams: 330 }

- id: francesinha
  category: dishes
  cuisine: mediterranean
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Francesinha]
    fr: [Francesinha]
    es: [Francesinha, francesiña]
    de: [Francesinha]
    zh-Hans: [波尔图湿答答三明治]
    zh-Hant: [波多濕答答三明治]
  servings: { piece: 450 }
  recipe: { origin: project, ingredients: { bread-white: 70, beef-cooked: 80, ham: 30, smoked-sausage: 60, gouda: 70, egg: 50, beef-broth: 40, tomato-sauce: 30, beer: 20 } }

- id: caldo-verde
  category: soups
  cuisine: mediterranean
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Caldo verde, Portuguese kale soup]
    fr: [Caldo verde]
    es: [Caldo verde]
    de: [Caldo verde]
    zh-Hans: [葡式青菜汤]
    zh-Hant: [葡式薯蓉青菜湯]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { potato: 110, collards: 45, chorizo: 20, onion: 20, chicken-broth: 180, olive-oil: 8 }, yieldGrams: 350 }

- id: pork-with-clams
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pork with clams, carne de porco à alentejana]
    fr: [Porc aux palourdes]
    es: [Cerdo a la alentejana, cerdo con almejas]
    de: [Schweinefleisch mit Venusmuscheln]
    zh-Hans: [葡式蛤蜊炒猪肉]
    zh-Hant: [葡式豬肉炒蜆]
  servings: { plate: 330 }
  recipe: { origin: project, ingredients: { pork-cooked: 130, clams-cooked: 50, potato: 130, wine-white: 30, olive-oil: 15 }, yieldGrams: 330 }

- id: arroz-de-pato
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Portuguese duck rice, arroz de pato]
    fr: [Riz au canard portugais]
    es: [Arroz con pato]
    de: [Portugiesischer Entenreis]
    zh-Hans: [葡式焗鸭饭]
    zh-Hant: [葡式焗鴨飯]
  servings: { plate: 360 }
  recipe: { origin: project, ingredients: { rice-white-dry: 80, chicken-broth: 190, duck-cooked: 100, chorizo: 20, onion: 20 }, yieldGrams: 360 }

- id: pastel-de-nata
  category: sweets
  cuisine: mediterranean
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Pastel de nata, pastéis de nata]
    fr: [Pastel de nata, pastéis de nata]
    es: [Pastel de nata, pastel de Belém]
    de: [Pastel de Nata]
    zh-Hans: [葡式蛋挞, 葡挞]
    zh-Hant: [葡式蛋塔, 葡撻, 葡式蛋撻]
  servings: { piece: 60 }
  recipe: { origin: project, ingredients: { puff-pastry: 280, milk-whole: 330, sugar: 160, egg-yolk: 100, wheat-flour: 30, water: 60 }, yieldGrams: 800 }

- id: brik
  category: dishes
  cuisine: mediterranean
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Brik (egg and tuna pastry)]
    fr: [Brick à l’œuf et au thon, brick, brick à l’œuf, brick au thon, brik]
    es: [Brik (empanadilla tunecina de atún y huevo), brik de atún]
    de: [Brik mit Thunfisch]
    zh-Hans: [突尼斯炸蛋饼]
    zh-Hant: [突尼西亞炸蛋餅]
  servings: { piece: 110 }
  recipe: { origin: project, ingredients: { filo-pastry: 15, egg: 50, tuna-canned: 30, onion: 10, parsley: 2, vegetable-oil: 10 }, yieldGrams: 110 }

- id: briouat
  category: dishes
  cuisine: mediterranean
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Briouats (meat pastries)]
    fr: [Briouates à la viande, briouates, bourek, brick à la viande, samoussa au bœuf, samoussa au poulet]
    es: [Briouats de carne]
    de: [Briouats]
    zh-Hans: [摩洛哥炸肉角]
    zh-Hant: [摩洛哥炸肉角]
  servings: { portion: 105, piece: 35 }
  recipe: { origin: project, ingredients: { filo-pastry: 25, beef-ground-cooked: 50, onion: 12, egg: 6, vegetable-oil: 10 }, yieldGrams: 100 }

- id: pastilla-chicken
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pastilla, bastilla]
    fr: [Pastilla, pastilla au poulet, bastela]
    es: [Pastela moruna]
    de: [Pastilla]
    zh-Hans: [摩洛哥鸡肉派]
    zh-Hant: [摩洛哥雞肉派]
  servings: { slice: 200 }
  recipe: { origin: project, ingredients: { chicken-cooked: 640, filo-pastry: 200, onion: 500, egg: 250, almonds: 180, sugar: 70, butter: 100 }, yieldGrams: 1650 }

- id: tagine-kefta
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Kefta tagine]
    fr: [Tajine de kefta, tajine de boulettes]
    es: [Tayín de kefta]
    de: [Kefta-Tajine]
    zh-Hans: [肉丸塔吉锅]
    zh-Hant: [肉丸塔吉鍋]
  servings: { plate: 320 }
  recipe: { origin: project, ingredients: { kofta: 140, tomato-sauce: 120, egg: 50, olive-oil: 10 } }

- id: tagine-fish
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fish tagine]
    fr: [Tajine de poisson]
    es: [Tayín de pescado]
    de: [Fisch-Tajine]
    zh-Hans: [鱼肉塔吉锅]
    zh-Hant: [魚肉塔吉鍋]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { sea-bass-cooked: 140, potato-boiled: 90, tomato: 60, bell-pepper-green: 35, lemon: 10, olive-oil: 15 } }

- id: tagine-vegetable
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Vegetable tagine]
    fr: [Tajine de légumes]
    es: [Tayín de verduras]
    de: [Gemüse-Tajine]
    zh-Hans: [蔬菜塔吉锅]
    zh-Hant: [蔬菜塔吉鍋]
  servings: { plate: 330 }
  recipe: { origin: project, ingredients: { potato-boiled: 90, carrot: 70, zucchini: 70, tomato: 50, onion: 40, chickpeas-cooked: 35, olive-oil: 15 }, yieldGrams: 330 }

- id: couscous-vegetable
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Vegetable couscous]
    fr: [Couscous aux légumes, couscous végétarien]
    es: [Cuscús de verduras]
    de: [Gemüse-Couscous]
    zh-Hans: [蔬菜古斯米]
    zh-Hant: [蔬菜北非小米]
  servings: { plate: 430 }
  recipe: { origin: project, ingredients: { couscous-cooked: 200, carrot: 55, zucchini: 55, turnip: 35, chickpeas-cooked: 40, vegetable-broth: 45 } }

- id: couscous-fish
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fish couscous]
    fr: [Couscous au poisson, couscous de la mer]
    es: [Cuscús de pescado]
    de: [Fisch-Couscous]
    zh-Hans: [鱼肉古斯米]
    zh-Hant: [魚肉北非小米]
  servings: { plate: 480 }
  recipe: { origin: project, ingredients: { couscous-cooked: 190, sea-bass-cooked: 120, carrot: 45, pumpkin: 45, chickpeas-cooked: 25, fish-broth: 55 } }

- id: loubia
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Loubia (white bean stew)]
    fr: [Loubia]
    es: [Loubia]
    de: [Loubia]
    zh-Hans: [北非炖白豆]
    zh-Hant: [北非燉白豆]
  servings: { bowl: 330 }
  recipe: { origin: project, ingredients: { white-beans-cooked: 190, tomato-sauce: 80, lamb-cooked: 35, onion: 15, olive-oil: 10 } }

- id: lablabi
  category: soups
  cuisine: mediterranean
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Lablabi]
    fr: [Lablabi, leblebi]
    es: [Lablabi]
    de: [Lablabi]
    zh-Hans: [突尼斯鹰嘴豆汤]
    zh-Hant: [突尼西亞鷹嘴豆湯]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { chickpeas-cooked: 150, water: 170, baguette: 50, egg-boiled: 50, tuna-canned: 20, olive-oil: 10 } }

- id: bissara
  category: soups
  cuisine: mediterranean
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Bissara (fava bean soup)]
    fr: [Bissara, soupe de fèves]
    es: [Bissara]
    de: [Bissara]
    zh-Hans: [摩洛哥蚕豆汤]
    zh-Hant: [摩洛哥蠶豆湯]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { broad-beans-dry: 250, water: 1100, olive-oil: 40, garlic: 12 }, yieldGrams: 1200 }

- id: msemen
  category: bakery
  cuisine: mediterranean
  mealRole: breakfast
  preparation: ready
  frequency: rare
  names:
    en: [Msemen]
    fr: [Msemen, msemmen, meloui, rghaif, mlawi]
    es: [Msemen]
    de: [Msemen]
    zh-Hans: [摩洛哥千层饼]
    zh-Hant: [摩洛哥千層餅]
  servings: { piece: 80 }
  recipe: { origin: project, ingredients: { wheat-flour: 350, semolina-dry: 150, water: 300, vegetable-oil: 80, butter: 50 }, yieldGrams: 820 }

- id: baghrir
  category: bakery
  cuisine: mediterranean
  mealRole: breakfast
  preparation: ready
  frequency: rare
  names:
    en: [Baghrir]
    fr: [Baghrir, crêpe mille trous]
    es: [Baghrir]
    de: [Baghrir]
    zh-Hans: [摩洛哥千孔饼]
    zh-Hant: [摩洛哥千孔餅]
  servings: { piece: 55 }
  recipe: { origin: project, ingredients: { semolina-dry: 300, wheat-flour: 60, water: 600, yeast-fresh: 12 }, yieldGrams: 800 }

- id: kesra
  category: bakery
  cuisine: mediterranean
  mealRole: staple
  preparation: ready
  frequency: rare
  names:
    en: [Kesra (semolina flatbread)]
    fr: [Kesra, harcha, galette de semoule, galette kabyle, matlouh, batbout]
    es: [Kesra, harcha]
    de: [Kesra (Grießfladen)]
    zh-Hans: [北非粗麦饼]
    zh-Hant: [北非粗麥餅]
  servings: { portion: 80 }
  recipe: { origin: project, ingredients: { semolina-dry: 500, olive-oil: 80, water: 230 }, yieldGrams: 700 }

- id: mhadjeb
  category: dishes
  cuisine: mediterranean
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Mhadjeb]
    fr: [Mhadjeb, mahjouba, mhajeb]
    es: [Mhadjeb]
    de: [Mhadjeb]
    zh-Hans: [阿尔及利亚番茄馅饼]
    zh-Hant: [阿爾及利亞番茄餡餅]
  servings: { piece: 160 }
  recipe: { origin: project, ingredients: { semolina-dry: 65, water: 40, onion: 45, tomato: 45, vegetable-oil: 12 }, yieldGrams: 160 }

- id: rfissa
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Rfissa]
    fr: [Rfissa, trid]
    es: [Rfissa]
    de: [Rfissa]
    zh-Hans: [摩洛哥鸡肉烩饼]
    zh-Hant: [摩洛哥雞肉燴餅]
  servings: { plate: 450 }
  recipe: { origin: project, ingredients: { msemen: 150, chicken-cooked: 130, lentils-cooked: 40, onion: 50, chicken-broth: 80 } }

- id: rechta
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Rechta]
    fr: [Rechta, chakhchoukha, tlitli, trida]
    es: [Rechta]
    de: [Rechta]
    zh-Hans: [阿尔及利亚鸡肉面]
    zh-Hant: [阿爾及利亞雞肉麵]
  servings: { plate: 470 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 200, chicken-cooked: 120, turnip: 55, chickpeas-cooked: 30, chicken-broth: 65 } }

- id: tanjia
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Tanjia]
    fr: [Tanjia, tangia, mrouzia]
    es: [Tanjia]
    de: [Tanjia]
    zh-Hans: [马拉喀什瓦罐炖肉]
    zh-Hant: [馬拉喀什瓦罐燉肉]
  servings: { portion: 230 }
  recipe: { origin: project, ingredients: { beef-cooked: 750, lemon: 60, garlic: 30, olive-oil: 50, beef-broth: 150 } }

- id: honey-fritters-maghreb
  category: sweets
  cuisine: mediterranean
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Chebakia]
    fr: [Chebakia, zlabia, griwech]
    es: [Chebakia]
    de: [Chebakia]
    zh-Hans: [摩洛哥蜂蜜麻花]
    zh-Hant: [摩洛哥蜂蜜麻花]
  servings: { piece: 35 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 40, honey: 35, vegetable-oil: 18, sesame-seeds: 7 } }

- id: semolina-syrup-cake
  category: sweets
  cuisine: mediterranean
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Basbousa]
    fr: [Kalb el louz, basboussa, chamia]
    es: [Basbusa]
    de: [Basbousa, Revani, Grießkuchen, Şekerpare]
    zh-Hans: [糖浆粗麦蛋糕]
    zh-Hant: [糖漿粗麥蛋糕]
  servings: { piece: 90 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { semolina-dry: 500, sugar: 550, butter: 125, almonds: 120, water: 450 }, yieldGrams: 1600 }

- id: sellou
  category: sweets
  cuisine: mediterranean
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sellou]
    fr: [Sellou, sfouf]
    es: [Sellou]
    de: [Sellou]
    zh-Hans: [摩洛哥芝麻杏仁炒面粉]
    zh-Hant: [摩洛哥芝麻杏仁麵茶]
  servings: { portion: 40 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 35, almonds: 18, sesame-seeds: 18, honey: 15, butter: 14 } }

- id: turkish-delight
  category: sweets
  cuisine: mediterranean
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Turkish delight, lokum]
    fr: [Loukoum]
    es: [Delicia turca]
    de: [Lokum, Turkish Delight]
    zh-Hans: [土耳其软糖]
    zh-Hant: [土耳其軟糖]
  servings: { piece: 15, portion: 45 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sugar: 72, cornstarch: 12, water: 16 } }
