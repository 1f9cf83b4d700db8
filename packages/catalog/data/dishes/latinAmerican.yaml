- id: empanada-beef
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Beef empanada, empanada, Jamaican patty]
    fr: [Empanada au bœuf, empanada]
    es: [Empanada de carne, empanada, empanada argentina, empanada de pino, salteña, empanada de pollo]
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
    en: [Rice and beans, red beans and rice, rice and peas, gallo pinto]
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
    es: [Arroz con pollo, locrio de pollo]
    de: [Reis mit Hähnchen, Hähnchen-Reis-Pfanne, Reispfanne]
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
    es: [Ceviche, cebiche, ceviche de pescado, tiradito]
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
    es: [Arepa con queso, arepa, cachapa]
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
    es: [Pupusa, pupusa revuelta, gordita]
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
    es: [Plátano frito, tostones, patacones, tajadas, maduros, mofongo, mangú]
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
    es: [Feijoada, frijoles con puerco, frijolada, frijoles charros]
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
    de: [Asado (Grillplatte), Grillteller, Churrasco]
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
    es: [Milanesa de res, milanesa, milanesa de carne, bistec empanizado, filete empanado, milanesa napolitana]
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
    es: [Ropa vieja, carne mechada, carne deshebrada]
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
    es: [Picadillo, picadillo de res]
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
    es: [Sancocho, sancocho de gallina, ajiaco, cazuela de pollo, cazuela, asopao]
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
    es: [Sándwich cubano]
    de: [Kubanisches Sandwich]
    zh-Hans: [古巴三明治]
    zh-Hant: [古巴三明治, 古巴三文治]
  servings: { piece: 190, half: 95 }
  recipe: { origin: fndds, reference: '27520410', ingredients: { burger-bun: 31.4, pork-cooked: 28.7, ham: 14.7, emmental: 11, pickles: 11, mustard: 2.6 }, yieldGrams: 100 }
