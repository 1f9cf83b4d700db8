import type { Messages } from '../../messages';

export const common: Messages['common'] = {
  appName: 'Gout Food Tracker',
  tabs: {
    Check: 'Buscar',
    Log: 'Diario',
    Insights: 'Patrones',
    Labs: 'Análisis',
    Settings: 'Ajustes',
  },
  save: 'Guardar',
  cancel: 'Cancelar',
  close: 'Cerrar',
  back: 'Atrás',
  delete: 'Eliminar',
  edit: 'Editar',
  undo: 'Deshacer',
  ok: 'Aceptar',
  retry: 'Reintentar',
  loading: 'Cargando tu diario…',
  increase: 'Aumentar: {{label}}',
  decrease: 'Reducir: {{label}}',
  listSeparator: ', ',
  source: 'Fuente: {{citation}}',
  notMedicalAdvice: 'Solo con fines informativos. No es consejo médico.',
  discardPrompt: {
    title: '¿Descartar los cambios?',
    keep: 'Seguir editando',
    discard: 'Descartar',
  },
  amountErrors: {
    notANumber: 'Escribe un número mayor que 0.',
    ambiguousSeparator: 'Omite el separador de miles o usa dos decimales como máximo.',
    tooLarge: 'El máximo es {{max, number}}.',
  },
  writeFailed: 'El cambio no se guardó. Revisa el espacio libre del teléfono e inténtalo de nuevo.',
  unreadableDiary: {
    title: 'No se pudo abrir tu diario',
    message:
      'El archivo sigue en este teléfono y no se ha modificado. Puedes seguir consultando alimentos. Inténtalo de nuevo, o empieza un diario nuevo y restáuralo desde una exportación o tu cuenta.',
    startNew: 'Empezar un diario nuevo',
    startNewMessage:
      'El diario nuevo empieza vacío. El archivo ilegible se conserva en este teléfono.',
  },
  crash: {
    title: 'Algo salió mal',
    message: 'Todo lo que guardaste sigue en este teléfono.',
  },
};
