- id: sushi-assorted
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: ready
  frequency: everyday
  names:
    en: [Sushi (assorted), nigiri, sushi platter]
    fr: [Sushis (assortiment), plateau de sushis, nigiri]
    es: [Sushi (variado), nigiri]
    de: [Sushi (gemischt), Sushi-Platte, nigiri]
    zh-Hans: [寿司, 握寿司, 回转寿司, 寿司拼盘]
    zh-Hant: [壽司, 握壽司, 綜合壽司, 迴轉壽司, 壽司拼盤]
  servings: { portion: 280, piece: 35 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 60, salmon-raw: 13, tuna-raw: 10, shrimp-cooked: 6, yellowtail-raw: 6, vinegar-rice: 4, sugar: 1 } }

- id: sashimi-assorted
  category: dishes
  cuisine: japanese
  mealRole: protein
  preparation: raw
  frequency: everyday
  names:
    en: [Sashimi (assorted), raw fish]
    fr: [Sashimi (assortiment), poisson cru]
    es: [Sashimi (variado), pescado crudo]
    de: [Sashimi (gemischt), roher Fisch]
    zh-Hans: [刺身拼盘, 生鱼片, 刺身, 鱼生]
    zh-Hant: [生魚片, 刺身, 綜合生魚片, 魚生, 沙西米]
  servings: { portion: 120, slice: 15 }
  recipe: { origin: project, ingredients: { salmon-raw: 45, tuna-raw: 45, yellowtail-raw: 30 } }

- id: ramen-shoyu
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Ramen, shoyu ramen, shio ramen]
    fr: [Ramen, shoyu ramen, shio ramen]
    es: [Ramen, shoyu ramen, shio ramen]
    de: [Ramen, Ramensuppe, shoyu ramen, shio ramen]
    zh-Hans: [日式拉面, 酱油拉面, 盐味拉面, 叉烧拉面]
    zh-Hant: [日式拉麵, 拉麵, 醬油拉麵, 鹽味拉麵, 叉燒拉麵]
  servings: { bowl: 675 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 220, ramen-broth: 350, pork-belly-cooked: 40, egg-boiled: 25, bamboo-shoots: 15, soy-sauce: 18, spring-onion: 6, nori: 1 } }

- id: miso-soup
  category: soups
  cuisine: japanese
  mealRole: soup
  preparation: cooked
  frequency: everyday
  names:
    en: [Miso soup]
    fr: [Soupe miso]
    es: [Sopa de miso]
    de: [Misosuppe]
    zh-Hans: [味噌汤, 味增汤, 面豉汤, 豆腐味噌汤]
    zh-Hant: [味噌湯, 味增湯, 麵豉湯, 豆腐味噌湯]
  servings: { bowl: 200, cup: 245 }
  recipe: { origin: project, ingredients: { dashi: 150, miso: 13, tofu: 25, wakame-soaked: 9, spring-onion: 3 } }

- id: gyudon
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Gyudon (beef rice bowl), beef bowl, donburi]
    fr: [Gyudon (bol de riz au bœuf), donburi]
    es: [Gyudon (bol de arroz con ternera), donburi]
    de: [Gyudon (Reisschale mit Rind), donburi]
    zh-Hans: [肥牛饭, 肥牛盖饭, 日式肥牛丼饭, 牛丼, 牛肉丼, 牛肉盖饭, 牛肉饭]
    zh-Hant: [牛丼, 牛肉丼, 牛肉蓋飯, 牛肉飯, 丼飯]
  servings: { bowl: 420 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, beef-cooked: 75, onion: 50, dashi: 40, soy-sauce: 15, mirin: 12, sugar: 4 }, yieldGrams: 420 }

- id: curry-rice-japanese
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Japanese curry rice, Japanese curry, kare raisu]
    fr: [Curry japonais, kare raisu]
    es: [Curry japonés, kare raisu]
    de: [Japanisches Curry, kare raisu]
    zh-Hans: [日式咖喱饭, 咖喱鸡肉饭, 咖喱饭, 日式咖喱, 咖喱鸡饭, 咖喱猪肉饭]
    zh-Hant: [咖哩飯, 日式咖哩, 咖哩雞飯, 咖哩豬肉飯, 咖喱飯]
  servings: { plate: 520 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, chicken-cooked: 55, potato-boiled: 50, carrot: 25, onion: 45, curry-roux: 20, water: 75 } }

- id: chicken-teriyaki
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Teriyaki chicken]
    fr: [Poulet teriyaki]
    es: [Pollo teriyaki]
    de: [Teriyaki-Hähnchen]
    zh-Hans: [照烧鸡, 照烧鸡腿, 照烧鸡排]
    zh-Hant: [照燒雞, 照燒雞腿, 照燒雞排]
  servings: { portion: 160 }
  recipe: { origin: fndds, reference: '27145000', ingredients: { chicken-cooked: 93.8, teriyaki-sauce: 10.4 }, yieldGrams: 100 }

- id: nigiri-salmon
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: ready
  frequency: common
  names:
    en: [Salmon nigiri, salmon sushi]
    fr: [Sushi au saumon, nigiri saumon]
    es: [Nigiri de salmón, sushi de salmón]
    de: [Lachs-Nigiri, Lachs-Sushi]
    zh-Hans: [三文鱼寿司, 鲑鱼寿司, 三文鱼握寿司, 炙烤三文鱼寿司]
    zh-Hant: [鮭魚握壽司, 鮭魚壽司, 三文魚壽司, 炙燒鮭魚壽司]
  servings: { portion: 210, piece: 35 }
  recipe: { origin: fndds, reference: '58151420', ingredients: { rice-white-cooked: 59.8, salmon-raw: 34.6, vinegar-rice: 4, sugar: 0.8, salt: 0.7 } }

- id: nigiri-tuna
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: ready
  frequency: common
  names:
    en: [Tuna nigiri, tuna sushi]
    fr: [Sushi au thon, nigiri thon]
    es: [Nigiri de atún, sushi de atún]
    de: [Thunfisch-Nigiri, Thunfisch-Sushi]
    zh-Hans: [金枪鱼寿司, 吞拿鱼寿司, 金枪鱼握寿司]
    zh-Hant: [鮪魚握壽司, 鮪魚壽司, 吞拿魚壽司]
  servings: { portion: 210, piece: 35 }
  recipe: { origin: fndds, reference: '58151440', ingredients: { rice-white-cooked: 59.8, tuna-raw: 34.6, vinegar-rice: 4, sugar: 0.8, salt: 0.7 } }

- id: nigiri-shrimp
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: ready
  frequency: common
  names:
    en: [Shrimp nigiri, prawn sushi, ebi nigiri]
    fr: [Sushi à la crevette, ebi nigiri]
    es: [Nigiri de gamba, sushi de camarón, ebi nigiri]
    de: [Garnelen-Nigiri, ebi nigiri]
    zh-Hans: [鲜虾寿司, 虾寿司, 鲜虾握寿司]
    zh-Hant: [鮮蝦握壽司, 蝦壽司]
  servings: { portion: 210, piece: 35 }
  recipe: { origin: fndds, reference: '58151430', ingredients: { rice-white-cooked: 59.8, shrimp-cooked: 34.6, vinegar-rice: 4, sugar: 0.8, salt: 0.7 } }

- id: california-roll
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: ready
  frequency: common
  names:
    en: [California roll, uramaki, crab roll]
    fr: [California roll, maki californien, uramaki]
    es: [Rollo California, uramaki]
    de: [California Roll, uramaki]
    zh-Hans: [加州卷, 花寿司]
    zh-Hant: [加州捲, 加州卷, 花壽司]
  servings: { portion: 240, piece: 30 }
  recipe: { origin: fndds, reference: '58151180', ingredients: { rice-white-cooked: 68.1, surimi-sticks: 18.3, vinegar-rice: 4.6, avocado: 3.1, cucumber: 3.1, nori: 1.2, sugar: 0.9, salt: 0.8 } }

- id: maki-salmon
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: ready
  frequency: common
  names:
    en: [Salmon maki, salmon roll, sushi roll, maki, Philadelphia roll]
    fr: [Maki au saumon, maki]
    es: [Maki de salmón, rollo de sushi, maki]
    de: [Lachs-Maki, Sushirolle, maki]
    zh-Hans: [三文鱼寿司卷, 鲑鱼寿司卷, 寿司卷, 三文鱼卷, 海苔寿司]
    zh-Hant: [鮭魚壽司捲, 壽司捲, 三文魚卷, 海苔壽司]
  servings: { portion: 180, piece: 30 }
  recipe: { origin: fndds, reference: '58151200', ingredients: { rice-white-cooked: 68.1, salmon-raw: 24.4, vinegar-rice: 4.6, nori: 1.2, sugar: 0.9, salt: 0.8 } }

- id: maki-tuna
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: ready
  frequency: common
  names:
    en: [Tuna maki, tuna roll, spicy tuna roll, tekkamaki]
    fr: [Maki au thon, tekkamaki]
    es: [Maki de atún, tekkamaki]
    de: [Thunfisch-Maki, tekkamaki]
    zh-Hans: [金枪鱼寿司卷, 铁火卷, 吞拿鱼卷]
    zh-Hant: [鮪魚壽司捲, 鐵火捲, 吞拿魚卷]
  servings: { portion: 180, piece: 30 }
  recipe: { origin: fndds, reference: '58151220', ingredients: { rice-white-cooked: 68.1, tuna-raw: 24.4, vinegar-rice: 4.6, nori: 1.2, sugar: 0.9, salt: 0.8 } }

- id: maki-vegetable
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: ready
  frequency: common
  names:
    en: [Vegetable maki, avocado roll, cucumber roll, vegetarian sushi, kappamaki]
    fr: [Maki aux légumes, maki avocat, maki concombre, kappamaki]
    es: [Maki vegetal, maki de aguacate, kappamaki]
    de: [Gemüse-Maki, Avocado-Maki, Gurken-Maki, kappamaki]
    zh-Hans: [蔬菜寿司卷, 牛油果寿司, 素寿司, 黄瓜卷]
    zh-Hant: [蔬菜壽司捲, 小黃瓜捲, 酪梨壽司, 素壽司]
  servings: { portion: 176, piece: 22 }
  recipe: { origin: fndds, reference: '58151230', ingredients: { rice-white-cooked: 74, avocado: 8.9, cucumber: 8.9, vinegar-rice: 5, nori: 1.3, sugar: 1, salt: 0.9 } }

- id: inari-sushi
  category: dishes
  cuisine: japanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Inari sushi, inarizushi]
    fr: [Sushi inari]
    es: [Sushi inari]
    de: [Inari-Sushi]
    zh-Hans: [豆皮寿司, 稻荷寿司, 腐皮寿司]
    zh-Hant: [豆皮壽司, 稻荷壽司, 腐皮壽司]
  servings: { portion: 150, piece: 50 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 33, tofu-fried: 10, sugar: 3, soy-sauce: 2, vinegar-rice: 2 } }

- id: sashimi-salmon
  category: dishes
  cuisine: japanese
  mealRole: protein
  preparation: raw
  frequency: common
  names:
    en: [Salmon sashimi]
    fr: [Sashimi de saumon]
    es: [Sashimi de salmón]
    de: [Lachs-Sashimi]
    zh-Hans: [三文鱼刺身, 鲑鱼生鱼片]
    zh-Hant: [鮭魚生魚片, 三文魚刺身]
  servings: { portion: 120, slice: 15 }
  recipe: { origin: project, ingredients: { salmon-raw: 119, wasabi: 1 } }

- id: ramen-tonkotsu
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Tonkotsu ramen, pork ramen]
    fr: [Ramen tonkotsu]
    es: [Ramen tonkotsu]
    de: [Tonkotsu-Ramen]
    zh-Hans: [豚骨拉面, 博多拉面, 猪骨拉面]
    zh-Hant: [豚骨拉麵, 博多拉麵, 豬骨拉麵]
  servings: { bowl: 670 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 200, pork-broth: 340, pork-belly-cooked: 60, egg-boiled: 25, wood-ear-soaked: 15, soy-sauce: 12, lard: 12, spring-onion: 6 } }

- id: ramen-miso
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Miso ramen]
    fr: [Ramen au miso]
    es: [Ramen de miso]
    de: [Miso-Ramen]
    zh-Hans: [味噌拉面, 札幌拉面]
    zh-Hant: [味噌拉麵, 札幌拉麵]
  servings: { bowl: 700 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 220, ramen-broth: 340, pork-cooked: 45, miso: 30, mung-bean-sprouts: 45, sweet-corn: 20 } }

- id: oyakodon
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Oyakodon (chicken and egg bowl)]
    fr: [Oyakodon (riz au poulet et à l’œuf)]
    es: [Oyakodon (arroz con pollo y huevo)]
    de: [Oyakodon (Reis mit Huhn und Ei)]
    zh-Hans: [亲子丼, 亲子盖饭, 滑蛋鸡肉饭]
    zh-Hant: [親子丼, 親子蓋飯, 滑蛋雞肉飯]
  servings: { bowl: 470 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, chicken-cooked: 72, egg: 75, onion: 40, dashi: 45, soy-sauce: 15, mirin: 12 }, yieldGrams: 470 }

- id: katsudon
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Katsudon (pork cutlet bowl)]
    fr: [Katsudon (riz au porc pané)]
    es: [Katsudon (arroz con cerdo empanado)]
    de: [Katsudon (Reis mit Schnitzel)]
    zh-Hans: [日式猪排饭, 猪排丼, 胜丼, 猪排盖饭, 猪排饭, 吉列猪扒饭]
    zh-Hant: [豬排丼, 勝丼, 豬排蓋飯, 豬排飯, 吉列豬扒飯]
  servings: { bowl: 500 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, tonkatsu: 125, egg: 50, onion: 30, dashi: 25, soy-sauce: 12, mirin: 8 } }

- id: unadon
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Eel rice bowl, unadon, unagi don, unaju]
    fr: [Bol de riz à l’anguille, unadon]
    es: [Bol de arroz con anguila, unadon]
    de: [Reisschale mit Aal, unadon]
    zh-Hans: [鳗鱼饭, 鳗鱼丼, 鳗丼, 蒲烧鳗鱼饭]
    zh-Hant: [鰻魚飯, 鰻魚丼, 鰻丼, 蒲燒鰻魚飯]
  servings: { bowl: 370 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 240, eel-cooked: 110, teriyaki-sauce: 20 } }

- id: kaisendon
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: ready
  frequency: common
  names:
    en: [Sashimi rice bowl, chirashi, kaisendon, tekkadon]
    fr: [Chirashi, chirashi saumon, kaisendon]
    es: [Chirashi, kaisendon]
    de: [Chirashi-Sushi, chirashi, kaisendon]
    zh-Hans: [日式海鲜盖饭, 生鱼片丼, 散寿司, 铁火丼, 鱼生饭, 海鲜丼, 三文鱼盖饭, 刺身盖饭]
    zh-Hant: [海鮮丼, 生魚片丼, 散壽司, 鮭魚丼, 鐵火丼, 魚生飯]
  servings: { bowl: 370 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 230, salmon-raw: 45, tuna-raw: 45, shrimp-raw: 20, fish-roe: 10, vinegar-rice: 15, sugar: 5 } }

- id: katsu-curry
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Katsu curry]
    fr: [Curry katsu]
    es: [Curry katsu]
    de: [Katsu-Curry]
    zh-Hans: [猪排咖喱饭, 咖喱猪排饭, 吉列猪扒咖喱饭]
    zh-Hant: [豬排咖哩飯, 咖哩豬排飯, 吉列豬扒咖喱飯]
  servings: { plate: 550 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, tonkatsu: 125, carrot: 20, onion: 40, curry-roux: 20, water: 95 } }

- id: tonkatsu
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Tonkatsu, pork katsu, Japanese pork cutlet]
    fr: [Tonkatsu, porc pané japonais]
    es: [Tonkatsu]
    de: [Tonkatsu]
    zh-Hans: [日式炸猪排, 炸猪排, 吉列猪扒, 腰内猪排]
    zh-Hant: [日式炸豬排, 炸豬排, 吉列豬扒, 腰內豬排]
  servings: { piece: 150 }
  recipe: { origin: project, ingredients: { pork-cooked: 105, breadcrumbs: 18, wheat-flour: 7, egg: 10, vegetable-oil: 18 }, yieldGrams: 150 }

- id: chicken-karaage
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Karaage (Japanese fried chicken), chicken katsu]
    fr: [Karaage (poulet frit japonais)]
    es: [Karaage (pollo frito japonés)]
    de: [Karaage (japanisches Backhähnchen)]
    zh-Hans: [日式炸鸡块, 唐扬鸡, 日式炸鸡, 唐扬炸鸡, 南蛮鸡]
    zh-Hant: [唐揚雞, 日式炸雞, 唐揚炸雞, 南蠻雞]
  servings: { portion: 150, piece: 30 }
  recipe: { origin: project, ingredients: { chicken-cooked: 140, potato-starch: 15, soy-sauce: 10, vegetable-oil: 14, ginger: 3 }, yieldGrams: 150 }

- id: salmon-teriyaki
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Teriyaki salmon]
    fr: [Saumon teriyaki]
    es: [Salmón teriyaki]
    de: [Teriyaki-Lachs]
    zh-Hans: [照烧三文鱼, 照烧鲑鱼]
    zh-Hant: [照燒鮭魚, 照燒三文魚]
  servings: { fillet: 140 }
  recipe: { origin: project, ingredients: { salmon-cooked: 120, teriyaki-sauce: 20 } }

- id: yakitori
  category: dishes
  cuisine: japanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Yakitori, negima, tsukune]
    fr: [Yakitori, brochettes yakitori, negima, tsukune]
    es: [Yakitori, negima, tsukune]
    de: [Yakitori, Yakitori-Spieße, negima, tsukune]
    zh-Hans: [日式烤鸡串, 串烧, 烧鸟, 鸡肉串烧]
    zh-Hant: [日式烤雞串, 串燒, 燒鳥, 雞肉串燒]
  servings: { portion: 120, skewer: 40 }
  recipe: { origin: project, ingredients: { chicken-thigh-cooked: 30, welsh-onion: 6, teriyaki-sauce: 4 } }

- id: tempura-shrimp
  category: dishes
  cuisine: japanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Shrimp tempura, tempura, prawn tempura, ebi fry]
    fr: [Tempura de crevettes, tempura, ebi fry]
    es: [Tempura de gambas, tempura de camarón, tempura, ebi fry]
    de: [Garnelen-Tempura, tempura, ebi fry]
    zh-Hans: [天妇罗虾, 炸虾天妇罗, 天妇罗, 日式炸虾]
    zh-Hant: [炸蝦天婦羅, 天婦羅, 日式炸蝦]
  servings: { portion: 120, piece: 30 }
  recipe: { origin: project, ingredients: { shrimp-raw: 95, wheat-flour: 20, egg: 8, water: 25, vegetable-oil: 18 }, yieldGrams: 120 }

- id: tempura-vegetable
  category: dishes
  cuisine: japanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Vegetable tempura, kakiage]
    fr: [Tempura de légumes, kakiage]
    es: [Tempura de verduras, kakiage]
    de: [Gemüse-Tempura, kakiage]
    zh-Hans: [蔬菜天妇罗, 野菜天妇罗]
    zh-Hant: [蔬菜天婦羅, 野菜天婦羅]
  servings: { portion: 125, piece: 25 }
  recipe: { origin: fndds, reference: '75440200', ingredients: { water: 32.1, wheat-flour: 21.2, vegetable-oil: 14.4, mushrooms: 6.7, cauliflower: 6.7, broccoli: 6.7, bell-pepper-green: 6.7, sweet-potato: 6.7, green-beans: 6.7, zucchini: 6.7, onion: 6.7, egg-yolk: 3.5 }, yieldGrams: 100 }

- id: gyoza
  category: dishes
  cuisine: japanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Gyoza]
    fr: [Gyozas, raviolis japonais]
    es: [Gyozas, empanadillas japonesas]
    de: [Gyoza]
    zh-Hans: [日式煎饺, 日式饺子]
    zh-Hant: [日式煎餃, 日式餃子]
  servings: { portion: 150, piece: 25 }
  recipe: { origin: project, ingredients: { dumpling-wrapper: 45, pork-cooked: 45, cabbage: 50, garlic-chives: 8, soy-sauce: 4, vegetable-oil: 7 }, yieldGrams: 150 }

- id: udon-soup
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Udon noodle soup, kake udon, kitsune udon]
    fr: [Soupe udon, kake udon, kitsune udon]
    es: [Sopa de udon, kake udon, kitsune udon]
    de: [Udon-Suppe, kake udon, kitsune udon]
    zh-Hans: [乌冬汤面, 汤乌冬]
    zh-Hant: [烏龍湯麵, 湯烏龍麵, 豆皮烏龍麵, 湯烏冬]
  servings: { bowl: 580 }
  recipe: { origin: project, ingredients: { udon-cooked: 240, dashi: 280, tofu-fried: 20, kamaboko: 12, soy-sauce: 18, mirin: 10 } }

- id: nabeyaki-udon
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Nabeyaki udon, tempura udon]
    fr: [Udon nabeyaki, tempura udon]
    es: [Udon nabeyaki, tempura udon]
    de: [Nabeyaki-Udon, tempura udon]
    zh-Hans: [锅烧乌冬面, 锅烧面, 海鲜乌冬面]
    zh-Hant: [鍋燒烏龍麵, 鍋燒麵, 鍋燒意麵, 海鮮烏龍麵]
  servings: { bowl: 650 }
  recipe: { origin: project, ingredients: { udon-cooked: 220, dashi: 280, shrimp-cooked: 25, chicken-cooked: 30, egg: 50, kamaboko: 15, shiitake: 15, soy-sauce: 15 } }

- id: yaki-udon
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Yaki udon, fried udon]
    fr: [Udon sautés]
    es: [Udon salteado]
    de: [Gebratene Udon]
    zh-Hans: [炒乌冬面, 炒乌冬]
    zh-Hant: [炒烏龍麵, 炒烏龍, 炒烏冬]
  servings: { plate: 360 }
  recipe: { origin: project, ingredients: { udon-cooked: 240, pork-cooked: 45, cabbage: 60, onion: 25, soy-sauce: 15, vegetable-oil: 10, bonito-flakes: 1 }, yieldGrams: 360 }

- id: yakisoba
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Yakisoba]
    fr: [Yakisoba]
    es: [Yakisoba]
    de: [Yakisoba]
    zh-Hans: [日式炒面]
    zh-Hant: [日式炒麵]
  servings: { plate: 340 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 210, pork-cooked: 45, cabbage: 70, carrot: 15, worcestershire-sauce: 25, vegetable-oil: 10 }, yieldGrams: 340 }

- id: zaru-soba
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Zaru soba (cold buckwheat noodles)]
    fr: [Zaru soba (soba froides)]
    es: [Zaru soba (soba fría)]
    de: [Zaru Soba (kalte Buchweizennudeln)]
    zh-Hans: [日式荞麦凉面, 荞麦凉面, 日式荞麦冷面, 笊篱荞麦面]
    zh-Hant: [蕎麥涼麵, 日式蕎麥冷麵, 笊籬蕎麥麵]
  servings: { plate: 330 }
  recipe: { origin: project, ingredients: { soba-cooked: 240, dashi: 55, soy-sauce: 15, mirin: 14, spring-onion: 5, nori: 1 } }

- id: okonomiyaki
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Okonomiyaki]
    fr: [Okonomiyaki]
    es: [Okonomiyaki]
    de: [Okonomiyaki]
    zh-Hans: [大阪烧, 御好烧, 广岛烧, 什锦烧]
    zh-Hant: [大阪燒, 御好燒, 廣島燒, 什錦燒]
  servings: { piece: 310 }
  recipe: { origin: project, ingredients: { wheat-flour: 50, dashi: 55, egg: 50, cabbage: 130, pork-cooked: 38, worcestershire-sauce: 22, mayonnaise: 12, bonito-flakes: 2 }, yieldGrams: 310 }

- id: takoyaki
  category: dishes
  cuisine: japanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Takoyaki, octopus balls]
    fr: [Takoyaki]
    es: [Takoyaki]
    de: [Takoyaki, Oktopusbällchen]
    zh-Hans: [章鱼小丸子, 章鱼烧]
    zh-Hant: [章魚燒, 章魚小丸子]
  servings: { portion: 180, piece: 30 }
  recipe: { origin: project, ingredients: { wheat-flour: 35, dashi: 100, egg: 25, octopus-raw: 40, worcestershire-sauce: 14, mayonnaise: 8, vegetable-oil: 6, bonito-flakes: 1 }, yieldGrams: 180 }

- id: onigiri
  category: dishes
  cuisine: japanese
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Onigiri, Japanese rice ball, omusubi]
    fr: [Onigiri]
    es: [Onigiri]
    de: [Onigiri]
    zh-Hans: [日式饭团, 三角饭团, 金枪鱼饭团, 三文鱼饭团]
    zh-Hant: [御飯糰, 三角飯糰, 日式飯糰, 鮪魚飯糰, 鮭魚飯糰]
  servings: { piece: 110 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 97, salmon-cooked: 12, nori: 1 } }

- id: omurice
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Omurice, omelette rice]
    fr: [Omurice]
    es: [Omurice]
    de: [Omurice]
    zh-Hans: [蛋包饭, 日式蛋包饭]
    zh-Hant: [蛋包飯, 日式蛋包飯]
  servings: { plate: 390 }
  recipe: { origin: howToCook, reference: 蛋包饭, ingredients: { rice-white-cooked: 200, egg: 100, chicken-cooked: 40, onion: 30, carrot: 30, sweet-corn: 15, peas-green: 15, ketchup: 20, vegetable-oil: 15, milk-whole: 10 }, yieldGrams: 445 }

- id: bento-japanese
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Japanese bento, bento, makunouchi]
    fr: [Bento japonais, bento]
    es: [Bento japonés, bento]
    de: [Bento-Box, bento]
    zh-Hans: [日式便当, 幕之内便当, 日式定食]
    zh-Hant: [日式便當, 幕之內便當, 日式定食]
  servings: { container: 400 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 220, salmon-cooked: 45, chicken-karaage: 50, tamagoyaki: 30, carrot: 25, broccoli-cooked: 20, pickled-radish: 10 } }

- id: sukiyaki
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Sukiyaki]
    fr: [Sukiyaki]
    es: [Sukiyaki]
    de: [Sukiyaki]
    zh-Hans: [寿喜烧, 寿喜锅]
    zh-Hant: [壽喜燒, 壽喜鍋]
  servings: { portion: 450 }
  recipe: { origin: project, ingredients: { beef-cooked: 113, tofu: 70, napa-cabbage: 80, welsh-onion: 40, shiitake: 25, konjac: 40, egg: 50, soy-sauce: 30, mirin: 25, sugar: 10 }, yieldGrams: 450 }

- id: shabu-shabu
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Shabu-shabu]
    fr: [Shabu-shabu, fondue japonaise]
    es: [Shabu-shabu]
    de: [Shabu-Shabu]
    zh-Hans: [日式涮涮锅, 日式火锅, 涮涮锅]
    zh-Hant: [涮涮鍋, 日式涮涮鍋, 日式火鍋]
  servings: { portion: 440 }
  recipe: { origin: project, ingredients: { beef-cooked: 128, tofu: 70, napa-cabbage: 120, enoki: 45, shiitake: 25, dashi: 60, soy-sauce: 20 }, yieldGrams: 440 }

- id: oden
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Oden]
    fr: [Oden]
    es: [Oden]
    de: [Oden]
    zh-Hans: [关东煮, 日式关东煮]
    zh-Hant: [關東煮, 日式關東煮]
  servings: { bowl: 400, skewer: 50 }
  recipe: { origin: project, ingredients: { daikon: 90, egg-boiled: 50, satsuma-age: 40, chikuwa: 30, fish-balls: 30, konjac: 35, dashi: 115, soy-sauce: 10 } }

- id: yakiniku
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Yakiniku (grilled beef), Japanese barbecue, teppanyaki, hibachi steak]
    fr: [Yakiniku (bœuf grillé), teppanyaki]
    es: [Yakiniku (ternera a la parrilla), teppanyaki]
    de: [Yakiniku (gegrilltes Rind), teppanyaki]
    zh-Hans: [日式烤肉, 日式烧肉, 烧肉, 铁板烧]
    zh-Hant: [日式燒肉, 燒肉, 日式烤肉, 鐵板燒]
  servings: { portion: 180, slice: 15 }
  recipe: { origin: project, ingredients: { beef-ribs-cooked: 160, teriyaki-sauce: 20 } }

- id: pork-shogayaki
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Ginger pork, shogayaki]
    fr: [Porc au gingembre, shogayaki]
    es: [Cerdo al jengibre, shogayaki]
    de: [Ingwer-Schweinefleisch, shogayaki]
    zh-Hans: [生姜烧肉, 姜汁烧肉, 姜烧猪肉, 生姜烧]
    zh-Hant: [薑汁燒肉, 薑燒豬肉, 生薑燒]
  servings: { portion: 170 }
  recipe: { origin: project, ingredients: { pork-cooked: 105, onion: 45, ginger: 8, soy-sauce: 14, mirin: 12, vegetable-oil: 6 }, yieldGrams: 170 }

- id: nikujaga
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Nikujaga (meat and potato stew)]
    fr: [Nikujaga (ragoût japonais)]
    es: [Nikujaga (guiso japonés)]
    de: [Nikujaga (Fleisch-Kartoffel-Topf)]
    zh-Hans: [日式土豆炖肉]
    zh-Hant: [馬鈴薯燉肉, 日式馬鈴薯燉肉, 日式薯仔炆肉]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { beef-cooked: 49, potato: 130, onion: 50, carrot: 30, dashi: 60, soy-sauce: 16, sugar: 7 }, yieldGrams: 300 }

- id: hambagu
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Japanese hamburg steak, hambagu]
    fr: [Steak haché à la japonaise, hambagu]
    es: [Filete ruso japonés, hambagu]
    de: [Japanisches Hacksteak, hambagu]
    zh-Hans: [日式汉堡排, 和风汉堡排]
    zh-Hant: [日式漢堡排, 和風漢堡排]
  servings: { piece: 160 }
  recipe: { origin: project, ingredients: { beef-cooked: 60, pork-cooked: 34, onion: 35, egg: 12, breadcrumbs: 10, ketchup: 15 }, yieldGrams: 160 }

- id: mackerel-miso
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Mackerel simmered in miso, saba misoni]
    fr: [Maquereau au miso, saba misoni]
    es: [Caballa al miso, saba misoni]
    de: [Makrele in Miso, saba misoni]
    zh-Hans: [味噌青花鱼, 味噌鲭鱼, 鲭鱼味噌煮]
    zh-Hant: [味噌鯖魚, 鯖魚味噌煮]
  servings: { fillet: 130 }
  recipe: { origin: project, ingredients: { mackerel-raw: 110, miso: 14, mirin: 12, sugar: 5, water: 25, ginger: 3 }, yieldGrams: 130 }

- id: chawanmushi
  category: dishes
  cuisine: japanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Chawanmushi]
    fr: [Chawanmushi]
    es: [Chawanmushi]
    de: [Chawanmushi]
    zh-Hans: [茶碗蒸, 日式蒸蛋]
    zh-Hant: [茶碗蒸, 日式蒸蛋]
  servings: { smallBowl: 150 }
  recipe: { origin: project, ingredients: { egg: 35, dashi: 85, chicken-cooked: 10, shrimp-cooked: 8, shiitake: 9, soy-sauce: 3 } }

- id: tamagoyaki
  category: dishes
  cuisine: japanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Tamagoyaki, Japanese rolled omelette]
    fr: [Tamagoyaki, omelette japonaise]
    es: [Tamagoyaki, tortilla japonesa]
    de: [Tamagoyaki]
    zh-Hans: [玉子烧, 厚蛋烧, 日式煎蛋卷]
    zh-Hant: [玉子燒, 厚蛋燒, 日式煎蛋捲]
  servings: { portion: 100, slice: 25 }
  recipe: { origin: project, ingredients: { egg: 85, dashi: 18, sugar: 5, soy-sauce: 2, vegetable-oil: 4 }, yieldGrams: 100 }

- id: agedashi-tofu
  category: dishes
  cuisine: japanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Agedashi tofu, agedashi dōfu]
    fr: [Tofu agedashi]
    es: [Tofu agedashi]
    de: [Agedashi-Tofu]
    zh-Hans: [日式炸豆腐, 扬出豆腐]
    zh-Hant: [揚出豆腐, 日式炸豆腐]
  servings: { portion: 190 }
  recipe: { origin: project, ingredients: { tofu: 140, potato-starch: 10, vegetable-oil: 10, dashi: 40, soy-sauce: 9, bonito-flakes: 1 }, yieldGrams: 190 }

- id: korokke
  category: dishes
  cuisine: japanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Korokke (Japanese croquette)]
    fr: [Korokke (croquette japonaise)]
    es: [Korokke (croqueta japonesa)]
    de: [Korokke (japanische Krokette)]
    zh-Hans: [可乐饼, 日式可乐饼]
    zh-Hant: [可樂餅, 日式可樂餅]
  servings: { portion: 150, piece: 75 }
  recipe: { origin: project, ingredients: { potato-boiled: 50, beef-cooked: 9, onion: 10, breadcrumbs: 7, egg: 4, vegetable-oil: 8 }, yieldGrams: 75 }

- id: seaweed-salad
  category: dishes
  cuisine: japanese
  mealRole: vegetable
  preparation: ready
  frequency: common
  names:
    en: [Seaweed salad, wakame salad, goma wakame]
    fr: [Salade d’algues, salade de wakamé, goma wakame]
    es: [Ensalada de algas, ensalada de wakame, goma wakame]
    de: [Algensalat, Wakame-Salat, goma wakame]
    zh-Hans: [凉拌裙带菜, 中华海草, 海藻沙拉]
    zh-Hant: [涼拌海帶芽, 海藻沙拉, 中華沙律]
  servings: { portion: 80 }
  recipe: { origin: project, ingredients: { wakame-soaked: 65, soy-sauce: 4, vinegar-rice: 4, sugar: 3, sesame-oil: 3, sesame-seeds: 1 } }

- id: mochi
  category: sweets
  cuisine: japanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Mochi, daifuku, dango, chapssal-tteok, lo mai chi]
    fr: [Mochi, daifuku, dango]
    es: [Mochi, daifuku, dango]
    de: [Mochi, daifuku, dango]
    zh-Hans: [麻薯, 麻糬, 大福, 草莓大福, 糯米糍, 团子, 雪媚娘, 驴打滚]
    zh-Hant: [麻糬, 大福, 草莓大福, 糯米糍, 糰子]
  servings: { piece: 50 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { rice-flour: 13, water: 12, adzuki-beans-cooked: 12, sugar: 13 } }

- id: dorayaki
  category: sweets
  cuisine: japanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Dorayaki]
    fr: [Dorayaki]
    es: [Dorayaki]
    de: [Dorayaki]
    zh-Hans: [铜锣烧]
    zh-Hant: [銅鑼燒, 豆沙燒餅]
  servings: { piece: 75 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 17, egg: 16, sugar: 22, honey: 3, adzuki-beans-cooked: 22 }, yieldGrams: 75 }

- id: hiyashi-chuka
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Hiyashi chūka, cold ramen]
    fr: [Hiyashi chūka]
    es: [Hiyashi chūka]
    de: [Hiyashi Chūka]
    zh-Hans: [日式中华凉面, 中华冷面]
    zh-Hant: [日式中華涼麵, 中華冷麵]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 220, ham: 30, egg: 35, cucumber: 40, tomato: 30, soy-sauce: 20, vinegar-rice: 20, sugar: 5 } }

- id: hiyayakko
  category: dishes
  cuisine: japanese
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Hiyayakko (chilled tofu)]
    fr: [Hiyayakko (tofu froid)]
    es: [Hiyayakko (tofu frío)]
    de: [Hiyayakko (kalter Tofu)]
    zh-Hans: [日式冷豆腐, 冷奴]
    zh-Hant: [日式冷豆腐, 冷奴]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { tofu: 140, soy-sauce: 6, spring-onion: 3, bonito-flakes: 1 } }

- id: tonjiru
  category: soups
  cuisine: japanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Pork and vegetable miso soup, tonjiru, butajiru]
    fr: [Soupe miso au porc, tonjiru]
    es: [Sopa de miso con cerdo, tonjiru]
    de: [Misosuppe mit Schweinefleisch, tonjiru]
    zh-Hans: [猪肉味噌汤, 豚汁]
    zh-Hant: [豬肉味噌湯, 豚汁]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { dashi: 170, pork-cooked: 30, daikon: 35, carrot: 20, burdock: 15, taro: 15, miso: 15 } }

- id: ochazuke
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Ochazuke (rice in tea), chazuke]
    fr: [Ochazuke (riz au thé)]
    es: [Ochazuke (arroz con té)]
    de: [Ochazuke (Reis mit Tee)]
    zh-Hans: [茶泡饭, 鲑鱼茶泡饭]
    zh-Hant: [茶泡飯, 鮭魚茶泡飯]
  servings: { bowl: 340 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 150, green-tea: 165, salmon-cooked: 24, nori: 1 } }
