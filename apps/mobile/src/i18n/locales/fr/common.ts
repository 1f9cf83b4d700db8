import type { Messages } from '../../messages';

export const common: Messages['common'] = {
  appName: 'Gout Food Tracker',
  tabs: {
    Check: 'Vérifier',
    Log: 'Journal',
    Insights: 'Pistes',
    Labs: 'Analyses',
    Settings: 'Réglages',
  },
  save: 'Enregistrer',
  cancel: 'Annuler',
  close: 'Fermer',
  back: 'Retour',
  delete: 'Supprimer',
  edit: 'Modifier',
  undo: 'Annuler',
  ok: 'OK',
  retry: 'Réessayer',
  loading: 'Chargement du journal…',
  increase: 'Augmenter : {{label}}',
  decrease: 'Diminuer : {{label}}',
  listSeparator: ', ',
  source: 'Source : {{citation}}',
  notMedicalAdvice: 'À titre informatif uniquement. Ceci n’est pas un avis médical.',
  discardPrompt: {
    title: 'Abandonner les modifications ?',
    keep: 'Reprendre',
    discard: 'Abandonner',
  },
  amountErrors: {
    notANumber: 'Saisissez un nombre supérieur à 0.',
    ambiguousSeparator: 'Omettez le séparateur de milliers ou limitez-vous à deux décimales.',
    tooLarge: 'Le maximum est de {{max, number}}.',
  },
  writeFailed:
    'La modification n’a pas été enregistrée. Vérifiez l’espace libre du téléphone et réessayez.',
  unreadableDiary: {
    title: 'Impossible d’ouvrir votre journal',
    message:
      'Le fichier est toujours sur ce téléphone et n’a pas été modifié. Vous pouvez continuer à vérifier des aliments. Réessayez, ou créez un nouveau journal et restaurez-le depuis un export ou votre compte.',
    startNew: 'Créer un nouveau journal',
    startNewMessage:
      'Le nouveau journal sera vide. Le fichier illisible est conservé sur ce téléphone.',
  },
  crash: {
    title: 'Un problème est survenu',
    message: 'Tout ce que vous avez enregistré est toujours sur ce téléphone.',
  },
};
