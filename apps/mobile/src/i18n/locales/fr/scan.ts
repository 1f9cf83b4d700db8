import type { Messages } from '../../messages';

export const scan: Messages['scan'] = {
  title: 'Scanner',
  modeLabel: 'Que scanner',
  modes: {
    plate: 'Plat ou code-barres',
    ingredients: 'Ingrédients',
  },
  hints: {
    plate: 'Cadrez un seul plat ou visez un code-barres.',
    ingredients: 'Cadrez toute la liste, avec son titre.',
  },
  privacy: 'La photo est envoyée à notre serveur, sans être conservée.',
  torch: 'Lampe',
  takePhoto: 'Prendre la photo',
  choosePhoto: 'Choisir une photo',
  scanning: 'Analyse de votre photo…',
  scanAgain: 'Scanner à nouveau',
  scanIngredients: 'Scanner les ingrédients',
  search: 'Chercher par nom',
  offlineBarcodes: 'Les codes-barres fonctionnent aussi hors ligne.',
  permission: {
    pending: 'En attente de l’accès à l’appareil photo…',
    title: 'Accès à l’appareil photo désactivé',
    message:
      'Pour scanner plats et codes-barres, autorisez l’appareil photo dans les réglages du téléphone. Vous pouvez aussi choisir une photo existante.',
    openSettings: 'Ouvrir les réglages',
  },
  candidates: {
    title: 'Est-ce l’un de ceux-ci ?',
    singleTitle: 'Est-ce bien votre plat ?',
    hint: 'Une suggestion tirée d’une photo peut être fausse. Touchez un aliment pour le confirmer.',
    confidence: 'Confiance : {{percent, number}} %',
  },
  package: {
    title: 'Ingrédients',
    noVerdict: 'Impossible de conclure',
    estimated: 'Estimé d’après les ingrédients et leur ordre, non mesuré.',
    unknownMainIngredient: 'Un ingrédient principal n’a pas été reconnu.',
    missingHeading:
      'Le début de la liste est introuvable. Incluez le mot « Ingrédients » dans la photo.',
    contains: 'Contient',
    causes: 'En raison de',
    unmatched: 'Non reconnus',
    unmatchedHint: 'Ils ne comptent pas dans le verdict.',
    readText: 'Texte lu',
    readTextHint: 'Comparez-le à l’emballage. S’il diffère, scannez à nouveau.',
    mainFoods: 'Ingrédients principaux',
  },
  flags: {
    addedFructose: 'Fructose ajouté',
    fructoseRichSweetener: 'Sucre riche en fructose',
    alcohol: 'Alcool',
    yeastExtract: 'Extrait de levure',
    organMeat: 'Abats',
    anchovyOrSardine: 'Anchois ou sardine',
    shellfish: 'Fruits de mer',
    nucleotideAdditive: 'Exhausteur de goût à base de purines',
  },
  failures: {
    noMatch: {
      title: 'Aliment non reconnu',
      message:
        'Photographiez un seul plat cuisiné, bien éclairé. Pour les boissons, les fruits ou le poisson nature, cherchez par nom.',
    },
    noText: {
      title: 'Étiquette illisible',
      message: 'Approchez-vous, tenez l’emballage à plat et évitez les reflets.',
    },
    unknownBarcode: {
      title: 'Code-barres inconnu',
      message: 'Photographiez plutôt la liste des ingrédients.',
    },
    offline: {
      title: 'Le scan nécessite une connexion — utilisez la recherche',
      message:
        'Le serveur est injoignable. La recherche et les codes-barres fonctionnent hors ligne.',
    },
    timeout: {
      title: 'Le scan a pris trop de temps',
      message: 'Vérifiez votre connexion et réessayez, ou cherchez par nom.',
    },
    serverError: {
      title: 'Le scan ne fonctionne pas pour le moment',
      message: 'Réessayez dans un instant, ou cherchez par nom.',
    },
    scanLimitReached: {
      title: 'Limite du jour atteinte',
      message:
        'Vous pourrez de nouveau scanner des photos d’ici 24 heures. La recherche et les codes-barres restent disponibles.',
    },
    cameraError: {
      title: 'L’appareil photo ne répond pas',
      message:
        'Fermez les autres applications qui l’utilisent et réessayez, ou choisissez une photo existante.',
    },
    unreadablePhoto: {
      title: 'Impossible d’ouvrir cette photo',
      message: 'Choisissez une autre photo ou prenez-en une nouvelle.',
    },
  },
};
