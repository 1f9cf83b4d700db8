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
    zh-Hans: [卤肉饭, 鲁肉饭, 肉燥饭, 肉臊饭, 台式卤肉饭, 卤肉盖饭]
    zh-Hant: [滷肉飯, 魯肉飯, 肉燥飯, 肉臊飯, 台式滷肉飯, 瓜仔肉飯, 肉燥便當, 滷肉便當]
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
    zh-Hans: [红烧牛肉面, 清炖牛肉面, 半筋半肉面, 番茄牛肉面, 川味牛肉面, 台湾牛肉面, 牛肉面, 武汉牛肉面, 襄阳牛肉面, 香辣牛肉面, 麻辣牛肉面, 酸菜牛肉面, 牛肉刀削面]
    zh-Hant: [牛肉麵, 紅燒牛肉麵, 清燉牛肉麵, 半筋半肉麵, 番茄牛肉麵, 川味牛肉麵, 台灣牛肉麵, 牛肉麪, 牛肉湯麵, 牛肉乾拌麵, 麻辣牛肉麵, 牛肉刀削麵, 牛肉冬粉]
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
    zh-Hant: [鹽酥雞, 鹹酥雞, 台灣鹽酥雞, 鹽穌雞, 香香雞, 無骨鹽酥雞, 雞軟骨, 三角骨, 腐乳雞, 豆乳雞, 炸雞軟骨]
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
    zh-Hant: [雞排, 炸雞排, 香雞排, 大雞排, 脆皮雞排, 吉列雞扒, 炸雞扒, 碳烤雞排, 起司雞排]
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
    zh-Hant: [蛋餅, 原味蛋餅, 起司蛋餅, 玉米蛋餅, 蔬菜蛋餅, 粉漿蛋餅, 薯餅蛋餅, 蔥蛋餅, 九層塔蛋餅, 河粉蛋餅]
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
    zh-Hant: [飯糰, 台式飯糰, 傳統飯糰, 紫米飯糰, 粢飯, 粢飯糰, 鹹飯糰, 甜飯糰]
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
    zh-Hant: [排骨飯, 排骨便當, 便當, 鐵路便當, 滷排骨飯, 炸排骨飯, 池上便當, 台鐵便當, 豬扒飯, 豬排便當, 福隆便當, 飯盒]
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
    zh-Hans: [鸡腿饭, 鸡腿便当, 炸鸡腿饭, 卤鸡腿饭, 烤鸡腿饭, 鸡排饭, 鸡排便当, 烧鸡饭, 照烧鸡腿饭, 照烧鸡排饭]
    zh-Hant: [雞腿飯, 雞腿便當, 炸雞腿飯, 滷雞腿飯, 烤雞腿飯, 雞排飯, 雞排便當, 雞扒飯, 雞髀飯, 椒麻雞飯, 烤雞飯]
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
    zh-Hant: [雞肉飯, 火雞肉飯, 嘉義雞肉飯, 雞絲飯, 雞魯飯, 雞滷飯, 雞片飯, 火雞飯]
  servings: { smallBowl: 220, bowl: 330 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 160, turkey-cooked: 40, chicken-broth: 10, lard: 5, soy-sauce: 5 } }

- id: noodles-minced-pork-dry
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Dry noodles with minced pork, mee pok]
    fr: [Nouilles au porc haché (sans bouillon), bak chor mee]
    es: [Fideos con cerdo picado (sin caldo), bak chor mee]
    de: [Nudeln mit geschmortem Schweinehack, bak chor mee]
    zh-Hans: [台式肉燥拌面, 肉燥面, 古早味干面, 干拌面, 肉燥干面, 腌面]
    zh-Hant: [乾麵, 肉燥麵, 肉燥乾麵, 乾意麵, 古早味乾麵, 乾拌麵, 鹽水意麵, 汕頭意麵, 乾粄條, 乾米粉, 肉臊麵, 乾冬粉, 肉燥米粉]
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
    zh-Hans: [卤味, 加热卤味, 卤味拼盘, 卤菜, 卤水拼盘, 熟食, 卤货]
    zh-Hant: [滷味, 加熱滷味, 滷味拼盤, 魯味, 滷菜, 滷水拼盤, 冷滷味, 麻辣滷味, 滷水]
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
    zh-Hans: [卤蛋, 铁蛋, 卤水蛋, 卤鸡蛋, 卤鸭蛋, 乡巴佬鸡蛋, 五香蛋, 酱鸡蛋]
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
    zh-Hans: [白灼青菜, 烫地瓜叶, 烫空心菜, 水煮青菜, 白灼时蔬, 烫青菜, 白灼菜心, 水煮菜, 水煮蔬菜]
    zh-Hant: [燙青菜, 燙地瓜葉, 燙大陸妹, 燙空心菜, 水煮青菜, 白灼時蔬, 灼菜, 白灼菜心, 燙高麗菜, 燙A菜, 郊外油菜]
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
    zh-Hant: [貢丸湯, 摃丸湯, 蘿蔔貢丸湯, 綜合湯, 綜合丸湯, 貢丸蛋花湯]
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
    zh-Hans: [萝卜排骨汤, 菜头排骨汤, 排骨酥汤, 苦瓜排骨汤, 金针排骨汤, 竹笋排骨汤, 萝卜炖排骨, 排骨炖萝卜, 排骨萝卜汤, 白萝卜排骨汤]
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
    zh-Hant: [豆花, 豆腐花, 傳統豆花, 花生豆花, 豆漿豆花, 粉圓豆花, 紅豆豆花, 三色豆花, 安平豆花]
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
    zh-Hans: [蚵仔煎, 海蛎煎, 蚵煎, 蚝饼, 煎蚝饼, 蚝烙, 海蛎子炒蛋, 海蛎煎蛋, 生蚝煎蛋]
    zh-Hant: [蚵仔煎, 蚵煎, 蠔餅, 煎蠔餅, 蠔烙, 蝦仁煎, 蠔仔餅, 蠔煎, 蚵仔蛋, 花枝煎, 蛤仔煎]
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
    zh-Hant: [蚵仔麵線, 蚵仔大腸麵線, 大腸蚵仔麵線, 麵線糊, 麵線羹, 蚵仔麵]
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
    zh-Hans: [臭豆腐, 炸臭豆腐, 脆皮臭豆腐, 烤臭豆腐, 毛豆腐, 长沙臭豆腐, 臭干子]
    zh-Hant: [臭豆腐, 炸臭豆腐, 脆皮臭豆腐, 烤臭豆腐, 清蒸臭豆腐, 深坑臭豆腐]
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
    zh-Hans: [台式焢肉饭, 焢肉饭, 控肉饭, 爌肉便当, 控肉便当, 爌肉饭, 红烧肉盖饭, 红烧肉饭, 梅菜扣肉饭, 把子肉饭]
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
    zh-Hant: [擔仔麵, 台南擔仔麵, 切仔麵, 摵仔麵, 貓鼠麵, 担仔麵, 擔仔米粉]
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
    zh-Hant: [台式涼麵, 台灣涼麵, 涼麵, 麻醬涼麵, 嘉義涼麵]
  servings: { plate: 320 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 220, cucumber: 35, carrot: 10, tahini: 20, soy-sauce: 10, water: 20, sugar: 5 } }

- id: rice-vermicelli-fried
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Fried rice vermicelli, bee hoon]
    fr: [Vermicelles de riz sautés, bee hoon]
    es: [Fideos de arroz salteados, bee hoon]
    de: [Gebratene Reisnudeln, bee hoon]
    zh-Hans: [炒米粉, 米粉炒, 新竹炒米粉, 南瓜米粉, 金瓜米粉, 炒粄条, 炒粉, 炒米线]
    zh-Hant: [炒米粉, 米粉炒, 新竹炒米粉, 南瓜米粉, 金瓜米粉, 炒粄條, 客家炒粄條, 肉絲炒米粉, 廈門炒米, 炒米苔目, 炒冬粉]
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
    zh-Hant: [米粉湯, 粄條湯, 米苔目湯, 湯粄條, 芋頭米粉, 芋頭米粉湯]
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
    zh-Hant: [肉羹, 肉羹湯, 肉焿, 赤肉羹, 香菇肉羹, 肉羮, 肉粳, 沙茶肉羹, 蒜味肉羹, 綜合羹]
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
    zh-Hant: [魷魚羹, 花枝羹, 生炒花枝, 魷魚焿, 沙茶魷魚羹, 生炒魷魚, 魷魚嘴羹, 花枝焿]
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
    zh-Hant: [土魠魚羹, 土魠魚焿, 土托魚羹, 土魠魚羹麵, 土魠魚羹米粉]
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
    zh-Hant: [肉圓, 彰化肉圓, 清蒸肉圓, 炸肉圓, 新竹肉圓, 蝦仁肉圓, 北斗肉圓, 肉員, 屏東肉圓]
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
    zh-Hant: [台式香腸, 台灣香腸, 烤香腸, 高粱香腸, 蒜味香腸, 香腸, 黑豬肉香腸, 墨魚香腸, 飛魚卵香腸, 山豬肉香腸, 泰北香腸, 泰式酸腸]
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
    en: [Pig’s blood cake, blood rice cake]
    fr: [Gâteau de riz au sang de porc]
    es: [Pastel de arroz con sangre de cerdo]
    de: [Schweineblut-Reiskuchen]
    zh-Hans: [猪血糕, 米血, 米血糕, 鸭血糕]
    zh-Hant: [豬血糕, 米血, 米血糕, 鴨血糕, 炸米血, 豬血粿]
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
    zh-Hant: [黑白切, 豬雜, 豬內臟拼盤, 肝連, 生腸, 香腸熟肉, 一串心, 肝連肉, 豬肝連]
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
    zh-Hant: [油飯, 米糕, 筒仔米糕, 彌月油飯, 台南米糕, 麻油米糕, 麻油飯, 麻油雞飯, 香菇油飯, 清水米糕]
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
    zh-Hans: [贡丸, 新竹贡丸, 香菇贡丸, 摃丸, 鸡肉丸, 火锅丸子, 猪肉丸, 包心贡丸]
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
    zh-Hant: [魚丸湯, 虱目魚丸湯, 福州魚丸湯, 魚蛋湯, 生菜魚肉, 淡水魚丸湯]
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
    zh-Hans: [蛤蜊汤, 蛤仔汤, 姜丝蛤蜊汤, 蚬汤, 蚬仔汤, 冬瓜蛤蜊汤, 海鲜汤, 花甲汤, 蛤蜊豆腐汤, 花蛤汤]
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
    zh-Hant: [虱目魚湯, 虱目魚肚湯, 魚肚湯, 魚湯, 鮮魚湯, 鱸魚湯, 味噌魚湯, 石斑魚湯, 薑絲魚湯, 鮭魚味噌湯]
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
    zh-Hans: [猪血汤, 大肠猪血汤, 猪红汤, 鸭血汤, 鸭血豆腐汤, 猪血豆腐汤]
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
    zh-Hant: [薑絲大腸, 薑絲炒大腸, 炒大腸]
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
    zh-Hant: [塔香蛤蜊, 炒海瓜子, 九層塔炒蛤蜊, 塔香海瓜子, 豉椒炒蜆, 炒蛤蜊, 炒蜆, 酒蒸蛤蜊, 烤蛤蜊]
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
    en: [Crispy oysters with basil, fried oysters]
    fr: [Huîtres croustillantes au basilic]
    es: [Ostras crujientes con albahaca]
    de: [Knusprige Austern mit Basilikum]
    zh-Hans: [蚵仔酥, 炸蚵仔, 盐酥蚵]
    zh-Hant: [蚵仔酥, 炸蚵仔, 鹽酥蚵, 炸牡蠣, 吉列蠔, 炸蠔, 炸生蠔]
  servings: { portion: 120, plate: 200 }
  recipe: { origin: project, ingredients: { oysters-raw: 120, tapioca-dry: 20, vegetable-oil: 13, basil: 3 }, yieldGrams: 120 }

- id: shrimp-rolls-fried
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Fried shrimp rolls]
    fr: [Rouleaux frits aux crevettes, ngo hiang]
    es: [Rollos fritos de gambas, ngo hiang]
    de: [Frittierte Garnelenrollen, ngo hiang]
    zh-Hans: [虾卷, 炸虾卷, 台南虾卷, 月亮虾饼]
    zh-Hant: [蝦捲, 炸蝦捲, 台南蝦捲, 月亮蝦餅, 蝦卷, 金錢蝦餅, 泰式蝦餅, 蚵捲, 蝦棗, 炸蝦丸]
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
    zh-Hant: [鐵板麵, 黑胡椒鐵板麵, 蘑菇鐵板麵, 蘑菇麵, 黑胡椒麵, 鐵板麵加蛋]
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
    zh-Hans: [烧饼油条, 烧饼夹油条, 葱包桧, 大饼油条]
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
    zh-Hant: [潤餅, 潤餅捲, 潤餅卷, 薄餅卷]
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
    zh-Hans: [台式卤白菜, 卤白菜, 开阳白菜, 西鲁肉, 白菜卤, 虾皮炒白菜, 海米白菜, 虾皮炒青菜]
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
    zh-Hant: [鳳梨酥, 土鳳梨酥, 鳳黃酥, 鳳凰酥, 水果酥, 黃梨撻, 黃梨酥]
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
    zh-Hant: [太陽餅, 老婆餅, 奶油酥餅, 大甲奶油酥餅]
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
    zh-Hant: [蛋黃酥, 皮蛋酥, 3Q餅]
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
    zh-Hant: [車輪餅, 紅豆餅, 鯛魚燒, 今川燒, 鯽魚餅, 奶油車輪餅, 大判燒, 雕魚燒, 紅豆車輪餅]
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
    zh-Hant: [芒果冰, 芒果剉冰, 芒果雪花冰, 雪花冰, 芒果刨冰, 綿綿冰, 水果冰, 草莓冰, 韓式刨冰, 雪冰]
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
    en: [Shaved ice with red beans, shaved ice, kakigōri]
    fr: [Glace pilée aux haricots rouges, kakigōri, ais kacang]
    es: [Hielo raspado con judías rojas, kakigōri, ais kacang]
    de: [Raspeleis mit roten Bohnen, kakigōri, ais kacang]
    zh-Hans: [红豆刨冰, 剉冰, 刨冰, 挫冰, 红豆牛奶冰, 八宝冰, 黑糖剉冰]
    zh-Hant: [剉冰, 刨冰, 挫冰, 紅豆牛奶冰, 八寶冰, 黑糖剉冰, 宇治金時, 紅豆冰, 泡泡冰, 蜜豆冰, 四果冰, 礤冰, 燒冷冰, 米苔目冰, 黑糖冰, 月見冰, 鹼粽冰, 圓仔冰, 粉粿冰]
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
    zh-Hant: [芋圓, 九份芋圓, 地瓜圓, 芋圓湯, 芋圓冰]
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
    zh-Hant: [仙草, 仙草凍, 燒仙草, 嫩仙草, 仙草冰, 涼粉, 仙草蜜, 仙草奶凍]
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

- id: oyster-fritter
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Oyster fritter, o-de]
    fr: [Beignet aux huîtres]
    es: [Buñuelo de ostras]
    de: [Austernkrapfen]
    zh-Hans: [蚵嗲, 海蛎饼]
    zh-Hant: [蚵嗲, 蚵炱, 蠣餅, 蚵仔包, 炸粿]
  servings: { piece: 130 }
  recipe: { origin: project, ingredients: { oysters-raw: 45, wheat-flour: 30, water: 30, garlic-chives: 20, cabbage: 20, vegetable-oil: 15 }, yieldGrams: 130 }

- id: chicken-roll-taiwanese
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Five-spice pork roll, ngo hiang, lor bak, kikiam]
    fr: [Rouleau de porc aux cinq épices]
    es: [Rollo de cerdo a las cinco especias]
    de: [Fünf-Gewürze-Schweinerolle]
    zh-Hans: [五香卷, 闽南五香卷]
    zh-Hant: [雞捲, 雞卷, 五香捲, 五香肉捲]
  servings: { piece: 130 }
  recipe: { origin: project, ingredients: { pork-cooked: 62, fish-balls: 25, onion: 18, tofu-skin: 10, vegetable-oil: 10, tapioca-dry: 8 }, yieldGrams: 130 }

- id: rice-sausage-taiwanese
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Sticky rice sausage]
    fr: [Saucisse de riz gluant]
    es: [Salchicha de arroz glutinoso]
    de: [Klebreiswurst]
    zh-Hans: [糯米肠]
    zh-Hant: [糯米腸, 米腸, 大腸圈, 糯米大腸]
  servings: { piece: 130 }
  isOrganMeat: false
  recipe: { origin: project, ingredients: { rice-glutinous-cooked: 110, pork-intestine-cooked: 8, peanuts: 6, lard: 4, soy-sauce: 2 } }

- id: taro-cake-savory
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Savory taro cake, wu tao gou]
    fr: [Gâteau salé au taro]
    es: [Pastel salado de taro]
    de: [Herzhafter Tarokuchen]
    zh-Hans: [芋头糕]
    zh-Hant: [芋頭糕, 芋粿, 芋粿巧, 芋頭粿, 芋籤粿, 芋丸]
  servings: { piece: 100 }
  recipe: { origin: project, ingredients: { taro: 45, rice-flour: 22, water: 30, pork-cooked: 6, shrimp-dried: 1.5, vegetable-oil: 4 }, yieldGrams: 100 }

- id: caozai-guo
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Savory herb rice cake, caozai guo]
    fr: [Gâteau de riz salé à l’armoise]
    es: [Pastel salado de arroz y artemisa]
    de: [Herzhafter Kräuter-Reiskuchen]
    zh-Hans: [草仔粿, 鼠曲粿]
    zh-Hant: [草仔粿, 鼠麴粿, 艾粄, 客家菜包, 豬籠粄, 菜包粿]
  servings: { piece: 100 }
  recipe: { origin: project, ingredients: { water: 45, rice-flour: 35, pork-cooked: 10, radish-dried: 5, sugar: 4, vegetable-oil: 4, shrimp-dried: 1.5 }, yieldGrams: 100 }

- id: ang-ku-kueh
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Red tortoise cake, ang ku kueh]
    fr: [Gâteau tortue rouge]
    es: [Ang ku kueh (pastel de arroz glutinoso)]
    de: [Ang Ku Kueh (Klebreiskuchen)]
    zh-Hans: [红龟粿]
    zh-Hant: [紅龜粿, 紅粄, 茶粿, 紅龜糕, 新丁粄]
  servings: { piece: 100 }
  recipe: { origin: project, ingredients: { rice-flour: 35, water: 22, adzuki-beans-cooked: 25, sugar: 15, vegetable-oil: 3 } }

- id: fa-gao
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Prosperity cake, fa gao, huat kueh]
    fr: [Gâteau de riz levé à la vapeur]
    es: [Pastel de arroz al vapor]
    de: [Gedämpfter Glückskuchen]
    zh-Hans: [大米发糕, 米发糕, 红糖发糕]
    zh-Hant: [發糕, 發粿, 發粄, 黑糖糕, 澎湖黑糖糕, 白糖糕, 倫教糕, 狀元糕, 茯苓糕]
  servings: { piece: 80 }
  recipe: { origin: project, ingredients: { rice-flour: 30, wheat-flour: 6, sugar: 16, water: 32 }, yieldGrams: 80 }

- id: nian-gao-sweet
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Sweet New Year rice cake, sweet nian gao, tikoy]
    fr: [Gâteau de riz du Nouvel An]
    es: [Pastel de arroz de Año Nuevo]
    de: [Süßer Neujahrsreiskuchen]
    zh-Hans: [红糖年糕, 甜年糕]
    zh-Hant: [甜年糕, 甜粿, 紅豆年糕, 黑糖年糕, 椰汁年糕, 炸年糕, 甜粄, 雙糕潤, 九層粿]
  servings: { slice: 60 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { rice-flour: 42, water: 32, sugar-brown: 26, adzuki-beans-cooked: 5 }, yieldGrams: 100 }

- id: ding-bian-cuo
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Rice flake soup, ding bian cuo]
    fr: [Soupe de feuilles de riz]
    es: [Sopa de láminas de arroz]
    de: [Reisblattsuppe]
    zh-Hans: [锅边糊, 鼎边糊]
    zh-Hant: [鼎邊銼, 鼎邊趖, 鼎邊糊, 鼎邊挫]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 120, pork-broth: 210, pork-cooked: 20, shrimp-cooked: 15, cabbage: 25, bamboo-shoots: 10, shrimp-dried: 2 } }

- id: keelung-sandwich
  category: dishes
  cuisine: taiwanese
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Keelung fried sandwich]
    fr: [Sandwich frit de Keelung]
    es: [Sándwich frito de Keelung]
    de: [Frittiertes Keelung-Sandwich]
    zh-Hans: [营养三明治]
    zh-Hant: [營養三明治, 沙拉船]
  servings: { piece: 170 }
  recipe: { origin: project, ingredients: { bread-white: 70, vegetable-oil: 10, ham: 20, egg-boiled: 25, cucumber: 15, tomato: 15, mayonnaise: 15 } }

- id: eel-noodles
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Swamp eel noodles]
    fr: [Nouilles à l’anguille]
    es: [Fideos con anguila]
    de: [Nudeln mit Aal]
    zh-Hans: [鳝鱼面, 鳝丝面]
    zh-Hant: [鱔魚意麵, 鱔魚麵, 炒鱔魚意麵]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { egg-noodles-cooked: 180, swamp-eel-raw: 90, onion: 40, pork-broth: 70, sugar: 10, vinegar-black: 10, vegetable-oil: 12 }, yieldGrams: 380 }

- id: shrimp-rice-tainan
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Tainan shrimp rice]
    fr: [Riz aux crevettes de Tainan]
    es: [Arroz con gambas de Tainan]
    de: [Garnelenreis aus Tainan]
    zh-Hans: [虾仁饭, 虾仁盖饭]
    zh-Hant: [蝦仁飯, 台南蝦仁飯, 蝦仁燴飯, 滑蛋蝦仁飯]
  servings: { bowl: 280 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 190, shrimp-cooked: 55, dashi: 20, spring-onion: 10, soy-sauce: 8, lard: 5 }, yieldGrams: 280 }

- id: squid-rice-noodle-soup
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Squid rice noodle soup]
    fr: [Soupe de vermicelles au calmar]
    es: [Sopa de fideos de arroz con calamar]
    de: [Reisnudelsuppe mit Tintenfisch]
    zh-Hans: [小卷米粉]
    zh-Hant: [小卷米粉, 小捲米粉, 海鮮米粉, 魷魚羹麵, 花枝羹麵, 魷魚米粉]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 130, squid-cooked: 70, fish-broth: 245, celery: 5 } }

- id: fish-thick-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Thick fish paste soup]
    fr: [Soupe épaisse aux quenelles de poisson]
    es: [Sopa espesa de pasta de pescado]
    de: [Gebundene Fischklößchensuppe]
    zh-Hans: [鱼羹]
    zh-Hant: [浮水魚羹, 魚羹, 虱目魚羹, 旗魚羹, 魚酥羹]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { fish-broth: 235, fish-balls: 60, milkfish-raw: 50, tapioca-dry: 9, ginger: 6 }, yieldGrams: 350 }

- id: zongzi-peanut
  category: dishes
  cuisine: taiwanese
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Peanut zongzi]
    fr: [Zongzi aux cacahuètes]
    es: [Zongzi de cacahuete]
    de: [Erdnuss-Zongzi]
    zh-Hans: [花生粽]
    zh-Hant: [菜粽, 花生粽, 素粽, 土豆粽]
  servings: { piece: 180 }
  recipe: { origin: project, ingredients: { rice-glutinous-cooked: 145, peanuts: 25, soy-sauce: 10 } }

- id: fish-skin-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Fish skin soup]
    fr: [Soupe de peau de poisson]
    es: [Sopa de piel de pescado]
    de: [Fischhautsuppe]
    zh-Hans: [鱼皮汤]
    zh-Hant: [魚皮湯, 虱目魚皮湯]
  servings: { bowl: 330 }
  recipe: { origin: project, ingredients: { fish-broth: 235, fish-skin-raw: 45, milkfish-raw: 40, ginger: 10 } }

- id: pork-heart-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Pork heart soup with glass noodles]
    fr: [Soupe de cœur de porc]
    es: [Sopa de corazón de cerdo]
    de: [Schweineherzsuppe]
    zh-Hans: [猪心汤]
    zh-Hant: [豬心冬粉, 豬心湯, 麻油豬心]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { pork-heart-raw: 100, glass-noodles-cooked: 60, pork-broth: 205, ginger: 5 }, yieldGrams: 350 }

- id: sweet-rice-fritter
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sugared sticky rice fritter]
    fr: [Beignet de riz gluant au sucre]
    es: [Buñuelo taiwanés de arroz]
    de: [Gezuckerter Klebreiskrapfen]
    zh-Hans: [白糖粿]
    zh-Hant: [白糖粿, 糯米炸, 炸湯圓, 炸麻糬, 花好月圓]
  servings: { piece: 70 }
  recipe: { origin: project, ingredients: { rice-flour: 32, water: 24, vegetable-oil: 9, sugar: 9, peanuts: 3 }, yieldGrams: 70 }

- id: taro-pastry
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Taro pastry]
    fr: [Feuilleté au taro]
    es: [Hojaldre de taro]
    de: [Taro-Blätterteiggebäck]
    zh-Hans: [芋头酥]
    zh-Hant: [芋頭酥, 大甲芋頭酥, 芋頭餅]
  servings: { piece: 50 }
  recipe: { origin: project, ingredients: { wheat-flour: 14, butter: 8, taro-cooked: 24, sugar: 9 }, yieldGrams: 50 }

- id: crispy-broth-fritter
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fried chicken broth custard, gao zha]
    fr: [Crème de bouillon frite]
    es: [Crema de caldo frita]
    de: [Gao Zha (frittierte Creme aus Hühnerbrühe)]
    zh-Hans: [糕渣]
    zh-Hant: [糕渣, 宜蘭糕渣]
  servings: { portion: 120 }
  recipe: { origin: project, ingredients: { chicken-broth: 85, chicken-cooked: 12, shrimp-cooked: 6, cornstarch: 18, vegetable-oil: 10 }, yieldGrams: 120 }

- id: ox-tongue-pastry
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Taiwanese flaky biscuit, ox tongue biscuit]
    fr: [Biscuit feuilleté taïwanais]
    es: [Galleta hojaldrada taiwanesa]
    de: [Taiwanischer Blätterteigkeks]
    zh-Hans: [方块酥, 宜兰牛舌饼]
    zh-Hant: [牛舌餅, 方塊酥, 宜蘭餅, 椪餅, 膨餅, 鹿港牛舌餅, 耳朵餅]
  servings: { portion: 40, piece: 15 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 24, sugar: 9, lard: 6, syrup: 3 }, yieldGrams: 40 }

- id: peanut-ice-cream-roll
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Peanut ice cream roll]
    fr: [Rouleau glacé aux cacahuètes]
    es: [Rollo de helado con cacahuete]
    de: [Erdnuss-Eisrolle]
    zh-Hans: [花生卷冰淇淋]
    zh-Hant: [花生捲冰淇淋, 春捲冰淇淋]
  servings: { piece: 150 }
  recipe: { origin: project, ingredients: { ice-cream: 95, wheat-flour: 15, water: 12, peanuts: 15, sugar: 13 } }

- id: fish-crackers
  category: snacks
  cuisine: taiwanese
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Fish crackers, keropok]
    fr: [Chips de poisson]
    es: [Galletas de pescado fritas]
    de: [Fischcracker]
    zh-Hans: [鱼酥]
    zh-Hant: [魚酥, 淡水魚酥]
  servings: { portion: 30 }
  recipe: { origin: project, ingredients: { hairtail-raw: 45, tapioca-dry: 60, vegetable-oil: 25 }, yieldGrams: 100 }

- id: duck-rice-taiwanese
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Shredded duck rice]
    fr: [Riz au canard effiloché]
    es: [Arroz con pato desmenuzado]
    de: [Reis mit Entenstreifen]
    zh-Hans: [鸭肉饭]
    zh-Hant: [鴨肉飯, 鵝肉飯, 滷鴨飯]
  servings: { bowl: 240 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 165, duck-cooked: 55, chicken-broth: 10, soy-sauce: 6, lard: 4 } }

- id: duck-noodle-soup
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Duck noodle soup]
    fr: [Soupe de nouilles au canard]
    es: [Sopa de fideos con pato]
    de: [Nudelsuppe mit Ente]
    zh-Hans: [鸭肉面, 老鸭面]
    zh-Hant: [鴨肉麵, 鵝肉麵, 鴨肉冬粉, 當歸鴨麵線, 鴨肉米粉, 燒鵝瀨粉, 鴨腿麵]
  servings: { bowl: 500 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 170, duck-cooked: 60, chicken-broth: 245, mung-bean-sprouts: 25 } }

- id: duck-thick-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Thick duck soup]
    fr: [Soupe épaisse au canard]
    es: [Sopa espesa de pato]
    de: [Gebundene Entensuppe]
    zh-Hans: [鸭肉羹]
    zh-Hant: [鴨肉羹, 生炒鴨肉羹, 鴨肉焿]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { duck-cooked: 55, bamboo-shoots: 35, onion: 15, chicken-broth: 230, tapioca-dry: 10, soy-sauce: 5 } }

- id: mantou-fried
  category: dishes
  cuisine: taiwanese
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Deep-fried mantou]
    fr: [Mantou frit]
    es: [Mantou frito]
    de: [Frittiertes Mantou]
    zh-Hans: [炸馒头, 炸馒头片, 煎馒头片]
    zh-Hant: [炸饅頭, 炸銀絲卷, 炸銀絲捲, 黃金小饅頭]
  servings: { piece: 60 }
  recipe: { origin: project, ingredients: { mantou: 55, vegetable-oil: 8 }, yieldGrams: 60 }

- id: fried-milk
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Chinese fried milk]
    fr: [Lait frit chinois]
    es: [Leche frita china]
    de: [Frittierte Milch]
    zh-Hans: [炸鲜奶, 炸牛奶]
    zh-Hant: [炸鮮奶, 炸牛奶, 脆皮鮮奶]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { milk-whole: 75, cornstarch: 10, sugar: 9, wheat-flour: 10, vegetable-oil: 10 }, yieldGrams: 100 }

- id: mushrooms-fried-taiwanese
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Salt and pepper king oyster mushrooms]
    fr: [Pleurotes frits sel et poivre]
    es: [Setas de cardo fritas]
    de: [Frittierte Kräuterseitlinge]
    zh-Hans: [椒盐杏鲍菇]
    zh-Hant: [炸杏鮑菇, 鹽酥杏鮑菇, 鹽酥菇, 炸香菇, 三杯杏鮑菇, 烤杏鮑菇]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { king-oyster-mushrooms: 170, tapioca-dry: 18, vegetable-oil: 15 }, yieldGrams: 150 }

- id: cuttlefish-balls
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Cuttlefish balls, squid balls]
    fr: [Boulettes de seiche]
    es: [Albóndigas de sepia]
    de: [Tintenfischbällchen]
    zh-Hans: [墨鱼丸, 花枝丸]
    zh-Hant: [花枝丸, 墨魚丸, 炸花枝丸, 花枝漿, 花枝燒, 墨丸]
  servings: { portion: 90, piece: 30 }
  recipe: { origin: project, ingredients: { cuttlefish-raw: 65, fish-balls: 18, lard: 8, tapioca-dry: 9 } }

- id: chicken-wing-stuffed
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Rice-stuffed chicken wing]
    fr: [Aile de poulet farcie au riz]
    es: [Alita rellena de arroz]
    de: [Hähnchenflügel mit Reisfüllung]
    zh-Hans: [鸡翅包饭]
    zh-Hant: [雞翅包飯, 糯米釀雞翼]
  servings: { piece: 160 }
  recipe: { origin: project, ingredients: { chicken-cooked: 70, rice-glutinous-cooked: 82, soy-sauce: 5, vegetable-oil: 3 } }

- id: scallion-pork-roll
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pork and scallion rolls]
    fr: [Roulés de porc à la ciboule]
    es: [Rollitos de cerdo con cebolleta]
    de: [Schweineröllchen mit Lauchzwiebeln]
    zh-Hans: [葱肉卷]
    zh-Hant: [蔥肉捲, 蔥肉串, 豬肉蔥捲, 金針菇肉捲]
  servings: { portion: 120, skewer: 60 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 38, spring-onion: 22, soy-sauce: 4 }, yieldGrams: 60 }

- id: chicken-giblet-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken giblet soup]
    fr: [Soupe d’abats de poulet]
    es: [Sopa de menudillos]
    de: [Hühnerkleinsuppe]
    zh-Hans: [鸡杂汤]
    zh-Hant: [下水湯, 雞雜湯]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { chicken-broth: 207, chicken-gizzard-cooked: 35, chicken-liver-cooked: 35, chicken-heart-cooked: 15, ginger: 8 } }

- id: pork-stomach-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Pork stomach soup]
    fr: [Soupe d’estomac de porc]
    es: [Sopa de estómago de cerdo]
    de: [Schweinemagensuppe]
    zh-Hans: [猪肚汤]
    zh-Hant: [豬肚湯, 酸菜肚片湯, 酸菜豬肚湯, 胡椒豬肚湯, 鹹菜豬肚湯]
  servings: { bowl: 330 }
  recipe: { origin: project, ingredients: { pork-stomach-cooked: 65, pickled-mustard-greens: 30, pork-broth: 230, ginger: 5 } }

- id: pork-intestine-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Pork intestine soup, kway chap]
    fr: [Soupe d’intestins de porc]
    es: [Sopa de tripas de cerdo]
    de: [Schweinedarmsuppe]
    zh-Hans: [猪肠汤, 粿汁]
    zh-Hant: [豬腸湯, 豬腸冬粉, 大腸湯, 粉腸湯, 大腸羹, 豬雜湯, 肝連湯, 粿汁]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { pork-intestine-cooked: 100, pork-broth: 272, ginger: 8 } }

- id: congee-oyster
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Oyster congee]
    fr: [Congee aux huîtres]
    es: [Congee de ostras]
    de: [Austern-Congee]
    zh-Hans: [蚝仔粥, 生蚝粥]
    zh-Hant: [蚵仔粥, 蠔仔粥, 鮮蚵粥]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 130, oysters-raw: 80, pork-broth: 230, celery: 5, ginger: 5 } }

- id: congee-savory-taiwanese
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Taiwanese savory rice soup]
    fr: [Soupe de riz taïwanaise]
    es: [Sopa de arroz taiwanesa]
    de: [Taiwanische Reissuppe]
    zh-Hans: [咸粥, 排骨粥]
    zh-Hant: [鹹粥, 肉粥, 芋頭粥, 芋頭鹹粥, 香菇肉粥, 飯湯, 割稻飯, 排骨粥, 竹筍粥, 高麗菜粥]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 120, pork-broth: 210, pork-cooked: 30, taro: 30, shrimp-dried: 3, shiitake-dried: 2, celery: 5 } }

- id: pork-trotter-noodles
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pork trotter noodles]
    fr: [Nouilles au pied de porc]
    es: [Fideos con manitas de cerdo]
    de: [Nudeln mit Schweinefuß]
    zh-Hans: [猪脚面]
    zh-Hant: [豬腳麵線, 豬腳麵, 豬手麵, 南乳豬手麵]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 170, pork-trotter-cooked: 120, pork-broth: 150, soy-sauce: 10 } }

- id: sesame-oil-noodles
  category: dishes
  cuisine: taiwanese
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Sesame oil vermicelli]
    fr: [Vermicelles à l’huile de sésame]
    es: [Fideos con aceite de sésamo]
    de: [Fadennudeln mit Sesamöl]
    zh-Hans: [麻油面线]
    zh-Hant: [麻油麵線, 苦茶油麵線, 乾麵線, 茶油麵線, 蒜香麵線]
  servings: { bowl: 200 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 183, sesame-oil: 10, ginger: 4, soy-sauce: 3 } }

- id: lamb-chow-mein
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Lamb chow mein]
    fr: [Nouilles sautées à l’agneau]
    es: [Fideos salteados con cordero]
    de: [Bratnudeln mit Lamm]
    zh-Hans: [羊肉炒面]
    zh-Hant: [羊肉炒麵, 沙茶羊肉炒麵]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 230, lamb-cooked: 65, water-spinach: 60, soy-sauce: 12, shacha-sauce: 12, vegetable-oil: 8 }, yieldGrams: 380 }

- id: beef-chow-mein
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef chow mein, beef lo mein]
    fr: [Nouilles sautées au bœuf]
    es: [Fideos salteados con ternera]
    de: [Bratnudeln mit Rindfleisch]
    zh-Hans: [牛肉炒面, 牛肉拌面, 炒面片]
    zh-Hant: [牛肉炒麵, 沙茶牛肉炒麵, 豉椒牛肉炒麵]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 230, beef-cooked: 65, water-spinach: 60, soy-sauce: 12, shacha-sauce: 12, vegetable-oil: 8 }, yieldGrams: 380 }

- id: seafood-chow-mein
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Seafood chow mein, Hokkien mee]
    fr: [Nouilles sautées aux fruits de mer]
    es: [Fideos salteados con marisco]
    de: [Bratnudeln mit Meeresfrüchten]
    zh-Hans: [海鲜炒面, 福建炒面]
    zh-Hant: [海鮮炒麵, 什錦炒麵, 福建炒麵, 福建麵, 蝦仁炒麵, 三鮮炒麵, 福建炒蝦麵, 皿烏龍麵, 廣東炒麵]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 220, shrimp-cooked: 40, squid-cooked: 30, pork-cooked: 20, mung-bean-sprouts: 35, pork-broth: 40, vegetable-oil: 15, soy-sauce: 8 }, yieldGrams: 400 }

- id: salmon-fried-rice
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Salmon fried rice]
    fr: [Riz sauté au saumon]
    es: [Arroz frito con salmón]
    de: [Gebratener Reis mit Lachs]
    zh-Hans: [三文鱼炒饭]
    zh-Hant: [鮭魚炒飯, 三文魚炒飯, 鮪魚炒飯, 鮭魚蛋炒飯, 烏魚子炒飯, 吻仔魚炒飯]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 245, salmon-cooked: 50, egg: 45, vegetable-oil: 12, spring-onion: 8, soy-sauce: 6 }, yieldGrams: 350 }

- id: beef-on-rice
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef in gravy on rice]
    fr: [Riz au bœuf en sauce]
    es: [Arroz con ternera en salsa]
    de: [Reis mit Rindfleisch in Soße]
    zh-Hans: [牛肉烩饭]
    zh-Hant: [牛肉燴飯, 牛腩燴飯, 滑蛋牛肉飯, 沙茶牛肉飯, 窩蛋牛肉飯, 免治牛肉飯, 羊肉燴飯, 咖喱牛腩飯]
  servings: { plate: 480 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, beef-cooked: 85, beef-broth: 80, onion: 30, carrot: 20, soy-sauce: 10, tapioca-dry: 5 } }

- id: seafood-on-rice
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Seafood in gravy on rice, chukadon]
    fr: [Riz aux fruits de mer en sauce]
    es: [Arroz con marisco en salsa]
    de: [Reis mit Meeresfrüchten in Soße]
    zh-Hans: [三鲜烩饭]
    zh-Hant: [海鮮燴飯, 三鮮燴飯, 什錦燴飯, 中華丼, 福建炒飯]
  servings: { plate: 480 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, shrimp-cooked: 35, squid-cooked: 30, pork-cooked: 25, chicken-broth: 80, napa-cabbage: 45, soy-sauce: 10, tapioca-dry: 5 } }

- id: dan-bing-meat
  category: dishes
  cuisine: taiwanese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Egg crepe with ham or tuna]
    fr: [Crêpe taïwanaise au jambon]
    es: [Crepe taiwanesa con jamón]
    de: [Taiwanischer Eierpfannkuchen mit Schinken]
    zh-Hans: [火腿蛋饼]
    zh-Hant: [火腿蛋餅, 鮪魚蛋餅, 豬排蛋餅, 肉鬆蛋餅, 燻雞蛋餅, 里肌蛋餅, 熱狗蛋餅]
  servings: { piece: 165 }
  recipe: { origin: project, ingredients: { dan-bing: 130, ham: 18, tuna-canned: 17 } }

- id: dan-bing-bacon
  category: dishes
  cuisine: taiwanese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Egg crepe with bacon]
    fr: [Crêpe taïwanaise au bacon]
    es: [Crepe taiwanesa con beicon]
    de: [Taiwanischer Eierpfannkuchen mit Speck]
    zh-Hans: [培根蛋饼]
    zh-Hant: [培根蛋餅]
  servings: { piece: 150 }
  recipe: { origin: project, ingredients: { dan-bing: 130, bacon-cooked: 20 } }

- id: pork-egg-toast
  category: dishes
  cuisine: taiwanese
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Pork and egg toast]
    fr: [Sandwich au porc et à l’œuf]
    es: [Sándwich de cerdo y huevo]
    de: [Toast mit Schweinefleisch und Ei]
    zh-Hans: [肉蛋吐司]
    zh-Hant: [肉蛋吐司, 豬排蛋吐司, 里肌蛋吐司, 豬排吐司, 碳烤吐司, 碳烤三明治]
  servings: { piece: 190 }
  recipe: { origin: project, ingredients: { bread-white: 70, pork-cooked: 55, egg: 50, cucumber: 10, mayonnaise: 8 }, yieldGrams: 190 }

- id: shaobing-egg
  category: dishes
  cuisine: taiwanese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Shaobing with egg]
    fr: [Shaobing à l’œuf]
    es: [Shaobing con huevo]
    de: [Shaobing mit Ei]
    zh-Hans: [烧饼夹蛋]
    zh-Hant: [燒餅夾蛋, 燒餅蛋, 饅頭夾蛋, 饅頭蛋, 燒餅加蛋]
  servings: { piece: 135 }
  recipe: { origin: project, ingredients: { shaobing: 85, fried-egg: 50 } }

- id: egg-burger
  category: dishes
  cuisine: taiwanese
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Egg burger]
    fr: [Burger à l’œuf]
    es: [Hamburguesa de huevo]
    de: [Eierburger]
    zh-Hans: [鸡蛋汉堡包]
    zh-Hant: [起司蛋堡, 蛋堡, 薯餅蛋堡]
  servings: { piece: 140 }
  recipe: { origin: project, ingredients: { burger-bun: 60, fried-egg: 50, cheese-processed: 15, lettuce: 10, mayonnaise: 5 } }

- id: toast-sweet-spread
  category: bakery
  cuisine: taiwanese
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Toast with sweet spread, kaya toast]
    fr: [Toast à la pâte à tartiner]
    es: [Tostada con crema dulce]
    de: [Toast mit süßem Aufstrich]
    zh-Hans: [果酱吐司, 咖椰吐司]
    zh-Hant: [果醬吐司, 奶酥厚片, 巧克力吐司, 草莓吐司, 巧克力厚片, 奶酥吐司, 咖椰吐司, 咖央多士, 奶油多, 奶醬多, 蜜糖吐司, 煉奶多士]
  servings: { slice: 85 }
  recipe: { origin: project, ingredients: { bread-white: 60, jam: 17, butter: 8 } }

- id: eel-braised-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Red yeast eel soup]
    fr: [Soupe d’anguille frite]
    es: [Sopa de anguila frita]
    de: [Suppe mit frittiertem Aal]
    zh-Hans: [红烧鳗羹]
    zh-Hant: [紅燒鰻, 紅燒鰻羹, 鰻魚羹, 紅糟鰻]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { eel-cooked: 80, tapioca-dry: 12, vegetable-oil: 8, cabbage: 40, fish-broth: 210 } }

- id: red-yeast-pork
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Fried red yeast pork]
    fr: [Porc frit au riz rouge fermenté]
    es: [Cerdo frito con arroz rojo fermentado]
    de: [Frittiertes Rotreis-Schweinefleisch]
    zh-Hans: [红糟肉]
    zh-Hant: [紅糟肉, 紅糟燒肉, 炸紅燒肉, 紅麴燒肉]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 85, tapioca-dry: 12, vegetable-oil: 8, sake-lees: 4, sugar: 3 }, yieldGrams: 100 }

- id: shark-smoked
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Smoked shark]
    fr: [Requin fumé]
    es: [Tiburón ahumado]
    de: [Geräucherter Hai]
    zh-Hans: [烟熏鲨鱼]
    zh-Hant: [鯊魚煙, 煙燻鯊魚]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { shark-raw: 130, sugar: 2 }, yieldGrams: 100 }

- id: mullet-roe-cured
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Cured mullet roe, karasumi, bottarga]
    fr: [Poutargue, boutargue]
    es: [Hueva de mújol curada, botarga]
    de: [Getrockneter Meeräschenrogen, Bottarga]
    zh-Hans: [乌鱼子]
    zh-Hant: [烏魚子, 烤烏魚子]
  servings: { portion: 25, slice: 8 }
  recipe: { origin: project, ingredients: { fish-roe: 160, salt: 4 }, yieldGrams: 100 }

- id: octopus-five-flavor
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Octopus with five-flavor sauce]
    fr: [Poulpe sauce cinq saveurs]
    es: [Pulpo con salsa de cinco sabores]
    de: [Oktopus mit Fünf-Aromen-Soße]
    zh-Hans: [五味章鱼]
    zh-Hant: [五味章魚, 涼拌章魚, 芥末章魚, 芥末八爪魚]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { octopus-raw: 105, ketchup: 8, soy-sauce: 5, garlic: 3, sugar: 3 }, yieldGrams: 100 }

- id: clams-marinated
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Soy-marinated clams]
    fr: [Palourdes marinées au soja]
    es: [Almejas marinadas en soja]
    de: [In Sojasoße marinierte Muscheln]
    zh-Hans: [腌蚬子]
    zh-Hant: [鹹蜆仔, 醃蜆仔, 鹹蜊仔, 醬油蜆]
  servings: { portion: 50 }
  recipe: { origin: project, ingredients: { clams-raw: 42, soy-sauce: 6, garlic: 2 } }

- id: oysters-black-bean
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Oysters with black bean sauce]
    fr: [Huîtres aux haricots noirs]
    es: [Ostras con salsa de soja negra]
    de: [Austern in Schwarze-Bohnen-Soße]
    zh-Hans: [豆豉海蛎]
    zh-Hant: [蔭豉蚵, 豆豉鮮蚵, 蔭豉蚵仔, 蒜泥鮮蚵, 蒜泥蚵, 薑蔥生蠔, 蚵仔豆腐]
  servings: { portion: 130 }
  recipe: { origin: project, ingredients: { oysters-raw: 125, soybean-paste: 8, spring-onion: 15, soy-sauce: 5, vegetable-oil: 5 }, yieldGrams: 130 }

- id: bitter-melon-salted-egg
  category: dishes
  cuisine: taiwanese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Bitter melon with salted egg]
    fr: [Margose à l’œuf salé]
    es: [Melón amargo con huevo salado]
    de: [Bittermelone mit Salzei]
    zh-Hans: [咸蛋苦瓜]
    zh-Hant: [鹹蛋苦瓜, 金沙苦瓜, 苦瓜鹹蛋]
  servings: { portion: 130 }
  recipe: { origin: project, ingredients: { bitter-melon: 115, duck-egg-salted: 25, vegetable-oil: 7 }, yieldGrams: 130 }

- id: tofu-salted-egg
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Tofu with salted egg yolk]
    fr: [Tofu au jaune d’œuf salé]
    es: [Tofu con yema salada]
    de: [Tofu mit Salzeigelb]
    zh-Hans: [咸蛋黄豆腐, 蛋黄豆腐]
    zh-Hant: [金沙豆腐, 鹹蛋豆腐]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { tofu: 140, duck-egg-salted: 20, tapioca-dry: 8, vegetable-oil: 10 }, yieldGrams: 150 }

- id: drunken-shrimp
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Drunken shrimp]
    fr: [Crevettes ivres]
    es: [Gambas borrachas]
    de: [Betrunkene Garnelen]
    zh-Hans: [醉虾]
    zh-Hant: [醉蝦, 紹興醉蝦, 燒酒蝦]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { shrimp-cooked: 90, rice-wine: 10 } }

- id: century-egg-kung-pao
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Kung pao century egg]
    fr: [Œuf de cent ans kung pao]
    es: [Huevo centenario kung pao]
    de: [Tausendjähriges Ei Kung Pao]
    zh-Hans: [宫保皮蛋]
    zh-Hant: [宮保皮蛋, 炸皮蛋]
  servings: { portion: 120 }
  recipe: { origin: project, ingredients: { century-egg: 90, peanuts: 10, tapioca-dry: 6, soy-sauce: 7, vegetable-oil: 7 } }

- id: dried-fish-peanuts
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Dried anchovies with peanuts, myeolchi bokkeum]
    fr: [Anchois séchés aux cacahuètes]
    es: [Anchoas secas con cacahuetes]
    de: [Getrocknete Sardellen mit Erdnüssen]
    zh-Hans: [小鱼干花生]
    zh-Hant: [小魚花生, 丁香花生, 小魚乾花生, 杏仁小魚, 炒小魚乾, 田作]
  servings: { portion: 30 }
  recipe: { origin: project, ingredients: { anchovy-dried: 10, peanuts: 17, vegetable-oil: 2, sugar: 1 } }

- id: dried-fish-pressed-tofu
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Dried anchovies with pressed tofu]
    fr: [Tofu pressé aux anchois séchés]
    es: [Tofu prensado con anchoas secas]
    de: [Presstofu mit getrockneten Sardellen]
    zh-Hans: [小鱼干炒豆干]
    zh-Hant: [小魚豆乾, 丁香豆干, 小魚乾炒豆干, 小魚豆干]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { tofu-pressed: 78, anchovy-dried: 10, chili-pepper: 5, soy-sauce: 5, vegetable-oil: 6 }, yieldGrams: 100 }

- id: milkfish-pan-fried
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pan-fried milkfish, daing na bangus]
    fr: [Chanos poêlé]
    es: [Sabalote a la sartén]
    de: [Gebratener Milchfisch]
    zh-Hans: [香煎虱目鱼]
    zh-Hant: [乾煎虱目魚, 煎虱目魚肚, 乾煎虱目魚肚, 滷虱目魚肚, 烤虱目魚]
  servings: { fillet: 140 }
  recipe: { origin: project, ingredients: { milkfish-raw: 175, vegetable-oil: 5 }, yieldGrams: 140 }

- id: water-spinach-shrimp-paste
  category: dishes
  cuisine: taiwanese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Water spinach with shrimp paste, kangkung belacan]
    fr: [Liserons d’eau à la pâte de crevettes]
    es: [Espinaca de agua con pasta de gambas]
    de: [Wasserspinat mit Garnelenpaste]
    zh-Hans: [虾酱空心菜]
    zh-Hant: [蝦醬空心菜, 馬來風光, 蝦醬通菜, 馬拉盞通菜, 蝦醬高麗菜]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { water-spinach: 165, vegetable-oil: 8, shrimp-paste-fermented: 5, shrimp-dried: 3 }, yieldGrams: 150 }

- id: tofu-soy-braised
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Soy-braised tofu, dubu jorim]
    fr: [Tofu mijoté au soja]
    es: [Tofu guisado en soja]
    de: [In Sojasoße geschmorter Tofu]
    zh-Hans: [卤豆腐]
    zh-Hant: [滷豆腐, 滷油豆腐, 滷水豆腐, 滷百頁豆腐]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { tofu-fried: 50, tofu: 42, soy-sauce: 7, sugar: 1 } }

- id: crab-sticky-rice
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Steamed crab on sticky rice]
    fr: [Crabe sur riz gluant]
    es: [Cangrejo con arroz glutinoso]
    de: [Krabbe auf Klebreis]
    zh-Hans: [红蟳米糕]
    zh-Hant: [紅蟳米糕, 紅蟳油飯, 糯米蒸蟹]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { oil-rice: 155, crab-cooked: 35, crab-roe-cooked: 10 } }

- id: squid-whelk-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: ["Squid, whelk and garlic soup"]
    fr: [Soupe de calmar et bulots]
    es: [Sopa de calamar y caracolas]
    de: [Tintenfisch-Meeresschnecken-Suppe]
    zh-Hans: [鱿鱼螺肉蒜]
    zh-Hant: [魷魚螺肉蒜]
  servings: { bowl: 330 }
  recipe: { origin: project, ingredients: { pork-broth: 210, whelks-raw: 40, squid-cooked: 35, pork-ribs-cooked: 30, garlic-scapes: 25 }, yieldGrams: 330 }

- id: hakka-tangyuan-savory
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Savory tangyuan soup]
    fr: [Soupe de tangyuan salés]
    es: [Sopa de tangyuan salados]
    de: [Herzhafte Tangyuan-Suppe]
    zh-Hans: [咸汤圆, 鲜肉汤圆]
    zh-Hant: [鹹湯圓, 客家鹹湯圓, 鮮肉湯圓, 客家湯圓]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { rice-flour: 60, water: 45, pork-cooked: 35, garland-chrysanthemum: 35, shrimp-dried: 2, shiitake-dried: 2, pork-broth: 221 } }

- id: lei-cha
  category: drinks
  cuisine: taiwanese
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Hakka ground tea (sweetened), lei cha]
    fr: [Thé pilé hakka (sucré)]
    es: [Té molido hakka (azucarado)]
    de: [Hakka-Mörsertee (gesüßt)]
    zh-Hans: [擂茶]
    zh-Hant: [擂茶, 客家擂茶]
  servings: { bowl: 300 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { green-tea: 255, peanuts: 12, sesame-seeds: 12, pumpkin-seeds: 5, sugar: 16 } }

- id: bamboo-tube-rice
  category: dishes
  cuisine: taiwanese
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Bamboo tube rice, lemang, khao lam]
    fr: [Riz cuit dans du bambou]
    es: [Arroz en bambú]
    de: [Reis im Bambusrohr]
    zh-Hans: [竹筒饭]
    zh-Hant: [竹筒飯]
  servings: { piece: 170 }
  recipe: { origin: project, ingredients: { rice-glutinous-cooked: 155, pork-cooked: 10, shiitake-dried: 1, soy-sauce: 4 } }

- id: millet-dumpling
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Millet and pork dumpling, cinavu, abai]
    fr: [Papillote de millet au porc]
    es: [Tamal de mijo y cerdo]
    de: [Hirsepäckchen mit Schweinefleisch]
    zh-Hans: [小米粽]
    zh-Hant: [小米粽, 阿粨, 阿拜, 吉拿富, 奇拿富]
  servings: { piece: 120 }
  recipe: { origin: project, ingredients: { millet-cooked: 88, pork-belly-cooked: 32 } }

- id: red-bean-bread
  category: bakery
  cuisine: taiwanese
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Red bean bread, anpan]
    fr: [Brioche aux haricots rouges, anpan]
    es: [Bollo de judía roja, anpan]
    de: [Anpan]
    zh-Hans: [红豆面包, 豆沙面包]
    zh-Hant: [紅豆麵包, 紅豆包, 紅豆餡麵包, 豆沙麵包, 紅豆吐司]
  servings: { piece: 90 }
  recipe: { origin: project, ingredients: { brioche: 52, adzuki-beans-cooked: 26, sugar: 12 } }

- id: milk-crumb-bun
  category: bakery
  cuisine: taiwanese
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Milk butter bun, cocktail bun]
    fr: [Brioche fourrée au beurre sucré]
    es: [Bollo relleno de mantequilla dulce]
    de: [Milchbrötchen mit Butterfüllung]
    zh-Hans: [奶酥面包]
    zh-Hant: [奶酥麵包, 墨西哥麵包, 炸彈麵包, 雞尾包, 墨西哥包, 椰子麵包, 奶酥菠蘿, 椰絲奶油包, 咖啡麵包]
  servings: { piece: 90 }
  recipe: { origin: project, ingredients: { brioche: 60, butter: 11, sugar: 11, milk-powder: 8 } }

- id: scallion-bread
  category: bakery
  cuisine: taiwanese
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Scallion bread]
    fr: [Brioche à la ciboule]
    es: [Bollo de cebolleta]
    de: [Lauchzwiebelbrötchen]
    zh-Hans: [香葱面包]
    zh-Hant: [蔥麵包, 蔥花麵包, 香蔥麵包, 青蔥麵包]
  servings: { piece: 85 }
  recipe: { origin: project, ingredients: { brioche: 68, spring-onion: 12, egg: 5, lard: 4 }, yieldGrams: 85 }

- id: pork-floss-bun
  category: bakery
  cuisine: taiwanese
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Pork floss bun]
    fr: [Brioche au porc séché]
    es: [Bollo con cerdo seco deshilachado]
    de: [Brötchen mit Fleischwatte]
    zh-Hans: [肉松面包]
    zh-Hant: [肉鬆麵包, 肉鬆包, 肉鬆捲, 肉鬆吐司, 肉鬆三明治]
  servings: { piece: 90 }
  recipe: { origin: project, ingredients: { brioche: 65, pork-floss: 15, mayonnaise: 10 } }

- id: custard-bread
  category: bakery
  cuisine: taiwanese
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Custard bread, cream pan]
    fr: [Brioche à la crème pâtissière]
    es: [Bollo japonés de crema]
    de: [Japanisches Cremebrötchen]
    zh-Hans: [卡仕达面包]
    zh-Hant: [克林姆麵包, 卡士達麵包, 螺旋麵包, 奶油螺旋麵包, 巧克力螺旋麵包, 巧克力麵包, 芋泥麵包, 芋頭麵包, 忌廉包, 果醬麵包, 麻糬麵包]
  servings: { piece: 90 }
  recipe: { origin: project, ingredients: { brioche: 55, custard: 30, sugar: 5 } }

- id: salt-butter-roll
  category: bakery
  cuisine: taiwanese
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Salt butter roll, shio pan]
    fr: [Petit pain au beurre salé]
    es: [Panecillo de mantequilla salada]
    de: [Salzbutterbrötchen]
    zh-Hans: [海盐卷, 盐面包]
    zh-Hant: [鹽可頌, 鹽麵包, 海鹽捲, 羅宋麵包, 金牛角, 三峽金牛角]
  servings: { piece: 60 }
  recipe: { origin: project, ingredients: { bread-flour: 36, milk-whole: 20, butter: 12, sugar: 3, yeast-dry: 0.4 }, yieldGrams: 60 }

- id: mung-bean-pastry
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Mung bean pastry, hopia, bakpia]
    fr: [Feuilleté aux haricots mungo]
    es: [Hojaldre de judía mungo]
    de: [Mungbohnengebäck]
    zh-Hans: [绿豆椪, 绿豆饼, 绿豆酥]
    zh-Hant: [綠豆椪, 綠豆凸, 台式月餅, 綠豆酥, 綠豆餅, 漢餅, 喜餅, 竹塹餅]
  servings: { piece: 80 }
  recipe: { origin: project, ingredients: { wheat-flour: 18, lard: 10, mung-beans-cooked: 42, sugar: 15, pork-cooked: 3 }, yieldGrams: 80 }

- id: puffed-rice-candy
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Puffed rice candy, okoshi, gangjeong]
    fr: [Riz soufflé caramélisé]
    es: [Dulce de arroz inflado]
    de: [Puffreiskonfekt]
    zh-Hans: [米花糖, 炒米糖]
    zh-Hant: [米香, 爆米香, 麻荖, 米荖, 麻粩, 米通, 寸棗, 雷粔籹, 油果, 韓菓]
  servings: { piece: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { rice-white-dry: 50, syrup: 25, sugar: 12, sesame-seeds: 7, vegetable-oil: 10 }, yieldGrams: 100 }

- id: savory-sponge-cake
  category: bakery
  cuisine: taiwanese
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Savory sponge cake with pork]
    fr: [Génoise salée au porc]
    es: [Bizcocho salado con cerdo]
    de: [Herzhafter Biskuit mit Schweinefleisch]
    zh-Hans: [咸蛋糕]
    zh-Hant: [鹹蛋糕, 肉鬆蛋糕]
  servings: { slice: 80 }
  recipe: { origin: project, ingredients: { sponge-cake: 68, pork-cooked: 8, bamboo-shoots: 3, soy-sauce: 1 } }

- id: taro-paste
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Sweet taro paste, orh nee]
    fr: [Purée de taro sucrée]
    es: [Puré dulce de taro]
    de: [Süßes Taropüree]
    zh-Hans: [芋泥]
    zh-Hant: [芋泥, 蜜芋頭, 芋泥球, 芋棗, 反沙芋, 八寶芋泥]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { taro-cooked: 76, sugar: 18, lard: 6 } }

- id: papaya-milk
  category: drinks
  cuisine: taiwanese
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Papaya milk]
    fr: [Lait à la papaye]
    es: [Batido de papaya]
    de: [Papayamilch]
    zh-Hans: [木瓜牛奶]
    zh-Hant: [木瓜牛奶, 木瓜牛乳, 西瓜牛奶, 香蕉牛奶, 酪梨牛奶, 芋頭牛奶, 芋頭鮮奶, 果汁牛奶]
  servings: { glass: 500 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { papaya: 200, milk-whole: 230, water: 45, sugar: 25 } }

- id: mung-bean-smoothie
  category: drinks
  cuisine: taiwanese
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Mung bean smoothie]
    fr: [Frappé aux haricots mungo]
    es: [Granizado de judía mungo]
    de: [Mungbohnen-Smoothie]
    zh-Hans: [绿豆冰沙]
    zh-Hant: [綠豆沙, 綠豆沙牛奶, 綠豆冰沙]
  servings: { glass: 500 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { mung-beans-cooked: 120, water: 340, sugar: 40 } }

- id: cheese-foam-tea
  category: drinks
  cuisine: taiwanese
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Cheese foam tea]
    fr: [Thé à la mousse de fromage]
    es: [Té con espuma de queso]
    de: [Tee mit Käseschaum]
    zh-Hans: [奶盖茶]
    zh-Hant: [奶蓋茶, 奶蓋, 奶蓋綠茶, 芝士奶蓋, 奶蓋紅茶]
  servings: { glass: 500 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { green-tea: 395, cream: 45, cream-cheese: 20, sugar: 40 } }

- id: citron-tea
  category: drinks
  cuisine: taiwanese
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Citron tea, yuja tea, yuzu tea]
    fr: [Thé au yuzu]
    es: [Té de yuzu]
    de: [Yuzu-Tee]
    zh-Hans: [蜂蜜柚子茶, 柚子茶]
    zh-Hant: [柚子茶, 蜂蜜柚子茶, 柚子蜜, 桔茶, 金桔茶, 五味子茶, 梅子茶]
  servings: { mug: 250 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 215, pomelo: 15, sugar: 15, honey: 5 } }

- id: tapioca-pearls-sweet
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Tapioca pearls in syrup]
    fr: [Perles de tapioca au sirop]
    es: [Perlas de tapioca en almíbar]
    de: [Tapiokaperlen in Sirup]
    zh-Hans: [珍珠粉圆]
    zh-Hant: [粉圓, 珍珠, 波霸, 粉粿, 粉角, 粉條冰, 粉圓冰, 白玉珍珠]
  servings: { portion: 80 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { tapioca-dry: 30, water: 38, sugar-brown: 12 } }

- id: almond-tofu
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Almond jelly, annin tofu]
    fr: [Gelée d’amande]
    es: [Gelatina de almendra]
    de: [Mandelgelee]
    zh-Hans: [杏仁豆腐]
    zh-Hant: [杏仁豆腐, 杏仁凍]
  servings: { bowl: 200 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { apricot-kernel-drink: 100, milk-whole: 85, sugar: 15 } }

- id: jobs-tears-soup
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Sweet Job’s tears soup]
    fr: [Soupe sucrée de larmes de Job]
    es: [Sopa dulce de lágrimas de Job]
    de: [Süße Hiobstränensuppe]
    zh-Hans: [薏米糖水]
    zh-Hant: [薏仁湯, 薏仁漿, 薏仁牛奶, 薏米糖水]
  servings: { bowl: 300 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { jobs-tears-dry: 35, water: 243, sugar: 22 } }

- id: sweet-potato-soup
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sweet potato dessert soup]
    fr: [Soupe sucrée de patate douce]
    es: [Sopa dulce de boniato]
    de: [Süßkartoffel-Dessertsuppe]
    zh-Hans: [番薯糖水]
    zh-Hant: [地瓜湯, 番薯糖水, 地瓜甜湯, 地瓜薑湯, 芋頭湯]
  servings: { bowl: 300 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sweet-potato: 110, water: 162, ginger: 4, sugar-brown: 24 } }

- id: prawn-crackers
  category: snacks
  cuisine: taiwanese
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Prawn crackers, shrimp chips, krupuk]
    fr: [Chips de crevettes]
    es: [Pan de gambas]
    de: [Krabbenchips, Krupuk]
    zh-Hans: [虾片, 虾条, 鲜虾片]
    zh-Hant: [蝦餅, 蝦味先, 蝦片, 蝦條, 龍蝦片, 蝦仙貝]
  servings: { portion: 30 }
  recipe: { origin: project, ingredients: { tapioca-dry: 65, shrimp-raw: 25, vegetable-oil: 26 }, yieldGrams: 100 }

- id: corn-grilled-taiwanese
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Night market grilled corn]
    fr: [Maïs grillé taïwanais]
    es: [Mazorca asada taiwanesa]
    de: [Taiwanischer Grillmais]
    zh-Hans: [夜市烤玉米]
    zh-Hant: [烤玉米, 炭烤玉米, 燒番麥, 燒粟米]
  servings: { piece: 150 }
  recipe: { origin: project, ingredients: { sweet-corn: 150, shacha-sauce: 8, soy-sauce: 6, sugar: 5, lard: 5 }, yieldGrams: 150 }

- id: beef-roll-chinese
  category: dishes
  cuisine: taiwanese
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Beef scallion pancake roll]
    fr: [Galette roulée au bœuf]
    es: [Rollo chino de ternera]
    de: [Chinesische Rindfleisch-Pfannkuchenrolle]
    zh-Hans: [大饼卷牛肉]
    zh-Hant: [牛肉捲餅, 大餅捲牛肉, 牛肉卷餅, 豬肉捲餅]
  servings: { piece: 200 }
  recipe: { origin: project, ingredients: { scallion-pancake: 115, beef-cooked: 55, cucumber: 12, spring-onion: 8, sweet-bean-sauce: 10 } }

- id: fish-bento
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Fish lunch box]
    fr: [Bento au poisson]
    es: [Bento de pescado]
    de: [Fisch-Bento]
    zh-Hans: [鱼排饭]
    zh-Hant: [魚排便當, 鯖魚便當, 魚排飯, 鯖魚飯, 鮭魚便當, 鯖魚定食, 鱈魚飯, 虱目魚肚飯]
  servings: { container: 520 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, mackerel-cooked: 100, cabbage: 90, egg-boiled: 50, tofu-pressed: 20, vegetable-oil: 10 } }

- id: vegetarian-bento
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Vegetarian lunch box]
    fr: [Bento végétarien]
    es: [Bento vegetariano]
    de: [Vegetarisches Bento]
    zh-Hans: [素食盒饭]
    zh-Hant: [素食便當, 蔬食便當, 菜飯便當, 素便當, 齋飯]
  servings: { container: 500 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, cabbage: 80, bok-choy: 60, tofu-pressed: 45, soy-steak: 30, shiitake: 15, vegetable-oil: 12, soy-sauce: 8 } }

- id: chicken-breast-bento
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken breast meal box]
    fr: [Bento au blanc de poulet]
    es: [Bento de pechuga de pollo]
    de: [Hähnchenbrust-Bento]
    zh-Hans: [鸡胸肉轻食餐]
    zh-Hant: [雞胸便當, 健康餐盒, 健康餐, 水煮餐, 舒肥雞便當, 低卡便當]
  servings: { container: 450 }
  recipe: { origin: project, ingredients: { rice-brown-cooked: 160, chicken-cooked: 120, broccoli-cooked: 60, cabbage: 45, sweet-potato: 40, egg-boiled: 25 } }

- id: shrimp-thick-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Thick shrimp soup]
    fr: [Soupe épaisse aux crevettes]
    es: [Sopa espesa de gambas]
    de: [Gebundene Garnelensuppe]
    zh-Hans: [虾仁羹]
    zh-Hant: [蝦仁羹, 蝦仁焿, 海鮮羹, 螃蟹羹, 髮菜羹, 翡翠海鮮羹]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { shrimp-cooked: 45, fish-balls: 25, pork-broth: 230, napa-cabbage: 40, tapioca-dry: 9, bonito-flakes: 1 } }

- id: catfish-herbal-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Herbal catfish soup]
    fr: [Soupe de silure aux herbes]
    es: [Sopa de bagre con hierbas]
    de: [Welssuppe mit Kräutern]
    zh-Hans: [药炖塘鲺]
    zh-Hant: [藥燉土虱, 當歸土虱]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { catfish-cooked: 110, fish-broth: 280, rice-wine: 7, goji-berries: 3 } }

- id: rice-cake-steamed-savory
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Steamed rice cake with preserved radish, chwee kueh]
    fr: [Gâteau de riz vapeur au radis]
    es: [Pastel de arroz al vapor con rábano]
    de: [Gedämpfter Reiskuchen mit Rettich]
    zh-Hans: [咸水粿]
    zh-Hant: [水粄, 水粿, 油蔥粿, 煎粿, 鹹粿]
  servings: { piece: 130 }
  recipe: { origin: project, ingredients: { rice-flour: 30, water: 83, pickled-radish: 9, vegetable-oil: 4, soy-sauce: 4 } }

- id: small-fish-fried
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Crispy fried small fish]
    fr: [Petite friture à la taïwanaise]
    es: [Pescaditos fritos taiwaneses]
    de: [Knusprig frittierte Fischchen]
    zh-Hans: [酥炸小鱼, 炸小鱼, 干炸小鱼]
    zh-Hant: [炸溪魚, 炸溪哥, 炸小魚, 炸柳葉魚, 炸喜相逢, 炸銀魚, 炸水晶魚, 椒鹽多春魚]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { shishamo: 105, tapioca-dry: 15, vegetable-oil: 14 }, yieldGrams: 100 }

- id: squid-celery
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Squid and celery stir-fry]
    fr: [Calmars sautés au céleri]
    es: [Calamar salteado con apio]
    de: [Tintenfisch mit Sellerie]
    zh-Hans: [芹菜炒鱿鱼, 鱿鱼炒芹菜]
    zh-Hant: [芹菜炒花枝, 炒花枝, 炒魷魚, 芹菜炒魷魚, 宮保魷魚, 炒中卷, 豉椒鮮魷, 小炒皇]
  servings: { portion: 160 }
  recipe: { origin: project, ingredients: { squid-cooked: 90, celery: 60, soy-sauce: 5, vegetable-oil: 8 }, yieldGrams: 160 }

- id: amaranth-whitebait
  category: dishes
  cuisine: taiwanese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Amaranth with whitebait]
    fr: [Amarante aux alevins]
    es: [Amaranto con chanquetes]
    de: [Amarantgemüse mit Jungfischen]
    zh-Hans: [苋菜小鱼]
    zh-Hant: [莧菜吻仔魚, 莧菜小魚, 小魚莧菜, 吻仔魚羹, 銀魚莧菜]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { amaranth-leaves: 125, whitebait-dried: 10, chicken-broth: 45, garlic: 4, vegetable-oil: 6 }, yieldGrams: 180 }

- id: chicken-skin-fried
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fried chicken skin]
    fr: [Peau de poulet frite]
    es: [Piel de pollo frita]
    de: [Frittierte Hähnchenhaut]
    zh-Hans: [炸鸡皮]
    zh-Hant: [炸雞皮, 烤雞皮, 雞皮串]
  servings: { portion: 60 }
  recipe: { origin: project, ingredients: { chicken-skin-raw: 110, tapioca-dry: 8 }, yieldGrams: 60 }

- id: pressed-tofu-fried
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Fried pressed tofu]
    fr: [Tofu pressé frit]
    es: [Tofu prensado frito]
    de: [Frittierter Presstofu]
    zh-Hans: [炸豆干]
    zh-Hant: [炸豆乾, 烤豆干, 蘭花干, 蜜汁豆干, 炸豆干]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { tofu-pressed: 108, vegetable-oil: 8 }, yieldGrams: 100 }

- id: bamboo-shoot-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Bamboo shoot soup]
    fr: [Soupe aux pousses de bambou]
    es: [Sopa de brotes de bambú]
    de: [Bambussprossensuppe]
    zh-Hans: [竹笋汤]
    zh-Hant: [竹筍湯, 筍絲湯, 金針湯, 酸菜筍片湯]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { bamboo-shoots: 75, pork-broth: 225 } }

- id: pork-brain-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Pork brain soup]
    fr: [Soupe de cervelle de porc]
    es: [Sopa de sesos de cerdo]
    de: [Schweinehirnsuppe]
    zh-Hans: [猪脑汤]
    zh-Hant: [豬腦湯, 腦髓湯, 龍髓湯]
  servings: { bowl: 280 }
  recipe: { origin: project, ingredients: { pork-brain-raw: 90, pork-broth: 185, ginger: 5 } }

- id: beef-offal-noodles
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Beef offal noodle soup]
    fr: [Soupe de nouilles aux abats de bœuf]
    es: [Sopa de fideos con casquería de ternera]
    de: [Nudelsuppe mit Rinderinnereien]
    zh-Hans: [牛杂面, 牛杂粉, 羊杂面]
    zh-Hant: [牛雜麵, 牛肚麵, 牛三寶麵, 牛雜河]
  servings: { bowl: 620 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 200, beef-tripe-cooked: 60, beef-tendon: 25, beef-cooked: 25, beef-broth: 300, soy-sauce: 10 } }

- id: sausage-rice-taiwanese
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Taiwanese sausage on rice]
    fr: [Riz à la saucisse taïwanaise]
    es: [Arroz con salchicha taiwanesa]
    de: [Reis mit taiwanischer Wurst]
    zh-Hans: [台式香肠饭]
    zh-Hant: [香腸飯, 香腸便當]
  servings: { container: 490 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, sausage-taiwanese: 100, cabbage: 85, egg-boiled: 50, vegetable-oil: 5 } }

- id: nata-de-coco
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Nata de coco, coconut jelly]
    fr: [Nata de coco]
    es: [Nata de coco]
    de: [Nata de Coco]
    zh-Hans: [椰果]
    zh-Hant: [椰果, 高纖椰果]
  servings: { portion: 60 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { coconut-water: 85, sugar: 15 } }

- id: sweet-potato-pastry
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sweet potato pastry]
    fr: [Petit gâteau de patate douce]
    es: [Pastelito de boniato]
    de: [Süßkartoffelgebäck]
    zh-Hans: [地瓜酥]
    zh-Hant: [地瓜酥, 花蓮薯, 地瓜餅, 番薯餅, 地瓜燒, 栗金團]
  servings: { piece: 40 }
  recipe: { origin: project, ingredients: { sweet-potato: 28, wheat-flour: 6, sugar: 7, butter: 3 }, yieldGrams: 40 }

- id: scallion-pork-stir-fry
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork stir-fried with scallions]
    fr: [Porc sauté à la ciboule]
    es: [Cerdo salteado con cebolleta]
    de: [Schweinefleisch mit Lauchzwiebeln]
    zh-Hans: [葱爆猪肉, 葱爆肉, 大葱炒肉, 肉炒大葱, 炒肉片]
    zh-Hant: [蔥爆豬肉, 蔥爆肉絲, 沙茶豬肉, 黑胡椒豬柳, 炒肉片, 蒜苗炒肉]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { pork-cooked: 100, spring-onion: 40, soy-sauce: 8, vegetable-oil: 8 }, yieldGrams: 150 }

- id: cabbage-sakura-shrimp
  category: dishes
  cuisine: taiwanese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Cabbage with sakura shrimp]
    fr: [Chou sauté aux crevettes sakura]
    es: [Col con camarón sakura]
    de: [Weißkohl mit Sakura-Garnelen]
    zh-Hans: [樱花虾炒包菜]
    zh-Hant: [櫻花蝦高麗菜, 蝦米高麗菜, 蝦皮高麗菜, 蝦米炒蒲瓜]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { cabbage: 160, sakura-shrimp-dried: 4, vegetable-oil: 8, garlic: 3 }, yieldGrams: 150 }
