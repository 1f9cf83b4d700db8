import type { Messages } from '../../messages';

export const paywall: Messages['paywall'] = {
  title: 'Premium',
  intro: 'La recherche d’aliments reste gratuite. Premium ajoute :',
  features: {
    scan: 'Scan des plats et des étiquettes',
    insights: 'Vos déclencheurs possibles',
    report: 'Rapport PDF pour votre médecin',
    history: 'Historique au-delà de 30 jours',
    sync: 'Synchro entre vos appareils',
  },
  insightsRequirement: 'Nécessite 14 jours notés et deux crises.',
  plan: 'Formule',
  plans: {
    premium_monthly: 'Mensuel',
    premium_yearly: 'Annuel',
  },
  prices: {
    premium_monthly: '{{price}} par mois',
    premium_yearly: '{{price}} par an',
  },
  subscribe: 'S’abonner pour {{price}}',
  loadingPrices: 'Chargement des prix…',
  storeUnavailable: 'La boutique est injoignable. Vérifiez votre connexion et réessayez.',
  disclosure:
    'Le paiement est débité de votre compte {{store}}. L’abonnement se renouvelle automatiquement, même durée et même prix, sauf résiliation au moins 24 heures avant l’échéance. Résiliez à tout moment dans vos abonnements {{store}}.',
  restore: 'Restaurer les achats',
  signIn: 'Déjà un abonnement ? Se connecter',
  terms: 'Conditions d’utilisation',
  privacy: 'Confidentialité',
  linkFailed: 'Impossible d’ouvrir la page.',
  active: 'Premium est actif.',
  manage: 'Gérer l’abonnement',
  continue: 'Continuer',
  outcomes: {
    failed: 'L’achat n’a pas abouti. Réessayez, ou restaurez-le si vous avez déjà payé.',
    pending:
      'Votre paiement est en attente. Premium démarrera dès que la boutique l’aura confirmé.',
    unverified:
      'Votre achat n’a pas encore pu être confirmé. Ne le refaites pas : l’application le vérifie à chaque ouverture.',
    nothingToRestore: 'Aucun abonnement actif n’a été trouvé pour ce compte de la boutique.',
    restoreFailed: 'Vos achats n’ont pas pu être restaurés. Vérifiez votre connexion et réessayez.',
  },
};
