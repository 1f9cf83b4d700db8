import type { Messages } from '../../messages';

export const account: Messages['account'] = {
  title: 'Compte',
  section: 'Premium et synchro',
  premiumActive: 'Actif',
  premiumOffer: 'Scan, pistes, rapports et plus',
  signIn: 'Se connecter',
  signOut: 'Se déconnecter',
  signOutHint: 'Votre journal reste sur ce téléphone.',
  signedIn: 'Session ouverte',
  notSignedIn: 'Aucune session ouverte',
  appleAccount: 'Compte Apple',
  intro:
    'Connectez-vous pour retrouver Premium et votre journal sur tous vos appareils. Tout le reste fonctionne sans compte.',
  consent: 'Conserver mes données de santé',
  consentDetail:
    'J’accepte que mon journal, y compris les crises, médicaments et analyses, soit conservé sur le serveur de l’application pour la synchronisation. Je peux le supprimer à tout moment.',
  consentRequired: 'Activez cette option pour vous connecter.',
  email: 'Adresse e-mail',
  emailHint: 'Vous recevrez un code. Aucun mot de passe n’est nécessaire.',
  invalidEmail: 'Vérifiez l’adresse e-mail.',
  sendCode: 'Envoyer le code',
  checkEmail: 'Consultez vos e-mails',
  codeSent: 'Nous avons envoyé un code à {{email}}. Il est valable 10 minutes.',
  code: 'Code',
  invalidCode: 'Saisissez les {{length}} chiffres reçus par e-mail.',
  wrongCode: 'Ce code est incorrect ou a expiré.',
  resendCode: 'Envoyer un nouveau code',
  codeResent: 'Un nouveau code a été envoyé.',
  changeEmail: 'Utiliser une autre adresse',
  errors: {
    unreachable: 'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
    rateLimited: 'Trop de tentatives. Réessayez plus tard.',
    sessionExpired: 'Veuillez vous reconnecter. Votre journal est toujours sur ce téléphone.',
    appleFailed: 'La connexion avec Apple a échoué. Réessayez ou utilisez votre adresse e-mail.',
    storageFailed:
      'Le stockage du téléphone est inaccessible. Vérifiez que l’onglet Journal s’ouvre et qu’il reste de l’espace.',
    serverFailed: 'Le serveur rencontre un problème. Réessayez plus tard.',
  },
  otherAccount: {
    title: 'Passer au journal de ce compte ?',
    message:
      'Le journal de ce téléphone n’appartient pas à ce compte. Il sera masqué et ne sera pas envoyé. Exportez-le d’abord pour en garder une copie.',
    export: 'Exporter d’abord',
    confirm: 'Changer de journal',
  },
  deleteAccount: {
    title: 'Supprimer le compte',
    message:
      'Votre compte et ses données sur le serveur seront supprimés définitivement. Le journal reste sur ce téléphone. Un abonnement continue tant que vous ne le résiliez pas dans la boutique.',
    done: 'Votre compte a été supprimé.',
  },
  deleteData: {
    title: 'Supprimer toutes les données',
    signedInMessage:
      'Votre journal sera supprimé définitivement de ce téléphone, du serveur et de vos autres appareils.',
    signedOutMessage:
      'Votre journal sera supprimé définitivement de ce téléphone. S’il a été synchronisé, la copie du serveur reste. Connectez-vous pour la supprimer aussi.',
    serverFailedTitle: 'Le serveur n’a pas confirmé la suppression',
    serverFailedMessage:
      '{{cause}} Vous pouvez aussi supprimer les données de ce téléphone seulement. Cela vous déconnecte et laisse la copie du serveur.',
    deviceOnly: 'Supprimer sur ce téléphone seulement',
    inProgress: 'Suppression…',
    done: 'Vos données ont été supprimées.',
    doneOnDevice: 'Vos données ont été supprimées de ce téléphone.',
  },
  sync: {
    title: 'Synchro',
    now: 'Synchroniser',
    inProgress: 'Synchro en cours…',
    paused: 'Synchro en pause',
    lastSync: 'Dernière synchro : {{date}}, {{time}}',
    never: 'Pas encore synchronisé',
    unsynced_one: '{{count, number}} modification en attente',
    unsynced_other: '{{count, number}} modifications en attente',
    unreachable: 'Pas de connexion au serveur. La synchro reprendra d’elle-même.',
    premiumRequired: 'La synchro nécessite Premium. Vos modifications restent sur ce téléphone.',
  },
};
