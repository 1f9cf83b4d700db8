import type { Messages } from '../../messages';

export const data: Messages['data'] = {
  json: {
    title: 'Exporter une sauvegarde',
    subtitle: 'Tout votre journal, en JSON',
  },
  csv: {
    title: 'Exporter un tableau',
    subtitle: 'CSV, pour Excel ou Numbers',
  },
  import: {
    title: 'Importer une sauvegarde',
    subtitle: 'Complète ce journal',
  },
  imported: 'La sauvegarde a été ajoutée à votre journal.',
  alreadyImported: 'Cette sauvegarde ne contient rien de plus récent que votre journal.',
  exportFailed:
    'L’export n’a pas pu être partagé. Vérifiez l’espace libre du téléphone et réessayez.',
  importFailed: 'Rien n’a été importé',
  importErrors: {
    truncated:
      'Cette sauvegarde est incomplète ou endommagée. Exportez-la ou téléchargez-la de nouveau.',
    foreign:
      'Ce fichier n’est pas une sauvegarde de cette application. Choisissez un fichier .json non modifié dont le nom commence par « gout-diary ».',
    csvExport:
      'Ce fichier est le tableau exporté, qui ne peut pas être importé. Choisissez la sauvegarde, dont le nom se termine par .json.',
    newerVersion:
      'Cette sauvegarde vient d’une version plus récente de l’application. Faites la mise à jour et réessayez.',
    invalidRecord:
      'L’entrée {{recordNumber, number}} de cette sauvegarde contient une valeur non valide. Utilisez une sauvegarde non modifiée.',
    oversized:
      'Ce fichier dépasse la limite de {{maxMegabytes, number}} Mo. Vérifiez que c’est le bon.',
    readFailed: 'Le fichier n’a pas pu être lu. Enregistrez-le sur ce téléphone et réessayez.',
    writeFailed:
      'Les entrées n’ont pas pu être enregistrées. Vérifiez l’espace libre du téléphone et réessayez.',
  },
};
