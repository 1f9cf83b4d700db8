# Ramen broth is the measured broth that is made from chicken and pork.
- id: chicken-broth
  category: soups
  mealRole: stock
  preparation: cooked
  frequency: common
  names:
    en: [Chicken broth, chicken stock, broth, stock, low sodium chicken broth]
    fr: [Bouillon de volaille, bouillon de poulet, bouillon, fond de volaille]
    es: [Caldo de pollo, caldo, consomé de pollo, consomé]
    de: [Hühnerbrühe, Geflügelfond, Brühe, Bouillon, Hühnerbouillon, Hühnerfond]
    zh-Hans: [鸡高汤, 高汤, 清鸡汤]
    zh-Hant: [雞高湯, 高湯, 清雞湯, 上湯, 雞骨高湯, 雞肉高湯, 雞上湯]
  servings: { cup: 240, bowl: 300 }
  similarFoodId: ramen-broth

- id: beef-broth
  category: soups
  mealRole: stock
  preparation: cooked
  frequency: common
  names:
    en: [Beef broth, beef stock, meat broth]
    fr: [Bouillon de bœuf, fond de veau]
    es: [Caldo de carne, fondo de carne, caldo de res, caldo de ternera, consomé de res]
    de: [Rinderbrühe, Fleischbrühe, Rinderfond, Rindsuppe, Kalbsfond, Kraftbrühe, Rinderbouillon, Rindfleischsuppe, Fond, Rindersuppe, Fleischsuppe, klare Suppe]
    zh-Hans: [牛肉汤, 牛肉高汤, 肉汤, 牛骨汤, 浓肉汤]
    zh-Hant: [牛肉高湯, 牛肉清湯, 肉湯]
  servings: { cup: 240, bowl: 300 }
  measurements:
    - [nhc-2024, 牛肉汤, 70]

- id: vegetable-broth
  category: soups
  mealRole: stock
  preparation: cooked
  frequency: common
  names:
    en: [Vegetable broth, vegetable stock]
    fr: [Bouillon de légumes, court-bouillon]
    es: [Caldo de verduras, caldo vegetal]
    de: [Gemüsebrühe, Gemüsefond, Gemüsebouillon]
    zh-Hans: [蔬菜高汤, 素高汤]
    zh-Hant: [蔬菜高湯, 素高湯]
  servings: { cup: 240, bowl: 300 }
  recipe: { origin: project, ingredients: { bouillon-powder: 2, water: 98 } }

- id: pork-broth
  category: soups
  mealRole: stock
  preparation: cooked
  frequency: common
  names:
    en: [Pork broth, pork stock, bone broth]
    fr: [Bouillon de porc, bouillon d’os]
    es: [Caldo de cerdo, caldo de huesos, caldo de jamón, caldo de cocido]
    de: [Schweinebrühe, Knochenbrühe]
    zh-Hans: [猪骨汤, 骨头汤, 大骨汤, 筒骨汤, 棒骨汤, 筒骨, 棒骨]
    zh-Hant: [豬骨高湯, 大骨湯, 豬骨湯]
  servings: { cup: 240, bowl: 300 }
  similarFoodId: ramen-broth

# No table has a fish broth. Beef broth is the highest measured broth.
- id: fish-broth
  category: soups
  mealRole: stock
  preparation: cooked
  frequency: common
  names:
    en: [Fish broth, fish stock, seafood stock]
    fr: [Fumet de poisson, bouillon de poisson]
    es: [Caldo de pescado, fumet, caldo para paella]
    de: [Fischfond, Fischbrühe]
    zh-Hans: [鱼高汤]
    zh-Hant: [魚高湯, 海鮮高湯, 蝦高湯]
  servings: { cup: 233, bowl: 300 }
  similarFoodId: beef-broth

- id: dashi
  category: soups
  mealRole: stock
  preparation: cooked
  frequency: rare
  names:
    en: [Dashi, bonito stock]
    fr: [Dashi]
    es: [Dashi]
    de: [Dashi]
    zh-Hans: [日式高汤, 出汁]
    zh-Hant: [日式高湯, 柴魚高湯, 昆布高湯, 鰹魚高湯, 出汁]
  servings: { cup: 240, bowl: 200 }
  recipe: { origin: project, ingredients: { dashi-powder: 1, water: 99 } }

# USDA marks this row as dry; Kaneko, its source, lists the soup of a bowl of ramen.
- id: ramen-broth
  category: soups
  mealRole: stock
  preparation: cooked
  frequency: rare
  names:
    en: [Ramen broth]
    fr: [Bouillon de ramen]
    es: [Caldo de ramen]
    de: [Ramen-Brühe]
    zh-Hans: [拉面汤]
    zh-Hant: [拉麵湯頭]
  servings: { bowl: 350, cup: 240 }
  measurements:
    - [kaneko-2014, Ramen (Japanese noodle) Soup, 32.7]

- id: hot-pot-broth-used
  category: soups
  mealRole: stock
  preparation: cooked
  frequency: common
  names:
    en: [Hot pot broth (after cooking)]
    fr: [Bouillon de fondue chinoise (après cuisson)]
    es: [Caldo de hot pot (tras la cocción)]
    de: [Feuertopf-Brühe (nach dem Garen)]
    zh-Hans: [火锅汤（涮后）]
    zh-Hant: [火鍋湯（涮煮後）]
  servings: { bowl: 250, cup: 240 }
  measurements:
    - [nhc-2024, 牛骨头汤(火锅后), 53]

- id: hot-pot-broth-fresh
  category: soups
  mealRole: stock
  preparation: cooked
  frequency: rare
  names:
    en: [Hot pot broth (before cooking)]
    fr: [Bouillon de fondue chinoise (avant cuisson)]
    es: [Caldo de hot pot (antes de la cocción)]
    de: [Feuertopf-Brühe (vor dem Garen)]
    zh-Hans: [火锅牛骨汤（涮前）]
    zh-Hant: [火鍋牛骨湯（涮煮前）]
  servings: { bowl: 250, cup: 240 }
  measurements:
    - [nhc-2024, 牛骨头汤(火锅前), 4]

- id: cream-soup-powder
  category: soups
  mealRole: soup
  preparation: dried
  frequency: rare
  names:
    en: [Instant cream soup (powder), cup a soup]
    fr: [Potage instantané (poudre), soupe déshydratée]
    es: [Crema de sobre (polvo), sopa de sobre]
    de: [Instant-Cremesuppe (Pulver), Tütensuppe]
    zh-Hans: [速溶浓汤粉]
    zh-Hant: [即溶濃湯粉]
  servings: { packet: 18 }
  measurements:
    - [usda-2025, 'Soup, potage type, powdered', 37.6]

- id: clam-chowder-powder
  category: soups
  mealRole: soup
  preparation: dried
  frequency: rare
  names:
    en: [Instant clam chowder (powder)]
    fr: [Soupe de palourdes instantanée (poudre)]
    es: [Crema de almejas de sobre (polvo)]
    de: [Instant-Muschelsuppe (Pulver)]
    zh-Hans: [蛤蜊浓汤粉]
    zh-Hant: [蛤蜊巧達濃湯粉]
  servings: { packet: 18 }
  measurements:
    - [usda-2025, 'Soup, clam chowder type, powdered', 47.1]

- id: chinese-soup-powder
  category: soups
  mealRole: soup
  preparation: dried
  frequency: rare
  names:
    en: [Instant Chinese soup (powder)]
    fr: [Soupe chinoise instantanée (poudre)]
    es: [Sopa china de sobre (polvo)]
    de: [Chinesische Instantsuppe (Pulver)]
    zh-Hans: [中式速溶汤粉]
    zh-Hant: [中式即溶湯粉]
  servings: { packet: 6 }
  measurements:
    - [usda-2025, 'Soup, Chinese soup type, powdered', 185.9]

- id: matsutake-soup-powder
  category: soups
  mealRole: soup
  preparation: dried
  frequency: rare
  names:
    en: [Instant matsutake soup (powder)]
    fr: [Soupe de matsutaké instantanée (poudre)]
    es: [Sopa de matsutake de sobre (polvo)]
    de: [Instant-Matsutake-Suppe (Pulver)]
    zh-Hans: [松茸汤粉]
    zh-Hant: [松茸湯粉]
  servings: { packet: 3 }
  measurements:
    - [usda-2025, 'Soup, matsutake type, powdered', 233.9]
