- id: salmon-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: everyday
  names:
    en: [Salmon (cooked), salmon fillet, grilled salmon, baked salmon, Atlantic salmon, poached salmon, blackened salmon, pan-seared salmon]
    fr: [Saumon (cuit), pavé de saumon, filet de saumon, saumon grillé, darne de saumon, saumon en papillote, saumon au four]
    es: [Salmón (cocinado), salmón a la plancha, filete de salmón, lomo de salmón, salmón rosado]
    de: [Lachs (gegart), Lachsfilet, Lachssteak, Flammlachs, Ofenlachs, gebratener Lachs]
    zh-Hans: [三文鱼（熟）, 煎三文鱼, 烤三文鱼, 鲑鱼]
    zh-Hant: [鮭魚（熟）, 煎鮭魚, 烤鮭魚, 三文魚, 鹽烤鮭魚, 鹽燒三文魚, 三文魚扒, 鮭魚排, 鮭魚菲力, 三文魚柳, 鮭魚肚, 鮭魚頭, 鮭魚下巴, 鮭魚切片, 鮭魚片]
  servings: { fillet: 140, portion: 100 }
  waterContent: { foodId: salmon-raw, fromPercent: 71.86, toPercent: 69.51, reference: sr26 15272 15273 }

- id: tuna-canned
  category: fish
  mealRole: protein
  preparation: canned
  frequency: everyday
  names:
    en: [Tuna (canned), tinned tuna, tuna fish, tuna in oil, tuna in water]
    fr: [Thon (en conserve), thon en boîte, thon au naturel, thon à l’huile, miettes de thon, thon albacore, thon blanc]
    es: [Atún (en lata), atún en aceite, atún en conserva, atún en agua, atún claro, atún al natural, ventresca, bonito en aceite, atún enlatado, atún en aceite de oliva, atún en escabeche, lomitos de atún, bonito del norte en conserva]
    de: [Thunfisch (Dose), Dosenthunfisch, Thon, Thunfisch in Öl, Thunfisch im eigenen Saft, Tunfisch]
    zh-Hans: [金枪鱼（罐头）, 金枪鱼罐头, 吞拿鱼]
    zh-Hant: [鮪魚（罐頭）, 鮪魚罐頭, 吞拿魚, 水煮鮪魚, 油漬鮪魚, 罐頭吞拿魚, 海底雞]
  servings: { portion: 85, can: 165 }
  measurements:
    - [usda-2025, 'Tuna, canned', 142]
    - [usda-2025, 'Tuna, canned, drained solids', 211.8]
    - [usda-2025, 'Tuna, canned', 117]
    - [cfct-2019, 金枪鱼（美味）, 130]

- id: cod-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: everyday
  names:
    en: [Cod (cooked), fish, white fish, cod fillet, baked cod]
    fr: [Cabillaud (cuit), poisson, poisson blanc, dos de cabillaud, filet de poisson, filet de cabillaud, poisson maigre, poisson grillé, poisson vapeur, filet de julienne, papillote de poisson]
    es: [Bacalao (cocinado), pescado, pescado blanco, filete de pescado, pescado a la plancha, pescado al horno, bacalao al pil pil, lomo de bacalao, bacalao confitado, pescado a la talla, pescado zarandeado, pescado empapelado, pescado al mojo de ajo]
    de: [Kabeljau (gegart), Fisch, Dorsch, Kabeljaufilet, Fischfilet, Kabeljau mit Senfsoße, Steinbeißer, Dorschfilet]
    zh-Hans: [鳕鱼（熟）, 蒸鳕鱼]
    zh-Hant: [鱈魚（熟）, 清蒸鱈魚, 鱈魚排, 鱈魚柳, 鱈魚片, 白肉魚, 大西洋鱈]
  servings: { fillet: 180, portion: 120 }
  waterContent: { foodId: cod-raw, fromPercent: 81.22, toPercent: 75.92, reference: sr26 15015 15016 }

- id: salmon-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Salmon (raw), sockeye salmon, chum salmon, wild salmon]
    fr: [Saumon (cru), saumon frais, tartare de saumon, carpaccio de saumon]
    es: [Salmón (crudo), salmón fresco, tartar de salmón]
    de: [Lachs (roh), Wildlachs]
    zh-Hans: [三文鱼（生）, 鲑鱼, 大马哈鱼]
    zh-Hant: [鮭魚（生）, 三文魚, 挪威鮭魚, 大西洋鮭, 紅鮭]
  servings: { fillet: 170, portion: 100, slice: 15 }
  measurements:
    - [usda-2025, 'Salmon, Atlantic, farmed, raw', 249.9]
    - [usda-2025, 'Salmon, mixed species, raw', 250]
    - [usda-2025, 'Salmon, sockeye, wild, raw', 259.8]
    - [usda-2025, 'Salmon, chum, raw', 124.7]
    - [usda-2025, 'Salmon, mixed species, raw', 119.4]
    - [nhc-2024, 三文鱼, 168]
    - [nhc-2024, 大马哈鱼, 117]

- id: salmon-smoked
  category: fish
  mealRole: coldCut
  preparation: cured
  frequency: common
  names:
    en: [Smoked salmon, lox, gravlax]
    fr: [Saumon fumé, gravlax]
    es: [Salmón ahumado]
    de: [Räucherlachs, geräucherter Lachs, Graved Lachs, Stremellachs, Rauchlachs, gebeizter Lachs]
    zh-Hans: [烟熏三文鱼, 熏鲑鱼]
    zh-Hant: [煙燻鮭魚, 煙三文魚, 燻鮭魚, 煙燻三文魚]
  servings: { portion: 56, slice: 20 }
  measurements:
    - [nhc-2024, 大马哈鱼(熏熟), 147]

- id: salmon-canned
  category: fish
  mealRole: protein
  preparation: canned
  frequency: common
  names:
    en: [Salmon (canned), tinned salmon]
    fr: [Saumon (en conserve)]
    es: [Salmón (en lata)]
    de: [Lachs (Dose)]
    zh-Hans: [三文鱼（罐头）]
    zh-Hant: [鮭魚（罐頭）]
  servings: { portion: 85, can: 170 }
  measurements:
    - [usda-2025, 'Salmon, canned', 88]
    - [usda-2025, 'Salmon, canned', 132.9]

- id: tuna-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Tuna (cooked), tuna steak, grilled tuna, seared tuna]
    fr: [Thon (cuit), steak de thon]
    es: [Atún (cocinado), atún a la plancha, atún encebollado, bonito con tomate, tataki de atún, lomo de atún]
    de: [Thunfisch (gegart), Thunfischsteak, Thunfischfilet]
    zh-Hans: [金枪鱼（熟）]
    zh-Hant: [鮪魚（熟）, 鮪魚排]
  servings: { steak: 140, portion: 100 }
  waterContent: { foodId: tuna-raw, fromPercent: 74.03, toPercent: 68.98, reference: sr26 15127 15221 }

- id: tuna-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Tuna (raw), ahi, yellowfin tuna, albacore, ahi tuna]
    fr: [Thon (cru), thon rouge, tartare de thon]
    es: [Atún (crudo), atún rojo, bonito del norte, tartar de atún]
    de: [Thunfisch (roh)]
    zh-Hans: [金枪鱼（生）, 吞拿鱼]
    zh-Hant: [鮪魚（生）, 黑鮪魚, 吞拿魚, 吞拿魚腩, 拖羅, 鮪魚肚]
  servings: { steak: 170, portion: 100, slice: 15 }
  measurements:
    - [usda-2025, 'Tuna, raw (unspecified)', 157.2]

- id: sardine-canned
  category: fish
  mealRole: protein
  preparation: canned
  frequency: common
  names:
    en: [Sardines (canned), tinned sardines, sardines in oil, tinned pilchards]
    fr: [Sardines (en conserve), sardines à l’huile, sardines en boîte, sardines à la tomate]
    es: [Sardinas (en lata), sardinas en aceite, sardinillas, sardinas en tomate, sardinas en escabeche, sardinas en conserva, sardinas enlatadas]
    de: [Sardinen (Dose), Ölsardinen]
    zh-Hans: [沙丁鱼（罐头）, 沙丁鱼罐头]
    zh-Hant: [沙丁魚（罐頭）, 沙甸魚罐頭]
  servings: { can: 92, piece: 12 }
  measurements:
    - [usda-2025, 'Sardine, canned', 399]

- id: sardine-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Sardine (raw), pilchard]
    fr: [Sardine (crue)]
    es: [Sardina (cruda), parrocha]
    de: [Sardine (roh)]
    zh-Hans: [沙丁鱼（生）]
    zh-Hant: [沙丁魚（生）, 沙甸魚]
  servings: { portion: 150, piece: 50 }
  measurements:
    - [usda-2025, 'Sardine, raw', 345]
    - [usda-2025, 'Sardine, raw', 210.7]
    - [nhc-2024, 沙丁鱼, 82]

# The portion data has no cooked sardine, so the water contents are those of herring.
- id: sardine-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Grilled sardines]
    fr: [Sardines grillées]
    es: [Sardinas asadas, espeto, sardinas a la plancha, sardinas al horno, sardinas fritas]
    de: [Gegrillte Sardinen]
    zh-Hans: [烤沙丁鱼]
    zh-Hant: [烤沙丁魚]
  servings: { portion: 120, piece: 40 }
  waterContent: { foodId: sardine-raw, fromPercent: 72.05, toPercent: 64.16, reference: sr26 15039 15040 }

- id: anchovy-canned
  category: fish
  mealRole: protein
  preparation: canned
  frequency: common
  names:
    en: [Anchovies (canned), anchovy fillets]
    fr: [Anchois (en conserve), filets d’anchois]
    es: [Anchoas (en lata), anchoas en aceite, anchoas en salazón, anchoas del Cantábrico]
    de: [Sardellen (Dose), Sardellenfilets, Anchovis, Sardellenringe]
    zh-Hans: [鳀鱼（罐头）]
    zh-Hant: [鯷魚（罐頭）, 油漬鯷魚]
  servings: { portion: 20, piece: 4, can: 45 }
  measurements:
    - [usda-2025, 'Anchovy, canned', 321]

- id: anchovy-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Anchovies (raw)]
    fr: [Anchois (crus)]
    es: [Boquerones (crudos), anchoveta, boquerones en vinagre, bocarte]
    de: [Sardellen (roh)]
    zh-Hans: [鳀鱼（生）]
    zh-Hant: [鯷魚（生）]
  servings: { portion: 100, piece: 10 }
  measurements:
    - [usda-2025, 'Anchovy, raw', 411]
    - [usda-2025, 'Anchovy, fresh', 303.9]

- id: cod-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Cod (raw)]
    fr: [Cabillaud (cru), morue fraîche]
    es: [Bacalao (crudo), bacalao fresco, bacalao desalado, skrei]
    de: [Kabeljau (roh), Dorsch, Skrei]
    zh-Hans: [鳕鱼（生）]
    zh-Hant: [鱈魚（生）]
  servings: { portion: 150, fillet: 231 }
  measurements:
    - [usda-2025, 'Cod, Atlantic, wild, raw', 110.3]
    - [usda-2025, 'Cod, fresh', 97.9]
    - [nhc-2024, 鳕鱼, 71]

- id: cod-salted
  category: fish
  mealRole: protein
  preparation: dried
  frequency: rare
  names:
    en: [Salt cod (dried), saltfish, stockfish]
    fr: [Morue salée (séchée), morue]
    es: [Bacalao salado (seco), bacalao en salazón]
    de: [Klippfisch, Stockfisch]
    zh-Hans: [咸鳕鱼干, 咸鱼]
    zh-Hant: [鹹鱈魚乾, 馬介休, 鹹魚, 咸魚]
  servings: { portion: 50, piece: 80 }
  waterContent: { foodId: cod-raw, fromPercent: 81.22, toPercent: 16.14, reference: sr26 15015 15018 }

- id: mackerel-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Mackerel (cooked), grilled mackerel, oily fish]
    fr: [Maquereau (cuit), maquereau grillé, poisson gras]
    es: [Caballa (cocinada), verdel, pescado azul]
    de: [Makrele (gegart), Steckerlfisch, Makrelenfilet]
    zh-Hans: [青花鱼（熟）, 烤鲭鱼, 鲭鱼, 海鱼, 深海鱼]
    zh-Hant: [鯖魚（熟）, 烤鯖魚, 鹽烤鯖魚, 海魚, 鹽燒鯖魚, 煎鯖魚, 薄鹽鯖魚, 挪威鯖魚, 鯖魚片]
  servings: { fillet: 88, portion: 120 }
  waterContent: { foodId: mackerel-raw, fromPercent: 63.55, toPercent: 53.27, reference: sr26 15046 15047 }

# USDA's 204.8 is omitted: it exceeds every raw mackerel in Kaneko 2014.
- id: mackerel-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Mackerel (raw), saba]
    fr: [Maquereau (cru)]
    es: [Caballa (cruda), macarela]
    de: [Makrele (roh)]
    zh-Hans: [青花鱼（生）, 鲭鱼, 鲐鱼]
    zh-Hant: [鯖魚（生）, 花飛, 青花魚]
  servings: { fillet: 112, portion: 150 }
  measurements:
    - [usda-2025, 'Mackerel, raw (unspecified)', 194]
    - [kaneko-2014, Chub mackerel, 122.1]
    - [nhc-2024, 鲭鱼, 298]

- id: mackerel-canned
  category: fish
  mealRole: protein
  preparation: canned
  frequency: common
  names:
    en: [Mackerel (canned), tinned mackerel]
    fr: [Maquereau (en conserve), maquereau au vin blanc, maquereau à la moutarde, maquereau en boîte, maquereau à la tomate]
    es: [Caballa (en lata), melva, jurel en lata, caballa en aceite, caballa en escabeche]
    de: [Makrele (Dose)]
    zh-Hans: [青花鱼（罐头）, 茄汁鲭鱼, 鲭鱼罐头]
    zh-Hant: [鯖魚（罐頭）, 茄汁鯖魚, 鯖魚罐頭]
  servings: { portion: 85, can: 125 }
  measurements:
    - [usda-2025, 'Mackerel, canned', 246]
    - [nhc-2024, 深海鲐鱼(酱汁), 179]

# Hot smoking cooks the fish, so the water content is that of cooked mackerel.
- id: mackerel-smoked
  category: fish
  mealRole: protein
  preparation: cured
  frequency: common
  names:
    en: [Smoked mackerel, smoked fish]
    fr: [Maquereau fumé]
    es: [Caballa ahumada]
    de: [Räuchermakrele, geräucherte Makrele, Räucherfisch]
    zh-Hans: [烟熏青花鱼, 烟熏鲭鱼]
    zh-Hant: [煙燻鯖魚]
  servings: { fillet: 88 }
  waterContent: { foodId: mackerel-raw, fromPercent: 63.55, toPercent: 53.27, reference: sr26 15046 15047 }

- id: tilapia-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Tilapia (cooked), fried tilapia]
    fr: [Tilapia (cuit)]
    es: [Tilapia (cocinada), mojarra, mojarra frita]
    de: [Tilapia (gegart)]
    zh-Hans: [罗非鱼（熟）, 非洲鲫]
    zh-Hant: [吳郭魚（熟）, 台灣鯛, 鯛魚片, 魚, 魚肉, 臺灣鯛, 煎魚, 魚片, 鹽烤台灣鯛, 鹽烤魚, 乾煎吳郭魚, 烤鯛魚, 烤魚]
  servings: { fillet: 87, portion: 120 }
  waterContent: { foodId: tilapia-raw, fromPercent: 78.08, toPercent: 71.59, reference: sr26 15261 15262 }

- id: tilapia-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Tilapia (raw)]
    fr: [Tilapia (cru)]
    es: [Tilapia (cruda)]
    de: [Tilapia (roh)]
    zh-Hans: [罗非鱼（生）]
    zh-Hant: [吳郭魚（生）, 台灣鯛, 羅非魚, 福壽魚, 非洲鯽, 尼羅紅魚]
  servings: { fillet: 116, portion: 150 }
  measurements:
    - [usda-2025, 'Tilapia, farmed, raw', 185.8]
    - [nhc-2024, 罗非鱼, 126]

- id: trout-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Trout (cooked)]
    fr: [Truite (cuite), truite aux amandes, truite meunière, truite saumonée]
    es: [Trucha (cocinada), trucha arcoíris, trucha asalmonada, trucha a la navarra]
    de: [Forelle (gegart), Forellenfilet, Forelle blau, Forelle Müllerin, Forelle Müllerin Art, Bachforelle, gebratene Forelle, Seeforelle]
    zh-Hans: [虹鳟鱼（熟）, 鳟鱼]
    zh-Hant: [鱒魚（熟）]
  servings: { portion: 142, fillet: 71 }
  waterContent: { foodId: trout-raw, fromPercent: 73.8, toPercent: 68.72, reference: sr26 15240 15241 }

- id: trout-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Trout (raw), rainbow trout, steelhead, sea trout]
    fr: [Truite (crue), truite arc-en-ciel]
    es: [Trucha (cruda)]
    de: [Forelle (roh), Regenbogenforelle, Lachsforelle, Rakfisk]
    zh-Hans: [虹鳟鱼（生）, 金鳟鱼]
    zh-Hant: [鱒魚（生）, 虹鱒]
  servings: { portion: 158, fillet: 79 }
  measurements:
    - [usda-2025, 'Trout, rainbow, raw', 181]
    - [nhc-2024, 虹鳟鱼, 172]
    - [nhc-2024, 金鳟鱼, 146]

- id: trout-smoked
  category: fish
  mealRole: coldCut
  preparation: cured
  frequency: common
  names:
    en: [Smoked trout]
    fr: [Truite fumée]
    es: [Trucha ahumada]
    de: [Räucherforelle, geräucherte Forelle, Räucherforellenfilet]
    zh-Hans: [烟熏鳟鱼]
    zh-Hant: [煙燻鱒魚]
  servings: { fillet: 63, slice: 20 }
  similarFoodId: salmon-smoked

# No table measures haddock, pollock, hake or whiting; each uses the dry matter of the related cod.
- id: haddock-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Haddock (cooked)]
    fr: [Églefin (cuit), aiglefin]
    es: [Eglefino (cocinado)]
    de: [Schellfisch (gegart)]
    zh-Hans: [黑线鳕（熟）]
    zh-Hant: [黑線鱈（熟）]
  servings: { fillet: 150 }
  waterContent: { foodId: cod-raw, fromPercent: 81.22, toPercent: 79.65, reference: sr26 15015 15034 }

- id: haddock-smoked
  category: fish
  mealRole: protein
  preparation: cured
  frequency: rare
  names:
    en: [Smoked haddock]
    fr: [Haddock (fumé)]
    es: [Eglefino ahumado, bacalao ahumado]
    de: [Geräucherter Schellfisch, Räucherheilbutt, geräucherter Heilbutt]
    zh-Hans: [烟熏黑线鳕]
    zh-Hant: [煙燻黑線鱈]
  servings: { fillet: 120 }
  waterContent: { foodId: cod-raw, fromPercent: 81.22, toPercent: 71.48, reference: sr26 15015 15035 }

- id: pollock-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Pollock (cooked), coley, saithe, Alaska pollock, pollack]
    fr: [Lieu (cuit), lieu noir, colin d’Alaska, lieu jaune, dos de lieu]
    es: [Abadejo (cocinado), carbonero]
    de: [Seelachs (gegart), Seelachsfilet, Alaska-Seelachs, Schlemmerfilet, Köhler, Seelachsschnitzel, Lachsersatz, Kochfisch]
    zh-Hans: [狭鳕（熟）, 明太鱼]
    zh-Hant: [明太魚（熟）, 狹鱈]
  servings: { fillet: 150 }
  waterContent: { foodId: cod-raw, fromPercent: 81.22, toPercent: 72.03, reference: sr26 15015 15205 }

- id: hake-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Hake (cooked), hoki]
    fr: [Merlu (cuit), colin, hoki, dos de colin]
    es: [Merluza (cocinada), pescadilla, merluza a la plancha, brótola, merluza al horno, kokotxas, cocochas, lomos de merluza, medallones de merluza, rosada, pijota, merluza a la gallega, merluza con patatas]
    de: [Seehecht (gegart), Hoki]
    zh-Hans: [无须鳕（熟）]
    zh-Hant: [無鬚鱈（熟）]
  servings: { fillet: 150 }
  waterContent: { foodId: cod-raw, fromPercent: 81.22, toPercent: 74.71, reference: sr26 15015 15133 }

- id: whiting-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Whiting (cooked)]
    fr: [Merlan (cuit), tacaud]
    es: [Merlán (cocinado), bacaladilla]
    de: [Wittling (gegart)]
    zh-Hans: [牙鳕（熟）]
    zh-Hant: [牙鱈（熟）]
  servings: { portion: 144, fillet: 72 }
  waterContent: { foodId: cod-raw, fromPercent: 81.22, toPercent: 74.71, reference: sr26 15015 15133 }

- id: sea-bass-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Sea bass (cooked), branzino, striped bass, barramundi]
    fr: [Bar (cuit), loup de mer]
    es: [Lubina (cocinada), róbalo, lubina a la sal, lubina a la espalda]
    de: [Wolfsbarsch (gegart), Branzino]
    zh-Hans: [海鲈鱼（熟）, 鲈鱼]
    zh-Hant: [海鱸魚（熟）, 鱸魚, 鱸魚片, 鱸魚排]
  servings: { fillet: 101, portion: 150 }
  measurements:
    - [nhc-2024, 海鲈鱼(熟), 165]

- id: sea-bass-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Sea bass (raw)]
    fr: [Bar (cru)]
    es: [Lubina (cruda)]
    de: [Wolfsbarsch (roh)]
    zh-Hans: [海鲈鱼（生）]
    zh-Hant: [海鱸魚（生）, 七星鱸, 金目鱸, 盲曹]
  servings: { fillet: 129 }
  measurements:
    - [usda-2025, 'Seabass, mixed species, raw', 107.3]
    - [kaneko-2014, Japanese seabass, 119.5]
    - [nhc-2024, 海鲈鱼, 227]

- id: sea-bream-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Sea bream (raw), porgy, madai]
    fr: [Daurade (crue), dorade]
    es: [Dorada (cruda), besugo, sargo, pagel, breca, urta, dentón]
    de: [Dorade (roh), Goldbrasse, Meerbrasse, Dorade royale, Doradenfilet]
    zh-Hans: [鲷鱼（生）, 真鲷, 加吉鱼, 黑鲷]
    zh-Hant: [真鯛（生）, 嘉鱲, 鯛魚, 黑鯛, 赤鯮, 黃腳鱲, 黑毛, 白毛, 立魚, 鱲魚, 紅鱲, 加納魚, 黃鰭鯛, 龍尖, 赤鯮魚, 嘉鱲魚]
  servings: { fillet: 150 }
  measurements:
    - [usda-2025, 'Red seabream, raw', 129.1]

- id: catfish-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Catfish (cooked)]
    fr: [Poisson-chat (cuit)]
    es: [Bagre (cocinado), surubí]
    de: [Wels (gegart)]
    zh-Hans: [鲶鱼（熟）, 鲇鱼, 黄辣丁, 黄骨鱼, 黄颡鱼, 昂刺鱼, 江团, 鮰鱼, 清江鱼]
    zh-Hant: [鯰魚（熟）]
  servings: { fillet: 143 }
  waterContent: { foodId: catfish-raw, fromPercent: 79.06, toPercent: 74.65, reference: sr26 15234 15235 }

- id: catfish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Catfish (raw)]
    fr: [Poisson-chat (cru), silure]
    es: [Bagre (crudo), pez gato]
    de: [Wels (roh), Waller]
    zh-Hans: [鲶鱼（生）, 怀头鱼]
    zh-Hant: [鯰魚（生）, 土虱, 塘虱]
  servings: { fillet: 159 }
  measurements:
    - [usda-2025, 'Catfish, farmed, raw', 205.2]
    - [nhc-2024, 鲶鱼, 187]
    - [nhc-2024, 怀头鱼, 147]

- id: pangasius-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Pangasius (raw), basa, swai]
    fr: [Panga (cru)]
    es: [Panga (crudo), basa]
    de: [Pangasius (roh), Pangasiusfilet]
    zh-Hans: [巴沙鱼（生）]
    zh-Hant: [巴沙魚（生）, 多利魚, 魴魚片, 鯰魚片, 魴魚]
  servings: { fillet: 150 }
  similarFoodId: catfish-raw

- id: flounder-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Flounder (cooked), plaice, flatfish]
    fr: [Plie (cuite), carrelet, limande]
    es: [Platija (cocinada), solla, gallo]
    de: [Scholle (gegart), Flunder, Schollenfilet, Rotzunge, Kliesche, Maischolle, Limande]
    zh-Hans: [比目鱼（熟）, 鲽鱼]
    zh-Hant: [比目魚（熟）, 鰈魚]
  servings: { fillet: 127 }
  measurements:
    - [nhc-2024, 比目鱼(熟), 134]
    - [nhc-2024, 鲽鱼(熟), 85]

# Bastard halibut and 鸦片鱼 are names of the olive flounder. No table has true halibut.
- id: flounder-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Flounder (raw), plaice, hirame]
    fr: [Plie (crue)]
    es: [Platija (cruda)]
    de: [Scholle (roh)]
    zh-Hans: [比目鱼（生）, 鲽鱼]
    zh-Hant: [比目魚（生）, 鰈魚]
  servings: { fillet: 163 }
  measurements:
    - [usda-2025, 'Flounder, yellow striped, raw', 113]
    - [nhc-2024, 鲽鱼, 175]
    - [nhc-2024, 比目鱼, 104]
    - [usda-2025, 'Halibut, bastard, raw', 133.7]
    - [nhc-2024, 鸦片鱼, 211]

- id: sole-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Sole (cooked), Dover sole, lemon sole]
    fr: [Sole (cuite)]
    es: [Lenguado (cocinado)]
    de: [Seezunge (gegart)]
    zh-Hans: [龙利鱼（熟）, 舌鳎]
    zh-Hant: [龍利魚（熟）, 牛舌魚, 龍脷柳, 龍脷, 撻沙, 鰨魚]
  servings: { fillet: 127 }
  similarFoodId: flounder-cooked

- id: halibut-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Halibut (raw)]
    fr: [Flétan (cru)]
    es: [Fletán (crudo), halibut]
    de: [Heilbutt (roh), Heilbuttfilet]
    zh-Hans: [大比目鱼（生）, 牙鲆, 鸦片鱼]
    zh-Hant: [大比目魚（生）, 扁鱈, 左口魚]
  servings: { fillet: 170 }
  similarFoodId: flounder-raw

- id: herring-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Herring (raw)]
    fr: [Hareng (cru)]
    es: [Arenque (crudo)]
    de: [Hering (roh), grüner Hering]
    zh-Hans: [鲱鱼（生）]
    zh-Hant: [鯡魚（生）]
  servings: { portion: 150, fillet: 184 }
  measurements:
    - [usda-2025, 'Herring, raw', 139.2]

- id: herring-pickled
  category: fish
  mealRole: protein
  preparation: cured
  frequency: common
  names:
    en: [Pickled herring, rollmops, matjes]
    fr: [Hareng mariné, rollmops]
    es: [Arenque marinado]
    de: [Eingelegter Hering, Matjes, Rollmops, Bismarckhering, Matjesfilet, Matjeshering, Heringshappen, Salzhering, Kräuterhering, Gabelrollmops, saurer Hering, Hollandse Nieuwe, Matjes mit Bratkartoffeln, Hering in Gelee]
    zh-Hans: [腌鲱鱼]
    zh-Hant: [醃鯡魚]
  servings: { portion: 85, piece: 15 }
  recipe: { origin: project, ingredients: { herring-raw: 90, sugar: 8, salt: 2 } }

- id: herring-smoked
  category: fish
  mealRole: protein
  preparation: cured
  frequency: common
  names:
    en: [Kipper, smoked herring]
    fr: [Hareng fumé, hareng saur]
    es: [Arenque ahumado]
    de: [Bückling, Räucherhering]
    zh-Hans: [烟熏鲱鱼]
    zh-Hant: [煙燻鯡魚]
  servings: { fillet: 65 }
  waterContent: { foodId: herring-raw, fromPercent: 72.05, toPercent: 59.7, reference: sr26 15039 15042 }

- id: herring-canned
  category: fish
  mealRole: protein
  preparation: canned
  frequency: common
  names:
    en: [Herring (canned)]
    fr: [Hareng (en conserve)]
    es: [Arenque (en lata)]
    de: [Hering (Dose), Heringsfilet in Tomatensauce, Brathering, Fischkonserve, Dosenfisch, Hering in Tomatensoße, Bratrollmops, Surströmming]
    zh-Hans: [鲱鱼（罐头）]
    zh-Hant: [鯡魚（罐頭）]
  servings: { portion: 100, can: 190 }
  measurements:
    - [usda-2025, 'Herring, canned', 378]

- id: sprats-canned
  category: fish
  mealRole: protein
  preparation: canned
  frequency: rare
  names:
    en: [Sprats (canned)]
    fr: [Sprats (en conserve)]
    es: [Espadines (en lata)]
    de: [Sprotten (Dose), Kieler Sprotten]
    zh-Hans: [黍鲱（罐头）]
    zh-Hant: [黍鯡（罐頭）]
  servings: { portion: 60, piece: 10 }
  similarFoodId: sardine-canned

- id: snapper-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Snapper (raw), red snapper]
    fr: [Vivaneau (cru)]
    es: [Pargo (crudo), huachinango]
    de: [Schnapper (roh), Red Snapper]
    zh-Hans: [笛鲷（生）, 红鱼]
    zh-Hant: [笛鯛（生）, 赤筆, 紅鯛, 紅魚, 紅鮋, 紅槽, 金目鯛]
  servings: { fillet: 170 }
  similarFoodId: sea-bream-raw

- id: grouper-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Grouper (raw)]
    fr: [Mérou (cru)]
    es: [Mero (crudo)]
    de: [Zackenbarsch (roh)]
    zh-Hans: [石斑鱼（生）, 东星斑, 龙趸]
    zh-Hant: [石斑魚（生）, 龍膽石斑, 石斑, 東星斑, 龍躉, 青斑, 老虎斑, 龍虎斑, 紅條, 老鼠斑, 沙巴躉]
  servings: { fillet: 170 }
  similarFoodId: sea-bass-raw

- id: swordfish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Swordfish (raw)]
    fr: [Espadon (cru)]
    es: [Pez espada (crudo), emperador, albacora chilena]
    de: [Schwertfisch (roh)]
    zh-Hans: [剑鱼（生）]
    zh-Hant: [劍旗魚（生）, 旗魚]
  servings: { steak: 136 }
  measurements:
    - [usda-2025, 'Swordfish (Xiphias), fresh', 132.2]

- id: mahi-mahi-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Mahi-mahi (raw), dolphinfish]
    fr: [Mahi-mahi (cru), coryphène]
    es: [Lampuga (cruda), mahi-mahi, pez dorado]
    de: [Goldmakrele (roh), Mahi-Mahi]
    zh-Hans: [鲯鳅（生）]
    zh-Hant: [鬼頭刀（生）]
  servings: { fillet: 170 }
  similarFoodId: yellowtail-raw

- id: milkfish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Milkfish (raw), bangus]
    fr: [Chanos (cru), poisson-lait]
    es: [Sabalote (crudo)]
    de: [Milchfisch (roh)]
    zh-Hans: [虱目鱼（生）, 遮目鱼]
    zh-Hant: [虱目魚（生）, 虱目魚肚, 虱目魚柳, 無刺虱目魚肚]
  servings: { portion: 150 }
  similarFoodId: gizzard-shad-raw

- id: red-mullet-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Red mullet (raw)]
    fr: [Rouget (cru), rouget barbet]
    es: [Salmonete (crudo)]
    de: [Rotbarbe (roh)]
    zh-Hans: [羊鱼（生）]
    zh-Hant: [秋姑魚（生）, 鬚鯛]
  servings: { portion: 150 }
  similarFoodId: sea-bream-raw

- id: zander-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Pike-perch (cooked), zander, walleye]
    fr: [Sandre (cuit)]
    es: [Lucioperca (cocinada)]
    de: [Zander (gegart), Zanderfilet, gebratenes Zanderfilet, Zanderfilet gebraten, Fogosch]
    zh-Hans: [梭鲈（熟）]
    zh-Hant: [梭鱸（熟）]
  servings: { fillet: 124 }
  similarFoodId: perch-cooked

- id: pike-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Pike (cooked)]
    fr: [Brochet (cuit)]
    es: [Lucio (cocinado)]
    de: [Hecht (gegart)]
    zh-Hans: [狗鱼（熟）]
    zh-Hant: [狗魚（熟）]
  servings: { portion: 150 }
  similarFoodId: perch-cooked

- id: char-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Arctic char (raw)]
    fr: [Omble chevalier (cru)]
    es: [Salvelino (crudo)]
    de: [Saibling (roh), Saiblingsfilet, Seesaibling, Bachsaibling]
    zh-Hans: [北极红点鲑（生）]
    zh-Hant: [北極紅點鮭（生）]
  servings: { fillet: 150 }
  similarFoodId: trout-raw

- id: skate-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Skate (raw), ray wing, skate wing]
    fr: [Raie (crue), aile de raie]
    es: [Raya (cruda)]
    de: [Rochen (roh)]
    zh-Hans: [鳐鱼（生）]
    zh-Hant: [魟魚（生）]
  servings: { portion: 150 }
  similarFoodId: flounder-raw

- id: shark-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Shark (raw), dogfish]
    fr: [Roussette (crue), saumonette, requin]
    es: [Cazón (crudo), tiburón, tollo]
    de: [Hai (roh), Dornhai, Schillerlocken]
    zh-Hans: [鲨鱼肉（生）]
    zh-Hant: [鯊魚肉（生）, 鯊魚]
  servings: { portion: 150 }
  similarFoodId: swordfish-raw

- id: monkfish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Monkfish (raw)]
    fr: [Lotte (crue), baudroie]
    es: [Rape (crudo)]
    de: [Seeteufel (roh)]
    zh-Hans: [鮟鱇鱼（生）, 安康鱼]
    zh-Hant: [鮟鱇魚（生）]
  servings: { portion: 150 }
  measurements:
    - [usda-2025, 'Monkfish, raw', 70.1]

- id: perch-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Perch (cooked), freshwater bass, crappie, bluegill]
    fr: [Perche (cuite), filets de perche meunière]
    es: [Perca (cocinada)]
    de: [Barsch (gegart), Egli, Flussbarsch, Eglifilet, Viktoriabarsch]
    zh-Hans: [淡水鲈鱼（熟）, 鲈鱼, 河鲈, 加州鲈]
    zh-Hant: [淡水鱸魚（熟）, 加州鱸]
  servings: { portion: 120, fillet: 46 }
  measurements:
    - [nhc-2024, 河鲈鱼(熟), 165]

- id: perch-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Perch (raw)]
    fr: [Perche (crue)]
    es: [Perca (cruda)]
    de: [Barsch (roh)]
    zh-Hans: [淡水鲈鱼（生）, 河鲈]
    zh-Hant: [淡水鱸魚（生）]
  servings: { portion: 150, fillet: 60 }
  measurements:
    - [nhc-2024, 河鲈鱼, 133]

- id: rockfish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Rockfish (raw), ocean perch, redfish]
    fr: [Sébaste (cru), rascasse]
    es: [Gallineta (cruda), cabracho]
    de: [Rotbarsch (roh), Goldbarsch, Rotbarschfilet]
    zh-Hans: [平鲉（生）, 黑头鱼]
    zh-Hant: [平鮋（生）, 石狗公, 喜知次, 石九公]
  servings: { fillet: 150 }
  measurements:
    - [usda-2025, 'Rockfish (Mebaru), raw', 124.1]

- id: carp-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Carp (raw)]
    fr: [Carpe (crue)]
    es: [Carpa (cruda)]
    de: [Karpfen (roh), Karpfen blau, Spiegelkarpfen, Karpfenfilet, Schleie, Weihnachtskarpfen, gebackener Karpfen]
    zh-Hans: [鲤鱼（生）]
    zh-Hant: [鯉魚（生）]
  servings: { portion: 150, fillet: 218 }
  measurements:
    - [usda-2025, 'Carp, raw', 103.2]
    - [nhc-2024, 鲤鱼, 122]

- id: grass-carp-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Grass carp (cooked)]
    fr: [Carpe amour (cuite)]
    es: [Carpa herbívora (cocinada)]
    de: [Graskarpfen (gegart)]
    zh-Hans: [草鱼（熟）, 鱼, 鱼肉, 鲩鱼, 淡水鱼, 河鱼, 青鱼, 鱼片, 鱼块, 鱼类]
    zh-Hant: [草魚（熟）, 鯇魚, 淡水魚]
  servings: { portion: 120, piece: 40 }
  measurements:
    - [nhc-2024, 草鱼(熟), 162]

- id: grass-carp-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Grass carp (raw)]
    fr: [Carpe amour (crue)]
    es: [Carpa herbívora (cruda)]
    de: [Graskarpfen (roh)]
    zh-Hans: [草鱼（生）]
    zh-Hant: [草魚（生）]
  servings: { portion: 150, piece: 50 }
  measurements:
    - [nhc-2024, 草鱼, 134]

- id: crucian-carp-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Crucian carp (cooked)]
    fr: [Carassin (cuit)]
    es: [Carpín (cocinado)]
    de: [Karausche (gegart)]
    zh-Hans: [鲫鱼（熟）]
    zh-Hant: [鯽魚（熟）]
  servings: { piece: 130 }
  measurements:
    - [nhc-2024, 鲫鱼(熟), 190]

- id: crucian-carp-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Crucian carp (raw)]
    fr: [Carassin (cru)]
    es: [Carpín (crudo)]
    de: [Karausche (roh)]
    zh-Hans: [鲫鱼（生）]
    zh-Hant: [鯽魚（生）]
  servings: { piece: 160 }
  measurements:
    - [nhc-2024, 鲫鱼, 154]

- id: silver-carp-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Silver carp (raw), bighead carp]
    fr: [Carpe argentée (crue)]
    es: [Carpa plateada (cruda)]
    de: [Silberkarpfen (roh)]
    zh-Hans: [鲢鱼（生）, 白鲢, 花鲢, 胖头鱼, 鳙鱼]
    zh-Hant: [鰱魚（生）, 大頭鰱, 大頭魚]
  servings: { portion: 150, piece: 50 }
  measurements:
    - [nhc-2024, 鲢鱼, 141]

- id: hairtail-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Hairtail (raw), beltfish, cutlassfish]
    fr: [Poisson-sabre (cru)]
    es: [Pez sable (crudo)]
    de: [Degenfisch (roh), Degenfisch, Haarschwanz]
    zh-Hans: [带鱼（生）, 刀鱼]
    zh-Hant: [白帶魚（生）, 牙帶魚, 帶魚]
  servings: { portion: 150, piece: 40 }
  measurements:
    - [usda-2025, 'Beltfish, raw', 139.26]
    - [usda-2025, 'Cutlassfish (hairtail), fresh', 385.5]
    - [nhc-2024, 刀鱼, 161]

- id: yellow-croaker-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Yellow croaker (raw), croaker]
    fr: [Courbine jaune (crue)]
    es: [Corvina (cruda)]
    de: [Gelber Umberfisch (roh)]
    zh-Hans: [黄花鱼（生）, 黄鱼, 大黄鱼, 小黄鱼]
    zh-Hant: [黃魚（生）, 黃花魚, 大黃魚, 小黃魚, 白口, 黑喉, 獅頭魚, 鮸魚, 三牙]
  servings: { portion: 150, fillet: 79 }
  measurements:
    - [nhc-2024, 黄花鱼, 165]

- id: pomfret-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Golden pomfret (raw), pomfret, pompano]
    fr: [Pompaneau (cru)]
    es: [Pámpano (crudo), palometa, japuta, reineta]
    de: [Pompano (roh)]
    zh-Hans: [金鲳鱼（生）, 鲳鱼, 平鱼, 白鲳, 银鲳, 金昌鱼, 昌鱼]
    zh-Hant: [金鯧（生）, 鯧魚, 白鯧, 金鯧魚, 黑鯧, 白鯧魚, 鷹鯧, 黃立鯧, 倉魚]
  servings: { portion: 150 }
  measurements:
    - [nhc-2024, 金昌鱼, 130]

- id: saury-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Pacific saury (raw), sanma]
    fr: [Balaou du Pacifique (cru)]
    es: [Paparda (cruda)]
    de: [Makrelenhecht (roh), Sanma]
    zh-Hans: [秋刀鱼（生）]
    zh-Hant: [秋刀魚（生）]
  servings: { piece: 100 }
  measurements:
    - [usda-2025, 'Pacific saury, raw', 154.9]

- id: spanish-mackerel-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Spanish mackerel (raw), king mackerel]
    fr: [Thazard (cru)]
    es: [Sierra (cruda), carite]
    de: [Königsmakrele (roh)]
    zh-Hans: [鲅鱼（生）, 马鲛鱼]
    zh-Hant: [土魠魚（生）, 馬鮫魚, 鰆魚, 鮫魚, 白腹魚, 白北魚]
  servings: { portion: 150 }
  measurements:
    - [usda-2025, 'Mackerel, Spanish, raw', 161.95]
    - [kaneko-2014, Spanish mackerel, 139.3]
    - [nhc-2024, 鲅鱼, 214]

- id: spanish-mackerel-roasted
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Spanish mackerel (roasted)]
    fr: [Thazard (grillé)]
    es: [Sierra (asada)]
    de: [Königsmakrele (gegrillt)]
    zh-Hans: [烤鲅鱼]
    zh-Hant: [烤土魠魚]
  servings: { portion: 100 }
  measurements:
    - [nhc-2024, 鲅鱼(烤), 452]

- id: horse-mackerel-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Horse mackerel (raw), jack mackerel]
    fr: [Chinchard (cru)]
    es: [Jurel (crudo), chicharro]
    de: [Stöcker (roh), Bastardmakrele]
    zh-Hans: [竹荚鱼（生）]
    zh-Hant: [竹筴魚（生）, 四破魚, 竹莢魚, 池魚, 巴攏]
  servings: { portion: 150, piece: 70 }
  measurements:
    - [kaneko-2014, Jack mackerel, 165.3]

- id: eel-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Eel (cooked), unagi, grilled eel, smoked eel, jellied eels]
    fr: [Anguille (cuite), anguille fumée, anguille au vert, matelote d’anguille]
    es: [Anguila (cocinada)]
    de: [Aal (gegart), Räucheraal, geräucherter Aal, Aal geräuchert, Aal grün]
    zh-Hans: [鳗鱼（熟）, 烤鳗鱼]
    zh-Hant: [鰻魚（熟）, 蒲燒鰻, 蒲燒鰻魚, 烤鰻魚]
  servings: { portion: 100, fillet: 159 }
  waterContent: { foodId: eel-raw, fromPercent: 68.26, toPercent: 59.31, reference: sr26 15025 15026 }

- id: eel-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Eel (raw)]
    fr: [Anguille (crue)]
    es: [Anguila (cruda)]
    de: [Aal (roh)]
    zh-Hans: [鳗鱼（生）, 河鳗]
    zh-Hant: [鰻魚（生）, 白鰻]
  servings: { portion: 120 }
  measurements:
    - [usda-2025, 'Eel, Japanese, raw', 92.1]
    - [nhc-2024, 鳗鱼, 117]

- id: conger-eel-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Conger eel (raw), anago]
    fr: [Congre (cru)]
    es: [Congrio (crudo)]
    de: [Meeraal (roh)]
    zh-Hans: [星鳗（生）, 海鳗]
    zh-Hant: [星鰻（生）, 穴子]
  servings: { portion: 150 }
  measurements:
    - [usda-2025, 'Conger eel, fresh', 95.4]

- id: swamp-eel-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Swamp eel (raw), rice field eel]
    fr: [Anguille des rizières (crue)]
    es: [Anguila de arrozal (cruda)]
    de: [Kiemenschlitzaal (roh)]
    zh-Hans: [鳝鱼（生）, 黄鳝]
    zh-Hant: [鱔魚（生）, 黃鱔]
  servings: { portion: 100 }
  measurements:
    - [nhc-2024, 鳝鱼, 127]

- id: loach-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Loach (raw)]
    fr: [Loche (crue)]
    es: [Locha (cruda)]
    de: [Schlammpeitzger (roh)]
    zh-Hans: [泥鳅（生）]
    zh-Hant: [泥鰍（生）]
  servings: { portion: 100 }
  measurements:
    - [usda-2025, 'Weather loach, raw', 136.1]
    - [nhc-2024, 泥鳅鱼, 247]

- id: yellowtail-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Yellowtail (raw), hamachi, amberjack]
    fr: [Sériole (crue)]
    es: [Pez limón (crudo), seriola]
    de: [Gelbschwanzmakrele (roh), Hamachi]
    zh-Hans: [鰤鱼（生）]
    zh-Hant: [青甘（生）, 鰤魚, 油甘魚, 紅甘, 紅魽, 青魽]
  servings: { portion: 100, slice: 15 }
  measurements:
    - [usda-2025, 'Yellowtail (amberjack), raw', 120.8]
    - [usda-2025, 'Yellowtail, young, fresh', 152.5]

- id: bonito-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Bonito (raw), skipjack]
    fr: [Bonite (crue), listao]
    es: [Bonito (crudo), listado, barrilete]
    de: [Bonito (roh)]
    zh-Hans: [鲣鱼（生）]
    zh-Hant: [鰹魚（生）, 鰹魚半敲燒, 炙燒鰹魚]
  servings: { portion: 100, slice: 15 }
  measurements:
    - [usda-2025, 'Tuna (Bonito), raw', 211.2]

- id: turbot-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Turbot (raw), brill]
    fr: [Turbot (cru)]
    es: [Rodaballo (crudo)]
    de: [Steinbutt (roh)]
    zh-Hans: [多宝鱼（生）, 大菱鲆]
    zh-Hant: [多寶魚（生）]
  servings: { portion: 150 }
  measurements:
    - [usda-2025, 'Turbot, European, raw', 112.21]
    - [nhc-2024, 多宝鱼, 70]

- id: sablefish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Sablefish (raw), black cod]
    fr: [Morue charbonnière (crue)]
    es: [Bacalao negro (crudo)]
    de: [Kohlenfisch (roh)]
    zh-Hans: [银鳕鱼（生）]
    zh-Hant: [銀鱈（生）, 銀鱈魚, 圓鱈, 黑鱈]
  servings: { fillet: 150 }
  measurements:
    - [usda-2025, 'Sablefish meat, raw', 123.4]
    - [cfct-2019, 银鳕鱼, 65]

- id: lake-whitefish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Lake whitefish (raw), whitefish]
    fr: [Corégone (cru), féra]
    es: [Corégono (crudo)]
    de: [Felchen (roh), Renke, Maräne, Felchenfilet, Reinanke, Bodenseefelchen]
    zh-Hans: [白鲑（生）]
    zh-Hant: [白鮭（生）]
  servings: { fillet: 150 }
  measurements:
    - [usda-2025, 'Whitefish, raw', 122.25]

- id: snakehead-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Snakehead (cooked)]
    fr: [Poisson à tête de serpent (cuit)]
    es: [Pez cabeza de serpiente (cocinado)]
    de: [Schlangenkopffisch (gegart)]
    zh-Hans: [黑鱼（熟）]
    zh-Hant: [烏鱧（熟）]
  servings: { portion: 120 }
  measurements:
    - [nhc-2024, 黑鱼(熟), 214]

- id: snakehead-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Snakehead (raw)]
    fr: [Poisson à tête de serpent (cru)]
    es: [Pez cabeza de serpiente (crudo)]
    de: [Schlangenkopffisch (roh)]
    zh-Hans: [黑鱼（生）, 乌鳢]
    zh-Hant: [烏鱧（生）, 鱧魚, 烏鱧魚]
  servings: { portion: 150 }
  measurements:
    - [nhc-2024, 黑鱼, 169]

- id: mandarin-fish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Chinese perch (raw), mandarin fish]
    fr: [Perche chinoise (crue)]
    es: [Perca china (cruda)]
    de: [Chinabarsch (roh)]
    zh-Hans: [鳜鱼（生）, 桂鱼]
    zh-Hant: [鱖魚（生）, 桂花魚]
  servings: { portion: 150 }
  measurements:
    - [nhc-2024, 桂鱼, 121]

- id: wuchang-bream-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Wuchang bream (raw)]
    fr: [Brème de Wuchang (crue)]
    es: [Brema de Wuchang (cruda)]
    de: [Wuchang-Brasse (roh)]
    zh-Hans: [武昌鱼（生）, 鳊鱼]
    zh-Hant: [武昌魚（生）]
  servings: { portion: 150 }
  measurements:
    - [nhc-2024, 武昌鱼, 128]

- id: culter-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Topmouth culter (cooked)]
    fr: [Culter (cuit)]
    es: [Culter (cocinado)]
    de: [Chinesischer Raubkarpfen (gegart)]
    zh-Hans: [白鱼（熟）]
    zh-Hant: [翹嘴鮊（熟）]
  servings: { portion: 120 }
  measurements:
    - [nhc-2024, 白鱼(熟), 160]

- id: culter-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Topmouth culter (raw)]
    fr: [Culter (cru)]
    es: [Culter (crudo)]
    de: [Chinesischer Raubkarpfen (roh)]
    zh-Hans: [白鱼（生）, 翘嘴鱼]
    zh-Hant: [翹嘴鮊（生）, 曲腰魚, 總統魚]
  servings: { portion: 150 }
  measurements:
    - [nhc-2024, 白鱼, 153]

- id: sturgeon-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Sturgeon (cooked)]
    fr: [Esturgeon (cuit)]
    es: [Esturión (cocinado)]
    de: [Stör (gegart)]
    zh-Hans: [鲟鱼（熟）]
    zh-Hant: [鱘龍魚（熟）]
  servings: { portion: 120 }
  measurements:
    - [nhc-2024, 鲟鱼(熟), 202]

- id: sturgeon-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Sturgeon (raw)]
    fr: [Esturgeon (cru)]
    es: [Esturión (crudo)]
    de: [Stör (roh)]
    zh-Hans: [鲟鱼（生）]
    zh-Hant: [鱘龍魚（生）]
  servings: { portion: 150 }
  measurements:
    - [nhc-2024, 鲟鱼, 114]

- id: mullet-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Grey mullet (raw), mullet]
    fr: [Mulet (cru)]
    es: [Mújol (crudo), lisa, pejerrey]
    de: [Meeräsche (roh)]
    zh-Hans: [梭鱼（生）, 鲻鱼]
    zh-Hant: [烏魚（生）, 烏頭, 豆仔魚, 烏頭魚]
  servings: { fillet: 119 }
  measurements:
    - [nhc-2024, 梭鱼, 137]

- id: gurnard-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Gurnard (raw), sea robin]
    fr: [Grondin (cru)]
    es: [Rubio (crudo)]
    de: [Knurrhahn (roh)]
    zh-Hans: [红头鱼（生）, 红娘鱼]
    zh-Hant: [角魚（生）]
  servings: { portion: 150 }
  measurements:
    - [nhc-2024, 红头鱼, 195]

- id: threadfin-bream-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Threadfin bream (raw)]
    fr: [Cohana (cru)]
    es: [Baga (cruda)]
    de: [Scheinschnapper (roh)]
    zh-Hans: [金线鱼（生）, 红线鱼, 红衫鱼]
    zh-Hant: [金線魚（生）, 紅衫魚]
  servings: { portion: 150 }
  measurements:
    - [nhc-2024, 红线鱼, 136]

- id: pufferfish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Pufferfish (raw), fugu]
    fr: [Fugu (cru)]
    es: [Pez globo (crudo)]
    de: [Kugelfisch (roh)]
    zh-Hans: [河豚（生）]
    zh-Hant: [河豚（生）]
  servings: { portion: 100 }
  measurements:
    - [cfct-2019, 河豚, 129]

- id: pufferfish-cooked
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Pufferfish (cooked)]
    fr: [Fugu (cuit)]
    es: [Pez globo (cocinado)]
    de: [Kugelfisch (gegart)]
    zh-Hans: [河豚（熟）]
    zh-Hant: [河豚（熟）]
  servings: { portion: 100 }
  measurements:
    - [cfct-2019, 河豚（熟）, 78]

- id: arabesque-greenling-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Arabesque greenling (raw), hokke, Atka mackerel]
    fr: [Hokke (poisson cru), hokke, terpuga arabesque]
    es: [Hokke (pescado crudo), hokke, lorcha de Ojotsk]
    de: [Hokke (roh), Hokke, Atka-Makrele]
    zh-Hans: [远东多线鱼（生）]
    zh-Hant: [花魚（生）, 遠東多線魚]
  servings: { fillet: 120 }
  measurements:
    - [usda-2025, 'Arabesque greenling, raw', 150]

- id: fat-greenling-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Fat greenling (raw), ainame]
    fr: [Ainame (poisson cru), ainame, sourcil du Japon]
    es: [Ainame (pescado crudo), ainame, lorcha japonesa]
    de: [Ainame (roh), Ainame, Japanischer Grünling]
    zh-Hans: [大泷六线鱼（生）]
    zh-Hant: [大瀧六線魚（生）]
  servings: { fillet: 120 }
  measurements:
    - [usda-2025, 'Fat greenling, raw', 129.2]

- id: ayu-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Ayu (raw), sweetfish]
    fr: [Ayu (cru)]
    es: [Ayu (crudo)]
    de: [Ayu (roh)]
    zh-Hans: [香鱼（生）]
    zh-Hant: [香魚（生）]
  servings: { piece: 50 }
  measurements:
    - [usda-2025, 'Ayu, raw', 133.1]

- id: barracuda-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Barracuda (raw)]
    fr: [Barracuda (cru)]
    es: [Barracuda (cruda), espetón]
    de: [Barrakuda (roh)]
    zh-Hans: [梭子鱼（生）]
    zh-Hant: [金梭魚（生）, 尖梭]
  servings: { portion: 150 }
  measurements:
    - [usda-2025, 'Barracuda, raw', 147.9]

- id: flying-fish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Flying fish (raw)]
    fr: [Poisson volant (cru)]
    es: [Pez volador (crudo)]
    de: [Fliegender Fisch (roh)]
    zh-Hans: [飞鱼（生）]
    zh-Hant: [飛魚（生）]
  servings: { portion: 150 }
  measurements:
    - [usda-2025, 'Flying fish, raw', 154.2]

- id: gnomefish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Gnomefish (raw), mutsu]
    fr: [Mutsu (cru)]
    es: [Mutsu (crudo)]
    de: [Gnomenfisch (roh), Mutsu]
    zh-Hans: [牛眼鯥（生）]
    zh-Hant: [牛眼鯥（生）]
  servings: { fillet: 120 }
  measurements:
    - [usda-2025, 'Gnomefish, meat, raw', 150.7]

- id: grunt-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Striped pigfish (raw), isaki, grunt]
    fr: [Grondeur japonais (cru), isaki]
    es: [Ronco japonés (crudo), isaki]
    de: [Isaki (roh), Isaki, Grunzer, Grunzerfisch]
    zh-Hans: [三线矶鲈（生）]
    zh-Hant: [黃雞魚（生）, 三線磯鱸]
  servings: { fillet: 120 }
  measurements:
    - [usda-2025, 'Pigfish, striped, raw', 149.1]

- id: sandfish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Sailfin sandfish (raw), hatahata]
    fr: [Hatahata (cru)]
    es: [Hatahata (crudo)]
    de: [Japanischer Sandfisch (roh), Hatahata]
    zh-Hans: [日本叉牙鱼（生）]
    zh-Hant: [日本叉牙魚（生）]
  servings: { portion: 100 }
  measurements:
    - [usda-2025, 'Sailfin sandfish, raw', 98.4]

- id: gizzard-shad-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Gizzard shad (raw), kohada, shad]
    fr: [Alose (crue)]
    es: [Alosa (cruda)]
    de: [Kohada (roh), Kohada, Konoshiro]
    zh-Hans: [斑鰶（生）]
    zh-Hant: [窩斑鰶（生）, 小鰭]
  servings: { portion: 100 }
  measurements:
    - [usda-2025, 'Shad, dotted gizzard', 186.8]

- id: smelt-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Smelt (raw), wakasagi]
    fr: [Éperlan (cru)]
    es: [Eperlano (crudo)]
    de: [Stint (roh)]
    zh-Hans: [公鱼（生）]
    zh-Hant: [公魚（生）, 西太公魚]
  servings: { portion: 100, piece: 10 }
  measurements:
    - [usda-2025, 'Smelt, raw', 94.9]

- id: tilefish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Tilefish (raw), amadai]
    fr: [Tile japonais (cru), amadai]
    es: [Blanquillo japonés (crudo), amadai]
    de: [Ziegelbarsch (roh), Amadai]
    zh-Hans: [马头鱼（生）, 方头鱼]
    zh-Hant: [馬頭魚（生）, 甘鯛]
  servings: { fillet: 150 }
  measurements:
    - [usda-2025, 'Tilefish, raw', 119.5]

- id: sillago-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Japanese whiting (raw), sillago, kisu]
    fr: [Sillago (cru)]
    es: [Sillago (crudo)]
    de: [Sillago (roh), Kisu]
    zh-Hans: [沙钻鱼（生）, 沙尖鱼]
    zh-Hant: [沙鮻（生）, 沙梭]
  servings: { portion: 100 }
  measurements:
    - [usda-2025, 'Whiting (Sillaginidae), raw', 144.1]

- id: icefish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Chinese icefish (raw), noodlefish]
    fr: [Poisson-nouille (cru), poisson-nouille, salangidé]
    es: [Pez fideo (crudo)]
    de: [Nudelfisch (roh)]
    zh-Hans: [银鱼（生）]
    zh-Hant: [銀魚（生）, 白飯魚]
  servings: { portion: 50 }
  measurements:
    - [nhc-2024, 银鱼, 23]

- id: icefish-dried
  category: fish
  mealRole: protein
  preparation: dried
  frequency: rare
  names:
    en: [Chinese icefish (dried)]
    fr: [Poisson-nouille (séché), salangidé séché]
    es: [Pez fideo (seco)]
    de: [Nudelfisch (getrocknet)]
    zh-Hans: [银鱼（干）, 银鱼干, 面条鱼干]
    zh-Hant: [銀魚（乾）, 麵條魚乾]
  servings: { portion: 15 }
  measurements:
    - [nhc-2024, 面条鱼(干), 383]

- id: fish-balls
  category: fish
  mealRole: protein
  preparation: ready
  frequency: common
  names:
    en: [Fish balls, tsumire]
    fr: [Boulettes de poisson]
    es: [Bolas de pescado]
    de: [Fischbällchen]
    zh-Hans: [鱼丸, 鱼蛋]
    zh-Hant: [魚丸, 魚蛋, 咖喱魚蛋, 鯪魚球, 虱目魚丸, 魚漿, 魚滑]
  servings: { portion: 90, piece: 15, skewer: 60 }
  measurements:
    - [usda-2025, 'Fish ball, processed', 67.7]

- id: surimi-sticks
  category: fish
  mealRole: protein
  preparation: ready
  frequency: common
  names:
    en: [Crab sticks, imitation crab, surimi]
    fr: [Surimi, bâtonnets de surimi]
    es: [Palitos de cangrejo, surimi, gulas, kanikama, palitos de mar]
    de: [Surimi, Krebsfleischimitat]
    zh-Hans: [蟹棒, 蟹柳, 蟹肉棒]
    zh-Hant: [蟹味棒, 蟹肉棒, 蟹柳]
  servings: { portion: 85, piece: 17 }
  similarFoodId: chikuwa

- id: kamaboko
  category: fish
  mealRole: protein
  preparation: ready
  frequency: rare
  names:
    en: [Kamaboko (steamed fish cake)]
    fr: [Kamaboko]
    es: [Kamaboko]
    de: [Kamaboko]
    zh-Hans: [鱼板, 鱼糕]
    zh-Hant: [魚板, 魚糕, 蒲鉾]
  servings: { portion: 50, slice: 12 }
  measurements:
    - [usda-2025, 'Fish product (kamaboko), processed', 26.4]

- id: sasakamaboko
  category: fish
  mealRole: protein
  preparation: ready
  frequency: rare
  names:
    en: [Sasakamaboko (grilled fish cake)]
    fr: [Sasakamaboko]
    es: [Sasakamaboko]
    de: [Sasakamaboko]
    zh-Hans: [竹叶鱼板]
    zh-Hant: [竹葉魚板]
  servings: { piece: 30 }
  measurements:
    - [usda-2025, 'Fish product (sasakamaboko), processed', 47.8]

- id: narutomaki
  category: fish
  mealRole: protein
  preparation: ready
  frequency: rare
  names:
    en: [Narutomaki]
    fr: [Narutomaki]
    es: [Narutomaki]
    de: [Narutomaki]
    zh-Hans: [鸣门卷]
    zh-Hant: [鳴門卷]
  servings: { portion: 20, slice: 5 }
  measurements:
    - [usda-2025, 'Fish product (narutomaki), processed', 32.4]

- id: hanpen
  category: fish
  mealRole: protein
  preparation: ready
  frequency: rare
  names:
    en: [Hanpen]
    fr: [Hanpen]
    es: [Hanpen]
    de: [Hanpen]
    zh-Hans: [半片鱼糕]
    zh-Hant: [半片, 鱈寶]
  servings: { piece: 100 }
  measurements:
    - [usda-2025, 'Fish product (hanpen), processed', 12.5]

- id: satsuma-age
  category: fish
  mealRole: protein
  preparation: ready
  frequency: common
  names:
    en: [Satsuma-age (fried fish cake), eomuk]
    fr: [Satsuma-age]
    es: [Satsuma-age]
    de: [Satsuma-age]
    zh-Hans: [炸鱼饼, 甜不辣, 鱼豆腐]
    zh-Hant: [甜不辣, 黑輪, 魚豆腐, 炸魚漿片, 炸甜不辣, 烤甜不辣, 薩摩炸魚餅, 薩摩揚, 基隆天婦羅, 旗魚黑輪]
  servings: { portion: 100, piece: 35 }
  measurements:
    - [usda-2025, 'Fish product (Satsuma age), processed', 21.5]

- id: chikuwa
  category: fish
  mealRole: protein
  preparation: ready
  frequency: rare
  names:
    en: [Chikuwa]
    fr: [Chikuwa]
    es: [Chikuwa]
    de: [Chikuwa]
    zh-Hans: [竹轮]
    zh-Hant: [竹輪, 吉古拉]
  servings: { piece: 30 }
  measurements:
    - [usda-2025, 'Fishcake tube, processed', 47.7]

- id: fish-sausage
  category: fish
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Fish sausage]
    fr: [Saucisse de poisson]
    es: [Salchicha de pescado]
    de: [Fischwurst]
    zh-Hans: [鱼肉肠, 鱼肠]
    zh-Hant: [魚肉香腸, 魚肉腸]
  servings: { piece: 70 }
  measurements:
    - [usda-2025, 'Fish sausage, processed', 22.7]

- id: fish-floss
  category: fish
  mealRole: savorySpread
  preparation: dried
  frequency: rare
  names:
    en: [Fish floss]
    fr: [Poisson séché effiloché]
    es: [Pescado seco deshebrado]
    de: [Fischwatte]
    zh-Hans: [鱼松, 鱼肉松]
    zh-Hant: [魚鬆]
  servings: { portion: 15, tablespoon: 8 }
  measurements:
    - [nhc-2024, 鱼肉松, 131]

- id: fish-fillet-snack
  category: fish
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Dried fish fillet snack, fish jerky]
    fr: [Filet de poisson séché à grignoter]
    es: [Aperitivo de pescado seco]
    de: [Trockenfisch-Snack]
    zh-Hans: [烤鱼片, 鱼干片]
    zh-Hant: [香魚片, 魚乾片]
  servings: { packet: 30 }
  measurements:
    - [nhc-2024, 鱼片(烤), 188]
    - [nhc-2024, 鱼片, 169]

- id: cod-roasted-snack
  category: fish
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Dry-roasted cod snack]
    fr: [Cabillaud séché grillé]
    es: [Aperitivo de bacalao tostado]
    de: [Gerösteter Kabeljau-Snack]
    zh-Hans: [烤鳕鱼片]
    zh-Hant: [烤鱈魚片]
  servings: { packet: 30 }
  measurements:
    - [nhc-2024, 鳕鱼(烤), 230]

- id: grenadier-anchovy-spicy
  category: fish
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Spicy grenadier anchovies]
    fr: [Anchois chinois épicés]
    es: [Anchoas chinas picantes]
    de: [Scharfe chinesische Sardellen]
    zh-Hans: [香辣凤尾鱼, 凤尾鱼]
    zh-Hant: [香辣鳳尾魚, 鳳尾魚]
  servings: { portion: 50 }
  measurements:
    - [nhc-2024, 凤尾鱼(香辣), 263]

- id: anchovy-dried
  category: fish
  mealRole: snack
  preparation: dried
  frequency: common
  names:
    en: [Anchovies (dried), ikan bilis]
    fr: [Anchois (séchés)]
    es: [Anchoas (secas), charales]
    de: [Sardellen (getrocknet)]
    zh-Hans: [鳀鱼干, 小鱼干]
    zh-Hant: [小魚乾, 丁香魚乾, 鯷魚乾]
  servings: { handful: 10 }
  measurements:
    - [usda-2025, 'Anchovy, dried', 1109]

- id: sardine-baby-dried
  category: fish
  mealRole: snack
  preparation: dried
  frequency: rare
  names:
    en: [Niboshi (dried baby sardines)]
    fr: [Niboshi (petites sardines séchées)]
    es: [Niboshi (sardinitas secas)]
    de: [Niboshi (getrocknete Jungsardinen)]
    zh-Hans: [小沙丁鱼干]
    zh-Hant: [小沙丁魚乾]
  servings: { handful: 10 }
  measurements:
    - [usda-2025, 'Sardine, baby, dried', 746]

- id: whitebait-dried
  category: fish
  mealRole: protein
  preparation: dried
  frequency: rare
  names:
    en: [Whitebait (dried), shirasu]
    fr: [Alevins (séchés), shirasu]
    es: [Alevines (secos), shirasu]
    de: [Jungfische (getrocknet), Shirasu]
    zh-Hans: [小白鱼干, 白饭鱼干, 吻仔鱼]
    zh-Hant: [吻仔魚（乾）, 魩仔魚, 吻仔魚乾]
  servings: { portion: 15, tablespoon: 5 }
  measurements:
    - [usda-2025, 'Whitebait, dried', 471.1]

- id: bonito-flakes
  category: fish
  mealRole: seasoning
  preparation: dried
  frequency: rare
  names:
    en: [Bonito flakes, katsuobushi]
    fr: [Bonite séchée, katsuobushi]
    es: [Copos de bonito, katsuobushi]
    de: [Bonitoflocken, Katsuobushi]
    zh-Hans: [木鱼花, 柴鱼片]
    zh-Hant: [柴魚片, 木魚花]
  servings: { packet: 3, pinch: 1 }
  measurements:
    - [usda-2025, 'Bonito, dried', 492.9]

- id: sardine-half-dried
  category: fish
  mealRole: protein
  preparation: cured
  frequency: rare
  names:
    en: [Half-dried sardine]
    fr: [Sardine demi-séchée]
    es: [Sardina semiseca]
    de: [Halbgetrocknete Sardine]
    zh-Hans: [沙丁鱼一夜干]
    zh-Hant: [沙丁魚一夜干]
  servings: { portion: 50, piece: 25 }
  measurements:
    - [usda-2025, 'Sardine, half-dried', 305.3]

- id: horse-mackerel-half-dried
  category: fish
  mealRole: protein
  preparation: cured
  frequency: rare
  names:
    en: [Half-dried horse mackerel]
    fr: [Chinchard demi-séché]
    es: [Jurel semiseco]
    de: [Halbgetrockneter Stöcker]
    zh-Hans: [竹荚鱼一夜干]
    zh-Hant: [竹筴魚一夜干]
  servings: { piece: 60 }
  measurements:
    - [usda-2025, 'Mackerel, jack, half-dried', 245.9]

- id: saury-half-dried
  category: fish
  mealRole: protein
  preparation: cured
  frequency: rare
  names:
    en: [Half-dried saury]
    fr: [Balaou demi-séché]
    es: [Paparda semiseca]
    de: [Halbgetrockneter Makrelenhecht]
    zh-Hans: [秋刀鱼一夜干]
    zh-Hant: [秋刀魚一夜干]
  servings: { piece: 90 }
  measurements:
    - [usda-2025, 'Pacific saury, half-dried', 209.1]

- id: shishamo
  category: fish
  mealRole: protein
  preparation: cured
  frequency: rare
  names:
    en: [Shishamo (with roe), capelin]
    fr: [Shishamo, capelan]
    es: [Shishamo, capelán]
    de: [Shishamo, Lodde]
    zh-Hans: [多春鱼]
    zh-Hant: [柳葉魚, 喜相逢, 多春魚]
  servings: { portion: 60, piece: 20 }
  measurements:
    - [usda-2025, 'Shishamo with roe, half-dried', 149.6]

- id: mackerel-fermented
  category: fish
  mealRole: smallDish
  preparation: cured
  frequency: rare
  names:
    en: [Heshiko (fermented mackerel)]
    fr: [Heshiko (maquereau fermenté)]
    es: [Heshiko (caballa fermentada)]
    de: [Heshiko (fermentierte Makrele)]
    zh-Hans: [米糠腌鲭鱼]
    zh-Hant: [米糠漬鯖魚]
  servings: { portion: 20 }
  measurements:
    - [usda-2025, 'Mackerel, fermented (Heshiko)', 207]

- id: sardine-fermented
  category: fish
  mealRole: smallDish
  preparation: cured
  frequency: rare
  names:
    en: [Heshiko (fermented sardine)]
    fr: [Heshiko (sardine fermentée)]
    es: [Heshiko (sardina fermentada)]
    de: [Heshiko (fermentierte Sardine)]
    zh-Hans: [米糠腌沙丁鱼]
    zh-Hant: [米糠漬沙丁魚]
  servings: { portion: 20 }
  measurements:
    - [usda-2025, 'Sardine, fermented (Heshiko)', 116.3]

- id: fish-roe
  category: fish
  mealRole: smallDish
  preparation: raw
  frequency: common
  names:
    en: [Fish roe, salmon roe, ikura, cod roe]
    fr: [Œufs de poisson, œufs de saumon, œufs de lump]
    es: [Huevas de pescado, huevas de salmón, huevas de merluza, huevas de bacalao, huevas aliñadas]
    de: [Fischrogen, Rogen, Lachskaviar, Seehasenrogen, Forellenkaviar]
    zh-Hans: [鱼子, 鱼籽, 三文鱼籽]
    zh-Hant: [魚卵, 鮭魚卵, 三文魚籽, 鯡魚卵, 魚子, 鱈魚卵, 魚春]
  servings: { portion: 30, tablespoon: 14 }
  measurements:
    - [usda-2025, 'Roe, mixed species, raw', 80.79]
    - [nhc-2024, 大马哈鱼籽, 136]

- id: caviar
  category: fish
  mealRole: smallDish
  preparation: cured
  frequency: rare
  names:
    en: [Caviar]
    fr: [Caviar]
    es: [Caviar]
    de: [Kaviar]
    zh-Hans: [鱼子酱]
    zh-Hant: [魚子醬]
  servings: { tablespoon: 16, teaspoon: 5 }
  similarFoodId: fish-roe

- id: flying-fish-roe
  category: fish
  mealRole: smallDish
  preparation: cured
  frequency: rare
  names:
    en: [Flying fish roe, tobiko]
    fr: [Œufs de poisson volant, tobiko]
    es: [Huevas de pez volador, tobiko]
    de: [Tobiko, Flugfischrogen]
    zh-Hans: [飞鱼籽]
    zh-Hant: [飛魚卵, 飛魚籽, 蝦卵, 蟹籽, 蟹子]
  servings: { tablespoon: 14, teaspoon: 5 }
  measurements:
    - [usda-2025, 'Roe, flying fish, in soy sauce', 91.6]

- id: cod-milt
  category: fish
  mealRole: smallDish
  preparation: raw
  frequency: rare
  names:
    en: [Cod milt, shirako]
    fr: [Laitance de cabillaud]
    es: [Lecha de bacalao]
    de: [Kabeljau-Shirako, Fischmilch]
    zh-Hans: [鳕鱼白子, 鱼白]
    zh-Hant: [鱈魚白子, 白子]
  servings: { portion: 50 }
  isOrganMeat: true
  measurements:
    - [usda-2025, 'Milt, cod', 559.9]

- id: pufferfish-milt
  category: fish
  mealRole: smallDish
  preparation: raw
  frequency: rare
  names:
    en: [Pufferfish milt]
    fr: [Laitance de fugu]
    es: [Lecha de pez globo]
    de: [Kugelfisch-Shirako]
    zh-Hans: [河豚白子]
    zh-Hant: [河豚白子]
  servings: { portion: 50 }
  isOrganMeat: true
  measurements:
    - [usda-2025, 'Milt, globefish', 375.4]

- id: grunt-milt
  category: fish
  mealRole: smallDish
  preparation: raw
  frequency: rare
  names:
    en: [Striped pigfish milt]
    fr: [Laitance de grondeur]
    es: [Lecha de ronco]
    de: [Isaki-Shirako]
    zh-Hans: [三线矶鲈白子]
    zh-Hant: [黃雞魚白子]
  servings: { portion: 50 }
  isOrganMeat: true
  measurements:
    - [usda-2025, 'Milt, pigfish, striped, raw', 306.1]

- id: monkfish-liver-steamed
  category: fish
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Monkfish liver (steamed), ankimo]
    fr: [Foie de lotte (vapeur)]
    es: [Hígado de rape (al vapor)]
    de: [Seeteufelleber (gedämpft)]
    zh-Hans: [鮟鱇鱼肝（蒸）]
    zh-Hant: [鮟鱇魚肝（蒸）]
  servings: { portion: 30 }
  isOrganMeat: true
  measurements:
    - [usda-2025, 'Monkfish liver, steamed', 398.7]

- id: monkfish-liver-raw
  category: fish
  mealRole: smallDish
  preparation: raw
  frequency: rare
  names:
    en: [Monkfish liver (raw)]
    fr: [Foie de lotte (cru)]
    es: [Hígado de rape (crudo)]
    de: [Seeteufelleber (roh)]
    zh-Hans: [鮟鱇鱼肝（生）]
    zh-Hant: [鮟鱇魚肝（生）]
  servings: { portion: 40 }
  isOrganMeat: true
  measurements:
    - [usda-2025, 'Monkfish liver, raw', 104.2]

- id: fish-liver
  category: fish
  mealRole: smallDish
  preparation: raw
  frequency: rare
  names:
    en: [Fish liver, sea bass liver, turbot liver, cod liver]
    fr: [Foie de poisson, foie de morue]
    es: [Hígado de pescado]
    de: [Fischleber, Dorschleber]
    zh-Hans: [鱼肝]
    zh-Hant: [魚肝]
  servings: { portion: 40 }
  isOrganMeat: true
  measurements:
    - [usda-2025, 'Seabass, Japanese, liver, raw', 217.69]
    - [usda-2025, 'Turbot liver, raw', 264.33]
    - [nhc-2024, 鱼肝, 185]

- id: mackerel-skin-raw
  category: fish
  mealRole: smallDish
  preparation: raw
  frequency: rare
  names:
    en: [Mackerel skin (raw)]
    fr: [Peau de maquereau (crue)]
    es: [Piel de caballa (cruda)]
    de: [Makrelenhaut (roh)]
    zh-Hans: [鲭鱼皮（生）]
    zh-Hant: [鯖魚皮（生）]
  servings: { portion: 20 }
  measurements:
    - [usda-2025, 'Mackerel, Japanese, skin, raw', 1175]

- id: sea-bass-skin-raw
  category: fish
  mealRole: smallDish
  preparation: raw
  frequency: rare
  names:
    en: [Sea bass skin (raw)]
    fr: [Peau de bar (crue)]
    es: [Piel de lubina (cruda)]
    de: [Wolfsbarschhaut (roh)]
    zh-Hans: [海鲈鱼皮（生）]
    zh-Hant: [海鱸魚皮（生）]
  servings: { portion: 20 }
  measurements:
    - [usda-2025, 'Seabass, Japanese, skin, raw', 1399.71]

- id: gnomefish-skin-raw
  category: fish
  mealRole: smallDish
  preparation: raw
  frequency: rare
  names:
    en: [Gnomefish skin (raw)]
    fr: [Peau de mutsu (crue)]
    es: [Piel de mutsu (cruda)]
    de: [Gnomenfischhaut (roh)]
    zh-Hans: [牛眼鯥鱼皮（生）]
    zh-Hant: [牛眼鯥魚皮（生）]
  servings: { portion: 20 }
  measurements:
    - [usda-2025, 'Gnomefish, skin, raw', 382.6]

- id: sablefish-skin-raw
  category: fish
  mealRole: smallDish
  preparation: raw
  frequency: rare
  names:
    en: [Sablefish skin (raw)]
    fr: [Peau de morue charbonnière (crue)]
    es: [Piel de bacalao negro (cruda)]
    de: [Kohlenfischhaut (roh)]
    zh-Hans: [银鳕鱼皮（生）]
    zh-Hant: [銀鱈魚皮（生）]
  servings: { portion: 20 }
  measurements:
    - [usda-2025, 'Sablefish skin, raw', 66.9]

- id: turbot-skin-raw
  category: fish
  mealRole: smallDish
  preparation: raw
  frequency: rare
  names:
    en: [Turbot skin (raw)]
    fr: [Peau de turbot (crue)]
    es: [Piel de rodaballo (cruda)]
    de: [Steinbutthaut (roh)]
    zh-Hans: [多宝鱼皮（生）]
    zh-Hant: [多寶魚皮（生）]
  servings: { portion: 20 }
  measurements:
    - [usda-2025, 'Turbot skin, raw', 142.1]

- id: engawa
  category: fish
  mealRole: smallDish
  preparation: raw
  frequency: rare
  names:
    en: [Engawa (fin muscle)]
    fr: [Engawa]
    es: [Engawa]
    de: [Engawa]
    zh-Hans: [鳍边肉]
    zh-Hant: [鰭邊肉, 緣側]
  servings: { portion: 30, slice: 10 }
  measurements:
    - [usda-2025, Engawa (flesh of fish fins), 19]

- id: shark-fin-dried
  category: fish
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Shark fin (dried)]
    fr: [Aileron de requin (séché)]
    es: [Aleta de tiburón (seca)]
    de: [Haiflosse (getrocknet)]
    zh-Hans: [鱼翅（干）]
    zh-Hant: [魚翅（乾）]
  servings: { portion: 10 }
  measurements:
    - [cfct-2019, 鱼翅（干）, 174]

- id: shark-fin-soaked
  category: fish
  mealRole: cookingIngredient
  preparation: soaked
  frequency: rare
  names:
    en: [Shark fin (soaked)]
    fr: [Aileron de requin (réhydraté)]
    es: [Aleta de tiburón (remojada)]
    de: [Haiflosse (eingeweicht)]
    zh-Hans: [鱼翅（泡发）]
    zh-Hant: [魚翅（泡發）]
  servings: { portion: 50 }
  measurements:
    - [cfct-2019, 鱼翅（发后）, 36]

- id: shark-fin-smoked
  category: fish
  mealRole: smallDish
  preparation: cured
  frequency: rare
  names:
    en: [Shark fin (smoked)]
    fr: [Aileron de requin (fumé)]
    es: [Aleta de tiburón (ahumada)]
    de: [Haiflosse (geräuchert)]
    zh-Hans: [熏鲨鱼翅]
    zh-Hant: [煙燻鯊魚翅]
  servings: { portion: 50 }
  measurements:
    - [cfct-2019, 熏鲨鱼翅（俄式）, 116]

- id: lutefisk
  category: fish
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Lutefisk]
    fr: [Lutefisk]
    es: [Lutefisk]
    de: [Lutefisk, Laugenfisch]
    zh-Hans: [北欧碱渍鱼]
    zh-Hant: [北歐鹼漬魚]
  servings: { portion: 200 }
  recipe:
    origin: project
    ingredients: { cod-cooked: 100 }

- id: mojama
  category: fish
  mealRole: coldCut
  preparation: cured
  frequency: rare
  names:
    en: [Mojama (salt-cured tuna)]
    fr: [Mojama (thon séché)]
    es: [Mojama, mojama de atún]
    de: [Mojama (luftgetrockneter Thunfisch)]
    zh-Hans: [西班牙风干金枪鱼]
    zh-Hant: [西班牙風乾鮪魚]
  servings: { portion: 30, slice: 6 }
  waterContent: { foodId: tuna-raw, fromPercent: 74.03, toPercent: 43, reference: sr26 15127 83110 }

- id: haddock-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Haddock (raw)]
    fr: [Églefin (cru)]
    es: [Eglefino (crudo)]
    de: [Schellfisch (roh)]
    zh-Hans: [黑线鳕（生）]
    zh-Hant: [黑線鱈（生）]
  servings: { fillet: 193, portion: 150 }
  similarFoodId: cod-raw

- id: john-dory-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [John Dory (raw)]
    fr: [Saint-pierre (cru)]
    es: [Pez de San Pedro (crudo)]
    de: [Petersfisch (roh)]
    zh-Hans: [海鲂（生）]
    zh-Hant: [海魴（生）, 海魴, 日本的鯛]
  servings: { fillet: 150 }
  similarFoodId: flounder-raw

- id: ling-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Ling (raw), lingcod, cusk]
    fr: [Lingue (crue), julienne]
    es: [Maruca (cruda)]
    de: [Lengfisch (roh), Leng]
    zh-Hans: [舒鳕（生）]
    zh-Hant: [魣鱈（生）]
  servings: { fillet: 150 }
  similarFoodId: rockfish-raw

- id: wahoo-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Wahoo (raw), ono]
    fr: [Thazard noir (cru)]
    es: [Peto (crudo)]
    de: [Wahoo (roh)]
    zh-Hans: [刺鲅（生）]
    zh-Hant: [石喬（生）, 棘鰆]
  servings: { steak: 170 }
  similarFoodId: spanish-mackerel-raw

- id: bluefish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Bluefish (raw)]
    fr: [Tassergal (cru)]
    es: [Anjova (cruda)]
    de: [Blaufisch (roh)]
    zh-Hans: [扁鲹（生）]
    zh-Hant: [扁鰺（生）]
  servings: { fillet: 150 }
  similarFoodId: mackerel-raw

- id: cobia-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Cobia (raw)]
    fr: [Cobia (cru)]
    es: [Cobia (cruda), esmedregal]
    de: [Cobia (roh), Offiziersbarsch]
    zh-Hans: [军曹鱼（生）]
    zh-Hant: [海鱺（生）, 海鱺魚]
  servings: { fillet: 150 }
  similarFoodId: yellowtail-raw

- id: threadfin-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Fourfinger threadfin (raw), threadfin]
    fr: [Barbure (cru)]
    es: [Barbudo (crudo)]
    de: [Fadenflosser (roh)]
    zh-Hans: [马友鱼（生）, 午鱼]
    zh-Hant: [午仔魚（生）, 午魚, 馬友, 馬友魚]
  servings: { portion: 150 }
  similarFoodId: yellow-croaker-raw

- id: butterfish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Japanese butterfish (raw), butterfish]
    fr: [Stromaté du Japon (cru)]
    es: [Pámpano del Pacífico (crudo)]
    de: [Japanischer Butterfisch (roh)]
    zh-Hans: [刺鲳（生）, 肉鲳]
    zh-Hant: [肉魚（生）, 肉鯽仔, 刺鯧]
  servings: { portion: 100 }
  similarFoodId: pomfret-raw

- id: bigeye-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Red bigeye (raw)]
    fr: [Beauclaire (cru)]
    es: [Catalufa (cruda)]
    de: [Großaugenbarsch (roh)]
    zh-Hans: [大眼鲷（生）]
    zh-Hant: [紅目鰱（生）, 大眼雞, 大眼鯛, 木棉魚]
  servings: { portion: 150 }
  similarFoodId: threadfin-bream-raw

- id: rabbitfish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Rabbitfish (raw)]
    fr: [Poisson-lapin (cru)]
    es: [Sigano (crudo)]
    de: [Kaninchenfisch (roh)]
    zh-Hans: [泥猛鱼（生）, 篮子鱼]
    zh-Hant: [臭肚魚（生）, 泥鯭, 象魚]
  servings: { portion: 150 }
  similarFoodId: grunt-raw

- id: parrotfish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Parrotfish (raw), wrasse]
    fr: [Poisson-perroquet (cru)]
    es: [Pez loro (crudo), vieja]
    de: [Papageifisch (roh)]
    zh-Hans: [青衣鱼（生）, 鹦哥鱼]
    zh-Hant: [鸚哥魚（生）, 青衣]
  servings: { portion: 150 }
  similarFoodId: grunt-raw

- id: mud-carp-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Mud carp (raw), dace]
    fr: [Carpe de vase (crue)]
    es: [Carpa de fango (cruda)]
    de: [Schlammkarpfen (roh)]
    zh-Hans: [鲮鱼（生）]
    zh-Hant: [鯪魚（生）, 鯪魚肉]
  servings: { portion: 150 }
  similarFoodId: crucian-carp-raw

- id: marlin-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Marlin (raw), sailfish]
    fr: [Marlin (cru)]
    es: [Marlín (crudo)]
    de: [Marlin (roh)]
    zh-Hans: [枪鱼（生）, 马林鱼]
    zh-Hant: [馬林魚（生）, 白旗魚, 黑皮旗魚]
  servings: { steak: 170 }
  similarFoodId: tuna-raw

- id: fish-skin-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Fish skin (raw), salmon skin, milkfish skin]
    fr: [Peau de poisson (crue), peau de saumon]
    es: [Piel de pescado (cruda), piel de salmón]
    de: [Fischhaut (roh), Lachshaut]
    zh-Hans: [鱼皮（生）, 三文鱼皮]
    zh-Hant: [魚皮（生）, 虱目魚皮, 鮭魚皮, 三文魚皮]
  servings: { portion: 50 }
  similarFoodId: gnomefish-skin-raw # The median of the five measured fish skins.

- id: pollock-roe-salted
  category: fish
  mealRole: smallDish
  preparation: cured
  frequency: rare
  names:
    en: [Mentaiko, tarako, salted pollock roe]
    fr: [Mentaiko]
    es: [Mentaiko]
    de: [Mentaiko]
    zh-Hans: [明太子]
    zh-Hant: [明太子, 鱈魚子, 辛子明太子]
  servings: { piece: 30, tablespoon: 14 }
  similarFoodId: fish-roe

- id: flounder-dried
  category: fish
  mealRole: seasoning
  preparation: dried
  frequency: rare
  names:
    en: [Dried flounder]
    fr: [Flet séché]
    es: [Platija seca]
    de: [Getrocknete Flunder]
    zh-Hans: [大地鱼干]
    zh-Hant: [扁魚（乾）, 大地魚, 扁魚酥, 扁魚乾]
  servings: { portion: 5 }
  waterContent: { foodId: flounder-raw, fromPercent: 84.63, toPercent: 20.59, reference: sr26 15028 35165 }

- id: marble-goby-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Marble goby (raw)]
    fr: [Gobie marbré (cru)]
    es: [Gobio marmolado (crudo)]
    de: [Marmorgrundel (roh)]
    zh-Hans: [笋壳鱼（生）]
    zh-Hant: [筍殼魚（生）]
  servings: { portion: 150 }
  similarFoodId: perch-raw

- id: garfish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Garfish (raw), halfbeak, needlefish]
    fr: [Orphie (crue)]
    es: [Pez aguja (crudo)]
    de: [Hornhecht (roh)]
    zh-Hans: [针鱼（生）, 马步鱼]
    zh-Hant: [水針魚（生）, 水針]
  servings: { portion: 120 }
  similarFoodId: saury-raw

- id: dace-black-bean
  category: fish
  mealRole: protein
  preparation: canned
  frequency: rare
  names:
    en: [Fried dace with black beans (canned)]
    fr: [Vandoise frite aux haricots noirs (en conserve)]
    es: [Carpa frita con soja negra (en lata)]
    de: [Schlammkarpfen mit schwarzen Bohnen (Dose)]
    zh-Hans: [豆豉鲮鱼（罐头）, 鲮鱼罐头]
    zh-Hant: [豆豉鯪魚（罐頭）]
  servings: { portion: 60, can: 184 }
  recipe: { origin: project, ingredients: { grass-carp-cooked: 190, soybean-paste: 30, vegetable-oil: 40 }, yieldGrams: 200 }

- id: filefish-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Filefish (raw)]
    fr: [Poisson-lime (cru)]
    es: [Pez lija (crudo)]
    de: [Feilenfisch (roh)]
    zh-Hans: [马面鱼（生）, 耗儿鱼, 剥皮鱼, 橡皮鱼]
    zh-Hant: [剝皮魚（生）]
  servings: { portion: 150 }
  similarFoodId: yellow-croaker-raw

- id: bombay-duck-raw
  category: fish
  mealRole: protein
  preparation: raw
  frequency: rare
  names:
    en: [Bombay duck fish (raw)]
    fr: [Bumalo (cru)]
    es: [Bumalo (crudo)]
    de: [Bombay-Duck-Fisch (roh)]
    zh-Hans: [龙头鱼（生）, 豆腐鱼, 九肚鱼, 水潺]
    zh-Hant: [九肚魚（生）, 那個魚]
  servings: { portion: 150 }
  similarFoodId: yellow-croaker-raw

- id: fish-cured-chinese
  category: fish
  mealRole: protein
  preparation: cured
  frequency: rare
  names:
    en: [Chinese air-dried fish]
    fr: [Poisson séché à la chinoise]
    es: [Pescado curado al estilo chino]
    de: [Luftgetrockneter Fisch nach chinesischer Art]
    zh-Hans: [腊鱼, 风干鱼, 鱼干, 火焙鱼, 糍粑鱼]
    zh-Hant: [臘魚]
  servings: { portion: 60 }
  waterContent: { foodId: grass-carp-raw, fromPercent: 76.31, toPercent: 43, reference: sr26 15008 83110 }
