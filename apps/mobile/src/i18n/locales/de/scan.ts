import type { Messages } from '../../messages';

export const scan: Messages['scan'] = {
  title: 'Scannen',
  modeLabel: 'Was scannen',
  modes: {
    plate: 'Essen oder Barcode',
    ingredients: 'Zutatenliste',
  },
  hints: {
    plate: 'Richten Sie die Kamera auf ein Gericht oder einen Barcode.',
    ingredients: 'Nehmen Sie die ganze Liste samt Überschrift ins Bild.',
  },
  privacy: 'Das Foto geht an unseren Server und wird nicht gespeichert.',
  torch: 'Licht',
  takePhoto: 'Foto machen',
  choosePhoto: 'Foto wählen',
  scanning: 'Ihr Foto wird geprüft…',
  scanAgain: 'Erneut scannen',
  scanIngredients: 'Zutaten scannen',
  search: 'Per Name suchen',
  offlineBarcodes: 'Barcodes funktionieren auch offline.',
  permission: {
    pending: 'Warten auf Zugriff auf die Kamera…',
    title: 'Kein Zugriff auf die Kamera',
    message:
      'Erlauben Sie in den Einstellungen Ihres Telefons den Zugriff auf die Kamera, um Essen und Barcodes zu scannen. Oder wählen Sie ein vorhandenes Foto.',
    openSettings: 'Einstellungen öffnen',
  },
  candidates: {
    title: 'Ist es eines davon?',
    singleTitle: 'Ist das Ihr Essen?',
    hint: 'Vorschläge zu einem Foto können falsch sein. Tippen Sie zum Bestätigen auf einen Eintrag.',
    confidence: 'Zu {{percent, number}} % erkannt',
  },
  package: {
    title: 'Zutaten',
    noVerdict: 'Zu wenig Angaben',
    estimated: 'Aus den Zutaten und ihrer Reihenfolge geschätzt, nicht gemessen.',
    unknownMainIngredient: 'Eine Hauptzutat wurde nicht erkannt.',
    missingHeading:
      'Der Anfang der Zutatenliste fehlt. Nehmen Sie das Wort „Zutaten“ mit ins Bild.',
    contains: 'Enthält',
    causes: 'Gründe',
    unmatched: 'Nicht erkannt',
    unmatchedHint: 'Sie fließen nicht in die Bewertung ein.',
    readText: 'Gelesener Text',
    readTextHint: 'Vergleichen Sie ihn mit der Packung. Weicht er ab, scannen Sie erneut.',
    mainFoods: 'Wichtigste Zutaten',
  },
  flags: {
    addedFructose: 'Zugesetzte Fruktose',
    fructoseRichSweetener: 'Süße mit viel Fruktose',
    alcohol: 'Alkohol',
    yeastExtract: 'Hefeextrakt',
    organMeat: 'Innereien',
    anchovyOrSardine: 'Sardelle oder Sardine',
    shellfish: 'Meeresfrüchte',
    nucleotideAdditive: 'Würzstoff auf Purinbasis',
  },
  failures: {
    noMatch: {
      title: 'Essen nicht erkannt',
      message:
        'Am besten klappt es mit einem fertigen Gericht bei gutem Licht. Getränke, Obst und Fisch finden Sie über die Suche.',
    },
    noText: {
      title: 'Etikett nicht lesbar',
      message: 'Gehen Sie näher heran, halten Sie die Packung flach und meiden Sie Spiegelungen.',
    },
    unknownBarcode: {
      title: 'Barcode nicht gefunden',
      message: 'Fotografieren Sie stattdessen die Zutatenliste.',
    },
    offline: {
      title: 'Scannen braucht eine Verbindung – nutzen Sie die Suche',
      message: 'Der Server ist nicht erreichbar. Suche und Barcodes funktionieren offline.',
    },
    timeout: {
      title: 'Der Scan dauerte zu lange',
      message: 'Prüfen Sie die Verbindung und scannen Sie erneut, oder nutzen Sie die Suche.',
    },
    serverError: {
      title: 'Scannen geht gerade nicht',
      message: 'Versuchen Sie es gleich noch einmal, oder nutzen Sie die Suche.',
    },
    scanLimitReached: {
      title: 'Tageslimit erreicht',
      message:
        'In spätestens 24 Stunden können Sie wieder Fotos scannen. Suche und Barcodes funktionieren weiter.',
    },
    cameraError: {
      title: 'Kamera nicht verfügbar',
      message: 'Schließen Sie andere Apps, die sie nutzen, oder wählen Sie ein vorhandenes Foto.',
    },
    unreadablePhoto: {
      title: 'Foto lässt sich nicht öffnen',
      message: 'Wählen Sie ein anderes Foto oder machen Sie ein neues.',
    },
  },
};
