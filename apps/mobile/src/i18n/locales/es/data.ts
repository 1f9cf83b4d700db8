import type { Messages } from '../../messages';

export const data: Messages['data'] = {
  json: {
    title: 'Exportar una copia',
    subtitle: 'Todo tu diario, en JSON',
  },
  csv: {
    title: 'Exportar una hoja de cálculo',
    subtitle: 'CSV, para Excel o Numbers',
  },
  import: {
    title: 'Importar una copia',
    subtitle: 'Se combina con este diario',
  },
  imported: 'La copia ya forma parte de tu diario.',
  alreadyImported: 'Esa copia no contiene nada más reciente que tu diario.',
  exportFailed:
    'No se pudo compartir la exportación. Revisa el espacio libre del teléfono e inténtalo de nuevo.',
  importFailed: 'No se importó nada',
  importErrors: {
    truncated: 'Esta copia está incompleta o dañada. Vuelve a exportarla o descargarla.',
    foreign:
      'Este archivo no es una copia de esta app. Elige un archivo .json sin editar cuyo nombre empiece por «gout-diary».',
    csvExport:
      'Esta es la hoja de cálculo, que no se puede importar. Elige la copia, cuyo nombre termina en .json.',
    newerVersion:
      'Esta copia es de una versión más reciente. Actualiza la app e inténtalo de nuevo.',
    invalidRecord:
      'La entrada {{recordNumber, number}} de esta copia tiene un valor no válido. Usa una copia sin editar.',
    oversized:
      'Este archivo supera el límite de {{maxMegabytes, number}} MB. Comprueba que sea el correcto.',
    readFailed: 'No se pudo leer el archivo. Guárdalo en este teléfono e inténtalo de nuevo.',
    writeFailed:
      'No se pudieron guardar las entradas. Revisa el espacio libre del teléfono e inténtalo de nuevo.',
  },
};
