import type { Messages } from '../../messages';

export const data: Messages['data'] = {
  json: {
    title: 'Sicherung exportieren',
    subtitle: 'Ihr ganzes Tagebuch als JSON',
  },
  csv: {
    title: 'Tabelle exportieren',
    subtitle: 'CSV, für Excel oder Numbers',
  },
  import: {
    title: 'Sicherung einlesen',
    subtitle: 'Ergänzt dieses Tagebuch',
  },
  imported: 'Die Sicherung ist jetzt Teil Ihres Tagebuchs.',
  alreadyImported: 'Diese Sicherung enthält nichts Neueres als Ihr Tagebuch.',
  exportFailed:
    'Der Export ließ sich nicht teilen. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  importFailed: 'Es wurde nichts eingelesen',
  importErrors: {
    truncated:
      'Diese Sicherung ist unvollständig oder beschädigt. Exportieren oder laden Sie sie erneut.',
    foreign:
      'Diese Datei ist keine Sicherung dieser App. Wählen Sie eine unveränderte .json-Datei, deren Name mit „gout-diary“ beginnt.',
    csvExport:
      'Das ist die Tabelle, die sich nicht einlesen lässt. Wählen Sie die Sicherung mit der Endung .json.',
    newerVersion:
      'Diese Sicherung stammt aus einer neueren App-Version. Aktualisieren Sie die App und versuchen Sie es erneut.',
    invalidRecord:
      'Eintrag {{recordNumber, number}} dieser Sicherung enthält einen ungültigen Wert. Verwenden Sie eine unveränderte Sicherung.',
    oversized:
      'Diese Datei ist größer als die erlaubten {{maxMegabytes, number}} MB. Prüfen Sie, ob es die richtige ist.',
    readFailed:
      'Die Datei ließ sich nicht lesen. Speichern Sie sie auf diesem Telefon und versuchen Sie es erneut.',
    writeFailed:
      'Die Einträge ließen sich nicht speichern. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  },
};
