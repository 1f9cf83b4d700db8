- id: taco-beef
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: cooked
  frequency: everyday
  names:
    en: [Beef taco, taco, carne asada taco, steak taco, soft taco, hard shell taco, ground beef taco, crunchy taco]
    fr: [Taco au bœuf, taco]
    es: [Taco de res, taco, taco de carne asada, taco de bistec, taco de suadero, tacos de barbacoa, tacos de arrachera, tacos de birria, quesabirria, tacos campechanos, tacos de guisado, tacos de cecina]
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
    es: [Tacos al pastor, taco de carnitas, taco de cerdo, gringa, tacos de cochinita, tacos de chorizo, tacos de chicharrón, tacos árabes, tacos de adobada]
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
    en: [Beef burrito, burrito, steak burrito, Mission burrito, chimichanga, Crunchwrap, beef and bean burrito]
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
    en: [Breakfast burrito, egg burrito, breakfast taco, breakfast wrap]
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
    es: [Quesadilla, quesadilla de queso, sincronizada, quesadilla de flor de calabaza]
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
    en: [Guacamole, guac, avocado dip, chips and guacamole]
    fr: [Guacamole]
    es: [Guacamole, guacamol, guasacaca]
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
    es: [Nachos, nachos con queso, nachos con guacamole]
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
    es: [Enchiladas, enchiladas de pollo, enchiladas verdes, enchiladas suizas, entomatadas, enfrijoladas, enmoladas, enchiladas rojas, enchiladas de mole, enchiladas potosinas, pastel azteca, chilaquiles con pollo, enchiladas mineras]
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
    en: [Refried beans, bean dip]
    fr: [Purée de haricots à la mexicaine, frijoles refritos]
    es: [Frijoles refritos, frijoles molidos, frijoles volteados, frijoles negros refritos]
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
    en: [Mexican rice, Spanish rice, Rice-A-Roni, flavored rice mix, savoury rice]
    fr: [Riz à la mexicaine]
    es: [Arroz a la mexicana, arroz rojo mexicano, arroz rojo, arroz con verduras, paella de verduras, sopa de arroz]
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
    es: [Tamal, tamales, tamal de cerdo, hallaca, nacatamal, tamal oaxaqueño, tamal de pollo, tamal verde, tamal de mole, guajolota, zacahuil, tamal tolimense, pasteles en hoja, tamal colombiano]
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
    es: [Pozole, pozole rojo, pozole verde, pozole de pollo]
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
    en: [Tortilla soup, chicken tortilla soup, caldo tlalpeño, chicken enchilada soup]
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
    es: [Birria, birria de res, barbacoa de res, barbacoa, barbacoa de borrego, consomé de barbacoa]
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
    es: [Pollo con mole, mole, mole poblano, mole negro, mole rojo, manchamanteles]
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

- id: molletes
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Molletes (bean and cheese toast)]
    fr: [Molletes mexicains]
    es: [Molletes (con frijoles y queso)]
    de: [Molletes (Bohnen-Käse-Brötchen)]
    zh-Hans: [墨西哥豆泥芝士烤面包]
    zh-Hant: [墨西哥豆泥起司烤麵包]
  servings: { portion: 200, piece: 100 }
  recipe: { origin: project, ingredients: { bread-roll: 70, refried-beans: 70, monterey-jack: 40, salsa: 20 } }

- id: torta-ahogada
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Torta ahogada]
    fr: [Torta ahogada]
    es: [Torta ahogada, torta de carnitas, torta de cochinita, torta al pastor, lonche]
    de: [Torta ahogada]
    zh-Hans: [墨西哥辣汁猪肉三明治]
    zh-Hant: [墨西哥辣汁豬肉三明治]
  servings: { piece: 330 }
  recipe: { origin: project, ingredients: { bread-roll: 100, carnitas: 100, refried-beans: 30, salsa: 100 } }

- id: pambazo
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Pambazo]
    fr: [Pambazo]
    es: [Pambazo]
    de: [Pambazo]
    zh-Hans: [墨西哥土豆香肠辣堡]
    zh-Hant: [墨西哥馬鈴薯臘腸辣堡]
  servings: { piece: 250 }
  recipe: { origin: project, ingredients: { bread-roll: 80, potato-boiled: 70, chorizo: 35, salsa: 25, queso-fresco: 15, sour-cream: 15, lettuce: 10 } }

- id: tlacoyo
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Tlacoyo]
    fr: [Tlacoyo]
    es: [Tlacoyo, memela, tetela, gordita de frijol, pupusa de frijol con queso, picadita, bocol]
    de: [Tlacoyo]
    zh-Hans: [墨西哥豆馅玉米饼]
    zh-Hant: [墨西哥豆餡玉米餅]
  servings: { piece: 130 }
  recipe: { origin: project, ingredients: { cornmeal: 35, water: 40, refried-beans: 35, queso-fresco: 15, salsa: 15 }, yieldGrams: 130 }

- id: tlayuda
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Tlayuda]
    fr: [Tlayuda]
    es: [Tlayuda, clayuda, tlayuda con tasajo]
    de: [Tlayuda]
    zh-Hans: [瓦哈卡大玉米脆饼]
    zh-Hant: [瓦哈卡大玉米脆餅]
  servings: { piece: 420, half: 210 }
  recipe: { origin: project, ingredients: { tortilla-corn: 110, refried-beans: 70, queso-oaxaca: 70, beef-cooked: 80, cabbage: 30, avocado: 30, salsa: 30 } }

- id: panucho
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Panuchos]
    fr: [Panuchos]
    es: [Panuchos, salbutes]
    de: [Panuchos]
    zh-Hans: [尤卡坦鸡肉炸玉米饼]
    zh-Hant: [猶加敦雞肉炸玉米餅]
  servings: { portion: 220, piece: 110 }
  recipe: { origin: project, ingredients: { tortilla-corn: 30, refried-beans: 20, chicken-cooked: 30, onion: 10, avocado: 15, vegetable-oil: 5 } }

- id: papadzules
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Papadzules]
    fr: [Papadzules]
    es: [Papadzules]
    de: [Papadzules]
    zh-Hans: [南瓜籽酱鸡蛋卷饼]
    zh-Hant: [南瓜籽醬雞蛋捲餅]
  servings: { plate: 320 }
  recipe: { origin: project, ingredients: { tortilla-corn: 85, egg-boiled: 90, pumpkin-seeds: 40, water: 60, tomato-sauce: 45 } }

- id: chiles-en-nogada
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chiles en nogada]
    fr: [Chiles en nogada]
    es: [Chiles en nogada, chile relleno de picadillo, chile relleno de carne]
    de: [Chiles en nogada]
    zh-Hans: [核桃酱酿辣椒]
    zh-Hant: [核桃醬鑲辣椒]
  servings: { piece: 320 }
  recipe: { origin: project, ingredients: { chili-pepper: 80, pork-cooked: 45, beef-cooked: 40, apple: 25, peach: 20, tomato: 25, raisins: 8, walnuts: 25, cream: 45, pomegranate: 15 }, yieldGrams: 320 }

- id: ceviche-shrimp
  category: dishes
  cuisine: mexican
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Shrimp ceviche, aguachile]
    fr: [Ceviche de crevettes]
    es: [Ceviche de camarón, aguachile, ceviche mixto, ceviche de mariscos, ceviche de gambas, tostada de camarón]
    de: [Garnelen-Ceviche]
    zh-Hans: [青柠腌虾]
    zh-Hant: [萊姆醃蝦]
  servings: { portion: 250 }
  recipe: { origin: project, ingredients: { shrimp-raw: 140, lime: 40, cucumber: 40, onion: 22, chili-pepper: 8 } }

- id: taco-offal
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Tripe taco, tripas taco]
    fr: [Taco aux tripes]
    es: [Tacos de tripa, tacos de buche, tacos de hígado, tacos de sesos, tacos de nana]
    de: [Taco mit Innereien]
    zh-Hans: [牛杂塔可]
    zh-Hant: [牛雜塔可]
  servings: { portion: 240, piece: 80 }
  recipe: { origin: project, ingredients: { tortilla-corn: 28, pork-intestine-cooked: 40, onion: 5, salsa: 7 } }

- id: taco-tongue
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Beef tongue taco, lengua taco]
    fr: [Taco à la langue de bœuf]
    es: [Tacos de lengua, tacos de cabeza]
    de: [Taco mit Rinderzunge]
    zh-Hans: [牛舌塔可]
    zh-Hant: [牛舌塔可]
  servings: { portion: 240, piece: 80 }
  recipe: { origin: project, ingredients: { tortilla-corn: 28, beef-tongue-cooked: 40, onion: 5, salsa: 7 } }

- id: taco-shrimp
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Shrimp taco]
    fr: [Taco aux crevettes]
    es: [Tacos de camarón, tacos gobernador]
    de: [Garnelen-Taco]
    zh-Hans: [鲜虾塔可]
    zh-Hant: [鮮蝦塔可]
  servings: { portion: 200, piece: 100 }
  recipe: { origin: project, ingredients: { tortilla-corn: 28, shrimp-cooked: 45, cabbage: 12, salsa: 15 } }

- id: tacos-de-canasta
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Tacos de canasta, basket tacos]
    fr: [Tacos de canasta]
    es: [Tacos de canasta, tacos sudados, tacos de papa, tacos de frijol, tacos dorados de papa]
    de: [Tacos de canasta]
    zh-Hans: [墨西哥篮子塔可]
    zh-Hant: [墨西哥籃子塔可]
  servings: { portion: 200, piece: 50 }
  recipe: { origin: project, ingredients: { tortilla-corn: 100, potato-boiled: 35, refried-beans: 30, pork-belly-cooked: 20, vegetable-oil: 15 } }

- id: pipian
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken in pumpkin seed sauce]
    fr: [Poulet aux graines de courge]
    es: [Pipián, pepián, pipián verde, mole verde, pollo en pipián, jocón, encacahuatado]
    de: [Hähnchen in Kürbiskernsoße]
    zh-Hans: [南瓜籽酱炖鸡]
    zh-Hant: [南瓜籽醬燉雞]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { chicken-cooked: 130, pumpkin-seeds: 30, tomatillo: 60, chicken-broth: 90, vegetable-oil: 8 }, yieldGrams: 300 }

- id: rajas-con-crema
  category: dishes
  cuisine: mexican
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Poblano strips in cream]
    fr: [Piments poblanos à la crème]
    es: [Rajas con crema, rajas con queso, rajas poblanas]
    de: [Poblano-Streifen in Sahne]
    zh-Hans: [奶油辣椒条]
    zh-Hant: [奶油辣椒條]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { chili-pepper: 110, onion: 30, sweet-corn: 25, sour-cream: 45 }, yieldGrams: 180 }

- id: calabacitas
  category: dishes
  cuisine: mexican
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Calabacitas (zucchini with corn)]
    fr: [Courgettes à la mexicaine]
    es: [Calabacitas a la mexicana, calabacitas con elote, calabacitas con queso, colache]
    de: [Mexikanisches Zucchinigemüse]
    zh-Hans: [墨西哥玉米炒西葫芦]
    zh-Hant: [墨西哥玉米炒櫛瓜]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { zucchini: 140, sweet-corn: 35, tomato: 40, onion: 15, queso-fresco: 15, vegetable-oil: 5 }, yieldGrams: 210 }

- id: carne-en-su-jugo
  category: soups
  cuisine: mexican
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Carne en su jugo]
    fr: [Carne en su jugo]
    es: [Carne en su jugo]
    de: [Carne en su jugo]
    zh-Hans: [墨西哥原汁牛肉]
    zh-Hant: [墨西哥原汁牛肉]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { beef-cooked: 110, bacon-cooked: 15, pinto-beans-cooked: 70, tomatillo: 45, beef-broth: 160 } }

- id: caldo-de-res
  category: soups
  cuisine: mexican
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Mexican beef and vegetable soup]
    fr: [Soupe mexicaine au bœuf]
    es: [Caldo de res con verduras, sopa de res, cocido de res, cazuela de vacuno, caldo de costilla, sopa de carne, hervido de res, sancocho de res, olla de carne, sancochado, chairo, pantrucas, sancocho de costilla]
    de: [Mexikanische Rindfleischsuppe]
    zh-Hans: [墨西哥牛肉蔬菜汤]
    zh-Hant: [墨西哥牛肉蔬菜湯]
  servings: { bowl: 450, cup: 245 }
  recipe: { origin: fndds, reference: '28315140', ingredients: { beef-broth: 39.7, beef-cooked: 19.9, tomato: 9.3, potato: 9.3, onion: 5.8, zucchini: 3.5, cabbage: 3.1, sweet-corn: 3, celery: 2.7, carrot: 2.6, spinach: 1.8, bell-pepper-green: 1.6, peas-green: 1.5, salt: 0.7 }, yieldGrams: 100 }

- id: caldo-de-pollo
  category: soups
  cuisine: mexican
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Mexican chicken and vegetable soup]
    fr: [Soupe mexicaine au poulet]
    es: [Caldo de pollo con verduras, caldo de gallina, sopa de lima, caldo xóchitl, sopa de pollo con verduras, aguadito, kak’ik, vori vori]
    de: [Mexikanische Hühnersuppe]
    zh-Hans: [墨西哥鸡肉蔬菜汤]
    zh-Hant: [墨西哥雞肉蔬菜湯]
  servings: { bowl: 450, cup: 245 }
  recipe: { origin: fndds, reference: '28340670', ingredients: { chicken-broth: 39.7, chicken-cooked: 19.9, tomato: 9.3, potato: 9.3, onion: 5.8, zucchini: 3.5, cabbage: 3.1, sweet-corn: 3, celery: 2.7, carrot: 2.6, spinach: 1.8, bell-pepper-green: 1.6, peas-green: 1.5, salt: 0.7 }, yieldGrams: 100 }

- id: sopa-de-albondigas
  category: soups
  cuisine: mexican
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Mexican meatball soup, albondigas soup]
    fr: [Soupe mexicaine aux boulettes]
    es: [Sopa de albóndigas, caldo de albóndigas]
    de: [Mexikanische Fleischklößchensuppe]
    zh-Hans: [墨西哥肉丸汤]
    zh-Hant: [墨西哥肉丸湯]
  servings: { bowl: 420 }
  recipe: { origin: project, ingredients: { meatballs: 120, beef-broth: 190, tomato: 40, zucchini: 35, carrot: 35 } }

- id: machaca-con-huevo
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Machaca with eggs]
    fr: [Œufs brouillés au bœuf séché]
    es: [Machaca con huevo, machacado, aporreadillo]
    de: [Rührei mit Trockenfleisch]
    zh-Hans: [牛肉干炒蛋]
    zh-Hant: [牛肉乾炒蛋]
  servings: { plate: 190 }
  recipe: { origin: project, ingredients: { beef-cooked: 60, egg: 100, tomato: 30, onion: 15, vegetable-oil: 8 }, yieldGrams: 190 }

- id: salpicon-de-res
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Shredded beef salad]
    fr: [Salade de bœuf effiloché]
    es: [Salpicón de res, salpicón de carne]
    de: [Mexikanischer Rindfleischsalat]
    zh-Hans: [墨西哥牛肉丝沙拉]
    zh-Hant: [墨西哥牛肉絲沙拉]
  servings: { plate: 250 }
  recipe: { origin: project, ingredients: { beef-cooked: 110, lettuce: 45, tomato: 45, onion: 20, avocado: 20, olive-oil: 10 } }

- id: chicken-salsa-verde
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken in tomatillo sauce]
    fr: [Poulet à la sauce tomatille]
    es: [Pollo en salsa verde, pollo entomatado, pollo en salsa roja, pollo al chipotle]
    de: [Hähnchen in Tomatillosoße]
    zh-Hans: [墨西哥绿酱炖鸡]
    zh-Hant: [墨西哥綠莎莎燉雞]
  servings: { plate: 280 }
  recipe: { origin: project, ingredients: { chicken-cooked: 150, tomatillo: 100, onion: 20, chili-pepper: 8, chicken-broth: 30, vegetable-oil: 6 }, yieldGrams: 280 }

- id: beef-fritters-mexican
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Shredded beef fritters]
    fr: [Galettes de bœuf effiloché]
    es: [Tortitas de carne, tortitas de pollo]
    de: [Mexikanische Rindfleischküchlein]
    zh-Hans: [墨西哥蛋煎牛肉丝饼]
    zh-Hant: [墨西哥蛋煎牛肉絲餅]
  servings: { plate: 260 }
  recipe: { origin: project, ingredients: { beef-cooked: 110, egg: 50, salsa: 100, wheat-flour: 6, vegetable-oil: 12 }, yieldGrams: 260 }

- id: romeritos
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Romeritos (greens in mole with shrimp)]
    fr: [Romeritos]
    es: [Romeritos, revoltijo]
    de: [Romeritos]
    zh-Hans: [莫莱酱虾干炖野菜]
    zh-Hant: [莫雷醬蝦乾燉野菜]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { spinach-cooked: 110, mole-sauce: 100, potato-boiled: 50, shrimp-dried: 20, egg: 20 } }

- id: queso-fundido-chorizo
  category: dishes
  cuisine: mexican
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Melted cheese with chorizo, choriqueso]
    fr: [Fromage fondu au chorizo]
    es: [Queso fundido con chorizo, choriqueso]
    de: [Geschmolzener Käse mit Chorizo]
    zh-Hans: [墨西哥香肠焗奶酪]
    zh-Hant: [墨西哥臘腸焗起司]
  servings: { portion: 140 }
  recipe: { origin: project, ingredients: { queso-oaxaca: 100, pork-sausage-cooked: 40 } }

- id: black-bean-soup
  category: soups
  cuisine: mexican
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Black bean soup]
    fr: [Soupe de haricots noirs]
    es: [Sopa de frijol, crema de frijol, sopa tarasca, potaje de frijoles negros]
    de: [Schwarze-Bohnen-Suppe]
    zh-Hans: [墨西哥黑豆汤]
    zh-Hant: [墨西哥黑豆湯]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { black-beans-canned: 170, chicken-broth: 140, tomato: 20, onion: 15, vegetable-oil: 5 } }

- id: broad-bean-soup
  category: soups
  cuisine: mexican
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Fava bean soup]
    fr: [Soupe de fèves sèches]
    es: [Sopa de habas, caldo de habas]
    de: [Dicke-Bohnen-Suppe]
    zh-Hans: [墨西哥蚕豆汤]
    zh-Hant: [墨西哥蠶豆湯]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { broad-beans-dry: 60, chicken-broth: 290, tomato: 35, onion: 15, vegetable-oil: 5 }, yieldGrams: 350 }

- id: chongos
  category: sweets
  cuisine: mexican
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Chongos zamoranos (curds in syrup)]
    fr: [Chongos zamoranos]
    es: [Chongos zamoranos, dulce de leche cortada]
    de: [Chongos zamoranos]
    zh-Hans: [墨西哥糖浆凝乳]
    zh-Hant: [墨西哥糖漿凝乳]
  servings: { portion: 120 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { milk-whole: 1000, sugar: 220, cinnamon: 2 }, yieldGrams: 700 }

- id: marquesita
  category: sweets
  cuisine: mexican
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Marquesita]
    fr: [Marquesita]
    es: [Marquesita]
    de: [Marquesita]
    zh-Hans: [尤卡坦奶酪脆卷]
    zh-Hant: [猶加敦起司脆捲]
  servings: { piece: 90 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 22, egg: 18, milk-whole: 25, sugar: 12, butter: 6, gouda: 20, chocolate-spread: 18 }, yieldGrams: 95 }

- id: mangonada
  category: sweets
  cuisine: mexican
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Mangonada]
    fr: [Mangonada]
    es: [Mangonada, chamoyada]
    de: [Mangonada]
    zh-Hans: [墨西哥酸辣芒果冰沙]
    zh-Hant: [墨西哥酸辣芒果冰沙]
  servings: { glass: 350 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { mango: 200, water: 95, chamoy: 30, sugar: 20, lime: 5 } }

- id: pastel-de-elote
  category: sweets
  cuisine: mexican
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Mexican sweet corn cake]
    fr: [Gâteau de maïs mexicain]
    es: [Pastel de elote, pan de elote, torta de jojoto]
    de: [Mexikanischer Maiskuchen]
    zh-Hans: [墨西哥甜玉米蛋糕]
    zh-Hant: [墨西哥甜玉米蛋糕]
  servings: { slice: 100 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sweet-corn: 600, condensed-milk: 390, egg: 220, butter: 110, wheat-flour: 60 }, yieldGrams: 1220 }
