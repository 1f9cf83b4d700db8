- id: tomato
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: everyday
  names:
    en: [Tomato, cherry tomatoes, plum tomato, Roma tomato, beefsteak tomato, vine tomatoes, grilled tomato, grape tomatoes, heirloom tomato, baby plum tomatoes]
    fr: [Tomate, tomate grappe, tomate cœur de bœuf, tomate crue, tomates cerises, tomates cocktail, tomate roma, tomate ronde, tomates provençales]
    es: [Tomate, jitomate, tomate pera, tomate rojo, tomate cherry, jitomate cherry, tomatitos, tomate cereza, tomate en rama, tomate raf, tomate perita, tomate redondo, jitomate saladet, jitomate bola, tomate para ensalada, tomate kumato, tomate rosa, tomate chonto]
    de: [Tomate, Paradeiser, Rispentomaten, Strauchtomaten, Fleischtomate, Kirschtomaten, Cherrytomaten, Cocktailtomaten, Datteltomaten, Romatomaten, Eiertomaten, Minitomaten, Snacktomaten]
    zh-Hans: [番茄, 西红柿, 圣女果, 小番茄, 小西红柿, 樱桃番茄, 千禧果, 蕃茄, 洋柿子]
    zh-Hant: [番茄, 牛番茄, 蕃茄, 小番茄, 聖女番茄, 玉女番茄, 小蕃茄, 大番茄, 車厘茄, 櫻桃番茄, 羅馬番茄, 黑柿番茄, 桃太郎番茄, 牛蕃茄, 聖女小番茄, 李子番茄, 黃番茄, 番茄仔, 番茄丁, 紅番茄]
  servings: { medium: 123, cup: 180, slice: 20 }
  measurements:
    - [usda-2025, 'Tomatoes, cherry type, raw', 3.1]
    - [usda-2025, 'Tomatoes, no further specified', 6.6]
    - [nhc-2024, '番茄[西红柿]', 17]

- id: potato
  category: vegetables
  mealRole: staple
  preparation: raw
  frequency: everyday
  names:
    en: [Potato, russet potato, red potato, new potatoes, baby potatoes, spud, Yukon Gold, fingerling potatoes, Maris Piper, red skin potatoes]
    fr: [Pomme de terre, patate, pommes de terre grenaille, ratte, bintje, pdt]
    es: [Patata, papa, papa criolla, papa negra, papa blanca, papa amarilla, patata nueva, papa cambray, patatas para freír, patatas para cocer, papines, olluco]
    de: [Kartoffel, Erdäpfel, Frühkartoffeln, Drillinge, festkochende Kartoffeln, mehligkochende Kartoffeln, Speisekartoffeln, Grumbeere, Härdöpfel, Heurige, Kipfler, neue Kartoffeln]
    zh-Hans: [土豆, 马铃薯, 洋芋]
    zh-Hant: [馬鈴薯, 薯仔, 洋芋, 小馬鈴薯, 新薯, 紅皮馬鈴薯, 褐皮馬鈴薯, 白玉馬鈴薯, 小洋芋, 馬鈴薯丁]
  servings: { medium: 213, small: 170, cup: 150 }
  measurements:
    - [usda-2025, 'Potato, raw', 6.5]
    - [nhc-2024, 马铃薯, 13]

- id: potato-boiled
  category: vegetables
  mealRole: staple
  preparation: cooked
  frequency: everyday
  names:
    en: [Boiled potatoes, steamed potatoes, cooked potatoes]
    fr: [Pommes de terre à l’eau, pommes vapeur, pommes de terre cuites, pommes de terre vapeur, pommes de terre à l’anglaise]
    es: [Patatas cocidas, papas hervidas, papas cocidas, patatas al vapor, papas arrugadas, cachelos, papa sancochada, papas aliñás, papas saladas]
    de: [Salzkartoffeln, Pellkartoffeln, gekochte Kartoffeln, Gschwellti, Petersilienkartoffeln, Schwenkkartoffeln, Petersilerdäpfel, Dampfkartoffeln]
    zh-Hans: [煮土豆, 蒸土豆]
    zh-Hant: [水煮馬鈴薯, 烚薯仔]
  servings: { medium: 167, cup: 156, small: 125 }
  waterContent: { foodId: potato, fromPercent: 79.34, toPercent: 77.46, reference: sr26 11352 11367 }

- id: onion
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: everyday
  names:
    en: [Onion, red onion, yellow onion, white onion, sweet onion, cooked onions, grilled onions, pearl onions, Vidalia onion]
    fr: [Oignon, oignon rouge, oignon jaune, oignon blanc]
    es: [Cebolla, cebolla morada, cebolla blanca, cebolla roja, cebolla dulce, cebolla cabezona, cebolla amarilla, cebolla colorada]
    de: [Zwiebel, rote Zwiebel, Gemüsezwiebel, Speisezwiebeln]
    zh-Hans: [洋葱, 圆葱, 紫洋葱, 葱头, 皮牙子]
    zh-Hant: [洋蔥, 紫洋蔥, 紅洋蔥, 黃洋蔥, 白洋蔥, 洋蔥丁, 洋蔥絲, 洋蔥末, 洋葱, 珍珠洋蔥]
  servings: { half: 55, medium: 110, tablespoon: 10 }
  measurements:
    - [usda-2025, 'Onions, raw', 2.2]

- id: carrot
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: everyday
  names:
    en: [Carrot, baby carrots, cooked carrots, carrot sticks]
    fr: [Carotte, carottes cuites, carotte crue, purée de carottes, carottes Vichy]
    es: [Zanahoria, zanaoria, puré de zanahoria]
    de: [Karotte, Möhre, Mohrrübe, Rüebli, gelbe Rübe, Bundmöhren, Babykarotten, Möhrengemüse, Karottengemüse, Wurzeln, Möhrchen]
    zh-Hans: [胡萝卜, 红萝卜, 胡罗卜]
    zh-Hant: [紅蘿蔔, 胡蘿蔔, 甘筍, 迷你胡蘿蔔, 紅蘿蔔絲, 紅蘿蔔丁, 小胡蘿蔔]
  servings: { medium: 61, cup: 128, halfCup: 64 }
  measurements:
    - [usda-2025, 'Carrots, raw', 2.1]
    - [nhc-2024, 胡萝卜, 17]

- id: lettuce
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: everyday
  names:
    en: [Lettuce, iceberg lettuce, romaine lettuce, cos lettuce, butter lettuce, little gem, salad leaves, mixed greens, spring mix, salad greens]
    fr: [Laitue, batavia, sucrine, romaine, iceberg, feuille de chêne, mesclun, jeunes pousses, salade batavia, salade laitue, salade iceberg, salade en sachet, feuille de salade, salade romaine]
    es: [Lechuga, lechuga romana, lechuga iceberg, cogollos, lechuga criolla, lechuga hoja de roble, lechuga mantecosa, lechuga orejona, lechuga francesa, lechuga morada, mezcla de lechugas, ensalada de bolsa, brotes tiernos, mézclum]
    de: [Blattsalat, Kopfsalat, Eisbergsalat, Römersalat, Salatherzen, Häuptelsalat, Lollo rosso, Eissalat, Eichblattsalat, Romanasalat, Pflücksalat, Salatmischung, grüner Salat, Bataviasalat, Wildkräutersalat]
    zh-Hans: [生菜, 球生菜, 罗马生菜]
    zh-Hant: [萵苣, 美生菜, 生菜, 蘿蔓, 大陸妹, 福山萵苣, 西生菜, 唐生菜, 蘿蔓生菜, 蘿蔓萵苣, 蘿美生菜, 羅馬生菜, 奶油萵苣, 結球萵苣, 冰山萵苣, 牛油生菜, 紅葉萵苣, 皺葉萵苣, 綜合生菜, 沙律菜, 蘿蔓心, 生菜葉, 萵苣葉]
  servings: { portion: 85, cup: 47 }
  measurements:
    - [usda-2025, Lettuce, 4.7]
    - [nhc-2024, 生菜, 16]

- id: cucumber
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: everyday
  names:
    en: [Cucumber, English cucumber, Persian cucumber]
    fr: [Concombre]
    es: [Pepino, pepino cohombro]
    de: [Gurke, Salatgurke, Schlangengurke, Minigurken, Snackgurken]
    zh-Hans: [黄瓜, 青瓜]
    zh-Hant: [小黃瓜, 黃瓜, 大黃瓜, 胡瓜, 青瓜, 溫室青瓜, 小青瓜, 刺瓜]
  servings: { cup: 104, medium: 201, slice: 7 }
  measurements:
    - [usda-2025, 'Cucumber, raw', 9.4]
    - [nhc-2024, 黄瓜, 11]

- id: garlic
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: everyday
  names:
    en: [Garlic, garlic clove, minced garlic]
    fr: [Ail, gousse d’ail]
    es: [Ajo, diente de ajo, cabeza de ajo, ajo picado]
    de: [Knoblauch, Knoblauchzehe, Knofel]
    zh-Hans: [大蒜, 蒜, 蒜头, 蒜瓣, 蒜蓉, 蒜末, 蒜片, 蒜泥, 腊八蒜, 黑蒜, 独头蒜]
    zh-Hant: [蒜頭, 大蒜, 蒜, 蒜蓉, 蒜末, 蒜片, 蒜泥, 蒜瓣, 蒜仁, 蒜粒, 蒜茸, 獨子蒜]
  servings: { clove: 3, teaspoon: 2.8 }
  measurements:
    - [usda-2025, 'Garlic, raw', 17]

- id: broccoli
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: everyday
  names:
    en: [Broccoli, broccolini, tenderstem, broccoli florets]
    fr: [Brocoli, brocolli]
    es: [Brócoli, brécol, bimi]
    de: [Brokkoli, Broccoli]
    zh-Hans: [西兰花, 绿菜花, 西蓝花, 西兰苔, 青花菜]
    zh-Hant: [青花菜, 綠花椰菜, 西蘭花, 青花椰, 青花椰菜, 青花筍, 花椰菜]
  servings: { cup: 91, portion: 148 }
  protectiveKind: vitaminC
  measurements:
    - [usda-2025, 'Broccoli, raw', 70]
    - [nhc-2024, '西兰花[绿菜花]', 58]

- id: spinach
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: everyday
  names:
    en: [Spinach, baby spinach, spinach leaves]
    fr: [Épinards, pousses d’épinard]
    es: [Espinacas, espinaca baby, hojas de espinaca]
    de: [Spinat, Blattspinat, Babyspinat]
    zh-Hans: [菠菜]
    zh-Hant: [菠菜, 菠薐菜, 嫩菠菜, 嫩葉菠菜, 菠菜苗, 菠菜葉]
  servings: { portion: 85, cup: 30 }
  measurements:
    - [usda-2025, 'Spinach, mature, raw', 51.3]
    - [usda-2025, 'Spinach, young, raw', 171.8]
    - [nhc-2024, 菠菜, 8]

- id: bell-pepper-red
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: everyday
  names:
    en: [Red bell pepper, bell pepper, red pepper, yellow pepper, orange pepper, sweet pepper, capsicum, peppers, roasted red peppers]
    fr: [Poivron rouge, poivron, poivron jaune]
    es: [Pimiento rojo, pimiento, morrón, pimiento amarillo, chile morrón, pimientos del piquillo, pimiento morrón, pimentón rojo, chile dulce, pimiento naranja, pimiento dulce, morrón rojo]
    de: [Paprika (rot), Paprikaschote, rote Paprika, gelbe Paprika, Spitzpaprika, Gemüsepaprika, Paprikasalat, Paprikagemüse, Snackpaprika]
    zh-Hans: [彩椒, 甜椒, 红椒, 黄椒]
    zh-Hant: [甜椒, 彩椒, 紅椒, 黃椒, 紅甜椒, 黃甜椒, 三色椒, 紅燈籠椒, 彩色甜椒, 紅黃椒, 水果甜椒]
  servings: { medium: 119, cup: 149 }
  protectiveKind: vitaminC
  measurements:
    - [usda-2025, 'Paprika, red', 1.1]
    - [usda-2025, 'Pepper, red (capsicum)', 5.1]

- id: cabbage
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: everyday
  names:
    en: [Cabbage, green cabbage, white cabbage, savoy cabbage, pointed cabbage, cooked cabbage, spring cabbage]
    fr: [Chou, chou blanc, chou vert, chou de Milan, chou pommé, chou braisé]
    es: [Repollo, col, col blanca, repollo blanco, repollo verde, col de Milán]
    de: [Weißkohl, Kohl, Weißkraut, Spitzkohl, Wirsing, Kabis, Wirz, Wirsingkohl, Spitzkraut, Rahmwirsing, Kraut, Filderkraut, Weißkabis, Wirsinggemüse, Jaromakohl, Kappes]
    zh-Hans: [卷心菜, 包菜, 圆白菜, 甘蓝, 洋白菜, 莲花白, 包心菜, 牛心菜, 茴子白, 卷白菜, 莲白, 圆包菜]
    zh-Hant: [高麗菜, 甘藍, 椰菜, 捲心菜, 包心菜, 皺葉甘藍, 高山高麗菜, 高麗菜絲, 高麗菜嬰]
  servings: { cup: 89, smallBowl: 100 }
  measurements:
    - [usda-2025, 'Cabbage, raw', 3.2]

- id: sweet-corn
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: everyday
  names:
    en: [Sweet corn, corn, sweetcorn, corn on the cob, corn kernels, baby corn]
    fr: [Maïs doux, maïs, épi de maïs, blé d’Inde]
    es: [Maíz dulce, maíz, elote, choclo, mazorca, jojoto, mote de maíz, granos de elote, maíz tierno, maíz pozolero, choclo con queso]
    de: [Mais, Zuckermais, Maiskolben, Kukuruz]
    zh-Hans: [玉米, 甜玉米, 玉米棒, 玉米粒, 苞米, 玉米笋, 煮玉米, 糯玉米, 水果玉米, 烤玉米, 蒸玉米, 水煮玉米, 苞谷, 包谷, 棒子, 粘玉米]
    zh-Hant: [玉米, 甜玉米, 粟米, 玉米粒, 玉米筍, 水煮玉米, 糯米玉米, 水果玉米, 粟米粒, 粟米芯, 珍珠筍, 白玉米]
  servings: { medium: 102, halfCup: 73, cup: 145 }
  measurements:
    - [usda-2025, 'Corn, raw', 11.8]

- id: green-beans
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: everyday
  names:
    en: [Green beans, string beans, French beans, runner beans, snap beans, wax beans, canned green beans, French cut green beans]
    fr: [Haricots verts, haricots beurre, haricots plats, salade de haricots verts, haricots verts en conserve, haricots verts extra-fins, haricots verts persillés, haricots verts au beurre, duo de haricots]
    es: [Judías verdes, ejotes, vainitas, chauchas, porotos verdes, habichuelas verdes, judías planas, bajocas, judías verdes con patatas, habichuelas tiernas]
    de: [Grüne Bohnen, Brechbohnen, Prinzessbohnen, Stangenbohnen, Buschbohnen, Fisolen, Bohnensalat, Schnittbohnen, Wachsbohnen, Keniabohnen, Fisolensalat, Bohnengemüse, Strauchbohnen]
    zh-Hans: [四季豆, 豆角, 菜豆, 芸豆, 扁豆, 刀豆, 架豆, 豆角丝, 青豆角, 油豆角]
    zh-Hant: [四季豆, 敏豆, 玉豆, 法國四季豆, 法邊豆, 醜豆, 邊豆]
  servings: { cup: 100, halfCup: 50 }
  measurements:
    - [usda-2025, Green beans, 7.5]
    - [nhc-2024, 豆角, 40]
    - [nhc-2024, 四季豆, 23]

- id: zucchini
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: everyday
  names:
    en: [Zucchini, courgette, summer squash, yellow squash, vegetable marrow, zucchini noodles, zoodles, pattypan squash]
    fr: [Courgette, pâtisson]
    es: [Calabacín, calabacita, zapallito, zucchini, zapallo italiano, zapallito verde, zapallito redondo]
    de: [Zucchini, Zucchetti, Zucchinigemüse, Zucchinipfanne, Zuchini]
    zh-Hans: [西葫芦, 角瓜, 小瓜, 云南小瓜, 茭瓜, 西胡芦]
    zh-Hant: [櫛瓜, 翠玉瓜, 夏南瓜, 綠櫛瓜, 黃櫛瓜, 西葫蘆, 意大利青瓜]
  servings: { cup: 124, medium: 196 }
  measurements:
    - [usda-2025, 'Squash, zucchini, raw', 13.1]
    - [nhc-2024, 西葫芦, 20]

- id: sweet-potato
  category: vegetables
  mealRole: staple
  preparation: raw
  frequency: everyday
  names:
    en: [Sweet potato, purple sweet potato, kumara]
    fr: [Patate douce, purée de patate douce]
    es: [Batata, boniato, camote]
    de: [Süßkartoffel, Batate]
    zh-Hans: [红薯, 地瓜, 番薯, 甘薯, 紫薯, 山芋, 白薯, 蒸红薯, 红苕, 蜜薯, 紫薯泥, 红薯泥, 煮红薯, 烟薯, 薯类]
    zh-Hant: [地瓜, 番薯, 甘藷, 紫薯, 蕃薯, 蒸地瓜, 紅心地瓜, 黃地瓜, 紫地瓜, 紫心番薯, 栗子地瓜, 紅薯, 紅肉地瓜, 黃肉地瓜]
  servings: { medium: 130, cup: 133 }
  measurements:
    - [usda-2025, 'Sweet potato, raw', 17]
    - [nhc-2024, '甘薯(紫心,杭州)', 24]
    - [nhc-2024, '甘薯(红心,杭州)', 19]
    - [nhc-2024, 地瓜, 13]
    - [cfct-2019, 红薯（红心、杭州）, 12]

- id: napa-cabbage
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: everyday
  names:
    en: [Napa cabbage, Chinese cabbage, Chinese leaf, wombok]
    fr: [Chou chinois, pe-tsaï]
    es: [Col china, repollo chino]
    de: [Chinakohl]
    zh-Hans: [大白菜, 白菜, 娃娃菜, 黄芽白]
    zh-Hant: [大白菜, 白菜, 娃娃菜, 紹菜, 黃芽白, 包心白菜, 山東白菜, 旺菜, 天津白菜]
  servings: { smallBowl: 100, cup: 76 }
  # USDA relabels this Kaneko row as pak choi.
  measurements:
    - [kaneko-2014, Chinese cabbage, 7]
    - [nhc-2024, 大白菜, 14]

- id: bok-choy
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Bok choy, pak choi, baby bok choy]
    fr: [Pak-choï, bok choy]
    es: [Pak choi, bok choy]
    de: [Pak Choi, Senfkohl]
    zh-Hans: [小白菜, 青菜, 上海青, 油菜, 小油菜, 鸡毛菜, 绿叶菜, 奶白菜, 塌菜, 乌塌菜, 小青菜, 杭白菜, 快菜, 瓢儿白, 绿叶蔬菜]
    zh-Hant: [青江菜, 小白菜, 青菜, 小棠菜, 白菜仔, 油菜, 蚵白菜, 奶油白菜, 葉菜, 上海青, 青江白菜, 塔菇菜, 白菜苗, 黑葉白菜, 青江菜苗, 鵝白菜, 青松菜]
  servings: { smallBowl: 100, cup: 70 }
  measurements:
    - [usda-2025, 'Cabbage, bok choy, raw', 10]
    - [usda-2025, 'Cabbage, Chinese (qing-geng-cai)', 12.4]
    - [nhc-2024, 油菜, 17]

- id: eggplant
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Eggplant, aubergine, brinjal]
    fr: [Aubergine]
    es: [Berenjena, berenjenas fritas]
    de: [Aubergine, Melanzani]
    zh-Hans: [茄子]
    zh-Hant: [茄子, 矮瓜, 圓茄, 長茄, 麻糬茄, 紫茄]
  servings: { portion: 125, cup: 82 }
  measurements:
    - [usda-2025, 'Eggplant, raw', 50.8]
    - [nhc-2024, '茄子(紫皮,长)', 13]

- id: cauliflower
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Cauliflower, cauliflower rice, romanesco, cauliflower mash, mashed cauliflower]
    fr: [Chou-fleur, chou romanesco]
    es: [Coliflor, romanesco]
    de: [Blumenkohl, Karfiol, Romanesco, Blumenkohlsalat, Blumenkohlröschen]
    zh-Hans: [菜花, 花菜, 花椰菜]
    zh-Hant: [白花椰菜, 花椰菜, 椰菜花, 白花菜, 花菜, 花椰菜米, 白花椰, 寶塔花菜]
  servings: { cup: 107, portion: 150 }
  measurements:
    - [usda-2025, 'Cauliflower, raw', 33]
    - [usda-2025, 'Cauliflower, raw', 57.2]
    - [nhc-2024, '菜花[花椰菜]', 41]

- id: bell-pepper-green
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Green bell pepper, green pepper]
    fr: [Poivron vert]
    es: [Pimiento verde, morrón verde, pimientos de Padrón, pimentón verde, pimiento italiano, pimientos fritos]
    de: [Paprika (grün), grüne Paprika]
    zh-Hans: [青椒, 柿子椒, 菜椒, 灯笼椒, 圆椒]
    zh-Hant: [青椒, 燈籠椒, 綠甜椒, 青甜椒]
  servings: { medium: 119, cup: 149 }
  protectiveKind: vitaminC
  measurements:
    - [usda-2025, 'Pepper, green', 2.3]
    - [usda-2025, 'Pepper, sweet, green, raw', 69.1]
    - [nhc-2024, 青椒, 6]

- id: broccoli-cooked
  category: vegetables
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Broccoli (boiled), cooked broccoli, steamed broccoli]
    fr: [Brocoli (cuit), purée de brocolis]
    es: [Brócoli (cocido)]
    de: [Brokkoli (gekocht)]
    zh-Hans: [西兰花（熟）, 水煮西兰花]
    zh-Hant: [青花菜（熟）, 燙青花菜]
  servings: { cup: 156, halfCup: 78 }
  protectiveKind: vitaminC
  measurements:
    - [usda-2025, 'Broccoli, boiled', 51.82]

- id: spinach-cooked
  category: vegetables
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Spinach (boiled), cooked spinach, frozen spinach]
    fr: [Épinards (cuits), épinards en branches, épinards hachés]
    es: [Espinacas (cocidas)]
    de: [Spinat (gekocht), Tiefkühlspinat]
    zh-Hans: [菠菜（熟）, 焯菠菜]
    zh-Hant: [菠菜（熟）, 燙菠菜]
  servings: { halfCup: 90, cup: 180 }
  measurements:
    - [usda-2025, 'Spinach, boiled', 39.18]

- id: asparagus
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Asparagus, white asparagus, green asparagus]
    fr: [Asperges, asperges blanches, asperges vertes]
    es: [Espárragos, espárragos trigueros, espárragos blancos, espárragos verdes]
    de: [Spargel, grüner Spargel, weißer Spargel, Stangenspargel, Spargelspitzen, Spargelsalat]
    zh-Hans: [芦笋, 炒芦笋, 蚝油芦笋]
    zh-Hant: [蘆筍, 露筍, 白蘆筍, 綠蘆筍, 蘆筍花]
  servings: { cup: 134, piece: 16 }
  # USDA publishes only the mean of these two rows.
  measurements:
    - [kaneko-2014, Asparagus - Upper part, 55.3]
    - [kaneko-2014, Asparagus - Lower part, 10.2]

- id: celery
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Celery, celery stalk, celery sticks]
    fr: [Céleri branche, céleri]
    es: [Apio, rama de apio, tallo de apio]
    de: [Staudensellerie, Sellerie, Stangensellerie]
    zh-Hans: [芹菜, 西芹]
    zh-Hant: [芹菜, 西洋芹, 西芹, 西芹莖, 香芹, 唐芹, 芹菜末, 芹菜葉, 西洋芹菜, 芹菜珠]
  servings: { medium: 40, cup: 101 }
  measurements:
    - [nhc-2024, 芹菜(茎), 5]

- id: pumpkin
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Pumpkin, kabocha, Japanese pumpkin, pumpkin purée, canned pumpkin]
    fr: [Potiron, citrouille, potimarron, courge, purée de potiron, purée de potimarron]
    es: [Calabaza, zapallo, auyama, ayote, zapallo cabutia, calabaza de Castilla, ahuyama, puré de calabaza, puré de zapallo]
    de: [Kürbis, Hokkaido, Hokkaidokürbis, Kürbisgemüse, Ofenkürbis, Muskatkürbis]
    zh-Hans: [南瓜, 倭瓜, 贝贝南瓜, 南瓜蒸百合, 百合蒸南瓜, 板栗南瓜, 老南瓜, 烤南瓜]
    zh-Hant: [南瓜, 金瓜, 栗子南瓜, 南瓜泥, 東昇南瓜, 南瓜蓉]
  servings: { cup: 116, portion: 150 }
  measurements:
    - [usda-2025, 'Pumpkin, raw', 56.7]
    - [nhc-2024, 南瓜, 29]
    - [nhc-2024, 倭瓜, 15]

- id: butternut-squash
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Butternut squash, squash, winter squash, acorn squash, spaghetti squash, delicata squash]
    fr: [Courge butternut, doubeurre]
    es: [Calabaza cacahuete, zapallo anco, calabaza butternut, calabaza moscada, calabaza violín]
    de: [Butternutkürbis, Butternusskürbis]
    zh-Hans: [奶油南瓜]
    zh-Hant: [奶油南瓜, 胡桃南瓜]
  servings: { cup: 140, halfCup: 70 }
  measurements:
    - [usda-2025, 'Squash, winter, butternut, raw', 9.2]

- id: brussels-sprouts
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Brussels sprouts]
    fr: [Choux de Bruxelles]
    es: [Coles de Bruselas, repollitos de Bruselas]
    de: [Rosenkohl, Kohlsprossen]
    zh-Hans: [抱子甘蓝]
    zh-Hant: [球芽甘藍, 抱子甘藍, 椰菜仔, 孢子甘藍, 迷你高麗菜]
  servings: { cup: 88, piece: 19 }
  protectiveKind: vitaminC
  measurements:
    - [usda-2025, 'Brussels sprouts, raw', 38.8]

- id: spring-onion
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: common
  names:
    en: [Spring onion, scallion, green onion, salad onion]
    fr: [Oignon nouveau, cébette, oignon vert]
    es: [Cebolleta, cebolla de verdeo, cebollín, cebolla cambray, cebolla china, cebollitas, calçots]
    de: [Frühlingszwiebel, Lauchzwiebel, Jungzwiebel]
    zh-Hans: [小葱, 葱, 香葱, 葱花, 葱段]
    zh-Hant: [青蔥, 蔥, 蔥花, 蔥段, 葱, 三星蔥, 珠蔥, 蔥白, 蔥末, 蔥絲, 葱花, 青蔥末]
  servings: { medium: 15, tablespoon: 6 }
  measurements:
    - [cfct-2019, 香葱, 25]

- id: welsh-onion
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: common
  names:
    en: [Welsh onion, negi, Japanese leek]
    fr: [Ciboule, poireau japonais]
    es: [Cebolla larga, negi]
    de: [Winterzwiebel, Negi]
    zh-Hans: [大葱, 京葱]
    zh-Hant: [大蔥, 京蔥]
  servings: { portion: 30, tablespoon: 6 }
  measurements:
    - [usda-2025, 'Leek, Japanese (negi), raw', 41.4]
    - [nhc-2024, 大葱, 31]

- id: leek
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Leek]
    fr: [Poireau, blanc de poireau, fondue de poireaux, poireaux vinaigrette]
    es: [Puerro, poro, ajo porro]
    de: [Lauch, Porree, Lauchgemüse, Porreegemüse, Rahmlauch]
    zh-Hans: [韭葱]
    zh-Hant: [韭蔥, 西洋蒜苗, 大蒜苗, 西洋大蔥]
  servings: { medium: 89, cup: 89 }
  similarFoodId: welsh-onion

- id: shallot
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: common
  names:
    en: [Shallot]
    fr: [Échalote, échalote française, échalotte]
    es: [Chalota, echalote]
    de: [Schalotte]
    zh-Hans: [红葱头, 干葱]
    zh-Hant: [紅蔥頭, 乾蔥, 乾蔥頭, 火蔥, 紅葱頭]
  servings: { medium: 25, tablespoon: 10 }
  similarFoodId: onion

- id: ginger
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: common
  names:
    en: [Ginger, ginger root, fresh ginger]
    fr: [Gingembre]
    es: [Jengibre, kion, raíz de jengibre]
    de: [Ingwer]
    zh-Hans: [生姜, 姜, 老姜, 姜片, 姜丝, 姜末, 仔姜, 子姜, 嫩姜]
    zh-Hant: [薑, 生薑, 老薑, 嫩薑, 薑絲, 薑片, 薑末, 薑泥, 薑蓉, 薑汁, 子薑]
  servings: { teaspoon: 2, slice: 2.2 }
  measurements:
    - [usda-2025, 'Ginger root, raw', 2.3]

- id: chili-pepper
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: common
  names:
    en: [Chili pepper, chilli, green chili, red chili, hot pepper, jalapeño, serrano pepper, habanero, poblano, chili, chilies, chillies, chile, Scotch bonnet, chipotle, bird’s eye chili, Anaheim pepper, Fresno chili, banana pepper, shishito, Padrón peppers]
    fr: [Piment, piment vert, piment rouge, jalapeño]
    es: [Chile, guindilla, ají, jalapeño, chile serrano, chile poblano, habanero, rocoto, chipotle, ají amarillo, rajas, chile de árbol, chile verde, chile jalapeño, chile habanero, chile güero, chile manzano, ají picante, ají verde, ají dulce, chiltepín, chile chipotle, chipotles adobados]
    de: [Chilischote, Chili, Peperoncini, Pfefferoni, Jalapeño, Peperoni]
    zh-Hans: [辣椒, 尖椒, 小米椒, 朝天椒, 线椒, 小米辣, 螺丝椒, 杭椒, 二荆条, 青尖椒, 美人椒, 青辣椒, 红辣椒, 海椒]
    zh-Hant: [辣椒, 青辣椒, 朝天椒, 糯米椒, 指天椒, 紅辣椒, 墨西哥辣椒, 小辣椒, 青龍椒, 翡翠椒, 鳥眼辣椒, 尖椒, 哈瓦那辣椒, 雞心辣椒, 小米椒, 辣椒末, 大辣椒, 綠辣椒]
  servings: { small: 14, medium: 45 }
  measurements:
    - [nhc-2024, 尖椒, 6]

- id: radish
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Radish, red radish]
    fr: [Radis, radis rose, radis beurre]
    es: [Rábano, rabanito]
    de: [Radieschen]
    zh-Hans: [水萝卜, 樱桃萝卜, 红皮萝卜]
    zh-Hant: [櫻桃蘿蔔, 紅皮小蘿蔔]
  servings: { halfCup: 58, medium: 4.5 }
  measurements:
    - [nhc-2024, 水萝卜, 14]
    - [nhc-2024, 红萝卜, 13]

- id: daikon
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Daikon, white radish, mooli]
    fr: [Radis blanc, daïkon, radis noir]
    es: [Rábano blanco, daikon]
    de: [Rettich, Daikon, Radi, Rettichsalat, Bierrettich]
    zh-Hans: [白萝卜, 萝卜, 青萝卜, 罗卜, 白罗卜, 萝卜丝, 心里美]
    zh-Hant: [白蘿蔔, 蘿蔔, 菜頭, 白玉蘿蔔, 蘿蔔泥, 青蘿蔔]
  servings: { cup: 116, smallBowl: 120 }
  measurements:
    - [usda-2025, 'Radish root, Japanese', 1.7]
    - [nhc-2024, 白萝卜, 11]
    - [cfct-2019, 白萝卜, 9]

- id: beetroot
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Beetroot, beets, red beet, cooked beets]
    fr: [Betterave, betterave rouge, betteraves cuites]
    es: [Remolacha, betabel, betarraga]
    de: [Rote Bete, Rote Beete, Rote Rübe, Randen, Rahnen, Rohnen]
    zh-Hans: [甜菜根, 红菜头]
    zh-Hant: [甜菜根, 紅菜頭, 甜菜]
  servings: { medium: 82, cup: 136 }
  similarFoodId: carrot

- id: turnip
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Turnip]
    fr: [Navet]
    es: [Nabo]
    de: [Speiserübe, Mairübe, weiße Rübe, Rüben, Teltower Rübchen, Navetten, Räbe, Mairübchen]
    zh-Hans: [芜菁]
    zh-Hant: [蕪菁]
  servings: { medium: 122, cup: 130 }
  measurements:
    - [usda-2025, Turnip, 3.9]

- id: rutabaga
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Rutabaga, swede, neeps, mashed swede]
    fr: [Rutabaga, chou-navet]
    es: [Nabo sueco, rutabaga]
    de: [Steckrübe, Kohlrübe]
    zh-Hans: [芜菁甘蓝]
    zh-Hant: [蕪菁甘藍]
  servings: { cup: 140, halfCup: 70 }
  similarFoodId: turnip

- id: parsnip
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Parsnip, roast parsnips]
    fr: [Panais]
    es: [Chirivía, pastinaca]
    de: [Pastinake]
    zh-Hans: [欧防风]
    zh-Hant: [歐防風, 歐洲蘿蔔, 防風草根, 歐洲防風草]
  servings: { halfCup: 67, cup: 133 }
  similarFoodId: carrot

- id: celeriac
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Celeriac, celery root]
    fr: [Céleri-rave, céleri rémoulade, purée de céleri]
    es: [Apionabo]
    de: [Knollensellerie, Sellerieknolle, Selleriesalat]
    zh-Hans: [根芹]
    zh-Hant: [根芹菜, 芹菜根, 西芹頭, 塊根芹]
  servings: { halfCup: 78, cup: 156 }
  similarFoodId: carrot

- id: kohlrabi
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Kohlrabi]
    fr: [Chou-rave]
    es: [Colirrábano, colinabo]
    de: [Kohlrabi]
    zh-Hans: [苤蓝, 球茎甘蓝, 大头菜]
    zh-Hant: [大頭菜, 結頭菜, 芥蘭頭]
  servings: { cup: 135, slice: 16 }
  protectiveKind: vitaminC
  similarFoodId: daikon

- id: collards
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Collard greens, collards, spring greens, greens, cooked greens]
    fr: [Chou cavalier]
    es: [Berza, col berza]
    de: [Blattkohl]
    zh-Hans: [宽叶羽衣甘蓝]
    zh-Hant: [寬葉羽衣甘藍]
  servings: { portion: 85, cup: 36 }
  measurements:
    - [usda-2025, 'Collards, raw', 26.1]

- id: kale
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Kale, curly kale, cavolo nero, sautéed kale, lacinato kale]
    fr: [Chou kale, chou frisé]
    es: [Col rizada, kale]
    de: [Grünkohl, Federkohl, Palmkohl, Braunkohl]
    zh-Hans: [羽衣甘蓝]
    zh-Hant: [羽衣甘藍]
  servings: { cup: 67, portion: 100 }
  protectiveKind: vitaminC
  similarFoodId: collards

- id: red-cabbage
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Red cabbage, purple cabbage]
    fr: [Chou rouge]
    es: [Lombarda, col morada, repollo morado]
    de: [Rotkohl, Blaukraut, Rotkraut, Rotkabis]
    zh-Hans: [紫甘蓝, 紫包菜]
    zh-Hant: [紫高麗菜, 紫甘藍, 紫椰菜, 紫色高麗菜, 紅高麗菜, 紅椰菜]
  servings: { cup: 89, portion: 150 }
  protectiveKind: vitaminC
  similarFoodId: cabbage

- id: chard
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Swiss chard, chard, silverbeet, beet greens]
    fr: [Blettes, bettes, bette à carde]
    es: [Acelgas, acelgas rehogadas, pencas, borraja]
    de: [Mangold, Krautstiel]
    zh-Hans: [牛皮菜, 莙荙菜]
    zh-Hant: [莙薘菜, 牛皮菜, 瑞士甜菜, 甜菜葉, 君達菜, 茄茉菜]
  servings: { portion: 100, cup: 36 }
  similarFoodId: spinach

- id: arugula
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Arugula, rocket]
    fr: [Roquette]
    es: [Rúcula, arúgula]
    de: [Rucola, Rauke, Rucolasalat, Ruccola]
    zh-Hans: [芝麻菜]
    zh-Hant: [芝麻葉, 火箭菜, 芝麻菜, 箭生菜]
  servings: { cup: 20, portion: 40 }
  similarFoodId: mizuna

- id: lambs-lettuce
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Lamb’s lettuce, mache]
    fr: [Mâche, doucette, salade de mâche]
    es: [Canónigos]
    de: [Feldsalat, Vogerlsalat, Nüsslisalat, Ackersalat, Rapunzel, Nüssler]
    zh-Hans: [野苣]
    zh-Hant: [羊萵苣]
  servings: { cup: 56, handful: 25 }
  similarFoodId: lettuce

- id: endive-belgian
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Belgian endive, chicory, witloof]
    fr: [Endive, chicon, salade d’endives, endives braisées, salade d’endives aux noix]
    es: [Endibia, endivia]
    de: [Chicorée, Chicoréesalat]
    zh-Hans: [菊苣]
    zh-Hant: [菊苣, 吉康菜]
  servings: { cup: 90, medium: 53 }
  similarFoodId: lettuce

- id: escarole
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Curly endive, escarole, frisée, radicchio]
    fr: [Chicorée frisée, scarole, frisée, trévise, salade frisée]
    es: [Escarola, achicoria, radicchio]
    de: [Endiviensalat, Endivie, Frisée, Radicchio, Zuckerhut]
    zh-Hans: [苦菊, 苦苣, 苦苣菜, 苦菜]
    zh-Hant: [苦苣, 紫菊苣, 紅菊苣, 捲葉苦苣, 九芽菜, 綠捲鬚]
  servings: { cup: 50, portion: 85 }
  similarFoodId: lettuce

- id: watercress
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Watercress]
    fr: [Cresson]
    es: [Berros]
    de: [Brunnenkresse]
    zh-Hans: [西洋菜, 豆瓣菜]
    zh-Hant: [西洋菜, 水田芥]
  servings: { cup: 34, portion: 85 }
  similarFoodId: radish-leaves

- id: fennel-bulb
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Fennel, fennel bulb]
    fr: [Fenouil]
    es: [Hinojo]
    de: [Fenchel, Fenchelknolle, Fenchelsalat, Fenchelgemüse]
    zh-Hans: [球茎茴香]
    zh-Hant: [球莖茴香, 茴香頭, 茴香球莖, 甜茴香]
  servings: { cup: 87, medium: 234 }
  similarFoodId: fennel-fronds

- id: artichoke
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Artichoke, artichoke hearts]
    fr: [Artichaut, cœur d’artichaut, fond d’artichaut, artichaud]
    es: [Alcachofa, alcaucil, corazones de alcachofa]
    de: [Artischocke, Artischockenherzen]
    zh-Hans: [洋蓟, 朝鲜蓟]
    zh-Hant: [朝鮮薊, 雅枝竹, 洋薊, 朝鮮薊心, 亞枝竹]
  servings: { medium: 128, halfCup: 84 }
  similarFoodId: asparagus

- id: okra
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Okra, bhindi]
    fr: [Gombo, okra]
    es: [Okra, quimbombó, molondrón]
    de: [Okra, Okraschoten]
    zh-Hans: [秋葵, 炒秋葵, 黄秋葵]
    zh-Hant: [秋葵, 羊角豆, 黃秋葵]
  servings: { cup: 100, piece: 12 }
  # Kaneko's "Gumbo (okura)" is the same measurement.
  measurements:
    - [usda-2025, 'Okra, raw', 39.51]

- id: snow-peas
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Snow peas, mangetout, sugar snap peas, snap peas]
    fr: [Pois gourmands, pois mange-tout]
    es: [Tirabeques, arveja china]
    de: [Zuckerschoten, Kaiserschoten, Zuckererbsen, Kefen]
    zh-Hans: [荷兰豆, 甜豆]
    zh-Hant: [豌豆莢, 荷蘭豆, 甜豆, 蜜糖豆, 甜豌豆, 甜豆莢]
  servings: { cup: 63, piece: 3.4 }
  protectiveKind: vitaminC
  measurements:
    - [usda-2025, 'Peas, podded', 10.4]

- id: yardlong-beans
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Yardlong beans, long beans, snake beans]
    fr: [Haricots kilomètre]
    es: [Judías de metro, habichuela larga]
    de: [Spargelbohnen, Schlangenbohnen]
    zh-Hans: [豇豆角, 豇豆, 长豆角, 炒豇豆, 姜汁豇豆, 麻酱豇豆]
    zh-Hant: [長豆, 菜豆, 豇豆, 豆角]
  servings: { cup: 91, smallBowl: 100 }
  measurements:
    - [nhc-2024, 豇豆角, 45]

- id: mung-bean-sprouts
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Bean sprouts, mung bean sprouts, beansprouts]
    fr: [Pousses de haricot mungo, germes de soja, pousses de soja]
    es: [Brotes de judía mungo, brotes de soja, germinado de soya, diente de dragón]
    de: [Mungobohnensprossen, Sojasprossen, Sprossen]
    zh-Hans: [绿豆芽, 豆芽]
    zh-Hant: [豆芽菜, 綠豆芽, 芽菜, 銀芽]
  servings: { cup: 104, handful: 40 }
  measurements:
    - [usda-2025, 'Bean sprouts, without bean, raw', 35]
    - [nhc-2024, 绿豆芽, 11]

- id: soybean-sprouts
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Soybean sprouts, kongnamul]
    fr: [Pousses de soja jaune]
    es: [Brotes de soja amarilla]
    de: [Sojabohnenkeimlinge]
    zh-Hans: [黄豆芽, 黑豆芽, 炒黄豆芽]
    zh-Hant: [黃豆芽, 大豆芽]
  servings: { cup: 70, smallBowl: 100 }
  measurements:
    - [usda-2025, 'Bean sprouts, with bean, raw', 57.4]
    - [nhc-2024, 黄豆芽, 29]

- id: bamboo-shoots
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Bamboo shoots]
    fr: [Pousses de bambou]
    es: [Brotes de bambú]
    de: [Bambussprossen]
    zh-Hans: [竹笋, 笋, 春笋, 冬笋, 雷笋, 毛笋, 笋尖, 罗汉笋, 鲜笋]
    zh-Hant: [竹筍, 筍, 綠竹筍, 桂竹筍, 冬筍, 麻竹筍, 箭筍, 筍絲, 烏殼綠, 春筍, 沙拉筍, 脆筍, 筍片, 娃娃筍, 劍筍, 玉筍, 竹筍沙拉]
  servings: { halfCup: 76, smallBowl: 100 }
  # USDA publishes only the mean of the two Kaneko rows.
  measurements:
    - [kaneko-2014, Bamboo shoot - Upper part, 63.3]
    - [kaneko-2014, Bamboo shoot - Lower part, 30.8]
    - [nhc-2024, 竹笋, 13]

- id: bitter-melon
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Bitter melon, bitter gourd, karela, goya]
    fr: [Margose, melon amer]
    es: [Melón amargo, cundeamor]
    de: [Bittermelone, Bittergurke]
    zh-Hans: [苦瓜, 凉瓜]
    zh-Hant: [苦瓜, 涼瓜, 山苦瓜, 白玉苦瓜, 白苦瓜, 綠苦瓜]
  servings: { cup: 93, medium: 124 }
  protectiveKind: vitaminC
  measurements:
    - [usda-2025, 'Balsam pear (goya), raw', 9.9]
    - [nhc-2024, 苦瓜, 12]

- id: winter-melon
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Winter melon, wax gourd, ash gourd]
    fr: [Courge cireuse, melon d’hiver]
    es: [Calabaza china, melón de invierno]
    de: [Wachskürbis, Wintermelone]
    zh-Hans: [冬瓜, 节瓜, 毛瓜, 瓜类]
    zh-Hant: [冬瓜, 節瓜, 毛瓜]
  servings: { cup: 132, smallBowl: 150 }
  measurements:
    - [nhc-2024, 冬瓜, 1]

- id: luffa
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Luffa, loofah, sponge gourd, ridge gourd]
    fr: [Luffa, courge éponge]
    es: [Lufa]
    de: [Schwammkürbis, Luffa, Schwammgurke]
    zh-Hans: [丝瓜]
    zh-Hant: [絲瓜, 菜瓜, 勝瓜, 角瓜, 澎湖絲瓜, 水瓜]
  servings: { smallBowl: 120, cup: 95, medium: 178 }
  measurements:
    - [nhc-2024, 丝瓜, 14]

- id: chayote
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Chayote, mirliton]
    fr: [Chayote, christophine]
    es: [Chayote, güisquil, tayota, guatila]
    de: [Chayote]
    zh-Hans: [佛手瓜]
    zh-Hant: [佛手瓜, 合掌瓜]
  servings: { cup: 132, medium: 203 }
  similarFoodId: zucchini

- id: garlic-chives
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Garlic chives, Chinese chives, nira]
    fr: [Ciboule de Chine]
    es: [Cebollino chino]
    de: [Schnittknoblauch]
    zh-Hans: [韭菜, 韭黄, 韭菜花, 蒜黄, 烤韭菜, 炒韭菜, 韭苔]
    zh-Hant: [韭菜, 韭黃, 韭菜花, 韭菜黃, 韭王]
  servings: { portion: 50, smallBowl: 100 }
  measurements:
    - [usda-2025, 'Garlic chives (nira), raw', 19.4]

- id: garlic-scapes
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Garlic scapes, garlic shoots, green garlic]
    fr: [Tiges d’ail, aillet]
    es: [Ajos tiernos, ajetes]
    de: [Knoblauchstängel]
    zh-Hans: [蒜薹, 蒜苔, 蒜苗, 青蒜, 炒蒜苔, 蒜台, 蒜毫]
    zh-Hant: [蒜苗, 蒜苔, 青蒜, 蒜心]
  servings: { smallBowl: 100, portion: 50 }
  similarFoodId: welsh-onion

- id: water-spinach
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Water spinach, kangkong, ong choy, morning glory]
    fr: [Liseron d’eau]
    es: [Espinaca de agua]
    de: [Wasserspinat]
    zh-Hans: [空心菜, 蕹菜, 通菜]
    zh-Hant: [空心菜, 通菜, 蕹菜]
  servings: { smallBowl: 100, cup: 56 }
  measurements:
    - [nhc-2024, 空心菜, 22]

- id: gai-lan
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Chinese broccoli, gai lan, kai lan]
    fr: [Brocoli chinois, gai lan]
    es: [Brócoli chino, kai lan]
    de: [Chinesischer Brokkoli, Kai-lan]
    zh-Hans: [芥蓝, 芥兰]
    zh-Hant: [芥藍, 芥蘭, 格藍菜, 芥藍菜, 芥蘭菜, 芥蘭苗]
  servings: { smallBowl: 100, plate: 200 }
  measurements:
    - [nhc-2024, 芥蓝, 19]

- id: choy-sum
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Choy sum, yu choy]
    fr: [Choy sum]
    es: [Choy sum]
    de: [Choi Sum]
    zh-Hans: [菜心, 菜薹, 菜苔, 红菜苔, 红菜薹, 白菜苔]
    zh-Hant: [菜心, 油菜心]
  servings: { smallBowl: 100, plate: 200 }
  measurements:
    - [nhc-2024, 菜心, 17]

- id: mustard-greens
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Mustard greens, gai choy]
    fr: [Feuilles de moutarde]
    es: [Hojas de mostaza]
    de: [Blattsenf]
    zh-Hans: [芥菜, 盖菜, 雪里蕻, 雪里红]
    zh-Hant: [芥菜, 刈菜, 長年菜, 小芥菜]
  servings: { smallBowl: 100, cup: 56 }
  protectiveKind: vitaminC
  similarFoodId: komatsuna

- id: sweet-potato-leaves
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Sweet potato leaves]
    fr: [Feuilles de patate douce]
    es: [Hojas de batata, hojas de camote]
    de: [Süßkartoffelblätter]
    zh-Hans: [红薯叶, 地瓜叶]
    zh-Hant: [地瓜葉, 番薯葉]
  servings: { smallBowl: 100, cup: 35 }
  similarFoodId: water-spinach

- id: garland-chrysanthemum
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Chrysanthemum greens, tong ho, shungiku]
    fr: [Chrysanthème comestible]
    es: [Crisantemo comestible]
    de: [Speisechrysantheme]
    zh-Hans: [茼蒿, 蒿子秆, 茼蒿菜, 皇帝菜]
    zh-Hant: [茼蒿, 山茼蒿, 皇帝菜, 唐蒿, 春菊]
  servings: { smallBowl: 100, cup: 25 }
  measurements:
    - [usda-2025, Garland chrysanthemum, 47.1]
    - [nhc-2024, 茼蒿, 15]

- id: a-choy
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [A-choy, Taiwanese lettuce]
    fr: [Laitue de Taïwan]
    es: [Lechuga de Taiwán]
    de: [Taiwan-Salat]
    zh-Hans: [油麦菜, 莴笋叶, 莜麦菜]
    zh-Hant: [A菜, 油麥菜]
  servings: { smallBowl: 100, plate: 200 }
  measurements:
    - [nhc-2024, 油麦菜, 13]

- id: celtuce
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Celtuce, stem lettuce]
    fr: [Laitue asperge, celtuce]
    es: [Lechuga de tallo]
    de: [Stängelsalat, Celtuce, chinesischer Spargelsalat]
    zh-Hans: [莴笋, 青笋, 莴苣]
    zh-Hant: [萵筍, A菜心]
  servings: { smallBowl: 100, plate: 200 }
  measurements:
    - [nhc-2024, 莴笋, 12]

- id: water-bamboo
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Water bamboo, wild rice stem]
    fr: [Tige de riz sauvage]
    es: [Tallo de arroz silvestre]
    de: [Wasserbambus]
    zh-Hans: [茭白, 茭笋]
    zh-Hant: [筊白筍, 茭白筍, 茭白, 美人腿]
  servings: { smallBowl: 100, piece: 50 }
  measurements:
    - [nhc-2024, 茭白, 23]

- id: lotus-root
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Lotus root, renkon]
    fr: [Racine de lotus]
    es: [Raíz de loto]
    de: [Lotuswurzel]
    zh-Hans: [莲藕, 藕, 藕片, 藕带, 藕尖, 莲菜]
    zh-Hant: [蓮藕, 藕片, 蓮藕片]
  servings: { smallBowl: 100, slice: 8 }
  measurements:
    - [usda-2025, Lotus root, 0.3]
    - [nhc-2024, 莲藕, 10]
    - [cfct-2019, 莲藕, 10]

- id: taro
  category: vegetables
  mealRole: staple
  preparation: raw
  frequency: common
  names:
    en: [Taro, eddoe, dasheen]
    fr: [Taro]
    es: [Taro, malanga, ocumo chino, yautía]
    de: [Taro]
    zh-Hans: [芋头, 香芋, 芋艿]
    zh-Hant: [芋頭, 芋仔, 大甲芋頭, 荔浦芋, 里芋, 小芋頭]
  servings: { cup: 104, small: 60 }
  measurements:
    - [usda-2025, Taro, 1.8]
    - [nhc-2024, 香芋(生), 21]
    - [nhc-2024, 芋头(生), 15]

- id: chinese-yam
  category: vegetables
  mealRole: staple
  preparation: raw
  frequency: common
  names:
    en: [Chinese yam, nagaimo, Japanese yam]
    fr: [Igname de Chine]
    es: [Ñame chino]
    de: [Chinesische Yamswurzel]
    zh-Hans: [山药, 淮山, 铁棍山药]
    zh-Hant: [山藥, 淮山, 山藥泥, 紫山藥, 白山藥, 鮮淮山]
  servings: { smallBowl: 100, cup: 136 }
  measurements:
    - [usda-2025, 'Yam, Japanese', 4]
    - [nhc-2024, 山药(生), 15]

- id: yam
  category: vegetables
  mealRole: staple
  preparation: raw
  frequency: common
  names:
    en: [Yam]
    fr: [Igname]
    es: [Ñame]
    de: [Yamswurzel, Yams]
    zh-Hans: [大薯, 参薯]
    zh-Hant: [大薯, 參薯]
  servings: { cup: 150, halfCup: 75 }
  similarFoodId: chinese-yam

- id: cassava
  category: vegetables
  mealRole: staple
  preparation: raw
  frequency: common
  names:
    en: [Cassava, yuca, manioc]
    fr: [Manioc, attiéké]
    es: [Yuca, mandioca, yuca frita, yuca cocida, yuca con mojo]
    de: [Maniok]
    zh-Hans: [木薯]
    zh-Hant: [樹薯, 木薯]
  servings: { halfCup: 103, cup: 206 }
  measurements:
    - [nhc-2024, 木薯, 10]

- id: plantain
  category: vegetables
  mealRole: staple
  preparation: raw
  frequency: common
  names:
    en: [Plantain]
    fr: [Banane plantain]
    es: [Plátano macho, plátano verde]
    de: [Kochbanane]
    zh-Hans: [大蕉]
    zh-Hant: [大蕉, 煮食蕉]
  servings: { medium: 179, cup: 148 }
  similarFoodId: banana

- id: parsley
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: common
  names:
    en: [Parsley (fresh), flat-leaf parsley]
    fr: [Persil (frais), persil plat, persillade, persil haché]
    es: [Perejil (fresco)]
    de: [Petersilie (frisch), Peterli]
    zh-Hans: [欧芹, 法香]
    zh-Hant: [巴西里, 洋香菜, 歐芹, 番茜, 荷蘭芹, 巴西利, 平葉巴西里, 洋芫荽, 洋芫茜, 意大利番茜, 歐芹碎, 巴西里碎, 巴西里末]
  servings: { tablespoon: 3.8, handful: 15 }
  measurements:
    - [usda-2025, 'Parsley, fresh', 289.3]

- id: cilantro
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: common
  names:
    en: [Cilantro, fresh coriander, coriander leaves, coriander]
    fr: [Coriandre (fraîche)]
    es: [Cilantro, culantro, hojas de cilantro]
    de: [Koriander (frisch), Koriandergrün]
    zh-Hans: [香菜, 芫荽]
    zh-Hant: [香菜, 芫荽, 芫茜, 香菜末, 香菜葉, 香菜根]
  servings: { portion: 4, cup: 16 }
  measurements:
    - [usda-2025, Coriander, 39.4]
    - [nhc-2024, 香菜, 21]

- id: basil
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: common
  names:
    en: [Basil (fresh), Thai basil]
    fr: [Basilic (frais)]
    es: [Albahaca (fresca), hojas de albahaca]
    de: [Basilikum (frisch)]
    zh-Hans: [罗勒, 九层塔]
    zh-Hant: [九層塔, 羅勒, 金不換, 甜羅勒, 羅勒葉, 打拋葉]
  servings: { tablespoon: 2.7, handful: 10 }
  similarFoodId: shiso

- id: mint
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: common
  names:
    en: [Mint (fresh), mint leaves, spearmint]
    fr: [Menthe (fraîche)]
    es: [Menta (fresca), hierbabuena, hojas de menta, yerbabuena]
    de: [Minze (frisch), Pfefferminze]
    zh-Hans: [薄荷, 薄荷叶]
    zh-Hant: [薄荷, 薄荷葉]
  servings: { tablespoon: 3, handful: 10 }
  similarFoodId: shiso

- id: dill
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: common
  names:
    en: [Dill (fresh)]
    fr: [Aneth (frais)]
    es: [Eneldo (fresco)]
    de: [Dill (frisch), Dille]
    zh-Hans: [莳萝]
    zh-Hant: [蒔蘿, 刁草, 蒔蘿葉]
  servings: { tablespoon: 1, handful: 9 }
  similarFoodId: fennel-fronds

- id: chives
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: common
  names:
    en: [Chives]
    fr: [Ciboulette]
    es: [Cebollino, ciboulette]
    de: [Schnittlauch]
    zh-Hans: [细香葱]
    zh-Hant: [蝦夷蔥, 細香蔥]
  servings: { tablespoon: 3, teaspoon: 1 }
  similarFoodId: spring-onion

- id: thyme
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: common
  names:
    en: [Thyme (fresh)]
    fr: [Thym (frais), bouquet garni, branche de thym]
    es: [Tomillo (fresco)]
    de: [Thymian (frisch)]
    zh-Hans: [百里香]
    zh-Hant: [百里香, 百里香葉, 麝香草]
  servings: { teaspoon: 0.8, tablespoon: 2.4 }
  similarFoodId: shiso

- id: rosemary
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: common
  names:
    en: [Rosemary (fresh)]
    fr: [Romarin (frais)]
    es: [Romero (fresco), ramita de romero]
    de: [Rosmarin (frisch)]
    zh-Hans: [迷迭香]
    zh-Hant: [迷迭香]
  servings: { teaspoon: 0.7, tablespoon: 1.7 }
  similarFoodId: shiso

- id: mixed-vegetables
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Mixed vegetables, vegetables, veggies, frozen vegetables, veg, steamed vegetables, stir-fry vegetables, peas and carrots, mixed veg, vegetable blend, stir-fry blend, Asian vegetable blend, canned mixed vegetables, peas and corn, Italian blend vegetables, peas and onions]
    fr: [Légumes variés, légumes, jardinière de légumes, légumes surgelés, macédoine, macédoine de légumes, légumes vapeur, julienne de légumes, printanière de légumes, purée de légumes, légumes verts]
    es: [Verduras mixtas, verduras, vegetales, hortalizas, menestra, menestra de verduras, verduras al vapor, verduras hervidas, verduras para sopa, mezcla de verduras, jardinera, panaché de verduras, macedonia de verduras, hervido valenciano]
    de: [Mischgemüse, Gemüse, Tiefkühlgemüse, Wurzelgemüse, Leipziger Allerlei, Buttergemüse, Wokgemüse, Pfannengemüse, Gemüsemischung, Erbsen und Möhren]
    zh-Hans: [什锦蔬菜, 蔬菜, 素菜]
    zh-Hant: [綜合蔬菜, 蔬菜, 雜菜, 三色豆]
  servings: { portion: 120, halfCup: 65 }
  recipe: { origin: project, ingredients: { carrot: 30, green-beans: 25, sweet-corn: 15, broccoli: 15, cauliflower: 15 } }

- id: tomato-canned
  category: vegetables
  mealRole: vegetable
  preparation: canned
  frequency: common
  names:
    en: [Canned tomatoes, tinned tomatoes, chopped tomatoes, diced tomatoes, crushed tomatoes, peeled tomatoes, stewed tomatoes, San Marzano tomatoes, tinned plum tomatoes]
    fr: [Tomates en conserve, tomates pelées, tomates concassées, pulpe de tomate]
    es: [Tomate en lata, tomate triturado, tomate pelado, puré de tomate, pulpa de tomate, tomate en conserva, tomate enlatado, passata]
    de: [Dosentomaten, gehackte Tomaten, stückige Tomaten, geschälte Tomaten, Pizzatomaten, Pelati, Tomaten aus der Dose]
    zh-Hans: [番茄罐头]
    zh-Hant: [番茄罐頭, 罐頭番茄, 切丁番茄, 去皮番茄, 整粒番茄, 碎番茄]
  servings: { halfCup: 120, can: 400 }
  waterContent: { foodId: tomato, fromPercent: 94.52, toPercent: 94.28, reference: sr26 11529 11531 }

- id: sweet-corn-canned
  category: vegetables
  mealRole: vegetable
  preparation: canned
  frequency: common
  names:
    en: [Canned corn, tinned sweetcorn]
    fr: [Maïs en conserve, maïs en boîte, salade de maïs]
    es: [Maíz en lata, elote en lata]
    de: [Dosenmais, Maissalat]
    zh-Hans: [玉米罐头]
    zh-Hant: [玉米罐頭, 罐頭粟米, 玉米粒罐頭, 罐頭玉米]
  servings: { halfCup: 82, can: 298 }
  waterContent: { foodId: sweet-corn, fromPercent: 76.05, toPercent: 77.8, reference: sr26 11167 11172 }

- id: pickles
  category: vegetables
  mealRole: vegetable
  preparation: cured
  frequency: common
  names:
    en: [Pickles, gherkins, dill pickle, pickled cucumber, cornichons, relish, pickle relish, pickle spear]
    fr: [Cornichons]
    es: [Pepinillos, encurtidos, pepinillos en vinagre]
    de: [Gewürzgurken, Essiggurken, saure Gurken, Cornichons, Essiggurkerl, Senfgurken, Salzgurken, Spreewaldgurken, Dillgurken, eingelegte Gurken, Honiggurken, Gurkensticks, Turşu]
    zh-Hans: [酸黄瓜, 腌黄瓜, 酱黄瓜, 酱瓜]
    zh-Hant: [酸黃瓜, 醃黃瓜, 脆瓜, 花瓜, 酸青瓜, 醃小黃瓜, 蔭瓜, 醬瓜]
  servings: { small: 37, medium: 65, slice: 7 }
  waterContent: { foodId: cucumber, fromPercent: 95.23, toPercent: 94.33, reference: sr26 11205 11937 }

- id: suan-cai
  category: vegetables
  mealRole: vegetable
  preparation: cured
  frequency: common
  names:
    en: [Suan cai, pickled Chinese cabbage]
    fr: [Chou chinois fermenté, suan cai]
    es: [Col china encurtida, suan cai]
    de: [Eingelegter Chinakohl, Suan Cai]
    zh-Hans: [酸菜, 酸白菜]
    zh-Hant: [酸白菜, 東北酸菜]
  servings: { portion: 50, smallBowl: 100 }
  measurements:
    - [nhc-2024, '酸白菜[酸菜]', 17]

- id: sauerkraut
  category: vegetables
  mealRole: vegetable
  preparation: cured
  frequency: common
  names:
    en: [Sauerkraut]
    fr: [Choucroute nature, choucroute crue, chou à choucroute]
    es: [Chucrut, col fermentada]
    de: [Sauerkraut, Weinsauerkraut, Sauerkohl, Weinkraut, Fasskraut, Sauerkrautsalat]
    zh-Hans: [德国酸菜]
    zh-Hant: [德國酸菜]
  servings: { halfCup: 71, cup: 142 }
  similarFoodId: suan-cai

- id: kimchi
  category: vegetables
  mealRole: vegetable
  preparation: cured
  frequency: common
  names:
    en: [Kimchi, kimchee]
    fr: [Kimchi]
    es: [Kimchi]
    de: [Kimchi]
    zh-Hans: [韩式泡菜, 泡菜, 辣白菜]
    zh-Hant: [韓式泡菜, 泡菜, 辛奇, 蘿蔔泡菜, 白菜泡菜, 水泡菜, 辣蘿蔔塊, 黃金泡菜, 台式泡菜]
  servings: { portion: 50, cup: 150 }
  similarFoodId: suan-cai

- id: pickled-mustard-greens
  category: vegetables
  mealRole: vegetable
  preparation: cured
  frequency: common
  names:
    en: [Pickled mustard greens, zha cai]
    fr: [Moutarde chinoise marinée, zha cai]
    es: [Hojas de mostaza encurtidas, zha cai]
    de: [Eingelegtes Senfgemüse, Zha Cai]
    zh-Hans: [榨菜, 雪菜, 咸菜, 腌菜, 酱菜, 橄榄菜, 乌江榨菜, 涪陵榨菜, 咸菜疙瘩, 芥菜丝, 四川泡菜, 小咸菜, 腌制蔬菜]
    zh-Hant: [榨菜, 酸菜, 雪菜, 鹹菜, 雪裡紅, 福菜, 冬菜, 鹹酸菜, 雪裡蕻]
  servings: { portion: 25, tablespoon: 10 }
  similarFoodId: suan-cai

- id: olives
  category: vegetables
  mealRole: snack
  preparation: cured
  frequency: common
  names:
    en: [Olives, green olives, black olives, Kalamata olives]
    fr: [Olives, olives vertes, olives noires]
    es: [Aceitunas, olivas, aceitunas verdes, aceitunas negras, aceitunas de mesa, aceitunas sin hueso, aceitunas aliñadas, aceitunas rellenas de pimiento, aceitunas descarozadas, aceitunas manzanilla]
    de: [Oliven, grüne Oliven, schwarze Oliven]
    zh-Hans: [橄榄, 黑橄榄, 油橄榄]
    zh-Hant: [橄欖, 黑橄欖, 水欖, 綠橄欖, 青橄欖, 去籽黑橄欖, 卡拉馬塔橄欖]
  servings: { handful: 30, piece: 3 }
  # No table has a cured fruit. Avocado is the only measured fruit with a similar fat and water content.
  similarFoodId: avocado

- id: garden-cress
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: rare
  names:
    en: [Garden cress, cress]
    fr: [Cresson alénois]
    es: [Mastuerzo]
    de: [Kresse, Gartenkresse]
    zh-Hans: [独行菜]
    zh-Hant: [獨行菜]
  servings: { tablespoon: 3, cup: 50 }
  similarFoodId: radish-sprouts

- id: fennel-fronds
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Fennel fronds]
    fr: [Feuilles de fenouil]
    es: [Hojas de hinojo]
    de: [Fenchelgrün]
    zh-Hans: [茴香菜, 茴香, 茴香苗]
    zh-Hant: [茴香菜, 茴香]
  servings: { portion: 50, tablespoon: 4 }
  measurements:
    - [nhc-2024, 茴香, 38]

- id: broccoli-sprouts
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Broccoli sprouts]
    fr: [Pousses de brocoli]
    es: [Brotes de brócoli]
    de: [Brokkolisprossen]
    zh-Hans: [西兰花芽苗]
    zh-Hant: [青花菜苗, 青花椰苗]
  servings: { handful: 20, cup: 38 }
  measurements:
    - [usda-2025, 'Broccoli sprouts, raw', 129.6]

- id: radish-sprouts
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Radish sprouts, kaiware]
    fr: [Pousses de radis]
    es: [Brotes de rábano]
    de: [Rettichsprossen, Radieschensprossen]
    zh-Hans: [萝卜苗]
    zh-Hant: [蘿蔔嬰, 蘿蔔苗]
  servings: { handful: 20, cup: 38 }
  measurements:
    - [usda-2025, 'Radish sprouts, white, raw', 73.2]

- id: alfalfa-sprouts
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Alfalfa sprouts]
    fr: [Pousses de luzerne, alfalfa, graines germées]
    es: [Brotes de alfalfa, germinado de alfalfa]
    de: [Alfalfasprossen]
    zh-Hans: [苜蓿芽, 苜蓿, 草头]
    zh-Hant: [苜蓿芽]
  servings: { cup: 33, tablespoon: 3 }
  similarFoodId: soybean-sprouts

- id: pea-shoots
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Pea shoots]
    fr: [Pousses de pois]
    es: [Brotes de guisante]
    de: [Erbsensprossen]
    zh-Hans: [豌豆苗, 豆苗, 豌豆尖]
    zh-Hant: [豆苗, 豌豆苗]
  servings: { smallBowl: 100, handful: 25 }
  similarFoodId: soybean-sprouts

- id: snake-gourd
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Snake gourd]
    fr: [Courge serpent, patole]
    es: [Calabaza serpiente]
    de: [Schlangenhaargurke]
    zh-Hans: [蛇瓜]
    zh-Hant: [蛇瓜]
  servings: { smallBowl: 120, cup: 95 }
  measurements:
    - [nhc-2024, 蛇瓜, 23]

- id: bottle-gourd
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Bottle gourd, calabash, lauki]
    fr: [Calebasse]
    es: [Calabaza de peregrino]
    de: [Flaschenkürbis]
    zh-Hans: [瓠瓜, 瓠子, 葫芦瓜]
    zh-Hant: [蒲瓜, 瓠瓜, 扁蒲, 蒲仔, 葫蘆瓜]
  servings: { cup: 116, smallBowl: 120 }
  similarFoodId: zucchini

- id: rapeseed-blossoms
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Rapeseed greens, nanohana]
    fr: [Pousses de colza, nanohana]
    es: [Brotes de colza, nanohana]
    de: [Rapsblütengemüse, Nanohana]
    zh-Hans: [油菜薹, 油菜花]
    zh-Hant: [油菜花]
  servings: { smallBowl: 100, cup: 40 }
  measurements:
    - [usda-2025, Brassicaceae (blossom), 26.9]

- id: turnip-greens
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Turnip greens, broccoli rabe, rapini]
    fr: [Fanes de navet, brocoli-rave]
    es: [Grelos, nabizas]
    de: [Rübstiel, Stängelkohl]
    zh-Hans: [芜菁叶]
    zh-Hant: [蕪菁葉]
  servings: { portion: 100, cup: 55 }
  similarFoodId: radish-leaves

- id: amaranth-leaves
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Amaranth greens, callaloo]
    fr: [Feuilles d’amarante]
    es: [Hojas de amaranto, quelites, quintoniles, huauzontle]
    de: [Amarantblätter]
    zh-Hans: [苋菜]
    zh-Hant: [莧菜, 紅莧菜, 白莧菜, 杏菜]
  servings: { smallBowl: 100, cup: 28 }
  similarFoodId: spinach

- id: malabar-spinach
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Malabar spinach]
    fr: [Baselle]
    es: [Espinaca de Malabar]
    de: [Malabarspinat]
    zh-Hans: [木耳菜, 落葵]
    zh-Hant: [皇宮菜, 潺菜]
  servings: { smallBowl: 100, plate: 200 }
  similarFoodId: spinach

- id: water-chestnut
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Water chestnuts]
    fr: [Châtaignes d’eau]
    es: [Castañas de agua]
    de: [Wasserkastanien]
    zh-Hans: [荸荠, 马蹄]
    zh-Hant: [荸薺, 馬蹄]
  servings: { halfCup: 62, piece: 9 }
  similarFoodId: lotus-root

- id: taro-cooked
  category: vegetables
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Taro (cooked)]
    fr: [Taro (cuit)]
    es: [Taro (cocido)]
    de: [Taro (gekocht)]
    zh-Hans: [芋头（熟）, 蒸芋头, 红烧芋头, 葱油芋艿, 毛芋头, 荔浦芋头, 葱油芋头, 剁椒芋头]
    zh-Hant: [芋頭（熟）, 蒸芋頭]
  servings: { cup: 132, small: 60 }
  measurements:
    - [nhc-2024, 香芋(熟), 12]

- id: jicama
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Jicama, yam bean]
    fr: [Jicama, pois patate]
    es: [Jícama]
    de: [Yambohne, Jicama]
    zh-Hans: [豆薯, 凉薯, 沙葛]
    zh-Hant: [豆薯, 涼薯, 沙葛]
  servings: { cup: 120, slice: 6 }
  similarFoodId: daikon

- id: jerusalem-artichoke
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Jerusalem artichoke, sunchoke]
    fr: [Topinambour]
    es: [Tupinambo, topinambur]
    de: [Topinambur]
    zh-Hans: [菊芋, 洋姜]
    zh-Hant: [菊芋]
  servings: { cup: 150, halfCup: 75 }
  similarFoodId: potato

- id: burdock
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Burdock root, gobo]
    fr: [Racine de bardane]
    es: [Raíz de bardana]
    de: [Klettenwurzel]
    zh-Hans: [牛蒡]
    zh-Hant: [牛蒡]
  servings: { halfCup: 59, cup: 118 }
  measurements:
    - [usda-2025, Burdock, 5.1]

- id: salsify
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Salsify]
    fr: [Salsifis, scorsonère]
    es: [Salsifí, escorzonera]
    de: [Schwarzwurzel]
    zh-Hans: [婆罗门参]
    zh-Hant: [婆羅門參]
  servings: { cup: 133, halfCup: 67 }
  similarFoodId: burdock

- id: tomatillo
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Tomatillo]
    fr: [Tomatille]
    es: [Tomatillo, tomate verde, miltomate]
    de: [Tomatillo]
    zh-Hans: [墨西哥酸浆]
    zh-Hant: [墨西哥綠番茄]
  servings: { halfCup: 66, medium: 34 }
  similarFoodId: tomato

- id: komatsuna
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Komatsuna, mustard spinach]
    fr: [Komatsuna]
    es: [Komatsuna]
    de: [Komatsuna, Senfspinat]
    zh-Hans: [小松菜]
    zh-Hant: [小松菜]
  servings: { smallBowl: 100, cup: 150 }
  measurements:
    - [usda-2025, 'Mustard spinach, (komatsuna), mature, raw', 10.5]
    - [usda-2025, 'Mustard spinach, (komatsuna), young, raw', 39.1]

- id: mizuna
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Mizuna]
    fr: [Mizuna]
    es: [Mizuna]
    de: [Mizuna]
    zh-Hans: [京水菜, 水菜]
    zh-Hant: [水菜, 京水菜]
  servings: { portion: 50, handful: 25 }
  measurements:
    - [usda-2025, Mizuna (potherb mustard), 20.3]

- id: radish-leaves
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Radish greens, daikon leaves]
    fr: [Fanes de radis]
    es: [Hojas de rábano]
    de: [Rettichblätter]
    zh-Hans: [萝卜缨, 萝卜叶]
    zh-Hant: [蘿蔔葉]
  servings: { portion: 50, smallBowl: 100 }
  measurements:
    - [usda-2025, 'Radish leaf, Japanese', 33.6]

- id: chinese-toon
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Chinese toon shoots]
    fr: [Pousses de cédrèle]
    es: [Brotes de cedro chino]
    de: [Toona-Sprossen]
    zh-Hans: [香椿, 香椿芽]
    zh-Hant: [香椿]
  servings: { portion: 50, tablespoon: 5 }
  measurements:
    - [nhc-2024, 香椿, 40]

- id: daylily-fresh
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Daylily buds (fresh)]
    fr: [Boutons d’hémérocalle (frais)]
    es: [Capullos de hemerocalis (frescos)]
    de: [Taglilienknospen (frisch)]
    zh-Hans: [黄花菜（鲜）]
    zh-Hant: [金針花（鮮）]
  servings: { portion: 50, smallBowl: 100 }
  measurements:
    - [nhc-2024, 黄花菜(鲜), 14]

- id: daylily-dried
  category: vegetables
  mealRole: vegetable
  preparation: dried
  frequency: rare
  names:
    en: [Daylily buds (dried), golden needles]
    fr: [Boutons d’hémérocalle (séchés)]
    es: [Capullos de hemerocalis (secos)]
    de: [Taglilienknospen (getrocknet)]
    zh-Hans: [黄花菜（干）, 金针菜]
    zh-Hant: [金針花（乾）, 金針菜, 金針]
  servings: { handful: 15, portion: 10 }
  measurements:
    - [nhc-2024, 黄花菜(干), 32]

- id: water-dropwort
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Water celery, seri, minari]
    fr: [Céleri d’eau, minari]
    es: [Apio de agua, minari]
    de: [Javanischer Wasserfenchel, Minari]
    zh-Hans: [水芹, 水芹菜]
    zh-Hant: [水芹菜]
  servings: { portion: 50, smallBowl: 100 }
  measurements:
    - [usda-2025, 'Parsley, Japanese', 18.8]

- id: mitsuba
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: rare
  names:
    en: [Mitsuba, honewort]
    fr: [Mitsuba]
    es: [Mitsuba]
    de: [Mitsuba]
    zh-Hans: [鸭儿芹, 三叶芹]
    zh-Hant: [山芹菜, 鴨兒芹]
  servings: { tablespoon: 4, handful: 15 }
  measurements:
    - [usda-2025, Honewort, 11.5]

- id: myoga
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: rare
  names:
    en: [Myoga, Japanese ginger]
    fr: [Myoga]
    es: [Myoga]
    de: [Myoga]
    zh-Hans: [蘘荷, 阳荷]
    zh-Hant: [茗荷, 蘘荷]
  servings: { piece: 15, tablespoon: 6 }
  measurements:
    - [usda-2025, 'Ginger, Japanese (myoga), raw', 7.7]

- id: shiso
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: rare
  names:
    en: [Shiso, perilla leaves]
    fr: [Shiso, pérille]
    es: [Shiso, perilla]
    de: [Shiso, Perilla]
    zh-Hans: [紫苏, 苏子叶]
    zh-Hant: [紫蘇]
  servings: { piece: 1, handful: 10 }
  measurements:
    - [usda-2025, 'Perilla leaves, shiso, raw', 41.5]

- id: sage
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: rare
  names:
    en: [Sage (fresh)]
    fr: [Sauge (fraîche)]
    es: [Salvia (fresca)]
    de: [Salbei (frisch)]
    zh-Hans: [鼠尾草]
    zh-Hant: [鼠尾草]
  servings: { teaspoon: 0.7, tablespoon: 2 }
  similarFoodId: shiso

- id: tomato-sun-dried
  category: vegetables
  mealRole: vegetable
  preparation: dried
  frequency: rare
  names:
    en: [Sun-dried tomatoes]
    fr: [Tomates séchées]
    es: [Tomates secos, tomate deshidratado]
    de: [Getrocknete Tomaten]
    zh-Hans: [番茄干]
    zh-Hant: [番茄乾, 風乾番茄, 油漬番茄, 日曬番茄乾]
  servings: { handful: 15, piece: 2 }
  waterContent: { foodId: tomato, fromPercent: 94.52, toPercent: 14.56, reference: sr26 11529 11955 }

- id: pickled-peppers
  category: vegetables
  mealRole: vegetable
  preparation: cured
  frequency: rare
  names:
    en: [Pickled peppers, pickled jalapeños, pepperoncini, banana peppers]
    fr: [Piments au vinaigre]
    es: [Chiles en vinagre, guindillas en vinagre, piparras, jalapeños en escabeche, ajíes en vinagre]
    de: [Eingelegte Peperoni]
    zh-Hans: [泡椒]
    zh-Hant: [醃辣椒, 剝皮辣椒, 泡椒]
  servings: { portion: 30, piece: 10 }
  measurements:
    - [usda-2025, 'Pepper, green, pickled', 3.1]

- id: pickled-radish
  category: vegetables
  mealRole: vegetable
  preparation: cured
  frequency: rare
  names:
    en: [Pickled radish, takuan, danmuji]
    fr: [Radis mariné]
    es: [Rábano encurtido]
    de: [Eingelegter Rettich]
    zh-Hans: [腌萝卜, 酸萝卜, 酱萝卜, 泡萝卜, 糖醋萝卜]
    zh-Hant: [醃蘿蔔, 黃蘿蔔, 澤庵, 澤庵漬, 福神漬, 淺漬, 米糠漬]
  servings: { portion: 30, slice: 8 }
  recipe: { origin: project, ingredients: { daikon: 92, sugar: 6, salt: 2 } }

- id: konjac
  category: vegetables
  mealRole: vegetable
  preparation: ready
  frequency: rare
  names:
    en: [Konjac, konnyaku, shirataki]
    fr: [Konjac]
    es: [Konjac]
    de: [Konjak]
    zh-Hans: [魔芋, 魔芋豆腐]
    zh-Hant: [蒟蒻, 魔芋, 蒟蒻麵, 蒟蒻絲, 芋絲, 蒟蒻米]
  servings: { portion: 100, block: 250 }
  measurements:
    - [usda-2025, Konnyaku, 0.4]

- id: olives-anchovy
  category: vegetables
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Anchovy-stuffed olives]
    fr: [Olives farcies aux anchois]
    es: [Aceitunas rellenas de anchoa, aceitunas rellenas]
    de: [Oliven mit Sardellenfüllung]
    zh-Hans: [鳀鱼酿橄榄]
    zh-Hant: [鯷魚鑲橄欖]
  servings: { portion: 30, piece: 3 }
  recipe: { origin: project, ingredients: { olives: 94, anchovy-canned: 6 } }

- id: mixed-herbs-fresh
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: common
  names:
    en: [Herbs (fresh), fresh oregano, lemon balm, lovage, epazote]
    fr: [Herbes aromatiques (fraîches), fines herbes, mélisse, livèche]
    es: [Hierbas aromáticas (frescas), finas hierbas, epazote, huacatay, hoja santa]
    de: [Kräuter (frisch), Gartenkräuter, Zitronenmelisse, Liebstöckel]
    zh-Hans: [香草叶（鲜）, 香蜂草, 荆芥, 藿香]
    zh-Hant: [香草葉（鮮）, 新鮮香草, 香蜂草, 刺蔥]
  servings: { tablespoon: 3, handful: 10 }
  similarFoodId: shiso

- id: tarragon
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: rare
  names:
    en: [Tarragon (fresh)]
    fr: [Estragon (frais)]
    es: [Estragón (fresco)]
    de: [Estragon (frisch)]
    zh-Hans: [龙蒿]
    zh-Hant: [龍蒿, 茵陳蒿, 他拉根]
  servings: { tablespoon: 3, teaspoon: 1 }
  similarFoodId: shiso

- id: chervil
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: rare
  names:
    en: [Chervil (fresh)]
    fr: [Cerfeuil (frais)]
    es: [Perifollo (fresco)]
    de: [Kerbel (frisch)]
    zh-Hans: [细叶芹]
    zh-Hant: [細葉香芹, 山蘿蔔葉]
  servings: { tablespoon: 3, teaspoon: 1 }
  similarFoodId: cilantro

- id: lemongrass
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: common
  names:
    en: [Lemongrass, lemon grass]
    fr: [Citronnelle]
    es: [Hierba limón, citronela, limoncillo, zacate limón]
    de: [Zitronengras]
    zh-Hans: [香茅, 柠檬草]
    zh-Hant: [香茅, 檸檬草, 檸檬香茅]
  servings: { piece: 15, tablespoon: 5 }
  similarFoodId: welsh-onion

- id: lime-leaves
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: rare
  names:
    en: [Makrut lime leaves, kaffir lime leaves, lime leaf]
    fr: [Feuilles de combava]
    es: [Hojas de lima kaffir]
    de: [Kaffirlimettenblätter, Limettenblätter]
    zh-Hans: [青柠叶, 柠檬叶]
    zh-Hant: [泰國檸檬葉, 檸檬葉, 青檸葉, 卡菲爾萊姆葉]
  servings: { piece: 0.5 }
  similarFoodId: shiso

- id: curry-leaves
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: rare
  names:
    en: [Curry leaves, curry leaf, kadi patta]
    fr: [Feuilles de curry, caloupilé]
    es: [Hojas de curry]
    de: [Curryblätter]
    zh-Hans: [咖喱叶]
    zh-Hant: [咖哩葉, 咖喱葉]
  servings: { tablespoon: 2 }
  similarFoodId: shiso

- id: galangal
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: rare
  names:
    en: [Galangal]
    fr: [Galanga]
    es: [Galanga]
    de: [Galgant]
    zh-Hans: [南姜, 高良姜, 沙姜]
    zh-Hant: [南薑, 高良薑, 沙薑]
  servings: { slice: 3, tablespoon: 6 }
  similarFoodId: ginger

- id: horseradish
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: common
  names:
    en: [Horseradish, horseradish root, prepared horseradish, horseradish sauce]
    fr: [Raifort]
    es: [Rábano picante]
    de: [Meerrettich, Kren, Sahnemeerrettich, Apfelkren, Tafelmeerrettich, Oberskren]
    zh-Hans: [辣根]
    zh-Hant: [辣根, 辣根醬]
  servings: { teaspoon: 5, tablespoon: 15 }
  similarFoodId: radish

- id: sorrel
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Sorrel]
    fr: [Oseille]
    es: [Acedera]
    de: [Sauerampfer]
    zh-Hans: [酸模]
    zh-Hant: [酸模]
  servings: { handful: 30, cup: 133 }
  similarFoodId: spinach

- id: wild-garlic
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Wild garlic, ramsons, ramps]
    fr: [Ail des ours]
    es: [Ajo de oso, ajo silvestre]
    de: [Bärlauch]
    zh-Hans: [熊葱]
    zh-Hant: [熊蔥, 野韭菜]
  servings: { handful: 20 }
  similarFoodId: welsh-onion

- id: nettles
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Nettles, stinging nettles]
    fr: [Orties]
    es: [Ortigas]
    de: [Brennnesseln]
    zh-Hans: [荨麻]
    zh-Hant: [蕁麻]
  servings: { cup: 89, handful: 20 }
  similarFoodId: spinach

- id: dandelion-greens
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Dandelion greens]
    fr: [Pissenlit]
    es: [Diente de león]
    de: [Löwenzahn]
    zh-Hans: [蒲公英, 婆婆丁]
    zh-Hant: [蒲公英葉]
  servings: { cup: 55, handful: 20 }
  similarFoodId: garland-chrysanthemum

- id: purslane
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Purslane]
    fr: [Pourpier]
    es: [Verdolagas]
    de: [Portulak, Postelein]
    zh-Hans: [马齿苋, 马齿菜]
    zh-Hant: [馬齒莧, 豬母乳]
  servings: { cup: 43, portion: 100 }
  similarFoodId: spinach

- id: samphire
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Samphire, sea beans, sea asparagus]
    fr: [Salicorne]
    es: [Salicornia]
    de: [Queller, Meeresspargel]
    zh-Hans: [海蓬子, 海芦笋]
    zh-Hant: [海蘆筍, 海蓬子]
  servings: { portion: 50 }
  similarFoodId: spinach

- id: fiddlehead-ferns
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Fiddlehead ferns, fiddleheads, bracken]
    fr: [Crosses de fougère, têtes de violon]
    es: [Brotes de helecho]
    de: [Farnspitzen]
    zh-Hans: [蕨菜, 蕨苔]
    zh-Hant: [過貓, 過溝菜蕨, 蕨菜, 炒過貓, 過貓沙拉]
  servings: { portion: 100 }
  similarFoodId: asparagus

- id: birds-nest-fern
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Bird’s-nest fern]
    fr: [Fougère nid d’oiseau]
    es: [Helecho nido de ave]
    de: [Nestfarn]
    zh-Hans: [山苏]
    zh-Hant: [山蘇]
  servings: { portion: 100 }
  similarFoodId: asparagus

- id: chayote-shoots
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Chayote shoots, pumpkin shoots]
    fr: [Brèdes chouchou, pousses de chayote]
    es: [Guías de chayote]
    de: [Chayote-Triebe]
    zh-Hans: [佛手瓜苗, 南瓜尖, 南瓜藤]
    zh-Hant: [龍鬚菜, 佛手瓜苗, 南瓜苗]
  servings: { portion: 100 }
  similarFoodId: asparagus

- id: water-snowflake
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Water snowflake stems]
    fr: [Tiges de nymphoïde]
    es: [Tallos de ninfoides]
    de: [Seekannenstängel]
    zh-Hans: [水莲菜]
    zh-Hant: [水蓮, 野蓮, 水蓮菜]
  servings: { portion: 100 }
  similarFoodId: water-spinach

- id: gynura
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Okinawa spinach, gynura]
    fr: [Épinard d’Okinawa]
    es: [Espinaca de Okinawa]
    de: [Okinawa-Spinat]
    zh-Hans: [紫背天葵, 红凤菜, 血皮菜]
    zh-Hant: [紅鳳菜, 白鳳菜, 麻油紅鳳菜]
  servings: { portion: 100 }
  similarFoodId: garland-chrysanthemum

- id: madeira-vine
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Madeira vine leaves]
    fr: [Feuilles de boussingaultie]
    es: [Hojas de parra de Madeira]
    de: [Basellkartoffel-Blätter]
    zh-Hans: [藤三七]
    zh-Hant: [川七, 川七葉, 藤三七, 炒川七, 麻油川七]
  servings: { portion: 100 }
  similarFoodId: spinach

- id: jute-leaves
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Jute leaves, molokhia leaves, saluyot]
    fr: [Corète potagère]
    es: [Hojas de yute]
    de: [Muskraut]
    zh-Hans: [麻叶, 帝王菜]
    zh-Hant: [麻薏, 埃及國王菜, 黃麻嬰]
  servings: { portion: 100, cup: 28 }
  similarFoodId: spinach

- id: shepherds-purse
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Shepherd’s purse]
    fr: [Bourse-à-pasteur]
    es: [Bolsa de pastor]
    de: [Hirtentäschel]
    zh-Hans: [荠菜, 地菜, 野菜]
    zh-Hant: [薺菜]
  servings: { portion: 100 }
  similarFoodId: komatsuna

- id: ice-plant
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Ice plant]
    fr: [Ficoïde glaciale]
    es: [Ficoide glacial]
    de: [Eiskraut]
    zh-Hans: [冰草, 冰菜]
    zh-Hant: [冰花, 冰菜, 水晶冰菜]
  servings: { portion: 80 }
  similarFoodId: spinach

- id: squash-blossoms
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Squash blossoms, zucchini flowers, courgette flowers]
    fr: [Fleurs de courgette]
    es: [Flor de calabaza, flores de calabacín]
    de: [Zucchiniblüten]
    zh-Hans: [南瓜花, 西葫芦花]
    zh-Hant: [櫛瓜花, 南瓜花]
  servings: { cup: 33, piece: 2 }
  similarFoodId: pumpkin

- id: hearts-of-palm
  category: vegetables
  mealRole: vegetable
  preparation: ready
  frequency: rare
  names:
    en: [Hearts of palm, palm hearts]
    fr: [Cœurs de palmier]
    es: [Palmitos]
    de: [Palmherzen]
    zh-Hans: [棕榈心]
    zh-Hant: [棕櫚心, 半天筍, 檳榔心]
  servings: { halfCup: 73, piece: 33 }
  similarFoodId: bamboo-shoots

- id: cardoon
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Cardoon]
    fr: [Cardon]
    es: [Cardo]
    de: [Kardy, Karde]
    zh-Hans: [刺菜蓟]
    zh-Hant: [刺菜薊]
  servings: { cup: 178 }
  similarFoodId: asparagus

- id: nopales
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Nopales, cactus pads]
    fr: [Nopal, raquettes de cactus]
    es: [Nopales, nopalitos, ensalada de nopales]
    de: [Kaktusblätter, Nopales]
    zh-Hans: [食用仙人掌]
    zh-Hant: [食用仙人掌]
  servings: { cup: 86, piece: 80 }
  similarFoodId: okra

- id: lily-bulb
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Lily bulb (fresh)]
    fr: [Bulbe de lys (frais)]
    es: [Bulbo de lirio (fresco)]
    de: [Lilienzwiebel (frisch)]
    zh-Hans: [百合（鲜）, 鲜百合, 兰州百合]
    zh-Hant: [百合（鮮）, 鮮百合]
  servings: { portion: 50 }
  similarFoodId: garlic

- id: parsley-root
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Parsley root]
    fr: [Persil tubéreux]
    es: [Raíz de perejil]
    de: [Petersilienwurzel, Wurzelpetersilie]
    zh-Hans: [欧芹根]
    zh-Hant: [歐芹根]
  servings: { medium: 80 }
  similarFoodId: carrot

- id: mirepoix
  category: vegetables
  mealRole: cookingIngredient
  preparation: raw
  frequency: rare
  names:
    en: [Soup vegetables, mirepoix, soffritto]
    fr: [Légumes pour soupe, mirepoix, garniture aromatique]
    es: [Verduras para caldo]
    de: [Suppengrün, Suppengemüse, Wurzelwerk]
    zh-Hans: [煮汤用蔬菜]
    zh-Hant: [調味蔬菜, 煮湯用蔬菜]
  servings: { cup: 140, portion: 80 }
  recipe:
    origin: project
    ingredients: { carrot: 35, onion: 25, celery: 20, leek: 20 }

- id: onions-pickled
  category: vegetables
  mealRole: vegetable
  preparation: cured
  frequency: rare
  names:
    en: [Pickled onions, cocktail onions, pickled red onions]
    fr: [Oignons au vinaigre, pickles d’oignon]
    es: [Cebollitas en vinagre, cebolla encurtida]
    de: [Eingelegte Zwiebeln, Silberzwiebeln]
    zh-Hans: [腌洋葱, 藠头]
    zh-Hant: [醃洋蔥, 蕗蕎, 蕎頭]
  servings: { portion: 30, piece: 15 }
  recipe:
    origin: project
    ingredients: { onion: 80, vinegar: 16, sugar: 3, salt: 1 }

- id: beetroot-pickled
  category: vegetables
  mealRole: vegetable
  preparation: cured
  frequency: rare
  names:
    en: [Pickled beets, pickled beetroot]
    fr: [Betteraves au vinaigre]
    es: [Remolacha encurtida]
    de: [Eingelegte Rote Bete]
    zh-Hans: [腌甜菜根]
    zh-Hant: [醃甜菜根]
  servings: { halfCup: 114, slice: 10 }
  recipe:
    origin: project
    ingredients: { beetroot: 75, vinegar: 16, sugar: 8, salt: 1 }

- id: vegetables-pickled
  category: vegetables
  mealRole: vegetable
  preparation: cured
  frequency: rare
  names:
    en: [Pickled vegetables, giardiniera, mixed pickles, piccalilli]
    fr: [Légumes au vinaigre, achards]
    es: [Verduras encurtidas, verduras en escabeche, berenjenas en escabeche]
    de: [Mixed Pickles, eingelegtes Gemüse]
    zh-Hans: [什锦泡菜]
    zh-Hant: [醃漬蔬菜, 醬菜, 漬物, 醃菜]
  servings: { portion: 50 }
  recipe:
    origin: project
    ingredients: { cauliflower: 25, carrot: 25, cabbage: 20, bell-pepper-red: 10, vinegar: 15, sugar: 3, salt: 2 }

- id: onions-caramelized
  category: vegetables
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Caramelized onions, caramelised onions, fried onions, sautéed onions]
    fr: [Oignons caramélisés, fondue d’oignons]
    es: [Cebolla caramelizada, cebolla pochada]
    de: [Schmorzwiebeln, karamellisierte Zwiebeln]
    zh-Hans: [焦糖洋葱]
    zh-Hant: [焦糖洋蔥, 炒洋蔥]
  servings: { portion: 40, tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { onion: 300, butter: 15 }
    yieldGrams: 120

- id: radish-dried
  category: vegetables
  mealRole: seasoning
  preparation: dried
  frequency: common
  names:
    en: [Dried radish, preserved radish, chai poh]
    fr: [Radis séché]
    es: [Rábano seco]
    de: [Getrockneter Rettich]
    zh-Hans: [萝卜干, 菜脯, 萧山萝卜干]
    zh-Hant: [菜脯, 蘿蔔乾, 老菜脯, 蘿蔔絲乾]
  servings: { tablespoon: 10, portion: 20 }
  recipe:
    origin: project
    ingredients: { daikon: 380, salt: 10 }
    yieldGrams: 100

- id: mustard-greens-dried
  category: vegetables
  mealRole: seasoning
  preparation: dried
  frequency: rare
  names:
    en: [Dried mustard greens, meigan cai, mui choy]
    fr: [Feuilles de moutarde séchées]
    es: [Hojas de mostaza secas]
    de: [Getrockneter Senfkohl]
    zh-Hans: [梅干菜, 梅菜, 霉干菜, 冬菜, 宜宾芽菜, 碎米芽菜]
    zh-Hant: [梅乾菜, 梅干菜, 梅菜]
  servings: { portion: 15 }
  recipe:
    origin: project
    ingredients: { mustard-greens: 350, salt: 20 }
    yieldGrams: 100

- id: microgreens
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Microgreens]
    fr: [Micropousses]
    es: [Microbrotes]
    de: [Microgreens]
    zh-Hans: [微型菜苗, 芽苗菜]
    zh-Hant: [微型菜苗, 芽苗菜]
  servings: { handful: 15 }
  similarFoodId: broccoli-sprouts

- id: fenugreek-leaves
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Fenugreek leaves, methi]
    fr: [Feuilles de fenugrec]
    es: [Hojas de fenogreco]
    de: [Bockshornkleeblätter]
    zh-Hans: [胡芦巴叶]
    zh-Hant: [葫蘆巴葉]
  servings: { handful: 30 }
  similarFoodId: spinach

- id: moringa-leaves
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Moringa leaves, malunggay]
    fr: [Feuilles de moringa]
    es: [Hojas de moringa]
    de: [Moringablätter]
    zh-Hans: [辣木叶]
    zh-Hant: [辣木葉]
  servings: { cup: 21 }
  similarFoodId: spinach

- id: vine-leaves
  category: vegetables
  mealRole: cookingIngredient
  preparation: raw
  frequency: rare
  names:
    en: [Vine leaves, grape leaves]
    fr: [Feuilles de vigne (nature)]
    es: [Hojas de parra]
    de: [Weinblätter]
    zh-Hans: [葡萄叶]
    zh-Hant: [葡萄葉]
  servings: { piece: 3, cup: 14 }
  similarFoodId: spinach

- id: pandan-leaves
  category: vegetables
  mealRole: seasoning
  preparation: raw
  frequency: rare
  names:
    en: [Pandan leaves]
    fr: [Feuilles de pandan]
    es: [Hojas de pandano]
    de: [Pandanblätter]
    zh-Hans: [斑斓叶, 香兰叶]
    zh-Hant: [斑蘭葉, 香蘭葉, 七葉蘭]
  servings: { piece: 3 }
  similarFoodId: shiso

- id: goji-leaves
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Goji leaves, wolfberry leaves]
    fr: [Feuilles de goji]
    es: [Hojas de goji]
    de: [Gojiblätter]
    zh-Hans: [枸杞叶, 枸杞芽]
    zh-Hant: [枸杞葉, 枸杞菜]
  servings: { portion: 100 }
  similarFoodId: spinach

- id: black-nightshade-greens
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Black nightshade greens, managu]
    fr: [Brèdes morelle]
    es: [Hierba mora]
    de: [Nachtschatten-Blattgemüse]
    zh-Hans: [龙葵菜]
    zh-Hant: [龍葵, 黑甜菜, 烏甜仔菜]
  servings: { portion: 100 }
  similarFoodId: spinach

- id: winged-beans
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Winged beans]
    fr: [Haricots ailés]
    es: [Frijol alado]
    de: [Flügelbohnen]
    zh-Hans: [四棱豆]
    zh-Hant: [翼豆, 楊桃豆, 四角豆]
  servings: { portion: 80 }
  similarFoodId: yardlong-beans

- id: ivy-gourd
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Ivy gourd, tindora]
    fr: [Tindola]
    es: [Tindora]
    de: [Tindola]
    zh-Hans: [红瓜]
    zh-Hant: [紅瓜]
  servings: { portion: 100 }
  similarFoodId: snake-gourd

- id: banana-blossom
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Banana blossom, banana flower]
    fr: [Fleur de bananier]
    es: [Flor de plátano]
    de: [Bananenblüte]
    zh-Hans: [芭蕉花]
    zh-Hant: [香蕉花]
  servings: { portion: 100 }
  similarFoodId: bamboo-shoots

- id: breadfruit
  category: vegetables
  mealRole: staple
  preparation: raw
  frequency: rare
  names:
    en: [Breadfruit]
    fr: [Fruit à pain]
    es: [Fruta de pan, panapén]
    de: [Brotfrucht]
    zh-Hans: [面包果]
    zh-Hant: [麵包果]
  servings: { cup: 220 }
  similarFoodId: sweet-potato

- id: kudzu-root
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Kudzu root]
    fr: [Racine de kudzu]
    es: [Raíz de kudzu]
    de: [Kudzuwurzel]
    zh-Hans: [粉葛, 葛根]
    zh-Hant: [粉葛, 葛根]
  servings: { portion: 100 }
  similarFoodId: sweet-potato

- id: arrowhead
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Arrowhead (tuber)]
    fr: [Sagittaire (tubercule)]
    es: [Sagitaria (tubérculo)]
    de: [Pfeilkrautknolle]
    zh-Hans: [慈姑, 茨菰]
    zh-Hant: [慈菇, 慈姑]
  servings: { portion: 80, piece: 12 }
  similarFoodId: taro

- id: aloe-vera
  category: vegetables
  mealRole: cookingIngredient
  preparation: raw
  frequency: rare
  names:
    en: [Aloe vera (unsweetened flesh)]
    fr: [Aloe vera (pulpe non sucrée)]
    es: [Aloe vera (pulpa sin azúcar), sábila]
    de: [Aloe vera (ungesüßtes Mark)]
    zh-Hans: [芦荟]
    zh-Hant: [蘆薈]
  servings: { portion: 50 }
  similarFoodId: cucumber

- id: potato-flakes
  category: vegetables
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Potato flakes, instant mashed potato powder]
    fr: [Flocons de pommes de terre]
    es: [Copos de patata]
    de: [Kartoffelflocken, Püreepulver]
    zh-Hans: [马铃薯雪花粉, 土豆泥粉]
    zh-Hant: [馬鈴薯泥粉, 薯蓉粉]
  servings: { portion: 25, cup: 60 }
  waterContent: { foodId: potato, fromPercent: 79.34, toPercent: 6.58, reference: sr26 11352 11378 }

- id: fish-mint
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Fish mint, houttuynia]
    fr: [Houttuynie]
    es: [Houttuynia]
    de: [Houttuynia (Chamäleonpflanze), Molchschwanz]
    zh-Hans: [折耳根, 鱼腥草]
    zh-Hant: [魚腥草, 折耳根]
  servings: { portion: 60 }
  similarFoodId: shiso

- id: artemisia-shoots
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Artemisia shoots, luhao]
    fr: [Pousses d’armoise]
    es: [Brotes de artemisa]
    de: [Beifußsprossen]
    zh-Hans: [芦蒿, 藜蒿, 蒌蒿]
    zh-Hant: [蘆蒿]
  servings: { portion: 100 }
  similarFoodId: garland-chrysanthemum

- id: kalimeris
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Indian aster greens, malantou]
    fr: [Pousses de kalimeris]
    es: [Brotes de kalimeris]
    de: [Schönasterblätter]
    zh-Hans: [马兰头, 菊花脑]
    zh-Hant: [馬蘭頭]
  servings: { portion: 100 }
  similarFoodId: garland-chrysanthemum

- id: mustard-stem
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Stem mustard, ercai]
    fr: [Moutarde à tige]
    es: [Mostaza de tallo]
    de: [Stängelsenf]
    zh-Hans: [儿菜, 棒菜, 青菜头, 抱子芥]
    zh-Hant: [抱子芥菜, 兒菜]
  servings: { portion: 100 }
  similarFoodId: komatsuna

- id: yacon
  category: vegetables
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Yacon]
    fr: [Poire de terre]
    es: [Yacón]
    de: [Yacón]
    zh-Hans: [雪莲果]
    zh-Hant: [雪蓮果]
  servings: { portion: 100 }
  similarFoodId: sweet-potato

- id: bamboo-shoots-pickled
  category: vegetables
  mealRole: vegetable
  preparation: ready
  frequency: common
  names:
    en: [Pickled bamboo shoots]
    fr: [Pousses de bambou fermentées]
    es: [Brotes de bambú encurtidos]
    de: [Eingelegte Bambussprossen]
    zh-Hans: [酸笋, 泡椒笋, 泡椒竹笋]
    zh-Hant: [酸筍]
  servings: { portion: 40 }
  recipe: { origin: project, ingredients: { bamboo-shoots: 100, salt: 3 }, yieldGrams: 90 }

- id: bamboo-shoots-dried-soaked
  category: vegetables
  mealRole: vegetable
  preparation: soaked
  frequency: common
  names:
    en: [Dried bamboo shoots (soaked)]
    fr: [Pousses de bambou séchées (réhydratées)]
    es: [Brotes de bambú secos (remojados)]
    de: [Getrocknete Bambussprossen (eingeweicht)]
    zh-Hans: [笋干（泡发）, 干笋, 烟笋, 玉兰片]
    zh-Hant: [筍乾（泡發）]
  servings: { portion: 80 }
  recipe: { origin: project, ingredients: { bamboo-shoots: 130 }, yieldGrams: 100 }

- id: long-beans-pickled
  category: vegetables
  mealRole: vegetable
  preparation: ready
  frequency: common
  names:
    en: [Pickled long beans]
    fr: [Haricots kilomètre marinés]
    es: [Judías largas encurtidas]
    de: [Sauer eingelegte Spargelbohnen]
    zh-Hans: [酸豆角, 酸豇豆, 泡豇豆]
    zh-Hant: [酸豇豆]
  servings: { portion: 40 }
  recipe: { origin: project, ingredients: { yardlong-beans: 100, salt: 4 }, yieldGrams: 100 }
