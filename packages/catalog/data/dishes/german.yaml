- id: schnitzel-pork
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Pork schnitzel, schnitzel, kotlet schabowy]
    fr: [Escalope de porc panée, schnitzel]
    es: [Escalope de cerdo empanado, schnitzel, lomo empanado]
    de: [Schweineschnitzel (paniert), Schnitzel, Schnitzel Wiener Art, paniertes Schnitzel, paniertes Kotelett, Paprikaschnitzel]
    zh-Hans: [德式炸猪排]
    zh-Hant: [德式炸豬排]
  servings: { piece: 180, small: 120 }
  recipe: { origin: project, ingredients: { pork-cooked: 120, breadcrumbs: 25, egg: 20, wheat-flour: 10, vegetable-oil: 18 }, yieldGrams: 180 }

- id: currywurst
  category: fastFood
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Currywurst]
    fr: [Currywurst, saucisse au curry]
    es: [Currywurst, salchicha al curry]
    de: [Currywurst, Berliner Currywurst]
    zh-Hans: [咖喱香肠]
    zh-Hant: [咖哩香腸]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { pork-sausage-cooked: 130, ketchup: 69, curry-powder: 1 } }

- id: frikadelle
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [German meat patty, frikadelle, frikadeller, rissole]
    fr: [Fricadelle allemande]
    es: [Filete ruso, frikadelle]
    de: [Frikadelle, Bulette, Boulette, Fleischpflanzerl, Fleischküchle, Fleischlaberl, faschierte Laibchen, Hacktätschli]
    zh-Hans: [德式煎肉饼]
    zh-Hant: [德式煎肉餅]
  servings: { portion: 180, piece: 90 }
  recipe: { origin: project, ingredients: { beef-ground-cooked: 188, pork-ground-cooked: 188, bread-roll: 55, milk-whole: 60, egg: 50, onion: 80, vegetable-oil: 15 }, yieldGrams: 630 }

- id: bratkartoffeln
  category: dishes
  cuisine: german
  mealRole: staple
  preparation: cooked
  frequency: everyday
  names:
    en: [Fried potatoes with bacon, Bratkartoffeln]
    fr: [Pommes de terre sautées aux lardons, poêlée paysanne]
    es: [Patatas salteadas con beicon]
    de: [Bratkartoffeln (mit Speck), Röstkartoffeln, geröstete Erdäpfel, Brägele, Bauernfrühstück, Gröstl, Tiroler Gröstl]
    zh-Hans: [德式培根煎土豆]
    zh-Hant: [德式培根煎馬鈴薯]
  servings: { portion: 230, plate: 330 }
  recipe: { origin: project, ingredients: { potato-boiled: 250, bacon-raw: 25, onion: 35, vegetable-oil: 12 }, yieldGrams: 260 }

- id: potato-salad-german
  category: dishes
  cuisine: german
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [German potato salad]
    fr: [Salade de pommes de terre à l'allemande, salade alsacienne]
    es: [Ensalada alemana de patata, ensalada alemana]
    de: [Kartoffelsalat (mit Essig und Speck), Erdäpfelsalat, bayerischer Kartoffelsalat, schwäbischer Kartoffelsalat, Speckkartoffelsalat]
    zh-Hans: [德式土豆沙拉]
    zh-Hant: [德式馬鈴薯沙拉, 德國薯仔沙律]
  servings: { cup: 175, plate: 280 }
  recipe: { origin: fndds, reference: '71602010', ingredients: { potato-boiled: 76.2, onion: 6.7, vinegar: 6.3, pickles: 3, bacon-cooked: 2.7, celery: 2.5, lard: 2.2 }, yieldGrams: 100 }

- id: bratwurst-roll
  category: fastFood
  cuisine: german
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Bratwurst in a roll]
    fr: [Sandwich à la saucisse grillée]
    es: [Bocadillo de bratwurst, choripán]
    de: [Bratwurst im Brötchen, Bratwurstsemmel, Drei im Weggla, Bosna]
    zh-Hans: [德式烤肠面包]
    zh-Hant: [德式香腸堡]
  servings: { piece: 170 }
  recipe: { origin: project, ingredients: { pork-sausage-cooked: 100, bread-roll: 60, mustard: 10 } }

- id: leberkaese-roll
  category: dishes
  cuisine: german
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Leberkäse roll]
    fr: [Sandwich au leberkäse]
    es: [Bocadillo de leberkäse]
    de: [Leberkässemmel, Leberkäsebrötchen, Fleischkäsebrötchen, Leberkäsweckle]
    zh-Hans: [德式肉糕面包]
    zh-Hant: [德式肉糕堡]
  servings: { piece: 190 }
  recipe: { origin: project, ingredients: { leberkaese: 120, bread-roll: 60, mustard: 10 } }

- id: wiener-schnitzel
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Wiener schnitzel, veal schnitzel, veal Milanese, escalope]
    fr: [Escalope viennoise, escalope milanaise, escalope de veau panée]
    es: [Escalope vienés, escalope de ternera empanado]
    de: [Wiener Schnitzel, paniertes Kalbsschnitzel, Piccata milanese]
    zh-Hans: [维也纳炸小牛排, 维也纳炸肉排, 维也纳炸牛排]
    zh-Hant: [維也納炸小牛排, 維也納炸肉排]
  servings: { piece: 180, large: 250 }
  recipe: { origin: project, ingredients: { veal-cooked: 113, breadcrumbs: 30, egg: 22, wheat-flour: 10, butter: 20 }, yieldGrams: 180 }

- id: jaegerschnitzel
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Schnitzel with mushroom sauce, Jägerschnitzel]
    fr: [Escalope à la crème et aux champignons, escalope forestière]
    es: [Escalope con salsa de champiñones]
    de: [Jägerschnitzel, Rahmschnitzel, Champignonschnitzel]
    zh-Hans: [猎人蘑菇猪排]
    zh-Hant: [獵人蘑菇豬排]
  servings: { portion: 300 }
  recipe: { origin: project, ingredients: { schnitzel-pork: 170, mushrooms-cooked: 55, cream: 35, gravy: 40 } }

- id: cordon-bleu
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Cordon bleu, chicken cordon bleu]
    fr: [Cordon bleu, escalope cordon bleu]
    es: [Cordon bleu, san jacobo, flamenquín, cachopo]
    de: [Cordon bleu, Hähnchen-Cordon-bleu]
    zh-Hans: [蓝带鸡排]
    zh-Hant: [藍帶雞排]
  servings: { piece: 190, small: 100 }
  recipe: { origin: project, ingredients: { chicken-cooked: 104, ham: 30, emmental: 30, breadcrumbs: 20, egg: 15, vegetable-oil: 12 }, yieldGrams: 190 }

- id: spaetzle
  category: dishes
  cuisine: german
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Spätzle, spaetzle]
    fr: [Spätzle, spaetzle, knepfle]
    es: [Spätzle]
    de: [Spätzle, Eierspätzle, Knöpfle, Spätzli, Nockerl]
    zh-Hans: [德式面疙瘩]
    zh-Hant: [德式麵疙瘩]
  servings: { portion: 200, cup: 150 }
  recipe: { origin: project, ingredients: { wheat-flour: 400, egg: 200, water: 150, butter: 20 }, yieldGrams: 950 }

- id: kaesespaetzle
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Cheese spätzle, Käsespätzle]
    fr: [Spätzle au fromage]
    es: [Spätzle con queso]
    de: [Käsespätzle, Kässpatzen, Kasnocken, Käsknöpfle, Chässpätzli]
    zh-Hans: [德式奶酪面疙瘩]
    zh-Hant: [德式起司麵疙瘩]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { spaetzle: 245, emmental: 70, onion: 45, butter: 10 }, yieldGrams: 350 }

- id: maultaschen
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Maultaschen, maultasche, Swabian ravioli]
    fr: [Ravioles souabes, maultaschen]
    es: [Raviolis suabos, maultaschen]
    de: [Maultaschen, schwäbische Maultaschen, Herrgottsbscheißerle]
    zh-Hans: [德式方饺]
    zh-Hant: [德式方餃]
  servings: { portion: 240, piece: 80 }
  recipe: { origin: project, ingredients: { wheat-flour: 250, egg: 200, pork-ground-cooked: 150, pork-sausage-cooked: 150, spinach-cooked: 150, bread-roll: 60, onion: 80, water: 160 } }

- id: potato-dumplings
  category: dishes
  cuisine: german
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Potato dumplings, Knödel, knedle]
    fr: [Boulettes de pommes de terre, knödel]
    es: [Bolas de patata alemanas, knödel]
    de: [Kartoffelklöße, Kartoffelknödel, Klöße, Kloß, Knödel, Thüringer Klöße, Erdäpfelknödel]
    zh-Hans: [德式土豆团子]
    zh-Hant: [德式馬鈴薯丸子]
  servings: { portion: 200, piece: 100 }
  recipe: { origin: project, ingredients: { potato-boiled: 800, potato-starch: 120, egg: 50, water: 30 } }

- id: bread-dumplings
  category: dishes
  cuisine: german
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Bread dumplings, Semmelknödel, canederli]
    fr: [Boulettes de pain]
    es: [Albóndigas de pan]
    de: [Semmelknödel, Serviettenknödel, Semmelklöße, Brezenknödel, böhmische Knödel, Speckknödel, Spinatknödel, Kaspressknödel]
    zh-Hans: [德式面包团子]
    zh-Hant: [德式麵包丸子]
  servings: { portion: 200, piece: 100 }
  recipe: { origin: project, ingredients: { bread-roll: 330, milk-whole: 250, egg: 150, onion: 60, butter: 20, parsley: 6 } }

- id: potato-pancakes
  category: dishes
  cuisine: german
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Potato pancakes, latkes, boxty]
    fr: [Galettes de pommes de terre, râpées, criques]
    es: [Tortitas de patata, tortitas de papa]
    de: [Kartoffelpuffer, Reibekuchen, Reiberdatschi, Erdäpfelpuffer]
    zh-Hans: [德式土豆煎饼]
    zh-Hant: [德式馬鈴薯煎餅]
  servings: { portion: 180, piece: 60 }
  recipe: { origin: fndds, reference: '71701000', ingredients: { potato: 96.9, egg: 16.2, vegetable-oil: 9, onion: 6.5, wheat-flour: 3.8 }, yieldGrams: 100 }

- id: roesti
  category: dishes
  cuisine: german
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Rösti]
    fr: [Rösti, rœsti]
    es: [Rösti]
    de: [Rösti, Kartoffelrösti, Berner Rösti]
    zh-Hans: [瑞士土豆饼]
    zh-Hant: [瑞士薯餅]
  servings: { portion: 200, small: 60 }
  recipe: { origin: project, ingredients: { potato: 270, butter: 18 }, yieldGrams: 200 }

- id: schupfnudeln
  category: dishes
  cuisine: german
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Potato noodles (Schupfnudeln), Schupfnudel, kopytka]
    fr: [Schupfnudeln, quenelles de pommes de terre]
    es: [Schupfnudeln]
    de: [Schupfnudeln, Fingernudeln, Bubespitzle, Krautschupfnudeln]
    zh-Hans: [德式土豆手指面]
    zh-Hant: [德式馬鈴薯手指麵]
  servings: { portion: 250 }
  recipe: { origin: project, ingredients: { potato-boiled: 500, wheat-flour: 130, egg: 50, butter: 30 } }

- id: schweinebraten
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [German roast pork with gravy, Schweinebraten]
    fr: [Rôti de porc en sauce]
    es: [Asado de cerdo en salsa]
    de: [Schweinebraten mit Soße, Schweinsbraten, Krustenbraten, Schäufele, Spießbraten, Braten]
    zh-Hans: [德式烤猪肉]
    zh-Hant: [德式烤豬肉]
  servings: { portion: 230, slice: 115 }
  recipe: { origin: project, ingredients: { pork-cooked: 160, gravy: 70 } }

- id: schweinshaxe
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [German roast pork knuckle, Schweinshaxe]
    fr: [Jarret de porc rôti]
    es: [Codillo asado, codillo al horno]
    de: [Schweinshaxe, Schweinehaxe, Grillhaxe, Schweinsstelze]
    zh-Hans: [德式烤猪肘, 德国猪肘]
    zh-Hant: [德國豬腳, 德國鹹豬手]
  servings: { piece: 350, half: 175 }
  recipe: { origin: project, ingredients: { pork-hock-cooked: 300, gravy: 50 } }

- id: rinderroulade
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef roulade, rouladen, beef olives, zrazy]
    fr: [Paupiette de bœuf, roulade de bœuf, alouette sans tête]
    es: [Rollito de ternera relleno]
    de: [Rinderroulade, Roulade, Rindsroulade, Fleischvogel]
    zh-Hans: [德式牛肉卷]
    zh-Hant: [德式牛肉捲]
  servings: { piece: 240 }
  recipe: { origin: project, ingredients: { beef-cooked: 135, bacon-raw: 20, pickles: 20, onion: 30, mustard: 8, beef-broth: 90, wheat-flour: 5 }, yieldGrams: 240 }

- id: sauerbraten
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Sauerbraten]
    fr: [Sauerbraten, rôti de bœuf mariné]
    es: [Sauerbraten, asado marinado alemán]
    de: [Sauerbraten, rheinischer Sauerbraten, Suure Mocke]
    zh-Hans: [德式醋焖牛肉]
    zh-Hant: [德式醋燜牛肉]
  servings: { portion: 240 }
  recipe: { origin: project, ingredients: { beef-cooked: 165, wine-red: 40, vinegar: 20, onion: 30, carrot: 20, beef-broth: 70, raisins: 8 }, yieldGrams: 240 }

- id: goulash
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Goulash, beef goulash, Hungarian goulash]
    fr: [Goulasch, goulache]
    es: [Gulash, goulash]
    de: [Gulasch, Rindergulasch, Rindsgulasch, Saftgulasch, ungarisches Gulasch, Schweinegulasch, Szegediner Gulasch, Kalbsgulasch]
    zh-Hans: [匈牙利炖牛肉]
    zh-Hant: [匈牙利燉牛肉]
  servings: { plate: 300, cup: 250 }
  recipe: { origin: project, ingredients: { beef-cooked: 750, onion: 600, bell-pepper-red: 200, beef-broth: 500, tomato-paste: 40, vegetable-oil: 40, paprika-powder: 15 }, yieldGrams: 1650 }

- id: goulash-soup
  category: soups
  cuisine: german
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Goulash soup, gulyásleves]
    fr: [Soupe goulasch]
    es: [Sopa gulash]
    de: [Gulaschsuppe, Kesselgulasch]
    zh-Hans: [匈牙利牛肉汤]
    zh-Hant: [匈牙利牛肉湯]
  servings: { bowl: 350, cup: 245 }
  recipe: { origin: project, ingredients: { beef-cooked: 300, potato: 300, onion: 200, bell-pepper-red: 200, beef-broth: 1000, tomato-paste: 40, vegetable-oil: 25 }, yieldGrams: 1850 }

- id: zurich-veal
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Zurich-style veal, Zürcher Geschnetzeltes]
    fr: [Émincé de veau à la zurichoise, émincé de veau]
    es: [Ternera a la zuriquesa]
    de: [Zürcher Geschnetzeltes, Geschnetzeltes, Rahmgeschnetzeltes, Kalbsgeschnetzeltes]
    zh-Hans: [苏黎世奶油小牛肉]
    zh-Hant: [蘇黎世奶油小牛肉]
  servings: { portion: 270 }
  recipe: { origin: project, ingredients: { veal-cooked: 450, mushrooms: 250, cream: 200, wine-white: 100, beef-broth: 150, onion: 80, butter: 30 }, yieldGrams: 1080 }

- id: chicken-fricassee
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken fricassee, chicken à la king, chicken stew, chicken casserole, chicken and dumplings]
    fr: [Fricassée de poulet, poulet à la crème, blanquette de poulet, blanquette de dinde, waterzooi]
    es: [Fricasé de pollo, pollo a la crema]
    de: [Hühnerfrikassee, Frikassee, Hähnchengeschnetzeltes]
    zh-Hans: [白汁烩鸡, 奶油炖鸡]
    zh-Hant: [白醬燉雞, 白汁燴雞]
  servings: { plate: 300, cup: 244 }
  recipe: { origin: fndds, reference: '27142100', ingredients: { chicken-broth: 57.2, chicken-cooked: 36.8, water: 8.1, vegetable-oil: 4.6, wheat-flour: 4.3 }, yieldGrams: 100 }

- id: koenigsberger-klopse
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Meatballs in caper sauce, Königsberger Klopse]
    fr: [Boulettes sauce aux câpres]
    es: [Albóndigas en salsa de alcaparras]
    de: [Königsberger Klopse, Kochklopse, Kapernklopse]
    zh-Hans: [柯尼斯堡肉丸]
    zh-Hant: [柯尼斯堡肉丸]
  servings: { portion: 280 }
  recipe: { origin: project, ingredients: { beef-ground-cooked: 49, pork-ground-cooked: 45, bread-roll: 15, egg: 15, onion: 20, beef-broth: 100, cream: 30, wheat-flour: 8, butter: 8 }, yieldGrams: 280 }

- id: cabbage-rolls
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Cabbage rolls, stuffed cabbage, gołąbki, sarma]
    fr: [Chou farci, feuilles de chou farcies]
    es: [Rollitos de col, repollo relleno]
    de: [Kohlroulade, Krautwickel, Krautroulade]
    zh-Hans: [卷心菜肉卷]
    zh-Hant: [高麗菜捲, 椰菜肉卷]
  servings: { portion: 206, piece: 103 }
  recipe: { origin: fndds, reference: '27315250', ingredients: { cabbage: 31, tomato-sauce: 17.8, rice-white-cooked: 12.4, beef-ground-cooked: 26.4, tomato: 9.6, ketchup: 5.3, egg: 3.9, celery: 2.3, onion: 1.6 }, yieldGrams: 100 }

- id: kale-with-sausage
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Kale with smoked sausage]
    fr: [Chou frisé à la saucisse fumée]
    es: [Col rizada con salchicha]
    de: [Grünkohl mit Pinkel, Grünkohl mit Kasseler, Grünkohl mit Mettwurst, Grünkohleintopf]
    zh-Hans: [羽衣甘蓝炖香肠]
    zh-Hant: [羽衣甘藍燉香腸]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { kale: 270, smoked-sausage: 80, gammon-cooked: 60, onion: 30, lard: 10, pork-broth: 60 }, yieldGrams: 400 }

- id: braised-red-cabbage
  category: dishes
  cuisine: german
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Braised red cabbage]
    fr: [Chou rouge aux pommes, chou rouge braisé]
    es: [Lombarda con manzana]
    de: [Apfelrotkohl, Apfelrotkraut, geschmorter Rotkohl]
    zh-Hans: [德式炖紫甘蓝]
    zh-Hant: [德式燉紫高麗菜]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { red-cabbage: 1000, apple: 250, onion: 100, vinegar: 40, sugar: 30, butter: 30 }, yieldGrams: 1250 }

- id: cucumber-salad
  category: dishes
  cuisine: german
  mealRole: vegetable
  preparation: ready
  frequency: common
  names:
    en: [Cucumber salad]
    fr: [Salade de concombre, concombre à la crème]
    es: [Ensalada de pepino]
    de: [Gurkensalat]
    zh-Hans: [黄瓜沙拉]
    zh-Hant: [小黃瓜沙拉, 青瓜沙律]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { cucumber: 120, sour-cream: 15, vinaigrette: 8, onion: 6, dill: 1 } }

- id: bircher-muesli
  category: dishes
  cuisine: german
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Bircher muesli]
    fr: [Bircher, bircher muesli]
    es: [Muesli Bircher]
    de: [Birchermüsli, Birchermüesli, Bircher Müsli]
    zh-Hans: [瑞士冷麦片粥]
    zh-Hant: [瑞士冷燕麥粥]
  servings: { bowl: 270 }
  recipe: { origin: project, ingredients: { oats-dry: 40, yogurt-plain: 80, milk-whole: 50, apple: 90, hazelnuts: 10 } }

- id: asparagus-hollandaise
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Asparagus with hollandaise]
    fr: [Asperges sauce hollandaise, asperges sauce mousseline]
    es: [Espárragos con salsa holandesa]
    de: [Spargel mit Sauce hollandaise, Spargel mit Kartoffeln]
    zh-Hans: [荷兰酱芦笋]
    zh-Hant: [荷蘭醬蘆筍]
  servings: { plate: 460 }
  recipe: { origin: project, ingredients: { asparagus: 250, potato-boiled: 150, hollandaise: 60 } }

- id: potatoes-with-quark
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Potatoes with herb quark]
    fr: [Pommes de terre au fromage blanc]
    es: [Patatas con quark]
    de: [Pellkartoffeln mit Quark, Kartoffeln mit Kräuterquark]
    zh-Hans: [土豆配夸克奶酪]
    zh-Hant: [馬鈴薯佐夸克起司]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { potato-boiled: 250, quark: 145, chives: 5 } }

- id: wurstsalat
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: ready
  frequency: common
  names:
    en: [Sausage salad, Wurstsalat]
    fr: [Salade de cervelas]
    es: [Ensalada de salchichas]
    de: [Wurstsalat, Schweizer Wurstsalat, Wurst-Käse-Salat, Essigwurst]
    zh-Hans: [德式香肠沙拉]
    zh-Hant: [德式香腸沙拉]
  servings: { plate: 260 }
  recipe: { origin: project, ingredients: { mortadella: 150, pickles: 40, onion: 25, emmental: 20, vinaigrette: 25 } }

- id: fleischsalat
  category: dishes
  cuisine: german
  mealRole: savorySpread
  preparation: ready
  frequency: common
  names:
    en: [Bologna salad, Fleischsalat]
    fr: [Salade de viande à la mayonnaise]
    es: [Ensalada de fiambre con mayonesa]
    de: [Fleischsalat]
    zh-Hans: [德式蛋黄酱肉肠沙拉]
    zh-Hant: [德式美乃滋肉腸沙拉]
  servings: { portion: 50, tablespoon: 20 }
  recipe: { origin: project, ingredients: { mortadella: 50, mayonnaise: 32, pickles: 18 } }

- id: herring-roll
  category: dishes
  cuisine: german
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Herring roll, Fischbrötchen]
    fr: [Sandwich au hareng]
    es: [Bocadillo de arenque]
    de: [Fischbrötchen, Matjesbrötchen, Bismarckbrötchen, Fischsemmel]
    zh-Hans: [鲱鱼三明治]
    zh-Hant: [鯡魚三明治]
  servings: { piece: 160 }
  recipe: { origin: project, ingredients: { bread-roll: 60, herring-pickled: 75, onion: 15, lettuce: 10 } }

- id: herring-salad
  category: dishes
  cuisine: german
  mealRole: smallDish
  preparation: ready
  frequency: common
  names:
    en: [Herring salad, herring in cream sauce, dressed herring]
    fr: [Salade de harengs, harengs à la crème]
    es: [Ensalada de arenque]
    de: [Heringssalat, Matjes Hausfrauenart, Sahnehering, Heringsstipp, Matjessalat]
    zh-Hans: [鲱鱼沙拉]
    zh-Hant: [鯡魚沙拉]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { herring-pickled: 100, sour-cream: 50, apple: 25, onion: 12, pickles: 13 } }

- id: cheese-fondue
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Cheese fondue (with bread), fondue]
    fr: [Fondue savoyarde, fondue, fondue au fromage, fondue moitié-moitié]
    es: [Fondue de queso, fondue]
    de: [Käsefondue, Fondue, Chäsfondue]
    zh-Hans: [奶酪火锅, 芝士火锅]
    zh-Hant: [瑞士起司鍋, 芝士火鍋]
  servings: { portion: 400 }
  recipe: { origin: project, ingredients: { gruyere: 100, emmental: 100, wine-white: 80, baguette: 140, cornstarch: 4 }, yieldGrams: 400 }

- id: flammkuchen
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Tarte flambée, flammekueche]
    fr: [Tarte flambée, flammekueche]
    es: [Tarta flambeada, flammkuchen]
    de: [Flammkuchen, Elsässer Flammkuchen, Zwiebelkuchen, Dinnete]
    zh-Hans: [阿尔萨斯火焰薄饼]
    zh-Hant: [火焰薄餅]
  servings: { piece: 280, slice: 70 }
  recipe: { origin: project, ingredients: { pizza-dough: 140, sour-cream: 80, onion: 60, bacon-raw: 55 }, yieldGrams: 280 }

- id: potato-soup-german
  category: soups
  cuisine: german
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [German potato soup]
    fr: [Soupe de pommes de terre aux saucisses]
    es: [Sopa de patata con salchichas]
    de: [Kartoffelsuppe (mit Würstchen), Erdäpfelsuppe, Kartoffeleintopf]
    zh-Hans: [德式土豆汤]
    zh-Hant: [德式馬鈴薯湯]
  servings: { bowl: 380, cup: 245 }
  recipe: { origin: project, ingredients: { potato: 700, carrot: 150, leek: 120, celeriac: 80, vegetable-broth: 1000, frankfurter: 200, cream: 80 }, yieldGrams: 2150 }

- id: pancake-soup
  category: soups
  cuisine: german
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Beef broth with pancake strips, Frittatensuppe]
    fr: [Consommé célestine]
    es: [Consomé con tiras de crep]
    de: [Flädlesuppe, Frittatensuppe, Pfannkuchensuppe, Backerbsensuppe, Grießnockerlsuppe]
    zh-Hans: [德式蛋饼丝清汤]
    zh-Hant: [德式蛋餅絲清湯]
  servings: { bowl: 300, cup: 240 }
  recipe: { origin: project, ingredients: { beef-broth: 250, crepe: 48, chives: 2 } }

- id: liver-dumpling-soup
  category: soups
  cuisine: german
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Liver dumpling soup, Leberknödel, liver soup]
    fr: [Soupe aux quenelles de foie]
    es: [Sopa de albóndigas de hígado]
    de: [Leberknödelsuppe, Leberknödel, Leberspätzlesuppe]
    zh-Hans: [德式肝丸汤]
    zh-Hant: [德式肝丸湯]
  servings: { bowl: 340 }
  recipe: { origin: project, ingredients: { beef-broth: 250, beef-liver-raw: 50, bread-roll: 22, egg: 10, onion: 8 } }

- id: obatzda
  category: dishes
  cuisine: german
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Obatzda, Bavarian cheese spread]
    fr: [Obatzda]
    es: [Obatzda]
    de: [Obatzda, Obazda, Gerupfter]
    zh-Hans: [巴伐利亚奶酪酱]
    zh-Hant: [巴伐利亞起司抹醬]
  servings: { portion: 80, tablespoon: 18 }
  recipe: { origin: project, ingredients: { camembert: 250, cream-cheese: 80, butter: 50, onion: 50 } }

- id: quark-cheesecake
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [German cheesecake, quark cake]
    fr: [Tarte au fromage blanc]
    es: [Tarta de queso alemana]
    de: [Käsekuchen, Quarkkuchen, Topfentorte, Quarktorte, Käsesahnetorte, Eierschecke]
    zh-Hans: [德式芝士蛋糕]
    zh-Hant: [德式乳酪蛋糕]
  servings: { slice: 140 }
  recipe: { origin: project, ingredients: { quark: 1000, shortcrust-pastry: 350, egg: 200, sugar: 200, butter: 80, cornstarch: 40 }, yieldGrams: 1700 }

- id: apple-cake
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Apple cake]
    fr: [Gâteau aux pommes, moelleux aux pommes]
    es: [Bizcocho de manzana]
    de: [Apfelkuchen, versunkener Apfelkuchen]
    zh-Hans: [苹果蛋糕]
    zh-Hant: [蘋果蛋糕]
  servings: { slice: 110 }
  recipe: { origin: project, ingredients: { apple: 650, wheat-flour: 200, egg: 150, sugar: 125, butter: 125, milk-whole: 30 }, yieldGrams: 1140 }

- id: streusel-cake
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Crumb cake, streusel cake]
    fr: [Gâteau streusel, streusel]
    es: [Pastel de migas dulces, kuchen de migas]
    de: [Streuselkuchen, Streuseltaler, Blechkuchen, Mohnkuchen]
    zh-Hans: [德式酥粒蛋糕]
    zh-Hant: [德式奶酥蛋糕]
  servings: { slice: 90 }
  recipe: { origin: project, ingredients: { wheat-flour: 700, butter: 280, sugar: 250, milk-whole: 220, egg: 50, yeast-fresh: 30 }, yieldGrams: 1400 }

- id: berliner
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Berliner (jam doughnut), pączki]
    fr: [Boule de Berlin, beignet à la confiture]
    es: [Berlinesa, berlina, bola de fraile]
    de: [Berliner, Krapfen, Kreppel, Berliner Pfannkuchen, Faschingskrapfen]
    zh-Hans: [柏林果酱包]
    zh-Hant: [柏林果醬甜甜圈]
  servings: { piece: 75 }
  recipe: { origin: project, ingredients: { wheat-flour: 34, milk-whole: 15, jam: 12, egg: 7, sugar: 6, vegetable-oil: 9, yeast-fresh: 2 }, yieldGrams: 75 }

- id: apple-strudel
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Apple strudel, strudel]
    fr: [Strudel aux pommes, strudel]
    es: [Strudel de manzana]
    de: [Apfelstrudel, Strudel, Topfenstrudel]
    zh-Hans: [苹果卷, 苹果馅卷]
    zh-Hant: [蘋果捲, 蘋果酥捲]
  servings: { piece: 125 }
  recipe: { origin: fndds, reference: '53440000', ingredients: { apple-sauce: 46.5, wheat-flour: 19.9, sugar: 16.6, butter: 16.6 }, yieldGrams: 100 }

- id: black-forest-cake
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Black Forest cake, Black Forest gateau]
    fr: [Forêt-noire]
    es: [Tarta Selva Negra, pastel Selva Negra]
    de: [Schwarzwälder Kirschtorte, Schwarzwälder Torte, Kirschtorte]
    zh-Hans: [黑森林蛋糕]
    zh-Hant: [黑森林蛋糕]
  servings: { slice: 140 }
  recipe: { origin: project, ingredients: { cream: 700, cherries: 400, egg: 300, sugar: 260, wheat-flour: 150, chocolate: 80, cocoa-powder: 35, schnapps: 40 }, yieldGrams: 1850 }

- id: plum-cake-german
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [German plum cake, Zwetschgenkuchen]
    fr: [Tarte aux quetsches, tarte aux prunes, tarte aux mirabelles]
    es: [Tarta de ciruelas]
    de: [Pflaumenkuchen, Zwetschgenkuchen, Zwetschgendatschi, Zwetschkenfleck]
    zh-Hans: [德式李子蛋糕]
    zh-Hant: [德式李子蛋糕]
  servings: { slice: 140 }
  recipe: { origin: project, ingredients: { plum: 1300, wheat-flour: 400, milk-whole: 180, sugar: 140, butter: 90, egg: 50, yeast-fresh: 21 }, yieldGrams: 1900 }

- id: bienenstich
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Bee sting cake, Bienenstich]
    fr: [Nid d'abeille]
    es: [Pastel picadura de abeja]
    de: [Bienenstich, Butterkuchen]
    zh-Hans: [德式蜂蜇蛋糕]
    zh-Hant: [德式蜂螫蛋糕]
  servings: { slice: 110 }
  recipe: { origin: project, ingredients: { wheat-flour: 350, milk-whole: 600, cream: 250, sugar: 200, butter: 150, almonds: 150, egg: 50, cornstarch: 40, yeast-fresh: 21 }, yieldGrams: 1680 }

- id: sachertorte
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sachertorte]
    fr: [Sachertorte]
    es: [Tarta Sacher]
    de: [Sachertorte, Sacherschnitte]
    zh-Hans: [萨赫蛋糕]
    zh-Hant: [沙河蛋糕, 薩赫蛋糕]
  servings: { slice: 110 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { egg: 300, sugar: 350, chocolate: 280, butter: 140, wheat-flour: 140, jam: 180 }, yieldGrams: 1300 }

- id: kaiserschmarrn
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Kaiserschmarrn, shredded pancake]
    fr: [Kaiserschmarrn]
    es: [Kaiserschmarrn]
    de: [Kaiserschmarrn, Kaiserschmarren, Schmarrn]
    zh-Hans: [皇帝松饼]
    zh-Hant: [皇帝鬆餅]
  servings: { plate: 250 }
  recipe: { origin: project, ingredients: { egg: 100, milk-whole: 100, wheat-flour: 55, sugar: 25, butter: 18, raisins: 12 }, yieldGrams: 260 }

- id: germknoedel
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sweet yeast dumpling, Germknödel, Dampfnudel, Buchteln]
    fr: [Dampfnudel]
    es: [Bollo dulce alemán al vapor, germknödel]
    de: [Germknödel, Dampfnudel, Hefeklöße, Buchteln, Rohrnudeln, Marillenknödel, Zwetschgenknödel, Topfenknödel]
    zh-Hans: [奥地利甜蒸包]
    zh-Hant: [奧地利甜蒸包]
  servings: { piece: 170 }
  recipe: { origin: project, ingredients: { wheat-flour: 70, milk-whole: 40, jam: 25, butter: 15, sugar: 10, egg: 10, poppy-seeds: 5, yeast-fresh: 3 } }

- id: rote-gruetze
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Red berry pudding, rote Grütze, rødgrød]
    fr: [Compotée de fruits rouges]
    es: [Compota de frutos rojos]
    de: [Rote Grütze, Beerengrütze]
    zh-Hans: [德式红莓果羹]
    zh-Hant: [德式紅莓果羹]
  servings: { smallBowl: 150 }
  recipe: { origin: project, ingredients: { mixed-berries: 500, cherry-juice: 250, sugar: 70, cornstarch: 30 }, yieldGrams: 820 }

- id: semolina-pudding
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Semolina pudding]
    fr: [Semoule au lait, gâteau de semoule]
    es: [Sémola con leche]
    de: [Grießbrei, Grießpudding, Grießkoch]
    zh-Hans: [粗麦粉布丁]
    zh-Hant: [粗麥粉布丁]
  servings: { bowl: 250, container: 130 }
  recipe: { origin: project, ingredients: { milk-whole: 500, semolina-dry: 50, sugar: 30 }, yieldGrams: 550 }

- id: lebkuchen
  category: sweets
  cuisine: german
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Gingerbread, Lebkuchen]
    fr: [Pain d'épices, nonnette]
    es: [Pan de jengibre, pan de especias]
    de: [Lebkuchen, Pfefferkuchen, Honigkuchen, Printen, Läckerli, Dominosteine]
    zh-Hans: [德式姜饼]
    zh-Hant: [德式薑餅]
  servings: { piece: 35 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 300, honey: 200, sugar: 120, hazelnuts: 100, egg: 100, spices: 10 }, yieldGrams: 760 }

- id: stollen
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Stollen]
    fr: [Stollen]
    es: [Stollen]
    de: [Stollen, Christstollen, Marzipanstollen, Dresdner Stollen]
    zh-Hans: [史多伦面包]
    zh-Hant: [史多倫麵包]
  servings: { slice: 60 }
  recipe: { origin: project, ingredients: { wheat-flour: 500, raisins: 300, butter: 280, sugar: 180, milk-whole: 150, almonds: 100, yeast-fresh: 42 }, yieldGrams: 1450 }
