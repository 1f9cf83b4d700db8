- id: croissant
  category: bakery
  cuisine: french
  mealRole: breakfast
  preparation: ready
  frequency: everyday
  names:
    en: [Croissant, butter croissant, crescent roll]
    fr: [Croissant, croissant au beurre, viennoiserie, croissant ordinaire]
    es: [Cruasán, croissant, medialuna, cuernito, facturas, medialuna de manteca, medialuna de grasa, curasán, vigilante]
    de: [Croissant, Buttercroissant, Hörnchen, Gipfeli, Kipferl, Laugencroissant, Buttergipfeli, Butterhörnchen, Butterkipferl, Laugengipfeli, Crossaint]
    zh-Hans: [牛角包, 可颂, 羊角面包]
    zh-Hant: [可頌, 牛角包, 牛角麵包, 羊角麵包, 牛角酥]
  servings: { piece: 57, small: 42, large: 73 }
  recipe: { origin: project, ingredients: { wheat-flour: 50, butter: 25, milk-whole: 15, water: 15, sugar: 7, yeast-fresh: 2 }, yieldGrams: 100 }

- id: pain-au-chocolat
  category: bakery
  cuisine: french
  mealRole: breakfast
  preparation: ready
  frequency: everyday
  names:
    en: [Pain au chocolat, chocolate croissant]
    fr: [Pain au chocolat, chocolatine, pain suisse]
    es: [Napolitana de chocolate, cruasán de chocolate]
    de: [Schokocroissant, Schokobrötchen, Schoggigipfeli, Nougatcroissant, Schokohörnchen]
    zh-Hans: [巧克力可颂, 巧克力面包]
    zh-Hant: [巧克力可頌, 朱古力牛角包]
  servings: { piece: 70, small: 30 }
  recipe: { origin: fndds, reference: '51166200', ingredients: { croissant: 80.1, chocolate: 19.9 } }

- id: crepe
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: everyday
  names:
    en: [Crêpe, French pancake, pannenkoek, palatschinke]
    fr: [Crêpe, crêpe au sucre, crêpe nature, crêpe bretonne]
    es: [Crep, crepa, crepe, filloa, frisuelo, panqueque con dulce de leche]
    de: [Pfannkuchen, Crêpe, Eierkuchen, Palatschinken, Plinsen, Bliny, Omeletten, Flädle, Pannenkoeken, Eierpfannkuchen, Naleśniki, Pfannekuchen, Palacsinta]
    zh-Hans: [可丽饼, 法式薄饼]
    zh-Hant: [可麗餅, 法式薄餅]
  servings: { portion: 130, piece: 65 }
  recipe: { origin: fndds, reference: '55401000', ingredients: { egg: 35.9, milk-whole: 58.5, wheat-flour: 22.5, margarine: 6.1, sugar: 1.5 }, yieldGrams: 100 }

- id: quiche-lorraine
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Quiche Lorraine, quiche, bacon quiche, ham and cheese quiche]
    fr: [Quiche lorraine, quiche, tarte salée, quiche au jambon, quiche aux lardons]
    es: [Quiche lorraine, quiche, tarta de jamón y queso]
    de: [Quiche Lorraine, Quiche, Speckkuchen]
    zh-Hans: [洛林咸派, 法式咸派, 乳蛋饼]
    zh-Hant: [洛林鹹派, 法式鹹派, 鹹批, 鹹派, 法式餡餅]
  servings: { slice: 192, small: 113 }
  recipe: { origin: fndds, reference: '58125110', ingredients: { cream: 32.3, emmental: 22, egg: 20.3, shortcrust-pastry: 17.1, bacon-cooked: 15.4, onion: 4.7 }, yieldGrams: 100 }

- id: quiche-vegetable
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Vegetable quiche, spinach quiche, leek tart, quiche Florentine, cheese and onion quiche]
    fr: [Quiche aux légumes, tarte aux légumes, tarte aux poireaux, quiche aux poireaux, tarte aux épinards, flamiche, tarte à l’oignon, tarte à la tomate, tarte aux courgettes, quiche aux épinards, quiche aux courgettes, tarte aux champignons, tarte provençale, tarte tomate moutarde]
    es: [Quiche de verduras, tarta de espinacas, tarta de verduras, pascualina, tarta de acelga, tarta de zapallitos, tarta de puerros, empanada de espinaca, empanada de verdura]
    de: [Gemüsequiche, Spinatquiche, Lauchkuchen, Gemüsewähe, Gemüsestrudel, Spinatstrudel, Spinatwähe, Gemüsekuchen, Krautstrudel]
    zh-Hans: [蔬菜咸派, 菠菜咸派]
    zh-Hant: [蔬菜鹹派, 菠菜鹹派]
  servings: { slice: 143, small: 113 }
  recipe: { origin: fndds, reference: '58125120', ingredients: { cream: 29.9, spinach: 26.6, emmental: 20.3, egg: 18.8, shortcrust-pastry: 15.8, onion: 4.4 }, yieldGrams: 100 }

- id: jambon-beurre
  category: dishes
  cuisine: french
  mealRole: handheld
  preparation: cooked
  frequency: everyday
  names:
    en: [Ham baguette, jambon-beurre]
    fr: [Jambon-beurre, sandwich jambon-beurre, sandwich parisien]
    es: [Bocadillo de jamón cocido, bocadillo de jamón york]
    de: [Schinkenbaguette, belegtes Baguette, Schinkenbrötchen, belegtes Brötchen, Schinkenbrot, Wurstbrot, Wurstsemmel, belegtes Brot, Wurstbrötchen, Schinkensemmel, Brot mit Wurst, Brot mit Schinken, Brötchen mit Wurst, Brötchen mit Schinken, Extrawurstsemmel, Schnittchen, Pausenbrot, Schinkensandwich]
    zh-Hans: [火腿法棍三明治]
    zh-Hant: [火腿長棍三明治, 火腿法包]
  servings: { piece: 190, half: 95 }
  recipe: { origin: project, ingredients: { baguette: 115, ham: 60, butter: 15 } }

- id: croque-monsieur
  category: dishes
  cuisine: french
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Croque monsieur, croque madame]
    fr: [Croque-monsieur, croque-madame, croque]
    es: [Croque monsieur, croque madame]
    de: [Croque Monsieur, Croque Madame]
    zh-Hans: [法式火腿芝士吐司, 库克先生三明治]
    zh-Hant: [庫克先生三明治, 庫克太太三明治, 法式火腿起司三明治]
  servings: { piece: 170 }
  recipe: { origin: project, ingredients: { bread-white: 60, ham: 45, emmental: 35, white-sauce: 35, butter: 8 }, yieldGrams: 170 }

- id: ratatouille
  category: dishes
  cuisine: french
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Ratatouille]
    fr: [Ratatouille, tian de légumes, légumes du soleil, bohémienne, tian]
    es: [Ratatouille]
    de: [Ratatouille, Schmorgemüse, Adschapsandali]
    zh-Hans: [普罗旺斯炖菜, 法式杂菜煲]
    zh-Hant: [普羅旺斯燉菜, 法式雜菜煲]
  servings: { cup: 215, plate: 300 }
  recipe: { origin: fndds, reference: '75316050', ingredients: { eggplant: 26.1, tomato-canned: 21.2, onion: 16.9, zucchini: 28.6, bell-pepper-red: 8.4, olive-oil: 4.5 }, yieldGrams: 100 }

- id: potato-gratin
  category: dishes
  cuisine: french
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Potato gratin, gratin dauphinois, dauphinoise potatoes, scalloped potatoes, potatoes au gratin, hash brown casserole, funeral potatoes, cheesy potatoes, potato bake]
    fr: [Gratin dauphinois, gratin de pommes de terre, gratin, gratin savoyard]
    es: [Patatas gratinadas, papas gratinadas, gratén de patatas]
    de: [Kartoffelgratin, Kartoffelauflauf, Erdäpfelgratin, Gratin]
    zh-Hans: [法式焗土豆, 奶油焗土豆]
    zh-Hant: [焗烤馬鈴薯, 忌廉焗薯]
  servings: { portion: 220, cup: 245 }
  recipe: { origin: project, ingredients: { potato: 1000, cream: 300, milk-whole: 300, gruyere: 80, butter: 20, garlic: 6 }, yieldGrams: 1450 }

- id: vegetable-gratin
  category: dishes
  cuisine: french
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Vegetable gratin, vegetable bake, zucchini gratin, squash casserole]
    fr: [Gratin de légumes, gratin de courgettes, gratin de chou-fleur, flan de légumes, gratin de brocolis, gratin de blettes, gratin de poireaux, gratin d’épinards, gratin de potiron, chou-fleur béchamel, flan de courgettes]
    es: [Verduras gratinadas, calabacín gratinado]
    de: [Gemüseauflauf, Gemüsegratin, Zucchiniauflauf, Kohlrabiauflauf, Kürbisauflauf, Lauchgratin, Kartoffel-Gemüse-Auflauf]
    zh-Hans: [奶酪焗蔬菜, 焗蔬菜]
    zh-Hant: [焗烤蔬菜, 芝士焗雜菜]
  servings: { portion: 250, cup: 230 }
  recipe: { origin: project, ingredients: { zucchini: 400, cauliflower: 400, white-sauce: 350, emmental: 100 }, yieldGrams: 1050 }

- id: beef-bourguignon
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef bourguignon, beef Burgundy, boeuf bourguignon]
    fr: [Bœuf bourguignon, bourguignon, daube, daube provençale, bœuf carottes, bœuf en daube, estouffade, carbonade, carbonade flamande, sauté de bœuf, bœuf mode, gardiane de taureau, bœuf en sauce, viande en sauce, carbonnade]
    es: [Ternera a la borgoñona, boeuf bourguignon]
    de: [Bœuf bourguignon, Burgunderfleisch]
    zh-Hans: [勃艮第红酒炖牛肉, 红酒炖牛肉]
    zh-Hant: [紅酒燉牛肉, 勃根地燉牛肉, 紅酒燴牛肉]
  servings: { cup: 244, plate: 320 }
  recipe: { origin: fndds, reference: '27111200', ingredients: { beef-cooked: 60, onion: 25, mushrooms: 15, wheat-flour: 1.4, vegetable-oil: 1.9 }, yieldGrams: 100 }

- id: steak-frites
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Steak frites, steak and chips, steak and fries]
    fr: [Steak frites, entrecôte frites, bavette frites]
    es: [Bistec con patatas fritas, filete con patatas, bife con papas fritas, filete de ternera con patatas]
    de: [Steak mit Pommes]
    zh-Hans: [牛排配薯条]
    zh-Hant: [牛排佐薯條, 牛扒薯條]
  servings: { plate: 310 }
  recipe: { origin: project, ingredients: { beef-steak: 150, potato: 270, vegetable-oil: 20, butter: 10 }, yieldGrams: 310 }

- id: hachis-parmentier
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Hachis Parmentier]
    fr: [Hachis parmentier, parmentier, parmentier de bœuf]
    es: [Parmentier de carne]
    de: [Hachis Parmentier, Kartoffel-Hack-Auflauf, Hackauflauf, Hackfleischauflauf]
    zh-Hans: [法式牛肉末焗土豆泥]
    zh-Hant: [法式焗烤牛肉薯泥]
  servings: { plate: 320, cup: 240 }
  recipe: { origin: project, ingredients: { potato-boiled: 800, beef-ground-cooked: 375, milk-whole: 200, onion: 120, butter: 50, emmental: 60 }, yieldGrams: 1550 }

- id: galette-complete
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Buckwheat galette (ham and cheese), savory crêpe, galette complète]
    fr: [Galette complète, galette de sarrasin, galette de blé noir, crêpe salée, crêpe jambon fromage, ficelle picarde, galette, galette jambon fromage, galette œuf jambon fromage, crêpe jambon champignons]
    es: [Galette de jamón y queso, crep salado, crepa salada]
    de: [Galette mit Schinken und Käse, Buchweizengalette, herzhafter Crêpe]
    zh-Hans: [法式荞麦咸薄饼, 咸可丽饼]
    zh-Hant: [蕎麥鹹可麗餅, 鹹可麗餅]
  servings: { piece: 200 }
  recipe: { origin: project, ingredients: { buckwheat-flour: 35, water: 70, egg: 50, ham: 40, emmental: 35, butter: 8 }, yieldGrams: 200 }

- id: raclette-meal
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Raclette (with potatoes and cold cuts)]
    fr: [Raclette (avec charcuterie), raclette savoyarde]
    es: [Raclette (con patatas y embutido)]
    de: [Raclette (mit Kartoffeln und Schinken), Racletteessen]
    zh-Hans: [瑞士烤奶酪餐]
    zh-Hant: [瑞士烤起司餐]
  servings: { plate: 550 }
  recipe: { origin: project, ingredients: { raclette-cheese: 180, potato-boiled: 250, ham: 40, prosciutto: 30, salami: 25, pickles: 25 } }

- id: tartiflette
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Tartiflette, truffade]
    fr: [Tartiflette, reblochonnade, truffade, morbiflette]
    es: [Tartiflette]
    de: [Tartiflette]
    zh-Hans: [法式培根奶酪焗土豆]
    zh-Hant: [法式培根起司焗馬鈴薯]
  servings: { plate: 350, cup: 240 }
  recipe: { origin: project, ingredients: { potato-boiled: 1000, washed-rind-cheese: 450, bacon-raw: 200, onion: 200, cream: 100, wine-white: 80 }, yieldGrams: 1800 }

- id: blanquette-de-veau
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Veal blanquette, blanquette de veau, veal stew]
    fr: [Blanquette de veau, blanquette, sauté de veau, veau Marengo]
    es: [Blanqueta de ternera]
    de: [Kalbsfrikassee, Kalbsblankett, Kalbsragout, Kalbsvoressen]
    zh-Hans: [法式白汁炖小牛肉]
    zh-Hant: [法式白醬燉小牛肉]
  servings: { plate: 320, cup: 245 }
  recipe: { origin: project, ingredients: { veal-cooked: 675, carrot: 250, mushrooms: 250, onion: 120, chicken-broth: 500, cream: 150, butter: 40, wheat-flour: 40 }, yieldGrams: 1750 }

- id: pot-au-feu
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pot-au-feu, French boiled beef]
    fr: [Pot-au-feu, bœuf bouilli, bouilli]
    es: [Pot-au-feu, cocido francés]
    de: [Pot-au-feu]
    zh-Hans: [法式清炖牛肉锅]
    zh-Hant: [法式蔬菜燉牛肉鍋]
  servings: { plate: 480 }
  recipe: { origin: project, ingredients: { beef-cooked: 135, carrot: 80, leek: 60, turnip: 50, potato: 100, beef-broth: 100 }, yieldGrams: 480 }

- id: coq-au-vin
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Coq au vin, chicken in red wine]
    fr: [Coq au vin, poulet au vin, coq au riesling]
    es: [Pollo al vino, coq au vin]
    de: [Coq au Vin, Hähnchen in Rotwein]
    zh-Hans: [法式红酒炖鸡, 红酒烩鸡]
    zh-Hant: [紅酒燉雞, 紅酒燴雞]
  servings: { plate: 300, cup: 240 }
  recipe: { origin: project, ingredients: { chicken-cooked: 720, wine-red: 500, bacon-raw: 120, mushrooms: 250, onion: 200, carrot: 150, chicken-broth: 200, wheat-flour: 25 }, yieldGrams: 1650 }

- id: poulet-basquaise
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Basque chicken, chicken cacciatore, chicken chasseur]
    fr: [Poulet basquaise, poulet chasseur, poulet à la provençale]
    es: [Pollo al chilindrón, pollo a la cazadora, pollo con tomate]
    de: [Baskisches Hähnchen, Hähnchen Cacciatore]
    zh-Hans: [巴斯克炖鸡, 猎人烩鸡]
    zh-Hant: [巴斯克燉雞, 獵人燉雞]
  servings: { plate: 330, cup: 240 }
  recipe: { origin: project, ingredients: { chicken-cooked: 560, bell-pepper-red: 250, bell-pepper-green: 200, tomato-canned: 400, onion: 150, wine-white: 100, olive-oil: 30 }, yieldGrams: 1350 }

- id: cassoulet
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Cassoulet]
    fr: [Cassoulet, cassoulet toulousain, cassoulet de Castelnaudary]
    es: [Cassoulet]
    de: [Cassoulet]
    zh-Hans: [法式白豆炖肉, 卡酥来砂锅]
    zh-Hant: [卡酥來砂鍋, 法式白豆燉肉]
  servings: { plate: 400, cup: 250 }
  recipe: { origin: project, ingredients: { white-beans-cooked: 200, duck-cooked: 55, pork-sausage-cooked: 55, pork-belly-cooked: 30, tomato-canned: 30, onion: 20, chicken-broth: 70 }, yieldGrams: 400 }

- id: choucroute-garnie
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Choucroute garnie, sauerkraut with sausages, pork and sauerkraut]
    fr: [Choucroute garnie, choucroute alsacienne, choucroute]
    es: [Chucrut con salchichas]
    de: [Schlachtplatte, Sauerkraut mit Würstchen, Kasseler mit Sauerkraut, Berner Platte, Schlachtschüssel, Metzgete, Rippchen mit Kraut, Schlachteplatte]
    zh-Hans: [阿尔萨斯酸菜香肠]
    zh-Hant: [亞爾薩斯酸菜香腸]
  servings: { plate: 480 }
  recipe: { origin: project, ingredients: { sauerkraut: 200, potato-boiled: 120, frankfurter: 50, smoked-sausage: 50, gammon-cooked: 60 } }

- id: moules-frites
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Mussels and fries, moules-frites, mussels and chips]
    fr: [Moules-frites]
    es: [Mejillones con patatas fritas]
    de: [Muscheln mit Pommes, Moules frites]
    zh-Hans: [青口配薯条]
    zh-Hant: [淡菜佐薯條, 青口配薯條]
  servings: { plate: 370 }
  recipe: { origin: project, ingredients: { moules-marinieres: 220, potato: 270, vegetable-oil: 20 }, yieldGrams: 370 }

- id: moules-marinieres
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Mussels in white wine, moules marinières, cooked mussels]
    fr: [Moules marinières, moules à la crème, mouclade, moules de bouchot, moules au curry, moules au vin blanc, moules farcies]
    es: [Mejillones a la marinera, mejillones al vino blanco, mejillones al vapor, mejillones en escabeche, mejillones en lata, mejillones a la vinagreta, choros a la chalaca]
    de: [Muscheln in Weißwein, Muscheln rheinische Art]
    zh-Hans: [白葡萄酒煮青口, 白酒贻贝]
    zh-Hant: [白酒淡菜, 白酒煮青口]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { mussels-raw: 180, wine-white: 60, shallot: 25, butter: 12 }, yieldGrams: 220 }

- id: duck-confit
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Duck confit, confit duck leg]
    fr: [Confit de canard, cuisse de canard confite]
    es: [Confit de pato, pato confitado]
    de: [Entenconfit, Confit de Canard]
    zh-Hans: [油封鸭, 油封鸭腿]
    zh-Hant: [油封鴨, 油封鴨腿, 油封鴨髀, 功封鴨]
  servings: { piece: 130 }
  recipe: { origin: project, ingredients: { duck-cooked: 120, vegetable-oil: 10 } }

- id: steak-tartare
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: raw
  frequency: common
  names:
    en: [Steak tartare, beef tartare]
    fr: [Steak tartare, tartare de bœuf, tartare, filet américain]
    es: [Steak tartar, tartar de ternera, carne tártara]
    de: [Rindertatar, Tatar, Beef Tatar]
    zh-Hans: [鞑靼牛肉, 生牛肉塔塔]
    zh-Hant: [韃靼牛肉, 牛肉他他, 生牛肉塔塔, 他他牛肉]
  servings: { portion: 200, small: 100 }
  recipe: { origin: fndds, reference: '27116400', ingredients: { beef-ground-raw: 85, egg: 10, pickles: 5 } }

- id: salade-nicoise
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: ready
  frequency: common
  names:
    en: [Niçoise salad, salade niçoise]
    fr: [Salade niçoise, salade composée]
    es: [Ensalada nizarda, ensalada niçoise]
    de: [Nizzasalat, Salade niçoise]
    zh-Hans: [尼斯沙拉]
    zh-Hant: [尼斯沙拉, 尼斯沙律]
  servings: { plate: 340, cup: 150 }
  recipe: { origin: project, ingredients: { tomato: 100, tuna-canned: 60, egg-boiled: 50, lettuce: 40, green-beans: 45, olives: 18, anchovy-canned: 12, olive-oil: 15 } }

- id: goat-cheese-salad
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: ready
  frequency: common
  names:
    en: [Warm goat cheese salad]
    fr: [Salade de chèvre chaud, chèvre chaud]
    es: [Ensalada de queso de cabra]
    de: [Salat mit Ziegenkäse, Ziegenkäsesalat]
    zh-Hans: [山羊奶酪沙拉]
    zh-Hant: [山羊起司沙拉]
  servings: { plate: 240 }
  recipe: { origin: project, ingredients: { lettuce: 70, goat-cheese: 60, baguette: 35, tomato: 45, walnuts: 10, vinaigrette: 20 } }

- id: carrot-salad
  category: dishes
  cuisine: french
  mealRole: vegetable
  preparation: ready
  frequency: common
  names:
    en: [Grated carrot salad, carrot salad, carrot raisin salad]
    fr: [Carottes râpées, salade de carottes]
    es: [Ensalada de zanahoria]
    de: [Karottensalat, Möhrensalat, Rüeblisalat]
    zh-Hans: [胡萝卜丝沙拉]
    zh-Hant: [紅蘿蔔絲沙拉, 甘筍沙律]
  servings: { portion: 120, cup: 150 }
  recipe: { origin: project, ingredients: { carrot: 100, vinaigrette: 15, lemon: 5 } }

- id: tomato-salad
  category: dishes
  cuisine: french
  mealRole: vegetable
  preparation: ready
  frequency: common
  names:
    en: [Tomato salad, cucumber tomato salad]
    fr: [Salade de tomates, tomates vinaigrette]
    es: [Ensalada de tomate, tomate aliñado, pipirrana, ensalada de tomate y cebolla, ensalada chilena]
    de: [Tomatensalat, Paradeisersalat]
    zh-Hans: [番茄沙拉]
    zh-Hant: [番茄沙拉, 番茄沙律]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { tomato: 150, onion: 15, vinaigrette: 15 } }

- id: french-onion-soup
  category: soups
  cuisine: french
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [French onion soup, onion soup]
    fr: [Soupe à l’oignon, gratinée à l’oignon]
    es: [Sopa de cebolla]
    de: [Zwiebelsuppe, französische Zwiebelsuppe]
    zh-Hans: [法式洋葱汤, 洋葱汤]
    zh-Hant: [法式洋蔥湯, 洋蔥湯]
  servings: { bowl: 350, cup: 245 }
  recipe: { origin: fndds, reference: '75608100', ingredients: { onion: 46.6, beef-broth: 34.7, gruyere: 11.9, baguette: 9.9, wheat-flour: 3 }, yieldGrams: 100 }

- id: leek-potato-soup
  category: soups
  cuisine: french
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Leek and potato soup, vichyssoise, leek soup]
    fr: [Soupe poireaux-pommes de terre, soupe de poireaux, velouté de poireaux, potage parmentier, vichyssoise, potage aux poireaux]
    es: [Crema de puerros, vichyssoise, porrusalda]
    de: [Lauchsuppe, Kartoffel-Lauch-Suppe, Porreesuppe]
    zh-Hans: [韭葱土豆汤]
    zh-Hant: [韭蔥馬鈴薯濃湯]
  servings: { bowl: 300, cup: 245 }
  recipe: { origin: project, ingredients: { leek: 350, potato: 400, vegetable-broth: 800, cream: 80, butter: 20 }, yieldGrams: 1500 }

- id: bouillabaisse
  category: soups
  cuisine: french
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Bouillabaisse, French fish stew, cioppino]
    fr: [Bouillabaisse, bourride, cotriade, marmite du pêcheur]
    es: [Bullabesa, zarzuela de pescado, suquet, sopa de mariscos, paila marina, cazuela de mariscos, parihuela, caldereta de marisco, caldereta de langosta, caldo de siete mares, cataplana, zarzuela de mariscos, caldo de mariscos]
    de: [Bouillabaisse, Fischeintopf]
    zh-Hans: [马赛鱼汤]
    zh-Hant: [馬賽魚湯, 法式海鮮湯, 海鮮湯]
  servings: { bowl: 450, cup: 240 }
  recipe: { origin: project, ingredients: { rockfish-raw: 100, gurnard-raw: 50, monkfish-raw: 40, mussels-raw: 25, fish-broth: 200, tomato: 60, onion: 30, fennel-bulb: 20, olive-oil: 12 }, yieldGrams: 450 }

- id: lobster-bisque
  category: soups
  cuisine: french
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Lobster bisque, bisque, shrimp bisque]
    fr: [Bisque de homard, bisque]
    es: [Crema de marisco, bisque de langosta]
    de: [Hummersuppe, Hummercremesuppe, Krabbensuppe]
    zh-Hans: [龙虾浓汤]
    zh-Hant: [龍蝦濃湯, 龍蝦湯]
  servings: { bowl: 280, cup: 245 }
  recipe: { origin: project, ingredients: { fish-broth: 900, lobster-cooked: 150, cream: 200, tomato: 150, wine-white: 100, onion: 80, butter: 40, wheat-flour: 30 }, yieldGrams: 1400 }

- id: sole-meuniere
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Sole meunière]
    fr: [Sole meunière, poisson meunière, limande meunière, colin meunière, merlan meunière]
    es: [Lenguado a la meunière, lenguado a la molinera]
    de: [Seezunge Müllerin, Scholle Müllerin]
    zh-Hans: [法式黄油煎鳎鱼]
    zh-Hant: [法式奶油煎比目魚]
  servings: { portion: 175 }
  recipe: { origin: project, ingredients: { sole-cooked: 150, butter: 15, wheat-flour: 6, lemon: 4 } }

- id: escargots-garlic-butter
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Escargots in garlic butter, escargots de Bourgogne]
    fr: [Escargots au beurre persillé, escargots de Bourgogne]
    es: [Caracoles a la borgoñona]
    de: [Schnecken mit Kräuterbutter]
    zh-Hans: [法式焗蜗牛]
    zh-Hant: [法式烤田螺, 法式焗田螺, 焗田螺, 法式蝸牛, 焗蝸牛]
  servings: { portion: 60, piece: 10 }
  recipe: { origin: project, ingredients: { snails-raw: 40, butter: 25, garlic: 3, parsley: 2 }, yieldGrams: 60 }

- id: petit-sale-lentils
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Salt pork with lentils, petit salé]
    fr: [Petit salé aux lentilles, saucisses lentilles]
    es: [Lentejas con lacón]
    de: [Pökelfleisch mit Linsen, Linsen mit Kasseler]
    zh-Hans: [法式咸肉炖小扁豆]
    zh-Hant: [法式鹹豬肉燉扁豆]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { lentils-cooked: 220, gammon-cooked: 80, smoked-sausage: 30, carrot: 30, onion: 20 } }

- id: stuffed-tomatoes
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Stuffed tomatoes, stuffed zucchini]
    fr: [Tomates farcies, courgettes farcies, légumes farcis, petits farcis, aubergines farcies]
    es: [Tomates rellenos de carne, calabacines rellenos, zapallitos rellenos]
    de: [Gefüllte Tomaten, gefüllte Zucchini]
    zh-Hans: [法式番茄酿肉]
    zh-Hant: [法式番茄鑲肉]
  servings: { portion: 320, piece: 160 }
  recipe: { origin: project, ingredients: { tomato: 260, pork-sausage-cooked: 98, onion: 20, breadcrumbs: 10 }, yieldGrams: 320 }

- id: endives-au-jambon
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Endive and ham gratin]
    fr: [Endives au jambon, gratin d’endives, chicons au gratin]
    es: [Endibias con jamón gratinadas]
    de: [Chicorée im Schinkenmantel]
    zh-Hans: [火腿焗菊苣]
    zh-Hant: [焗烤火腿菊苣]
  servings: { portion: 370, piece: 185 }
  recipe: { origin: project, ingredients: { endive-belgian: 250, ham: 80, white-sauce: 110, emmental: 25 }, yieldGrams: 370 }

- id: vol-au-vent
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken vol-au-vent]
    fr: [Bouchée à la reine, vol-au-vent]
    es: [Volován de pollo]
    de: [Königinpastete, Pastetli, Ragout fin, Chügelipastete]
    zh-Hans: [法式鸡肉酥盒]
    zh-Hant: [法式雞肉酥盒, 雞皇酥盒]
  servings: { piece: 200 }
  recipe: { origin: project, ingredients: { puff-pastry: 40, chicken-cooked: 55, mushrooms-cooked: 25, white-sauce: 80 } }

- id: quenelle
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pike quenelles, quenelle]
    fr: [Quenelles de brochet, quenelle, quenelles sauce Nantua, quenelles de volaille, quenelles de veau, quenelles lyonnaises]
    es: [Quenelles de lucio]
    de: [Hechtklößchen, Hechtnockerl]
    zh-Hans: [里昂鱼丸]
    zh-Hant: [里昂魚丸]
  servings: { portion: 250, piece: 125 }
  recipe: { origin: project, ingredients: { pike-cooked: 40, egg: 40, wheat-flour: 25, milk-whole: 40, butter: 15, white-sauce: 90 } }

- id: cheese-souffle
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Cheese soufflé, soufflé]
    fr: [Soufflé au fromage, soufflé]
    es: [Suflé de queso]
    de: [Käsesoufflé]
    zh-Hans: [奶酪舒芙蕾]
    zh-Hant: [起司舒芙蕾, 芝士梳乎厘]
  servings: { portion: 140, cup: 95 }
  recipe: { origin: fndds, reference: '14630200', ingredients: { egg: 28.6, milk-whole: 46.6, cheddar: 16.2, butter: 8, wheat-flour: 4.5 }, yieldGrams: 100 }

- id: aligot
  category: dishes
  cuisine: french
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Aligot]
    fr: [Aligot]
    es: [Aligot]
    de: [Aligot]
    zh-Hans: [法式拉丝土豆泥]
    zh-Hant: [法式起司馬鈴薯泥]
  servings: { portion: 250 }
  recipe: { origin: project, ingredients: { potato-boiled: 160, tomme: 65, cream: 20, butter: 5 } }

- id: apple-tart
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [French apple tart, tarte Tatin, apple tart]
    fr: [Tarte aux pommes, tarte Tatin, tarte normande, tarte fine aux pommes, tartelette aux pommes, croustade]
    es: [Tarta Tatin, tarta fina de manzana]
    de: [Apfeltarte, Tarte Tatin, Apfelwähe]
    zh-Hans: [法式苹果挞, 苹果挞]
    zh-Hant: [法式蘋果塔, 翻轉蘋果塔, 蘋果撻]
  servings: { slice: 125 }
  recipe: { origin: project, ingredients: { shortcrust-pastry: 250, apple: 750, sugar: 80, butter: 40 }, yieldGrams: 920 }

- id: fruit-tart
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Fruit tart, strawberry tart, tart]
    fr: [Tarte aux fruits, tarte aux fraises, tarte aux framboises, tarte aux abricots, tarte aux poires, tartelette, tarte, tarte à la rhubarbe, tarte aux pêches, tartelette aux fraises, tartelette aux framboises, tartelette aux fruits, tarte aux figues]
    es: [Tarta de frutas, tartaleta de frutas, tarta de fresas]
    de: [Obstkuchen, Erdbeerkuchen, Obsttorte, Obsttörtchen, Rhabarberkuchen, Aprikosenkuchen, Marillenkuchen, Johannisbeerkuchen, Träubleskuchen, Ribiselkuchen, Stachelbeerkuchen, Himbeerkuchen, Birnenkuchen, Wähe, Fruchtwähe, Aprikosenwähe, Zwetschgenwähe, Obstboden, Vlaai, Erdbeerschnitte, Pfirsichtorte]
    zh-Hans: [水果挞, 草莓挞]
    zh-Hant: [水果塔, 草莓塔, 鮮果撻]
  servings: { slice: 125, small: 90 }
  recipe: { origin: project, ingredients: { shortcrust-pastry: 250, strawberries: 450, milk-whole: 250, egg-yolk: 40, sugar: 90, cornstarch: 20 }, yieldGrams: 1030 }

- id: chocolate-mousse
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Chocolate mousse, mousse]
    fr: [Mousse au chocolat]
    es: [Mousse de chocolate]
    de: [Mousse au Chocolat, Schokomousse, Schokoladenmousse]
    zh-Hans: [巧克力慕斯, 慕斯]
    zh-Hant: [巧克力慕斯, 朱古力慕絲]
  servings: { portion: 85, cup: 170 }
  recipe: { origin: fndds, reference: '13250000', ingredients: { milk-whole: 59.9, cream: 22.1, chocolate: 10.4, egg-yolk: 8.3, sugar: 6.1 }, yieldGrams: 100 }

- id: creme-brulee
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Crème brûlée, crema catalana]
    fr: [Crème brûlée, crème catalane]
    es: [Crema catalana, crème brûlée, crema quemada]
    de: [Crème brûlée, Crema catalana, gebrannte Creme]
    zh-Hans: [法式焦糖布蕾, 烤布蕾]
    zh-Hant: [烤布蕾, 法式焦糖燉蛋, 焦糖布蕾, 法式燉蛋]
  servings: { portion: 130, cup: 260 }
  recipe: { origin: fndds, reference: '13210370', ingredients: { milk-whole: 88.2, sugar: 13.6, egg: 9 }, yieldGrams: 100 }

- id: eclair
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Éclair, chocolate éclair]
    fr: [Éclair, éclair au chocolat, éclair au café, religieuse, éclair à la vanille, religieuse au chocolat, religieuse au café]
    es: [Éclair, pepito de crema, relámpago, palo de crema]
    de: [Eclair, Liebesknochen]
    zh-Hans: [闪电泡芙]
    zh-Hant: [閃電泡芙]
  servings: { piece: 102, small: 40 }
  recipe: { origin: fcid, reference: '18969', ingredients: { milk-whole: 32, egg: 29.7, water: 14.4, wheat-flour: 12.9, sugar: 9.1, vegetable-oil: 7.3, cornstarch: 2.9 }, yieldGrams: 100 }

- id: cream-puff
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Cream puff, profiterole, choux bun]
    fr: [Chou à la crème, profiteroles, chouquette, Paris-Brest, saint-honoré, pièce montée, croquembouche, chou chantilly]
    es: [Profiteroles, petisú, lionesa, bocadito de nata]
    de: [Windbeutel, Profiteroles, Brandteigkrapfen]
    zh-Hans: [泡芙, 奶油泡芙]
    zh-Hant: [泡芙, 忌廉泡芙, 菠蘿泡芙, 小泡芙, 脆皮泡芙]
  servings: { piece: 100, small: 23 }
  recipe: { origin: fndds, reference: '53420100', ingredients: { cream: 25.7, water: 25.5, egg: 21.5, wheat-flour: 13.4, butter: 12.2, sugar: 1.3 }, yieldGrams: 100 }

- id: macaron
  category: sweets
  cuisine: french
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Macaron, French macaron]
    fr: [Macaron]
    es: [Macaron, macarrón francés]
    de: [Macaron, Luxemburgerli]
    zh-Hans: [马卡龙]
    zh-Hant: [馬卡龍]
  servings: { portion: 45, piece: 15 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { almonds: 125, sugar: 250, egg-white: 95, chocolate: 80, cream: 70 }, yieldGrams: 560 }

- id: madeleine
  category: sweets
  cuisine: french
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Madeleine, financier]
    fr: [Madeleine, financier]
    es: [Magdalena, madalena, sobao, sobao pasiego]
    de: [Madeleine, Financier]
    zh-Hans: [玛德琳蛋糕, 费南雪]
    zh-Hant: [瑪德蓮, 費南雪, 貝殼蛋糕]
  servings: { portion: 50, piece: 25 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 100, butter: 100, sugar: 100, egg: 100 }, yieldGrams: 360 }

- id: mille-feuille
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Mille-feuille, napoleon pastry, vanilla slice, custard slice]
    fr: [Mille-feuille, millefeuille]
    es: [Milhojas]
    de: [Cremeschnitte, Millefeuille, Napoleon-Torte, Tompouce, Kremšnita, Kremówka, Holländer Kirschschnitte, Schaumrolle]
    zh-Hans: [拿破仑酥, 拿破仑蛋糕]
    zh-Hant: [法式千層派, 拿破崙蛋糕, 千層酥, 拿破崙酥]
  servings: { piece: 120 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { puff-pastry: 45, milk-whole: 50, sugar: 28, egg-yolk: 8, cornstarch: 4 }, yieldGrams: 120 }

- id: pain-aux-raisins
  category: bakery
  cuisine: french
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Pain aux raisins, raisin swirl, Danish pastry, Danish, bear claw, cheese Danish, fruit Danish]
    fr: [Pain aux raisins, escargot aux raisins]
    es: [Caracola de pasas]
    de: [Rosinenschnecke, Puddingschnecke, Plunder, Plundergebäck, Teilchen, Gebäck, Puddingbrezel, Puddingteilchen, Kopenhagener, Kirschplunder, süßes Stückchen, Kaffeestückchen, Plunderteilchen, Wienerbrød]
    zh-Hans: [葡萄干丹麦卷]
    zh-Hant: [葡萄乾丹麥捲, 丹麥麵包, 丹麥酥]
  servings: { piece: 100 }
  recipe: { origin: project, ingredients: { croissant: 60, milk-whole: 20, raisins: 14, sugar: 6, egg-yolk: 4 }, yieldGrams: 100 }

- id: apple-turnover
  category: bakery
  cuisine: french
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Apple turnover, cherry turnover, fried pie, hand pie]
    fr: [Chausson aux pommes, oranais]
    es: [Empanadilla de manzana, hojaldre de manzana]
    de: [Apfeltasche, Kirschtasche, Apfel im Schlafrock, Appelflap]
    zh-Hans: [苹果酥角]
    zh-Hant: [蘋果酥派]
  servings: { piece: 90 }
  recipe: { origin: project, ingredients: { puff-pastry: 55, apple-sauce: 42, sugar: 5 }, yieldGrams: 90 }

- id: clafoutis
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Clafoutis, far breton]
    fr: [Clafoutis, clafoutis aux cerises, far breton, flognarde, far aux pruneaux, clafoutis aux pommes, clafoutis aux poires, clafoutis aux abricots]
    es: [Clafoutis]
    de: [Clafoutis, Kirschauflauf]
    zh-Hans: [克拉芙缇]
    zh-Hant: [克拉芙緹]
  servings: { slice: 140 }
  recipe: { origin: project, ingredients: { cherries: 500, milk-whole: 300, egg: 200, sugar: 100, wheat-flour: 90, butter: 25 }, yieldGrams: 1080 }

- id: flan-patissier
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [French custard tart, Parisian flan]
    fr: [Flan pâtissier, flan parisien]
    es: [Flan parisino]
    de: [Puddingkuchen, Flan pâtissier]
    zh-Hans: [法式布丁挞]
    zh-Hant: [法式布丁塔]
  servings: { slice: 150 }
  recipe: { origin: project, ingredients: { milk-whole: 1000, shortcrust-pastry: 250, egg: 200, sugar: 180, cornstarch: 90 }, yieldGrams: 1550 }

- id: galette-des-rois
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Galette des rois, frangipane tart, pithivier]
    fr: [Galette des rois, galette à la frangipane, frangipane, pithiviers]
    es: [Galette de reyes, tarta de franchipán]
    de: [Galette des Rois, Mandel-Blätterteigkuchen]
    zh-Hans: [国王饼]
    zh-Hant: [國王派]
  servings: { slice: 100 }
  recipe: { origin: project, ingredients: { puff-pastry: 460, almonds: 130, sugar: 110, butter: 90, egg: 110 }, yieldGrams: 810 }

- id: floating-island
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Floating island]
    fr: [Île flottante, œufs à la neige]
    es: [Isla flotante]
    de: [Schnee-Eier, Île flottante]
    zh-Hans: [漂浮之岛]
    zh-Hant: [漂浮之島]
  servings: { portion: 140 }
  recipe: { origin: project, ingredients: { milk-whole: 100, egg: 30, sugar: 22 }, yieldGrams: 140 }

- id: tartine-jam
  category: bakery
  cuisine: french
  mealRole: breakfast
  preparation: ready
  frequency: everyday
  names:
    en: [Bread with butter and jam, toast and jam, jam sandwich, jelly sandwich, toast with jelly, cinnamon toast, fairy bread, baguette with butter and jam]
    fr: [Tartine de confiture, tartine beurre confiture, pain confiture, pain beurre confiture, tartine de miel]
    es: [Baguette con mantequilla y mermelada, tostada con mermelada, pan con mermelada, pan con dulce de leche]
    de: [Baguette mit Butter und Marmelade, Marmeladenbrot, Marmeladenbrötchen, Marmeladentoast, Brot mit Marmelade, Brötchen mit Marmelade, Honigbrot, Honigbrötchen, Konfibrot]
    zh-Hans: [黄油果酱法棍]
    zh-Hant: [奶油果醬法國麵包]
  servings: { portion: 80, slice: 40 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { baguette: 50, butter: 10, jam: 20 } }

- id: tartine-chocolate-spread
  category: bakery
  cuisine: french
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Baguette with chocolate spread]
    fr: [Tartine de pâte à tartiner, tartine de Nutella, pain Nutella]
    es: [Pan con crema de cacao]
    de: [Baguette mit Nuss-Nougat-Creme, Brot mit Nuss-Nougat-Creme, Nutellabrot, Nutellabrötchen, Brot mit Nutella]
    zh-Hans: [巧克力酱法棍]
    zh-Hant: [巧克力醬法國麵包]
  servings: { portion: 80, slice: 40 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { baguette: 50, chocolate-spread: 30 } }

- id: croissant-almond
  category: bakery
  cuisine: french
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Almond croissant]
    fr: [Croissant aux amandes]
    es: [Cruasán de almendra]
    de: [Mandelcroissant]
    zh-Hans: [杏仁可颂]
    zh-Hant: [杏仁可頌]
  servings: { piece: 100 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { croissant: 57, almonds: 15, sugar: 16, butter: 8, egg: 8 }, yieldGrams: 100 }

- id: brioche-chocolate
  category: bakery
  cuisine: french
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Chocolate chip brioche]
    fr: [Brioche aux pépites de chocolat, brioche au chocolat, Pitch, viennoise au chocolat, Doowap]
    es: [Brioche con pepitas de chocolate]
    de: [Schokobrioche]
    zh-Hans: [巧克力布里欧修]
    zh-Hant: [巧克力布里歐]
  servings: { piece: 40, slice: 35 }
  recipe: { origin: project, ingredients: { brioche: 85, chocolate: 15 } }

- id: ham-cheese-pastry
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Ham and cheese puff pastry, ham and cheese croissant]
    fr: [Feuilleté jambon-fromage, feuilleté au jambon, croissant au jambon, roulé au jambon]
    es: [Hojaldre de jamón y queso, croissant de jamón y queso, napolitana de jamón y queso, medialuna de jamón y queso]
    de: [Schinken-Käse-Tasche, Schinkengipfeli, Schinkencroissant, Schinken-Käse-Croissant, Schinkenhörnchen, Schinkenkipferl]
    zh-Hans: [火腿奶酪酥]
    zh-Hant: [火腿起司酥]
  servings: { piece: 130 }
  recipe: { origin: project, ingredients: { puff-pastry: 60, ham: 30, emmental: 15, white-sauce: 35 }, yieldGrams: 130 }

- id: cheese-pastry
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Cheese puff pastry, cheese and onion pasty, cheese and onion bake]
    fr: [Friand au fromage, feuilleté au fromage, feuilleté au chèvre, roulé au fromage]
    es: [Hojaldre de queso]
    de: [Käse-Blätterteigtasche]
    zh-Hans: [法式奶酪酥]
    zh-Hant: [法式起司酥]
  servings: { piece: 110 }
  recipe: { origin: project, ingredients: { puff-pastry: 60, emmental: 20, white-sauce: 40 }, yieldGrams: 110 }

- id: cheese-tart
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Savory cheese tart, cheese quiche]
    fr: [Tarte au fromage, quiche au fromage, tarte au maroilles, tarte au chèvre, ramequin au fromage]
    es: [Quiche de queso]
    de: [Käsequiche, Käsewähe, Chäschüechli, Chäswähe, Käseküchlein]
    zh-Hans: [奶酪咸派]
    zh-Hant: [起司鹹派]
  servings: { slice: 150 }
  recipe: { origin: project, ingredients: { shortcrust-pastry: 250, gruyere: 200, egg: 150, cream: 200 }, yieldGrams: 740 }

- id: quiche-salmon
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Salmon quiche]
    fr: [Quiche au saumon, tarte au saumon, quiche saumon épinards, quiche saumon poireaux, quiche au thon, tarte au thon, feuilleté au saumon]
    es: [Quiche de salmón]
    de: [Lachsquiche]
    zh-Hans: [三文鱼咸派]
    zh-Hant: [鮭魚鹹派]
  servings: { slice: 170 }
  recipe: { origin: project, ingredients: { shortcrust-pastry: 250, salmon-cooked: 250, egg: 150, cream: 200, leek: 150 }, yieldGrams: 920 }

- id: savory-loaf-cake
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Ham and olive loaf cake]
    fr: [Cake salé, cake jambon olives, cake aux olives, cake au jambon, cake au thon]
    es: [Bizcocho salado de jamón]
    de: [Herzhafter Schinken-Oliven-Kuchen]
    zh-Hans: [法式咸蛋糕]
    zh-Hant: [法式鹹蛋糕]
  servings: { slice: 60 }
  recipe: { origin: project, ingredients: { wheat-flour: 180, egg: 150, ham: 200, olives: 100, emmental: 100, milk-whole: 100, vegetable-oil: 80 }, yieldGrams: 830 }

- id: gougere
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Gougères, cheese choux puffs]
    fr: [Gougères]
    es: [Gougères]
    de: [Gougères, Käsewindbeutel]
    zh-Hans: [奶酪咸泡芙]
    zh-Hant: [起司鹹泡芙]
  servings: { portion: 45, piece: 15 }
  recipe: { origin: project, ingredients: { water: 250, butter: 80, wheat-flour: 150, egg: 200, gruyere: 150 }, yieldGrams: 580 }

- id: canapes
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Canapés (assorted)]
    fr: [Canapés apéritifs, canapés, petits fours salés, petits fours, amuse-bouches, amuse-gueules, toasts apéritif, feuilletés apéritif, pain surprise]
    es: [Canapés variados]
    de: [Kanapees]
    zh-Hans: [西式开胃小点]
    zh-Hant: [西式開胃小點]
  servings: { portion: 60, piece: 12 }
  recipe: { origin: project, ingredients: { bread-white: 35, puff-pastry: 20, cream-cheese: 15, salmon-smoked: 10, frankfurter: 10, liver-pate: 10 } }

- id: pissaladiere
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pissaladière]
    fr: [Pissaladière]
    es: [Pissaladière]
    de: [Pissaladière]
    zh-Hans: [尼斯洋葱鳀鱼饼]
    zh-Hant: [尼斯洋蔥鯷魚塔]
  servings: { slice: 150 }
  recipe: { origin: project, ingredients: { pizza-dough: 400, onion: 1000, anchovy-canned: 80, olives: 60, olive-oil: 60 }, yieldGrams: 1050 }

- id: tielle
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Tielle (octopus pie)]
    fr: [Tielle sétoise, tielle]
    es: [Tielle (empanada de pulpo)]
    de: [Tielle (Oktopuspastete)]
    zh-Hans: [塞特章鱼派]
    zh-Hant: [塞特章魚派]
  servings: { piece: 150 }
  recipe: { origin: project, ingredients: { pizza-dough: 75, octopus-raw: 70, tomato-sauce: 35, olive-oil: 8 }, yieldGrams: 150 }

- id: fish-terrine
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Fish terrine]
    fr: [Terrine de poisson, terrine de saumon, pain de poisson, pain de thon, terrine de Saint-Jacques, paupiette de saumon]
    es: [Terrina de pescado, pastel de cabracho]
    de: [Fischterrine]
    zh-Hans: [法式鱼肉冻]
    zh-Hant: [法式魚肉凍]
  servings: { slice: 60, portion: 120 }
  recipe: { origin: project, ingredients: { cod-raw: 300, salmon-raw: 250, egg: 150, cream: 200 }, yieldGrams: 850 }

- id: vegetable-terrine
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Vegetable terrine]
    fr: [Terrine de légumes]
    es: [Terrina de verduras]
    de: [Gemüseterrine]
    zh-Hans: [法式蔬菜冻]
    zh-Hant: [法式蔬菜凍]
  servings: { slice: 60, portion: 120 }
  recipe: { origin: project, ingredients: { mixed-vegetables: 500, egg: 200, cream: 200 }, yieldGrams: 850 }

- id: rice-salad
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: ready
  frequency: common
  names:
    en: [Rice salad with tuna]
    fr: [Salade de riz, salade de riz au thon, riz niçois, riz au thon]
    es: [Ensalada de arroz con atún]
    de: [Reissalat mit Thunfisch]
    zh-Hans: [金枪鱼米饭沙拉]
    zh-Hant: [鮪魚米沙拉]
  servings: { plate: 250, cup: 170 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 130, tomato: 45, tuna-canned: 35, sweet-corn-canned: 20, egg-boiled: 25, vinaigrette: 15 } }

- id: salade-lyonnaise
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Salade lyonnaise, frisée salad with bacon]
    fr: [Salade lyonnaise, frisée aux lardons, salade aux lardons, salade de pissenlits aux lardons]
    es: [Ensalada lionesa]
    de: [Salade lyonnaise (mit Speck und Ei)]
    zh-Hans: [里昂沙拉]
    zh-Hant: [里昂沙拉]
  servings: { plate: 220 }
  recipe: { origin: project, ingredients: { escarole: 80, bacon-cooked: 30, egg-boiled: 50, baguette: 25, vinaigrette: 20 } }

- id: salade-landaise
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Duck gizzard salad, salade landaise]
    fr: [Salade landaise, salade de gésiers, salade périgourdine, salade gasconne]
    es: [Ensalada de mollejas de pato]
    de: [Salat mit Entenmägen]
    zh-Hans: [法式鸭胗沙拉]
    zh-Hant: [法式鴨胗沙拉]
  servings: { plate: 270 }
  recipe: { origin: project, ingredients: { lettuce: 70, duck-gizzard-cooked: 80, duck-cooked: 30, tomato: 60, walnuts: 10, vinaigrette: 20 } }

- id: salade-paysanne
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: ready
  frequency: common
  names:
    en: [Salade paysanne (potato and bacon)]
    fr: [Salade paysanne, salade savoyarde, salade campagnarde, salade auvergnate, salade vosgienne, salade liégeoise, salade comtoise]
    es: [Ensalada de patata y beicon]
    de: [Französischer Bauernsalat mit Speck]
    zh-Hans: [法式土豆培根沙拉]
    zh-Hant: [法式馬鈴薯培根沙拉]
  servings: { plate: 320 }
  recipe: { origin: project, ingredients: { lettuce: 60, potato-boiled: 120, bacon-cooked: 30, gruyere: 30, tomato: 60, vinaigrette: 20 } }

- id: salade-parisienne
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: ready
  frequency: common
  names:
    en: [Salade parisienne (ham and cheese)]
    fr: [Salade parisienne, salade jambon fromage, salade du chef]
    es: [Ensalada parisina]
    de: [Pariser Salat]
    zh-Hans: [巴黎沙拉]
    zh-Hant: [巴黎沙拉]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { lettuce: 70, ham: 60, emmental: 35, egg-boiled: 50, tomato: 45, mushrooms: 20, vinaigrette: 20 } }

- id: beetroot-salad
  category: dishes
  cuisine: french
  mealRole: vegetable
  preparation: ready
  frequency: common
  names:
    en: [Beets in vinaigrette]
    fr: [Betteraves vinaigrette, salade de betteraves]
    es: [Remolacha a la vinagreta, ensalada de remolacha, ensalada de betabel]
    de: [Rote Bete in Vinaigrette, Rote-Bete-Salat, Rote-Beete-Salat, Randensalat, Rote-Rüben-Salat]
    zh-Hans: [油醋甜菜根]
    zh-Hant: [油醋甜菜根]
  servings: { portion: 110, cup: 160 }
  recipe: { origin: project, ingredients: { beetroot: 95, shallot: 5, vinaigrette: 10 } }

- id: avocado-shrimp
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: ready
  frequency: common
  names:
    en: [Avocado with shrimp]
    fr: [Avocat aux crevettes, avocat au thon]
    es: [Aguacate con gambas]
    de: [Avocado mit Garnelen]
    zh-Hans: [牛油果虾仁]
    zh-Hant: [酪梨蝦仁]
  servings: { portion: 140 }
  recipe: { origin: project, ingredients: { avocado: 75, shrimp-cooked: 50, mayonnaise: 15 } }

- id: mushrooms-a-la-grecque
  category: dishes
  cuisine: french
  mealRole: vegetable
  preparation: ready
  frequency: rare
  names:
    en: [Mushrooms à la grecque]
    fr: [Champignons à la grecque]
    es: [Champiñones a la griega]
    de: [Champignons à la grecque]
    zh-Hans: [希腊式腌蘑菇]
    zh-Hant: [希臘式醃蘑菇]
  servings: { portion: 110 }
  recipe: { origin: project, ingredients: { mushrooms: 500, tomato-sauce: 150, onion: 100, wine-white: 80, olive-oil: 40 }, yieldGrams: 650 }

- id: herring-potato-salad
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Smoked herring with potatoes]
    fr: [Harengs pommes à l’huile, hareng pommes de terre]
    es: [Arenque ahumado con patatas]
    de: [Räucherhering mit Kartoffeln]
    zh-Hans: [烟熏鲱鱼配土豆]
    zh-Hant: [煙燻鯡魚佐馬鈴薯]
  servings: { plate: 230 }
  recipe: { origin: project, ingredients: { herring-smoked: 80, potato-boiled: 120, onion: 15, vegetable-oil: 15 } }

- id: tabbouleh-chicken
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: ready
  frequency: common
  names:
    en: [Tabbouleh with chicken]
    fr: [Taboulé au poulet]
    es: [Tabulé con pollo]
    de: [Taboulé mit Hähnchen]
    zh-Hans: [鸡肉塔布勒沙拉]
    zh-Hant: [雞肉塔布勒沙拉]
  servings: { portion: 200, cup: 160 }
  recipe: { origin: project, ingredients: { tabbouleh: 85, chicken-breast-cooked: 15 } }

- id: oeufs-en-meurette
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Eggs in red wine sauce]
    fr: [Œufs en meurette]
    es: [Huevos en salsa de vino tinto]
    de: [Eier in Rotweinsoße, Eier in Rotweinsauce]
    zh-Hans: [红酒水波蛋]
    zh-Hant: [紅酒水波蛋]
  servings: { portion: 260 }
  recipe: { origin: project, ingredients: { egg-boiled: 100, wine-red: 100, beef-broth: 50, bacon-raw: 35, mushrooms: 30, baguette: 25 }, yieldGrams: 260 }

- id: calf-head
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Calf’s head (tête de veau)]
    fr: [Tête de veau, tête de veau sauce gribiche, tête de veau ravigote]
    es: [Cabeza de ternera]
    de: [Kalbskopf]
    zh-Hans: [法式小牛头肉]
    zh-Hant: [法式小牛頭肉]
  servings: { plate: 250 }
  isOrganMeat: true
  recipe: { origin: project, ingredients: { veal-cooked: 110, beef-tongue-cooked: 60, beef-brain-raw: 40, mayonnaise: 40 } }

- id: boudin-with-apples
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Blood sausage with apples]
    fr: [Boudin aux pommes, boudin noir aux pommes, boudin purée, boudin compote]
    es: [Morcilla con manzana]
    de: [Blutwurst mit Äpfeln]
    zh-Hans: [苹果血肠]
    zh-Hant: [蘋果血腸]
  servings: { plate: 260 }
  recipe: { origin: project, ingredients: { blood-sausage: 125, apple: 150, butter: 10 }, yieldGrams: 260 }

- id: sausage-in-brioche
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Sausage in brioche]
    fr: [Saucisson brioché, saucisson en brioche]
    es: [Salchicha en brioche]
    de: [Wurst im Briocheteig]
    zh-Hans: [里昂香肠面包]
    zh-Hant: [里昂香腸麵包]
  servings: { slice: 120 }
  recipe: { origin: project, ingredients: { pork-sausage-cooked: 50, brioche: 50 } }

- id: steak-au-poivre
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Steak au poivre]
    fr: [Steak au poivre, pavé au poivre, entrecôte sauce poivre]
    es: [Filete a la pimienta, solomillo a la pimienta]
    de: [Pfeffersteak]
    zh-Hans: [法式胡椒牛排]
    zh-Hant: [法式胡椒牛排]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { beef-steak: 150, cream: 30, beef-broth: 20 } }

- id: tournedos-rossini
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Tournedos Rossini]
    fr: [Tournedos Rossini]
    es: [Turnedó Rossini]
    de: [Tournedos Rossini]
    zh-Hans: [罗西尼牛排]
    zh-Hant: [羅西尼牛排]
  servings: { portion: 230 }
  recipe: { origin: project, ingredients: { beef-steak: 130, goose-liver-cooked: 45, bread-white: 25, gravy: 30 } }

- id: fondue-bourguignonne
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fondue bourguignonne, beef fondue]
    fr: [Fondue bourguignonne, fondue vigneronne, fondue à la viande, pierrade]
    es: [Fondue de carne]
    de: [Fondue bourguignonne, Fleischfondue]
    zh-Hans: [勃艮第牛肉油锅]
    zh-Hant: [勃根地牛肉油鍋]
  servings: { portion: 210 }
  recipe: { origin: project, ingredients: { beef-cooked: 170, vegetable-oil: 10, mayonnaise: 30 } }

- id: game-stew
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Game stew in red wine]
    fr: [Civet de gibier, civet de sanglier, civet de chevreuil, civet de cerf, civet de lièvre, daube de sanglier]
    es: [Civet de caza]
    de: [Wildpfeffer, Wildragout, Hirschragout, Rehpfeffer, Hirschpfeffer, Hasenpfeffer, Gamspfeffer, Gamsragout, Wildschweingulasch, Wildschweinragout]
    zh-Hans: [红酒炖野味]
    zh-Hant: [紅酒燉野味]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { venison-cooked: 750, bacon-raw: 150, wine-red: 500, onion: 200, carrot: 150, mushrooms: 150, wheat-flour: 30 }, yieldGrams: 1450 }

- id: duck-parmentier
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Duck parmentier]
    fr: [Parmentier de canard, hachis parmentier de canard]
    es: [Parmentier de pato]
    de: [Enten-Parmentier]
    zh-Hans: [鸭肉焗土豆泥]
    zh-Hant: [鴨肉焗馬鈴薯泥]
  servings: { plate: 320 }
  recipe: { origin: project, ingredients: { mashed-potatoes: 210, duck-confit: 90, onion: 12, emmental: 8 } }

- id: pork-stew-french
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork in mustard sauce]
    fr: [Porc à la moutarde, porc en sauce, filet mignon à la moutarde, filet mignon à la crème, ragoût de porc, palette à la diable, porc au curry, porc à la crème]
    es: [Cerdo a la mostaza]
    de: [Schweinefleisch in Senfsoße, Schweinefleisch in Senfsauce]
    zh-Hans: [法式芥末炖猪肉]
    zh-Hant: [法式芥末燉豬肉]
  servings: { plate: 260 }
  recipe: { origin: project, ingredients: { pork-cooked: 600, onion: 150, carrot: 150, chicken-broth: 250, cream: 100, mustard: 30 }, yieldGrams: 1100 }

- id: axoa
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Axoa (Basque veal stew)]
    fr: [Axoa de veau, axoa]
    es: [Axoa de ternera]
    de: [Axoa (baskisches Kalbsragout)]
    zh-Hans: [巴斯克炖小牛肉]
    zh-Hant: [巴斯克燉小牛肉]
  servings: { plate: 280 }
  recipe: { origin: project, ingredients: { veal-cooked: 600, bell-pepper-red: 300, onion: 200, beef-broth: 200, olive-oil: 30 }, yieldGrams: 1100 }

- id: baeckeoffe
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Baeckeoffe]
    fr: [Baeckeoffe, baeckeofe]
    es: [Baeckeoffe]
    de: [Baeckeoffe]
    zh-Hans: [阿尔萨斯炖肉锅]
    zh-Hant: [阿爾薩斯燉肉鍋]
  servings: { plate: 450 }
  recipe: { origin: project, ingredients: { beef-cooked: 375, pork-cooked: 375, lamb-cooked: 375, potato: 1500, onion: 250, leek: 200, wine-white: 500 }, yieldGrams: 3200 }

- id: potee
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Potée (pork and cabbage stew)]
    fr: [Potée, potée auvergnate, potée au chou, potée lorraine, kig ha farz, hochepot]
    es: [Potée (cocido francés)]
    de: [Potée (Kohleintopf mit Fleisch)]
    zh-Hans: [法式卷心菜炖猪肉]
    zh-Hant: [法式高麗菜燉豬肉]
  servings: { plate: 450 }
  recipe: { origin: project, ingredients: { gammon-cooked: 90, smoked-sausage: 60, cabbage: 110, potato-boiled: 100, carrot: 50, pork-broth: 40 } }

- id: potjevleesch
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Potjevleesch (jellied meats)]
    fr: [Potjevleesch]
    es: [Potjevleesch]
    de: [Potjevleesch]
    zh-Hans: [佛兰德肉冻]
    zh-Hant: [法蘭德斯肉凍]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { chicken-cooked: 35, rabbit-cooked: 35, pork-cooked: 35, veal-cooked: 25, pork-broth: 50 } }

- id: welsh-complet
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Welsh rarebit with ham and egg, Welsh complet]
    fr: [Welsh, welsh complet, croûte au fromage, croûte savoyarde]
    es: [Welsh con jamón y huevo]
    de: [Käseschnitte mit Schinken]
    zh-Hans: [火腿奶酪焗面包]
    zh-Hant: [火腿起司焗麵包]
  servings: { plate: 330 }
  recipe: { origin: project, ingredients: { cheddar: 170, bread-sourdough: 50, ham: 45, beer: 50, egg: 50, mustard: 5 }, yieldGrams: 330 }

- id: croziflette
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Croziflette]
    fr: [Croziflette, gratin de crozets]
    es: [Croziflette]
    de: [Croziflette]
    zh-Hans: [萨瓦奶酪焗面]
    zh-Hant: [薩瓦起司焗麵]
  servings: { plate: 330 }
  recipe: { origin: project, ingredients: { pasta-cooked: 750, washed-rind-cheese: 450, bacon-raw: 200, onion: 150, sour-cream: 150 }, yieldGrams: 1550 }

- id: galette-saucisse
  category: dishes
  cuisine: french
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Galette-saucisse (sausage in a buckwheat crêpe)]
    fr: [Galette-saucisse]
    es: [Galette con salchicha]
    de: [Galette mit Bratwurst]
    zh-Hans: [荞麦饼卷香肠]
    zh-Hant: [蕎麥餅捲香腸]
  servings: { piece: 170 }
  recipe: { origin: project, ingredients: { pork-sausage-cooked: 100, buckwheat-flour: 28, water: 42 } }

- id: french-tacos
  category: fastFood
  cuisine: french
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [French tacos]
    fr: [Tacos (à la française), tacos français, tacos lyonnais, O’Tacos, tacos poulet]
    es: [Tacos franceses]
    de: [French Tacos]
    zh-Hans: [法式塔可卷]
    zh-Hant: [法式塔可捲]
  servings: { piece: 400, large: 600 }
  recipe: { origin: project, ingredients: { tortilla-flour: 95, chicken-cooked: 60, beef-ground-cooked: 60, french-fries: 100, cheese-processed: 35, cream: 30, mayonnaise: 20 } }

- id: mitraillette
  category: fastFood
  cuisine: french
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Mitraillette (meat and fries baguette)]
    fr: [Sandwich américain, mitraillette, américain steak, sandwich merguez frites]
    es: [Mitraillette]
    de: [Mitraillette]
    zh-Hans: [薯条牛肉法棍]
    zh-Hant: [薯條牛肉法國麵包]
  servings: { piece: 400 }
  recipe: { origin: project, ingredients: { baguette: 120, beef-ground-cooked: 110, french-fries: 130, mayonnaise: 25, lettuce: 15 } }

- id: baguette-saucisson
  category: dishes
  cuisine: french
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Salami baguette]
    fr: [Sandwich au saucisson, sandwich rosette, saucisson-beurre]
    es: [Bocadillo de salchichón, bocadillo de fuet]
    de: [Salamibaguette]
    zh-Hans: [萨拉米法棍三明治]
    zh-Hant: [風乾臘腸法國麵包, 莎樂美腸法國麵包]
  servings: { piece: 165 }
  recipe: { origin: project, ingredients: { baguette: 105, salami: 45, butter: 10, pickles: 5 } }

- id: baguette-pate
  category: dishes
  cuisine: french
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Pâté baguette]
    fr: [Sandwich au pâté, sandwich aux rillettes]
    es: [Bocadillo de paté]
    de: [Baguette mit Pastete]
    zh-Hans: [肉酱法棍三明治]
    zh-Hant: [肉醬法國麵包]
  servings: { piece: 175 }
  recipe: { origin: project, ingredients: { baguette: 105, country-pate: 60, pickles: 10 } }

- id: ham-and-mash
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Ham with mashed potatoes]
    fr: [Jambon-purée]
    es: [Jamón cocido con puré]
    de: [Schinken mit Kartoffelpüree]
    zh-Hans: [火腿配土豆泥]
    zh-Hant: [火腿佐馬鈴薯泥]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { mashed-potatoes: 210, ham: 90 } }

- id: pizza-savoyarde
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pizza savoyarde (bacon and potato)]
    fr: [Pizza savoyarde, pizza tartiflette, pizza aux lardons, pizza raclette]
    es: [Pizza saboyana]
    de: [Savoyer Pizza]
    zh-Hans: [培根土豆披萨]
    zh-Hant: [培根馬鈴薯披薩]
  servings: { medium: 420, slice: 105 }
  recipe: { origin: project, ingredients: { pizza-dough: 210, sour-cream: 50, washed-rind-cheese: 80, bacon-raw: 60, potato-boiled: 60, onion: 20 }, yieldGrams: 420 }

- id: pizza-salmon
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Salmon pizza]
    fr: [Pizza au saumon, pizza norvégienne]
    es: [Pizza de salmón]
    de: [Lachspizza]
    zh-Hans: [三文鱼披萨]
    zh-Hant: [鮭魚披薩]
  servings: { medium: 380, slice: 95 }
  recipe: { origin: project, ingredients: { pizza-dough: 210, sour-cream: 60, mozzarella: 80, salmon-smoked: 80 }, yieldGrams: 380 }

- id: frikandel
  category: fastFood
  cuisine: french
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Frikandel]
    fr: [Fricadelle, fricandelle, frikandel]
    es: [Frikandel]
    de: [Frikandel, Bratrolle, Frikandel speciaal]
    zh-Hans: [荷式炸肉肠]
    zh-Hant: [荷式炸肉腸]
  servings: { piece: 80 }
  recipe: { origin: project, ingredients: { chicken-mechanically-separated: 45, pork-ground-raw: 30, breadcrumbs: 10, water: 12, vegetable-oil: 5 }, yieldGrams: 90 }

- id: meatballs-in-gravy-belgian
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Liège meatballs]
    fr: [Boulets à la liégeoise, boulets liégeois, boulets sauce lapin, ragoût de boulettes, boulettes sauce tomate]
    es: [Albóndigas de Lieja]
    de: [Lütticher Buletten]
    zh-Hans: [列日肉丸]
    zh-Hant: [列日肉丸]
  servings: { portion: 280 }
  recipe: { origin: project, ingredients: { meatballs: 190, gravy: 70, onion: 15, jam: 5 } }

- id: stoemp
  category: dishes
  cuisine: french
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Stoemp]
    fr: [Stoemp, purée pommes de terre carottes]
    es: [Stoemp]
    de: [Stoemp]
    zh-Hans: [比利时蔬菜土豆泥]
    zh-Hant: [比利時蔬菜薯泥]
  servings: { portion: 250 }
  recipe: { origin: project, ingredients: { mashed-potatoes: 160, carrot: 55, leek: 35 } }

- id: shrimp-croquettes
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Shrimp croquettes]
    fr: [Croquettes aux crevettes]
    es: [Croquetas de gambas]
    de: [Garnelenkroketten]
    zh-Hans: [虾仁可乐饼]
    zh-Hant: [蝦仁可樂餅]
  servings: { portion: 130, piece: 65 }
  recipe: { origin: project, ingredients: { shrimp-cooked: 35, white-sauce: 45, breadcrumbs: 10, egg: 5, vegetable-oil: 7 }, yieldGrams: 100 }

- id: papet-vaudois
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Papet vaudois]
    fr: [Papet vaudois, papet aux poireaux]
    es: [Papet vaudois]
    de: [Papet vaudois, Waadtländer Lauchgemüse mit Wurst, Laucheintopf]
    zh-Hans: [沃州韭葱炖香肠]
    zh-Hant: [沃州韭蔥燉香腸]
  servings: { plate: 450 }
  recipe: { origin: project, ingredients: { leek: 180, potato-boiled: 130, smoked-sausage: 120, cream: 20 } }

- id: fish-in-cream-sauce
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [White fish in cream sauce]
    fr: [Poisson en sauce, poisson à la crème, poisson au beurre blanc, blanquette de poisson, colin sauce citron, cabillaud en sauce, waterzooi de poisson, cassolette de poisson]
    es: [Pescado en salsa de nata]
    de: [Fisch in Sahnesoße, Fisch in Sahnesauce]
    zh-Hans: [奶油汁白肉鱼]
    zh-Hant: [奶油醬白肉魚]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { pollock-cooked: 140, cream: 30, fish-broth: 20, wine-white: 5, butter: 5 } }

- id: fish-bordelaise
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Fish à la bordelaise]
    fr: [Poisson à la bordelaise, colin à la bordelaise]
    es: [Pescado a la bordelesa]
    de: [Fisch à la Bordelaise, Schlemmerfilet Bordelaise]
    zh-Hans: [波尔多式焗鱼]
    zh-Hant: [波爾多式焗魚]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { pollock-cooked: 145, breadcrumbs: 20, shallot: 15, vegetable-oil: 12, wine-white: 7, parsley: 1 } }

- id: salmon-sorrel
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Salmon with sorrel sauce]
    fr: [Saumon à l’oseille, saumon à la crème, blanquette de saumon]
    es: [Salmón con acedera]
    de: [Lachs mit Sauerampfersoße, Lachs mit Sauerampfersauce]
    zh-Hans: [酸模酱三文鱼]
    zh-Hant: [酸模醬鮭魚]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { salmon-cooked: 135, cream: 40, spinach-cooked: 15, fish-broth: 10 } }

- id: monkfish-armoricaine
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Monkfish à l’armoricaine]
    fr: [Lotte à l’armoricaine, lotte à l’américaine]
    es: [Rape a la americana]
    de: [Seeteufel à l’armoricaine]
    zh-Hans: [法式番茄烩鮟鱇鱼]
    zh-Hant: [法式番茄燴鮟鱇魚]
  servings: { plate: 280 }
  recipe: { origin: project, ingredients: { monkfish-raw: 220, tomato-canned: 80, fish-broth: 50, wine-white: 30, shallot: 20, butter: 10 }, yieldGrams: 280 }

- id: choucroute-seafood
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Seafood choucroute]
    fr: [Choucroute de la mer, choucroute de poisson]
    es: [Chucrut con pescado]
    de: [Fisch-Choucroute]
    zh-Hans: [法式海鲜酸菜]
    zh-Hant: [法式海鮮酸菜]
  servings: { plate: 450 }
  recipe: { origin: project, ingredients: { sauerkraut: 180, potato-boiled: 80, salmon-cooked: 55, haddock-smoked: 55, mussels-cooked: 25, shrimp-cooked: 20, hollandaise: 35 } }

- id: seafood-platter
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: ready
  frequency: common
  names:
    en: [Seafood platter]
    fr: [Plateau de fruits de mer, assiette de fruits de mer]
    es: [Bandeja de marisco]
    de: [Meeresfrüchteplatte]
    zh-Hans: [法式海鲜冷盘]
    zh-Hant: [法式海鮮冷盤]
  servings: { plate: 280 }
  recipe: { origin: project, ingredients: { oysters-raw: 80, shrimp-cooked: 60, crab-cooked: 50, langoustine-cooked: 35, whelks-raw: 35, clams-raw: 20 } }

- id: scallop-gratin
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Scallop gratin]
    fr: [Coquille Saint-Jacques gratinée, cassolette de Saint-Jacques, coquille à la bretonne, gratin de fruits de mer, cassolette de fruits de mer]
    es: [Vieiras gratinadas]
    de: [Gratinierte Jakobsmuscheln]
    zh-Hans: [法式焗扇贝]
    zh-Hant: [法式焗干貝]
  servings: { piece: 130 }
  recipe: { origin: project, ingredients: { scallops-cooked: 45, white-sauce: 45, fish-broth: 15, mushrooms-cooked: 15, breadcrumbs: 5, emmental: 5 } }

- id: squid-in-tomato-sauce
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Squid à la sétoise]
    fr: [Calamars à l’armoricaine, calamars à la sétoise, rouille de seiche]
    es: [Calamares en salsa americana]
    de: [Tintenfisch in Tomatensoße, Tintenfisch in Tomatensauce]
    zh-Hans: [法式番茄烩鱿鱼]
    zh-Hant: [法式番茄燴魷魚]
  servings: { plate: 260 }
  recipe: { origin: project, ingredients: { squid-cooked: 150, tomato-sauce: 80, onion: 20, olive-oil: 10 } }

- id: hot-chicken-quebec
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Québec hot chicken sandwich]
    fr: [Hot chicken (québécois), sandwich chaud au poulet]
    es: [Sándwich de pollo de Quebec]
    de: [Hähnchensandwich mit Bratensoße, Hähnchensandwich mit Bratensauce]
    zh-Hans: [魁北克肉汁鸡肉三明治]
    zh-Hant: [魁北克肉汁雞肉三明治]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { bread-white: 60, chicken-cooked: 110, gravy: 120, peas-canned: 60 } }

- id: kouign-amann
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Kouign-amann]
    fr: [Kouign-amann]
    es: [Kouign-amann]
    de: [Kouign-amann]
    zh-Hans: [布列塔尼黄油酥饼]
    zh-Hant: [法式焦糖奶油酥]
  servings: { slice: 80 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 250, butter: 200, sugar: 200, water: 150, yeast-fresh: 10 }, yieldGrams: 720 }

- id: canele
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Canelé]
    fr: [Canelé, cannelé, cannelé bordelais]
    es: [Canelé]
    de: [Canelé]
    zh-Hans: [可露丽]
    zh-Hant: [可麗露]
  servings: { piece: 60, small: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { milk-whole: 500, sugar: 250, wheat-flour: 125, egg: 100, egg-yolk: 36, butter: 50 }, yieldGrams: 850 }

- id: rum-baba
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Rum baba]
    fr: [Baba au rhum, savarin]
    es: [Babá al ron]
    de: [Baba au Rhum, Savarin]
    zh-Hans: [朗姆巴巴]
    zh-Hant: [蘭姆巴巴]
  servings: { piece: 130 }
  fructoseFlag: true
  alcoholType: spirits
  recipe: { origin: project, ingredients: { brioche: 45, sugar: 28, water: 30, rum: 10, whipped-cream: 17 } }

- id: tarte-tropezienne
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Tarte tropézienne]
    fr: [Tarte tropézienne, tropézienne]
    es: [Tarta tropézienne]
    de: [Tarte tropézienne]
    zh-Hans: [圣特罗佩挞]
    zh-Hant: [聖托佩塔]
  servings: { slice: 110 }
  recipe: { origin: project, ingredients: { brioche: 50, custard: 35, butter: 7, sugar: 12 } }

- id: chocolate-tart
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Chocolate tart]
    fr: [Tarte au chocolat, tartelette au chocolat, tarte poire chocolat]
    es: [Tartaleta de chocolate]
    de: [Schokoladentarte, Carac]
    zh-Hans: [巧克力挞]
    zh-Hant: [巧克力塔]
  servings: { slice: 100 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { shortcrust-pastry: 250, dark-chocolate: 220, cream: 200, egg: 50, sugar: 50 }, yieldGrams: 730 }

- id: pear-almond-tart
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Pear and almond tart]
    fr: [Tarte Bourdaloue, tarte amandine, amandine aux poires]
    es: [Tarta de pera y almendra]
    de: [Birnen-Mandel-Tarte]
    zh-Hans: [洋梨杏仁挞]
    zh-Hant: [洋梨杏仁塔]
  servings: { slice: 125 }
  recipe: { origin: project, ingredients: { shortcrust-pastry: 250, pear: 400, almonds: 100, sugar: 140, butter: 100, egg: 100 }, yieldGrams: 980 }

- id: sugar-pie
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sugar pie]
    fr: [Tarte au sucre, tarte au sirop d’érable, tarte aux pralines, tarte à la vergeoise]
    es: [Tarta de azúcar]
    de: [Zuckertarte]
    zh-Hans: [魁北克糖派]
    zh-Hant: [魁北克糖派]
  servings: { slice: 100 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { shortcrust-pastry: 250, sugar-brown: 320, cream: 250, wheat-flour: 25, egg: 50 }, yieldGrams: 820 }

- id: gateau-basque
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Gâteau basque]
    fr: [Gâteau basque]
    es: [Pastel vasco]
    de: [Baskischer Kuchen]
    zh-Hans: [巴斯克夹心蛋糕]
    zh-Hant: [巴斯克夾心蛋糕]
  servings: { slice: 100 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 300, butter: 200, sugar: 230, egg: 100, custard: 350 }, yieldGrams: 1080 }

- id: charlotte-chocolate
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Chocolate charlotte]
    fr: [Charlotte au chocolat, royal au chocolat, trianon, marquise au chocolat]
    es: [Carlota de chocolate]
    de: [Schokoladencharlotte]
    zh-Hans: [巧克力夏洛特蛋糕]
    zh-Hant: [巧克力夏洛特蛋糕]
  servings: { slice: 110 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { chocolate-mousse: 65, biscuit-plain: 25, syrup: 10 } }

- id: nougat-glace
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Nougat glacé]
    fr: [Nougat glacé]
    es: [Biscuit helado de turrón]
    de: [Nougatparfait]
    zh-Hans: [牛轧糖冻糕]
    zh-Hant: [牛軋糖凍糕]
  servings: { slice: 90 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { cream: 40, egg-white: 15, honey: 12, sugar: 15, almonds: 12, mixed-dried-fruit: 6 } }

- id: crepe-chocolate
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Crêpe with chocolate spread, Nutella crêpe]
    fr: [Crêpe au chocolat, crêpe Nutella]
    es: [Crep de chocolate]
    de: [Schoko-Crêpe]
    zh-Hans: [巧克力可丽饼]
    zh-Hant: [巧克力可麗餅]
  servings: { piece: 90 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { crepe: 65, chocolate-spread: 25 } }

- id: crepe-jam
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Crêpe with jam, crêpe Suzette]
    fr: [Crêpe à la confiture, crêpe Suzette, crêpe au miel, crêpe au caramel, crêpe caramel beurre salé]
    es: [Crep con mermelada]
    de: [Crêpe mit Marmelade, Pfannkuchen mit Marmelade, Marillenpalatschinken, Marmeladenpalatschinken]
    zh-Hans: [果酱可丽饼]
    zh-Hant: [果醬可麗餅]
  servings: { piece: 85 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { crepe: 65, jam: 20 } }

- id: waffle-liege
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Liège waffle]
    fr: [Gaufre de Liège, gaufre liégeoise, gaufre au sucre, gaufre au chocolat, gaufre Nutella]
    es: [Gofre de Lieja]
    de: [Lütticher Waffel]
    zh-Hans: [列日华夫饼]
    zh-Hant: [列日鬆餅]
  servings: { piece: 55, large: 100 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 500, butter: 250, sugar: 300, milk-whole: 180, egg: 100, yeast-fresh: 25 }, yieldGrams: 1220 }

- id: almond-tuile
  category: sweets
  cuisine: french
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Almond tuiles]
    fr: [Tuiles aux amandes]
    es: [Tejas de almendra]
    de: [Mandelhippen]
    zh-Hans: [杏仁瓦片]
    zh-Hant: [杏仁瓦片]
  servings: { portion: 25, piece: 6 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { almonds: 100, sugar: 110, egg-white: 60, wheat-flour: 35, butter: 35 }, yieldGrams: 290 }

- id: marron-glace
  category: sweets
  cuisine: french
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Marrons glacés, candied chestnuts]
    fr: [Marrons glacés]
    es: [Marrón glacé]
    de: [Kandierte Maronen]
    zh-Hans: [法式糖渍栗子]
    zh-Hant: [法式糖漬栗子]
  servings: { piece: 20 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { chestnuts: 55, sugar: 45 } }

- id: sugared-almonds
  category: sweets
  cuisine: french
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Sugared almonds, Jordan almonds]
    fr: [Dragées, pralines roses, amandes caramélisées]
    es: [Peladillas]
    de: [Zuckermandeln]
    zh-Hans: [糖衣杏仁]
    zh-Hant: [糖衣杏仁]
  servings: { portion: 20, piece: 4 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { almonds: 40, sugar: 60 } }

- id: rice-tart
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Belgian rice tart]
    fr: [Tarte au riz]
    es: [Tarta belga de arroz]
    de: [Belgischer Reisfladen, Reisfladen]
    zh-Hans: [比利时米布丁派]
    zh-Hant: [比利時米布丁派]
  servings: { slice: 130 }
  recipe: { origin: project, ingredients: { rice-pudding: 70, brioche: 22, egg: 8 } }

- id: pouding-chomeur
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Pouding chômeur]
    fr: [Pouding chômeur, grands-pères dans le sirop]
    es: [Pouding chômeur]
    de: [Pouding chômeur]
    zh-Hans: [枫糖布丁蛋糕]
    zh-Hant: [楓糖布丁蛋糕]
  servings: { portion: 130 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 190, sugar: 100, butter: 60, milk-whole: 180, egg: 50, maple-syrup: 400, cream: 200 }, yieldGrams: 1050 }

- id: cafe-gourmand
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Café gourmand]
    fr: [Café gourmand, thé gourmand]
    es: [Café gourmand]
    de: [Café gourmand]
    zh-Hans: [咖啡甜点拼盘]
    zh-Hant: [咖啡甜點拼盤]
  servings: { portion: 170 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { espresso: 50, chocolate-cake: 35, creme-brulee: 45, chocolate-mousse: 25, macaron: 15 } }

- id: fruit-mousse
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Fruit mousse]
    fr: [Mousse aux fruits, mousse à la framboise, mousse au citron, mousse à la fraise]
    es: [Mousse de frutas]
    de: [Fruchtmousse]
    zh-Hans: [水果慕斯]
    zh-Hant: [水果慕斯]
  servings: { container: 100 }
  recipe: { origin: project, ingredients: { raspberries: 45, cream: 25, egg-white: 12, sugar: 18 } }

- id: sausage-and-fries
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Sausage and fries, sausage and chips]
    fr: [Saucisse-frites, merguez frites]
    es: [Salchichas con patatas fritas]
    de: [Wurst mit Pommes frites]
    zh-Hans: [香肠配薯条]
    zh-Hant: [香腸佐薯條]
  servings: { plate: 280 }
  recipe: { origin: project, ingredients: { pork-sausage-cooked: 110, french-fries: 170 } }

- id: tuna-catalane
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Tuna in tomato sauce]
    fr: [Thon à la catalane, thon à la tomate, thon à la provençale]
    es: [Atún con tomate]
    de: [Thunfisch in Tomatensoße, Thunfisch in Tomatensauce]
    zh-Hans: [茄汁金枪鱼]
    zh-Hant: [茄汁鮪魚]
  servings: { can: 135 }
  recipe: { origin: project, ingredients: { tuna-canned: 60, tomato-sauce: 35, vegetable-oil: 5 } }

- id: vermicelli-broth
  category: soups
  cuisine: french
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Broth with vermicelli]
    fr: [Soupe au vermicelle, bouillon aux vermicelles, potage vermicelle]
    es: [Caldo con fideos finos]
    de: [Brühe mit Fadennudeln]
    zh-Hans: [法式细面清汤]
    zh-Hant: [法式細麵清湯]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { chicken-broth: 250, pasta-cooked: 50 } }

- id: salmon-sandwich
  category: dishes
  cuisine: french
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Smoked salmon baguette, Smoked salmon roll]
    fr: [Sandwich au saumon, sandwich au saumon fumé, toast au saumon, wrap au saumon, Petit pain au saumon fumé]
    es: [Bocadillo de salmón ahumado, Panecillo de salmón ahumado]
    de: [Lachsbaguette, Lachsbrötchen, Lachsbrot, Lachssemmel]
    zh-Hans: [烟熏三文鱼法棍, 烟熏三文鱼小面包]
    zh-Hant: [燻鮭魚法國麵包, 煙燻鮭魚小麵包]
  servings: { piece: 180 }
  recipe: { origin: project, ingredients: { baguette: 100, salmon-smoked: 45, cream-cheese: 20, lettuce: 15 } }

- id: salade-nordique
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Smoked salmon salad]
    fr: [Salade nordique, salade de saumon, salade au saumon fumé, salade norvégienne]
    es: [Ensalada de salmón ahumado]
    de: [Salat mit Räucherlachs]
    zh-Hans: [烟熏三文鱼沙拉]
    zh-Hant: [燻鮭魚沙拉]
  servings: { plate: 260 }
  recipe: { origin: project, ingredients: { lettuce: 60, salmon-smoked: 60, potato-boiled: 70, cucumber: 50, vinaigrette: 20 } }

- id: strawberries-sugared
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Strawberries with sugar and whipped cream]
    fr: [Fraises à la chantilly, fraises au sucre, fraises Melba]
    es: [Fresas con azúcar y nata]
    de: [Gezuckerte Erdbeeren mit Sahne]
    zh-Hans: [草莓配鲜奶油]
    zh-Hant: [草莓佐鮮奶油]
  servings: { bowl: 180 }
  recipe: { origin: project, ingredients: { strawberries: 145, sugar: 12, whipped-cream: 23 } }

- id: palmier
  category: sweets
  cuisine: french
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Palmier, elephant ear pastry]
    fr: [Palmier, palmier feuilleté, Palmito]
    es: [Palmera de hojaldre, palmeritas, palmera de chocolate]
    de: [Schweineohr (Gebäck)]
    zh-Hans: [蝴蝶酥]
    zh-Hant: [蝴蝶酥]
  servings: { portion: 30, large: 70 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { puff-pastry: 75, sugar: 30 }, yieldGrams: 90 }
