- id: chicken-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: everyday
  names:
    en: [Chicken (cooked), poultry, roast chicken, rotisserie chicken, grilled chicken, boiled chicken, shredded chicken, whole chicken, baked chicken, roasted chicken, Cornish hen, jerk chicken, peri-peri chicken, canned chicken, capon, poussin]
    fr: [Poulet (cuit), volaille, poulet rôti, poulet grillé, poule, chapon, coquelet, viande blanche, poularde, poule au pot, poulet frites, poulet fermier]
    es: [Pollo (cocinado), pollo asado, pollo a la plancha, pollo rostizado, gallina, carne de ave, carne blanca, pollo a la brasa, pollo al horno, pollo hervido, pollo deshebrado, pollo guisado, tinga de pollo, picantón, pollo de corral, pollo campero, pollo al spiedo, pollo a l’ast, pollo en salsa, pollo desmenuzado, pollo al limón, pollo al disco, pollo a la cerveza, pollo sudado, capón, pollo relleno, pollo pibil, seco de pollo, pollo entero]
    de: [Hähnchen (gegart), Huhn, Hühnchen, Hühnerfleisch, Hähnchenfleisch, Geflügel, Brathähnchen, Hendl, Poulet, Grillhähnchen, halbes Hähnchen, Suppenhuhn, Poularde, Geflügelfleisch, Broiler, Brathendl, Hähnchenpfanne, Stubenküken, Maishähnchen, Grillhendl, Mistkratzerli, Güggeli, Brathuhn, Hühnchenfleisch, Pouletfleisch, Ofenhähnchen, Kapaun]
    zh-Hans: [鸡肉（熟）, 鸡, 烤鸡, 鸡丝, 土鸡, 三黄鸡, 老母鸡, 家禽, 禽肉, 公鸡, 母鸡, 走地鸡, 童子鸡, 清远鸡, 窑鸡, 蒸鸡, 水煮鸡, 奥尔良烤鸡]
    zh-Hant: [雞肉（熟）, 雞, 烤雞, 雞絲, 土雞, 鷄肉, 放山雞, 桶仔雞, 全雞, 春雞, 仿土雞, 肉雞, 走地雞, 三黃雞, 雞丁, 雞肉丁, 光雞, 閹雞, 玉米雞, 土雞肉, 雞肉絲, 雞肉塊]
  servings: { portion: 120, cup: 135, slice: 30 }
  measurements:
    - [usda-2025, 'Chicken breast, boneless, skinless, cooked', 368.6]
    - [usda-2025, 'Chicken breast, roasted', 178.5]
    - [usda-2025, 'Chicken breast, stewed', 183.5]
    - [usda-2025, 'Chicken thigh, roasted', 148.9]
    - [usda-2025, 'Chicken thigh, stewed', 146.3]

- id: chicken-breast-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: everyday
  names:
    en: [Chicken breast (cooked), chicken fillet, grilled chicken breast, chicken cutlet, chicken tenderloin, boneless skinless chicken breast]
    fr: [Blanc de poulet (cuit), filet de poulet, escalope de poulet, aiguillettes de poulet, poitrine de poulet, émincé de poulet, suprême de volaille, escalope]
    es: [Pechuga de pollo (cocinada), pechuga, filete de pollo, pechuga a la plancha, solomillo de pollo, suprema de pollo, bistec de pollo, pechuga rellena]
    de: [Hähnchenbrust (gegart), Hähnchenbrustfilet, Hühnerbrust, Hähnchenfilet, Pouletbrust, Hühnchenbrust, Hühnerbrustfilet, Hühnerfilet, Hähncheninnenfilet, Hähnchenschnitzel, Hähnchensteak, Hähnchenstreifen, Hendlbrust, Hendlfilet, Pouletgeschnetzeltes]
    zh-Hans: [鸡胸肉（熟）, 鸡胸, 鸡脯肉, 煎鸡胸肉, 水煮鸡胸肉, 即食鸡胸肉, 鸡里脊, 鸡小胸, 鸡大胸, 烤鸡胸, 烤鸡胸肉, 黑椒鸡胸肉]
    zh-Hant: [雞胸肉（熟）, 雞胸, 雞里肌, 舒肥雞胸, 去皮雞胸肉, 清雞胸, 雞里肌肉, 雞胸肉片, 雞胸肉絲]
  servings: { piece: 120, cup: 135, slice: 30 }
  similarFoodId: chicken-cooked

- id: chicken-thigh-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: everyday
  names:
    en: [Chicken thigh (cooked), chicken leg, dark meat]
    fr: [Cuisse de poulet (cuite), haut de cuisse, sot-l’y-laisse, haut de cuisse de poulet]
    es: [Muslo de pollo (cocinado), contramuslo, trutro, pata muslo, cuartos traseros de pollo, pierna y muslo, pernil de pollo, tuto de pollo, contramuslo de pollo]
    de: [Hähnchenschenkel (gegart), Hähnchenkeule, Hühnerkeule, Pouletschenkel, Hühnerschenkel, Hähnchenschlegel, Hühnerbein, Hendlhaxerl, Hähnchenoberkeule]
    zh-Hans: [鸡腿（熟）, 鸡腿肉, 卤鸡腿, 烤鸡腿, 手枪腿, 酱鸡腿, 鸡脆骨, 掌中宝, 骨肉相连, 煎鸡腿]
    zh-Hant: [雞腿（熟）, 雞腿排, 雞髀, 雞扒, 去骨雞腿, 去骨雞腿排, 雞腿肉, 去骨雞腿肉, 雞上髀, 雞髀肉, 骨腿, 土雞腿, 仿土雞腿, 大雞腿]
  servings: { piece: 80, portion: 120, cup: 135 }
  similarFoodId: chicken-cooked

- id: chicken-drumstick-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Chicken drumstick (cooked), drumstick]
    fr: [Pilon de poulet (cuit)]
    es: [Jamoncito de pollo (cocinado), pierna de pollo]
    de: [Hähnchenunterkeule (gegart), Drumstick]
    zh-Hans: [琵琶腿（熟）, 小鸡腿]
    zh-Hant: [棒棒腿（熟）, 小雞腿, 雞下髀, 雞小腿]
  servings: { portion: 120, piece: 60 }
  similarFoodId: chicken-cooked

- id: chicken-wing-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Chicken wings (cooked), wings, drumette]
    fr: [Ailes de poulet (cuites), manchons de poulet]
    es: [Alitas de pollo (cocinadas), alitas, alas de pollo, alitas adobadas]
    de: [Hähnchenflügel (gegart), Chicken Wings, Hühnerflügel, Pouletflügeli]
    zh-Hans: [鸡翅（熟）, 鸡翅膀, 翅中, 翅根, 烤鸡翅, 鸡中翅, 鸡翅中, 鸡翅根, 奥尔良烤翅, 烤翅, 蜜汁鸡翅, 奥尔良鸡翅, 盐焗鸡翅, 卤鸡翅, 鸡翅尖, 煎鸡翅, 蒜香鸡翅, 椒盐鸡翅, 鸡全翅, 翅尖, 孜然鸡翅]
    zh-Hant: [雞翅（熟）, 雞翼, 烤雞翅, 二節翅, 雞中翼, 三節翅, 翅小腿, 雞槌, 雞全翼, 雞翅膀, 雞翼尖]
  servings: { portion: 105, piece: 35 }
  similarFoodId: chicken-cooked

- id: turkey-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Turkey (cooked), roast turkey, turkey breast, turkey leg, turkey steak, turkey wings, smoked turkey leg, turkey thigh]
    fr: [Dinde (cuite), escalope de dinde, rôti de dinde, filet de dinde, cuisse de dinde, sauté de dinde, émincé de dinde, paupiette de dinde, brochette de dinde, aiguillettes de dinde, dinde aux marrons, dindonneau]
    es: [Pavo (cocinado), pechuga de pavo, pavo asado, guajolote, solomillo de pavo, muslo de pavo]
    de: [Putenfleisch (gegart), Pute, Truthahn, Putenbrust, Putensteak, Putenkeule, Putenschnitzel, Putengeschnetzeltes, Putenbrustfilet, Putenfilet, Putenbraten, Putengulasch, Trutenbrust, Putenoberkeule, Putenunterkeule, Putenrollbraten, Putenspieß, Putenmedaillons, Puter, Putenstreifen, Truthahnbrust]
    zh-Hans: [火鸡肉（熟）, 火鸡, 火鸡胸]
    zh-Hant: [火雞肉（熟）, 火雞, 火雞胸, 火雞腿, 火雞胸肉]
  servings: { portion: 120, slice: 60, cup: 135 }
  similarFoodId: chicken-cooked

- id: turkey-ground-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Ground turkey (cooked), turkey mince, turkey patty, minced turkey, turkey meatballs]
    fr: [Dinde hachée (cuite)]
    es: [Carne picada de pavo (cocinada), pavo molido]
    de: [Putenhackfleisch (gebraten), Putenhack]
    zh-Hans: [火鸡肉末（熟）]
    zh-Hant: [火雞絞肉（熟）]
  servings: { portion: 100, cup: 135 }
  waterContent: { foodId: turkey-ground-raw, fromPercent: 72.36, toPercent: 62.07, reference: sr26 05305 05306 }

# The only duck and goose measurements are of fatty Chinese roasts, so the meat takes the higher candidate.
- id: duck-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Duck (cooked), duck breast, duck leg, roast duck]
    fr: [Canard (cuit), magret de canard, magret, cuisse de canard, canette, aiguillettes de canard, canard à l’orange, filet de canard, magret au miel, manchons de canard]
    es: [Pato (cocinado), pechuga de pato, magret de pato]
    de: [Ente (gegart), Entenbrust, Entenkeule, Entenbraten, Entenbrustfilet, Entenfleisch, knusprige Ente, Wildente, Flugente, Barbarie-Ente, Bauernente]
    zh-Hans: [鸭肉（熟）, 鸭, 鸭腿, 鸭胸, 鸭子, 烤鸭腿, 老鸭, 鸭边腿, 鸭胸肉]
    zh-Hant: [鴨肉（熟）, 鴨, 鴨腿, 鴨胸, 鴨賞, 鴨胸肉, 櫻桃鴨, 鴨髀, 鴨翅, 米鴨, 番鴨]
  servings: { portion: 120, piece: 90, cup: 140 }
  similarFoodId: chicken-cooked

- id: goose-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Goose (cooked), roast goose]
    fr: [Oie (cuite), oie rôtie]
    es: [Ganso (cocinado), oca]
    de: [Gans (gegart), Gänsebraten, Gänsekeule, Gänsebrust, Martinsgans, Weihnachtsgans, Gänsefleisch]
    zh-Hans: [鹅肉（熟）, 鹅, 大鹅, 卤鹅, 铁锅炖大鹅, 红烧鹅, 盐水鹅, 炖大鹅, 狮头鹅, 老鹅]
    zh-Hant: [鵝肉（熟）, 鵝, 滷水鵝]
  servings: { portion: 120, cup: 140 }
  similarFoodId: chicken-cooked

- id: duck-roast-cantonese
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Chinese roast duck (with skin), Cantonese roast duck, siu aap]
    fr: [Canard rôti à la cantonaise]
    es: [Pato asado cantonés]
    de: [Kantonesische Bratente]
    zh-Hans: [烧鸭, 广式烧鸭]
    zh-Hant: [燒鴨, 港式燒鴨]
  servings: { portion: 120, piece: 20 }
  measurements:
    - [nhc-2024, 烧鸭(熟), 88]
    - [cfct-2019, 烧鸭（熟，北京）, 86]

- id: goose-roast-cantonese
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Chinese roast goose (with skin), Cantonese roast goose, siu ngo]
    fr: [Oie rôtie à la cantonaise]
    es: [Ganso asado cantonés]
    de: [Kantonesische Bratgans]
    zh-Hans: [烧鹅, 深井烧鹅]
    zh-Hant: [燒鵝, 深井燒鵝]
  servings: { portion: 120, piece: 20 }
  measurements:
    - [nhc-2024, 烧鹅, 89]

- id: chicken-braised-chinese
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Chinese braised whole chicken, shao ji]
    fr: [Poulet entier braisé à la chinoise]
    es: [Pollo entero estofado chino]
    de: [Chinesisches Schmorhähnchen]
    zh-Hans: [烧鸡, 扒鸡, 道口烧鸡, 德州扒鸡, 沟帮子熏鸡, 熏鸡, 卤鸡, 符离集烧鸡, 腊鸡, 风干鸡]
    zh-Hant: [燒雞, 扒雞, 道口燒雞, 德州扒雞, 山東燒雞]
  servings: { portion: 120, piece: 30 }
  measurements:
    - [nhc-2024, 烧鸡(熟), 188]

- id: chicken-raw
  category: poultry
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Chicken (raw), raw chicken breast, raw chicken thigh]
    fr: [Poulet (cru)]
    es: [Pollo (crudo)]
    de: [Hähnchen (roh)]
    zh-Hans: [鸡肉（生）, 生鸡肉]
    zh-Hant: [雞肉（生）, 生雞肉]
  servings: { portion: 150, fillet: 170 }
  measurements:
    - [usda-2025, 'Chicken breast, boneless, skinless, raw', 289.0]
    - [usda-2025, 'Chicken breast, raw', 174.9]
    - [usda-2025, 'Chicken breast, raw', 130.7]
    - [usda-2025, 'Chicken drumstick, raw', 132.7]
    - [usda-2025, 'Chicken thigh, raw', 141.7]
    - [usda-2025, 'Chicken breast, raw', 141.3]
    - [usda-2025, 'Chicken wing, raw', 137.5]
    - [kaneko-2014, Chicken Leg, 122.9]
    - [kaneko-2014, Chicken White meat, 153.9]
    - [nhc-2024, 鸡肉(鸡胸), 208]
    - [usda-2025, 'Chicken, ground, raw', 158.7]
    - [usda-2025, 'Chicken, ground, raw', 235.6]

- id: chicken-feet-cooked
  category: poultry
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken feet (cooked)]
    fr: [Pattes de poulet (cuites)]
    es: [Patas de pollo (cocidas)]
    de: [Hühnerfüße (gegart)]
    zh-Hans: [鸡爪（熟）, 凤爪, 鸡脚, 卤鸡爪, 烤鸡爪, 盐焗鸡爪, 酱鸡爪]
    zh-Hant: [雞腳（熟）, 鳳爪, 雞爪, 滷雞腳, 雞腳凍, 滷雞爪, 白雲鳳爪]
  servings: { portion: 70, piece: 35 }
  similarFoodId: chicken-cooked

- id: quail-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Quail (cooked)]
    fr: [Caille (cuite)]
    es: [Codorniz (cocinada)]
    de: [Wachtel (gegart)]
    zh-Hans: [鹌鹑（熟）, 鹌鹑肉]
    zh-Hant: [鵪鶉（熟）, 鵪鶉肉]
  servings: { piece: 75, portion: 120 }
  similarFoodId: chicken-cooked

- id: pigeon-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Pigeon (cooked), squab]
    fr: [Pigeon (cuit), pigeonneau, palombe]
    es: [Pichón (cocinado)]
    de: [Taube (gegart)]
    zh-Hans: [鸽肉（熟）, 乳鸽, 鸽子]
    zh-Hant: [鴿肉（熟）, 乳鴿, 紅燒乳鴿, 燒乳鴿, 炸乳鴿]
  servings: { piece: 110, half: 55 }
  similarFoodId: chicken-cooked

- id: pheasant-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Pheasant (cooked), game bird, partridge, grouse]
    fr: [Faisan (cuit), perdrix, gibier à plumes]
    es: [Faisán (cocinado), perdiz]
    de: [Fasan (gegart), Rebhuhn, Wildgeflügel]
    zh-Hans: [野鸡（熟）, 山鸡]
    zh-Hant: [雉雞（熟）, 山雞]
  servings: { portion: 130, piece: 75 }
  similarFoodId: chicken-cooked

- id: guinea-fowl-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Guinea fowl (cooked)]
    fr: [Pintade (cuite)]
    es: [Pintada (cocinada), gallina de Guinea]
    de: [Perlhuhn (gegart)]
    zh-Hans: [珍珠鸡（熟）]
    zh-Hant: [珠雞（熟）]
  servings: { portion: 120, cup: 135 }
  similarFoodId: chicken-cooked

- id: silkie-chicken-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Silkie chicken (cooked), black chicken]
    fr: [Poule soie (cuite), poulet noir]
    es: [Gallina sedosa (cocida), pollo negro]
    de: [Seidenhuhn (gegart)]
    zh-Hans: [乌鸡（熟）, 乌骨鸡]
    zh-Hant: [烏骨雞（熟）, 竹絲雞, 烏雞]
  servings: { portion: 120, piece: 30 }
  measurements:
    - [nhc-2024, 乌鸡肉(熟), 159]

- id: silkie-chicken-raw
  category: poultry
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Silkie chicken (raw)]
    fr: [Poule soie (crue)]
    es: [Gallina sedosa (cruda)]
    de: [Seidenhuhn (roh)]
    zh-Hans: [乌鸡（生）]
    zh-Hant: [烏骨雞（生）]
  servings: { portion: 150 }
  measurements:
    - [nhc-2024, 乌鸡肉(生), 173]

- id: duck-raw
  category: poultry
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Duck (raw)]
    fr: [Canard (cru)]
    es: [Pato (crudo)]
    de: [Ente (roh)]
    zh-Hans: [鸭肉（生）]
    zh-Hant: [鴨肉（生）]
  servings: { portion: 150 }
  similarFoodId: chicken-raw

- id: chicken-ground-raw
  category: poultry
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Ground chicken (raw), chicken mince, minced chicken]
    fr: [Poulet haché (cru)]
    es: [Carne picada de pollo (cruda), pollo molido, pollo picado]
    de: [Hähnchenhackfleisch (roh), Geflügelhack]
    zh-Hans: [鸡肉末（生）, 鸡肉馅, 鸡肉糜]
    zh-Hant: [雞絞肉（生）, 免治雞肉]
  servings: { portion: 125, cup: 225 }
  similarFoodId: chicken-raw

- id: turkey-ground-raw
  category: poultry
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Ground turkey (raw), raw turkey mince]
    fr: [Dinde hachée (crue)]
    es: [Carne picada de pavo (cruda)]
    de: [Putenhackfleisch (roh)]
    zh-Hans: [火鸡肉末（生）]
    zh-Hant: [火雞絞肉（生）]
  servings: { portion: 125, cup: 225 }
  measurements:
    - [usda-2025, 'Turkey, ground, raw', 96.0]
    - [usda-2025, 'Turkey, ground, raw', 95.7]

- id: chicken-skin-cooked
  category: poultry
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken skin (cooked)]
    fr: [Peau de poulet (cuite)]
    es: [Piel de pollo (cocinada)]
    de: [Hähnchenhaut (gegart)]
    zh-Hans: [鸡皮（熟）]
    zh-Hant: [雞皮（熟）]
  servings: { portion: 55, skewer: 25 }
  measurements:
    - [usda-2025, 'Chicken skin (from drumsticks and thighs), braised', 93.8]

- id: chicken-skin-raw
  category: poultry
  mealRole: cookingIngredient
  preparation: raw
  frequency: rare
  names:
    en: [Chicken skin (raw)]
    fr: [Peau de poulet (crue)]
    es: [Piel de pollo (cruda)]
    de: [Hähnchenhaut (roh)]
    zh-Hans: [鸡皮（生）]
    zh-Hant: [雞皮（生）]
  servings: { portion: 60 }
  measurements:
    - [usda-2025, 'Chicken skin, raw', 58.94]
    - [usda-2025, 'Chicken skin, raw', 106.3]
    - [usda-2025, 'Chicken skin, raw', 119.6]

- id: chicken-neck-raw
  category: poultry
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Chicken neck (raw)]
    fr: [Cou de poulet (cru)]
    es: [Cuello de pollo (crudo), pescuezo de pollo]
    de: [Hühnerhals (roh)]
    zh-Hans: [鸡脖（生）, 鸡脖子]
    zh-Hant: [雞脖子（生）, 雞頸]
  servings: { portion: 100, piece: 50 }
  measurements:
    - [usda-2025, 'Chicken neck, raw', 122.9]

- id: chicken-tail-raw
  category: poultry
  mealRole: smallDish
  preparation: raw
  frequency: rare
  names:
    en: [Chicken tail (raw), parson’s nose, bonjiri]
    fr: [Croupion de poulet (cru)]
    es: [Rabadilla de pollo (cruda)]
    de: [Hühnerbürzel (roh)]
    zh-Hans: [鸡屁股（生）]
    zh-Hant: [雞屁股（生）, 七里香]
  servings: { skewer: 60, piece: 30 }
  measurements:
    - [kaneko-2014, Chicken Buttocks, 68.8]

- id: chicken-mechanically-separated
  category: poultry
  mealRole: cookingIngredient
  preparation: raw
  frequency: rare
  names:
    en: [Mechanically separated chicken (raw)]
    fr: [Poulet séparé mécaniquement (cru)]
    es: [Pollo separado mecánicamente (crudo)]
    de: [Hühnerseparatorenfleisch (roh)]
    zh-Hans: [机械分离鸡肉（生）]
    zh-Hant: [機械去骨雞肉（生）]
  servings: { portion: 100 }
  measurements:
    - [usda-2025, 'Poultry, mechanically deboned, from backs and necks with skin, raw', 93.6]
    - [usda-2025, 'Poultry, mechanically deboned, from backs and necks with skin, raw', 72.9]
    - [usda-2025, 'Poultry, mechanically deboned, from mature hens, raw', 79.81]

- id: turkey-mechanically-separated
  category: poultry
  mealRole: cookingIngredient
  preparation: raw
  frequency: rare
  names:
    en: [Mechanically separated turkey (raw)]
    fr: [Dinde séparée mécaniquement (crue)]
    es: [Pavo separado mecánicamente (crudo)]
    de: [Putenseparatorenfleisch (roh)]
    zh-Hans: [机械分离火鸡肉（生）]
    zh-Hant: [機械去骨火雞肉（生）]
  servings: { portion: 100 }
  measurements:
    - [usda-2025, 'Turkey, mechanically deboned, from turkey frames, raw', 79.08]

- id: chicken-ground-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Ground chicken (cooked), chicken mince, minced chicken]
    fr: [Poulet haché (cuit)]
    es: [Carne picada de pollo (cocida)]
    de: [Hähnchenhackfleisch (gegart)]
    zh-Hans: [鸡肉末（熟）]
    zh-Hant: [雞絞肉（熟）, 雞肉末, 雞肉碎]
  servings: { portion: 100 }
  similarFoodId: chicken-cooked

- id: turkey-raw
  category: poultry
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Turkey (raw), raw turkey breast]
    fr: [Dinde (crue)]
    es: [Pavo (crudo)]
    de: [Putenfleisch (roh)]
    zh-Hans: [火鸡肉（生）]
    zh-Hant: [火雞肉（生）]
  servings: { portion: 150 }
  similarFoodId: chicken-raw

- id: ostrich-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Ostrich (cooked), emu]
    fr: [Autruche (cuite)]
    es: [Avestruz (cocinado)]
    de: [Straußenfleisch (gegart), Straußensteak]
    zh-Hans: [鸵鸟肉（熟）]
    zh-Hant: [鴕鳥肉（熟）]
  servings: { portion: 120, steak: 150 }
  isRedMeat: false
  similarFoodId: chicken-cooked

- id: chicken-frame
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken frame (cooked), chicken carcass]
    fr: [Carcasse de poulet (cuite)]
    es: [Carcasa de pollo (cocida)]
    de: [Hühnerkarkasse (gegart)]
    zh-Hans: [鸡架（熟）, 炸鸡架, 烤鸡架, 熏鸡架, 鸡叉骨, 鸡锁骨, 卤鸡脖]
    zh-Hant: [雞架（熟）, 雞骨架]
  servings: { portion: 80 }
  similarFoodId: chicken-braised-chinese

- id: duck-head-spiced
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Spiced duck head]
    fr: [Tête de canard aux épices]
    es: [Cabeza de pato especiada]
    de: [Gewürzter Entenkopf]
    zh-Hans: [鸭头, 卤鸭头, 麻辣鸭头, 干锅鸭头]
    zh-Hant: [滷鴨頭, 鴨頭, 東山鴨頭]
  servings: { piece: 50 }
  recipe: { origin: project, ingredients: { duck-cooked: 80, duck-brain-cooked: 20 } }

- id: duck-feet-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Duck feet (cooked)]
    fr: [Pattes de canard (cuites)]
    es: [Patas de pato (cocidas)]
    de: [Entenfüße (gegart)]
    zh-Hans: [鸭掌（熟）, 鸭脚, 鸭爪, 卤鸭掌, 鸭脚煲, 鹅掌]
    zh-Hant: [鴨掌（熟）, 鴨腳, 鵝掌, 鮑汁鵝掌]
  servings: { portion: 60, piece: 15 }
  similarFoodId: chicken-cooked

- id: duck-tongue-cooked
  category: poultry
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Duck tongue (cooked)]
    fr: [Langue de canard (cuite)]
    es: [Lengua de pato (cocida)]
    de: [Entenzunge (gegart)]
    zh-Hans: [鸭舌（熟）, 酱鸭舌, 卤鸭舌]
    zh-Hant: [鴨舌（熟）, 滷鴨舌]
  servings: { portion: 40, piece: 6 }
  similarFoodId: chicken-braised-chinese
