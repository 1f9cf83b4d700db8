import type { Messages } from '../../messages';

export const medications: Messages['medications'] = {
  title: 'Meine Medikation',
  emptyTitle: 'Noch keine Einträge',
  emptyMessage:
    'Tragen Sie ein, was Ihnen verordnet wurde. Haken Sie es täglich ab, auf Wunsch mit Erinnerung.',
  add: 'Medikament hinzufügen',
  medicine: 'Medikament',
  name: 'Name',
  nameWithDose: '{{name}} {{dose, number}} mg',
  schedule: 'Einnahme',
  schedules: {
    daily: 'Täglich',
    asNeeded: 'Bei Bedarf',
    stopped: 'Abgesetzt',
  },
  dose: 'Gesamte Dosis pro Tag',
  doseHint: 'Wie auf Ihrer Verordnung.',
  doseUnit: 'mg',
  dailyDose: '{{dose, number}} mg pro Tag',
  startDate: 'Einnahme seit',
  changeDate: 'Änderung gilt ab',
  doseHistory: 'Dosisverlauf',
  removeDoseChange: 'Eintrag vom {{date}} entfernen',
  remove: 'Entfernen',
  removed: 'Medikament entfernt',
  keptForHistory:
    'Sie nehmen es nicht mehr? Wählen Sie „Abgesetzt“. Frühere Tage bleiben erhalten.',
  errors: {
    choiceRequired: 'Wählen Sie ein Medikament.',
    nameRequired: 'Geben Sie den Namen ein.',
    duplicateName: 'Dieses Medikament steht schon in Ihrer Liste.',
    beforeLastChange: 'Dieses Datum liegt vor dem letzten Eintrag im Dosisverlauf.',
  },
  rash: 'Bei Ausschlag unter Allopurinol brauchen Sie sofort ärztliche Hilfe. Wenn er auftritt, dann meist in den ersten drei Monaten.',
  reminder: {
    toggle: 'Täglich erinnern',
    time: 'Uhrzeit',
    summary: 'Erinnerung um {{time}}',
    privacy: 'Die Erinnerung nennt das Medikament nicht.',
    denied: 'Diese App darf keine Mitteilungen senden. Sie werden daher nicht erinnert.',
    openSettings: 'Einstellungen öffnen',
    failed:
      'Ihre Erinnerungen wurden nicht eingerichtet. Die App versucht es beim nächsten Öffnen erneut.',
  },
  notification: {
    channel: 'Tägliche Erinnerungen',
    title: 'Tägliche Erinnerung',
    body: 'Haben Sie Ihr Medikament heute genommen?',
  },
};
