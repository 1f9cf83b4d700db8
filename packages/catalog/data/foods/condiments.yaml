- id: salt
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: everyday
  names:
    en: [Salt, sea salt, table salt, kosher salt]
    fr: [Sel, gros sel, fleur de sel, sel de mer]
    es: [Sal, sal marina, sal gruesa]
    de: [Salz, Meersalz, Speisesalz, Jodsalz, Kräutersalz, Kochsalz]
    zh-Hans: [盐, 食盐, 食用盐, 海盐, 椒盐, 低钠盐]
    zh-Hant: [鹽, 食鹽, 海鹽, 鹽巴, 胡椒鹽, 低鈉鹽]
  servings: { pinch: 0.4, teaspoon: 6 }
  assumedZero: true

- id: sugar
  category: condiments
  mealRole: sweetener
  preparation: ready
  frequency: everyday
  names:
    en: [Sugar, white sugar, caster sugar, granulated sugar, icing sugar, powdered sugar, cane sugar, confectioners' sugar, fructose]
    fr: [Sucre, sucre en poudre, sucre glace, sucre vanillé, sucre de canne, sucre semoule, sucre blanc, morceau de sucre]
    es: [Azúcar, azúcar blanco, azúcar glas, azúcar de caña, azúcar glass, azúcar impalpable, azúcar flor]
    de: [Zucker, Puderzucker, Vanillezucker, Kristallzucker, Kandis, Gelierzucker, Vanillinzucker, Staubzucker, Würfelzucker, Haushaltszucker, Kandiszucker, Fruchtzucker, Fruktose]
    zh-Hans: [白糖, 糖, 白砂糖, 冰糖, 糖粉, 绵白糖]
    zh-Hant: [砂糖, 糖, 白糖, 冰糖, 糖粉, 蔗糖, 二砂, 細砂糖, 白砂糖]
  servings: { teaspoon: 4, tablespoon: 13, cup: 200 }
  fructoseFlag: true
  assumedZero: true

- id: vegetable-oil
  category: condiments
  mealRole: cookingIngredient
  preparation: ready
  frequency: everyday
  names:
    en: [Vegetable oil, oil, cooking oil, sunflower oil, canola oil, rapeseed oil, soybean oil, corn oil, peanut oil, palm oil, avocado oil, grapeseed oil, safflower oil, walnut oil, flaxseed oil, cooking spray, vegetable shortening, Crisco]
    fr: [Huile végétale, huile, huile de tournesol, huile de colza, huile d'arachide, huile de palme, huile de noix, huile de lin, huile de pépins de raisin, huile de canola, huile neutre]
    es: [Aceite vegetal, aceite, aceite de girasol, aceite de maíz, aceite de canola, aceite de palma, aceite de soya, aceite de soja]
    de: [Pflanzenöl, Öl, Rapsöl, Sonnenblumenöl, Speiseöl, Erdnussöl, Palmöl, Leinöl, Kürbiskernöl, Walnussöl, Distelöl, Maiskeimöl, Sojaöl, Bratöl, Frittierfett, Pflanzenfett]
    zh-Hans: [植物油, 油, 食用油, 菜籽油, 花生油, 大豆油, 玉米油, 葵花籽油, 棕榈油, 调和油, 色拉油, 菜油, 豆油, 茶油, 山茶油, 亚麻籽油, 稻米油, 花椒油, 辣椒油]
    zh-Hant: [植物油, 油, 沙拉油, 葵花油, 芥花油, 花生油, 大豆油, 棕櫚油, 食用油, 苦茶油, 葡萄籽油, 玄米油, 亞麻仁油, 粟米油, 辣油, 辣椒油]
  servings: { tablespoon: 14, teaspoon: 5 }
  assumedZero: true

# Unrefined oils are imputed from margarine, the only measured vegetable fat.
- id: olive-oil
  category: condiments
  mealRole: cookingIngredient
  preparation: ready
  frequency: everyday
  names:
    en: [Olive oil, extra virgin olive oil]
    fr: [Huile d'olive, huile d'olive vierge extra]
    es: [Aceite de oliva, aceite de oliva virgen extra, AOVE]
    de: [Olivenöl, natives Olivenöl extra]
    zh-Hans: [橄榄油]
    zh-Hant: [橄欖油]
  servings: { tablespoon: 14, teaspoon: 5 }
  similarFoodId: margarine

- id: soy-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: everyday
  names:
    en: [Soy sauce, soya sauce, shoyu, tamari, light soy sauce, dark soy sauce]
    fr: [Sauce soja, tamari]
    es: [Salsa de soja, salsa de soya, sillao]
    de: [Sojasoße, Sojasauce]
    zh-Hans: [酱油, 生抽, 老抽, 海鲜酱油, 蒸鱼豉油, 味极鲜]
    zh-Hant: [醬油, 豉油, 生抽, 老抽, 醬油膏, 蔭油, 薄鹽醬油]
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
    fr: [Miel]
    es: [Miel, miel de abeja]
    de: [Honig, Blütenhonig, Waldhonig, Bienenhonig]
    zh-Hans: [蜂蜜]
    zh-Hant: [蜂蜜, 蜜糖]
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
    de: [Ketchup, Tomatenketchup, Curryketchup, Gewürzketchup]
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
    en: [Mayonnaise, mayo, aioli, tartar sauce, Miracle Whip, tartare sauce]
    fr: [Mayonnaise, aïoli, sauce tartare, mayo, rouille, sauce gribiche, sauce samouraï, sauce algérienne, sauce cocktail, rémoulade]
    es: [Mayonesa, alioli, salsa tártara, mahonesa]
    de: [Mayonnaise, Mayo, Remoulade, Aioli, Salatcreme, Salatmayonnaise, Knoblauchsoße, Knoblauchsauce, Miracel Whip]
    zh-Hans: [蛋黄酱, 美乃滋]
    zh-Hant: [美乃滋, 蛋黃醬, 塔塔醬]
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
    es: [Pimienta, pimienta negra, pimienta blanca]
    de: [Pfeffer, schwarzer Pfeffer, Pfefferkörner]
    zh-Hans: [胡椒, 黑胡椒, 白胡椒, 胡椒粉]
    zh-Hant: [胡椒, 黑胡椒, 白胡椒, 胡椒粉]
  servings: { pinch: 0.3, teaspoon: 2 }
  similarFoodId: chili-powder

- id: jam
  category: condiments
  mealRole: sweetSpread
  preparation: ready
  frequency: everyday
  names:
    en: [Jam, preserves, marmalade, strawberry jam, apricot jam, grape jelly, jelly, cranberry sauce, lemon curd, mango chutney, raspberry jam]
    fr: [Confiture, marmelade, confiture de fraises, confiture d'abricots, gelée de fruits, pâte de fruits, pâte de coing, gelée de groseille]
    es: [Mermelada, confitura, jalea, mermelada de fresa, dulce de membrillo, carne de membrillo, ate de membrillo, bocadillo de guayaba, dulce de batata]
    de: [Marmelade, Konfitüre, Erdbeermarmelade, Fruchtaufstrich, Gelee, Pflaumenmus, Powidl, Aprikosenmarmelade, Marillenmarmelade, Himbeermarmelade, Kirschmarmelade, Orangenmarmelade, Erdbeerkonfitüre, Aprikosenkonfitüre, Himbeerkonfitüre, Quittengelee, Johannisbeergelee, Preiselbeermarmelade]
    zh-Hans: [果酱, 草莓酱, 蓝莓酱]
    zh-Hant: [果醬, 草莓果醬, 果占]
  servings: { tablespoon: 20, teaspoon: 7 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { strawberries: 55, sugar: 55 }, yieldGrams: 100 }

- id: mustard
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: everyday
  names:
    en: [Mustard, Dijon mustard, yellow mustard, wholegrain mustard]
    fr: [Moutarde, moutarde de Dijon, moutarde à l'ancienne]
    es: [Mostaza, mostaza de Dijon]
    de: [Senf, Dijonsenf, süßer Senf, mittelscharfer Senf, Mostrich]
    zh-Hans: [黄芥末酱, 芥末酱]
    zh-Hant: [黃芥末醬, 芥末醬]
  servings: { teaspoon: 5, tablespoon: 15 }
  measurements:
    - [usda-2025, Mustard, 25.3]

- id: salad-dressing
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Creamy salad dressing, salad dressing, ranch dressing, Caesar dressing, thousand island, salad cream, blue cheese dressing, French dressing]
    fr: [Sauce crudités, sauce salade, sauce César]
    es: [Aderezo para ensalada, salsa César, salsa rosa, salsa golf]
    de: [Salatdressing, Salatsoße, Dressing, Cocktailsoße, Joghurtdressing, Joghurtsoße, Salatsauce, Cocktailsauce]
    zh-Hans: [沙拉酱, 千岛酱]
    zh-Hant: [沙拉醬, 千島醬, 沙律醬]
  servings: { portion: 30, tablespoon: 15 }
  measurements:
    - [nhc-2024, 沙拉酱, 3]

- id: vinaigrette
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Vinaigrette, Italian dressing, balsamic dressing]
    fr: [Vinaigrette]
    es: [Vinagreta, aliño]
    de: [Vinaigrette, Essig-Öl-Dressing]
    zh-Hans: [油醋汁]
    zh-Hant: [油醋醬]
  servings: { tablespoon: 15, portion: 30 }
  recipe: { origin: project, ingredients: { olive-oil: 65, vinegar: 28, mustard: 6, salt: 1 } }

- id: vinegar
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: common
  names:
    en: [Vinegar, wine vinegar, apple cider vinegar, balsamic vinegar, white vinegar, malt vinegar, red wine vinegar, white wine vinegar, sherry vinegar, balsamic]
    fr: [Vinaigre, vinaigre balsamique, vinaigre de cidre, vinaigre de vin, vinaigre blanc, vinaigre de xérès]
    es: [Vinagre, vinagre balsámico, vinagre de manzana, vinagre de vino, vinagre de Jerez, vinagre blanco, aceto balsámico]
    de: [Essig, Balsamico, Apfelessig, Weinessig, Weißweinessig, Branntweinessig, Balsamicoessig, Kräuteressig, Rotweinessig, Obstessig]
    zh-Hans: [醋, 食醋, 苹果醋, 果醋]
    zh-Hant: [醋, 蘋果醋, 巴薩米克醋]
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
    zh-Hant: [烏醋, 陳醋, 鎮江香醋]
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
    en: [Rice vinegar]
    fr: [Vinaigre de riz]
    es: [Vinagre de arroz]
    de: [Reisessig]
    zh-Hans: [米醋, 白醋]
    zh-Hant: [米醋, 白醋]
  servings: { tablespoon: 15, teaspoon: 5 }
  measurements:
    - [nhc-2024, 3.5度米醋, 3]

- id: tomato-sauce
  category: condiments
  mealRole: sauce
  preparation: cooked
  frequency: common
  names:
    en: [Tomato sauce, marinara, pasta sauce, passata, pizza sauce, spaghetti sauce, marinara sauce, enchilada sauce]
    fr: [Sauce tomate, coulis de tomate, purée de tomates, passata, sauce napolitaine]
    es: [Salsa de tomate, tomate frito, sofrito, hogao, salsa brava]
    de: [Tomatensoße, Tomatensauce, passierte Tomaten, Passata, Pizzasoße, Pizzasauce, Nudelsoße]
    zh-Hans: [番茄意面酱, 披萨酱]
    zh-Hant: [番茄紅醬, 紅醬, 義大利麵醬]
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
    es: [Concentrado de tomate, pasta de tomate]
    de: [Tomatenmark, Paradeismark]
    zh-Hans: [番茄膏]
    zh-Hant: [番茄糊, 茄膏]
  servings: { tablespoon: 16, can: 170 }
  waterContent: { foodId: tomato, fromPercent: 94.52, toPercent: 73.5, reference: sr26 11529 11546 }

- id: pesto
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Pesto, basil pesto]
    fr: [Pesto, pistou]
    es: [Pesto]
    de: [Pesto, Basilikumpesto]
    zh-Hans: [罗勒青酱, 青酱]
    zh-Hant: [青醬, 羅勒青醬]
  servings: { portion: 30, tablespoon: 16 }
  recipe: { origin: project, ingredients: { basil: 25, olive-oil: 45, parmesan: 18, pine-nuts: 10, garlic: 2 } }

- id: gravy
  category: condiments
  mealRole: sauce
  preparation: cooked
  frequency: common
  names:
    en: [Gravy, brown gravy, meat gravy, turkey gravy, chicken gravy, beef gravy, au jus, Bisto, onion gravy]
    fr: [Jus de viande, sauce brune, sauce au poivre, sauce au vin]
    es: [Salsa de carne, gravy]
    de: [Bratensoße, Bratensauce, braune Soße, dunkle Soße, Rahmsoße, Rahmsauce, Jägersoße, Jägersauce, Pfeffersoße, Pfeffersauce, Bratensaft]
    zh-Hans: [肉汁]
    zh-Hant: [肉汁, 燒汁]
  servings: { portion: 60, tablespoon: 15 }
  recipe: { origin: project, ingredients: { beef-broth: 100, wheat-flour: 6, butter: 6 }, yieldGrams: 100 }

- id: white-sauce
  category: condiments
  mealRole: sauce
  preparation: cooked
  frequency: common
  names:
    en: [White sauce, béchamel, cheese sauce, Alfredo sauce, cream sauce]
    fr: [Béchamel, sauce blanche, sauce Mornay]
    es: [Bechamel, salsa blanca]
    de: [Béchamelsoße, helle Soße, Béchamelsauce, Sahnesoße, Sahnesauce, Käsesoße, Käsesauce, Senfsoße, weiße Soße]
    zh-Hans: [白酱, 白汁]
    zh-Hant: [白醬, 白汁]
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
    en: [Salsa, pico de gallo, tomato salsa]
    fr: [Sauce salsa]
    es: [Salsa mexicana, pico de gallo, salsa roja, salsa, salsa verde, pebre]
    de: [Salsa]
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
    en: [Hummus, houmous]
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
    en: [Chocolate spread, Nutella, hazelnut spread]
    fr: [Pâte à tartiner, Nutella]
    es: [Crema de cacao, Nutella, Nocilla]
    de: [Nuss-Nougat-Creme, Nutella, Schokoaufstrich]
    zh-Hans: [巧克力酱, 榛子酱]
    zh-Hant: [巧克力醬, 榛果可可醬, 朱古力醬]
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
    es: [Azúcar moreno, piloncillo, azúcar mascabado, panela, azúcar morena, chancaca, papelón]
    de: [Brauner Zucker, Rohrzucker]
    zh-Hans: [红糖, 黑糖]
    zh-Hant: [黑糖, 紅糖, 片糖]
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
    fr: [Sirop d'érable]
    es: [Sirope de arce, jarabe de arce, miel de maple]
    de: [Ahornsirup]
    zh-Hans: [枫糖浆]
    zh-Hant: [楓糖漿]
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
    fr: [Sirop d'agave]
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
    en: [Syrup, golden syrup, corn syrup, high-fructose corn syrup, pancake syrup, glucose syrup, molasses, treacle, HFCS, chocolate syrup, simple syrup]
    fr: [Sirop de sucre, sirop de glucose, sirop de glucose-fructose, sirop de canne, mélasse, sirop de maïs]
    es: [Jarabe, almíbar, sirope, jarabe de maíz, jarabe de glucosa, melaza, miel de caña]
    de: [Zuckersirup, Sirup, Glukosesirup, Maissirup, Zuckerrübensirup, Rübenkraut, Reissirup, Melasse]
    zh-Hans: [糖浆, 果葡糖浆, 玉米糖浆, 麦芽糖]
    zh-Hant: [糖漿, 高果糖糖漿, 玉米糖漿, 麥芽糖]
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
    en: [Sweetener, sugar substitute, stevia, sucralose, aspartame, erythritol, Splenda, artificial sweetener, monk fruit, saccharin]
    fr: [Édulcorant, stévia, sucrette, aspartame]
    es: [Edulcorante, estevia, sacarina, sucralosa]
    de: [Süßstoff, Stevia, Erythrit, Süßungsmittel, Aspartam, Saccharin, Sucralose]
    zh-Hans: [代糖, 甜味剂, 甜菊糖, 赤藓糖醇]
    zh-Hant: [代糖, 甜味劑, 甜菊糖, 赤藻糖醇]
  servings: { packet: 1, teaspoon: 4 }
  similarFoodId: sugar-brown

- id: barbecue-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Barbecue sauce, BBQ sauce, brown sauce, HP sauce, steak sauce]
    fr: [Sauce barbecue]
    es: [Salsa barbacoa, salsa BBQ]
    de: [Barbecuesoße, Grillsoße, BBQ-Sauce, Barbecuesauce, Grillsauce]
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
    fr: [Sauce d'huître]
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
    en: [Hot sauce, chili sauce, chilli sauce, sriracha, Tabasco, sambal, harissa, Buffalo sauce]
    fr: [Sauce piquante, harissa, Tabasco, sriracha]
    es: [Salsa picante, Tabasco, sriracha, salsa Valentina]
    de: [Chilisoße, Sambal Oelek, Tabasco, Sriracha, Harissa, Chilisauce, scharfe Soße]
    zh-Hans: [辣椒酱, 辣酱, 剁椒, 蒜蓉辣酱, 剁辣椒]
    zh-Hant: [辣椒醬, 辣醬, 是拉差]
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
    zh-Hant: [甜辣醬, 糖醋醬]
  servings: { tablespoon: 18 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sugar: 40, water: 36, vinegar-rice: 15, garlic: 4, chili-powder: 3, cornstarch: 2 } }

- id: teriyaki-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Teriyaki sauce]
    fr: [Sauce teriyaki]
    es: [Salsa teriyaki]
    de: [Teriyakisoße, Teriyaki-Sauce]
    zh-Hans: [照烧酱]
    zh-Hant: [照燒醬]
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
    es: [Salsa inglesa, salsa Perrins]
    de: [Worcestersoße, Worcestersauce]
    zh-Hans: [伍斯特酱, 辣酱油]
    zh-Hant: [伍斯特醬, 喼汁]
  servings: { teaspoon: 6, tablespoon: 17 }
  recipe: { origin: project, ingredients: { vinegar: 55, water: 20, sugar: 10, fish-sauce: 10, onion: 5 } }

- id: miso
  category: condiments
  mealRole: seasoning
  preparation: ready
  frequency: common
  names:
    en: [Miso, miso paste]
    fr: [Miso]
    es: [Miso]
    de: [Miso, Misopaste]
    zh-Hans: [味噌, 味增]
    zh-Hant: [味噌, 麵豉]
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
    zh-Hant: [豆瓣醬, 辣豆瓣醬]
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
    zh-Hans: [黄豆酱, 大酱, 豆豉酱, 豆豉]
    zh-Hant: [黃豆醬, 韓式大醬, 豆豉醬, 豆豉]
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
    zh-Hant: [咖哩醬, 咖喱醬]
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
    zh-Hant: [味醂]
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
    zh-Hant: [山葵醬, 哇沙米, 芥末]
  servings: { teaspoon: 5 }
  measurements:
    - [usda-2025, Wasabi, 0.7]

- id: chili-powder
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Chili powder, cayenne pepper, chilli powder, chili flakes, red pepper flakes, taco seasoning, Cajun seasoning]
    fr: [Piment en poudre, piment de Cayenne, piment d'Espelette]
    es: [Chile en polvo, cayena, ají molido, chile guajillo, chile ancho, chile pasilla, chile seco, merkén]
    de: [Chilipulver, Cayennepfeffer, Chiliflocken]
    zh-Hans: [辣椒粉, 辣椒面, 干辣椒]
    zh-Hant: [辣椒粉, 乾辣椒, 七味粉]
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
    es: [Pimentón, pimentón dulce, páprika, ñora, pimiento choricero]
    de: [Paprikapulver, Paprika edelsüß]
    zh-Hans: [红椒粉]
    zh-Hant: [紅椒粉]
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
    zh-Hant: [咖哩粉, 咖喱粉]
  servings: { teaspoon: 2, tablespoon: 6 }
  similarFoodId: chili-powder

- id: cinnamon
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Cinnamon, cinnamon stick]
    fr: [Cannelle]
    es: [Canela, canela en rama]
    de: [Zimt, Zimtstange]
    zh-Hans: [肉桂, 桂皮, 肉桂粉]
    zh-Hant: [肉桂, 肉桂粉, 桂皮]
  servings: { teaspoon: 3, pinch: 0.3 }
  similarFoodId: chili-powder

- id: cumin
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Cumin, cumin seeds, jeera]
    fr: [Cumin]
    es: [Comino]
    de: [Kreuzkümmel, Cumin]
    zh-Hans: [孜然, 孜然粉]
    zh-Hant: [孜然, 孜然粉]
  servings: { teaspoon: 2, pinch: 0.3 }
  similarFoodId: chili-powder

- id: turmeric
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Turmeric]
    fr: [Curcuma]
    es: [Cúrcuma]
    de: [Kurkuma]
    zh-Hans: [姜黄, 姜黄粉]
    zh-Hant: [薑黃, 薑黃粉]
  servings: { teaspoon: 3, pinch: 0.3 }
  similarFoodId: chili-powder

- id: spices
  category: condiments
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Spices, nutmeg, cloves, cardamom, star anise, allspice, five spice, saffron, caraway, Sichuan pepper, vanilla, bay leaf, ground coriander, coriander seeds, vanilla extract, mustard seeds, fennel seeds, juniper berries, mixed spice, sumac]
    fr: [Épices, noix de muscade, clou de girofle, cardamome, badiane, safran, vanille, quatre-épices, extrait de vanille, gousse de vanille, muscade, baies de genièvre, baies roses, anis étoilé, herbes séchées, laurier, feuille de laurier, origan, marjolaine, sarriette, herbes de Provence]
    es: [Especias, nuez moscada, clavo, cardamomo, anís estrellado, azafrán, vainilla, clavo de olor, esencia de vainilla, extracto de vainilla, anís en grano, achiote, hierbas secas, orégano, laurel, hoja de laurel, mejorana, hierbas provenzales]
    de: [Gewürze, Muskatnuss, Nelken, Kardamom, Sternanis, Kümmel, Safran, Vanille, Muskat, Piment, Anis, Gewürznelken, Wacholderbeeren, Lorbeer, Lorbeerblatt, Vanilleschote, Vanilleextrakt, Senfkörner, Koriandersamen, Fenchelsamen, Lebkuchengewürz]
    zh-Hans: [香辛料, 花椒, 八角, 五香粉, 十三香, 丁香, 肉豆蔻, 香料, 大料, 香叶, 麻椒, 藤椒, 草果, 小茴香, 花椒粉]
    zh-Hant: [香料, 花椒, 八角, 五香粉, 丁香, 肉豆蔻, 月桂葉, 滷包, 花椒粉, 香草精]
  servings: { pinch: 0.3, teaspoon: 2 }
  similarFoodId: chili-powder

- id: sesame-oil
  category: condiments
  mealRole: cookingIngredient
  preparation: ready
  frequency: common
  names:
    en: [Sesame oil]
    fr: [Huile de sésame]
    es: [Aceite de sésamo, aceite de ajonjolí]
    de: [Sesamöl]
    zh-Hans: [香油, 芝麻油, 麻油]
    zh-Hant: [麻油, 香油, 芝麻油, 黑麻油, 胡麻油]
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
    zh-Hant: [可可粉, 唂咕粉]
  servings: { tablespoon: 5, cup: 86 }
  similarFoodId: chocolate

- id: yeast-dry
  category: condiments
  mealRole: cookingIngredient
  preparation: dried
  frequency: common
  names:
    en: [Yeast (dried), baker's yeast, instant yeast, active dry yeast]
    fr: [Levure de boulanger (sèche), levure, levure boulangère]
    es: [Levadura (seca), levadura de panadería]
    de: [Trockenhefe, Hefe, Backhefe, Germ]
    zh-Hans: [酵母（干）, 酵母粉]
    zh-Hant: [酵母（乾）, 酵母粉, 依士]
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
    es: [Polvo de hornear, levadura química, polvo para hornear, polvo Royal, bicarbonato, bicarbonato de sodio, impulsor]
    de: [Backpulver, Natron, Weinsteinbackpulver]
    zh-Hans: [泡打粉]
    zh-Hant: [泡打粉, 發粉]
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
    zh-Hant: [酵母萃取物, 酵母抽出物, 酵母醬]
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
    es: [Pastilla de caldo, consomé en polvo, cubito de caldo, Avecrem, caldo Knorr, Starlux]
    de: [Brühwürfel, Brühpulver, gekörnte Brühe, Suppenwürfel, Bouillonwürfel, Instantbrühe, Suppenpulver]
    zh-Hans: [高汤块, 清汤粉, 浓汤宝]
    zh-Hant: [高湯塊, 湯粒]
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
    es: [Caldo de pollo en polvo]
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
    zh-Hant: [中式高湯粉]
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
    zh-Hant: [酒粕, 酒糟]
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
