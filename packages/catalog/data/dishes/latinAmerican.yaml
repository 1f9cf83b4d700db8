- id: empanada-beef
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Beef empanada, empanada, Jamaican patty]
    fr: [Empanada au bœuf, empanada]
    es: [Empanada de carne, empanada, empanada argentina, empanada de pino, salteña, empanada de pollo, empanada salteña, empanada tucumana, empanada criolla, empanada colombiana, empanadillas de carne, pastelillo de carne]
    de: [Empanada mit Rindfleisch, Empanada]
    zh-Hans: [拉美牛肉馅饼, 恩潘纳达]
    zh-Hant: [拉美牛肉餡餃, 恩潘納達]
  servings: { piece: 130, small: 35 }
  recipe:
    origin: fndds
    reference: '58116117'
    ingredients: { shortcrust-pastry: 45, beef-ground-cooked: 18, beef-cooked: 12, potato-baked: 10, water: 10, monterey-jack: 4 }
    yieldGrams: 100

- id: rice-and-beans
  category: dishes
  cuisine: latinAmerican
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Rice and beans, red beans and rice, rice and peas, gallo pinto, black beans and rice]
    fr: [Riz aux haricots, riz haricots rouges]
    es: [Arroz con frijoles, gallo pinto, moros y cristianos, congrí, arroz con habichuelas, casamiento, tacu tacu]
    de: [Reis mit Bohnen]
    zh-Hans: [拉美豆饭]
    zh-Hant: [拉美豆飯]
  servings: { plate: 300, cup: 190 }
  recipe:
    origin: project
    ingredients: { rice-white-cooked: 170, black-beans-canned: 105, onion: 15, vegetable-oil: 10 }

- id: arroz-con-pollo
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Arroz con pollo, chicken and rice, galinhada]
    fr: [Riz au poulet, arroz con pollo]
    es: [Arroz con pollo, locrio de pollo, juane, arroz a la valenciana]
    de: [Reis mit Hähnchen, Hähnchen-Reis-Pfanne, Reispfanne, Reis mit Huhn, Reis mit Hühnchen]
    zh-Hans: [拉美鸡肉饭]
    zh-Hant: [拉美雞肉燉飯]
  servings: { plate: 350, cup: 200 }
  recipe:
    origin: project
    ingredients: { rice-white-dry: 60, chicken-cooked: 100, chicken-broth: 140, tomato: 30, bell-pepper-red: 20, peas-green: 15, onion: 20, vegetable-oil: 8 }
    yieldGrams: 350

- id: ceviche
  category: dishes
  cuisine: latinAmerican
  mealRole: smallDish
  preparation: ready
  frequency: common
  names:
    en: [Ceviche, fish ceviche]
    fr: [Ceviche]
    es: [Ceviche, cebiche, ceviche de pescado, tiradito, leche de tigre, ceviche peruano, seviche]
    de: [Ceviche]
    zh-Hans: [酸橘汁腌鱼]
    zh-Hant: [檸檬醃生魚, 酸橘汁醃魚]
  servings: { cup: 250, halfCup: 125 }
  recipe:
    origin: fndds
    reference: '27151030'
    ingredients: { snapper-raw: 50, lime: 15, lemon: 15, tomato: 8, onion: 7, chili-pepper: 5 }

- id: arepa
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Arepa (cheese)]
    fr: [Arepa au fromage, arepa]
    es: [Arepa con queso, arepa, cachapa, arepa de choclo, arepa de huevo, arepa paisa]
    de: [Arepa mit Käse, Arepa]
    zh-Hans: [阿瑞巴玉米饼]
    zh-Hant: [阿瑞巴玉米餅]
  servings: { piece: 130 }
  recipe:
    origin: project
    ingredients: { cornmeal: 42, water: 68, queso-fresco: 30, butter: 4 }
    yieldGrams: 130

- id: pupusa
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Pupusa, gordita]
    fr: [Pupusa]
    es: [Pupusa, pupusa revuelta, gordita, pupusa de chicharrón, gordita de chicharrón]
    de: [Pupusa]
    zh-Hans: [萨尔瓦多玉米馅饼]
    zh-Hant: [薩爾瓦多玉米餡餅]
  servings: { piece: 130 }
  recipe:
    origin: project
    ingredients: { cornmeal: 38, water: 52, pork-cooked: 18, refried-beans: 16, queso-oaxaca: 20 }
    yieldGrams: 130

- id: fried-plantain
  category: dishes
  cuisine: latinAmerican
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Fried plantain, tostones, maduros, alloco]
    fr: [Bananes plantains frites, alloco, bananes pesées]
    es: [Plátano frito, tostones, patacones, tajadas, maduros, mangú, plátano maduro frito, aborrajado]
    de: [Gebratene Kochbanane]
    zh-Hans: [炸大蕉]
    zh-Hant: [炸大蕉]
  servings: { portion: 125, slice: 25, cup: 170 }
  recipe:
    origin: project
    ingredients: { plantain: 125, vegetable-oil: 9 }
    yieldGrams: 100

- id: feijoada
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Feijoada, black bean and pork stew]
    fr: [Feijoada]
    es: [Feijoada, frijoles con puerco, frijolada, frijoles charros, frijoles puercos, frijoles con chorizo]
    de: [Feijoada]
    zh-Hans: [巴西黑豆炖肉]
    zh-Hant: [巴西黑豆燉肉]
  servings: { bowl: 380, cup: 255 }
  recipe:
    origin: project
    ingredients: { black-beans-canned: 170, pork-cooked: 60, smoked-sausage: 40, beef-cooked: 25, pork-broth: 65, onion: 20 }

- id: asado
  category: dishes
  cuisine: latinAmerican
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Asado (mixed grill), churrasco, mixed grill, Brazilian barbecue]
    fr: [Asado (grillades argentines), churrasco, grillades, barbecue]
    es: [Asado (parrillada), parrillada, parrillada de carne, asado argentino]
    de: [Asado (Grillplatte), Grillteller, Churrasco, Grillplatte, Mixed Grill, Balkanplatte, Fleischplatte]
    zh-Hans: [南美烤肉, 巴西烤肉, 阿根廷烤肉]
    zh-Hant: [南美烤肉, 巴西窯烤, 阿根廷烤肉]
  servings: { portion: 280, slice: 60 }
  recipe:
    origin: project
    ingredients: { beef-ribs-cooked: 120, beef-steak: 100, pork-sausage-cooked: 60 }

- id: milanesa
  category: dishes
  cuisine: latinAmerican
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Milanesa (beef), breaded steak]
    fr: [Milanesa de bœuf]
    es: [Milanesa de res, milanesa, milanesa de carne, bistec empanizado, filete empanado, milanesa napolitana, milanesa con arroz, milanesa con puré, milanesa a caballo]
    de: [Milanesa vom Rind]
    zh-Hans: [阿根廷炸牛排]
    zh-Hant: [阿根廷炸牛排]
  servings: { piece: 170 }
  recipe:
    origin: project
    ingredients: { beef-cooked: 110, breadcrumbs: 28, egg: 17, vegetable-oil: 15 }

- id: lomo-saltado
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Lomo saltado, Peruvian beef stir-fry]
    fr: [Lomo saltado]
    es: [Lomo saltado]
    de: [Lomo Saltado]
    zh-Hans: [秘鲁炒牛肉]
    zh-Hant: [秘魯炒牛肉]
  servings: { plate: 350 }
  recipe:
    origin: project
    ingredients: { beef-steak: 120, french-fries: 100, onion: 55, tomato: 55, soy-sauce: 12, vegetable-oil: 8 }

- id: ropa-vieja
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Ropa vieja, Cuban shredded beef]
    fr: [Ropa vieja, bœuf effiloché à la cubaine]
    es: [Ropa vieja, carne mechada, carne deshebrada, carne desmechada]
    de: [Ropa Vieja]
    zh-Hans: [古巴炖牛肉丝]
    zh-Hant: [古巴燉牛肉絲]
  servings: { cup: 240 }
  recipe:
    origin: project
    ingredients: { beef-cooked: 125, tomato-sauce: 40, beef-broth: 30, bell-pepper-red: 22, onion: 18, olive-oil: 5 }

- id: picadillo
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Picadillo]
    fr: [Picadillo]
    es: [Picadillo, picadillo de res, picadillo con papas, picadillo a la habanera]
    de: [Picadillo]
    zh-Hans: [拉美炒牛肉末]
    zh-Hant: [拉美炒牛絞肉]
  servings: { cup: 230 }
  recipe:
    origin: project
    ingredients: { beef-ground-cooked: 110, potato: 45, tomato-sauce: 45, onion: 20, carrot: 10 }

- id: sancocho
  category: soups
  cuisine: latinAmerican
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Sancocho, caldo de pollo, ajiaco]
    fr: [Sancocho]
    es: [Sancocho, sancocho de gallina, ajiaco, cazuela de pollo, cazuela, asopao, ajiaco santafereño, cazuela de ave, sancocho de pollo]
    de: [Sancocho]
    zh-Hans: [拉美鸡肉杂烩汤]
    zh-Hant: [拉美雞肉雜燴湯]
  servings: { bowl: 480, cup: 245 }
  recipe:
    origin: project
    ingredients: { chicken-broth: 230, chicken-cooked: 85, cassava: 45, plantain: 40, potato: 40, sweet-corn: 25, onion: 15 }

- id: cuban-sandwich
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Cuban sandwich, cubano]
    fr: [Sandwich cubain]
    es: [Sándwich cubano, torta cubana]
    de: [Kubanisches Sandwich]
    zh-Hans: [古巴三明治]
    zh-Hant: [古巴三明治, 古巴三文治]
  servings: { piece: 190, half: 95 }
  recipe: { origin: fndds, reference: '27520410', ingredients: { burger-bun: 31.4, pork-cooked: 28.7, ham: 14.7, emmental: 11, pickles: 11, mustard: 2.6 }, yieldGrams: 100 }

- id: milanesa-sandwich
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Milanesa sandwich]
    fr: [Sandwich à la milanaise]
    es: [Sándwich de milanesa, torta de milanesa, cemita, cemita poblana, milanesa al pan, sánguche de milanesa]
    de: [Milanesa-Sandwich]
    zh-Hans: [炸牛排三明治]
    zh-Hant: [炸牛排三明治]
  servings: { piece: 290 }
  recipe: { origin: project, ingredients: { bread-roll: 100, milanesa: 130, tomato: 30, lettuce: 15, mayonnaise: 15 } }

- id: shrimp-soup-latin
  category: soups
  cuisine: latinAmerican
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Latin American shrimp soup]
    fr: [Soupe de crevettes latino-américaine]
    es: [Caldo de camarón, chupe de camarones, sopa de camarones, chilpachole]
    de: [Lateinamerikanische Garnelensuppe]
    zh-Hans: [拉美鲜虾汤]
    zh-Hant: [拉美鮮蝦湯]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { shrimp-cooked: 90, fish-broth: 250, potato: 50, carrot: 25, tomato: 35 } }

- id: humita
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Humita (fresh corn tamale), pamonha]
    fr: [Humita]
    es: [Humita, tamal de elote, uchepo, corunda, tamal de rajas, tamal de queso, tamal de dulce, envuelto de mazorca, bollo de maíz, hallaquita, humita en chala]
    de: [Humita]
    zh-Hans: [鲜玉米粽]
    zh-Hant: [鮮玉米粽]
  servings: { piece: 170 }
  recipe: { origin: project, ingredients: { sweet-corn: 140, queso-fresco: 15, onion: 12, lard: 10, sugar: 4 }, yieldGrams: 170 }

- id: cocada
  category: sweets
  cuisine: latinAmerican
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Cocada (coconut candy)]
    fr: [Cocada]
    es: [Cocada, dulce de coco, besitos de coco]
    de: [Cocada (Kokoskonfekt)]
    zh-Hans: [拉美椰丝糖]
    zh-Hant: [拉美椰絲糖]
  servings: { piece: 35 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { coconut-dried: 100, sugar: 110, milk-whole: 60 }, yieldGrams: 240 }

- id: locro
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Locro (corn and meat stew)]
    fr: [Locro]
    es: [Locro, locro criollo, patasca]
    de: [Locro]
    zh-Hans: [阿根廷玉米炖肉]
    zh-Hant: [阿根廷玉米燉肉]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { corn-grits-dry: 40, white-beans-cooked: 60, pumpkin: 80, pork-cooked: 45, beef-cooked: 30, chorizo: 25, pork-intestine-cooked: 15, pork-broth: 220 }, yieldGrams: 450 }

- id: locro-de-papa
  category: soups
  cuisine: latinAmerican
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Andean potato and cheese soup]
    fr: [Soupe andine de pommes de terre]
    es: [Locro de papa, locro de zapallo, caldo de queso, mote de queso, sopa de papa]
    de: [Anden-Kartoffelsuppe mit Käse]
    zh-Hans: [安第斯奶酪土豆汤]
    zh-Hant: [安地斯起司馬鈴薯湯]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { potato: 190, milk-whole: 60, queso-fresco: 35, onion: 20, chicken-broth: 130 }, yieldGrams: 400 }

- id: pastel-de-choclo
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pastel de choclo (corn and beef pie)]
    fr: [Pastel de choclo]
    es: [Pastel de choclo]
    de: [Pastel de choclo]
    zh-Hans: [智利玉米肉派]
    zh-Hant: [智利玉米肉派]
  servings: { portion: 400 }
  recipe: { origin: project, ingredients: { sweet-corn: 220, beef-cooked: 60, chicken-cooked: 40, onion: 55, egg: 25, milk-whole: 30, olives: 6, sugar: 5 }, yieldGrams: 400 }

- id: matambre-arrollado
  category: dishes
  cuisine: latinAmerican
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Matambre (stuffed beef roll)]
    fr: [Matambre roulé]
    es: [Matambre arrollado, matambre relleno, matambre a la pizza, malaya]
    de: [Matambre (gefüllte Rinderrolle)]
    zh-Hans: [阿根廷牛肉卷]
    zh-Hant: [阿根廷牛肉捲]
  servings: { portion: 120, slice: 40 }
  recipe: { origin: project, ingredients: { beef-cooked: 750, egg-boiled: 200, carrot: 100, bell-pepper-red: 80 } }

- id: revuelto-gramajo
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Revuelto Gramajo]
    fr: [Revuelto Gramajo]
    es: [Revuelto Gramajo]
    de: [Revuelto Gramajo]
    zh-Hans: [火腿薯条炒蛋]
    zh-Hant: [火腿薯條炒蛋]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { french-fries: 130, egg: 100, ham: 50, peas-green: 20 } }

- id: pastafrola
  category: sweets
  cuisine: latinAmerican
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Jam lattice tart, crostata]
    fr: [Crostata à la confiture]
    es: [Pastafrola, pasta frola, tarta de membrillo, pastelitos de membrillo, pepas]
    de: [Crostata]
    zh-Hans: [果酱格子挞]
    zh-Hant: [果醬格子塔]
  servings: { slice: 90 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { shortcrust-pastry: 52, jam: 38, sugar: 6 }, yieldGrams: 90 }

- id: alfajor
  category: sweets
  cuisine: latinAmerican
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Alfajor]
    fr: [Alfajor]
    es: [Alfajor, alfajor de maicena, alfajor de chocolate, alfajor de dulce de leche, chilenito, rogel]
    de: [Alfajor]
    zh-Hans: [焦糖牛奶夹心饼]
    zh-Hant: [焦糖牛奶夾心餅]
  servings: { piece: 55 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { cornstarch: 12, wheat-flour: 9, butter: 8, sugar: 6, egg-yolk: 3, dulce-de-leche: 20 }, yieldGrams: 55 }

- id: cheese-bread-cassava
  category: bakery
  cuisine: latinAmerican
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Cassava cheese bread, pão de queijo, Brazilian cheese bread]
    fr: [Pão de queijo, pain au fromage brésilien]
    es: [Pan de queso, chipá, pandebono, pan de bono, pan de yuca, almojábana, cuñapé, mbejú, buñuelo colombiano]
    de: [Pão de queijo, brasilianische Käsebällchen]
    zh-Hans: [巴西芝士面包球]
    zh-Hant: [巴西起司麵包球]
  servings: { portion: 80, piece: 25 }
  recipe: { origin: project, ingredients: { tapioca-dry: 250, queso-cotija: 150, egg: 100, milk-whole: 110, butter: 50 }, yieldGrams: 580 }

- id: sopa-paraguaya
  category: dishes
  cuisine: latinAmerican
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Paraguayan cornbread]
    fr: [Pain de maïs paraguayen]
    es: [Sopa paraguaya, chipa guazú]
    de: [Paraguayischer Maiskuchen]
    zh-Hans: [巴拉圭奶酪玉米糕]
    zh-Hant: [巴拉圭起司玉米糕]
  servings: { slice: 130 }
  recipe: { origin: project, ingredients: { cornmeal: 300, queso-fresco: 300, onion: 300, milk-whole: 400, egg: 220, lard: 70 }, yieldGrams: 1330 }

- id: completo
  category: fastFood
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Chilean hot dog]
    fr: [Hot-dog chilien]
    es: [Completo (hot dog chileno), completo italiano, shuco]
    de: [Chilenischer Hotdog]
    zh-Hans: [智利热狗]
    zh-Hant: [智利熱狗]
  servings: { piece: 240 }
  recipe: { origin: project, ingredients: { burger-bun: 70, frankfurter: 55, avocado: 50, tomato: 45, mayonnaise: 20 } }

- id: chorrillana
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chorrillana (fries with beef and egg)]
    fr: [Chorrillana]
    es: [Chorrillana, lomo a lo pobre, bistec a lo pobre, pique macho, bife a caballo, bistec a caballo]
    de: [Chorrillana]
    zh-Hans: [智利牛肉鸡蛋薯条]
    zh-Hant: [智利牛肉雞蛋薯條]
  servings: { plate: 420 }
  recipe: { origin: project, ingredients: { french-fries: 190, beef-cooked: 130, onion: 50, fried-egg: 50 } }

- id: curanto
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Curanto]
    fr: [Curanto]
    es: [Curanto, pulmay]
    de: [Curanto]
    zh-Hans: [智利海鲜焖肉]
    zh-Hant: [智利海鮮燜肉]
  servings: { plate: 500 }
  recipe: { origin: project, ingredients: { mussels-cooked: 50, clams-cooked: 50, chicken-cooked: 80, gammon-cooked: 60, smoked-sausage: 50, potato-boiled: 210 } }

- id: porotos-con-riendas
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Beans with spaghetti and sausage]
    fr: [Haricots aux spaghettis et à la saucisse]
    es: [Porotos con riendas, porotos con longaniza, guiso de porotos]
    de: [Bohneneintopf mit Spaghetti]
    zh-Hans: [智利豆子炖面]
    zh-Hant: [智利豆子燉麵]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { white-beans-cooked: 170, pasta-cooked: 70, pumpkin: 50, pork-sausage-cooked: 35, onion: 20, water: 55 } }

- id: guiso-de-fideos
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef and pasta stew]
    fr: [Ragoût de bœuf aux pâtes]
    es: [Guiso de fideos, guiso carrero, fideos a la cazuela, guiso de arroz, arroz con carne]
    de: [Nudeleintopf mit Rind und Tomate]
    zh-Hans: [阿根廷牛肉烩面]
    zh-Hant: [阿根廷牛肉燴麵]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { pasta-cooked: 150, beef-cooked: 70, tomato-sauce: 60, potato: 40, carrot: 20, beef-broth: 60 } }

- id: empanada-cheese
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Cheese empanada]
    fr: [Empanada au fromage]
    es: [Empanada de queso, empanada de humita, empanada de choclo, empanada de viento, empanada caprese, empanada de cebolla y queso]
    de: [Käse-Empanada]
    zh-Hans: [拉美奶酪馅饼]
    zh-Hant: [拉美起司餡餅]
  servings: { piece: 85 }
  recipe: { origin: project, ingredients: { shortcrust-pastry: 45, mozzarella: 35, onion: 10 }, yieldGrams: 85 }

- id: empanada-ham-cheese
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Ham and cheese empanada]
    fr: [Empanada jambon-fromage]
    es: [Empanada de jamón y queso, canastita de jamón y queso]
    de: [Schinken-Käse-Empanada]
    zh-Hans: [拉美火腿奶酪馅饼]
    zh-Hant: [拉美火腿起司餡餅]
  servings: { piece: 85 }
  recipe: { origin: project, ingredients: { shortcrust-pastry: 42, mozzarella: 25, ham: 23 }, yieldGrams: 85 }

- id: aji-de-gallina
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Ají de gallina]
    fr: [Ají de gallina]
    es: [Ají de gallina, ají de pollo]
    de: [Ají de gallina]
    zh-Hans: [秘鲁黄椒烩鸡]
    zh-Hant: [秘魯黃椒燴雞]
  servings: { plate: 320 }
  recipe: { origin: project, ingredients: { chicken-cooked: 110, chicken-broth: 70, evaporated-milk: 35, bread-white: 20, onion: 25, chili-pepper: 15, walnuts: 6, potato-boiled: 60 }, yieldGrams: 320 }

- id: causa
  category: dishes
  cuisine: latinAmerican
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Causa (Peruvian potato terrine)]
    fr: [Causa péruvienne]
    es: [Causa limeña, causa, causa rellena, causa de pollo, causa de atún]
    de: [Causa limeña]
    zh-Hans: [秘鲁土豆泥冷糕]
    zh-Hant: [秘魯薯泥冷糕]
  servings: { portion: 230 }
  recipe: { origin: project, ingredients: { potato-boiled: 140, chicken-cooked: 40, avocado: 20, mayonnaise: 15, chili-pepper: 8, lime: 7 } }

- id: papa-huancaina
  category: dishes
  cuisine: latinAmerican
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Papa a la huancaína]
    fr: [Papa a la huancaína]
    es: [Papa a la huancaína, huancaína, ocopa, papas chorreadas]
    de: [Papa a la huancaína]
    zh-Hans: [秘鲁奶酪酱土豆]
    zh-Hant: [秘魯起司醬馬鈴薯]
  servings: { portion: 260 }
  recipe: { origin: project, ingredients: { potato-boiled: 160, queso-fresco: 30, evaporated-milk: 25, chili-pepper: 12, crackers: 5, egg-boiled: 25, vegetable-oil: 6 } }

- id: anticuchos
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Anticuchos (beef heart skewers)]
    fr: [Anticuchos (brochettes de cœur)]
    es: [Anticuchos, anticuchos de corazón]
    de: [Anticuchos (Rinderherzspieße)]
    zh-Hans: [秘鲁烤牛心串]
    zh-Hant: [秘魯烤牛心串]
  servings: { portion: 160, skewer: 80 }
  recipe: { origin: project, ingredients: { beef-heart-raw: 200, vinegar: 8, chili-powder: 4, vegetable-oil: 8 }, yieldGrams: 160 }

- id: papa-rellena
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Papa rellena (beef-stuffed potato)]
    fr: [Papa rellena]
    es: [Papa rellena, relleno de papa, bomba de patata, carimañola, patatas rellenas]
    de: [Papa rellena]
    zh-Hans: [拉美炸肉馅土豆球]
    zh-Hant: [拉美炸肉餡薯球]
  servings: { piece: 160 }
  recipe: { origin: fndds, reference: '77121010', ingredients: { potato: 80.9, beef-cooked: 8.4, vegetable-oil: 5.4, egg: 5.4, olive-oil: 3, bell-pepper-green: 2.5, onion: 2.5, tomato: 2, wheat-flour: 1.9, olives: 0.7, ham: 0.6, bacon-raw: 0.6 }, yieldGrams: 100 }

- id: pachamanca
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pachamanca]
    fr: [Pachamanca]
    es: [Pachamanca]
    de: [Pachamanca]
    zh-Hans: [秘鲁石烤肉]
    zh-Hant: [秘魯石烤肉]
  servings: { plate: 500 }
  recipe: { origin: project, ingredients: { pork-cooked: 80, chicken-cooked: 80, lamb-cooked: 60, potato-boiled: 120, sweet-potato: 70, broad-beans-fresh: 40, sweet-corn: 50 } }

- id: carapulcra
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Carapulcra (pork and potato stew)]
    fr: [Carapulcra]
    es: [Carapulcra, carapulca]
    de: [Carapulcra]
    zh-Hans: [秘鲁土豆干炖猪肉]
    zh-Hant: [秘魯薯乾燉豬肉]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { potato-boiled: 160, pork-cooked: 100, peanuts: 15, onion: 25, pork-broth: 70 }, yieldGrams: 350 }

- id: tripe-potato-stew
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Tripe and potato stew, dobradinha, tripas à moda do Porto]
    fr: [Ragoût de tripes aux pommes de terre]
    es: [Guiso de mondongo, cau cau, guatita, guatitas a la jardinera, mondonguito, chanfaina]
    de: [Kutteleintopf mit Kartoffeln]
    zh-Hans: [土豆炖牛肚]
    zh-Hant: [馬鈴薯燉牛肚]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { beef-tripe-cooked: 130, potato: 120, beef-broth: 70, onion: 30, tomato: 20, peas-green: 15, vegetable-oil: 8 }, yieldGrams: 350 }

- id: picarones
  category: sweets
  cuisine: latinAmerican
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Picarones]
    fr: [Picarones]
    es: [Picarones, sopaipillas pasadas]
    de: [Picarones]
    zh-Hans: [秘鲁南瓜甜甜圈]
    zh-Hant: [秘魯南瓜甜甜圈]
  servings: { portion: 160 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 55, pumpkin: 30, sweet-potato: 25, yeast-dry: 1, vegetable-oil: 18, sugar-brown: 38, water: 25 }, yieldGrams: 160 }

- id: mazamorra
  category: sweets
  cuisine: latinAmerican
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Mazamorra (corn pudding)]
    fr: [Mazamorra]
    es: [Mazamorra, mazamorra morada, majarete, natilla colombiana, manjar de maíz]
    de: [Mazamorra]
    zh-Hans: [拉美玉米甜羹]
    zh-Hant: [拉美玉米甜羹]
  servings: { smallBowl: 200 }
  recipe: { origin: project, ingredients: { milk-whole: 140, sweet-corn: 30, cornstarch: 10, sugar: 28 }, yieldGrams: 200 }

- id: suspiro-limeno
  category: sweets
  cuisine: latinAmerican
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Suspiro limeño]
    fr: [Suspiro limeño]
    es: [Suspiro limeño, suspiro a la limeña]
    de: [Suspiro limeño]
    zh-Hans: [利马焦糖蛋白甜点]
    zh-Hant: [利馬焦糖蛋白甜點]
  servings: { portion: 120 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { dulce-de-leche: 85, egg: 18, sugar: 17 } }

- id: salchipapa
  category: fastFood
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Salchipapas (fries with sausage)]
    fr: [Salchipapas]
    es: [Salchipapa]
    de: [Salchipapas]
    zh-Hans: [拉美香肠薯条]
    zh-Hant: [拉美香腸薯條]
  servings: { plate: 320 }
  recipe: { origin: project, ingredients: { french-fries: 190, frankfurter: 100, ketchup: 15, mayonnaise: 15 } }

- id: bandeja-paisa
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Bandeja paisa]
    fr: [Bandeja paisa]
    es: [Bandeja paisa, bandeja montañera]
    de: [Bandeja paisa]
    zh-Hans: [哥伦比亚派萨拼盘]
    zh-Hant: [哥倫比亞派薩拼盤]
  servings: { plate: 700 }
  recipe: { origin: project, ingredients: { pinto-beans-cooked: 160, rice-white-cooked: 140, beef-cooked: 80, pork-belly-cooked: 70, pork-sausage-cooked: 60, fried-egg: 46, fried-plantain: 60, avocado: 44, arepa: 40 } }

- id: lechona
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Lechona (rice-stuffed pork)]
    fr: [Lechona]
    es: [Lechona, lechona tolimense]
    de: [Lechona]
    zh-Hans: [哥伦比亚酿烤猪]
    zh-Hant: [哥倫比亞鑲烤豬]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { pork-cooked: 160, rice-white-cooked: 80, split-peas-cooked: 50, lard: 10 } }

- id: fritanga
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fritanga (fried meat and offal platter)]
    fr: [Fritanga (viandes et abats frits)]
    es: [Fritanga, picada colombiana]
    de: [Fritanga (Fleisch- und Innereienplatte)]
    zh-Hans: [哥伦比亚炸肉杂拼盘]
    zh-Hant: [哥倫比亞炸肉雜拼盤]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 80, pork-sausage-cooked: 60, blood-sausage: 60, pork-intestine-cooked: 50, potato-boiled: 80, fried-plantain: 50 } }

- id: changua
  category: soups
  cuisine: latinAmerican
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Changua (milk and egg soup)]
    fr: [Changua]
    es: [Changua]
    de: [Changua]
    zh-Hans: [哥伦比亚牛奶蛋汤]
    zh-Hant: [哥倫比亞牛奶蛋湯]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { milk-whole: 170, water: 100, egg: 55, bread-white: 20, spring-onion: 8 } }

- id: pabellon-criollo
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pabellón criollo]
    fr: [Pabellón criollo]
    es: [Pabellón criollo, pabellón, casado, bandera dominicana, calentado]
    de: [Pabellón criollo]
    zh-Hans: [委内瑞拉牛肉黑豆饭]
    zh-Hant: [委內瑞拉牛肉黑豆飯]
  servings: { plate: 500 }
  recipe: { origin: project, ingredients: { ropa-vieja: 160, rice-white-cooked: 150, black-beans-canned: 130, fried-plantain: 60 } }

- id: arepa-filled
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Arepa with meat]
    fr: [Arepa à la viande]
    es: [Arepa rellena de carne o pollo, reina pepiada, arepa de carne mechada, arepa de pollo, arepa pelúa, arepa rellena]
    de: [Arepa mit Fleisch]
    zh-Hans: [夹肉玉米饼]
    zh-Hant: [夾肉玉米餅]
  servings: { piece: 230 }
  recipe: { origin: project, ingredients: { cornmeal: 50, water: 75, chicken-cooked: 40, beef-cooked: 35, avocado: 30, mayonnaise: 12 }, yieldGrams: 230 }

- id: pan-de-jamon
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Venezuelan ham bread]
    fr: [Pain au jambon vénézuélien]
    es: [Pan de jamón, cachito de jamón]
    de: [Venezolanisches Schinkenbrot]
    zh-Hans: [委内瑞拉火腿面包]
    zh-Hant: [委內瑞拉火腿麵包]
  servings: { slice: 90 }
  recipe: { origin: project, ingredients: { brioche: 600, ham: 400, bacon-raw: 80, raisins: 70, olives: 60 } }

- id: encebollado
  category: soups
  cuisine: latinAmerican
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Encebollado (tuna and cassava soup)]
    fr: [Encebollado]
    es: [Encebollado (de pescado), sancocho de pescado]
    de: [Encebollado]
    zh-Hans: [厄瓜多尔洋葱鱼汤]
    zh-Hant: [厄瓜多洋蔥魚湯]
  servings: { bowl: 500 }
  recipe: { origin: project, ingredients: { tuna-cooked: 100, cassava: 110, fish-broth: 220, onion: 45, tomato: 25 } }

- id: mofongo
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Mofongo]
    fr: [Mofongo]
    es: [Mofongo, bolón de verde, bolón, tacacho, fufú de plátano]
    de: [Mofongo]
    zh-Hans: [猪油渣大蕉泥]
    zh-Hant: [豬油渣大蕉泥]
  servings: { portion: 220 }
  recipe: { origin: fndds, reference: '77201210', ingredients: { plantain: 84.6, pork-belly-cooked: 18.8, vegetable-oil: 8.5, lard: 8, olive-oil: 2.8 }, yieldGrams: 100 }

- id: llapingachos
  category: dishes
  cuisine: latinAmerican
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Llapingachos (potato and cheese patties)]
    fr: [Llapingachos]
    es: [Llapingachos]
    de: [Llapingachos]
    zh-Hans: [厄瓜多尔奶酪土豆饼]
    zh-Hant: [厄瓜多起司薯餅]
  servings: { portion: 180, piece: 60 }
  recipe: { origin: project, ingredients: { potato-boiled: 150, queso-fresco: 30, onion: 12, vegetable-oil: 8 }, yieldGrams: 180 }

- id: vigoron
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Cassava with fried pork]
    fr: [Manioc au porc frit]
    es: [Yuca con chicharrón, vigorón, fritada, chicharrón con yuca]
    de: [Maniok mit frittiertem Schweinefleisch]
    zh-Hans: [木薯配炸猪肉]
    zh-Hant: [樹薯配炸豬肉]
  servings: { plate: 330 }
  recipe: { origin: project, ingredients: { cassava: 170, pork-belly-cooked: 90, cabbage: 50, tomato: 20 } }

- id: alcapurria
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Alcapurria]
    fr: [Alcapurria]
    es: [Alcapurria]
    de: [Alcapurria]
    zh-Hans: [波多黎各炸芋蕉肉卷]
    zh-Hant: [波多黎各炸芋蕉肉捲]
  servings: { piece: 110 }
  recipe: { origin: project, ingredients: { plantain: 45, taro: 35, picadillo: 35, vegetable-oil: 10 }, yieldGrams: 110 }

- id: pastelon
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pastelón (plantain and beef bake)]
    fr: [Pastelón]
    es: [Pastelón, pastelón de plátano maduro]
    de: [Pastelón]
    zh-Hans: [大蕉牛肉千层]
    zh-Hant: [大蕉牛肉千層]
  servings: { portion: 250 }
  recipe: { origin: fndds, reference: '77205610', ingredients: { plantain: 57.2, beef-cooked: 26.3, green-beans: 26.1, egg: 23, tomato-canned: 9.4, vegetable-oil: 7.5, ham: 6.4, onion: 3.4, tomato: 3.1, olive-oil: 2.5, bacon-raw: 2, bell-pepper-green: 1.7, olives: 1.4, garlic: 0.7, salt: 0.7 }, yieldGrams: 100 }

- id: arroz-con-gandules
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Rice with pigeon peas]
    fr: [Riz aux pois d’Angole]
    es: [Arroz con gandules, moro de guandules, arroz con guandú]
    de: [Reis mit Straucherbsen]
    zh-Hans: [木豆饭]
    zh-Hant: [樹豆飯]
  servings: { plate: 280 }
  recipe: { origin: project, ingredients: { rice-white-dry: 70, pigeon-peas-cooked: 50, ham: 20, tomato-sauce: 20, chicken-broth: 140, vegetable-oil: 8 }, yieldGrams: 280 }

- id: sopaipilla
  category: bakery
  cuisine: latinAmerican
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Sopaipilla (fried dough), sopapilla]
    fr: [Sopaipilla]
    es: [Sopaipillas, torta frita, hojaldra, yaniqueque, gnocco fritto]
    de: [Sopaipilla]
    zh-Hans: [拉美炸面饼]
    zh-Hant: [拉美炸麵餅]
  servings: { piece: 50 }
  recipe: { origin: fndds, reference: '53420400', ingredients: { wheat-flour: 53.1, water: 37.8, vegetable-oil: 19.4, salt: 1.9, baking-powder: 1.5 }, yieldGrams: 100 }

- id: sopa-de-mani
  category: soups
  cuisine: latinAmerican
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Bolivian peanut soup]
    fr: [Soupe bolivienne aux cacahuètes]
    es: [Sopa de maní]
    de: [Bolivianische Erdnusssuppe]
    zh-Hans: [玻利维亚花生牛肉汤]
    zh-Hant: [玻利維亞花生牛肉湯]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { beef-broth: 260, beef-cooked: 55, peanuts: 30, potato: 60, pasta-cooked: 30, carrot: 15 } }

- id: silpancho
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Silpancho]
    fr: [Silpancho]
    es: [Silpancho]
    de: [Silpancho]
    zh-Hans: [玻利维亚炸牛排饭]
    zh-Hant: [玻利維亞炸牛排飯]
  servings: { plate: 460 }
  recipe: { origin: project, ingredients: { milanesa: 160, rice-white-cooked: 130, potato-boiled: 90, fried-egg: 46, salsa: 34 } }

- id: coxinha
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Coxinha]
    fr: [Coxinha]
    es: [Coxinha, coxiña]
    de: [Coxinha]
    zh-Hans: [巴西炸鸡肉球]
    zh-Hant: [巴西炸雞肉球]
  servings: { piece: 90 }
  recipe: { origin: project, ingredients: { wheat-flour: 25, chicken-broth: 35, chicken-cooked: 30, breadcrumbs: 6, vegetable-oil: 8 }, yieldGrams: 92 }

- id: brigadeiro
  category: sweets
  cuisine: latinAmerican
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Brigadeiro]
    fr: [Brigadeiro]
    es: [Brigadeiro]
    de: [Brigadeiro]
    zh-Hans: [巴西巧克力软糖球]
    zh-Hant: [巴西巧克力軟糖球]
  servings: { piece: 20 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { condensed-milk: 395, cocoa-powder: 25, butter: 20, chocolate: 60 }, yieldGrams: 440 }

- id: moqueca
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Moqueca (fish and coconut stew)]
    fr: [Moqueca]
    es: [Moqueca, encocado de pescado, pescado con coco, rondón]
    de: [Moqueca]
    zh-Hans: [巴西椰奶炖鱼]
    zh-Hant: [巴西椰奶燉魚]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { sea-bass-cooked: 130, shrimp-cooked: 25, coconut-milk: 80, tomato: 60, bell-pepper-red: 35, onion: 30, vegetable-oil: 10 }, yieldGrams: 350 }

- id: farofa
  category: dishes
  cuisine: latinAmerican
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Farofa (toasted cassava flour)]
    fr: [Farofa]
    es: [Farofa, fariña]
    de: [Farofa]
    zh-Hans: [巴西炒木薯粉]
    zh-Hant: [巴西炒樹薯粉]
  servings: { portion: 40 }
  recipe: { origin: project, ingredients: { cassava: 220, butter: 15, onion: 20, bacon-cooked: 8 }, yieldGrams: 120 }

- id: acaraje
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Acarajé]
    fr: [Acarajé]
    es: [Acarajé]
    de: [Acarajé]
    zh-Hans: [巴西炸豆饼夹虾]
    zh-Hant: [巴西炸豆餅夾蝦]
  servings: { piece: 180 }
  recipe: { origin: project, ingredients: { black-eyed-peas-dry: 50, water: 55, onion: 25, shrimp-dried: 15, vegetable-oil: 22, coconut-milk: 20, bread-white: 12 }, yieldGrams: 180 }

- id: fanesca
  category: soups
  cuisine: latinAmerican
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Fanesca (bean and salt cod soup)]
    fr: [Fanesca]
    es: [Fanesca]
    de: [Fanesca]
    zh-Hans: [厄瓜多尔杂豆鳕鱼汤]
    zh-Hant: [厄瓜多雜豆鱈魚湯]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { milk-whole: 150, pumpkin: 80, cod-cooked: 50, white-beans-cooked: 40, peas-green: 30, broad-beans-fresh: 30, sweet-corn: 35, egg-boiled: 25, peanuts: 10 } }

- id: arroz-con-coco
  category: dishes
  cuisine: latinAmerican
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Colombian coconut rice]
    fr: [Riz à la noix de coco colombien]
    es: [Arroz con coco]
    de: [Kolumbianischer Kokosreis]
    zh-Hans: [哥伦比亚椰子饭]
    zh-Hant: [哥倫比亞椰子飯]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { rice-white-dry: 60, coconut-milk: 60, water: 75, sugar-brown: 8, raisins: 5 }, yieldGrams: 180 }

- id: pastel-de-jaiba
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chilean crab casserole]
    fr: [Gratin de crabe chilien]
    es: [Pastel de jaiba, chupe de jaiba, chupe de centolla, chupe de locos]
    de: [Chilenischer Krabbenauflauf]
    zh-Hans: [智利焗蟹肉]
    zh-Hant: [智利焗蟹肉]
  servings: { portion: 280 }
  recipe: { origin: project, ingredients: { crab-cooked: 140, milk-whole: 60, bread-white: 30, cream: 30, onion: 25, parmesan: 12 }, yieldGrams: 280 }

- id: milcao
  category: dishes
  cuisine: latinAmerican
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Milcao (potato cake with pork)]
    fr: [Milcao]
    es: [Milcao, chapalele]
    de: [Milcao]
    zh-Hans: [智利猪油渣土豆饼]
    zh-Hant: [智利豬油渣薯餅]
  servings: { piece: 130 }
  recipe: { origin: project, ingredients: { potato: 150, pork-belly-cooked: 15, lard: 10 }, yieldGrams: 130 }
