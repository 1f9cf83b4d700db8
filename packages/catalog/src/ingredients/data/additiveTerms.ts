/** Additives, flavourings, vitamins and processing aids, none of which affects the verdict. */
export const ADDITIVE_TERMS = `
  acid, acidity, acidifier, acidulant, additive, agent, agar, alcohol, alkali, alum, ammonium, annatto,
  anticaking, antioxidant, acesulfame, aspartame, baking soda, bha, bht, biotin, bifidus, caffeine,
  calcium, caramel color, carotene, carrageenan, casing, cellulose, coagulant, collagen, color,
  coloring, colour, colouring, culture, dextrin, edta, emulsifier, enhancer, enzyme, essence, ethanol,
  fiber, fibre, flavor, flavoring, flavour, flavouring, gelatin, gelatine, glycerin, glycerol, gum,
  humectant, inulin, iron, isomalt, lactase, lactose, leavening, lecithin, magnesium, maltodextrin,
  msg, natamycin, niacin, nigari, nitrogen, oleoresin, oligofructose, pectin, polydextrose, potassium,
  preservative, regulator, rennet, riboflavin, shellac, smoke, sodium, stabiliser, stabilizer,
  taurine, tbhq, thiamin, thickener, tocopherol, vanillin, vitamin, wax, xanthan, zinc,
  carmine, curcumin, datem, dough conditioner, dye, glycol, glycoside, guar, mono, pgpr, saccharin,
  acide, acidifiant, additif, affermissant, alcool, antiagglomérant, antioxydant, antioxygène, arôme,
  boyau, caféine, carraghénane, colorant, conservateur, correcteur, émulsifiant, enveloppe,
  épaississant, exhausteur, ferment, gaz carbonique, gélifiant, gomme, poudre à lever, présure,
  stabilisant, levure chimique, acidité, cire, fer, stabilisateur,
  ácido, acidulante, aditivo, antiaglomerante, antioxidante, aroma, aromatizante, cafeína, calcio,
  conservador, conservante, corrector, cuajo, cultivo, emulgente, emulsionante, espesante,
  estabilizador, estabilizante, fermento, fibra, gasificante, gelatina, gelificante, goma, hierro,
  humo, lactosa, lecitina, maltodextrina, niacina, pectina, potenciador, regulador, saborizante,
  tripa, vitamina,
  Alkohol, Antioxidationsmittel, Aromen, Backtriebmittel, Darm, Eisen, Emulgator, Farbstoff,
  Festigungsmittel, Feuchthaltemittel, Geliermittel, Gerinnungsmittel, Geschmacksverstärker,
  Guarkernmehl, Hülle, Johannisbrotkernmehl, Koffein, Konservierungsmittel, Konservierungsstoff,
  Kultur, Lab, Labaustauschstoff, Laktose, Pektin, Rauch, Saitling, Säuerungsmittel, Säureregulator,
  Schmelzsalz, Stabilisator, Trennmittel, Überzugsmittel, Verdickungsmittel,
  färbendes Lebensmittel, Buchenholzrauch,
  剂, 劑, 酸, 胶, 膠, 明胶, 明膠, 钠, 鈉, 钾, 鉀, 钙, 鈣, 镁, 鎂, 酯, 酶, 糖醇, 色素,
  焦糖色, 香精, 香料, 味精, 磷脂,
  糊精, 乳糖, 维生素, 維生素, 維他命, 二氧化, 咖啡因, 安赛蜜, 三氯蔗糖, 蔗糖素, 阿斯巴甜, 糖苷, 甘油,
  纤维, 纖維, 杆菌, 桿菌, 球菌, 乳酸菌, 生育醇, 肌醇, 矿物盐, 礦物鹽, 胡萝卜素, 胡蘿蔔素
`;

/** Endings and beginnings of chemical and bacterial names, as a regular expression source. */
export const ADDITIVE_WORD_PATTERNS = [
  '(phosph|fosf|carbon|[cz]itr|nitr|sul[fp]h?|sorb|benzo|lact|lactyl|acet|propion|algin)[ai]t[eo]?$',
  '(glutam|inosin|guan[iy]l|[ij]od|stear|palmit|glucon|tartr|erythorb|pantothen|casein|ole)at[eo]?$',
  '(chlorid|chlorur|cloruro|ox[iy]do?|gl[iy]cerido?|nucleotido?|amid|itol|saur|cellulos)$',
  '(mittel|kultur|cobalamin|calciferol|saccharid|ylas|lacton|cystein|leucin|sterol)$',
  '^(e\\d{3,4}[a-z]{0,3}|lactobacill.*|bifidobact.*|streptococc.*|.*ophilu)$',
  '^(bulgaricu|(para)?casei|rhamnosu|delbrueckii|bifidum|lacti|subsp)$',
];
