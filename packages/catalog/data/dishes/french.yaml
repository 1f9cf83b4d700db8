- id: croissant
  category: bakery
  cuisine: french
  mealRole: breakfast
  preparation: ready
  frequency: everyday
  names:
    en: [Croissant, butter croissant, crescent roll]
    fr: [Croissant, croissant au beurre, viennoiserie]
    es: [Cruasán, croissant, medialuna, cuernito, facturas]
    de: [Croissant, Buttercroissant, Hörnchen, Gipfeli, Kipferl]
    zh-Hans: [牛角包, 可颂, 羊角面包]
    zh-Hant: [可頌, 牛角包, 牛角麵包]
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
    de: [Schokocroissant, Schokobrötchen, Schoggigipfeli]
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
    es: [Crep, crepa, crepe, filloa, frisuelo]
    de: [Pfannkuchen, Crêpe, Eierkuchen, Palatschinken, Plinsen]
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
    zh-Hant: [洛林鹹派, 法式鹹派, 鹹批]
  servings: { slice: 192, small: 113 }
  recipe: { origin: fndds, reference: '58125110', ingredients: { cream: 32.3, emmental: 22, egg: 20.3, shortcrust-pastry: 17.1, bacon-cooked: 15.4, onion: 4.7 }, yieldGrams: 100 }

- id: quiche-vegetable
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Vegetable quiche, spinach quiche, leek tart, quiche Florentine]
    fr: [Quiche aux légumes, tarte aux légumes, tarte aux poireaux, quiche aux poireaux, tarte aux épinards, flamiche, tarte à l'oignon, tarte à la tomate]
    es: [Quiche de verduras, tarta de espinacas, tarta de verduras, pascualina]
    de: [Gemüsequiche, Spinatquiche, Lauchkuchen, Gemüsewähe]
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
    de: [Schinkenbaguette, belegtes Baguette, Schinkenbrötchen, belegtes Brötchen, Schinkenbrot, Wurstbrot, Wurstsemmel, belegtes Brot]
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
    zh-Hant: [庫克先生三明治, 庫克太太三明治]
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
    fr: [Ratatouille, tian de légumes, légumes du soleil, bohémienne]
    es: [Ratatouille]
    de: [Ratatouille, Schmorgemüse]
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
    en: [Potato gratin, gratin dauphinois, dauphinoise potatoes, scalloped potatoes, potatoes au gratin]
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
    en: [Vegetable gratin, vegetable bake, zucchini gratin]
    fr: [Gratin de légumes, gratin de courgettes, gratin de chou-fleur, flan de légumes]
    es: [Verduras gratinadas, calabacín gratinado]
    de: [Gemüseauflauf, Gemüsegratin, Zucchiniauflauf]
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
    fr: [Bœuf bourguignon, bourguignon, daube, daube provençale, bœuf carottes, bœuf en daube, estouffade, carbonade, carbonade flamande]
    es: [Ternera a la borgoñona, boeuf bourguignon]
    de: [Bœuf bourguignon, Burgunderfleisch]
    zh-Hans: [勃艮第红酒炖牛肉, 红酒炖牛肉]
    zh-Hant: [紅酒燉牛肉, 勃根地燉牛肉]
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
    es: [Bistec con patatas fritas, filete con patatas, bife con papas fritas]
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
    de: [Hachis Parmentier, Kartoffel-Hack-Auflauf]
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
    fr: [Galette complète, galette de sarrasin, galette de blé noir, crêpe salée, crêpe jambon fromage, ficelle picarde, galette]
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
    de: [Kalbsfrikassee, Kalbsblankett, Kalbsragout]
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
    en: [Choucroute garnie, sauerkraut with sausages]
    fr: [Choucroute garnie, choucroute alsacienne, choucroute]
    es: [Chucrut con salchichas]
    de: [Schlachtplatte, Sauerkraut mit Würstchen, Kasseler mit Sauerkraut, Berner Platte]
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
    en: [Mussels in white wine, moules marinières, steamed mussels, cooked mussels]
    fr: [Moules marinières, moules à la crème, mouclade]
    es: [Mejillones a la marinera, mejillones al vino blanco, mejillones al vapor, mejillones en escabeche]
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
    zh-Hant: [油封鴨, 油封鴨腿]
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
    zh-Hant: [韃靼牛肉, 牛肉他他]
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
    en: [Grated carrot salad, carrot salad]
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
    en: [Tomato salad]
    fr: [Salade de tomates, tomates vinaigrette]
    es: [Ensalada de tomate, tomate aliñado, pipirrana]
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
    fr: [Soupe à l'oignon, gratinée à l'oignon]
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
    fr: [Soupe poireaux-pommes de terre, soupe de poireaux, velouté de poireaux, potage parmentier, vichyssoise]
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
    es: [Bullabesa, zarzuela de pescado, suquet, sopa de mariscos, paila marina, cazuela de mariscos, parihuela]
    de: [Bouillabaisse, Fischeintopf]
    zh-Hans: [马赛鱼汤]
    zh-Hant: [馬賽魚湯, 法式海鮮湯]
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
    de: [Hummersuppe, Hummercremesuppe]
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
    fr: [Sole meunière, poisson meunière, limande meunière]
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
    zh-Hant: [法式烤田螺, 法式焗田螺]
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
    es: [Tomates rellenos de carne, calabacines rellenos]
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
    fr: [Endives au jambon, gratin d'endives, chicons au gratin]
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
    de: [Königinpastete, Pastetli, Ragout fin]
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
    fr: [Quenelles de brochet, quenelle, quenelles sauce Nantua]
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
    fr: [Tarte aux pommes, tarte Tatin, tarte normande, tarte fine aux pommes]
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
    fr: [Tarte aux fruits, tarte aux fraises, tarte aux framboises, tarte aux abricots, tarte aux poires, tartelette, tarte, tarte à la rhubarbe]
    es: [Tarta de frutas, tartaleta de frutas, tarta de fresas]
    de: [Obstkuchen, Erdbeerkuchen, Obsttorte, Obsttörtchen, Rhabarberkuchen]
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
    zh-Hant: [烤布蕾, 法式焦糖燉蛋]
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
    fr: [Éclair, éclair au chocolat, éclair au café, religieuse]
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
    fr: [Chou à la crème, profiteroles, chouquette, Paris-Brest, saint-honoré]
    es: [Profiteroles, petisú, lionesa, bocadito de nata]
    de: [Windbeutel, Profiteroles, Brandteigkrapfen]
    zh-Hans: [泡芙, 奶油泡芙]
    zh-Hant: [泡芙, 忌廉泡芙]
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
    es: [Magdalena, madalena, sobao]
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
    de: [Cremeschnitte, Millefeuille]
    zh-Hans: [拿破仑酥, 拿破仑蛋糕]
    zh-Hant: [法式千層派, 拿破崙蛋糕]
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
    en: [Pain aux raisins, raisin swirl, Danish pastry, Danish]
    fr: [Pain aux raisins, escargot aux raisins]
    es: [Caracola de pasas]
    de: [Rosinenschnecke, Puddingschnecke, Plunder, Plundergebäck, Teilchen, Gebäck]
    zh-Hans: [葡萄干丹麦卷]
    zh-Hant: [葡萄乾丹麥捲]
  servings: { piece: 100 }
  recipe: { origin: project, ingredients: { croissant: 60, milk-whole: 20, raisins: 14, sugar: 6, egg-yolk: 4 }, yieldGrams: 100 }

- id: apple-turnover
  category: bakery
  cuisine: french
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Apple turnover]
    fr: [Chausson aux pommes]
    es: [Empanadilla de manzana, hojaldre de manzana]
    de: [Apfeltasche]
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
    fr: [Clafoutis, clafoutis aux cerises, far breton, flognarde]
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
