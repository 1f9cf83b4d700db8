import type { Messages } from '../../messages';

export const account: Messages['account'] = {
  title: 'Konto',
  section: 'Premium und Abgleich',
  premiumActive: 'Aktiv',
  premiumOffer: 'Scan, Muster, Berichte und mehr',
  signIn: 'Anmelden',
  signOut: 'Abmelden',
  signOutHint: 'Ihr Tagebuch bleibt auf diesem Telefon.',
  signedIn: 'Angemeldet',
  notSignedIn: 'Nicht angemeldet',
  appleAccount: 'Apple Account',
  intro:
    'Melden Sie sich an, um Premium und Ihr Tagebuch auf allen Geräten zu nutzen. Alles andere geht ohne Konto.',
  consent: 'Meine Daten speichern',
  consentDetail:
    'Ich willige ein, dass mein Tagebuch mit Gesundheitsdaten wie Anfällen, Medikamenten und Laborwerten zum Abgleich auf dem Server der App gespeichert wird. Ich kann es jederzeit löschen.',
  consentRequired: 'Schalten Sie dies ein, um sich anzumelden.',
  email: 'E-Mail-Adresse',
  emailHint: 'Wir senden Ihnen einen Code. Ein Passwort ist nicht nötig.',
  invalidEmail: 'Prüfen Sie die E-Mail-Adresse.',
  sendCode: 'Code senden',
  checkEmail: 'Prüfen Sie Ihre E-Mails',
  codeSent: 'Wir haben einen Code an {{email}} gesendet. Er gilt 10 Minuten.',
  code: 'Code',
  invalidCode: 'Geben Sie die {{length}} Ziffern aus der E-Mail ein.',
  wrongCode: 'Der Code ist falsch oder abgelaufen.',
  resendCode: 'Neuen Code senden',
  codeResent: 'Ein neuer Code ist unterwegs.',
  changeEmail: 'Andere Adresse verwenden',
  errors: {
    unreachable:
      'Der Server ist nicht erreichbar. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
    rateLimited: 'Zu viele Versuche. Versuchen Sie es später erneut.',
    sessionExpired: 'Bitte melden Sie sich erneut an. Ihr Tagebuch ist weiter auf diesem Telefon.',
    appleFailed:
      'Die Anmeldung mit Apple hat nicht geklappt. Versuchen Sie es erneut oder nutzen Sie Ihre E-Mail-Adresse.',
    storageFailed:
      'Der Speicher des Telefons ist nicht nutzbar. Prüfen Sie, ob sich das Tagebuch öffnet und Platz frei ist.',
    serverFailed: 'Der Server hat ein Problem. Versuchen Sie es später erneut.',
  },
  otherAccount: {
    title: 'Zum Tagebuch dieses Kontos wechseln?',
    message:
      'Das Tagebuch auf diesem Telefon gehört nicht zu diesem Konto. Es wird ausgeblendet und nicht hochgeladen. Exportieren Sie es vorher, um eine Kopie zu behalten.',
    export: 'Erst exportieren',
    confirm: 'Tagebuch wechseln',
  },
  deleteAccount: {
    title: 'Konto löschen',
    message:
      'Ihr Konto und seine Daten auf dem Server werden endgültig gelöscht. Das Tagebuch bleibt auf diesem Telefon. Ein Abo läuft weiter, bis Sie es im Store kündigen.',
    done: 'Ihr Konto wurde gelöscht.',
  },
  deleteData: {
    title: 'Alle Daten löschen',
    signedInMessage:
      'Ihr Tagebuch wird endgültig von diesem Telefon, vom Server und von Ihren anderen Geräten gelöscht.',
    signedOutMessage:
      'Ihr Tagebuch wird endgültig von diesem Telefon gelöscht. Wurde es abgeglichen, bleibt die Kopie auf dem Server. Melden Sie sich an, um auch diese zu löschen.',
    serverFailedTitle: 'Der Server hat das Löschen nicht bestätigt',
    serverFailedMessage:
      '{{cause}} Sie können auch nur auf diesem Telefon löschen. Dabei werden Sie abgemeldet, und die Kopie auf dem Server bleibt.',
    deviceOnly: 'Nur auf diesem Telefon löschen',
    inProgress: 'Wird gelöscht…',
    done: 'Ihre Daten wurden gelöscht.',
    doneOnDevice: 'Ihre Daten wurden von diesem Telefon gelöscht.',
  },
  sync: {
    title: 'Abgleich',
    now: 'Jetzt abgleichen',
    inProgress: 'Abgleich läuft…',
    paused: 'Abgleich pausiert',
    lastSync: 'Letzter Abgleich: {{date}}, {{time}}',
    never: 'Noch kein Abgleich',
    unsynced_one: '{{count, number}} offene Änderung',
    unsynced_other: '{{count, number}} offene Änderungen',
    unreachable: 'Keine Verbindung zum Server. Der Abgleich startet von selbst wieder.',
    premiumRequired: 'Der Abgleich braucht Premium. Ihre Änderungen bleiben auf diesem Telefon.',
  },
};
