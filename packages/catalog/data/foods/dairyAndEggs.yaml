- id: egg-boiled
  category: dairyAndEggs
  mealRole: protein
  preparation: cooked
  frequency: everyday
  names:
    en: [Egg (boiled), hard-boiled egg, soft-boiled egg, poached egg, pickled egg]
    fr: [Œuf (cuit), œuf dur, œuf à la coque, œuf mollet, œuf poché, œuf cocotte]
    es: [Huevo (cocido), huevo duro, huevo pasado por agua, huevo escalfado, huevo tibio, huevo hervido, blanquillo, huevos camperos, huevos de gallina, huevos de campo, huevo poché, huevo blanco, huevo rojo, docena de huevos, huevo a la copa, uevo]
    de: [Ei (gekocht), Eier, Frühstücksei, Hühnerei, pochiertes Ei, gekochtes Ei, hartgekochtes Ei, weichgekochtes Ei, Soleier, Ostereier, verlorene Eier, weiches Ei, hartes Ei, Freilandeier]
    zh-Hans: [鸡蛋（熟）, 蛋, 水煮蛋, 煮鸡蛋, 白煮蛋, 溏心蛋, 土鸡蛋, 柴鸡蛋, 温泉蛋, 蛋类, 笨鸡蛋, 草鸡蛋, 乌鸡蛋, 白水蛋, 鸡子, 水波蛋]
    zh-Hant: [雞蛋（熟）, 蛋, 水煮蛋, 溏心蛋, 溫泉蛋, 烚蛋, 白煮蛋, 土雞蛋, 鷄蛋, 水波蛋, 半熟蛋, 放牧蛋, 糖心蛋]
  servings: { piece: 50, portion: 100 }
  measurements:
    - [nhc-2024, 鸡蛋(熟), 1]

- id: milk-whole
  category: dairyAndEggs
  mealRole: drink
  preparation: ready
  frequency: everyday
  names:
    en: [Whole milk, milk, full-fat milk, cow’s milk, full cream milk, homogenized milk, vitamin D milk, raw milk]
    fr: [Lait entier, lait de vache, lait cru, lait de brebis]
    es: [Leche entera, leche, leche de vaca, productos lácteos]
    de: [Vollmilch, Milch, Kuhmilch, H-Milch, Frischmilch, "Milch 3,5 %", Heumilch, Rohmilch, Weidemilch, Landmilch, Vorzugsmilch, Alpenmilch, haltbare Milch, warme Milch, Trinkmilch]
    zh-Hans: [全脂牛奶, 牛奶, 纯牛奶, 鲜奶, 奶, 鲜牛奶, 牛乳, 特仑苏, 金典, 伊利, 蒙牛, 光明牛奶, 高钙奶, 热牛奶, 水牛奶, 奶制品, 乳制品, 奶类, 骆驼奶, 蒙牛纯牛奶, 伊利纯牛奶]
    zh-Hant: [全脂牛奶, 牛奶, 鮮奶, 鮮乳, 保久乳, 奶, 牛乳, 全脂鮮奶, 全脂鮮乳, 全脂奶]
  servings: { glass: 244, cup: 244, fluidOunce: 30 }
  measurements:
    - [usda-2025, Milk, 0.0]

- id: milk-low-fat
  category: dairyAndEggs
  mealRole: drink
  preparation: ready
  frequency: everyday
  names:
    en: [Low-fat milk, semi-skimmed milk, 2% milk, 1% milk, reduced-fat milk]
    fr: [Lait demi-écrémé, lait, produits laitiers, lait UHT, lait 1/2 écrémé, Lactel, Candia, lait chaud]
    es: [Leche semidesnatada, leche semidescremada]
    de: [Fettarme Milch, Halbfettmilch, "Milch 1,5 %", teilentrahmte Milch]
    zh-Hans: [低脂牛奶, 低脂奶]
    zh-Hant: [低脂牛奶, 低脂鮮乳, 低脂奶, 低脂鮮奶]
  servings: { glass: 244, cup: 244, fluidOunce: 30 }
  protectiveKind: lowFatDairy
  measurements:
    - [usda-2025, 'Milk, 2% fat', 0.6]

- id: milk-skim
  category: dairyAndEggs
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Skim milk, skimmed milk, nonfat milk, fat-free milk, skimmed cow’s milk]
    fr: [Lait écrémé]
    es: [Leche desnatada, leche descremada]
    de: [Magermilch, entrahmte Milch]
    zh-Hans: [脱脂牛奶, 脱脂奶]
    zh-Hant: [脫脂牛奶, 脫脂奶, 脫脂鮮奶, 脫脂鮮乳]
  servings: { glass: 244, cup: 244, fluidOunce: 30 }
  protectiveKind: lowFatDairy
  similarFoodId: milk-low-fat

- id: yogurt-plain
  category: dairyAndEggs
  mealRole: breakfast
  preparation: ready
  frequency: everyday
  names:
    en: [Yogurt (plain), yoghurt, natural yogurt, whole milk yogurt]
    fr: [Yaourt (nature), yogourt, yaourt au lait entier, yaourt de brebis, yaourt de chèvre, yaourt brassé, laitage, yaourt bifidus, Danone, yahourt, yaourth, yoghourt, pot de yaourt, yaourt sans sucre, yaourt bulgare, yaourt velouté, lait caillé, Activia nature, yaourt au lait de brebis, yaourt au lait de chèvre]
    es: [Yogur (natural), yogurt, yogur sin azúcar, bífidus, yogur sin lactosa, yogur de cabra]
    de: [Joghurt (natur), Naturjoghurt, Jogurt, Vollmilchjoghurt, laktosefreier Joghurt, Schafjoghurt, Ziegenjoghurt, Yoghurt]
    zh-Hans: [酸奶（原味）, 无糖酸奶, 酸牛奶]
    zh-Hant: [優格（原味）, 無糖優格, 酸奶, 原味乳酪, 純乳酪, 天然優格, 全脂優格]
  servings: { container: 170, small: 113, cup: 245 }
  measurements:
    - [usda-2025, 'Yogurt, plain', 7.0]
    - [usda-2025, Yogurt (not further specified), 5.2]

- id: yogurt-low-fat
  category: dairyAndEggs
  mealRole: breakfast
  preparation: ready
  frequency: everyday
  names:
    en: [Low-fat yogurt (plain), nonfat yogurt, fat-free yogurt, low-fat yoghurt]
    fr: [Yaourt maigre (nature), yaourt 0%, yaourt allégé, Taillefine, yaourt nature 0%, Sveltesse]
    es: [Yogur desnatado (natural), yogur descremado, yogur light, yogur bajo en grasa]
    de: [Magerjoghurt (natur), fettarmer Joghurt]
    zh-Hans: [低脂酸奶（无糖）, 脱脂酸奶]
    zh-Hant: [低脂優格（無糖）, 脫脂優格]
  servings: { container: 170, small: 113, cup: 245 }
  protectiveKind: lowFatDairy
  measurements:
    - [usda-2025, 'Yogurt, regular, nonfat, plain', 8.28]

- id: yogurt-greek
  category: dairyAndEggs
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Greek yogurt, Greek yoghurt, strained yogurt, labneh, nonfat Greek yogurt, low-fat Greek yogurt, fat-free Greek yogurt, Fage, Chobani, Oikos]
    fr: [Yaourt à la grecque, yaourt grec]
    es: [Yogur griego, jocoque]
    de: [Griechischer Joghurt, Sahnejoghurt, türkischer Joghurt, Süzme]
    zh-Hans: [希腊酸奶]
    zh-Hant: [希臘優格, 希臘乳酪, 無糖希臘優格, 希臘式優格, 水切優格]
  servings: { container: 150, cup: 245 }
  similarFoodId: yogurt-low-fat

- id: yogurt-fruit
  category: dairyAndEggs
  mealRole: dessert
  preparation: ready
  frequency: everyday
  names:
    en: [Fruit yogurt, flavored yogurt, strawberry yogurt, vanilla yogurt, light yogurt, Yoplait, Activia, Go-Gurt, Müller Corner, low-fat fruit yogurt, blueberry yogurt, peach yogurt, fruit Greek yogurt, vanilla Greek yogurt, fruit yoghurt]
    fr: [Yaourt aux fruits, yaourt aromatisé, yaourt sucré, yaourt à la vanille, Activia, yaourt à la fraise, Perle de lait, Petits Filous, Danonino, Panier de Yoplait, yaourt au citron, yaourt à la pêche, yaourt à l’abricot, yaourt à la framboise, yaourt à la cerise, yaourt à la myrtille, yaourt coco, yaourt aux fruits rouges, fromage blanc aux fruits, fromage blanc sucré, petit-suisse aux fruits, yaourt La Laitière, yaourt au miel, yaourt à l’ananas, yaourt aux pruneaux]
    es: [Yogur de frutas, yogur de sabores, yogur de fresa, Danonino, yogur azucarado, yogur de vainilla, yogur de limón, yogur de durazno, yogur de frutilla, yogur con cereales, Activia, yogur de coco]
    de: [Fruchtjoghurt, Erdbeerjoghurt, Vanillejoghurt, Fruchtquark, Quarkspeise, Kirschjoghurt, Erdbeerquark, Joghurt mit Früchten, Fruchtzwerge, Himbeerjoghurt, Heidelbeerjoghurt, Pfirsichjoghurt, Stracciatellajoghurt, Nussjoghurt, Schokojoghurt, Mokkajoghurt, Vanillequark, Almighurt, Joghurt mit der Ecke, Obstgarten, Früchtejoghurt, Topfencreme, Quarkcreme, Joghurt mit Honig, Bananenquark, Kirschquark, Pascha, Zitronenjoghurt]
    zh-Hans: [果味酸奶, 风味酸奶, 果粒酸奶, 老酸奶, 安慕希, 纯甄, 莫斯利安, 炒酸奶, 水果捞, 伊利酸奶, 蒙牛酸奶, 光明酸奶]
    zh-Hant: [水果優格, 調味優格, 果味乳酪]
  servings: { container: 170, small: 113, cup: 245 }
  similarFoodId: yogurt-plain

- id: butter
  category: dairyAndEggs
  mealRole: savorySpread
  preparation: ready
  frequency: everyday
  names:
    en: [Butter, salted butter, unsalted butter, light butter, whipped butter, spreadable butter, Lurpak]
    fr: [Beurre, beurre doux, beurre demi-sel, beurre salé, beurre allégé, noix de beurre, noisette de beurre, beurre Président, beurre de baratte]
    es: [Mantequilla, mantequilla sin sal, manteca de vaca, mantequilla con sal]
    de: [Butter, Süßrahmbutter, Halbfettbutter, Sauerrahmbutter, Markenbutter, Teebutter, Salzbutter, Anke, Kerrygold, Ziegenbutter, Joghurtbutter]
    zh-Hans: [黄油]
    zh-Hant: [奶油, 牛油, 無鹽奶油, 有鹽奶油, 含鹽奶油, 無鹽牛油, 有鹽牛油, 發酵奶油, 黃油]
  servings: { tablespoon: 14, teaspoon: 5, piece: 7 }
  measurements:
    - [usda-2023, Butter, 0]

- id: cheese
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: everyday
  names:
    en: [Cheese, cheese board, cheese plate]
    fr: [Fromage, fromage allégé, plateau de fromages, fromage de vache, portion de fromage]
    es: [Queso, tabla de quesos, queso de vaca, queso light, queso ahumado]
    de: [Käse, Schnittkäse, Käseaufschnitt, Scheibenkäse, Käsescheiben, Käseplatte, Käsewürfel, Räucherkäse]
    zh-Hans: [奶酪, 芝士, 干酪, 起司, 乳扇, 奶疙瘩, 奶皮子]
    zh-Hant: [起司, 乳酪, 芝士, 起士]
  servings: { portion: 30, slice: 21 }
  measurements:
    - [nhc-2024, 奶酪, 2]

- id: cheddar
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: everyday
  names:
    en: [Cheddar, cheddar cheese, Red Leicester, Double Gloucester, Wensleydale, Cheshire cheese, sharp cheddar, mature cheddar, reduced-fat cheese, low-fat cheese, reduced-fat cheddar, Colby, tasty cheese, cheese curds, white cheddar, mild cheddar, marble cheese]
    fr: [Cheddar, fromage en grains]
    es: [Queso cheddar]
    de: [Cheddar, Chester]
    zh-Hans: [切达奶酪, 车达芝士]
    zh-Hant: [切達起司, 巧達起司, 車打芝士, 切達乳酪, 巧達乳酪, 切德起司, 車達芝士, 切達起司片, 巧達起士, 切達起士]
  servings: { portion: 30, slice: 21, cup: 113 }
  similarFoodId: provolone

- id: mozzarella
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: everyday
  names:
    en: [Mozzarella, mozzarella cheese, string cheese, burrata, bocconcini, part-skim mozzarella, cheese stick]
    fr: [Mozzarella, burrata, mozarella, mozza, mozzarella di bufala]
    es: [Mozzarella, queso mozzarella, muzzarella, burrata, queso para pizza, mozzarella de búfala, mozarela, musarela, queso doble crema, scamorza]
    de: [Mozzarella, Büffelmozzarella, Burrata]
    zh-Hans: [马苏里拉奶酪, 马苏里拉芝士]
    zh-Hant: [莫札瑞拉起司, 水牛芝士, 莫扎瑞拉, 莫扎瑞拉起司, 莫札瑞拉乳酪, 馬蘇里拉, 馬蘇里拉芝士, 馬茲瑞拉, 莫薩里拉芝士, 水牛起司, 水牛乳酪, 布拉塔, 布拉塔起司, 莫札瑞拉乳酪絲, 莫札瑞拉起士]
  servings: { portion: 30, piece: 125, cup: 113 }
  similarFoodId: provolone

- id: parmesan
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Parmesan, parmesan cheese, Parmigiano Reggiano, Grana Padano, pecorino, hard cheese, Asiago, Romano cheese]
    fr: [Parmesan, grana padano, pecorino]
    es: [Queso parmesano, parmesano, grana padano, pecorino, queso reggianito, queso sardo, queso duro, queso padano]
    de: [Parmesan, Grana Padano, Pecorino, Hartkäse, Parmesankäse, Sbrinz]
    zh-Hans: [帕玛森奶酪, 帕尔马干酪]
    zh-Hant: [帕瑪森起司, 巴馬臣芝士, 帕馬森起司, 帕瑪森乳酪, 帕馬森乳酪, 帕瑪森起司粉, 帕米吉安諾, 帕達諾起司, 佩科里諾, 羅馬羊奶起司, 巴馬芝士, 帕瑪森起士]
  servings: { tablespoon: 6, portion: 30 }
  similarFoodId: cheese-grated

- id: cheese-grated
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Grated cheese, shredded cheese, Mexican blend cheese, Italian blend cheese]
    fr: [Fromage râpé, gruyère râpé, emmental râpé]
    es: [Queso rallado, queso para gratinar, mezcla de quesos, queso en polvo, queso en hebras, queso de rallar]
    de: [Geriebener Käse, Reibekäse, Streukäse, Pizzakäse, Gratinkäse]
    zh-Hans: [奶酪碎, 芝士粉, 芝士碎]
    zh-Hant: [起司絲, 起司粉, 乳酪絲, 芝士碎, 芝士粉, 披薩起司, 焗烤起司, 乳酪粉, 披薩乳酪絲, 起士絲, 起士粉]
  servings: { handful: 30, tablespoon: 6, cup: 100 }
  measurements:
    - [usda-2025, 'Cheese, grated', 13.0]

- id: emmental
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: everyday
  names:
    en: [Swiss cheese, Emmental, Jarlsberg]
    fr: [Emmental, Leerdammer, maasdam, emmenthal, fromage emmental, emental, fromage suisse, Fol Épi]
    es: [Queso emmental, queso suizo]
    de: [Emmentaler, Maasdamer, Leerdammer, Schweizer Käse, Emmenthaler]
    zh-Hans: [埃曼塔奶酪, 瑞士奶酪]
    zh-Hant: [艾曼塔起司, 瑞士起司, 艾曼塔乳酪, 愛曼塔起司, 瑞士芝士, 大孔芝士]
  servings: { portion: 30, slice: 21 }
  similarFoodId: provolone

- id: gruyere
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Gruyère or Comté, Gruyère, Comté, Alpine cheese, Gruyère cheese]
    fr: [Comté ou gruyère, comté, gruyère, beaufort, abondance, appenzeller, fromage comté, fromage gruyère, fromage à pâte dure, tête de moine, fromage à pâte pressée, Étivaz, conté]
    es: [Queso gruyer, gruyère, comté, queso gruyere, queso comté]
    de: [Bergkäse, Gruyère, Greyerzer, Appenzeller, Comté, Tête de Moine, Almkäse, Alpkäse, Heumilchkäse, Allgäuer Bergkäse, Fonduekäse, Bergbauernkäse]
    zh-Hans: [格吕耶尔奶酪, 孔泰奶酪]
    zh-Hant: [葛瑞爾起司, 康堤起司, 格魯耶爾起司, 葛瑞爾乳酪, 康提起司, 孔泰乳酪]
  servings: { portion: 30, slice: 21 }
  similarFoodId: provolone

- id: gouda
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Gouda or Edam, Gouda, Edam, Havarti, Babybel, Gouda cheese, Havarti cheese, Edam cheese]
    fr: [Gouda ou édam, gouda, édam, mimolette, Babybel, mimolette vieille]
    es: [Queso gouda, edam, queso de bola, havarti, queso de barra, queso de máquina, queso tybo, queso pategrás, queso Mar del Plata, queso gauda, queso holandés, queso maasdam, queso para fundir, queso edam, queso havarti]
    de: [Gouda oder Edamer, Gouda, Edamer, Butterkäse, Tilsiter, Esrom, Kaschkawal, Kaşar, junger Gouda, alter Gouda, mittelalter Gouda, Wilstermarschkäse, Steppenkäse, Danbo, Geheimratskäse, Old Amsterdam, Beemster, Rahmkäse, Bockshornkleekäse, Kräuterkäse, Pfefferkäse, Käsesticks, Magerkäse, Käsespieße, Chilikäse]
    zh-Hans: [高达奶酪, 艾达姆奶酪]
    zh-Hant: [高達起司, 艾登起司, 高達乳酪, 高達芝士, 豪達起司, 艾登乳酪]
  servings: { portion: 30, slice: 21 }
  similarFoodId: provolone

- id: camembert
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Camembert or Brie, Camembert, Brie, Brie cheese]
    fr: [Camembert ou brie, camembert, brie, coulommiers, fromage à pâte molle, Caprice des Dieux, chaource, brillat-savarin, neufchâtel, saint-marcellin, saint-félicien, fromage camembert, fromage brie, brie de Meaux, camenbert, Saint Albray, Pavé d’Affinois, tomme vaudoise, camembert Président, carré de l’Est, Cœur de Lion]
    es: [Queso camembert o brie, camembert, brie]
    de: [Camembert oder Brie, Camembert, Brie, Weichkäse, Ofenkäse, Backcamembert]
    zh-Hans: [卡门贝尔奶酪, 布里奶酪]
    zh-Hant: [卡門貝爾起司, 布里起司, 卡門貝爾乳酪, 金文畢芝士, 布里乳酪, 布利起司, 布里芝士, 白黴起司]
  servings: { portion: 30, piece: 38 }
  similarFoodId: provolone

- id: feta
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Feta, feta cheese]
    fr: [Feta]
    es: [Queso feta]
    de: [Feta, Schafskäse, Hirtenkäse, Fetakäse, Salzlakenkäse, Schafkäse, Brimsen, Bryndza, Sirene, Beyaz Peynir, Balkankäse, Weißkäse, Telemea]
    zh-Hans: [菲达奶酪]
    zh-Hant: [菲達起司, 費塔起司, 菲達乳酪, 菲達芝士, 希臘羊奶起司]
  servings: { portion: 38, cup: 150 }
  similarFoodId: provolone

- id: goat-cheese
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Goat cheese, goat’s cheese, chèvre]
    fr: [Fromage de chèvre, chèvre, bûche de chèvre, crottin, chèvre frais, rocamadour, chabichou, sainte-maure, picodon, cabécou, Chavroux, valençay, selles-sur-cher, pélardon, banon, crottin de Chavignol, Petit Billy, tomme de chèvre, chèvre sec, pouligny, bûchette de chèvre, chèvre cendré]
    es: [Queso de cabra, rulo de cabra, queso majorero, queso payoyo]
    de: [Ziegenkäse, Ziegenfrischkäse, Ziegengouda, Ziegenrolle, Ziegencamembert]
    zh-Hans: [山羊奶酪]
    zh-Hant: [山羊起司, 山羊乳酪, 羊奶起司, 羊奶芝士, 山羊芝士]
  servings: { portion: 30, slice: 15 }
  similarFoodId: provolone

- id: blue-cheese
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Blue cheese, Stilton, Gorgonzola, Roquefort, blue cheese crumbles, Gorgonzola cheese, Stilton cheese]
    fr: [Fromage bleu, bleu, roquefort, gorgonzola, fourme d’Ambert, bleu d’Auvergne, bleu de Bresse, Saint Agur, bleu des Causses, bleu de Gex, fromage à pâte persillée, fromage roquefort]
    es: [Queso azul, cabrales, roquefort, gorgonzola, queso de Cabrales, queso de Valdeón, queso roquefort, queso gorgonzola]
    de: [Blauschimmelkäse, Gorgonzola, Roquefort, Bavaria blu, Cambozola, Edelpilzkäse, Danablu, Österkron]
    zh-Hans: [蓝纹奶酪]
    zh-Hant: [藍紋起司, 藍芝士, 藍紋乳酪, 藍黴起司, 藍紋芝士, 古岡左拉, 戈貢佐拉, 洛克福]
  servings: { portion: 30, tablespoon: 9 }
  similarFoodId: provolone

- id: manchego
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Manchego, sheep’s cheese]
    fr: [Fromage de brebis, manchego, ossau-iraty, Etorki, P’tit Basque, tomme de brebis, fromage basque, fromage corse]
    es: [Queso manchego, queso curado, queso semicurado, queso de oveja, idiazábal, queso viejo, queso añejo, queso roncal, queso zamorano, torta del Casar, queso de mezcla, queso idiazábal, queso manchego curado]
    de: [Manchego]
    zh-Hans: [曼彻格奶酪, 绵羊奶酪]
    zh-Hant: [曼徹格起司, 綿羊起司]
  servings: { portion: 30, slice: 15 }
  similarFoodId: provolone

- id: raclette-cheese
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Raclette cheese, fontina]
    fr: [Fromage à raclette, morbier]
    es: [Queso raclette]
    de: [Raclettekäse]
    zh-Hans: [拉可雷特奶酪]
    zh-Hant: [瑞克雷起司]
  servings: { portion: 60, slice: 30 }
  similarFoodId: provolone

- id: tomme
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: rare
  names:
    en: [Tomme or Cantal, semi-hard cheese]
    fr: [Tomme ou cantal, tomme, cantal, saint-nectaire, saint-paulin, salers, Port-Salut, tomme de Savoie, laguiole, Chaussée aux Moines, vacherin fribourgeois, Oka, tome, tome des Bauges, tomme des Pyrénées, fromage cantal, St Nectaire, fromage d’abbaye, bethmale, cantal entre-deux, tomme de montagne]
    es: [Queso tierno, tetilla, queso mantecoso, queso cremoso, queso Mahón, queso de Arzúa, queso gallego, queso port salut, queso chanco, queso cuartirolo, queso de tetilla, queso San Simón, queso fontina, queso paipa, queso andino]
    de: [Tomme, halbfester Schnittkäse]
    zh-Hans: [半硬质奶酪]
    zh-Hant: [半硬質起司]
  servings: { portion: 30, slice: 21 }
  similarFoodId: provolone

- id: washed-rind-cheese
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: rare
  names:
    en: [Washed-rind cheese, Muenster, Limburger, taleggio, Muenster cheese]
    fr: [Fromage à croûte lavée, reblochon, munster, maroilles, époisses, mont d’or, pont-l’évêque, livarot, vacherin Mont-d’Or, Herve, langres, boulette d’Avesnes, roblochon, Chaumes, Vieux Pané, vieux-lille, boîte chaude, vacherin]
    es: [Queso de corteza lavada, munster]
    de: [Rotschmierkäse, Limburger, Romadur, Münsterkäse, Harzer Käse, Harzer Roller, Handkäse, Handkäs mit Musik, Sauermilchkäse, Quargel, Schabziger, Graukäse, Weißlacker, Bierkäse, Mainzer Käse, Korbkäse, Backsteinkäse, Steirerkas, Olmützer Quargel]
    zh-Hans: [洗浸奶酪]
    zh-Hant: [洗皮起司]
  servings: { portion: 30, slice: 21 }
  similarFoodId: provolone

- id: cheese-processed
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Processed cheese, American cheese, cheese slices, cheese spread, Velveeta, Dairylea, nacho cheese, Kraft Singles, Cheez Whiz, Laughing Cow, spray cheese]
    fr: [Fromage fondu, Vache qui rit, crème de gruyère, cancoillotte, Apéricube, Toastinette, fromage à croque-monsieur]
    es: [Queso procesado, quesitos, queso americano, queso amarillo, queso en lonchas, queso fundido, tranchetes, queso en porciones, queso en fetas, queso laminado, queso para sándwich]
    de: [Schmelzkäse, Scheibletten, Streichkäse, Kochkäse, Schmelzkäseecken, Schmierkäse, Toastkäse, Sahneschmelzkäse]
    zh-Hans: [再制奶酪, 芝士片, 奶酪棒]
    zh-Hant: [起司片, 加工起司, 芝士片, 起士片, 乳酪片, 片裝芝士]
  servings: { slice: 21, portion: 30 }
  measurements:
    - [usda-2025, 'Cheese, American', 7.0]
    - [usda-2025, 'Cheese, processed (unspecified)', 2.0]

- id: cream-cheese
  category: dairyAndEggs
  mealRole: savorySpread
  preparation: ready
  frequency: common
  names:
    en: [Cream cheese, soft cheese, Philadelphia, light cream cheese, low-fat cream cheese, fat-free cream cheese, cream cheese spread, flavored cream cheese, Boursin, strawberry cream cheese]
    fr: [Fromage à tartiner, fromage frais, Philadelphia, Boursin, Kiri, St Môret, Carré Frais, fromage à la crème, Tartare ail et fines herbes, fromage ail et fines herbes, Saint-Môret, cervelle de canut, Madame Loïk]
    es: [Queso crema, queso de untar, Philadelphia, queso para untar, queso untable, queso Philadelphia, Casancrem]
    de: [Frischkäse, Kräuterfrischkäse, Philadelphia, Doppelrahmfrischkäse, Exquisa, Almette, Bresso, Buko, Gervais, Brunch-Aufstrich, Frischkäse light, Meerrettichfrischkäse]
    zh-Hans: [奶油奶酪, 奶油芝士]
    zh-Hant: [奶油乳酪, 奶油起司, 忌廉芝士, 奶油起士, 奶油芝士, 乳酪抹醬]
  servings: { portion: 30, tablespoon: 15 }
  similarFoodId: cottage-cheese

- id: cottage-cheese
  category: dairyAndEggs
  mealRole: protein
  preparation: ready
  frequency: common
  names:
    en: [Cottage cheese, low-fat cottage cheese, fat-free cottage cheese, cottage cheese with fruit]
    fr: [Cottage cheese, fromage cottage]
    es: [Queso cottage]
    de: [Hüttenkäse, körniger Frischkäse]
    zh-Hans: [茅屋奶酪]
    zh-Hant: [茅屋起司, 茅屋芝士, 茅屋乳酪, 卡特基起司]
  servings: { halfCup: 105, cup: 210, tablespoon: 15 }
  measurements:
    - [usda-2025, 'Cheese, cottage', 8.0]

- id: quark
  category: dairyAndEggs
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Quark, fromage frais, curd cheese]
    fr: [Fromage blanc, petit-suisse, faisselle, séré, fromage blanc battu, fromage blanc 20%, fromage blanc 0%, fromage blanc de campagne, Fjord, Calin, maquée]
    es: [Queso quark, queso fresco batido, petit suisse]
    de: [Quark, Magerquark, Speisequark, Topfen, Kräuterquark, Sahnequark, Magertopfen, Schichtkäse, Kräuterdip, Tworog, Twaróg, Bibeleskäs, Frühlingsquark, Schnittlauchquark, Quark mit Leinöl, Halbfettquark]
    zh-Hans: [夸克奶酪]
    zh-Hant: [夸克起司]
  servings: { portion: 125, container: 250, tablespoon: 20 }
  similarFoodId: cottage-cheese

- id: skyr
  category: dairyAndEggs
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Skyr (plain), Icelandic yogurt]
    fr: [Skyr (nature)]
    es: [Skyr (natural)]
    de: [Skyr (natur)]
    zh-Hans: [冰岛酸奶（无糖）]
    zh-Hant: [冰島優格（無糖）]
  servings: { container: 150, cup: 245 }
  protectiveKind: lowFatDairy
  similarFoodId: yogurt-low-fat

- id: ricotta
  category: dairyAndEggs
  mealRole: cookingIngredient
  preparation: ready
  frequency: common
  names:
    en: [Ricotta, ricotta cheese]
    fr: [Ricotta, brousse, brocciu]
    es: [Requesón, ricota, ricotta, mató, queso ricota]
    de: [Ricotta, Ziger, Lor]
    zh-Hans: [里科塔奶酪, 乳清奶酪]
    zh-Hant: [瑞可塔起司, 瑞可達, 瑞可達起司, 瑞可塔乳酪, 里考塔, 力可達芝士]
  servings: { portion: 62, halfCup: 123, tablespoon: 15 }
  similarFoodId: cottage-cheese

- id: mascarpone
  category: dairyAndEggs
  mealRole: cookingIngredient
  preparation: ready
  frequency: common
  names:
    en: [Mascarpone]
    fr: [Mascarpone]
    es: [Mascarpone, queso mascarpone]
    de: [Mascarpone]
    zh-Hans: [马斯卡彭奶酪]
    zh-Hant: [馬斯卡彭起司, 馬斯卡彭乳酪, 馬斯卡邦, 馬斯卡彭芝士, 意大利軟芝士]
  servings: { portion: 30, tablespoon: 15 }
  similarFoodId: cottage-cheese

- id: paneer
  category: dairyAndEggs
  mealRole: protein
  preparation: ready
  frequency: common
  names:
    en: [Paneer]
    fr: [Paneer]
    es: [Paneer]
    de: [Paneer, Panir]
    zh-Hans: [印度奶酪, 乳饼, 奶豆腐]
    zh-Hant: [印度起司]
  servings: { portion: 80, piece: 15 }
  similarFoodId: cottage-cheese

- id: halloumi
  category: dairyAndEggs
  mealRole: protein
  preparation: ready
  frequency: common
  names:
    en: [Halloumi, grilling cheese]
    fr: [Halloumi]
    es: [Halloumi, queso para asar]
    de: [Halloumi, Grillkäse]
    zh-Hans: [哈罗米奶酪]
    zh-Hant: [哈魯米起司, 哈羅米芝士]
  servings: { portion: 80, slice: 25 }
  similarFoodId: provolone

- id: cream
  category: dairyAndEggs
  mealRole: cookingIngredient
  preparation: ready
  frequency: everyday
  names:
    en: [Cream, heavy cream, double cream, whipping cream, single cream, clotted cream, heavy whipping cream]
    fr: [Crème liquide, crème, crème entière, crème fleurette, crème fraîche liquide]
    es: [Nata, crema de leche, nata para cocinar, nata para montar, crema para batir, crema, nata líquida, nata de cocina, crema para cocinar, crema espesa, crema doble]
    de: [Sahne, Rahm, Obers, Kochsahne, süße Sahne, Vollrahm, Halbrahm, Crème double, Cremefine, Kochcreme]
    zh-Hans: [淡奶油, 奶油, 稀奶油, 鲜奶油]
    zh-Hant: [鮮奶油, 忌廉, 動物性鮮奶油, 動物鮮奶油, 淡忌廉, 鮮忌廉, 濃忌廉, 重乳脂鮮奶油, 淡奶油]
  servings: { tablespoon: 15, halfCup: 120, cup: 240 }
  measurements:
    - [usda-2025, 'Cream, animal, fresh', 0.2]

- id: sour-cream
  category: dairyAndEggs
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Sour cream, crème fraîche, soured cream, light sour cream, reduced-fat sour cream, fat-free sour cream]
    fr: [Crème fraîche, crème épaisse, crème aigre, crème sure, crème fraîche épaisse, crème fraîche allégée, crème semi-épaisse]
    es: [Crema agria, nata agria, crema ácida]
    de: [Saure Sahne, Schmand, Sauerrahm, Crème fraîche, Smetana, Kaymak, Kajmak, Crème légère, Sauerhalbrahm, Schmant]
    zh-Hans: [酸奶油]
    zh-Hant: [酸奶油, 酸忌廉, 法式酸奶油]
  servings: { portion: 30, tablespoon: 15 }
  similarFoodId: yogurt-plain

- id: whipped-cream
  category: dairyAndEggs
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Whipped cream, squirty cream, Reddi-wip]
    fr: [Crème chantilly, chantilly, crème fouettée]
    es: [Nata montada, crema batida, chantilly]
    de: [Schlagsahne, Schlagobers, Sprühsahne, Schlagrahm]
    zh-Hans: [打发奶油]
    zh-Hant: [打發鮮奶油]
  servings: { portion: 20, tablespoon: 4 }
  recipe: { origin: project, ingredients: { cream: 94, sugar: 6 } }

- id: half-and-half
  category: dairyAndEggs
  mealRole: cookingIngredient
  preparation: ready
  frequency: common
  names:
    en: [Half-and-half, coffee cream, light cream, coffee creamer, creamer, non-dairy creamer, powdered creamer, fat-free half and half, coffee whitener, sugar-free creamer]
    fr: [Crème légère, crème à café]
    es: [Media crema, nata ligera]
    de: [Kaffeesahne, Kaffeerahm, Kaffeeobers]
    zh-Hans: [咖啡奶油]
    zh-Hant: [咖啡鮮奶油, 奶精, 奶油球, 奶精球]
  servings: { tablespoon: 15, fluidOunce: 30 }
  recipe: { origin: project, ingredients: { milk-whole: 50, cream: 50 } }

- id: margarine
  category: dairyAndEggs
  mealRole: savorySpread
  preparation: ready
  frequency: common
  names:
    en: [Margarine, vegetable spread, vegan butter, buttery spread, butter spread, light margarine, Country Crock, Smart Balance, I Can’t Believe It’s Not Butter, Flora, olive oil spread, butter and margarine blend, low-fat spread, tub margarine, vegetable oil spread, margarine spread]
    fr: [Margarine, Saint Hubert, St Hubert, Planta Fin, Fruit d’Or, Primevère, matière grasse végétale, beurre végétal, margarine oméga 3]
    es: [Margarina, manteca vegetal, margarina vegetal]
    de: [Margarine, Pflanzenmargarine, Rama, Lätta, Becel, Sanella, Halbfettmargarine, Diätmargarine]
    zh-Hans: [人造黄油, 植物黄油]
    zh-Hant: [乳瑪琳, 人造奶油, 植物牛油, 瑪琪琳, 植物性奶油, 人造牛油]
  servings: { tablespoon: 14, teaspoon: 5 }
  measurements:
    - [usda-2023, Margarine, 0]
    - [cfct-2019, 植物黄油（光明牌）, 0]

- id: buttermilk
  category: dairyAndEggs
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Buttermilk]
    fr: [Babeurre, lait ribot, lait fermenté, lben, leben]
    es: [Suero de mantequilla, suero de leche]
    de: [Buttermilch]
    zh-Hans: [酪乳]
    zh-Hant: [白脫牛奶, 酪乳]
  servings: { glass: 244, cup: 244, fluidOunce: 30 }
  similarFoodId: yogurt-low-fat

- id: kefir
  category: dairyAndEggs
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Kefir]
    fr: [Kéfir]
    es: [Kéfir]
    de: [Kefir, Dickmilch, Sauermilch, Ayran, Schwedenmilch, Filmjölk, Rjaschenka, Sahnekefir]
    zh-Hans: [开菲尔]
    zh-Hant: [克菲爾]
  servings: { glass: 244, cup: 244, fluidOunce: 30 }
  similarFoodId: yogurt-plain

- id: yogurt-drink
  category: dairyAndEggs
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Drinking yogurt (sweetened), yogurt drink, drinkable yogurt]
    fr: [Yaourt à boire (sucré), Yop, Actimel, Danacol]
    es: [Yogur líquido (azucarado), yogur bebible, Actimel, kumis, yogur para beber]
    de: [Trinkjoghurt (gesüßt), Joghurtdrink, Fruchtbuttermilch, Fruchtmolke, Lattella, Fruchtkefir]
    zh-Hans: [饮用型酸奶（含糖）]
    zh-Hant: [優酪乳（含糖）, 乳酪飲品]
  servings: { bottle: 200, glass: 244, fluidOunce: 30 }
  fructoseFlag: true
  measurements:
    - [usda-2025, 'Yogurt, liquid', 1.4]

- id: cultured-milk-drink
  category: dairyAndEggs
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Cultured milk drink (sweetened), Yakult, probiotic drink]
    fr: [Boisson lactée fermentée (sucrée), Yakult]
    es: [Bebida láctea fermentada (azucarada), Yakult]
    de: [Fermentiertes Milchgetränk (gesüßt), Yakult]
    zh-Hans: [乳酸菌饮料, 营养快线, 养乐多, 含乳饮料, AD钙奶, 优酸乳, 娃哈哈, 爽歪歪, 益力多, 优益C, 酸酸乳, 真果粒]
    zh-Hant: [乳酸菌飲料, 養樂多, 益力多, 多多, 可爾必思]
  servings: { small: 100, bottle: 450, fluidOunce: 30 }
  fructoseFlag: true
  measurements:
    - [cfct-2019, 酸奶（娃哈哈营养快线）, 1]
    - [cfct-2019, 酸奶（小洋人妙恋乳）, 0]

- id: milk-lactose-free
  category: dairyAndEggs
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Lactose-free milk, Lactaid]
    fr: [Lait sans lactose]
    es: [Leche sin lactosa, leche deslactosada, leche desnatada sin lactosa, leche semidesnatada sin lactosa]
    de: [Laktosefreie Milch]
    zh-Hans: [无乳糖牛奶, 舒化奶]
    zh-Hant: [無乳糖牛奶]
  servings: { glass: 244, cup: 244, fluidOunce: 30 }
  similarFoodId: milk-low-fat

- id: goat-milk
  category: dairyAndEggs
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Goat’s milk]
    fr: [Lait de chèvre]
    es: [Leche de cabra]
    de: [Ziegenmilch, Schafmilch, Schafsmilch]
    zh-Hans: [羊奶]
    zh-Hant: [羊奶, 羊乳]
  servings: { glass: 244, cup: 244, fluidOunce: 30 }
  similarFoodId: milk-low-fat

- id: condensed-milk
  category: dairyAndEggs
  mealRole: sweetener
  preparation: canned
  frequency: common
  names:
    en: [Condensed milk (sweetened)]
    fr: [Lait concentré sucré]
    es: [Leche condensada, lechera]
    de: [Gezuckerte Kondensmilch, Milchmädchen]
    zh-Hans: [炼乳, 炼奶]
    zh-Hant: [煉乳, 煉奶]
  servings: { tablespoon: 19, cup: 304 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { milk-powder: 28, sugar: 45, water: 27 } }

- id: evaporated-milk
  category: dairyAndEggs
  mealRole: cookingIngredient
  preparation: canned
  frequency: common
  names:
    en: [Evaporated milk]
    fr: [Lait concentré non sucré]
    es: [Leche evaporada]
    de: [Kondensmilch, Dosenmilch, Kaffeemilch, Bärenmarke]
    zh-Hans: [淡奶, 淡炼乳]
    zh-Hant: [奶水, 淡奶, 花奶]
  servings: { tablespoon: 16, halfCup: 126 }
  recipe: { origin: project, ingredients: { milk-powder: 27, water: 73 } }

- id: milk-powder
  category: dairyAndEggs
  mealRole: cookingIngredient
  preparation: dried
  frequency: common
  names:
    en: [Milk powder, powdered milk, dried milk]
    fr: [Lait en poudre]
    es: [Leche en polvo, leche en polvo descremada, leche desnatada en polvo]
    de: [Milchpulver, Magermilchpulver, Vollmilchpulver]
    zh-Hans: [奶粉, 乳粉, 全脂奶粉, 脱脂奶粉, 中老年奶粉, 羊奶粉]
    zh-Hant: [奶粉, 全脂奶粉, 脫脂奶粉]
  servings: { portion: 25, tablespoon: 8, cup: 128 }
  measurements:
    - [nhc-2024, 奶粉, 4]

- id: lard
  category: dairyAndEggs
  mealRole: cookingIngredient
  preparation: ready
  frequency: common
  names:
    en: [Lard, pork fat, dripping, tallow, duck fat, goose fat, suet, bacon grease, bacon fat, beef dripping]
    fr: [Saindoux, graisse de porc, graisse de canard]
    es: [Manteca de cerdo, manteca, grasa de cerdo, grasa vacuna, unto, sebo]
    de: [Schmalz, Schweineschmalz, Gänseschmalz, Hühnerschmalz, Entenschmalz]
    zh-Hans: [猪油, 猪板油, 荤油, 动物油]
    zh-Hant: [豬油, 鴨油, 鵝油, 雞油, 牛脂, 豬板油]
  servings: { tablespoon: 12, teaspoon: 4 }
  similarFoodId: butter

- id: ghee
  category: dairyAndEggs
  mealRole: cookingIngredient
  preparation: ready
  frequency: common
  names:
    en: [Ghee, clarified butter]
    fr: [Ghee, beurre clarifié]
    es: [Ghee, mantequilla clarificada]
    de: [Butterschmalz, Ghee, Butterreinfett]
    zh-Hans: [酥油, 澄清黄油]
    zh-Hant: [印度酥油, 無水奶油, 澄清奶油, 酥油]
  servings: { tablespoon: 14, teaspoon: 5 }
  similarFoodId: butter

- id: egg
  category: dairyAndEggs
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Egg (raw), whole egg, chicken egg]
    fr: [Œuf (cru), œuf entier]
    es: [Huevo (crudo), huevo entero]
    de: [Ei (roh), Vollei]
    zh-Hans: [鸡蛋（生）, 蛋液]
    zh-Hant: [雞蛋（生）, 蛋液, 全蛋, 生蛋, 全蛋液]
  servings: { piece: 50, portion: 100 }
  measurements:
    - [usda-2025, 'Egg, chicken, raw', 0.0]

- id: egg-white
  category: dairyAndEggs
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Egg white, Egg Beaters, egg substitute, scrambled egg whites]
    fr: [Blanc d’œuf]
    es: [Clara de huevo, clara, claras pasteurizadas]
    de: [Eiweiß, Eiklar]
    zh-Hans: [蛋白, 蛋清, 鸡蛋清, 鸡蛋白]
    zh-Hant: [蛋白, 蛋清]
  servings: { piece: 33, cup: 135 }
  measurements:
    - [usda-2025, 'Egg, white, boiled', 0.73]

- id: egg-yolk
  category: dairyAndEggs
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Egg yolk, yolk]
    fr: [Jaune d’œuf]
    es: [Yema de huevo, yema]
    de: [Eigelb, Dotter]
    zh-Hans: [蛋黄, 鸡蛋黄]
    zh-Hant: [蛋黃]
  servings: { piece: 17 }
  measurements:
    - [usda-2025, 'Egg, yolk, boiled', 0.53]

- id: century-egg
  category: dairyAndEggs
  mealRole: smallDish
  preparation: cured
  frequency: common
  names:
    en: [Century egg, preserved egg, pidan]
    fr: [Œuf de cent ans]
    es: [Huevo centenario]
    de: [Tausendjähriges Ei, hundertjähriges Ei]
    zh-Hans: [皮蛋, 松花蛋, 变蛋, 松花皮蛋]
    zh-Hant: [皮蛋, 松花蛋]
  servings: { piece: 60, half: 30 }
  measurements:
    - [nhc-2024, '松花蛋(熟,鸭蛋,皮蛋)', 1]

- id: duck-egg-salted
  category: dairyAndEggs
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Salted duck egg, salted egg]
    fr: [Œuf de cane salé]
    es: [Huevo de pato salado]
    de: [Gesalzenes Entenei]
    zh-Hans: [咸鸭蛋, 咸蛋, 咸蛋黄]
    zh-Hant: [鹹鴨蛋, 鹹蛋, 鹹蛋黃, 咸蛋]
  servings: { piece: 60, half: 30 }
  measurements:
    - [cfct-2019, 咸鸭蛋（熟）, 0]

- id: quail-egg-boiled
  category: dairyAndEggs
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Quail eggs (boiled)]
    fr: [Œufs de caille (cuits)]
    es: [Huevos de codorniz (cocidos)]
    de: [Wachteleier (gekocht)]
    zh-Hans: [鹌鹑蛋（熟）, 鸽子蛋, 鸽蛋, 卤鹌鹑蛋, 红烧鹌鹑蛋, 盐焗鹌鹑蛋, 五香鹌鹑蛋]
    zh-Hant: [鵪鶉蛋（熟）, 鳥蛋]
  servings: { portion: 45, piece: 9 }
  measurements:
    - [nhc-2024, 鹌鹑蛋(熟), 7]

- id: quail-egg-raw
  category: dairyAndEggs
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Quail eggs (raw)]
    fr: [Œufs de caille (crus)]
    es: [Huevos de codorniz (crudos)]
    de: [Wachteleier (roh)]
    zh-Hans: [鹌鹑蛋（生）]
    zh-Hant: [鵪鶉蛋（生）]
  servings: { portion: 45, piece: 9 }
  measurements:
    - [usda-2025, 'Egg, quail, raw', 0.0]

- id: duck-egg-boiled
  category: dairyAndEggs
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Duck egg (boiled)]
    fr: [Œuf de cane (cuit)]
    es: [Huevo de pato (cocido)]
    de: [Entenei (gekocht)]
    zh-Hans: [鸭蛋（熟）]
    zh-Hant: [鴨蛋（熟）]
  servings: { piece: 70 }
  similarFoodId: goose-egg-boiled

- id: goose-egg-boiled
  category: dairyAndEggs
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Goose egg (boiled)]
    fr: [Œuf d’oie (cuit)]
    es: [Huevo de ganso (cocido)]
    de: [Gänseei (gekocht)]
    zh-Hans: [鹅蛋（熟）]
    zh-Hant: [鵝蛋（熟）]
  servings: { piece: 144 }
  measurements:
    - [nhc-2024, 鹅蛋(熟), 1]

- id: queso-fresco
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Queso fresco, panela cheese]
    fr: [Queso fresco]
    es: [Queso fresco, queso de Burgos, queso blanco, queso panela, cuajada, queso costeño, queso de mano, queso campesino, queso ranchero, queso canasto, queso llanero, queso guayanés, queso telita, queso de freír]
    de: [Queso fresco]
    zh-Hans: [墨西哥鲜奶酪]
    zh-Hant: [墨西哥新鮮起司]
  servings: { portion: 40, slice: 25 }
  measurements:
    - [usda-2025, 'Cheese, queso fresco', 0.67]

- id: provolone
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Provolone, provolone cheese, scamorza]
    fr: [Provolone]
    es: [Queso provolone, provoleta]
    de: [Provolone, Scamorza, Oscypek, Sulguni, Parenica]
    zh-Hans: [波罗伏洛奶酪]
    zh-Hant: [波芙隆起司, 煙燻起司, 煙燻乳酪]
  servings: { portion: 30, slice: 21 }
  measurements:
    - [usda-2025, 'Cheese, Provolone', 12.55]

- id: monterey-jack
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Monterey Jack, pepper jack, Colby Jack, pepper jack cheese, Monterey Jack cheese, Colby Jack cheese]
    fr: [Monterey Jack]
    es: [Queso Monterey Jack, queso Chihuahua, queso menonita]
    de: [Monterey Jack]
    zh-Hans: [蒙特雷杰克奶酪]
    zh-Hant: [蒙特利傑克起司]
  servings: { portion: 30, slice: 21, cup: 113 }
  measurements:
    - [usda-2025, 'Cheese, Monterey Jack', 9.1]

- id: queso-oaxaca
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: rare
  names:
    en: [Oaxaca cheese]
    fr: [Fromage d’Oaxaca]
    es: [Queso Oaxaca, quesillo, queso asadero, queso de hebra]
    de: [Oaxaca-Käse]
    zh-Hans: [瓦哈卡奶酪]
    zh-Hant: [瓦哈卡起司]
  servings: { portion: 30, cup: 113 }
  measurements:
    - [usda-2025, 'Cheese, queso Oaxaca', 7.91]

- id: queso-cotija
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: rare
  names:
    en: [Cotija cheese]
    fr: [Fromage cotija]
    es: [Queso cotija]
    de: [Cotija-Käse]
    zh-Hans: [科蒂哈奶酪]
    zh-Hant: [柯提哈起司]
  servings: { portion: 30, tablespoon: 6 }
  measurements:
    - [usda-2025, 'Cheese, queso cotija', 8.6]

- id: cream-non-dairy
  category: dairyAndEggs
  mealRole: cookingIngredient
  preparation: ready
  frequency: rare
  names:
    en: [Non-dairy cream, plant cream, whipped topping, Cool Whip, soy cream, oat cream]
    fr: [Crème végétale, crème de soja, soja cuisine]
    es: [Nata vegetal, crema vegetal]
    de: [Pflanzliche Sahne, Pflanzencreme, Hafersahne, Hafercuisine, Sojasahne, Sojacuisine]
    zh-Hans: [植物奶油, 植脂奶油]
    zh-Hant: [植物性鮮奶油, 甜忌廉, 植物鮮奶油]
  servings: { tablespoon: 15, halfCup: 120 }
  measurements:
    - [usda-2025, 'Cream, vegetable, fresh', 0.1]

- id: liptauer
  category: dairyAndEggs
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Liptauer (paprika cheese spread)]
    fr: [Liptauer]
    es: [Liptauer]
    de: [Liptauer, Spundekäs, Topfenaufstrich, Körözött]
    zh-Hans: [红椒奶酪抹酱]
    zh-Hant: [紅椒起司抹醬]
  servings: { portion: 50, tablespoon: 15 }
  recipe: { origin: project, ingredients: { quark: 250, butter: 80, onion: 40, pickles: 30, paprika-powder: 8, mustard: 8 } }

- id: brunost
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: rare
  names:
    en: [Brunost (brown cheese), gjetost]
    fr: [Brunost]
    es: [Brunost]
    de: [Brunost, Braunkäse, Karamellkäse, Molkenkäse]
    zh-Hans: [挪威棕奶酪]
    zh-Hant: [挪威棕色起司]
  servings: { portion: 30, slice: 15 }
  similarFoodId: cheese-grated

- id: whey-drink
  category: dairyAndEggs
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Liquid whey (plain)]
    fr: [Petit-lait (nature)]
    es: [Suero de leche líquido]
    de: [Molke (natur), Trinkmolke, Süßmolke]
    zh-Hans: [液态乳清]
    zh-Hant: [液態乳清]
  servings: { glass: 246 }
  similarFoodId: yogurt-low-fat

- id: coffee-creamer-flavored
  category: dairyAndEggs
  mealRole: cookingIngredient
  preparation: ready
  frequency: common
  names:
    en: [Flavored coffee creamer, flavored creamer, French vanilla creamer, hazelnut creamer, International Delight, Coffee mate, sweet cream creamer]
    fr: [Crème à café aromatisée]
    es: [Crema para café de sabores]
    de: [Aromatisierter Kaffeeweißer]
    zh-Hans: [风味咖啡伴侣]
    zh-Hant: [風味奶精]
  servings: { tablespoon: 15 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { water: 55, sugar: 33, vegetable-oil: 10, milk-powder: 2 }

- id: yogurt-parfait
  category: dairyAndEggs
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Yogurt parfait, parfait, yogurt with granola, fruit and yogurt parfait, yogurt with berries]
    fr: [Yaourt aux fruits et granola]
    es: [Yogur con fruta y granola]
    de: [Joghurt mit Obst und Granola, Joghurt mit Müsli]
    zh-Hans: [水果麦片酸奶杯]
    zh-Hant: [水果穀片優格杯]
  servings: { container: 150, cup: 225 }
  recipe:
    origin: fndds
    reference: '11446000'
    ingredients: { yogurt-greek: 26, yogurt-low-fat: 26, strawberries: 21, blueberries: 9, oats-dry: 7, sugar: 5, water: 4, vegetable-oil: 1, raisins: 1, almonds: 1 }
    yieldGrams: 100

- id: cheese-vegan
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: rare
  names:
    en: [Vegan cheese, dairy-free cheese, cashew cheese]
    fr: [Fromage végétal, faux-mage]
    es: [Queso vegano]
    de: [Veganer Käse]
    zh-Hans: [纯素奶酪]
    zh-Hant: [純素起司, 植物起司, 純素芝士]
  servings: { portion: 30, slice: 20 }
  recipe:
    origin: project
    ingredients: { water: 45, coconut-oil: 20, potato-starch: 18, cashews: 14, nutritional-yeast: 1.5, salt: 1.5 }

- id: garlic-butter
  category: dairyAndEggs
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Garlic butter, herb butter]
    fr: [Beurre à l’ail, beurre persillé, beurre maître d’hôtel]
    es: [Mantequilla de ajo]
    de: [Kräuterbutter, Knoblauchbutter]
    zh-Hans: [蒜香黄油]
    zh-Hant: [大蒜奶油, 香蒜奶油, 蒜蓉牛油, 香蒜抹醬]
  servings: { tablespoon: 14, teaspoon: 5 }
  recipe:
    origin: project
    ingredients: { butter: 88, garlic: 8, parsley: 3, salt: 1 }
