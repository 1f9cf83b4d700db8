- id: water
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: everyday
  names:
    en: [Water, tap water, still water, mineral water, bottled water, ice water, spring water, filtered water, unsweetened flavored water]
    fr: [Eau, eau du robinet, eau plate, eau minérale, eau de source, Évian, Volvic, Contrex, Vittel, Cristaline, Hépar, Courmayeur, Thonon, Mont Roucous, Wattwiller, Spa, Henniez, eau en bouteille, eau minérale plate, glaçons, eau filtrée, Cristalline, eau d’Évian, eau Cristaline, carafe d’eau]
    es: [Agua, agua del grifo, agua mineral, agua sin gas, agua embotellada, agua potable, agua purificada, botella de agua, garrafón de agua, hielo, cubitos de hielo, agua de la llave]
    de: [Wasser, Leitungswasser, stilles Wasser, Trinkwasser, Tafelwasser, Heilwasser, stilles Mineralwasser]
    zh-Hans: [水, 白开水, 矿泉水, 纯净水, 饮用水, 温水, 热水, 开水, 温开水, 凉白开, 清水, 冰水, 农夫山泉, 怡宝, 百岁山, 白水, 凉水, 自来水, 凉开水]
    zh-Hant: [水, 白開水, 礦泉水, 開水, 蒸餾水, 溫開水, 溫水, 熱水, 冰水, 白水, 清水, 滾水]
  servings: { glass: 240, bottle: 500, fluidOunce: 30 }
  assumedZero: true

- id: coffee
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: everyday
  names:
    en: [Coffee (black), filter coffee, americano, instant coffee, decaf, cold brew, iced coffee, decaf coffee, decaffeinated coffee, drip coffee, long black, brewed coffee, French press coffee, pour over, Nescafé, K-Cup, instant decaf coffee, iced americano, nitro cold brew, cold brew coffee]
    fr: [Café (noir), café filtre, café soluble, café allongé, déca, café décaféiné, café moulu, Nescafé, Ricoré, café sans sucre, café en capsule, café dosette, Senseo, café chicorée, café long, café américain, café instantané, café arabica, chicorée Leroux, chicorée soluble]
    es: [Café (solo), café negro, café americano, café soluble, descafeinado, café molido, Nescafé, café tinto, café en grano, café en cápsulas, café instantáneo, café con hielo, café de filtro, café descafeinado, café pasado, cafecito, guayoyo, café en polvo]
    de: [Kaffee (schwarz), Filterkaffee, Instantkaffee, Verlängerter, entkoffeinierter Kaffee, Kaffeebohnen, Bohnenkaffee, Kaffee Crema, koffeinfreier Kaffee, schwarzer Kaffee, löslicher Kaffee, Kaffeepulver, Kaffeepads, Kaffeekapseln, türkischer Kaffee, Schümli, Kaffe, Kafi]
    zh-Hans: [咖啡, 黑咖啡, 美式咖啡, 冷萃咖啡, 速溶咖啡, 冰美式, 手冲咖啡, 美式, 挂耳咖啡]
    zh-Hant: [咖啡, 黑咖啡, 美式咖啡, 齋啡, 即溶咖啡, 冰美式, 手沖咖啡, 咖啡豆, 咖啡粉, 低因咖啡, 無咖啡因咖啡, 冷萃咖啡, 冰滴咖啡, 濾掛咖啡, 掛耳咖啡, 冰咖啡, 熱美式, 即溶咖啡粉, 單品咖啡, 藍山咖啡, 曼特寧, 耶加雪菲, 阿拉比卡]
  servings: { cup: 240, mug: 360, fluidOunce: 30 }
  protectiveKind: coffee
  similarFoodId: green-tea

- id: black-tea
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: everyday
  names:
    en: [Black tea, tea, Earl Grey, English breakfast tea, unsweetened iced tea, unsweet tea, hot tea, diet iced tea, decaf tea, Darjeeling, Assam tea, tea with lemon, diet Snapple, PG Tips, Yorkshire Tea, unsweetened tea, decaffeinated tea]
    fr: [Thé noir, thé, Earl Grey, thé sans sucre, thé citron, thé aromatisé, thé en sachet, thé aux fruits rouges, Darjeeling, thé non sucré]
    es: [Té negro, té, bolsitas de té, té en saquitos, té con limón, té Earl Grey, té de Ceilán, té en hebras]
    de: [Schwarztee, Tee, schwarzer Tee, Earl Grey, Ostfriesentee, Darjeeling, türkischer Tee, Çay, Assam, Ceylontee, Friesentee]
    zh-Hans: [红茶, 茶, 茶水, 金骏眉, 正山小种, 祁门红茶, 滇红]
    zh-Hant: [紅茶（無糖）, 茶, 伯爵茶, 錫蘭紅茶, 阿薩姆紅茶, 大吉嶺, 伯爵紅茶, 早餐茶]
  servings: { cup: 240, mug: 360, fluidOunce: 30 }
  similarFoodId: green-tea

- id: green-tea
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: everyday
  names:
    en: [Green tea, jasmine tea, sencha, white tea, hot green tea, decaf green tea, diet green tea]
    fr: [Thé vert, thé au jasmin, thé blanc, thé vert à la menthe, thé à la menthe sans sucre]
    es: [Té verde, té de jazmín, té blanco, té verde con menta]
    de: [Grüner Tee, Grüntee, Jasmintee, weißer Tee]
    zh-Hans: [绿茶, 茉莉花茶, 龙井, 白茶, 碧螺春, 毛尖, 东方树叶, 无糖茶, 西湖龙井, 龙井茶, 黄山毛峰, 信阳毛尖, 太平猴魁, 六安瓜片, 安吉白茶, 竹叶青茶, 福鼎白茶, 白毫银针, 寿眉, 黄茶, 花茶, 茉莉茶, 浓茶, 淡茶]
    zh-Hant: [綠茶（無糖）, 茉莉綠茶, 香片, 龍井, 碧螺春, 玄米茶, 焙茶, 煎茶, 玉露, 白茶, 壽眉, 茉莉花茶]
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
    en: [Orange juice, OJ, Tropicana, orange juice with calcium, freshly squeezed orange juice, 100% orange juice, tangerine juice]
    fr: [Jus d’orange, orange pressée, Tropicana, pur jus d’orange, jus de clémentine, jus d’orange pressé, jus d’agrumes]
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
    en: [Apple juice, sweet apple cider, sparkling apple juice, Appletiser, hot apple cider, sparkling apple cider]
    fr: [Jus de pomme]
    es: [Zumo de manzana, jugo de manzana]
    de: [Apfelsaft, Süßmost, Apfelsaft naturtrüb, naturtrüber Apfelsaft]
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
    en: [Cola, Coke, Coca-Cola, Pepsi, soda, soft drink, pop, fizzy drink, Dr Pepper, Cherry Coke, cola soft drink, caffeine-free cola, RC Cola]
    fr: [Cola, Coca, Coca-Cola, Pepsi, soda, boisson gazeuse, boisson sucrée]
    es: [Refresco de cola, cola, Coca-Cola, Pepsi, refresco, Inca Kola, bebida gaseosa, cocacola, Kola Real, soda]
    de: [Cola, Coca-Cola, Pepsi, Spezi, Softdrink, Mezzo Mix, Cola-Mix, Fritz-Kola, Afri-Cola, Vita Cola, Schwip Schwap, Kofola]
    zh-Hans: [可乐, 可口可乐, 百事可乐, 碳酸饮料, 含糖饮料, 甜饮料, 饮料, 肥宅水]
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
    en: [Diet soda, diet cola, Diet Coke, Coke Zero, Pepsi Max, diet soft drink, Diet Pepsi, Sprite Zero, Diet Dr Pepper, Diet Mountain Dew, sugar-free soda, zero sugar soda, diet lemonade, diet ginger ale, diet tonic, slimline tonic, sugar-free energy drink, sugar-free Red Bull, diet root beer, Fresca, Pepsi Zero, diet 7UP, diet orange soda, Celsius, Monster Zero, diet energy drink, caffeine-free Diet Coke, diet Sprite]
    fr: [Soda sans sucres, Coca zéro, Coca light, cola light, soda light, Coca sans sucre, Coca-Cola zéro, Coca-Cola light]
    es: [Refresco sin azúcar, refresco light, Coca-Cola Zero, Coca-Cola light, gaseosa light, gaseosa sin azúcar, refresco de cola light, Pepsi Max]
    de: [Cola light, Cola Zero, zuckerfreie Limonade, Cola ohne Zucker, Limonade ohne Zucker, Fanta Zero, Sprite Zero, Spezi Zero]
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
    en: [Sparkling water, soda water, club soda, seltzer, carbonated water, LaCroix, Perrier, fizzy water, flavored sparkling water, Bubly, Topo Chico, San Pellegrino, seltzer water]
    fr: [Eau gazeuse, eau pétillante, Perrier, Badoit, eau de Vichy, San Pellegrino, St-Yorre, Salvetat, Quézac, Rozana, Vichy Célestins, Saint-Yorre, eau minérale gazeuse, eau de Seltz, Perrier citron, Badoit rouge]
    es: [Agua con gas, agua carbonatada, agua de seltz, sifón, agua mineral con gas, Topo Chico, Vichy Catalán, agua de soda]
    de: [Sprudelwasser, Mineralwasser, Sprudel, Sodawasser, Selters, Wasser mit Kohlensäure, Soda Zitron, Gerolsteiner, Mineralwasser medium, Selterswasser, Mineral]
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
    en: [Espresso, ristretto, double espresso, decaf espresso]
    fr: [Expresso, espresso, café serré, café noisette, ristretto, Nespresso, café expresso, café court]
    es: [Café expreso, espresso]
    de: [Espresso, Ristretto, Mokka]
    zh-Hans: [浓缩咖啡, 意式浓缩]
    zh-Hant: [濃縮咖啡, 義式濃縮, 特濃咖啡, 義式濃縮咖啡, 意式濃縮咖啡, 雙份濃縮]
  servings: { cup: 30, large: 60, fluidOunce: 30 }
  protectiveKind: coffee
  similarFoodId: green-tea

- id: latte
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: everyday
  names:
    en: [Latte, caffè latte, flat white, coffee with milk, iced latte, coffee with cream, café au lait, cortado, macchiato, white coffee, oat latte, soy latte, skinny latte, nonfat latte, almond milk latte, oat milk latte, decaf latte, coffee with creamer, coffee with half and half, breve, piccolo latte, coffee with almond milk, coffee with oat milk]
    fr: [Café au lait, café crème, latte, lait café, renversé, grand crème]
    es: [Café con leche, latte, cortado, café cortado, café manchado, café lágrima, café con leche descafeinado, café con crema]
    de: [Milchkaffee, Latte macchiato, Kaffee mit Milch, Kleiner Brauner, Großer Brauner, Kaffee verkehrt, Häferlkaffee]
    zh-Hans: [拿铁, 牛奶咖啡, 咖啡拿铁]
    zh-Hant: [拿鐵, 鮮奶咖啡, 咖啡牛奶, 拿鐵咖啡, 馥列白, 馥芮白, 小白咖啡, 那堤, 咖啡歐蕾, 瑪奇朵, 冰拿鐵, 熱拿鐵, 燕麥拿鐵, 燕麥奶拿鐵]
  servings: { cup: 240, mug: 360, fluidOunce: 30 }
  recipe: { origin: project, ingredients: { espresso: 40, milk-whole: 200 } }

- id: cappuccino
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Cappuccino]
    fr: [Cappuccino, capuccino]
    es: [Capuchino, cappuccino]
    de: [Cappuccino, Melange, Wiener Melange, Capuccino]
    zh-Hans: [卡布奇诺]
    zh-Hant: [卡布奇諾, 泡沫咖啡, 卡布其諾]
  servings: { cup: 180, mug: 360, fluidOunce: 30 }
  recipe: { origin: project, ingredients: { espresso: 60, milk-whole: 120 } }

- id: coffee-sweetened
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Sweet coffee drink, mocha, frappuccino, caramel latte, bottled coffee, pumpkin spice latte, vanilla latte, flavored latte, caramel macchiato, iced mocha, white chocolate mocha, frozen coffee drink, Iced Capp, caffè mocha, sweetened iced coffee, French vanilla cappuccino, cafe mocha, caramel frappuccino, mocha frappuccino, iced caramel latte, iced vanilla latte]
    fr: [Café lacté sucré, café frappé, café moka, frappuccino, café au lait sucré]
    es: [Bebida de café azucarada, café moca, frappé, frappuccino, café bombón, café de olla]
    de: [Kaffeegetränk (gesüßt), Eiskaffee, Frappuccino]
    zh-Hans: [含糖咖啡, 摩卡, 星冰乐, 三合一咖啡, 生椰拿铁, 雀巢咖啡, 焦糖玛奇朵, 香草拿铁, 瑞幸, 星巴克]
    zh-Hant: [含糖咖啡, 摩卡, 星冰樂, 三合一咖啡, 越南咖啡, 白咖啡, 煉乳咖啡, 伯朗咖啡, 凍啡, 焦糖瑪奇朵, 摩卡咖啡, 罐裝咖啡, 香草拿鐵, 榛果拿鐵]
  servings: { cup: 360, bottle: 280, fluidOunce: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { coffee: 140, milk-whole: 195, sugar: 25 } }

- id: herbal-tea
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: everyday
  names:
    en: [Herbal tea, chamomile tea, peppermint tea, rooibos, fruit tea, ginger tea, hibiscus tea, mint tea, camomile tea, lemon and ginger tea]
    fr: [Tisane, infusion, camomille, verveine, rooibos, tilleul, infusion verveine, tisane verveine, tisane camomille, infusion menthe, tisane de thym, tisane tilleul, tisane à la menthe, infusion camomille]
    es: [Infusión, manzanilla, tila, poleo, té de hierbas, rooibos, poleo menta, agua aromática, té de manzanilla, té de menta, té de frutas, té de frutos rojos, té de jengibre, té de boldo, té de tilo, té de canela, té de hierbabuena, té de hinojo, té de anís, té de hibisco, té de ortiga, té de rosa mosqueta, cedrón, hierbaluisa, valeriana, cola de caballo, mate de coca, tisana, infusión de manzanilla, infusión de menta, infusión de jengibre, infusión de frutas, infusión de hierbas, toronjil, flor de jamaica, té de rooibos, infusión relajante, infusión digestiva, té de tila, té de limón]
    de: [Kräutertee, Früchtetee, Kamillentee, Pfefferminztee, Fencheltee, Rooibostee, Ingwertee, Brennnesseltee, Hagebuttentee, Salbeitee, Melissentee, Minztee, Lindenblütentee, Nierentee, Blasentee, Holunderblütentee, Hibiskustee, Malventee, Anistee, Fenchel-Anis-Kümmel-Tee, Thymiantee, Roibuschtee, Rotbuschtee, Apfeltee, Birkenblättertee, Löwenzahntee, Bergtee, Magentee, Erkältungstee, Basentee]
    zh-Hans: [花草茶, 菊花茶, 薄荷茶, 大麦茶, 苦荞茶, 玉米须茶, 玫瑰花茶, 决明子茶, 金银花茶, 枸杞茶, 荷叶茶, 蒲公英茶, 桑叶茶, 苦丁茶, 菊苣栀子茶, 陈皮茶, 陈皮水, 罗汉果茶, 胖大海, 荞麦茶, 桂花茶, 养生茶, 玉米须水, 枸杞水, 罗汉果, 玉米须]
    zh-Hant: [花草茶, 菊花茶, 洋甘菊茶, 國寶茶, 麥茶, 玉米鬚茶, 決明子茶, 蕎麥茶, 花茶, 苦茶, 廿四味, 人參茶, 牛蒡茶, 黑豆茶, 薄荷茶, 玫瑰花茶, 博士茶]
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
    zh-Hans: [乌龙茶, 铁观音, 大红袍, 岩茶, 单丛, 武夷岩茶, 凤凰单丛, 三得利乌龙茶, 肉桂茶, 功夫茶]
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
    zh-Hans: [普洱茶, 黑茶, 熟普, 生普, 六堡茶, 茯茶, 砖茶, 安化黑茶, 陈皮普洱, 小青柑]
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
    es: [Mate, yerba mate, tereré, mate cocido, mate amargo]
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
    en: [Tea with milk (unsweetened), cuppa, builder’s tea]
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
    en: [Milk tea (sweetened), chai latte, masala chai, Thai tea, chai, London Fog, chai tea latte, dirty chai]
    fr: [Thé au lait sucré, chai latte]
    es: [Té con leche azucarado, té chai]
    de: [Milchtee (gesüßt), Chai Latte]
    zh-Hans: [奶茶, 港式奶茶, 蜜雪冰城, 喜茶, 奈雪的茶, 茶百道, 古茗, 霸王茶姬, 茶颜悦色, 沪上阿姨, 一点点, 香飘飘, 阿萨姆奶茶, 优乐美, 奶绿, 伯牙绝弦]
    zh-Hant: [奶茶, 鮮奶茶, 奶綠, 絲襪奶茶, 紅茶拿鐵, 鴛鴦, 鴛鴦奶茶, 拉茶, 泰式奶茶, 泰奶, 印度奶茶, 香料奶茶, 凍奶茶, 烏龍奶茶, 阿薩姆奶茶, 布丁奶茶, 仙草奶茶, 椰果奶茶, 馬薩拉茶, 茶走, 紅茶牛奶, 冬瓜鮮奶]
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
    zh-Hant: [珍珠奶茶, 珍奶, 波霸奶茶, 手搖飲, 手搖杯, 珍珠鮮奶, 黑糖珍珠鮮奶, 青蛙撞奶, 黑糖珍奶, 珍珠奶綠, 珍珠紅茶, 波霸奶綠]
  servings: { medium: 500, large: 700, fluidOunce: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { black-tea: 320, milk-whole: 110, tapioca-dry: 30, sugar: 40 } }

- id: iced-tea
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Iced tea (sweetened), sweet tea, lemon iced tea, Arnold Palmer, Snapple, AriZona tea, Lipton iced tea, bottled iced tea, peach iced tea, sweetened green tea]
    fr: [Thé glacé (sucré), ice tea, Lipton Ice Tea, ice tea pêche, thé pêche]
    es: [Té helado (azucarado), té frío, Nestea]
    de: [Eistee, Eistee Pfirsich, Eistee Zitrone, Pfirsicheistee, Zitronentee]
    zh-Hans: [冰红茶, 柠檬茶, 冰茶, 水果茶, 果茶, 茶饮料, 康师傅冰红茶, 茉莉蜜茶, 维他柠檬茶, 手打柠檬茶, 冰绿茶, 茶π, 多肉葡萄]
    zh-Hant: [冰紅茶（含糖）, 檸檬紅茶, 凍檸茶, 水果茶, 檸檬茶, 古早味紅茶, 含糖紅茶, 含糖綠茶, 泡沫紅茶, 泡沫綠茶, 百香綠茶, 多多綠, 多多綠茶, 梅子綠茶, 翡翠檸檬, 檸檬綠茶, 蜂蜜綠茶, 紅茶冰, 麥香紅茶, 葡萄柚綠茶, 柳橙綠茶, 芒果青茶]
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
    en: [Hot chocolate, hot cocoa, drinking chocolate, chocolate milk, Ovaltine, Horlicks, Nesquik, low-fat chocolate milk, Milo, Yoo-hoo, Swiss Miss, malted milk drink, flavored milk, hot cocoa mix, skim chocolate milk]
    fr: [Chocolat chaud, lait chocolaté, Nesquik, Banania, Cacolac, Candy’Up, chocolat en poudre, lait au chocolat, chocolat viennois, boisson chocolatée, bol de chocolat, lait fraise, lait aromatisé]
    es: [Chocolate caliente, chocolate a la taza, Cola Cao, leche con chocolate, chocolatada, Cacaolat, Nesquik, Colacao, champurrado, chocolate Abuelita, submarino de chocolate, batido de chocolate, leche chocolatada, Milo, Chocomilk, cacao soluble, chocolate en polvo, leche con cacao]
    de: [Heiße Schokolade, Kakao, Trinkschokolade, Kakaomilch, Schokomilch, Kakaogetränk, Ovomaltine, Kaba, Nesquik, Kakaotrunk, Schokoladenmilch]
    zh-Hans: [热巧克力, 热可可, 巧克力牛奶, 阿华田, 高乐高]
    zh-Hant: [熱可可, 熱巧克力, 熱朱古力, 巧克力牛奶, 阿華田, 美祿, 美祿恐龍, 好立克]
  servings: { cup: 250, mug: 360, fluidOunce: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { milk-whole: 228, cocoa-powder: 7, sugar: 15 } }

- id: lemon-lime-soda
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Lemon-lime soda, Sprite, 7UP, Mountain Dew, Starry, Sierra Mist, lemon lime and bitters, lemon-lime soft drink]
    fr: [Limonade, Sprite, 7UP, diabolo, diabolo menthe, diabolo grenadine]
    es: [Refresco de lima-limón, gaseosa, Sprite, 7up, Seven Up]
    de: [Zitronenlimonade, Limonade, Limo, Sprite, Kracherl, Almdudler, Kräuterlimonade, Rivella, Club-Mate]
    zh-Hans: [柠檬味汽水, 雪碧, 七喜, 汽水, 盐汽水]
    zh-Hant: [檸檬汽水, 雪碧, 七喜, 汽水, 蘋果西打, 彈珠汽水, 波子汽水]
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
    en: [Orange soda, Fanta, fruit soda, Irn-Bru, grape soda, cream soda, Sunkist, Crush soda, Tango, fruit flavored soft drink, strawberry soda, grapefruit soda, cherryade, orange Fanta]
    fr: [Soda à l’orange, Orangina, Fanta, Schweppes agrumes]
    es: [Refresco de naranja, Fanta, Kas, Mirinda, Jarritos, refresco de manzana, Sidral, gaseosa de naranja, Postobón, refresco de toronja, guaraná]
    de: [Orangenlimonade, Fanta, Brause, Bionade, Fassbrause, Mirinda, Orangina, Frucade, Schartner Bombe, Himbeerlimonade, Sinalco, Waldmeisterbrause]
    zh-Hans: [橙味汽水, 芬达, 北冰洋, 美年达, 橘子汽水, 健力宝, 冰峰, 大窑]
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
    en: [Root beer, sarsaparilla, dandelion and burdock, birch beer]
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
    de: [Tonic Water, Bitter Lemon, Tonic]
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
    en: [Lemonade, limeade, pink lemonade, strawberry lemonade, lemonade drink]
    fr: [Citronnade, Pulco, citron pressé sucré]
    es: [Limonada, agua de limón]
    de: [Hausgemachte Limonade, Zitronade, heiße Zitrone]
    zh-Hans: [甜柠檬水, 柠檬饮料, 蜂蜜柠檬水]
    zh-Hant: [含糖檸檬水, 檸檬飲料, 蜂蜜檸檬, 檸蜜, 金桔檸檬, 凍檸水, 鹹檸七]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 194, fruit-juice: 28, sugar: 26 } }

- id: fruit-squash
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Fruit squash (diluted), cordial, orange squash, Kool-Aid, Ribena, Tang, powdered drink mix, Robinsons, blackcurrant squash, elderflower cordial, Vimto]
    fr: [Sirop à l’eau, grenadine, menthe à l’eau, sirop de menthe, sirop de grenadine, sirop de fraise, sirop, sirop d’orgeat, sirop de citron, sirop de pêche, Teisseire, sirop de fruits, sirop de cassis]
    es: [Agua de sabor, agua fresca, agua de jamaica, agua de panela, aguapanela, agua de tamarindo, jugo en polvo, Tang, agua saborizada, papelón con limón, ponche de frutas, guarapo]
    de: [Sirup mit Wasser, Verdünnungssaft, Holunderblütensirup, Himbeersirup, Holunderschorle, Skiwasser, Hollersaft, Holundersirup, Waldmeistersirup, Soda Himbeer, Dicksaft, Fruchtsirup]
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
    en: [Fruit juice, juice, mixed fruit juice, prune juice, pomegranate juice, pear juice, fruit juice blend, 100% fruit juice, juice box, berry juice, tropical juice, citrus juice blend, ginger shot, passion fruit juice, watermelon juice, peach juice, orange pineapple juice, orange mango juice, fruit and vegetable juice blend]
    fr: [Jus de fruits, jus, jus multifruits, jus de pruneau, jus d’abricot, jus de poire, jus de grenade, jus multivitaminé, Joker, Pago, jus de fruits exotiques]
    es: [Zumo de frutas, zumo, jugo, jugo de frutas, zumo de melocotón, jugo de durazno, jugo natural, zumo natural, zumo de pera, zumo multifrutas, jugo de maracuyá, jugo de guayaba, jugo de mora, jugo de lulo, zumo de granada]
    de: [Fruchtsaft, Saft, Multivitaminsaft, Johannisbeersaft, Birnensaft, Holundersaft, Granatapfelsaft, Maracujasaft, Pflaumensaft, Obstsaft, Direktsaft, Ingwershot, Aroniasaft, Quittensaft, Heidelbeersaft, Multisaft, Hohes C, Ribiselsaft]
    zh-Hans: [果汁, 混合果汁, 鲜榨果汁, 西瓜汁, 桃汁, 梨汁, 汇源果汁, 石榴汁, 草莓汁, 猕猴桃汁, 蓝莓汁]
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
    en: [Fruit drink, fruit punch, nectar, Capri-Sun, slushie, fruit juice drink, juice drink, fruit flavored drink, orange drink, SunnyD, Sunny Delight, Hi-C, Hawaiian Punch, Tampico, Fruit Shoot, J2O, Slurpee, Icee, aloe vera drink, juice cocktail, V8 Splash, Starbucks Refresher, grape drink, apple juice drink, guava nectar, peach nectar, apricot nectar, fruit punch drink, fruit nectar, strawberry kiwi drink, orange flavored drink]
    fr: [Boisson aux fruits, nectar, Oasis, eau aromatisée, nectar d’abricot, nectar d’orange, Volvic citron, Oasis tropical]
    es: [Bebida de frutas, néctar, Jumex, Boing, Bifrutas, jugo de caja, Trina]
    de: [Fruchtsaftgetränk, Fruchtnektar, Capri-Sun, Rhabarbersaft, Bananensaft, KiBa, ACE-Saft, Pfirsichsaft, Marillensaft, Aprikosennektar, Orangennektar, Nektar, Durstlöscher, Capri-Sonne, Punica, Mors, Kompot, Kirschnektar, Himbeersaft]
    zh-Hans: [果汁饮料, 果粒橙, 酸梅汤, 美汁源, 鲜橙多, 水溶C100]
    zh-Hant: [果汁飲料, 酸梅湯, 楊桃汁, 芭樂汁, 楊桃湯, 烏梅汁, 桑椹汁]
  servings: { glass: 248, bottle: 520, fluidOunce: 30 }
  fructoseFlag: true
  similarFoodId: fruit-juice

- id: grape-juice
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Grape juice, white grape juice]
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
    en: [Cranberry juice (sweetened), cranberry juice cocktail, cranberry juice drink, cranberry juice blend, cran-apple juice, cran-grape juice, apple cranberry juice]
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
    fr: [Jus de pomme pétillant, Champomy]
    es: [Zumo de manzana con gas]
    de: [Apfelschorle, Saftschorle, Schorle, Apfelsaftschorle, Rhabarberschorle, Johannisbeerschorle, Apfelsaft gespritzt, Traubenschorle, Kirschschorle, Maracujaschorle, Orangenschorle, Fruchtschorle, Obi gespritzt, Orangensaftschorle]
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
    en: [Fruit smoothie, smoothie, green smoothie, berry smoothie, banana smoothie, strawberry smoothie, mango smoothie, yogurt smoothie, strawberry banana smoothie, fruit and vegetable smoothie, protein smoothie]
    fr: [Smoothie, smoothie banane, smoothie aux fruits]
    es: [Batido de frutas, smoothie, licuado, licuado de plátano, licuado de banana, licuado de fresa, licuado de papaya]
    de: [Smoothie, Früchtesmoothie, Fruchtsmoothie, grüner Smoothie]
    zh-Hans: [水果冰沙, 思慕雪, 果昔]
    zh-Hant: [果昔, 水果冰沙, 芒果冰沙, 冰沙]
  servings: { glass: 250, bottle: 450, fluidOunce: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { banana: 70, strawberries: 70, orange-juice: 110 } }

- id: vegetable-juice
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Vegetable juice, V8, celery juice, beet juice, green juice, mixed vegetable juice]
    fr: [Jus de légumes]
    es: [Zumo de verduras, jugo de verduras, jugo verde, zumo verde, jugo de apio]
    de: [Gemüsesaft, Rote-Bete-Saft, Sauerkrautsaft, Randensaft, Selleriesaft, Şalgam]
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
    en: [Tomato juice, tomato juice cocktail]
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
    en: [Energy drink, Red Bull, Monster, Rockstar, Monster energy drink, Red Bull energy drink]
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
    en: [Sports drink, Gatorade, Powerade, Lucozade, vitamin water, electrolyte drink, Pedialyte, BodyArmor, Liquid I.V., sweetened flavored water, reduced sugar sports drink]
    fr: [Boisson isotonique, Powerade]
    es: [Bebida isotónica, Aquarius, Gatorade, Powerade, Electrolit]
    de: [Sportgetränk, Isodrink]
    zh-Hans: [运动饮料, 脉动, 宝矿力, 电解质水, 佳得乐, 尖叫, 外星人电解质水]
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
    es: [Horchata, agua de horchata, horchata de chufa, horchata de arroz, chicha de arroz]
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
    fr: [Bière sans alcool, Tourtel, Buckler]
    es: [Cerveza sin alcohol, cerveza 0.0]
    de: [Alkoholfreies Bier, alkoholfreies Weizen, Hefeweizen alkoholfrei, Weißbier alkoholfrei, Pils alkoholfrei, Bier alkoholfrei, Clausthaler, Weizen alkoholfrei, Bier ohne Alkohol, alkoholfreies Weißbier, alkoholfreies Hefeweizen, alkoholfreies Pils, alkoholfreies Weizenbier]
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
    de: [Malzbier, Malztrunk, Vitamalz, Karamalz]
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
    en: [Coconut drink (sweetened), coconut milk beverage]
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
    zh-Hant: [杏仁茶, 杏仁露, 蛋白杏仁茶]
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
    zh-Hans: [凉茶（含糖）, 王老吉, 加多宝, 冬瓜茶, 和其正]
    zh-Hant: [涼茶（含糖）, 青草茶, 王老吉, 冬瓜茶, 仙草茶, 洛神花茶, 竹蔗水, 冬瓜檸檬, 五花茶, 夏桑菊, 茅根竹蔗水, 蓮藕茶, 冬瓜露]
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
    de: [Einspänner (Kaffee mit Schlagsahne), Kaffee mit Sahne, Franziskaner Kaffee]
    zh-Hans: [维也纳咖啡]
    zh-Hant: [維也納咖啡]
  servings: { cup: 120 }
  recipe: { origin: project, ingredients: { coffee: 90, whipped-cream: 30 } }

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

- id: drink-sugar-free
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Sugar-free fruit drink, Crystal Light, sugar-free squash, no added sugar squash, sugar-free cordial, sugar-free drink mix, diet fruit drink, low calorie fruit flavored drink, sugar-free lemonade, Gatorade Zero, Powerade Zero, Propel, sugar-free sports drink, diet cranberry juice, Vitaminwater Zero]
    fr: [Boisson aromatisée sans sucre, sirop à l’eau sans sucre]
    es: [Bebida de sabor sin azúcar, Clight]
    de: [Zuckerfreies Fruchtgetränk]
    zh-Hans: [无糖果味饮料]
    zh-Hant: [無糖果味飲料]
  servings: { glass: 240, bottle: 500, fluidOunce: 30 }
  recipe:
    origin: project
    ingredients: { water: 99.7, sweetener: 0.3 }

- id: juice-drink-light
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Light juice drink, light orange juice, light cranberry juice, light apple juice, light grape juice, light fruit juice drink, reduced sugar juice drink, Trop50, diluted juice]
    fr: [Boisson aux fruits allégée]
    es: [Bebida de zumo light, jugo light]
    de: [Fruchtsaftgetränk light]
    zh-Hans: [低糖果汁饮料]
    zh-Hant: [低糖果汁飲料]
  servings: { glass: 240, fluidOunce: 30 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { fruit-juice: 42, water: 58 }

- id: protein-shake
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Protein shake (whey), protein drink, Premier Protein, Muscle Milk, Core Power, high protein shake]
    fr: [Shake protéiné (whey), boisson protéinée]
    es: [Batido de proteínas (suero), licuado de proteína]
    de: [Proteinshake (Molke), Eiweißshake]
    zh-Hans: [乳清蛋白奶昔, 蛋白奶昔]
    zh-Hant: [乳清蛋白飲, 高蛋白奶昔]
  servings: { glass: 330, bottle: 330, fluidOunce: 30 }
  recipe:
    origin: project
    ingredients: { milk-low-fat: 300, whey-protein-powder: 30 }

- id: nutritional-shake
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Meal replacement shake, nutritional drink, nutritional shake, Ensure, Boost, SlimFast, Carnation Instant Breakfast, Complan, Fortisip, Up&Go]
    fr: [Substitut de repas à boire, boisson nutritionnelle]
    es: [Batido sustitutivo, Ensure, batido nutricional]
    de: [Trinknahrung, Trinkmahlzeit]
    zh-Hans: [代餐奶昔, 安素]
    zh-Hant: [代餐奶昔, 安素, 營養補充飲]
  servings: { bottle: 250, can: 330, fluidOunce: 31 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { water: 76, sugar: 9, milk-powder: 7, cornstarch: 4, vegetable-oil: 2, soy-protein-powder: 2 }

- id: eggnog
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Eggnog (alcohol-free), egg nog]
    fr: [Lait de poule (sans alcool)]
    es: [Ponche de huevo (sin alcohol)]
    de: [Eggnog (alkoholfrei)]
    zh-Hans: [蛋奶饮（无酒精）]
    zh-Hant: [蛋奶飲（無酒精）]
  servings: { cup: 256, fluidOunce: 32 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { milk-whole: 68, cream: 12, egg: 11, sugar: 9 }

- id: ice-cream-float
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Ice cream float, root beer float, Coke float, ice cream soda]
    fr: [Soda à la crème glacée]
    es: [Refresco con helado]
    de: [Limonade mit Eiskugel]
    zh-Hans: [雪顶汽水, 冰淇淋汽水]
    zh-Hant: [漂浮汽水, 雪糕梳打]
  servings: { glass: 350 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { root-beer: 260, ice-cream: 90 }

- id: coffee-with-sugar
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Coffee with sugar, coffee with cream and sugar, coffee with milk and sugar, sweetened coffee, double double, Cuban coffee]
    fr: [Café sucré, café avec sucre, expresso sucré, café avec du sucre]
    es: [Café con azúcar]
    de: [Kaffee mit Zucker]
    zh-Hans: [加糖咖啡]
    zh-Hant: [加糖咖啡]
  servings: { cup: 240, mug: 360 }
  recipe:
    origin: project
    ingredients: { coffee: 232, sugar: 8 }

- id: mocktail
  category: drinks
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Mocktail, Shirley Temple, virgin cocktail, virgin mojito, virgin piña colada, non-alcoholic cocktail]
    fr: [Cocktail sans alcool, mocktail]
    es: [Cóctel sin alcohol]
    de: [Alkoholfreier Cocktail, Mocktail]
    zh-Hans: [无酒精鸡尾酒]
    zh-Hant: [無酒精調酒, 無酒精雞尾酒]
  servings: { glass: 250, fluidOunce: 30 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { fruit-juice: 120, lemon-lime-soda: 115, syrup: 15 }

- id: tea-with-sugar
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Tea with sugar, tea with honey, tea with milk and sugar]
    fr: [Thé sucré, thé avec du sucre, thé au miel]
    es: [Té con azúcar]
    de: [Tee mit Zucker, Tee mit Honig, Tee mit Kandis]
    zh-Hans: [加糖红茶]
    zh-Hant: [加糖紅茶]
  servings: { cup: 240, mug: 300 }
  recipe:
    origin: project
    ingredients: { black-tea: 232, sugar: 8 }

- id: almond-milk-sweetened
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Almond milk (sweetened), vanilla almond milk, chocolate almond milk]
    fr: [Lait d’amande (sucré)]
    es: [Leche de almendras (azucarada)]
    de: [Mandeldrink (gesüßt)]
    zh-Hans: [巴旦木奶（含糖）]
    zh-Hant: [杏仁奶（含糖）]
  servings: { cup: 244, fluidOunce: 30 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { almond-milk: 95, sugar: 5 }

- id: wine-alcohol-free
  category: drinks
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Alcohol-free wine, non-alcoholic wine]
    fr: [Vin sans alcool]
    es: [Vino sin alcohol]
    de: [Alkoholfreier Wein, alkoholfreier Sekt]
    zh-Hans: [无醇葡萄酒]
    zh-Hant: [無酒精葡萄酒]
  servings: { glass: 150, fluidOunce: 30 }
  similarFoodId: wine-red

- id: kombucha
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Kombucha]
    fr: [Kombucha]
    es: [Kombucha]
    de: [Kombucha]
    zh-Hans: [康普茶]
    zh-Hant: [康普茶]
  servings: { bottle: 480, glass: 240, fluidOunce: 30 }
  similarFoodId: beer-alcohol-free

- id: atole
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Atole]
    fr: [Atole]
    es: [Atole, atol, atol de elote, atole de vainilla, atole de avena, api morado, colada]
    de: [Atole]
    zh-Hans: [墨西哥玉米热饮]
    zh-Hant: [墨西哥玉米熱飲]
  servings: { mug: 250 }
  fructoseFlag: true
  recipe: { origin: fndds, reference: '92613010', ingredients: { milk-whole: 43.1, water: 41.8, sugar: 11.8, cornmeal: 3.4 }, yieldGrams: 100 }

- id: chicha-morada
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Chicha morada (purple corn drink)]
    fr: [Chicha morada]
    es: [Chicha morada, colada morada]
    de: [Chicha morada]
    zh-Hans: [紫玉米汁]
    zh-Hant: [紫玉米汁]
  servings: { glass: 250 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 200, sweet-corn: 15, pineapple-juice: 15, sugar: 22, lime: 4 } }

- id: tepache
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Tepache]
    fr: [Tepache]
    es: [Tepache, guarapo de piña]
    de: [Tepache]
    zh-Hans: [菠萝发酵饮]
    zh-Hant: [鳳梨發酵飲]
  servings: { glass: 250 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 185, pineapple-juice: 45, sugar-brown: 20 } }

- id: mote-con-huesillo
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Mote con huesillo]
    fr: [Mote con huesillo]
    es: [Mote con huesillo, mocochinchi]
    de: [Mote con huesillo]
    zh-Hans: [智利桃干麦仁甜饮]
    zh-Hant: [智利桃乾麥仁甜飲]
  servings: { glass: 350 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 230, bulgur-cooked: 60, apricot-dried: 25, sugar-brown: 35 } }

- id: mint-tea-sweetened
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Moroccan mint tea (sweetened)]
    fr: [Thé à la menthe (sucré), thé marocain, atay]
    es: [Té moruno (azucarado), té marroquí]
    de: [Marokkanischer Minztee (gesüßt)]
    zh-Hans: [摩洛哥薄荷甜茶]
    zh-Hant: [摩洛哥薄荷甜茶]
  servings: { glass: 120, mug: 250 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { green-tea: 110, sugar: 10 } }

- id: hemp-milk
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Hemp milk (unsweetened)]
    fr: [Lait de chanvre (non sucré)]
    es: [Leche de cáñamo (sin azúcar)]
    de: [Hanfdrink (ungesüßt), Hanfmilch]
    zh-Hans: [火麻奶（无糖）]
    zh-Hant: [火麻仁奶（無糖）]
  servings: { glass: 240, fluidOunce: 30 }
  recipe:
    origin: project
    ingredients: { hemp-seeds: 10, water: 230 }

- id: pea-milk
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Pea milk (unsweetened)]
    fr: [Lait de pois (non sucré)]
    es: [Leche de guisante (sin azúcar)]
    de: [Erbsendrink (ungesüßt), Erbsenmilch]
    zh-Hans: [豌豆奶（无糖）]
    zh-Hant: [豌豆奶（無糖）]
  servings: { glass: 240, fluidOunce: 30 }
  similarFoodId: soy-milk

- id: douzhi
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Fermented mung bean drink, douzhi]
    fr: [Boisson de haricot mungo fermenté]
    es: [Bebida de judía mungo fermentada]
    de: [Fermentiertes Mungbohnengetränk]
    zh-Hans: [豆汁, 豆汁儿, 老北京豆汁]
    zh-Hant: [北京豆汁]
  servings: { bowl: 300 }
  similarFoodId: soy-milk

- id: sugarcane-juice
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Sugarcane juice]
    fr: [Jus de canne]
    es: [Jugo de caña]
    de: [Zuckerrohrsaft]
    zh-Hans: [甘蔗汁]
    zh-Hant: [甘蔗汁, 蔗汁, 甘蔗青茶]
  servings: { glass: 250, bottle: 500 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sugar-brown: 16, water: 84 } }

- id: butter-tea
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Butter tea]
    fr: [Thé au beurre]
    es: [Té con mantequilla]
    de: [Buttertee]
    zh-Hans: [酥油茶, 咸奶茶, 蒙古奶茶]
    zh-Hant: [酥油茶]
  servings: { bowl: 250 }
  recipe: { origin: project, ingredients: { black-tea: 200, milk-whole: 40, butter: 12 } }

- id: lemon-water
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Lemon water (unsweetened)]
    fr: [Eau citronnée (sans sucre)]
    es: [Agua con limón (sin azúcar)]
    de: [Zitronenwasser (ungesüßt)]
    zh-Hans: [柠檬水（无糖）, 柠檬泡水]
    zh-Hant: [檸檬水（無糖）]
  servings: { glass: 250, bottle: 500 }
  recipe: { origin: project, ingredients: { water: 240, lemon: 10 } }

- id: honey-water
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Honey water]
    fr: [Eau au miel]
    es: [Agua con miel]
    de: [Honigwasser]
    zh-Hans: [蜂蜜水]
    zh-Hant: [蜂蜜水]
  servings: { glass: 250, bottle: 500 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 230, honey: 20 } }

- id: ginger-tea-brown-sugar
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Brown sugar ginger tea]
    fr: [Infusion de gingembre au sucre roux]
    es: [Té de jengibre con azúcar moreno]
    de: [Ingwertee mit braunem Zucker]
    zh-Hans: [红糖姜茶, 红糖水, 姜糖水, 红糖姜水, 姜汤, 姜枣茶, 桂圆红枣茶]
    zh-Hant: [黑糖薑茶, 薑母茶, 薑茶, 薑湯, 桂圓紅棗茶, 桂圓茶, 紅棗茶, 水正果]
  servings: { mug: 250 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 230, sugar-brown: 18, ginger: 5 } }

- id: corn-drink
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Sweet corn drink]
    fr: [Boisson au maïs doux]
    es: [Bebida de maíz dulce]
    de: [Maisgetränk]
    zh-Hans: [玉米汁, 鲜榨玉米汁]
    zh-Hant: [玉米汁]
  servings: { glass: 250, bottle: 500 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sweet-corn: 80, water: 160, sugar: 13 } }

- id: walnut-drink
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Sweetened walnut drink]
    fr: [Boisson sucrée aux noix]
    es: [Bebida de nuez azucarada]
    de: [Gesüßter Walnussdrink]
    zh-Hans: [核桃露, 六个核桃, 核桃乳, 核桃奶, 花生露, 花生牛奶]
    zh-Hant: [核桃露]
  servings: { can: 240 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { walnuts: 10, peanuts: 4, sugar: 14, water: 212 } }

- id: milk-sweetened-chinese
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Sweetened milk drink]
    fr: [Boisson lactée sucrée]
    es: [Bebida láctea azucarada]
    de: [Gesüßtes Milchgetränk]
    zh-Hans: [甜牛奶, 旺仔牛奶, 早餐奶, 调制乳, 草莓牛奶, 香蕉牛奶, 李子园, 旺仔]
    zh-Hant: [甜牛奶, 旺仔牛奶]
  servings: { can: 245 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { milk-whole: 200, water: 30, sugar: 15 } }
