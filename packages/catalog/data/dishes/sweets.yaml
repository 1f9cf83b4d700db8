- id: ice-cream
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: everyday
  names:
    en: [Ice cream, vanilla ice cream, strawberry ice cream, soft serve, gelato]
    fr: [Glace, crème glacée, glace à la vanille, glace à la fraise]
    es: [Helado, helado de vainilla, helado de fresa]
    de: [Eiscreme, Eis, Speiseeis, Vanilleeis, Erdbeereis, Softeis, Glace, Milcheis, Sahneeis, Nusseis, Stracciatellaeis]
    zh-Hans: [冰淇淋, 冰激凌, 香草冰淇淋, 冰激淋, 冰淇凌]
    zh-Hant: [冰淇淋, 雪糕, 霜淇淋, 香草冰淇淋]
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
    en: [Chocolate chip cookie, cookie, chocolate biscuit, chocolate digestives]
    fr: [Cookie, cookie aux pépites de chocolat, biscuit au chocolat, Pépito]
    es: [Galleta con chispas de chocolate, galleta de chocolate, cookie]
    de: [Schokoladenkeks, Cookie, Schokokeks]
    zh-Hans: [巧克力曲奇, 曲奇, 巧克力饼干]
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
    en: [Dark chocolate, plain chocolate, bittersweet chocolate, cooking chocolate]
    fr: [Chocolat noir, chocolat pâtissier]
    es: [Chocolate negro, chocolate amargo, chocolate oscuro]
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
    en: [Pancakes, hotcakes, buttermilk pancakes, blueberry pancakes, Scotch pancakes, poffertjes]
    fr: [Pancakes, crêpes américaines, blinis]
    es: [Tortitas, panqueques, hot cakes, panquecas]
    de: [Pancakes, amerikanische Pfannkuchen]
    zh-Hans: [美式松饼, 松饼, 热香饼]
    zh-Hant: [美式鬆餅, 鬆餅, 班戟, 熱香餅]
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
    en: [Chocolate cake, devil's food cake, fudge cake, German chocolate cake, mud cake]
    fr: [Gâteau au chocolat, fondant au chocolat, moelleux au chocolat, coulant au chocolat, opéra]
    es: [Tarta de chocolate, pastel de chocolate, torta de chocolate, chocotorta]
    de: [Schokoladenkuchen, Schokokuchen, Schokoladentorte]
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
    en: [Frosted cake, cake, birthday cake, layer cake, vanilla cake, red velvet cake, Victoria sponge, coconut cake]
    fr: [Gâteau à la crème, gâteau, gâteau d'anniversaire, pâtisserie, bûche de Noël, entremets, dessert]
    es: [Pastel de cumpleaños, pastel, tarta, torta de cumpleaños, torta, postre]
    de: [Cremetorte, Torte, Buttercremetorte, Geburtstagskuchen, Sahnetorte, Donauwelle, Frankfurter Kranz]
    zh-Hans: [奶油蛋糕, 蛋糕, 生日蛋糕, 红丝绒蛋糕]
    zh-Hant: [鮮奶油蛋糕, 蛋糕, 生日蛋糕, 忌廉蛋糕]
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
    en: [Doughnut, donut, glazed donut, chocolate donut, Boston cream doughnut, cronut, beignet, funnel cake, apple fritter]
    fr: [Donut, beigne, doughnut, beignet, bugnes]
    es: [Dónut, dona, rosquilla glaseada, buñuelos, rosquillas, pestiños]
    de: [Donut, Doughnut, Quarkbällchen]
    zh-Hans: [甜甜圈, 多纳圈]
    zh-Hant: [甜甜圈, 冬甩]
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
    en: [Muffin, blueberry muffin, chocolate muffin]
    fr: [Muffin, muffin aux myrtilles]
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
    de: [Apple Pie, gedeckter Apfelkuchen]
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
    en: [Brownie, chocolate brownie, blondie]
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
    en: [Cheesecake, New York cheesecake, strawberry cheesecake]
    fr: [Cheesecake, gâteau au fromage]
    es: [Tarta de queso, pay de queso, cheesecake, quesada]
    de: [Cheesecake, Frischkäsetorte]
    zh-Hans: [芝士蛋糕, 乳酪蛋糕]
    zh-Hant: [起司蛋糕, 乳酪蛋糕, 芝士蛋糕]
  servings: { slice: 125, large: 175 }
  fructoseFlag: true
  recipe: { origin: fndds, reference: '53104500', ingredients: { cream-cheese: 50.5, sugar: 21.1, graham-crackers: 14.7, egg: 10.5, butter: 8.4 }, yieldGrams: 100 }

- id: waffle
  category: bakery
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Waffle, Belgian waffle]
    fr: [Gaufre, gaufre de Bruxelles]
    es: [Gofre, waffle, wafle]
    de: [Waffel, belgische Waffel]
    zh-Hans: [华夫饼, 窝夫]
    zh-Hant: [格子鬆餅, 窩夫, 比利時鬆餅]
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
    en: [Gummy candy, gummy bears, gummies, jelly beans, wine gums, jelly babies, fruit snacks, Haribo, Skittles, Turkish delight]
    fr: [Bonbons gélifiés, oursons gélifiés, Haribo]
    es: [Gominolas, gomitas, chuches, ositos de goma]
    de: [Gummibärchen, Fruchtgummi, Weingummi, Haribo]
    zh-Hans: [软糖, 橡皮糖, QQ糖]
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
    en: [Hard candy, candy, sweets, boiled sweets, lollipop, mints, candy cane, cotton candy]
    fr: [Bonbons, sucette, confiserie, barbe à papa]
    es: [Caramelos, dulces, piruleta, chupetín, golosinas]
    de: [Bonbons, Süßigkeiten, Lutscher, Zuckerl, Lolli, Hustenbonbon]
    zh-Hans: [硬糖, 糖果, 棒棒糖, 水果糖, 薄荷糖]
    zh-Hant: [硬糖, 糖果, 棒棒糖, 水果糖, 薄荷糖]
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
    en: [Chocolate caramel bar, candy bar, Snickers, Mars bar, Twix, Milky Way]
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
    en: [Chocolate wafer bar, Kit Kat, KitKat, Kinder Bueno]
    fr: [Gaufrette enrobée de chocolat, KitKat, Kinder Bueno]
    es: [Barquillo bañado en chocolate, KitKat, Kinder Bueno]
    de: [Schoko-Waffelriegel, KitKat, Duplo, Hanuta]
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
    en: [Chocolate truffles, filled chocolates, box of chocolates, pralines, Ferrero Rocher]
    fr: [Truffes au chocolat, bonbons de chocolat, rochers, pralinés]
    es: [Bombones, trufas de chocolate]
    de: [Pralinen, Schokotrüffel, Konfekt, Mozartkugel]
    zh-Hans: [松露巧克力, 夹心巧克力, 费列罗]
    zh-Hant: [松露巧克力, 夾心巧克力, 金莎]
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
    en: [Candy-coated chocolate, M&M's, Smarties, chocolate candy, Maltesers]
    fr: [Dragées au chocolat, M&M's, Smarties]
    es: [Grageas de chocolate, M&M's, Lacasitos, lunetas]
    de: [Schokolinsen, M&M's, Smarties]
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
    en: [White chocolate]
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
    en: [Peanut butter cup, Reese's]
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
    en: [Chocolate ice cream, chocolate chip ice cream]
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
    en: [Ice cream cone, Cornetto]
    fr: [Cornet de glace, cône glacé]
    es: [Cucurucho de helado, cono de helado]
    de: [Eistüte, Eishörnchen]
    zh-Hans: [甜筒, 蛋筒冰淇淋]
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
    en: [Ice cream bar, choc ice, Magnum, ice cream sandwich]
    fr: [Bâtonnet glacé, esquimau, barre glacée]
    es: [Bombón helado, paleta helada de chocolate]
    de: [Eis am Stiel, Eisriegel, Magnum]
    zh-Hans: [雪糕, 脆皮雪糕]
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
    en: [Ice cream sundae, sundae, banana split, knickerbocker glory]
    fr: [Coupe glacée, sundae, banana split, dame blanche, pêche Melba, poire Belle-Hélène, café liégeois]
    es: [Copa de helado, sundae, banana split]
    de: [Eisbecher, Bananensplit, Spaghettieis]
    zh-Hans: [圣代, 新地]
    zh-Hant: [聖代, 新地]
  servings: { portion: 180 }
  fructoseFlag: true
  recipe: { origin: fndds, reference: '13121000', ingredients: { ice-cream: 75, syrup: 22.2, cream: 2.6 }, yieldGrams: 100 }

- id: sorbet
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Sorbet, sherbet, Italian ice]
    fr: [Sorbet]
    es: [Sorbete, nieve de frutas, nieve, granizado, raspado]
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
    en: [Ice pop, popsicle, ice lolly, snow cone]
    fr: [Glace à l'eau]
    es: [Polo de hielo, paleta de hielo, paleta de agua, polo, paleta]
    de: [Wassereis]
    zh-Hans: [冰棍, 冰棒, 棒冰]
    zh-Hant: [冰棒, 雪條, 枝仔冰]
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
    en: [Frozen yogurt, froyo, frozen yoghurt]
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
    en: [Milkshake, shake, milk shake, chocolate shake, malted milkshake, strawberry milk]
    fr: [Milk-shake, milkshake, lait frappé]
    es: [Batido de helado, malteada, batido]
    de: [Milchshake, Milkshake, Bananenmilch, Erdbeermilch]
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
    en: [Shortbread, butter cookie, Danish butter cookies]
    fr: [Sablé, palet breton, galette bretonne]
    es: [Galleta de mantequilla, pastas de té]
    de: [Buttergebäck, Plätzchen, Spritzgebäck, Shortbread, Guetzli, Vanillekipferl, Butterplätzchen, Weihnachtsplätzchen, Mürbegebäck]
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
    en: [Sandwich cookie, Oreo, cream biscuit, custard cream, bourbon biscuit, Jammie Dodgers]
    fr: [Biscuit fourré, Oreo, goûter fourré, Prince, BN]
    es: [Galleta rellena, Oreo, galleta sándwich, alfajor]
    de: [Doppelkeks, Oreo, Prinzenrolle]
    zh-Hans: [夹心饼干, 奥利奥]
    zh-Hant: [夾心餅乾, 奧利奧, 夾心餅]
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
    en: [Oatmeal cookie, oatmeal raisin cookie, oat biscuit, Hobnob]
    fr: [Biscuit à l'avoine]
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
    en: [Sugar cookie, snickerdoodle, iced biscuit, vanilla wafer, fortune cookie]
    fr: [Biscuit au sucre]
    es: [Galleta de azúcar]
    de: [Zuckerplätzchen, Zimtsterne]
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
    en: [Peanut butter cookie]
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
    en: [Ginger cookie, gingersnap, ginger nut, gingerbread man, Biscoff]
    fr: [Biscuit au gingembre, spéculoos]
    es: [Galleta de jengibre]
    de: [Ingwerkeks, Gewürzkeks, Spekulatius]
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
    fr: [Gaufrette]
    es: [Barquillo, galleta de barquillo, oblea]
    de: [Waffelschnitte, Neapolitaner, Waffelgebäck, Manner-Schnitte]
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
    en: [Cupcake, fairy cake]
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
    en: [Sponge cake, angel food cake, ladyfingers, sponge fingers]
    fr: [Génoise, gâteau de Savoie]
    es: [Bizcocho, bizcochuelo]
    de: [Biskuitkuchen, Biskuit, Tortenboden, Löffelbiskuit, Biskotten]
    zh-Hans: [海绵蛋糕, 天使蛋糕, 鸡蛋糕, 戚风蛋糕, 蜂蜜蛋糕, 马拉糕]
    zh-Hant: [海綿蛋糕, 天使蛋糕, 清蛋糕, 戚風蛋糕, 蜂蜜蛋糕, 古早味蛋糕, 馬拉糕]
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
    en: [Pound cake, Madeira cake, lemon drizzle cake, marble cake, Bundt cake, coffee cake, loaf cake]
    fr: [Quatre-quarts, gâteau marbré, cake au citron, gâteau au yaourt, cake]
    es: [Panqué, queque, ponqué, bizcocho de mantequilla]
    de: [Rührkuchen, Kuchen, Sandkuchen, Marmorkuchen, Zitronenkuchen, Gugelhupf, Nusskuchen, Baumkuchen, Napfkuchen]
    zh-Hans: [磅蛋糕, 黄油蛋糕]
    zh-Hant: [磅蛋糕, 牛油蛋糕]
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
    en: [Banana bread, banana cake, banana loaf, zucchini bread]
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
    en: [Fruitcake, Christmas cake, Christmas pudding, figgy pudding, bara brith]
    fr: [Cake aux fruits confits, cake anglais]
    es: [Pastel de frutas confitadas, plum cake, budín inglés]
    de: [Englischer Früchtekuchen, Königskuchen]
    zh-Hans: [英式干果蛋糕]
    zh-Hant: [英式果乾蛋糕]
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
    en: [Swiss roll, jelly roll, roulade cake, jam roly-poly]
    fr: [Gâteau roulé, roulé à la confiture]
    es: [Brazo de gitano, pionono, niño envuelto, brazo de reina]
    de: [Biskuitrolle, Biskuitroulade]
    zh-Hans: [瑞士卷, 蛋糕卷]
    zh-Hant: [瑞士捲, 蛋糕捲, 生乳捲]
  servings: { slice: 50, large: 100 }
  fructoseFlag: true
  recipe: { origin: fndds, reference: '53113000', ingredients: { sponge-cake: 55, jam: 45 }, yieldGrams: 100 }

- id: snack-cake
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Snack cake, Twinkie, choco pie, whoopie pie, Jaffa cake]
    fr: [Petit gâteau fourré, gâteau moelleux fourré]
    es: [Pastelito relleno, Gansito, bollería industrial]
    de: [Kuchenriegel, Milchschnitte]
    zh-Hans: [巧克力派, 蛋黄派]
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
    en: [Cinnamon roll, cinnamon bun, sticky bun, sweet roll, honey bun, Chelsea bun, iced bun]
    fr: [Roulé à la cannelle, brioche à la cannelle]
    es: [Rollo de canela, rol de canela]
    de: [Zimtschnecke, Franzbrötchen, Nussschnecke, Mohnschnecke]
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
    en: [Scone, fruit scone, Welsh cake, rock cake]
    fr: [Scone]
    es: [Scone, escón]
    de: [Scone]
    zh-Hans: [司康, 司康饼]
    zh-Hant: [司康, 司康餅]
  servings: { piece: 70 }
  recipe: { origin: fndds, reference: '52105100', ingredients: { wheat-flour: 44.2, milk-whole: 28.7, butter: 20, sugar: 11.8, egg: 5.9, baking-powder: 2.7 }, yieldGrams: 100 }

- id: hot-cross-bun
  category: bakery
  cuisine: british
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Hot cross bun, teacake, currant bun, raisin bread, Bath bun]
    fr: [Petit pain brioché aux raisins secs]
    es: [Bollo de pasas, pan de pasas]
    de: [Rosinenbrötchen, Rosinenbrot]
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
    es: [Concha (pan dulce), pan dulce, pan de muerto]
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
    en: [Buttermilk biscuit, American biscuit]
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
    en: [Blueberry pie, berry pie, blackberry pie]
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
    en: [Banana cream pie, cream pie, custard pie]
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
    en: [Apple crumble, crumble, apple crisp, cobbler, brown Betty, peach cobbler, rhubarb crumble]
    fr: [Crumble aux pommes, crumble]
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
    en: [Custard, vanilla pudding, pudding, banana pudding]
    fr: [Crème dessert à la vanille, crème dessert, crème anglaise, crème pâtissière]
    es: [Natillas, crema pastelera, pudin de vainilla, natillas de vainilla]
    de: [Vanillepudding, Pudding, Vanillesoße, Vanillesauce]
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
    fr: [Crème dessert au chocolat, crème au chocolat, liégeois au chocolat, Danette]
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
    fr: [Riz au lait, gâteau de riz]
    es: [Arroz con leche]
    de: [Milchreis]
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
    fr: [Pudding de pain, pouding au pain]
    es: [Budín de pan, pudin de pan, capirotada]
    de: [Brotauflauf, Ofenschlupfer, Scheiterhaufen]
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
    fr: [Gâteau aux fraises, shortcake aux fraises, fraisier, charlotte aux fraises, framboisier]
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
    es: [Gelatina de sabores, gelatina de fresa]
    de: [Götterspeise, Wackelpudding]
    zh-Hans: [果冻]
    zh-Hant: [果凍, 啫喱]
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
    fr: [Meringue, pavlova]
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
    en: [Toffee, caramel, caramels, butterscotch, salt water taffy, peanut brittle]
    fr: [Caramel, caramels mous]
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
    en: [Fudge, chocolate fudge]
    fr: [Fudge, sucre à la crème]
    es: [Fudge, dulce de azúcar]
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
    en: [Marshmallow]
    fr: [Guimauve, chamallow, marshmallow]
    es: [Malvavisco, nubes de azúcar]
    de: [Marshmallow, Mäusespeck, Schokokuss, Schaumkuss]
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
    en: [Licorice candy, licorice, liquorice, salty liquorice, Twizzlers]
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
    fr: [Tarte au citron meringuée, tarte au citron]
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
    fr: [Pâte d'amande, massepain, calisson]
    es: [Mazapán]
    de: [Marzipan, Marzipankartoffeln, Marzipanrohmasse]
    zh-Hans: [杏仁糖膏]
    zh-Hant: [杏仁糖膏]
  servings: { portion: 30, piece: 12 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { almonds: 40, sugar: 52, water: 8 }
