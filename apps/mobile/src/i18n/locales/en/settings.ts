export const settings = {
  title: 'Settings',
  language: 'Language',
  theme: 'Theme',
  themes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  servingUnits: 'Serving units',
  unitSystems: {
    metric: 'Grams',
    us: 'Ounces',
  },
  labUnit: 'Uric acid unit',
  about: 'About',
  sources: 'Sources and licences',
  purineTables: 'Purine tables',
  healthSources: 'Health information',
  otherData: 'Other data',
  credits: {
    portions: 'Serving weights and recipes: USDA FNDDS and SR26, US EPA FCID, and HowToCook.',
    barcodes: 'Barcodes: © Open Food Facts contributors, under the Open Database License (ODbL).',
    recognition:
      'Photo recognition: Google AIY food_V1 and Tesseract, both under the Apache License 2.0.',
    translations:
      'Food names and translations were written by a language model. No clinician has reviewed this app.',
  },
  disclaimer: {
    title: 'Disclaimer',
    education:
      'This app is for education only. It is not a medical device and does not diagnose, treat, cure or prevent any condition.',
    treatment: 'Diet does not replace treatment or your doctor’s advice.',
  },
  data: 'Your data',
};
