- id: beer
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: everyday
  names:
    en: [Beer, lager, pilsner, draft beer, light beer, Budweiser, Bud Light, Heineken, Corona, Coors, Stella Artois, malt liquor, draught beer, Miller Lite, Michelob Ultra, Coors Light, Modelo, Carling, Foster’s, Molson, Peroni, low carb beer, pint of lager]
    fr: [Bière, bière blonde, bière pression, pils, demi de bière, pinte de bière, Heineken, Kronenbourg, bière Corona, Picon bière, Desperados, "1664", Jupiler, Stella Artois, demi, canette de bière, Pelforth]
    es: [Cerveza, caña, cerveza rubia, chela, birra, caguama, botellín de cerveza, cerveza Corona, chopp, jarra de cerveza, michelada, cheve, cerveza de barril, cerveza tostada, cerveza de lata, litrona, tercio de cerveza, quinto de cerveza, schop, Mahou, Cruzcampo, Estrella Galicia, Quilmes, cerbeza, cerveza sin gluten]
    de: [Bier, Pils, Helles, Export, Kölsch, Märzen, Lager, Pilsner, Pilsener, helles Bier, Kellerbier, Zwickl, Lagerbier, Fassbier, Festbier, Landbier, Gose, Maß Bier, Halbe, Seidl, Krügerl, Stange Bier, Dosenbier, Flaschenbier, Oktoberfestbier, Exportbier, Zoigl, Krombacher, Bitburger, Warsteiner, Beck’s, Augustiner, Gösser, Feldschlösschen, Jever, Stange]
    zh-Hans: [啤酒, 生啤, 扎啤, 青岛啤酒, 雪花啤酒, 燕京啤酒, 百威, 纯生, 冰啤, 哈尔滨啤酒, 哈啤, 乌苏, 乌苏啤酒, 珠江啤酒, 重庆啤酒, 勇闯天涯, 喜力, 科罗娜, 嘉士伯, 乐堡, 崂山啤酒, 百威啤酒, 鲜啤, 雪花]
    zh-Hant: [啤酒, 生啤酒, 台啤, 台灣啤酒, 海尼根, 百威, 金牌啤酒, 臺灣啤酒, 生力啤, 拉格, 皮爾森, 淡啤酒, 青島啤酒, 嘉士伯, 喜力, 藍妹, 可樂娜, 朝日啤酒, 麒麟啤酒]
  servings: { bottle: 360, can: 360, pint: 480, glass: 250, fluidOunce: 30 }
  alcoholType: beer
  measurements:
    - [usda-2025, Beer for export (higher wort content than typical Austrian Lager), 10.66]
    - [usda-2025, 'Beer, ‘regular’ type, various brands', 8.48]
    - [usda-2025, 'Beer, Pils', 9.83]
    - [cfct-2019, 佳士伯啤酒, 10]
    - [cfct-2019, 青岛啤酒, 7]
    - [cfct-2019, 百威啤酒, 7]
    - [cfct-2019, 五星金麦啤酒, 6]
    - [cfct-2019, 蓝带啤酒, 6]
    - [cfct-2019, 哈啤小麦王, 6]
    - [cfct-2019, 新三星干啤, 6]
    - [cfct-2019, 北京啤酒, 6]
    - [cfct-2019, 北京纯生啤酒, 5]
    - [cfct-2019, 哈尔滨啤酒, 5]
    - [cfct-2019, '10°雪花清爽啤酒', 5]
    - [cfct-2019, '10°雪花啤酒', 5]
    - [cfct-2019, 燕京啤酒, 5]

- id: wine-red
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: everyday
  names:
    en: [Red wine, wine, merlot, cabernet sauvignon, pinot noir, shiraz, malbec, zinfandel, syrah, rioja, chianti, claret]
    fr: [Vin rouge, vin, bordeaux, bourgogne, beaujolais, côtes du Rhône, pinot noir, merlot, saint-émilion, pinard, médoc, cahors, chinon, brouilly, madiran, pomerol, châteauneuf-du-pape, vin de table, vin de Bordeaux, verre de rouge]
    es: [Vino tinto, vino, rioja, malbec, Ribera del Duero, cabernet, tempranillo, carménère, vino de mesa, vino crianza, garnacha tinta, lambrusco, vino tinto reserva]
    de: [Rotwein, Wein, Spätburgunder, Dornfelder, Zweigelt, Trollinger, Blaufränkisch, Lemberger, Merlot, Primitivo, Chianti, Blauburgunder, Portugieser, St. Laurent, Schwarzriesling, Rotwein trocken, trockener Rotwein, Vernatsch, Lagrein, Dôle]
    zh-Hans: [红葡萄酒, 红酒, 葡萄酒, 干红, 张裕, 长城干红, 赤霞珠, 拉菲, 干红葡萄酒]
    zh-Hant: [紅酒, 紅葡萄酒, 葡萄酒, 紅餐酒, 卡本內, 赤霞珠, 梅洛, 黑皮諾, 希哈, 不甜紅酒, 波爾多]
  servings: { glass: 150, bottle: 750, fluidOunce: 30 }
  alcoholType: wine
  measurements:
    - [usda-2025, Wine, 1.19]
    - [cfct-2019, 葡萄酒, 5]
    - [cfct-2019, 干红, 0]

- id: wine-white
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: everyday
  names:
    en: [White wine, chardonnay, sauvignon blanc, pinot grigio, riesling, moscato, chablis, chenin blanc, dry white wine, cooking wine]
    fr: [Vin blanc, chardonnay, muscadet, vin blanc sec, riesling, chablis, sancerre, sauvignon, sauternes, vin moelleux, monbazillac, pinot gris, sylvaner, aligoté, jurançon, vin jaune, fendant, vin d’Alsace, vin blanc moelleux, bourgogne blanc]
    es: [Vino blanco, albariño, verdejo, txakoli, chardonnay, torrontés, vino para cocinar, ribeiro, vino de Rueda, vino blanco seco]
    de: [Weißwein, Riesling, Grauburgunder, Grüner Veltliner, Weißburgunder, Silvaner, Müller-Thurgau, Chardonnay, Gewürztraminer, Eiswein, Gutedel, Kerner, Scheurebe, Welschriesling, Rivaner, Bacchus, Muskateller, Fendant, Weißwein trocken, trockener Weißwein, Heuriger]
    zh-Hans: [白葡萄酒, 干白]
    zh-Hant: [白葡萄酒, 白酒, 白餐酒, 夏多內, 霞多麗, 白蘇維濃, 長相思, 麗絲玲, 雷司令, 不甜白酒]
  servings: { glass: 150, bottle: 750, fluidOunce: 30 }
  alcoholType: wine
  similarFoodId: wine-red

- id: whisky
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Whisky, whiskey, bourbon, scotch, Jack Daniel’s, Jameson, single malt, rye whiskey, Crown Royal, moonshine, whiskey and water, scotch and soda, whiskey neat, whiskey on the rocks]
    fr: [Whisky, bourbon, wisky]
    es: [Whisky, güisqui, bourbon]
    de: [Whisky, Whiskey, Bourbon]
    zh-Hans: [威士忌, 洋酒, 芝华士, 杰克丹尼]
    zh-Hant: [威士忌, 洋酒, 波本, 波本威士忌, 蘇格蘭威士忌, 單一麥芽威士忌, 麥卡倫, 約翰走路, 威士忌酒]
  servings: { shot: 42, glass: 63, fluidOunce: 30 }
  alcoholType: spirits
  measurements:
    - [usda-2025, Whiskey, 0.21]

- id: wine-rose
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Rosé wine, rosé, white zinfandel, blush wine]
    fr: [Vin rosé, rosé, rosé de Provence]
    es: [Vino rosado]
    de: [Roséwein, Rosé, Weißherbst, Schilcher, Rotling, Schillerwein]
    zh-Hans: [桃红葡萄酒]
    zh-Hant: [粉紅酒, 粉紅葡萄酒, 玫瑰紅酒]
  servings: { glass: 150, bottle: 750, fluidOunce: 30 }
  alcoholType: wine
  similarFoodId: wine-red

- id: wine-sparkling
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Sparkling wine, champagne, prosecco, cava]
    fr: [Vin mousseux, champagne, crémant, prosecco, coupe de champagne, champagne brut, clairette de Die, vin pétillant, crémant d’Alsace]
    es: [Vino espumoso, cava, champán, champaña, espumante, cava brut]
    de: [Sekt, Champagner, Prosecco, Schaumwein, Crémant, Perlwein, Rotkäppchen, Piccolo, Secco, Winzersekt]
    zh-Hans: [起泡酒, 香槟, 气泡酒]
    zh-Hant: [氣泡酒, 香檳, 汽酒, 氣泡葡萄酒, 普羅賽克]
  servings: { glass: 120, bottle: 750, fluidOunce: 30 }
  alcoholType: wine
  similarFoodId: wine-red

- id: beer-dark
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Dark beer, stout, porter, Guinness]
    fr: [Bière brune, stout, Guinness]
    es: [Cerveza negra, cerveza oscura]
    de: [Dunkles Bier, Schwarzbier, Altbier, Bockbier, Starkbier, Doppelbock, Dunkelbier, Rauchbier, Eisbock, Maibock, Bock, Alt, Weizenbock, dunkles Weizen, Dunkles, Köstritzer]
    zh-Hans: [黑啤, 黑啤酒]
    zh-Hant: [黑啤酒, 健力士, 司陶特]
  servings: { bottle: 360, can: 360, pint: 480, glass: 250, fluidOunce: 30 }
  alcoholType: beer
  measurements:
    - [usda-2025, 'Beer, dark', 13.51]
    - [cfct-2019, 燕京黑啤, 9]

- id: beer-wheat
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Wheat beer, hefeweizen]
    fr: [Bière blanche]
    es: [Cerveza de trigo]
    de: [Weizenbier, Weißbier, Hefeweizen, Kristallweizen, Berliner Weiße, Hefeweißbier, Weizen, Erdinger, Paulaner]
    zh-Hans: [小麦啤酒, 白啤]
    zh-Hant: [小麥啤酒, 白啤酒]
  servings: { bottle: 500, glass: 300, pint: 480, fluidOunce: 30 }
  alcoholType: beer
  measurements:
    - [usda-2025, 'Beer, from wheat', 8.05]

- id: ale
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Ale, IPA, pale ale, craft beer, real ale, bitter ale, pint of bitter, brown ale, amber ale, bitter, India pale ale]
    fr: [Bière artisanale, IPA, bière ambrée, bière rousse, bière d’abbaye, bière triple, Leffe, Grimbergen, Chimay, kriek, gueuze, Duvel, bière trappiste, bière belge, bière forte, Chouffe]
    es: [Cerveza artesanal, IPA]
    de: [Craft-Bier, Ale, IPA]
    zh-Hans: [精酿啤酒, 原浆啤酒, 精酿]
    zh-Hant: [精釀啤酒, 手工啤酒, 愛爾啤酒, 艾爾啤酒]
  servings: { bottle: 360, can: 360, pint: 480, glass: 250, fluidOunce: 30 }
  alcoholType: beer
  similarFoodId: beer-dark

- id: beer-low-alcohol
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Low-alcohol beer]
    fr: [Bière légère]
    es: [Cerveza baja en alcohol, cerveza light]
    de: [Leichtbier]
    zh-Hans: [低醇啤酒]
    zh-Hant: [低酒精啤酒]
  servings: { bottle: 360, can: 360, pint: 480, glass: 250, fluidOunce: 30 }
  alcoholType: beer
  measurements:
    - [usda-2025, 'Beer, low alcohol', 4.62]

- id: shandy
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Shandy, radler]
    fr: [Panaché, bière Monaco]
    es: [Clara (cerveza con limón), radler]
    de: [Radler, Alster, Alsterwasser, Biermischgetränk, Panaché, Russ, Russenmaß, Naturradler, Berliner Weiße mit Schuss]
    zh-Hans: [柠檬啤酒, 果啤]
    zh-Hant: [檸檬啤酒, 水果啤酒]
  servings: { bottle: 360, can: 360, pint: 480, glass: 250, fluidOunce: 30 }
  alcoholType: beer
  measurements:
    - [usda-2025, Radler (beer and lemonade mixture), 3.58]

# Hard cider has 5.92 g of sugars per 100 g (fndds 93106500).
- id: cider
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Cider (alcoholic), hard cider, perry, Strongbow, Angry Orchard, Magners]
    fr: [Cidre, cidre brut, poiré, cidre doux, bolée de cidre]
    es: [Sidra]
    de: [Apfelwein, Cidre, Cider, Äppelwoi, Ebbelwoi, saurer Most, Most, Viez, Apfelmost, Birnenmost, Äppler, Suure Moscht]
    zh-Hans: [苹果酒]
    zh-Hant: [蘋果酒, 西打酒]
  servings: { bottle: 360, can: 360, pint: 480, glass: 250, fluidOunce: 30 }
  fructoseFlag: true
  alcoholType: other
  similarFoodId: wine-red

- id: vodka
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Vodka, spirits, liquor, vodka soda, hard liquor, alcohol, Smirnoff, Tito’s, vodka and water]
    fr: [Vodka, spiritueux, alcool fort, alcool]
    es: [Vodka, alcohol]
    de: [Wodka, Vodka, Spirituosen, Alkohol]
    zh-Hans: [伏特加, 烈酒]
    zh-Hant: [伏特加, 烈酒, 伏特加酒]
  servings: { shot: 42, glass: 63, fluidOunce: 30 }
  alcoholType: spirits
  similarFoodId: whisky

- id: gin
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Gin]
    fr: [Gin]
    es: [Ginebra]
    de: [Gin, Jenever, Genever, Steinhäger, Wacholderschnaps]
    zh-Hans: [金酒, 杜松子酒]
    zh-Hant: [琴酒, 氈酒, 杜松子酒, 金酒]
  servings: { shot: 42, glass: 63, fluidOunce: 30 }
  alcoholType: spirits
  similarFoodId: whisky

- id: rum
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Rum, cachaça, Bacardi, Captain Morgan, spiced rum, dark rum, white rum]
    fr: [Rhum, rhum arrangé, rhum blanc, rhum ambré]
    es: [Ron, cachaza, ron añejo, ron blanco]
    de: [Rum, Grog]
    zh-Hans: [朗姆酒]
    zh-Hant: [蘭姆酒, 冧酒, 萊姆酒, 朗姆酒, 白蘭姆酒, 黑蘭姆酒, 深色蘭姆酒]
  servings: { shot: 42, glass: 63, fluidOunce: 30 }
  alcoholType: spirits
  similarFoodId: brandy

- id: tequila
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Tequila, mezcal, tequila ranch water]
    fr: [Tequila, mezcal]
    es: [Tequila, mezcal, tequila reposado, tequila blanco]
    de: [Tequila]
    zh-Hans: [龙舌兰酒]
    zh-Hant: [龍舌蘭酒]
  servings: { shot: 42, glass: 63, fluidOunce: 30 }
  alcoholType: spirits
  similarFoodId: brandy

- id: brandy
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Brandy, cognac, pisco]
    fr: [Cognac, armagnac, brandy]
    es: [Brandy, coñac, pisco]
    de: [Weinbrand, Cognac, Brandy, Asbach, Metaxa]
    zh-Hans: [白兰地, 干邑, 人头马, 轩尼诗, 马爹利]
    zh-Hant: [白蘭地, 干邑, 拔蘭地, 軒尼詩, 干邑白蘭地, 白蘭地酒]
  servings: { shot: 42, glass: 63, fluidOunce: 30 }
  alcoholType: spirits
  measurements:
    - [usda-2025, Brandy, 0.38]

- id: schnapps
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Schnapps, grappa, fruit brandy, kirsch]
    fr: [Eau-de-vie, calvados, kirsch, digestif, calva, marc de Bourgogne, grappa, gnôle, eau-de-vie de poire, eau-de-vie de mirabelle, peket, williamine, boukha]
    es: [Aguardiente, orujo, guaro, chupito, grapa, singani, cazalla]
    de: [Schnaps, Obstler, Korn, Grappa, Kirschwasser, Aquavit, Obstbrand, Doppelkorn, Williamsbrand, Birnenschnaps, Sliwowitz, Himbeergeist, Marillenschnaps, Marillenbrand, Enzian, Zwetschgenwasser, Zwetschgenschnaps, Trester, Klarer, Kümmelschnaps, Kornbrand, Williams, Pflümli, Träsch, Pálinka, Rakija, Tschatscha, Branntwein, Obstschnaps]
    zh-Hans: [水果白兰地]
    zh-Hant: [水果白蘭地, 櫻桃白蘭地, 蘋果白蘭地, 渣釀白蘭地, 櫻桃酒]
  servings: { shot: 20, glass: 42, fluidOunce: 30 }
  alcoholType: spirits
  similarFoodId: brandy

- id: pastis
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Pastis, ouzo, raki, absinthe]
    fr: [Pastis, Ricard, absinthe, Pastis 51, anisette, apéritif anisé, Pernod]
    es: [Anís (licor), pastis]
    de: [Anisschnaps, Ouzo, Raki]
    zh-Hans: [茴香酒]
    zh-Hant: [茴香酒, 艾碧斯]
  servings: { shot: 20, glass: 42, fluidOunce: 30 }
  alcoholType: spirits
  similarFoodId: brandy

- id: baijiu
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Baijiu, kaoliang, Moutai]
    fr: [Baijiu]
    es: [Baijiu]
    de: [Baijiu]
    zh-Hans: [白酒, 二锅头, 茅台, 高粱酒, 五粮液, 汾酒, 江小白, 老白干, 泸州老窖, 剑南春, 酱香酒, 粮食酒, 洋河, 郎酒, 牛栏山, 红星二锅头, 古井贡酒, 西凤酒, 习酒, 水井坊, 舍得, 国窖1573, 梦之蓝, 海之蓝, 天之蓝, 口子窖, 今世缘, 酒鬼酒, 董酒, 青稞酒, 茅台酒, 飞天茅台, 高度酒, 散白酒, 包谷酒, 烧刀子, 浓香型白酒, 清香型白酒, 酱香型白酒, 酒类, 酒精, 洋河大曲]
    zh-Hant: [高粱酒, 中式白酒, 茅台, 金門高粱, 二鍋頭, 白酒, 玫瑰露酒, 米酒頭, 竹葉青]
  servings: { glass: 50, shot: 15, fluidOunce: 30 }
  alcoholType: spirits
  measurements:
    - [cfct-2019, 白酒, 2]

- id: shochu
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Shochu, soju]
    fr: [Shochu, soju]
    es: [Shochu, soju]
    de: [Shochu, Soju]
    zh-Hans: [烧酒, 韩国烧酒]
    zh-Hant: [燒酒, 燒酎, 真露, 韓國燒酒, 泡盛]
  servings: { glass: 60, shot: 42, bottle: 360, fluidOunce: 30 }
  alcoholType: spirits
  measurements:
    - [usda-2025, Shochu (Japanese spirit liquor), 0.02]

- id: sake
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Sake]
    fr: [Saké]
    es: [Sake]
    de: [Sake]
    zh-Hans: [清酒, 日本酒]
    zh-Hant: [清酒, 日本酒, 吟釀, 大吟釀, 料理清酒]
  servings: { glass: 180, small: 45, fluidOunce: 30 }
  alcoholType: other
  measurements:
    - [usda-2025, Sake, 1.41]

- id: rice-wine
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Chinese rice wine, rice wine, Shaoxing wine, huangjiu]
    fr: [Vin de riz, vin de Shaoxing]
    es: [Vino de arroz, vino de Shaoxing]
    de: [Reiswein, Shaoxing-Wein]
    zh-Hans: [黄酒, 绍兴酒, 花雕酒, 料酒, 米酒, 女儿红, 加饭酒, 糯米酒, 古越龙山, 会稽山, 老酒, 客家娘酒, 即墨老酒, 稠酒]
    zh-Hant: [紹興酒, 黃酒, 花雕酒, 米酒, 料理米酒, 料酒, 小米酒, 紅露酒, 糯米酒, 馬格利, 瑪格利, 韓國米酒, 濁酒, 紹酒, 紅標米酒, 料理酒, 女兒紅]
  servings: { glass: 100, tablespoon: 15, fluidOunce: 30 }
  alcoholType: other
  measurements:
    - [usda-2025, Shoko-shu (Chinese liquor), 9.65]
    - [cfct-2019, 黄酒, 6]

# The flag follows the sweet kinds: 7.78 g of sugars per 100 g (sr26 14057).
- id: wine-fortified
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Fortified wine, port, sherry, vermouth, madeira, Marsala]
    fr: [Porto ou vin doux, porto, vermouth, xérès, vin doux naturel, vin muté, pineau, muscat de Rivesaltes, banyuls, madère, Martini blanc, Martini rouge, vin apéritif, pommeau, vin cuit, Lillet, pineau des Charentes, floc de Gascogne, ratafia, macvin, apéritif, muscat]
    es: [Jerez u oporto, jerez, oporto, vermut, vino generoso, vermú, vino fino, vino moscatel, vino dulce, Pedro Ximénez, vermut rojo, vermut blanco]
    de: [Likörwein, Portwein, Sherry, Wermut]
    zh-Hans: [加强葡萄酒, 波特酒, 雪利酒]
    zh-Hant: [加烈葡萄酒, 波特酒, 雪莉酒, 砵酒, 苦艾酒, 香艾酒, 威末酒, 馬德拉酒, 瑪莎拉酒, 馬沙拉酒, 雪利酒, 些厘酒]
  servings: { glass: 75, fluidOunce: 30 }
  fructoseFlag: true
  alcoholType: wine
  similarFoodId: wine-red

- id: plum-wine
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Plum wine, umeshu]
    fr: [Umeshu, liqueur de prune]
    es: [Licor de ciruela, umeshu]
    de: [Pflaumenwein, Umeshu]
    zh-Hans: [梅酒, 青梅酒]
    zh-Hant: [梅酒]
  servings: { glass: 90, fluidOunce: 30 }
  alcoholType: other
  fructoseFlag: true
  measurements:
    - [usda-2025, Ume liqueur, 0.19]

- id: liqueur
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Liqueur, amaretto, Irish cream, limoncello, triple sec, Baileys, Kahlúa, Campari, Aperol, Cointreau, Jägermeister, Pimm’s, White Russian, Irish coffee, Fireball, Malibu, Southern Comfort, sambuca, Grand Marnier, coffee liqueur, peach schnapps, mudslide, Jello shot, brandy Alexander, sloe gin, spiked eggnog]
    fr: [Liqueur, crème de cassis, Cointreau, limoncello, Suze, génépi, Grand Marnier, Baileys, amaretto, Chartreuse, triple sec, Get 27, Bénédictine, manzana, Picon]
    es: [Licor, pacharán, crema de whisky, licor de hierbas, fernet, Baileys, rompope, amaretto, limoncello, licor de café, crema de orujo, Licor 43, ponche crema, coquito, cola de mono, queimada, ratafía, licor de manzana, licor de naranja]
    de: [Likör, Kräuterlikör, Eierlikör, Amaretto, Aperol, Baileys, Jägermeister, Magenbitter, Ramazzotti, Campari, Kräuterschnaps, Limoncello, Kirschlikör, Sahnelikör, Zirbenschnaps, Underberg, Becherovka, Pfeffi, Kleiner Feigling, Berliner Luft, Apfelkorn, Kümmerling, Fernet, Averna, Unicum, Nusslikör, Pfefferminzlikör, Kaffeelikör, Orangenlikör, Marillenlikör, Schlehenlikör, Fruchtlikör, Bärenfang, Appenzeller Alpenbitter]
    zh-Hans: [利口酒, 力娇酒, 果酒, 百利甜, 桂花酒, 桃花酿, 桑葚酒, 荔枝酒, 杨梅酒]
    zh-Hant: [利口酒, 香甜酒, 奶酒, 君度橙酒, 橙酒, 柑曼怡, 咖啡酒, 咖啡利口酒, 卡魯哇, 貝禮詩, 杏仁酒, 力嬌酒, 檸檬酒, 金巴利, 野格]
  servings: { shot: 42, glass: 63, fluidOunce: 30 }
  alcoholType: spirits
  fructoseFlag: true
  similarFoodId: plum-wine

- id: hard-seltzer
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Hard seltzer, White Claw, Truly]
    fr: [Eau pétillante alcoolisée, hard seltzer]
    es: [Hard seltzer]
    de: [Hard Seltzer]
    zh-Hans: [含酒精气泡水]
    zh-Hant: [酒精氣泡水]
  servings: { can: 360, fluidOunce: 30 }
  alcoholType: other
  recipe: { origin: project, ingredients: { sparkling-water: 320, vodka: 40 } }

- id: sangria
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Sangria, wine cooler]
    fr: [Sangria]
    es: [Sangría, tinto de verano, calimocho, kalimotxo, clericó, rebujito]
    de: [Sangria, Bowle, Maibowle, Erdbeerbowle, Kalte Ente, Sekt Orange]
    zh-Hans: [桑格利亚]
    zh-Hant: [西班牙水果酒, 桑格利亞]
  servings: { glass: 225, fluidOunce: 30 }
  alcoholType: wine
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wine-red: 140, orange-juice: 45, sparkling-water: 30, sugar: 10 } }

- id: mulled-wine
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Mulled wine]
    fr: [Vin chaud]
    es: [Vino caliente]
    de: [Glühwein, Punsch, Feuerzangenbowle, Jagertee, Glögg, Glühmost, weißer Glühwein]
    zh-Hans: [热红酒]
    zh-Hant: [熱紅酒]
  servings: { mug: 200, fluidOunce: 30 }
  alcoholType: wine
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wine-red: 170, orange-juice: 15, sugar: 15 } }

- id: wine-spritzer
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Wine spritzer]
    fr: [Vin blanc à l’eau gazeuse, spritzer]
    es: [Vino con soda]
    de: [Weinschorle, Gespritzter, Weißweinschorle, weißer Spritzer, Rotweinschorle, Rieslingschorle]
    zh-Hans: [葡萄酒苏打]
    zh-Hant: [白酒蘇打]
  servings: { glass: 250, fluidOunce: 30 }
  alcoholType: wine
  recipe: { origin: project, ingredients: { wine-white: 125, sparkling-water: 125 } }

- id: spritz
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Spritz, Aperol spritz, mimosa, Buck’s fizz, bellini]
    fr: [Spritz]
    es: [Spritz]
    de: [Aperol Spritz, Spritz, Hugo, Lillet]
    zh-Hans: [橙光鸡尾酒, 阿佩罗]
    zh-Hant: [艾普羅氣泡調酒]
  servings: { glass: 180, fluidOunce: 30 }
  alcoholType: spirits
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wine-sparkling: 90, liqueur: 60, sparkling-water: 30 } }

- id: gin-and-tonic
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Gin and tonic, G&T, vodka tonic]
    fr: [Gin tonic]
    es: [Gin-tonic]
    de: [Gin Tonic]
    zh-Hans: [金汤力]
    zh-Hant: [琴通寧]
  servings: { glass: 225, fluidOunce: 30 }
  alcoholType: spirits
  fructoseFlag: true
  recipe: { origin: project, ingredients: { gin: 56, tonic-water: 169 } }

- id: rum-and-cola
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Rum and cola, Cuba libre, rum and Coke, mixed drink, vodka and Coke, Long Island iced tea, Moscow mule, hard lemonade, alcopop, whiskey and ginger, dark and stormy, vodka Red Bull, Jägerbomb, Smirnoff Ice, Twisted Tea, seven and seven, hard iced tea, vodka and Sprite]
    fr: [Rhum-coca, Cuba libre]
    es: [Cubalibre, cubata, ron con cola, piscola, fernet con coca, cuba libre, fernet con cola]
    de: [Cuba Libre, Rum-Cola, Longdrink, Wodka Lemon, Alkopop, Wodka Energy, Asbach Cola]
    zh-Hans: [自由古巴]
    zh-Hant: [自由古巴]
  servings: { glass: 225, fluidOunce: 30 }
  alcoholType: spirits
  fructoseFlag: true
  recipe: { origin: project, ingredients: { rum: 56, cola: 169 } }

- id: margarita
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Margarita (cocktail), cocktail, cosmopolitan]
    fr: [Margarita (cocktail), cocktail]
    es: [Margarita (cóctel), cóctel, chilcano, cóctel paloma]
    de: [Margarita (Cocktail), Cocktail]
    zh-Hans: [玛格丽特鸡尾酒, 鸡尾酒]
    zh-Hant: [瑪格麗特調酒, 調酒, 雞尾酒]
  servings: { glass: 120, large: 225, fluidOunce: 30 }
  alcoholType: spirits
  fructoseFlag: true
  recipe: { origin: project, ingredients: { tequila: 45, liqueur: 25, fruit-juice: 25, sugar: 10, water: 15 } }

- id: mojito
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Mojito]
    fr: [Mojito]
    es: [Mojito]
    de: [Mojito]
    zh-Hans: [莫吉托]
    zh-Hant: [莫希托]
  servings: { glass: 225, fluidOunce: 30 }
  alcoholType: spirits
  fructoseFlag: true
  recipe: { origin: project, ingredients: { rum: 50, fruit-juice: 25, sugar: 15, sparkling-water: 135 } }

- id: sour-cocktail
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Sour (cocktail), whiskey sour, daiquiri, caipirinha, hot toddy, gimlet, Tom Collins, mint julep, sidecar, lemon drop martini, amaretto sour, gin fizz, French 75, strawberry daiquiri, frozen daiquiri, kamikaze, appletini]
    fr: [Whisky sour, daïquiri, caïpirinha, ti-punch, punch, planteur]
    es: [Cóctel sour, pisco sour, daiquiri, caipiriña]
    de: [Whiskey Sour, Caipirinha, Daiquiri]
    zh-Hans: [威士忌酸酒]
    zh-Hant: [威士忌酸酒]
  servings: { glass: 120, fluidOunce: 30 }
  alcoholType: spirits
  fructoseFlag: true
  recipe: { origin: project, ingredients: { whisky: 50, fruit-juice: 30, sugar: 15, water: 25 } }

- id: martini
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Martini (cocktail), dry martini, negroni, Manhattan, old fashioned, dirty martini, vodka martini, Sazerac, Rob Roy]
    fr: [Dry martini]
    es: [Martini seco]
    de: [Martini (Cocktail)]
    zh-Hans: [马天尼]
    zh-Hant: [馬丁尼]
  servings: { glass: 90, fluidOunce: 30 }
  alcoholType: spirits
  recipe: { origin: project, ingredients: { gin: 75, wine-fortified: 15 } }

- id: pina-colada
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Piña colada]
    fr: [Piña colada, punch coco]
    es: [Piña colada]
    de: [Piña Colada]
    zh-Hans: [椰林飘香]
    zh-Hant: [鳳梨可樂達, 椰林飄香]
  servings: { glass: 225, fluidOunce: 30 }
  alcoholType: spirits
  fructoseFlag: true
  recipe: { origin: project, ingredients: { rum: 50, pineapple-juice: 110, coconut-milk: 45, sugar: 20 } }

- id: bloody-mary
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Bloody Mary, Bloody Caesar]
    fr: [Bloody Mary]
    es: [Bloody Mary]
    de: [Bloody Mary]
    zh-Hans: [血腥玛丽]
    zh-Hant: [血腥瑪麗]
  servings: { glass: 225, fluidOunce: 30 }
  alcoholType: spirits
  recipe: { origin: project, ingredients: { vodka: 50, tomato-juice: 175 } }

- id: coffee-with-rum
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Coffee with rum and cream, Pharisäer]
    fr: [Café au rhum]
    es: [Café con ron y nata]
    de: [Pharisäer (Kaffee mit Rum), Rüdesheimer Kaffee, Kafi Luz, Kaffee fertig, Kaffee mit Schuss, Schümli Pflümli]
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
    fr: [Hydromel, chouchen]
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
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Rumtopf (fruit in rum)]
    fr: [Rumtopf (fruits au rhum)]
    es: [Rumtopf (frutas al ron)]
    de: [Rumtopf, Rumfrüchte]
    zh-Hans: [朗姆酒渍水果]
    zh-Hant: [蘭姆酒漬水果, 酒漬櫻桃]
  servings: { portion: 80 }
  alcoholType: spirits
  fructoseFlag: true
  recipe: { origin: project, ingredients: { mixed-berries: 25, cherries: 15, sugar: 20, rum: 40 } }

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

- id: fruit-cocktail-spirits
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Fruit juice cocktail (alcoholic), screwdriver, vodka cranberry, rum punch, mai tai, tequila sunrise, sex on the beach, paloma, sea breeze, fuzzy navel, hurricane cocktail, Singapore sling, vodka and orange, gin and juice, vodka lemonade, pornstar martini, Bahama mama, greyhound cocktail, spirits with fruit juice]
    fr: [Cocktail au jus de fruits, vodka orange]
    es: [Combinado con zumo, vodka con naranja]
    de: [Longdrink mit Saft, Wodka-O]
    zh-Hans: [果汁鸡尾酒, 龙舌兰日出]
    zh-Hant: [果汁調酒, 龍舌蘭日出]
  servings: { glass: 225, fluidOunce: 30 }
  alcoholType: spirits
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { vodka: 50, fruit-juice: 160, syrup: 15 }

- id: espresso-martini
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Espresso martini, Black Russian]
    fr: [Espresso martini]
    es: [Espresso martini]
    de: [Espresso Martini]
    zh-Hans: [咖啡马天尼]
    zh-Hant: [咖啡馬丁尼]
  servings: { glass: 110 }
  alcoholType: spirits
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { vodka: 45, espresso: 30, liqueur: 25, syrup: 10 }

- id: carajillo
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Carajillo (coffee with liquor), caffè corretto]
    fr: [Carajillo (café arrosé)]
    es: [Carajillo, café con licor, barraquito, café asiático]
    de: [Carajillo (Kaffee mit Schuss)]
    zh-Hans: [西班牙烈酒咖啡]
    zh-Hant: [西班牙烈酒咖啡]
  servings: { glass: 80 }
  fructoseFlag: true
  alcoholType: spirits
  recipe: { origin: project, ingredients: { espresso: 45, brandy: 30, sugar: 5 } }

- id: pulque
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Pulque]
    fr: [Pulque]
    es: [Pulque, curado de pulque]
    de: [Pulque]
    zh-Hans: [普逵酒]
    zh-Hant: [普逵酒]
  servings: { glass: 350 }
  alcoholType: beer
  similarFoodId: beer

- id: chicha-de-jora
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Chicha (corn beer)]
    fr: [Chicha (bière de maïs)]
    es: [Chicha de jora, chicha, tesgüino]
    de: [Chicha (Maisbier)]
    zh-Hans: [奇恰玉米酒]
    zh-Hant: [奇恰玉米酒]
  servings: { glass: 350 }
  alcoholType: beer
  similarFoodId: beer-dark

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
    en: [Whisky and cola, Jack and Coke, whiskey and Coke, bourbon and Coke]
    fr: [Whisky-coca, whisky cola]
    es: [Whisky con cola]
    de: [Whisky-Cola, Jacky Cola]
    zh-Hans: [威士忌可乐]
    zh-Hant: [威士忌可樂]
  servings: { glass: 225 }
  fructoseFlag: true
  alcoholType: spirits
  recipe: { origin: project, ingredients: { whisky: 56, cola: 169 } }

- id: wine-fortified-dry
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Dry sherry or vermouth, dry sherry, fino, dry vermouth, cooking sherry, dry Marsala]
    fr: [Xérès ou vermouth sec, Noilly Prat]
    es: [Jerez seco, fino, amontillado, vermut seco]
    de: [Trockener Sherry, trockener Wermut]
    zh-Hans: [干型雪莉酒, 干味美思]
    zh-Hant: [不甜雪莉酒, 不甜香艾酒]
  servings: { glass: 75, tablespoon: 15, fluidOunce: 30 }
  alcoholType: wine
  similarFoodId: wine-red

- id: herbal-liquor
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Chinese herbal liquor]
    fr: [Liqueur chinoise aux plantes]
    es: [Licor chino de hierbas]
    de: [Chinesischer Kräuterschnaps]
    zh-Hans: [药酒, 劲酒, 保健酒, 竹叶青酒, 枸杞酒, 人参酒, 五加皮酒, 泡酒]
    zh-Hant: [藥酒, 蔘茸酒]
  servings: { shot: 50, bottle: 125 }
  alcoholType: spirits
  similarFoodId: baijiu

- id: premixed-cocktail-chinese
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Fruit-flavored premixed cocktail]
    fr: [Cocktail prémélangé aux fruits]
    es: [Cóctel premezclado de frutas]
    de: [Fruchtiger Fertigcocktail]
    zh-Hans: [预调酒, 锐澳, RIO, 微醺]
    zh-Hant: [罐裝調酒, 沙瓦, 燒酒調酒]
  servings: { can: 330 }
  alcoholType: other
  fructoseFlag: true
  recipe: { origin: project, ingredients: { vodka: 30, lemon-lime-soda: 280, fruit-juice: 20 } }
