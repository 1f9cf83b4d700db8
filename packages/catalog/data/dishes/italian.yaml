- id: pizza-margherita
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Cheese pizza, pizza, pizza Margherita, Neapolitan pizza, New York-style pizza, plain pizza, frozen pizza, deep dish pizza, thin crust pizza, stuffed crust pizza, flatbread pizza, French bread pizza]
    fr: [Pizza margherita, pizza, pizza marguerite, pizza au fromage, part de pizza]
    es: [Pizza margarita, pizza, pizza de queso, pizza de muzzarella, fugazza, fugazzeta, pizza napolitana, pitsa]
    de: [Pizza Margherita, Pizza, Käsepizza, Tiefkühlpizza]
    zh-Hans: [玛格丽特披萨, 披萨, 比萨, 芝士披萨, 比萨饼]
    zh-Hant: [瑪格麗特披薩, 披薩, 比薩, 起司披薩, 芝士薄餅, 薄餅, 意大利薄餅, 批薩]
  servings: { portion: 258, slice: 86, medium: 350 }
  recipe: { origin: project, ingredients: { pizza-dough: 230, tomato-sauce: 80, mozzarella: 95, olive-oil: 8 }, yieldGrams: 350 }

- id: spaghetti-bolognese
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Spaghetti Bolognese, spaghetti with meat sauce, spag bol, pasta Bolognese, tagliatelle al ragù]
    fr: [Spaghettis bolognaise, pâtes à la bolognaise, pâtes bolo, tagliatelles bolognaise]
    es: [Espaguetis a la boloñesa, macarrones a la boloñesa, pasta boloñesa, macarrones con carne, tallarines con tuco, fideos con tuco, tallarines rojos]
    de: [Spaghetti Bolognese, Nudeln mit Hackfleischsoße, Pasta asciutta, Nudeln Bolognese, Ghackets mit Hörnli]
    zh-Hans: [意大利肉酱面, 肉酱意面, 番茄肉酱意面]
    zh-Hant: [義大利肉醬麵, 肉醬義大利麵, 肉醬意粉, 肉醬麵, 番茄肉醬麵, 波隆那肉醬麵, 焗肉醬意粉]
  servings: { plate: 400, cup: 250 }
  recipe: { origin: project, ingredients: { pasta-cooked: 230, bolognese-sauce: 160, parmesan: 10 } }

- id: pasta-tomato-sauce
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Pasta with tomato sauce, spaghetti marinara, penne arrabbiata, pasta al pomodoro, spaghetti with tomato sauce, SpaghettiOs, spaghetti hoops, tinned spaghetti, penne alla vodka, pasta primavera, tomato pasta]
    fr: [Pâtes à la sauce tomate, spaghettis napolitaine, penne arrabbiata]
    es: [Pasta con tomate, macarrones con tomate, espaguetis con tomate, espagueti rojo, pasta a la napolitana, fideos con salsa]
    de: [Nudeln mit Tomatensoße, Spaghetti Napoli, Penne all’arrabbiata, Spaghetti Pomodoro, Nudeln mit Ketchup, Spaghetti mit Tomatensoße, Mirácoli]
    zh-Hans: [番茄意面, 茄汁意大利面]
    zh-Hant: [番茄義大利麵, 紅醬義大利麵, 茄汁意粉]
  servings: { plate: 360, cup: 250 }
  recipe: { origin: project, ingredients: { pasta-cooked: 230, tomato-sauce: 115, olive-oil: 7, parmesan: 8 } }

- id: pizza-pepperoni
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Pepperoni pizza, salami pizza, sausage pizza, pizza diavola, meat pizza, supreme pizza, meat lovers pizza]
    fr: [Pizza pepperoni, pizza chorizo, pizza orientale]
    es: [Pizza de pepperoni, pizza de salami, pizza diávola]
    de: [Pizza Salami, Salamipizza, Pizza Diavolo]
    zh-Hans: [意式辣肠披萨, 香肠披萨, 萨拉米披萨]
    zh-Hant: [臘腸披薩, 辣肉腸薄餅]
  servings: { portion: 273, slice: 91, medium: 380 }
  recipe: { origin: project, ingredients: { pizza-dough: 230, tomato-sauce: 80, mozzarella: 90, pepperoni: 45 }, yieldGrams: 380 }

- id: lasagna
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Lasagna, lasagne, beef lasagna, lasagne al forno, meat lasagna]
    fr: [Lasagnes, lasagnes à la bolognaise]
    es: [Lasaña, lasaña de carne, lasaña boloñesa, pasticho, lasagna, lasaña de pollo]
    de: [Lasagne, Lasagne Bolognese, Lasagne al forno]
    zh-Hans: [意式千层面, 千层面]
    zh-Hant: [千層麵, 肉醬千層麵, 千層闊麵]
  servings: { portion: 350, piece: 232, cup: 250 }
  recipe: { origin: project, ingredients: { pasta-dry: 250, bolognese-sauce: 1000, white-sauce: 600, mozzarella: 150, parmesan: 60, water: 100 }, yieldGrams: 1950 }

- id: spaghetti-carbonara
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Spaghetti carbonara, carbonara, pasta carbonara]
    fr: [Pâtes carbonara, spaghettis carbonara, carbonara, tagliatelles carbonara, pâtes aux lardons]
    es: [Espaguetis a la carbonara, pasta carbonara, carbonara]
    de: [Spaghetti Carbonara, Carbonara, Nudeln mit Schinken-Sahne-Soße]
    zh-Hans: [培根蛋酱意面, 奶油培根意面, 卡邦尼意面]
    zh-Hant: [培根蛋義大利麵, 奶油培根義大利麵, 卡邦尼意粉, 卡邦尼, 白醬培根義大利麵, 煙肉意粉]
  servings: { plate: 340, cup: 220 }
  recipe: { origin: project, ingredients: { pasta-cooked: 230, bacon-raw: 55, egg: 50, parmesan: 25 }, yieldGrams: 340 }

- id: pizza-ham-mushroom
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Ham and mushroom pizza, pizza capricciosa, ham pizza, pizza quattro stagioni]
    fr: [Pizza reine, pizza jambon fromage, pizza royale, pizza quatre saisons, pizza regina]
    es: [Pizza de jamón y champiñones, pizza de jamón y queso, pizza cuatro estaciones, pizza caprichosa]
    de: [Pizza Prosciutto e Funghi, Schinkenpizza, Pizza Schinken, Pizza Speciale, Pizza Capricciosa, Pizzaschnecke, Pizzabaguette, Pizzatoast]
    zh-Hans: [火腿蘑菇披萨]
    zh-Hant: [火腿蘑菇披薩]
  servings: { portion: 300, slice: 100, medium: 420 }
  recipe: { origin: project, ingredients: { pizza-dough: 230, tomato-sauce: 80, mozzarella: 90, ham: 55, mushrooms: 50 }, yieldGrams: 420 }

- id: pizza-hawaiian
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Hawaiian pizza, ham and pineapple pizza]
    fr: [Pizza hawaïenne]
    es: [Pizza hawaiana, pizza con piña]
    de: [Pizza Hawaii]
    zh-Hans: [夏威夷披萨]
    zh-Hant: [夏威夷披薩, 夏威夷薄餅]
  servings: { portion: 300, slice: 100, medium: 430 }
  recipe: { origin: project, ingredients: { pizza-dough: 230, tomato-sauce: 80, mozzarella: 90, ham: 50, pineapple-canned: 55 }, yieldGrams: 430 }

- id: pizza-vegetable
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Vegetable pizza, veggie pizza, mushroom pizza]
    fr: [Pizza végétarienne, pizza aux légumes]
    es: [Pizza vegetal, pizza vegetariana, pizza de verduras]
    de: [Gemüsepizza, Pizza Vegetaria, Pizza Funghi]
    zh-Hans: [蔬菜披萨, 素披萨]
    zh-Hant: [蔬菜披薩, 素食披薩]
  servings: { portion: 300, slice: 100, medium: 420 }
  recipe: { origin: project, ingredients: { pizza-dough: 230, tomato-sauce: 80, mozzarella: 80, mushrooms: 40, bell-pepper-red: 35, zucchini: 35, onion: 20 }, yieldGrams: 420 }

- id: pizza-four-cheese
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Four-cheese pizza, pizza quattro formaggi, white pizza]
    fr: [Pizza quatre fromages, pizza 4 fromages, pizza chèvre miel]
    es: [Pizza cuatro quesos]
    de: [Pizza Quattro Formaggi, Vier-Käse-Pizza]
    zh-Hans: [四种奶酪披萨]
    zh-Hant: [四種起司披薩]
  servings: { portion: 258, slice: 86, medium: 340 }
  recipe: { origin: project, ingredients: { pizza-dough: 230, mozzarella: 70, blue-cheese: 35, emmental: 35, parmesan: 20 }, yieldGrams: 340 }

- id: pizza-tuna
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Tuna pizza]
    fr: [Pizza au thon]
    es: [Pizza de atún]
    de: [Pizza Tonno, Thunfischpizza]
    zh-Hans: [金枪鱼披萨]
    zh-Hant: [鮪魚披薩, 吞拿魚薄餅]
  servings: { portion: 300, slice: 100, medium: 420 }
  recipe: { origin: project, ingredients: { pizza-dough: 230, tomato-sauce: 80, mozzarella: 80, tuna-canned: 75, onion: 25 }, yieldGrams: 420 }

- id: pizza-seafood
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Seafood pizza]
    fr: [Pizza aux fruits de mer]
    es: [Pizza de marisco, pizza marinera]
    de: [Pizza Frutti di Mare]
    zh-Hans: [海鲜披萨]
    zh-Hant: [海鮮披薩, 海鮮薄餅]
  servings: { portion: 300, slice: 100, medium: 400 }
  recipe: { origin: project, ingredients: { pizza-dough: 230, tomato-sauce: 80, mozzarella: 70, shrimp-raw: 40, squid-raw: 40, mussels-raw: 30 }, yieldGrams: 400 }

- id: calzone
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Calzone, stromboli]
    fr: [Calzone, pizza soufflée]
    es: [Calzone]
    de: [Calzone]
    zh-Hans: [意式披萨饺]
    zh-Hant: [披薩餃]
  servings: { piece: 424, half: 212 }
  recipe: { origin: fndds, reference: '58108010', ingredients: { wheat-flour: 37.2, water: 22.1, ricotta: 16.9, mozzarella: 16.9, beef-ground-cooked: 8.4, pork-sausage-cooked: 8.4, margarine: 6.3, egg: 3.7, yeast-dry: 1.6, vegetable-oil: 3 }, yieldGrams: 100 }

- id: pasta-pesto
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pasta with pesto, pesto pasta]
    fr: [Pâtes au pesto, pâtes au pistou]
    es: [Pasta al pesto, espaguetis al pesto, tallarines verdes, espagueti verde]
    de: [Nudeln mit Pesto, Spaghetti al Pesto]
    zh-Hans: [青酱意面]
    zh-Hant: [青醬義大利麵, 香草醬意粉]
  servings: { plate: 290, cup: 180 }
  recipe: { origin: project, ingredients: { pasta-cooked: 235, pesto: 45, parmesan: 10 } }

- id: fettuccine-alfredo
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Fettuccine Alfredo, pasta with cream sauce, cacio e pepe]
    fr: [Pâtes à la crème, pâtes aux quatre fromages, pâtes Alfredo]
    es: [Pasta Alfredo, pasta con nata, pasta a los cuatro quesos]
    de: [Nudeln mit Sahnesoße, Nudeln mit Käsesoße, Fettuccine Alfredo]
    zh-Hans: [奶油意面, 白酱意面]
    zh-Hant: [白醬義大利麵, 白汁意粉]
  servings: { plate: 330, cup: 250 }
  recipe: { origin: project, ingredients: { pasta-cooked: 230, cream: 60, parmesan: 28, butter: 12 } }

- id: spaghetti-aglio-olio
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Spaghetti aglio e olio, pasta with garlic and oil]
    fr: [Spaghettis à l’ail et à l’huile]
    es: [Espaguetis al ajillo, pasta con ajo y aceite]
    de: [Spaghetti aglio e olio]
    zh-Hans: [蒜香意面]
    zh-Hant: [蒜香義大利麵, 清炒義大利麵]
  servings: { plate: 270, cup: 160 }
  recipe: { origin: project, ingredients: { pasta-cooked: 235, olive-oil: 25, garlic: 8, parsley: 2 } }

- id: spaghetti-vongole
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Spaghetti with clams, spaghetti alle vongole, linguine with clam sauce]
    fr: [Spaghettis aux palourdes]
    es: [Espaguetis con almejas]
    de: [Spaghetti Vongole]
    zh-Hans: [蛤蜊意面]
    zh-Hant: [白酒蛤蜊義大利麵, 蜆肉意粉]
  servings: { plate: 330 }
  recipe: { origin: project, ingredients: { pasta-cooked: 230, clams-raw: 90, wine-white: 30, olive-oil: 18, garlic: 5 }, yieldGrams: 330 }

- id: pasta-seafood
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Seafood pasta, spaghetti ai frutti di mare, shrimp pasta, shrimp Alfredo, lobster mac and cheese, prawn linguine]
    fr: [Pâtes aux fruits de mer]
    es: [Pasta con marisco, espaguetis a la marinera]
    de: [Spaghetti Frutti di Mare, Nudeln mit Meeresfrüchten]
    zh-Hans: [海鲜意面]
    zh-Hant: [海鮮義大利麵, 海鮮意粉]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { pasta-cooked: 220, shrimp-raw: 50, squid-raw: 45, mussels-raw: 35, tomato-sauce: 75, olive-oil: 12 }, yieldGrams: 400 }

- id: pasta-salmon
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Salmon pasta]
    fr: [Pâtes au saumon, tagliatelles au saumon, lasagnes au saumon]
    es: [Pasta con salmón]
    de: [Lachsnudeln, Tagliatelle mit Lachs]
    zh-Hans: [三文鱼意面]
    zh-Hant: [鮭魚義大利麵, 三文魚意粉]
  servings: { plate: 370 }
  recipe: { origin: project, ingredients: { pasta-cooked: 225, salmon-cooked: 75, cream: 60, shallot: 10 } }

- id: pasta-amatriciana
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pasta all’amatriciana, bucatini amatriciana]
    fr: [Pâtes à l’amatriciana]
    es: [Pasta a la amatriciana, macarrones con chorizo]
    de: [Pasta all’amatriciana]
    zh-Hans: [番茄培根意面]
    zh-Hant: [番茄培根義大利麵]
  servings: { plate: 370 }
  recipe: { origin: project, ingredients: { pasta-cooked: 225, tomato-canned: 120, bacon-raw: 45, parmesan: 15 }, yieldGrams: 370 }

- id: pasta-bake
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pasta bake (with ham), baked ziti]
    fr: [Gratin de pâtes, coquillettes au jambon, gratin de coquillettes, pâtes au jambon]
    es: [Macarrones gratinados, pasta al horno]
    de: [Nudelauflauf, Schinkennudeln, Schinkenfleckerl, Rigatoni al forno, Auflauf, Schinkenspätzle, Makkaroniauflauf]
    zh-Hans: [焗意面]
    zh-Hant: [焗烤義大利麵, 焗意粉, 焗烤麵]
  servings: { plate: 350, cup: 240 }
  recipe: { origin: project, ingredients: { pasta-cooked: 200, ham: 50, cream: 45, tomato-sauce: 45, cheese-grated: 40 }, yieldGrams: 350 }

- id: spaghetti-meatballs
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Spaghetti and meatballs]
    fr: [Spaghettis aux boulettes]
    es: [Espaguetis con albóndigas]
    de: [Spaghetti mit Hackbällchen]
    zh-Hans: [肉丸意面]
    zh-Hant: [肉丸義大利麵, 肉丸意粉]
  servings: { plate: 430, cup: 250 }
  recipe: { origin: project, ingredients: { pasta-cooked: 210, tomato-sauce: 115, beef-ground-cooked: 80, breadcrumbs: 10, egg: 8, parmesan: 7 } }

- id: chicken-parmesan
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken Parmesan, chicken parmigiana, chicken parm, chicken parma, parmo]
    fr: [Poulet à la parmigiana]
    es: [Pollo a la parmesana]
    de: [Hähnchen Parmigiana]
    zh-Hans: [帕玛森鸡排]
    zh-Hant: [帕瑪森雞排]
  servings: { piece: 250 }
  recipe: { origin: fndds, reference: '27146300', ingredients: { chicken-cooked: 39, tomato-sauce: 30.5, mozzarella: 12.2, egg: 7.2, breadcrumbs: 5.8, vegetable-oil: 3, wheat-flour: 2.2, parmesan: 1.3 }, yieldGrams: 100 }

- id: frittata
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Frittata]
    fr: [Frittata]
    es: [Frittata, tortilla de verduras, tortilla de calabacín, tortilla de espinacas]
    de: [Frittata, Pilzomelett, Omelett mit Pilzen, Gemüseomelett]
    zh-Hans: [意式烘蛋]
    zh-Hant: [義式烘蛋]
  servings: { slice: 150 }
  recipe: { origin: project, ingredients: { egg: 400, zucchini: 200, bell-pepper-red: 100, onion: 80, parmesan: 40, olive-oil: 20 }, yieldGrams: 720 }

- id: lasagna-vegetable
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Vegetable lasagna, spinach lasagna, vegetarian lasagne]
    fr: [Lasagnes aux légumes, lasagnes végétariennes]
    es: [Lasaña de verduras, canelones de espinacas]
    de: [Gemüselasagne, Spinatlasagne]
    zh-Hans: [蔬菜千层面]
    zh-Hant: [蔬菜千層麵]
  servings: { portion: 350, piece: 227 }
  recipe: { origin: fndds, reference: '58130320', ingredients: { pasta-cooked: 29.2, mozzarella: 27.5, tomato-sauce: 24, ricotta: 13.1, onion: 3.8, parmesan: 3.8, spinach: 3.2, zucchini: 3.2, mushrooms: 3, bell-pepper-green: 2.1, egg: 1.5 }, yieldGrams: 100 }

- id: cannelloni
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Cannelloni (meat)]
    fr: [Cannellonis]
    es: [Canelones, canelones de carne, canelones de pollo]
    de: [Cannelloni]
    zh-Hans: [意式肉馅面卷]
    zh-Hant: [義式肉餡麵捲]
  servings: { portion: 300, piece: 100 }
  recipe: { origin: project, ingredients: { pasta-cooked: 90, beef-ground-cooked: 70, white-sauce: 100, tomato-sauce: 50, parmesan: 15 }, yieldGrams: 300 }

- id: ravioli-meat
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Ravioli (meat), tortellini, beef ravioli, agnolotti, Chef Boyardee, canned ravioli]
    fr: [Raviolis (à la viande), raviolis au bœuf, tortellinis, raviolis en boîte, raviolis sauce tomate]
    es: [Raviolis (de carne), ravioles, tortellini, capeletis]
    de: [Ravioli (mit Fleisch), Tortellini, Dosenravioli]
    zh-Hans: [意式肉馅饺, 意大利饺]
    zh-Hant: [義大利肉餃, 義大利餃]
  servings: { plate: 250, cup: 160, piece: 15 }
  recipe: { origin: fndds, reference: '58131310', ingredients: { wheat-flour: 22, egg: 17.6, beef-ground-cooked: 29.6, water: 2.6, onion: 1.8, parmesan: 1.1 }, yieldGrams: 100 }

- id: ravioli-cheese
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Cheese ravioli, cheese tortellini, spinach and ricotta ravioli, tortelloni, stuffed shells, manicotti]
    fr: [Raviolis au fromage, ravioles, raviolis ricotta épinards]
    es: [Raviolis de queso, ravioles de ricota, tortellini de queso, sorrentinos, raviolis de espinaca, ravioles de verdura]
    de: [Käseravioli, Tortelloni, Käsetortellini, Schlutzkrapfen, Kasnudeln, Kärntner Kasnudeln, Schlipfkrapfen, Gemüsemaultaschen]
    zh-Hans: [意式奶酪饺]
    zh-Hant: [義大利起司餃]
  servings: { plate: 250, cup: 160, piece: 15 }
  recipe: { origin: fndds, reference: '58131510', ingredients: { ricotta: 32.5, wheat-flour: 24.8, egg: 9.9, egg-yolk: 3.4, water: 2.9, parmesan: 1.2 }, yieldGrams: 100 }

- id: gnocchi
  category: dishes
  cuisine: italian
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Gnocchi, potato gnocchi]
    fr: [Gnocchis, gnocchis de pommes de terre]
    es: [Ñoquis, gnocchi, ñoquis de papa, ñoquis de patata, ñoquis con salsa]
    de: [Gnocchi, Gnocchipfanne]
    zh-Hans: [意式土豆团子, 玉棋]
    zh-Hant: [義式麵疙瘩, 玉棋]
  servings: { portion: 220, cup: 188 }
  recipe: { origin: project, ingredients: { potato-boiled: 700, wheat-flour: 220, egg: 50, water: 30 } }

- id: risotto
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Risotto, risotto alla milanese, Parmesan risotto]
    fr: [Risotto, risotto au parmesan]
    es: [Risotto, risoto]
    de: [Risotto, Safranrisotto, Kürbisrisotto, Spargelrisotto, Gemüserisotto, Tomatenrisotto]
    zh-Hans: [意式烩饭, 意大利烩饭]
    zh-Hant: [義式燉飯, 燉飯, 意大利飯]
  servings: { plate: 300, cup: 220 }
  recipe: { origin: project, ingredients: { rice-white-dry: 80, chicken-broth: 280, onion: 20, wine-white: 25, butter: 15, parmesan: 20 }, yieldGrams: 300 }

- id: risotto-mushroom
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Mushroom risotto]
    fr: [Risotto aux champignons, risotto aux cèpes]
    es: [Risotto de setas, risotto de champiñones, arroz con setas]
    de: [Pilzrisotto, Steinpilzrisotto]
    zh-Hans: [蘑菇烩饭]
    zh-Hant: [野菇燉飯, 蘑菇意大利飯]
  servings: { plate: 350, cup: 220 }
  recipe: { origin: project, ingredients: { rice-white-dry: 80, chicken-broth: 280, mushrooms: 60, porcini: 30, onion: 20, wine-white: 25, butter: 15, parmesan: 18 }, yieldGrams: 350 }

- id: bolognese-sauce
  category: dishes
  cuisine: italian
  mealRole: sauce
  preparation: cooked
  frequency: common
  names:
    en: [Bolognese sauce, meat sauce, ragù]
    fr: [Sauce bolognaise, bolognaise]
    es: [Salsa boloñesa, boloñesa, tuco]
    de: [Bolognese-Soße, Hackfleischsoße, Bolognese]
    zh-Hans: [意式肉酱]
    zh-Hant: [義式肉醬]
  servings: { portion: 160, cup: 250 }
  recipe: { origin: project, ingredients: { beef-ground-cooked: 375, tomato-canned: 800, onion: 120, carrot: 80, celery: 50, wine-red: 100, olive-oil: 25 }, yieldGrams: 1200 }

- id: minestrone
  category: soups
  cuisine: italian
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Minestrone, minestrone soup]
    fr: [Minestrone, soupe au pistou]
    es: [Minestrone, sopa minestrone]
    de: [Minestrone]
    zh-Hans: [意式蔬菜汤]
    zh-Hant: [義式蔬菜湯, 意大利雜菜湯]
  servings: { bowl: 350, cup: 245 }
  recipe: { origin: fndds, reference: '75651000', ingredients: { vegetable-broth: 49.6, kidney-beans-canned: 9.9, tomato: 7.7, onion: 5.8, pasta-cooked: 5, celery: 2.7, carrot: 2.6, potato: 7.7, cabbage: 2.6, sweet-corn: 2.5, zucchini: 2.9, spinach: 1.5, bell-pepper-green: 1.3, peas-green: 1.2 }, yieldGrams: 100 }

- id: caprese-salad
  category: dishes
  cuisine: italian
  mealRole: smallDish
  preparation: ready
  frequency: common
  names:
    en: [Caprese salad, tomato and mozzarella salad]
    fr: [Tomates mozzarella, salade caprese, salade tomate mozzarella]
    es: [Ensalada caprese, tomate con mozzarella]
    de: [Tomate-Mozzarella, Caprese]
    zh-Hans: [卡普里沙拉, 番茄马苏里拉沙拉]
    zh-Hant: [卡布里沙拉, 番茄水牛芝士沙律]
  servings: { plate: 220 }
  recipe: { origin: project, ingredients: { tomato: 125, mozzarella: 83, olive-oil: 10, basil: 2 } }

- id: bruschetta
  category: dishes
  cuisine: italian
  mealRole: smallDish
  preparation: ready
  frequency: common
  names:
    en: [Bruschetta, crostini]
    fr: [Bruschetta]
    es: [Bruschetta, brusqueta]
    de: [Bruschetta, Crostini]
    zh-Hans: [意式番茄烤面包]
    zh-Hant: [普切塔, 義式番茄烤麵包]
  servings: { portion: 86, slice: 43 }
  recipe: { origin: fndds, reference: '51136000', ingredients: { tomato: 56.4, baguette: 39.3, olive-oil: 6.4 }, yieldGrams: 100 }

- id: focaccia
  category: bakery
  cuisine: italian
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Focaccia, schiacciata, fougasse]
    fr: [Focaccia, fougasse, pain aux olives]
    es: [Focaccia]
    de: [Focaccia, Pizzabrot, Pizzabrötchen]
    zh-Hans: [佛卡夏]
    zh-Hant: [佛卡夏]
  servings: { slice: 57, piece: 114 }
  recipe: { origin: project, ingredients: { pizza-dough: 100, olive-oil: 10 }, yieldGrams: 95 }

- id: panini
  category: dishes
  cuisine: italian
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Panini (ham and mozzarella), piadina]
    fr: [Panini, panini jambon fromage, piadina]
    es: [Panini, piadina]
    de: [Panini, Piadina]
    zh-Hans: [帕尼尼]
    zh-Hant: [帕尼尼]
  servings: { piece: 200 }
  recipe: { origin: project, ingredients: { baguette: 100, ham: 40, mozzarella: 40, tomato: 25, olive-oil: 5 }, yieldGrams: 200 }

- id: eggplant-parmesan
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Eggplant Parmesan, parmigiana, aubergine parmigiana]
    fr: [Aubergines à la parmigiana, gratin d’aubergines]
    es: [Berenjenas a la parmesana, berenjenas gratinadas]
    de: [Parmigiana, Auberginenauflauf]
    zh-Hans: [帕玛森焗茄子]
    zh-Hant: [焗烤千層茄子]
  servings: { cup: 198, plate: 300 }
  recipe: { origin: fndds, reference: '75412060', ingredients: { eggplant: 44.5, tomato-sauce: 26.9, mozzarella: 16.1, water: 8.9, parmesan: 5.4, wheat-flour: 4.3, vegetable-oil: 4.7 }, yieldGrams: 100 }

- id: osso-buco
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Osso buco]
    fr: [Osso buco, jarret de veau à la milanaise, osso bucco]
    es: [Osobuco a la milanesa, ossobuco]
    de: [Ossobuco]
    zh-Hans: [米兰炖小牛膝]
    zh-Hant: [米蘭燉牛膝]
  servings: { portion: 280 }
  recipe: { origin: project, ingredients: { veal-cooked: 173, tomato-canned: 60, carrot: 25, onion: 25, wine-white: 35, beef-broth: 70, butter: 12 }, yieldGrams: 280 }

- id: saltimbocca
  category: dishes
  cuisine: italian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Saltimbocca, veal scaloppine]
    fr: [Saltimbocca]
    es: [Saltimbocca]
    de: [Saltimbocca]
    zh-Hans: [意式火腿煎小牛肉]
    zh-Hant: [義式火腿煎小牛肉]
  servings: { portion: 160 }
  recipe: { origin: project, ingredients: { veal-cooked: 113, prosciutto: 25, butter: 12, wine-white: 30, wheat-flour: 5 }, yieldGrams: 160 }

- id: carpaccio
  category: dishes
  cuisine: italian
  mealRole: smallDish
  preparation: raw
  frequency: common
  names:
    en: [Beef carpaccio, carpaccio]
    fr: [Carpaccio de bœuf, carpaccio]
    es: [Carpaccio de ternera, carpaccio]
    de: [Carpaccio, Rindercarpaccio]
    zh-Hans: [意式生牛肉片]
    zh-Hant: [義式生牛肉薄片]
  servings: { plate: 120 }
  recipe: { origin: project, ingredients: { beef-raw: 80, parmesan: 15, arugula: 15, olive-oil: 10 } }

- id: vitello-tonnato
  category: dishes
  cuisine: italian
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Vitello tonnato]
    fr: [Vitello tonnato]
    es: [Vitel toné, vitello tonnato]
    de: [Vitello tonnato]
    zh-Hans: [金枪鱼酱小牛肉]
    zh-Hant: [鮪魚醬小牛肉]
  servings: { plate: 160 }
  recipe: { origin: project, ingredients: { veal-cooked: 100, tuna-canned: 25, mayonnaise: 32, anchovy-canned: 3 } }

- id: arancini
  category: dishes
  cuisine: italian
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Arancini, risotto balls, supplì]
    fr: [Arancini]
    es: [Arancini]
    de: [Arancini]
    zh-Hans: [意式炸饭团]
    zh-Hant: [義式炸飯糰]
  servings: { piece: 150, small: 45 }
  recipe: { origin: project, ingredients: { risotto: 100, bolognese-sauce: 22, mozzarella: 12, breadcrumbs: 14, vegetable-oil: 10 }, yieldGrams: 150 }

- id: tiramisu
  category: sweets
  cuisine: italian
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Tiramisu]
    fr: [Tiramisu]
    es: [Tiramisú]
    de: [Tiramisu]
    zh-Hans: [提拉米苏]
    zh-Hant: [提拉米蘇]
  servings: { piece: 175, cup: 145 }
  recipe: { origin: project, ingredients: { mascarpone: 500, egg: 300, coffee: 250, sugar: 200, wheat-flour: 100, cocoa-powder: 15 }, yieldGrams: 1290 }

- id: panna-cotta
  category: sweets
  cuisine: italian
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Panna cotta, Bavarian cream]
    fr: [Panna cotta, bavarois]
    es: [Panna cotta, panacota]
    de: [Panna cotta, Bayerische Creme]
    zh-Hans: [意式奶冻]
    zh-Hant: [義式奶酪, 意式奶凍, 奶酪, 鮮奶酪]
  servings: { portion: 120 }
  recipe: { origin: project, ingredients: { cream: 85, milk-whole: 22, sugar: 13 } }

- id: biscotti
  category: sweets
  cuisine: italian
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Biscotti, cantuccini]
    fr: [Croquant aux amandes, cantuccini]
    es: [Carquiñoles, cantuccini]
    de: [Cantuccini, Biscotti]
    zh-Hans: [意式脆饼]
    zh-Hant: [義式脆餅]
  servings: { piece: 32, small: 10 }
  fructoseFlag: true
  recipe: { origin: fndds, reference: '53203500', ingredients: { wheat-flour: 49.3, sugar: 28.2, egg: 11.3, egg-white: 7.4, vegetable-oil: 6.3, baking-powder: 1.3 }, yieldGrams: 100 }

- id: cannoli
  category: sweets
  cuisine: italian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Cannoli]
    fr: [Cannoli siciliens]
    es: [Cannoli]
    de: [Cannoli]
    zh-Hans: [西西里奶酪卷]
    zh-Hant: [西西里卡諾里捲]
  servings: { piece: 85 }
  recipe: { origin: project, ingredients: { ricotta: 50, wheat-flour: 18, sugar: 14, vegetable-oil: 6, chocolate: 3 }, yieldGrams: 85 }

- id: panettone
  category: sweets
  cuisine: italian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Panettone, pandoro]
    fr: [Panettone]
    es: [Panettone, panetón]
    de: [Panettone]
    zh-Hans: [潘妮托尼]
    zh-Hant: [義大利水果麵包, 潘妮朵尼]
  servings: { slice: 80 }
  recipe: { origin: project, ingredients: { wheat-flour: 500, egg: 200, butter: 170, sugar: 150, raisins: 200, milk-whole: 130, yeast-fresh: 25 }, yieldGrams: 1230 }

- id: faina
  category: dishes
  cuisine: italian
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Farinata (chickpea flatbread)]
    fr: [Farinata, socca, panisse, karantika, garantita]
    es: [Fainá, farinata]
    de: [Farinata]
    zh-Hans: [意式鹰嘴豆饼]
    zh-Hant: [義式鷹嘴豆餅]
  servings: { slice: 80 }
  recipe: { origin: project, ingredients: { chickpea-flour: 250, water: 700, olive-oil: 60 }, yieldGrams: 720 }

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
    zh-Hans: [意式豆子通心粉汤]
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
    es: [Caponata, alboronía]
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
    fr: [Sabayon, zabaione]
    es: [Sambayón, sabayón]
    de: [Zabaione]
    zh-Hans: [萨巴雍]
    zh-Hant: [沙巴雍]
  servings: { portion: 80 }
  fructoseFlag: true
  alcoholType: wine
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
