- id: beef-liver-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Beef liver (cooked), liver, calf’s liver, veal liver, ox liver, offal, organ meat]
    fr: [Foie de bœuf (cuit), foie, foie de veau, foie de génisse, abats]
    es: [Hígado de res (cocinado), hígado, hígado de ternera, vísceras, casquería, asadura, achuras]
    de: [Rinderleber (gebraten), Leber, Kalbsleber, Innereien, Rindsleber, Leberli, saure Leber, gebackene Leber, Rehleber]
    zh-Hans: [牛肝（熟）]
    zh-Hant: [牛肝（熟）, 牛膶]
  servings: { slice: 85, portion: 120 }
  waterContent: { foodId: beef-liver-raw, fromPercent: 70.81, toPercent: 62.01, reference: sr26 13325 13327 }

- id: chicken-liver-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Chicken liver (cooked), giblets]
    fr: [Foie de volaille (cuit), foie de poulet]
    es: [Hígado de pollo (cocinado), higaditos, menudencias, menudillos, menudos de pollo]
    de: [Hühnerleber (gegart), Hähnchenleber, Geflügelleber, Putenleber]
    zh-Hans: [鸡肝（熟）, 鸡杂, 卤鸡肝, 炒鸡肝]
    zh-Hant: [雞肝（熟）, 雞膶, 雞雜]
  servings: { portion: 85, piece: 30 }
  waterContent: { foodId: chicken-liver-raw, fromPercent: 76.46, toPercent: 66.81, reference: sr26 05027 05028 }

- id: pork-liver-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Pork liver (cooked), pig’s liver]
    fr: [Foie de porc (cuit)]
    es: [Hígado de cerdo (cocinado)]
    de: [Schweineleber (gegart)]
    zh-Hans: [猪肝（熟）, 肝, 内脏, 动物内脏, 下水, 肝脏, 动物肝脏, 卤猪肝, 盐水猪肝, 酱猪肝]
    zh-Hant: [豬肝（熟）, 肝, 內臟, 豬膶, 粉肝]
  servings: { portion: 85, slice: 15 }
  waterContent: { foodId: pork-liver-raw, fromPercent: 71.06, toPercent: 64.32, reference: sr26 10110 10111 }

- id: pork-intestine-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Pork intestines (cooked), chitterlings, chitlins]
    fr: [Intestins de porc (cuits), chaudins]
    es: [Tripas de cerdo (cocidas), chinchulines, chunchullo, zarajos, machitos, gallinejas, entresijos, tripa gorda, tripa mishqui, madejas]
    de: [Schweinedarm (gegart)]
    zh-Hans: [猪大肠（熟）, 肥肠, 大肠, 猪小肠, 小肠, 粉肠, 猪肠, 卤肥肠, 卤大肠]
    zh-Hant: [豬大腸（熟）, 肥腸, 大腸, 小腸, 粉腸, 大腸頭, 滷大腸, 豬腸, 豬小腸]
  servings: { portion: 85, skewer: 30 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 猪肥肠(熟), 296]

- id: pork-stomach-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Pork stomach (cooked), hog maw, pork tripe]
    fr: [Estomac de porc (cuit), panse de porc]
    es: [Estómago de cerdo (cocido), buche]
    de: [Schweinemagen (gegart)]
    zh-Hans: [猪肚（熟）, 肚丝, 猪肚子, 卤猪肚]
    zh-Hant: [豬肚（熟）]
  servings: { portion: 85, slice: 10 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 猪肚(熟), 252]

# The only cooked stomach measurement is far above raw tripe, so the higher candidate is used.
- id: beef-tripe-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Tripe (cooked), beef tripe]
    fr: [Tripes (cuites), gras-double, tablier de sapeur, pieds paquets, osban, douara]
    es: [Callos de res (cocidos), mondongo, pancita, guatitas, callos]
    de: [Kutteln (gegart), Pansen, Kaldaunen]
    zh-Hans: [牛肚（熟）, 毛肚, 牛百叶, 金钱肚, 百叶, 千层肚, 卤牛肚]
    zh-Hant: [牛肚（熟）, 毛肚, 牛柏葉, 金錢肚, 牛百葉, 沙嗲金錢肚, 滷牛肚, 薑蔥牛柏葉]
  servings: { portion: 85, slice: 10 }
  similarFoodId: pork-stomach-cooked

- id: beef-tongue-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Beef tongue (cooked), tongue, ox tongue]
    fr: [Langue de bœuf (cuite), langue sauce piquante, langue de veau, langue de bœuf sauce piquante]
    es: [Lengua de res (cocida), lengua, lengua a la vinagreta, lengua en salsa, lengua de ternera]
    de: [Rinderzunge (gegart), Zunge, Kalbszunge, Ochsenzunge, Pökelzunge, Zungenragout]
    zh-Hans: [牛舌（熟）]
    zh-Hant: [牛舌（熟）, 牛脷, 烤牛舌, 鹽烤牛舌, 仙台牛舌]
  servings: { portion: 85, slice: 20 }
  waterContent: { foodId: beef-tongue-raw, fromPercent: 64.53, toPercent: 57.87, reference: sr26 13339 13340 }

- id: beef-kidney-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Beef kidney (cooked), kidney, veal kidney]
    fr: [Rognons de bœuf (cuits), rognons, rognons de veau]
    es: [Riñones de res (cocinados), riñones]
    de: [Rinderniere (gegart), Nieren, Kalbsniere]
    zh-Hans: [牛腰（熟）, 牛肾]
    zh-Hant: [牛腰（熟）, 牛腎]
  servings: { portion: 85 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Beef kidney, cooked', 230.8]

- id: pork-kidney-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Pork kidney (cooked)]
    fr: [Rognons de porc (cuits)]
    es: [Riñones de cerdo (cocinados)]
    de: [Schweineniere (gegart), saure Nierchen, saure Nieren, Nierchen, Nierndln, Nierenspieß]
    zh-Hans: [猪腰（熟）, 腰花, 腰子, 猪肾]
    zh-Hant: [豬腰（熟）, 腰花, 腰子]
  servings: { portion: 85 }
  waterContent: { foodId: pork-kidney-raw, fromPercent: 80.06, toPercent: 68.7, reference: sr26 10106 10107 }

- id: chicken-heart-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Chicken hearts (cooked)]
    fr: [Cœurs de poulet (cuits), cœurs de volaille]
    es: [Corazones de pollo (cocinados)]
    de: [Hühnerherzen (gegart), Hähnchenherzen]
    zh-Hans: [鸡心（熟）, 卤鸡心, 烤鸡心]
    zh-Hant: [雞心（熟）]
  servings: { portion: 85, skewer: 30 }
  waterContent: { foodId: chicken-heart-raw, fromPercent: 73.56, toPercent: 64.85, reference: sr26 05025 05026 }

- id: chicken-gizzard-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Chicken gizzards (cooked), gizzards, chicken stomach]
    fr: [Gésiers de poulet (cuits), gésiers, gésiers de volaille]
    es: [Mollejas de pollo (cocidas)]
    de: [Hühnermägen (gegart), Hähnchenmägen, Hühnerklein, Geflügelklein]
    zh-Hans: [鸡胗（熟）, 鸡肫, 卤鸡胗, 烤鸡胗]
    zh-Hant: [雞胗（熟）, 雞肫, 雞腎]
  servings: { portion: 85, skewer: 30 }
  measurements:
    - [nhc-2024, 鸡肚(熟), 229]

- id: pork-blood
  category: organMeat
  mealRole: protein
  preparation: ready
  frequency: common
  names:
    en: [Pork blood curd, pig’s blood, blood tofu]
    fr: [Sang de porc coagulé]
    es: [Sangre de cerdo cuajada, sangrecilla, sangre encebollada]
    de: [Schweineblut (gestockt)]
    zh-Hans: [猪血, 血豆腐, 猪红, 韭菜炒猪血, 血旺, 炒猪血, 羊血]
    zh-Hant: [豬血, 豬紅, 雞血]
  servings: { portion: 100, piece: 25 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 猪血, 40]

- id: duck-blood
  isRedMeat: false
  category: organMeat
  mealRole: protein
  preparation: ready
  frequency: common
  names:
    en: [Duck blood curd]
    fr: [Sang de canard coagulé]
    es: [Sangre de pato cuajada]
    de: [Entenblut (gestockt)]
    zh-Hans: [鸭血, 鸡血, 韭菜炒鸭血]
    zh-Hant: [鴨血]
  servings: { portion: 100, piece: 25 }
  similarFoodId: pork-blood

- id: goose-liver-raw
  category: organMeat
  mealRole: smallDish
  preparation: raw
  frequency: common
  names:
    en: [Foie gras, raw goose liver]
    fr: [Foie gras, foie gras de canard, foie gras d’oie, bloc de foie gras, foie gras mi-cuit, terrine de foie gras, toast au foie gras]
    es: [Foie gras, foie]
    de: [Stopfleber, Foie gras, Gänsestopfleber]
    zh-Hans: [鹅肝（生）, 肥肝, 法式鹅肝]
    zh-Hant: [鵝肝（生）, 肥肝, 法式鵝肝, 鴨肥肝]
  servings: { slice: 50, portion: 80 }
  measurements:
    - [usda-2025, Foie gras, 81.9]
    - [nhc-2024, 鹅肝, 377]

# Sweetbreads are thymus or pancreas, and only pancreas is measured.
- id: sweetbreads-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Sweetbreads (cooked)]
    fr: [Ris de veau (cuit), ris d’agneau]
    es: [Mollejas de ternera (cocinadas), mollejas, lechecillas]
    de: [Bries (gegart), Kalbsbries, Milken]
    zh-Hans: [小牛胸腺（熟）]
    zh-Hant: [小牛胸腺（熟）]
  servings: { portion: 85 }
  waterContent: { foodId: pork-pancreas-raw, fromPercent: 67.18, toPercent: 60.3, reference: sr26 10115 10116 }

- id: lamb-liver-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Lamb’s liver (cooked)]
    fr: [Foie d’agneau (cuit)]
    es: [Hígado de cordero (cocinado)]
    de: [Lammleber (gegart)]
    zh-Hans: [羊肝（熟）]
    zh-Hant: [羊肝（熟）]
  servings: { portion: 85 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 羊肝(熟), 227]

- id: pork-tongue-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Pork tongue (cooked)]
    fr: [Langue de porc (cuite)]
    es: [Lengua de cerdo (cocida)]
    de: [Schweinezunge (gegart)]
    zh-Hans: [猪舌（熟）, 口条]
    zh-Hant: [豬舌（熟）, 豬脷]
  servings: { portion: 85, slice: 15 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 猪舌(熟), 186]

- id: duck-liver-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Duck liver (cooked)]
    fr: [Foie de canard (cuit)]
    es: [Hígado de pato (cocinado)]
    de: [Entenleber (gegart)]
    zh-Hans: [鸭肝（熟）, 盐水鸭肝, 卤鸭肝]
    zh-Hant: [鴨肝（熟）]
  servings: { portion: 85, piece: 35 }
  measurements:
    - [nhc-2024, 鸭肝(熟)(北京), 398]

- id: duck-gizzard-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Duck gizzards (cooked)]
    fr: [Gésiers de canard (cuits), gésiers confits]
    es: [Mollejas de pato (cocidas)]
    de: [Entenmägen (gegart)]
    zh-Hans: [鸭胗（熟）, 鸭肫, 卤鸭胗, 爆炒鸭胗]
    zh-Hant: [鴨胗（熟）, 鴨腎]
  servings: { portion: 60, piece: 20 }
  measurements:
    - [nhc-2024, 鸭胗(熟), 316]

- id: duck-intestine-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Duck intestines (cooked)]
    fr: [Intestins de canard (cuits)]
    es: [Tripas de pato (cocidas)]
    de: [Entendarm (gegart)]
    zh-Hans: [鸭肠（熟）, 鹅肠, 鸡肠, 爆炒鸭肠, 鸭杂]
    zh-Hant: [鴨腸（熟）, 鵝腸]
  servings: { portion: 60, skewer: 20 }
  measurements:
    - [nhc-2024, 鸭肠(熟), 346]

- id: duck-brain-cooked
  category: organMeat
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Duck brain (cooked)]
    fr: [Cervelle de canard (cuite)]
    es: [Sesos de pato (cocidos)]
    de: [Entenhirn (gegart)]
    zh-Hans: [鸭脑（熟）]
    zh-Hant: [鴨腦（熟）]
  servings: { portion: 20, piece: 5 }
  measurements:
    - [nhc-2024, 鸭脑(熟), 227]

- id: goose-liver-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Goose liver (cooked)]
    fr: [Foie d’oie (cuit)]
    es: [Hígado de ganso (cocinado)]
    de: [Gänseleber (gegart)]
    zh-Hans: [鹅肝（熟）]
    zh-Hant: [鵝肝（熟）]
  servings: { portion: 85, slice: 40 }
  measurements:
    - [cfct-2019, 鹅肝（熟）, 408]

- id: goose-heart-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Goose heart (cooked)]
    fr: [Cœur d’oie (cuit)]
    es: [Corazón de ganso (cocido)]
    de: [Gänseherz (gegart), Gänseklein]
    zh-Hans: [鹅心（熟）]
    zh-Hant: [鵝心（熟）]
  servings: { portion: 60, piece: 20 }
  measurements:
    - [nhc-2024, 鹅心(熟), 259]

- id: goose-gizzard-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Goose gizzards (cooked)]
    fr: [Gésiers d’oie (cuits)]
    es: [Mollejas de ganso (cocidas)]
    de: [Gänsemägen (gegart)]
    zh-Hans: [鹅胗（熟）]
    zh-Hant: [鵝胗（熟）]
  servings: { portion: 60 }
  measurements:
    - [nhc-2024, 鹅胗(熟), 182]

- id: goose-brain-cooked
  category: organMeat
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Goose brain (cooked)]
    fr: [Cervelle d’oie (cuite)]
    es: [Sesos de ganso (cocidos)]
    de: [Gänsehirn (gegart)]
    zh-Hans: [鹅脑（熟）]
    zh-Hant: [鵝腦（熟）]
  servings: { portion: 20 }
  measurements:
    - [nhc-2024, 鹅脑(熟), 140]

- id: beef-liver-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Beef liver (raw)]
    fr: [Foie de bœuf (cru)]
    es: [Hígado de res (crudo)]
    de: [Rinderleber (roh)]
    zh-Hans: [牛肝（生）]
    zh-Hant: [牛肝（生）]
  servings: { portion: 120 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Beef liver, raw', 197.0]
    - [usda-2025, 'Beef liver, raw', 219.8]
    - [nhc-2024, 牛肝, 251]

- id: pork-liver-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Pork liver (raw)]
    fr: [Foie de porc (cru)]
    es: [Hígado de cerdo (crudo)]
    de: [Schweineleber (roh)]
    zh-Hans: [猪肝（生）]
    zh-Hant: [豬肝（生）]
  servings: { portion: 120 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Pork, liver, raw', 289.0]
    - [usda-2025, 'Pork liver, raw', 285.0]
    - [nhc-2024, 猪肝, 275]

- id: chicken-liver-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Chicken liver (raw)]
    fr: [Foie de volaille (cru)]
    es: [Hígado de pollo (crudo)]
    de: [Hühnerleber (roh)]
    zh-Hans: [鸡肝（生）]
    zh-Hant: [雞肝（生）]
  servings: { portion: 120, piece: 44 }
  measurements:
    - [usda-2025, 'Chicken liver, raw', 243.0]
    - [usda-2025, 'Chicken liver, raw', 236.1]
    - [kaneko-2014, Chicken Liver, 312.2]
    - [nhc-2024, 鸡肝, 317]

- id: lamb-liver-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Lamb’s liver (raw)]
    fr: [Foie d’agneau (cru)]
    es: [Hígado de cordero (crudo)]
    de: [Lammleber (roh)]
    zh-Hans: [羊肝（生）]
    zh-Hant: [羊肝（生）]
  servings: { portion: 120 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Lamb liver, raw', 147.0]
    - [nhc-2024, 羊肝(生), 228]

- id: beef-kidney-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Beef kidney (raw)]
    fr: [Rognons de bœuf (crus)]
    es: [Riñones de res (crudos)]
    de: [Rinderniere (roh)]
    zh-Hans: [牛腰（生）]
    zh-Hant: [牛腰（生）]
  servings: { portion: 120 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Beef kidney, raw', 213.0]
    - [usda-2025, 'Beef kidney, raw', 174.3]

- id: pork-kidney-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Pork kidney (raw)]
    fr: [Rognons de porc (crus)]
    es: [Riñones de cerdo (crudos)]
    de: [Schweineniere (roh)]
    zh-Hans: [猪腰（生）]
    zh-Hant: [豬腰（生）]
  servings: { portion: 120 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Pork kidney, raw', 195.0]
    - [nhc-2024, 猪肾, 239]

- id: beef-heart-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Beef heart (raw), heart, ox heart]
    fr: [Cœur de bœuf (abat cru)]
    es: [Corazón de res (crudo), corazón]
    de: [Rinderherz (roh), Herz, Kalbsherz]
    zh-Hans: [牛心（生）]
    zh-Hant: [牛心（生）]
  servings: { portion: 120 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Beef heart, raw', 171.0]
    - [usda-2025, 'Beef heart, raw', 184.9]

- id: pork-heart-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Pork heart (raw)]
    fr: [Cœur de porc (cru)]
    es: [Corazón de cerdo (crudo)]
    de: [Schweineherz (roh)]
    zh-Hans: [猪心（生）]
    zh-Hant: [豬心（生）]
  servings: { portion: 120 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Pork heart, raw', 119.2]
    - [nhc-2024, 猪心, 170]

- id: lamb-heart-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Lamb’s heart (raw)]
    fr: [Cœur d’agneau (cru)]
    es: [Corazón de cordero (crudo)]
    de: [Lammherz (roh)]
    zh-Hans: [羊心（生）]
    zh-Hant: [羊心（生）]
  servings: { portion: 120 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Lamb heart, raw', 171.0]

# The USDA row of 125.4 is the Kaneko measurement with a swapped attribution, so it counts once.
- id: chicken-heart-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Chicken hearts (raw)]
    fr: [Cœurs de poulet (crus)]
    es: [Corazones de pollo (crudos)]
    de: [Hühnerherzen (roh)]
    zh-Hans: [鸡心（生）]
    zh-Hant: [雞心（生）]
  servings: { portion: 120 }
  measurements:
    - [usda-2025, 'Chicken heart, raw', 224.0]
    - [kaneko-2014, Chicken Heart, 125.4]
    - [nhc-2024, 鸡心, 168]

- id: chicken-gizzard-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Chicken gizzards (raw)]
    fr: [Gésiers de poulet (crus)]
    es: [Mollejas de pollo (crudas)]
    de: [Hühnermägen (roh)]
    zh-Hans: [鸡胗（生）]
    zh-Hant: [雞胗（生）]
  servings: { portion: 120 }
  measurements:
    - [usda-2025, 'Chicken gizzard, raw', 130.5]
    - [usda-2025, 'Chicken gizzard, raw', 142.9]
    - [nhc-2024, 鸡胗, 218]

- id: goose-gizzard-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Goose gizzards (raw)]
    fr: [Gésiers d’oie (crus)]
    es: [Mollejas de ganso (crudas)]
    de: [Gänsemägen (roh)]
    zh-Hans: [鹅胗（生）]
    zh-Hant: [鵝胗（生）]
  servings: { portion: 100 }
  measurements:
    - [nhc-2024, 鹅胗(生), 169]

- id: beef-tongue-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Beef tongue (raw)]
    fr: [Langue de bœuf (crue)]
    es: [Lengua de res (cruda)]
    de: [Rinderzunge (roh)]
    zh-Hans: [牛舌（生）]
    zh-Hant: [牛舌（生）]
  servings: { portion: 120, slice: 20 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Beef tongue, raw', 90.4]

- id: pork-tongue-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Pork tongue (raw)]
    fr: [Langue de porc (crue)]
    es: [Lengua de cerdo (cruda)]
    de: [Schweinezunge (roh)]
    zh-Hans: [猪舌（生）]
    zh-Hant: [豬舌（生）]
  servings: { portion: 120 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Pork tongue, raw', 104.0]

- id: beef-tripe-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Tripe (raw)]
    fr: [Tripes (crues)]
    es: [Callos de res (crudos)]
    de: [Kutteln (roh)]
    zh-Hans: [牛肚（生）]
    zh-Hant: [牛肚（生）]
  servings: { portion: 120 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Beef stomach, raw', 84.0]

- id: beef-intestine-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Beef intestines (raw)]
    fr: [Intestins de bœuf (crus)]
    es: [Tripas de res (crudas)]
    de: [Rinderdarm (roh)]
    zh-Hans: [牛大肠（生）, 牛肠]
    zh-Hant: [牛大腸（生）, 牛腸]
  servings: { portion: 120 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Beef large intestine, raw', 88.2]

- id: beef-brain-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Beef brain (raw), brains]
    fr: [Cervelle de bœuf (crue), cervelle, cervelle d’agneau, cervelle de veau]
    es: [Sesos de res (crudos), sesos]
    de: [Rinderhirn (roh), Hirn, Kalbshirn, Bregen, Hirn mit Ei]
    zh-Hans: [牛脑（生）]
    zh-Hant: [牛腦（生）]
  servings: { portion: 120 }
  isRedMeat: true
  measurements:
    - [usda-2025, 'Beef brain, raw', 162.0]

- id: pork-lung-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Pork lung (raw)]
    fr: [Poumon de porc (cru)]
    es: [Pulmón de cerdo (crudo), bofe]
    de: [Schweinelunge (roh), Lunge, Beuschel, saures Lüngerl, Lüngerl, Salonbeuschel, Kalbslunge, Lungenhaschee]
    zh-Hans: [猪肺（生）]
    zh-Hant: [豬肺（生）]
  servings: { portion: 120 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 猪肺, 272]

- id: pork-pancreas-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Pork pancreas (raw)]
    fr: [Pancréas de porc (cru)]
    es: [Páncreas de cerdo (crudo)]
    de: [Schweinepankreas (roh)]
    zh-Hans: [猪胰（生）]
    zh-Hant: [豬胰（生）]
  servings: { portion: 100 }
  isRedMeat: true
  measurements:
    - [nhc-2024, 猪胰, 234]

- id: lamb-kidney-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Lamb kidney (raw)]
    fr: [Rognons d’agneau (crus)]
    es: [Riñones de cordero (crudos)]
    de: [Lammnieren (roh)]
    zh-Hans: [羊腰（生）, 羊腰子]
    zh-Hant: [羊腰（生）]
  servings: { portion: 100, piece: 45 }
  isRedMeat: true
  similarFoodId: beef-kidney-raw

- id: pork-brain-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Pork brain (raw)]
    fr: [Cervelle de porc (crue)]
    es: [Sesos de cerdo (crudos)]
    de: [Schweinehirn (roh)]
    zh-Hans: [猪脑（生）, 脑花, 猪脑花, 烤脑花]
    zh-Hant: [豬腦（生）, 腦花]
  servings: { portion: 100 }
  isRedMeat: true
  similarFoodId: beef-brain-raw

- id: lamb-tripe-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Lamb tripe (cooked)]
    fr: [Tripes d’agneau (cuites)]
    es: [Callos de cordero (cocidos)]
    de: [Lammkutteln (gekocht)]
    zh-Hans: [羊肚（熟）]
    zh-Hant: [羊肚（熟）]
  servings: { portion: 100 }
  isRedMeat: true
  similarFoodId: pork-stomach-cooked

- id: duck-heart-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Duck hearts (cooked)]
    fr: [Cœurs de canard (cuits)]
    es: [Corazones de pato (cocidos)]
    de: [Entenherzen (gegart)]
    zh-Hans: [鸭心（熟）]
    zh-Hant: [鴨心（熟）]
  servings: { portion: 60, piece: 12 }
  similarFoodId: goose-heart-cooked

- id: pork-aorta-raw
  category: organMeat
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Pork aorta (raw)]
    fr: [Aorte de porc (crue)]
    es: [Aorta de cerdo (cruda)]
    de: [Schweineaorta (roh)]
    zh-Hans: [黄喉（生）, 猪黄喉, 牛黄喉, 心管]
    zh-Hant: [黃喉（生）]
  servings: { portion: 80 }
  similarFoodId: pork-heart-raw

- id: pork-heart-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Pork heart (cooked)]
    fr: [Cœur de porc (cuit)]
    es: [Corazón de cerdo (cocido)]
    de: [Schweineherz (gegart)]
    zh-Hans: [猪心（熟）, 卤猪心, 炒猪心, 爆炒猪心]
    zh-Hant: [豬心（熟）]
  servings: { portion: 80 }
  waterContent: { foodId: pork-heart-raw, fromPercent: 76.21, toPercent: 68.08, reference: sr26 10103 10104 }

- id: lamb-kidney-cooked
  category: organMeat
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Lamb kidney (cooked)]
    fr: [Rognons d’agneau (cuits)]
    es: [Riñones de cordero (cocidos)]
    de: [Lammnieren (gegart)]
    zh-Hans: [羊腰（熟）, 烤羊腰, 羊肾]
    zh-Hant: [羊腰（熟）]
  servings: { portion: 80 }
  similarFoodId: beef-kidney-cooked
