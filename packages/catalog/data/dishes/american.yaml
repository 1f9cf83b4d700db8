- id: scrambled-eggs
  category: dishes
  cuisine: international
  mealRole: breakfast
  preparation: cooked
  frequency: everyday
  names:
    en: [Scrambled eggs, egg scramble, scrambled eggs with cheese, scrambled egg on toast]
    fr: [Œufs brouillés, brouillade]
    es: [Huevos revueltos, revuelto, huevos pericos, huevos a la mexicana, revuelto de setas, revuelto de champiñones, revuelto de ajetes, revuelto de espárragos, huevo con nopales]
    de: [Rührei, Rühreier, Eierspeise, Eierstich, Eierspeis]
    zh-Hans: [炒鸡蛋, 炒蛋, 美式炒蛋, 洋葱炒蛋, 洋葱炒鸡蛋, 滑蛋, 摊鸡蛋, 包菜炒鸡蛋, 芹菜炒鸡蛋, 炒笨鸡蛋]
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
    en: [Fried egg, sunny side up, eggs over easy, eggs over medium, eggs over hard]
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
    en: [Omelette, omelet, plain omelette, cheese omelette, egg white omelette, veggie omelet, vegetable omelette, egg foo young, spinach omelet, mushroom omelette, cheese omelet, mushroom omelet, omlette, veggie scramble]
    fr: [Omelette, omelette nature, omelette au fromage, omelette aux fines herbes, omelette aux champignons]
    es: [Tortilla francesa, omelette, omelet, tortilla de huevo, omelette de queso]
    de: [Omelett, Omelette, Käseomelett]
    zh-Hans: [西式煎蛋卷, 欧姆蛋, 芝士蛋卷]
    zh-Hant: [歐姆蛋, 奄列, 西式蛋捲, 起司歐姆蛋, 歐姆蛋捲, 煎蛋捲, 芝士奄列]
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
    en: [Mashed potatoes, mash, creamed potatoes, potato puree, champ, colcannon, instant mashed potatoes, garlic mashed potatoes]
    fr: [Purée de pommes de terre, purée, écrasé de pommes de terre, patates pilées, Mousline, purée en flocons, purée mousseline]
    es: [Puré de patatas, puré de papas, puré, puré instantáneo]
    de: [Kartoffelpüree, Kartoffelbrei, Kartoffelstock, Erdäpfelpüree, Stampfkartoffeln, Kartoffelstampf, Püree, Stocki, Kartoffelmus, Quetschkartoffeln, Kartoffelpürree, Kartoffel-Möhren-Stampf, Selleriepüree]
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
    en: [Baked potato, jacket potato, baked potato with butter, baked potato with sour cream, jacket potato with cheese]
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
    de: [Kartoffelspalten, Kartoffelecken, Wedges, Rosmarinkartoffeln, Bratkartoffeln ohne Speck, Backofenkartoffeln, Braterdäpfel, Blechkartoffeln]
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
    en: [Garden salad, salad, side salad, green salad, mixed salad, tossed salad, house salad, lettuce salad, kale salad, mixed green salad, vegetable salad, arugula salad, rocket salad, spring mix salad]
    fr: [Salade verte, salade de crudités, crudités, salade mixte, salade vinaigrette, salade verte vinaigrette, assiette de crudités]
    es: [Ensalada verde, ensalada, ensalada de lechuga y tomate, ensalada de verduras, ensalada de aguacate]
    de: [Gemischter Salat, Beilagensalat, Gartensalat, Rohkostsalat, Salatteller, bunter Salat]
    zh-Hans: [蔬菜沙拉, 沙拉, 田园沙拉, 色拉]
    zh-Hant: [生菜沙拉, 沙拉, 田園沙律, 蔬菜沙拉, 沙律, 和風沙拉, 田園沙拉, 雜菜沙律]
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
    en: [Ham and cheese sandwich, sandwich, ham sandwich, ham and cheese toastie, Monte Cristo, ham sub, ham wrap, ham salad sandwich, ham and Swiss sandwich, grilled ham and cheese]
    fr: [Sandwich jambon-fromage, sandwich, sandwich mixte]
    es: [Sándwich de jamón y queso, sándwich, sándwich mixto, emparedado, sánduche, torta de jamón, sándwich de miga, tostado, bikini, sánguche, sanduich, carlitos, Barros Jarpa, tostado de jamón y queso]
    de: [Schinken-Käse-Sandwich, Sandwich, Schinken-Käse-Toast, Toast Hawaii, Hawaiitoast, Schinkentoast]
    zh-Hans: [火腿芝士三明治, 三明治, 火腿三明治]
    zh-Hant: [火腿起司三明治, 三明治, 三文治, 火腿芝士三文治, 火腿蛋吐司, 火腿三明治, 腿蛋治, 火腿蛋三明治, 洪瑞珍]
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
    en: [Grilled cheese sandwich, grilled cheese, cheese sandwich, cheese toastie, cheese on toast, Welsh rarebit, melt sandwich, cheese and pickle sandwich, cheese and tomato sandwich, toastie, jaffle, toasted cheese sandwich, pimento cheese sandwich, caprese sandwich]
    fr: [Sandwich au fromage grillé, sandwich au fromage, grilled cheese]
    es: [Sándwich de queso, tostado de queso, sándwich de queso fundido, bocadillo de queso, pan con queso]
    de: [Käsetoast, Käsesandwich, Grilled Cheese, Käsebrot, Käsebrötchen, Käsesemmel, Halver Hahn, Käseschnitte, Brot mit Käse, Brötchen mit Käse, Käsestulle, Frischkäsebrot, Quarkbrot]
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
    en: [Peanut butter and jelly sandwich, PB&J, PBJ, peanut butter sandwich, peanut butter and banana sandwich, fluffernutter]
    fr: [Sandwich beurre de cacahuète et confiture]
    es: [Sándwich de crema de cacahuete y mermelada, sándwich de mantequilla de maní]
    de: [Erdnussbutter-Marmeladen-Sandwich, Erdnussbutterbrot]
    zh-Hans: [花生酱果酱三明治, 花生酱三明治]
    zh-Hant: [花生果醬三明治, 花生醬三文治, 花生吐司, 花生厚片, 花生醬多士]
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
    en: [Macaroni and cheese, mac and cheese, mac n cheese, macaroni cheese, Kraft Dinner, Easy Mac, shells and cheese]
    fr: [Macaronis au fromage, mac and cheese, pâtes au fromage, pâtes au gruyère, gratin de macaronis]
    es: [Macarrones con queso, mac and cheese]
    de: [Käsemakkaroni, Mac and Cheese, Makkaroni mit Käse, Älplermagronen]
    zh-Hans: [芝士通心粉, 奶酪通心粉]
    zh-Hant: [起司通心粉, 芝士通心粉, 起司通心麵, 焗烤通心粉, 芝士焗通粉]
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
    en: [Chicken noodle soup, chicken soup, chicken and rice soup, chicken vegetable soup, turkey soup, turkey noodle soup, cock-a-leekie]
    fr: [Soupe poulet et nouilles, soupe au poulet, soupe de poulet aux vermicelles]
    es: [Sopa de pollo con fideos, sopa de pollo, sopa de gallina, sopa de fideos, sopa de pasta, sopa de picadillo, sopa de letras, sopa de cocido, sopa de estrellitas, sopa aguada]
    de: [Hühnernudelsuppe, Hühnersuppe, Hühnereintopf, Nudelsuppe, Hochzeitssuppe, Rosół, Nudeleintopf, Buchstabensuppe, Reissuppe]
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
    en: [Vegetable soup, soup, veggie soup, cabbage soup, carrot soup, cream of celery soup, carrot and coriander soup, cream of vegetable soup]
    fr: [Soupe de légumes, soupe, potage, potage de légumes, velouté de légumes, velouté, soupe aux choux, soupe de carottes, velouté d’asperges, soupe en brique, soupe de cresson, velouté de chou-fleur, mouliné de légumes, soupe de légumes verts, velouté de carottes]
    es: [Sopa de verduras, sopa, sopa de vegetales, crema de verduras, sopa juliana, puré de verduras, crema de zanahoria, crema de espárragos, sopa de quinua, sopa de poro y papa]
    de: [Gemüsesuppe, Suppe, Gemüseeintopf, Kohlsuppe, Karottensuppe, Möhrensuppe, Blumenkohlsuppe, Spargelsuppe, Spargelcremesuppe, Selleriesuppe, Kohlrabisuppe, Gemüsecremesuppe, Pastinakensuppe, Karotten-Ingwer-Suppe, Paprikasuppe, Süßkartoffelsuppe, Frühlingssuppe]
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
    en: [Tomato soup, cream of tomato soup, tomato bisque, tomato basil soup]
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
    en: [Chili con carne, chilli con carne, beef chili, chili with beans, Cincinnati chili, turkey chili, bowl of chili, chili without beans, canned chili, Texas chili]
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
    en: [Caesar salad, ceasar salad, Caesar side salad]
    fr: [Salade César]
    es: [Ensalada César]
    de: [Caesar Salad, Cäsarsalat]
    zh-Hans: [凯撒沙拉]
    zh-Hant: [凱薩沙拉, 凱撒沙律, 凱撒沙拉]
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
    en: [Chicken Caesar salad, grilled chicken salad, chicken garden salad, Asian chicken salad, crispy chicken salad, Southwest chicken salad]
    fr: [Salade César au poulet]
    es: [Ensalada César con pollo]
    de: [Caesar Salad mit Hähnchen, Salat mit Hähnchenbrust, Salat mit Putenstreifen, Putenbrustsalat, Fitnessteller]
    zh-Hans: [鸡肉凯撒沙拉, 鸡胸肉沙拉, 轻食, 减脂餐, 轻食沙拉]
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
    en: [Coleslaw, slaw, cole slaw, cabbage salad, creamy coleslaw]
    fr: [Coleslaw, salade de chou]
    es: [Ensalada de col, ensalada de repollo, coleslaw]
    de: [Coleslaw, amerikanischer Krautsalat, Krautsalat, Weißkrautsalat, Farmersalat, Rotkohlsalat, Kabissalat, Rotkrautsalat, Spitzkohlsalat]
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
    en: [Turkey sandwich, turkey sub, sliced chicken sandwich, turkey wrap, turkey and cheese sandwich, turkey and Swiss, turkey panini, turkey avocado sandwich, deli sandwich, ham and turkey sandwich]
    fr: [Sandwich à la dinde]
    es: [Sándwich de pavo, bocadillo de pavo]
    de: [Putensandwich, Truthahnsandwich]
    zh-Hans: [火鸡三明治]
    zh-Hant: [火雞三明治, 火雞三文治, 燻雞吐司, 燻雞三明治]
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
    en: [Tuna sandwich, tuna fish sandwich, tuna melt, tuna mayo sandwich, tuna wrap, tuna salad sandwich, tuna sub, tuna and sweetcorn sandwich]
    fr: [Sandwich au thon, sandwich thon-crudités, pan bagnat, pain bagnat, fricassé tunisien, sandwich thon mayonnaise, casse-croûte tunisien]
    es: [Sándwich de atún, bocadillo de atún]
    de: [Thunfischsandwich]
    zh-Hans: [金枪鱼三明治, 吞拿鱼三明治]
    zh-Hant: [鮪魚三明治, 吞拿魚三文治, 鮪魚吐司, 鮪魚蛋吐司, 鮪魚堡]
  servings: { piece: 180, half: 90 }
  recipe: { origin: fndds, reference: '27550720', ingredients: { tuna-canned: 34.2, bread-white: 33.3, celery: 14.9, mayonnaise: 13.6, pickles: 3.8 }, yieldGrams: 100 }

- id: egg-sandwich
  category: dishes
  cuisine: international
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Egg sandwich, egg salad sandwich, egg mayo sandwich, egg and cress sandwich, egg and cheese sandwich, fried egg sandwich, egg on toast, egg and cheese bagel, egg and cheese biscuit]
    fr: [Sandwich aux œufs]
    es: [Sándwich de huevo, torta de huevo]
    de: [Eiersandwich, Eibrötchen, Eierbrot, Eierbrötchen, Brot mit Ei]
    zh-Hans: [鸡蛋三明治]
    zh-Hant: [蛋沙拉三明治, 雞蛋三明治, 蛋治, 煎蛋多士, 煎蛋吐司, 起司蛋吐司, 蛋吐司, 炒蛋多士, 玉子三明治]
  servings: { piece: 180, half: 90 }
  recipe: { origin: fndds, reference: '32203010', ingredients: { egg-boiled: 53.4, bread-white: 33.3, mayonnaise: 13 }, yieldGrams: 100 }

- id: blt-sandwich
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [BLT sandwich, BLT, bacon lettuce and tomato sandwich, BLT wrap]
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
    en: [Club sandwich, turkey club, chicken club, chicken and bacon sandwich, club wrap, turkey bacon club]
    fr: [Club sandwich, sandwich poulet-crudités]
    es: [Sándwich club, club sándwich]
    de: [Clubsandwich]
    zh-Hans: [总汇三明治, 俱乐部三明治]
    zh-Hant: [總匯三明治, 公司三文治, 總會三明治, 俱樂部三明治]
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
    en: [Breakfast sandwich, sausage and egg muffin, Egg McMuffin, bacon egg and cheese, sausage biscuit, Sausage McMuffin, McGriddle, sausage egg and cheese biscuit, bacon and egg roll, Croissan’wich, bacon and egg sandwich, ham egg and cheese sandwich, breakfast bagel, bacon egg and cheese sandwich, croissant sandwich]
    fr: [Muffin œuf-saucisse, sandwich déjeuner, McMuffin]
    es: [Sándwich de desayuno, muffin de huevo y salchicha, McMuffin]
    de: [Frühstückssandwich, McMuffin]
    zh-Hans: [猪柳蛋堡, 早餐三明治, 麦满分, 鸡蛋汉堡, 肉蛋堡]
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
    en: [Submarine sandwich, sub, hoagie, Italian sub, hero sandwich, cold cut sandwich, muffuletta, salami sandwich, Subway sandwich, grinder, Italian hoagie]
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
    en: [Meatloaf, meat loaf, turkey meatloaf]
    fr: [Pain de viande]
    es: [Pastel de carne, rollo de carne, albondigón, pan de carne]
    de: [Hackbraten, Falscher Hase, Faschierter Braten, Stephaniebraten, Stefaniebraten, Hackfleischbraten]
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
    en: [Beef stew, stew, beef casserole, beef and vegetable stew, beef tips, stew and dumplings, stovies]
    fr: [Ragoût de bœuf, ragoût, mijoté de bœuf]
    es: [Estofado de res, estofado, guiso de carne, carne guisada, guiso, carne en salsa, carbonada, charquicán, seco de res, mole de olla, estofado de ternera, fricandó, ternera a la jardinera, ternera guisada, ragú de ternera, carne con papas, patatas con carne, bistec a la mexicana, sudado de carne, tomaticán, sukalki, hilachas, entomatado de res, bistec ranchero, carne con verduras]
    de: [Rindfleischeintopf, Rinderragout, Eintopf, Pichelsteiner, Teichelmauke, Plockfinken]
    zh-Hans: [西式炖牛肉, 蔬菜炖牛肉]
    zh-Hant: [西式燉牛肉, 蔬菜燉牛肉, 燴牛肉]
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
    en: [Pot roast, Yankee pot roast, Swiss steak, beef pot roast]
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
    zh-Hant: [美式烤肋排, 燒烤豬肋排, 燒豬仔骨, 烤豬肋排, 烤肋排, 燒排骨]
  servings: { portion: 200, piece: 40 }
  recipe: { origin: fndds, reference: '22701000', ingredients: { pork-ribs-cooked: 69.4, barbecue-sauce: 29.8 }, yieldGrams: 100 }

- id: pulled-pork
  category: dishes
  cuisine: american
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Pulled pork, barbecue pork, shredded pork, kalua pork, BBQ pulled pork]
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
    en: [Pulled pork sandwich, barbecue sandwich, BBQ pork sandwich, pork tenderloin sandwich, McRib, pork sandwich]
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
    en: [Barbecue chicken, BBQ chicken, pulled chicken, hunter’s chicken]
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
    en: [Hash browns, tater tots, potato waffles, hash brown patty, potato tots, potato puffs, potato gems, potato smiles, potato croquettes, hash brown potatoes]
    fr: [Galettes de pommes de terre frites, hash browns, pommes noisettes, pommes dauphine, pommes duchesse, croquettes de pommes de terre]
    es: [Hash browns, papas ralladas fritas]
    de: [Hash Browns, Rösti-Ecken, Kroketten, Kartoffelkroketten, Herzoginkartoffeln, Kartoffeltaschen, Röstitaler, Kartoffelbällchen]
    zh-Hans: [薯饼, 土豆饼, 土豆丝饼, 洋芋粑粑]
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
    en: [Home fries, breakfast potatoes, potatoes O’Brien, fried potatoes, home fried potatoes]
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
    de: [Thunfischsalat, Thunfischaufstrich, Thunfischcreme]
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
    de: [Eiersalat, Eiaufstrich]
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
    zh-Hant: [班尼迪克蛋, 班尼狄蛋, 班尼迪蛋, 火腿蛋鬆餅]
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
    en: [Ham and cheese omelette, ham omelet, Denver omelet, western omelet, ham and eggs, ham and cheese omelet]
    fr: [Omelette jambon-fromage, omelette au jambon, omelette aux lardons, omelette paysanne]
    es: [Tortilla de jamón y queso, omelette de jamón, huevos con jamón, huevo revuelto con jamón]
    de: [Schinken-Käse-Omelett, Schinkenomelett, Rührei mit Schinken, Bauernomelett]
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
    en: [Bacon and eggs, bacon omelet]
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
    fr: [Toast à l’avocat, avocado toast]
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
    en: [French toast, eggy bread, French toast sticks]
    fr: [Pain perdu, pain doré]
    es: [Tostada francesa, pan francés dulce, torrijas, torrejas]
    de: [Arme Ritter, French Toast, Fotzelschnitte, Zwetschgenbavesen, Pofesen, Kartäuserklöße]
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
    en: [Biscuits and gravy, sausage gravy, country gravy]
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
    de: [Champignoncremesuppe, Pilzsuppe, Schwammerlsuppe, Kulajda, Steinpilzsuppe, Waldpilzsuppe]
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
    en: [Cream of chicken soup, chicken and wild rice soup, chicken gnocchi soup]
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
    en: [Clam chowder, chowder, New England clam chowder, Manhattan clam chowder]
    fr: [Chaudrée de palourdes]
    es: [Crema de almejas, sopa de almejas]
    de: [Muschelcremesuppe, Clam Chowder]
    zh-Hans: [蛤蜊浓汤, 周打蚬汤]
    zh-Hant: [蛤蜊巧達濃湯, 巧達濃湯, 周打蜆湯, 蛤蜊濃湯, 海鮮濃湯, 海鮮巧達湯]
  servings: { bowl: 368, cup: 245 }
  recipe: { origin: fndds, reference: '28355110', ingredients: { fish-broth: 34.7, potato: 31, clams-raw: 12.4, cream: 11.9, onion: 5.8, wheat-flour: 3, celery: 2.7, carrot: 2.6 }, yieldGrams: 100 }

- id: broccoli-cheese-soup
  category: soups
  cuisine: american
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Broccoli cheese soup, broccoli soup, broccoli cheddar soup, broccoli and Stilton soup, cream of broccoli soup, cream of asparagus soup, cauliflower soup, cheese soup, cream of spinach soup]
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
    en: [Chicken pot pie, pot pie, chicken pie, chicken and mushroom pie, turkey pot pie, chicken bake, chicken and leek pie]
    fr: [Tourte au poulet, pâté au poulet]
    es: [Pastel de pollo, pay de pollo, tarta de pollo]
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
    en: [Tuna casserole, tuna noodle casserole, tuna pasta bake, tuna mornay, Tuna Helper, tuna pasta]
    fr: [Gratin de pâtes au thon, pâtes au thon, salade de pâtes au thon]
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
    fr: [Steak pané à l’américaine]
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
    en: [Fried shrimp, breaded shrimp, popcorn shrimp, breaded scampi, battered prawns, coconut shrimp]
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
    en: [Cheesesteak, Philly cheesesteak, Philly cheese steak, steak sandwich, steak and cheese sub]
    fr: [Sandwich steak-fromage, cheesesteak]
    es: [Sándwich de carne con queso, cheesesteak, Barros Luco]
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
    en: [Roast beef sandwich, French dip, Italian beef, beef on weck, brisket sandwich, smoked meat sandwich, pastrami sandwich, hot beef sandwich, barbecue beef sandwich, roast beef sub, roast beef and cheddar sandwich]
    fr: [Sandwich au rosbif]
    es: [Sándwich de rosbif, pepito de ternera, lomito, chivito, chacarero, churrasco italiano, sándwich de lomo, sándwich de carne, chivito uruguayo]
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
    en: [Meatballs, Swedish meatballs, köttbullar, meatballs in sauce]
    fr: [Boulettes de viande, boulettes, boulettes de bœuf]
    es: [Albóndigas, albóndigas en salsa, albóndigas con tomate, albóndigas al chipotle, almóndigas, albóndigas de pollo, albóndigas de res]
    de: [Hackbällchen, Fleischbällchen, Köttbullar, Fleischklößchen, Mettbällchen, Hackklößchen, Partyfrikadellen, Hackfleischbällchen, Tefteli, Kjøttkaker, Hackbällchen in Tomatensoße]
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
    en: [Roasted vegetables, grilled vegetables, sautéed vegetables, vegetable stir-fry, stir-fried vegetables, peppers and onions]
    fr: [Légumes rôtis, légumes grillés, poêlée de légumes, wok de légumes, légumes sautés]
    es: [Verduras asadas, verduras a la plancha, parrillada de verduras, verduras salteadas, salteado de verduras]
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
    en: [Baked sweet potato, roasted sweet potato, mashed sweet potato, sweet potato mash]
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
    fr: [Soupe de potiron, velouté de potimarron, velouté de butternut, soupe de potimarron, velouté de potiron, soupe de courge, potage au potiron]
    es: [Crema de calabaza, sopa de calabaza, sopa de zapallo, crema de zapallo, crema de auyama]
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
    en: [Lentil soup, red lentil soup]
    fr: [Soupe de lentilles]
    es: [Sopa de lentejas, crema de lentejas, lentejas con verduras]
    de: [Linsensuppe, Mercimek, Mercimek Çorbası, rote Linsensuppe, Ezogelin]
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
    en: [Split pea soup, pea soup, pea and ham soup, split pea and ham soup]
    fr: [Soupe de pois cassés, soupe aux pois]
    es: [Sopa de guisantes, sopa de chícharos, sopa de arvejas]
    de: [Erbsensuppe, Erbseneintopf, Snert, Erwtensoep, Erbswurst, Löffelerbsen, Erbsensuppe mit Bockwurst, Grochówka]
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
    zh-Hant: [玉米濃湯, 忌廉粟米湯, 酥皮濃湯, 粟米湯, 玉米湯]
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
    en: [Garlic bread, garlic toast, garlic knots, cheesy bread, garlic breadsticks, dough balls]
    fr: [Pain à l’ail]
    es: [Pan de ajo]
    de: [Knoblauchbrot, Kräuterbaguette]
    zh-Hans: [蒜香面包]
    zh-Hant: [大蒜麵包, 蒜蓉包]
  servings: { portion: 80, slice: 40 }
  recipe:
    origin: project
    ingredients: { baguette: 80, butter: 18, garlic: 4 }
    yieldGrams: 100

- id: beef-vegetable-soup
  category: soups
  cuisine: american
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Vegetable beef soup, beef soup, beef barley soup, hamburger soup, taco soup]
    fr: [Soupe bœuf et légumes]
    es: [Sopa de res con verduras]
    de: [Rindfleisch-Gemüse-Suppe]
    zh-Hans: [蔬菜牛肉汤]
    zh-Hant: [蔬菜牛肉湯]
  servings: { bowl: 350, cup: 245, can: 525 }
  recipe:
    origin: project
    ingredients: { beef-broth: 55, beef-cooked: 9, tomato-canned: 10, potato-boiled: 8, carrot: 7, barley-cooked: 6, onion: 5 }

- id: wedding-soup
  category: soups
  cuisine: american
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Italian wedding soup, meatball soup]
    fr: [Soupe de mariage italienne]
    es: [Sopa de boda italiana]
    de: [Italienische Hochzeitssuppe]
    zh-Hans: [意式肉丸汤]
    zh-Hant: [義式肉丸湯]
  servings: { bowl: 350, cup: 245, can: 525 }
  recipe:
    origin: fndds
    reference: '28315160'
    ingredients: { chicken-broth: 50, spinach: 18, pasta-cooked: 15, beef-ground-cooked: 8, onion: 6, celery: 3, carrot: 3, breadcrumbs: 2 }
    yieldGrams: 100

- id: potato-soup-cream
  category: soups
  cuisine: american
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Cream of potato soup, potato soup, baked potato soup, potato chowder]
    fr: [Velouté de pommes de terre]
    es: [Crema de patata, crema de papa]
    de: [Kartoffelcremesuppe]
    zh-Hans: [奶油土豆汤]
    zh-Hant: [馬鈴薯濃湯]
  servings: { bowl: 350, cup: 255, can: 525 }
  recipe:
    origin: fndds
    reference: '71801000'
    ingredients: { chicken-broth: 35, potato: 42, cream: 12, onion: 6, wheat-flour: 3, celery: 3, carrot: 3, salt: 1 }
    yieldGrams: 100

- id: bean-ham-soup
  category: soups
  cuisine: american
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Ham and bean soup, navy bean soup, bean with bacon soup, white bean soup, bean soup, ham and beans]
    fr: [Soupe de haricots au jambon]
    es: [Sopa de alubias con jamón]
    de: [Bohnensuppe mit Schinken]
    zh-Hans: [火腿白豆汤]
    zh-Hant: [火腿白豆湯]
  servings: { bowl: 350, cup: 255 }
  recipe:
    origin: project
    ingredients: { pork-broth: 42, white-beans-cooked: 35, ham: 9, onion: 6, carrot: 4, celery: 4 }

- id: chili-vegetarian
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Vegetarian chili, bean chili, veggie chilli, chili sin carne]
    fr: [Chili sin carne]
    es: [Chili vegetariano]
    de: [Chili sin Carne]
    zh-Hans: [素食辣炖豆]
    zh-Hant: [素食辣豆湯]
  servings: { bowl: 350, cup: 255 }
  recipe:
    origin: project
    ingredients: { kidney-beans-canned: 25, pinto-beans-cooked: 20, tomato-canned: 35, onion: 8, bell-pepper-green: 6, sweet-corn: 5, chili-powder: 1 }

- id: chili-white
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [White chicken chili, chicken chili]
    fr: [Chili blanc au poulet]
    es: [Chili blanco de pollo]
    de: [Weißes Hähnchen-Chili]
    zh-Hans: [白豆辣炖鸡]
    zh-Hant: [白豆辣燉雞]
  servings: { bowl: 350, cup: 255 }
  recipe:
    origin: fndds
    reference: '27141510'
    ingredients: { chicken-broth: 33, white-beans-cooked: 33, chicken-cooked: 24, onion: 6, bell-pepper-green: 5, salt: 1 }
    yieldGrams: 100

- id: gumbo-chicken
  category: soups
  cuisine: american
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken and sausage gumbo, chicken gumbo]
    fr: [Gumbo poulet-saucisse]
    es: [Gumbo de pollo y salchicha]
    de: [Gumbo mit Huhn und Wurst]
    zh-Hans: [鸡肉香肠秋葵汤]
    zh-Hant: [雞肉香腸秋葵湯]
  servings: { bowl: 350, cup: 244 }
  recipe:
    origin: project
    ingredients: { chicken-broth: 50, chicken-cooked: 14, smoked-sausage: 10, okra: 8, onion: 7, bell-pepper-green: 4, wheat-flour: 4, vegetable-oil: 3 }

- id: brunswick-stew
  category: soups
  cuisine: american
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Brunswick stew, burgoo]
    fr: [Ragoût Brunswick]
    es: [Estofado Brunswick]
    de: [Brunswick-Eintopf]
    zh-Hans: [布伦瑞克炖肉]
    zh-Hant: [布倫瑞克燉肉]
  servings: { bowl: 350, cup: 250 }
  recipe:
    origin: project
    ingredients: { chicken-broth: 28, tomato-canned: 22, chicken-cooked: 15, pulled-pork: 12, lima-beans-cooked: 9, sweet-corn: 9, onion: 5 }

- id: crab-soup
  category: soups
  cuisine: american
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Cream of crab soup, she-crab soup, crab soup, crab bisque]
    fr: [Velouté de crabe]
    es: [Crema de cangrejo]
    de: [Krebscremesuppe]
    zh-Hans: [奶油蟹肉汤]
    zh-Hant: [蟹肉濃湯]
  servings: { bowl: 300, cup: 245 }
  recipe:
    origin: project
    ingredients: { milk-whole: 40, fish-broth: 25, crab-cooked: 18, cream: 10, butter: 4, wheat-flour: 3 }

- id: chicken-salad-sandwich
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Chicken salad sandwich, chicken mayo sandwich, coronation chicken sandwich, chicken and sweetcorn sandwich]
    fr: [Sandwich poulet-mayonnaise]
    es: [Sándwich de ensalada de pollo]
    de: [Geflügelsalat-Sandwich]
    zh-Hans: [鸡肉沙拉三明治]
    zh-Hant: [雞肉沙拉三明治]
  servings: { piece: 180, large: 270 }
  recipe:
    origin: fndds
    reference: '27540120'
    ingredients: { bread-white: 33, chicken-cooked: 34, celery: 15, mayonnaise: 14, pickles: 4 }

- id: bologna-sandwich
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Bologna sandwich, baloney sandwich, bologna and cheese sandwich, Spam sandwich]
    fr: [Sandwich à la mortadelle]
    es: [Sándwich de mortadela]
    de: [Mortadella-Sandwich]
    zh-Hans: [博洛尼亚香肠三明治]
    zh-Hant: [波隆那香腸三明治]
  servings: { piece: 115, large: 175 }
  recipe:
    origin: fndds
    reference: '27560130'
    ingredients: { bread-white: 52, mortadella: 48 }

- id: meatball-sandwich
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Meatball sub, meatball sandwich, meatball marinara, meatloaf sandwich]
    fr: [Sandwich aux boulettes]
    es: [Bocadillo de albóndigas]
    de: [Hackbällchen-Sandwich]
    zh-Hans: [肉丸三明治]
    zh-Hant: [肉丸潛艇堡]
  servings: { piece: 180, large: 270 }
  recipe:
    origin: project
    ingredients: { bread-roll: 33, tomato-sauce: 25, meatballs: 33, provolone: 9 }

- id: chicken-sandwich-grilled
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Grilled chicken sandwich, grilled chicken burger, chicken breast sandwich, chicken panini, chicken sub]
    fr: [Sandwich au poulet grillé]
    es: [Sándwich de pollo a la plancha, torta de pollo, bocadillo de pollo]
    de: [Sandwich mit Grillhähnchen]
    zh-Hans: [烤鸡胸三明治]
    zh-Hant: [烤雞胸三明治]
  servings: { piece: 190 }
  recipe:
    origin: project
    ingredients: { chicken-breast-cooked: 95, burger-bun: 60, tomato: 15, lettuce: 10, mayonnaise: 10 }

- id: po-boy
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Po’ boy (shrimp), poboy, shrimp po’ boy]
    fr: [Po’ boy aux crevettes]
    es: [Po’ boy de camarones]
    de: [Po’ Boy mit Garnelen]
    zh-Hans: [炸虾三明治]
    zh-Hant: [炸蝦三明治]
  servings: { piece: 300 }
  recipe:
    origin: project
    ingredients: { baguette: 110, fried-shrimp: 130, tomato: 25, lettuce: 15, mayonnaise: 20 }

- id: bagel-cream-cheese
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Bagel with cream cheese]
    fr: [Bagel au fromage frais]
    es: [Bagel con queso crema]
    de: [Bagel mit Frischkäse]
    zh-Hans: [奶油奶酪贝果]
    zh-Hant: [奶油乳酪貝果]
  servings: { piece: 135 }
  recipe:
    origin: project
    ingredients: { bagel: 105, cream-cheese: 30 }

- id: bagel-lox
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Smoked salmon bagel, lox bagel, bagel and lox, smoked salmon sandwich, salmon sandwich]
    fr: [Bagel au saumon fumé]
    es: [Bagel de salmón ahumado]
    de: [Lachsbagel]
    zh-Hans: [烟熏三文鱼贝果]
    zh-Hant: [燻鮭魚貝果]
  servings: { piece: 195 }
  recipe:
    origin: project
    ingredients: { bagel: 105, salmon-smoked: 60, cream-cheese: 30 }

- id: vegetable-sandwich
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Vegetable sandwich, veggie sandwich, cucumber sandwich, tomato sandwich, veggie sub, salad sandwich]
    fr: [Sandwich aux crudités]
    es: [Sándwich de verduras, sándwich vegetal]
    de: [Gemüsesandwich]
    zh-Hans: [蔬菜三明治]
    zh-Hant: [蔬菜三明治]
  servings: { piece: 160 }
  recipe:
    origin: project
    ingredients: { bread-white: 60, cucumber: 35, tomato: 35, lettuce: 15, mayonnaise: 15 }

- id: pizza-pocket
  category: fastFood
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Pizza pocket, Hot Pocket, pizza rolls, Bagel Bites, pizza bagel, Pizza Pops]
    fr: [Chausson pizza]
    es: [Empanadilla de pizza]
    de: [Pizzatasche]
    zh-Hans: [披萨口袋饼]
    zh-Hant: [披薩口袋餅]
  servings: { piece: 127 }
  recipe:
    origin: project
    ingredients: { pizza-dough: 52, tomato-sauce: 18, mozzarella: 17, pepperoni: 13 }

- id: chili-cheese-fries
  category: fastFood
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chili cheese fries, chili fries, loaded fries, dirty fries]
    fr: [Frites au chili et fromage]
    es: [Patatas fritas con chili y queso]
    de: [Chili-Cheese-Pommes]
    zh-Hans: [辣肉酱芝士薯条]
    zh-Hant: [辣肉醬起司薯條]
  servings: { portion: 300 }
  recipe:
    origin: project
    ingredients: { french-fries: 55, chili-con-carne: 32, cheese-processed: 13 }

- id: broccoli-cauliflower-mix
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: ["Broccoli, cauliflower and carrots", California blend vegetables, broccoli and cauliflower, Normandy blend, vegetable medley, winter blend vegetables, broccoli and carrots, broccoli cauliflower blend]
    fr: ["Brocoli, chou-fleur et carottes"]
    es: ["Brócoli, coliflor y zanahoria"]
    de: [Kaisergemüse]
    zh-Hans: [双色菜花配胡萝卜]
    zh-Hant: [雙色花椰菜佐紅蘿蔔]
  servings: { portion: 90, cup: 160 }
  recipe:
    origin: project
    ingredients: { broccoli-cooked: 40, cauliflower: 33, carrot: 27 }

- id: succotash
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Succotash, corn and lima beans]
    fr: [Succotash]
    es: [Succotash]
    de: [Succotash]
    zh-Hans: [玉米煮利马豆]
    zh-Hant: [玉米燉皇帝豆]
  servings: { portion: 95, cup: 190 }
  recipe:
    origin: project
    ingredients: { sweet-corn: 55, lima-beans-cooked: 42, butter: 3 }

- id: creamed-corn
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Creamed corn, cream-style corn, corn pudding, corn casserole]
    fr: [Maïs en crème]
    es: [Maíz a la crema]
    de: [Rahmmais]
    zh-Hans: [奶油玉米]
    zh-Hant: [玉米醬]
  servings: { halfCup: 125, cup: 250 }
  recipe:
    origin: project
    ingredients: { sweet-corn: 70, milk-whole: 24, sugar: 4, cornstarch: 2 }

- id: carrots-glazed
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Glazed carrots, honey roasted carrots, candied carrots]
    fr: [Carottes glacées]
    es: [Zanahorias glaseadas]
    de: [Glasierte Möhren]
    zh-Hans: [蜜汁胡萝卜]
    zh-Hant: [蜜汁紅蘿蔔]
  servings: { portion: 80, cup: 160 }
  recipe:
    origin: fndds
    reference: '73102241'
    ingredients: { carrot: 92, sugar-brown: 8, butter: 3 }
    yieldGrams: 100

- id: greens-southern
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Southern greens with pork, collard greens with ham hock, collard greens with bacon]
    fr: [Chou cavalier au porc]
    es: [Berza con cerdo]
    de: [Blattkohl mit Schweinefleisch]
    zh-Hans: [猪肉炖羽衣甘蓝]
    zh-Hant: [豬肉燉羽衣甘藍]
  servings: { portion: 130, cup: 170 }
  recipe:
    origin: project
    ingredients: { collards: 72, pork-broth: 17, pork-hock-cooked: 7, onion: 4 }

- id: okra-fried
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Fried okra]
    fr: [Gombos frits]
    es: [Okra frita]
    de: [Frittierte Okra]
    zh-Hans: [炸秋葵]
    zh-Hant: [炸秋葵]
  servings: { cup: 90, piece: 8 }
  recipe:
    origin: fndds
    reference: '75414500'
    ingredients: { okra: 38, wheat-flour: 22, water: 21, vegetable-oil: 12, breadcrumbs: 4, egg: 3, salt: 1 }
    yieldGrams: 100

- id: green-tomatoes-fried
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Fried green tomatoes]
    fr: [Beignets de tomates vertes]
    es: [Tomates verdes fritos]
    de: [Frittierte grüne Tomaten]
    zh-Hans: [炸青番茄]
    zh-Hant: [炸綠番茄]
  servings: { portion: 105, slice: 35 }
  recipe:
    origin: fndds
    reference: '74205010'
    ingredients: { tomato: 47, wheat-flour: 22, water: 21, vegetable-oil: 12, breadcrumbs: 4, egg: 3, salt: 1 }
    yieldGrams: 100

- id: sweet-potato-casserole
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Sweet potato casserole, candied yams, candied sweet potatoes]
    fr: [Gratin sucré de patates douces]
    es: [Cazuela dulce de batata]
    de: [Süßkartoffelauflauf (gesüßt)]
    zh-Hans: [美式焗红薯]
    zh-Hant: [美式焗地瓜]
  servings: { portion: 125, cup: 250 }
  recipe:
    origin: project
    ingredients: { sweet-potato-baked: 72, sugar-brown: 14, butter: 6, marshmallow: 5, pecans: 3 }

- id: bean-salad
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: ready
  frequency: common
  names:
    en: [Three-bean salad, bean salad, black bean salad, chickpea salad, mixed bean salad, cowboy caviar]
    fr: [Salade aux trois haricots]
    es: [Ensalada de tres judías]
    de: [Drei-Bohnen-Salat]
    zh-Hans: [三色豆沙拉]
    zh-Hant: [三色豆沙拉]
  servings: { portion: 120, cup: 180 }
  recipe:
    origin: project
    ingredients: { green-beans: 40, kidney-beans-canned: 22, chickpeas-cooked: 15, onion: 6, vinaigrette: 12, sugar: 5 }

- id: broccoli-salad
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: ready
  frequency: rare
  names:
    en: [Broccoli salad (with bacon)]
    fr: [Salade de brocoli au bacon]
    es: [Ensalada de brócoli con beicon]
    de: [Brokkolisalat mit Speck]
    zh-Hans: [培根西兰花沙拉]
    zh-Hant: [培根青花菜沙拉, 花椰菜沙拉]
  servings: { cup: 154 }
  recipe:
    origin: project
    ingredients: { broccoli: 55, mayonnaise: 20, raisins: 7, onion: 6, bacon-cooked: 5, cheddar: 4, sugar: 3 }

- id: spinach-salad
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: ready
  frequency: common
  names:
    en: [Spinach salad]
    fr: [Salade d’épinards]
    es: [Ensalada de espinacas]
    de: [Spinatsalat]
    zh-Hans: [菠菜沙拉]
    zh-Hant: [菠菜沙拉]
  servings: { bowl: 120, cup: 50 }
  recipe:
    origin: project
    ingredients: { spinach: 60, tomato: 15, mushrooms: 8, onion: 5, vinaigrette: 12 }

- id: waldorf-salad
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: ready
  frequency: rare
  names:
    en: [Waldorf salad, apple salad]
    fr: [Salade Waldorf]
    es: [Ensalada Waldorf]
    de: [Waldorfsalat]
    zh-Hans: [华尔道夫沙拉]
    zh-Hant: [華爾道夫沙拉]
  servings: { cup: 137 }
  recipe:
    origin: fndds
    reference: '63401010'
    ingredients: { apple: 57, mayonnaise: 12, grapes: 18, celery: 7, walnuts: 7 }
    yieldGrams: 100

- id: pickles-fried
  category: dishes
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fried pickles]
    fr: [Cornichons frits]
    es: [Pepinillos fritos]
    de: [Frittierte Gewürzgurken]
    zh-Hans: [炸酸黄瓜]
    zh-Hant: [炸酸黃瓜]
  servings: { portion: 100 }
  recipe:
    origin: project
    ingredients: { pickles: 55, wheat-flour: 22, buttermilk: 12, vegetable-oil: 11 }

- id: mushrooms-breaded
  category: dishes
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Breaded mushrooms, deep-fried mushrooms]
    fr: [Champignons panés]
    es: [Champiñones empanados]
    de: [Panierte Champignons]
    zh-Hans: [炸蘑菇]
    zh-Hant: [炸蘑菇]
  servings: { cup: 135, piece: 20 }
  recipe:
    origin: fndds
    reference: '75414030'
    ingredients: { mushrooms: 48, wheat-flour: 22, water: 21, vegetable-oil: 12, breadcrumbs: 4, egg: 3, salt: 1 }
    yieldGrams: 100

- id: mushrooms-stuffed
  category: dishes
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Stuffed mushrooms]
    fr: [Champignons farcis]
    es: [Champiñones rellenos]
    de: [Gefüllte Champignons]
    zh-Hans: [酿蘑菇]
    zh-Hant: [焗烤鑲蘑菇]
  servings: { portion: 100, piece: 25 }
  recipe:
    origin: fndds
    reference: '75414020'
    ingredients: { mushrooms: 87, breadcrumbs: 31, parmesan: 9, margarine: 11, pork-sausage-cooked: 7, lemon: 6, onion: 4, chives: 1 }
    yieldGrams: 100

- id: jalapeno-poppers
  category: dishes
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Jalapeño poppers, stuffed jalapeños]
    fr: [Jalapeños panés au fromage]
    es: [Jalapeños rellenos de queso]
    de: [Jalapeño-Poppers]
    zh-Hans: [炸芝士辣椒]
    zh-Hant: [炸起司墨西哥辣椒]
  servings: { portion: 100, piece: 25 }
  recipe:
    origin: fndds
    reference: '75410550'
    ingredients: { chili-pepper: 50, egg: 30, breadcrumbs: 16, cream-cheese: 13, monterey-jack: 6, vegetable-oil: 6, salsa: 2 }
    yieldGrams: 100

- id: corn-fritter
  category: dishes
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Corn fritter, sweetcorn fritter, corn nuggets]
    fr: [Beignet de maïs]
    es: [Tortita de maíz dulce]
    de: [Maispuffer]
    zh-Hans: [炸玉米饼]
    zh-Hant: [炸玉米餅]
  servings: { piece: 40 }
  recipe:
    origin: project
    ingredients: { sweet-corn: 45, wheat-flour: 22, egg: 12, milk-whole: 12, vegetable-oil: 9 }

- id: crab-rangoon
  category: dishes
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Crab Rangoon, crab puffs, cream cheese wontons]
    fr: [Wontons frits au crabe]
    es: [Wantán frito de cangrejo]
    de: [Crab Rangoon]
    zh-Hans: [炸蟹角]
    zh-Hant: [炸蟹角]
  servings: { portion: 92, piece: 23 }
  recipe:
    origin: fndds
    reference: '58111200'
    ingredients: { wheat-flour: 36, crab-cooked: 33, cream-cheese: 33, water: 17, egg: 7, spring-onion: 3, salt: 1, vegetable-oil: 1 }
    yieldGrams: 100

- id: oysters-rockefeller
  category: dishes
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Oysters Rockefeller]
    fr: [Huîtres Rockefeller]
    es: [Ostras Rockefeller]
    de: [Austern Rockefeller]
    zh-Hans: [洛克菲勒焗生蚝]
    zh-Hant: [洛克菲勒焗生蠔]
  servings: { portion: 180, piece: 30 }
  recipe:
    origin: fndds
    reference: '27450250'
    ingredients: { oysters-raw: 46, spinach-cooked: 40, breadcrumbs: 8, bacon-cooked: 7, onion: 6, butter: 4 }
    yieldGrams: 100

- id: clams-fried
  category: dishes
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fried clams, clam strips]
    fr: [Palourdes frites]
    es: [Almejas fritas]
    de: [Frittierte Venusmuscheln]
    zh-Hans: [炸蛤蜊]
    zh-Hant: [炸蛤蜊]
  servings: { cup: 135, piece: 15 }
  recipe:
    origin: fndds
    reference: '26303140'
    ingredients: { clams-raw: 76, wheat-flour: 13, water: 12, vegetable-oil: 12, breadcrumbs: 3, egg: 2, salt: 1 }
    yieldGrams: 100

- id: corned-beef-hash
  category: dishes
  cuisine: american
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Corned beef hash, roast beef hash]
    fr: [Hachis de corned-beef]
    es: [Picadillo de corned beef con patata]
    de: [Corned-Beef-Pfanne]
    zh-Hans: [咸牛肉炒土豆]
    zh-Hant: [鹹牛肉炒馬鈴薯]
  servings: { cup: 220 }
  recipe:
    origin: project
    ingredients: { potato-boiled: 52, pastrami: 35, onion: 9, vegetable-oil: 4 }

- id: breakfast-casserole
  category: dishes
  cuisine: american
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Breakfast casserole, egg casserole, egg bake, strata, egg bites]
    fr: [Gratin d’œufs du petit-déjeuner]
    es: [Cazuela de desayuno]
    de: [Frühstücksauflauf]
    zh-Hans: [早餐焗蛋]
    zh-Hant: [早餐焗蛋]
  servings: { cup: 164 }
  recipe:
    origin: fndds
    reference: '32105190'
    ingredients: { egg: 21, bread-white: 16, milk-low-fat: 35, ham: 9, cheddar: 7, pork-sausage-cooked: 5, bacon-cooked: 3, chicken-sausage: 3, chorizo: 2 }
    yieldGrams: 100

- id: steak-and-eggs
  category: dishes
  cuisine: american
  mealRole: breakfast
  preparation: cooked
  frequency: rare
  names:
    en: [Steak and eggs]
    fr: [Steak et œufs]
    es: [Bistec con huevos]
    de: [Steak mit Spiegelei]
    zh-Hans: [牛排配煎蛋]
    zh-Hant: [牛排佐煎蛋]
  servings: { plate: 250 }
  recipe:
    origin: project
    ingredients: { beef-steak: 140, fried-egg: 110 }

- id: sausage-and-eggs
  category: dishes
  cuisine: american
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Sausage and eggs, sausage omelet, breakfast skillet, meat lovers omelet]
    fr: [Œufs et saucisses]
    es: [Huevos con salchicha]
    de: [Rührei mit Würstchen]
    zh-Hans: [香肠配鸡蛋]
    zh-Hant: [香腸佐炒蛋]
  servings: { plate: 160 }
  recipe:
    origin: project
    ingredients: { scrambled-eggs: 110, pork-sausage-cooked: 50 }

- id: chicken-and-waffles
  category: dishes
  cuisine: american
  mealRole: breakfast
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken and waffles]
    fr: [Poulet frit et gaufres]
    es: [Pollo frito con gofres]
    de: [Hähnchen mit Waffeln]
    zh-Hans: [炸鸡华夫饼]
    zh-Hant: [炸雞鬆餅]
  servings: { plate: 300 }
  recipe:
    origin: project
    ingredients: { fried-chicken: 170, waffle: 110, maple-syrup: 20 }

- id: chipped-beef-creamed
  category: dishes
  cuisine: american
  mealRole: breakfast
  preparation: cooked
  frequency: rare
  names:
    en: [Creamed chipped beef, chipped beef on toast]
    fr: [Bœuf séché en sauce blanche]
    es: [Carne seca en salsa blanca]
    de: [Trockenfleisch in Rahmsoße, Trockenfleisch in Rahmsauce]
    zh-Hans: [奶油干牛肉片]
    zh-Hant: [白醬乾牛肉片]
  servings: { cup: 246 }
  recipe:
    origin: fndds
    reference: '27113200'
    ingredients: { milk-low-fat: 86, bresaola: 14, margarine: 8, wheat-flour: 4 }
    yieldGrams: 100

- id: general-tso-chicken
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [General Tso’s chicken, orange chicken, sesame chicken, honey chicken, General Tao chicken, Chinese lemon chicken, bourbon chicken]
    fr: [Poulet du général Tao]
    es: [Pollo General Tso, pollo a la naranja]
    de: [Hähnchen General Tso]
    zh-Hans: [左宗棠鸡, 陈皮鸡]
    zh-Hant: [左宗棠雞, 左公雞, 陳皮雞, 橙汁雞, 檸檬雞, 西檸雞, 芝麻雞]
  servings: { portion: 250, cup: 146 }
  recipe:
    origin: project
    ingredients: { chicken-cooked: 55, cornstarch: 10, sugar: 12, vegetable-oil: 10, soy-sauce: 5, water: 5, vinegar-rice: 3 }

- id: sweet-and-sour-chicken
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Sweet and sour chicken, chicken balls]
    fr: [Poulet aigre-doux]
    es: [Pollo agridulce]
    de: [Hähnchen süß-sauer]
    zh-Hans: [糖醋鸡块]
    zh-Hant: [糖醋雞丁, 咕嚕雞]
  servings: { portion: 250, cup: 252 }
  recipe:
    origin: project
    ingredients: { chicken-cooked: 45, sweet-chili-sauce: 22, pineapple-canned: 8, bell-pepper-green: 8, cornstarch: 9, vegetable-oil: 8 }

- id: chop-suey
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chop suey, chicken chop suey, moo goo gai pan]
    fr: [Chop suey]
    es: [Chop suey]
    de: [Chop Suey]
    zh-Hans: [美式什锦炒菜, 美式杂碎]
    zh-Hant: [美式什錦炒菜, 美式雜碎]
  servings: { portion: 300, cup: 220 }
  recipe:
    origin: project
    ingredients: { chicken-cooked: 22, mung-bean-sprouts: 25, celery: 12, onion: 10, mushrooms: 8, chicken-broth: 15, soy-sauce: 4, vegetable-oil: 4 }

- id: chicken-alfredo
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken Alfredo, chicken pasta, chicken fettuccine Alfredo, chicken tetrazzini, turkey tetrazzini, chicken spaghetti, chicken noodle casserole, chicken pasta bake, Cajun chicken pasta]
    fr: [Pâtes Alfredo au poulet, pâtes au poulet, tagliatelles au poulet]
    es: [Pasta Alfredo con pollo]
    de: [Nudeln Alfredo mit Hähnchen]
    zh-Hans: [奶油鸡肉意面]
    zh-Hant: [白醬雞肉義大利麵]
  servings: { plate: 380, cup: 250 }
  recipe:
    origin: project
    ingredients: { fettuccine-alfredo: 77, chicken-breast-cooked: 23 }

- id: chicken-marsala
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken Marsala, chicken in mushroom sauce, smothered chicken, chicken with gravy]
    fr: [Poulet au marsala]
    es: [Pollo al Marsala]
    de: [Hähnchen in Marsalasoße, Hähnchen in Marsalasauce]
    zh-Hans: [玛莎拉蘑菇鸡]
    zh-Hant: [瑪莎拉蘑菇雞]
  servings: { portion: 250 }
  recipe:
    origin: project
    ingredients: { chicken-breast-cooked: 55, mushrooms-cooked: 18, chicken-broth: 12, wine-fortified: 7, butter: 5, wheat-flour: 3 }

- id: chicken-piccata
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken piccata, chicken Francese, lemon chicken]
    fr: [Piccata de poulet]
    es: [Piccata de pollo]
    de: [Hähnchen-Piccata]
    zh-Hans: [柠檬黄油鸡排]
    zh-Hant: [檸檬奶油雞排]
  servings: { portion: 200 }
  recipe:
    origin: project
    ingredients: { chicken-breast-cooked: 68, chicken-broth: 15, lemon: 6, butter: 7, wheat-flour: 4 }

- id: chicken-rice-casserole
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken and rice casserole, chicken divan, chicken broccoli casserole, King Ranch chicken]
    fr: [Gratin de riz au poulet]
    es: [Cazuela de pollo y arroz gratinada]
    de: [Hähnchen-Reis-Auflauf, Hähnchenauflauf]
    zh-Hans: [鸡肉焗饭]
    zh-Hant: [雞肉焗飯, 白汁雞皇飯]
  servings: { portion: 300, cup: 240 }
  recipe:
    origin: project
    ingredients: { rice-white-cooked: 40, chicken-cooked: 25, cream-of-chicken-soup: 22, broccoli-cooked: 8, cheddar: 5 }

- id: beef-macaroni
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef and macaroni, Hamburger Helper, chili mac, American goulash, cheeseburger macaroni, Beefaroni, hamburger casserole]
    fr: [Macaronis à la viande hachée]
    es: [Macarrones con carne picada]
    de: [Hackfleisch-Nudel-Pfanne]
    zh-Hans: [牛肉末通心粉]
    zh-Hant: [牛絞肉通心粉]
  servings: { portion: 300, cup: 245 }
  recipe:
    origin: project
    ingredients: { pasta-cooked: 48, beef-ground-cooked: 23, tomato-sauce: 22, cheddar: 7 }

- id: tater-tot-casserole
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Tater tot casserole, hotdish]
    fr: [Gratin de bœuf aux pommes noisettes]
    es: [Cazuela de carne y bocaditos de patata]
    de: [Hack-Kroketten-Auflauf]
    zh-Hans: [薯球焗牛肉]
    zh-Hant: [薯球焗牛肉]
  servings: { portion: 280 }
  recipe:
    origin: project
    ingredients: { hash-browns: 38, beef-ground-cooked: 25, cream-of-mushroom-soup: 20, green-beans: 10, cheddar: 7 }

- id: corned-beef-cabbage
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Corned beef and cabbage, New England boiled dinner, Jiggs dinner]
    fr: [Bœuf salé au chou]
    es: [Corned beef con repollo]
    de: [Pökelrind mit Kohl]
    zh-Hans: [咸牛肉炖卷心菜]
    zh-Hant: [鹹牛肉燉高麗菜]
  servings: { plate: 400 }
  recipe:
    origin: project
    ingredients: { pastrami: 120, cabbage: 120, potato-boiled: 110, carrot: 50 }

- id: turkey-dinner
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Roast turkey dinner, Thanksgiving dinner, Christmas dinner, turkey and stuffing, roast chicken dinner]
    fr: [Dinde rôtie et garnitures]
    es: [Cena de pavo asado]
    de: [Truthahnbraten mit Beilagen]
    zh-Hans: [烤火鸡套餐]
    zh-Hant: [烤火雞套餐]
  servings: { plate: 500 }
  recipe:
    origin: project
    ingredients: { turkey-cooked: 130, mashed-potatoes: 130, bread-stuffing: 90, green-beans: 70, gravy: 60, jam: 20 }

- id: taco-salad
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Taco salad, Frito pie, walking taco]
    fr: [Salade taco]
    es: [Ensalada de taco]
    de: [Taco-Salat]
    zh-Hans: [塔可沙拉]
    zh-Hant: [塔可沙拉]
  servings: { medium: 315, small: 237 }
  recipe:
    origin: fndds
    reference: '58101930'
    ingredients: { tortilla-flour: 23, lettuce: 21, black-beans-canned: 11, tomato: 11, avocado: 8, beef-ground-cooked: 13, cheddar: 4, olives: 4, onion: 3, vegetable-oil: 2 }

- id: seafood-salad
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Seafood salad (with mayonnaise), shrimp salad, crab salad, lobster salad, prawn salad]
    fr: [Salade de fruits de mer à la mayonnaise, salade de fruits de mer]
    es: [Ensalada de marisco con mayonesa]
    de: [Meeresfrüchtesalat mit Mayonnaise]
    zh-Hans: [海鲜沙拉]
    zh-Hant: [海鮮沙拉]
  servings: { cup: 208 }
  recipe:
    origin: fndds
    reference: '27450080'
    ingredients: { celery: 22, mayonnaise: 20, lobster-cooked: 18, crab-cooked: 17, shrimp-cooked: 17, lemon: 6 }

- id: salmon-patty
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Salmon patty, salmon cake, salmon burger, salmon croquette, salmon loaf]
    fr: [Galette de saumon]
    es: [Hamburguesa de salmón]
    de: [Lachsfrikadelle]
    zh-Hans: [三文鱼饼]
    zh-Hant: [鮭魚餅]
  servings: { piece: 85 }
  recipe:
    origin: fndds
    reference: '27250070'
    ingredients: { salmon-raw: 68, mayonnaise: 10, egg: 10, onion: 5, breadcrumbs: 5, vegetable-oil: 5, salt: 1 }
    yieldGrams: 100

- id: catfish-fried
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Fried catfish, catfish nuggets]
    fr: [Poisson-chat frit]
    es: [Bagre frito]
    de: [Frittierter Wels]
    zh-Hans: [炸鲶鱼]
    zh-Hant: [炸鯰魚]
  servings: { fillet: 135, small: 90 }
  recipe:
    origin: fndds
    reference: '26107140'
    ingredients: { catfish-raw: 76, wheat-flour: 13, water: 12, vegetable-oil: 12, breadcrumbs: 3, egg: 2, salt: 1 }
    yieldGrams: 100

- id: seafood-boil
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Seafood boil, shrimp boil, crawfish boil, Lowcountry boil, crab boil, clambake]
    fr: [Marmite cajun de fruits de mer]
    es: [Hervido cajún de mariscos]
    de: [Cajun-Meeresfrüchtetopf]
    zh-Hans: [美式手抓海鲜]
    zh-Hant: [美式手抓海鮮]
  servings: { plate: 450 }
  recipe:
    origin: project
    ingredients: { shrimp-cooked: 130, crab-cooked: 50, smoked-sausage: 60, potato-boiled: 130, sweet-corn: 80 }

- id: surf-and-turf
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Surf and turf, steak and lobster, steak and shrimp]
    fr: [Steak et homard]
    es: [Filete con langosta]
    de: [Surf and Turf]
    zh-Hans: [海陆双拼]
    zh-Hant: [海陸大餐]
  servings: { plate: 280 }
  recipe:
    origin: project
    ingredients: { beef-steak: 170, lobster-cooked: 100, butter: 10 }

- id: lobster-thermidor
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Lobster Thermidor, lobster Newburg]
    fr: [Homard thermidor]
    es: [Langosta Thermidor]
    de: [Hummer Thermidor]
    zh-Hans: [芝士焗龙虾]
    zh-Hant: [焗烤龍蝦]
  servings: { portion: 240 }
  recipe:
    origin: project
    ingredients: { lobster-cooked: 58, white-sauce: 34, gruyere: 8 }

- id: poke-bowl
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Poke bowl, poke, tuna poke, salmon poke]
    fr: [Poke bowl]
    es: [Poke bowl]
    de: [Poke Bowl]
    zh-Hans: [波奇饭]
    zh-Hant: [夏威夷生魚飯, 波奇碗]
  servings: { bowl: 420 }
  recipe:
    origin: project
    ingredients: { rice-white-cooked: 180, tuna-raw: 115, avocado: 40, edamame: 30, cucumber: 35, soy-sauce: 15, sesame-oil: 5 }

- id: peanut-butter-toast
  category: dishes
  cuisine: american
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Peanut butter toast, peanut butter bagel]
    fr: [Tartine au beurre de cacahuète]
    es: [Tostada con crema de cacahuete]
    de: [Erdnussbuttertoast]
    zh-Hans: [花生酱吐司]
    zh-Hant: [花生醬吐司]
  servings: { slice: 46 }
  recipe:
    origin: project
    ingredients: { bread-white: 30, peanut-butter: 16 }

- id: pizza-chicken
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken pizza, BBQ chicken pizza, barbecue chicken pizza, buffalo chicken pizza]
    fr: [Pizza au poulet]
    es: [Pizza de pollo, pizza barbacoa]
    de: [Hähnchenpizza]
    zh-Hans: [鸡肉披萨]
    zh-Hant: [雞肉披薩]
  servings: { portion: 240, slice: 120 }
  recipe:
    origin: project
    ingredients: { pizza-margherita: 80, chicken-cooked: 15, barbecue-sauce: 5 }

- id: fajitas-beef
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Steak fajitas, beef fajitas]
    fr: [Fajitas au bœuf]
    es: [Fajitas de res]
    de: [Rindfleisch-Fajitas]
    zh-Hans: [牛肉法士达]
    zh-Hant: [牛肉法士達]
  servings: { portion: 300 }
  recipe:
    origin: project
    ingredients: { beef-steak: 32, tortilla-flour: 30, bell-pepper-green: 20, onion: 14, vegetable-oil: 4 }

- id: quesadilla-beef
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Steak quesadilla, beef quesadilla]
    fr: [Quesadilla au bœuf]
    es: [Quesadilla de res]
    de: [Rindfleisch-Quesadilla]
    zh-Hans: [牛肉芝士薄饼]
    zh-Hant: [牛肉起司薄餅]
  servings: { piece: 200 }
  recipe:
    origin: project
    ingredients: { tortilla-flour: 42, beef-steak: 28, monterey-jack: 28, vegetable-oil: 2 }

- id: enchiladas-beef
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef enchiladas]
    fr: [Enchiladas au bœuf]
    es: [Enchiladas de res]
    de: [Rindfleisch-Enchiladas]
    zh-Hans: [牛肉焗玉米卷]
    zh-Hant: [牛肉焗玉米捲]
  servings: { portion: 280, piece: 140 }
  recipe:
    origin: project
    ingredients: { tomato-sauce: 35, tortilla-corn: 27, beef-ground-cooked: 24, cheddar: 14 }

- id: enchiladas-cheese
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Cheese enchiladas]
    fr: [Enchiladas au fromage]
    es: [Enchiladas de queso]
    de: [Käse-Enchiladas]
    zh-Hans: [芝士焗玉米卷]
    zh-Hant: [起司焗玉米捲]
  servings: { portion: 240, piece: 120 }
  recipe:
    origin: project
    ingredients: { tomato-sauce: 40, tortilla-corn: 30, cheddar: 26, onion: 4 }

- id: nachos-beef
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Loaded nachos, beef nachos, nachos supreme]
    fr: [Nachos au bœuf]
    es: [Nachos con carne]
    de: [Nachos mit Hackfleisch]
    zh-Hans: [牛肉芝士玉米片]
    zh-Hant: [牛肉起司玉米片]
  servings: { plate: 300 }
  recipe:
    origin: project
    ingredients: { tortilla-chips: 28, beef-ground-cooked: 20, cheese-processed: 18, refried-beans: 15, salsa: 11, sour-cream: 8 }

- id: steak-salad
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Steak salad]
    fr: [Salade au steak]
    es: [Ensalada con bistec]
    de: [Steaksalat]
    zh-Hans: [牛排沙拉]
    zh-Hant: [牛排沙拉]
  servings: { plate: 340 }
  recipe:
    origin: project
    ingredients: { beef-steak: 110, garden-salad: 185, vinaigrette: 30, blue-cheese: 15 }

- id: grain-bowl
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Grain bowl (vegetarian), Buddha bowl, quinoa bowl, veggie bowl]
    fr: [Buddha bowl]
    es: [Buddha bowl]
    de: [Buddha Bowl]
    zh-Hans: [谷物蔬菜碗]
    zh-Hant: [穀物蔬菜碗]
  servings: { bowl: 400 }
  recipe:
    origin: project
    ingredients: { quinoa-cooked: 150, roasted-vegetables: 100, chickpeas-cooked: 70, avocado: 40, kale: 25, tahini: 15 }

- id: franks-and-beans
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Franks and beans, beanie weenies, beans and sausages]
    fr: [Haricots aux saucisses de Francfort]
    es: [Frijoles con salchichas]
    de: [Bohnen mit Würstchen]
    zh-Hans: [香肠焗豆]
    zh-Hant: [熱狗焗豆]
  servings: { cup: 260 }
  recipe:
    origin: project
    ingredients: { baked-beans: 75, frankfurter: 25 }

- id: hoppin-john
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Hoppin’ John, black-eyed peas and rice]
    fr: [Hoppin’ John]
    es: [Hoppin’ John]
    de: [Hoppin’ John]
    zh-Hans: [黑眼豆培根饭]
    zh-Hant: [米豆培根飯]
  servings: { cup: 224 }
  recipe:
    origin: project
    ingredients: { black-eyed-peas-canned: 48, rice-white-cooked: 41, bacon-cooked: 5, onion: 6 }

- id: dirty-rice
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Dirty rice, Cajun rice, Cajun boudin]
    fr: [Riz cajun aux abats]
    es: [Arroz cajún con menudillos]
    de: [Cajun-Reis mit Leber]
    zh-Hans: [卡真鸡肝饭]
    zh-Hant: [肯瓊雞肝飯]
  servings: { cup: 200 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 56, pork-ground-cooked: 12, chicken-liver-cooked: 10, chicken-gizzard-cooked: 6, chicken-broth: 6, onion: 6, bell-pepper-green: 4 } }

- id: loco-moco
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Loco moco]
    fr: [Loco moco]
    es: [Loco moco]
    de: [Loco Moco]
    zh-Hans: [夏威夷汉堡排饭]
    zh-Hant: [夏威夷漢堡排飯]
  servings: { plate: 450 }
  recipe:
    origin: project
    ingredients: { rice-white-cooked: 200, beef-ground-cooked: 115, gravy: 80, fried-egg: 55 }

- id: spam-musubi
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Spam musubi]
    fr: [Spam musubi]
    es: [Spam musubi]
    de: [Spam Musubi]
    zh-Hans: [午餐肉饭团]
    zh-Hant: [午餐肉飯糰]
  servings: { piece: 150 }
  recipe:
    origin: project
    ingredients: { rice-white-cooked: 100, luncheon-meat: 44, teriyaki-sauce: 5, nori: 1 }
