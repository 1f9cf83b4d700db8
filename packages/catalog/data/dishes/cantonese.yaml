- id: siu-mai
  category: dishes
  cuisine: cantonese
  mealRole: smallDish
  preparation: cooked
  frequency: everyday
  names:
    en: [Siu mai, shumai, dim sum, shaomai, siomai, dim sim]
    fr: [Siu mai, bouchées au porc, shumai, dim sum]
    es: [Siu mai, shumai, dim sum]
    de: [Siu Mai, shumai, dim sum]
    zh-Hans: [广式烧卖, 烧麦, 烧卖, 港式烧卖, 蟹黄烧卖, 鲜虾烧卖, 干蒸烧卖, 港式点心, 点心, 早茶]
    zh-Hant: [燒賣, 港式燒賣, 蟹黃燒賣, 鮮蝦燒賣, 乾蒸燒賣, 港式點心, 點心, 飲茶, 魚肉燒賣, 燒麥, 豬肉燒賣]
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
    zh-Hant: [蝦餃, 水晶蝦餃, 蝦餃皇, 鮮蝦餃, 鮮蝦蒸餃, 帶子餃, 韭菜蝦餃]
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
    zh-Hans: [皮蛋瘦肉粥, 瘦肉粥, 皮蛋粥, 广东粥, 青菜瘦肉粥, 皮蛋肉粥, 肉粥, 肉末粥, 香菇瘦肉粥]
    zh-Hant: [皮蛋瘦肉粥, 瘦肉粥, 皮蛋粥, 廣東粥, 鹹瘦肉粥, 肉丸粥]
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
    zh-Hans: [白切鸡, 白斩鸡, 葱油鸡, 文昌鸡, 贵妃鸡, 盐焗鸡, 沙姜鸡, 姜葱鸡, 隔水蒸鸡, 湛江鸡]
    zh-Hant: [白斬雞, 白切雞, 蔥油雞, 文昌雞, 貴妃雞, 鹽焗雞, 客家白斬雞, 手撕雞, 沙薑雞, 煙燻雞, 甘蔗雞]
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
    zh-Hans: [清蒸鱼, 蒸鱼, 清蒸鲈鱼, 清蒸石斑, 清蒸鲜鱼, 清蒸桂鱼, 葱油鱼, 葱油鲈鱼, 豆豉蒸鱼, 开屏鱼]
    zh-Hant: [清蒸魚, 蒸魚, 清蒸鱸魚, 清蒸石斑, 清蒸鮮魚, 清蒸桂魚, 破布子蒸魚, 樹子蒸魚, 蒸石斑, 豉汁蒸魚, 蒸午仔魚]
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
    zh-Hant: [咕咾肉, 咕嚕肉, 古老肉, 鳳梨咕咾肉, 菠蘿咕嚕肉, 糖醋肉, 韓式糖醋肉, 糖醋豬肉]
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
    zh-Hant: [雲吞麵, 餛飩麵, 鮮蝦雲吞麵, 細蓉, 竹昇麵, 雲吞撈麵, 水餃麵, 餛飩湯麵, 餛飩乾麵]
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
    zh-Hant: [叉燒飯, 燒臘飯, 燒味飯, 燒臘便當, 叉燒便當, 叉燒煎蛋飯, 黯然銷魂飯, 燒腩飯]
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
    zh-Hant: [蘿蔔糕, 菜頭粿, 港式蘿蔔糕, 煎蘿蔔糕, 炒蘿蔔糕, 蘿蔔糕加蛋, 臘味蘿蔔糕, 蘿蔔粄]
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
    zh-Hant: [菠蘿麵包, 菠蘿包, 菠蘿油, 冰火菠蘿, 蜜瓜包, 蜜瓜麵包, 哈密瓜麵包, 波蘿麵包, 冰火菠蘿油]
  servings: { piece: 85 }
  recipe: { origin: project, ingredients: { wheat-flour: 45, sugar: 15, butter: 10, egg: 8, milk-whole: 18, yeast-dry: 0.5 }, yieldGrams: 85 }

- id: egg-tart
  category: bakery
  cuisine: cantonese
  mealRole: dessert
  preparation: ready
  frequency: everyday
  names:
    en: [Hong Kong egg tart, egg tart, dan tat, egg custard tart]
    fr: [Tartelette aux œufs de Hong Kong, dan tat]
    es: [Tartaleta de huevo de Hong Kong, dan tat]
    de: [Hongkong-Eiertörtchen, dan tat]
    zh-Hans: [蛋挞, 酥皮蛋挞, 港式蛋挞]
    zh-Hant: [蛋塔, 蛋撻, 酥皮蛋撻, 港式蛋塔, 椰撻, 鮮奶撻]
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
    zh-Hant: [叉燒包, 叉燒餐包, 蜜汁叉燒包, 叉燒酥, 酥皮叉燒包]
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
    zh-Hant: [乾炒牛河, 炒牛河, 牛肉炒河粉, 炒河粉, 濕炒牛河, 滑蛋河粉, 干炒牛河]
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
    zh-Hant: [脆皮燒肉, 燒腩仔, 港式燒肉, 燒腩, 燒乳豬, 燒肉, 烤乳豬, 乳豬, 脆皮烤豬, 燒豬, 脆皮豬]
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
    zh-Hans: [豉油鸡, 油鸡, 玫瑰油鸡, 酱油鸡, 电饭煲鸡, 电饭煲焖鸡]
    zh-Hant: [油雞, 豉油雞, 玫瑰油雞, 醬油雞, 滷雞腿, 滷雞髀]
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
    zh-Hans: [豉汁排骨, 豉汁蒸排骨, 蒸排骨, 豆豉排骨, 清蒸排骨, 豆豉蒸排骨]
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
    zh-Hans: [豉汁凤爪, 蒸凤爪, 虎皮凤爪, 红烧鸡爪, 鸡爪煲, 香辣鸡爪, 虎皮鸡爪, 黄豆焖鸡爪, 黄豆炖鸡爪, 炖鸡爪, 酱香鸡爪]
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
    zh-Hant: [煲仔飯, 臘味煲仔飯, 北菇滑雞飯, 臘味飯, 砂鍋飯, 臘腸飯, 排骨煲仔飯, 盅飯, 生炒糯米飯, 鳳爪排骨飯, 肉餅飯]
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
    zh-Hant: [魚片粥, 艇仔粥, 生滾魚片粥, 魚粥, 魚腩粥, 鮮魚粥, 柴魚花生粥]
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
    zh-Hans: [海鲜粥, 海产粥, 砂锅粥, 鲜虾粥, 虾蟹粥, 虾仁粥, 虾粥, 干贝粥, 鲍鱼粥, 螃蟹粥, 潮汕砂锅粥]
    zh-Hant: [海鮮粥, 海產粥, 砂鍋粥, 鮮蝦粥, 蝦蟹粥, 鮑魚粥, 螃蟹粥, 蝦仁粥, 干貝粥, 蟹粥]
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
    zh-Hant: [牛腩麵, 牛腩河, 牛腩粉, 清湯腩麵, 牛筋麵, 牛腩撈麵, 牛筋腩麵]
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
    zh-Hans: [牛杂, 萝卜牛杂, 牛杂汤, 牛杂煲, 跷脚牛肉, 牛杂碎]
    zh-Hant: [牛雜, 蘿蔔牛雜, 牛雜湯, 牛雜煲, 燉內臟, 雜碎]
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
    zh-Hant: [白灼蝦, 燙蝦, 白灼基圍蝦, 清燙白蝦, 蒜蓉蒸蝦, 蒜泥蝦, 鹽烤蝦, 烤蝦]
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
    zh-Hans: [蒸肉饼, 咸蛋蒸肉饼, 梅菜蒸肉饼, 肉饼蒸蛋, 梅菜肉饼, 肉饼炖蛋, 香菇蒸肉饼]
    zh-Hant: [蒸肉餅, 瓜仔肉, 鹹蛋蒸肉餅, 梅菜蒸肉餅, 瓜子肉, 鹹魚蒸肉餅, 土魷蒸肉餅]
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
    zh-Hans: [滑蛋虾仁, 虾仁滑蛋, 虾仁炒蛋, 虾皮炒鸡蛋, 虾仁炒鸡蛋, 鸡蛋炒虾仁, 虾皮炒蛋, 鸡蛋炒虾皮]
    zh-Hant: [滑蛋蝦仁, 蝦仁滑蛋, 蝦仁炒蛋, 蝦仁烘蛋]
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
    zh-Hans: [蚝油芥蓝, 白灼芥兰, 蚝油芥兰, 白灼芥蓝, 蚝油菜心, 蚝油青菜, 蚝油油麦菜, 蚝油娃娃菜]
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
    en: [Singapore noodles, shrimp lo mein, prawn chow mein]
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
    zh-Hant: [老火湯, 例湯, 煲湯, 老火靚湯, 西洋菜豬骨湯, 青紅蘿蔔豬骨湯, 燉湯, 菜乾湯, 冬瓜盅, 清補涼]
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
    zh-Hans: [红豆汤, 红豆沙, 紫米红豆汤, 陈皮红豆沙, 红豆薏米水, 红豆薏米汤, 赤豆汤, 赤豆元宵]
    zh-Hant: [紅豆湯, 紅豆沙, 紫米紅豆湯, 陳皮紅豆沙, 紅豆年糕湯, 紅豆湯圓, 善哉, 汁粉, 紅豆粥, 花豆湯]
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
    zh-Hant: [雙皮奶, 燉奶, 薑汁撞奶, 薑撞奶, 燉蛋, 鮮奶燉蛋]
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
    zh-Hant: [雞蛋仔, 雞蛋糕, 脆皮雞蛋糕]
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
    zh-Hant: [及第粥, 豬肝粥, 豬雜粥, 豬潤粥, 豬紅粥, 豬膶粥]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { rice-white-dry: 40, water: 185, pork-broth: 100, pork-liver-raw: 35, pork-intestine-cooked: 20, pork-cooked: 23 }, yieldGrams: 400 }

- id: cart-noodles
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Cart noodles]
    fr: [Nouilles de rue de Hong Kong]
    es: [Fideos de carrito de Hong Kong]
    de: [Hongkonger Karrennudeln]
    zh-Hans: [车仔面]
    zh-Hant: [車仔麵]
  servings: { bowl: 600 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 190, pork-broth: 250, fish-balls: 40, pork-intestine-cooked: 30, pork-blood: 35, daikon: 35, squid-cooked: 20 } }

- id: imitation-shark-fin-soup
  category: soups
  cuisine: cantonese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Imitation shark fin soup]
    fr: [Fausse soupe d’aileron]
    es: [Falsa sopa de aleta]
    de: [Falsche Haifischflossensuppe]
    zh-Hans: [碗仔翅]
    zh-Hant: [碗仔翅]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { chicken-broth: 205, glass-noodles-cooked: 40, chicken-cooked: 22, wood-ear-soaked: 12, egg: 10, tapioca-dry: 7, soy-sauce: 4 } }

- id: shark-fin-soup
  category: soups
  cuisine: cantonese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Shark fin soup]
    fr: [Soupe d’aileron de requin]
    es: [Sopa de aleta de tiburón]
    de: [Haifischflossensuppe]
    zh-Hans: [鱼翅羹]
    zh-Hant: [魚翅羹, 魚翅湯, 紅燒魚翅, 雞煲翅]
  servings: { bowl: 250 }
  recipe: { origin: project, ingredients: { chicken-broth: 175, shark-fin-soaked: 40, chicken-cooked: 25, prosciutto: 4, tapioca-dry: 6 } }

- id: stuffed-three-treasures
  category: dishes
  cuisine: cantonese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fish-stuffed vegetables and tofu, yong tau foo]
    fr: [Légumes et tofu farcis au poisson]
    es: [Verduras y tofu rellenos de pescado]
    de: [Gemüse und Tofu mit Fischfüllung]
    zh-Hans: [煎酿三宝]
    zh-Hant: [煎釀三寶, 釀茄子]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { mud-carp-raw: 55, tofu: 40, eggplant: 35, bell-pepper-green: 30, vegetable-oil: 10, soy-sauce: 5 }, yieldGrams: 150 }

- id: fish-ball-noodles
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Fish ball noodle soup]
    fr: [Soupe de nouilles aux boulettes de poisson]
    es: [Sopa de fideos con bolas de pescado]
    de: [Nudelsuppe mit Fischbällchen]
    zh-Hans: [鱼蛋粉, 鱼丸面]
    zh-Hant: [魚蛋粉, 魚蛋河, 魚丸麵, 魚蛋麵, 魚丸冬粉, 魚蛋米線, 墨丸河]
  servings: { bowl: 550 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 190, fish-balls: 90, fish-broth: 260, spring-onion: 10 } }

- id: lo-mein-cantonese
  category: dishes
  cuisine: cantonese
  mealRole: staple
  preparation: cooked
  frequency: common
  names:
    en: [Cantonese tossed noodles]
    fr: [Nouilles cantonaises sans bouillon]
    es: [Fideos cantoneses sin caldo]
    de: [Kantonesische Nudeln ohne Brühe]
    zh-Hans: [广式捞面]
    zh-Hant: [撈麵, 薑蔥撈麵, 蠔油撈麵, 撈丁, 豉油王炒麵, 豉油皇炒麵, 乾燒伊麵, 素炒麵]
  servings: { plate: 260 }
  recipe: { origin: project, ingredients: { egg-noodles-cooked: 215, spring-onion: 12, mung-bean-sprouts: 15, oyster-sauce: 8, soy-sauce: 5, vegetable-oil: 10 }, yieldGrams: 260 }

- id: instant-noodles-luncheon-meat
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Instant noodles with luncheon meat and egg]
    fr: [Nouilles instantanées au jambon et à l’œuf]
    es: [Fideos instantáneos con fiambre y huevo]
    de: [Instantnudeln mit Frühstücksfleisch und Ei]
    zh-Hans: [餐蛋面]
    zh-Hant: [餐蛋麵, 餐肉蛋麵, 腸蛋麵, 餐蛋丁, 腿蛋麵, 炒泡麵]
  servings: { bowl: 550 }
  recipe: { origin: project, ingredients: { instant-noodles-dry: 90, water: 350, luncheon-meat: 55, fried-egg: 50, chinese-soup-powder: 5 } }

- id: satay-beef-noodles
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Satay beef noodles]
    fr: [Nouilles au bœuf satay]
    es: [Fideos con ternera satay]
    de: [Saté-Rindfleischnudeln]
    zh-Hans: [沙嗲牛肉面]
    zh-Hant: [沙嗲牛肉麵, 沙爹牛肉麵, 沙牛麵]
  servings: { bowl: 550 }
  recipe: { origin: project, ingredients: { water: 365, instant-noodles-dry: 90, beef-cooked: 70, shacha-sauce: 10, peanut-butter: 5, soy-sauce: 5, chinese-soup-powder: 5 } }

- id: pork-chop-bun
  category: dishes
  cuisine: cantonese
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Pork chop bun]
    fr: [Petit pain à la côte de porc]
    es: [Bollo con chuleta de cerdo]
    de: [Kotelettbrötchen]
    zh-Hans: [猪扒包]
    zh-Hant: [豬扒包, 澳門豬扒包, 豬排堡, 豬排漢堡, 里肌堡]
  servings: { piece: 170 }
  recipe: { origin: project, ingredients: { bread-roll: 70, pork-cooked: 90, vegetable-oil: 6, soy-sauce: 4 } }

- id: sausage-bun
  category: bakery
  cuisine: cantonese
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Sausage bun]
    fr: [Brioche à la saucisse]
    es: [Bollo con salchicha]
    de: [Würstchenbrötchen]
    zh-Hans: [香肠面包]
    zh-Hant: [腸仔包, 香腸麵包, 熱狗捲, 火腿麵包, 火腿起司麵包]
  servings: { piece: 95 }
  recipe: { origin: project, ingredients: { brioche: 58, frankfurter: 37 } }

- id: put-chai-ko
  category: sweets
  cuisine: cantonese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Put chai ko (steamed rice pudding cake), put chai ko, bowl pudding]
    fr: [Petit flan de riz cantonais]
    es: [Pudin cantonés de arroz]
    de: [Put Chai Ko (gedämpfter Reismehlpudding)]
    zh-Hans: [钵仔糕]
    zh-Hant: [砵仔糕, 缽仔糕, 紅豆糕]
  servings: { piece: 90 }
  recipe: { origin: project, ingredients: { rice-flour: 18, sugar-brown: 14, adzuki-beans-cooked: 12, water: 46 } }

- id: water-chestnut-cake
  category: sweets
  cuisine: cantonese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Water chestnut cake]
    fr: [Gâteau de châtaignes d’eau]
    es: [Pastel de castaña de agua]
    de: [Wasserkastanienkuchen]
    zh-Hans: [马蹄糕]
    zh-Hant: [馬蹄糕, 荸薺糕, 芝麻卷, 芝麻糕]
  servings: { slice: 70 }
  recipe: { origin: project, ingredients: { water-chestnut: 20, tapioca-dry: 15, sugar: 18, water: 47 } }

- id: coconut-pudding
  category: sweets
  cuisine: cantonese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Coconut milk pudding, haupia]
    fr: [Gelée au lait de coco]
    es: [Gelatina de leche de coco]
    de: [Kokosmilchpudding]
    zh-Hans: [椰汁糕]
    zh-Hant: [椰汁糕, 椰奶糕, 椰奶凍, 雪花糕]
  servings: { piece: 60 }
  recipe: { origin: project, ingredients: { coconut-milk: 35, milk-whole: 45, sugar: 12, cornstarch: 8 } }

- id: ham-sui-gok
  category: dishes
  cuisine: cantonese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fried glutinous pork dumpling, ham sui gok]
    fr: [Ravioli frit de riz gluant]
    es: [Empanadilla frita de arroz glutinoso]
    de: [Frittierte Klebreistasche]
    zh-Hans: [咸水角]
    zh-Hant: [鹹水角]
  servings: { portion: 135, piece: 45 }
  recipe: { origin: project, ingredients: { rice-flour: 16, water: 12, pork-cooked: 10, shrimp-dried: 1, sugar: 3, vegetable-oil: 5 }, yieldGrams: 45 }

- id: fun-guo
  category: dishes
  cuisine: cantonese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Teochew dumpling, fun guo]
    fr: [Ravioli de Chaozhou]
    es: [Empanadilla de Chaozhou]
    de: [Chaozhou-Teigtasche]
    zh-Hans: [潮州粉果]
    zh-Hant: [潮州粉果, 粉果, 水晶餃]
  servings: { portion: 120, piece: 40 }
  recipe: { origin: project, ingredients: { tapioca-dry: 10, water: 11, pork-cooked: 10, jicama: 6, peanuts: 2, shrimp-dried: 1 } }

- id: cheung-fun-plain
  category: dishes
  cuisine: cantonese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Plain rice noodle rolls, chee cheong fun, zhaliang]
    fr: [Rouleaux de riz nature]
    es: [Rollos de arroz sin relleno]
    de: [Reisnudelrollen ohne Füllung]
    zh-Hans: [猪肠粉, 斋肠]
    zh-Hant: [豬腸粉, 齋腸, 炸兩, 混醬腸粉, 煎腸粉]
  servings: { plate: 200 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 175, hoisin-sauce: 10, tahini: 8, soy-sauce: 7 } }

- id: cheung-fun-beef
  category: dishes
  cuisine: cantonese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Beef rice noodle rolls, beef cheung fun]
    fr: [Rouleaux de riz au bœuf]
    es: [Rollos de arroz con ternera]
    de: [Reisnudelrollen mit Rindfleisch]
    zh-Hans: [牛肉肠粉]
    zh-Hant: [牛肉腸粉, 牛肉腸]
  servings: { plate: 200 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 148, beef-cooked: 37, soy-sauce: 11, vegetable-oil: 4 } }

- id: lotus-paste-bun
  category: sweets
  cuisine: cantonese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Lotus paste bun, longevity peach]
    fr: [Brioche vapeur au lotus]
    es: [Bollo de pasta de loto]
    de: [Dampfbrötchen mit Lotuspaste]
    zh-Hans: [莲蓉包, 寿桃]
    zh-Hant: [蓮蓉包, 壽桃, 壽包, 芝麻包, 芋泥包, 麻蓉包]
  servings: { piece: 60 }
  recipe: { origin: project, ingredients: { mantou: 38, water: 8, sugar: 7, lotus-seeds-dried: 5, vegetable-oil: 2 } }

- id: almond-cookie-chinese
  category: sweets
  cuisine: cantonese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Chinese almond cookie]
    fr: [Sablé chinois aux amandes]
    es: [Galleta china de almendra]
    de: [Chinesischer Mandelkeks]
    zh-Hans: [杏仁饼]
    zh-Hant: [杏仁餅, 杏仁酥, 光酥餅]
  servings: { piece: 25 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 45, sugar: 24, lard: 24, almonds: 10 }, yieldGrams: 100 }

- id: walnut-soup
  category: sweets
  cuisine: cantonese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sweet walnut soup]
    fr: [Crème sucrée aux noix]
    es: [Crema dulce de nueces]
    de: [Süße Walnusssuppe]
    zh-Hans: [核桃糊]
    zh-Hant: [核桃糊, 合桃糊, 杏仁糊]
  servings: { bowl: 250 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { walnuts: 30, rice-flour: 10, sugar: 22, water: 188 } }

- id: tofu-skin-dessert-soup
  category: sweets
  cuisine: cantonese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sweet tofu skin soup]
    fr: [Soupe sucrée à la peau de tofu]
    es: [Sopa dulce de piel de tofu]
    de: [Süße Tofuhautsuppe]
    zh-Hans: [腐竹糖水]
    zh-Hant: [腐竹糖水, 白果腐竹糖水, 腐竹雞蛋糖水]
  servings: { bowl: 300 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { tofu-sticks-dried: 15, egg-boiled: 30, jobs-tears-dry: 8, sugar: 22, water: 225 } }

- id: mango-pancake
  category: sweets
  cuisine: cantonese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Mango cream pancake]
    fr: [Crêpe à la mangue et à la crème]
    es: [Crep de mango y nata, crepe de mango y nata]
    de: [Mango-Sahne-Crêpe]
    zh-Hans: [芒果班戟]
    zh-Hant: [芒果班戟, 榴槤班戟, 千層蛋糕]
  servings: { piece: 100 }
  recipe: { origin: project, ingredients: { crepe: 30, mango: 38, cream: 25, sugar: 7 } }

- id: poon-choi
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Poon choi]
    fr: [Poon choi]
    es: [Poon choi]
    de: [Poon Choi]
    zh-Hans: [盆菜]
    zh-Hant: [盆菜, 圍村盆菜]
  servings: { portion: 350 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 60, chicken-cooked: 50, shrimp-cooked: 40, oysters-cooked: 20, abalone-cooked: 20, shiitake: 30, daikon: 70, tofu-skin: 15, pork-broth: 35, oyster-sauce: 10 } }

- id: corn-pork-rice
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pork in creamed corn on rice]
    fr: [Riz au porc sauce maïs]
    es: [Arroz con cerdo y crema de maíz]
    de: [Reis mit Schweinefleisch in Maissoße]
    zh-Hans: [粟米肉粒饭]
    zh-Hant: [粟米肉粒飯, 粟米雞粒飯]
  servings: { plate: 480 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, pork-cooked: 75, sweet-corn-canned: 70, chicken-broth: 55, egg: 25, tapioca-dry: 5 } }

- id: fish-corn-sauce
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fried fish in creamed corn]
    fr: [Poisson frit sauce maïs]
    es: [Pescado frito con crema de maíz]
    de: [Backfisch in Maissoße]
    zh-Hans: [粟米鱼块]
    zh-Hant: [粟米斑塊, 粟米魚塊, 粟米斑腩]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { sea-bass-cooked: 105, tapioca-dry: 15, vegetable-oil: 12, sweet-corn-canned: 45, chicken-broth: 28, egg: 15 } }

- id: crispy-chicken-cantonese
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Cantonese crispy chicken]
    fr: [Poulet croustillant cantonais]
    es: [Pollo crujiente cantonés]
    de: [Kantonesisches Knusperhuhn]
    zh-Hans: [脆皮炸子鸡, 脆皮鸡]
    zh-Hant: [炸子雞, 脆皮雞, 當紅炸子雞, 風沙雞]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { chicken-cooked: 143, vegetable-oil: 5, syrup: 2 } }

- id: pork-trotter-ginger-vinegar
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pork trotters with ginger and vinegar]
    fr: [Pieds de porc au gingembre et au vinaigre]
    es: [Manitas con jengibre y vinagre]
    de: [Schweinefüße mit Ingwer und Essig]
    zh-Hans: [猪脚姜]
    zh-Hant: [豬腳薑, 薑醋, 豬腳薑醋蛋]
  servings: { bowl: 280 }
  recipe: { origin: project, ingredients: { pork-trotter-cooked: 120, egg-boiled: 50, ginger: 40, vinegar-black: 50, sugar-brown: 20 } }

- id: lobster-noodles
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Lobster with e-fu noodles]
    fr: [Homard aux nouilles]
    es: [Langosta con fideos]
    de: [Hummer mit Nudeln]
    zh-Hans: [龙虾伊面]
    zh-Hant: [龍蝦伊麵, 芝士龍蝦伊麵]
  servings: { portion: 280 }
  recipe: { origin: project, ingredients: { egg-noodles-cooked: 140, lobster-cooked: 85, chicken-broth: 40, cheese: 10, butter: 5 } }

- id: portuguese-chicken
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Macanese chicken, galinha à portuguesa]
    fr: [Poulet à la macanaise]
    es: [Pollo al estilo de Macao]
    de: [Huhn nach Macau-Art]
    zh-Hans: [葡国鸡]
    zh-Hant: [葡國雞, 非洲雞, 葡汁雞]
  servings: { portion: 300 }
  recipe: { origin: project, ingredients: { chicken-cooked: 130, potato-boiled: 65, onion: 30, coconut-milk: 65, curry-powder: 3, vegetable-oil: 7 } }

- id: serradura
  category: sweets
  cuisine: cantonese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Serradura, sawdust pudding]
    fr: [Serradura]
    es: [Serradura]
    de: [Serradura]
    zh-Hans: [木糠布丁]
    zh-Hant: [木糠布甸, 木糠布丁]
  servings: { portion: 110 }
  recipe: { origin: project, ingredients: { cream: 65, condensed-milk: 20, biscuit-plain: 25 } }

- id: corned-beef-egg-sandwich
  category: dishes
  cuisine: cantonese
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Corned beef and egg sandwich]
    fr: [Sandwich au corned-beef et à l’œuf]
    es: [Sándwich de carne en conserva y huevo]
    de: [Corned-Beef-Ei-Sandwich]
    zh-Hans: [咸牛肉蛋三明治]
    zh-Hant: [蛋牛治, 鹹牛肉蛋三文治, 餐蛋治, 餐肉蛋三文治]
  servings: { piece: 170 }
  recipe: { origin: project, ingredients: { bread-white: 60, corned-beef: 25, luncheon-meat: 25, scrambled-eggs: 60 } }

- id: scallops-broccoli
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Scallops with broccoli]
    fr: [Saint-Jacques sautées au brocoli]
    es: [Vieiras salteadas con brócoli]
    de: [Jakobsmuscheln mit Brokkoli]
    zh-Hans: [西兰花炒带子]
    zh-Hant: [西蘭花炒帶子, XO醬炒帶子, 炒干貝, XO醬干貝, 蘆筍炒帶子]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { scallops-raw: 100, broccoli: 95, vegetable-oil: 8, oyster-sauce: 4 }, yieldGrams: 180 }

- id: chicken-claypot
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Cantonese clay pot chicken]
    fr: [Poulet en cocotte cantonais]
    es: [Cazuela cantonesa de pollo]
    de: [Kantonesischer Hühnertopf]
    zh-Hans: [啫啫鸡煲, 鸡煲]
    zh-Hant: [雞煲, 啫啫雞煲, 麻辣雞煲, 豆豉雞]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { chicken-cooked: 170, onion: 30, soybean-paste: 8, oyster-sauce: 6, rice-wine: 8, vegetable-oil: 8 }, yieldGrams: 220 }

- id: eel-black-bean
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Steamed eel with black beans]
    fr: [Anguille vapeur aux haricots noirs]
    es: [Anguila al vapor con soja negra]
    de: [Gedämpfter Aal mit schwarzen Bohnen]
    zh-Hans: [豉汁蒸鳝]
    zh-Hant: [豉汁蒸鱔, 盤龍鱔, 豉汁蒸鰻]
  servings: { portion: 140 }
  recipe: { origin: project, ingredients: { eel-cooked: 124, soybean-paste: 8, garlic: 4, soy-sauce: 4 } }

- id: dried-oysters-braised
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Braised dried oysters, ho see fat choy]
    fr: [Huîtres séchées braisées]
    es: [Ostras secas estofadas]
    de: [Geschmorte Trockenaustern]
    zh-Hans: [发菜蚝豉]
    zh-Hant: [髮菜蠔豉, 發財好市, 炆蠔豉]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { oysters-dried: 28, shiitake: 30, lettuce: 35, chicken-broth: 50, oyster-sauce: 7 } }

- id: seafood-rice-baked
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Baked seafood rice]
    fr: [Gratin de riz aux fruits de mer]
    es: [Arroz gratinado con marisco]
    de: [Überbackener Meeresfrüchtereis]
    zh-Hans: [海鲜焗饭]
    zh-Hant: [海鮮焗飯, 焗海鮮飯, 海鮮焗烤飯, 焗烤海鮮飯]
  servings: { portion: 430 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 210, white-sauce: 100, shrimp-cooked: 40, mussels-raw: 40, squid-cooked: 35, cheese-grated: 25 }, yieldGrams: 430 }
