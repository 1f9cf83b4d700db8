import type { Messages } from '../../messages';

export const check: Messages['check'] = {
  title: 'Vérifier un aliment',
  addFoodTitle: 'Ajouter · {{date}}',
  searchLabel: 'Rechercher un aliment',
  searchPlaceholder: 'Aliment ou plat',
  clearSearch: 'Effacer la recherche',
  scanFood: 'Scanner un aliment',
  protectiveFoods: 'Aliments protecteurs',
  recent: 'Récents',
  categories: 'Catégories',
  aliasMatch: 'Vaut aussi pour « {{alias}} »',
  didYouMean: 'Vouliez-vous dire',
  noMatch: 'Aucun résultat — essayez un autre nom',
  noMatchHint:
    'Pour un plat maison, vérifiez son ingrédient principal ou enregistrez-le comme recette.',
  noProtectiveMatchHint:
    'Seuls les aliments protecteurs sont affichés. Désactivez le filtre pour tout rechercher.',
  allVerdicts: 'Tous',
  verdictFilter: 'Filtrer par verdict',
  missingFood: 'Cet aliment n’est plus disponible.',
  reasons: {
    safe: 'Pauvre en purines : moins de 100 mg pour 100 g.',
    moderate: 'Teneur moyenne en purines : 100 à 200 mg pour 100 g.',
    high: 'Riche en purines : plus de 200 mg pour 100 g.',
    beerOrSpirits:
      'La bière et les spiritueux sont classés « À risque », quelle que soit leur teneur en purines.',
    otherAlcohol:
      'Toute boisson alcoolisée est classée au moins « Modéré », même pauvre en purines.',
    fructose: 'Relevé d’un niveau à cause du sucre, source de fructose.',
  },
  purinesInServing: 'Purines dans {{serving}}',
  per100g: '{{value, number}} mg pour 100 g',
  addToToday: 'Ajouter à aujourd’hui',
  addToDate: 'Ajouter au {{date}}',
  added: 'Ajouté : {{name}}',
  alternatives: 'Choix moins risqués',
  contributions: 'D’où viennent les purines',
  percent: '{{value, number}} %',
  minorIngredients: 'Moins de 1 % chacun : {{names}}',
  goodToKnow: 'Bon à savoir',
  evidence: {
    cherries:
      'Les cerises ont été associées à moins de crises dans une étude d’observation. Ce n’est pas prouvé.',
    coffee:
      'Le guide alimentaire chinois sur la goutte privilégie le café sans sucre. Ce n’est pas un traitement.',
    lowFatDairy:
      'Le guide alimentaire chinois sur la goutte privilégie les laitages. Ce n’est pas un traitement.',
    vitaminC:
      'Riche en vitamine C. Les preuves sont faibles et ne valent que pour les aliments : un complément n’a pas eu d’effet utile chez des personnes atteintes de goutte.',
    alcohol:
      'Le vin, la bière et les spiritueux ont chacun été associés à plus de crises dans les 24 heures.',
    animalPurines:
      'Les purines animales sont plus fortement associées aux crises que les purines végétales.',
    dailyReference:
      'Le verdict vaut pour 100 g : la quantité compte aussi. 400 mg par jour, c’est un repère, pas une limite.',
  },
  sourceTitle: 'Source de cette valeur',
  methods: {
    measured: 'Mesuré',
    calculated: 'Calculé d’après une recette courante',
    waterContent: 'Calculé d’après : {{name}}',
    user: 'Calculé d’après votre recette',
    imputed: 'Estimé d’après : {{name}}',
    assumedZero: 'Ne contient pas de purines',
  },
  recipeOrigins: {
    fndds: 'Quantités d’après USDA FNDDS 2021–2023. Votre version peut différer.',
    fcid: 'Quantités d’après US EPA FCID 2005–2010. Votre version peut différer.',
    howToCook: 'Quantités d’après le recueil HowToCook. Votre version peut différer.',
    project: 'Les quantités sont une estimation de l’application. Votre version peut différer.',
    waterContent:
      'Ajusté selon l’eau gagnée ou perdue à la préparation, d’après les données de l’USDA.',
    user: 'Chaque ingrédient reprend sa valeur dans l’application.',
  },
  imputedNote:
    'Les tables publiées n’ont pas de valeur pour cet aliment ; il reprend celle d’un aliment proche.',
  measurementRange:
    'Les valeurs publiées vont de {{min, number}} à {{max, number}} mg pour 100 g. L’application retient la valeur centrale, ou la plus haute s’il y en a deux.',
  spansVerdicts: 'Les laboratoires divergent : leurs valeurs vont de « {{from}} » à « {{to}} ».',
  highPurineServing:
    'Une portion habituelle est si grande qu’elle apporte au moins la moitié du repère quotidien.',
};
