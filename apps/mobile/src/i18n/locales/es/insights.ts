import type { Messages } from '../../messages';

export const insights: Messages['insights'] = {
  factors: {
    alcohol: 'Alcohol',
    redMeat: 'Carne roja',
    lowWater: 'Poca agua',
    category: '{{category}} (alto riesgo)',
  },
  exposures: {
    alcohol: 'beber alcohol',
    redMeat: 'comer carne roja',
    lowWater: 'un día con menos de {{glassCount, number}} vasos de agua',
    category: 'consumir un alimento de alto riesgo de la categoría «{{category}}»',
  },
  sentence:
    '{{flaresAfter, number}} de tus {{totalFlares, number}} ataques ocurrieron en las {{windowHours, number}} horas posteriores a {{exposure}}',
  counts: '{{flaresAfter, number}} de {{totalFlares, number}}',
  comparison:
    'Anotado antes del {{flarePercent, number}} % de los ataques y del {{basePercent, number}} % de los días normales',
  window: 'Anotado en las {{windowHours, number}} horas previas a:',
  flares: 'Ataques',
  ordinaryDays: 'Días normales',
  percent: '{{percent, number}} %',
  strength: {
    strong: 'Patrón claro',
    inconclusive: 'Puede ser casualidad',
  },
  strengthExplanation: {
    strong: 'Es poco probable que sea casualidad, pero no demuestra una causa.',
    inconclusive: 'Aún es pronto para saberlo. Sigue anotando para ver si se confirma.',
  },
  excludedEpisodes_one:
    '{{count, number}} ataque no se cuenta porque faltan datos de los dos días previos.',
  excludedEpisodes_other:
    '{{count, number}} ataques no se cuentan porque faltan datos de los dos días previos.',
  progress: {
    title: 'Tus patrones empiezan aquí',
    message: 'Anota los días buenos y los malos. Los patrones salen de compararlos.',
    loggedDays: '{{loggedDayCount, number}} de {{requiredCount, number}} días anotados',
  },
  tooFewFlares: {
    title: 'Menos de dos ataques anotados',
    message:
      'Ya has anotado suficientes días. Hacen falta al menos dos ataques para comparar. Ojalá no los tengas.',
  },
  noPattern: {
    title: 'Ningún patrón por ahora',
    message:
      'Nada de lo anotado es claramente más frecuente antes de los ataques que en días normales. Se actualiza a medida que anotas.',
  },
  offer: {
    title: 'Descubre qué precede a tus ataques',
    comparison:
      'Compara el alcohol, la carne roja, el agua y los alimentos de alto riesgo con tus ataques',
    strength: 'Distingue un patrón claro de una posible casualidad',
    report: 'Reúne los resultados en un PDF para tu médico',
    requirement:
      'Requiere {{requiredCount, number}} días anotados y dos ataques. Los días que anotas gratis también cuentan.',
  },
};
