// Regular expression sources for the output of normalizeText. A source without \b also matches
// inside a German compound or Chinese text.

export const ALCOHOL_PATTERNS = {
  beer: [
    '\\b(beers?|ales?|lager|stout|ipa|pils(e?ner)?|bieres?|cervezas?|radler|shandy)\\b|bier\\b|啤酒',
  ],
  spirits: [
    '\\b(rh?um|ron|gin|ginebra|[vw]odka|tequila|mezcal|brandy|cognac|conac|armagnac|calvados)\\b',
    'whiske?y|\\b(grappa|pastis|ouzo|cachaca|pisco|soju|aguardiente|eaux? de vie|spiritueux)\\b',
    '\\bmarc de (champagne|bourgogne)|^(kentucky |straight )*bourbon$|(^|au |with )kirsch$|kirschwasser',
    '(jamaika|jamaica|ubersee|inlander)rum\\b|weinbrand|branntwein|(obst|birnen)brand|schnaps',
    'himbeergeist|白酒|高粱酒|[烧燒]酒|威士忌|白[兰蘭]地|伏特加|(朗|[兰蘭]|[莱萊])姆酒',
  ],
  wine: [
    '\\b(wines?|vins?|vinos?|champagner?|prosecco|cava|sekt|sherry|jerez|o?porto|madere)\\b',
    '(?<!sch)wein\\b|\\b(marsala|madeira|vermouth|vermut|sauternes|monbazillac|sangria)\\b',
    '葡萄酒|[红紅]酒|香[槟檳]',
  ],
  other: [
    '\\b(alcohol|alcools?|eth?anol|liqueurs?|licor(es)?|amaretto|cointreau|grand marnier)\\b',
    '\\b(triple sec|sake|mirin|cidre|sidra|(?<!apple )cider|mead|hydromel)\\b|alkohol\\b|likor',
    '\\b(?<!\\b0 )[1-9]\\d?( \\d)? (vol|abv)\\b|酒|乙醇|味[醂霖淋]',
  ],
};

export const FLAG_PATTERNS = {
  addedFructose: [
    'fru[ck]tos[ae]|fruchtzucker|levulos[ae]|isoglu[ck]os[ae]|\\bhfcs\\b|果糖|果葡|[异異]構?构?化糖',
  ],
  fructoseRichSweetener: [
    '\\b(honeys?|miels?|mieles)\\b|honig|agave|golden syrup|dicksaft|蜂蜜|蜂糖|[龙龍]眼蜜|花蜜|[龙龍]舌[兰蘭]',
    '\\binvert(ed|is?|idos?|ida)?\\b|invertzucker|invertiert|[转轉]化(液)?糖',
  ],
  yeastExtract: [
    'yeast (extract|autolysate)|extracts? of yeast|(autoly[sz]ed|hydroly[sz]ed) (\\w+ )?yeast',
    '(extraits?|autolysats?) (naturels? )?(de )?levure|levures? autolysee|hefe ?(extra[ck]t|autolysat)',
    '(extractos?|autolizado) (de )?levadura|levadura (autolizada|hydrolizada|hidrolizada)',
    '酵母菌?(抽|萃|提|精|浸|自溶|水解|味素)',
  ],
  organMeat: [
    '\\b(livers?|liverwurst|kidneys?|gizzards?|giblets?|offal|tripes?|sweetbreads?|tongues?|brains?)\\b',
    '\\b(spleens?|lungs?|chitterlings)\\b|(beef|pork|chicken|lamb|ox|veal|turkey|duck) (heart|stomach)',
    '\\b(foies?|rognons?|gesiers?|abats|langues?|cervelles?|chaudins?|estomacs?|panses?|poumons?)\\b',
    '\\bris (de veau|d agneau)|coeurs? (de |d )(porc|boeuf|veau|poulet|canard|dinde|volaille|agneau)',
    '\\b(higad(it)?os?|rinon(es)?|mollejas?|callos|sesos|lenguas?|menudencias|visceras|mondongo)\\b',
    'corazon(es)? de (cerdo|res|vacuno|pollo|ternera|cordero)|(rinder|schweine|huhner|kalbs)(herz|magen|hirn)',
    'leber|\\bnieren?\\b|(rinder|schweine|kalbs|lamm)niere|innereien|kutteln|pansen|kalbsbries|zungen?\\b',
    '肝|[内內][脏臟]|胗|腰花|[猪豬牛羊鸡雞鸭鴨鹅鵝](腰|心|肚|[脑腦]|肺|舌|[肾腎]|[杂雜]|大?[肠腸](?!衣))|肥[肠腸]|毛肚',
  ],
  anchovyOrSardine: [
    'anchov|anchois|anchoa|anschovis|boqueron|engraulis|sardin(?!ia|ien)|sardelle|pilchard',
    '[鳀鯷]|沙[丁甸][鱼魚]|[凤鳳]尾[鱼魚]|丁香[鱼魚]|[魩吻]仔[鱼魚]',
  ],
  shellfish: [
    '\\b(shellfish|shrimps?|prawns?|crabs?|crabmeat|lobsters?|cra[wy]fish|scampi|krill|oysters?)\\b',
    '\\b(mussels?|clams?|scallops?|cockles?|whelks?|abalone|squids?|octopus|cuttlefish|snails?)\\b',
    'crustace|moll?us[ckq]|\\bcala?mar(s|i|es)?\\b|\\blango(u?st)|\\bgamb(as?|on|ones)\\b',
    '\\b(crevettes?|crabes?|homards?|ecrevisses?|huitres?|moules|palourdes?|petoncles?|bulots?)\\b',
    '\\b(saint|st) jacques|\\b(encornets?|seiches?|poulpes?|escargots?)\\b|\\bde moule\\b',
    '\\b(mariscos?|camaron(es)?|cangrejos?|bogavantes?|cigalas?|ostras?|ostion(es)?|mejillon(es)?)\\b',
    '\\b(almejas?|berberechos?|vieiras?|zamburinas?|navajas|pulpos?|sepias?|pota|poton|chipiron(es)?)\\b',
    'garnele|krabbe|hummer|languste|krebs|auster|muschel|tintenfisch|kalmar|oktopus|meeresfruchte|weichtier',
    '[虾蝦蟹蚝蠔蚵蛤蚬蜆蛏蟶鱿魷]|牡[蛎蠣]|[扇干乾贻貽][贝貝]|[瑶瑤]柱|[鲍鮑墨章][鱼魚]|花枝|甲[壳殼]|[贝貝][类類]|螺肉',
  ],
  nucleotideAdditive: [
    'inosine|guanosine|inosinat|guan[iy]lat|inosini[cq]|guan[iy]li[cq]|inosinsaure|guanylsaure|ribonu[ck]leotid|ribotide',
    '\\b(e|ins) ?6(2[6-9]|3[0-5])\\b|^6(27|31|35)$|^i g$|核[苷甘]酸|肌[苷甘]酸|[鸟鳥][苷甘]酸|嘌呤核[苷甘]|核[苷甘]磷酸',
  ],
};

/** Names that contain a flagged word and mean something else. */
export const FALSE_POSITIVE_PATTERNS = [
  // Flavourings
  '\\b\\w+( (type )?flavou?r(s|ed|ings?)?\\b(?! enhancer)|aromen\\b| ?aroma$)',
  '\\b(aromes?|aromas?|saveur|sabor|(?<!de )gout)( naturels?| natural(es)?)?( de| d| a)? (?!e ?\\d|guan|inos)\\w+',
  '.{1,3}(香精|香料)',
  // Vinegars
  '(sherry )?(wine|cider|sherry|champagne|brandy|alcohol|beer) vinegar',
  '(wein )?(branntwein|wein|sherry|alkohol) ?ess?ig',
  '(vinaigres?|vinagres?)( \\w+)? (de|d) (vino? de )?\\w+( blanc| rouge)?( et (de vin|d alcool))?',
  // Not alcohol
  '(root|ginger|birch) (beer|ale)|(sugar|benzyl|cetyl|polyvinyl) alcohol|alcool benzylique',
  '(beer|ale|wine) yeast|levures? (\\w+ )?de biere|levadura de cerveza|(liqueur|licor) de (cacao|chocolate?)',
  '(alcohol free|non alcoholic|dealcoholi[sz]ed|alkoholfreie?[nrs]?)( \\w+)?|\\b\\w+ desalcoolisee?',
  '\\b(gibier|morbier|sorbier|caroubier|jujubier)\\b',
  '酒石|酒花|啤酒(花|酵母)|酒精?醋|[酿釀]酒酵母',
  // Not fructose or honey
  'oligo ?fru[ck]tos[ae]|honigmelone|melon miel|honey ?(dew|bush)|miel de (cana|maple|arce|maiz)|(低聚|寡|聚|水)果糖',
  // Not an organ or shellfish
  '(red|white) kidney|kidney ?(and \\w+ )?(bean|bohne)|haricots? (rouges? )?kidney|langues? (de chat|d oiseau)|kleber',
  'pleurotes? (en )?(forme d )?huitre|tomates? coeur de boeuf',
  'oyster (mushroom|cracker)|king oyster|crab ?apple|austern ?(pilz|seitling)|muschelnudel',
  '牛肝菌|羊肚菌|蟹味菇|[蚝蠔]菇|素[蚝蠔]油|[虾蝦](青|[红紅])素|[虾蝦]夷[葱蔥]',
];
