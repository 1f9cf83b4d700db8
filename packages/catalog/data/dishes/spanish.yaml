- id: tortilla-espanola
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Spanish omelette, tortilla española, potato omelet, Spanish tortilla]
    fr: [Tortilla espagnole, omelette aux pommes de terre, omelette espagnole]
    es: [Tortilla de patatas, tortilla española, tortilla de papas, pincho de tortilla, tortilla de patatas con cebolla, tortilla]
    de: [Spanische Tortilla, Kartoffelomelett]
    zh-Hans: [西班牙土豆蛋饼]
    zh-Hant: [西班牙烘蛋, 西班牙奄列]
  servings: { slice: 150, portion: 220 }
  recipe: { origin: project, ingredients: { potato: 600, egg: 330, onion: 150, olive-oil: 70 }, yieldGrams: 880 }

- id: paella-mixed
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Paella (chicken and seafood), mixed paella]
    fr: [Paella (poulet et fruits de mer), paella royale]
    es: [Paella (mixta), arroz mixto]
    de: [Paella (gemischt), spanische Reispfanne]
    zh-Hans: [西班牙什锦饭]
    zh-Hant: [西班牙什錦燉飯, 西班牙燉飯]
  servings: { plate: 360, cup: 240 }
  recipe: { origin: fndds, reference: '27360090', ingredients: { chicken-broth: 45.3, rice-white-dry: 17.5, clams-raw: 10.9, chorizo: 10.6, peas-green: 6.8, chicken-cooked: 12.7, shrimp-raw: 2.6, olive-oil: 2.6, bell-pepper-red: 0.9 }, yieldGrams: 100 }

- id: paella-seafood
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Seafood paella, Portuguese seafood rice]
    fr: [Paella aux fruits de mer]
    es: [Paella de marisco, paella marinera, arroz a banda, arroz del senyoret, arroz con mariscos, arroz caldoso, arroz a la marinera, arroz con bogavante, arroz meloso de marisco, arroz con gambas, arroz con camarones, arroz caldero, arroz a la tumbada, arroz con almejas, paella de pescado, risotto de marisco]
    de: [Meeresfrüchte-Paella]
    zh-Hans: [西班牙海鲜饭]
    zh-Hant: [西班牙海鮮飯, 西班牙海鮮燉飯, 海鮮燉飯, 西班牙大鍋飯]
  servings: { plate: 360, cup: 240 }
  recipe: { origin: project, ingredients: { rice-white-dry: 85, fish-broth: 230, shrimp-raw: 45, squid-raw: 45, mussels-raw: 25, tomato: 35, olive-oil: 14 }, yieldGrams: 360 }

- id: paella-valenciana
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Valencian paella, chicken paella]
    fr: [Paella valencienne, paella au poulet]
    es: [Paella valenciana, paella de pollo, paella de carne, arroz con conejo]
    de: [Paella Valenciana, Hähnchen-Paella]
    zh-Hans: [瓦伦西亚鸡肉饭]
    zh-Hant: [瓦倫西亞燉飯]
  servings: { plate: 380, cup: 240 }
  recipe: { origin: project, ingredients: { rice-white-dry: 85, chicken-broth: 230, chicken-cooked: 60, rabbit-cooked: 35, green-beans: 35, lima-beans-cooked: 20, tomato: 30, olive-oil: 14 }, yieldGrams: 380 }

- id: lentejas-chorizo
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Lentil stew with chorizo]
    fr: [Lentilles au chorizo]
    es: [Lentejas con chorizo, lentejas estofadas, guiso de lentejas, potaje de lentejas, lentejas a la riojana]
    de: [Linseneintopf mit Wurst, Linseneintopf, Linsen mit Würstchen]
    zh-Hans: [西班牙香肠炖小扁豆]
    zh-Hant: [西班牙臘腸燉扁豆]
  servings: { plate: 350, cup: 250 }
  recipe: { origin: project, ingredients: { lentils-dry: 70, chorizo: 30, potato: 45, carrot: 25, onion: 25, olive-oil: 8, water: 230 }, yieldGrams: 350 }

- id: gazpacho
  category: soups
  cuisine: spanish
  mealRole: soup
  preparation: ready
  frequency: everyday
  names:
    en: [Gazpacho, cold tomato soup]
    fr: [Gaspacho, soupe froide de tomates]
    es: [Gazpacho, gazpacho andaluz]
    de: [Gazpacho, kalte Tomatensuppe]
    zh-Hans: [西班牙冷汤]
    zh-Hant: [西班牙冷湯, 西班牙凍湯]
  servings: { cup: 245, bowl: 300 }
  recipe: { origin: fndds, reference: '75604600', ingredients: { tomato: 49.6, tomato-juice: 24.8, cucumber: 6.2, bell-pepper-green: 6.2, bell-pepper-red: 6.2, onion: 6.2 }, yieldGrams: 100 }

- id: bocadillo-jamon
  category: dishes
  cuisine: spanish
  mealRole: handheld
  preparation: cooked
  frequency: everyday
  names:
    en: [Serrano ham sandwich, bocadillo]
    fr: [Sandwich au jambon cru]
    es: [Bocadillo de jamón, bocadillo, bocata, bocata de jamón, montadito de jamón, tostada con jamón]
    de: [Baguette mit Serranoschinken, Bocadillo]
    zh-Hans: [西班牙火腿三明治]
    zh-Hant: [西班牙火腿三明治]
  servings: { piece: 170, small: 70 }
  recipe: { origin: project, ingredients: { baguette: 100, prosciutto: 45, tomato: 18, olive-oil: 7 } }

- id: pan-con-tomate
  category: dishes
  cuisine: spanish
  mealRole: breakfast
  preparation: ready
  frequency: everyday
  names:
    en: [Tomato bread, pa amb tomàquet, pan con tomate]
    fr: [Pain à la tomate]
    es: [Pan con tomate, tostada con tomate, pantumaca, pa amb tomàquet, tostada con aceite]
    de: [Tomatenbrot, Pan con Tomate]
    zh-Hans: [西班牙番茄面包]
    zh-Hant: [西班牙番茄麵包]
  servings: { portion: 110, slice: 55 }
  recipe: { origin: project, ingredients: { baguette: 60, tomato: 40, olive-oil: 10 } }

- id: croquetas
  category: dishes
  cuisine: spanish
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Ham croquettes, croquette, croquetas]
    fr: [Croquettes au jambon, croquetas]
    es: [Croquetas de jamón, croquetas, croquetas caseras, croquetas de cocido, croquetas de pollo, cocretas, croquetas de setas, croquetas de queso]
    de: [Schinkenkroketten, Croquetas]
    zh-Hans: [西班牙火腿可乐饼]
    zh-Hant: [西班牙火腿可樂餅]
  servings: { portion: 150, piece: 30 }
  recipe: { origin: project, ingredients: { milk-whole: 750, prosciutto: 150, wheat-flour: 90, butter: 80, breadcrumbs: 120, egg: 100, olive-oil: 80 }, yieldGrams: 1170 }

- id: patatas-bravas
  category: dishes
  cuisine: spanish
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Patatas bravas]
    fr: [Patatas bravas]
    es: [Patatas bravas, bravas, papas bravas, patatas alioli]
    de: [Patatas bravas]
    zh-Hans: [西班牙辣酱土豆]
    zh-Hant: [西班牙辣醬馬鈴薯]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { potato: 250, olive-oil: 18, tomato-sauce: 30, mayonnaise: 12 }, yieldGrams: 200 }

- id: ensaladilla-rusa
  category: dishes
  cuisine: spanish
  mealRole: smallDish
  preparation: ready
  frequency: common
  names:
    en: [Russian salad, Olivier salad]
    fr: [Salade russe, macédoine mayonnaise]
    es: [Ensaladilla rusa, ensaladilla, ensalada rusa]
    de: [Russischer Salat, Oliviersalat, Olivje]
    zh-Hans: [俄式沙拉]
    zh-Hant: [俄式沙拉, 俄國沙律]
  servings: { portion: 180, tablespoon: 20 }
  recipe: { origin: project, ingredients: { potato-boiled: 500, carrot: 120, peas-green: 80, tuna-canned: 120, egg-boiled: 100, mayonnaise: 180, olives: 30 } }

- id: ensalada-mixta
  category: dishes
  cuisine: spanish
  mealRole: smallDish
  preparation: ready
  frequency: common
  names:
    en: [Spanish mixed salad (with tuna)]
    fr: [Salade mixte au thon]
    es: [Ensalada mixta (con atún), ensalada campera, ensalada de la casa]
    de: [Gemischter Salat mit Thunfisch]
    zh-Hans: [西班牙金枪鱼蔬菜沙拉]
    zh-Hant: [西班牙鮪魚蔬菜沙拉]
  servings: { plate: 270 }
  recipe: { origin: project, ingredients: { lettuce: 80, tomato: 90, tuna-canned: 35, egg-boiled: 25, onion: 15, olives: 15, olive-oil: 10 } }

- id: cocido
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Cocido (chickpea and meat stew), cocido madrileño, olla podrida, escudella i carn d’olla]
    fr: [Cocido, pot-au-feu espagnol]
    es: [Cocido madrileño, cocido, puchero, escudella, olla podrida, cocido de garbanzos, cocido maragato, cocido lebaniego, puchero canario, berza gaditana, garbanzos con chorizo, cocido andaluz]
    de: [Cocido, spanischer Kichererbseneintopf]
    zh-Hans: [马德里炖菜]
    zh-Hant: [馬德里燉菜]
  servings: { plate: 450 }
  recipe: { origin: project, ingredients: { chickpeas-cooked: 150, beef-cooked: 45, chicken-cooked: 30, chorizo: 25, pork-belly-cooked: 20, potato-boiled: 50, cabbage: 50, carrot: 20, beef-broth: 60 } }

- id: fabada
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Fabada (bean and sausage stew), fabada asturiana, cocido montañés]
    fr: [Fabada, haricots au chorizo]
    es: [Fabada asturiana, fabada, alubias con chorizo, judías con chorizo, cocido montañés, judiones, potaje de alubias, alubias de Tolosa, butifarra con judías, judías estofadas, alubias estofadas]
    de: [Bohneneintopf mit Wurst, Fabada, Bohneneintopf, Bohnensuppe]
    zh-Hans: [西班牙香肠炖白豆]
    zh-Hant: [西班牙臘腸燉白豆]
  servings: { plate: 380, cup: 250 }
  recipe: { origin: project, ingredients: { white-beans-dry: 90, chorizo: 35, blood-sausage: 35, bacon-raw: 25, onion: 15, water: 280 }, yieldGrams: 380 }

- id: potaje-garbanzos
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chickpea and spinach stew]
    fr: [Pois chiches aux épinards]
    es: [Potaje de garbanzos, garbanzos con espinacas, potaje, guiso de garbanzos, olla gitana]
    de: [Kichererbsen mit Spinat, Kichererbseneintopf]
    zh-Hans: [菠菜炖鹰嘴豆]
    zh-Hant: [菠菜燉鷹嘴豆]
  servings: { plate: 350, cup: 245 }
  recipe: { origin: project, ingredients: { chickpeas-cooked: 180, spinach: 70, onion: 30, tomato: 30, olive-oil: 10, vegetable-broth: 90 }, yieldGrams: 350 }

- id: calamari-fried
  category: dishes
  cuisine: spanish
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Fried calamari, calamari rings, fried squid]
    fr: [Calamars frits, calamars à la romaine, beignets de calamars]
    es: [Calamares a la romana, calamares fritos, rabas, chipirones fritos, chocos fritos, calamares rebozados, calamares a la andaluza, puntillitas fritas]
    de: [Frittierte Calamari, Calamari fritti, panierte Tintenfischringe]
    zh-Hans: [炸鱿鱼圈, 椒盐鱿鱼]
    zh-Hant: [炸魷魚圈, 炸花枝圈, 炸花枝, 炸魷魚, 椒鹽鮮魷, 龍珠, 炸龍珠, 鹽酥魷魚, 炸魷魚鬚, 炸魷魚腳, 椒鹽魷魚, 金沙中卷, 椒鹽龍珠, 炸中卷, 炸小卷, 炸大魷魚]
  servings: { portion: 160, piece: 16 }
  recipe: { origin: fndds, reference: '26213140', ingredients: { squid-raw: 76, wheat-flour: 12.7, water: 12.2, vegetable-oil: 11.7, breadcrumbs: 2.5, egg: 1.5 }, yieldGrams: 100 }

- id: gambas-al-ajillo
  category: dishes
  cuisine: spanish
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Garlic shrimp, gambas al ajillo, garlic prawns, garlic butter shrimp, shrimp scampi]
    fr: [Gambas à l’ail, crevettes à l’ail]
    es: [Gambas al ajillo, camarones al ajillo, gambas al pil pil, camarones al mojo de ajo]
    de: [Knoblauchgarnelen, Gambas al Ajillo]
    zh-Hans: [西班牙蒜香虾]
    zh-Hant: [西班牙蒜味蝦]
  servings: { portion: 140 }
  recipe: { origin: project, ingredients: { shrimp-raw: 150, olive-oil: 25, garlic: 8 }, yieldGrams: 140 }

- id: pulpo-gallega
  category: dishes
  cuisine: spanish
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Galician octopus, pulpo a la gallega]
    fr: [Poulpe à la galicienne]
    es: [Pulpo a la gallega, pulpo a feira, pulpo con cachelos, pulpo a la brasa]
    de: [Oktopus auf galicische Art]
    zh-Hans: [加利西亚章鱼]
    zh-Hant: [加利西亞章魚]
  servings: { portion: 210 }
  recipe: { origin: project, ingredients: { octopus-raw: 200, potato-boiled: 80, olive-oil: 14 }, yieldGrams: 210 }

- id: pisto
  category: dishes
  cuisine: spanish
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Pisto, piperade]
    fr: [Pisto (ratatouille espagnole), pisto, piperade]
    es: [Pisto, pisto manchego, samfaina, fritada de verduras, tumbet]
    de: [Pisto, Letscho, Peperonata, Lecsó]
    zh-Hans: [西班牙炖蔬菜]
    zh-Hant: [西班牙燉蔬菜]
  servings: { plate: 250, cup: 215 }
  recipe: { origin: project, ingredients: { tomato: 500, zucchini: 350, bell-pepper-green: 150, bell-pepper-red: 150, onion: 200, olive-oil: 60 }, yieldGrams: 950 }

- id: salmorejo
  category: soups
  cuisine: spanish
  mealRole: soup
  preparation: ready
  frequency: common
  names:
    en: [Salmorejo, porra antequerana]
    fr: [Salmorejo]
    es: [Salmorejo, salmorejo cordobés, porra antequerana]
    de: [Salmorejo]
    zh-Hans: [西班牙番茄面包冷汤]
    zh-Hant: [西班牙番茄麵包冷湯]
  servings: { bowl: 270, cup: 245 }
  recipe: { origin: project, ingredients: { tomato: 190, baguette: 38, olive-oil: 22, egg-boiled: 12, prosciutto: 8 } }

- id: huevos-rotos
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Broken eggs with ham and potatoes, huevos rotos]
    fr: [Œufs cassés au jambon, huevos rotos]
    es: [Huevos rotos, huevos estrellados con jamón, huevos rotos con jamón]
    de: [Huevos rotos]
    zh-Hans: [西班牙火腿碎蛋薯条]
    zh-Hant: [西班牙火腿碎蛋薯條]
  servings: { plate: 290 }
  recipe: { origin: project, ingredients: { potato: 250, egg: 100, prosciutto: 35, olive-oil: 25 }, yieldGrams: 290 }

- id: empanada-tuna
  category: dishes
  cuisine: spanish
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Tuna empanada, Galician pie]
    fr: [Empanada au thon]
    es: [Empanada gallega, empanada de atún, empanadillas de atún, empanadillas, tarta de atún]
    de: [Thunfisch-Empanada]
    zh-Hans: [西班牙金枪鱼馅饼]
    zh-Hant: [西班牙鮪魚餡餅]
  servings: { slice: 140, small: 40 }
  recipe: { origin: project, ingredients: { shortcrust-pastry: 500, tuna-canned: 240, onion: 250, bell-pepper-red: 150, tomato-sauce: 150, egg-boiled: 100 }, yieldGrams: 1180 }

- id: fideua
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Fideuà, noodle paella]
    fr: [Fideuà]
    es: [Fideuá, fideuá de marisco]
    de: [Fideuà, Nudelpaella]
    zh-Hans: [西班牙海鲜面]
    zh-Hant: [西班牙海鮮麵]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { pasta-dry: 90, fish-broth: 220, cuttlefish-raw: 50, shrimp-raw: 45, monkfish-raw: 30, tomato: 35, olive-oil: 14 }, yieldGrams: 350 }

- id: arroz-negro
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Squid ink rice, arròs negre, black paella]
    fr: [Riz à l’encre de seiche]
    es: [Arroz negro (con sepia), arròs negre, paella negra]
    de: [Schwarze Paella]
    zh-Hans: [西班牙墨鱼饭]
    zh-Hant: [墨魚燉飯]
  servings: { plate: 340 }
  recipe: { origin: project, ingredients: { rice-white-dry: 85, fish-broth: 230, cuttlefish-raw: 90, onion: 25, tomato: 30, olive-oil: 14 }, yieldGrams: 340 }

- id: pollo-al-ajillo
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Spanish garlic chicken]
    fr: [Poulet à l’ail]
    es: [Pollo al ajillo, pollo en pepitoria]
    de: [Knoblauchhähnchen]
    zh-Hans: [西班牙蒜香鸡]
    zh-Hant: [西班牙蒜味雞]
  servings: { portion: 190 }
  recipe: { origin: project, ingredients: { chicken-cooked: 168, olive-oil: 18, garlic: 12, wine-white: 35 }, yieldGrams: 190 }

- id: bacalao-vizcaina
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Cod in tomato and pepper sauce, bacalao a la vizcaína]
    fr: [Morue à la biscaïenne, cabillaud à la provençale]
    es: [Bacalao a la vizcaína, bacalao con tomate, bacalao a la riojana, bacalao al ajoarriero, pescado a la veracruzana]
    de: [Kabeljau in Tomatensoße]
    zh-Hans: [西班牙红椒炖鳕鱼]
    zh-Hant: [西班牙紅椒燉鱈魚]
  servings: { plate: 280 }
  recipe: { origin: project, ingredients: { cod-cooked: 150, tomato-sauce: 60, bell-pepper-red: 40, onion: 50, olive-oil: 15 }, yieldGrams: 280 }

- id: merluza-salsa-verde
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Hake in green sauce]
    fr: [Merlu en sauce verte]
    es: [Merluza en salsa verde, merluza a la vasca, merluza a la marinera]
    de: [Seehecht in grüner Soße]
    zh-Hans: [欧芹汁无须鳕]
    zh-Hant: [巴西里醬無鬚鱈]
  servings: { plate: 250 }
  recipe: { origin: project, ingredients: { hake-cooked: 150, clams-raw: 20, fish-broth: 70, wine-white: 20, olive-oil: 14, wheat-flour: 4, parsley: 3 }, yieldGrams: 250 }

- id: marmitako
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Tuna and potato stew, marmitako]
    fr: [Marmitako]
    es: [Marmitako, marmita de bonito, sorropotún]
    de: [Thunfischeintopf, Marmitako]
    zh-Hans: [金枪鱼炖土豆]
    zh-Hant: [鮪魚燉馬鈴薯]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { tuna-raw: 110, potato: 170, bell-pepper-green: 30, onion: 30, tomato: 30, fish-broth: 130, olive-oil: 12 }, yieldGrams: 400 }

- id: fish-soup
  category: soups
  cuisine: spanish
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Fish soup, seafood soup, fisherman’s soup, ukha]
    fr: [Soupe de poisson]
    es: [Sopa de pescado, sopa marinera, caldillo de congrio, caldeirada, sudado de pescado, chupín de pescado, guiso de pescado, gazpachuelo]
    de: [Fischsuppe, Ucha, Aalsuppe]
    zh-Hans: [西式鱼汤]
    zh-Hant: [西式魚湯]
  servings: { bowl: 330, cup: 245 }
  recipe: { origin: project, ingredients: { fish-broth: 1200, cod-raw: 300, shrimp-raw: 100, tomato: 150, onion: 100, rice-white-dry: 50, olive-oil: 30 }, yieldGrams: 1700 }

- id: patatas-riojana
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Potato and chorizo stew]
    fr: [Pommes de terre au chorizo]
    es: [Patatas a la riojana, patatas con chorizo, patatas guisadas, papas con chorizo]
    de: [Kartoffeleintopf mit Chorizo]
    zh-Hans: [西班牙香肠炖土豆]
    zh-Hant: [西班牙臘腸燉馬鈴薯]
  servings: { plate: 360 }
  recipe: { origin: project, ingredients: { potato: 230, chorizo: 45, onion: 30, bell-pepper-green: 20, olive-oil: 10, water: 120 }, yieldGrams: 360 }

- id: callos
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Tripe stew, callos, tripes à la mode de Caen, trippa]
    fr: [Tripes à la madrilène, tripes à la provençale, tripoux, tripes à la mode de Caen]
    es: [Callos a la madrileña, callos con chorizo, callos con garbanzos, capipota, menudo gaditano]
    de: [Kutteleintopf, saure Kutteln]
    zh-Hans: [马德里炖牛肚]
    zh-Hant: [馬德里燉牛肚]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { beef-tripe-cooked: 150, chorizo: 25, blood-sausage: 20, tomato-sauce: 35, onion: 20, beef-broth: 50 } }

- id: sopa-de-ajo
  category: soups
  cuisine: spanish
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Garlic soup, bread soup, tourin, açorda]
    fr: [Soupe à l’ail, tourin]
    es: [Sopa de ajo, sopa castellana]
    de: [Knoblauchsuppe, Brotsuppe]
    zh-Hans: [西班牙蒜汤]
    zh-Hant: [西班牙大蒜湯]
  servings: { bowl: 330, cup: 240 }
  recipe: { origin: project, ingredients: { chicken-broth: 260, baguette: 35, egg: 40, prosciutto: 12, garlic: 10, olive-oil: 12 }, yieldGrams: 330 }

- id: caldo-gallego
  category: soups
  cuisine: spanish
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Galician broth, caldo gallego, garbure]
    fr: [Soupe galicienne, garbure]
    es: [Caldo gallego, pote gallego, pote asturiano]
    de: [Galicischer Eintopf]
    zh-Hans: [加利西亚菜汤]
    zh-Hant: [加利西亞菜湯]
  servings: { bowl: 380, cup: 245 }
  recipe: { origin: project, ingredients: { pork-broth: 190, potato-boiled: 70, turnip-greens: 45, white-beans-cooked: 40, gammon-cooked: 25, chorizo: 10 } }

- id: zucchini-soup
  category: soups
  cuisine: spanish
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Zucchini soup, courgette soup]
    fr: [Velouté de courgettes, soupe de courgettes]
    es: [Crema de calabacín, puré de calabacín, crema de calabacitas]
    de: [Zucchinisuppe, Zucchinicremesuppe]
    zh-Hans: [西葫芦浓汤]
    zh-Hant: [櫛瓜濃湯]
  servings: { bowl: 300, cup: 245 }
  recipe: { origin: project, ingredients: { zucchini: 700, potato: 150, onion: 120, vegetable-broth: 500, cream-cheese: 50, olive-oil: 25 }, yieldGrams: 1400 }

- id: migas
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Spanish migas, fried breadcrumbs with chorizo]
    fr: [Migas]
    es: [Migas, migas extremeñas, migas manchegas, migas del pastor]
    de: [Migas]
    zh-Hans: [西班牙炒面包碎]
    zh-Hant: [西班牙炒麵包丁]
  servings: { plate: 220 }
  recipe: { origin: project, ingredients: { bread-sourdough: 130, chorizo: 35, bacon-raw: 35, olive-oil: 18, garlic: 6, water: 25 }, yieldGrams: 220 }

- id: escalivada
  category: dishes
  cuisine: spanish
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Escalivada, roasted pepper salad]
    fr: [Escalivade, poivrons marinés, salade méchouia, taktouka, hmiss, salade de poivrons]
    es: [Escalivada, ensalada de pimientos asados, asadillo, zorongollo]
    de: [Escalivada, Antipasti-Gemüse]
    zh-Hans: [加泰罗尼亚烤蔬菜]
    zh-Hant: [加泰隆尼亞烤蔬菜]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { eggplant: 110, bell-pepper-red: 110, onion: 45, olive-oil: 12 }, yieldGrams: 180 }

- id: arroz-cubana
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Rice with tomato sauce and egg, arroz a la cubana]
    fr: [Riz à la cubaine]
    es: [Arroz a la cubana, arroz con huevo, arroz blanco con huevo]
    de: [Reis auf kubanische Art]
    zh-Hans: [古巴式番茄煎蛋饭]
    zh-Hant: [古巴式番茄煎蛋飯]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 190, tomato-sauce: 60, egg: 50, banana: 45, olive-oil: 12 }, yieldGrams: 350 }

- id: churros
  category: bakery
  cuisine: spanish
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Churros, churro]
    fr: [Churros, chichis]
    es: [Churros, porras, tejeringos, calentitos, churros con chocolate, churros rellenos]
    de: [Churros]
    zh-Hans: [吉事果, 西班牙油条]
    zh-Hant: [吉拿棒, 西班牙油條]
  servings: { portion: 90, piece: 45, small: 15 }
  recipe: { origin: project, ingredients: { wheat-flour: 100, water: 150, vegetable-oil: 45, sugar: 20 }, yieldGrams: 250 }

- id: flan
  category: sweets
  cuisine: spanish
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Crème caramel, flan, caramel custard]
    fr: [Crème caramel, flan, crème renversée, flan aux œufs, œufs au lait, Flanby, flan au caramel, crème aux œufs, flan vanille, flan coco]
    es: [Flan, flan de huevo, flan napolitano, quesillo venezolano, tocino de cielo, jericalla, flan de vainilla, flan con dulce de leche, leche asada, crema volteada, tocinillo de cielo, flan de queso, flan de coco]
    de: [Karamellpudding, Flan, Crème Caramel, Caramelköpfli]
    zh-Hans: [焦糖布丁, 布丁, 鸡蛋布丁]
    zh-Hant: [焦糖布丁, 焦糖布甸, 布丁, 雞蛋布丁, 統一布丁, 布甸]
  servings: { portion: 130, cup: 260 }
  fructoseFlag: true
  recipe: { origin: fndds, reference: '13210350', ingredients: { evaporated-milk: 31.4, water: 29.6, egg: 24.9, sugar: 24.9 }, yieldGrams: 100 }

- id: tarta-de-santiago
  category: sweets
  cuisine: spanish
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Almond cake, tarta de Santiago, Bakewell tart, Bakewell slice, cherry Bakewell]
    fr: [Gâteau aux amandes, amandier, gâteau aux noix, gâteau aux noisettes, creusois]
    es: [Tarta de Santiago, tarta de almendras]
    de: [Mandelkuchen]
    zh-Hans: [西班牙杏仁蛋糕]
    zh-Hant: [西班牙杏仁蛋糕]
  servings: { slice: 80 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { almonds: 250, sugar: 250, egg: 250 }, yieldGrams: 670 }

- id: turron
  category: sweets
  cuisine: spanish
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Turrón, nougat, torrone]
    fr: [Nougat, touron, nougat de Montélimar]
    es: [Turrón, turrón de Jijona, turrón de Alicante, turrón blando, turrón duro, palanqueta, garrapiñadas, guirlache]
    de: [Turrón, weißer Nougat, türkischer Honig]
    zh-Hans: [西班牙杏仁糖, 图隆糖]
    zh-Hant: [西班牙杜隆糖]
  servings: { piece: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { almonds: 60, honey: 22, sugar: 18, egg-white: 4 }, yieldGrams: 100 }

- id: polvoron
  category: sweets
  cuisine: spanish
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Polvorón, Spanish shortbread]
    fr: [Polvorón, montecao, ghriba, ghribia]
    es: [Polvorón, mantecado, roscos de vino, perrunillas, nevaditos, hojaldrina, hojarascas]
    de: [Polvorón]
    zh-Hans: [西班牙杏仁酥饼]
    zh-Hant: [西班牙杏仁酥餅]
  servings: { piece: 35 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 250, lard: 125, sugar: 130, almonds: 60 }, yieldGrams: 540 }

- id: ensaimada
  category: bakery
  cuisine: spanish
  mealRole: breakfast
  preparation: ready
  frequency: rare
  names:
    en: [Ensaimada]
    fr: [Ensaïmada]
    es: [Ensaimada, ensaimada mallorquina]
    de: [Ensaimada]
    zh-Hans: [马略卡螺旋面包]
    zh-Hant: [馬約卡螺旋麵包]
  servings: { piece: 70 }
  recipe: { origin: project, ingredients: { wheat-flour: 500, lard: 160, sugar: 150, egg: 100, water: 170, yeast-fresh: 15 }, yieldGrams: 980 }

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
    es: [Bocadillo de chorizo, bocata de chorizo, bollo preñao, bocadillo de chistorra]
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
  recipe: { origin: project, ingredients: { river-shrimp-raw: 150, chickpea-flour: 75, wheat-flour: 75, water: 250, onion: 40, olive-oil: 70 }, yieldGrams: 450 }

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
  recipe: { origin: project, ingredients: { shrimp-cooked: 55, octopus-cooked: 35, mussels-cooked: 20, tomato: 45, bell-pepper-red: 30, onion: 23, olive-oil: 12 } }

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
  frequency: rare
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
    en: [La Mancha game stew, gazpacho manchego]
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
    en: ["Trinxat (cabbage, potato and pork)"]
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
    fr: [Melon au jambon cru, melon jambon]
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
    fr: [Rognons au xérès, rognons sauce madère, rognons à la moutarde]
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
  frequency: rare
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
    en: [Mallorcan fried offal, frito mallorquín]
    fr: [Frito mallorquin (poêlée d’abats)]
    es: [Frito mallorquín, asadura encebollada]
    de: [Frito mallorquín (Innereienpfanne)]
    zh-Hans: [马略卡炒羊杂]
    zh-Hant: [馬約卡炒羊雜]
  servings: { plate: 320 }
  recipe: { origin: project, ingredients: { lamb-liver-cooked: 75, lamb-heart-raw: 40, pork-lung-raw: 40, lamb-cooked: 30, potato: 130, bell-pepper-red: 40, onion: 30, olive-oil: 15 }, yieldGrams: 320 }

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
    en: [La Mancha pea-flour porridge with pork, gachas]
    fr: [Gachas manchegas (bouillie de gesse au porc)]
    es: [Gachas manchegas, gachas de almorta]
    de: [Gachas manchegas]
    zh-Hans: [拉曼查猪肉豆粉糊]
    zh-Hant: [拉曼查豬肉豆粉糊]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { split-peas-dry: 40, water: 210, pork-belly-cooked: 40, chorizo: 25, olive-oil: 12 }, yieldGrams: 300 }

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
  recipe: { origin: project, ingredients: { biscuit-plain: 300, custard: 550, chocolate: 200, cream: 200, milk-whole: 100 } }

- id: squid-stuffed
  category: dishes
  cuisine: spanish
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Stuffed squid]
    fr: [Calamars farcis, encornets farcis]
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
