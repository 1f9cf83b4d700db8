- id: drink-sugar-free
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Sugar-free fruit drink, Crystal Light, sugar-free squash, no added sugar squash, sugar-free cordial, sugar-free drink mix, diet fruit drink, low calorie fruit flavored drink, sugar-free lemonade, Gatorade Zero, Powerade Zero, Propel, sugar-free sports drink, diet cranberry juice, Vitaminwater Zero]
    fr: [Boisson aromatisée sans sucre, sirop à l’eau sans sucre]
    es: [Bebida de sabor sin azúcar, Clight]
    de: [Zuckerfreies Fruchtgetränk]
    zh-Hans: [无糖果味饮料]
    zh-Hant: [無糖果味飲料]
  servings: { glass: 240, bottle: 500, fluidOunce: 30 }
  recipe:
    origin: project
    ingredients: { water: 99.7, sweetener: 0.3 }

- id: juice-drink-light
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Light juice drink, light orange juice, light cranberry juice, light apple juice, light grape juice, light fruit juice drink, reduced sugar juice drink, Trop50, diluted juice]
    fr: [Boisson aux fruits allégée]
    es: [Bebida de zumo light, jugo light]
    de: [Fruchtsaftgetränk light]
    zh-Hans: [低糖果汁饮料]
    zh-Hant: [低糖果汁飲料]
  servings: { glass: 240, fluidOunce: 30 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { fruit-juice: 42, water: 58 }

- id: protein-shake
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Protein shake (whey), protein drink, Premier Protein, Muscle Milk, Core Power, high protein shake]
    fr: [Shake protéiné (whey), boisson protéinée]
    es: [Batido de proteínas (suero), licuado de proteína]
    de: [Proteinshake (Molke), Eiweißshake]
    zh-Hans: [乳清蛋白奶昔, 蛋白奶昔]
    zh-Hant: [乳清蛋白飲, 高蛋白奶昔]
  servings: { glass: 330, bottle: 330, fluidOunce: 30 }
  recipe:
    origin: project
    ingredients: { milk-low-fat: 300, whey-protein-powder: 30 }

- id: nutritional-shake
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Meal replacement shake, nutritional drink, nutritional shake, Ensure, Boost, SlimFast, Carnation Instant Breakfast, Complan, Fortisip, Up&Go]
    fr: [Substitut de repas à boire, boisson nutritionnelle]
    es: [Batido sustitutivo, Ensure, batido nutricional]
    de: [Trinknahrung, Trinkmahlzeit]
    zh-Hans: [代餐奶昔, 安素]
    zh-Hant: [代餐奶昔, 安素, 營養補充飲]
  servings: { bottle: 250, can: 330, fluidOunce: 31 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { water: 76, sugar: 9, milk-powder: 7, cornstarch: 4, vegetable-oil: 2, soy-protein-powder: 2 }

- id: eggnog
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Eggnog (alcohol-free), egg nog]
    fr: [Lait de poule (sans alcool)]
    es: [Ponche de huevo (sin alcohol)]
    de: [Eggnog (alkoholfrei)]
    zh-Hans: [蛋奶饮（无酒精）]
    zh-Hant: [蛋奶飲（無酒精）]
  servings: { cup: 256, fluidOunce: 32 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { milk-whole: 68, cream: 12, egg: 11, sugar: 9 }

- id: ice-cream-float
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: rare
  names:
    en: [Ice cream float, root beer float, Coke float, ice cream soda]
    fr: [Soda à la crème glacée]
    es: [Refresco con helado]
    de: [Limonade mit Eiskugel]
    zh-Hans: [雪顶汽水, 冰淇淋汽水]
    zh-Hant: [漂浮汽水, 雪糕梳打]
  servings: { glass: 350 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { root-beer: 260, ice-cream: 90 }

- id: coffee-with-sugar
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Coffee with sugar, coffee with cream and sugar, coffee with milk and sugar, sweetened coffee, double double, Cuban coffee]
    fr: [Café avec du sucre]
    es: [Café con azúcar]
    de: [Kaffee mit Zucker]
    zh-Hans: [加糖咖啡]
    zh-Hant: [加糖咖啡]
  servings: { cup: 240, mug: 360 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { coffee: 232, sugar: 8 }

- id: mocktail
  category: drinks
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Mocktail, Shirley Temple, virgin cocktail, virgin mojito, virgin piña colada, non-alcoholic cocktail]
    fr: [Cocktail sans alcool, mocktail]
    es: [Cóctel sin alcohol]
    de: [Alkoholfreier Cocktail, Mocktail]
    zh-Hans: [无酒精鸡尾酒]
    zh-Hant: [無酒精調酒, 無酒精雞尾酒]
  servings: { glass: 250, fluidOunce: 30 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { fruit-juice: 120, lemon-lime-soda: 115, syrup: 15 }

- id: fruit-cocktail-spirits
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: common
  names:
    en: [Spirits with fruit juice, screwdriver, vodka cranberry, rum punch, mai tai, tequila sunrise, sex on the beach, paloma, sea breeze, fuzzy navel, hurricane cocktail, Singapore sling, vodka and orange, gin and juice, vodka lemonade, pornstar martini, Bahama mama, greyhound cocktail]
    fr: [Cocktail au jus de fruits, vodka orange]
    es: [Combinado con zumo, vodka con naranja]
    de: [Longdrink mit Saft, Wodka-O]
    zh-Hans: [果汁鸡尾酒, 龙舌兰日出]
    zh-Hant: [果汁調酒, 龍舌蘭日出]
  servings: { glass: 225, fluidOunce: 30 }
  alcoholType: spirits
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { vodka: 50, fruit-juice: 160, syrup: 15 }

- id: espresso-martini
  category: alcohol
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Espresso martini, Black Russian]
    fr: [Espresso martini]
    es: [Espresso martini]
    de: [Espresso Martini]
    zh-Hans: [咖啡马天尼]
    zh-Hant: [咖啡馬丁尼]
  servings: { glass: 110 }
  alcoholType: spirits
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { vodka: 45, espresso: 30, liqueur: 25, syrup: 10 }

- id: sour-cream-dip
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: common
  names:
    en: [Sour cream dip, dip, onion dip, French onion dip, ranch dip, dill dip, vegetable dip, chip dip, sour cream and chive dip, garlic dip]
    fr: [Dip à la crème et à l’oignon, trempette]
    es: [Dip de crema agria, dip de cebolla]
    de: [Sauerrahm-Dip, Zwiebeldip]
    zh-Hans: [酸奶油蘸酱]
    zh-Hant: [酸奶油沾醬]
  servings: { portion: 30, tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { sour-cream: 75, mayonnaise: 15, onion: 9, salt: 1 }

- id: spinach-dip
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: common
  names:
    en: [Spinach and artichoke dip, spinach dip, artichoke dip]
    fr: [Dip épinards-artichaut]
    es: [Dip de espinacas y alcachofa]
    de: [Spinat-Artischocken-Dip]
    zh-Hans: [菠菜洋蓟蘸酱]
    zh-Hant: [菠菜朝鮮薊沾醬]
  servings: { portion: 60, tablespoon: 15 }
  recipe:
    origin: fndds
    reference: '14620115'
    ingredients: { mayonnaise: 33, sour-cream: 33, spinach-cooked: 13, artichoke: 13, parmesan: 7, salt: 1 }

- id: layer-dip
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Seven-layer dip, layer dip, taco dip, "7 layer dip"]
    fr: [Dip mexicain étagé]
    es: [Dip de siete capas]
    de: [Mexikanischer Schichtdip]
    zh-Hans: [七层蘸酱]
    zh-Hant: [七層沾醬]
  servings: { portion: 60, tablespoon: 15 }
  recipe:
    origin: fndds
    reference: '41205055'
    ingredients: { sour-cream: 15, cheddar: 15, refried-beans: 15, tomato: 15, salsa: 15, avocado: 14, olives: 10, salt: 1 }

- id: buffalo-chicken-dip
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Buffalo chicken dip]
    fr: [Dip au poulet Buffalo]
    es: [Dip de pollo búfalo]
    de: [Buffalo-Chicken-Dip]
    zh-Hans: [布法罗鸡肉蘸酱]
    zh-Hant: [水牛城雞肉沾醬]
  servings: { portion: 60, tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { chicken-cooked: 35, cream-cheese: 28, salad-dressing: 14, hot-sauce: 13, cheddar: 10 }

- id: seafood-dip
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Crab dip, seafood dip, shrimp dip, clam dip]
    fr: [Dip au crabe]
    es: [Dip de cangrejo]
    de: [Krebsfleisch-Dip]
    zh-Hans: [蟹肉蘸酱]
    zh-Hant: [蟹肉沾醬]
  servings: { portion: 60, tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { crab-cooked: 40, cream-cheese: 35, mayonnaise: 15, sour-cream: 10 }

- id: cheese-dip
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: common
  names:
    en: [Cheese dip, queso, queso dip, chile con queso, beer cheese]
    fr: [Dip au fromage]
    es: [Dip de queso, chile con queso]
    de: [Käsedip]
    zh-Hans: [芝士蘸酱]
    zh-Hant: [起司沾醬]
  servings: { portion: 60, tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { cheese-processed: 60, milk-whole: 25, salsa: 15 }

- id: pimento-cheese
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Pimento cheese, cheese ball]
    fr: [Tartinade cheddar-poivron]
    es: [Crema de queso con pimiento]
    de: [Paprika-Käse-Aufstrich]
    zh-Hans: [甜椒芝士酱]
    zh-Hant: [甜椒起司抹醬]
  servings: { portion: 30, tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { cheddar: 55, mayonnaise: 22, cream-cheese: 13, bell-pepper-red: 10 }

- id: ham-salad
  category: condiments
  mealRole: savorySpread
  preparation: ready
  frequency: rare
  names:
    en: [Ham salad, ham salad spread, deviled ham]
    fr: [Tartinade de jambon]
    es: [Ensalada de jamón]
    de: [Schinkensalat]
    zh-Hans: [火腿沙拉酱]
    zh-Hant: [火腿沙拉抹醬]
  servings: { portion: 60, tablespoon: 15, cup: 253 }
  recipe:
    origin: project
    ingredients: { ham: 65, mayonnaise: 22, pickles: 13 }

- id: honey-mustard
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Honey mustard, honey mustard dressing, honey mustard sauce, honey mustard dip, Chick-fil-A sauce]
    fr: [Sauce moutarde au miel]
    es: [Salsa de mostaza y miel]
    de: [Honig-Senf-Sauce, Honig-Senf-Dressing]
    zh-Hans: [蜂蜜芥末酱]
    zh-Hant: [蜂蜜芥末醬]
  servings: { tablespoon: 15, packet: 28 }
  fructoseFlag: true
  recipe:
    origin: fndds
    reference: '75506100'
    ingredients: { vinegar: 32, mustard: 24, sugar: 24, vegetable-oil: 16, egg: 5, salt: 1 }
    yieldGrams: 100

- id: salad-dressing-sweet
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Sweet salad dressing, poppy seed dressing, Catalina dressing, raspberry vinaigrette, coleslaw dressing, sweet onion dressing]
    fr: [Vinaigrette sucrée]
    es: [Aderezo dulce]
    de: [Süßes Salatdressing]
    zh-Hans: [甜味沙拉汁]
    zh-Hant: [甜味沙拉醬]
  servings: { portion: 30, tablespoon: 15 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { vegetable-oil: 35, sugar: 25, vinegar: 20, water: 16, onion: 3, poppy-seeds: 1 }

- id: peanut-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Peanut sauce, satay sauce]
    fr: [Sauce cacahuète, sauce satay]
    es: [Salsa de cacahuete, salsa de maní]
    de: [Erdnusssauce, Satésauce]
    zh-Hans: [沙嗲酱, 花生蘸酱]
    zh-Hant: [沙嗲醬, 花生沾醬]
  servings: { portion: 48, tablespoon: 16 }
  recipe:
    origin: project
    ingredients: { peanut-butter: 40, coconut-milk: 25, water: 15, soy-sauce: 10, sugar: 10 }

- id: curry-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: common
  names:
    en: [Curry sauce, chip shop curry sauce, tikka masala sauce, korma sauce]
    fr: [Sauce curry]
    es: [Salsa de curry]
    de: [Currysauce, Currysoße]
    zh-Hans: [咖喱汁]
    zh-Hant: [咖哩醬汁]
  servings: { portion: 100, tablespoon: 16 }
  recipe:
    origin: project
    ingredients: { water: 50, onion: 20, tomato-canned: 15, cream: 5, vegetable-oil: 4, wheat-flour: 4, curry-powder: 2 }

- id: mint-sauce
  category: condiments
  mealRole: sauce
  preparation: ready
  frequency: rare
  names:
    en: [Mint sauce]
    fr: [Sauce à la menthe]
    es: [Salsa de menta]
    de: [Minzsauce]
    zh-Hans: [薄荷酱]
    zh-Hant: [薄荷醬]
  servings: { tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { vinegar: 35, mint: 25, water: 25, sugar: 15 }

- id: frosting
  category: condiments
  mealRole: sweetSpread
  preparation: ready
  frequency: common
  names:
    en: [Frosting, icing, buttercream, cream cheese frosting, chocolate frosting, vanilla frosting, brandy butter]
    fr: [Glaçage, crème au beurre]
    es: [Glaseado, betún]
    de: [Buttercreme, Zuckerguss]
    zh-Hans: [奶油糖霜]
    zh-Hant: [奶油糖霜]
  servings: { portion: 35, tablespoon: 18 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { sugar: 65, butter: 28, milk-whole: 7 }

- id: dessert-sauce
  category: condiments
  mealRole: sweetSpread
  preparation: ready
  frequency: common
  names:
    en: [Caramel sauce, butterscotch sauce, toffee sauce, caramel topping, caramel dip, ice cream topping]
    fr: [Sauce caramel]
    es: [Salsa de caramelo]
    de: [Karamellsauce]
    zh-Hans: [焦糖酱]
    zh-Hant: [焦糖醬]
  servings: { portion: 40, tablespoon: 20 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { sugar: 55, cream: 35, butter: 10 }

- id: jam-sugar-free
  category: condiments
  mealRole: sweetSpread
  preparation: ready
  frequency: rare
  names:
    en: [Sugar-free jam, sugar-free jelly, sugar-free preserves]
    fr: [Confiture sans sucre]
    es: [Mermelada sin azúcar]
    de: [Zuckerfreie Marmelade]
    zh-Hans: [无糖果酱]
    zh-Hant: [無糖果醬]
  servings: { tablespoon: 17 }
  recipe:
    origin: project
    ingredients: { strawberries: 45, water: 54, sweetener: 1 }

- id: syrup-sugar-free
  category: condiments
  mealRole: sweetSpread
  preparation: ready
  frequency: rare
  names:
    en: [Sugar-free syrup, sugar-free pancake syrup, diet syrup]
    fr: [Sirop de table sans sucre]
    es: [Sirope sin azúcar]
    de: [Zuckerfreier Sirup]
    zh-Hans: [无糖糖浆]
    zh-Hant: [無糖糖漿]
  servings: { tablespoon: 15 }
  recipe:
    origin: project
    ingredients: { water: 88, sweetener: 12 }

- id: coffee-creamer-flavored
  category: dairyAndEggs
  mealRole: cookingIngredient
  preparation: ready
  frequency: common
  names:
    en: [Flavored coffee creamer, flavored creamer, French vanilla creamer, hazelnut creamer, International Delight, Coffee mate, sweet cream creamer]
    fr: [Crème à café aromatisée]
    es: [Crema para café de sabores]
    de: [Aromatisierter Kaffeeweißer]
    zh-Hans: [风味咖啡伴侣]
    zh-Hant: [風味奶精]
  servings: { tablespoon: 15 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { water: 55, sugar: 33, vegetable-oil: 10, milk-powder: 2 }

- id: yogurt-parfait
  category: dairyAndEggs
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Yogurt parfait, parfait, yogurt with granola, fruit and yogurt parfait, yogurt with berries]
    fr: [Yaourt aux fruits et granola]
    es: [Yogur con fruta y granola]
    de: [Joghurt mit Obst und Granola]
    zh-Hans: [水果麦片酸奶杯]
    zh-Hant: [水果穀片優格杯]
  servings: { container: 150, cup: 225 }
  recipe:
    origin: fndds
    reference: '11446000'
    ingredients: { yogurt-greek: 26, yogurt-low-fat: 26, strawberries: 21, blueberries: 9, oats-dry: 7, sugar: 5, water: 4, vegetable-oil: 1, raisins: 1, almonds: 1 }
    yieldGrams: 100

- id: oatmeal-sweetened
  category: grains
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Flavored oatmeal (cooked), maple and brown sugar oatmeal, apple cinnamon oatmeal, flavored instant oatmeal, golden syrup porridge, porridge with honey, oatmeal with fruit]
    fr: [Porridge sucré]
    es: [Avena cocida endulzada]
    de: [Gesüßter Haferbrei]
    zh-Hans: [甜燕麦粥]
    zh-Hant: [甜燕麥粥]
  servings: { bowl: 240, cup: 240 }
  recipe:
    origin: project
    ingredients: { porridge: 94, sugar-brown: 6 }

- id: farina-cooked
  category: grains
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Cream of wheat, farina, Malt-O-Meal, semolina porridge]
    fr: [Bouillie de semoule]
    es: [Papilla de sémola, crema de trigo]
    de: [Grießsuppe (mit Wasser)]
    zh-Hans: [麦糊]
    zh-Hant: [小麥糊]
  servings: { bowl: 240, cup: 240 }
  recipe:
    origin: fndds
    reference: '56207016'
    ingredients: { water: 104, semolina-dry: 14 }
    yieldGrams: 100

- id: cereal-whole-wheat
  category: grains
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Whole wheat cereal, Weetabix, Weet-Bix, shredded wheat, Wheaties, Grape-Nuts, Shreddies, Wheat Chex, puffed wheat, wheat flakes, Total cereal, whole grain cereal, Kashi cereal, shredded wheat cereal]
    fr: [Céréales au blé complet]
    es: [Cereales de trigo integral]
    de: [Vollkornweizen-Cerealien]
    zh-Hans: [全麦早餐麦片]
    zh-Hant: [全麥早餐穀片]
  servings: { bowl: 45, cup: 50, piece: 19 }
  recipe:
    origin: project
    ingredients: { wheat-flour-whole: 96, sugar: 4 }

- id: cereal-bran
  category: grains
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Bran cereal, All-Bran, bran flakes, Fiber One, high fiber cereal, Bran Buds, oat bran cereal]
    fr: [Céréales au son, All-Bran]
    es: [Cereales de salvado, All-Bran]
    de: [Kleie-Cerealien]
    zh-Hans: [麦麸早餐麦片]
    zh-Hant: [麥麩穀片]
  servings: { bowl: 40, cup: 60 }
  recipe:
    origin: project
    ingredients: { bran: 65, wheat-flour-whole: 18, sugar: 17 }

- id: cereal-oat-rings
  category: grains
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Toasted oat cereal, Cheerios, Cheerios cereal, oat cereal, Multigrain Cheerios]
    fr: [Anneaux d’avoine grillés]
    es: [Aros de avena]
    de: [Haferringe]
    zh-Hans: [燕麦圈]
    zh-Hant: [燕麥圈]
  servings: { bowl: 39, cup: 28 }
  recipe:
    origin: project
    ingredients: { oats-dry: 88, cornstarch: 7, sugar: 4, salt: 1 }

- id: toaster-pastry
  category: bakery
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Toaster pastry, Pop-Tart, Toaster Strudel]
    fr: [Pop-Tart]
    es: [Pop-Tart]
    de: [Pop-Tart]
    zh-Hans: [果酱夹心吐司饼]
    zh-Hant: [果醬夾心吐司餅]
  servings: { piece: 50, packet: 100 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { wheat-flour: 42, sugar: 22, jam: 20, vegetable-oil: 10, water: 6 }

- id: muffin-bran
  category: bakery
  mealRole: breakfast
  preparation: ready
  frequency: rare
  names:
    en: [Bran muffin, oat bran muffin, raisin bran muffin]
    fr: [Muffin au son]
    es: [Muffin de salvado]
    de: [Kleiemuffin]
    zh-Hans: [麦麸松饼]
    zh-Hant: [麥麩瑪芬]
  servings: { piece: 113 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { wheat-flour: 22, bran: 14, sugar: 22, buttermilk: 25, egg: 9, vegetable-oil: 9, raisins: 9 }
    yieldGrams: 100

- id: bread-gluten-free
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: common
  names:
    en: [Gluten-free bread, gluten-free toast]
    fr: [Pain sans gluten]
    es: [Pan sin gluten]
    de: [Glutenfreies Brot]
    zh-Hans: [无麸质面包]
    zh-Hant: [無麩質麵包]
  servings: { slice: 32 }
  recipe:
    origin: project
    ingredients: { rice-flour: 30, tapioca-dry: 15, potato-starch: 10, water: 45, vegetable-oil: 5, egg-white: 4, yeast-dry: 1 }
    yieldGrams: 100

- id: bannock
  category: bakery
  mealRole: staple
  preparation: ready
  frequency: rare
  names:
    en: [Bannock, fry bread, damper]
    fr: [Banique]
    es: [Pan bannock]
    de: [Bannock]
    zh-Hans: [班诺克面饼]
    zh-Hant: [班諾克麵餅]
  servings: { piece: 70 }
  recipe:
    origin: project
    ingredients: { wheat-flour: 60, water: 38, lard: 9, baking-powder: 2 }
    yieldGrams: 100

- id: snack-mix
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Snack mix, Chex Mix, party mix, Gardetto's, Bits and Bites]
    fr: [Mélange de biscuits apéritifs]
    es: [Mezcla de aperitivos salados]
    de: [Knabbermischung]
    zh-Hans: [什锦咸味零食]
    zh-Hant: [綜合鹹餅乾]
  servings: { portion: 30, cup: 50 }
  recipe:
    origin: project
    ingredients: { cornflakes: 30, cereal-whole-wheat: 20, pretzels-hard: 22, crackers: 12, peanuts: 8, vegetable-oil: 8 }

- id: bombay-mix
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Bombay mix, chevda, bhujia]
    fr: [Mélange apéritif indien]
    es: [Mezcla Bombay]
    de: [Bombay-Mix]
    zh-Hans: [印度香辣什锦脆]
    zh-Hant: [印度香辣什錦脆]
  servings: { portion: 30, handful: 30 }
  recipe:
    origin: project
    ingredients: { chickpea-flour: 40, vegetable-oil: 22, peanuts: 20, lentils-dry: 15, curry-powder: 3 }

- id: poppadom
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Poppadom, papadum, papad]
    fr: [Papadum]
    es: [Papadum]
    de: [Papadam]
    zh-Hans: [印度薄脆饼]
    zh-Hant: [印度薄脆餅]
  servings: { piece: 12 }
  recipe:
    origin: project
    ingredients: { mung-beans-dry: 70, vegetable-oil: 28, salt: 2 }

- id: sandwich-crackers
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Peanut butter crackers, sandwich crackers, peanut butter sandwich crackers, Ritz Bits, Nabs]
    fr: [Crackers au beurre de cacahuète]
    es: [Galletas saladas con crema de cacahuete]
    de: [Cracker mit Erdnussbutter]
    zh-Hans: [花生酱夹心饼干]
    zh-Hant: [花生醬夾心餅乾]
  servings: { packet: 39, piece: 7 }
  recipe:
    origin: project
    ingredients: { crackers: 70, peanut-butter: 25, sugar: 5 }

- id: corn-nuts
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Corn nuts, toasted corn]
    fr: [Maïs grillé salé]
    es: [Maíz tostado, kikos]
    de: [Gerösteter Mais]
    zh-Hans: [香脆玉米粒]
    zh-Hant: [香脆玉米粒]
  servings: { portion: 28 }
  recipe:
    origin: project
    ingredients: { cornmeal: 85, vegetable-oil: 14, salt: 1 }

- id: nuts-candied
  category: nuts
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Candied nuts, honey roasted peanuts, honey roasted nuts, honey roasted cashews, honey roasted almonds, candied pecans, glazed walnuts]
    fr: [Cacahuètes caramélisées, chouchous]
    es: [Frutos secos garrapiñados]
    de: [Gebrannte Nüsse]
    zh-Hans: [糖衣坚果, 琥珀花生]
    zh-Hant: [蜜汁堅果]
  servings: { handful: 28 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { peanuts: 70, sugar: 25, honey: 5 }

- id: chocolate-nuts
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Chocolate-covered nuts, chocolate-covered almonds, chocolate-covered peanuts, peanut M&M's, nut clusters, Goobers, chocolate with nuts, chocolate with almonds, fruit and nut chocolate, Mr. Goodbar]
    fr: [Cacahuètes enrobées de chocolat]
    es: [Frutos secos con chocolate]
    de: [Schokonüsse]
    zh-Hans: [巧克力坚果]
    zh-Hant: [巧克力堅果]
  servings: { portion: 40, handful: 30 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { chocolate: 55, peanuts: 35, sugar: 10 }

- id: chocolate-raisins
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Chocolate-covered raisins, Raisinets, yogurt-covered raisins, chocolate-covered fruit]
    fr: [Raisins secs au chocolat]
    es: [Pasas con chocolate]
    de: [Schokorosinen]
    zh-Hans: [巧克力葡萄干]
    zh-Hant: [巧克力葡萄乾]
  servings: { portion: 40, handful: 30 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { chocolate: 55, raisins: 45 }

- id: chocolate-pretzels
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Chocolate-covered pretzels, yogurt-covered pretzels]
    fr: [Bretzels au chocolat]
    es: [Pretzels con chocolate]
    de: [Schokobrezeln]
    zh-Hans: [巧克力椒盐脆饼]
    zh-Hant: [巧克力蝴蝶餅]
  servings: { portion: 30 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { chocolate: 55, pretzels-hard: 45 }

- id: chocolate-coconut-bar
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Chocolate coconut bar, Bounty, Almond Joy, Mounds, Cherry Ripe]
    fr: [Barre chocolat-coco, Bounty]
    es: [Barrita de chocolate y coco]
    de: [Kokosriegel, Bounty]
    zh-Hans: [椰蓉巧克力棒]
    zh-Hant: [椰子巧克力棒]
  servings: { bar: 50 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { chocolate: 35, sugar: 25, coconut-dried: 22, syrup: 18 }

- id: chocolate-mint
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Chocolate mints, peppermint patty, York Peppermint Pattie, After Eight, Junior Mints, Andes mints]
    fr: [Chocolats à la menthe]
    es: [Chocolatinas de menta]
    de: [Schoko-Minz-Täfelchen]
    zh-Hans: [薄荷夹心巧克力]
    zh-Hant: [薄荷夾心巧克力]
  servings: { portion: 40, piece: 14 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { sugar: 55, chocolate: 28, syrup: 17 }

- id: candy-sugar-free
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Sugar-free candy, sugar-free sweets, sugar-free mints, sugar-free hard candy, sugar-free cough drops]
    fr: [Bonbon sans sucre]
    es: [Caramelo sin azúcar]
    de: [Zuckerfreies Bonbon]
    zh-Hans: [无糖糖果]
    zh-Hant: [無糖糖果]
  servings: { piece: 4 }
  recipe:
    origin: project
    ingredients: { sweetener: 98, water: 2 }

- id: smore
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [S'mores, smores, MoonPie, Wagon Wheel, Mallomars, Tunnock's teacake]
    fr: [S’more]
    es: [S’more]
    de: [S’more]
    zh-Hans: [棉花糖巧克力夹心饼]
    zh-Hant: [棉花糖巧克力夾心餅]
  servings: { piece: 45 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { graham-crackers: 15, chocolate: 22, marshmallow: 8 }

- id: caramel-apple
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Caramel apple, candy apple, toffee apple]
    fr: [Pomme d’amour]
    es: [Manzana de caramelo]
    de: [Kandierter Apfel, Liebesapfel]
    zh-Hans: [焦糖苹果]
    zh-Hant: [焦糖蘋果]
  servings: { piece: 190 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { apple: 150, toffee: 40 }

- id: fig-bar
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Fig bar, Fig Newton, fig roll, fig cookie, date square, Garibaldi biscuit]
    fr: [Biscuit à la figue]
    es: [Galleta de higo]
    de: [Feigenkeks]
    zh-Hans: [无花果夹心饼干]
    zh-Hant: [無花果夾心餅乾]
  servings: { portion: 31, piece: 16 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { wheat-flour: 32, fig-dried: 28, sugar: 20, syrup: 12, vegetable-oil: 8 }

- id: macaroon-coconut
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Coconut macaroon, macaroon, coconut cookie, Samoas]
    fr: [Rocher coco]
    es: [Galleta de coco]
    de: [Kokosmakrone]
    zh-Hans: [椰丝球]
    zh-Hant: [椰絲球]
  servings: { piece: 24 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { coconut-dried: 40, sugar: 42, egg-white: 18 }

- id: caramel-shortbread
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: common
  names:
    en: [Millionaire's shortbread, caramel slice, caramel shortbread, rocky road, chocolate tiffin]
    fr: [Sablé caramel-chocolat]
    es: [Galleta de caramelo y chocolate]
    de: [Karamellschnitte]
    zh-Hans: [焦糖巧克力酥饼]
    zh-Hant: [焦糖巧克力酥餅]
  servings: { piece: 55 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { shortbread: 42, toffee: 38, chocolate: 20 }

- id: butter-tart
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Butter tart, chess pie, shoofly pie, buttermilk pie]
    fr: [Tartelette au beurre]
    es: [Tartaleta de mantequilla]
    de: [Buttertörtchen]
    zh-Hans: [加拿大黄油挞]
    zh-Hant: [加拿大奶油塔]
  servings: { piece: 65 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { shortcrust-pastry: 40, sugar-brown: 25, syrup: 13, egg: 11, butter: 11 }

- id: nanaimo-bar
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Nanaimo bar]
    fr: [Barre Nanaimo]
    es: [Barra de Nanaimo]
    de: [Nanaimo-Schnitte]
    zh-Hans: [纳奈莫条]
    zh-Hant: [納奈莫條]
  servings: { piece: 55 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { sugar: 32, butter: 23, graham-crackers: 15, chocolate: 13, coconut-dried: 8, almonds: 4, egg: 3, cocoa-powder: 2 }

- id: lamington
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Lamington]
    fr: [Lamington]
    es: [Lamington]
    de: [Lamington]
    zh-Hans: [拉明顿蛋糕]
    zh-Hant: [林明頓蛋糕]
  servings: { piece: 60 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { sponge-cake: 58, sugar: 22, coconut-dried: 10, milk-whole: 7, cocoa-powder: 3 }

- id: banoffee-pie
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Banoffee pie]
    fr: [Banoffee]
    es: [Tarta banoffee]
    de: [Banoffee Pie]
    zh-Hans: [香蕉太妃派]
    zh-Hant: [香蕉太妃派]
  servings: { slice: 120 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { dulce-de-leche: 32, banana: 24, biscuit-plain: 20, cream: 16, butter: 8 }

- id: eccles-cake
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Eccles cake, Chorley cake]
    fr: [Eccles cake]
    es: [Pastel de Eccles]
    de: [Eccles Cake]
    zh-Hans: [葡萄干酥饼]
    zh-Hant: [葡萄乾酥餅]
  servings: { piece: 50 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { puff-pastry: 48, raisins: 32, sugar: 14, butter: 6 }

- id: chocolate-cream-pie
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Chocolate cream pie, chocolate pie, French silk pie, Mississippi mud pie]
    fr: [Tarte à la crème au chocolat]
    es: [Pay de chocolate]
    de: [Schokocreme-Pie]
    zh-Hans: [巧克力奶油派]
    zh-Hant: [巧克力鮮奶油派]
  servings: { slice: 125 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { chocolate-pudding: 55, shortcrust-pastry: 20, whipped-cream: 12, chocolate: 7, sugar: 6 }

- id: peach-pie
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Peach pie, fruit pie, rhubarb pie, strawberry rhubarb pie, apricot pie]
    fr: [Tourte aux pêches]
    es: [Pay de durazno]
    de: [Pfirsich-Pie]
    zh-Hans: [桃子派]
    zh-Hant: [蜜桃派]
  servings: { slice: 150 }
  recipe:
    origin: project
    ingredients: { peach: 55, shortcrust-pastry: 32, sugar: 11, cornstarch: 2 }

- id: ice-cream-cake
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Ice cream cake, baked Alaska, Arctic roll, Viennetta, ice cream pie]
    fr: [Gâteau glacé]
    es: [Tarta helada, pastel helado]
    de: [Eistorte]
    zh-Hans: [冰淇淋蛋糕]
    zh-Hant: [冰淇淋蛋糕, 雪糕蛋糕]
  servings: { slice: 110 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { ice-cream: 70, chocolate-cake: 20, fudge: 10 }

- id: ice-cream-non-dairy
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Dairy-free ice cream, vegan ice cream, non-dairy frozen dessert, soy ice cream, coconut milk ice cream]
    fr: [Glace végétale]
    es: [Helado vegano]
    de: [Veganes Eis]
    zh-Hans: [植物基冰淇淋]
    zh-Hant: [純素冰淇淋]
  servings: { scoop: 70, cup: 140 }
  recipe:
    origin: project
    ingredients: { soy-milk: 45, coconut-milk: 35, sugar: 20 }

- id: ambrosia-salad
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Ambrosia salad, Watergate salad, Jell-O salad]
    fr: [Salade ambroisie]
    es: [Ensalada de bombones]
    de: [Ambrosia-Salat]
    zh-Hans: [棉花糖水果沙拉]
    zh-Hant: [棉花糖水果沙拉]
  servings: { portion: 100, cup: 193 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { mandarin: 25, pineapple-canned: 28, whipped-cream: 22, marshmallow: 18, coconut-dried: 7 }

- id: bananas-foster
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Bananas Foster]
    fr: [Bananes Foster]
    es: [Plátanos Foster]
    de: [Bananas Foster]
    zh-Hans: [焦糖香蕉配冰淇淋]
    zh-Hant: [焦糖香蕉佐冰淇淋]
  servings: { portion: 190 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { banana: 90, ice-cream: 60, sugar-brown: 28, butter: 12 }

- id: beef-vegetable-soup
  category: soups
  cuisine: american
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Vegetable beef soup, beef soup, beef barley soup, hamburger soup, taco soup]
    fr: [Soupe bœuf et légumes]
    es: [Sopa de res con verduras]
    de: [Rindfleisch-Gemüse-Suppe]
    zh-Hans: [蔬菜牛肉汤]
    zh-Hant: [蔬菜牛肉湯]
  servings: { bowl: 350, cup: 245, can: 525 }
  recipe:
    origin: project
    ingredients: { beef-broth: 55, beef-cooked: 9, tomato-canned: 10, potato-boiled: 8, carrot: 7, barley-cooked: 6, onion: 5 }

- id: wedding-soup
  category: soups
  cuisine: american
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Italian wedding soup, meatball soup]
    fr: [Soupe de mariage italienne]
    es: [Sopa de boda italiana]
    de: [Italienische Hochzeitssuppe]
    zh-Hans: [意式肉丸汤]
    zh-Hant: [義式肉丸湯]
  servings: { bowl: 350, cup: 245, can: 525 }
  recipe:
    origin: fndds
    reference: '28315160'
    ingredients: { chicken-broth: 50, spinach: 18, pasta-cooked: 15, beef-ground-cooked: 8, onion: 6, celery: 3, carrot: 3, breadcrumbs: 2 }
    yieldGrams: 100

- id: potato-soup-cream
  category: soups
  cuisine: american
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Cream of potato soup, potato soup, baked potato soup, potato chowder]
    fr: [Crème de pommes de terre]
    es: [Crema de patata, crema de papa]
    de: [Kartoffelcremesuppe]
    zh-Hans: [奶油土豆汤]
    zh-Hant: [馬鈴薯濃湯]
  servings: { bowl: 350, cup: 255, can: 525 }
  recipe:
    origin: fndds
    reference: '71801000'
    ingredients: { chicken-broth: 35, potato: 42, cream: 12, onion: 6, wheat-flour: 3, celery: 3, carrot: 3, salt: 1 }
    yieldGrams: 100

- id: bean-ham-soup
  category: soups
  cuisine: american
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Ham and bean soup, navy bean soup, bean with bacon soup, white bean soup, bean soup, ham and beans]
    fr: [Soupe de haricots au jambon]
    es: [Sopa de alubias con jamón]
    de: [Bohnensuppe mit Schinken]
    zh-Hans: [火腿白豆汤]
    zh-Hant: [火腿白豆湯]
  servings: { bowl: 350, cup: 255 }
  recipe:
    origin: project
    ingredients: { pork-broth: 42, white-beans-cooked: 35, ham: 9, onion: 6, carrot: 4, celery: 4 }

- id: chili-vegetarian
  category: soups
  cuisine: american
  mealRole: soup
  preparation: cooked
  frequency: common
  names:
    en: [Vegetarian chili, bean chili, veggie chilli, chili sin carne]
    fr: [Chili sin carne]
    es: [Chili vegetariano]
    de: [Chili sin Carne]
    zh-Hans: [素辣豆酱炖菜]
    zh-Hant: [素食辣豆湯]
  servings: { bowl: 350, cup: 255 }
  recipe:
    origin: project
    ingredients: { kidney-beans-canned: 25, pinto-beans-cooked: 20, tomato-canned: 35, onion: 8, bell-pepper-green: 6, sweet-corn: 5, chili-powder: 1 }

- id: chili-white
  category: soups
  cuisine: american
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [White chicken chili, chicken chili]
    fr: [Chili blanc au poulet]
    es: [Chili blanco de pollo]
    de: [Weißes Hähnchen-Chili]
    zh-Hans: [白豆辣炖鸡]
    zh-Hant: [白豆辣燉雞]
  servings: { bowl: 350, cup: 255 }
  recipe:
    origin: fndds
    reference: '27141510'
    ingredients: { chicken-broth: 33, white-beans-cooked: 33, chicken-cooked: 24, onion: 6, bell-pepper-green: 5, salt: 1 }
    yieldGrams: 100

- id: gumbo-chicken
  category: soups
  cuisine: american
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken and sausage gumbo, chicken gumbo]
    fr: [Gombo poulet-saucisse]
    es: [Gumbo de pollo y salchicha]
    de: [Gumbo mit Huhn und Wurst]
    zh-Hans: [鸡肉香肠秋葵汤]
    zh-Hant: [雞肉香腸秋葵湯]
  servings: { bowl: 350, cup: 244 }
  recipe:
    origin: project
    ingredients: { chicken-broth: 50, chicken-cooked: 14, smoked-sausage: 10, okra: 8, onion: 7, bell-pepper-green: 4, wheat-flour: 4, vegetable-oil: 3 }

- id: brunswick-stew
  category: soups
  cuisine: american
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Brunswick stew, burgoo]
    fr: [Ragoût Brunswick]
    es: [Estofado Brunswick]
    de: [Brunswick-Eintopf]
    zh-Hans: [布伦瑞克炖肉]
    zh-Hant: [布倫瑞克燉肉]
  servings: { bowl: 350, cup: 250 }
  recipe:
    origin: project
    ingredients: { chicken-broth: 28, tomato-canned: 22, chicken-cooked: 15, pulled-pork: 12, lima-beans-cooked: 9, sweet-corn: 9, onion: 5 }

- id: crab-soup
  category: soups
  cuisine: american
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Cream of crab soup, she-crab soup, crab soup, crab bisque]
    fr: [Velouté de crabe]
    es: [Crema de cangrejo]
    de: [Krebscremesuppe]
    zh-Hans: [奶油蟹肉汤]
    zh-Hant: [蟹肉濃湯]
  servings: { bowl: 300, cup: 245 }
  recipe:
    origin: project
    ingredients: { milk-whole: 40, fish-broth: 25, crab-cooked: 18, cream: 10, butter: 4, wheat-flour: 3 }

- id: scotch-broth
  category: soups
  cuisine: british
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Scotch broth]
    fr: [Soupe écossaise à l’orge]
    es: [Caldo escocés]
    de: [Schottische Graupensuppe]
    zh-Hans: [苏格兰羊肉大麦汤]
    zh-Hant: [蘇格蘭羊肉大麥湯]
  servings: { bowl: 350, cup: 245 }
  recipe:
    origin: project
    ingredients: { beef-broth: 58, barley-cooked: 12, lamb-cooked: 8, carrot: 7, rutabaga: 6, split-peas-cooked: 5, leek: 4 }

- id: fish-chowder
  category: soups
  cuisine: british
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Fish chowder, Cullen skink, seafood chowder, salmon chowder]
    fr: [Chaudrée de poisson]
    es: [Crema de pescado con patata]
    de: [Fischcremesuppe]
    zh-Hans: [奶油鱼汤]
    zh-Hant: [鮮魚巧達湯]
  servings: { bowl: 350, cup: 245 }
  recipe:
    origin: project
    ingredients: { milk-whole: 35, fish-broth: 18, haddock-smoked: 20, potato-boiled: 20, onion: 5, butter: 2 }

- id: mulligatawny
  category: soups
  cuisine: british
  mealRole: soup
  preparation: cooked
  frequency: rare
  names:
    en: [Mulligatawny soup]
    fr: [Soupe mulligatawny]
    es: [Sopa mulligatawny]
    de: [Mulligatawny-Suppe]
    zh-Hans: [英式咖喱鸡汤]
    zh-Hant: [英式咖哩雞湯]
  servings: { bowl: 350, cup: 245 }
  recipe:
    origin: project
    ingredients: { chicken-broth: 58, chicken-cooked: 10, lentils-cooked: 10, rice-white-cooked: 6, onion: 5, carrot: 5, coconut-milk: 5, curry-powder: 1 }

- id: chicken-salad-sandwich
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Chicken salad sandwich, chicken mayo sandwich, coronation chicken sandwich, chicken and sweetcorn sandwich]
    fr: [Sandwich poulet-mayonnaise]
    es: [Sándwich de ensalada de pollo]
    de: [Geflügelsalat-Sandwich]
    zh-Hans: [鸡肉沙拉三明治]
    zh-Hant: [雞肉沙拉三明治]
  servings: { piece: 180, large: 270 }
  recipe:
    origin: fndds
    reference: '27540120'
    ingredients: { bread-white: 33, chicken-cooked: 34, celery: 15, mayonnaise: 14, pickles: 4 }

- id: bologna-sandwich
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Bologna sandwich, baloney sandwich, bologna and cheese sandwich, Spam sandwich]
    fr: [Sandwich à la mortadelle]
    es: [Sándwich de mortadela]
    de: [Mortadella-Sandwich]
    zh-Hans: [博洛尼亚香肠三明治]
    zh-Hant: [波隆那香腸三明治]
  servings: { piece: 115, large: 175 }
  recipe:
    origin: fndds
    reference: '27560130'
    ingredients: { bread-white: 52, mortadella: 48 }

- id: meatball-sandwich
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Meatball sub, meatball sandwich, meatball marinara, meatloaf sandwich]
    fr: [Sandwich aux boulettes]
    es: [Bocadillo de albóndigas]
    de: [Hackbällchen-Sandwich]
    zh-Hans: [肉丸三明治]
    zh-Hant: [肉丸潛艇堡]
  servings: { piece: 180, large: 270 }
  recipe:
    origin: project
    ingredients: { bread-roll: 33, tomato-sauce: 25, meatballs: 33, provolone: 9 }

- id: chicken-sandwich-grilled
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Grilled chicken sandwich, grilled chicken burger, chicken breast sandwich, chicken panini, chicken sub]
    fr: [Sandwich au poulet grillé]
    es: [Sándwich de pollo a la plancha]
    de: [Sandwich mit Grillhähnchen]
    zh-Hans: [烤鸡胸三明治]
    zh-Hant: [烤雞胸三明治]
  servings: { piece: 190 }
  recipe:
    origin: project
    ingredients: { chicken-breast-cooked: 95, burger-bun: 60, tomato: 15, lettuce: 10, mayonnaise: 10 }

- id: po-boy
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Po' boy (shrimp), poboy, shrimp po' boy]
    fr: [Po’ boy aux crevettes]
    es: [Po’ boy de camarones]
    de: [Po’ Boy mit Garnelen]
    zh-Hans: [炸虾三明治]
    zh-Hant: [炸蝦三明治]
  servings: { piece: 300 }
  recipe:
    origin: project
    ingredients: { baguette: 110, fried-shrimp: 130, tomato: 25, lettuce: 15, mayonnaise: 20 }

- id: bagel-cream-cheese
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Bagel with cream cheese]
    fr: [Bagel au fromage frais]
    es: [Bagel con queso crema]
    de: [Bagel mit Frischkäse]
    zh-Hans: [奶油奶酪贝果]
    zh-Hant: [奶油乳酪貝果]
  servings: { piece: 135 }
  recipe:
    origin: project
    ingredients: { bagel: 105, cream-cheese: 30 }

- id: bagel-lox
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Smoked salmon bagel, lox bagel, bagel and lox, smoked salmon sandwich, salmon sandwich]
    fr: [Bagel au saumon fumé]
    es: [Bagel de salmón ahumado]
    de: [Lachsbagel]
    zh-Hans: [烟熏三文鱼贝果]
    zh-Hant: [燻鮭魚貝果]
  servings: { piece: 195 }
  recipe:
    origin: project
    ingredients: { bagel: 105, salmon-smoked: 60, cream-cheese: 30 }

- id: vegetable-sandwich
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: ready
  frequency: common
  names:
    en: [Vegetable sandwich, veggie sandwich, cucumber sandwich, tomato sandwich, veggie sub, salad sandwich]
    fr: [Sandwich aux crudités]
    es: [Sándwich de verduras]
    de: [Gemüsesandwich]
    zh-Hans: [蔬菜三明治]
    zh-Hant: [蔬菜三明治]
  servings: { piece: 160 }
  recipe:
    origin: project
    ingredients: { bread-white: 60, cucumber: 35, tomato: 35, lettuce: 15, mayonnaise: 15 }

- id: prawn-sandwich
  category: dishes
  cuisine: british
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Prawn sandwich, prawn mayo sandwich, shrimp salad sandwich, crab sandwich]
    fr: [Sandwich aux crevettes]
    es: [Sándwich de gambas]
    de: [Garnelensandwich]
    zh-Hans: [鲜虾三明治]
    zh-Hant: [鮮蝦三明治]
  servings: { piece: 170 }
  recipe:
    origin: project
    ingredients: { bread-white: 75, shrimp-cooked: 65, mayonnaise: 30 }

- id: chip-butty
  category: dishes
  cuisine: british
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Chip butty, chip sandwich, crisp sandwich]
    fr: [Sandwich aux frites]
    es: [Bocadillo de patatas fritas]
    de: [Pommes-Sandwich]
    zh-Hans: [薯条三明治]
    zh-Hant: [薯條三明治]
  servings: { piece: 190 }
  recipe:
    origin: project
    ingredients: { bread-roll: 70, french-fries: 110, butter: 10 }

- id: yeast-extract-toast
  category: dishes
  cuisine: british
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Toast with yeast extract, Marmite on toast, Vegemite toast, Vegemite sandwich, Marmite sandwich]
    fr: [Toast à la Marmite]
    es: [Tostada con Marmite]
    de: [Toast mit Marmite]
    zh-Hans: [酵母酱吐司]
    zh-Hant: [酵母醬吐司]
  servings: { slice: 41 }
  recipe:
    origin: project
    ingredients: { bread-white: 30, butter: 6, yeast-extract: 5 }

- id: pizza-pocket
  category: fastFood
  cuisine: american
  mealRole: handheld
  preparation: cooked
  frequency: common
  names:
    en: [Pizza pocket, Hot Pocket, pizza rolls, Bagel Bites, pizza bagel, Pizza Pops]
    fr: [Chausson pizza]
    es: [Empanadilla de pizza]
    de: [Pizzatasche]
    zh-Hans: [披萨口袋饼]
    zh-Hant: [披薩口袋餅]
  servings: { piece: 127 }
  recipe:
    origin: project
    ingredients: { pizza-dough: 52, tomato-sauce: 18, mozzarella: 17, pepperoni: 13 }

- id: chili-cheese-fries
  category: fastFood
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chili cheese fries, chili fries, loaded fries, dirty fries]
    fr: [Frites au chili et fromage]
    es: [Patatas fritas con chili y queso]
    de: [Chili-Cheese-Pommes]
    zh-Hans: [辣肉酱芝士薯条]
    zh-Hant: [辣肉醬起司薯條]
  servings: { portion: 300 }
  recipe:
    origin: project
    ingredients: { french-fries: 55, chili-con-carne: 32, cheese-processed: 13 }

- id: broccoli-cauliflower-mix
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: ["Broccoli, cauliflower and carrots", California blend vegetables, broccoli and cauliflower, Normandy blend, vegetable medley, winter blend vegetables, broccoli and carrots, broccoli cauliflower blend]
    fr: ["Brocoli, chou-fleur et carottes"]
    es: ["Brócoli, coliflor y zanahoria"]
    de: [Kaisergemüse]
    zh-Hans: [西兰花菜花胡萝卜]
    zh-Hant: [雙色花椰菜胡蘿蔔]
  servings: { portion: 90, cup: 160 }
  recipe:
    origin: project
    ingredients: { broccoli-cooked: 40, cauliflower: 33, carrot: 27 }

- id: succotash
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Succotash, corn and lima beans]
    fr: [Succotash]
    es: [Succotash]
    de: [Succotash]
    zh-Hans: [玉米煮利马豆]
    zh-Hant: [玉米燉皇帝豆]
  servings: { portion: 95, cup: 190 }
  recipe:
    origin: project
    ingredients: { sweet-corn: 55, lima-beans-cooked: 42, butter: 3 }

- id: creamed-corn
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Creamed corn, cream-style corn, corn pudding, corn casserole]
    fr: [Maïs en crème]
    es: [Maíz a la crema]
    de: [Rahmmais]
    zh-Hans: [奶油玉米]
    zh-Hant: [玉米醬]
  servings: { halfCup: 125, cup: 250 }
  recipe:
    origin: project
    ingredients: { sweet-corn: 70, milk-whole: 24, sugar: 4, cornstarch: 2 }

- id: carrots-glazed
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Glazed carrots, honey roasted carrots, candied carrots]
    fr: [Carottes glacées]
    es: [Zanahorias glaseadas]
    de: [Glasierte Möhren]
    zh-Hans: [蜜汁胡萝卜]
    zh-Hant: [蜜汁紅蘿蔔]
  servings: { portion: 80, cup: 160 }
  recipe:
    origin: fndds
    reference: '73102241'
    ingredients: { carrot: 92, sugar-brown: 8, butter: 3 }
    yieldGrams: 100

- id: greens-southern
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Southern greens with pork, collard greens with ham hock, collard greens with bacon]
    fr: [Chou cavalier au porc]
    es: [Berza con cerdo]
    de: [Blattkohl mit Schweinefleisch]
    zh-Hans: [猪肉炖羽衣甘蓝]
    zh-Hant: [豬肉燉羽衣甘藍]
  servings: { portion: 130, cup: 170 }
  recipe:
    origin: project
    ingredients: { collards: 72, pork-broth: 17, pork-hock-cooked: 7, onion: 4 }

- id: okra-fried
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Fried okra]
    fr: [Gombos frits]
    es: [Okra frita]
    de: [Frittierte Okra]
    zh-Hans: [炸秋葵]
    zh-Hant: [炸秋葵]
  servings: { cup: 90, piece: 8 }
  recipe:
    origin: fndds
    reference: '75414500'
    ingredients: { okra: 38, wheat-flour: 22, water: 21, vegetable-oil: 12, breadcrumbs: 4, egg: 3, salt: 1 }
    yieldGrams: 100

- id: green-tomatoes-fried
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: cooked
  frequency: rare
  names:
    en: [Fried green tomatoes]
    fr: [Beignets de tomates vertes]
    es: [Tomates verdes fritos]
    de: [Frittierte grüne Tomaten]
    zh-Hans: [炸青番茄]
    zh-Hant: [炸綠番茄]
  servings: { portion: 105, slice: 35 }
  recipe:
    origin: fndds
    reference: '74205010'
    ingredients: { tomato: 47, wheat-flour: 22, water: 21, vegetable-oil: 12, breadcrumbs: 4, egg: 3, salt: 1 }
    yieldGrams: 100

- id: sweet-potato-casserole
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: cooked
  frequency: common
  names:
    en: [Sweet potato casserole, candied yams, candied sweet potatoes]
    fr: [Gratin sucré de patates douces]
    es: [Cazuela dulce de batata]
    de: [Süßkartoffelauflauf]
    zh-Hans: [美式焗红薯]
    zh-Hant: [美式焗地瓜]
  servings: { portion: 125, cup: 250 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { sweet-potato-baked: 72, sugar-brown: 14, butter: 6, marshmallow: 5, pecans: 3 }

- id: bean-salad
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: ready
  frequency: common
  names:
    en: [Three-bean salad, bean salad, black bean salad, chickpea salad, mixed bean salad, cowboy caviar]
    fr: [Salade aux trois haricots]
    es: [Ensalada de tres judías]
    de: [Drei-Bohnen-Salat]
    zh-Hans: [三色豆沙拉]
    zh-Hant: [三色豆沙拉]
  servings: { portion: 120, cup: 180 }
  recipe:
    origin: project
    ingredients: { green-beans: 40, kidney-beans-canned: 22, chickpeas-cooked: 15, onion: 6, vinaigrette: 12, sugar: 5 }

- id: broccoli-salad
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: ready
  frequency: rare
  names:
    en: [Broccoli salad (with bacon)]
    fr: [Salade de brocoli au bacon]
    es: [Ensalada de brócoli con beicon]
    de: [Brokkolisalat mit Speck]
    zh-Hans: [培根西兰花沙拉]
    zh-Hant: [培根花椰菜沙拉]
  servings: { cup: 154 }
  recipe:
    origin: project
    ingredients: { broccoli: 55, mayonnaise: 20, raisins: 7, onion: 6, bacon-cooked: 5, cheddar: 4, sugar: 3 }

- id: spinach-salad
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: ready
  frequency: common
  names:
    en: [Spinach salad]
    fr: [Salade d’épinards]
    es: [Ensalada de espinacas]
    de: [Spinatsalat]
    zh-Hans: [菠菜沙拉]
    zh-Hant: [菠菜沙拉]
  servings: { bowl: 120, cup: 50 }
  recipe:
    origin: project
    ingredients: { spinach: 60, tomato: 15, mushrooms: 8, onion: 5, vinaigrette: 12 }

- id: waldorf-salad
  category: dishes
  cuisine: american
  mealRole: vegetable
  preparation: ready
  frequency: rare
  names:
    en: [Waldorf salad, apple salad]
    fr: [Salade Waldorf]
    es: [Ensalada Waldorf]
    de: [Waldorfsalat]
    zh-Hans: [华尔道夫沙拉]
    zh-Hant: [華爾道夫沙拉]
  servings: { cup: 137 }
  recipe:
    origin: fndds
    reference: '63401010'
    ingredients: { apple: 57, mayonnaise: 12, grapes: 18, celery: 7, walnuts: 7 }
    yieldGrams: 100

- id: pickles-fried
  category: dishes
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fried pickles]
    fr: [Cornichons frits]
    es: [Pepinillos fritos]
    de: [Frittierte Gewürzgurken]
    zh-Hans: [炸酸黄瓜]
    zh-Hant: [炸酸黃瓜]
  servings: { portion: 100 }
  recipe:
    origin: project
    ingredients: { pickles: 55, wheat-flour: 22, buttermilk: 12, vegetable-oil: 11 }

- id: mushrooms-breaded
  category: dishes
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Breaded mushrooms, deep-fried mushrooms]
    fr: [Champignons panés]
    es: [Champiñones empanados]
    de: [Panierte Champignons]
    zh-Hans: [炸蘑菇]
    zh-Hant: [炸蘑菇]
  servings: { cup: 135, piece: 20 }
  recipe:
    origin: fndds
    reference: '75414030'
    ingredients: { mushrooms: 48, wheat-flour: 22, water: 21, vegetable-oil: 12, breadcrumbs: 4, egg: 3, salt: 1 }
    yieldGrams: 100

- id: mushrooms-stuffed
  category: dishes
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Stuffed mushrooms]
    fr: [Champignons farcis]
    es: [Champiñones rellenos]
    de: [Gefüllte Champignons]
    zh-Hans: [酿蘑菇]
    zh-Hant: [焗烤鑲蘑菇]
  servings: { portion: 100, piece: 25 }
  recipe:
    origin: fndds
    reference: '75414020'
    ingredients: { mushrooms: 87, breadcrumbs: 31, parmesan: 9, margarine: 11, pork-sausage-cooked: 7, lemon: 6, onion: 4, chives: 1 }
    yieldGrams: 100

- id: jalapeno-poppers
  category: dishes
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Jalapeño poppers, stuffed jalapeños]
    fr: [Jalapeños panés au fromage]
    es: [Jalapeños rellenos de queso]
    de: [Jalapeño-Poppers]
    zh-Hans: [炸芝士辣椒]
    zh-Hant: [炸起司墨西哥辣椒]
  servings: { portion: 100, piece: 25 }
  recipe:
    origin: fndds
    reference: '75410550'
    ingredients: { chili-pepper: 50, egg: 30, breadcrumbs: 16, cream-cheese: 13, monterey-jack: 6, vegetable-oil: 6, salsa: 2 }
    yieldGrams: 100

- id: corn-fritter
  category: dishes
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Corn fritter, sweetcorn fritter, corn nuggets]
    fr: [Beignet de maïs]
    es: [Tortita de maíz dulce]
    de: [Maispuffer]
    zh-Hans: [炸玉米饼]
    zh-Hant: [炸玉米餅]
  servings: { piece: 40 }
  recipe:
    origin: project
    ingredients: { sweet-corn: 45, wheat-flour: 22, egg: 12, milk-whole: 12, vegetable-oil: 9 }

- id: crab-rangoon
  category: dishes
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Crab Rangoon, crab puffs, cream cheese wontons]
    fr: [Wontons frits au crabe]
    es: [Wantán frito de cangrejo]
    de: [Crab Rangoon]
    zh-Hans: [炸蟹角]
    zh-Hant: [炸蟹角]
  servings: { portion: 92, piece: 23 }
  recipe:
    origin: fndds
    reference: '58111200'
    ingredients: { wheat-flour: 36, king-crab-cooked: 33, cream-cheese: 33, water: 17, egg: 7, spring-onion: 3, salt: 1, vegetable-oil: 1 }
    yieldGrams: 100

- id: oysters-rockefeller
  category: dishes
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Oysters Rockefeller]
    fr: [Huîtres Rockefeller]
    es: [Ostras Rockefeller]
    de: [Austern Rockefeller]
    zh-Hans: [洛克菲勒焗生蚝]
    zh-Hant: [洛克菲勒焗生蠔]
  servings: { portion: 180, piece: 30 }
  recipe:
    origin: fndds
    reference: '27450250'
    ingredients: { oysters-raw: 46, spinach-cooked: 40, breadcrumbs: 8, bacon-cooked: 7, onion: 6, butter: 4 }
    yieldGrams: 100

- id: clams-fried
  category: dishes
  cuisine: american
  mealRole: smallDish
  preparation: cooked
  frequency: rare
  names:
    en: [Fried clams, clam strips]
    fr: [Palourdes frites]
    es: [Almejas fritas]
    de: [Frittierte Venusmuscheln]
    zh-Hans: [炸蛤蜊]
    zh-Hant: [炸蛤蜊]
  servings: { cup: 135, piece: 15 }
  recipe:
    origin: fndds
    reference: '26303140'
    ingredients: { clams-raw: 76, wheat-flour: 13, water: 12, vegetable-oil: 12, breadcrumbs: 3, egg: 2, salt: 1 }
    yieldGrams: 100

- id: corned-beef-hash
  category: dishes
  cuisine: american
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Corned beef hash, roast beef hash]
    fr: [Hachis de corned-beef]
    es: [Picadillo de corned beef con patata]
    de: [Corned-Beef-Pfanne]
    zh-Hans: [咸牛肉炒土豆]
    zh-Hant: [鹹牛肉炒馬鈴薯]
  servings: { cup: 220 }
  recipe:
    origin: project
    ingredients: { potato-boiled: 52, pastrami: 35, onion: 9, vegetable-oil: 4 }

- id: breakfast-casserole
  category: dishes
  cuisine: american
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Breakfast casserole, egg casserole, egg bake, strata, egg bites]
    fr: [Gratin d’œufs du petit-déjeuner]
    es: [Cazuela de desayuno]
    de: [Frühstücksauflauf]
    zh-Hans: [早餐焗蛋]
    zh-Hant: [早餐焗蛋]
  servings: { cup: 164 }
  recipe:
    origin: fndds
    reference: '32105190'
    ingredients: { egg: 21, bread-white: 16, milk-low-fat: 35, ham: 9, cheddar: 7, pork-sausage-cooked: 5, bacon-cooked: 3, chicken-sausage: 3, chorizo: 2 }
    yieldGrams: 100

- id: steak-and-eggs
  category: dishes
  cuisine: american
  mealRole: breakfast
  preparation: cooked
  frequency: rare
  names:
    en: [Steak and eggs]
    fr: [Steak et œufs]
    es: [Bistec con huevos]
    de: [Steak mit Spiegelei]
    zh-Hans: [牛排配煎蛋]
    zh-Hant: [牛排佐煎蛋]
  servings: { plate: 250 }
  recipe:
    origin: project
    ingredients: { beef-steak: 140, fried-egg: 110 }

- id: sausage-and-eggs
  category: dishes
  cuisine: american
  mealRole: breakfast
  preparation: cooked
  frequency: common
  names:
    en: [Sausage and eggs, sausage omelet, breakfast skillet, breakfast bowl, meat lovers omelet]
    fr: [Œufs et saucisses]
    es: [Huevos con salchicha]
    de: [Rührei mit Würstchen]
    zh-Hans: [香肠配鸡蛋]
    zh-Hant: [香腸佐炒蛋]
  servings: { plate: 160 }
  recipe:
    origin: project
    ingredients: { scrambled-eggs: 110, pork-sausage-cooked: 50 }

- id: chicken-and-waffles
  category: dishes
  cuisine: american
  mealRole: breakfast
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken and waffles]
    fr: [Poulet frit et gaufres]
    es: [Pollo frito con gofres]
    de: [Hähnchen mit Waffeln]
    zh-Hans: [炸鸡华夫饼]
    zh-Hant: [炸雞鬆餅]
  servings: { plate: 300 }
  recipe:
    origin: project
    ingredients: { fried-chicken: 170, waffle: 110, maple-syrup: 20 }

- id: chipped-beef-creamed
  category: dishes
  cuisine: american
  mealRole: breakfast
  preparation: cooked
  frequency: rare
  names:
    en: [Creamed chipped beef, chipped beef on toast]
    fr: [Bœuf séché en sauce blanche]
    es: [Carne seca en salsa blanca]
    de: [Trockenfleisch in Rahmsauce]
    zh-Hans: [奶油干牛肉片]
    zh-Hant: [白醬乾牛肉片]
  servings: { cup: 246 }
  recipe:
    origin: fndds
    reference: '27113200'
    ingredients: { milk-low-fat: 86, bresaola: 14, margarine: 8, wheat-flour: 4 }
    yieldGrams: 100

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
  fructoseFlag: true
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

- id: general-tso-chicken
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [General Tso's chicken, orange chicken, sesame chicken, honey chicken, General Tao chicken, Chinese lemon chicken, bourbon chicken]
    fr: [Poulet du général Tao]
    es: [Pollo General Tso]
    de: [Hähnchen General Tso]
    zh-Hans: [左宗棠鸡, 陈皮鸡]
    zh-Hant: [左宗棠雞]
  servings: { portion: 250, cup: 146 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { chicken-cooked: 55, cornstarch: 10, sugar: 12, vegetable-oil: 10, soy-sauce: 5, water: 5, vinegar-rice: 3 }

- id: sweet-and-sour-chicken
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Sweet and sour chicken, chicken balls]
    fr: [Poulet aigre-doux]
    es: [Pollo agridulce]
    de: [Hähnchen süß-sauer]
    zh-Hans: [糖醋鸡块]
    zh-Hant: [糖醋雞丁, 咕嚕雞]
  servings: { portion: 250, cup: 252 }
  recipe:
    origin: project
    ingredients: { chicken-cooked: 45, sweet-chili-sauce: 22, pineapple-canned: 8, bell-pepper-green: 8, cornstarch: 9, vegetable-oil: 8 }

- id: chop-suey
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chop suey, chicken chop suey, moo goo gai pan]
    fr: [Chop suey]
    es: [Chop suey]
    de: [Chop Suey]
    zh-Hans: [炒杂碎]
    zh-Hant: [炒雜碎]
  servings: { portion: 300, cup: 220 }
  recipe:
    origin: project
    ingredients: { chicken-cooked: 22, mung-bean-sprouts: 25, celery: 12, onion: 10, mushrooms: 8, chicken-broth: 15, soy-sauce: 4, vegetable-oil: 4 }

- id: chicken-alfredo
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken Alfredo, chicken pasta, chicken fettuccine Alfredo, chicken tetrazzini, turkey tetrazzini, chicken spaghetti, chicken noodle casserole, chicken pasta bake, Cajun chicken pasta]
    fr: [Pâtes Alfredo au poulet]
    es: [Pasta Alfredo con pollo]
    de: [Nudeln Alfredo mit Hähnchen]
    zh-Hans: [奶油鸡肉意面]
    zh-Hant: [白醬雞肉義大利麵]
  servings: { plate: 380, cup: 250 }
  recipe:
    origin: project
    ingredients: { fettuccine-alfredo: 77, chicken-breast-cooked: 23 }

- id: chicken-marsala
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken Marsala, chicken in mushroom sauce, smothered chicken, chicken with gravy]
    fr: [Poulet au marsala]
    es: [Pollo al Marsala]
    de: [Hähnchen in Marsalasauce]
    zh-Hans: [玛莎拉蘑菇鸡]
    zh-Hant: [瑪莎拉蘑菇雞]
  servings: { portion: 250 }
  recipe:
    origin: project
    ingredients: { chicken-breast-cooked: 55, mushrooms-cooked: 18, chicken-broth: 12, wine-fortified: 7, butter: 5, wheat-flour: 3 }

- id: chicken-piccata
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken piccata, chicken Francese, lemon chicken]
    fr: [Piccata de poulet]
    es: [Piccata de pollo]
    de: [Hähnchen-Piccata]
    zh-Hans: [柠檬黄油鸡排]
    zh-Hant: [檸檬奶油雞排]
  servings: { portion: 200 }
  recipe:
    origin: project
    ingredients: { chicken-breast-cooked: 68, chicken-broth: 15, lemon: 6, butter: 7, wheat-flour: 4 }

- id: chicken-rice-casserole
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Chicken and rice casserole, chicken divan, chicken broccoli casserole, King Ranch chicken]
    fr: [Gratin de riz au poulet]
    es: [Cazuela de pollo y arroz gratinada]
    de: [Hähnchen-Reis-Auflauf]
    zh-Hans: [鸡肉焗饭]
    zh-Hant: [雞肉焗飯]
  servings: { portion: 300, cup: 240 }
  recipe:
    origin: project
    ingredients: { rice-white-cooked: 40, chicken-cooked: 25, cream-of-chicken-soup: 22, broccoli-cooked: 8, cheddar: 5 }

- id: beef-macaroni
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef and macaroni, Hamburger Helper, chili mac, American goulash, cheeseburger macaroni, Beefaroni, hamburger casserole]
    fr: [Macaronis à la viande hachée]
    es: [Macarrones con carne picada]
    de: [Hackfleisch-Nudel-Pfanne]
    zh-Hans: [牛肉末通心粉]
    zh-Hant: [牛絞肉通心粉]
  servings: { portion: 300, cup: 245 }
  recipe:
    origin: project
    ingredients: { pasta-cooked: 48, beef-ground-cooked: 23, tomato-sauce: 22, cheddar: 7 }

- id: tater-tot-casserole
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Tater tot casserole, hotdish]
    fr: [Gratin de bœuf aux pommes noisettes]
    es: [Cazuela de carne y bocaditos de patata]
    de: [Hack-Kroketten-Auflauf]
    zh-Hans: [薯球焗牛肉]
    zh-Hant: [薯球焗牛肉]
  servings: { portion: 280 }
  recipe:
    origin: project
    ingredients: { hash-browns: 38, beef-ground-cooked: 25, cream-of-mushroom-soup: 20, green-beans: 10, cheddar: 7 }

- id: corned-beef-cabbage
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Corned beef and cabbage, New England boiled dinner, Jiggs dinner]
    fr: [Bœuf salé au chou]
    es: [Corned beef con repollo]
    de: [Pökelrind mit Kohl]
    zh-Hans: [咸牛肉炖卷心菜]
    zh-Hant: [鹹牛肉燉高麗菜]
  servings: { plate: 400 }
  recipe:
    origin: project
    ingredients: { pastrami: 120, cabbage: 120, potato-boiled: 110, carrot: 50 }

- id: turkey-dinner
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Roast turkey dinner, Thanksgiving dinner, Christmas dinner, turkey and stuffing, roast chicken dinner]
    fr: [Dinde rôtie et garnitures]
    es: [Cena de pavo asado]
    de: [Truthahnbraten mit Beilagen]
    zh-Hans: [烤火鸡套餐]
    zh-Hant: [烤火雞套餐]
  servings: { plate: 500 }
  recipe:
    origin: project
    ingredients: { turkey-cooked: 130, mashed-potatoes: 130, bread-stuffing: 90, green-beans: 70, gravy: 60, jam: 20 }

- id: taco-salad
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Taco salad, Frito pie, walking taco]
    fr: [Salade taco]
    es: [Ensalada de taco]
    de: [Taco-Salat]
    zh-Hans: [塔可沙拉]
    zh-Hant: [塔可沙拉]
  servings: { medium: 315, small: 237 }
  recipe:
    origin: fndds
    reference: '58101930'
    ingredients: { tortilla-flour: 23, lettuce: 21, black-beans-canned: 11, tomato: 11, avocado: 8, beef-ground-cooked: 13, cheddar: 4, olives: 4, onion: 3, vegetable-oil: 2 }

- id: seafood-salad
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Seafood salad (with mayonnaise), shrimp salad, crab salad, lobster salad, prawn salad]
    fr: [Salade de fruits de mer à la mayonnaise]
    es: [Ensalada de marisco con mayonesa]
    de: [Meeresfrüchtesalat mit Mayonnaise]
    zh-Hans: [海鲜沙拉]
    zh-Hant: [海鮮沙拉]
  servings: { cup: 208 }
  recipe:
    origin: fndds
    reference: '27450080'
    ingredients: { celery: 22, mayonnaise: 20, lobster-cooked: 18, crab-cooked: 17, shrimp-cooked: 17, lemon: 6 }

- id: salmon-patty
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Salmon patty, salmon cake, salmon burger, salmon croquette, salmon loaf]
    fr: [Galette de saumon]
    es: [Hamburguesa de salmón]
    de: [Lachsfrikadelle]
    zh-Hans: [三文鱼饼]
    zh-Hant: [鮭魚餅]
  servings: { piece: 85 }
  recipe:
    origin: fndds
    reference: '27250070'
    ingredients: { salmon-raw: 68, mayonnaise: 10, egg: 10, onion: 5, breadcrumbs: 5, vegetable-oil: 5, salt: 1 }
    yieldGrams: 100

- id: catfish-fried
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Fried catfish, catfish nuggets]
    fr: [Poisson-chat frit]
    es: [Bagre frito]
    de: [Frittierter Wels]
    zh-Hans: [炸鲶鱼]
    zh-Hant: [炸鯰魚]
  servings: { fillet: 135, small: 90 }
  recipe:
    origin: fndds
    reference: '26107140'
    ingredients: { catfish-raw: 76, wheat-flour: 13, water: 12, vegetable-oil: 12, breadcrumbs: 3, egg: 2, salt: 1 }
    yieldGrams: 100

- id: seafood-boil
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Seafood boil, shrimp boil, crawfish boil, Lowcountry boil, crab boil, clambake]
    fr: [Marmite cajun de fruits de mer]
    es: [Hervido cajún de mariscos]
    de: [Cajun-Meeresfrüchtetopf]
    zh-Hans: [美式手抓海鲜]
    zh-Hant: [美式手抓海鮮]
  servings: { plate: 450 }
  recipe:
    origin: project
    ingredients: { shrimp-cooked: 130, crab-cooked: 50, smoked-sausage: 60, potato-boiled: 130, sweet-corn: 80 }

- id: surf-and-turf
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Surf and turf, steak and lobster, steak and shrimp]
    fr: [Steak et homard]
    es: [Filete con langosta]
    de: [Surf and Turf]
    zh-Hans: [海陆双拼]
    zh-Hant: [海陸大餐]
  servings: { plate: 280 }
  recipe:
    origin: project
    ingredients: { beef-steak: 170, lobster-cooked: 100, butter: 10 }

- id: lobster-thermidor
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Lobster Thermidor, lobster Newburg]
    fr: [Homard thermidor]
    es: [Langosta Thermidor]
    de: [Hummer Thermidor]
    zh-Hans: [芝士焗龙虾]
    zh-Hant: [焗烤龍蝦]
  servings: { portion: 240 }
  recipe:
    origin: project
    ingredients: { lobster-cooked: 58, white-sauce: 34, gruyere: 8 }

- id: poke-bowl
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Poke bowl, poke, tuna poke, salmon poke]
    fr: [Poke bowl]
    es: [Poke bowl]
    de: [Poke Bowl]
    zh-Hans: [波奇饭]
    zh-Hant: [夏威夷生魚飯, 波奇碗]
  servings: { bowl: 420 }
  recipe:
    origin: project
    ingredients: { rice-white-cooked: 180, tuna-raw: 115, avocado: 40, edamame: 30, cucumber: 35, soy-sauce: 15, sesame-oil: 5 }

- id: beef-wellington
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Beef Wellington]
    fr: [Bœuf Wellington]
    es: [Solomillo Wellington]
    de: [Filet Wellington]
    zh-Hans: [惠灵顿牛排]
    zh-Hant: [威靈頓牛排]
  servings: { portion: 232, slice: 116 }
  recipe:
    origin: fndds
    reference: '27214300'
    ingredients: { beef-roast: 71, wheat-flour: 13, vegetable-oil: 6, liver-pate: 5, water: 3, mushrooms: 3, onion: 1 }
    yieldGrams: 100

- id: pork-faggots
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pork faggots in gravy, savoury ducks]
    fr: [Boulettes de foie de porc à l’anglaise]
    es: [Albóndigas inglesas de hígado]
    de: [Englische Leberklöße]
    zh-Hans: [英式猪肝肉丸]
    zh-Hant: [英式豬肝肉丸]
  servings: { portion: 200, piece: 75 }
  recipe:
    origin: project
    ingredients: { pork-ground-cooked: 30, pork-liver-cooked: 20, breadcrumbs: 10, onion: 8, gravy: 32 }

- id: kedgeree
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Kedgeree]
    fr: [Kedgeree]
    es: [Kedgeree]
    de: [Kedgeree]
    zh-Hans: [英式熏鱼咖喱饭]
    zh-Hant: [英式燻魚咖哩飯]
  servings: { plate: 330 }
  recipe:
    origin: project
    ingredients: { rice-white-cooked: 52, haddock-smoked: 27, egg-boiled: 13, onion: 4, butter: 3, curry-powder: 1 }

- id: ploughmans-lunch
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Ploughman's lunch]
    fr: [Assiette du laboureur]
    es: [Almuerzo del labrador]
    de: [Ploughman’s Lunch]
    zh-Hans: [英式农夫午餐]
    zh-Hant: [英式農夫午餐]
  servings: { plate: 330 }
  recipe:
    origin: project
    ingredients: { baguette: 90, cheddar: 70, ham: 50, apple: 60, pickles: 30, lettuce: 20, butter: 10 }

- id: bubble-and-squeak
  category: dishes
  cuisine: british
  mealRole: staple
  preparation: cooked
  frequency: rare
  names:
    en: [Bubble and squeak, rumbledethumps]
    fr: [Poêlée de purée et de chou]
    es: [Salteado de puré y col]
    de: [Kartoffel-Kohl-Pfanne]
    zh-Hans: [卷心菜煎土豆泥]
    zh-Hant: [高麗菜煎薯泥]
  servings: { portion: 180 }
  recipe:
    origin: project
    ingredients: { mashed-potatoes: 62, cabbage: 20, brussels-sprouts: 13, butter: 5 }

- id: tea-with-sugar
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Tea with sugar, tea with honey, tea with milk and sugar]
    fr: [Thé avec du sucre]
    es: [Té con azúcar]
    de: [Tee mit Zucker]
    zh-Hans: [加糖红茶]
    zh-Hant: [加糖紅茶]
  servings: { cup: 240, mug: 300 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { black-tea: 232, sugar: 8 }

- id: almond-milk-sweetened
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Almond milk (sweetened), vanilla almond milk, chocolate almond milk]
    fr: [Lait d’amande (sucré)]
    es: [Leche de almendras (azucarada)]
    de: [Mandeldrink (gesüßt)]
    zh-Hans: [巴旦木奶（加糖）]
    zh-Hant: [杏仁奶（加糖）]
  servings: { cup: 244, fluidOunce: 30 }
  fructoseFlag: true
  recipe:
    origin: project
    ingredients: { almond-milk: 95, sugar: 5 }

- id: wine-alcohol-free
  category: drinks
  mealRole: socialDrink
  preparation: ready
  frequency: rare
  names:
    en: [Alcohol-free wine, non-alcoholic wine]
    fr: [Vin sans alcool]
    es: [Vino sin alcohol]
    de: [Alkoholfreier Wein]
    zh-Hans: [无醇葡萄酒]
    zh-Hant: [無酒精葡萄酒]
  servings: { glass: 150, fluidOunce: 30 }
  fructoseFlag: true
  similarFoodId: wine-red

- id: pudding-sugar-free
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sugar-free pudding, sugar-free custard]
    fr: [Crème dessert sans sucre]
    es: [Natillas sin azúcar]
    de: [Zuckerfreier Pudding]
    zh-Hans: [无糖布丁]
    zh-Hant: [無糖布丁]
  servings: { container: 106, halfCup: 130 }
  recipe:
    origin: project
    ingredients: { milk-low-fat: 94, cornstarch: 5, sweetener: 1 }

- id: gelatin-dessert-sugar-free
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Sugar-free gelatin dessert, sugar-free Jell-O, sugar-free jello]
    fr: [Gelée sans sucre]
    es: [Gelatina sin azúcar]
    de: [Zuckerfreie Götterspeise]
    zh-Hans: [无糖果冻]
    zh-Hant: [無糖果凍]
  servings: { container: 92, cup: 240 }
  recipe:
    origin: project
    ingredients: { water: 97.5, gelatin: 2, sweetener: 0.5 }

- id: summer-pudding
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Summer pudding]
    fr: [Pudding aux fruits rouges]
    es: [Pudin de verano]
    de: [Englischer Sommerpudding]
    zh-Hans: [夏日莓果布丁]
    zh-Hant: [夏日莓果布丁]
  servings: { portion: 150 }
  recipe:
    origin: project
    ingredients: { mixed-berries: 68, bread-white: 20, sugar: 12 }

- id: fruit-fool
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [Fruit fool, gooseberry fool, rhubarb fool, strawberries and cream]
    fr: [Crème fouettée aux fruits]
    es: [Nata montada con fruta]
    de: [Fruchtsahne]
    zh-Hans: [水果奶油杯]
    zh-Hant: [水果鮮奶油杯]
  servings: { portion: 130 }
  recipe:
    origin: project
    ingredients: { strawberries: 52, cream: 38, sugar: 10 }

- id: wasabi-peas
  category: snacks
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Wasabi peas]
    fr: [Pois au wasabi]
    es: [Guisantes con wasabi]
    de: [Wasabi-Erbsen]
    zh-Hans: [芥末青豆]
    zh-Hant: [芥末豌豆]
  servings: { portion: 28 }
  recipe:
    origin: project
    ingredients: { split-peas-dry: 65, wheat-flour: 15, vegetable-oil: 10, sugar: 8, wasabi: 2 }

- id: peanut-butter-toast
  category: dishes
  cuisine: american
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Peanut butter toast, peanut butter bagel]
    fr: [Tartine au beurre de cacahuète]
    es: [Tostada con crema de cacahuete]
    de: [Erdnussbuttertoast]
    zh-Hans: [花生酱吐司]
    zh-Hant: [花生醬吐司]
  servings: { slice: 46 }
  recipe:
    origin: project
    ingredients: { bread-white: 30, peanut-butter: 16 }

- id: charcuterie-board
  category: dishes
  cuisine: international
  mealRole: smallDish
  preparation: ready
  frequency: common
  names:
    en: [Meat and cheese board, charcuterie board, antipasto, antipasti, Lunchables]
    fr: [Planche mixte]
    es: [Tabla de embutidos y quesos]
    de: [Wurst-Käse-Platte]
    zh-Hans: [冷切肉奶酪拼盘]
    zh-Hant: [冷肉起司拼盤]
  servings: { portion: 140 }
  recipe:
    origin: project
    ingredients: { salami: 35, prosciutto: 30, cheddar: 40, crackers: 20, olives: 15 }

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
    de: [Brokkoli mit Käsesauce]
    zh-Hans: [芝士西兰花]
    zh-Hant: [起司花椰菜]
  servings: { portion: 120, cup: 228 }
  recipe:
    origin: project
    ingredients: { broccoli-cooked: 70, white-sauce: 20, cheddar: 10 }

- id: pizza-chicken
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Chicken pizza, BBQ chicken pizza, barbecue chicken pizza, buffalo chicken pizza]
    fr: [Pizza au poulet]
    es: [Pizza de pollo]
    de: [Hähnchenpizza]
    zh-Hans: [鸡肉披萨]
    zh-Hant: [雞肉披薩]
  servings: { portion: 240, slice: 120 }
  recipe:
    origin: project
    ingredients: { pizza-margherita: 80, chicken-cooked: 15, barbecue-sauce: 5 }

- id: fajitas-beef
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Steak fajitas, beef fajitas]
    fr: [Fajitas au bœuf]
    es: [Fajitas de res]
    de: [Rindfleisch-Fajitas]
    zh-Hans: [牛肉法士达]
    zh-Hant: [牛肉法士達]
  servings: { portion: 300 }
  recipe:
    origin: project
    ingredients: { beef-steak: 32, tortilla-flour: 30, bell-pepper-green: 20, onion: 14, vegetable-oil: 4 }

- id: quesadilla-beef
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Steak quesadilla, beef quesadilla]
    fr: [Quesadilla au bœuf]
    es: [Quesadilla de res]
    de: [Rindfleisch-Quesadilla]
    zh-Hans: [牛肉芝士薄饼]
    zh-Hant: [牛肉起司薄餅]
  servings: { piece: 200 }
  recipe:
    origin: project
    ingredients: { tortilla-flour: 42, beef-steak: 28, monterey-jack: 28, vegetable-oil: 2 }

- id: enchiladas-beef
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Beef enchiladas]
    fr: [Enchiladas au bœuf]
    es: [Enchiladas de res]
    de: [Rindfleisch-Enchiladas]
    zh-Hans: [牛肉焗玉米卷]
    zh-Hant: [牛肉焗玉米捲]
  servings: { portion: 280, piece: 140 }
  recipe:
    origin: project
    ingredients: { tomato-sauce: 35, tortilla-corn: 27, beef-ground-cooked: 24, cheddar: 14 }

- id: enchiladas-cheese
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Cheese enchiladas]
    fr: [Enchiladas au fromage]
    es: [Enchiladas de queso]
    de: [Käse-Enchiladas]
    zh-Hans: [芝士焗玉米卷]
    zh-Hant: [起司焗玉米捲]
  servings: { portion: 240, piece: 120 }
  recipe:
    origin: project
    ingredients: { tomato-sauce: 40, tortilla-corn: 30, cheddar: 26, onion: 4 }

- id: nachos-beef
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Loaded nachos, beef nachos, nachos supreme]
    fr: [Nachos au bœuf]
    es: [Nachos con carne]
    de: [Nachos mit Hackfleisch]
    zh-Hans: [牛肉芝士玉米片]
    zh-Hant: [牛肉起司玉米片]
  servings: { plate: 300 }
  recipe:
    origin: project
    ingredients: { tortilla-chips: 28, beef-ground-cooked: 20, cheese-processed: 18, refried-beans: 15, salsa: 11, sour-cream: 8 }

- id: steak-salad
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Steak salad]
    fr: [Salade au steak]
    es: [Ensalada con bistec]
    de: [Steaksalat]
    zh-Hans: [牛排沙拉]
    zh-Hant: [牛排沙拉]
  servings: { plate: 340 }
  recipe:
    origin: project
    ingredients: { beef-steak: 110, garden-salad: 185, vinaigrette: 30, blue-cheese: 15 }

- id: grain-bowl
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Grain bowl (vegetarian), Buddha bowl, quinoa bowl, veggie bowl]
    fr: [Buddha bowl]
    es: [Buddha bowl]
    de: [Buddha Bowl]
    zh-Hans: [谷物蔬菜碗]
    zh-Hant: [穀物蔬菜碗]
  servings: { bowl: 400 }
  recipe:
    origin: project
    ingredients: { quinoa-cooked: 150, roasted-vegetables: 100, chickpeas-cooked: 70, avocado: 40, kale: 25, tahini: 15 }

- id: franks-and-beans
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Franks and beans, beanie weenies, beans and sausages]
    fr: [Haricots aux saucisses de Francfort]
    es: [Frijoles con salchichas]
    de: [Bohnen mit Würstchen]
    zh-Hans: [香肠焗豆]
    zh-Hant: [熱狗焗豆]
  servings: { cup: 260 }
  recipe:
    origin: project
    ingredients: { baked-beans: 75, frankfurter: 25 }

- id: hoppin-john
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Hoppin' John, black-eyed peas and rice]
    fr: [Hoppin’ John]
    es: [Hoppin’ John]
    de: [Hoppin’ John]
    zh-Hans: [黑眼豆培根饭]
    zh-Hant: [米豆培根飯]
  servings: { cup: 224 }
  recipe:
    origin: project
    ingredients: { black-eyed-peas-canned: 48, rice-white-cooked: 41, bacon-cooked: 5, onion: 6 }

- id: dirty-rice
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Dirty rice, Cajun rice, Cajun boudin]
    fr: [Riz cajun aux abats]
    es: [Arroz sucio cajún]
    de: [Cajun-Reis mit Leber]
    zh-Hans: [卡真鸡肝饭]
    zh-Hant: [肯瓊雞肝飯]
  servings: { cup: 200 }
  recipe:
    origin: project
    ingredients: { rice-white-cooked: 62, pork-ground-cooked: 12, chicken-liver-cooked: 10, chicken-broth: 6, onion: 6, bell-pepper-green: 4 }

- id: loco-moco
  category: dishes
  cuisine: american
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Loco moco]
    fr: [Loco moco]
    es: [Loco moco]
    de: [Loco Moco]
    zh-Hans: [夏威夷汉堡饭]
    zh-Hant: [夏威夷漢堡排飯]
  servings: { plate: 450 }
  recipe:
    origin: project
    ingredients: { rice-white-cooked: 200, beef-ground-cooked: 115, gravy: 80, fried-egg: 55 }

- id: spam-musubi
  category: dishes
  cuisine: american
  mealRole: handheld
  preparation: ready
  frequency: rare
  names:
    en: [Spam musubi]
    fr: [Spam musubi]
    es: [Spam musubi]
    de: [Spam Musubi]
    zh-Hans: [午餐肉饭团]
    zh-Hant: [午餐肉飯糰]
  servings: { piece: 150 }
  recipe:
    origin: project
    ingredients: { rice-white-cooked: 100, luncheon-meat: 44, teriyaki-sauce: 5, nori: 1 }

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
    de: [Hähnchenspieß]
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
    de: [Rindfleischspieß]
    zh-Hans: [彩椒牛肉串]
    zh-Hant: [彩椒牛肉串]
  servings: { skewer: 120 }
  recipe:
    origin: project
    ingredients: { beef-steak: 72, bell-pepper-red: 14, onion: 11, vegetable-oil: 3 }

- id: sausage-casserole
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Sausage casserole, sausage stew, curried sausages, Dublin coddle]
    fr: [Mijoté de saucisses]
    es: [Guiso de salchichas]
    de: [Bratwurst-Eintopf]
    zh-Hans: [英式炖香肠]
    zh-Hant: [英式燉香腸]
  servings: { portion: 350 }
  recipe:
    origin: project
    ingredients: { pork-sausage-cooked: 32, tomato-canned: 30, chicken-broth: 14, white-beans-canned: 14, onion: 10 }

- id: nut-roast
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Nut roast, nut loaf]
    fr: [Rôti végétal aux noix]
    es: [Asado de frutos secos]
    de: [Nussbraten]
    zh-Hans: [坚果素烤糕]
    zh-Hant: [堅果素烤糕]
  servings: { slice: 130 }
  recipe:
    origin: project
    ingredients: { mixed-nuts: 30, lentils-cooked: 20, breadcrumbs: 13, mushrooms-cooked: 12, onion: 10, egg: 8, carrot: 7 }

- id: scampi-and-chips
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Scampi and chips, shrimp and fries]
    fr: [Scampis panés et frites]
    es: [Gambas rebozadas con patatas]
    de: [Panierte Scampi mit Pommes]
    zh-Hans: [炸虾薯条]
    zh-Hant: [炸蝦薯條]
  servings: { plate: 380 }
  recipe:
    origin: project
    ingredients: { fried-shrimp: 170, french-fries: 210 }

- id: chicken-and-chips
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: common
  names:
    en: [Fried chicken and fries, chicken and chips, chicken tenders and fries]
    fr: [Poulet frit et frites]
    es: [Pollo frito con patatas]
    de: [Backhähnchen mit Pommes]
    zh-Hans: [炸鸡配薯条]
    zh-Hant: [炸雞配薯條]
  servings: { plate: 350 }
  recipe:
    origin: project
    ingredients: { fried-chicken: 190, french-fries: 160 }

- id: egg-and-chips
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Egg and chips]
    fr: [Œufs-frites]
    es: [Huevos fritos con patatas]
    de: [Spiegelei mit Pommes]
    zh-Hans: [煎蛋配薯条]
    zh-Hant: [煎蛋配薯條]
  servings: { plate: 290 }
  recipe:
    origin: project
    ingredients: { fried-egg: 110, french-fries: 180 }

- id: pie-and-mash
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Pie and mash]
    fr: [Tourte à la viande et purée]
    es: [Pastel de carne con puré]
    de: [Fleischpastete mit Püree]
    zh-Hans: [肉派配土豆泥]
    zh-Hant: [肉派配薯泥]
  servings: { plate: 430 }
  recipe:
    origin: project
    ingredients: { steak-pie: 180, mashed-potatoes: 190, gravy: 60 }

- id: savory-mince
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Savory mince, savoury mince, mince and onions, hamburger gravy]
    fr: [Bœuf haché en sauce]
    es: [Carne picada en salsa]
    de: [Hackfleisch in Bratensauce]
    zh-Hans: [英式烩牛肉末]
    zh-Hant: [英式燴牛絞肉]
  servings: { portion: 220 }
  recipe:
    origin: project
    ingredients: { beef-ground-cooked: 52, gravy: 26, onion: 12, carrot: 10 }

- id: kombucha
  category: drinks
  mealRole: drink
  preparation: ready
  frequency: common
  names:
    en: [Kombucha]
    fr: [Kombucha]
    es: [Kombucha]
    de: [Kombucha]
    zh-Hans: [康普茶]
    zh-Hant: [康普茶]
  servings: { bottle: 480, glass: 240, fluidOunce: 30 }
  fructoseFlag: true
  similarFoodId: beer-alcohol-free

- id: cereal-with-milk
  category: dishes
  cuisine: international
  mealRole: breakfast
  preparation: ready
  frequency: common
  names:
    en: [Cereal with milk, granola with milk, muesli with milk]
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

- id: potato-baked-tuna
  category: dishes
  cuisine: british
  mealRole: mainDish
  preparation: cooked
  frequency: rare
  names:
    en: [Baked potato with tuna, tuna jacket potato]
    fr: [Pomme de terre au four au thon]
    es: [Patata asada con atún]
    de: [Ofenkartoffel mit Thunfisch]
    zh-Hans: [金枪鱼烤土豆]
    zh-Hant: [鮪魚烤馬鈴薯]
  servings: { piece: 350 }
  recipe:
    origin: project
    ingredients: { potato-baked: 250, tuna-salad: 100 }

- id: cookie-sugar-free
  category: sweets
  mealRole: snack
  preparation: ready
  frequency: rare
  names:
    en: [Sugar-free cookie, sugar-free biscuit]
    fr: [Biscuit sans sucre]
    es: [Galleta sin azúcar]
    de: [Zuckerfreier Keks]
    zh-Hans: [无糖饼干]
    zh-Hant: [無糖餅乾]
  servings: { portion: 30, piece: 10 }
  recipe:
    origin: project
    ingredients: { wheat-flour: 48, sweetener: 26, vegetable-oil: 22, egg: 4 }

- id: ice-cream-no-added-sugar
  category: sweets
  mealRole: dessert
  preparation: ready
  frequency: rare
  names:
    en: [No-sugar-added ice cream, sugar-free ice cream, keto ice cream]
    fr: [Glace sans sucres ajoutés]
    es: [Helado sin azúcar añadido]
    de: [Eis ohne Zuckerzusatz]
    zh-Hans: [无糖冰淇淋]
    zh-Hant: [無糖冰淇淋]
  servings: { scoop: 70, cup: 140 }
  recipe:
    origin: project
    ingredients: { milk-whole: 65, cream: 18, sweetener: 13, milk-powder: 4 }
