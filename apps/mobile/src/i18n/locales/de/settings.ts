import type { Messages } from '../../messages';

export const settings: Messages['settings'] = {
  title: 'Optionen',
  language: 'Sprache',
  theme: 'Design',
  themes: {
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  servingUnits: 'Einheiten für Portionen',
  unitSystems: {
    metric: 'Gramm',
    us: 'Unzen',
  },
  labUnit: 'Einheit der Harnsäure',
  about: 'Über die App',
  sources: 'Quellen und Lizenzen',
  purineTables: 'Purintabellen',
  healthSources: 'Medizinische Quellen',
  otherData: 'Weitere Daten',
  credits: {
    portions: 'Portionsgewichte und Rezepte: USDA FNDDS und SR26, US EPA FCID und HowToCook.',
    barcodes:
      'Barcodes: © Mitwirkende von Open Food Facts, unter der Open Database License (ODbL).',
    recognition:
      'Fotoerkennung: Google AIY food_V1 und Tesseract, beide unter der Apache-Lizenz 2.0.',
    translations:
      'Lebensmittelnamen und Übersetzungen stammen von einem Sprachmodell. Die App wurde nicht ärztlich geprüft.',
  },
  disclaimer: {
    title: 'Wichtiger Hinweis',
    education:
      'Diese App dient nur der Information. Sie ist kein Medizinprodukt und kann Krankheiten weder erkennen noch behandeln, heilen oder verhindern.',
    treatment: 'Ernährung ersetzt weder eine Behandlung noch ärztlichen Rat.',
  },
  data: 'Ihre Daten',
};
