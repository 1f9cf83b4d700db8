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
    zh-Hant: [泰式炒河粉, 泰式炒金邊粉, 泰式炒粉, 泰式炒麵, 炒金邊粉]
  servings: { plate: 350, cup: 200 }
  recipe: { origin: fndds, reference: '58137230', ingredients: { rice-noodles-cooked: 35.2, mung-bean-sprouts: 20.8, chicken-cooked: 18, egg: 6.7, lime: 5.5, water: 5.3, spring-onion: 4, peanuts: 3.7, fish-sauce: 3.4, sugar-brown: 2.8, vegetable-oil: 3.9, vinegar: 1 }, yieldGrams: 100 }

- id: pho-beef
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Beef pho, pho, pho bo, Vietnamese noodle soup]
    fr: [Phở au bœuf, soupe pho, soupe tonkinoise, pho, pho bo]
    es: [Pho de ternera, sopa pho, pho, pho bo]
    de: [Pho mit Rind, Pho-Suppe, pho, pho bo]
    zh-Hans: [越南牛肉粉, 越南牛肉河粉, 越南河粉, 生牛肉河粉, 越式河粉]
    zh-Hant: [越南牛肉河粉, 越南河粉, 生牛肉河粉, 越式河粉, 越南粉, 火車頭河粉, 牛肉河粉, 生牛河]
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
    zh-Hant: [泰式綠咖哩, 綠咖哩雞, 青咖喱, 泰式咖哩, 綠咖哩, 青咖喱雞, 椰汁綠咖哩, 泰式綠咖喱, 綠咖喱雞]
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
    zh-Hant: [泰式紅咖哩, 紅咖哩雞, 泰式黃咖哩, 紅咖哩, 黃咖哩, 紅咖喱, 黃咖喱, 帕能咖哩, 泰式紅咖喱, 紅咖喱雞]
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
    zh-Hant: [瑪莎曼咖哩, 瑪莎曼牛肉咖哩, 瑪莎曼咖喱, 瑪莎曼牛肉咖喱]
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
    zh-Hant: [泰式酸辣蝦湯, 冬蔭功, 冬蔭功湯, 泰式酸辣湯, 冬陰功, 冬陰功湯, 東炎湯, 泰式海鮮湯, 酸辣海鮮湯]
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
    zh-Hant: [泰式炒飯, 鳳梨炒飯, 菠蘿炒飯, 蝦醬炒飯]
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
    zh-Hant: [涼拌青木瓜, 青木瓜沙拉, 涼拌木瓜絲, 青木瓜沙律, 木瓜絲]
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
    zh-Hant: [越南法國麵包, 越式三明治, 越式法包, 越南麵包, 越南三明治, 越南法包, 越南三文治, 越式三文治]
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
    zh-Hant: [越南生春捲, 越式米紙卷, 鮮蝦生春捲, 生春捲, 越南春捲, 米紙卷, 米紙捲]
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
    fr: [Nems, nems au porc, nems au poulet, pâté impérial, chả giò, nem, nems aux crevettes]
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
    zh-Hant: [越式牛肉涼拌米線, 牛肉撈檬, 牛肉檬粉]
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
    zh-Hant: [越式烤肉米線, 越南烤肉米粉, 豬扒撈檬, 撈檬, 烤肉檬粉, 涼拌米線]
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
    es: [Satay de pollo, satay]
    de: [Saté-Spieße, Hähnchen-Saté, satay]
    zh-Hans: [沙爹鸡肉串, 沙嗲鸡肉串, 沙嗲, 沙爹串烧]
    zh-Hant: [沙嗲雞肉串, 沙嗲, 沙爹串燒, 沙爹, 沙嗲串燒, 沙嗲肉串]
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
  recipe: { origin: project, ingredients: { rice-white-cooked: 230, chicken-cooked: 48, egg: 50, shallot: 20, soy-sauce: 14, shrimp-paste-fermented: 3, sugar: 5, vegetable-oil: 15 }, yieldGrams: 360 }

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
    zh-Hant: [印尼炒麵, 馬來炒麵, 印尼撈麵, 嘛嘛炒麵]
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
    en: [Laksa, curry laksa, curry mee]
    fr: [Laksa]
    es: [Laksa]
    de: [Laksa]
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
    zh-Hant: [仁當牛肉, 巴東牛肉, 仁當, 冷當, 乾咖哩牛肉]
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
    en: [Larb (minced meat salad), laab]
    fr: [Larb (salade de viande hachée), laab]
    es: [Larb (ensalada de carne picada), laab]
    de: [Larb (Hackfleischsalat), laab]
    zh-Hans: [泰式凉拌肉末, 老挝肉末沙拉]
    zh-Hant: [泰式涼拌肉末, 寮國肉末沙拉, 寮國肉末沙律]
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
    zh-Hant: [越南煎餅, 越式煎餅, 越南黃金煎餅]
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
    zh-Hant: [加多加多, 印尼花生醬沙拉, 印尼花生醬沙律]
  servings: { plate: 370 }
  recipe: { origin: project, ingredients: { potato-boiled: 60, cabbage: 50, mung-bean-sprouts: 45, green-beans: 40, tofu-fried: 35, tempeh: 30, egg-boiled: 50, peanut-butter: 30, water: 24, sugar: 6 } }

- id: sinigang
  category: soups
  cuisine: southeastAsian
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Sinigang]
    fr: [Sinigang]
    es: [Sinigang]
    de: [Sinigang]
    zh-Hans: [菲律宾酸汤]
    zh-Hant: [菲律賓酸湯, 羅望子酸湯]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { pork-cooked: 100, pork-broth: 230, water-spinach: 35, daikon: 35, tomato: 30, taro: 20 } }

- id: sisig
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Sisig]
    fr: [Sisig]
    es: [Sisig]
    de: [Sisig]
    zh-Hans: [菲律宾铁板猪杂]
    zh-Hant: [菲律賓鐵板豬雜, 鐵板碎豬肉]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 90, pork-ear-cooked: 45, chicken-liver-cooked: 25, onion: 25, mayonnaise: 10, lime: 5 } }

- id: pancit
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pancit, pancit bihon, pancit canton, pancit palabok]
    fr: [Pancit]
    es: [Pancit, pansit]
    de: [Pancit]
    zh-Hans: [菲律宾炒粉]
    zh-Hant: [菲律賓炒米粉]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 160, chicken-cooked: 35, shrimp-cooked: 20, cabbage: 35, carrot: 20, chicken-broth: 25, soy-sauce: 10, vegetable-oil: 8 }, yieldGrams: 300 }

- id: lumpia
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Lumpia, lumpiang Shanghai]
    fr: [Lumpia]
    es: [Lumpia]
    de: [Lumpia]
    zh-Hans: [菲律宾春卷]
    zh-Hant: [菲律賓春捲]
  servings: { portion: 120, piece: 24 }
  recipe: { origin: project, ingredients: { pork-cooked: 60, dumpling-wrapper: 35, carrot: 15, onion: 10, vegetable-oil: 12 }, yieldGrams: 120 }

- id: kare-kare
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Kare-kare]
    fr: [Kare-kare]
    es: [Kare-kare]
    de: [Kare-kare]
    zh-Hans: [菲律宾花生炖牛尾]
    zh-Hant: [菲律賓花生燉牛尾]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { oxtail-cooked: 90, beef-tripe-cooked: 35, peanut-butter: 30, beef-broth: 120, eggplant: 45, yardlong-beans: 30, bok-choy: 30 } }

- id: lechon-kawali
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Lechon kawali, crispy pata, bagnet]
    fr: [Lechon kawali]
    es: [Lechón kawali]
    de: [Lechon kawali]
    zh-Hans: [菲律宾脆皮炸五花肉]
    zh-Hant: [菲律賓脆皮炸五花肉]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 145, vegetable-oil: 5 } }

- id: dinuguan
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Dinuguan (pork blood stew), sarrabulho]
    fr: [Dinuguan (ragoût au sang de porc)]
    es: [Dinuguan (guiso de sangre de cerdo)]
    de: [Dinuguan (Schweineblut-Eintopf)]
    zh-Hans: [菲律宾猪血炖肉]
    zh-Hant: [菲律賓豬血燉肉]
  servings: { bowl: 280 }
  recipe: { origin: project, ingredients: { pork-cooked: 80, pork-intestine-cooked: 45, pork-blood: 85, vinegar: 20, onion: 20, pork-broth: 30 } }

- id: tinola
  category: soups
  cuisine: southeastAsian
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Tinola]
    fr: [Tinola]
    es: [Tinola]
    de: [Tinola]
    zh-Hans: [菲律宾姜味鸡汤]
    zh-Hant: [菲律賓薑味雞湯]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { chicken-cooked: 110, chicken-broth: 240, chayote: 65, spinach: 22, ginger: 6, fish-sauce: 7 } }

- id: kaldereta
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Kaldereta, mechado, afritada]
    fr: [Kaldereta]
    es: [Kaldereta filipina]
    de: [Kaldereta]
    zh-Hans: [菲律宾番茄炖肉]
    zh-Hant: [菲律賓番茄燉肉]
  servings: { plate: 330 }
  recipe: { origin: project, ingredients: { beef-cooked: 120, tomato-sauce: 70, potato: 55, carrot: 25, liver-pate: 15, beef-broth: 45 } }

- id: bulalo
  category: soups
  cuisine: southeastAsian
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Bulalo, nilaga]
    fr: [Bulalo]
    es: [Bulalo]
    de: [Bulalo]
    zh-Hans: [菲律宾牛骨汤]
    zh-Hant: [菲律賓牛骨湯]
  servings: { bowl: 500 }
  recipe: { origin: project, ingredients: { beef-cooked: 120, beef-broth: 280, sweet-corn: 50, cabbage: 50 } }

- id: tapsilog
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Tapsilog, silog, longsilog, tocilog]
    fr: [Tapsilog]
    es: [Tapsilog]
    de: [Tapsilog]
    zh-Hans: [菲律宾腌肉蒜香饭]
    zh-Hant: [菲律賓醃肉蒜香飯]
  servings: { plate: 340 }
  recipe: { origin: project, ingredients: { beef-cooked: 90, rice-white-cooked: 180, fried-egg: 46, soy-sauce: 8, garlic: 6, vegetable-oil: 10 } }

- id: arroz-caldo
  category: soups
  cuisine: southeastAsian
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Arroz caldo (Filipino chicken porridge), lugaw]
    fr: [Arroz caldo]
    es: [Lugaw (gachas filipinas de pollo)]
    de: [Arroz caldo]
    zh-Hans: [菲律宾鸡肉粥]
    zh-Hant: [菲律賓雞肉粥]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { rice-white-dry: 45, chicken-cooked: 65, chicken-broth: 330, ginger: 6, fish-sauce: 6 }, yieldGrams: 400 }

- id: bibingka
  category: sweets
  cuisine: southeastAsian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Bibingka]
    fr: [Bibingka]
    es: [Bibingka]
    de: [Bibingka]
    zh-Hans: [菲律宾椰香米糕]
    zh-Hant: [菲律賓椰香米糕]
  servings: { piece: 100 }
  recipe: { origin: project, ingredients: { rice-flour: 160, coconut-milk: 240, sugar: 110, egg: 150, butter: 40 }, yieldGrams: 620 }

- id: jiao-ma-chicken
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Thai-style spicy fried chicken]
    fr: [Poulet frit pimenté à la thaïe]
    es: [Pollo frito picante tailandés]
    de: [Scharfes Thai-Knusperhuhn]
    zh-Hans: [泰式椒麻鸡]
    zh-Hant: [椒麻雞, 雲南椒麻雞, 油淋雞]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { chicken-cooked: 140, tapioca-dry: 12, vegetable-oil: 12, cabbage: 35, fish-sauce: 8, lime: 8, sugar: 5 } }

- id: fish-steamed-lime
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Thai steamed fish with lime]
    fr: [Poisson vapeur au citron vert]
    es: [Pescado al vapor con lima]
    de: [Gedämpfter Fisch mit Limette]
    zh-Hans: [泰式柠檬鱼]
    zh-Hant: [檸檬魚, 檸檬蒸魚, 檸檬鱸魚, 青檸蒸魚, 明爐烏頭]
  servings: { portion: 190 }
  recipe: { origin: project, ingredients: { sea-bass-cooked: 150, lime: 18, fish-sauce: 10, garlic: 7, sugar: 5 } }

- id: crab-curry
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Curry crab, Singapore chilli crab]
    fr: [Crabe au curry]
    es: [Cangrejo al curry]
    de: [Krabbencurry]
    zh-Hans: [咖喱蟹]
    zh-Hant: [咖哩螃蟹, 咖喱蟹, 咖哩蟹, 辣椒螃蟹, 辣椒蟹, 黑胡椒蟹, 咖喱螃蟹]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { crab-cooked: 125, egg: 35, onion: 25, coconut-milk: 25, curry-powder: 3, vegetable-oil: 10 }, yieldGrams: 220 }

- id: boat-noodles
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Thai boat noodles]
    fr: [Soupe de nouilles thaïe « du bateau »]
    es: [Fideos de barca tailandeses]
    de: [Thailändische Bootsnudeln]
    zh-Hans: [泰式船面]
    zh-Hant: [船麵, 泰國船麵, 船粉]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 110, beef-broth: 180, pork-cooked: 35, pork-liver-cooked: 15, pork-blood: 15, water-spinach: 20, soy-sauce: 5 } }

- id: khao-soi
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Khao soi]
    fr: [Khao soi]
    es: [Khao soi]
    de: [Khao Soi]
    zh-Hans: [泰北咖喱面]
    zh-Hant: [泰北咖哩麵, 泰北金麵, 清邁咖哩麵, 椰汁雞麵, 泰北咖喱麵]
  servings: { bowl: 520 }
  recipe: { origin: project, ingredients: { egg-noodles-cooked: 180, chicken-cooked: 90, coconut-milk: 100, chicken-broth: 120, curry-paste: 20, fish-sauce: 10 } }

- id: fish-cakes-thai
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Thai fish cakes, tod mun pla, otak-otak, pempek]
    fr: [Croquettes de poisson thaïes]
    es: [Pastelitos de pescado tailandeses]
    de: [Thailändische Fischküchlein]
    zh-Hans: [泰式鱼饼, 乌达]
    zh-Hant: [泰式魚餅, 烏達, 烏打, 炸魚餅, 印尼魚餅]
  servings: { portion: 120, piece: 30 }
  recipe: { origin: project, ingredients: { spanish-mackerel-raw: 90, egg: 12, curry-paste: 8, yardlong-beans: 12, tapioca-dry: 6, vegetable-oil: 10 }, yieldGrams: 120 }

- id: seafood-salad-thai
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Thai seafood salad, yum talay, yum woon sen]
    fr: [Salade thaïe aux fruits de mer]
    es: [Ensalada tailandesa de marisco]
    de: [Thailändischer Meeresfrüchtesalat]
    zh-Hans: [泰式凉拌海鲜]
    zh-Hant: [涼拌海鮮, 泰式海鮮沙拉, 涼拌花枝, 涼拌海鮮冬粉, 泰式粉絲沙律, 泰式海鮮沙律]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { shrimp-cooked: 50, squid-cooked: 50, onion: 30, tomato: 25, glass-noodles-cooked: 20, lime: 12, fish-sauce: 9, sugar: 4 } }

- id: pad-kra-pao-rice
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Thai basil pork on rice]
    fr: [Porc au basilic thaï avec riz]
    es: [Cerdo con albahaca y arroz]
    de: [Thai-Basilikum-Schwein mit Reis]
    zh-Hans: [打抛猪饭]
    zh-Hant: [打拋豬飯, 打拋豬肉飯, 打拋飯, 打拋雞飯]
  servings: { plate: 420 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 240, pad-kra-pao: 130, fried-egg: 50 } }

- id: pork-neck-grilled
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Thai grilled pork neck, moo ping]
    fr: [Échine de porc grillée à la thaïe]
    es: [Aguja de cerdo a la tailandesa]
    de: [Thailändischer Grillnacken]
    zh-Hans: [炭烤猪颈肉]
    zh-Hant: [炭燒豬頸肉, 烤松阪豬, 烤豬頸肉, 泰式烤豬肉串, 麻油松阪豬, 鹽烤松阪豬]
  servings: { portion: 130 }
  recipe: { origin: project, ingredients: { pork-cooked: 120, fish-sauce: 6, sugar: 4 } }

- id: bubur-cha-cha
  category: sweets
  cuisine: southeastAsian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Bubur cha cha, kolak, chè]
    fr: [Bubur cha cha, chè]
    es: [Bubur cha cha]
    de: [Bubur Cha Cha]
    zh-Hans: [摩摩喳喳]
    zh-Hant: [摩摩喳喳, 喳咋, 越南甜湯, 芋頭西米露, 椰汁芋頭糖水]
  servings: { bowl: 280 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { coconut-milk: 80, water: 85, sweet-potato: 40, taro-cooked: 40, tapioca-dry: 12, sugar: 23 } }

- id: cendol
  category: sweets
  cuisine: southeastAsian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Cendol, halo-halo, ais kacang]
    fr: [Cendol, halo-halo]
    es: [Cendol, halo-halo]
    de: [Cendol, Halo-Halo]
    zh-Hans: [煎蕊]
    zh-Hant: [煎蕊, 珍多冰, 煎律, 三色冰, 哈囉哈囉, 紅豆雪, 紅寶石冰]
  servings: { bowl: 320 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 160, coconut-milk: 80, rice-flour: 15, adzuki-beans-cooked: 30, sugar-brown: 35 } }

- id: black-rice-pudding
  category: sweets
  cuisine: southeastAsian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Black sticky rice dessert, pulut hitam]
    fr: [Riz noir au lait de coco]
    es: [Arroz negro dulce con coco]
    de: [Schwarzer Klebreispudding]
    zh-Hans: [椰汁黑糯米]
    zh-Hant: [椰汁黑糯米, 黑糯米糖水, 紫米露, 椰奶紫米, 桂圓米糕粥]
  servings: { bowl: 250 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { rice-black-cooked: 110, water: 80, coconut-milk: 38, sugar: 22 } }

- id: bun-bo-hue
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Bún bò Huế]
    fr: [Bún bò Huế]
    es: [Bún bò Huế]
    de: [Bún bò Huế]
    zh-Hans: [顺化牛肉粉]
    zh-Hant: [順化牛肉米線, 順化牛肉粉, 順化牛肉檬]
  servings: { bowl: 680 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 200, beef-broth: 335, beef-cooked: 60, pork-hock-cooked: 40, pork-blood: 20, mung-bean-sprouts: 17, fish-sauce: 8 } }

- id: banh-cuon
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Vietnamese steamed rice rolls, bánh cuốn]
    fr: [Raviolis vietnamiens, bánh cuốn]
    es: [Bánh cuốn]
    de: [Bánh cuốn]
    zh-Hans: [越南粉卷]
    zh-Hant: [越南粉捲, 越南粉卷, 越式蒸粉卷, 越南腸粉]
  servings: { plate: 220 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 155, pork-cooked: 38, wood-ear-soaked: 12, shallot: 6, fish-sauce: 9 } }

- id: sugarcane-shrimp
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Sugarcane shrimp, chạo tôm]
    fr: [Crevettes sur canne à sucre]
    es: [Gambas en caña de azúcar]
    de: [Garnelen am Zuckerrohr]
    zh-Hans: [甘蔗虾]
    zh-Hant: [甘蔗蝦, 蔗蝦]
  servings: { portion: 100, skewer: 50 }
  recipe: { origin: project, ingredients: { shrimp-raw: 95, lard: 10, tapioca-dry: 6, fish-sauce: 3, sugar: 3 }, yieldGrams: 100 }

- id: cha-lua
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Vietnamese pork roll, chả lụa]
    fr: [Mortadelle vietnamienne]
    es: [Fiambre vietnamita]
    de: [Vietnamesische Fleischwurst]
    zh-Hans: [越南扎肉]
    zh-Hant: [越南扎肉, 扎肉, 紮肉, 越南火腿]
  servings: { portion: 60 }
  recipe: { origin: project, ingredients: { pork-cooked: 68, water: 18, tapioca-dry: 6, fish-sauce: 5, lard: 3 } }

- id: com-tam
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Broken rice with grilled pork, cơm tấm]
    fr: [Riz brisé au porc grillé]
    es: [Arroz partido con cerdo]
    de: [Bruchreis mit Grillfleisch]
    zh-Hans: [越南碎米饭]
    zh-Hant: [越南碎米飯, 香茅豬扒飯, 越南排骨飯, 碎米飯]
  servings: { plate: 440 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 240, pork-cooked: 105, fried-egg: 45, cucumber: 35, fish-sauce: 10, sugar: 5 } }

- id: prawn-noodle-soup
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Prawn noodle soup, prawn mee, hủ tiếu]
    fr: [Soupe de nouilles aux crevettes]
    es: [Sopa de fideos con gambas]
    de: [Garnelen-Nudelsuppe]
    zh-Hans: [南洋虾面]
    zh-Hant: [蝦麵, 檳城蝦麵, 福建蝦麵, 金邊粿條, 蟹肉米線]
  servings: { bowl: 600 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 190, fish-broth: 290, shrimp-cooked: 50, pork-cooked: 30, water-spinach: 20, mung-bean-sprouts: 20 } }

- id: rojak
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Rojak, rujak]
    fr: [Rojak]
    es: [Rojak]
    de: [Rojak]
    zh-Hans: [罗惹]
    zh-Hant: [羅惹, 囉喏, 羅喏]
  servings: { plate: 230 }
  recipe: { origin: project, ingredients: { pineapple: 55, cucumber: 50, jicama: 50, youtiao: 25, sugar-brown: 20, peanuts: 15, shrimp-paste-fermented: 15 } }

- id: asam-laksa
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Sour fish noodle soup, asam laksa, mohinga]
    fr: [Asam laksa, mohinga]
    es: [Asam laksa, mohinga]
    de: [Asam Laksa, Mohinga]
    zh-Hans: [亚参叻沙]
    zh-Hant: [亞參叻沙, 檳城叻沙, 緬甸魚湯麵, 魚湯米線, 魚頭米粉, 魚片米粉]
  servings: { bowl: 580 }
  recipe: { origin: project, ingredients: { fish-broth: 270, rice-noodles-cooked: 190, mackerel-cooked: 60, cucumber: 25, onion: 25, shrimp-paste-fermented: 10 } }

- id: pan-mee
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pan mee, ban mian, bak chor mee]
    fr: [Pan mee]
    es: [Pan mee]
    de: [Pan Mee]
    zh-Hans: [马来板面]
    zh-Hant: [板麵, 麵粉粿, 辣椒板麵, 肉脞麵]
  servings: { bowl: 550 }
  recipe: { origin: project, ingredients: { fish-broth: 250, wheat-noodles-cooked: 200, pork-cooked: 45, sweet-potato-leaves: 35, shiitake: 12, anchovy-dried: 8 } }

- id: kuih
  category: sweets
  cuisine: southeastAsian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Nyonya kuih, kue lapis, onde-onde, klepon]
    fr: [Kuih]
    es: [Kuih]
    de: [Kuih]
    zh-Hans: [娘惹糕]
    zh-Hant: [娘惹糕, 娘惹糕點, 斑蘭糕, 九層糕, 椰汁千層糕, 椰香米糕]
  servings: { piece: 50 }
  recipe: { origin: project, ingredients: { rice-flour: 16, tapioca-dry: 12, coconut-milk: 42, sugar: 20, water: 10 } }

- id: banana-fritter
  category: sweets
  cuisine: southeastAsian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Banana fritters, pisang goreng, turon]
    fr: [Beignets de banane]
    es: [Buñuelos de plátano]
    de: [Gebackene Banane]
    zh-Hans: [炸香蕉]
    zh-Hant: [炸香蕉, 香蕉煎餅, 香蕉春捲]
  servings: { portion: 120 }
  recipe: { origin: project, ingredients: { banana: 85, wheat-flour: 20, vegetable-oil: 13, sugar: 10 }, yieldGrams: 120 }

- id: apam-balik
  category: sweets
  cuisine: southeastAsian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Peanut turnover pancake, apam balik, martabak manis]
    fr: [Crêpe épaisse aux cacahuètes]
    es: [Tortita rellena de cacahuete]
    de: [Erdnusspfannkuchen]
    zh-Hans: [曼煎粿]
    zh-Hant: [麵煎餅, 曼煎粿, 麥仔煎, 滿煎糕, 冷糕, 夾餅]
  servings: { piece: 100 }
  recipe: { origin: project, ingredients: { wheat-flour: 35, water: 35, egg: 10, sugar: 17, peanuts: 11, butter: 4 }, yieldGrams: 100 }

- id: bakso
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Bakso, Indonesian meatball soup]
    fr: [Bakso]
    es: [Bakso]
    de: [Bakso]
    zh-Hans: [印尼牛肉丸汤]
    zh-Hant: [印尼肉丸湯, 牛肉丸湯, 牛丸麵, 牛丸河, 牛筋丸麵]
  servings: { bowl: 500 }
  recipe: { origin: project, ingredients: { beef-balls-steamed: 100, beef-broth: 280, rice-noodles-cooked: 100, bok-choy: 20 } }

- id: soto-ayam
  category: soups
  cuisine: southeastAsian
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Soto ayam]
    fr: [Soto ayam]
    es: [Soto ayam]
    de: [Soto Ayam]
    zh-Hans: [印尼鸡汤]
    zh-Hant: [印尼雞湯, 索多, 梭多, 薑黃雞湯]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { chicken-cooked: 70, chicken-broth: 270, glass-noodles-cooked: 50, egg-boiled: 25, mung-bean-sprouts: 33, turmeric: 2 } }

- id: nasi-campur
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Nasi campur, nasi padang]
    fr: [Nasi campur]
    es: [Nasi campur]
    de: [Nasi Campur]
    zh-Hans: [印尼什锦饭]
    zh-Hant: [印尼什錦飯, 巴東飯, 扁擔飯, 髒鴨飯, 烤豬飯]
  servings: { plate: 450 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 220, chicken-cooked: 60, rendang: 50, tempeh: 30, egg-boiled: 25, yardlong-beans: 50, hot-sauce: 15 } }

- id: tea-leaf-salad
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Burmese tea leaf salad, lahpet thoke]
    fr: [Salade de feuilles de thé]
    es: [Ensalada de hojas de té]
    de: [Teeblattsalat]
    zh-Hans: [缅甸茶叶沙拉]
    zh-Hant: [茶葉沙拉, 緬甸茶葉沙拉, 涼拌茶葉, 茶葉沙律, 緬甸茶葉沙律]
  servings: { portion: 140 }
  recipe: { origin: project, ingredients: { green-tea-leaves-dried: 8, water: 17, cabbage: 50, tomato: 25, peanuts: 20, sesame-seeds: 6, shrimp-dried: 4, vegetable-oil: 10 } }

- id: turmeric-rice
  category: dishes
  cuisine: southeastAsian
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Coconut turmeric rice, nasi kuning, nasi uduk]
    fr: [Riz au curcuma et coco]
    es: [Arroz con cúrcuma y coco]
    de: [Kurkuma-Kokosreis]
    zh-Hans: [黄姜饭]
    zh-Hant: [薑黃飯, 黃薑飯, 椰香飯]
  servings: { bowl: 200 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 175, coconut-milk: 24, turmeric: 1 } }

- id: murtabak
  category: dishes
  cuisine: southeastAsian
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Murtabak, martabak]
    fr: [Murtabak]
    es: [Murtabak]
    de: [Murtabak]
    zh-Hans: [印度肉馅煎饼]
    zh-Hant: [印度肉餡煎餅, 印尼煎餅, 夾肉煎餅]
  servings: { piece: 250 }
  recipe: { origin: project, ingredients: { wheat-flour: 65, water: 35, lamb-cooked: 60, egg: 50, onion: 35, ghee: 18, curry-powder: 3 }, yieldGrams: 250 }

- id: shrimp-raw-thai
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Thai raw shrimp, goong chae nam pla]
    fr: [Crevettes crues à la thaïe]
    es: [Gambas crudas a la tailandesa]
    de: [Rohe Thai-Garnelen]
    zh-Hans: [泰式生虾]
    zh-Hant: [泰式生蝦, 酸辣生蝦, 醬油蝦]
  servings: { portion: 110 }
  recipe: { origin: project, ingredients: { shrimp-raw: 88, fish-sauce: 8, lime: 8, garlic: 6 } }

- id: beef-salad-thai
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Thai beef salad, nam tok]
    fr: [Salade de bœuf thaïe]
    es: [Ensalada tailandesa de ternera]
    de: [Thailändischer Rindfleischsalat]
    zh-Hans: [泰式牛肉沙拉]
    zh-Hant: [泰式涼拌牛肉, 泰式牛肉沙拉, 涼拌牛肉, 泰式牛肉沙律]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { beef-cooked: 115, tomato: 23, onion: 20, cucumber: 20, lime: 12, fish-sauce: 10 } }

- id: curry-puff
  category: dishes
  cuisine: southeastAsian
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Curry puff, karipap]
    fr: [Chausson au curry]
    es: [Empanadilla de curry]
    de: [Curry-Teigtasche]
    zh-Hans: [咖喱酥角]
    zh-Hant: [咖哩餅, 咖哩卜, 咖哩酥, 咖哩酥餅, 咖喱餅, 咖喱卜]
  servings: { piece: 70 }
  recipe: { origin: project, ingredients: { shortcrust-pastry: 36, potato-boiled: 18, chicken-cooked: 12, onion: 5, curry-powder: 1 }, yieldGrams: 70 }

- id: lapis-legit
  category: sweets
  cuisine: southeastAsian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Indonesian layer cake, lapis legit, spekkoek]
    fr: [Gâteau indonésien à étages]
    es: [Pastel indonesio de capas]
    de: [Indonesischer Schichtkuchen]
    zh-Hans: [印尼千层蛋糕]
    zh-Hant: [印尼千層蛋糕, 印尼千層糕]
  servings: { slice: 45 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { egg-yolk: 35, butter: 32, sugar: 25, wheat-flour: 10, condensed-milk: 5 }, yieldGrams: 100 }

- id: lemongrass-chicken
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Lemongrass chicken, gai yang, ayam bakar]
    fr: [Poulet à la citronnelle]
    es: [Pollo con hierba limón]
    de: [Zitronengrashuhn]
    zh-Hans: [香茅鸡]
    zh-Hant: [香茅雞, 香茅烤雞, 香茅雞扒, 泰式烤雞, 印尼烤雞]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { chicken-cooked: 136, fish-sauce: 6, sugar: 4, lemongrass: 4 } }
