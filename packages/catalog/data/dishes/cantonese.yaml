- id: siu-mai
  category: dishes
  cuisine: cantonese
  mealRole: smallDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Siu mai, shumai, dim sum, shaomai, siomai]
    fr: [Siu mai, bouchées au porc, shumai, dim sum]
    es: [Siu mai, shumai, dim sum]
    de: [Siu Mai, shumai, dim sum]
    zh-Hans: [广式烧卖, 烧麦, 烧卖, 港式烧卖, 蟹黄烧卖, 鲜虾烧卖, 干蒸烧卖, 港式点心, 点心, 早茶]
    zh-Hant: [燒賣, 港式燒賣, 蟹黃燒賣, 鮮蝦燒賣, 乾蒸燒賣, 港式點心, 點心, 飲茶]
  servings: { portion: 112, piece: 28 }
  recipe: { origin: project, ingredients: { pork-cooked: 53, shrimp-raw: 30, dumpling-wrapper: 20, shiitake-dried: 2, soy-sauce: 3 }, yieldGrams: 112 }

- id: har-gow
  category: dishes
  cuisine: cantonese
  mealRole: smallDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Har gow (shrimp dumplings), ha kao, prawn dumplings]
    fr: [Raviolis vapeur aux crevettes, har gow, ha kao]
    es: [Har gow (empanadillas de gambas), hakao, ha kao]
    de: [Har Gow (Garnelentaschen), ha kao]
    zh-Hans: [虾饺, 水晶虾饺, 虾饺皇, 鲜虾饺]
    zh-Hant: [蝦餃, 水晶蝦餃, 蝦餃皇, 鮮蝦餃]
  servings: { portion: 112, piece: 28 }
  recipe: { origin: project, ingredients: { shrimp-raw: 65, cornstarch: 22, water: 22, bamboo-shoots: 8, lard: 5 }, yieldGrams: 112 }

- id: congee-pork-century-egg
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Pork and century egg congee]
    fr: [Congee au porc et à l’œuf de cent ans]
    es: [Congee de cerdo y huevo centenario]
    de: [Reisbrei mit Schwein und tausendjährigem Ei]
    zh-Hans: [皮蛋瘦肉粥, 瘦肉粥, 皮蛋粥, 广东粥]
    zh-Hant: [皮蛋瘦肉粥, 瘦肉粥, 皮蛋粥, 廣東粥]
  servings: { bowl: 400, smallBowl: 250 }
  recipe: { origin: howToCook, reference: 皮蛋瘦肉粥, ingredients: { water: 1000, century-egg: 110, pork-cooked: 75, rice-white-dry: 120, lettuce: 40, ginger: 10, soy-sauce: 5, oyster-sauce: 5, vegetable-oil: 9 }, yieldGrams: 1200 }

- id: white-cut-chicken
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [White cut chicken, Chinese poached chicken, bai qie ji]
    fr: [Poulet poché cantonais, bai qie ji]
    es: [Pollo escalfado cantonés, bai qie ji]
    de: [Kantonesisches pochiertes Huhn, bai qie ji]
    zh-Hans: [白切鸡, 白斩鸡, 葱油鸡, 文昌鸡, 贵妃鸡, 盐焗鸡]
    zh-Hant: [白斬雞, 白切雞, 蔥油雞, 文昌雞, 貴妃雞, 鹽焗雞]
  servings: { portion: 150, plate: 350 }
  recipe: { origin: project, ingredients: { chicken-cooked: 135, spring-onion: 6, ginger: 4, vegetable-oil: 5 } }

- id: fish-steamed-cantonese
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Cantonese steamed fish, steamed fish with ginger and scallion]
    fr: [Poisson vapeur à la cantonaise]
    es: [Pescado al vapor cantonés]
    de: [Kantonesischer gedämpfter Fisch]
    zh-Hans: [清蒸鱼, 蒸鱼, 清蒸鲈鱼, 清蒸石斑, 清蒸鲜鱼, 清蒸桂鱼]
    zh-Hant: [清蒸魚, 蒸魚, 清蒸鱸魚, 清蒸石斑, 清蒸鮮魚, 清蒸桂魚]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { sea-bass-raw: 350, spring-onion: 20, ginger: 10, soy-sauce: 15, vegetable-oil: 12, rice-wine: 12 }, yieldGrams: 340 }

- id: sweet-and-sour-pork
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Sweet and sour pork, gu lou yuk]
    fr: [Porc aigre-doux, porc sauce aigre-douce, gu lou yuk]
    es: [Cerdo agridulce, gu lou yuk]
    de: [Schweinefleisch süß-sauer, gu lou yuk]
    zh-Hans: [咕噜肉, 菠萝咕咾肉, 咕咾肉, 古老肉, 菠萝咕噜肉]
    zh-Hant: [咕咾肉, 咕嚕肉, 古老肉, 鳳梨咕咾肉, 菠蘿咕嚕肉]
  servings: { portion: 226, plate: 440 }
  recipe: { origin: project, ingredients: { pork-cooked: 188, pineapple-canned: 75, bell-pepper-green: 50, ketchup: 45, sugar: 28, vinegar: 15, cornstarch: 30, vegetable-oil: 30 }, yieldGrams: 440 }

- id: wonton-noodles
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Wonton noodles, wonton noodle soup, wantan mee]
    fr: [Soupe de nouilles aux wontons, wantan mee]
    es: [Fideos con wantán, wantan mee]
    de: [Wan-Tan-Nudelsuppe, wantan mee]
    zh-Hans: [云吞面, 馄饨面, 鲜虾云吞面, 细蓉, 竹升面]
    zh-Hant: [雲吞麵, 餛飩麵, 鮮蝦雲吞麵, 細蓉, 竹昇麵]
  servings: { bowl: 480 }
  recipe: { origin: project, ingredients: { egg-noodles-cooked: 130, shrimp-cooked: 40, pork-cooked: 20, dumpling-wrapper: 25, pork-broth: 260, garlic-chives: 5 } }

- id: char-siu-rice
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Char siu rice, BBQ pork rice]
    fr: [Riz au porc laqué]
    es: [Arroz con cerdo char siu]
    de: [Char Siu auf Reis]
    zh-Hans: [叉烧饭, 烧腊饭, 烧味饭]
    zh-Hant: [叉燒飯, 燒臘飯, 燒味飯, 燒臘便當, 叉燒便當]
  servings: { plate: 420 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 260, char-siu: 110, choy-sum: 40, soy-sauce: 10 } }

- id: turnip-cake
  category: dishes
  cuisine: cantonese
  mealRole: smallDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Turnip cake, radish cake, lo bak go, chai tow kway]
    fr: [Gâteau de radis, lo bak go]
    es: [Pastel de nabo, lo bak go]
    de: [Rettichkuchen, lo bak go]
    zh-Hans: [萝卜糕, 港式萝卜糕, 煎萝卜糕]
    zh-Hant: [蘿蔔糕, 菜頭粿, 港式蘿蔔糕, 煎蘿蔔糕]
  servings: { portion: 150, slice: 50 }
  recipe: { origin: project, ingredients: { daikon: 600, rice-flour: 170, water: 250, chinese-sausage: 50, shrimp-dried: 15, vegetable-oil: 30 }, yieldGrams: 1000 }

- id: pineapple-bun
  category: bakery
  cuisine: cantonese
  mealRole: dessert
  preparation: ready
  frequency: everyday
  names:
    en: [Pineapple bun, bolo bao, melonpan]
    fr: [Brioche ananas, bolo bao, melonpan]
    es: [Bollo piña de Hong Kong, bolo bao, melonpan]
    de: [Hongkong-Ananasbrötchen, bolo bao, melonpan]
    zh-Hans: [菠萝包, 菠萝面包, 菠萝油, 冰火菠萝]
    zh-Hant: [菠蘿麵包, 菠蘿包, 菠蘿油, 冰火菠蘿]
  servings: { piece: 85 }
  recipe: { origin: project, ingredients: { wheat-flour: 45, sugar: 15, butter: 10, egg: 8, milk-whole: 18, yeast-dry: 0.5 }, yieldGrams: 85 }

- id: egg-tart
  category: bakery
  cuisine: cantonese
  mealRole: dessert
  preparation: ready
  frequency: everyday
  names:
    en: [Hong Kong egg tart, egg tart, dan tat]
    fr: [Tartelette aux œufs de Hong Kong, dan tat]
    es: [Tartaleta de huevo de Hong Kong, dan tat]
    de: [Hongkong-Eiertörtchen, dan tat]
    zh-Hans: [蛋挞, 酥皮蛋挞, 港式蛋挞, 葡式蛋挞, 葡挞]
    zh-Hant: [蛋塔, 蛋撻, 酥皮蛋撻, 港式蛋塔, 葡式蛋塔, 葡撻]
  servings: { piece: 68 }
  recipe: { origin: project, ingredients: { shortcrust-pastry: 27, egg: 17, milk-whole: 22, sugar: 8 }, yieldGrams: 68 }

- id: char-siu-bao
  category: dishes
  cuisine: cantonese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Char siu bao, cha siu bao, BBQ pork bun]
    fr: [Brioche au porc laqué]
    es: [Bollo de cerdo char siu]
    de: [Char Siu Bao]
    zh-Hans: [叉烧包, 叉烧餐包, 蜜汁叉烧包]
    zh-Hant: [叉燒包, 叉燒餐包, 蜜汁叉燒包]
  servings: { portion: 140, piece: 70 }
  recipe: { origin: project, ingredients: { mantou: 45, char-siu: 18, oyster-sauce: 2, sugar: 3, onion: 2 } }

- id: beef-chow-fun
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef chow fun, beef ho fun]
    fr: [Nouilles de riz sautées au bœuf]
    es: [Fideos anchos de arroz con ternera]
    de: [Gebratene Reisbandnudeln mit Rind]
    zh-Hans: [干炒牛河, 炒牛河, 牛肉炒河粉, 炒河粉]
    zh-Hant: [乾炒牛河, 炒牛河, 牛肉炒河粉, 炒河粉]
  servings: { plate: 430 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 280, beef-cooked: 75, mung-bean-sprouts: 50, spring-onion: 15, soy-sauce: 18, vegetable-oil: 25 }, yieldGrams: 430 }

- id: roast-duck-rice
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Roast duck rice, duck rice, roast goose rice]
    fr: [Riz au canard laqué]
    es: [Arroz con pato asado]
    de: [Gebratene Ente auf Reis]
    zh-Hans: [烧鸭饭, 烤鸭饭, 烧鹅饭, 鸭腿饭]
    zh-Hant: [燒鴨飯, 烤鴨飯, 燒鵝飯, 鴨腿飯]
  servings: { plate: 430 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 260, duck-roast-cantonese: 120, choy-sum: 40, soy-sauce: 10 } }

- id: three-treasure-rice
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Rice with three roast meats]
    fr: [Riz aux trois viandes rôties]
    es: [Arroz con tres asados]
    de: [Reis mit dreierlei Braten]
    zh-Hans: [三宝饭, 烧味三宝饭, 双拼饭, 叉鸡饭]
    zh-Hant: [三寶飯, 燒味三寶飯, 雙拼飯, 叉雞飯]
  servings: { plate: 450 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 260, char-siu: 45, duck-roast-cantonese: 45, chicken-cooked: 50, choy-sum: 40, soy-sauce: 10 } }

- id: siu-yuk
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Cantonese crispy pork belly, siu yuk]
    fr: [Porc croustillant cantonais, siu yuk]
    es: [Panceta crujiente cantonesa, siu yuk]
    de: [Kantonesischer Knusperbauch, siu yuk]
    zh-Hans: [脆皮烧肉, 烧腩仔, 港式烧肉, 烧腩, 烧乳猪, 烧肉, 脆皮五花肉, 烤乳猪]
    zh-Hant: [脆皮燒肉, 燒腩仔, 港式燒肉, 燒腩, 燒乳豬, 燒肉]
  servings: { portion: 120, piece: 20 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 200, salt: 3, spices: 1 } }

- id: soy-sauce-chicken
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Soy sauce chicken, see yao gai]
    fr: [Poulet à la sauce soja, see yao gai]
    es: [Pollo en salsa de soja, see yao gai]
    de: [Sojasoßen-Huhn, see yao gai]
    zh-Hans: [豉油鸡, 油鸡, 玫瑰油鸡, 酱油鸡]
    zh-Hant: [油雞, 豉油雞, 玫瑰油雞, 醬油雞]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { chicken-cooked: 135, soy-sauce: 12, sugar: 3 } }

- id: cheung-fun-shrimp
  category: dishes
  cuisine: cantonese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Shrimp rice noodle roll, cheung fun]
    fr: [Crêpe de riz aux crevettes, cheung fun]
    es: [Rollo de arroz con gambas, cheung fun]
    de: [Reisnudelrolle mit Garnelen, cheung fun]
    zh-Hans: [鲜虾肠粉, 肠粉, 虾肠, 虾仁肠粉, 广式肠粉]
    zh-Hant: [鮮蝦腸粉, 腸粉, 蝦腸, 蝦仁腸粉, 廣式腸粉]
  servings: { plate: 195, piece: 65 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 145, shrimp-cooked: 35, soy-sauce: 12, vegetable-oil: 3 } }

- id: cheung-fun-char-siu
  category: dishes
  cuisine: cantonese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Char siu rice noodle roll]
    fr: [Crêpe de riz au porc laqué]
    es: [Rollo de arroz con char siu]
    de: [Reisnudelrolle mit Char Siu]
    zh-Hans: [叉烧肠粉, 叉烧肠, 猪肉肠粉]
    zh-Hant: [叉燒腸粉, 叉燒腸, 豬肉腸粉]
  servings: { plate: 195, piece: 65 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 145, char-siu: 35, soy-sauce: 12, vegetable-oil: 3 } }

- id: lo-mai-gai
  category: dishes
  cuisine: cantonese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Sticky rice in lotus leaf, lo mai gai]
    fr: [Riz gluant en feuille de lotus, lo mai gai]
    es: [Arroz glutinoso en hoja de loto, lo mai gai]
    de: [Klebreis im Lotusblatt, lo mai gai]
    zh-Hans: [糯米鸡, 荷叶糯米鸡, 荷叶饭]
    zh-Hant: [糯米雞, 珍珠雞, 荷葉糯米雞, 荷葉飯]
  servings: { piece: 200 }
  recipe: { origin: project, ingredients: { rice-glutinous-cooked: 140, chicken-cooked: 35, chinese-sausage: 12, shiitake-dried: 3, soy-sauce: 5, vegetable-oil: 5 } }

- id: spare-ribs-black-bean
  category: dishes
  cuisine: cantonese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Steamed spare ribs with black beans]
    fr: [Travers de porc vapeur aux haricots noirs]
    es: [Costillas al vapor con soja negra]
    de: [Gedämpfte Rippchen mit schwarzen Bohnen]
    zh-Hans: [豉汁排骨, 豉汁蒸排骨, 蒸排骨, 豆豉排骨]
    zh-Hant: [豉汁排骨, 豉汁蒸排骨, 蒸排骨, 豆豉排骨]
  servings: { portion: 100 }
  # The ribs are 70% of the reference weight, which includes bone.
  recipe: { origin: howToCook, reference: 豉汁排骨, ingredients: { pork-cooked: 263, soybean-paste: 15, garlic: 10, ginger: 5, soy-sauce: 18, oyster-sauce: 10, sugar: 5, cornstarch: 8, vegetable-oil: 18, water: 30 }, yieldGrams: 380 }

- id: chicken-feet-black-bean
  category: dishes
  cuisine: cantonese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken feet in black bean sauce, phoenix claws]
    fr: [Pattes de poulet aux haricots noirs]
    es: [Patas de pollo con soja negra]
    de: [Hühnerfüße in schwarzer Bohnensoße]
    zh-Hans: [豉汁凤爪, 蒸凤爪, 虎皮凤爪]
    zh-Hant: [豉汁鳳爪, 蒸鳳爪, 虎皮鳳爪]
  servings: { portion: 80 }
  recipe: { origin: project, ingredients: { chicken-feet-cooked: 65, soybean-paste: 5, oyster-sauce: 3, sugar: 3, vegetable-oil: 4 } }

- id: beef-balls-steamed
  category: dishes
  cuisine: cantonese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Steamed beef balls, beef ball, steamed meatball]
    fr: [Boulettes de bœuf vapeur]
    es: [Albóndigas de ternera al vapor]
    de: [Gedämpfte Rindfleischbällchen]
    zh-Hans: [牛肉丸, 山竹牛肉, 陈皮牛肉球, 牛肉球, 牛丸, 撒尿牛丸, 潮汕牛肉丸]
    zh-Hant: [牛肉丸, 山竹牛肉, 陳皮牛肉球, 牛肉球, 牛丸]
  servings: { portion: 120, piece: 40 }
  recipe: { origin: project, ingredients: { beef-cooked: 71, water-chestnut: 10, cornstarch: 8, lard: 8, water: 15, tofu-skin: 4 }, yieldGrams: 120 }

- id: custard-bun
  category: dishes
  cuisine: cantonese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Steamed custard bun, nai wong bao]
    fr: [Brioche vapeur à la crème, nai wong bao]
    es: [Bollo al vapor de crema, nai wong bao]
    de: [Gedämpftes Cremebrötchen, nai wong bao]
    zh-Hans: [奶黄包, 流沙包, 奶皇包]
    zh-Hant: [奶黃包, 流沙包, 奶皇包]
  servings: { piece: 50 }
  recipe: { origin: project, ingredients: { mantou: 30, egg-yolk: 5, milk-whole: 6, butter: 3, sugar: 6 } }

- id: claypot-rice
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Claypot rice, claypot chicken rice]
    fr: [Riz en cocotte cantonais]
    es: [Arroz cantonés en cazuela de barro]
    de: [Tontopfreis]
    zh-Hans: [煲仔饭, 腊味煲仔饭, 北菇滑鸡饭, 腊味饭, 砂锅饭]
    zh-Hant: [煲仔飯, 臘味煲仔飯, 北菇滑雞飯, 臘味飯, 砂鍋飯]
  servings: { bowl: 440 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 290, chicken-cooked: 60, chinese-sausage: 40, shiitake-dried: 4, choy-sum: 30, soy-sauce: 16 } }

- id: congee-fish
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Fish congee, sampan congee]
    fr: [Congee au poisson]
    es: [Congee de pescado]
    de: [Reisbrei mit Fisch]
    zh-Hans: [鱼片粥, 艇仔粥, 生滚鱼片粥, 鱼粥]
    zh-Hant: [魚片粥, 艇仔粥, 生滾魚片粥, 魚粥]
  servings: { bowl: 400, smallBowl: 250 }
  recipe: { origin: project, ingredients: { rice-white-dry: 40, water: 190, pork-broth: 100, grass-carp-raw: 75, ginger: 5 }, yieldGrams: 400 }

- id: congee-seafood
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Seafood congee]
    fr: [Congee aux fruits de mer]
    es: [Congee de marisco]
    de: [Reisbrei mit Meeresfrüchten]
    zh-Hans: [海鲜粥, 海产粥, 砂锅粥, 鲜虾粥, 虾蟹粥]
    zh-Hant: [海鮮粥, 海產粥, 砂鍋粥, 鮮蝦粥, 蝦蟹粥]
  servings: { bowl: 450, smallBowl: 250 }
  recipe: { origin: project, ingredients: { rice-white-dry: 45, water: 180, fish-broth: 140, shrimp-raw: 40, squid-raw: 30, oysters-raw: 25, ginger: 5 }, yieldGrams: 450 }

- id: beef-brisket-noodles
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef brisket noodles]
    fr: [Nouilles à la poitrine de bœuf]
    es: [Fideos con falda de ternera]
    de: [Nudelsuppe mit Rinderbrust]
    zh-Hans: [牛腩面, 牛腩河, 牛腩粉, 清汤腩面]
    zh-Hant: [牛腩麵, 牛腩河, 牛腩粉, 清湯腩麵]
  servings: { bowl: 550 }
  recipe: { origin: project, ingredients: { egg-noodles-cooked: 160, beef-cooked: 95, beef-broth: 260, choy-sum: 25, soy-sauce: 10 } }

- id: beef-offal-stew
  category: dishes
  cuisine: cantonese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Cantonese beef offal stew, ngau zaap]
    fr: [Ragoût cantonais d’abats de bœuf, ngau zaap]
    es: [Guiso cantonés de casquería, ngau zaap]
    de: [Kantonesischer Innereientopf, ngau zaap]
    zh-Hans: [牛杂, 萝卜牛杂, 牛杂汤, 牛杂煲]
    zh-Hant: [牛雜, 蘿蔔牛雜, 牛雜湯, 牛雜煲]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { beef-tripe-cooked: 80, beef-intestine-raw: 50, beef-liver-cooked: 15, daikon: 70, beef-broth: 95, soy-sauce: 8 }, yieldGrams: 300 }

- id: shrimp-poached-cantonese
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Cantonese poached shrimp, Cantonese poached prawns, white boiled shrimp]
    fr: [Crevettes pochées à la cantonaise]
    es: [Gambas escalfadas a la cantonesa]
    de: [Kantonesische pochierte Garnelen]
    zh-Hans: [白灼虾, 白灼基围虾, 水煮虾, 盐水虾]
    zh-Hant: [白灼蝦, 燙蝦, 白灼基圍蝦, 清燙白蝦]
  servings: { portion: 110 }
  recipe: { origin: project, ingredients: { shrimp-cooked: 100, soy-sauce: 7, ginger: 3 } }

- id: pork-patty-steamed
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Steamed pork patty]
    fr: [Galette de porc vapeur]
    es: [Pastel de cerdo al vapor]
    de: [Gedämpfter Schweinehackfladen]
    zh-Hans: [蒸肉饼, 咸蛋蒸肉饼, 梅菜蒸肉饼, 肉饼蒸蛋]
    zh-Hant: [蒸肉餅, 瓜仔肉, 鹹蛋蒸肉餅, 梅菜蒸肉餅]
  servings: { portion: 120 }
  recipe: { origin: project, ingredients: { pork-cooked: 225, water-chestnut: 40, pickled-mustard-greens: 30, cornstarch: 10, soy-sauce: 15 }, yieldGrams: 340 }

- id: shrimp-scrambled-eggs
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Cantonese scrambled eggs with shrimp]
    fr: [Œufs brouillés aux crevettes à la cantonaise]
    es: [Revuelto cantonés de gambas]
    de: [Kantonesisches Rührei mit Garnelen]
    zh-Hans: [滑蛋虾仁, 虾仁滑蛋, 虾仁炒蛋]
    zh-Hant: [滑蛋蝦仁, 蝦仁滑蛋, 蝦仁炒蛋]
  servings: { portion: 150, plate: 320 }
  recipe: { origin: project, ingredients: { egg: 200, shrimp-raw: 150, vegetable-oil: 20, spring-onion: 10 }, yieldGrams: 320 }

- id: gai-lan-oyster-sauce
  category: dishes
  cuisine: cantonese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Chinese broccoli with oyster sauce]
    fr: [Brocoli chinois à la sauce d’huître]
    es: [Brócoli chino con salsa de ostras]
    de: [Kai-lan mit Austernsoße]
    zh-Hans: [蚝油芥蓝, 白灼芥兰, 蚝油芥兰, 白灼芥蓝]
    zh-Hant: [蠔油芥蘭, 蠔油芥藍, 白灼芥蘭]
  servings: { portion: 130, plate: 260 }
  recipe: { origin: project, ingredients: { gai-lan: 250, oyster-sauce: 18, vegetable-oil: 8 }, yieldGrams: 260 }

- id: singapore-noodles
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Singapore noodles]
    fr: [Vermicelles à la singapourienne]
    es: [Fideos Singapur]
    de: [Singapur-Nudeln]
    zh-Hans: [星洲炒米, 星洲炒米粉, 星洲米粉]
    zh-Hant: [星洲炒米, 星洲炒米粉, 星洲米粉]
  servings: { plate: 410 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 240, shrimp-raw: 45, char-siu: 35, egg: 40, mung-bean-sprouts: 40, onion: 25, vegetable-oil: 20, curry-powder: 4 }, yieldGrams: 410 }

- id: soup-slow-cooked-cantonese
  category: soups
  cuisine: cantonese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Cantonese slow-cooked soup, lo foh tong]
    fr: [Soupe cantonaise mijotée, lo foh tong]
    es: [Sopa cantonesa a fuego lento, lo foh tong]
    de: [Lang gekochte kantonesische Suppe, lo foh tong]
    zh-Hans: [老火汤, 例汤, 煲汤, 老火靓汤, 西洋菜猪骨汤, 青红萝卜猪骨汤]
    zh-Hant: [老火湯, 例湯, 煲湯, 老火靚湯, 西洋菜豬骨湯, 青紅蘿蔔豬骨湯]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { pork-broth: 215, pork-cooked: 40, carrot: 25, watercress: 16, jujube-dried: 4 } }

- id: pork-chop-rice-baked
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Hong Kong baked pork chop rice]
    fr: [Gratin de riz à la côtelette de porc]
    es: [Arroz gratinado con chuleta]
    de: [Überbackener Reis mit Kotelett]
    zh-Hans: [焗猪扒饭, 猪排焗饭]
    zh-Hant: [焗豬扒飯, 焗烤豬排飯]
  servings: { plate: 550 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, pork-chop: 115, egg: 35, tomato-sauce: 80, onion: 25, mozzarella: 30, vegetable-oil: 15 } }

- id: macaroni-soup-ham
  category: dishes
  cuisine: cantonese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Macaroni soup with ham, macaroni soup]
    fr: [Soupe de macaronis au jambon]
    es: [Sopa de macarrones con jamón]
    de: [Makkaronisuppe mit Schinken]
    zh-Hans: [火腿通粉, 火腿通心粉汤, 汤通粉]
    zh-Hant: [火腿通粉, 火腿通心粉湯, 湯通粉]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { pasta-cooked: 160, ham: 30, chicken-broth: 240, mixed-vegetables: 20 } }

- id: french-toast-hong-kong
  category: dishes
  cuisine: cantonese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Hong Kong French toast]
    fr: [Pain perdu hongkongais]
    es: [Tostada francesa de Hong Kong]
    de: [Arme Ritter nach Hongkong-Art]
    zh-Hans: [西多士, 港式西多士, 法兰西多士]
    zh-Hant: [西多士, 港式西多士, 法蘭西多士]
  servings: { portion: 175 }
  recipe: { origin: project, ingredients: { bread-white: 70, egg: 45, peanut-butter: 18, butter: 10, vegetable-oil: 15, syrup: 17 } }

- id: mango-pomelo-sago
  category: sweets
  cuisine: cantonese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Mango pomelo sago, sago soup]
    fr: [Perles de sagou à la mangue et au pomélo]
    es: [Sagú con mango y pomelo]
    de: [Mango-Pomelo-Sago]
    zh-Hans: [杨枝甘露, 芒果西米露, 西米露, 椰汁西米露]
    zh-Hant: [楊枝甘露, 芒果西米露, 西米露, 椰汁西米露]
  servings: { bowl: 250 }
  # Flagged as a sweetened drink: the dish is mostly syrup or sweet soup.
  fructoseFlag: true
  recipe: { origin: project, ingredients: { mango: 110, pomelo: 20, coconut-milk: 40, tapioca-dry: 14, water: 50, sugar: 16 } }

- id: mango-pudding
  category: sweets
  cuisine: cantonese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Mango pudding]
    fr: [Pudding à la mangue]
    es: [Pudin de mango]
    de: [Mangopudding]
    zh-Hans: [芒果布丁, 芒果布甸]
    zh-Hant: [芒果布丁, 芒果布甸]
  servings: { smallBowl: 150 }
  recipe: { origin: project, ingredients: { mango: 65, evaporated-milk: 25, water: 45, sugar: 15 } }

- id: red-bean-soup
  category: sweets
  cuisine: cantonese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Sweet red bean soup, hong dou tang, tong sui]
    fr: [Soupe sucrée de haricots rouges, hong dou tang]
    es: [Sopa dulce de judía roja, hong dou tang]
    de: [Süße Adzukibohnensuppe, hong dou tang]
    zh-Hans: [红豆汤, 红豆沙, 紫米红豆汤, 陈皮红豆沙]
    zh-Hant: [紅豆湯, 紅豆沙, 紫米紅豆湯, 陳皮紅豆沙]
  servings: { bowl: 300 }
  # Flagged as a sweetened drink: the dish is mostly syrup or sweet soup.
  fructoseFlag: true
  recipe: { origin: project, ingredients: { adzuki-beans-cooked: 110, water: 165, sugar: 25 } }

- id: milk-pudding-steamed
  category: sweets
  cuisine: cantonese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Steamed milk pudding, double skin milk, ginger milk curd]
    fr: [Flan de lait vapeur]
    es: [Pudin de leche al vapor]
    de: [Gedämpfter Milchpudding]
    zh-Hans: [双皮奶, 炖奶, 姜汁撞奶, 姜撞奶]
    zh-Hant: [雙皮奶, 燉奶, 薑汁撞奶, 薑撞奶]
  servings: { smallBowl: 200 }
  recipe: { origin: project, ingredients: { milk-whole: 160, egg-white: 25, sugar: 15 } }

- id: egg-waffle
  category: sweets
  cuisine: cantonese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Egg waffle, bubble waffle]
    fr: [Gaufre à bulles, bubble waffle]
    es: [Gofre de burbujas, bubble waffle]
    de: [Bubble-Waffel, bubble waffle]
    zh-Hans: [鸡蛋仔]
    zh-Hant: [雞蛋仔, 雞蛋糕]
  servings: { portion: 140 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 50, egg: 45, sugar: 38, evaporated-milk: 12, water: 40, vegetable-oil: 10 }, yieldGrams: 140 }

- id: tofu-skin-roll
  category: dishes
  cuisine: cantonese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Tofu skin roll]
    fr: [Rouleau de peau de tofu]
    es: [Rollo de piel de tofu]
    de: [Tofuhautrolle]
    zh-Hans: [腐皮卷, 鲜竹卷, 鲜虾腐皮卷]
    zh-Hant: [腐皮捲, 鮮竹卷, 鮮蝦腐皮捲]
  servings: { portion: 120, piece: 40 }
  recipe: { origin: project, ingredients: { tofu-skin: 22, pork-cooked: 34, shrimp-raw: 30, bamboo-shoots: 20, vegetable-oil: 8, oyster-sauce: 5 }, yieldGrams: 120 }

- id: taro-dumpling
  category: dishes
  cuisine: cantonese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Taro dumpling, wu gok]
    fr: [Beignet de taro, wu gok]
    es: [Croqueta de taro, wu gok]
    de: [Tarokrokette, wu gok]
    zh-Hans: [芋角, 炸芋角, 蜂巢芋角]
    zh-Hant: [芋角, 炸芋角, 蜂巢芋角]
  servings: { portion: 120, piece: 40 }
  recipe: { origin: project, ingredients: { taro-cooked: 65, pork-cooked: 25, cornstarch: 12, vegetable-oil: 16, soy-sauce: 2 } }

- id: congee-pork-offal
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pork offal congee]
    fr: [Congee aux abats de porc]
    es: [Congee de casquería]
    de: [Reisbrei mit Innereien]
    zh-Hans: [及第粥, 猪肝粥, 猪杂粥, 猪润粥]
    zh-Hant: [及第粥, 豬肝粥, 豬雜粥, 豬潤粥]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { rice-white-dry: 40, water: 185, pork-broth: 100, pork-liver-raw: 35, pork-intestine-cooked: 20, pork-cooked: 23 }, yieldGrams: 400 }
