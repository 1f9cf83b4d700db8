- id: salt
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: everyday
  names:
    en: [Salt, sea salt, table salt, kosher salt, garlic salt, seasoned salt]
    fr: [Sel, gros sel, fleur de sel, sel de mer]
    es: [Sal, sal marina, sal gruesa, sal de mesa, sal fina, sal yodada, sal en escamas, sal gorda, sal de grano, sal parrillera, sal rosa del Himalaya, flor de sal, sal de cocina, sal de mar]
    de: [Salz, Meersalz, Speisesalz, Jodsalz, Kräutersalz, Kochsalz]
    zh-Hans: [盐, 食盐, 食用盐, 海盐, 椒盐, 低钠盐]
    zh-Hant: [鹽, 食鹽, 海鹽, 鹽巴, 胡椒鹽, 低鈉鹽, 玫瑰鹽, 岩鹽, 粗鹽, 鹽之花, 猶太鹽, 精鹽, 幼鹽, 細鹽]
  servings: { pinch: 0.4, teaspoon: 6 }
  assumedZero: true

- id: sugar
  category: condiments
  mealRole: sweetener
  preparation: ready
  frequency: everyday
  names:
    en: [Sugar, white sugar, caster sugar, granulated sugar, icing sugar, powdered sugar, cane sugar, confectioners’ sugar, fructose, jam sugar, vanilla sugar, turbinado sugar]
    fr: [Sucre, sucre en poudre, sucre glace, sucre vanillé, sucre de canne, sucre semoule, sucre blanc, morceau de sucre]
    es: [Azúcar, azúcar blanco, azúcar glas, azúcar de caña, azúcar glass, azúcar impalpable, azúcar flor, azúcar blanca, azúcar en polvo, azúcar refinada, azúcar granulada, azúcar de mesa, terrón de azúcar, azúcar avainillado, azúcar de vainilla, azúcar estándar]
    de: [Zucker, Puderzucker, Vanillezucker, Kristallzucker, Kandis, Gelierzucker, Vanillinzucker, Staubzucker, Würfelzucker, Haushaltszucker, Kandiszucker, Fruchtzucker, Fruktose, Traubenzucker, Hagelzucker, Rübenzucker, Zimtzucker, Dextro Energy]
    zh-Hans: [白糖, 糖, 白砂糖, 冰糖, 糖粉, 绵白糖]
    zh-Hant: [砂糖, 糖, 白糖, 冰糖, 糖粉, 蔗糖, 二砂, 細砂糖, 白砂糖, 方糖, 上白糖, 三溫糖, 幼砂糖, 特砂, 香草糖, 二號砂糖, 二砂糖, 紅冰糖]
  servings: { teaspoon: 4, tablespoon: 13, cup: 200 }
  fructoseFlag: true
  assumedZero: true

- id: vegetable-oil
  category: condiments
  mealRole: cookingIngredient
  preparation: ready
  frequency: everyday
  names:
    en: [Vegetable oil, oil, cooking oil, sunflower oil, canola oil, rapeseed oil, soybean oil, corn oil, peanut oil, palm oil, avocado oil, grapeseed oil, safflower oil, walnut oil, flaxseed oil, cooking spray, vegetable shortening, Crisco, mustard oil, rice bran oil, hazelnut oil]
    fr: [Huile végétale, huile, huile de tournesol, huile de colza, huile d’arachide, huile de palme, huile de noix, huile de lin, huile de pépins de raisin, huile de canola, huile neutre]
    es: [Aceite vegetal, aceite, aceite de girasol, aceite de maíz, aceite de canola, aceite de palma, aceite de soya, aceite de soja, aceite para freír, aceite de cocina, aceite para cocinar, aceite de colza, aceite de semillas, aceite en aerosol, aceite de cacahuete, aceite de maravilla, aceite de aguacate, aceite de linaza, aceite de pepita de uva, aceite de nuez]
    de: [Pflanzenöl, Öl, Rapsöl, Sonnenblumenöl, Speiseöl, Erdnussöl, Palmöl, Leinöl, Kürbiskernöl, Walnussöl, Distelöl, Maiskeimöl, Sojaöl, Bratöl, Frittierfett, Pflanzenfett]
    zh-Hans: [植物油, 油, 食用油, 菜籽油, 花生油, 大豆油, 玉米油, 葵花籽油, 棕榈油, 调和油, 色拉油, 菜油, 豆油, 茶油, 山茶油, 亚麻籽油, 稻米油, 花椒油, 胡麻油, 核桃油, 葱油, 藤椒油, 菜子油]
    zh-Hant: [植物油, 油, 沙拉油, 葵花油, 芥花油, 花生油, 大豆油, 棕櫚油, 食用油, 苦茶油, 葡萄籽油, 玄米油, 亞麻仁油, 粟米油, 辣油, 辣椒油, 菜籽油, 芥花籽油, 葵花籽油, 玉米油, 酪梨油, 牛油果油, 米糠油, 蔬菜油, 生油, 白油, 起酥油, 核桃油, 亞麻籽油, 花椒油, 蔥油]
  servings: { tablespoon: 14, teaspoon: 5 }
  assumedZero: true

# Unrefined oils are imputed from margarine, the only measured vegetable fat.
- id: olive-oil
  category: condiments
  mealRole: cookingIngredient
  preparation: ready
  frequency: everyday
  names:
    en: [Olive oil, extra virgin olive oil, truffle oil]
    fr: [Huile d’olive, huile d’olive vierge extra]
    es: [Aceite de oliva, aceite de oliva virgen extra, AOVE, aceite de orujo, aceite de oliva suave]
    de: [Olivenöl, natives Olivenöl extra]
    zh-Hans: [橄榄油]
    zh-Hant: [橄欖油, 初榨橄欖油, 特級初榨橄欖油, 冷壓橄欖油, 松露油]
  servings: { tablespoon: 14, teaspoon: 5 }
  similarFoodId: margarine

- id: soy-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: everyday
  names:
    en: [Soy sauce, soya sauce, shoyu, tamari, light soy sauce, dark soy sauce, low sodium soy sauce, reduced sodium soy sauce]
    fr: [Sauce soja, tamari]
    es: [Salsa de soja, salsa de soya, sillao]
    de: [Sojasoße, Sojasauce]
    zh-Hans: [酱油, 生抽, 老抽, 海鲜酱油, 蒸鱼豉油, 味极鲜, 海天酱油]
    zh-Hant: [醬油, 豉油, 生抽, 老抽, 醬油膏, 蔭油, 薄鹽醬油, 淡醬油, 白醬油, 黑豆醬油, 蒸魚豉油, 頭抽, 甜豉油, 油膏]
  servings: { tablespoon: 16, teaspoon: 5 }
  measurements:
    - [usda-2025, Soy sauce made from soy and wheat (shoyu), 50.25]
    - [nhc-2024, 海鲜酱油, 58]
    - [cfct-2019, 正阳酱油, 28]

- id: honey
  category: condiments
  mealRole: sweetener
  preparation: ready
  frequency: everyday
  names:
    en: [Honey]
    fr: [Miel, miel d’acacia, miel de fleurs, miel de lavande, miel liquide, cuillère de miel]
    es: [Miel, miel de abeja, miel de flores, miel de romero]
    de: [Honig, Blütenhonig, Waldhonig, Bienenhonig, Akazienhonig, Rapshonig, Tannenhonig]
    zh-Hans: [蜂蜜]
    zh-Hant: [蜂蜜, 蜜糖, 龍眼蜜, 百花蜜, 麥蘆卡蜂蜜, 蜂糖]
  servings: { tablespoon: 21, teaspoon: 7 }
  fructoseFlag: true
  measurements:
    - [usda-2025, Honey, 0.8]
    - [cfct-2019, 蜂蜜, 0]

# Ketchup has 21.71 g of sugars per 100 g (sr26 11935), below the fructoseFlag threshold.
- id: ketchup
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: everyday
  names:
    en: [Ketchup, tomato ketchup, catsup, cocktail sauce]
    fr: [Ketchup]
    es: [Kétchup, cátsup]
    de: [Ketchup, Tomatenketchup, Curryketchup, Gewürzketchup, Ketschup]
    zh-Hans: [番茄酱, 番茄沙司]
    zh-Hant: [番茄醬, 茄汁, 蕃茄醬]
  servings: { tablespoon: 17, packet: 9 }
  measurements:
    - [usda-2025, Ketchup, 10.6]
    - [nhc-2024, 番茄酱, 7]

- id: mayonnaise
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: everyday
  names:
    en: [Mayonnaise, mayo, aioli, tartar sauce, Miracle Whip, tartare sauce, light mayonnaise, light mayo, low-fat mayonnaise, reduced-fat mayonnaise, vegan mayo, spicy mayo, chipotle mayo, garlic mayo, sandwich spread, remoulade, Hellmann’s, garlic sauce, mayonnaise-type dressing, chipotle sauce]
    fr: [Mayonnaise, aïoli, sauce tartare, mayo, rouille, sauce gribiche, sauce samouraï, sauce algérienne, sauce cocktail, rémoulade, sauce andalouse, sauce burger, mayonaise, mayonnaise allégée, sauce ravigote]
    es: [Mayonesa, alioli, salsa tártara, mahonesa, mayonesa light, ajonesa, allioli, mayonesa con limón]
    de: [Mayonnaise, Mayo, Remoulade, Aioli, Salatcreme, Salatmayonnaise, Knoblauchsoße, Knoblauchsauce, Miracel Whip]
    zh-Hans: [蛋黄酱, 美乃滋]
    zh-Hant: [美乃滋, 蛋黃醬, 塔塔醬, 美奶滋, 蒜味美乃滋, 他他醬]
  servings: { tablespoon: 14, teaspoon: 5 }
  measurements:
    - [usda-2025, Mayonnaise, 0.6]

- id: black-pepper
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: everyday
  names:
    en: [Black pepper, pepper, peppercorns, white pepper]
    fr: [Poivre, poivre noir, poivre blanc]
    es: [Pimienta, pimienta negra, pimienta blanca, pimienta molida, pimienta negra molida, pimienta negra en grano, pimienta rosa, pimienta verde]
    de: [Pfeffer, schwarzer Pfeffer, Pfefferkörner]
    zh-Hans: [胡椒, 黑胡椒, 白胡椒, 胡椒粉]
    zh-Hant: [胡椒, 黑胡椒, 白胡椒, 胡椒粉, 黑胡椒粉, 白胡椒粉, 黑胡椒粒, 胡椒粒, 黑椒, 黑椒碎, 現磨黑胡椒, 粉紅胡椒, 白胡椒粒]
  servings: { pinch: 0.3, teaspoon: 2 }
  similarFoodId: chili-powder

- id: jam
  category: condiments
  mealRole: sweetSpread
  preparation: ready
  frequency: everyday
  names:
    en: [Jam, preserves, marmalade, strawberry jam, apricot jam, grape jelly, jelly, cranberry sauce, lemon curd, raspberry jam, apple butter, fruit spread, strawberry jelly, orange marmalade, mint jelly, redcurrant jelly, reduced sugar jam, blackberry jam, strawberry preserves, grape jam, fig jam]
    fr: [Confiture, marmelade, confiture de fraises, confiture d’abricots, gelée de fruits, pâte de fruits, gelée de groseille, confiture de framboises, confiture de figues, confiture de cerises, confiture de prunes, confiture de myrtilles, confiture de mûres, confiture d’oranges, confiture de rhubarbe, confiture de fruits rouges, confiture allégée, gelée de coing, Bonne Maman, sirop de Liège, marmelade d’orange, confiture de pêches, gelée de framboise]
    es: [Mermelada, confitura, jalea, mermelada de fresa, dulce de batata, mermelada de melocotón, mermelada de durazno, mermelada de naranja, mermelada de frutilla, mermelada de ciruela, mermelada de albaricoque, mermelada de frambuesa, mermelada de arándanos, mermelada de mora, mermelada de frutos rojos]
    de: [Marmelade, Konfitüre, Erdbeermarmelade, Fruchtaufstrich, Gelee, Pflaumenmus, Powidl, Aprikosenmarmelade, Marillenmarmelade, Himbeermarmelade, Kirschmarmelade, Orangenmarmelade, Erdbeerkonfitüre, Aprikosenkonfitüre, Himbeerkonfitüre, Quittengelee, Johannisbeergelee, Brombeermarmelade, Heidelbeermarmelade, Zwetschgenmarmelade, Pflaumenmarmelade, Hagebuttenmarmelade, Hagebuttenmark, Hiffenmark, Apfelgelee, Holundergelee, Kirschkonfitüre, Konfi, Gsälz, Latwerge, Zwetschgenmus]
    zh-Hans: [果酱, 草莓酱, 蓝莓酱]
    zh-Hant: [果醬, 草莓果醬, 果占, 咖椰醬, 咖央醬, 藍莓果醬, 橘子果醬, 杏桃果醬, 柑橘醬, 覆盆子果醬, 蔓越莓醬, 草莓醬, 藍莓醬, 檸檬凝乳, 柚子醬]
  servings: { tablespoon: 20, teaspoon: 7 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { strawberries: 55, sugar: 55 }, yieldGrams: 100 }

- id: mustard
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: everyday
  names:
    en: [Mustard, Dijon mustard, yellow mustard, wholegrain mustard, spicy brown mustard, English mustard]
    fr: [Moutarde, moutarde de Dijon, moutarde à l’ancienne]
    es: [Mostaza, mostaza de Dijon, mostaza antigua, mostaza amarilla, mostaza en grano]
    de: [Senf, Dijonsenf, süßer Senf, mittelscharfer Senf, Mostrich, Estragonsenf, Kremser Senf, scharfer Senf, körniger Senf, Weißwurstsenf, Löwensenf]
    zh-Hans: [黄芥末酱, 芥末酱]
    zh-Hant: [黃芥末醬, 芥末醬, 第戎芥末醬, 第戎芥末, 芥末籽醬, 法式芥末醬, 芥辣, 黃芥辣, 黃芥末]
  servings: { teaspoon: 5, tablespoon: 15 }
  measurements:
    - [usda-2025, Mustard, 25.3]

- id: salad-dressing
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Creamy salad dressing, salad dressing, ranch dressing, Caesar dressing, thousand island, salad cream, blue cheese dressing, French dressing, light ranch dressing, fat-free dressing, light salad dressing, low-fat salad dressing, Russian dressing, green goddess dressing, creamy Italian dressing, thousand island dressing, yogurt dressing, fry sauce, burger sauce, Marie Rose sauce, yum yum sauce, fat-free ranch, light Caesar dressing, buttermilk ranch dressing, chipotle ranch, ranch salad dressing, low-fat ranch dressing, Caesar salad dressing, French salad dressing, ranch]
    fr: [Sauce crudités, sauce salade, sauce César, sauce au yaourt]
    es: [Aderezo para ensalada, salsa César, salsa rosa, salsa golf, aderezo ranch, aderezo mil islas, salsa de yogur, salsa cóctel]
    de: [Salatdressing, Salatsoße, Dressing, Cocktailsoße, Joghurtdressing, Joghurtsoße, Salatsauce, Cocktailsauce]
    zh-Hans: [沙拉酱, 千岛酱]
    zh-Hant: [沙拉醬, 千島醬, 沙律醬, 凱薩醬, 凱撒醬, 田園沙拉醬, 千島沙拉醬, 千島汁, 凱薩沙拉醬]
  servings: { portion: 30, tablespoon: 15 }
  measurements:
    - [nhc-2024, 沙拉酱, 3]

- id: vinaigrette
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Vinaigrette, Italian dressing, balsamic dressing, oil and vinegar, balsamic vinaigrette, light Italian dressing, fat-free Italian dressing, Greek dressing, ginger dressing, vinaigrette dressing, light balsamic vinaigrette, Italian salad dressing]
    fr: [Vinaigrette, sauce vinaigrette, vinaigrette allégée, vinaigrette balsamique]
    es: [Vinagreta, aliño]
    de: [Vinaigrette, Essig-Öl-Dressing]
    zh-Hans: [油醋汁]
    zh-Hant: [油醋醬, 和風醬, 油醋汁, 義式沙拉醬, 和風沙拉醬]
  servings: { tablespoon: 15, portion: 30 }
  recipe: { origin: project, ingredients: { olive-oil: 65, vinegar: 28, mustard: 6, salt: 1 } }

- id: vinegar
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: common
  names:
    en: [Vinegar, wine vinegar, apple cider vinegar, balsamic vinegar, white vinegar, malt vinegar, red wine vinegar, white wine vinegar, sherry vinegar, balsamic, champagne vinegar, distilled vinegar]
    fr: [Vinaigre, vinaigre balsamique, vinaigre de cidre, vinaigre de vin, vinaigre blanc, vinaigre de xérès]
    es: [Vinagre, vinagre balsámico, vinagre de manzana, vinagre de vino, vinagre de Jerez, vinagre blanco, aceto balsámico, vinagre de Módena, vinagre de alcohol, vinagre de sidra, vinagre de vino tinto, vinagre de vino blanco]
    de: [Essig, Balsamico, Apfelessig, Weinessig, Weißweinessig, Branntweinessig, Balsamicoessig, Kräuteressig, Rotweinessig, Obstessig]
    zh-Hans: [醋, 食醋, 苹果醋, 果醋]
    zh-Hant: [醋, 蘋果醋, 巴薩米克醋, 紅酒醋, 白酒醋, 意大利黑醋, 義大利陳年醋, 巴沙米可醋, 雪莉醋, 葡萄酒醋, 蘋果酒醋]
  servings: { tablespoon: 15, teaspoon: 5 }
  similarFoodId: vinegar-black

- id: vinegar-black
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: common
  names:
    en: [Black vinegar, Chinkiang vinegar]
    fr: [Vinaigre noir]
    es: [Vinagre negro]
    de: [Schwarzer Essig]
    zh-Hans: [陈醋, 香醋, 老陈醋, 镇江香醋]
    zh-Hant: [烏醋, 陳醋, 鎮江香醋, 黑醋, 香醋, 浙醋, 大紅浙醋]
  servings: { tablespoon: 15, teaspoon: 5 }
  measurements:
    - [nhc-2024, 山西陈醋, 12]
    - [cfct-2019, 镇江香醋, 21]

- id: vinegar-rice
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: common
  names:
    en: [Rice vinegar, rice wine vinegar]
    fr: [Vinaigre de riz]
    es: [Vinagre de arroz]
    de: [Reisessig]
    zh-Hans: [米醋, 白醋]
    zh-Hant: [米醋, 白醋, 糯米醋, 壽司醋]
  servings: { tablespoon: 15, teaspoon: 5 }
  measurements:
    - [nhc-2024, 3.5度米醋, 3]

- id: tomato-sauce
  category: condiments
  mealRole: sauce
  preparation: cooked
  frequency: common
  names:
    en: [Tomato sauce, marinara, pasta sauce, passata, pizza sauce, spaghetti sauce, marinara sauce, enchilada sauce, vodka sauce, arrabbiata sauce, tomato and basil sauce]
    fr: [Sauce tomate, coulis de tomate, purée de tomates, passata, sauce napolitaine]
    es: [Salsa de tomate, tomate frito, sofrito, hogao, salsa brava, salsa para pasta, salsa para pizza, salsa fileto, salsa pomodoro, salsa napolitana, caldillo de jitomate]
    de: [Tomatensoße, Tomatensauce, passierte Tomaten, Passata, Pizzasoße, Pizzasauce, Nudelsoße]
    zh-Hans: [番茄意面酱, 披萨酱]
    zh-Hant: [番茄紅醬, 紅醬, 義大利麵醬, 番茄泥, 意粉醬, 披薩醬, 番茄醬汁, 蕃茄泥]
  servings: { halfCup: 125, tablespoon: 15 }
  recipe: { origin: project, ingredients: { tomato: 140, onion: 10, olive-oil: 3, salt: 1 }, yieldGrams: 100 }

- id: tomato-paste
  category: condiments
  mealRole: cookingIngredient
  preparation: canned
  frequency: common
  names:
    en: [Tomato paste, tomato purée, tomato concentrate]
    fr: [Concentré de tomate]
    es: [Concentrado de tomate, pasta de tomate, extracto de tomate]
    de: [Tomatenmark, Paradeismark]
    zh-Hans: [番茄膏]
    zh-Hant: [番茄糊, 茄膏, 番茄膏, 蕃茄糊, 濃縮番茄糊]
  servings: { tablespoon: 16, can: 170 }
  waterContent: { foodId: tomato, fromPercent: 94.52, toPercent: 73.5, reference: sr26 11529 11546 }

- id: pesto
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Pesto, basil pesto]
    fr: [Pesto, pistou, sauce pesto]
    es: [Pesto, salsa pesto]
    de: [Pesto, Basilikumpesto, Bärlauchpesto]
    zh-Hans: [罗勒青酱, 青酱]
    zh-Hant: [青醬, 羅勒青醬, 松子青醬]
  servings: { portion: 30, tablespoon: 16 }
  recipe: { origin: project, ingredients: { basil: 25, olive-oil: 45, parmesan: 18, pine-nuts: 10, garlic: 2 } }

- id: gravy
  category: condiments
  mealRole: sauce
  preparation: cooked
  frequency: common
  names:
    en: [Gravy, brown gravy, meat gravy, turkey gravy, chicken gravy, beef gravy, au jus, Bisto, onion gravy, mushroom gravy, pork gravy, gravy granules, peppercorn sauce]
    fr: [Jus de viande, sauce brune, sauce au poivre, sauce au vin, sauce aux champignons, sauce madère, sauce chasseur, sauce bordelaise, sauce forestière, sauce à l’échalote, jus de rôti, jus de cuisson, sauce grand veneur]
    es: [Salsa de carne, gravy]
    de: [Bratensoße, Bratensauce, braune Soße, dunkle Soße, Rahmsoße, Rahmsauce, Jägersoße, Jägersauce, Pfeffersoße, Pfeffersauce, Bratensaft, Zwiebelsoße, Soße, Sauce, Rotweinsoße, Biersoße, Wildsoße, Bratenfond, Pfefferrahmsoße]
    zh-Hans: [肉汁]
    zh-Hant: [肉汁, 燒汁, 黑胡椒醬, 黑椒汁, 蘑菇醬]
  servings: { portion: 60, tablespoon: 15 }
  recipe: { origin: project, ingredients: { beef-broth: 100, wheat-flour: 6, butter: 6 }, yieldGrams: 100 }

- id: white-sauce
  category: condiments
  mealRole: sauce
  preparation: cooked
  frequency: common
  names:
    en: [White sauce, béchamel, cheese sauce, Alfredo sauce, cream sauce, bread sauce, parsley sauce]
    fr: [Béchamel, sauce blanche, sauce Mornay, sauce béchamel]
    es: [Bechamel, salsa blanca]
    de: [Béchamelsoße, helle Soße, Béchamelsauce, Sahnesoße, Sahnesauce, Käsesoße, Käsesauce, Senfsoße, weiße Soße, Meerrettichsoße, Dillsoße, Kräutersoße, Petersiliensoße, Mehlschwitze, Einbrenn, Kapernsoße]
    zh-Hans: [白酱, 白汁]
    zh-Hant: [白醬, 白汁, 奶油白醬, 起司醬, 芝士汁, 忌廉汁, 貝夏梅醬]
  servings: { portion: 60, cup: 250 }
  recipe: { origin: project, ingredients: { milk-whole: 95, wheat-flour: 7, butter: 7 }, yieldGrams: 100 }

- id: hollandaise
  category: condiments
  mealRole: sauce
  preparation: cooked
  frequency: rare
  names:
    en: [Hollandaise sauce, béarnaise]
    fr: [Sauce hollandaise, sauce béarnaise, beurre blanc, sauce mousseline]
    es: [Salsa holandesa, salsa bearnesa]
    de: [Sauce hollandaise, Sauce béarnaise]
    zh-Hans: [荷兰酱]
    zh-Hant: [荷蘭醬]
  servings: { portion: 40, tablespoon: 15 }
  recipe: { origin: project, ingredients: { butter: 65, egg: 28, vinegar: 7 } }

- id: salsa
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Salsa, pico de gallo, tomato salsa, taco sauce, picante sauce]
    fr: [Sauce salsa]
    es: [Salsa mexicana, pico de gallo, salsa roja, salsa, salsa verde, pebre, salsa criolla, salsa ranchera, salsa taquera, chirmol, llajua, chancho en piedra]
    de: [Salsa, Ezme]
    zh-Hans: [莎莎酱]
    zh-Hant: [莎莎醬]
  servings: { portion: 36, tablespoon: 18 }
  recipe: { origin: project, ingredients: { tomato: 80, onion: 15, vinegar: 3, chili-powder: 1, salt: 1 } }

- id: hummus
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: common
  names:
    en: [Hummus, houmous, red pepper hummus, hummus dip]
    fr: [Houmous]
    es: [Hummus]
    de: [Hummus]
    zh-Hans: [鹰嘴豆泥]
    zh-Hant: [鷹嘴豆泥]
  servings: { portion: 60, tablespoon: 15 }
  recipe: { origin: project, ingredients: { chickpeas-cooked: 65, sesame-seeds: 12, olive-oil: 7, water: 14, garlic: 1, salt: 1 } }

- id: chocolate-spread
  category: condiments
  mealRole: sweetSpread
  preparation: ready
  frequency: common
  names:
    en: [Chocolate spread, Nutella, hazelnut spread, chocolate hazelnut spread, cookie butter, Biscoff spread]
    fr: [Pâte à tartiner, Nutella, pâte à tartiner chocolat noisette, Nocciolata, nutela]
    es: [Crema de cacao, Nutella, Nocilla, crema de avellanas con cacao, crema de chocolate para untar]
    de: [Nuss-Nougat-Creme, Nutella, Schokoaufstrich]
    zh-Hans: [巧克力酱, 榛子酱]
    zh-Hant: [巧克力醬, 榛果可可醬, 朱古力醬, 能多益, 榛子醬, 榛果醬]
  servings: { tablespoon: 19, portion: 37 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sugar: 55, vegetable-oil: 20, hazelnuts: 13, cocoa-powder: 7, milk-powder: 5 } }

- id: sugar-brown
  category: condiments
  mealRole: sweetener
  preparation: ready
  frequency: common
  names:
    en: [Brown sugar, muscovado, demerara, jaggery, coconut sugar, palm sugar]
    fr: [Sucre roux, cassonade, vergeoise, sucre de coco, sucre complet]
    es: [Azúcar moreno, piloncillo, azúcar mascabado, panela, azúcar morena, chancaca, papelón, azúcar negra, azúcar rubia, azúcar mascabo, azúcar integral, rapadura, azúcar de coco]
    de: [Brauner Zucker, Rohrzucker, Rohrohrzucker, Vollrohrzucker]
    zh-Hans: [红糖, 黑糖]
    zh-Hant: [黑糖, 紅糖, 片糖, 黃糖, 椰糖, 棕櫚糖, 黑砂糖, 紅砂糖, 黃砂糖]
  servings: { teaspoon: 5, tablespoon: 14 }
  fructoseFlag: true
  measurements:
    - [cfct-2019, 红塘, 5]

- id: maple-syrup
  category: condiments
  mealRole: sweetener
  preparation: ready
  frequency: common
  names:
    en: [Maple syrup]
    fr: [Sirop d’érable, tire d’érable, beurre d’érable]
    es: [Sirope de arce, jarabe de arce, miel de maple]
    de: [Ahornsirup]
    zh-Hans: [枫糖浆]
    zh-Hant: [楓糖漿, 楓糖, 楓葉糖漿]
  servings: { tablespoon: 20, portion: 40 }
  fructoseFlag: true
  similarFoodId: honey

- id: agave-syrup
  category: condiments
  mealRole: sweetener
  preparation: ready
  frequency: rare
  names:
    en: [Agave syrup, agave nectar]
    fr: [Sirop d’agave]
    es: [Sirope de agave, miel de agave]
    de: [Agavendicksaft, Agavensirup]
    zh-Hans: [龙舌兰糖浆]
    zh-Hant: [龍舌蘭糖漿]
  servings: { teaspoon: 7, tablespoon: 21 }
  fructoseFlag: true
  similarFoodId: honey

- id: syrup
  category: condiments
  mealRole: sweetener
  preparation: ready
  frequency: common
  names:
    en: [Syrup, golden syrup, corn syrup, high-fructose corn syrup, pancake syrup, glucose syrup, molasses, treacle, HFCS, chocolate syrup, simple syrup, light pancake syrup, grenadine, vanilla syrup, hot fudge, chocolate sauce, coffee syrup, maple flavored syrup, black treacle, rice syrup, malt syrup]
    fr: [Sirop de sucre, sirop de glucose, sirop de glucose-fructose, sirop de canne, mélasse, sirop de maïs]
    es: [Jarabe, almíbar, sirope, jarabe de maíz, jarabe de glucosa, melaza, miel de caña]
    de: [Zuckersirup, Sirup, Glukosesirup, Maissirup, Zuckerrübensirup, Rübenkraut, Reissirup, Melasse, Apfelkraut, Birnendicksaft, Birnel, Goldsaft, Pekmez, Rübensirup]
    zh-Hans: [糖浆, 果葡糖浆, 玉米糖浆, 麦芽糖, 秋梨膏, 枇杷膏]
    zh-Hant: [糖漿, 高果糖糖漿, 玉米糖漿, 麥芽糖, 轉化糖漿, 葡萄糖漿, 水飴, 糖蜜, 金黃糖漿, 粟膠, 黑糖漿, 果糖]
  servings: { tablespoon: 21, teaspoon: 7 }
  fructoseFlag: true
  similarFoodId: honey

# No table has a sugar substitute. Brown sugar is the highest measured sweetener.
- id: sweetener
  category: condiments
  mealRole: sweetener
  preparation: ready
  frequency: common
  names:
    en: [Sweetener, sugar substitute, stevia, sucralose, aspartame, erythritol, Splenda, artificial sweetener, monk fruit, saccharin, Sweet’N Low, Equal, Truvia, Canderel, xylitol]
    fr: [Édulcorant, stévia, sucrette, aspartame, Canderel]
    es: [Edulcorante, estevia, sacarina, sucralosa, endulzante, stevia, Splenda, edulcorante de mesa, sustituto de azúcar]
    de: [Süßstoff, Stevia, Erythrit, Süßungsmittel, Aspartam, Saccharin, Sucralose]
    zh-Hans: [代糖, 甜味剂, 甜菊糖, 赤藓糖醇, 木糖醇, 阿斯巴甜]
    zh-Hant: [代糖, 甜味劑, 甜菊糖, 赤藻糖醇, 木糖醇, 羅漢果糖, 阿斯巴甜]
  servings: { packet: 1, teaspoon: 4 }
  similarFoodId: sugar-brown

- id: barbecue-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Barbecue sauce, BBQ sauce, brown sauce, HP sauce, steak sauce, A1 sauce, honey barbecue sauce]
    fr: [Sauce barbecue]
    es: [Salsa barbacoa, salsa BBQ]
    de: [Barbecuesoße, Grillsoße, BBQ-Sauce, Barbecuesauce, Grillsauce, Zigeunersoße, Zigeunersauce, Schaschliksoße, Paprikasoße, Steaksoße]
    zh-Hans: [烧烤酱, 烤肉酱]
    zh-Hant: [烤肉醬, 燒烤醬]
  servings: { tablespoon: 17, portion: 34 }
  fructoseFlag: true
  measurements:
    - [usda-2025, 'Sauce, barbecue', 14.9]

- id: oyster-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Oyster sauce]
    fr: [Sauce d’huître]
    es: [Salsa de ostras, salsa de ostión]
    de: [Austernsoße, Austernsauce]
    zh-Hans: [蚝油, 耗油]
    zh-Hant: [蠔油]
  servings: { tablespoon: 18, teaspoon: 6 }
  measurements:
    - [usda-2025, 'Sauce, oyster', 134.4]
    - [cfct-2019, 蚝油, 6]

- id: fish-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Fish sauce, nam pla]
    fr: [Sauce de poisson, nuoc-mâm]
    es: [Salsa de pescado]
    de: [Fischsoße, Fischsauce]
    zh-Hans: [鱼露]
    zh-Hant: [魚露]
  servings: { teaspoon: 6, tablespoon: 18 }
  measurements:
    - [usda-2025, 'Sauce, fish', 93.1]

- id: hot-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Hot sauce, chili sauce, chilli sauce, sriracha, Tabasco, sambal, harissa, Buffalo sauce, Frank’s RedHot, hot pepper sauce, peri-peri sauce, wing sauce, Cholula, piri piri sauce]
    fr: [Sauce piquante, harissa, Tabasco, sriracha]
    es: [Salsa picante, Tabasco, sriracha, salsa Valentina, salsa de chile, salsa de ají, salsa habanera, salsa chipotle, pasta de ají amarillo]
    de: [Chilisoße, Sambal Oelek, Tabasco, Sriracha, Harissa, Chilisauce, scharfe Soße]
    zh-Hans: [辣椒酱, 辣酱, 剁椒, 蒜蓉辣酱, 剁辣椒]
    zh-Hant: [辣椒醬, 辣醬, 是拉差, 塔巴斯科, 是拉差辣椒醬, 蒜蓉辣椒醬, 剁椒, 參巴醬, 哈里薩辣醬, 辣椒仔]
  servings: { teaspoon: 5, tablespoon: 15 }
  recipe: { origin: project, ingredients: { chili-powder: 15, vinegar: 40, water: 37, garlic: 4, salt: 4 } }

- id: sweet-chili-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Sweet chili sauce, sweet chilli sauce, sweet and sour sauce, duck sauce, plum sauce]
    fr: [Sauce aigre-douce]
    es: [Salsa agridulce, salsa de chile dulce]
    de: [Süße Chilisoße, Süß-Sauer-Soße]
    zh-Hans: [甜辣酱, 糖醋汁]
    zh-Hant: [甜辣醬, 糖醋醬, 泰式甜辣醬, 燒雞醬, 海山醬, 酸梅醬, 甜酸醬, 五味醬]
  servings: { tablespoon: 18 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sugar: 40, water: 36, vinegar-rice: 15, garlic: 4, chili-powder: 3, cornstarch: 2 } }

- id: teriyaki-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Teriyaki sauce, teriyaki marinade]
    fr: [Sauce teriyaki]
    es: [Salsa teriyaki]
    de: [Teriyakisoße, Teriyaki-Sauce]
    zh-Hans: [照烧酱]
    zh-Hant: [照燒醬, 照燒汁, 蒲燒醬, 鰻魚汁]
  servings: { tablespoon: 18 }
  recipe: { origin: project, ingredients: { soy-sauce: 50, mirin: 20, water: 20, sugar: 10 } }

- id: worcestershire-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Worcestershire sauce]
    fr: [Sauce Worcestershire]
    es: [Salsa inglesa, salsa Perrins, salsa Worcestershire]
    de: [Worcestersoße, Worcestersauce]
    zh-Hans: [伍斯特酱, 辣酱油]
    zh-Hant: [伍斯特醬, 喼汁, 辣醬油, 梅林醬, 烏斯特醬, 英式辣醬油, 豬排醬]
  servings: { teaspoon: 6, tablespoon: 17 }
  recipe: { origin: project, ingredients: { vinegar: 55, water: 20, sugar: 10, fish-sauce: 10, onion: 5 } }

- id: miso
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: common
  names:
    en: [Miso, miso paste, white miso, red miso]
    fr: [Miso]
    es: [Miso]
    de: [Miso, Misopaste]
    zh-Hans: [味噌, 味增]
    zh-Hant: [味噌, 麵豉, 白味噌, 赤味噌, 紅味噌, 味增, 麵豉醬]
  servings: { tablespoon: 17, teaspoon: 6 }
  measurements:
    - [usda-2025, Miso, 56.13]

- id: doubanjiang
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Chili bean paste, doubanjiang, chilli bean sauce]
    fr: [Pâte de fèves pimentée, doubanjiang]
    es: [Pasta de habas picante, doubanjiang]
    de: [Chili-Bohnenpaste, Doubanjiang]
    zh-Hans: [豆瓣酱, 郫县豆瓣]
    zh-Hant: [豆瓣醬, 辣豆瓣醬, 郫縣豆瓣醬]
  servings: { tablespoon: 17, teaspoon: 6 }
  measurements:
    - [usda-2025, 'Sauce, chili bean, Chinese', 8.8]
    - [nhc-2024, 豆瓣酱, 77]

- id: soybean-paste
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Soybean paste, doenjang, black bean sauce]
    fr: [Pâte de soja fermentée, doenjang]
    es: [Pasta de soja fermentada, doenjang]
    de: [Sojabohnenpaste, Doenjang]
    zh-Hans: [黄豆酱, 大酱, 豆豉酱, 豆豉, 豆鼓, 干黄酱, 黄酱, 豆酱, 香其酱, 香菇酱]
    zh-Hant: [黃豆醬, 韓式大醬, 豆豉醬, 豆豉, 柱侯醬, 磨豉醬, 蔭豉, 黑豆豉]
  servings: { tablespoon: 17, teaspoon: 6 }
  similarFoodId: doubanjiang

- id: gochujang
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Gochujang, Korean chili paste]
    fr: [Gochujang]
    es: [Gochujang]
    de: [Gochujang]
    zh-Hans: [韩式辣酱]
    zh-Hant: [韓式辣醬]
  servings: { tablespoon: 18, teaspoon: 6 }
  similarFoodId: miso

- id: sweet-bean-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Sweet bean sauce, tianmianjiang, sweet flour sauce]
    fr: [Sauce tianmian]
    es: [Salsa tianmian]
    de: [Tianmian-Soße]
    zh-Hans: [甜面酱]
    zh-Hant: [甜麵醬]
  servings: { tablespoon: 16 }
  fructoseFlag: true
  measurements:
    - [nhc-2024, 甜面酱, 10]

- id: hoisin-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Hoisin sauce]
    fr: [Sauce hoisin]
    es: [Salsa hoisin]
    de: [Hoisinsoße, Hoisin-Sauce]
    zh-Hans: [海鲜酱]
    zh-Hant: [海鮮醬]
  servings: { tablespoon: 16 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { miso: 35, sugar: 27, water: 28, vinegar-rice: 5, garlic: 2, vegetable-oil: 3 } }

- id: shrimp-paste
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: rare
  names:
    en: [Shrimp sauce with scallion]
    fr: [Sauce de crevettes à la ciboule]
    es: [Salsa de camarón con cebolleta]
    de: [Garnelensoße mit Lauchzwiebel]
    zh-Hans: [葱味虾酱]
    zh-Hant: [蔥味蝦醬]
  servings: { teaspoon: 6, tablespoon: 18 }
  measurements:
    - [nhc-2024, 葱味虾酱, 45]

- id: curry-paste
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: common
  names:
    en: [Curry paste, red curry paste, green curry paste]
    fr: [Pâte de curry]
    es: [Pasta de curry]
    de: [Currypaste]
    zh-Hans: [咖喱酱]
    zh-Hant: [咖哩醬, 咖喱醬, 紅咖哩醬, 綠咖哩醬, 青咖喱醬, 黃咖哩醬]
  servings: { tablespoon: 16 }
  recipe: { origin: project, ingredients: { onion: 35, garlic: 15, chili-powder: 15, curry-powder: 10, vegetable-oil: 10, fish-sauce: 8, salt: 7 } }

- id: curry-roux
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: rare
  names:
    en: [Curry roux, curry cubes]
    fr: [Roux de curry japonais]
    es: [Pastilla de curry japonés]
    de: [Curry-Roux]
    zh-Hans: [咖喱块]
    zh-Hant: [咖哩塊, 咖喱磚]
  servings: { piece: 20 }
  measurements:
    - [usda-2025, Curry roux, 16]

- id: mirin
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: rare
  names:
    en: [Mirin]
    fr: [Mirin]
    es: [Mirin]
    de: [Mirin]
    zh-Hans: [味醂, 味淋]
    zh-Hant: [味醂, 味霖, 味淋]
  servings: { tablespoon: 18, teaspoon: 6 }
  fructoseFlag: true
  measurements:
    - [usda-2025, Mirin (cooking wine), 1.2]

- id: wasabi
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: rare
  names:
    en: [Wasabi]
    fr: [Wasabi]
    es: [Wasabi]
    de: [Wasabi]
    zh-Hans: [山葵酱, 芥末, 青芥辣]
    zh-Hant: [山葵醬, 哇沙米, 芥末, 山葵, 日本芥辣, 青芥辣]
  servings: { teaspoon: 5 }
  measurements:
    - [usda-2025, Wasabi, 0.7]

- id: chili-powder
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Chili powder, cayenne pepper, chilli powder, chili flakes, red pepper flakes, taco seasoning, Cajun seasoning, gochugaru, Aleppo pepper]
    fr: [Piment en poudre, piment de Cayenne, piment d’Espelette]
    es: [Chile en polvo, cayena, ají molido, chile guajillo, chile ancho, chile pasilla, chile seco, merkén, chile Tajín, chile piquín, chile morita, chile cascabel, hojuelas de chile, ají panca, ají en polvo, pimienta de cayena, guindilla seca]
    de: [Chilipulver, Cayennepfeffer, Chiliflocken]
    zh-Hans: [辣椒粉, 辣椒面, 干辣椒]
    zh-Hant: [辣椒粉, 乾辣椒, 七味粉, 卡宴辣椒粉, 辣椒碎, 辣椒片, 辣椒乾, 唐辛子, 肯瓊香料]
  servings: { teaspoon: 2, pinch: 0.3 }
  measurements:
    - [usda-2025, Cayenne pepper powder, 19.9]

- id: paprika-powder
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Paprika (ground), smoked paprika]
    fr: [Paprika]
    es: [Pimentón, pimentón dulce, páprika, ñora, pimiento choricero, pimentón picante, pimentón ahumado, pimentón de la Vera, ají de color, pimentón en polvo]
    de: [Paprikapulver, Paprika edelsüß]
    zh-Hans: [红椒粉]
    zh-Hant: [紅椒粉, 匈牙利紅椒粉, 煙燻紅椒粉, 甜椒粉]
  servings: { teaspoon: 2, pinch: 0.3 }
  similarFoodId: chili-powder

- id: curry-powder
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Curry powder, garam masala]
    fr: [Curry en poudre, ras el hanout, garam masala]
    es: [Curry en polvo, garam masala]
    de: [Currypulver, Garam Masala]
    zh-Hans: [咖喱粉]
    zh-Hant: [咖哩粉, 咖喱粉, 馬薩拉, 葛拉姆馬薩拉, 印度綜合香料]
  servings: { teaspoon: 2, tablespoon: 6 }
  similarFoodId: chili-powder

- id: cinnamon
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Cinnamon, cinnamon stick, ground cinnamon]
    fr: [Cannelle]
    es: [Canela, canela en rama, canela en polvo, canela molida]
    de: [Zimt, Zimtstange]
    zh-Hans: [肉桂, 桂皮, 肉桂粉]
    zh-Hant: [肉桂, 肉桂粉, 桂皮, 肉桂棒, 玉桂, 玉桂粉]
  servings: { teaspoon: 3, pinch: 0.3 }
  similarFoodId: chili-powder

- id: cumin
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Cumin, cumin seeds, jeera, ground cumin]
    fr: [Cumin]
    es: [Comino, comino molido, comino en grano, comino en polvo]
    de: [Kreuzkümmel, Cumin]
    zh-Hans: [孜然, 孜然粉]
    zh-Hant: [孜然, 孜然粉, 小茴香, 小茴香粉, 孜然籽]
  servings: { teaspoon: 2, pinch: 0.3 }
  similarFoodId: chili-powder

- id: turmeric
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Turmeric, ground turmeric]
    fr: [Curcuma]
    es: [Cúrcuma, cúrcuma en polvo, cúrcuma molida]
    de: [Kurkuma]
    zh-Hans: [姜黄, 姜黄粉]
    zh-Hant: [薑黃, 薑黃粉, 黃薑粉, 黃薑]
  servings: { teaspoon: 3, pinch: 0.3 }
  similarFoodId: chili-powder

- id: spices
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Spices, nutmeg, cloves, cardamom, star anise, allspice, five spice, saffron, caraway, Sichuan pepper, vanilla, bay leaf, ground coriander, coriander seeds, vanilla extract, mustard seeds, fennel seeds, juniper berries, mixed spice, sumac, mace, fenugreek, fenugreek seeds, asafoetida, nigella seeds, celery seed, cardamom pods, caraway seeds, aniseed, ajwain, annatto, saffron threads, Chinese five spice, pumpkin spice, vanilla bean, almond extract, Old Bay]
    fr: [Épices, noix de muscade, clou de girofle, cardamome, badiane, safran, vanille, quatre-épices, extrait de vanille, gousse de vanille, muscade, baies de genièvre, baies roses, anis étoilé, laurier, feuille de laurier]
    es: [Especias, nuez moscada, clavo, cardamomo, anís estrellado, azafrán, vainilla, clavo de olor, esencia de vainilla, extracto de vainilla, anís en grano, achiote, laurel, hoja de laurel, mezcla de especias, condimentos, sazonador, especias para paella, adobo para pizza, hierbas de olor, pimienta gorda, pimienta de Jamaica, onoto, cilantro molido, semillas de cilantro, nuez moscada molida, semillas de mostaza, azafrán en hebras, vaina de vainilla, semillas de hinojo, alcaravea, fenogreco, bayas de enebro, zumaque, clavo molido, macis]
    de: [Gewürze, Muskatnuss, Nelken, Kardamom, Sternanis, Kümmel, Safran, Vanille, Muskat, Piment, Anis, Gewürznelken, Wacholderbeeren, Lorbeer, Lorbeerblatt, Vanilleschote, Vanilleextrakt, Senfkörner, Koriandersamen, Fenchelsamen, Lebkuchengewürz]
    zh-Hans: [香辛料, 花椒, 八角, 五香粉, 十三香, 丁香, 肉豆蔻, 香料, 大料, 香叶, 麻椒, 藤椒, 草果, 小茴香, 花椒粉, 调味品, 调料, 佐料, 白芷, 砂仁, 山奈, 卤料]
    zh-Hant: [香料, 花椒, 八角, 五香粉, 丁香, 肉豆蔻, 月桂葉, 滷包, 花椒粉, 香草精, 番紅花, 藏紅花, 豆蔻, 小豆蔻, 豆蔻粉, 肉豆蔻粉, 多香果, 茴香籽, 芫荽籽, 香菜籽, 葛縷子, 杜松子, 芥末籽, 香葉, 草果, 甘草, 馬告, 山椒粉, 香草莢, 雲呢拿油, 雲呢拿香油, 葫蘆巴, 鹽膚木, 杏仁精, 丁香粉, 青花椒, 花椒粒, 大紅袍花椒, 八角粉, 十三香]
  servings: { pinch: 0.3, teaspoon: 2 }
  similarFoodId: chili-powder

- id: sesame-oil
  category: condiments
  mealRole: cookingIngredient
  preparation: ready
  frequency: common
  names:
    en: [Sesame oil, toasted sesame oil]
    fr: [Huile de sésame]
    es: [Aceite de sésamo, aceite de ajonjolí]
    de: [Sesamöl]
    zh-Hans: [香油, 芝麻油, 麻油]
    zh-Hant: [麻油, 香油, 芝麻油, 黑麻油, 胡麻油, 白麻油]
  servings: { teaspoon: 5, tablespoon: 14 }
  similarFoodId: margarine

- id: coconut-oil
  category: condiments
  mealRole: cookingIngredient
  preparation: ready
  frequency: common
  names:
    en: [Coconut oil]
    fr: [Huile de coco]
    es: [Aceite de coco]
    de: [Kokosöl, Kokosfett]
    zh-Hans: [椰子油]
    zh-Hant: [椰子油]
  servings: { tablespoon: 14, teaspoon: 5 }
  similarFoodId: margarine

# Chocolate is the only measured cocoa product.
- id: cocoa-powder
  category: condiments
  mealRole: cookingIngredient
  preparation: dried
  frequency: common
  names:
    en: [Cocoa powder (unsweetened), cocoa, cacao]
    fr: [Cacao en poudre (non sucré), cacao]
    es: [Cacao en polvo (sin azúcar), cacao]
    de: [Kakaopulver (ungesüßt), Backkakao]
    zh-Hans: [可可粉]
    zh-Hant: [可可粉, 唂咕粉, 無糖可可粉, 谷咕粉]
  servings: { tablespoon: 5, cup: 86 }
  similarFoodId: chocolate

- id: yeast-dry
  category: condiments
  mealRole: cookingIngredient
  preparation: dried
  frequency: common
  names:
    en: [Yeast (dried), baker’s yeast, instant yeast, active dry yeast]
    fr: [Levure de boulanger (sèche), levure, levure boulangère]
    es: [Levadura (seca), levadura de panadería, levadura instantánea, levadura de panadero]
    de: [Trockenhefe, Hefe, Backhefe, Germ]
    zh-Hans: [酵母（干）, 酵母粉]
    zh-Hant: [酵母（乾）, 酵母粉, 依士, 速發酵母, 即溶酵母, 乾酵母, 速發乾酵母]
  servings: { teaspoon: 4, packet: 7 }
  measurements:
    - [usda-2025, 'Yeast, dried', 847.1]
    - [cfct-2019, 酵母（安琪，干）, 335]

- id: yeast-fresh
  category: condiments
  mealRole: cookingIngredient
  preparation: raw
  frequency: rare
  names:
    en: [Fresh yeast, compressed yeast]
    fr: [Levure fraîche]
    es: [Levadura fresca]
    de: [Frischhefe, Hefewürfel, frische Hefe]
    zh-Hans: [鲜酵母]
    zh-Hant: [新鮮酵母]
  servings: { portion: 10, block: 42 }
  waterContent: { foodId: yeast-dry, fromPercent: 5.08, toPercent: 69, reference: sr26 18375 18374 }

- id: baking-powder
  category: condiments
  mealRole: cookingIngredient
  preparation: dried
  frequency: common
  names:
    en: [Baking powder, baking soda, bicarbonate of soda, cream of tartar]
    fr: [Levure chimique, poudre à lever, sachet de levure, poudre à pâte, bicarbonate, bicarbonate de soude]
    es: [Polvo de hornear, levadura química, polvo para hornear, polvo Royal, bicarbonato, bicarbonato de sodio, impulsor, levadura en polvo, gasificante, levadura Royal, cremor tártaro, bicarbonato sódico]
    de: [Backpulver, Natron, Weinsteinbackpulver]
    zh-Hans: [泡打粉, 小苏打, 面碱, 食用碱]
    zh-Hant: [泡打粉, 發粉, 小蘇打, 小蘇打粉, 蘇打粉, 梳打粉, 塔塔粉, 他他粉, 無鋁泡打粉]
  servings: { teaspoon: 5, packet: 15 }
  similarFoodId: potato-starch

- id: yeast-extract
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: common
  names:
    en: [Yeast extract, Marmite, Vegemite, Bovril]
    fr: [Extrait de levure, Viandox, Cenovis]
    es: [Extracto de levadura]
    de: [Hefeextrakt, Cenovis]
    zh-Hans: [酵母提取物, 酵母抽提物, 酵母酱]
    zh-Hant: [酵母萃取物, 酵母抽出物, 酵母醬, 馬麥醬, 保衛爾]
  servings: { teaspoon: 6 }
  similarFoodId: yeast-dry

- id: bouillon-powder
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Stock cube or powder, bouillon cube, stock cube, bouillon powder, consommé powder, Oxo, beef bouillon, beef stock cube, chicken stock cube, vegetable stock cube]
    fr: [Bouillon cube, bouillon en poudre, Kub Or]
    es: [Pastilla de caldo, consomé en polvo, cubito de caldo, Avecrem, caldo Knorr, Starlux, caldo en cubos, caldo en polvo, caldito, cubito Maggi]
    de: [Brühwürfel, Brühpulver, gekörnte Brühe, Suppenwürfel, Bouillonwürfel, Instantbrühe, Suppenpulver, Fondor, Aromat, Vegeta, Streuwürze, Gemüsebrühpulver, Gemüsebrühwürfel]
    zh-Hans: [高汤块, 清汤粉, 浓汤宝]
    zh-Hant: [高湯塊, 湯粒, 雞湯塊, 牛肉湯塊]
  servings: { teaspoon: 3, piece: 10 }
  measurements:
    - [usda-2025, 'Soup, consommé type, powdered', 179.8]

- id: chicken-bouillon-powder
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Chicken bouillon powder, chicken powder]
    fr: [Bouillon de volaille en poudre, cube de bouillon de volaille]
    es: [Caldo de pollo en polvo, Knorr Suiza, pastilla de caldo de pollo, consomé de pollo en polvo]
    de: [Hühnerbrühpulver]
    zh-Hans: [鸡精, 鸡粉]
    zh-Hant: [雞粉, 雞精粉]
  servings: { teaspoon: 3, tablespoon: 9 }
  measurements:
    - [cfct-2019, 鸡精（太太乐）, 518]
    - [cfct-2019, 鸡精（家乐）, 350]

- id: chinese-stock-powder
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: rare
  names:
    en: [Chinese stock powder]
    fr: [Bouillon chinois en poudre]
    es: [Caldo chino en polvo]
    de: [Chinesisches Brühpulver]
    zh-Hans: [中式高汤粉]
    zh-Hant: [中式高湯粉, 高湯粉]
  servings: { teaspoon: 3 }
  measurements:
    - [usda-2025, 'Soup, stock, Chinese, dried', 508.9]

- id: dashi-powder
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: rare
  names:
    en: [Dashi powder, umami broth powder, Hondashi]
    fr: [Dashi en poudre]
    es: [Dashi en polvo]
    de: [Dashi-Pulver]
    zh-Hans: [日式高汤粉, 木鱼精]
    zh-Hant: [柴魚粉, 鰹魚粉, 烹大師]
  servings: { teaspoon: 3, packet: 8 }
  measurements:
    - [usda-2025, 'Umami broth, powdered', 684.8]

- id: sake-lees
  category: condiments
  mealRole: cookingIngredient
  preparation: ready
  frequency: rare
  names:
    en: [Sake lees, sake kasu]
    fr: [Lie de saké]
    es: [Lías de sake]
    de: [Sake-Trester]
    zh-Hans: [酒粕, 酒糟]
    zh-Hant: [酒粕, 酒糟, 紅糟]
  servings: { tablespoon: 15 }
  measurements:
    - [usda-2025, Sake lees, 89.1]

- id: shio-koji
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: rare
  names:
    en: [Shio koji, salted rice malt]
    fr: [Shio koji]
    es: [Shio koji]
    de: [Shio Koji]
    zh-Hans: [盐曲]
    zh-Hant: [鹽麴]
  servings: { tablespoon: 18 }
  measurements:
    - [usda-2025, 'Rice malt, salted', 13.9]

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

- id: sour-cream-dip
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: common
  names:
    en: [Sour cream dip, dip, onion dip, French onion dip, ranch dip, dill dip, vegetable dip, chip dip, sour cream and chive dip, garlic dip]
    fr: [Dip à la crème et à l’oignon, trempette]
    es: [Dip de crema agria, dip de cebolla]
    de: [Sauerrahm-Dip, Zwiebeldip]
    zh-Hans: [酸奶油蘸酱]
    zh-Hant: [酸奶油沾醬]
  servings: { portion: 30, tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { sour-cream: 75, mayonnaise: 15, onion: 9, salt: 1 }

- id: spinach-dip
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: common
  names:
    en: [Spinach and artichoke dip, spinach dip, artichoke dip]
    fr: [Dip épinards-artichaut]
    es: [Dip de espinacas y alcachofa]
    de: [Spinat-Artischocken-Dip]
    zh-Hans: [菠菜洋蓟蘸酱]
    zh-Hant: [菠菜朝鮮薊沾醬]
  servings: { portion: 60, tablespoon: 15 }
  recipe:
    origin: fndds
    reference: '14620115'
    ingredients: { mayonnaise: 33, sour-cream: 33, spinach-cooked: 13, artichoke: 13, parmesan: 7, salt: 1 }

- id: layer-dip
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Seven-layer dip, layer dip, taco dip, 7 layer dip]
    fr: [Dip mexicain étagé]
    es: [Dip de siete capas]
    de: [Mexikanischer Schichtdip]
    zh-Hans: [七层蘸酱]
    zh-Hant: [七層沾醬]
  servings: { portion: 60, tablespoon: 15 }
  recipe:
    origin: fndds
    reference: '41205055'
    ingredients: { sour-cream: 15, cheddar: 15, refried-beans: 15, tomato: 15, salsa: 15, avocado: 14, olives: 10, salt: 1 }

- id: buffalo-chicken-dip
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Buffalo chicken dip]
    fr: [Dip au poulet Buffalo]
    es: [Dip de pollo búfalo]
    de: [Buffalo-Chicken-Dip]
    zh-Hans: [布法罗鸡肉蘸酱]
    zh-Hant: [水牛城雞肉沾醬]
  servings: { portion: 60, tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { chicken-cooked: 35, cream-cheese: 28, salad-dressing: 14, hot-sauce: 13, cheddar: 10 }

- id: seafood-dip
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Crab dip, seafood dip, shrimp dip, clam dip]
    fr: [Dip au crabe]
    es: [Dip de cangrejo]
    de: [Krebsfleisch-Dip]
    zh-Hans: [蟹肉蘸酱]
    zh-Hant: [蟹肉沾醬]
  servings: { portion: 60, tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { crab-cooked: 40, cream-cheese: 35, mayonnaise: 15, sour-cream: 10 }

- id: cheese-dip
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: common
  names:
    en: [Cheese dip, queso, queso dip, chile con queso, beer cheese]
    fr: [Dip au fromage]
    es: [Dip de queso, chile con queso, salsa de queso]
    de: [Käsedip]
    zh-Hans: [芝士蘸酱]
    zh-Hant: [起司沾醬]
  servings: { portion: 60, tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { cheese-processed: 60, milk-whole: 25, salsa: 15 }

- id: pimento-cheese
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Pimento cheese, cheese ball]
    fr: [Tartinade cheddar-poivron]
    es: [Crema de queso con pimiento]
    de: [Paprika-Käse-Aufstrich]
    zh-Hans: [甜椒芝士酱]
    zh-Hant: [甜椒起司抹醬]
  servings: { portion: 30, tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { cheddar: 55, mayonnaise: 22, cream-cheese: 13, bell-pepper-red: 10 }

- id: ham-salad
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Ham salad, ham salad spread, deviled ham]
    fr: [Tartinade de jambon]
    es: [Ensalada de jamón]
    de: [Schinkensalat]
    zh-Hans: [火腿沙拉抹酱]
    zh-Hant: [火腿沙拉抹醬]
  servings: { portion: 60, tablespoon: 15, cup: 253 }
  recipe:
    origin: project
    ingredients: { ham: 65, mayonnaise: 22, pickles: 13 }

- id: honey-mustard
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Honey mustard, honey mustard dressing, honey mustard sauce, honey mustard dip, Chick-fil-A sauce]
    fr: [Sauce moutarde au miel]
    es: [Salsa de mostaza y miel]
    de: [Honig-Senf-Soße, Honig-Senf-Dressing, Honig-Senf-Sauce]
    zh-Hans: [蜂蜜芥末酱]
    zh-Hant: [蜂蜜芥末醬]
  servings: { tablespoon: 15, packet: 28 }
  fructoseFlag: true
  recipe:
    origin: fndds
    reference: '75506100'
    ingredients: { vinegar: 32, mustard: 24, sugar: 24, vegetable-oil: 16, egg: 5, salt: 1 }
    yieldGrams: 100

- id: salad-dressing-sweet
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Sweet salad dressing, poppy seed dressing, Catalina dressing, raspberry vinaigrette, coleslaw dressing, sweet onion dressing]
    fr: [Vinaigrette sucrée]
    es: [Aderezo dulce]
    de: [Süßes Salatdressing]
    zh-Hans: [甜味沙拉汁]
    zh-Hant: [甜味沙拉醬]
  servings: { portion: 30, tablespoon: 15 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { vegetable-oil: 35, sugar: 25, vinegar: 20, water: 16, onion: 3, poppy-seeds: 1 }

- id: peanut-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Peanut sauce, satay sauce]
    fr: [Sauce cacahuète, sauce satay]
    es: [Salsa de cacahuete, salsa de maní]
    de: [Erdnusssoße, Satésauce, Erdnusssauce]
    zh-Hans: [沙嗲酱, 花生蘸酱]
    zh-Hant: [沙嗲醬, 花生沾醬]
  servings: { portion: 48, tablespoon: 16 }
  recipe:
    origin: project
    ingredients: { peanut-butter: 40, coconut-milk: 25, water: 15, soy-sauce: 10, sugar: 10 }

- id: curry-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Curry sauce, chip shop curry sauce, tikka masala sauce, korma sauce]
    fr: [Sauce curry]
    es: [Salsa de curry]
    de: [Currysoße, Currysauce]
    zh-Hans: [咖喱汁]
    zh-Hant: [咖哩醬汁]
  servings: { portion: 100, tablespoon: 16 }
  recipe:
    origin: project
    ingredients: { water: 50, onion: 20, tomato-canned: 15, cream: 5, vegetable-oil: 4, wheat-flour: 4, curry-powder: 2 }

- id: mint-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Mint sauce]
    fr: [Sauce à la menthe]
    es: [Salsa de menta]
    de: [Minzsoße, Minzsauce]
    zh-Hans: [薄荷酱]
    zh-Hant: [薄荷醬]
  servings: { tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { vinegar: 35, mint: 25, water: 25, sugar: 15 }

- id: frosting
  category: condiments
  mealRole: sweetSpread
  preparation: ready
  frequency: common
  names:
    en: [Frosting, icing, buttercream, cream cheese frosting, chocolate frosting, vanilla frosting, brandy butter]
    fr: [Glaçage, crème au beurre]
    es: [Glaseado, betún]
    de: [Buttercreme, Zuckerguss]
    zh-Hans: [奶油糖霜]
    zh-Hant: [奶油糖霜]
  servings: { portion: 35, tablespoon: 18 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { sugar: 65, butter: 28, milk-whole: 7 }

- id: dessert-sauce
  category: condiments
  mealRole: sweetSpread
  preparation: ready
  frequency: common
  names:
    en: [Caramel sauce, butterscotch sauce, toffee sauce, caramel topping, caramel dip, ice cream topping]
    fr: [Sauce caramel]
    es: [Salsa de caramelo, sirope de chocolate, caramelo líquido]
    de: [Karamellsoße, Karamellsauce]
    zh-Hans: [焦糖酱]
    zh-Hant: [焦糖醬]
  servings: { portion: 40, tablespoon: 20 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { sugar: 55, cream: 35, butter: 10 }

- id: jam-sugar-free
  category: condiments
  mealRole: sweetSpread
  preparation: ready
  frequency: rare
  names:
    en: [Sugar-free jam, sugar-free jelly, sugar-free preserves]
    fr: [Confiture sans sucre]
    es: [Mermelada sin azúcar]
    de: [Zuckerfreie Marmelade]
    zh-Hans: [无糖果酱]
    zh-Hant: [無糖果醬]
  servings: { tablespoon: 17 }
  recipe:
    origin: project
    ingredients: { strawberries: 45, water: 54, sweetener: 1 }

- id: syrup-sugar-free
  category: condiments
  mealRole: sweetSpread
  preparation: ready
  frequency: rare
  names:
    en: [Sugar-free syrup, sugar-free pancake syrup, diet syrup]
    fr: [Sirop de table sans sucre]
    es: [Sirope sin azúcar]
    de: [Zuckerfreier Sirup]
    zh-Hans: [无糖糖浆]
    zh-Hant: [無糖糖漿]
  servings: { tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { water: 88, sweetener: 12 }

- id: mojo-picon
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Mojo sauce]
    fr: [Sauce mojo]
    es: [Mojo picón, mojo, mojo rojo, mojo verde, mojo de ajo]
    de: [Mojo-Soße]
    zh-Hans: [加那利蒜辣酱]
    zh-Hant: [加那利蒜辣醬]
  servings: { tablespoon: 15 }
  recipe: { origin: project, ingredients: { olive-oil: 120, garlic: 25, vinegar: 30, paprika-powder: 8, chili-pepper: 10, water: 30 } }

- id: romesco
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Romesco sauce]
    fr: [Sauce romesco]
    es: [Salsa romesco, romesco, salvitxada]
    de: [Romesco-Soße]
    zh-Hans: [罗梅斯科酱]
    zh-Hant: [西班牙紅椒堅果醬]
  servings: { tablespoon: 16 }
  recipe: { origin: project, ingredients: { tomato: 200, almonds: 40, hazelnuts: 30, olive-oil: 90, garlic: 15, paprika-powder: 10, bread-white: 20, vinegar: 15 }, yieldGrams: 380 }

- id: chamoy
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Chamoy]
    fr: [Chamoy]
    es: [Chamoy]
    de: [Chamoy]
    zh-Hans: [墨西哥酸辣果酱]
    zh-Hant: [墨西哥酸辣果醬]
  servings: { tablespoon: 16 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { apricot-dried: 15, sugar: 25, water: 50, lime: 6, chili-powder: 2, salt: 2 } }

- id: mole-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Mole sauce]
    fr: [Sauce mole]
    es: [Salsa de mole, mole en pasta, mole Doña María]
    de: [Mole-Soße]
    zh-Hans: [墨西哥莫莱酱]
    zh-Hant: [墨西哥莫雷醬, 墨西哥混醬]
  servings: { portion: 70, tablespoon: 17 }
  recipe: { origin: project, ingredients: { chicken-broth: 400, chili-powder: 60, tomato: 100, peanuts: 30, sesame-seeds: 25, dark-chocolate: 45, raisins: 25, lard: 30 }, yieldGrams: 620 }

- id: bagna-cauda
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Bagna cauda]
    fr: [Bagna cauda]
    es: [Bagna cauda, baña cauda]
    de: [Bagna cauda]
    zh-Hans: [意式鳀鱼蒜蘸酱]
    zh-Hant: [義式鯷魚熱沾醬]
  servings: { portion: 60, tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { anchovy-canned: 120, garlic: 90, olive-oil: 150, butter: 30 }
    yieldGrams: 355

- id: taramasalata
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Taramasalata]
    fr: [Tarama]
    es: [Taramosalata]
    de: [Taramas]
    zh-Hans: [希腊鱼子抹酱]
    zh-Hant: [希臘魚卵抹醬]
  servings: { portion: 30, tablespoon: 15 }
  recipe: { origin: project, ingredients: { fish-roe: 30, vegetable-oil: 50, bread-white: 8, water: 8, lemon: 4 } }

- id: rillettes-salmon
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: common
  names:
    en: [Salmon rillettes, salmon pâté]
    fr: [Rillettes de saumon, rillettes de poisson, mousse de saumon]
    es: [Paté de salmón, paté de atún]
    de: [Lachsrillettes]
    zh-Hans: [三文鱼抹酱]
    zh-Hant: [鮭魚抹醬]
  servings: { portion: 40, tablespoon: 15 }
  recipe: { origin: project, ingredients: { salmon-cooked: 45, salmon-smoked: 20, cream-cheese: 30, lemon: 5 } }

- id: rillettes-sardine
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Sardine rillettes, sardine pâté]
    fr: [Rillettes de sardines, rillettes de maquereau]
    es: [Paté de sardinas]
    de: [Sardinenrillettes]
    zh-Hans: [沙丁鱼抹酱]
    zh-Hant: [沙丁魚抹醬]
  servings: { portion: 40, tablespoon: 15 }
  recipe: { origin: project, ingredients: { sardine-canned: 60, cream-cheese: 35, lemon: 5 } }

- id: cream-sauce
  category: condiments
  mealRole: sauce
  preparation: cooked
  frequency: common
  names:
    en: [Mustard cream sauce]
    fr: [Sauce à la crème, sauce moutarde, sauce normande, sauce suprême, sauce à l’oseille, sauce au vin blanc]
    es: [Salsa de nata y mostaza]
    de: [Senf-Sahne-Soße, Senfsauce, Senf-Sahne-Sauce]
    zh-Hans: [芥末奶油酱]
    zh-Hant: [芥末奶油醬]
  servings: { portion: 50, tablespoon: 15 }
  recipe: { origin: project, ingredients: { cream: 60, chicken-broth: 30, shallot: 5, mustard: 5 } }

- id: roquefort-sauce
  category: condiments
  mealRole: sauce
  preparation: cooked
  frequency: rare
  names:
    en: [Roquefort sauce]
    fr: [Sauce roquefort, sauce au bleu, sauce au fromage, sauce maroilles]
    es: [Salsa roquefort]
    de: [Roquefortsoße, Gorgonzolasoße, Roquefortsauce]
    zh-Hans: [蓝纹奶酪酱]
    zh-Hant: [藍紋起司醬]
  servings: { portion: 50, tablespoon: 15 }
  recipe: { origin: project, ingredients: { cream: 65, blue-cheese: 35 } }

- id: chestnut-cream
  category: condiments
  mealRole: sweetSpread
  preparation: ready
  frequency: common
  names:
    en: [Sweet chestnut spread]
    fr: [Crème de marrons, confiture de châtaignes]
    es: [Crema de castañas (dulce)]
    de: [Maronencreme]
    zh-Hans: [法式甜栗子酱]
    zh-Hant: [法式甜栗子醬]
  servings: { tablespoon: 20, container: 100 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { chestnuts: 50, sugar: 42, water: 8 } }

- id: fruit-coulis
  category: condiments
  mealRole: sweetSpread
  preparation: ready
  frequency: rare
  names:
    en: [Berry coulis]
    fr: [Coulis de fruits rouges, coulis de framboise, coulis de fraise]
    es: [Coulis de frutos rojos]
    de: [Beerencoulis]
    zh-Hans: [浆果淋酱]
    zh-Hant: [莓果淋醬]
  servings: { portion: 40, tablespoon: 15 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { mixed-berries: 80, sugar: 20 } }

- id: onion-confit
  category: condiments
  mealRole: sauce
  preparation: cooked
  frequency: rare
  names:
    en: [Onion confit, onion marmalade]
    fr: [Confit d’oignons, compotée d’oignons]
    es: [Confitura de cebolla]
    de: [Zwiebelconfit]
    zh-Hans: [洋葱甜酱]
    zh-Hant: [洋蔥甜醬]
  servings: { tablespoon: 20 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { onion: 500, sugar: 100, vinegar: 50 }, yieldGrams: 380 }

- id: oregano-dried
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Oregano (dried), dried oregano, marjoram]
    fr: [Origan (séché), marjolaine]
    es: [Orégano (seco), mejorana]
    de: [Oregano (getrocknet), Majoran]
    zh-Hans: [牛至（干）, 披萨草, 马郁兰]
    zh-Hant: [奧勒岡（乾）, 奧勒岡葉, 牛至, 披薩草, 馬鬱蘭, 俄力岡]
  servings: { teaspoon: 1, pinch: 0.2 }
  waterContent: { foodId: shiso, fromPercent: 92.06, toPercent: 9.93, reference: sr26 02044 02027 }

- id: mixed-herbs-dried
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Dried herbs, mixed herbs, Italian seasoning, herbes de Provence, dried basil, dried thyme, dried rosemary, dried sage, dried mint, dried dill, dried tarragon]
    fr: [Herbes séchées, herbes de Provence, thym séché, basilic séché, sarriette]
    es: [Hierbas secas, hierbas provenzales, tomillo seco, albahaca seca]
    de: [Getrocknete Kräuter, Kräuter der Provence, italienische Kräuter, Bohnenkraut]
    zh-Hans: [干香草, 意式混合香草, 罗勒碎]
    zh-Hant: [乾燥香草, 義式香料, 義大利綜合香料, 普羅旺斯香料, 乾燥羅勒, 雜香草]
  servings: { teaspoon: 1, pinch: 0.2 }
  waterContent: { foodId: shiso, fromPercent: 92.06, toPercent: 10.35, reference: sr26 02044 02003 }

- id: parsley-dried
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: rare
  names:
    en: [Parsley (dried), parsley flakes]
    fr: [Persil (séché)]
    es: [Perejil (seco)]
    de: [Petersilie (getrocknet)]
    zh-Hans: [欧芹（干）, 欧芹碎]
    zh-Hant: [巴西里（乾）, 乾燥巴西里, 洋香菜葉]
  servings: { teaspoon: 0.5, tablespoon: 1.6 }
  waterContent: { foodId: parsley, fromPercent: 87.71, toPercent: 5.89, reference: sr26 11297 02029 }

- id: garlic-powder
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Garlic powder, granulated garlic, garlic granules]
    fr: [Ail en poudre, ail semoule]
    es: [Ajo en polvo, ajo granulado, sal de ajo, ajo molido]
    de: [Knoblauchpulver, Knoblauchgranulat]
    zh-Hans: [蒜粉, 大蒜粉]
    zh-Hant: [蒜粉, 大蒜粉, 香蒜粉, 香蒜粒]
  servings: { teaspoon: 3, pinch: 0.4 }
  waterContent: { foodId: garlic, fromPercent: 58.58, toPercent: 6.45, reference: sr26 11215 02020 }

- id: onion-powder
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Onion powder, onion granules, dried onion, onion flakes]
    fr: [Oignon en poudre]
    es: [Cebolla en polvo]
    de: [Zwiebelpulver]
    zh-Hans: [洋葱粉]
    zh-Hant: [洋蔥粉]
  servings: { teaspoon: 2.4, tablespoon: 7 }
  waterContent: { foodId: onion, fromPercent: 89.11, toPercent: 5.39, reference: sr26 11282 02026 }

- id: ginger-ground
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Ground ginger, ginger powder, dried ginger]
    fr: [Gingembre moulu, gingembre en poudre]
    es: [Jengibre molido, jengibre en polvo]
    de: [Ingwerpulver, gemahlener Ingwer]
    zh-Hans: [姜粉, 干姜]
    zh-Hant: [薑粉, 乾薑]
  servings: { teaspoon: 1.8, pinch: 0.3 }
  waterContent: { foodId: ginger, fromPercent: 78.89, toPercent: 9.94, reference: sr26 11216 02021 }

- id: zaatar
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: rare
  names:
    en: [Za’atar, zaatar]
    fr: [Zaatar]
    es: [Zaatar]
    de: [Zatar, Zaatar]
    zh-Hans: [扎塔香料]
    zh-Hant: [薩塔香料, 中東綜合香料]
  servings: { teaspoon: 2.5, tablespoon: 8 }
  recipe:
    origin: project
    ingredients: { mixed-herbs-dried: 30, sesame-seeds: 35, spices: 28, salt: 7 }

- id: capers
  category: condiments
  mealRole: seasoning
  preparation: cured
  frequency: common
  names:
    en: [Capers, caper berries]
    fr: [Câpres]
    es: [Alcaparras, alcaparrones]
    de: [Kapern, Kapernäpfel]
    zh-Hans: [刺山柑, 水瓜柳]
    zh-Hant: [酸豆, 續隨子, 水瓜柳, 刺山柑]
  servings: { tablespoon: 9, teaspoon: 3 }
  similarFoodId: rapeseed-blossoms

- id: ginger-pickled
  category: condiments
  mealRole: seasoning
  preparation: cured
  frequency: rare
  names:
    en: [Pickled ginger, gari, sushi ginger]
    fr: [Gingembre mariné]
    es: [Jengibre encurtido]
    de: [Eingelegter Ingwer, Sushi-Ingwer]
    zh-Hans: [寿司姜, 泡姜, 醋泡姜]
    zh-Hant: [壽司薑, 醃嫩薑, 紅薑絲, 酸薑]
  servings: { tablespoon: 10 }
  recipe:
    origin: project
    ingredients: { ginger: 70, vinegar-rice: 18, sugar: 10, salt: 2 }

- id: onions-fried-crispy
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: common
  names:
    en: [Crispy fried onions, fried shallots, French fried onions]
    fr: [Oignons frits]
    es: [Cebolla frita crujiente]
    de: [Röstzwiebeln]
    zh-Hans: [油葱酥, 炸洋葱酥]
    zh-Hant: [油蔥酥, 紅蔥酥, 炸乾蔥]
  servings: { tablespoon: 7 }
  recipe:
    origin: project
    ingredients: { onion: 300, vegetable-oil: 40, wheat-flour: 20, salt: 1 }
    yieldGrams: 100

- id: truffle-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Truffle paste, tartufata]
    fr: [Tartufata, crème de truffe]
    es: [Tartufata, crema de trufa]
    de: [Trüffelpaste, Trüffelcreme]
    zh-Hans: [黑松露酱, 松露酱]
    zh-Hant: [松露醬, 黑松露醬]
  servings: { tablespoon: 15, teaspoon: 5 }
  recipe:
    origin: project
    ingredients: { mushrooms-cooked: 65, olive-oil: 25, olives: 5, truffle: 4, salt: 1 }

- id: lemon-preserved
  category: condiments
  mealRole: seasoning
  preparation: cured
  frequency: rare
  names:
    en: [Preserved lemon]
    fr: [Citron confit au sel, citron confit]
    es: [Limón en salmuera, limón encurtido]
    de: [Salzzitrone]
    zh-Hans: [盐渍柠檬, 咸柠檬]
    zh-Hant: [鹽漬檸檬, 鹹檸檬]
  servings: { tablespoon: 15, piece: 50 }
  recipe:
    origin: project
    ingredients: { lemon: 88, salt: 12 }

- id: tangerine-peel-dried
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: rare
  names:
    en: [Dried tangerine peel, chenpi]
    fr: [Écorce de mandarine séchée]
    es: [Cáscara de mandarina seca]
    de: [Getrocknete Mandarinenschale]
    zh-Hans: [陈皮]
    zh-Hant: [陳皮, 果皮]
  servings: { piece: 3 }
  recipe:
    origin: project
    ingredients: { mandarin: 400 }
    yieldGrams: 100

- id: tofu-fermented
  category: condiments
  mealRole: seasoning
  preparation: cured
  frequency: common
  names:
    en: [Fermented tofu, fermented bean curd, furu]
    fr: [Tofu fermenté]
    es: [Tofu fermentado]
    de: [Fermentierter Tofu]
    zh-Hans: [腐乳, 豆腐乳, 南乳, 霉豆腐, 酱豆腐, 王致和]
    zh-Hant: [豆腐乳, 腐乳, 南乳]
  servings: { piece: 11 }
  similarFoodId: tofu-pressed

- id: cocoa-butter
  category: condiments
  mealRole: cookingIngredient
  preparation: ready
  frequency: rare
  names:
    en: [Cocoa butter, cacao butter]
    fr: [Beurre de cacao]
    es: [Manteca de cacao]
    de: [Kakaobutter]
    zh-Hans: [可可脂]
    zh-Hant: [可可脂]
  servings: { tablespoon: 14 }
  similarFoodId: margarine

- id: chili-crisp
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Chili crisp, chili oil, chilli oil, Lao Gan Ma]
    fr: [Huile pimentée, chili crisp]
    es: [Aceite de chile, salsa macha]
    de: [Chiliöl, Chili Crisp]
    zh-Hans: [油辣椒, 油泼辣子, 老干妈, 油辣子, 香辣酱, 辣椒油, 红油]
    zh-Hant: [油辣椒, 油潑辣子, 老乾媽, 辣渣, 潮州辣椒油]
  servings: { teaspoon: 5, tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { vegetable-oil: 60, chili-powder: 22, onion: 6, soybean-paste: 6, peanuts: 3, salt: 3 }

- id: shacha-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Shacha sauce, Chinese barbecue sauce]
    fr: [Sauce shacha]
    es: [Salsa shacha]
    de: [Shacha-Soße]
    zh-Hans: [沙茶酱]
    zh-Hant: [沙茶醬, 沙茶, 牛頭牌沙茶醬]
  servings: { tablespoon: 15, teaspoon: 5 }
  recipe:
    origin: project
    ingredients: { vegetable-oil: 55, anchovy-dried: 15, shrimp-dried: 5, garlic: 7, shallot: 6, sesame-seeds: 4, coconut-dried: 4, chili-powder: 2, salt: 2 }

- id: xo-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [XO sauce]
    fr: [Sauce XO]
    es: [Salsa XO]
    de: [XO-Soße]
    zh-Hans: [XO酱]
    zh-Hant: [XO醬, 干貝醬]
  servings: { tablespoon: 15, teaspoon: 5 }
  recipe:
    origin: project
    ingredients: { vegetable-oil: 40, scallops-dried: 20, shrimp-dried: 15, prosciutto: 5, shallot: 10, garlic: 7, chili-powder: 3 }
    yieldGrams: 88

- id: ponzu
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Ponzu, ponzu sauce]
    fr: [Sauce ponzu]
    es: [Salsa ponzu]
    de: [Ponzu-Soße]
    zh-Hans: [柚子醋, 橙醋]
    zh-Hant: [柚子醋, 柑橘醋, 柚子醬油]
  servings: { tablespoon: 16 }
  recipe:
    origin: project
    ingredients: { soy-sauce: 45, lemon: 25, vinegar-rice: 10, mirin: 10, dashi: 10 }

- id: mentsuyu
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Mentsuyu, tsuyu]
    fr: [Sauce tsuyu]
    es: [Salsa tsuyu]
    de: [Tsuyu-Soße]
    zh-Hans: [日式面汁, 鲣鱼酱油]
    zh-Hant: [鰹魚露, 鰹魚醬油, 麵味露, 柴魚醬油]
  servings: { tablespoon: 17 }
  recipe:
    origin: project
    ingredients: { soy-sauce: 45, mirin: 20, water: 24, sugar: 10, dashi-powder: 1 }

- id: sesame-dressing
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Sesame dressing, goma dressing]
    fr: [Sauce au sésame]
    es: [Aderezo de sésamo]
    de: [Sesamdressing]
    zh-Hans: [焙煎芝麻沙拉汁]
    zh-Hant: [胡麻醬, 胡麻沙拉醬, 芝麻沙律醬]
  servings: { tablespoon: 15, portion: 30 }
  recipe:
    origin: project
    ingredients: { mayonnaise: 40, sesame-seeds: 15, soy-sauce: 13, vinegar-rice: 12, sugar: 10, water: 10 }

- id: shrimp-paste-fermented
  category: condiments
  mealRole: seasoning
  preparation: cured
  frequency: rare
  names:
    en: [Shrimp paste (fermented), belacan, terasi, bagoong]
    fr: [Pâte de crevettes]
    es: [Pasta de gambas, pasta de camarón]
    de: [Garnelenpaste]
    zh-Hans: [虾酱, 虾膏]
    zh-Hant: [蝦醬, 蝦膏, 馬拉盞]
  servings: { teaspoon: 6, tablespoon: 18 }
  recipe:
    origin: project
    ingredients: { shrimp-tiny-dried: 50, salt: 20, water: 30 }

- id: anchovy-paste
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: rare
  names:
    en: [Anchovy paste]
    fr: [Crème d’anchois, anchoïade]
    es: [Pasta de anchoas]
    de: [Sardellenpaste]
    zh-Hans: [鳀鱼酱]
    zh-Hant: [鯷魚醬]
  servings: { teaspoon: 6 }
  recipe:
    origin: project
    ingredients: { anchovy-canned: 80, olive-oil: 12, salt: 8 }

- id: tapenade
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Tapenade, olive paste]
    fr: [Tapenade]
    es: [Tapenade, paté de aceitunas, olivada]
    de: [Tapenade, Olivenpaste]
    zh-Hans: [橄榄酱]
    zh-Hant: [橄欖醬, 酸豆橄欖醬]
  servings: { tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { olives: 70, olive-oil: 13, capers: 9, anchovy-canned: 6, garlic: 2 }

- id: chimichurri
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Chimichurri]
    fr: [Chimichurri]
    es: [Chimichurri, provenzal]
    de: [Chimichurri]
    zh-Hans: [阿根廷青酱]
    zh-Hant: [阿根廷青醬]
  servings: { tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { olive-oil: 50, parsley: 22, vinegar: 18, garlic: 7, oregano-dried: 1, chili-powder: 1, salt: 1 }

- id: pesto-red
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Red pesto, sun-dried tomato pesto]
    fr: [Pesto rosso, pesto rouge]
    es: [Pesto rojo]
    de: [Pesto rosso, rotes Pesto]
    zh-Hans: [风干番茄酱]
    zh-Hant: [風乾番茄醬]
  servings: { tablespoon: 16, portion: 50 }
  recipe:
    origin: project
    ingredients: { tomato-sun-dried: 25, tomato: 20, olive-oil: 35, cashews: 8, parmesan: 7, basil: 3, garlic: 2 }

- id: chutney
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Chutney (sweet), mango chutney, onion chutney, Branston pickle, sweet relish, sweet pickle relish, sweet pickles, bread and butter pickles]
    fr: [Chutney]
    es: [Chutney, chutney de mango]
    de: [Chutney, Mango-Chutney]
    zh-Hans: [印度甜酸酱, 芒果酸辣酱]
    zh-Hant: [印度甜酸醬, 芒果甜酸醬]
  servings: { tablespoon: 20 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { mango: 55, sugar: 45, vinegar: 15, onion: 5, spices: 1 }
    yieldGrams: 100

- id: balsamic-glaze
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Balsamic glaze, balsamic reduction]
    fr: [Crème de balsamique]
    es: [Crema de vinagre balsámico, reducción de Módena]
    de: [Balsamicocreme, Crema di Balsamico]
    zh-Hans: [意式黑醋膏]
    zh-Hant: [巴薩米克醋膏, 黑醋醬]
  servings: { teaspoon: 6, tablespoon: 18 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { vinegar: 100, sugar: 30 }
    yieldGrams: 100

- id: pomegranate-molasses
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Pomegranate molasses]
    fr: [Mélasse de grenade]
    es: [Melaza de granada]
    de: [Granatapfelsirup]
    zh-Hans: [石榴糖蜜]
    zh-Hant: [石榴糖蜜]
  servings: { tablespoon: 20, teaspoon: 7 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { fruit-juice: 350, sugar: 25 }
    yieldGrams: 100

- id: date-syrup
  category: condiments
  mealRole: sweetener
  preparation: ready
  frequency: rare
  names:
    en: [Date syrup, silan, date paste]
    fr: [Sirop de dattes, pâte de dattes]
    es: [Sirope de dátil]
    de: [Dattelsirup]
    zh-Hans: [椰枣糖浆]
    zh-Hant: [椰棗糖漿]
  servings: { tablespoon: 20, teaspoon: 7 }
  fructoseFlag: true
  similarFoodId: lychee-dried

- id: quince-paste
  category: condiments
  mealRole: sweetSpread
  preparation: ready
  frequency: rare
  names:
    en: [Quince paste, membrillo]
    fr: [Pâte de coing]
    es: [Dulce de membrillo, carne de membrillo, ate de membrillo]
    de: [Quittenbrot]
    zh-Hans: [榅桲膏]
    zh-Hant: [榅桲糕]
  servings: { slice: 30 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { quince: 70, sugar: 60 }
    yieldGrams: 100

- id: mincemeat-sweet
  category: condiments
  mealRole: cookingIngredient
  preparation: ready
  frequency: rare
  names:
    en: [Mincemeat (sweet pie filling)]
    fr: [Mincemeat (garniture aux fruits secs)]
    es: [Mincemeat (relleno de frutas)]
    de: [Mincemeat (Früchtefüllung)]
    zh-Hans: [英式百果馅]
    zh-Hant: [英式百果餡]
  servings: { tablespoon: 20 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { raisins: 35, apple: 22, sugar-brown: 30, citrus-peel-candied: 5, lard: 7, spices: 1 }

- id: fruit-pie-filling
  category: condiments
  mealRole: cookingIngredient
  preparation: canned
  frequency: rare
  names:
    en: [Fruit pie filling, cherry pie filling, apple pie filling]
    fr: [Garniture aux fruits pour tarte]
    es: [Relleno de fruta para tarta]
    de: [Fruchtfüllung]
    zh-Hans: [水果派馅]
    zh-Hant: [水果派餡]
  servings: { portion: 85, can: 595 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { cherries: 45, water: 28, sugar: 24, cornstarch: 3 }

- id: gelatin
  category: condiments
  mealRole: cookingIngredient
  preparation: dried
  frequency: common
  names:
    en: [Gelatin (unflavored), gelatine, gelatin sheets, leaf gelatine, gelatin powder]
    fr: [Gélatine, feuille de gélatine]
    es: [Gelatina sin sabor, grenetina, gelatina neutra, cola de pescado]
    de: [Gelatine, Blattgelatine]
    zh-Hans: [吉利丁, 明胶, 吉利丁片, 吉利丁粉, 鱼胶粉]
    zh-Hant: [吉利丁, 吉利丁片, 吉利丁粉, 明膠, 魚膠粉, 魚膠片]
  servings: { packet: 7, sheet: 2, teaspoon: 3 }
  isRedMeat: false
  recipe:
    origin: project
    ingredients: { beef-tendon: 300 }
    yieldGrams: 100

- id: agar
  category: condiments
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Agar, agar-agar, kanten]
    fr: [Agar-agar]
    es: [Agar-agar]
    de: [Agar-Agar, Agartine]
    zh-Hans: [琼脂, 寒天]
    zh-Hant: [洋菜, 洋菜粉, 寒天, 大菜, 寒天粉, 吉利T]
  servings: { teaspoon: 2, packet: 4 }
  similarFoodId: kombu-dried

- id: pectin
  category: condiments
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Pectin]
    fr: [Pectine]
    es: [Pectina]
    de: [Pektin, Gelfix]
    zh-Hans: [果胶]
    zh-Hant: [果膠, 果膠粉]
  servings: { teaspoon: 3, packet: 50 }
  similarFoodId: potato-starch

- id: custard-powder
  category: condiments
  mealRole: cookingIngredient
  preparation: dry
  frequency: rare
  names:
    en: [Custard powder]
    fr: [Poudre à crème, poudre à flan]
    es: [Preparado para natillas]
    de: [Puddingpulver, Vanillepuddingpulver]
    zh-Hans: [吉士粉, 卡仕达粉]
    zh-Hant: [卡士達粉, 吉士粉]
  servings: { tablespoon: 9, packet: 37 }
  similarFoodId: potato-starch

- id: furikake
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: rare
  names:
    en: [Furikake]
    fr: [Furikake]
    es: [Furikake]
    de: [Furikake]
    zh-Hans: [拌饭海苔香松, 香松]
    zh-Hant: [香鬆, 飯友, 飯素]
  servings: { teaspoon: 2.5, packet: 3 }
  recipe:
    origin: project
    ingredients: { sesame-seeds: 45, bonito-flakes: 20, nori: 10, sugar: 13, salt: 12 }

- id: kecap-manis
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Kecap manis, sweet soy sauce]
    fr: [Sauce soja sucrée, kecap manis]
    es: [Salsa de soja dulce, kecap manis]
    de: [Ketjap Manis, süße Sojasoße]
    zh-Hans: [印尼甜酱油]
    zh-Hant: [印尼甜醬油, 甜醬油]
  servings: { tablespoon: 20 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { soy-sauce: 45, sugar-brown: 55 }

- id: stir-fry-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Stir-fry sauce]
    fr: [Sauce wok]
    es: [Salsa para saltear, salsa wok]
    de: [Woksoße]
    zh-Hans: [小炒汁]
    zh-Hant: [熱炒醬, 炒醬]
  servings: { tablespoon: 17 }
  recipe:
    origin: project
    ingredients: { soy-sauce: 35, oyster-sauce: 25, water: 20, sugar: 10, cornstarch: 4, garlic: 3, sesame-oil: 3 }

- id: tom-yum-paste
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: rare
  names:
    en: [Tom yum paste]
    fr: [Pâte tom yum]
    es: [Pasta tom yum]
    de: [Tom-Yum-Paste]
    zh-Hans: [冬阴功酱]
    zh-Hant: [冬蔭功醬, 泰式酸辣湯醬]
  servings: { tablespoon: 16 }
  recipe:
    origin: project
    ingredients: { lemongrass: 22, vegetable-oil: 20, shallot: 14, galangal: 10, salt: 12, sugar: 8, chili-powder: 6, lime: 4, shrimp-dried: 4 }

- id: laksa-paste
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: rare
  names:
    en: [Laksa paste]
    fr: [Pâte laksa]
    es: [Pasta laksa]
    de: [Laksa-Paste]
    zh-Hans: [叻沙酱]
    zh-Hant: [叻沙醬, 喇沙醬]
  servings: { tablespoon: 16, portion: 45 }
  recipe:
    origin: project
    ingredients: { shallot: 28, vegetable-oil: 22, lemongrass: 12, shrimp-dried: 10, galangal: 7, chili-powder: 7, shrimp-paste-fermented: 5, salt: 7, turmeric: 2 }

- id: hot-pot-base
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Spicy hot pot base]
    fr: [Base pimentée pour fondue chinoise]
    es: [Base picante para olla china]
    de: [Scharfe Feuertopf-Würzpaste]
    zh-Hans: [火锅底料, 牛油火锅底料, 麻辣底料]
    zh-Hant: [麻辣鍋底醬, 麻辣鍋底, 火鍋底料]
  servings: { portion: 40, packet: 200 }
  recipe: { origin: project, ingredients: { lard: 55, doubanjiang: 22, chili-powder: 12, spices: 4, garlic: 4, chicken-bouillon-powder: 3 } }

- id: beef-chili-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Beef chili paste]
    fr: [Pâte de piment au bœuf]
    es: [Pasta de chile con ternera]
    de: [Chilipaste mit Rindfleisch]
    zh-Hans: [牛肉酱, 香菇牛肉酱, 香辣牛肉酱, 拌饭酱]
    zh-Hant: [牛肉辣醬]
  servings: { tablespoon: 15, teaspoon: 5 }
  recipe: { origin: project, ingredients: { beef-cooked: 22, vegetable-oil: 30, doubanjiang: 25, shiitake: 15, peanuts: 6, chicken-bouillon-powder: 2 } }
