- id: water
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: everyday
  names:
    en: [Water, tap water, still water, mineral water, bottled water, lemon water, ice water]
    fr: [Eau, eau du robinet, eau plate, eau minérale, eau de source, Évian, Volvic, Contrex, Vittel, Cristaline]
    es: [Agua, agua del grifo, agua mineral, agua sin gas]
    de: [Wasser, Leitungswasser, stilles Wasser, Trinkwasser, Tafelwasser, Heilwasser, Zitronenwasser, stilles Mineralwasser]
    zh-Hans: [水, 白开水, 矿泉水, 纯净水, 饮用水, 温水, 热水, 开水, 温开水, 凉白开, 清水, 冰水]
    zh-Hant: [水, 白開水, 礦泉水, 開水, 蒸餾水, 溫開水, 溫水, 熱水, 冰水, 白水, 清水, 滾水]
  servings: { glass: 240, bottle: 500, fluidOunce: 30 }
  assumedZero: true

- id: coffee
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: everyday
  names:
    en: [Coffee (black), filter coffee, americano, instant coffee, decaf, cold brew, iced coffee, decaf coffee, decaffeinated coffee, drip coffee]
    fr: [Café (noir), café filtre, café soluble, café allongé, déca, café décaféiné, café moulu, Nescafé, Ricoré]
    es: [Café (solo), café negro, café americano, café soluble, descafeinado, café molido, Nescafé, café tinto]
    de: [Kaffee (schwarz), Filterkaffee, Instantkaffee, Verlängerter, entkoffeinierter Kaffee, Kaffeebohnen, Bohnenkaffee, Kaffee Crema, koffeinfreier Kaffee, schwarzer Kaffee, löslicher Kaffee, Kaffeepulver]
    zh-Hans: [咖啡, 黑咖啡, 美式咖啡, 冷萃咖啡, 速溶咖啡, 冰美式, 手冲咖啡]
    zh-Hant: [咖啡, 黑咖啡, 美式咖啡, 齋啡, 即溶咖啡, 冰美式, 手沖咖啡]
  servings: { cup: 240, mug: 360, fluidOunce: 30 }
  protectiveKind: coffee
  similarFoodId: green-tea

- id: black-tea
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: everyday
  names:
    en: [Black tea, tea, Earl Grey, English breakfast tea, unsweetened iced tea, unsweet tea, hot tea]
    fr: [Thé noir, thé, Earl Grey]
    es: [Té negro, té]
    de: [Schwarztee, Tee, schwarzer Tee, Earl Grey, Ostfriesentee, Darjeeling]
    zh-Hans: [红茶, 茶, 茶水]
    zh-Hant: [紅茶（無糖）, 茶]
  servings: { cup: 240, mug: 360, fluidOunce: 30 }
  similarFoodId: green-tea

- id: green-tea
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: everyday
  names:
    en: [Green tea, jasmine tea, sencha, white tea]
    fr: [Thé vert, thé au jasmin, thé blanc, thé à la menthe (sans sucre)]
    es: [Té verde, té de jazmín, té blanco]
    de: [Grüner Tee, Grüntee, Jasmintee, weißer Tee]
    zh-Hans: [绿茶, 茉莉花茶, 龙井, 白茶, 碧螺春, 毛尖]
    zh-Hant: [綠茶（無糖）, 茉莉綠茶, 香片, 龍井, 碧螺春]
  servings: { cup: 240, mug: 360, bottle: 500, fluidOunce: 30 }
  measurements:
    - [usda-2025, Green tea beverage, 1.67]
    - [nhc-2024, 绿茶, 1]

- id: orange-juice
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: everyday
  names:
    en: [Orange juice, OJ]
    fr: [Jus d’orange, orange pressée]
    es: [Zumo de naranja, jugo de naranja]
    de: [Orangensaft, O-Saft, Orangenjus]
    zh-Hans: [橙汁, 橘子汁]
    zh-Hant: [柳橙汁, 柳丁汁, 橙汁]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  fructoseFlag: true
  measurements:
    - [nhc-2024, 橙汁, 1]

- id: apple-juice
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: everyday
  names:
    en: [Apple juice, sweet apple cider]
    fr: [Jus de pomme]
    es: [Zumo de manzana, jugo de manzana]
    de: [Apfelsaft, Süßmost]
    zh-Hans: [苹果汁]
    zh-Hant: [蘋果汁]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  fructoseFlag: true
  measurements:
    - [nhc-2024, 苹果汁, 1]

- id: cola
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: everyday
  names:
    en: [Cola, Coke, Coca-Cola, Pepsi, soda, soft drink, pop, fizzy drink, Dr Pepper]
    fr: [Cola, Coca, Coca-Cola, Pepsi, soda, boisson gazeuse, boisson sucrée]
    es: [Refresco de cola, cola, Coca-Cola, Pepsi, refresco, Inca Kola, bebida gaseosa]
    de: [Cola, Coca-Cola, Pepsi, Spezi, Softdrink, Mezzo Mix, Cola-Mix]
    zh-Hans: [可乐, 可口可乐, 百事可乐, 碳酸饮料, 含糖饮料, 甜饮料]
    zh-Hant: [可樂, 可口可樂, 百事可樂, 碳酸飲料, 含糖飲料, 檸樂]
  servings: { can: 372, glass: 248, bottle: 524, fluidOunce: 30 }
  fructoseFlag: true
  measurements:
    - [cfct-2019, 百事可乐, 1]
    - [cfct-2019, 可乐, 0]

- id: diet-soda
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: everyday
  names:
    en: [Diet soda, diet cola, Diet Coke, Coke Zero, Pepsi Max, diet soft drink, Diet Pepsi, Sprite Zero, Diet Dr Pepper, Diet Mountain Dew, sugar-free soda, zero sugar soda, diet lemonade, diet ginger ale, diet tonic, slimline tonic, sugar-free energy drink, sugar-free Red Bull]
    fr: [Soda sans sucres, Coca zéro, Coca light, cola light, soda light]
    es: [Refresco sin azúcar, refresco light, Coca-Cola Zero, Coca-Cola light, gaseosa light, gaseosa sin azúcar]
    de: [Cola light, Cola Zero, zuckerfreie Limonade, Cola ohne Zucker, Limonade ohne Zucker, Fanta Zero, Sprite Zero]
    zh-Hans: [无糖汽水, 无糖可乐, 零度可乐, 元气森林]
    zh-Hant: [無糖汽水, 零卡可樂, 健怡可樂, 無糖可樂]
  servings: { can: 360, glass: 240, bottle: 500, fluidOunce: 30 }
  similarFoodId: cola

- id: sparkling-water
  category: drinks
  mealRole: socialDrink
  preparation: ready
  frequency: everyday
  names:
    en: [Sparkling water, soda water, club soda, seltzer, carbonated water, LaCroix, Perrier, fizzy water]
    fr: [Eau gazeuse, eau pétillante, Perrier, Badoit, eau de Vichy, San Pellegrino, St-Yorre]
    es: [Agua con gas, agua carbonatada, agua de seltz, sifón]
    de: [Sprudelwasser, Mineralwasser, Sprudel, Sodawasser, Selters, Wasser mit Kohlensäure]
    zh-Hans: [气泡水, 苏打水]
    zh-Hant: [氣泡水, 蘇打水, 梳打水]
  servings: { glass: 240, bottle: 500, fluidOunce: 30 }
  assumedZero: true

- id: espresso
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Espresso, ristretto, double espresso]
    fr: [Expresso, espresso, café serré, café noisette, ristretto]
    es: [Café expreso, espresso]
    de: [Espresso, Ristretto, Mokka]
    zh-Hans: [浓缩咖啡, 意式浓缩]
    zh-Hant: [濃縮咖啡, 義式濃縮, 特濃咖啡]
  servings: { cup: 30, large: 60, fluidOunce: 30 }
  protectiveKind: coffee
  similarFoodId: green-tea

- id: latte
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: everyday
  names:
    en: [Latte, caffè latte, flat white, coffee with milk, iced latte, coffee with cream, café au lait, cortado, macchiato, white coffee, oat latte, soy latte]
    fr: [Café au lait, café crème, latte]
    es: [Café con leche, latte, cortado]
    de: [Milchkaffee, Latte macchiato, Kaffee mit Milch]
    zh-Hans: [拿铁, 牛奶咖啡, 咖啡拿铁]
    zh-Hant: [拿鐵, 鮮奶咖啡, 咖啡牛奶, 拿鐵咖啡]
  servings: { cup: 240, mug: 360, fluidOunce: 30 }
  recipe: { origin: project, ingredients: { espresso: 40, milk-whole: 200 } }

- id: cappuccino
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Cappuccino]
    fr: [Cappuccino]
    es: [Capuchino, cappuccino]
    de: [Cappuccino, Melange]
    zh-Hans: [卡布奇诺]
    zh-Hant: [卡布奇諾, 泡沫咖啡]
  servings: { cup: 180, mug: 360, fluidOunce: 30 }
  recipe: { origin: project, ingredients: { espresso: 60, milk-whole: 120 } }

- id: coffee-sweetened
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Sweet coffee drink, mocha, frappuccino, caramel latte, bottled coffee]
    fr: [Café lacté sucré, café frappé, café moka, frappuccino]
    es: [Bebida de café azucarada, café moca, frappé, frappuccino, café bombón, café de olla]
    de: [Kaffeegetränk (gesüßt), Eiskaffee, Frappuccino]
    zh-Hans: [含糖咖啡, 摩卡, 星冰乐, 三合一咖啡]
    zh-Hant: [含糖咖啡, 摩卡, 星冰樂, 三合一咖啡]
  servings: { cup: 360, bottle: 280, fluidOunce: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { coffee: 140, milk-whole: 195, sugar: 25 } }

- id: herbal-tea
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: everyday
  names:
    en: [Herbal tea, chamomile tea, peppermint tea, rooibos, fruit tea, ginger tea, hibiscus tea]
    fr: [Tisane, infusion, camomille, verveine, rooibos, tilleul]
    es: [Infusión, manzanilla, tila, poleo, té de hierbas, rooibos, poleo menta, agua aromática, té de manzanilla]
    de: [Kräutertee, Früchtetee, Kamillentee, Pfefferminztee, Fencheltee, Rooibostee, Ingwertee, Brennnesseltee, Hagebuttentee, Salbeitee, Melissentee, Minztee]
    zh-Hans: [花草茶, 菊花茶, 薄荷茶, 大麦茶, 苦荞茶, 玉米须茶, 玫瑰花茶, 决明子茶, 金银花茶, 枸杞茶]
    zh-Hant: [花草茶, 菊花茶, 洋甘菊茶, 國寶茶, 麥茶, 玉米鬚茶, 決明子茶, 蕎麥茶, 花茶]
  servings: { cup: 240, mug: 360, fluidOunce: 30 }
  similarFoodId: green-tea

- id: oolong-tea
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Oolong tea]
    fr: [Thé oolong]
    es: [Té oolong, té azul]
    de: [Oolong-Tee]
    zh-Hans: [乌龙茶, 铁观音, 大红袍, 岩茶, 单丛]
    zh-Hant: [烏龍茶（無糖）, 鐵觀音, 高山茶, 四季春, 青茶, 包種茶, 金萱, 東方美人, 凍頂烏龍]
  servings: { cup: 240, mug: 360, fluidOunce: 30 }
  similarFoodId: green-tea

- id: pu-erh-tea
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Pu-erh tea]
    fr: [Thé pu-erh]
    es: [Té pu-erh, té rojo]
    de: [Pu-Erh-Tee]
    zh-Hans: [普洱茶, 黑茶]
    zh-Hant: [普洱茶]
  servings: { cup: 240, mug: 360, fluidOunce: 30 }
  similarFoodId: green-tea

- id: mate
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Yerba mate, mate tea]
    fr: [Maté]
    es: [Mate, yerba mate, tereré, mate cocido]
    de: [Matetee]
    zh-Hans: [马黛茶]
    zh-Hant: [瑪黛茶]
  servings: { cup: 240, mug: 360, fluidOunce: 30 }
  similarFoodId: green-tea

- id: tea-with-milk
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Tea with milk (unsweetened)]
    fr: [Thé au lait (sans sucre)]
    es: [Té con leche (sin azúcar)]
    de: [Tee mit Milch (ungesüßt)]
    zh-Hans: [无糖鲜奶茶]
    zh-Hant: [無糖鮮奶茶]
  servings: { cup: 240, mug: 360, fluidOunce: 30 }
  recipe: { origin: project, ingredients: { black-tea: 210, milk-whole: 30 } }

- id: milk-tea
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Milk tea (sweetened), chai latte, masala chai, Thai tea, chai]
    fr: [Thé au lait sucré, chai latte]
    es: [Té con leche azucarado, té chai]
    de: [Milchtee (gesüßt), Chai Latte]
    zh-Hans: [奶茶, 港式奶茶]
    zh-Hant: [奶茶, 鮮奶茶, 奶綠, 絲襪奶茶, 紅茶拿鐵, 鴛鴦, 鴛鴦奶茶]
  servings: { cup: 360, large: 700, fluidOunce: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { black-tea: 240, milk-whole: 95, sugar: 25 } }

- id: bubble-tea
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Bubble tea, boba, pearl milk tea]
    fr: [Bubble tea, thé aux perles]
    es: [Té de burbujas, bubble tea, boba]
    de: [Bubble Tea]
    zh-Hans: [珍珠奶茶, 波霸奶茶, 黑糖珍珠奶茶]
    zh-Hant: [珍珠奶茶, 珍奶, 波霸奶茶, 手搖飲, 手搖杯, 珍珠鮮奶, 黑糖珍珠鮮奶]
  servings: { medium: 500, large: 700, fluidOunce: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { black-tea: 320, milk-whole: 110, tapioca-dry: 30, sugar: 40 } }

- id: iced-tea
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Iced tea (sweetened), sweet tea, lemon iced tea, Arnold Palmer]
    fr: [Thé glacé (sucré), ice tea]
    es: [Té helado (azucarado), té frío, Nestea]
    de: [Eistee]
    zh-Hans: [冰红茶, 柠檬茶, 冰茶, 水果茶, 果茶, 茶饮料]
    zh-Hant: [冰紅茶（含糖）, 檸檬紅茶, 凍檸茶, 水果茶, 檸檬茶, 古早味紅茶, 含糖紅茶, 含糖綠茶]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  fructoseFlag: true
  measurements:
    - [nhc-2024, 冰红茶, 1]

- id: hot-chocolate
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Hot chocolate, hot cocoa, drinking chocolate, chocolate milk, Ovaltine, Horlicks, Nesquik]
    fr: [Chocolat chaud, lait chocolaté, Nesquik, Banania]
    es: [Chocolate caliente, chocolate a la taza, Cola Cao, leche con chocolate, chocolatada, Cacaolat, Nesquik, Colacao, champurrado]
    de: [Heiße Schokolade, Kakao, Trinkschokolade, Kakaomilch, Schokomilch, Kakaogetränk, Ovomaltine, Kaba, Nesquik]
    zh-Hans: [热巧克力, 热可可, 巧克力牛奶, 阿华田, 高乐高]
    zh-Hant: [熱可可, 熱巧克力, 熱朱古力, 巧克力牛奶, 阿華田, 美祿]
  servings: { cup: 250, mug: 360, fluidOunce: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { milk-whole: 228, cocoa-powder: 7, sugar: 15 } }

- id: lemon-lime-soda
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Lemon-lime soda, Sprite, '7UP', Mountain Dew]
    fr: [Limonade, Sprite, '7UP', diabolo]
    es: [Refresco de lima-limón, gaseosa, Sprite]
    de: [Zitronenlimonade, Limonade, Limo, Sprite, Kracherl, Almdudler, Kräuterlimonade, Rivella, Club-Mate]
    zh-Hans: [柠檬味汽水, 雪碧, 七喜, 汽水]
    zh-Hant: [檸檬汽水, 雪碧, 七喜, 汽水, 蘋果西打]
  servings: { can: 372, glass: 248, bottle: 524, fluidOunce: 30 }
  fructoseFlag: true
  measurements:
    - [nhc-2024, 雪碧, 1]

- id: orange-soda
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Orange soda, Fanta, fruit soda, Irn-Bru]
    fr: [Soda à l’orange, Orangina, Fanta]
    es: [Refresco de naranja, Fanta]
    de: [Orangenlimonade, Fanta, Brause, Bionade, Fassbrause]
    zh-Hans: [橙味汽水, 芬达, 北冰洋, 美年达, 橘子汽水]
    zh-Hant: [橘子汽水, 芬達, 橙汁汽水]
  servings: { can: 372, glass: 248, bottle: 524, fluidOunce: 30 }
  fructoseFlag: true
  similarFoodId: lemon-lime-soda

- id: ginger-ale
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Ginger ale, ginger beer]
    fr: [Soda au gingembre, ginger ale, ginger beer]
    es: [Refresco de jengibre, ginger ale]
    de: [Ginger Ale, Ingwerlimonade]
    zh-Hans: [姜汁汽水]
    zh-Hant: [薑汁汽水]
  servings: { can: 372, glass: 248, bottle: 524, fluidOunce: 30 }
  fructoseFlag: true
  similarFoodId: lemon-lime-soda

- id: root-beer
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Root beer, sarsaparilla]
    fr: [Root beer, racinette]
    es: [Zarzaparrilla, root beer]
    de: [Root Beer]
    zh-Hans: [沙士汽水, 根汁汽水]
    zh-Hant: [沙士, 黑松沙士, 麥根沙士]
  servings: { can: 372, glass: 248, bottle: 524, fluidOunce: 30 }
  fructoseFlag: true
  similarFoodId: cola

- id: tonic-water
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Tonic water, tonic, bitter lemon]
    fr: [Tonic, Schweppes]
    es: [Tónica, agua tónica]
    de: [Tonic Water, Bitter Lemon]
    zh-Hans: [汤力水]
    zh-Hant: [通寧水, 湯力水]
  servings: { can: 372, glass: 248, bottle: 524, fluidOunce: 30 }
  fructoseFlag: true
  similarFoodId: lemon-lime-soda

- id: lemonade
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Lemonade, limeade]
    fr: [Citronnade]
    es: [Limonada, agua de limón]
    de: [Hausgemachte Limonade, Zitronade]
    zh-Hans: [甜柠檬水, 柠檬饮料, 蜂蜜柠檬水]
    zh-Hant: [含糖檸檬水, 檸檬飲料, 蜂蜜檸檬, 檸蜜]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 194, fruit-juice: 28, sugar: 26 } }

- id: fruit-squash
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Fruit squash (diluted), cordial, orange squash, Kool-Aid, Ribena]
    fr: [Sirop à l’eau, grenadine, menthe à l’eau, sirop de menthe, sirop de grenadine, sirop de fraise]
    es: [Agua de sabor, agua fresca, agua de jamaica, agua de panela, aguapanela, agua de tamarindo]
    de: [Sirup mit Wasser, Verdünnungssaft, Holunderblütensirup, Himbeersirup]
    zh-Hans: [果味饮料, 果珍]
    zh-Hant: [果味飲料, 利賓納]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 210, fruit-juice: 18, sugar: 20 } }

- id: fruit-juice
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: everyday
  names:
    en: [Fruit juice, juice, mixed fruit juice, prune juice, pomegranate juice, pear juice]
    fr: [Jus de fruits, jus, jus multifruits, jus de pruneau, jus d'abricot, jus de poire, jus de grenade]
    es: [Zumo de frutas, zumo, jugo, jugo de frutas, zumo de melocotón, jugo de durazno, jugo natural, zumo natural]
    de: [Fruchtsaft, Saft, Multivitaminsaft, Johannisbeersaft, Birnensaft, Holundersaft, Granatapfelsaft, Maracujasaft, Pflaumensaft, Obstsaft, Direktsaft]
    zh-Hans: [果汁, 混合果汁, 鲜榨果汁, 西瓜汁, 桃汁, 梨汁]
    zh-Hant: [果汁, 綜合果汁, 現榨果汁, 西瓜汁]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  fructoseFlag: true
  measurements:
    - [usda-2025, Fruit juice, 1.06]

- id: fruit-drink
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Fruit drink, fruit punch, nectar, Capri-Sun, slushie]
    fr: [Boisson aux fruits, nectar, Oasis]
    es: [Bebida de frutas, néctar]
    de: [Fruchtsaftgetränk, Fruchtnektar, Capri-Sun]
    zh-Hans: [果汁饮料, 果粒橙, 酸梅汤]
    zh-Hant: [果汁飲料, 酸梅湯, 楊桃汁, 芭樂汁]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  fructoseFlag: true
  similarFoodId: fruit-juice

- id: grape-juice
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Grape juice]
    fr: [Jus de raisin]
    es: [Zumo de uva, jugo de uva, mosto]
    de: [Traubensaft]
    zh-Hans: [葡萄汁]
    zh-Hant: [葡萄汁, 提子汁]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  fructoseFlag: true
  similarFoodId: fruit-juice

- id: cranberry-juice
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Cranberry juice (sweetened)]
    fr: [Jus de canneberge, jus de cranberry]
    es: [Zumo de arándanos rojos, jugo de arándano]
    de: [Cranberrysaft]
    zh-Hans: [蔓越莓汁]
    zh-Hant: [蔓越莓汁, 小紅莓汁]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  fructoseFlag: true
  similarFoodId: fruit-juice

- id: cherry-juice
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Cherry juice, tart cherry juice]
    fr: [Jus de cerise]
    es: [Zumo de cereza, jugo de cereza]
    de: [Kirschsaft, Sauerkirschsaft]
    zh-Hans: [樱桃汁]
    zh-Hant: [櫻桃汁, 車厘子汁]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  fructoseFlag: true
  similarFoodId: fruit-juice

- id: grapefruit-juice
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Grapefruit juice]
    fr: [Jus de pamplemousse]
    es: [Zumo de pomelo, jugo de toronja]
    de: [Grapefruitsaft]
    zh-Hans: [西柚汁, 葡萄柚汁]
    zh-Hant: [葡萄柚汁, 西柚汁]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  fructoseFlag: true
  similarFoodId: fruit-juice

- id: pineapple-juice
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Pineapple juice]
    fr: [Jus d’ananas]
    es: [Zumo de piña, jugo de piña]
    de: [Ananassaft]
    zh-Hans: [菠萝汁]
    zh-Hant: [鳳梨汁, 菠蘿汁]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  fructoseFlag: true
  measurements:
    - [nhc-2024, 菠萝汁, 2]

- id: mango-juice
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Mango juice, mango nectar]
    fr: [Jus de mangue]
    es: [Zumo de mango, jugo de mango]
    de: [Mangosaft]
    zh-Hans: [芒果汁]
    zh-Hant: [芒果汁]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  fructoseFlag: true
  measurements:
    - [nhc-2024, 芒果味果肉果汁, 3]

- id: apple-spritzer
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Apple spritzer]
    fr: [Jus de pomme pétillant]
    es: [Zumo de manzana con gas]
    de: [Apfelschorle, Saftschorle, Schorle, Apfelsaftschorle, Rhabarberschorle, Johannisbeerschorle, Apfelsaft gespritzt, Traubenschorle]
    zh-Hans: [苹果气泡饮]
    zh-Hant: [蘋果氣泡飲]
  servings: { glass: 240, bottle: 500, fluidOunce: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { apple-juice: 140, sparkling-water: 100 } }

- id: smoothie
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Fruit smoothie, smoothie, green smoothie, berry smoothie, banana smoothie, strawberry smoothie]
    fr: [Smoothie]
    es: [Batido de frutas, smoothie, licuado]
    de: [Smoothie]
    zh-Hans: [水果冰沙, 思慕雪, 果昔]
    zh-Hant: [果昔, 水果冰沙]
  servings: { glass: 250, bottle: 450, fluidOunce: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { banana: 70, strawberries: 70, orange-juice: 110 } }

- id: vegetable-juice
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Vegetable juice, V8, celery juice]
    fr: [Jus de légumes]
    es: [Zumo de verduras, jugo de verduras]
    de: [Gemüsesaft]
    zh-Hans: [蔬菜汁]
    zh-Hant: [蔬菜汁]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  measurements:
    - [usda-2025, Vegetable juice, 13.7]

- id: tomato-juice
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Tomato juice]
    fr: [Jus de tomate]
    es: [Zumo de tomate, jugo de tomate]
    de: [Tomatensaft]
    zh-Hans: [番茄汁, 西红柿汁]
    zh-Hant: [番茄汁]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  similarFoodId: vegetable-juice

- id: carrot-juice
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Carrot juice]
    fr: [Jus de carotte]
    es: [Zumo de zanahoria, jugo de zanahoria]
    de: [Karottensaft, Möhrensaft]
    zh-Hans: [胡萝卜汁]
    zh-Hant: [紅蘿蔔汁, 甘筍汁]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  similarFoodId: vegetable-juice

- id: energy-drink
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Energy drink, Red Bull, Monster]
    fr: [Boisson énergisante, Red Bull]
    es: [Bebida energética, Red Bull]
    de: [Energydrink, Energy Drink, Red Bull]
    zh-Hans: [能量饮料, 红牛, 功能饮料, 东鹏特饮, 乐虎]
    zh-Hant: [能量飲料, 紅牛, 蠻牛]
  servings: { can: 260, large: 496, fluidOunce: 30 }
  fructoseFlag: true
  similarFoodId: cola

- id: sports-drink
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Sports drink, Gatorade, Powerade, Lucozade, vitamin water]
    fr: [Boisson isotonique, Powerade]
    es: [Bebida isotónica, Aquarius, Gatorade]
    de: [Sportgetränk, Isodrink]
    zh-Hans: [运动饮料, 脉动, 宝矿力]
    zh-Hant: [運動飲料, 舒跑, 寶礦力]
  servings: { bottle: 520, glass: 248, fluidOunce: 30 }
  fructoseFlag: true
  similarFoodId: lemon-lime-soda

- id: oat-milk
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Oat milk, oat drink]
    fr: [Lait d’avoine, boisson à l’avoine]
    es: [Bebida de avena, leche de avena]
    de: [Haferdrink, Hafermilch]
    zh-Hans: [燕麦奶]
    zh-Hant: [燕麥奶]
  servings: { glass: 240, bottle: 500, fluidOunce: 30 }
  recipe: { origin: project, ingredients: { oats-dry: 24, water: 213, vegetable-oil: 3 } }

- id: almond-milk
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Almond milk (unsweetened), cashew milk, nut milk]
    fr: [Lait d’amande (sans sucres)]
    es: [Bebida de almendras (sin azúcar), leche de almendras]
    de: [Mandeldrink (ungesüßt), Mandelmilch]
    zh-Hans: [巴旦木奶（无糖）, 杏仁奶]
    zh-Hant: [杏仁奶（無糖）]
  servings: { glass: 240, bottle: 500, fluidOunce: 30 }
  recipe: { origin: project, ingredients: { almonds: 7, water: 233 } }

- id: rice-milk
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Rice milk]
    fr: [Lait de riz, boisson au riz]
    es: [Bebida de arroz, leche de arroz]
    de: [Reisdrink, Reismilch]
    zh-Hans: [大米饮料, 米乳]
    zh-Hant: [米奶, 米漿]
  servings: { glass: 240, bottle: 500, fluidOunce: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { rice-white-dry: 30, water: 208, vegetable-oil: 2 } }

- id: horchata
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Horchata]
    fr: [Horchata]
    es: [Horchata, agua de horchata]
    de: [Horchata]
    zh-Hans: [欧洽塔]
    zh-Hant: [歐洽塔]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { rice-white-dry: 15, water: 163, milk-whole: 50, sugar: 20 } }

- id: coconut-water
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Coconut water]
    fr: [Eau de coco]
    es: [Agua de coco]
    de: [Kokoswasser]
    zh-Hans: [椰子水]
    zh-Hant: [椰子水, 椰青水]
  servings: { glass: 240, container: 330, fluidOunce: 30 }
  similarFoodId: fruit-juice

- id: beer-alcohol-free
  category: drinks
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Alcohol-free beer, non-alcoholic beer]
    fr: [Bière sans alcool]
    es: [Cerveza sin alcohol, cerveza 0.0]
    de: [Alkoholfreies Bier, alkoholfreies Weizen, Hefeweizen alkoholfrei, Weißbier alkoholfrei, Pils alkoholfrei]
    zh-Hans: [无醇啤酒, 无酒精啤酒]
    zh-Hant: [無酒精啤酒, 零酒精啤酒]
  servings: { bottle: 360, can: 360, pint: 480, glass: 250, fluidOunce: 30 }
  measurements:
    - [usda-2025, 'Malt beverage, including non-alcoholic beer', 2.93]

- id: malt-drink
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Sweet malt drink, malta]
    fr: [Boisson maltée sucrée]
    es: [Malta (bebida)]
    de: [Malzbier, Malztrunk]
    zh-Hans: [麦芽饮料]
    zh-Hant: [黑麥汁, 麥芽飲料]
  servings: { bottle: 340, glass: 248, fluidOunce: 30 }
  fructoseFlag: true
  similarFoodId: beer-alcohol-free

- id: coconut-drink
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Coconut drink (sweetened)]
    fr: [Boisson à la noix de coco (sucrée)]
    es: [Bebida de coco (azucarada)]
    de: [Kokosdrink (gesüßt)]
    zh-Hans: [椰汁, 椰树椰汁]
    zh-Hant: [椰奶飲料, 椰汁]
  servings: { can: 245, glass: 248, fluidOunce: 30 }
  fructoseFlag: true
  measurements:
    - [cfct-2019, 椰汁, 0]

- id: apricot-kernel-drink
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Apricot kernel drink]
    fr: [Boisson aux amandes d’abricot]
    es: [Bebida de almendra de albaricoque]
    de: [Aprikosenkerndrink]
    zh-Hans: [杏仁露, 露露]
    zh-Hant: [杏仁茶, 杏仁露]
  servings: { can: 240, glass: 248, fluidOunce: 30 }
  fructoseFlag: true
  measurements:
    - [nhc-2024, 杏仁露, 1]
    - [cfct-2019, 承德露露, 0]

- id: herbal-tea-sweetened
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Chinese cooling tea (sweetened), Wong Lo Kat]
    fr: [Tisane chinoise sucrée]
    es: [Té de hierbas chino azucarado]
    de: [Chinesischer Kräutertee (gesüßt)]
    zh-Hans: [凉茶（含糖）, 王老吉, 加多宝, 冬瓜茶]
    zh-Hant: [涼茶（含糖）, 青草茶, 王老吉, 冬瓜茶, 仙草茶, 洛神花茶, 竹蔗水]
  servings: { can: 310, bottle: 520, fluidOunce: 30 }
  fructoseFlag: true
  measurements:
    - [cfct-2019, 凉茶（王老吉）, 0]

- id: hawthorn-juice
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Hawthorn juice]
    fr: [Jus d’aubépine]
    es: [Zumo de espino chino]
    de: [Weißdornsaft]
    zh-Hans: [山楂汁]
    zh-Hant: [山楂汁]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  fructoseFlag: true
  measurements:
    - [nhc-2024, 山楂汁, 2]

- id: sea-buckthorn-juice
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Sea buckthorn juice]
    fr: [Jus d’argousier]
    es: [Zumo de espino amarillo]
    de: [Sanddornsaft]
    zh-Hans: [沙棘汁]
    zh-Hant: [沙棘汁]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  fructoseFlag: true
  measurements:
    - [nhc-2024, 沙棘汁, 1]

- id: pomelo-drink
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Pomelo juice drink]
    fr: [Boisson au pomélo]
    es: [Bebida de pomelo chino]
    de: [Pomelogetränk]
    zh-Hans: [柚子汁]
    zh-Hant: [柚子汁]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  fructoseFlag: true
  measurements:
    - [nhc-2024, C柚汁, 1]

- id: pumpkin-juice
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Pumpkin juice (sweetened)]
    fr: [Jus de potiron (sucré)]
    es: [Zumo de calabaza (azucarado)]
    de: [Kürbissaft (gesüßt)]
    zh-Hans: [南瓜汁（含糖）]
    zh-Hant: [南瓜汁（含糖）]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  fructoseFlag: true
  measurements:
    - [nhc-2024, 南瓜汁, 3]

- id: amazake
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Amazake]
    fr: [Amazaké]
    es: [Amazake]
    de: [Amazake]
    zh-Hans: [日式甘酒]
    zh-Hant: [甘酒]
  servings: { cup: 150, fluidOunce: 30 }
  fructoseFlag: true
  measurements:
    - [usda-2025, Amazake (fermented drink made from sake lees), 6.21]

- id: alkaline-water
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Alkaline water]
    fr: [Eau alcaline]
    es: [Agua alcalina]
    de: [Basisches Wasser]
    zh-Hans: [弱碱水, 碱性水]
    zh-Hant: [鹼性水, 鹼性離子水]
  servings: { glass: 240, bottle: 500, fluidOunce: 30 }
  measurements:
    - [cfct-2019, 弱碱水, 0]

- id: coconut-drink-powder
  category: drinks
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Instant coconut drink powder]
    fr: [Boisson à la noix de coco en poudre]
    es: [Bebida de coco en polvo]
    de: [Kokos-Getränkepulver]
    zh-Hans: [速溶椰子粉]
    zh-Hant: [即溶椰子粉]
  servings: { packet: 17, tablespoon: 8 }
  fructoseFlag: true
  measurements:
    - [cfct-2019, 南国速溶椰子粉, 2]

- id: green-tea-leaves-dried
  category: drinks
  mealRole: seasoning
  preparation: dried
  frequency: rare
  names:
    en: [Tea leaves (dry), matcha powder]
    fr: [Feuilles de thé (sèches), poudre de matcha]
    es: [Hojas de té (secas), matcha en polvo]
    de: [Teeblätter (trocken), Matchapulver]
    zh-Hans: [茶叶（干）, 抹茶粉]
    zh-Hant: [茶葉（乾）, 抹茶粉]
  servings: { teaspoon: 2, tablespoon: 6 }
  measurements:
    - [usda-2025, 'Green tea leaves, dried', 204.3]

- id: matcha
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Matcha (tea)]
    fr: [Matcha (thé)]
    es: [Matcha (té)]
    de: [Matcha (Tee)]
    zh-Hans: [抹茶]
    zh-Hant: [抹茶]
  servings: { cup: 240, mug: 360, fluidOunce: 30 }
  recipe: { origin: project, ingredients: { green-tea-leaves-dried: 2, water: 238 } }
