import type { PageTexts } from './en';

export const de: PageTexts = {
  languageName: 'Deutsch',
  languageLabel: 'Sprache',
  contact: 'Kontakt',
  privacy: {
    title: 'Datenschutzerklärung',
    sections: {
      device: {
        heading: 'Ihr Tagebuch bleibt auf Ihrem Telefon',
        body: 'Sie können ohne Konto Lebensmittel prüfen und Tagebuch führen. Das Tagebuch liegt auf Ihrem Telefon und, falls Sie eine nutzen, in dessen Datensicherung.',
      },
      account: {
        heading: 'Wenn Sie den Abgleich einschalten',
        body: 'Wir speichern Ihre E-Mail-Adresse oder Ihre Apple-Anmeldekennung. Mit Ihrer Einwilligung speichern wir auch Ihr Tagebuch samt Anfällen, Medikamenten, Lebensmitteln und Laborwerten. Das sind Gesundheitsdaten. Wir nutzen sie nur, um Ihre Geräte auf demselben Stand zu halten. Sie sind nicht Ende-zu-Ende-verschlüsselt.',
      },
      purchases: {
        heading: 'Käufe',
        body: 'Apple oder Google wickelt die Zahlung ab. Wir speichern die Kaufkennung, das Abo und sein Enddatum und prüfen diese beim Store. Ihre Kartendaten sehen wir nie.',
      },
      photos: {
        heading: 'Fotos',
        body: 'Ein gescanntes Foto wird an unseren Server gesendet, ausgewertet und verworfen. Wir bewahren es nicht auf und trainieren keine Modelle damit. Barcodes werden auf dem Telefon mit Googles ML Kit gelesen, das Geräteinformationen, Nutzungsdiagnosen und eine Installationskennung an Google sendet.',
      },
      logs: {
        heading: 'Sicherheitsprotokolle',
        body: 'Unsere Protokolle erfassen Anfragen sowie das Anlegen und Löschen von Konten. Sie enthalten keine E-Mail-Adressen, Fotos oder Tagebucheinträge. Ihre IP-Adresse nutzen wir, um Missbrauch zu begrenzen.',
      },
      sharing: {
        heading: 'Weitergabe',
        body: 'Wir zeigen keine Werbung, nutzen kein Tracking und verkaufen Ihre Daten nicht. Unsere Hosting- und E-Mail-Anbieter verarbeiten Daten nur für den Betrieb des Dienstes.',
      },
      retention: {
        heading: 'Speicherdauer',
        body: 'Wir speichern Ihre Daten, bis Sie sie löschen. Die Löschung wirkt sofort. Kopien in Sicherungen bleiben bis zu deren Ablauf bestehen und werden nach einer Wiederherstellung erneut gelöscht. Kaufdaten bleiben ohne Bezug zu einem gelöschten Konto erhalten.',
      },
      rights: {
        heading: 'Ihre Möglichkeiten',
        body: 'In den Optionen können Sie Ihre Daten exportieren oder löschen und Ihr Konto löschen. Melden Sie sich ab, um den Abgleich zu beenden. Sie können Ihre Einwilligung jederzeit widerrufen und sich bei Ihrer Datenschutzbehörde beschweren.',
      },
    },
  },
  terms: {
    title: 'Nutzungsbedingungen',
    sections: {
      education: {
        heading: 'Nur zur Information',
        body: 'Diese App bietet keine ärztliche Beratung, Diagnose oder Behandlung. Holen Sie ärztlichen Rat ein, bevor Sie Ernährung oder Medikamente ändern. Fieber oder Schüttelfrost mit einem heißen, geschwollenen Gelenk muss sofort ärztlich abgeklärt werden.',
      },
      accuracy: {
        heading: 'Ergebnisse sind Schätzungen',
        body: 'Die Purinwerte stammen aus veröffentlichten Tabellen, und echte Lebensmittel weichen davon ab. Scans können falsch sein und dürfen nicht zur Prüfung auf Allergene dienen. Ein Muster beweist keine Ursache.',
      },
      subscription: {
        heading: 'Premium',
        body: 'Premium ist ein Monats- oder Jahresabo, das der App Store oder Google Play zum vor dem Kauf angezeigten Preis abrechnet. Es verlängert sich automatisch, wenn Sie nicht mindestens 24 Stunden vor Ablauf in Ihrem Store-Konto kündigen. Erstattungen übernimmt der Store. Ihr Tagebuch bleibt erhalten, wenn Premium endet.',
      },
      account: {
        heading: 'Ihr Konto und Ihre Daten',
        body: 'Ihr Tagebuch gehört Ihnen. Halten Sie Ihre Anmeldecodes geheim. Überlasten Sie den Dienst nicht und versuchen Sie nicht, auf fremde Daten zuzugreifen. Für Scans gilt ein Tageslimit.',
      },
      liability: {
        heading: 'Verfügbarkeit und Haftung',
        body: 'Abgleich und Scan können zeitweise ausfallen. Soweit gesetzlich zulässig, wird die App ohne Gewähr bereitgestellt. Ihre gesetzlichen Verbraucherrechte bleiben unberührt.',
      },
    },
  },
  deleteAccount: {
    title: 'Konto löschen',
    introduction:
      'Ihr Konto und Ihr abgeglichenes Tagebuch werden endgültig von unserem Server gelöscht. Auf Ihrem Telefon bleibt das Tagebuch, bis Sie in den Optionen „Alle Daten löschen“ wählen.',
    subscriptionNotice:
      'Das Löschen des Kontos beendet kein Abo. Kündigen Sie es im App Store oder bei Google Play.',
    appleNotice:
      'Wenn Sie sich mit Apple angemeldet haben, löschen Sie Ihr Konto in der App unter Optionen → Konto.',
    emailLabel: 'E-Mail-Adresse',
    sendCode: 'Code senden',
    codeSent: 'Wir haben einen 8-stelligen Code gesendet an:',
    codeLabel: 'Code',
    confirm: 'Mein Konto endgültig löschen',
    restart: 'Neuen Code anfordern',
    deleted: 'Ihr Konto und Ihr abgeglichenes Tagebuch wurden gelöscht.',
    noAccount: 'Zu dieser E-Mail-Adresse gibt es kein Konto.',
    errors: {
      invalidEmail: 'Prüfen Sie die E-Mail-Adresse.',
      invalidCode:
        'Der Code ist falsch oder abgelaufen. Prüfen Sie ihn oder fordern Sie einen neuen an.',
      rateLimited: 'Zu viele Versuche. Versuchen Sie es später erneut.',
      unavailable: 'Das hat nicht geklappt. Versuchen Sie es in ein paar Minuten erneut.',
    },
  },
};
