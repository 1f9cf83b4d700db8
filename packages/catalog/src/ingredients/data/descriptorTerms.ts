/** Words that separate two foods in one ingredient, as in "tuna in oil". */
export const CONNECTOR_TERMS = `
  and, or, in, with, et, ou, avec, au, aux, à l, à la, dans, en, y, con, und, oder, mit, im,
  和, 及, 与, 與, 浸, 渍, 漬
`;

/** Words that select the dried form of a food, if the catalog has one. */
export const DRIED_TERMS = `
  dried, sundried, dehydrated, séché, séchée, déshydraté, déshydratée, lyophilisé, lyophilisée, deshidratado,
  deshidratada, seco, seca, getrocknet, getrockneter, gefriergetrocknet, sonnengetrocknet, 干, 乾, 脱水, 脫水
`;

export const JUICE_TERMS = 'juice, nectar, jus, moût, zumo, jugo, mosto, Saft, Nektar, 汁';

/** Words that do not change which food an ingredient is. They take precedence over catalog names. */
export const DESCRIPTOR_TERMS = `
  the, of, from, for, contains, containing, including, added, ingredient, product, made, not,
  organic, natural, artificial, certified, pure, fresh, raw, whole, wholegrain, whole grain, wholemeal,
  grain, refined, unrefined, virgin, extra, cold, expeller, pressed, filtered, purified, spring,
  mineral, carbonated, sparkling, enriched, fortified, bleached, unbleached, unbromated, modified,
  hydrogenated, partially, fully, high oleic, pasteurized, pasteurised, unpasteurised, homogenized,
  cultured, skim, skimmed, semi, part, nonfat, lowfat, non fat, low fat, reduced fat, fat reduced,
  fat free, full fat, medium fat, low sodium, reduced sodium, sugar free, gluten free, defatted,
  grade, free range, unsalted, salted, unsweetened, flavored, flavoured, seasoned, iodized, iodised,
  roasted, toasted, dry, cooked, precooked, baked, fried, grilled, steamed, boiled, parboiled,
  blanched, smoked, cured, fermented, sprouted, malted, puffed, rolled, milled, ground, stone, cracked,
  crushed, chopped, diced, sliced, cut, shredded, grated, minced, peeled, pitted, shelled, hulled,
  frozen, prepared, processed, reconstituted, rehydrated, concentrated, concentrate, evaporated,
  condensed, distilled, brewed, instant, powder, powdered, paste, puree, pulp, extract, solids, flakes,
  pieces, halves, chunks, cubes, granules, kernel, seed, leaf, leaves, root, peel, florets, meal,
  protein, isolate, fillet, blend, mix, mixed, mixture, base, preparation, filling, topping, coating,
  sauce, marinade, dough, batter, crust, cereal, edible, food, cane, sea, white, black, red, green,
  yellow, brown, golden, dark, light, pink, purple, sweet, ripe, baby, long, hard, soft, wild, fine,
  liquid, plain, premium, quality, sustainable, gmo, non, variable, varying, proportion, british,
  italian, french, greek, california, himalayan, atlantic, pacific, style, type, sun, vine, ripened,
  aged, mature, mild, young, large, mini, jumbo, split, blue, coarse, pearled, granulated, creamed,
  soaked, popped, popping, textured, hydrolyzed, hydrolysed, alkalized, degerminated, limed, vital,
  soluble, ultra, ultrafiltered, homogenised, full, high, oleic, live, starter, peptide, based, blended,
  plant based, grass fed, cage free, cow, sheep, buffalo, vegan, imported, selected, original, real,
  organically, grown, hand, shell, flower, nibs, thai, scottish, australian, pdo, pgi, minimum, min,
  de, du, des, le, les, un, une, dont, pour, sur, par, contient, issu, issue, origine, agriculture,
  biologique, bio, commerce, équitable, France, français, française, Italie, Espagne, UE, AOP, IGP,
  naturel, naturelle, nature, pur, frais, fraîche, cru, crue, entier, entière, complet, complète,
  intégral, raffiné, vierge, pression, froid, minérale, gazéifiée, gazeuse, source, modifié,
  transformé, hydrogénée, pasteurisé, pasteurisée, stérilisé, UHT, écrémé, demi, partiellement, maigre,
  salé, salée, grillé, grillée, toasté, toastée, torréfié, torréfiée, rôti, cuit, cuite, précuit,
  précuite, frit, préfrit, préfrite, cuisiné, cuisinée, étuvé, fumé, fumée, traité, traitée, salaison,
  malté, maltée, soufflé, moulu, moulue, concassé, concassée, haché, hachée, râpé, râpée, pelée,
  décortiqué, décortiquée, dénoyauté, dénoyautée, émondée, émincé, coupé, surgelé, préparé, préparée,
  reconstitué, réhydraté, réhydratée, concentré, concentrée, double, poudre, pâte, pulpe, extrait,
  flocons, morceaux, éclats, pépites, rondelles, lamelles, tranches, cerneaux, graine, feuille, fleur,
  écorce, zeste, protéine, filet, chair, mélange, garniture, farce, fourrage, enrobage, nappage,
  céréale, alimentaire, végétal, végétale, canne, mer, marin, Guérande, blanc, blanche, noir, noire,
  rouge, vert, verte, jaune, brun, roux, blond, rose, doux, douce, dur, tendre, fin, sec, petit, gros,
  sauvage, liquide, qualité, supérieur, matière, plein air, élevée, produit, aromatique,
  allégé, bis, blanchi, blanchie, brisure, cassé, ciselée, confit, coque, coupée, croquant, cuisson,
  cultivée, décor, désodorisée, doré, fleurette, germée, grand, instantané, iodé, jeune, lanière,
  lactique, mélangée, oléique, pâtissier, baratte, pétale, pousse, pressée, purifiée, quartier, racine,
  raffinée, réduite, rond, sélectionné, sélectionnée, stérilisée, texturée, thermisé, trempé, trempée,
  très, vapeur, variété, baie, vache, brebis, Camargue, Provence, Savoie, Bretagne, Suisse, Europe,
  del, la, las, los, ecológico, ecológica, orgánico, orgánica, fresco, fresca, entero, entera,
  refinado, virgen, modificado, pasteurizado, pasteurizada, pasterizada, desnatado, desnatada,
  semidesnatada, descremada, desgrasado, tostado, tostada, cocido, cocida, frito, frita, ahumado,
  molido, pelado, pelada, triturado, concentrado, carbonatada, yodada, polvo, pulpa, extracto, copos,
  semilla, grano, trozos, proteína, mezcla, relleno, cobertura, preparado, masa, partir, caña, marina,
  blanco, blanca, negro, negra, rojo, roja, verde, duro, moreno, dulce, contiene, origen,
  alto oleico, crudo, laminada, mínimo, parcialmente, producto, vaporizado, oveja,
  aus, von, enthält, kontrolliert, biologisch, biologischer, biologischem, Anbau, Landwirtschaft,
  natürlich, natürlicher, frisch, roh, ganz, voll, Vollkorn, Korn, nativ, raffiniert, modifiziert,
  pasteurisiert, entrahmt, fettarm, mager, jodiert, Jod, geröstet, gekocht, gegart, blanchiert,
  geräuchert, gemahlen, gehackt, geschält, gesalzen, passiert, konzentriert, Konzentrat, Pulver, Mark,
  Extrakt, Flocken, Stück, Kern, Samen, Saat, Schrot, Eiweiß, Mischung, Zubereitung, Füllung, Teig,
  Soße, Erzeugnis, Masse, Getreide, Speise, Trink, Koch, Meer, Rohr, pflanzlich, Pflanzen, direkt,
  weiß, weißer, schwarz, schwarzer, rot, rote, roter, grün, grüner, gelb, braun, brauner, süß, hart,
  weich, doppelt, einfach, zweifach, dreifach, konzentrierter, flüssig, geölt, gepufft, gereift,
  gegrillt, entsteint, zerkleinert, ungeschält, ungeschwefelt, glutenfrei, Körner, Langkorn, Scheibe,
  Würfel, Granulat, Blüte, Tafel, Kuh, Schaf, zartbitter,
  食用, 食品, 用, 饮用, 飲用, 生活, 纯净, 純淨, 纯, 純, 天然, 有机, 有機, 非转基因, 非基因改造, 非基改, 精炼,
  精煉, 精制, 精製, 精选, 精選, 优质, 優質, 新鲜, 新鮮, 鲜, 鮮, 生, 熟, 全脂, 脱脂, 脫脂, 浓缩, 濃縮, 还原,
  還原, 酿造, 釀造, 氢化, 氫化, 植物, 复合, 複合, 调味, 調味, 提取, 萃取, 抽出, 物, 液, 粉, 粒, 片, 仁, 泥,
  酱, 醬, 馅, 餡, 包, 制品, 製品, 蛋白, 白, 黑, 红, 紅, 黄, 黃
`;
