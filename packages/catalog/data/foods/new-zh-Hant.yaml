- id: oyster-fritter
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Oyster fritter, o-de]
    fr: [Beignet aux huîtres]
    es: [Buñuelo de ostras]
    de: [Austernkrapfen]
    zh-Hans: [蚵嗲, 海蛎饼]
    zh-Hant: [蚵嗲, 蚵炱, 蠣餅, 蚵仔包, 炸粿]
  servings: { piece: 130 }
  recipe: { origin: project, ingredients: { oysters-raw: 45, wheat-flour: 30, water: 30, garlic-chives: 20, cabbage: 20, vegetable-oil: 15 }, yieldGrams: 130 }

- id: chicken-roll-taiwanese
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Five-spice pork roll, ngo hiang, lor bak, kikiam]
    fr: [Rouleau de porc aux cinq épices]
    es: [Rollo de cerdo a las cinco especias]
    de: [Fünf-Gewürze-Schweinerolle]
    zh-Hans: [五香卷, 闽南五香卷]
    zh-Hant: [雞捲, 雞卷, 五香捲, 五香肉捲]
  servings: { piece: 130 }
  recipe: { origin: project, ingredients: { pork-cooked: 55, fish-balls: 25, onion: 25, tofu-skin: 10, tapioca-dry: 8, vegetable-oil: 10 }, yieldGrams: 130 }

- id: rice-sausage-taiwanese
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Sticky rice sausage]
    fr: [Saucisse de riz gluant]
    es: [Salchicha de arroz glutinoso]
    de: [Klebreiswurst]
    zh-Hans: [糯米肠]
    zh-Hant: [糯米腸, 米腸, 大腸圈, 糯米大腸]
  servings: { piece: 130 }
  recipe: { origin: project, ingredients: { rice-glutinous-cooked: 110, pork-intestine-cooked: 8, peanuts: 6, lard: 4, soy-sauce: 2 } }

- id: taro-cake-savory
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Savory taro cake, wu tao gou]
    fr: [Gâteau salé au taro]
    es: [Pastel salado de taro]
    de: [Herzhafter Tarokuchen]
    zh-Hans: [芋头糕]
    zh-Hant: [芋頭糕, 芋粿, 芋粿巧, 芋頭粿, 芋籤粿]
  servings: { piece: 100 }
  recipe: { origin: project, ingredients: { taro: 45, rice-flour: 22, water: 30, pork-cooked: 6, shrimp-dried: 1.5, vegetable-oil: 4 }, yieldGrams: 100 }

- id: caozai-guo
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Savory herb rice cake, caozai guo]
    fr: [Gâteau de riz salé à l’armoise]
    es: [Pastel salado de arroz y artemisa]
    de: [Herzhafter Kräuter-Reiskuchen]
    zh-Hans: [草仔粿, 鼠曲粿]
    zh-Hant: [草仔粿, 鼠麴粿, 艾粄, 客家菜包, 豬籠粄, 菜包粿]
  servings: { piece: 100 }
  recipe: { origin: project, ingredients: { rice-flour: 35, water: 25, daikon: 25, pork-cooked: 10, shrimp-dried: 1.5, sugar: 4, vegetable-oil: 4 }, yieldGrams: 100 }

- id: ang-ku-kueh
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Red tortoise cake, ang ku kueh]
    fr: [Gâteau tortue rouge]
    es: [Pastel de tortuga roja]
    de: [Roter Schildkrötenkuchen]
    zh-Hans: [红龟粿]
    zh-Hant: [紅龜粿, 紅粄, 茶粿, 紅龜糕, 新丁粄]
  servings: { piece: 100 }
  recipe: { origin: project, ingredients: { rice-flour: 35, water: 22, adzuki-beans-cooked: 25, sugar: 15, vegetable-oil: 3 } }

- id: fa-gao
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Prosperity cake, fa gao, huat kueh]
    fr: [Gâteau de riz levé à la vapeur]
    es: [Pastel de arroz al vapor]
    de: [Gedämpfter Glückskuchen]
    zh-Hans: [大米发糕]
    zh-Hant: [發糕, 發粿, 發粄, 黑糖糕, 澎湖黑糖糕, 白糖糕, 倫教糕, 狀元糕, 茯苓糕]
  servings: { piece: 80 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { rice-flour: 30, wheat-flour: 6, sugar: 16, water: 32 }, yieldGrams: 80 }

- id: nian-gao-sweet
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Sweet New Year rice cake, sweet nian gao, tikoy]
    fr: [Gâteau de riz du Nouvel An]
    es: [Pastel de arroz de Año Nuevo]
    de: [Süßer Neujahrsreiskuchen]
    zh-Hans: [红糖年糕, 甜年糕]
    zh-Hant: [甜年糕, 甜粿, 紅豆年糕, 黑糖年糕, 椰汁年糕, 炸年糕, 甜粄, 雙糕潤, 九層粿]
  servings: { slice: 60 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { rice-flour: 45, sugar-brown: 22, water: 33, adzuki-beans-cooked: 5 }, yieldGrams: 100 }

- id: ding-bian-cuo
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Rice flake soup, ding bian cuo]
    fr: [Soupe de feuilles de riz]
    es: [Sopa de láminas de arroz]
    de: [Reisblattsuppe]
    zh-Hans: [锅边糊, 鼎边糊]
    zh-Hant: [鼎邊銼, 鼎邊趖, 鼎邊糊, 鼎邊挫]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 120, pork-broth: 210, pork-cooked: 20, shrimp-cooked: 15, cabbage: 25, bamboo-shoots: 10, shrimp-dried: 2 } }

- id: keelung-sandwich
  category: dishes
  cuisine: taiwanese
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Keelung fried sandwich]
    fr: [Sandwich frit de Keelung]
    es: [Sándwich frito de Keelung]
    de: [Frittiertes Keelung-Sandwich]
    zh-Hans: [营养三明治]
    zh-Hant: [營養三明治, 沙拉船]
  servings: { piece: 170 }
  recipe: { origin: project, ingredients: { bread-white: 70, vegetable-oil: 10, ham: 20, egg-boiled: 25, cucumber: 15, tomato: 15, mayonnaise: 15 } }

- id: eel-noodles
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Swamp eel noodles]
    fr: [Nouilles à l’anguille]
    es: [Fideos con anguila]
    de: [Nudeln mit Aal]
    zh-Hans: [鳝鱼面, 鳝丝面]
    zh-Hant: [鱔魚意麵, 鱔魚麵, 炒鱔魚意麵]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { egg-noodles-cooked: 180, swamp-eel-raw: 90, onion: 40, pork-broth: 70, sugar: 10, vinegar-black: 10, vegetable-oil: 12 }, yieldGrams: 380 }

- id: shrimp-rice-tainan
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Tainan shrimp rice]
    fr: [Riz aux crevettes de Tainan]
    es: [Arroz con gambas de Tainan]
    de: [Garnelenreis aus Tainan]
    zh-Hans: [虾仁饭, 虾仁盖饭]
    zh-Hant: [蝦仁飯, 台南蝦仁飯, 蝦仁燴飯, 滑蛋蝦仁飯]
  servings: { bowl: 280 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 190, shrimp-cooked: 55, dashi: 20, spring-onion: 10, soy-sauce: 8, lard: 5 }, yieldGrams: 280 }

- id: squid-rice-noodle-soup
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Squid rice noodle soup]
    fr: [Soupe de vermicelles au calmar]
    es: [Sopa de fideos de arroz con calamar]
    de: [Reisnudelsuppe mit Tintenfisch]
    zh-Hans: [小卷米粉]
    zh-Hant: [小卷米粉, 小捲米粉, 海鮮米粉, 魷魚羹麵, 花枝羹麵, 魷魚米粉]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 130, squid-cooked: 70, fish-broth: 245, celery: 5 } }

- id: fish-thick-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Thick fish paste soup]
    fr: [Soupe épaisse aux quenelles de poisson]
    es: [Sopa espesa de pasta de pescado]
    de: [Gebundene Fischklößchensuppe]
    zh-Hans: [鱼羹]
    zh-Hant: [浮水魚羹, 魚羹, 虱目魚羹, 旗魚羹, 魚酥羹]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { fish-balls: 60, milkfish-raw: 40, fish-broth: 235, tapioca-dry: 9, ginger: 6 } }

- id: zongzi-peanut
  category: dishes
  cuisine: taiwanese
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Peanut zongzi]
    fr: [Zongzi aux cacahuètes]
    es: [Zongzi de cacahuete]
    de: [Erdnuss-Zongzi]
    zh-Hans: [花生粽]
    zh-Hant: [菜粽, 花生粽, 素粽, 土豆粽]
  servings: { piece: 180 }
  recipe: { origin: project, ingredients: { rice-glutinous-cooked: 145, peanuts: 25, soy-sauce: 10 } }

- id: fish-skin-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Fish skin soup]
    fr: [Soupe de peau de poisson]
    es: [Sopa de piel de pescado]
    de: [Fischhautsuppe]
    zh-Hans: [鱼皮汤]
    zh-Hant: [魚皮湯, 虱目魚皮湯]
  servings: { bowl: 330 }
  recipe: { origin: project, ingredients: { sea-bass-skin-raw: 30, milkfish-raw: 55, fish-broth: 235, ginger: 10 } }

- id: pork-heart-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Pork heart soup with glass noodles]
    fr: [Soupe de cœur de porc]
    es: [Sopa de corazón de cerdo]
    de: [Schweineherzsuppe]
    zh-Hans: [猪心汤]
    zh-Hant: [豬心冬粉, 豬心湯, 麻油豬心]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { pork-heart-raw: 100, glass-noodles-cooked: 60, pork-broth: 205, ginger: 5 }, yieldGrams: 350 }

- id: sweet-rice-fritter
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sugared sticky rice fritter]
    fr: [Beignet de riz gluant au sucre]
    es: [Buñuelo taiwanés de arroz]
    de: [Gezuckerter Klebreiskrapfen]
    zh-Hans: [白糖粿]
    zh-Hant: [白糖粿, 糯米炸, 炸湯圓, 炸麻糬, 花好月圓]
  servings: { piece: 70 }
  recipe: { origin: project, ingredients: { rice-flour: 32, water: 24, vegetable-oil: 9, sugar: 9, peanuts: 3 }, yieldGrams: 70 }

- id: taro-pastry
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Taro pastry]
    fr: [Feuilleté au taro]
    es: [Hojaldre de taro]
    de: [Taro-Blätterteiggebäck]
    zh-Hans: [芋头酥]
    zh-Hant: [芋頭酥, 大甲芋頭酥, 芋頭餅]
  servings: { piece: 50 }
  recipe: { origin: project, ingredients: { wheat-flour: 14, butter: 8, taro-cooked: 24, sugar: 9 }, yieldGrams: 50 }

- id: crispy-broth-fritter
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fried chicken broth custard, gao zha]
    fr: [Crème de bouillon frite]
    es: [Crema de caldo frita]
    de: [Frittierte Brühecreme]
    zh-Hans: [糕渣]
    zh-Hant: [糕渣, 宜蘭糕渣]
  servings: { portion: 120 }
  recipe: { origin: project, ingredients: { chicken-broth: 85, chicken-cooked: 12, shrimp-cooked: 6, cornstarch: 18, vegetable-oil: 10 }, yieldGrams: 120 }

- id: ox-tongue-pastry
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Taiwanese flaky biscuit, ox tongue biscuit]
    fr: [Biscuit feuilleté taïwanais]
    es: [Galleta hojaldrada taiwanesa]
    de: [Taiwanischer Blätterteigkeks]
    zh-Hans: [方块酥, 宜兰牛舌饼]
    zh-Hant: [牛舌餅, 方塊酥, 宜蘭餅, 椪餅, 膨餅, 鹿港牛舌餅, 耳朵餅]
  servings: { portion: 40, piece: 15 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 24, sugar: 9, lard: 6, syrup: 3 }, yieldGrams: 40 }

- id: peanut-ice-cream-roll
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Peanut ice cream roll]
    fr: [Rouleau glacé aux cacahuètes]
    es: [Rollo de helado con cacahuete]
    de: [Erdnuss-Eisrolle]
    zh-Hans: [花生卷冰淇淋]
    zh-Hant: [花生捲冰淇淋, 春捲冰淇淋]
  servings: { piece: 150 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { ice-cream: 95, wheat-flour: 15, water: 12, peanuts: 15, sugar: 13 } }

- id: fish-crackers
  category: snacks
  cuisine: taiwanese
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Fish crackers, keropok]
    fr: [Chips de poisson]
    es: [Galletas de pescado fritas]
    de: [Fischcracker]
    zh-Hans: [鱼酥]
    zh-Hant: [魚酥, 淡水魚酥]
  servings: { portion: 30 }
  recipe: { origin: project, ingredients: { hairtail-raw: 45, tapioca-dry: 60, vegetable-oil: 25 }, yieldGrams: 100 }

- id: duck-rice-taiwanese
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Shredded duck rice]
    fr: [Riz au canard effiloché]
    es: [Arroz con pato desmenuzado]
    de: [Reis mit Entenstreifen]
    zh-Hans: [鸭肉饭]
    zh-Hant: [鴨肉飯, 鵝肉飯, 滷鴨飯]
  servings: { bowl: 240 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 165, duck-cooked: 55, chicken-broth: 10, soy-sauce: 6, lard: 4 } }

- id: duck-noodle-soup
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Duck noodle soup]
    fr: [Soupe de nouilles au canard]
    es: [Sopa de fideos con pato]
    de: [Nudelsuppe mit Ente]
    zh-Hans: [鸭肉面]
    zh-Hant: [鴨肉麵, 鵝肉麵, 鴨肉冬粉, 當歸鴨麵線, 鴨肉米粉, 燒鵝瀨粉, 鴨腿麵]
  servings: { bowl: 500 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 170, duck-cooked: 60, chicken-broth: 245, mung-bean-sprouts: 25 } }

- id: duck-thick-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Thick duck soup]
    fr: [Soupe épaisse au canard]
    es: [Sopa espesa de pato]
    de: [Gebundene Entensuppe]
    zh-Hans: [鸭肉羹]
    zh-Hant: [鴨肉羹, 生炒鴨肉羹, 鴨肉焿]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { duck-cooked: 55, bamboo-shoots: 35, onion: 15, chicken-broth: 230, tapioca-dry: 10, soy-sauce: 5 } }

- id: mantou-fried
  category: dishes
  cuisine: taiwanese
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Deep-fried mantou]
    fr: [Mantou frit]
    es: [Mantou frito]
    de: [Frittiertes Mantou]
    zh-Hans: [炸馒头]
    zh-Hant: [炸饅頭, 炸銀絲卷, 炸銀絲捲, 黃金小饅頭]
  servings: { piece: 60 }
  recipe: { origin: project, ingredients: { mantou: 55, vegetable-oil: 8 }, yieldGrams: 60 }

- id: fried-milk
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Chinese fried milk]
    fr: [Lait frit chinois]
    es: [Leche frita china]
    de: [Frittierte Milch]
    zh-Hans: [炸鲜奶, 炸牛奶]
    zh-Hant: [炸鮮奶, 炸牛奶, 脆皮鮮奶]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { milk-whole: 75, cornstarch: 10, sugar: 9, wheat-flour: 10, vegetable-oil: 10 }, yieldGrams: 100 }

- id: mushrooms-fried-taiwanese
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Salt and pepper king oyster mushrooms]
    fr: [Pleurotes frits sel et poivre]
    es: [Setas de cardo fritas]
    de: [Frittierte Kräuterseitlinge]
    zh-Hans: [椒盐杏鲍菇]
    zh-Hant: [炸杏鮑菇, 鹽酥杏鮑菇, 鹽酥菇, 炸香菇, 三杯杏鮑菇, 烤杏鮑菇]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { king-oyster-mushrooms: 170, tapioca-dry: 18, vegetable-oil: 15 }, yieldGrams: 150 }

- id: cuttlefish-balls
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Cuttlefish balls, squid balls]
    fr: [Boulettes de seiche]
    es: [Albóndigas de sepia]
    de: [Tintenfischbällchen]
    zh-Hans: [墨鱼丸, 花枝丸]
    zh-Hant: [花枝丸, 墨魚丸, 炸花枝丸, 花枝漿, 花枝燒, 墨丸]
  servings: { portion: 90, piece: 30 }
  recipe: { origin: project, ingredients: { cuttlefish-raw: 65, fish-balls: 18, lard: 8, tapioca-dry: 9 } }

- id: chicken-wing-stuffed
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Rice-stuffed chicken wing]
    fr: [Aile de poulet farcie au riz]
    es: [Alita rellena de arroz]
    de: [Hähnchenflügel mit Reisfüllung]
    zh-Hans: [鸡翅包饭]
    zh-Hant: [雞翅包飯, 糯米釀雞翼]
  servings: { piece: 160 }
  recipe: { origin: project, ingredients: { chicken-cooked: 70, rice-glutinous-cooked: 82, soy-sauce: 5, vegetable-oil: 3 } }

- id: scallion-pork-roll
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork and scallion rolls]
    fr: [Roulés de porc à la ciboule]
    es: [Rollitos de cerdo con cebolleta]
    de: [Schweineröllchen mit Lauchzwiebeln]
    zh-Hans: [葱肉卷]
    zh-Hant: [蔥肉捲, 蔥肉串, 豬肉蔥捲, 金針菇肉捲]
  servings: { portion: 120, skewer: 60 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 38, spring-onion: 22, soy-sauce: 4 }, yieldGrams: 60 }

- id: chicken-giblet-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken giblet soup]
    fr: [Soupe d’abats de poulet]
    es: [Sopa de menudillos]
    de: [Hühnerkleinsuppe]
    zh-Hans: [鸡杂汤]
    zh-Hant: [下水湯, 雞雜湯]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { chicken-gizzard-cooked: 35, chicken-liver-cooked: 20, chicken-heart-cooked: 15, chicken-broth: 222, ginger: 8 } }

- id: pork-stomach-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Pork stomach soup]
    fr: [Soupe d’estomac de porc]
    es: [Sopa de estómago de cerdo]
    de: [Schweinemagensuppe]
    zh-Hans: [猪肚汤]
    zh-Hant: [豬肚湯, 酸菜肚片湯, 酸菜豬肚湯, 胡椒豬肚湯, 鹹菜豬肚湯]
  servings: { bowl: 330 }
  recipe: { origin: project, ingredients: { pork-stomach-cooked: 65, pickled-mustard-greens: 30, pork-broth: 230, ginger: 5 } }

- id: pork-intestine-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Pork intestine soup, kway chap]
    fr: [Soupe d’intestins de porc]
    es: [Sopa de tripas de cerdo]
    de: [Schweinedarmsuppe]
    zh-Hans: [猪肠汤, 粿汁]
    zh-Hant: [豬腸湯, 豬腸冬粉, 大腸湯, 粉腸湯, 大腸羹, 豬雜湯, 肝連湯, 粿汁]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { pork-intestine-cooked: 70, glass-noodles-cooked: 60, pork-broth: 242, ginger: 8 } }

- id: congee-oyster
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Oyster congee]
    fr: [Congee aux huîtres]
    es: [Congee de ostras]
    de: [Austern-Congee]
    zh-Hans: [蚝仔粥, 生蚝粥]
    zh-Hant: [蚵仔粥, 蠔仔粥, 鮮蚵粥]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 130, oysters-raw: 80, pork-broth: 230, celery: 5, ginger: 5 } }

- id: congee-savory-taiwanese
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Taiwanese savory rice soup]
    fr: [Soupe de riz taïwanaise]
    es: [Sopa de arroz taiwanesa]
    de: [Taiwanische Reissuppe]
    zh-Hans: [咸粥]
    zh-Hant: [鹹粥, 肉粥, 芋頭粥, 芋頭鹹粥, 香菇肉粥, 飯湯, 割稻飯, 排骨粥, 竹筍粥, 高麗菜粥]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 120, pork-broth: 210, pork-cooked: 30, taro: 30, shrimp-dried: 3, shiitake-dried: 2, celery: 5 } }

- id: pork-trotter-noodles
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pork trotter noodles]
    fr: [Nouilles au pied de porc]
    es: [Fideos con manitas de cerdo]
    de: [Nudeln mit Schweinefuß]
    zh-Hans: [猪脚面]
    zh-Hant: [豬腳麵線, 豬腳麵, 豬手麵, 南乳豬手麵]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 170, pork-trotter-cooked: 120, pork-broth: 150, soy-sauce: 10 } }

- id: sesame-oil-noodles
  category: dishes
  cuisine: taiwanese
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Sesame oil vermicelli]
    fr: [Vermicelles à l’huile de sésame]
    es: [Fideos con aceite de sésamo]
    de: [Fadennudeln mit Sesamöl]
    zh-Hans: [麻油面线]
    zh-Hant: [麻油麵線, 苦茶油麵線, 乾麵線, 茶油麵線, 蒜香麵線]
  servings: { bowl: 200 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 183, sesame-oil: 10, ginger: 4, soy-sauce: 3 } }

- id: lamb-chow-mein
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Lamb chow mein]
    fr: [Nouilles sautées à l’agneau]
    es: [Fideos salteados con cordero]
    de: [Bratnudeln mit Lamm]
    zh-Hans: [羊肉炒面]
    zh-Hant: [羊肉炒麵, 沙茶羊肉炒麵]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 230, lamb-cooked: 65, water-spinach: 60, soy-sauce: 12, vegetable-oil: 15 }, yieldGrams: 380 }

- id: beef-chow-mein
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef chow mein]
    fr: [Nouilles sautées au bœuf]
    es: [Fideos salteados con ternera]
    de: [Bratnudeln mit Rindfleisch]
    zh-Hans: [牛肉炒面]
    zh-Hant: [牛肉炒麵, 沙茶牛肉炒麵, 豉椒牛肉炒麵]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 230, beef-cooked: 65, water-spinach: 60, soy-sauce: 12, vegetable-oil: 15 }, yieldGrams: 380 }

- id: seafood-chow-mein
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Seafood chow mein, Hokkien mee]
    fr: [Nouilles sautées aux fruits de mer]
    es: [Fideos salteados con marisco]
    de: [Bratnudeln mit Meeresfrüchten]
    zh-Hans: [海鲜炒面, 福建炒面]
    zh-Hant: [海鮮炒麵, 什錦炒麵, 福建炒麵, 福建麵, 蝦仁炒麵, 三鮮炒麵, 福建炒蝦麵, 皿烏龍麵, 廣東炒麵]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 220, shrimp-cooked: 40, squid-cooked: 30, pork-cooked: 20, mung-bean-sprouts: 35, pork-broth: 40, vegetable-oil: 15, soy-sauce: 8 }, yieldGrams: 400 }

- id: salmon-fried-rice
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Salmon fried rice]
    fr: [Riz sauté au saumon]
    es: [Arroz frito con salmón]
    de: [Gebratener Reis mit Lachs]
    zh-Hans: [三文鱼炒饭]
    zh-Hant: [鮭魚炒飯, 三文魚炒飯, 鮪魚炒飯, 鮭魚蛋炒飯, 烏魚子炒飯, 吻仔魚炒飯]
  servings: { plate: 350 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 245, salmon-cooked: 50, egg: 45, vegetable-oil: 12, spring-onion: 8, soy-sauce: 6 }, yieldGrams: 350 }

- id: beef-on-rice
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef in gravy on rice]
    fr: [Riz au bœuf en sauce]
    es: [Arroz con ternera en salsa]
    de: [Reis mit Rindfleisch in Soße]
    zh-Hans: [牛肉烩饭]
    zh-Hant: [牛肉燴飯, 牛腩燴飯, 滑蛋牛肉飯, 沙茶牛肉飯, 窩蛋牛肉飯, 免治牛肉飯, 羊肉燴飯, 咖喱牛腩飯]
  servings: { plate: 480 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, beef-cooked: 85, beef-broth: 80, onion: 30, carrot: 20, soy-sauce: 10, tapioca-dry: 5 } }

- id: seafood-on-rice
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Seafood in gravy on rice, chukadon]
    fr: [Riz aux fruits de mer en sauce]
    es: [Arroz con marisco en salsa]
    de: [Reis mit Meeresfrüchten in Soße]
    zh-Hans: [三鲜烩饭]
    zh-Hant: [海鮮燴飯, 三鮮燴飯, 什錦燴飯, 中華丼, 福建炒飯]
  servings: { plate: 480 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, shrimp-cooked: 35, squid-cooked: 30, pork-cooked: 25, chicken-broth: 80, napa-cabbage: 45, soy-sauce: 10, tapioca-dry: 5 } }

- id: dan-bing-meat
  category: dishes
  cuisine: taiwanese
  mealRole: breakfast
  preparation: cooked
  frequency: everyday
  names:
    en: [Egg crepe with ham or tuna]
    fr: [Crêpe taïwanaise au jambon]
    es: [Crepe taiwanesa con jamón]
    de: [Taiwanischer Eierpfannkuchen mit Schinken]
    zh-Hans: [火腿蛋饼]
    zh-Hant: [火腿蛋餅, 鮪魚蛋餅, 豬排蛋餅, 肉鬆蛋餅, 燻雞蛋餅, 里肌蛋餅, 熱狗蛋餅]
  servings: { piece: 165 }
  recipe: { origin: project, ingredients: { dan-bing: 130, ham: 18, tuna-canned: 17 } }

- id: dan-bing-bacon
  category: dishes
  cuisine: taiwanese
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Egg crepe with bacon]
    fr: [Crêpe taïwanaise au bacon]
    es: [Crepe taiwanesa con beicon]
    de: [Taiwanischer Eierpfannkuchen mit Speck]
    zh-Hans: [培根蛋饼]
    zh-Hant: [培根蛋餅]
  servings: { piece: 150 }
  recipe: { origin: project, ingredients: { dan-bing: 130, bacon-cooked: 20 } }

- id: pork-egg-toast
  category: dishes
  cuisine: taiwanese
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Pork and egg toast]
    fr: [Sandwich au porc et à l’œuf]
    es: [Sándwich de cerdo y huevo]
    de: [Toast mit Schweinefleisch und Ei]
    zh-Hans: [肉蛋吐司]
    zh-Hant: [肉蛋吐司, 豬排蛋吐司, 里肌蛋吐司, 豬排吐司, 碳烤吐司, 碳烤三明治]
  servings: { piece: 190 }
  recipe: { origin: project, ingredients: { bread-white: 70, pork-cooked: 55, egg: 50, cucumber: 10, mayonnaise: 8 }, yieldGrams: 190 }

- id: shaobing-egg
  category: dishes
  cuisine: taiwanese
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Shaobing with egg]
    fr: [Shaobing à l’œuf]
    es: [Shaobing con huevo]
    de: [Shaobing mit Ei]
    zh-Hans: [烧饼夹蛋]
    zh-Hant: [燒餅夾蛋, 燒餅蛋, 饅頭夾蛋, 饅頭蛋, 燒餅加蛋]
  servings: { piece: 135 }
  recipe: { origin: project, ingredients: { shaobing: 85, fried-egg: 50 } }

- id: egg-burger
  category: dishes
  cuisine: taiwanese
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Egg burger]
    fr: [Burger à l’œuf]
    es: [Hamburguesa de huevo]
    de: [Eierburger]
    zh-Hans: [鸡蛋汉堡包]
    zh-Hant: [起司蛋堡, 蛋堡, 薯餅蛋堡]
  servings: { piece: 140 }
  recipe: { origin: project, ingredients: { burger-bun: 60, fried-egg: 50, cheese-processed: 15, lettuce: 10, mayonnaise: 5 } }

- id: toast-sweet-spread
  category: bakery
  cuisine: taiwanese
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Toast with sweet spread, kaya toast]
    fr: [Toast à la pâte à tartiner]
    es: [Tostada con crema dulce]
    de: [Toast mit süßem Aufstrich]
    zh-Hans: [果酱吐司, 咖椰吐司]
    zh-Hant: [果醬吐司, 奶酥厚片, 巧克力吐司, 草莓吐司, 巧克力厚片, 奶酥吐司, 咖椰吐司, 咖央多士, 奶油多, 奶醬多, 蜜糖吐司, 煉奶多士]
  servings: { slice: 85 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { bread-white: 60, jam: 17, butter: 8 } }

- id: eel-braised-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Red yeast eel soup]
    fr: [Soupe d’anguille frite]
    es: [Sopa de anguila frita]
    de: [Suppe mit frittiertem Aal]
    zh-Hans: [红烧鳗羹]
    zh-Hant: [紅燒鰻, 紅燒鰻羹, 鰻魚羹, 紅糟鰻]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { eel-cooked: 80, tapioca-dry: 12, vegetable-oil: 8, cabbage: 40, fish-broth: 210 } }

- id: red-yeast-pork
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Fried red yeast pork]
    fr: [Porc frit à la levure rouge]
    es: [Cerdo frito con arroz rojo fermentado]
    de: [Frittiertes Rotreis-Schweinefleisch]
    zh-Hans: [红糟肉]
    zh-Hant: [紅糟肉, 紅糟燒肉, 炸紅燒肉, 紅麴燒肉]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 85, tapioca-dry: 12, vegetable-oil: 8, sake-lees: 4, sugar: 3 }, yieldGrams: 100 }

- id: shark-smoked
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Smoked shark]
    fr: [Requin fumé]
    es: [Tiburón ahumado]
    de: [Geräucherter Hai]
    zh-Hans: [烟熏鲨鱼]
    zh-Hant: [鯊魚煙, 煙燻鯊魚]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { shark-raw: 130, sugar: 2 }, yieldGrams: 100 }

- id: mullet-roe-cured
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: ready
  frequency: common
  names:
    en: [Cured mullet roe, karasumi, bottarga]
    fr: [Poutargue, boutargue]
    es: [Hueva de mújol curada, botarga]
    de: [Getrockneter Meeräschenrogen, Bottarga]
    zh-Hans: [乌鱼子]
    zh-Hant: [烏魚子, 烤烏魚子]
  servings: { portion: 25, slice: 8 }
  recipe: { origin: project, ingredients: { fish-roe: 160, salt: 4 }, yieldGrams: 100 }

- id: octopus-five-flavor
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Octopus with five-flavor sauce]
    fr: [Poulpe sauce cinq saveurs]
    es: [Pulpo con salsa de cinco sabores]
    de: [Oktopus mit Fünf-Aromen-Soße]
    zh-Hans: [五味章鱼]
    zh-Hant: [五味章魚, 涼拌章魚, 芥末章魚, 芥末八爪魚]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { octopus-raw: 105, ketchup: 8, soy-sauce: 5, garlic: 3, sugar: 3 }, yieldGrams: 100 }

- id: clams-marinated
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Soy-marinated clams]
    fr: [Palourdes marinées au soja]
    es: [Almejas marinadas en soja]
    de: [In Sojasoße marinierte Muscheln]
    zh-Hans: [腌蚬子]
    zh-Hant: [鹹蜆仔, 醃蜆仔, 鹹蜊仔, 醬油蜆]
  servings: { portion: 50 }
  recipe: { origin: project, ingredients: { clams-raw: 42, soy-sauce: 6, garlic: 2 } }

- id: oysters-black-bean
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Oysters with black bean sauce]
    fr: [Huîtres aux haricots noirs]
    es: [Ostras con salsa de soja negra]
    de: [Austern in Schwarze-Bohnen-Soße]
    zh-Hans: [豆豉海蛎]
    zh-Hant: [蔭豉蚵, 豆豉鮮蚵, 蔭豉蚵仔, 蒜泥鮮蚵, 蒜泥蚵, 乾蚵, 薑蔥生蠔, 蚵仔豆腐]
  servings: { portion: 130 }
  recipe: { origin: project, ingredients: { oysters-raw: 125, soybean-paste: 8, spring-onion: 15, soy-sauce: 5, vegetable-oil: 5 }, yieldGrams: 130 }

- id: bitter-melon-salted-egg
  category: dishes
  cuisine: taiwanese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Bitter melon with salted egg]
    fr: [Margose à l’œuf salé]
    es: [Melón amargo con huevo salado]
    de: [Bittermelone mit Salzei]
    zh-Hans: [咸蛋苦瓜]
    zh-Hant: [鹹蛋苦瓜, 金沙苦瓜, 苦瓜鹹蛋]
  servings: { portion: 130 }
  recipe: { origin: project, ingredients: { bitter-melon: 115, duck-egg-salted: 25, vegetable-oil: 7 }, yieldGrams: 130 }

- id: tofu-salted-egg
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Tofu with salted egg yolk]
    fr: [Tofu au jaune d’œuf salé]
    es: [Tofu con yema salada]
    de: [Tofu mit Salzeigelb]
    zh-Hans: [咸蛋黄豆腐]
    zh-Hant: [金沙豆腐, 鹹蛋豆腐]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { tofu: 140, duck-egg-salted: 20, tapioca-dry: 8, vegetable-oil: 10 }, yieldGrams: 150 }

- id: drunken-shrimp
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Drunken shrimp]
    fr: [Crevettes ivres]
    es: [Gambas borrachas]
    de: [Betrunkene Garnelen]
    zh-Hans: [醉虾]
    zh-Hant: [醉蝦, 紹興醉蝦, 燒酒蝦]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { shrimp-cooked: 90, rice-wine: 10 } }

- id: century-egg-kung-pao
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Kung pao century egg]
    fr: [Œuf de cent ans kung pao]
    es: [Huevo centenario kung pao]
    de: [Tausendjähriges Ei Kung Pao]
    zh-Hans: [宫保皮蛋]
    zh-Hant: [宮保皮蛋, 炸皮蛋]
  servings: { portion: 120 }
  recipe: { origin: project, ingredients: { century-egg: 90, peanuts: 10, tapioca-dry: 6, soy-sauce: 7, vegetable-oil: 7 } }

- id: dried-fish-peanuts
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Dried anchovies with peanuts, myeolchi bokkeum]
    fr: [Anchois séchés aux cacahuètes]
    es: [Anchoas secas con cacahuetes]
    de: [Getrocknete Sardellen mit Erdnüssen]
    zh-Hans: [小鱼干花生]
    zh-Hant: [小魚花生, 丁香花生, 小魚乾花生, 杏仁小魚, 炒小魚乾, 田作]
  servings: { portion: 30 }
  recipe: { origin: project, ingredients: { anchovy-dried: 10, peanuts: 17, vegetable-oil: 2, sugar: 1 } }

- id: dried-fish-pressed-tofu
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Dried anchovies with pressed tofu]
    fr: [Tofu pressé aux anchois séchés]
    es: [Tofu prensado con anchoas secas]
    de: [Presstofu mit getrockneten Sardellen]
    zh-Hans: [小鱼干炒豆干]
    zh-Hant: [小魚豆干, 小魚豆乾, 丁香豆干, 小魚乾炒豆干]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { tofu-pressed: 78, anchovy-dried: 10, chili-pepper: 5, soy-sauce: 5, vegetable-oil: 6 }, yieldGrams: 100 }

- id: milkfish-pan-fried
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pan-fried milkfish, daing na bangus]
    fr: [Chanos poêlé]
    es: [Sabalote a la sartén]
    de: [Gebratener Milchfisch]
    zh-Hans: [香煎虱目鱼]
    zh-Hant: [乾煎虱目魚, 煎虱目魚肚, 乾煎虱目魚肚, 滷虱目魚肚, 烤虱目魚]
  servings: { fillet: 140 }
  recipe: { origin: project, ingredients: { milkfish-raw: 175, vegetable-oil: 5 }, yieldGrams: 140 }

- id: water-spinach-shrimp-paste
  category: dishes
  cuisine: taiwanese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Water spinach with shrimp paste, kangkung belacan]
    fr: [Liserons d’eau à la pâte de crevettes]
    es: [Espinaca de agua con pasta de gambas]
    de: [Wasserspinat mit Garnelenpaste]
    zh-Hans: [虾酱空心菜]
    zh-Hant: [蝦醬空心菜, 馬來風光, 蝦醬通菜, 馬拉盞通菜, 蝦醬高麗菜]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { water-spinach: 165, shrimp-paste: 5, shrimp-dried: 3, vegetable-oil: 8 }, yieldGrams: 150 }

- id: tofu-soy-braised
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Soy-braised tofu, dubu jorim]
    fr: [Tofu mijoté au soja]
    es: [Tofu guisado en soja]
    de: [In Sojasoße geschmorter Tofu]
    zh-Hans: [卤豆腐]
    zh-Hant: [滷豆腐, 滷油豆腐, 滷水豆腐, 滷百頁豆腐]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { tofu-fried: 50, tofu: 42, soy-sauce: 7, sugar: 1 } }

- id: crab-sticky-rice
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Steamed crab on sticky rice]
    fr: [Crabe sur riz gluant]
    es: [Cangrejo con arroz glutinoso]
    de: [Krabbe auf Klebreis]
    zh-Hans: [红蟳米糕]
    zh-Hant: [紅蟳米糕, 紅蟳油飯, 糯米蒸蟹]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { oil-rice: 155, crab-cooked: 35, crab-roe-cooked: 10 } }

- id: squid-whelk-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: ["Squid, whelk and garlic soup"]
    fr: [Soupe de calmar et bulots]
    es: [Sopa de calamar y caracolas]
    de: [Tintenfisch-Meeresschnecken-Suppe]
    zh-Hans: [鱿鱼螺肉蒜]
    zh-Hant: [魷魚螺肉蒜]
  servings: { bowl: 330 }
  recipe: { origin: project, ingredients: { squid-cooked: 35, whelks-raw: 30, pork-ribs-cooked: 30, garlic-scapes: 25, pork-broth: 210 } }

- id: hakka-tangyuan-savory
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Savory tangyuan soup]
    fr: [Soupe de tangyuan salés]
    es: [Sopa de tangyuan salados]
    de: [Herzhafte Tangyuan-Suppe]
    zh-Hans: [咸汤圆, 鲜肉汤圆]
    zh-Hant: [鹹湯圓, 客家鹹湯圓, 鮮肉湯圓, 客家湯圓]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { rice-flour: 60, water: 45, pork-cooked: 35, garland-chrysanthemum: 35, shrimp-dried: 2, shiitake-dried: 2, pork-broth: 221 } }

- id: lei-cha
  category: drinks
  cuisine: taiwanese
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Hakka ground tea (sweetened), lei cha]
    fr: [Thé pilé hakka (sucré)]
    es: [Té molido hakka (azucarado)]
    de: [Hakka-Mörsertee (gesüßt)]
    zh-Hans: [擂茶]
    zh-Hant: [擂茶, 客家擂茶]
  servings: { bowl: 300 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { green-tea: 255, peanuts: 12, sesame-seeds: 12, pumpkin-seeds: 5, sugar: 16 } }

- id: bamboo-tube-rice
  category: dishes
  cuisine: taiwanese
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Bamboo tube rice, lemang, khao lam]
    fr: [Riz cuit dans du bambou]
    es: [Arroz en bambú]
    de: [Reis im Bambusrohr]
    zh-Hans: [竹筒饭]
    zh-Hant: [竹筒飯]
  servings: { piece: 170 }
  recipe: { origin: project, ingredients: { rice-glutinous-cooked: 155, pork-cooked: 10, shiitake-dried: 1, soy-sauce: 4 } }

- id: millet-dumpling
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Millet and pork dumpling, cinavu, abai]
    fr: [Papillote de millet au porc]
    es: [Tamal de mijo y cerdo]
    de: [Hirsepäckchen mit Schweinefleisch]
    zh-Hans: [小米粽]
    zh-Hant: [小米粽, 阿粨, 阿拜, 吉拿富, 奇拿富]
  servings: { piece: 120 }
  recipe: { origin: project, ingredients: { millet-cooked: 88, pork-belly-cooked: 32 } }

- id: red-bean-bread
  category: bakery
  cuisine: taiwanese
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Red bean bread, anpan]
    fr: [Brioche aux haricots rouges, anpan]
    es: [Bollo de judía roja, anpan]
    de: [Anpan]
    zh-Hans: [红豆面包, 豆沙面包]
    zh-Hant: [紅豆麵包, 紅豆包, 紅豆餡麵包, 豆沙麵包, 紅豆吐司]
  servings: { piece: 90 }
  recipe: { origin: project, ingredients: { brioche: 52, adzuki-beans-cooked: 26, sugar: 12 } }

- id: milk-crumb-bun
  category: bakery
  cuisine: taiwanese
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Milk butter bun, cocktail bun]
    fr: [Brioche fourrée au beurre sucré]
    es: [Bollo relleno de mantequilla dulce]
    de: [Milchbrötchen mit Butterfüllung]
    zh-Hans: [奶酥面包]
    zh-Hant: [奶酥麵包, 墨西哥麵包, 炸彈麵包, 雞尾包, 墨西哥包, 椰子麵包, 奶酥菠蘿, 椰絲奶油包, 咖啡麵包]
  servings: { piece: 90 }
  recipe: { origin: project, ingredients: { brioche: 60, butter: 11, sugar: 11, milk-powder: 8 } }

- id: scallion-bread
  category: bakery
  cuisine: taiwanese
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Scallion bread]
    fr: [Brioche à la ciboule]
    es: [Bollo de cebolleta]
    de: [Lauchzwiebelbrötchen]
    zh-Hans: [香葱面包]
    zh-Hant: [蔥麵包, 蔥花麵包, 香蔥麵包, 青蔥麵包]
  servings: { piece: 85 }
  recipe: { origin: project, ingredients: { brioche: 68, spring-onion: 12, egg: 5, lard: 4 }, yieldGrams: 85 }

- id: pork-floss-bun
  category: bakery
  cuisine: taiwanese
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Pork floss bun]
    fr: [Brioche au porc séché]
    es: [Bollo con cerdo seco deshilachado]
    de: [Brötchen mit Fleischwatte]
    zh-Hans: [肉松面包]
    zh-Hant: [肉鬆麵包, 肉鬆包, 肉鬆捲, 肉鬆吐司, 肉鬆三明治]
  servings: { piece: 90 }
  recipe: { origin: project, ingredients: { brioche: 65, pork-floss: 15, mayonnaise: 10 } }

- id: custard-bread
  category: bakery
  cuisine: taiwanese
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Custard bread, cream pan]
    fr: [Brioche à la crème pâtissière]
    es: [Bollo japonés de crema]
    de: [Japanisches Cremebrötchen]
    zh-Hans: [卡仕达面包]
    zh-Hant: [克林姆麵包, 卡士達麵包, 螺旋麵包, 奶油螺旋麵包, 巧克力螺旋麵包, 巧克力麵包, 芋泥麵包, 芋頭麵包, 忌廉包, 果醬麵包, 麻糬麵包]
  servings: { piece: 90 }
  recipe: { origin: project, ingredients: { brioche: 55, custard: 30, sugar: 5 } }

- id: salt-butter-roll
  category: bakery
  cuisine: taiwanese
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Salt butter roll, shio pan]
    fr: [Petit pain au beurre salé]
    es: [Panecillo de mantequilla salada]
    de: [Salzbutterbrötchen]
    zh-Hans: [海盐卷, 盐面包]
    zh-Hant: [鹽可頌, 鹽麵包, 海鹽捲, 羅宋麵包, 金牛角, 三峽金牛角]
  servings: { piece: 60 }
  recipe: { origin: project, ingredients: { bread-flour: 36, milk-whole: 20, butter: 12, sugar: 3, yeast-dry: 0.4 }, yieldGrams: 60 }

- id: mung-bean-pastry
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Mung bean pastry, hopia, bakpia]
    fr: [Feuilleté aux haricots mungo]
    es: [Hojaldre de judía mungo]
    de: [Mungbohnengebäck]
    zh-Hans: [绿豆椪]
    zh-Hant: [綠豆椪, 綠豆凸, 台式月餅, 綠豆酥, 綠豆餅, 漢餅, 喜餅, 竹塹餅]
  servings: { piece: 80 }
  recipe: { origin: project, ingredients: { wheat-flour: 18, lard: 10, mung-beans-cooked: 42, sugar: 15, pork-cooked: 3 }, yieldGrams: 80 }

- id: puffed-rice-candy
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Puffed rice candy, okoshi, gangjeong]
    fr: [Riz soufflé caramélisé]
    es: [Dulce de arroz inflado]
    de: [Puffreiskonfekt]
    zh-Hans: [米花糖]
    zh-Hant: [米香, 爆米香, 麻荖, 米荖, 麻粩, 米通, 寸棗, 雷粔籹, 油果, 韓菓]
  servings: { piece: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { rice-white-dry: 50, syrup: 25, sugar: 12, sesame-seeds: 7, vegetable-oil: 10 }, yieldGrams: 100 }

- id: savory-sponge-cake
  category: bakery
  cuisine: taiwanese
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Savory sponge cake with pork]
    fr: [Génoise salée au porc]
    es: [Bizcocho salado con cerdo]
    de: [Herzhafter Biskuit mit Schweinefleisch]
    zh-Hans: [咸蛋糕]
    zh-Hant: [鹹蛋糕, 肉鬆蛋糕]
  servings: { slice: 80 }
  recipe: { origin: project, ingredients: { sponge-cake: 68, pork-cooked: 8, bamboo-shoots: 3, soy-sauce: 1 } }

- id: taro-paste
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Sweet taro paste, orh nee]
    fr: [Purée de taro sucrée]
    es: [Puré dulce de taro]
    de: [Süßes Taropüree]
    zh-Hans: [芋泥]
    zh-Hant: [芋泥, 蜜芋頭, 芋泥球, 芋棗, 芋丸, 反沙芋, 八寶芋泥]
  servings: { portion: 100 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { taro-cooked: 76, sugar: 18, lard: 6 } }

- id: papaya-milk
  category: drinks
  cuisine: taiwanese
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Papaya milk]
    fr: [Lait à la papaye]
    es: [Batido de papaya]
    de: [Papayamilch]
    zh-Hans: [木瓜牛奶]
    zh-Hant: [木瓜牛奶, 木瓜牛乳, 西瓜牛奶, 香蕉牛奶, 酪梨牛奶, 芋頭牛奶, 芋頭鮮奶, 果汁牛奶]
  servings: { glass: 500 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { papaya: 200, milk-whole: 230, water: 45, sugar: 25 } }

- id: mung-bean-smoothie
  category: drinks
  cuisine: taiwanese
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Mung bean smoothie]
    fr: [Frappé aux haricots mungo]
    es: [Granizado de judía mungo]
    de: [Mungbohnen-Smoothie]
    zh-Hans: [绿豆冰沙]
    zh-Hant: [綠豆沙, 綠豆沙牛奶, 綠豆冰沙]
  servings: { glass: 500 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { mung-beans-cooked: 120, water: 340, sugar: 40 } }

- id: cheese-foam-tea
  category: drinks
  cuisine: taiwanese
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Cheese foam tea]
    fr: [Thé à la mousse de fromage]
    es: [Té con espuma de queso]
    de: [Tee mit Käseschaum]
    zh-Hans: [奶盖茶]
    zh-Hant: [奶蓋茶, 奶蓋, 奶蓋綠茶, 芝士奶蓋, 奶蓋紅茶]
  servings: { glass: 500 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { green-tea: 395, cream: 45, cream-cheese: 20, sugar: 40 } }

- id: citron-tea
  category: drinks
  cuisine: taiwanese
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Citron tea, yuja tea, yuzu tea]
    fr: [Thé au yuzu]
    es: [Té de yuzu]
    de: [Yuzu-Tee]
    zh-Hans: [蜂蜜柚子茶]
    zh-Hant: [柚子茶, 蜂蜜柚子茶, 柚子蜜, 桔茶, 金桔茶, 五味子茶, 梅子茶]
  servings: { mug: 250 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 215, pomelo: 15, sugar: 15, honey: 5 } }

- id: tapioca-pearls-sweet
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Tapioca pearls in syrup]
    fr: [Perles de tapioca au sirop]
    es: [Perlas de tapioca en almíbar]
    de: [Tapiokaperlen in Sirup]
    zh-Hans: [珍珠粉圆]
    zh-Hant: [粉圓, 珍珠, 波霸, 粉粿, 粉角, 粉條冰, 粉圓冰, 白玉珍珠]
  servings: { portion: 80 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { tapioca-dry: 30, water: 38, sugar-brown: 12 } }

- id: almond-tofu
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Almond jelly, annin tofu]
    fr: [Gelée d’amande]
    es: [Gelatina de almendra]
    de: [Mandelgelee]
    zh-Hans: [杏仁豆腐]
    zh-Hant: [杏仁豆腐, 杏仁凍]
  servings: { bowl: 200 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { apricot-kernel-drink: 100, milk-whole: 85, sugar: 15 } }

- id: jobs-tears-soup
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Sweet Job’s tears soup]
    fr: [Soupe sucrée de larmes de Job]
    es: [Sopa dulce de lágrimas de Job]
    de: [Süße Hiobstränensuppe]
    zh-Hans: [薏米糖水]
    zh-Hant: [薏仁湯, 薏仁漿, 薏仁牛奶, 薏米糖水]
  servings: { bowl: 300 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { jobs-tears-dry: 35, water: 243, sugar: 22 } }

- id: sweet-potato-soup
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sweet potato dessert soup]
    fr: [Soupe sucrée de patate douce]
    es: [Sopa dulce de boniato]
    de: [Süße Süßkartoffelsuppe]
    zh-Hans: [番薯糖水]
    zh-Hant: [地瓜湯, 番薯糖水, 地瓜甜湯, 地瓜薑湯, 芋頭湯]
  servings: { bowl: 300 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sweet-potato: 110, water: 162, ginger: 4, sugar-brown: 24 } }

- id: prawn-crackers
  category: snacks
  cuisine: taiwanese
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Prawn crackers, shrimp chips, krupuk]
    fr: [Chips de crevettes]
    es: [Pan de gambas]
    de: [Krabbenchips, Krupuk]
    zh-Hans: [虾片, 虾条]
    zh-Hant: [蝦餅, 蝦味先, 蝦片, 蝦條, 龍蝦片, 蝦仙貝]
  servings: { portion: 30 }
  recipe: { origin: project, ingredients: { tapioca-dry: 65, shrimp-raw: 25, vegetable-oil: 26 }, yieldGrams: 100 }

- id: corn-grilled-taiwanese
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Night market grilled corn]
    fr: [Maïs grillé taïwanais]
    es: [Mazorca asada taiwanesa]
    de: [Taiwanischer Grillmais]
    zh-Hans: [夜市烤玉米]
    zh-Hant: [烤玉米, 炭烤玉米, 燒番麥, 燒粟米]
  servings: { piece: 150 }
  recipe: { origin: project, ingredients: { sweet-corn: 150, soy-sauce: 10, sugar: 5, lard: 5 }, yieldGrams: 150 }

- id: beef-roll-chinese
  category: dishes
  cuisine: taiwanese
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Beef scallion pancake roll]
    fr: [Galette roulée au bœuf]
    es: [Rollo chino de ternera]
    de: [Chinesische Rindfleisch-Pfannkuchenrolle]
    zh-Hans: [大饼卷牛肉]
    zh-Hant: [牛肉捲餅, 大餅捲牛肉, 牛肉卷餅, 豬肉捲餅]
  servings: { piece: 200 }
  recipe: { origin: project, ingredients: { scallion-pancake: 115, beef-cooked: 55, cucumber: 12, spring-onion: 8, sweet-bean-sauce: 10 } }

- id: fish-bento
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Fish lunch box]
    fr: [Bento au poisson]
    es: [Bento de pescado]
    de: [Fisch-Bento]
    zh-Hans: [鱼排饭]
    zh-Hant: [魚排便當, 鯖魚便當, 魚排飯, 鯖魚飯, 鮭魚便當, 鯖魚定食, 鱈魚飯, 虱目魚肚飯]
  servings: { container: 520 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, mackerel-cooked: 100, cabbage: 90, egg-boiled: 50, tofu-pressed: 20, vegetable-oil: 10 } }

- id: vegetarian-bento
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Vegetarian lunch box]
    fr: [Bento végétarien]
    es: [Bento vegetariano]
    de: [Vegetarisches Bento]
    zh-Hans: [素食盒饭]
    zh-Hant: [素食便當, 蔬食便當, 菜飯便當, 素便當, 齋飯]
  servings: { container: 500 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, cabbage: 80, bok-choy: 60, tofu-pressed: 45, soy-steak: 30, shiitake: 15, vegetable-oil: 12, soy-sauce: 8 } }

- id: chicken-breast-bento
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken breast meal box]
    fr: [Bento au blanc de poulet]
    es: [Bento de pechuga de pollo]
    de: [Hähnchenbrust-Bento]
    zh-Hans: [鸡胸肉轻食餐]
    zh-Hant: [雞胸便當, 健康餐盒, 健康餐, 水煮餐, 舒肥雞便當, 低卡便當]
  servings: { container: 450 }
  recipe: { origin: project, ingredients: { rice-brown-cooked: 160, chicken-cooked: 120, broccoli-cooked: 60, cabbage: 45, sweet-potato: 40, egg-boiled: 25 } }

- id: shrimp-thick-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Thick shrimp soup]
    fr: [Soupe épaisse aux crevettes]
    es: [Sopa espesa de gambas]
    de: [Gebundene Garnelensuppe]
    zh-Hans: [虾仁羹]
    zh-Hant: [蝦仁羹, 蝦仁焿, 海鮮羹, 螃蟹羹, 髮菜羹, 翡翠海鮮羹]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { shrimp-cooked: 45, fish-balls: 25, pork-broth: 230, napa-cabbage: 40, tapioca-dry: 9, bonito-flakes: 1 } }

- id: catfish-herbal-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Herbal catfish soup]
    fr: [Soupe de silure aux herbes]
    es: [Sopa de bagre con hierbas]
    de: [Welssuppe mit Kräutern]
    zh-Hans: [药炖塘鲺]
    zh-Hant: [藥燉土虱, 當歸土虱]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { catfish-cooked: 110, fish-broth: 280, rice-wine: 7, goji-berries: 3 } }

- id: rice-cake-steamed-savory
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Steamed rice cake with preserved radish, chwee kueh]
    fr: [Gâteau de riz vapeur au radis]
    es: [Pastel de arroz al vapor con rábano]
    de: [Gedämpfter Reiskuchen mit Rettich]
    zh-Hans: [咸水粿]
    zh-Hant: [水粄, 水粿, 油蔥粿, 煎粿, 鹹粿]
  servings: { piece: 130 }
  recipe: { origin: project, ingredients: { rice-flour: 30, water: 83, pickled-radish: 9, vegetable-oil: 4, soy-sauce: 4 } }

- id: cart-noodles
  category: dishes
  cuisine: cantonese
  mealRole: mainDish
  preparation: cooked
  frequency: common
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
  recipe: { origin: project, ingredients: { grass-carp-raw: 55, eggplant: 35, bell-pepper-green: 30, tofu: 40, vegetable-oil: 10, soy-sauce: 5 }, yieldGrams: 150 }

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
  frequency: common
  names:
    en: [Satay beef noodles]
    fr: [Nouilles au bœuf satay]
    es: [Fideos con ternera satay]
    de: [Saté-Rindfleischnudeln]
    zh-Hans: [沙嗲牛肉面]
    zh-Hant: [沙嗲牛肉麵, 沙爹牛肉麵, 沙牛麵]
  servings: { bowl: 550 }
  recipe: { origin: project, ingredients: { instant-noodles-dry: 90, water: 365, beef-cooked: 70, peanut-butter: 15, soy-sauce: 5, chinese-soup-powder: 5 } }

- id: pork-chop-bun
  category: dishes
  cuisine: cantonese
  mealRole: handheld
  preparation: cooked
  frequency: common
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
    en: [Bowl pudding, put chai ko]
    fr: [Petit flan de riz cantonais]
    es: [Pudin cantonés de arroz]
    de: [Kantonesischer Schalenpudding]
    zh-Hans: [钵仔糕]
    zh-Hant: [砵仔糕, 缽仔糕, 紅豆糕]
  servings: { piece: 90 }
  fructoseFlag: true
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
  fructoseFlag: true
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
  fructoseFlag: true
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
    en: [Beef rice noodle rolls]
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
  recipe: { origin: project, ingredients: { mantou: 38, adzuki-beans-cooked: 13, sugar: 7, vegetable-oil: 2 } }

- id: almond-cookie-chinese
  category: sweets
  cuisine: cantonese
  mealRole: dessert
  preparation: ready
  frequency: common
  names:
    en: [Chinese almond cookie, walnut cookie]
    fr: [Sablé chinois aux amandes]
    es: [Galleta china de almendra]
    de: [Chinesischer Mandelkeks]
    zh-Hans: [杏仁饼]
    zh-Hant: [杏仁餅, 杏仁酥, 光酥餅, 雞仔餅]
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
    es: [Crepe de mango y nata]
    de: [Mango-Sahne-Crêpe]
    zh-Hans: [芒果班戟]
    zh-Hant: [芒果班戟, 榴槤班戟, 千層蛋糕]
  servings: { piece: 100 }
  fructoseFlag: true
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
    zh-Hans: [脆皮炸子鸡]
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
  fructoseFlag: true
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

- id: honey-ham-chinese
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chinese honey-glazed ham]
    fr: [Jambon chinois au miel]
    es: [Jamón chino con miel]
    de: [Chinesischer Honigschinken]
    zh-Hans: [蜜汁火方]
    zh-Hant: [蜜汁火腿, 富貴雙方, 蜜汁火方]
  servings: { portion: 100 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { prosciutto: 75, sugar: 15, honey: 10 } }

- id: cod-crispy-soybean
  category: dishes
  cuisine: chinese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Steamed fish with crispy soybean crumbs]
    fr: [Poisson vapeur au soja croustillant]
    es: [Pescado al vapor con soja crujiente]
    de: [Gedämpfter Fisch mit Sojabröseln]
    zh-Hans: [豆酥鳕鱼]
    zh-Hant: [豆酥鱈魚, 豆酥魚]
  servings: { portion: 160 }
  recipe: { origin: project, ingredients: { halibut-raw: 160, soy-flour: 14, vegetable-oil: 10, spring-onion: 5 }, yieldGrams: 160 }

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
    zh-Hans: [烧肉盖饭, 豚丼]
    zh-Hant: [燒肉丼, 豚丼, 豬肉丼, 燒肉飯, 烤肉飯, 燒肉便當, 豚肉飯, 米漢堡]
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
  recipe: { origin: project, ingredients: { pasta-cooked: 240, fish-roe: 40, cream: 25, butter: 10, soy-sauce: 4, nori: 1 } }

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
    de: [Panierte Stachelmakrele]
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
    zh-Hant: [炸肉餅, 炸絞肉排, 吉列免治肉餅]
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
    zh-Hant: [牛腸鍋, 內臟鍋, 牛雜鍋, 牛雜火鍋, 燉內臟]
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
    zh-Hant: [相撲火鍋, 相撲鍋, 力士鍋, 水炊鍋, 雞肉鍋, 什錦火鍋, 寄世鍋, 豆乳鍋, 鍋物]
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
    zh-Hant: [日式牛肉燴飯, 林氏飯, 香雅飯, 牛肉咖哩飯, 咖哩牛肉飯]
  servings: { plate: 480 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, beef-cooked: 60, onion: 55, mushrooms: 20, gravy: 70, tomato-sauce: 25 } }

- id: doria
  category: dishes
  cuisine: japanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Rice gratin, doria]
    fr: [Gratin de riz japonais]
    es: [Arroz gratinado japonés]
    de: [Japanisches Reisgratin]
    zh-Hans: [芝士焗饭]
    zh-Hant: [焗烤飯, 焗飯, 多利亞焗飯, 芝士焗飯, 白汁雞皇飯]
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
    es: [Paparda a la sal]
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
  mealRole: vegetable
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
    zh-Hant: [沖繩炒苦瓜, 苦瓜雜炒, 沖繩雜炒, 苦瓜炒肉]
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
  frequency: common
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
  mealRole: dessert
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
  fructoseFlag: true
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
  fructoseFlag: true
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
  frequency: common
  names:
    en: [Soufflé pancakes]
    fr: [Pancakes soufflés]
    es: [Tortitas suflé]
    de: [Soufflé-Pancakes]
    zh-Hans: [舒芙蕾松饼]
    zh-Hant: [舒芙蕾鬆餅, 梳乎厘班戟, 厚鬆餅]
  servings: { portion: 170 }
  fructoseFlag: true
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
  fructoseFlag: true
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
  fructoseFlag: true
  recipe: { origin: project, ingredients: { coffee: 105, sugar: 14, cream: 11 } }

- id: matcha-latte
  category: drinks
  cuisine: japanese
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Matcha latte]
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

- id: gamjatang
  category: soups
  cuisine: korean
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Pork bone and potato stew, gamjatang]
    fr: [Gamjatang]
    es: [Gamjatang]
    de: [Gamjatang]
    zh-Hans: [韩式土豆脊骨汤]
    zh-Hant: [馬鈴薯排骨湯, 馬鈴薯豬骨湯, 薯仔豬骨湯, 薯仔排骨湯]
  servings: { bowl: 600 }
  recipe: { origin: project, ingredients: { pork-ribs-cooked: 130, potato-boiled: 100, napa-cabbage: 60, pork-broth: 295, soybean-paste: 12, chili-powder: 3 } }

- id: sundae-korean
  category: dishes
  cuisine: korean
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Korean blood sausage, soondae]
    fr: [Boudin coréen]
    es: [Morcilla coreana]
    de: [Koreanische Blutwurst]
    zh-Hans: [韩式米肠]
    zh-Hant: [韓式血腸, 韓國血腸, 韓式米腸]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { glass-noodles-cooked: 65, pork-blood: 40, rice-glutinous-cooked: 25, pork-intestine-cooked: 20 } }

- id: gukbap
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Korean pork and rice soup, dwaeji gukbap, sundae guk]
    fr: [Gukbap]
    es: [Gukbap]
    de: [Gukbap]
    zh-Hans: [韩式猪肉汤饭]
    zh-Hant: [豬肉湯飯, 韓式湯飯, 血腸湯, 米腸湯, 血腸湯飯]
  servings: { bowl: 650 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 180, pork-cooked: 75, pork-intestine-cooked: 25, pork-broth: 355, garlic-chives: 15 } }

- id: yukgaejang
  category: soups
  cuisine: korean
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Spicy Korean beef soup, yukgaejang, haejangguk]
    fr: [Yukgaejang]
    es: [Yukgaejang]
    de: [Yukgaejang]
    zh-Hans: [韩式辣牛肉汤]
    zh-Hant: [辣牛肉湯, 解酒湯, 醒酒湯, 香辣牛肉湯]
  servings: { bowl: 500 }
  recipe: { origin: project, ingredients: { beef-cooked: 70, beef-broth: 330, spring-onion: 40, mung-bean-sprouts: 45, chili-powder: 5, soy-sauce: 10 } }

- id: jjimdak
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Korean braised chicken, jjimdak, dakdoritang]
    fr: [Jjimdak]
    es: [Jjimdak]
    de: [Jjimdak]
    zh-Hans: [安东炖鸡]
    zh-Hant: [安東燉雞, 韓式燉雞, 辣燉雞, 辣燉雞湯]
  servings: { portion: 350 }
  recipe: { origin: project, ingredients: { chicken-cooked: 150, potato-boiled: 70, glass-noodles-cooked: 55, carrot: 25, onion: 20, soy-sauce: 22, sugar: 8 } }

- id: gejang
  category: dishes
  cuisine: korean
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Marinated raw crab, gejang]
    fr: [Crabe cru mariné]
    es: [Cangrejo crudo marinado]
    de: [Marinierte rohe Krabbe]
    zh-Hans: [韩式酱蟹]
    zh-Hant: [醬油蟹, 醬蟹, 醬油螃蟹, 辣醬蟹]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { mitten-crab-raw: 85, soy-sauce: 13, garlic: 2 } }

- id: yukhoe
  category: dishes
  cuisine: korean
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Korean beef tartare, yukhoe]
    fr: [Tartare coréen]
    es: [Tartar coreano]
    de: [Koreanisches Tatar]
    zh-Hans: [韩式生拌牛肉]
    zh-Hant: [生拌牛肉, 肉膾, 韓式生牛肉]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { beef-raw: 105, asian-pear: 20, egg-yolk: 15, soy-sauce: 6, sesame-oil: 4 } }

- id: octopus-spicy-korean
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Spicy stir-fried octopus, nakji bokkeum]
    fr: [Poulpe sauté épicé]
    es: [Pulpo salteado picante]
    de: [Scharf gebratener Oktopus]
    zh-Hans: [辣炒章鱼]
    zh-Hant: [辣炒章魚, 辣炒八爪魚, 辣炒魷魚, 辣炒小章魚]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { octopus-raw: 170, onion: 45, cabbage: 30, gochujang: 20, vegetable-oil: 8 }, yieldGrams: 220 }

- id: fish-cake-soup-korean
  category: soups
  cuisine: korean
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Korean fish cake soup, eomuk guk]
    fr: [Soupe coréenne de pâte de poisson]
    es: [Sopa coreana de pastel de pescado]
    de: [Koreanische Fischkuchensuppe]
    zh-Hans: [韩式鱼饼汤]
    zh-Hant: [魚板湯, 魚糕湯, 魚餅湯, 魚板串, 黑輪湯]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { satsuma-age: 100, fish-broth: 235, daikon: 38, soy-sauce: 7 } }

- id: tteokguk
  category: soups
  cuisine: korean
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Korean rice cake soup, tteokguk]
    fr: [Tteokguk]
    es: [Tteokguk]
    de: [Tteokguk]
    zh-Hans: [韩式年糕汤]
    zh-Hant: [年糕湯, 年糕餃子湯, 湯年糕]
  servings: { bowl: 520 }
  recipe: { origin: project, ingredients: { rice-cake-plain: 150, beef-broth: 305, beef-cooked: 32, egg: 25, spring-onion: 8 } }

- id: kalguksu
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Korean knife-cut noodle soup, kalguksu, sujebi]
    fr: [Kalguksu]
    es: [Kalguksu]
    de: [Kalguksu]
    zh-Hans: [韩式刀切面]
    zh-Hant: [刀切麵, 韓式刀削麵, 宴會麵, 韓式麵片湯]
  servings: { bowl: 620 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 230, fish-broth: 310, clams-cooked: 25, zucchini: 45, soy-sauce: 10 } }

- id: kongguksu
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Cold soy milk noodles, kongguksu]
    fr: [Kongguksu]
    es: [Kongguksu]
    de: [Kongguksu]
    zh-Hans: [豆浆冷面]
    zh-Hant: [豆漿冷麵, 豆漿麵]
  servings: { bowl: 550 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 220, soy-milk: 265, soybeans-cooked: 35, cucumber: 27, sesame-seeds: 3 } }

- id: bibim-guksu
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Spicy cold Korean noodles, bibim guksu]
    fr: [Bibim guksu]
    es: [Bibim guksu]
    de: [Bibim-Guksu]
    zh-Hans: [韩式拌面]
    zh-Hant: [韓式拌麵, 拌冷麵, 辣拌冷麵, 辣拌麵]
  servings: { bowl: 370 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 230, kimchi: 45, cucumber: 30, egg-boiled: 25, gochujang: 27, sugar: 8, sesame-oil: 5 } }

- id: bindaetteok
  category: dishes
  cuisine: korean
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Mung bean pancake, bindaetteok]
    fr: [Galette de haricots mungo]
    es: [Tortita de judía mungo]
    de: [Mungbohnenpfannkuchen]
    zh-Hans: [韩式绿豆煎饼]
    zh-Hant: [綠豆煎餅]
  servings: { piece: 160 }
  recipe: { origin: project, ingredients: { mung-beans-dry: 42, water: 55, pork-cooked: 18, kimchi: 25, mung-bean-sprouts: 22, vegetable-oil: 14 }, yieldGrams: 160 }

- id: hotteok
  category: sweets
  cuisine: korean
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Hotteok, Korean sweet pancake]
    fr: [Hotteok]
    es: [Hotteok]
    de: [Hotteok]
    zh-Hans: [韩式糖饼]
    zh-Hant: [韓式糖餅, 糖餅, 黑糖餅, 黑糖煎餅]
  servings: { piece: 90 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 40, water: 27, sugar-brown: 16, peanuts: 4, vegetable-oil: 7, yeast-dry: 0.5 }, yieldGrams: 90 }

- id: egg-bread-korean
  category: bakery
  cuisine: korean
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Korean egg bread, gyeran ppang]
    fr: [Pain coréen à l’œuf]
    es: [Pan coreano de huevo]
    de: [Koreanisches Eierbrot]
    zh-Hans: [韩式鸡蛋面包]
    zh-Hant: [雞蛋麵包, 韓式雞蛋糕]
  servings: { piece: 100 }
  recipe: { origin: project, ingredients: { egg: 55, wheat-flour: 20, milk-whole: 20, sugar: 7, butter: 5 }, yieldGrams: 100 }

- id: yakgwa
  category: sweets
  cuisine: korean
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Yakgwa, Korean honey cookie]
    fr: [Yakgwa]
    es: [Yakgwa]
    de: [Yakgwa]
    zh-Hans: [韩式药果]
    zh-Hant: [藥果, 藥菓, 蜜油餅]
  servings: { piece: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 45, syrup: 25, honey: 10, vegetable-oil: 22 }, yieldGrams: 100 }

- id: songpyeon
  category: sweets
  cuisine: korean
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Songpyeon, injeolmi]
    fr: [Songpyeon]
    es: [Songpyeon]
    de: [Songpyeon]
    zh-Hans: [韩式松糕]
    zh-Hant: [松片, 松餅, 松糕, 黃豆粉年糕, 韓式打糕, 韓式甜年糕]
  servings: { portion: 90, piece: 22 }
  recipe: { origin: project, ingredients: { rice-flour: 48, water: 33, sesame-seeds: 8, sugar: 11 } }

- id: namul
  category: dishes
  cuisine: korean
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Korean vegetable side dishes, namul, banchan]
    fr: [Namul, banchan]
    es: [Namul, banchan]
    de: [Namul, Banchan]
    zh-Hans: [韩式小菜]
    zh-Hant: [韓式小菜, 韓式拌菜, 涼拌黃豆芽, 韓式涼拌菜, 飯饌]
  servings: { portion: 80 }
  recipe: { origin: project, ingredients: { soybean-sprouts: 42, spinach-cooked: 30, soy-sauce: 3, sesame-oil: 3, sesame-seeds: 1, garlic: 1 } }

- id: sikhye
  category: drinks
  cuisine: korean
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Sweet rice punch, sikhye]
    fr: [Sikhye]
    es: [Sikhye]
    de: [Sikhye]
    zh-Hans: [韩式甜米露]
    zh-Hant: [甜米露, 食醯, 韓式米釀]
  servings: { glass: 240 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 205, rice-white-cooked: 13, sugar: 22 } }

- id: jiao-ma-chicken
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Thai-style spicy fried chicken]
    fr: [Poulet frit pimenté à la thaïe]
    es: [Pollo frito picante tailandés]
    de: [Scharfes Thai-Knusperhuhn]
    zh-Hans: [泰式椒麻鸡]
    zh-Hant: [椒麻雞, 雲南椒麻雞, 油淋雞]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { chicken-cooked: 140, tapioca-dry: 12, vegetable-oil: 12, cabbage: 35, fish-sauce: 8, lime: 8, sugar: 5 } }

- id: fish-steamed-lime
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Thai steamed fish with lime]
    fr: [Poisson vapeur au citron vert]
    es: [Pescado al vapor con lima]
    de: [Gedämpfter Fisch mit Limette]
    zh-Hans: [泰式柠檬鱼]
    zh-Hant: [檸檬魚, 檸檬蒸魚, 檸檬鱸魚, 青檸蒸魚, 明爐烏頭]
  servings: { portion: 190 }
  recipe: { origin: project, ingredients: { sea-bass-cooked: 150, lime: 18, fish-sauce: 10, garlic: 7, sugar: 5 } }

- id: crab-curry
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Curry crab, Singapore chilli crab]
    fr: [Crabe au curry]
    es: [Cangrejo al curry]
    de: [Krabbencurry]
    zh-Hans: [咖喱蟹]
    zh-Hant: [咖哩螃蟹, 咖喱蟹, 咖哩蟹, 辣椒螃蟹, 辣椒蟹, 黑胡椒蟹, 咖喱螃蟹]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { crab-cooked: 125, egg: 35, onion: 25, coconut-milk: 25, curry-powder: 3, vegetable-oil: 10 }, yieldGrams: 220 }

- id: boat-noodles
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Thai boat noodles]
    fr: [Soupe de nouilles thaïe « du bateau »]
    es: [Fideos de barca tailandeses]
    de: [Thailändische Bootsnudeln]
    zh-Hans: [泰式船面]
    zh-Hant: [船麵, 泰國船麵, 船粉]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 110, beef-broth: 180, pork-cooked: 35, pork-liver-cooked: 15, pork-blood: 15, water-spinach: 20, soy-sauce: 5 } }

- id: khao-soi
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Khao soi]
    fr: [Khao soi]
    es: [Khao soi]
    de: [Khao Soi]
    zh-Hans: [泰北咖喱面]
    zh-Hant: [泰北咖哩麵, 泰北金麵, 清邁咖哩麵, 椰汁雞麵, 泰北咖喱麵]
  servings: { bowl: 520 }
  recipe: { origin: project, ingredients: { egg-noodles-cooked: 180, chicken-cooked: 90, coconut-milk: 100, chicken-broth: 120, curry-paste: 20, fish-sauce: 10 } }

- id: fish-cakes-thai
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Thai fish cakes, tod mun pla, otak-otak, pempek]
    fr: [Croquettes de poisson thaïes]
    es: [Pastelitos de pescado tailandeses]
    de: [Thailändische Fischküchlein]
    zh-Hans: [泰式鱼饼, 乌达]
    zh-Hant: [泰式魚餅, 烏達, 烏打, 炸魚餅, 印尼魚餅]
  servings: { portion: 120, piece: 30 }
  recipe: { origin: project, ingredients: { spanish-mackerel-raw: 90, egg: 12, curry-paste: 8, yardlong-beans: 12, tapioca-dry: 6, vegetable-oil: 10 }, yieldGrams: 120 }

- id: seafood-salad-thai
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Thai seafood salad, yum talay, yum woon sen]
    fr: [Salade thaïe aux fruits de mer]
    es: [Ensalada tailandesa de marisco]
    de: [Thailändischer Meeresfrüchtesalat]
    zh-Hans: [泰式凉拌海鲜]
    zh-Hant: [涼拌海鮮, 泰式海鮮沙拉, 涼拌花枝, 涼拌海鮮冬粉, 泰式粉絲沙律, 泰式海鮮沙律]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { shrimp-cooked: 50, squid-cooked: 50, onion: 30, tomato: 25, glass-noodles-cooked: 20, lime: 12, fish-sauce: 9, sugar: 4 } }

- id: pad-kra-pao-rice
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Thai basil pork on rice]
    fr: [Porc au basilic thaï avec riz]
    es: [Cerdo con albahaca y arroz]
    de: [Thai-Basilikum-Schwein mit Reis]
    zh-Hans: [打抛猪饭]
    zh-Hant: [打拋豬飯, 打拋豬肉飯, 打拋飯, 打拋雞飯]
  servings: { plate: 420 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 240, pad-kra-pao: 130, fried-egg: 50 } }

- id: pork-neck-grilled
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Thai grilled pork neck, moo ping]
    fr: [Échine de porc grillée à la thaïe]
    es: [Aguja de cerdo a la tailandesa]
    de: [Thailändischer Grillnacken]
    zh-Hans: [炭烤猪颈肉]
    zh-Hant: [炭燒豬頸肉, 烤松阪豬, 烤豬頸肉, 泰式烤豬肉串, 麻油松阪豬, 鹽烤松阪豬]
  servings: { portion: 130 }
  recipe: { origin: project, ingredients: { pork-cooked: 120, fish-sauce: 6, sugar: 4 } }

- id: bubur-cha-cha
  category: sweets
  cuisine: southeastAsian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Bubur cha cha, kolak, chè]
    fr: [Bubur cha cha, chè]
    es: [Bubur cha cha]
    de: [Bubur Cha Cha]
    zh-Hans: [摩摩喳喳]
    zh-Hant: [摩摩喳喳, 喳咋, 越南甜湯, 芋頭西米露, 椰汁芋頭糖水]
  servings: { bowl: 280 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { coconut-milk: 80, water: 85, sweet-potato: 40, taro-cooked: 40, tapioca-dry: 12, sugar: 23 } }

- id: cendol
  category: sweets
  cuisine: southeastAsian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Cendol, halo-halo, ais kacang]
    fr: [Cendol, halo-halo]
    es: [Cendol, halo-halo]
    de: [Cendol, Halo-Halo]
    zh-Hans: [煎蕊]
    zh-Hant: [煎蕊, 珍多冰, 煎律, 三色冰, 哈囉哈囉, 紅豆雪, 紅寶石冰]
  servings: { bowl: 320 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { water: 160, coconut-milk: 80, rice-flour: 15, adzuki-beans-cooked: 30, sugar-brown: 35 } }

- id: black-rice-pudding
  category: sweets
  cuisine: southeastAsian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Black sticky rice dessert, pulut hitam]
    fr: [Riz noir au lait de coco]
    es: [Arroz negro dulce con coco]
    de: [Schwarzer Klebreispudding]
    zh-Hans: [椰汁黑糯米]
    zh-Hant: [椰汁黑糯米, 黑糯米糖水, 紫米露, 椰奶紫米, 桂圓米糕粥]
  servings: { bowl: 250 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { rice-black-cooked: 110, water: 80, coconut-milk: 38, sugar: 22 } }

- id: bun-bo-hue
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Bún bò Huế]
    fr: [Bún bò Huế]
    es: [Bún bò Huế]
    de: [Bún bò Huế]
    zh-Hans: [顺化牛肉粉]
    zh-Hant: [順化牛肉米線, 順化牛肉粉, 順化牛肉檬]
  servings: { bowl: 680 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 200, beef-broth: 335, beef-cooked: 60, pork-hock-cooked: 40, pork-blood: 20, mung-bean-sprouts: 17, fish-sauce: 8 } }

- id: banh-cuon
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Vietnamese steamed rice rolls, bánh cuốn]
    fr: [Raviolis vietnamiens, bánh cuốn]
    es: [Bánh cuốn]
    de: [Bánh cuốn]
    zh-Hans: [越南粉卷]
    zh-Hant: [越南粉捲, 越南粉卷, 越式蒸粉卷, 越南腸粉]
  servings: { plate: 220 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 155, pork-cooked: 38, wood-ear-soaked: 12, shallot: 6, fish-sauce: 9 } }

- id: sugarcane-shrimp
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Sugarcane shrimp, chạo tôm]
    fr: [Crevettes sur canne à sucre]
    es: [Gambas en caña de azúcar]
    de: [Garnelen am Zuckerrohr]
    zh-Hans: [甘蔗虾]
    zh-Hant: [甘蔗蝦, 蔗蝦]
  servings: { portion: 100, skewer: 50 }
  recipe: { origin: project, ingredients: { shrimp-raw: 95, lard: 10, tapioca-dry: 6, fish-sauce: 3, sugar: 3 }, yieldGrams: 100 }

- id: cha-lua
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Vietnamese pork roll, chả lụa]
    fr: [Mortadelle vietnamienne]
    es: [Fiambre vietnamita]
    de: [Vietnamesische Fleischwurst]
    zh-Hans: [越南扎肉]
    zh-Hant: [越南扎肉, 扎肉, 紮肉, 越南火腿]
  servings: { portion: 60 }
  recipe: { origin: project, ingredients: { pork-cooked: 68, water: 18, tapioca-dry: 6, fish-sauce: 5, lard: 3 } }

- id: com-tam
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Broken rice with grilled pork, cơm tấm]
    fr: [Riz brisé au porc grillé]
    es: [Arroz partido con cerdo]
    de: [Bruchreis mit Grillfleisch]
    zh-Hans: [越南碎米饭]
    zh-Hant: [越南碎米飯, 香茅豬扒飯, 越南排骨飯, 碎米飯]
  servings: { plate: 440 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 240, pork-cooked: 105, fried-egg: 45, cucumber: 35, fish-sauce: 10, sugar: 5 } }

- id: prawn-noodle-soup
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Prawn noodle soup, prawn mee, hủ tiếu]
    fr: [Soupe de nouilles aux crevettes]
    es: [Sopa de fideos con gambas]
    de: [Garnelen-Nudelsuppe]
    zh-Hans: [南洋虾面]
    zh-Hant: [蝦麵, 檳城蝦麵, 福建蝦麵, 金邊粿條, 蟹肉米線]
  servings: { bowl: 600 }
  recipe: { origin: project, ingredients: { ramen-noodles-cooked: 190, fish-broth: 290, shrimp-cooked: 50, pork-cooked: 30, water-spinach: 20, mung-bean-sprouts: 20 } }

- id: rojak
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Rojak, rujak]
    fr: [Rojak]
    es: [Rojak]
    de: [Rojak]
    zh-Hans: [罗惹]
    zh-Hant: [羅惹, 囉喏, 羅喏]
  servings: { plate: 230 }
  recipe: { origin: project, ingredients: { pineapple: 55, cucumber: 50, jicama: 50, youtiao: 25, shrimp-paste: 15, peanuts: 15, sugar-brown: 20 } }

- id: asam-laksa
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Sour fish noodle soup, asam laksa, mohinga]
    fr: [Asam laksa, mohinga]
    es: [Asam laksa, mohinga]
    de: [Asam Laksa, Mohinga]
    zh-Hans: [亚参叻沙]
    zh-Hant: [亞參叻沙, 檳城叻沙, 緬甸魚湯麵, 魚湯米線, 魚頭米粉, 魚片米粉]
  servings: { bowl: 580 }
  recipe: { origin: project, ingredients: { rice-noodles-cooked: 190, fish-broth: 270, mackerel-cooked: 60, cucumber: 25, onion: 25, shrimp-paste: 10 } }

- id: pan-mee
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pan mee, ban mian, bak chor mee]
    fr: [Pan mee]
    es: [Pan mee]
    de: [Pan Mee]
    zh-Hans: [马来板面]
    zh-Hant: [板麵, 麵粉粿, 辣椒板麵, 肉脞麵]
  servings: { bowl: 550 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 200, pork-broth: 250, pork-cooked: 45, anchovy-dried: 8, sweet-potato-leaves: 35, shiitake: 12 } }

- id: kuih
  category: sweets
  cuisine: southeastAsian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Nyonya kuih, kue lapis, onde-onde, klepon]
    fr: [Kuih]
    es: [Kuih]
    de: [Kuih]
    zh-Hans: [娘惹糕]
    zh-Hant: [娘惹糕, 娘惹糕點, 斑蘭糕, 九層糕, 椰汁千層糕, 椰香米糕]
  servings: { piece: 50 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { rice-flour: 16, tapioca-dry: 12, coconut-milk: 42, sugar: 20, water: 10 } }

- id: banana-fritter
  category: sweets
  cuisine: southeastAsian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Banana fritters, pisang goreng, turon]
    fr: [Beignets de banane]
    es: [Buñuelos de plátano]
    de: [Gebackene Banane]
    zh-Hans: [炸香蕉]
    zh-Hant: [炸香蕉, 香蕉煎餅, 香蕉春捲]
  servings: { portion: 120 }
  recipe: { origin: project, ingredients: { banana: 85, wheat-flour: 20, vegetable-oil: 13, sugar: 10 }, yieldGrams: 120 }

- id: apam-balik
  category: sweets
  cuisine: southeastAsian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Peanut turnover pancake, apam balik, martabak manis]
    fr: [Crêpe épaisse aux cacahuètes]
    es: [Tortita rellena de cacahuete]
    de: [Erdnusspfannkuchen]
    zh-Hans: [曼煎粿]
    zh-Hant: [麵煎餅, 曼煎粿, 麥仔煎, 滿煎糕, 冷糕, 夾餅]
  servings: { piece: 100 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 35, water: 35, egg: 10, sugar: 17, peanuts: 11, butter: 4 }, yieldGrams: 100 }

- id: bakso
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Bakso, Indonesian meatball soup]
    fr: [Bakso]
    es: [Bakso]
    de: [Bakso]
    zh-Hans: [印尼牛肉丸汤]
    zh-Hant: [印尼肉丸湯, 牛肉丸湯, 牛丸麵, 牛丸河, 牛筋丸麵]
  servings: { bowl: 500 }
  recipe: { origin: project, ingredients: { beef-balls-steamed: 100, beef-broth: 280, rice-noodles-cooked: 100, bok-choy: 20 } }

- id: soto-ayam
  category: soups
  cuisine: southeastAsian
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Soto ayam]
    fr: [Soto ayam]
    es: [Soto ayam]
    de: [Soto Ayam]
    zh-Hans: [印尼鸡汤]
    zh-Hant: [印尼雞湯, 索多, 梭多, 薑黃雞湯]
  servings: { bowl: 450 }
  recipe: { origin: project, ingredients: { chicken-cooked: 70, chicken-broth: 270, glass-noodles-cooked: 50, egg-boiled: 25, mung-bean-sprouts: 33, turmeric: 2 } }

- id: nasi-campur
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Nasi campur, nasi padang]
    fr: [Nasi campur]
    es: [Nasi campur]
    de: [Nasi Campur]
    zh-Hans: [印尼什锦饭]
    zh-Hant: [印尼什錦飯, 巴東飯, 扁擔飯, 髒鴨飯, 烤豬飯]
  servings: { plate: 450 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 220, chicken-cooked: 60, rendang: 50, tempeh: 30, egg-boiled: 25, yardlong-beans: 50, hot-sauce: 15 } }

- id: tea-leaf-salad
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Burmese tea leaf salad, lahpet thoke]
    fr: [Salade de feuilles de thé]
    es: [Ensalada de hojas de té]
    de: [Teeblattsalat]
    zh-Hans: [缅甸茶叶沙拉]
    zh-Hant: [茶葉沙拉, 緬甸茶葉沙拉, 涼拌茶葉, 茶葉沙律, 緬甸茶葉沙律]
  servings: { portion: 140 }
  recipe: { origin: project, ingredients: { green-tea-leaves-dried: 8, water: 17, cabbage: 50, tomato: 25, peanuts: 20, sesame-seeds: 6, shrimp-dried: 4, vegetable-oil: 10 } }

- id: turmeric-rice
  category: dishes
  cuisine: southeastAsian
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Coconut turmeric rice, nasi kuning, nasi uduk]
    fr: [Riz au curcuma et coco]
    es: [Arroz con cúrcuma y coco]
    de: [Kurkuma-Kokosreis]
    zh-Hans: [黄姜饭]
    zh-Hant: [薑黃飯, 黃薑飯, 椰香飯]
  servings: { bowl: 200 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 175, coconut-milk: 24, turmeric: 1 } }

- id: murtabak
  category: dishes
  cuisine: southeastAsian
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Murtabak, martabak]
    fr: [Murtabak]
    es: [Murtabak]
    de: [Murtabak]
    zh-Hans: [印度肉馅煎饼]
    zh-Hant: [印度肉餡煎餅, 印尼煎餅, 夾肉煎餅]
  servings: { piece: 250 }
  recipe: { origin: project, ingredients: { wheat-flour: 65, water: 35, lamb-cooked: 60, egg: 50, onion: 35, ghee: 18, curry-powder: 3 }, yieldGrams: 250 }

- id: lassi-sweet
  category: drinks
  cuisine: indian
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Sweet lassi, mango lassi]
    fr: [Lassi sucré, lassi à la mangue]
    es: [Lassi dulce, lassi de mango]
    de: [Süßes Lassi, Mango-Lassi]
    zh-Hans: [印度酸奶昔, 拉西]
    zh-Hant: [拉西, 芒果拉西, 印度優格飲, 印度乳酪飲品, 芒果優格飲]
  servings: { glass: 280 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { yogurt-plain: 150, mango: 70, water: 40, sugar: 20 } }

- id: pani-puri
  category: dishes
  cuisine: indian
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pani puri, golgappa, chaat]
    fr: [Pani puri]
    es: [Pani puri]
    de: [Pani Puri]
    zh-Hans: [印度脆球]
    zh-Hant: [印度脆球, 脆球, 脆球餅, 印度空心球]
  servings: { portion: 140 }
  recipe: { origin: project, ingredients: { semolina-dry: 22, vegetable-oil: 8, potato-boiled: 40, chickpeas-cooked: 20, water: 50 } }

- id: jalebi
  category: sweets
  cuisine: indian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Jalebi]
    fr: [Jalebi]
    es: [Jalebi]
    de: [Jalebi]
    zh-Hans: [印度糖浆炸圈]
    zh-Hant: [印度炸糖圈, 炸糖圈, 糖耳朵, 糖漿炸麵圈]
  servings: { portion: 55 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 28, sugar: 45, vegetable-oil: 14, yogurt-plain: 6, water: 7 } }

- id: seekh-kebab
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Seekh kebab]
    fr: [Seekh kebab]
    es: [Seekh kebab]
    de: [Seekh Kebab]
    zh-Hans: [印度烤肉串]
    zh-Hant: [印度烤肉串, 印度羊肉串]
  servings: { portion: 140, skewer: 70 }
  recipe: { origin: project, ingredients: { lamb-cooked: 88, onion: 12, spices: 2, ghee: 3 }, yieldGrams: 100 }

- id: puri-bread
  category: bakery
  cuisine: indian
  mealRole: staple
  preparation: ready
  frequency: rare
  names:
    en: [Puri, poori, bhatura]
    fr: [Puri]
    es: [Puri]
    de: [Puri]
    zh-Hans: [印度炸饼]
    zh-Hant: [印度炸餅, 普里, 普里餅, 印度炸麵包]
  servings: { piece: 35 }
  recipe: { origin: project, ingredients: { wheat-flour-whole: 20, water: 11, vegetable-oil: 8 }, yieldGrams: 35 }

- id: laddu
  category: sweets
  cuisine: indian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Laddu, ladoo, soan papdi]
    fr: [Laddu]
    es: [Laddu]
    de: [Laddu]
    zh-Hans: [印度甜球]
    zh-Hant: [印度甜球, 拉杜球, 拉杜]
  servings: { piece: 40 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { chickpea-flour: 42, sugar: 35, ghee: 24 }, yieldGrams: 100 }

- id: barfi
  category: sweets
  cuisine: indian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Barfi, peda, rasgulla]
    fr: [Barfi]
    es: [Barfi]
    de: [Barfi]
    zh-Hans: [印度奶糕]
    zh-Hant: [印度奶糕, 印度牛奶糖, 印度奶豆腐球]
  servings: { piece: 30 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { milk-powder: 40, sugar: 32, milk-whole: 20, ghee: 10 }, yieldGrams: 100 }

- id: thali-vegetarian
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Vegetarian thali]
    fr: [Thali végétarien]
    es: [Thali vegetariano]
    de: [Vegetarisches Thali]
    zh-Hans: [印度素食塔利套餐]
    zh-Hant: [印度素食塔利, 塔利, 印度定食, 豆湯飯]
  servings: { plate: 560 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 160, chapati: 50, dal: 140, vegetable-curry: 140, raita: 70 } }

- id: vindaloo
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pork vindaloo]
    fr: [Porc vindaloo]
    es: [Cerdo vindaloo]
    de: [Schweinefleisch-Vindaloo]
    zh-Hans: [酸辣咖喱猪肉]
    zh-Hant: [咖哩豬肉, 豬肉咖哩, 溫達盧咖哩, 酸辣咖哩, 咖哩豬, 咖喱豬肉, 豬肉咖喱]
  servings: { portion: 250 }
  recipe: { origin: project, ingredients: { pork-cooked: 130, onion: 55, tomato: 45, vinegar: 15, vegetable-oil: 12, curry-powder: 6 }, yieldGrams: 250 }

- id: keema-curry
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Keema curry]
    fr: [Curry de viande hachée]
    es: [Curry de carne picada]
    de: [Hackfleischcurry]
    zh-Hans: [肉末咖喱]
    zh-Hant: [絞肉咖哩, 肉末咖哩, 乾咖哩, 免治肉咖喱, 絞肉咖喱, 肉末咖喱]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { lamb-cooked: 120, onion: 45, tomato: 40, peas-green: 20, vegetable-oil: 10, curry-powder: 5 }, yieldGrams: 220 }

- id: small-fish-fried
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Crispy fried small fish]
    fr: [Petite friture à la taïwanaise]
    es: [Pescaditos fritos taiwaneses]
    de: [Knusprig frittierte Fischchen]
    zh-Hans: [酥炸小鱼]
    zh-Hant: [炸溪魚, 炸溪哥, 炸小魚, 炸柳葉魚, 炸喜相逢, 炸銀魚, 炸水晶魚, 椒鹽多春魚]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { shishamo: 105, tapioca-dry: 15, vegetable-oil: 14 }, yieldGrams: 100 }

- id: squid-celery
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Squid and celery stir-fry]
    fr: [Calmars sautés au céleri]
    es: [Calamar salteado con apio]
    de: [Tintenfisch mit Sellerie]
    zh-Hans: [芹菜炒鱿鱼]
    zh-Hant: [芹菜炒花枝, 炒花枝, 炒魷魚, 芹菜炒魷魚, 宮保魷魚, 炒中卷, 豉椒鮮魷, 小炒皇]
  servings: { portion: 160 }
  recipe: { origin: project, ingredients: { squid-cooked: 90, celery: 60, soy-sauce: 5, vegetable-oil: 8 }, yieldGrams: 160 }

- id: amaranth-whitebait
  category: dishes
  cuisine: taiwanese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Amaranth with whitebait]
    fr: [Amarante aux alevins]
    es: [Amaranto con chanquetes]
    de: [Amarantgemüse mit Jungfischen]
    zh-Hans: [苋菜小鱼]
    zh-Hant: [莧菜吻仔魚, 莧菜小魚, 小魚莧菜, 吻仔魚羹, 銀魚莧菜]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { amaranth-leaves: 125, whitebait-dried: 10, chicken-broth: 45, garlic: 4, vegetable-oil: 6 }, yieldGrams: 180 }

- id: chicken-skin-fried
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fried chicken skin]
    fr: [Peau de poulet frite]
    es: [Piel de pollo frita]
    de: [Frittierte Hähnchenhaut]
    zh-Hans: [炸鸡皮]
    zh-Hant: [炸雞皮, 烤雞皮, 雞皮串]
  servings: { portion: 60 }
  recipe: { origin: project, ingredients: { chicken-skin-raw: 110, tapioca-dry: 8 }, yieldGrams: 60 }

- id: pressed-tofu-fried
  category: dishes
  cuisine: taiwanese
  mealRole: smallDish
  preparation: cooked
  frequency: common
  names:
    en: [Fried pressed tofu]
    fr: [Tofu pressé frit]
    es: [Tofu prensado frito]
    de: [Frittierter Presstofu]
    zh-Hans: [炸豆干]
    zh-Hant: [炸豆干, 炸豆乾, 烤豆干, 蘭花干, 蜜汁豆干]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { tofu-pressed: 108, vegetable-oil: 8 }, yieldGrams: 100 }

- id: bamboo-shoot-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Bamboo shoot soup]
    fr: [Soupe aux pousses de bambou]
    es: [Sopa de brotes de bambú]
    de: [Bambussprossensuppe]
    zh-Hans: [竹笋汤]
    zh-Hant: [竹筍湯, 筍絲湯, 金針湯, 酸菜筍片湯]
  servings: { bowl: 300 }
  recipe: { origin: project, ingredients: { bamboo-shoots: 75, pork-broth: 225 } }

- id: pork-brain-soup
  category: soups
  cuisine: taiwanese
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Pork brain soup]
    fr: [Soupe de cervelle de porc]
    es: [Sopa de sesos de cerdo]
    de: [Schweinehirnsuppe]
    zh-Hans: [猪脑汤]
    zh-Hant: [豬腦湯, 腦髓湯, 龍髓湯]
  servings: { bowl: 280 }
  recipe: { origin: project, ingredients: { pork-brain-raw: 90, pork-broth: 185, ginger: 5 } }

- id: beef-offal-noodles
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Beef offal noodle soup]
    fr: [Soupe de nouilles aux abats de bœuf]
    es: [Sopa de fideos con casquería de ternera]
    de: [Nudelsuppe mit Rinderinnereien]
    zh-Hans: [牛杂面]
    zh-Hant: [牛雜麵, 牛肚麵, 牛三寶麵, 牛雜河]
  servings: { bowl: 620 }
  recipe: { origin: project, ingredients: { wheat-noodles-cooked: 200, beef-tripe-cooked: 60, beef-tendon: 25, beef-cooked: 25, beef-broth: 300, soy-sauce: 10 } }

- id: sausage-rice-taiwanese
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Taiwanese sausage on rice]
    fr: [Riz à la saucisse taïwanaise]
    es: [Arroz con salchicha taiwanesa]
    de: [Reis mit taiwanischer Wurst]
    zh-Hans: [台式香肠饭]
    zh-Hant: [香腸飯, 香腸便當]
  servings: { container: 490 }
  recipe: { origin: project, ingredients: { rice-white-cooked: 250, sausage-taiwanese: 100, cabbage: 85, egg-boiled: 50, vegetable-oil: 5 } }

- id: nata-de-coco
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Nata de coco, coconut jelly]
    fr: [Nata de coco]
    es: [Nata de coco]
    de: [Nata de Coco]
    zh-Hans: [椰果]
    zh-Hant: [椰果, 高纖椰果]
  servings: { portion: 60 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { coconut-water: 85, sugar: 15 } }

- id: sweet-potato-pastry
  category: sweets
  cuisine: taiwanese
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sweet potato pastry]
    fr: [Petit gâteau de patate douce]
    es: [Pastelito de boniato]
    de: [Süßkartoffelgebäck]
    zh-Hans: [地瓜酥]
    zh-Hant: [地瓜酥, 花蓮薯, 地瓜餅, 番薯餅, 地瓜燒, 栗金團]
  servings: { piece: 40 }
  recipe: { origin: project, ingredients: { sweet-potato: 28, wheat-flour: 6, sugar: 7, butter: 3 }, yieldGrams: 40 }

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
  frequency: common
  names:
    en: [Cantonese chicken pot]
    fr: [Poulet en cocotte cantonais]
    es: [Cazuela cantonesa de pollo]
    de: [Kantonesischer Hühnertopf]
    zh-Hans: [啫啫鸡煲]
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
  recipe: { origin: project, ingredients: { rice-white-cooked: 210, white-sauce: 100, shrimp-cooked: 40, squid-cooked: 35, mussels-raw: 20, cheese-grated: 25 } }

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

- id: gopchang
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Grilled beef intestines, gopchang, horumonyaki]
    fr: [Tripes grillées à la coréenne]
    es: [Tripas asadas a la coreana]
    de: [Koreanischer Grilldarm]
    zh-Hans: [韩式烤牛肠]
    zh-Hant: [烤牛腸, 韓式烤腸, 烤內臟, 烤牛小腸]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { beef-intestine-raw: 300, sesame-oil: 4 }, yieldGrams: 150 }

- id: monkfish-spicy-korean
  category: dishes
  cuisine: korean
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Spicy braised monkfish, agujjim]
    fr: [Lotte épicée à la coréenne]
    es: [Rape picante a la coreana]
    de: [Scharfer koreanischer Seeteufel]
    zh-Hans: [辣炖安康鱼]
    zh-Hant: [辣燉鮟鱇魚, 辣燉安康魚]
  servings: { portion: 300 }
  recipe: { origin: project, ingredients: { monkfish-raw: 200, soybean-sprouts: 120, chili-powder: 8, soy-sauce: 10 }, yieldGrams: 300 }

- id: pollock-soup-korean
  category: soups
  cuisine: korean
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Korean pollock soup, bugeoguk]
    fr: [Soupe coréenne au colin]
    es: [Sopa coreana de abadejo]
    de: [Koreanische Seelachssuppe]
    zh-Hans: [明太鱼汤]
    zh-Hant: [明太魚湯, 黃太魚湯, 乾明太魚湯]
  servings: { bowl: 400 }
  recipe: { origin: project, ingredients: { pollock-cooked: 65, fish-broth: 245, daikon: 40, tofu: 30, egg: 20 } }

- id: shrimp-raw-thai
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Thai raw shrimp, goong chae nam pla]
    fr: [Crevettes crues à la thaïe]
    es: [Gambas crudas a la tailandesa]
    de: [Rohe Thai-Garnelen]
    zh-Hans: [泰式生虾]
    zh-Hant: [泰式生蝦, 酸辣生蝦, 醬油蝦]
  servings: { portion: 110 }
  recipe: { origin: project, ingredients: { shrimp-raw: 88, fish-sauce: 8, lime: 8, garlic: 6 } }

- id: beef-salad-thai
  category: dishes
  cuisine: southeastAsian
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Thai beef salad, nam tok]
    fr: [Salade de bœuf thaïe]
    es: [Ensalada tailandesa de ternera]
    de: [Thailändischer Rindfleischsalat]
    zh-Hans: [泰式牛肉沙拉]
    zh-Hant: [泰式涼拌牛肉, 泰式牛肉沙拉, 涼拌牛肉, 泰式牛肉沙律]
  servings: { portion: 200 }
  recipe: { origin: project, ingredients: { beef-cooked: 95, onion: 25, tomato: 30, cucumber: 28, lime: 12, fish-sauce: 10 } }

- id: curry-puff
  category: dishes
  cuisine: southeastAsian
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Curry puff, karipap]
    fr: [Chausson au curry]
    es: [Empanadilla de curry]
    de: [Curry-Teigtasche]
    zh-Hans: [咖喱酥角]
    zh-Hant: [咖哩餅, 咖哩卜, 咖哩酥, 咖哩酥餅, 咖喱餅, 咖喱卜]
  servings: { piece: 70 }
  recipe: { origin: project, ingredients: { shortcrust-pastry: 36, potato-boiled: 18, chicken-cooked: 12, onion: 5, curry-powder: 1 }, yieldGrams: 70 }

- id: lapis-legit
  category: sweets
  cuisine: southeastAsian
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Indonesian layer cake, lapis legit, spekkoek]
    fr: [Gâteau indonésien à étages]
    es: [Pastel indonesio de capas]
    de: [Indonesischer Schichtkuchen]
    zh-Hans: [印尼千层蛋糕]
    zh-Hant: [印尼千層蛋糕, 印尼千層糕]
  servings: { slice: 45 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { egg-yolk: 35, butter: 32, sugar: 25, wheat-flour: 10, condensed-milk: 5 }, yieldGrams: 100 }

- id: momo
  category: dishes
  cuisine: indian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Momos, Tibetan dumplings]
    fr: [Momos, raviolis tibétains]
    es: [Momos]
    de: [Momos]
    zh-Hans: [尼泊尔饺子]
    zh-Hant: [尼泊爾餃子, 饃饃, 西藏餃子, 藏式餃子]
  servings: { plate: 240, piece: 30 }
  recipe: { origin: project, ingredients: { dumpling-wrapper: 85, beef-cooked: 85, onion: 35, cabbage: 25, vegetable-oil: 6 }, yieldGrams: 240 }

- id: vada
  category: dishes
  cuisine: indian
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Medu vada, vadai]
    fr: [Vada]
    es: [Vada]
    de: [Vada]
    zh-Hans: [印度炸豆饼]
    zh-Hant: [印度炸豆餅, 印度鹹甜甜圈]
  servings: { piece: 50 }
  recipe: { origin: project, ingredients: { mung-beans-dry: 22, water: 24, onion: 4, vegetable-oil: 7 }, yieldGrams: 50 }

- id: vada-pav
  category: dishes
  cuisine: indian
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Vada pav, pav bhaji]
    fr: [Vada pav]
    es: [Vada pav]
    de: [Vada Pav]
    zh-Hans: [印度土豆汉堡]
    zh-Hant: [印度馬鈴薯漢堡, 孟買漢堡, 印度咖哩麵包, 印度薯仔漢堡]
  servings: { piece: 140 }
  recipe: { origin: project, ingredients: { bread-roll: 50, potato-boiled: 65, chickpea-flour: 14, vegetable-oil: 11 } }

- id: scallion-pork-stir-fry
  category: dishes
  cuisine: taiwanese
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Pork stir-fried with scallions]
    fr: [Porc sauté à la ciboule]
    es: [Cerdo salteado con cebolleta]
    de: [Schweinefleisch mit Lauchzwiebeln]
    zh-Hans: [葱爆猪肉]
    zh-Hant: [蔥爆豬肉, 蔥爆肉絲, 沙茶豬肉, 黑胡椒豬柳, 炒肉片, 蒜苗炒肉]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { pork-cooked: 100, spring-onion: 40, soy-sauce: 8, vegetable-oil: 8 }, yieldGrams: 150 }

- id: cabbage-sakura-shrimp
  category: dishes
  cuisine: taiwanese
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Cabbage with sakura shrimp]
    fr: [Chou sauté aux crevettes sakura]
    es: [Col con camarón sakura]
    de: [Weißkohl mit Sakura-Garnelen]
    zh-Hans: [樱花虾炒包菜]
    zh-Hant: [櫻花蝦高麗菜, 蝦米高麗菜, 蝦皮高麗菜, 蝦米炒蒲瓜]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { cabbage: 160, sakura-shrimp-dried: 4, vegetable-oil: 8, garlic: 3 }, yieldGrams: 150 }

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

- id: lemongrass-chicken
  category: dishes
  cuisine: southeastAsian
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Lemongrass chicken, gai yang, ayam bakar]
    fr: [Poulet à la citronnelle]
    es: [Pollo con hierba limón]
    de: [Zitronengrashuhn]
    zh-Hans: [香茅鸡]
    zh-Hant: [香茅雞, 香茅烤雞, 香茅雞扒, 泰式烤雞, 印尼烤雞]
  servings: { portion: 150 }
  recipe: { origin: project, ingredients: { chicken-cooked: 136, fish-sauce: 6, sugar: 4, lemongrass: 4 } }
