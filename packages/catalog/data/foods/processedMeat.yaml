- id: ham
  category: processedMeat
  mealRole: coldCut
  preparation: ready
  frequency: everyday
  names:
    en: [Ham, cooked ham, deli ham, sliced ham, smoked ham, canned ham, cold cuts, deli meat, lunch meat, processed meat]
    fr: [Jambon blanc, jambon, jambon cuit, jambon de Paris, charcuterie, jambon fumé, jambon persillé, dés de jambon, jambon à l'os]
    es: [Jamón cocido, jamón, jamón de York, jamón dulce, fiambre]
    de: [Kochschinken, Schinken, gekochter Schinken, Aufschnitt, Hinterschinken, Beinschinken, Vorderschinken, Prager Schinken]
    zh-Hans: [火腿, 火腿片, 火腿罐头]
    zh-Hant: [火腿, 火腿片, 三明治火腿]
  servings: { portion: 56, slice: 28 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Luncheon meat, ham, ready-to-eat', 250.42]
    - [usda-2025, 'Ham, pressed and boneless types', 69.4]
    - [nhc-2024, 火腿罐头, 103]

- id: bacon-cooked
  category: processedMeat
  mealRole: protein
  preparation: cooked
  frequency: everyday
  names:
    en: [Bacon (cooked), streaky bacon, rashers, crispy bacon, bacon bits, back bacon, smoked bacon]
    fr: [Bacon (cuit), lard grillé, filet de bacon]
    es: [Beicon (frito), bacon, tocino, tocineta]
    de: [Bacon (gebraten), Frühstücksspeck]
    zh-Hans: [培根（熟）, 烟肉]
    zh-Hant: [培根（熟）, 煙肉]
  servings: { portion: 24, slice: 8 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Pork, cured, bacon, cooked', 428.8]

- id: pork-sausage-cooked
  category: processedMeat
  mealRole: protein
  preparation: cooked
  frequency: everyday
  names:
    en: [Pork sausage (cooked), sausage, banger, bratwurst, breakfast sausage, chipolata, Italian sausage, Cumberland sausage, sausage patty, brats, sausage links, beef sausage, Lincolnshire sausage]
    fr: [Saucisse de porc (cuite), saucisse, chipolata, saucisse de Toulouse, crépinette, diot, chipo, rougail saucisse]
    es: [Salchicha fresca (cocinada), longaniza, butifarra, chorizo criollo, chistorra]
    de: [Bratwurst (gebraten), Wurst, Rostbratwurst, Nürnberger, Thüringer, Grillwurst, Salsiccia, Bratwürstchen, Rostbratwürstchen, Grillwürstchen, Schweinsbratwurst, Wurstwaren]
    zh-Hans: [猪肉香肠（熟）, 香肠, 德式香肠]
    zh-Hant: [豬肉香腸（熟）, 德式香腸, 德國香腸]
  servings: { piece: 75, small: 20, slice: 15 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Pork sausage, uncured, link/patty, cooked', 213.2]

- id: frankfurter
  category: processedMeat
  mealRole: protein
  preparation: ready
  frequency: everyday
  names:
    en: [Frankfurter, hot dog sausage, wiener, Vienna sausage, cocktail sausage, beef franks, knockwurst, saveloy]
    fr: [Saucisse de Francfort, saucisse de Strasbourg, knack, Knacki, saucisse cocktail]
    es: [Salchicha de Frankfurt, salchicha, salchicha de Viena, vienesa]
    de: [Wiener Würstchen, Würstchen, Frankfurter, Bockwurst, Wienerli, Knackwurst, Würstel, Würstl, Saitenwürstle, Rindswurst, Brühwurst, Knacker]
    zh-Hans: [法兰克福香肠, 热狗肠, 维也纳香肠]
    zh-Hant: [熱狗腸, 維也納香腸, 腸仔, 法蘭克福香腸]
  servings: { piece: 57, small: 16 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Frankfurter, beef, unheated', 114.9]
    - [usda-2025, 'Frankfurter, beef, heated', 115.2]
    - [usda-2025, 'Frankfurter, mixed meat, unheated', 169.5]
    - [usda-2025, 'Frankfurter, mixed meat, heated', 159.3]
    - [usda-2025, Frankfurter, 49.9]
    - [usda-2025, 'Sausage, Vienna type', 45.5]

- id: salami
  category: processedMeat
  mealRole: coldCut
  preparation: cured
  frequency: everyday
  names:
    en: [Salami, dry sausage, Genoa salami, summer sausage, soppressata, Slim Jim, Peperami]
    fr: [Saucisson sec, saucisson, salami, rosette, saucisse sèche, jésus de Lyon]
    es: [Salchichón, salami, fuet, salame, embutido]
    de: [Salami, Dauerwurst, Cervelatwurst, Landjäger, Geflügelsalami, Pfefferbeißer, Kaminwurzen, Sucuk, Minisalami, BiFi, Salsiz]
    zh-Hans: [萨拉米, 意大利腊肠]
    zh-Hant: [義式臘腸, 莎樂美腸, 薩拉米]
  servings: { portion: 30, slice: 10 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Salami, genoa, pork, beef', 246.2]
    - [usda-2025, 'Salami, dry or hard, pork, beef', 215.1]
    - [usda-2025, Salami, 120.4]

- id: prosciutto
  category: processedMeat
  mealRole: coldCut
  preparation: cured
  frequency: common
  names:
    en: [Dry-cured ham, prosciutto, Parma ham, Serrano ham, Iberico ham, country ham]
    fr: [Jambon cru, jambon sec, jambon de Bayonne, jambon de Parme, jambon serrano, speck, jambon de pays]
    es: [Jamón serrano, jamón ibérico, jamón curado, jamón crudo, prosciutto, paleta ibérica, jamón de bellota]
    de: [Rohschinken, Parmaschinken, Serranoschinken, Schwarzwälder Schinken, Schinkenspeck, Lachsschinken, roher Schinken, Räucherschinken, Katenschinken, Südtiroler Speck, Nussschinken, Bauernschinken]
    zh-Hans: [风干火腿, 帕尔马火腿, 金华火腿, 西班牙火腿]
    zh-Hant: [生火腿, 帕瑪火腿, 金華火腿, 伊比利火腿]
  servings: { portion: 30, slice: 9 }
  isRedMeat: true
  measurements:
    - [usda-2025, Prosciutto (Parma ham), 138.3]

- id: turkey-deli
  category: processedMeat
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Deli turkey, sliced turkey, turkey ham, smoked turkey, turkey bacon]
    fr: [Blanc de dinde (en tranches), jambon de dinde]
    es: [Fiambre de pavo, jamón de pavo]
    de: [Putenaufschnitt, Putenschinken]
    zh-Hans: [火鸡肉片, 火鸡火腿]
    zh-Hant: [火雞肉片, 火雞火腿]
  servings: { portion: 56, slice: 28 }
  measurements:
    - [usda-2025, 'Luncheon meat, turkey, ready-to-eat', 235.16]

- id: chicken-deli
  category: processedMeat
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Deli chicken, chicken ham]
    fr: [Jambon de poulet, jambon de volaille, blanc de poulet en tranches]
    es: [Fiambre de pollo]
    de: [Hähnchenaufschnitt, Geflügelaufschnitt]
    zh-Hans: [鸡肉火腿片]
    zh-Hant: [雞肉火腿, 燻雞肉片]
  servings: { portion: 56, slice: 28 }
  similarFoodId: turkey-deli

- id: bacon-raw
  category: processedMeat
  mealRole: cookingIngredient
  preparation: cured
  frequency: common
  names:
    en: [Bacon (uncooked), lardons, pancetta, guanciale, salt pork]
    fr: [Lardons, lard, poitrine fumée, pancetta, lardons fumés, allumettes de lardons, ventrèche]
    es: [Beicon (crudo), panceta curada, panceta ahumada]
    de: [Speck, Speckwürfel, Bauchspeck, Schinkenwürfel, Pancetta, Räucherspeck, durchwachsener Speck]
    zh-Hans: [培根（生）]
    zh-Hant: [培根（生）]
  servings: { portion: 56, slice: 28 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Pork, cured, bacon, unprepared', 140.7]
    - [usda-2025, 'Pork, bacon, unprepared', 61.8]

- id: chorizo
  category: processedMeat
  mealRole: coldCut
  preparation: cured
  frequency: common
  names:
    en: [Chorizo]
    fr: [Chorizo]
    es: [Chorizo, chorizo ibérico, morcón]
    de: [Chorizo, Paprikasalami]
    zh-Hans: [西班牙辣香肠]
    zh-Hant: [西班牙臘腸, 喬利佐]
  servings: { portion: 30, slice: 5 }
  similarFoodId: salami

- id: pepperoni
  category: processedMeat
  mealRole: coldCut
  preparation: cured
  frequency: common
  names:
    en: [Pepperoni]
    fr: [Pepperoni]
    es: [Pepperoni]
    de: [Peperonisalami, scharfe Salami]
    zh-Hans: [意式辣香肠]
    zh-Hant: [美式臘腸, 辣肉腸]
  servings: { portion: 28, slice: 2 }
  similarFoodId: salami

- id: white-sausage
  category: processedMeat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [White sausage, weisswurst, veal sausage]
    fr: [Boudin blanc, saucisse de veau]
    es: [Salchicha blanca]
    de: [Weißwurst, Kalbsbratwurst]
    zh-Hans: [德式白肠]
    zh-Hant: [德式白香腸]
  servings: { piece: 75, portion: 150 }
  similarFoodId: frankfurter

- id: smoked-sausage
  category: processedMeat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Smoked sausage, kielbasa, Polish sausage, kabanos, andouille sausage]
    fr: [Saucisse fumée, saucisse de Morteau, saucisse de Montbéliard, gendarme]
    es: [Salchicha ahumada, salchicha polaca]
    de: [Räucherwurst, Krakauer, Mettenden, Cabanossi, Käsekrainer, Debreziner, Pinkel, Kohlwurst, Burenwurst]
    zh-Hans: [烟熏香肠, 波兰香肠]
    zh-Hant: [煙燻香腸, 波蘭香腸]
  servings: { piece: 75, slice: 15 }
  similarFoodId: pork-sausage-cooked

- id: mortadella
  category: processedMeat
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Mortadella, bologna, baloney, polony]
    fr: [Mortadelle, cervelas, saucisson à l'ail]
    es: [Mortadela, chóped]
    de: [Mortadella, Fleischwurst, Lyoner, Bierschinken, Jagdwurst, Extrawurst, Cervelat, Schinkenwurst, Gelbwurst, Bierwurst, Wurstaufschnitt, Stadtwurst]
    zh-Hans: [博洛尼亚香肠]
    zh-Hant: [波隆那香腸]
  servings: { portion: 45, slice: 15 }
  similarFoodId: frankfurter

- id: leberkaese
  category: processedMeat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Leberkäse, Bavarian meat loaf]
    fr: [Leberkäse, fromage d'Italie]
    es: [Leberkäse, pastel de carne bávaro]
    de: [Leberkäse, Fleischkäse, Leberkas, Saumagen]
    zh-Hans: [德式肉糕]
    zh-Hant: [德式肉糕]
  servings: { slice: 120 }
  similarFoodId: frankfurter

- id: gammon-cooked
  category: processedMeat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Gammon (cooked), ham steak, baked ham, smoked pork loin, Canadian bacon]
    fr: [Petit salé (cuit), palette fumée, jambon braisé]
    es: [Lacón (cocido), chuleta ahumada, lomo de Sajonia]
    de: [Kasseler (gegart), Kassler, Geselchtes, Rippli, Selchfleisch, Kasselernacken]
    zh-Hans: [烟熏猪排, 火腿排]
    zh-Hant: [煙燻豬排, 火腿排]
  servings: { steak: 120, slice: 60 }
  similarFoodId: pork-cooked

- id: liver-pate
  category: processedMeat
  mealRole: savorySpread
  preparation: ready
  frequency: common
  names:
    en: [Liver pâté, pâté, liverwurst, liver sausage, braunschweiger, chicken liver pâté]
    fr: [Pâté de foie, mousse de foie, mousse de canard]
    es: [Paté de hígado, paté, fuagrás]
    de: [Leberwurst, Leberpastete, Streichwurst, Kalbsleberwurst]
    zh-Hans: [肝酱, 肝肠, 猪肝酱]
    zh-Hant: [肝醬, 肝腸, 豬肝醬]
  servings: { portion: 40, tablespoon: 13 }
  isOrganMeat: true
  recipe: { origin: project, ingredients: { pork-liver-raw: 35, pork-raw: 35, lard: 20, milk-whole: 10 } }

- id: country-pate
  category: processedMeat
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Country pâté, terrine]
    fr: [Pâté de campagne, pâté, terrine, pâté en croûte, terrine de canard, terrine de campagne]
    es: [Paté de campaña, terrina]
    de: [Landpastete, Pastete, Terrine]
    zh-Hans: [法式乡村肉酱]
    zh-Hant: [法式鄉村肉醬]
  servings: { slice: 50 }
  isOrganMeat: true
  recipe: { origin: project, ingredients: { pork-raw: 60, pork-liver-raw: 25, lard: 15, egg: 5, onion: 5 }, yieldGrams: 100 }

- id: rillettes
  category: processedMeat
  mealRole: savorySpread
  preparation: ready
  frequency: common
  names:
    en: [Rillettes, potted pork]
    fr: [Rillettes, rillettes de porc, rillettes du Mans, rillettes de canard, rillettes d'oie, cretons]
    es: [Rillettes de cerdo]
    de: [Rillettes, Schmalzfleisch]
    zh-Hans: [法式熟肉酱]
    zh-Hant: [法式熟肉抹醬]
  servings: { portion: 40, tablespoon: 15 }
  recipe: { origin: project, ingredients: { pork-cooked: 70, lard: 30 } }

- id: blood-sausage
  category: processedMeat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Black pudding, blood sausage]
    fr: [Boudin noir, boudin]
    es: [Morcilla, moronga, prieta]
    de: [Blutwurst, Rotwurst, Blunzen, Zungenwurst, Grützwurst, Flönz]
    zh-Hans: [血肠]
    zh-Hant: [血腸]
  servings: { portion: 100, slice: 25 }
  isOrganMeat: true
  similarFoodId: frankfurter

- id: andouillette
  category: processedMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Andouillette, chitterling sausage]
    fr: [Andouillette, andouille]
    es: [Andouillette, embutido de tripas]
    de: [Andouillette, Kuttelwurst]
    zh-Hans: [法式猪肠香肠]
    zh-Hant: [法式內臟腸]
  servings: { piece: 130, slice: 15 }
  similarFoodId: pork-intestine-cooked

- id: merguez
  category: processedMeat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Merguez, lamb sausage]
    fr: [Merguez]
    es: [Merguez, salchicha de cordero]
    de: [Merguez, Lammbratwurst]
    zh-Hans: [北非羊肉肠]
    zh-Hant: [北非羊肉腸]
  servings: { portion: 100, piece: 50 }
  similarFoodId: pork-sausage-cooked

- id: mettwurst
  category: processedMeat
  mealRole: savorySpread
  preparation: cured
  frequency: rare
  names:
    en: [Spreadable sausage, teewurst, nduja]
    fr: [Saucisse à tartiner, soubressade]
    es: [Sobrasada]
    de: [Teewurst, Mettwurst, Zwiebelmettwurst]
    zh-Hans: [涂抹香肠]
    zh-Hant: [抹醬香腸]
  servings: { portion: 30, tablespoon: 15 }
  similarFoodId: pork-sausage-raw

- id: pork-loin-cured
  category: processedMeat
  mealRole: coldCut
  preparation: cured
  frequency: rare
  names:
    en: [Coppa, capicola, cured pork loin]
    fr: [Coppa, lonzo]
    es: [Lomo embuchado, caña de lomo, bondiola]
    de: [Coppa]
    zh-Hans: [风干猪颈肉]
    zh-Hant: [風乾豬頸肉]
  servings: { portion: 30, slice: 6 }
  similarFoodId: prosciutto

- id: bresaola
  category: processedMeat
  mealRole: coldCut
  preparation: cured
  frequency: rare
  names:
    en: [Bresaola, air-dried beef]
    fr: [Viande des Grisons, bresaola]
    es: [Cecina, bresaola]
    de: [Bündnerfleisch, Bresaola, Rinderschinken]
    zh-Hans: [意式风干牛肉]
    zh-Hant: [義式風乾牛肉]
  servings: { portion: 30, slice: 6 }
  similarFoodId: prosciutto

- id: pastrami
  category: processedMeat
  mealRole: coldCut
  preparation: ready
  frequency: common
  names:
    en: [Pastrami, salt beef, smoked meat, corned beef brisket]
    fr: [Pastrami, viande fumée]
    es: [Pastrami, pastrón]
    de: [Pastrami]
    zh-Hans: [烟熏牛肉]
    zh-Hant: [煙燻牛肉]
  servings: { portion: 56, slice: 28 }
  similarFoodId: beef-cooked

- id: head-cheese
  category: processedMeat
  mealRole: coldCut
  preparation: ready
  frequency: rare
  names:
    en: [Head cheese, brawn]
    fr: [Fromage de tête, pâté de tête, museau]
    es: [Cabeza de jabalí, queso de puerco]
    de: [Sülze, Presssack, Schwartenmagen]
    zh-Hans: [猪头肉冻]
    zh-Hant: [豬頭肉凍]
  servings: { portion: 56, slice: 28 }
  similarFoodId: pork-tongue-cooked

- id: luncheon-meat
  category: processedMeat
  mealRole: coldCut
  preparation: canned
  frequency: common
  names:
    en: [Luncheon meat (canned), Spam]
    fr: [Viande de porc en conserve, Spam]
    es: [Magro de cerdo en lata, Spam]
    de: [Frühstücksfleisch, Dosenfleisch]
    zh-Hans: [午餐肉]
    zh-Hant: [午餐肉, 餐肉]
  servings: { slice: 56, can: 340 }
  isRedMeat: true
  measurements:
    - [usda-2025, Luncheon meat (unspecified), 58.3]
    - [nhc-2024, 午餐肉罐头, 94]

- id: chinese-sausage
  category: processedMeat
  mealRole: protein
  preparation: cured
  frequency: common
  names:
    en: [Chinese sausage, lap cheong]
    fr: [Saucisse chinoise]
    es: [Salchicha china]
    de: [Chinesische Wurst, Lap Cheong]
    zh-Hans: [腊肠, 广式腊肠, 川味香肠, 香肠]
    zh-Hant: [臘腸, 廣式臘腸]
  servings: { piece: 40, slice: 5 }
  similarFoodId: salami

- id: chinese-cured-pork
  category: processedMeat
  mealRole: protein
  preparation: cured
  frequency: common
  names:
    en: [Chinese cured pork belly, la rou, lap yuk]
    fr: [Lard séché chinois]
    es: [Panceta curada china]
    de: [Chinesischer Speck]
    zh-Hans: [腊肉, 咸肉, 熏肉]
    zh-Hant: [臘肉, 鹹豬肉]
  servings: { portion: 50, slice: 10 }
  similarFoodId: bacon-raw

- id: ham-sausage-chinese
  category: processedMeat
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Chinese ham sausage]
    fr: [Saucisse de jambon chinoise]
    es: [Salchicha de jamón china]
    de: [Chinesisches Schinkenwürstchen]
    zh-Hans: [火腿肠, 猪肉肠, 淀粉肠]
    zh-Hant: [火腿腸]
  servings: { piece: 50, small: 30 }
  isRedMeat: true
  measurements:
    - [cfct-2019, 金锣猪肉肠, 131]
    - [cfct-2019, 双汇火腿肠, 80]

- id: beef-jerky
  category: processedMeat
  mealRole: snack
  preparation: dried
  frequency: common
  names:
    en: [Beef jerky, jerky, biltong, turkey jerky]
    fr: [Bœuf séché, jerky]
    es: [Carne seca, charqui, tasajo, machaca]
    de: [Beef Jerky, Trockenfleisch]
    zh-Hans: [牛肉干]
    zh-Hant: [牛肉乾]
  servings: { portion: 28, piece: 10 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 牛肉干, 127]

- id: pork-jerky
  category: processedMeat
  mealRole: snack
  preparation: dried
  frequency: common
  names:
    en: [Pork jerky, bak kwa]
    fr: [Porc séché, bak kwa]
    es: [Carne seca de cerdo]
    de: [Schweine-Trockenfleisch]
    zh-Hans: [猪肉脯, 猪肉干, 肉脯]
    zh-Hant: [豬肉乾, 肉乾, 豬肉紙]
  servings: { portion: 28, piece: 15 }
  similarFoodId: beef-jerky

- id: pork-floss
  category: processedMeat
  mealRole: coldCut
  preparation: dried
  frequency: common
  names:
    en: [Pork floss, rousong, meat floss]
    fr: [Porc séché effiloché, rousong]
    es: [Cerdo seco deshebrado, rousong]
    de: [Fleischwatte (Schwein), Rousong]
    zh-Hans: [猪肉松, 肉松]
    zh-Hant: [豬肉鬆, 肉鬆, 肉酥]
  servings: { portion: 20, tablespoon: 8 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 猪肉松, 76]

- id: chicken-sausage
  category: processedMeat
  mealRole: protein
  preparation: ready
  frequency: common
  names:
    en: [Chicken sausage, poultry sausage, turkey sausage]
    fr: [Saucisse de volaille, saucisse de poulet]
    es: [Salchicha de pollo, salchicha de pavo]
    de: [Geflügelwurst, Geflügelwürstchen, Putenwurst, Geflügelwiener]
    zh-Hans: [鸡肉肠]
    zh-Hant: [雞肉香腸, 雞肉腸]
  servings: { piece: 57, slice: 15 }
  measurements:
    - [cfct-2019, 金锣鸡肉肠（肉粒多）, 175]

- id: corned-beef
  category: processedMeat
  mealRole: coldCut
  preparation: canned
  frequency: rare
  names:
    en: [Corned beef (canned), bully beef]
    fr: [Corned-beef (en conserve)]
    es: [Carne de res en lata, corned beef]
    de: [Corned Beef (Dose)]
    zh-Hans: [咸牛肉罐头]
    zh-Hant: [鹹牛肉罐頭]
  servings: { portion: 60, slice: 30 }
  isRedMeat: true
  measurements:
    - [usda-2025, Corned beef, 46.9]

- id: pork-sausage-raw
  category: processedMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Pork sausage (raw), sausage meat]
    fr: [Chair à saucisse, saucisse crue]
    es: [Salchicha fresca (cruda)]
    de: [Bratwurst (roh), Brät]
    zh-Hans: [猪肉香肠（生）]
    zh-Hant: [豬肉香腸（生）]
  servings: { piece: 100, small: 28 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Pork sausage, uncured, link/patty, raw', 160.1]

- id: harbin-red-sausage
  category: processedMeat
  mealRole: coldCut
  preparation: ready
  frequency: rare
  names:
    en: [Harbin red sausage]
    fr: [Saucisse rouge de Harbin]
    es: [Salchicha roja de Harbin]
    de: [Harbiner Räucherwurst]
    zh-Hans: [哈尔滨红肠, 红肠]
    zh-Hant: [哈爾濱紅腸, 紅腸]
  servings: { piece: 90, slice: 10 }
  isRedMeat: true
  measurements:
    - [cfct-2019, 秋林红肠, 94]

- id: harbin-dry-sausage
  category: processedMeat
  mealRole: coldCut
  preparation: cured
  frequency: rare
  names:
    en: [Harbin dry sausage]
    fr: [Saucisse sèche de Harbin]
    es: [Salchicha seca de Harbin]
    de: [Harbiner Trockenwurst]
    zh-Hans: [干肠, 风干肠]
    zh-Hant: [哈爾濱乾腸, 風乾腸]
  servings: { piece: 40, slice: 5 }
  isRedMeat: true
  measurements:
    - [cfct-2019, 干肠（秋林）, 215]

- id: beef-ham-sausage
  category: processedMeat
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Chinese beef sausage stick]
    fr: [Saucisse de bœuf chinoise]
    es: [Salchicha de res china]
    de: [Chinesisches Rindswürstchen]
    zh-Hans: [牛肉火腿肠, 牛肉肠]
    zh-Hant: [牛肉火腿腸]
  servings: { piece: 50, small: 30 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 牛肉火腿肠, 85]

- id: beef-floss
  category: processedMeat
  mealRole: coldCut
  preparation: dried
  frequency: rare
  names:
    en: [Beef floss]
    fr: [Bœuf séché effiloché]
    es: [Carne de res seca deshebrada]
    de: [Fleischwatte (Rind)]
    zh-Hans: [牛肉松]
    zh-Hant: [牛肉鬆]
  servings: { portion: 20, tablespoon: 8 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 牛肉松, 71]

# One Japanese product, below what the liver in a European pâté contributes, so liver-pate is calculated.
- id: liver-paste-japanese
  category: processedMeat
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Japanese liver paste]
    fr: [Pâte de foie japonaise]
    es: [Pasta de hígado japonesa]
    de: [Japanische Leberpaste]
    zh-Hans: [日式肝酱]
    zh-Hant: [日式肝醬]
  servings: { portion: 30, tablespoon: 13 }
  isRedMeat: true
  isOrganMeat: true
  measurements:
    - [usda-2025, 'Pate, liver', 80.0]
