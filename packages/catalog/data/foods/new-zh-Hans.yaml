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
    zh-Hans: [洋葱炒肉, 洋葱炒肉丝, 洋葱炒肉片, 洋葱肉丝, 洋葱炒猪肉, 大葱炒肉, 葱爆肉, 肉炒洋葱, 肉炒大葱]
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
    zh-Hant: [苦瓜炒肉片, 苦瓜鑲肉]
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
  frequency: common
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
    fr: [Porc émincé à la moutarde marinée]
    es: [Cerdo en tiras con mostaza encurtida]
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
    zh-Hant: [酸豆炒肉末, 酸豇豆炒肉末]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { yardlong-beans: 200, pork-ground-cooked: 100, chili-pepper: 15, vegetable-oil: 15, soy-sauce: 5 }, yieldGrams: 310 }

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
  frequency: common
  names:
    en: [Shanxi oil-blanched pork, guo you rou]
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
    zh-Hans: [土豆红烧肉, 红烧肉炖土豆, 土豆炖肉, 土豆焖肉, 五花肉炖土豆, 土豆炖猪肉, 芋头烧肉, 芋头扣肉, 香芋扣肉, 土豆烧肉, 土豆炖排骨, 排骨炖土豆, 土豆焖排骨, 土豆烧排骨, 土豆排骨, 芋头排骨, 芋头蒸排骨, 芋头烧排骨, 南瓜蒸排骨, 山药烧排骨, 芋头炖肉, 芋头炖排骨, 芋头焖排骨, 排骨炖芋头, 山药焖排骨]
    zh-Hant: [馬鈴薯燒肉, 薯仔炆豬肉]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 300, potato: 300, soy-sauce: 30, sugar: 20, water: 60 }, yieldGrams: 650 }

- id: pork-chestnut-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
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
  frequency: common
  names:
    en: [Braised pork with tofu puffs]
    fr: [Porc braisé au tofu frit]
    es: [Cerdo estofado con tofu frito]
    de: [Geschmortes Schweinefleisch mit frittiertem Tofu]
    zh-Hans: [油豆腐烧肉, 腐竹烧肉, 百叶结烧肉, 豆泡烧肉, 油豆腐塞肉, 油面筋塞肉, 千张包肉, 油豆腐炖肉, 腐竹炖肉]
    zh-Hant: [油豆腐燒肉, 百頁結燒肉]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 300, tofu-fried: 120, tofu-sticks-dried: 30, soy-sauce: 30, sugar: 15, water: 100 }, yieldGrams: 560 }

- id: pork-stuffed-peppers-chinese
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork-stuffed green peppers]
    fr: [Piments verts farcis au porc]
    es: [Pimientos verdes rellenos de cerdo]
    de: [Spitzpaprika mit Schweinehack]
    zh-Hans: [青椒酿肉, 酿辣椒, 辣椒酿肉, 虎皮青椒酿肉, 青椒塞肉]
    zh-Hant: [青椒鑲肉, 釀青椒]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: howToCook, reference: 青椒酿, ingredients: { bell-pepper-green: 400, pork-ground-cooked: 188, spring-onion: 30, soy-sauce: 35, vegetable-oil: 30, cornstarch: 10 }, yieldGrams: 590 }

- id: pork-egg-pepper-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Hunan pork and egg stir-fry]
    fr: [Porc et œufs sautés du Hunan]
    es: [Cerdo salteado con huevo de Hunan]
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
    zh-Hant: [椒鹽排骨, 蒜香骨]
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
  frequency: common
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
    zh-Hant: [肉片湯, 瘦肉湯, 榨菜肉絲湯]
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
  frequency: common
  names:
    en: [Pork stomach and chicken soup]
    fr: [Soupe de poulet à l’estomac de porc]
    es: [Sopa de pollo con estómago de cerdo]
    de: [Hühnersuppe mit Schweinemagen]
    zh-Hans: [猪肚鸡, 胡椒猪肚鸡, 猪肚鸡汤, 猪肚包鸡]
    zh-Hant: [胡椒豬肚雞, 豬肚雞]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { pork-stomach-cooked: 250, chicken-cooked: 300, chicken-broth: 1000 } }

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
  frequency: common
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
    zh-Hant: [紅蘿蔔炒蛋]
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
    zh-Hant: [蒜薹炒蛋, 秋葵炒蛋]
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
  frequency: common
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
  frequency: common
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
  frequency: common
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
    zh-Hant: [醉雞, 紹興醉雞]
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
    zh-Hant: [冬菇蒸雞, 香菇滑雞]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { chicken-cooked: 280, shiitake: 100, soy-sauce: 30, sugar: 8, cornstarch: 8, vegetable-oil: 8 }, yieldGrams: 430 }

- id: chicken-taro-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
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

- id: chicken-frame
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Chicken frame (cooked)]
    fr: [Carcasse de poulet (cuite)]
    es: [Carcasa de pollo (cocida)]
    de: [Hühnerkarkasse (gegart)]
    zh-Hans: [鸡架（熟）, 炸鸡架, 烤鸡架, 熏鸡架, 鸡叉骨, 鸡锁骨, 卤鸡脖]
    zh-Hant: [雞架（熟）, 雞骨架]
  servings: { portion: 80 }
  similarFoodId: chicken-braised-chinese

- id: duck-head-spiced
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Spiced duck head]
    fr: [Tête de canard aux épices]
    es: [Cabeza de pato especiada]
    de: [Gewürzter Entenkopf]
    zh-Hans: [鸭头, 卤鸭头, 麻辣鸭头, 干锅鸭头]
    zh-Hant: [滷鴨頭, 鴨頭]
  servings: { piece: 50 }
  recipe: { origin: project, ingredients: { duck-cooked: 80, duck-brain-cooked: 20 } }

- id: duck-feet-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Duck feet (cooked)]
    fr: [Pattes de canard (cuites)]
    es: [Patas de pato (cocidas)]
    de: [Entenfüße (gegart)]
    zh-Hans: [鸭掌（熟）, 鸭脚, 鸭爪, 卤鸭掌, 鸭脚煲, 鹅掌]
    zh-Hant: [鴨掌（熟）, 鴨腳, 鵝掌]
  servings: { portion: 60, piece: 15 }
  similarFoodId: chicken-cooked

- id: duck-tongue-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Duck tongue (cooked)]
    fr: [Langue de canard (cuite)]
    es: [Lengua de pato (cocida)]
    de: [Entenzunge (gegart)]
    zh-Hans: [鸭舌（熟）, 酱鸭舌, 卤鸭舌]
    zh-Hant: [鴨舌（熟）, 滷鴨舌]
  servings: { portion: 40, piece: 6 }
  similarFoodId: chicken-braised-chinese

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
  recipe: { origin: project, ingredients: { duck-cooked: 400, duck-blood: 100, chili-pepper: 80, vegetable-oil: 30, soy-sauce: 15 }, yieldGrams: 590 }

- id: duck-konjac-braised
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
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
  frequency: common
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
    de: [Rindfleisch in Austernsauce]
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
    zh-Hant: [芥蘭牛肉, 菜心炒牛肉]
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
    zh-Hant: [滑蛋牛肉]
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
    zh-Hant: [蘿蔔燉牛腩, 蘿蔔牛腩]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: howToCook, reference: 广式萝卜牛腩, ingredients: { beef-cooked: 375, daikon: 500, soybean-paste: 30, oyster-sauce: 15, soy-sauce: 30, sugar: 10 }, yieldGrams: 900 }

- id: beef-vermicelli-soup
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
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
  frequency: common
  names:
    en: [Shanghai smoked fish]
    fr: [Poisson frit mariné de Shanghai]
    es: [Pescado frito marinado de Shanghái]
    de: [Marinierter Bratfisch nach Shanghai-Art]
    zh-Hans: [熏鱼, 上海熏鱼, 爆鱼, 酥鱼, 五香熏鱼]
    zh-Hant: [上海燻魚]
  servings: { portion: 100, plate: 200 }
  recipe: { origin: project, ingredients: { grass-carp-cooked: 390, soy-sauce: 35, sugar: 30, vegetable-oil: 35 }, yieldGrams: 430 }

- id: fish-slices-stir-fry
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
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
    fr: [Stromatée braisée à la sauce soja]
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
    zh-Hant: [紅燒馬鮫魚, 香煎土魠魚]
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
    zh-Hans: [臭鳜鱼, 臭桂鱼, 红烧鳜鱼, 红烧桂鱼]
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
    zh-Hant: [泥鰍燉豆腐]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { loach-raw: 250, tofu: 250, water: 120, vegetable-oil: 15, soy-sauce: 10 }, yieldGrams: 550 }

- id: dace-black-bean
  category: fish
  mealRole: protein
  preparation: canned
  frequency: common
  names:
    en: [Fried dace with black beans (canned)]
    fr: [Vandoise frite aux haricots noirs (en conserve)]
    es: [Carpa frita con soja negra (en lata)]
    de: [Schlammkarpfen mit schwarzen Bohnen (Dose)]
    zh-Hans: [豆豉鲮鱼（罐头）, 鲮鱼罐头]
    zh-Hant: [豆豉鯪魚（罐頭）]
  servings: { portion: 60, can: 184 }
  recipe: { origin: project, ingredients: { grass-carp-cooked: 190, soybean-paste: 30, vegetable-oil: 40 }, yieldGrams: 200 }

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
    zh-Hant: [椒鹽蝦]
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
    zh-Hant: [蒜蓉粉絲蒸蝦, 鮮蝦粉絲煲]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { shrimp-cooked: 180, glass-noodles-cooked: 120, garlic: 30, soy-sauce: 15, vegetable-oil: 15 }, yieldGrams: 350 }

- id: shrimp-paste-balls
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Minced shrimp balls]
    fr: [Boulettes de crevette]
    es: [Albóndigas de gamba]
    de: [Garnelenbällchen]
    zh-Hans: [虾滑, 虾丸, 虾饼]
    zh-Hant: [蝦滑, 蝦丸, 蝦漿]
  servings: { portion: 100, piece: 15 }
  recipe: { origin: project, ingredients: { shrimp-raw: 250, egg-white: 20, cornstarch: 15, lard: 10 } }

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
    zh-Hant: [蝦仁豆腐, 蟹黃豆腐]
  servings: { portion: 180, plate: 350 }
  recipe: { origin: project, ingredients: { tofu: 350, shrimp-cooked: 100, peas-green: 25, chicken-broth: 80, vegetable-oil: 15, cornstarch: 6 }, yieldGrams: 530 }

- id: river-shrimp-chives
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [River shrimp with garlic chives]
    fr: [Crevettes de rivière à la ciboule de Chine]
    es: [Camarones de río con cebollino chino]
    de: [Flussgarnelen mit Schnittknoblauch]
    zh-Hans: [韭菜炒河虾, 韭菜炒小河虾, 炒河虾, 小炒河虾, 河虾炒韭菜, 小河虾炒韭菜]
    zh-Hant: [韭菜炒溪蝦]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { river-shrimp-cooked: 170, garlic-chives: 100, vegetable-oil: 20, soy-sauce: 6 }, yieldGrams: 275 }

- id: crab-drunken
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Drunken crab (raw)]
    fr: [Crabe ivre (cru)]
    es: [Cangrejo borracho (crudo)]
    de: [Betrunkene Krabbe (roh)]
    zh-Hans: [醉蟹（生）, 生腌蟹, 呛蟹, 生腌]
    zh-Hant: [醉蟹（生）, 嗆蟹]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { mitten-crab-raw: 200, rice-wine: 15, soy-sauce: 15, sugar: 5 } }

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
  frequency: common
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
  frequency: common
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
    de: [Pilze in Austernsauce]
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
    zh-Hans: [干锅茶树菇, 茶树菇炒肉, 茶树菇炒腊肉, 茶树菇炒肉丝, 茶树菇炒肉片, 腊肉炒茶树菇]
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
    de: [Enoki mit Knoblauchsauce]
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
    zh-Hant: [炸蘿蔔丸子, 蘿蔔絲餅]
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
    zh-Hant: [糖拌番茄]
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
  frequency: common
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
  frequency: common
  names:
    en: [Century egg with roasted peppers]
    fr: [Œuf de cent ans aux piments grillés]
    es: [Huevo centenario con pimientos asados]
    de: [Hundertjähriges Ei mit Röstpaprika]
    zh-Hans: [擂椒皮蛋, 烧椒皮蛋, 青椒皮蛋, 擂辣椒皮蛋, 姜汁皮蛋]
    zh-Hant: [擂椒皮蛋, 燒椒皮蛋]
  servings: { portion: 100, plate: 200 }
  recipe: { origin: howToCook, reference: 雷椒皮蛋, ingredients: { century-egg: 120, bell-pepper-green: 160, garlic: 14, vegetable-oil: 20, soy-sauce: 18, vinegar-black: 18, sugar: 8 }, yieldGrams: 320 }

- id: corn-pancake-sweet
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: cooked
  frequency: common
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
  frequency: common
  names:
    en: [Chinese yam with blueberry sauce]
    fr: [Igname de Chine au coulis de myrtille]
    es: [Ñame chino con salsa de arándanos]
    de: [Yamswurzel mit Heidelbeersauce]
    zh-Hans: [蓝莓山药, 桂花山药, 蓝莓山药泥]
    zh-Hant: [藍莓山藥]
  servings: { portion: 100, plate: 200 }
  fructoseFlag: true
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
    zh-Hans: [冬瓜汤, 冬瓜海带汤, 冬瓜薏米汤, 冬瓜虾皮汤, 海带汤]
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
    zh-Hans: [三鲜汤, 三鲜砂锅, 什锦砂锅, 砂锅, 杂烩汤, 虾仁冬瓜汤, 冬瓜虾仁汤, 虾仁豆腐汤, 丝瓜虾仁汤]
    zh-Hant: [三鮮湯, 什錦砂鍋]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { pork-cooked: 50, shrimp-cooked: 50, ham: 30, shiitake: 50, bok-choy: 80, chicken-broth: 500 }, yieldGrams: 720 }

- id: pigeon-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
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
  frequency: common
  names:
    en: [Chinese oxtail soup]
    fr: [Soupe chinoise de queue de bœuf]
    es: [Sopa china de rabo de buey]
    de: [Chinesische Ochsenschwanzsuppe]
    zh-Hans: [清炖牛尾汤, 牛尾汤, 番茄牛尾汤, 番茄牛肉汤, 萝卜牛肉汤, 西红柿牛腩汤, 牛腩汤, 萝卜牛腩汤, 西红柿牛尾汤]
    zh-Hant: [清燉牛尾湯]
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
  frequency: common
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
  frequency: common
  names:
    en: [Spanish mackerel dumplings]
    fr: [Raviolis chinois au thazard]
    es: [Empanadillas chinas de pescado]
    de: [Jiaozi mit Makrele]
    zh-Hans: [鲅鱼饺子, 鲅鱼水饺, 鱼肉饺子, 墨鱼饺子, 鱼肉水饺]
    zh-Hant: [鮁魚水餃, 魚肉水餃]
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
    zh-Hant: [鮮蝦餛飩湯, 鮮蝦雲吞]
  servings: { bowl: 400, smallBowl: 250 }
  recipe: { origin: project, ingredients: { dumpling-wrapper: 55, shrimp-cooked: 50, pork-ground-cooked: 30, chicken-broth: 250 }, yieldGrams: 400 }

- id: xiaolongbao-crab
  category: dishes
  cuisine: chinese
  mealRole: smallDish
  preparation: cooked
  frequency: common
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
    zh-Hant: [芝麻球, 煎堆]
  servings: { piece: 60 }
  recipe: { origin: project, ingredients: { rice-flour: 100, water: 70, sugar: 35, adzuki-beans-cooked: 50, sesame-seeds: 20, vegetable-oil: 25 }, yieldGrams: 275 }

- id: fried-sugar-cake
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Fried sugar cake]
    fr: [Beignet chinois au sucre]
    es: [Buñuelo chino de azúcar]
    de: [Frittierter Zuckerfladen]
    zh-Hans: [糖糕, 炸糖糕, 糖油饼, 糖饼, 糖火烧, 糖油粑粑, 糖油果子, 蜜三刀, 江米条, 开口笑]
    zh-Hant: [炸糖糕, 糖油粑粑]
  servings: { piece: 60 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 100, water: 80, sugar: 50, vegetable-oil: 30 }, yieldGrams: 225 }

- id: steamed-sugar-bun
  category: dishes
  cuisine: chinese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Steamed brown sugar bun]
    fr: [Brioche vapeur fourrée au sucre roux]
    es: [Bollo al vapor relleno de azúcar]
    de: [Dampfbrötchen mit Zuckerfüllung]
    zh-Hans: [糖三角, 糖包, 红糖包, 红糖发糕]
    zh-Hant: [糖三角]
  servings: { piece: 85 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { mantou: 65, sugar-brown: 20 } }

- id: douzhi
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Fermented mung bean drink, douzhi]
    fr: [Boisson de haricot mungo fermenté]
    es: [Bebida de judía mungo fermentada]
    de: [Fermentiertes Mungbohnengetränk]
    zh-Hans: [豆汁, 豆汁儿, 老北京豆汁]
    zh-Hant: [北京豆汁]
  servings: { bowl: 300 }
  similarFoodId: soy-milk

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
  frequency: common
  names:
    en: [Sticky bean bun]
    fr: [Boulette gluante aux haricots rouges]
    es: [Bollo glutinoso de judía roja]
    de: [Klebreiskloß mit roten Bohnen]
    zh-Hans: [粘豆包, 黏豆包, 切糕, 甑糕, 艾窝窝]
    zh-Hant: [黏豆包, 艾窩窩]
  servings: { piece: 45 }
  recipe: { origin: project, ingredients: { rice-glutinous-cooked: 140, adzuki-beans-cooked: 60, sugar: 15 } }

- id: rice-cake-plain
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Chinese rice cake, nian gao]
    fr: [Pâte de riz chinoise]
    es: [Pastel de arroz chino]
    de: [Chinesischer Reiskuchen]
    zh-Hans: [年糕, 水磨年糕, 宁波年糕, 年糕片, 饵块, 汤年糕]
    zh-Hant: [寧波年糕, 白年糕]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { rice-flour: 60, water: 40 } }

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
  frequency: common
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
  frequency: common
  names:
    en: [Lotus root starch pudding]
    fr: [Crème de fécule de lotus]
    es: [Crema de almidón de loto]
    de: [Lotuswurzelstärke-Brei]
    zh-Hans: [藕粉, 西湖藕粉, 桂花藕粉]
    zh-Hant: [蓮藕粉, 藕粉]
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
    zh-Hans: [沙琪玛, 萨其马, 沙其马, 萨琪玛]
    zh-Hant: [沙琪瑪, 薩其馬, 馬仔]
  servings: { piece: 35 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 200, egg: 130, vegetable-oil: 80, sugar: 100, syrup: 100 }, yieldGrams: 520 }

- id: osmanthus-cake
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Osmanthus rice cake]
    fr: [Gâteau de riz à l’osmanthe]
    es: [Pastel de arroz con osmanto]
    de: [Osmanthus-Reiskuchen]
    zh-Hans: [桂花糕, 米糕, 定胜糕, 条头糕, 重阳糕, 松糕, 米发糕, 糯米糕, 茯苓糕, 山药糕, 梅花糕]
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
  frequency: common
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
    zh-Hans: [中式酥点, 糕点, 中式糕点, 枣花酥, 枣泥酥, 荷花酥, 豆沙饼, 绿豆饼, 绿豆酥, 板栗饼, 栗子饼, 牛舌饼, 京八件, 稻香村]
    zh-Hant: [中式酥餅, 棗泥酥, 豆沙酥]
  servings: { piece: 50 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 18, lard: 8, adzuki-beans-cooked: 16, sugar: 12 }, yieldGrams: 50 }

- id: snowflake-crisp
  category: sweets
  cuisine: chinese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Snowflake nougat crisp]
    fr: [Nougat croustillant aux biscuits]
    es: [Turrón de galleta y malvavisco]
    de: [Schneeflocken-Keksnougat]
    zh-Hans: [雪花酥, 牛轧酥, 奶枣]
    zh-Hant: [雪花酥, 雪Q餅]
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
    zh-Hant: [花生芝麻糖, 芝麻糖]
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
    zh-Hant: [龍鬚糖]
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
    zh-Hans: [云片糕, 桃片, 炒米糖]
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
  frequency: common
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
    zh-Hant: [蛋捲, 雞蛋卷]
  servings: { piece: 16 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 55, egg: 100, sugar: 55, butter: 50 }, yieldGrams: 185 }

- id: latiao
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Latiao, spicy gluten sticks]
    fr: [Latiao, bâtonnets épicés]
    es: [Latiao, tiras picantes]
    de: [Latiao, scharfe Weizenstangen]
    zh-Hans: [辣条, 卫龙, 辣片, 麻辣王子]
    zh-Hant: [辣條]
  servings: { packet: 65 }
  recipe: { origin: project, ingredients: { wheat-flour: 55, vegetable-oil: 20, sugar: 6, chili-powder: 4, chicken-bouillon-powder: 2, water: 13 } }

- id: konjac-snack
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Spicy konjac snack]
    fr: [En-cas de konjac épicé]
    es: [Aperitivo picante de konjac]
    de: [Scharfer Konjak-Snack]
    zh-Hans: [魔芋爽, 素毛肚]
    zh-Hant: [魔芋爽, 蒟蒻條]
  servings: { packet: 18 }
  recipe: { origin: project, ingredients: { konjac: 85, vegetable-oil: 9, chili-powder: 3, sugar: 2, chicken-bouillon-powder: 1 } }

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

- id: preserved-plum
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Preserved plum, huamei]
    fr: [Prune confite chinoise]
    es: [Ciruela confitada china]
    de: [Chinesische Würzpflaume]
    zh-Hans: [话梅, 蜜饯, 果脯, 梅子, 乌梅, 陈皮梅, 溜溜梅, 杏脯, 加应子]
    zh-Hant: [話梅, 蜜餞]
  servings: { handful: 20, piece: 4 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { prunes: 65, sugar: 30, salt: 5 } }

- id: jujube-candied
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Candied jujube]
    fr: [Jujube confit]
    es: [Azufaifa confitada]
    de: [Kandierte Jujube]
    zh-Hans: [蜜枣, 金丝蜜枣]
    zh-Hant: [金絲蜜棗]
  servings: { handful: 30, piece: 10 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { jujube-dried: 65, sugar: 35 } }

- id: sweet-potato-dried
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Dried sweet potato]
    fr: [Patate douce séchée]
    es: [Boniato deshidratado]
    de: [Getrocknete Süßkartoffel]
    zh-Hans: [红薯干, 地瓜干, 番薯干, 紫薯干]
    zh-Hant: [地瓜乾, 番薯乾]
  servings: { handful: 40 }
  recipe: { origin: project, ingredients: { sweet-potato: 300 }, yieldGrams: 100 }

- id: broad-beans-fried
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Fried broad beans]
    fr: [Fèves frites]
    es: [Habas fritas]
    de: [Frittierte Ackerbohnen]
    zh-Hans: [兰花豆, 怪味胡豆, 炸蚕豆, 蟹黄蚕豆, 怪味豆, 茴香豆]
    zh-Hant: [蠶豆酥]
  servings: { handful: 30 }
  recipe: { origin: project, ingredients: { broad-beans-dry: 90, vegetable-oil: 16 }, yieldGrams: 100 }

- id: water-caltrop-cooked
  category: nuts
  mealRole: snack
  preparation: cooked
  frequency: rare
  names:
    en: [Water caltrop (cooked)]
    fr: [Mâcre (cuite)]
    es: [Abrojo de agua (cocido)]
    de: [Wassernuss (gekocht)]
    zh-Hans: [菱角（熟）, 菱角米]
    zh-Hant: [菱角（熟）]
  servings: { handful: 50 }
  similarFoodId: chestnuts

- id: fish-mint
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Fish mint, houttuynia]
    fr: [Houttuynie]
    es: [Houttuynia]
    de: [Molchschwanz]
    zh-Hans: [折耳根, 鱼腥草]
    zh-Hant: [魚腥草, 折耳根]
  servings: { portion: 60 }
  similarFoodId: shiso

- id: artemisia-shoots
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Artemisia shoots, luhao]
    fr: [Pousses d’armoise]
    es: [Brotes de artemisa]
    de: [Beifußsprossen]
    zh-Hans: [芦蒿, 藜蒿, 蒌蒿]
    zh-Hant: [蘆蒿]
  servings: { portion: 100 }
  similarFoodId: garland-chrysanthemum

- id: kalimeris
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Indian aster greens, malantou]
    fr: [Pousses de kalimeris]
    es: [Brotes de kalimeris]
    de: [Schönasterblätter]
    zh-Hans: [马兰头, 菊花脑]
    zh-Hant: [馬蘭頭]
  servings: { portion: 100 }
  similarFoodId: garland-chrysanthemum

- id: mustard-stem
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Stem mustard, ercai]
    fr: [Moutarde à tige]
    es: [Mostaza de tallo]
    de: [Stängelsenf]
    zh-Hans: [儿菜, 棒菜, 青菜头, 抱子芥]
    zh-Hant: [抱子芥菜, 兒菜]
  servings: { portion: 100 }
  similarFoodId: komatsuna

- id: sugarcane
  category: fruit
  mealRole: fruit
  preparation: ready
  frequency: common
  names:
    en: [Sugarcane]
    fr: [Canne à sucre]
    es: [Caña de azúcar]
    de: [Zuckerrohr]
    zh-Hans: [甘蔗, 果蔗]
    zh-Hant: [甘蔗]
  servings: { portion: 200 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sugar-brown: 16, water: 84 } }

- id: sugarcane-juice
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Sugarcane juice]
    fr: [Jus de canne]
    es: [Jugo de caña]
    de: [Zuckerrohrsaft]
    zh-Hans: [甘蔗汁]
    zh-Hant: [甘蔗汁]
  servings: { glass: 250, bottle: 500 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sugar-brown: 16, water: 84 } }

- id: wampee
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Wampee]
    fr: [Wampi]
    es: [Wampi]
    de: [Wampi]
    zh-Hans: [黄皮, 黄皮果]
    zh-Hant: [黃皮]
  servings: { portion: 100 }
  similarFoodId: mandarin

- id: pepino-melon
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Pepino melon]
    fr: [Poire-melon]
    es: [Pepino dulce]
    de: [Melonenbirne]
    zh-Hans: [人参果]
    zh-Hant: [人參果, 香瓜茄]
  servings: { medium: 120 }
  similarFoodId: melon

- id: yacon
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Yacon]
    fr: [Poire de terre]
    es: [Yacón]
    de: [Yacón]
    zh-Hans: [雪莲果]
    zh-Hant: [雪蓮果]
  servings: { portion: 100 }
  similarFoodId: sweet-potato

- id: cordyceps-flower
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Cordyceps flower (fresh)]
    fr: [Cordyceps militaire (frais)]
    es: [Cordyceps militaris (fresco)]
    de: [Puppenkernkeule (frisch)]
    zh-Hans: [虫草花（鲜）, 蛹虫草]
    zh-Hant: [蟲草花（鮮）]
  servings: { portion: 40 }
  similarFoodId: maitake

- id: termite-mushrooms
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Termite mushrooms]
    fr: [Champignons des termitières]
    es: [Setas de termitero]
    de: [Termitenpilze]
    zh-Hans: [鸡枞, 鸡枞菌, 黑皮鸡枞]
    zh-Hant: [雞樅菌, 雞肉絲菇]
  servings: { portion: 80 }
  similarFoodId: maitake

- id: bamboo-shoots-pickled
  category: vegetables
  mealRole: vegetable
  preparation: ready
  frequency: common
  names:
    en: [Pickled bamboo shoots]
    fr: [Pousses de bambou fermentées]
    es: [Brotes de bambú encurtidos]
    de: [Eingelegte Bambussprossen]
    zh-Hans: [酸笋, 泡椒笋, 泡椒竹笋]
    zh-Hant: [酸筍]
  servings: { portion: 40 }
  recipe: { origin: project, ingredients: { bamboo-shoots: 100, salt: 3 }, yieldGrams: 90 }

- id: bamboo-shoots-dried-soaked
  category: vegetables
  mealRole: vegetable
  preparation: soaked
  frequency: common
  names:
    en: [Dried bamboo shoots (soaked)]
    fr: [Pousses de bambou séchées (réhydratées)]
    es: [Brotes de bambú secos (remojados)]
    de: [Getrocknete Bambussprossen (eingeweicht)]
    zh-Hans: [笋干（泡发）, 干笋, 烟笋, 玉兰片]
    zh-Hant: [筍乾（泡發）]
  servings: { portion: 80 }
  recipe: { origin: project, ingredients: { bamboo-shoots: 130 }, yieldGrams: 100 }

- id: long-beans-pickled
  category: vegetables
  mealRole: vegetable
  preparation: ready
  frequency: common
  names:
    en: [Pickled long beans]
    fr: [Haricots kilomètre marinés]
    es: [Judías largas encurtidas]
    de: [Sauer eingelegte Spargelbohnen]
    zh-Hans: [酸豆角, 酸豇豆, 泡豇豆]
    zh-Hant: [酸豇豆]
  servings: { portion: 40 }
  recipe: { origin: project, ingredients: { yardlong-beans: 100, salt: 4 }, yieldGrams: 100 }

- id: squid-dried
  category: shellfish
  mealRole: protein
  preparation: dried
  frequency: common
  names:
    en: [Dried squid or cuttlefish]
    fr: [Calmar ou seiche séchés]
    es: [Calamar o sepia secos]
    de: [Getrockneter Kalmar oder Sepia]
    zh-Hans: [鱿鱼干, 墨鱼干, 干鱿鱼, 干墨鱼]
    zh-Hant: [乾魷魚, 魷魚乾, 墨魚乾]
  servings: { portion: 25 }
  recipe: { origin: project, ingredients: { squid-raw: 370 }, yieldGrams: 100 }

- id: oysters-dried
  category: shellfish
  mealRole: protein
  preparation: dried
  frequency: rare
  names:
    en: [Dried oysters]
    fr: [Huîtres séchées]
    es: [Ostras secas]
    de: [Getrocknete Austern]
    zh-Hans: [蚝豉, 生蚝干, 牡蛎干, 海蛎干]
    zh-Hant: [蠔豉, 蚵乾]
  servings: { portion: 25 }
  recipe: { origin: project, ingredients: { oysters-raw: 390 }, yieldGrams: 100 }

- id: hot-pot-base
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Spicy hot pot base]
    fr: [Base pimentée pour fondue chinoise]
    es: [Base picante para olla china]
    de: [Scharfe Feuertopf-Würzpaste]
    zh-Hans: [火锅底料, 牛油火锅底料, 麻辣底料]
    zh-Hant: [火鍋底料, 麻辣鍋底]
  servings: { portion: 40, packet: 200 }
  recipe: { origin: project, ingredients: { lard: 55, doubanjiang: 22, chili-powder: 12, spices: 4, garlic: 4, chicken-bouillon-powder: 3 } }

- id: beef-chili-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Beef chili paste]
    fr: [Pâte de piment au bœuf]
    es: [Pasta de chile con ternera]
    de: [Chilipaste mit Rindfleisch]
    zh-Hans: [牛肉酱, 香菇牛肉酱, 香辣牛肉酱, 拌饭酱]
    zh-Hant: [牛肉辣醬]
  servings: { tablespoon: 15, teaspoon: 5 }
  recipe: { origin: project, ingredients: { beef-cooked: 22, vegetable-oil: 30, doubanjiang: 25, shiitake: 15, peanuts: 6, chicken-bouillon-powder: 2 } }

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
    zh-Hant: [排骨麵, 大排麵]
  servings: { bowl: 600, smallBowl: 380 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 220, pork-cooked: 90, bok-choy: 30, soy-sauce: 10, pork-broth: 250 } }

- id: intestine-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork intestine noodle soup]
    fr: [Soupe de nouilles aux intestins de porc]
    es: [Sopa de fideos con intestino de cerdo]
    de: [Nudelsuppe mit Schweinedarm]
    zh-Hans: [肥肠面, 大肠面, 肥肠粉, 肥肠米线, 牛杂粉, 鸡杂面, 羊杂面, 葫芦头, 肠旺面]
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
    zh-Hant: [海鮮湯麵, 海鮮麵]
  servings: { bowl: 550, smallBowl: 350 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 210, shrimp-cooked: 35, clams-cooked: 30, squid-cooked: 25, bok-choy: 25, fish-broth: 240 } }

- id: fish-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Noodle soup with fish or eel]
    fr: [Soupe de nouilles au poisson]
    es: [Sopa de fideos con pescado]
    de: [Nudelsuppe mit Fisch]
    zh-Hans: [鱼汤面, 虾爆鳝面, 爆鱼面, 黄鱼面, 奥灶面, 鱼粉, 酸菜鱼米线]
    zh-Hant: [魚湯麵, 鱔絲麵]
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
    zh-Hans: [鸡汤面, 鸡丝面, 鸡肉面, 鸡腿面, 香菇鸡肉面, 老鸭面]
    zh-Hant: [雞湯麵, 雞肉麵]
  servings: { bowl: 550, smallBowl: 350 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 220, chicken-cooked: 60, bok-choy: 30, chicken-broth: 250 } }

- id: banmian-anhui
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Anhui flat noodles with beef]
    fr: [Nouilles plates de l’Anhui au bœuf]
    es: [Fideos anchos de Anhui con ternera]
    de: [Anhui-Bandnudeln mit Rind]
    zh-Hans: [板面, 安徽板面, 牛肉板面, 太和板面]
    zh-Hant: [安徽板麵]
  servings: { bowl: 550, smallBowl: 350 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 250, beef-cooked: 25, bok-choy: 30, vegetable-oil: 15, beef-broth: 230 } }

- id: oat-noodles
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Oat noodles, youmian]
    fr: [Nouilles d’avoine]
    es: [Fideos de avena]
    de: [Hafernudeln]
    zh-Hans: [莜面, 莜面栲栳栳, 莜面鱼鱼, 莜面窝窝]
    zh-Hant: [莜麵]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { oats-dry: 100, water: 110 } }

- id: lamb-rice-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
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
  frequency: common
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
  frequency: common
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

- id: tsampa
  category: grains
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Tsampa]
    fr: [Tsampa]
    es: [Tsampa]
    de: [Tsampa]
    zh-Hans: [糌粑, 青稞炒面]
    zh-Hant: [糌粑]
  servings: { portion: 110 }
  recipe: { origin: project, ingredients: { barley-dry: 60, butter: 10, black-tea: 40 } }

- id: butter-tea
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Butter tea]
    fr: [Thé au beurre]
    es: [Té con mantequilla]
    de: [Buttertee]
    zh-Hans: [酥油茶, 咸奶茶, 蒙古奶茶]
    zh-Hant: [酥油茶]
  servings: { bowl: 250 }
  recipe: { origin: project, ingredients: { black-tea: 200, milk-whole: 40, butter: 12 } }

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
    zh-Hant: [牛肉炒飯]
  servings: { plate: 380, bowl: 250 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, beef-cooked: 50, egg: 50, spring-onion: 10, soy-sauce: 8, vegetable-oil: 14 }, yieldGrams: 365 }

- id: cured-pork-rice
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Rice with cured pork and greens]
    fr: [Riz au porc salé et aux légumes verts]
    es: [Arroz con cerdo curado y verduras]
    de: [Reis mit Pökelfleisch und Pak Choi]
    zh-Hans: [咸肉菜饭, 上海菜饭, 菜饭, 腊肠炒饭, 腊肉炒饭, 香肠炒饭, 腊肠焖饭, 腊肉焖饭, 焖饭, 排骨焖饭]
    zh-Hant: [上海菜飯, 臘腸炒飯]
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
    zh-Hans: [宫保鸡丁盖饭, 鸡肉盖饭, 鸡丁盖饭, 香菇滑鸡饭, 辣子鸡盖饭, 烤肉饭, 烤肉拌饭, 宫保鸡丁盖浇饭, 鸡肉盖浇饭, 鸡丁盖浇饭]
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
    zh-Hans: [牛肉粥, 滑蛋牛肉粥, 生滚牛肉粥, 排骨粥]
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

- id: lemon-water
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Lemon water (unsweetened)]
    fr: [Eau citronnée (sans sucre)]
    es: [Agua con limón (sin azúcar)]
    de: [Zitronenwasser (ungesüßt)]
    zh-Hans: [柠檬水（无糖）, 柠檬泡水]
    zh-Hant: [檸檬水（無糖）]
  servings: { glass: 250, bottle: 500 }
  recipe: { origin: project, ingredients: { water: 240, lemon: 10 } }

- id: honey-water
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Honey water]
    fr: [Eau au miel]
    es: [Agua con miel]
    de: [Honigwasser]
    zh-Hans: [蜂蜜水, 柚子茶]
    zh-Hant: [蜂蜜水]
  servings: { glass: 250, bottle: 500 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 230, honey: 20 } }

- id: ginger-tea-brown-sugar
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Brown sugar ginger tea]
    fr: [Infusion de gingembre au sucre roux]
    es: [Té de jengibre con azúcar moreno]
    de: [Ingwertee mit braunem Zucker]
    zh-Hans: [红糖姜茶, 红糖水, 姜糖水, 红糖姜水, 姜汤, 姜枣茶, 桂圆红枣茶]
    zh-Hant: [黑糖薑茶, 薑母茶]
  servings: { mug: 250 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 230, sugar-brown: 18, ginger: 5 } }

- id: corn-drink
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Sweet corn drink]
    fr: [Boisson au maïs doux]
    es: [Bebida de maíz dulce]
    de: [Maisgetränk]
    zh-Hans: [玉米汁, 鲜榨玉米汁]
    zh-Hant: [玉米汁]
  servings: { glass: 250, bottle: 500 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sweet-corn: 80, water: 160, sugar: 13 } }

- id: walnut-drink
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Sweetened walnut drink]
    fr: [Boisson sucrée aux noix]
    es: [Bebida de nuez azucarada]
    de: [Gesüßter Walnussdrink]
    zh-Hans: [核桃露, 六个核桃, 核桃乳, 核桃奶, 花生露, 花生牛奶]
    zh-Hant: [核桃露]
  servings: { can: 240 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { walnuts: 10, peanuts: 4, sugar: 14, water: 212 } }

- id: milk-sweetened-chinese
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Sweetened milk drink]
    fr: [Boisson lactée sucrée]
    es: [Bebida láctea azucarada]
    de: [Gesüßtes Milchgetränk]
    zh-Hans: [甜牛奶, 旺仔牛奶, 早餐奶, 调制乳, 草莓牛奶, 香蕉牛奶, 李子园, 旺仔]
    zh-Hant: [甜牛奶, 旺仔牛奶]
  servings: { can: 245 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { milk-whole: 200, water: 30, sugar: 15 } }

- id: herbal-liquor
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Chinese herbal liquor]
    fr: [Alcool chinois aux plantes]
    es: [Licor chino de hierbas]
    de: [Chinesischer Kräuterschnaps]
    zh-Hans: [药酒, 劲酒, 保健酒, 竹叶青酒, 枸杞酒, 人参酒, 五加皮酒, 泡酒]
    zh-Hant: [藥酒, 蔘茸酒]
  servings: { shot: 50, bottle: 125 }
  alcoholType: spirits
  similarFoodId: baijiu

- id: premixed-cocktail-chinese
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Fruit-flavored premixed cocktail]
    fr: [Cocktail prémélangé aux fruits]
    es: [Cóctel premezclado de frutas]
    de: [Fruchtiger Fertigcocktail]
    zh-Hans: [预调酒, 锐澳, RIO, 微醺]
    zh-Hant: [罐裝調酒]
  servings: { can: 330 }
  alcoholType: other
  fructoseFlag: true
  recipe: { origin: project, ingredients: { vodka: 30, lemon-lime-soda: 280, fruit-juice: 20 } }

- id: geoduck-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Geoduck (raw)]
    fr: [Panope (crue)]
    es: [Almeja generosa (cruda)]
    de: [Elefantenrüsselmuschel (roh)]
    zh-Hans: [象拔蚌（生）]
    zh-Hant: [象拔蚌（生）]
  servings: { portion: 100 }
  similarFoodId: clams-raw

- id: filefish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Filefish (raw)]
    fr: [Poisson-lime (cru)]
    es: [Pez lija (crudo)]
    de: [Feilenfisch (roh)]
    zh-Hans: [马面鱼（生）, 耗儿鱼, 剥皮鱼, 橡皮鱼]
    zh-Hant: [剝皮魚（生）]
  servings: { portion: 150 }
  similarFoodId: yellow-croaker-raw

- id: bombay-duck-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Bombay duck fish (raw)]
    fr: [Bumalo (cru)]
    es: [Bumalo (crudo)]
    de: [Bombay-Ente (Fisch roh)]
    zh-Hans: [龙头鱼（生）, 豆腐鱼, 九肚鱼, 水潺]
    zh-Hant: [九肚魚（生）, 那個魚]
  servings: { portion: 150 }
  similarFoodId: yellow-croaker-raw

- id: pork-aorta-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Pork aorta (raw)]
    fr: [Aorte de porc (crue)]
    es: [Aorta de cerdo (cruda)]
    de: [Schweineaorta (roh)]
    zh-Hans: [黄喉（生）, 猪黄喉, 牛黄喉, 心管]
    zh-Hant: [黃喉（生）]
  servings: { portion: 80 }
  similarFoodId: beef-heart-raw

- id: pork-heart-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Pork heart (cooked)]
    fr: [Cœur de porc (cuit)]
    es: [Corazón de cerdo (cocido)]
    de: [Schweineherz (gegart)]
    zh-Hans: [猪心（熟）, 卤猪心, 炒猪心, 爆炒猪心]
    zh-Hant: [豬心（熟）]
  servings: { portion: 80 }
  recipe: { origin: project, ingredients: { pork-heart-raw: 100 }, yieldGrams: 70 }

- id: lamb-kidney-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Lamb kidney (cooked)]
    fr: [Rognon d’agneau (cuit)]
    es: [Riñón de cordero (cocido)]
    de: [Lammniere (gegart)]
    zh-Hans: [羊腰（熟）, 烤羊腰, 羊肾]
    zh-Hant: [羊腰（熟）]
  servings: { portion: 80 }
  similarFoodId: beef-kidney-cooked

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
    zh-Hant: [海鮮火鍋（不喝湯）, 海鮮鍋]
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

- id: fish-cured-chinese
  category: fish
  mealRole: protein
  preparation: cured
  frequency: common
  names:
    en: [Chinese air-dried fish]
    fr: [Poisson séché à la chinoise]
    es: [Pescado curado al estilo chino]
    de: [Luftgetrockneter Fisch nach chinesischer Art]
    zh-Hans: [腊鱼, 风干鱼, 鱼干, 火焙鱼, 糍粑鱼]
    zh-Hant: [臘魚]
  servings: { portion: 60 }
  recipe: { origin: project, ingredients: { grass-carp-raw: 250, salt: 8 }, yieldGrams: 100 }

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
    zh-Hant: [牛腩飯]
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

- id: walnuts-candied
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Candied walnuts]
    fr: [Noix caramélisées]
    es: [Nueces caramelizadas]
    de: [Kandierte Walnüsse]
    zh-Hans: [琥珀核桃, 琥珀桃仁]
    zh-Hant: [琥珀核桃]
  servings: { handful: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { walnuts: 70, sugar: 27, sesame-seeds: 3 } }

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
    zh-Hans: [煎鱼, 干煎鱼, 煎鱼块, 香煎鲫鱼, 煎鲫鱼, 炸小鱼, 干炸小鱼, 椒盐鱼块]
    zh-Hant: [家常煎魚]
  servings: { portion: 130, plate: 300 }
  recipe: { origin: project, ingredients: { crucian-carp-cooked: 280, vegetable-oil: 20, soy-sauce: 8 }, yieldGrams: 300 }

- id: catfish-eggplant-stew
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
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
    zh-Hant: [黃豆芽湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { soybean-sprouts: 200, spring-onion: 5, vegetable-oil: 5, water: 600 }, yieldGrams: 750 }

- id: corn-egg-soup
  category: soups
  cuisine: chinese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Chinese sweet corn soup]
    fr: [Potage chinois au maïs]
    es: [Sopa china de maíz]
    de: [Chinesische Maissuppe]
    zh-Hans: [玉米羹, 玉米汤, 粟米羹, 鸡蓉玉米羹, 玉米鸡蛋汤]
    zh-Hant: [粟米羹, 雞蓉粟米羹]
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
    zh-Hans: [猪腰汤, 腰花汤, 腰片汤]
    zh-Hant: [腰子湯, 豬腰湯]
  servings: { bowl: 300, smallBowl: 200 }
  recipe: { origin: project, ingredients: { pork-kidney-cooked: 140, ginger: 10, pork-broth: 450 } }

- id: pork-liver-noodles
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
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
  frequency: common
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
  frequency: common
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
