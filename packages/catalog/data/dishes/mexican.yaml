- id: taco-beef
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: cooked
  frequency: everyday
  names:
    en: [Beef taco, taco, carne asada taco, steak taco]
    fr: [Taco au bœuf, taco]
    es: [Taco de res, taco, taco de carne asada, taco de bistec, taco de suadero, tacos de barbacoa]
    de: [Taco mit Rindfleisch, Taco]
    zh-Hans: [牛肉塔可, 塔可, 墨西哥塔可]
    zh-Hant: [牛肉塔可, 塔可, 墨西哥夾餅]
  servings: { portion: 210, piece: 105 }
  recipe:
    origin: fndds
    reference: '58102010'
    ingredients: { tortilla-corn: 34, beef-ground-cooked: 27, beef-cooked: 20, water: 9, monterey-jack: 5, vegetable-oil: 3 }
    yieldGrams: 100

- id: taco-chicken
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Chicken taco, chicken tinga taco]
    fr: [Taco au poulet]
    es: [Taco de pollo, taco de tinga]
    de: [Taco mit Hähnchen]
    zh-Hans: [鸡肉塔可]
    zh-Hant: [雞肉塔可]
  servings: { portion: 210, piece: 105 }
  recipe: { origin: fndds, reference: '58102050', ingredients: { chicken-cooked: 47.3, tortilla-corn: 34, water: 9.5, vegetable-oil: 3.8, monterey-jack: 3.2, cheddar: 1.4 }, yieldGrams: 100 }

- id: taco-al-pastor
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Tacos al pastor, al pastor, pork taco, carnitas taco, gringas]
    fr: [Taco al pastor, taco au porc]
    es: [Tacos al pastor, taco de carnitas, taco de cerdo, gringa]
    de: [Taco al Pastor, Taco mit Schweinefleisch]
    zh-Hans: [猪肉塔可]
    zh-Hant: [豬肉塔可]
  servings: { portion: 255, piece: 85 }
  recipe:
    origin: project
    ingredients: { tortilla-corn: 26, pork-cooked: 42, pineapple: 7, onion: 5, salsa: 5 }

- id: taco-fish
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Fish taco, Baja taco]
    fr: [Taco au poisson]
    es: [Taco de pescado]
    de: [Fisch-Taco]
    zh-Hans: [鱼肉塔可]
    zh-Hant: [魚肉塔可]
  servings: { portion: 200, piece: 100 }
  recipe:
    origin: project
    ingredients: { tortilla-corn: 30, battered-fish: 48, cabbage: 10, salsa: 7, mayonnaise: 5 }

- id: burrito-beef
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Beef burrito, burrito, steak burrito, Mission burrito, chimichanga]
    fr: [Burrito au bœuf, burrito]
    es: [Burrito de res, burrito, burrito de carne, chimichanga]
    de: [Burrito mit Rindfleisch, Burrito]
    zh-Hans: [墨西哥牛肉卷饼, 墨西哥卷饼]
    zh-Hant: [墨西哥牛肉捲餅, 墨西哥捲餅]
  servings: { piece: 330, small: 220 }
  recipe:
    origin: fndds
    reference: '58102340'
    ingredients: { tortilla-flour: 40, rice-white-cooked: 15, refried-beans: 15, beef-ground-cooked: 12, beef-cooked: 8, water: 5, monterey-jack: 4 }
    yieldGrams: 100

- id: burrito-chicken
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Chicken burrito]
    fr: [Burrito au poulet]
    es: [Burrito de pollo]
    de: [Burrito mit Hähnchen]
    zh-Hans: [墨西哥鸡肉卷饼]
    zh-Hant: [墨西哥雞肉捲餅]
  servings: { piece: 330, small: 220 }
  recipe: { origin: fndds, reference: '58102540', ingredients: { tortilla-flour: 39.9, chicken-cooked: 19.9, rice-white-cooked: 15, refried-beans: 15, water: 5, monterey-jack: 3.4, cheddar: 1.5 }, yieldGrams: 100 }

- id: burrito-bean
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Bean and cheese burrito, bean burrito, veggie burrito]
    fr: [Burrito aux haricots, burrito végétarien]
    es: [Burrito de frijoles con queso, baleada]
    de: [Bohnen-Burrito]
    zh-Hans: [墨西哥豆泥卷饼]
    zh-Hant: [墨西哥豆泥捲餅]
  servings: { piece: 220, large: 330 }
  # Pinto beans substitute for the boiled beans of the reference.
  recipe: { origin: fndds, reference: '58102610', ingredients: { tortilla-flour: 38, refried-beans: 28.5, pinto-beans-cooked: 28.5, monterey-jack: 3.2, cheddar: 1.4 }, yieldGrams: 100 }

- id: burrito-breakfast
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Breakfast burrito, egg burrito, breakfast taco]
    fr: [Burrito aux œufs]
    es: [Burrito de desayuno, burrito de huevo con chorizo]
    de: [Frühstücksburrito]
    zh-Hans: [墨西哥早餐卷饼]
    zh-Hant: [墨西哥早餐捲餅]
  servings: { piece: 220, large: 330 }
  recipe: { origin: fndds, reference: '34003120', ingredients: { egg: 46.8, tortilla-flour: 36.5, pork-sausage-cooked: 5.2, cheese-processed: 3.7, vegetable-oil: 3.3, cheddar: 2.3, pork-cooked: 1 }, yieldGrams: 100 }

- id: burrito-bowl
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Burrito bowl (chicken)]
    fr: [Burrito bowl au poulet]
    es: [Bowl de burrito con pollo]
    de: [Burrito-Bowl mit Hähnchen]
    zh-Hans: [墨西哥鸡肉饭]
    zh-Hant: [墨西哥雞肉飯]
  servings: { bowl: 315 }
  recipe:
    origin: fndds
    reference: '58102780'
    ingredients: { chicken-cooked: 33, rice-white-cooked: 25, refried-beans: 25, water: 8, monterey-jack: 7 }
    yieldGrams: 100

- id: quesadilla
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Quesadilla (cheese)]
    fr: [Quesadilla au fromage, quesadilla]
    es: [Quesadilla, quesadilla de queso, sincronizada]
    de: [Quesadilla mit Käse, Quesadilla]
    zh-Hans: [墨西哥芝士馅饼]
    zh-Hant: [墨西哥起司餡餅, 墨西哥芝士餡餅]
  servings: { piece: 120, slice: 30 }
  recipe:
    origin: fndds
    reference: '58104710'
    ingredients: { tortilla-flour: 56, monterey-jack: 12, cheddar: 12, queso-fresco: 10, queso-oaxaca: 4, water: 4, queso-cotija: 1 }
    yieldGrams: 100

- id: quesadilla-chicken
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Chicken quesadilla]
    fr: [Quesadilla au poulet]
    es: [Quesadilla de pollo]
    de: [Quesadilla mit Hähnchen]
    zh-Hans: [墨西哥鸡肉馅饼]
    zh-Hant: [墨西哥雞肉餡餅]
  servings: { piece: 180, slice: 45 }
  recipe: { origin: fndds, reference: '58104740', ingredients: { tortilla-flour: 54.6, chicken-cooked: 23.4, monterey-jack: 10.6, cheddar: 4.7, water: 3.9, vegetable-oil: 2.3 }, yieldGrams: 100 }

- id: guacamole
  category: dishes
  cuisine: mexican
  mealRole: savorySpread
  preparation: ready
  frequency: common
  names:
    en: [Guacamole, guac, avocado dip]
    fr: [Guacamole]
    es: [Guacamole, guacamol]
    de: [Guacamole, Avocadocreme, Avocado-Dip]
    zh-Hans: [牛油果酱, 鳄梨酱]
    zh-Hant: [酪梨醬, 牛油果醬]
  servings: { portion: 70, tablespoon: 15 }
  recipe:
    origin: fndds
    reference: '63409010'
    ingredients: { avocado: 97, onion: 1, lemon: 1 }
    yieldGrams: 100

- id: nachos
  category: dishes
  cuisine: mexican
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Nachos, nachos with cheese]
    fr: [Nachos, nachos au fromage]
    es: [Nachos, nachos con queso]
    de: [Nachos, Nachos mit Käse]
    zh-Hans: [芝士焗玉米片]
    zh-Hant: [起司焗玉米片, 芝士粟米片]
  servings: { portion: 200, plate: 300 }
  recipe:
    origin: project
    ingredients: { tortilla-chips: 85, cheddar: 55, salsa: 35, sour-cream: 20, pickled-peppers: 5 }

- id: enchiladas
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Enchiladas (chicken), entomatada]
    fr: [Enchiladas au poulet, enchiladas]
    es: [Enchiladas, enchiladas de pollo, enchiladas verdes, enchiladas suizas, entomatadas, enfrijoladas]
    de: [Enchiladas mit Hähnchen, Enchiladas]
    zh-Hans: [墨西哥辣酱玉米卷, 安琪拉达]
    zh-Hant: [墨西哥辣醬玉米捲, 安吉拉捲]
  servings: { portion: 300, piece: 150 }
  recipe:
    origin: fndds
    reference: '58102830'
    ingredients: { tortilla-corn: 24, refried-beans: 20, salsa: 20, chicken-cooked: 17, monterey-jack: 5, cheddar: 4, queso-fresco: 3, water: 3, vegetable-oil: 2 }
    yieldGrams: 100

- id: fajitas
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Fajitas (chicken)]
    fr: [Fajitas au poulet, fajitas]
    es: [Fajitas de pollo, fajitas, alambre de pollo]
    de: [Fajitas mit Hähnchen, Fajitas]
    zh-Hans: [法士达, 墨西哥铁板鸡肉卷]
    zh-Hant: [法士達, 墨西哥鐵板雞肉捲]
  servings: { portion: 285, piece: 95 }
  recipe:
    origin: fndds
    reference: '58105000'
    ingredients: { tortilla-flour: 31, chicken-cooked: 31, onion: 12, bell-pepper-green: 11, bell-pepper-red: 11, vegetable-oil: 3 }
    yieldGrams: 100

- id: refried-beans
  category: dishes
  cuisine: mexican
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Refried beans]
    fr: [Purée de haricots à la mexicaine, frijoles refritos]
    es: [Frijoles refritos, frijoles molidos, frijoles volteados]
    de: [Bohnenmus, Refried Beans]
    zh-Hans: [墨西哥豆泥]
    zh-Hant: [墨西哥豆泥]
  servings: { halfCup: 130, cup: 260 }
  recipe:
    origin: project
    ingredients: { pinto-beans-cooked: 68, water: 24, lard: 4, onion: 4 }

- id: mexican-rice
  category: dishes
  cuisine: mexican
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Mexican rice, Spanish rice]
    fr: [Riz à la mexicaine]
    es: [Arroz a la mexicana, arroz rojo mexicano, arroz rojo, arroz con verduras, paella de verduras]
    de: [Mexikanischer Reis, Tomatenreis]
    zh-Hans: [墨西哥番茄饭]
    zh-Hant: [墨西哥番茄飯]
  servings: { cup: 243, halfCup: 122 }
  recipe:
    origin: fndds
    reference: '58163410'
    ingredients: { chicken-broth: 48, tomato-canned: 28, rice-white-dry: 21, onion: 9, bell-pepper-green: 9, bacon-cooked: 2 }
    yieldGrams: 100

- id: tamale
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Tamale (pork), tamal]
    fr: [Tamal au porc, tamales]
    es: [Tamal, tamales, tamal de cerdo, hallaca, nacatamal]
    de: [Tamale mit Schweinefleisch, Tamales]
    zh-Hans: [墨西哥玉米粽]
    zh-Hant: [墨西哥玉米粽]
  servings: { piece: 140 }
  recipe:
    origin: project
    ingredients: { cornmeal: 35, pork-broth: 50, pork-cooked: 28, lard: 12, salsa: 15 }

- id: chilaquiles
  category: dishes
  cuisine: mexican
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Chilaquiles]
    fr: [Chilaquiles]
    es: [Chilaquiles, chilaquiles verdes, chilaquiles rojos]
    de: [Chilaquiles]
    zh-Hans: [墨西哥烩玉米片]
    zh-Hant: [墨西哥燴玉米片]
  servings: { plate: 300, cup: 170 }
  recipe:
    origin: fndds
    reference: '58100360'
    ingredients: { tortilla-corn: 29, egg: 29, tomato: 19, monterey-jack: 7, cheddar: 7, queso-fresco: 6, queso-oaxaca: 2, onion: 2 }
    yieldGrams: 100

- id: huevos-rancheros
  category: dishes
  cuisine: mexican
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Huevos rancheros, huevos divorciados]
    fr: [Huevos rancheros, œufs à la mexicaine]
    es: [Huevos rancheros, huevos divorciados]
    de: [Huevos Rancheros]
    zh-Hans: [墨西哥乡村煎蛋]
    zh-Hant: [墨西哥鄉村煎蛋]
  servings: { plate: 236, piece: 118 }
  recipe:
    origin: fndds
    reference: '32105180'
    ingredients: { salsa: 55, egg: 43, tortilla-corn: 11 }
    yieldGrams: 100

- id: carne-asada
  category: dishes
  cuisine: mexican
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Carne asada, carne a la tampiqueña]
    fr: [Carne asada]
    es: [Carne asada, tampiqueña]
    de: [Carne Asada]
    zh-Hans: [墨西哥烤牛肉]
    zh-Hant: [墨西哥烤牛肉]
  servings: { portion: 170 }
  recipe:
    origin: project
    ingredients: { beef-steak: 165, lime: 3, vegetable-oil: 2 }

- id: carnitas
  category: dishes
  cuisine: mexican
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Carnitas, cochinita pibil, chilorio]
    fr: [Carnitas, porc confit à la mexicaine]
    es: [Carnitas, cochinita pibil, chilorio]
    de: [Carnitas]
    zh-Hans: [墨西哥油焖猪肉]
    zh-Hant: [墨西哥油封豬肉]
  servings: { portion: 140, cup: 135 }
  recipe:
    origin: project
    ingredients: { pork-cooked: 130, lard: 6, orange-juice: 4 }

- id: pozole
  category: soups
  cuisine: mexican
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Pozole, posole]
    fr: [Pozole]
    es: [Pozole, pozole rojo, pozole verde]
    de: [Pozole]
    zh-Hans: [墨西哥玉米猪肉汤]
    zh-Hant: [墨西哥玉米豬肉湯]
  servings: { bowl: 450, cup: 245 }
  # Canned corn substitutes for hominy.
  recipe:
    origin: project
    ingredients: { pork-broth: 240, pork-cooked: 80, sweet-corn-canned: 95, onion: 15, cabbage: 20 }

- id: menudo
  category: soups
  cuisine: mexican
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Menudo, tripe soup, mondongo]
    fr: [Menudo, soupe de tripes]
    es: [Menudo, caldo de pancita, sopa de mondongo]
    de: [Menudo, Kuttelsuppe]
    zh-Hans: [墨西哥牛肚汤]
    zh-Hant: [墨西哥牛肚湯]
  servings: { bowl: 450, cup: 245 }
  # Canned corn substitutes for hominy.
  recipe:
    origin: project
    ingredients: { beef-broth: 270, beef-tripe-cooked: 110, sweet-corn-canned: 50, onion: 20 }

- id: tortilla-soup
  category: soups
  cuisine: mexican
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Tortilla soup, chicken tortilla soup, caldo tlalpeño]
    fr: [Soupe de tortillas]
    es: [Sopa de tortilla, sopa azteca, caldo tlalpeño]
    de: [Tortillasuppe]
    zh-Hans: [墨西哥玉米饼汤]
    zh-Hant: [墨西哥玉米餅湯]
  servings: { bowl: 368, cup: 245 }
  recipe: { origin: fndds, reference: '58421080', ingredients: { chicken-broth: 49.6, tortilla-chips: 14.9, chicken-cooked: 9.9, onion: 5.8, tomato: 4.7, potato: 4.7, celery: 2.7, carrot: 2.6, zucchini: 1.8, cabbage: 1.6, sweet-corn: 1.5 }, yieldGrams: 100 }

- id: birria
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Birria, barbacoa]
    fr: [Birria]
    es: [Birria, birria de res, barbacoa de res, barbacoa]
    de: [Birria]
    zh-Hans: [墨西哥香料炖肉]
    zh-Hant: [墨西哥香料燉肉]
  servings: { bowl: 350, cup: 245 }
  recipe:
    origin: project
    ingredients: { beef-cooked: 150, beef-broth: 155, tomato: 30, onion: 15 }

- id: chicken-mole
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken mole, mole poblano]
    fr: [Poulet au mole]
    es: [Pollo con mole, mole, mole poblano]
    de: [Hähnchen mit Mole]
    zh-Hans: [墨西哥莫莱酱鸡]
    zh-Hant: [墨西哥莫雷醬雞]
  servings: { portion: 200 }
  recipe: { origin: fndds, reference: '27146160', ingredients: { chicken-cooked: 69.7, salsa: 26.9, chocolate: 3 }, yieldGrams: 100 }

- id: chile-relleno
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chile relleno]
    fr: [Piment farci au fromage, chile relleno]
    es: [Chile relleno, chile relleno de queso]
    de: [Chile Relleno]
    zh-Hans: [墨西哥芝士酿辣椒]
    zh-Hant: [墨西哥起司鑲辣椒]
  servings: { piece: 143 }
  recipe:
    origin: fndds
    reference: '75410500'
    ingredients: { bell-pepper-green: 47, monterey-jack: 9, cheddar: 9, wheat-flour: 8, water: 8, queso-fresco: 7, vegetable-oil: 7, queso-oaxaca: 3, breadcrumbs: 2 }

- id: tostada
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Tostada (chicken), sope, chalupa, huarache]
    fr: [Tostada au poulet]
    es: [Tostada de pollo, tostada de tinga, sope, huarache, chalupa]
    de: [Tostada mit Hähnchen]
    zh-Hans: [墨西哥鸡肉脆饼]
    zh-Hant: [墨西哥雞肉脆餅]
  servings: { piece: 140 }
  recipe:
    origin: project
    ingredients: { tortilla-chips: 15, refried-beans: 40, chicken-cooked: 35, lettuce: 15, salsa: 15, sour-cream: 10, queso-fresco: 10 }

- id: taquitos
  category: dishes
  cuisine: mexican
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Taquitos (chicken), flautas]
    fr: [Taquitos au poulet]
    es: [Flautas de pollo, flautas, tacos dorados, taquitos]
    de: [Taquitos mit Hähnchen]
    zh-Hans: [墨西哥炸玉米卷]
    zh-Hant: [墨西哥炸玉米捲]
  servings: { portion: 150, piece: 50 }
  recipe: { origin: fndds, reference: '58104835', ingredients: { tortilla-flour: 33.4, tortilla-corn: 33.4, chicken-cooked: 22.3, monterey-jack: 5.1, vegetable-oil: 3, cheddar: 2.2 }, yieldGrams: 100 }

- id: elote
  category: dishes
  cuisine: mexican
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Mexican street corn, elote, esquites]
    fr: [Maïs grillé à la mexicaine]
    es: [Elote preparado, esquites]
    de: [Mexikanischer Grillmais]
    zh-Hans: [墨西哥烤玉米]
    zh-Hant: [墨西哥烤玉米]
  servings: { piece: 135, cup: 190 }
  recipe:
    origin: project
    ingredients: { sweet-corn: 105, mayonnaise: 15, queso-cotija: 12, lime: 3 }
