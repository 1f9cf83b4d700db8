- id: schnitzel-pork
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Pork schnitzel, schnitzel, kotlet schabowy, breaded pork chop]
    fr: [Escalope de porc panée, schnitzel]
    es: [Escalope de cerdo empanado, schnitzel, lomo empanado, milanesa de cerdo, chuleta valluna]
    de: [Schweineschnitzel (paniert), Schnitzel, Schnitzel Wiener Art, paniertes Schnitzel, paniertes Kotelett, Paprikaschnitzel, Zigeunerschnitzel, Schweinsschnitzel, Surschnitzel, Münchner Schnitzel, Hamburger Schnitzel, Zwiebelschnitzel, Pfefferschnitzel, Pariser Schnitzel, Bauernschnitzel, Schnitzel Hawaii, Kotlet schabowy, Krüstchen]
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
    de: [Frikadelle, Bulette, Boulette, Fleischpflanzerl, Fleischküchle, Fleischlaberl, faschierte Laibchen, Hacktätschli, Klops, Bratklops, Fleischlaibchen, Fleischpflanzl, Butterschnitzel, Kotleti, Hackküchle, Geflügelfrikadelle, Fleischklops, Frikadelle mit Kartoffelsalat]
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
    fr: [Pommes de terre sautées aux lardons, poêlée paysanne, poêlée campagnarde]
    es: [Patatas salteadas con beicon]
    de: [Bratkartoffeln (mit Speck), Röstkartoffeln, geröstete Erdäpfel, Brägele, Bauernfrühstück, Gröstl, Tiroler Gröstl, Kartoffelpfanne, Bratkartoffeln mit Spiegelei]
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
    fr: [Salade de pommes de terre à l’allemande, salade alsacienne]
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
    en: [Bratwurst in a roll, sausage sandwich, sausage sizzle, sausage bap, Italian sausage sandwich, sausage and peppers]
    fr: [Sandwich à la saucisse grillée, sandwich merguez]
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
    en: [Wiener schnitzel, veal schnitzel, veal Milanese, escalope, veal Parmesan]
    fr: [Escalope viennoise, escalope milanaise, escalope de veau panée]
    es: [Escalope vienés, escalope de ternera empanado]
    de: [Wiener Schnitzel, paniertes Kalbsschnitzel, Piccata milanese, Holsteiner Schnitzel]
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
    de: [Jägerschnitzel, Rahmschnitzel, Champignonschnitzel, Jägerschnitzel mit Spätzle]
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
    en: [Cordon bleu, chicken cordon bleu, stuffed chicken breast]
    fr: [Cordon bleu, escalope cordon bleu]
    es: [Cordon bleu, san jacobo, flamenquín, cachopo, cachopo asturiano]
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
    de: [Spätzle, Eierspätzle, Knöpfle, Spätzli, Nockerl, Spatzen, Spinatspätzle, Dinkelspätzle, Knöpfli, Nokedli]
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
    de: [Käsespätzle, Kässpatzen, Kasnocken, Käsknöpfle, Chässpätzli, Kasspatzen, Kässpätzle, Kasspatzln, Käsenockerl, Spätzlepfanne, Spätzleauflauf]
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
    de: [Maultaschen, schwäbische Maultaschen, Herrgottsbscheißerle, Maultaschensuppe, geschmälzte Maultaschen, Maultaschen mit Ei, Krautkrapfen, Fleischnudeln, Maultaschen in der Brühe]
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
    de: [Kartoffelklöße, Kartoffelknödel, Klöße, Kloß, Knödel, Thüringer Klöße, Erdäpfelknödel, rohe Klöße, Klöße halb und halb, Kloßteig, Waldviertler Knödel, Hoorische, grüne Klöße, Seidenklöße, schlesische Klöße, Kopytka, Kluski]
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
    de: [Semmelknödel, Serviettenknödel, Semmelklöße, Brezenknödel, böhmische Knödel, Spinatknödel, Kaspressknödel, Mehlklöße, Grießknödel, Käseknödel, Kasknödel, Serviettenkloß, Knedlíky, Grießnockerl, Grießklößchen, Mehlbüdel, Brezelknödel]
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
    en: [Potato pancakes, latkes, boxty, potato cake, tattie scone, potato scallop, potato farl]
    fr: [Galettes de pommes de terre, râpées, criques]
    es: [Tortitas de patata, tortitas de papa]
    de: [Kartoffelpuffer, Reibekuchen, Reiberdatschi, Erdäpfelpuffer, Pickert, Rievkooche, Draniki, Reibeplätzchen, Baggers, Bramborák, Placki, Grumbeerpannekuche, Kartoffelplätzchen, Reibekuchen mit Apfelmus, Kartoffelpuffer mit Apfelmus, Raggmunk]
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
    de: [Schupfnudeln, Fingernudeln, Bubespitzle, Krautschupfnudeln, Schupfnudeln mit Sauerkraut]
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
    de: [Schweinebraten mit Soße, Schweinsbraten, Krustenbraten, Schäufele, Spießbraten, Braten, Schäuferla, Schäufela, Schweinebraten mit Knödel, Schweinebraten mit Klößen, Bierbraten, Jägerbraten, Sonntagsbraten, Zwiebelfleisch, Schweinekrustenbraten, Snirtjebraten, Zwiebelbraten]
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
    de: [Schweinshaxe, Schweinehaxe, Grillhaxe, Schweinsstelze, Eisbein mit Sauerkraut, Haxn, Schweinshaxn, Haxe mit Sauerkraut]
    zh-Hans: [德式烤猪肘, 德国猪肘]
    zh-Hant: [德國豬腳, 德國鹹豬手, 烤豬腳, 脆皮豬腳]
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
    de: [Rinderroulade, Roulade, Rindsroulade, Fleischvogel, Schweineroulade, Kalbsroulade, Rouladen mit Rotkohl, Zrazy]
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
    de: [Sauerbraten, rheinischer Sauerbraten, Suure Mocke, Sauerbraten mit Klößen]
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
    de: [Gulasch, Rindergulasch, Rindsgulasch, Saftgulasch, ungarisches Gulasch, Schweinegulasch, Szegediner Gulasch, Kalbsgulasch, Pfefferpotthast, Fiakergulasch, Pörkölt, Lammgulasch, Voressen, Rahmgulasch, Wiener Gulasch, Szegediner, Gulyás, Ragout, Schweineragout, Gulasch mit Nudeln, Gulasch mit Knödel, Schaschliktopf]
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
    fr: [Émincé de veau à la zurichoise, émincé de veau, escalope de veau à la crème, escalope normande]
    es: [Ternera a la zuriquesa]
    de: [Zürcher Geschnetzeltes, Geschnetzeltes, Rahmgeschnetzeltes, Kalbsgeschnetzeltes, Geschnetzeltes mit Reis, Geschnetzeltes mit Spätzle, Züricher Geschnetzeltes]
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
    fr: [Fricassée de poulet, poulet à la crème, blanquette de poulet, blanquette de dinde, waterzooi, poulet aux morilles, poulet à la moutarde, poulet aux champignons, poulet en sauce, poulet vallée d’Auge, escalope de dinde à la crème, poule au riz, sauté de poulet, waterzoï]
    es: [Fricasé de pollo, pollo a la crema, pollo con champiñones]
    de: [Hühnerfrikassee, Frikassee, Hähnchengeschnetzeltes, Putenrahmgeschnetzeltes, Hühnerfrikassee mit Reis, Sahnehähnchen]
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
    de: [Kohlroulade, Krautwickel, Krautroulade, Wirsingroulade, Golubzy, Sarmale, Krautwickerl, Kabiswickel]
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
    de: [Grünkohl mit Pinkel, Grünkohl mit Kasseler, Grünkohl mit Mettwurst, Grünkohleintopf, Kohl und Pinkel, Grünkohl mit Bregenwurst, Grünkohlessen]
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
    de: [Apfelrotkohl, Apfelrotkraut, geschmorter Rotkohl, Rotkohl aus dem Glas]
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
    fr: [Salade de concombre, concombre à la crème, concombre vinaigrette, salade tomate concombre]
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
    de: [Pellkartoffeln mit Quark, Kartoffeln mit Kräuterquark, Ofenkartoffel mit Quark, Kartoffeln mit Quark]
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
    fr: [Salade de cervelas, salade strasbourgeoise]
    es: [Ensalada de salchichas]
    de: [Wurstsalat, Schweizer Wurstsalat, Wurst-Käse-Salat, Essigwurst, Utopenci, saure Wurst, Straßburger Wurstsalat]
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
    en: [Herring salad, herring in cream sauce]
    fr: [Salade de harengs, harengs à la crème]
    es: [Ensalada de arenque]
    de: [Heringssalat, Matjes Hausfrauenart, Sahnehering, Heringsstipp, Matjessalat, Heringstopf, Matjestopf, Hering in Sahnesoße, Häckerle, Forschmak, Matjes mit Pellkartoffeln, Fischsalat]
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
    zh-Hant: [瑞士起司鍋, 芝士火鍋, 起司火鍋]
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
    fr: [Tarte flambée, flammekueche, flammenkuche]
    es: [Tarta flambeada, flammkuchen]
    de: [Flammkuchen, Elsässer Flammkuchen, Zwiebelkuchen, Dinnete, Zwiebelwähe, Rahmfleck, Dinnede, Handbrot]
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
    de: [Flädlesuppe, Frittatensuppe, Pfannkuchensuppe, Backerbsensuppe, Grießnockerlsuppe, Grießklößchensuppe, Markklößchensuppe, Kaspressknödelsuppe, Speckknödelsuppe, Schöberlsuppe, Eierflockensuppe, Riebelesuppe, Flädlisuppe, Festtagssuppe]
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
    de: [Leberknödelsuppe, Leberknödel, Leberspätzlesuppe, Leberklöße, Lewwerknepp, Leberspätzle, Milzschnittensuppe, Lungenstrudelsuppe, Lebernockerlsuppe]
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
    de: [Obatzda, Obazda, Gerupfter, Obatzter, Obatzta]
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
    fr: [Tarte au fromage blanc, fiadone]
    es: [Tarta de queso alemana, torta de ricota]
    de: [Käsekuchen, Quarkkuchen, Topfentorte, Quarktorte, Käsesahnetorte, Eierschecke, Sernik, Käsekuchen ohne Boden, Topfenkuchen, Käsetorte]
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
    de: [Streuselkuchen, Streuseltaler, Blechkuchen, Mohnkuchen, Zuckerkuchen, Prasselkuchen, Streuselschnecke, Hefekuchen, Apfelstreusel, Kirschstreusel, Apfelstreuselkuchen, Riemchenkuchen, Kirschstreuselkuchen, Mohnschnitte]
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
    en: [Berliner (jam doughnut), pączki, jelly donut, jelly doughnut, jam donut]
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
    de: [Apfelstrudel, Strudel, Topfenstrudel, Millirahmstrudel, Milchrahmstrudel, Quarkstrudel, Kirschstrudel, Marillenstrudel]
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
    fr: [Nid d’abeille]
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
    de: [Germknödel, Dampfnudel, Hefeklöße, Buchteln, Rohrnudeln, Marillenknödel, Zwetschgenknödel, Topfenknödel, Quarkknödel, Quarkklöße, Zwetschkenknödel, Obstknödel]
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
    de: [Grießbrei, Grießpudding, Grießkoch, Grießschnitten, Grießflammeri, Grießschmarrn, Grießköpfli, Milchsuppe, Rømmegrøt]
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
    en: [Gingerbread, Lebkuchen, parkin, ginger cake]
    fr: [Pain d’épices, nonnette]
    es: [Pan de jengibre, pan de especias]
    de: [Lebkuchen, Pfefferkuchen, Honigkuchen, Printen, Läckerli, Dominosteine, Pfeffernüsse, Magenbrot, Ontbijtkoek, Elisenlebkuchen, Nürnberger Lebkuchen, Aachener Printen, Basler Läckerli, Biberli, Lebkuchenherz, Prjaniki, Frühstückskuchen, Lekach, Tirggel]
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
    de: [Stollen, Christstollen, Marzipanstollen, Dresdner Stollen, Quarkstollen, Butterstollen, Weihnachtsstollen, Klaben]
    zh-Hans: [史多伦面包]
    zh-Hant: [史多倫麵包]
  servings: { slice: 60 }
  recipe: { origin: project, ingredients: { wheat-flour: 500, raisins: 300, butter: 280, sugar: 180, milk-whole: 150, almonds: 100, yeast-fresh: 42 }, yieldGrams: 1450 }

- id: bread-with-liver-sausage
  category: dishes
  cuisine: german
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Liverwurst sandwich]
    fr: [Tartine de pâté de foie]
    es: [Pan con paté de hígado]
    de: [Leberwurstbrot, Leberwurstbrötchen, Brot mit Leberwurst]
    zh-Hans: [肝肠面包]
    zh-Hant: [肝腸麵包]
  servings: { slice: 80 }
  recipe: { origin: project, ingredients: { bread-sourdough: 45, liver-pate: 35 } }

- id: bread-with-salami
  category: dishes
  cuisine: german
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Bread with salami]
    fr: [Tartine au salami]
    es: [Pan con salami]
    de: [Salamibrot, Salamibrötchen, Salamisemmel, Brot mit Salami, Brötchen mit Salami, Teewurstbrot, Mettwurstbrot]
    zh-Hans: [萨拉米面包]
    zh-Hant: [義式臘腸麵包, 莎樂美腸麵包]
  servings: { slice: 80 }
  recipe: { origin: project, ingredients: { bread-sourdough: 45, butter: 8, salami: 27 } }

- id: bread-with-lard
  category: dishes
  cuisine: german
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Bread and dripping]
    fr: [Tartine de saindoux]
    es: [Pan con manteca de cerdo]
    de: [Schmalzbrot, Schmalzstulle, Fettbemme]
    zh-Hans: [猪油面包]
    zh-Hant: [豬油麵包]
  servings: { slice: 70 }
  recipe: { origin: project, ingredients: { bread-sourdough: 45, lard-with-cracklings: 20, onion: 5 } }

- id: shrimp-roll-north-sea
  category: dishes
  cuisine: german
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Brown shrimp roll, räkmacka, toast Skagen]
    fr: [Petit pain aux crevettes grises]
    es: [Panecillo de quisquillas]
    de: [Krabbenbrötchen, Krabbenbrot]
    zh-Hans: [北海小虾面包]
    zh-Hant: [北海小蝦麵包]
  servings: { piece: 170 }
  recipe: { origin: project, ingredients: { bread-roll: 55, shrimp-cooked: 100, mayonnaise: 15 } }

- id: schnitzel-roll
  category: fastFood
  cuisine: german
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Schnitzel sandwich]
    fr: [Sandwich à l’escalope panée]
    es: [Bocadillo de escalope]
    de: [Schnitzelbrötchen, Schnitzelsemmel, Schnitzelweck]
    zh-Hans: [德式炸猪排面包]
    zh-Hant: [德式炸豬排麵包]
  servings: { piece: 185 }
  recipe: { origin: project, ingredients: { bread-roll: 55, schnitzel-pork: 120, lettuce: 10 } }

- id: frikadelle-roll
  category: fastFood
  cuisine: german
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [German meat patty roll]
    fr: [Petit pain à la fricadelle allemande]
    es: [Bocadillo de filete ruso]
    de: [Frikadellenbrötchen, Frikadelle im Brötchen, Fleischpflanzerlsemmel]
    zh-Hans: [德式肉饼面包]
    zh-Hant: [德式肉餅麵包]
  servings: { piece: 155 }
  recipe: { origin: project, ingredients: { bread-roll: 55, frikadelle: 90, mustard: 10 } }

- id: brotzeit-platter
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: ready
  frequency: common
  names:
    en: [German cold cut platter with bread, Brotzeit]
    fr: [Planche bavaroise, Brotzeit]
    es: [Tabla bávara de embutidos]
    de: [Brotzeitplatte, Brotzeit, Brettljause, Jause, Vesper, Vesperplatte, Abendbrot, kalte Platte, Zvieriplättli]
    zh-Hans: [德式冷肉面包拼盘]
    zh-Hant: [德式冷肉麵包拼盤]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { bread-sourdough: 100, prosciutto: 35, salami: 35, ham: 30, liver-pate: 25, gruyere: 40, pickles: 25, butter: 10 } }

- id: schnitzel-with-fries
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Schnitzel with fries]
    fr: [Escalope panée et frites]
    es: [Escalope con patatas fritas, milanesa con papas fritas]
    de: [Schnitzel mit Pommes, Schnipo, Schnitzel mit Kartoffelsalat, Schnitzel mit Bratkartoffeln, Wiener Schnitzel mit Pommes]
    zh-Hans: [炸猪排配薯条]
    zh-Hant: [炸豬排配薯條]
  servings: { plate: 340 }
  recipe: { origin: project, ingredients: { schnitzel-pork: 180, french-fries: 160 } }

- id: currywurst-with-fries
  category: fastFood
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Currywurst with fries]
    fr: [Currywurst et frites]
    es: [Currywurst con patatas fritas]
    de: [Currywurst mit Pommes, Mantaplatte]
    zh-Hans: [咖喱香肠配薯条]
    zh-Hant: [咖哩香腸配薯條]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { currywurst: 200, french-fries: 150 } }

- id: sausages-with-potato-salad
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Frankfurters with potato salad]
    fr: [Saucisses et salade de pommes de terre]
    es: [Salchichas con ensalada de patata]
    de: [Würstchen mit Kartoffelsalat, Bockwurst mit Kartoffelsalat, Leberkäse mit Kartoffelsalat]
    zh-Hans: [香肠配土豆沙拉]
    zh-Hant: [香腸配馬鈴薯沙拉]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { frankfurter: 120, potato-salad-german: 230 } }

- id: bratwurst-with-sauerkraut
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Bratwurst with sauerkraut]
    fr: [Saucisse grillée et choucroute]
    es: [Bratwurst con chucrut]
    de: [Bratwurst mit Sauerkraut, Nürnberger mit Sauerkraut, Bratwurst mit Kraut]
    zh-Hans: [德式煎肠配酸菜]
    zh-Hant: [德式煎香腸配酸菜]
  servings: { plate: 320 }
  recipe: { origin: project, ingredients: { pork-sausage-cooked: 140, sauerkraut: 175, lard: 5 } }

- id: schnitzel-chicken
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken schnitzel]
    fr: [Schnitzel de poulet]
    es: [Schnitzel de pollo]
    de: [Paniertes Hähnchenschnitzel, Hähnchenschnitzel paniert, paniertes Putenschnitzel, Putenschnitzel paniert, Hühnerschnitzel, Pouletschnitzel]
    zh-Hans: [德式炸鸡排]
    zh-Hant: [德式炸雞排]
  servings: { piece: 180, small: 120 }
  recipe: { origin: project, ingredients: { chicken-breast-cooked: 120, breadcrumbs: 25, egg: 20, wheat-flour: 10, vegetable-oil: 18 }, yieldGrams: 180 }

- id: schnitzel-celeriac
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Celeriac schnitzel]
    fr: [Escalope de céleri-rave]
    es: [Apionabo empanado]
    de: [Sellerieschnitzel, Kohlrabischnitzel, gebackener Sellerie]
    zh-Hans: [炸根芹排]
    zh-Hant: [炸根芹菜排]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { celeriac: 160, breadcrumbs: 25, egg: 20, wheat-flour: 10, vegetable-oil: 18 }, yieldGrams: 200 }

- id: grain-patty
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Green spelt patty]
    fr: [Galette d’épeautre vert]
    es: [Hamburguesa de espelta verde]
    de: [Grünkernbratling, Getreidebratling, Grünkernküchle, Haferflockenbratling, Getreidelaibchen]
    zh-Hans: [青麦煎饼]
    zh-Hant: [青麥煎餅]
  servings: { portion: 160, piece: 80 }
  recipe: { origin: project, ingredients: { spelt-flour: 200, vegetable-broth: 400, oats-dry: 40, egg: 100, onion: 80, carrot: 80, vegetable-oil: 30 }, yieldGrams: 780 }

- id: himmel-und-erde
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Himmel und Erde (black pudding with apple mash)]
    fr: [Himmel und Erde (boudin et purée aux pommes)]
    es: [Himmel und Erde (morcilla con puré de manzana)]
    de: [Himmel und Erde (mit Blutwurst), Himmel un Ääd]
    zh-Hans: [血肠配苹果土豆泥]
    zh-Hant: [血腸配蘋果馬鈴薯泥]
  servings: { plate: 450 }
  recipe: { origin: project, ingredients: { mashed-potatoes: 200, apple-sauce: 100, blood-sausage: 120, onion: 40, butter: 8 }, yieldGrams: 450 }

- id: blood-sausage-hash
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Black pudding hash]
    fr: [Poêlée de boudin aux pommes de terre]
    es: [Salteado de morcilla con patatas]
    de: [Blunzengröstl, Blutwurstgröstl, Tote Oma]
    zh-Hans: [血肠炒土豆]
    zh-Hant: [血腸炒馬鈴薯]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { blood-sausage: 170, potato-boiled: 200, onion: 40, lard: 10 }, yieldGrams: 380 }

- id: labskaus
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Labskaus]
    fr: [Labskaus]
    es: [Labskaus]
    de: [Labskaus]
    zh-Hans: [德式咸牛肉土豆泥]
    zh-Hant: [德式鹹牛肉馬鈴薯泥]
  servings: { plate: 480 }
  recipe: { origin: project, ingredients: { beef-cooked: 100, potato-boiled: 190, beetroot: 50, onion: 30, pickles: 30, herring-pickled: 50, fried-egg: 45 }, yieldGrams: 480 }

- id: pears-beans-and-bacon
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: ["Pear, bean and bacon stew"]
    fr: ["Potée de poires, haricots et lard"]
    es: ["Guiso de peras, judías y tocino"]
    de: ["Birnen, Bohnen und Speck", Gröner Hein]
    zh-Hans: [梨豆角炖培根]
    zh-Hant: [西洋梨四季豆燉培根]
  servings: { plate: 480 }
  recipe: { origin: project, ingredients: { green-beans: 180, pear: 120, bacon-raw: 110, potato: 100, pork-broth: 50 }, yieldGrams: 480 }

- id: green-beans-with-bacon
  category: dishes
  cuisine: german
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Green beans with bacon]
    fr: [Fagots de haricots verts au lard]
    es: [Judías verdes con beicon]
    de: [Speckbohnen, Bohnen im Speckmantel, Speckfisolen]
    zh-Hans: [培根四季豆]
    zh-Hant: [培根四季豆]
  servings: { portion: 160 }
  recipe: { origin: project, ingredients: { green-beans: 150, bacon-raw: 30, butter: 5 }, yieldGrams: 160 }

- id: gaisburger-marsch
  category: soups
  cuisine: german
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Gaisburger Marsch (beef and spaetzle stew)]
    fr: [Gaisburger Marsch (potée souabe)]
    es: [Gaisburger Marsch (guiso suabo)]
    de: [Gaisburger Marsch]
    zh-Hans: [施瓦本牛肉面疙瘩汤]
    zh-Hant: [施瓦本牛肉麵疙瘩湯]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { beef-cooked: 80, beef-broth: 200, potato-boiled: 70, spaetzle: 70, carrot: 15, onion: 15 } }

- id: lentils-with-spaetzle
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Lentils with spaetzle and sausage]
    fr: [Lentilles aux spätzle et saucisses]
    es: [Lentejas con spätzle y salchichas]
    de: [Linsen mit Spätzle (und Saitenwürstle), saure Linsen]
    zh-Hans: [小扁豆香肠配面疙瘩]
    zh-Hant: [小扁豆香腸配麵疙瘩]
  servings: { plate: 520 }
  recipe: { origin: project, ingredients: { lentils-cooked: 180, spaetzle: 170, frankfurter: 100, beef-broth: 55, bacon-raw: 15 } }

- id: saure-zipfel
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Saure Zipfel (sausages poached in vinegar)]
    fr: [Saure Zipfel (saucisses au vinaigre)]
    es: [Saure Zipfel (salchichas en vinagre)]
    de: [Saure Zipfel, Blaue Zipfel]
    zh-Hans: [醋煮德式香肠]
    zh-Hant: [醋煮德式香腸]
  servings: { portion: 260 }
  recipe: { origin: project, ingredients: { pork-sausage-cooked: 140, onion: 70, vinegar: 20, wine-white: 30 } }

- id: potato-bake-rhenish
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Grated potato bake with bacon, kugelis]
    fr: [Gâteau de pommes de terre râpées au lard]
    es: [Pastel de patata rallada con tocino]
    de: [Döppekooche, Dibbelabbes, Kesselsknall, Schales, Potthucke, Döbbekuchen]
    zh-Hans: [培根烤土豆糕]
    zh-Hant: [培根烤馬鈴薯糕]
  servings: { portion: 350 }
  recipe: { origin: project, ingredients: { potato: 2000, bacon-raw: 200, smoked-sausage: 200, onion: 200, egg: 150, vegetable-oil: 40 }, yieldGrams: 2300 }

- id: meat-filled-dumplings
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Potato dumplings with meat filling, cepelinai, kroppkakor, pyzy]
    fr: [Boulettes de pommes de terre farcies à la viande, cepelinai]
    es: [Bolas de patata rellenas de carne, cepelinai]
    de: [Fleischknödel, gefüllte Klöße, Gefillde, Hascheeknödel, Grammelknödel, Wurstknödel, Selchfleischknödel, Cepelinai]
    zh-Hans: [肉馅土豆团子]
    zh-Hant: [肉餡馬鈴薯丸子]
  servings: { portion: 300, piece: 150 }
  recipe: { origin: project, ingredients: { potato-dumplings: 210, pork-ground-cooked: 65, bacon-raw: 15, onion: 10 } }

- id: bacon-dumplings
  category: dishes
  cuisine: german
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Tyrolean bacon dumplings, Speckknödel]
    fr: [Knödel au lard]
    es: [Knödel de tocino]
    de: [Speckknödel, Tiroler Knödel]
    zh-Hans: [蒂罗尔培根面包团子]
    zh-Hant: [提洛爾培根麵包丸子]
  servings: { portion: 200, piece: 100 }
  recipe: { origin: project, ingredients: { bread-dumplings: 165, prosciutto: 35 } }

- id: dumplings-with-mushroom-sauce
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Bread dumplings with mushroom sauce]
    fr: [Knödel à la crème de champignons]
    es: [Knödel con salsa de setas]
    de: [Rahmschwammerl mit Knödel, Semmelknödel mit Pilzen, Semmelknödel mit Pilzsoße]
    zh-Hans: [奶油蘑菇配面包团子]
    zh-Hant: [奶油蘑菇配麵包丸子]
  servings: { plate: 420 }
  recipe: { origin: project, ingredients: { bread-dumplings: 180, mushroom-ragout: 240 } }

- id: mushroom-ragout
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Mushroom ragout]
    fr: [Ragoût de champignons]
    es: [Ragú de setas]
    de: [Pilzragout, Pilzgulasch, Schwammerlgulasch, Eierschwammerlgulasch, Rahmschwammerl, Rahmpilze, Pilzsoße, Champignonsoße, Champignonrahmsoße, Schwammerlsauce]
    zh-Hans: [奶油烩蘑菇]
    zh-Hant: [奶油燴蘑菇]
  servings: { portion: 240 }
  recipe: { origin: project, ingredients: { mushrooms: 130, porcini: 70, cream: 60, onion: 25, vegetable-broth: 40, butter: 8 }, yieldGrams: 240 }

- id: rutabaga-stew
  category: soups
  cuisine: german
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Rutabaga stew with smoked pork]
    fr: [Potée de rutabaga au porc fumé]
    es: [Guiso de colinabo con cerdo ahumado]
    de: [Steckrübeneintopf (mit Kasseler), Rübenmus, Rübenmalheur, Lübecker National, Wrukeneintopf, Steckrübensuppe, Steckrübenmus]
    zh-Hans: [芜菁甘蓝炖熏肉]
    zh-Hant: [蕪菁甘藍燉燻肉]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { rutabaga: 170, potato: 80, carrot: 40, gammon-cooked: 50, smoked-sausage: 25, pork-broth: 120 }, yieldGrams: 450 }

- id: carrot-potato-stew
  category: soups
  cuisine: german
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Carrot and potato stew with sausage]
    fr: [Potée de carottes à la saucisse]
    es: [Guiso de zanahoria con salchicha]
    de: [Möhreneintopf (mit Wurst), Karotteneintopf, Möhren untereinander, Kohlrabieintopf]
    zh-Hans: [胡萝卜土豆炖香肠]
    zh-Hant: [紅蘿蔔馬鈴薯燉香腸]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { carrot: 170, potato: 130, onion: 20, smoked-sausage: 50, beef-broth: 110 }, yieldGrams: 450 }

- id: cabbage-stew-with-mince
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Braised cabbage with ground meat, kapuska]
    fr: [Chou braisé à la viande hachée]
    es: [Col guisada con carne picada]
    de: [Schmorkohl (mit Hackfleisch), Wirsingeintopf, Weißkohleintopf, Kohleintopf, Jägerkohl, Kohlpfanne, Spitzkohlpfanne, Krautfleisch, Kapuska, Sauerkrautauflauf]
    zh-Hans: [肉末炖卷心菜]
    zh-Hant: [絞肉燉高麗菜]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { cabbage: 230, beef-ground-cooked: 40, pork-ground-cooked: 40, potato: 60, onion: 25, beef-broth: 70, vegetable-oil: 8 }, yieldGrams: 400 }

- id: green-bean-stew
  category: soups
  cuisine: german
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Green bean stew with beef]
    fr: [Potée de haricots verts au bœuf]
    es: [Guiso de judías verdes con ternera]
    de: [Grüne-Bohnen-Eintopf (mit Rind), Schnippelbohnensuppe, Schnibbelbohneneintopf, Fisolengulasch, Moppelkotze]
    zh-Hans: [牛肉炖豆角汤]
    zh-Hant: [牛肉燉四季豆湯]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { green-beans: 140, potato: 90, beef-cooked: 50, bacon-raw: 10, beef-broth: 190 }, yieldGrams: 450 }

- id: barley-soup
  category: soups
  cuisine: german
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Barley soup with smoked meat, krupnik]
    fr: [Soupe à l’orge des Grisons]
    es: [Sopa de cebada con carne ahumada]
    de: [Graupensuppe, Gerstensuppe, Bündner Gerstensuppe, Graupeneintopf, Gerstlsuppe, Selchsuppe]
    zh-Hans: [熏肉大麦汤]
    zh-Hant: [燻肉大麥湯]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { barley-cooked: 70, beef-broth: 200, gammon-cooked: 25, carrot: 25, leek: 15, celeriac: 15 } }

- id: oxtail-soup
  category: soups
  cuisine: german
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Oxtail soup]
    fr: [Potage à la queue de bœuf]
    es: [Sopa de rabo de buey]
    de: [Ochsenschwanzsuppe, Ochsenschleppsuppe]
    zh-Hans: [西式牛尾汤]
    zh-Hant: [西式牛尾湯]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { beef-broth: 230, oxtail-cooked: 40, carrot: 15, wheat-flour: 8, tomato-paste: 7 } }

- id: cheese-leek-soup
  category: soups
  cuisine: german
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Cheese and leek soup with ground meat]
    fr: [Soupe poireaux-fromage à la viande hachée]
    es: [Sopa de queso y puerro con carne picada]
    de: [Käse-Lauch-Suppe (mit Hackfleisch), Käsesuppe, Lauch-Hack-Suppe, Hackfleischsuppe]
    zh-Hans: [奶酪韭葱肉末汤]
    zh-Hant: [起司韭蔥絞肉湯]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { beef-ground-cooked: 375, leek: 450, cheese-processed: 250, sour-cream: 150, vegetable-broth: 750 }, yieldGrams: 1850 }

- id: party-soup-pork
  category: soups
  cuisine: german
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Creamy pork and pepper soup]
    fr: [Soupe de porc aux poivrons]
    es: [Sopa de cerdo con pimientos]
    de: [Gyrossuppe, Partysuppe, Ofensuppe, Mitternachtssuppe, Pizzasuppe, Pfundstopf]
    zh-Hans: [奶油甜椒猪肉汤]
    zh-Hant: [奶油甜椒豬肉湯]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { pork-cooked: 560, bell-pepper-red: 400, onion: 250, cream: 300, tomato-canned: 300, beef-broth: 700 }, yieldGrams: 2350 }

- id: sausage-broth-soup
  category: soups
  cuisine: german
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Butcher’s sausage soup, Metzelsuppe]
    fr: [Soupe de cochonnaille]
    es: [Sopa de matanza]
    de: [Metzelsuppe, Wurstsuppe, Wurstbrühe, Kesselsuppe]
    zh-Hans: [德式香肠肉汤]
    zh-Hant: [德式香腸肉湯]
  servings: { bowl: 330 }
  recipe: { origin: project, ingredients: { beef-broth: 260, liver-pate: 25, blood-sausage: 25, bread-sourdough: 20 } }

- id: flour-soup-basel
  category: soups
  cuisine: german
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Basel flour soup]
    fr: [Soupe à la farine bâloise]
    es: [Sopa de harina de Basilea]
    de: [Basler Mehlsuppe, Brennsuppe, Einbrennsuppe]
    zh-Hans: [巴塞尔面粉汤]
    zh-Hant: [巴塞爾麵粉湯]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { beef-broth: 1000, wheat-flour: 80, butter: 50, onion: 100, gruyere: 60 }, yieldGrams: 1150 }

- id: herb-cream-soup
  category: soups
  cuisine: german
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Cream of herb soup, wild garlic soup]
    fr: [Velouté aux herbes]
    es: [Crema de hierbas]
    de: [Kräutercremesuppe, Kräutersuppe, Bärlauchsuppe, Bärlauchcremesuppe, Kerbelsuppe, Kressesuppe, Brennnesselsuppe, Sauerampfersuppe]
    zh-Hans: [奶油香草汤]
    zh-Hant: [奶油香草濃湯]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { vegetable-broth: 750, potato: 200, garden-cress: 80, parsley: 20, onion: 70, cream: 150 }, yieldGrams: 1200 }

- id: wuerzfleisch
  category: dishes
  cuisine: german
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Würzfleisch (pork ragout with cheese)]
    fr: [Würzfleisch (ragoût de porc gratiné)]
    es: [Würzfleisch (ragú de cerdo gratinado)]
    de: [Würzfleisch]
    zh-Hans: [德式奶酪焗肉丁]
    zh-Hant: [德式起司焗肉丁]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { pork-cooked: 100, pork-broth: 50, white-sauce: 30, gouda: 25 }, yieldGrams: 200 }

- id: krautfleckerl
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Cabbage and noodles, Krautfleckerl, haluski]
    fr: [Pâtes au chou]
    es: [Pasta con col]
    de: [Krautfleckerl, Krautnudeln, Krautspätzle, Krautspatzen]
    zh-Hans: [卷心菜炒面片]
    zh-Hant: [高麗菜炒麵片]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { egg-noodles-cooked: 200, cabbage: 180, onion: 30, lard: 15, sugar: 5 }, yieldGrams: 350 }

- id: egg-spaetzle
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Spaetzle with egg, Eiernockerl]
    fr: [Spätzle aux œufs brouillés]
    es: [Spätzle con huevo]
    de: [Eiernockerl, Spätzle mit Ei, Nudeln mit Ei, geröstete Knödel]
    zh-Hans: [鸡蛋炒面疙瘩]
    zh-Hant: [雞蛋炒麵疙瘩]
  servings: { plate: 330 }
  recipe: { origin: project, ingredients: { spaetzle: 240, egg: 100, butter: 12 }, yieldGrams: 330 }

- id: reisfleisch
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Paprika pork with rice, Reisfleisch]
    fr: [Riz au porc et au paprika]
    es: [Arroz con cerdo al pimentón]
    de: [Reisfleisch, serbisches Reisfleisch]
    zh-Hans: [红椒猪肉烩饭]
    zh-Hant: [紅椒豬肉燉飯]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { pork-cooked: 110, rice-white-dry: 60, beef-broth: 170, onion: 40, bell-pepper-red: 50, tomato-paste: 10, lard: 10 }, yieldGrams: 400 }

- id: potato-goulash
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Potato and sausage goulash]
    fr: [Goulasch de pommes de terre]
    es: [Gulash de patatas]
    de: [Kartoffelgulasch (mit Wurst), Erdäpfelgulasch]
    zh-Hans: [红椒土豆炖香肠]
    zh-Hant: [紅椒馬鈴薯燉香腸]
  servings: { plate: 420 }
  recipe: { origin: project, ingredients: { potato: 220, smoked-sausage: 70, onion: 50, beef-broth: 120, lard: 10, paprika-powder: 4 }, yieldGrams: 420 }

- id: sausage-goulash
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Sausage goulash, korv Stroganoff]
    fr: [Goulasch de saucisses]
    es: [Gulash de salchichas]
    de: [Wurstgulasch, Würstchengulasch, Würstelgulasch]
    zh-Hans: [番茄烩香肠]
    zh-Hant: [番茄燴香腸]
  servings: { portion: 280 }
  recipe: { origin: project, ingredients: { frankfurter: 130, tomato-sauce: 120, onion: 35, ketchup: 20, vegetable-oil: 5 }, yieldGrams: 280 }

- id: bauernschmaus
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Bauernschmaus (Austrian meat platter)]
    fr: [Bauernschmaus (assiette paysanne autrichienne)]
    es: [Bauernschmaus (plato campesino austriaco)]
    de: [Bauernschmaus]
    zh-Hans: [奥地利农家肉拼盘]
    zh-Hant: [奧地利農家肉拼盤]
  servings: { plate: 520 }
  recipe: { origin: project, ingredients: { pork-cooked: 90, gammon-cooked: 90, frankfurter: 60, sauerkraut: 150, bread-dumplings: 100, gravy: 30 } }

- id: ground-meat-skillet
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Ground meat and vegetable skillet]
    fr: [Poêlée de viande hachée aux légumes]
    es: [Salteado de carne picada con verduras]
    de: [Hackpfanne, Hackfleischpfanne, Bauerntopf, Hackfleischtopf]
    zh-Hans: [肉末烩杂蔬]
    zh-Hant: [絞肉燴蔬菜]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { beef-ground-cooked: 95, bell-pepper-red: 90, potato: 80, tomato-canned: 90, onion: 30, vegetable-oil: 8 }, yieldGrams: 350 }

- id: pork-medallions-in-cream
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pork medallions in cream sauce]
    fr: [Médaillons de porc à la crème]
    es: [Medallones de cerdo con nata]
    de: [Schweinemedaillons in Rahmsoße, Schweinefilet in Rahmsoße, Lendentopf, Schwabentöpfle, Filetpfanne, Jägertopf, Schnitzelpfanne, Schweinemedaillons mit Spätzle, Filettopf]
    zh-Hans: [奶油烩猪里脊]
    zh-Hant: [奶油燴豬里肌]
  servings: { portion: 280 }
  recipe: { origin: project, ingredients: { pork-tenderloin-cooked: 140, mushrooms-cooked: 50, cream: 60, beef-broth: 40, onion: 15 }, yieldGrams: 280 }

- id: spinach-potatoes-and-egg
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Creamed spinach with potatoes and egg]
    fr: ["Épinards, pommes de terre et œuf"]
    es: [Espinacas con patatas y huevo]
    de: [Spinat mit Kartoffeln und Ei, Spinat mit Spiegelei, Spinat mit Ei]
    zh-Hans: [菠菜土豆配煎蛋]
    zh-Hant: [菠菜馬鈴薯配煎蛋]
  servings: { plate: 470 }
  recipe: { origin: project, ingredients: { creamed-spinach: 200, potato-boiled: 180, fried-egg: 90 } }

- id: eggs-in-mustard-sauce
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Eggs in mustard sauce]
    fr: [Œufs sauce moutarde]
    es: [Huevos en salsa de mostaza]
    de: [Senfeier, Eier in Senfsoße, Eierfrikassee, saure Eier]
    zh-Hans: [芥末酱煮蛋]
    zh-Hant: [芥末醬水煮蛋]
  servings: { portion: 250 }
  recipe: { origin: project, ingredients: { egg-boiled: 110, white-sauce: 125, mustard: 15 } }

- id: creamed-vegetables
  category: dishes
  cuisine: german
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Creamed vegetables]
    fr: [Légumes à la crème]
    es: [Verduras a la crema]
    de: [Rahmgemüse, Schnüsch, Gemüseragout]
    zh-Hans: [奶油烩蔬菜]
    zh-Hant: [奶油燴蔬菜]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { mixed-vegetables: 150, white-sauce: 50 } }

- id: creamed-kohlrabi
  category: dishes
  cuisine: german
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Creamed kohlrabi]
    fr: [Chou-rave à la crème]
    es: [Colirrábano a la crema]
    de: [Rahmkohlrabi, Kohlrabigemüse]
    zh-Hans: [奶油苤蓝]
    zh-Hant: [奶油大頭菜]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { kohlrabi: 150, white-sauce: 50 } }

- id: braised-cucumbers
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Braised cucumbers with ground meat]
    fr: [Concombres braisés à la viande hachée]
    es: [Pepinos guisados con carne picada]
    de: [Schmorgurken (mit Hackfleisch)]
    zh-Hans: [肉末炖黄瓜]
    zh-Hant: [絞肉燉大黃瓜]
  servings: { portion: 330 }
  recipe: { origin: project, ingredients: { cucumber: 250, pork-ground-cooked: 80, onion: 30, sour-cream: 35 }, yieldGrams: 330 }

- id: bavarian-cabbage
  category: dishes
  cuisine: german
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Bavarian cabbage with bacon]
    fr: [Chou à la bavaroise]
    es: [Col a la bávara]
    de: [Bayrisch Kraut, Bayerisches Kraut, Speckkraut, Speckkrautsalat, Krautsalat mit Speck]
    zh-Hans: [巴伐利亚培根卷心菜]
    zh-Hant: [巴伐利亞培根高麗菜]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { cabbage: 200, bacon-raw: 20, onion: 20, vinegar: 8, sugar: 4 }, yieldGrams: 200 }

- id: ox-muzzle-salad
  category: dishes
  cuisine: german
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Ox muzzle salad]
    fr: [Salade de museau de bœuf]
    es: [Ensalada de morro de buey]
    de: [Ochsenmaulsalat]
    zh-Hans: [牛唇沙拉]
    zh-Hant: [牛唇沙拉]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { head-cheese: 140, onion: 30, vinaigrette: 30 } }

- id: beef-salad-austrian
  category: dishes
  cuisine: german
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Boiled beef salad]
    fr: [Salade de bœuf bouilli]
    es: [Ensalada de ternera cocida]
    de: [Rindfleischsalat, saures Rindfleisch, Siedfleischsalat, Tafelspitzsalat]
    zh-Hans: [奥地利牛肉沙拉]
    zh-Hant: [奧地利牛肉沙拉]
  servings: { portion: 250 }
  recipe: { origin: project, ingredients: { beef-cooked: 140, onion: 35, bell-pepper-red: 25, pickles: 20, vinaigrette: 30 } }

- id: fried-chicken-salad
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Styrian fried chicken salad]
    fr: [Salade styrienne au poulet pané]
    es: [Ensalada estiria de pollo empanado]
    de: [Backhendlsalat]
    zh-Hans: [奥地利炸鸡沙拉]
    zh-Hant: [奧地利炸雞沙拉]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { fried-chicken: 170, lambs-lettuce: 70, potato-boiled: 110, vinaigrette: 30 } }

- id: layered-salad
  category: dishes
  cuisine: german
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Layered salad with ham]
    fr: [Salade étagée au jambon]
    es: [Ensalada en capas con jamón]
    de: [Schichtsalat]
    zh-Hans: [火腿分层沙拉]
    zh-Hant: [火腿千層沙拉]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { ham: 200, egg-boiled: 250, sweet-corn-canned: 280, pineapple-canned: 250, celeriac: 190, leek: 150, mayonnaise: 250, gouda: 100 } }

- id: pannfisch
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Hamburg pan-fried fish with potatoes, Pannfisch]
    fr: [Poêlée de poisson hambourgeoise]
    es: [Pescado a la sartén al estilo de Hamburgo]
    de: [Pannfisch, Hamburger Pannfisch, Fischpfanne]
    zh-Hans: [德式芥末煎鱼配土豆]
    zh-Hant: [德式芥末煎魚配馬鈴薯]
  servings: { plate: 430 }
  recipe: { origin: project, ingredients: { pollock-cooked: 160, bratkartoffeln: 200, white-sauce: 60, mustard: 10 } }

- id: plaice-with-bacon
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Plaice with bacon]
    fr: [Plie aux lardons]
    es: [Solla con tocino]
    de: [Finkenwerder Scholle, Speckscholle, Scholle Finkenwerder Art, Kutterscholle]
    zh-Hans: [培根煎鲽鱼]
    zh-Hant: [培根煎鰈魚]
  servings: { portion: 240 }
  recipe: { origin: project, ingredients: { flounder-cooked: 200, bacon-raw: 40, wheat-flour: 8, butter: 10 }, yieldGrams: 240 }

- id: capuns
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Capuns (Swiss chard rolls)]
    fr: [Capuns]
    es: [Capuns]
    de: [Capuns]
    zh-Hans: [瑞士甜菜叶卷]
    zh-Hant: [瑞士甜菜葉捲]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { spaetzle: 150, chard: 60, salami: 30, bresaola: 15, beef-broth: 45, cream: 35, gruyere: 15 } }

- id: pizokel
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pizokel (buckwheat dumplings)]
    fr: [Pizokel]
    es: [Pizokel]
    de: [Pizokel, Bizochels]
    zh-Hans: [瑞士荞麦面疙瘩]
    zh-Hant: [瑞士蕎麥麵疙瘩]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { buckwheat-flour: 45, wheat-flour: 40, egg: 45, milk-whole: 50, water: 50, chard: 60, gruyere: 35, bacon-raw: 15, butter: 10 } }

- id: maluns
  category: dishes
  cuisine: german
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Maluns (fried potato crumbs)]
    fr: [Maluns]
    es: [Maluns]
    de: [Maluns, Erdäpfelsterz, Kartoffelschmarrn]
    zh-Hans: [瑞士黄油炒土豆碎]
    zh-Hant: [瑞士奶油炒馬鈴薯碎]
  servings: { portion: 250 }
  recipe: { origin: project, ingredients: { potato-boiled: 220, wheat-flour: 60, butter: 30 }, yieldGrams: 250 }

- id: buckwheat-sterz
  category: dishes
  cuisine: german
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Sterz (buckwheat crumble), žganci]
    fr: [Sterz de sarrasin]
    es: [Sterz de alforfón]
    de: [Heidensterz, Sterz]
    zh-Hans: [奥地利炒荞麦面碎]
    zh-Hant: [奧地利炒蕎麥麵碎]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { buckwheat-flour: 75, water: 130, lard-with-cracklings: 15 } }

- id: riz-casimir
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Riz Casimir (Swiss fruit curry)]
    fr: [Riz Casimir]
    es: [Arroz Casimir]
    de: [Riz Casimir, Currygeschnetzeltes mit Reis]
    zh-Hans: [瑞士水果咖喱饭]
    zh-Hant: [瑞士水果咖哩飯]
  servings: { plate: 450 }
  recipe: { origin: project, ingredients: { chicken-breast-cooked: 115, rice-white-cooked: 170, cream: 50, chicken-broth: 50, pineapple-canned: 35, banana: 27, curry-powder: 3 } }

- id: rice-and-peas-austrian
  category: dishes
  cuisine: german
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Buttered rice with green peas]
    fr: [Riz aux petits pois]
    es: [Arroz con guisantes]
    de: [Risibisi, Erbsenreis, Risipisi, Gemüsereis]
    zh-Hans: [黄油豌豆饭]
    zh-Hant: [奶油豌豆飯]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 145, peas-green: 50, butter: 5 } }

- id: camembert-breaded
  category: dishes
  cuisine: german
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Breaded fried cheese, smažený sýr, Malakoff]
    fr: [Camembert pané, malakoff, Croquettes au fromage, beignet au fromage, fondue parmesan]
    es: [Camembert empanado, Malakoff]
    de: [Gebackener Camembert, gebackener Emmentaler, panierter Käse, gebackener Käse, gebackener Feta, Käsekroketten, Malakoff]
    zh-Hans: [炸卡芒贝尔奶酪, 炸奶酪球]
    zh-Hant: [炸卡門貝爾起司, 炸起司球]
  servings: { piece: 110 }
  recipe: { origin: project, ingredients: { camembert: 80, breadcrumbs: 15, egg: 10, vegetable-oil: 10 }, yieldGrams: 110 }

- id: green-sauce-frankfurt
  category: condiments
  cuisine: german
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Frankfurt green sauce]
    fr: [Sauce verte de Francfort]
    es: [Salsa verde de Fráncfort]
    de: [Frankfurter Grüne Soße, Grüne Soße, Grüne Sauce, Grie Soß]
    zh-Hans: [法兰克福青酱]
    zh-Hant: [法蘭克福青醬]
  servings: { portion: 150, tablespoon: 15 }
  recipe: { origin: project, ingredients: { sour-cream: 400, yogurt-plain: 200, egg-boiled: 110, parsley: 50, garden-cress: 50, chives: 50, spinach: 100, mustard: 10 } }

- id: linzer-torte
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Linzer torte]
    fr: [Tarte de Linz, Linzertorte]
    es: [Tarta Linzer]
    de: [Linzer Torte, Linzer Schnitte]
    zh-Hans: [林茨蛋糕]
    zh-Hant: [林茲蛋糕]
  servings: { slice: 80 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 250, hazelnuts: 200, butter: 220, sugar: 180, egg: 100, jam: 250 }, yieldGrams: 1100 }

- id: hazelnut-torte
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Hazelnut cream torte, Esterházy torte, Kyiv cake]
    fr: [Gâteau à la crème de noisettes, Esterházy]
    es: [Tarta de crema de avellanas, tarta Esterházy]
    de: [Nusstorte, Nuss-Sahne-Torte, Esterházytorte, Esterházyschnitte, Marzipantorte, Lübecker Nusstorte, Haselnusstorte, Kiewer Torte, Agnes-Bernauer-Torte]
    zh-Hans: [榛子奶油蛋糕]
    zh-Hant: [榛果鮮奶油蛋糕]
  servings: { slice: 110 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { hazelnuts: 280, egg: 300, sugar: 300, wheat-flour: 60, cream: 450, marzipan: 100 }, yieldGrams: 1400 }

- id: engadine-nut-tart
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Engadine walnut tart]
    fr: [Tourte aux noix des Grisons]
    es: [Tarta de nueces de Engadina]
    de: [Engadiner Nusstorte, Bündner Nusstorte]
    zh-Hans: [恩加丁核桃派]
    zh-Hant: [恩加丁核桃派]
  servings: { slice: 80 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { shortcrust-pastry: 550, walnuts: 280, sugar: 280, cream: 200, honey: 30 }, yieldGrams: 1220 }

- id: zug-kirsch-torte
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Zug kirsch torte]
    fr: [Tourte au kirsch de Zoug]
    es: [Tarta de kirsch de Zug]
    de: [Zuger Kirschtorte]
    zh-Hans: [楚格樱桃酒蛋糕]
    zh-Hant: [楚格櫻桃酒蛋糕]
  servings: { slice: 90 }
  fructoseFlag: true
  alcoholType: spirits
  recipe: { origin: project, ingredients: { sponge-cake: 280, meringue: 150, almonds: 120, butter: 150, sugar: 170, schnapps: 100 } }

- id: punschkrapfen
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Punschkrapfen (rum fondant cake)]
    fr: [Punschkrapfen]
    es: [Punschkrapfen]
    de: [Punschkrapfen, Punschkrapferl, Punschtorte, Punschwürfel, Punschrolle]
    zh-Hans: [奥地利朗姆糖衣蛋糕]
    zh-Hant: [奧地利蘭姆糖衣蛋糕]
  servings: { piece: 75 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sponge-cake: 35, jam: 10, chocolate: 5, rum: 4, sugar: 21 } }

- id: rum-balls
  category: sweets
  cuisine: german
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Rum balls]
    fr: [Boules au rhum]
    es: [Bolitas de ron]
    de: [Rumkugeln, Granatsplitter]
    zh-Hans: [朗姆球]
    zh-Hant: [蘭姆球]
  servings: { piece: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sponge-cake: 50, chocolate: 30, butter: 8, sugar: 7, rum: 5 } }

- id: mole-cake
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Banana cream dome cake]
    fr: [Gâteau taupinière]
    es: [Tarta topo (plátano y nata)]
    de: [Maulwurfkuchen, Maulwurftorte, Bananenschnitte]
    zh-Hans: [鼹鼠蛋糕]
    zh-Hant: [鼴鼠蛋糕]
  servings: { slice: 130 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { chocolate-cake: 650, banana: 400, whipped-cream: 500, chocolate: 70 } }

- id: zupfkuchen
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Chocolate crumble cheesecake, Zupfkuchen]
    fr: [Gâteau au fromage blanc et cacao]
    es: [Tarta de queso con masa de cacao]
    de: [Russischer Zupfkuchen, Zupfkuchen]
    zh-Hans: [德式可可奶酪蛋糕]
    zh-Hant: [德式可可乳酪蛋糕]
  servings: { slice: 120 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 350, cocoa-powder: 40, butter: 380, sugar: 370, egg: 200, quark: 500, cornstarch: 37 }, yieldGrams: 1700 }

- id: sour-cream-cake
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [German sour cream tart]
    fr: [Tarte allemande à la crème aigre]
    es: [Tarta alemana de crema agria]
    de: [Schmandkuchen, Mandarinen-Schmand-Kuchen, Rahmkuchen, Schmandtorte, Nidlechueche, Mandarinenkuchen]
    zh-Hans: [德式酸奶油蛋糕]
    zh-Hant: [德式酸奶油蛋糕]
  servings: { slice: 130 }
  recipe: { origin: project, ingredients: { shortcrust-pastry: 400, custard: 600, sour-cream: 600, mandarin: 300, sugar: 150 }, yieldGrams: 1850 }

- id: kalter-hund
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Chocolate biscuit cake, hedgehog slice]
    fr: [Gâteau aux petits-beurre et chocolat]
    es: [Pastel frío de galletas y chocolate]
    de: [Kalter Hund, Kalte Schnauze, Kellerkuchen, Kekstorte]
    zh-Hans: [巧克力饼干冷蛋糕]
    zh-Hant: [巧克力餅乾冷蛋糕]
  servings: { slice: 55 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { biscuit-plain: 250, chocolate: 400, coconut-oil: 150, cream: 150, sugar: 50 } }

- id: nussecke
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Nussecke (hazelnut triangle)]
    fr: [Triangle aux noisettes]
    es: [Triángulo de avellanas]
    de: [Nussecke]
    zh-Hans: [德式榛子三角酥]
    zh-Hant: [德式榛果三角酥]
  servings: { piece: 80 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { shortcrust-pastry: 600, hazelnuts: 400, butter: 200, sugar: 200, jam: 80, chocolate: 150 }, yieldGrams: 1530 }

- id: almond-horn
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Almond horn]
    fr: [Corne aux amandes]
    es: [Herradura de almendra]
    de: [Mandelhörnchen, Marzipanhörnchen, Bethmännchen, Mandelmakronen, Leipziger Lerche, Nussmakronen, Kransekake]
    zh-Hans: [德式杏仁角]
    zh-Hant: [德式杏仁角]
  servings: { piece: 60, small: 15 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { marzipan: 300, almonds: 130, egg-white: 40, chocolate: 60 }, yieldGrams: 500 }

- id: amerikaner
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Amerikaner (iced cake cookie)]
    fr: [Amerikaner (biscuit glacé)]
    es: [Amerikaner (bollo glaseado)]
    de: [Amerikaner]
    zh-Hans: [德式糖霜软饼]
    zh-Hant: [德式糖霜軟餅]
  servings: { piece: 100 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 250, butter: 100, sugar: 250, egg: 100, milk-whole: 90, cornstarch: 40 }, yieldGrams: 770 }

- id: quark-pastry
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Quark pastry, vatrushka]
    fr: [Chausson au fromage blanc, vatrouchka]
    es: [Bollo de requesón, vatrushka]
    de: [Quarktasche, Topfengolatsche, Topfentascherl, Quarkplunder, Quarkteilchen, Watruschka, Kolatsche, Golatsche]
    zh-Hans: [夸克奶酪酥]
    zh-Hant: [夸克起司酥]
  servings: { piece: 110 }
  recipe: { origin: project, ingredients: { puff-pastry: 55, quark: 45, sugar: 12, egg: 8, raisins: 5 }, yieldGrams: 110 }

- id: nut-roll
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Nut roll, potica, bejgli]
    fr: [Roulé aux noix, croissant aux noisettes]
    es: [Rollo de nueces, potica]
    de: [Nusszopf, Nussgipfel, Nusshörnchen, Nussstrudel, Nusskipferl, Nussbeugel, Nusskranz, Potitze, Reindling, Cozonac, Nussstriezel]
    zh-Hans: [坚果卷面包]
    zh-Hant: [堅果捲麵包]
  servings: { slice: 80, piece: 90 }
  recipe: { origin: project, ingredients: { wheat-flour: 500, milk-whole: 330, butter: 100, sugar: 200, egg: 100, yeast-fresh: 30, hazelnuts: 250 }, yieldGrams: 1380 }

- id: poppy-seed-noodles
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Poppy seed noodles]
    fr: [Nouilles au pavot]
    es: [Ñoquis con semillas de amapola]
    de: [Mohnnudeln, Nussnudeln]
    zh-Hans: [罂粟籽甜面条]
    zh-Hant: [罌粟籽甜麵條]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { schupfnudeln: 225, poppy-seeds: 30, butter: 20, sugar: 25 } }

- id: powidl-dumplings
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Plum jam dumplings]
    fr: [Ravioles à la confiture de prunes]
    es: [Empanadillas cocidas de ciruela]
    de: [Powidltascherl, Powidltatschkerl]
    zh-Hans: [李子酱甜饺]
    zh-Hant: [李子醬甜餃]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { potato-dumplings: 140, jam: 40, breadcrumbs: 18, butter: 14, sugar: 8 } }

- id: quark-bake
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Baked quark pudding, zapekanka]
    fr: [Gratin sucré au fromage blanc]
    es: [Pudin de requesón al horno]
    de: [Quarkauflauf, Topfenauflauf, Topfensoufflé, Topfenschmarrn, Topfennockerl, Grießauflauf]
    zh-Hans: [烤夸克奶酪布丁]
    zh-Hant: [烤乳酪布丁]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { quark: 500, egg: 150, semolina-dry: 60, sugar: 90, butter: 30, apple: 200 }, yieldGrams: 930 }

- id: cruller
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Cruller]
    fr: [Beignet en pâte à choux]
    es: [Rosquilla de pasta choux]
    de: [Spritzkuchen, Spritzring, Strauben]
    zh-Hans: [泡芙甜甜圈]
    zh-Hant: [泡芙甜甜圈]
  servings: { piece: 70 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 150, water: 250, butter: 60, egg: 200, vegetable-oil: 80, sugar: 150 }, yieldGrams: 650 }

- id: fried-yeast-dough
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Oliebollen (fried dough balls)]
    fr: [Croustillons, oliebollen, smoutebollen]
    es: [Oliebollen (buñuelos holandeses)]
    de: [Schmalzkuchen, Mutzen, Mutzenmandeln, Auszogne, Knieküchle, Kräppelchen, Bauernkrapfen, Kiachl, Schmalzgebäck, Oliebollen, Fasnetsküchle, Pförtchen, Nonnenfürzle, Schenkeli, Zigerkrapfen]
    zh-Hans: [荷兰炸面球]
    zh-Hant: [荷蘭炸麵球]
  servings: { portion: 120, piece: 65 }
  recipe: { origin: project, ingredients: { wheat-flour: 500, milk-whole: 280, yeast-fresh: 30, sugar: 110, egg: 50, vegetable-oil: 160 }, yieldGrams: 1020 }

- id: apple-fritter-rings
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Battered apple rings]
    fr: [Beignets aux pommes]
    es: [Aros de manzana rebozados]
    de: [Apfelküchle, Apfelkücherl, Öpfelchüechli, gebackene Apfelringe, Apfelkrapfen]
    zh-Hans: [炸苹果圈]
    zh-Hant: [炸蘋果圈]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { apple: 120, wheat-flour: 30, milk-whole: 30, egg: 20, vegetable-oil: 15, sugar: 12 }, yieldGrams: 180 }

- id: apple-pancake
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Apple pancake, racuchy]
    fr: [Crêpe aux pommes]
    es: [Tortita de manzana]
    de: [Apfelpfannkuchen, Apfeleierkuchen, Apfelschmarrn, Heidelbeerpfannkuchen]
    zh-Hans: [苹果煎饼]
    zh-Hant: [蘋果煎餅]
  servings: { piece: 220 }
  recipe: { origin: project, ingredients: { crepe: 140, apple: 85, sugar: 10 }, yieldGrams: 220 }

- id: salzburger-nockerl
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Salzburger Nockerl]
    fr: [Soufflé de Salzbourg]
    es: [Suflé de Salzburgo]
    de: [Salzburger Nockerl]
    zh-Hans: [萨尔茨堡舒芙蕾]
    zh-Hant: [薩爾斯堡舒芙蕾]
  servings: { portion: 140 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { egg-white: 165, egg-yolk: 55, sugar: 80, wheat-flour: 25, butter: 20, jam: 40 }, yieldGrams: 340 }

- id: pear-bread
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Alpine dried fruit bread, Kletzenbrot]
    fr: [Pain aux poires, berawecka]
    es: [Pan alpino de frutas secas]
    de: [Früchtebrot, Kletzenbrot, Hutzelbrot, Birnbrot, Birnenbrot, Birnweggen, Zelten]
    zh-Hans: [阿尔卑斯果干面包]
    zh-Hant: [阿爾卑斯果乾麵包]
  servings: { slice: 50 }
  recipe: { origin: project, ingredients: { mixed-dried-fruit: 600, hazelnuts: 120, rye-flour: 250, water: 280, sugar: 50, yeast-fresh: 20 }, yieldGrams: 1200 }

- id: chestnut-vermicelles
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Chestnut vermicelles]
    fr: [Vermicelles de marrons]
    es: [Vermicelles de castaña]
    de: [Vermicelles, Kastanienreis, Maronireis, Marronipüree]
    zh-Hans: [瑞士栗子泥甜点, 蒙布朗]
    zh-Hant: [瑞士栗子泥甜點, 蒙布朗, 栗子蛋糕]
  servings: { portion: 140 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { chestnuts: 65, sugar: 22, milk-whole: 15, whipped-cream: 30, meringue: 8 } }

- id: jam-sandwich-cookie
  category: sweets
  cuisine: german
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Linzer cookie]
    fr: [Lunette à la confiture, miroir à la confiture, lunette de Romans]
    es: [Galleta Linzer]
    de: [Spitzbuben, Linzer Augen, Linzer Plätzchen, Hildabrötchen, Engelsaugen, Husarenkrapferl, Ischler Törtchen]
    zh-Hans: [林茨果酱饼干]
    zh-Hant: [林茲果醬餅乾]
  servings: { portion: 40, piece: 20 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 300, butter: 200, sugar: 130, almonds: 70, jam: 150 }, yieldGrams: 790 }

- id: anise-cookie
  category: sweets
  cuisine: german
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Springerle (anise cookie)]
    fr: [Springerle, pain d’anis]
    es: [Springerle (galleta de anís)]
    de: [Anisplätzchen, Springerle, Chräbeli, Anisbögen]
    zh-Hans: [茴香饼干]
    zh-Hant: [茴香餅乾]
  servings: { portion: 30, piece: 10 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 500, sugar: 500, egg: 200, spices: 10 }, yieldGrams: 1060 }

- id: brunsli
  category: sweets
  cuisine: german
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Brunsli (chocolate almond cookie)]
    fr: [Brun de Bâle]
    es: [Brunsli]
    de: [Brunsli, Basler Brunsli]
    zh-Hans: [巴塞尔巧克力杏仁饼干]
    zh-Hant: [巴塞爾巧克力杏仁餅乾]
  servings: { portion: 36, piece: 12 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { almonds: 250, sugar: 200, dark-chocolate: 100, egg-white: 65, wheat-flour: 20 }, yieldGrams: 590 }

- id: florentine-cookie
  category: sweets
  cuisine: german
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Florentine biscuit]
    fr: [Florentin]
    es: [Florentina de almendra]
    de: [Florentiner, Mandelsplitter]
    zh-Hans: [佛罗伦萨杏仁脆饼]
    zh-Hant: [佛羅倫汀杏仁脆餅]
  servings: { piece: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { almonds: 200, sugar: 110, honey: 40, cream: 100, butter: 30, chocolate: 120 }, yieldGrams: 540 }

- id: lemon-cream-dessert
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Lemon cream dessert]
    fr: [Crème mousseuse au citron]
    es: [Crema espumosa de limón]
    de: [Zitronencreme, Zitronenspeise, Zitronenmousse, Weincreme, Welfenspeise]
    zh-Hans: [柠檬奶油慕斯]
    zh-Hant: [檸檬鮮奶油慕斯]
  servings: { portion: 130 }
  recipe: { origin: project, ingredients: { egg: 150, sugar: 120, lemon: 100, cream: 250, wine-white: 50 } }

- id: fruit-soup-cold
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Cold fruit soup, kissel, blåbärssoppa]
    fr: [Soupe froide de fruits, kissel]
    es: [Sopa fría de frutas, kisel]
    de: [Kaltschale, Fruchtkaltschale, Fruchtsuppe, Fliederbeersuppe, Holundersuppe, Kissel]
    zh-Hans: [水果冷汤]
    zh-Hant: [水果冷湯]
  servings: { bowl: 250 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { mixed-berries: 50, cherries: 40, water: 130, sugar: 24, cornstarch: 6 } }

- id: plum-compote
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Plum compote (sweetened)]
    fr: [Compote de quetsches (sucrée)]
    es: [Compota de ciruelas (con azúcar)]
    de: [Pflaumenkompott, Zwetschgenröster, Zwetschkenröster, Zwetschgenkompott, Marillenröster, Marillenkompott]
    zh-Hans: [糖煮李子]
    zh-Hant: [糖煮李子]
  servings: { portion: 130 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { plum: 500, sugar: 90, water: 60 }, yieldGrams: 600 }

- id: cherry-compote
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Cherry compote (sweetened)]
    fr: [Compote de cerises (sucrée)]
    es: [Compota de cerezas (con azúcar)]
    de: [Kirschkompott, heiße Kirschen, Kirschgrütze, Kirschen im Glas, Sauerkirschen im Glas]
    zh-Hans: [糖煮樱桃]
    zh-Hant: [糖煮櫻桃]
  servings: { portion: 130 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { cherries: 350, sugar: 90, water: 240 } }

- id: salmon-bake
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Salmon and spinach bake]
    fr: [Gratin de saumon aux épinards]
    es: [Gratinado de salmón y espinacas]
    de: [Lachsauflauf, Lachslasagne, Lachs-Spinat-Auflauf, Lachsgratin]
    zh-Hans: [菠菜焗三文鱼]
    zh-Hant: [菠菜焗烤鮭魚]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { salmon-cooked: 105, pasta-cooked: 120, spinach-cooked: 70, white-sauce: 85, gouda: 25 }, yieldGrams: 380 }

- id: pork-gyros-bake
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pork gyros bake]
    fr: [Gratin de gyros]
    es: [Gratinado de gyros]
    de: [Gyrosauflauf, Gyros überbacken, Gyros in Metaxasoße, Schnitzelauflauf]
    zh-Hans: [奶酪焗希腊烤肉]
    zh-Hant: [起司焗希臘烤肉]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { pork-cooked: 160, bell-pepper-red: 55, onion: 30, cream: 55, tomato-sauce: 45, gouda: 35 }, yieldGrams: 350 }

- id: tortellini-in-cream
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Tortellini in cream sauce]
    fr: [Tortellinis à la crème]
    es: [Tortellini con nata]
    de: [Tortellini in Sahnesoße, Tortellini alla panna, Tortelliniauflauf]
    zh-Hans: [奶油意式馄饨]
    zh-Hant: [奶油義式餛飩]
  servings: { plate: 370 }
  recipe: { origin: project, ingredients: { ravioli-meat: 250, cream: 80, ham: 30, parmesan: 10 } }

- id: goose-with-red-cabbage
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Roast goose with red cabbage and dumplings]
    fr: ["Oie rôtie, chou rouge et knödel"]
    es: [Oca asada con lombarda y knödel]
    de: [Gans mit Rotkohl und Klößen, Ente mit Rotkohl und Klößen, Martinigansl]
    zh-Hans: [烤鹅配紫甘蓝和土豆团子]
    zh-Hant: [烤鵝配紫高麗菜和馬鈴薯丸子]
  servings: { plate: 560 }
  recipe: { origin: project, ingredients: { goose-cooked: 190, braised-red-cabbage: 140, potato-dumplings: 170, gravy: 60 } }

- id: asparagus-with-ham
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Asparagus with ham]
    fr: [Asperges au jambon]
    es: [Espárragos con jamón cocido]
    de: [Spargel mit Schinken, Schinkenröllchen, Spargelröllchen]
    zh-Hans: [芦笋配火腿]
    zh-Hant: [蘆筍配火腿]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { asparagus: 250, ham: 80, butter: 20 } }

- id: silesian-pork-with-fruit
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Silesian smoked pork with dried fruit]
    fr: [Porc fumé aux fruits secs à la silésienne]
    es: [Cerdo ahumado con fruta seca al estilo de Silesia]
    de: [Schlesisches Himmelreich]
    zh-Hans: [西里西亚果干炖熏肉]
    zh-Hant: [西利西亞果乾燉燻肉]
  servings: { portion: 300 }
  recipe: { origin: project, ingredients: { gammon-cooked: 140, mixed-dried-fruit: 60, pork-broth: 95, wheat-flour: 5 } }

- id: schwarzsauer
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Schwarzsauer (pork blood stew)]
    fr: [Schwarzsauer (ragoût au sang)]
    es: [Schwarzsauer (guiso de sangre)]
    de: [Schwarzsauer]
    zh-Hans: [德式猪血炖肉]
    zh-Hant: [德式豬血燉肉]
  servings: { portion: 300 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 130, pork-blood: 70, pork-broth: 85, vinegar: 15 } }

- id: pork-with-root-vegetables
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Styrian boiled pork with root vegetables]
    fr: [Porc bouilli aux légumes racines à la styrienne]
    es: [Cerdo cocido con hortalizas al estilo de Estiria]
    de: [Steirisches Wurzelfleisch, Krenfleisch, Klachelsuppe]
    zh-Hans: [奥地利根菜煮猪肉]
    zh-Hant: [奧地利根莖蔬菜煮豬肉]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { pork-cooked: 150, pork-broth: 110, carrot: 60, celeriac: 50, vinegar: 10 } }

- id: ritschert
  category: soups
  cuisine: german
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Ritschert (barley and bean stew), ričet]
    fr: [Ritschert]
    es: [Ritschert]
    de: [Ritschert]
    zh-Hans: [大麦白豆炖熏肉]
    zh-Hant: [大麥白豆燉燻肉]
  servings: { bowl: 420 }
  recipe: { origin: project, ingredients: { barley-cooked: 110, white-beans-cooked: 90, gammon-cooked: 70, pork-broth: 120, carrot: 30 } }

- id: chestnut-soup
  category: soups
  cuisine: german
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Chestnut soup]
    fr: [Velouté de châtaignes]
    es: [Sopa de castañas]
    de: [Maronensuppe, Kastaniensuppe, Maronisuppe, Marronisuppe]
    zh-Hans: [栗子浓汤]
    zh-Hant: [栗子濃湯]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { chestnuts: 75, chicken-broth: 175, cream: 35, onion: 15 } }

- id: wine-soup
  category: soups
  cuisine: german
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Tyrolean wine soup]
    fr: [Soupe au vin blanc]
    es: [Sopa de vino blanco]
    de: [Weinsuppe, Rieslingsuppe, Mostsuppe]
    zh-Hans: [白葡萄酒奶油汤]
    zh-Hant: [白酒奶油湯]
  servings: { bowl: 250 }
  recipe: { origin: project, ingredients: { beef-broth: 130, wine-white: 60, cream: 50, egg-yolk: 18 }, yieldGrams: 250 }

- id: potato-spread
  category: condiments
  cuisine: german
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Potato spread, Erdäpfelkäse]
    fr: [Tartinade de pommes de terre]
    es: [Crema de patata para untar]
    de: [Kartoffelkäse, Erdäpfelkas, Erdäpfelkäse]
    zh-Hans: [酸奶油土豆抹酱]
    zh-Hant: [酸奶油馬鈴薯抹醬]
  servings: { portion: 70 }
  recipe: { origin: project, ingredients: { potato-boiled: 500, sour-cream: 200, onion: 70 } }

- id: meat-strudel
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Meat strudel]
    fr: [Strudel à la viande]
    es: [Strudel de carne]
    de: [Fleischstrudel, Hackstrudel, Hackfleischstrudel, Hackfleischrolle]
    zh-Hans: [肉馅酥皮卷]
    zh-Hant: [肉餡酥皮捲]
  servings: { portion: 230 }
  recipe: { origin: project, ingredients: { puff-pastry: 275, beef-ground-cooked: 190, pork-ground-cooked: 190, onion: 150, egg: 50 }, yieldGrams: 780 }

- id: toettchen
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Töttchen (veal and offal ragout)]
    fr: [Töttchen (ragoût d’abats de veau)]
    es: [Töttchen (ragú de casquería de ternera)]
    de: [Töttchen (Kalbsragout mit Innereien)]
    zh-Hans: [明斯特炖小牛杂]
    zh-Hant: [明斯特燉小牛雜]
  servings: { portion: 300 }
  recipe: { origin: project, ingredients: { veal-cooked: 80, beef-tongue-cooked: 40, beef-heart-raw: 45, beef-broth: 120, onion: 25, wheat-flour: 7 }, yieldGrams: 300 }
