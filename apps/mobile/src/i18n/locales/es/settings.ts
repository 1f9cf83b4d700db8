import type { Messages } from '../../messages';

export const settings: Messages['settings'] = {
  title: 'Ajustes',
  language: 'Idioma',
  theme: 'Tema',
  themes: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  servingUnits: 'Unidades de las porciones',
  unitSystems: {
    metric: 'Gramos',
    us: 'Onzas',
  },
  labUnit: 'Unidad del ácido úrico',
  about: 'Acerca de',
  sources: 'Fuentes y licencias',
  purineTables: 'Tablas de purinas',
  healthSources: 'Información de salud',
  otherData: 'Otros datos',
  credits: {
    portions: 'Pesos de las porciones y recetas: USDA FNDDS y SR26, US EPA FCID y HowToCook.',
    barcodes:
      'Códigos de barras: © colaboradores de Open Food Facts, con licencia Open Database License (ODbL).',
    recognition:
      'Reconocimiento de fotos: Google AIY food_V1 y Tesseract, con licencia Apache 2.0.',
    translations:
      'Los nombres de los alimentos y las traducciones los escribió un modelo de lenguaje. Ningún profesional de la salud ha revisado esta app.',
  },
  disclaimer: {
    title: 'Nota importante',
    education:
      'Esta app es solo informativa. No es un dispositivo médico y no diagnostica, trata, cura ni previene ninguna enfermedad.',
    treatment: 'La dieta no sustituye al tratamiento ni al consejo de tu médico.',
  },
  data: 'Tus datos',
};
