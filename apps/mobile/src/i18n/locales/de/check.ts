import type { Messages } from '../../messages';

export const check: Messages['check'] = {
  title: 'Lebensmittel prüfen',
  addFoodTitle: 'Eintragen · {{date}}',
  searchLabel: 'Lebensmittel suchen',
  searchPlaceholder: 'Essen oder Getränk',
  clearSearch: 'Suche löschen',
  scanFood: 'Essen scannen',
  protectiveFoods: 'Schützende Lebensmittel',
  recent: 'Zuletzt angesehen',
  categories: 'Kategorien',
  aliasMatch: 'Gilt auch für „{{alias}}“',
  didYouMean: 'Meinten Sie',
  noMatch: 'Kein Treffer – versuchen Sie einen anderen Namen',
  noMatchHint: 'Prüfen Sie bei Selbstgekochtem die Hauptzutat oder speichern Sie es als Rezept.',
  noProtectiveMatchHint:
    'Es werden nur schützende Lebensmittel gezeigt. Schalten Sie den Filter aus, um alle zu durchsuchen.',
  allVerdicts: 'Alle',
  verdictFilter: 'Nach Bewertung filtern',
  missingFood: 'Dieses Lebensmittel ist nicht mehr verfügbar.',
  reasons: {
    safe: 'Purinarm: unter 100 mg pro 100 g.',
    moderate: 'Mittlerer Puringehalt: 100 bis 200 mg pro 100 g.',
    high: 'Purinreich: über 200 mg pro 100 g.',
    beerOrSpirits: 'Bier und Spirituosen gelten unabhängig vom Puringehalt als „Hohes Risiko“.',
    otherAlcohol: 'Alkohol wird mindestens mit „In Maßen“ bewertet, auch wenn er purinarm ist.',
    fructose: 'Eine Stufe höher wegen des Zuckers, der Fruktose enthält.',
  },
  purinesInServing: 'Purine für {{serving}}',
  per100g: '{{value, number}} mg pro 100 g',
  addToToday: 'Für heute eintragen',
  addToDate: 'Für {{date}} eintragen',
  added: 'Eingetragen: {{name}}',
  alternatives: 'Mit weniger Risiko',
  contributions: 'Woher die Purine kommen',
  percent: '{{value, number}} %',
  minorIngredients: 'Jeweils unter 1 %: {{names}}',
  goodToKnow: 'Gut zu wissen',
  evidence: {
    cherries:
      'In einer Beobachtungsstudie gingen Kirschen mit weniger Anfällen einher. Bewiesen ist das nicht.',
    coffee:
      'Chinas Leitlinie zur Ernährung bei Gicht befürwortet ungesüßten Kaffee. Eine Behandlung ist er nicht.',
    lowFatDairy:
      'Chinas Leitlinie zur Ernährung bei Gicht befürwortet Milchprodukte. Eine Behandlung sind sie nicht.',
    vitaminC:
      'Reich an Vitamin C. Die Belege sind schwach und gelten nur für Lebensmittel: Ein Präparat brachte Menschen mit Gicht keinen Nutzen.',
    alcohol:
      'Wein, Bier und Spirituosen gingen jeweils mit mehr Anfällen binnen 24 Stunden einher.',
    animalPurines: 'Tierische Purine hängen stärker mit Anfällen zusammen als pflanzliche.',
    dailyReference:
      'Die Bewertung gilt pro 100 g, die Menge zählt also mit. 400 mg am Tag sind ein Richtwert, keine Grenze.',
  },
  sourceTitle: 'Quelle dieses Werts',
  methods: {
    measured: 'Gemessen',
    calculated: 'Aus einem typischen Rezept berechnet',
    waterContent: 'Berechnet aus: {{name}}',
    user: 'Aus Ihrem Rezept berechnet',
    imputed: 'Geschätzt anhand von: {{name}}',
    assumedZero: 'Enthält keine Purine',
  },
  recipeOrigins: {
    fndds: 'Mengen nach USDA FNDDS 2021–2023. Ihre Variante kann abweichen.',
    fcid: 'Mengen nach US EPA FCID 2005–2010. Ihre Variante kann abweichen.',
    howToCook: 'Mengen nach der Rezeptsammlung HowToCook. Ihre Variante kann abweichen.',
    project: 'Die Mengen sind eine Schätzung dieser App. Ihre Variante kann abweichen.',
    waterContent:
      'Nach USDA-Daten um das bei der Zubereitung aufgenommene oder verlorene Wasser bereinigt.',
    user: 'Jede Zutat geht mit ihrem Wert aus dieser App ein.',
  },
  imputedNote:
    'Die veröffentlichten Tabellen nennen hierfür keinen Wert, daher gilt der eines ähnlichen Lebensmittels.',
  measurementRange:
    'Die veröffentlichten Werte reichen von {{min, number}} bis {{max, number}} mg pro 100 g. Die App nutzt den mittleren oder den höheren der beiden mittleren.',
  spansVerdicts: 'Die Labore sind uneins: Die Werte reichen von „{{from}}“ bis „{{to}}“.',
  highPurineServing:
    'Eine übliche Portion ist so groß, dass sie mindestens den halben Tagesrichtwert enthält.',
};
