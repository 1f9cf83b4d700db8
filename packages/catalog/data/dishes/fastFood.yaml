- id: french-fries
  category: fastFood
  cuisine: international
  mealRole: staple
  preparation: cooked
  frequency: everyday
  names:
    en: [French fries, fries, chips (fries), oven chips, steak fries, curly fries, waffle fries, crinkle cut fries, shoestring fries, hot chips, chunky chips, chip shop chips, seasoned fries]
    fr: [Frites, pommes frites, patates frites]
    es: [Patatas fritas, papas fritas, papas a la francesa, patatas congeladas]
    de: [Pommes frites, Pommes, Fritten, Pommes rot-weiß, Pommes Schranke, Backofenpommes, Pommes mit Mayo, Pommes mit Ketchup]
    zh-Hans: [薯条, 炸薯条]
    zh-Hant: [薯條, 炸薯條, 脆薯, 炸馬鈴薯條]
  servings: { medium: 145, small: 110, large: 180 }
  recipe:
    origin: project
    ingredients: { potato: 200, vegetable-oil: 15 }
    yieldGrams: 100

- id: hamburger
  category: fastFood
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: everyday
  names:
    en: [Hamburger, burger, beef burger, beefburger, slider, bison burger, lamb burger, Whopper Jr, chili burger, Angus burger]
    fr: [Hamburger, burger, McDo]
    es: [Hamburguesa, hamburguesa de res, hamburguesa de ternera, amburguesa, hamburgesa, Paty]
    de: [Hamburger, Burger]
    zh-Hans: [汉堡, 汉堡包, 牛肉汉堡, 麦当劳, 汉堡王]
    zh-Hant: [漢堡, 漢堡包, 牛肉漢堡, 牛肉堡]
  servings: { piece: 145, small: 100, large: 200 }
  recipe:
    origin: fndds
    reference: '27510521'
    ingredients: { beef-ground-cooked: 58, burger-bun: 41 }
    yieldGrams: 100

- id: cheeseburger
  category: fastFood
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: everyday
  names:
    en: [Cheeseburger, Quarter Pounder, patty melt, mushroom Swiss burger, smash burger]
    fr: [Cheeseburger, burger au fromage]
    es: [Hamburguesa con queso, cheeseburger]
    de: [Cheeseburger]
    zh-Hans: [芝士汉堡, 吉士汉堡]
    zh-Hant: [起司漢堡, 芝士漢堡, 吉事漢堡]
  servings: { piece: 165, small: 115, large: 220 }
  recipe:
    origin: fndds
    reference: '27510155'
    ingredients: { beef-ground-cooked: 51, burger-bun: 36, cheese-processed: 8, cheddar: 4 }
    yieldGrams: 100

- id: hot-dog
  category: fastFood
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: everyday
  names:
    en: [Hot dog, hotdog, Chicago-style hot dog, hot dog on a bun]
    fr: [Hot-dog]
    es: [Perrito caliente, hot dog, pancho, perro caliente, jocho, superpancho, hotdog]
    de: [Hotdog, Hot Dog]
    zh-Hans: [热狗]
    zh-Hant: [熱狗堡, 熱狗, 大亨堡]
  servings: { piece: 102 }
  recipe:
    origin: fndds
    reference: '27564000'
    ingredients: { frankfurter: 56, burger-bun: 44 }

- id: fried-chicken
  category: fastFood
  cuisine: american
  mealRole: protein
  preparation: cooked
  frequency: everyday
  names:
    en: [Fried chicken, Southern fried chicken, crispy fried chicken, KFC, hot chicken, fried chicken breast, fried chicken thigh, fried chicken drumstick, chicken fried chicken]
    fr: [Poulet frit, poulet pané, KFC]
    es: [Pollo frito, pollo broaster, pollo crujiente, KFC, chicharrón de pollo, pica pollo, pollo apanado]
    de: [Frittiertes Hähnchen, Fried Chicken, KFC, Backhendl, Backhähnchen]
    zh-Hans: [炸鸡, 美式炸鸡, 炸鸡腿, 肯德基, 德克士, 吮指原味鸡, 香酥鸡, 葫芦鸡]
    zh-Hant: [炸雞, 美式炸雞, 炸雞腿, 肯德基, 印尼炸雞, 炸雞髀, 家鄉雞, 脆皮炸雞]
  servings: { portion: 200, piece: 100 }
  recipe:
    origin: project
    ingredients: { chicken-cooked: 78, wheat-flour: 11, vegetable-oil: 8, buttermilk: 3 }

- id: chicken-nuggets
  category: fastFood
  cuisine: american
  mealRole: protein
  preparation: cooked
  frequency: everyday
  names:
    en: [Chicken nuggets, nuggets, McNuggets, chicken dippers, popcorn chicken, chicken bites, chicken fries]
    fr: [Nuggets de poulet, nuggets, croquettes de poulet]
    es: [Nuggets de pollo, nuggets]
    de: [Chicken Nuggets, Nuggets, Hähnchennuggets]
    zh-Hans: [炸鸡块, 鸡块, 麦乐鸡, 鸡米花, 椒盐鸡米花, 上校鸡块]
    zh-Hant: [雞塊, 麥克雞塊, 麥樂雞, 雞米花, 炸雞塊]
  servings: { portion: 96, piece: 16 }
  recipe: { origin: fcid, reference: '22974', ingredients: { chicken-cooked: 65.8, wheat-flour: 17.7, vegetable-oil: 17.2 }, yieldGrams: 100 }

- id: chicken-sandwich
  category: fastFood
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: everyday
  names:
    en: [Chicken burger, chicken sandwich, fried chicken sandwich, McChicken, chicken biscuit, crispy chicken sandwich, spicy chicken sandwich, chicken fillet sandwich, Chick-fil-A sandwich, Zinger burger, chicken parm sub]
    fr: [Burger au poulet, sandwich au poulet, chicken burger]
    es: [Hamburguesa de pollo, sándwich de pollo]
    de: [Chickenburger, Hähnchenburger]
    zh-Hans: [鸡肉汉堡, 鸡腿堡, 香辣鸡腿堡, 华莱士, 塔斯汀, 板烧鸡腿堡, 奥尔良鸡腿堡]
    zh-Hant: [雞肉漢堡, 雞腿堡, 卡啦雞腿堡, 麥香雞, 卡拉雞腿堡, 咔啦雞腿堡, 香雞堡, 雞排堡]
  servings: { piece: 180, large: 280 }
  recipe:
    origin: project
    ingredients: { chicken-tenders: 100, burger-bun: 58, mayonnaise: 12, lettuce: 10 }

- id: double-cheeseburger
  category: fastFood
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Double cheeseburger, double burger, Big Mac, Whopper, McDouble]
    fr: [Double cheeseburger, Big Mac, Whopper]
    es: [Hamburguesa doble con queso, Big Mac, Whopper]
    de: [Doppel-Cheeseburger, Big Mac, Whopper]
    zh-Hans: [双层芝士汉堡, 巨无霸, 皇堡]
    zh-Hant: [雙層起司漢堡, 大麥克, 巨無霸, 華堡]
  servings: { piece: 230, small: 165 }
  recipe: { origin: fndds, reference: '27510254', ingredients: { beef-ground-cooked: 63.8, burger-bun: 25.5, cheese-processed: 5.5, cheddar: 3.4, emmental: 1 }, yieldGrams: 100 }

- id: bacon-cheeseburger
  category: fastFood
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Bacon cheeseburger, bacon burger, Baconator]
    fr: [Burger au bacon, bacon cheeseburger]
    es: [Hamburguesa con beicon, hamburguesa con tocino]
    de: [Bacon-Cheeseburger, Baconburger]
    zh-Hans: [培根芝士汉堡]
    zh-Hant: [培根起司漢堡, 煙肉芝士漢堡]
  servings: { piece: 181, large: 240 }
  recipe:
    origin: project
    ingredients: { cheeseburger: 165, bacon-cooked: 16 }

- id: buffalo-wings
  category: fastFood
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Buffalo wings, hot wings, fried chicken wings, BBQ wings, lemon pepper wings, garlic Parmesan wings, buffalo chicken wings]
    fr: [Ailes de poulet épicées, ailes Buffalo]
    es: [Alitas búfalo, alitas picantes, alitas BBQ]
    de: [Buffalo Wings, Hot Wings]
    zh-Hans: [香辣鸡翅, 炸鸡翅, 布法罗鸡翅, 咸蛋黄鸡翅]
    zh-Hant: [水牛城辣雞翅, 炸雞翅, 炸雞翼, 辣雞翅, 水牛城雞翼]
  servings: { portion: 150, piece: 25 }
  recipe:
    origin: project
    ingredients: { chicken-wing-cooked: 128, hot-sauce: 14, butter: 8 }

- id: chicken-tenders
  category: fastFood
  cuisine: american
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Chicken tenders, chicken fingers, chicken strips, chicken goujons, breaded chicken, chicken patty, boneless wings]
    fr: [Tenders de poulet, aiguillettes de poulet panées]
    es: [Tiras de pollo empanado, fingers de pollo, pollo empanizado, milanesa de pollo, pechuga empanada, lagrimitas de pollo, pollo rebozado]
    de: [Panierte Hähnchenstreifen, Chicken Strips, Chicken Tenders]
    zh-Hans: [炸鸡柳, 鸡柳]
    zh-Hant: [炸雞柳, 雞柳條]
  servings: { portion: 135, piece: 45 }
  recipe: { origin: fcid, reference: '21401', ingredients: { chicken-cooked: 65.8, wheat-flour: 17.7, vegetable-oil: 17.2 }, yieldGrams: 100 }

- id: fish-fingers
  category: fastFood
  cuisine: international
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Fish fingers, fish sticks, breaded fish, fish nuggets]
    fr: [Bâtonnets de poisson pané, poisson pané, nuggets de poisson, colin pané, Croustibat, cabillaud pané]
    es: [Palitos de pescado, varitas de merluza, pescado empanizado, varitas de pescado]
    de: [Fischstäbchen, panierter Fisch, Fischstäbchen mit Kartoffelbrei, Seelachs paniert, paniertes Fischfilet]
    zh-Hans: [炸鱼条, 鱼柳条]
    zh-Hant: [炸魚條, 魚手指, 魚柳條]
  servings: { portion: 112, piece: 28 }
  recipe:
    origin: project
    ingredients: { pollock-cooked: 52, breadcrumbs: 16, wheat-flour: 7, vegetable-oil: 10, water: 15 }

- id: fish-sandwich
  category: fastFood
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Fish burger, fish sandwich, Filet-O-Fish, fish finger sandwich]
    fr: [Burger au poisson, Filet-O-Fish]
    es: [Hamburguesa de pescado]
    de: [Fischburger, Filet-o-Fish, Backfischbrötchen, Bremer]
    zh-Hans: [鱼排汉堡, 麦香鱼, 鳕鱼堡]
    zh-Hant: [魚排漢堡, 麥香魚, 魚柳包]
  servings: { piece: 140, large: 260 }
  recipe:
    origin: project
    ingredients: { fish-fingers: 62, burger-bun: 52, mayonnaise: 16, cheese-processed: 10 }

- id: chicken-wrap
  category: fastFood
  cuisine: international
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Chicken wrap, wrap sandwich, chicken Caesar wrap, buffalo chicken wrap, snack wrap, chicken salad wrap, chicken fajita wrap]
    fr: [Wrap au poulet]
    es: [Wrap de pollo]
    de: [Hähnchen-Wrap, Chicken Wrap]
    zh-Hans: [鸡肉卷, 墨西哥鸡肉卷]
    zh-Hant: [雞肉捲餅, 墨西哥雞肉捲]
  servings: { piece: 220, half: 110 }
  recipe:
    origin: project
    ingredients: { tortilla-flour: 70, chicken-cooked: 75, lettuce: 20, tomato: 25, cheddar: 12, salad-dressing: 18 }

- id: veggie-wrap
  category: fastFood
  cuisine: international
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Veggie wrap, vegetable wrap, hummus wrap]
    fr: [Wrap aux légumes, wrap végétarien]
    es: [Wrap vegetal, wrap de verduras]
    de: [Gemüse-Wrap, Veggie-Wrap]
    zh-Hans: [蔬菜卷饼]
    zh-Hant: [蔬菜捲餅]
  servings: { piece: 220, half: 110 }
  recipe:
    origin: project
    ingredients: { tortilla-flour: 70, hummus: 40, lettuce: 20, tomato: 30, cucumber: 25, avocado: 35 }

- id: veggie-burger
  category: fastFood
  cuisine: international
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Veggie burger, vegan burger, plant-based burger, bean burger, Impossible Burger, Beyond Burger, black bean burger]
    fr: [Burger végétarien, burger végétal]
    es: [Hamburguesa vegetariana (con pan), hamburguesa vegana]
    de: [Veggie-Burger (im Brötchen), Gemüseburger]
    zh-Hans: [素食汉堡, 植物肉汉堡]
    zh-Hant: [素食漢堡, 植物肉漢堡]
  servings: { piece: 160 }
  recipe: { origin: fndds, reference: '41901010', ingredients: { veggie-patty: 53.8, burger-bun: 46.2 }, yieldGrams: 100 }

- id: onion-rings
  category: fastFood
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Onion rings]
    fr: [Rondelles d’oignon frites, onion rings, beignets d’oignon]
    es: [Aros de cebolla]
    de: [Zwiebelringe, Onion Rings]
    zh-Hans: [洋葱圈]
    zh-Hant: [洋蔥圈]
  servings: { portion: 120, piece: 10 }
  recipe:
    origin: project
    ingredients: { onion: 65, wheat-flour: 25, breadcrumbs: 12, milk-whole: 20, vegetable-oil: 20 }
    yieldGrams: 100

- id: sweet-potato-fries
  category: fastFood
  cuisine: international
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Sweet potato fries, sweet potato wedges, sweet potato tots]
    fr: [Frites de patate douce]
    es: [Boniato frito, camote frito, batatas fritas]
    de: [Süßkartoffelpommes]
    zh-Hans: [炸红薯条, 甘梅地瓜条]
    zh-Hant: [地瓜薯條, 甘梅地瓜, 炸番薯條]
  servings: { portion: 120, large: 180 }
  recipe:
    origin: project
    ingredients: { sweet-potato: 170, vegetable-oil: 12 }
    yieldGrams: 100

- id: corn-dog
  category: fastFood
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Corn dog, corndog, battered sausage]
    fr: [Corn dog, pogo]
    es: [Banderilla de salchicha, corn dog]
    de: [Corn Dog, Würstchen im Maisteig]
    zh-Hans: [玉米热狗, 热狗棒]
    zh-Hant: [炸熱狗, 熱狗棒, 韓式熱狗, 起司熱狗, 韓式炸熱狗]
  servings: { piece: 88, large: 113 }
  recipe:
    origin: project
    ingredients: { frankfurter: 45, cornmeal: 12, wheat-flour: 9, milk-whole: 12, egg: 3, sugar: 4, vegetable-oil: 6 }
    yieldGrams: 88

- id: chili-dog
  category: fastFood
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Chili dog, Coney Island hot dog, coney dog, chili cheese dog]
    fr: [Hot-dog au chili]
    es: [Perrito caliente con chili, chili dog]
    de: [Chili-Hotdog]
    zh-Hans: [辣肉酱热狗]
    zh-Hant: [辣肉醬熱狗堡]
  servings: { piece: 166 }
  # Pinto beans substitute for the boiled beans of the reference.
  recipe: { origin: fndds, reference: '27564440', ingredients: { frankfurter: 34.3, burger-bun: 27.1, pinto-beans-cooked: 14.4, water: 9, beef-ground-cooked: 4.3, tomato-sauce: 3.6, beef-cooked: 2.9, onion: 2.1, bell-pepper-green: 1.9 }, yieldGrams: 100 }

- id: cheese-fries
  category: fastFood
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Cheese fries, cheesy chips]
    fr: [Frites au cheddar, frites au fromage]
    es: [Patatas fritas con queso, papas con queso]
    de: [Käsepommes, Cheese Fries]
    zh-Hans: [芝士薯条]
    zh-Hant: [起司薯條, 芝士薯條]
  servings: { portion: 200 }
  recipe:
    origin: project
    ingredients: { french-fries: 145, cheese-processed: 55 }

- id: poutine
  category: fastFood
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Poutine, chips and gravy]
    fr: [Poutine]
    es: [Poutine]
    de: [Poutine]
    zh-Hans: [肉汁奶酪薯条]
    zh-Hant: [肉汁起司薯條, 肉汁芝士薯條]
  servings: { portion: 400, small: 250 }
  recipe:
    origin: project
    ingredients: { french-fries: 220, mozzarella: 80, gravy: 100 }

- id: turkey-burger
  category: fastFood
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Turkey burger]
    fr: [Burger de dinde]
    es: [Hamburguesa de pavo]
    de: [Putenburger]
    zh-Hans: [火鸡汉堡]
    zh-Hant: [火雞漢堡]
  servings: { piece: 145 }
  recipe: { origin: fndds, reference: '27545100', ingredients: { turkey-ground-cooked: 58.5, burger-bun: 41.3 }, yieldGrams: 100 }
