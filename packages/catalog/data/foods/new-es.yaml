- id: bocadillo-calamares
  category: dishes
  cuisine: spanish
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Fried squid sandwich]
    fr: [Sandwich aux calamars frits]
    es: [Bocadillo de calamares, bocata de calamares]
    de: [Calamari-Baguette]
    zh-Hans: [炸鱿鱼圈三明治]
    zh-Hant: [炸魷魚圈三明治]
  servings: { piece: 220 }
  recipe: { origin: project, ingredients: { baguette: 100, calamari-fried: 120 } }

- id: bocadillo-tortilla
  category: dishes
  cuisine: spanish
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Spanish omelette sandwich]
    fr: [Sandwich à la tortilla]
    es: [Bocadillo de tortilla, bocata de tortilla, bocadillo de tortilla de patatas]
    de: [Baguette mit Kartoffelomelett]
    zh-Hans: [土豆蛋饼三明治]
    zh-Hant: [西班牙烘蛋三明治]
  servings: { piece: 230 }
  recipe: { origin: project, ingredients: { baguette: 100, tortilla-espanola: 130 } }

- id: bocadillo-chorizo
  category: dishes
  cuisine: spanish
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Chorizo sandwich]
    fr: [Sandwich au chorizo]
    es: [Bocadillo de chorizo, bocata de chorizo, bollo preñao, bocadillo de salchichón, bocadillo de fuet, bocadillo de chistorra]
    de: [Chorizo-Baguette]
    zh-Hans: [西班牙辣香肠三明治]
    zh-Hant: [西班牙臘腸三明治]
  servings: { piece: 150 }
  recipe: { origin: project, ingredients: { baguette: 100, chorizo: 50 } }

- id: bocadillo-lomo
  category: dishes
  cuisine: spanish
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Pork loin sandwich, bifana]
    fr: [Sandwich à la longe de porc]
    es: [Bocadillo de lomo, bocata de lomo, montadito de lomo, serranito, bocadillo de lomo con queso, bocadillo de panceta, pan con chicharrón, sándwich de bondiola, sándwich de pernil, torta de pierna, montadito de pringá]
    de: [Baguette mit Schweinelende]
    zh-Hans: [西班牙猪里脊三明治]
    zh-Hant: [西班牙里肌肉三明治]
  servings: { piece: 210, small: 90 }
  recipe: { origin: project, ingredients: { baguette: 100, pork-cooked: 90, bell-pepper-green: 15, olive-oil: 5 } }

- id: anchovies-fried
  category: dishes
  cuisine: spanish
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Fried anchovies]
    fr: [Friture d’anchois]
    es: [Boquerones fritos, pescaíto frito, fritura de pescado, fritura malagueña, cornalitos, chanquetes, charales fritos]
    de: [Frittierte Sardellen]
    zh-Hans: [炸鳀鱼]
    zh-Hant: [炸鯷魚]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { anchovy-raw: 180, wheat-flour: 15, olive-oil: 15 }, yieldGrams: 160 }

- id: cazon-en-adobo
  category: dishes
  cuisine: spanish
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Marinated fried dogfish]
    fr: [Roussette marinée frite]
    es: [Cazón en adobo, adobo de cazón, bienmesabe gaditano]
    de: [Marinierter frittierter Hai]
    zh-Hans: [西班牙腌炸鲨鱼块]
    zh-Hant: [西班牙醃炸鯊魚塊]
  servings: { portion: 160 }
  recipe: { origin: project, ingredients: { shark-raw: 180, wheat-flour: 15, olive-oil: 15, vinegar: 5 }, yieldGrams: 170 }

- id: tortillitas-camarones
  category: dishes
  cuisine: spanish
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Andalusian shrimp fritters]
    fr: [Galettes de crevettes andalouses]
    es: [Tortillitas de camarones, tortitas de camarón]
    de: [Andalusische Garnelenpuffer]
    zh-Hans: [西班牙炸虾饼]
    zh-Hant: [西班牙炸蝦餅]
  servings: { portion: 100, piece: 35 }
  recipe: { origin: project, ingredients: { shrimp-raw: 150, chickpea-flour: 75, wheat-flour: 75, water: 250, onion: 40, olive-oil: 70 }, yieldGrams: 450 }

- id: salpicon-marisco
  category: dishes
  cuisine: spanish
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Spanish seafood salad]
    fr: [Salpicon de fruits de mer]
    es: [Salpicón de marisco, ensalada de mariscos, cóctel de mariscos, vuelve a la vida, mariscal, insalata di mare]
    de: [Spanischer Meeresfrüchtesalat]
    zh-Hans: [西班牙海鲜沙拉]
    zh-Hant: [西班牙海鮮沙拉]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { shrimp-cooked: 60, octopus-raw: 50, mussels-raw: 30, tomato: 40, bell-pepper-red: 25, onion: 20, olive-oil: 12 }, yieldGrams: 220 }

- id: ajoblanco
  category: soups
  cuisine: spanish
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Ajoblanco (cold almond soup)]
    fr: [Ajoblanco (soupe froide aux amandes)]
    es: [Ajoblanco, ajo blanco, sopa de almendras]
    de: [Ajoblanco (kalte Mandelsuppe)]
    zh-Hans: [西班牙杏仁冷汤]
    zh-Hant: [西班牙杏仁冷湯]
  servings: { bowl: 250 }
  recipe: { origin: project, ingredients: { almonds: 150, bread-white: 100, water: 700, olive-oil: 80, garlic: 8, vinegar: 15 } }

- id: arroz-al-horno
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Valencian baked rice]
    fr: [Riz au four valencien]
    es: [Arroz al horno, arròs al forn, arroz con costra, arroz con costillas, arroz con cerdo, arroz atollado, arroz con chancho]
    de: [Valencianischer Ofenreis]
    zh-Hans: [瓦伦西亚烤饭]
    zh-Hant: [瓦倫西亞烤飯]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { rice-white-dry: 85, pork-broth: 180, pork-cooked: 70, blood-sausage: 35, chickpeas-cooked: 30, potato: 40, tomato: 30, olive-oil: 10 }, yieldGrams: 420 }

- id: gazpacho-manchego
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Manchego game stew]
    fr: [Galianos (ragoût de gibier)]
    es: [Gazpacho manchego, galianos, andrajos]
    de: [Wildeintopf aus La Mancha]
    zh-Hans: [拉曼查野味烩饼]
    zh-Hant: [拉曼查野味燴餅]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { rabbit-cooked: 60, chicken-cooked: 60, wheat-flour: 55, chicken-broth: 230, tomato: 40, olive-oil: 12 }, yieldGrams: 400 }

- id: morteruelo
  category: dishes
  cuisine: spanish
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Morteruelo (liver and game pâté)]
    fr: [Morteruelo (pâté chaud de gibier)]
    es: [Morteruelo, ajo mataero]
    de: [Morteruelo (Wild-Leber-Pastete)]
    zh-Hans: [西班牙野味肝酱]
    zh-Hant: [西班牙野味肝醬]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { pork-liver-cooked: 190, rabbit-cooked: 190, chicken-cooked: 200, pork-cooked: 120, breadcrumbs: 150, chicken-broth: 500 }, yieldGrams: 1200 }

- id: zarangollo
  category: dishes
  cuisine: spanish
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Zucchini and egg scramble]
    fr: [Brouillade de courgettes]
    es: [Zarangollo, revuelto de calabacín, revuelto de zapallitos, revuelto de verduras]
    de: [Zucchini-Rührei]
    zh-Hans: [西班牙西葫芦炒蛋]
    zh-Hant: [西班牙櫛瓜炒蛋]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { zucchini: 200, onion: 60, egg: 55, olive-oil: 12 }, yieldGrams: 230 }

- id: salt-cod-salad
  category: dishes
  cuisine: spanish
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Salt cod salad]
    fr: [Salade de morue]
    es: [Ensalada de bacalao, esqueixada, serenata de bacalao, esgarraet, remojón, xató, empedrat]
    de: [Stockfischsalat]
    zh-Hans: [腌鳕鱼沙拉]
    zh-Hant: [鹽漬鱈魚沙拉]
  servings: { portion: 200 }
  recipe: { origin: fndds, reference: '27451070', ingredients: { tomato: 30.9, cod-cooked: 27, onion: 15.5, olive-oil: 15.3, vinegar: 8.2, olives: 2.4, salt: 0.8 }, yieldGrams: 100 }

- id: trinxat
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: ['Trinxat (cabbage, potato and pork)']
    fr: [Trinxat]
    es: [Trinxat, trinchado de la Cerdaña]
    de: [Trinxat]
    zh-Hans: [加泰罗尼亚卷心菜土豆饼]
    zh-Hant: [加泰隆尼亞高麗菜薯餅]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { potato-boiled: 150, cabbage: 120, pork-belly-cooked: 35, olive-oil: 10 } }

- id: coca-recapte
  category: dishes
  cuisine: spanish
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Catalan flatbread with sardines]
    fr: [Coca catalane aux sardines]
    es: [Coca de recapte, coca salada]
    de: [Katalanische Coca mit Sardinen]
    zh-Hans: [加泰罗尼亚沙丁鱼烤饼]
    zh-Hant: [加泰隆尼亞沙丁魚烤餅]
  servings: { slice: 150 }
  recipe: { origin: project, ingredients: { pizza-dough: 80, escalivada: 70, sardine-canned: 20 }, yieldGrams: 155 }

- id: hornazo
  category: dishes
  cuisine: spanish
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Hornazo (Spanish meat pie)]
    fr: [Hornazo]
    es: [Hornazo, hornazo de Salamanca]
    de: [Hornazo]
    zh-Hans: [萨拉曼卡肉馅饼]
    zh-Hant: [薩拉曼卡肉餡餅]
  servings: { slice: 150 }
  recipe: { origin: project, ingredients: { pizza-dough: 600, pork-cooked: 220, chorizo: 150, prosciutto: 100, egg: 110, lard: 50 }, yieldGrams: 1130 }

- id: lacon-con-grelos
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pork shoulder with turnip greens]
    fr: [Épaule de porc aux fanes de navet]
    es: [Lacón con grelos, cocido gallego]
    de: [Vorderschinken mit Rübstiel]
    zh-Hans: [芜菁叶炖咸猪肘]
    zh-Hant: [蕪菁葉燉鹹豬肘]
  servings: { plate: 450 }
  recipe: { origin: project, ingredients: { gammon-cooked: 140, chorizo: 40, turnip-greens: 130, potato-boiled: 140 } }

- id: gilda
  category: dishes
  cuisine: spanish
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Gilda (anchovy and olive skewer)]
    fr: [Gilda (pique d’anchois et olive)]
    es: [Gilda, banderilla de anchoa]
    de: [Gilda (Sardellen-Oliven-Spieß)]
    zh-Hans: [鳀鱼橄榄串]
    zh-Hant: [鯷魚橄欖串]
  servings: { skewer: 25 }
  recipe: { origin: project, ingredients: { anchovy-canned: 6, olives: 10, pickled-peppers: 9 } }

- id: mussels-stuffed
  category: dishes
  cuisine: spanish
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Breaded stuffed mussels]
    fr: [Moules farcies panées]
    es: [Mejillones tigre, tigres, mejillones rellenos]
    de: [Panierte gefüllte Muscheln]
    zh-Hans: [西班牙炸酿贻贝]
    zh-Hant: [西班牙炸鑲淡菜]
  servings: { portion: 120, piece: 30 }
  recipe: { origin: project, ingredients: { mussels-raw: 50, white-sauce: 50, breadcrumbs: 12, egg: 8, olive-oil: 10 }, yieldGrams: 120 }

- id: patatas-a-lo-pobre
  category: dishes
  cuisine: spanish
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Potatoes with peppers and onion]
    fr: [Pommes de terre aux poivrons]
    es: [Patatas a lo pobre, patatas a la importancia, patatas con pimientos]
    de: [Kartoffeln mit Paprika und Zwiebeln]
    zh-Hans: [西班牙青椒煎土豆]
    zh-Hant: [西班牙青椒煎馬鈴薯]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { potato: 200, onion: 50, bell-pepper-green: 40, olive-oil: 20 }, yieldGrams: 230 }

- id: patatas-revolconas
  category: dishes
  cuisine: spanish
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Paprika mash with pork belly]
    fr: [Purée au paprika et au lard]
    es: [Patatas revolconas, patatas meneás]
    de: [Paprika-Kartoffelstampf mit Speck]
    zh-Hans: [红椒土豆泥配五花肉]
    zh-Hant: [紅椒薯泥配五花肉]
  servings: { portion: 250 }
  recipe: { origin: project, ingredients: { potato-boiled: 200, pork-belly-cooked: 40, olive-oil: 10, paprika-powder: 2 } }

- id: peas-with-ham
  category: dishes
  cuisine: spanish
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Peas with ham]
    fr: [Petits pois au jambon]
    es: [Guisantes con jamón, arvejas con jamón]
    de: [Erbsen mit Schinken]
    zh-Hans: [火腿炒豌豆]
    zh-Hant: [火腿炒青豆]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { peas-green: 170, prosciutto: 30, onion: 25, olive-oil: 8 }, yieldGrams: 220 }

- id: green-beans-with-ham
  category: dishes
  cuisine: spanish
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Green beans with ham]
    fr: [Haricots verts au jambon]
    es: [Judías verdes con jamón, judías con jamón]
    de: [Grüne Bohnen mit Schinken]
    zh-Hans: [火腿炒四季豆]
    zh-Hant: [火腿炒四季豆]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { green-beans: 200, prosciutto: 30, garlic: 4, olive-oil: 8 }, yieldGrams: 220 }

- id: broad-beans-with-ham
  category: dishes
  cuisine: spanish
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Broad beans with ham]
    fr: [Fèves au jambon]
    es: [Habas con jamón, habitas con jamón, habas a la catalana]
    de: [Dicke Bohnen mit Schinken]
    zh-Hans: [西班牙火腿炒蚕豆]
    zh-Hant: [西班牙火腿炒蠶豆]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { broad-beans-fresh: 170, prosciutto: 40, onion: 25, olive-oil: 10 }, yieldGrams: 220 }

- id: artichokes-with-ham
  category: dishes
  cuisine: spanish
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Artichokes with ham]
    fr: [Artichauts au jambon]
    es: [Alcachofas con jamón]
    de: [Artischocken mit Schinken]
    zh-Hans: [火腿炒洋蓟]
    zh-Hant: [火腿炒朝鮮薊]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { artichoke: 180, prosciutto: 30, olive-oil: 10 }, yieldGrams: 200 }

- id: melon-with-ham
  category: dishes
  cuisine: spanish
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Melon with cured ham, prosciutto e melone]
    fr: [Melon au jambon cru]
    es: [Melón con jamón]
    de: [Melone mit Schinken]
    zh-Hans: [火腿蜜瓜]
    zh-Hant: [生火腿哈密瓜]
  servings: { portion: 240 }
  recipe: { origin: project, ingredients: { melon: 200, prosciutto: 40 } }

- id: kidneys-in-sherry
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Kidneys in sherry]
    fr: [Rognons au xérès]
    es: [Riñones al jerez, riñones al vino]
    de: [Nieren in Sherry]
    zh-Hans: [雪莉酒烩腰子]
    zh-Hant: [雪莉酒燴腰子]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { pork-kidney-cooked: 130, onion: 40, wine-fortified: 30, beef-broth: 30, olive-oil: 10 }, yieldGrams: 210 }

- id: botillo
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Botillo (cured pork rib sausage)]
    fr: [Botillo]
    es: [Botillo, botillo del Bierzo, androlla, butelo]
    de: [Botillo]
    zh-Hans: [西班牙腌排骨肠]
    zh-Hant: [西班牙醃排骨腸]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { pork-ribs-cooked: 140, paprika-powder: 4, garlic: 2, salt: 4 } }

- id: huevos-flamenca
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Flamenco eggs]
    fr: [Œufs à la flamenca]
    es: [Huevos a la flamenca, huevos al plato, huevos motuleños]
    de: [Eier nach Flamenco-Art]
    zh-Hans: [弗拉门戈烤蛋]
    zh-Hant: [佛朗明哥烤蛋]
  servings: { portion: 270 }
  recipe: { origin: project, ingredients: { egg: 110, tomato-sauce: 90, peas-green: 30, chorizo: 25, prosciutto: 15 } }

- id: pork-in-tomato-sauce
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork in tomato sauce]
    fr: [Porc à la tomate]
    es: [Magro con tomate, carne con tomate, carcamusas, cerdo guisado, cerdo en salsa, asado de puerco, puerco en salsa verde, chicharrón en salsa verde, chicharrón en salsa roja, costillas en salsa verde]
    de: [Schweinefleisch in Tomatensoße]
    zh-Hans: [番茄炖猪肉]
    zh-Hant: [番茄燉豬肉]
  servings: { portion: 220 }
  recipe: { origin: fndds, reference: '27121010', ingredients: { pork-cooked: 59.8, tomato-canned: 14.7, olive-oil: 7, bell-pepper-green: 6.4, onion: 6.4, tomato: 5.2, olives: 2, ham: 1.6, bacon-raw: 1.6, salt: 1.1, garlic: 0.5 }, yieldGrams: 100 }

- id: potato-rib-stew
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Potato and pork rib stew]
    fr: [Ragoût de travers de porc aux pommes de terre]
    es: [Patatas con costillas, guiso de costillas]
    de: [Kartoffeleintopf mit Rippchen]
    zh-Hans: [西班牙土豆炖排骨]
    zh-Hant: [西班牙馬鈴薯燉排骨]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { potato: 200, pork-cooked: 80, pork-broth: 130, onion: 30, olive-oil: 10 }, yieldGrams: 400 }

- id: salt-cod-fritters
  category: dishes
  cuisine: mediterranean
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Portuguese cod cakes, pastéis de bacalhau, bolinhos de bacalhau]
    fr: [Croquettes de morue portugaises]
    es: [Croquetas de bacalao, buñuelos de bacalao, bacalaítos, tortitas de bacalao]
    de: [Portugiesische Stockfischbällchen]
    zh-Hans: [葡式鳕鱼球, 马介休球]
    zh-Hant: [馬介休球]
  servings: { portion: 120, piece: 30 }
  recipe: { origin: project, ingredients: { cod-cooked: 300, potato-boiled: 350, egg: 110, onion: 50, vegetable-oil: 60 }, yieldGrams: 780 }

- id: bacalhau-a-bras
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Bacalhau à Brás]
    fr: [Morue à Brás]
    es: [Bacalao dorado, bacalao a bras, revuelto de bacalao, tortilla de bacalao, bacalao a la portuguesa, atascaburras]
    de: [Bacalhau à Brás]
    zh-Hans: [葡式薯丝炒鳕鱼]
    zh-Hant: [薯絲炒馬介休]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { cod-cooked: 110, french-fries: 70, egg: 85, onion: 45, olive-oil: 15 }, yieldGrams: 300 }

- id: bacalhau-com-natas
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Bacalhau com natas]
    fr: [Morue à la crème]
    es: [Bacalao con nata, bacalao gratinado]
    de: [Stockfischauflauf mit Sahne]
    zh-Hans: [葡式奶油焗鳕鱼]
    zh-Hant: [白汁焗馬介休]
  servings: { plate: 320 }
  recipe: { origin: project, ingredients: { cod-cooked: 110, potato: 100, white-sauce: 70, cream: 40, onion: 35, olive-oil: 10 }, yieldGrams: 330 }

- id: francesinha
  category: dishes
  cuisine: mediterranean
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Francesinha]
    fr: [Francesinha]
    es: [Francesinha, francesiña]
    de: [Francesinha]
    zh-Hans: [波尔图湿答答三明治]
    zh-Hant: [波多濕答答三明治]
  servings: { piece: 450 }
  recipe: { origin: project, ingredients: { bread-white: 70, beef-cooked: 80, ham: 30, smoked-sausage: 60, gouda: 70, egg: 50, beef-broth: 40, tomato-sauce: 30, beer: 20 } }

- id: caldo-verde
  category: soups
  cuisine: mediterranean
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Caldo verde, Portuguese kale soup]
    fr: [Caldo verde]
    es: [Caldo verde]
    de: [Caldo verde]
    zh-Hans: [葡式青菜汤]
    zh-Hant: [葡式薯蓉青菜湯]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { potato: 110, collards: 45, chorizo: 20, onion: 20, chicken-broth: 180, olive-oil: 8 }, yieldGrams: 350 }

- id: pork-with-clams
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pork with clams, carne de porco à alentejana]
    fr: [Porc aux palourdes]
    es: [Cerdo a la alentejana, cerdo con almejas]
    de: [Schweinefleisch mit Venusmuscheln]
    zh-Hans: [葡式蛤蜊炒猪肉]
    zh-Hant: [葡式豬肉炒蜆]
  servings: { plate: 330 }
  recipe: { origin: project, ingredients: { pork-cooked: 130, clams-cooked: 50, potato: 130, wine-white: 30, olive-oil: 15 }, yieldGrams: 330 }

- id: alheira
  category: processedMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Alheira (Portuguese bread sausage)]
    fr: [Alheira]
    es: [Alheira, farinato]
    de: [Alheira]
    zh-Hans: [葡式面包肠]
    zh-Hant: [葡式麵包腸]
  servings: { piece: 150 }
  isRedMeat: true
  recipe: { origin: project, ingredients: { chicken-cooked: 45, pork-cooked: 25, bread-white: 40, chicken-broth: 25, lard: 15 } }

- id: arroz-de-pato
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Portuguese duck rice, arroz de pato]
    fr: [Riz au canard portugais]
    es: [Arroz con pato]
    de: [Portugiesischer Entenreis]
    zh-Hans: [葡式焗鸭饭]
    zh-Hant: [葡式焗鴨飯]
  servings: { plate: 360 }
  recipe: { origin: project, ingredients: { rice-white-dry: 80, chicken-broth: 190, duck-cooked: 100, chorizo: 20, onion: 20 }, yieldGrams: 360 }

- id: mojama
  category: fish
  mealRole: coldCut
  preparation: cured
  frequency: rare
  names:
    en: [Mojama (salt-cured tuna)]
    fr: [Mojama (thon séché)]
    es: [Mojama, mojama de atún]
    de: [Mojama (luftgetrockneter Thunfisch)]
    zh-Hans: [西班牙风干金枪鱼]
    zh-Hant: [西班牙風乾鮪魚]
  servings: { portion: 30, slice: 6 }
  recipe: { origin: project, ingredients: { tuna-raw: 200, salt: 7 }, yieldGrams: 100 }

- id: mojo-picon
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Mojo sauce]
    fr: [Sauce mojo]
    es: [Mojo picón, mojo, mojo rojo, mojo verde, mojo de ajo]
    de: [Mojo-Soße]
    zh-Hans: [加那利蒜辣酱]
    zh-Hant: [加那利蒜辣醬]
  servings: { tablespoon: 15 }
  recipe: { origin: project, ingredients: { olive-oil: 120, garlic: 25, vinegar: 30, paprika-powder: 8, chili-pepper: 10, water: 30 } }

- id: romesco
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Romesco sauce]
    fr: [Sauce romesco]
    es: [Salsa romesco, romesco, salvitxada]
    de: [Romesco-Soße]
    zh-Hans: [罗梅斯科酱]
    zh-Hant: [西班牙紅椒堅果醬]
  servings: { tablespoon: 16 }
  recipe: { origin: project, ingredients: { tomato: 200, almonds: 40, hazelnuts: 30, olive-oil: 90, garlic: 15, paprika-powder: 10, bread-white: 20, vinegar: 15 }, yieldGrams: 380 }

- id: leche-frita
  category: sweets
  cuisine: spanish
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Leche frita (fried custard)]
    fr: [Lait frit espagnol]
    es: [Leche frita]
    de: [Leche frita (gebackene Milchcreme)]
    zh-Hans: [西班牙炸牛奶]
    zh-Hant: [西班牙炸牛奶]
  servings: { portion: 120, piece: 40 }
  recipe: { origin: project, ingredients: { milk-whole: 500, sugar: 90, cornstarch: 55, wheat-flour: 30, egg: 55, vegetable-oil: 35 }, yieldGrams: 680 }

- id: farton
  category: bakery
  cuisine: spanish
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Fartón (Valencian sweet bun)]
    fr: [Farton]
    es: [Fartons, fartón]
    de: [Farton]
    zh-Hans: [瓦伦西亚长条甜面包]
    zh-Hant: [瓦倫西亞長條甜麵包]
  servings: { piece: 25 }
  recipe: { origin: project, ingredients: { wheat-flour: 300, sugar: 90, egg: 110, vegetable-oil: 50, water: 60, yeast-fresh: 20 }, yieldGrams: 560 }

- id: panellets
  category: sweets
  cuisine: spanish
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Panellets]
    fr: [Panellets]
    es: [Panellets, empiñonados]
    de: [Panellets]
    zh-Hans: [松子杏仁球]
    zh-Hant: [松子杏仁球]
  servings: { piece: 22 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { almonds: 250, sugar: 220, potato-boiled: 100, pine-nuts: 150, egg: 50 }, yieldGrams: 740 }

- id: yemas
  category: sweets
  cuisine: spanish
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Candied egg yolks, ovos moles]
    fr: [Jaunes d’œufs confits au sucre]
    es: [Yemas de Santa Teresa, yemas de Ávila, huevo hilado]
    de: [Eigelbkonfekt]
    zh-Hans: [西班牙蛋黄糖]
    zh-Hant: [西班牙蛋黃糖]
  servings: { piece: 15 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { egg-yolk: 110, sugar: 110, water: 20 }, yieldGrams: 220 }

- id: torta-de-aceite
  category: bakery
  cuisine: spanish
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Olive oil torta]
    fr: [Galette à l’huile d’olive]
    es: [Torta de aceite, torta de anís, tortas Inés Rosales]
    de: [Olivenölfladen]
    zh-Hans: [西班牙橄榄油薄饼]
    zh-Hant: [西班牙橄欖油薄餅]
  servings: { piece: 30 }
  recipe: { origin: project, ingredients: { wheat-flour: 60, olive-oil: 24, sugar: 15, sesame-seeds: 1, yeast-fresh: 1, water: 15 }, yieldGrams: 100 }

- id: custard-puff
  category: sweets
  cuisine: spanish
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Custard-filled puff pastry]
    fr: [Feuilleté à la crème]
    es: [Hojaldre de crema, miguelitos, napolitana de crema, caña de crema, cañoncito de crema, pantxineta, costrada, xuixo]
    de: [Blätterteig mit Cremefüllung]
    zh-Hans: [卡仕达千层酥]
    zh-Hant: [卡士達千層酥]
  servings: { piece: 80 }
  recipe: { origin: project, ingredients: { puff-pastry: 45, custard: 35, sugar: 6 }, yieldGrams: 80 }

- id: cabello-de-angel
  category: sweets
  mealRole: sweetSpread
  preparation: ready
  frequency: rare
  names:
    en: [Candied squash jam]
    fr: [Confiture de courge]
    es: [Cabello de ángel (dulce), dulce de cayote, dulce de alcayota, calabaza en tacha, zapallo en almíbar, dulce de calabaza]
    de: [Kürbiskonfitüre]
    zh-Hans: [金丝南瓜酱]
    zh-Hant: [金絲南瓜醬]
  servings: { tablespoon: 20 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { pumpkin: 100, sugar: 80 }, yieldGrams: 140 }

- id: carajillo
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Carajillo (coffee with liquor), caffè corretto]
    fr: [Carajillo (café arrosé)]
    es: [Carajillo, café con licor, barraquito, café asiático]
    de: [Carajillo (Kaffee mit Schuss)]
    zh-Hans: [西班牙烈酒咖啡]
    zh-Hant: [西班牙烈酒咖啡]
  servings: { glass: 80 }
  fructoseFlag: true
  alcoholType: spirits
  recipe: { origin: project, ingredients: { espresso: 45, brandy: 30, sugar: 5 } }

- id: molletes
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Molletes (bean and cheese toast)]
    fr: [Molletes mexicains]
    es: [Molletes (con frijoles y queso)]
    de: [Molletes (Bohnen-Käse-Brötchen)]
    zh-Hans: [墨西哥豆泥芝士烤面包]
    zh-Hant: [墨西哥豆泥起司烤麵包]
  servings: { portion: 200, piece: 100 }
  recipe: { origin: project, ingredients: { bread-roll: 70, refried-beans: 70, monterey-jack: 40, salsa: 20 } }

- id: torta-ahogada
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Torta ahogada]
    fr: [Torta ahogada]
    es: [Torta ahogada, torta de carnitas, torta de cochinita, torta al pastor, lonche]
    de: [Torta ahogada]
    zh-Hans: [墨西哥辣汁猪肉三明治]
    zh-Hant: [墨西哥辣汁豬肉三明治]
  servings: { piece: 330 }
  recipe: { origin: project, ingredients: { bread-roll: 100, carnitas: 100, refried-beans: 30, salsa: 100 } }

- id: milanesa-sandwich
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Milanesa sandwich]
    fr: [Sandwich à la milanaise]
    es: [Sándwich de milanesa, torta de milanesa, cemita, cemita poblana, milanesa al pan, sánguche de milanesa]
    de: [Milanesa-Sandwich]
    zh-Hans: [炸牛排三明治]
    zh-Hant: [炸牛排三明治]
  servings: { piece: 290 }
  recipe: { origin: project, ingredients: { bread-roll: 100, milanesa: 130, tomato: 30, lettuce: 15, mayonnaise: 15 } }

- id: pambazo
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Pambazo]
    fr: [Pambazo]
    es: [Pambazo]
    de: [Pambazo]
    zh-Hans: [墨西哥土豆香肠辣堡]
    zh-Hant: [墨西哥馬鈴薯臘腸辣堡]
  servings: { piece: 250 }
  recipe: { origin: project, ingredients: { bread-roll: 80, potato-boiled: 70, chorizo: 35, salsa: 25, queso-fresco: 15, sour-cream: 15, lettuce: 10 } }

- id: tlacoyo
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Tlacoyo]
    fr: [Tlacoyo]
    es: [Tlacoyo, memela, tetela, gordita de frijol, pupusa de frijol con queso, picadita, bocol]
    de: [Tlacoyo]
    zh-Hans: [墨西哥豆馅玉米饼]
    zh-Hant: [墨西哥豆餡玉米餅]
  servings: { piece: 130 }
  recipe: { origin: project, ingredients: { cornmeal: 35, water: 40, refried-beans: 35, queso-fresco: 15, salsa: 15 }, yieldGrams: 130 }

- id: tlayuda
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Tlayuda]
    fr: [Tlayuda]
    es: [Tlayuda, clayuda, tlayuda con tasajo]
    de: [Tlayuda]
    zh-Hans: [瓦哈卡大玉米脆饼]
    zh-Hant: [瓦哈卡大玉米脆餅]
  servings: { piece: 420, half: 210 }
  recipe: { origin: project, ingredients: { tortilla-corn: 110, refried-beans: 70, queso-oaxaca: 70, beef-cooked: 80, cabbage: 30, avocado: 30, salsa: 30 } }

- id: panucho
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Panuchos]
    fr: [Panuchos]
    es: [Panuchos, salbutes]
    de: [Panuchos]
    zh-Hans: [尤卡坦鸡肉炸玉米饼]
    zh-Hant: [猶加敦雞肉炸玉米餅]
  servings: { portion: 220, piece: 110 }
  recipe: { origin: project, ingredients: { tortilla-corn: 30, refried-beans: 20, chicken-cooked: 30, onion: 10, avocado: 15, vegetable-oil: 5 } }

- id: papadzules
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Papadzules]
    fr: [Papadzules]
    es: [Papadzules]
    de: [Papadzules]
    zh-Hans: [南瓜籽酱鸡蛋卷饼]
    zh-Hant: [南瓜籽醬雞蛋捲餅]
  servings: { plate: 320 }
  recipe: { origin: project, ingredients: { tortilla-corn: 85, egg-boiled: 90, pumpkin-seeds: 40, water: 60, tomato-sauce: 45 } }

- id: chiles-en-nogada
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chiles en nogada]
    fr: [Chiles en nogada]
    es: [Chiles en nogada, chile relleno de picadillo, chile relleno de carne]
    de: [Chiles en nogada]
    zh-Hans: [核桃酱酿辣椒]
    zh-Hant: [核桃醬鑲辣椒]
  servings: { piece: 320 }
  recipe: { origin: project, ingredients: { chili-pepper: 80, pork-cooked: 45, beef-cooked: 40, apple: 25, peach: 20, tomato: 25, raisins: 8, walnuts: 25, cream: 45, pomegranate: 15 }, yieldGrams: 320 }

- id: ceviche-shrimp
  category: dishes
  cuisine: mexican
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Shrimp ceviche, aguachile]
    fr: [Ceviche de crevettes]
    es: [Ceviche de camarón, aguachile, ceviche mixto, ceviche de mariscos, ceviche de gambas, tostada de camarón]
    de: [Garnelen-Ceviche]
    zh-Hans: [青柠腌虾]
    zh-Hant: [萊姆醃蝦]
  servings: { portion: 250 }
  recipe: { origin: project, ingredients: { shrimp-raw: 140, lime: 40, cucumber: 40, onion: 22, chili-pepper: 8 } }

- id: shrimp-soup-latin
  category: soups
  cuisine: latinAmerican
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Latin American shrimp soup]
    fr: [Soupe de crevettes latino-américaine]
    es: [Caldo de camarón, chupe de camarones, sopa de camarones, chilpachole]
    de: [Lateinamerikanische Garnelensuppe]
    zh-Hans: [拉美鲜虾汤]
    zh-Hant: [拉美鮮蝦湯]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { shrimp-cooked: 90, fish-broth: 250, potato: 50, carrot: 25, tomato: 35 } }

- id: taco-offal
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Tripe taco, tripas taco]
    fr: [Taco aux tripes]
    es: [Tacos de tripa, tacos de buche, tacos de hígado, tacos de sesos, tacos de nana]
    de: [Taco mit Innereien]
    zh-Hans: [牛杂塔可]
    zh-Hant: [牛雜塔可]
  servings: { portion: 240, piece: 80 }
  recipe: { origin: project, ingredients: { tortilla-corn: 28, pork-intestine-cooked: 40, onion: 5, salsa: 7 } }

- id: taco-tongue
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Beef tongue taco, lengua taco]
    fr: [Taco à la langue de bœuf]
    es: [Tacos de lengua, tacos de cabeza]
    de: [Taco mit Rinderzunge]
    zh-Hans: [牛舌塔可]
    zh-Hant: [牛舌塔可]
  servings: { portion: 240, piece: 80 }
  recipe: { origin: project, ingredients: { tortilla-corn: 28, beef-tongue-cooked: 40, onion: 5, salsa: 7 } }

- id: taco-shrimp
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Shrimp taco]
    fr: [Taco aux crevettes]
    es: [Tacos de camarón, tacos gobernador]
    de: [Garnelen-Taco]
    zh-Hans: [鲜虾塔可]
    zh-Hant: [鮮蝦塔可]
  servings: { portion: 200, piece: 100 }
  recipe: { origin: project, ingredients: { tortilla-corn: 28, shrimp-cooked: 45, cabbage: 12, salsa: 15 } }

- id: tacos-de-canasta
  category: dishes
  cuisine: mexican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Basket tacos]
    fr: [Tacos de canasta]
    es: [Tacos de canasta, tacos sudados, tacos de papa, tacos de frijol, tacos dorados de papa]
    de: [Tacos de canasta]
    zh-Hans: [墨西哥篮子塔可]
    zh-Hant: [墨西哥籃子塔可]
  servings: { portion: 200, piece: 50 }
  recipe: { origin: project, ingredients: { tortilla-corn: 100, potato-boiled: 35, refried-beans: 30, pork-belly-cooked: 20, vegetable-oil: 15 } }

- id: pipian
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken in pumpkin seed sauce]
    fr: [Poulet aux graines de courge]
    es: [Pipián, pepián, pipián verde, mole verde, pollo en pipián, jocón, encacahuatado]
    de: [Hähnchen in Kürbiskernsoße]
    zh-Hans: [南瓜籽酱炖鸡]
    zh-Hant: [南瓜籽醬燉雞]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { chicken-cooked: 130, pumpkin-seeds: 30, tomatillo: 60, chicken-broth: 90, vegetable-oil: 8 }, yieldGrams: 300 }

- id: rajas-con-crema
  category: dishes
  cuisine: mexican
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Poblano strips in cream]
    fr: [Piments poblanos à la crème]
    es: [Rajas con crema, rajas con queso, rajas poblanas]
    de: [Poblano-Streifen in Sahne]
    zh-Hans: [奶油辣椒条]
    zh-Hant: [奶油辣椒條]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { chili-pepper: 110, onion: 30, sweet-corn: 25, sour-cream: 45 }, yieldGrams: 180 }

- id: calabacitas
  category: dishes
  cuisine: mexican
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Calabacitas (zucchini with corn)]
    fr: [Courgettes à la mexicaine]
    es: [Calabacitas a la mexicana, calabacitas con elote, calabacitas con queso, colache]
    de: [Mexikanisches Zucchinigemüse]
    zh-Hans: [墨西哥玉米炒西葫芦]
    zh-Hant: [墨西哥玉米炒櫛瓜]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { zucchini: 140, sweet-corn: 35, tomato: 40, onion: 15, queso-fresco: 15, vegetable-oil: 5 }, yieldGrams: 210 }

- id: carne-en-su-jugo
  category: soups
  cuisine: mexican
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Carne en su jugo]
    fr: [Carne en su jugo]
    es: [Carne en su jugo]
    de: [Carne en su jugo]
    zh-Hans: [墨西哥原汁牛肉]
    zh-Hant: [墨西哥原汁牛肉]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { beef-cooked: 110, bacon-cooked: 15, pinto-beans-cooked: 70, tomatillo: 45, beef-broth: 160 } }

- id: caldo-de-res
  category: soups
  cuisine: mexican
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Mexican beef and vegetable soup]
    fr: [Soupe mexicaine au bœuf]
    es: [Caldo de res con verduras, sopa de res, cocido de res, cazuela de vacuno, caldo de costilla, sopa de carne, hervido de res, sancocho de res, olla de carne, sancochado, chairo, pantrucas, sancocho de costilla]
    de: [Mexikanische Rindfleischsuppe]
    zh-Hans: [墨西哥牛肉蔬菜汤]
    zh-Hant: [墨西哥牛肉蔬菜湯]
  servings: { bowl: 450, cup: 245 }
  recipe: { origin: fndds, reference: '28315140', ingredients: { beef-broth: 39.7, beef-cooked: 19.9, tomato: 9.3, potato: 9.3, onion: 5.8, zucchini: 3.5, cabbage: 3.1, sweet-corn: 3, celery: 2.7, carrot: 2.6, spinach: 1.8, bell-pepper-green: 1.6, peas-green: 1.5, salt: 0.7 }, yieldGrams: 100 }

- id: caldo-de-pollo
  category: soups
  cuisine: mexican
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Mexican chicken and vegetable soup]
    fr: [Soupe mexicaine au poulet]
    es: [Caldo de pollo con verduras, caldo de gallina, sopa de lima, caldo xóchitl, sopa de pollo con verduras, aguadito, kak’ik, vori vori]
    de: [Mexikanische Hühnersuppe]
    zh-Hans: [墨西哥鸡肉蔬菜汤]
    zh-Hant: [墨西哥雞肉蔬菜湯]
  servings: { bowl: 450, cup: 245 }
  recipe: { origin: fndds, reference: '28340670', ingredients: { chicken-broth: 39.7, chicken-cooked: 19.9, tomato: 9.3, potato: 9.3, onion: 5.8, zucchini: 3.5, cabbage: 3.1, sweet-corn: 3, celery: 2.7, carrot: 2.6, spinach: 1.8, bell-pepper-green: 1.6, peas-green: 1.5, salt: 0.7 }, yieldGrams: 100 }

- id: sopa-de-albondigas
  category: soups
  cuisine: mexican
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Mexican meatball soup, albondigas soup]
    fr: [Soupe mexicaine aux boulettes]
    es: [Sopa de albóndigas, caldo de albóndigas]
    de: [Mexikanische Fleischklößchensuppe]
    zh-Hans: [墨西哥肉丸汤]
    zh-Hant: [墨西哥肉丸湯]
  servings: { bowl: 420 }
  recipe: { origin: project, ingredients: { meatballs: 120, beef-broth: 190, tomato: 40, zucchini: 35, carrot: 35 } }

- id: machaca-con-huevo
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Machaca with eggs]
    fr: [Œufs brouillés au bœuf séché]
    es: [Machaca con huevo, machacado, aporreadillo]
    de: [Rührei mit Trockenfleisch]
    zh-Hans: [牛肉干炒蛋]
    zh-Hant: [牛肉乾炒蛋]
  servings: { plate: 190 }
  recipe: { origin: project, ingredients: { beef-cooked: 60, egg: 100, tomato: 30, onion: 15, vegetable-oil: 8 }, yieldGrams: 190 }

- id: salpicon-de-res
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Shredded beef salad]
    fr: [Salade de bœuf effiloché]
    es: [Salpicón de res, salpicón de carne]
    de: [Mexikanischer Rindfleischsalat]
    zh-Hans: [墨西哥牛肉丝沙拉]
    zh-Hant: [墨西哥牛肉絲沙拉]
  servings: { plate: 250 }
  recipe: { origin: project, ingredients: { beef-cooked: 110, lettuce: 45, tomato: 45, onion: 20, avocado: 20, olive-oil: 10 } }

- id: humita
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Humita (fresh corn tamale), pamonha]
    fr: [Humita]
    es: [Humita, tamal de elote, uchepo, corunda, tamal de rajas, tamal de queso, tamal de dulce, envuelto de mazorca, bollo de maíz, hallaquita, humita en chala]
    de: [Humita]
    zh-Hans: [鲜玉米粽]
    zh-Hant: [鮮玉米粽]
  servings: { piece: 170 }
  recipe: { origin: project, ingredients: { sweet-corn: 140, queso-fresco: 15, onion: 12, lard: 10, sugar: 4 }, yieldGrams: 170 }

- id: atole
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Atole]
    fr: [Atole]
    es: [Atole, atol, atol de elote, atole de vainilla, atole de avena, api morado, colada]
    de: [Atole]
    zh-Hans: [墨西哥玉米热饮]
    zh-Hant: [墨西哥玉米熱飲]
  servings: { mug: 250 }
  fructoseFlag: true
  recipe: { origin: fndds, reference: '92613010', ingredients: { milk-whole: 43.1, water: 41.8, sugar: 11.8, cornmeal: 3.4 }, yieldGrams: 100 }

- id: pulque
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Pulque]
    fr: [Pulque]
    es: [Pulque, curado de pulque]
    de: [Pulque]
    zh-Hans: [普逵酒]
    zh-Hant: [普逵酒]
  servings: { glass: 350 }
  alcoholType: beer
  similarFoodId: beer

- id: chicha-de-jora
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Chicha (corn beer)]
    fr: [Chicha (bière de maïs)]
    es: [Chicha de jora, chicha, tesgüino]
    de: [Chicha (Maisbier)]
    zh-Hans: [奇恰玉米酒]
    zh-Hant: [奇恰玉米酒]
  servings: { glass: 350 }
  alcoholType: beer
  similarFoodId: beer-dark

- id: chicha-morada
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Chicha morada (purple corn drink)]
    fr: [Chicha morada]
    es: [Chicha morada, colada morada]
    de: [Chicha morada]
    zh-Hans: [紫玉米汁]
    zh-Hant: [紫玉米汁]
  servings: { glass: 250 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 200, sweet-corn: 15, pineapple-juice: 15, sugar: 22, lime: 4 } }

- id: tepache
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Tepache]
    fr: [Tepache]
    es: [Tepache, guarapo de piña]
    de: [Tepache]
    zh-Hans: [菠萝发酵饮]
    zh-Hant: [鳳梨發酵飲]
  servings: { glass: 250 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 185, pineapple-juice: 45, sugar-brown: 20 } }

- id: mote-con-huesillo
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Mote con huesillo]
    fr: [Mote con huesillo]
    es: [Mote con huesillo, mocochinchi]
    de: [Mote con huesillo]
    zh-Hans: [智利桃干麦仁甜饮]
    zh-Hant: [智利桃乾麥仁甜飲]
  servings: { glass: 350 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 230, bulgur-cooked: 60, apricot-dried: 25, sugar-brown: 35 } }

- id: chamoy
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Chamoy]
    fr: [Chamoy]
    es: [Chamoy]
    de: [Chamoy]
    zh-Hans: [墨西哥酸辣果酱]
    zh-Hant: [墨西哥酸辣果醬]
  servings: { tablespoon: 16 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { apricot-dried: 15, sugar: 25, water: 50, lime: 6, chili-powder: 2, salt: 2 } }

- id: cocada
  category: sweets
  cuisine: latinAmerican
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Cocada (coconut candy)]
    fr: [Cocada]
    es: [Cocada, dulce de coco, besitos de coco]
    de: [Cocada (Kokoskonfekt)]
    zh-Hans: [拉美椰丝糖]
    zh-Hant: [拉美椰絲糖]
  servings: { piece: 35 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { coconut-dried: 100, sugar: 110, milk-whole: 60 }, yieldGrams: 240 }

- id: mole-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Mole sauce]
    fr: [Sauce mole]
    es: [Salsa de mole, mole en pasta, mole Doña María]
    de: [Mole-Soße]
    zh-Hans: [墨西哥莫莱酱]
    zh-Hant: [墨西哥混醬]
  servings: { portion: 70, tablespoon: 17 }
  recipe: { origin: project, ingredients: { chicken-broth: 400, chili-powder: 60, tomato: 100, peanuts: 30, sesame-seeds: 25, dark-chocolate: 45, raisins: 25, lard: 30 }, yieldGrams: 620 }

- id: locro
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Locro (corn and meat stew)]
    fr: [Locro]
    es: [Locro, locro criollo, patasca]
    de: [Locro]
    zh-Hans: [阿根廷玉米炖肉]
    zh-Hant: [阿根廷玉米燉肉]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { corn-grits-dry: 40, white-beans-cooked: 60, pumpkin: 80, pork-cooked: 45, beef-cooked: 30, chorizo: 25, pork-intestine-cooked: 15, water: 220 }, yieldGrams: 450 }

- id: locro-de-papa
  category: soups
  cuisine: latinAmerican
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Andean potato and cheese soup]
    fr: [Soupe andine de pommes de terre]
    es: [Locro de papa, locro de zapallo, caldo de queso, mote de queso, sopa de papa]
    de: [Anden-Kartoffelsuppe mit Käse]
    zh-Hans: [安第斯奶酪土豆汤]
    zh-Hant: [安地斯起司馬鈴薯湯]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { potato: 190, milk-whole: 60, queso-fresco: 35, onion: 20, chicken-broth: 130 }, yieldGrams: 400 }

- id: pastel-de-choclo
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pastel de choclo (corn and beef pie)]
    fr: [Pastel de choclo]
    es: [Pastel de choclo]
    de: [Pastel de choclo]
    zh-Hans: [智利玉米肉派]
    zh-Hant: [智利玉米肉派]
  servings: { portion: 400 }
  recipe: { origin: project, ingredients: { sweet-corn: 220, beef-cooked: 60, chicken-cooked: 40, onion: 55, egg: 25, milk-whole: 30, olives: 6, sugar: 5 }, yieldGrams: 400 }

- id: matambre-arrollado
  category: dishes
  cuisine: latinAmerican
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Matambre (stuffed beef roll)]
    fr: [Matambre roulé]
    es: [Matambre arrollado, matambre relleno, matambre a la pizza, malaya]
    de: [Matambre (gefüllte Rinderrolle)]
    zh-Hans: [阿根廷牛肉卷]
    zh-Hant: [阿根廷牛肉捲]
  servings: { portion: 120, slice: 40 }
  recipe: { origin: project, ingredients: { beef-cooked: 750, egg-boiled: 200, carrot: 100, bell-pepper-red: 80 } }

- id: faina
  category: dishes
  cuisine: italian
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Farinata (chickpea flatbread)]
    fr: [Farinata]
    es: [Fainá, farinata]
    de: [Farinata]
    zh-Hans: [意式鹰嘴豆饼]
    zh-Hant: [義式鷹嘴豆餅]
  servings: { slice: 80 }
  recipe: { origin: project, ingredients: { chickpea-flour: 250, water: 700, olive-oil: 60 }, yieldGrams: 720 }

- id: revuelto-gramajo
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Revuelto Gramajo]
    fr: [Revuelto Gramajo]
    es: [Revuelto Gramajo]
    de: [Revuelto Gramajo]
    zh-Hans: [火腿薯条炒蛋]
    zh-Hant: [火腿薯條炒蛋]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { french-fries: 130, egg: 100, ham: 50, peas-green: 20 } }

- id: pastafrola
  category: sweets
  cuisine: latinAmerican
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Jam lattice tart, crostata]
    fr: [Crostata à la confiture]
    es: [Pastafrola, pasta frola, tarta de membrillo, pastelitos de membrillo, pepas]
    de: [Crostata]
    zh-Hans: [果酱格子挞]
    zh-Hant: [果醬格子塔]
  servings: { slice: 90 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { shortcrust-pastry: 52, jam: 38, sugar: 6 }, yieldGrams: 90 }

- id: alfajor
  category: sweets
  cuisine: latinAmerican
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Alfajor]
    fr: [Alfajor]
    es: [Alfajor, alfajor de maicena, alfajor de chocolate, alfajor de dulce de leche, chilenito, rogel]
    de: [Alfajor]
    zh-Hans: [焦糖牛奶夹心饼]
    zh-Hant: [焦糖牛奶夾心餅]
  servings: { piece: 55 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { cornstarch: 12, wheat-flour: 9, butter: 8, sugar: 6, egg-yolk: 3, dulce-de-leche: 20 }, yieldGrams: 55 }

- id: cheese-bread-cassava
  category: bakery
  cuisine: latinAmerican
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Cassava cheese bread, pão de queijo, Brazilian cheese bread]
    fr: [Pão de queijo, pain au fromage brésilien]
    es: [Pan de queso, chipá, pandebono, pan de bono, pan de yuca, almojábana, cuñapé, mbejú, buñuelo colombiano]
    de: [Pão de queijo, brasilianische Käsebällchen]
    zh-Hans: [巴西芝士面包球]
    zh-Hant: [巴西起司麵包球]
  servings: { portion: 80, piece: 25 }
  recipe: { origin: project, ingredients: { tapioca-dry: 250, queso-cotija: 150, egg: 100, milk-whole: 110, butter: 50 }, yieldGrams: 580 }

- id: sopa-paraguaya
  category: dishes
  cuisine: latinAmerican
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Paraguayan cornbread]
    fr: [Pain de maïs paraguayen]
    es: [Sopa paraguaya, chipa guazú]
    de: [Paraguayischer Maiskuchen]
    zh-Hans: [巴拉圭奶酪玉米糕]
    zh-Hant: [巴拉圭起司玉米糕]
  servings: { slice: 130 }
  recipe: { origin: project, ingredients: { cornmeal: 300, queso-fresco: 300, onion: 300, milk-whole: 400, egg: 220, lard: 70 }, yieldGrams: 1330 }

- id: completo
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Chilean hot dog]
    fr: [Hot-dog chilien]
    es: [Completo, completo italiano, shuco]
    de: [Chilenischer Hotdog]
    zh-Hans: [智利热狗]
    zh-Hant: [智利熱狗]
  servings: { piece: 240 }
  recipe: { origin: project, ingredients: { burger-bun: 70, frankfurter: 55, avocado: 50, tomato: 45, mayonnaise: 20 } }

- id: chorrillana
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chorrillana (fries with beef and egg)]
    fr: [Chorrillana]
    es: [Chorrillana, lomo a lo pobre, bistec a lo pobre, pique macho, bife a caballo, bistec a caballo]
    de: [Chorrillana]
    zh-Hans: [智利牛肉鸡蛋薯条]
    zh-Hant: [智利牛肉雞蛋薯條]
  servings: { plate: 420 }
  recipe: { origin: project, ingredients: { french-fries: 190, beef-cooked: 130, onion: 50, fried-egg: 50 } }

- id: curanto
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Curanto]
    fr: [Curanto]
    es: [Curanto, pulmay]
    de: [Curanto]
    zh-Hans: [智利海鲜焖肉]
    zh-Hant: [智利海鮮燜肉]
  servings: { plate: 500 }
  recipe: { origin: project, ingredients: { mussels-raw: 90, clams-cooked: 50, chicken-cooked: 70, gammon-cooked: 50, smoked-sausage: 50, potato-boiled: 190 } }

- id: porotos-con-riendas
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Beans with spaghetti and sausage]
    fr: [Haricots aux spaghettis et à la saucisse]
    es: [Porotos con riendas, porotos con longaniza, guiso de porotos]
    de: [Bohneneintopf mit Spaghetti]
    zh-Hans: [智利豆子炖面]
    zh-Hant: [智利豆子燉麵]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { white-beans-cooked: 170, pasta-cooked: 70, pumpkin: 50, pork-sausage-cooked: 35, onion: 20, water: 55 } }

- id: guiso-de-fideos
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef and pasta stew]
    fr: [Ragoût de bœuf aux pâtes]
    es: [Guiso de fideos, guiso carrero, fideos a la cazuela, guiso de arroz, arroz con carne]
    de: [Nudeleintopf mit Rind und Tomate]
    zh-Hans: [阿根廷牛肉烩面]
    zh-Hant: [阿根廷牛肉燴麵]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { pasta-cooked: 150, beef-cooked: 70, tomato-sauce: 60, potato: 40, carrot: 20, beef-broth: 60 } }

- id: empanada-cheese
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Cheese empanada]
    fr: [Empanada au fromage]
    es: [Empanada de queso, empanada de humita, empanada de choclo, empanada de viento, empanada caprese, empanada de cebolla y queso]
    de: [Käse-Empanada]
    zh-Hans: [拉美奶酪馅饼]
    zh-Hant: [拉美起司餡餅]
  servings: { piece: 85 }
  recipe: { origin: project, ingredients: { shortcrust-pastry: 45, mozzarella: 35, onion: 10 }, yieldGrams: 85 }

- id: empanada-ham-cheese
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Ham and cheese empanada]
    fr: [Empanada jambon-fromage]
    es: [Empanada de jamón y queso, canastita de jamón y queso]
    de: [Schinken-Käse-Empanada]
    zh-Hans: [拉美火腿奶酪馅饼]
    zh-Hant: [拉美火腿起司餡餅]
  servings: { piece: 85 }
  recipe: { origin: project, ingredients: { shortcrust-pastry: 42, mozzarella: 25, ham: 23 }, yieldGrams: 85 }

- id: aji-de-gallina
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Ají de gallina]
    fr: [Ají de gallina]
    es: [Ají de gallina, ají de pollo]
    de: [Ají de gallina]
    zh-Hans: [秘鲁黄椒烩鸡]
    zh-Hant: [秘魯黃椒燴雞]
  servings: { plate: 320 }
  recipe: { origin: project, ingredients: { chicken-cooked: 110, chicken-broth: 70, evaporated-milk: 35, bread-white: 20, onion: 25, chili-pepper: 15, walnuts: 6, potato-boiled: 60 }, yieldGrams: 320 }

- id: causa
  category: dishes
  cuisine: latinAmerican
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Causa (Peruvian potato terrine)]
    fr: [Causa péruvienne]
    es: [Causa limeña, causa, causa rellena, causa de pollo, causa de atún]
    de: [Causa limeña]
    zh-Hans: [秘鲁土豆泥冷糕]
    zh-Hant: [秘魯薯泥冷糕]
  servings: { portion: 230 }
  recipe: { origin: project, ingredients: { potato-boiled: 140, chicken-cooked: 40, avocado: 20, mayonnaise: 15, chili-pepper: 8, lime: 7 } }

- id: papa-huancaina
  category: dishes
  cuisine: latinAmerican
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Papa a la huancaína]
    fr: [Papa a la huancaína]
    es: [Papa a la huancaína, huancaína, ocopa, papas chorreadas]
    de: [Papa a la huancaína]
    zh-Hans: [秘鲁奶酪酱土豆]
    zh-Hant: [秘魯起司醬馬鈴薯]
  servings: { portion: 260 }
  recipe: { origin: project, ingredients: { potato-boiled: 160, queso-fresco: 30, evaporated-milk: 25, chili-pepper: 12, crackers: 5, egg-boiled: 25, vegetable-oil: 6 } }

- id: anticuchos
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Anticuchos (beef heart skewers)]
    fr: [Anticuchos (brochettes de cœur)]
    es: [Anticuchos, anticuchos de corazón]
    de: [Anticuchos (Rinderherzspieße)]
    zh-Hans: [秘鲁烤牛心串]
    zh-Hant: [秘魯烤牛心串]
  servings: { portion: 160, skewer: 80 }
  recipe: { origin: project, ingredients: { beef-heart-raw: 200, vinegar: 8, chili-powder: 4, vegetable-oil: 8 }, yieldGrams: 160 }

- id: papa-rellena
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Papa rellena (beef-stuffed potato)]
    fr: [Papa rellena]
    es: [Papa rellena, relleno de papa, bomba de patata, carimañola, patatas rellenas]
    de: [Papa rellena]
    zh-Hans: [拉美炸肉馅土豆球]
    zh-Hant: [拉美炸肉餡薯球]
  servings: { piece: 160 }
  recipe: { origin: fndds, reference: '77121010', ingredients: { potato: 80.9, beef-cooked: 8.4, vegetable-oil: 5.4, egg: 5.4, olive-oil: 3, bell-pepper-green: 2.5, onion: 2.5, tomato: 2, wheat-flour: 1.9, olives: 0.7, ham: 0.6, bacon-raw: 0.6 }, yieldGrams: 100 }

- id: pachamanca
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pachamanca]
    fr: [Pachamanca]
    es: [Pachamanca]
    de: [Pachamanca]
    zh-Hans: [秘鲁石烤肉]
    zh-Hant: [秘魯石烤肉]
  servings: { plate: 500 }
  recipe: { origin: project, ingredients: { pork-cooked: 80, chicken-cooked: 80, lamb-cooked: 60, potato-boiled: 120, sweet-potato: 70, broad-beans-fresh: 40, sweet-corn: 50 } }

- id: carapulcra
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Carapulcra (pork and potato stew)]
    fr: [Carapulcra]
    es: [Carapulcra, carapulca]
    de: [Carapulcra]
    zh-Hans: [秘鲁土豆干炖猪肉]
    zh-Hant: [秘魯薯乾燉豬肉]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { potato-boiled: 160, pork-cooked: 100, peanuts: 15, onion: 25, pork-broth: 70 }, yieldGrams: 350 }

- id: tripe-potato-stew
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Tripe and potato stew, dobradinha, tripas à moda do Porto]
    fr: [Ragoût de tripes aux pommes de terre]
    es: [Guiso de mondongo, cau cau, guatita, guatitas a la jardinera, mondonguito, chanfaina]
    de: [Kutteleintopf mit Kartoffeln]
    zh-Hans: [土豆炖牛肚]
    zh-Hant: [馬鈴薯燉牛肚]
  servings: { plate: 350 }
  recipe: { origin: fndds, reference: '27362000', ingredients: { water: 115.8, beef-tripe-cooked: 29.6, potato: 19.7, tomato: 14.3, pumpkin: 9.2, bell-pepper-green: 6.9, ham: 6.6, onion: 6.4, chickpeas-cooked: 4.4, bell-pepper-red: 4.3, vegetable-oil: 1.6, salt: 0.9 }, yieldGrams: 100 }

- id: picarones
  category: sweets
  cuisine: latinAmerican
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Picarones]
    fr: [Picarones]
    es: [Picarones, sopaipillas pasadas]
    de: [Picarones]
    zh-Hans: [秘鲁南瓜甜甜圈]
    zh-Hant: [秘魯南瓜甜甜圈]
  servings: { portion: 160 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 55, pumpkin: 30, sweet-potato: 25, yeast-dry: 1, vegetable-oil: 18, sugar-brown: 38, water: 25 }, yieldGrams: 160 }

- id: mazamorra
  category: sweets
  cuisine: latinAmerican
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Mazamorra (corn pudding)]
    fr: [Mazamorra]
    es: [Mazamorra, mazamorra morada, majarete, natilla colombiana, manjar de maíz]
    de: [Mazamorra]
    zh-Hans: [拉美玉米甜羹]
    zh-Hant: [拉美玉米甜羹]
  servings: { smallBowl: 200 }
  recipe: { origin: project, ingredients: { milk-whole: 140, sweet-corn: 30, cornstarch: 10, sugar: 28 }, yieldGrams: 200 }

- id: suspiro-limeno
  category: sweets
  cuisine: latinAmerican
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Suspiro limeño]
    fr: [Suspiro limeño]
    es: [Suspiro limeño, suspiro a la limeña]
    de: [Suspiro limeño]
    zh-Hans: [利马焦糖蛋白甜点]
    zh-Hant: [利馬焦糖蛋白甜點]
  servings: { portion: 120 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { dulce-de-leche: 85, egg: 18, sugar: 17 } }

- id: salchipapa
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Salchipapas (fries with sausage)]
    fr: [Salchipapas]
    es: [Salchipapa]
    de: [Salchipapas]
    zh-Hans: [香肠薯条]
    zh-Hant: [香腸薯條]
  servings: { plate: 320 }
  recipe: { origin: project, ingredients: { french-fries: 190, frankfurter: 100, ketchup: 15, mayonnaise: 15 } }

- id: bandeja-paisa
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Bandeja paisa]
    fr: [Bandeja paisa]
    es: [Bandeja paisa, bandeja montañera]
    de: [Bandeja paisa]
    zh-Hans: [哥伦比亚派萨拼盘]
    zh-Hant: [哥倫比亞派薩拼盤]
  servings: { plate: 700 }
  recipe: { origin: project, ingredients: { pinto-beans-cooked: 160, rice-white-cooked: 140, beef-cooked: 80, pork-belly-cooked: 70, pork-sausage-cooked: 60, fried-egg: 46, fried-plantain: 60, avocado: 44, arepa: 40 } }

- id: lechona
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Lechona (rice-stuffed pork)]
    fr: [Lechona]
    es: [Lechona, lechona tolimense]
    de: [Lechona]
    zh-Hans: [哥伦比亚酿烤猪]
    zh-Hant: [哥倫比亞鑲烤豬]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { pork-cooked: 160, rice-white-cooked: 80, split-peas-cooked: 50, lard: 10 } }

- id: fritanga
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fritanga (fried meat and offal platter)]
    fr: [Fritanga]
    es: [Fritanga, picada colombiana]
    de: [Fritanga]
    zh-Hans: [哥伦比亚炸肉杂拼盘]
    zh-Hant: [哥倫比亞炸肉雜拼盤]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 80, pork-sausage-cooked: 60, blood-sausage: 60, pork-intestine-cooked: 50, potato-boiled: 80, fried-plantain: 50 } }

- id: changua
  category: soups
  cuisine: latinAmerican
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Changua (milk and egg soup)]
    fr: [Changua]
    es: [Changua]
    de: [Changua]
    zh-Hans: [哥伦比亚牛奶蛋汤]
    zh-Hant: [哥倫比亞牛奶蛋湯]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { milk-whole: 170, water: 100, egg: 55, bread-white: 20, spring-onion: 8 } }

- id: pabellon-criollo
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pabellón criollo]
    fr: [Pabellón criollo]
    es: [Pabellón criollo, pabellón, casado, bandera dominicana, calentado]
    de: [Pabellón criollo]
    zh-Hans: [委内瑞拉牛肉黑豆饭]
    zh-Hant: [委內瑞拉牛肉黑豆飯]
  servings: { plate: 500 }
  recipe: { origin: project, ingredients: { ropa-vieja: 160, rice-white-cooked: 150, black-beans-canned: 130, fried-plantain: 60 } }

- id: arepa-filled
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Arepa with meat]
    fr: [Arepa à la viande]
    es: [Arepa rellena de carne o pollo, reina pepiada, arepa de carne mechada, arepa de pollo, arepa pelúa, arepa rellena]
    de: [Arepa mit Fleisch]
    zh-Hans: [夹肉玉米饼]
    zh-Hant: [夾肉玉米餅]
  servings: { piece: 230 }
  recipe: { origin: project, ingredients: { cornmeal: 50, water: 75, chicken-cooked: 40, beef-cooked: 35, avocado: 30, mayonnaise: 12 }, yieldGrams: 230 }

- id: pan-de-jamon
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Venezuelan ham bread]
    fr: [Pain au jambon vénézuélien]
    es: [Pan de jamón, cachito de jamón]
    de: [Venezolanisches Schinkenbrot]
    zh-Hans: [委内瑞拉火腿面包]
    zh-Hant: [委內瑞拉火腿麵包]
  servings: { slice: 90 }
  recipe: { origin: project, ingredients: { brioche: 600, ham: 400, bacon-raw: 80, raisins: 70, olives: 60 } }

- id: encebollado
  category: soups
  cuisine: latinAmerican
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Encebollado (tuna and cassava soup)]
    fr: [Encebollado]
    es: [Encebollado (de pescado), sancocho de pescado]
    de: [Encebollado]
    zh-Hans: [厄瓜多尔洋葱鱼汤]
    zh-Hant: [厄瓜多洋蔥魚湯]
  servings: { bowl: 500 }
  recipe: { origin: project, ingredients: { tuna-cooked: 100, cassava: 110, fish-broth: 220, onion: 45, tomato: 25 } }

- id: mofongo
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Mofongo]
    fr: [Mofongo]
    es: [Mofongo, bolón de verde, bolón, tacacho, tacacho con cecina, fufú de plátano]
    de: [Mofongo]
    zh-Hans: [猪油渣大蕉泥]
    zh-Hant: [豬油渣大蕉泥]
  servings: { portion: 220 }
  recipe: { origin: fndds, reference: '77201210', ingredients: { plantain: 84.6, pork-belly-cooked: 18.8, vegetable-oil: 8.5, lard: 8, olive-oil: 2.8 }, yieldGrams: 100 }

- id: llapingachos
  category: dishes
  cuisine: latinAmerican
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Llapingachos (potato and cheese patties)]
    fr: [Llapingachos]
    es: [Llapingachos]
    de: [Llapingachos]
    zh-Hans: [厄瓜多尔奶酪土豆饼]
    zh-Hant: [厄瓜多起司薯餅]
  servings: { portion: 180, piece: 60 }
  recipe: { origin: project, ingredients: { potato-boiled: 150, queso-fresco: 30, onion: 12, vegetable-oil: 8 }, yieldGrams: 180 }

- id: vigoron
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Cassava with fried pork]
    fr: [Manioc au porc frit]
    es: [Yuca con chicharrón, vigorón, fritada, chicharrón con yuca]
    de: [Maniok mit frittiertem Schweinefleisch]
    zh-Hans: [木薯配炸猪肉]
    zh-Hant: [樹薯配炸豬肉]
  servings: { plate: 330 }
  recipe: { origin: project, ingredients: { cassava: 170, pork-belly-cooked: 90, cabbage: 50, tomato: 20 } }

- id: alcapurria
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Alcapurria]
    fr: [Alcapurria]
    es: [Alcapurria]
    de: [Alcapurria]
    zh-Hans: [波多黎各炸芋蕉肉卷]
    zh-Hant: [波多黎各炸芋蕉肉捲]
  servings: { piece: 110 }
  recipe: { origin: project, ingredients: { plantain: 45, taro: 35, picadillo: 35, vegetable-oil: 10 }, yieldGrams: 110 }

- id: pastelon
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pastelón (plantain and beef bake)]
    fr: [Pastelón]
    es: [Pastelón, pastelón de plátano maduro]
    de: [Pastelón]
    zh-Hans: [大蕉牛肉千层]
    zh-Hant: [大蕉牛肉千層]
  servings: { portion: 250 }
  recipe: { origin: fndds, reference: '77205610', ingredients: { plantain: 57.2, beef-cooked: 26.3, green-beans: 26.1, egg: 23, tomato-canned: 9.4, vegetable-oil: 7.5, ham: 6.4, onion: 3.4, tomato: 3.1, olive-oil: 2.5, bacon-raw: 2, bell-pepper-green: 1.7, olives: 1.4, garlic: 0.7, salt: 0.7 }, yieldGrams: 100 }

- id: arroz-con-gandules
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Rice with pigeon peas]
    fr: [Riz aux pois d’Angole]
    es: [Arroz con gandules, moro de guandules, arroz con guandú]
    de: [Reis mit Straucherbsen]
    zh-Hans: [木豆饭]
    zh-Hant: [樹豆飯]
  servings: { plate: 280 }
  recipe: { origin: project, ingredients: { rice-white-dry: 70, peas-canned: 50, ham: 20, tomato-sauce: 20, chicken-broth: 140, vegetable-oil: 8 }, yieldGrams: 280 }

- id: sopaipilla
  category: bakery
  cuisine: latinAmerican
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Sopaipilla (fried dough), sopapilla]
    fr: [Sopaipilla]
    es: [Sopaipillas, torta frita, hojaldra, yaniqueque, gnocco fritto]
    de: [Sopaipilla]
    zh-Hans: [拉美炸面饼]
    zh-Hant: [拉美炸麵餅]
  servings: { piece: 50 }
  recipe: { origin: fndds, reference: '53420400', ingredients: { wheat-flour: 53.1, water: 37.8, vegetable-oil: 19.4, salt: 1.9, baking-powder: 1.5 }, yieldGrams: 100 }

- id: sopa-de-mani
  category: soups
  cuisine: latinAmerican
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Bolivian peanut soup]
    fr: [Soupe bolivienne aux cacahuètes]
    es: [Sopa de maní]
    de: [Bolivianische Erdnusssuppe]
    zh-Hans: [玻利维亚花生牛肉汤]
    zh-Hant: [玻利維亞花生牛肉湯]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { beef-broth: 260, beef-cooked: 55, peanuts: 30, potato: 60, pasta-cooked: 30, carrot: 15 } }

- id: silpancho
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Silpancho]
    fr: [Silpancho]
    es: [Silpancho, milanesa con arroz, milanesa con puré, milanesa con papas fritas, milanesa a caballo]
    de: [Silpancho]
    zh-Hans: [玻利维亚炸牛排饭]
    zh-Hant: [玻利維亞炸牛排飯]
  servings: { plate: 460 }
  recipe: { origin: project, ingredients: { milanesa: 160, rice-white-cooked: 130, potato-boiled: 90, fried-egg: 46, salsa: 34 } }

- id: coxinha
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Coxinha]
    fr: [Coxinha]
    es: [Coxinha, coxiña]
    de: [Coxinha]
    zh-Hans: [巴西炸鸡肉包]
    zh-Hant: [巴西炸雞肉包]
  servings: { piece: 90 }
  recipe: { origin: project, ingredients: { wheat-flour: 25, chicken-broth: 35, chicken-cooked: 30, breadcrumbs: 6, vegetable-oil: 8 }, yieldGrams: 92 }

- id: brigadeiro
  category: sweets
  cuisine: latinAmerican
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Brigadeiro]
    fr: [Brigadeiro]
    es: [Brigadeiro]
    de: [Brigadeiro]
    zh-Hans: [巴西巧克力软糖球]
    zh-Hant: [巴西巧克力軟糖球]
  servings: { piece: 20 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { condensed-milk: 395, cocoa-powder: 25, butter: 20, chocolate: 60 }, yieldGrams: 440 }

- id: moqueca
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Moqueca (fish and coconut stew)]
    fr: [Moqueca]
    es: [Moqueca, encocado de pescado, pescado con coco, rondón]
    de: [Moqueca]
    zh-Hans: [巴西椰奶炖鱼]
    zh-Hant: [巴西椰奶燉魚]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { sea-bass-cooked: 130, shrimp-cooked: 25, coconut-milk: 80, tomato: 60, bell-pepper-red: 35, onion: 30, vegetable-oil: 10 }, yieldGrams: 350 }

- id: farofa
  category: dishes
  cuisine: latinAmerican
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Farofa (toasted cassava flour)]
    fr: [Farofa]
    es: [Farofa, fariña]
    de: [Farofa]
    zh-Hans: [巴西炒木薯粉]
    zh-Hant: [巴西炒樹薯粉]
  servings: { portion: 40 }
  recipe: { origin: project, ingredients: { cassava: 220, butter: 15, onion: 20, bacon-cooked: 8 }, yieldGrams: 120 }

- id: acaraje
  category: dishes
  cuisine: latinAmerican
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Acarajé]
    fr: [Acarajé]
    es: [Acarajé]
    de: [Acarajé]
    zh-Hans: [巴西炸豆饼夹虾]
    zh-Hant: [巴西炸豆餅夾蝦]
  servings: { piece: 180 }
  recipe: { origin: project, ingredients: { black-eyed-peas-dry: 50, water: 55, onion: 25, shrimp-dried: 15, vegetable-oil: 22, coconut-milk: 20, bread-white: 12 }, yieldGrams: 180 }

- id: casabe
  category: bakery
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Cassava flatbread]
    fr: [Cassave]
    es: [Casabe, cazabe, beiju]
    de: [Maniokfladen]
    zh-Hans: [木薯薄饼]
    zh-Hant: [樹薯薄餅]
  servings: { piece: 30 }
  recipe: { origin: project, ingredients: { cassava: 230 }, yieldGrams: 100 }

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
    zh-Hant: [菲律賓酸湯]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { pork-cooked: 100, pork-broth: 230, water-spinach: 35, daikon: 35, tomato: 30, taro: 20 } }

- id: sisig
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Sisig]
    fr: [Sisig]
    es: [Sisig]
    de: [Sisig]
    zh-Hans: [菲律宾铁板猪杂]
    zh-Hant: [菲律賓鐵板豬雜]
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
  frequency: common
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
    fr: [Dinuguan]
    es: [Dinuguan]
    de: [Dinuguan]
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

- id: pasta-puttanesca
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pasta puttanesca, spaghetti alla puttanesca]
    fr: [Pâtes à la puttanesca]
    es: [Pasta a la puttanesca, espaguetis a la putanesca, pasta con anchoas]
    de: [Spaghetti alla puttanesca]
    zh-Hans: [烟花女意面]
    zh-Hant: [煙花女義大利麵]
  servings: { plate: 360 }
  recipe: { origin: project, ingredients: { pasta-cooked: 220, tomato-sauce: 100, anchovy-canned: 12, olives: 20, olive-oil: 8 } }

- id: pasta-con-le-sarde
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pasta with sardines, pasta con le sarde]
    fr: [Pâtes aux sardines]
    es: [Pasta con sardinas]
    de: [Pasta mit Sardinen]
    zh-Hans: [沙丁鱼意面]
    zh-Hant: [沙丁魚義大利麵]
  servings: { plate: 360 }
  recipe: { origin: project, ingredients: { pasta-cooked: 210, sardine-cooked: 75, anchovy-canned: 6, fennel-bulb: 45, raisins: 8, pine-nuts: 6, olive-oil: 10 } }

- id: pasta-tuna
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pasta with tuna and tomato, pasta al tonno]
    fr: [Pâtes au thon et à la tomate]
    es: [Macarrones con atún, pasta con atún, espaguetis con atún, fideos con atún]
    de: [Nudeln mit Thunfisch-Tomatensoße]
    zh-Hans: [番茄金枪鱼意面]
    zh-Hant: [番茄鮪魚義大利麵]
  servings: { plate: 360 }
  recipe: { origin: project, ingredients: { pasta-cooked: 220, tuna-canned: 55, tomato-sauce: 80, olive-oil: 5 } }

- id: pasta-alla-norma
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pasta alla Norma]
    fr: [Pâtes à la Norma]
    es: [Pasta a la Norma, pasta con berenjena, pasta con verduras]
    de: [Pasta alla Norma]
    zh-Hans: [诺玛茄子意面]
    zh-Hant: [諾瑪茄子義大利麵]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { pasta-cooked: 200, eggplant: 100, tomato-sauce: 90, ricotta: 15, olive-oil: 15 }, yieldGrams: 380 }

- id: pasta-e-fagioli
  category: soups
  cuisine: italian
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Pasta e fagioli, pasta fazool, pasta e ceci]
    fr: [Pasta e fagioli]
    es: [Pasta con alubias]
    de: [Pasta e fagioli]
    zh-Hans: [意式豆子面汤]
    zh-Hant: [義式豆子麵湯]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { pinto-beans-cooked: 120, pasta-cooked: 90, chicken-broth: 140, tomato: 35, bacon-raw: 10, olive-oil: 5 } }

- id: ribollita
  category: soups
  cuisine: italian
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Ribollita, Tuscan bean soup]
    fr: [Ribollita]
    es: [Ribollita]
    de: [Ribollita]
    zh-Hans: [托斯卡纳面包蔬菜汤]
    zh-Hant: [托斯卡尼麵包蔬菜湯]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { white-beans-cooked: 85, kale: 60, bread-white: 40, tomato: 30, carrot: 25, vegetable-broth: 150, olive-oil: 10 } }

- id: porchetta
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Porchetta]
    fr: [Porchetta]
    es: [Porchetta, arrollado de huaso, arrollado de cerdo]
    de: [Porchetta]
    zh-Hans: [意式脆皮烤猪肉卷]
    zh-Hant: [義式脆皮烤豬肉捲]
  servings: { portion: 130, slice: 40 }
  recipe: { origin: project, ingredients: { pork-cooked: 125, garlic: 2, rosemary: 1, salt: 2 } }

- id: caponata
  category: dishes
  cuisine: italian
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Caponata]
    fr: [Caponata]
    es: [Caponata, berenjenas en escabeche, alboronía]
    de: [Caponata]
    zh-Hans: [西西里炖茄子]
    zh-Hant: [西西里燉茄子]
  servings: { portion: 170 }
  recipe: { origin: project, ingredients: { eggplant: 140, tomato: 50, celery: 20, onion: 20, olives: 12, olive-oil: 15, vinegar: 8, sugar: 4 }, yieldGrams: 200 }

- id: panzanella
  category: dishes
  cuisine: italian
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Panzanella]
    fr: [Panzanella]
    es: [Panzanella]
    de: [Panzanella, italienischer Brotsalat]
    zh-Hans: [意式面包沙拉]
    zh-Hant: [義式麵包沙拉]
  servings: { portion: 250 }
  recipe: { origin: project, ingredients: { bread-white: 60, tomato: 120, cucumber: 40, onion: 15, olive-oil: 12, vinegar: 5 } }

- id: trippa-alla-romana
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Roman-style tripe, trippa alla romana, lampredotto]
    fr: [Tripes à la romaine]
    es: [Callos a la romana]
    de: [Kutteln auf römische Art]
    zh-Hans: [罗马番茄炖牛肚]
    zh-Hant: [羅馬番茄燉牛肚]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { beef-tripe-cooked: 180, tomato-sauce: 100, parmesan: 12, olive-oil: 8 } }

- id: fritto-misto
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fritto misto]
    fr: [Fritto misto]
    es: [Fritura de mariscos, jalea mixta, jalea de mariscos]
    de: [Fritto misto]
    zh-Hans: [意式炸海鲜拼盘]
    zh-Hant: [義式炸海鮮拼盤]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { squid-raw: 110, shrimp-raw: 80, anchovy-raw: 50, wheat-flour: 22, vegetable-oil: 22 }, yieldGrams: 220 }

- id: bagna-cauda
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Bagna cauda]
    fr: [Bagna cauda]
    es: [Bagna cauda, baña cauda]
    de: [Bagna cauda]
    zh-Hans: [意式鳀鱼蒜蘸酱]
    zh-Hant: [義式鯷魚熱沾醬]
  servings: { portion: 60, tablespoon: 15 }
  recipe: { origin: project, ingredients: { anchovy-canned: 100, garlic: 90, olive-oil: 150, butter: 30 }, yieldGrams: 340 }

- id: cotechino
  category: processedMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Cotechino, zampone]
    fr: [Cotechino]
    es: [Cotechino, codeguín]
    de: [Cotechino]
    zh-Hans: [意式猪皮肠]
    zh-Hant: [義式豬皮腸]
  servings: { portion: 100, slice: 30 }
  isRedMeat: true
  similarFoodId: pork-sausage-cooked

- id: sfogliatella
  category: sweets
  cuisine: italian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sfogliatella]
    fr: [Sfogliatella]
    es: [Sfogliatella]
    de: [Sfogliatella]
    zh-Hans: [意式贝壳酥]
    zh-Hant: [義式貝殼酥]
  servings: { piece: 90 }
  recipe: { origin: project, ingredients: { puff-pastry: 45, ricotta: 28, semolina-dry: 7, sugar: 13, egg: 5 }, yieldGrams: 90 }

- id: zabaglione
  category: sweets
  cuisine: italian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Zabaglione, zabaione]
    fr: [Zabaione]
    es: [Sambayón, sabayón]
    de: [Zabaione]
    zh-Hans: [萨巴雍]
    zh-Hant: [沙巴雍]
  servings: { portion: 80 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { egg-yolk: 36, sugar: 25, wine-fortified: 30 }, yieldGrams: 82 }

- id: affogato
  category: sweets
  cuisine: italian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Affogato]
    fr: [Affogato]
    es: [Affogato, café con helado]
    de: [Affogato]
    zh-Hans: [阿芙佳朵]
    zh-Hant: [阿芙佳朵]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { ice-cream: 70, espresso: 30 } }

- id: huitlacoche
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Huitlacoche (corn smut)]
    fr: [Huitlacoche]
    es: [Huitlacoche, cuitlacoche]
    de: [Huitlacoche (Maisbeulenbrand)]
    zh-Hans: [玉米黑粉菌]
    zh-Hant: [玉米黑穗菌]
  servings: { portion: 70 }
  similarFoodId: maitake

- id: guava-paste
  category: sweets
  mealRole: sweetSpread
  preparation: ready
  frequency: rare
  names:
    en: [Guava paste, goiabada]
    fr: [Pâte de goyave]
    es: [Dulce de guayaba, bocadillo de guayaba, bocadillo veleño, pasta de guayaba, ate de guayaba]
    de: [Guavenpaste]
    zh-Hans: [番石榴糕]
    zh-Hant: [芭樂糕]
  servings: { slice: 30, tablespoon: 20 }
  fructoseFlag: true
  recipe: { origin: fndds, reference: '91407100', ingredients: { sugar: 70, guava: 30 }, yieldGrams: 100 }

- id: tapas-assorted
  category: dishes
  cuisine: spanish
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Tapas (assorted), pintxos]
    fr: [Tapas (assortiment)]
    es: [Tapas (variadas), pintxos, tapeo]
    de: [Tapas (gemischt)]
    zh-Hans: [西班牙小吃拼盘, 塔帕斯]
    zh-Hant: [西班牙小菜拼盤]
  servings: { plate: 300, piece: 50 }
  recipe: { origin: project, ingredients: { tortilla-espanola: 70, patatas-bravas: 60, croquetas: 50, calamari-fried: 45, gambas-al-ajillo: 30, prosciutto: 20, chorizo: 15, anchovy-canned: 10 } }

- id: picada
  category: dishes
  cuisine: latinAmerican
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Picada (cold cuts and cheese)]
    fr: [Picada (charcuterie et fromage)]
    es: [Picada (fiambres y quesos), entremeses]
    de: [Picada (Wurst und Käse)]
    zh-Hans: [阿根廷冷肉奶酪拼盘]
    zh-Hant: [阿根廷冷肉起司拼盤]
  servings: { portion: 170 }
  recipe: { origin: project, ingredients: { salami: 45, prosciutto: 25, mortadella: 20, gouda: 50, olives: 20, peanuts: 10 } }

- id: chicken-vegetable-stew
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken stewed with vegetables]
    fr: [Poulet mijoté aux légumes]
    es: [Pollo con verduras, pollo a la jardinera, estofado de pollo, guiso de pollo, pollo con papas, pollo con patatas, pollo arvejado]
    de: [Schmorhähnchen mit Gemüse]
    zh-Hans: [蔬菜炖鸡]
    zh-Hant: [蔬菜燉雞]
  servings: { plate: 360 }
  recipe: { origin: project, ingredients: { chicken-cooked: 140, potato: 70, carrot: 35, peas-green: 20, onion: 25, tomato: 30, chicken-broth: 60, olive-oil: 10 }, yieldGrams: 360 }

- id: chicken-salsa-verde
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken in tomatillo sauce]
    fr: [Poulet à la sauce tomatille]
    es: [Pollo en salsa verde, pollo entomatado, pollo en salsa roja, pollo al chipotle]
    de: [Hähnchen in Tomatillosoße]
    zh-Hans: [墨西哥绿酱炖鸡]
    zh-Hant: [墨西哥綠莎莎燉雞]
  servings: { plate: 280 }
  recipe: { origin: project, ingredients: { chicken-cooked: 150, tomatillo: 100, onion: 20, chili-pepper: 8, chicken-broth: 30, vegetable-oil: 6 }, yieldGrams: 280 }

- id: chicken-escabeche
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken escabeche]
    fr: [Poulet à l’escabèche]
    es: [Pollo en escabeche, perdiz escabechada, codornices en escabeche]
    de: [Hähnchen-Escabeche]
    zh-Hans: [西班牙醋渍鸡]
    zh-Hant: [西班牙醋漬雞]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { chicken-cooked: 140, onion: 35, carrot: 25, vinegar: 20, olive-oil: 15 }, yieldGrams: 220 }

- id: beef-fritters-mexican
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Shredded beef fritters]
    fr: [Galettes de bœuf effiloché]
    es: [Tortitas de carne, tortitas de pollo]
    de: [Mexikanische Rindfleischküchlein]
    zh-Hans: [墨西哥蛋煎牛肉丝饼]
    zh-Hant: [墨西哥蛋煎牛肉絲餅]
  servings: { plate: 260 }
  recipe: { origin: project, ingredients: { beef-cooked: 110, egg: 50, salsa: 100, wheat-flour: 6, vegetable-oil: 12 }, yieldGrams: 260 }

- id: eggplant-fried-honey
  category: dishes
  cuisine: spanish
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fried eggplant with cane syrup]
    fr: [Aubergines frites au miel de canne]
    es: [Berenjenas con miel]
    de: [Frittierte Auberginen mit Sirup]
    zh-Hans: [蜜汁炸茄子]
    zh-Hant: [蜜汁炸茄子]
  servings: { portion: 160 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { eggplant: 160, wheat-flour: 18, olive-oil: 22, syrup: 25 }, yieldGrams: 160 }

- id: vegetable-fritters-spanish
  category: dishes
  cuisine: spanish
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Egg-battered vegetables]
    fr: [Légumes frits à l’œuf]
    es: [Verduras rebozadas, coliflor rebozada, coliflor capeada, calabacín rebozado, berenjena rebozada, milanesa de berenjena, buñuelos de acelga, buñuelos de espinaca, huauzontle capeado]
    de: [Gemüse in Eihülle]
    zh-Hans: [裹蛋炸蔬菜]
    zh-Hant: [裹蛋炸蔬菜]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { cauliflower: 60, eggplant: 50, chard: 40, egg: 30, wheat-flour: 18, vegetable-oil: 15 }, yieldGrams: 180 }

- id: romeritos
  category: dishes
  cuisine: mexican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Romeritos (greens in mole with shrimp)]
    fr: [Romeritos]
    es: [Romeritos, revoltijo]
    de: [Romeritos]
    zh-Hans: [莫莱酱虾干炖野菜]
    zh-Hant: [混醬蝦乾燉野菜]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { spinach-cooked: 110, mole-sauce: 100, potato-boiled: 50, shrimp-dried: 20, egg: 20 } }

- id: queso-fundido-chorizo
  category: dishes
  cuisine: mexican
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Melted cheese with chorizo, choriqueso]
    fr: [Fromage fondu au chorizo]
    es: [Queso fundido con chorizo, choriqueso]
    de: [Geschmolzener Käse mit Chorizo]
    zh-Hans: [墨西哥香肠焗奶酪]
    zh-Hant: [墨西哥臘腸焗起司]
  servings: { portion: 140 }
  recipe: { origin: project, ingredients: { queso-oaxaca: 100, pork-sausage-cooked: 40 } }

- id: black-bean-soup
  category: soups
  cuisine: mexican
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Black bean soup]
    fr: [Soupe de haricots noirs]
    es: [Sopa de frijol, crema de frijol, sopa tarasca, potaje de frijoles negros]
    de: [Schwarze-Bohnen-Suppe]
    zh-Hans: [墨西哥黑豆汤]
    zh-Hant: [墨西哥黑豆湯]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { black-beans-canned: 170, chicken-broth: 140, tomato: 20, onion: 15, vegetable-oil: 5 } }

- id: broad-bean-soup
  category: soups
  cuisine: mexican
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Fava bean soup]
    fr: [Soupe de fèves sèches]
    es: [Sopa de habas, caldo de habas]
    de: [Dicke-Bohnen-Suppe]
    zh-Hans: [墨西哥蚕豆汤]
    zh-Hant: [墨西哥蠶豆湯]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { broad-beans-dry: 60, chicken-broth: 290, tomato: 35, onion: 15, vegetable-oil: 5 }, yieldGrams: 350 }

- id: fanesca
  category: soups
  cuisine: latinAmerican
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Fanesca (bean and salt cod soup)]
    fr: [Fanesca]
    es: [Fanesca]
    de: [Fanesca]
    zh-Hans: [厄瓜多尔杂豆鳕鱼汤]
    zh-Hant: [厄瓜多雜豆鱈魚湯]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { milk-whole: 150, pumpkin: 80, cod-cooked: 50, white-beans-cooked: 40, peas-green: 30, broad-beans-fresh: 30, sweet-corn: 35, egg-boiled: 25, peanuts: 10 } }

- id: arroz-con-coco
  category: dishes
  cuisine: latinAmerican
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Colombian coconut rice]
    fr: [Riz à la noix de coco colombien]
    es: [Arroz con coco]
    de: [Kolumbianischer Kokosreis]
    zh-Hans: [哥伦比亚椰子饭]
    zh-Hant: [哥倫比亞椰子飯]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { rice-white-dry: 60, coconut-milk: 60, water: 75, sugar-brown: 8, raisins: 5 }, yieldGrams: 180 }

- id: pastel-de-jaiba
  category: dishes
  cuisine: latinAmerican
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chilean crab casserole]
    fr: [Gratin de crabe chilien]
    es: [Pastel de jaiba, chupe de jaiba, chupe de centolla, chupe de locos]
    de: [Chilenischer Krabbenauflauf]
    zh-Hans: [智利焗蟹肉]
    zh-Hant: [智利焗蟹肉]
  servings: { portion: 280 }
  recipe: { origin: project, ingredients: { crab-cooked: 140, milk-whole: 60, bread-white: 30, cream: 30, onion: 25, parmesan: 12 }, yieldGrams: 280 }

- id: patatas-con-sepia
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Cuttlefish and potato stew]
    fr: [Ragoût de seiche aux pommes de terre]
    es: [Patatas con sepia, papas con choco, sepia con guisantes]
    de: [Kartoffeleintopf mit Sepia]
    zh-Hans: [土豆炖墨鱼]
    zh-Hant: [馬鈴薯燉花枝]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { cuttlefish-raw: 150, potato: 170, fish-broth: 100, onion: 30, peas-green: 20, olive-oil: 10 }, yieldGrams: 400 }

- id: all-i-pebre
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [All i pebre (eel stew)]
    fr: [All i pebre (ragoût d’anguille)]
    es: [All i pebre]
    de: [All i pebre (Aaleintopf)]
    zh-Hans: [瓦伦西亚蒜椒炖鳗鱼]
    zh-Hant: [瓦倫西亞蒜椒燉鰻魚]
  servings: { plate: 360 }
  recipe: { origin: project, ingredients: { eel-cooked: 140, potato: 130, fish-broth: 90, garlic: 8, olive-oil: 14, paprika-powder: 2 }, yieldGrams: 360 }

- id: frito-mallorquin
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Mallorcan offal fry]
    fr: [Frito mallorquin]
    es: [Frito mallorquín, asadura encebollada]
    de: [Frito mallorquín]
    zh-Hans: [马略卡炒羊杂]
    zh-Hant: [馬約卡炒羊雜]
  servings: { plate: 320 }
  recipe: { origin: project, ingredients: { lamb-liver-cooked: 90, lamb-cooked: 40, potato: 130, bell-pepper-red: 40, onion: 30, olive-oil: 15 }, yieldGrams: 320 }

- id: caracoles-en-salsa
  category: dishes
  cuisine: spanish
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Spanish stewed snails]
    fr: [Escargots à l’espagnole]
    es: [Caracoles en salsa, caracoles a la llauna, cabrillas en salsa]
    de: [Spanische Schnecken in Soße]
    zh-Hans: [西班牙炖蜗牛]
    zh-Hant: [西班牙燉蝸牛]
  servings: { portion: 160 }
  recipe: { origin: project, ingredients: { snails-raw: 100, tomato-sauce: 50, chorizo: 15, olive-oil: 8 }, yieldGrams: 160 }

- id: gachas-manchegas
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Manchego pea-flour porridge with pork]
    fr: [Gachas de la Manche]
    es: [Gachas manchegas, gachas de almorta]
    de: [Gachas manchegas]
    zh-Hans: [拉曼查猪肉豆粉糊]
    zh-Hant: [拉曼查豬肉豆粉糊]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { split-peas-dry: 40, water: 210, pork-belly-cooked: 40, chorizo: 25, olive-oil: 12 }, yieldGrams: 300 }

- id: milcao
  category: dishes
  cuisine: latinAmerican
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Milcao (potato cake with pork)]
    fr: [Milcao]
    es: [Milcao, chapalele]
    de: [Milcao]
    zh-Hans: [智利猪油渣土豆饼]
    zh-Hant: [智利豬油渣薯餅]
  servings: { piece: 130 }
  recipe: { origin: project, ingredients: { potato: 150, pork-belly-cooked: 15, lard: 10 }, yieldGrams: 130 }

- id: chongos
  category: sweets
  cuisine: mexican
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Chongos zamoranos (curds in syrup)]
    fr: [Chongos zamoranos]
    es: [Chongos zamoranos, dulce de leche cortada]
    de: [Chongos zamoranos]
    zh-Hans: [墨西哥糖浆凝乳]
    zh-Hant: [墨西哥糖漿凝乳]
  servings: { portion: 120 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { milk-whole: 1000, sugar: 220, cinnamon: 2 }, yieldGrams: 700 }

- id: marquesita
  category: sweets
  cuisine: mexican
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Marquesita]
    fr: [Marquesita]
    es: [Marquesita]
    de: [Marquesita]
    zh-Hans: [尤卡坦奶酪脆卷]
    zh-Hant: [猶加敦起司脆捲]
  servings: { piece: 90 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 22, egg: 18, milk-whole: 25, sugar: 12, butter: 6, gouda: 20, chocolate-spread: 18 }, yieldGrams: 95 }

- id: mangonada
  category: sweets
  cuisine: mexican
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Mangonada]
    fr: [Mangonada]
    es: [Mangonada, chamoyada]
    de: [Mangonada]
    zh-Hans: [墨西哥酸辣芒果冰沙]
    zh-Hant: [墨西哥酸辣芒果冰沙]
  servings: { glass: 350 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { mango: 200, water: 95, chamoy: 30, sugar: 20, lime: 5 } }

- id: biscuit-icebox-cake
  category: sweets
  cuisine: spanish
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Chocolate and biscuit icebox cake]
    fr: [Gâteau de petits-beurre au chocolat]
    es: [Tarta de galletas, tarta de la abuela, marquesa de chocolate]
    de: [Spanische Kekstorte]
    zh-Hans: [巧克力饼干冻蛋糕]
    zh-Hant: [巧克力餅乾凍蛋糕]
  servings: { slice: 120 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { biscuit-plain: 300, custard: 550, chocolate: 200, cream: 200, milk-whole: 100 } }

- id: olives-anchovy
  category: vegetables
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Anchovy-stuffed olives]
    fr: [Olives farcies aux anchois]
    es: [Aceitunas rellenas de anchoa, aceitunas rellenas]
    de: [Oliven mit Sardellenfüllung]
    zh-Hans: [鳀鱼酿橄榄]
    zh-Hant: [鯷魚鑲橄欖]
  servings: { portion: 30, piece: 3 }
  recipe: { origin: project, ingredients: { olives: 94, anchovy-canned: 6 } }

- id: squid-stuffed
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Stuffed squid]
    fr: [Calamars farcis]
    es: [Calamares rellenos, chipirones rellenos]
    de: [Gefüllte Calamari]
    zh-Hans: [西班牙酿鱿鱼]
    zh-Hant: [西班牙鑲魷魚]
  servings: { portion: 260 }
  recipe: { origin: project, ingredients: { squid-cooked: 130, pork-cooked: 40, tomato-sauce: 55, onion: 20, breadcrumbs: 8, olive-oil: 8 } }

- id: fabes-con-almejas
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [White beans with clams]
    fr: [Haricots blancs aux palourdes]
    es: [Fabes con almejas, alubias con almejas, verdinas con marisco]
    de: [Weiße Bohnen mit Venusmuscheln]
    zh-Hans: [蛤蜊炖白豆]
    zh-Hant: [蛤蜊燉白豆]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { white-beans-cooked: 210, clams-cooked: 45, fish-broth: 100, onion: 18, olive-oil: 8 } }

- id: chickpeas-with-cod
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chickpea and cod stew]
    fr: [Pois chiches à la morue]
    es: [Garbanzos con bacalao, potaje de vigilia, potaje de bacalao]
    de: [Kichererbseneintopf mit Stockfisch]
    zh-Hans: [鳕鱼炖鹰嘴豆]
    zh-Hant: [鱈魚燉鷹嘴豆]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { chickpeas-cooked: 170, cod-cooked: 65, spinach-cooked: 40, fish-broth: 100, onion: 18, olive-oil: 8 } }

- id: tuna-omelette
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Tuna omelette]
    fr: [Omelette au thon]
    es: [Tortilla de atún, huevo con atún, tortitas de atún]
    de: [Thunfischomelett]
    zh-Hans: [金枪鱼煎蛋]
    zh-Hant: [鮪魚歐姆蛋]
  servings: { portion: 160 }
  recipe: { origin: project, ingredients: { egg: 110, tuna-canned: 55, olive-oil: 6 }, yieldGrams: 160 }

- id: lentils-with-rice
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Lentils with rice]
    fr: [Riz aux lentilles]
    es: [Lentejas con arroz, arroz con menestra]
    de: [Linsen mit Reis]
    zh-Hans: [小扁豆烩饭]
    zh-Hant: [小扁豆燉飯]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { lentils-cooked: 190, rice-white-cooked: 120, onion: 20, carrot: 20, tomato: 22, olive-oil: 8 } }

- id: pastel-de-elote
  category: sweets
  cuisine: mexican
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Mexican sweet corn cake]
    fr: [Gâteau de maïs mexicain]
    es: [Pastel de elote, pan de elote, torta de jojoto]
    de: [Mexikanischer Maiskuchen]
    zh-Hans: [墨西哥甜玉米蛋糕]
    zh-Hant: [墨西哥甜玉米蛋糕]
  servings: { slice: 100 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sweet-corn: 600, condensed-milk: 390, egg: 220, butter: 110, wheat-flour: 60 }, yieldGrams: 1220 }

- id: pastel-de-nata
  category: sweets
  cuisine: mediterranean
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Pastel de nata, pastéis de nata]
    fr: [Pastel de nata, pastéis de nata]
    es: [Pastel de nata, pastel de Belém]
    de: [Pastel de Nata]
    zh-Hans: [葡式蛋挞, 葡挞]
    zh-Hant: [葡式蛋塔, 葡撻]
  servings: { piece: 60 }
  recipe: { origin: project, ingredients: { puff-pastry: 280, milk-whole: 330, sugar: 160, egg-yolk: 100, wheat-flour: 30, water: 60 }, yieldGrams: 800 }
