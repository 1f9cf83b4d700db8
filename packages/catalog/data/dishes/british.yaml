- id: fish-and-chips
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Fish and chips, fish n chips, cod and chips, fish supper]
    fr: [Fish and chips, poisson-frites]
    es: [Pescado con patatas fritas, fish and chips]
    de: [Fish and Chips, Backfisch mit Pommes]
    zh-Hans: [炸鱼薯条]
    zh-Hant: [炸魚薯條, 炸魚和薯條]
  servings: { plate: 430, small: 280 }
  recipe:
    origin: project
    ingredients: { battered-fish: 200, french-fries: 230 }

- id: battered-fish
  category: dishes
  cuisine: british
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Battered fish, fried fish, battered cod, fish fry, battered haddock, fried cod, fried whiting, fried flounder]
    fr: [Beignet de poisson, poisson frit, accras, acras de morue]
    es: [Pescado rebozado, pescado capeado, merluza rebozada, pescado frito, merluza a la romana, bacalao rebozado, pavías de bacalao, soldaditos de Pavía, bacalao frito, merluza frita]
    de: [Backfisch, Fisch im Bierteig, Bratfisch, Kibbeling, Fischknusperli, Egliknusperli, Fischnuggets, Lekkerbekje, gebackener Fisch]
    zh-Hans: [炸鱼排, 炸鱼]
    zh-Hant: [炸魚排, 炸魚, 炸魚柳]
  servings: { fillet: 180, small: 110 }
  recipe: { origin: fndds, reference: '26109140', ingredients: { cod-raw: 76, wheat-flour: 12.7, water: 12.2, vegetable-oil: 11.7, breadcrumbs: 2.5, egg: 1.5 }, yieldGrams: 100 }

- id: full-english-breakfast
  category: dishes
  cuisine: british
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Full English breakfast, English breakfast, fry-up, cooked breakfast, full Irish, full Scottish]
    fr: [Petit-déjeuner anglais]
    es: [Desayuno inglés]
    de: [Englisches Frühstück]
    zh-Hans: [英式早餐]
    zh-Hant: [英式早餐, 全日早餐]
  servings: { plate: 480, small: 300 }
  recipe:
    origin: project
    ingredients: { pork-sausage-cooked: 80, bacon-cooked: 30, fried-egg: 100, baked-beans: 120, mushrooms-cooked: 45, tomato: 60, bread-white: 45 }

- id: cottage-pie
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Cottage pie, mince and tatties, Cumberland pie]
    fr: [Cottage pie, pâté chinois]
    es: [Pastel de carne y patata, pastel de papa]
    de: [Cottage Pie, Hackauflauf mit Kartoffelpüree]
    zh-Hans: [农舍派]
    zh-Hant: [農舍派, 牛肉薯蓉批]
  servings: { portion: 350, cup: 240 }
  recipe: { origin: fndds, reference: '27311510', ingredients: { mashed-potatoes: 41.1, beef-ground-cooked: 14.1, gravy: 11.7, beef-cooked: 9.4, onion: 6.9, carrot: 6.1, tomato-sauce: 5.9, peas-green: 5.9 }, yieldGrams: 100 }

- id: shepherds-pie
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Shepherd’s pie]
    fr: [Parmentier d’agneau, shepherd’s pie]
    es: [Pastel de cordero, pastel del pastor]
    de: [Shepherd’s Pie]
    zh-Hans: [牧羊人派]
    zh-Hant: [牧羊人派, 牧羊人批]
  servings: { portion: 350, cup: 240 }
  recipe:
    origin: project
    ingredients: { mashed-potatoes: 160, lamb-cooked: 85, beef-broth: 40, onion: 25, carrot: 25, peas-green: 15 }

- id: bangers-and-mash
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Bangers and mash, sausage and mash]
    fr: [Saucisses-purée]
    es: [Salchichas con puré]
    de: [Würstchen mit Kartoffelbrei]
    zh-Hans: [香肠土豆泥]
    zh-Hant: [香腸馬鈴薯泥, 香腸薯蓉]
  servings: { plate: 400 }
  recipe:
    origin: project
    ingredients: { pork-sausage-cooked: 120, mashed-potatoes: 210, gravy: 55, onion: 15 }

- id: sunday-roast
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Sunday roast, roast dinner, roast beef dinner, carvery]
    fr: [Rôti du dimanche à l’anglaise]
    es: [Asado dominical inglés]
    de: [Englischer Sonntagsbraten]
    zh-Hans: [英式周日烤肉]
    zh-Hant: [英式週日烤肉]
  servings: { plate: 500 }
  recipe:
    origin: project
    ingredients: { beef-roast: 120, potatoes-roast: 160, yorkshire-pudding: 40, carrot: 60, broccoli-cooked: 60, gravy: 60 }

- id: beans-on-toast
  category: dishes
  cuisine: british
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Beans on toast]
    fr: [Haricots à la tomate sur toast]
    es: [Tostada con alubias]
    de: [Baked Beans auf Toast]
    zh-Hans: [焗豆吐司]
    zh-Hant: [焗豆吐司, 茄汁豆多士]
  servings: { plate: 280 }
  recipe:
    origin: project
    ingredients: { baked-beans: 205, bread-white: 65, butter: 10 }

- id: bacon-sandwich
  category: dishes
  cuisine: british
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Bacon sandwich, bacon butty, bacon roll, bacon sarnie, bacon bap]
    fr: [Sandwich au bacon]
    es: [Sándwich de beicon, sándwich de tocino, bocadillo de beicon, bocadillo de bacon]
    de: [Bacon-Sandwich]
    zh-Hans: [培根三明治]
    zh-Hant: [培根三明治, 煙肉三文治, 培根蛋吐司, 培根吐司, 培根蛋堡]
  servings: { piece: 125 }
  recipe:
    origin: project
    ingredients: { bread-white: 75, bacon-cooked: 35, butter: 7, ketchup: 8 }

- id: sausage-roll
  category: dishes
  cuisine: british
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Sausage roll, pigs in a blanket]
    fr: [Feuilleté à la saucisse, friand à la viande, roulé à la saucisse]
    es: [Hojaldre de salchicha]
    de: [Würstchen im Schlafrock, Wurstweggen]
    zh-Hans: [酥皮香肠卷]
    zh-Hant: [酥皮香腸捲, 腸仔卷]
  servings: { piece: 105, small: 35 }
  recipe:
    origin: project
    ingredients: { puff-pastry: 62, pork-sausage-cooked: 38, breadcrumbs: 5 }

- id: steak-pie
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Steak pie, meat pie, steak and ale pie, beef pie, Scotch pie, steak bake, mince and cheese pie, party pie, minced beef and onion pie, beef pot pie]
    fr: [Tourte au bœuf, tourte à la viande, tourtière, cipaille, cipâte, tourtière du Lac-Saint-Jean, pâté à la viande, tourte lorraine]
    es: [Pastel inglés de ternera, pay de carne]
    de: [Rindfleischpastete, Steak Pie]
    zh-Hans: [牛肉派]
    zh-Hant: [牛肉派, 牛肉批]
  servings: { piece: 240, slice: 180 }
  recipe:
    origin: project
    ingredients: { shortcrust-pastry: 95, beef-cooked: 70, gravy: 60, onion: 15 }

- id: steak-and-kidney-pie
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Steak and kidney pie, steak and kidney pudding]
    fr: [Tourte au bœuf et aux rognons]
    es: [Pastel de carne y riñones]
    de: [Rindfleisch-Nieren-Pastete]
    zh-Hans: [牛肉腰子派]
    zh-Hant: [牛肉腰子派, 牛肉牛腰批]
  servings: { piece: 240, slice: 180 }
  recipe:
    origin: project
    ingredients: { shortcrust-pastry: 85, beef-cooked: 60, beef-kidney-cooked: 30, gravy: 50, onion: 15 }

- id: cornish-pasty
  category: dishes
  cuisine: british
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Cornish pasty, pasty]
    fr: [Chausson de Cornouailles, Cornish pasty]
    es: [Empanada de Cornualles]
    de: [Cornish Pasty]
    zh-Hans: [康沃尔馅饼]
    zh-Hant: [康瓦爾餡餅]
  servings: { piece: 230, small: 145 }
  recipe:
    origin: project
    ingredients: { shortcrust-pastry: 105, beef-cooked: 40, potato: 50, rutabaga: 20, onion: 15 }

- id: pork-pie
  category: dishes
  cuisine: british
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Pork pie, Melton Mowbray pie]
    fr: [Tourte au porc anglaise, pork pie]
    es: [Pastel inglés de cerdo]
    de: [Englische Schweinefleischpastete, Pork Pie]
    zh-Hans: [英式猪肉派]
    zh-Hant: [英式豬肉派, 豬肉批]
  servings: { piece: 140, small: 50 }
  recipe:
    origin: project
    ingredients: { shortcrust-pastry: 75, pork-cooked: 52, pork-broth: 13 }

- id: fish-pie
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Fish pie, fisherman’s pie]
    fr: [Parmentier de poisson, gratin de poisson, brandade, brandade de morue]
    es: [Pastel de pescado con puré]
    de: [Fischauflauf]
    zh-Hans: [英式鱼派]
    zh-Hant: [英式魚派, 魚批]
  servings: { portion: 380, cup: 240 }
  recipe:
    origin: project
    ingredients: { mashed-potatoes: 160, white-sauce: 100, cod-cooked: 50, salmon-cooked: 35, shrimp-cooked: 20, cheddar: 15 }

- id: fishcake
  category: dishes
  cuisine: british
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Fishcake (with potato), cod fishcake, fish patty]
    fr: [Croquette de poisson, galette de poisson]
    es: [Tortita de pescado]
    de: [Fischfrikadelle, Fischbulette, Fischlaibchen, Fischküchle, Fischpflanzerl, Fiskekaker]
    zh-Hans: [英式土豆鱼饼]
    zh-Hant: [英式馬鈴薯魚餅]
  servings: { portion: 180, piece: 90 }
  recipe: { origin: fndds, reference: '27250050', ingredients: { mashed-potatoes: 56.1, cod-cooked: 49.9, vegetable-oil: 8.7, egg: 6.2, wheat-flour: 3.7 }, yieldGrams: 100 }

- id: yorkshire-pudding
  category: dishes
  cuisine: british
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Yorkshire pudding, popover]
    fr: [Yorkshire pudding]
    es: [Pudin de Yorkshire]
    de: [Yorkshire Pudding]
    zh-Hans: [约克郡布丁]
    zh-Hant: [約克郡布丁]
  servings: { piece: 40, large: 100 }
  recipe: { origin: fndds, reference: '52311010', ingredients: { milk-whole: 78.7, wheat-flour: 40.3, egg: 32.2, butter: 4.5 }, yieldGrams: 100 }

- id: toad-in-the-hole
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Toad in the hole]
    fr: [Saucisses en pâte à l’anglaise, toad in the hole]
    es: [Salchichas horneadas en masa, toad in the hole]
    de: [Würstchen im Eierteig, Toad in the Hole]
    zh-Hans: [英式面糊烤香肠]
    zh-Hant: [英式麵糊烤香腸]
  servings: { portion: 230 }
  recipe:
    origin: project
    ingredients: { pork-sausage-cooked: 100, yorkshire-pudding: 130 }

- id: scotch-egg
  category: dishes
  cuisine: british
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Scotch egg]
    fr: [Œuf à l’écossaise]
    es: [Huevo a la escocesa]
    de: [Schottisches Ei]
    zh-Hans: [苏格兰蛋]
    zh-Hant: [蘇格蘭蛋]
  servings: { piece: 115 }
  recipe:
    origin: project
    ingredients: { egg-boiled: 50, pork-sausage-cooked: 45, breadcrumbs: 14, vegetable-oil: 6 }

- id: liver-and-onions
  category: dishes
  cuisine: british
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Liver and onions, liver and bacon, calf’s liver and bacon]
    fr: [Foie aux oignons, foie de veau à la lyonnaise]
    es: [Hígado encebollado]
    de: [Leber mit Zwiebeln, Leber Berliner Art, geröstete Leber]
    zh-Hans: [洋葱煎牛肝]
    zh-Hant: [洋蔥煎牛肝]
  servings: { portion: 180 }
  recipe: { origin: fndds, reference: '27460750', ingredients: { beef-liver-cooked: 60.9, onion: 37.6 }, yieldGrams: 100 }

- id: irish-stew
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Irish stew, lamb stew, Lancashire hotpot, cawl, scouse, lamb hotpot, lamb casserole]
    fr: [Ragoût irlandais, Irish stew, navarin, navarin d’agneau, ragoût de mouton, sauté d’agneau, ragoût d’agneau]
    es: [Estofado irlandés, estofado de cordero, caldereta de cordero, seco de cordero]
    de: [Irish Stew, Lammeintopf]
    zh-Hans: [爱尔兰炖羊肉]
    zh-Hant: [愛爾蘭燉羊肉]
  servings: { bowl: 400, cup: 250 }
  recipe:
    origin: project
    ingredients: { lamb-cooked: 105, potato: 130, carrot: 45, onion: 35, beef-broth: 85 }

- id: haggis
  category: dishes
  cuisine: british
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Haggis]
    fr: [Haggis, panse de brebis farcie]
    es: [Haggis]
    de: [Haggis]
    zh-Hans: [哈吉斯, 苏格兰羊杂]
    zh-Hant: [哈吉斯, 蘇格蘭羊雜]
  servings: { portion: 170, slice: 60 }
  # Pork lung substitutes for sheep lung, which has no measurement.
  recipe:
    origin: project
    ingredients: { lamb-liver-cooked: 22, lamb-heart-raw: 18, pork-lung-raw: 25, oats-dry: 18, lard: 12, onion: 8, beef-broth: 12 }
    yieldGrams: 100

- id: mushy-peas
  category: dishes
  cuisine: british
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Mushy peas, pease pudding]
    fr: [Purée de pois]
    es: [Puré de guisantes, puré de arvejas]
    de: [Erbsenpüree]
    zh-Hans: [豌豆泥]
    zh-Hant: [豌豆泥, 青豆蓉]
  servings: { portion: 100, cup: 240 }
  recipe:
    origin: project
    ingredients: { split-peas-cooked: 80, water: 18, butter: 2 }

- id: cauliflower-cheese
  category: dishes
  cuisine: british
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Cauliflower cheese, cauliflower gratin]
    fr: [Chou-fleur gratiné au cheddar]
    es: [Coliflor gratinada]
    de: [Blumenkohlauflauf, Blumenkohlgratin, Brokkoliauflauf, Brokkoligratin, Rosenkohlauflauf, Spinatauflauf, Spargelauflauf]
    zh-Hans: [芝士焗菜花]
    zh-Hant: [焗烤白花椰菜, 芝士焗椰菜花]
  servings: { portion: 200, cup: 230 }
  recipe:
    origin: project
    ingredients: { cauliflower: 130, white-sauce: 70, cheddar: 22 }
    yieldGrams: 200

- id: scotch-broth
  category: soups
  cuisine: british
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Scotch broth]
    fr: [Soupe écossaise à l’orge]
    es: [Caldo escocés]
    de: [Schottische Graupensuppe]
    zh-Hans: [苏格兰羊肉大麦汤]
    zh-Hant: [蘇格蘭羊肉大麥湯]
  servings: { bowl: 350, cup: 245 }
  recipe:
    origin: project
    ingredients: { beef-broth: 58, barley-cooked: 12, lamb-cooked: 8, carrot: 7, rutabaga: 6, split-peas-cooked: 5, leek: 4 }

- id: fish-chowder
  category: soups
  cuisine: british
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Fish chowder, Cullen skink, seafood chowder, salmon chowder]
    fr: [Chaudrée de poisson]
    es: [Crema de pescado con patata]
    de: [Fischcremesuppe]
    zh-Hans: [奶油鱼汤]
    zh-Hant: [鮮魚巧達湯]
  servings: { bowl: 350, cup: 245 }
  recipe:
    origin: project
    ingredients: { milk-whole: 35, fish-broth: 18, haddock-smoked: 20, potato-boiled: 20, onion: 5, butter: 2 }

- id: mulligatawny
  category: soups
  cuisine: british
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Mulligatawny soup]
    fr: [Soupe mulligatawny]
    es: [Sopa mulligatawny]
    de: [Mulligatawny-Suppe]
    zh-Hans: [英式咖喱鸡汤]
    zh-Hant: [英式咖哩雞湯]
  servings: { bowl: 350, cup: 245 }
  recipe:
    origin: project
    ingredients: { chicken-broth: 58, chicken-cooked: 10, lentils-cooked: 10, rice-white-cooked: 6, onion: 5, carrot: 5, coconut-milk: 5, curry-powder: 1 }

- id: prawn-sandwich
  category: dishes
  cuisine: british
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Prawn sandwich, prawn mayo sandwich, shrimp salad sandwich, crab sandwich]
    fr: [Sandwich aux crevettes]
    es: [Sándwich de gambas]
    de: [Garnelensandwich]
    zh-Hans: [鲜虾三明治]
    zh-Hant: [鮮蝦三明治]
  servings: { piece: 170 }
  recipe:
    origin: project
    ingredients: { bread-white: 75, shrimp-cooked: 65, mayonnaise: 30 }

- id: chip-butty
  category: dishes
  cuisine: british
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Chip butty, chip sandwich, crisp sandwich]
    fr: [Sandwich aux frites]
    es: [Bocadillo de patatas fritas]
    de: [Pommes-Sandwich]
    zh-Hans: [薯条三明治]
    zh-Hant: [薯條三明治]
  servings: { piece: 190 }
  recipe:
    origin: project
    ingredients: { bread-roll: 70, french-fries: 110, butter: 10 }

- id: yeast-extract-toast
  category: dishes
  cuisine: british
  mealRole: breakfast
  preparation: ready
  frequency: rare
  names:
    en: [Toast with yeast extract, Marmite on toast, Vegemite toast, Vegemite sandwich, Marmite sandwich]
    fr: [Toast à la Marmite]
    es: [Tostada con Marmite]
    de: [Toast mit Marmite]
    zh-Hans: [酵母酱吐司]
    zh-Hant: [酵母醬吐司]
  servings: { slice: 41 }
  recipe:
    origin: project
    ingredients: { bread-white: 30, butter: 6, yeast-extract: 5 }

- id: beef-wellington
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Beef Wellington]
    fr: [Bœuf Wellington]
    es: [Solomillo Wellington]
    de: [Filet Wellington]
    zh-Hans: [惠灵顿牛排]
    zh-Hant: [威靈頓牛排]
  servings: { portion: 232, slice: 116 }
  recipe:
    origin: fndds
    reference: '27214300'
    ingredients: { beef-roast: 71, wheat-flour: 13, vegetable-oil: 6, liver-pate: 5, water: 3, mushrooms: 3, onion: 1 }
    yieldGrams: 100

- id: pork-faggots
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pork liver meatballs in gravy, savoury ducks, faggots]
    fr: [Boulettes de foie de porc à l’anglaise]
    es: [Albóndigas inglesas de hígado]
    de: [Englische Leberklöße, Leberknödel mit Sauerkraut]
    zh-Hans: [英式猪肝肉丸]
    zh-Hant: [英式豬肝肉丸]
  servings: { portion: 200, piece: 75 }
  recipe:
    origin: project
    ingredients: { pork-ground-cooked: 30, pork-liver-cooked: 20, breadcrumbs: 10, onion: 8, gravy: 32 }

- id: kedgeree
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Kedgeree]
    fr: [Kedgeree]
    es: [Kedgeree]
    de: [Kedgeree]
    zh-Hans: [英式熏鱼咖喱饭]
    zh-Hant: [英式燻魚咖哩飯]
  servings: { plate: 330 }
  recipe:
    origin: project
    ingredients: { rice-white-cooked: 52, haddock-smoked: 27, egg-boiled: 13, onion: 4, butter: 3, curry-powder: 1 }

- id: ploughmans-lunch
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Ploughman’s lunch]
    fr: [Assiette du laboureur]
    es: [Almuerzo del labrador]
    de: [Ploughman’s Lunch]
    zh-Hans: [英式农夫午餐]
    zh-Hant: [英式農夫午餐]
  servings: { plate: 330 }
  recipe:
    origin: project
    ingredients: { baguette: 90, cheddar: 70, ham: 50, apple: 60, pickles: 30, lettuce: 20, butter: 10 }

- id: bubble-and-squeak
  category: dishes
  cuisine: british
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Bubble and squeak, rumbledethumps]
    fr: [Poêlée de purée et de chou]
    es: [Salteado de puré y col]
    de: [Kartoffel-Kohl-Pfanne]
    zh-Hans: [卷心菜煎土豆泥]
    zh-Hant: [高麗菜煎薯泥]
  servings: { portion: 180 }
  recipe:
    origin: project
    ingredients: { mashed-potatoes: 62, cabbage: 20, brussels-sprouts: 13, butter: 5 }

- id: sausage-casserole
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Sausage casserole, sausage stew, curried sausages, Dublin coddle]
    fr: [Mijoté de saucisses]
    es: [Guiso de salchichas]
    de: [Bratwurst-Eintopf]
    zh-Hans: [英式炖香肠]
    zh-Hant: [英式燉香腸]
  servings: { portion: 350 }
  recipe:
    origin: project
    ingredients: { pork-sausage-cooked: 32, tomato-canned: 30, chicken-broth: 14, white-beans-canned: 14, onion: 10 }

- id: nut-roast
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Nut roast, nut loaf]
    fr: [Rôti végétal aux noix]
    es: [Asado de frutos secos]
    de: [Nussbraten]
    zh-Hans: [坚果素烤糕]
    zh-Hant: [堅果素烤糕]
  servings: { slice: 130 }
  recipe:
    origin: project
    ingredients: { mixed-nuts: 30, lentils-cooked: 20, breadcrumbs: 13, mushrooms-cooked: 12, onion: 10, egg: 8, carrot: 7 }

- id: scampi-and-chips
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Scampi and chips, shrimp and fries]
    fr: [Scampis panés et frites]
    es: [Gambas rebozadas con patatas]
    de: [Panierte Scampi mit Pommes]
    zh-Hans: [炸虾薯条]
    zh-Hant: [炸蝦薯條]
  servings: { plate: 380 }
  recipe:
    origin: project
    ingredients: { fried-shrimp: 170, french-fries: 210 }

- id: chicken-and-chips
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Fried chicken and fries, chicken and chips, chicken tenders and fries]
    fr: [Poulet frit et frites]
    es: [Pollo frito con patatas]
    de: [Backhähnchen mit Pommes]
    zh-Hans: [炸鸡配薯条]
    zh-Hant: [炸雞配薯條]
  servings: { plate: 350 }
  recipe:
    origin: project
    ingredients: { fried-chicken: 190, french-fries: 160 }

- id: egg-and-chips
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Egg and chips]
    fr: [Œufs au plat et frites]
    es: [Huevos fritos con patatas]
    de: [Spiegelei mit Pommes]
    zh-Hans: [煎蛋配薯条]
    zh-Hant: [煎蛋配薯條]
  servings: { plate: 290 }
  recipe:
    origin: project
    ingredients: { fried-egg: 110, french-fries: 180 }

- id: pie-and-mash
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pie and mash]
    fr: [Tourte à la viande et purée]
    es: [Pastel de carne con puré]
    de: [Fleischpastete mit Püree]
    zh-Hans: [肉派配土豆泥]
    zh-Hant: [肉派配薯泥]
  servings: { plate: 430 }
  recipe:
    origin: project
    ingredients: { steak-pie: 180, mashed-potatoes: 190, gravy: 60 }

- id: savory-mince
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Savory mince, savoury mince, mince and onions, hamburger gravy]
    fr: [Bœuf haché en sauce]
    es: [Carne picada en salsa]
    de: [Hackfleisch in Bratensoße, Hackfleisch in Bratensauce]
    zh-Hans: [英式烩牛肉末]
    zh-Hant: [英式燴牛絞肉]
  servings: { portion: 220 }
  recipe:
    origin: project
    ingredients: { beef-ground-cooked: 52, gravy: 26, onion: 12, carrot: 10 }

- id: potato-baked-tuna
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Baked potato with tuna, tuna jacket potato]
    fr: [Pomme de terre au four au thon]
    es: [Patata asada con atún]
    de: [Ofenkartoffel mit Thunfisch]
    zh-Hans: [金枪鱼烤土豆]
    zh-Hant: [鮪魚烤馬鈴薯]
  servings: { piece: 350 }
  recipe:
    origin: project
    ingredients: { potato-baked: 250, tuna-salad: 100 }
