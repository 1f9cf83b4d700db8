import type { Messages } from '../../messages';

export const insights: Messages['insights'] = {
  factors: {
    alcohol: 'Alcool',
    redMeat: 'Viande rouge',
    lowWater: 'Peu d’eau',
    category: '{{category}} (à risque)',
  },
  exposures: {
    alcohol: 'une consommation d’alcool',
    redMeat: 'un repas avec de la viande rouge',
    lowWater: 'une journée à moins de {{glassCount, number}} verres d’eau',
    category: 'un aliment à risque de la catégorie « {{category}} »',
  },
  sentence:
    '{{flaresAfter, number}} de vos {{totalFlares, number}} crises sont survenues dans les {{windowHours, number}} heures suivant {{exposure}}',
  counts: '{{flaresAfter, number}} sur {{totalFlares, number}}',
  comparison:
    'Noté avant {{flarePercent, number}} % des crises et {{basePercent, number}} % des jours ordinaires',
  window: 'Noté dans les {{windowHours, number}} heures avant :',
  flares: 'Les crises',
  ordinaryDays: 'Les jours ordinaires',
  percent: '{{percent, number}} %',
  strength: {
    strong: 'Piste solide',
    inconclusive: 'Peut-être un hasard',
  },
  strengthExplanation: {
    strong: 'Ce n’est sans doute pas un hasard, mais cela ne prouve pas un lien de cause à effet.',
    inconclusive: 'Trop tôt pour conclure. Continuez à noter pour voir si cela se confirme.',
  },
  excludedEpisodes_one:
    '{{count, number}} crise n’est pas comptée, faute de données sur les deux jours précédents.',
  excludedEpisodes_other:
    '{{count, number}} crises ne sont pas comptées, faute de données sur les deux jours précédents.',
  progress: {
    title: 'Vos pistes commencent ici',
    message: 'Notez les bons jours comme les mauvais. Les pistes viennent de leur comparaison.',
    loggedDays: 'Jours notés : {{loggedDayCount, number}} sur {{requiredCount, number}}',
  },
  tooFewFlares: {
    title: 'Moins de deux crises notées',
    message:
      'Vous avez noté assez de jours. Il faut au moins deux crises pour comparer. Nous ne vous les souhaitons pas.',
  },
  noPattern: {
    title: 'Aucune piste pour l’instant',
    message:
      'Rien de ce que vous avez noté ne précède nettement plus souvent les crises que les jours ordinaires. Ce constat évolue avec votre journal.',
  },
  offer: {
    title: 'Voyez ce qui précède vos crises',
    comparison: 'Compare l’alcool, la viande rouge, l’eau et les aliments à risque avec vos crises',
    strength: 'Distingue une piste solide d’un hasard possible',
    report: 'Réunit les résultats dans un PDF pour votre médecin',
    requirement:
      'Nécessite {{requiredCount, number}} jours notés et deux crises. Les jours notés gratuitement comptent aussi.',
  },
};
