- id: bread-high-protein
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: rare
  names:
    en: [High-protein bread, protein bread]
    fr: [Pain protéiné]
    es: [Pan proteico]
    de: [Eiweißbrot, Proteinbrot, Eiweißbrötchen, Low-Carb-Brot]
    zh-Hans: [高蛋白面包]
    zh-Hant: [高蛋白麵包]
  servings: { slice: 45 }
  recipe: { origin: project, ingredients: { seitan: 250, soy-flour: 70, soy-protein-powder: 40, flaxseed: 100, sunflower-seeds: 50, wheat-flour-whole: 70, bran: 30, yeast-fresh: 15, water: 250 }, yieldGrams: 780 }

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
    zh-Hant: [莎樂美腸麵包]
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

- id: lard-with-cracklings
  category: processedMeat
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Lard with cracklings, smalec]
    fr: [Saindoux aux grattons]
    es: [Manteca con chicharrones]
    de: [Griebenschmalz, Grammelschmalz, Zwiebelschmalz]
    zh-Hans: [油渣猪油酱]
    zh-Hant: [油渣豬油抹醬]
  servings: { tablespoon: 15 }
  recipe: { origin: project, ingredients: { lard: 80, pork-belly-cooked: 15, onion: 5 } }

- id: smoked-salmon-roll
  category: dishes
  cuisine: german
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Smoked salmon roll]
    fr: [Petit pain au saumon fumé]
    es: [Panecillo de salmón ahumado]
    de: [Lachsbrötchen, Lachsbrot, Lachssemmel]
    zh-Hans: [烟熏三文鱼小面包]
    zh-Hant: [煙燻鮭魚小麵包]
  servings: { piece: 115 }
  recipe: { origin: project, ingredients: { bread-roll: 55, salmon-smoked: 45, butter: 8, onion: 7 } }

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
  servings: { piece: 150 }
  recipe: { origin: project, ingredients: { bread-roll: 55, shrimp-cooked: 80, mayonnaise: 15 } }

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
    es: [Escalope con patatas fritas]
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
    zh-Hans: [汉堡咸牛肉土豆泥]
    zh-Hant: [漢堡鹹牛肉馬鈴薯泥]
  servings: { plate: 480 }
  recipe: { origin: project, ingredients: { beef-cooked: 100, potato-boiled: 190, beetroot: 50, onion: 30, pickles: 30, herring-pickled: 50, fried-egg: 45 }, yieldGrams: 480 }

- id: pears-beans-and-bacon
  category: dishes
  cuisine: german
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: ['Pear, bean and bacon stew']
    fr: ['Potée de poires, haricots et lard']
    es: ['Guiso de peras, judías y tocino']
    de: ['Birnen, Bohnen und Speck', Gröner Hein]
    zh-Hans: [梨豆角炖培根]
    zh-Hant: [西洋梨四季豆燉培根]
  servings: { plate: 480 }
  recipe: { origin: project, ingredients: { green-beans: 180, pear: 120, bacon-raw: 110, potato: 100, water: 50 }, yieldGrams: 480 }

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

- id: solyanka
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Solyanka]
    fr: [Solianka]
    es: [Solianka]
    de: [Soljanka, Wurstsoljanka]
    zh-Hans: [俄式杂拌汤]
    zh-Hant: [俄式酸辣雜肉湯]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { beef-broth: 900, mortadella: 250, smoked-sausage: 150, gammon-cooked: 100, pickles: 150, onion: 150, bell-pepper-red: 200, tomato-paste: 60, sour-cream: 80 }, yieldGrams: 1900 }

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
    zh-Hans: [德式杀猪汤]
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

- id: chicken-paprikash
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken paprikash]
    fr: [Poulet au paprika]
    es: [Pollo a la paprika]
    de: [Paprikahendl, Paprikahuhn, Paprikahähnchen, Hähnchengulasch]
    zh-Hans: [匈牙利红椒鸡]
    zh-Hant: [匈牙利紅椒雞]
  servings: { portion: 300 }
  recipe: { origin: project, ingredients: { chicken-cooked: 150, onion: 45, bell-pepper-red: 40, chicken-broth: 70, sour-cream: 40, paprika-powder: 4 }, yieldGrams: 300 }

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
    de: [Filettopf, Schweinefilet in Rahmsoße, Lendentopf, Schwabentöpfle, Filetpfanne, Jägertopf, Schnitzelpfanne, Schweinemedaillons mit Spätzle]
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
    fr: ['Épinards, pommes de terre et œuf']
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
    es: [Pescado a la sartén de Hamburgo]
    de: [Pannfisch, Hamburger Pannfisch, Fischpfanne]
    zh-Hans: [汉堡芥末煎鱼配土豆]
    zh-Hant: [漢堡芥末煎魚配馬鈴薯]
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

- id: knipp
  category: processedMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Knipp (pork and oat sausage), goetta]
    fr: [Knipp (saucisse au gruau)]
    es: [Knipp (embutido de avena)]
    de: [Knipp, Stippgrütze, Weckewerk, Panhas, Pfannenschlag, Wurstebrei, Hackgrütze, Rinderwurst, Kartoffelwurst]
    zh-Hans: [德式燕麦杂碎肠]
    zh-Hant: [德式燕麥雜碎腸]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { pork-cooked: 400, pork-liver-cooked: 100, oats-dry: 150, pork-broth: 300, lard: 80, onion: 50 }, yieldGrams: 1000 }

- id: spleen-sausage
  category: processedMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Bavarian spleen sausage]
    fr: [Saucisse bavaroise à la rate]
    es: [Salchicha bávara de bazo]
    de: [Milzwurst, Briesmilzwurst]
    zh-Hans: [巴伐利亚脾脏香肠]
    zh-Hant: [巴伐利亞脾臟香腸]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { white-sausage: 65, sweetbreads-cooked: 35 } }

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
    zh-Hans: [奥地利荞麦面团]
    zh-Hant: [奧地利蕎麥麵糰]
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

- id: djuvec-rice
  category: dishes
  cuisine: international
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Djuvec rice]
    fr: [Riz djuvec]
    es: [Arroz djuvec]
    de: [Djuvec-Reis, Djuvec, Dschuwetsch, Paprikareis]
    zh-Hans: [巴尔干蔬菜饭]
    zh-Hant: [巴爾幹蔬菜飯]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { rice-white-dry: 50, vegetable-broth: 100, tomato-canned: 40, bell-pepper-red: 30, peas-green: 20, onion: 15, vegetable-oil: 6 }, yieldGrams: 220 }

- id: camembert-breaded
  category: dishes
  cuisine: german
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Breaded fried cheese, smažený sýr]
    fr: [Camembert pané, malakoff]
    es: [Camembert empanado]
    de: [Gebackener Camembert, gebackener Emmentaler, panierter Käse, gebackener Käse, gebackener Feta]
    zh-Hans: [炸卡芒贝尔奶酪]
    zh-Hant: [炸卡門貝爾起司]
  servings: { piece: 110 }
  recipe: { origin: project, ingredients: { camembert: 80, breadcrumbs: 15, egg: 10, vegetable-oil: 10 }, yieldGrams: 110 }

- id: pretzel-with-cheese
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: rare
  names:
    en: [Cheese pretzel]
    fr: [Bretzel au fromage]
    es: [Pretzel con queso]
    de: [Käsebrezel, Käsebreze, Käsestange, Käselaugenstange]
    zh-Hans: [奶酪碱水面包]
    zh-Hant: [起司鹼水麵包]
  servings: { piece: 110 }
  recipe: { origin: project, ingredients: { pretzel-soft: 85, gouda: 25 } }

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

- id: liptauer
  category: dairyAndEggs
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Liptauer (paprika cheese spread)]
    fr: [Liptauer]
    es: [Liptauer]
    de: [Liptauer, Spundekäs, Topfenaufstrich, Körözött]
    zh-Hans: [红椒奶酪抹酱]
    zh-Hant: [紅椒起司抹醬]
  servings: { portion: 50, tablespoon: 15 }
  recipe: { origin: project, ingredients: { quark: 250, butter: 80, onion: 40, pickles: 30, paprika-powder: 8, mustard: 8 } }

- id: brunost
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: rare
  names:
    en: [Brunost (brown cheese), gjetost]
    fr: [Brunost]
    es: [Brunost]
    de: [Brunost, Braunkäse, Karamellkäse, Molkenkäse]
    zh-Hans: [挪威棕奶酪]
    zh-Hant: [挪威棕色起司]
  servings: { portion: 30, slice: 15 }
  similarFoodId: cheese-grated

- id: whey-drink
  category: dairyAndEggs
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Liquid whey (plain)]
    fr: [Petit-lait (nature)]
    es: [Suero de leche líquido]
    de: [Molke (natur), Trinkmolke, Süßmolke]
    zh-Hans: [液态乳清]
    zh-Hant: [液態乳清]
  servings: { glass: 246 }
  similarFoodId: yogurt-low-fat

- id: ajvar
  category: condiments
  cuisine: international
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Ajvar, ljutenica, zacusca]
    fr: [Ajvar]
    es: [Ajvar]
    de: [Ajvar, Aivar, Ljutenica, Zacuscă, Paprikamark, Paprikaaufstrich]
    zh-Hans: [巴尔干红椒酱]
    zh-Hant: [巴爾幹紅椒醬]
  servings: { tablespoon: 16, portion: 40 }
  recipe: { origin: project, ingredients: { bell-pepper-red: 1000, eggplant: 250, vegetable-oil: 70, garlic: 10, vinegar: 15 }, yieldGrams: 650 }

- id: adjika
  category: condiments
  cuisine: international
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Adjika, ajika]
    fr: [Adjika]
    es: [Adjika]
    de: [Adschika, Adjika]
    zh-Hans: [格鲁吉亚辣酱]
    zh-Hant: [喬治亞辣醬]
  servings: { teaspoon: 6 }
  recipe: { origin: project, ingredients: { chili-pepper: 60, garlic: 20, cilantro: 10, spices: 5, salt: 5 } }

- id: lingonberry-jam
  category: condiments
  mealRole: sweetSpread
  preparation: ready
  frequency: rare
  names:
    en: [Lingonberry jam]
    fr: [Confiture d’airelles]
    es: [Mermelada de arándano rojo]
    de: [Preiselbeeren (Glas), Wildpreiselbeeren, Preiselbeerkompott, Preiselbeermarmelade, Preiselbeersoße]
    zh-Hans: [越橘酱]
    zh-Hant: [越橘果醬]
  servings: { tablespoon: 20 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { cranberries: 55, sugar: 45 } }

- id: grain-coffee
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Grain coffee, barley coffee]
    fr: [Café de céréales]
    es: [Café de cereales]
    de: [Getreidekaffee, Malzkaffee, Muckefuck, Caro-Kaffee, Landkaffee, Dinkelkaffee, Kaffeeersatz]
    zh-Hans: [谷物咖啡]
    zh-Hant: [穀物咖啡]
  servings: { cup: 240 }
  recipe: { origin: project, ingredients: { barley-dry: 6, water: 234 } }

- id: coffee-with-whipped-cream
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Viennese coffee]
    fr: [Café viennois]
    es: [Café vienés]
    de: [Einspänner, Kaffee mit Sahne, Franziskaner Kaffee]
    zh-Hans: [维也纳咖啡]
    zh-Hant: [維也納咖啡]
  servings: { cup: 120 }
  recipe: { origin: project, ingredients: { coffee: 90, whipped-cream: 30 } }

- id: coffee-with-rum
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Coffee with rum and cream, Pharisäer]
    fr: [Café au rhum]
    es: [Café con ron y nata]
    de: [Pharisäer, Rüdesheimer Kaffee, Kafi Luz, Kaffee fertig, Kaffee mit Schuss, Schümli Pflümli]
    zh-Hans: [朗姆奶油咖啡]
    zh-Hant: [蘭姆鮮奶油咖啡]
  servings: { mug: 210 }
  alcoholType: spirits
  fructoseFlag: true
  recipe: { origin: project, ingredients: { coffee: 135, rum: 40, sugar: 10, whipped-cream: 25 } }

- id: hot-chocolate-with-rum
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Hot chocolate with rum, Lumumba]
    fr: [Chocolat chaud au rhum]
    es: [Chocolate con ron]
    de: [Kakao mit Rum, Lumumba, Tote Tante, Kakao mit Schuss]
    zh-Hans: [朗姆热可可]
    zh-Hant: [蘭姆熱可可]
  servings: { mug: 240 }
  alcoholType: spirits
  fructoseFlag: true
  recipe: { origin: project, ingredients: { hot-chocolate: 200, rum: 40 } }

- id: fruit-punch-hot
  category: drinks
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Hot fruit punch (alcohol-free)]
    fr: [Punch chaud sans alcool]
    es: [Ponche caliente sin alcohol]
    de: [Kinderpunsch, Früchtepunsch, alkoholfreier Glühwein, Apfelpunsch]
    zh-Hans: [无酒精热果饮]
    zh-Hant: [無酒精熱水果飲]
  servings: { mug: 200 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { herbal-tea: 80, apple-juice: 80, orange-juice: 35, sugar: 5 } }

- id: federweisser
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Federweisser (fermenting grape must)]
    fr: [Vin bourru, bernache]
    es: [Mosto en fermentación]
    de: [Federweißer, Sturm, Sauser, neuer Wein, Federroter, Suser]
    zh-Hans: [半发酵葡萄酒]
    zh-Hant: [半發酵葡萄酒]
  servings: { glass: 200 }
  alcoholType: wine
  fructoseFlag: true
  similarFoodId: beer-dark

- id: mead
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Mead]
    fr: [Hydromel]
    es: [Hidromiel]
    de: [Met, Honigwein]
    zh-Hans: [蜂蜜酒]
    zh-Hant: [蜂蜜酒]
  servings: { glass: 150 }
  alcoholType: other
  fructoseFlag: true
  similarFoodId: wine-red

- id: fruit-wine
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Fruit wine]
    fr: [Vin de fruits]
    es: [Vino de frutas]
    de: [Fruchtwein, Obstwein, Kirschwein, Erdbeerwein, Beerenwein, Ribiselwein]
    zh-Hans: [水果酒]
    zh-Hant: [水果酒]
  servings: { glass: 150 }
  alcoholType: other
  fructoseFlag: true
  similarFoodId: wine-red

- id: beer-with-cola
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Beer with cola]
    fr: [Bière au cola]
    es: [Cerveza con cola]
    de: [Colabier, Colaweizen, Diesel, Krefelder, Goaßmaß, Bananenweizen, Bier mit Cola]
    zh-Hans: [可乐啤酒]
    zh-Hant: [可樂啤酒]
  servings: { glass: 500, bottle: 330 }
  alcoholType: beer
  fructoseFlag: true
  recipe: { origin: project, ingredients: { beer-dark: 60, cola: 40 } }

- id: rumtopf
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Rumtopf (fruit in rum)]
    fr: [Rumtopf (fruits au rhum)]
    es: [Rumtopf (frutas al ron)]
    de: [Rumtopf, Rumfrüchte]
    zh-Hans: [朗姆酒渍水果]
    zh-Hant: [蘭姆酒漬水果]
  servings: { portion: 80 }
  alcoholType: spirits
  fructoseFlag: true
  recipe: { origin: project, ingredients: { mixed-berries: 25, cherries: 15, sugar: 20, rum: 40 } }

- id: shandy-alcohol-free
  category: drinks
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Alcohol-free shandy]
    fr: [Panaché sans alcool]
    es: [Clara sin alcohol]
    de: [Alkoholfreies Radler, Radler alkoholfrei, Alster alkoholfrei]
    zh-Hans: [无醇柠檬啤酒]
    zh-Hant: [無酒精檸檬啤酒]
  servings: { bottle: 330, glass: 500 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { beer-alcohol-free: 50, lemon-lime-soda: 50 } }

- id: kvass
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Kvass]
    fr: [Kvas]
    es: [Kvas]
    de: [Kwas, Kwass, Brottrunk]
    zh-Hans: [格瓦斯]
    zh-Hant: [格瓦斯, 克瓦斯]
  servings: { glass: 250, bottle: 500 }
  fructoseFlag: true
  similarFoodId: beer-dark

- id: boza
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Boza]
    fr: [Boza]
    es: [Boza]
    de: [Boza]
    zh-Hans: [博扎发酵小米饮]
    zh-Hant: [博扎發酵小米飲]
  servings: { glass: 200 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { millet-dry: 150, sugar: 170, water: 1000, yeast-fresh: 3 }, yieldGrams: 1200 }

- id: salep
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Salep, sahlab]
    fr: [Salep]
    es: [Salep]
    de: [Salep, Sahlep]
    zh-Hans: [土耳其兰茎奶饮]
    zh-Hant: [土耳其蘭莖奶飲]
  servings: { cup: 200 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { milk-whole: 180, sugar: 15, cornstarch: 5 } }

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

- id: dobos-torte
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Dobos torte, Prinzregententorte]
    fr: [Gâteau Dobos]
    es: [Tarta Dobos]
    de: [Dobostorte, Prinzregententorte, Herrentorte]
    zh-Hans: [多博什蛋糕]
    zh-Hant: [多博斯蛋糕]
  servings: { slice: 100 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { egg: 400, sugar: 380, wheat-flour: 180, butter: 280, dark-chocolate: 200 }, yieldGrams: 1300 }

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
    es: [Tarta topo]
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
    zh-Hant: [奎克乳酪酥]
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

- id: poppy-seed-roll
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Poppy seed roll, makowiec]
    fr: [Roulé au pavot, makowiec]
    es: [Rollo de semillas de amapola, makowiec]
    de: [Mohnstrudel, Mohnzopf, Mohnstollen, Mohnstriezel, Mohnrolle, Mohnzelten, Mohnbeugel, Makowiec, Mohntorte]
    zh-Hans: [罂粟籽卷]
    zh-Hant: [罌粟籽捲]
  servings: { slice: 85 }
  recipe: { origin: project, ingredients: { wheat-flour: 400, milk-whole: 380, butter: 110, sugar: 200, egg: 50, yeast-fresh: 25, poppy-seeds: 300, raisins: 60 }, yieldGrams: 1400 }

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
  fructoseFlag: true
  recipe: { origin: project, ingredients: { potato-dumplings: 140, jam: 40, breadcrumbs: 18, butter: 14, sugar: 8 } }

- id: quark-crepes
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Cheese blintzes, blintz]
    fr: [Crêpes au fromage blanc, blintzes]
    es: [Crepes de requesón, blintzes]
    de: [Topfenpalatschinken, Quarkpfannkuchen, Blintzes]
    zh-Hans: [奶酪薄饼卷]
    zh-Hant: [乳酪薄餅捲]
  servings: { portion: 210, piece: 70 }
  recipe: { origin: project, ingredients: { crepe: 110, quark: 70, sugar: 15, sour-cream: 15 } }

- id: syrniki
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Syrniki (quark pancakes)]
    fr: [Syrniki]
    es: [Syrniki]
    de: [Quarkkeulchen, Syrniki, Quarkkäulchen, Quarkpuffer, Quarkplinsen, Papanași]
    zh-Hans: [俄式奶渣饼]
    zh-Hant: [俄式乳酪煎餅]
  servings: { portion: 180, piece: 60 }
  recipe: { origin: project, ingredients: { quark: 500, wheat-flour: 90, egg: 100, sugar: 50, raisins: 40, vegetable-oil: 30 }, yieldGrams: 730 }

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
    zh-Hans: [烤奶渣布丁]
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

- id: angel-wings-pastry
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Angel wings (fried pastry), faworki, chrusciki]
    fr: [Merveilles de carnaval]
    es: [Faworki (masa frita)]
    de: [Fasnachtschüechli, Schneeballen, Räderkuchen, Faworki, Chworost, Polsterzipf, Öhrli]
    zh-Hans: [糖粉炸薄脆]
    zh-Hant: [糖粉炸薄脆]
  servings: { portion: 50 }
  recipe: { origin: project, ingredients: { wheat-flour: 300, egg: 100, sour-cream: 70, vegetable-oil: 120, sugar: 70 }, yieldGrams: 570 }

- id: apple-fritter-rings
  category: sweets
  cuisine: german
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Battered apple rings]
    fr: [Rondelles de pomme en beignet]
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
  fructoseFlag: true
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
    zh-Hans: [瑞士栗子泥甜点]
    zh-Hant: [瑞士栗子泥甜點]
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
    fr: [Lunette à la confiture, miroir à la confiture]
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
  fructoseFlag: true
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

- id: stamppot
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Stamppot (kale mash with sausage), boerenkool, hutspot]
    fr: [Stamppot, hutspot]
    es: [Stamppot, hutspot]
    de: [Stamppot (mit Rauchwurst), Hutspot, Boerenkool, Endivien untereinander]
    zh-Hans: [荷兰蔬菜土豆泥配香肠]
    zh-Hant: [荷蘭蔬菜馬鈴薯泥配香腸]
  servings: { plate: 480 }
  recipe: { origin: project, ingredients: { mashed-potatoes: 260, kale: 120, smoked-sausage: 80, bacon-raw: 20 } }

- id: bitterballen
  category: dishes
  cuisine: international
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Bitterballen, kroket]
    fr: [Bitterballen]
    es: [Bitterballen]
    de: [Bitterballen, Fleischkroketten, Kroket]
    zh-Hans: [荷兰炸肉丸]
    zh-Hant: [荷蘭炸肉丸]
  servings: { portion: 120, piece: 20 }
  recipe: { origin: project, ingredients: { beef-cooked: 300, beef-broth: 500, butter: 100, wheat-flour: 140, breadcrumbs: 150, egg: 100, vegetable-oil: 80 }, yieldGrams: 1200 }

- id: doner-box
  category: fastFood
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Doner meat with fries, kapsalon]
    fr: [Barquette kebab-frites, kapsalon]
    es: [Kebab con patatas fritas, kapsalon]
    de: [Dönerbox, Pomm-Döner, Kapsalon, Döner mit Pommes, Gyros mit Pommes, Taxiteller]
    zh-Hans: [土耳其烤肉薯条盒]
    zh-Hant: [沙威瑪薯條盒]
  servings: { container: 350 }
  recipe: { origin: project, ingredients: { beef-cooked: 130, french-fries: 150, lettuce: 25, tzatziki: 45 } }

- id: smorrebrod
  category: dishes
  cuisine: international
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Smørrebrød (Danish open sandwich)]
    fr: [Smørrebrød]
    es: [Smørrebrød]
    de: [Smørrebrød]
    zh-Hans: [丹麦开放式三明治]
    zh-Hant: [丹麥開放式三明治]
  servings: { piece: 130 }
  recipe: { origin: project, ingredients: { bread-rye: 45, butter: 7, beef-roast: 45, mayonnaise: 13, pickles: 12, onion: 8 } }

- id: janssons-temptation
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Jansson’s temptation]
    fr: [Tentation de Jansson]
    es: [Tentación de Jansson]
    de: [Janssons Versuchung, Janssons frestelse]
    zh-Hans: [瑞典鲱鱼焗土豆]
    zh-Hant: [瑞典鯡魚焗馬鈴薯]
  servings: { portion: 280 }
  recipe: { origin: project, ingredients: { potato: 1000, onion: 250, sprats-canned: 150, cream: 400, breadcrumbs: 20, butter: 30 }, yieldGrams: 1550 }

- id: farikal
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fårikål (mutton and cabbage)]
    fr: [Fårikål]
    es: [Fårikål]
    de: [Fårikål, Lamm mit Kohl]
    zh-Hans: [挪威羊肉炖卷心菜]
    zh-Hant: [挪威羊肉燉高麗菜]
  servings: { plate: 420 }
  recipe: { origin: project, ingredients: { lamb-cooked: 170, cabbage: 250, water: 60, wheat-flour: 5 }, yieldGrams: 420 }

- id: pyttipanna
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pyttipanna (Swedish hash), biksemad]
    fr: [Pyttipanna]
    es: [Pyttipanna]
    de: [Pyttipanna, Biksemad, Hoppelpoppel]
    zh-Hans: [瑞典肉丁炒土豆]
    zh-Hant: [瑞典肉丁炒馬鈴薯]
  servings: { plate: 370 }
  recipe: { origin: project, ingredients: { potato-boiled: 200, beef-cooked: 55, frankfurter: 45, onion: 40, fried-egg: 45, butter: 12 }, yieldGrams: 370 }

- id: salmon-soup-finnish
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Creamy salmon soup, lohikeitto]
    fr: [Soupe de saumon finlandaise]
    es: [Sopa finlandesa de salmón]
    de: [Lachssuppe, Lohikeitto, Lachscremesuppe]
    zh-Hans: [芬兰奶油三文鱼汤]
    zh-Hant: [芬蘭奶油鮭魚湯]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { salmon-cooked: 80, fish-broth: 160, potato: 70, leek: 15, carrot: 15, cream: 40 } }

- id: karelian-pasty
  category: dishes
  cuisine: international
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Karelian pasty]
    fr: [Pirogue de Carélie]
    es: [Pastel de Carelia]
    de: [Karelische Pirogge, Karjalanpiirakka]
    zh-Hans: [卡累利阿派]
    zh-Hant: [卡累利阿派]
  servings: { piece: 70 }
  recipe: { origin: project, ingredients: { rye-flour: 16, rice-white-dry: 9, milk-whole: 45, water: 12, butter: 4 }, yieldGrams: 70 }

- id: lefse
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: rare
  names:
    en: [Lefse (potato flatbread)]
    fr: [Lefse]
    es: [Lefse]
    de: [Lefse, Kartoffelfladen, Lompe]
    zh-Hans: [挪威土豆薄饼]
    zh-Hant: [挪威馬鈴薯薄餅]
  servings: { piece: 50 }
  recipe: { origin: project, ingredients: { potato-boiled: 500, wheat-flour: 170, butter: 40, cream: 50 }, yieldGrams: 640 }

- id: lutefisk
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Lutefisk]
    fr: [Lutefisk]
    es: [Lutefisk]
    de: [Lutefisk, Laugenfisch]
    zh-Hans: [北欧碱渍鱼]
    zh-Hant: [北歐鹼漬魚]
  servings: { portion: 200 }
  similarFoodId: flounder-cooked

- id: fish-roe-spread
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Smoked cod roe spread, Kalles kaviar]
    fr: [Crème d’œufs de cabillaud en tube]
    es: [Crema de huevas de bacalao]
    de: [Kaviarcreme, Kalles Kaviar, Fischrogencreme]
    zh-Hans: [瑞典鱼子抹酱]
    zh-Hant: [瑞典魚卵抹醬]
  servings: { tablespoon: 15 }
  recipe: { origin: project, ingredients: { fish-roe: 52, vegetable-oil: 33, sugar: 9, potato-starch: 4, tomato-paste: 2 } }

- id: semla
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Semla (Swedish cream bun)]
    fr: [Semla]
    es: [Semla]
    de: [Semla, Semlor, Heißwecke]
    zh-Hans: [瑞典奶油杏仁包]
    zh-Hant: [瑞典鮮奶油杏仁麵包]
  servings: { piece: 120 }
  recipe: { origin: project, ingredients: { brioche: 58, marzipan: 25, whipped-cream: 35, sugar: 2 } }

- id: princess-cake
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Swedish princess cake]
    fr: [Gâteau princesse suédois]
    es: [Tarta princesa sueca]
    de: [Prinzessinnentorte, Schwedentorte, Prinsesstårta]
    zh-Hans: [瑞典公主蛋糕]
    zh-Hant: [瑞典公主蛋糕]
  servings: { slice: 110 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sponge-cake: 350, custard: 300, whipped-cream: 400, marzipan: 300, jam: 100 } }

- id: bigos
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Bigos (hunter’s stew)]
    fr: [Bigos]
    es: [Bigos]
    de: [Bigos, Bigosch, Sauerkrauteintopf]
    zh-Hans: [波兰猎人炖肉]
    zh-Hant: [波蘭獵人燉肉]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { sauerkraut: 700, cabbage: 500, pork-cooked: 375, smoked-sausage: 300, bacon-raw: 100, onion: 150, porcini: 100, prunes: 50, beef-broth: 250 }, yieldGrams: 2150 }

- id: zurek
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Żurek (sour rye soup), white borscht]
    fr: [Żurek]
    es: [Żurek]
    de: [Żurek, Sauermehlsuppe]
    zh-Hans: [波兰酸黑麦汤]
    zh-Hant: [波蘭酸裸麥湯]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { pork-broth: 230, rye-flour: 15, pork-sausage-cooked: 55, bacon-raw: 12, egg-boiled: 30, potato: 40, sour-cream: 15 }, yieldGrams: 380 }

- id: tripe-soup
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Eastern European tripe soup, flaki, işkembe, ciorbă de burtă]
    fr: [Soupe de tripes d’Europe de l’Est, flaki, işkembe]
    es: [Sopa de callos de Europa del Este, flaki]
    de: [Flecksuppe, Flaki, İşkembe, İşkembe Çorbası, Pansensuppe, Ciorbă de burtă, saure Flecke]
    zh-Hans: [东欧牛肚汤]
    zh-Hant: [東歐牛肚湯]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { beef-tripe-cooked: 110, beef-broth: 210, carrot: 20, wheat-flour: 5, butter: 5 } }

- id: zapiekanka
  category: fastFood
  cuisine: international
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Zapiekanka]
    fr: [Zapiekanka]
    es: [Zapiekanka]
    de: [Zapiekanka, Champignonbaguette]
    zh-Hans: [波兰蘑菇烤法棍]
    zh-Hant: [波蘭蘑菇焗烤長棍]
  servings: { piece: 240 }
  recipe: { origin: project, ingredients: { baguette: 100, mushrooms-cooked: 70, gouda: 50, ketchup: 20 } }

- id: svickova
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Svíčková (beef in cream sauce with dumplings)]
    fr: [Svíčková]
    es: [Svíčková]
    de: [Svíčková (mit Knödeln), böhmischer Lendenbraten]
    zh-Hans: [捷克奶油酱牛肉]
    zh-Hant: [捷克奶油醬牛肉]
  servings: { plate: 460 }
  recipe: { origin: project, ingredients: { beef-cooked: 115, bread-dumplings: 150, carrot: 35, celeriac: 25, onion: 20, beef-broth: 60, cream: 45, bacon-raw: 10 } }

- id: chimney-cake
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Chimney cake, trdelník, kürtőskalács]
    fr: [Gâteau cheminée, trdelník]
    es: [Pastel de chimenea, trdelník]
    de: [Baumstriezel, Trdelník, Kürtőskalács]
    zh-Hans: [烟囱卷]
    zh-Hant: [煙囪捲]
  servings: { piece: 130 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 500, milk-whole: 240, butter: 110, egg: 80, sugar: 220, yeast-fresh: 25 }, yieldGrams: 1030 }

- id: halusky
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Bryndzové halušky]
    fr: [Halušky au fromage de brebis]
    es: [Halušky con queso de oveja]
    de: [Brimsennocken, Halušky, Strapačky]
    zh-Hans: [斯洛伐克羊奶酪面疙瘩]
    zh-Hant: [斯洛伐克羊乳酪麵疙瘩]
  servings: { plate: 370 }
  recipe: { origin: project, ingredients: { gnocchi: 270, feta: 70, bacon-raw: 40 }, yieldGrams: 370 }

- id: langos
  category: fastFood
  cuisine: international
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Lángos]
    fr: [Lángos]
    es: [Lángos]
    de: [Lángos, Langosch]
    zh-Hans: [匈牙利炸饼]
    zh-Hant: [匈牙利炸餅]
  servings: { piece: 220 }
  recipe: { origin: project, ingredients: { wheat-flour: 85, water: 55, yeast-fresh: 4, vegetable-oil: 20, sour-cream: 40, gouda: 30, garlic: 3 }, yieldGrams: 220 }

- id: halaszle
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Halászlé (Hungarian fish soup)]
    fr: [Halászlé]
    es: [Halászlé]
    de: [Halászlé, ungarische Fischsuppe, Fischgulasch]
    zh-Hans: [匈牙利渔夫汤]
    zh-Hant: [匈牙利漁夫湯]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { grass-carp-cooked: 120, fish-broth: 220, onion: 25, tomato: 10, paprika-powder: 5 } }

- id: shopska-salad
  category: dishes
  cuisine: international
  mealRole: vegetable
  preparation: ready
  frequency: rare
  names:
    en: [Shopska salad]
    fr: [Salade chopska]
    es: [Ensalada shopska]
    de: [Schopska-Salat, Balkansalat, Çoban Salatası]
    zh-Hans: [保加利亚沙拉]
    zh-Hant: [保加利亞沙拉]
  servings: { portion: 250 }
  recipe: { origin: project, ingredients: { tomato: 100, cucumber: 70, bell-pepper-green: 25, onion: 10, feta: 37, vegetable-oil: 8 } }

- id: pirozhki
  category: dishes
  cuisine: international
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Pirozhki (meat-filled), piroshki, belyashi]
    fr: [Pirojki (à la viande)]
    es: [Pirozhki (de carne)]
    de: [Piroschki (mit Fleisch), Beljaschi]
    zh-Hans: [俄式肉馅包]
    zh-Hant: [俄式肉餡餅]
  servings: { piece: 90 }
  recipe: { origin: project, ingredients: { wheat-flour: 35, milk-whole: 20, yeast-fresh: 2, beef-ground-cooked: 25, onion: 10, vegetable-oil: 7 }, yieldGrams: 90 }

- id: cheburek
  category: dishes
  cuisine: international
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Cheburek, chebureki]
    fr: [Tchebourek]
    es: [Cheburek]
    de: [Tschebureki, Tscheburek, Çibörek]
    zh-Hans: [克里米亚炸肉饼]
    zh-Hant: [克里米亞炸肉餅]
  servings: { piece: 130 }
  recipe: { origin: project, ingredients: { wheat-flour: 45, water: 30, beef-ground-cooked: 42, onion: 18, vegetable-oil: 14 }, yieldGrams: 130 }

- id: shchi
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Shchi (cabbage soup with beef), kapuśniak, kapustnica]
    fr: [Chtchi]
    es: [Shchi]
    de: [Schtschi, Sauerkrautsuppe, Krautsuppe, Kapustnica]
    zh-Hans: [俄式酸菜汤]
    zh-Hant: [俄式酸菜湯]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { beef-broth: 210, sauerkraut: 75, potato: 40, beef-cooked: 35, carrot: 10, onion: 10 } }

- id: rassolnik
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Rassolnik (pickle soup with kidney)]
    fr: [Rassolnik]
    es: [Rassolnik]
    de: [Rassolnik]
    zh-Hans: [俄式酸黄瓜汤]
    zh-Hant: [俄式酸黃瓜湯]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { beef-broth: 220, beef-kidney-cooked: 25, beef-cooked: 20, barley-cooked: 30, potato: 45, pickles: 30, carrot: 10 } }

- id: okroshka
  category: soups
  cuisine: international
  mealRole: soup
  preparation: ready
  frequency: rare
  names:
    en: [Okroshka]
    fr: [Okrochka]
    es: [Okroshka]
    de: [Okroschka]
    zh-Hans: [俄式冷杂拌汤]
    zh-Hant: [俄式冷湯]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { kefir: 200, potato-boiled: 50, cucumber: 45, mortadella: 40, egg-boiled: 25, radish: 15, dill: 5 } }

- id: beet-soup-cold
  category: soups
  cuisine: international
  mealRole: soup
  preparation: ready
  frequency: rare
  names:
    en: [Cold beet soup, šaltibarščiai, chłodnik]
    fr: [Soupe froide de betterave]
    es: [Sopa fría de remolacha]
    de: [Kalte Rote-Bete-Suppe, Šaltibarščiai, Chłodnik]
    zh-Hans: [甜菜冷汤]
    zh-Hant: [甜菜根冷湯]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { kefir: 200, beetroot: 80, cucumber: 40, egg-boiled: 25, dill: 5 } }

- id: dressed-herring
  category: dishes
  cuisine: international
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Dressed herring, herring under a fur coat, shuba]
    fr: [Hareng en fourrure]
    es: [Arenque bajo abrigo]
    de: [Hering im Pelzmantel, Schuba]
    zh-Hans: [俄式鲱鱼甜菜沙拉]
    zh-Hant: [俄式鯡魚甜菜沙拉]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { herring-pickled: 280, potato-boiled: 300, beetroot: 300, carrot: 150, egg-boiled: 110, onion: 60, mayonnaise: 200 } }

- id: vinegret
  category: dishes
  cuisine: international
  mealRole: vegetable
  preparation: ready
  frequency: rare
  names:
    en: [Vinegret (Russian beet salad)]
    fr: [Vinegret (salade russe de betterave)]
    es: [Vinegret (ensalada rusa de remolacha)]
    de: [Winegret, Vinegret]
    zh-Hans: [俄式甜菜沙拉]
    zh-Hant: [俄式甜菜沙拉]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { beetroot: 300, potato-boiled: 250, carrot: 150, pickles: 120, peas-canned: 120, onion: 50, vegetable-oil: 45 } }

- id: kholodets
  category: dishes
  cuisine: international
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Kholodets (meat in aspic)]
    fr: [Kholodets]
    es: [Jolodets]
    de: [Cholodez, Sülzkotelett, Sauerfleisch, Tellersülze, Aspik, Sülze mit Bratkartoffeln]
    zh-Hans: [俄式肉冻]
    zh-Hant: [俄式肉凍]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { pork-hock-cooked: 55, beef-cooked: 30, beef-broth: 90, carrot: 5 } }

- id: medovik
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Medovik (honey layer cake)]
    fr: [Medovik]
    es: [Medovik]
    de: [Honigtorte, Medovik, Medowik, Marlenka]
    zh-Hans: [俄式蜂蜜千层蛋糕]
    zh-Hant: [俄式蜂蜜千層蛋糕]
  servings: { slice: 110 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 450, honey: 130, sugar: 320, butter: 110, egg: 150, sour-cream: 700 }, yieldGrams: 1730 }

- id: chicken-kiev
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken Kyiv, chicken Kiev]
    fr: [Poulet à la Kiev]
    es: [Pollo Kiev]
    de: [Kiewer Kotelett, Hähnchen Kiew]
    zh-Hans: [基辅炸鸡]
    zh-Hant: [基輔炸雞]
  servings: { piece: 180 }
  recipe: { origin: fndds, reference: '27146400', ingredients: { fried-chicken: 90.3, butter: 9.7 } }

- id: khachapuri
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Khachapuri]
    fr: [Khatchapouri]
    es: [Jachapuri]
    de: [Chatschapuri, Khachapuri]
    zh-Hans: [格鲁吉亚奶酪饼]
    zh-Hant: [喬治亞起司麵包]
  servings: { piece: 340, slice: 85 }
  recipe: { origin: project, ingredients: { pizza-dough: 180, mozzarella: 80, feta: 60, egg: 50, butter: 12 }, yieldGrams: 340 }

- id: khinkali
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Khinkali]
    fr: [Khinkali]
    es: [Jinkali]
    de: [Chinkali, Khinkali]
    zh-Hans: [格鲁吉亚汤包]
    zh-Hant: [喬治亞湯包]
  servings: { portion: 360, piece: 90 }
  recipe: { origin: project, ingredients: { wheat-flour: 400, water: 320, beef-ground-cooked: 225, pork-ground-cooked: 150, onion: 120, beef-broth: 150 } }

- id: kharcho
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Kharcho]
    fr: [Khartcho]
    es: [Jarcho]
    de: [Chartscho, Kharcho]
    zh-Hans: [格鲁吉亚牛肉汤]
    zh-Hant: [喬治亞牛肉湯]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { beef-broth: 210, beef-cooked: 70, rice-white-cooked: 45, tomato: 25, onion: 18, walnuts: 12 } }

- id: lobio
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Lobio (Georgian bean stew)]
    fr: [Lobio]
    es: [Lobio]
    de: [Lobio]
    zh-Hans: [格鲁吉亚炖红豆]
    zh-Hant: [喬治亞燉紅腰豆]
  servings: { portion: 280 }
  recipe: { origin: project, ingredients: { kidney-beans-dry: 85, water: 160, onion: 35, walnuts: 12, cilantro: 4, vegetable-oil: 8 }, yieldGrams: 280 }

- id: satsivi
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Satsivi (chicken in walnut sauce)]
    fr: [Satsivi]
    es: [Satsivi]
    de: [Saziwi, Satsivi, Tscherkessenhuhn]
    zh-Hans: [格鲁吉亚核桃酱鸡]
    zh-Hant: [喬治亞核桃醬雞]
  servings: { portion: 280 }
  recipe: { origin: project, ingredients: { chicken-cooked: 135, walnuts: 45, chicken-broth: 80, onion: 25, garlic: 4 }, yieldGrams: 280 }

- id: eggplant-walnut-rolls
  category: dishes
  cuisine: international
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Eggplant rolls with walnuts, badrijani]
    fr: [Roulés d’aubergine aux noix]
    es: [Rollitos de berenjena con nueces]
    de: [Auberginenröllchen mit Walnuss, Badridschani]
    zh-Hans: [核桃茄子卷]
    zh-Hant: [核桃茄子捲]
  servings: { portion: 130 }
  recipe: { origin: project, ingredients: { eggplant: 140, walnuts: 30, vegetable-oil: 12, garlic: 3 }, yieldGrams: 130 }

- id: churchkhela
  category: sweets
  cuisine: international
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Churchkhela]
    fr: [Tchourtchkhela]
    es: [Churchjela]
    de: [Tschurtschchela, Churchkhela]
    zh-Hans: [格鲁吉亚核桃葡萄糖串]
    zh-Hant: [喬治亞核桃葡萄糖串]
  servings: { piece: 80 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { walnuts: 28, grape-juice: 130, wheat-flour: 13 }, yieldGrams: 80 }

- id: iskender-kebab
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [İskender kebab]
    fr: [Kebab İskender]
    es: [Kebab İskender]
    de: [İskender Kebap, Iskender, Beyti Kebap, Joghurt-Kebap]
    zh-Hans: [伊斯坎德尔烤肉]
    zh-Hant: [伊斯坎德烤肉]
  servings: { plate: 420 }
  recipe: { origin: project, ingredients: { beef-cooked: 90, lamb-cooked: 70, pita: 80, tomato-sauce: 70, yogurt-plain: 90, butter: 20 } }

- id: doner-vegetarian
  category: fastFood
  cuisine: mediterranean
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Vegetarian doner (with cheese)]
    fr: [Kebab végétarien (au fromage)]
    es: [Kebab vegetariano (con queso)]
    de: [Vegetarischer Döner, Veggie-Döner, Halloumi-Döner, Döner ohne Fleisch, vegetarischer Dürüm]
    zh-Hans: [土耳其素夹饼]
    zh-Hant: [土耳其素食夾餅]
  servings: { piece: 330 }
  recipe: { origin: project, ingredients: { pita: 120, feta: 50, lettuce: 35, red-cabbage: 30, tomato: 35, onion: 15, tzatziki: 45 } }

- id: pide-cheese
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Cheese pide]
    fr: [Pide au fromage]
    es: [Pide de queso]
    de: [Pide mit Käse, Käsepide, Pide mit Spinat]
    zh-Hans: [土耳其奶酪船形饼]
    zh-Hant: [土耳其起司船形餅]
  servings: { piece: 280 }
  recipe: { origin: project, ingredients: { pizza-dough: 180, gouda: 60, feta: 40, spinach: 30, butter: 8 }, yieldGrams: 280 }

- id: cig-kofte
  category: dishes
  cuisine: mediterranean
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Çiğ köfte (meatless)]
    fr: [Çiğ köfte (sans viande)]
    es: [Çiğ köfte (sin carne)]
    de: [Çiğ Köfte (ohne Fleisch)]
    zh-Hans: [土耳其辣味麦团]
    zh-Hant: [土耳其辣味麥糰]
  servings: { portion: 150, piece: 25 }
  recipe: { origin: project, ingredients: { bulgur-cooked: 110, tomato-paste: 18, onion: 10, olive-oil: 6, chili-powder: 3, parsley: 3 } }

- id: kumpir
  category: fastFood
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Kumpir]
    fr: [Kumpir]
    es: [Kumpir]
    de: [Kumpir]
    zh-Hans: [土耳其夹馅烤土豆]
    zh-Hant: [土耳其夾餡烤馬鈴薯]
  servings: { piece: 480 }
  recipe: { origin: project, ingredients: { potato-baked: 300, butter: 15, gouda: 40, frankfurter: 35, sweet-corn-canned: 30, pickles: 20, olives: 20, mayonnaise: 20 } }

- id: imam-bayildi
  category: dishes
  cuisine: mediterranean
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [İmam bayıldı]
    fr: [İmam bayıldı]
    es: [İmam bayıldı]
    de: [İmam Bayıldı]
    zh-Hans: [土耳其橄榄油酿茄子]
    zh-Hant: [土耳其橄欖油鑲茄子]
  servings: { portion: 240 }
  recipe: { origin: project, ingredients: { eggplant: 200, onion: 50, tomato: 60, olive-oil: 25, garlic: 5 }, yieldGrams: 240 }

- id: kuru-fasulye
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Kuru fasulye (white bean stew with meat), pasulj]
    fr: [Kuru fasulye]
    es: [Kuru fasulye]
    de: [Kuru Fasulye, Pasulj, serbische Bohnensuppe, Grah]
    zh-Hans: [土耳其肉炖白豆]
    zh-Hant: [土耳其肉燉白豆]
  servings: { portion: 330 }
  recipe: { origin: project, ingredients: { white-beans-cooked: 180, beef-cooked: 40, beef-broth: 80, onion: 25, tomato-paste: 12, butter: 8 }, yieldGrams: 330 }

- id: pilav-turkish
  category: dishes
  cuisine: mediterranean
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Turkish rice pilav]
    fr: [Riz pilav turc]
    es: [Arroz pilav turco]
    de: [Pilav, türkischer Reis, Pilaw]
    zh-Hans: [土耳其黄油饭]
    zh-Hant: [土耳其奶油飯]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { rice-white-dry: 55, pasta-dry: 7, chicken-broth: 125, butter: 9 }, yieldGrams: 180 }

- id: kokorec
  category: fastFood
  cuisine: mediterranean
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Kokoreç (in bread), kokoretsi]
    fr: [Kokoreç (en sandwich)]
    es: [Kokoreç (en pan)]
    de: [Kokoreç (im Brot), Kokoretsi]
    zh-Hans: [土耳其烤羊肠夹饼]
    zh-Hant: [土耳其烤羊腸麵包]
  servings: { piece: 250 }
  recipe: { origin: project, ingredients: { beef-tripe-cooked: 85, sweetbreads-cooked: 35, baguette: 105, tomato: 25 } }

- id: stuffed-mussels-turkish
  category: dishes
  cuisine: mediterranean
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Midye dolma (rice-stuffed mussels)]
    fr: [Midye dolma]
    es: [Midye dolma]
    de: [Midye Dolma, gefüllte Muscheln]
    zh-Hans: [土耳其贻贝酿饭]
    zh-Hant: [土耳其淡菜鑲飯]
  servings: { portion: 160, piece: 20 }
  recipe: { origin: project, ingredients: { mussels-raw: 80, rice-white-cooked: 85, onion: 12, olive-oil: 7 }, yieldGrams: 160 }

- id: tantuni
  category: fastFood
  cuisine: mediterranean
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Tantuni]
    fr: [Tantuni]
    es: [Tantuni]
    de: [Tantuni]
    zh-Hans: [土耳其炒牛肉卷饼]
    zh-Hant: [土耳其炒牛肉捲餅]
  servings: { piece: 220 }
  recipe: { origin: project, ingredients: { beef-cooked: 85, tortilla-flour: 70, tomato: 35, onion: 18, parsley: 4, vegetable-oil: 8 } }

- id: yogurt-soup
  category: soups
  cuisine: mediterranean
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Turkish yogurt soup, yayla çorbası, tarhana soup]
    fr: [Soupe turque au yaourt]
    es: [Sopa turca de yogur]
    de: [Joghurtsuppe, Yayla Çorbası, Tarhana]
    zh-Hans: [土耳其酸奶汤]
    zh-Hant: [土耳其優格湯]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { chicken-broth: 190, yogurt-plain: 70, rice-white-cooked: 30, wheat-flour: 5, butter: 5 } }

- id: simit
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: rare
  names:
    en: [Simit, koulouri]
    fr: [Simit]
    es: [Simit]
    de: [Simit, Sesamring, Sesamkringel]
    zh-Hans: [土耳其芝麻圈]
    zh-Hant: [土耳其芝麻圈]
  servings: { piece: 110 }
  recipe: { origin: project, ingredients: { wheat-flour: 70, water: 42, yeast-fresh: 2, sesame-seeds: 14, syrup: 4 }, yieldGrams: 110 }

- id: pogaca
  category: dishes
  cuisine: mediterranean
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Poğaça (cheese bun), pogácsa]
    fr: [Poğaça]
    es: [Poğaça]
    de: [Poğaça, Pogatschen, Pogatscherl, Açma]
    zh-Hans: [土耳其奶酪小面包]
    zh-Hant: [土耳其起司小麵包]
  servings: { piece: 75 }
  recipe: { origin: project, ingredients: { wheat-flour: 38, yogurt-plain: 15, butter: 14, feta: 14, egg: 4, yeast-fresh: 2 }, yieldGrams: 75 }

- id: kunefe
  category: sweets
  cuisine: mediterranean
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Künefe, knafeh, kunafa]
    fr: [Künefe, knafeh]
    es: [Künefe, knafeh]
    de: [Künefe, Knafeh, Kadayıf]
    zh-Hans: [库纳法]
    zh-Hant: [庫納法]
  servings: { portion: 170 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { filo-pastry: 55, mozzarella: 50, butter: 22, sugar: 40, water: 20, pistachios: 5 }, yieldGrams: 170 }

- id: tulumba
  category: sweets
  cuisine: mediterranean
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Tulumba, lokma, loukoumades]
    fr: [Tulumba, lokma]
    es: [Tulumba, lokma]
    de: [Tulumba, Lokma, Loukoumades]
    zh-Hans: [土耳其糖浆炸糕]
    zh-Hant: [土耳其糖漿炸糕]
  servings: { portion: 100, piece: 25 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 24, egg: 12, vegetable-oil: 13, sugar: 38, water: 30 }, yieldGrams: 100 }

- id: cholent
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Cholent]
    fr: [Tcholent]
    es: [Cholent]
    de: [Tscholent, Scholet, Schalet]
    zh-Hans: [犹太安息日炖菜]
    zh-Hant: [猶太安息日燉菜]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { beef-cooked: 525, potato: 700, white-beans-dry: 200, barley-dry: 130, onion: 250, beef-broth: 900 }, yieldGrams: 2400 }

- id: noodle-kugel
  category: dishes
  cuisine: international
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Noodle kugel, kugel, noodle pudding]
    fr: [Kugel de nouilles]
    es: [Kugel de fideos]
    de: [Kugel (jüdischer Nudelauflauf), Lokschenkugel]
    zh-Hans: [犹太面条布丁]
    zh-Hant: [猶太麵條布丁]
  servings: { piece: 145 }
  recipe: { origin: fndds, reference: '58149110', ingredients: { egg-noodles-cooked: 71.7, egg: 17.9, raisins: 13, margarine: 5.1, sugar: 2.2, lemon: 1.1 }, yieldGrams: 100 }

- id: chopped-liver
  category: organMeat
  cuisine: international
  mealRole: savorySpread
  preparation: cooked
  frequency: rare
  names:
    en: [Chopped liver]
    fr: [Foie haché]
    es: [Hígado picado]
    de: [Gehackte Leber, Geflügelleberwurst, Geflügelleberpastete, Hühnerleberpastete]
    zh-Hans: [犹太鸡肝酱]
    zh-Hant: [猶太雞肝醬]
  servings: { portion: 60, tablespoon: 14 }
  recipe: { origin: project, ingredients: { chicken-liver-cooked: 360, egg-boiled: 150, onion: 200, vegetable-oil: 50 }, yieldGrams: 680 }

- id: rugelach
  category: sweets
  cuisine: international
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Rugelach]
    fr: [Rugelach]
    es: [Rugelach]
    de: [Rugelach, Rogaliki]
    zh-Hans: [犹太牛角酥]
    zh-Hant: [猶太牛角酥]
  servings: { piece: 28 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 250, butter: 220, cream-cheese: 220, sugar: 130, walnuts: 110, jam: 150, raisins: 80 }, yieldGrams: 1030 }

- id: babka
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Babka]
    fr: [Babka]
    es: [Babka]
    de: [Babka, Schokozopf]
    zh-Hans: [巴布卡面包]
    zh-Hant: [巴布卡麵包]
  servings: { slice: 70 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 530, butter: 270, sugar: 280, egg: 150, milk-whole: 130, dark-chocolate: 130, yeast-fresh: 25 }, yieldGrams: 1400 }

- id: hamantaschen
  category: sweets
  cuisine: international
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Hamantaschen]
    fr: [Oreilles d’Aman]
    es: [Orejas de Amán]
    de: [Hamantaschen]
    zh-Hans: [哈曼三角饼]
    zh-Hant: [哈曼三角餅]
  servings: { piece: 35 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 300, butter: 140, sugar: 130, egg: 70, jam: 150, poppy-seeds: 60 }, yieldGrams: 780 }

- id: tzimmes
  category: dishes
  cuisine: international
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Tzimmes]
    fr: [Tsimmes]
    es: [Tzimmes]
    de: [Zimmes, Tzimmes]
    zh-Hans: [犹太蜜炖胡萝卜]
    zh-Hant: [猶太蜜燉紅蘿蔔]
  servings: { portion: 170 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { carrot: 500, sweet-potato: 450, prunes: 130, orange-juice: 200, honey: 70 }, yieldGrams: 1200 }

- id: gefilte-fish
  category: dishes
  cuisine: international
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Gefilte fish]
    fr: [Gefilte fish, carpe farcie]
    es: [Gefilte fish, guefilte fish]
    de: [Gefilte Fisch, gefillte Fisch]
    zh-Hans: [犹太鱼饼]
    zh-Hant: [猶太魚餅]
  servings: { portion: 120, piece: 60 }
  recipe: { origin: fndds, reference: '27250060', ingredients: { carp-raw: 60, fish-broth: 19, onion: 10, wheat-flour: 10, salt: 1 } }

- id: knish
  category: dishes
  cuisine: international
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Knish]
    fr: [Knish]
    es: [Knish, knishe]
    de: [Knisch]
    zh-Hans: [犹太馅饼]
    zh-Hant: [猶太餡餅]
  servings: { piece: 60 }
  recipe: { origin: fndds, reference: '58122320', ingredients: { wheat-flour: 38.9, cottage-cheese: 31.4, egg: 20.8, margarine: 19.5 }, yieldGrams: 100 }

- id: matzo
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: rare
  names:
    en: [Matzo, matzah]
    fr: [Pain azyme, matza]
    es: [Matzá, pan ácimo]
    de: [Matze, Mazze, ungesäuertes Brot]
    zh-Hans: [犹太无酵饼]
    zh-Hant: [猶太無酵餅]
  servings: { piece: 28 }
  recipe: { origin: fcid, reference: '18217', ingredients: { wheat-flour: 108.4 }, yieldGrams: 100 }

- id: matzo-ball-soup
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Matzo ball soup]
    fr: [Bouillon aux kneidler]
    es: [Sopa de bolas de matzá]
    de: [Matzeknödelsuppe, Kneidlach]
    zh-Hans: [犹太面丸汤]
    zh-Hant: [猶太麵丸湯]
  servings: { bowl: 350, cup: 245 }
  recipe: { origin: fndds, reference: '58404500', ingredients: { chicken-broth: 49.6, egg: 14.9, onion: 14.6, matzo: 9.9, celery: 6.7, carrot: 6.5 }, yieldGrams: 100 }

- id: muesli-with-milk
  category: grains
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Muesli with milk]
    fr: [Muesli au lait]
    es: [Muesli con leche]
    de: [Müsli mit Milch, Haferflocken mit Milch]
    zh-Hans: [牛奶什锦麦片]
    zh-Hant: [牛奶什錦麥片]
  servings: { bowl: 240 }
  recipe: { origin: project, ingredients: { muesli: 60, milk-whole: 180 } }

- id: vegetable-spread
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Vegetable and sunflower seed spread]
    fr: [Tartinade végétale]
    es: [Paté vegetal de pipas]
    de: [Gemüseaufstrich, veganer Aufstrich, vegetarischer Brotaufstrich, Streichcreme, Tomatenaufstrich]
    zh-Hans: [蔬菜葵花籽抹酱]
    zh-Hant: [蔬菜葵花籽抹醬]
  servings: { portion: 30, tablespoon: 15 }
  recipe: { origin: project, ingredients: { bell-pepper-red: 35, sunflower-seeds: 20, vegetable-oil: 18, tomato-paste: 12, water: 15 } }

- id: zucchini-fritters
  category: dishes
  cuisine: mediterranean
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Zucchini fritters, mücver]
    fr: [Galettes de courgettes, mücver]
    es: [Tortitas de calabacín]
    de: [Zucchinipuffer, Mücver, Gemüsepuffer, Zucchinilaibchen]
    zh-Hans: [西葫芦煎饼]
    zh-Hant: [櫛瓜煎餅]
  servings: { portion: 180, piece: 60 }
  recipe: { origin: project, ingredients: { zucchini: 500, egg: 100, wheat-flour: 90, feta: 80, vegetable-oil: 50 }, yieldGrams: 640 }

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
    fr: ['Oie rôtie, chou rouge et knödel']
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
    fr: [Porc fumé aux fruits secs de Silésie]
    es: [Cerdo ahumado con fruta seca de Silesia]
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
    fr: [Porc bouilli aux racines à la styrienne]
    es: [Cerdo cocido con raíces de Estiria]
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

- id: pork-belly-parsley-sauce
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Stegt flæsk (fried pork belly with potatoes)]
    fr: [Stegt flæsk]
    es: [Stegt flæsk]
    de: [Stegt flæsk]
    zh-Hans: [丹麦煎五花肉配土豆]
    zh-Hant: [丹麥煎五花肉配馬鈴薯]
  servings: { plate: 420 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 130, potato-boiled: 200, white-sauce: 85, parsley: 5 } }

- id: sandwich-cake
  category: dishes
  cuisine: international
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Smörgåstårta (sandwich cake)]
    fr: [Smörgåstårta]
    es: [Smörgåstårta]
    de: [Smörgåstårta, Brottorte, Sandwichtorte]
    zh-Hans: [瑞典三明治蛋糕]
    zh-Hant: [瑞典三明治蛋糕]
  servings: { slice: 200 }
  recipe: { origin: project, ingredients: { bread-white: 55, shrimp-cooked: 35, salmon-smoked: 30, egg-boiled: 20, mayonnaise: 25, sour-cream: 25, cucumber: 10 } }

- id: fish-loaf-pie
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Coulibiac (fish pie), kalakukko]
    fr: [Koulibiac]
    es: [Kulebiaka]
    de: [Kulebjaka, Kalakukko, Lachs im Blätterteig]
    zh-Hans: [俄式鱼馅饼]
    zh-Hant: [俄式魚肉派]
  servings: { slice: 200 }
  recipe: { origin: project, ingredients: { salmon-cooked: 85, puff-pastry: 70, rice-white-cooked: 25, egg-boiled: 15, mushrooms-cooked: 15 }, yieldGrams: 200 }

- id: chakhokhbili
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chakhokhbili (Georgian chicken stew)]
    fr: [Tchakhokhbili]
    es: [Chajojbili]
    de: [Tschachochbili]
    zh-Hans: [格鲁吉亚番茄炖鸡]
    zh-Hant: [喬治亞番茄燉雞]
  servings: { portion: 320 }
  recipe: { origin: project, ingredients: { chicken-cooked: 165, tomato: 140, onion: 55, cilantro: 5, butter: 8 }, yieldGrams: 320 }

- id: pkhali
  category: dishes
  cuisine: international
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Pkhali (spinach and walnut pâté)]
    fr: [Pkhali]
    es: [Pjali]
    de: [Pchali, Pkhali]
    zh-Hans: [格鲁吉亚菠菜核桃泥]
    zh-Hant: [喬治亞菠菜核桃泥]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { spinach-cooked: 65, walnuts: 25, onion: 5, garlic: 2, vinegar: 3 } }

- id: tkemali
  category: condiments
  cuisine: international
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Tkemali (sour plum sauce)]
    fr: [Tkemali]
    es: [Tkemali]
    de: [Tkemali]
    zh-Hans: [格鲁吉亚酸李酱]
    zh-Hant: [喬治亞酸李醬]
  servings: { tablespoon: 17 }
  recipe: { origin: project, ingredients: { plum: 500, garlic: 15, cilantro: 15, dill: 10 }, yieldGrams: 400 }

- id: guvec
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Güveç (lamb and vegetable casserole)]
    fr: [Güveç]
    es: [Güveç]
    de: [Güveç, Türlü, Sac Kavurma]
    zh-Hans: [土耳其砂锅炖肉]
    zh-Hant: [土耳其砂鍋燉肉]
  servings: { portion: 380 }
  recipe: { origin: project, ingredients: { lamb-cooked: 120, eggplant: 90, tomato: 90, potato: 60, bell-pepper-green: 35, onion: 30, olive-oil: 10 }, yieldGrams: 380 }

- id: sucuk-with-eggs
  category: dishes
  cuisine: mediterranean
  mealRole: breakfast
  preparation: cooked
  frequency: rare
  names:
    en: [Eggs with sucuk]
    fr: [Œufs au soudjouk]
    es: [Huevos con sucuk]
    de: [Sucuk mit Ei, Sucuklu Yumurta]
    zh-Hans: [土耳其香肠煎蛋]
    zh-Hant: [土耳其香腸煎蛋]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { salami: 55, fried-egg: 95 } }

- id: wheat-berry-pudding
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sweet wheat berry pudding, ashure, kutia]
    fr: [Dessert de blé aux fruits secs, aşure, koutia]
    es: [Postre de trigo, aşure, kutia]
    de: [Süßer Weizenpudding, Aşure, Kutja]
    zh-Hans: [麦粒甜粥]
    zh-Hant: [麥粒甜粥]
  servings: { smallBowl: 200 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour-whole: 250, chickpeas-cooked: 120, white-beans-cooked: 120, mixed-dried-fruit: 200, walnuts: 80, sugar: 380, water: 1500 }, yieldGrams: 2400 }

- id: somloi-trifle
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Somlói galuska (Hungarian trifle)]
    fr: [Somlói galuska]
    es: [Somlói galuska]
    de: [Somlauer Nockerl, Schomlauer Nockerl]
    zh-Hans: [匈牙利核桃海绵甜点]
    zh-Hant: [匈牙利核桃海綿甜點]
  servings: { portion: 180 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sponge-cake: 65, custard: 55, whipped-cream: 25, chocolate: 15, walnuts: 10, raisins: 7, rum: 3 } }

- id: chocolate-dipped-fruit
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Chocolate-dipped fruit]
    fr: [Fruits enrobés de chocolat]
    es: [Fruta bañada en chocolate]
    de: [Schokofrüchte, Schokobanane, Schokoerdbeeren]
    zh-Hans: [巧克力水果串]
    zh-Hant: [巧克力水果串]
  servings: { skewer: 120 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { banana: 45, strawberries: 45, chocolate: 30 } }

- id: rhubarb-compote
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Rhubarb compote (sweetened)]
    fr: [Compote de rhubarbe (sucrée)]
    es: [Compota de ruibarbo (con azúcar)]
    de: [Rhabarberkompott, Stachelbeerkompott]
    zh-Hans: [糖煮大黄]
    zh-Hant: [糖煮大黃]
  servings: { portion: 130 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { rhubarb: 500, sugar: 120, water: 60 }, yieldGrams: 630 }

- id: egg-punch
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Hot egg punch, Eierpunsch]
    fr: [Punch chaud aux œufs]
    es: [Ponche caliente de huevo]
    de: [Eierpunsch, Eiergrog]
    zh-Hans: [德式热蛋酒]
    zh-Hant: [德式熱蛋酒]
  servings: { mug: 200 }
  alcoholType: spirits
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wine-white: 130, egg: 25, sugar: 22, rum: 23 } }

- id: chestnut-soup
  category: soups
  cuisine: german
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Chestnut soup]
    fr: [Velouté de châtaignes]
    es: [Crema de castañas]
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

- id: meat-filled-crepes
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Meat-filled crêpes, Hortobágyi palacsinta]
    fr: [Crêpes farcies à la viande]
    es: [Crepes rellenas de carne]
    de: [Fleischpalatschinken, Hortobágyi Palatschinken, Pfannkuchen mit Hackfleisch]
    zh-Hans: [匈牙利肉馅薄饼]
    zh-Hant: [匈牙利肉餡薄餅]
  servings: { portion: 300 }
  recipe: { origin: project, ingredients: { crepe: 120, goulash: 150, sour-cream: 30 } }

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
    de: [Töttchen]
    zh-Hans: [明斯特小牛杂烩]
    zh-Hant: [明斯特燉小牛雜]
  servings: { portion: 300 }
  recipe: { origin: project, ingredients: { veal-cooked: 80, beef-tongue-cooked: 40, beef-heart-raw: 45, beef-broth: 120, onion: 25, wheat-flour: 7 }, yieldGrams: 300 }

- id: hunkar-begendi
  category: dishes
  cuisine: mediterranean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Hünkar beğendi (lamb on eggplant purée)]
    fr: [Hünkar beğendi]
    es: [Hünkar beğendi]
    de: [Hünkar Beğendi, Ali Nazik]
    zh-Hans: [土耳其羊肉配茄泥]
    zh-Hant: [土耳其羊肉配茄泥]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { lamb-cooked: 125, eggplant: 190, white-sauce: 70, tomato-sauce: 45, gouda: 15 }, yieldGrams: 380 }
