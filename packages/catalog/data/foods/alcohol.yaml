- id: beer
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: everyday
  names:
    en: [Beer, lager, pilsner, draft beer, light beer, Budweiser, Bud Light, Heineken, Corona, Coors, Stella Artois, malt liquor, draught beer]
    fr: [Bière, bière blonde, bière pression, pils, demi de bière, pinte de bière, Heineken, Kronenbourg, bière Corona, Picon bière]
    es: [Cerveza, caña, cerveza rubia, chela, birra, caguama, botellín de cerveza, cerveza Corona, chopp, jarra de cerveza, michelada, cheve]
    de: [Bier, Pils, Helles, Export, Kölsch, Märzen, Lager, Pilsner, Pilsener, helles Bier, Kellerbier, Zwickl, Lagerbier, Fassbier, Festbier, Landbier]
    zh-Hans: [啤酒, 生啤, 扎啤, 青岛啤酒, 雪花啤酒, 燕京啤酒, 百威, 纯生, 冰啤]
    zh-Hant: [啤酒, 生啤酒, 台啤, 台灣啤酒, 海尼根, 百威, 金牌啤酒, 臺灣啤酒, 生力啤]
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
    fr: [Vin rouge, vin, bordeaux, bourgogne, beaujolais, côtes du Rhône, pinot noir, merlot, saint-émilion, pinard]
    es: [Vino tinto, vino, rioja, malbec, Ribera del Duero, cabernet, tempranillo, carménère]
    de: [Rotwein, Wein, Spätburgunder, Dornfelder, Zweigelt, Trollinger, Blaufränkisch, Lemberger, Merlot, Primitivo, Chianti]
    zh-Hans: [红葡萄酒, 红酒, 葡萄酒, 干红]
    zh-Hant: [紅酒, 紅葡萄酒, 葡萄酒]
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
    en: [White wine, chardonnay, sauvignon blanc, pinot grigio, riesling, moscato, chablis, chenin blanc]
    fr: [Vin blanc, chardonnay, muscadet, vin blanc sec, riesling, chablis, sancerre, sauvignon, sauternes, vin moelleux]
    es: [Vino blanco, albariño, verdejo, txakoli, chardonnay, torrontés]
    de: [Weißwein, Riesling, Grauburgunder, Grüner Veltliner, Weißburgunder, Silvaner, Müller-Thurgau, Chardonnay, Gewürztraminer, Eiswein]
    zh-Hans: [白葡萄酒, 干白]
    zh-Hant: [白葡萄酒, 白酒, 白餐酒]
  servings: { glass: 150, bottle: 750, fluidOunce: 30 }
  alcoholType: wine
  similarFoodId: wine-red

- id: whisky
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Whisky, whiskey, bourbon, scotch, Jack Daniel's, Jameson, single malt]
    fr: [Whisky, bourbon]
    es: [Whisky, güisqui, bourbon]
    de: [Whisky, Whiskey, Bourbon]
    zh-Hans: [威士忌, 洋酒]
    zh-Hant: [威士忌, 洋酒]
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
    en: [Rosé wine, rosé]
    fr: [Vin rosé, rosé]
    es: [Vino rosado]
    de: [Roséwein, Rosé, Weißherbst]
    zh-Hans: [桃红葡萄酒]
    zh-Hant: [粉紅酒]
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
    fr: [Vin mousseux, champagne, crémant, prosecco]
    es: [Vino espumoso, cava, champán, champaña, espumante]
    de: [Sekt, Champagner, Prosecco, Schaumwein, Crémant, Perlwein]
    zh-Hans: [起泡酒, 香槟, 气泡酒]
    zh-Hant: [氣泡酒, 香檳]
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
    de: [Dunkles Bier, Schwarzbier, Altbier, Bockbier, Starkbier, Doppelbock, Dunkelbier, Rauchbier]
    zh-Hans: [黑啤, 黑啤酒]
    zh-Hant: [黑啤酒]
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
    de: [Weizenbier, Weißbier, Hefeweizen, Kristallweizen, Berliner Weiße, Hefeweißbier]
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
    en: [Ale, IPA, pale ale, craft beer, real ale, bitter ale, pint of bitter, brown ale, amber ale]
    fr: [Bière artisanale, IPA, bière ambrée, bière rousse, bière d'abbaye, bière triple, Leffe]
    es: [Cerveza artesanal, IPA]
    de: [Craft-Bier, Ale, IPA]
    zh-Hans: [精酿啤酒]
    zh-Hant: [精釀啤酒, 手工啤酒]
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
    de: [Radler, Alster, Alsterwasser, Biermischgetränk, Panaché]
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
    en: [Cider (alcoholic), hard cider, perry]
    fr: [Cidre, cidre brut, poiré]
    es: [Sidra]
    de: [Apfelwein, Cidre, Cider, Äppelwoi, Ebbelwoi, saurer Most]
    zh-Hans: [苹果酒]
    zh-Hant: [蘋果酒]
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
    en: [Vodka, spirits, liquor, vodka soda, hard liquor, alcohol]
    fr: [Vodka, spiritueux, alcool fort]
    es: [Vodka]
    de: [Wodka, Vodka, Spirituosen, Alkohol]
    zh-Hans: [伏特加, 烈酒]
    zh-Hant: [伏特加, 烈酒]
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
    de: [Gin]
    zh-Hans: [金酒, 杜松子酒]
    zh-Hant: [琴酒, 氈酒]
  servings: { shot: 42, glass: 63, fluidOunce: 30 }
  alcoholType: spirits
  similarFoodId: whisky

- id: rum
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Rum, cachaça]
    fr: [Rhum, rhum arrangé, rhum blanc, rhum ambré]
    es: [Ron, cachaza]
    de: [Rum, Grog]
    zh-Hans: [朗姆酒]
    zh-Hant: [蘭姆酒, 冧酒]
  servings: { shot: 42, glass: 63, fluidOunce: 30 }
  alcoholType: spirits
  similarFoodId: brandy

- id: tequila
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Tequila, mezcal]
    fr: [Tequila, mezcal]
    es: [Tequila, mezcal]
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
    de: [Weinbrand, Cognac, Brandy]
    zh-Hans: [白兰地, 干邑]
    zh-Hant: [白蘭地, 干邑]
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
    en: [Schnapps, grappa, fruit brandy]
    fr: [Eau-de-vie, calvados, kirsch, digestif, calva, marc de Bourgogne, grappa, gnôle]
    es: [Aguardiente, orujo, guaro, chupito]
    de: [Schnaps, Obstler, Korn, Grappa, Kirschwasser, Aquavit, Obstbrand, Doppelkorn, Williamsbrand, Birnenschnaps, Sliwowitz, Himbeergeist]
    zh-Hans: [水果白兰地]
    zh-Hant: [水果白蘭地]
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
    fr: [Pastis, Ricard, absinthe]
    es: [Anís (licor), pastis]
    de: [Anisschnaps, Ouzo, Raki]
    zh-Hans: [茴香酒]
    zh-Hant: [茴香酒]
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
    zh-Hans: [白酒, 二锅头, 茅台, 高粱酒, 五粮液, 汾酒, 江小白, 老白干, 泸州老窖, 剑南春, 酱香酒, 粮食酒]
    zh-Hant: [高粱酒, 中式白酒, 茅台, 金門高粱, 二鍋頭, 白酒]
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
    zh-Hant: [燒酒, 燒酎]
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
    zh-Hant: [清酒, 日本酒]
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
    zh-Hans: [黄酒, 绍兴酒, 花雕酒, 料酒, 米酒, 女儿红, 加饭酒, 糯米酒]
    zh-Hant: [紹興酒, 黃酒, 花雕酒, 米酒, 料理米酒, 料酒, 小米酒, 紅露酒, 糯米酒]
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
    en: [Fortified wine, port, sherry, vermouth, madeira]
    fr: [Porto ou vin doux, porto, vermouth, xérès, vin doux naturel, vin muté, pineau, muscat de Rivesaltes, banyuls, madère, Martini blanc, Martini rouge, vin apéritif]
    es: [Jerez u oporto, jerez, oporto, vermut, vino generoso, vermú, vino fino, vino moscatel, vino dulce, Pedro Ximénez]
    de: [Likörwein, Portwein, Sherry, Wermut]
    zh-Hans: [加强葡萄酒, 波特酒, 雪利酒]
    zh-Hant: [加烈葡萄酒, 波特酒, 雪莉酒]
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
    en: [Liqueur, amaretto, Irish cream, limoncello, triple sec, Baileys, Kahlúa, Campari, Aperol, Cointreau, Jägermeister, Pimm's, White Russian, Irish coffee]
    fr: [Liqueur, crème de cassis, Cointreau, limoncello, Suze, génépi, Grand Marnier, Baileys, amaretto, Chartreuse, triple sec]
    es: [Licor, pacharán, crema de whisky, licor de hierbas, fernet, Baileys, rompope, amaretto]
    de: [Likör, Kräuterlikör, Eierlikör, Amaretto, Aperol, Baileys, Jägermeister, Magenbitter, Ramazzotti, Campari, Kräuterschnaps, Limoncello, Kirschlikör, Sahnelikör]
    zh-Hans: [利口酒, 力娇酒, 果酒, 百利甜]
    zh-Hant: [利口酒, 香甜酒, 奶酒]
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
    en: [Hard seltzer, White Claw]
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
    de: [Sangria, Bowle]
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
    de: [Glühwein, Punsch, Feuerzangenbowle, Jagertee]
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
    de: [Weinschorle, Gespritzter, Weißweinschorle, weißer Spritzer]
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
    en: [Spritz, Aperol spritz, mimosa, Buck's fizz, bellini]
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
    en: [Rum and cola, Cuba libre, rum and Coke, mixed drink, Jack and Coke, whiskey and Coke, vodka and Coke, Long Island iced tea, Moscow mule, screwdriver, hard lemonade, alcopop, vodka cranberry, rum punch, mai tai]
    fr: [Rhum-coca, Cuba libre]
    es: [Cubalibre, cubata, ron con cola, piscola, fernet con coca, cuba libre]
    de: [Cuba Libre, Rum-Cola, Longdrink, Whisky-Cola, Wodka Lemon, Alkopop]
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
    es: [Margarita (cóctel), cóctel]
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
    en: [Sour (cocktail), whiskey sour, daiquiri, caipirinha, hot toddy]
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
    en: [Martini (cocktail), dry martini, negroni, Manhattan, old fashioned]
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
    fr: [Piña colada]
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
    en: [Bloody Mary]
    fr: [Bloody Mary]
    es: [Bloody Mary]
    de: [Bloody Mary]
    zh-Hans: [血腥玛丽]
    zh-Hant: [血腥瑪麗]
  servings: { glass: 225, fluidOunce: 30 }
  alcoholType: spirits
  recipe: { origin: project, ingredients: { vodka: 50, tomato-juice: 175 } }
