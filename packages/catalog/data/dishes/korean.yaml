- id: bibimbap
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Bibimbap, dolsot bibimbap, Korean rice bowl]
    fr: [Bibimbap]
    es: [Bibimbap]
    de: [Bibimbap]
    zh-Hans: [韩式拌饭, 石锅拌饭, 拌饭]
    zh-Hant: [韓式拌飯, 石鍋拌飯, 拌飯, 石頭鍋飯, 石鍋飯, 全州拌飯, 韓式撈飯, 石頭飯]
  servings: { bowl: 480, cup: 162 }
  recipe: { origin: howToCook, reference: 韩式拌饭, ingredients: { rice-white-cooked: 400, egg: 50, beef-cooked: 45, mung-bean-sprouts: 80, mushrooms: 50, carrot: 30, zucchini: 50, gochujang: 28, lemon-lime-soda: 20, sesame-seeds: 10, sesame-oil: 18, soy-sauce: 15 }, yieldGrams: 750 }

- id: bulgogi
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Bulgogi, Korean barbecue beef, Korean BBQ]
    fr: [Bulgogi, barbecue coréen]
    es: [Bulgogi, barbacoa coreana]
    de: [Bulgogi, koreanisches Feuerfleisch]
    zh-Hans: [韩式烤牛肉, 韩式烤肉, 铜盘烤肉]
    zh-Hant: [韓式烤牛肉, 韓式烤肉, 銅盤烤肉, 韓燒, 韓國烤肉, 韓式燒肉, 韓式炒牛肉]
  servings: { portion: 190 }
  recipe: { origin: project, ingredients: { beef-cooked: 135, onion: 35, soy-sauce: 16, asian-pear: 15, sugar: 7, sesame-oil: 5 }, yieldGrams: 190 }

- id: galbi
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Galbi (Korean short ribs), kalbi, galbi-jjim]
    fr: [Galbi (côtes de bœuf coréennes), kalbi]
    es: [Galbi (costillas coreanas), kalbi]
    de: [Galbi (koreanische Rinderrippe), kalbi]
    zh-Hans: [韩式牛小排, 韩式炖牛排骨, 韩式牛肋骨]
    zh-Hant: [韓式牛小排, 韓式燉牛排骨, 韓式牛肋骨, 燉牛排骨, 烤牛小排, 韓式烤排骨, 韓式燉排骨]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { beef-ribs-cooked: 140, soy-sauce: 15, asian-pear: 13, sugar: 8, sesame-oil: 4 } }

- id: samgyeopsal
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Korean pork belly wraps, samgyeopsal, bossam]
    fr: [Poitrine de porc à la coréenne, samgyeopsal, bossam]
    es: [Panceta a la coreana, samgyeopsal, bossam]
    de: [Koreanischer Schweinebauch, samgyeopsal, bossam]
    zh-Hans: [韩式烤五花肉, 菜包肉, 生菜包肉]
    zh-Hant: [韓式烤五花肉, 菜包肉, 生菜包肉, 烤五花肉, 烤豬五花, 韓式豬腩肉, 包飯, 韓式包飯, 韓式菜包肉]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 140, lettuce: 40, soybean-paste: 15, garlic: 5 } }

- id: fried-chicken-korean
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Korean fried chicken, yangnyeom chicken, dakgangjeong]
    fr: [Poulet frit coréen, yangnyeom chicken]
    es: [Pollo frito coreano, yangnyeom chicken]
    de: [Koreanisches Backhähnchen, yangnyeom chicken]
    zh-Hans: [韩式炸鸡, 洋酿炸鸡, 韩国炸鸡]
    zh-Hant: [韓式炸雞, 洋釀炸雞, 韓國炸雞, 蜂蜜炸雞, 甜辣炸雞, 調味炸雞]
  servings: { portion: 200, piece: 40 }
  recipe: { origin: project, ingredients: { chicken-cooked: 160, potato-starch: 22, vegetable-oil: 20, gochujang: 12, syrup: 15, soy-sauce: 6 }, yieldGrams: 200 }

- id: dak-galbi
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Dak-galbi (spicy stir-fried chicken), dak-bokkeum-tang]
    fr: [Dak-galbi (poulet épicé)]
    es: [Dak-galbi (pollo picante)]
    de: [Dak-galbi (scharfe Hähnchenpfanne)]
    zh-Hans: [春川辣炒鸡, 韩式辣炒鸡, 春川炒鸡排]
    zh-Hant: [春川辣炒雞, 韓式辣炒雞, 春川炒雞排, 起司辣炒雞, 辣炒雞排, 辣炒雞]
  servings: { portion: 310 }
  recipe: { origin: project, ingredients: { chicken-cooked: 144, cabbage: 90, sweet-potato: 45, onion: 30, gochujang: 25, soy-sauce: 8, vegetable-oil: 10 }, yieldGrams: 310 }

- id: pork-spicy-korean
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Korean spicy pork, jeyuk bokkeum, kimchi pork]
    fr: [Porc épicé coréen, jeyuk bokkeum]
    es: [Cerdo picante coreano, jeyuk bokkeum]
    de: [Scharfes koreanisches Schweinefleisch, jeyuk bokkeum]
    zh-Hans: [韩式辣炒猪肉, 泡菜猪肉, 泡菜炒肉]
    zh-Hant: [韓式辣炒豬肉, 泡菜豬肉, 泡菜炒肉]
  servings: { portion: 210 }
  recipe: { origin: project, ingredients: { pork-cooked: 120, kimchi: 45, onion: 35, gochujang: 18, soy-sauce: 6, vegetable-oil: 7 }, yieldGrams: 210 }

- id: kimchi-jjigae
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Kimchi stew, kimchi-jjigae, jjigae]
    fr: [Ragoût de kimchi, kimchi-jjigae]
    es: [Guiso de kimchi, kimchi-jjigae]
    de: [Kimchi-Eintopf, kimchi-jjigae]
    zh-Hans: [韩式泡菜汤, 韩式泡菜锅, 泡菜汤, 泡菜锅, 辣白菜汤]
    zh-Hant: [泡菜鍋, 韓式泡菜鍋, 泡菜湯]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { kimchi: 110, pork-cooked: 50, tofu: 70, pork-broth: 200, onion: 15, gochujang: 5 } }

- id: sundubu-jjigae
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Korean soft tofu stew, sundubu-jjigae]
    fr: [Ragoût coréen de tofu soyeux, sundubu-jjigae]
    es: [Guiso coreano de tofu suave, sundubu-jjigae]
    de: [Koreanischer Seidentofu-Eintopf, sundubu-jjigae]
    zh-Hans: [韩式嫩豆腐汤, 嫩豆腐锅, 海鲜豆腐锅, 韩式豆腐锅]
    zh-Hant: [韓式豆腐鍋, 嫩豆腐鍋, 海鮮豆腐鍋, 韓式嫩豆腐湯, 豆腐鍋, 豆腐煲, 純豆腐鍋]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { tofu: 180, clams-raw: 25, shrimp-raw: 25, egg: 50, fish-broth: 150, onion: 20, chili-powder: 4, sesame-oil: 6 }, yieldGrams: 450 }

- id: doenjang-jjigae
  category: soups
  cuisine: korean
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Soybean paste stew, doenjang-jjigae]
    fr: [Ragoût à la pâte de soja, doenjang-jjigae]
    es: [Guiso de pasta de soja, doenjang-jjigae]
    de: [Sojapasten-Eintopf, doenjang-jjigae]
    zh-Hans: [大酱汤, 韩式大酱汤, 大酱锅]
    zh-Hant: [大醬湯, 韓式大醬湯, 大醬鍋, 清麴醬湯, 清國醬湯]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { fish-broth: 200, soybean-paste: 25, tofu: 60, zucchini: 35, potato: 30 } }

- id: budae-jjigae
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Army stew, budae jjigae]
    fr: [Ragoût militaire coréen, budae jjigae]
    es: [Guiso militar coreano, budae jjigae]
    de: [Koreanischer Armee-Eintopf, budae jjigae]
    zh-Hans: [部队锅, 部队火锅]
    zh-Hant: [部隊鍋, 部隊火鍋]
  servings: { bowl: 550 }
  recipe: { origin: project, ingredients: { luncheon-meat: 55, frankfurter: 45, kimchi: 55, tofu: 45, instant-noodles-dry: 45, pork-broth: 270, gochujang: 15, cheese-processed: 20 } }

- id: tteokbokki
  category: dishes
  cuisine: korean
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Tteokbokki (spicy rice cakes), topokki]
    fr: [Tteokbokki, topokki]
    es: [Tteokbokki, topokki]
    de: [Tteokbokki, topokki]
    zh-Hans: [辣炒年糕, 韩式炒年糕, 韩式年糕]
    zh-Hant: [辣炒年糕, 韓式炒年糕, 韓式年糕, 辣年糕, 起司年糕, 芝士年糕, 拉麵炒年糕, 年糕串]
  servings: { portion: 250 }
  recipe: { origin: project, ingredients: { rice-flour: 90, water: 90, satsuma-age: 35, gochujang: 22, sugar: 8, spring-onion: 5 } }

- id: gimbap
  category: dishes
  cuisine: korean
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Gimbap, kimbap]
    fr: [Gimbap, kimbap]
    es: [Gimbap, kimbap]
    de: [Gimbap, kimbap]
    zh-Hans: [紫菜包饭, 韩式饭卷, 海苔饭卷, 紫菜饭卷]
    zh-Hant: [韓式飯捲, 紫菜包飯, 海苔飯捲, 紫菜飯卷, 韓式壽司, 飯捲, 韓式飯卷]
  servings: { portion: 250, piece: 25 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 155, egg: 25, ham: 20, pickled-radish: 17, carrot: 14, spinach-cooked: 13, nori: 3, sesame-oil: 3 } }

- id: japchae
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Japchae, Korean glass noodles]
    fr: [Japchae]
    es: [Japchae]
    de: [Japchae]
    zh-Hans: [韩式炒杂菜, 韩式杂菜, 韩式炒粉丝]
    zh-Hant: [韓式雜菜, 韓式炒冬粉, 雜菜冬粉, 韓式炒粉絲]
  servings: { plate: 250 }
  recipe: { origin: project, ingredients: { glass-noodles-cooked: 150, beef-cooked: 25, spinach-cooked: 22, carrot: 18, shiitake: 15, soy-sauce: 12, sesame-oil: 8 } }

- id: kimchi-fried-rice
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Kimchi fried rice, kimchi bokkeumbap]
    fr: [Riz sauté au kimchi, kimchi bokkeumbap]
    es: [Arroz frito con kimchi, kimchi bokkeumbap]
    de: [Gebratener Kimchi-Reis, kimchi bokkeumbap]
    zh-Hans: [泡菜炒饭, 辣白菜炒饭, 韩式泡菜炒饭]
    zh-Hant: [泡菜炒飯, 韓式泡菜炒飯]
  servings: { plate: 370 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 230, kimchi: 80, egg: 50, pork-cooked: 23, gochujang: 8, vegetable-oil: 12 }, yieldGrams: 370 }

- id: pajeon-seafood
  category: dishes
  cuisine: korean
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Korean seafood pancake, pajeon, haemul pajeon]
    fr: [Galette coréenne aux fruits de mer, pajeon]
    es: [Tortita coreana de marisco, pajeon]
    de: [Koreanischer Meeresfrüchte-Pfannkuchen, pajeon]
    zh-Hans: [韩式海鲜饼, 韩式海鲜煎饼, 韩式煎饼, 海鲜葱饼, 海鲜煎饼]
    zh-Hant: [海鮮煎餅, 韓式海鮮煎餅, 韓式煎餅, 海鮮蔥餅, 蔥煎餅, 韓國煎餅]
  servings: { half: 160, slice: 40 }
  recipe: { origin: project, ingredients: { wheat-flour: 80, water: 90, egg: 50, spring-onion: 60, squid-raw: 50, shrimp-raw: 40, vegetable-oil: 22 }, yieldGrams: 320 }

- id: naengmyeon
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Naengmyeon (Korean cold noodles), mak-guksu]
    fr: [Naengmyeon (nouilles froides)]
    es: [Naengmyeon (fideos fríos)]
    de: [Naengmyeon (kalte Nudeln)]
    zh-Hans: [朝鲜冷面, 冷面, 延吉冷面, 韩式冷面, 水冷面, 韩式凉面]
    zh-Hant: [韓式冷麵, 水冷麵, 韓式涼麵, 冷麵, 平壤冷麵, 朝鮮冷麵]
  servings: { bowl: 600 }
  recipe: { origin: project, ingredients: { soba-cooked: 220, beef-broth: 200, water: 80, beef-cooked: 20, egg-boiled: 25, cucumber: 25, pickled-radish: 20, vinegar: 10 } }

- id: samgyetang
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Ginseng chicken soup, samgye-tang, samgyetang]
    fr: [Soupe de poulet au ginseng, samgye-tang]
    es: [Sopa de pollo con ginseng, samgye-tang]
    de: [Ginseng-Hühnersuppe, samgye-tang]
    zh-Hans: [参鸡汤, 人参鸡汤, 人参鸡]
    zh-Hant: [人參雞湯, 蔘雞湯, 人蔘雞, 一隻雞, 韓式一隻雞, 參雞湯, 人蔘雞湯, 人參雞]
  servings: { bowl: 650, half: 325 }
  recipe: { origin: project, ingredients: { chicken-cooked: 210, rice-glutinous-cooked: 80, chicken-broth: 345, garlic: 10, jujube-dried: 5 } }

- id: kimchi-pancake
  category: dishes
  cuisine: korean
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Kimchi pancake, kimchijeon, kimchi-buchimgae]
    fr: [Galette au kimchi, kimchijeon]
    es: [Tortita de kimchi, kimchijeon]
    de: [Kimchi-Pfannkuchen, kimchijeon]
    zh-Hans: [泡菜煎饼, 泡菜饼]
    zh-Hant: [泡菜煎餅, 泡菜餅]
  servings: { half: 130, slice: 35 }
  recipe: { origin: project, ingredients: { wheat-flour: 80, water: 80, kimchi: 130, vegetable-oil: 20 }, yieldGrams: 260 }

- id: seolleongtang
  category: soups
  cuisine: korean
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Korean beef bone soup, seolleongtang, galbi-tang, gomtang]
    fr: [Soupe coréenne à l’os de bœuf, seolleongtang, galbi-tang]
    es: [Sopa coreana de hueso de res, seolleongtang, galbi-tang]
    de: [Koreanische Rinderknochensuppe, seolleongtang, galbi-tang]
    zh-Hans: [雪浓汤, 韩式牛骨汤, 韩式牛排骨汤]
    zh-Hant: [雪濃湯, 韓式牛骨湯, 韓式牛排骨湯, 牛骨湯, 牛排骨湯, 先農湯]
  servings: { bowl: 500 }
  recipe: { origin: project, ingredients: { beef-broth: 400, beef-cooked: 60, wheat-noodles-cooked: 30, spring-onion: 10 } }

- id: miyeok-guk
  category: soups
  cuisine: korean
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Korean seaweed soup, miyeok-guk]
    fr: [Soupe coréenne aux algues, miyeok-guk]
    es: [Sopa coreana de algas, miyeok-guk]
    de: [Koreanische Algensuppe, miyeok-guk]
    zh-Hans: [韩式海带汤, 韩式海带芽汤, 海带汤]
    zh-Hant: [韓式海帶湯, 韓式海帶芽湯]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { beef-broth: 140, water: 90, wakame-soaked: 42, beef-cooked: 20, soy-sauce: 5, sesame-oil: 3 } }

- id: gamjatang
  category: soups
  cuisine: korean
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Pork bone and potato stew, gamjatang]
    fr: [Gamjatang]
    es: [Gamjatang]
    de: [Gamjatang]
    zh-Hans: [韩式土豆脊骨汤]
    zh-Hant: [馬鈴薯排骨湯, 馬鈴薯豬骨湯, 薯仔豬骨湯, 薯仔排骨湯]
  servings: { bowl: 600 }
  recipe: { origin: project, ingredients: { pork-ribs-cooked: 130, potato-boiled: 100, napa-cabbage: 60, pork-broth: 295, soybean-paste: 12, chili-powder: 3 } }

- id: sundae-korean
  category: dishes
  cuisine: korean
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Korean blood sausage, soondae]
    fr: [Boudin coréen]
    es: [Morcilla coreana]
    de: [Koreanische Blutwurst]
    zh-Hans: [韩式米肠]
    zh-Hant: [韓式血腸, 韓國血腸, 韓式米腸]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { glass-noodles-cooked: 65, pork-blood: 40, rice-glutinous-cooked: 25, pork-intestine-cooked: 20 } }

- id: gukbap
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Korean pork and rice soup, dwaeji gukbap, sundae guk]
    fr: [Gukbap]
    es: [Gukbap]
    de: [Gukbap]
    zh-Hans: [韩式猪肉汤饭]
    zh-Hant: [豬肉湯飯, 韓式湯飯, 血腸湯, 米腸湯, 血腸湯飯]
  servings: { bowl: 650 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 180, pork-cooked: 75, pork-intestine-cooked: 25, pork-broth: 355, garlic-chives: 15 } }

- id: yukgaejang
  category: soups
  cuisine: korean
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Spicy Korean beef soup, yukgaejang, haejangguk]
    fr: [Yukgaejang]
    es: [Yukgaejang]
    de: [Yukgaejang]
    zh-Hans: [韩式辣牛肉汤]
    zh-Hant: [韓式辣牛肉湯, 解酒湯, 醒酒湯, 香辣牛肉湯, 辣牛肉湯]
  servings: { bowl: 500 }
  recipe: { origin: project, ingredients: { beef-cooked: 70, beef-broth: 330, spring-onion: 40, mung-bean-sprouts: 45, chili-powder: 5, soy-sauce: 10 } }

- id: jjimdak
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Korean braised chicken, jjimdak, dakdoritang]
    fr: [Jjimdak]
    es: [Jjimdak]
    de: [Jjimdak]
    zh-Hans: [安东炖鸡]
    zh-Hant: [安東燉雞, 韓式燉雞, 辣燉雞, 辣燉雞湯]
  servings: { portion: 350 }
  recipe: { origin: project, ingredients: { chicken-cooked: 150, potato-boiled: 70, glass-noodles-cooked: 55, carrot: 25, onion: 20, soy-sauce: 22, sugar: 8 } }

- id: gejang
  category: dishes
  cuisine: korean
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Marinated raw crab, gejang]
    fr: [Crabe cru mariné]
    es: [Cangrejo crudo marinado]
    de: [Marinierte rohe Krabbe]
    zh-Hans: [韩式酱蟹]
    zh-Hant: [醬油蟹, 醬蟹, 醬油螃蟹, 辣醬蟹]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { mitten-crab-raw: 85, soy-sauce: 13, garlic: 2 } }

- id: yukhoe
  category: dishes
  cuisine: korean
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Korean beef tartare, yukhoe]
    fr: [Tartare coréen]
    es: [Tartar coreano]
    de: [Koreanisches Tatar]
    zh-Hans: [韩式生拌牛肉]
    zh-Hant: [生拌牛肉, 肉膾, 韓式生牛肉]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { beef-raw: 105, asian-pear: 20, egg-yolk: 15, soy-sauce: 6, sesame-oil: 4 } }

- id: octopus-spicy-korean
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Spicy stir-fried octopus, nakji bokkeum]
    fr: [Poulpe sauté épicé]
    es: [Pulpo salteado picante]
    de: [Scharfer Oktopus aus dem Wok]
    zh-Hans: [辣炒章鱼]
    zh-Hant: [辣炒章魚, 辣炒八爪魚, 辣炒魷魚, 辣炒小章魚]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { octopus-raw: 170, onion: 45, cabbage: 30, gochujang: 20, vegetable-oil: 8 }, yieldGrams: 220 }

- id: fish-cake-soup-korean
  category: soups
  cuisine: korean
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Korean fish cake soup, eomuk guk]
    fr: [Soupe coréenne de pâte de poisson]
    es: [Sopa coreana de pastel de pescado]
    de: [Koreanische Fischkuchensuppe]
    zh-Hans: [韩式鱼饼汤]
    zh-Hant: [魚板湯, 魚糕湯, 魚餅湯, 魚板串, 黑輪湯]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { satsuma-age: 100, fish-broth: 235, daikon: 38, soy-sauce: 7 } }

- id: tteokguk
  category: soups
  cuisine: korean
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Korean rice cake soup, tteokguk]
    fr: [Tteokguk]
    es: [Tteokguk]
    de: [Tteokguk]
    zh-Hans: [韩式年糕汤]
    zh-Hant: [韓式年糕湯, 年糕餃子湯, 湯年糕, 年糕湯]
  servings: { bowl: 520 }
  recipe: { origin: project, ingredients: { rice-cake-plain: 150, beef-broth: 305, beef-cooked: 32, egg: 25, spring-onion: 8 } }

- id: kalguksu
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Korean knife-cut noodle soup, kalguksu, sujebi]
    fr: [Kalguksu]
    es: [Kalguksu]
    de: [Kalguksu]
    zh-Hans: [韩式刀切面]
    zh-Hant: [韓式刀切麵, 韓式刀削麵, 宴會麵, 韓式麵片湯, 刀切麵]
  servings: { bowl: 620 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 230, fish-broth: 310, clams-cooked: 25, zucchini: 45, soy-sauce: 10 } }

- id: kongguksu
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Cold soy milk noodles, kongguksu]
    fr: [Kongguksu]
    es: [Kongguksu]
    de: [Kongguksu]
    zh-Hans: [豆浆冷面]
    zh-Hant: [豆漿冷麵, 豆漿麵]
  servings: { bowl: 550 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 220, soy-milk: 265, soybeans-cooked: 35, cucumber: 27, sesame-seeds: 3 } }

- id: bibim-guksu
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Spicy cold Korean noodles, bibim guksu]
    fr: [Bibim guksu]
    es: [Bibim guksu]
    de: [Bibim-Guksu]
    zh-Hans: [韩式拌面]
    zh-Hant: [韓式拌麵, 拌冷麵, 辣拌冷麵, 辣拌麵]
  servings: { bowl: 370 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 230, kimchi: 45, cucumber: 30, egg-boiled: 25, gochujang: 27, sugar: 8, sesame-oil: 5 } }

- id: bindaetteok
  category: dishes
  cuisine: korean
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Mung bean pancake, bindaetteok]
    fr: [Galette de haricots mungo]
    es: [Tortita de judía mungo]
    de: [Mungbohnenpfannkuchen]
    zh-Hans: [韩式绿豆煎饼]
    zh-Hant: [綠豆煎餅]
  servings: { piece: 160 }
  recipe: { origin: project, ingredients: { mung-beans-dry: 42, water: 55, pork-cooked: 18, kimchi: 25, mung-bean-sprouts: 22, vegetable-oil: 14 }, yieldGrams: 160 }

- id: hotteok
  category: sweets
  cuisine: korean
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Hotteok, Korean sweet pancake]
    fr: [Hotteok]
    es: [Hotteok]
    de: [Hotteok]
    zh-Hans: [韩式糖饼]
    zh-Hant: [韓式糖餅, 糖餅, 黑糖餅, 黑糖煎餅]
  servings: { piece: 90 }
  recipe: { origin: project, ingredients: { wheat-flour: 40, water: 27, sugar-brown: 16, peanuts: 4, vegetable-oil: 7, yeast-dry: 0.5 }, yieldGrams: 90 }

- id: egg-bread-korean
  category: bakery
  cuisine: korean
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Korean egg bread, gyeran ppang]
    fr: [Pain coréen à l’œuf]
    es: [Pan coreano de huevo]
    de: [Koreanisches Eierbrot]
    zh-Hans: [韩式鸡蛋面包]
    zh-Hant: [韓式雞蛋麵包, 韓式雞蛋糕, 雞蛋麵包]
  servings: { piece: 100 }
  recipe: { origin: project, ingredients: { egg: 55, wheat-flour: 20, milk-whole: 20, sugar: 7, butter: 5 }, yieldGrams: 100 }

- id: yakgwa
  category: sweets
  cuisine: korean
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Yakgwa, Korean honey cookie]
    fr: [Yakgwa]
    es: [Yakgwa]
    de: [Yakgwa]
    zh-Hans: [韩式药果]
    zh-Hant: [藥果, 藥菓, 蜜油餅]
  servings: { piece: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 45, syrup: 25, honey: 10, vegetable-oil: 22 }, yieldGrams: 100 }

- id: songpyeon
  category: sweets
  cuisine: korean
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Songpyeon, injeolmi]
    fr: [Songpyeon]
    es: [Songpyeon]
    de: [Songpyeon]
    zh-Hans: [韩式松糕]
    zh-Hant: [松片, 松餅, 松糕, 黃豆粉年糕, 韓式打糕, 韓式甜年糕]
  servings: { portion: 90, piece: 22 }
  recipe: { origin: project, ingredients: { rice-flour: 48, water: 33, sesame-seeds: 8, sugar: 11 } }

- id: namul
  category: dishes
  cuisine: korean
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Korean vegetable side dishes, namul, banchan]
    fr: [Namul, banchan]
    es: [Namul, banchan]
    de: [Namul, Banchan]
    zh-Hans: [韩式小菜]
    zh-Hant: [韓式小菜, 韓式拌菜, 涼拌黃豆芽, 韓式涼拌菜, 飯饌]
  servings: { portion: 80 }
  recipe: { origin: project, ingredients: { soybean-sprouts: 42, spinach-cooked: 30, soy-sauce: 3, sesame-oil: 3, sesame-seeds: 1, garlic: 1 } }

- id: sikhye
  category: drinks
  cuisine: korean
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Sweet rice punch, sikhye]
    fr: [Sikhye]
    es: [Sikhye]
    de: [Sikhye]
    zh-Hans: [韩式甜米露]
    zh-Hant: [甜米露, 食醯, 韓式米釀]
  servings: { glass: 240 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 205, rice-white-cooked: 13, sugar: 22 } }

- id: gopchang
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Grilled beef intestines, gopchang, horumonyaki]
    fr: [Tripes grillées à la coréenne]
    es: [Tripas asadas a la coreana]
    de: [Gopchang (gegrillter Rinderdarm)]
    zh-Hans: [韩式烤牛肠]
    zh-Hant: [烤牛腸, 韓式烤腸, 烤內臟, 烤牛小腸]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { beef-intestine-raw: 300, sesame-oil: 4 }, yieldGrams: 150 }

- id: monkfish-spicy-korean
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Spicy braised monkfish, agujjim]
    fr: [Lotte épicée à la coréenne]
    es: [Rape picante a la coreana]
    de: [Scharfer koreanischer Seeteufel]
    zh-Hans: [辣炖鮟鱇鱼, 辣炖安康鱼]
    zh-Hant: [辣燉鮟鱇魚, 辣燉安康魚]
  servings: { portion: 300 }
  recipe: { origin: project, ingredients: { monkfish-raw: 200, soybean-sprouts: 120, chili-powder: 8, soy-sauce: 10 }, yieldGrams: 300 }

- id: pollock-soup-korean
  category: soups
  cuisine: korean
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Korean pollock soup, bugeoguk]
    fr: [Soupe coréenne au colin]
    es: [Sopa coreana de abadejo]
    de: [Koreanische Seelachssuppe]
    zh-Hans: [明太鱼汤]
    zh-Hant: [明太魚湯, 黃太魚湯, 乾明太魚湯, 韓式辣魚湯]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { pollock-cooked: 65, fish-broth: 245, daikon: 40, tofu: 30, egg: 20 } }
