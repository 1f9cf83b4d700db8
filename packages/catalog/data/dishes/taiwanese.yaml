- id: lu-rou-fan
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Braised pork rice, lu rou fan, minced pork rice]
    fr: [Riz au porc braisé, lu rou fan]
    es: [Arroz con cerdo estofado, lu rou fan]
    de: [Reis mit geschmortem Schweinebauch, lu rou fan]
    zh-Hans: [卤肉饭, 鲁肉饭, 肉燥饭, 肉臊饭, 台式卤肉饭]
    zh-Hant: [滷肉飯, 魯肉飯, 肉燥飯, 肉臊飯, 台式滷肉飯]
  servings: { smallBowl: 230, bowl: 340 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 160, pork-belly-cooked: 45, shallot: 5, soy-sauce: 8, sugar: 2, pork-broth: 10 } }

- id: beef-noodle-soup
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Beef noodle soup, niu rou mian, Taiwanese beef noodles]
    fr: [Soupe de nouilles au bœuf, niu rou mian]
    es: [Sopa de fideos con ternera, sopa de fideos con res, niu rou mian]
    de: [Rindfleisch-Nudelsuppe, niu rou mian]
    zh-Hans: [红烧牛肉面, 清炖牛肉面, 半筋半肉面, 番茄牛肉面, 川味牛肉面, 台湾牛肉面, 牛肉面]
    zh-Hant: [牛肉麵, 紅燒牛肉麵, 清燉牛肉麵, 半筋半肉麵, 番茄牛肉麵, 川味牛肉麵, 台灣牛肉麵, 牛肉麪]
  servings: { bowl: 700, smallBowl: 480 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 220, beef-cooked: 100, beef-broth: 330, bok-choy: 30, soy-sauce: 12, doubanjiang: 8 } }

- id: popcorn-chicken-taiwanese
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Taiwanese popcorn chicken, yan su ji, salt and pepper chicken]
    fr: [Bouchées de poulet frit taïwanaises, yan su ji]
    es: [Bocaditos de pollo frito taiwaneses, yan su ji]
    de: [Taiwanisches Popcorn-Hähnchen, yan su ji]
    zh-Hans: [盐酥鸡, 咸酥鸡, 台湾盐酥鸡]
    zh-Hant: [鹽酥雞, 鹹酥雞, 台灣鹽酥雞]
  servings: { portion: 150, large: 250 }
  recipe: { origin: project, ingredients: { chicken-cooked: 132, tapioca-dry: 20, vegetable-oil: 15, soy-sauce: 6, basil: 3 }, yieldGrams: 150 }

- id: chicken-cutlet-taiwanese
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Taiwanese fried chicken cutlet, ji pai]
    fr: [Escalope de poulet frite taïwanaise, ji pai]
    es: [Filete de pollo frito taiwanés, ji pai]
    de: [Taiwanisches Hähnchenschnitzel, ji pai]
    zh-Hans: [炸鸡排, 香鸡排, 大鸡排, 脆皮鸡排, 鸡排]
    zh-Hant: [雞排, 炸雞排, 香雞排, 大雞排, 脆皮雞排]
  servings: { piece: 230, half: 115 }
  recipe: { origin: project, ingredients: { chicken-cooked: 192, tapioca-dry: 35, vegetable-oil: 25, soy-sauce: 8 }, yieldGrams: 230 }

- id: dan-bing
  category: dishes
  cuisine: taiwanese
  mealRole: breakfast
  preparation: cooked
  frequency: everyday
  names:
    en: [Taiwanese egg crepe, dan bing]
    fr: [Crêpe taïwanaise à l’œuf, dan bing]
    es: [Crepe taiwanesa de huevo, dan bing]
    de: [Taiwanischer Eiercrêpe, dan bing]
    zh-Hans: [台式蛋饼, 原味蛋饼, 玉米蛋饼, 蔬菜蛋饼, 粉浆蛋饼, 蛋饼, 芝士蛋饼]
    zh-Hant: [蛋餅, 原味蛋餅, 起司蛋餅, 玉米蛋餅, 蔬菜蛋餅, 粉漿蛋餅]
  servings: { portion: 130 }
  recipe: { origin: project, ingredients: { wheat-flour: 35, tapioca-dry: 8, water: 45, egg: 50, spring-onion: 5, vegetable-oil: 8 }, yieldGrams: 130 }

- id: fan-tuan
  category: dishes
  cuisine: taiwanese
  mealRole: breakfast
  preparation: cooked
  frequency: everyday
  names:
    en: [Taiwanese rice roll, fan tuan, Shanghai sticky rice roll, cifantuan]
    fr: [Rouleau de riz taïwanais, fan tuan, Rouleau de riz gluant de Shanghai]
    es: [Rollo de arroz taiwanés, fan tuan, Rollo de arroz glutinoso de Shanghái]
    de: [Taiwanische Reisrolle, fan tuan, Shanghai-Klebreisrolle]
    zh-Hans: [台湾饭团, 饭团, 台式饭团, 传统饭团, 紫米饭团, 粢饭团, 粢饭, 糯米饭团]
    zh-Hant: [飯糰, 台式飯糰, 傳統飯糰, 紫米飯糰, 粢飯, 粢飯糰]
  servings: { piece: 240 }
  recipe: { origin: project, ingredients: { rice-glutinous-cooked: 170, youtiao: 20, pork-floss: 12, pickled-radish: 13, egg-boiled: 25 } }

- id: pork-chop-rice
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Pork chop rice, pork chop bento, railway bento]
    fr: [Riz à la côtelette de porc]
    es: [Arroz con chuleta de cerdo]
    de: [Reis mit Schweinekotelett]
    zh-Hans: [排骨饭, 排骨便当, 便当, 铁路便当, 卤排骨饭, 炸排骨饭, 池上便当]
    zh-Hant: [排骨飯, 排骨便當, 便當, 鐵路便當, 滷排骨飯, 炸排骨飯, 池上便當]
  servings: { container: 530 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, pork-chop: 100, cabbage: 80, egg-boiled: 50, tofu-pressed: 20, tapioca-dry: 10, vegetable-oil: 12, soy-sauce: 8 } }

- id: chicken-leg-rice
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Chicken leg rice, chicken leg bento]
    fr: [Riz à la cuisse de poulet]
    es: [Arroz con muslo de pollo]
    de: [Reis mit Hähnchenkeule]
    zh-Hans: [鸡腿饭, 鸡腿便当, 炸鸡腿饭, 卤鸡腿饭, 烤鸡腿饭, 鸡排饭, 鸡排便当]
    zh-Hant: [雞腿飯, 雞腿便當, 炸雞腿飯, 滷雞腿飯, 烤雞腿飯, 雞排飯, 雞排便當]
  servings: { container: 540 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, chicken-thigh-cooked: 130, cabbage: 80, broccoli-cooked: 40, tofu-pressed: 20, vegetable-oil: 12, soy-sauce: 8 } }

- id: turkey-rice
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Turkey rice, Chiayi turkey rice, shredded chicken rice]
    fr: [Riz à la dinde de Chiayi]
    es: [Arroz con pavo de Chiayi]
    de: [Putenreis nach Chiayi-Art]
    zh-Hans: [火鸡肉饭, 鸡肉饭, 嘉义鸡肉饭, 鸡丝饭]
    zh-Hant: [雞肉飯, 火雞肉飯, 嘉義雞肉飯, 雞絲飯]
  servings: { smallBowl: 220, bowl: 330 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 160, turkey-cooked: 40, chicken-broth: 10, lard: 5, soy-sauce: 5 } }

- id: noodles-minced-pork-dry
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Dry noodles with minced pork, bak chor mee, mee pok]
    fr: [Nouilles au porc haché (sans bouillon), bak chor mee]
    es: [Fideos con cerdo picado (sin caldo), bak chor mee]
    de: [Nudeln mit geschmortem Schweinehack, bak chor mee]
    zh-Hans: [台式肉燥拌面, 肉燥面, 古早味干面, 干拌面, 肉燥干面]
    zh-Hant: [乾麵, 肉燥麵, 肉燥乾麵, 乾意麵, 古早味乾麵, 乾拌麵]
  servings: { bowl: 260 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 190, pork-ground-cooked: 25, mung-bean-sprouts: 25, soy-sauce: 10, lard: 5, shallot: 5 } }

- id: lu-wei
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Lu wei (braised snacks), lou mei]
    fr: [Lu wei (assortiment braisé)]
    es: [Lu wei (surtido estofado)]
    de: [Lu Wei (Geschmortes in Sojasud)]
    zh-Hans: [卤味, 加热卤味, 卤味拼盘, 卤菜, 卤水拼盘]
    zh-Hant: [滷味, 加熱滷味, 滷味拼盤, 魯味, 滷菜, 滷水拼盤]
  servings: { plate: 250 }
  recipe: { origin: project, ingredients: { tofu-pressed: 60, kelp: 35, egg-boiled: 50, chicken-wing-cooked: 35, chicken-gizzard-cooked: 25, pork-ear-cooked: 25, soy-sauce: 20 } }

- id: soy-egg
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Soy egg, braised egg, lu dan, ramen egg]
    fr: [Œuf mariné au soja, lu dan]
    es: [Huevo marinado en soja, lu dan]
    de: [Soja-Ei, lu dan]
    zh-Hans: [卤蛋, 铁蛋, 卤水蛋, 卤鸡蛋]
    zh-Hant: [滷蛋, 魯蛋, 鐵蛋, 滷水蛋]
  servings: { piece: 50 }
  recipe: { origin: project, ingredients: { egg-boiled: 50, soy-sauce: 4, sugar: 1 }, yieldGrams: 50 }

- id: greens-blanched
  category: dishes
  cuisine: taiwanese
  mealRole: vegetable
  preparation: cooked
  frequency: everyday
  names:
    en: [Blanched greens]
    fr: [Légumes verts blanchis]
    es: [Verduras de hoja escaldadas]
    de: [Blanchiertes Blattgemüse]
    zh-Hans: [白灼青菜, 烫地瓜叶, 烫空心菜, 水煮青菜, 白灼时蔬, 烫青菜, 白灼菜心]
    zh-Hant: [燙青菜, 燙地瓜葉, 燙大陸妹, 燙空心菜, 水煮青菜, 白灼時蔬, 灼菜, 白灼菜心]
  servings: { plate: 150 }
  recipe: { origin: project, ingredients: { sweet-potato-leaves: 70, bok-choy: 70, soy-sauce: 6, vegetable-oil: 3, garlic: 1 } }

- id: pork-ball-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: everyday
  names:
    en: [Pork ball soup, gong wan tang]
    fr: [Soupe aux boulettes de porc, gong wan tang]
    es: [Sopa de bolas de cerdo, gong wan tang]
    de: [Suppe mit Schweinefleischbällchen, gong wan tang]
    zh-Hans: [贡丸汤, 摃丸汤, 萝卜贡丸汤]
    zh-Hant: [貢丸湯, 摃丸湯, 蘿蔔貢丸湯]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { pork-balls: 60, pork-broth: 215, daikon: 20, celery: 5 } }

- id: pork-rib-soup-daikon
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: everyday
  names:
    en: [Pork rib and daikon soup]
    fr: [Soupe de travers de porc au daikon]
    es: [Sopa de costillas con daikon]
    de: [Rippchensuppe mit Rettich]
    zh-Hans: [萝卜排骨汤, 菜头排骨汤, 排骨酥汤, 苦瓜排骨汤, 金针排骨汤, 竹笋排骨汤]
    zh-Hant: [蘿蔔排骨湯, 菜頭排骨湯, 排骨酥湯, 苦瓜排骨湯, 金針排骨湯, 竹筍排骨湯]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { pork-ribs-cooked: 60, daikon: 80, pork-broth: 210 } }

- id: douhua
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: everyday
  names:
    en: [Sweet tofu pudding, douhua, tau foo fah]
    fr: [Flan de tofu au sirop, douhua]
    es: [Pudin dulce de tofu, douhua]
    de: [Süßer Tofupudding, douhua]
    zh-Hans: [甜豆花, 豆花, 豆腐花, 传统豆花, 花生豆花]
    zh-Hant: [豆花, 豆腐花, 傳統豆花, 花生豆花]
  servings: { bowl: 340 }
  # Flagged as a sweetened drink: the dish is mostly syrup or sweet soup.
  fructoseFlag: true
  recipe: { origin: project, ingredients: { soy-milk: 220, water: 80, sugar-brown: 25, peanuts: 15 } }

- id: three-cup-chicken
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Three-cup chicken, san bei ji]
    fr: [Poulet aux trois tasses, san bei ji]
    es: [Pollo tres tazas, san bei ji]
    de: [Drei-Tassen-Huhn, san bei ji]
    zh-Hans: [三杯鸡, 三杯鸡腿, 塔香三杯鸡]
    zh-Hant: [三杯雞, 三杯雞腿, 塔香三杯雞]
  servings: { portion: 150, plate: 400 }
  recipe: { origin: project, ingredients: { chicken-cooked: 320, soy-sauce: 35, rice-wine: 40, sesame-oil: 25, ginger: 15, garlic: 20, basil: 15, sugar: 12 }, yieldGrams: 400 }

- id: oyster-omelette
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Oyster omelette, oyster omelet, o-a-tsian, orh luak]
    fr: [Omelette aux huîtres, o-a-tsian]
    es: [Tortilla de ostras, o-a-tsian]
    de: [Austernomelett, o-a-tsian]
    zh-Hans: [蚵仔煎, 海蛎煎, 蚵煎, 蚝饼, 煎蚝饼, 蚝烙]
    zh-Hant: [蚵仔煎, 蚵煎, 蠔餅, 煎蠔餅, 蠔烙]
  servings: { plate: 250 }
  recipe: { origin: project, ingredients: { oysters-raw: 70, egg: 50, tapioca-dry: 30, water: 60, bok-choy: 35, vegetable-oil: 15, sweet-chili-sauce: 30 }, yieldGrams: 250 }

- id: oyster-vermicelli
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Oyster vermicelli, mee sua, oyster misua]
    fr: [Vermicelles aux huîtres, mee sua]
    es: [Fideos finos con ostras, mee sua]
    de: [Fadennudelsuppe mit Austern, mee sua]
    zh-Hans: [蚵仔面线, 蚵仔大肠面线, 大肠蚵仔面线, 面线糊, 面线羹]
    zh-Hant: [蚵仔麵線, 蚵仔大腸麵線, 大腸蚵仔麵線, 麵線糊, 麵線羹]
  servings: { bowl: 400, smallBowl: 280 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 110, oysters-raw: 40, pork-intestine-cooked: 20, pork-broth: 215, tapioca-dry: 8, bonito-flakes: 2, soy-sauce: 5 } }

- id: intestine-vermicelli
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork intestine vermicelli]
    fr: [Vermicelles aux intestins de porc]
    es: [Fideos finos con tripa de cerdo]
    de: [Fadennudelsuppe mit Schweinedarm]
    zh-Hans: [大肠面线, 卤大肠面线, 大肠红面线]
    zh-Hant: [大腸麵線, 滷大腸麵線, 大腸紅麵線]
  servings: { bowl: 400, smallBowl: 280 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 110, pork-intestine-cooked: 45, pork-broth: 230, tapioca-dry: 8, bonito-flakes: 2, soy-sauce: 5 } }

- id: stinky-tofu
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Stinky tofu, chou doufu]
    fr: [Tofu puant, chou doufu]
    es: [Tofu fermentado (apestoso), chou doufu]
    de: [Stinktofu, chou doufu]
    zh-Hans: [臭豆腐, 炸臭豆腐, 脆皮臭豆腐, 烤臭豆腐]
    zh-Hant: [臭豆腐, 炸臭豆腐, 脆皮臭豆腐, 烤臭豆腐]
  servings: { plate: 205, piece: 50 }
  recipe: { origin: project, ingredients: { tofu-fried: 150, cabbage: 40, soy-sauce: 10, garlic: 3, sugar: 2 } }

- id: spicy-duck-blood
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Spicy duck blood and tofu]
    fr: [Sang de canard et tofu épicés]
    es: [Sangre de pato picante con tofu]
    de: [Scharfes Entenblut mit Tofu]
    zh-Hans: [麻辣鸭血, 鸭血臭豆腐, 麻辣臭豆腐, 鸭血豆腐]
    zh-Hant: [麻辣鴨血, 鴨血臭豆腐, 麻辣臭豆腐, 鴨血豆腐]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { duck-blood: 130, tofu: 100, pork-broth: 140, suan-cai: 15, doubanjiang: 10, vegetable-oil: 5 } }

- id: kong-rou-fan
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Braised pork belly on rice, kong rou fan]
    fr: [Tranche de poitrine braisée sur riz, kong rou fan]
    es: [Panceta estofada sobre arroz, kong rou fan]
    de: [Schweinebauchscheibe auf Reis, kong rou fan]
    zh-Hans: [台式焢肉饭, 焢肉饭, 控肉饭, 爌肉便当, 控肉便当, 爌肉饭, 红烧肉盖饭]
    zh-Hant: [爌肉飯, 焢肉飯, 控肉飯, 爌肉便當, 控肉便當]
  servings: { bowl: 330 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 200, pork-belly-cooked: 85, bamboo-shoots: 30, soy-sauce: 12, sugar: 3 } }

- id: pork-trotter-rice
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Braised pork knuckle rice, khao kha moo]
    fr: [Riz au jarret de porc braisé, khao kha moo]
    es: [Arroz con codillo estofado, khao kha moo]
    de: [Reis mit geschmorter Haxe, khao kha moo]
    zh-Hans: [猪脚饭, 隆江猪脚饭, 腿库饭, 猪脚便当, 蹄膀饭]
    zh-Hant: [豬腳飯, 腿庫飯, 豬腳便當, 蹄膀飯]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 230, pork-hock-cooked: 110, suan-cai: 40, soy-sauce: 15, sugar: 5 } }

- id: danzai-noodles
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Danzai noodles, ta-a mi]
    fr: [Nouilles danzai, ta-a mi]
    es: [Fideos danzai, ta-a mi]
    de: [Danzai-Nudeln, ta-a mi]
    zh-Hans: [担仔面, 台南担仔面, 切仔面, 摵仔面]
    zh-Hant: [擔仔麵, 台南擔仔麵, 切仔麵, 摵仔麵]
  servings: { smallBowl: 300, bowl: 450 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 100, pork-broth: 150, pork-ground-cooked: 20, shrimp-cooked: 10, mung-bean-sprouts: 15, soy-sauce: 5 } }

- id: cold-noodles-taiwanese
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Taiwanese cold noodles]
    fr: [Nouilles froides taïwanaises]
    es: [Fideos fríos taiwaneses]
    de: [Taiwanische kalte Nudeln]
    zh-Hans: [台式凉面, 台湾凉面]
    zh-Hant: [台式涼麵, 台灣涼麵, 涼麵]
  servings: { plate: 320 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 220, cucumber: 35, carrot: 10, tahini: 20, soy-sauce: 10, water: 20, sugar: 5 } }

- id: rice-vermicelli-fried
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Fried rice vermicelli, bee hoon, pancit bihon]
    fr: [Vermicelles de riz sautés, bee hoon]
    es: [Fideos de arroz salteados, bee hoon]
    de: [Gebratene Reisnudeln, bee hoon]
    zh-Hans: [炒米粉, 米粉炒, 新竹炒米粉, 南瓜米粉, 金瓜米粉, 炒粄条, 炒粉, 炒米线]
    zh-Hant: [炒米粉, 米粉炒, 新竹炒米粉, 南瓜米粉, 金瓜米粉, 炒粄條]
  servings: { plate: 290, smallBowl: 170 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 200, pork-cooked: 23, cabbage: 45, carrot: 12, shiitake-dried: 3, shrimp-dried: 3, vegetable-oil: 12, soy-sauce: 10 }, yieldGrams: 290 }

- id: rice-noodle-soup-taiwanese
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Taiwanese rice noodle soup]
    fr: [Soupe taïwanaise de nouilles de riz]
    es: [Sopa taiwanesa de fideos de arroz]
    de: [Taiwanische Reisnudelsuppe]
    zh-Hans: [米粉汤, 粄条汤, 米苔目汤, 汤粄条, 芋头米粉]
    zh-Hant: [米粉湯, 粄條湯, 米苔目湯, 湯粄條, 芋頭米粉]
  servings: { bowl: 410 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 160, pork-broth: 225, pork-cooked: 15, shrimp-dried: 2, shallot: 4, celery: 4 } }

- id: pork-thick-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Thick pork soup, rou geng, geng]
    fr: [Soupe épaisse au porc, rou geng]
    es: [Sopa espesa de cerdo, rou geng]
    de: [Gebundene Schweinefleischsuppe, rou geng]
    zh-Hans: [台式肉羹, 肉羹汤, 肉焿, 赤肉羹, 香菇肉羹, 肉羹]
    zh-Hant: [肉羹, 肉羹湯, 肉焿, 赤肉羹, 香菇肉羹]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { pork-cooked: 45, fish-balls: 25, pork-broth: 225, bamboo-shoots: 20, napa-cabbage: 20, tapioca-dry: 9, bonito-flakes: 1, soy-sauce: 5 } }

- id: pork-thick-soup-noodles
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Noodles in thick pork soup]
    fr: [Nouilles en soupe épaisse au porc]
    es: [Fideos en sopa espesa de cerdo]
    de: [Nudeln in gebundener Schweinefleischsuppe]
    zh-Hans: [肉羹面, 肉焿面, 肉羹米粉, 肉羹饭]
    zh-Hant: [肉羹麵, 肉焿麵, 肉羹米粉, 肉羹飯]
  servings: { bowl: 520 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 170, pork-cooked: 45, fish-balls: 25, pork-broth: 235, bamboo-shoots: 30, tapioca-dry: 9, bonito-flakes: 1, soy-sauce: 5 } }

- id: squid-thick-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Thick squid soup, cuttlefish thick soup]
    fr: [Soupe épaisse au calmar]
    es: [Sopa espesa de calamar]
    de: [Gebundene Tintenfischsuppe]
    zh-Hans: [鱿鱼羹, 花枝羹, 生炒花枝, 鱿鱼焿, 沙茶鱿鱼羹, 生炒鱿鱼]
    zh-Hant: [魷魚羹, 花枝羹, 生炒花枝, 魷魚焿, 沙茶魷魚羹, 生炒魷魚]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { squid-raw: 85, pork-broth: 230, bamboo-shoots: 30, tapioca-dry: 10, bonito-flakes: 1, soy-sauce: 6, basil: 3 }, yieldGrams: 350 }

- id: spanish-mackerel-thick-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Thick soup with fried Spanish mackerel]
    fr: [Soupe épaisse au thazard frit]
    es: [Sopa espesa con carite frito]
    de: [Gebundene Suppe mit frittierter Makrele]
    zh-Hans: [土魠鱼羹, 土魠鱼焿, 土托鱼羹, 马鲛鱼羹]
    zh-Hant: [土魠魚羹, 土魠魚焿, 土托魚羹]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { spanish-mackerel-raw: 80, tapioca-dry: 25, vegetable-oil: 10, napa-cabbage: 45, pork-broth: 210, vinegar-black: 5 }, yieldGrams: 350 }

- id: ba-wan
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Ba-wan (Taiwanese meatball dumpling), bawan]
    fr: [Ba-wan (ravioli taïwanais)]
    es: [Ba-wan (empanadilla taiwanesa)]
    de: [Ba-wan (taiwanischer Fleischkloß)]
    zh-Hans: [台湾肉圆, 彰化肉圆, 清蒸肉圆, 炸肉圆, 新竹肉圆]
    zh-Hant: [肉圓, 彰化肉圓, 清蒸肉圓, 炸肉圓, 新竹肉圓]
  servings: { piece: 175 }
  recipe: { origin: project, ingredients: { tapioca-dry: 35, rice-flour: 8, water: 60, pork-cooked: 30, bamboo-shoots: 20, vegetable-oil: 6, sweet-chili-sauce: 20 }, yieldGrams: 175 }

- id: gua-bao
  category: dishes
  cuisine: taiwanese
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Gua bao, pork belly bun]
    fr: [Gua bao, bao au porc braisé]
    es: [Gua bao, bao de panceta]
    de: [Gua Bao]
    zh-Hans: [刈包, 割包, 虎咬猪]
    zh-Hant: [刈包, 割包, 虎咬豬]
  servings: { piece: 150 }
  recipe: { origin: project, ingredients: { mantou: 65, pork-belly-cooked: 55, suan-cai: 18, peanuts: 6, sugar: 3, soy-sauce: 3 } }

- id: pepper-bun
  category: dishes
  cuisine: taiwanese
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Black pepper pork bun, hu jiao bing]
    fr: [Petit pain au porc et au poivre, hu jiao bing]
    es: [Bollo de cerdo a la pimienta, hu jiao bing]
    de: [Pfefferbrötchen mit Schweinefleisch, hu jiao bing]
    zh-Hans: [胡椒饼, 福州胡椒饼]
    zh-Hant: [胡椒餅, 福州胡椒餅]
  servings: { piece: 155 }
  recipe: { origin: project, ingredients: { wheat-flour: 55, water: 30, pork-cooked: 53, spring-onion: 20, lard: 6, soy-sauce: 5, black-pepper: 1 }, yieldGrams: 155 }

- id: sausage-taiwanese
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Taiwanese sausage]
    fr: [Saucisse taïwanaise]
    es: [Salchicha taiwanesa]
    de: [Taiwanische Bratwurst]
    zh-Hans: [台式香肠, 台湾烤肠, 台湾香肠, 烤香肠, 高粱香肠, 蒜味香肠, 烤肠]
    zh-Hant: [台式香腸, 台灣香腸, 烤香腸, 高粱香腸, 蒜味香腸, 香腸]
  servings: { piece: 60, portion: 120 }
  recipe: { origin: project, ingredients: { pork-cooked: 47, lard: 8, sugar: 5, soy-sauce: 2, garlic: 1 }, yieldGrams: 60 }

- id: sausage-in-rice-sausage
  category: dishes
  cuisine: taiwanese
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Taiwanese sausage in sticky rice]
    fr: [Saucisse taïwanaise en boudin de riz]
    es: [Salchicha taiwanesa en arroz glutinoso]
    de: [Taiwanische Wurst im Klebreismantel]
    zh-Hans: [大肠包小肠, 米肠包香肠]
    zh-Hant: [大腸包小腸, 米腸包香腸]
  servings: { piece: 210 }
  recipe: { origin: project, ingredients: { rice-glutinous-cooked: 125, pork-cooked: 47, lard: 8, sugar: 5, suan-cai: 20, peanuts: 5, soy-sauce: 5 }, yieldGrams: 210 }

- id: pig-blood-cake
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Pig's blood cake, blood rice cake]
    fr: [Gâteau de riz au sang de porc]
    es: [Pastel de arroz con sangre de cerdo]
    de: [Schweineblut-Reiskuchen]
    zh-Hans: [猪血糕, 米血, 米血糕, 鸭血糕]
    zh-Hant: [豬血糕, 米血, 米血糕, 鴨血糕]
  servings: { skewer: 120 }
  recipe: { origin: project, ingredients: { rice-glutinous-dry: 50, pork-blood: 45, water: 10, peanuts: 8, soy-sauce: 7 } }

- id: tian-bu-la
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Tian bu la (fish cakes in sauce), Taiwanese tempura]
    fr: [Tian bu la (pâtés de poisson en sauce)]
    es: [Tian bu la (pasteles de pescado en salsa)]
    de: [Tian Bu La (Fischküchlein in Soße)]
    zh-Hans: [台式甜不辣]
    zh-Hant: [綜合甜不辣, 台式甜不辣]
  servings: { bowl: 250 }
  recipe: { origin: project, ingredients: { satsuma-age: 110, fish-balls: 30, daikon: 50, tofu-fried: 35, sweet-chili-sauce: 20, miso: 5 } }

- id: salt-water-chicken
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Taiwanese salted chicken with vegetables]
    fr: [Poulet saumuré aux légumes]
    es: [Pollo en salmuera con verduras]
    de: [Salzhähnchen mit Gemüse]
    zh-Hans: [咸水鸡, 盐水鸡]
    zh-Hant: [鹹水雞, 鹽水雞]
  servings: { portion: 250 }
  recipe: { origin: project, ingredients: { chicken-cooked: 130, cucumber: 40, broccoli-cooked: 40, bamboo-shoots: 30, sesame-oil: 5, spring-onion: 5 } }

- id: pork-offal-sliced
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Sliced pork offal platter, hei bai qie]
    fr: [Assiette d’abats de porc, hei bai qie]
    es: [Surtido de casquería de cerdo, hei bai qie]
    de: [Platte mit Schweineinnereien, hei bai qie]
    zh-Hans: [台式白切猪杂, 猪杂, 猪内脏拼盘, 黑白切]
    zh-Hant: [黑白切, 豬雜, 豬內臟拼盤, 肝連, 生腸]
  servings: { plate: 150 }
  recipe: { origin: project, ingredients: { pork-intestine-cooked: 40, pork-liver-cooked: 30, pork-tongue-cooked: 25, pork-cooked: 35, ginger: 8, soy-sauce: 12 } }

- id: radish-omelette
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Preserved radish omelette, cai pu dan]
    fr: [Omelette au radis salé, cai pu dan]
    es: [Tortilla de rábano en conserva, cai pu dan]
    de: [Omelett mit eingelegtem Rettich, cai pu dan]
    zh-Hans: [菜脯蛋, 萝卜干煎蛋, 菜脯煎蛋]
    zh-Hant: [菜脯蛋, 蘿蔔乾煎蛋, 菜脯煎蛋]
  servings: { portion: 85, plate: 185 }
  recipe: { origin: project, ingredients: { egg: 150, pickled-radish: 35, spring-onion: 8, vegetable-oil: 15 }, yieldGrams: 185 }

- id: oil-rice
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Taiwanese sticky oil rice, you fan]
    fr: [Riz gluant taïwanais au porc, you fan]
    es: [Arroz glutinoso taiwanés con cerdo, you fan]
    de: [Taiwanischer Klebreis mit Schweinefleisch, you fan]
    zh-Hans: [台式油饭, 筒仔米糕, 弥月油饭, 台南米糕, 麻油米糕, 油饭]
    zh-Hant: [油飯, 米糕, 筒仔米糕, 彌月油飯, 台南米糕, 麻油米糕]
  servings: { smallBowl: 200, bowl: 280 }
  recipe: { origin: project, ingredients: { rice-glutinous-cooked: 155, pork-cooked: 25, shiitake-dried: 3, shrimp-dried: 3, sesame-oil: 7, soy-sauce: 7 } }

- id: wa-gui
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Savory rice pudding bowl, wa gui]
    fr: [Flan de riz salé taïwanais, wa gui]
    es: [Pudin salado de arroz taiwanés, wa gui]
    de: [Herzhafter Reismehlpudding, wa gui]
    zh-Hans: [碗粿, 碗糕, 台南碗粿, 咸碗粿]
    zh-Hant: [碗粿, 碗糕, 台南碗粿, 鹹碗粿]
  servings: { bowl: 230 }
  recipe: { origin: project, ingredients: { rice-flour: 50, water: 135, pork-cooked: 20, duck-egg-salted: 12, shiitake-dried: 2, pickled-radish: 5, soy-sauce: 6 } }

- id: pork-balls
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Taiwanese pork balls, gong wan]
    fr: [Boulettes de porc taïwanaises, gong wan]
    es: [Bolas de cerdo taiwanesas, gong wan]
    de: [Taiwanische Schweinefleischbällchen, gong wan]
    zh-Hans: [贡丸, 新竹贡丸, 香菇贡丸, 摃丸]
    zh-Hant: [貢丸, 新竹貢丸, 香菇貢丸, 摃丸]
  servings: { portion: 75, piece: 25 }
  recipe: { origin: project, ingredients: { pork-cooked: 60, lard: 12, tapioca-dry: 4, water: 6, sugar: 2 }, yieldGrams: 100 }

- id: fish-ball-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Fish ball soup]
    fr: [Soupe aux boulettes de poisson]
    es: [Sopa de bolas de pescado]
    de: [Fischbällchensuppe]
    zh-Hans: [鱼丸汤, 虱目鱼丸汤, 福州鱼丸汤, 鱼蛋汤]
    zh-Hant: [魚丸湯, 虱目魚丸湯, 福州魚丸湯, 魚蛋湯]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { fish-balls: 70, pork-broth: 225, celery: 5 } }

- id: clam-soup-ginger
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Clam soup with ginger]
    fr: [Soupe de palourdes au gingembre]
    es: [Sopa de almejas con jengibre]
    de: [Venusmuschelsuppe mit Ingwer]
    zh-Hans: [蛤蜊汤, 蛤仔汤, 姜丝蛤蜊汤, 蚬汤, 蚬仔汤, 冬瓜蛤蜊汤]
    zh-Hant: [蛤蜊湯, 蛤仔湯, 薑絲蛤蜊湯, 蜆湯, 蜆仔湯, 冬瓜蛤蜊湯]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { clams-raw: 55, fish-broth: 200, water: 35, ginger: 10 } }

- id: oyster-soup-ginger
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Oyster soup with ginger]
    fr: [Soupe d’huîtres au gingembre]
    es: [Sopa de ostras con jengibre]
    de: [Austernsuppe mit Ingwer]
    zh-Hans: [蚵仔汤, 鲜蚵汤, 牡蛎汤]
    zh-Hant: [蚵仔湯, 鮮蚵湯, 牡蠣湯]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { oysters-raw: 90, pork-broth: 200, ginger: 10 } }

- id: milkfish-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Milkfish soup]
    fr: [Soupe de chanos]
    es: [Sopa de sabalote]
    de: [Milchfischsuppe]
    zh-Hans: [虱目鱼汤, 虱目鱼肚汤]
    zh-Hant: [虱目魚湯, 虱目魚肚湯, 魚肚湯, 魚湯, 鮮魚湯, 鱸魚湯]
  servings: { bowl: 370 }
  recipe: { origin: project, ingredients: { milkfish-raw: 140, fish-broth: 240, ginger: 10 }, yieldGrams: 370 }

- id: milkfish-congee
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Milkfish congee]
    fr: [Congee au chanos]
    es: [Congee de sabalote]
    de: [Reisbrei mit Milchfisch]
    zh-Hans: [虱目鱼粥, 虱目鱼肚粥, 台南咸粥]
    zh-Hant: [虱目魚粥, 虱目魚肚粥, 台南鹹粥]
  servings: { bowl: 480 }
  recipe: { origin: project, ingredients: { milkfish-raw: 110, rice-white-cooked: 130, fish-broth: 250, ginger: 5, celery: 5 }, yieldGrams: 480 }

- id: pork-liver-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Pork liver soup]
    fr: [Soupe au foie de porc]
    es: [Sopa de hígado de cerdo]
    de: [Schweinelebersuppe]
    zh-Hans: [猪肝汤, 麻油猪肝, 菠菜猪肝汤]
    zh-Hant: [豬肝湯, 麻油豬肝, 菠菜豬肝湯, 豬潤湯]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { pork-liver-raw: 90, pork-broth: 215, ginger: 10, sesame-oil: 3 }, yieldGrams: 300 }

- id: pork-blood-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Pork blood soup]
    fr: [Soupe au sang de porc]
    es: [Sopa de sangre de cerdo]
    de: [Schweineblutsuppe]
    zh-Hans: [猪血汤, 大肠猪血汤, 猪红汤]
    zh-Hant: [豬血湯, 大腸豬血湯, 豬紅湯]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { pork-blood: 100, pork-intestine-cooked: 12, pork-broth: 215, suan-cai: 15, garlic-chives: 8 } }

- id: four-herb-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Four-herb soup with pork intestine, si shen tang]
    fr: [Soupe aux quatre herbes et intestins, si shen tang]
    es: [Sopa de cuatro hierbas con tripa, si shen tang]
    de: [Vier-Kräuter-Suppe mit Schweinedarm, si shen tang]
    zh-Hans: [四神汤, 四臣汤, 猪肚四神汤, 小肠汤]
    zh-Hant: [四神湯, 四臣湯, 豬肚四神湯, 小腸湯]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { pork-intestine-cooked: 50, jobs-tears-dry: 20, chinese-yam: 20, pork-broth: 220, water: 35, rice-wine: 5 } }

- id: pork-ribs-herbal
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Herbal pork rib soup, bak kut teh]
    fr: [Travers de porc en bouillon d’herbes, bak kut teh]
    es: [Costillas en caldo de hierbas, bak kut teh]
    de: [Rippchen in Kräuterbrühe, bak kut teh]
    zh-Hans: [药炖排骨, 肉骨茶, 十全排骨, 药膳排骨]
    zh-Hant: [藥燉排骨, 肉骨茶, 十全排骨, 藥膳排骨]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { pork-ribs-cooked: 110, pork-broth: 325, goji-berries: 3, rice-wine: 6, soy-sauce: 6 } }

- id: chicken-soup-shiitake
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Chicken and shiitake soup]
    fr: [Soupe de poulet aux shiitakés]
    es: [Sopa de pollo con shiitake]
    de: [Hühnersuppe mit Shiitake]
    zh-Hans: [香菇鸡汤, 冬菇鸡汤, 蒜头鸡汤, 凤梨苦瓜鸡, 剥皮辣椒鸡汤]
    zh-Hant: [香菇雞湯, 冬菇雞湯, 蒜頭雞湯, 鳳梨苦瓜雞, 剝皮辣椒雞湯]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { chicken-cooked: 80, shiitake-dried: 6, chicken-broth: 260, ginger: 4 } }

- id: sesame-oil-chicken
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Sesame oil chicken soup with rice wine, ma you ji]
    fr: [Poulet à l’huile de sésame et au vin de riz, ma you ji]
    es: [Pollo con aceite de sésamo y vino de arroz, ma you ji]
    de: [Sesamöl-Huhn mit Reiswein, ma you ji]
    zh-Hans: [麻油鸡, 麻油鸡汤, 烧酒鸡, 鸡酒]
    zh-Hant: [麻油雞, 麻油雞湯, 燒酒雞, 雞酒]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { chicken-cooked: 130, chicken-broth: 160, rice-wine: 85, sesame-oil: 15, ginger: 10 } }

- id: ginger-duck
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Ginger duck pot with rice wine, jiang mu ya]
    fr: [Marmite de canard au gingembre, jiang mu ya]
    es: [Olla de pato con jengibre, jiang mu ya]
    de: [Ingwer-Enten-Topf, jiang mu ya]
    zh-Hans: [姜母鸭, 姜母鸭锅]
    zh-Hant: [薑母鴨, 薑母鴨鍋]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { duck-cooked: 130, chicken-broth: 190, rice-wine: 55, cabbage: 45, ginger: 20, sesame-oil: 10 } }

- id: mutton-hot-pot-taiwanese
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Taiwanese goat hot pot, yang rou lu]
    fr: [Marmite taïwanaise de chèvre, yang rou lu]
    es: [Olla taiwanesa de cabra, yang rou lu]
    de: [Taiwanischer Ziegenfleischtopf, yang rou lu]
    zh-Hans: [羊肉炉, 红烧羊肉炉, 清炖羊肉炉, 羊腩煲, 当归羊肉汤]
    zh-Hant: [羊肉爐, 紅燒羊肉爐, 清燉羊肉爐, 羊腩煲, 當歸羊肉湯]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { goat-cooked: 130, beef-broth: 230, cabbage: 50, tofu-skin: 15, rice-wine: 10, ginger: 10, sesame-oil: 5 } }

- id: mini-hot-pot-stinky
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Stinky tofu mini hot pot]
    fr: [Mini-fondue au tofu puant]
    es: [Olla individual con tofu apestoso]
    de: [Mini-Feuertopf mit Stinktofu]
    zh-Hans: [臭臭锅, 大肠臭臭锅]
    zh-Hant: [臭臭鍋, 大腸臭臭鍋]
  servings: { portion: 750, bowl: 350 }
  recipe: { origin: project, ingredients: { pork-broth: 350, pork-cooked: 55, pork-intestine-cooked: 35, tofu: 80, duck-blood: 50, cabbage: 110, enoki: 25, fish-balls: 35, doubanjiang: 10 } }

- id: beef-soup-tainan
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Tainan beef soup]
    fr: [Soupe de bœuf de Tainan]
    es: [Sopa de ternera de Tainan]
    de: [Tainan-Rindfleischsuppe]
    zh-Hans: [台南牛肉汤, 温体牛肉汤, 清烫牛肉汤]
    zh-Hant: [台南牛肉湯, 溫體牛肉湯, 清燙牛肉湯, 牛肉湯]
  servings: { bowl: 340 }
  recipe: { origin: project, ingredients: { beef-cooked: 75, beef-broth: 250, ginger: 5 }, yieldGrams: 340 }

- id: hakka-stir-fry
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Hakka stir-fry]
    fr: [Sauté hakka]
    es: [Salteado hakka]
    de: [Hakka-Pfanne]
    zh-Hans: [客家小炒, 客家炒肉]
    zh-Hant: [客家小炒, 客家炒肉]
  servings: { portion: 120, plate: 410 }
  recipe: { origin: project, ingredients: { pork-cooked: 113, squid-raw: 120, tofu-pressed: 120, celery: 60, spring-onion: 30, soy-sauce: 22, vegetable-oil: 15 }, yieldGrams: 410 }

- id: pork-intestine-ginger
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried pork intestine with ginger]
    fr: [Intestins de porc sautés au gingembre]
    es: [Tripa de cerdo salteada con jengibre]
    de: [Gebratener Schweinedarm mit Ingwer]
    zh-Hans: [姜丝大肠, 姜丝炒大肠]
    zh-Hant: [薑絲大腸, 薑絲炒大腸]
  servings: { portion: 120, plate: 300 }
  recipe: { origin: project, ingredients: { pork-intestine-cooked: 200, ginger: 55, suan-cai: 40, vinegar: 15, vegetable-oil: 15 }, yieldGrams: 300 }

- id: wu-geng-chang-wang
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Spicy intestine and duck blood pot]
    fr: [Marmite épicée d’intestins et de sang]
    es: [Cazuela picante de tripa y sangre]
    de: [Scharfer Topf mit Darm und Entenblut]
    zh-Hans: [五更肠旺, 肠旺]
    zh-Hant: [五更腸旺, 腸旺]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { pork-intestine-cooked: 150, duck-blood: 220, suan-cai: 50, pork-broth: 150, doubanjiang: 20, vegetable-oil: 15 } }

- id: cang-ying-tou
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Minced pork with garlic chives, cang ying tou]
    fr: [Porc haché à la ciboule de Chine, cang ying tou]
    es: [Cerdo picado con cebollino chino, cang ying tou]
    de: [Schweinehack mit Schnittknoblauch, cang ying tou]
    zh-Hans: [韭菜花炒肉末, 苍蝇头]
    zh-Hant: [蒼蠅頭, 韭菜花炒肉末]
  servings: { portion: 110, plate: 350 }
  recipe: { origin: project, ingredients: { pork-cooked: 135, garlic-chives: 200, soybean-paste: 20, chili-pepper: 10, vegetable-oil: 15 }, yieldGrams: 350 }

- id: clams-basil
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Stir-fried clams with basil]
    fr: [Palourdes sautées au basilic]
    es: [Almejas salteadas con albahaca]
    de: [Gebratene Venusmuscheln mit Basilikum]
    zh-Hans: [九层塔炒蛤蜊, 炒海瓜子, 塔香海瓜子, 豉椒炒蚬, 塔香蛤蜊]
    zh-Hant: [塔香蛤蜊, 炒海瓜子, 九層塔炒蛤蜊, 塔香海瓜子, 豉椒炒蜆]
  servings: { portion: 80, plate: 160 }
  recipe: { origin: project, ingredients: { clams-cooked: 125, basil: 10, garlic: 8, soy-sauce: 10, vegetable-oil: 10 }, yieldGrams: 160 }

- id: luffa-clams
  category: dishes
  cuisine: taiwanese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Luffa with clams]
    fr: [Luffa aux palourdes]
    es: [Lufa con almejas]
    de: [Schwammkürbis mit Venusmuscheln]
    zh-Hans: [丝瓜蛤蜊, 蛤蜊丝瓜, 蛤仔丝瓜]
    zh-Hant: [絲瓜蛤蜊, 蛤蜊絲瓜, 蛤仔絲瓜]
  servings: { portion: 160, plate: 450 }
  recipe: { origin: project, ingredients: { luffa: 400, clams-raw: 80, ginger: 10, vegetable-oil: 10 }, yieldGrams: 450 }

- id: three-cup-squid
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Three-cup squid]
    fr: [Calmar aux trois tasses]
    es: [Calamar tres tazas]
    de: [Drei-Tassen-Tintenfisch]
    zh-Hans: [三杯鱿鱼, 三杯中卷, 三杯透抽, 三杯小卷]
    zh-Hant: [三杯中卷, 三杯透抽, 三杯小卷, 三杯魷魚]
  servings: { portion: 120, plate: 310 }
  recipe: { origin: project, ingredients: { squid-raw: 350, soy-sauce: 25, rice-wine: 25, sesame-oil: 20, ginger: 15, basil: 15, sugar: 10 }, yieldGrams: 310 }

- id: pineapple-shrimp-balls
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Fried shrimp with pineapple, prawn ball, honey walnut shrimp]
    fr: [Crevettes frites à l’ananas]
    es: [Gambas fritas con piña, camarones con piña]
    de: [Frittierte Garnelen mit Ananas]
    zh-Hans: [菠萝虾球, 凤梨虾球, 虾球, 沙律虾球]
    zh-Hant: [鳳梨蝦球, 蝦球, 沙律蝦球]
  servings: { portion: 120, plate: 350 }
  recipe: { origin: project, ingredients: { shrimp-raw: 220, pineapple-canned: 100, tapioca-dry: 25, mayonnaise: 35, vegetable-oil: 20 }, yieldGrams: 350 }

- id: oysters-fried-taiwanese
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Crispy oysters with basil]
    fr: [Huîtres croustillantes au basilic]
    es: [Ostras crujientes con albahaca]
    de: [Knusprige Austern mit Basilikum]
    zh-Hans: [蚵仔酥, 炸蚵仔, 盐酥蚵]
    zh-Hant: [蚵仔酥, 炸蚵仔, 鹽酥蚵]
  servings: { portion: 120, plate: 200 }
  recipe: { origin: project, ingredients: { oysters-raw: 120, tapioca-dry: 20, vegetable-oil: 13, basil: 3 }, yieldGrams: 120 }

- id: shrimp-rolls-fried
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Fried shrimp rolls, ngo hiang]
    fr: [Rouleaux frits aux crevettes, ngo hiang]
    es: [Rollos fritos de gambas, ngo hiang]
    de: [Frittierte Garnelenrollen, ngo hiang]
    zh-Hans: [虾卷, 炸虾卷, 台南虾卷, 月亮虾饼]
    zh-Hant: [蝦捲, 炸蝦捲, 台南蝦捲, 月亮蝦餅]
  servings: { portion: 100, piece: 50 }
  recipe: { origin: project, ingredients: { shrimp-raw: 55, pork-cooked: 19, tofu-skin: 6, wheat-flour: 12, spring-onion: 8, vegetable-oil: 12 }, yieldGrams: 100 }

- id: steak-night-market
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Night market steak with noodles]
    fr: [Steak et nouilles sur plaque chaude]
    es: [Bistec con fideos a la plancha]
    de: [Nachtmarkt-Steak mit Nudeln]
    zh-Hans: [夜市牛排, 铁板牛排, 台式牛排]
    zh-Hant: [夜市牛排, 鐵板牛排, 台式牛排]
  servings: { plate: 450 }
  recipe: { origin: project, ingredients: { beef-steak: 150, ramen-noodles-cooked: 160, egg: 50, gravy: 60, mixed-vegetables: 25, vegetable-oil: 5 } }

- id: teppan-noodles
  category: dishes
  cuisine: taiwanese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Taiwanese griddle noodles]
    fr: [Nouilles taïwanaises à la plancha]
    es: [Fideos taiwaneses a la plancha]
    de: [Taiwanische Grillplattennudeln]
    zh-Hans: [铁板面, 黑胡椒铁板面, 蘑菇铁板面, 黑胡椒面]
    zh-Hant: [鐵板麵, 黑胡椒鐵板麵, 蘑菇鐵板麵, 蘑菇麵, 黑胡椒麵]
  servings: { plate: 290 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 190, gravy: 50, onion: 20, mushrooms: 12, pork-ground-cooked: 10, vegetable-oil: 8 } }

- id: soy-milk-savory
  category: dishes
  cuisine: taiwanese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Savory soy milk soup, xian doujiang]
    fr: [Lait de soja salé, xian doujiang]
    es: [Leche de soja salada, xian doujiang]
    de: [Herzhafte Sojamilchsuppe, xian doujiang]
    zh-Hans: [咸豆浆, 咸浆]
    zh-Hant: [鹹豆漿, 鹹漿]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { soy-milk: 300, youtiao: 20, pickled-mustard-greens: 10, shrimp-tiny-dried: 2, vinegar: 8, soy-sauce: 5, spring-onion: 5 } }

- id: shaobing-youtiao
  category: dishes
  cuisine: taiwanese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Sesame flatbread with fried dough, shaobing youtiao]
    fr: [Galette au sésame et beignet chinois, shaobing youtiao]
    es: [Pan de sésamo con churro chino, shaobing youtiao]
    de: [Sesamfladen mit Teigstange, shaobing youtiao]
    zh-Hans: [烧饼油条, 烧饼夹油条]
    zh-Hant: [燒餅油條, 燒餅夾油條]
  servings: { portion: 135 }
  recipe: { origin: project, ingredients: { shaobing: 85, youtiao: 50 } }

- id: popiah
  category: dishes
  cuisine: taiwanese
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Popiah, run bing]
    fr: [Popiah, run bing]
    es: [Popiah, run bing]
    de: [Popiah, run bing]
    zh-Hans: [润饼, 润饼卷]
    zh-Hant: [潤餅, 潤餅捲, 潤餅卷]
  servings: { piece: 230 }
  recipe: { origin: project, ingredients: { wheat-flour: 25, water: 20, cabbage: 65, mung-bean-sprouts: 40, pork-cooked: 25, tofu-pressed: 20, egg: 15, peanuts: 12, sugar: 8 } }

- id: napa-cabbage-braised
  category: dishes
  cuisine: taiwanese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Taiwanese braised cabbage]
    fr: [Chou chinois braisé à la taïwanaise]
    es: [Col china estofada a la taiwanesa]
    de: [Taiwanischer geschmorter Chinakohl]
    zh-Hans: [台式卤白菜, 卤白菜, 开阳白菜, 西鲁肉, 白菜卤]
    zh-Hant: [白菜滷, 滷白菜, 開陽白菜, 西魯肉]
  servings: { smallBowl: 180 }
  recipe: { origin: project, ingredients: { napa-cabbage: 500, carrot: 30, shiitake-dried: 8, shrimp-dried: 10, pork-cooked: 30, pork-broth: 150, vegetable-oil: 15 }, yieldGrams: 650 }

- id: pineapple-cake
  category: bakery
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Taiwanese pineapple cake, feng li su]
    fr: [Sablé taïwanais à l’ananas, feng li su]
    es: [Pastelito taiwanés de piña, feng li su]
    de: [Taiwanisches Ananasküchlein, feng li su]
    zh-Hans: [凤梨酥, 土凤梨酥, 凤黄酥]
    zh-Hant: [鳳梨酥, 土鳳梨酥, 鳳黃酥]
  servings: { piece: 45 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 13, butter: 9, egg: 3, pineapple: 35, sugar: 12, milk-powder: 2 }, yieldGrams: 45 }

- id: sun-cake
  category: bakery
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Sun cake, wife cake, tai yang bing]
    fr: [Gâteau soleil, tai yang bing]
    es: [Pastel de sol, tai yang bing]
    de: [Sonnenkuchen, tai yang bing]
    zh-Hans: [太阳饼, 老婆饼]
    zh-Hant: [太陽餅, 老婆餅]
  servings: { piece: 52 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 25, lard: 10, syrup: 7, sugar: 9, water: 7 }, yieldGrams: 52 }

- id: egg-yolk-pastry
  category: bakery
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Salted egg yolk pastry, dan huang su]
    fr: [Feuilleté au jaune d’œuf salé, dan huang su]
    es: [Hojaldre de yema salada, dan huang su]
    de: [Gebäck mit gesalzenem Eigelb, dan huang su]
    zh-Hans: [蛋黄酥]
    zh-Hant: [蛋黃酥]
  servings: { piece: 60 }
  recipe: { origin: project, ingredients: { wheat-flour: 16, lard: 8, adzuki-beans-cooked: 17, sugar: 10, egg-yolk: 13 }, yieldGrams: 60 }

- id: wheel-cake
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Wheel cake with red bean, imagawayaki, taiyaki, bungeo-ppang]
    fr: [Gâteau roue aux haricots rouges, imagawayaki, taiyaki]
    es: [Pastel rueda de judía roja, imagawayaki, taiyaki]
    de: [Radkuchen mit roten Bohnen, imagawayaki, taiyaki]
    zh-Hans: [车轮饼, 红豆饼, 鲷鱼烧, 今川烧]
    zh-Hant: [車輪餅, 紅豆餅, 鯛魚燒, 今川燒]
  servings: { piece: 85 }
  recipe: { origin: project, ingredients: { wheat-flour: 22, egg: 8, milk-whole: 22, adzuki-beans-cooked: 28, sugar: 15 }, yieldGrams: 85 }

- id: sweet-potato-balls
  category: snacks
  cuisine: taiwanese
  mealRole: snack
  preparation: cooked
  frequency: common
  names:
    en: [Fried sweet potato balls]
    fr: [Boulettes de patate douce frites]
    es: [Bolitas fritas de boniato, bolitas de camote]
    de: [Frittierte Süßkartoffelbällchen]
    zh-Hans: [地瓜球, 红薯球, QQ球, QQ蛋, 番薯球]
    zh-Hant: [地瓜球, QQ球, QQ蛋, 番薯球]
  servings: { packet: 100, piece: 8 }
  recipe: { origin: project, ingredients: { sweet-potato: 70, tapioca-dry: 28, sugar: 12, vegetable-oil: 12 }, yieldGrams: 100 }

- id: shaved-ice-mango
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Mango shaved ice, bingsu, snow ice]
    fr: [Glace pilée à la mangue, bingsu]
    es: [Hielo raspado con mango, bingsu]
    de: [Mango-Raspeleis, bingsu]
    zh-Hans: [芒果冰, 芒果剉冰, 芒果雪花冰, 雪花冰, 芒果刨冰]
    zh-Hant: [芒果冰, 芒果剉冰, 芒果雪花冰, 雪花冰, 芒果刨冰]
  servings: { bowl: 450 }
  # Flagged as a sweetened drink: the dish is mostly syrup or sweet soup.
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 220, mango: 170, condensed-milk: 35, sugar: 25 } }

- id: shaved-ice-red-bean
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Shaved ice with red beans, shaved ice, kakigōri, ais kacang, halo-halo]
    fr: [Glace pilée aux haricots rouges, kakigōri, ais kacang, halo-halo]
    es: [Hielo raspado con judías rojas, kakigōri, ais kacang, halo-halo]
    de: [Raspeleis mit roten Bohnen, kakigōri, ais kacang, halo-halo]
    zh-Hans: [红豆刨冰, 剉冰, 刨冰, 挫冰, 红豆牛奶冰, 八宝冰, 黑糖剉冰]
    zh-Hant: [剉冰, 刨冰, 挫冰, 紅豆牛奶冰, 八寶冰, 黑糖剉冰]
  servings: { bowl: 400 }
  # Flagged as a sweetened drink: the dish is mostly syrup or sweet soup.
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 250, adzuki-beans-cooked: 70, taro-cooked: 20, condensed-milk: 25, sugar-brown: 35 } }

- id: taro-balls
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Taro ball dessert, yu yuan]
    fr: [Billes de taro au sirop, yu yuan]
    es: [Bolitas de taro en almíbar, yu yuan]
    de: [Tarobällchen in Sirup, yu yuan]
    zh-Hans: [芋圆, 九份芋圆, 地瓜圆, 芋圆汤]
    zh-Hant: [芋圓, 九份芋圓, 地瓜圓, 芋圓湯]
  servings: { bowl: 300 }
  # Flagged as a sweetened drink: the dish is mostly syrup or sweet soup.
  fructoseFlag: true
  recipe: { origin: project, ingredients: { taro-cooked: 70, tapioca-dry: 30, water: 170, sugar: 30 } }

- id: aiyu-jelly
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Aiyu jelly]
    fr: [Gelée d’aiyu]
    es: [Gelatina de aiyu]
    de: [Aiyu-Gelee]
    zh-Hans: [爱玉, 爱玉冰, 柠檬爱玉, 爱玉冻]
    zh-Hant: [愛玉, 愛玉冰, 檸檬愛玉, 愛玉凍]
  servings: { bowl: 350 }
  # Flagged as a sweetened drink: the dish is mostly syrup or sweet soup.
  fructoseFlag: true
  # The gel is extracted from the seeds of a fig species, so fig is the closest ingredient.
  recipe: { origin: project, ingredients: { water: 300, fig: 5, lemon: 15, sugar: 30 } }

- id: grass-jelly
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Grass jelly, xian cao]
    fr: [Gelée d’herbe, xian cao]
    es: [Gelatina de hierba, xian cao]
    de: [Grasgelee, xian cao]
    zh-Hans: [仙草冻, 烧仙草, 嫩仙草, 仙草冰, 仙草, 黑凉粉]
    zh-Hant: [仙草, 仙草凍, 燒仙草, 嫩仙草, 仙草冰, 涼粉]
  servings: { bowl: 350 }
  # Flagged as a sweetened drink: the dish is mostly syrup or sweet soup.
  fructoseFlag: true
  # The jelly is a herbal infusion set with starch, so herbal-tea is the closest ingredient.
  recipe: { origin: project, ingredients: { herbal-tea: 310, tapioca-dry: 10, sugar: 30 } }

- id: duck-angelica-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Duck soup with angelica, dang gui ya]
    fr: [Soupe de canard à l’angélique, dang gui ya]
    es: [Sopa de pato con angélica, dang gui ya]
    de: [Entensuppe mit Engelwurz, dang gui ya]
    zh-Hans: [当归鸭, 当归鸭汤, 鸭肉汤]
    zh-Hant: [當歸鴨, 當歸鴨湯, 鴨肉湯]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { duck-cooked: 90, chicken-broth: 300, rice-wine: 7, goji-berries: 3 } }

- id: buddha-jumps-over-the-wall
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Buddha jumps over the wall, fo tiao qiang]
    fr: [Bouddha saute par-dessus le mur, fo tiao qiang]
    es: [Buda salta el muro, fo tiao qiang]
    de: [Buddha springt über die Mauer, fo tiao qiang]
    zh-Hans: [佛跳墙]
    zh-Hant: [佛跳牆]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { pork-ribs-cooked: 45, pork-trotter-cooked: 25, pork-stomach-cooked: 20, taro-cooked: 40, scallops-dried: 5, abalone-cooked: 12, shiitake-dried: 3, quail-egg-boiled: 20, chicken-broth: 130 } }

- id: coffin-bread
  category: dishes
  cuisine: taiwanese
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Coffin bread, guan cai ban]
    fr: [Pain cercueil de Tainan, guan cai ban]
    es: [Pan ataúd de Tainan, guan cai ban]
    de: [Tainan-Sargbrot, guan cai ban]
    zh-Hans: [棺材板]
    zh-Hant: [棺材板]
  servings: { piece: 220 }
  recipe: { origin: project, ingredients: { bread-white: 80, white-sauce: 70, chicken-cooked: 20, shrimp-cooked: 10, mixed-vegetables: 25, vegetable-oil: 15 } }

- id: a-gei
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [A-gei (stuffed fried tofu)]
    fr: [A-gei (tofu frit farci)]
    es: [A-gei (tofu frito relleno)]
    de: [A-gei (gefüllter Tofu)]
    zh-Hans: [阿给, 淡水阿给]
    zh-Hant: [阿給, 淡水阿給]
  servings: { piece: 180 }
  recipe: { origin: project, ingredients: { tofu-fried: 55, glass-noodles-cooked: 80, fish-balls: 20, sweet-chili-sauce: 25 } }

- id: peanut-soup-sweet
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sweet peanut soup]
    fr: [Soupe sucrée aux cacahuètes]
    es: [Sopa dulce de cacahuete]
    de: [Süße Erdnusssuppe]
    zh-Hans: [花生汤, 花生仁汤, 花生糊]
    zh-Hant: [花生湯, 花生仁湯, 花生糊]
  servings: { bowl: 300 }
  # Flagged as a sweetened drink: the dish is mostly syrup or sweet soup.
  fructoseFlag: true
  recipe: { origin: project, ingredients: { peanuts-raw: 45, water: 230, sugar: 25 } }
