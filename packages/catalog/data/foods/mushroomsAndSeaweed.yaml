- id: mushrooms
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: everyday
  names:
    en: [Mushrooms (fresh), button mushrooms, white mushrooms, cremini, chestnut mushrooms, portobello, baby bella]
    fr: [Champignons de Paris, champignons]
    es: [Champiñones, hongos, setas, portobello, champis, champiñones laminados, mezcla de setas, setas variadas, champiñón portobello]
    de: [Champignons, Pilze, Egerlinge, Schwammerl, braune Champignons, weiße Champignons, Steinchampignons, Champions]
    zh-Hans: [口蘑, 蘑菇, 双孢菇, 白蘑菇, 菌菇, 菇, 菌类, 菌子, 食用菌, 菇类, 磨菇, 蘑菇类]
    zh-Hant: [洋菇, 蘑菇, 白蘑菇, 菇類, 菇, 波特菇, 波特貝勒菇, 大啡菇, 啡菇, 褐色蘑菇, 白菌, 鈕扣菇, 棕色洋菇, 蘑菇片, 洋菇片]
  servings: { cup: 70, medium: 18, smallBowl: 100 }
  measurements:
    - [usda-2025, 'Mushrooms (not further specified), raw', 46.9]
    - [usda-2025, 'Mushroom, tsukuritake, raw', 49.6]
    - [nhc-2024, 口蘑(鲜), 50]

- id: mushrooms-cooked
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Mushrooms (cooked), sautéed mushrooms, grilled mushrooms, fried mushrooms, garlic mushrooms]
    fr: [Champignons cuits, champignons poêlés, poêlée de champignons, champignons à la crème, champignons sautés]
    es: [Champiñones cocinados, champiñones salteados, champiñones al ajillo, setas al ajillo]
    de: [Champignons (gegart), gebratene Pilze, Rahmchampignons, Pilzpfanne, Champignonpfanne]
    zh-Hans: [口蘑（熟）, 炒蘑菇]
    zh-Hant: [洋菇（熟）]
  servings: { halfCup: 78, cup: 156 }
  waterContent: { foodId: mushrooms, fromPercent: 92.45, toPercent: 91.08, reference: sr26 11260 11261 }

- id: mushrooms-canned
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: canned
  frequency: common
  names:
    en: [Mushrooms (canned), tinned mushrooms]
    fr: [Champignons en conserve]
    es: [Champiñones en lata]
    de: [Champignons (Dose), Dosenpilze]
    zh-Hans: [蘑菇罐头]
    zh-Hant: [洋菇罐頭]
  servings: { halfCup: 78, can: 132 }
  measurements:
    - [usda-2025, 'Mushrooms, canned', 24.6]

- id: shiitake
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Shiitake (fresh), shiitake mushrooms]
    fr: [Shiitakés (frais), lentin du chêne]
    es: [Shiitake (fresco), setas shiitake]
    de: [Shiitake (frisch), Shiitakepilze]
    zh-Hans: [香菇（鲜）, 鲜香菇]
    zh-Hant: [香菇（鮮）, 鮮香菇, 鮮冬菇, 生香菇]
  servings: { portion: 76, piece: 19 }
  measurements:
    - [usda-2025, 'Mushrooms, shiitake, raw', 23.1]
    - [nhc-2024, 香菇(鲜), 37]

- id: oyster-mushrooms
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Oyster mushrooms, hiratake]
    fr: [Pleurotes]
    es: [Setas de ostra, gírgolas, orellanas]
    de: [Austernpilze, Austernseitlinge]
    zh-Hans: [平菇, 秀珍菇]
    zh-Hant: [秀珍菇, 蠔菇, 平菇, 鮑魚菇, 黑蠔菇, 袖珍菇]
  servings: { cup: 86, smallBowl: 100 }
  measurements:
    - [usda-2025, 'Mushroom, usu-hiratake, raw', 37.9]
    - [usda-2025, 'Mushroom, white hiratake, raw', 66.7]
    - [usda-2025, 'Mushrooms, hiratake, raw', 142.3]
    - [nhc-2024, 平菇(鲜), 89]

- id: king-oyster-mushrooms
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [King oyster mushrooms, eryngii, king trumpet]
    fr: [Pleurotes du panicaut, eryngii]
    es: [Setas de cardo]
    de: [Kräuterseitlinge, Kräutersaitlinge]
    zh-Hans: [杏鲍菇]
    zh-Hant: [杏鮑菇, 雞髀菇]
  servings: { medium: 90, smallBowl: 100 }
  measurements:
    - [usda-2025, 'Mushrooms, eringi, raw', 13.44]
    - [nhc-2024, 杏鲍蘑(鲜), 94]

- id: enoki
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Enoki mushrooms, enokitake]
    fr: [Énokis]
    es: [Setas enoki]
    de: [Enoki-Pilze]
    zh-Hans: [金针菇]
    zh-Hant: [金針菇, 金菇]
  servings: { cup: 65, packet: 150 }
  measurements:
    - [usda-2025, 'Mushrooms, enoki, raw', 49.3]
    - [nhc-2024, 金针菇(鲜), 59]

- id: shimeji
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Shimeji mushrooms, beech mushrooms]
    fr: [Shimejis]
    es: [Setas shimeji]
    de: [Buchenpilze, Shimeji]
    zh-Hans: [蟹味菇, 白玉菇, 海鲜菇, 真姬菇]
    zh-Hant: [鴻喜菇, 雪白菇, 美白菇, 本菇, 靈芝菇, 白玉菇, 海鮮菇, 白精靈菇, 鴻禧菇]
  servings: { portion: 75, packet: 150 }
  measurements:
    - [usda-2025, 'Mushroom, bunapii, raw', 30.7]
    - [usda-2025, 'Mushroom, hatakeshimeji, raw', 16]
    - [usda-2025, 'Mushrooms, bunashimeji, raw', 20.8]
    - [nhc-2024, 白玉茹(鲜), 56]

- id: porcini
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Porcini (fresh), ceps, wild mushrooms, morels]
    fr: [Cèpes (frais), bolets, champignons des bois, morilles]
    es: [Boletus (frescos), setas silvestres, níscalos, robellones, colmenillas]
    de: [Steinpilze (frisch), Waldpilze, Herrenpilze, Morcheln, Maronenröhrling, Parasol, Mischpilze, Butterpilz, Birkenpilz, Rotkappe]
    zh-Hans: [牛肝菌（鲜）, 野生菌, 见手青, 青头菌, 干巴菌, 红菇, 松蘑, 松树菌]
    zh-Hant: [牛肝菌（鮮）, 牛肝菌菇, 野菇]
  servings: { portion: 100, cup: 70 }
  similarFoodId: maitake

- id: wood-ear-soaked
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: soaked
  frequency: common
  names:
    en: [Wood ear (soaked), black fungus, cloud ear, kikurage]
    fr: [Champignons noirs (réhydratés), oreilles de Judas]
    es: [Oreja de Judas (remojada), hongo negro]
    de: [Mu-Err-Pilze (eingeweicht), Judasohr]
    zh-Hans: [木耳（泡发）, 黑木耳, 云耳, 秋木耳]
    zh-Hant: [黑木耳（泡發）, 木耳, 雲耳, 川耳]
  servings: { halfCup: 50, smallBowl: 100 }
  measurements:
    - [nhc-2024, 木耳(发后), 38]

- id: nori
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: dried
  frequency: common
  names:
    en: [Nori (dried), seaweed, dried seaweed, laver]
    fr: [Nori (séché), algues, feuille de nori]
    es: [Alga nori (seca), algas]
    de: [Nori (getrocknet), Algen, Noriblätter]
    zh-Hans: [紫菜（干）]
    zh-Hant: [紫菜（乾）, 壽司海苔, 海苔粉, 海苔絲]
  servings: { sheet: 2.6, portion: 5 }
  measurements:
    - [usda-2025, 'Seaweed, nori, dried', 591.5]
    - [nhc-2024, 紫菜(干), 415]

- id: seaweed-roasted
  category: mushroomsAndSeaweed
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Roasted seaweed, seaweed snack, gim]
    fr: [Algues grillées]
    es: [Algas tostadas]
    de: [Geröstete Algen, Algensnack]
    zh-Hans: [海苔]
    zh-Hant: [海苔, 即食紫菜]
  servings: { packet: 5, sheet: 2.6 }
  measurements:
    - [nhc-2024, 海苔, 249]

- id: wakame-soaked
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: soaked
  frequency: common
  names:
    en: [Wakame (soaked), miyeok]
    fr: [Wakamé (réhydraté)]
    es: [Wakame (remojado)]
    de: [Wakame (eingeweicht)]
    zh-Hans: [裙带菜（泡发）, 海白菜, 海藻, 海带苗, 海草]
    zh-Hant: [海帶芽（泡發）, 裙帶菜]
  servings: { portion: 50, tablespoon: 5 }
  recipe: { origin: project, ingredients: { wakame-dried: 10, water: 90 } }

- id: kelp
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: soaked
  frequency: common
  names:
    en: [Kelp (fresh or soaked)]
    fr: [Laminaire (fraîche ou réhydratée)]
    es: [Alga kelp (fresca o remojada)]
    de: [Seetang (frisch oder eingeweicht)]
    zh-Hans: [海带, 海带根, 海带结, 海带丝, 卤海带]
    zh-Hant: [海帶, 海帶根, 海帶結, 海帶絲, 滷海帶, 昆布卷]
  servings: { portion: 50, smallBowl: 100 }
  measurements:
    - [nhc-2024, 海带根, 17]

- id: shiitake-dried
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: dried
  frequency: rare
  names:
    en: [Shiitake (dried), dried mushrooms]
    fr: [Shiitakés (séchés), champignons séchés]
    es: [Shiitake (seco), setas deshidratadas]
    de: [Shiitake (getrocknet), getrocknete Pilze]
    zh-Hans: [香菇（干）, 干香菇, 花菇, 冬菇, 金钱菇]
    zh-Hant: [香菇（乾）, 乾香菇, 冬菇, 花菇, 鈕扣香菇]
  servings: { portion: 15, piece: 3.6 }
  measurements:
    - [usda-2025, 'Mushrooms, shiitake, dried', 311.55]
    - [nhc-2024, 香菇(干，金钱菇), 405]
    - [nhc-2024, '香菇(干,花菇)', 357]

- id: maitake
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Maitake, hen of the woods]
    fr: [Maïtaké]
    es: [Maitake]
    de: [Maitake, Klapperschwamm]
    zh-Hans: [舞茸, 灰树花, 鹿茸菇, 赤松茸, 绣球菌]
    zh-Hant: [舞菇]
  servings: { cup: 70, packet: 100 }
  measurements:
    - [usda-2025, 'Mushrooms, maitake, raw', 98.59]

- id: chanterelles
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Chanterelles]
    fr: [Girolles, chanterelles, trompettes de la mort, pieds-de-mouton]
    es: [Rebozuelos]
    de: [Pfifferlinge, Eierschwammerl]
    zh-Hans: [鸡油菌]
    zh-Hant: [雞油菌, 黃菇, 酒杯蘑菇]
  servings: { portion: 100, cup: 54 }
  similarFoodId: mushrooms

- id: straw-mushrooms
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Straw mushrooms]
    fr: [Volvaires, champignons de paille]
    es: [Setas de la paja]
    de: [Strohpilze]
    zh-Hans: [草菇]
    zh-Hant: [草菇]
  servings: { smallBowl: 100, piece: 10 }
  similarFoodId: oyster-mushrooms

- id: wood-ear-dried
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: dried
  frequency: rare
  names:
    en: [Wood ear (dried)]
    fr: [Champignons noirs (séchés)]
    es: [Oreja de Judas (seca)]
    de: [Mu-Err-Pilze (getrocknet)]
    zh-Hans: [木耳（干）, 干木耳]
    zh-Hant: [黑木耳（乾）, 乾木耳]
  servings: { portion: 9, cup: 28 }
  measurements:
    - [usda-2025, "Mushroom, Jew's ear, dried", 155.7]
    - [nhc-2024, 木耳(干), 166]

- id: white-wood-ear
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [White cloud ear (fresh)]
    fr: [Oreilles de Judas blanches (fraîches)]
    es: [Oreja de Judas blanca (fresca)]
    de: [Weiße Mu-Err-Pilze (frisch)]
    zh-Hans: [玉木耳（鲜）]
    zh-Hant: [白玉木耳（鮮）]
  servings: { halfCup: 50, smallBowl: 100 }
  measurements:
    - [usda-2025, 'Mushroom, white aragekikurage, raw', 6.9]

- id: snow-fungus-dried
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: dried
  frequency: rare
  names:
    en: [Snow fungus (dried), tremella, white fungus]
    fr: [Trémelle (séchée)]
    es: [Hongo de nieve (seco)]
    de: [Silberohr (getrocknet)]
    zh-Hans: [银耳（干）, 白木耳, 雪耳]
    zh-Hant: [白木耳（乾）, 銀耳, 雪耳]
  servings: { portion: 8, piece: 20 }
  measurements:
    - [nhc-2024, 银耳(干), 124]

- id: nameko
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Nameko (fresh)]
    fr: [Namekos (frais)]
    es: [Nameko (fresco)]
    de: [Nameko (frisch)]
    zh-Hans: [滑子菇（鲜）, 滑子蘑]
    zh-Hant: [珍珠菇（鮮）, 滑菇]
  servings: { portion: 50, smallBowl: 100 }
  measurements:
    - [usda-2025, 'Mushrooms, nameko, raw', 19.1]
    - [nhc-2024, 滑子蘑(鲜), 73]

- id: nameko-cooked
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Nameko (cooked)]
    fr: [Namekos (cuits)]
    es: [Nameko (cocido)]
    de: [Nameko (gekocht)]
    zh-Hans: [滑子菇（熟）]
    zh-Hant: [珍珠菇（熟）]
  servings: { portion: 50, smallBowl: 100 }
  measurements:
    - [nhc-2024, '滑子蘑(鲜,熟)', 84]

- id: nameko-dried
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: dried
  frequency: rare
  names:
    en: [Nameko (dried)]
    fr: [Namekos (séchés)]
    es: [Nameko (seco)]
    de: [Nameko (getrocknet)]
    zh-Hans: [滑子菇（干）]
    zh-Hant: [珍珠菇（乾）]
  servings: { portion: 10, handful: 15 }
  measurements:
    - [nhc-2024, 滑子蘑(干), 205]

- id: lions-mane
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Lion’s mane mushroom (fresh)]
    fr: [Hydne hérisson (frais), crinière de lion]
    es: [Melena de león (fresca)]
    de: [Igelstachelbart (frisch)]
    zh-Hans: [猴头菇（鲜）]
    zh-Hant: [猴頭菇（鮮）]
  servings: { portion: 80, smallBowl: 100 }
  measurements:
    - [usda-2025, 'Mushroom, yamabushitake, raw', 33.5]
    - [nhc-2024, 猴头菇(鲜), 53]

- id: lions-mane-cooked
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Lion’s mane mushroom (cooked)]
    fr: [Hydne hérisson (cuit)]
    es: [Melena de león (cocida)]
    de: [Igelstachelbart (gekocht)]
    zh-Hans: [猴头菇（熟）]
    zh-Hant: [猴頭菇（熟）]
  servings: { portion: 80, smallBowl: 100 }
  measurements:
    - [nhc-2024, '猴头菇(鲜,熟)', 50]

- id: lions-mane-dried
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: dried
  frequency: rare
  names:
    en: [Lion’s mane mushroom (dried)]
    fr: [Hydne hérisson (séché)]
    es: [Melena de león (seca)]
    de: [Igelstachelbart (getrocknet)]
    zh-Hans: [猴头菇（干）]
    zh-Hant: [猴頭菇（乾）]
  servings: { piece: 15 }
  measurements:
    - [nhc-2024, 猴头菇(干), 178]

- id: tea-tree-mushrooms
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Tea tree mushrooms (fresh), pioppino]
    fr: [Pholiotes du peuplier (fraîches)]
    es: [Setas de chopo (frescas)]
    de: [Samthauben (frisch), Pioppino]
    zh-Hans: [茶树菇（鲜）]
    zh-Hant: [柳松菇（鮮）, 茶樹菇]
  servings: { portion: 80, smallBowl: 100 }
  measurements:
    - [usda-2025, 'Mushroom, yanagimatsutake, raw', 26.2]
    - [nhc-2024, 茶树菇(鲜), 48]

- id: tea-tree-mushrooms-dried
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: dried
  frequency: rare
  names:
    en: [Tea tree mushrooms (dried)]
    fr: [Pholiotes du peuplier (séchées)]
    es: [Setas de chopo (secas)]
    de: [Samthauben (getrocknet)]
    zh-Hans: [茶树菇（干）]
    zh-Hant: [茶樹菇（乾）]
  servings: { handful: 15 }
  measurements:
    - [nhc-2024, 茶树菇(干), 293]

- id: bailing-mushrooms
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Bailing mushrooms (fresh)]
    fr: [Pleurotes bailing (frais)]
    es: [Setas bailing (frescas)]
    de: [Bailing-Seitlinge (frisch)]
    zh-Hans: [白灵菇（鲜）]
    zh-Hant: [白靈菇（鮮）]
  servings: { portion: 80, smallBowl: 100 }
  measurements:
    - [nhc-2024, 白灵菇(鲜), 39]

- id: bailing-mushrooms-dried
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: dried
  frequency: rare
  names:
    en: [Bailing mushrooms (dried)]
    fr: [Pleurotes bailing (séchés)]
    es: [Setas bailing (secas)]
    de: [Bailing-Seitlinge (getrocknet)]
    zh-Hans: [白灵菇（干）]
    zh-Hant: [白靈菇（乾）]
  servings: { handful: 15 }
  measurements:
    - [nhc-2024, 白灵菇(干), 201]

- id: honey-mushrooms
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Honey mushrooms (fresh)]
    fr: [Armillaires (fraîches)]
    es: [Armillarias (frescas)]
    de: [Hallimasch (frisch)]
    zh-Hans: [榛蘑（鲜）]
    zh-Hant: [榛蘑（鮮）]
  servings: { portion: 80, smallBowl: 100 }
  measurements:
    - [nhc-2024, 榛蘑(鲜), 23]

- id: honey-mushrooms-dried
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: dried
  frequency: rare
  names:
    en: [Honey mushrooms (dried)]
    fr: [Armillaires (séchées)]
    es: [Armillarias (secas)]
    de: [Hallimasch (getrocknet)]
    zh-Hans: [榛蘑（干）]
    zh-Hant: [榛蘑（乾）]
  servings: { handful: 15 }
  measurements:
    - [nhc-2024, 榛蘑(干), 186]

- id: shaggy-mane
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Shaggy mane mushrooms (fresh)]
    fr: [Coprins chevelus (frais)]
    es: [Barbudas (frescas)]
    de: [Schopftintlinge (frisch)]
    zh-Hans: [鸡腿菇（鲜）, 鸡腿蘑]
    zh-Hant: [雞腿菇（鮮）]
  servings: { portion: 80, smallBowl: 100 }
  measurements:
    - [nhc-2024, 鸡腿蘑(鲜), 21]

- id: shaggy-mane-dried
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: dried
  frequency: rare
  names:
    en: [Shaggy mane mushrooms (dried)]
    fr: [Coprins chevelus (séchés)]
    es: [Barbudas (secas)]
    de: [Schopftintlinge (getrocknet)]
    zh-Hans: [鸡腿菇（干）]
    zh-Hant: [雞腿菇（乾）]
  servings: { handful: 15 }
  measurements:
    - [nhc-2024, 鸡腿蘑(干), 68]

- id: abalone-mushrooms-dried
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: dried
  frequency: rare
  names:
    en: [Abalone mushrooms (dried)]
    fr: [Pleurotes ormeau (séchés)]
    es: [Setas abulón (secas)]
    de: [Abalonepilze (getrocknet)]
    zh-Hans: [鲍鱼菇（干）]
    zh-Hant: [鮑魚菇（乾）]
  servings: { handful: 15 }
  measurements:
    - [nhc-2024, 鲍鱼菇(干), 424]

- id: golden-oyster-mushrooms-dried
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: dried
  frequency: rare
  names:
    en: [Golden oyster mushrooms (dried)]
    fr: [Pleurotes jaunes (séchés)]
    es: [Setas de ostra amarillas (secas)]
    de: [Zitronenseitlinge (getrocknet)]
    zh-Hans: [榆黄蘑（干）]
    zh-Hant: [珊瑚菇（乾）]
  servings: { handful: 15 }
  measurements:
    - [nhc-2024, 榆黄蘑(干), 415]

- id: late-oyster-mushrooms-dried
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: dried
  frequency: rare
  names:
    en: [Late oyster mushrooms (dried), mukitake]
    fr: [Pleurotes tardifs (séchés)]
    es: [Setas de ostra tardías (secas)]
    de: [Gelbstielige Muschelseitlinge (getrocknet)]
    zh-Hans: [元蘑（干）]
    zh-Hant: [元蘑（乾）]
  servings: { handful: 15 }
  measurements:
    - [nhc-2024, 元蘑(干), 267]

- id: wakame-dried
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: dried
  frequency: rare
  names:
    en: [Wakame (dried)]
    fr: [Wakamé (séché)]
    es: [Wakame (seco)]
    de: [Wakame (getrocknet)]
    zh-Hans: [裙带菜（干）]
    zh-Hant: [海帶芽（乾）]
  servings: { portion: 5, tablespoon: 3 }
  # USDA mislabels the Kaneko row as raw.
  measurements:
    - [kaneko-2014, Wakame, 262.4]
    - [nhc-2024, '裙带菜(干)[海芥菜]', 136]

- id: kombu-dried
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: dried
  frequency: rare
  names:
    en: [Kombu (dried), dried kelp]
    fr: [Kombu (séché)]
    es: [Kombu (seco)]
    de: [Kombu (getrocknet)]
    zh-Hans: [昆布（干）, 干海带]
    zh-Hant: [昆布（乾）, 乾海帶]
  servings: { piece: 5, portion: 10 }
  measurements:
    - [usda-2025, 'Seaweed, kombu, dried', 46.4]

- id: hijiki-dried
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: dried
  frequency: rare
  names:
    en: [Hijiki (dried)]
    fr: [Hijiki (séché)]
    es: [Hijiki (seco)]
    de: [Hijiki (getrocknet)]
    zh-Hans: [羊栖菜（干）]
    zh-Hant: [羊栖菜（乾）, 鹿尾菜]
  servings: { tablespoon: 5 }
  measurements:
    - [usda-2025, 'Seaweed, hijiki, dried', 132.7]

- id: mozuku-dried
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: dried
  frequency: rare
  names:
    en: [Mozuku (dried)]
    fr: [Mozuku (séché)]
    es: [Mozuku (seco)]
    de: [Mozuku (getrocknet)]
    zh-Hans: [海蕴（干）]
    zh-Hant: [水雲（乾）, 海蘊]
  servings: { portion: 5 }
  measurements:
    - [usda-2025, 'Seaweed, mozuku, dried', 15.5]

- id: sea-wood-ear-dried
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: dried
  frequency: rare
  names:
    en: [Sarcodia seaweed (dried)]
    fr: [Algue sarcodia (séchée)]
    es: [Alga sarcodia (seca)]
    de: [Sarcodia-Alge (getrocknet)]
    zh-Hans: [海木耳（干）]
    zh-Hant: [海木耳（乾）]
  servings: { portion: 5 }
  measurements:
    - [nhc-2024, 海木耳(干), 90]

- id: huitlacoche
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Huitlacoche (corn smut)]
    fr: [Huitlacoche]
    es: [Huitlacoche, cuitlacoche]
    de: [Huitlacoche (Maisbeulenbrand)]
    zh-Hans: [玉米黑粉菌]
    zh-Hant: [玉米黑穗菌]
  servings: { portion: 70 }
  similarFoodId: maitake

- id: truffle
  category: mushroomsAndSeaweed
  mealRole: seasoning
  preparation: raw
  frequency: rare
  names:
    en: [Truffle (fungus), black truffle, white truffle]
    fr: [Truffe (champignon), truffe noire, truffe blanche]
    es: [Trufa (hongo), trufa negra, trufa blanca]
    de: [Trüffel (Pilz), schwarzer Trüffel, weißer Trüffel]
    zh-Hans: [松露, 黑松露]
    zh-Hant: [松露, 黑松露, 白松露]
  servings: { portion: 5 }
  similarFoodId: maitake

- id: matsutake
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Matsutake (fresh), pine mushroom]
    fr: [Matsutake (frais)]
    es: [Matsutake (fresco)]
    de: [Matsutake (frisch)]
    zh-Hans: [松茸（鲜）]
    zh-Hant: [松茸（鮮）]
  servings: { portion: 50, piece: 30 }
  similarFoodId: maitake

- id: porcini-dried
  category: mushroomsAndSeaweed
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Porcini (dried), dried ceps, dried wild mushrooms]
    fr: [Cèpes (séchés)]
    es: [Boletus (secos), boletus deshidratados]
    de: [Steinpilze (getrocknet)]
    zh-Hans: [牛肝菌（干）]
    zh-Hant: [牛肝菌（乾）, 乾燥牛肝菌]
  servings: { handful: 10 }
  similarFoodId: abalone-mushrooms-dried

- id: morels-dried
  category: mushroomsAndSeaweed
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Morels (dried)]
    fr: [Morilles (séchées)]
    es: [Colmenillas (secas)]
    de: [Morcheln (getrocknet)]
    zh-Hans: [羊肚菌（干）]
    zh-Hant: [羊肚菌（乾）, 羊肚菇]
  servings: { handful: 10 }
  similarFoodId: abalone-mushrooms-dried

- id: bamboo-fungus-dried
  category: mushroomsAndSeaweed
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Bamboo fungus (dried), bamboo pith]
    fr: [Champignon du bambou (séché)]
    es: [Hongo de bambú (seco)]
    de: [Bambuspilz (getrocknet)]
    zh-Hans: [竹荪（干）, 竹笙]
    zh-Hant: [竹笙（乾）, 竹蓀]
  servings: { portion: 5 }
  measurements:
    - [nhc-2024, 竹荪（干）, 285]

- id: almond-mushrooms-dried
  category: mushroomsAndSeaweed
  mealRole: cookingIngredient
  preparation: dried
  frequency: rare
  names:
    en: [Almond mushrooms (dried), Agaricus blazei]
    fr: [Agaric blazei (séché)]
    es: [Champiñón del sol (seco)]
    de: [Mandelpilz (getrocknet)]
    zh-Hans: [姬松茸（干）]
    zh-Hant: [巴西蘑菇（乾）, 姬松茸]
  servings: { portion: 10 }
  measurements:
    - [nhc-2024, 姬松茸(干), 226]

- id: dulse-dried
  category: mushroomsAndSeaweed
  mealRole: seasoning
  preparation: dried
  frequency: rare
  names:
    en: [Dulse (dried), sea lettuce]
    fr: [Dulse (séchée)]
    es: [Alga dulse (seca)]
    de: [Dulse (getrocknet), Lappentang]
    zh-Hans: [掌状红皮藻（干）]
    zh-Hant: [紅皮藻（乾）]
  servings: { tablespoon: 3 }
  similarFoodId: nori

- id: cordyceps-flower
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Cordyceps flower (fresh)]
    fr: [Fleur de cordyceps (fraîche)]
    es: [Cordyceps militaris (fresco)]
    de: [Puppenkernkeule (frisch)]
    zh-Hans: [虫草花（鲜）, 蛹虫草]
    zh-Hant: [蟲草花（鮮）]
  servings: { portion: 40 }
  similarFoodId: maitake

- id: termite-mushrooms
  category: mushroomsAndSeaweed
  mealRole: vegetable
  preparation: raw
  frequency: rare
  names:
    en: [Termite mushrooms]
    fr: [Champignons des termitières]
    es: [Setas de termitero]
    de: [Termitenpilze]
    zh-Hans: [鸡枞, 鸡枞菌, 黑皮鸡枞]
    zh-Hant: [雞樅菌, 雞肉絲菇]
  servings: { portion: 80 }
  similarFoodId: maitake
