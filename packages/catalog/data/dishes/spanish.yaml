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
    es: [Paella de marisco, paella marinera, arroz a banda, arroz del senyoret, arroz con mariscos, arroz caldoso, arroz a la marinera, arroz con bogavante]
    de: [Meeresfrüchte-Paella]
    zh-Hans: [西班牙海鲜饭]
    zh-Hant: [西班牙海鮮飯, 西班牙海鮮燉飯]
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
    es: [Croquetas de jamón, croquetas, croquetas caseras, croquetas de cocido, croquetas de pollo]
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
    de: [Russischer Salat, Oliviersalat]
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
    en: [Cocido (chickpea and meat stew), cocido madrileño, olla podrida, escudella i carn d'olla]
    fr: [Cocido, pot-au-feu espagnol]
    es: [Cocido madrileño, cocido, puchero, escudella, olla podrida, cocido de garbanzos]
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
    es: [Fabada asturiana, fabada, alubias con chorizo, judías con chorizo, cocido montañés, judiones, potaje de alubias]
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
    es: [Potaje de garbanzos, garbanzos con espinacas, potaje, guiso de garbanzos]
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
    es: [Calamares a la romana, calamares fritos, rabas, chipirones fritos]
    de: [Frittierte Calamari, Calamari fritti, panierte Tintenfischringe]
    zh-Hans: [炸鱿鱼圈, 椒盐鱿鱼]
    zh-Hant: [炸魷魚圈, 炸花枝圈, 炸花枝, 炸魷魚, 椒鹽鮮魷]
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
    fr: [Gambas à l'ail, crevettes à l'ail]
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
    es: [Pulpo a la gallega, pulpo a feira, pulpo con cachelos, pulpo a la brasa, pulpo cocido]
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
    de: [Pisto, Letscho, Peperonata]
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
    es: [Huevos rotos, huevos estrellados con jamón, huevos rotos con jamón, huevos fritos con patatas]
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
    es: [Empanada gallega, empanada de atún, empanadillas de atún, empanadillas]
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
    fr: [Riz à l'encre de seiche]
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
    fr: [Poulet à l'ail]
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
    en: [Fish soup, seafood soup, fisherman's soup, ukha]
    fr: [Soupe de poisson]
    es: [Sopa de pescado, sopa marinera]
    de: [Fischsuppe]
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
    es: [Patatas a la riojana, patatas con chorizo, patatas guisadas]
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
    en: [Tripe stew, callos, tripes à la mode de Caen, trippa, dobradinha]
    fr: [Tripes à la madrilène, tripes à la provençale, tripoux, tripes à la mode de Caen]
    es: [Callos a la madrileña, callos con chorizo]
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
    fr: [Soupe à l'ail, tourin]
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
    fr: [Soupe galicienne, garbure, potée]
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
    fr: [Escalivade, poivrons marinés, salade méchouia]
    es: [Escalivada, ensalada de pimientos asados, asadillo]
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
    es: [Arroz a la cubana, arroz con huevo]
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
    es: [Churros, porras, tejeringos, calentitos, sopaipillas, torta frita]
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
    fr: [Crème caramel, flan, crème renversée, flan aux œufs, œufs au lait]
    es: [Flan, flan de huevo, flan napolitano, quesillo venezolano, tocino de cielo, jericalla]
    de: [Karamellpudding, Flan, Crème Caramel, Caramelköpfli]
    zh-Hans: [焦糖布丁, 布丁, 鸡蛋布丁]
    zh-Hant: [焦糖布丁, 焦糖布甸, 布丁, 雞蛋布丁]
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
    en: [Almond cake, tarta de Santiago, Bakewell tart]
    fr: [Gâteau aux amandes, amandier]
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
    fr: [Polvorón, montecao]
    es: [Polvorón, mantecado]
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
