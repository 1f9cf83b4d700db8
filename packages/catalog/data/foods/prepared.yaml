- id: chocolate
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: everyday
  names:
    en: [Chocolate, milk chocolate, chocolate bar, chocolate chips, Hershey bar, Dairy Milk, Hershey’s Kisses, Aero, Toblerone, Galaxy, Cadbury, Cadbury Flake, Twirl, Wispa, chocolate buttons, Easter egg, Dove chocolate, Crunch bar, Terry’s Chocolate Orange, Freddo, milk chocolate candy, Kinder egg, Yorkie, milk chocolate bar]
    fr: [Chocolat, chocolat au lait, tablette de chocolat, pépites de chocolat, carré de chocolat, chocolat aux noisettes, Lindt, Côte d’Or, Crunch, Toblerone, chocolat praliné, œuf en chocolat, barre de chocolat, Kinder Surprise]
    es: [Chocolate, chocolate con leche, tableta de chocolate, onza de chocolate, barra de chocolate]
    de: [Schokolade, Vollmilchschokolade, Milchschokolade, Kuvertüre, Schoggi, Nussschokolade, Kinderschokolade, Schokostreusel, Schokotropfen, Schoko, Milka, Kinderriegel, Ritter Sport, Toblerone, Schokohase, Osterhase, Schokonikolaus, Schokoweihnachtsmann, Hagelslag, Yogurette, Merci, Überraschungsei, Schokoeier, Schogetten, Lindt, Blockschokolade, Katzenzungen, Tafel Schokolade, Schokobons]
    zh-Hans: [巧克力, 牛奶巧克力, 德芙, 朱古力]
    zh-Hant: [巧克力, 牛奶巧克力, 朱古力]
  servings: { portion: 28, piece: 7, bar: 44 }
  fructoseFlag: true
  measurements:
    - [usda-2025, Chocolate, 8.1]

- id: biscuit-plain
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: everyday
  names:
    en: [Plain biscuits, tea biscuits, Marie biscuits, digestives, rich tea, digestive biscuit, malted milk biscuit, Nice biscuit, arrowroot biscuit, rich tea biscuit]
    fr: [Biscuit sec, biscuit, petit-beurre, langue de chat, Petit Lu, gâteau sec, petit gâteau, navette, biscuit rose de Reims, Petit Brun]
    es: [Galletas María, galletas, galletitas, galletas digestive, galletas dulces, galletas integrales, galletas de vainilla, galletas de desayuno]
    de: [Butterkeks, Keks, Vollkornkeks, Leibniz, Dinkelkeks]
    zh-Hans: [饼干, 玛丽饼干, 消化饼干, 旺仔小馒头, 压缩饼干, 早餐饼干, 钙奶饼干]
    zh-Hant: [餅乾, 瑪麗餅, 消化餅, 孔雀餅乾, 牛奶餅乾, 營養口糧]
  servings: { portion: 30, piece: 8 }
  measurements:
    - [nhc-2024, 饼干, 11]

- id: mooncake
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Mooncake]
    fr: [Gâteau de lune]
    es: [Pastel de luna]
    de: [Mondkuchen]
    zh-Hans: [月饼, 广式月饼, 冰皮月饼, 莲蓉月饼, 蛋黄月饼, 蛋黄莲蓉月饼, 流心月饼, 苏式月饼, 枣泥月饼]
    zh-Hant: [月餅, 廣式月餅, 冰皮月餅, 蓮蓉月餅, 奶黃月餅, 雙黃蓮蓉月餅]
  servings: { piece: 90, large: 180 }
  fructoseFlag: true
  measurements:
    - [nhc-2024, 月饼, 29]

- id: mooncake-red-bean
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Red bean mooncake]
    fr: [Gâteau de lune aux haricots rouges]
    es: [Pastel de luna de judía roja]
    de: [Mondkuchen mit Bohnenpaste]
    zh-Hans: [豆沙月饼]
    zh-Hant: [豆沙月餅]
  servings: { piece: 90, large: 180 }
  fructoseFlag: true
  measurements:
    - [cfct-2019, 米旗月饼（豆沙）, 85]

- id: mung-bean-cake
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Mung bean cake]
    fr: [Gâteau de haricots mungo]
    es: [Pastel de judía mungo]
    de: [Mungobohnenkuchen]
    zh-Hans: [绿豆糕]
    zh-Hant: [綠豆糕, 綠豆黃, 糕仔]
  servings: { piece: 30 }
  fructoseFlag: true
  measurements:
    - [nhc-2024, 绿豆糕, 56]

- id: tiger-skin-cake
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Tiger skin cake]
    fr: [Gâteau roulé tigré]
    es: [Bizcocho piel de tigre]
    de: [Tigerfell-Biskuitrolle]
    zh-Hans: [虎皮糕, 虎皮蛋糕]
    zh-Hant: [虎皮蛋糕]
  servings: { slice: 60 }
  fructoseFlag: true
  measurements:
    - [nhc-2024, 虎皮糕, 13]

- id: changbai-cake
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Changbai sponge cake]
    fr: [Biscuit moelleux de Changbai]
    es: [Bizcocho de Changbai]
    de: [Changbai-Biskuit]
    zh-Hans: [长白糕]
    zh-Hant: [長白糕]
  servings: { piece: 25 }
  fructoseFlag: true
  measurements:
    - [nhc-2024, 长白糕, 13]

- id: rice-cake-fried
  category: sweets
  mealRole: dessert
  preparation: cooked
  frequency: rare
  names:
    en: [Fried sticky rice cake, zhagao, Fried sugar cake]
    fr: [Beignet de riz gluant, Beignet chinois au sucre]
    es: [Buñuelo de arroz glutinoso, Buñuelo chino de azúcar]
    de: [Frittierter Klebreiskuchen, Frittierter Zuckerfladen]
    zh-Hans: [油炸糕, 炸糕, 糖糕, 炸糖糕, 糖油饼, 糖饼, 糖火烧, 糖油粑粑, 糖油果子, 开口笑]
    zh-Hant: [炸糕, 炸糖糕, 糖油粑粑, 豆沙鍋餅, 棗泥鍋餅, 高力豆沙]
  servings: { piece: 70 }
  measurements:
    - [nhc-2024, 油炸糕, 21]

# The table lists this row under instant foods, so it is the powder.
- id: black-sesame-soup-powder
  category: sweets
  mealRole: dessert
  preparation: dried
  frequency: rare
  names:
    en: [Black sesame soup (powder)]
    fr: [Soupe de sésame noir (poudre)]
    es: [Sopa de sésamo negro (polvo)]
    de: [Schwarze Sesamsuppe (Pulver)]
    zh-Hans: [黑芝麻糊（粉）, 芝麻糊]
    zh-Hant: [黑芝麻糊（粉）, 芝麻糊]
  servings: { packet: 40 }
  fructoseFlag: true
  measurements:
    - [nhc-2024, 黑芝麻糊, 47]

- id: potato-chips
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: everyday
  names:
    en: [Potato chips, crisps, chips, potato crisps, Pringles, Lay’s, Ruffles, Walkers, kettle chips, barbecue chips, BBQ chips, salt and vinegar crisps, salt and vinegar chips, sour cream and onion chips, cheese and onion crisps, ready salted crisps, Hula Hoops, Quavers, potato sticks, ketchup chips, reduced-fat potato chips]
    fr: [Chips, chips de pommes de terre, croustilles, Pringles, Lay’s, paquet de chips, tuiles apéritif]
    es: [Patatas fritas de bolsa, papitas, patatas chips, Sabritas, papas de paquete, Ruffles, patatas onduladas, papas fritas de bolsa]
    de: [Kartoffelchips, Chips, Paprikachips, Stapelchips, Pommes-Chips]
    zh-Hans: [薯片, 零食, 乐事, 可比克, 薯愿]
    zh-Hant: [洋芋片, 薯片, 馬鈴薯片, 品客, 樂事, 卡樂B]
  servings: { portion: 28, packet: 50 }
  measurements:
    - [nhc-2024, 薯片, 32]
    - [cfct-2019, 薯片, 28]

- id: popcorn
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Popcorn, microwave popcorn, buttered popcorn, air-popped popcorn, movie theater popcorn, cheese popcorn, light popcorn, SkinnyPop, Smartfood, salted popcorn]
    fr: [Pop-corn, maïs soufflé]
    es: [Palomitas de maíz, palomitas, pochoclo, cotufas, pororó, cabritas, crispetas, canguil, canchita, palomitas de microondas]
    de: [Popcorn]
    zh-Hans: [爆米花]
    zh-Hant: [爆米花, 爆谷, 爆穀]
  servings: { bowl: 33, cup: 11 }
  measurements:
    - [nhc-2024, 爆米花, 20]

- id: rice-crackers
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Rice crackers, senbei, puffed rice cakes, rice cakes, popcorn cakes, gluten-free crackers]
    fr: [Crackers de riz, galettes de riz soufflé, galette de riz, galette de maïs soufflé]
    es: [Galletas de arroz, tortitas de arroz, tortitas de maíz]
    de: [Reiscracker, Reiswaffeln, Maiswaffeln, Mehrkornwaffeln]
    zh-Hans: [米饼, 雪饼, 仙贝, 旺旺雪饼, 旺旺仙贝, 米果]
    zh-Hant: [米果, 仙貝, 雪餅, 日式煎餅, 霰餅, 柿種, 柿之種, 醬油仙貝, 米菓, 米餅, 旺旺, 海苔仙貝, 御欠, 南部煎餅, 草加煎餅, 小米果, 歌舞伎揚]
  servings: { portion: 28, piece: 7 }
  measurements:
    - [usda-2025, Rice crackers, 14.2]
    - [nhc-2024, 雪饼, 28]

- id: guoba
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Crispy rice crust, guoba]
    fr: [Croûte de riz croustillante]
    es: [Costra de arroz crujiente]
    de: [Knusprige Reiskruste]
    zh-Hans: [锅巴, 小米锅巴, 糯米锅巴]
    zh-Hant: [鍋巴]
  servings: { portion: 30, packet: 60 }
  measurements:
    - [nhc-2024, 锅巴, 73]

- id: mahua
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Fried dough twist, mahua]
    fr: [Torsade frite chinoise]
    es: [Trenza frita china]
    de: [Frittierter Teigzopf]
    zh-Hans: [麻花, 馓子, 天津麻花, 小麻花, 排叉]
    zh-Hant: [麻花捲, 麻花]
  servings: { piece: 50, small: 15 }
  measurements:
    - [nhc-2024, 麻花, 39]

- id: dumplings-three-delicacies
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Three-delicacy dumplings, sanxian dumplings]
    fr: [Raviolis chinois aux trois délices]
    es: [Empanadillas chinas tres delicias]
    de: [Jiaozi mit drei Köstlichkeiten]
    zh-Hans: [三鲜水饺, 三鲜饺子, 虾仁饺子, 虾仁水饺, 海鲜饺子]
    zh-Hant: [三鮮水餃, 蝦仁水餃, 鮮蝦水餃]
  servings: { plate: 240, piece: 20 }
  measurements:
    - [nhc-2024, 水饺(三鲜馅), 145]

- id: dumplings-pork-celery
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork and celery dumplings]
    fr: [Raviolis chinois porc-céleri]
    es: [Empanadillas chinas de cerdo y apio]
    de: [Jiaozi mit Schwein und Sellerie]
    zh-Hans: [猪肉芹菜饺子, 芹菜猪肉水饺, 芹菜饺子, 猪肉芹菜水饺, 芹菜水饺]
    zh-Hant: [芹菜豬肉水餃]
  servings: { plate: 240, piece: 20 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 饺子(猪肉芹菜), 56]

- id: dumplings-pork-shiitake
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork and shiitake dumplings]
    fr: [Raviolis chinois porc-shiitaké]
    es: [Empanadillas chinas de cerdo y shiitake]
    de: [Jiaozi mit Schwein und Shiitake]
    zh-Hans: [猪肉香菇饺子, 香菇猪肉水饺, 香菇肉饺, 猪肉香菇水饺]
    zh-Hant: [香菇豬肉水餃]
  servings: { plate: 240, piece: 20 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 饺子(猪肉香菇馅), 42]

- id: baozi-lamb-radish
  category: dishes
  cuisine: chinese
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Lamb and radish steamed bun]
    fr: [Brioche vapeur agneau-radis]
    es: [Baozi de cordero y rábano]
    de: [Baozi mit Lamm und Rettich]
    zh-Hans: [羊肉萝卜包子, 羊肉包子]
    zh-Hant: [羊肉蘿蔔包子]
  servings: { portion: 160, piece: 80 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 包子(羊肉萝卜馅), 35]

- id: zongzi-pork
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork zongzi, sticky rice dumpling with pork, bak chang]
    fr: [Zongzi au porc]
    es: [Zongzi de cerdo]
    de: [Zongzi mit Schweinefleisch]
    zh-Hans: [肉粽, 肉粽子, 鲜肉粽, 粽子, 蛋黄肉粽]
    zh-Hant: [肉粽, 鹹肉粽, 南部粽, 北部粽, 粽子, 裹蒸粽, 燒肉粽, 客家粽, 粿粽, 湖州粽, 娘惹粽, 鹹肉糭, 糭]
  servings: { piece: 180 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 肉粽子, 18]

- id: zongzi-plain
  category: dishes
  cuisine: chinese
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Zongzi (plain), sticky rice dumpling]
    fr: [Zongzi (nature)]
    es: [Zongzi (sin relleno)]
    de: [Zongzi (ohne Füllung)]
    zh-Hans: [白粽, 碱水粽, 清水粽]
    zh-Hant: [白粽, 鹼粽, 粳粽, 梘水粽, 鹼水粽, 馬來粽]
  servings: { piece: 120 }
  measurements:
    - [nhc-2024, 粽子, 12]
