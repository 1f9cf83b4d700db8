import type { Messages } from '../../messages';

export const common: Messages['common'] = {
  appName: 'Gout Food Tracker',
  tabs: {
    Check: 'Prüfen',
    Log: 'Tagebuch',
    Insights: 'Muster',
    Labs: 'Labor',
    Settings: 'Optionen',
  },
  save: 'Speichern',
  cancel: 'Abbrechen',
  close: 'Schließen',
  back: 'Zurück',
  delete: 'Löschen',
  edit: 'Bearbeiten',
  undo: 'Rückgängig',
  ok: 'OK',
  retry: 'Erneut versuchen',
  loading: 'Tagebuch wird geladen…',
  increase: 'Erhöhen: {{label}}',
  decrease: 'Verringern: {{label}}',
  listSeparator: ', ',
  source: 'Quelle: {{citation}}',
  notMedicalAdvice: 'Nur zur Information. Dies ist kein ärztlicher Rat.',
  discardPrompt: {
    title: 'Änderungen verwerfen?',
    keep: 'Weiter bearbeiten',
    discard: 'Verwerfen',
  },
  amountErrors: {
    notANumber: 'Geben Sie eine Zahl über 0 ein.',
    ambiguousSeparator: 'Bitte ohne Tausendertrennzeichen und mit höchstens zwei Nachkommastellen.',
    tooLarge: 'Der Höchstwert ist {{max, number}}.',
  },
  writeFailed:
    'Die Änderung wurde nicht gespeichert. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  unreadableDiary: {
    title: 'Ihr Tagebuch lässt sich nicht öffnen',
    message:
      'Die Datei liegt unverändert auf diesem Telefon. Lebensmittel können Sie weiter prüfen. Versuchen Sie es erneut, oder beginnen Sie ein neues Tagebuch und stellen Sie es aus einem Export oder Ihrem Konto wieder her.',
    startNew: 'Neues Tagebuch beginnen',
    startNewMessage:
      'Das neue Tagebuch ist zunächst leer. Die unlesbare Datei bleibt auf diesem Telefon.',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Alles Gespeicherte ist weiterhin auf diesem Telefon.',
  },
};
