- id: sushi-assorted
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: ready
  frequency: everyday
  names:
    en: [Sushi (assorted), nigiri, sushi platter, dragon roll, rainbow roll, shrimp tempura roll]
    fr: [Sushis (assortiment), plateau de sushis, nigiri]
    es: [Sushi (variado), nigiri]
    de: [Sushi (gemischt), Sushi-Platte, nigiri]
    zh-Hans: [寿司, 握寿司, 回转寿司, 寿司拼盘]
    zh-Hant: [壽司, 握壽司, 綜合壽司, 迴轉壽司, 壽司拼盤, 江戶前壽司, 雜錦壽司, 手握壽司, 花枝壽司, 干貝壽司, 手毬壽司, 手鞠壽司, 帶子壽司]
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
    zh-Hant: [生魚片, 刺身, 綜合生魚片, 魚生, 沙西米, 鮪魚生魚片, 吞拿魚刺身, 雜錦刺身, 旗魚生魚片, 紅甘生魚片]
  servings: { portion: 120, slice: 15 }
  recipe: { origin: project, ingredients: { salmon-raw: 45, tuna-raw: 45, yellowtail-raw: 30 } }

- id: ramen-shoyu
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Ramen, shoyu ramen, shio ramen, ramen noodle soup]
    fr: [Ramen, shoyu ramen, shio ramen]
    es: [Ramen, shoyu ramen, shio ramen]
    de: [Ramen, Ramensuppe, shoyu ramen, shio ramen]
    zh-Hans: [日式拉面, 酱油拉面, 盐味拉面, 叉烧拉面]
    zh-Hant: [日式拉麵, 拉麵, 醬油拉麵, 鹽味拉麵, 叉燒拉麵, 沖繩麵, 中華麵, 喜多方拉麵, 雞白湯拉麵, 叉燒麵, 鹽拉麵]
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
    zh-Hant: [牛丼, 牛肉丼, 牛肉蓋飯, 牛肉飯, 丼飯, 肥牛飯, 吉野家, 牛肉丼飯, 壽喜燒丼]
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
    zh-Hant: [咖哩飯, 日式咖哩, 咖哩雞飯, 咖哩豬肉飯, 咖喱飯, 日式咖喱]
  servings: { plate: 520 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, chicken-cooked: 55, potato-boiled: 50, carrot: 25, onion: 45, curry-roux: 20, water: 75 } }

- id: chicken-teriyaki
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Teriyaki chicken, hibachi chicken]
    fr: [Poulet teriyaki]
    es: [Pollo teriyaki]
    de: [Teriyaki-Hähnchen]
    zh-Hans: [照烧鸡, 照烧鸡腿, 照烧鸡排]
    zh-Hant: [照燒雞, 照燒雞腿, 照燒雞排, 照燒雞扒, 照燒雞肉]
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
    zh-Hant: [鮭魚握壽司, 鮭魚壽司, 三文魚壽司, 炙燒鮭魚壽司, 三文魚握壽司]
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
    zh-Hant: [鮪魚握壽司, 鮪魚壽司, 吞拿魚壽司, 吞拿魚握壽司]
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
    zh-Hant: [加州捲, 加州卷, 花壽司, 太卷, 太捲, 惠方卷, 裏卷, 蟹柳壽司, 肉鬆壽司]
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
    zh-Hant: [鮭魚壽司捲, 壽司捲, 三文魚卷, 海苔壽司, 卷壽司, 捲壽司, 壽司卷, 海苔捲, 三文魚壽司捲]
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
    zh-Hant: [鮪魚壽司捲, 鐵火捲, 吞拿魚卷, 吞拿魚壽司捲]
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
    zh-Hant: [蔬菜壽司捲, 小黃瓜捲, 酪梨壽司, 素壽司, 河童卷, 青瓜卷, 細卷, 納豆卷]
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
    zh-Hant: [親子丼, 親子蓋飯, 滑蛋雞肉飯, 親子飯, 雞肉丼, 雞肉雞蛋蓋飯]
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
    zh-Hant: [豬排丼, 勝丼, 豬排蓋飯, 豬排飯, 吉列豬扒飯, 炸豬排丼, 炸豬排飯, 炸豬排蓋飯, 滑蛋豬扒飯, 豬扒丼]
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
    zh-Hant: [鰻魚飯, 鰻魚丼, 鰻丼, 蒲燒鰻魚飯, 鰻魚三吃, 鰻重, 鰻魚蓋飯]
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
    zh-Hant: [海鮮丼, 生魚片丼, 散壽司, 鮭魚丼, 鐵火丼, 魚生飯, 蔥鮪丼, 鮪魚丼, 三文魚飯, 刺身飯, 海鮮蓋飯, 生魚片蓋飯, 海膽丼, 刺身丼]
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
    zh-Hant: [豬排咖哩飯, 咖哩豬排飯, 吉列豬扒咖喱飯, 豬扒咖喱飯, 咖喱豬扒飯]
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
    zh-Hant: [日式炸豬排, 炸豬排, 吉列豬扒, 腰內豬排, 炸豬扒, 日式豬排, 味噌豬排, 起司豬排, 日式炸豬扒]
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
    zh-Hant: [唐揚雞, 日式炸雞, 唐揚炸雞, 南蠻雞, 唐揚, 龍田揚, 南蠻炸雞, 唐揚雞塊, 手羽先, 香蘭葉包雞, 斑蘭葉包雞, 蝦醬雞]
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
    en: [Yakitori, negima]
    fr: [Yakitori, brochettes yakitori, negima]
    es: [Yakitori, negima]
    de: [Yakitori, Yakitori-Spieße, negima]
    zh-Hans: [日式烤鸡串, 串烧, 烧鸟, 鸡肉串烧, 鸡肉串]
    zh-Hant: [日式烤雞串, 串燒, 燒鳥, 雞肉串燒, 烤雞肉串, 雞肉串, 烤雞串, 雞串燒]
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
    zh-Hant: [炸蝦天婦羅, 天婦羅, 日式炸蝦, 天麩羅, 蝦天婦羅]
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
    zh-Hant: [蔬菜天婦羅, 野菜天婦羅, 炸什錦, 炸蔬菜, 炸牛蒡, 炸四季豆]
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
    zh-Hant: [烏龍湯麵, 湯烏龍麵, 豆皮烏龍麵, 湯烏冬, 讚岐烏龍麵, 讚岐烏冬, 狐狸烏龍麵, 稻庭烏龍麵, 稻庭烏冬, 腐皮烏冬, 蕎麥湯麵, 釜揚烏龍麵, 月見烏龍麵, 跨年蕎麥麵, 餺飥, 碁子麵, 棊子麵, 伊勢烏龍麵, 狐狸烏冬]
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
    de: [Nabeyaki-Udon]
    zh-Hans: [锅烧乌冬面, 锅烧面, 海鲜乌冬面]
    zh-Hant: [鍋燒烏龍麵, 鍋燒麵, 鍋燒意麵, 海鮮烏龍麵, 鍋燒雞絲麵, 鍋燒冬粉, 鍋燒烏冬, 味噌烏龍麵]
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
    zh-Hant: [炒烏龍麵, 炒烏龍, 炒烏冬, 肉絲炒烏龍]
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
    zh-Hant: [蕎麥涼麵, 日式蕎麥冷麵, 笊籬蕎麥麵, 蕎麥冷麵, 冷蕎麥麵, 冷烏冬, 冷烏龍麵, 碗子蕎麥麵, 信州蕎麥麵, 出雲蕎麥麵]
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
    zh-Hant: [大阪燒, 御好燒, 廣島燒, 什錦燒, 日式什錦煎餅, 喜好燒, 日式燒餅]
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
    zh-Hant: [章魚燒, 章魚小丸子, 八爪魚燒, 章魚丸, 八爪魚丸, 明石燒, 八爪魚小丸子]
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
    zh-Hant: [御飯糰, 三角飯糰, 日式飯糰, 鮪魚飯糰, 鮭魚飯糰, 飯團, 御飯團, 烤飯糰, 肉鬆飯糰]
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
    zh-Hant: [蛋包飯, 日式蛋包飯, 奄列飯, 歐姆蛋包飯]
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
    zh-Hant: [日式便當, 幕之內便當, 日式定食, 車站便當, 定食, 照燒雞腿飯]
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
    zh-Hant: [壽喜燒, 壽喜鍋, 鋤燒, 牛肉壽喜燒, 牛肉壽喜鍋]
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
    zh-Hant: [涮涮鍋, 日式涮涮鍋, 日式火鍋, 呷哺呷哺, 涮牛肉]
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
    zh-Hant: [關東煮, 日式關東煮, 御田]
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
    zh-Hant: [日式燒肉, 燒肉, 日式烤肉, 鐵板燒, 和牛燒肉]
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
    zh-Hant: [薑汁燒肉, 薑燒豬肉, 生薑燒, 豚肉生薑燒, 薑汁豬肉, 生薑燒肉]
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
    zh-Hant: [馬鈴薯燉肉, 日式馬鈴薯燉肉, 日式薯仔炆肉, 薯仔燉肉, 日式薯仔燉肉]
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
    zh-Hant: [日式漢堡排, 和風漢堡排, 漢堡扒, 漢堡排]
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
    zh-Hant: [玉子燒, 厚蛋燒, 日式煎蛋捲, 玉子捲, 高湯蛋捲, 日式蛋捲, 厚燒玉子, 韓式蛋捲, 伊達卷]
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
    zh-Hant: [揚出豆腐, 日式炸豆腐, 老皮嫩肉, 椒鹽豆腐, 脆皮豆腐, 炸雞蛋豆腐]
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
    zh-Hant: [可樂餅, 日式可樂餅, 日式薯餅, 吉列薯餅, 奶油可樂餅]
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
    zh-Hant: [涼拌海帶芽, 海藻沙拉, 中華沙律, 醋物, 醋拌海帶芽, 海藻沙律]
  servings: { portion: 80 }
  recipe: { origin: project, ingredients: { wakame-soaked: 65, soy-sauce: 4, vinegar-rice: 4, sugar: 3, sesame-oil: 3, sesame-seeds: 1 } }

- id: mochi
  category: sweets
  cuisine: japanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Mochi, daifuku, chapssal-tteok, lo mai chi]
    fr: [Mochi, daifuku]
    es: [Mochi, daifuku]
    de: [Mochi, daifuku]
    zh-Hans: [麻薯, 麻糬, 大福, 草莓大福, 糯米糍, 团子, 雪媚娘, 驴打滚]
    zh-Hant: [麻糬, 大福, 草莓大福, 糯米糍, 櫻餅, 柏餅, 萩餅, 牡丹餅, 草餅, 八橋, 生八橋, 豆大福, 紅豆麻糬, 花生麻糬, 麻薯, 麻吉, 麻糍, 信玄餅, 赤福, 花蓮麻糬, 雪見大福, 羽二重餅, 安倍川餅, 菱餅, 花瓣餅, 鶯餅, 艾草麻糬, 雪莓娘, 麻糬冰淇淋, 烤麻糬, 櫻花麻糬, 紅豆大福, 抹茶大福, 芝麻麻糬, 黃豆粉麻糬]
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
    zh-Hant: [銅鑼燒, 豆沙燒餅, 叮噹燒餅]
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
    zh-Hant: [日式冷豆腐, 冷奴, 湯豆腐]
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
    zh-Hant: [茶泡飯, 鮭魚茶泡飯, 三文魚茶泡飯]
  servings: { bowl: 340 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 150, green-tea: 165, salmon-cooked: 24, nori: 1 } }

- id: tendon-rice-bowl
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Tempura rice bowl, tempura donburi]
    fr: [Bol de riz aux tempuras]
    es: [Bol de arroz con tempura]
    de: [Tempura-Reisschale]
    zh-Hans: [天妇罗盖饭, 天丼]
    zh-Hant: [天丼, 天婦羅丼, 炸蝦丼, 天婦羅蓋飯, 炸蝦飯, 蝦捲飯, 蝦排飯]
  servings: { bowl: 420 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, tempura-shrimp: 80, tempura-vegetable: 65, teriyaki-sauce: 25 } }

- id: butadon
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Grilled pork rice bowl, butadon]
    fr: [Bol de riz au porc grillé]
    es: [Bol de arroz con cerdo asado]
    de: [Reisschale mit Grillfleisch, Butadon]
    zh-Hans: [烧肉盖饭, 豚丼, 烤肉饭, 烤肉拌饭]
    zh-Hant: [燒肉丼, 豚丼, 豬肉丼, 燒肉飯, 烤肉飯, 燒肉便當, 豚肉飯]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, pork-cooked: 95, onion: 30, teriyaki-sauce: 25 } }

- id: ikura-don
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Salmon roe rice bowl, ikura don]
    fr: [Bol de riz aux œufs de saumon]
    es: [Bol de arroz con huevas de salmón]
    de: [Reisschale mit Lachsrogen]
    zh-Hans: [三文鱼籽饭]
    zh-Hant: [鮭魚卵丼, 鮭魚卵蓋飯, 三文魚籽飯, 三文魚籽丼, 三文魚籽蓋飯]
  servings: { bowl: 310 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 235, fish-roe: 68, soy-sauce: 6, nori: 1 } }

- id: temaki
  category: dishes
  cuisine: japanese
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Hand roll, temaki]
    fr: [Temaki]
    es: [Temaki]
    de: [Temaki]
    zh-Hans: [手卷寿司]
    zh-Hant: [手捲, 手卷, 蝦手捲, 蘆筍手捲, 手捲壽司]
  servings: { piece: 80 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 42, shrimp-cooked: 18, cucumber: 13, mayonnaise: 5.5, nori: 1.5 } }

- id: gunkan-maki
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Gunkan sushi]
    fr: [Gunkan]
    es: [Gunkan]
    de: [Gunkan-Maki]
    zh-Hans: [军舰寿司]
    zh-Hant: [軍艦壽司, 軍艦卷, 軍艦捲, 海膽壽司, 鮭魚卵壽司, 蟹籽壽司, 三文魚籽壽司]
  servings: { portion: 128, piece: 32 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 20, fish-roe: 6, sea-urchin-raw: 4.5, vinegar-rice: 1, nori: 0.5 } }

- id: mackerel-sushi
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Mackerel sushi, saba sushi, oshizushi]
    fr: [Sushi au maquereau]
    es: [Sushi de caballa]
    de: [Makrelen-Sushi]
    zh-Hans: [青花鱼寿司]
    zh-Hant: [鯖魚壽司, 鯖壽司, 押壽司, 箱壽司, 柿葉壽司, 棒壽司, 鮒壽司, 熟壽司]
  servings: { portion: 160, piece: 40 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 60, mackerel-raw: 35, vinegar-rice: 4, sugar: 1 } }

- id: nigiri-eel
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Eel nigiri, unagi sushi]
    fr: [Sushi à l’anguille]
    es: [Nigiri de anguila]
    de: [Aal-Nigiri]
    zh-Hans: [鳗鱼寿司]
    zh-Hant: [鰻魚壽司, 鰻魚握壽司, 星鰻壽司]
  servings: { portion: 140, piece: 35 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 58, eel-cooked: 34, teriyaki-sauce: 4, vinegar-rice: 4 } }

- id: nigiri-egg
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Egg nigiri, tamago sushi]
    fr: [Sushi à l’omelette]
    es: [Nigiri de tortilla]
    de: [Omelett-Nigiri]
    zh-Hans: [玉子寿司]
    zh-Hant: [玉子壽司, 玉子燒壽司, 蛋壽司]
  servings: { portion: 160, piece: 40 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 50, tamagoyaki: 46, vinegar-rice: 3.5, nori: 0.5 } }

- id: tsukemen
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Tsukemen, dipping ramen]
    fr: [Tsukemen]
    es: [Tsukemen]
    de: [Tsukemen]
    zh-Hans: [日式蘸面]
    zh-Hant: [沾麵, 沾汁拉麵]
  servings: { portion: 580 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 300, ramen-broth: 180, pork-belly-cooked: 55, egg-boiled: 25, soy-sauce: 17, bonito-flakes: 3 } }

- id: mazesoba
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Mazesoba, abura soba]
    fr: [Mazesoba]
    es: [Mazesoba]
    de: [Mazesoba]
    zh-Hans: [日式油拌面]
    zh-Hant: [日式拌麵, 油拌麵, 乾拌拉麵, 油蕎麥麵]
  servings: { bowl: 370 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 250, pork-cooked: 60, egg-yolk: 17, spring-onion: 18, soy-sauce: 15, vegetable-oil: 8, bonito-flakes: 2 } }

- id: champon
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Champon, jjamppong]
    fr: [Champon, jjamppong]
    es: [Champon, jjamppong]
    de: [Champon, Jjamppong]
    zh-Hans: [长崎什锦面, 韩式海鲜面]
    zh-Hant: [強棒麵, 長崎強棒麵, 炒碼麵, 長崎什錦麵, 韓式辣海鮮麵]
  servings: { bowl: 700 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 220, pork-broth: 300, pork-cooked: 30, squid-cooked: 30, shrimp-cooked: 25, cabbage: 65, onion: 20, vegetable-oil: 10 } }

- id: somen-cold
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Cold somen noodles]
    fr: [Sōmen froids]
    es: [Somen fríos]
    de: [Kalte Somen-Nudeln]
    zh-Hans: [日式素面]
    zh-Hant: [日式素麵, 素麵, 流水麵, 流水素麵, 冷麥]
  servings: { portion: 320 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 230, dashi: 62, soy-sauce: 14, mirin: 10, spring-onion: 4 } }

- id: curry-udon
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Curry udon]
    fr: [Udon au curry]
    es: [Udon al curry]
    de: [Curry-Udon]
    zh-Hans: [咖喱乌冬面]
    zh-Hant: [咖哩烏龍麵, 咖喱烏冬, 咖哩麵]
  servings: { bowl: 600 }
  recipe: { origin: project, ingredients: { udon-cooked: 240, dashi: 245, pork-cooked: 45, onion: 40, curry-roux: 20, soy-sauce: 10 } }

- id: udon-beef
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef udon, niku udon]
    fr: [Udon au bœuf]
    es: [Udon con ternera]
    de: [Udon mit Rindfleisch]
    zh-Hans: [肥牛乌冬面]
    zh-Hant: [牛肉烏龍麵, 牛肉烏冬, 肥牛烏冬, 豬肉烏龍麵, 肉烏龍麵]
  servings: { bowl: 620 }
  recipe: { origin: project, ingredients: { udon-cooked: 240, dashi: 275, beef-cooked: 65, onion: 15, soy-sauce: 17, mirin: 8 } }

- id: tempura-noodle-soup
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Tempura udon or soba]
    fr: [Udon aux tempuras]
    es: [Udon con tempura]
    de: [Tempura-Udon]
    zh-Hans: [天妇罗乌冬面]
    zh-Hant: [天婦羅烏龍麵, 天婦羅蕎麥麵, 天婦羅烏冬, 炸蝦烏龍麵, 炸蝦烏冬]
  servings: { bowl: 600 }
  recipe: { origin: project, ingredients: { udon-cooked: 240, dashi: 275, tempura-shrimp: 60, soy-sauce: 17, mirin: 8 } }

- id: napolitan
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Japanese ketchup spaghetti, naporitan]
    fr: [Spaghetti japonais au ketchup]
    es: [Espaguetis japoneses con kétchup]
    de: [Japanische Ketchup-Spaghetti]
    zh-Hans: [日式那不勒斯意面]
    zh-Hant: [拿坡里義大利麵, 拿坡里意粉, 拿坡里麵]
  servings: { plate: 370 }
  recipe: { origin: project, ingredients: { pasta-cooked: 240, frankfurter: 40, onion: 35, bell-pepper-green: 15, ketchup: 40, vegetable-oil: 8 }, yieldGrams: 370 }

- id: mentaiko-pasta
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Mentaiko spaghetti]
    fr: [Spaghetti au mentaiko]
    es: [Espaguetis con mentaiko]
    de: [Mentaiko-Spaghetti]
    zh-Hans: [明太子意面]
    zh-Hant: [明太子義大利麵, 明太子意粉, 明太子烏龍麵, 明太子烏冬]
  servings: { plate: 320 }
  recipe: { origin: project, ingredients: { pasta-cooked: 240, pollock-roe-salted: 40, cream: 25, butter: 10, soy-sauce: 4, nori: 1 } }

- id: monjayaki
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Monjayaki]
    fr: [Monjayaki]
    es: [Monjayaki]
    de: [Monjayaki]
    zh-Hans: [文字烧]
    zh-Hant: [文字燒]
  servings: { portion: 300 }
  recipe: { origin: project, ingredients: { cabbage: 140, dashi: 170, wheat-flour: 25, pork-cooked: 25, squid-cooked: 20, sakura-shrimp-dried: 2, worcestershire-sauce: 15 }, yieldGrams: 300 }

- id: kushikatsu
  category: dishes
  cuisine: japanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Kushikatsu, kushiage]
    fr: [Kushikatsu]
    es: [Kushikatsu]
    de: [Kushikatsu]
    zh-Hans: [日式炸串]
    zh-Hant: [串炸, 串揚, 炸串]
  servings: { portion: 160, skewer: 40 }
  recipe: { origin: project, ingredients: { pork-cooked: 20, onion: 8, breadcrumbs: 5, wheat-flour: 3, egg: 3, vegetable-oil: 5 }, yieldGrams: 40 }

- id: aji-fry
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Breaded horse mackerel, aji fry]
    fr: [Chinchard pané]
    es: [Jurel empanado]
    de: [Panierter Stöcker, Aji Fry]
    zh-Hans: [炸竹荚鱼]
    zh-Hant: [炸竹筴魚, 吉列竹筴魚]
  servings: { piece: 90 }
  recipe: { origin: project, ingredients: { horse-mackerel-raw: 75, breadcrumbs: 10, wheat-flour: 4, egg: 6, vegetable-oil: 11 }, yieldGrams: 90 }

- id: menchi-katsu
  category: dishes
  cuisine: japanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Menchi katsu]
    fr: [Menchi katsu]
    es: [Menchi katsu]
    de: [Menchi-Katsu]
    zh-Hans: [日式炸肉饼]
    zh-Hant: [日式炸肉餅, 炸絞肉排, 吉列免治肉餅, 炸肉餅]
  servings: { piece: 100 }
  recipe: { origin: project, ingredients: { beef-cooked: 28, pork-cooked: 28, onion: 22, breadcrumbs: 14, egg: 8, vegetable-oil: 11 }, yieldGrams: 100 }

- id: gyukatsu
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Beef katsu, gyukatsu]
    fr: [Gyukatsu]
    es: [Gyukatsu]
    de: [Gyukatsu]
    zh-Hans: [日式炸牛排]
    zh-Hant: [日式炸牛排, 炸牛排, 吉列牛扒]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { beef-cooked: 115, breadcrumbs: 16, wheat-flour: 5, egg: 8, vegetable-oil: 14 }, yieldGrams: 150 }

- id: motsunabe
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Offal hot pot, motsunabe, gopchang jeongol]
    fr: [Fondue japonaise aux tripes]
    es: [Olla japonesa de tripas]
    de: [Innereien-Feuertopf]
    zh-Hans: [牛肠锅]
    zh-Hant: [牛腸鍋, 內臟鍋, 牛雜鍋, 牛雜火鍋]
  servings: { portion: 550 }
  recipe: { origin: project, ingredients: { beef-intestine-raw: 110, pork-intestine-cooked: 40, cabbage: 140, garlic-chives: 30, tofu: 50, chicken-broth: 220, soy-sauce: 15 }, yieldGrams: 550 }

- id: chanko-nabe
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken hot pot (Japanese), chanko nabe, mizutaki, yosenabe]
    fr: [Chanko nabe]
    es: [Chanko nabe]
    de: [Chanko-Nabe]
    zh-Hans: [相扑火锅]
    zh-Hant: [相撲火鍋, 相撲鍋, 力士鍋, 水炊鍋, 雞肉鍋, 寄世鍋, 豆乳鍋]
  servings: { portion: 600 }
  recipe: { origin: project, ingredients: { chicken-cooked: 120, napa-cabbage: 120, tofu: 70, shiitake: 30, welsh-onion: 25, chicken-broth: 225, soy-sauce: 10 } }

- id: zosui
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Japanese rice soup, zosui]
    fr: [Zōsui]
    es: [Zosui]
    de: [Zosui]
    zh-Hans: [日式杂炊]
    zh-Hant: [雜炊, 雜炊粥]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 120, dashi: 180, egg: 45, chicken-cooked: 25, soy-sauce: 6, spring-onion: 4 } }

- id: takikomi-gohan
  category: dishes
  cuisine: japanese
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Japanese mixed rice, takikomi gohan, kamameshi]
    fr: [Takikomi gohan]
    es: [Takikomi gohan]
    de: [Takikomi Gohan]
    zh-Hans: [日式焖饭]
    zh-Hant: [炊飯, 釜飯, 五目飯, 什錦炊飯, 菇菇炊飯, 雞肉炊飯]
  servings: { bowl: 220 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 165, chicken-cooked: 22, shiitake: 10, carrot: 10, tofu-fried: 6, soy-sauce: 7 } }

- id: sekihan
  category: dishes
  cuisine: japanese
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Red bean sticky rice, sekihan]
    fr: [Riz aux haricots azuki]
    es: [Arroz con azuki]
    de: [Klebreis mit Adzukibohnen]
    zh-Hans: [红豆饭]
    zh-Hant: [紅豆飯, 赤飯]
  servings: { bowl: 180 }
  recipe: { origin: project, ingredients: { rice-glutinous-cooked: 155, adzuki-beans-cooked: 23, sesame-seeds: 2 } }

- id: egg-on-rice
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Egg on rice, tamago kake gohan]
    fr: [Riz à l’œuf cru]
    es: [Arroz con huevo crudo]
    de: [Reis mit rohem Ei]
    zh-Hans: [生鸡蛋拌饭]
    zh-Hant: [生蛋拌飯, 雞蛋拌飯, 玉子拌飯, 生雞蛋拌飯, 豬油拌飯, 醬油拌飯, 豬油撈飯]
  servings: { bowl: 235 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 180, egg: 50, soy-sauce: 5 } }

- id: hayashi-rice
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Hayashi rice]
    fr: [Riz hayashi]
    es: [Arroz hayashi]
    de: [Hayashi-Reis]
    zh-Hans: [日式牛肉烩饭]
    zh-Hant: [日式牛肉燴飯, 林氏飯, 香雅飯]
  servings: { plate: 480 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, beef-cooked: 60, onion: 55, mushrooms: 20, gravy: 70, tomato-sauce: 25 } }

- id: doria
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Rice gratin, doria]
    fr: [Gratin de riz japonais]
    es: [Arroz gratinado japonés]
    de: [Japanisches Reisgratin]
    zh-Hans: [芝士焗饭]
    zh-Hant: [焗烤飯, 焗飯, 多利亞焗飯, 芝士焗飯]
  servings: { portion: 400 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 200, white-sauce: 105, chicken-cooked: 50, onion: 20, cheese-grated: 25 } }

- id: taco-rice
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Taco rice]
    fr: [Taco rice]
    es: [Arroz taco]
    de: [Taco-Reis]
    zh-Hans: [塔可饭]
    zh-Hant: [塔可飯, 沖繩塔可飯]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 220, beef-cooked: 75, lettuce: 30, tomato: 30, cheddar: 20, salsa: 25 } }

- id: tenshindon
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Crab omelette on rice, tenshindon]
    fr: [Omelette au crabe sur riz]
    es: [Tortilla de cangrejo con arroz]
    de: [Krabbenomelett auf Reis]
    zh-Hans: [天津饭]
    zh-Hant: [天津飯, 天津丼]
  servings: { plate: 450 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 230, egg: 100, crab-cooked: 30, chicken-broth: 70, soy-sauce: 8, tapioca-dry: 4, vegetable-oil: 8 } }

- id: chikuzenni
  category: dishes
  cuisine: japanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Simmered chicken and root vegetables, chikuzenni]
    fr: [Chikuzenni]
    es: [Chikuzenni]
    de: [Chikuzenni]
    zh-Hans: [筑前煮]
    zh-Hant: [筑前煮, 煮物, 日式燉菜]
  servings: { portion: 170 }
  recipe: { origin: project, ingredients: { chicken-cooked: 45, lotus-root: 28, carrot: 25, burdock: 20, konjac: 20, shiitake: 15, soy-sauce: 9, mirin: 8 } }

- id: kinpira
  category: dishes
  cuisine: japanese
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Braised burdock, kinpira gobo]
    fr: [Kinpira de bardane]
    es: [Kinpira de bardana]
    de: [Kinpira-Klettenwurzel]
    zh-Hans: [金平牛蒡]
    zh-Hant: [金平牛蒡, 牛蒡絲, 炒牛蒡絲]
  servings: { portion: 70 }
  recipe: { origin: project, ingredients: { burdock: 48, carrot: 15, soy-sauce: 6, sugar: 3, sesame-oil: 3, sesame-seeds: 1 }, yieldGrams: 70 }

- id: yellowtail-daikon
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Simmered yellowtail and daikon, buri daikon]
    fr: [Sériole mijotée au daïkon]
    es: [Pez limón guisado con daikon]
    de: [Gelbschwanz mit Rettich]
    zh-Hans: [鰤鱼炖萝卜]
    zh-Hant: [鰤魚燉蘿蔔, 鰤魚蘿蔔, 鰤大根]
  servings: { portion: 230 }
  recipe: { origin: project, ingredients: { yellowtail-raw: 110, daikon: 120, soy-sauce: 14, mirin: 14 }, yieldGrams: 230 }

- id: saury-grilled
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Salt-grilled saury, sanma shioyaki]
    fr: [Balaou grillé au sel]
    es: [Paparda a la parrilla]
    de: [Gegrillter Makrelenhecht]
    zh-Hans: [盐烤秋刀鱼]
    zh-Hant: [鹽烤秋刀魚, 烤秋刀魚, 鹽燒秋刀魚, 煎秋刀魚, 秋刀魚甘露煮]
  servings: { piece: 80 }
  recipe: { origin: project, ingredients: { saury-raw: 103, salt: 1 }, yieldGrams: 80 }

- id: miso-cod
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Miso black cod, saikyo yaki]
    fr: [Morue noire au miso]
    es: [Bacalao negro al miso]
    de: [Kohlenfisch mit Miso]
    zh-Hans: [西京烧银鳕鱼]
    zh-Hant: [西京燒, 味噌烤魚, 銀鱈魚西京燒, 味噌魚]
  servings: { fillet: 110 }
  recipe: { origin: project, ingredients: { sablefish-raw: 130, miso: 10, mirin: 7 }, yieldGrams: 110 }

- id: horse-sashimi
  category: dishes
  cuisine: japanese
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Horse sashimi, basashi]
    fr: [Sashimi de cheval]
    es: [Sashimi de caballo]
    de: [Pferde-Sashimi]
    zh-Hans: [马肉刺身]
    zh-Hant: [馬肉刺身, 生馬肉, 馬刺]
  servings: { portion: 70 }
  similarFoodId: beef-raw

- id: umeboshi
  category: vegetables
  cuisine: japanese
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Umeboshi, pickled plum]
    fr: [Umeboshi]
    es: [Umeboshi]
    de: [Umeboshi]
    zh-Hans: [日式梅干]
    zh-Hant: [日式梅乾, 梅乾, 梅干, 醃梅子, 酸梅乾, 紫蘇梅]
  servings: { piece: 10 }
  recipe: { origin: project, ingredients: { plum: 14, salt: 1.5 }, yieldGrams: 10 }

- id: tsukudani
  category: dishes
  cuisine: japanese
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Tsukudani (small fish)]
    fr: [Tsukudani (petits poissons)]
    es: [Tsukudani (pescaditos)]
    de: [Tsukudani (kleine Fische)]
    zh-Hans: [佃煮]
    zh-Hant: [佃煮, 小魚佃煮]
  servings: { tablespoon: 15 }
  recipe: { origin: project, ingredients: { whitebait-dried: 55, soy-sauce: 35, sugar: 20, mirin: 15 }, yieldGrams: 100 }

- id: shiokara
  category: dishes
  cuisine: japanese
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Salted fermented squid, shiokara, jeotgal]
    fr: [Calmar fermenté, shiokara]
    es: [Calamar fermentado, shiokara]
    de: [Fermentierter Tintenfisch, Shiokara]
    zh-Hans: [盐辛]
    zh-Hant: [鹽辛, 醃漬烏賊, 魷魚鹽辛, 韓式魷魚醬]
  servings: { portion: 30 }
  recipe: { origin: project, ingredients: { squid-raw: 95, squid-organs-raw: 15, salt: 7 }, yieldGrams: 100 }

- id: ozoni
  category: soups
  cuisine: japanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Japanese New Year soup, ozoni]
    fr: [Zōni]
    es: [Zoni]
    de: [Ozoni]
    zh-Hans: [日式杂煮]
    zh-Hant: [雜煮, 日式年糕湯]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { rice-cake-plain: 55, dashi: 175, chicken-cooked: 28, daikon: 20, komatsuna: 15, soy-sauce: 7 } }

- id: goya-champuru
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Goya champuru]
    fr: [Gōyā champurū]
    es: [Goya champuru]
    de: [Goya Champuru]
    zh-Hans: [冲绳炒苦瓜]
    zh-Hant: [沖繩炒苦瓜, 苦瓜雜炒, 沖繩雜炒]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { bitter-melon: 85, tofu: 70, pork-belly-cooked: 35, egg: 35, vegetable-oil: 7, soy-sauce: 5, bonito-flakes: 1 }, yieldGrams: 220 }

- id: curry-bread
  category: bakery
  cuisine: japanese
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Curry bread, kare pan]
    fr: [Pain au curry]
    es: [Pan de curry]
    de: [Currybrötchen]
    zh-Hans: [咖喱面包]
    zh-Hant: [咖哩麵包, 咖喱包, 咖喱麵包, 炸咖哩麵包]
  servings: { piece: 110 }
  recipe: { origin: project, ingredients: { bread-white: 55, beef-cooked: 12, onion: 14, potato-boiled: 14, curry-roux: 5, vegetable-oil: 10 } }

- id: yakisoba-bread
  category: dishes
  cuisine: japanese
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Yakisoba bun, yakisoba pan]
    fr: [Pain aux yakisoba]
    es: [Bollo de yakisoba]
    de: [Yakisoba-Brötchen]
    zh-Hans: [炒面面包]
    zh-Hant: [炒麵麵包, 炒麵包]
  servings: { piece: 140 }
  recipe: { origin: project, ingredients: { burger-bun: 55, yakisoba: 85 } }

- id: katsu-sando
  category: dishes
  cuisine: japanese
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Pork cutlet sandwich, katsu sando]
    fr: [Katsu sando]
    es: [Katsu sando]
    de: [Katsu-Sando]
    zh-Hans: [炸猪排三明治]
    zh-Hant: [豬排三明治, 炸豬排三明治, 吉列豬扒三文治, 可樂餅麵包, 豬扒三文治, 炸豬扒三文治]
  servings: { piece: 190 }
  recipe: { origin: project, ingredients: { bread-white: 65, tonkatsu: 100, cabbage: 15, worcestershire-sauce: 10 } }

- id: fruit-sando
  category: sweets
  cuisine: japanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Fruit and cream sandwich, fruit sando]
    fr: [Sandwich aux fruits]
    es: [Sándwich de fruta]
    de: [Obst-Sahne-Sandwich]
    zh-Hans: [水果三明治]
    zh-Hant: [水果三明治, 水果三文治, 草莓三明治]
  servings: { piece: 150 }
  recipe: { origin: project, ingredients: { bread-white: 50, cream: 40, strawberries: 52, sugar: 8 } }

- id: yokan
  category: sweets
  cuisine: japanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Yokan, red bean jelly]
    fr: [Yōkan]
    es: [Yokan]
    de: [Yokan]
    zh-Hans: [羊羹]
    zh-Hant: [羊羹, 水羊羹, 栗子羊羹, 紅豆羊羹, 金鍔燒]
  servings: { piece: 55 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { adzuki-beans-cooked: 48, sugar: 45, water: 7 } }

- id: red-bean-paste
  category: sweets
  cuisine: japanese
  mealRole: sweetSpread
  preparation: ready
  frequency: common
  names:
    en: [Sweet red bean paste, anko]
    fr: [Pâte de haricots rouges sucrée, anko]
    es: [Pasta dulce de judía roja, anko]
    de: [Süße Bohnenpaste, Anko]
    zh-Hans: [红豆馅, 豆沙]
    zh-Hant: [紅豆餡, 豆沙, 紅豆泥, 蜜紅豆, 甘納豆, 豆沙餡]
  servings: { portion: 40 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { adzuki-beans-cooked: 68, sugar: 35 }, yieldGrams: 100 }

- id: manju
  category: sweets
  cuisine: japanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Manju, monaka]
    fr: [Manjū, monaka]
    es: [Manju, monaka]
    de: [Manju, Monaka]
    zh-Hans: [日式豆沙馒头]
    zh-Hant: [日式饅頭, 最中, 最中餅, 人形燒, 紅葉饅頭, 溫泉饅頭, 栗子饅頭, 酒饅頭]
  servings: { piece: 45 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 10, adzuki-beans-cooked: 20, sugar: 14, egg: 3 }, yieldGrams: 45 }

- id: nerikiri
  category: sweets
  cuisine: japanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Wagashi, nerikiri]
    fr: [Wagashi]
    es: [Wagashi]
    de: [Wagashi]
    zh-Hans: [和果子]
    zh-Hant: [和菓子, 和果子, 練切, 生菓子, 上生菓子, 日式甜點]
  servings: { piece: 45 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { white-beans-cooked: 18, adzuki-beans-cooked: 10, sugar: 16, rice-flour: 2 }, yieldGrams: 45 }

- id: warabimochi
  category: sweets
  cuisine: japanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Warabimochi, kuzumochi, raindrop cake]
    fr: [Warabimochi]
    es: [Warabimochi]
    de: [Warabimochi]
    zh-Hans: [蕨饼]
    zh-Hant: [蕨餅, 葛餅, 水信玄餅, 葛切, 葛粉條, 水饅頭, 涼圓, 涼糕]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { tapioca-dry: 16, water: 60, sugar: 14, sugar-brown: 5, soy-flour: 5 } }

- id: dango
  category: sweets
  cuisine: japanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Dango, mitarashi dango]
    fr: [Dango]
    es: [Dango]
    de: [Dango]
    zh-Hans: [日式团子]
    zh-Hant: [日式糰子, 糰子, 御手洗糰子, 醬油糰子, 三色糰子, 花見糰子, 月見糰子, 白玉糰子, 團子, 吉備糰子, 外郎糕, 外郎餅, 求肥]
  servings: { skewer: 60 }
  recipe: { origin: project, ingredients: { rice-flour: 24, water: 25, sugar: 9, soy-sauce: 2 } }

- id: konpeito
  category: sweets
  cuisine: japanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Konpeito, higashi]
    fr: [Konpeitō]
    es: [Konpeito]
    de: [Konpeito]
    zh-Hans: [金平糖]
    zh-Hant: [金平糖, 星星糖, 落雁, 和三盆糖, 干菓子, 椪糖, 碰糖, 畫糖, 糖蔥]
  servings: { portion: 15 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sugar: 95, rice-flour: 5 } }

- id: karinto
  category: sweets
  cuisine: japanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Karinto]
    fr: [Karintō]
    es: [Karinto]
    de: [Karinto]
    zh-Hans: [花林糖]
    zh-Hant: [花林糖, 黑糖花林糖]
  servings: { portion: 35 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 48, sugar-brown: 38, vegetable-oil: 16, yeast-dry: 0.5 }, yieldGrams: 100 }

- id: anmitsu
  category: sweets
  cuisine: japanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Anmitsu, mitsumame]
    fr: [Anmitsu]
    es: [Anmitsu]
    de: [Anmitsu]
    zh-Hans: [馅蜜]
    zh-Hant: [餡蜜, 蜜豆, 蜜豆寒天]
  servings: { bowl: 220 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 105, adzuki-beans-cooked: 35, fruit-cocktail: 45, sugar: 15, sugar-brown: 20 } }

- id: souffle-pancake
  category: sweets
  cuisine: japanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Soufflé pancakes, Japanese pancakes]
    fr: [Pancakes soufflés]
    es: [Tortitas suflé]
    de: [Soufflé-Pancakes]
    zh-Hans: [舒芙蕾松饼]
    zh-Hant: [舒芙蕾鬆餅, 梳乎厘班戟, 厚鬆餅]
  servings: { portion: 170 }
  recipe: { origin: project, ingredients: { egg: 100, cake-flour: 30, milk-whole: 22, sugar: 25, butter: 6 }, yieldGrams: 170 }

- id: matcha-ice-cream
  category: sweets
  cuisine: japanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Matcha ice cream, green tea ice cream]
    fr: [Glace au matcha]
    es: [Helado de matcha]
    de: [Matcha-Eis]
    zh-Hans: [抹茶冰淇淋]
    zh-Hant: [抹茶冰淇淋, 抹茶雪糕, 綠茶雪糕, 抹茶霜淇淋]
  servings: { scoop: 70 }
  recipe: { origin: project, ingredients: { ice-cream: 98.5, green-tea-leaves-dried: 1.5 } }

- id: coffee-jelly
  category: sweets
  cuisine: japanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Coffee jelly]
    fr: [Gelée de café]
    es: [Gelatina de café]
    de: [Kaffeegelee]
    zh-Hans: [咖啡冻]
    zh-Hant: [咖啡凍, 咖啡啫喱, 咖啡果凍, 茶凍]
  servings: { portion: 130 }
  recipe: { origin: project, ingredients: { coffee: 105, sugar: 14, cream: 11 } }

- id: matcha-latte
  category: drinks
  cuisine: japanese
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Matcha latte, green tea latte]
    fr: [Matcha latte]
    es: [Matcha latte]
    de: [Matcha Latte]
    zh-Hans: [抹茶拿铁]
    zh-Hant: [抹茶拿鐵, 抹茶牛奶, 抹茶歐蕾, 焙茶拿鐵]
  servings: { glass: 350 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { milk-whole: 270, water: 57, green-tea-leaves-dried: 3, sugar: 20 } }

- id: tsukune
  category: dishes
  cuisine: japanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken meatball skewer, tsukune]
    fr: [Tsukune]
    es: [Tsukune]
    de: [Tsukune]
    zh-Hans: [鸡肉丸串]
    zh-Hant: [雞肉丸串, 雞肉丸, 雞肉丸子, 免治雞肉棒]
  servings: { portion: 100, skewer: 50 }
  recipe: { origin: project, ingredients: { chicken-cooked: 72, egg: 8, breadcrumbs: 5, spring-onion: 7, teriyaki-sauce: 10 }, yieldGrams: 100 }

- id: soft-shell-crab-fried
  category: dishes
  cuisine: japanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fried soft-shell crab]
    fr: [Crabe mou frit]
    es: [Cangrejo de caparazón blando frito]
    de: [Frittierte Weichschalenkrabbe]
    zh-Hans: [炸软壳蟹]
    zh-Hant: [炸軟殼蟹, 軟殼蟹, 炸螃蟹, 一口蟹]
  servings: { portion: 110 }
  recipe: { origin: project, ingredients: { crab-cooked: 88, wheat-flour: 14, vegetable-oil: 14 }, yieldGrams: 110 }

- id: yellowtail-collar-grilled
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Grilled yellowtail collar, hamachi kama]
    fr: [Collier de sériole grillé]
    es: [Parpatana de pez limón asada]
    de: [Gegrillter Gelbschwanzkragen]
    zh-Hans: [烤鱼下巴]
    zh-Hant: [烤魚下巴, 魚下巴, 油甘魚鮫, 鹽烤青甘下巴, 照燒鰤魚]
  servings: { portion: 120 }
  recipe: { origin: project, ingredients: { yellowtail-raw: 153, salt: 1 }, yieldGrams: 120 }

- id: natto-rice
  category: dishes
  cuisine: japanese
  mealRole: breakfast
  preparation: cooked
  frequency: rare
  names:
    en: [Natto on rice]
    fr: [Riz au nattō]
    es: [Arroz con natto]
    de: [Reis mit Natto]
    zh-Hans: [纳豆饭]
    zh-Hant: [納豆飯, 納豆拌飯]
  servings: { bowl: 230 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 180, natto: 45, soy-sauce: 5 } }

- id: sesame-tofu
  category: dishes
  cuisine: japanese
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Sesame tofu, goma dofu]
    fr: [Tofu de sésame]
    es: [Tofu de sésamo]
    de: [Sesamtofu]
    zh-Hans: [芝麻豆腐]
    zh-Hant: [胡麻豆腐, 芝麻豆腐, 花生豆腐]
  servings: { piece: 100 }
  recipe: { origin: project, ingredients: { tahini: 12, tapioca-dry: 9, water: 75, soy-sauce: 4 } }

- id: cream-stew-japanese
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Japanese cream stew]
    fr: [Ragoût japonais à la crème]
    es: [Estofado japonés con nata]
    de: [Japanischer Sahneeintopf]
    zh-Hans: [奶油炖菜]
    zh-Hant: [奶油燉菜, 白醬燉菜, 忌廉燉菜]
  servings: { bowl: 330 }
  recipe: { origin: project, ingredients: { chicken-cooked: 65, potato-boiled: 60, carrot: 30, onion: 35, white-sauce: 90, chicken-broth: 50 } }

- id: sea-bream-rice
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Sea bream rice, taimeshi]
    fr: [Riz à la daurade]
    es: [Arroz japonés con besugo]
    de: [Reis mit Meerbrasse]
    zh-Hans: [鲷鱼饭]
    zh-Hant: [鯛魚飯, 鯛魚炊飯, 鮭魚炊飯]
  servings: { bowl: 250 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 190, sea-bream-raw: 65, soy-sauce: 7 }, yieldGrams: 250 }

- id: rice-stick-grilled
  category: dishes
  cuisine: japanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Grilled rice stick, gohei mochi, kiritanpo]
    fr: [Brochette de riz grillé]
    es: [Brocheta de arroz asado]
    de: [Gegrillter Reisspieß]
    zh-Hans: [烤米棒]
    zh-Hant: [烤米棒, 五平餅, 切蒲英]
  servings: { skewer: 110 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 100, miso: 8, sugar: 4 }, yieldGrams: 110 }

- id: clam-miso-soup
  category: soups
  cuisine: japanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Clam miso soup]
    fr: [Soupe miso aux palourdes]
    es: [Sopa de miso con almejas]
    de: [Misosuppe mit Muscheln]
    zh-Hans: [蛤蜊味噌汤]
    zh-Hant: [蛤蜊味噌湯, 蜆味噌湯, 蜆肉麵豉湯]
  servings: { bowl: 220 }
  recipe: { origin: project, ingredients: { clams-cooked: 30, fish-broth: 80, dashi: 95, miso: 13, spring-onion: 2 } }

- id: dobin-mushi
  category: soups
  cuisine: japanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Dobin mushi]
    fr: [Dobin mushi]
    es: [Dobin mushi]
    de: [Dobin Mushi]
    zh-Hans: [土瓶蒸]
    zh-Hant: [土瓶蒸, 茶壺湯]
  servings: { portion: 190 }
  recipe: { origin: project, ingredients: { dashi: 140, chicken-cooked: 15, shrimp-cooked: 12, shiitake: 20, soy-sauce: 3 } }
