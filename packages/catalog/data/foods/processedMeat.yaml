- id: ham
  category: processedMeat
  mealRole: coldCut
  preparation: ready
  frequency: everyday
  names:
    en: [Ham, cooked ham, deli ham, sliced ham, smoked ham, canned ham, cold cuts, deli meat, lunch meat, processed meat, honey ham, Black Forest deli ham, honey roast ham, ham lunch meat, Virginia ham, low sodium ham, wafer thin ham]
    fr: [Jambon blanc, jambon, jambon cuit, jambon de Paris, charcuterie, jambon fumé, jambon persillé, dés de jambon, jambon à l’os, jambon découenné, jambon d’York, jambon sans couenne, jambon supérieur, jambon au torchon, épaule cuite, jambon de porc, tranche de jambon]
    es: [Jamón cocido, jamón, jamón de York, jamón dulce, fiambre, paleta cocida, jamón de pierna, jamón ahumado, jamón de cerdo]
    de: [Kochschinken, Schinken, gekochter Schinken, Aufschnitt, Hinterschinken, Beinschinken, Vorderschinken, Prager Schinken, Backschinken, Pressschinken, Toastschinken, Saftschinken, Wacholderschinken, Metzgerschinken, Honigschinken, Farmerschinken]
    zh-Hans: [火腿, 火腿片, 火腿罐头]
    zh-Hant: [火腿, 火腿片, 三明治火腿, 煙燻火腿, 蜜汁火腿, 切片火腿]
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
    zh-Hans: [培根（熟）, 烟肉, 煎培根]
    zh-Hant: [培根（熟）, 煙肉, 煙燻培根, 培根碎, 煙肉粒, 厚切培根]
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
    en: [Pork sausage (cooked), sausage, banger, bratwurst, breakfast sausage, chipolata, Italian sausage, Cumberland sausage, sausage patty, brats, sausage links, beef sausage, Lincolnshire sausage, Lorne sausage, snag, bacon-wrapped sausages, maple sausage]
    fr: [Saucisse de porc (cuite), saucisse, chipolata, saucisse de Toulouse, crépinette, diot, chipo, rougail saucisse, longeole, saucisse aux herbes, godiveau, saucisse de campagne]
    es: [Salchicha fresca (cocinada), longaniza, butifarra, chorizo criollo, chistorra, chorizo parrillero, chorizo fresco, chorizo mexicano, chorizo a la sidra, chorizo frito, salchicha parrillera, butifarra blanca, txistorra, chorizo verde, salchicha de cerdo, longaniza fresca, chorizo argentino]
    de: [Bratwurst (gebraten), Wurst, Rostbratwurst, Nürnberger, Thüringer, Grillwurst, Salsiccia, Bratwürstchen, Rostbratwürstchen, Grillwürstchen, Schweinsbratwurst, Wurstwaren, Thüringer Rostbratwurst, Thüringer Bratwurst, Nürnberger Rostbratwürstchen, Nürnberger Bratwurst, fränkische Bratwurst, Coburger Bratwurst, grobe Bratwurst, Bratwurstschnecke, Käsebratwurst, Käsegriller, Rinderbratwurst, Schweinswürstl, Bratwürstel]
    zh-Hans: [猪肉香肠（熟）, 香肠, 德式香肠]
    zh-Hant: [豬肉香腸（熟）, 德式香腸, 德國香腸, 早餐腸, 義式香腸, 豬肉腸, 圖林根香腸]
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
    en: [Frankfurter, hot dog sausage, wiener, Vienna sausage, cocktail sausage, beef franks, knockwurst, saveloy, beef hot dog, Little Smokies]
    fr: [Saucisse de Francfort, saucisse de Strasbourg, knack, Knacki, saucisse cocktail]
    es: [Salchicha de Frankfurt, salchicha, salchicha de Viena, vienesa, salchichas vienesas]
    de: [Wiener Würstchen, Würstchen, Frankfurter, Bockwurst, Wienerli, Knackwurst, Würstel, Würstl, Saitenwürstle, Rindswurst, Brühwurst, Knacker, Regensburger, Rote Wurst, Wiener, Saitenwurst, Käsewiener, Sacherwürstel, Cocktailwürstchen, Dampfwurst, Siedewürstchen, Frankfurter Würstchen, Halberstädter, Hotdog-Würstchen, Augsburger, Pølser]
    zh-Hans: [法兰克福香肠, 热狗肠, 维也纳香肠]
    zh-Hant: [熱狗腸, 維也納香腸, 腸仔, 法蘭克福香腸, 小熱狗, 鑫鑫腸, 芝士腸, 雞尾腸]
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
    en: [Salami, dry sausage, Genoa salami, summer sausage, soppressata, Slim Jim, Peperami, beef stick, meat stick, hard salami, beef salami]
    fr: [Saucisson sec, saucisson, salami, rosette, saucisse sèche, jésus de Lyon, saucisson de Lyon, rosette de Lyon, Justin Bridou, Bâton de Berger, sauciflard, fuet, planche de charcuterie, assiette de charcuterie, rondelles de saucisson]
    es: [Salchichón, salami, fuet, salame, embutido, salamín, longaniza seca, espetec, secallona, tabla de embutidos, charcutería, carnes frías, salchichón ibérico]
    de: [Salami, Dauerwurst, Cervelatwurst, Landjäger, Geflügelsalami, Pfefferbeißer, Kaminwurzen, Minisalami, BiFi, Salsiz, Ahle Wurscht, Ahle Wurst, Schlackwurst, Plockwurst, Katenrauchwurst, Putensalami, Rindersalami, Hirschsalami, Wildsalami, Pfeffersalami, Edelsalami, Hartwurst, Rohwurst, Zervelatwurst, Kantwurst, Stracke, Feldkieker, Hauswurst, Salamisticks, luftgetrocknete Mettwurst, Knoblauchwurst, Wintersalami, Bierbeißer, Hirschwurst, Wildwurst]
    zh-Hans: [萨拉米, 意大利腊肠]
    zh-Hant: [義式臘腸, 莎樂美腸, 薩拉米, 沙樂美腸, 莎樂美, 義大利臘腸, 薩拉米臘腸]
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
    fr: [Jambon cru, jambon sec, jambon de Bayonne, jambon de Parme, jambon serrano, speck, jambon de pays, jambon d’Aoste, chiffonnade de jambon, jambon de Savoie, jambon italien, jambon de montagne]
    es: [Jamón serrano, jamón ibérico, jamón curado, jamón crudo, prosciutto, paleta ibérica, jamón de bellota, tacos de jamón, taquitos de jamón, jamón de Jabugo, jamón de pata negra, virutas de jamón]
    de: [Rohschinken, Parmaschinken, Serranoschinken, Schwarzwälder Schinken, Schinkenspeck, Lachsschinken, roher Schinken, Räucherschinken, Katenschinken, Südtiroler Speck, Nussschinken, Bauernschinken, Tiroler Speck, Westfälischer Schinken, Knochenschinken, Landschinken, luftgetrockneter Schinken, Karreespeck, geräucherter Schinken, Wildschweinschinken, Pršut]
    zh-Hans: [风干火腿, 帕尔马火腿, 金华火腿, 西班牙火腿, 宣威火腿, 云南火腿, 诺邓火腿]
    zh-Hant: [生火腿, 帕瑪火腿, 金華火腿, 伊比利火腿, 帕爾瑪火腿, 巴馬火腿, 帕馬火腿, 西班牙火腿, 風乾火腿, 塞拉諾火腿, 黑毛豬火腿, 雲腿]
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
    en: [Deli turkey, sliced turkey, turkey ham, smoked turkey, turkey bacon, turkey lunch meat, deli turkey breast, turkey pastrami, turkey pepperoni, turkey cold cuts, oven roasted deli turkey]
    fr: [Blanc de dinde (en tranches), jambon de dinde]
    es: [Fiambre de pavo, jamón de pavo, pavo en lonchas]
    de: [Putenaufschnitt, Putenschinken, Putenbrustaufschnitt, geräucherte Putenbrust]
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
    de: [Hähnchenaufschnitt, Geflügelaufschnitt, Hähnchenbrustaufschnitt, Hähnchenschinken]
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
    fr: [Lardons, lard, poitrine fumée, pancetta, lardons fumés, allumettes de lardons, ventrèche, poitrine de porc fumée, lard fumé]
    es: [Beicon (crudo), panceta curada, panceta ahumada, tocino ahumado, tocino salado, papada de cerdo, beicon en tiras]
    de: [Speck, Speckwürfel, Bauchspeck, Schinkenwürfel, Pancetta, Räucherspeck, durchwachsener Speck, Dörrfleisch, Hamburger Speck, Rückenspeck, fetter Speck, Speckstreifen, Salo, Katenspeck, Bratspeck]
    zh-Hans: [培根（生）]
    zh-Hant: [培根（生）, 義式培根, 意大利煙肉, 風乾豬頰肉]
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
    es: [Chorizo, chorizo ibérico, morcón, chorizo de Pamplona, chorizo picante, chorizo colorado, chorizo de Cantimpalos, cantimpalo, chorizo español, chorizo dulce]
    de: [Chorizo, Paprikasalami]
    zh-Hans: [西班牙辣香肠]
    zh-Hant: [西班牙臘腸, 喬利佐, 西班牙辣腸, 西班牙香腸]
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
    zh-Hant: [美式臘腸, 辣肉腸, 義式辣腸]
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
    de: [Weißwurst, Kalbsbratwurst, Wollwurst, Stockwurst, Münchner Weißwurst, St. Galler Bratwurst, Olma-Bratwurst, Weißwurstfrühstück, Brätknödel]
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
    en: [Smoked sausage, kielbasa, Polish sausage, kabanos, andouille sausage, hot links]
    fr: [Saucisse fumée, saucisse de Morteau, saucisse de Montbéliard, gendarme, saucisson vaudois, saucisse aux choux, saucisson à cuire, boutefas]
    es: [Salchicha ahumada, salchicha polaca]
    de: [Räucherwurst, Krakauer, Mettenden, Cabanossi, Käsekrainer, Debreziner, Pinkel, Kohlwurst, Burenwurst, Bregenwurst, Schüblig, Rauchwurst, Rookworst, Mettwürstchen, Rauchenden, Bauernwurst, Bauernbratwurst, Polnische, Schinkenknacker, Waldviertler, Klobasse, Saucisson vaudois, Schinkenkrakauer, Käsekrakauer, Berner Würstel, Selchwurst]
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
    en: [Mortadella, bologna, baloney, polony, olive loaf, pork roll, Taylor ham, devon, beef bologna]
    fr: [Mortadelle, cervelas, saucisson à l’ail]
    es: [Mortadela, chóped, mortadela con aceitunas, jamonada, salchichón primavera]
    de: [Mortadella, Fleischwurst, Lyoner, Bierschinken, Jagdwurst, Extrawurst, Cervelat, Schinkenwurst, Gelbwurst, Bierwurst, Wurstaufschnitt, Stadtwurst, Paprikalyoner, Ringlyoner, Kinderwurst, Gesichtswurst, Bärchenwurst, Pariser Wurst, Pikantwurst, Kochsalami, Göttinger, Champignonlyoner, Klöpfer, Servelat, Falukorv, Doktorskaja, Käsewurst, Tiroler Wurst]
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
    fr: [Leberkäse, fromage d’Italie]
    es: [Leberkäse, pastel de carne bávaro]
    de: [Leberkäse, Fleischkäse, Leberkas, Saumagen, Pizzaleberkäse, Käseleberkäse, Pizzafleischkäse, Pferdeleberkäse, Pfälzer Saumagen, Neuburger, Leberkäse mit Spiegelei]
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
    en: [Gammon (cooked), ham steak, baked ham, smoked pork loin, Canadian bacon, peameal bacon, gammon steak, spiral ham, glazed ham, gammon and chips]
    fr: [Petit salé (cuit), palette fumée, jambon braisé]
    es: [Lacón (cocido), chuleta ahumada, lomo de Sajonia]
    de: [Kasseler (gegart), Kassler, Geselchtes, Rippli, Selchfleisch, Kasselernacken, Pökelfleisch, Surbraten, Surfleisch, Rollschinken, Rollschinkli, Schüfeli, Kasselerbraten, Kasselerkotelett, Kasseleraufschnitt, Teilsames, Osterschinken, Schinkenbraten, Selchkarree, Selchroller, Schinken im Brotteig, Kaiserfleisch]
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
    en: [Liver pâté, pâté, liverwurst, liver sausage, braunschweiger, chicken liver pâté, scrapple, livermush]
    fr: [Pâté de foie, mousse de foie, mousse de canard, confit de foie, terrine de foies de volaille, crème de foie, Le Parfait]
    es: [Paté de hígado, paté, fuagrás, leberwurst, paté de cerdo]
    de: [Leberwurst, Leberpastete, Streichwurst, Kalbsleberwurst, Pfälzer Leberwurst, grobe Leberwurst, feine Leberwurst, Gutsleberwurst, Hausmacher Leberwurst, Leberstreichwurst, Leberaufstrich, Leverpostej, Kochwurst, Zwiebelwurst, Zwiebelleberwurst]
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
    fr: [Pâté de campagne, pâté, terrine, pâté en croûte, terrine de canard, terrine de campagne, pâté de lapin, terrine de sanglier, terrine de lapin, terrine de gibier, galantine, caillette, fricandeau, pâté Hénaff, pâté de porc, pâté de canard, pâté lorrain, pâté forestier, ballottine, terrine de chevreuil]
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
    fr: [Rillettes, rillettes de porc, rillettes du Mans, cretons]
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
    fr: [Boudin noir, boudin, boudin antillais, boudin créole]
    es: [Morcilla, moronga, prieta, morcilla de Burgos, morcilla de arroz, morcilla de cebolla, butifarra negra, botifarrón, morcilla dulce]
    de: [Blutwurst, Rotwurst, Blunzen, Zungenwurst, Grützwurst, Flönz, Blunze, Thüringer Rotwurst, Schwarzwurst, Griebenwurst, Möppkenbrot, Beutelwurst, Kaszanka, Wurstebrot, Tiegelwurst]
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
    fr: [Andouillette, andouille, andouille de Guémené, andouille de Vire, andouillette de Troyes]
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
    es: [Sobrasada, sobrasada mallorquina]
    de: [Teewurst, Mettwurst, Zwiebelmettwurst, Braunschweiger, Streichmettwurst, Rügenwalder Teewurst, Schmierwurst]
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
    es: [Lomo embuchado, caña de lomo, bondiola, lomo ibérico, lomo curado]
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
    es: [Cecina, bresaola, cecina de León]
    de: [Bündnerfleisch, Bresaola, Rinderschinken, Pastırma, Basturma, Mostbröckli, Rauchfleisch, Hirschschinken, Rinderrauchfleisch]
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
    en: [Pastrami, salt beef, smoked meat, corned beef brisket, Montreal smoked meat]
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
    fr: [Fromage de tête, pâté de tête, museau, salade de museau, museau vinaigrette, tête pressée, tête roulée, hure]
    es: [Cabeza de jabalí, queso de puerco]
    de: [Sülze, Presssack, Schwartenmagen, Presskopf, Sülzwurst, Presswurst, Sulz, Schweinskopfsülze, Schweinesülze, Sülzfleisch, Zungensülze]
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
    zh-Hans: [腊肠, 广式腊肠, 川味香肠, 香肠, 腊味, 腊味合蒸, 麻辣香肠, 广味香肠]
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
    zh-Hans: [腊肉, 咸肉, 熏肉, 腊排骨, 腊猪蹄, 腌肉]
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
    zh-Hans: [火腿肠, 猪肉肠, 淀粉肠, 亲亲肠, 脆皮肠, 王中王, 玉米肠, 蒜肠, 双汇火腿肠, 金锣火腿肠, 泡面搭档, 肉制品, 加工肉]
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
    zh-Hans: [牛肉干, 灯影牛肉, 风干牛肉, 手撕牛肉, 牦牛肉干, 冷吃牛肉]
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
    en: [Chicken sausage, poultry sausage, turkey sausage, turkey hot dog, turkey sausage links, turkey sausage patty]
    fr: [Saucisse de volaille, saucisse de poulet]
    es: [Salchicha de pollo, salchicha de pavo]
    de: [Geflügelwurst, Geflügelwürstchen, Putenwurst, Geflügelwiener, Geflügelfleischwurst, Geflügelmortadella, Geflügellyoner, Putenwiener, Putenlyoner, Geflügelbratwurst, Putenbratwurst, Hähnchenwurst]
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
    de: [Bratwurst (roh), Brät, Wurstbrät, Kalbsbrät]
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

- id: lard-with-cracklings
  category: processedMeat
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Lard with cracklings, smalec]
    fr: [Saindoux aux grattons]
    es: [Manteca con chicharrones]
    de: [Griebenschmalz, Grammelschmalz, Zwiebelschmalz]
    zh-Hans: [油渣猪油酱]
    zh-Hant: [油渣豬油抹醬]
  servings: { tablespoon: 15 }
  recipe: { origin: project, ingredients: { lard: 80, pork-belly-cooked: 15, onion: 5 } }

- id: knipp
  category: processedMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Knipp (pork and oat sausage), goetta]
    fr: [Knipp (saucisse au gruau)]
    es: [Knipp (embutido de avena)]
    de: [Knipp, Stippgrütze, Weckewerk, Panhas, Pfannenschlag, Wurstebrei, Hackgrütze, Rinderwurst, Kartoffelwurst]
    zh-Hans: [德式燕麦杂碎肠]
    zh-Hant: [德式燕麥雜碎腸]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { pork-cooked: 400, pork-liver-cooked: 100, oats-dry: 150, pork-broth: 300, lard: 80, onion: 50 }, yieldGrams: 1000 }

- id: spleen-sausage
  category: processedMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Bavarian spleen sausage]
    fr: [Saucisse bavaroise à la rate]
    es: [Salchicha bávara de bazo]
    de: [Milzwurst, Briesmilzwurst]
    zh-Hans: [巴伐利亚脾脏香肠]
    zh-Hant: [巴伐利亞脾臟香腸]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { white-sausage: 65, sweetbreads-cooked: 35 } }

- id: alheira
  category: processedMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Alheira (Portuguese bread sausage)]
    fr: [Alheira]
    es: [Alheira, farinato]
    de: [Alheira]
    zh-Hans: [葡式面包肠]
    zh-Hant: [葡式麵包腸]
  servings: { piece: 150 }
  isRedMeat: true
  recipe:
    origin: project
    ingredients: { chicken-cooked: 45, pork-cooked: 25, bread-white: 40, chicken-broth: 25, lard: 15 }
    yieldGrams: 128

- id: cotechino
  category: processedMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Cotechino, zampone]
    fr: [Cotechino]
    es: [Cotechino, codeguín]
    de: [Cotechino]
    zh-Hans: [意式猪皮肠]
    zh-Hant: [義式豬皮腸]
  servings: { portion: 100, slice: 30 }
  isRedMeat: true
  similarFoodId: pork-sausage-cooked

- id: rillettes-poultry
  category: processedMeat
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Poultry rillettes, duck rillettes, chicken rillettes]
    fr: [Rillettes de volaille, rillettes de poulet, rillettes de canard, rillettes d’oie]
    es: [Rillettes de ave]
    de: [Geflügelrillettes]
    zh-Hans: [法式禽肉酱]
    zh-Hant: [法式禽肉抹醬]
  servings: { portion: 40, tablespoon: 15 }
  recipe: { origin: project, ingredients: { chicken-cooked: 70, vegetable-oil: 30 } }

- id: duck-breast-smoked
  category: processedMeat
  mealRole: coldCut
  preparation: ready
  frequency: rare
  names:
    en: [Smoked duck breast]
    fr: [Magret fumé, magret séché]
    es: [Jamón de pato, pechuga de pato ahumada]
    de: [Geräucherte Entenbrust]
    zh-Hans: [烟熏鸭胸]
    zh-Hant: [煙燻鴨胸, 煙鴨胸]
  servings: { portion: 60, slice: 10 }
  similarFoodId: chicken-cooked

- id: sucuk
  category: processedMeat
  mealRole: coldCut
  preparation: cured
  frequency: rare
  names:
    en: [Sucuk, sujuk]
    fr: [Soudjouk, sucuk]
    es: [Sucuk]
    de: [Sucuk]
    zh-Hans: [土耳其牛肉香肠]
    zh-Hant: [土耳其牛肉香腸]
  servings: { portion: 40, slice: 6 }
  isRedMeat: true
  similarFoodId: salami

- id: venison-sausage
  category: processedMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Venison sausage (cooked), game sausage]
    fr: [Saucisse de gibier (cuite)]
    es: [Salchicha de venado (cocinada)]
    de: [Wildbratwurst]
    zh-Hans: [鹿肉香肠（熟）]
    zh-Hant: [鹿肉香腸（熟）]
  servings: { piece: 70 }
  isRedMeat: true
  similarFoodId: pork-sausage-cooked
