- id: tofu
  category: legumes
  mealRole: protein
  preparation: ready
  frequency: everyday
  names:
    en: [Tofu, bean curd, firm tofu, silken tofu, soft tofu]
    fr: [Tofu, tofu ferme, tofu soyeux]
    es: [Tofu, tofu firme, tofu sedoso, queso de soya]
    de: [Tofu, Seidentofu, Naturtofu]
    zh-Hans: [豆腐, 北豆腐, 南豆腐, 嫩豆腐, 老豆腐, 内酯豆腐, 水豆腐, 豆制品, 卤水豆腐, 石膏豆腐, 白豆腐, 绢豆腐, 豆付, 内脂豆腐, 冻豆腐]
    zh-Hant: [豆腐, 板豆腐, 嫩豆腐, 傳統豆腐, 滑豆腐, 豆製品, 凍豆腐, 絹豆腐, 木棉豆腐, 硬豆腐, 老豆腐, 布包豆腐, 盒裝豆腐, 火鍋豆腐, 冰豆腐]
  servings: { portion: 120, block: 350, halfCup: 126 }
  measurements:
    - [usda-2025, Tofu (Kinu), 20]
    - [usda-2025, 'Tofu, raw (nigari)', 31.1]
    - [usda-2025, 'Tofu, boiled 3 minutes', 21.92]
    - [usda-2025, 'Tofu, boiled 5 minutes', 35.78]
    - [nhc-2024, 内酯豆腐, 100]
    - [nhc-2024, 水豆腐(北豆腐), 68]

- id: lentils-cooked
  category: legumes
  mealRole: protein
  preparation: cooked
  frequency: everyday
  names:
    en: [Lentils (cooked), green lentils, red lentils, brown lentils, canned lentils, pulses, legumes and pulses, Puy lentils, split red lentils]
    fr: [Lentilles (cuites), lentilles corail, lentilles vertes, légumineuses, légumes secs, salade de lentilles, lentilles du Puy]
    es: [Lentejas (cocidas), lentejas rojas, lentejas pardinas, legumbres, ensalada de lentejas, lentejas en conserva, lentejas de bote, lentejas verdes]
    de: [Linsen (gekocht), rote Linsen, Tellerlinsen, Belugalinsen, Berglinsen, Hülsenfrüchte, Linsensalat]
    zh-Hans: [小扁豆（熟）, 兵豆]
    zh-Hant: [小扁豆（熟）, 紅扁豆, 扁豆, 綠扁豆, 蘭度豆]
  servings: { cup: 198, halfCup: 99 }
  waterContent: { foodId: lentils-dry, fromPercent: 10.4, toPercent: 69.64, reference: sr26 16069 16070 }

- id: peas-green
  category: legumes
  mealRole: vegetable
  preparation: raw
  frequency: everyday
  names:
    en: [Green peas, peas, garden peas, frozen peas, petits pois]
    fr: [Petits pois, pois, petits pois surgelés, petits poids]
    es: [Guisantes, arvejas, chícharos, alverjas, petit pois]
    de: [Erbsen, grüne Erbsen, Tiefkühlerbsen]
    zh-Hans: [豌豆, 青豆, 豌豆粒, 炒豌豆, 青豌豆]
    zh-Hant: [豌豆仁, 豌豆, 青豆, 青豆仁]
  servings: { halfCup: 73, cup: 145 }
  measurements:
    - [usda-2025, 'Peas, green', 21.9]
    - [nhc-2024, 豌豆, 86]

- id: chickpeas-cooked
  category: legumes
  mealRole: protein
  preparation: cooked
  frequency: everyday
  names:
    en: [Chickpeas (cooked), garbanzo beans, canned chickpeas, chick peas, chana]
    fr: [Pois chiches (cuits), salade de pois chiches]
    es: [Garbanzos (cocidos), garbanzos de bote, ensalada de garbanzos, garbanzos en conserva, garbanzos en lata]
    de: [Kichererbsen (gekocht), Kichererbsensalat]
    zh-Hans: [鹰嘴豆（熟）]
    zh-Hant: [鷹嘴豆（熟）, 雪蓮子, 雞心豆]
  servings: { cup: 164, halfCup: 82 }
  measurements:
    - [usda-2025, 'Chickpeas (garbanzo beans), canned', 21.6]
    - [usda-2025, 'Chickpeas (garbanzo beans), cooked', 11.2]
    - [usda-2025, 'Chickpeas (garbanzo beans), no further specified', 26.1]

- id: soy-milk
  category: legumes
  mealRole: drink
  preparation: ready
  frequency: everyday
  names:
    en: [Soy milk, soya milk, soymilk, unsweetened soy milk, light soy milk]
    fr: [Lait de soja, boisson au soja, lait végétal]
    es: [Bebida de soja, leche de soja, leche de soya, leche vegetal, bebida vegetal]
    de: [Sojadrink, Sojamilch]
    zh-Hans: [豆浆, 无糖豆浆, 豆奶, 黑豆浆, 五谷豆浆, 现磨豆浆, 淡豆浆]
    zh-Hant: [豆漿, 無糖豆漿, 豆奶, 黑豆漿]
  servings: { glass: 243, bowl: 300, fluidOunce: 30 }
  measurements:
    - [usda-2025, Soy milk, 21.91]
    - [nhc-2024, '生豆浆(20%,无糖)', 63]
    - [nhc-2024, '生豆浆(15%,无糖)', 46]
    - [nhc-2024, '生豆浆(10%,无糖)', 29]
    - [nhc-2024, '生豆浆(5%,无糖)', 18]
    - [nhc-2024, '生豆浆(2.5%,无糖)', 8]

- id: soy-milk-sweetened
  category: legumes
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Soy milk (sweetened), sweet soy milk, vanilla soy milk, chocolate soy milk]
    fr: [Lait de soja sucré, boisson au soja sucrée]
    es: [Bebida de soja azucarada]
    de: [Gesüßter Sojadrink]
    zh-Hans: [甜豆浆, 维他奶, 豆本豆, 维维豆奶, 唯怡, 红枣豆浆]
    zh-Hant: [甜豆漿, 含糖豆漿, 維他奶, 豆漿紅茶, 紅茶豆漿, 豆米漿, 冰豆漿]
  servings: { glass: 243, bowl: 300, fluidOunce: 30 }
  fructoseFlag: true
  measurements:
    - [nhc-2024, 熟豆浆(甜), 29]

- id: kidney-beans-canned
  category: legumes
  mealRole: protein
  preparation: canned
  frequency: common
  names:
    en: [Kidney beans (canned), beans, red kidney beans, red beans]
    fr: [Haricots rouges (en conserve)]
    es: [Alubias rojas (en conserva), frijoles rojos, judías rojas, porotos, habichuelas, habichuelas rojas]
    de: [Kidneybohnen (Dose), rote Bohnen, Bohnen, Dosenbohnen]
    zh-Hans: [红腰豆（罐头）]
    zh-Hant: [紅腰豆（罐頭）, 大紅豆, 腰豆, 紅芸豆]
  servings: { halfCup: 89, cup: 177 }
  measurements:
    - [usda-2025, 'Beans, kidney, dark red, canned', 23.4]

- id: black-beans-canned
  category: legumes
  mealRole: protein
  preparation: canned
  frequency: common
  names:
    en: [Black beans (canned), turtle beans]
    fr: [Haricots noirs (en conserve)]
    es: [Frijoles negros (en conserva), alubias negras, caraotas, porotos negros, habichuelas negras, judías negras]
    de: [Schwarze Bohnen (Dose)]
    zh-Hans: [黑芸豆（罐头）]
    zh-Hant: [黑龜豆（罐頭）]
  servings: { halfCup: 86, cup: 172 }
  measurements:
    - [usda-2025, 'Beans, black, canned', 24.1]

- id: pinto-beans-cooked
  category: legumes
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Pinto beans (cooked)]
    fr: [Haricots pinto (cuits)]
    es: [Frijoles pintos (cocidos), frijoles, alubias pintas, frijoles de la olla, frejoles, frijoles bayos, porotos granados, frijol peruano, frijol flor de mayo, judías pintas, habichuelas guisadas, frijoles caldosos, frijol canario]
    de: [Pintobohnen (gekocht), Wachtelbohnen]
    zh-Hans: [斑豆（熟）]
    zh-Hant: [斑豆（熟）]
  servings: { cup: 171, halfCup: 86 }
  waterContent: { foodId: pinto-beans-dry, fromPercent: 11.33, toPercent: 62.95, reference: sr26 16042 16043 }

- id: white-beans-cooked
  category: legumes
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [White beans (cooked), cannellini beans, great northern beans, haricot beans]
    fr: [Haricots blancs (cuits), mogettes, lingots, cocos de Paimpol, haricots tarbais]
    es: [Alubias blancas (cocidas), alubias, judías blancas, fabes, frijoles blancos, mongetes, porotos blancos, porotos alubia, judiones de la Granja]
    de: [Weiße Bohnen (gekocht), Cannellini-Bohnen, Käferbohnen, Riesenbohnen, Tavče gravče]
    zh-Hans: [白芸豆（熟）]
    zh-Hant: [白腰豆（熟）, 白芸豆, 白豆, 白扁豆, 海軍豆]
  servings: { cup: 179, halfCup: 90 }
  waterContent: { foodId: white-beans-dry, fromPercent: 11.32, toPercent: 63.08, reference: sr26 16049 16050 }

- id: baked-beans
  category: legumes
  mealRole: protein
  preparation: canned
  frequency: common
  names:
    en: [Baked beans, beans in tomato sauce, pork and beans, barbecue baked beans]
    fr: [Haricots blancs à la tomate, fèves au lard]
    es: [Alubias con tomate]
    de: [Baked Beans, Bohnen in Tomatensoße]
    zh-Hans: [茄汁焗豆]
    zh-Hant: [茄汁焗豆, 焗豆]
  servings: { portion: 200, cup: 254, can: 415 }
  recipe: { origin: project, ingredients: { white-beans-canned: 60, tomato: 30, sugar: 6, water: 3, salt: 1 } }

- id: edamame
  category: legumes
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Edamame, green soybeans]
    fr: [Edamame, fèves de soja vertes]
    es: [Edamame]
    de: [Edamame]
    zh-Hans: [毛豆, 毛豆仁, 盐水毛豆, 雪菜毛豆, 水煮毛豆, 五香毛豆, 糟毛豆, 炒毛豆, 丝瓜毛豆]
    zh-Hant: [毛豆, 枝豆, 毛豆仁]
  servings: { halfCup: 78, cup: 155 }
  measurements:
    - [usda-2025, 'Soybeans, green, raw', 48]

- id: peas-canned
  category: legumes
  mealRole: vegetable
  preparation: canned
  frequency: common
  names:
    en: [Canned peas, tinned peas]
    fr: [Petits pois en conserve, petits pois carottes]
    es: [Guisantes en conserva, arvejas en lata]
    de: [Dosenerbsen]
    zh-Hans: [豌豆罐头]
    zh-Hant: [青豆罐頭]
  servings: { halfCup: 85, cup: 170 }
  measurements:
    - [usda-2025, 'Peas, green, sweet, canned', 72.4]
    - [usda-2025, 'Peas, green, canned', 18.9]

- id: split-peas-cooked
  category: legumes
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Split peas (cooked), yellow split peas]
    fr: [Pois cassés (cuits)]
    es: [Guisantes partidos (cocidos)]
    de: [Schälerbsen (gekocht)]
    zh-Hans: [去皮豌豆（熟）]
    zh-Hant: [去皮豌豆（熟）, 馬豆]
  servings: { cup: 196, halfCup: 98 }
  waterContent: { foodId: split-peas-dry, fromPercent: 11.27, toPercent: 69.49, reference: sr26 16085 16086 }

# USDA marks this row as dried; Kaneko, its source, does not.
- id: broad-beans-fresh
  category: legumes
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Broad beans (fresh), fava beans]
    fr: [Fèves (fraîches)]
    es: [Habas (frescas), habitas]
    de: [Dicke Bohnen (frisch), Saubohnen, Ackerbohnen]
    zh-Hans: [蚕豆（鲜）, 胡豆, 炒蚕豆, 葱油蚕豆]
    zh-Hant: [蠶豆（鮮）]
  servings: { halfCup: 63, cup: 126 }
  measurements:
    - [kaneko-2014, Broad bean, 35.5]

- id: lima-beans-cooked
  category: legumes
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Lima beans (cooked), butter beans]
    fr: [Haricots de Lima (cuits)]
    es: [Judías de Lima (cocidas), garrofón, pallares]
    de: [Limabohnen (gekocht)]
    zh-Hans: [利马豆（熟）]
    zh-Hant: [皇帝豆（熟）]
  servings: { halfCup: 94, cup: 188 }
  waterContent: { foodId: lima-beans-dry, fromPercent: 10.17, toPercent: 69.79, reference: sr26 16071 16072 }

- id: soybeans-cooked
  category: legumes
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Soybeans (cooked), soya beans, soy]
    fr: [Graines de soja (cuites), soja]
    es: [Soja (cocida), soya, frijol de soya]
    de: [Sojabohnen (gekocht), Soja]
    zh-Hans: [黄豆（熟）, 大豆, 豆类, 豆子, 煮黄豆, 卤黄豆]
    zh-Hant: [黃豆（熟）, 大豆]
  servings: { halfCup: 86, cup: 172 }
  waterContent: { foodId: soybeans-dry, fromPercent: 8.54, toPercent: 62.55, reference: sr26 16108 16109 }

- id: mung-beans-cooked
  category: legumes
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Mung beans (cooked), moong, green gram, mung dal]
    fr: [Haricots mungo (cuits)]
    es: [Judías mungo (cocidas), soja verde]
    de: [Mungobohnen (gekocht), Mungbohnen]
    zh-Hans: [绿豆（熟）]
    zh-Hant: [綠豆（熟）]
  servings: { halfCup: 101, cup: 202 }
  waterContent: { foodId: mung-beans-dry, fromPercent: 9.05, toPercent: 72.66, reference: sr26 16080 16081 }

- id: adzuki-beans-cooked
  category: legumes
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Adzuki beans (cooked), azuki]
    fr: [Haricots azuki (cuits)]
    es: [Judías azuki (cocidas)]
    de: [Adzukibohnen (gekocht)]
    zh-Hans: [红豆（熟）]
    zh-Hant: [紅豆（熟）]
  servings: { halfCup: 115, cup: 230 }
  waterContent: { foodId: adzuki-beans-dry, fromPercent: 13.44, toPercent: 66.29, reference: sr26 16001 16002 }

- id: black-eyed-peas-canned
  category: legumes
  mealRole: protein
  preparation: canned
  frequency: common
  names:
    en: [Black-eyed peas (canned), cowpeas, black-eyed beans]
    fr: [Cornilles (en conserve), niébé]
    es: [Alubias carillas (en conserva), caupí]
    de: [Augenbohnen (Dose)]
    zh-Hans: [眉豆（罐头）, 黑眼豆]
    zh-Hant: [米豆（罐頭）, 眉豆]
  servings: { halfCup: 86, cup: 171 }
  measurements:
    - [usda-2025, 'Blackeye peas, canned', 34.8]

- id: tofu-fried
  category: legumes
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Fried tofu, tofu puffs, aburaage]
    fr: [Tofu frit]
    es: [Tofu frito]
    de: [Frittierter Tofu]
    zh-Hans: [油豆腐, 豆泡, 炸豆腐, 豆腐泡, 豆腐果, 豆腐串, 包浆豆腐, 豆腐丸子]
    zh-Hant: [油豆腐, 豆卜, 炸豆腐, 豆腐卜, 豆腐泡, 飛龍頭, 油揚, 厚揚]
  servings: { portion: 60, piece: 13 }
  measurements:
    - [usda-2025, 'Tofu, deep-fried', 54.4]

- id: tofu-pressed
  category: legumes
  mealRole: protein
  preparation: ready
  frequency: common
  names:
    en: [Pressed tofu, smoked tofu, tofu sheets, dougan]
    fr: [Tofu pressé, tofu fumé]
    es: [Tofu prensado, tofu ahumado]
    de: [Gepresster Tofu, Räuchertofu]
    zh-Hans: [豆腐干, 干豆腐, 豆干, 香干, 千张, 豆腐丝, 百叶, 素鸡, 卤豆干, 五香豆干, 茶干, 熏干, 白干, 干丝, 百叶结, 兰花干, 红烧素鸡]
    zh-Hant: [豆乾, 豆干, 干絲, 千張, 五香豆乾, 滷豆干, 滷豆乾, 豆腐乾, 黑豆干, 素雞, 小豆干, 大黑豆乾, 豆干絲, 白豆干]
  servings: { portion: 80, piece: 35 }
  measurements:
    - [nhc-2024, 干豆腐(南豆腐), 94]

- id: tofu-skin
  category: legumes
  mealRole: protein
  preparation: ready
  frequency: common
  names:
    en: [Tofu skin, yuba]
    fr: [Peau de tofu, yuba]
    es: [Piel de tofu, yuba]
    de: [Tofuhaut, Yuba]
    zh-Hans: [豆皮, 豆腐皮, 油豆皮, 腐皮, 响铃卷, 素鸭, 素鹅, 卤豆皮]
    zh-Hant: [豆皮, 豆包, 腐皮, 炸豆皮, 滷豆皮, 湯葉, 鮮腐竹, 生豆包, 響鈴]
  servings: { portion: 50, sheet: 30 }
  measurements:
    - [cfct-2019, 豆皮, 157]

- id: tofu-sticks-dried
  category: legumes
  mealRole: protein
  preparation: dried
  frequency: common
  names:
    en: [Bean curd sticks (dried), fuzhu]
    fr: [Bâtons de yuba (séchés)]
    es: [Palitos de yuba (secos)]
    de: [Yuba-Stangen (getrocknet)]
    zh-Hans: [腐竹（干）]
    zh-Hant: [腐竹（乾）, 枝竹]
  servings: { portion: 25, piece: 15 }
  measurements:
    - [cfct-2019, 腐竹, 160]

- id: natto
  category: legumes
  mealRole: protein
  preparation: ready
  frequency: rare
  names:
    en: [Natto, fermented soybeans]
    fr: [Natto]
    es: [Natto]
    de: [Natto]
    zh-Hans: [纳豆]
    zh-Hant: [納豆]
  servings: { packet: 45, cup: 175 }
  measurements:
    - [usda-2025, 'Soybean, fermented (Natto)', 113.9]
    - [nhc-2024, 纳豆, 110]

- id: tempeh
  category: legumes
  mealRole: protein
  preparation: ready
  frequency: rare
  names:
    en: [Tempeh]
    fr: [Tempeh]
    es: [Tempeh]
    de: [Tempeh]
    zh-Hans: [天贝, 丹贝]
    zh-Hant: [天貝]
  servings: { portion: 85, cup: 166 }
  similarFoodId: natto

- id: veggie-patty
  category: legumes
  mealRole: protein
  preparation: ready
  frequency: common
  names:
    en: [Veggie burger patty, soy burger, tofu burger, vegetarian meatloaf]
    fr: [Galette végétale, steak végétal]
    es: [Hamburguesa vegetal, hamburguesa de soja]
    de: [Veggie-Bratling, Bratling, vegetarische Frikadelle, Gemüsebratling, Gemüsefrikadelle, Gemüselaibchen, Linsenbratling, Gemüseschnitzel]
    zh-Hans: [素肉饼, 素汉堡排]
    zh-Hant: [素漢堡排, 素肉排]
  servings: { piece: 70 }
  measurements:
    - [usda-2025, 'Veggie burgers or soyburgers, unprepared', 65.49]
    - [usda-2025, Vegetarian 'meatloaf' or patties, 42.08]
    - [usda-2025, Tofu burger, 102.6]

- id: vegetarian-sausage
  category: legumes
  mealRole: protein
  preparation: ready
  frequency: common
  names:
    en: [Vegetarian sausage, veggie sausage, vegan sausage, veggie dog]
    fr: [Saucisse végétale]
    es: [Salchicha vegetal]
    de: [Vegetarische Wurst, vegane Würstchen, Tofuwürstchen]
    zh-Hans: [素香肠, 素肠]
    zh-Hant: [素香腸, 素熱狗]
  servings: { piece: 50, small: 25 }
  measurements:
    - [usda-2025, "‘Frankfurter', meatless", 32.05]
    - [usda-2025, "‘Sausage', meatless", 45.9]

- id: vegetarian-chicken
  category: legumes
  mealRole: protein
  preparation: ready
  frequency: rare
  names:
    en: [Meat-free chicken, vegan chicken, veggie nuggets]
    fr: [Émincé végétal, nuggets végétaux]
    es: [Pollo vegetal]
    de: [Veggie-Hähnchen, vegane Nuggets]
    zh-Hans: [植物鸡肉, 素鸡块]
    zh-Hant: [植物雞肉, 素雞塊]
  servings: { portion: 85 }
  measurements:
    - [usda-2025, "‘Chicken', meatless", 76.99]

- id: vegetarian-bacon
  category: legumes
  mealRole: coldCut
  preparation: ready
  frequency: rare
  names:
    en: [Meat-free bacon, vegan bacon]
    fr: [Bacon végétal, lardons végétaux]
    es: [Beicon vegetal]
    de: [Veggie-Speck]
    zh-Hans: [素培根]
    zh-Hant: [素培根]
  servings: { portion: 20, slice: 5 }
  measurements:
    - [usda-2025, "‘Bacon', meatless", 74.37]

- id: vegetarian-slices
  category: legumes
  mealRole: coldCut
  preparation: ready
  frequency: rare
  names:
    en: [Meat-free deli slices, vegetarian ham]
    fr: [Tranches végétales, jambon végétal]
    es: [Fiambre vegetal]
    de: [Veggie-Aufschnitt, veganer Aufschnitt]
    zh-Hans: [素火腿]
    zh-Hant: [素火腿]
  servings: { portion: 42, slice: 14 }
  measurements:
    - [usda-2025, 'Luncheon slices, meatless', 97.8]

- id: mycoprotein-slices
  category: legumes
  mealRole: coldCut
  preparation: ready
  frequency: rare
  names:
    en: [Mycoprotein slices, Quorn]
    fr: [Tranches de mycoprotéine, Quorn]
    es: [Lonchas de micoproteína, Quorn]
    de: [Mykoprotein-Aufschnitt, Quorn]
    zh-Hans: [菌蛋白素肉片]
    zh-Hant: [真菌蛋白素肉片]
  servings: { portion: 42, slice: 14 }
  measurements:
    - [usda-2025, 'Ham style vegetarian slices, from mycoprotein', 117.45]

- id: soy-steak
  category: legumes
  mealRole: protein
  preparation: ready
  frequency: rare
  names:
    en: [Soy steak, plant-based meat, meat substitute]
    fr: [Steak de soja]
    es: [Filete de soja, carne vegetal, milanesa de soja]
    de: [Sojasteak, Sojaschnitzel, Fleischersatz, veganes Hack, Veggie-Hack, veganes Schnitzel]
    zh-Hans: [大豆素肉, 素肉, 植物肉]
    zh-Hant: [大豆素肉, 素肉, 植物肉]
  servings: { piece: 90 }
  measurements:
    - [usda-2025, Vegi 'steak' from soy, 62.06]

- id: soy-chunks-dry
  category: legumes
  mealRole: protein
  preparation: dry
  frequency: rare
  names:
    en: [Soy chunks (dry), textured vegetable protein, TVP, soy mince]
    fr: [Protéines de soja texturées (sèches)]
    es: [Soja texturizada (seca), carne de soya, soya texturizada]
    de: [Sojaschnetzel (trocken), Sojagranulat]
    zh-Hans: [大豆组织蛋白（干）, 蛋白肉]
    zh-Hant: [素肉塊（乾）, 素肉絲]
  servings: { portion: 30 }
  measurements:
    - [usda-2025, Instant-vegetarian dried 'deer' from soy, 115.82]
    - [usda-2025, Instant-vegetarian dried 'fish' from soy, 88.6]

- id: seitan
  category: legumes
  mealRole: protein
  preparation: ready
  frequency: rare
  names:
    en: [Seitan, wheat meat]
    fr: [Seitan]
    es: [Seitán]
    de: [Seitan]
    zh-Hans: [面筋, 烤麸, 油面筋, 烤面筋]
    zh-Hant: [麵腸, 麵筋, 烤麩, 麵輪]
  servings: { portion: 90 }
  measurements:
    - [usda-2025, Vegetarian 'steak' from wheat (Robi' schnitzels), 21.01]

- id: vegetarian-fish
  category: legumes
  mealRole: protein
  preparation: ready
  frequency: rare
  names:
    en: [Fish-free fillet, vegan fish fingers]
    fr: [Poisson végétal]
    es: [Pescado vegetal]
    de: [Veggie-Fisch, vegane Fischstäbchen]
    zh-Hans: [素鱼]
    zh-Hant: [素魚, 素魚排]
  servings: { portion: 85, piece: 28 }
  measurements:
    - [usda-2025, Vegetarian 'Ba Sa fish' from soy, 82.52]
    - [usda-2025, Vegideli fish style fingers, 67.3]

- id: vegetarian-schnitzel
  category: legumes
  mealRole: protein
  preparation: ready
  frequency: rare
  names:
    en: [Vegetarian schnitzel (egg white)]
    fr: [Escalope végétarienne (blanc d’œuf)]
    es: [Escalope vegetariano (clara de huevo)]
    de: [Vegetarisches Schnitzel (Eiklar)]
    zh-Hans: [蛋清素排]
    zh-Hant: [蛋白素排]
  servings: { piece: 90 }
  measurements:
    - [usda-2025, Egg white schnitzel (vegetarian ‘steak’), 39.49]

- id: vegetarian-shrimp
  category: legumes
  mealRole: protein
  preparation: ready
  frequency: rare
  names:
    en: [Vegetarian shrimp]
    fr: [Crevettes végétales]
    es: [Gambas vegetales]
    de: [Veggie-Garnelen]
    zh-Hans: [素虾仁]
    zh-Hant: [素蝦仁]
  servings: { portion: 85 }
  measurements:
    - [usda-2025, Vegetarian tender 'shrimp', 0.06]

- id: white-beans-canned
  category: legumes
  mealRole: protein
  preparation: canned
  frequency: rare
  names:
    en: [Navy beans (canned), canned white beans]
    fr: [Haricots blancs (en conserve)]
    es: [Alubias blancas (en conserva), alubias de bote]
    de: [Weiße Bohnen (Dose)]
    zh-Hans: [白芸豆（罐头）]
    zh-Hant: [白腰豆（罐頭）]
  servings: { halfCup: 91, cup: 182 }
  measurements:
    - [usda-2025, 'Beans, navy, canned', 21.19]

- id: pinto-beans-canned
  category: legumes
  mealRole: protein
  preparation: canned
  frequency: rare
  names:
    en: [Pinto beans (canned)]
    fr: [Haricots pinto (en conserve)]
    es: [Frijoles pintos (en conserva)]
    de: [Pintobohnen (Dose)]
    zh-Hans: [斑豆（罐头）]
    zh-Hant: [斑豆（罐頭）]
  servings: { halfCup: 86, cup: 171 }
  measurements:
    - [usda-2025, 'Beans, pinto, canned', 25.2]

- id: lentils-dry
  category: legumes
  mealRole: protein
  preparation: dry
  frequency: common
  names:
    en: [Lentils (dry)]
    fr: [Lentilles (sèches)]
    es: [Lentejas (secas)]
    de: [Linsen (trocken)]
    zh-Hans: [小扁豆（干）]
    zh-Hant: [小扁豆（乾）]
  servings: { portion: 50, cup: 192 }
  measurements:
    - [usda-2025, 'Lentils, dried, raw', 222]

- id: chickpeas-dry
  category: legumes
  mealRole: protein
  preparation: dry
  frequency: rare
  names:
    en: [Chickpeas (dry)]
    fr: [Pois chiches (secs)]
    es: [Garbanzos (secos)]
    de: [Kichererbsen (trocken)]
    zh-Hans: [鹰嘴豆（干）]
    zh-Hant: [鷹嘴豆（乾）]
  servings: { portion: 50, cup: 200 }
  measurements:
    - [usda-2025, 'Chickpeas (garbanzo beans), dried, raw', 56]

- id: chickpea-flour
  category: legumes
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Chickpea flour, gram flour, besan]
    fr: [Farine de pois chiche]
    es: [Harina de garbanzo]
    de: [Kichererbsenmehl]
    zh-Hans: [鹰嘴豆粉]
    zh-Hant: [鷹嘴豆粉]
  servings: { portion: 30, cup: 92 }
  similarFoodId: chickpeas-dry

- id: soybeans-dry
  category: legumes
  mealRole: protein
  preparation: dry
  frequency: rare
  names:
    en: [Soybeans (dry)]
    fr: [Graines de soja (sèches)]
    es: [Soja (seca)]
    de: [Sojabohnen (trocken)]
    zh-Hans: [黄豆（干）]
    zh-Hant: [黃豆（乾）]
  servings: { portion: 30, cup: 186 }
  measurements:
    - [usda-2025, 'Soybeans, dried, raw', 172.5]
    - [nhc-2024, 黄豆, 218]
    - [cfct-2019, 黄豆, 186]

- id: black-soybeans-dry
  category: legumes
  mealRole: protein
  preparation: dry
  frequency: rare
  names:
    en: [Black soybeans (dry)]
    fr: [Soja noir (sec)]
    es: [Soja negra (seca)]
    de: [Schwarze Sojabohnen (trocken)]
    zh-Hans: [黑豆（干）]
    zh-Hant: [黑豆（乾）]
  servings: { portion: 30, cup: 186 }
  measurements:
    - [usda-2025, 'Soybean, black, dried', 67.2]
    - [nhc-2024, 黑豆, 170]

- id: mung-beans-dry
  category: legumes
  mealRole: protein
  preparation: dry
  frequency: rare
  names:
    en: [Mung beans (dry)]
    fr: [Haricots mungo (secs)]
    es: [Judías mungo (secas)]
    de: [Mungobohnen (trocken), Mungbohnen]
    zh-Hans: [绿豆（干）]
    zh-Hant: [綠豆（乾）]
  servings: { portion: 50, cup: 207 }
  measurements:
    - [nhc-2024, 绿豆, 196]

- id: adzuki-beans-dry
  category: legumes
  mealRole: protein
  preparation: dry
  frequency: rare
  names:
    en: [Adzuki beans (dry)]
    fr: [Haricots azuki (secs)]
    es: [Judías azuki (secas)]
    de: [Adzukibohnen (trocken)]
    zh-Hans: [红豆（干）, 红小豆, 赤豆, 赤小豆]
    zh-Hant: [紅豆（乾）, 赤小豆]
  servings: { portion: 50, cup: 197 }
  measurements:
    - [usda-2025, 'Beans, adzuki, dried, raw', 162]
    - [usda-2025, 'Beans, adzuki, dried, raw', 77.6]
    - [nhc-2024, 红小豆, 156]

- id: white-beans-dry
  category: legumes
  mealRole: protein
  preparation: dry
  frequency: rare
  names:
    en: [White beans (dry)]
    fr: [Haricots blancs (secs)]
    es: [Alubias blancas (secas)]
    de: [Weiße Bohnen (trocken)]
    zh-Hans: [白芸豆（干）, 白扁豆]
    zh-Hant: [白腰豆（乾）]
  servings: { portion: 50, cup: 202 }
  measurements:
    - [usda-2025, 'Beans, great northern, dried, raw', 213]
    - [usda-2025, 'Beans, small white, dried, raw', 202]
    - [nhc-2024, 白芸豆, 125]

- id: pinto-beans-dry
  category: legumes
  mealRole: protein
  preparation: dry
  frequency: rare
  names:
    en: [Pinto beans (dry)]
    fr: [Haricots pinto (secs)]
    es: [Frijoles pintos (secos)]
    de: [Pintobohnen (trocken)]
    zh-Hans: [斑豆（干）]
    zh-Hant: [斑豆（乾）]
  servings: { portion: 50, cup: 193 }
  measurements:
    - [usda-2025, 'Beans, pinto, dried, raw', 171]

- id: kidney-beans-dry
  category: legumes
  mealRole: protein
  preparation: dry
  frequency: rare
  names:
    en: [Kidney beans (dry)]
    fr: [Haricots rouges (secs)]
    es: [Alubias rojas (secas)]
    de: [Kidneybohnen (trocken)]
    zh-Hans: [红腰豆（干）, 红芸豆]
    zh-Hant: [紅腰豆（乾）]
  servings: { portion: 50, cup: 184 }
  similarFoodId: pinto-beans-dry

- id: cranberry-beans-dry
  category: legumes
  mealRole: protein
  preparation: dry
  frequency: rare
  names:
    en: [Borlotti beans (dry), cranberry beans, speckled kidney beans]
    fr: [Haricots borlotti (secs), coco rose]
    es: [Alubias borlotti (secas), cargamanto]
    de: [Borlottibohnen (trocken)]
    zh-Hans: [花芸豆（干）]
    zh-Hant: [花芸豆（乾）, 花豆]
  servings: { portion: 50, cup: 195 }
  measurements:
    - [usda-2025, 'Beans, cranberry, dried, raw', 75]
    - [nhc-2024, 花芸豆, 118]

- id: lima-beans-dry
  category: legumes
  mealRole: protein
  preparation: dry
  frequency: rare
  names:
    en: [Lima beans (dry)]
    fr: [Haricots de Lima (secs)]
    es: [Judías de Lima (secas)]
    de: [Limabohnen (trocken)]
    zh-Hans: [利马豆（干）]
    zh-Hant: [皇帝豆（乾）]
  servings: { portion: 50, cup: 178 }
  measurements:
    - [usda-2025, 'Lima beans, baby, dried, raw', 144]
    - [usda-2025, 'Lima beans, large, dried, raw', 149]

- id: black-eyed-peas-dry
  category: legumes
  mealRole: protein
  preparation: dry
  frequency: rare
  names:
    en: [Black-eyed peas (dry)]
    fr: [Cornilles (sèches)]
    es: [Alubias carillas (secas)]
    de: [Augenbohnen (trocken)]
    zh-Hans: [眉豆（干）]
    zh-Hant: [米豆（乾）]
  servings: { portion: 50, cup: 167 }
  measurements:
    - [usda-2025, 'Blackeye peas, dried, raw', 230]

- id: broad-beans-dry
  category: legumes
  mealRole: protein
  preparation: dry
  frequency: rare
  names:
    en: [Broad beans (dry), dried fava beans]
    fr: [Fèves (sèches)]
    es: [Habas (secas)]
    de: [Dicke Bohnen (trocken)]
    zh-Hans: [蚕豆（干）]
    zh-Hant: [蠶豆（乾）]
  servings: { portion: 50, cup: 150 }
  measurements:
    - [nhc-2024, 蚕豆, 307]

- id: split-peas-dry
  category: legumes
  mealRole: protein
  preparation: dry
  frequency: rare
  names:
    en: [Split peas (dry)]
    fr: [Pois cassés (secs)]
    es: [Guisantes partidos (secos)]
    de: [Schälerbsen (trocken)]
    zh-Hans: [去皮豌豆（干）]
    zh-Hant: [去皮豌豆（乾）]
  servings: { portion: 50, cup: 197 }
  measurements:
    - [usda-2025, 'Peas, split, dried, raw', 195]

- id: red-peas-dry
  category: legumes
  mealRole: protein
  preparation: dry
  frequency: rare
  names:
    en: [Red peas (dry)]
    fr: [Pois rouges (secs)]
    es: [Guisantes rojos (secos)]
    de: [Rote Erbsen (trocken)]
    zh-Hans: [红豌豆（干）]
    zh-Hant: [紅豌豆（乾）]
  servings: { portion: 50, cup: 197 }
  measurements:
    - [usda-2025, 'Peas, red, dried', 25.4]

- id: soy-flour
  category: legumes
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Soy flour, kinako, soybean powder]
    fr: [Farine de soja]
    es: [Harina de soja]
    de: [Sojamehl]
    zh-Hans: [黄豆粉, 豆粉, 豆面]
    zh-Hant: [黃豆粉]
  servings: { tablespoon: 5, cup: 84 }
  measurements:
    - [nhc-2024, 豆粉, 167]

- id: okara
  category: legumes
  mealRole: cookingIngredient
  preparation: raw
  frequency: rare
  names:
    en: [Okara, soy pulp]
    fr: [Okara, pulpe de soja]
    es: [Okara, pulpa de soja]
    de: [Okara]
    zh-Hans: [豆腐渣, 豆渣]
    zh-Hant: [豆渣]
  servings: { halfCup: 61, cup: 122 }
  measurements:
    - [usda-2025, Bean curd lees (Okara), 48.5]
    - [nhc-2024, 豆腐渣, 109]

- id: tofu-freeze-dried
  category: legumes
  mealRole: protein
  preparation: dried
  frequency: rare
  names:
    en: [Freeze-dried tofu, koyadofu]
    fr: [Tofu lyophilisé]
    es: [Tofu liofilizado]
    de: [Gefriergetrockneter Tofu]
    zh-Hans: [高野豆腐（干）]
    zh-Hant: [高野豆腐（乾）]
  servings: { piece: 17 }
  measurements:
    - [usda-2025, 'Tofu, dried-frozen (koyadofu)', 292.3]

- id: pasta-lentil-cooked
  category: legumes
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Lentil pasta (cooked), red lentil pasta]
    fr: [Pâtes de lentilles (cuites)]
    es: [Pasta de lentejas (cocida)]
    de: [Linsennudeln (gekocht)]
    zh-Hans: [小扁豆意面（熟）]
    zh-Hant: [小扁豆義大利麵（熟）]
  servings: { cup: 140, plate: 250 }
  waterContent: { foodId: lentils-dry, fromPercent: 10.4, toPercent: 62.13, reference: sr26 16069 20121 }

- id: pasta-chickpea-cooked
  category: legumes
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Chickpea pasta (cooked), Banza]
    fr: [Pâtes de pois chiches (cuites)]
    es: [Pasta de garbanzos (cocida)]
    de: [Kichererbsennudeln (gekocht)]
    zh-Hans: [鹰嘴豆意面（熟）]
    zh-Hant: [鷹嘴豆義大利麵（熟）]
  servings: { cup: 140, plate: 250 }
  waterContent: { foodId: chickpeas-dry, fromPercent: 11.53, toPercent: 62.13, reference: sr26 16056 20121 }

- id: pigeon-peas-cooked
  category: legumes
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Pigeon peas (cooked), toor dal, gungo peas]
    fr: [Pois d’Angole (cuits)]
    es: [Gandules (cocidos), guandú]
    de: [Straucherbsen (gekocht)]
    zh-Hans: [木豆（熟）]
    zh-Hant: [樹豆（熟）]
  servings: { cup: 168, halfCup: 84 }
  waterContent: { foodId: split-peas-dry, fromPercent: 10.59, toPercent: 68.55, reference: sr26 16101 16102 }

- id: black-gram-dry
  category: legumes
  mealRole: protein
  preparation: dry
  frequency: rare
  names:
    en: [Urad dal (dry), black gram]
    fr: [Haricots urd (secs)]
    es: [Frijol urd (seco)]
    de: [Urdbohnen (trocken)]
    zh-Hans: [黑吉豆（干）]
    zh-Hant: [黑吉豆（乾）]
  servings: { portion: 50, cup: 207 }
  similarFoodId: mung-beans-dry

- id: flageolet-beans-cooked
  category: legumes
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Flageolet beans (cooked)]
    fr: [Flageolets (cuits)]
    es: [Alubias verdinas (cocidas), pochas]
    de: [Flageolets (gekocht)]
    zh-Hans: [法国青芸豆（熟）]
    zh-Hant: [笛豆（熟）]
  servings: { cup: 179, halfCup: 90 }
  waterContent: { foodId: white-beans-dry, fromPercent: 11.32, toPercent: 63.08, reference: sr26 16049 16050 }

- id: cranberry-beans-cooked
  category: legumes
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Borlotti beans (cooked)]
    fr: [Haricots borlotti (cuits)]
    es: [Alubias borlotti (cocidas)]
    de: [Borlottibohnen (gekocht)]
    zh-Hans: [花芸豆（熟）]
    zh-Hant: [花豆（熟）]
  servings: { cup: 177, halfCup: 89 }
  waterContent: { foodId: cranberry-beans-dry, fromPercent: 12.39, toPercent: 64.65, reference: sr26 16019 16020 }

- id: black-beans-dry
  category: legumes
  mealRole: protein
  preparation: dry
  frequency: rare
  names:
    en: [Black beans (dry), dried black beans]
    fr: [Haricots noirs (secs)]
    es: [Frijoles negros (secos)]
    de: [Schwarze Bohnen (trocken)]
    zh-Hans: [黑芸豆（干）]
    zh-Hant: [黑龜豆（乾）]
  servings: { portion: 50, cup: 194 }
  similarFoodId: pinto-beans-dry

- id: lupini-beans
  category: legumes
  mealRole: snack
  preparation: cooked
  frequency: rare
  names:
    en: [Lupini beans, lupin beans]
    fr: [Lupins, graines de lupin]
    es: [Altramuces, chochos, tarwi]
    de: [Lupinen, Lupinenkerne]
    zh-Hans: [羽扇豆]
    zh-Hant: [羽扇豆, 魯冰豆]
  servings: { halfCup: 83, handful: 30 }
  waterContent: { foodId: soybeans-dry, fromPercent: 10.44, toPercent: 71.08, reference: sr26 16076 16077 }

- id: tofu-egg
  category: legumes
  mealRole: protein
  preparation: ready
  frequency: common
  names:
    en: [Egg tofu]
    fr: [Tofu aux œufs]
    es: [Tofu de huevo]
    de: [Eiertofu]
    zh-Hans: [日本豆腐, 鸡蛋豆腐, 玉子豆腐, 红烧日本豆腐]
    zh-Hant: [雞蛋豆腐, 玉子豆腐, 芙蓉豆腐, 蛋豆腐]
  servings: { portion: 100, block: 300 }
  recipe:
    origin: project
    ingredients: { egg: 45, soy-milk: 54, salt: 1 }

- id: tofu-baiye
  category: legumes
  mealRole: protein
  preparation: ready
  frequency: common
  names:
    en: [Baiye tofu, Q tofu]
    fr: [Tofu baiye]
    es: [Tofu baiye]
    de: [Baiye-Tofu]
    zh-Hans: [千页豆腐, 千叶豆腐, 干锅千页豆腐, 干锅千叶豆腐]
    zh-Hant: [百頁豆腐, 百葉豆腐, 千頁豆腐, 百頁]
  servings: { portion: 100, slice: 20 }
  similarFoodId: tofu-fried

- id: soy-yogurt
  category: legumes
  mealRole: breakfast
  preparation: ready
  frequency: rare
  names:
    en: [Soy yogurt (plain), soya yoghurt, vegan yogurt, dairy-free yogurt]
    fr: [Yaourt au soja (nature), yaourt végétal, Sojasun]
    es: [Yogur de soja (natural), yogur vegetal]
    de: [Sojajoghurt (natur), veganer Joghurt]
    zh-Hans: [大豆酸奶（原味）, 植物酸奶]
    zh-Hant: [豆漿優格（原味）, 豆乳優格, 植物優格]
  servings: { container: 150, cup: 245 }
  similarFoodId: soy-milk
