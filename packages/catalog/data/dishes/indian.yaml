- id: chicken-curry
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Chicken curry, curry, chicken madras, chicken jalfrezi, chicken karahi, chicken balti, chicken vindaloo, chicken bhuna, chicken dhansak, chicken dopiaza, chicken saag, chicken rogan josh]
    fr: [Poulet au curry, curry de poulet, curry, colombo de poulet, cari de poulet, carry poulet, dinde au curry]
    es: [Pollo al curry, curry]
    de: [Hähnchencurry, Curryhuhn, Hühnercurry, curry, Putencurry, Currygeschnetzeltes]
    zh-Hans: [咖喱鸡, 鸡肉咖喱, 印度咖喱, 咖喱, 咖喱土豆鸡, 咖喱鸡块, 咖喱鸡肉, 咖喱土豆鸡块, 咖哩鸡]
    zh-Hant: [咖哩雞, 雞肉咖哩, 印度咖哩, 咖哩, 咖喱雞, 咖喱, 椰汁咖哩雞, 湯咖哩, 雞肉咖喱]
  servings: { portion: 300, cup: 240 }
  recipe: { origin: project, ingredients: { chicken-cooked: 140, onion: 65, tomato: 80, yogurt-plain: 25, water: 30, vegetable-oil: 14, garlic: 5, curry-powder: 5 }, yieldGrams: 300 }

- id: chicken-tikka-masala
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Chicken tikka masala, tikka masala]
    fr: [Poulet tikka masala, tikka masala]
    es: [Pollo tikka masala, tikka masala]
    de: [Chicken Tikka Masala, tikka masala]
    zh-Hans: [玛萨拉咖喱鸡, 玛莎拉咖喱鸡, 印度烤鸡咖喱]
    zh-Hant: [瑪莎拉咖哩雞, 印度烤雞咖哩, 瑪莎拉咖喱雞, 印度烤雞咖喱]
  servings: { portion: 300, cup: 240 }
  recipe: { origin: project, ingredients: { chicken-cooked: 136, tomato-canned: 90, onion: 45, cream: 35, yogurt-plain: 25, vegetable-oil: 12, curry-powder: 5 }, yieldGrams: 300 }

- id: dal
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Dal, dhal, daal, dahl, lentil curry, tarka dal, dal makhani]
    fr: [Dal de lentilles, curry de lentilles, dhal, daal, dahl]
    es: [Dal de lentejas, curry de lentejas, dhal, daal, dahl]
    de: [Linsen-Dal, Linsencurry, dhal, daal, dahl]
    zh-Hans: [印度小扁豆咖喱, 印度豆泥, 达尔豆汤]
    zh-Hant: [印度扁豆咖哩, 印度豆泥, 達爾豆湯, 扁豆咖哩, 扁豆咖喱, 印度豆湯, 印度扁豆咖喱]
  servings: { cup: 240, smallBowl: 150 }
  recipe: { origin: fndds, reference: '41305050', ingredients: { lentils-cooked: 95.2, ghee: 4, salt: 0.8 } }

- id: butter-chicken
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Butter chicken, murgh makhani]
    fr: [Poulet au beurre, butter chicken, murgh makhani]
    es: [Pollo a la mantequilla, murgh makhani]
    de: [Butter Chicken, Butterhähnchen, murgh makhani]
    zh-Hans: [黄油鸡, 奶油咖喱鸡, 印度奶油鸡, 牛油鸡]
    zh-Hant: [奶油咖哩雞, 印度奶油雞, 牛油雞, 奶油雞, 牛油咖喱雞, 奶油咖喱雞]
  servings: { portion: 300, cup: 240 }
  recipe: { origin: howToCook, reference: 黄油鸡, ingredients: { chicken-cooked: 400, tomato: 500, onion: 100, cream: 100, water: 100, yogurt-plain: 80, butter: 50, cashews: 30, lemon: 15, vegetable-oil: 15, sugar: 10, spices: 25 }, yieldGrams: 1100 }

- id: chicken-korma
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken korma, korma, pasanda]
    fr: [Poulet korma, korma]
    es: [Pollo korma, korma]
    de: [Hähnchen-Korma, korma]
    zh-Hans: [腰果咖喱鸡, 科尔马咖喱鸡]
    zh-Hant: [腰果咖哩雞, 科爾馬咖哩雞, 腰果咖喱雞, 科爾馬咖喱雞]
  servings: { portion: 300, cup: 240 }
  recipe: { origin: project, ingredients: { chicken-cooked: 132, onion: 65, yogurt-plain: 50, cream: 45, cashews: 20, ghee: 12, curry-powder: 4 }, yieldGrams: 300 }

- id: lamb-curry
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Lamb curry, rogan josh, mutton curry, lamb vindaloo, goat curry, lamb bhuna, lamb madras, lamb korma, lamb saag]
    fr: [Curry d’agneau, rogan josh]
    es: [Curry de cordero, cordero al curry, rogan josh]
    de: [Lammcurry, rogan josh]
    zh-Hans: [咖喱羊肉, 羊肉咖喱]
    zh-Hant: [咖哩羊肉, 羊肉咖哩, 咖喱羊肉, 咖喱羊腩, 喀什米爾羊肉咖哩, 羊肉咖喱]
  servings: { portion: 300, cup: 240 }
  recipe: { origin: project, ingredients: { lamb-cooked: 143, onion: 70, tomato: 65, yogurt-plain: 40, water: 30, vegetable-oil: 14, curry-powder: 5 }, yieldGrams: 300 }

- id: beef-curry
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef curry, beef madras, nihari]
    fr: [Curry de bœuf]
    es: [Curry de ternera, ternera al curry]
    de: [Rindfleischcurry]
    zh-Hans: [咖喱牛肉, 牛肉咖喱, 咖喱牛腩]
    zh-Hant: [咖哩牛肉, 牛肉咖哩, 咖喱牛腩, 咖喱牛肉, 牛肉咖喱]
  servings: { portion: 300, cup: 240 }
  # The FNDDS curries are one vegetable base with little meat or fish, so they are not used.
  recipe: { origin: project, ingredients: { beef-cooked: 143, onion: 70, tomato: 65, yogurt-plain: 40, water: 30, vegetable-oil: 14, curry-powder: 5 }, yieldGrams: 300 }

- id: fish-curry
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Fish curry, machher jhol, fish head curry, seafood curry]
    fr: [Curry de poisson]
    es: [Curry de pescado, pescado al curry]
    de: [Fischcurry]
    zh-Hans: [咖喱鱼, 鱼肉咖喱, 咖喱鱼头, 海鲜咖喱]
    zh-Hant: [咖哩魚, 魚肉咖哩, 咖哩魚頭, 海鮮咖哩, 咖喱魚頭, 咖喱魚, 阿莫克魚, 阿莫克, 魚肉咖喱]
  servings: { portion: 300, cup: 240 }
  recipe: { origin: project, ingredients: { cod-cooked: 120, onion: 55, tomato: 65, coconut-milk: 80, vegetable-oil: 10, curry-powder: 5 }, yieldGrams: 300 }

- id: shrimp-curry
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Shrimp curry, prawn curry, prawn masala]
    fr: [Curry de crevettes]
    es: [Curry de gambas, camarones al curry]
    de: [Garnelencurry]
    zh-Hans: [咖喱虾, 鲜虾咖喱]
    zh-Hant: [咖哩蝦, 鮮蝦咖哩, 咖喱蝦, 鮮蝦咖喱]
  servings: { portion: 300, cup: 240 }
  recipe: { origin: project, ingredients: { shrimp-raw: 150, onion: 55, tomato: 65, coconut-milk: 80, vegetable-oil: 10, curry-powder: 5 }, yieldGrams: 300 }

- id: vegetable-curry
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Vegetable curry, veggie curry, vegetable korma, sabzi]
    fr: [Curry de légumes, sabzi]
    es: [Curry de verduras, sabzi]
    de: [Gemüsecurry, sabzi]
    zh-Hans: [蔬菜咖喱, 素咖喱, 咖喱杂菜, 咖喱土豆]
    zh-Hant: [蔬菜咖哩, 素咖哩, 咖喱雜菜, 蔬菜咖喱, 素咖喱]
  servings: { portion: 300, cup: 240 }
  recipe: { origin: fndds, reference: '75440600', ingredients: { tomato-sauce: 31.2, onion: 17.2, potato-boiled: 14.6, tomato: 11, carrot: 6.1, cauliflower: 6.1, bell-pepper-green: 3.1, green-beans: 3, peas-green: 2.9, yogurt-plain: 2.7, coconut-milk: 2.7, vegetable-oil: 4.2 }, yieldGrams: 100 }

- id: chana-masala
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chana masala, chickpea curry, chole]
    fr: [Curry de pois chiches, chana masala, chole]
    es: [Curry de garbanzos, garbanzos al curry, chana masala, chole]
    de: [Kichererbsencurry, Chana Masala, chole]
    zh-Hans: [鹰嘴豆咖喱]
    zh-Hant: [鷹嘴豆咖哩, 鷹嘴豆咖喱]
  servings: { cup: 240, smallBowl: 150 }
  # Without the reference's side of fried bread.
  recipe: { origin: howToCook, reference: 鹰嘴豆炸饼, ingredients: { chickpeas-dry: 200, water: 500, tomato: 300, onion: 200, vegetable-oil: 30, spices: 23 }, yieldGrams: 1000 }

- id: palak-paneer
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Palak paneer, saag paneer]
    fr: [Palak paneer, saag paneer]
    es: [Palak paneer, saag paneer]
    de: [Palak Paneer, saag paneer]
    zh-Hans: [菠菜奶酪咖喱, 菠菜芝士咖喱]
    zh-Hant: [菠菜起司咖哩, 菠菜芝士咖喱, 菠菜咖哩, 菠菜乳酪咖哩]
  servings: { cup: 200 }
  recipe: { origin: fndds, reference: '72125310', ingredients: { spinach: 35.2, paneer: 35.2, tomato: 12.8, onion: 10.6, vegetable-oil: 4.9, garlic: 0.4, ghee: 0.3 }, yieldGrams: 100 }

- id: paneer-masala
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Paneer butter masala, shahi paneer, paneer tikka masala, paneer curry]
    fr: [Curry de paneer, shahi paneer]
    es: [Curry de paneer, shahi paneer]
    de: [Paneer-Curry, shahi paneer]
    zh-Hans: [印度奶酪咖喱]
    zh-Hant: [印度起司咖哩, 印度芝士咖喱]
  servings: { cup: 240 }
  recipe: { origin: project, ingredients: { paneer: 100, tomato: 100, onion: 35, cream: 25, butter: 12, cashews: 8, curry-powder: 3 }, yieldGrams: 240 }

- id: aloo-gobi
  category: dishes
  cuisine: indian
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Aloo gobi, potato and cauliflower curry, saag aloo, Bombay potatoes]
    fr: [Aloo gobi]
    es: [Aloo gobi]
    de: [Aloo Gobi]
    zh-Hans: [印度土豆花菜, 土豆花菜咖喱]
    zh-Hant: [馬鈴薯花椰菜咖哩, 薯仔椰菜花咖喱, 薯仔花椰菜咖喱]
  servings: { portion: 200 }
  recipe: { origin: howToCook, reference: 印度土豆花菜, ingredients: { potato: 250, cauliflower: 300, onion: 100, tomato: 100, ginger: 8, garlic: 9, vegetable-oil: 28, spices: 17, cilantro: 15 }, yieldGrams: 680 }

- id: chicken-tandoori
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Tandoori chicken, chicken tikka]
    fr: [Poulet tandoori, poulet tikka, chicken tikka]
    es: [Pollo tandoori, chicken tikka]
    de: [Tandoori-Hähnchen, chicken tikka]
    zh-Hans: [坦都里烤鸡, 印度烤鸡, 天多利烤鸡]
    zh-Hant: [坦都里烤雞, 印度烤雞, 天多利烤雞, 唐杜里烤雞, 坦都里雞, 印度烤雞塊, 泥爐烤雞]
  servings: { portion: 170, piece: 85 }
  recipe: { origin: project, ingredients: { chicken-cooked: 168, yogurt-plain: 30, lemon: 5, vegetable-oil: 6, curry-powder: 4 }, yieldGrams: 170 }

- id: biryani-chicken
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken biryani, biryani, Hyderabadi biryani]
    fr: [Biryani au poulet, biryani]
    es: [Biryani de pollo, biryani]
    de: [Hähnchen-Biryani, biryani]
    zh-Hans: [印度鸡肉焖饭, 印度焖饭, 印度鸡肉香饭, 印度香饭]
    zh-Hant: [印度雞肉香飯, 印度香飯, 印度香料飯, 比爾亞尼, 印度炒飯, 印度焗飯]
  servings: { plate: 380, cup: 196 }
  recipe: { origin: howToCook, reference: 印度焖饭, ingredients: { chicken-cooked: 400, rice-white-dry: 300, water: 500, yogurt-plain: 100, onion: 300, vegetable-oil: 46, ghee: 30, milk-whole: 30, ginger: 15, garlic: 18, mint: 20, cilantro: 20 }, yieldGrams: 1500 }

- id: biryani-lamb
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Lamb biryani, mutton biryani]
    fr: [Biryani à l’agneau]
    es: [Biryani de cordero]
    de: [Lamm-Biryani]
    zh-Hans: [印度羊肉焖饭, 印度羊肉香饭]
    zh-Hant: [印度羊肉香飯]
  servings: { plate: 380, cup: 196 }
  recipe: { origin: fndds, reference: '27213010', ingredients: { lamb-cooked: 27.5, potato-boiled: 20.3, rice-white-cooked: 19.2, onion: 13.3, yogurt-low-fat: 5, chili-pepper: 2.7, water: 2.7, milk-whole: 5.5, cilantro: 1, tomato-paste: 1, butter: 0.8 }, yieldGrams: 100 }

- id: biryani-vegetable
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Vegetable biryani, vegetable pulao, tahri]
    fr: [Biryani aux légumes]
    es: [Biryani de verduras]
    de: [Gemüse-Biryani]
    zh-Hans: [印度蔬菜焖饭, 印度蔬菜香饭]
    zh-Hant: [印度蔬菜香飯]
  servings: { plate: 340, cup: 172 }
  recipe: { origin: fndds, reference: '58160000', ingredients: { water: 46.1, rice-white-dry: 18, onion: 9.7, tomato: 8, potato: 4.9, peas-green: 4.7, carrot: 4.1, butter: 3.6 }, yieldGrams: 100 }

- id: samosa
  category: dishes
  cuisine: indian
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Samosa, vegetable samosa]
    fr: [Samoussa aux légumes, samoussa, samosa]
    es: [Samosa]
    de: [Samosa]
    zh-Hans: [印度咖喱角, 咖喱饺, 咖喱角]
    zh-Hant: [印度咖哩角, 咖哩餃, 咖喱角, 咖哩角, 印度咖哩餃, 三角咖哩餃, 印度咖喱角, 咖喱餃]
  servings: { piece: 100, small: 25 }
  recipe: { origin: fndds, reference: '58124500', ingredients: { wheat-flour: 35.5, potato-boiled: 35.5, yogurt-plain: 9.5, vegetable-oil: 11.9, butter: 3.5, peas-green: 3.5, salt: 0.7 }, yieldGrams: 100 }

- id: pakora
  category: dishes
  cuisine: indian
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Pakora, onion bhaji, bhaji]
    fr: [Pakora, onion bhaji]
    es: [Pakora, onion bhaji]
    de: [Pakora, onion bhaji]
    zh-Hans: [印度炸蔬菜, 印度炸洋葱饼]
    zh-Hant: [印度炸蔬菜, 印度炸洋蔥餅]
  servings: { portion: 96, piece: 12 }
  recipe: { origin: project, ingredients: { chickpea-flour: 30, onion: 40, potato: 25, water: 22, vegetable-oil: 13 }, yieldGrams: 96 }

- id: dosa
  category: dishes
  cuisine: indian
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Dosa, masala dosa]
    fr: [Dosa, masala dosa]
    es: [Dosa, masala dosa]
    de: [Dosa, masala dosa]
    zh-Hans: [印度米豆薄饼, 多莎饼]
    zh-Hant: [印度米豆薄餅, 多莎餅, 多薩, 印度薄餅]
  servings: { medium: 80, small: 35 }
  recipe: { origin: fndds, reference: '55702100', ingredients: { water: 46.6, rice-white-dry: 36.4, lentils-dry: 12.6, vegetable-oil: 3.8, salt: 0.8 }, yieldGrams: 100 }

- id: paratha
  category: bakery
  cuisine: indian
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Paratha, aloo paratha, roti canai, roti prata]
    fr: [Paratha, aloo paratha, roti canai]
    es: [Paratha, aloo paratha, roti canai]
    de: [Paratha, aloo paratha, roti canai]
    zh-Hans: [印度飞饼, 印度煎饼, 印度甩饼]
    zh-Hant: [印度煎餅, 印度甩餅, 印度拉餅, 印度飛餅, 印度抓餅, 印度千層餅, 甩餅]
  servings: { piece: 70 }
  recipe: { origin: project, ingredients: { wheat-flour-whole: 42, water: 26, ghee: 9 }, yieldGrams: 70 }

- id: raita
  category: dishes
  cuisine: indian
  mealRole: vegetable
  preparation: ready
  frequency: common
  names:
    en: [Raita, cucumber raita]
    fr: [Raïta]
    es: [Raita]
    de: [Raita]
    zh-Hans: [印度黄瓜酸奶]
    zh-Hant: [印度黃瓜優格]
  servings: { smallBowl: 100, tablespoon: 15 }
  recipe: { origin: project, ingredients: { yogurt-plain: 70, cucumber: 28, mint: 2 } }

- id: gulab-jamun
  category: sweets
  cuisine: indian
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Gulab jamun, pantua]
    fr: [Gulab jamun]
    es: [Gulab jamun]
    de: [Gulab Jamun]
    zh-Hans: [印度玫瑰奶球, 玫瑰甜球]
    zh-Hant: [印度玫瑰奶球, 玫瑰甜球]
  servings: { portion: 100, piece: 50 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { milk-powder: 10, wheat-flour: 3, ghee: 5, sugar: 18, water: 14 } }

- id: rajma
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Rajma (kidney bean curry)]
    fr: [Rajma (curry de haricots rouges)]
    es: [Rajma (curry de alubias rojas)]
    de: [Rajma (Kidneybohnencurry)]
    zh-Hans: [红腰豆咖喱]
    zh-Hant: [紅腰豆咖哩, 紅腰豆咖喱]
  servings: { cup: 240 }
  # Without the reference's side of rice.
  recipe: { origin: howToCook, reference: 红芸豆拌饭, ingredients: { kidney-beans-dry: 200, water: 600, tomato: 300, onion: 200, vegetable-oil: 30, spices: 16, cilantro: 15 }, yieldGrams: 1080 }

- id: idli
  category: dishes
  cuisine: indian
  mealRole: breakfast
  preparation: cooked
  frequency: rare
  names:
    en: [Idli]
    fr: [Idli]
    es: [Idli]
    de: [Idli]
    zh-Hans: [印度蒸米糕]
    zh-Hant: [印度蒸米糕]
  servings: { portion: 114, piece: 38 }
  recipe: { origin: fndds, reference: '55702000', ingredients: { split-peas-cooked: 62.7, rice-glutinous-cooked: 55.7, salt: 0.6 }, yieldGrams: 100 }

- id: sambar
  category: soups
  cuisine: indian
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Sambar]
    fr: [Sambar]
    es: [Sambar]
    de: [Sambar]
    zh-Hans: [南印酸豆蔬菜汤, 桑巴汤]
    zh-Hant: [南印酸豆蔬菜湯, 桑巴湯]
  servings: { cup: 248 }
  recipe: { origin: fndds, reference: '41311020', ingredients: { lentils-cooked: 42.7, water: 40.9, tomato: 7.8, onion: 6.4, okra: 4.1, potato-boiled: 4, green-beans: 3.4, vegetable-oil: 2.4 }, yieldGrams: 100 }

- id: kheer
  category: sweets
  cuisine: indian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Kheer (Indian rice pudding), firni, payasam]
    fr: [Kheer (riz au lait indien), firni]
    es: [Kheer (arroz con leche indio), firni]
    de: [Kheer (indischer Milchreis), firni]
    zh-Hans: [印度米布丁]
    zh-Hant: [印度米布丁]
  servings: { smallBowl: 130, cup: 260 }
  recipe: { origin: fndds, reference: '13210450', ingredients: { milk-whole: 76.4, rice-white-dry: 11.8, sugar: 11.8, almonds: 0.7, pistachios: 0.4 }, yieldGrams: 100 }

- id: lassi-sweet
  category: drinks
  cuisine: indian
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Sweet lassi, mango lassi]
    fr: [Lassi sucré, lassi à la mangue]
    es: [Lassi dulce, lassi de mango]
    de: [Süßes Lassi, Mango-Lassi]
    zh-Hans: [印度酸奶昔, 拉西]
    zh-Hant: [拉西, 芒果拉西, 印度優格飲, 印度乳酪飲品, 芒果優格飲]
  servings: { glass: 280 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { yogurt-plain: 150, mango: 70, water: 40, sugar: 20 } }

- id: pani-puri
  category: dishes
  cuisine: indian
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pani puri, golgappa, chaat]
    fr: [Pani puri]
    es: [Pani puri]
    de: [Pani Puri]
    zh-Hans: [印度脆球]
    zh-Hant: [印度脆球, 脆球, 脆球餅, 印度空心球]
  servings: { portion: 140 }
  recipe: { origin: project, ingredients: { semolina-dry: 22, vegetable-oil: 8, potato-boiled: 40, chickpeas-cooked: 20, water: 50 } }

- id: jalebi
  category: sweets
  cuisine: indian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Jalebi]
    fr: [Jalebi]
    es: [Jalebi]
    de: [Jalebi]
    zh-Hans: [印度糖浆炸圈]
    zh-Hant: [印度炸糖圈, 炸糖圈, 糖耳朵, 糖漿炸麵圈]
  servings: { portion: 55 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 28, sugar: 45, vegetable-oil: 14, yogurt-plain: 6, water: 7 } }

- id: seekh-kebab
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Seekh kebab]
    fr: [Seekh kebab]
    es: [Seekh kebab]
    de: [Seekh Kebab]
    zh-Hans: [印度烤肉串]
    zh-Hant: [印度烤肉串, 印度羊肉串]
  servings: { portion: 140, skewer: 70 }
  recipe: { origin: project, ingredients: { lamb-cooked: 88, onion: 12, spices: 2, ghee: 3 }, yieldGrams: 100 }

- id: puri-bread
  category: bakery
  cuisine: indian
  mealRole: staple
  preparation: ready
  frequency: rare
  names:
    en: [Puri, poori, bhatura]
    fr: [Puri]
    es: [Puri]
    de: [Puri]
    zh-Hans: [印度炸饼]
    zh-Hant: [印度炸餅, 普里, 普里餅, 印度炸麵包]
  servings: { piece: 35 }
  recipe: { origin: project, ingredients: { wheat-flour-whole: 20, water: 11, vegetable-oil: 8 }, yieldGrams: 35 }

- id: laddu
  category: sweets
  cuisine: indian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Laddu, ladoo, soan papdi]
    fr: [Laddu]
    es: [Laddu]
    de: [Laddu]
    zh-Hans: [印度甜球]
    zh-Hant: [印度甜球, 拉杜球, 拉杜]
  servings: { piece: 40 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { chickpea-flour: 42, sugar: 35, ghee: 24 }, yieldGrams: 100 }

- id: barfi
  category: sweets
  cuisine: indian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Barfi, peda, rasgulla]
    fr: [Barfi]
    es: [Barfi]
    de: [Barfi]
    zh-Hans: [印度奶糕]
    zh-Hant: [印度奶糕, 印度牛奶糖, 印度奶豆腐球]
  servings: { piece: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { milk-powder: 40, sugar: 32, milk-whole: 20, ghee: 10 }, yieldGrams: 100 }

- id: thali-vegetarian
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Vegetarian thali]
    fr: [Thali végétarien]
    es: [Thali vegetariano]
    de: [Vegetarisches Thali]
    zh-Hans: [印度素食塔利套餐]
    zh-Hant: [印度素食塔利, 塔利, 印度定食, 豆湯飯]
  servings: { plate: 560 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 160, chapati: 50, dal: 140, vegetable-curry: 140, raita: 70 } }

- id: vindaloo
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pork vindaloo]
    fr: [Porc vindaloo]
    es: [Cerdo vindaloo]
    de: [Schweinefleisch-Vindaloo]
    zh-Hans: [酸辣咖喱猪肉]
    zh-Hant: [印度酸辣咖哩豬肉, 豬肉咖哩, 溫達盧咖哩, 酸辣咖哩, 咖哩豬, 咖喱豬肉, 豬肉咖喱, 咖哩豬肉]
  servings: { portion: 250 }
  recipe: { origin: project, ingredients: { pork-cooked: 130, onion: 55, tomato: 45, vinegar: 15, vegetable-oil: 12, curry-powder: 6 }, yieldGrams: 250 }

- id: keema-curry
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Keema curry, keema]
    fr: [Curry de viande hachée]
    es: [Curry de carne picada]
    de: [Hackfleischcurry]
    zh-Hans: [肉末咖喱]
    zh-Hant: [絞肉咖哩, 肉末咖哩, 乾咖哩, 免治肉咖喱, 絞肉咖喱, 肉末咖喱]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { lamb-cooked: 120, onion: 45, tomato: 40, peas-green: 20, vegetable-oil: 10, curry-powder: 5 }, yieldGrams: 220 }

- id: momo
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Momos, Tibetan dumplings]
    fr: [Momos, raviolis tibétains]
    es: [Momos]
    de: [Momos]
    zh-Hans: [尼泊尔饺子]
    zh-Hant: [尼泊爾餃子, 西藏餃子, 藏式餃子]
  servings: { plate: 240, piece: 30 }
  recipe: { origin: project, ingredients: { dumpling-wrapper: 85, beef-cooked: 85, onion: 35, cabbage: 25, vegetable-oil: 6 }, yieldGrams: 240 }

- id: vada
  category: dishes
  cuisine: indian
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Medu vada, vadai]
    fr: [Vada]
    es: [Vada]
    de: [Vada]
    zh-Hans: [印度炸豆饼]
    zh-Hant: [印度炸豆餅, 印度鹹甜甜圈]
  servings: { piece: 50 }
  recipe: { origin: project, ingredients: { water: 24, black-gram-dry: 22, vegetable-oil: 7, onion: 4 }, yieldGrams: 50 }

- id: vada-pav
  category: dishes
  cuisine: indian
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Vada pav, pav bhaji]
    fr: [Vada pav]
    es: [Vada pav]
    de: [Vada Pav]
    zh-Hans: [印度土豆汉堡]
    zh-Hant: [印度馬鈴薯漢堡, 孟買漢堡, 印度咖哩麵包, 印度薯仔漢堡]
  servings: { piece: 140 }
  recipe: { origin: project, ingredients: { bread-roll: 50, potato-boiled: 65, chickpea-flour: 14, vegetable-oil: 11 } }
