import type { Messages } from '../../messages';

export const check: Messages['check'] = {
  title: 'Buscar un alimento',
  addFoodTitle: 'Añadir · {{date}}',
  searchLabel: 'Buscar alimentos',
  searchPlaceholder: 'Alimento o plato',
  clearSearch: 'Borrar la búsqueda',
  scanFood: 'Escanear comida',
  protectiveFoods: 'Alimentos protectores',
  recent: 'Recientes',
  categories: 'Categorías',
  aliasMatch: 'También para «{{alias}}»',
  didYouMean: 'Quizá buscas',
  noMatch: 'Sin resultados: prueba con otro nombre',
  noMatchHint: 'Si es un plato casero, busca su ingrediente principal o guárdalo como receta.',
  noProtectiveMatchHint:
    'Solo se muestran alimentos protectores. Quita el filtro para buscar entre todos.',
  allVerdicts: 'Todos',
  verdictFilter: 'Filtrar por valoración',
  missingFood: 'Este alimento ya no está disponible.',
  reasons: {
    safe: 'Bajo en purinas: menos de 100 mg por 100 g.',
    moderate: 'Contenido medio de purinas: de 100 a 200 mg por 100 g.',
    high: 'Alto en purinas: más de 200 mg por 100 g.',
    beerOrSpirits:
      'La cerveza y los licores se valoran como «Alto riesgo», sin importar sus purinas.',
    otherAlcohol:
      'Toda bebida alcohólica se valora al menos como «Moderado», aunque tenga pocas purinas.',
    fructose: 'Sube un nivel por su azúcar, fuente de fructosa.',
  },
  purinesInServing: 'Purinas en {{serving}}',
  per100g: '{{value, number}} mg por 100 g',
  addToToday: 'Añadir a hoy',
  addToDate: 'Añadir al {{date}}',
  added: 'Añadido: {{name}}',
  alternatives: 'Opciones de menor riesgo',
  contributions: 'De dónde vienen las purinas',
  percent: '{{value, number}} %',
  minorIngredients: 'Menos del 1 % cada uno: {{names}}',
  goodToKnow: 'Conviene saber',
  evidence: {
    cherries:
      'Las cerezas se asociaron con menos ataques en un estudio observacional. No está demostrado.',
    coffee:
      'La guía alimentaria china para la gota prioriza el café sin azúcar. No es un tratamiento.',
    lowFatDairy:
      'La guía alimentaria china para la gota prioriza los lácteos. No son un tratamiento.',
    vitaminC:
      'Rico en vitamina C. La evidencia es débil y solo vale para los alimentos: un suplemento no tuvo efecto útil en personas con gota.',
    alcohol:
      'El vino, la cerveza y los licores se asociaron con más ataques en las 24 horas siguientes.',
    animalPurines:
      'Las purinas de origen animal se asocian más con los ataques que las de origen vegetal.',
    dailyReference:
      'La valoración es por 100 g, así que la cantidad también cuenta. 400 mg al día es una referencia, no un límite.',
  },
  sourceTitle: 'Fuente de este valor',
  methods: {
    measured: 'Medido',
    calculated: 'Calculado a partir de una receta típica',
    waterContent: 'Calculado a partir de: {{name}}',
    user: 'Calculado a partir de tu receta',
    imputed: 'Estimado a partir de: {{name}}',
    assumedZero: 'No contiene purinas',
  },
  recipeOrigins: {
    fndds: 'Cantidades según USDA FNDDS 2021–2023. Tu versión puede variar.',
    fcid: 'Cantidades según US EPA FCID 2005–2010. Tu versión puede variar.',
    howToCook: 'Cantidades según el recetario HowToCook. Tu versión puede variar.',
    project: 'Las cantidades son una estimación de la app. Tu versión puede variar.',
    waterContent: 'Ajustado por el agua que gana o pierde al prepararse, con datos del USDA.',
    user: 'Cada ingrediente usa su valor en la app.',
  },
  imputedNote:
    'Las tablas publicadas no tienen un valor para este alimento, así que toma el de uno parecido.',
  measurementRange:
    'Los valores publicados van de {{min, number}} a {{max, number}} mg por 100 g. La app usa el central, o el mayor de los dos centrales.',
  spansVerdicts: 'Los laboratorios discrepan: sus valores van de «{{from}}» a «{{to}}».',
  highPurineServing:
    'Una porción habitual es tan grande que aporta la mitad de la referencia diaria o más.',
};
