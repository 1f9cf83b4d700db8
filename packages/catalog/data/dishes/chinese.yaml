- id: tomato-egg-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Tomato and egg stir-fry, stir-fried tomato and scrambled eggs, fanqie chao dan]
    fr: [Œufs sautés à la tomate]
    es: [Huevos salteados con tomate]
    de: [Chinesisches Tomaten-Rührei]
    zh-Hans: [番茄炒蛋, 西红柿炒鸡蛋, 西红柿炒蛋, 番茄炒鸡蛋, 鸡蛋炒西红柿, 木须柿子]
    zh-Hant: [番茄炒蛋, 蕃茄炒蛋]
  servings: { portion: 200, plate: 400 }
  recipe: { origin: howToCook, reference: 西红柿炒鸡蛋, ingredients: { tomato: 180, egg: 100, vegetable-oil: 8, spring-onion: 5 }, yieldGrams: 255 }

- id: jiaozi-pork-cabbage
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Boiled pork dumplings, jiaozi, dumpling, Chinese dumplings, shuijiao, steamed dumplings]
    fr: [Raviolis chinois au porc, jiaozi, raviolis chinois]
    es: [Empanadillas chinas de cerdo, jiaozi, dumplings]
    de: [Jiaozi mit Schweinefleisch, chinesische Teigtaschen, Jiaozi, Dumplings]
    zh-Hans: [水饺, 饺子, 猪肉饺子, 猪肉白菜饺子, 猪肉大葱饺子, 韭菜猪肉饺子, 酸菜饺子, 蒸饺, 速冻水饺, 酸汤水饺, 钟水饺]
    zh-Hant: [水餃, 餃子, 高麗菜水餃, 豬肉水餃, 韭菜水餃, 蒸餃, 冷凍水餃, 白菜豬肉餃]
  servings: { plate: 250, piece: 25 }
  recipe: { origin: project, ingredients: { dumpling-wrapper: 80, pork-cooked: 64, napa-cabbage: 60, spring-onion: 5, soy-sauce: 6, vegetable-oil: 4 }, yieldGrams: 250 }

- id: egg-fried-rice
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Egg fried rice, fried rice, dan chao fan, vegetable fried rice]
    fr: [Riz sauté aux œufs, riz sauté, riz frit]
    es: [Arroz frito con huevo, arroz frito, arroz chino]
    de: [Gebratener Reis mit Ei, Eierreis, gebratener Reis]
    zh-Hans: [蛋炒饭, 炒饭, 鸡蛋炒饭, 酱油炒饭, 黄金炒饭, 炒米饭]
    zh-Hant: [蛋炒飯, 炒飯, 黃金炒飯]
  servings: { plate: 320, bowl: 200 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, egg: 60, spring-onion: 10, vegetable-oil: 12, soy-sauce: 5 }, yieldGrams: 320 }

- id: red-braised-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Red braised pork belly, hong shao rou, Dongpo pork]
    fr: [Porc braisé à la sauce soja, hong shao rou]
    es: [Panceta estofada en salsa de soja, hong shao rou]
    de: [Rotgeschmorter Schweinebauch, Hong Shao Rou]
    zh-Hans: [红烧肉, 红烧五花肉, 东坡肉, 毛氏红烧肉, 把子肉, 坛子肉, 外婆红烧肉, 卤肉]
    zh-Hant: [紅燒肉, 東坡肉, 紅燒五花肉, 滷肉, 魯肉, 控肉, 爌肉, 焢肉, 肉燥]
  servings: { portion: 120, piece: 25, plate: 350 }
  recipe: { origin: howToCook, reference: 南派红烧肉, ingredients: { pork-cooked: 750, sugar: 80, soy-sauce: 15, spring-onion: 30, water: 100 }, yieldGrams: 900 }

- id: mapo-tofu
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Mapo tofu, mapo doufu]
    fr: [Mapo tofu, mapo doufu]
    es: [Mapo tofu, mapo doufu]
    de: [Mapo-Tofu, Mapo Doufu]
    zh-Hans: [麻婆豆腐, 麻辣豆腐, 肉末豆腐, 肉沫豆腐]
    zh-Hant: [麻婆豆腐, 肉末豆腐]
  servings: { portion: 200, plate: 400 }
  recipe: { origin: project, ingredients: { tofu: 400, pork-cooked: 53, doubanjiang: 25, vegetable-oil: 25, cornstarch: 8, spring-onion: 15, chicken-broth: 100 }, yieldGrams: 570 }

- id: kung-pao-chicken
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Kung Pao chicken, gong bao ji ding, kung po chicken]
    fr: [Poulet kung pao, poulet impérial]
    es: [Pollo kung pao, pollo gong bao]
    de: [Kung-Pao-Huhn, Gong Bao Hähnchen]
    zh-Hans: [宫保鸡丁, 宫爆鸡丁, 花生鸡丁]
    zh-Hant: [宮保雞丁, 宮爆雞丁]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: howToCook, reference: 宫保鸡丁, ingredients: { chicken-cooked: 280, welsh-onion: 180, peanuts: 150, soy-sauce: 15, vinegar-black: 5, sugar: 2, cornstarch: 25, vegetable-oil: 20, sesame-oil: 10 }, yieldGrams: 640 }

- id: baozi-pork
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: everyday
  names:
    en: [Steamed pork bun, baozi, bao, meat bun]
    fr: [Brioche vapeur au porc, baozi, bao]
    es: [Bollo al vapor de cerdo, baozi, pan bao]
    de: [Baozi mit Schweinefleisch, Baozi, Bao]
    zh-Hans: [肉包子, 包子, 肉包, 鲜肉包, 猪肉包子, 猪肉大葱包子, 酱肉包]
    zh-Hant: [肉包, 包子, 鮮肉包, 肉包子, 菜肉包]
  servings: { piece: 100, small: 50 }
  recipe: { origin: project, ingredients: { wheat-flour: 42, water: 24, pork-cooked: 23, spring-onion: 4, soy-sauce: 2 }, yieldGrams: 100 }

- id: chow-mein
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Chow mein, fried noodles, lo mein, stir-fried noodles, Shanghai fried noodles, pork chow mein]
    fr: [Nouilles sautées, chow mein]
    es: [Tallarines fritos chinos, chow mein, fideos salteados, tallarín saltado]
    de: [Gebratene Nudeln, Chow Mein, Bratnudeln, Nudelpfanne]
    zh-Hans: [炒面, 肉丝炒面, 炒面条, 上海粗炒面, 炒拉面, 炒刀削]
    zh-Hant: [炒麵, 肉絲炒麵, 上海粗炒, 炒麪]
  servings: { plate: 350, bowl: 250 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 250, pork-cooked: 34, cabbage: 50, mung-bean-sprouts: 30, soy-sauce: 15, vegetable-oil: 15 }, yieldGrams: 385 }

- id: wonton-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: everyday
  names:
    en: [Wonton soup, wonton, huntun]
    fr: [Soupe de raviolis wonton, wonton]
    es: [Sopa de wantán, wonton]
    de: [Wan-Tan-Suppe, Wan Tan, Wonton]
    zh-Hans: [馄饨, 鲜肉馄饨, 小馄饨, 大馄饨, 荠菜馄饨, 菜肉馄饨, 馄饨汤, 扁食, 扁肉, 云吞]
    zh-Hant: [餛飩, 餛飩湯, 扁食, 鮮肉餛飩, 菜肉雲吞, 溫州大餛飩, 雲吞]
  servings: { bowl: 400, smallBowl: 250 }
  recipe: { origin: project, ingredients: { dumpling-wrapper: 55, pork-cooked: 45, pork-broth: 250, water: 30, spring-onion: 5 } }

- id: congee-plain
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: everyday
  names:
    en: [Plain congee, congee, rice porridge, jook]
    fr: [Congee nature, bouillie de riz, congee]
    es: [Congee de arroz, gachas de arroz, congee]
    de: [Reis-Congee, Congee, chinesischer Reisbrei]
    zh-Hans: [白粥, 粥, 稀饭, 大米粥, 白米粥, 米粥, 泡饭, 红薯粥, 青菜粥]
    zh-Hant: [白粥, 稀飯, 清粥, 粥, 白稀飯, 地瓜稀飯, 地瓜粥]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { rice-white-dry: 35, water: 350 }, yieldGrams: 300 }

- id: hot-pot
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Hot pot (without the broth), Chinese hot pot, huoguo, steamboat, hotpot]
    fr: [Fondue chinoise (sans le bouillon), hot pot]
    es: [Olla caliente china (sin el caldo), hot pot, fondue china]
    de: [Feuertopf (ohne Brühe), Hot Pot, Fondue chinoise]
    zh-Hans: [火锅（不喝汤）, 清汤火锅, 鸳鸯锅, 涮锅, 牛肉火锅, 番茄火锅]
    zh-Hant: [火鍋（不喝湯）, 鴛鴦鍋, 打邊爐, 石頭火鍋, 小火鍋, 牛奶鍋]
  servings: { portion: 500, bowl: 250 }
  recipe: { origin: project, ingredients: { beef-cooked: 90, pork-cooked: 45, shrimp-raw: 40, fish-balls: 40, tofu: 70, napa-cabbage: 120, enoki: 50, glass-noodles-cooked: 40, hot-pot-broth-used: 30 }, yieldGrams: 490 }

- id: stir-fried-greens
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: everyday
  names:
    en: [Stir-fried greens, stir-fried bok choy, garlic bok choy]
    fr: [Pak-choï sauté, légumes verts sautés]
    es: [Pak choi salteado]
    de: [Gebratener Pak Choi]
    zh-Hans: [炒青菜, 清炒时蔬, 清炒小白菜, 清炒油菜, 蒜蓉青菜, 炒上海青, 炒时蔬, 炒蔬菜, 炒空心菜, 蒜蓉空心菜, 炒红薯叶]
    zh-Hant: [炒青菜, 炒青江菜, 清炒時蔬, 炒小白菜, 炒空心菜, 炒地瓜葉, 炒水蓮, 炒山蘇, 炒龍鬚菜]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { bok-choy: 300, garlic: 10, vegetable-oil: 12 }, yieldGrams: 280 }

- id: shredded-potato-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: everyday
  names:
    en: [Hot and sour shredded potatoes, tudou si]
    fr: [Julienne de pommes de terre sautée]
    es: [Tiras de patata salteadas]
    de: [Sauer-scharfe Kartoffelstreifen]
    zh-Hans: [酸辣土豆丝, 土豆丝, 炒土豆丝, 醋溜土豆丝, 青椒土豆丝, 炝炒土豆丝, 凉拌土豆丝]
    zh-Hant: [酸辣馬鈴薯絲, 炒馬鈴薯絲, 酸辣土豆絲, 炒薯仔絲]
  servings: { portion: 200, plate: 400 }
  recipe: { origin: howToCook, reference: 酸辣土豆丝, ingredients: { potato: 240, bell-pepper-green: 25, bell-pepper-red: 25, soy-sauce: 5, vinegar-black: 10, vegetable-oil: 12 }, yieldGrams: 280 }

- id: xiaolongbao
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Soup dumplings, xiaolongbao, xiao long bao]
    fr: [Xiaolongbao, raviolis au bouillon]
    es: [Xiaolongbao, dumplings de sopa]
    de: [Xiaolongbao, Suppenteigtaschen]
    zh-Hans: [小笼包, 小笼汤包, 灌汤包, 汤包, 小笼馒头, 南翔小笼]
    zh-Hant: [小籠包, 小籠湯包, 湯包]
  servings: { portion: 180, piece: 30 }
  recipe: { origin: project, ingredients: { dumpling-wrapper: 55, pork-cooked: 64, pork-broth: 40, soy-sauce: 4 }, yieldGrams: 180 }

- id: potstickers
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Potstickers, pan-fried dumplings, guotie, pot stickers]
    fr: [Raviolis chinois grillés, guotie]
    es: [Empanadillas chinas a la plancha, guotie]
    de: [Gebratene Jiaozi, Guotie]
    zh-Hans: [锅贴, 煎饺, 猪肉锅贴, 煎饺子]
    zh-Hant: [鍋貼, 煎餃, 豬肉鍋貼]
  servings: { portion: 200, piece: 25 }
  recipe: { origin: project, ingredients: { dumpling-wrapper: 75, pork-cooked: 56, cabbage: 50, vegetable-oil: 10, soy-sauce: 5 }, yieldGrams: 200 }

- id: pepper-pork-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Pork and green pepper stir-fry, qingjiao rousi]
    fr: [Porc sauté aux poivrons]
    es: [Cerdo salteado con pimiento verde]
    de: [Schweinefleisch mit grüner Paprika]
    zh-Hans: [青椒肉丝, 青椒炒肉, 尖椒肉丝, 青椒炒肉丝, 炒肉丝, 青椒肉片]
    zh-Hant: [青椒肉絲, 青椒炒肉絲, 炒肉絲]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { pork-cooked: 135, bell-pepper-green: 200, soy-sauce: 12, cornstarch: 5, vegetable-oil: 20 }, yieldGrams: 345 }

- id: hunan-pork-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Hunan pork with chilies, xiao chao rou]
    fr: [Porc sauté du Hunan]
    es: [Cerdo salteado de Hunan]
    de: [Hunan-Schweinefleisch mit Chili]
    zh-Hans: [小炒肉, 农家小炒肉, 辣椒炒肉, 湖南小炒肉, 尖椒炒肉, 炒肉]
    zh-Hant: [湖南小炒肉, 辣椒炒肉, 農家小炒肉]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: howToCook, reference: 小炒肉, ingredients: { pork-cooked: 375, chili-pepper: 80, soybean-paste: 10, doubanjiang: 10, soy-sauce: 10, cornstarch: 10, vegetable-oil: 15 }, yieldGrams: 495 }

- id: yuxiang-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Yuxiang shredded pork, yuxiang, fish-fragrant pork, pork in garlic sauce]
    fr: [Porc yuxiang]
    es: [Cerdo yuxiang]
    de: [Yuxiang-Schweinefleisch]
    zh-Hans: [鱼香肉丝]
    zh-Hant: [魚香肉絲]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { pork-cooked: 150, wood-ear-soaked: 50, bamboo-shoots: 60, carrot: 40, doubanjiang: 15, sugar: 12, vinegar-black: 12, cornstarch: 8, vegetable-oil: 25 }, yieldGrams: 360 }

- id: twice-cooked-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Twice-cooked pork, hui guo rou, double cooked pork]
    fr: [Porc cuit deux fois]
    es: [Cerdo cocinado dos veces]
    de: [Zweimal gebratenes Schweinefleisch]
    zh-Hans: [回锅肉, 蒜苗回锅肉, 盐煎肉, 青椒回锅肉]
    zh-Hant: [回鍋肉, 蒜苗五花肉]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: howToCook, reference: 回锅肉, ingredients: { pork-belly-cooked: 188, leek: 80, bell-pepper-green: 30, doubanjiang: 10, soy-sauce: 5 }, yieldGrams: 290 }

- id: sweet-and-sour-ribs
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Sweet and sour ribs, tangcu paigu]
    fr: [Travers de porc aigre-doux]
    es: [Costillas agridulces]
    de: [Süßsaure Rippchen]
    zh-Hans: [糖醋排骨, 糖醋小排, 无锡排骨, 话梅排骨]
    zh-Hant: [糖醋排骨, 無錫排骨, 京都排骨]
  servings: { portion: 120, piece: 20, plate: 280 }
  # The ribs are 70% of the reference weight, which includes bone.
  recipe: { origin: howToCook, reference: 糖醋排骨, ingredients: { pork-cooked: 158, sugar: 30, soy-sauce: 10, ketchup: 10, oyster-sauce: 5, vinegar-black: 5, vegetable-oil: 10 }, yieldGrams: 215 }

- id: braised-pork-ribs
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Soy-braised pork ribs, hongshao paigu]
    fr: [Travers de porc braisés au soja]
    es: [Costillas estofadas con soja]
    de: [Rotgeschmorte Rippchen]
    zh-Hans: [红烧排骨, 炖排骨, 酱排骨, 酱骨头, 酱大骨, 烧排骨, 酱脊骨]
    zh-Hant: [紅燒排骨, 滷排骨, 醬燒排骨]
  servings: { portion: 120, piece: 20, plate: 300 }
  # The ribs are 70% of the reference weight, which includes bone.
  recipe: { origin: howToCook, reference: 酱排骨, ingredients: { pork-cooked: 158, sugar: 15, soy-sauce: 20, oyster-sauce: 5, vegetable-oil: 30 }, yieldGrams: 215 }

- id: steamed-egg-custard
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Chinese steamed eggs, steamed egg custard]
    fr: [Œufs à la vapeur à la chinoise]
    es: [Huevo al vapor chino]
    de: [Chinesischer Eierstich]
    zh-Hans: [鸡蛋羹, 蒸蛋, 蒸水蛋, 蒸鸡蛋, 蛋羹, 水蒸蛋, 炖蛋]
    zh-Hant: [蒸蛋, 蒸水蛋]
  servings: { bowl: 200, smallBowl: 125 }
  recipe: { origin: howToCook, reference: 蒸水蛋, ingredients: { egg: 100, water: 260, soy-sauce: 5, sesame-oil: 2 }, yieldGrams: 355 }

- id: tea-egg
  category: dishes
  cuisine: chinese
  mealRole: snack
  preparation: cooked
  frequency: everyday
  names:
    en: [Tea egg, marbled egg]
    fr: [Œuf au thé]
    es: [Huevo al té]
    de: [Tee-Ei (chinesisch), marmoriertes Ei]
    zh-Hans: [茶叶蛋, 茶鸡蛋, 五香茶叶蛋, 茶蛋]
    zh-Hant: [茶葉蛋]
  servings: { piece: 50 }
  recipe: { origin: project, ingredients: { egg-boiled: 48, soy-sauce: 2 } }

- id: millet-congee
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: everyday
  names:
    en: [Millet congee, millet porridge]
    fr: [Bouillie de millet]
    es: [Gachas de mijo]
    de: [Hirse-Congee, Hirsebrei]
    zh-Hans: [小米粥, 小米稀饭, 二米粥, 小米南瓜粥]
    zh-Hant: [小米粥, 小米稀飯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: howToCook, reference: 小米粥, ingredients: { millet-dry: 100, water: 2000 }, yieldGrams: 1600 }

- id: jianbing
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: everyday
  names:
    en: [Jianbing, Chinese breakfast crepe]
    fr: [Jianbing, crêpe chinoise]
    es: [Jianbing, crepe china]
    de: [Jianbing, chinesischer Crêpe]
    zh-Hans: [煎饼果子, 煎饼馃子, 杂粮煎饼, 鸡蛋煎饼, 煎饼]
    zh-Hant: [煎餅果子, 雜糧煎餅]
  servings: { piece: 220, half: 110 }
  recipe: { origin: project, ingredients: { grain-crepe: 90, egg: 50, youtiao: 45, sweet-bean-sauce: 15, lettuce: 20, spring-onion: 5 }, yieldGrams: 215 }

- id: malatang
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Malatang (without the broth), maocai]
    fr: [Malatang (sans le bouillon)]
    es: [Malatang (sin el caldo)]
    de: [Malatang (ohne Brühe)]
    zh-Hans: [麻辣烫（不喝汤）, 冒菜, 麻辣拌]
    zh-Hant: [麻辣燙（不喝湯）, 冒菜]
  servings: { bowl: 450, smallBowl: 300 }
  recipe: { origin: project, ingredients: { beef-cooked: 45, fish-balls: 50, luncheon-meat: 30, tofu-skin: 25, enoki: 40, bok-choy: 90, potato: 40, glass-noodles-cooked: 90, hot-pot-broth-used: 50, vegetable-oil: 15 }, yieldGrams: 450 }

- id: tomato-egg-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: everyday
  names:
    en: [Tomato and egg soup]
    fr: [Soupe de tomate aux œufs]
    es: [Sopa de tomate y huevo]
    de: [Tomaten-Eier-Suppe]
    zh-Hans: [西红柿鸡蛋汤, 番茄蛋汤, 番茄蛋花汤, 番茄鸡蛋汤, 西红柿蛋汤]
    zh-Hant: [番茄蛋花湯, 番茄蛋湯, 蕃茄蛋花湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { tomato: 80, egg: 30, water: 200, sesame-oil: 2 } }

- id: seaweed-egg-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: everyday
  names:
    en: [Seaweed and egg soup]
    fr: [Soupe aux algues et aux œufs]
    es: [Sopa de algas y huevo]
    de: [Algen-Eier-Suppe]
    zh-Hans: [紫菜蛋花汤, 紫菜汤, 紫菜蛋汤, 紫菜鸡蛋汤, 紫菜虾皮汤]
    zh-Hant: [紫菜蛋花湯, 紫菜湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { nori: 3, egg: 30, shrimp-tiny-dried: 1, water: 270, sesame-oil: 2 } }

- id: lanzhou-beef-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Lanzhou beef noodles, lamian, hand-pulled noodles]
    fr: [Nouilles au bœuf de Lanzhou, lamian]
    es: [Fideos con ternera de Lanzhou, lamian]
    de: [Lanzhou-Rindfleischnudeln, Lamian]
    zh-Hans: [兰州拉面, 兰州牛肉面, 牛肉拉面, 清汤牛肉面, 拉面, 牛肉面]
    zh-Hant: [蘭州拉麵, 蘭州牛肉麵]
  servings: { bowl: 600, smallBowl: 400 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 250, beef-cooked: 35, beef-broth: 300, daikon: 30, cilantro: 5, vegetable-oil: 8 } }

- id: zhajiangmian
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Zhajiangmian, noodles with soybean paste]
    fr: [Nouilles zhajiang, zhajiangmian]
    es: [Fideos zhajiang, zhajiangmian]
    de: [Zhajiang-Nudeln, Zhajiangmian]
    zh-Hans: [炸酱面, 老北京炸酱面, 杂酱面, 肉酱拌面]
    zh-Hant: [炸醬麵]
  servings: { bowl: 400, smallBowl: 250 }
  recipe: { origin: howToCook, reference: 炸酱面, ingredients: { wheat-noodles-dry: 150, water: 250, pork-cooked: 113, cucumber: 35, doubanjiang: 20, sweet-bean-sauce: 20, spring-onion: 15, vegetable-oil: 10 }, yieldGrams: 605 }

- id: scallion-pancake
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: everyday
  names:
    en: [Scallion pancake, cong you bing, spring onion pancake]
    fr: [Galette chinoise à la ciboule]
    es: [Tortita china de cebolleta]
    de: [Frühlingszwiebel-Fladen]
    zh-Hans: [葱油饼, 葱花饼, 手抓饼, 千层饼, 酱香饼]
    zh-Hant: [蔥油餅, 蔥抓餅, 手抓餅]
  servings: { piece: 110, slice: 40 }
  recipe: { origin: project, ingredients: { wheat-flour: 65, water: 38, spring-onion: 12, vegetable-oil: 12 }, yieldGrams: 110 }

- id: hot-and-sour-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Hot and sour soup, suanla tang]
    fr: [Potage pékinois, soupe aigre-piquante]
    es: [Sopa agripicante]
    de: [Sauer-scharf-Suppe, Pekingsuppe]
    zh-Hans: [酸辣汤]
    zh-Hant: [酸辣湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { chicken-broth: 210, tofu: 35, pork-cooked: 11, egg: 15, wood-ear-soaked: 10, bamboo-shoots: 15, vinegar-black: 10, cornstarch: 6 } }

- id: spring-rolls-fried
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Spring rolls (fried), egg roll, chun juan]
    fr: [Pâtés impériaux chinois, rouleaux de printemps frits]
    es: [Rollitos de primavera, arrollados primavera]
    de: [Frühlingsrollen]
    zh-Hans: [春卷, 炸春卷, 三丝春卷]
    zh-Hant: [炸春捲, 春捲, 春卷]
  servings: { portion: 120, piece: 40 }
  recipe: { origin: project, ingredients: { dumpling-wrapper: 45, pork-cooked: 19, cabbage: 40, carrot: 10, mung-bean-sprouts: 15, vegetable-oil: 12 }, yieldGrams: 120 }

- id: sichuan-boiled-fish
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Sichuan boiled fish, shuizhu, shui zhu yu, fish in chili oil]
    fr: [Poisson poché à la sichuanaise]
    es: [Pescado hervido de Sichuan]
    de: [Sichuan-Fisch in Chiliöl]
    zh-Hans: [水煮鱼, 水煮鱼片, 沸腾鱼, 麻辣鱼]
    zh-Hant: [水煮魚, 水煮魚片]
  servings: { portion: 200, bowl: 500 }
  recipe: { origin: howToCook, reference: 水煮鱼, ingredients: { pangasius-raw: 500, soybean-sprouts: 200, lettuce: 100, doubanjiang: 40, vegetable-oil: 35 }, yieldGrams: 730 }

- id: pickled-cabbage-fish
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Fish with pickled mustard greens, suan cai yu, sauerkraut fish]
    fr: [Poisson à la moutarde fermentée, suan cai yu]
    es: [Pescado con mostaza encurtida, suan cai yu]
    de: [Fisch mit eingelegtem Senfgemüse, Suan Cai Yu]
    zh-Hans: [酸菜鱼, 老坛酸菜鱼, 酸汤鱼, 金汤酸菜鱼]
    zh-Hant: [酸菜魚, 酸湯魚]
  servings: { portion: 250, bowl: 500 }
  recipe: { origin: project, ingredients: { snakehead-raw: 400, suan-cai: 180, fish-broth: 200, vegetable-oil: 30, cornstarch: 10 }, yieldGrams: 730 }

- id: braised-fish
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Soy-braised fish, hongshao yu]
    fr: [Poisson braisé à la sauce soja]
    es: [Pescado estofado con soja]
    de: [Rotgeschmorter Fisch]
    zh-Hans: [红烧鱼, 红烧鱼块, 红烧鲤鱼, 红烧草鱼, 红烧鲫鱼, 家常炖鱼, 干烧鱼, 豆瓣鱼, 铁锅炖鱼]
    zh-Hant: [紅燒魚, 豆瓣魚, 乾燒魚]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { grass-carp-raw: 450, soy-sauce: 25, sugar: 10, vegetable-oil: 20, spring-onion: 15, water: 60 }, yieldGrams: 480 }

- id: huangmen-chicken
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Huangmen braised chicken]
    fr: [Poulet braisé huangmen]
    es: [Pollo estofado huangmen]
    de: [Huangmen-Schmorhuhn]
    zh-Hans: [黄焖鸡, 香菇焖鸡, 红烧鸡块, 红烧鸡, 香菇炖鸡, 鸡公煲, 红烧鸡腿, 黄焖鸡米饭, 地锅鸡]
    zh-Hant: [黃燜雞, 紅燒雞, 香菇燒雞]
  servings: { portion: 250, bowl: 350 }
  recipe: { origin: project, ingredients: { chicken-cooked: 224, shiitake: 60, bell-pepper-green: 50, soy-sauce: 15, vegetable-oil: 12, water: 80 }, yieldGrams: 400 }

- id: cucumber-salad-smashed
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: everyday
  names:
    en: [Smashed cucumber salad, pai huang gua]
    fr: [Concombre écrasé à l'ail]
    es: [Ensalada china de pepino]
    de: [Chinesischer Gurkensalat]
    zh-Hans: [拍黄瓜, 凉拌黄瓜, 蒜泥黄瓜, 拌黄瓜, 刀拍黄瓜]
    zh-Hant: [涼拌小黃瓜, 拍黃瓜, 拍青瓜]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: howToCook, reference: 凉拌黄瓜, ingredients: { cucumber: 200, garlic: 10, vinegar-black: 11.5, soy-sauce: 7.5, sesame-oil: 7, oyster-sauce: 5 } }

- id: cabbage-hand-torn
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: everyday
  names:
    en: [Stir-fried cabbage, hand-torn cabbage]
    fr: [Chou sauté au wok]
    es: [Repollo salteado al wok, col salteada]
    de: [Weißkohl aus dem Wok]
    zh-Hans: [手撕包菜, 炒包菜, 炝炒圆白菜, 炒卷心菜, 干锅包菜, 炝炒莲白]
    zh-Hant: [炒高麗菜, 手撕高麗菜, 炒椰菜, 手撕包菜]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { cabbage: 400, garlic: 10, soy-sauce: 10, vinegar-black: 8, vegetable-oil: 20 }, yieldGrams: 390 }

- id: eggplant-braised
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: everyday
  names:
    en: [Soy-braised eggplant, hongshao qiezi, Chinese braised aubergine]
    fr: [Aubergines braisées au soja]
    es: [Berenjena estofada con soja]
    de: [Rotgeschmorte Aubergine]
    zh-Hans: [红烧茄子, 烧茄子, 油焖茄子, 酱茄子, 炒茄子, 风味茄子, 茄子烧豆角]
    zh-Hant: [紅燒茄子, 醬燒茄子, 炒茄子]
  servings: { portion: 200, plate: 400 }
  recipe: { origin: project, ingredients: { eggplant: 400, garlic: 15, soy-sauce: 20, sugar: 8, cornstarch: 8, vegetable-oil: 40 }, yieldGrams: 435 }

- id: broccoli-garlic
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried broccoli with garlic]
    fr: [Brocoli sauté à l'ail]
    es: [Brócoli salteado con ajo]
    de: [Gebratener Brokkoli mit Knoblauch]
    zh-Hans: [蒜蓉西兰花, 清炒西兰花, 炒西兰花, 蒜蓉西蓝花]
    zh-Hant: [蒜炒青花菜, 炒綠花椰菜, 蒜蓉西蘭花]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: howToCook, reference: 蒜蓉西兰花, ingredients: { broccoli: 200, garlic: 10, soy-sauce: 10, oyster-sauce: 5, sugar: 2 } }

- id: napa-cabbage-vinegar
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Napa cabbage with vinegar]
    fr: [Chou chinois sauté au vinaigre]
    es: [Col china salteada con vinagre]
    de: [Chinakohl mit Essig]
    zh-Hans: [醋溜白菜, 酸辣白菜, 炒白菜, 醋熘白菜, 炒大白菜]
    zh-Hant: [醋溜白菜, 炒大白菜]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { napa-cabbage: 400, vinegar-black: 20, soy-sauce: 8, sugar: 6, vegetable-oil: 15 }, yieldGrams: 395 }

- id: di-san-xian
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Di san xian, stir-fried potato eggplant and pepper]
    fr: [Di san xian, sauté d'aubergine et de pomme de terre]
    es: [Di san xian, salteado de berenjena y patata]
    de: [Di San Xian, Kartoffel-Auberginen-Pfanne]
    zh-Hans: [地三鲜, 茄子烧土豆, 土豆炖茄子]
    zh-Hant: [地三鮮]
  servings: { portion: 200, plate: 400 }
  recipe: { origin: howToCook, reference: 地三鲜, ingredients: { eggplant: 200, potato: 150, bell-pepper-green: 120, cornstarch: 8, soy-sauce: 15, vegetable-oil: 35 }, yieldGrams: 460 }

- id: green-beans-dry-fried
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Dry-fried green beans, Sichuan green beans]
    fr: [Haricots verts à la sichuanaise]
    es: [Judías verdes al estilo de Sichuan]
    de: [Grüne Bohnen nach Sichuan-Art]
    zh-Hans: [干煸四季豆, 干煸豆角, 干煸芸豆, 豆角炒肉, 炒豆角, 榄菜四季豆, 肉末豆角]
    zh-Hant: [乾煸四季豆, 乾扁四季豆]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { green-beans: 350, pork-cooked: 38, pickled-mustard-greens: 20, soy-sauce: 10, vegetable-oil: 25 }, yieldGrams: 330 }

- id: yuxiang-eggplant
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Yuxiang eggplant, eggplant in garlic sauce, fish-fragrant aubergine]
    fr: [Aubergines yuxiang]
    es: [Berenjena yuxiang]
    de: [Yuxiang-Aubergine]
    zh-Hans: [鱼香茄子, 肉末茄子, 肉沫茄子, 茄子煲, 鱼香茄条]
    zh-Hant: [魚香茄子, 肉末茄子]
  servings: { portion: 200, plate: 400 }
  recipe: { origin: howToCook, reference: 鱼香茄子, ingredients: { eggplant: 400, pork-cooked: 15, doubanjiang: 25, soy-sauce: 15, vinegar-black: 10, sugar: 8, cornstarch: 10, water: 90, vegetable-oil: 35 }, yieldGrams: 500 }

- id: home-style-tofu
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Home-style tofu, braised tofu, jiachang doufu]
    fr: [Tofu braisé à la chinoise]
    es: [Tofu estofado a la china]
    de: [Geschmorter Tofu]
    zh-Hans: [家常豆腐, 红烧豆腐, 烧豆腐, 香煎豆腐, 煎豆腐, 锅塌豆腐, 铁板豆腐, 脆皮豆腐]
    zh-Hant: [家常豆腐, 紅燒豆腐, 香煎豆腐]
  servings: { portion: 200, plate: 400 }
  recipe: { origin: project, ingredients: { tofu: 400, bell-pepper-green: 60, wood-ear-soaked: 40, doubanjiang: 15, soy-sauce: 12, vegetable-oil: 30 }, yieldGrams: 480 }

- id: chive-egg-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Eggs with garlic chives]
    fr: [Œufs sautés à la ciboule de Chine]
    es: [Huevos con cebollino chino]
    de: [Rührei mit Schnittknoblauch]
    zh-Hans: [韭菜炒鸡蛋, 韭菜炒蛋, 韭黄炒蛋, 大葱炒鸡蛋, 葱花炒蛋]
    zh-Hant: [韭菜炒蛋, 韭黃炒蛋, 蔥花蛋]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: howToCook, reference: 韭菜炒蛋, ingredients: { egg: 100, garlic-chives: 100, vegetable-oil: 10 }, yieldGrams: 187 }

- id: pepper-egg-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Eggs with green peppers]
    fr: [Œufs sautés aux poivrons]
    es: [Huevos salteados con pimiento]
    de: [Rührei mit grüner Paprika]
    zh-Hans: [青椒炒蛋, 青椒炒鸡蛋, 尖椒炒鸡蛋, 辣椒炒蛋]
    zh-Hant: [青椒炒蛋, 辣椒炒蛋]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { egg: 150, bell-pepper-green: 150, vegetable-oil: 15 }, yieldGrams: 280 }

- id: cucumber-egg-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Eggs with cucumber]
    fr: [Œufs sautés au concombre]
    es: [Huevos salteados con pepino]
    de: [Rührei mit Gurke]
    zh-Hans: [黄瓜炒鸡蛋, 黄瓜炒蛋, 木耳炒鸡蛋, 黄瓜木耳炒蛋]
    zh-Hant: [小黃瓜炒蛋, 青瓜炒蛋, 木耳炒蛋]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { egg: 150, cucumber: 170, wood-ear-soaked: 40, vegetable-oil: 15 }, yieldGrams: 335 }

- id: bitter-melon-egg-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Eggs with bitter melon]
    fr: [Œufs sautés à la margose]
    es: [Huevos con melón amargo]
    de: [Rührei mit Bittermelone]
    zh-Hans: [苦瓜炒蛋, 苦瓜炒鸡蛋, 苦瓜煎蛋]
    zh-Hant: [苦瓜炒蛋, 涼瓜炒蛋]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { egg: 150, bitter-melon: 200, vegetable-oil: 15 }, yieldGrams: 320 }

- id: luffa-egg-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Eggs with luffa]
    fr: [Œufs sautés au luffa]
    es: [Huevos salteados con lufa]
    de: [Rührei mit Schwammkürbis]
    zh-Hans: [丝瓜炒蛋, 丝瓜炒鸡蛋]
    zh-Hant: [絲瓜炒蛋, 勝瓜炒蛋]
  servings: { portion: 200, plate: 400 }
  recipe: { origin: project, ingredients: { egg: 100, luffa: 280, vegetable-oil: 15 }, yieldGrams: 345 }

- id: bok-choy-shiitake
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Bok choy with shiitake]
    fr: [Pak-choï aux shiitakés]
    es: [Pak choi con shiitake]
    de: [Pak Choi mit Shiitake]
    zh-Hans: [香菇青菜, 香菇油菜, 香菇菜心, 香菇炒青菜, 香菇扒油菜]
    zh-Hant: [香菇青江菜, 冬菇扒菜膽]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { bok-choy: 300, shiitake: 100, oyster-sauce: 12, vegetable-oil: 15 }, yieldGrams: 365 }

- id: lettuce-oyster-sauce
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Lettuce with oyster sauce]
    fr: [Laitue à la sauce d'huître]
    es: [Lechuga con salsa de ostras]
    de: [Salat mit Austernsauce]
    zh-Hans: [蚝油生菜, 白灼生菜, 蒜蓉生菜, 炒生菜]
    zh-Hant: [蠔油生菜, 蠔油萵苣]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: howToCook, reference: 蚝油生菜, ingredients: { lettuce: 200, oyster-sauce: 7, soy-sauce: 6, garlic: 6, vegetable-oil: 6 }, yieldGrams: 200 }

- id: a-choy-garlic
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried A-choy]
    fr: [Laitue chinoise sautée]
    es: [Lechuga china salteada]
    de: [Gebratener A-Choy]
    zh-Hans: [蒜蓉油麦菜, 清炒油麦菜, 炒油麦菜]
    zh-Hant: [炒A菜, 蒜蓉油麥菜]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { a-choy: 350, garlic: 15, vegetable-oil: 12 }, yieldGrams: 325 }

- id: cauliflower-dry-pot
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Dry pot cauliflower]
    fr: [Chou-fleur sauté au lard et au piment]
    es: [Coliflor salteada con panceta]
    de: [Blumenkohl aus dem Wok]
    zh-Hans: [干锅花菜, 干锅菜花, 炒花菜, 有机花菜, 花菜炒肉, 大盆花菜]
    zh-Hant: [乾鍋花椰菜, 乾鍋椰菜花]
  servings: { portion: 200, plate: 400 }
  recipe: { origin: howToCook, reference: 干锅花菜, ingredients: { cauliflower: 400, pork-cooked: 75, chili-pepper: 10, soy-sauce: 10, sugar: 5, vegetable-oil: 10 }, yieldGrams: 455 }

- id: moo-shu-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Moo shu pork, mu shu pork]
    fr: [Porc mu shu]
    es: [Cerdo mu shu]
    de: [Mu-Shu-Schweinefleisch]
    zh-Hans: [木须肉, 木樨肉, 木耳炒肉, 苜蓿肉]
    zh-Hant: [木須肉, 木耳炒肉絲]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { pork-cooked: 113, egg: 100, wood-ear-soaked: 60, cucumber: 80, soy-sauce: 12, vegetable-oil: 25 }, yieldGrams: 370 }

- id: sichuan-boiled-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Sichuan boiled pork, shui zhu rou pian]
    fr: [Porc poché à la sichuanaise]
    es: [Cerdo hervido de Sichuan]
    de: [Sichuan-Schweinefleisch in Chiliöl]
    zh-Hans: [水煮肉片, 水煮肉]
    zh-Hant: [水煮肉片]
  servings: { portion: 200, bowl: 500 }
  # Most of the reference's oil stays in the bowl.
  recipe: { origin: howToCook, reference: 水煮肉片, ingredients: { pork-cooked: 225, mung-bean-sprouts: 100, celery: 60, a-choy: 60, egg-white: 30, pickled-peppers: 20, doubanjiang: 5, soy-sauce: 5, potato-starch: 7, vegetable-oil: 40 }, yieldGrams: 530 }

- id: sichuan-boiled-beef
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Sichuan boiled beef, shui zhu niu rou, Szechuan beef]
    fr: [Bœuf poché à la sichuanaise]
    es: [Ternera hervida de Sichuan]
    de: [Sichuan-Rindfleisch in Chiliöl]
    zh-Hans: [水煮牛肉, 水煮肥牛]
    zh-Hant: [水煮牛肉, 水煮牛]
  servings: { portion: 200, bowl: 500 }
  recipe: { origin: howToCook, reference: 水煮牛肉, ingredients: { beef-cooked: 225, mung-bean-sprouts: 100, egg: 50, doubanjiang: 10, cornstarch: 15, oyster-sauce: 8, vegetable-oil: 35 }, yieldGrams: 435 }

- id: sweet-and-sour-tenderloin
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Sweet and sour pork tenderloin, tangcu liji, guo bao rou]
    fr: [Filet de porc frit aigre-doux, guo bao rou]
    es: [Solomillo de cerdo agridulce, guo bao rou]
    de: [Süßsaures Schweinefilet, Guo Bao Rou]
    zh-Hans: [糖醋里脊, 锅包肉, 溜肉段, 糖醋肉, 锅爆肉]
    zh-Hant: [糖醋里肌, 鍋包肉]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: howToCook, reference: 糖醋里脊, ingredients: { pork-cooked: 375, cornstarch: 50, egg: 50, sugar: 30, ketchup: 30, vinegar-black: 10, soy-sauce: 10, oyster-sauce: 10, vegetable-oil: 45 }, yieldGrams: 600 }

- id: jing-jiang-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Shredded pork in sweet bean sauce, Jing Jiang Rou Si]
    fr: [Émincé de porc à la pékinoise]
    es: [Tiras de cerdo a la pekinesa]
    de: [Schweinefleisch in süßer Bohnensauce]
    zh-Hans: [京酱肉丝, 酱爆肉丝]
    zh-Hant: [京醬肉絲]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { pork-cooked: 210, sweet-bean-sauce: 40, welsh-onion: 60, tofu-pressed: 50, vegetable-oil: 20 }, yieldGrams: 370 }

- id: pork-belly-preserved-greens
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Steamed pork belly with preserved greens, mei cai kou rou]
    fr: [Poitrine de porc à la moutarde séchée]
    es: [Panceta al vapor con mostaza seca]
    de: [Gedämpfter Schweinebauch mit Senfgemüse]
    zh-Hans: [梅菜扣肉, 扣肉, 梅干菜扣肉, 咸烧白, 烧白, 梅干菜烧肉]
    zh-Hant: [梅干扣肉, 梅菜扣肉, 扣肉]
  servings: { portion: 130, slice: 30, bowl: 350 }
  # The reference's 30 g of dried greens are counted soaked.
  recipe: { origin: howToCook, reference: 梅菜扣肉, ingredients: { pork-belly-cooked: 150, pickled-mustard-greens: 90, soy-sauce: 50, sugar: 5 }, yieldGrams: 275 }

- id: pork-steamed-rice-flour
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Steamed pork with rice flour, fen zheng rou]
    fr: [Porc vapeur à la semoule de riz]
    es: [Cerdo al vapor con harina de arroz]
    de: [Gedämpftes Schweinefleisch in Reismehl]
    zh-Hans: [粉蒸肉, 米粉肉, 粉蒸排骨]
    zh-Hant: [粉蒸肉, 粉蒸排骨]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: howToCook, reference: 粉蒸肉, ingredients: { pork-cooked: 188, rice-flour: 50, soy-sauce: 12.5, doubanjiang: 5, sugar: 2.5, pumpkin: 150 }, yieldGrams: 385 }

- id: lions-head-meatballs
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Lion's head meatballs, shizi tou]
    fr: [Boulettes tête de lion]
    es: [Albóndigas cabeza de león]
    de: [Löwenkopf-Fleischbällchen]
    zh-Hans: [狮子头, 红烧狮子头, 四喜丸子, 红烧丸子, 红烧肉丸, 清炖狮子头, 炸丸子, 干炸丸子, 肉丸, 丸子, 肉丸子, 肉圆]
    zh-Hant: [獅子頭, 紅燒獅子頭, 四喜丸子]
  servings: { piece: 100, small: 25 }
  recipe: { origin: project, ingredients: { pork-cooked: 375, water-chestnut: 60, egg: 50, cornstarch: 20, soy-sauce: 25, vegetable-oil: 20 }, yieldGrams: 535 }

- id: garlic-scape-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork with garlic scapes]
    fr: [Porc sauté aux tiges d'ail]
    es: [Cerdo con tallos de ajo]
    de: [Schweinefleisch mit Knoblauchstängeln]
    zh-Hans: [蒜薹炒肉, 蒜苔炒肉, 蒜苔肉丝, 蒜苗炒肉, 蒜薹肉丝]
    zh-Hant: [蒜苔炒肉絲, 蒜芯炒肉]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { pork-cooked: 113, garlic-scapes: 250, soy-sauce: 12, vegetable-oil: 18 }, yieldGrams: 360 }

- id: celery-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork with celery]
    fr: [Porc sauté au céleri]
    es: [Cerdo salteado con apio]
    de: [Schweinefleisch mit Staudensellerie]
    zh-Hans: [芹菜炒肉, 芹菜肉丝, 芹菜炒肉丝]
    zh-Hant: [芹菜炒肉絲, 西芹炒肉]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { pork-cooked: 113, celery: 250, soy-sauce: 12, vegetable-oil: 18 }, yieldGrams: 360 }

- id: pressed-tofu-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork with pressed tofu]
    fr: [Porc sauté au tofu pressé]
    es: [Cerdo con tofu prensado]
    de: [Schweinefleisch mit Presstofu]
    zh-Hans: [香干肉丝, 香干炒肉, 豆干炒肉, 千张肉丝, 攸县香干]
    zh-Hant: [豆乾肉絲, 豆干炒肉絲, 香干肉絲]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { pork-cooked: 113, tofu-pressed: 150, bell-pepper-green: 60, soy-sauce: 12, vegetable-oil: 18 }, yieldGrams: 345 }

- id: mushroom-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork and mushroom stir-fry]
    fr: [Porc sauté aux shiitakés]
    es: [Cerdo salteado con setas]
    de: [Schweinefleisch mit Pilzen aus dem Wok]
    zh-Hans: [香菇炒肉, 蘑菇炒肉, 香菇肉片, 平菇炒肉, 杏鲍菇炒肉]
    zh-Hant: [香菇炒肉片, 杏鮑菇炒肉]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { pork-cooked: 128, shiitake: 120, oyster-mushrooms: 100, soy-sauce: 12, vegetable-oil: 18 }, yieldGrams: 335 }

- id: bamboo-shoot-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork with bamboo shoots]
    fr: [Porc aux pousses de bambou]
    es: [Cerdo con bambú]
    de: [Schweinefleisch mit Bambus]
    zh-Hans: [竹笋炒肉, 冬笋炒肉, 笋干炒肉, 春笋炒肉丝]
    zh-Hant: [竹筍炒肉絲, 筍絲炒肉]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { pork-cooked: 113, bamboo-shoots: 230, soy-sauce: 12, vegetable-oil: 18 }, yieldGrams: 340 }

- id: cured-pork-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried Chinese cured pork]
    fr: [Lard chinois sauté]
    es: [Panceta curada china salteada]
    de: [Gebratener chinesischer Speck]
    zh-Hans: [炒腊肉, 蒜苗炒腊肉, 蒜苔炒腊肉, 萝卜干炒腊肉, 湘西腊肉, 冬笋炒腊肉]
    zh-Hant: [蒜苗炒臘肉, 炒臘肉]
  servings: { portion: 120, plate: 320 }
  recipe: { origin: project, ingredients: { chinese-cured-pork: 200, leek: 120, chili-pepper: 20, vegetable-oil: 10 }, yieldGrams: 330 }

- id: ants-climbing-a-tree
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Ants climbing a tree, glass noodles with minced pork]
    fr: [Vermicelles sautés au porc haché]
    es: [Hormigas subiendo al árbol]
    de: [Ameisen auf dem Baum, Glasnudeln mit Hackfleisch]
    zh-Hans: [蚂蚁上树, 肉末粉丝, 肉末粉条]
    zh-Hant: [螞蟻上樹, 肉末冬粉]
  servings: { portion: 200, plate: 400 }
  recipe: { origin: howToCook, reference: 蚂蚁上树, ingredients: { glass-noodles-dry: 80, pork-cooked: 113, doubanjiang: 15, soy-sauce: 15, vegetable-oil: 10, water: 300 }, yieldGrams: 440 }

- id: pork-glass-noodle-stew
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork stew with cabbage and glass noodles]
    fr: [Ragoût de porc au chou et aux vermicelles]
    es: [Guiso de cerdo con col china y fideos]
    de: [Schweinefleischtopf mit Glasnudeln]
    zh-Hans: [猪肉炖粉条, 白菜猪肉炖粉条, 白菜炖粉条, 大锅菜, 大烩菜]
    zh-Hant: [豬肉燉粉條, 白菜豬肉燉冬粉]
  servings: { portion: 250, bowl: 400 }
  recipe: { origin: howToCook, reference: 白菜猪肉炖粉条, ingredients: { pork-cooked: 225, napa-cabbage: 500, glass-noodles-dry: 50, soy-sauce: 10, water: 200 }, yieldGrams: 900 }

- id: pork-suan-cai-stew
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork stew with pickled cabbage]
    fr: [Porc mijoté au chou fermenté]
    es: [Cerdo guisado con col fermentada]
    de: [Schweinebauch mit chinesischem Sauerkohl]
    zh-Hans: [酸菜白肉, 酸菜炖粉条, 杀猪菜, 汆白肉, 酸菜炖排骨]
    zh-Hant: [酸菜白肉, 酸菜白肉鍋]
  servings: { portion: 250, bowl: 400 }
  # The ribs are 70% of the reference weight, which includes bone.
  recipe: { origin: howToCook, reference: 猪肉烩酸菜, ingredients: { pork-cooked: 788, suan-cai: 1000, welsh-onion: 100, soy-sauce: 15, pork-broth: 600 }, yieldGrams: 2350 }

- id: ribs-green-bean-stew
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Rib stew with beans and potatoes]
    fr: [Ragoût de travers aux haricots verts]
    es: [Guiso de costillas con judías verdes]
    de: [Rippchentopf mit Bohnen]
    zh-Hans: [排骨炖豆角, 东北乱炖, 土豆炖排骨, 排骨炖土豆, 豆角炖肉, 土豆烧肉]
    zh-Hant: [排骨燉四季豆, 馬鈴薯燉排骨]
  servings: { portion: 250, bowl: 400 }
  recipe: { origin: project, ingredients: { pork-cooked: 225, green-beans: 200, potato: 200, soy-sauce: 25, vegetable-oil: 15, water: 150 }, yieldGrams: 720 }

- id: pork-trotter-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Red-braised pig's trotters]
    fr: [Pieds de porc braisés à la chinoise]
    es: [Manitas de cerdo a la china]
    de: [Rotgeschmorte Schweinefüße]
    zh-Hans: [红烧猪蹄, 酱猪蹄, 黄豆炖猪蹄, 黄豆焖猪蹄, 香辣猪蹄, 卤猪蹄]
    zh-Hant: [紅燒豬腳, 黃豆燉豬腳, 滷豬腳, 萬巒豬腳]
  servings: { portion: 150, piece: 50 }
  recipe: { origin: project, ingredients: { pork-trotter-cooked: 400, soybeans-cooked: 40, soy-sauce: 25, sugar: 15 } }

- id: pork-hock-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Red-braised pork hock]
    fr: [Jarret de porc braisé au soja]
    es: [Codillo estofado con soja]
    de: [Rotgeschmorte Haxe]
    zh-Hans: [红烧肘子, 东坡肘子, 酱肘子, 冰糖肘子, 红烧蹄髈]
    zh-Hant: [紅燒蹄膀, 冰糖元蹄]
  servings: { portion: 150, slice: 30 }
  recipe: { origin: project, ingredients: { pork-hock-cooked: 500, soy-sauce: 35, sugar: 25, water: 40 } }

- id: pork-garlic-sauce
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Sliced pork with garlic sauce, suanni bairou]
    fr: [Porc froid à l'ail]
    es: [Cerdo frío con salsa de ajo]
    de: [Kalter Schweinebauch mit Knoblauch]
    zh-Hans: [蒜泥白肉, 白切肉, 李庄白肉]
    zh-Hant: [蒜泥白肉]
  servings: { portion: 100, plate: 250 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 200, cucumber: 60, garlic: 20, soy-sauce: 15, vegetable-oil: 12 }, yieldGrams: 295 }

- id: crispy-pork-strips
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Crispy fried pork strips, xiao su rou]
    fr: [Lanières de porc frites]
    es: [Tiras de cerdo crujientes]
    de: [Knusprige Schweinefleischstreifen]
    zh-Hans: [小酥肉, 酥肉, 炸酥肉, 软炸里脊, 干炸里脊]
    zh-Hant: [小酥肉, 炸酥肉]
  servings: { portion: 100, plate: 250 }
  recipe: { origin: howToCook, reference: 小酥肉, ingredients: { pork-cooked: 375, egg: 100, potato-starch: 120, wheat-flour: 30, water: 80, soy-sauce: 8, vegetable-oil: 65 }, yieldGrams: 680 }

- id: pork-liver-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried pork liver]
    fr: [Foie de porc sauté]
    es: [Hígado de cerdo salteado]
    de: [Schweineleber aus dem Wok]
    zh-Hans: [爆炒猪肝, 炒猪肝, 溜肝尖, 熘肝尖, 青椒炒猪肝, 土匪猪肝, 肝腰合炒]
    zh-Hant: [炒豬肝, 爆炒豬肝, 炒豬膶]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { pork-liver-raw: 300, bell-pepper-green: 70, onion: 50, soy-sauce: 15, cornstarch: 8, vegetable-oil: 20 }, yieldGrams: 385 }

- id: pork-kidney-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried pork kidney]
    fr: [Rognons de porc sautés]
    es: [Riñones de cerdo salteados]
    de: [Schweinenieren aus dem Wok]
    zh-Hans: [爆炒腰花, 炒腰花, 火爆腰花, 溜腰花, 烤腰子]
    zh-Hant: [爆炒腰花, 炒腰花, 麻油腰子, 麻油腰花]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { pork-kidney-raw: 300, bell-pepper-green: 50, wood-ear-soaked: 30, soy-sauce: 15, cornstarch: 8, vegetable-oil: 20 }, yieldGrams: 355 }

- id: pork-intestine-dry-pot
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Dry pot pork intestines]
    fr: [Intestins de porc sautés au piment]
    es: [Tripas de cerdo picantes]
    de: [Scharf gebratener Schweinedarm]
    zh-Hans: [干锅肥肠, 爆炒肥肠, 红烧肥肠, 溜肥肠, 九转大肠, 干煸肥肠, 尖椒肥肠]
    zh-Hant: [乾鍋肥腸, 紅燒肥腸, 九轉大腸]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { pork-intestine-cooked: 300, bell-pepper-green: 50, onion: 40, doubanjiang: 15, vegetable-oil: 15 }, yieldGrams: 405 }

- id: pork-stomach-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried pork stomach]
    fr: [Estomac de porc sauté]
    es: [Estómago de cerdo salteado]
    de: [Schweinemagen aus dem Wok]
    zh-Hans: [爆炒猪肚, 炒肚丝, 青椒肚条, 红油肚丝, 溜肚片]
    zh-Hant: [炒豬肚, 紅油肚絲]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { pork-stomach-cooked: 250, bell-pepper-green: 90, soy-sauce: 12, vegetable-oil: 15 }, yieldGrams: 355 }

- id: mao-xue-wang
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Mao xue wang, duck blood and tripe in chili broth]
    fr: [Mao xue wang]
    es: [Mao xue wang]
    de: [Mao Xue Wang]
    zh-Hans: [毛血旺]
    zh-Hant: [毛血旺]
  servings: { portion: 250, bowl: 600 }
  recipe: { origin: project, ingredients: { duck-blood: 250, beef-tripe-cooked: 150, pork-intestine-cooked: 80, swamp-eel-raw: 60, luncheon-meat: 80, soybean-sprouts: 120, doubanjiang: 30, vegetable-oil: 40 }, yieldGrams: 780 }

- id: fuqi-feipian
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Fuqi feipian, sliced beef and offal in chili oil]
    fr: [Fuqi feipian]
    es: [Fuqi feipian]
    de: [Fuqi Feipian]
    zh-Hans: [夫妻肺片, 凉拌牛杂, 红油牛肚]
    zh-Hant: [夫妻肺片]
  servings: { portion: 100, plate: 250 }
  recipe: { origin: project, ingredients: { beef-cooked: 100, beef-tripe-cooked: 100, beef-tongue-cooked: 40, peanuts: 15, celery: 20, soy-sauce: 15, vegetable-oil: 30 } }

- id: baodu
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Quick-boiled tripe, baodu]
    fr: [Tripes pochées à la pékinoise, baodu]
    es: [Callos escaldados de Pekín, baodu]
    de: [Pekinger Kutteln, Baodu]
    zh-Hans: [爆肚, 水爆肚, 老北京爆肚]
    zh-Hant: [爆肚]
  servings: { portion: 100, plate: 250 }
  recipe: { origin: project, ingredients: { beef-tripe-cooked: 200, tahini: 20, cilantro: 8, soy-sauce: 6 } }

- id: beef-potato-stew-chinese
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chinese beef and potato stew]
    fr: [Bœuf mijoté aux pommes de terre à la chinoise]
    es: [Ternera con patatas a la china]
    de: [Chinesischer Rindfleisch-Kartoffel-Topf]
    zh-Hans: [土豆炖牛肉, 土豆烧牛肉, 土豆牛腩, 牛肉炖土豆]
    zh-Hant: [馬鈴薯燉牛肉, 薯仔炆牛腩]
  servings: { portion: 250, bowl: 400 }
  recipe: { origin: project, ingredients: { beef-cooked: 300, potato: 300, carrot: 80, soy-sauce: 25, vegetable-oil: 15, water: 120 }, yieldGrams: 800 }

- id: beef-tomato-stew
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef brisket with tomato]
    fr: [Bœuf mijoté à la tomate]
    es: [Falda de ternera con tomate]
    de: [Rinderbrust mit Tomaten]
    zh-Hans: [番茄牛腩, 西红柿炖牛腩, 西红柿牛腩, 番茄炖牛肉, 番茄肥牛]
    zh-Hant: [番茄燉牛腩, 番茄牛肉]
  servings: { portion: 250, bowl: 400 }
  recipe: { origin: howToCook, reference: 西红柿牛腩, ingredients: { beef-cooked: 375, tomato: 700, vegetable-oil: 25 }, yieldGrams: 975 }

- id: beef-red-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Red-braised beef]
    fr: [Bœuf braisé à la sauce soja]
    es: [Ternera estofada con soja]
    de: [Rotgeschmortes Rindfleisch]
    zh-Hans: [红烧牛肉, 红烧牛腩, 黄焖牛肉]
    zh-Hant: [紅燒牛肉, 紅燒牛腩]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { beef-cooked: 340, carrot: 80, soy-sauce: 25, doubanjiang: 15, vegetable-oil: 15, water: 60 }, yieldGrams: 520 }

- id: beef-shank-spiced
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Five-spice beef shank, jiang niu rou]
    fr: [Jarret de bœuf aux cinq épices]
    es: [Morcillo a las cinco especias]
    de: [Rinderhesse mit fünf Gewürzen]
    zh-Hans: [酱牛肉, 卤牛肉, 五香牛肉, 凉拌牛肉, 卤牛腱]
    zh-Hant: [滷牛腱, 醬牛肉, 五香牛腱, 滷水牛𦟌]
  servings: { portion: 100, slice: 12, plate: 200 }
  recipe: { origin: howToCook, reference: 酱牛肉, ingredients: { beef-cooked: 1500, soy-sauce: 30, soybean-paste: 15, sugar: 15 }, yieldGrams: 1560 }

- id: hunan-beef-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Hunan beef]
    fr: [Bœuf sauté du Hunan]
    es: [Ternera salteada de Hunan]
    de: [Hunan-Rindfleisch]
    zh-Hans: [小炒黄牛肉, 小炒牛肉, 芹菜炒牛肉, 炒牛肉, 泡椒牛肉, 香菜牛肉]
    zh-Hant: [小炒黃牛肉, 芹菜炒牛肉]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: howToCook, reference: 小炒黄牛肉, ingredients: { beef-cooked: 300, celery: 200, chili-pepper: 30, pickled-peppers: 30, cilantro: 30, vegetable-oil: 15, soy-sauce: 6 }, yieldGrams: 575 }

- id: beef-black-pepper
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Black pepper beef, beef with green peppers, beef stir-fry, pepper steak, beef and broccoli, stir-fry]
    fr: [Bœuf sauté au poivre noir]
    es: [Ternera a la pimienta negra]
    de: [Rindfleisch mit schwarzem Pfeffer]
    zh-Hans: [黑椒牛柳, 杭椒牛柳, 青椒牛肉, 黑椒牛肉粒, 铁板牛肉, 尖椒牛柳]
    zh-Hant: [黑胡椒牛柳, 青椒牛肉, 鐵板牛柳]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: howToCook, reference: 黑椒牛柳, ingredients: { beef-cooked: 225, onion: 50, bell-pepper-green: 40, cornstarch: 9, vegetable-oil: 30 }, yieldGrams: 340 }

- id: beef-scallion
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef with scallions, Mongolian beef]
    fr: [Bœuf aux oignons]
    es: [Ternera con cebolleta, carne mongoliana]
    de: [Rindfleisch mit Zwiebeln]
    zh-Hans: [葱爆牛肉, 洋葱炒牛肉, 洋葱肥牛]
    zh-Hant: [蔥爆牛肉, 洋蔥炒牛肉, 薑蔥牛肉, 沙茶牛肉]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { beef-cooked: 210, welsh-onion: 120, soy-sauce: 18, cornstarch: 6, vegetable-oil: 20 }, yieldGrams: 355 }

- id: beef-sour-broth
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Sliced beef in sour broth]
    fr: [Bœuf en bouillon aigre]
    es: [Ternera en caldo agrio]
    de: [Rindfleisch in saurer Brühe]
    zh-Hans: [酸汤肥牛, 金汤肥牛, 金针菇肥牛, 金针肥牛]
    zh-Hant: [酸湯肥牛, 金菇肥牛]
  servings: { portion: 250, bowl: 400 }
  recipe: { origin: project, ingredients: { beef-cooked: 188, enoki: 150, pickled-peppers: 40, beef-broth: 200, vegetable-oil: 15 }, yieldGrams: 580 }

- id: lamb-cumin
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Cumin lamb]
    fr: [Agneau sauté au cumin]
    es: [Cordero al comino]
    de: [Lamm mit Kreuzkümmel]
    zh-Hans: [孜然羊肉, 炒烤肉]
    zh-Hant: [孜然羊肉]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { lamb-cooked: 263, onion: 50, cilantro: 15, cumin: 6, soy-sauce: 10, vegetable-oil: 20 }, yieldGrams: 355 }

- id: lamb-scallion
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Lamb with scallions, Mongolian lamb]
    fr: [Agneau sauté à la ciboule]
    es: [Cordero con cebolleta]
    de: [Lamm mit Frühlingszwiebeln]
    zh-Hans: [葱爆羊肉, 大葱炒羊肉]
    zh-Hant: [蔥爆羊肉, 沙茶羊肉, 炒羊肉]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { lamb-cooked: 240, welsh-onion: 110, soy-sauce: 15, vegetable-oil: 18 }, yieldGrams: 370 }

- id: lamb-red-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Red-braised lamb]
    fr: [Agneau braisé à la sauce soja]
    es: [Cordero estofado con soja]
    de: [Rotgeschmortes Lamm]
    zh-Hans: [红烧羊肉, 红焖羊肉, 黄焖羊肉, 羊蝎子, 炖羊肉, 红烧羊排]
    zh-Hant: [紅燒羊肉, 羊蠍子]
  servings: { portion: 180, bowl: 400 }
  recipe: { origin: project, ingredients: { lamb-cooked: 375, carrot: 70, soy-sauce: 25, vegetable-oil: 15, water: 80 }, yieldGrams: 510 }

- id: mutton-hot-pot
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Mongolian hot pot, shuan yang rou, instant-boiled mutton]
    fr: [Fondue mongole]
    es: [Olla mongola de cordero]
    de: [Mongolischer Feuertopf]
    zh-Hans: [涮羊肉, 老北京涮肉, 铜锅涮肉, 羊肉火锅]
    zh-Hant: [涮羊肉]
  servings: { portion: 200, plate: 170 }
  recipe: { origin: project, ingredients: { lamb-cooked: 188, tahini: 15, soy-sauce: 5 }, yieldGrams: 210 }

- id: sichuan-hot-pot
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Sichuan hot pot with offal (without the broth), Chongqing hot pot]
    fr: [Fondue sichuanaise aux abats (sans le bouillon)]
    es: [Olla de Sichuan con vísceras (sin el caldo)]
    de: [Sichuan-Feuertopf mit Innereien (ohne Brühe)]
    zh-Hans: [重庆火锅（不喝汤）, 四川火锅, 毛肚火锅, 牛油火锅, 九宫格火锅, 麻辣火锅]
    zh-Hant: [麻辣鍋（不喝湯）, 四川火鍋, 毛肚火鍋, 麻辣火鍋, 重慶火鍋]
  servings: { portion: 500, bowl: 250 }
  recipe: { origin: project, ingredients: { beef-cooked: 90, beef-tripe-cooked: 80, duck-intestine-cooked: 50, duck-blood: 50, luncheon-meat: 30, lotus-root: 50, enoki: 40, potato: 50, hot-pot-broth-used: 30, vegetable-oil: 25 }, yieldGrams: 475 }

- id: chuan-chuan
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chuan chuan skewers, Sichuan boiled skewers]
    fr: [Brochettes pochées du Sichuan]
    es: [Brochetas hervidas de Sichuan]
    de: [Sichuan-Spieße aus der Brühe]
    zh-Hans: [串串香, 串串, 冷锅串串, 钵钵鸡]
    zh-Hant: [串串香, 缽缽雞]
  servings: { portion: 300, skewer: 12 }
  recipe: { origin: project, ingredients: { beef-cooked: 68, chicken-cooked: 56, chicken-gizzard-cooked: 40, tofu-skin: 20, lotus-root: 60, kelp: 30, hot-pot-broth-used: 20, vegetable-oil: 15 }, yieldGrams: 295 }

- id: mala-dry-pot
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Mala dry pot, mala xiang guo]
    fr: [Sauté épicé mala, mala xiang guo]
    es: [Salteado mala, mala xiang guo]
    de: [Mala-Woktopf, Mala Xiang Guo]
    zh-Hans: [麻辣香锅, 香锅, 干锅]
    zh-Hant: [麻辣香鍋, 麻辣乾鍋]
  servings: { portion: 350, bowl: 600 }
  recipe: { origin: howToCook, reference: 麻辣香锅, ingredients: { bok-choy: 230, a-choy: 225, pork-cooked: 75, beef-cooked: 75, chicken-cooked: 80, fish-balls: 70, ham-sausage-chinese: 60, tofu-pressed: 152, instant-noodles-dry: 65, doubanjiang: 55, vegetable-oil: 55 }, yieldGrams: 1130 }

- id: big-plate-chicken
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Big plate chicken, dapanji]
    fr: [Poulet dapanji]
    es: [Pollo dapanji]
    de: [Dapanji-Huhn]
    zh-Hans: [大盘鸡, 新疆大盘鸡, 土豆炖鸡, 土豆烧鸡, 土豆鸡块]
    zh-Hant: [大盤雞, 新疆大盤雞, 馬鈴薯燒雞]
  servings: { portion: 300, plate: 900 }
  # The chicken is 70% of the reference weight, which includes bone.
  recipe: { origin: howToCook, reference: 新疆大盘鸡, ingredients: { chicken-cooked: 560, potato: 750, welsh-onion: 100, bell-pepper-green: 50, bell-pepper-red: 50, sugar: 20, vegetable-oil: 50, water: 200 }, yieldGrams: 1550 }

- id: laziji
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chongqing chili chicken, laziji, Szechuan chicken]
    fr: [Poulet aux piments de Chongqing, laziji]
    es: [Pollo con guindillas de Chongqing, laziji]
    de: [Chongqing-Chilihuhn, Laziji]
    zh-Hans: [辣子鸡, 辣子鸡丁, 重庆辣子鸡, 干煸鸡, 干锅鸡, 炒鸡, 小炒鸡]
    zh-Hant: [辣子雞, 辣子雞丁]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { chicken-cooked: 320, chili-pepper: 40, peanuts: 20, soy-sauce: 12, cornstarch: 10, vegetable-oil: 35 }, yieldGrams: 410 }

- id: mouthwatering-chicken
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Sichuan cold chicken, mouthwatering chicken, bon bon chicken, bang bang chicken]
    fr: [Poulet froid à la sichuanaise]
    es: [Pollo frío de Sichuan]
    de: [Kaltes Sichuan-Huhn]
    zh-Hans: [口水鸡, 棒棒鸡, 椒麻鸡, 凉拌鸡丝, 手撕鸡, 怪味鸡, 红油鸡, 藤椒鸡]
    zh-Hant: [口水雞, 棒棒雞, 涼拌雞絲]
  servings: { portion: 130, plate: 320 }
  # The chicken is 70% of the reference weight, which includes bone.
  recipe: { origin: howToCook, reference: 口水鸡, ingredients: { chicken-cooked: 280, peanuts: 30, chili-powder: 20, vegetable-oil: 20, sugar: 5, soy-sauce: 5, vinegar-black: 5, cilantro: 5 }, yieldGrams: 353 }

- id: cola-chicken-wings
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Cola chicken wings]
    fr: [Ailes de poulet au cola]
    es: [Alitas de pollo con cola]
    de: [Cola-Hähnchenflügel]
    zh-Hans: [可乐鸡翅, 红烧鸡翅, 红烧鸡翅根]
    zh-Hant: [可樂雞翅, 紅燒雞翅, 可樂雞翼]
  servings: { portion: 120, piece: 28 }
  # The reference's 11 wings are counted without bone.
  recipe: { origin: howToCook, reference: 可乐鸡翅, ingredients: { chicken-wing-cooked: 250, cola: 500, sugar: 10, soy-sauce: 18 }, yieldGrams: 340 }

- id: chicken-chestnut
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Braised chicken with chestnuts]
    fr: [Poulet braisé aux châtaignes]
    es: [Pollo estofado con castañas]
    de: [Schmorhuhn mit Maronen]
    zh-Hans: [板栗烧鸡, 栗子鸡, 板栗鸡, 栗子焖鸡]
    zh-Hant: [栗子燒雞, 栗子炆雞]
  servings: { portion: 200, plate: 400 }
  recipe: { origin: project, ingredients: { chicken-cooked: 320, chestnuts: 180, soy-sauce: 25, vegetable-oil: 15, water: 80 }, yieldGrams: 580 }

- id: chicken-cashew
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Cashew chicken, chicken with cashew nuts, chicken stir-fry]
    fr: [Poulet aux noix de cajou]
    es: [Pollo con anacardos]
    de: [Hähnchen mit Cashewkernen]
    zh-Hans: [腰果鸡丁, 酱爆鸡丁, 炒鸡丁]
    zh-Hant: [腰果雞丁, 醬爆雞丁]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { chicken-cooked: 200, cashews: 50, bell-pepper-green: 70, soy-sauce: 12, cornstarch: 6, vegetable-oil: 20 }, yieldGrams: 335 }

- id: chicken-mushroom-stew
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chinese chicken and mushroom stew]
    fr: [Poulet mijoté aux champignons séchés]
    es: [Pollo guisado con setas secas]
    de: [Hühnertopf mit getrockneten Pilzen]
    zh-Hans: [小鸡炖蘑菇, 小鸡炖榛蘑, 蘑菇炖鸡]
    zh-Hant: [小雞燉蘑菇]
  servings: { portion: 250, bowl: 400 }
  recipe: { origin: project, ingredients: { chicken-cooked: 400, honey-mushrooms-dried: 50, glass-noodles-dry: 50, soy-sauce: 25, vegetable-oil: 15, water: 500 }, yieldGrams: 880 }

- id: beggars-chicken
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Beggar's chicken]
    fr: [Poulet du mendiant]
    es: [Pollo del mendigo]
    de: [Bettlerhuhn]
    zh-Hans: [叫花鸡, 叫化鸡, 荷叶鸡]
    zh-Hant: [叫化雞, 富貴雞]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { chicken-cooked: 560, shiitake: 50, soy-sauce: 25, rice-wine: 15 }, yieldGrams: 605 }

- id: chicken-giblets-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried chicken giblets]
    fr: [Abats de poulet sautés]
    es: [Menudillos de pollo salteados]
    de: [Hühnerinnereien aus dem Wok]
    zh-Hans: [炒鸡杂, 酸辣鸡杂, 泡椒鸡杂, 爆炒鸡胗]
    zh-Hant: [炒雞雜, 炒下水, 炒雞胗]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { chicken-gizzard-raw: 170, chicken-liver-raw: 70, chicken-heart-raw: 60, pickled-peppers: 40, celery: 50, vegetable-oil: 20 }, yieldGrams: 345 }

- id: chicken-feet-pickled
  category: dishes
  cuisine: chinese
  mealRole: snack
  preparation: cooked
  frequency: common
  names:
    en: [Pickled chili chicken feet]
    fr: [Pattes de poulet marinées au piment]
    es: [Patas de pollo encurtidas]
    de: [Eingelegte Hühnerfüße]
    zh-Hans: [泡椒凤爪, 柠檬鸡爪, 无骨鸡爪, 泡椒鸡爪, 酸辣鸡爪]
    zh-Hant: [泡椒鳳爪, 檸檬雞腳]
  servings: { portion: 80, piece: 20 }
  recipe: { origin: project, ingredients: { chicken-feet-cooked: 200, pickled-peppers: 20, vinegar-black: 10 } }

- id: peking-duck
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Peking duck (with pancakes), Beijing duck, crispy duck pancakes]
    fr: [Canard laqué de Pékin (avec crêpes), canard pékinois, canard laqué]
    es: [Pato Pekín (con tortitas), pato a la pekinesa]
    de: [Pekingente (mit Pfannkuchen)]
    zh-Hans: [北京烤鸭（带饼）, 烤鸭, 片皮鸭, 烤鸭卷]
    zh-Hant: [北京烤鴨（含餅）, 烤鴨, 片皮鴨]
  servings: { portion: 250, piece: 45 }
  recipe: { origin: project, ingredients: { duck-cooked: 150, wheat-flour: 35, water: 20, sweet-bean-sauce: 15, cucumber: 20, welsh-onion: 10 } }

- id: beer-duck
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beer-braised duck]
    fr: [Canard braisé à la bière]
    es: [Pato guisado con cerveza]
    de: [In Bier geschmorte Ente]
    zh-Hans: [啤酒鸭, 红烧鸭, 红烧鸭块, 啤酒烧鸭]
    zh-Hant: [啤酒鴨, 紅燒鴨]
  servings: { portion: 150, plate: 350 }
  # The duck is 65% of the reference weight, which includes bone.
  recipe: { origin: howToCook, reference: 啤酒鸭, ingredients: { duck-cooked: 520, beer: 800, soy-sauce: 20, doubanjiang: 20, sugar: 10 }, yieldGrams: 620 }

- id: salted-duck
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Nanjing salted duck]
    fr: [Canard salé de Nankin]
    es: [Pato salado de Nankín]
    de: [Nanjing-Salzente]
    zh-Hans: [盐水鸭, 南京盐水鸭, 桂花鸭, 板鸭, 酱鸭, 酱板鸭]
    zh-Hant: [南京鹽水鴨, 鹽水鴨, 醬鴨, 板鴨]
  servings: { portion: 100, plate: 250 }
  recipe: { origin: project, ingredients: { duck-cooked: 300, salt: 5 } }

- id: tea-smoked-duck
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Tea-smoked duck, Zhangcha duck]
    fr: [Canard fumé au thé]
    es: [Pato ahumado al té]
    de: [Teegeräucherte Ente]
    zh-Hans: [樟茶鸭, 香酥鸭]
    zh-Hant: [樟茶鴨, 香酥鴨]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { duck-cooked: 300, vegetable-oil: 10, salt: 4 } }

- id: duck-neck-spiced
  category: dishes
  cuisine: chinese
  mealRole: snack
  preparation: cooked
  frequency: common
  names:
    en: [Spicy braised duck neck]
    fr: [Cou de canard épicé]
    es: [Cuello de pato picante]
    de: [Scharfer Entenhals]
    zh-Hans: [鸭脖, 卤鸭脖, 麻辣鸭脖, 鸭锁骨, 卤鸭翅, 鸭货, 鸭翅]
    zh-Hant: [滷鴨脖, 麻辣鴨脖, 滷鴨翅, 鴨翅]
  servings: { portion: 80, piece: 15 }
  recipe: { origin: project, ingredients: { duck-cooked: 200, soy-sauce: 10, sugar: 4, vegetable-oil: 5 } }

- id: fish-head-chopped-chili
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Steamed fish head with chopped chilies]
    fr: [Tête de poisson vapeur aux piments]
    es: [Cabeza de pescado al vapor con chile]
    de: [Gedämpfter Fischkopf mit Chili]
    zh-Hans: [剁椒鱼头, 双椒鱼头, 剁椒蒸鱼]
    zh-Hant: [剁椒魚頭]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { silver-carp-raw: 450, pickled-peppers: 80, soy-sauce: 15, vegetable-oil: 25 }, yieldGrams: 490 }

- id: grilled-fish-chongqing
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chongqing grilled fish, kao yu]
    fr: [Poisson grillé de Chongqing]
    es: [Pescado asado de Chongqing]
    de: [Chongqing-Grillfisch]
    zh-Hans: [重庆烤鱼, 烤鱼, 万州烤鱼, 麻辣烤鱼, 纸包鱼]
    zh-Hant: [重慶烤魚, 麻辣烤魚]
  servings: { portion: 300, plate: 850 }
  recipe: { origin: project, ingredients: { grass-carp-raw: 700, lotus-root: 100, soybean-sprouts: 100, doubanjiang: 40, vegetable-oil: 50 }, yieldGrams: 835 }

- id: sweet-and-sour-fish
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Sweet and sour fish, squirrel fish]
    fr: [Poisson aigre-doux]
    es: [Pescado agridulce]
    de: [Fisch süßsauer]
    zh-Hans: [糖醋鱼, 糖醋鲤鱼, 松鼠桂鱼, 松鼠鳜鱼, 西湖醋鱼, 松鼠鱼]
    zh-Hant: [糖醋魚, 糖醋魚片, 松鼠魚, 西湖醋魚]
  servings: { portion: 200, plate: 400 }
  recipe: { origin: project, ingredients: { grass-carp-raw: 600, cornstarch: 40, ketchup: 40, sugar: 35, vinegar-black: 25, vegetable-oil: 40 }, yieldGrams: 670 }

- id: hairtail-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Braised hairtail]
    fr: [Poisson-sabre braisé]
    es: [Pez sable estofado]
    de: [Geschmorter Degenfisch]
    zh-Hans: [红烧带鱼, 香煎带鱼, 炸带鱼, 干炸带鱼, 糖醋带鱼]
    zh-Hant: [紅燒白帶魚, 乾煎白帶魚, 煎牙帶]
  servings: { portion: 120, piece: 35 }
  recipe: { origin: project, ingredients: { hairtail-raw: 400, wheat-flour: 15, soy-sauce: 20, sugar: 10, vegetable-oil: 25, water: 40 }, yieldGrams: 420 }

- id: yellow-croaker-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Braised yellow croaker]
    fr: [Courbine jaune braisée]
    es: [Corvina amarilla estofada]
    de: [Geschmorter Gelber Umberfisch]
    zh-Hans: [红烧黄花鱼, 红烧黄鱼, 干烧黄鱼, 家烧黄鱼, 炸小黄鱼, 香煎小黄鱼]
    zh-Hant: [紅燒黃魚, 蒜燒黃魚, 煎黃花魚]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { yellow-croaker-raw: 400, soy-sauce: 20, sugar: 8, vegetable-oil: 20, water: 50 }, yieldGrams: 410 }

- id: crayfish-spicy
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Spicy crayfish, mala crayfish]
    fr: [Écrevisses épicées à la chinoise]
    es: [Cangrejos de río picantes]
    de: [Scharfe Flusskrebse]
    zh-Hans: [麻辣小龙虾, 小龙虾, 十三香小龙虾, 蒜蓉小龙虾, 油焖小龙虾, 口味虾, 麻小]
    zh-Hant: [麻辣小龍蝦, 小龍蝦]
  servings: { portion: 150, piece: 6 }
  recipe: { origin: project, ingredients: { crayfish-raw: 200, doubanjiang: 10, garlic: 10, vegetable-oil: 15, soy-sauce: 5 }, yieldGrams: 205 }

- id: prawns-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Oil-braised prawns, you men da xia]
    fr: [Gambas braisées à la chinoise]
    es: [Langostinos estofados a la china]
    de: [Chinesische Schmorgarnelen]
    zh-Hans: [油焖大虾, 红烧大虾, 油爆虾, 茄汁大虾, 香辣虾, 干锅虾, 红烧虾]
    zh-Hant: [油燜大蝦, 茄汁蝦, 乾燒明蝦]
  servings: { portion: 120, piece: 18 }
  recipe: { origin: project, ingredients: { shrimp-raw: 300, ketchup: 20, soy-sauce: 12, sugar: 10, vegetable-oil: 25 }, yieldGrams: 315 }

- id: shrimp-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried shrimp, Longjing shrimp, prawn stir-fry]
    fr: [Crevettes sautées au wok]
    es: [Gambas salteadas al wok]
    de: [Garnelen aus dem Wok]
    zh-Hans: [清炒虾仁, 炒虾仁, 龙井虾仁, 水晶虾仁, 西兰花炒虾仁, 黄瓜炒虾仁, 腰果虾仁]
    zh-Hant: [清炒蝦仁, 炒蝦仁, 龍井蝦仁]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { shrimp-raw: 280, cucumber: 50, broccoli: 40, egg-white: 15, cornstarch: 6, vegetable-oil: 18 }, yieldGrams: 345 }

- id: crab-spicy
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Sichuan spicy crab]
    fr: [Crabe épicé à la sichuanaise]
    es: [Cangrejo picante de Sichuan]
    de: [Scharfe Sichuan-Krabbe]
    zh-Hans: [香辣蟹, 肉蟹煲, 炒螃蟹, 避风塘炒蟹]
    zh-Hant: [香辣蟹, 肉蟹煲, 避風塘炒蟹]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { crab-cooked: 250, onion: 40, doubanjiang: 20, vegetable-oil: 25 } }

- id: clams-spicy
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Spicy stir-fried clams]
    fr: [Palourdes sautées au piment]
    es: [Almejas salteadas picantes]
    de: [Scharfe Venusmuscheln]
    zh-Hans: [辣炒花蛤, 炒花甲, 辣炒蛤蜊, 爆炒花甲, 锡纸花甲]
    zh-Hant: [辣炒蛤蜊, 辣炒花甲]
  servings: { portion: 100, plate: 250 }
  recipe: { origin: project, ingredients: { clams-raw: 200, chili-pepper: 15, garlic: 10, doubanjiang: 10, vegetable-oil: 12 }, yieldGrams: 210 }

- id: snails-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried river snails]
    fr: [Escargots d'eau sautés]
    es: [Caracoles de río salteados]
    de: [Gebratene Flussschnecken]
    zh-Hans: [炒田螺, 炒螺蛳, 香辣田螺, 酱爆螺蛳]
    zh-Hant: [炒田螺]
  servings: { portion: 80, plate: 160 }
  recipe: { origin: project, ingredients: { snails-raw: 180, chili-pepper: 10, doubanjiang: 10, vegetable-oil: 12 }, yieldGrams: 180 }

- id: scallops-garlic-vermicelli
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Scallops with garlic and vermicelli]
    fr: [Saint-Jacques à l'ail et aux vermicelles]
    es: [Vieiras con ajo y fideos]
    de: [Jakobsmuscheln mit Knoblauch und Glasnudeln]
    zh-Hans: [蒜蓉粉丝扇贝, 蒜蓉粉丝蒸扇贝, 烤扇贝, 蒜蓉扇贝]
    zh-Hant: [蒜蓉粉絲蒸扇貝, 蒜蓉扇貝]
  servings: { portion: 140, piece: 35 }
  recipe: { origin: project, ingredients: { scallops-raw: 100, glass-noodles-cooked: 40, garlic: 12, soy-sauce: 6, vegetable-oil: 6 }, yieldGrams: 145 }

- id: squid-griddled
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Griddled squid skewers]
    fr: [Brochettes de calmar épicées]
    es: [Brochetas de calamar picantes]
    de: [Scharfe Tintenfischspieße]
    zh-Hans: [铁板鱿鱼, 鱿鱼串, 爆炒鱿鱼, 香辣鱿鱼须]
    zh-Hant: [鐵板魷魚, 魷魚串]
  servings: { portion: 120, skewer: 60 }
  recipe: { origin: project, ingredients: { squid-raw: 250, onion: 40, sweet-bean-sauce: 15, vegetable-oil: 12 }, yieldGrams: 265 }

- id: swamp-eel-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Shanghai stir-fried eel]
    fr: [Anguille sautée de Shanghai]
    es: [Anguila salteada de Shanghái]
    de: [Gebratener Aal nach Shanghai-Art]
    zh-Hans: [响油鳝丝, 响油鳝糊, 爆炒鳝鱼, 红烧鳝段, 红烧黄鳝]
    zh-Hant: [韭黃鱔糊, 響油鱔糊]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: howToCook, reference: 响油鳝丝, ingredients: { swamp-eel-raw: 400, garlic: 80, ginger: 20, spring-onion: 15, soy-sauce: 5, sugar: 10, cornstarch: 10, water: 50, lard: 20 }, yieldGrams: 490 }

- id: bullfrog-dry-pot
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Dry pot bullfrog]
    fr: [Grenouille sautée au piment]
    es: [Rana salteada picante]
    de: [Scharf gebratener Ochsenfrosch]
    zh-Hans: [干锅牛蛙, 牛蛙, 泡椒牛蛙, 馋嘴蛙, 水煮牛蛙, 爆炒田鸡]
    zh-Hant: [乾鍋牛蛙, 乾鍋田雞]
  servings: { portion: 200, plate: 400 }
  recipe: { origin: project, ingredients: { frog-legs-raw: 400, bell-pepper-green: 60, onion: 50, doubanjiang: 20, vegetable-oil: 30 }, yieldGrams: 445 }

- id: sea-cucumber-scallion
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Braised sea cucumber with scallions]
    fr: [Concombre de mer braisé à la ciboule]
    es: [Pepino de mar con cebolleta]
    de: [Seegurke mit Lauchzwiebeln]
    zh-Hans: [葱烧海参, 红烧海参]
    zh-Hant: [蔥燒海參, 蔥燒烏參, 紅燒海參]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { sea-cucumber-soaked: 250, welsh-onion: 70, vegetable-oil: 22, oyster-sauce: 20, soy-sauce: 5 }, yieldGrams: 355 }

- id: pork-skewers-shaokao
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Chinese barbecue skewers, shaokao]
    fr: [Brochettes chinoises, shaokao]
    es: [Brochetas chinas, shaokao]
    de: [Chinesische Grillspieße, Shaokao]
    zh-Hans: [烧烤, 烤肉串, 撸串, 肉串, 猪肉串, 炸串, 烤肉, 牛肉串]
    zh-Hant: [中式烤串, 燒烤, 烤肉串, 烤肉]
  servings: { portion: 200, skewer: 25 }
  recipe: { origin: project, ingredients: { pork-cooked: 80, chicken-cooked: 60, lamb-skewer: 55, vegetable-oil: 5 } }

- id: eggplant-garlic
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Eggplant with minced garlic]
    fr: [Aubergine à l'ail à la chinoise]
    es: [Berenjena con ajo a la china]
    de: [Aubergine mit Knoblauch]
    zh-Hans: [蒜蓉茄子, 蒜泥茄子, 烤茄子, 凉拌茄子, 蒸茄子]
    zh-Hant: [涼拌茄子, 蒜蓉茄子]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: howToCook, reference: 烤茄子, ingredients: { eggplant: 200, vegetable-oil: 25, chili-pepper: 20, garlic: 15, soy-sauce: 5 }, yieldGrams: 230 }

- id: tiger-skin-peppers
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Tiger skin peppers]
    fr: [Poivrons peau de tigre]
    es: [Pimientos piel de tigre]
    de: [Tigerhaut-Paprika]
    zh-Hans: [虎皮青椒, 虎皮尖椒, 擂辣椒]
    zh-Hant: [虎皮青椒, 虎皮尖椒]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { bell-pepper-green: 300, soy-sauce: 15, vinegar-black: 10, vegetable-oil: 20 }, yieldGrams: 305 }

- id: lotus-root-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried lotus root]
    fr: [Racine de lotus sautée]
    es: [Raíz de loto salteada]
    de: [Gebratene Lotuswurzel]
    zh-Hans: [清炒藕片, 炒藕片, 酸辣藕丁, 凉拌藕片, 荷塘小炒, 小炒藕丁]
    zh-Hant: [炒蓮藕, 涼拌蓮藕, 荷塘小炒]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { lotus-root: 300, carrot: 30, vinegar-black: 10, vegetable-oil: 15 }, yieldGrams: 310 }

- id: chinese-yam-wood-ear
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Chinese yam with wood ear]
    fr: [Igname sautée aux champignons noirs]
    es: [Ñame chino con oreja de Judas]
    de: [Yamswurzel mit Mu-Err-Pilzen]
    zh-Hans: [山药炒木耳, 清炒山药, 木耳炒山药]
    zh-Hant: [山藥炒木耳, 清炒山藥]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { chinese-yam: 250, wood-ear-soaked: 70, carrot: 30, vegetable-oil: 15 }, yieldGrams: 325 }

- id: bean-sprouts-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried bean sprouts]
    fr: [Pousses de soja sautées]
    es: [Brotes de soja salteados]
    de: [Gebratene Mungobohnensprossen]
    zh-Hans: [炒豆芽, 清炒豆芽, 醋溜豆芽, 韭菜炒豆芽, 炒合菜]
    zh-Hant: [炒豆芽菜, 炒銀芽]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { mung-bean-sprouts: 300, garlic-chives: 40, vinegar-black: 8, vegetable-oil: 12 }, yieldGrams: 310 }

- id: celtuce-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried celtuce]
    fr: [Laitue-asperge sautée]
    es: [Lechuga de tallo salteada]
    de: [Gebratener Stängelsalat]
    zh-Hans: [清炒莴笋, 炒莴笋, 凉拌莴笋, 莴笋丝]
    zh-Hant: [炒萵筍, 炒A菜心]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { celtuce: 300, garlic: 8, vegetable-oil: 12 }, yieldGrams: 275 }

- id: zucchini-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried zucchini, stir-fried courgette]
    fr: [Courgettes sautées au wok]
    es: [Calabacín al wok]
    de: [Zucchini aus dem Wok]
    zh-Hans: [清炒西葫芦, 炒西葫芦, 醋溜西葫芦]
    zh-Hant: [炒櫛瓜, 炒翠玉瓜]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { zucchini: 350, garlic: 8, vegetable-oil: 12 }, yieldGrams: 320 }

- id: snow-peas-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried snow peas]
    fr: [Pois gourmands sautés]
    es: [Tirabeques salteados]
    de: [Gebratene Zuckerschoten]
    zh-Hans: [清炒荷兰豆, 蒜蓉荷兰豆]
    zh-Hant: [炒荷蘭豆, 炒豌豆莢]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { snow-peas: 280, garlic: 10, vegetable-oil: 12 }, yieldGrams: 260 }

- id: winter-melon-braised
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Braised winter melon]
    fr: [Courge cireuse braisée]
    es: [Calabaza china estofada]
    de: [Geschmorter Wachskürbis]
    zh-Hans: [红烧冬瓜, 炒冬瓜, 海米冬瓜, 虾皮冬瓜]
    zh-Hant: [紅燒冬瓜, 開陽冬瓜]
  servings: { portion: 200, plate: 400 }
  recipe: { origin: howToCook, reference: 红烧冬瓜, ingredients: { winter-melon: 300, vegetable-oil: 50, soy-sauce: 25, oyster-sauce: 15, cornstarch: 10 }, yieldGrams: 355 }

- id: bamboo-shoots-braised
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Oil-braised bamboo shoots]
    fr: [Pousses de bambou braisées]
    es: [Brotes de bambú estofados]
    de: [Geschmorte Bambussprossen]
    zh-Hans: [油焖笋, 油焖春笋]
    zh-Hant: [油燜筍]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { bamboo-shoots: 350, soy-sauce: 20, sugar: 12, vegetable-oil: 25 }, yieldGrams: 360 }

- id: corn-pine-nuts
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Sweet corn with pine nuts]
    fr: [Maïs sauté aux pignons]
    es: [Maíz con piñones]
    de: [Mais mit Pinienkernen]
    zh-Hans: [松仁玉米, 松子玉米, 炒玉米粒]
    zh-Hant: [松子玉米, 松子粟米]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: howToCook, reference: 松仁玉米, ingredients: { sweet-corn: 200, carrot: 50, pine-nuts: 30, vegetable-oil: 15, sugar: 10, cornstarch: 5, water: 20 }, yieldGrams: 300 }

- id: potato-dry-pot
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Dry pot potatoes]
    fr: [Pommes de terre sautées au piment]
    es: [Patatas salteadas al estilo de Sichuan]
    de: [Scharfe Wok-Kartoffeln]
    zh-Hans: [干锅土豆片, 炒土豆片, 红烧土豆, 狼牙土豆, 孜然土豆]
    zh-Hant: [乾鍋馬鈴薯, 炒馬鈴薯片]
  servings: { portion: 200, plate: 400 }
  recipe: { origin: project, ingredients: { potato: 400, onion: 50, doubanjiang: 15, vegetable-oil: 30 }, yieldGrams: 430 }

- id: celery-pressed-tofu
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Celery with pressed tofu]
    fr: [Céleri sauté au tofu pressé]
    es: [Apio con tofu prensado]
    de: [Staudensellerie mit Presstofu]
    zh-Hans: [芹菜炒香干, 芹菜香干, 芹菜炒豆干]
    zh-Hant: [芹菜炒豆乾, 芹菜豆干]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { celery: 220, tofu-pressed: 150, soy-sauce: 8, vegetable-oil: 15 }, yieldGrams: 360 }

- id: buddhas-delight
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Buddha's delight, luohan zhai]
    fr: [Délice de Bouddha]
    es: [Delicia de Buda]
    de: [Buddhas Fastenspeise]
    zh-Hans: [罗汉斋, 素什锦, 炒素什锦]
    zh-Hant: [羅漢齋, 素什錦]
  servings: { portion: 200, plate: 400 }
  recipe: { origin: project, ingredients: { napa-cabbage: 120, shiitake: 60, wood-ear-soaked: 40, tofu-fried: 50, carrot: 40, bamboo-shoots: 40, glass-noodles-cooked: 50, soy-sauce: 15, vegetable-oil: 15 }, yieldGrams: 390 }

- id: napa-cabbage-tofu-stew
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Napa cabbage and tofu stew]
    fr: [Tofu mijoté au chou chinois]
    es: [Guiso de tofu y col china]
    de: [Chinakohl-Tofu-Topf]
    zh-Hans: [白菜炖豆腐, 白菜豆腐, 炖豆腐, 砂锅豆腐, 豆腐煲]
    zh-Hant: [白菜燉豆腐, 砂鍋豆腐]
  servings: { portion: 250, bowl: 400 }
  recipe: { origin: project, ingredients: { napa-cabbage: 300, tofu: 300, soy-sauce: 10, vegetable-oil: 15, chicken-broth: 150 }, yieldGrams: 680 }

- id: baby-cabbage-in-broth
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Baby napa cabbage in broth]
    fr: [Mini chou chinois au bouillon]
    es: [Col china baby en caldo]
    de: [Baby-Chinakohl in Brühe]
    zh-Hans: [上汤娃娃菜, 开水白菜, 上汤白菜]
    zh-Hant: [上湯娃娃菜]
  servings: { portion: 200, plate: 400 }
  recipe: { origin: project, ingredients: { napa-cabbage: 350, century-egg: 40, ham: 25, chicken-broth: 200, vegetable-oil: 10 }, yieldGrams: 550 }

- id: wood-ear-salad
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Wood ear salad]
    fr: [Salade de champignons noirs]
    es: [Ensalada de oreja de Judas]
    de: [Mu-Err-Salat]
    zh-Hans: [凉拌木耳, 拌木耳, 凉拌黑木耳, 爽口木耳]
    zh-Hant: [涼拌木耳, 涼拌黑木耳, 涼拌雲耳]
  servings: { portion: 100, plate: 250 }
  recipe: { origin: howToCook, reference: 凉拌木耳, ingredients: { wood-ear-soaked: 120, chili-pepper: 5, sugar: 7, soy-sauce: 15, vinegar-black: 15, sesame-oil: 5 } }

- id: kelp-salad
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Shredded kelp salad]
    fr: [Salade de kombu]
    es: [Ensalada de kombu]
    de: [Kombu-Salat]
    zh-Hans: [凉拌海带丝, 凉拌海带, 拌海带丝]
    zh-Hant: [涼拌海帶絲]
  servings: { portion: 100, plate: 250 }
  recipe: { origin: project, ingredients: { kelp: 200, garlic: 8, soy-sauce: 8, vinegar-black: 10, sesame-oil: 6 } }

- id: spinach-peanut-salad
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Spinach and peanut salad]
    fr: [Salade d'épinards aux cacahuètes]
    es: [Ensalada de espinacas y cacahuetes]
    de: [Spinatsalat mit Erdnüssen]
    zh-Hans: [凉拌菠菜, 果仁菠菜, 菠菜花生米, 老醋菠菜]
    zh-Hant: [涼拌菠菜]
  servings: { portion: 100, plate: 250 }
  recipe: { origin: project, ingredients: { spinach-cooked: 200, peanuts: 30, vinegar-black: 12, soy-sauce: 8, sesame-oil: 5 } }

- id: tofu-strip-salad
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Shredded tofu salad]
    fr: [Salade de lanières de tofu]
    es: [Ensalada de tiras de tofu]
    de: [Tofustreifen-Salat]
    zh-Hans: [凉拌豆腐丝, 凉拌干丝, 凉拌豆皮, 凉拌腐竹, 凉拌千张]
    zh-Hant: [涼拌干絲, 涼拌豆皮, 涼拌腐竹]
  servings: { portion: 100, plate: 250 }
  recipe: { origin: project, ingredients: { tofu-pressed: 200, cucumber: 50, carrot: 20, soy-sauce: 10, sesame-oil: 8 } }

- id: century-egg-tofu
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Tofu with century egg]
    fr: [Tofu aux œufs de cent ans]
    es: [Tofu con huevo centenario]
    de: [Tofu mit tausendjährigem Ei]
    zh-Hans: [皮蛋豆腐, 皮蛋拌豆腐, 凉拌豆腐, 小葱拌豆腐]
    zh-Hant: [皮蛋豆腐]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { tofu: 300, century-egg: 60, spring-onion: 8, soy-sauce: 15, sesame-oil: 5 } }

- id: jellyfish-salad
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Jellyfish salad]
    fr: [Salade de méduse]
    es: [Ensalada de medusa]
    de: [Quallensalat]
    zh-Hans: [凉拌海蜇, 老醋蜇头, 凉拌海蜇丝]
    zh-Hant: [涼拌海蜇皮]
  servings: { portion: 100, plate: 250 }
  recipe: { origin: project, ingredients: { jellyfish: 180, cucumber: 80, vinegar-black: 15, soy-sauce: 8, sesame-oil: 5 } }

- id: yangzhou-fried-rice
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Yangzhou fried rice, special fried rice, yeung chow fried rice, house fried rice]
    fr: [Riz cantonais, riz sauté de Yangzhou]
    es: [Arroz tres delicias, arroz frito de Yangzhou]
    de: [Gebratener Reis nach Yangzhou-Art]
    zh-Hans: [扬州炒饭, 什锦炒饭, 火腿炒饭, 火腿蛋炒饭]
    zh-Hant: [揚州炒飯, 什錦炒飯, 火腿蛋炒飯]
  servings: { plate: 350, bowl: 200 }
  recipe: { origin: howToCook, reference: 扬州炒饭, ingredients: { rice-white-cooked: 500, egg: 125, luncheon-meat: 150, shrimp-raw: 100, peas-green: 30, carrot: 30, sweet-corn: 30, vegetable-oil: 35 }, yieldGrams: 940 }

- id: pork-fried-rice
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork fried rice]
    fr: [Riz sauté au porc]
    es: [Arroz frito con cerdo]
    de: [Gebratener Reis mit Schweinefleisch]
    zh-Hans: [肉丝炒饭, 猪肉炒饭, 肉丝蛋炒饭]
    zh-Hant: [肉絲炒飯, 肉絲蛋炒飯]
  servings: { plate: 350, bowl: 200 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 240, egg: 40, pork-cooked: 49, onion: 20, soy-sauce: 8, vegetable-oil: 14 }, yieldGrams: 350 }

- id: shrimp-fried-rice
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Shrimp fried rice, prawn fried rice]
    fr: [Riz sauté aux crevettes]
    es: [Arroz frito con gambas, arroz frito con camarones]
    de: [Gebratener Reis mit Garnelen]
    zh-Hans: [虾仁炒饭, 虾仁蛋炒饭]
    zh-Hant: [蝦仁炒飯, 蝦仁蛋炒飯]
  servings: { plate: 350, bowl: 200 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 240, egg: 45, shrimp-raw: 65, spring-onion: 10, vegetable-oil: 14 }, yieldGrams: 350 }

- id: chicken-fried-rice
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken fried rice]
    fr: [Riz sauté au poulet]
    es: [Arroz frito con pollo, arroz chaufa, chaulafán]
    de: [Gebratener Reis mit Hähnchen]
    zh-Hans: [鸡肉炒饭, 鸡丁炒饭]
    zh-Hant: [雞肉炒飯, 雞粒炒飯]
  servings: { plate: 350, bowl: 200 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 240, egg: 40, chicken-cooked: 52, onion: 20, soy-sauce: 8, vegetable-oil: 14 }, yieldGrams: 350 }

- id: chicken-chow-mein
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken chow mein, chicken lo mein]
    fr: [Nouilles sautées au poulet]
    es: [Tallarines fritos con pollo]
    de: [Gebratene Nudeln mit Hähnchen]
    zh-Hans: [鸡肉炒面, 鸡丝炒面]
    zh-Hant: [雞肉炒麵, 雞絲炒麵]
  servings: { plate: 350, bowl: 250 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 230, chicken-cooked: 56, cabbage: 50, mung-bean-sprouts: 30, soy-sauce: 15, vegetable-oil: 15 }, yieldGrams: 380 }

- id: spinach-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried spinach]
    fr: [Épinards sautés au wok]
    es: [Espinacas al wok]
    de: [Spinat aus dem Wok]
    zh-Hans: [清炒菠菜, 炒菠菜, 蒜蓉菠菜]
    zh-Hant: [炒菠菜, 蒜炒菠菜]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { spinach: 300, garlic: 10, vegetable-oil: 12 }, yieldGrams: 280 }

- id: rice-with-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Rice topped with pork stir-fry, gai fan]
    fr: [Riz garni de porc sauté]
    es: [Arroz con salteado de cerdo]
    de: [Reis mit Wok-Schweinefleisch]
    zh-Hans: [盖浇饭（猪肉）, 盖饭, 鱼香肉丝盖饭, 青椒肉丝盖饭, 回锅肉盖饭, 木桶饭, 盒饭]
    zh-Hant: [肉絲燴飯, 蓋澆飯, 豬肉燴飯, 燴飯, 碟頭飯]
  servings: { plate: 480, bowl: 350 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 280, pork-cooked: 68, bell-pepper-green: 70, carrot: 30, soy-sauce: 12, vegetable-oil: 18 }, yieldGrams: 465 }

- id: xinjiang-pilaf
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Xinjiang lamb pilaf, Uyghur polo, zhua fan]
    fr: [Riz pilaf ouïghour]
    es: [Pilaf uigur de cordero]
    de: [Uigurischer Lamm-Pilaw]
    zh-Hans: [手抓饭, 新疆抓饭, 羊肉抓饭, 抓饭]
    zh-Hant: [新疆手抓飯, 羊肉抓飯]
  servings: { plate: 400, bowl: 250 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 240, lamb-cooked: 75, carrot: 70, onion: 25, vegetable-oil: 20 }, yieldGrams: 415 }

- id: tomato-egg-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Tomato and egg noodles]
    fr: [Nouilles à la tomate et aux œufs]
    es: [Fideos con tomate y huevo]
    de: [Nudeln mit Tomate und Ei]
    zh-Hans: [西红柿鸡蛋面, 番茄鸡蛋面, 西红柿打卤面, 番茄面]
    zh-Hant: [番茄蛋麵, 番茄雞蛋麵]
  servings: { bowl: 480, smallBowl: 300 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 230, tomato: 120, egg: 55, vegetable-oil: 10, water: 80 } }

- id: yangchun-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Plain noodle soup, yangchun noodles, Chinese noodle soup]
    fr: [Soupe de nouilles chinoise]
    es: [Sopa china de fideos]
    de: [Chinesische Nudelsuppe]
    zh-Hans: [阳春面, 清汤面, 汤面, 光面, 青菜面, 热汤面]
    zh-Hant: [陽春麵, 湯麵, 清湯麵]
  servings: { bowl: 500, smallBowl: 320 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 220, pork-broth: 240, bok-choy: 30, soy-sauce: 8, lard: 4 } }

- id: scallion-oil-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Scallion oil noodles]
    fr: [Nouilles à l'huile de ciboule]
    es: [Fideos con aceite de cebolleta]
    de: [Nudeln mit Frühlingszwiebelöl]
    zh-Hans: [葱油拌面, 葱油面, 拌面]
    zh-Hant: [蔥油拌麵, 蔥油麵]
  servings: { bowl: 280, smallBowl: 180 }
  recipe: { origin: howToCook, reference: 葱油拌面, ingredients: { wheat-noodles-dry: 80, water: 130, vegetable-oil: 7, soy-sauce: 6, spring-onion: 7, sugar: 1 }, yieldGrams: 225 }

- id: hot-dry-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Hot dry noodles, reganmian]
    fr: [Nouilles au sésame de Wuhan, reganmian]
    es: [Fideos con sésamo de Wuhan, reganmian]
    de: [Wuhan-Sesamnudeln, Reganmian]
    zh-Hans: [热干面, 武汉热干面, 麻酱面]
    zh-Hant: [熱乾麵, 麻醬麵]
  servings: { bowl: 320, smallBowl: 200 }
  recipe: { origin: howToCook, reference: 热干面, ingredients: { ramen-noodles-cooked: 250, pickled-radish: 50, tahini: 40, pork-cooked: 23, pork-broth: 30, yardlong-beans: 20, soy-sauce: 5, vegetable-oil: 5 }, yieldGrams: 420 }

- id: dandan-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Dandan noodles, dan dan mian]
    fr: [Nouilles dan dan]
    es: [Fideos dan dan]
    de: [Dan-Dan-Nudeln]
    zh-Hans: [担担面, 宜宾燃面, 燃面]
    zh-Hant: [擔擔麵]
  servings: { bowl: 320, smallBowl: 200 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 210, pork-cooked: 34, pickled-mustard-greens: 15, tahini: 12, peanuts: 8, soy-sauce: 10, vegetable-oil: 12, pork-broth: 30 }, yieldGrams: 330 }

- id: chongqing-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chongqing spicy noodles, xiaomian]
    fr: [Nouilles épicées de Chongqing]
    es: [Fideos picantes de Chongqing]
    de: [Scharfe Chongqing-Nudeln]
    zh-Hans: [重庆小面, 小面, 麻辣小面, 豌杂面]
    zh-Hant: [重慶小麵, 豌雜麵]
  servings: { bowl: 480, smallBowl: 300 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 230, pork-broth: 160, bok-choy: 35, pork-cooked: 15, split-peas-cooked: 20, soy-sauce: 12, vegetable-oil: 18 } }

- id: biangbiang-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Biangbiang noodles, hot oil noodles, youpo mian]
    fr: [Nouilles biangbiang]
    es: [Fideos biangbiang]
    de: [Biangbiang-Nudeln]
    zh-Hans: [油泼面, biangbiang面, 裤带面, 油泼扯面, 扯面]
    zh-Hant: [油潑麵, 褲帶麵]
  servings: { bowl: 400, smallBowl: 250 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 310, bok-choy: 40, mung-bean-sprouts: 25, soy-sauce: 12, vinegar-black: 8, vegetable-oil: 22 }, yieldGrams: 410 }

- id: saozi-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Noodles with pork topping, saozi noodles, dalu noodles]
    fr: [Nouilles saozi au porc]
    es: [Fideos saozi con cerdo]
    de: [Saozi-Nudeln]
    zh-Hans: [臊子面, 岐山臊子面, 打卤面, 山西刀削面, 哨子面, 饸饹面]
    zh-Hant: [大滷麵, 打滷麵, 臊子麵]
  servings: { bowl: 500, smallBowl: 320 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 240, pork-cooked: 38, tofu: 25, wood-ear-soaked: 15, carrot: 20, egg: 15, pork-broth: 150, vegetable-oil: 10 } }

- id: pork-noodle-soup
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Shredded pork noodle soup]
    fr: [Soupe de nouilles au porc]
    es: [Sopa de fideos con cerdo]
    de: [Nudelsuppe mit Schweinefleisch]
    zh-Hans: [肉丝面, 榨菜肉丝面, 雪菜肉丝面, 青椒肉丝面, 片儿川]
    zh-Hant: [榨菜肉絲麵, 雪菜肉絲麵, 肉絲麵]
  servings: { bowl: 550, smallBowl: 350 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 230, pork-cooked: 41, pickled-mustard-greens: 30, pork-broth: 240, vegetable-oil: 8 } }

- id: green-bean-braised-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Braised noodles with green beans]
    fr: [Nouilles braisées aux haricots verts]
    es: [Fideos estofados con judías verdes]
    de: [Schmornudeln mit grünen Bohnen]
    zh-Hans: [豆角焖面, 焖面, 扁豆焖面, 河南卤面, 蒸面]
    zh-Hant: [四季豆燜麵, 燜麵]
  servings: { plate: 350, bowl: 250 }
  # The reference's 300 g of fresh noodles are counted as flour and water.
  recipe: { origin: howToCook, reference: 豆角焖面, ingredients: { wheat-flour: 220, water: 230, green-beans: 150, pork-cooked: 75, soy-sauce: 15, oyster-sauce: 5, spring-onion: 10, vegetable-oil: 14 }, yieldGrams: 650 }

# Beef broth substitutes for lamb broth, which has no measurement.
- id: lamb-noodle-soup
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Henan lamb noodle soup, huimian]
    fr: [Soupe de nouilles à l'agneau]
    es: [Sopa de fideos con cordero]
    de: [Lamm-Nudelsuppe]
    zh-Hans: [烩面, 羊肉烩面, 河南烩面, 羊肉面, 羊肉面片]
    zh-Hant: [羊肉燴麵, 河南燴麵]
  servings: { bowl: 600, smallBowl: 400 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 240, lamb-cooked: 45, beef-broth: 290, tofu-pressed: 15, kelp: 15, glass-noodles-cooked: 20 } }

- id: laghman
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Laghman, Xinjiang noodles]
    fr: [Laghman]
    es: [Laghman]
    de: [Laghman]
    zh-Hans: [新疆拌面, 拉条子, 过油肉拌面, 丁丁炒面]
    zh-Hant: [新疆拌麵, 拉條子]
  servings: { plate: 480, bowl: 350 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 290, lamb-cooked: 60, tomato: 60, bell-pepper-green: 40, onion: 30, vegetable-oil: 20 }, yieldGrams: 480 }

- id: sesame-cold-noodles-chicken
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Cold noodles with shredded chicken]
    fr: [Nouilles froides au poulet]
    es: [Fideos fríos con pollo]
    de: [Kalte Nudeln mit Huhn]
    zh-Hans: [鸡丝凉面, 四川凉面, 凉拌面, 凉面]
    zh-Hant: [雞絲涼麵, 四川涼麵]
  servings: { plate: 350, bowl: 250 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 240, chicken-cooked: 40, cucumber: 40, tahini: 15, soy-sauce: 12, vegetable-oil: 8 } }

- id: liangpi
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Liangpi, cold skin noodles]
    fr: [Liangpi]
    es: [Liangpi]
    de: [Liangpi]
    zh-Hans: [凉皮, 陕西凉皮, 擀面皮, 米皮, 酿皮, 麻酱凉皮]
    zh-Hant: [涼皮, 陝西涼皮]
  servings: { bowl: 350, smallBowl: 220 }
  recipe: { origin: howToCook, reference: 凉皮, ingredients: { starch-sheet-noodles: 300, cucumber: 100, mung-bean-sprouts: 50, tahini: 30 } }

- id: liangfen
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Liangfen, mung bean jelly]
    fr: [Liangfen]
    es: [Liangfen]
    de: [Liangfen]
    zh-Hans: [川北凉粉, 凉粉, 凉拌凉粉, 伤心凉粉, 豌豆凉粉, 炒凉粉]
    zh-Hant: [川北涼粉, 綠豆涼粉]
  servings: { bowl: 250, smallBowl: 150 }
  recipe: { origin: project, ingredients: { starch-sheet-noodles: 220, soy-sauce: 10, vinegar-black: 8, garlic: 5, vegetable-oil: 10 } }

- id: suan-la-fen
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Hot and sour glass noodles, suan la fen]
    fr: [Vermicelles aigres-piquants]
    es: [Fideos de batata agripicantes]
    de: [Sauer-scharfe Glasnudeln]
    zh-Hans: [酸辣粉, 重庆酸辣粉]
    zh-Hant: [酸辣粉]
  servings: { bowl: 480, smallBowl: 300 }
  recipe: { origin: project, ingredients: { glass-noodles-cooked: 230, pork-broth: 180, peanuts: 12, soybeans-cooked: 12, bok-choy: 20, vinegar-black: 18, soy-sauce: 10, vegetable-oil: 15 } }

- id: luosifen
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Luosifen, river snail rice noodles]
    fr: [Luosifen]
    es: [Luosifen]
    de: [Luosifen]
    zh-Hans: [螺蛳粉, 柳州螺蛳粉, 螺狮粉, 螺丝粉]
    zh-Hant: [螺螄粉, 柳州螺螄粉]
  servings: { bowl: 600, smallBowl: 400 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 260, pork-broth: 240, snails-raw: 15, bamboo-shoots: 35, tofu-sticks-dried: 12, peanuts: 12, wood-ear-soaked: 15, vegetable-oil: 15 } }

- id: guilin-rice-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Guilin rice noodles]
    fr: [Nouilles de riz de Guilin]
    es: [Fideos de arroz de Guilin]
    de: [Guilin-Reisnudeln]
    zh-Hans: [桂林米粉, 卤粉, 南昌拌粉, 拌粉]
    zh-Hant: [桂林米粉]
  servings: { bowl: 380, smallBowl: 250 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 260, pork-cooked: 35, peanuts: 10, pickled-mustard-greens: 25, beef-broth: 40, vegetable-oil: 10 } }

- id: beef-rice-noodle-soup-hunan
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Hunan beef rice noodles]
    fr: [Nouilles de riz au bœuf du Hunan]
    es: [Fideos de arroz con ternera de Hunan]
    de: [Hunan-Reisnudelsuppe mit Rind]
    zh-Hans: [牛肉粉, 牛肉米粉, 湖南米粉, 常德米粉, 牛肉米线, 花溪牛肉粉]
    zh-Hant: [湖南牛肉米粉, 牛肉米線]
  servings: { bowl: 600, smallBowl: 400 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 260, beef-cooked: 50, beef-broth: 270, pickled-mustard-greens: 15, vegetable-oil: 10 } }

- id: crossing-the-bridge-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Crossing-the-bridge noodles, mixian, Yunnan rice noodles]
    fr: [Nouilles de riz du Yunnan]
    es: [Fideos de arroz de Yunnan]
    de: [Yunnan-Reisnudelsuppe]
    zh-Hans: [过桥米线, 云南米线, 砂锅米线, 小锅米线, 鸡汤米线]
    zh-Hant: [過橋米線, 雲南米線]
  servings: { bowl: 600, smallBowl: 400 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 230, chicken-broth: 280, chicken-cooked: 24, pork-cooked: 19, quail-egg-boiled: 18, tofu-skin: 8, mung-bean-sprouts: 30 } }

- id: duck-blood-vermicelli-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Duck blood and vermicelli soup]
    fr: [Soupe de vermicelles au sang de canard]
    es: [Sopa de sangre de pato con fideos]
    de: [Entenblutsuppe mit Glasnudeln]
    zh-Hans: [鸭血粉丝汤, 鸭血粉丝, 老鸭粉丝汤]
    zh-Hant: [鴨血粉絲湯, 鴨血冬粉]
  servings: { bowl: 520, smallBowl: 320 }
  recipe: { origin: project, ingredients: { glass-noodles-cooked: 130, duck-blood: 60, duck-liver-cooked: 20, duck-intestine-cooked: 15, duck-gizzard-cooked: 15, tofu-fried: 15, chicken-broth: 270 } }

# Beef broth substitutes for lamb broth, which has no measurement.
- id: yangrou-paomo
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Lamb soup with flatbread, paomo]
    fr: [Soupe d'agneau au pain, paomo]
    es: [Sopa de cordero con pan, paomo]
    de: [Lammsuppe mit Fladenbrot, Paomo]
    zh-Hans: [羊肉泡馍, 泡馍, 牛羊肉泡馍]
    zh-Hant: [羊肉泡饃]
  servings: { bowl: 600, smallBowl: 400 }
  recipe: { origin: project, ingredients: { wheat-flour: 100, water: 50, lamb-cooked: 70, beef-broth: 330, glass-noodles-cooked: 40, wood-ear-soaked: 10 } }

- id: rice-cakes-stir-fried
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried rice cakes, chao nian gao, nian gao]
    fr: [Gâteaux de riz sautés de Shanghai]
    es: [Pasteles de arroz salteados]
    de: [Gebratene Reiskuchen]
    zh-Hans: [上海炒年糕, 炒年糕, 肉丝炒年糕, 青菜炒年糕]
    zh-Hant: [寧波炒年糕, 上海炒年糕, 炒年糕]
  servings: { plate: 300, bowl: 200 }
  recipe: { origin: project, ingredients: { rice-flour: 100, water: 85, pork-cooked: 30, napa-cabbage: 80, soy-sauce: 12, vegetable-oil: 12 }, yieldGrams: 300 }

- id: flatbread-stir-fried
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried shredded flatbread, chao bing]
    fr: [Galette émincée sautée]
    es: [Tiras de torta salteadas]
    de: [Gebratene Fladenstreifen]
    zh-Hans: [炒饼, 炒饼丝, 鸡蛋炒饼, 焖饼]
    zh-Hant: [炒餅]
  servings: { plate: 350, bowl: 250 }
  recipe: { origin: project, ingredients: { wheat-flour: 120, water: 70, cabbage: 100, egg: 50, soy-sauce: 12, vegetable-oil: 18 }, yieldGrams: 350 }

- id: jiaozi-chive-egg
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chive and egg dumplings, vegetable dumplings]
    fr: [Raviolis chinois aux légumes]
    es: [Empanadillas chinas de verduras]
    de: [Jiaozi mit Gemüse und Ei]
    zh-Hans: [韭菜鸡蛋饺子, 素饺子, 素水饺, 素三鲜饺子, 素馅饺子]
    zh-Hant: [韭菜雞蛋水餃, 素水餃, 素餃]
  servings: { plate: 250, piece: 25 }
  recipe: { origin: project, ingredients: { dumpling-wrapper: 80, garlic-chives: 80, egg: 60, glass-noodles-cooked: 15, vegetable-oil: 8 }, yieldGrams: 250 }

- id: jiaozi-beef
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef dumplings]
    fr: [Raviolis chinois au bœuf]
    es: [Empanadillas chinas de ternera]
    de: [Jiaozi mit Rindfleisch]
    zh-Hans: [牛肉饺子, 牛肉水饺, 牛肉大葱饺子, 牛肉蒸饺]
    zh-Hant: [牛肉水餃, 牛肉蒸餃]
  servings: { plate: 250, piece: 25 }
  recipe: { origin: project, ingredients: { dumpling-wrapper: 80, beef-cooked: 75, welsh-onion: 40, soy-sauce: 6, vegetable-oil: 6 }, yieldGrams: 250 }

- id: wontons-chili-oil
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Wontons in chili oil, suanla chaoshou, chaoshou]
    fr: [Wontons à l'huile pimentée]
    es: [Wantanes en aceite de chile]
    de: [Wan Tan in Chiliöl]
    zh-Hans: [红油抄手, 抄手, 龙抄手, 酸辣抄手, 红油馄饨]
    zh-Hant: [紅油抄手, 抄手]
  servings: { bowl: 200, piece: 20 }
  recipe: { origin: project, ingredients: { dumpling-wrapper: 60, pork-cooked: 56, water: 35, soy-sauce: 12, vinegar-black: 6, vegetable-oil: 12 } }

- id: baozi-vegetable
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Steamed vegetable bun]
    fr: [Brioche vapeur aux légumes]
    es: [Bollo al vapor de verduras]
    de: [Baozi mit Gemüse]
    zh-Hans: [菜包, 素包子, 菜包子, 香菇青菜包, 素菜包, 韭菜鸡蛋包子]
    zh-Hant: [菜包, 素菜包, 高麗菜包]
  servings: { piece: 100, small: 50 }
  recipe: { origin: project, ingredients: { wheat-flour: 42, water: 22, bok-choy: 30, shiitake: 8, vegetable-oil: 3 }, yieldGrams: 100 }

- id: red-bean-bun-steamed
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Steamed red bean bun, dou sha bao]
    fr: [Brioche vapeur aux haricots rouges]
    es: [Bollo al vapor de judía roja]
    de: [Baozi mit roter Bohnenpaste]
    zh-Hans: [豆沙包, 豆包, 红豆包]
    zh-Hant: [豆沙包]
  servings: { piece: 70 }
  recipe: { origin: project, ingredients: { wheat-flour: 30, water: 16, adzuki-beans-cooked: 16, sugar: 8 } }

- id: shengjian-bao
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Shanghai pan-fried buns, shengjian bao]
    fr: [Brioches poêlées de Shanghai]
    es: [Bollos a la plancha de Shanghái]
    de: [Shengjian Bao]
    zh-Hans: [生煎包, 生煎, 生煎馒头, 上海生煎, 水煎包]
    zh-Hant: [生煎包, 上海生煎包, 水煎包]
  servings: { portion: 200, piece: 50 }
  recipe: { origin: project, ingredients: { wheat-flour: 70, water: 38, pork-cooked: 56, pork-broth: 20, soy-sauce: 4, vegetable-oil: 10 }, yieldGrams: 200 }

- id: shaomai-sticky-rice
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Sticky rice shaomai]
    fr: [Shaomai au riz gluant]
    es: [Shaomai de arroz glutinoso]
    de: [Klebreis-Shaomai]
    zh-Hans: [糯米烧卖, 糯米烧麦, 烧麦, 烧卖]
    zh-Hant: [糯米燒賣]
  servings: { portion: 150, piece: 50 }
  recipe: { origin: project, ingredients: { dumpling-wrapper: 35, rice-glutinous-cooked: 90, pork-cooked: 11, shiitake: 8, soy-sauce: 5, lard: 4 }, yieldGrams: 150 }

- id: roujiamo
  category: dishes
  cuisine: chinese
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Roujiamo, Chinese pork burger]
    fr: [Roujiamo]
    es: [Roujiamo]
    de: [Roujiamo]
    zh-Hans: [肉夹馍, 腊汁肉夹馍, 潼关肉夹馍, 白吉馍夹肉]
    zh-Hant: [肉夾饃]
  servings: { piece: 170 }
  recipe: { origin: project, ingredients: { wheat-flour: 65, water: 30, pork-cooked: 65, pork-broth: 10 } }

- id: donkey-burger
  category: dishes
  cuisine: chinese
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Donkey meat flatbread]
    fr: [Galette à la viande d'âne]
    es: [Torta con carne de burro]
    de: [Fladenbrot mit Eselfleisch]
    zh-Hans: [驴肉火烧]
    zh-Hant: [驢肉火燒]
  servings: { piece: 140 }
  recipe: { origin: project, ingredients: { shaobing: 85, donkey-cooked: 50, bell-pepper-green: 5 } }

- id: xianbing
  category: dishes
  cuisine: chinese
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Chinese meat pie, xian bing]
    fr: [Galette chinoise à la viande]
    es: [Torta china rellena de carne]
    de: [Chinesischer Fleischfladen]
    zh-Hans: [馅饼, 肉饼, 猪肉馅饼, 牛肉馅饼, 香河肉饼, 鲜肉锅盔, 锅盔, 褡裢火烧, 牛肉饼]
    zh-Hant: [餡餅, 豬肉餡餅, 牛肉餡餅]
  servings: { piece: 120 }
  recipe: { origin: project, ingredients: { wheat-flour: 45, water: 26, pork-cooked: 34, welsh-onion: 12, soy-sauce: 3, vegetable-oil: 7 }, yieldGrams: 120 }

- id: chive-pocket
  category: dishes
  cuisine: chinese
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Chive pocket, jiucai hezi]
    fr: [Chausson à la ciboule de Chine]
    es: [Empanadilla de cebollino chino]
    de: [Schnittknoblauch-Tasche]
    zh-Hans: [韭菜盒子, 韭菜合子, 韭菜饼, 韭菜馅饼]
    zh-Hant: [韭菜盒子, 韭菜盒]
  servings: { piece: 110 }
  recipe: { origin: howToCook, reference: 韭菜盒子, ingredients: { garlic-chives: 500, wheat-flour: 250, water: 140, egg: 150, shrimp-raw: 100, sesame-oil: 10 }, yieldGrams: 1020 }

- id: egg-filled-pancake
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Egg-filled pancake, jidan guanbing]
    fr: [Galette chinoise fourrée à l'œuf]
    es: [Torta china rellena de huevo]
    de: [Chinesischer Eierfladen]
    zh-Hans: [鸡蛋灌饼, 灌饼, 鸡蛋饼]
    zh-Hant: [雞蛋灌餅]
  servings: { piece: 170 }
  recipe: { origin: project, ingredients: { wheat-flour: 65, water: 38, egg: 50, lettuce: 15, sweet-bean-sauce: 8, vegetable-oil: 12 }, yieldGrams: 170 }

- id: laobing
  category: bakery
  cuisine: chinese
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Laobing, bing, Chinese griddle bread, Mandarin pancakes]
    fr: [Laobing]
    es: [Laobing]
    de: [Laobing]
    zh-Hans: [烙饼, 大饼, 家常饼, 春饼, 发面饼, 死面饼]
    zh-Hant: [烙餅, 大餅, 荷葉餅]
  servings: { slice: 80, piece: 240 }
  recipe: { origin: howToCook, reference: 烙饼, ingredients: { wheat-flour: 400, water: 260, vegetable-oil: 28 }, yieldGrams: 580 }

- id: wotou
  category: bakery
  cuisine: chinese
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Wotou, steamed cornmeal bun]
    fr: [Wotou]
    es: [Wotou]
    de: [Wotou]
    zh-Hans: [窝头, 窝窝头, 玉米窝头, 贴饼子, 玉米饼子]
    zh-Hant: [窩窩頭, 窩頭]
  servings: { piece: 60 }
  recipe: { origin: project, ingredients: { cornmeal: 28, wheat-flour: 10, water: 22 } }

- id: grilled-cold-noodles
  category: dishes
  cuisine: chinese
  mealRole: snack
  preparation: cooked
  frequency: common
  names:
    en: [Grilled cold noodles, kao leng mian]
    fr: [Kao leng mian]
    es: [Kao leng mian]
    de: [Kao Leng Mian]
    zh-Hans: [烤冷面, 东北烤冷面]
    zh-Hant: [烤冷麵]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 120, egg: 50, ham-sausage-chinese: 30, onion: 15, sweet-bean-sauce: 12, vegetable-oil: 8 }, yieldGrams: 220 }

- id: tofu-pudding-savory
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Savory tofu pudding, doufunao]
    fr: [Flan de tofu salé]
    es: [Pudin de tofu salado]
    de: [Herzhafter Tofupudding]
    zh-Hans: [豆腐脑, 咸豆腐脑, 咸豆花, 豆花]
    zh-Hant: [鹹豆花, 豆腐腦]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { tofu: 180, water: 100, wood-ear-soaked: 10, soy-sauce: 10, cornstarch: 5 } }

- id: hulatang
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Hulatang, Henan pepper soup]
    fr: [Hulatang]
    es: [Hulatang]
    de: [Hulatang]
    zh-Hans: [胡辣汤, 河南胡辣汤, 肉丸胡辣汤, 糊辣汤]
    zh-Hant: [胡辣湯]
  servings: { bowl: 350, smallBowl: 220 }
  recipe: { origin: project, ingredients: { beef-broth: 260, beef-cooked: 15, seitan: 30, glass-noodles-cooked: 25, wood-ear-soaked: 10, cornstarch: 12 } }

- id: eight-treasure-congee
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Eight-treasure congee, laba congee, multigrain congee]
    fr: [Bouillie aux huit trésors]
    es: [Gachas de los ocho tesoros]
    de: [Acht-Schätze-Congee]
    zh-Hans: [八宝粥, 腊八粥, 杂粮粥, 五谷粥, 红豆粥, 黑米粥, 紫米粥, 红豆薏米粥]
    zh-Hant: [八寶粥, 臘八粥, 五穀粥, 紫米粥]
  servings: { bowl: 300, can: 360 }
  recipe: { origin: project, ingredients: { rice-glutinous-dry: 15, rice-black-dry: 12, adzuki-beans-dry: 10, peanuts-raw: 5, jujube-dried: 6, sugar: 10, water: 300 }, yieldGrams: 300 }

- id: mung-bean-congee
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Mung bean congee]
    fr: [Bouillie de riz aux haricots mungo]
    es: [Gachas de arroz con judía mungo]
    de: [Mungobohnen-Congee]
    zh-Hans: [绿豆粥, 绿豆稀饭]
    zh-Hant: [綠豆粥, 綠豆稀飯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { rice-white-dry: 25, mung-beans-dry: 12, water: 330 }, yieldGrams: 300 }

- id: pumpkin-congee
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Pumpkin congee]
    fr: [Bouillie de riz au potiron]
    es: [Gachas de arroz con calabaza]
    de: [Kürbis-Congee]
    zh-Hans: [南瓜粥, 南瓜稀饭]
    zh-Hant: [南瓜粥]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { rice-white-dry: 25, pumpkin: 70, water: 270 }, yieldGrams: 300 }

- id: egg-drop-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Egg drop soup, egg flower soup]
    fr: [Soupe chinoise aux œufs]
    es: [Sopa china de huevo]
    de: [Eierblumensuppe]
    zh-Hans: [蛋花汤, 鸡蛋汤, 蛋汤]
    zh-Hant: [蛋花湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { chicken-broth: 260, egg: 35, cornstarch: 4, spring-onion: 3 } }

- id: ribs-winter-melon-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Pork rib and winter melon soup]
    fr: [Soupe de travers à la courge cireuse]
    es: [Sopa de costillas con calabaza china]
    de: [Rippchensuppe mit Wachskürbis]
    zh-Hans: [冬瓜排骨汤, 排骨汤, 排骨冬瓜汤, 清炖排骨, 海带排骨汤]
    zh-Hant: [冬瓜排骨湯, 排骨湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { pork-ribs-cooked: 50, winter-melon: 70, pork-broth: 190 } }

- id: ribs-lotus-root-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Pork rib and lotus root soup]
    fr: [Soupe de travers au lotus]
    es: [Sopa de costillas con raíz de loto]
    de: [Rippchensuppe mit Lotuswurzel]
    zh-Hans: [莲藕排骨汤, 排骨藕汤, 藕汤, 排骨莲藕汤]
    zh-Hant: [蓮藕排骨湯, 蓮藕湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { pork-ribs-cooked: 50, lotus-root: 70, pork-broth: 190 } }

- id: ribs-corn-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Pork rib and corn soup]
    fr: [Soupe de travers au maïs]
    es: [Sopa de costillas con maíz]
    de: [Rippchensuppe mit Mais]
    zh-Hans: [玉米排骨汤, 排骨玉米汤, 山药排骨汤]
    zh-Hant: [玉米排骨湯, 山藥排骨湯]
  servings: { bowl: 300, smallBowl: 200 }
  # Bone and cob are not counted. The broth is the reference's water after simmering.
  recipe: { origin: howToCook, reference: 排骨山药玉米汤, ingredients: { pork-ribs-cooked: 263, chinese-yam: 300, carrot: 150, sweet-corn: 140, vegetable-oil: 10, pork-broth: 1200 } }

- id: chicken-soup-chinese
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Chinese stewed chicken soup]
    fr: [Soupe de poule à la chinoise]
    es: [Sopa china de gallina]
    de: [Chinesische Hühnersuppe]
    zh-Hans: [清炖鸡汤, 鸡汤, 老母鸡汤, 炖鸡汤, 土鸡汤, 乌鸡汤, 汽锅鸡, 汤]
    zh-Hant: [清燉雞湯, 雞湯, 烏骨雞湯, 湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { chicken-cooked: 70, chicken-broth: 225, ginger: 3, goji-berries: 2 } }

- id: duck-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Duck and radish soup]
    fr: [Soupe de canard au radis]
    es: [Sopa de pato con rábano]
    de: [Entensuppe mit Rettich]
    zh-Hans: [老鸭汤, 酸萝卜老鸭汤, 鸭汤, 鸭架汤]
    zh-Hant: [老鴨湯, 鴨湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { duck-cooked: 60, pickled-radish: 35, chicken-broth: 205 } }

- id: crucian-carp-tofu-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Crucian carp and tofu soup]
    fr: [Soupe de carassin au tofu]
    es: [Sopa de carpín con tofu]
    de: [Karauschensuppe mit Tofu]
    zh-Hans: [鲫鱼豆腐汤, 鲫鱼汤, 鱼头豆腐汤, 鱼头汤, 萝卜丝鲫鱼汤, 鱼汤]
    zh-Hant: [鯽魚豆腐湯, 鯽魚湯, 魚頭豆腐湯, 砂鍋魚頭]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { crucian-carp-cooked: 55, tofu: 55, fish-broth: 190, vegetable-oil: 3 } }

# Beef broth substitutes for lamb broth, which has no measurement.
- id: lamb-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Chinese lamb soup]
    fr: [Soupe d'agneau à la chinoise]
    es: [Sopa china de cordero]
    de: [Chinesische Lammsuppe]
    zh-Hans: [羊肉汤, 羊汤, 萝卜羊肉汤, 清炖羊肉, 水盆羊肉]
    zh-Hant: [羊肉湯, 清燉羊肉]
  servings: { bowl: 400, smallBowl: 250 }
  recipe: { origin: howToCook, reference: 羊肉汤, ingredients: { lamb-cooked: 225, beef-broth: 1000, welsh-onion: 50, cilantro: 20, vegetable-oil: 10 }, yieldGrams: 1335 }

# Beef broth and tripe substitute for lamb broth and tripe, which have no measurement.
- id: lamb-offal-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Lamb offal soup]
    fr: [Soupe d'abats d'agneau]
    es: [Sopa de vísceras de cordero]
    de: [Lamminnereien-Suppe]
    zh-Hans: [羊杂汤, 羊杂, 羊杂碎]
    zh-Hant: [羊雜湯]
  servings: { bowl: 400, smallBowl: 250 }
  recipe: { origin: project, ingredients: { lamb-liver-cooked: 40, beef-tripe-cooked: 45, lamb-heart-raw: 35, beef-broth: 280 } }

- id: luzhu-huoshao
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Beijing offal stew, luzhu huoshao]
    fr: [Ragoût d'abats de Pékin]
    es: [Guiso de vísceras de Pekín]
    de: [Pekinger Innereieneintopf]
    zh-Hans: [卤煮火烧, 卤煮]
    zh-Hant: [滷煮火燒]
  servings: { bowl: 480, smallBowl: 300 }
  recipe: { origin: project, ingredients: { pork-intestine-cooked: 80, pork-lung-raw: 60, tofu-fried: 40, shaobing: 100, pork-broth: 200 } }

- id: meatball-winter-melon-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Meatball and winter melon soup]
    fr: [Soupe de boulettes à la courge cireuse]
    es: [Sopa de albóndigas con calabaza china]
    de: [Fleischbällchensuppe mit Wachskürbis]
    zh-Hans: [冬瓜丸子汤, 丸子汤, 肉丸汤, 汆丸子]
    zh-Hant: [冬瓜丸子湯, 肉丸湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { pork-cooked: 41, winter-melon: 80, cornstarch: 4, water: 170 } }

- id: greens-tofu-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Greens and tofu soup]
    fr: [Soupe de tofu au pak-choï]
    es: [Sopa de tofu con pak choi]
    de: [Tofusuppe mit Pak Choi]
    zh-Hans: [青菜豆腐汤, 豆腐汤, 白菜豆腐汤, 青菜汤]
    zh-Hant: [青菜豆腐湯, 豆腐湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { bok-choy: 50, tofu: 60, water: 190, sesame-oil: 2 } }

- id: dough-drop-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Dough drop soup, geda tang]
    fr: [Soupe chinoise aux petites pâtes]
    es: [Sopa china de bolitas de masa]
    de: [Chinesische Teigflockensuppe]
    zh-Hans: [疙瘩汤, 面疙瘩, 西红柿疙瘩汤, 面片汤]
    zh-Hant: [麵疙瘩, 疙瘩湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { wheat-flour: 30, tomato: 50, egg: 20, water: 200, vegetable-oil: 3 } }

- id: west-lake-beef-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [West Lake beef soup]
    fr: [Potage au bœuf du lac de l'Ouest]
    es: [Sopa de ternera del Lago del Oeste]
    de: [Westsee-Rindfleischsuppe]
    zh-Hans: [西湖牛肉羹, 牛肉羹]
    zh-Hant: [西湖牛肉羹]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { beef-cooked: 23, egg-white: 20, tofu: 20, chicken-broth: 225, cornstarch: 7 } }

- id: yan-du-xian
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Salt pork and bamboo shoot soup, yan du xian]
    fr: [Soupe de porc salé au bambou]
    es: [Sopa de cerdo salado con bambú]
    de: [Pökelfleischsuppe mit Bambus]
    zh-Hans: [腌笃鲜]
    zh-Hant: [醃篤鮮]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { chinese-cured-pork: 30, pork-cooked: 35, bamboo-shoots: 55, tofu-pressed: 20, pork-broth: 160 } }

- id: tangyuan
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: cooked
  frequency: common
  names:
    en: [Tangyuan, glutinous rice balls, sesame rice balls]
    fr: [Tangyuan, boulettes de riz gluant]
    es: [Tangyuan, bolas de arroz glutinoso]
    de: [Tangyuan, Klebreisbällchen]
    zh-Hans: [汤圆, 元宵, 黑芝麻汤圆, 花生汤圆, 汤团]
    zh-Hant: [湯圓, 元宵, 芝麻湯圓, 花生湯圓]
  servings: { bowl: 150, piece: 25 }
  recipe: { origin: project, ingredients: { rice-flour: 55, water: 55, sesame-seeds: 15, sugar: 17, lard: 8 } }

- id: mung-bean-soup
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: cooked
  frequency: common
  names:
    en: [Sweet mung bean soup]
    fr: [Soupe sucrée de haricots mungo]
    es: [Sopa dulce de judía mungo]
    de: [Süße Mungobohnensuppe]
    zh-Hans: [绿豆汤, 冰糖绿豆汤, 绿豆百合汤]
    zh-Hant: [綠豆湯]
  servings: { bowl: 300, smallBowl: 200 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { mung-beans-dry: 30, sugar: 18, water: 330 }, yieldGrams: 300 }

- id: snow-fungus-soup
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: cooked
  frequency: common
  names:
    en: [Sweet snow fungus soup]
    fr: [Soupe sucrée de trémelle]
    es: [Sopa dulce de hongo blanco]
    de: [Süße Silberohrsuppe]
    zh-Hans: [银耳羹, 银耳汤, 银耳莲子羹, 红枣银耳汤, 冰糖银耳]
    zh-Hant: [白木耳蓮子湯, 銀耳湯, 雪耳糖水]
  servings: { bowl: 300, smallBowl: 200 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { snow-fungus-dried: 6, jujube-dried: 10, sugar: 20, water: 340 }, yieldGrams: 300 }

- id: pear-rock-sugar
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: cooked
  frequency: common
  names:
    en: [Pear stewed with rock sugar]
    fr: [Poire pochée au sucre candi]
    es: [Pera cocida con azúcar cande]
    de: [Birne mit Kandiszucker]
    zh-Hans: [冰糖雪梨, 梨汤, 小吊梨汤, 冰糖炖梨]
    zh-Hant: [冰糖燉梨, 冰糖雪梨]
  servings: { bowl: 300, smallBowl: 200 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { asian-pear: 150, sugar: 20, water: 150 }, yieldGrams: 300 }

# The strawberry version; hawthorn fruit is not in the catalog.
- id: tanghulu
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: cooked
  frequency: common
  names:
    en: [Tanghulu, candied fruit skewer]
    fr: [Tanghulu]
    es: [Tanghulu]
    de: [Tanghulu]
    zh-Hans: [冰糖葫芦, 糖葫芦]
    zh-Hant: [糖葫蘆, 冰糖葫蘆]
  servings: { skewer: 100 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { strawberries: 70, sugar: 30 } }

- id: candied-sweet-potato
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: cooked
  frequency: common
  names:
    en: [Toffee sweet potato, basi digua]
    fr: [Patate douce caramélisée]
    es: [Batata caramelizada]
    de: [Karamellisierte Süßkartoffel]
    zh-Hans: [拔丝地瓜, 拔丝红薯]
    zh-Hant: [拔絲地瓜]
  servings: { portion: 100, plate: 250 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sweet-potato: 350, sugar: 100, vegetable-oil: 25 }, yieldGrams: 400 }

- id: pumpkin-rice-cakes
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: cooked
  frequency: common
  names:
    en: [Pumpkin rice cakes, nangua bing]
    fr: [Galettes de riz gluant au potiron]
    es: [Tortitas de arroz con calabaza]
    de: [Kürbis-Klebreisküchlein]
    zh-Hans: [南瓜饼]
    zh-Hant: [南瓜餅]
  servings: { portion: 120, piece: 40 }
  recipe: { origin: project, ingredients: { pumpkin: 60, rice-flour: 50, sugar: 12, vegetable-oil: 10 }, yieldGrams: 120 }

- id: eight-treasure-rice
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: cooked
  frequency: rare
  names:
    en: [Eight-treasure rice, babao fan]
    fr: [Riz aux huit trésors]
    es: [Arroz de los ocho tesoros]
    de: [Acht-Schätze-Reis]
    zh-Hans: [八宝饭]
    zh-Hant: [八寶飯]
  servings: { portion: 120, bowl: 350 }
  recipe: { origin: project, ingredients: { rice-glutinous-cooked: 230, adzuki-beans-cooked: 45, jujube-dried: 20, sugar: 40, lard: 15 } }

- id: lotus-root-sticky-rice
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: cooked
  frequency: rare
  names:
    en: [Lotus root stuffed with sticky rice]
    fr: [Lotus farci au riz gluant]
    es: [Raíz de loto rellena de arroz]
    de: [Lotuswurzel mit Klebreis]
    zh-Hans: [桂花糯米藕, 糯米藕, 桂花糖藕]
    zh-Hant: [桂花糯米藕, 冰糖蓮藕]
  servings: { portion: 100, slice: 25 }
  recipe: { origin: project, ingredients: { lotus-root: 250, rice-glutinous-cooked: 100, sugar: 50 }, yieldGrams: 365 }

- id: qingtuan
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: cooked
  frequency: rare
  names:
    en: [Qingtuan, green rice dumpling]
    fr: [Qingtuan]
    es: [Qingtuan]
    de: [Qingtuan]
    zh-Hans: [青团, 艾草青团, 清明果, 艾粑粑]
    zh-Hant: [青糰, 艾草粿]
  servings: { piece: 60 }
  recipe: { origin: project, ingredients: { rice-flour: 22, water: 17, adzuki-beans-cooked: 12, sugar: 9 } }

- id: ciba
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: cooked
  frequency: common
  names:
    en: [Brown sugar rice cakes, ciba]
    fr: [Gâteaux de riz gluant au sucre roux]
    es: [Pasteles de arroz con azúcar moreno]
    de: [Klebreiskuchen mit braunem Zucker]
    zh-Hans: [红糖糍粑, 糍粑]
    zh-Hant: [紅糖糍粑, 糍粑]
  servings: { portion: 120, piece: 30 }
  recipe: { origin: project, ingredients: { rice-glutinous-cooked: 100, sugar-brown: 15, soy-flour: 4, vegetable-oil: 8 }, yieldGrams: 120 }
