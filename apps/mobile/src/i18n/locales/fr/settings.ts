import type { Messages } from '../../messages';

export const settings: Messages['settings'] = {
  title: 'Réglages',
  language: 'Langue',
  theme: 'Thème',
  themes: {
    system: 'Système',
    light: 'Clair',
    dark: 'Sombre',
  },
  servingUnits: 'Unités des portions',
  unitSystems: {
    metric: 'Grammes',
    us: 'Onces',
  },
  labUnit: 'Unité de l’acide urique',
  about: 'À propos',
  sources: 'Sources et licences',
  purineTables: 'Tables de purines',
  healthSources: 'Informations de santé',
  otherData: 'Autres données',
  credits: {
    portions: 'Poids des portions et recettes : USDA FNDDS et SR26, US EPA FCID et HowToCook.',
    barcodes:
      'Codes-barres : © les contributeurs d’Open Food Facts, sous licence Open Database License (ODbL).',
    recognition:
      'Reconnaissance des photos : Google AIY food_V1 et Tesseract, sous licence Apache 2.0.',
    translations:
      'Les noms d’aliments et les traductions ont été rédigés par un modèle de langage. Aucun clinicien n’a relu cette application.',
  },
  disclaimer: {
    title: 'Avertissement',
    education:
      'Cette application est purement informative. Ce n’est pas un dispositif médical : elle ne diagnostique, ne traite, ne guérit et ne prévient aucune maladie.',
    treatment: 'L’alimentation ne remplace ni un traitement ni l’avis de votre médecin.',
  },
  data: 'Vos données',
};
