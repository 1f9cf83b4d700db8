- id: scrambled-eggs
  category: dishes
  cuisine: international
  mealRole: breakfast
  preparation: cooked
  frequency: everyday
  names:
    en: [Scrambled eggs, egg scramble]
    fr: [Œufs brouillés, brouillade]
    es: [Huevos revueltos, revuelto, huevos pericos, huevos a la mexicana, revuelto de setas]
    de: [Rührei, Rühreier, Eierspeise]
    zh-Hans: [炒鸡蛋, 炒蛋, 美式炒蛋, 洋葱炒蛋]
    zh-Hant: [炒蛋, 美式炒蛋, 炒滑蛋, 洋蔥炒蛋]
  servings: { portion: 110, piece: 55, cup: 135 }
  recipe:
    origin: fndds
    reference: '32130020'
    ingredients: { egg: 93, butter: 7 }

- id: fried-egg
  category: dishes
  cuisine: international
  mealRole: breakfast
  preparation: cooked
  frequency: everyday
  names:
    en: [Fried egg, sunny side up, eggs over easy]
    fr: [Œuf au plat, œuf sur le plat, œuf frit, œuf miroir]
    es: [Huevo frito, huevo estrellado, huevo a la plancha]
    de: [Spiegelei, Spiegeleier, Setzei]
    zh-Hans: [煎蛋, 煎鸡蛋, 荷包蛋, 太阳蛋]
    zh-Hant: [荷包蛋, 煎蛋, 太陽蛋]
  servings: { piece: 55, portion: 110 }
  recipe:
    origin: fndds
    reference: '31105030'
    ingredients: { egg: 93, vegetable-oil: 7 }

- id: omelette
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Omelette, omelet, plain omelette, cheese omelette, egg white omelette, veggie omelet, vegetable omelette, egg foo young]
    fr: [Omelette, omelette nature, omelette au fromage, omelette aux fines herbes, omelette aux champignons]
    es: [Tortilla francesa, omelette, omelet, tortilla de huevo, omelette de queso]
    de: [Omelett, Omelette, Käseomelett]
    zh-Hans: [西式煎蛋卷, 欧姆蛋, 芝士蛋卷]
    zh-Hant: [歐姆蛋, 奄列, 西式蛋捲, 起司歐姆蛋]
  servings: { portion: 110, large: 165 }
  recipe:
    origin: fndds
    reference: '32130020'
    ingredients: { egg: 93, butter: 7 }

- id: mashed-potatoes
  category: dishes
  cuisine: international
  mealRole: staple
  preparation: cooked
  frequency: everyday
  names:
    en: [Mashed potatoes, mash, creamed potatoes, potato puree, champ, colcannon]
    fr: [Purée de pommes de terre, purée, écrasé de pommes de terre, patates pilées]
    es: [Puré de patatas, puré de papas, puré]
    de: [Kartoffelpüree, Kartoffelbrei, Kartoffelstock, Erdäpfelpüree, Stampfkartoffeln, Kartoffelstampf]
    zh-Hans: [土豆泥, 马铃薯泥]
    zh-Hant: [馬鈴薯泥, 薯蓉, 薯泥, 洋芋泥]
  servings: { portion: 200, cup: 250, halfCup: 125 }
  recipe:
    origin: fndds
    reference: '71501010'
    ingredients: { potato-baked: 78, half-and-half: 19, butter: 1 }
    yieldGrams: 100

- id: potato-baked
  category: dishes
  cuisine: international
  mealRole: staple
  preparation: cooked
  frequency: everyday
  names:
    en: [Baked potato, jacket potato]
    fr: [Pomme de terre au four, pomme de terre en robe des champs]
    es: [Patata asada, papa al horno, papa asada]
    de: [Ofenkartoffel, Folienkartoffel, Backkartoffel]
    zh-Hans: [烤土豆, 烤马铃薯]
    zh-Hant: [烤馬鈴薯, 焗薯]
  servings: { medium: 173, small: 138, large: 299 }
  recipe:
    origin: project
    ingredients: { potato: 100 }
    yieldGrams: 82

- id: potatoes-roast
  category: dishes
  cuisine: international
  mealRole: staple
  preparation: cooked
  frequency: everyday
  names:
    en: [Roast potatoes, roasted potatoes, roasties, potato wedges]
    fr: [Pommes de terre rôties, potatoes, pommes grenailles rôties]
    es: [Patatas al horno, papas rostizadas, patatas gajo, patatas panaderas]
    de: [Kartoffelspalten, Kartoffelecken, Wedges, Rosmarinkartoffeln]
    zh-Hans: [烤薯角, 烤土豆块, 薯角]
    zh-Hant: [烤薯角, 烤馬鈴薯塊, 薯角]
  servings: { portion: 180, piece: 60 }
  recipe:
    origin: project
    ingredients: { potato: 100, vegetable-oil: 5 }
    yieldGrams: 78

- id: garden-salad
  category: dishes
  cuisine: international
  mealRole: vegetable
  preparation: ready
  frequency: everyday
  names:
    en: [Garden salad, salad, side salad, green salad, mixed salad, tossed salad, house salad]
    fr: [Salade verte, salade de crudités, crudités, salade mixte]
    es: [Ensalada verde, ensalada, ensalada de lechuga y tomate, ensalada de verduras]
    de: [Gemischter Salat, Beilagensalat, Gartensalat, Rohkostsalat, Salatteller, bunter Salat]
    zh-Hans: [蔬菜沙拉, 沙拉, 田园沙拉, 色拉]
    zh-Hant: [生菜沙拉, 沙拉, 田園沙律, 蔬菜沙拉, 沙律]
  servings: { bowl: 150, smallBowl: 80 }
  recipe:
    origin: project
    ingredients: { lettuce: 70, tomato: 30, cucumber: 25, carrot: 10, vinaigrette: 15 }

- id: ham-and-cheese-sandwich
  category: dishes
  cuisine: international
  mealRole: handheld
  preparation: cooked
  frequency: everyday
  names:
    en: [Ham and cheese sandwich, sandwich, ham sandwich, ham and cheese toastie]
    fr: [Sandwich jambon-fromage, sandwich, sandwich mixte]
    es: [Sándwich de jamón y queso, sándwich, sándwich mixto, emparedado, sánduche, torta de jamón, sándwich de miga, tostado, bikini]
    de: [Schinken-Käse-Sandwich, Sandwich, Schinken-Käse-Toast, Toast Hawaii]
    zh-Hans: [火腿芝士三明治, 三明治, 火腿三明治]
    zh-Hant: [火腿起司三明治, 三明治, 三文治, 火腿芝士三文治, 火腿蛋吐司, 火腿三明治]
  servings: { piece: 135, large: 205 }
  recipe:
    origin: fndds
    reference: '27520220'
    ingredients: { bread-white: 44, ham: 41, cheddar: 7, cheese-processed: 8 }

- id: grilled-cheese-sandwich
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Grilled cheese sandwich, grilled cheese, cheese sandwich, cheese toastie, cheese on toast, Welsh rarebit, melt sandwich]
    fr: [Sandwich au fromage grillé, sandwich au fromage, grilled cheese]
    es: [Sándwich de queso, tostado de queso, sándwich de queso fundido]
    de: [Käsetoast, Käsesandwich, Grilled Cheese, Käsebrot, Käsebrötchen, Käsesemmel]
    zh-Hans: [烤芝士三明治, 奶酪三明治]
    zh-Hant: [烤起司三明治, 芝士三文治, 起司吐司]
  servings: { piece: 116, half: 58 }
  recipe:
    origin: fndds
    reference: '14640100'
    ingredients: { bread-white: 52, cheese-processed: 36, butter: 7, margarine: 4 }
    yieldGrams: 100

- id: peanut-butter-and-jelly-sandwich
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Peanut butter and jelly sandwich, PB&J, PBJ, peanut butter sandwich]
    fr: [Sandwich beurre de cacahuète et confiture]
    es: [Sándwich de crema de cacahuete y mermelada, sándwich de mantequilla de maní]
    de: [Erdnussbutter-Marmeladen-Sandwich, Erdnussbutterbrot]
    zh-Hans: [花生酱果酱三明治, 花生酱三明治]
    zh-Hant: [花生果醬三明治, 花生醬三文治, 花生吐司]
  servings: { piece: 112, half: 56 }
  recipe:
    origin: fndds
    reference: '42302010'
    ingredients: { bread-white: 54, peanut-butter: 29, jam: 18 }
    yieldGrams: 100

- id: macaroni-and-cheese
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Macaroni and cheese, mac and cheese, mac n cheese, macaroni cheese]
    fr: [Macaronis au fromage, mac and cheese]
    es: [Macarrones con queso, mac and cheese]
    de: [Käsemakkaroni, Mac and Cheese, Makkaroni mit Käse, Älplermagronen]
    zh-Hans: [芝士通心粉, 奶酪通心粉]
    zh-Hant: [起司通心粉, 芝士通心粉, 起司通心麵]
  servings: { cup: 230, plate: 345 }
  recipe:
    origin: fndds
    reference: '58145110'
    ingredients: { pasta-cooked: 48, cheddar: 16, milk-whole: 34, breadcrumbs: 7, butter: 3, wheat-flour: 1 }
    yieldGrams: 100

- id: chicken-noodle-soup
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: everyday
  names:
    en: [Chicken noodle soup, chicken soup, chicken and rice soup, chicken vegetable soup, matzo ball soup]
    fr: [Soupe poulet et nouilles, soupe au poulet, soupe de poulet aux vermicelles]
    es: [Sopa de pollo con fideos, sopa de pollo, sopa de gallina, sopa de fideos, sopa de pasta, sopa de picadillo]
    de: [Hühnernudelsuppe, Hühnersuppe, Hühnereintopf, Nudelsuppe, Hochzeitssuppe]
    zh-Hans: [西式鸡肉面条汤, 西式鸡汤]
    zh-Hant: [西式雞肉麵湯, 西式雞湯]
  servings: { bowl: 368, cup: 245 }
  recipe:
    origin: fndds
    reference: '58403040'
    ingredients: { chicken-broth: 50, egg-noodles-cooked: 15, chicken-cooked: 10, onion: 6, potato: 6, tomato: 5, celery: 3, carrot: 3, cabbage: 2, sweet-corn: 1 }
    yieldGrams: 100

- id: vegetable-soup
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: everyday
  names:
    en: [Vegetable soup, soup, veggie soup, cabbage soup, carrot soup]
    fr: [Soupe de légumes, soupe, potage, potage de légumes, velouté de légumes, velouté, soupe aux choux, soupe de carottes, velouté d'asperges]
    es: [Sopa de verduras, sopa, sopa de vegetales, crema de verduras, sopa juliana, puré de verduras, crema de zanahoria, crema de espárragos]
    de: [Gemüsesuppe, Suppe, Gemüseeintopf, Kohlsuppe, Karottensuppe, Möhrensuppe, Blumenkohlsuppe, Spargelsuppe, Spargelcremesuppe]
    zh-Hans: [蔬菜汤, 杂菜汤, 素汤]
    zh-Hant: [蔬菜湯, 雜菜湯]
  servings: { bowl: 368, cup: 245 }
  recipe:
    origin: fndds
    reference: '75649110'
    ingredients: { vegetable-broth: 50, tomato: 12, potato: 12, onion: 6, cabbage: 4, sweet-corn: 4, zucchini: 4, celery: 3, carrot: 3, spinach: 2, bell-pepper-green: 2, peas-green: 2 }
    yieldGrams: 100

- id: tomato-soup
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Tomato soup, cream of tomato soup, tomato bisque]
    fr: [Soupe de tomates, velouté de tomates, soupe à la tomate]
    es: [Sopa de tomate, crema de tomate, sopa de jitomate]
    de: [Tomatensuppe, Tomatencremesuppe, Paradeissuppe]
    zh-Hans: [番茄浓汤, 番茄汤]
    zh-Hant: [番茄濃湯, 番茄湯]
  servings: { bowl: 368, cup: 245 }
  recipe:
    origin: fndds
    reference: '74601000'
    ingredients: { vegetable-broth: 50, tomato: 25, tomato-sauce: 20, onion: 6, celery: 3, carrot: 3 }
    yieldGrams: 100

- id: chili-con-carne
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chili con carne, chilli con carne, beef chili, chili with beans, Cincinnati chili, turkey chili, bowl of chili]
    fr: [Chili con carne]
    es: [Chili con carne, chile con carne]
    de: [Chili con Carne]
    zh-Hans: [墨西哥辣肉酱, 辣豆炖牛肉]
    zh-Hant: [墨西哥辣肉醬, 辣豆燉牛肉]
  servings: { bowl: 380, cup: 255 }
  # Pinto beans substitute for the boiled beans of the reference.
  recipe: { origin: fndds, reference: '27111406', ingredients: { pinto-beans-cooked: 34.4, beef-broth: 19.6, beef-ground-cooked: 14.7, beef-cooked: 9.8, tomato-sauce: 9.8, onion: 5.8, bell-pepper-green: 5.3 }, yieldGrams: 100 }

- id: caesar-salad
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: ready
  frequency: common
  names:
    en: [Caesar salad]
    fr: [Salade César]
    es: [Ensalada César]
    de: [Caesar Salad, Cäsarsalat]
    zh-Hans: [凯撒沙拉]
    zh-Hant: [凱薩沙拉, 凱撒沙律]
  servings: { bowl: 150, smallBowl: 90 }
  recipe:
    origin: project
    ingredients: { lettuce: 100, parmesan: 10, breadcrumbs: 12, salad-dressing: 27, anchovy-canned: 2 }

- id: chicken-caesar-salad
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: ready
  frequency: common
  names:
    en: [Chicken Caesar salad, grilled chicken salad]
    fr: [Salade César au poulet]
    es: [Ensalada César con pollo]
    de: [Caesar Salad mit Hähnchen, Salat mit Hähnchenbrust, Salat mit Putenstreifen]
    zh-Hans: [鸡肉凯撒沙拉, 鸡胸肉沙拉]
    zh-Hant: [雞肉凱薩沙拉, 雞胸肉沙拉, 雞肉凱撒沙律]
  servings: { plate: 300, bowl: 225 }
  recipe:
    origin: project
    ingredients: { caesar-salad: 200, chicken-breast-cooked: 100 }

- id: coleslaw
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: ready
  frequency: common
  names:
    en: [Coleslaw, slaw, cole slaw, cabbage salad]
    fr: [Coleslaw, salade de chou]
    es: [Ensalada de col, ensalada de repollo, coleslaw]
    de: [Coleslaw, amerikanischer Krautsalat, Krautsalat, Weißkrautsalat]
    zh-Hans: [卷心菜沙拉, 包菜沙拉]
    zh-Hant: [高麗菜沙拉, 椰菜沙律]
  servings: { halfCup: 110, cup: 220 }
  recipe:
    origin: fndds
    reference: '75141000'
    ingredients: { cabbage: 64, salad-dressing: 23, carrot: 9, onion: 4 }

- id: potato-salad-mayonnaise
  category: dishes
  cuisine: american
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Potato salad (with mayonnaise), American potato salad]
    fr: [Salade de pommes de terre (à la mayonnaise), piémontaise, salade piémontaise]
    es: [Ensalada de patata (con mayonesa), ensalada de papa]
    de: [Kartoffelsalat (mit Mayonnaise)]
    zh-Hans: [土豆沙拉（蛋黄酱）]
    zh-Hant: [馬鈴薯沙拉（美乃滋）, 薯仔沙律, 洋芋沙拉]
  servings: { halfCup: 138, cup: 275 }
  recipe: { origin: fndds, reference: '71603010', ingredients: { potato-boiled: 74.4, mayonnaise: 14.7, celery: 3.6, vinegar: 2.7, onion: 1.8, mustard: 1.4, pickles: 1.4 }, yieldGrams: 100 }

- id: turkey-sandwich
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Turkey sandwich, turkey sub, sliced chicken sandwich, turkey wrap]
    fr: [Sandwich à la dinde]
    es: [Sándwich de pavo, bocadillo de pavo]
    de: [Putensandwich, Truthahnsandwich]
    zh-Hans: [火鸡三明治]
    zh-Hant: [火雞三明治, 火雞三文治]
  servings: { piece: 115, large: 175 }
  recipe:
    origin: fndds
    reference: '27540010'
    ingredients: { bread-white: 52, turkey-deli: 48 }

- id: tuna-sandwich
  category: dishes
  cuisine: international
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Tuna sandwich, tuna fish sandwich, tuna melt, tuna mayo sandwich]
    fr: [Sandwich au thon, sandwich thon-crudités, pan bagnat, pain bagnat]
    es: [Sándwich de atún, bocadillo de atún]
    de: [Thunfischsandwich]
    zh-Hans: [金枪鱼三明治, 吞拿鱼三明治]
    zh-Hant: [鮪魚三明治, 吞拿魚三文治]
  servings: { piece: 180, half: 90 }
  recipe: { origin: fndds, reference: '27550720', ingredients: { tuna-canned: 34.2, bread-white: 33.3, celery: 14.9, mayonnaise: 13.6, pickles: 3.8 }, yieldGrams: 100 }

- id: egg-sandwich
  category: dishes
  cuisine: international
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Egg sandwich, egg salad sandwich, egg mayo sandwich, egg and cress sandwich]
    fr: [Sandwich aux œufs]
    es: [Sándwich de huevo]
    de: [Eiersandwich, Eibrötchen]
    zh-Hans: [鸡蛋三明治]
    zh-Hant: [蛋沙拉三明治, 雞蛋三明治, 蛋治]
  servings: { piece: 180, half: 90 }
  recipe: { origin: fndds, reference: '32203010', ingredients: { egg-boiled: 53.4, bread-white: 33.3, mayonnaise: 13 }, yieldGrams: 100 }

- id: blt-sandwich
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [BLT sandwich, BLT, bacon lettuce and tomato sandwich]
    fr: [Sandwich BLT, sandwich bacon-laitue-tomate]
    es: [Sándwich BLT, sándwich de beicon con lechuga y tomate]
    de: [BLT-Sandwich]
    zh-Hans: [培根生菜番茄三明治]
    zh-Hant: [培根生菜番茄三明治, 煙肉生菜番茄三文治]
  servings: { piece: 105 }
  recipe:
    origin: fndds
    reference: '27520610'
    ingredients: { bread-white: 58, bacon-cooked: 15, tomato: 20, lettuce: 8 }
    yieldGrams: 100

- id: club-sandwich
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Club sandwich, turkey club, chicken club]
    fr: [Club sandwich, sandwich poulet-crudités]
    es: [Sándwich club, club sándwich]
    de: [Clubsandwich]
    zh-Hans: [总汇三明治, 俱乐部三明治]
    zh-Hant: [總匯三明治, 公司三文治]
  servings: { piece: 260, half: 130 }
  recipe:
    origin: project
    ingredients: { bread-white: 85, turkey-cooked: 70, bacon-cooked: 20, tomato: 45, lettuce: 15, mayonnaise: 25 }

- id: breakfast-sandwich
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Breakfast sandwich, sausage and egg muffin, Egg McMuffin, bacon egg and cheese, sausage biscuit]
    fr: [Muffin œuf-saucisse, sandwich déjeuner, McMuffin]
    es: [Sándwich de desayuno, muffin de huevo y salchicha, McMuffin]
    de: [Frühstückssandwich, McMuffin]
    zh-Hans: [猪柳蛋堡, 早餐三明治, 麦满分]
    zh-Hant: [豬肉蛋堡, 滿福堡, 豬柳蛋漢堡]
  servings: { piece: 180 }
  recipe: { origin: fndds, reference: '34001310', ingredients: { english-muffin: 33.7, egg: 28.8, pork-sausage-cooked: 19.7, cheese-processed: 6.3, pork-cooked: 3.9, cheddar: 3.9, emmental: 1.2, vegetable-oil: 1, butter: 1 }, yieldGrams: 100 }

- id: submarine-sandwich
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Submarine sandwich, sub, hoagie, Italian sub, hero sandwich, cold cut sandwich, muffuletta]
    fr: [Sandwich à la charcuterie, sous-marin]
    es: [Sándwich submarino, sándwich de embutidos]
    de: [Sub-Sandwich]
    zh-Hans: [潜艇三明治, 潜艇堡]
    zh-Hant: [潛艇堡, 潛艇三文治]
  servings: { piece: 195, large: 295 }
  recipe: { origin: fndds, reference: '27560630', ingredients: { bread-white: 31.1, salami: 18.1, ham: 18.1, pepperoni: 18.1, cheese-processed: 7.7, cheddar: 4.8, emmental: 1.5 }, yieldGrams: 100 }

- id: meatloaf
  category: dishes
  cuisine: american
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Meatloaf, meat loaf]
    fr: [Pain de viande]
    es: [Pastel de carne, rollo de carne, albondigón]
    de: [Hackbraten, Falscher Hase, Faschierter Braten]
    zh-Hans: [美式烤肉糕, 肉糕]
    zh-Hant: [美式烤肉餅, 美式肉捲]
  servings: { slice: 108, large: 144 }
  recipe:
    origin: fndds
    reference: '27214100'
    ingredients: { beef-ground-cooked: 56, milk-skim: 16, bread-white: 11, onion: 10, egg: 6 }
    yieldGrams: 100

- id: beef-stew
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef stew, stew, beef casserole, beef and vegetable stew]
    fr: [Ragoût de bœuf, ragoût, mijoté de bœuf]
    es: [Estofado de res, estofado, guiso de carne, carne guisada, guiso, carne en salsa, carbonada, charquicán, seco de res, mole de olla, estofado de ternera]
    de: [Rindfleischeintopf, Rinderragout, Eintopf, Pichelsteiner]
    zh-Hans: [西式炖牛肉, 蔬菜炖牛肉]
    zh-Hant: [西式燉牛肉, 蔬菜燉牛肉]
  servings: { bowl: 380, cup: 255 }
  recipe:
    origin: fndds
    reference: '27311410'
    ingredients: { beef-cooked: 30, beef-broth: 20, carrot: 16, potato: 15, onion: 6, green-beans: 5, bell-pepper-green: 3, tomato-sauce: 2, peas-green: 2, sweet-corn: 2 }
    yieldGrams: 100

- id: pot-roast
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pot roast, Yankee pot roast, Swiss steak]
    fr: [Rôti de bœuf braisé aux légumes]
    es: [Asado a la olla, carne a la cacerola]
    de: [Schmorbraten mit Gemüse, Schmorbraten]
    zh-Hans: [美式焖牛肉]
    zh-Hant: [美式燜牛肉]
  servings: { plate: 350, cup: 240 }
  recipe:
    origin: project
    ingredients: { beef-cooked: 130, potato-boiled: 90, carrot: 50, onion: 25, beef-broth: 55 }

- id: barbecue-ribs
  category: dishes
  cuisine: american
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Barbecue ribs, BBQ ribs, rack of ribs, smoked ribs]
    fr: [Travers de porc sauce barbecue, ribs barbecue]
    es: [Costillas a la barbacoa, costillas BBQ]
    de: [BBQ-Rippchen, Spareribs mit Barbecuesauce]
    zh-Hans: [美式烤肋排, 烧烤猪肋排]
    zh-Hant: [美式烤肋排, 燒烤豬肋排, 燒豬仔骨]
  servings: { portion: 200, piece: 40 }
  recipe: { origin: fndds, reference: '22701000', ingredients: { pork-ribs-cooked: 69.4, barbecue-sauce: 29.8 }, yieldGrams: 100 }

- id: pulled-pork
  category: dishes
  cuisine: american
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Pulled pork, barbecue pork, shredded pork]
    fr: [Porc effiloché, effiloché de porc, pulled pork]
    es: [Cerdo desmechado, cerdo deshebrado, pulled pork]
    de: [Pulled Pork, Zupfbraten]
    zh-Hans: [美式手撕猪肉, 手撕猪肉]
    zh-Hant: [美式手撕豬肉, 手撕豬]
  servings: { portion: 150, cup: 250 }
  recipe: { origin: fndds, reference: '27120030', ingredients: { pork-cooked: 69.4, barbecue-sauce: 30 }, yieldGrams: 100 }

- id: pulled-pork-sandwich
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Pulled pork sandwich, barbecue sandwich, BBQ pork sandwich]
    fr: [Sandwich au porc effiloché]
    es: [Sándwich de cerdo desmechado]
    de: [Pulled-Pork-Burger]
    zh-Hans: [手撕猪肉汉堡]
    zh-Hant: [手撕豬肉堡]
  servings: { piece: 180, large: 270 }
  recipe:
    origin: fndds
    reference: '27520510'
    ingredients: { burger-bun: 33, pork-cooked: 46, barbecue-sauce: 20 }
    yieldGrams: 100

- id: barbecue-chicken
  category: dishes
  cuisine: american
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Barbecue chicken, BBQ chicken]
    fr: [Poulet sauce barbecue]
    es: [Pollo a la barbacoa, pollo BBQ]
    de: [BBQ-Hähnchen, Barbecue-Hähnchen]
    zh-Hans: [美式烧烤鸡]
    zh-Hant: [美式燒烤雞]
  servings: { portion: 150, piece: 90 }
  recipe: { origin: fndds, reference: '27146011', ingredients: { chicken-cooked: 70, barbecue-sauce: 30 }, yieldGrams: 100 }

- id: smoked-brisket
  category: dishes
  cuisine: american
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Smoked brisket, barbecue brisket, BBQ beef, burnt ends]
    fr: [Poitrine de bœuf fumée au barbecue]
    es: [Pecho de res ahumado, brisket ahumado]
    de: [Geräucherte Rinderbrust, Beef Brisket]
    zh-Hans: [烟熏牛胸肉]
    zh-Hant: [煙燻牛胸肉]
  servings: { portion: 170, slice: 45 }
  recipe:
    origin: project
    ingredients: { beef-cooked: 160, barbecue-sauce: 10 }

- id: hash-browns
  category: dishes
  cuisine: american
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Hash browns, tater tots, potato waffles]
    fr: [Galettes de pommes de terre frites, hash browns, pommes noisettes, pommes dauphine, pommes duchesse, croquettes de pommes de terre]
    es: [Hash browns, papas ralladas fritas]
    de: [Hash Browns, Rösti-Ecken, Kroketten, Kartoffelkroketten, Herzoginkartoffeln]
    zh-Hans: [薯饼, 土豆饼]
    zh-Hant: [薯餅, 薯寶]
  servings: { portion: 110, piece: 55, cup: 160 }
  recipe:
    origin: fndds
    reference: '71405010'
    ingredients: { potato-baked: 86, vegetable-oil: 11 }
    yieldGrams: 100

- id: home-fries
  category: dishes
  cuisine: american
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Home fries, breakfast potatoes, potatoes O'Brien, fried potatoes]
    fr: [Pommes de terre rissolées, patates déjeuner, pommes de terre sautées, pommes sautées, pommes sarladaises]
    es: [Papas salteadas, patatas salteadas]
    de: [Gebratene Kartoffelwürfel, Würfelkartoffeln]
    zh-Hans: [香煎土豆块]
    zh-Hant: [香煎馬鈴薯塊]
  servings: { cup: 200, halfCup: 100 }
  recipe: { origin: fndds, reference: '71403020', ingredients: { potato-baked: 86.2, vegetable-oil: 12.9 }, yieldGrams: 100 }

- id: tuna-salad
  category: dishes
  cuisine: american
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Tuna salad, tuna mayo]
    fr: [Salade de thon, thon mayonnaise, rillettes de thon]
    es: [Ensalada de atún]
    de: [Thunfischsalat]
    zh-Hans: [金枪鱼沙拉]
    zh-Hant: [鮪魚沙拉, 吞拿魚沙律]
  servings: { halfCup: 119, cup: 238 }
  recipe:
    origin: fndds
    reference: '27450060'
    ingredients: { tuna-canned: 51, celery: 22, mayonnaise: 20, pickles: 6 }
    yieldGrams: 100

- id: chicken-salad
  category: dishes
  cuisine: american
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Chicken salad, chicken mayo, coronation chicken]
    fr: [Salade de poulet, poulet mayonnaise]
    es: [Ensalada de pollo]
    de: [Geflügelsalat, Hähnchensalat]
    zh-Hans: [鸡肉沙拉]
    zh-Hant: [雞肉沙拉, 雞肉沙律]
  servings: { halfCup: 113, cup: 226 }
  recipe:
    origin: fndds
    reference: '27446200'
    ingredients: { chicken-cooked: 50, celery: 23, mayonnaise: 21, pickles: 6 }

- id: egg-salad
  category: dishes
  cuisine: american
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Egg salad, egg mayo]
    fr: [Salade aux œufs]
    es: [Ensalada de huevo]
    de: [Eiersalat]
    zh-Hans: [鸡蛋沙拉]
    zh-Hant: [蛋沙拉, 雞蛋沙律]
  servings: { halfCup: 111, cup: 222 }
  recipe:
    origin: fndds
    reference: '32103000'
    ingredients: { egg-boiled: 80, mayonnaise: 20 }

- id: pasta-salad
  category: dishes
  cuisine: international
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Pasta salad, macaroni salad]
    fr: [Salade de pâtes]
    es: [Ensalada de pasta, ensalada de coditos]
    de: [Nudelsalat, Hörnlisalat]
    zh-Hans: [意面沙拉, 通心粉沙拉]
    zh-Hant: [義大利麵沙拉, 通心粉沙拉, 通粉沙律]
  servings: { cup: 204, halfCup: 102 }
  recipe:
    origin: fndds
    reference: '58148110'
    ingredients: { pasta-cooked: 74, mayonnaise: 14, lemon: 4, pickles: 4, celery: 3, onion: 1 }

- id: cobb-salad
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: ready
  frequency: common
  names:
    en: [Cobb salad, chef salad]
    fr: [Salade Cobb]
    es: [Ensalada Cobb]
    de: [Cobb-Salat, Chefsalat]
    zh-Hans: [考伯沙拉, 科布沙拉]
    zh-Hant: [科布沙拉, 主廚沙拉]
  servings: { plate: 315, cup: 105 }
  recipe:
    origin: fndds
    reference: '75148010'
    ingredients: { chicken-cooked: 31, tomato: 31, avocado: 10, lettuce: 9, egg-boiled: 9, watercress: 8, bacon-cooked: 2 }

- id: eggs-benedict
  category: dishes
  cuisine: american
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Eggs Benedict]
    fr: [Œufs Bénédicte, œufs bénédictine]
    es: [Huevos benedictinos, huevos Benedict]
    de: [Eier Benedict, Eggs Benedict]
    zh-Hans: [班尼迪克蛋, 本尼迪克蛋]
    zh-Hant: [班尼迪克蛋, 班尼狄蛋]
  servings: { portion: 310, piece: 155 }
  recipe:
    origin: fndds
    reference: '32101500'
    ingredients: { egg: 30, gammon-cooked: 25, butter: 18, english-muffin: 17, egg-yolk: 9, lemon: 3 }
    yieldGrams: 100

- id: ham-omelette
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Ham and cheese omelette, ham omelet, Denver omelet, western omelet]
    fr: [Omelette jambon-fromage, omelette au jambon]
    es: [Tortilla de jamón y queso, omelette de jamón, huevos con jamón]
    de: [Schinken-Käse-Omelett, Schinkenomelett]
    zh-Hans: [火腿芝士煎蛋卷]
    zh-Hant: [火腿起司歐姆蛋, 火腿奄列]
  servings: { portion: 180, large: 270 }
  recipe:
    origin: project
    ingredients: { omelette: 120, ham: 40, cheddar: 20 }

- id: bacon-and-eggs
  category: dishes
  cuisine: international
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Bacon and eggs]
    fr: [Œufs au bacon, œufs au lard]
    es: [Huevos con beicon, huevos con tocino, huevos con chorizo]
    de: [Eier mit Speck, Rührei mit Speck, Strammer Max]
    zh-Hans: [培根煎蛋]
    zh-Hant: [培根煎蛋, 煙肉煎蛋]
  servings: { plate: 134 }
  recipe:
    origin: project
    ingredients: { fried-egg: 110, bacon-cooked: 24 }

- id: avocado-toast
  category: dishes
  cuisine: international
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Avocado toast, smashed avocado]
    fr: [Toast à l'avocat, avocado toast]
    es: [Tostada de aguacate, pan con palta]
    de: [Avocadotoast, Avocadobrot]
    zh-Hans: [牛油果吐司]
    zh-Hant: [酪梨吐司, 牛油果多士]
  servings: { slice: 110 }
  recipe:
    origin: project
    ingredients: { bread-sourdough: 45, avocado: 62, olive-oil: 3 }

- id: french-toast
  category: dishes
  cuisine: american
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [French toast, eggy bread]
    fr: [Pain perdu, pain doré]
    es: [Tostada francesa, pan francés dulce, torrijas, torrejas]
    de: [Arme Ritter, French Toast, Fotzelschnitte]
    zh-Hans: [法式吐司]
    zh-Hant: [法式吐司, 法國吐司]
  servings: { portion: 130, slice: 65 }
  recipe:
    origin: fndds
    reference: '55301000'
    ingredients: { bread-white: 50, egg: 42, milk-whole: 13, sugar: 7, butter: 2, vegetable-oil: 1 }
    yieldGrams: 100

- id: biscuits-and-gravy
  category: dishes
  cuisine: american
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Biscuits and gravy, sausage gravy]
    fr: [Petits pains sauce à la saucisse, biscuits and gravy]
    es: [Bisquets con salsa de salchicha]
    de: [Biscuits mit Wurstsauce]
    zh-Hans: [肉汁比司吉]
    zh-Hant: [肉汁比司吉]
  servings: { plate: 260 }
  recipe: { origin: fndds, reference: '58128000', ingredients: { milk-whole: 51, buttermilk-biscuit: 30, pork-sausage-cooked: 12, butter: 5, wheat-flour: 2 }, yieldGrams: 100 }

- id: cream-of-mushroom-soup
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Cream of mushroom soup, mushroom soup]
    fr: [Velouté de champignons, soupe aux champignons]
    es: [Crema de champiñones, sopa de hongos, crema de setas]
    de: [Champignoncremesuppe, Pilzsuppe, Schwammerlsuppe]
    zh-Hans: [奶油蘑菇汤, 蘑菇浓汤]
    zh-Hant: [蘑菇濃湯, 忌廉蘑菇湯]
  servings: { bowl: 380, cup: 255 }
  recipe:
    origin: fndds
    reference: '75607060'
    ingredients: { mushrooms: 50, chicken-broth: 35, cream: 12, onion: 6, wheat-flour: 3, celery: 3, carrot: 3 }
    yieldGrams: 100

- id: cream-of-chicken-soup
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Cream of chicken soup]
    fr: [Velouté de volaille, crème de poulet]
    es: [Crema de pollo, crema de ave]
    de: [Hühnercremesuppe, Geflügelcremesuppe]
    zh-Hans: [奶油鸡汤]
    zh-Hant: [奶油雞肉濃湯, 忌廉雞湯]
  servings: { bowl: 368, cup: 245 }
  recipe:
    origin: project
    ingredients: { chicken-broth: 60, chicken-cooked: 10, milk-whole: 15, cream: 7, wheat-flour: 4, onion: 4 }

- id: clam-chowder
  category: soups
  cuisine: american
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Clam chowder, chowder, New England clam chowder]
    fr: [Chaudrée de palourdes]
    es: [Crema de almejas, sopa de almejas]
    de: [Muschelcremesuppe, Clam Chowder]
    zh-Hans: [蛤蜊浓汤, 周打蚬汤]
    zh-Hant: [蛤蜊巧達濃湯, 巧達濃湯, 周打蜆湯]
  servings: { bowl: 368, cup: 245 }
  recipe: { origin: fndds, reference: '28355110', ingredients: { fish-broth: 34.7, potato: 31, clams-raw: 12.4, cream: 11.9, onion: 5.8, wheat-flour: 3, celery: 2.7, carrot: 2.6 }, yieldGrams: 100 }

- id: broccoli-cheese-soup
  category: soups
  cuisine: american
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Broccoli cheese soup, broccoli soup, broccoli cheddar soup, broccoli and Stilton soup]
    fr: [Velouté de brocoli au fromage, soupe de brocoli]
    es: [Crema de brócoli, sopa de brócoli con queso]
    de: [Brokkolicremesuppe, Brokkolisuppe]
    zh-Hans: [西兰花芝士浓汤]
    zh-Hant: [青花菜起司濃湯, 西蘭花忌廉湯]
  servings: { bowl: 380, cup: 255 }
  recipe:
    origin: fndds
    reference: '72302100'
    ingredients: { broccoli: 41, chicken-broth: 35, cheddar: 12, onion: 6, wheat-flour: 3, celery: 3, carrot: 3 }
    yieldGrams: 100

- id: chicken-pot-pie
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken pot pie, pot pie, chicken pie, chicken and mushroom pie, turkey pot pie]
    fr: [Tourte au poulet, pâté au poulet]
    es: [Pastel de pollo, pay de pollo]
    de: [Hähnchenpastete, Chicken Pie]
    zh-Hans: [鸡肉派]
    zh-Hant: [雞肉派, 雞批]
  servings: { piece: 250, slice: 210 }
  recipe:
    origin: fndds
    reference: '27347100'
    ingredients: { shortcrust-pastry: 35, chicken-cooked: 20, milk-whole: 18, carrot: 10, peas-green: 10, chicken-broth: 5, butter: 1, wheat-flour: 1 }

- id: tuna-casserole
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Tuna casserole, tuna noodle casserole, tuna pasta bake]
    fr: [Gratin de pâtes au thon, pâtes au thon]
    es: [Pasta gratinada con atún, cazuela de atún]
    de: [Thunfisch-Nudelauflauf, Thunfischauflauf]
    zh-Hans: [金枪鱼焗面]
    zh-Hant: [焗烤鮪魚麵, 吞拿魚焗麵]
  servings: { plate: 336, cup: 224 }
  recipe:
    origin: fndds
    reference: '27250630'
    ingredients: { tuna-canned: 32, egg-noodles-cooked: 30, cream-of-mushroom-soup: 29, milk-whole: 12, breadcrumbs: 5, butter: 3 }
    yieldGrams: 100

- id: salisbury-steak
  category: dishes
  cuisine: american
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Salisbury steak, hamburger steak with gravy]
    fr: [Steak haché en sauce, steak Salisbury]
    es: [Filete Salisbury]
    de: [Hacksteak mit Sauce, Hacksteak]
    zh-Hans: [索尔兹伯里牛肉饼]
    zh-Hant: [索爾斯伯利牛肉餅]
  servings: { piece: 200 }
  recipe:
    origin: project
    ingredients: { beef-ground-cooked: 115, breadcrumbs: 10, egg: 10, onion: 15, gravy: 50 }

- id: chicken-fried-steak
  category: dishes
  cuisine: american
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken fried steak, country fried steak]
    fr: [Steak pané à l'américaine]
    es: [Bistec empanizado con salsa blanca]
    de: [Paniertes Rindersteak]
    zh-Hans: [美式炸牛排]
    zh-Hant: [美式炸牛排]
  servings: { piece: 165 }
  recipe: { origin: fndds, reference: '21104110', ingredients: { beef-cooked: 70.4, vegetable-oil: 8.9, wheat-flour: 8.6, water: 8.3, breadcrumbs: 1.7, egg: 1 }, yieldGrams: 100 }

- id: jambalaya
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Jambalaya]
    fr: [Jambalaya]
    es: [Jambalaya]
    de: [Jambalaya]
    zh-Hans: [美式什锦饭, 什锦烩饭]
    zh-Hant: [紐奧良什錦飯, 什錦燉飯]
  servings: { plate: 366, cup: 244 }
  recipe:
    origin: fndds
    reference: '27363100'
    ingredients: { chicken-cooked: 37, chicken-broth: 21, tomato-canned: 18, smoked-sausage: 15, rice-white-dry: 8, onion: 7, bell-pepper-green: 5, celery: 3 }
    yieldGrams: 100

- id: gumbo
  category: soups
  cuisine: american
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Gumbo (shrimp), seafood gumbo, shrimp Creole, étouffée]
    fr: [Gumbo aux crevettes]
    es: [Gumbo de camarones]
    de: [Gumbo mit Garnelen]
    zh-Hans: [秋葵虾浓汤]
    zh-Hant: [秋葵鮮蝦濃湯]
  servings: { bowl: 366, cup: 244 }
  recipe:
    origin: fndds
    reference: '28355440'
    ingredients: { fish-broth: 50, shrimp-cooked: 23, tomato-sauce: 19, okra: 14, onion: 8, celery: 3, butter: 1, wheat-flour: 1 }
    yieldGrams: 100

- id: shrimp-and-grits
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Shrimp and grits]
    fr: [Crevettes sur semoule de maïs]
    es: [Camarones con sémola de maíz]
    de: [Garnelen mit Maisgrütze]
    zh-Hans: [鲜虾玉米糊]
    zh-Hant: [鮮蝦玉米粥]
  servings: { plate: 360 }
  recipe:
    origin: project
    ingredients: { polenta-cooked: 220, shrimp-cooked: 100, cheddar: 20, bacon-cooked: 10, butter: 10 }

- id: fried-shrimp
  category: dishes
  cuisine: international
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Fried shrimp, breaded shrimp, popcorn shrimp, breaded scampi, battered prawns]
    fr: [Crevettes panées, beignets de crevettes]
    es: [Camarones empanizados, gambas rebozadas, gambas a la gabardina]
    de: [Panierte Garnelen, frittierte Garnelen]
    zh-Hans: [炸虾, 面包虾]
    zh-Hant: [炸蝦, 吉列蝦]
  servings: { portion: 120, piece: 15 }
  recipe:
    origin: fndds
    reference: '26319140'
    ingredients: { shrimp-raw: 76, wheat-flour: 13, water: 12, vegetable-oil: 10, breadcrumbs: 3, egg: 2 }
    yieldGrams: 100

- id: shrimp-cocktail
  category: dishes
  cuisine: international
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Shrimp cocktail, prawn cocktail]
    fr: [Cocktail de crevettes]
    es: [Cóctel de gambas, cóctel de camarones]
    de: [Krabbencocktail, Garnelencocktail, Crevettencocktail, Krabbensalat]
    zh-Hans: [鸡尾酒虾]
    zh-Hant: [雞尾酒蝦, 鮮蝦咯嗲]
  servings: { portion: 120, piece: 15 }
  recipe:
    origin: fndds
    reference: '27150110'
    ingredients: { shrimp-raw: 95, ketchup: 25 }
    yieldGrams: 100

- id: crab-cake
  category: dishes
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Crab cake, deviled crab]
    fr: [Galette de crabe, croquette de crabe]
    es: [Pastel de cangrejo, tortita de jaiba]
    de: [Krabbenküchlein, Crab Cake]
    zh-Hans: [蟹肉饼]
    zh-Hant: [蟹肉餅, 蟹餅]
  servings: { piece: 85 }
  recipe:
    origin: fndds
    reference: '27250040'
    ingredients: { crab-cooked: 68, egg: 11, mayonnaise: 11, onion: 5, breadcrumbs: 5, vegetable-oil: 3 }
    yieldGrams: 100

- id: lobster-roll
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Lobster roll]
    fr: [Sandwich au homard, guédille au homard, lobster roll]
    es: [Sándwich de langosta, lobster roll]
    de: [Hummerbrötchen, Lobster Roll]
    zh-Hans: [龙虾卷]
    zh-Hant: [龍蝦堡, 龍蝦包]
  servings: { piece: 185 }
  recipe:
    origin: project
    ingredients: { lobster-cooked: 110, burger-bun: 50, mayonnaise: 15, celery: 5, butter: 5 }

- id: cheesesteak
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Cheesesteak, Philly cheesesteak, Philly cheese steak, steak sandwich]
    fr: [Sandwich steak-fromage, cheesesteak]
    es: [Sándwich de carne con queso, cheesesteak]
    de: [Cheesesteak, Steaksandwich]
    zh-Hans: [费城芝士牛肉三明治]
    zh-Hant: [費城起司牛肉堡, 芝士牛扒三文治]
  servings: { piece: 220, small: 145 }
  recipe:
    origin: fndds
    reference: '27514030'
    ingredients: { bread-white: 42, beef-steak: 38, cheddar: 9, cheese-processed: 10 }
    yieldGrams: 100

- id: roast-beef-sandwich
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Roast beef sandwich, French dip, Italian beef, beef on weck]
    fr: [Sandwich au rosbif]
    es: [Sándwich de rosbif, pepito de ternera, lomito, chivito]
    de: [Roastbeef-Sandwich]
    zh-Hans: [烤牛肉三明治]
    zh-Hant: [烤牛肉三明治, 燒牛肉三文治]
  servings: { piece: 115, large: 175 }
  recipe:
    origin: fndds
    reference: '27513010'
    ingredients: { bread-white: 52, beef-roast: 48 }

- id: reuben-sandwich
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Reuben sandwich, Reuben, pastrami on rye, corned beef sandwich]
    fr: [Sandwich Reuben, sandwich au pastrami]
    es: [Sándwich Reuben, sándwich de pastrami]
    de: [Reuben-Sandwich, Pastrami-Sandwich]
    zh-Hans: [鲁宾三明治]
    zh-Hant: [魯賓三明治, 鹹牛肉三文治]
  servings: { piece: 215, half: 108 }
  # Pastrami substitutes for cured brisket, because `corned-beef` is the canned product.
  recipe:
    origin: fndds
    reference: '27510950'
    ingredients: { bread-rye: 28, pastrami: 26, sauerkraut: 16, salad-dressing: 14, emmental: 10, butter: 2, vegetable-oil: 2 }
    yieldGrams: 100

- id: sloppy-joe
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Sloppy joe]
    fr: [Sloppy joe]
    es: [Sloppy joe, sándwich de carne molida]
    de: [Sloppy Joe]
    zh-Hans: [美式肉酱汉堡]
    zh-Hant: [美式肉醬漢堡]
  servings: { piece: 185 }
  recipe: { origin: fndds, reference: '27510100', ingredients: { burger-bun: 32.4, beef-ground-cooked: 30.1, tomato-sauce: 20.2, water: 8.8, onion: 4, bell-pepper-green: 3.6, sugar: 1.3 }, yieldGrams: 100 }

- id: deviled-eggs
  category: dishes
  cuisine: international
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Deviled eggs, devilled eggs, stuffed eggs]
    fr: [Œufs mimosa, œufs farcis, œuf mayonnaise, œuf mayo]
    es: [Huevos rellenos, huevos endiablados]
    de: [Gefüllte Eier, russische Eier]
    zh-Hans: [魔鬼蛋]
    zh-Hant: [魔鬼蛋, 惡魔蛋]
  servings: { portion: 60, piece: 30 }
  recipe:
    origin: fndds
    reference: '32102000'
    ingredients: { egg-boiled: 91, mayonnaise: 8 }
    yieldGrams: 100

- id: mozzarella-sticks
  category: dishes
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Mozzarella sticks, fried cheese sticks]
    fr: [Bâtonnets de mozzarella]
    es: [Palitos de mozzarella, dedos de queso, tequeños]
    de: [Mozzarella-Sticks]
    zh-Hans: [炸芝士条, 芝士棒]
    zh-Hant: [炸起司條, 芝士條]
  servings: { portion: 125, piece: 25 }
  recipe:
    origin: project
    ingredients: { mozzarella: 60, breadcrumbs: 18, wheat-flour: 6, egg: 8, vegetable-oil: 8 }

- id: potato-skins
  category: dishes
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Potato skins, loaded potato skins, loaded baked potato, twice-baked potato]
    fr: [Pelures de pommes de terre garnies]
    es: [Pieles de patata rellenas, cáscaras de papa rellenas]
    de: [Gefüllte Kartoffelschalen]
    zh-Hans: [芝士培根烤土豆皮]
    zh-Hant: [起司培根烤馬鈴薯皮, 焗薯皮]
  servings: { portion: 180, piece: 45 }
  recipe:
    origin: project
    ingredients: { potato-baked: 120, cheddar: 30, sour-cream: 18, bacon-cooked: 12 }

- id: bread-stuffing
  category: dishes
  cuisine: american
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Stuffing, bread stuffing, cornbread dressing, sage and onion stuffing]
    fr: [Farce au pain]
    es: [Relleno de pan]
    de: [Brotfüllung]
    zh-Hans: [火鸡面包填料]
    zh-Hant: [火雞麵包餡料]
  servings: { halfCup: 100, cup: 200 }
  recipe:
    origin: project
    ingredients: { breadcrumbs: 28, chicken-broth: 50, butter: 9, onion: 7, celery: 6 }

- id: green-bean-casserole
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Green bean casserole]
    fr: [Gratin de haricots verts]
    es: [Cazuela de judías verdes, cazuela de ejotes]
    de: [Grüne-Bohnen-Auflauf]
    zh-Hans: [奶油焗四季豆]
    zh-Hant: [焗烤四季豆]
  servings: { halfCup: 115, cup: 230 }
  recipe:
    origin: fndds
    reference: '75403020'
    ingredients: { green-beans: 56, cream-of-mushroom-soup: 34, milk-whole: 13 }
    yieldGrams: 100

- id: creamed-spinach
  category: dishes
  cuisine: international
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Creamed spinach]
    fr: [Épinards à la crème]
    es: [Espinacas a la crema]
    de: [Rahmspinat, Cremespinat]
    zh-Hans: [奶油菠菜]
    zh-Hant: [奶油菠菜, 忌廉菠菜]
  servings: { halfCup: 100, cup: 200 }
  recipe: { origin: fndds, reference: '72125230', ingredients: { spinach: 70.6, water: 19.1, cream: 15.9, cornstarch: 4 }, yieldGrams: 100 }

- id: meatballs
  category: dishes
  cuisine: international
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Meatballs, Swedish meatballs, köttbullar]
    fr: [Boulettes de viande, boulettes]
    es: [Albóndigas]
    de: [Hackbällchen, Fleischbällchen, Köttbullar, Fleischklößchen]
    zh-Hans: [西式肉丸, 瑞典肉丸]
    zh-Hant: [西式肉丸, 瑞典肉丸]
  servings: { portion: 170, piece: 28 }
  recipe: { origin: fndds, reference: '27160100', ingredients: { beef-ground-cooked: 65.1, beef-broth: 23.5, egg: 9.6 }, yieldGrams: 100 }

- id: roasted-vegetables
  category: dishes
  cuisine: international
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Roasted vegetables, grilled vegetables, sautéed vegetables, vegetable stir-fry, stir-fried vegetables]
    fr: [Légumes rôtis, légumes grillés, poêlée de légumes, wok de légumes, légumes sautés]
    es: [Verduras asadas, verduras a la plancha, parrillada de verduras, verduras salteadas]
    de: [Ofengemüse, Grillgemüse, Gemüsepfanne]
    zh-Hans: [烤蔬菜]
    zh-Hant: [烤蔬菜, 烤時蔬]
  servings: { cup: 170, halfCup: 85 }
  recipe:
    origin: project
    ingredients: { zucchini: 70, bell-pepper-red: 60, carrot: 50, onion: 40, olive-oil: 10 }
    yieldGrams: 170

- id: sweet-potato-baked
  category: dishes
  cuisine: international
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Baked sweet potato, roasted sweet potato]
    fr: [Patate douce au four]
    es: [Boniato asado, camote asado, batata asada]
    de: [Gebackene Süßkartoffel]
    zh-Hans: [烤红薯, 烤地瓜]
    zh-Hant: [烤地瓜, 烤番薯, 煨番薯]
  servings: { large: 180, medium: 114 }
  recipe:
    origin: project
    ingredients: { sweet-potato: 100 }
    yieldGrams: 78

- id: pumpkin-soup
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Pumpkin soup, butternut squash soup]
    fr: [Soupe de potiron, velouté de potimarron, velouté de butternut]
    es: [Crema de calabaza, sopa de calabaza, sopa de zapallo]
    de: [Kürbissuppe, Kürbiscremesuppe]
    zh-Hans: [南瓜浓汤, 南瓜汤]
    zh-Hant: [南瓜濃湯, 南瓜湯]
  servings: { bowl: 368, cup: 245 }
  recipe: { origin: fndds, reference: '73502000', ingredients: { pumpkin: 39.6, vegetable-broth: 34.7, cream: 11.9, onion: 5.8, wheat-flour: 3, celery: 2.7, carrot: 2.6 }, yieldGrams: 100 }

- id: lentil-soup
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Lentil soup, red lentil soup, bean soup, black bean soup]
    fr: [Soupe de lentilles]
    es: [Sopa de lentejas, crema de lentejas]
    de: [Linsensuppe]
    zh-Hans: [小扁豆汤]
    zh-Hant: [小扁豆湯]
  servings: { bowl: 380, cup: 255 }
  recipe: { origin: fndds, reference: '41603010', ingredients: { lentils-cooked: 39.6, vegetable-broth: 34.6, onion: 14.5, celery: 6.6, carrot: 6.4 }, yieldGrams: 100 }

- id: split-pea-soup
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Split pea soup, pea soup, pea and ham soup]
    fr: [Soupe de pois cassés, soupe aux pois]
    es: [Sopa de guisantes, sopa de chícharos, sopa de arvejas]
    de: [Erbsensuppe, Erbseneintopf]
    zh-Hans: [豌豆浓汤]
    zh-Hant: [豌豆濃湯, 青豆湯]
  servings: { bowl: 380, cup: 255 }
  recipe:
    origin: fndds
    reference: '41602050'
    ingredients: { split-peas-cooked: 40, pork-broth: 35, onion: 15, celery: 7, carrot: 6 }
    yieldGrams: 100

- id: corn-chowder
  category: soups
  cuisine: american
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Corn chowder, cream of corn soup, corn soup]
    fr: [Chaudrée de maïs, velouté de maïs]
    es: [Crema de maíz, crema de elote]
    de: [Maiscremesuppe, Maissuppe]
    zh-Hans: [玉米浓汤]
    zh-Hant: [玉米濃湯, 忌廉粟米湯]
  servings: { bowl: 368, cup: 245 }
  recipe:
    origin: project
    ingredients: { sweet-corn: 25, chicken-broth: 30, milk-whole: 25, potato: 10, onion: 5, butter: 2, wheat-flour: 3 }

- id: garlic-bread
  category: bakery
  cuisine: international
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Garlic bread, garlic toast, garlic knots]
    fr: [Pain à l'ail]
    es: [Pan de ajo]
    de: [Knoblauchbrot, Kräuterbaguette]
    zh-Hans: [蒜香面包]
    zh-Hant: [大蒜麵包, 蒜蓉包]
  servings: { portion: 80, slice: 40 }
  recipe:
    origin: project
    ingredients: { baguette: 80, butter: 18, garlic: 4 }
    yieldGrams: 100
