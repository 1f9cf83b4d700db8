- id: mint-tea-sweetened
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Moroccan mint tea (sweetened)]
    fr: [Thé à la menthe (sucré), thé marocain, atay, thé sucré, thé au miel]
    es: [Té moruno, té marroquí]
    de: [Marokkanischer Minztee (gesüßt)]
    zh-Hans: [摩洛哥薄荷甜茶]
    zh-Hant: [摩洛哥薄荷甜茶]
  servings: { glass: 120, mug: 250 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { green-tea: 110, sugar: 10 } }

- id: kir
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Kir, kir royale]
    fr: [Kir, kir royal, kir cassis, kir pêche, blanc cassis, kir breton, rosé pamplemousse]
    es: [Kir, kir royal]
    de: [Kir, Kir Royal]
    zh-Hans: [基尔酒]
    zh-Hant: [基爾酒]
  servings: { glass: 120 }
  fructoseFlag: true
  alcoholType: wine
  recipe: { origin: project, ingredients: { wine-white: 100, liqueur: 20 } }

- id: whisky-and-cola
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Whisky and cola, Jack and Coke]
    fr: [Whisky-coca, whisky cola]
    es: [Whisky con cola]
    de: [Whisky-Cola]
    zh-Hans: [威士忌可乐]
    zh-Hant: [威士忌可樂]
  servings: { glass: 225 }
  fructoseFlag: true
  alcoholType: spirits
  recipe: { origin: project, ingredients: { whisky: 56, cola: 169 } }

- id: tartine-jam
  category: bakery
  cuisine: french
  mealRole: breakfast
  preparation: ready
  frequency: everyday
  names:
    en: [Baguette with butter and jam]
    fr: [Tartine de confiture, tartine beurre confiture, pain confiture, pain beurre confiture, tartine de miel]
    es: [Baguette con mantequilla y mermelada]
    de: [Baguette mit Butter und Marmelade]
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
    de: [Baguette mit Nuss-Nougat-Creme]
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
    es: [Hojaldre de jamón y queso]
    de: [Schinken-Käse-Tasche, Schinkengipfeli]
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
    en: [Cheese puff pastry]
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
    de: [Käsequiche]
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

- id: taramasalata
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: common
  names:
    en: [Taramasalata]
    fr: [Tarama]
    es: [Taramosalata]
    de: [Taramas]
    zh-Hans: [希腊鱼子酱泥]
    zh-Hant: [希臘魚卵抹醬]
  servings: { portion: 30, tablespoon: 15 }
  recipe: { origin: project, ingredients: { fish-roe: 30, vegetable-oil: 50, bread-white: 8, water: 8, lemon: 4 } }

- id: rillettes-salmon
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: common
  names:
    en: [Salmon rillettes, salmon pâté]
    fr: [Rillettes de saumon, rillettes de poisson, mousse de saumon]
    es: [Paté de salmón]
    de: [Lachsrillettes]
    zh-Hans: [三文鱼抹酱]
    zh-Hant: [鮭魚抹醬]
  servings: { portion: 40, tablespoon: 15 }
  recipe: { origin: project, ingredients: { salmon-cooked: 45, salmon-smoked: 20, cream-cheese: 30, lemon: 5 } }

- id: rillettes-sardine
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Sardine rillettes, sardine pâté]
    fr: [Rillettes de sardines, rillettes de maquereau]
    es: [Paté de sardinas]
    de: [Sardinenrillettes]
    zh-Hans: [沙丁鱼抹酱]
    zh-Hant: [沙丁魚抹醬]
  servings: { portion: 40, tablespoon: 15 }
  recipe: { origin: project, ingredients: { sardine-canned: 60, cream-cheese: 35, lemon: 5 } }

- id: fish-terrine
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Fish terrine]
    fr: [Terrine de poisson, terrine de saumon, pain de poisson, pain de thon, terrine de Saint-Jacques]
    es: [Terrina de pescado]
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
  frequency: common
  names:
    en: [Salade lyonnaise, frisée salad with bacon]
    fr: [Salade lyonnaise, frisée aux lardons, salade aux lardons, salade de pissenlits aux lardons]
    es: [Ensalada lionesa]
    de: [Lyoner Specksalat]
    zh-Hans: [里昂沙拉]
    zh-Hant: [里昂沙拉]
  servings: { plate: 220 }
  recipe: { origin: project, ingredients: { escarole: 80, bacon-cooked: 30, egg-boiled: 50, baguette: 25, vinaigrette: 20 } }

- id: salade-landaise
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: ready
  frequency: common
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
  mealRole: smallDish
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
  mealRole: smallDish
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
    es: [Remolacha a la vinagreta]
    de: [Rote Bete in Vinaigrette]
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
    fr: [Harengs pommes à l'huile, hareng pommes de terre]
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
    de: [Eier in Rotweinsauce]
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
    en: [Calf's head (tête de veau)]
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
    es: [Salchichón en brioche]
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
    es: [Filete a la pimienta]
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
    de: [Fondue bourguignonne]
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
    de: [Wildpfeffer]
    zh-Hans: [红酒炖野味]
    zh-Hant: [紅酒燉野味]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { venison-cooked: 750, bacon-raw: 150, wine-red: 500, onion: 200, carrot: 150, mushrooms: 150, wheat-flour: 30 }, yieldGrams: 1450 }

- id: duck-parmentier
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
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
    de: [Schweinefleisch in Senfsauce]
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
  frequency: common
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
    en: [Welsh complet (with ham and egg)]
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
  category: dishes
  cuisine: french
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [French tacos]
    fr: [Tacos (à la française), tacos français, tacos lyonnais, O'Tacos]
    es: [Tacos franceses]
    de: [French Tacos]
    zh-Hans: [法式塔可卷]
    zh-Hant: [法式塔可捲]
  servings: { piece: 400, large: 600 }
  recipe: { origin: project, ingredients: { tortilla-flour: 95, chicken-cooked: 60, beef-ground-cooked: 60, french-fries: 100, cheese-processed: 35, cream: 30, mayonnaise: 20 } }

- id: mitraillette
  category: dishes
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
    es: [Baguette de salchichón]
    de: [Salamibaguette]
    zh-Hans: [萨拉米法棍三明治]
    zh-Hant: [莎樂美腸法國麵包]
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
  frequency: common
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
  category: dishes
  cuisine: french
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Frikandel]
    fr: [Fricadelle, fricandelle, frikandel]
    es: [Frikandel]
    de: [Frikandel, Bratrolle]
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
    en: [Stoemp, stamppot]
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

- id: cheese-fritters
  category: dishes
  cuisine: french
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Malakoff (cheese fritter)]
    fr: [Croquettes au fromage, malakoff, beignet au fromage, fondue parmesan, camembert pané]
    es: [Malakoff (buñuelo de queso)]
    de: [Käsekroketten, Malakoff]
    zh-Hans: [炸奶酪球]
    zh-Hant: [炸起司球]
  servings: { portion: 130, piece: 65 }
  recipe: { origin: project, ingredients: { gruyere: 55, egg: 15, wheat-flour: 8, breadcrumbs: 14, vegetable-oil: 8 } }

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
    de: [Papet vaudois]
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
    de: [Fisch in Sahnesauce]
    zh-Hans: [奶油汁白鱼]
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
    de: [Fisch à la Bordelaise]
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
    fr: [Saumon à l'oseille, saumon à la crème, blanquette de saumon]
    es: [Salmón con acedera]
    de: [Lachs mit Sauerampfersauce]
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
    en: [Monkfish à l'armoricaine]
    fr: [Lotte à l'armoricaine, lotte à l'américaine]
    es: [Rape a la americana]
    de: [Seeteufel à l'armoricaine]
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
  recipe: { origin: project, ingredients: { sauerkraut: 180, potato-boiled: 80, salmon-cooked: 55, haddock-smoked: 55, mussels-raw: 25, shrimp-cooked: 20, hollandaise: 35 } }

- id: seafood-platter
  category: dishes
  cuisine: french
  mealRole: smallDish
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
    fr: [Coquille Saint-Jacques gratinée, cassolette de Saint-Jacques, coquille à la bretonne]
    es: [Vieiras gratinadas]
    de: [Gratinierte Jakobsmuscheln]
    zh-Hans: [法式焗扇贝]
    zh-Hant: [法式焗干貝]
  servings: { piece: 130 }
  recipe: { origin: project, ingredients: { scallops-raw: 65, white-sauce: 55, mushrooms: 20, breadcrumbs: 5, emmental: 5 }, yieldGrams: 130 }

- id: squid-in-tomato-sauce
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Squid à la sétoise]
    fr: [Calamars à l'armoricaine, encornets farcis, calamars à la sétoise, rouille de seiche]
    es: [Calamares en salsa americana]
    de: [Tintenfisch in Tomatensauce]
    zh-Hans: [法式番茄烩鱿鱼]
    zh-Hant: [法式番茄燴魷魚]
  servings: { plate: 260 }
  recipe: { origin: project, ingredients: { squid-cooked: 150, tomato-sauce: 80, onion: 20, olive-oil: 10 } }

- id: cream-sauce
  category: condiments
  mealRole: sauce
  preparation: cooked
  frequency: common
  names:
    en: [Mustard cream sauce]
    fr: [Sauce à la crème, sauce moutarde, sauce normande, sauce suprême, sauce à l'oseille, sauce au vin blanc]
    es: [Salsa de nata y mostaza]
    de: [Senf-Sahne-Sauce]
    zh-Hans: [芥末奶油酱]
    zh-Hant: [芥末奶油醬]
  servings: { portion: 50, tablespoon: 15 }
  recipe: { origin: project, ingredients: { cream: 60, chicken-broth: 30, shallot: 5, mustard: 5 } }

- id: roquefort-sauce
  category: condiments
  mealRole: sauce
  preparation: cooked
  frequency: common
  names:
    en: [Roquefort sauce]
    fr: [Sauce roquefort, sauce au bleu, sauce au fromage, sauce maroilles]
    es: [Salsa roquefort]
    de: [Roquefortsauce]
    zh-Hans: [蓝纹奶酪酱]
    zh-Hant: [藍紋起司醬]
  servings: { portion: 50, tablespoon: 15 }
  recipe: { origin: project, ingredients: { cream: 65, blue-cheese: 35 } }

- id: chicken-yassa
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken yassa]
    fr: [Poulet yassa, yassa]
    es: [Pollo yassa]
    de: [Yassa-Hähnchen]
    zh-Hans: [塞内加尔洋葱柠檬鸡]
    zh-Hant: [塞內加爾洋蔥檸檬雞]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { chicken-cooked: 640, onion: 800, lemon: 100, mustard: 40, vegetable-oil: 60 }, yieldGrams: 1350 }

- id: mafe
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Mafé (peanut stew)]
    fr: [Mafé, mafé de bœuf, mafé au poulet]
    es: [Mafé]
    de: [Mafé (Erdnusseintopf)]
    zh-Hans: [西非花生炖肉]
    zh-Hant: [西非花生燉肉]
  servings: { plate: 320 }
  recipe: { origin: project, ingredients: { beef-cooked: 600, peanut-butter: 200, tomato-canned: 300, onion: 200, carrot: 200, water: 500 }, yieldGrams: 1700 }

- id: thieboudienne
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Thieboudienne]
    fr: [Thiéboudienne, thieb, tiep]
    es: [Thieboudienne]
    de: [Thieboudienne]
    zh-Hans: [塞内加尔鱼饭]
    zh-Hant: [塞內加爾魚飯]
  servings: { plate: 500 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 240, sea-bass-cooked: 110, cabbage: 40, carrot: 35, cassava: 35, tomato-paste: 15, vegetable-oil: 25 } }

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
    de: [Hähnchensandwich mit Bratensauce]
    zh-Hans: [魁北克肉汁鸡肉三明治]
    zh-Hant: [魁北克肉汁雞肉三明治]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { bread-white: 60, chicken-cooked: 110, gravy: 120, peas-canned: 60 } }

- id: brik
  category: dishes
  cuisine: mediterranean
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Brik (egg and tuna pastry)]
    fr: [Brick à l'œuf et au thon, brick, brick à l'œuf, brick au thon, brik]
    es: [Brik de atún]
    de: [Brik mit Thunfisch]
    zh-Hans: [突尼斯炸蛋饼]
    zh-Hant: [突尼西亞炸蛋餅]
  servings: { piece: 110 }
  recipe: { origin: project, ingredients: { filo-pastry: 15, egg: 50, tuna-canned: 30, onion: 10, parsley: 2, vegetable-oil: 10 }, yieldGrams: 110 }

- id: briouat
  category: dishes
  cuisine: mediterranean
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Briouats (meat pastries)]
    fr: [Briouates à la viande, briouates, bourek, brick à la viande, samoussa au bœuf, samoussa au poulet]
    es: [Briouats de carne]
    de: [Briouats]
    zh-Hans: [摩洛哥炸肉角]
    zh-Hant: [摩洛哥炸肉角]
  servings: { portion: 105, piece: 35 }
  recipe: { origin: project, ingredients: { filo-pastry: 25, beef-ground-cooked: 50, onion: 12, egg: 6, vegetable-oil: 10 }, yieldGrams: 100 }

- id: pastilla-chicken
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pastilla, bastilla]
    fr: [Pastilla, pastilla au poulet, bastela]
    es: [Pastela moruna]
    de: [Pastilla]
    zh-Hans: [摩洛哥鸡肉派]
    zh-Hant: [摩洛哥雞肉派]
  servings: { slice: 200 }
  recipe: { origin: project, ingredients: { chicken-cooked: 640, filo-pastry: 200, onion: 500, egg: 250, almonds: 180, sugar: 70, butter: 100 }, yieldGrams: 1650 }

- id: tagine-kefta
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Kefta tagine]
    fr: [Tajine de kefta, tajine de boulettes]
    es: [Tayín de kefta]
    de: [Kefta-Tajine]
    zh-Hans: [肉丸塔吉锅]
    zh-Hant: [肉丸塔吉鍋]
  servings: { plate: 320 }
  recipe: { origin: project, ingredients: { kofta: 140, tomato-sauce: 120, egg: 50, olive-oil: 10 } }

- id: tagine-fish
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fish tagine]
    fr: [Tajine de poisson]
    es: [Tayín de pescado]
    de: [Fisch-Tajine]
    zh-Hans: [鱼肉塔吉锅]
    zh-Hant: [魚肉塔吉鍋]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { sea-bass-cooked: 140, potato-boiled: 90, tomato: 60, bell-pepper-green: 35, lemon: 10, olive-oil: 15 } }

- id: tagine-vegetable
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Vegetable tagine]
    fr: [Tajine de légumes]
    es: [Tayín de verduras]
    de: [Gemüse-Tajine]
    zh-Hans: [蔬菜塔吉锅]
    zh-Hant: [蔬菜塔吉鍋]
  servings: { plate: 330 }
  recipe: { origin: project, ingredients: { potato-boiled: 90, carrot: 70, zucchini: 70, tomato: 50, onion: 40, chickpeas-cooked: 35, olive-oil: 15 }, yieldGrams: 330 }

- id: couscous-vegetable
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Vegetable couscous]
    fr: [Couscous aux légumes, couscous végétarien]
    es: [Cuscús de verduras]
    de: [Gemüse-Couscous]
    zh-Hans: [蔬菜古斯米]
    zh-Hant: [蔬菜北非小米]
  servings: { plate: 430 }
  recipe: { origin: project, ingredients: { couscous-cooked: 200, carrot: 55, zucchini: 55, turnip: 35, chickpeas-cooked: 40, vegetable-broth: 45 } }

- id: couscous-fish
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fish couscous]
    fr: [Couscous au poisson, couscous de la mer]
    es: [Cuscús de pescado]
    de: [Fisch-Couscous]
    zh-Hans: [鱼肉古斯米]
    zh-Hant: [魚肉北非小米]
  servings: { plate: 480 }
  recipe: { origin: project, ingredients: { couscous-cooked: 190, sea-bass-cooked: 120, carrot: 45, pumpkin: 45, chickpeas-cooked: 25, fish-broth: 55 } }

- id: loubia
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Loubia (white bean stew)]
    fr: [Loubia]
    es: [Loubia]
    de: [Loubia]
    zh-Hans: [北非炖白豆]
    zh-Hant: [北非燉白豆]
  servings: { bowl: 330 }
  recipe: { origin: project, ingredients: { white-beans-cooked: 190, tomato-sauce: 80, lamb-cooked: 35, onion: 15, olive-oil: 10 } }

- id: lablabi
  category: soups
  cuisine: mediterranean
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Lablabi]
    fr: [Lablabi, leblebi]
    es: [Lablabi]
    de: [Lablabi]
    zh-Hans: [突尼斯鹰嘴豆汤]
    zh-Hant: [突尼西亞鷹嘴豆湯]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { chickpeas-cooked: 150, water: 170, baguette: 50, egg-boiled: 50, tuna-canned: 20, olive-oil: 10 } }

- id: bissara
  category: soups
  cuisine: mediterranean
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Bissara (fava bean soup)]
    fr: [Bissara, soupe de fèves]
    es: [Bissara]
    de: [Bissara]
    zh-Hans: [摩洛哥蚕豆汤]
    zh-Hant: [摩洛哥蠶豆湯]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { broad-beans-dry: 250, water: 1100, olive-oil: 40, garlic: 12 }, yieldGrams: 1200 }

- id: msemen
  category: bakery
  cuisine: mediterranean
  mealRole: breakfast
  preparation: ready
  frequency: rare
  names:
    en: [Msemen]
    fr: [Msemen, msemmen, meloui, rghaif, mlawi]
    es: [Msemen]
    de: [Msemen]
    zh-Hans: [摩洛哥千层饼]
    zh-Hant: [摩洛哥千層餅]
  servings: { piece: 80 }
  recipe: { origin: project, ingredients: { wheat-flour: 350, semolina-dry: 150, water: 300, vegetable-oil: 80, butter: 50 }, yieldGrams: 820 }

- id: baghrir
  category: bakery
  cuisine: mediterranean
  mealRole: breakfast
  preparation: ready
  frequency: rare
  names:
    en: [Baghrir]
    fr: [Baghrir, crêpe mille trous]
    es: [Baghrir]
    de: [Baghrir]
    zh-Hans: [摩洛哥千孔饼]
    zh-Hant: [摩洛哥千孔餅]
  servings: { piece: 55 }
  recipe: { origin: project, ingredients: { semolina-dry: 300, wheat-flour: 60, water: 600, yeast-fresh: 12 }, yieldGrams: 800 }

- id: kesra
  category: bakery
  cuisine: mediterranean
  mealRole: staple
  preparation: ready
  frequency: rare
  names:
    en: [Kesra (semolina flatbread)]
    fr: [Kesra, harcha, galette de semoule, galette kabyle, matlouh, batbout]
    es: [Kesra, harcha]
    de: [Kesra (Grießfladen)]
    zh-Hans: [北非粗麦饼]
    zh-Hant: [北非粗麥餅]
  servings: { portion: 80 }
  recipe: { origin: project, ingredients: { semolina-dry: 500, olive-oil: 80, water: 230 }, yieldGrams: 700 }

- id: mhadjeb
  category: dishes
  cuisine: mediterranean
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Mhadjeb]
    fr: [Mhadjeb, mahjouba, mhajeb]
    es: [Mhadjeb]
    de: [Mhadjeb]
    zh-Hans: [阿尔及利亚番茄馅饼]
    zh-Hant: [阿爾及利亞番茄餡餅]
  servings: { piece: 160 }
  recipe: { origin: project, ingredients: { semolina-dry: 65, water: 40, onion: 45, tomato: 45, vegetable-oil: 12 }, yieldGrams: 160 }

- id: rfissa
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Rfissa]
    fr: [Rfissa, trid]
    es: [Rfissa]
    de: [Rfissa]
    zh-Hans: [摩洛哥鸡肉烩饼]
    zh-Hant: [摩洛哥雞肉燴餅]
  servings: { plate: 450 }
  recipe: { origin: project, ingredients: { msemen: 150, chicken-cooked: 130, lentils-cooked: 40, onion: 50, chicken-broth: 80 } }

- id: rechta
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Rechta]
    fr: [Rechta, chakhchoukha, tlitli, trida]
    es: [Rechta]
    de: [Rechta]
    zh-Hans: [阿尔及利亚鸡肉面]
    zh-Hant: [阿爾及利亞雞肉麵]
  servings: { plate: 470 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 200, chicken-cooked: 120, turnip: 55, chickpeas-cooked: 30, chicken-broth: 65 } }

- id: tanjia
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Tanjia]
    fr: [Tanjia, tangia, mrouzia]
    es: [Tanjia]
    de: [Tanjia]
    zh-Hans: [马拉喀什瓦罐炖肉]
    zh-Hant: [馬拉喀什瓦罐燉肉]
  servings: { portion: 230 }
  recipe: { origin: project, ingredients: { beef-cooked: 750, lemon: 60, garlic: 30, olive-oil: 50, water: 150 } }

- id: honey-fritters-maghreb
  category: sweets
  cuisine: mediterranean
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Chebakia]
    fr: [Chebakia, zlabia, griwech]
    es: [Chebakia]
    de: [Chebakia]
    zh-Hans: [摩洛哥蜂蜜麻花]
    zh-Hant: [摩洛哥蜂蜜麻花]
  servings: { piece: 35 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 40, honey: 35, vegetable-oil: 18, sesame-seeds: 7 } }

- id: semolina-syrup-cake
  category: sweets
  cuisine: mediterranean
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Basbousa]
    fr: [Kalb el louz, basboussa, chamia]
    es: [Basbusa]
    de: [Basbousa]
    zh-Hans: [糖浆粗麦蛋糕]
    zh-Hant: [糖漿粗麥蛋糕]
  servings: { piece: 90 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { semolina-dry: 500, sugar: 550, butter: 125, almonds: 120, water: 450 }, yieldGrams: 1600 }

- id: sellou
  category: sweets
  cuisine: mediterranean
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sellou]
    fr: [Sellou, sfouf]
    es: [Sellou]
    de: [Sellou]
    zh-Hans: [摩洛哥芝麻杏仁炒面粉]
    zh-Hant: [摩洛哥芝麻杏仁麵茶]
  servings: { portion: 40 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 35, almonds: 18, sesame-seeds: 18, honey: 15, butter: 14 } }

- id: turkish-delight
  category: sweets
  cuisine: mediterranean
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Turkish delight, lokum]
    fr: [Loukoum]
    es: [Delicia turca]
    de: [Lokum]
    zh-Hans: [土耳其软糖]
    zh-Hant: [土耳其軟糖]
  servings: { piece: 15, portion: 45 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sugar: 72, cornstarch: 12, water: 16 } }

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
  fructoseFlag: true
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
    de: [Schokoladentarte]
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
  fructoseFlag: true
  recipe: { origin: project, ingredients: { shortcrust-pastry: 250, pear: 400, almonds: 100, sugar: 140, butter: 100, egg: 100 }, yieldGrams: 980 }

- id: sugar-pie
  category: sweets
  cuisine: french
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sugar pie]
    fr: [Tarte au sucre, tarte au sirop d'érable, tarte aux pralines, tarte à la vergeoise]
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
    de: [Crêpe mit Marmelade]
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
    fr: [Tuiles aux amandes, florentin]
    es: [Tejas de almendra]
    de: [Mandelhippen]
    zh-Hans: [杏仁瓦片]
    zh-Hant: [杏仁瓦片]
  servings: { portion: 25, piece: 6 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { almonds: 100, sugar: 110, egg-white: 60, wheat-flour: 35, butter: 35 }, yieldGrams: 290 }

- id: biscuit-chocolate-topped
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Chocolate-topped butter biscuit]
    fr: [Biscuit nappé de chocolat, Petit Écolier, Mikado, Granola (biscuit), Finger, petit-beurre au chocolat]
    es: [Galleta con tableta de chocolate]
    de: [Butterkeks mit Schokolade]
    zh-Hans: [巧克力涂层饼干]
    zh-Hant: [巧克力塗層餅乾]
  servings: { portion: 25, piece: 12 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { biscuit-plain: 52, chocolate: 48 } }

- id: biscuit-jam
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Jam-filled sponge biscuit]
    fr: [Biscuit aux fruits, barquette, barquette à la fraise, Pim's, Paille d'Or, Chamonix, biscuit à la confiture, lunette de Romans]
    es: [Galleta con mermelada]
    de: [Keks mit Fruchtfüllung]
    zh-Hans: [果酱饼干]
    zh-Hant: [果醬餅乾]
  servings: { portion: 27, piece: 9 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { biscuit-plain: 45, jam: 55 } }

- id: chestnut-cream
  category: condiments
  mealRole: sweetSpread
  preparation: ready
  frequency: common
  names:
    en: [Sweet chestnut spread]
    fr: [Crème de marrons, confiture de châtaignes]
    es: [Crema de castañas (dulce)]
    de: [Maronencreme]
    zh-Hans: [法式甜栗子酱]
    zh-Hant: [法式甜栗子醬]
  servings: { tablespoon: 20, container: 100 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { chestnuts: 50, sugar: 42, water: 8 } }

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
    fr: [Dragées, pralines roses, amandes caramélisées, chouchous]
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
    de: [Reisfladen]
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
  fructoseFlag: true
  recipe: { origin: project, ingredients: { raspberries: 45, cream: 25, egg-white: 12, sugar: 18 } }

- id: sausage-and-fries
  category: dishes
  cuisine: french
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Sausage and fries]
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
    de: [Thunfisch in Tomatensauce]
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
    en: [Smoked salmon baguette]
    fr: [Sandwich au saumon, sandwich au saumon fumé, toast au saumon, wrap au saumon]
    es: [Bocadillo de salmón ahumado]
    de: [Lachsbaguette]
    zh-Hans: [烟熏三文鱼法棍]
    zh-Hant: [燻鮭魚法國麵包]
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

- id: fruit-coulis
  category: condiments
  mealRole: sweetSpread
  preparation: ready
  frequency: rare
  names:
    en: [Berry coulis]
    fr: [Coulis de fruits rouges, coulis de framboise, coulis de fraise]
    es: [Coulis de frutos rojos]
    de: [Beerencoulis]
    zh-Hans: [浆果淋酱]
    zh-Hant: [莓果淋醬]
  servings: { portion: 40, tablespoon: 15 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { mixed-berries: 80, sugar: 20 } }

- id: onion-confit
  category: condiments
  mealRole: sauce
  preparation: cooked
  frequency: rare
  names:
    en: [Onion confit, onion marmalade]
    fr: [Confit d'oignons, compotée d'oignons]
    es: [Confitura de cebolla]
    de: [Zwiebelconfit]
    zh-Hans: [洋葱甜酱]
    zh-Hant: [洋蔥甜醬]
  servings: { tablespoon: 20 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { onion: 500, sugar: 100, vinegar: 50 }, yieldGrams: 380 }

- id: rillettes-poultry
  category: processedMeat
  mealRole: savorySpread
  preparation: ready
  frequency: common
  names:
    en: [Poultry rillettes, duck rillettes, chicken rillettes]
    fr: [Rillettes de volaille, rillettes de poulet, rillettes de canard, rillettes d'oie]
    es: [Rillettes de ave]
    de: [Geflügelrillettes]
    zh-Hans: [法式禽肉酱]
    zh-Hant: [法式禽肉抹醬]
  servings: { portion: 40, tablespoon: 15 }
  recipe: { origin: project, ingredients: { chicken-cooked: 70, vegetable-oil: 30 } }

- id: palmier
  category: sweets
  cuisine: french
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Palmier, elephant ear pastry]
    fr: [Palmier, palmier feuilleté, Palmito]
    es: [Palmera de hojaldre]
    de: [Schweineohr (Gebäck)]
    zh-Hans: [蝴蝶酥]
    zh-Hant: [蝴蝶酥]
  servings: { portion: 30, large: 70 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { puff-pastry: 75, sugar: 30 }, yieldGrams: 90 }
