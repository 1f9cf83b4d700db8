import type { Messages } from '../../messages';

export const paywall: Messages['paywall'] = {
  title: 'Premium',
  intro: 'Lebensmittel prüfen bleibt kostenlos. Premium bietet dazu:',
  features: {
    scan: 'Gerichte und Etiketten scannen',
    insights: 'Ihre möglichen Auslöser',
    report: 'PDF-Bericht für Ihre Arztpraxis',
    history: 'Verlauf über 30 Tage hinaus',
    sync: 'Abgleich zwischen Ihren Geräten',
  },
  insightsRequirement: 'Braucht 14 erfasste Tage und zwei Anfälle.',
  plan: 'Abo',
  plans: {
    premium_monthly: 'Monatlich',
    premium_yearly: 'Jährlich',
  },
  prices: {
    premium_monthly: '{{price}} pro Monat',
    premium_yearly: '{{price}} pro Jahr',
  },
  subscribe: 'Für {{price}} abonnieren',
  loadingPrices: 'Preise werden geladen…',
  storeUnavailable:
    'Der Store ist nicht erreichbar. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
  disclosure:
    'Die Zahlung erfolgt über Ihr Store-Konto ({{store}}). Das Abo verlängert sich automatisch um dieselbe Laufzeit zum selben Preis, wenn Sie nicht spätestens 24 Stunden vor Ablauf kündigen. Kündigen können Sie jederzeit in den Abo-Einstellungen des Stores.',
  restore: 'Käufe erneut laden',
  signIn: 'Schon abonniert? Anmelden',
  terms: 'Bedingungen',
  privacy: 'Datenschutz',
  linkFailed: 'Die Seite ließ sich nicht öffnen.',
  active: 'Premium ist aktiv.',
  manage: 'Abo verwalten',
  continue: 'Weiter',
  outcomes: {
    failed:
      'Der Kauf hat nicht geklappt. Versuchen Sie es erneut oder laden Sie Ihre Käufe neu, falls Sie schon bezahlt haben.',
    pending: 'Ihre Zahlung steht noch aus. Premium startet, sobald der Store sie bestätigt.',
    unverified:
      'Ihr Kauf ließ sich noch nicht bestätigen. Kaufen Sie nicht erneut: Die App prüft ihn bei jedem Öffnen.',
    nothingToRestore: 'Für dieses Store-Konto wurde kein aktives Abo gefunden.',
    restoreFailed:
      'Ihre Käufe ließen sich nicht laden. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
  },
};
