import type { Messages } from '../../messages';

export const labs: Messages['labs'] = {
  title: 'Harnsäure',
  emptyTitle: 'Noch keine Laborwerte',
  emptyMessage:
    'Tragen Sie den Harnsäurewert aus einem Bluttest ein und vergleichen Sie ihn mit Ihrem Zielwert.',
  latestResult: 'Letzter Wert, {{date}}',
  statuses: {
    withinTarget: 'Ziel erreicht',
    aboveTarget: 'Über dem Zielwert',
  },
  target: 'Zielwert',
  targetValue: 'höchstens {{value}}',
  targetLegend: 'Gestrichelt: Zielwert, {{value}}',
  chartSummary:
    'Verlauf der Harnsäure, von {{firstValue}} am {{firstDate}} bis {{lastValue}} am {{lastDate}}.',
  singleResultSummary: 'Diagramm der Harnsäure mit einem Wert: {{lastValue}} am {{lastDate}}.',
  normalRangeNote:
    'Ein Wert kann laut Labor normal sein und doch über dem Zielwert liegen, denn dieser ist bei Gicht strenger.',
  nearFlare: 'Bei oder nach Anfall',
  nearFlareLegend: 'Nicht ausgefüllt: bei oder nach Anfall',
  nearFlareNote:
    'Während eines Anfalls und {{days, number}} Tage danach kann der Wert niedriger ausfallen.',
  results: 'Werte',
  enteredAs: 'Eingabe: {{value}}',
  showOlder: 'Ältere Werte anzeigen',
  hiddenCount_one: '{{count, number}} älterer Wert',
  hiddenCount_other: '{{count, number}} ältere Werte',
  withPremium: 'Mit Premium verfügbar',
  report: 'Bericht für die Praxis',
  addResult: 'Wert eintragen',
  editResult: 'Wert bearbeiten',
  deleteResult: 'Wert löschen',
  deleted: 'Wert gelöscht.',
  savedAsHidden:
    'Gespeichert. Werte, die älter als {{days, number}} Tage sind, sehen Sie mit Premium.',
  value: 'Harnsäurewert',
  unit: 'Einheit',
  date: 'Datum der Messung',
  invalidValue: 'Prüfen Sie den Wert',
  rangeHint: 'Geben Sie eine Zahl von {{min}} bis {{max}} ein oder wählen Sie eine andere Einheit.',
  unitPrompt: {
    title: 'Stimmt die Einheit?',
    suggestion: 'Meinten Sie {{value}}?',
    message: '{{value}} ist ungewöhnlich niedrig. Prüfen Sie die Einheit auf Ihrem Befund.',
    saveAs: 'Als {{value}} speichern',
  },
  personalTarget: 'Ärztlich festgelegter Zielwert',
  targetNote:
    'Der übliche Zielwert bei Gicht ist {{value}}, manchmal wird er niedriger angesetzt. Ändern Sie ihn nur auf ärztlichen Rat.',
  resetTarget: 'Üblichen Zielwert verwenden',
};
