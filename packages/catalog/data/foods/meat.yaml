# Ground beef is included: its cooked rows (89.9 to 251.9) differ by laboratory more than from the cuts.
- id: beef-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: everyday
  names:
    en: [Beef (cooked), meat, red meat, stewing beef, braised beef, brisket, beef shank, beef shin, chuck, beef cheek, stew meat, chuck roast, braising steak, stewing steak, beef chuck, top round, eye of round]
    fr: [Bœuf (cuit), viande, viande rouge, viande de bœuf, bœuf braisé, paleron, macreuse, joue de bœuf, gîte, basse côte, jarret de bœuf]
    es: [Carne de res (cocinada), carne, carne roja, ternera, vacuno, res, buey, carne de vaca, morcillo, falda de res, aguja de ternera, añojo, carne para guisar, posta de res, sobrebarriga, chambarete, diezmillo, aguayón, matambre, carrilleras de ternera, carnaza, posta negra, posta rosada, plateada, huachalomo, pulpa de res, carne para deshebrar, carne para estofar, carne para guiso, jarrete, roast beef de aguja, paleta de res, pecho de res, suadero, maciza de res, cachete de res, osobuco de res, tapapecho, marucha, tortuguita, lagarto de res, carne de ternera, carne de vacuno]
    de: [Rindfleisch (gegart), Fleisch, Rind, rotes Fleisch, Suppenfleisch, Rinderbrust, Gulaschfleisch, Beinscheibe, Tafelspitz, Siedfleisch, Ochsenbäckchen, Ochsenfleisch, Rinderbäckchen, Kochfleisch, Schulterscherzel, Rinderwade, Wadschinken, Tellerfleisch, Rinderschulter, Ochsenbrust, Rindsfleisch, Rouladenfleisch, Rindergeschnetzeltes, Ochsenbacke, falsches Filet, Bürgermeisterstück, Kruspelspitz, Rinderbeinscheibe]
    zh-Hans: [牛肉（熟）, 红肉, 牛腩, 牛腱, 肥牛, 牛肉片, 牛腱子, 肥牛卷, 瘦牛肉, 牛肋条, 牦牛肉, 雪花牛肉, 吊龙, 牛上脑, 黄牛肉, 牛柳, 和牛, 牛肉卷, 牛肉粒, 涮肥牛]
    zh-Hant: [牛肉（熟）, 紅肉, 牛腩, 牛腱, 牛肋條, 肥牛, 牛肉片, 牛五花, 板腱, 牛展, 骰子牛, 牛頰, 牛頰肉, 牛面頰, 牛腱心, 牛肩肉, 牛胸肉, 牛腿肉, 牛肉絲, 牛肉塊, 雪花牛, 牛梅花, 和牛, 坑腩, 金錢展, 牛火鍋片, 牛胸腹, 牛後腿肉, 牛腱肉, 牛五花肉片, 牛腱子]
  servings: { portion: 120, slice: 30, cup: 135 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Beef, ground, 73% lean meat / 27% fat, cooked', 233.3]
    - [usda-2025, 'Beef, ground, 93% lean meat / 7% fat, cooked', 251.9]
    - [usda-2025, 'Beef, ground, cooked (unspecified)', 89.9]
    - [usda-2025, 'Beef roast, cooked (unspecified)', 124.8]
    - [usda-2025, 'Beef shoulder roast, choice, boneless, cooked', 193.4]
    - [usda-2025, 'Beef round (topside), cooked', 143.4]

- id: beef-steak
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: everyday
  names:
    en: [Beef steak (cooked), steak, sirloin, ribeye, rump steak, filet mignon, beef fillet, beef tenderloin, T-bone, flank steak, New York strip, strip steak, porterhouse, skirt steak, round steak, sirloin steak, ribeye steak, fillet steak, tri-tip, London broil, cube steak, steak tips, flat iron steak, hanger steak, picanha]
    fr: [Steak de bœuf (cuit), steak, bifteck, entrecôte, faux-filet, rumsteck, bavette, onglet, filet de bœuf, tournedos, côte de bœuf, hampe, pavé de bœuf, chateaubriand, tende de tranche, bavette à l’échalote, bavette d’aloyau, aloyau, contre-filet, pièce du boucher, beefsteak, steack, romsteck]
    es: [Filete o bistec (cocinado), filete de ternera, bife, entrecot, chuletón, solomillo de ternera, churrasco, arrachera, bistec, vacío de res, entraña, bife de chorizo, lomo de res, lomo fino, lomo vetado, picaña, cuadril, nalga, bola de lomo, rib eye, sirloin, bistec encebollado, filete de res, bisté, colita de cuadril, tapa de asado, tapa de nalga, babilla, cadera de ternera, carne para asar, lomo alto, lomo bajo, lomo liso, ojo de bife, bife angosto, bife ancho, punta de anca, punta trasera, bistec de res, T-bone, chuleta de ternera, txuleta, cecina de res asada, costeleta, cuadrada, entrecot de ternera, chuletón de buey, bistec de ternera, solomillo de res]
    de: [Rindersteak (gebraten), Steak, Rumpsteak, Rinderfilet, Hüftsteak, Entrecôte, Beiried, Filetsteak, Rib-Eye-Steak, Lungenbraten, Rostbraten, Zwiebelrostbraten, Rindsfilet, Beefsteak, Rinderhüfte, Rindssteak, Rinderlende, Rindermedaillons, Vanillerostbraten, Rindsschnitzel, Huft]
    zh-Hans: [牛排（熟）, 牛扒, 西冷, 菲力, 眼肉, 牛里脊, 黑椒牛排, 煎牛排, 西冷牛排, 菲力牛排, 战斧牛排]
    zh-Hant: [牛排（熟）, 牛扒, 沙朗, 菲力, 肋眼, 牛柳, 西冷, 西冷牛扒, 肉眼, 肉眼扒, 紐約客, 紐約客牛排, 丁骨, 丁骨牛排, T骨, 翼板, 翼板牛排, 嫩肩牛排, 板腱牛排, 沙朗牛排, 菲力牛排, 肋眼牛排, 戰斧牛排, 紅屋牛排, 側腹牛排, 牛里肌, 牛菲力, 安格斯牛排, 封門柳, 肋眼心, 老饕牛排, 肉眼牛扒]
  servings: { steak: 160, small: 120, large: 240 }
  similarFoodId: beef-cooked

- id: beef-ground-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: everyday
  names:
    en: [Ground beef (cooked), mince, minced beef, beef mince, ground meat, beef patty, burger patty, hamburger meat, minced meat, lean ground beef, ground chuck, hamburger patty, steak mince]
    fr: [Bœuf haché (cuit), steak haché, viande hachée, steak à cheval, steak haché 5%, steak haché 15%, steak haché de bœuf, steack haché]
    es: [Carne picada de res (cocinada), carne picada, carne molida, carne molida de res, carne picada de ternera, carne para hamburguesa]
    de: [Rinderhackfleisch (gebraten), Hackfleisch, Rinderhack, Hack, Gehacktes, Faschiertes, gemischtes Hackfleisch, Hackfleisch halb und halb, Rindergehacktes, Rinderfaschiertes, Ghackets]
    zh-Hans: [牛肉末（熟）, 牛肉饼, 牛肉糜, 牛肉碎]
    zh-Hant: [牛絞肉（熟）, 免治牛肉, 漢堡肉, 碎牛肉, 牛肉末, 牛肉碎, 牛碎肉, 絞牛肉]
  servings: { portion: 100, cup: 135 }
  similarFoodId: beef-cooked

# Wild boar is the same species. Without its row the upper median would be the outlier 333.5.
- id: pork-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: everyday
  names:
    en: [Pork (cooked), roast pork, pork roast, pork shoulder, pork butt, pork leg, pork neck, pork loin roast, Boston butt]
    fr: [Porc (cuit), rôti de porc, viande de porc, échine de porc, épaule de porc, cochon, rouelle de porc, sauté de porc, palette de porc, rôti de porc froid, paupiette de porc, carré de porc, émincé de porc, cochon de lait, porcelet]
    es: [Carne de cerdo (cocinada), cerdo, puerco, chancho, cerdo asado, pernil, magro de cerdo, cochinillo, secreto ibérico, presa ibérica, pluma ibérica, carrilleras, lechón, cabeza de lomo, pierna de cerdo, carne de puerco, marrano, lagarto ibérico, abanico ibérico, espinazo, aguja de cerdo, paleta de cerdo, maciza de cerdo, matambrito de cerdo, bondiola de cerdo, raxo, zorza, carne al pastor, carne adobada, cecina enchilada, poc chuc, cochifrito, hornado]
    de: [Schweinefleisch (gegart), Schwein, Schweinenacken, Schweineschulter, Spanferkel, Schweinekamm, Schopfbraten, Rollbraten, Schweinegeschnetzeltes, Nackenbraten, Bratenaufschnitt, kalter Braten, Mutzbraten, Schopf, Schweinehals, Kümmelbraten, Flæskesteg, Schweinskopf, Schnitzelfleisch, Oberschale, Schweinsschulter, Schweinerollbraten]
    zh-Hans: [猪肉（熟）, 肉, 瘦肉, 肉丝, 肉片, 梅花肉, 猪瘦肉, 瘦猪肉, 前腿肉, 后腿肉, 猪颈肉, 肉类, 荤菜, 白肉, 大肉, 夹心肉, 腱子肉, 黑猪肉, 炖肉, 猪腿肉, 护心肉]
    zh-Hant: [豬肉（熟）, 肉, 瘦肉, 肉絲, 肉片, 梅花肉, 松阪豬, 梅花豬, 胛心肉, 後腿肉, 豬頸肉, 嘴邊肉, 梅頭, 梅頭肉, 豬梅花, 豬肩肉, 前腿肉, 豬腱, 豬展, 老鼠肉, 二層肉, 豬肉片, 豬肉絲, 黑豬肉, 伊比利豬, 豬肩胛肉, 霜降豬, 松阪肉, 松坂豬, 豬後腿肉, 豬前腿肉, 梅花肉片, 豬梅花肉, 豬瘦肉, 瘦豬肉, 豬腱肉, 豬腿肉]
  servings: { portion: 120, slice: 30, cup: 135 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Pork loin, boneless, skinless, cooked', 333.5]
    - [usda-2025, 'Pork roast and chops, cooked', 119.8]
    - [cfct-2019, 野猪肉（熟）, 169]

- id: pork-chop
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: everyday
  names:
    en: [Pork chop (cooked), pork steak, loin chop, pork cutlet, fried pork chop, smothered pork chop]
    fr: [Côte de porc (cuite), côtelette de porc, côtelette, escalope de porc, grillade de porc, araignée de porc, côte échine]
    es: [Chuleta de cerdo (cocinada), chuleta, filete de cerdo, chuleta de puerco, chuleta de chancho, bistec de cerdo, costeleta de cerdo, carré de cerdo, chuleta de aguja]
    de: [Schweinekotelett (gebraten), Kotelett, Nackensteak, Schweinesteak, Minutensteak, Grillfleisch, Naturschnitzel, Holzfällersteak, Karbonade, Rostbrätel, Schwenkbraten, Schwenker, Kammsteak, Schweinenackensteak, Rückensteak, Schweinskotelett, Stielkotelett, Nackenkotelett, Karree, Grillsteak, Schweinsplätzli, Kotlett, Halssteak, Schweinskarree]
    zh-Hans: [猪排（熟）, 大排, 猪扒]
    zh-Hant: [豬排（熟）, 豬扒, 帶骨豬排, 戰斧豬排, 里肌豬排, 大排, 梅花豬排, 梅頭扒]
  servings: { chop: 120, small: 90, large: 180 }
  similarFoodId: pork-cooked

- id: pork-tenderloin-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Pork tenderloin (cooked), pork loin, pork fillet, pork medallions]
    fr: [Filet mignon de porc (cuit), filet mignon, filet de porc, longe de porc]
    es: [Solomillo de cerdo (cocinado), lomo de cerdo, lomo, cinta de lomo, lomo adobado, lomo a la plancha, solomillo al whisky, solomillo ibérico, lomo de cerdo adobado, lomo relleno]
    de: [Schweinefilet (gegart), Schweinelende, Schweinemedaillons, Schweinerücken, Schweinelachs, Schweinelendchen, Schweinsfilet, Schweinslungenbraten, Lendchen, Lende, Lummer, Schweinsmedaillons, Jungfernbraten]
    zh-Hans: [猪里脊（熟）, 里脊肉, 里脊]
    zh-Hant: [豬里肌（熟）, 里肌肉, 腰內肉, 豬柳, 里肌, 小里肌, 大里肌, 里脊, 裡脊, 豬菲力, 柳梅, 豬腰內肉, 豬里肌肉, 豬里脊]
  servings: { portion: 120, slice: 30 }
  similarFoodId: pork-cooked

- id: pork-ribs-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Pork ribs (cooked), ribs, spare ribs, baby back ribs, country-style ribs]
    fr: [Travers de porc (cuits), côtes levées]
    es: [Costillas de cerdo (cocinadas), costillas, costillar, costillas de puerco, pechito de cerdo, costillas adobadas, costillitas]
    de: [Schweinerippchen (gegart), Rippchen, Spareribs, Schälrippchen, Ripperl, Leiterchen, dicke Rippe, Brustspitz]
    zh-Hans: [排骨（熟）, 猪排骨, 肋排, 小排, 脊骨, 猪软骨, 烤排骨, 猪龙骨, 扇骨, 猪肋排, 猪脊骨, 猪小排, 仔排, 猪脆骨, 大骨头, 猪骨]
    zh-Hant: [排骨（熟）, 豬肋排, 小排, 腩排, 子排, 豬軟骨, 豬小排, 肋排, 軟骨排, 一字排, 豬仔骨, 金沙骨, 唐排, 豬大骨, 豬龍骨, 豬骨, 西施骨]
  servings: { portion: 140, piece: 35 }
  similarFoodId: pork-cooked

- id: pork-belly-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Pork belly (cooked), belly pork, side pork]
    fr: [Poitrine de porc (cuite), lard frais]
    es: [Panceta de cerdo (cocinada), panceta, torreznos, chicharrón, chicharrón prensado]
    de: [Schweinebauch (gegart), Bauchfleisch, Wammerl, Wellfleisch, Kesselfleisch, Grillfackeln, Bauchscheiben, Krustenbauch, Grieben, Grammeln]
    zh-Hans: [五花肉（熟）, 猪五花, 三层肉, 肥肉, 烤五花肉, 煎五花肉]
    zh-Hant: [五花肉（熟）, 豬五花, 三層肉, 豬腩肉, 五花腩, 腩肉, 帶皮五花肉, 五花肉片, 肥豬肉]
  servings: { portion: 90, slice: 30 }
  similarFoodId: pork-cooked

- id: pork-ground-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Ground pork (cooked), pork mince, minced pork]
    fr: [Porc haché (cuit)]
    es: [Carne picada de cerdo (cocinada), cerdo molido, carne molida de cerdo]
    de: [Schweinehackfleisch (gebraten), Schweinehack]
    zh-Hans: [猪肉末（熟）, 肉末, 肉糜, 肉沫, 猪肉糜]
    zh-Hant: [豬絞肉（熟）, 絞肉, 免治豬肉, 肉末, 肉碎, 豬肉末, 碎豬肉, 豬肉碎, 碎肉, 絞豬肉, 細絞肉, 粗絞肉, 豬碎肉]
  servings: { portion: 100, cup: 135 }
  similarFoodId: pork-cooked

- id: beef-roast
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Roast beef, beef joint, prime rib, topside, silverside, deli roast beef]
    fr: [Rôti de bœuf, rosbif]
    es: [Rosbif, asado de res, redondo de ternera, peceto, muchacho redondo, cuete de res, carne al horno]
    de: [Rinderbraten, Roastbeef, Hochrippe, Rindsbraten, Ochsenbraten, Rinderschmorbraten, Burgunderbraten, Böfflamott, Lendenbraten]
    zh-Hans: [烤牛肉]
    zh-Hant: [烤牛肉, 燒牛肉]
  servings: { portion: 120, slice: 60 }
  similarFoodId: beef-cooked

- id: beef-ribs-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Beef short ribs (cooked), beef ribs, short ribs]
    fr: [Plat de côtes (cuit)]
    es: [Costillas de res (cocinadas), asado de tira, costillas de ternera, tira de asado, agujas norteñas, costilla cargada]
    de: [Rinderrippen (gegart), Querrippe]
    zh-Hans: [牛小排（熟）, 牛仔骨, 牛肋排, 黑椒牛仔骨, 牛骨, 牛排骨]
    zh-Hant: [牛小排（熟）, 牛仔骨, 牛肋排, 牛肋骨, 無骨牛小排]
  servings: { portion: 140, piece: 70 }
  similarFoodId: beef-cooked

# The water contents are of lean meat, because rendered fat would hide part of the weight loss.
- id: lamb-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Lamb (cooked), mutton, roast lamb, leg of lamb, lamb shank, lamb shoulder, lamb mince, ground lamb, minced lamb, lamb neck, lamb loin]
    fr: [Agneau (cuit), mouton, gigot, gigot d’agneau, épaule d’agneau, souris d’agneau, collier d’agneau, méchoui, agneau haché, selle d’agneau]
    es: [Cordero (cocinado), borrego, oveja, carnero, pierna de cordero, paletilla de cordero, lechazo, ternasco, cordero picado, cordero molido, mixiote de carnero, cordero lechal, cordero al palo]
    de: [Lammfleisch (gegart), Lamm, Hammel, Lammkeule, Lammbraten, Lammfilet, Lammhack, Lammlachse, Lammhaxe, Lammrücken, Hammelfleisch, Lammhackfleisch, Lammschulter, Lammsteak, Lammstelze, Schaf, Schaffleisch, Heidschnucke, Schöpsernes, Hammelbraten, Lammhüfte, Pinnekjøtt, Kavurma]
    zh-Hans: [羊肉（熟）, 羊腿, 羊肉片, 肥羊, 羊肉卷, 手抓羊肉, 烤全羊, 烤羊腿, 手把肉, 羊头肉, 羊蹄, 白切羊肉, 羊腩, 羊羔肉, 肥羊卷, 烤羊肉]
    zh-Hant: [羊肉（熟）, 羊腿, 羊肉片, 羊腩, 羊膝, 羊肩, 羊腱, 羔羊肉, 小羔羊, 羊腿肉, 羊絞肉, 羊小腿]
  servings: { portion: 120, slice: 30, cup: 135 }
  waterContent: { foodId: lamb-raw, fromPercent: 73.42, toPercent: 61.96, reference: sr26 17003 17004 }

- id: lamb-chop
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Lamb chop (cooked), rack of lamb, lamb cutlet]
    fr: [Côtelette d’agneau (cuite), côte d’agneau, carré d’agneau]
    es: [Chuleta de cordero (cocinada), chuletillas, costillas de cordero]
    de: [Lammkotelett (gebraten), Lammkarree, Lammrippchen]
    zh-Hans: [羊排（熟）, 烤羊排]
    zh-Hant: [羊排（熟）, 羊小排, 羊扒, 羊架, 羊肋排, 羊肩排, 小羊排, 羊鞍]
  servings: { chop: 90, portion: 120 }
  waterContent: { foodId: lamb-raw, fromPercent: 73.42, toPercent: 61.96, reference: sr26 17003 17004 }

- id: veal-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Veal (cooked), veal cutlet, veal chop, veal escalope, roast veal, veal shank, ground veal]
    fr: [Veau (cuit), escalope de veau, rôti de veau, côte de veau, jarret de veau, paupiette de veau, paupiette, tendron, quasi de veau, grenadin de veau, veau haché, noix de veau, steak de veau, épaule de veau, filet mignon de veau, poitrine de veau, viande de veau, rôti Orloff, steak haché de veau]
    es: [Ternera blanca (cocinada), ternera lechal, escalope de ternera]
    de: [Kalbfleisch (gegart), Kalb, Kalbsbraten, Kalbskotelett, Kalbsfilet, Kalbshaxe, Kalbsrücken, Kalbssteak, Kalbsmedaillons, Kalbsbrust, Kalbsbäckchen, Kalbstafelspitz, Kalbsrahmbraten, Kalbsplätzli, Kalbsstelze, Kalbsvögerl, Kalbshackfleisch, Kalbsschulter]
    zh-Hans: [小牛肉（熟）, 犊牛肉]
    zh-Hant: [小牛肉（熟）, 牛仔肉, 小牛排, 牛仔扒, 小牛膝]
  servings: { portion: 120, chop: 90, slice: 30 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Veal cutlet, cooked', 142.7]

- id: char-siu
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Char siu, Chinese barbecue pork, char siew, cha shao]
    fr: [Porc laqué, char siu]
    es: [Char siu, cerdo asado cantonés]
    de: [Char Siu, kantonesisches Grillfleisch]
    zh-Hans: [叉烧, 叉烧肉, 蜜汁叉烧, 烧腊, 烧味]
    zh-Hant: [叉燒, 叉燒肉, 蜜汁叉燒, 燒臘, 燒味]
  servings: { portion: 100, slice: 15 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 叉烧肉(熟), 124]

- id: lamb-skewer
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Lamb skewers, lamb kebab, yang rou chuan, shish kebab]
    fr: [Brochettes d’agneau]
    es: [Brochetas de cordero, pinchos de cordero]
    de: [Lammspieße, Şiş Kebap, Lammschaschlik]
    zh-Hans: [羊肉串, 烤羊肉串, 烤串, 红柳烤肉, 新疆烤串]
    zh-Hant: [羊肉串, 烤羊肉串]
  servings: { portion: 100, skewer: 25 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 羊肉串(熟), 223]

- id: pork-hock-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Pork hock (cooked), ham hock, pork knuckle, pork shank]
    fr: [Jarret de porc (cuit), jambonneau, ragoût de pattes]
    es: [Codillo de cerdo (cocido), codillo, chamorro]
    de: [Eisbein (gegart), Haxe, Stelze, Wädli, Hämmche, Haspel, Knöchle, Gnagi, Surhaxe, Golonka]
    zh-Hans: [猪肘（熟）, 肘子, 蹄髈, 水晶肴肉, 肴肉, 蹄膀, 猪肘子]
    zh-Hant: [蹄膀（熟）, 腿庫, 元蹄, 豬肘, 肘子, 豬腿庫]
  servings: { portion: 170, piece: 85 }
  similarFoodId: pork-cooked

- id: pork-trotter-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Pig’s trotters (cooked), pig’s feet, pork feet]
    fr: [Pieds de porc (cuits), pied de cochon]
    es: [Manitas de cerdo (cocidas), patas de cerdo, pies de cerdo, patitas de cerdo, manitas de puerco]
    de: [Schweinefüße (gekocht), Spitzbein]
    zh-Hans: [猪蹄（熟）, 猪手, 猪脚, 猪爪]
    zh-Hant: [豬腳（熟）, 豬手, 豬蹄]
  servings: { piece: 85, portion: 120 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 猪手(熟), 134]

- id: rabbit-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Rabbit (cooked), hare]
    fr: [Lapin (cuit), lièvre, râble de lapin, cuisse de lapin, lapin à la moutarde, civet, civet de lapin, gibelotte, lapin aux pruneaux, lapin chasseur, lapin en sauce]
    es: [Conejo (cocinado), liebre, conejo al ajillo, conejo guisado]
    de: [Kaninchen (gegart), Hase, Kaninchenkeule, Kaninchenbraten, Hasenbraten, Kaninchenfleisch, Hasenkeule, Hasenrücken, Wildhase, Kaninchenrücken, Wildkaninchen, Chüngel]
    zh-Hans: [兔肉（熟）, 兔子]
    zh-Hant: [兔肉（熟）]
  servings: { portion: 120, cup: 135 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 兔肉(熟), 148]

# The one deer measurement (99) is below every other cooked muscle meat, so the higher candidate is used.
- id: venison-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Venison (cooked), game, game meat, deer, elk, moose]
    fr: [Chevreuil (cuit), gibier, cerf, biche, venaison, orignal]
    es: [Venado (cocinado), ciervo, corzo, carne de caza]
    de: [Wildfleisch (gegart), Wild, Reh, Hirsch, Rehrücken, Hirschbraten, Rehbraten, Rehkeule, Rehragout, Rehgulasch, Hirschgulasch, Hirschsteak, Hirschfleisch, Wildgulasch, Wildbret, Rehfleisch, Rehfilet, Rehmedaillons, Rehschnitzel, Rehschlegel, Hirschrücken, Hirschkeule, Hirschfilet, Hirschmedaillons, Damwild, Rotwild, Gams, Gämse, Gamsbraten, Wildbraten, Elch, Elchfleisch, Rentier, Mufflon, Rehschulter]
    zh-Hans: [鹿肉（熟）, 野味]
    zh-Hant: [鹿肉（熟）, 野味]
  servings: { portion: 120, steak: 160, slice: 30 }
  similarFoodId: beef-cooked

- id: beef-raw
  category: meat
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Beef (raw), raw steak]
    fr: [Bœuf (cru), viande crue]
    es: [Carne de res (cruda), ternera cruda]
    de: [Rindfleisch (roh)]
    zh-Hans: [牛肉（生）, 生牛肉]
    zh-Hant: [牛肉（生）, 生牛肉]
  servings: { portion: 150, steak: 200 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Beef chuck roast, boneless, choice, raw', 156.6]
    - [usda-2025, 'Beef flank steak, boneless, choice, raw', 98.6]
    - [usda-2025, 'Beef ribeye, steak, boneless, choice, raw', 173.9]
    - [usda-2025, 'Beef shoulder roast, choice, boneless, raw', 163.9]
    - [usda-2025, 'Beef, sirloin, raw', 124.8]
    - [usda-2025, 'Beef brisket, raw', 79.2]
    - [usda-2025, 'Beef chuck ribs, raw', 77.4]
    - [usda-2025, 'Beef clod (shoulder), raw', 103.9]
    - [usda-2025, 'Beef front, raw (unspecified)', 77.42]
    - [usda-2025, 'Beef neck, raw', 100.6]
    - [usda-2025, 'Beef rib loin, raw', 74.3]
    - [usda-2025, 'Beef shin, raw', 106.4]
    - [usda-2025, 'Beef sirloin, raw', 90.2]
    - [usda-2025, 'Beef, tenderloin, raw', 98.4]
    - [kaneko-2014, Beef Topside, 110.8]
    - [kaneko-2014, Beef Topside (raw), 135.2]
    - [nhc-2024, 牛肉, 105]
    - [usda-2025, 'Beef, ground, 73% lean meat / 27% fat, raw', 133.3]
    - [usda-2025, 'Beef, ground, 80% lean meat / 20% fat, raw', 160.9]
    - [usda-2025, 'Beef, ground, 93% lean meat / 7% fat, raw', 188.9]

# The USDA shoulder row is a mean of Kaneko rows, so the Kaneko rows that USDA lacks replace it.
- id: pork-raw
  category: meat
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Pork (raw)]
    fr: [Porc (cru)]
    es: [Carne de cerdo (cruda)]
    de: [Schweinefleisch (roh)]
    zh-Hans: [猪肉（生）, 生猪肉]
    zh-Hant: [豬肉（生）, 生豬肉]
  servings: { portion: 150, chop: 160 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Pork loin, boneless, skinless, raw', 237.2]
    - [usda-2025, 'Pork loin, tenderloin, boneless, raw', 244.0]
    - [usda-2025, 'Pork neck, raw', 70.6]
    - [usda-2025, 'Pork ribs, raw', 75.8]
    - [usda-2025, 'Pork rump, raw', 113.0]
    - [kaneko-2014, Pork Shoulder, 81.4]
    - [kaneko-2014, Pork Shoulder sirloin, 95.1]
    - [kaneko-2014, Pork Shoulder knee, 107.6]
    - [usda-2025, 'Pork sirloin, raw', 90.9]
    - [usda-2025, 'Pork tenderloin, raw', 119.8]
    - [nhc-2024, 猪肉, 138]
    - [usda-2025, 'Pork, ground, raw', 183.1]

- id: beef-ground-raw
  category: meat
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Ground beef (raw), raw mince, raw minced beef, raw beef mince]
    fr: [Bœuf haché (cru), viande hachée crue, steak haché cru]
    es: [Carne picada de res (cruda), carne molida cruda]
    de: [Rinderhackfleisch (roh), Schabefleisch, rohes Hackfleisch]
    zh-Hans: [牛肉末（生）, 牛肉馅, 牛绞肉]
    zh-Hant: [牛絞肉（生）, 免治牛肉]
  servings: { portion: 125, cup: 225 }
  isRedMeat: true
  similarFoodId: beef-raw

- id: pork-ground-raw
  category: meat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Ground pork (raw), raw minced pork, raw pork mince]
    fr: [Porc haché (cru)]
    es: [Carne picada de cerdo (cruda)]
    de: [Schweinehackfleisch (roh), Mett, Hackepeter, Schweinemett, Zwiebelmett, Thüringer Mett, Mettbrötchen, Mettigel]
    zh-Hans: [猪肉末（生）, 肉馅, 猪肉馅, 绞肉]
    zh-Hant: [豬絞肉（生）, 絞肉, 免治豬肉, 肉餡]
  servings: { portion: 125, cup: 225 }
  isRedMeat: true
  similarFoodId: pork-raw

# Kaneko's "Rum" is lamb: the USDA mutton row is the mean of it and "Mutton".
- id: lamb-raw
  category: meat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Lamb (raw), raw mutton]
    fr: [Agneau (cru)]
    es: [Cordero (crudo)]
    de: [Lammfleisch (roh)]
    zh-Hans: [羊肉（生）]
    zh-Hant: [羊肉（生）]
  servings: { portion: 150, chop: 120 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Lamb chops and roast, raw', 127.5]
    - [kaneko-2014, Mutton, 96.2]
    - [kaneko-2014, Rum, 93.5]
    - [nhc-2024, 羊肉(生), 109]

- id: veal-raw
  category: meat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Veal (raw)]
    fr: [Veau (cru), veau haché cru]
    es: [Ternera blanca (cruda)]
    de: [Kalbfleisch (roh)]
    zh-Hans: [小牛肉（生）]
    zh-Hant: [小牛肉（生）]
  servings: { portion: 150, chop: 120 }
  similarFoodId: beef-raw

- id: goat-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Goat meat (cooked), goat, kid goat]
    fr: [Chevreau (cuit), cabri, viande de chèvre]
    es: [Cabrito (cocinado), chivo, cabra, carne de cabra, chivito asado, choto, seco de chivo]
    de: [Ziegenfleisch (gegart), Ziege, Zicklein, Gitzi]
    zh-Hans: [山羊肉（熟）]
    zh-Hant: [山羊肉（熟）]
  servings: { portion: 120, cup: 135 }
  similarFoodId: veal-cooked

- id: oxtail-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Oxtail (cooked)]
    fr: [Queue de bœuf (cuite)]
    es: [Rabo de res (cocido), rabo de toro, cola de res, rabo de toro estofado]
    de: [Ochsenschwanz (gegart), Ochsenschlepp]
    zh-Hans: [牛尾（熟）, 红烧牛尾]
    zh-Hant: [牛尾（熟）, 紅燒牛尾, 燴牛尾]
  servings: { portion: 120, piece: 30 }
  similarFoodId: beef-cooked

- id: wild-boar-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Wild boar (cooked), boar]
    fr: [Sanglier (cuit), marcassin]
    es: [Jabalí (cocinado)]
    de: [Wildschwein (gegart), Wildschweinbraten, Wildschweinkeule, Wildschweinrücken, Frischling, Schwarzwild, Wildsau, Wildschweinfleisch]
    zh-Hans: [野猪肉（熟）]
    zh-Hant: [山豬肉（熟）, 野豬肉]
  servings: { portion: 120, slice: 30 }
  similarFoodId: pork-cooked

- id: horse-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Horse meat (cooked)]
    fr: [Viande de cheval (cuite), cheval, steak de cheval]
    es: [Carne de caballo (cocinada), caballo, potro]
    de: [Pferdefleisch (gegart), Pferd]
    zh-Hans: [马肉（熟）]
    zh-Hant: [馬肉（熟）]
  servings: { portion: 120, steak: 160 }
  similarFoodId: beef-cooked

- id: bison-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Bison (cooked), buffalo meat]
    fr: [Bison (cuit)]
    es: [Bisonte (cocinado), carne de búfalo]
    de: [Bisonfleisch (gegart), Büffelfleisch]
    zh-Hans: [野牛肉（熟）]
    zh-Hant: [野牛肉（熟）]
  servings: { portion: 120, steak: 160 }
  similarFoodId: beef-cooked

- id: pork-ear-cooked
  category: meat
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pig’s ear (cooked), pork ear]
    fr: [Oreille de porc (cuite)]
    es: [Oreja de cerdo (cocida), oreja, careta de cerdo, morro de cerdo, morro]
    de: [Ohr vom Schwein (gekocht), Schweineohren]
    zh-Hans: [猪耳朵（熟）, 猪耳, 卤猪耳, 红油耳丝, 猪耳丝, 红油猪耳, 卤猪耳朵, 青椒炒猪耳, 酱猪耳]
    zh-Hant: [豬耳朵（熟）, 豬耳, 滷豬耳, 大薄片, 雲南大薄片, 涼拌豬耳朵]
  servings: { portion: 60, plate: 110 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 猪耳朵(熟), 114]

- id: beef-tendon
  category: meat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Beef tendon]
    fr: [Tendon de bœuf]
    es: [Tendón de res]
    de: [Rindersehne]
    zh-Hans: [牛蹄筋, 牛筋, 蹄筋, 板筋, 红烧蹄筋, 红烧牛筋, 牛板筋]
    zh-Hant: [牛筋, 牛蹄筋, 牛孖筋]
  servings: { portion: 100, piece: 20 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 牛蹄肉筋, 40]

- id: frog-legs-raw
  category: meat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Frog legs (raw), bullfrog, frog]
    fr: [Cuisses de grenouille (crues), grenouille]
    es: [Ancas de rana (crudas), rana]
    de: [Froschschenkel (roh)]
    zh-Hans: [牛蛙（生）, 田鸡, 牛蛙腿]
    zh-Hant: [田雞（生）, 牛蛙, 田雞腿, 水雞]
  servings: { portion: 120, piece: 30 }
  measurements:
    - [nhc-2024, 牛蛙腿肉, 92]

- id: donkey-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Donkey meat (cooked)]
    fr: [Viande d’âne (cuite)]
    es: [Carne de burro (cocida)]
    de: [Eselfleisch (gegart)]
    zh-Hans: [驴肉（熟）, 酱驴肉]
    zh-Hant: [驢肉（熟）]
  servings: { portion: 100, slice: 15 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 驴肉(熟), 117]

- id: sika-deer-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Sika deer (cooked)]
    fr: [Cerf sika (cuit)]
    es: [Ciervo sica (cocinado)]
    de: [Sikahirsch (gegart)]
    zh-Hans: [梅花鹿肉（熟）]
    zh-Hant: [梅花鹿肉（熟）]
  servings: { portion: 120, slice: 30 }
  isRedMeat: true
  measurements:
    - [cfct-2019, 梅花鹿肉（熟）, 99]

# The USDA row averages this measurement with one that is absent from the Kaneko table.
- id: whale-raw
  category: meat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Whale meat (raw)]
    fr: [Viande de baleine (crue)]
    es: [Carne de ballena (cruda)]
    de: [Walfleisch (roh)]
    zh-Hans: [鲸肉（生）]
    zh-Hant: [鯨魚肉（生）]
  servings: { portion: 100, slice: 15 }
  isRedMeat: true
  measurements:
    - [kaneko-2014, Whale Meat, 111.3]

- id: dog-meat-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Dog meat (cooked)]
    fr: [Viande de chien (cuite)]
    es: [Carne de perro (cocida)]
    de: [Hundefleisch (gegart)]
    zh-Hans: [狗肉（熟）]
    zh-Hant: [狗肉（熟）]
  servings: { portion: 100 }
  isRedMeat: true
  measurements:
    - [cfct-2019, 狗肉（熟）, 146]

- id: pork-skin-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Pork skin (cooked)]
    fr: [Couenne (cuite)]
    es: [Piel de cerdo (cocida), piel de cerdo, cueritos]
    de: [Schweineschwarte (gekocht), Schwarte]
    zh-Hans: [猪皮（熟）, 肉皮, 炒猪皮, 卤猪皮]
    zh-Hant: [豬皮（熟）, 滷豬皮]
  servings: { portion: 50 }
  isRedMeat: true
  similarFoodId: pork-trotter-cooked

- id: pork-cheek-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Pork cheek (cooked), pork jowl, pig’s cheeks]
    fr: [Joue de porc (cuite)]
    es: [Carrillada de cerdo (cocida)]
    de: [Schweinebäckchen (gegart), Schweinebacke]
    zh-Hans: [猪脸肉（熟）, 猪头肉, 卤猪头肉]
    zh-Hant: [豬頰肉（熟）, 菊花肉, 豬面肉, 豬頭皮, 豬頭肉]
  servings: { portion: 120 }
  isRedMeat: true
  similarFoodId: pork-cooked

- id: pork-tail-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Pig’s tail (cooked), pork tail]
    fr: [Queue de porc (cuite)]
    es: [Rabo de cerdo (cocido)]
    de: [Schweineschwanz (gekocht)]
    zh-Hans: [猪尾巴（熟）, 猪尾, 卤猪尾, 红烧猪尾]
    zh-Hant: [豬尾巴（熟）, 豬尾]
  servings: { portion: 85 }
  isRedMeat: true
  similarFoodId: pork-trotter-cooked

- id: mixed-ground-meat-raw
  category: meat
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Ground beef and pork (raw), mixed mince, meatloaf mix]
    fr: [Viande hachée porc et bœuf (crue)]
    es: [Carne picada mixta (cruda)]
    de: [Gemischtes Hackfleisch (roh), Hack halb und halb]
    zh-Hans: [猪牛混合肉馅（生）]
    zh-Hant: [牛豬絞肉（生）, 豬牛絞肉, 混合絞肉]
  servings: { portion: 125, cup: 225 }
  isRedMeat: true
  recipe:
    origin: project
    ingredients: { beef-ground-raw: 50, pork-ground-raw: 50 }

- id: lamb-ground-raw
  category: meat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Ground lamb (raw), raw lamb mince]
    fr: [Agneau haché (cru)]
    es: [Carne picada de cordero (cruda)]
    de: [Lammhackfleisch (roh)]
    zh-Hans: [羊肉馅（生）]
    zh-Hant: [羊絞肉（生）, 免治羊肉]
  servings: { portion: 125, cup: 225 }
  isRedMeat: true
  similarFoodId: lamb-raw

- id: kangaroo-cooked
  category: meat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Kangaroo (cooked)]
    fr: [Kangourou (cuit)]
    es: [Canguro (cocinado)]
    de: [Kängurufleisch (gegart)]
    zh-Hans: [袋鼠肉（熟）]
    zh-Hant: [袋鼠肉（熟）]
  servings: { portion: 120, steak: 150 }
  isRedMeat: true
  similarFoodId: beef-cooked

- id: pork-tendon-raw
  category: meat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Pork tendon]
    fr: [Tendon de porc]
    es: [Tendón de cerdo]
    de: [Schweinesehne]
    zh-Hans: [猪蹄筋]
    zh-Hant: [豬腳筋, 豬蹄筋]
  servings: { portion: 80 }
  isRedMeat: true
  similarFoodId: beef-tendon
