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
    zh-Hans: [番茄炒蛋, 西红柿炒鸡蛋, 西红柿炒蛋, 番茄炒鸡蛋, 鸡蛋炒西红柿, 木须柿子, 西红柿鸡蛋, 番茄鸡蛋, 鸡蛋西红柿, 鸡蛋炒番茄, 柿子炒鸡蛋, 蛋炒番茄]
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
    zh-Hans: [水饺, 饺子, 猪肉饺子, 猪肉白菜饺子, 猪肉大葱饺子, 韭菜猪肉饺子, 酸菜饺子, 蒸饺, 速冻水饺, 酸汤水饺, 钟水饺, 茴香饺子, 玉米猪肉饺, 白菜饺子, 白菜猪肉饺子, 猪肉韭菜饺子, 荠菜饺子, 肉饺子, 猪肉水饺, 韭菜饺子, 鲜肉水饺, 红油水饺, 湾仔码头, 柳叶蒸饺, 萝卜饺子, 白菜猪肉水饺, 猪肉白菜水饺, 韭菜猪肉水饺, 猪肉大葱水饺]
    zh-Hant: [水餃, 餃子, 高麗菜水餃, 豬肉水餃, 韭菜水餃, 蒸餃, 冷凍水餃, 白菜豬肉餃, 湯餃, 酸辣湯餃, 泡菜水餃, 玉米水餃, 韓式餃子]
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
    zh-Hans: [蛋炒饭, 炒饭, 鸡蛋炒饭, 酱油炒饭, 黄金炒饭, 炒米饭, 蛋炒米饭, 老干妈炒饭, 蔬菜炒饭, 酸菜炒饭]
    zh-Hant: [蛋炒飯, 炒飯, 黃金炒飯, 蔬菜炒飯, 素炒飯]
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
    zh-Hans: [红烧肉, 红烧五花肉, 东坡肉, 毛氏红烧肉, 把子肉, 坛子肉, 外婆红烧肉, 卤肉, 腐乳肉, 酱肉, 焖肉, 酱方, 酱汁肉, 夹沙肉, 甜烧白]
    zh-Hant: [紅燒肉, 東坡肉, 紅燒五花肉, 滷肉, 魯肉, 控肉, 爌肉, 焢肉, 肉燥, 角煮, 豚角煮, 封肉, 客家封肉, 滷五花肉, 滷三層肉]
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
    zh-Hans: [麻婆豆腐, 麻辣豆腐, 肉末豆腐, 肉沫豆腐, 肉末豆腐羹, 肉末烧豆腐]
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
    zh-Hans: [肉包子, 包子, 肉包, 鲜肉包, 猪肉包子, 猪肉大葱包子, 酱肉包, 酱肉包子, 梅干菜包, 三丁包, 狗不理, 破酥包, 鲜肉包子, 大肉包, 白菜猪肉包子, 香菇肉包, 梅干菜肉包, 猪肉包, 肉龙, 酸菜包子, 豆角包子]
    zh-Hant: [肉包, 包子, 鮮肉包, 肉包子, 菜肉包, 竹筍包, 筍肉包, 蔥肉包, 雞包仔, 大包, 狗不理包子]
  servings: { piece: 100, small: 50 }
  recipe: { origin: project, ingredients: { wheat-flour: 42, water: 24, pork-cooked: 23, spring-onion: 4, soy-sauce: 2 }, yieldGrams: 100 }

- id: chow-mein
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Chow mein, fried noodles, lo mein, stir-fried noodles, Shanghai fried noodles, pork chow mein, vegetable lo mein, vegetable chow mein]
    fr: [Nouilles sautées, chow mein]
    es: [Tallarines fritos chinos, chow mein, fideos salteados, tallarín saltado]
    de: [Gebratene Nudeln, Chow Mein, Bratnudeln, Nudelpfanne]
    zh-Hans: [炒面, 肉丝炒面, 炒面条, 上海粗炒面, 炒拉面, 炒刀削, 炒疙瘩, 炒刀削面]
    zh-Hant: [炒麵, 肉絲炒麵, 上海粗炒, 炒麪, 台式炒麵, 兩面黃, 廣州炒麵, 豬肉炒麵, 木須炒麵, 家常炒麵]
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
    zh-Hans: [馄饨, 鲜肉馄饨, 小馄饨, 大馄饨, 荠菜馄饨, 菜肉馄饨, 馄饨汤, 扁食, 扁肉, 云吞, 混沌, 馄炖, 千里香馄饨, 肉燕, 清汤抄手]
    zh-Hant: [餛飩, 餛飩湯, 扁食, 鮮肉餛飩, 菜肉雲吞, 溫州大餛飩, 雲吞, 扁食湯, 餛飩蛋包湯, 花蓮扁食]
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
    zh-Hans: [白粥, 粥, 稀饭, 大米粥, 白米粥, 米粥, 泡饭, 红薯粥, 青菜粥, 米汤, 米糊, 蔬菜粥, 紫薯粥, 地瓜粥, 菜粥, 清粥, 大米稀饭, 红薯稀饭, 红薯小米粥]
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
    zh-Hans: [火锅（不喝汤）, 清汤火锅, 鸳鸯锅, 涮锅, 牛肉火锅, 番茄火锅, 海底捞, 自热火锅, 菌汤火锅, 小火锅, 打边炉, 呷哺呷哺, 自嗨锅, 涮火锅, 酸汤火锅]
    zh-Hant: [火鍋（不喝湯）, 鴛鴦鍋, 打邊爐, 石頭火鍋, 小火鍋, 牛奶鍋, 沙茶火鍋, 汕頭火鍋, 起司鍋, 豬肉鍋, 牛肉鍋, 番茄鍋, 鍋物, 什錦火鍋]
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
    zh-Hans: [炒青菜, 清炒时蔬, 清炒小白菜, 清炒油菜, 蒜蓉青菜, 炒上海青, 炒时蔬, 炒蔬菜, 炒空心菜, 蒜蓉空心菜, 炒红薯叶, 腐乳空心菜, 炒菜心, 炒菜苔, 炒芥蓝, 炒鸡毛菜, 时蔬, 炒素菜]
    zh-Hant: [炒青菜, 炒青江菜, 清炒時蔬, 炒小白菜, 炒空心菜, 炒地瓜葉, 炒水蓮, 炒山蘇, 炒龍鬚菜, 炒時蔬, 炒油菜, 炒菜心, 腐乳通菜, 炒野菜, 炒筊白筍, 金沙筊白筍]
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
    zh-Hans: [酸辣土豆丝, 土豆丝, 炒土豆丝, 醋溜土豆丝, 青椒土豆丝, 炝炒土豆丝, 凉拌土豆丝, 香辣土豆丝, 尖椒土豆丝, 青椒炒土豆丝, 醋熘土豆丝]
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
    zh-Hans: [小笼包, 小笼汤包, 灌汤包, 汤包, 小笼馒头, 南翔小笼, 鲜肉小笼包]
    zh-Hant: [小籠包, 小籠湯包, 湯包, 灌湯包, 灌湯餃, 絲瓜小籠包]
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
    zh-Hans: [青椒肉丝, 青椒炒肉, 尖椒肉丝, 青椒炒肉丝, 炒肉丝, 青椒肉片, 肉片炒青椒, 肉丝炒青椒, 甜椒肉丝, 彩椒炒肉, 青椒炒瘦肉, 青椒肉末, 肉炒青椒, 青椒炒肉片, 肉炒彩椒, 肉末青椒]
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
    zh-Hans: [小炒肉, 农家小炒肉, 辣椒炒肉, 湖南小炒肉, 尖椒炒肉, 炒肉, 农家炒肉, 干锅五花肉, 小炒五花肉, 青椒五花肉, 香菜肉丝, 香辣肉丝, 干煸肉丝, 泡椒肉丝, 孜然肉片, 青椒炒五花肉, 肉炒辣椒, 肉炒尖椒]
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
    zh-Hans: [回锅肉, 蒜苗回锅肉, 盐煎肉, 青椒回锅肉, 生爆盐煎肉, 蒜苗五花肉, 酱爆肉, 香干回锅肉, 土豆回锅肉]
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
    zh-Hans: [糖醋排骨, 糖醋小排, 无锡排骨, 话梅排骨, 可乐排骨, 蜜汁排骨, 菠萝排骨, 醉排骨, 茄汁排骨]
    zh-Hant: [糖醋排骨, 無錫排骨, 京都排骨, 橙汁排骨, 蜜汁排骨, 咖啡排骨, 生炒骨]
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
    zh-Hans: [红烧排骨, 炖排骨, 酱排骨, 酱骨头, 酱大骨, 烧排骨, 酱脊骨, 酱香排骨, 排骨煲, 黄焖排骨, 焖排骨, 卤排骨, 香菇炖排骨, 啤酒排骨, 酱棒骨, 蚝油排骨, 腐乳排骨, 黄豆炖排骨, 花生炖排骨, 酱烧排骨, 腐竹烧排骨, 香菇烧排骨, 香菇焖排骨, 排骨炖香菇, 黄豆烧排骨, 黄豆焖排骨, 排骨炖黄豆, 排骨炖花生, 腐竹炖排骨, 腐竹焖排骨, 排骨炖腐竹]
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
    zh-Hans: [鸡蛋羹, 蒸蛋, 蒸水蛋, 蒸鸡蛋, 蛋羹, 水蒸蛋, 炖蛋, 芙蓉蛋, 蒸鸡蛋羹]
    zh-Hant: [蒸蛋, 蒸水蛋, 韓式蒸蛋, 三色蛋]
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
    zh-Hans: [煎饼果子, 煎饼馃子, 杂粮煎饼, 鸡蛋煎饼, 煎饼, 菜煎饼, 天津煎饼]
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
    zh-Hans: [麻辣烫（不喝汤）, 冒菜, 麻辣拌, 麻辣汤, 杨国福, 张亮麻辣烫]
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
    zh-Hans: [西红柿鸡蛋汤, 番茄蛋汤, 番茄蛋花汤, 番茄鸡蛋汤, 西红柿蛋汤, 西红柿蛋花汤]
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
    zh-Hans: [兰州拉面, 兰州牛肉面, 牛肉拉面, 清汤牛肉面, 拉面, 牛肉面, 牛肉汤面]
    zh-Hant: [蘭州拉麵, 蘭州牛肉麵, 蘭州牛肉拉麵]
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
    zh-Hant: [炸醬麵, 韓式炸醬麵, 炸醬撈麵, 黑炸醬麵]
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
    zh-Hans: [葱油饼, 葱花饼, 手抓饼, 千层饼, 酱香饼, 土家酱香饼, 油旋, 葱饼]
    zh-Hant: [蔥油餅, 蔥抓餅, 手抓餅, 三星蔥餅, 三星蔥油餅, 炸彈蔥油餅, 炸蛋蔥油餅, 蔥油餅加蛋, 抓餅, 蔥餅, 煎餅]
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
    zh-Hans: [酸辣汤, 文思豆腐, 豆腐羹, 荠菜豆腐羹]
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
    en: [Spring rolls (fried), egg roll, chun juan, vegetable egg roll, pork egg roll, vegetable spring roll, Chiko Roll]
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
    zh-Hans: [水煮鱼, 水煮鱼片, 沸腾鱼, 麻辣鱼, 水煮黑鱼, 藤椒鱼, 石锅鱼, 冷锅鱼, 椒麻鱼, 豆花鱼, 水煮巴沙鱼, 香辣鱼]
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
    zh-Hans: [酸菜鱼, 老坛酸菜鱼, 酸汤鱼, 金汤酸菜鱼, 酸菜炖鱼, 酸菜鱼片]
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
    zh-Hans: [红烧鱼, 红烧鱼块, 红烧鲤鱼, 红烧草鱼, 红烧鲫鱼, 家常炖鱼, 干烧鱼, 豆瓣鱼, 铁锅炖鱼, 酱焖鲫鱼, 啤酒鱼, 葱烧鲫鱼, 红烧鲈鱼, 红烧武昌鱼, 红烧鳊鱼, 炖鱼, 烧鱼, 酱焖鱼, 红烧鱼头, 鱼炖豆腐, 豆腐炖鱼, 鲫鱼炖豆腐, 鱼头炖豆腐, 砂锅鱼头, 鱼头泡饼, 红烧鲢鱼, 红烧划水, 红烧鱼尾, 豆腐烧鱼, 豆腐焖鱼, 红烧罗非鱼, 红烧青鱼, 红烧鲜鱼, 鲫鱼烧豆腐, 鱼头烧豆腐, 红烧鳜鱼, 红烧桂鱼]
    zh-Hant: [紅燒魚, 豆瓣魚, 乾燒魚, 紅燒吳郭魚, 紅燒划水, 蔥燒魚, 煮魚]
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
    zh-Hans: [黄焖鸡, 香菇焖鸡, 红烧鸡块, 红烧鸡, 香菇炖鸡, 鸡公煲, 红烧鸡腿, 黄焖鸡米饭, 地锅鸡, 啤酒鸡, 焖鸡, 炖鸡块, 红烧鸡肉, 香菇烧鸡, 蚝油鸡, 重庆鸡公煲, 三汁焖锅, 茶树菇炖鸡, 竹笋炖鸡, 蚝油鸡腿, 粉蒸鸡, 腐竹焖鸡, 茶树菇烧鸡, 茶树菇焖鸡, 竹笋烧鸡, 竹笋焖鸡]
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
    fr: [Concombre écrasé à l’ail]
    es: [Ensalada china de pepino]
    de: [Chinesischer Gurkensalat]
    zh-Hans: [拍黄瓜, 凉拌黄瓜, 蒜泥黄瓜, 拌黄瓜, 刀拍黄瓜, 酸辣黄瓜, 蓑衣黄瓜, 炝黄瓜, 黄瓜蘸酱]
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
    zh-Hans: [手撕包菜, 炒包菜, 炝炒圆白菜, 炒卷心菜, 干锅包菜, 炝炒莲白, 酸辣包菜, 炒圆白菜, 手撕圆白菜, 炒甘蓝, 醋溜包菜, 糖醋包菜]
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
    zh-Hans: [红烧茄子, 烧茄子, 油焖茄子, 酱茄子, 炒茄子, 风味茄子, 茄子烧豆角, 豆角烧茄子, 茄子豆角, 豆角炒茄子, 茄子炒豆角, 酱爆茄子, 酱烧茄子, 酱焖茄子, 蚝油茄子, 青椒炒茄子, 青椒茄子, 西红柿炒茄子, 家常茄子, 干煸茄子, 糖醋茄子, 炖茄子, 青椒烧茄子, 酱香茄子, 香辣茄子, 焖茄子, 脆皮茄子, 铁板茄子, 擂辣椒茄子, 茄子炒青椒, 茄子炒西红柿]
    zh-Hant: [紅燒茄子, 醬燒茄子, 炒茄子, 塔香茄子, 九層塔茄子]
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
    fr: [Brocoli sauté à l’ail]
    es: [Brócoli salteado con ajo]
    de: [Gebratener Brokkoli mit Knoblauch]
    zh-Hans: [蒜蓉西兰花, 清炒西兰花, 炒西兰花, 蒜蓉西蓝花, 蚝油西兰花, 西兰花炒木耳, 西兰花炒胡萝卜, 香菇西兰花, 木耳炒西兰花, 胡萝卜炒西兰花]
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
    zh-Hans: [醋溜白菜, 酸辣白菜, 炒白菜, 醋熘白菜, 炒大白菜, 手撕白菜, 干锅娃娃菜, 炒娃娃菜, 辣炒白菜, 土豆炖白菜, 糖醋白菜, 炖白菜]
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
    fr: [Di san xian, sauté d’aubergine et de pomme de terre]
    es: [Di san xian, salteado de berenjena y patata]
    de: [Di San Xian, Kartoffel-Auberginen-Pfanne]
    zh-Hans: [地三鲜, 茄子烧土豆]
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
    zh-Hans: [干煸四季豆, 干煸豆角, 干煸芸豆, 豆角炒肉, 炒豆角, 榄菜四季豆, 肉末豆角, 四季豆炒肉, 肉末四季豆, 芸豆炒肉, 扁豆炒肉, 肉沫豆角, 豆角炒肉丝, 炒四季豆, 干煸豇豆, 豆角肉末, 肉炒豆角, 肉炒芸豆, 肉炒扁豆]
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
    zh-Hans: [鱼香茄子, 肉末茄子, 肉沫茄子, 茄子煲, 鱼香茄条, 茄子肉末, 茄子炒肉, 茄子炖肉, 茄子烧肉, 肉末烧茄子, 肉末蒸茄子, 肉炒茄子]
    zh-Hant: [魚香茄子, 肉末茄子, 魚香茄子煲]
  servings: { portion: 200, plate: 400 }
  recipe: { origin: howToCook, reference: 鱼香茄子, ingredients: { eggplant: 400, pork-cooked: 15, doubanjiang: 25, soy-sauce: 15, vinegar-black: 10, sugar: 8, cornstarch: 10, water: 90, vegetable-oil: 35 }, yieldGrams: 500 }

- id: home-style-tofu
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Home-style tofu, braised tofu, jiachang doufu, tofu stir-fry]
    fr: [Tofu braisé à la chinoise]
    es: [Tofu estofado a la china]
    de: [Geschmorter Tofu]
    zh-Hans: [家常豆腐, 红烧豆腐, 烧豆腐, 香煎豆腐, 煎豆腐, 锅塌豆腐, 铁板豆腐, 脆皮豆腐, 雪菜豆腐, 酱烧豆腐, 鱼香豆腐, 糖醋豆腐, 葱烧豆腐, 青椒豆腐, 炒豆腐, 孜然豆腐, 酱汁豆腐, 干锅豆腐, 香辣豆腐, 韭菜炒豆腐, 油豆腐炒青菜, 豆腐炒韭菜, 青菜炒油豆腐]
    zh-Hant: [家常豆腐, 紅燒豆腐, 香煎豆腐, 鐵板豆腐, 蔥燒豆腐, 三杯豆腐, 糖醋豆腐, 味噌田樂, 田樂豆腐]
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
    zh-Hans: [韭菜炒鸡蛋, 韭菜炒蛋, 韭黄炒蛋, 大葱炒鸡蛋, 葱花炒蛋, 蒜黄炒鸡蛋, 韭菜鸡蛋, 小葱炒鸡蛋, 鸡蛋炒韭菜, 韭黄炒鸡蛋, 鸡蛋炒韭黄, 大葱炒蛋, 鸡蛋炒大葱]
    zh-Hant: [韭菜炒蛋, 韭黃炒蛋, 蔥花蛋, 九層塔蛋, 九層塔煎蛋, 蔥蛋, 塔香蛋]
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
    zh-Hans: [青椒炒蛋, 青椒炒鸡蛋, 尖椒炒鸡蛋, 辣椒炒蛋, 剁椒炒蛋, 鸡蛋炒青椒, 尖椒炒蛋, 鸡蛋炒尖椒, 辣椒炒鸡蛋, 鸡蛋炒辣椒]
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
    zh-Hans: [黄瓜炒鸡蛋, 黄瓜炒蛋, 木耳炒鸡蛋, 黄瓜木耳炒蛋, 鸡蛋炒黄瓜, 木耳炒蛋, 鸡蛋炒木耳]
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
    zh-Hans: [苦瓜炒蛋, 苦瓜炒鸡蛋, 苦瓜煎蛋, 鸡蛋炒苦瓜]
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
    zh-Hans: [丝瓜炒蛋, 丝瓜炒鸡蛋, 鸡蛋炒丝瓜]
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
    zh-Hans: [香菇青菜, 香菇油菜, 香菇菜心, 香菇炒青菜, 香菇扒油菜, 香菇白菜, 香菇炒白菜, 香菇炒油菜, 蘑菇炒青菜, 青菜炒香菇, 油菜香菇, 白菜炒香菇, 油菜炒香菇, 青菜炒蘑菇]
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
    fr: [Laitue à la sauce d’huître]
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
    zh-Hans: [干锅花菜, 干锅菜花, 炒花菜, 有机花菜, 花菜炒肉, 大盆花菜, 菜花炒肉, 干煸菜花, 五花肉炒花菜, 干锅有机花菜, 干煸花菜, 肉炒花菜, 肉炒菜花]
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
    zh-Hans: [木须肉, 木樨肉, 木耳炒肉, 苜蓿肉, 木耳肉片, 木耳炒肉片, 木耳肉丝, 木须肉片, 肉炒木耳]
    zh-Hant: [木須肉, 木耳炒肉絲, 合菜戴帽]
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
    zh-Hans: [糖醋里脊, 锅包肉, 溜肉段, 糖醋肉, 锅爆肉, 荔枝肉, 樱桃肉, 熘肉段, 焦溜肉段]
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
    zh-Hans: [京酱肉丝, 酱爆肉丝, 酱爆肉丁]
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
    zh-Hans: [梅菜扣肉, 扣肉, 梅干菜扣肉, 咸烧白, 烧白, 梅干菜烧肉, 梅菜烧肉, 霉干菜扣肉, 芽菜扣肉, 芋头扣肉, 香芋扣肉]
    zh-Hant: [梅干扣肉, 梅菜扣肉, 扣肉, 梅干肉, 筍乾扣肉, 筍干扣肉, 梅乾扣肉, 芋頭扣肉]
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
    zh-Hans: [粉蒸肉, 米粉肉, 粉蒸排骨, 糯米排骨, 珍珠丸子, 糯米丸子, 糯米蒸排骨, 荷叶粉蒸肉, 珍珠圆子]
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
    en: [Lion’s head meatballs, shizi tou]
    fr: [Boulettes tête de lion]
    es: [Albóndigas cabeza de león]
    de: [Löwenkopf-Fleischbällchen]
    zh-Hans: [狮子头, 红烧狮子头, 四喜丸子, 红烧丸子, 红烧肉丸, 清炖狮子头, 炸丸子, 干炸丸子, 肉丸, 丸子, 肉丸子, 肉圆, 蟹粉狮子头, 炸肉丸, 糖醋丸子, 焦溜丸子, 南煎丸子, 藕圆]
    zh-Hant: [獅子頭, 紅燒獅子頭, 四喜丸子, 白菜獅子頭, 滷肉丸]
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
    fr: [Porc sauté aux tiges d’ail]
    es: [Cerdo con tallos de ajo]
    de: [Schweinefleisch mit Knoblauchstängeln]
    zh-Hans: [蒜薹炒肉, 蒜苔炒肉, 蒜苔肉丝, 蒜苗炒肉, 蒜薹肉丝, 肉丝炒蒜苔, 肉炒蒜苔, 蒜苔炒肉丝, 蒜薹炒肉丝, 蒜苔炒肉末, 蒜苗肉丝, 肉炒蒜薹, 蒜薹炒肉片, 蒜苔炒肉片, 肉炒蒜苗, 肉末炒蒜苔]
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
    zh-Hans: [芹菜炒肉, 芹菜肉丝, 芹菜炒肉丝, 肉炒芹菜, 西芹炒肉, 芹菜肉末, 芹菜炒肉片, 肉炒西芹, 肉末芹菜]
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
    zh-Hans: [香干肉丝, 香干炒肉, 豆干炒肉, 千张肉丝, 攸县香干, 豆腐干炒肉丝, 豆腐干炒肉, 豆干肉丝, 香干炒肉丝, 豆皮炒肉, 腐竹炒肉, 千张炒肉, 干豆腐炒肉, 芹菜香干炒肉, 肉炒香干, 香干炒肉片, 肉炒豆干, 肉炒豆皮, 肉炒腐竹, 肉炒千张]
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
    zh-Hans: [香菇炒肉, 蘑菇炒肉, 香菇肉片, 平菇炒肉, 杏鲍菇炒肉, 金针菇炒肉, 口蘑炒肉, 平菇肉片, 蘑菇肉片, 杏鲍菇炒肉片, 香菇炒肉片, 香菇肉末, 香菇酿肉, 香菇烧肉, 海鲜菇炒肉, 香菇肉丝, 金针肉丝, 平菇炒肉片, 肉炒香菇, 香菇炒肉丝, 肉炒蘑菇, 蘑菇炒肉丝, 蘑菇炒肉片, 肉炒平菇, 肉炒口蘑, 肉末香菇, 香菇炖肉, 茶树菇炒肉, 茶树菇炒肉丝, 茶树菇炒肉片]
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
    zh-Hans: [竹笋炒肉, 冬笋炒肉, 笋干炒肉, 春笋炒肉丝, 冬笋肉丝, 竹笋肉丝, 春笋炒肉, 笋炒肉, 酸笋炒肉, 笋片炒肉, 肉炒竹笋, 竹笋炒肉丝, 竹笋炒肉片, 肉炒冬笋, 冬笋炒肉丝, 冬笋炒肉片, 肉炒笋干, 肉炒春笋, 肉炒酸笋, 肉炒笋片]
    zh-Hant: [竹筍炒肉絲, 筍絲炒肉, 炒劍筍, 炒箭筍, 炒桂竹筍]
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
    zh-Hans: [炒腊肉, 蒜苗炒腊肉, 蒜苔炒腊肉, 萝卜干炒腊肉, 湘西腊肉, 冬笋炒腊肉, 芹菜炒腊肉, 青椒炒腊肉, 藜蒿炒腊肉, 笋干炒腊肉, 竹笋炒腊肉, 烟笋腊肉, 蒜薹炒腊肉, 腊肉炒蒜苗, 蕨菜炒腊肉, 荷兰豆炒腊肉, 香干炒腊肉, 莴笋炒腊肉, 花菜炒腊肉, 腊肉炒蒜苔, 腊肉炒萝卜干, 腊肉炒冬笋, 腊肉炒芹菜, 腊肉炒青椒, 腊肉炒藜蒿, 腊肉炒笋干, 腊肉炒竹笋, 腊肉炒蒜薹, 腊肉炒蕨菜, 腊肉炒荷兰豆, 腊肉炒香干, 腊肉炒莴笋, 腊肉炒花菜, 茶树菇炒腊肉, 腊肉炒茶树菇]
    zh-Hant: [蒜苗炒臘肉, 炒臘肉, 蒜苗鹹豬肉, 客家鹹豬肉, 炒鹹豬肉]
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
    zh-Hans: [蚂蚁上树, 肉末粉丝, 肉末粉条, 粉条炒肉, 肉沫粉丝, 肉沫粉条, 肉末粉丝煲, 肉炒粉条]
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
    zh-Hans: [猪肉炖粉条, 白菜猪肉炖粉条, 白菜炖粉条, 大锅菜, 大烩菜, 猪肉白菜炖粉条, 烩菜, 粉条炖肉, 熬菜]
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
    zh-Hans: [酸菜白肉, 酸菜炖粉条, 杀猪菜, 汆白肉, 酸菜炖排骨, 酸菜炖肉, 猪肉炖酸菜, 酸菜炖大骨, 酸菜猪肉炖粉条, 酸菜炖血肠, 排骨炖酸菜]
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
    zh-Hans: [排骨炖豆角, 东北乱炖, 豆角炖肉, 豆角炖排骨, 豆角焖排骨, 芸豆炖排骨, 乱炖, 一锅出, 红烧肉炖豆角, 豆角烧肉, 豆角烧排骨, 芸豆烧排骨, 芸豆焖排骨, 排骨炖芸豆]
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
    en: [Red-braised pig’s trotters]
    fr: [Pieds de porc braisés à la chinoise]
    es: [Manitas de cerdo a la china]
    de: [Rotgeschmorte Schweinefüße]
    zh-Hans: [红烧猪蹄, 酱猪蹄, 黄豆炖猪蹄, 黄豆焖猪蹄, 香辣猪蹄, 卤猪蹄, 红烧猪脚, 烤猪蹄, 卤猪脚, 炖猪蹄, 红烧猪手, 花生炖猪蹄, 猪蹄炖黄豆, 猪蹄煲, 黄豆烧猪蹄, 猪蹄炖花生]
    zh-Hant: [紅燒豬腳, 黃豆燉豬腳, 滷豬腳, 萬巒豬腳, 韓式豬腳, 南乳豬手, 花生豬腳, 滷豬手]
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
    zh-Hans: [红烧肘子, 东坡肘子, 酱肘子, 冰糖肘子, 红烧蹄髈, 酱肘花, 肘花, 虎皮肘子, 卤肘子, 红烧猪肘]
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
    fr: [Porc froid à l’ail]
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
    zh-Hans: [小酥肉, 酥肉, 炸酥肉, 软炸里脊, 干炸里脊, 香酥肉, 炸里脊, 椒盐里脊, 炸肉]
    zh-Hant: [小酥肉, 炸酥肉, 卜肉, 宜蘭卜肉]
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
    zh-Hans: [爆炒猪肝, 炒猪肝, 溜肝尖, 熘肝尖, 青椒炒猪肝, 土匪猪肝, 肝腰合炒, 洋葱炒猪肝, 菠菜炒猪肝, 泡椒猪肝, 酱爆猪肝, 溜三样, 小炒猪肝, 猪肝炒青椒, 猪肝炒洋葱, 猪肝炒菠菜]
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
    zh-Hans: [干锅肥肠, 爆炒肥肠, 红烧肥肠, 溜肥肠, 九转大肠, 干煸肥肠, 尖椒肥肠, 酸菜肥肠, 辣子肥肠, 炒肥肠, 炒大肠, 熘肥肠, 红烧大肠, 肥肠鸡, 草头圈子]
    zh-Hant: [乾鍋肥腸, 紅燒肥腸, 九轉大腸, 炸肥腸, 炸大腸, 脆皮肥腸, 四季肥腸, 烤大腸]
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
    zh-Hans: [爆炒猪肚, 炒肚丝, 青椒肚条, 红油肚丝, 溜肚片, 酸辣肚丝, 青椒炒猪肚, 炒猪肚, 红烧肚条, 猪肚炒青椒]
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
    zh-Hans: [爆肚, 水爆肚, 老北京爆肚, 爆炒牛肚, 炒牛肚, 水煮毛肚, 麻辣牛肚, 爆炒羊肚, 香辣毛肚]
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
    zh-Hans: [土豆炖牛肉, 土豆烧牛肉, 土豆牛腩, 牛肉炖土豆, 土豆焖牛腩, 土豆炖牛腩, 土豆烧牛腩, 土豆焖牛肉, 土豆牛肉, 牛腩炖土豆]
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
    zh-Hans: [番茄牛腩, 西红柿炖牛腩, 西红柿牛腩, 番茄炖牛肉, 番茄肥牛, 番茄炖牛腩, 西红柿炖牛肉, 番茄牛肉, 西红柿牛肉, 牛腩炖西红柿, 番茄土豆牛腩, 西红柿土豆炖牛肉, 西红柿烧牛腩, 番茄烧牛肉, 牛肉炖番茄, 番茄烧牛腩, 牛腩炖番茄, 西红柿烧牛肉, 牛肉炖西红柿]
    zh-Hant: [番茄燉牛腩, 番茄牛肉, 越式燉牛肉]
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
    zh-Hans: [红烧牛肉, 红烧牛腩, 黄焖牛肉, 粉蒸牛肉, 炖牛肉, 炖牛腩, 焖牛肉, 红焖牛肉, 竹笋烧牛肉, 红烧牛排, 竹笋炖牛肉, 牛肉炖竹笋]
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
    zh-Hans: [小炒黄牛肉, 小炒牛肉, 芹菜炒牛肉, 炒牛肉, 泡椒牛肉, 香菜牛肉, 芹菜牛肉丝, 芹菜牛肉, 爆炒牛肉, 香菜炒牛肉, 野山椒牛肉, 牛肉炒芹菜, 牛肉炒香菜]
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
    en: [Black pepper beef, beef with green peppers, beef stir-fry, pepper steak, stir-fry]
    fr: [Bœuf sauté au poivre noir]
    es: [Ternera a la pimienta negra]
    de: [Rindfleisch mit schwarzem Pfeffer]
    zh-Hans: [黑椒牛柳, 杭椒牛柳, 青椒牛肉, 黑椒牛肉粒, 铁板牛肉, 尖椒牛柳, 尖椒牛肉, 青椒炒牛肉, 尖椒炒牛肉, 黑椒牛肉, 辣椒炒牛肉, 彩椒牛肉粒, 青椒牛柳, 铁板牛柳, 青椒牛肉丝, 牛肉炒青椒, 牛肉炒尖椒, 牛肉炒辣椒]
    zh-Hant: [黑胡椒牛柳, 青椒牛肉, 鐵板牛柳, 鐵板牛肉, 黑椒牛柳, 中式牛柳, 黑椒牛柳粒, 黑椒牛仔骨]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: howToCook, reference: 黑椒牛柳, ingredients: { beef-cooked: 225, onion: 50, bell-pepper-green: 40, cornstarch: 9, vegetable-oil: 30 }, yieldGrams: 340 }

- id: beef-scallion
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef with scallions, Mongolian beef, crispy chilli beef, ginger beef, beef teriyaki]
    fr: [Bœuf aux oignons]
    es: [Ternera con cebolleta, carne mongoliana]
    de: [Rindfleisch mit Zwiebeln]
    zh-Hans: [葱爆牛肉, 洋葱炒牛肉, 洋葱肥牛, 洋葱牛肉, 大葱炒牛肉, 葱爆肥牛, 洋葱炒肥牛, 牛肉炒洋葱, 牛肉炒大葱, 肥牛炒洋葱]
    zh-Hant: [蔥爆牛肉, 洋蔥炒牛肉, 薑蔥牛肉, 沙茶牛肉, 炒牛肉]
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
    zh-Hans: [酸汤肥牛, 金汤肥牛, 金针菇肥牛, 金针肥牛, 肥牛金针菇, 金针菇肥牛卷]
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
    zh-Hans: [葱爆羊肉, 大葱炒羊肉, 羊肉炒大葱]
    zh-Hant: [蔥爆羊肉, 沙茶羊肉, 炒羊肉, 成吉思汗烤肉, 蒙古烤肉]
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
    zh-Hans: [红烧羊肉, 红焖羊肉, 黄焖羊肉, 羊蝎子, 炖羊肉, 红烧羊排, 胡萝卜炖羊肉, 萝卜炖羊肉, 萝卜炖羊排, 羊肉炖萝卜, 羊肉煲, 羊蝎子火锅, 炖羊排, 馕包肉, 胡萝卜烧羊肉, 羊肉炖胡萝卜, 萝卜烧羊肉]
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
    zh-Hans: [涮羊肉, 老北京涮肉, 铜锅涮肉, 羊肉火锅, 潮汕牛肉火锅, 涮肉]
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
    zh-Hans: [大盘鸡, 新疆大盘鸡, 土豆炖鸡, 土豆烧鸡, 土豆鸡块, 土豆焖鸡, 土豆炖鸡块, 鸡肉炖土豆, 土豆炖鸡腿, 鸡块炖土豆, 土豆烧鸡块, 鸡腿炖土豆, 土豆烧鸡腿, 土豆焖鸡腿]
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
    zh-Hans: [辣子鸡, 辣子鸡丁, 重庆辣子鸡, 干煸鸡, 干锅鸡, 炒鸡, 小炒鸡, 临沂炒鸡, 东安鸡, 枣庄辣子鸡, 香辣鸡块, 爆炒鸡块, 姜炒鸡, 炒鸡块]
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
    zh-Hans: [口水鸡, 棒棒鸡, 椒麻鸡, 凉拌鸡丝, 手撕鸡, 怪味鸡, 红油鸡, 藤椒鸡, 新疆椒麻鸡, 柠檬手撕鸡, 麻辣鸡丝, 鸡丝拉皮, 凉拌鸡, 麻辣鸡, 黄瓜拌鸡丝, 麻椒鸡]
    zh-Hant: [口水雞, 棒棒雞, 涼拌雞絲, 怪味雞, 雞絲拉皮, 雞絲粉皮]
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
    zh-Hans: [可乐鸡翅, 红烧鸡翅, 红烧鸡翅根, 蚝油鸡翅, 可乐鸡腿, 黄焖鸡翅, 糖醋鸡翅, 啤酒鸡翅, 可乐鸡, 干锅鸡翅, 土豆烧鸡翅]
    zh-Hant: [可樂雞翅, 紅燒雞翅, 可樂雞翼, 瑞士雞翼, 滷雞翅, 滷水雞翼, 蜜汁雞翅]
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
    zh-Hans: [板栗烧鸡, 栗子鸡, 板栗鸡, 栗子焖鸡, 板栗炖鸡, 板栗焖鸡, 栗子烧鸡, 栗子炖鸡]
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
    zh-Hans: [腰果鸡丁, 酱爆鸡丁, 炒鸡丁, 芙蓉鸡片, 滑炒鸡丁, 炒鸡肉, 葱爆鸡丁, 孜然鸡丁]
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
    zh-Hans: [小鸡炖蘑菇, 小鸡炖榛蘑, 蘑菇炖鸡, 粉条炖鸡, 鸡肉炖蘑菇, 蘑菇烧鸡, 蘑菇焖鸡]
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
    en: [Beggar’s chicken]
    fr: [Poulet du mendiant]
    es: [Pollo del mendigo]
    de: [Bettlerhuhn]
    zh-Hans: [叫花鸡, 叫化鸡, 荷叶鸡]
    zh-Hant: [叫化雞, 富貴雞, 甕仔雞, 甕窯雞, 土窯雞, 手扒雞, 叫花雞]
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
    zh-Hans: [炒鸡杂, 酸辣鸡杂, 泡椒鸡杂, 爆炒鸡胗, 酸豆角炒鸡胗, 炒鸡胗, 酸辣鸡胗, 泡椒鸡胗, 爆炒鸡杂, 爆炒鸡心, 香辣鸡胗, 干锅鸡杂, 鸡胗炒酸豆角]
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
    zh-Hans: [泡椒凤爪, 柠檬鸡爪, 无骨鸡爪, 泡椒鸡爪, 酸辣鸡爪, 凉拌鸡爪, 柠檬凤爪, 无骨凤爪]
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
    zh-Hant: [北京烤鴨（含餅）, 烤鴨, 片皮鴨, 北京填鴨, 烤鴨三吃, 烤鴨捲餅]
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
    zh-Hans: [啤酒鸭, 红烧鸭, 红烧鸭块, 啤酒烧鸭, 八宝鸭, 柠檬鸭, 子姜鸭, 仔姜鸭, 黄焖鸭, 炒鸭, 干锅鸭, 红烧鸭腿, 红烧鸭肉, 姜爆鸭, 啤酒炖鸭, 啤酒焖鸭]
    zh-Hant: [啤酒鴨, 紅燒鴨, 八寶鴨, 芋頭鴨, 陳皮鴨, 芋泥鴨]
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
    zh-Hans: [盐水鸭, 南京盐水鸭, 桂花鸭, 板鸭, 酱鸭, 酱板鸭, 甜皮鸭, 卤鸭, 腊鸭, 咸水鸭, 白切鸭, 卤鸭腿, 酱香鸭]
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
    zh-Hant: [樟茶鴨, 香酥鴨, 煙燻鴨, 茶鵝, 燻鵝]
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
    zh-Hans: [鸭脖, 卤鸭脖, 麻辣鸭脖, 鸭锁骨, 卤鸭翅, 鸭货, 鸭翅, 周黑鸭, 绝味鸭脖, 鸭架, 鸭脖子, 久久鸭, 红烧鸭翅]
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
    zh-Hans: [剁椒鱼头, 双椒鱼头, 剁椒蒸鱼, 鱼头]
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
    zh-Hans: [糖醋鱼, 糖醋鲤鱼, 松鼠桂鱼, 松鼠鳜鱼, 西湖醋鱼, 松鼠鱼, 糖醋鱼块, 糖醋鱼片, 菊花鱼, 糖醋鲈鱼]
    zh-Hant: [糖醋魚, 糖醋魚片, 松鼠魚, 西湖醋魚, 松鼠鱖魚, 五柳枝, 五柳魚, 松鼠黃魚]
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
    zh-Hans: [红烧带鱼, 香煎带鱼, 炸带鱼, 干炸带鱼, 糖醋带鱼, 酥带鱼, 煎带鱼, 干煎带鱼, 香酥带鱼, 炖带鱼, 椒盐带鱼]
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
    zh-Hans: [红烧黄花鱼, 红烧黄鱼, 干烧黄鱼, 家烧黄鱼, 炸小黄鱼, 香煎小黄鱼, 干炸小黄鱼, 雪菜黄鱼, 红烧小黄鱼, 炖黄花鱼, 炸黄花鱼, 煎黄花鱼, 红烧大黄鱼]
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
    zh-Hans: [麻辣小龙虾, 小龙虾, 十三香小龙虾, 蒜蓉小龙虾, 油焖小龙虾, 口味虾, 麻小, 麻辣虾尾, 虾尾, 龙虾尾, 清水小龙虾, 香辣小龙虾, 小龙虾尾]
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
    zh-Hans: [油焖大虾, 红烧大虾, 油爆虾, 茄汁大虾, 香辣虾, 干锅虾, 红烧虾, 茄汁虾, 干锅大虾, 麻辣虾, 蒜香虾, 油焖虾, 番茄虾, 炒虾, 啤酒虾, 黄油虾, 香辣大虾]
    zh-Hant: [油燜大蝦, 茄汁蝦, 乾燒明蝦, 檸檬蝦, 乾燒蝦仁, 豉油王蝦, 宮保蝦仁]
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
    zh-Hans: [清炒虾仁, 炒虾仁, 龙井虾仁, 水晶虾仁, 西兰花炒虾仁, 黄瓜炒虾仁, 腰果虾仁, 宫保虾球, 宫保虾仁, 芦笋炒虾仁, 芦笋虾仁, 西芹虾仁, 西芹炒虾仁, 西兰花虾仁, 虾仁西兰花, 丝瓜虾仁, 丝瓜炒虾仁, 韭菜炒虾仁, 黄瓜虾仁, 冬瓜虾仁, 西葫芦炒虾仁, 莴笋炒虾仁, 芹菜炒虾仁, 番茄虾仁, 荷兰豆炒虾仁, 山药炒虾仁, 秋葵炒虾仁, 口蘑虾仁, 青椒炒虾仁, 虾仁炒西兰花, 虾仁炒黄瓜, 虾仁炒芦笋, 虾仁炒西芹, 虾仁炒丝瓜, 虾仁炒韭菜, 虾仁炒西葫芦]
    zh-Hant: [清炒蝦仁, 炒蝦仁, 龍井蝦仁, 腰果蝦仁, 鍋巴蝦仁, 蝦鬆, 生菜蝦鬆]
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
    zh-Hans: [香辣蟹, 肉蟹煲, 炒螃蟹, 避风塘炒蟹, 姜葱炒蟹, 年糕炒蟹, 葱姜炒蟹, 梭子蟹炒年糕, 蟹煲]
    zh-Hant: [香辣蟹, 肉蟹煲, 避風塘炒蟹, 薑蔥炒蟹, 炒螃蟹, 炒蟹腳]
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
    zh-Hans: [辣炒花蛤, 炒花甲, 辣炒蛤蜊, 爆炒花甲, 锡纸花甲, 炒蛤蜊, 炒花蛤, 爆炒蛤蜊, 蒜蓉花甲, 辣炒花甲]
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
    fr: [Escargots d’eau sautés]
    es: [Caracoles de río salteados]
    de: [Gebratene Flussschnecken]
    zh-Hans: [炒田螺, 炒螺蛳, 香辣田螺, 酱爆螺蛳]
    zh-Hant: [炒田螺, 燒酒螺, 炒螺肉, 辣酒煮花螺, 胡椒鳳螺]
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
    fr: [Saint-Jacques à l’ail et aux vermicelles]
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
    zh-Hans: [铁板鱿鱼, 鱿鱼串, 爆炒鱿鱼, 香辣鱿鱼须, 酱爆鱿鱼, 韭菜炒鱿鱼, 炒鱿鱼, 洋葱炒鱿鱼, 干锅鱿鱼, 青椒炒鱿鱼, 爆炒鱿鱼须, 爆炒墨鱼, 爆炒八爪鱼, 孜然鱿鱼, 香辣鱿鱼, 鱿鱼炒韭菜, 鱿鱼炒洋葱, 鱿鱼炒青椒]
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
    zh-Hans: [响油鳝丝, 响油鳝糊, 爆炒鳝鱼, 红烧鳝段, 红烧黄鳝, 干锅鳝鱼, 爆炒黄鳝, 红烧鳝鱼, 软兜长鱼, 炒鳝丝, 干煸鳝丝]
    zh-Hant: [韭黃鱔糊, 響油鱔糊, 炒鱔魚, 生炒鱔魚]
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
    zh-Hans: [干锅牛蛙, 牛蛙, 泡椒牛蛙, 馋嘴蛙, 水煮牛蛙, 爆炒田鸡, 香辣牛蛙, 红烧牛蛙, 爆炒牛蛙, 美蛙鱼头, 跳跳蛙, 炭烧牛蛙]
    zh-Hant: [乾鍋牛蛙, 乾鍋田雞, 三杯田雞]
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
    zh-Hans: [烧烤, 烤肉串, 撸串, 肉串, 猪肉串, 炸串, 烤肉, 牛肉串, 淄博烧烤, 东北烧烤, 五花肉串, 里脊肉串]
    zh-Hant: [中式烤串, 燒烤, 烤肉串, 烤肉, 串烤, 豬肉串, 石板烤肉, 烤山豬肉, 中秋烤肉]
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
    fr: [Aubergine à l’ail à la chinoise]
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
    zh-Hans: [虎皮青椒, 虎皮尖椒, 擂辣椒, 油焖尖椒, 炒青椒, 炒辣椒]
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
    zh-Hans: [清炒藕片, 炒藕片, 酸辣藕丁, 凉拌藕片, 荷塘小炒, 小炒藕丁, 酸辣藕片, 糖醋藕, 糖醋藕片, 炒莲藕, 干锅藕片, 酸辣藕带, 卤藕]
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
    zh-Hans: [炒豆芽, 清炒豆芽, 醋溜豆芽, 韭菜炒豆芽, 炒合菜, 醋溜绿豆芽, 炒绿豆芽, 豆芽炒粉条, 豆芽炒韭菜]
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
    zh-Hans: [红烧冬瓜, 炒冬瓜, 海米冬瓜, 虾皮冬瓜, 蚝油冬瓜, 烧冬瓜, 炖冬瓜]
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
    zh-Hans: [油焖笋, 油焖春笋, 油焖茭白, 炒竹笋, 炒笋, 雪菜冬笋, 炒茭白, 手剥笋]
    zh-Hant: [油燜筍, 滷筍絲, 滷筍乾, 滷桂竹筍, 筍絲]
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
    zh-Hans: [干锅土豆片, 炒土豆片, 红烧土豆, 狼牙土豆, 孜然土豆, 香辣土豆, 锅巴土豆, 炸土豆, 炸洋芋, 洋芋擦擦, 干煸土豆, 青椒土豆片, 椒盐小土豆, 蚝油土豆, 炕土豆, 炒土豆, 炖土豆, 洋葱炒土豆, 土豆炒青椒, 青椒炒土豆, 西红柿炒土豆, 香煎土豆, 葱香土豆]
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
    zh-Hans: [芹菜炒香干, 芹菜香干, 芹菜炒豆干, 芹菜炒豆腐干, 芹菜豆干, 芦蒿炒香干, 马兰头香干, 香干炒芹菜, 豆干炒芹菜]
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
    en: [Buddha’s delight, luohan zhai]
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
    zh-Hans: [白菜炖豆腐, 白菜豆腐, 炖豆腐, 砂锅豆腐, 豆腐煲, 海带炖豆腐, 白菜烧豆腐, 青菜炒豆腐, 酸菜炖豆腐, 白菜炒豆腐, 海带烧豆腐, 豆腐炒青菜]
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
    zh-Hant: [上湯娃娃菜, 開水白菜, 上湯浸時蔬, 金銀蛋莧菜]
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
    zh-Hans: [凉拌木耳, 拌木耳, 凉拌黑木耳, 爽口木耳, 黄瓜拌木耳, 老醋木耳]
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
    fr: [Salade d’épinards aux cacahuètes]
    es: [Ensalada de espinacas y cacahuetes]
    de: [Spinatsalat mit Erdnüssen]
    zh-Hans: [凉拌菠菜, 果仁菠菜, 菠菜花生米, 老醋菠菜, 芹菜拌花生, 芹菜花生米, 菠菜拌粉丝, 姜汁菠菜, 麻酱菠菜]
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
    zh-Hans: [凉拌豆腐丝, 凉拌干丝, 凉拌豆皮, 凉拌腐竹, 凉拌千张, 黄瓜拌腐竹, 凉拌干豆腐, 芹菜拌腐竹, 凉拌香干, 烫干丝, 黄瓜拌豆皮]
    zh-Hant: [涼拌干絲, 涼拌豆皮, 涼拌腐竹, 豆乾絲, 豆干絲, 雪菜百頁]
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
    zh-Hans: [皮蛋豆腐, 皮蛋拌豆腐, 凉拌豆腐, 小葱拌豆腐, 小葱豆腐, 香椿拌豆腐, 香椿豆腐]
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
    en: [Yangzhou fried rice, special fried rice, yeung chow fried rice, house fried rice, combination fried rice]
    fr: [Riz cantonais, riz sauté de Yangzhou]
    es: [Arroz tres delicias, arroz frito de Yangzhou]
    de: [Gebratener Reis nach Yangzhou-Art]
    zh-Hans: [扬州炒饭, 什锦炒饭, 火腿炒饭, 火腿蛋炒饭, 火腿肠炒饭, 培根炒饭]
    zh-Hant: [揚州炒飯, 什錦炒飯, 火腿蛋炒飯, 火腿炒飯, 香腸炒飯, 培根炒飯, 叉燒炒飯, 廣州炒飯, 西炒飯, 鴛鴦炒飯]
  servings: { plate: 350, bowl: 200 }
  recipe: { origin: howToCook, reference: 扬州炒饭, ingredients: { rice-white-cooked: 500, egg: 125, luncheon-meat: 150, shrimp-raw: 100, peas-green: 30, carrot: 30, sweet-corn: 30, vegetable-oil: 35 }, yieldGrams: 940 }

- id: pork-fried-rice
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork fried rice, ham fried rice]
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
    zh-Hans: [虾仁炒饭, 虾仁蛋炒饭, 海鲜炒饭]
    zh-Hant: [蝦仁炒飯, 蝦仁蛋炒飯, 海鮮炒飯, 櫻花蝦炒飯, 瑤柱蛋白炒飯]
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
    es: [Arroz frito con pollo, arroz chaufa, chaulafán, arroz chaufa de pollo]
    de: [Gebratener Reis mit Hähnchen]
    zh-Hans: [鸡肉炒饭, 鸡丁炒饭]
    zh-Hant: [雞肉炒飯, 雞粒炒飯, 鹹魚雞粒炒飯, 雞丁炒飯, 咖哩炒飯]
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
    en: [Stir-fried spinach, sautéed spinach]
    fr: [Épinards sautés au wok]
    es: [Espinacas al wok]
    de: [Spinat aus dem Wok]
    zh-Hans: [清炒菠菜, 炒菠菜, 蒜蓉菠菜, 蒜泥菠菜, 上汤菠菜, 上汤苋菜, 上汤豆苗, 上汤西洋菜]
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
    zh-Hans: [盖浇饭（猪肉）, 盖饭, 鱼香肉丝盖饭, 青椒肉丝盖饭, 回锅肉盖饭, 木桶饭, 盒饭, 自热米饭, 快餐, 小炒肉盖饭, 辣椒炒肉盖饭, 肉丝盖饭, 盖码饭, 木须肉盖饭, 青椒肉丝盖浇饭, 鱼香肉丝盖浇饭]
    zh-Hant: [肉絲燴飯, 蓋澆飯, 豬肉燴飯, 燴飯, 碟頭飯, 豆腐火腩飯, 時菜肉片飯, 兩餸飯]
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
    de: [Uigurischer Lamm-Pilaw, Plow, Plov]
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
    zh-Hans: [西红柿鸡蛋面, 番茄鸡蛋面, 西红柿打卤面, 番茄面, 鸡蛋打卤面, 西红柿面, 番茄鸡蛋拌面, 番茄打卤面]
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
    zh-Hans: [阳春面, 清汤面, 汤面, 光面, 青菜面, 热汤面, 酸汤面, 浆水面, 酸菜面, 雪菜面, 素面, 青菜鸡蛋面, 酱油面, 清汤挂面, 荷包蛋面, 炝锅面, 葱花面, 鸡蛋汤面, 酸辣面]
    zh-Hant: [陽春麵, 湯麵, 清湯麵, 大麵羹, 外省麵, 意麵湯]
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
    fr: [Nouilles à l’huile de ciboule]
    es: [Fideos con aceite de cebolleta]
    de: [Nudeln mit Frühlingszwiebelöl]
    zh-Hans: [葱油拌面, 葱油面, 拌面]
    zh-Hant: [蔥油拌麵, 蔥油麵, 傻瓜麵, 福州乾麵]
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
    zh-Hans: [热干面, 武汉热干面, 麻酱面, 甜水面, 麻酱拌面, 沙县拌面, 花生酱拌面, 麻酱凉面]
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
    zh-Hans: [臊子面, 岐山臊子面, 打卤面, 山西刀削面, 哨子面, 饸饹面, 茄子打卤面, 肉末面, 肉臊面, 茄子肉丁面, 肉沫面]
    zh-Hant: [大滷麵, 打滷麵, 臊子麵, 酸辣麵, 酸辣湯麵, 滷麵, 魯麵]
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
    zh-Hans: [肉丝面, 榨菜肉丝面, 雪菜肉丝面, 青椒肉丝面, 片儿川, 锅盖面, 青菜肉丝面, 酸菜肉丝面, 肉丝汤面]
    zh-Hant: [榨菜肉絲麵, 雪菜肉絲麵, 肉絲麵, 雪菜肉絲米, 榨菜肉絲米粉]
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
    fr: [Soupe de nouilles à l’agneau]
    es: [Sopa de fideos con cordero]
    de: [Lamm-Nudelsuppe]
    zh-Hans: [烩面, 羊肉烩面, 河南烩面, 羊肉面, 羊肉面片, 羊肉汤面]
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
    zh-Hans: [凉皮, 陕西凉皮, 擀面皮, 米皮, 酿皮, 麻酱凉皮, 牛筋面, 热米皮, 面皮, 秦镇米皮, 凉米线, 卷粉, 凉拌米线]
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
    zh-Hans: [川北凉粉, 凉粉, 凉拌凉粉, 伤心凉粉, 豌豆凉粉, 炒凉粉, 碗托, 焖子, 炸灌肠, 米豆腐, 豌豆粉, 绿豆凉粉]
    zh-Hant: [川北涼粉, 綠豆涼粉, 橡子涼粉, 橡實凍, 豌豆粉]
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
    zh-Hans: [酸辣粉, 重庆酸辣粉, 砂锅土豆粉, 酸辣蕨根粉, 酸辣粉丝, 嗨吃家]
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
    zh-Hans: [桂林米粉, 卤粉, 南昌拌粉, 拌粉, 海南粉, 抱罗粉, 江西米粉]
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
    zh-Hans: [过桥米线, 云南米线, 砂锅米线, 小锅米线, 鸡汤米线, 豆花米线, 饵丝, 酸辣米线, 番茄米线, 麻辣米线, 三鲜米线, 鸡肉米线]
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
    fr: [Soupe d’agneau au pain, paomo]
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
    en: [Stir-fried rice cakes, chao nian gao]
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
    zh-Hans: [韭菜鸡蛋饺子, 素饺子, 素水饺, 素三鲜饺子, 素馅饺子, 西葫芦鸡蛋饺子, 韭菜鸡蛋水饺]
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
    zh-Hans: [牛肉饺子, 牛肉水饺, 牛肉大葱饺子, 牛肉蒸饺, 牛肉锅贴, 牛肉煎饺, 牛肉大葱水饺]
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
    fr: [Wontons à l’huile pimentée]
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
    zh-Hans: [菜包, 素包子, 菜包子, 香菇青菜包, 素菜包, 韭菜鸡蛋包子, 豆腐包, 粉丝包, 白菜包子, 韭菜包子, 青菜包, 萝卜丝包, 素包, 豆腐包子]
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
    zh-Hans: [豆沙包, 豆包, 红豆包, 紫薯包, 芝麻包]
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
    zh-Hant: [生煎包, 上海生煎包, 水煎包, 煎包, 生煎]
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
    zh-Hant: [糯米燒賣, 糯米卷]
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
    zh-Hans: [肉夹馍, 腊汁肉夹馍, 潼关肉夹馍, 白吉馍夹肉, 熏肉大饼, 卤肉卷, 大饼卷肉, 里脊肉饼, 烧饼夹肉, 腊肉夹馍]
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
    fr: [Galette à la viande d’âne]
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
    zh-Hans: [馅饼, 肉饼, 猪肉馅饼, 牛肉馅饼, 香河肉饼, 鲜肉锅盔, 锅盔, 褡裢火烧, 牛肉饼, 掉渣饼, 梅干菜饼, 门钉肉饼, 肉火烧, 缙云烧饼, 梅菜扣肉饼, 军屯锅盔, 京东肉饼, 千层肉饼]
    zh-Hant: [餡餅, 豬肉餡餅, 牛肉餡餅, 蔥肉餅, 肉餡餅]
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
    fr: [Galette chinoise fourrée à l’œuf]
    es: [Torta china rellena de huevo]
    de: [Chinesischer Eierfladen]
    zh-Hans: [鸡蛋灌饼, 灌饼, 鸡蛋饼, 西葫芦鸡蛋饼, 蔬菜饼, 葱花鸡蛋饼, 糊塌子, 鸡蛋卷饼, 胡萝卜鸡蛋饼]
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
    zh-Hans: [烙饼, 大饼, 家常饼, 春饼, 发面饼, 死面饼, 卷饼, 饼, 薄饼, 单饼, 筋饼, 烙馍, 白面饼, 青稞饼, 面饼]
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
    zh-Hans: [窝头, 窝窝头, 玉米窝头, 贴饼子, 玉米饼子, 菜团子, 玉米饼, 玉米面饼, 玉米粑粑]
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
    zh-Hans: [八宝粥, 腊八粥, 杂粮粥, 五谷粥, 红豆粥, 黑米粥, 紫米粥, 红豆薏米粥, 黑豆粥]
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
    zh-Hans: [南瓜粥, 南瓜稀饭, 南瓜小米粥]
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
    zh-Hant: [蛋花湯, 蛋包湯]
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
    zh-Hans: [冬瓜排骨汤, 排骨汤, 排骨冬瓜汤, 清炖排骨, 海带排骨汤, 海带炖排骨, 冬瓜炖排骨, 排骨炖冬瓜, 排骨海带汤, 龙骨汤, 番茄排骨汤, 黄豆排骨汤, 菌菇排骨汤, 排骨炖海带]
    zh-Hant: [冬瓜排骨湯, 排骨湯, 菜尾湯, 海帶排骨湯, 大黃瓜排骨湯]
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
    zh-Hans: [莲藕排骨汤, 排骨藕汤, 藕汤, 排骨莲藕汤, 莲藕炖排骨, 排骨炖藕, 排骨炖莲藕, 莲藕猪骨汤]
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
    zh-Hans: [玉米排骨汤, 排骨玉米汤, 山药排骨汤, 山药炖排骨, 玉米炖排骨, 排骨炖玉米, 排骨炖山药, 排骨山药汤, 胡萝卜玉米排骨汤, 玉米胡萝卜排骨汤]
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
    zh-Hans: [清炖鸡汤, 鸡汤, 老母鸡汤, 炖鸡汤, 土鸡汤, 乌鸡汤, 汽锅鸡, 汤, 山药炖鸡, 山药鸡汤, 清炖鸡, 虫草花鸡汤, 红枣鸡汤, 松茸鸡汤, 竹荪鸡汤, 菌菇鸡汤, 炖乌鸡, 母鸡汤]
    zh-Hant: [清燉雞湯, 雞湯, 烏骨雞湯, 湯, 四物湯, 四物雞湯, 仙草雞, 蛤蜊雞湯, 汽鍋雞, 菜脯雞湯, 竹筍雞湯, 山藥雞湯, 瓜仔雞湯, 芥菜雞湯, 藥膳雞湯, 花膠雞湯]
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
    zh-Hans: [老鸭汤, 酸萝卜老鸭汤, 鸭汤, 鸭架汤, 冬瓜老鸭汤, 笋干老鸭煲, 老鸭煲, 炖鸭, 清炖鸭]
    zh-Hant: [老鴨湯, 鴨湯, 酸菜鴨, 酸菜鴨湯]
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
    zh-Hans: [鲫鱼豆腐汤, 鲫鱼汤, 鱼头豆腐汤, 鱼头汤, 萝卜丝鲫鱼汤, 鱼汤, 黑鱼汤, 黄骨鱼豆腐汤, 鱼片汤, 黄辣丁汤, 昂刺鱼豆腐汤, 奶白鲫鱼汤, 豆腐鱼汤, 萝卜鲫鱼汤]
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
    fr: [Soupe d’agneau à la chinoise]
    es: [Sopa china de cordero]
    de: [Chinesische Lammsuppe]
    zh-Hans: [羊肉汤, 羊汤, 萝卜羊肉汤, 清炖羊肉, 水盆羊肉, 羊肉萝卜汤, 羊排汤, 单县羊肉汤, 清炖羊排, 山药羊肉汤, 白萝卜羊肉汤]
    zh-Hant: [羊肉湯, 清燉羊肉, 羊肉羹, 羊肉焿, 藥燉羊排]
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
    fr: [Soupe d’abats d’agneau]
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
    fr: [Ragoût d’abats de Pékin]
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
    zh-Hans: [冬瓜丸子汤, 丸子汤, 肉丸汤, 汆丸子, 冬瓜肉丸汤, 萝卜丸子汤, 白菜丸子汤, 番茄丸子汤, 菠菜丸子汤]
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
    zh-Hans: [青菜豆腐汤, 豆腐汤, 白菜豆腐汤, 青菜汤, 小白菜豆腐汤, 白菜汤, 番茄豆腐汤, 西红柿豆腐汤, 海带豆腐汤, 豆腐鸡蛋汤, 菜汤, 丝瓜豆腐汤]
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
    zh-Hans: [疙瘩汤, 面疙瘩, 西红柿疙瘩汤, 面片汤, 麻食, 拌汤, 面汤, 番茄疙瘩汤]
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
    fr: [Potage au bœuf du lac de l’Ouest]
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
    zh-Hant: [湯圓, 元宵, 芝麻湯圓, 花生湯圓, 小湯圓, 糖不甩, 擂沙湯圓, 湯丸]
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
    zh-Hans: [绿豆汤, 冰糖绿豆汤, 绿豆百合汤, 绿豆沙, 绿豆水]
    zh-Hant: [綠豆湯, 綠豆薏仁湯, 綠豆蒜, 綠豆爽, 海帶綠豆沙]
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
    zh-Hans: [银耳羹, 银耳汤, 银耳莲子羹, 红枣银耳汤, 冰糖银耳, 银耳莲子汤, 银耳雪梨汤, 红枣桂圆汤, 银耳红枣汤, 莲子羹]
    zh-Hant: [白木耳蓮子湯, 銀耳湯, 雪耳糖水, 蓮子湯, 銀耳蓮子湯, 白木耳露, 木瓜雪耳糖水]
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
    zh-Hans: [拔丝地瓜, 拔丝红薯, 拔丝山药, 拔丝苹果, 拔丝土豆, 拔丝香蕉, 拔丝芋头, 反沙芋头]
    zh-Hant: [拔絲地瓜, 大學芋, 蜜地瓜, 蜜番薯]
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
    zh-Hant: [八寶飯, 甜米糕, 桂圓米糕, 藥飯]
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
    zh-Hans: [青团, 艾草青团, 清明果, 艾粑粑, 叶儿粑, 清明粿, 艾粄]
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
    zh-Hans: [红糖糍粑, 糍粑, 黄粑, 三大炮, 打糕, 糯米粑粑, 糯米糍粑]
    zh-Hant: [紅糖糍粑, 糍粑, 驢打滾, 客家麻糬, 粢粑, 燒麻糬, 牛汶水]
  servings: { portion: 120, piece: 30 }
  recipe: { origin: project, ingredients: { rice-glutinous-cooked: 100, sugar-brown: 15, soy-flour: 4, vegetable-oil: 8 }, yieldGrams: 120 }

- id: onion-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork and onion stir-fry]
    fr: [Porc sauté aux oignons]
    es: [Cerdo salteado con cebolla]
    de: [Schweinefleisch mit Zwiebeln aus dem Wok]
    zh-Hans: [洋葱炒肉, 洋葱炒肉丝, 洋葱炒肉片, 洋葱肉丝, 洋葱炒猪肉, 肉炒洋葱]
    zh-Hant: [洋蔥炒肉絲, 洋蔥炒豬肉]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: howToCook, reference: 洋葱炒猪肉, ingredients: { pork-cooked: 188, onion: 200, vegetable-oil: 20, soy-sauce: 30, sugar: 15, ketchup: 15 }, yieldGrams: 420 }

- id: cucumber-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork and cucumber stir-fry]
    fr: [Porc sauté au concombre]
    es: [Cerdo salteado con pepino]
    de: [Schweinefleisch mit Gurke aus dem Wok]
    zh-Hans: [黄瓜炒肉, 黄瓜炒肉片, 黄瓜肉片, 黄瓜肉丁, 番茄炒肉, 西红柿炒肉, 肉炒黄瓜, 黄瓜炒肉丝, 肉炒番茄]
    zh-Hant: [小黃瓜炒肉片, 青瓜炒肉片]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { cucumber: 100, pork-cooked: 38, vegetable-oil: 10, soy-sauce: 5, garlic: 6 }, yieldGrams: 145 }

- id: celtuce-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork and celtuce stir-fry]
    fr: [Porc sauté à la laitue asperge]
    es: [Cerdo salteado con lechuga de tallo]
    de: [Schweinefleisch mit Spargelsalat aus dem Wok]
    zh-Hans: [莴笋炒肉, 莴笋炒肉片, 莴笋肉片, 莴笋肉丝, 青笋肉丝, 青笋肉片, 莴苣炒肉, 肉炒莴笋, 莴笋炒肉丝, 肉炒莴苣]
    zh-Hant: [萵筍炒肉片]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { celtuce: 250, pork-cooked: 110, vegetable-oil: 15, soy-sauce: 10 }, yieldGrams: 350 }

- id: carrot-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork and carrot stir-fry]
    fr: [Porc sauté aux carottes]
    es: [Cerdo salteado con zanahoria]
    de: [Schweinefleisch mit Karotten aus dem Wok]
    zh-Hans: [胡萝卜炒肉, 胡萝卜炒肉丝, 胡萝卜肉丝, 胡萝卜炒肉片, 胡萝卜肉丁]
    zh-Hant: [紅蘿蔔炒肉絲]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { carrot: 220, pork-cooked: 110, vegetable-oil: 15, soy-sauce: 10 }, yieldGrams: 330 }

- id: potato-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork and potato stir-fry]
    fr: [Porc sauté aux pommes de terre]
    es: [Cerdo salteado con patatas]
    de: [Schweinefleisch mit Kartoffeln aus dem Wok]
    zh-Hans: [土豆炒肉, 土豆片炒肉, 土豆肉片, 土豆肉丝, 土豆丝炒肉, 肉末土豆, 青椒土豆炒肉, 肉炒土豆, 土豆炒肉丝, 土豆炒肉片]
    zh-Hant: [馬鈴薯炒肉, 薯仔炒肉片]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: howToCook, reference: 青椒土豆炒肉, ingredients: { bell-pepper-green: 200, potato: 300, pork-cooked: 150, spring-onion: 10, garlic: 12, soy-sauce: 8, vegetable-oil: 12 }, yieldGrams: 620 }

- id: cabbage-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork and cabbage stir-fry]
    fr: [Porc sauté au chou]
    es: [Cerdo salteado con col]
    de: [Schweinefleisch mit Kohl aus dem Wok]
    zh-Hans: [白菜炒肉, 包菜炒肉, 卷心菜炒肉, 圆白菜炒肉, 白菜炒肉片, 白菜肉丝, 白菜炖肉, 五花肉炒包菜, 青菜炒肉, 油渣白菜, 肉炒白菜, 白菜炒肉丝, 肉炒包菜, 包菜炒肉丝, 包菜炒肉片, 白菜烧肉, 肉炒青菜]
    zh-Hant: [高麗菜炒肉片, 白菜炒肉絲]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { napa-cabbage: 300, pork-cooked: 100, vegetable-oil: 15, soy-sauce: 10 }, yieldGrams: 360 }

- id: bitter-melon-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork and bitter melon stir-fry]
    fr: [Porc sauté à la margose]
    es: [Cerdo salteado con melón amargo]
    de: [Schweinefleisch mit Bittermelone]
    zh-Hans: [苦瓜炒肉, 苦瓜炒肉片, 苦瓜肉片, 苦瓜酿肉, 酿苦瓜, 肉炒苦瓜, 苦瓜炒肉丝]
    zh-Hant: [苦瓜炒肉片, 苦瓜鑲肉, 苦瓜炒肉]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { bitter-melon: 250, pork-cooked: 110, vegetable-oil: 15, soy-sauce: 10 }, yieldGrams: 350 }

- id: zucchini-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork and zucchini stir-fry]
    fr: [Porc sauté aux courgettes]
    es: [Cerdo salteado con calabacín]
    de: [Schweinefleisch mit Zucchini aus dem Wok]
    zh-Hans: [西葫芦炒肉, 西葫芦炒肉片, 丝瓜炒肉, 角瓜炒肉, 佛手瓜炒肉, 冬瓜炒肉, 肉末冬瓜, 冬瓜烧肉, 西葫芦炒肉丝, 肉炒丝瓜, 肉炒冬瓜]
    zh-Hant: [櫛瓜炒肉片, 絲瓜炒肉]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { zucchini: 280, pork-cooked: 100, vegetable-oil: 15, soy-sauce: 10 }, yieldGrams: 350 }

- id: water-bamboo-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pork and water bamboo stir-fry]
    fr: [Porc sauté au bambou d’eau]
    es: [Cerdo salteado con bambú de agua]
    de: [Schweinefleisch mit Wasserbambus]
    zh-Hans: [茭白炒肉, 茭白炒肉丝, 茭白肉丝, 茭白肉片, 肉炒茭白, 茭白炒肉片]
    zh-Hant: [筊白筍炒肉絲]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: howToCook, reference: 茭白炒肉, ingredients: { water-bamboo: 180, pork-cooked: 75, cornstarch: 15, vegetable-oil: 30, chicken-bouillon-powder: 5 }, yieldGrams: 290 }

- id: chive-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork and garlic chive stir-fry]
    fr: [Porc sauté à la ciboule de Chine]
    es: [Cerdo salteado con cebollino chino]
    de: [Schweinefleisch mit Schnittknoblauch]
    zh-Hans: [韭黄肉丝, 韭黄炒肉丝, 韭菜炒肉丝, 韭菜肉丝, 蒜黄炒肉, 韭苔炒肉, 肉炒蒜黄, 肉炒韭苔]
    zh-Hant: [韭黃炒肉絲, 韭黃肉絲]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { garlic-chives: 220, pork-cooked: 110, vegetable-oil: 15, soy-sauce: 10 }, yieldGrams: 320 }

- id: bean-sprout-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork and bean sprout stir-fry]
    fr: [Porc sauté aux pousses de soja]
    es: [Cerdo salteado con brotes de soja]
    de: [Schweinefleisch mit Sojasprossen]
    zh-Hans: [豆芽炒肉, 豆芽炒肉丝, 黄豆芽炒肉, 绿豆芽炒肉, 银芽肉丝, 肉炒豆芽, 豆芽炒肉片]
    zh-Hant: [豆芽炒肉絲, 銀芽肉絲]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { soybean-sprouts: 250, pork-cooked: 100, vegetable-oil: 15, soy-sauce: 10 }, yieldGrams: 335 }

- id: edamame-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork and edamame stir-fry]
    fr: [Porc sauté aux edamames]
    es: [Cerdo salteado con edamame]
    de: [Schweinefleisch mit Edamame]
    zh-Hans: [毛豆炒肉, 毛豆肉丝, 毛豆炒肉末, 毛豆肉丁, 雪菜毛豆肉丝, 肉炒毛豆, 肉末炒毛豆, 毛豆炒肉沫]
    zh-Hant: [毛豆炒肉末]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { edamame: 200, pork-cooked: 100, vegetable-oil: 15, soy-sauce: 10 }, yieldGrams: 310 }

- id: pea-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Minced pork with green peas]
    fr: [Porc haché aux petits pois]
    es: [Cerdo picado con guisantes]
    de: [Schweinehack mit Erbsen]
    zh-Hans: [豌豆炒肉末, 豌豆炒肉, 肉末豌豆, 青豆炒肉末, 青豆肉丁, 豌豆玉米炒肉, 肉末炒豌豆, 豌豆炒肉沫, 肉炒豌豆, 肉沫豌豆, 肉末炒青豆]
    zh-Hant: [青豆炒肉末]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { peas-green: 220, pork-ground-cooked: 90, vegetable-oil: 15, soy-sauce: 10 }, yieldGrams: 320 }

- id: corn-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Minced pork with sweet corn]
    fr: [Porc haché au maïs]
    es: [Cerdo picado con maíz]
    de: [Schweinehack mit Mais]
    zh-Hans: [玉米炒肉, 玉米炒肉末, 玉米肉丁, 肉炒玉米, 肉末炒玉米, 玉米炒肉沫]
    zh-Hant: [玉米炒肉末]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { sweet-corn: 200, pork-ground-cooked: 90, carrot: 30, vegetable-oil: 15, soy-sauce: 8 }, yieldGrams: 325 }

- id: pickled-greens-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Shredded pork with pickled greens]
    fr: [Porc émincé aux feuilles de moutarde marinées]
    es: [Cerdo en tiras con hojas de mostaza encurtidas]
    de: [Schweinefleisch mit eingelegtem Senfkohl]
    zh-Hans: [榨菜肉丝, 雪菜肉丝, 榨菜炒肉丝, 雪菜炒肉丝, 咸菜炒肉, 酸菜炒肉, 肉末酸菜, 雪里蕻炒肉末, 芽菜肉末, 萝卜干炒肉, 肉沫酸菜, 肉末雪里蕻, 酸菜炒肉丝, 肉炒咸菜, 肉炒酸菜, 肉末炒雪里蕻, 肉末芽菜]
    zh-Hant: [榨菜肉絲, 雪菜肉絲]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { pickled-mustard-greens: 150, pork-cooked: 120, vegetable-oil: 15, soy-sauce: 5 }, yieldGrams: 275 }

- id: pickled-beans-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Minced pork with pickled long beans]
    fr: [Porc haché aux haricots marinés]
    es: [Cerdo picado con judías encurtidas]
    de: [Schweinehack mit sauren Bohnen]
    zh-Hans: [酸豆角炒肉末, 酸豆角炒肉, 肉末酸豆角, 酸豆角肉末, 酸豇豆炒肉, 烂肉豇豆, 豇豆炒肉, 肉末豇豆, 酸豆角炒肉沫, 肉沫酸豆角, 肉末炒酸豆角, 肉炒豇豆]
    zh-Hant: [酸豇豆炒肉末, 酸豆炒肉末]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { long-beans-pickled: 200, pork-ground-cooked: 100, chili-pepper: 15, vegetable-oil: 15, soy-sauce: 5 }, yieldGrams: 310 }

- id: lotus-root-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork and lotus root stir-fry]
    fr: [Porc sauté à la racine de lotus]
    es: [Cerdo salteado con raíz de loto]
    de: [Schweinefleisch mit Lotuswurzel]
    zh-Hans: [莲藕炒肉, 藕片炒肉, 藕丁炒肉, 山药炒肉片, 山药肉片, 肉炒莲藕, 莲藕炒肉丝, 莲藕炒肉片, 肉炒藕片, 肉炒藕丁]
    zh-Hant: [蓮藕炒肉片, 山藥炒肉片]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { lotus-root: 240, pork-cooked: 110, vegetable-oil: 15, soy-sauce: 10 }, yieldGrams: 350 }

- id: broccoli-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork and broccoli stir-fry]
    fr: [Porc sauté au brocoli]
    es: [Cerdo salteado con brócoli]
    de: [Schweinefleisch mit Brokkoli]
    zh-Hans: [西兰花炒肉, 西兰花炒肉片, 西蓝花炒肉, 芦笋炒肉, 茼蒿炒肉, 菠菜炒肉, 秋葵炒肉, 西兰花炒肉丝, 肉炒芦笋]
    zh-Hant: [青花菜炒肉片, 蘆筍炒肉絲]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { broccoli: 250, pork-cooked: 100, vegetable-oil: 15, soy-sauce: 10 }, yieldGrams: 355 }

- id: snow-pea-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork and snow pea stir-fry]
    fr: [Porc sauté aux pois gourmands]
    es: [Cerdo salteado con tirabeques]
    de: [Schweinefleisch mit Zuckerschoten]
    zh-Hans: [荷兰豆炒肉, 荷兰豆炒肉片, 荷兰豆炒肉丝]
    zh-Hant: [荷蘭豆炒肉片]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { snow-peas: 220, pork-cooked: 100, vegetable-oil: 15, soy-sauce: 10 }, yieldGrams: 325 }

- id: snow-pea-sausage
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Snow peas with Chinese sausage]
    fr: [Pois gourmands à la saucisse chinoise]
    es: [Tirabeques con salchicha china]
    de: [Zuckerschoten mit chinesischer Wurst]
    zh-Hans: [荷兰豆炒腊肠, 炒腊肠, 青椒炒腊肠, 蒜苗炒腊肠, 蒜苔炒腊肠, 青椒炒香肠, 荷兰豆炒腊味, 腊肠炒荷兰豆, 腊肠炒青椒, 腊肠炒蒜苗, 腊肠炒蒜苔, 香肠炒青椒]
    zh-Hant: [荷蘭豆炒臘腸]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: howToCook, reference: 荷兰豆炒腊肠, ingredients: { snow-peas: 150, chinese-sausage: 100, vegetable-oil: 10, soy-sauce: 10 }, yieldGrams: 250 }

- id: ham-sausage-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Ham sausage and pepper stir-fry]
    fr: [Saucisse de jambon sautée aux poivrons]
    es: [Salchicha de jamón salteada con pimiento]
    de: [Schinkenwurst mit Paprika aus dem Wok]
    zh-Hans: [青椒炒火腿肠, 黄瓜炒火腿肠, 炒火腿肠, 洋葱炒火腿肠, 土豆炒火腿肠, 火腿炒黄瓜, 火腿肠炒青椒, 火腿肠炒黄瓜, 火腿肠炒洋葱, 火腿肠炒土豆, 黄瓜炒火腿]
    zh-Hant: [青椒炒火腿]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { bell-pepper-green: 180, ham-sausage-chinese: 120, vegetable-oil: 12, soy-sauce: 6 }, yieldGrams: 295 }

- id: guo-you-rou
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Shanxi stir-fried pork, guo you rou]
    fr: [Porc sauté du Shanxi]
    es: [Cerdo salteado de Shanxi]
    de: [Schweinefleisch nach Shanxi-Art]
    zh-Hans: [过油肉, 山西过油肉, 滑溜里脊, 滑炒肉片, 溜肉片, 锅巴肉片, 熘肉片]
    zh-Hant: [過油肉]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { pork-cooked: 113, garlic-scapes: 60, onion: 100, wood-ear-soaked: 20, egg: 25, cornstarch: 10, soy-sauce: 20, vegetable-oil: 30 }, yieldGrams: 330 }

- id: pork-daikon-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Braised pork with daikon]
    fr: [Porc braisé au radis blanc]
    es: [Cerdo estofado con rábano blanco]
    de: [Geschmortes Schweinefleisch mit Rettich]
    zh-Hans: [萝卜烧肉, 萝卜炖肉, 白萝卜炖肉, 萝卜红烧肉, 海带烧肉, 海带炖肉, 莲藕烧肉, 胡萝卜烧肉, 冬瓜炖肉, 萝卜烧排骨, 胡萝卜炖排骨, 海带烧排骨, 莲藕烧排骨, 冬瓜烧排骨, 玉米烧排骨, 白萝卜烧肉, 莲藕炖肉, 胡萝卜炖肉, 萝卜焖排骨, 胡萝卜烧排骨, 胡萝卜焖排骨, 排骨炖胡萝卜]
    zh-Hant: [蘿蔔燒肉, 蘿蔔滷肉]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 225, daikon: 300, soy-sauce: 25, sugar: 10, water: 60 }, yieldGrams: 540 }

- id: pork-potato-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Red braised pork with potatoes]
    fr: [Porc braisé aux pommes de terre à la chinoise]
    es: [Panceta estofada con patatas al estilo chino]
    de: [Rotgeschmorter Schweinebauch mit Kartoffeln]
    zh-Hans: [土豆红烧肉, 红烧肉炖土豆, 土豆炖肉, 土豆焖肉, 五花肉炖土豆, 土豆炖猪肉, 芋头烧肉, 土豆烧肉, 土豆炖排骨, 排骨炖土豆, 土豆焖排骨, 土豆烧排骨, 土豆排骨, 芋头排骨, 芋头蒸排骨, 芋头烧排骨, 南瓜蒸排骨, 山药烧排骨, 芋头炖肉, 芋头炖排骨, 芋头焖排骨, 排骨炖芋头, 山药焖排骨]
    zh-Hant: [馬鈴薯燒肉, 薯仔炆豬肉]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 300, potato: 300, soy-sauce: 30, sugar: 20, water: 60 }, yieldGrams: 650 }

- id: pork-chestnut-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Braised pork with chestnuts]
    fr: [Porc braisé aux châtaignes]
    es: [Cerdo estofado con castañas]
    de: [Geschmorter Schweinebauch mit Kastanien]
    zh-Hans: [板栗红烧肉, 板栗烧肉, 栗子烧肉, 板栗烧排骨, 板栗排骨, 笋干烧肉, 竹笋烧肉, 干豆角烧肉, 板栗炖肉, 栗子炖肉, 板栗炖排骨, 板栗焖排骨, 排骨炖板栗, 笋干炖肉, 竹笋炖肉, 干豆角炖肉]
    zh-Hant: [栗子燒肉]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 375, chestnuts: 200, soy-sauce: 30, sugar: 20, water: 60 }, yieldGrams: 640 }

- id: pork-egg-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Red braised pork with eggs]
    fr: [Porc braisé aux œufs à la chinoise]
    es: [Panceta estofada con huevos]
    de: [Rotgeschmorter Schweinebauch mit Eiern]
    zh-Hans: [鹌鹑蛋红烧肉, 鹌鹑蛋烧肉, 红烧肉卤蛋, 虎皮蛋烧肉, 鹌鹑蛋炖肉]
    zh-Hant: [鵪鶉蛋紅燒肉]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 375, quail-egg-boiled: 150, soy-sauce: 30, sugar: 25, water: 60 }, yieldGrams: 590 }

- id: pork-tofu-puff-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Braised pork with tofu puffs]
    fr: [Porc braisé au tofu frit]
    es: [Cerdo estofado con tofu frito]
    de: [Geschmortes Schweinefleisch mit frittiertem Tofu]
    zh-Hans: [油豆腐烧肉, 腐竹烧肉, 百叶结烧肉, 豆泡烧肉, 油豆腐塞肉, 油面筋塞肉, 千张包肉, 油豆腐炖肉, 腐竹炖肉]
    zh-Hant: [油豆腐燒肉, 百頁結燒肉, 豆腐火腩, 火腩炆豆腐]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 300, tofu-fried: 120, tofu-sticks-dried: 30, soy-sauce: 30, sugar: 15, water: 100 }, yieldGrams: 560 }

- id: pork-stuffed-peppers-chinese
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pork-stuffed green peppers]
    fr: [Piments verts farcis au porc]
    es: [Pimientos verdes rellenos de cerdo]
    de: [Spitzpaprika mit Schweinehack]
    zh-Hans: [青椒酿肉, 酿辣椒, 辣椒酿肉, 虎皮青椒酿肉, 青椒塞肉]
    zh-Hant: [青椒鑲肉, 釀青椒, 苦瓜封, 大黃瓜鑲肉]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: howToCook, reference: 青椒酿, ingredients: { bell-pepper-green: 400, pork-ground-cooked: 188, spring-onion: 30, soy-sauce: 35, vegetable-oil: 30, cornstarch: 10 }, yieldGrams: 590 }

- id: pork-egg-pepper-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Hunan pork and egg stir-fry]
    fr: [Porc et œufs sautés du Hunan]
    es: [Cerdo salteado con huevo al estilo de Hunan]
    de: [Schweinefleisch mit Ei nach Hunan-Art]
    zh-Hans: [农家一碗香, 鸡蛋炒肉, 肉末炒蛋, 肉炒蛋, 荷包蛋炒肉, 肉末炒鸡蛋, 鸡蛋炒肉末, 肉沫炒蛋]
    zh-Hant: [農家一碗香, 肉末炒蛋]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { pork-cooked: 188, egg: 150, bell-pepper-green: 120, doubanjiang: 10, soy-sauce: 15, vegetable-oil: 20 }, yieldGrams: 460 }

- id: pork-ribs-salt-pepper
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Salt and pepper pork ribs]
    fr: [Travers de porc sel et poivre]
    es: [Costillas a la sal y pimienta]
    de: [Salz-und-Pfeffer-Rippchen]
    zh-Hans: [椒盐排骨, 蒜香排骨, 炸排骨, 椒盐排条, 干锅排骨, 香辣排骨, 孜然排骨]
    zh-Hant: [椒鹽排骨, 蒜香骨, 炸排骨, 排骨酥, 椒鹽豬扒]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { pork-ribs-cooked: 270, cornstarch: 25, garlic: 20, soy-sauce: 10, vegetable-oil: 25 }, yieldGrams: 335 }

- id: pork-chop-red-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Red braised pork chop]
    fr: [Côte de porc braisée à la sauce soja]
    es: [Chuleta estofada en salsa de soja]
    de: [Rotgeschmortes Kotelett]
    zh-Hans: [红烧大排, 葱烧大排, 卤大排, 葱烤大排]
    zh-Hant: [紅燒大排, 滷排骨]
  servings: { piece: 110 }
  recipe: { origin: project, ingredients: { pork-chop: 225, soy-sauce: 20, sugar: 8, spring-onion: 20, cornstarch: 8, vegetable-oil: 15 }, yieldGrams: 290 }

- id: pork-skin-aspic
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pork skin aspic]
    fr: [Gelée de couenne de porc]
    es: [Gelatina de piel de cerdo]
    de: [Schwartensülze]
    zh-Hans: [猪皮冻, 皮冻, 肉皮冻, 水晶皮冻]
    zh-Hant: [豬皮凍]
  servings: { portion: 100, plate: 200 }
  recipe: { origin: howToCook, reference: 猪皮冻, ingredients: { pork-skin-cooked: 750, water: 4000 }, yieldGrams: 2500 }

- id: pork-trotter-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Pork trotter and bean soup]
    fr: [Soupe de pied de porc aux haricots]
    es: [Sopa de manitas con alubias]
    de: [Schweinefußsuppe mit Bohnen]
    zh-Hans: [黄豆猪蹄汤, 猪蹄汤, 老妈蹄花, 蹄花汤, 花生猪蹄汤, 猪脚汤, 清炖猪蹄]
    zh-Hant: [黃豆豬腳湯, 豬腳湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { pork-trotter-cooked: 300, soybeans-cooked: 180, pork-broth: 800 } }

- id: pork-sliced-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Sliced pork soup]
    fr: [Soupe au porc émincé]
    es: [Sopa de cerdo en láminas]
    de: [Suppe mit Schweinefleischscheiben]
    zh-Hans: [肉片汤, 瘦肉汤, 榨菜肉丝汤, 肉丝汤, 丝瓜肉片汤, 平菇肉片汤, 滑肉汤, 肉饼汤, 瓦罐汤, 番茄肉片汤, 酥肉汤, 福鼎肉片]
    zh-Hant: [肉片湯, 瘦肉湯, 榨菜肉絲湯, 骨仔肉湯, 嘴邊肉湯, 赤肉湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { pork-cooked: 100, bok-choy: 80, cornstarch: 6, pork-broth: 400 } }

- id: pork-lung-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Pork lung soup]
    fr: [Soupe de poumon de porc]
    es: [Sopa de pulmón de cerdo]
    de: [Schweinelungensuppe]
    zh-Hans: [猪肺汤, 心肺汤, 菜干猪肺汤]
    zh-Hant: [豬肺湯, 杏汁白肺湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { pork-lung-raw: 400, bok-choy: 100, pork-broth: 900 }, yieldGrams: 1250 }

- id: pork-stomach-chicken-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Pork stomach and chicken soup]
    fr: [Soupe de poulet à l’estomac de porc]
    es: [Sopa de pollo con estómago de cerdo]
    de: [Hühnersuppe mit Schweinemagen]
    zh-Hans: [猪肚鸡, 胡椒猪肚鸡, 猪肚鸡汤, 猪肚包鸡]
    zh-Hant: [胡椒豬肚雞, 豬肚雞]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { chicken-broth: 1400, chicken-cooked: 550, pork-stomach-cooked: 400 } }

- id: egg-custard-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Steamed egg with minced pork]
    fr: [Flan vapeur au porc haché]
    es: [Huevo al vapor con cerdo picado]
    de: [Gedämpftes Ei mit Schweinehack]
    zh-Hans: [肉末蒸蛋, 肉沫蒸蛋, 肉末鸡蛋羹, 肉末炖蛋, 肉沫鸡蛋羹]
    zh-Hant: [肉末蒸蛋, 肉碎蒸水蛋]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { egg: 150, water: 200, pork-ground-cooked: 60, soy-sauce: 10, vegetable-oil: 5 }, yieldGrams: 410 }

- id: egg-custard-seafood
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Steamed egg with shrimp or clams]
    fr: [Flan vapeur aux fruits de mer]
    es: [Huevo al vapor con marisco]
    de: [Gedämpftes Ei mit Meeresfrüchten]
    zh-Hans: [虾仁蒸蛋, 蛤蜊蒸蛋, 蛤蜊炖蛋, 虾仁鸡蛋羹, 海鲜蒸蛋, 花甲蒸蛋]
    zh-Hant: [蝦仁蒸蛋, 蛤蜊蒸蛋]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { egg: 150, water: 200, shrimp-cooked: 40, clams-cooked: 30, soy-sauce: 8 }, yieldGrams: 415 }

- id: spinach-egg-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Spinach and egg stir-fry]
    fr: [Œufs sautés aux épinards]
    es: [Huevos salteados con espinacas]
    de: [Spinat mit Ei aus dem Wok]
    zh-Hans: [菠菜炒鸡蛋, 菠菜炒蛋, 西兰花炒鸡蛋, 芦笋炒鸡蛋, 荠菜炒蛋, 荠菜炒鸡蛋, 茼蒿炒鸡蛋, 鸡蛋炒菠菜, 西兰花炒蛋, 鸡蛋炒西兰花, 芦笋炒蛋, 鸡蛋炒芦笋]
    zh-Hant: [菠菜炒蛋]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: howToCook, reference: 菠菜炒鸡蛋, ingredients: { spinach: 350, egg: 100, vegetable-oil: 15 }, yieldGrams: 390 }

- id: toon-egg-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Scrambled eggs with Chinese toon]
    fr: [Œufs sautés aux pousses de cédrèle]
    es: [Huevos revueltos con brotes de toona]
    de: [Rührei mit Surenbaumsprossen]
    zh-Hans: [香椿炒鸡蛋, 香椿炒蛋, 香椿煎蛋, 鸡蛋炒香椿]
    zh-Hant: [香椿炒蛋]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { chinese-toon: 100, egg: 200, vegetable-oil: 20 }, yieldGrams: 285 }

- id: zucchini-egg-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Zucchini and egg stir-fry]
    fr: [Œufs sautés aux courgettes]
    es: [Huevos salteados con calabacín]
    de: [Zucchini mit Ei aus dem Wok]
    zh-Hans: [西葫芦炒鸡蛋, 西葫芦炒蛋, 角瓜炒鸡蛋, 莴笋炒鸡蛋, 青菜炒鸡蛋, 茭白炒蛋, 鸡蛋炒西葫芦, 莴笋炒蛋, 鸡蛋炒莴笋, 青菜炒蛋, 鸡蛋炒青菜, 茭白炒鸡蛋, 鸡蛋炒茭白]
    zh-Hant: [櫛瓜炒蛋]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: howToCook, reference: 西葫芦炒鸡蛋, ingredients: { zucchini: 500, tomato: 100, egg: 150, vegetable-oil: 15 }, yieldGrams: 650 }

- id: carrot-egg-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Carrot and egg stir-fry]
    fr: [Œufs sautés aux carottes]
    es: [Huevos salteados con zanahoria]
    de: [Karotten mit Ei aus dem Wok]
    zh-Hans: [胡萝卜炒鸡蛋, 胡萝卜炒蛋, 鸡蛋炒胡萝卜]
    zh-Hant: [紅蘿蔔炒蛋, 胡蘿蔔炒蛋, 玉米炒蛋]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { carrot: 200, egg: 150, vegetable-oil: 20 }, yieldGrams: 330 }

- id: garlic-scape-egg-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Garlic scape and egg stir-fry]
    fr: [Œufs sautés aux tiges d’ail]
    es: [Huevos salteados con tallos de ajo]
    de: [Knoblauchstängel mit Ei]
    zh-Hans: [蒜薹炒鸡蛋, 蒜苔炒鸡蛋, 蒜苔炒蛋, 蒜苗炒鸡蛋, 秋葵炒蛋, 秋葵炒鸡蛋, 豆角炒鸡蛋, 蒜薹炒蛋, 鸡蛋炒蒜薹, 鸡蛋炒蒜苔, 蒜苗炒蛋, 鸡蛋炒蒜苗, 鸡蛋炒秋葵, 豆角炒蛋, 鸡蛋炒豆角]
    zh-Hant: [蒜苔炒蛋, 秋葵炒蛋, 蒜薹炒蛋]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { garlic-scapes: 200, egg: 150, vegetable-oil: 20, soy-sauce: 5 }, yieldGrams: 340 }

- id: mushroom-egg-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Mushroom and egg stir-fry]
    fr: [Œufs sautés aux pleurotes]
    es: [Huevos salteados con setas al wok]
    de: [Pilze mit Ei aus dem Wok]
    zh-Hans: [平菇炒鸡蛋, 蘑菇炒鸡蛋, 蘑菇炒蛋, 香菇炒鸡蛋, 金针菇炒蛋, 杏鲍菇炒鸡蛋, 平菇炒蛋, 鸡蛋炒平菇, 鸡蛋炒蘑菇, 香菇炒蛋, 鸡蛋炒香菇, 金针菇炒鸡蛋, 鸡蛋炒金针菇, 杏鲍菇炒蛋, 鸡蛋炒杏鲍菇]
    zh-Hant: [菇菇炒蛋]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { oyster-mushrooms: 200, egg: 150, vegetable-oil: 20, soy-sauce: 5 }, yieldGrams: 315 }

- id: ham-egg-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Ham sausage and egg stir-fry]
    fr: [Œufs sautés à la saucisse de jambon]
    es: [Huevos salteados con salchicha de jamón]
    de: [Schinkenwurst mit Ei aus dem Wok]
    zh-Hans: [火腿炒蛋, 火腿炒鸡蛋, 火腿肠炒鸡蛋, 香肠炒蛋, 午餐肉炒蛋, 鸡蛋炒火腿, 火腿肠炒蛋, 鸡蛋炒火腿肠, 香肠炒鸡蛋, 鸡蛋炒香肠, 午餐肉炒鸡蛋, 鸡蛋炒午餐肉]
    zh-Hant: [火腿炒蛋]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { ham-sausage-chinese: 100, egg: 150, vegetable-oil: 15 }, yieldGrams: 245 }

- id: golden-coin-eggs
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fried boiled eggs with chili, golden coin eggs]
    fr: [Œufs durs sautés au piment]
    es: [Huevos duros salteados con chile]
    de: [Gebratene Eierscheiben mit Chili]
    zh-Hans: [金钱蛋, 虎皮鸡蛋, 虎皮蛋, 红烧鸡蛋, 鱼香鸡蛋, 糖醋荷包蛋]
    zh-Hant: [金錢蛋, 虎皮蛋]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { egg-boiled: 250, chili-pepper: 50, cornstarch: 10, soy-sauce: 15, doubanjiang: 8, vegetable-oil: 25 }, yieldGrams: 340 }

- id: egg-dumplings
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Egg dumplings with pork, dan jiao]
    fr: [Raviolis d’omelette au porc]
    es: [Empanadillas de huevo con cerdo]
    de: [Eiertaschen mit Schweinehack]
    zh-Hans: [蛋饺, 黄金蛋饺, 蛋皮肉卷]
    zh-Hant: [蛋餃]
  servings: { portion: 100, piece: 20 }
  recipe: { origin: project, ingredients: { egg: 200, pork-ground-cooked: 150, cornstarch: 10, soy-sauce: 10, vegetable-oil: 10 }, yieldGrams: 360 }

- id: chicken-coconut-hot-pot
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Coconut water chicken hot pot]
    fr: [Fondue de poulet à l’eau de coco]
    es: [Olla de pollo con agua de coco]
    de: [Kokoswasser-Feuertopf mit Huhn]
    zh-Hans: [椰子鸡, 椰子鸡火锅, 椰子鸡汤]
    zh-Hant: [椰子雞]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { chicken-cooked: 400, coconut-water: 500, chicken-broth: 400, coconut: 80 } }

- id: chicken-drunken
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Drunken chicken]
    fr: [Poulet ivre]
    es: [Pollo borracho de Shaoxing]
    de: [Betrunkenes Huhn]
    zh-Hans: [醉鸡, 花雕鸡, 糟鸡, 花雕醉鸡]
    zh-Hant: [醉雞, 紹興醉雞, 醉雞捲, 花雕雞, 紅糟雞]
  servings: { portion: 100, plate: 200 }
  recipe: { origin: project, ingredients: { chicken-cooked: 300, rice-wine: 40, chicken-broth: 20 } }

- id: chicken-steamed-shiitake
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Steamed chicken with shiitake]
    fr: [Poulet vapeur aux shiitakés]
    es: [Pollo al vapor con shiitake]
    de: [Gedämpftes Huhn mit Shiitake]
    zh-Hans: [香菇滑鸡, 香菇蒸鸡, 冬菇蒸鸡, 虫草花蒸鸡, 香菇炒鸡, 香菇鸡块, 蘑菇炒鸡肉, 豆豉蒸鸡, 红枣蒸鸡, 香菇炒鸡肉, 鸡肉炒蘑菇]
    zh-Hant: [冬菇蒸雞, 香菇滑雞, 棉花雞, 雞扎, 金針雲耳蒸雞]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { chicken-cooked: 280, shiitake: 100, soy-sauce: 30, sugar: 8, cornstarch: 8, vegetable-oil: 8 }, yieldGrams: 430 }

- id: chicken-taro-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Braised chicken with taro]
    fr: [Poulet braisé au taro]
    es: [Pollo estofado con taro]
    de: [Geschmortes Huhn mit Taro]
    zh-Hans: [芋儿鸡, 芋头烧鸡, 芋儿烧鸡, 山药烧鸡, 莴笋烧鸡, 柴火鸡, 烧鸡公, 芋头炖鸡, 芋头焖鸡, 山药焖鸡]
    zh-Hant: [芋頭燒雞]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { chicken-cooked: 350, taro: 300, doubanjiang: 25, vegetable-oil: 35, water: 60 }, yieldGrams: 720 }

- id: chicken-pepper-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken and green pepper stir-fry]
    fr: [Poulet sauté aux poivrons verts]
    es: [Pollo salteado con pimiento verde]
    de: [Hähnchen mit grüner Paprika]
    zh-Hans: [青椒炒鸡, 青椒炒鸡肉, 青椒鸡丁, 青椒鸡丝, 青椒炒鸡胸肉, 尖椒鸡, 辣椒炒鸡, 鱼香鸡丝, 黄瓜炒鸡丁, 黄瓜鸡丁, 胡萝卜炒鸡丁, 玉米鸡丁, 洋葱炒鸡肉, 黑椒鸡丁, 芹菜炒鸡肉, 玉米炒鸡丁, 莴笋炒鸡丁, 彩椒鸡丁, 土豆鸡丁, 炒鸡胸肉, 黄瓜炒鸡胸肉, 西芹鸡丁, 鸡肉炒青椒, 鸡胸肉炒青椒, 鸡丁炒黄瓜, 鸡丁炒胡萝卜, 鸡肉炒洋葱, 鸡肉炒芹菜]
    zh-Hant: [青椒炒雞丁, 青椒雞絲]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { chicken-cooked: 200, bell-pepper-green: 160, soy-sauce: 12, cornstarch: 6, vegetable-oil: 18 }, yieldGrams: 365 }

- id: chicken-broccoli-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken and broccoli stir-fry]
    fr: [Poulet sauté au brocoli]
    es: [Pollo salteado con brócoli]
    de: [Hähnchen mit Brokkoli aus dem Wok]
    zh-Hans: [西兰花炒鸡胸肉, 西兰花炒鸡肉, 西兰花鸡胸肉, 芦笋炒鸡胸肉, 毛豆烧鸡, 毛豆炒鸡丁, 豌豆炒鸡丁, 鸡胸肉炒西兰花, 鸡肉炒西兰花, 鸡胸肉炒芦笋, 鸡丁炒毛豆, 鸡丁炒豌豆]
    zh-Hant: [青花菜炒雞胸]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { chicken-cooked: 160, broccoli: 220, soy-sauce: 12, vegetable-oil: 12 }, yieldGrams: 380 }

- id: duck-blood-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Duck stir-fried with its blood]
    fr: [Canard sauté au sang]
    es: [Pato salteado con su sangre]
    de: [Ente mit Entenblut aus dem Wok]
    zh-Hans: [血鸭, 永州血鸭, 莲花血鸭, 血浆鸭]
    zh-Hant: [血鴨]
  servings: { portion: 130, plate: 300 }
  isRedMeat: false
  recipe: { origin: project, ingredients: { duck-cooked: 400, duck-blood: 100, chili-pepper: 80, vegetable-oil: 30, soy-sauce: 15 }, yieldGrams: 590 }

- id: duck-konjac-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Braised duck with konjac]
    fr: [Canard braisé au konjac]
    es: [Pato estofado con konjac]
    de: [Geschmorte Ente mit Konjak]
    zh-Hans: [魔芋烧鸭, 土豆烧鸭, 芋头烧鸭, 冬瓜焖鸭, 酸萝卜烧鸭, 魔芋炖鸭, 魔芋焖鸭, 土豆炖鸭, 土豆焖鸭, 芋头炖鸭, 芋头焖鸭, 冬瓜炖鸭, 冬瓜烧鸭, 酸萝卜炖鸭]
    zh-Hant: [蒟蒻燒鴨]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { duck-cooked: 400, konjac: 250, doubanjiang: 30, soy-sauce: 10, vegetable-oil: 25 }, yieldGrams: 670 }

- id: rabbit-spicy
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Sichuan spicy rabbit]
    fr: [Lapin pimenté du Sichuan]
    es: [Conejo picante de Sichuan]
    de: [Scharfes Kaninchen nach Sichuan-Art]
    zh-Hans: [冷吃兔, 麻辣兔头, 兔头, 麻辣兔丁, 干锅兔, 鲜锅兔, 红烧兔肉, 烤兔, 手撕兔]
    zh-Hant: [冷吃兔, 麻辣兔頭]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { rabbit-cooked: 375, vegetable-oil: 45, chili-powder: 10, oyster-sauce: 5, soy-sauce: 10, sesame-seeds: 10 }, yieldGrams: 430 }

- id: beef-cumin
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Cumin beef]
    fr: [Bœuf au cumin]
    es: [Ternera al comino]
    de: [Rindfleisch mit Kreuzkümmel]
    zh-Hans: [孜然牛肉, 干煸牛肉丝, 牙签牛肉, 麻辣牛肉, 香辣牛肉, 干锅牛肉, 孜然肥牛]
    zh-Hant: [孜然牛肉, 乾煸牛肉絲]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { beef-cooked: 225, onion: 50, cumin: 8, chili-pepper: 15, soy-sauce: 15, vegetable-oil: 20 }, yieldGrams: 310 }

- id: beef-oyster-sauce
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef in oyster sauce]
    fr: [Bœuf à la sauce d’huître]
    es: [Ternera con salsa de ostras]
    de: [Rindfleisch in Austernsoße, Rindfleisch in Austernsauce]
    zh-Hans: [蚝油牛肉, 蚝油牛柳, 沙茶牛肉, 滑炒牛肉, 杏鲍菇牛肉粒, 口蘑炒牛肉, 香菇炒牛肉, 牛肉炒口蘑, 牛肉炒香菇]
    zh-Hant: [蠔油牛肉]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { beef-cooked: 190, mushrooms: 60, onion: 40, oyster-sauce: 25, cornstarch: 8, vegetable-oil: 18 }, yieldGrams: 325 }

- id: beef-gai-lan
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef with Chinese broccoli]
    fr: [Bœuf au brocoli chinois]
    es: [Ternera con brócoli chino]
    de: [Rindfleisch mit Kai-lan]
    zh-Hans: [芥蓝牛肉, 芥兰牛肉, 芥兰炒牛肉, 芥蓝炒牛肉, 菜心炒牛肉, 苦瓜炒牛肉, 蒜苔炒牛肉, 胡萝卜炒牛肉, 酸菜炒牛肉, 牛肉炒芥兰, 牛肉炒芥蓝, 牛肉炒菜心, 牛肉炒苦瓜, 牛肉炒蒜苔, 牛肉炒胡萝卜, 牛肉炒酸菜]
    zh-Hant: [芥蘭牛肉, 菜心炒牛肉, 空心菜炒牛肉, 空心菜牛肉, 涼瓜牛肉, 芥藍牛肉]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { beef-cooked: 160, gai-lan: 220, oyster-sauce: 12, soy-sauce: 8, vegetable-oil: 18 }, yieldGrams: 380 }

- id: beef-broccoli
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef and broccoli]
    fr: [Bœuf au brocoli]
    es: [Ternera con brócoli]
    de: [Rindfleisch mit Brokkoli]
    zh-Hans: [西兰花炒牛肉, 西兰花牛肉, 芦笋炒牛肉, 牛肉炒西兰花, 牛肉炒芦笋]
    zh-Hant: [青花菜炒牛肉, 西蘭花炒牛肉]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { beef-cooked: 160, broccoli: 220, oyster-sauce: 12, soy-sauce: 8, vegetable-oil: 18 }, yieldGrams: 395 }

- id: beef-scrambled-eggs
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef with scrambled eggs]
    fr: [Bœuf aux œufs brouillés]
    es: [Ternera con huevo revuelto]
    de: [Rindfleisch mit Rührei]
    zh-Hans: [滑蛋牛肉, 牛肉炒蛋, 牛肉滑蛋, 牛肉炒鸡蛋, 鸡蛋炒牛肉]
    zh-Hant: [滑蛋牛肉, 牛肉炒蛋]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { beef-cooked: 115, egg: 200, soy-sauce: 8, cornstarch: 5, vegetable-oil: 20 }, yieldGrams: 325 }

- id: beef-daikon-stew
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef brisket and daikon stew]
    fr: [Poitrine de bœuf mijotée au radis blanc]
    es: [Falda de ternera guisada con rábano blanco]
    de: [Rinderbrust mit Rettich]
    zh-Hans: [萝卜炖牛腩, 萝卜牛腩, 萝卜炖牛肉, 白萝卜炖牛肉, 萝卜焖牛腩, 萝卜烧牛肉, 胡萝卜炖牛肉, 胡萝卜炖牛腩, 牛腩煲, 清炖牛肉, 山药炖牛肉, 萝卜烧牛腩, 牛腩炖萝卜, 牛肉炖萝卜, 白萝卜烧牛肉, 牛肉炖白萝卜, 胡萝卜烧牛肉, 牛肉炖胡萝卜, 胡萝卜烧牛腩, 牛腩炖胡萝卜]
    zh-Hant: [蘿蔔燉牛腩, 蘿蔔牛腩, 柱侯牛腩, 清湯腩, 炆牛腩, 牛腩煲]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: howToCook, reference: 广式萝卜牛腩, ingredients: { beef-cooked: 375, daikon: 500, soybean-paste: 30, oyster-sauce: 15, soy-sauce: 30, sugar: 10 }, yieldGrams: 900 }

- id: beef-vermicelli-soup
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Huainan beef and vermicelli soup]
    fr: [Soupe de bœuf aux vermicelles de Huainan]
    es: [Sopa de ternera con fideos de Huainan]
    de: [Huainan-Rindfleischsuppe mit Glasnudeln]
    zh-Hans: [淮南牛肉汤, 牛肉粉丝汤, 牛肉粉丝, 羊肉粉丝汤]
    zh-Hant: [淮南牛肉湯, 牛肉冬粉湯]
  servings: { bowl: 550, smallBowl: 350 }
  recipe: { origin: project, ingredients: { beef-cooked: 50, glass-noodles-cooked: 130, tofu-pressed: 30, beef-broth: 340 } }

- id: fish-tomato
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Fish slices in tomato broth]
    fr: [Poisson au bouillon de tomate]
    es: [Pescado en caldo de tomate]
    de: [Fischfilet in Tomatenbrühe]
    zh-Hans: [番茄鱼, 番茄鱼片, 番茄龙利鱼, 番茄巴沙鱼, 西红柿炖鱼, 茄汁鱼, 西红柿鱼, 西红柿鱼片, 西红柿龙利鱼]
    zh-Hant: [番茄魚片]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { grass-carp-cooked: 320, tomato: 250, ketchup: 20, vegetable-oil: 20, fish-broth: 100 }, yieldGrams: 640 }

- id: fish-smoked-shanghai
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Shanghai smoked fish]
    fr: [Poisson frit mariné de Shanghai]
    es: [Pescado frito marinado de Shanghái]
    de: [Marinierter Bratfisch nach Shanghai-Art]
    zh-Hans: [熏鱼, 上海熏鱼, 爆鱼, 酥鱼, 五香熏鱼]
    zh-Hant: [上海燻魚, 燻魚, 蔥燒鯽魚, 蘇式燻魚]
  servings: { portion: 100, plate: 200 }
  recipe: { origin: project, ingredients: { grass-carp-cooked: 390, soy-sauce: 35, sugar: 30, vegetable-oil: 35 }, yieldGrams: 430 }

- id: fish-slices-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Stir-fried fish slices]
    fr: [Émincé de poisson sauté]
    es: [Láminas de pescado salteadas]
    de: [Fischscheiben aus dem Wok]
    zh-Hans: [糟溜鱼片, 溜鱼片, 炒鱼片, 滑炒鱼片, 糟熘鱼片]
    zh-Hant: [糟溜魚片, 炒魚片]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { grass-carp-cooked: 240, wood-ear-soaked: 40, rice-wine: 20, cornstarch: 10, vegetable-oil: 18 }, yieldGrams: 320 }

- id: pomfret-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Red braised pomfret]
    fr: [Stromaté braisé à la sauce soja]
    es: [Palometa estofada en salsa de soja]
    de: [Rotgeschmorter Pomfret]
    zh-Hans: [红烧鲳鱼, 香煎鲳鱼, 干烧鲳鱼, 红烧金鲳鱼, 香煎金鲳鱼, 红烧平鱼]
    zh-Hant: [紅燒鯧魚, 乾煎白鯧]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { pomfret-raw: 350, soy-sauce: 20, sugar: 6, vegetable-oil: 20, spring-onion: 15 }, yieldGrams: 335 }

- id: spanish-mackerel-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Braised Spanish mackerel]
    fr: [Thazard braisé]
    es: [Carite estofado]
    de: [Geschmorte Spanische Makrele]
    zh-Hans: [红烧鲅鱼, 家焖鲅鱼, 炖鲅鱼, 香煎马鲛鱼, 熏鲅鱼, 香煎鲅鱼]
    zh-Hant: [紅燒土魠魚, 香煎土魠魚, 紅燒馬鮫魚]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { spanish-mackerel-raw: 350, soy-sauce: 20, sugar: 6, vegetable-oil: 20, spring-onion: 15 }, yieldGrams: 335 }

- id: mandarin-fish-fermented
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Anhui fermented mandarin fish]
    fr: [Poisson mandarin fermenté de l’Anhui]
    es: [Pez mandarín fermentado de Anhui]
    de: [Fermentierter Mandarinfisch]
    zh-Hans: [臭鳜鱼, 臭桂鱼]
    zh-Hant: [臭鱖魚]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { mandarin-fish-raw: 350, pork-ground-cooked: 25, doubanjiang: 15, soy-sauce: 12, vegetable-oil: 25 }, yieldGrams: 350 }

- id: softshell-turtle-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Braised softshell turtle]
    fr: [Tortue à carapace molle braisée]
    es: [Tortuga de caparazón blando estofada]
    de: [Geschmorte Weichschildkröte]
    zh-Hans: [红烧甲鱼, 炖甲鱼, 甲鱼汤, 黄焖甲鱼]
    zh-Hant: [紅燒甲魚]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { softshell-turtle-raw: 400, pork-belly-cooked: 40, soy-sauce: 25, vegetable-oil: 20, garlic: 20 }, yieldGrams: 410 }

- id: loach-tofu-stew
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Loach and tofu stew]
    fr: [Loches mijotées au tofu]
    es: [Guiso de locha con tofu]
    de: [Schmerlen-Tofu-Eintopf]
    zh-Hans: [泥鳅炖豆腐, 泥鳅豆腐汤, 泥鳅钻豆腐, 泥鳅汤, 泥鳅烧豆腐]
    zh-Hant: [泥鰍燉豆腐, 柳川鍋, 泥鰍湯, 泥鰍鍋]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { loach-raw: 250, tofu: 250, water: 120, vegetable-oil: 15, soy-sauce: 10 }, yieldGrams: 550 }

- id: a-choy-dace
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [A-choy with dace and black beans]
    fr: [Laitue chinoise sautée au poisson et aux haricots noirs]
    es: [Lechuga china con carpa y soja negra]
    de: [A-Choy mit Fisch und schwarzen Bohnen]
    zh-Hans: [豆豉鲮鱼油麦菜, 鲮鱼油麦菜]
    zh-Hant: [豆豉鯪魚油麥菜]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: howToCook, reference: 豆豉鲮鱼油麦菜, ingredients: { a-choy: 500, dace-black-bean: 250, garlic: 15, soy-sauce: 20, vegetable-oil: 15 }, yieldGrams: 690 }

- id: shrimp-salt-pepper
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Salt and pepper shrimp]
    fr: [Crevettes sel et poivre]
    es: [Gambas a la sal y pimienta]
    de: [Salz-und-Pfeffer-Garnelen]
    zh-Hans: [椒盐虾, 椒盐大虾, 椒盐基围虾, 避风塘炒虾, 盐焗虾]
    zh-Hant: [椒鹽蝦, 鹽酥蝦, 金沙蝦仁, 金沙蝦, 黃金蝦, 麥片蝦, 避風塘蝦, 炸溪蝦, 鹽酥溪蝦, 鹹酥蝦]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { shrimp-cooked: 280, cornstarch: 15, garlic: 15, vegetable-oil: 20 }, yieldGrams: 305 }

- id: shrimp-garlic-vermicelli
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Steamed shrimp with garlic and vermicelli]
    fr: [Crevettes vapeur à l’ail et aux vermicelles]
    es: [Gambas al vapor con ajo y fideos]
    de: [Gedämpfte Garnelen mit Knoblauch und Glasnudeln]
    zh-Hans: [蒜蓉粉丝虾, 蒜蓉粉丝蒸虾, 粉丝虾煲, 鲜虾粉丝煲]
    zh-Hant: [蒜蓉粉絲蒸蝦, 鮮蝦粉絲煲, 粉絲蝦煲, 冬粉蝦煲, 蒜蓉蒸開邊蝦]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { shrimp-raw: 225, glass-noodles-cooked: 90, garlic: 30, soy-sauce: 15, vegetable-oil: 15 }, yieldGrams: 325 }

- id: shrimp-corn-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Shrimp with sweet corn and peas]
    fr: [Crevettes sautées au maïs]
    es: [Gambas salteadas con maíz]
    de: [Garnelen mit Mais und Erbsen]
    zh-Hans: [玉米虾仁, 玉米炒虾仁, 三色虾仁, 什锦虾仁, 豌豆虾仁, 青豆虾仁, 豌豆炒虾仁, 青豆炒虾仁, 虾仁炒玉米]
    zh-Hant: [玉米蝦仁, 青豆蝦仁]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { shrimp-cooked: 160, sweet-corn: 90, peas-green: 60, carrot: 30, vegetable-oil: 15 }, yieldGrams: 340 }

- id: shrimp-tofu
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Braised tofu with shrimp]
    fr: [Tofu braisé aux crevettes]
    es: [Tofu guisado con gambas]
    de: [Geschmorter Tofu mit Garnelen]
    zh-Hans: [虾仁豆腐, 虾仁豆腐煲, 海鲜豆腐煲, 三鲜豆腐, 蟹黄豆腐, 蟹粉豆腐, 八珍豆腐]
    zh-Hant: [蝦仁豆腐, 蟹黃豆腐, 蟹粉豆腐, 海鮮豆腐煲]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { tofu: 350, shrimp-cooked: 100, peas-green: 25, chicken-broth: 80, vegetable-oil: 15, cornstarch: 6 }, yieldGrams: 530 }

- id: river-shrimp-chives
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [River shrimp with garlic chives]
    fr: [Crevettes de rivière à la ciboule de Chine]
    es: [Camarones de río con cebollino chino]
    de: [Flussgarnelen mit Schnittknoblauch]
    zh-Hans: [韭菜炒河虾, 韭菜炒小河虾, 炒河虾, 小炒河虾, 河虾炒韭菜, 小河虾炒韭菜]
    zh-Hant: [韭菜炒溪蝦]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { river-shrimp-cooked: 170, garlic-chives: 100, vegetable-oil: 20, soy-sauce: 6 }, yieldGrams: 275 }

- id: tofu-stuffed
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Hakka stuffed tofu]
    fr: [Tofu farci hakka]
    es: [Tofu relleno hakka]
    de: [Gefüllter Tofu nach Hakka-Art]
    zh-Hans: [酿豆腐, 客家酿豆腐, 豆腐酿肉, 豆腐炒肉, 豆腐炖肉, 五花肉炖豆腐, 肉炒豆腐, 豆腐烧肉, 五花肉烧豆腐]
    zh-Hant: [客家釀豆腐, 釀豆腐]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { tofu: 400, pork-ground-cooked: 115, shiitake: 20, oyster-sauce: 10, soy-sauce: 12, vegetable-oil: 20 }, yieldGrams: 540 }

- id: tofu-mushroom-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Braised tofu with mushrooms]
    fr: [Tofu braisé aux champignons]
    es: [Tofu guisado con setas]
    de: [Geschmorter Tofu mit Pilzen]
    zh-Hans: [香菇豆腐, 香菇烧豆腐, 香菇炖豆腐, 蘑菇豆腐, 金针菇豆腐煲, 平菇豆腐, 蚝油豆腐]
    zh-Hant: [香菇燒豆腐, 蠔油豆腐]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { tofu: 350, shiitake: 70, enoki: 70, oyster-sauce: 15, soy-sauce: 10, vegetable-oil: 15 }, yieldGrams: 490 }

- id: tofu-tomato
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Tofu with tomato]
    fr: [Tofu à la tomate]
    es: [Tofu con tomate]
    de: [Tofu mit Tomaten]
    zh-Hans: [番茄豆腐, 西红柿炖豆腐, 西红柿炒豆腐, 番茄烧豆腐, 豆腐炒鸡蛋, 鸡蛋炒豆腐, 豆腐抱蛋, 茄汁豆腐, 西红柿豆腐, 西红柿烧豆腐, 番茄炖豆腐, 豆腐炒西红柿, 番茄炒豆腐, 豆腐炒蛋]
    zh-Hant: [番茄豆腐, 番茄豆腐炒蛋]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { tofu: 350, tomato: 180, egg: 50, soy-sauce: 10, vegetable-oil: 15 }, yieldGrams: 530 }

- id: tofu-strips-in-broth
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Yangzhou tofu strips in broth]
    fr: [Lanières de tofu au bouillon]
    es: [Tiras de tofu en caldo]
    de: [Tofustreifen in Brühe]
    zh-Hans: [大煮干丝, 煮干丝, 鸡汁干丝, 扣三丝]
    zh-Hant: [大煮乾絲]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { tofu-pressed: 200, chicken-cooked: 40, ham: 20, shrimp-cooked: 30, bamboo-shoots: 30, chicken-broth: 200 }, yieldGrams: 490 }

- id: tofu-sheet-pepper
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pressed tofu with green peppers]
    fr: [Tofu pressé aux piments verts]
    es: [Tofu prensado con pimiento verde]
    de: [Presstofu mit grüner Paprika]
    zh-Hans: [尖椒干豆腐, 尖椒豆皮, 青椒炒豆干, 青椒香干, 青椒炒豆皮, 青椒千张, 韭菜炒香干, 韭菜炒豆干, 韭菜炒千张, 炒香干, 小炒香干, 青椒炒腐竹, 木耳炒腐竹, 红烧腐竹, 芹菜炒腐竹, 青椒炒香干, 蒜苗炒香干, 豆干炒青椒, 豆皮炒青椒, 香干炒韭菜, 豆干炒韭菜, 千张炒韭菜, 腐竹炒青椒, 腐竹炒木耳, 腐竹炒芹菜]
    zh-Hant: [青椒炒豆乾, 韭菜炒豆乾]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { tofu-pressed: 220, bell-pepper-green: 110, soy-sauce: 12, vegetable-oil: 18 }, yieldGrams: 340 }

- id: kao-fu-braised
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Braised wheat gluten, kao fu]
    fr: [Gluten de blé braisé]
    es: [Gluten de trigo estofado]
    de: [Geschmortes Weizengluten]
    zh-Hans: [四喜烤麸, 红烧烤麸, 蜜汁烤麸, 香菇面筋]
    zh-Hant: [四喜烤麩, 紅燒烤麩]
  servings: { portion: 100, plate: 200 }
  recipe: { origin: project, ingredients: { seitan: 250, shiitake: 50, wood-ear-soaked: 50, peanuts: 30, soy-sauce: 25, sugar: 20, vegetable-oil: 25 }, yieldGrams: 430 }

- id: bitter-melon-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried bitter melon]
    fr: [Margose sautée]
    es: [Melón amargo salteado]
    de: [Gebratene Bittermelone]
    zh-Hans: [清炒苦瓜, 炒苦瓜, 干煸苦瓜, 青椒炒苦瓜, 苦瓜炒青椒]
    zh-Hant: [清炒苦瓜]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { bitter-melon: 300, garlic: 10, vegetable-oil: 15 }, yieldGrams: 285 }

- id: luffa-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried luffa]
    fr: [Luffa sauté]
    es: [Lufa salteada]
    de: [Gebratene Schwammgurke]
    zh-Hans: [清炒丝瓜, 炒丝瓜, 蒜蓉丝瓜, 丝瓜炒油条, 炒黄瓜, 油条炒丝瓜]
    zh-Hant: [清炒絲瓜]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { luffa: 350, garlic: 10, vegetable-oil: 15 }, yieldGrams: 310 }

- id: amaranth-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried amaranth greens]
    fr: [Feuilles d’amarante sautées]
    es: [Hojas de amaranto salteadas]
    de: [Gebratene Amarantblätter]
    zh-Hans: [清炒苋菜, 炒苋菜, 蒜蓉苋菜, 炒木耳菜, 炒茼蒿, 炒豌豆尖, 炒豆苗]
    zh-Hant: [炒莧菜, 炒茼蒿]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { amaranth-leaves: 350, garlic: 12, vegetable-oil: 15 }, yieldGrams: 320 }

- id: celery-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried celery]
    fr: [Céleri sauté]
    es: [Apio salteado]
    de: [Gebratener Staudensellerie]
    zh-Hans: [清炒芹菜, 炒芹菜, 西芹百合, 芹菜炒木耳, 西芹炒百合, 木耳炒芹菜]
    zh-Hant: [清炒芹菜, 西芹百合]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: howToCook, reference: 蒜蓉炒芹菜, ingredients: { celery: 300, garlic: 16, lard: 15 }, yieldGrams: 295 }

- id: carrot-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried shredded carrot]
    fr: [Carottes râpées sautées]
    es: [Zanahoria en tiras salteada]
    de: [Karottenstreifen aus dem Wok]
    zh-Hans: [炒胡萝卜丝, 炒胡萝卜, 素炒三丝, 炒三丝, 胡萝卜炒土豆丝, 胡萝卜炒木耳, 土豆丝炒胡萝卜, 木耳炒胡萝卜]
    zh-Hant: [炒紅蘿蔔絲]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { carrot: 300, spring-onion: 10, vegetable-oil: 18 }, yieldGrams: 295 }

- id: pumpkin-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried pumpkin]
    fr: [Potiron sauté]
    es: [Calabaza salteada]
    de: [Kürbis aus dem Wok]
    zh-Hans: [炒南瓜, 清炒南瓜, 南瓜丝, 焖南瓜, 咸蛋黄焗南瓜, 蛋黄南瓜, 金沙南瓜, 南瓜炖土豆]
    zh-Hant: [炒南瓜, 金沙南瓜]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { pumpkin: 350, garlic: 8, vegetable-oil: 20 }, yieldGrams: 335 }

- id: daikon-braised
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Braised daikon]
    fr: [Radis blanc braisé]
    es: [Rábano blanco estofado]
    de: [Geschmorter Rettich]
    zh-Hans: [红烧萝卜, 炒萝卜丝, 炖萝卜, 烧萝卜, 炒白萝卜, 萝卜炖粉条]
    zh-Hant: [紅燒蘿蔔, 滷蘿蔔]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { daikon: 400, soy-sauce: 20, sugar: 5, vegetable-oil: 15 }, yieldGrams: 370 }

- id: green-beans-potato-stew
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Stewed green beans and potatoes]
    fr: [Haricots verts mijotés aux pommes de terre]
    es: [Judías verdes guisadas con patata y soja]
    de: [Geschmorte Bohnen mit Kartoffeln]
    zh-Hans: [土豆炖豆角, 豆角炖土豆, 土豆烧豆角, 土豆焖豆角, 芸豆炖土豆, 炖豆角, 素炒豆角, 酱焖豆角, 红烧豆角, 焖豆角]
    zh-Hant: [馬鈴薯燉四季豆]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { green-beans: 280, potato: 220, soy-sauce: 20, vegetable-oil: 20 }, yieldGrams: 500 }

- id: cauliflower-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried cauliflower]
    fr: [Chou-fleur sauté]
    es: [Coliflor salteada]
    de: [Wok-Blumenkohl mit Knoblauch]
    zh-Hans: [清炒花菜, 炒菜花, 西红柿炒菜花, 番茄菜花, 番茄炒花菜, 菜花炒西红柿, 番茄炒菜花, 花菜炒番茄]
    zh-Hant: [清炒白花椰, 炒椰菜花]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: howToCook, reference: 清炒花菜, ingredients: { cauliflower: 300, garlic: 10, vegetable-oil: 15, water: 50 }, yieldGrams: 315 }

- id: napa-cabbage-wood-ear
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Napa cabbage with wood ear]
    fr: [Chou chinois aux champignons noirs]
    es: [Col china con oreja de Judas]
    de: [Chinakohl mit Mu-Err-Pilzen]
    zh-Hans: [白菜炒木耳, 木耳炒白菜, 木耳白菜, 洋葱炒木耳, 洋葱拌木耳, 莴笋炒木耳, 青椒炒木耳, 黄瓜炒木耳, 炒木耳, 木耳炒洋葱, 木耳炒莴笋, 木耳炒青椒, 木耳炒黄瓜]
    zh-Hant: [白菜炒木耳, 炒木耳]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { napa-cabbage: 220, wood-ear-soaked: 140, soy-sauce: 10, vegetable-oil: 15 }, yieldGrams: 335 }

- id: cabbage-vermicelli
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Cabbage with glass noodles]
    fr: [Chou sauté aux vermicelles]
    es: [Col salteada con fideos de cristal]
    de: [Kohl mit Glasnudeln]
    zh-Hans: [包菜炒粉丝, 包菜粉丝, 圆白菜炒粉丝, 白菜粉丝, 炒粉丝, 炒粉条, 酸菜粉条, 酸菜炒粉, 蒜蓉粉丝娃娃菜, 粉丝蒸娃娃菜, 白菜炒粉条, 包菜炒粉条, 白菜粉条, 娃娃菜粉丝]
    zh-Hant: [高麗菜炒冬粉, 蒜蓉粉絲娃娃菜]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { napa-cabbage: 250, glass-noodles-cooked: 150, garlic: 15, soy-sauce: 18, vegetable-oil: 20 }, yieldGrams: 410 }

- id: mushrooms-oyster-sauce
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Mushrooms in oyster sauce]
    fr: [Champignons à la sauce d’huître]
    es: [Setas con salsa de ostras]
    de: [Pilze in Austernsoße, Pilze in Austernsauce]
    zh-Hans: [蚝油杏鲍菇, 炒杏鲍菇, 干煸杏鲍菇, 干锅杏鲍菇, 蚝油蘑菇, 蚝油平菇, 炒平菇, 炒杂菌, 蚝油香菇, 红烧香菇, 炒香菇, 红烧杏鲍菇, 青椒炒杏鲍菇, 青椒炒香菇, 青椒炒平菇, 煎杏鲍菇, 蚝油口蘑, 煎口蘑, 炒口蘑, 蚝油草菇, 杏鲍菇炒青椒, 香菇炒青椒, 平菇炒青椒]
    zh-Hant: [蠔油杏鮑菇, 蠔油鮮菇]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { king-oyster-mushrooms: 240, shiitake: 80, bell-pepper-green: 30, oyster-sauce: 18, vegetable-oil: 15 }, yieldGrams: 325 }

- id: tea-tree-mushrooms-dry-pot
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Dry pot tea tree mushrooms]
    fr: [Pholiotes sautées au porc]
    es: [Setas de chopo salteadas con panceta]
    de: [Samthauben mit Schweinebauch]
    zh-Hans: [干锅茶树菇]
    zh-Hant: [乾鍋茶樹菇]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { tea-tree-mushrooms: 300, pork-belly-cooked: 80, chili-pepper: 30, doubanjiang: 15, vegetable-oil: 25 }, yieldGrams: 350 }

- id: mushrooms-battered-chinese
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Battered oyster mushrooms]
    fr: [Beignets de pleurotes]
    es: [Setas de ostra rebozadas]
    de: [Ausgebackene Austernpilze]
    zh-Hans: [椒盐平菇, 干炸蘑菇, 椒盐蘑菇, 炸平菇]
    zh-Hant: [酥炸秀珍菇]
  servings: { portion: 100, plate: 200 }
  recipe: { origin: project, ingredients: { oyster-mushrooms: 250, wheat-flour: 50, egg: 50, vegetable-oil: 35 }, yieldGrams: 290 }

- id: enoki-garlic
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Enoki with garlic sauce]
    fr: [Enokis à l’ail]
    es: [Enoki con salsa de ajo]
    de: [Enoki mit Knoblauchsoße, Enoki mit Knoblauchsauce]
    zh-Hans: [凉拌金针菇, 蒜蓉金针菇, 烤金针菇, 锡纸金针菇, 剁椒金针菇, 炒金针菇, 蚝油金针菇, 番茄金针菇]
    zh-Hant: [涼拌金針菇, 蒜蓉金針菇]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: howToCook, reference: 凉拌金针菇, ingredients: { enoki: 150, spring-onion: 5, garlic: 8, soy-sauce: 15, vinegar-black: 10, sesame-oil: 5 }, yieldGrams: 175 }

- id: lotus-root-stuffed-fried
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Fried pork-stuffed lotus root]
    fr: [Beignets de lotus farcis au porc]
    es: [Raíz de loto rellena y frita]
    de: [Frittierte Lotuswurzel mit Hackfüllung]
    zh-Hans: [藕盒, 炸藕盒, 藕夹, 炸藕夹, 藕合]
    zh-Hant: [炸藕盒, 蓮藕夾肉]
  servings: { portion: 135, piece: 45 }
  recipe: { origin: project, ingredients: { lotus-root: 250, pork-ground-cooked: 115, wheat-flour: 60, egg: 50, vegetable-oil: 40, soy-sauce: 10 }, yieldGrams: 480 }

- id: eggplant-stuffed-fried
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Fried pork-stuffed eggplant]
    fr: [Beignets d’aubergine farcis au porc]
    es: [Berenjena rellena de cerdo y frita]
    de: [Frittierte Aubergine mit Hackfüllung]
    zh-Hans: [茄盒, 炸茄盒, 茄夹, 酿茄子]
    zh-Hant: [炸茄盒, 茄餅]
  servings: { portion: 135, piece: 45 }
  recipe: { origin: project, ingredients: { eggplant: 250, pork-ground-cooked: 115, wheat-flour: 60, egg: 50, vegetable-oil: 45, soy-sauce: 10 }, yieldGrams: 460 }

- id: radish-fritters
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Fried radish balls]
    fr: [Boulettes de radis frites]
    es: [Buñuelos de rábano]
    de: [Frittierte Rettichbällchen]
    zh-Hans: [萝卜丸子, 素丸子, 炸萝卜丸子, 炸素丸子, 萝卜丝饼, 油墩子]
    zh-Hant: [炸蘿蔔丸子, 蘿蔔絲餅, 蘿蔔絲酥餅, 蘿蔔酥]
  servings: { portion: 100, plate: 200 }
  recipe: { origin: project, ingredients: { daikon: 300, wheat-flour: 120, egg: 50, vegetable-oil: 40 }, yieldGrams: 410 }

- id: tomato-with-sugar
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: ready
  frequency: common
  names:
    en: [Tomato with sugar]
    fr: [Tomates au sucre]
    es: [Tomate con azúcar]
    de: [Gezuckerte Tomaten]
    zh-Hans: [糖拌西红柿, 糖拌番茄, 凉拌西红柿, 火山飘雪, 凉拌番茄]
    zh-Hant: [糖拌番茄, 番茄切盤, 薑汁番茄]
  servings: { portion: 150 }
  recipe: { origin: howToCook, reference: 糖拌西红柿, ingredients: { tomato: 200, sugar: 20 } }

- id: vegetable-salad-chinese
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Chinese cold vegetable salad]
    fr: [Crudités à la chinoise]
    es: [Ensalada fría china de verduras]
    de: [Chinesischer Gemüsesalat]
    zh-Hans: [凉拌菜（素）, 凉菜, 凉拌三丝, 老虎菜, 大拌菜, 东北大拌菜, 家常凉菜, 拌菜, 蘸酱菜, 乾隆白菜]
    zh-Hant: [涼拌菜（素）, 涼拌三絲, 老虎菜]
  servings: { portion: 150, plate: 300 }
  recipe: { origin: project, ingredients: { cucumber: 120, carrot: 50, napa-cabbage: 60, cilantro: 20, tofu-pressed: 30, soy-sauce: 12, vinegar-black: 12, sesame-oil: 6 } }

- id: grandmas-pickles
  category: dishes
  cuisine: chinese
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Hunan stir-fried preserved vegetables]
    fr: [Légumes marinés sautés du Hunan]
    es: [Encurtidos salteados de Hunan]
    de: [Gebratenes Salzgemüse nach Hunan-Art]
    zh-Hans: [外婆菜, 湘西外婆菜, 外婆菜炒蛋, 炒咸菜, 炒酸菜]
    zh-Hant: [外婆菜]
  servings: { portion: 60 }
  recipe: { origin: project, ingredients: { pickled-mustard-greens: 180, pickled-radish: 60, chili-pepper: 20, vegetable-oil: 25 }, yieldGrams: 260 }

- id: century-egg-peppers
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Century egg with roasted peppers]
    fr: [Œuf de cent ans aux piments grillés]
    es: [Huevo centenario con pimientos asados]
    de: [Tausendjähriges Ei mit Röstpaprika]
    zh-Hans: [擂椒皮蛋, 烧椒皮蛋, 青椒皮蛋, 擂辣椒皮蛋, 姜汁皮蛋]
    zh-Hant: [擂椒皮蛋, 燒椒皮蛋]
  servings: { portion: 100, plate: 200 }
  recipe: { origin: howToCook, reference: 雷椒皮蛋, ingredients: { century-egg: 120, bell-pepper-green: 160, garlic: 14, vegetable-oil: 20, soy-sauce: 18, vinegar-black: 18, sugar: 8 }, yieldGrams: 320 }

- id: corn-pancake-sweet
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: cooked
  frequency: rare
  names:
    en: [Crispy sweet corn pancake]
    fr: [Galette croustillante de maïs doux]
    es: [Torta crujiente de maíz dulce]
    de: [Knuspriger Maiskörnerfladen]
    zh-Hans: [玉米烙, 金沙玉米, 椒盐玉米]
    zh-Hant: [玉米烙]
  servings: { slice: 60, plate: 300 }
  recipe: { origin: project, ingredients: { sweet-corn: 250, cornstarch: 45, vegetable-oil: 35, sugar: 15 }, yieldGrams: 300 }

- id: yam-blueberry
  category: dishes
  cuisine: chinese
  mealRole: dessert
  preparation: cooked
  frequency: rare
  names:
    en: [Chinese yam with blueberry sauce]
    fr: [Igname de Chine au coulis de myrtille]
    es: [Ñame chino con salsa de arándanos]
    de: [Yamswurzel mit Heidelbeersoße, Yamswurzel mit Heidelbeersauce]
    zh-Hans: [蓝莓山药, 桂花山药, 蓝莓山药泥]
    zh-Hant: [藍莓山藥]
  servings: { portion: 100, plate: 200 }
  recipe: { origin: project, ingredients: { chinese-yam: 250, jam: 45, milk-whole: 20 } }

- id: winter-melon-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Winter melon soup]
    fr: [Soupe de courge cireuse]
    es: [Sopa de calabaza china]
    de: [Wachskürbissuppe]
    zh-Hans: [冬瓜汤, 冬瓜海带汤, 冬瓜薏米汤]
    zh-Hant: [冬瓜湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { winter-melon: 300, kelp: 30, shrimp-tiny-dried: 3, spring-onion: 5, vegetable-oil: 5, water: 600 }, yieldGrams: 850 }

- id: daikon-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Clear daikon soup]
    fr: [Bouillon de radis blanc]
    es: [Sopa clara de rábano blanco]
    de: [Klare Rettichsuppe]
    zh-Hans: [萝卜汤, 萝卜丝汤, 白萝卜汤]
    zh-Hant: [蘿蔔湯, 菜頭湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: howToCook, reference: 白萝卜丝清汤, ingredients: { daikon: 200, water: 800, lard: 3 }, yieldGrams: 850 }

- id: luffa-egg-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Luffa and egg soup]
    fr: [Soupe de luffa à l’œuf]
    es: [Sopa de lufa con huevo]
    de: [Schwammgurkensuppe mit Ei]
    zh-Hans: [丝瓜蛋汤, 丝瓜汤, 丝瓜鸡蛋汤, 黄瓜鸡蛋汤, 黄瓜蛋汤, 青菜鸡蛋汤, 黄瓜皮蛋汤]
    zh-Hant: [絲瓜蛋花湯, 絲瓜湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { luffa: 250, egg: 100, vegetable-oil: 8, water: 550 }, yieldGrams: 830 }

- id: spinach-egg-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Spinach and egg soup]
    fr: [Soupe d’épinards à l’œuf]
    es: [Sopa de espinacas con huevo]
    de: [Spinatsuppe mit Ei]
    zh-Hans: [菠菜鸡蛋汤, 菠菜汤, 菠菜蛋花汤, 菠菜豆腐汤, 菠菜粉丝汤, 豌豆尖汤, 菠菜蛋汤]
    zh-Hant: [菠菜蛋花湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { spinach: 200, egg: 100, vegetable-oil: 5, water: 550 }, yieldGrams: 790 }

- id: mushroom-soup-chinese
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Clear mixed mushroom soup]
    fr: [Bouillon aux champignons]
    es: [Sopa clara de setas]
    de: [Klare Pilzsuppe]
    zh-Hans: [菌菇汤, 菌汤, 蘑菇汤, 杂菌汤, 平菇汤, 金针菇汤, 香菇汤, 菌菇豆腐汤, 平菇鸡蛋汤, 松茸汤, 蘑菇鸡蛋汤, 番茄金针菇汤, 金针菇豆腐汤]
    zh-Hant: [菇菇湯, 雜菌湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { oyster-mushrooms: 120, enoki: 80, shiitake: 60, vegetable-oil: 8, chicken-broth: 600 }, yieldGrams: 800 }

- id: three-delicacies-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Three delicacies soup]
    fr: [Soupe aux trois délices]
    es: [Sopa tres delicias]
    de: [Suppe mit drei Köstlichkeiten]
    zh-Hans: [三鲜汤, 三鲜砂锅, 什锦砂锅, 砂锅, 杂烩汤, 虾仁冬瓜汤, 冬瓜虾仁汤, 虾仁豆腐汤, 丝瓜虾仁汤, 冬瓜虾皮汤]
    zh-Hant: [三鮮湯, 什錦砂鍋]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { pork-cooked: 50, shrimp-cooked: 50, ham: 30, shiitake: 50, bok-choy: 80, chicken-broth: 500 }, yieldGrams: 720 }

- id: pigeon-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Pigeon soup]
    fr: [Soupe de pigeon]
    es: [Sopa de pichón]
    de: [Taubensuppe]
    zh-Hans: [鸽子汤, 乳鸽汤, 炖鸽子, 清炖鸽子, 鹌鹑汤]
    zh-Hant: [燉乳鴿湯, 鴿子湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { pigeon-cooked: 180, chinese-yam: 60, chicken-broth: 550 } }

- id: oxtail-soup-chinese
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Chinese oxtail soup]
    fr: [Soupe chinoise de queue de bœuf]
    es: [Sopa china de rabo de buey]
    de: [Chinesische Ochsenschwanzsuppe]
    zh-Hans: [清炖牛尾汤, 牛尾汤, 番茄牛尾汤, 番茄牛肉汤, 萝卜牛肉汤, 西红柿牛腩汤, 牛腩汤, 萝卜牛腩汤, 西红柿牛尾汤]
    zh-Hant: [清燉牛尾湯, 牛尾湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { oxtail-cooked: 250, tomato: 150, daikon: 150, beef-broth: 800 } }

- id: baozi-beef
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Steamed beef bun]
    fr: [Brioche vapeur au bœuf]
    es: [Bollo al vapor de ternera]
    de: [Baozi mit Rindfleisch]
    zh-Hans: [牛肉包子, 牛肉包, 牛肉大葱包子, 牛肉粉丝包]
    zh-Hant: [牛肉包子]
  servings: { piece: 80 }
  recipe: { origin: project, ingredients: { wheat-flour: 32, water: 18, beef-cooked: 22, onion: 8, soy-sauce: 2, vegetable-oil: 2 }, yieldGrams: 82 }

- id: samsa
  category: dishes
  cuisine: chinese
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Samsa, baked lamb bun]
    fr: [Samsa à l’agneau]
    es: [Samsa de cordero]
    de: [Samsa mit Lamm]
    zh-Hans: [烤包子, 新疆烤包子, 肉馕, 羊肉馅饼]
    zh-Hant: [新疆烤包子]
  servings: { piece: 100 }
  recipe: { origin: project, ingredients: { wheat-flour: 40, water: 20, lamb-cooked: 35, onion: 20, vegetable-oil: 5 }, yieldGrams: 100 }

- id: jiaozi-lamb
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Lamb dumplings]
    fr: [Raviolis chinois à l’agneau]
    es: [Empanadillas chinas de cordero]
    de: [Jiaozi mit Lamm]
    zh-Hans: [羊肉饺子, 羊肉水饺, 羊肉胡萝卜饺子, 羊肉烧麦, 羊肉胡萝卜水饺]
    zh-Hant: [羊肉水餃]
  servings: { plate: 250, piece: 25 }
  recipe: { origin: project, ingredients: { dumpling-wrapper: 80, lamb-cooked: 80, carrot: 30, welsh-onion: 15, soy-sauce: 6, vegetable-oil: 4 }, yieldGrams: 250 }

- id: jiaozi-mackerel
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Spanish mackerel dumplings]
    fr: [Raviolis chinois au thazard]
    es: [Empanadillas chinas de pescado]
    de: [Jiaozi mit Makrele]
    zh-Hans: [鲅鱼饺子, 鲅鱼水饺, 鱼肉饺子, 墨鱼饺子, 鱼肉水饺]
    zh-Hant: [土魠魚水餃, 魚肉水餃, 鮁魚水餃]
  servings: { plate: 250, piece: 30 }
  recipe: { origin: project, ingredients: { dumpling-wrapper: 80, spanish-mackerel-raw: 90, pork-ground-cooked: 15, garlic-chives: 20, vegetable-oil: 5 }, yieldGrams: 250 }

- id: wonton-soup-shrimp
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Shrimp wonton soup]
    fr: [Soupe de wontons aux crevettes]
    es: [Sopa de wonton de gambas]
    de: [Wan-Tan-Suppe mit Garnelen]
    zh-Hans: [虾仁馄饨, 鲜虾馄饨, 三鲜馄饨, 鲜虾云吞]
    zh-Hant: [鮮蝦餛飩湯, 鮮蝦雲吞, 鮮蝦餛飩, 淨雲吞]
  servings: { bowl: 400, smallBowl: 250 }
  recipe: { origin: project, ingredients: { dumpling-wrapper: 55, shrimp-cooked: 50, pork-ground-cooked: 30, chicken-broth: 250 }, yieldGrams: 400 }

- id: xiaolongbao-crab
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Crab roe soup dumplings]
    fr: [Xiaolongbao au crabe]
    es: [Xiaolongbao de cangrejo]
    de: [Xiaolongbao mit Krabbenrogen]
    zh-Hans: [蟹黄汤包, 蟹粉小笼, 蟹黄包]
    zh-Hant: [蟹粉小籠包, 蟹黃湯包]
  servings: { portion: 175, piece: 30 }
  recipe: { origin: project, ingredients: { dumpling-wrapper: 50, pork-ground-cooked: 55, crab-roe-cooked: 25, pork-broth: 40 }, yieldGrams: 175 }

- id: sesame-ball
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Fried sesame ball, jian dui]
    fr: [Boule de sésame frite]
    es: [Bola de sésamo frita]
    de: [Frittiertes Sesambällchen]
    zh-Hans: [麻团, 麻球, 煎堆, 麻圆, 芝麻球]
    zh-Hant: [芝麻球, 煎堆, 麻糰, 麻球, 笑口棗, 開口笑]
  servings: { piece: 60 }
  recipe: { origin: project, ingredients: { rice-flour: 100, water: 70, sugar: 35, adzuki-beans-cooked: 50, sesame-seeds: 20, vegetable-oil: 25 }, yieldGrams: 275 }

- id: steamed-sugar-bun
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: rare
  names:
    en: [Steamed brown sugar bun]
    fr: [Brioche vapeur fourrée au sucre roux]
    es: [Bollo al vapor relleno de azúcar]
    de: [Dampfbrötchen mit Zuckerfüllung]
    zh-Hans: [糖三角, 糖包, 红糖包]
    zh-Hant: [糖三角]
  servings: { piece: 85 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { mantou: 65, sugar-brown: 20 } }

- id: chao-gan
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Beijing liver and intestine stew, chao gan]
    fr: [Ragoût pékinois de foie et d’intestins]
    es: [Guiso pekinés de hígado e intestinos]
    de: [Pekinger Leber-Darm-Eintopf]
    zh-Hans: [炒肝, 炒肝儿, 北京炒肝]
    zh-Hant: [北京炒肝]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { pork-liver-cooked: 45, pork-intestine-cooked: 55, pork-broth: 180, cornstarch: 12, garlic: 8, soy-sauce: 8 }, yieldGrams: 300 }

- id: youcha
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: rare
  names:
    en: [Savory flour porridge, youcha]
    fr: [Bouillie de farine grillée]
    es: [Gachas de harina tostada]
    de: [Brei aus geröstetem Mehl]
    zh-Hans: [油茶, 油茶面, 面茶]
    zh-Hant: [麵茶]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { wheat-flour: 35, sesame-seeds: 6, peanuts: 8, vegetable-oil: 8, water: 245 } }

- id: rice-block-fried
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: rare
  names:
    en: [Fried rice block, cifan gao]
    fr: [Pavé de riz frit]
    es: [Bloque de arroz frito]
    de: [Frittierte Reisschnitte]
    zh-Hans: [粢饭糕, 炸饭糕]
    zh-Hant: [粢飯糕]
  servings: { piece: 90 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 60, rice-glutinous-cooked: 40, vegetable-oil: 10 }, yieldGrams: 90 }

- id: sticky-bean-bun
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: cooked
  frequency: rare
  names:
    en: [Sticky bean bun]
    fr: [Boulette gluante aux haricots rouges]
    es: [Bollo glutinoso de judía roja]
    de: [Klebreiskloß mit roten Bohnen]
    zh-Hans: [粘豆包, 黏豆包, 切糕, 甑糕, 艾窝窝]
    zh-Hant: [黏豆包, 艾窩窩]
  servings: { piece: 45 }
  recipe: { origin: project, ingredients: { rice-glutinous-cooked: 140, adzuki-beans-cooked: 60, sugar: 15 } }

- id: jiuniang-rice-balls
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: cooked
  frequency: common
  names:
    en: [Rice balls in sweet fermented rice]
    fr: [Perles de riz au riz fermenté]
    es: [Bolitas de arroz en arroz fermentado]
    de: [Reisbällchen in fermentiertem Reis]
    zh-Hans: [酒酿圆子, 醪糟汤圆, 酒酿小丸子, 酒酿汤圆, 桂花酒酿圆子]
    zh-Hant: [酒釀湯圓]
  servings: { bowl: 250, smallBowl: 150 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { rice-flour: 40, rice-fermented-sweet: 60, sugar: 18, water: 190 } }

- id: bingfen
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: cooked
  frequency: common
  names:
    en: [Sichuan ice jelly, bingfen]
    fr: [Gelée glacée du Sichuan]
    es: [Gelatina helada de Sichuan]
    de: [Sichuan-Eisgelee]
    zh-Hans: [冰粉, 红糖冰粉, 凉糕, 凉虾]
    zh-Hant: [冰粉]
  servings: { bowl: 250, smallBowl: 150 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { aiyu-jelly: 220, sugar-brown: 15, raisins: 5, peanuts: 5 } }

- id: guilinggao
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: cooked
  frequency: rare
  names:
    en: [Guilinggao herbal jelly]
    fr: [Gelée guilinggao]
    es: [Gelatina guilinggao]
    de: [Guilinggao-Kräutergelee]
    zh-Hans: [龟苓膏]
    zh-Hant: [龜苓膏]
  servings: { container: 215 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { grass-jelly: 200, honey: 15 } }

- id: lotus-root-starch-pudding
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: cooked
  frequency: rare
  names:
    en: [Lotus root starch pudding]
    fr: [Crème de fécule de lotus]
    es: [Crema de almidón de loto]
    de: [Lotuswurzelstärke-Brei]
    zh-Hans: [藕粉（冲调）, 西湖藕粉, 桂花藕粉]
    zh-Hant: [蓮藕粉（沖泡）, 藕粉]
  servings: { bowl: 250, smallBowl: 150 }
  recipe: { origin: project, ingredients: { potato-starch: 25, sugar: 10, water: 215 } }

- id: walnut-cookie-chinese
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Chinese walnut cookie, tao su]
    fr: [Sablé chinois aux noix]
    es: [Galleta china de nuez]
    de: [Chinesischer Walnusskeks]
    zh-Hans: [桃酥, 核桃酥, 宫廷桃酥, 酥饼]
    zh-Hant: [核桃酥, 合桃酥, 桃酥]
  servings: { piece: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 200, vegetable-oil: 100, sugar: 100, egg: 30, walnuts: 40 }, yieldGrams: 440 }

- id: sachima
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Sachima]
    fr: [Sachima]
    es: [Sachima]
    de: [Sachima]
    zh-Hans: [沙琪玛, 萨其马, 沙其马, 萨琪玛, 蜜三刀, 江米条]
    zh-Hant: [沙琪瑪, 薩其馬, 馬仔, 沙其馬, 蛋散]
  servings: { piece: 35 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 200, egg: 130, vegetable-oil: 80, sugar: 100, syrup: 100 }, yieldGrams: 520 }

- id: osmanthus-cake
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Osmanthus rice cake]
    fr: [Gâteau de riz à l’osmanthe]
    es: [Pastel de arroz con osmanto]
    de: [Osmanthus-Reiskuchen]
    zh-Hans: [桂花糕, 米糕, 定胜糕, 条头糕, 重阳糕, 松糕, 糯米糕, 茯苓糕, 山药糕, 梅花糕]
    zh-Hant: [桂花米糕, 鬆糕]
  servings: { piece: 40 }
  recipe: { origin: project, ingredients: { rice-flour: 250, sugar: 60, water: 130 }, yieldGrams: 430 }

- id: jujube-cake
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Jujube sponge cake]
    fr: [Gâteau aux jujubes]
    es: [Bizcocho de azufaifa]
    de: [Jujubenkuchen]
    zh-Hans: [枣糕, 红枣糕, 枣泥糕, 红枣蛋糕, 枣泥蛋糕]
    zh-Hant: [紅棗蛋糕, 棗泥糕]
  servings: { piece: 70 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 150, egg: 200, jujube-dried: 100, sugar-brown: 110, vegetable-oil: 70 }, yieldGrams: 570 }

- id: pea-cake
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sweet pea cake, wandouhuang]
    fr: [Pavé sucré de pois cassés]
    es: [Dulce de guisante amarillo]
    de: [Süße Erbsenschnitte]
    zh-Hans: [豌豆黄, 豌豆糕, 芸豆卷]
    zh-Hant: [豌豆黃]
  servings: { piece: 40 }
  recipe: { origin: project, ingredients: { split-peas-cooked: 450, sugar: 80 }, yieldGrams: 490 }

- id: rose-pastry
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Rose flower pastry]
    fr: [Feuilleté à la rose]
    es: [Hojaldre de rosas]
    de: [Rosenblütengebäck]
    zh-Hans: [鲜花饼, 玫瑰饼, 玫瑰鲜花饼]
    zh-Hant: [鮮花餅, 玫瑰餅]
  servings: { piece: 50 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 22, lard: 9, jam: 18, water: 5 }, yieldGrams: 50 }

- id: flaky-pastry-chinese
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Chinese flaky pastry with sweet filling]
    fr: [Feuilleté chinois fourré]
    es: [Hojaldre chino con relleno dulce]
    de: [Chinesisches Blättergebäck mit süßer Füllung]
    zh-Hans: [中式酥点, 糕点, 中式糕点, 枣花酥, 枣泥酥, 荷花酥, 豆沙饼, 板栗饼, 栗子饼, 牛舌饼, 京八件, 稻香村]
    zh-Hant: [中式酥餅, 棗泥酥, 豆沙酥]
  servings: { piece: 50 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 18, lard: 8, adzuki-beans-cooked: 16, sugar: 12 }, yieldGrams: 50 }

- id: snowflake-crisp
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Snowflake nougat crisp]
    fr: [Nougat croustillant aux biscuits]
    es: [Turrón de galleta y malvavisco]
    de: [Schneeflocken-Keksnougat]
    zh-Hans: [雪花酥, 牛轧酥, 奶枣]
    zh-Hant: [雪花酥, 雪Q餅, 牛軋餅, 蔥軋餅, 麥芽餅]
  servings: { piece: 15 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { marshmallow: 75, milk-powder: 40, mixed-nuts: 60, biscuit-plain: 75, butter: 20 } }

- id: peanut-brittle-chinese
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Peanut and sesame candy]
    fr: [Croquant aux cacahuètes et au sésame]
    es: [Crocante de cacahuete y sésamo]
    de: [Erdnuss-Sesam-Krokant]
    zh-Hans: [花生芝麻糖, 花生糖, 花生酥, 芝麻糖, 酥糖, 麻糖, 芝麻丸]
    zh-Hant: [花生芝麻糖, 芝麻糖, 花生糖, 貢糖, 金門貢糖, 花生酥, 娃娃酥, 南棗核桃糕]
  servings: { piece: 15 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { peanuts: 200, sesame-seeds: 50, sugar: 100, syrup: 80 }, yieldGrams: 410 }

- id: dragons-beard-candy
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Dragon’s beard candy]
    fr: [Barbe de dragon]
    es: [Barba de dragón]
    de: [Drachenbart-Konfekt]
    zh-Hans: [龙须酥, 龙须糖]
    zh-Hant: [龍鬚糖, 糖蔥餅, 龍鬚酥]
  servings: { piece: 20 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { syrup: 60, soy-flour: 10, rice-flour: 20, peanuts: 10 } }

- id: cloud-slice-cake
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Cloud slice cake, yunpian gao]
    fr: [Lamelles de gâteau de riz]
    es: [Láminas de dulce de arroz]
    de: [Wolkenscheiben-Reiskonfekt]
    zh-Hans: [云片糕, 桃片]
    zh-Hant: [雲片糕]
  servings: { portion: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { rice-flour: 100, sugar: 90, lard: 12, water: 15 } }

- id: mooncake-five-nut
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Five-nut mooncake]
    fr: [Gâteau de lune aux cinq graines]
    es: [Pastel de luna de cinco frutos secos]
    de: [Mondkuchen mit fünf Kernen]
    zh-Hans: [五仁月饼, 伍仁月饼]
    zh-Hant: [五仁月餅, 伍仁月餅]
  servings: { piece: 100 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 25, rice-flour: 8, mixed-nuts: 30, sesame-seeds: 5, syrup: 15, sugar: 12, vegetable-oil: 10 }, yieldGrams: 100 }

- id: mooncake-pork
  category: dishes
  cuisine: chinese
  mealRole: snack
  preparation: cooked
  frequency: rare
  names:
    en: [Pork mooncake]
    fr: [Gâteau de lune au porc]
    es: [Pastel de luna de cerdo]
    de: [Mondkuchen mit Schweinefleisch]
    zh-Hans: [鲜肉月饼, 榨菜鲜肉月饼, 云腿月饼, 火腿月饼]
    zh-Hant: [鮮肉月餅]
  servings: { piece: 70 }
  recipe: { origin: project, ingredients: { wheat-flour: 28, lard: 10, pork-ground-cooked: 26, sugar: 4, soy-sauce: 2, water: 8 }, yieldGrams: 70 }

- id: zongzi-sweet
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: cooked
  frequency: common
  names:
    en: [Sweet zongzi with jujube or bean paste]
    fr: [Zongzi sucré aux jujubes]
    es: [Zongzi dulce de azufaifa]
    de: [Süßes Zongzi mit Jujuben]
    zh-Hans: [蜜枣粽, 甜粽, 豆沙粽, 红枣粽子, 蜜枣粽子, 豆沙粽子, 八宝粽, 甜粽子]
    zh-Hant: [豆沙粽, 甜粽]
  servings: { piece: 128 }
  recipe: { origin: project, ingredients: { rice-glutinous-cooked: 100, jujube-dried: 8, adzuki-beans-cooked: 12, sugar: 8 } }

- id: pork-floss-pastry
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Pork floss pastry]
    fr: [Petit gâteau au porc effiloché séché]
    es: [Pastelito de cerdo deshilachado seco]
    de: [Gebäck mit Fleischwatte]
    zh-Hans: [肉松饼, 肉松小贝, 肉松蛋糕]
    zh-Hant: [肉鬆餅, 肉鬆小貝]
  servings: { piece: 38 }
  recipe: { origin: project, ingredients: { wheat-flour: 14, pork-floss: 8, mung-beans-cooked: 7, sugar: 6, vegetable-oil: 6 }, yieldGrams: 38 }

- id: egg-roll-biscuit
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Crispy egg roll biscuit]
    fr: [Rouleau croustillant aux œufs]
    es: [Barquillo chino de huevo]
    de: [Knusprige Eierwaffelrolle]
    zh-Hans: [蛋卷, 鸡蛋卷, 蛋卷酥]
    zh-Hant: [蛋捲, 雞蛋卷, 蛋卷, 芝麻蛋捲, 鳳凰卷, 瓦煎餅, 瓦片煎餅, 幸運餅乾]
  servings: { piece: 16 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 55, egg: 100, sugar: 55, butter: 50 }, yieldGrams: 185 }

- id: hawthorn-candy
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Haw flakes, hawthorn candy]
    fr: [Pâte d’aubépine]
    es: [Dulce de espino chino]
    de: [Weißdornkonfekt]
    zh-Hans: [山楂片, 果丹皮, 山楂糕, 山楂条, 山楂卷, 山楂球]
    zh-Hant: [山楂餅, 仙楂餅, 山楂糕]
  servings: { packet: 25 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { hawthorn-fruit: 100, sugar: 60 }, yieldGrams: 100 }

- id: pork-chop-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Noodle soup with braised pork chop]
    fr: [Soupe de nouilles à la côte de porc]
    es: [Sopa de fideos con chuleta]
    de: [Nudelsuppe mit Kotelett]
    zh-Hans: [大排面, 排骨面, 焖肉面, 红烧肉面, 大肉面, 辣肉面, 苏式汤面, 排骨米线, 排骨粉]
    zh-Hant: [排骨麵, 大排麵, 排骨酥麵, 豬扒麵, 豬排麵, 肉骨茶麵, 豬扒米線]
  servings: { bowl: 600, smallBowl: 380 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 220, pork-cooked: 90, bok-choy: 30, soy-sauce: 10, pork-broth: 250 } }

- id: intestine-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pork intestine noodle soup]
    fr: [Soupe de nouilles aux intestins de porc]
    es: [Sopa de fideos con intestino de cerdo]
    de: [Nudelsuppe mit Schweinedarm]
    zh-Hans: [肥肠面, 大肠面, 肥肠粉, 肥肠米线, 鸡杂面, 葫芦头, 肠旺面]
    zh-Hant: [肥腸麵]
  servings: { bowl: 550, smallBowl: 350 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 220, pork-intestine-cooked: 75, bok-choy: 25, soy-sauce: 10, vegetable-oil: 10, pork-broth: 230 } }

- id: seafood-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Seafood noodle soup]
    fr: [Soupe de nouilles aux fruits de mer]
    es: [Sopa de fideos con marisco]
    de: [Nudelsuppe mit Meeresfrüchten]
    zh-Hans: [海鲜面, 海鲜汤面, 虾仁面, 三鲜面, 沙茶面, 花甲粉, 花甲米线, 海鲜米线, 蛤蜊面, 莆田卤面]
    zh-Hant: [海鮮湯麵, 海鮮麵, 沙茶麵, 海產湯麵, 什錦麵, 海產麵, 什錦湯麵, 蛤蜊麵, 海鮮拉麵]
  servings: { bowl: 550, smallBowl: 350 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 210, shrimp-cooked: 35, clams-cooked: 30, squid-cooked: 25, bok-choy: 25, fish-broth: 240 } }

- id: fish-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Noodle soup with fish or eel]
    fr: [Soupe de nouilles au poisson]
    es: [Sopa de fideos con pescado]
    de: [Nudelsuppe mit Fisch]
    zh-Hans: [鱼汤面, 虾爆鳝面, 爆鱼面, 黄鱼面, 奥灶面, 鱼粉, 酸菜鱼米线]
    zh-Hant: [魚湯麵, 鱔絲麵, 旗魚米粉, 鯧魚米粉, 烏魚米粉]
  servings: { bowl: 550, smallBowl: 350 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 220, grass-carp-cooked: 80, soy-sauce: 10, fish-broth: 240 } }

- id: chicken-noodles-chinese
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chinese chicken noodle soup]
    fr: [Soupe chinoise de nouilles au poulet]
    es: [Sopa china de fideos con pollo]
    de: [Chinesische Hühner-Nudelsuppe]
    zh-Hans: [鸡汤面, 鸡丝面, 鸡肉面, 鸡腿面, 香菇鸡肉面]
    zh-Hant: [雞湯麵, 雞肉麵]
  servings: { bowl: 550, smallBowl: 350 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 220, chicken-cooked: 60, bok-choy: 30, chicken-broth: 250 } }

- id: banmian-anhui
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Anhui flat noodles with beef]
    fr: [Nouilles plates de l’Anhui au bœuf]
    es: [Fideos anchos de Anhui con ternera]
    de: [Anhui-Bandnudeln mit Rind]
    zh-Hans: [板面, 安徽板面, 牛肉板面, 太和板面]
    zh-Hant: [安徽板麵]
  servings: { bowl: 550, smallBowl: 350 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 250, beef-cooked: 25, bok-choy: 30, vegetable-oil: 15, beef-broth: 230 } }

- id: lamb-rice-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Lamb rice noodle soup]
    fr: [Soupe de nouilles de riz à l’agneau]
    es: [Sopa de fideos de arroz con cordero]
    de: [Reisnudelsuppe mit Lamm]
    zh-Hans: [羊肉粉, 贵州羊肉粉, 羊肉米线]
    zh-Hant: [羊肉米粉湯]
  servings: { bowl: 550, smallBowl: 350 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 230, lamb-cooked: 50, suan-cai: 15, beef-broth: 255 } }

- id: laoyou-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Laoyou rice noodles with pork]
    fr: [Nouilles de riz laoyou au porc]
    es: [Fideos de arroz laoyou con cerdo]
    de: [Laoyou-Reisnudeln mit Schwein]
    zh-Hans: [老友粉, 南宁老友粉, 肉丝粉, 肉末米线, 汤粉, 三鲜粉, 抚州泡粉, 瘦肉粉]
    zh-Hant: [老友粉]
  servings: { bowl: 550, smallBowl: 350 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 250, pork-cooked: 38, bamboo-shoots-pickled: 50, soybean-paste: 20, soy-sauce: 15, vegetable-oil: 15, pork-broth: 200 } }

- id: rice-noodles-xinjiang
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Xinjiang spicy fried rice noodles]
    fr: [Nouilles de riz pimentées du Xinjiang]
    es: [Fideos de arroz picantes de Xinjiang]
    de: [Scharfe Xinjiang-Reisnudeln]
    zh-Hans: [新疆炒米粉, 牛肉炒米粉, 鸡肉炒米粉]
    zh-Hant: [新疆炒米粉]
  servings: { bowl: 500 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 300, beef-cooked: 50, celery: 40, doubanjiang: 35, chili-powder: 8, vegetable-oil: 30, water: 40 } }

- id: egg-chow-mein
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Fried noodles with egg]
    fr: [Nouilles sautées à l’œuf]
    es: [Tallarines salteados con huevo]
    de: [Gebratene Nudeln mit Ei]
    zh-Hans: [鸡蛋炒面, 蛋炒面, 素炒面, 炒方便面, 鸡蛋炒粉, 蛋炒粉, 鸡蛋炒河粉, 鸡蛋炒米粉]
    zh-Hant: [雞蛋炒麵]
  servings: { plate: 380, bowl: 250 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 260, egg: 50, cabbage: 50, mung-bean-sprouts: 30, soy-sauce: 15, vegetable-oil: 18 }, yieldGrams: 390 }

- id: beef-fried-rice
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef fried rice]
    fr: [Riz sauté au bœuf]
    es: [Arroz frito con ternera]
    de: [Gebratener Reis mit Rindfleisch]
    zh-Hans: [牛肉炒饭, 牛肉蛋炒饭, 黑椒牛肉炒饭]
    zh-Hant: [牛肉炒飯, 生炒牛肉飯, 沙茶牛肉炒飯, 羊肉炒飯]
  servings: { plate: 380, bowl: 250 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, beef-cooked: 50, egg: 50, spring-onion: 10, soy-sauce: 8, vegetable-oil: 14 }, yieldGrams: 365 }

- id: cured-pork-rice
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Rice with cured pork and greens]
    fr: [Riz au porc salé et aux légumes verts]
    es: [Arroz con cerdo curado y verduras]
    de: [Reis mit Pökelfleisch und Pak Choi]
    zh-Hans: [咸肉菜饭, 上海菜饭, 菜饭, 腊肠炒饭, 腊肉炒饭, 香肠炒饭, 腊肠焖饭, 腊肉焖饭, 焖饭, 排骨焖饭]
    zh-Hant: [上海菜飯, 臘腸炒飯, 菜飯, 高麗菜飯, 芥菜飯, 鹹飯]
  servings: { plate: 380, bowl: 250 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 260, chinese-cured-pork: 25, chinese-sausage: 30, bok-choy: 70, lard: 6 }, yieldGrams: 375 }

- id: tomato-egg-rice
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Rice with tomato and egg]
    fr: [Riz aux œufs et à la tomate]
    es: [Arroz con huevo y tomate salteados]
    de: [Reis mit Tomaten-Rührei]
    zh-Hans: [番茄炒蛋盖饭, 西红柿鸡蛋盖饭, 番茄鸡蛋盖饭, 西红柿炒鸡蛋盖饭, 土豆丝盖饭, 西红柿炒蛋盖饭, 番茄炒蛋盖浇饭, 西红柿鸡蛋盖浇饭, 番茄鸡蛋盖浇饭]
    zh-Hant: [番茄炒蛋飯]
  servings: { plate: 450 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, tomato-egg-stir-fry: 200 } }

- id: kung-pao-chicken-rice
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Rice with kung pao chicken]
    fr: [Riz au poulet kung pao]
    es: [Arroz con pollo kung pao]
    de: [Reis mit Kung-Pao-Huhn]
    zh-Hans: [宫保鸡丁盖饭, 鸡肉盖饭, 鸡丁盖饭, 香菇滑鸡饭, 辣子鸡盖饭, 宫保鸡丁盖浇饭, 鸡肉盖浇饭, 鸡丁盖浇饭]
    zh-Hant: [宮保雞丁飯]
  servings: { plate: 430 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, kung-pao-chicken: 180 } }

- id: mapo-tofu-rice
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Rice with mapo tofu]
    fr: [Riz au mapo tofu]
    es: [Arroz con mapo tofu]
    de: [Reis mit Mapo-Tofu]
    zh-Hans: [麻婆豆腐盖饭, 肉末茄子盖饭, 鱼香茄子盖饭, 茄子盖饭, 地三鲜盖饭, 麻婆豆腐盖浇饭, 肉沫茄子盖饭, 肉末茄子盖浇饭, 鱼香茄子盖浇饭]
    zh-Hant: [麻婆豆腐飯]
  servings: { plate: 450 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, mapo-tofu: 200 } }

- id: congee-chicken
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Chicken congee]
    fr: [Congee au poulet]
    es: [Congee de pollo]
    de: [Reisbrei mit Huhn]
    zh-Hans: [鸡肉粥, 鸡丝粥, 香菇鸡肉粥, 鸡粥, 滑鸡粥]
    zh-Hant: [雞肉粥, 雞絲粥]
  servings: { bowl: 350, smallBowl: 220 }
  recipe: { origin: project, ingredients: { congee-plain: 300, chicken-cooked: 40, shiitake: 10 } }

- id: congee-beef
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Beef congee]
    fr: [Congee au bœuf]
    es: [Congee de ternera]
    de: [Reisbrei mit Rindfleisch]
    zh-Hans: [牛肉粥, 滑蛋牛肉粥, 生滚牛肉粥]
    zh-Hant: [牛肉粥, 滑蛋牛肉粥]
  servings: { bowl: 350, smallBowl: 220 }
  recipe: { origin: project, ingredients: { congee-plain: 305, beef-cooked: 40, spring-onion: 5 } }

- id: congee-jujube
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Jujube congee]
    fr: [Congee aux jujubes]
    es: [Congee de azufaifas]
    de: [Reisbrei mit Jujuben]
    zh-Hans: [红枣粥, 桂圆红枣粥, 红枣小米粥, 莲子粥, 百合粥, 山药粥, 银耳莲子粥, 花生粥, 山药小米粥]
    zh-Hant: [紅棗粥, 山藥粥]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { congee-plain: 280, jujube-dried: 12, lotus-seeds-dried: 5 } }

- id: hot-pot-seafood
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Seafood hot pot (without broth)]
    fr: [Fondue chinoise aux fruits de mer (sans bouillon)]
    es: [Olla china de marisco (sin caldo)]
    de: [Meeresfrüchte-Feuertopf (ohne Brühe)]
    zh-Hans: [海鲜火锅（不喝汤）, 鱼火锅, 海鲜锅]
    zh-Hant: [海鮮火鍋（不喝湯）, 海鮮鍋, 海鮮火鍋, 石狩鍋, 鮭魚鍋, 鮮魚鍋]
  servings: { portion: 430 }
  recipe: { origin: project, ingredients: { shrimp-cooked: 90, clams-cooked: 50, squid-cooked: 50, grass-carp-cooked: 80, tofu: 60, napa-cabbage: 100 } }

- id: seafood-platter-chinese
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Mixed stir-fried seafood]
    fr: [Fruits de mer sautés au wok]
    es: [Marisco variado al wok]
    de: [Gemischte Meeresfrüchte aus dem Wok]
    zh-Hans: [炒海鲜, 海鲜大咖, 海鲜大杂烩, 捞汁小海鲜, 小海鲜]
    zh-Hant: [炒海鮮]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { shrimp-cooked: 100, clams-cooked: 80, squid-cooked: 80, crab-cooked: 50, onion: 40, soy-sauce: 15, vegetable-oil: 15 }, yieldGrams: 370 }

- id: loach-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Braised loach]
    fr: [Loches braisées]
    es: [Lochas estofadas]
    de: [Geschmorte Schmerlen]
    zh-Hans: [红烧泥鳅, 干煸泥鳅, 炸泥鳅, 香辣泥鳅]
    zh-Hant: [紅燒泥鰍]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { loach-raw: 350, soy-sauce: 20, chili-pepper: 20, vegetable-oil: 25 }, yieldGrams: 335 }

- id: icefish-egg
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Scrambled eggs with icefish]
    fr: [Œufs brouillés aux poissons-nouilles]
    es: [Huevos revueltos con pez fideo]
    de: [Rührei mit Nudelfischen]
    zh-Hans: [银鱼炒蛋, 银鱼蒸蛋, 银鱼煎蛋, 银鱼炒鸡蛋, 鸡蛋炒银鱼]
    zh-Hant: [銀魚炒蛋]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { icefish-raw: 120, egg: 200, vegetable-oil: 20 }, yieldGrams: 300 }

- id: sea-cucumber-millet-congee
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: rare
  names:
    en: [Millet congee with sea cucumber]
    fr: [Bouillie de millet au concombre de mer]
    es: [Gachas de mijo con pepino de mar]
    de: [Hirsebrei mit Seegurke]
    zh-Hans: [小米海参粥, 海参小米粥, 海参粥, 小米炖辽参]
    zh-Hant: [海參小米粥]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { millet-cooked: 100, sea-cucumber-soaked: 60, chicken-broth: 150 } }

- id: beef-brisket-rice
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Rice with braised beef brisket]
    fr: [Riz à la poitrine de bœuf braisée]
    es: [Arroz con falda de ternera estofada]
    de: [Reis mit geschmorter Rinderbrust]
    zh-Hans: [牛腩饭, 牛腩盖饭, 土豆牛肉盖饭, 番茄牛腩饭, 红烧牛肉饭, 土豆牛腩饭, 咖喱牛肉饭, 咖喱牛腩饭, 牛腩盖浇饭, 土豆牛肉盖浇饭]
    zh-Hant: [牛腩飯, 牛肉咖哩飯, 咖哩牛肉飯]
  servings: { plate: 440 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, beef-red-braised: 130, potato-boiled: 60 } }

- id: soy-milk-youtiao
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Soy milk with youtiao]
    fr: [Lait de soja et youtiao]
    es: [Leche de soja con youtiao]
    de: [Sojamilch mit Youtiao]
    zh-Hans: [豆浆油条, 油条豆浆]
    zh-Hant: [豆漿油條]
  servings: { portion: 320 }
  recipe: { origin: project, ingredients: { soy-milk: 250, youtiao: 70 } }

- id: doupi-wuhan
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: rare
  names:
    en: [Wuhan sticky rice pancake, doupi]
    fr: [Galette de riz gluant de Wuhan]
    es: [Torta de arroz glutinoso de Wuhan]
    de: [Wuhan-Klebreisfladen]
    zh-Hans: [三鲜豆皮, 武汉豆皮]
    zh-Hant: [三鮮豆皮]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { rice-glutinous-cooked: 130, egg: 25, mung-beans-cooked: 15, pork-cooked: 25, tofu-pressed: 15, shiitake: 10, soy-sauce: 6, vegetable-oil: 10 }, yieldGrams: 220 }

- id: crab-roe-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Noodles with crab roe]
    fr: [Nouilles au corail de crabe]
    es: [Fideos con coral de cangrejo]
    de: [Nudeln mit Krabbenrogen]
    zh-Hans: [蟹黄面, 蟹粉面, 蟹黄拌面, 三虾面]
    zh-Hant: [蟹黃拌麵]
  servings: { bowl: 355 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 240, crab-roe-cooked: 50, mitten-crab-cooked: 50, lard: 15 } }

- id: fish-pan-fried-chinese
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pan-fried whole fish]
    fr: [Poisson entier poêlé à la chinoise]
    es: [Pescado entero a la sartén al estilo chino]
    de: [Ganzer Fisch aus dem Wok]
    zh-Hans: [煎鱼, 干煎鱼, 煎鱼块, 香煎鲫鱼, 煎鲫鱼, 椒盐鱼块]
    zh-Hant: [家常煎魚, 煎午仔魚, 乾煎肉魚, 煎土魠魚, 乾煎鯧魚]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { crucian-carp-cooked: 280, vegetable-oil: 20, soy-sauce: 8 }, yieldGrams: 300 }

- id: catfish-eggplant-stew
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Catfish and eggplant stew]
    fr: [Silure mijoté aux aubergines]
    es: [Guiso de bagre con berenjena]
    de: [Wels mit Auberginen]
    zh-Hans: [鲶鱼炖茄子, 红烧鲶鱼, 大蒜烧鲶鱼, 红烧黄骨鱼, 红烧黄辣丁]
    zh-Hant: [鯰魚燉茄子, 紅燒鯰魚]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { catfish-cooked: 380, eggplant: 200, soybean-paste: 25, garlic: 20, vegetable-oil: 25, water: 50 }, yieldGrams: 660 }

- id: bacon-vegetable-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Bacon and cabbage stir-fry]
    fr: [Chou sauté au bacon]
    es: [Col salteada con beicon]
    de: [Kohl mit Bacon aus dem Wok]
    zh-Hans: [培根炒包菜, 培根炒白菜, 培根炒青椒, 培根炒土豆, 包菜炒培根, 白菜炒培根, 青椒炒培根, 土豆炒培根]
    zh-Hant: [培根高麗菜]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { cabbage: 300, bacon-raw: 100, garlic: 10, vegetable-oil: 8 }, yieldGrams: 350 }

- id: bacon-enoki-rolls
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Bacon-wrapped enoki]
    fr: [Enokis roulés au bacon]
    es: [Rollitos de beicon con enoki]
    de: [Enoki im Speckmantel]
    zh-Hans: [培根金针菇卷, 金针菇培根卷, 培根卷, 培根芦笋卷]
    zh-Hant: [培根金針菇捲]
  servings: { portion: 115, piece: 29 }
  recipe: { origin: project, ingredients: { bacon-raw: 150, enoki: 150, oyster-sauce: 8 }, yieldGrams: 230 }

- id: cabbage-vermicelli-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Cabbage and glass noodle soup]
    fr: [Soupe de chou aux vermicelles]
    es: [Sopa de col con fideos de cristal]
    de: [Kohlsuppe mit Glasnudeln]
    zh-Hans: [白菜粉丝汤, 酸菜粉丝汤, 粉丝汤, 油豆腐粉丝汤, 酸菜汤]
    zh-Hant: [白菜冬粉湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { napa-cabbage: 150, glass-noodles-cooked: 120, vegetable-oil: 5, chicken-broth: 450 } }

- id: bean-sprout-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Soybean sprout soup]
    fr: [Soupe de pousses de soja]
    es: [Sopa de brotes de soja]
    de: [Sojasprossensuppe]
    zh-Hans: [黄豆芽汤, 豆芽汤, 豆芽豆腐汤]
    zh-Hant: [黃豆芽湯, 豆芽湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { soybean-sprouts: 200, spring-onion: 5, vegetable-oil: 5, water: 600 }, yieldGrams: 750 }

- id: corn-egg-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Chinese sweet corn soup, chicken and sweetcorn soup]
    fr: [Potage chinois au maïs]
    es: [Sopa china de maíz]
    de: [Chinesische Maissuppe]
    zh-Hans: [玉米羹, 玉米汤, 粟米羹, 鸡蓉玉米羹, 玉米鸡蛋汤]
    zh-Hant: [粟米羹, 雞蓉粟米羹, 玉米蛋花湯, 玉米羹]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { sweet-corn: 180, egg: 50, chicken-cooked: 30, cornstarch: 12, chicken-broth: 500 } }

- id: bitter-melon-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Bitter melon soup]
    fr: [Soupe de margose]
    es: [Sopa de melón amargo]
    de: [Bittermelonensuppe]
    zh-Hans: [苦瓜汤, 苦瓜黄豆汤]
    zh-Hant: [苦瓜湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { bitter-melon: 220, soybeans-cooked: 30, pork-broth: 500 } }

- id: pork-kidney-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Pork kidney soup]
    fr: [Soupe de rognons de porc]
    es: [Sopa de riñón de cerdo]
    de: [Schweinenierensuppe]
    zh-Hans: [猪腰汤, 腰花汤, 腰片汤, 腰子汤]
    zh-Hant: [腰子湯, 豬腰湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { pork-kidney-cooked: 140, ginger: 10, pork-broth: 450 } }

- id: pork-liver-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pork liver and kidney noodle soup]
    fr: [Soupe de nouilles au foie et aux rognons]
    es: [Sopa de fideos con hígado y riñones]
    de: [Nudelsuppe mit Leber und Nieren]
    zh-Hans: [猪肝面, 腰花面, 猪杂粉, 猪肝粉, 肝腰面]
    zh-Hant: [豬肝麵, 腰花麵]
  servings: { bowl: 550, smallBowl: 350 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 220, pork-liver-cooked: 50, pork-kidney-cooked: 30, bok-choy: 25, soy-sauce: 10, pork-broth: 230 } }

- id: shrimp-ball-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Shrimp ball and tomato soup]
    fr: [Soupe de tomate aux boulettes de crevette]
    es: [Sopa de tomate con albóndigas de gamba]
    de: [Tomatensuppe mit Garnelenbällchen]
    zh-Hans: [番茄虾滑汤, 番茄虾滑, 虾滑汤, 紫菜虾滑汤, 虾丸汤]
    zh-Hant: [番茄蝦滑湯, 蝦丸湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { shrimp-paste-balls: 150, tomato: 200, enoki: 50, vegetable-oil: 8, water: 400 }, yieldGrams: 750 }

- id: tofu-steamed-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Steamed tofu with minced pork]
    fr: [Tofu vapeur au porc haché]
    es: [Tofu al vapor con cerdo picado]
    de: [Gedämpfter Tofu mit Schweinehack]
    zh-Hans: [肉末蒸豆腐, 豆腐蒸肉, 肉末豆腐蒸蛋]
    zh-Hant: [肉末蒸豆腐]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { tofu: 350, pork-ground-cooked: 90, soy-sauce: 15, vegetable-oil: 8 }, yieldGrams: 440 }

- id: eggplant-potato-stew
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Eggplant and potato stew with pork]
    fr: [Aubergines et pommes de terre mijotées au porc]
    es: [Guiso de berenjena y patata con cerdo]
    de: [Auberginen-Kartoffel-Topf mit Schweinefleisch]
    zh-Hans: [茄子炖土豆, 土豆炖茄子]
    zh-Hant: [茄子燉馬鈴薯]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { eggplant: 300, potato: 250, pork-cooked: 75, soy-sauce: 20, vegetable-oil: 20, water: 50 }, yieldGrams: 620 }

- id: honey-ham-chinese
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chinese honey-glazed ham]
    fr: [Jambon chinois au miel]
    es: [Jamón chino con miel]
    de: [Chinesischer Honigschinken]
    zh-Hans: [蜜汁火方]
    zh-Hant: [蜜汁火腿, 富貴雙方, 蜜汁火方]
  servings: { portion: 100 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { prosciutto: 75, sugar: 15, honey: 10 } }

- id: cod-crispy-soybean
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Steamed fish with crispy soybean crumbs]
    fr: [Poisson vapeur au soja croustillant]
    es: [Pescado al vapor con soja crujiente]
    de: [Gedämpfter Fisch mit Sojabröseln]
    zh-Hans: [豆酥鳕鱼]
    zh-Hant: [豆酥鱈魚, 豆酥魚]
  servings: { portion: 160 }
  recipe: { origin: project, ingredients: { halibut-raw: 160, soy-flour: 14, vegetable-oil: 10, spring-onion: 5 }, yieldGrams: 160 }
