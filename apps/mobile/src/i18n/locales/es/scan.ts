import type { Messages } from '../../messages';

export const scan: Messages['scan'] = {
  title: 'Escanear',
  modeLabel: 'Qué escanear',
  modes: {
    plate: 'Comida o código',
    ingredients: 'Ingredientes',
  },
  hints: {
    plate: 'Encuadra un solo plato o apunta a un código de barras.',
    ingredients: 'Encuadra toda la lista, con su título.',
  },
  privacy: 'La foto se envía a nuestro servidor y no se guarda.',
  torch: 'Linterna',
  takePhoto: 'Tomar foto',
  choosePhoto: 'Elegir una foto',
  scanning: 'Analizando tu foto…',
  scanAgain: 'Escanear de nuevo',
  scanIngredients: 'Escanear los ingredientes',
  search: 'Buscar por nombre',
  offlineBarcodes: 'Los códigos de barras funcionan sin conexión.',
  permission: {
    pending: 'Esperando el acceso a la cámara…',
    title: 'Sin acceso a la cámara',
    message:
      'Para escanear comida y códigos de barras, permite el acceso a la cámara en los ajustes del teléfono. También puedes elegir una foto que ya tengas.',
    openSettings: 'Abrir ajustes',
  },
  candidates: {
    title: '¿Es alguno de estos?',
    singleTitle: '¿Es esta tu comida?',
    hint: 'Las sugerencias de una foto pueden fallar. Toca un alimento para confirmarlo.',
    confidence: 'Confianza: {{percent, number}} %',
  },
  package: {
    title: 'Ingredientes',
    noVerdict: 'Faltan datos',
    estimated: 'Estimado según los ingredientes y su orden, no medido.',
    unknownMainIngredient: 'No se reconoció un ingrediente principal.',
    missingHeading:
      'No se encontró el inicio de la lista. Incluye la palabra «Ingredientes» en la foto.',
    contains: 'Contiene',
    causes: 'Debido a',
    unmatched: 'Sin reconocer',
    unmatchedHint: 'No cuentan para la valoración.',
    readText: 'Texto leído',
    readTextHint: 'Compáralo con el envase. Si no coincide, escanea de nuevo.',
    mainFoods: 'Ingredientes principales',
  },
  flags: {
    addedFructose: 'Fructosa añadida',
    fructoseRichSweetener: 'Endulzante rico en fructosa',
    alcohol: 'Alcohol',
    yeastExtract: 'Extracto de levadura',
    organMeat: 'Vísceras',
    anchovyOrSardine: 'Anchoa o sardina',
    shellfish: 'Mariscos',
    nucleotideAdditive: 'Potenciador del sabor con purinas',
  },
  failures: {
    noMatch: {
      title: 'No se pudo reconocer este alimento',
      message:
        'Funciona mejor con un solo plato cocinado y buena luz. Para bebidas, fruta o pescado al natural, busca por nombre.',
    },
    noText: {
      title: 'No se pudo leer la etiqueta',
      message: 'Acércate, mantén el envase plano y evita los reflejos.',
    },
    unknownBarcode: {
      title: 'Código no encontrado',
      message: 'Toma una foto de la lista de ingredientes.',
    },
    offline: {
      title: 'El escáner necesita conexión: usa la búsqueda',
      message:
        'No se pudo conectar con el servidor. La búsqueda y los códigos de barras funcionan sin conexión.',
    },
    timeout: {
      title: 'El escáner tardó demasiado',
      message: 'Revisa tu conexión y escanea de nuevo, o busca por nombre.',
    },
    serverError: {
      title: 'El escáner no funciona ahora',
      message: 'Inténtalo en un momento o busca por nombre.',
    },
    scanLimitReached: {
      title: 'Límite diario alcanzado',
      message:
        'Podrás escanear fotos de nuevo en 24 horas como máximo. La búsqueda y los códigos de barras siguen funcionando.',
    },
    cameraError: {
      title: 'La cámara no está disponible',
      message: 'Cierra otras apps que la usen y escanea de nuevo, o elige una foto que ya tengas.',
    },
    unreadablePhoto: {
      title: 'No se pudo abrir la foto',
      message: 'Elige otra foto o toma una nueva.',
    },
  },
};
