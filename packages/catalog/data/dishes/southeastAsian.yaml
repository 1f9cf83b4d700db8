- id: pad-thai
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Pad thai, chicken pad thai, phat thai]
    fr: [Pad thaï, pad thaï au poulet]
    es: [Pad thai, pad thai de pollo]
    de: [Pad Thai]
    zh-Hans: [泰式炒河粉, 泰式炒金边粉, 泰式炒粉]
    zh-Hant: [泰式炒河粉, 泰式炒金邊粉, 泰式炒粉]
  servings: { plate: 350, cup: 200 }
  recipe: { origin: fndds, reference: '58137230', ingredients: { rice-noodles-cooked: 35.2, mung-bean-sprouts: 20.8, chicken-cooked: 18, egg: 6.7, lime: 5.5, water: 5.3, spring-onion: 4, peanuts: 3.7, fish-sauce: 3.4, sugar-brown: 2.8, vegetable-oil: 3.9, vinegar: 1 }, yieldGrams: 100 }

- id: pho-beef
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Beef pho, pho, pho bo, Vietnamese noodle soup, bún bò Huế]
    fr: [Phở au bœuf, soupe pho, soupe tonkinoise, pho, pho bo]
    es: [Pho de ternera, sopa pho, pho, pho bo]
    de: [Pho mit Rind, Pho-Suppe, pho, pho bo]
    zh-Hans: [越南牛肉粉, 越南牛肉河粉, 越南河粉, 生牛肉河粉, 越式河粉]
    zh-Hant: [越南牛肉河粉, 越南河粉, 生牛肉河粉, 越式河粉]
  servings: { bowl: 650, cup: 245 }
  recipe: { origin: fndds, reference: '28310330', ingredients: { beef-broth: 49.6, rice-noodles-cooked: 19.8, beef-cooked: 20, onion: 5.8, mung-bean-sprouts: 5, salt: 0.9 }, yieldGrams: 100 }

- id: pad-thai-shrimp
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Shrimp pad thai, prawn pad thai]
    fr: [Pad thaï aux crevettes]
    es: [Pad thai de gambas]
    de: [Pad Thai mit Garnelen]
    zh-Hans: [泰式鲜虾炒河粉]
    zh-Hant: [泰式鮮蝦炒河粉]
  servings: { plate: 350, cup: 200 }
  recipe: { origin: fndds, reference: '58137240', ingredients: { rice-noodles-cooked: 36.4, mung-bean-sprouts: 21.5, shrimp-cooked: 15, egg: 6.9, lime: 5.7, water: 5.4, spring-onion: 4.1, peanuts: 3.8, fish-sauce: 3.5, sugar-brown: 2.8, vegetable-oil: 3.9, vinegar: 1 }, yieldGrams: 100 }

- id: pho-chicken
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken pho, pho ga]
    fr: [Phở au poulet, pho ga]
    es: [Pho de pollo, pho ga]
    de: [Pho mit Huhn, pho ga]
    zh-Hans: [越南鸡肉河粉, 鸡丝河粉]
    zh-Hant: [越南雞肉河粉, 雞絲河粉]
  servings: { bowl: 650, cup: 245 }
  recipe: { origin: project, ingredients: { chicken-broth: 330, rice-noodles-cooked: 180, chicken-cooked: 80, onion: 20, mung-bean-sprouts: 32, fish-sauce: 8 } }

- id: curry-thai-green
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Thai green curry, green curry, Thai curry, green chicken curry]
    fr: [Curry vert thaï, curry thaï]
    es: [Curry verde tailandés, curry verde]
    de: [Grünes Thai-Curry, Thai-Curry]
    zh-Hans: [泰式绿咖喱, 绿咖喱鸡, 青咖喱, 泰式咖喱]
    zh-Hant: [泰式綠咖哩, 綠咖哩雞, 青咖喱, 泰式咖哩]
  servings: { bowl: 310, cup: 240 }
  recipe: { origin: project, ingredients: { chicken-cooked: 96, coconut-milk: 120, eggplant: 50, chicken-broth: 40, curry-paste: 18, fish-sauce: 9, sugar: 5 }, yieldGrams: 310 }

- id: curry-thai-red
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Thai red curry, red curry, panang curry, phanaeng curry, yellow curry]
    fr: [Curry rouge thaï, poulet curry coco, panang curry]
    es: [Curry rojo tailandés, curry rojo, panang curry]
    de: [Rotes Thai-Curry, panang curry]
    zh-Hans: [泰式红咖喱, 红咖喱鸡, 泰式黄咖喱]
    zh-Hant: [泰式紅咖哩, 紅咖哩雞, 泰式黃咖哩]
  servings: { bowl: 300, cup: 240 }
  recipe: { origin: project, ingredients: { chicken-cooked: 100, coconut-milk: 135, bamboo-shoots: 35, bell-pepper-red: 30, curry-paste: 20, fish-sauce: 9, sugar: 5 }, yieldGrams: 300 }

- id: curry-massaman
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Massaman curry, beef massaman]
    fr: [Curry massaman]
    es: [Curry massaman]
    de: [Massaman-Curry]
    zh-Hans: [玛莎曼咖喱, 玛莎曼牛肉咖喱]
    zh-Hant: [瑪莎曼咖哩, 瑪莎曼牛肉咖哩]
  servings: { bowl: 320 }
  recipe: { origin: project, ingredients: { beef-cooked: 105, coconut-milk: 130, potato: 70, onion: 25, peanuts: 12, curry-paste: 20, fish-sauce: 9, sugar: 8 }, yieldGrams: 320 }

- id: tom-yum
  category: soups
  cuisine: southeastAsian
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Tom yum soup, tom yum, tom yam kung]
    fr: [Soupe tom yum, tom yum, tom yam kung]
    es: [Sopa tom yum, tom yum, tom yam kung]
    de: [Tom-Yum-Suppe, tom yum, tom yam kung]
    zh-Hans: [冬阴功汤, 冬阴功, 泰式酸辣虾汤, 冬荫功, 冬荫功汤, 泰式酸辣汤]
    zh-Hant: [泰式酸辣蝦湯, 冬蔭功, 冬蔭功湯, 泰式酸辣湯]
  servings: { bowl: 350, cup: 245 }
  recipe: { origin: project, ingredients: { shrimp-cooked: 55, straw-mushrooms: 40, tomato: 25, chicken-broth: 210, lime: 10, fish-sauce: 10 } }

- id: tom-kha-gai
  category: soups
  cuisine: southeastAsian
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Thai coconut chicken soup, tom kha gai, tom kha kai]
    fr: [Soupe thaïe poulet-coco, tom kha gai]
    es: [Sopa tailandesa de pollo y coco, tom kha gai]
    de: [Thailändische Kokossuppe mit Huhn, tom kha gai]
    zh-Hans: [泰式椰奶鸡汤, 椰汁鸡汤]
    zh-Hant: [泰式椰奶雞湯, 椰汁雞湯]
  servings: { bowl: 350, cup: 245 }
  recipe: { origin: project, ingredients: { chicken-cooked: 60, coconut-milk: 110, chicken-broth: 125, straw-mushrooms: 35, lime: 10, fish-sauce: 10 } }

- id: pad-kra-pao
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Thai basil pork, pad kra pao, pad krapow]
    fr: [Porc au basilic thaï, pad kra pao]
    es: [Cerdo con albahaca tailandesa, pad kra pao]
    de: [Schweinehack mit Thai-Basilikum, pad kra pao]
    zh-Hans: [泰式打抛猪肉, 打抛猪肉, 泰式打抛肉, 打抛猪, 罗勒炒肉末]
    zh-Hant: [打拋豬, 打拋豬肉, 泰式打拋肉]
  servings: { portion: 165 }
  recipe: { origin: project, ingredients: { pork-cooked: 113, yardlong-beans: 20, basil: 10, garlic: 6, oyster-sauce: 8, fish-sauce: 7, vegetable-oil: 10 }, yieldGrams: 165 }

- id: fried-rice-thai
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Thai fried rice, pineapple fried rice, khao pad]
    fr: [Riz sauté thaï, khao pad]
    es: [Arroz frito tailandés, khao pad]
    de: [Thailändischer gebratener Reis, khao pad]
    zh-Hans: [泰式炒饭, 菠萝炒饭]
    zh-Hant: [泰式炒飯, 鳳梨炒飯, 菠蘿炒飯]
  servings: { plate: 360 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 230, shrimp-raw: 50, egg: 45, pineapple: 35, onion: 20, fish-sauce: 10, vegetable-oil: 15 }, yieldGrams: 360 }

- id: pad-see-ew
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pad see ew, phat si-io, drunken noodles, pad kee mao, rat na]
    fr: [Pad see ew, pad kee mao]
    es: [Pad see ew, pad kee mao]
    de: [Pad See Ew, pad kee mao]
    zh-Hans: [泰式酱油炒河粉, 泰式醉鬼炒面]
    zh-Hant: [泰式醬油炒粄條, 泰式醉鬼炒麵]
  servings: { plate: 390 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 220, chicken-cooked: 68, egg: 45, gai-lan: 55, soy-sauce: 14, oyster-sauce: 10, vegetable-oil: 16 }, yieldGrams: 390 }

- id: papaya-salad
  category: dishes
  cuisine: southeastAsian
  mealRole: vegetable
  preparation: ready
  frequency: common
  names:
    en: [Green papaya salad, som tam]
    fr: [Salade de papaye verte, som tam]
    es: [Ensalada de papaya verde, som tam]
    de: [Papayasalat, som tam]
    zh-Hans: [凉拌青木瓜, 青木瓜沙拉, 凉拌木瓜丝]
    zh-Hant: [涼拌青木瓜, 青木瓜沙拉, 涼拌木瓜絲]
  servings: { plate: 200 }
  recipe: { origin: project, ingredients: { papaya: 115, tomato: 25, yardlong-beans: 15, peanuts: 10, shrimp-dried: 5, fish-sauce: 10, lime: 12, sugar: 8 } }

- id: mango-sticky-rice
  category: sweets
  cuisine: southeastAsian
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Mango sticky rice]
    fr: [Riz gluant à la mangue]
    es: [Arroz glutinoso con mango]
    de: [Klebreis mit Mango]
    zh-Hans: [芒果糯米饭]
    zh-Hant: [芒果糯米飯]
  servings: { portion: 260 }
  recipe: { origin: project, ingredients: { rice-glutinous-cooked: 105, mango: 100, coconut-milk: 40, sugar: 15 } }

- id: banh-mi
  category: dishes
  cuisine: southeastAsian
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Bánh mì, Vietnamese sandwich]
    fr: [Bánh mì, sandwich vietnamien]
    es: [Bánh mì, bocadillo vietnamita]
    de: [Bánh mì]
    zh-Hans: [越南法棍三明治, 越式三明治, 越式法包]
    zh-Hant: [越南法國麵包, 越式三明治, 越式法包]
  servings: { piece: 230, half: 115 }
  recipe: { origin: project, ingredients: { baguette: 90, pork-cooked: 55, liver-pate: 15, carrot: 20, daikon: 20, cucumber: 20, mayonnaise: 10 } }

- id: summer-rolls
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Summer rolls, gỏi cuốn, fresh spring rolls, rice paper rolls]
    fr: [Rouleaux de printemps, gỏi cuốn]
    es: [Rollitos vietnamitas frescos, gỏi cuốn]
    de: [Sommerrollen, gỏi cuốn]
    zh-Hans: [越南鲜虾春卷, 越南生春卷, 越式米纸卷, 鲜虾生春卷]
    zh-Hant: [越南生春捲, 越式米紙卷, 鮮蝦生春捲]
  servings: { portion: 170, piece: 85 }
  recipe: { origin: project, ingredients: { rice-paper: 9, water: 7, rice-noodles-cooked: 24, shrimp-cooked: 15, pork-cooked: 10, lettuce: 18, mint: 2 } }

- id: cha-gio
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Vietnamese fried spring rolls, chả giò, nem]
    fr: [Nems, nems au porc, nems au poulet, pâté impérial, chả giò, nem]
    es: [Nems vietnamitas, chả giò, nem]
    de: [Vietnamesische Frühlingsrollen, chả giò, nem]
    zh-Hans: [越南炸春卷, 越式炸春卷]
    zh-Hant: [越南炸春捲, 越式炸春捲]
  servings: { portion: 140, piece: 35 }
  recipe: { origin: project, ingredients: { rice-paper: 25, pork-cooked: 53, glass-noodles-cooked: 25, carrot: 18, wood-ear-soaked: 10, egg: 10, vegetable-oil: 15, fish-sauce: 3 }, yieldGrams: 140 }

- id: bun-bo-xao
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Vietnamese beef noodle salad, bo bun, vermicelli bowl, bun bo nam bo]
    fr: [Bò bún, bobun, bo bun]
    es: [Ensalada vietnamita de fideos con ternera, bo bun]
    de: [Vietnamesischer Reisnudelsalat mit Rind, bo bun]
    zh-Hans: [越式牛肉凉拌米线, 牛肉捞檬]
    zh-Hant: [越式牛肉涼拌米線, 牛肉撈檬]
  servings: { bowl: 420 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 180, beef-cooked: 80, lettuce: 40, cucumber: 35, carrot: 30, mung-bean-sprouts: 25, peanuts: 10, fish-sauce: 14, sugar: 6 } }

- id: bun-cha
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Grilled pork with rice vermicelli, bún chả, bún thịt nướng]
    fr: [Vermicelles au porc grillé, bún chả]
    es: [Fideos de arroz con cerdo a la parrilla, bún chả]
    de: [Reisnudeln mit gegrilltem Schwein, bún chả]
    zh-Hans: [越式烤肉米线, 越南烤肉米粉, 猪扒捞檬]
    zh-Hant: [越式烤肉米線, 越南烤肉米粉, 豬扒撈檬]
  servings: { bowl: 430 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 190, pork-cooked: 105, lettuce: 45, carrot: 20, water: 45, fish-sauce: 15, sugar: 10 } }

- id: pork-caramelized
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Vietnamese caramel pork, thịt kho tàu]
    fr: [Porc au caramel, thịt kho tàu]
    es: [Cerdo caramelizado vietnamita, thịt kho tàu]
    de: [Vietnamesisches Karamellschwein, thịt kho tàu]
    zh-Hans: [越式卤肉, 越南焦糖猪肉]
    zh-Hant: [越式滷肉, 越南焦糖豬肉]
  servings: { portion: 190 }
  recipe: { origin: project, ingredients: { pork-cooked: 135, sugar: 15, fish-sauce: 14, coconut-water: 60, shallot: 12 }, yieldGrams: 190 }

- id: satay-chicken
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken satay, satay, sate ayam]
    fr: [Brochettes de poulet satay, satay]
    es: [Satay de pollo, satay, brocheta de pollo]
    de: [Saté-Spieße, Hähnchen-Saté, satay]
    zh-Hans: [沙爹鸡肉串, 沙嗲鸡肉串, 沙嗲, 沙爹串烧]
    zh-Hant: [沙嗲雞肉串, 沙嗲, 沙爹串燒]
  servings: { portion: 140, skewer: 35 }
  recipe: { origin: project, ingredients: { chicken-cooked: 105, peanut-butter: 14, coconut-milk: 12, soy-sauce: 4, sugar: 5 } }

- id: nasi-goreng
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Nasi goreng, Indonesian fried rice]
    fr: [Nasi goreng]
    es: [Nasi goreng]
    de: [Nasi Goreng]
    zh-Hans: [印尼炒饭, 马来炒饭]
    zh-Hant: [印尼炒飯, 馬來炒飯]
  servings: { plate: 360 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 230, chicken-cooked: 48, egg: 50, shallot: 20, soy-sauce: 14, shrimp-paste: 3, sugar: 5, vegetable-oil: 15 }, yieldGrams: 360 }

- id: mie-goreng
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Mie goreng, mee goreng, bami goreng]
    fr: [Mie goreng, mee goreng, bami goreng]
    es: [Mie goreng, mee goreng, bami goreng]
    de: [Bami Goreng, mee goreng]
    zh-Hans: [印尼炒面, 马来炒面]
    zh-Hant: [印尼炒麵, 馬來炒麵]
  servings: { plate: 360 }
  recipe: { origin: project, ingredients: { egg-noodles-cooked: 220, chicken-cooked: 48, egg: 40, cabbage: 50, soy-sauce: 16, sugar: 5, vegetable-oil: 15 }, yieldGrams: 360 }

- id: hainanese-chicken-rice
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Hainanese chicken rice, khao man gai]
    fr: [Riz au poulet de Hainan, khao man gai]
    es: [Arroz con pollo de Hainan, khao man gai]
    de: [Hainan-Hühnerreis, khao man gai]
    zh-Hans: [海南鸡饭, 海南鸡, 白切鸡饭, 油鸡饭]
    zh-Hant: [海南雞飯, 海南雞, 白切雞飯, 油雞飯]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { rice-white-dry: 85, chicken-broth: 145, chicken-cooked: 120, cucumber: 30, vegetable-oil: 10, soy-sauce: 6, ginger: 4 } }

- id: laksa
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Laksa, curry laksa, khao soi, curry mee]
    fr: [Laksa, khao soi]
    es: [Laksa, khao soi]
    de: [Laksa, khao soi]
    zh-Hans: [叻沙, 喇沙, 叻沙面, 咖喱叻沙]
    zh-Hant: [叻沙, 喇沙, 叻沙麵, 咖哩叻沙]
  servings: { bowl: 600 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 180, coconut-milk: 90, chicken-broth: 190, shrimp-cooked: 35, chicken-cooked: 30, tofu-fried: 20, mung-bean-sprouts: 30, curry-paste: 20, shrimp-dried: 5 } }

- id: nasi-lemak
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Nasi lemak]
    fr: [Nasi lemak]
    es: [Nasi lemak]
    de: [Nasi Lemak]
    zh-Hans: [椰浆饭, 马来椰浆饭]
    zh-Hant: [椰漿飯, 馬來椰漿飯]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 200, coconut-milk: 30, egg-boiled: 50, anchovy-dried: 12, peanuts: 15, cucumber: 25, hot-sauce: 18 } }

- id: rendang
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef rendang, rendang]
    fr: [Rendang de bœuf, rendang]
    es: [Rendang de ternera, rendang]
    de: [Rindfleisch-Rendang, rendang]
    zh-Hans: [仁当牛肉, 巴东牛肉]
    zh-Hant: [仁當牛肉, 巴東牛肉]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { beef-cooked: 143, coconut-milk: 90, curry-paste: 20, shallot: 20, coconut-dried: 8 }, yieldGrams: 180 }

- id: char-kway-teow
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Char kway teow]
    fr: [Char kway teow]
    es: [Char kway teow]
    de: [Char Kway Teow]
    zh-Hans: [炒粿条, 炒贵刁]
    zh-Hant: [炒粿條, 炒貴刁]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 220, shrimp-raw: 35, cockles-cooked: 18, chinese-sausage: 18, egg: 45, mung-bean-sprouts: 45, soy-sauce: 16, lard: 20 }, yieldGrams: 380 }

- id: adobo-filipino
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Filipino adobo, chicken adobo, pork adobo, Philippine adobo]
    fr: [Adobo philippin]
    es: [Adobo filipino]
    de: [Philippinisches Adobo]
    zh-Hans: [菲律宾醋烧肉, 阿斗波]
    zh-Hant: [菲律賓醋燒肉, 阿斗波]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { chicken-cooked: 75, pork-cooked: 70, soy-sauce: 16, vinegar: 14, garlic: 5 } }

- id: larb
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Larb (minced meat salad), laab, nam tok]
    fr: [Larb (salade de viande hachée), laab]
    es: [Larb (ensalada de carne picada), laab]
    de: [Larb (Hackfleischsalat), laab]
    zh-Hans: [泰式凉拌肉末, 老挝肉末沙拉]
    zh-Hant: [泰式涼拌肉末, 寮國肉末沙拉]
  servings: { portion: 175 }
  recipe: { origin: project, ingredients: { pork-ground-cooked: 115, shallot: 20, mint: 8, lime: 15, fish-sauce: 12, rice-white-dry: 5 } }

- id: banh-xeo
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Bánh xèo, Vietnamese pancake]
    fr: [Bánh xèo, crêpe vietnamienne]
    es: [Bánh xèo]
    de: [Bánh xèo]
    zh-Hans: [越南煎饼, 越式煎饼]
    zh-Hant: [越南煎餅, 越式煎餅]
  servings: { piece: 220 }
  recipe: { origin: project, ingredients: { rice-flour: 45, coconut-milk: 30, water: 60, pork-cooked: 26, shrimp-raw: 35, mung-bean-sprouts: 60, vegetable-oil: 14 }, yieldGrams: 220 }

- id: gado-gado
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Gado-gado, ketoprak]
    fr: [Gado-gado]
    es: [Gado-gado]
    de: [Gado-Gado]
    zh-Hans: [加多加多, 印尼花生酱沙拉]
    zh-Hant: [加多加多, 印尼花生醬沙拉]
  servings: { plate: 370 }
  recipe: { origin: project, ingredients: { potato-boiled: 60, cabbage: 50, mung-bean-sprouts: 45, green-beans: 40, tofu-fried: 35, tempeh: 30, egg-boiled: 50, peanut-butter: 30, water: 24, sugar: 6 } }
