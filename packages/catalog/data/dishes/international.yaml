- id: solyanka
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Solyanka]
    fr: [Solianka]
    es: [Solianka]
    de: [Soljanka, Wurstsoljanka]
    zh-Hans: [俄式杂拌汤]
    zh-Hant: [俄式酸辣雜肉湯]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { beef-broth: 900, mortadella: 250, smoked-sausage: 150, gammon-cooked: 100, pickles: 150, onion: 150, bell-pepper-red: 200, tomato-paste: 60, sour-cream: 80 }, yieldGrams: 1900 }

- id: chicken-paprikash
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken paprikash]
    fr: [Poulet au paprika]
    es: [Pollo a la paprika]
    de: [Paprikahendl, Paprikahuhn, Paprikahähnchen, Hähnchengulasch]
    zh-Hans: [匈牙利红椒鸡]
    zh-Hant: [匈牙利紅椒雞]
  servings: { portion: 300 }
  recipe: { origin: project, ingredients: { chicken-cooked: 150, onion: 45, bell-pepper-red: 40, chicken-broth: 70, sour-cream: 40, paprika-powder: 4 }, yieldGrams: 300 }

- id: djuvec-rice
  category: dishes
  cuisine: international
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Djuvec rice]
    fr: [Riz djuvec]
    es: [Arroz djuvec]
    de: [Djuvec-Reis, Djuvec, Dschuwetsch, Paprikareis]
    zh-Hans: [巴尔干蔬菜饭]
    zh-Hant: [巴爾幹蔬菜飯]
  servings: { portion: 220 }
  recipe: { origin: project, ingredients: { rice-white-dry: 50, vegetable-broth: 100, tomato-canned: 40, bell-pepper-red: 30, peas-green: 20, onion: 15, vegetable-oil: 6 }, yieldGrams: 220 }

- id: ajvar
  category: condiments
  cuisine: international
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Ajvar, ljutenica, zacusca]
    fr: [Ajvar]
    es: [Ajvar]
    de: [Ajvar, Aivar, Ljutenica, Zacuscă, Paprikamark, Paprikaaufstrich]
    zh-Hans: [巴尔干红椒酱]
    zh-Hant: [巴爾幹紅椒醬]
  servings: { tablespoon: 16, portion: 40 }
  recipe: { origin: project, ingredients: { bell-pepper-red: 1000, eggplant: 250, vegetable-oil: 70, garlic: 10, vinegar: 15 }, yieldGrams: 650 }

- id: adjika
  category: condiments
  cuisine: international
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Adjika, ajika]
    fr: [Adjika]
    es: [Adjika]
    de: [Adschika, Adjika]
    zh-Hans: [格鲁吉亚辣酱]
    zh-Hant: [喬治亞辣醬]
  servings: { teaspoon: 6 }
  recipe: { origin: project, ingredients: { chili-pepper: 60, garlic: 20, cilantro: 10, spices: 5, salt: 5 } }

- id: dobos-torte
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Dobos torte, Prinzregententorte]
    fr: [Gâteau Dobos]
    es: [Tarta Dobos]
    de: [Dobostorte, Prinzregententorte, Herrentorte]
    zh-Hans: [多博什蛋糕]
    zh-Hant: [多博斯蛋糕]
  servings: { slice: 100 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { egg: 400, sugar: 380, wheat-flour: 180, butter: 280, dark-chocolate: 200 }, yieldGrams: 1300 }

- id: poppy-seed-roll
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Poppy seed roll, makowiec]
    fr: [Roulé au pavot, makowiec]
    es: [Rollo de semillas de amapola, makowiec]
    de: [Mohnstrudel, Mohnzopf, Mohnstollen, Mohnstriezel, Mohnrolle, Mohnzelten, Mohnbeugel, Makowiec, Mohntorte]
    zh-Hans: [罂粟籽卷]
    zh-Hant: [罌粟籽捲]
  servings: { slice: 85 }
  recipe: { origin: project, ingredients: { wheat-flour: 400, milk-whole: 380, butter: 110, sugar: 200, egg: 50, yeast-fresh: 25, poppy-seeds: 300, raisins: 60 }, yieldGrams: 1400 }

- id: quark-crepes
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Cheese blintzes, blintz]
    fr: [Crêpes au fromage blanc, blintzes]
    es: [Creps de requesón, blintzes, crepes de requesón]
    de: [Topfenpalatschinken, Quarkpfannkuchen, Blintzes]
    zh-Hans: [奶酪薄饼卷]
    zh-Hant: [乳酪薄餅捲]
  servings: { portion: 210, piece: 70 }
  recipe: { origin: project, ingredients: { crepe: 110, quark: 70, sugar: 15, sour-cream: 15 } }

- id: syrniki
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Syrniki (quark pancakes)]
    fr: [Syrniki]
    es: [Syrniki]
    de: [Quarkkeulchen, Syrniki, Quarkkäulchen, Quarkpuffer, Quarkplinsen, Papanași]
    zh-Hans: [俄式奶渣饼]
    zh-Hant: [俄式乳酪煎餅]
  servings: { portion: 180, piece: 60 }
  recipe: { origin: project, ingredients: { quark: 500, wheat-flour: 90, egg: 100, sugar: 50, raisins: 40, vegetable-oil: 30 }, yieldGrams: 730 }

- id: angel-wings-pastry
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Angel wings (fried pastry), faworki, chrusciki]
    fr: [Merveilles de carnaval, merveilles, oreillettes, bugnes]
    es: [Faworki (masa frita)]
    de: [Fasnachtschüechli, Schneeballen, Räderkuchen, Faworki, Chworost, Polsterzipf, Öhrli]
    zh-Hans: [糖粉炸薄脆]
    zh-Hant: [糖粉炸薄脆]
  servings: { portion: 50 }
  recipe: { origin: project, ingredients: { wheat-flour: 300, egg: 100, sour-cream: 70, vegetable-oil: 120, sugar: 70 }, yieldGrams: 570 }

- id: stamppot
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Stamppot (kale mash with sausage), boerenkool, hutspot]
    fr: [Stamppot, hutspot]
    es: [Stamppot, hutspot]
    de: [Stamppot (mit Rauchwurst), Hutspot, Boerenkool, Endivien untereinander]
    zh-Hans: [荷兰蔬菜土豆泥配香肠]
    zh-Hant: [荷蘭蔬菜馬鈴薯泥配香腸]
  servings: { plate: 480 }
  recipe: { origin: project, ingredients: { mashed-potatoes: 260, kale: 120, smoked-sausage: 80, bacon-raw: 20 } }

- id: bitterballen
  category: dishes
  cuisine: international
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Bitterballen, kroket]
    fr: [Bitterballen]
    es: [Bitterballen]
    de: [Bitterballen, Fleischkroketten, Kroket]
    zh-Hans: [荷兰炸肉丸]
    zh-Hant: [荷蘭炸肉丸]
  servings: { portion: 120, piece: 20 }
  recipe: { origin: project, ingredients: { beef-cooked: 300, beef-broth: 500, butter: 100, wheat-flour: 140, breadcrumbs: 150, egg: 100, vegetable-oil: 80 }, yieldGrams: 1200 }

- id: smorrebrod
  category: dishes
  cuisine: international
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Smørrebrød (Danish open sandwich)]
    fr: [Smørrebrød]
    es: [Smørrebrød]
    de: [Smørrebrød]
    zh-Hans: [丹麦开放式三明治]
    zh-Hant: [丹麥開放式三明治]
  servings: { piece: 130 }
  recipe: { origin: project, ingredients: { bread-rye: 45, butter: 7, beef-roast: 45, mayonnaise: 13, pickles: 12, onion: 8 } }

- id: janssons-temptation
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Jansson’s temptation]
    fr: [Tentation de Jansson]
    es: [Tentación de Jansson]
    de: [Janssons Versuchung, Janssons frestelse]
    zh-Hans: [瑞典鲱鱼焗土豆]
    zh-Hant: [瑞典鯡魚焗馬鈴薯]
  servings: { portion: 280 }
  recipe: { origin: project, ingredients: { potato: 1000, onion: 250, sprats-canned: 150, cream: 400, breadcrumbs: 20, butter: 30 }, yieldGrams: 1550 }

- id: farikal
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fårikål (mutton and cabbage)]
    fr: [Fårikål]
    es: [Fårikål]
    de: [Fårikål, Lamm mit Kohl]
    zh-Hans: [挪威羊肉炖卷心菜]
    zh-Hant: [挪威羊肉燉高麗菜]
  servings: { plate: 420 }
  recipe: { origin: project, ingredients: { lamb-cooked: 170, cabbage: 250, beef-broth: 60, wheat-flour: 5 }, yieldGrams: 420 }

- id: pyttipanna
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pyttipanna (Swedish hash), biksemad]
    fr: [Pyttipanna]
    es: [Pyttipanna]
    de: [Pyttipanna, Biksemad, Hoppelpoppel]
    zh-Hans: [瑞典肉丁炒土豆]
    zh-Hant: [瑞典肉丁炒馬鈴薯]
  servings: { plate: 370 }
  recipe: { origin: project, ingredients: { potato-boiled: 200, beef-cooked: 55, frankfurter: 45, onion: 40, fried-egg: 45, butter: 12 }, yieldGrams: 370 }

- id: salmon-soup-finnish
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Creamy salmon soup, lohikeitto]
    fr: [Soupe de saumon finlandaise]
    es: [Sopa finlandesa de salmón]
    de: [Lachssuppe, Lohikeitto, Lachscremesuppe]
    zh-Hans: [芬兰奶油三文鱼汤]
    zh-Hant: [芬蘭奶油鮭魚湯]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { salmon-cooked: 80, fish-broth: 160, potato: 70, leek: 15, carrot: 15, cream: 40 } }

- id: karelian-pasty
  category: dishes
  cuisine: international
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Karelian pasty]
    fr: [Tartelette carélienne, pirogue de Carélie]
    es: [Pastel de Carelia]
    de: [Karelische Pirogge, Karjalanpiirakka]
    zh-Hans: [卡累利阿派]
    zh-Hant: [卡累利阿派]
  servings: { piece: 70 }
  recipe: { origin: project, ingredients: { rye-flour: 16, rice-white-dry: 9, milk-whole: 45, water: 12, butter: 4 }, yieldGrams: 70 }

- id: semla
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Semla (Swedish cream bun)]
    fr: [Semla]
    es: [Semla]
    de: [Semla, Semlor, Heißwecke]
    zh-Hans: [瑞典奶油杏仁包]
    zh-Hant: [瑞典鮮奶油杏仁麵包]
  servings: { piece: 120 }
  recipe: { origin: project, ingredients: { brioche: 58, marzipan: 25, whipped-cream: 35, sugar: 2 } }

- id: princess-cake
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Swedish princess cake]
    fr: [Gâteau princesse suédois]
    es: [Tarta princesa sueca]
    de: [Prinzessinnentorte, Schwedentorte, Prinsesstårta]
    zh-Hans: [瑞典公主蛋糕]
    zh-Hant: [瑞典公主蛋糕]
  servings: { slice: 110 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sponge-cake: 350, custard: 300, whipped-cream: 400, marzipan: 300, jam: 100 } }

- id: bigos
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Bigos (hunter’s stew)]
    fr: [Bigos]
    es: [Bigos]
    de: [Bigos, Bigosch, Sauerkrauteintopf]
    zh-Hans: [波兰猎人炖肉]
    zh-Hant: [波蘭獵人燉肉]
  servings: { plate: 380 }
  recipe: { origin: project, ingredients: { sauerkraut: 700, cabbage: 500, pork-cooked: 375, smoked-sausage: 300, bacon-raw: 100, onion: 150, porcini: 100, prunes: 50, beef-broth: 250 }, yieldGrams: 2150 }

- id: zurek
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Żurek (sour rye soup), white borscht]
    fr: [Żurek]
    es: [Żurek]
    de: [Żurek, Sauermehlsuppe]
    zh-Hans: [波兰酸黑麦汤]
    zh-Hant: [波蘭酸裸麥湯]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { pork-broth: 230, rye-flour: 15, pork-sausage-cooked: 55, bacon-raw: 12, egg-boiled: 30, potato: 40, sour-cream: 15 }, yieldGrams: 380 }

- id: tripe-soup
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Eastern European tripe soup, flaki, işkembe, ciorbă de burtă]
    fr: [Soupe de tripes d’Europe de l’Est, flaki, işkembe]
    es: [Sopa de callos de Europa del Este, flaki]
    de: [Flecksuppe (mit Kutteln), Flaki, İşkembe, İşkembe Çorbası, Pansensuppe, Ciorbă de burtă, saure Flecke]
    zh-Hans: [东欧牛肚汤]
    zh-Hant: [東歐牛肚湯]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { beef-tripe-cooked: 110, beef-broth: 210, carrot: 20, wheat-flour: 5, butter: 5 } }

- id: zapiekanka
  category: fastFood
  cuisine: international
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Zapiekanka]
    fr: [Zapiekanka]
    es: [Zapiekanka]
    de: [Zapiekanka, Champignonbaguette]
    zh-Hans: [波兰蘑菇烤法棍]
    zh-Hant: [波蘭蘑菇焗烤長棍]
  servings: { piece: 240 }
  recipe: { origin: project, ingredients: { baguette: 100, mushrooms-cooked: 70, gouda: 50, ketchup: 20 } }

- id: svickova
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Svíčková (beef in cream sauce with dumplings)]
    fr: [Svíčková]
    es: [Svíčková]
    de: [Svíčková (mit Knödeln), böhmischer Lendenbraten]
    zh-Hans: [捷克奶油酱牛肉]
    zh-Hant: [捷克奶油醬牛肉]
  servings: { plate: 460 }
  recipe: { origin: project, ingredients: { beef-cooked: 115, bread-dumplings: 150, carrot: 35, celeriac: 25, onion: 20, beef-broth: 60, cream: 45, bacon-raw: 10 } }

- id: chimney-cake
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Chimney cake, trdelník, kürtőskalács]
    fr: [Gâteau cheminée, trdelník]
    es: [Pastel de chimenea, trdelník]
    de: [Baumstriezel, Trdelník, Kürtőskalács]
    zh-Hans: [烟囱卷]
    zh-Hant: [煙囪捲]
  servings: { piece: 130 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 500, milk-whole: 240, butter: 110, egg: 80, sugar: 220, yeast-fresh: 25 }, yieldGrams: 1030 }

- id: halusky
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Bryndzové halušky]
    fr: [Halušky au fromage de brebis]
    es: [Halušky con queso de oveja]
    de: [Brimsennocken, Halušky, Strapačky]
    zh-Hans: [斯洛伐克羊奶酪面疙瘩]
    zh-Hant: [斯洛伐克羊乳酪麵疙瘩]
  servings: { plate: 370 }
  recipe: { origin: project, ingredients: { gnocchi: 270, feta: 70, bacon-raw: 40 }, yieldGrams: 370 }

- id: langos
  category: fastFood
  cuisine: international
  mealRole: handheld
  preparation: cooked
  frequency: rare
  names:
    en: [Lángos]
    fr: [Lángos]
    es: [Lángos]
    de: [Lángos, Langosch]
    zh-Hans: [匈牙利炸饼]
    zh-Hant: [匈牙利炸餅]
  servings: { piece: 220 }
  recipe: { origin: project, ingredients: { wheat-flour: 85, water: 55, yeast-fresh: 4, vegetable-oil: 20, sour-cream: 40, gouda: 30, garlic: 3 }, yieldGrams: 220 }

- id: halaszle
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Halászlé (Hungarian fish soup)]
    fr: [Halászlé]
    es: [Halászlé]
    de: [Halászlé, ungarische Fischsuppe, Fischgulasch]
    zh-Hans: [匈牙利渔夫汤]
    zh-Hant: [匈牙利漁夫湯]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { grass-carp-cooked: 120, fish-broth: 220, onion: 25, tomato: 10, paprika-powder: 5 } }

- id: shopska-salad
  category: dishes
  cuisine: international
  mealRole: vegetable
  preparation: ready
  frequency: rare
  names:
    en: [Shopska salad]
    fr: [Salade chopska]
    es: [Ensalada shopska]
    de: [Schopska-Salat, Balkansalat, Çoban Salatası]
    zh-Hans: [保加利亚沙拉]
    zh-Hant: [保加利亞沙拉]
  servings: { portion: 250 }
  recipe: { origin: project, ingredients: { tomato: 100, cucumber: 70, bell-pepper-green: 25, onion: 10, feta: 37, vegetable-oil: 8 } }

- id: pirozhki
  category: dishes
  cuisine: international
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Pirozhki (meat-filled), piroshki, belyashi]
    fr: [Pirojki (à la viande)]
    es: [Pirozhki (de carne)]
    de: [Piroschki (mit Fleisch), Beljaschi]
    zh-Hans: [俄式肉馅包]
    zh-Hant: [俄式肉餡餅]
  servings: { piece: 90 }
  recipe: { origin: project, ingredients: { wheat-flour: 35, milk-whole: 20, yeast-fresh: 2, beef-ground-cooked: 25, onion: 10, vegetable-oil: 7 }, yieldGrams: 90 }

- id: cheburek
  category: dishes
  cuisine: international
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Cheburek, chebureki]
    fr: [Tchebourek]
    es: [Cheburek]
    de: [Tschebureki, Tscheburek, Çibörek]
    zh-Hans: [克里米亚炸肉饼]
    zh-Hant: [克里米亞炸肉餅]
  servings: { piece: 130 }
  recipe: { origin: project, ingredients: { wheat-flour: 45, water: 30, beef-ground-cooked: 42, onion: 18, vegetable-oil: 14 }, yieldGrams: 130 }

- id: shchi
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Shchi (cabbage soup with beef), kapuśniak, kapustnica]
    fr: [Chtchi]
    es: [Shchi]
    de: [Schtschi, Sauerkrautsuppe, Krautsuppe, Kapustnica]
    zh-Hans: [俄式酸菜牛肉汤, 俄式酸菜汤]
    zh-Hant: [俄式酸菜牛肉湯, 俄式酸菜湯]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { beef-broth: 210, sauerkraut: 75, potato: 40, beef-cooked: 35, carrot: 10, onion: 10 } }

- id: rassolnik
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Rassolnik (pickle soup with kidney)]
    fr: [Rassolnik (soupe aux rognons et cornichons)]
    es: [Rassolnik (sopa de riñones y pepinillos)]
    de: [Rassolnik (Gurkensuppe mit Nieren)]
    zh-Hans: [俄式酸黄瓜腰子汤]
    zh-Hant: [俄式酸黃瓜腰子湯]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { beef-broth: 220, beef-kidney-cooked: 25, beef-cooked: 20, barley-cooked: 30, potato: 45, pickles: 30, carrot: 10 } }

- id: okroshka
  category: soups
  cuisine: international
  mealRole: soup
  preparation: ready
  frequency: rare
  names:
    en: [Okroshka]
    fr: [Okrochka]
    es: [Okroshka]
    de: [Okroschka]
    zh-Hans: [俄式冷杂拌汤]
    zh-Hant: [俄式冷湯]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { kefir: 200, potato-boiled: 50, cucumber: 45, mortadella: 40, egg-boiled: 25, radish: 15, dill: 5 } }

- id: beet-soup-cold
  category: soups
  cuisine: international
  mealRole: soup
  preparation: ready
  frequency: rare
  names:
    en: [Cold beet soup, šaltibarščiai, chłodnik]
    fr: [Soupe froide de betterave]
    es: [Sopa fría de remolacha]
    de: [Kalte Rote-Bete-Suppe, Šaltibarščiai, Chłodnik]
    zh-Hans: [甜菜冷汤]
    zh-Hant: [甜菜根冷湯]
  servings: { bowl: 350 }
  recipe: { origin: project, ingredients: { kefir: 200, beetroot: 80, cucumber: 40, egg-boiled: 25, dill: 5 } }

- id: dressed-herring
  category: dishes
  cuisine: international
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Dressed herring, herring under a fur coat, shuba]
    fr: [Hareng en fourrure]
    es: [Arenque bajo abrigo]
    de: [Hering im Pelzmantel, Schuba]
    zh-Hans: [俄式鲱鱼甜菜沙拉]
    zh-Hant: [俄式鯡魚甜菜沙拉]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { herring-pickled: 280, potato-boiled: 300, beetroot: 300, carrot: 150, egg-boiled: 110, onion: 60, mayonnaise: 200 } }

- id: vinegret
  category: dishes
  cuisine: international
  mealRole: vegetable
  preparation: ready
  frequency: rare
  names:
    en: [Vinegret (Russian beet salad)]
    fr: [Vinegret (salade russe de betterave)]
    es: [Vinegret (ensalada rusa de remolacha)]
    de: [Winegret, Vinegret]
    zh-Hans: [俄式甜菜沙拉]
    zh-Hant: [俄式甜菜沙拉]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { beetroot: 300, potato-boiled: 250, carrot: 150, pickles: 120, peas-canned: 120, onion: 50, vegetable-oil: 45 } }

- id: kholodets
  category: dishes
  cuisine: international
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Kholodets (meat in aspic)]
    fr: [Kholodets]
    es: [Jolodets]
    de: [Cholodez, Sülzkotelett, Sauerfleisch, Tellersülze, Aspik, Sülze mit Bratkartoffeln]
    zh-Hans: [俄式肉冻]
    zh-Hant: [俄式肉凍]
  servings: { portion: 180 }
  recipe: { origin: project, ingredients: { pork-hock-cooked: 55, beef-cooked: 30, beef-broth: 90, carrot: 5 } }

- id: medovik
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Medovik (honey layer cake)]
    fr: [Medovik]
    es: [Medovik]
    de: [Honigtorte, Medovik, Medowik, Marlenka]
    zh-Hans: [俄式蜂蜜千层蛋糕]
    zh-Hant: [俄式蜂蜜千層蛋糕]
  servings: { slice: 110 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 450, honey: 130, sugar: 320, butter: 110, egg: 150, sour-cream: 700 }, yieldGrams: 1730 }

- id: chicken-kiev
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken Kyiv, chicken Kiev]
    fr: [Poulet à la Kiev]
    es: [Pollo Kiev]
    de: [Kiewer Kotelett, Hähnchen Kiew]
    zh-Hans: [基辅炸鸡]
    zh-Hant: [基輔炸雞]
  servings: { piece: 180 }
  recipe: { origin: fndds, reference: '27146400', ingredients: { fried-chicken: 90.3, butter: 9.7 } }

- id: khachapuri
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Khachapuri]
    fr: [Khatchapouri]
    es: [Jachapuri]
    de: [Chatschapuri, Khachapuri]
    zh-Hans: [格鲁吉亚奶酪饼]
    zh-Hant: [喬治亞起司麵包]
  servings: { piece: 340, slice: 85 }
  recipe: { origin: project, ingredients: { pizza-dough: 180, mozzarella: 80, feta: 60, egg: 50, butter: 12 }, yieldGrams: 340 }

- id: khinkali
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Khinkali]
    fr: [Khinkali]
    es: [Jinkali]
    de: [Chinkali, Khinkali]
    zh-Hans: [格鲁吉亚汤包]
    zh-Hant: [喬治亞湯包]
  servings: { portion: 360, piece: 90 }
  recipe: { origin: project, ingredients: { wheat-flour: 400, water: 320, beef-ground-cooked: 225, pork-ground-cooked: 150, onion: 120, beef-broth: 150 } }

- id: kharcho
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Kharcho]
    fr: [Khartcho]
    es: [Jarcho]
    de: [Chartscho, Kharcho]
    zh-Hans: [格鲁吉亚牛肉汤]
    zh-Hant: [喬治亞牛肉湯]
  servings: { bowl: 380 }
  recipe: { origin: project, ingredients: { beef-broth: 210, beef-cooked: 70, rice-white-cooked: 45, tomato: 25, onion: 18, walnuts: 12 } }

- id: lobio
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Lobio (Georgian bean stew)]
    fr: [Lobio]
    es: [Lobio]
    de: [Lobio]
    zh-Hans: [格鲁吉亚炖红腰豆]
    zh-Hant: [喬治亞燉紅腰豆]
  servings: { portion: 280 }
  recipe: { origin: project, ingredients: { kidney-beans-dry: 85, water: 160, onion: 35, walnuts: 12, cilantro: 4, vegetable-oil: 8 }, yieldGrams: 280 }

- id: satsivi
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Satsivi (chicken in walnut sauce)]
    fr: [Satsivi]
    es: [Satsivi]
    de: [Saziwi, Satsivi, Tscherkessenhuhn]
    zh-Hans: [格鲁吉亚核桃酱鸡]
    zh-Hant: [喬治亞核桃醬雞]
  servings: { portion: 280 }
  recipe: { origin: project, ingredients: { chicken-cooked: 135, walnuts: 45, chicken-broth: 80, onion: 25, garlic: 4 }, yieldGrams: 280 }

- id: eggplant-walnut-rolls
  category: dishes
  cuisine: international
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Eggplant rolls with walnuts, badrijani]
    fr: [Roulés d’aubergine aux noix]
    es: [Rollitos de berenjena con nueces]
    de: [Auberginenröllchen mit Walnuss, Badridschani]
    zh-Hans: [核桃茄子卷]
    zh-Hant: [核桃茄子捲]
  servings: { portion: 130 }
  recipe: { origin: project, ingredients: { eggplant: 140, walnuts: 30, vegetable-oil: 12, garlic: 3 }, yieldGrams: 130 }

- id: churchkhela
  category: sweets
  cuisine: international
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Churchkhela]
    fr: [Tchourtchkhela]
    es: [Churchjela]
    de: [Tschurtschchela, Churchkhela]
    zh-Hans: [格鲁吉亚核桃葡萄糖串]
    zh-Hant: [喬治亞核桃葡萄糖串]
  servings: { piece: 80 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { walnuts: 28, grape-juice: 130, wheat-flour: 13 }, yieldGrams: 80 }

- id: cholent
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Cholent]
    fr: [Tcholent]
    es: [Cholent]
    de: [Tscholent, Scholet, Schalet]
    zh-Hans: [犹太安息日炖菜]
    zh-Hant: [猶太安息日燉菜]
  servings: { plate: 400 }
  recipe: { origin: project, ingredients: { beef-cooked: 525, potato: 700, white-beans-dry: 200, barley-dry: 130, onion: 250, beef-broth: 900 }, yieldGrams: 2400 }

- id: noodle-kugel
  category: dishes
  cuisine: international
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Noodle kugel, kugel, noodle pudding]
    fr: [Kugel de nouilles]
    es: [Kugel de fideos]
    de: [Kugel (jüdischer Nudelauflauf), Lokschenkugel]
    zh-Hans: [犹太面条布丁]
    zh-Hant: [猶太麵條布丁]
  servings: { piece: 145 }
  recipe: { origin: fndds, reference: '58149110', ingredients: { egg-noodles-cooked: 71.7, egg: 17.9, raisins: 13, margarine: 5.1, sugar: 2.2, lemon: 1.1 }, yieldGrams: 100 }

- id: chopped-liver
  category: organMeat
  cuisine: international
  mealRole: savorySpread
  preparation: cooked
  frequency: rare
  names:
    en: [Chopped liver]
    fr: [Foie haché]
    es: [Hígado picado]
    de: [Gehackte Leber, Geflügelleberwurst, Geflügelleberpastete, Hühnerleberpastete]
    zh-Hans: [犹太鸡肝酱]
    zh-Hant: [猶太雞肝醬]
  servings: { portion: 60, tablespoon: 14 }
  recipe: { origin: project, ingredients: { chicken-liver-cooked: 360, egg-boiled: 150, onion: 200, vegetable-oil: 50 }, yieldGrams: 680 }

- id: rugelach
  category: sweets
  cuisine: international
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Rugelach]
    fr: [Rugelach]
    es: [Rugelach]
    de: [Rugelach, Rogaliki]
    zh-Hans: [犹太牛角酥]
    zh-Hant: [猶太牛角酥]
  servings: { piece: 28 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 250, butter: 220, cream-cheese: 220, sugar: 130, walnuts: 110, jam: 150, raisins: 80 }, yieldGrams: 1030 }

- id: babka
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Babka]
    fr: [Babka]
    es: [Babka]
    de: [Babka, Schokozopf]
    zh-Hans: [巴布卡面包]
    zh-Hant: [巴布卡麵包]
  servings: { slice: 70 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 530, butter: 270, sugar: 280, egg: 150, milk-whole: 130, dark-chocolate: 130, yeast-fresh: 25 }, yieldGrams: 1400 }

- id: hamantaschen
  category: sweets
  cuisine: international
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Hamantaschen]
    fr: [Oreilles d’Aman]
    es: [Orejas de Amán]
    de: [Hamantaschen]
    zh-Hans: [哈曼三角饼]
    zh-Hant: [哈曼三角餅]
  servings: { piece: 35 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour: 300, butter: 140, sugar: 130, egg: 70, jam: 150, poppy-seeds: 60 }, yieldGrams: 780 }

- id: tzimmes
  category: dishes
  cuisine: international
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Tzimmes]
    fr: [Tsimmes]
    es: [Tzimmes]
    de: [Zimmes, Tzimmes]
    zh-Hans: [犹太蜜炖胡萝卜]
    zh-Hant: [猶太蜜燉紅蘿蔔]
  servings: { portion: 170 }
  recipe: { origin: project, ingredients: { carrot: 500, sweet-potato: 450, prunes: 130, orange-juice: 200, honey: 70 }, yieldGrams: 1200 }

- id: gefilte-fish
  category: dishes
  cuisine: international
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Gefilte fish]
    fr: [Gefilte fish, carpe farcie]
    es: [Gefilte fish, guefilte fish]
    de: [Gefilte Fisch, gefillte Fisch]
    zh-Hans: [犹太鱼饼]
    zh-Hant: [猶太魚餅]
  servings: { portion: 120, piece: 60 }
  recipe: { origin: fndds, reference: '27250060', ingredients: { carp-raw: 60, fish-broth: 19, onion: 10, wheat-flour: 10, salt: 1 } }

- id: knish
  category: dishes
  cuisine: international
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Knish]
    fr: [Knish]
    es: [Knish, knishe]
    de: [Knisch]
    zh-Hans: [犹太馅饼]
    zh-Hant: [猶太餡餅]
  servings: { piece: 60 }
  recipe: { origin: fndds, reference: '58122320', ingredients: { wheat-flour: 38.9, cottage-cheese: 31.4, egg: 20.8, margarine: 19.5 }, yieldGrams: 100 }

- id: matzo-ball-soup
  category: soups
  cuisine: international
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Matzo ball soup]
    fr: [Bouillon aux boulettes de matza, kneidler]
    es: [Sopa de bolas de matzá]
    de: [Matzeknödelsuppe, Kneidlach]
    zh-Hans: [犹太面丸汤]
    zh-Hant: [猶太麵丸湯]
  servings: { bowl: 350, cup: 245 }
  recipe: { origin: fndds, reference: '58404500', ingredients: { chicken-broth: 49.6, egg: 14.9, onion: 14.6, matzo: 9.9, celery: 6.7, carrot: 6.5 }, yieldGrams: 100 }

- id: pork-belly-parsley-sauce
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Stegt flæsk (fried pork belly with potatoes)]
    fr: [Stegt flæsk]
    es: [Stegt flæsk]
    de: [Stegt flæsk]
    zh-Hans: [丹麦煎五花肉配土豆]
    zh-Hant: [丹麥煎五花肉配馬鈴薯]
  servings: { plate: 420 }
  recipe: { origin: project, ingredients: { pork-belly-cooked: 130, potato-boiled: 200, white-sauce: 85, parsley: 5 } }

- id: sandwich-cake
  category: dishes
  cuisine: international
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Smörgåstårta (sandwich cake)]
    fr: [Smörgåstårta]
    es: [Smörgåstårta]
    de: [Smörgåstårta, Brottorte, Sandwichtorte]
    zh-Hans: [瑞典三明治蛋糕]
    zh-Hant: [瑞典三明治蛋糕]
  servings: { slice: 200 }
  recipe: { origin: project, ingredients: { bread-white: 55, shrimp-cooked: 35, salmon-smoked: 30, egg-boiled: 20, mayonnaise: 25, sour-cream: 25, cucumber: 10 } }

- id: fish-loaf-pie
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Coulibiac (fish pie), kalakukko]
    fr: [Koulibiac]
    es: [Kulebiaka]
    de: [Kulebjaka, Kalakukko, Lachs im Blätterteig]
    zh-Hans: [俄式鱼馅饼]
    zh-Hant: [俄式魚肉派]
  servings: { slice: 200 }
  recipe: { origin: project, ingredients: { salmon-cooked: 85, puff-pastry: 70, rice-white-cooked: 25, egg-boiled: 15, mushrooms-cooked: 15 }, yieldGrams: 200 }

- id: chakhokhbili
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chakhokhbili (Georgian chicken stew)]
    fr: [Tchakhokhbili]
    es: [Chajojbili]
    de: [Tschachochbili]
    zh-Hans: [格鲁吉亚番茄炖鸡]
    zh-Hant: [喬治亞番茄燉雞]
  servings: { portion: 320 }
  recipe: { origin: project, ingredients: { chicken-cooked: 165, tomato: 140, onion: 55, cilantro: 5, butter: 8 }, yieldGrams: 320 }

- id: pkhali
  category: dishes
  cuisine: international
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Pkhali (spinach and walnut pâté)]
    fr: [Pkhali]
    es: [Pjali]
    de: [Pchali, Pkhali]
    zh-Hans: [格鲁吉亚菠菜核桃泥]
    zh-Hant: [喬治亞菠菜核桃泥]
  servings: { portion: 100 }
  recipe: { origin: project, ingredients: { spinach-cooked: 65, walnuts: 25, onion: 5, garlic: 2, vinegar: 3 } }

- id: tkemali
  category: condiments
  cuisine: international
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Tkemali (sour plum sauce)]
    fr: [Tkemali]
    es: [Tkemali]
    de: [Tkemali]
    zh-Hans: [格鲁吉亚酸李酱]
    zh-Hant: [喬治亞酸李醬]
  servings: { tablespoon: 17 }
  recipe: { origin: project, ingredients: { plum: 500, garlic: 15, cilantro: 15, dill: 10 }, yieldGrams: 400 }

- id: wheat-berry-pudding
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sweet wheat berry pudding, ashure, kutia]
    fr: [Dessert de blé aux fruits secs, aşure, koutia]
    es: [Postre de trigo, aşure, kutia]
    de: [Süßer Weizenpudding, Aşure, Kutja]
    zh-Hans: [麦粒甜粥]
    zh-Hant: [麥粒甜粥]
  servings: { smallBowl: 200 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { wheat-flour-whole: 250, chickpeas-cooked: 120, white-beans-cooked: 120, mixed-dried-fruit: 200, walnuts: 80, sugar: 380, water: 1500 }, yieldGrams: 2400 }

- id: somloi-trifle
  category: sweets
  cuisine: international
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Somlói galuska (Hungarian trifle)]
    fr: [Somlói galuska]
    es: [Somlói galuska]
    de: [Somlauer Nockerl, Schomlauer Nockerl]
    zh-Hans: [匈牙利核桃海绵甜点]
    zh-Hant: [匈牙利核桃海綿甜點]
  servings: { portion: 180 }
  fructoseFlag: true
  recipe: { origin: project, ingredients: { sponge-cake: 65, custard: 55, whipped-cream: 25, chocolate: 15, walnuts: 10, raisins: 7, rum: 3 } }

- id: meat-filled-crepes
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Meat-filled crêpes, Hortobágyi palacsinta]
    fr: [Crêpes farcies à la viande]
    es: [Creps con relleno de carne, crepes rellenas de carne]
    de: [Fleischpalatschinken, Hortobágyi Palatschinken, Pfannkuchen mit Hackfleisch]
    zh-Hans: [匈牙利肉馅薄饼]
    zh-Hant: [匈牙利肉餡薄餅]
  servings: { portion: 300 }
  recipe: { origin: project, ingredients: { crepe: 120, goulash: 150, sour-cream: 30 } }

- id: acai-bowl
  category: dishes
  cuisine: international
  mealRole: breakfast
  preparation: ready
  frequency: rare
  names:
    en: [Açaí bowl, smoothie bowl]
    fr: [Açaï bowl]
    es: [Bol de açaí]
    de: [Açaí-Bowl]
    zh-Hans: [巴西莓果碗]
    zh-Hant: [巴西莓果碗]
  servings: { bowl: 340 }
  recipe:
    origin: project
    ingredients: { mixed-berries: 150, banana: 90, apple-juice: 55, muesli: 35, honey: 10 }

- id: chia-pudding
  category: dishes
  cuisine: international
  mealRole: breakfast
  preparation: ready
  frequency: rare
  names:
    en: [Chia pudding, chia seed pudding]
    fr: [Pudding de chia]
    es: [Pudin de chía]
    de: [Chiapudding]
    zh-Hans: [奇亚籽布丁]
    zh-Hant: [奇亞籽布丁]
  servings: { portion: 180 }
  recipe:
    origin: project
    ingredients: { almond-milk: 145, chia-seeds: 28, maple-syrup: 7 }

- id: charcuterie-board
  category: dishes
  cuisine: international
  mealRole: smallDish
  preparation: ready
  frequency: common
  names:
    en: [Meat and cheese board, charcuterie board, antipasto, antipasti, Lunchables, Picada]
    fr: [Planche mixte, Picada]
    es: [Tabla de embutidos y quesos, Picada, entremeses]
    de: [Wurst-Käse-Platte, Picada]
    zh-Hans: [冷切肉奶酪拼盘, 阿根廷冷肉奶酪拼盘]
    zh-Hant: [冷肉起司拼盤, 阿根廷冷肉起司拼盤]
  servings: { portion: 140 }
  recipe: { origin: project, ingredients: { salami: 45, prosciutto: 30, cheddar: 40, crackers: 10, olives: 15 } }

- id: prawn-toast
  category: dishes
  cuisine: international
  mealRole: smallDish
  preparation: ready
  frequency: rare
  names:
    en: [Sesame prawn toast, prawn toast, shrimp toast]
    fr: [Toast aux crevettes]
    es: [Tostada de gambas con sésamo]
    de: [Garnelentoast]
    zh-Hans: [虾吐司]
    zh-Hant: [蝦多士, 蝦吐司]
  servings: { portion: 100, piece: 25 }
  recipe:
    origin: project
    ingredients: { shrimp-cooked: 42, bread-white: 33, vegetable-oil: 15, sesame-seeds: 6, egg: 4 }

- id: raw-vegetable-platter
  category: dishes
  cuisine: international
  mealRole: vegetable
  preparation: raw
  frequency: common
  names:
    en: [Raw vegetable platter, raw vegetables, veggie tray, crudités, veggie sticks]
    fr: [Bâtonnets de légumes]
    es: [Palitos de verduras]
    de: [Gemüsesticks]
    zh-Hans: [生蔬菜拼盘]
    zh-Hant: [蔬菜棒]
  servings: { portion: 120, cup: 110 }
  recipe:
    origin: project
    ingredients: { carrot: 30, celery: 15, cucumber: 15, broccoli: 15, tomato: 15, bell-pepper-red: 10 }

- id: root-vegetables-roasted
  category: dishes
  cuisine: international
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Roasted root vegetables, root vegetables, root veg]
    fr: [Légumes racines rôtis]
    es: [Verduras de raíz asadas]
    de: [Wurzelgemüse aus dem Ofen]
    zh-Hans: [烤根茎蔬菜]
    zh-Hant: [烤根莖蔬菜]
  servings: { portion: 150 }
  recipe:
    origin: project
    ingredients: { carrot: 40, parsnip: 35, rutabaga: 25, onion: 15, vegetable-oil: 5 }
    yieldGrams: 100

- id: broccoli-cheese-sauce
  category: dishes
  cuisine: international
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Broccoli with cheese sauce, broccoli and cheese, broccoli casserole]
    fr: [Brocoli sauce fromage]
    es: [Brócoli con salsa de queso]
    de: [Brokkoli mit Käsesoße, Brokkoli mit Käsesauce]
    zh-Hans: [芝士西兰花]
    zh-Hant: [起司醬青花菜, 起司花椰菜]
  servings: { portion: 120, cup: 228 }
  recipe:
    origin: project
    ingredients: { broccoli-cooked: 70, white-sauce: 20, cheddar: 10 }

- id: chicken-skewer
  category: dishes
  cuisine: international
  mealRole: protein
  preparation: cooked
  frequency: common
  names:
    en: [Chicken skewer, chicken kabob, chicken kebab, chicken shish]
    fr: [Brochette de poulet]
    es: [Brocheta de pollo]
    de: [Hähnchenspieß, Tavuk Şiş, Hühnerspieß]
    zh-Hans: [彩椒鸡肉串]
    zh-Hant: [彩椒雞肉串]
  servings: { skewer: 120 }
  recipe:
    origin: project
    ingredients: { chicken-breast-cooked: 72, bell-pepper-red: 14, onion: 11, vegetable-oil: 3 }

- id: beef-skewer
  category: dishes
  cuisine: international
  mealRole: protein
  preparation: cooked
  frequency: rare
  names:
    en: [Beef skewer, beef kabob, beef kebab, steak kabob]
    fr: [Brochette de bœuf]
    es: [Brocheta de ternera]
    de: [Rindfleischspieß, Rinderspieß]
    zh-Hans: [彩椒牛肉串]
    zh-Hant: [彩椒牛肉串]
  servings: { skewer: 120 }
  recipe:
    origin: project
    ingredients: { beef-steak: 72, bell-pepper-red: 14, onion: 11, vegetable-oil: 3 }

- id: cereal-with-milk
  category: dishes
  cuisine: international
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Cereal with milk]
    fr: [Céréales au lait]
    es: [Cereales con leche]
    de: [Cerealien mit Milch]
    zh-Hans: [牛奶泡麦片]
    zh-Hant: [牛奶泡穀片]
  servings: { bowl: 200 }
  recipe:
    origin: project
    ingredients: { milk-low-fat: 160, cereal-whole-wheat: 40 }

- id: tofu-scramble
  category: dishes
  cuisine: international
  mealRole: breakfast
  preparation: cooked
  frequency: rare
  names:
    en: [Tofu scramble, scrambled tofu]
    fr: [Tofu brouillé]
    es: [Tofu revuelto]
    de: [Rührtofu]
    zh-Hans: [西式炒碎豆腐]
    zh-Hant: [西式炒碎豆腐]
  servings: { portion: 180 }
  recipe:
    origin: project
    ingredients: { tofu: 85, bell-pepper-red: 10, onion: 10, vegetable-oil: 5 }
    yieldGrams: 100

- id: chicken-yassa
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken yassa]
    fr: [Poulet yassa, yassa]
    es: [Pollo yassa]
    de: [Yassa-Hähnchen]
    zh-Hans: [塞内加尔洋葱柠檬鸡]
    zh-Hant: [塞內加爾洋蔥檸檬雞]
  servings: { plate: 300 }
  recipe: { origin: project, ingredients: { chicken-cooked: 640, onion: 800, lemon: 100, mustard: 40, vegetable-oil: 60 }, yieldGrams: 1350 }

- id: mafe
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Mafé (peanut stew)]
    fr: [Mafé, mafé de bœuf, mafé au poulet]
    es: [Mafé]
    de: [Mafé (Erdnusseintopf)]
    zh-Hans: [西非花生炖肉]
    zh-Hant: [西非花生燉肉]
  servings: { plate: 320 }
  recipe: { origin: project, ingredients: { beef-cooked: 600, peanut-butter: 200, tomato-canned: 300, onion: 200, carrot: 200, beef-broth: 500 }, yieldGrams: 1700 }

- id: thieboudienne
  category: dishes
  cuisine: international
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Thieboudienne]
    fr: [Thiéboudienne, thieb, tiep]
    es: [Thieboudienne]
    de: [Thieboudienne]
    zh-Hans: [塞内加尔鱼饭]
    zh-Hant: [塞內加爾魚飯]
  servings: { plate: 500 }
  recipe: { origin: project, ingredients: { rice-white-dry: 85, fish-broth: 155, sea-bass-cooked: 110, cabbage: 40, carrot: 35, cassava: 35, tomato-paste: 15, vegetable-oil: 25 } }
