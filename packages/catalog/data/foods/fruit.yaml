- id: apple
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: everyday
  names:
    en: [Apple, green apple, Granny Smith, Gala apple, Fuji apple, fruit, Honeycrisp, Pink Lady, Bramley]
    fr: [Pomme, pomme golden, pomme verte, fruit, pomme au four, pomme cuite, pomme gala, pomme Pink Lady, pomme granny, reinette, pomme rouge, Chantecler, boskoop, fruit de saison]
    es: [Manzana, manzana verde, fruta, manzana golden, manzana reineta, manzana roja, manzana fuji, manzana gala, manzana granny smith]
    de: [Apfel, Äpfel, Elstar, Boskoop, Obst, Früchte, Braeburn, Jonagold]
    zh-Hans: [苹果, 红富士, 水果, 沙果, 海棠果, 青苹果, 蛇果, 嘎啦果, 红苹果, 花牛苹果]
    zh-Hant: [蘋果, 青蘋果, 水果, 富士蘋果, 五爪蘋果, 蜜蘋果, 加拉蘋果, 蛇果, 紅蘋果]
  servings: { medium: 182, small: 149, cup: 125 }
  measurements:
    - [nhc-2024, 苹果, 1]

- id: banana
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: everyday
  names:
    en: [Banana]
    fr: [Banane]
    es: [Plátano, banana, banano, guineo, cambur, plátano de Canarias, plátano tabasco, plátano dominico, plátano de seda]
    de: [Banane]
    zh-Hans: [香蕉]
    zh-Hant: [香蕉, 芭蕉]
  servings: { medium: 118, small: 101, large: 136 }
  measurements:
    - [usda-2025, 'Bananas, raw', 3]
    - [nhc-2024, 香蕉, 7]

- id: orange
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: everyday
  names:
    en: [Orange, navel orange, blood orange, citrus fruit]
    fr: [Orange, orange sanguine, agrumes, zeste d’orange]
    es: [Naranja, frutos cítricos, naranja de mesa, naranja sanguina, naranja navel, naranja agria, naranjas para zumo]
    de: [Orange, Apfelsine, Blutorange, Zitrusfrüchte]
    zh-Hans: [橙子, 橙, 脐橙, 甜橙, 果冻橙, 血橙, 冰糖橙, 褚橙, 赣南脐橙, 广柑]
    zh-Hant: [柳橙, 柳丁, 橙, 香吉士, 臍橙, 血橙, 甜橙, 香橙, 橙皮, 柳橙皮, 新奇士橙]
  servings: { medium: 131, large: 184 }
  protectiveKind: vitaminC
  similarFoodId: mandarin

- id: strawberries
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: everyday
  names:
    en: [Strawberries]
    fr: [Fraises, gariguette]
    es: [Fresas, frutillas, fresón]
    de: [Erdbeeren, Walderdbeeren]
    zh-Hans: [草莓]
    zh-Hant: [草莓, 士多啤梨]
  servings: { cup: 144, medium: 12 }
  protectiveKind: vitaminC
  measurements:
    - [usda-2025, 'Strawberries, raw', 2.2]

- id: grapes
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: everyday
  names:
    en: [Grapes, red grapes, green grapes]
    fr: [Raisin, raisin blanc, raisin noir, chasselas, raisin muscat, grappe de raisin, raisin Italia]
    es: [Uvas, uva de mesa, uvas blancas, uvas negras, uvas verdes, uvas rojas, uva moscatel, uvas sin semillas]
    de: [Weintrauben, Trauben]
    zh-Hans: [葡萄, 提子, 巨峰葡萄, 马奶葡萄, 阳光玫瑰, 红提, 青提, 夏黑, 玫瑰香葡萄, 黑提, 无籽葡萄, 紫葡萄]
    zh-Hant: [葡萄, 提子, 巨峰葡萄, 麝香葡萄, 青提, 紅提, 綠葡萄, 紅葡萄, 無籽葡萄, 黑提子, 香印提子, 白葡萄]
  servings: { cup: 151, handful: 80, piece: 4.9 }
  measurements:
    - [nhc-2024, 提子, 9]
    - [nhc-2024, 巨峰葡萄, 8]
    - [nhc-2024, 马奶葡萄, 7]

- id: cherries
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: everyday
  names:
    en: [Cherries, sweet cherries, tart cherries, sour cherries, Montmorency]
    fr: [Cerises, griottes, bigarreaux]
    es: [Cerezas, guindas, picotas]
    de: [Kirschen, Sauerkirschen, Süßkirschen, Weichseln, Chriesi, Schattenmorellen]
    zh-Hans: [樱桃, 车厘子]
    zh-Hant: [櫻桃, 車厘子]
  servings: { cup: 138, handful: 80, piece: 8.2 }
  protectiveKind: cherries
  measurements:
    - [nhc-2024, 樱桃, 11]

- id: mandarin
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: everyday
  names:
    en: [Mandarin, tangerine, clementine, satsuma, mandarin orange]
    fr: [Mandarine, clémentine]
    es: [Mandarina, clementina, tangerina]
    de: [Mandarine, Clementine, Klementine]
    zh-Hans: [橘子, 桔子, 柑橘, 蜜橘, 砂糖橘, 沃柑, 丑橘, 耙耙柑, 芦柑, 柑子, 粑粑柑, 沙糖桔, 砂糖桔, 沙糖橘, 蜜桔, 丑柑, 皇帝柑, 贡柑, 不知火]
    zh-Hant: [橘子, 椪柑, 柑, 茂谷柑, 砂糖橘, 桶柑, 海梨, 柑橘, 蜜柑, 桔子, 沃柑, 年柑]
  servings: { medium: 88, small: 76 }
  measurements:
    - [nhc-2024, 蜜橘, 9]
    - [nhc-2024, 砂糖橘, 5]

- id: pear
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: everyday
  names:
    en: [Pear, Conference pear, Bartlett pear]
    fr: [Poire, poire williams, poire conférence, poire comice]
    es: [Pera, pera conferencia, pera de agua, pera limonera]
    de: [Birne, Williamsbirne]
    zh-Hans: [西洋梨, 啤梨]
    zh-Hant: [西洋梨, 啤梨, 洋梨, 西洋梨子]
  servings: { medium: 178, small: 148 }
  similarFoodId: asian-pear

- id: watermelon
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: everyday
  names:
    en: [Watermelon]
    fr: [Pastèque, melon d’eau]
    es: [Sandía, patilla]
    de: [Wassermelone]
    zh-Hans: [西瓜, 麒麟瓜, 无籽西瓜]
    zh-Hant: [西瓜, 小玉西瓜, 紅西瓜]
  servings: { slice: 286, cup: 152 }
  measurements:
    - [nhc-2024, 西瓜, 6]

- id: blueberries
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: everyday
  names:
    en: [Blueberries, bilberries]
    fr: [Myrtilles, bleuets]
    es: [Arándanos, arándanos azules, mora azul]
    de: [Heidelbeeren, Blaubeeren]
    zh-Hans: [蓝莓]
    zh-Hant: [藍莓]
  servings: { halfCup: 74, cup: 148 }
  similarFoodId: grapes

- id: peach
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Peach, flat peach]
    fr: [Pêche, pêche plate, pêche blanche, pêche jaune, pêche de vigne]
    es: [Melocotón, durazno, paraguayo, paraguaya]
    de: [Pfirsich, Plattpfirsich, Weinbergpfirsich]
    zh-Hans: [桃子, 桃, 水蜜桃, 黄桃, 蟠桃, 毛桃, 脆桃, 白桃]
    zh-Hant: [桃子, 水蜜桃, 桃, 蜜桃, 白桃, 黃桃, 蟠桃]
  servings: { medium: 150, cup: 154 }
  measurements:
    - [nhc-2024, 桃, 14]

- id: nectarine
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Nectarine]
    fr: [Nectarine, brugnon]
    es: [Nectarina, pelón]
    de: [Nektarine]
    zh-Hans: [油桃]
    zh-Hant: [甜桃, 油桃, 桃駁李]
  servings: { medium: 142, cup: 143 }
  measurements:
    - [cfct-2019, 油桃, 5]

- id: plum
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Plum, greengage, damson]
    fr: [Prune, mirabelle, quetsche, reine-claude, prune rouge, prune jaune]
    es: [Ciruela, ciruela claudia, ciruela roja, ciruela amarilla]
    de: [Pflaume, Zwetschge, Zwetschke, Mirabelle, Reneklode, Ringlotte]
    zh-Hans: [李子, 黑布林, 西梅, 青梅, 脆李, 蜂糖李, 三华李, 青李, 布林]
    zh-Hant: [李子, 布冧, 加州李, 紅肉李, 黑布冧, 西梅, 青梅]
  servings: { medium: 66, cup: 165 }
  measurements:
    - [nhc-2024, 李子, 5]

- id: apricot
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Apricot]
    fr: [Abricot]
    es: [Albaricoque, chabacano, damasco]
    de: [Aprikose, Marille]
    zh-Hans: [杏, 杏子]
    zh-Hant: [杏桃, 杏子, 黃梅, 杏]
  servings: { portion: 105, piece: 35 }
  measurements:
    - [nhc-2024, 杏, 5]

- id: pineapple
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Pineapple]
    fr: [Ananas]
    es: [Piña, ananá]
    de: [Ananas]
    zh-Hans: [菠萝, 凤梨]
    zh-Hant: [鳳梨, 菠蘿, 金鑽鳳梨, 土鳳梨]
  servings: { cup: 165, slice: 84 }
  measurements:
    - [nhc-2024, 菠萝, 11]

- id: mango
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Mango]
    fr: [Mangue]
    es: [Mango, mango ataúlfo, mango manila]
    de: [Mango]
    zh-Hans: [芒果]
    zh-Hant: [芒果, 愛文芒果, 金煌芒果, 土芒果, 呂宋芒, 青芒果]
  servings: { cup: 165, medium: 336 }
  measurements:
    - [nhc-2024, 大芒果, 12]
    - [cfct-2019, 小芒果, 11]

- id: avocado
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Avocado]
    fr: [Avocat, salade d’avocat, avocat vinaigrette]
    es: [Aguacate, palta, aguacate hass, palta hass]
    de: [Avocado]
    zh-Hans: [牛油果, 鳄梨]
    zh-Hant: [酪梨, 牛油果]
  servings: { half: 68, medium: 136 }
  measurements:
    - [usda-2025, 'Avocado, raw', 18.4]

- id: melon
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Melon, cantaloupe, honeydew melon, muskmelon, galia, melon balls]
    fr: [Melon, melon charentais, cantaloup, melon jaune, melon vert]
    es: [Melón, melón cantalupo, melón piel de sapo, melón galia, melón verde, melón amarillo, melón chino]
    de: [Melone, Honigmelone, Zuckermelone, Galiamelone, Netzmelone]
    zh-Hans: [甜瓜, 香瓜, 哈密瓜, 伊丽莎白瓜, 羊角蜜, 网纹瓜, 白兰瓜, 哈蜜瓜, 西州蜜]
    zh-Hant: [香瓜, 哈密瓜, 洋香瓜, 美濃瓜, 蜜瓜, 甜瓜, 網紋瓜, 皺皮瓜, 哈蜜瓜]
  servings: { cup: 160, slice: 102 }
  measurements:
    - [nhc-2024, 香瓜, 7]
    - [nhc-2024, 伊丽莎白瓜, 7]

- id: kiwi
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Kiwi, kiwifruit]
    fr: [Kiwi]
    es: [Kiwi, kiwi amarillo]
    de: [Kiwi]
    zh-Hans: [猕猴桃, 奇异果, 弥猴桃, 红心猕猴桃, 泥猴桃]
    zh-Hant: [奇異果, 黃金奇異果, 金奇異果, 綠奇異果, 獼猴桃]
  servings: { medium: 69, cup: 180 }
  protectiveKind: vitaminC
  similarFoodId: dragon-fruit

- id: lemon
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Lemon, lemon juice, lemon zest, Meyer lemon]
    fr: [Citron, jus de citron, zeste de citron, citron jaune]
    es: [Limón, limón amarillo, zumo de limón, jugo de limón, ralladura de limón]
    de: [Zitrone, Zitronensaft, Zitronenschale, Zitronenabrieb]
    zh-Hans: [柠檬]
    zh-Hant: [檸檬, 檸檬汁, 黃檸檬, 檸檬皮, 檸檬皮屑, 檸檬片, 綠檸檬, 香水檸檬]
  servings: { half: 29, medium: 58, slice: 7 }
  protectiveKind: vitaminC
  similarFoodId: mandarin

- id: lime
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Lime, lime juice, lime zest, key lime]
    fr: [Citron vert, lime, jus de citron vert]
    es: [Lima, limón verde]
    de: [Limette, Limettensaft]
    zh-Hans: [青柠, 酸橙]
    zh-Hant: [萊姆, 青檸, 萊姆汁, 青檸汁, 青檸檬, 萊姆皮]
  servings: { half: 34, medium: 67 }
  similarFoodId: mandarin

- id: grapefruit
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Grapefruit]
    fr: [Pamplemousse, pomelo]
    es: [Pomelo, toronja, pomelo rosado]
    de: [Grapefruit]
    zh-Hans: [西柚, 葡萄柚]
    zh-Hant: [葡萄柚, 西柚]
  servings: { half: 128, medium: 256 }
  similarFoodId: mandarin

- id: pomelo
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Pomelo]
    fr: [Pomelo chinois]
    es: [Pomelo chino, pamplemusa]
    de: [Pomelo, Pampelmuse]
    zh-Hans: [柚子, 蜜柚, 沙田柚, 红心柚, 红柚, 胡柚]
    zh-Hant: [柚子, 文旦, 碌柚, 白柚, 沙田柚]
  servings: { cup: 190, piece: 50 }
  similarFoodId: mandarin

- id: raspberries
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Raspberries]
    fr: [Framboises]
    es: [Frambuesas]
    de: [Himbeeren]
    zh-Hans: [树莓, 覆盆子]
    zh-Hant: [覆盆子, 覆盆莓, 紅桑子, 樹莓, 紅莓, 木莓]
  servings: { cup: 123, handful: 60 }
  similarFoodId: bayberry

- id: blackberries
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Blackberries, boysenberries, loganberries]
    fr: [Mûres]
    es: [Moras, zarzamoras]
    de: [Brombeeren]
    zh-Hans: [黑莓]
    zh-Hant: [黑莓]
  servings: { cup: 144, handful: 70 }
  similarFoodId: bayberry

- id: mixed-berries
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Mixed berries, berries, frozen berries]
    fr: [Fruits rouges, fruits des bois]
    es: [Frutos rojos, frutos del bosque]
    de: [Beerenmischung, Beeren, Waldbeeren, Beerenobst, Waldfrüchte]
    zh-Hans: [混合莓果, 浆果]
    zh-Hant: [綜合莓果, 雜莓]
  servings: { cup: 140, handful: 70 }
  recipe: { origin: project, ingredients: { strawberries: 25, blueberries: 25, raspberries: 25, blackberries: 25 } }

- id: redcurrants
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Redcurrants, red currants]
    fr: [Groseilles]
    es: [Grosellas, grosellas rojas]
    de: [Johannisbeeren (rot), rote Johannisbeeren, Ribisel]
    zh-Hans: [红醋栗]
    zh-Hant: [紅醋栗]
  servings: { cup: 112, halfCup: 56 }
  similarFoodId: grapes

- id: asian-pear
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Asian pear, nashi, fragrant pear]
    fr: [Nashi, poire asiatique]
    es: [Pera asiática, nashi]
    de: [Nashi-Birne]
    zh-Hans: [梨, 香梨, 雪梨, 鸭梨, 梨子, 皇冠梨, 冻梨, 库尔勒香梨, 秋月梨, 酥梨, 南果梨, 贡梨, 砀山梨]
    zh-Hant: [水梨, 梨子, 梨, 雪梨, 高接梨, 新興梨, 豐水梨, 鴨梨, 水晶梨]
  servings: { small: 122, large: 275 }
  measurements:
    - [nhc-2024, 香梨, 5]

- id: papaya
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Papaya, pawpaw]
    fr: [Papaye]
    es: [Papaya, lechosa, fruta bomba]
    de: [Papaya]
    zh-Hans: [木瓜]
    zh-Hant: [木瓜, 青木瓜]
  servings: { cup: 145, small: 157 }
  protectiveKind: vitaminC
  measurements:
    - [nhc-2024, 木瓜, 4]
    - [cfct-2019, 木瓜, 7]

- id: dragon-fruit
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Dragon fruit, pitaya]
    fr: [Fruit du dragon, pitaya]
    es: [Pitahaya, fruta del dragón]
    de: [Drachenfrucht, Pitahaya]
    zh-Hans: [火龙果]
    zh-Hant: [火龍果, 紅龍果, 白肉火龍果, 紅肉火龍果]
  servings: { half: 150, cup: 180 }
  measurements:
    - [nhc-2024, '火龙果[仙蜜果、红龙果]', 13]

- id: pomegranate
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Pomegranate, pomegranate seeds]
    fr: [Grenade]
    es: [Granada]
    de: [Granatapfel, Granatapfelkerne]
    zh-Hans: [石榴]
    zh-Hant: [石榴, 紅石榴]
  servings: { halfCup: 87, cup: 174 }
  similarFoodId: grapes

- id: fig
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Fig]
    fr: [Figue]
    es: [Higo, breva]
    de: [Feige]
    zh-Hans: [无花果]
    zh-Hant: [無花果]
  servings: { medium: 50, large: 64 }
  similarFoodId: dragon-fruit

- id: persimmon
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Persimmon, sharon fruit]
    fr: [Kaki]
    es: [Caqui, persimón]
    de: [Kaki, Sharonfrucht]
    zh-Hans: [柿子]
    zh-Hant: [柿子, 甜柿]
  servings: { medium: 168, half: 84 }
  similarFoodId: mango

- id: guava
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Guava]
    fr: [Goyave]
    es: [Guayaba]
    de: [Guave]
    zh-Hans: [番石榴, 芭乐]
    zh-Hant: [芭樂, 番石榴, 紅心芭樂, 珍珠芭樂]
  servings: { cup: 165, small: 55 }
  protectiveKind: vitaminC
  similarFoodId: mango

- id: passion-fruit
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Passion fruit]
    fr: [Fruit de la passion, maracuja]
    es: [Maracuyá, fruta de la pasión, parchita, granadilla, curuba, chinola, lulo, naranjilla]
    de: [Passionsfrucht, Maracuja]
    zh-Hans: [百香果]
    zh-Hant: [百香果, 熱情果]
  servings: { piece: 18, halfCup: 118 }
  similarFoodId: dragon-fruit

- id: lychee
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Lychee, litchi]
    fr: [Litchi]
    es: [Lichi]
    de: [Litschi]
    zh-Hans: [荔枝]
    zh-Hant: [荔枝, 玉荷包]
  servings: { handful: 96, piece: 9.6 }
  waterContent: { foodId: lychee-dried, fromPercent: 22.3, toPercent: 81.76, reference: sr26 09165 09164 }

- id: longan
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Longan]
    fr: [Longane]
    es: [Longan]
    de: [Longan]
    zh-Hans: [龙眼, 桂圆, 鲜桂圆]
    zh-Hant: [龍眼]
  servings: { handful: 48, piece: 3.2 }
  waterContent: { foodId: longan-dried, fromPercent: 17.6, toPercent: 82.75, reference: sr26 09173 09172 }

- id: jujube
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Jujube (fresh)]
    fr: [Jujube (frais)]
    es: [Azufaifa (fresca)]
    de: [Jujube (frisch)]
    zh-Hans: [鲜枣, 枣, 冬枣, 青枣, 酸枣, 脆枣, 枣子]
    zh-Hant: [棗子, 蜜棗, 鮮棗]
  servings: { handful: 75, piece: 15 }
  # The table marks its dried fruit, and this row has no such mark.
  measurements:
    - [nhc-2024, 大枣, 13]

- id: jujube-dried
  category: fruit
  mealRole: fruit
  preparation: dried
  frequency: common
  names:
    en: [Red dates (dried), dried jujube]
    fr: [Jujubes séchés, dattes rouges]
    es: [Azufaifas secas, dátiles rojos]
    de: [Rote Datteln (getrocknet)]
    zh-Hans: [红枣（干）, 大枣, 干枣, 灰枣, 和田枣, 黑枣, 骏枣, 金丝小枣, 枣干, 枣夹核桃]
    zh-Hant: [紅棗（乾）, 大棗]
  servings: { handful: 25, piece: 5 }
  waterContent: { foodId: jujube, fromPercent: 77.86, toPercent: 19.7, reference: sr26 09146 09147 }

- id: goji-berries
  category: fruit
  mealRole: fruit
  preparation: dried
  frequency: common
  names:
    en: [Goji berries, wolfberries]
    fr: [Baies de goji]
    es: [Bayas de goji]
    de: [Gojibeeren]
    zh-Hans: [枸杞, 枸杞子, 黑枸杞, 宁夏枸杞]
    zh-Hant: [枸杞, 杞子]
  servings: { tablespoon: 7, handful: 25 }
  # The table gives no state; goji berries are sold dried.
  measurements:
    - [usda-2025, Goji berry, 5.52]

- id: raisins
  category: fruit
  mealRole: fruit
  preparation: dried
  frequency: common
  names:
    en: [Raisins, sultanas, dried currants, golden raisins]
    fr: [Raisins secs, raisins de Corinthe]
    es: [Pasas, uvas pasas, pasitas, pasas de Corinto, pasas sultanas]
    de: [Rosinen, Sultaninen, Korinthen]
    zh-Hans: [葡萄干]
    zh-Hant: [葡萄乾, 提子乾, 無籽葡萄乾, 黃金葡萄乾, 葡萄干]
  servings: { handful: 30, tablespoon: 9, packet: 43 }
  waterContent: { foodId: grapes, fromPercent: 80.54, toPercent: 15.43, reference: sr26 09132 09298 }

- id: prunes
  category: fruit
  mealRole: fruit
  preparation: dried
  frequency: common
  names:
    en: [Prunes, dried plums]
    fr: [Pruneaux, pruneaux d’Agen]
    es: [Ciruelas pasas, ciruelas secas, ciruelas pasas sin hueso]
    de: [Trockenpflaumen, Backpflaumen, Dörrzwetschken, Dörrpflaumen, getrocknete Pflaumen]
    zh-Hans: [西梅干]
    zh-Hant: [黑棗乾, 加州梅, 西梅乾, 加州蜜棗, 李子乾]
  servings: { handful: 38, piece: 9.5 }
  waterContent: { foodId: plum, fromPercent: 87.23, toPercent: 30.92, reference: sr26 09279 09291 }

- id: apricot-dried
  category: fruit
  mealRole: fruit
  preparation: dried
  frequency: common
  names:
    en: [Dried apricots]
    fr: [Abricots secs]
    es: [Orejones, albaricoques secos]
    de: [Getrocknete Aprikosen, Dörrmarillen]
    zh-Hans: [杏干]
    zh-Hant: [杏桃乾, 杏脯, 杏脯乾]
  servings: { handful: 35, piece: 7 }
  waterContent: { foodId: apricot, fromPercent: 86.35, toPercent: 30.89, reference: sr26 09021 09032 }

- id: fig-dried
  category: fruit
  mealRole: fruit
  preparation: dried
  frequency: common
  names:
    en: [Dried figs]
    fr: [Figues sèches]
    es: [Higos secos]
    de: [Getrocknete Feigen, Dörrfeigen]
    zh-Hans: [无花果干]
    zh-Hant: [無花果乾]
  servings: { handful: 34, piece: 8.4 }
  waterContent: { foodId: fig, fromPercent: 79.11, toPercent: 30.05, reference: sr26 09089 09094 }

- id: dates
  category: fruit
  mealRole: fruit
  preparation: dried
  frequency: common
  names:
    en: [Dates, Medjool dates]
    fr: [Dattes]
    es: [Dátiles, dátiles medjool]
    de: [Datteln]
    zh-Hans: [椰枣]
    zh-Hant: [椰棗]
  servings: { handful: 35, piece: 7.1, large: 24 }
  similarFoodId: lychee-dried

- id: mixed-dried-fruit
  category: fruit
  mealRole: fruit
  preparation: dried
  frequency: common
  names:
    en: [Dried fruit (mixed), dried mango]
    fr: [Fruits séchés (mélange)]
    es: [Fruta deshidratada, frutas desecadas]
    de: [Trockenobst, Trockenfrüchte, Dörrobst]
    zh-Hans: [果干, 水果干, 芒果干, 桑葚干, 蓝莓干, 山楂干, 草莓干, 菠萝干, 猕猴桃干, 黄桃干]
    zh-Hant: [果乾, 水果乾, 芒果乾, 鳳梨乾, 芭樂乾, 藍莓乾]
  servings: { handful: 35, halfCup: 70 }
  recipe: { origin: project, ingredients: { raisins: 30, apricot-dried: 25, prunes: 25, fig-dried: 20 } }

- id: cranberries-dried
  category: fruit
  mealRole: fruit
  preparation: dried
  frequency: common
  names:
    en: [Dried cranberries (sweetened), craisins, dried cherries, dried blueberries, dried pineapple]
    fr: [Canneberges séchées (sucrées), cranberries séchées]
    es: [Arándanos rojos secos (azucarados), arándanos deshidratados]
    de: [Getrocknete Cranberrys (gesüßt)]
    zh-Hans: [蔓越莓干]
    zh-Hant: [蔓越莓乾, 小紅莓乾, 紅莓乾]
  servings: { handful: 30, tablespoon: 8 }
  fructoseFlag: true
  # Flagged for added sugar: the fruit supplies about 26 g of the 65 g per 100 g (sr26 09078 09079).
  similarFoodId: lychee-dried

- id: apple-sauce
  category: fruit
  mealRole: fruit
  preparation: ready
  frequency: common
  names:
    en: [Applesauce, apple sauce, stewed apple, apple purée, unsweetened applesauce]
    fr: [Compote de pommes, compote, compote de fruits, Pom’Potes, compote pomme poire, compote sans sucre ajouté, compote pomme banane, compote pomme fraise, compote de poires, compote d’abricots, compote de pêches, compote en gourde, purée de fruits]
    es: [Compota de manzana, puré de manzana, compota]
    de: [Apfelmus, Apfelkompott, Apfelmark, Kompott]
    zh-Hans: [苹果泥]
    zh-Hant: [蘋果泥, 蘋果蓉]
  servings: { halfCup: 122, container: 100 }
  waterContent: { foodId: apple, fromPercent: 85.56, toPercent: 88.22, reference: sr26 09003 09019 }

- id: fruit-salad
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: common
  names:
    en: [Fruit salad, mixed fruit, fruit platter]
    fr: [Salade de fruits]
    es: [Macedonia de frutas, ensalada de frutas, fruta picada]
    de: [Obstsalat, Fruchtsalat]
    zh-Hans: [水果沙拉, 果盘]
    zh-Hant: [水果沙拉, 水果拼盤]
  servings: { cup: 175, smallBowl: 150 }
  recipe: { origin: project, ingredients: { apple: 20, melon: 20, grapes: 15, orange: 15, banana: 15, strawberries: 15 } }

- id: peach-canned
  category: fruit
  mealRole: fruit
  preparation: canned
  frequency: common
  names:
    en: [Canned peaches, tinned peaches, peaches in syrup]
    fr: [Pêches au sirop]
    es: [Melocotón en almíbar, duraznos en almíbar]
    de: [Dosenpfirsiche]
    zh-Hans: [黄桃罐头]
    zh-Hant: [水蜜桃罐頭]
  servings: { halfCup: 131, half: 98 }
  recipe: { origin: project, ingredients: { peach: 60, water: 27, sugar: 13 } }

- id: pineapple-canned
  category: fruit
  mealRole: fruit
  preparation: canned
  frequency: common
  names:
    en: [Canned pineapple, tinned pineapple]
    fr: [Ananas au sirop]
    es: [Piña en almíbar]
    de: [Dosenananas]
    zh-Hans: [菠萝罐头]
    zh-Hant: [鳳梨罐頭]
  servings: { halfCup: 127, slice: 49 }
  recipe: { origin: project, ingredients: { pineapple: 60, water: 29, sugar: 11 } }

- id: fruit-cocktail
  category: fruit
  mealRole: fruit
  preparation: canned
  frequency: common
  names:
    en: [Fruit cocktail (canned), canned fruit, fruit cup]
    fr: [Cocktail de fruits au sirop, fruits au sirop, abricots au sirop, poire au vin]
    es: [Cóctel de frutas en almíbar]
    de: [Fruchtcocktail (Dose), Dosenobst]
    zh-Hans: [水果罐头]
    zh-Hant: [水果罐頭, 罐頭雜果]
  servings: { halfCup: 124, container: 113 }
  recipe: { origin: project, ingredients: { peach: 25, pear: 22, pineapple: 7, grapes: 6, water: 28, sugar: 12 } }

- id: kumquat
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Kumquat]
    fr: [Kumquat]
    es: [Kumquat, quinoto]
    de: [Kumquat]
    zh-Hans: [金橘, 金桔]
    zh-Hant: [金棗, 金桔, 金橘, 四季桔]
  servings: { handful: 76, piece: 19 }
  similarFoodId: mandarin

- id: mulberries
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Mulberries]
    fr: [Mûres du mûrier]
    es: [Moras de morera]
    de: [Maulbeeren]
    zh-Hans: [桑葚]
    zh-Hant: [桑椹, 桑葚]
  servings: { halfCup: 70, cup: 140 }
  similarFoodId: bayberry

- id: blackcurrants
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Blackcurrants, black currants]
    fr: [Cassis]
    es: [Grosellas negras]
    de: [Schwarze Johannisbeeren]
    zh-Hans: [黑加仑]
    zh-Hant: [黑醋栗, 黑加侖子]
  servings: { halfCup: 56, cup: 112 }
  protectiveKind: vitaminC
  similarFoodId: grapes

- id: gooseberries
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Gooseberries]
    fr: [Groseilles à maquereau]
    es: [Uva espina]
    de: [Stachelbeeren]
    zh-Hans: [醋栗, 鹅莓]
    zh-Hant: [鵝莓, 醋栗]
  servings: { halfCup: 75, cup: 150 }
  similarFoodId: grapes

- id: cranberries
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Cranberries (fresh), lingonberries]
    fr: [Canneberges (fraîches), airelles]
    es: [Arándanos rojos (frescos)]
    de: [Cranberrys (frisch), Moosbeeren, frische Preiselbeeren]
    zh-Hans: [蔓越莓（鲜）]
    zh-Hant: [蔓越莓（鮮）, 小紅莓]
  servings: { halfCup: 50, cup: 100 }
  similarFoodId: grapes

- id: lychee-dried
  category: fruit
  mealRole: fruit
  preparation: dried
  frequency: rare
  names:
    en: [Dried lychees]
    fr: [Litchis séchés]
    es: [Lichis secos]
    de: [Getrocknete Litschis]
    zh-Hans: [荔枝干]
    zh-Hant: [荔枝乾]
  servings: { handful: 25, piece: 2.5 }
  measurements:
    - [nhc-2024, 荔枝(干), 20]

- id: longan-dried
  category: fruit
  mealRole: fruit
  preparation: dried
  frequency: rare
  names:
    en: [Dried longan]
    fr: [Longanes séchés]
    es: [Longan seco]
    de: [Getrocknete Longan]
    zh-Hans: [桂圆, 龙眼干, 桂圆肉, 桂圆干]
    zh-Hant: [桂圓, 龍眼乾, 圓肉]
  servings: { handful: 17, piece: 1.7 }
  measurements:
    - [nhc-2024, '龙眼(干)[桂圆]', 7]

- id: bayberry
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Chinese bayberry, yangmei, waxberry]
    fr: [Yangmei, fraise chinoise]
    es: [Yangmei]
    de: [Pappelpflaume, Yangmei]
    zh-Hans: [杨梅]
    zh-Hant: [楊梅]
  servings: { handful: 80, piece: 10 }
  measurements:
    - [nhc-2024, 杨梅, 10]

- id: physalis
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Physalis, groundcherry, cape gooseberry, golden berry]
    fr: [Physalis, cerise de terre]
    es: [Physalis, uchuva, aguaymanto, uvilla]
    de: [Physalis, Kapstachelbeere]
    zh-Hans: [菇娘果, 灯笼果, 姑娘果]
    zh-Hant: [燈籠果, 黃金莓]
  servings: { halfCup: 70, piece: 5 }
  measurements:
    - [nhc-2024, 菇娘, 25]

- id: persimmon-dried
  category: fruit
  mealRole: fruit
  preparation: dried
  frequency: rare
  names:
    en: [Dried persimmon]
    fr: [Kaki séché]
    es: [Caqui seco]
    de: [Getrocknete Kaki]
    zh-Hans: [柿饼]
    zh-Hant: [柿餅]
  servings: { piece: 34 }
  waterContent: { foodId: persimmon, fromPercent: 80.32, toPercent: 23.01, reference: sr26 09263 09264 }

- id: apple-dried
  category: fruit
  mealRole: fruit
  preparation: dried
  frequency: rare
  names:
    en: [Dried apple, apple rings]
    fr: [Pommes séchées]
    es: [Manzana deshidratada]
    de: [Getrocknete Apfelringe]
    zh-Hans: [苹果干]
    zh-Hant: [蘋果乾]
  servings: { handful: 30, piece: 6.4 }
  waterContent: { foodId: apple, fromPercent: 85.56, toPercent: 31.76, reference: sr26 09003 09011 }

- id: rhubarb
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Rhubarb]
    fr: [Rhubarbe]
    es: [Ruibarbo]
    de: [Rhabarber]
    zh-Hans: [食用大黄]
    zh-Hant: [食用大黃]
  servings: { cup: 122, piece: 51 }
  similarFoodId: celery

- id: quince
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Quince]
    fr: [Coing]
    es: [Membrillo (fruta)]
    de: [Quitte]
    zh-Hans: [榅桲]
    zh-Hant: [榅桲]
  servings: { medium: 92 }
  similarFoodId: asian-pear

- id: loquat
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Loquat]
    fr: [Nèfle du Japon]
    es: [Níspero]
    de: [Wollmispel, Loquat]
    zh-Hans: [枇杷]
    zh-Hant: [枇杷]
  servings: { handful: 80, piece: 16 }
  similarFoodId: peach

- id: star-fruit
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Star fruit, carambola]
    fr: [Carambole]
    es: [Carambola]
    de: [Sternfrucht, Karambole]
    zh-Hans: [杨桃]
    zh-Hant: [楊桃]
  servings: { medium: 91, cup: 108 }
  similarFoodId: dragon-fruit

- id: wax-apple
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Wax apple, rose apple]
    fr: [Jamalac]
    es: [Manzana de agua, pomarrosa]
    de: [Javaapfel]
    zh-Hans: [莲雾]
    zh-Hant: [蓮霧]
  servings: { medium: 100 }
  similarFoodId: dragon-fruit

- id: custard-apple
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Custard apple, cherimoya, sugar apple, soursop]
    fr: [Chérimole, pomme cannelle, corossol]
    es: [Chirimoya, anona, guanábana]
    de: [Cherimoya, Zimtapfel]
    zh-Hans: [番荔枝, 释迦果]
    zh-Hant: [釋迦, 鳳梨釋迦, 番鬼荔枝]
  servings: { cup: 160, medium: 235 }
  similarFoodId: mango

- id: jackfruit
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Jackfruit]
    fr: [Fruit du jacquier]
    es: [Yaca, jaca]
    de: [Jackfrucht]
    zh-Hans: [菠萝蜜]
    zh-Hant: [波羅蜜, 大樹菠蘿]
  servings: { cup: 165, piece: 20 }
  similarFoodId: mango

- id: durian
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Durian]
    fr: [Durian]
    es: [Durián]
    de: [Durian]
    zh-Hans: [榴莲, 榴梿, 留莲, 猫山王, 金枕榴莲]
    zh-Hant: [榴槤, 榴蓮]
  servings: { piece: 80, cup: 243 }
  similarFoodId: avocado

- id: mangosteen
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Mangosteen]
    fr: [Mangoustan]
    es: [Mangostán]
    de: [Mangostane]
    zh-Hans: [山竹]
    zh-Hant: [山竹]
  servings: { portion: 90, piece: 30 }
  similarFoodId: mango

- id: prickly-pear
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Prickly pear, cactus fruit]
    fr: [Figue de Barbarie]
    es: [Higo chumbo, tuna]
    de: [Kaktusfeige]
    zh-Hans: [仙人掌果]
    zh-Hant: [仙人掌果]
  servings: { medium: 103, cup: 149 }
  similarFoodId: dragon-fruit

- id: tamarind
  category: fruit
  mealRole: cookingIngredient
  preparation: raw
  frequency: rare
  names:
    en: [Tamarind, tamarind paste, tamarind pulp, tamarind concentrate]
    fr: [Tamarin, pâte de tamarin]
    es: [Tamarindo, pulpa de tamarindo]
    de: [Tamarinde, Tamarindenpaste]
    zh-Hans: [酸角, 罗望子]
    zh-Hant: [羅望子, 羅望子醬, 酸子]
  servings: { tablespoon: 15, piece: 2 }
  similarFoodId: physalis

- id: elderberries
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Elderberries]
    fr: [Baies de sureau]
    es: [Bayas de saúco]
    de: [Holunderbeeren, Fliederbeeren, Holunder]
    zh-Hans: [接骨木莓]
    zh-Hant: [接骨木莓]
  servings: { halfCup: 73 }
  similarFoodId: bayberry

- id: rambutan
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Rambutan]
    fr: [Ramboutan]
    es: [Rambután]
    de: [Rambutan]
    zh-Hans: [红毛丹]
    zh-Hant: [紅毛丹]
  servings: { portion: 90, piece: 9 }
  similarFoodId: mango

- id: acai
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Açaí (unsweetened pulp), acai berries]
    fr: [Açaï (pulpe non sucrée)]
    es: [Açaí (pulpa sin azúcar), asaí]
    de: [Açaí (ungesüßtes Püree)]
    zh-Hans: [巴西莓]
    zh-Hant: [巴西莓]
  servings: { packet: 100 }
  similarFoodId: avocado

- id: yuzu
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Yuzu, yuzu juice]
    fr: [Yuzu]
    es: [Yuzu]
    de: [Yuzu]
    zh-Hans: [日本柚子]
    zh-Hant: [日本柚子]
  servings: { tablespoon: 15, medium: 50 }
  similarFoodId: mandarin

- id: acerola
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Acerola]
    fr: [Acérola]
    es: [Acerola]
    de: [Acerola]
    zh-Hans: [针叶樱桃]
    zh-Hant: [西印度櫻桃]
  servings: { halfCup: 49, piece: 5 }
  similarFoodId: cherries

- id: sapodilla
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Sapodilla, chikoo, sapote, mamey]
    fr: [Sapotille]
    es: [Zapote, chicozapote, mamey, lúcuma]
    de: [Sapodilla, Breiapfel, Sapote]
    zh-Hans: [人心果]
    zh-Hant: [人心果]
  servings: { medium: 170 }
  similarFoodId: mango

- id: feijoa
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Feijoa, pineapple guava]
    fr: [Feijoa]
    es: [Feijoa]
    de: [Feijoa, Ananasguave]
    zh-Hans: [斐济果]
    zh-Hant: [斐濟果]
  servings: { piece: 42 }
  similarFoodId: mango

- id: tamarillo
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Tamarillo, tree tomato]
    fr: [Tamarillo]
    es: [Tomate de árbol, tamarillo]
    de: [Tamarillo, Baumtomate]
    zh-Hans: [树番茄]
    zh-Hant: [樹番茄]
  servings: { piece: 60 }
  similarFoodId: physalis

- id: hawthorn-fruit
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Hawthorn berries]
    fr: [Cenelles, azeroles]
    es: [Tejocote, majuelas]
    de: [Weißdornfrüchte]
    zh-Hans: [山楂, 山里红, 红果, 鲜山楂]
    zh-Hant: [山楂, 仙楂]
  servings: { handful: 50, piece: 8 }
  similarFoodId: jujube

- id: pear-canned
  category: fruit
  mealRole: fruit
  preparation: canned
  frequency: rare
  names:
    en: [Canned pears, tinned pears, pears in syrup]
    fr: [Poires au sirop]
    es: [Peras en almíbar]
    de: [Birnen aus der Dose, Dosenbirnen, Birnenkompott]
    zh-Hans: [梨罐头]
    zh-Hant: [西洋梨罐頭, 罐頭啤梨]
  servings: { halfCup: 133, half: 76 }
  recipe:
    origin: project
    ingredients: { pear: 60, water: 27, sugar: 13 }

- id: salak
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Salak, snake fruit]
    fr: [Salak]
    es: [Salak]
    de: [Salak, Schlangenfrucht]
    zh-Hans: [蛇皮果]
    zh-Hant: [蛇皮果]
  servings: { piece: 50 }
  similarFoodId: jujube

- id: sea-buckthorn-berries
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Sea buckthorn berries]
    fr: [Baies d’argousier]
    es: [Bayas de espino amarillo]
    de: [Sanddornbeeren, Sanddorn]
    zh-Hans: [沙棘果]
    zh-Hant: [沙棘果]
  servings: { handful: 40 }
  similarFoodId: bayberry

- id: mandarin-canned
  category: fruit
  mealRole: fruit
  preparation: canned
  frequency: rare
  names:
    en: [Canned mandarins, tinned mandarins, canned mandarin oranges]
    fr: [Mandarines au sirop]
    es: [Mandarinas en almíbar]
    de: [Mandarinen aus der Dose, Dosenmandarinen]
    zh-Hans: [橘子罐头]
    zh-Hant: [橘子罐頭]
  servings: { halfCup: 126 }
  recipe:
    origin: project
    ingredients: { mandarin: 60, water: 27, sugar: 13 }

- id: sugarcane
  category: fruit
  mealRole: fruit
  preparation: ready
  frequency: common
  names:
    en: [Sugarcane]
    fr: [Canne à sucre]
    es: [Caña de azúcar]
    de: [Zuckerrohr]
    zh-Hans: [甘蔗, 果蔗]
    zh-Hant: [甘蔗]
  servings: { portion: 200 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sugar-brown: 16, water: 84 } }

- id: wampee
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Wampee]
    fr: [Wampi]
    es: [Wampi]
    de: [Wampi]
    zh-Hans: [黄皮, 黄皮果]
    zh-Hant: [黃皮]
  servings: { portion: 100 }
  similarFoodId: mandarin

- id: pepino-melon
  category: fruit
  mealRole: fruit
  preparation: raw
  frequency: rare
  names:
    en: [Pepino melon]
    fr: [Poire-melon]
    es: [Pepino dulce]
    de: [Melonenbirne]
    zh-Hans: [人参果]
    zh-Hant: [人參果, 香瓜茄]
  servings: { medium: 120 }
  similarFoodId: melon
