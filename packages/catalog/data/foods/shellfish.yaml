- id: shrimp-cooked
  category: shellfish
  mealRole: protein
  preparation: cooked
  frequency: everyday
  names:
    en: [Shrimp (cooked), prawns, king prawns, grilled shrimp, seafood, shellfish]
    fr: [Crevettes (cuites), gambas, crevettes roses, fruits de mer, crevettes grises, crustacés, crevettes mayonnaise, crevettes décortiquées]
    es: [Gambas (cocinadas), camarones, langostinos, mariscos, gambas a la plancha, carabineros, quisquillas, gambones, mariscada, gamba roja, gamba blanca, colas de langostino, camarones a la diabla, frutos del mar, brocheta de gambas]
    de: [Garnelen (gegart), Shrimps, Krabben, Crevetten, Meeresfrüchte, Nordseekrabben, Gambas, Krustentiere, Schalentiere, Krebstiere, Krabbenfleisch, Büsumer Krabben]
    zh-Hans: [虾（熟）, 基围虾, 虾仁, 大虾, 海鲜, 海虾, 罗氏虾, 黑虎虾, 海产品, 水产, 虾类, 虾肉, 虾子, 白虾, 九节虾, 竹节虾, 草虾, 南美白对虾, 阿根廷红虾, 烤虾, 蒸虾, 斑节虾, 蒜蓉开背虾, 开背虾]
    zh-Hant: [蝦（熟）, 蝦子, 蝦仁, 白蝦, 海鮮, 泰國蝦, 胡椒蝦, 鮮蝦, 大蝦, 蝦肉, 熟蝦, 白蝦仁, 草蝦仁]
  servings: { portion: 85, piece: 6, skewer: 40 }
  measurements:
    - [nhc-2024, 基围虾(熟), 174]

- id: shrimp-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Shrimp (raw), prawns, tiger prawns]
    fr: [Crevettes (crues)]
    es: [Gambas (crudas), camarones crudos, langostinos crudos]
    de: [Garnelen (roh), Riesengarnelen]
    zh-Hans: [虾（生）, 对虾, 明虾, 基围虾, 虾仁]
    zh-Hant: [蝦（生）, 草蝦, 明蝦, 蝦仁, 虎蝦, 基圍蝦, 斑節蝦, 天使紅蝦, 劍蝦, 火燒蝦, 九節蝦, 藍鑽蝦]
  servings: { portion: 100, piece: 7 }
  measurements:
    - [usda-2025, 'Shrimp, mixed species, farmed, raw', 182.4]
    - [usda-2025, 'Shrimp, raw, frozen (no further unspecified)', 234]
    - [usda-2025, 'Shrimp, raw (sand shrimp and Pacific shrimp species)', 177.28]
    - [usda-2025, 'Shrimp, raw (unspecified)', 166.5]
    - [nhc-2024, 鲜对虾, 101.5]
    - [nhc-2024, 基围虾(生), 187]

- id: mussels-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Mussels (raw)]
    fr: [Moules (crues)]
    es: [Mejillones (crudos), choritos, choros, cholgas]
    de: [Miesmuscheln (roh), Muscheln]
    zh-Hans: [贻贝（生）, 青口, 海虹, 淡菜]
    zh-Hant: [淡菜（生）, 孔雀蛤, 青口, 貽貝, 藍青口]
  servings: { portion: 100, piece: 16, cup: 150 }
  measurements:
    - [nhc-2024, 贻贝, 414]

- id: oysters-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Oysters (raw)]
    fr: [Huîtres (crues), fines de claire, huîtres creuses, douzaine d’huîtres, belon]
    es: [Ostras (crudas), ostiones]
    de: [Austern (roh)]
    zh-Hans: [生蚝, 牡蛎, 海蛎子]
    zh-Hant: [牡蠣（生）, 生蠔, 蚵仔]
  servings: { portion: 84, piece: 14, large: 50 }
  measurements:
    - [usda-2025, 'Oysters, raw', 122]
    - [nhc-2024, 生蚝, 282]
    - [nhc-2024, 牡蛎, 242]

- id: oysters-cooked
  category: shellfish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Oysters (cooked), grilled oysters]
    fr: [Huîtres (cuites)]
    es: [Ostras (cocinadas)]
    de: [Austern (gegart)]
    zh-Hans: [牡蛎（熟）, 烤生蚝, 蚝, 蒜蓉生蚝]
    zh-Hant: [牡蠣（熟）, 蚵仔, 鮮蚵, 蚵, 蠔]
  servings: { portion: 85, piece: 25 }
  measurements:
    - [nhc-2024, 牡蛎(熟), 193]

- id: oysters-canned
  category: shellfish
  mealRole: protein
  preparation: canned
  frequency: rare
  names:
    en: [Oysters (canned), smoked oysters]
    fr: [Huîtres (en conserve)]
    es: [Ostras (en lata)]
    de: [Austern (Dose)]
    zh-Hans: [牡蛎（罐头）]
    zh-Hant: [牡蠣（罐頭）]
  servings: { portion: 85, piece: 8 }
  measurements:
    - [usda-2025, 'Oysters, canned', 107]

- id: clams-cooked
  category: shellfish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Clams (cooked), steamed clams]
    fr: [Palourdes (cuites), praires, coquillages, tellines, clovisses]
    es: [Almejas (cocinadas), chirlas, coquinas, machas, almejas a la marinera, machas a la parmesana, tellinas, almeja chocolata, almejas en salsa verde]
    de: [Venusmuscheln (gegart), Vongole]
    zh-Hans: [蛤蜊（熟）, 蚬子, 花蛤, 花甲, 贝类, 白贝, 文蛤, 蛤蜊肉, 贝壳类, 贝壳]
    zh-Hant: [蛤蜊（熟）, 文蛤, 蛤仔, 蜆, 海瓜子, 貝類, 蛤蠣, 蜆仔, 花蛤, 花甲, 赤嘴蛤, 北寄貝, 山瓜子]
  servings: { portion: 60, piece: 5 }
  measurements:
    - [nhc-2024, 蚬子(熟), 206]

- id: clams-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Clams (raw)]
    fr: [Palourdes (crues)]
    es: [Almejas (crudas)]
    de: [Venusmuscheln (roh)]
    zh-Hans: [蛤蜊（生）, 蚬子, 花蛤, 河蚌, 蚌肉]
    zh-Hant: [蛤蜊（生）, 文蛤, 蜆]
  servings: { portion: 85, piece: 9 }
  measurements:
    - [usda-2025, 'Clams, raw', 136]
    - [usda-2025, 'Clams, raw', 145.4]
    - [usda-2025, 'Clams, raw', 110.2]
    - [nhc-2024, 蚬子, 180]

- id: clams-canned
  category: shellfish
  mealRole: protein
  preparation: canned
  frequency: rare
  names:
    en: [Clams (canned)]
    fr: [Palourdes (en conserve)]
    es: [Almejas (en lata)]
    de: [Venusmuscheln (Dose)]
    zh-Hans: [蛤蜊（罐头）]
    zh-Hant: [蛤蜊（罐頭）]
  servings: { portion: 85, cup: 160 }
  measurements:
    - [usda-2025, 'Clams, canned', 62]

- id: scallops-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Scallops (raw)]
    fr: [Noix de Saint-Jacques (crues), coquilles Saint-Jacques, pétoncles, Saint-Jacques, St Jacques, noix de St Jacques]
    es: [Vieiras (crudas), zamburiñas, callos de hacha, conchas de abanico]
    de: [Jakobsmuscheln (roh)]
    zh-Hans: [扇贝（生）, 鲜贝, 带子]
    zh-Hant: [扇貝（生）, 生干貝, 帆立貝, 帶子, 干貝, 元貝, 北海道干貝, 鮮干貝]
  servings: { portion: 90, piece: 15 }
  measurements:
    - [usda-2025, 'Scallops, raw', 76.5]
    - [nhc-2024, 扇贝, 235]
    - [nhc-2024, 鲜贝, 167]

- id: scallops-dried
  category: shellfish
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Scallops (dried), conpoy]
    fr: [Pétoncles (séchés)]
    es: [Vieiras (secas)]
    de: [Jakobsmuscheln (getrocknet)]
    zh-Hans: [干贝, 瑶柱]
    zh-Hant: [干貝（乾）, 瑤柱, 乾干貝]
  servings: { portion: 15, piece: 4 }
  measurements:
    - [nhc-2024, 干贝, 193]

- id: squid-cooked
  category: shellfish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Squid (cooked), calamari, grilled squid]
    fr: [Calamars (cuits), encornets, calmar]
    es: [Calamares (cocinados), chipirones, calamar a la plancha, calamares en su tinta]
    de: [Tintenfisch (gegart), Calamari]
    zh-Hans: [鱿鱼（熟）, 烤鱿鱼, 鱿鱼须, 鱿鱼圈]
    zh-Hant: [魷魚（熟）, 透抽, 小卷, 烤魷魚, 鮮魷, 五味中卷, 五味魷魚, 燙小卷, 烤中卷, 燙魷魚, 咖喱魷魚, 滷水墨魚]
  servings: { portion: 100, skewer: 60 }
  waterContent: { foodId: squid-raw, fromPercent: 78.55, toPercent: 68.25, reference: sr26 15175 fndds 26213120 }

- id: squid-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Squid (raw)]
    fr: [Calamars (crus), calmar cru, encornets crus]
    es: [Calamares (crudos), pota, anillas de calamar, tubo de calamar]
    de: [Tintenfisch (roh), Kalmar]
    zh-Hans: [鱿鱼（生）]
    zh-Hant: [魷魚（生）, 透抽, 中卷, 軟絲]
  servings: { portion: 120 }
  measurements:
    - [usda-2025, 'Squid, raw (unspecified)', 135]
    - [usda-2025, 'Squid, raw (unspecified)', 150.8]
    - [nhc-2024, 鱿鱼, 244]

- id: cuttlefish-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Cuttlefish (raw)]
    fr: [Seiche (crue)]
    es: [Sepia (cruda), choco, jibia]
    de: [Sepia (roh)]
    zh-Hans: [墨鱼（生）, 乌贼, 墨鱼仔, 目鱼]
    zh-Hant: [花枝（生）, 墨魚, 烏賊]
  servings: { portion: 120 }
  similarFoodId: squid-raw

- id: octopus-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Octopus (raw)]
    fr: [Poulpe (cru), pieuvre]
    es: [Pulpo (crudo)]
    de: [Oktopus (roh), Krake, Pulpo]
    zh-Hans: [章鱼（生）, 八爪鱼]
    zh-Hant: [章魚（生）, 八爪魚, 活章魚, 生章魚, 小章魚, 章魚腳]
  servings: { portion: 120 }
  measurements:
    - [usda-2025, 'Octopus, raw', 137.2]
    - [nhc-2024, 八爪鱼, 198]

- id: octopus-slices
  category: shellfish
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Octopus slices (ready to eat)]
    fr: [Lamelles de poulpe]
    es: [Láminas de pulpo]
    de: [Oktopusscheiben]
    zh-Hans: [章鱼片]
    zh-Hant: [章魚片]
  servings: { portion: 50 }
  measurements:
    - [nhc-2024, 章鱼片, 116]

- id: crab-cooked
  category: shellfish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Crab (cooked), crab meat, blue crab, Dungeness crab, soft shell crab, canned crab]
    fr: [Crabe (cuit), tourteau, chair de crabe, araignée de mer, étrille]
    es: [Cangrejo (cocinado), jaiba, buey de mar, nécora, centollo, txangurro, carne de cangrejo]
    de: [Krebsfleisch (gegart), Taschenkrebs, Krabbe]
    zh-Hans: [螃蟹（熟）, 蟹肉, 梭子蟹, 海蟹, 蟹, 青蟹, 面包蟹, 花蟹]
    zh-Hant: [螃蟹（熟）, 蟹肉, 花蟹, 紅蟳, 蟹, 三點蟹, 沙公, 肉蟹, 蟹腿肉, 蟹管肉, 處女蟳, 梭子蟹, 青蟹, 膏蟹, 旭蟹, 麵包蟹, 軟殼蟹]
  servings: { portion: 85, cup: 135 }
  measurements:
    - [usda-2025, 'Crab, blue, lump, pasteurized', 147.7]
    - [nhc-2024, 冬蟹(熟), 137]

- id: lobster-cooked
  category: shellfish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Lobster (cooked), lobster tail]
    fr: [Homard (cuit)]
    es: [Bogavante (cocinado), langosta]
    de: [Hummer (gegart)]
    zh-Hans: [龙虾（熟）, 波士顿龙虾]
    zh-Hant: [龍蝦（熟）, 波士頓龍蝦, 薑蔥龍蝦, 上湯焗龍蝦, 龍蝦沙拉]
  servings: { portion: 85, piece: 130 }
  waterContent: { foodId: lobster-raw, fromPercent: 80.95, toPercent: 78.11, reference: sr26 15147 15148 }

- id: lobster-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Spiny lobster (raw), rock lobster]
    fr: [Langouste (crue)]
    es: [Langosta (cruda)]
    de: [Languste (roh)]
    zh-Hans: [龙虾（生）, 澳洲龙虾]
    zh-Hant: [龍蝦（生）]
  servings: { portion: 150 }
  measurements:
    - [usda-2025, 'Lobster, spiny, raw', 102.2]
    - [nhc-2024, 龙虾(澳洲), 163]

- id: langoustine-cooked
  category: shellfish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Langoustines (cooked), scampi]
    fr: [Langoustines (cuites), scampi]
    es: [Cigalas (cocinadas)]
    de: [Scampi (gegart), Kaisergranat]
    zh-Hans: [海螯虾（熟）]
    zh-Hant: [角蝦（熟）, 海螯蝦]
  servings: { portion: 85, piece: 15 }
  similarFoodId: shrimp-cooked

- id: crayfish-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Crayfish (raw), crawfish, crawdads]
    fr: [Écrevisses (crues)]
    es: [Cangrejos de río (crudos)]
    de: [Flusskrebse (roh)]
    zh-Hans: [小龙虾（生）]
    zh-Hant: [小龍蝦（生）]
  servings: { portion: 100, piece: 5 }
  measurements:
    - [nhc-2024, 小龙虾, 174]

- id: king-crab-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [King crab (raw)]
    fr: [Crabe royal (cru)]
    es: [Cangrejo real (crudo), centolla cruda]
    de: [Königskrabbe (roh)]
    zh-Hans: [帝王蟹（生）]
    zh-Hant: [帝王蟹（生）, 鱈場蟹]
  servings: { portion: 100 }
  measurements:
    - [usda-2025, 'Crab, red king, raw', 99.5]

- id: king-crab-cooked
  category: shellfish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [King crab (cooked), crab legs, snow crab legs]
    fr: [Crabe royal (cuit)]
    es: [Cangrejo real (cocinado), centolla]
    de: [Königskrabbe (gegart)]
    zh-Hans: [帝王蟹（熟）]
    zh-Hant: [帝王蟹（熟）]
  servings: { portion: 85 }
  waterContent: { foodId: king-crab-raw, fromPercent: 79.57, toPercent: 77.55, reference: sr26 15136 15137 }

- id: snow-crab-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Snow crab (raw)]
    fr: [Crabe des neiges (cru)]
    es: [Cangrejo de las nieves (crudo)]
    de: [Schneekrabbe (roh)]
    zh-Hans: [雪蟹（生）, 松叶蟹]
    zh-Hant: [松葉蟹（生）, 雪蟹]
  servings: { portion: 100 }
  measurements:
    - [usda-2025, 'Crab, snow, raw', 136.5]

- id: mitten-crab-cooked
  category: shellfish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Hairy crab (cooked), mitten crab]
    fr: [Crabe chinois (cuit)]
    es: [Cangrejo chino (cocinado)]
    de: [Wollhandkrabbe (gegart)]
    zh-Hans: [大闸蟹（熟）, 河蟹, 毛蟹, 清蒸大闸蟹]
    zh-Hant: [大閘蟹（熟）, 毛蟹]
  servings: { piece: 60 }
  measurements:
    - [nhc-2024, 河蟹肉(熟), 144]
    - [nhc-2024, 大闸蟹(熟), 121]

- id: mitten-crab-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Hairy crab (raw)]
    fr: [Crabe chinois (cru)]
    es: [Cangrejo chino (crudo)]
    de: [Wollhandkrabbe (roh)]
    zh-Hans: [大闸蟹（生）, 河蟹]
    zh-Hant: [大閘蟹（生）]
  servings: { piece: 65 }
  measurements:
    - [nhc-2024, 河蟹肉(生), 167]
    - [nhc-2024, 河蟹(生), 147]

- id: crab-roe-cooked
  category: shellfish
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Crab roe (cooked)]
    fr: [Corail de crabe (cuit)]
    es: [Coral de cangrejo (cocinado)]
    de: [Krabbenrogen (gegart)]
    zh-Hans: [蟹黄（熟）]
    zh-Hant: [蟹黃（熟）]
  servings: { portion: 30, tablespoon: 14 }
  measurements:
    - [nhc-2024, 河蟹黄(熟), 182]

- id: crab-roe-raw
  category: shellfish
  mealRole: smallDish
  preparation: raw
  frequency: rare
  names:
    en: [Crab roe (raw)]
    fr: [Corail de crabe (cru)]
    es: [Coral de cangrejo (crudo)]
    de: [Krabbenrogen (roh)]
    zh-Hans: [蟹黄（生）]
    zh-Hant: [蟹黃（生）]
  servings: { portion: 30, tablespoon: 14 }
  measurements:
    - [usda-2025, 'Crab ovary, raw', 152.4]
    - [nhc-2024, 河蟹黄(生), 180]

- id: shrimp-deep-water-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Deep-water shrimp (raw), sweet shrimp, amaebi]
    fr: [Crevettes nordiques (crues)]
    es: [Camarón boreal (crudo)]
    de: [Tiefseegarnelen (roh), Eismeergarnelen]
    zh-Hans: [北极虾（生）, 甜虾]
    zh-Hant: [甜蝦（生）, 甜蝦刺身, 牡丹蝦刺身]
  servings: { portion: 60, piece: 6 }
  measurements:
    - [usda-2025, 'Shrimp, deep-water', 221.6]

- id: river-shrimp-cooked
  category: shellfish
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [River shrimp (cooked)]
    fr: [Crevettes d’eau douce (cuites)]
    es: [Camarones de río (cocinados)]
    de: [Süßwassergarnelen (gegart)]
    zh-Hans: [河虾（熟）, 江虾, 小河虾, 油爆河虾, 盐水河虾, 炸河虾]
    zh-Hant: [溪蝦（熟）, 河蝦]
  servings: { portion: 85 }
  measurements:
    - [nhc-2024, 江虾(熟), 265]

- id: river-shrimp-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [River shrimp (raw)]
    fr: [Crevettes d’eau douce (crues)]
    es: [Camarones de río (crudos)]
    de: [Süßwassergarnelen (roh)]
    zh-Hans: [河虾（生）, 青虾, 江虾]
    zh-Hant: [溪蝦（生）]
  servings: { portion: 100 }
  measurements:
    - [nhc-2024, 江虾(生), 231]
    - [nhc-2024, 青虾, 180]

- id: shrimp-dried
  category: shellfish
  mealRole: cookingIngredient
  preparation: dried
  frequency: common
  names:
    en: [Dried shrimp (peeled)]
    fr: [Crevettes séchées (décortiquées)]
    es: [Camarón seco (pelado)]
    de: [Getrocknete Garnelen (geschält)]
    zh-Hans: [虾米, 海米, 干虾仁]
    zh-Hant: [蝦米, 開陽, 金鉤蝦]
  servings: { tablespoon: 8, handful: 15 }
  measurements:
    - [nhc-2024, 干虾仁, 345]
    - [nhc-2024, 海米(小虾米), 220]

- id: prawns-dried
  category: shellfish
  mealRole: snack
  preparation: dried
  frequency: rare
  names:
    en: [Dried whole prawns]
    fr: [Gambas séchées entières]
    es: [Langostinos secos enteros]
    de: [Getrocknete Riesengarnelen]
    zh-Hans: [虾干, 烤虾干, 干对虾]
    zh-Hant: [蝦乾]
  servings: { handful: 20, piece: 5 }
  measurements:
    - [nhc-2024, 烤虾, 389]
    - [nhc-2024, 干对虾, 349]

- id: sakura-shrimp-dried
  category: shellfish
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Sakura shrimp (dried)]
    fr: [Crevettes sakura (séchées)]
    es: [Camarón sakura (seco)]
    de: [Sakura-Garnelen (getrocknet)]
    zh-Hans: [樱花虾（干）]
    zh-Hant: [櫻花蝦（乾）]
  servings: { tablespoon: 3 }
  measurements:
    - [usda-2025, 'Shrimp, Sakura, dried', 748.9]

- id: shrimp-tiny-dried
  category: shellfish
  mealRole: cookingIngredient
  preparation: dried
  frequency: common
  names:
    en: [Tiny dried shrimp]
    fr: [Petites crevettes séchées]
    es: [Camaroncitos secos]
    de: [Getrocknete Minigarnelen]
    zh-Hans: [虾皮]
    zh-Hant: [蝦皮]
  servings: { tablespoon: 4 }
  similarFoodId: sakura-shrimp-dried

- id: krill-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Krill (raw)]
    fr: [Krill (cru)]
    es: [Kril (crudo)]
    de: [Krill (roh)]
    zh-Hans: [磷虾（生）]
    zh-Hant: [磷蝦（生）]
  servings: { portion: 50 }
  measurements:
    - [usda-2025, 'Okiami (krill), raw', 225.6]

- id: mantis-shrimp-cooked
  category: shellfish
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Mantis shrimp (cooked)]
    fr: [Squilles (cuites)]
    es: [Galeras (cocinadas)]
    de: [Fangschreckenkrebs (gegart)]
    zh-Hans: [皮皮虾（熟）, 虾蛄, 椒盐皮皮虾, 濑尿虾, 虾爬子, 琵琶虾, 富贵虾]
    zh-Hant: [蝦蛄（熟）, 瀨尿蝦, 椒鹽瀨尿蝦]
  servings: { portion: 85, piece: 15 }
  measurements:
    - [nhc-2024, 皮皮虾(熟), 200]

- id: mantis-shrimp-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Mantis shrimp (raw)]
    fr: [Squilles (crues)]
    es: [Galeras (crudas)]
    de: [Fangschreckenkrebs (roh)]
    zh-Hans: [皮皮虾（生）]
    zh-Hant: [蝦蛄（生）]
  servings: { portion: 100, piece: 18 }
  measurements:
    - [nhc-2024, 皮皮虾(生), 254]

- id: razor-clams-cooked
  category: shellfish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Razor clams (cooked)]
    fr: [Couteaux (cuits)]
    es: [Navajas (cocinadas)]
    de: [Schwertmuscheln (gegart)]
    zh-Hans: [蛏子（熟）, 葱油蛏子, 爆炒蛏子, 炒蛏子, 竹蛏, 盐焗蛏子]
    zh-Hant: [竹蟶（熟）, 蟶子]
  servings: { portion: 70, piece: 8 }
  measurements:
    - [nhc-2024, 蛏子(熟), 193]

- id: razor-clams-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Razor clams (raw)]
    fr: [Couteaux (crus)]
    es: [Navajas (crudas)]
    de: [Schwertmuscheln (roh)]
    zh-Hans: [蛏子（生）, 缢蛏]
    zh-Hant: [竹蟶（生）]
  servings: { portion: 85, piece: 10 }
  measurements:
    - [nhc-2024, 蛏子, 149]
    - [cfct-2019, 缢蛏（小人仙）, 276]

- id: cockles-cooked
  category: shellfish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Cockles (cooked)]
    fr: [Coques (cuites)]
    es: [Berberechos (cocinados), berberechos en lata]
    de: [Herzmuscheln (gegart)]
    zh-Hans: [鸟蛤（熟）, 鸟贝, 北极贝]
    zh-Hant: [鳥蛤（熟）]
  servings: { portion: 60 }
  similarFoodId: clams-cooked

- id: ark-clams-cooked
  category: shellfish
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Ark clams (cooked), blood clams]
    fr: [Arches (coquillages cuits), amandes de mer]
    es: [Concha negra (cocinada), pata de mula]
    de: [Archenmuscheln (gegart)]
    zh-Hans: [毛蚶（熟）, 毛蛤, 血蚶]
    zh-Hant: [毛蚶（熟）, 血蛤]
  servings: { portion: 60, piece: 6 }
  measurements:
    - [nhc-2024, 毛蚶(熟), 343]

- id: abalone-cooked
  category: shellfish
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Abalone (cooked)]
    fr: [Ormeau (cuit)]
    es: [Abulón (cocinado), oreja de mar, locos]
    de: [Abalone (gegart), Seeohr]
    zh-Hans: [鲍鱼（熟）, 红烧鲍鱼, 蒜蓉粉丝蒸鲍鱼, 小鲍鱼]
    zh-Hant: [鮑魚（熟）, 九孔]
  servings: { portion: 60, piece: 20 }
  measurements:
    - [nhc-2024, 鲜鲍鱼(熟), 112]

- id: abalone-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Abalone (raw)]
    fr: [Ormeau (cru)]
    es: [Abulón (crudo)]
    de: [Abalone (roh)]
    zh-Hans: [鲍鱼（生）, 鲜鲍鱼]
    zh-Hant: [鮑魚（生）]
  servings: { portion: 75, piece: 25 }
  measurements:
    - [nhc-2024, 鲜鲍鱼, 102]

- id: abalone-ready
  category: shellfish
  mealRole: protein
  preparation: ready
  frequency: rare
  names:
    en: [Abalone (ready to eat), canned abalone]
    fr: [Ormeau (prêt à manger)]
    es: [Abulón (listo para comer)]
    de: [Abalone (verzehrfertig)]
    zh-Hans: [即食鲍鱼, 鲍鱼罐头]
    zh-Hant: [即食鮑魚, 罐頭鮑魚]
  servings: { portion: 60, piece: 20 }
  measurements:
    - [nhc-2024, 即食鲍鱼, 110]

- id: abalone-dried
  category: shellfish
  mealRole: protein
  preparation: dried
  frequency: rare
  names:
    en: [Abalone (dried)]
    fr: [Ormeau (séché)]
    es: [Abulón (seco)]
    de: [Abalone (getrocknet)]
    zh-Hans: [鲍鱼（干）, 干鲍]
    zh-Hant: [鮑魚（乾）, 乾鮑]
  servings: { piece: 15 }
  measurements:
    - [nhc-2024, 干鲍鱼, 171]

- id: abalone-soaked
  category: shellfish
  mealRole: protein
  preparation: soaked
  frequency: rare
  names:
    en: [Dried abalone (soaked)]
    fr: [Ormeau séché (réhydraté)]
    es: [Abulón seco (remojado)]
    de: [Getrocknete Abalone (eingeweicht)]
    zh-Hans: [干鲍鱼（泡发）]
    zh-Hant: [乾鮑魚（泡發）]
  servings: { piece: 35 }
  measurements:
    - [nhc-2024, 干鲍鱼(发后), 9]

- id: whelks-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Whelks (raw), sea snails, conch, winkles]
    fr: [Bulots (crus), bigorneaux, lambi, bulots mayonnaise]
    es: [Caracoles de mar (crudos), bígaros, cañaíllas]
    de: [Meeresschnecken (roh), Wellhornschnecken]
    zh-Hans: [海螺（生）, 螺肉, 花螺, 响螺]
    zh-Hant: [海螺（生）, 鳳螺, 螺肉, 響螺, 東風螺]
  servings: { portion: 85, piece: 10 }
  measurements:
    - [nhc-2024, 大海螺, 95]
    - [nhc-2024, 小海螺, 97]

- id: snails-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Snails (raw), escargots]
    fr: [Escargots (crus)]
    es: [Caracoles (crudos)]
    de: [Schnecken (roh), Weinbergschnecken]
    zh-Hans: [田螺（生）, 螺蛳, 蜗牛, 泥螺, 钉螺, 石螺]
    zh-Hant: [田螺（生）, 蝸牛]
  servings: { portion: 60, piece: 5 }
  measurements:
    - [usda-2025, 'Snails, raw', 182.2]

- id: sea-urchin-raw
  category: shellfish
  mealRole: smallDish
  preparation: raw
  frequency: rare
  names:
    en: [Sea urchin, uni]
    fr: [Oursin]
    es: [Erizo de mar]
    de: [Seeigel]
    zh-Hans: [海胆]
    zh-Hant: [海膽]
  servings: { portion: 30, piece: 8 }
  measurements:
    - [usda-2025, 'Sea urchin, raw', 137.3]

# In northern Chinese markets 海兔 is a small squid, not the sea hare.
- id: baby-squid-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Baby squid (raw)]
    fr: [Supions (crus)]
    es: [Chopitos (crudos), puntillitas]
    de: [Baby-Kalmare (roh)]
    zh-Hans: [笔管鱼（生）, 海兔, 小鱿鱼]
    zh-Hant: [小管（生）, 鎖管]
  servings: { portion: 100 }
  measurements:
    - [nhc-2024, 海兔, 266]

- id: squid-shredded-dried
  category: shellfish
  mealRole: snack
  preparation: dried
  frequency: common
  names:
    en: [Dried shredded squid]
    fr: [Calamar séché effiloché]
    es: [Calamar seco en tiras]
    de: [Getrocknete Tintenfischstreifen]
    zh-Hans: [鱿鱼丝]
    zh-Hant: [魷魚絲]
  servings: { handful: 20, packet: 50 }
  measurements:
    - [usda-2025, 'Squid, shredded, dried', 94.4]
    - [nhc-2024, 鱿鱼丝, 106]

- id: squid-organs-raw
  category: shellfish
  mealRole: smallDish
  preparation: raw
  frequency: rare
  names:
    en: [Squid innards (raw)]
    fr: [Viscères de calamar (crus)]
    es: [Vísceras de calamar (crudas)]
    de: [Kalmar-Innereien (roh)]
    zh-Hans: [鱿鱼内脏（生）]
    zh-Hant: [魷魚內臟（生）]
  servings: { portion: 30 }
  isOrganMeat: true
  measurements:
    - [usda-2025, 'Squid organs, raw', 59.6]

- id: octopus-organs-raw
  category: shellfish
  mealRole: smallDish
  preparation: raw
  frequency: rare
  names:
    en: [Octopus innards (raw)]
    fr: [Viscères de poulpe (crus)]
    es: [Vísceras de pulpo (crudas)]
    de: [Oktopus-Innereien (roh)]
    zh-Hans: [章鱼内脏（生）]
    zh-Hant: [章魚內臟（生）]
  servings: { portion: 30 }
  isOrganMeat: true
  measurements:
    - [usda-2025, 'Octopus organs, raw', 79.9]

- id: sea-cucumber-soaked
  category: shellfish
  mealRole: protein
  preparation: soaked
  frequency: common
  names:
    en: [Sea cucumber (soaked)]
    fr: [Concombre de mer (réhydraté), concombre de mer, holothurie]
    es: [Pepino de mar (remojado)]
    de: [Seegurke (eingeweicht)]
    zh-Hans: [海参（泡发）]
    zh-Hant: [海參（泡發）, 烏參]
  servings: { portion: 100, piece: 50 }
  measurements:
    - [nhc-2024, 干海参(发后), 18]

- id: sea-cucumber-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Sea cucumber (raw)]
    fr: [Concombre de mer (cru), holothurie crue]
    es: [Pepino de mar (crudo)]
    de: [Seegurke (roh)]
    zh-Hans: [海参（生）, 鲜海参]
    zh-Hant: [海參（生）]
  servings: { portion: 100 }
  measurements:
    - [usda-2025, 'Sea cucumber, raw', 7.72]
    - [cfct-2019, 鲜海参, 8]

- id: jellyfish
  category: shellfish
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Jellyfish]
    fr: [Méduse]
    es: [Medusa]
    de: [Qualle]
    zh-Hans: [海蜇, 海蜇丝, 海蜇皮]
    zh-Hant: [海蜇皮, 海蜇]
  servings: { portion: 80 }
  measurements:
    - [nhc-2024, 海蜇丝, 9]

- id: softshell-turtle-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Softshell turtle (raw)]
    fr: [Tortue à carapace molle (crue)]
    es: [Tortuga de caparazón blando (cruda)]
    de: [Weichschildkröte (roh)]
    zh-Hans: [甲鱼（生）, 鳖]
    zh-Hant: [甲魚（生）, 鱉, 水魚]
  servings: { portion: 100 }
  measurements:
    - [nhc-2024, 甲鱼, 110]

- id: birds-nest
  category: shellfish
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Edible bird’s nest]
    fr: [Nid d’hirondelle]
    es: [Nido de golondrina]
    de: [Essbares Schwalbennest]
    zh-Hans: [燕窝]
    zh-Hant: [燕窩]
  servings: { smallBowl: 70 }
  measurements:
    - [nhc-2024, 燕窝, 10]

- id: mussels-cooked
  category: shellfish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Mussels (cooked), steamed mussels]
    fr: [Moules (cuites)]
    es: [Mejillones (cocidos)]
    de: [Miesmuscheln (gekocht), Muschelfleisch]
    zh-Hans: [贻贝（熟）, 青口]
    zh-Hant: [淡菜（熟）, 青口, 孔雀蛤]
  servings: { portion: 85, piece: 8 }
  waterContent: { foodId: mussels-raw, fromPercent: 80.58, toPercent: 61.15, reference: sr26 15164 15165 }

- id: scallops-cooked
  category: shellfish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Scallops (cooked), seared scallops]
    fr: [Noix de Saint-Jacques (cuites), Saint-Jacques poêlées]
    es: [Vieiras (cocinadas)]
    de: [Jakobsmuscheln (gebraten)]
    zh-Hans: [扇贝（熟）]
    zh-Hant: [扇貝（熟）, 煎干貝, 煎帶子]
  servings: { portion: 85, piece: 16 }
  waterContent: { foodId: scallops-raw, fromPercent: 82.53, toPercent: 70.25, reference: sr26 15172 90240 }

- id: octopus-cooked
  category: shellfish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Octopus (cooked), grilled octopus]
    fr: [Poulpe (cuit)]
    es: [Pulpo (cocido)]
    de: [Oktopus (gekocht)]
    zh-Hans: [章鱼（熟）]
    zh-Hant: [章魚（熟）]
  servings: { portion: 85 }
  waterContent: { foodId: octopus-raw, fromPercent: 80.25, toPercent: 60.5, reference: sr26 15166 15230 }

- id: seafood-mix-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Seafood mix (raw), mixed seafood, frutti di mare]
    fr: [Cocktail de fruits de mer (cru)]
    es: [Mezcla de mariscos (cruda), preparado de marisco]
    de: [Meeresfrüchtemischung (roh), Frutti di Mare]
    zh-Hans: [什锦海鲜（生）]
    zh-Hant: [綜合海鮮（生）, 雜錦海鮮]
  servings: { portion: 125 }
  recipe:
    origin: project
    ingredients: { shrimp-raw: 35, squid-raw: 35, mussels-raw: 30 }

- id: mussels-dried
  category: shellfish
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Dried mussels]
    fr: [Moules séchées]
    es: [Mejillones secos]
    de: [Getrocknete Miesmuscheln]
    zh-Hans: [淡菜干, 贻贝干]
    zh-Hant: [淡菜乾]
  servings: { portion: 20 }
  waterContent: { foodId: mussels-raw, fromPercent: 80.58, toPercent: 39.62, reference: sr26 15164 fndds 26319170 }

- id: shrimp-paste-balls
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Minced shrimp balls]
    fr: [Boulettes de crevette]
    es: [Albóndigas de gamba]
    de: [Garnelenbällchen]
    zh-Hans: [虾滑, 虾丸, 虾饼]
    zh-Hant: [蝦滑, 蝦丸, 蝦漿]
  servings: { portion: 100, piece: 15 }
  recipe: { origin: project, ingredients: { shrimp-raw: 250, egg-white: 20, cornstarch: 15, lard: 10 } }

- id: crab-drunken
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Drunken crab (raw)]
    fr: [Crabe ivre (cru)]
    es: [Cangrejo borracho (crudo)]
    de: [Betrunkene Krabbe (roh)]
    zh-Hans: [醉蟹（生）, 生腌蟹, 呛蟹, 生腌]
    zh-Hant: [醉蟹（生）, 嗆蟹]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { mitten-crab-raw: 200, rice-wine: 15, soy-sauce: 15, sugar: 5 } }

- id: squid-dried
  category: shellfish
  mealRole: protein
  preparation: dried
  frequency: common
  names:
    en: [Dried squid or cuttlefish]
    fr: [Calmar ou seiche séchés]
    es: [Calamar o sepia secos]
    de: [Getrockneter Kalmar oder Sepia]
    zh-Hans: [鱿鱼干, 墨鱼干, 干鱿鱼, 干墨鱼]
    zh-Hant: [乾魷魚, 魷魚乾, 墨魚乾]
  servings: { portion: 25 }
  waterContent: { foodId: squid-raw, fromPercent: 78.55, toPercent: 20.59, reference: sr26 15175 35165 }

- id: oysters-dried
  category: shellfish
  mealRole: protein
  preparation: dried
  frequency: rare
  names:
    en: [Dried oysters]
    fr: [Huîtres séchées]
    es: [Ostras secas]
    de: [Getrocknete Austern]
    zh-Hans: [蚝豉, 生蚝干, 牡蛎干, 海蛎干]
    zh-Hant: [蠔豉, 蚵乾, 乾蚵]
  servings: { portion: 25 }
  waterContent: { foodId: oysters-raw, fromPercent: 82.06, toPercent: 39.62, reference: sr26 15171 fndds 26319170 }

- id: geoduck-raw
  category: shellfish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Geoduck (raw)]
    fr: [Panope (crue)]
    es: [Almeja generosa (cruda)]
    de: [Elefantenrüsselmuschel (roh)]
    zh-Hans: [象拔蚌（生）]
    zh-Hant: [象拔蚌（生）]
  servings: { portion: 100 }
  similarFoodId: clams-raw
