- id: ice-cream
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: everyday
  names:
    en: [Ice cream, vanilla ice cream, strawberry ice cream, soft serve, gelato, light ice cream, low-fat ice cream, frozen custard, butter pecan ice cream, Neapolitan ice cream, coffee ice cream, Häagen-Dazs, Halo Top, Mr Whippy, vanilla soft serve, Dippin’ Dots]
    fr: [Glace, crème glacée, glace à la vanille, glace à la fraise, boule de glace, glace au café, glace à la pistache, glace au caramel, glace rhum raisin, glace à l’italienne]
    es: [Helado, helado de vainilla, helado de fresa, helado de dulce de leche, helado de nata, helado de crema, gelato, helado de coco]
    de: [Eiscreme, Eis, Speiseeis, Vanilleeis, Erdbeereis, Softeis, Glace, Milcheis, Sahneeis, Nusseis, Stracciatellaeis, Walnusseis, Haselnusseis, Pistazieneis, Fürst-Pückler-Eis, Eiskugel, Kugel Eis, Halbgefrorenes, Plombir, Dondurma]
    zh-Hans: [冰淇淋, 冰激凌, 香草冰淇淋, 冰激淋, 冰淇凌, 哈根达斯, 八喜, 冷饮]
    zh-Hant: [冰淇淋, 雪糕, 霜淇淋, 香草冰淇淋, 芋頭冰, 叭噗, 芋仔冰, 芋頭冰淇淋, 炒冰, 印度冰淇淋, 椰子冰淇淋, 椰子雪糕, 紅豆冰淇淋, 芝麻雪糕, 冰激凌, 軟雪糕, 義式冰淇淋, 雲呢拿雪糕]
  servings: { portion: 120, scoop: 66, cup: 135 }
  recipe:
    origin: project
    ingredients: { milk-whole: 50, cream: 28, sugar: 15, milk-powder: 4, egg-yolk: 3 }

- id: chocolate-chip-cookie
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: everyday
  names:
    en: [Chocolate chip cookie, cookie, chocolate biscuit, chocolate digestives, Chips Ahoy, Thin Mints, Girl Scout cookies, chocolate cookie, double chocolate cookie, white chocolate macadamia cookie, Maryland cookies, cookie dough]
    fr: [Cookie, cookie aux pépites de chocolat, biscuit au chocolat, Pépito]
    es: [Galleta con chispas de chocolate, galleta de chocolate, cookie]
    de: [Schokoladenkeks, Cookie, Schokokeks]
    zh-Hans: [巧克力曲奇, 曲奇, 巧克力饼干, 趣多多, 曲奇饼干]
    zh-Hant: [巧克力豆餅乾, 曲奇, 朱古力曲奇]
  servings: { piece: 30, small: 12, large: 45 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { wheat-flour: 280, butter: 225, sugar: 300, egg: 100, chocolate: 340 }
    yieldGrams: 1150

- id: dark-chocolate
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: everyday
  names:
    en: [Dark chocolate, plain chocolate, bittersweet chocolate, cooking chocolate, dark chocolate bar]
    fr: [Chocolat noir, chocolat pâtissier, carré de chocolat noir, chocolat noir 70%, orangette]
    es: [Chocolate negro, chocolate amargo, chocolate oscuro, chocolate para fundir, chocolate de cobertura, chocolate de mesa, chocolate para postres, chocolate semiamargo, chispas de chocolate, pepitas de chocolate]
    de: [Zartbitterschokolade, Bitterschokolade, dunkle Schokolade]
    zh-Hans: [黑巧克力, 黑巧]
    zh-Hant: [黑巧克力, 黑朱古力]
  servings: { portion: 28, piece: 8, bar: 100 }
  fructoseFlag: true
  similarFoodId: chocolate

- id: pancakes
  category: bakery
  cuisine: american
  mealRole: breakfast
  preparation: ready
  frequency: everyday
  names:
    en: [Pancakes, hotcakes, buttermilk pancakes, blueberry pancakes, Scotch pancakes, poffertjes, chocolate chip pancakes, pancakes with syrup, banana pancakes, Dutch baby, whole wheat pancakes, protein pancakes]
    fr: [Pancakes, crêpes américaines, blinis]
    es: [Tortitas, panqueques, hot cakes, panquecas]
    de: [Pancakes, amerikanische Pfannkuchen, Æbleskiver, Oladji, Liwanzen]
    zh-Hans: [美式松饼, 松饼, 热香饼, 蛋烘糕]
    zh-Hant: [美式鬆餅, 鬆餅, 班戟, 熱香餅, 煎鬆餅, 薄煎餅]
  servings: { portion: 150, piece: 50 }
  recipe:
    origin: project
    ingredients: { wheat-flour: 190, milk-whole: 300, egg: 50, butter: 40, sugar: 25, baking-powder: 12 }
    yieldGrams: 540

- id: chocolate-cake
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: everyday
  names:
    en: [Chocolate cake, devil’s food cake, fudge cake, German chocolate cake, mud cake, lava cake, molten chocolate cake]
    fr: [Gâteau au chocolat, fondant au chocolat, moelleux au chocolat, coulant au chocolat, opéra]
    es: [Tarta de chocolate, pastel de chocolate, torta de chocolate, chocotorta]
    de: [Schokoladenkuchen, Schokokuchen, Schokoladentorte, Kladdkaka, Mohr im Hemd, Schoggikuchen, Schokotorte]
    zh-Hans: [巧克力蛋糕]
    zh-Hant: [巧克力蛋糕, 朱古力蛋糕]
  servings: { slice: 100, large: 180 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { wheat-flour: 220, sugar: 620, cocoa-powder: 110, egg: 100, milk-whole: 290, vegetable-oil: 110, butter: 115, water: 200 }
    yieldGrams: 1620

- id: layer-cake
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: everyday
  names:
    en: [Frosted cake, cake, birthday cake, layer cake, vanilla cake, red velvet cake, Victoria sponge, coconut cake, Battenberg, Boston cream pie, yellow cake, white cake, lemon cake, wedding cake, sheet cake, coffee and walnut cake, spice cake, cake pop, Victoria sandwich]
    fr: [Gâteau à la crème, gâteau, gâteau d’anniversaire, pâtisserie, bûche de Noël, entremets, dessert, part de gâteau, moka, bûche pâtissière, mignardises, petits fours sucrés]
    es: [Pastel de cumpleaños, pastel, tarta, torta de cumpleaños, torta, postre, chajá]
    de: [Cremetorte, Torte, Buttercremetorte, Geburtstagskuchen, Sahnetorte, Donauwelle, Frankfurter Kranz, Malakofftorte, Kardinalschnitte, Friesentorte, Mokkatorte, Eierlikörtorte, Hochzeitstorte, Sahneschnitte, Flockensahnetorte, Joghurttorte, Buchweizentorte, Stachelbeer-Baiser-Torte, Schoko-Sahne-Torte]
    zh-Hans: [奶油蛋糕, 蛋糕, 生日蛋糕, 红丝绒蛋糕, 甜品, 甜点, 甜食, 千层蛋糕, 榴莲千层, 慕斯蛋糕, 水果蛋糕]
    zh-Hant: [鮮奶油蛋糕, 蛋糕, 生日蛋糕, 忌廉蛋糕, 芋頭蛋糕, 芋泥蛋糕, 波士頓派]
  servings: { slice: 100, large: 180 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { wheat-flour: 300, sugar: 650, butter: 340, egg: 200, milk-whole: 280 }
    yieldGrams: 1650

- id: doughnut
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: everyday
  names:
    en: [Doughnut, donut, glazed donut, chocolate donut, Boston cream doughnut, cronut, beignet, funnel cake, apple fritter, Timbits, donut holes, doughnut holes, cake donut, Krispy Kreme, glazed doughnut, powdered donut, BeaverTails, fried dough, long john]
    fr: [Donut, beigne, doughnut, beignet, queue de castor, sfenj, bambalouni, beignet au chocolat, pets-de-nonne]
    es: [Dónut, dona, rosquilla glaseada, buñuelos, rosquillas, pestiños, buñuelos de viento, Donuts, calzones rotos, rosquillas de anís]
    de: [Donut, Doughnut, Quarkbällchen]
    zh-Hans: [甜甜圈, 多纳圈]
    zh-Hant: [甜甜圈, 冬甩, 雙胞胎, 沙翁, 波堤, 小米甜甜圈, 牛脷酥, 多拿滋]
  servings: { piece: 60, large: 75 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { wheat-flour: 36, sugar: 22, vegetable-oil: 18, milk-whole: 22, egg: 6, butter: 3, yeast-dry: 0.7 }
    yieldGrams: 100

- id: muffin
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: everyday
  names:
    en: [Muffin, blueberry muffin, chocolate muffin, banana nut muffin, chocolate chip muffin, lemon poppy seed muffin]
    fr: [Muffin, muffin aux myrtilles, muffin au chocolat]
    es: [Muffin, panquecito, mantecada]
    de: [Muffin, Blaubeermuffin, Schokomuffin]
    zh-Hans: [玛芬蛋糕, 麦芬, 马芬]
    zh-Hant: [瑪芬蛋糕, 瑪芬, 馬芬]
  servings: { medium: 130, small: 70 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { wheat-flour: 250, sugar: 260, vegetable-oil: 120, egg: 100, milk-whole: 140, blueberries: 130 }
    yieldGrams: 880

- id: apple-pie
  category: sweets
  cuisine: american
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Apple pie, pie, pie à la mode, apple dumpling]
    fr: [Tourte aux pommes, apple pie]
    es: [Pay de manzana, pastel de manzana, pie de manzana]
    de: [Apple Pie, gedeckter Apfelkuchen, Appeltaart, Szarlotka]
    zh-Hans: [苹果派]
    zh-Hant: [蘋果派, 蘋果批]
  servings: { slice: 150, large: 250 }
  recipe: { origin: fndds, reference: '53301000', ingredients: { apple-sauce: 45, shortcrust-pastry: 40, sugar: 10, butter: 5 }, yieldGrams: 100 }

- id: brownie
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Brownie, chocolate brownie, blondie, fudge brownie]
    fr: [Brownie]
    es: [Brownie]
    de: [Brownie]
    zh-Hans: [布朗尼]
    zh-Hant: [布朗尼]
  servings: { piece: 50, large: 90 }
  fructoseFlag: true
  recipe: { origin: fcid, reference: '18151', ingredients: { sugar: 36.6, wheat-flour: 29.3, vegetable-oil: 9.9, egg: 8.1, cocoa-powder: 4.9, walnuts: 3.4 }, yieldGrams: 100 }

- id: cheesecake
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Cheesecake, New York cheesecake, strawberry cheesecake, chocolate cheesecake, cherry cheesecake, lemon cheesecake]
    fr: [Cheesecake, gâteau au fromage]
    es: [Tarta de queso, pay de queso, cheesecake, quesada, quesada pasiega, tarta de queso vasca, flaó]
    de: [Cheesecake, Frischkäsetorte]
    zh-Hans: [芝士蛋糕, 乳酪蛋糕]
    zh-Hant: [起司蛋糕, 乳酪蛋糕, 芝士蛋糕, 輕乳酪蛋糕, 重乳酪蛋糕, 半熟乳酪蛋糕, 起司塔]
  servings: { slice: 125, large: 175 }
  fructoseFlag: true
  recipe: { origin: fndds, reference: '53104500', ingredients: { cream-cheese: 50.5, sugar: 21.1, graham-crackers: 14.7, egg: 10.5, butter: 8.4 }, yieldGrams: 100 }

- id: waffle
  category: bakery
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Waffle, Belgian waffle, Eggo, toaster waffle, blueberry waffle]
    fr: [Gaufre, gaufre de Bruxelles]
    es: [Gofre, waffle, wafle]
    de: [Waffel, belgische Waffel]
    zh-Hans: [华夫饼, 窝夫]
    zh-Hant: [格子鬆餅, 窩夫, 比利時鬆餅, 格仔餅]
  servings: { piece: 75, large: 135 }
  recipe:
    origin: project
    ingredients: { wheat-flour: 250, milk-whole: 400, egg: 100, butter: 100, sugar: 40, baking-powder: 12 }
    yieldGrams: 700

- id: gummy-candy
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Gummy candy, gummy bears, gummies, jelly beans, wine gums, jelly babies, fruit snacks, Haribo, Skittles, Starburst, Sour Patch Kids, Swedish Fish, gummy worms, gumdrops, Mike and Ike, Fruit Roll-Up, fruit leather, fruit chews, Airheads, Fruit Pastilles, Percy Pig, sour candy, Gushers, chewy candy, pick and mix, gummi worms, sour gummies, Hot Tamales candy]
    fr: [Bonbons gélifiés, oursons gélifiés, Haribo, Dragibus, fraise Tagada, cuberdon]
    es: [Gominolas, gomitas, chuches, ositos de goma]
    de: [Gummibärchen, Fruchtgummi, Weingummi, Haribo, Maoam, Kaubonbon, Geleefrüchte, Katjes, Goldbären, Geleebananen, saure Schlangen]
    zh-Hans: [软糖, 橡皮糖, QQ糖, 高粱饴]
    zh-Hant: [軟糖, 小熊軟糖, 橡皮糖]
  servings: { handful: 30, piece: 3, packet: 60 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { syrup: 48, sugar: 32, cornstarch: 10, water: 10 }

- id: hard-candy
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Hard candy, candy, sweets, boiled sweets, lollipop, mints, candy cane, cotton candy, Jolly Rancher, Life Savers, Werther’s, Tic Tac, Mentos, Altoids, Polo mints, Nerds, SweeTarts, candy corn, cough drops, candy floss, lollies, sucker, peppermint candy, butterscotch candy, breath mints]
    fr: [Bonbons, sucette, confiserie, barbe à papa, berlingot, bêtise de Cambrai, pastille Vichy, bonbon à la menthe, sucre d’orge]
    es: [Caramelos, dulces, piruleta, chupetín, golosinas, Chupa Chups, paleta de caramelo, caramelos de menta]
    de: [Bonbons, Süßigkeiten, Lutscher, Zuckerl, Lolli, Hustenbonbon, Brausepulver, Kräuterbonbon, Pfefferminzbonbon, Ricola, Nimm 2, Drops]
    zh-Hans: [硬糖, 糖果, 棒棒糖, 水果糖, 薄荷糖, 阿尔卑斯, 梨膏糖, 润喉糖, 喜糖]
    zh-Hant: [硬糖, 糖果, 棒棒糖, 水果糖, 薄荷糖, 千歲飴, 叮叮糖, 麥芽糖棒]
  servings: { portion: 15, piece: 5 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { sugar: 65, syrup: 45 }
    yieldGrams: 100

- id: chocolate-caramel-bar
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Chocolate caramel bar, candy bar, Snickers, Mars bar, Twix, Milky Way, Butterfinger, 3 Musketeers, Baby Ruth, Crunchie, Heath bar, Rolo, Milk Duds, PayDay, Double Decker, Oh Henry, Caramilk, Snickers bar, 100 Grand, Milky Way bar, Twix bar]
    fr: [Barre chocolatée, Snickers, Mars, Twix]
    es: [Barrita de chocolate y caramelo, chocolatina, Snickers, Twix]
    de: [Schokoriegel, Snickers, Mars, Twix]
    zh-Hans: [夹心巧克力棒, 士力架]
    zh-Hant: [夾心巧克力棒, 士力架]
  servings: { bar: 50, small: 15 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { chocolate: 35, toffee: 25, peanuts: 20, syrup: 10, sugar: 9, egg-white: 1 }

- id: chocolate-wafer-bar
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Chocolate wafer bar, Kit Kat, KitKat, Kinder Bueno, Coffee Crisp, Nutty Buddy, Blue Riband, Kit Kat bar]
    fr: [Gaufrette enrobée de chocolat, KitKat, Kinder Bueno]
    es: [Barquillo bañado en chocolate, KitKat, Kinder Bueno]
    de: [Schoko-Waffelriegel, KitKat, Duplo, Hanuta, Knoppers, Kinder Bueno, Kägi fret, Pick Up, Balisto, Nippon, Schokowaffeln]
    zh-Hans: [巧克力威化, 奇巧]
    zh-Hant: [巧克力威化, 奇巧, 朱古力威化]
  servings: { bar: 42, small: 15 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { chocolate: 68, wafer-cookie: 32 }

- id: chocolate-truffles
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Chocolate truffles, filled chocolates, box of chocolates, pralines, Ferrero Rocher, Creme Egg, Lindor, Quality Street, Celebrations, chocolate-covered cherries, assorted chocolates, chocolate-covered strawberries]
    fr: [Truffes au chocolat, bonbons de chocolat, rochers, pralinés, papillote en chocolat, chocolats de Noël, Mon Chéri, rocher Suchard, pralines belges]
    es: [Bombones, trufas de chocolate]
    de: [Pralinen, Schokotrüffel, Konfekt, Mozartkugel, Toffifee, Raffaello, Mon Chéri, Ferrero Rocher, Ferrero Küsschen, Nougat, Nugat, Weinbrandbohnen, Eiskonfekt, Giotto, Lindor]
    zh-Hans: [松露巧克力, 夹心巧克力, 费列罗]
    zh-Hant: [松露巧克力, 夾心巧克力, 金莎, 生巧克力, 生朱古力]
  servings: { portion: 36, piece: 12 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { chocolate: 68, cream: 16, sugar: 8, hazelnuts: 8 }

- id: chocolate-candy-coated
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Candy-coated chocolate, M&M’s, Smarties, chocolate candy, Maltesers, Whoppers candy, Minstrels, malted milk balls, Cadbury Mini Eggs]
    fr: [Dragées au chocolat, M&M’s, Smarties]
    es: [Grageas de chocolate, M&M’s, Lacasitos, lunetas]
    de: [Schokolinsen, M&M’s, Smarties]
    zh-Hans: [巧克力豆]
    zh-Hant: [巧克力豆, 朱古力豆]
  servings: { packet: 45, handful: 28 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { chocolate: 70, sugar: 30 }

- id: white-chocolate
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [White chocolate, Milkybar]
    fr: [Chocolat blanc]
    es: [Chocolate blanco]
    de: [Weiße Schokolade]
    zh-Hans: [白巧克力]
    zh-Hant: [白巧克力, 白朱古力]
  servings: { portion: 28, piece: 8, bar: 100 }
  fructoseFlag: true
  similarFoodId: chocolate

- id: peanut-butter-cup
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Peanut butter cup, Reese’s, Reese’s Pieces, Reese’s peanut butter cup, buckeyes]
    fr: [Chocolat fourré au beurre de cacahuète]
    es: [Chocolate relleno de crema de cacahuete]
    de: [Erdnussbutter-Praline]
    zh-Hans: [花生酱巧克力杯]
    zh-Hant: [花生醬巧克力杯]
  servings: { packet: 42, piece: 21 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { chocolate: 50, peanut-butter: 32, sugar: 18 }

- id: chocolate-ice-cream
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Chocolate ice cream, chocolate chip ice cream, mint chocolate chip ice cream, cookies and cream ice cream, rocky road ice cream, chocolate gelato]
    fr: [Glace au chocolat]
    es: [Helado de chocolate]
    de: [Schokoladeneis, Schokoeis]
    zh-Hans: [巧克力冰淇淋]
    zh-Hant: [巧克力冰淇淋, 朱古力雪糕]
  servings: { portion: 120, scoop: 66, cup: 135 }
  # Not flagged: without its lactose, the sugar content is below the threshold.
  recipe:
    origin: project
    ingredients: { ice-cream: 92, chocolate: 5, cocoa-powder: 3 }

- id: ice-cream-cone
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Ice cream cone, Cornetto, Drumstick ice cream, 99 Flake, waffle cone]
    fr: [Cornet de glace, cône glacé, cône vanille, cône chocolat]
    es: [Cucurucho de helado, cono de helado]
    de: [Eistüte, Eishörnchen]
    zh-Hans: [甜筒, 蛋筒冰淇淋, 可爱多]
    zh-Hant: [甜筒, 蛋捲冰淇淋]
  servings: { piece: 125, small: 75 }
  recipe:
    origin: project
    ingredients: { ice-cream: 113, wheat-flour: 9, sugar: 3 }

- id: ice-cream-bar
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Ice cream bar, choc ice, Magnum, ice cream sandwich, Klondike bar, Fudgsicle, Creamsicle, fudge bar]
    fr: [Bâtonnet glacé, esquimau, barre glacée]
    es: [Bombón helado, paleta helada de chocolate]
    de: [Eis am Stiel, Eisriegel, Magnum]
    zh-Hans: [雪糕, 脆皮雪糕, 巧乐兹, 梦龙, 小布丁, 绿豆雪糕]
    zh-Hant: [脆皮雪糕, 雪糕批]
  servings: { piece: 80, small: 50 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { ice-cream: 72, chocolate: 28 }

- id: sundae
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Ice cream sundae, sundae, banana split, knickerbocker glory, McFlurry, Blizzard, hot fudge sundae, cookie dough ice cream, Ben & Jerry’s, brownie sundae]
    fr: [Coupe glacée, sundae, banana split, dame blanche, pêche Melba, poire Belle-Hélène, café liégeois]
    es: [Copa de helado, sundae, banana split]
    de: [Eisbecher, Bananensplit, Spaghettieis, Heiße Liebe, Coupe Dänemark, Schwedeneisbecher, Eisschokolade, Erdbeerbecher]
    zh-Hans: [圣代, 新地]
    zh-Hant: [聖代, 新地, 芭菲, 百匯]
  servings: { portion: 180 }
  fructoseFlag: true
  recipe: { origin: fndds, reference: '13121000', ingredients: { ice-cream: 75, syrup: 22.2, cream: 2.6 }, yieldGrams: 100 }

- id: sorbet
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Sorbet, sherbet, Italian ice, rainbow sherbet, orange sherbet, lemon sorbet, mango sorbet]
    fr: [Sorbet, sorbet citron, sorbet framboise, sorbet mangue, sorbet fraise, sorbet cassis, granité, sorbet poire]
    es: [Sorbete, nieve de frutas, nieve, granizado, raspado, helado de limón, nieve de limón, sorbete de limón, granizado de limón]
    de: [Sorbet, Fruchteis, Zitroneneis]
    zh-Hans: [雪葩, 雪芭]
    zh-Hant: [雪酪, 雪葩]
  servings: { portion: 100, scoop: 66, cup: 200 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { raspberries: 40, water: 36, sugar: 24 }

- id: ice-pop
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Ice pop, popsicle, ice lolly, snow cone, frozen fruit bar, frozen juice bar, freezer pop, icy pole, freezie]
    fr: [Glace à l’eau]
    es: [Polo de hielo, paleta de hielo, paleta de agua, polo, paleta, helado de agua, bolis]
    de: [Wassereis]
    zh-Hans: [冰棍, 冰棒, 棒冰, 老冰棍, 碎碎冰]
    zh-Hant: [冰棒, 雪條, 枝仔冰, 清冰, 香蕉冰]
  servings: { piece: 50, large: 100 }
  # Flagged as a frozen sweetened drink.
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { water: 72, fruit-juice: 15, sugar: 13 }

- id: frozen-yogurt
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Frozen yogurt, froyo, frozen yoghurt, vanilla frozen yogurt, chocolate frozen yogurt, nonfat frozen yogurt]
    fr: [Yaourt glacé, glace au yaourt]
    es: [Yogur helado, helado de yogur]
    de: [Frozen Yogurt, Joghurteis]
    zh-Hans: [冻酸奶, 酸奶冰淇淋]
    zh-Hant: [優格冰淇淋, 乳酪雪糕]
  servings: { cup: 175, halfCup: 88 }
  recipe:
    origin: project
    ingredients: { yogurt-plain: 60, milk-whole: 24, sugar: 16 }

- id: milkshake
  category: sweets
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Milkshake, shake, milk shake, chocolate shake, malted milkshake, strawberry milk, vanilla milkshake, chocolate milkshake, strawberry milkshake, Wendy’s Frosty, thickshake]
    fr: [Milk-shake, milkshake, lait frappé]
    es: [Batido de helado, malteada, batido]
    de: [Milchshake, Milkshake, Bananenmilch, Erdbeermilch, Müllermilch, Vanillemilch, Milchmixgetränk]
    zh-Hans: [奶昔]
    zh-Hant: [奶昔]
  servings: { glass: 280, large: 450, fluidOunce: 28 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { ice-cream: 55, milk-whole: 42, syrup: 3 }

- id: shortbread
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Shortbread, butter cookie, Danish butter cookies, shortbread cookie, shortbread biscuit]
    fr: [Sablé, palet breton, galette bretonne, galette Saint-Michel, sablé breton, broyé du Poitou, bredele, Roudor, biscuit sablé]
    es: [Galleta de mantequilla, pastas de té]
    de: [Buttergebäck, Plätzchen, Spritzgebäck, Shortbread, Guetzli, Vanillekipferl, Butterplätzchen, Weihnachtsplätzchen, Mürbegebäck, Mailänderli, Heidesand, Schwarz-Weiß-Gebäck, Ausstecherle, Weihnachtskekse, Weihnachtsgebäck, Teegebäck, Friesenkekse, Nussplätzchen]
    zh-Hans: [黄油曲奇, 黄油饼干]
    zh-Hant: [奶油餅乾, 牛油曲奇]
  servings: { portion: 30, piece: 15 }
  recipe:
    origin: project
    ingredients: { wheat-flour: 300, butter: 200, sugar: 110 }
    yieldGrams: 560

- id: sandwich-cookie
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Sandwich cookie, Oreo, cream biscuit, custard cream, bourbon biscuit, Jammie Dodgers, Tim Tam, Penguin biscuit, Milano cookie, Oreo cookie, chocolate sandwich cookie, vanilla sandwich cookie]
    fr: [Biscuit fourré, Oreo, goûter fourré, Prince, BN, Prince chocolat, Choco BN, biscuit fourré au chocolat]
    es: [Galleta rellena, Oreo, galleta sándwich]
    de: [Doppelkeks, Oreo, Prinzenrolle]
    zh-Hans: [夹心饼干, 奥利奥]
    zh-Hant: [夾心餅乾, 奧利奧, 夾心餅, 白色戀人]
  servings: { portion: 33, piece: 11 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { wheat-flour: 36, sugar: 40, vegetable-oil: 20, cocoa-powder: 4 }

- id: oatmeal-cookie
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Oatmeal cookie, oatmeal raisin cookie, oat biscuit, Hobnob, Anzac biscuit, Belvita, breakfast biscuit, oatmeal creme pie]
    fr: [Biscuit à l’avoine, Belvita, biscuit petit-déjeuner, biscuit aux céréales, Gerblé]
    es: [Galleta de avena]
    de: [Haferkeks, Haferflockenkeks]
    zh-Hans: [燕麦饼干]
    zh-Hant: [燕麥餅乾]
  servings: { piece: 30, large: 45 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { oats-dry: 240, wheat-flour: 190, butter: 200, sugar: 280, egg: 100, raisins: 140 }
    yieldGrams: 1050

- id: sugar-cookie
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Sugar cookie, snickerdoodle, iced biscuit, vanilla wafer, fortune cookie, Nilla Wafers, frosted cookie, lemon cookie, black and white cookie, Party Rings]
    fr: [Biscuit au sucre]
    es: [Galleta de azúcar]
    de: [Zuckerplätzchen, Zimtsterne, Russisch Brot, Wibele]
    zh-Hans: [糖霜饼干]
    zh-Hant: [糖霜餅乾]
  servings: { piece: 30, small: 15 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { wheat-flour: 340, butter: 225, sugar: 300, egg: 50 }
    yieldGrams: 840

- id: peanut-butter-cookie
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Peanut butter cookie, Nutter Butter]
    fr: [Biscuit au beurre de cacahuète]
    es: [Galleta de crema de cacahuete, galleta de maní]
    de: [Erdnussbutterkeks]
    zh-Hans: [花生酱饼干]
    zh-Hant: [花生醬餅乾]
  servings: { piece: 30, large: 45 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { wheat-flour: 180, peanut-butter: 190, butter: 110, sugar: 210, egg: 50 }
    yieldGrams: 690

- id: ginger-cookie
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Ginger cookie, gingersnap, ginger nut, gingerbread man, Biscoff, molasses cookie, ginger biscuit, brandy snap]
    fr: [Biscuit au gingembre, spéculoos]
    es: [Galleta de jengibre]
    de: [Ingwerkeks, Gewürzkeks, Spekulatius, Speculaas, Pepparkakor]
    zh-Hans: [姜饼, 焦糖饼干]
    zh-Hant: [薑餅, 焦糖餅乾]
  servings: { portion: 30, piece: 10 }
  fructoseFlag: true
  recipe: { origin: fcid, reference: '18172', ingredients: { wheat-flour: 44.7, syrup: 30.4, sugar: 21.3, vegetable-oil: 9.3 }, yieldGrams: 100 }

- id: wafer-cookie
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Wafer cookie, wafer, sugar wafer, stroopwafel]
    fr: [Gaufrette, crêpe dentelle, Gavottes, cigarette russe, bricelet]
    es: [Barquillo, galleta de barquillo, oblea, cuchuflí]
    de: [Waffelschnitte, Neapolitaner, Waffelgebäck, Manner-Schnitte, Eiswaffel, Karlsbader Oblaten, Waffelröllchen]
    zh-Hans: [威化饼干, 威化]
    zh-Hant: [威化餅, 夾心酥]
  servings: { portion: 32, piece: 8 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { wheat-flour: 30, sugar: 42, vegetable-oil: 24, milk-powder: 4 }

- id: cupcake
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Cupcake, fairy cake, red velvet cupcake, chocolate cupcake, vanilla cupcake]
    fr: [Cupcake]
    es: [Cupcake, pastelito glaseado]
    de: [Cupcake]
    zh-Hans: [纸杯蛋糕]
    zh-Hant: [杯子蛋糕, 紙杯蛋糕]
  servings: { piece: 70, small: 35 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { wheat-flour: 150, sugar: 350, butter: 200, egg: 100, milk-whole: 130 }
    yieldGrams: 870

- id: sponge-cake
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Sponge cake, angel food cake]
    fr: [Génoise, gâteau de Savoie]
    es: [Bizcocho, bizcochuelo, bizcocho de yogur, bizcocho de limón, coca de llanda, pan de España]
    de: [Biskuitkuchen, Biskuit, Tortenboden]
    zh-Hans: [海绵蛋糕, 天使蛋糕, 鸡蛋糕, 戚风蛋糕, 蜂蜜蛋糕, 马拉糕]
    zh-Hant: [海綿蛋糕, 天使蛋糕, 清蛋糕, 戚風蛋糕, 蜂蜜蛋糕, 古早味蛋糕, 馬拉糕, 長崎蛋糕, 卡斯特拉, 紙包蛋糕, 檸檬餅, 檸檬蛋糕, 布丁蛋糕, 抹茶蛋糕, 斑蘭蛋糕, 班蘭蛋糕, 香蘭蛋糕, 蒸蛋糕, 鈴鐺燒, 起酥蛋糕]
  servings: { slice: 65 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { egg: 200, sugar: 150, cake-flour: 120 }
    yieldGrams: 410

- id: pound-cake
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Pound cake, Madeira cake, lemon drizzle cake, marble cake, Bundt cake, coffee cake, loaf cake, pineapple upside-down cake, butter cake, rum cake]
    fr: [Quatre-quarts, gâteau marbré, cake au citron, gâteau au yaourt, cake, Savane, gâteau breton, marbré au chocolat, gâteau nantais, gâteau au citron, gâteau à l’ananas]
    es: [Panqué, queque, ponqué, bizcocho de mantequilla, budín de limón, budín de vainilla, keke]
    de: [Rührkuchen, Kuchen, Sandkuchen, Marmorkuchen, Zitronenkuchen, Gugelhupf, Nusskuchen, Baumkuchen, Napfkuchen, Rotweinkuchen, Eierlikörkuchen, Gewürzkuchen, Fantakuchen, Becherkuchen, Joghurtkuchen, Buttermilchkuchen, Guglhupf, Marmorgugelhupf, Kastenkuchen, Topfkuchen, Selterskuchen, Papageienkuchen, Orangenkuchen, Kokoskuchen, Baumkuchenspitzen]
    zh-Hans: [磅蛋糕, 黄油蛋糕]
    zh-Hant: [磅蛋糕, 牛油蛋糕, 年輪蛋糕]
  servings: { slice: 60, large: 115 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { wheat-flour: 225, butter: 225, sugar: 260, egg: 200 }
    yieldGrams: 820

- id: carrot-cake
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Carrot cake, hummingbird cake]
    fr: [Gâteau aux carottes, carrot cake]
    es: [Tarta de zanahoria, pastel de zanahoria]
    de: [Karottenkuchen, Möhrenkuchen, Rüeblitorte]
    zh-Hans: [胡萝卜蛋糕]
    zh-Hant: [紅蘿蔔蛋糕, 甘筍蛋糕]
  servings: { slice: 130, large: 200 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { wheat-flour: 250, sugar: 680, carrot: 330, vegetable-oil: 250, egg: 200, walnuts: 100, cream-cheese: 225 }
    yieldGrams: 1880

- id: banana-bread
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Banana bread, banana cake, banana loaf, zucchini bread, pumpkin bread, banana nut bread, date and walnut loaf]
    fr: [Gâteau à la banane, banana bread, pain aux bananes]
    es: [Pan de plátano, budín de banana, bizcocho de plátano]
    de: [Bananenbrot, Bananenkuchen]
    zh-Hans: [香蕉蛋糕, 香蕉面包]
    zh-Hant: [香蕉蛋糕, 香蕉麵包]
  servings: { slice: 60 }
  # Not flagged: without the sugars of the fruit, the sugar content is below the threshold.
  recipe:
    origin: project
    ingredients: { banana: 340, wheat-flour: 240, sugar: 160, butter: 110, egg: 100 }
    yieldGrams: 860

- id: fruitcake
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Fruitcake, Christmas cake, Christmas pudding, figgy pudding, bara brith, malt loaf, Soreen, Dundee cake, simnel cake, barmbrack]
    fr: [Cake aux fruits confits, cake anglais]
    es: [Pastel de frutas confitadas, plum cake, budín inglés, pan de Pascua, torta negra]
    de: [Englischer Früchtekuchen, Königskuchen]
    zh-Hans: [英式干果蛋糕]
    zh-Hant: [英式果乾蛋糕, 桂圓蛋糕]
  servings: { slice: 60 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { raisins: 500, wheat-flour: 225, butter: 200, sugar-brown: 280, syrup: 80, egg: 200, almonds: 60 }
    yieldGrams: 1400

- id: swiss-roll
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Swiss roll, jelly roll, roulade cake, jam roly-poly, Yule log, pumpkin roll]
    fr: [Gâteau roulé, roulé à la confiture]
    es: [Brazo de gitano, pionono, niño envuelto, brazo de reina]
    de: [Biskuitrolle, Biskuitroulade, Zitronenrolle, Erdbeerrolle]
    zh-Hans: [瑞士卷, 蛋糕卷]
    zh-Hant: [瑞士捲, 蛋糕捲, 生乳捲, 奶凍捲, 芋泥捲, 卷蛋]
  servings: { slice: 50, large: 100 }
  fructoseFlag: true
  recipe: { origin: fndds, reference: '53113000', ingredients: { sponge-cake: 55, jam: 45 }, yieldGrams: 100 }

- id: snack-cake
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Snack cake, Twinkie, choco pie, whoopie pie, Jaffa cake, Little Debbie, Ding Dong, Ho Hos, Hostess cupcake, Zebra Cakes, French fancy, Jos Louis]
    fr: [Petit gâteau fourré, gâteau moelleux fourré, Napolitain, Ourson Lulu, Kinder Délice]
    es: [Pastelito relleno, Gansito, bollería industrial, Bollycao, Phoskitos, Pingüinos, Chocoramo]
    de: [Kuchenriegel, Milchschnitte, Kinder Pingui]
    zh-Hans: [巧克力派, 蛋黄派, 达利园, 好丽友, 好丽友派]
    zh-Hant: [巧克力派, 蛋黃派, 朱古力批]
  servings: { piece: 45 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { wheat-flour: 22, sugar: 38, vegetable-oil: 16, egg: 8, cocoa-powder: 4, milk-whole: 18 }
    yieldGrams: 100

- id: cinnamon-roll
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Cinnamon roll, cinnamon bun, sticky bun, sweet roll, honey bun, Chelsea bun, iced bun, king cake, monkey bread, Cinnabon, Belgian bun]
    fr: [Roulé à la cannelle, brioche à la cannelle]
    es: [Rollo de canela, rol de canela]
    de: [Zimtschnecke, Franzbrötchen, Nussschnecke, Mohnschnecke, Kanelbullar, Kanelbulle, Korvapuusti, Kardamomschnecke, Schneckennudel, Hefeschnecke, Apfelschnecke]
    zh-Hans: [肉桂卷]
    zh-Hant: [肉桂捲]
  servings: { medium: 90, small: 54, large: 153 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { wheat-flour: 500, milk-whole: 240, butter: 180, sugar: 300, egg: 100, yeast-dry: 7, cinnamon: 15 }
    yieldGrams: 1200

- id: scone
  category: bakery
  cuisine: british
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Scone, fruit scone, Welsh cake, rock cake, cream tea, cheese scone, blueberry scone, scone with jam and cream]
    fr: [Scone]
    es: [Scone, escón]
    de: [Scone]
    zh-Hans: [司康, 司康饼]
    zh-Hant: [司康, 司康餅, 英式鬆餅]
  servings: { piece: 70 }
  recipe: { origin: fndds, reference: '52105100', ingredients: { wheat-flour: 44.2, milk-whole: 28.7, butter: 20, sugar: 11.8, egg: 5.9, baking-powder: 2.7 }, yieldGrams: 100 }

- id: hot-cross-bun
  category: bakery
  cuisine: british
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Hot cross bun, teacake, currant bun, raisin bread, Bath bun, cinnamon raisin bread, raisin toast]
    fr: [Petit pain brioché aux raisins secs]
    es: [Bollo de pasas, pan de pasas]
    de: [Rosinenbrötchen, Rosinenbrot, Rosinenstuten, Rosinenzopf, Rosinenweckerl]
    zh-Hans: [葡萄干面包]
    zh-Hant: [葡萄乾麵包, 提子包]
  servings: { piece: 70 }
  recipe:
    origin: project
    ingredients: { wheat-flour: 500, milk-whole: 300, raisins: 150, sugar: 75, butter: 50, egg: 50, yeast-dry: 7 }
    yieldGrams: 1020

- id: pan-dulce
  category: bakery
  cuisine: mexican
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Pan dulce, concha, Mexican sweet bread]
    fr: [Brioche mexicaine, concha]
    es: [Concha (pan dulce), pan dulce, pan de muerto, cocol, semita, golfeado, tortita negra, chilindrina]
    de: [Mexikanisches Süßbrot, Concha]
    zh-Hans: [墨西哥贝壳面包]
    zh-Hant: [墨西哥貝殼麵包]
  servings: { piece: 70 }
  recipe:
    origin: project
    ingredients: { wheat-flour: 600, milk-whole: 200, butter: 190, sugar: 200, egg: 100, yeast-dry: 9 }
    yieldGrams: 1170

- id: buttermilk-biscuit
  category: bakery
  cuisine: american
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Buttermilk biscuit, American biscuit, cheddar biscuit]
    fr: [Petit pain au babeurre]
    es: [Bísquet, panecillo de suero de leche]
    de: [Buttermilchbrötchen]
    zh-Hans: [美式比司吉]
    zh-Hant: [比司吉]
  servings: { piece: 45, large: 80 }
  recipe:
    origin: project
    ingredients: { wheat-flour: 250, butter: 90, buttermilk: 180, baking-powder: 14 }
    yieldGrams: 460

- id: cornbread
  category: bakery
  cuisine: american
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Cornbread, corn bread, corn muffin, johnnycake, hushpuppy]
    fr: [Pain de maïs]
    es: [Pan de maíz]
    de: [Maisbrot]
    zh-Hans: [玉米面包]
    zh-Hant: [玉米麵包, 粟米麵包]
  servings: { piece: 65 }
  recipe:
    origin: fndds
    reference: '52202060'
    ingredients: { milk-whole: 42, cornmeal: 24, wheat-flour: 22, egg: 9, vegetable-oil: 6, sugar: 4, baking-powder: 2 }
    yieldGrams: 100

- id: pumpkin-pie
  category: sweets
  cuisine: american
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Pumpkin pie, sweet potato pie]
    fr: [Tarte à la citrouille, tarte au potiron]
    es: [Tarta de calabaza, pay de calabaza]
    de: [Kürbiskuchen, Pumpkin Pie]
    zh-Hans: [南瓜派]
    zh-Hant: [南瓜派, 南瓜批]
  servings: { slice: 150, large: 250 }
  # Not flagged: without the sugars of the milk and pumpkin, the sugar content is below the threshold.
  recipe: { origin: fndds, reference: '53347000', ingredients: { pumpkin: 36.4, condensed-milk: 25.7, shortcrust-pastry: 19.3, egg: 8.6, sugar: 8.6, butter: 1.3 }, yieldGrams: 100 }

- id: pecan-pie
  category: sweets
  cuisine: american
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Pecan pie]
    fr: [Tarte aux noix de pécan, tarte aux pacanes]
    es: [Tarta de nueces pecanas, pay de nuez]
    de: [Pekannusskuchen]
    zh-Hans: [碧根果派, 山核桃派]
    zh-Hant: [胡桃派, 合桃批]
  servings: { slice: 150 }
  fructoseFlag: true
  recipe: { origin: fndds, reference: '53385000', ingredients: { shortcrust-pastry: 32.9, sugar: 29, egg: 19.4, pecans: 14.5, butter: 3.9 }, yieldGrams: 100 }

- id: key-lime-pie
  category: sweets
  cuisine: american
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Key lime pie, lemon ice box pie]
    fr: [Tarte au citron vert]
    es: [Pay de limón, tarta de lima, pie de limón]
    de: [Limettenkuchen, Key Lime Pie]
    zh-Hans: [青柠派]
    zh-Hant: [萊姆派, 青檸批]
  servings: { slice: 150 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { condensed-milk: 600, biscuit-plain: 170, butter: 80, lime: 160, egg-yolk: 70, sugar: 50 }
    yieldGrams: 1080

- id: cherry-pie
  category: sweets
  cuisine: american
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Cherry pie]
    fr: [Tourte aux cerises, tarte aux cerises]
    es: [Tarta de cerezas, pay de cereza]
    de: [Kirschkuchen]
    zh-Hans: [樱桃派]
    zh-Hant: [櫻桃派, 車厘子批]
  servings: { slice: 150, large: 250 }
  recipe: { origin: fndds, reference: '53305000', ingredients: { cherries: 41.4, shortcrust-pastry: 40, sugar: 13.6, butter: 5 }, yieldGrams: 100 }

- id: berry-pie
  category: sweets
  cuisine: american
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Blueberry pie, berry pie, blackberry pie, strawberry pie, Saskatoon berry pie]
    fr: [Tarte aux myrtilles, tarte aux bleuets]
    es: [Tarta de arándanos, pay de moras]
    de: [Heidelbeerkuchen, Blaubeerkuchen]
    zh-Hans: [蓝莓派]
    zh-Hant: [藍莓派, 藍莓批]
  servings: { slice: 150, large: 250 }
  recipe: { origin: fndds, reference: '53304000', ingredients: { blueberries: 45, shortcrust-pastry: 40, sugar: 10, butter: 5 }, yieldGrams: 100 }

- id: cream-pie
  category: sweets
  cuisine: american
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Banana cream pie, cream pie, custard pie, coconut cream pie]
    fr: [Tarte à la crème et à la banane]
    es: [Tarta de crema y plátano, pay de plátano]
    de: [Bananencremetorte]
    zh-Hans: [香蕉奶油派]
    zh-Hant: [香蕉奶油派, 香蕉忌廉批]
  servings: { slice: 150 }
  recipe: { origin: fndds, reference: '53341000', ingredients: { custard: 40, cream: 25, shortcrust-pastry: 20, sugar: 10, banana: 5 }, yieldGrams: 100 }

- id: apple-crumble
  category: sweets
  cuisine: british
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Apple crumble, crumble, apple crisp, cobbler, brown Betty, peach cobbler, rhubarb crumble, blackberry cobbler, fruit crisp, berry crumble, cherry cobbler, peach crisp]
    fr: [Crumble aux pommes, crumble, crumble aux fruits rouges, crumble aux poires]
    es: [Crumble de manzana]
    de: [Apfel-Crumble, Crumble]
    zh-Hans: [苹果酥粒, 烤苹果奶酥]
    zh-Hant: [烤蘋果奶酥, 蘋果金寶]
  servings: { portion: 170, cup: 250 }
  recipe: { origin: fndds, reference: '53415100', ingredients: { apple-sauce: 59.8, oats-dry: 19.9, sugar: 10, butter: 10 }, yieldGrams: 100 }

- id: mince-pie
  category: sweets
  cuisine: british
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Mince pie (fruit)]
    fr: [Tartelette de Noël aux fruits secs, mince pie]
    es: [Tartaleta navideña de frutas, mince pie]
    de: [Mince Pie]
    zh-Hans: [圣诞百果馅饼]
    zh-Hant: [聖誕百果派]
  servings: { piece: 60 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { shortcrust-pastry: 32, raisins: 12, apple: 5, sugar: 14, butter: 2 }
    yieldGrams: 60

- id: tres-leches-cake
  category: sweets
  cuisine: latinAmerican
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Tres leches cake]
    fr: [Gâteau aux trois laits]
    es: [Pastel de tres leches, tres leches, torta tres leches]
    de: [Tres-Leches-Kuchen]
    zh-Hans: [三奶蛋糕]
    zh-Hant: [三奶蛋糕]
  servings: { slice: 150 }
  fructoseFlag: true
  recipe: { origin: fndds, reference: '53118550', ingredients: { condensed-milk: 24, sugar: 18, evaporated-milk: 17, egg: 14, wheat-flour: 11, cream: 10, milk-whole: 6 }, yieldGrams: 100 }

- id: custard
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Custard, vanilla pudding, pudding, banana pudding, tapioca pudding, butterscotch pudding, pudding cup, Angel Delight, blancmange, egg custard]
    fr: [Crème dessert à la vanille, crème dessert, crème anglaise, crème pâtissière, crème dessert caramel, crème dessert café, crème Mont Blanc, crème à la vanille, Danette vanille, liégeois vanille, petit pot de crème, dessert lacté]
    es: [Natillas, crema pastelera, pudin de vainilla, natillas de vainilla, natillas de huevo]
    de: [Vanillepudding, Pudding, Vanillesoße, Vanillesauce, Vla, Herrencreme, Paradiescreme, Sahnepudding, Vanillecreme, Flammeri, Proteinpudding, Kazandibi, Muhallebi]
    zh-Hans: [香草布丁, 卡仕达酱, 蛋奶冻]
    zh-Hant: [香草布丁, 卡士達, 吉士醬]
  servings: { halfCup: 130, container: 110, cup: 260 }
  recipe: { origin: fndds, reference: '13210300', ingredients: { milk-whole: 86.5, egg: 17.7, sugar: 6.6 }, yieldGrams: 100 }

- id: chocolate-pudding
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Chocolate pudding, chocolate custard]
    fr: [Crème dessert au chocolat, crème au chocolat, liégeois au chocolat, Danette, liégeois, Danette chocolat, yaourt au chocolat, flan au chocolat, crème dessert praliné]
    es: [Pudin de chocolate, natillas de chocolate]
    de: [Schokoladenpudding, Schokopudding]
    zh-Hans: [巧克力布丁]
    zh-Hant: [巧克力布丁, 朱古力布甸]
  servings: { halfCup: 130, container: 110, cup: 260 }
  recipe:
    origin: project
    ingredients: { milk-whole: 500, sugar: 80, cocoa-powder: 22, cornstarch: 25 }
    yieldGrams: 600

- id: rice-pudding
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Rice pudding, creamed rice]
    fr: [Riz au lait, gâteau de riz, teurgoule]
    es: [Arroz con leche]
    de: [Milchreis, Sütlaç, Reisauflauf, Reisbrei, Risalamande, Milchreis mit Zimt und Zucker, Milchreis mit Kirschen]
    zh-Hans: [米布丁, 大米布丁]
    zh-Hant: [米布丁, 米布甸]
  servings: { portion: 180, container: 110, cup: 260 }
  recipe:
    origin: project
    ingredients: { milk-whole: 1000, rice-white-dry: 110, sugar: 80 }
    yieldGrams: 1000

- id: bread-pudding
  category: sweets
  cuisine: british
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Bread pudding, bread and butter pudding]
    fr: [Pudding de pain, pouding au pain, diplomate]
    es: [Budín de pan, pudin de pan, capirotada]
    de: [Brotauflauf, Ofenschlupfer, Scheiterhaufen, Kirschmichel, Kirschenplotzer, Semmelschmarrn, Mohnpielen]
    zh-Hans: [面包布丁]
    zh-Hant: [麵包布丁, 麵包布甸]
  servings: { portion: 150, cup: 200 }
  recipe: { origin: fndds, reference: '13210110', ingredients: { milk-whole: 65.3, bread-white: 15, egg: 13.4, raisins: 9.7, sugar-brown: 4.9, butter: 1.9 }, yieldGrams: 100 }

- id: sticky-toffee-pudding
  category: sweets
  cuisine: british
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Sticky toffee pudding, sponge pudding, treacle sponge, malva pudding, spotted dick, treacle tart]
    fr: [Pudding aux dattes et au caramel]
    es: [Pudin de dátiles con tofe]
    de: [Dattelkuchen mit Karamellsauce]
    zh-Hans: [太妃糖布丁]
    zh-Hant: [太妃糖布丁, 拖肥布甸]
  servings: { portion: 130 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { dates: 200, wheat-flour: 175, sugar-brown: 320, butter: 140, egg: 100, cream: 220, water: 170 }
    yieldGrams: 1200

- id: trifle
  category: sweets
  cuisine: british
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Trifle]
    fr: [Trifle, bagatelle]
    es: [Trifle]
    de: [Trifle, Schichtdessert]
    zh-Hans: [乳脂松糕]
    zh-Hant: [英式查佛蛋糕]
  servings: { cup: 145 }
  recipe: { origin: fndds, reference: '13252590', ingredients: { sponge-cake: 25, fruit-cocktail: 25, whipped-cream: 25, milk-whole: 21.6, egg: 4.4, sugar: 1.7 }, yieldGrams: 100 }

- id: strawberry-shortcake
  category: sweets
  cuisine: american
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Strawberry shortcake, shortcake, strawberry cake]
    fr: [Gâteau aux fraises, shortcake aux fraises, fraisier, charlotte aux fraises, framboisier, charlotte aux poires, charlotte aux framboises, charlotte aux fruits]
    es: [Pastel de fresas con nata]
    de: [Erdbeer-Sahne-Torte, Erdbeertorte, Himbeertorte]
    zh-Hans: [草莓蛋糕]
    zh-Hant: [草莓蛋糕, 士多啤梨蛋糕]
  servings: { slice: 175 }
  fructoseFlag: true
  recipe: { origin: fndds, reference: '53123070', ingredients: { sponge-cake: 50, strawberries: 30, whipped-cream: 15, sugar: 5 }, yieldGrams: 100 }

- id: gelatin-dessert
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Gelatin dessert, Jell-O, jello, fruit jelly dessert]
    fr: [Dessert en gelée]
    es: [Gelatina de sabores, gelatina de fresa, gelatina de limón, gelatina]
    de: [Götterspeise, Wackelpudding]
    zh-Hans: [果冻]
    zh-Hant: [果凍, 啫喱, 蒟蒻果凍, 菜燕, 大菜糕, 寒天凍, 果凍粉]
  servings: { container: 95, cup: 240 }
  # Beef tendon, which is mostly collagen, substitutes for gelatin, which has no measurement.
  isRedMeat: false
  recipe:
    origin: project
    ingredients: { water: 82, sugar: 13, beef-tendon: 5 }

- id: meringue
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Meringue, meringue nest, pavlova, Eton mess]
    fr: [Meringue, pavlova, merveilleux]
    es: [Merengue, suspiros]
    de: [Baiser, Meringue]
    zh-Hans: [蛋白糖, 蛋白霜]
    zh-Hant: [蛋白霜餅, 馬林糖]
  servings: { piece: 22 }
  fructoseFlag: true
  recipe: { origin: fndds, reference: '32401000', ingredients: { sugar: 73.6, egg-white: 67 }, yieldGrams: 100 }

- id: toffee
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Toffee, caramel, caramels, butterscotch, salt water taffy, peanut brittle, Tootsie Roll, Laffy Taffy, honeycomb toffee, caramel candy, caramel chews]
    fr: [Caramel, caramels mous, caramel au beurre salé, Carambar, caramel liquide]
    es: [Tofe, caramelo blando, chiclosos]
    de: [Karamellbonbon, Karamell, Toffee]
    zh-Hans: [太妃糖, 奶糖, 焦糖, 牛轧糖, 大白兔奶糖]
    zh-Hant: [太妃糖, 牛奶糖, 拖肥糖, 牛軋糖]
  servings: { portion: 30, piece: 6 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { sugar: 40, syrup: 25, condensed-milk: 30, butter: 14 }
    yieldGrams: 100

- id: fudge
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Fudge, chocolate fudge, Scottish tablet]
    fr: [Fudge, sucre à la crème]
    es: [Fudge, dulce de azúcar, jamoncillo]
    de: [Fudge, Weichkaramell]
    zh-Hans: [乳脂软糖]
    zh-Hant: [乳脂軟糖]
  servings: { piece: 30 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { sugar: 65, evaporated-milk: 20, butter: 10, chocolate: 18 }
    yieldGrams: 100

- id: dulce-de-leche
  category: sweets
  mealRole: sweetSpread
  preparation: ready
  frequency: common
  names:
    en: [Dulce de leche]
    fr: [Confiture de lait, dulce de leche]
    es: [Dulce de leche, cajeta, arequipe, manjar]
    de: [Dulce de Leche, Milchkaramell]
    zh-Hans: [焦糖牛奶酱]
    zh-Hant: [焦糖牛奶醬]
  servings: { tablespoon: 19 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { milk-whole: 1000, sugar: 250 }
    yieldGrams: 520

- id: marshmallow
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Marshmallow, Peeps, marshmallow fluff]
    fr: [Guimauve, chamallow, marshmallow]
    es: [Malvavisco, nubes de azúcar]
    de: [Marshmallow, Mäusespeck, Schokokuss, Schaumkuss, Schwedenbombe, Dickmann’s, Mohrenkopf, Sefir, Pastila, Ptitschje Moloko, Vogelmilch]
    zh-Hans: [棉花糖]
    zh-Hant: [棉花糖]
  servings: { portion: 32, piece: 8 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { sugar: 45, syrup: 40, egg-white: 10, cornstarch: 5 }

- id: licorice-candy
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Licorice candy, licorice, liquorice, salty liquorice, Twizzlers, Red Vines, liquorice allsorts]
    fr: [Bonbon à la réglisse, réglisse]
    es: [Regaliz]
    de: [Lakritz, Lakritze]
    zh-Hans: [甘草糖]
    zh-Hant: [甘草糖]
  servings: { portion: 30, piece: 5 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { syrup: 45, sugar: 22, wheat-flour: 28, water: 5 }

- id: chewing-gum
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Chewing gum, gum, bubble gum]
    fr: [Chewing-gum, gomme à mâcher]
    es: [Chicle, goma de mascar]
    de: [Kaugummi]
    zh-Hans: [口香糖, 泡泡糖]
    zh-Hant: [口香糖, 香口膠, 泡泡糖]
  servings: { piece: 3 }
  # The rest of the weight is gum base, which is not swallowed.
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { sugar: 55, syrup: 15 }
    yieldGrams: 100

- id: chewing-gum-sugar-free
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Sugar-free gum, sugarless gum, sugar-free chewing gum]
    fr: [Chewing-gum sans sucre]
    es: [Chicle sin azúcar]
    de: [Zuckerfreier Kaugummi]
    zh-Hans: [无糖口香糖, 木糖醇口香糖]
    zh-Hant: [無糖口香糖, 無糖香口膠]
  servings: { piece: 2 }
  # The rest of the weight is gum base, which is not swallowed.
  recipe:
    origin: project
    ingredients: { sweetener: 70 }
    yieldGrams: 100

- id: lemon-meringue-pie
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Lemon meringue pie, lemon tart, lemon bar]
    fr: [Tarte au citron meringuée, tarte au citron, tartelette au citron]
    es: [Tarta de limón y merengue, tarta de limón, lemon pie]
    de: [Zitronen-Baiser-Kuchen, Zitronentarte]
    zh-Hans: [柠檬蛋白派, 柠檬挞]
    zh-Hant: [檸檬蛋白派, 檸檬塔, 檸檬批]
  servings: { slice: 130 }
  fructoseFlag: true
  recipe: { origin: fndds, reference: '53381000', ingredients: { shortcrust-pastry: 32.7, sugar: 25, water: 19.2, egg: 19.2, lemon: 3.8 }, yieldGrams: 100 }

- id: marzipan
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Marzipan, almond paste]
    fr: [Pâte d’amande, massepain, calisson]
    es: [Mazapán, huesos de santo, figuritas de mazapán, pan de Cádiz]
    de: [Marzipan, Marzipankartoffeln, Marzipanrohmasse]
    zh-Hans: [杏仁糖膏]
    zh-Hant: [杏仁糖膏]
  servings: { portion: 30, piece: 12 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { almonds: 40, sugar: 52, water: 8 }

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

- id: chocolate-nuts
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Chocolate-covered nuts, chocolate-covered almonds, chocolate-covered peanuts, peanut M&M’s, nut clusters, Goobers, chocolate with nuts, chocolate with almonds, fruit and nut chocolate, Mr. Goodbar]
    fr: [Cacahuètes enrobées de chocolat]
    es: [Frutos secos con chocolate, chocolate con avellanas, turrón de chocolate, chocolate con almendras]
    de: [Schokonüsse]
    zh-Hans: [巧克力坚果]
    zh-Hant: [巧克力堅果]
  servings: { portion: 40, handful: 30 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { chocolate: 55, peanuts: 35, sugar: 10 }

- id: chocolate-raisins
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Chocolate-covered raisins, Raisinets, yogurt-covered raisins, chocolate-covered fruit]
    fr: [Raisins secs au chocolat]
    es: [Pasas con chocolate]
    de: [Schokorosinen]
    zh-Hans: [巧克力葡萄干]
    zh-Hant: [巧克力葡萄乾]
  servings: { portion: 40, handful: 30 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { chocolate: 55, raisins: 45 }

- id: chocolate-pretzels
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Chocolate-covered pretzels, yogurt-covered pretzels]
    fr: [Bretzels au chocolat]
    es: [Pretzels con chocolate]
    de: [Schokobrezeln]
    zh-Hans: [巧克力椒盐脆饼]
    zh-Hant: [巧克力蝴蝶餅]
  servings: { portion: 30 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { chocolate: 55, pretzels-hard: 45 }

- id: chocolate-coconut-bar
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Chocolate coconut bar, Bounty, Almond Joy, Mounds, Cherry Ripe]
    fr: [Barre chocolat-coco, Bounty]
    es: [Barrita de chocolate y coco]
    de: [Kokosriegel, Bounty]
    zh-Hans: [椰蓉巧克力棒]
    zh-Hant: [椰子巧克力棒]
  servings: { bar: 50 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { chocolate: 35, sugar: 25, coconut-dried: 22, syrup: 18 }

- id: chocolate-mint
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Chocolate mints, peppermint patty, York Peppermint Pattie, After Eight, Junior Mints, Andes mints]
    fr: [Chocolats à la menthe]
    es: [Chocolatinas de menta]
    de: [Schoko-Minz-Täfelchen, Pfefferminzschokolade]
    zh-Hans: [薄荷夹心巧克力]
    zh-Hant: [薄荷夾心巧克力]
  servings: { portion: 40, piece: 14 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { sugar: 55, chocolate: 28, syrup: 17 }

- id: candy-sugar-free
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Sugar-free candy, sugar-free sweets, sugar-free mints, sugar-free hard candy, sugar-free cough drops]
    fr: [Bonbon sans sucre]
    es: [Caramelo sin azúcar]
    de: [Zuckerfreies Bonbon]
    zh-Hans: [无糖糖果]
    zh-Hant: [無糖糖果]
  servings: { piece: 4 }
  recipe:
    origin: project
    ingredients: { sweetener: 98, water: 2 }

- id: smore
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [S’mores, smores, MoonPie, Wagon Wheel, Mallomars, Tunnock’s teacake]
    fr: [S’more]
    es: [S’more]
    de: [S’more]
    zh-Hans: [棉花糖巧克力夹心饼]
    zh-Hant: [棉花糖巧克力夾心餅]
  servings: { piece: 45 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { graham-crackers: 15, chocolate: 22, marshmallow: 8 }

- id: caramel-apple
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Caramel apple, candy apple, toffee apple]
    fr: [Pomme d’amour]
    es: [Manzana de caramelo]
    de: [Kandierter Apfel, Liebesapfel]
    zh-Hans: [焦糖苹果]
    zh-Hant: [焦糖蘋果]
  servings: { piece: 190 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { apple: 150, toffee: 40 }

- id: fig-bar
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Fig bar, Fig Newton, fig roll, fig cookie, date square, Garibaldi biscuit]
    fr: [Biscuit à la figue, Figolu]
    es: [Galleta de higo]
    de: [Feigenkeks]
    zh-Hans: [无花果夹心饼干]
    zh-Hant: [無花果夾心餅乾]
  servings: { portion: 31, piece: 16 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { wheat-flour: 32, fig-dried: 28, sugar: 20, syrup: 12, vegetable-oil: 8 }

- id: macaroon-coconut
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Coconut macaroon, macaroon, coconut cookie, Samoas]
    fr: [Rocher coco, congolais]
    es: [Galleta de coco]
    de: [Kokosmakrone]
    zh-Hans: [椰丝球]
    zh-Hant: [椰絲球]
  servings: { piece: 24 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { coconut-dried: 40, sugar: 42, egg-white: 18 }

- id: caramel-shortbread
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Millionaire’s shortbread, caramel slice, caramel shortbread, rocky road, chocolate tiffin]
    fr: [Sablé caramel-chocolat]
    es: [Galleta de caramelo y chocolate]
    de: [Karamellschnitte]
    zh-Hans: [焦糖巧克力酥饼]
    zh-Hant: [焦糖巧克力酥餅]
  servings: { piece: 55 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { shortbread: 42, toffee: 38, chocolate: 20 }

- id: butter-tart
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Butter tart, chess pie, shoofly pie, buttermilk pie]
    fr: [Tartelette au beurre]
    es: [Tartaleta de mantequilla]
    de: [Buttertörtchen]
    zh-Hans: [加拿大黄油挞]
    zh-Hant: [加拿大奶油塔]
  servings: { piece: 65 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { shortcrust-pastry: 40, sugar-brown: 25, syrup: 13, egg: 11, butter: 11 }

- id: nanaimo-bar
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Nanaimo bar]
    fr: [Barre Nanaimo]
    es: [Barra de Nanaimo]
    de: [Nanaimo-Schnitte]
    zh-Hans: [纳奈莫条]
    zh-Hant: [納奈莫條]
  servings: { piece: 55 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { sugar: 32, butter: 23, graham-crackers: 15, chocolate: 13, coconut-dried: 8, almonds: 4, egg: 3, cocoa-powder: 2 }

- id: lamington
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Lamington]
    fr: [Lamington]
    es: [Lamington]
    de: [Lamington]
    zh-Hans: [拉明顿蛋糕]
    zh-Hant: [林明頓蛋糕]
  servings: { piece: 60 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { sponge-cake: 58, sugar: 22, coconut-dried: 10, milk-whole: 7, cocoa-powder: 3 }

- id: banoffee-pie
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Banoffee pie]
    fr: [Banoffee]
    es: [Tarta banoffee]
    de: [Banoffee Pie]
    zh-Hans: [香蕉太妃派]
    zh-Hant: [香蕉太妃派]
  servings: { slice: 120 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { dulce-de-leche: 32, banana: 24, biscuit-plain: 20, cream: 16, butter: 8 }

- id: eccles-cake
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Eccles cake, Chorley cake]
    fr: [Eccles cake]
    es: [Pastel de Eccles]
    de: [Eccles Cake]
    zh-Hans: [葡萄干酥饼]
    zh-Hant: [葡萄乾酥餅]
  servings: { piece: 50 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { puff-pastry: 48, raisins: 32, sugar: 14, butter: 6 }

- id: chocolate-cream-pie
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Chocolate cream pie, chocolate pie, French silk pie, Mississippi mud pie]
    fr: [Tarte à la crème au chocolat]
    es: [Pay de chocolate]
    de: [Schokocreme-Pie]
    zh-Hans: [巧克力奶油派]
    zh-Hant: [巧克力鮮奶油派]
  servings: { slice: 125 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { chocolate-pudding: 55, shortcrust-pastry: 20, whipped-cream: 12, chocolate: 7, sugar: 6 }

- id: peach-pie
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Peach pie, fruit pie, rhubarb pie, strawberry rhubarb pie, apricot pie]
    fr: [Tourte aux pêches]
    es: [Pay de durazno]
    de: [Pfirsich-Pie]
    zh-Hans: [桃子派]
    zh-Hant: [蜜桃派]
  servings: { slice: 150 }
  recipe:
    origin: project
    ingredients: { peach: 55, shortcrust-pastry: 32, sugar: 11, cornstarch: 2 }

- id: ice-cream-cake
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Ice cream cake, baked Alaska, Arctic roll, Viennetta, ice cream pie]
    fr: [Gâteau glacé, vacherin glacé, bûche glacée, omelette norvégienne, Viennetta, Mystère]
    es: [Tarta helada, pastel helado]
    de: [Eistorte]
    zh-Hans: [冰淇淋蛋糕]
    zh-Hant: [冰淇淋蛋糕, 雪糕蛋糕]
  servings: { slice: 110 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { ice-cream: 70, chocolate-cake: 20, fudge: 10 }

- id: ice-cream-non-dairy
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Dairy-free ice cream, vegan ice cream, non-dairy frozen dessert, soy ice cream, coconut milk ice cream]
    fr: [Glace végétale]
    es: [Helado vegano]
    de: [Veganes Eis]
    zh-Hans: [植物基冰淇淋]
    zh-Hant: [純素冰淇淋]
  servings: { scoop: 70, cup: 140 }
  recipe:
    origin: project
    ingredients: { soy-milk: 45, coconut-milk: 35, sugar: 20 }

- id: ambrosia-salad
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Ambrosia salad, Watergate salad, Jell-O salad]
    fr: [Salade ambroisie]
    es: [Ensalada ambrosía, ensalada de bombones]
    de: [Ambrosia-Salat]
    zh-Hans: [棉花糖水果沙拉]
    zh-Hant: [棉花糖水果沙拉]
  servings: { portion: 100, cup: 193 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { mandarin: 25, pineapple-canned: 28, whipped-cream: 22, marshmallow: 18, coconut-dried: 7 }

- id: bananas-foster
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Bananas Foster]
    fr: [Bananes Foster, banane flambée]
    es: [Plátanos Foster]
    de: [Bananas Foster]
    zh-Hans: [焦糖香蕉配冰淇淋]
    zh-Hant: [焦糖香蕉佐冰淇淋]
  servings: { portion: 190 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { banana: 90, ice-cream: 60, sugar-brown: 28, butter: 12 }

- id: pudding-sugar-free
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sugar-free pudding, sugar-free custard]
    fr: [Crème dessert sans sucre]
    es: [Natillas sin azúcar]
    de: [Zuckerfreier Pudding]
    zh-Hans: [无糖布丁]
    zh-Hant: [無糖布丁]
  servings: { container: 106, halfCup: 130 }
  recipe:
    origin: project
    ingredients: { milk-low-fat: 94, cornstarch: 5, sweetener: 1 }

- id: gelatin-dessert-sugar-free
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sugar-free gelatin dessert, sugar-free Jell-O, sugar-free jello]
    fr: [Gelée sans sucre]
    es: [Gelatina sin azúcar]
    de: [Zuckerfreie Götterspeise]
    zh-Hans: [无糖果冻]
    zh-Hant: [無糖果凍]
  servings: { container: 92, cup: 240 }
  recipe:
    origin: project
    ingredients: { water: 97.5, gelatin: 2, sweetener: 0.5 }

- id: summer-pudding
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Summer pudding]
    fr: [Pudding aux fruits rouges]
    es: [Pudin de verano]
    de: [Englischer Sommerpudding]
    zh-Hans: [夏日莓果布丁]
    zh-Hant: [夏日莓果布丁]
  servings: { portion: 150 }
  recipe:
    origin: project
    ingredients: { mixed-berries: 68, bread-white: 20, sugar: 12 }

- id: fruit-fool
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Fruit fool, gooseberry fool, rhubarb fool, strawberries and cream]
    fr: [Crème fouettée aux fruits]
    es: [Nata montada con fruta]
    de: [Fruchtsahne]
    zh-Hans: [水果奶油杯]
    zh-Hant: [水果鮮奶油杯]
  servings: { portion: 130 }
  recipe:
    origin: project
    ingredients: { strawberries: 52, cream: 38, sugar: 10 }

- id: cookie-sugar-free
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Sugar-free cookie, sugar-free biscuit]
    fr: [Biscuit sans sucre]
    es: [Galleta sin azúcar]
    de: [Zuckerfreier Keks]
    zh-Hans: [无糖饼干]
    zh-Hant: [無糖餅乾]
  servings: { portion: 30, piece: 10 }
  recipe:
    origin: project
    ingredients: { wheat-flour: 48, sweetener: 26, vegetable-oil: 22, egg: 4 }

- id: ice-cream-no-added-sugar
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [No-sugar-added ice cream, sugar-free ice cream, keto ice cream]
    fr: [Glace sans sucres ajoutés]
    es: [Helado sin azúcar añadido]
    de: [Eis ohne Zuckerzusatz]
    zh-Hans: [无糖冰淇淋]
    zh-Hant: [無糖冰淇淋]
  servings: { scoop: 70, cup: 140 }
  recipe:
    origin: project
    ingredients: { milk-whole: 65, cream: 18, sweetener: 13, milk-powder: 4 }

- id: cabello-de-angel
  category: sweets
  mealRole: sweetSpread
  preparation: ready
  frequency: rare
  names:
    en: [Candied squash jam]
    fr: [Confiture de courge]
    es: [Cabello de ángel (dulce), dulce de cayote, dulce de alcayota, calabaza en tacha, zapallo en almíbar, dulce de calabaza]
    de: [Kürbiskonfitüre]
    zh-Hans: [金丝南瓜酱]
    zh-Hant: [金絲南瓜醬]
  servings: { tablespoon: 20 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { pumpkin: 100, sugar: 80 }, yieldGrams: 140 }

- id: guava-paste
  category: sweets
  mealRole: sweetSpread
  preparation: ready
  frequency: rare
  names:
    en: [Guava paste, goiabada]
    fr: [Pâte de goyave]
    es: [Dulce de guayaba, bocadillo de guayaba, bocadillo veleño, pasta de guayaba, ate de guayaba]
    de: [Guavenpaste]
    zh-Hans: [番石榴糕]
    zh-Hant: [芭樂糕]
  servings: { slice: 30, tablespoon: 20 }
  fructoseFlag: true
  recipe: { origin: fndds, reference: '91407100', ingredients: { sugar: 70, guava: 30 }, yieldGrams: 100 }

- id: biscuit-chocolate-topped
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Chocolate-topped butter biscuit]
    fr: [Biscuit nappé de chocolat, Petit Écolier, Mikado, Finger, petit-beurre au chocolat, biscuit Granola]
    es: [Galleta con tableta de chocolate]
    de: [Butterkeks mit Schokolade]
    zh-Hans: [巧克力涂层饼干]
    zh-Hant: [巧克力塗層餅乾, 百奇, 百力滋, 巧克力棒餅乾]
  servings: { portion: 25, piece: 12 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { biscuit-plain: 52, chocolate: 48 } }

- id: biscuit-jam
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Jam-filled sponge biscuit]
    fr: [Biscuit aux fruits, barquette, barquette à la fraise, Pim’s, Paille d’Or, Chamonix, biscuit à la confiture]
    es: [Galleta con mermelada]
    de: [Keks mit Fruchtfüllung, Soft Cake]
    zh-Hans: [果酱饼干]
    zh-Hant: [果醬餅乾]
  servings: { portion: 27, piece: 9 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { biscuit-plain: 45, jam: 55 } }

- id: citrus-peel-candied
  category: sweets
  mealRole: cookingIngredient
  preparation: ready
  frequency: rare
  names:
    en: [Candied peel, mixed peel, candied fruit, candied orange peel]
    fr: [Fruits confits, écorces d’orange confites]
    es: [Fruta confitada, fruta escarchada, naranja confitada]
    de: [Orangeat, Zitronat, kandierte Früchte]
    zh-Hans: [糖渍橙皮]
    zh-Hant: [糖漬橙皮, 桔皮丁, 糖漬橘皮]
  servings: { tablespoon: 10 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { orange: 50, sugar: 70 }
    yieldGrams: 100

- id: cherries-candied
  category: sweets
  mealRole: cookingIngredient
  preparation: ready
  frequency: rare
  names:
    en: [Glacé cherries, maraschino cherries, candied cherries]
    fr: [Cerises confites, bigarreaux confits]
    es: [Cerezas confitadas, cerezas al marrasquino]
    de: [Belegkirschen, Cocktailkirschen, Amarenakirschen]
    zh-Hans: [糖渍樱桃]
    zh-Hant: [糖漬櫻桃]
  servings: { piece: 5, handful: 30 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { cherries: 55, sugar: 65 }
    yieldGrams: 100

- id: ginger-candied
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Crystallized ginger, crystallised ginger, candied ginger, stem ginger]
    fr: [Gingembre confit]
    es: [Jengibre confitado]
    de: [Kandierter Ingwer]
    zh-Hans: [糖姜片]
    zh-Hant: [糖薑, 糖漬薑片]
  servings: { piece: 6, tablespoon: 12 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { ginger: 55, sugar: 75 }
    yieldGrams: 100

- id: fondant-icing
  category: sweets
  mealRole: cookingIngredient
  preparation: ready
  frequency: rare
  names:
    en: [Fondant icing, sugar paste]
    fr: [Pâte à sucre]
    es: [Pasta de azúcar, fondant]
    de: [Rollfondant, Fondant]
    zh-Hans: [翻糖]
    zh-Hant: [翻糖]
  servings: { portion: 30 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { sugar: 82, syrup: 11, water: 4, vegetable-oil: 3 }

- id: sprinkles
  category: sweets
  mealRole: cookingIngredient
  preparation: ready
  frequency: rare
  names:
    en: [Sprinkles, hundreds and thousands]
    fr: [Vermicelles en sucre]
    es: [Fideos de colores, granillo, chispas de colores]
    de: [Zuckerstreusel]
    zh-Hans: [彩糖针, 装饰糖]
    zh-Hant: [彩色糖珠, 巧克力米, 朱古力針]
  servings: { teaspoon: 4, tablespoon: 12 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { sugar: 80, cornstarch: 12, vegetable-oil: 8 }

- id: ladyfingers
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Ladyfingers, sponge fingers, savoiardi]
    fr: [Biscuits à la cuillère, boudoirs]
    es: [Bizcochos de soletilla, soletas, vainillas]
    de: [Löffelbiskuit, Biskotten]
    zh-Hans: [手指饼干]
    zh-Hant: [手指餅乾, 手指餅]
  servings: { portion: 33, piece: 11 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { egg: 150, sugar: 120, wheat-flour: 130 }
    yieldGrams: 290

- id: amaretti
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Amaretti, amaretti biscuits]
    fr: [Amaretti]
    es: [Amaretti]
    de: [Amarettini, Amaretti]
    zh-Hans: [意式杏仁饼]
    zh-Hant: [義式杏仁餅]
  servings: { portion: 28, piece: 5 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { almonds: 100, sugar: 130, egg-white: 40 }
    yieldGrams: 240

- id: ganache
  category: sweets
  mealRole: cookingIngredient
  preparation: ready
  frequency: rare
  names:
    en: [Ganache, chocolate ganache]
    fr: [Ganache]
    es: [Ganache]
    de: [Ganache]
    zh-Hans: [甘纳许]
    zh-Hant: [甘納許]
  servings: { tablespoon: 18, portion: 40 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { dark-chocolate: 50, cream: 50 }
