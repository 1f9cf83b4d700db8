import type { Messages } from '../../messages';

export const medications: Messages['medications'] = {
  title: 'Mon traitement',
  emptyTitle: 'Aucun médicament',
  emptyMessage:
    'Ajoutez ce que votre médecin a prescrit. Cochez ensuite la prise d’un geste chaque jour, avec un rappel si vous le souhaitez.',
  add: 'Ajouter un médicament',
  medicine: 'Médicament',
  name: 'Nom',
  nameWithDose: '{{name}} {{dose, number}} mg',
  schedule: 'Prise',
  schedules: {
    daily: 'Tous les jours',
    asNeeded: 'Au besoin',
    stopped: 'Arrêté',
  },
  dose: 'Dose totale par jour',
  doseHint: 'Recopiez-la de votre ordonnance.',
  doseUnit: 'mg',
  dailyDose: '{{dose, number}} mg par jour',
  startDate: 'Pris depuis le',
  changeDate: 'Changement à partir du',
  doseHistory: 'Historique des doses',
  removeDoseChange: 'Retirer l’entrée du {{date}}',
  remove: 'Retirer le médicament',
  removed: 'Médicament retiré',
  keptForHistory:
    'Vous ne le prenez plus ? Choisissez « Arrêté ». Les jours passés sont conservés.',
  errors: {
    choiceRequired: 'Choisissez un médicament.',
    nameRequired: 'Indiquez le nom du médicament.',
    duplicateName: 'Ce médicament est déjà dans votre liste.',
    beforeLastChange: 'Cette date précède la dernière entrée de l’historique.',
  },
  rash: 'Une éruption cutanée sous allopurinol impose de consulter en urgence. Elle survient surtout les trois premiers mois.',
  reminder: {
    toggle: 'Rappel quotidien',
    time: 'Heure',
    summary: 'Rappel à {{time}}',
    privacy: 'Le rappel ne nomme pas le médicament.',
    denied:
      'Les notifications de cette application sont désactivées : les rappels ne s’afficheront pas.',
    openSettings: 'Ouvrir les réglages',
    failed:
      'Vos rappels n’ont pas pu être programmés. L’application réessaiera à la prochaine ouverture.',
  },
  notification: {
    channel: 'Rappels quotidiens',
    title: 'Rappel quotidien',
    body: 'Avez-vous pris votre médicament aujourd’hui ?',
  },
};
