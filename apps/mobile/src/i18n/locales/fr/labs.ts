import type { Messages } from '../../messages';

export const labs: Messages['labs'] = {
  title: 'Acide urique',
  emptyTitle: 'Aucun résultat pour l’instant',
  emptyMessage:
    'Ajoutez le taux d’acide urique d’une prise de sang pour le comparer à votre objectif.',
  latestResult: 'Dernier résultat, {{date}}',
  statuses: {
    withinTarget: 'Objectif atteint',
    aboveTarget: 'Au-dessus de l’objectif',
  },
  target: 'Objectif',
  targetValue: '{{value}} ou moins',
  targetLegend: 'Pointillés : objectif, {{value}}',
  chartSummary:
    'Courbe de l’acide urique, de {{firstValue}} le {{firstDate}} à {{lastValue}} le {{lastDate}}.',
  singleResultSummary: 'Courbe de l’acide urique avec un résultat : {{lastValue}} le {{lastDate}}.',
  normalRangeNote:
    'Le laboratoire peut juger normale une valeur qui dépasse l’objectif pour la goutte, car cet objectif est plus strict que sa norme.',
  nearFlare: 'Proche d’une crise',
  nearFlareLegend: 'Symboles creux : proche d’une crise',
  nearFlareNote:
    'Le taux d’acide urique peut être plus bas pendant une crise et les {{days, number}} jours suivants.',
  results: 'Résultats',
  enteredAs: 'Saisi : {{value}}',
  showOlder: 'Voir les résultats plus anciens',
  hiddenCount_one: '{{count, number}} résultat plus ancien',
  hiddenCount_other: '{{count, number}} résultats plus anciens',
  withPremium: 'Disponible avec Premium',
  report: 'Rapport pour le médecin',
  addResult: 'Ajouter un résultat',
  editResult: 'Modifier le résultat',
  deleteResult: 'Supprimer le résultat',
  deleted: 'Résultat supprimé.',
  savedAsHidden:
    'Enregistré. Les résultats de plus de {{days, number}} jours s’affichent avec Premium.',
  value: 'Taux d’acide urique',
  unit: 'Unité',
  date: 'Date de l’analyse',
  invalidValue: 'Vérifiez la valeur',
  rangeHint: 'Saisissez un nombre de {{min}} à {{max}}, ou changez d’unité.',
  unitPrompt: {
    title: 'L’unité est-elle la bonne ?',
    suggestion: 'Vouliez-vous dire {{value}} ?',
    message:
      'Un taux de {{value}} est inhabituellement bas. Vérifiez l’unité sur votre feuille de résultats.',
    saveAs: 'Enregistrer {{value}}',
  },
  personalTarget: 'Objectif fixé par votre médecin',
  targetNote:
    'L’objectif habituel pour la goutte est de {{value}}. Certains médecins le fixent plus bas. Ne le changez que sur avis du vôtre.',
  resetTarget: 'Revenir à l’objectif habituel',
};
