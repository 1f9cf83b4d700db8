import type { PageTexts } from './en';

export const fr: PageTexts = {
  languageName: 'Français',
  languageLabel: 'Langue',
  contact: 'Contact',
  privacy: {
    title: 'Politique de confidentialité',
    sections: {
      device: {
        heading: 'Votre journal reste sur votre téléphone',
        body: 'Vous pouvez vérifier des aliments et tenir votre journal sans compte. Il est enregistré sur votre téléphone, ainsi que dans la sauvegarde de celui-ci si vous en utilisez une.',
      },
      account: {
        heading: 'Si vous activez la synchronisation',
        body: 'Nous conservons votre adresse e-mail ou votre identifiant de connexion Apple. Avec votre consentement, nous conservons aussi votre journal, y compris les crises, médicaments, aliments et résultats d’analyses. Ce sont des données de santé. Elles servent uniquement à tenir vos appareils à jour. Elles ne sont pas chiffrées de bout en bout.',
      },
      purchases: {
        heading: 'Achats',
        body: 'Apple ou Google traite votre paiement. Nous conservons l’identifiant de l’achat, la formule et sa date de fin, et les vérifions auprès de la boutique. Nous ne voyons jamais vos coordonnées bancaires.',
      },
      photos: {
        heading: 'Photos',
        body: 'Une photo scannée est envoyée à notre serveur, analysée, puis effacée. Elle n’est ni conservée ni utilisée pour entraîner un modèle. Les codes-barres sont lus sur votre téléphone par ML Kit de Google, qui transmet à Google des informations sur l’appareil, des diagnostics d’utilisation et un identifiant d’installation.',
      },
      logs: {
        heading: 'Journaux de sécurité',
        body: 'Nos journaux techniques enregistrent les requêtes ainsi que la création et la suppression des comptes. Ils ne contiennent ni adresse e-mail, ni photo, ni entrée de votre journal. Votre adresse IP sert à limiter les abus.',
      },
      sharing: {
        heading: 'Partage',
        body: 'Nous n’affichons aucune publicité, ne suivons pas votre activité et ne vendons pas vos données. Nos prestataires d’hébergement et de messagerie ne les traitent que pour faire fonctionner le service.',
      },
      retention: {
        heading: 'Durée de conservation',
        body: 'Nous gardons vos données jusqu’à ce que vous les supprimiez. La suppression est immédiate. Les copies de sauvegarde subsistent jusqu’à leur expiration et sont de nouveau supprimées en cas de restauration. Les données d’achat sont conservées, sans lien avec un compte supprimé.',
      },
      rights: {
        heading: 'Vos choix',
        body: 'Dans Réglages, vous pouvez exporter ou supprimer vos données, ou supprimer votre compte. Déconnectez-vous pour arrêter la synchronisation. Vous pouvez retirer votre consentement à tout moment et saisir votre autorité de protection des données.',
      },
    },
  },
  terms: {
    title: 'Conditions d’utilisation',
    sections: {
      education: {
        heading: 'À titre informatif uniquement',
        body: 'Cette application ne fournit ni avis médical, ni diagnostic, ni traitement. Parlez à votre médecin avant de modifier votre alimentation ou vos médicaments. De la fièvre ou des frissons avec une articulation chaude et gonflée nécessitent des soins urgents.',
      },
      accuracy: {
        heading: 'Les résultats sont des estimations',
        body: 'Les teneurs en purines proviennent de tables publiées, et les aliments réels varient. Un scan peut se tromper et ne doit pas servir à détecter des allergènes. Une piste ne prouve pas un lien de cause à effet.',
      },
      subscription: {
        heading: 'Premium',
        body: 'Premium est un abonnement mensuel ou annuel, facturé par l’App Store ou Google Play au prix affiché avant l’achat. Il se renouvelle automatiquement, sauf résiliation dans votre compte de la boutique au moins 24 heures avant la fin de la période. La boutique gère les remboursements. Votre journal est conservé à la fin de l’abonnement.',
      },
      account: {
        heading: 'Votre compte et vos données',
        body: 'Votre journal vous appartient. Gardez vos codes de connexion secrets. Ne surchargez pas le service et ne tentez pas d’accéder aux données d’autrui. Le nombre de scans par jour est limité.',
      },
      liability: {
        heading: 'Disponibilité et responsabilité',
        body: 'La synchronisation et le scan peuvent être momentanément indisponibles. Dans les limites permises par la loi, l’application est fournie en l’état. Vos droits de consommateur restent inchangés.',
      },
    },
  },
  deleteAccount: {
    title: 'Supprimer votre compte',
    introduction:
      'Votre compte et votre journal synchronisé seront définitivement supprimés de notre serveur. Le journal reste sur votre téléphone tant que vous ne choisissez pas « Supprimer toutes les données » dans Réglages.',
    subscriptionNotice:
      'Supprimer votre compte ne résilie pas votre abonnement. Résiliez-le dans l’App Store ou sur Google Play.',
    appleNotice:
      'Si vous utilisez la connexion avec Apple, supprimez votre compte dans l’application, sous Réglages → Compte.',
    emailLabel: 'Adresse e-mail',
    sendCode: 'Recevoir un code',
    codeSent: 'Nous avons envoyé un code à 8 chiffres à :',
    codeLabel: 'Code',
    confirm: 'Supprimer définitivement mon compte',
    restart: 'Demander un nouveau code',
    deleted: 'Votre compte et votre journal synchronisé ont été supprimés.',
    noAccount: 'Aucun compte ne correspond à cette adresse e-mail.',
    errors: {
      invalidEmail: 'Vérifiez l’adresse e-mail.',
      invalidCode: 'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un nouveau.',
      rateLimited: 'Trop de tentatives. Réessayez plus tard.',
      unavailable: 'Cela n’a pas fonctionné. Réessayez dans quelques minutes.',
    },
  },
};
