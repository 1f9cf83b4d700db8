import type { Messages } from '../../messages';

export const labs: Messages['labs'] = {
  title: 'Ácido úrico',
  emptyTitle: 'Aún no hay resultados',
  emptyMessage: 'Añade el ácido úrico de un análisis de sangre para compararlo con tu objetivo.',
  latestResult: 'Último resultado, {{date}}',
  statuses: {
    withinTarget: 'Dentro del objetivo',
    aboveTarget: 'Por encima del objetivo',
  },
  target: 'Objetivo',
  targetValue: '{{value}} o menos',
  targetLegend: 'Línea discontinua: objetivo, {{value}}',
  chartSummary:
    'Gráfico del ácido úrico, de {{firstValue}} el {{firstDate}} a {{lastValue}} el {{lastDate}}.',
  singleResultSummary: 'Gráfico del ácido úrico con un resultado: {{lastValue}} el {{lastDate}}.',
  normalRangeNote:
    'El laboratorio puede dar por normal un valor que supera el objetivo para la gota, porque este es más estricto que su rango.',
  nearFlare: 'Cerca de un ataque',
  nearFlareLegend: 'Marcas huecas: cerca de un ataque',
  nearFlareNote:
    'El ácido úrico puede salir más bajo durante un ataque y los {{days, number}} días siguientes.',
  results: 'Resultados',
  enteredAs: 'Anotado como {{value}}',
  showOlder: 'Ver resultados anteriores',
  hiddenCount_one: '{{count, number}} resultado anterior',
  hiddenCount_other: '{{count, number}} resultados anteriores',
  withPremium: 'Disponible con Premium',
  report: 'Informe para tu médico',
  addResult: 'Añadir resultado',
  editResult: 'Editar resultado',
  deleteResult: 'Eliminar resultado',
  deleted: 'Resultado eliminado.',
  savedAsHidden:
    'Guardado. Los resultados de hace más de {{days, number}} días se ven con Premium.',
  value: 'Valor de ácido úrico',
  unit: 'Unidad',
  date: 'Fecha del análisis',
  invalidValue: 'Revisa el valor',
  rangeHint: 'Escribe un número de {{min}} a {{max}} o elige otra unidad.',
  unitPrompt: {
    title: '¿Es correcta la unidad?',
    suggestion: '¿Querías decir {{value}}?',
    message: '{{value}} es un valor inusualmente bajo. Comprueba la unidad en tu análisis.',
    saveAs: 'Guardar como {{value}}',
  },
  personalTarget: 'Objetivo fijado por tu médico',
  targetNote:
    'El objetivo habitual en la gota es {{value}}. Algunos médicos fijan uno más bajo. Cámbialo solo si el tuyo lo ha hecho.',
  resetTarget: 'Usar el objetivo habitual',
};
