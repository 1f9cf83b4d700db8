- id: egg-boiled
  category: dairyAndEggs
  mealRole: protein
  preparation: cooked
  frequency: everyday
  names:
    en: [Egg (boiled), hard-boiled egg, soft-boiled egg, poached egg]
    fr: [Œuf (cuit), œuf dur, œuf à la coque, œuf mollet, œuf poché, œuf cocotte]
    es: [Huevo (cocido), huevo duro, huevo pasado por agua, huevo escalfado, huevo tibio, huevo hervido, blanquillo]
    de: [Ei (gekocht), Eier, Frühstücksei, Hühnerei, pochiertes Ei, gekochtes Ei, hartgekochtes Ei, weichgekochtes Ei]
    zh-Hans: [鸡蛋（熟）, 蛋, 水煮蛋, 煮鸡蛋, 白煮蛋, 溏心蛋, 土鸡蛋, 柴鸡蛋, 温泉蛋]
    zh-Hant: [雞蛋（熟）, 蛋, 水煮蛋, 溏心蛋, 溫泉蛋, 烚蛋, 白煮蛋, 土雞蛋, 鷄蛋]
  servings: { piece: 50, portion: 100 }
  measurements:
    - [nhc-2024, 鸡蛋(熟), 1]

- id: milk-whole
  category: dairyAndEggs
  mealRole: drink
  preparation: ready
  frequency: everyday
  names:
    en: [Whole milk, milk, full-fat milk, cow's milk]
    fr: [Lait entier, lait de vache, lait cru, lait de brebis]
    es: [Leche entera, leche, leche de vaca, productos lácteos]
    de: [Vollmilch, Milch, Kuhmilch, H-Milch, Frischmilch, "Milch 3,5 %"]
    zh-Hans: [全脂牛奶, 牛奶, 纯牛奶, 鲜奶, 奶, 鲜牛奶, 牛乳]
    zh-Hant: [全脂牛奶, 牛奶, 鮮奶, 鮮乳, 保久乳, 奶, 牛乳]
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
    fr: [Lait demi-écrémé, lait, produits laitiers]
    es: [Leche semidesnatada, leche semidescremada]
    de: [Fettarme Milch, Halbfettmilch, "Milch 1,5 %", teilentrahmte Milch]
    zh-Hans: [低脂牛奶, 低脂奶]
    zh-Hant: [低脂牛奶, 低脂鮮乳]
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
    en: [Skim milk, skimmed milk, nonfat milk, fat-free milk]
    fr: [Lait écrémé]
    es: [Leche desnatada, leche descremada]
    de: [Magermilch, entrahmte Milch]
    zh-Hans: [脱脂牛奶, 脱脂奶]
    zh-Hant: [脫脂牛奶, 脫脂奶]
  servings: { glass: 244, cup: 244, fluidOunce: 30 }
  protectiveKind: lowFatDairy
  similarFoodId: milk-low-fat

- id: yogurt-plain
  category: dairyAndEggs
  mealRole: breakfast
  preparation: ready
  frequency: everyday
  names:
    en: [Yogurt (plain), yoghurt, natural yogurt]
    fr: [Yaourt (nature), yogourt, yaourt au lait entier, yaourt de brebis, yaourt de chèvre, yaourt brassé, laitage]
    es: [Yogur (natural), yogurt]
    de: [Joghurt (natur), Naturjoghurt, Jogurt]
    zh-Hans: [酸奶（原味）, 无糖酸奶, 酸牛奶]
    zh-Hant: [優格（原味）, 無糖優格, 酸奶, 原味乳酪]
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
    fr: [Yaourt maigre (nature), yaourt 0%, yaourt allégé]
    es: [Yogur desnatado (natural), yogur descremado]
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
    en: [Greek yogurt, Greek yoghurt, strained yogurt, labneh]
    fr: [Yaourt à la grecque, yaourt grec]
    es: [Yogur griego, jocoque]
    de: [Griechischer Joghurt, Sahnejoghurt]
    zh-Hans: [希腊酸奶]
    zh-Hant: [希臘優格, 希臘乳酪]
  servings: { container: 150, cup: 245 }
  similarFoodId: yogurt-low-fat

- id: yogurt-fruit
  category: dairyAndEggs
  mealRole: dessert
  preparation: ready
  frequency: everyday
  names:
    en: [Fruit yogurt, flavored yogurt, strawberry yogurt, vanilla yogurt]
    fr: [Yaourt aux fruits, yaourt aromatisé, yaourt sucré, yaourt à la vanille, Activia, yaourt à la fraise]
    es: [Yogur de frutas, yogur de sabores, yogur de fresa, Danonino]
    de: [Fruchtjoghurt, Erdbeerjoghurt, Vanillejoghurt, Fruchtquark, Quarkspeise, Kirschjoghurt, Erdbeerquark, Joghurt mit Früchten]
    zh-Hans: [果味酸奶, 风味酸奶, 果粒酸奶, 老酸奶, 安慕希]
    zh-Hant: [水果優格, 調味優格, 果味乳酪]
  servings: { container: 170, small: 113, cup: 245 }
  similarFoodId: yogurt-plain

- id: butter
  category: dairyAndEggs
  mealRole: savorySpread
  preparation: ready
  frequency: everyday
  names:
    en: [Butter, salted butter, unsalted butter]
    fr: [Beurre, beurre doux, beurre demi-sel, beurre salé]
    es: [Mantequilla, mantequilla sin sal, manteca de vaca]
    de: [Butter, Süßrahmbutter, Kräuterbutter]
    zh-Hans: [黄油]
    zh-Hant: [奶油, 牛油, 無鹽奶油]
  servings: { tablespoon: 14, teaspoon: 5, piece: 7 }
  measurements:
    - [usda-2023, Butter, 0]

- id: cheese
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: everyday
  names:
    en: [Cheese]
    fr: [Fromage]
    es: [Queso]
    de: [Käse, Schnittkäse, Käseaufschnitt, Scheibenkäse, Käsescheiben, Käseplatte, Käsewürfel, Räucherkäse]
    zh-Hans: [奶酪, 芝士, 干酪, 起司]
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
    en: [Cheddar, cheddar cheese, Red Leicester, Double Gloucester, Wensleydale, Cheshire cheese, sharp cheddar, mature cheddar]
    fr: [Cheddar, fromage en grains]
    es: [Queso cheddar]
    de: [Cheddar, Chester]
    zh-Hans: [切达奶酪, 车达芝士]
    zh-Hant: [切達起司, 巧達起司, 車打芝士]
  servings: { portion: 30, slice: 21, cup: 113 }
  similarFoodId: provolone

- id: mozzarella
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: everyday
  names:
    en: [Mozzarella, mozzarella cheese, string cheese, burrata, bocconcini]
    fr: [Mozzarella, burrata]
    es: [Mozzarella, queso mozzarella, muzzarella, burrata]
    de: [Mozzarella, Büffelmozzarella, Burrata]
    zh-Hans: [马苏里拉奶酪, 马苏里拉芝士]
    zh-Hant: [莫札瑞拉起司, 水牛芝士]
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
    es: [Queso parmesano, parmesano, grana padano, pecorino]
    de: [Parmesan, Grana Padano, Pecorino, Hartkäse, Parmesankäse, Sbrinz]
    zh-Hans: [帕玛森奶酪, 帕尔马干酪]
    zh-Hant: [帕瑪森起司, 巴馬臣芝士]
  servings: { tablespoon: 6, portion: 30 }
  similarFoodId: cheese-grated

- id: cheese-grated
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Grated cheese, shredded cheese]
    fr: [Fromage râpé, gruyère râpé, emmental râpé]
    es: [Queso rallado]
    de: [Geriebener Käse, Reibekäse, Streukäse, Pizzakäse, Gratinkäse]
    zh-Hans: [奶酪碎, 芝士粉, 芝士碎]
    zh-Hant: [起司絲, 起司粉, 乳酪絲]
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
    fr: [Emmental, Leerdammer, maasdam, emmenthal]
    es: [Queso emmental, queso suizo]
    de: [Emmentaler, Maasdamer, Leerdammer]
    zh-Hans: [埃曼塔奶酪, 瑞士奶酪]
    zh-Hant: [艾曼塔起司, 瑞士起司]
  servings: { portion: 30, slice: 21 }
  similarFoodId: provolone

- id: gruyere
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Gruyère or Comté, Gruyère, Comté, Alpine cheese]
    fr: [Comté ou gruyère, comté, gruyère, beaufort, abondance, appenzeller]
    es: [Queso gruyer, gruyère, comté]
    de: [Bergkäse, Gruyère, Greyerzer, Appenzeller, Comté]
    zh-Hans: [格吕耶尔奶酪, 孔泰奶酪]
    zh-Hant: [葛瑞爾起司, 康堤起司]
  servings: { portion: 30, slice: 21 }
  similarFoodId: provolone

- id: gouda
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Gouda or Edam, Gouda, Edam, Havarti, Babybel]
    fr: [Gouda ou édam, gouda, édam, mimolette, Babybel]
    es: [Queso gouda, edam, queso de bola, havarti]
    de: [Gouda oder Edamer, Gouda, Edamer, Butterkäse, Tilsiter]
    zh-Hans: [高达奶酪, 艾达姆奶酪]
    zh-Hant: [高達起司, 艾登起司]
  servings: { portion: 30, slice: 21 }
  similarFoodId: provolone

- id: camembert
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Camembert or Brie, Camembert, Brie]
    fr: [Camembert ou brie, camembert, brie, coulommiers, fromage à pâte molle, Caprice des Dieux, chaource, brillat-savarin, neufchâtel, saint-marcellin, saint-félicien]
    es: [Queso camembert o brie, camembert, brie]
    de: [Camembert oder Brie, Camembert, Brie, Weichkäse, Ofenkäse, Backcamembert]
    zh-Hans: [卡门贝尔奶酪, 布里奶酪]
    zh-Hant: [卡門貝爾起司, 布里起司]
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
    de: [Feta, Schafskäse, Hirtenkäse, Fetakäse, Salzlakenkäse, Schafkäse]
    zh-Hans: [菲达奶酪]
    zh-Hant: [菲達起司]
  servings: { portion: 38, cup: 150 }
  similarFoodId: provolone

- id: goat-cheese
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Goat cheese, goat's cheese, chèvre]
    fr: [Fromage de chèvre, chèvre, bûche de chèvre, crottin, chèvre frais, rocamadour, chabichou, sainte-maure, picodon, cabécou]
    es: [Queso de cabra, rulo de cabra]
    de: [Ziegenkäse, Ziegenfrischkäse]
    zh-Hans: [山羊奶酪]
    zh-Hant: [山羊起司]
  servings: { portion: 30, slice: 15 }
  similarFoodId: provolone

- id: blue-cheese
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Blue cheese, Stilton, Gorgonzola, Roquefort]
    fr: [Fromage bleu, bleu, roquefort, gorgonzola, fourme d'Ambert, bleu d'Auvergne, bleu de Bresse, Saint Agur]
    es: [Queso azul, cabrales, roquefort, gorgonzola]
    de: [Blauschimmelkäse, Gorgonzola, Roquefort]
    zh-Hans: [蓝纹奶酪]
    zh-Hant: [藍紋起司, 藍芝士]
  servings: { portion: 30, tablespoon: 9 }
  similarFoodId: provolone

- id: manchego
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Manchego, sheep's cheese]
    fr: [Fromage de brebis, manchego, ossau-iraty]
    es: [Queso manchego, queso curado, queso semicurado, queso de oveja, idiazábal]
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
    fr: [Tomme ou cantal, tomme, cantal, saint-nectaire, saint-paulin, salers, Port-Salut, tomme de Savoie, laguiole]
    es: [Queso tierno, tetilla, queso mantecoso, queso cremoso, queso Mahón, queso de Arzúa]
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
    en: [Washed-rind cheese, Muenster, Limburger, taleggio]
    fr: [Fromage à croûte lavée, reblochon, munster, maroilles, époisses, mont d'or, pont-l'évêque, livarot, vacherin Mont-d'Or]
    es: [Queso de corteza lavada, munster]
    de: [Rotschmierkäse, Limburger, Romadur, Münsterkäse, Harzer Käse, Harzer Roller, Handkäse, Handkäs mit Musik, Sauermilchkäse, Quargel]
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
    en: [Processed cheese, American cheese, cheese slices, cheese spread, Velveeta, Dairylea, nacho cheese]
    fr: [Fromage fondu, Vache qui rit, crème de gruyère, cancoillotte]
    es: [Queso procesado, quesitos, queso americano, queso amarillo, queso en lonchas, queso fundido]
    de: [Schmelzkäse, Scheibletten, Streichkäse, Kochkäse]
    zh-Hans: [再制奶酪, 芝士片, 奶酪棒]
    zh-Hant: [起司片, 加工起司, 芝士片]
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
    en: [Cream cheese, soft cheese, Philadelphia]
    fr: [Fromage à tartiner, fromage frais, Philadelphia, Boursin, Kiri, St Môret, Carré Frais, fromage à la crème]
    es: [Queso crema, queso de untar, Philadelphia]
    de: [Frischkäse, Kräuterfrischkäse, Philadelphia, Doppelrahmfrischkäse]
    zh-Hans: [奶油奶酪, 奶油芝士]
    zh-Hant: [奶油乳酪, 奶油起司, 忌廉芝士]
  servings: { portion: 30, tablespoon: 15 }
  similarFoodId: cottage-cheese

- id: cottage-cheese
  category: dairyAndEggs
  mealRole: protein
  preparation: ready
  frequency: common
  names:
    en: [Cottage cheese]
    fr: [Cottage cheese, fromage cottage]
    es: [Queso cottage]
    de: [Hüttenkäse, körniger Frischkäse]
    zh-Hans: [茅屋奶酪]
    zh-Hant: [茅屋起司]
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
    fr: [Fromage blanc, petit-suisse, faisselle, séré]
    es: [Queso quark, queso fresco batido, petit suisse]
    de: [Quark, Magerquark, Speisequark, Topfen, Kräuterquark, Sahnequark, Magertopfen, Schichtkäse, Kräuterdip]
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
    es: [Requesón, ricota, ricotta]
    de: [Ricotta]
    zh-Hans: [里科塔奶酪, 乳清奶酪]
    zh-Hant: [瑞可塔起司]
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
    es: [Mascarpone]
    de: [Mascarpone]
    zh-Hans: [马斯卡彭奶酪]
    zh-Hant: [馬斯卡彭起司]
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
    zh-Hans: [印度奶酪]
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
    zh-Hant: [哈魯米起司]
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
    es: [Nata, crema de leche, nata para cocinar, nata para montar, crema para batir, crema]
    de: [Sahne, Rahm, Obers, Kochsahne, süße Sahne, Vollrahm, Halbrahm, Crème double]
    zh-Hans: [淡奶油, 奶油, 稀奶油, 鲜奶油]
    zh-Hant: [鮮奶油, 忌廉, 動物性鮮奶油]
  servings: { tablespoon: 15, halfCup: 120, cup: 240 }
  measurements:
    - [usda-2025, 'Cream, animal, fresh', 0.2]

- id: sour-cream
  category: dairyAndEggs
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Sour cream, crème fraîche, soured cream]
    fr: [Crème fraîche, crème épaisse, crème aigre, crème sure, crème fraîche épaisse]
    es: [Crema agria, nata agria, crema ácida]
    de: [Saure Sahne, Schmand, Sauerrahm, Crème fraîche]
    zh-Hans: [酸奶油]
    zh-Hant: [酸奶油, 酸忌廉]
  servings: { portion: 30, tablespoon: 15 }
  similarFoodId: yogurt-plain

- id: whipped-cream
  category: dairyAndEggs
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Whipped cream, squirty cream]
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
    en: [Half-and-half, coffee cream, light cream, coffee creamer, creamer]
    fr: [Crème légère, crème à café]
    es: [Media crema, nata ligera]
    de: [Kaffeesahne, Kaffeerahm]
    zh-Hans: [咖啡奶油]
    zh-Hant: [咖啡鮮奶油]
  servings: { tablespoon: 15, fluidOunce: 30 }
  recipe: { origin: project, ingredients: { milk-whole: 50, cream: 50 } }

- id: margarine
  category: dairyAndEggs
  mealRole: savorySpread
  preparation: ready
  frequency: common
  names:
    en: [Margarine, vegetable spread, vegan butter]
    fr: [Margarine]
    es: [Margarina, manteca vegetal]
    de: [Margarine, Pflanzenmargarine]
    zh-Hans: [人造黄油, 植物黄油]
    zh-Hant: [乳瑪琳, 人造奶油, 植物牛油]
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
    fr: [Babeurre, lait ribot, lait fermenté]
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
    de: [Kefir, Dickmilch, Sauermilch, Ayran]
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
    en: [Drinking yogurt (sweetened), yogurt drink]
    fr: [Yaourt à boire (sucré), Yop, Actimel]
    es: [Yogur líquido (azucarado), yogur bebible, Actimel, kumis]
    de: [Trinkjoghurt (gesüßt), Joghurtdrink]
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
    zh-Hans: [乳酸菌饮料, 营养快线, 养乐多, 含乳饮料, AD钙奶, 优酸乳]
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
    es: [Leche sin lactosa, leche deslactosada]
    de: [Laktosefreie Milch]
    zh-Hans: [无乳糖牛奶]
    zh-Hant: [無乳糖牛奶]
  servings: { glass: 244, cup: 244, fluidOunce: 30 }
  similarFoodId: milk-low-fat

- id: goat-milk
  category: dairyAndEggs
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Goat's milk]
    fr: [Lait de chèvre]
    es: [Leche de cabra]
    de: [Ziegenmilch]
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
    de: [Kondensmilch, Dosenmilch]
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
    es: [Leche en polvo]
    de: [Milchpulver, Magermilchpulver, Vollmilchpulver]
    zh-Hans: [奶粉, 乳粉, 全脂奶粉, 脱脂奶粉]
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
    es: [Manteca de cerdo, manteca, grasa de cerdo]
    de: [Schmalz, Schweineschmalz, Gänseschmalz]
    zh-Hans: [猪油]
    zh-Hant: [豬油]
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
    zh-Hant: [印度酥油, 無水奶油]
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
    zh-Hant: [雞蛋（生）, 蛋液]
  servings: { piece: 50, portion: 100 }
  measurements:
    - [usda-2025, 'Egg, chicken, raw', 0.0]

- id: egg-white
  category: dairyAndEggs
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Egg white, Egg Beaters]
    fr: [Blanc d'œuf]
    es: [Clara de huevo, clara]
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
    fr: [Jaune d'œuf]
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
    zh-Hans: [皮蛋, 松花蛋]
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
    zh-Hans: [鹌鹑蛋（熟）]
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
    fr: [Œuf d'oie (cuit)]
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
    es: [Queso fresco, queso de Burgos, queso blanco, queso panela, cuajada, queso costeño, queso de mano, queso campesino]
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
    de: [Provolone, Scamorza]
    zh-Hans: [波罗伏洛奶酪]
    zh-Hant: [波芙隆起司]
  servings: { portion: 30, slice: 21 }
  measurements:
    - [usda-2025, 'Cheese, Provolone', 12.55]

- id: monterey-jack
  category: dairyAndEggs
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Monterey Jack, pepper jack, Colby Jack]
    fr: [Monterey Jack]
    es: [Queso Monterey Jack, queso Chihuahua]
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
    fr: [Fromage d'Oaxaca]
    es: [Queso Oaxaca, quesillo, queso asadero]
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
    en: [Non-dairy cream, plant cream, whipped topping, Cool Whip]
    fr: [Crème végétale, crème de soja, soja cuisine]
    es: [Nata vegetal, crema vegetal]
    de: [Pflanzliche Sahne, Pflanzencreme]
    zh-Hans: [植物奶油, 植脂奶油]
    zh-Hant: [植物性鮮奶油]
  servings: { tablespoon: 15, halfCup: 120 }
  measurements:
    - [usda-2025, 'Cream, vegetable, fresh', 0.1]
