import type { Messages } from '../../messages';

export const insights: Messages['insights'] = {
  factors: {
    alcohol: 'Alkohol',
    redMeat: 'Rotes Fleisch',
    lowWater: 'Wenig Wasser',
    category: '{{category}} (hohes Risiko)',
  },
  exposures: {
    alcohol: 'Alkohol',
    redMeat: 'rotem Fleisch',
    lowWater: 'einem Tag mit weniger als {{glassCount, number}} Gläsern Wasser',
    category: 'einem Lebensmittel mit hohem Risiko aus der Kategorie „{{category}}“',
  },
  sentence:
    '{{flaresAfter, number}} Ihrer {{totalFlares, number}} Anfälle begannen binnen {{windowHours, number}} Stunden nach {{exposure}}',
  counts: '{{flaresAfter, number}} von {{totalFlares, number}}',
  comparison:
    'Erfasst vor {{flarePercent, number}} % der Anfälle und {{basePercent, number}} % der gewöhnlichen Tage',
  window: 'In den {{windowHours, number}} Stunden davor erfasst:',
  flares: 'Anfälle',
  ordinaryDays: 'Gewöhnliche Tage',
  percent: '{{percent, number}} %',
  strength: {
    strong: 'Deutliches Muster',
    inconclusive: 'Kann Zufall sein',
  },
  strengthExplanation: {
    strong: 'Zufall ist unwahrscheinlich, eine Ursache aber nicht bewiesen.',
    inconclusive: 'Noch zu wenige Daten. Weitere Einträge zeigen, ob es dabei bleibt.',
  },
  excludedEpisodes_one:
    '{{count, number}} Anfall zählt nicht mit, weil Angaben zu den zwei Tagen davor fehlen.',
  excludedEpisodes_other:
    '{{count, number}} Anfälle zählen nicht mit, weil Angaben zu den zwei Tagen davor fehlen.',
  progress: {
    title: 'Hier entstehen Ihre Muster',
    message: 'Tragen Sie gute wie schlechte Tage ein. Muster zeigen sich im Vergleich.',
    loggedDays: '{{loggedDayCount, number}} von {{requiredCount, number}} Tagen erfasst',
  },
  tooFewFlares: {
    title: 'Weniger als zwei Anfälle erfasst',
    message:
      'Sie haben genug Tage erfasst. Ein Vergleich braucht mindestens zwei Anfälle. Hoffentlich bleiben sie aus.',
  },
  noPattern: {
    title: 'Bisher kein Muster',
    message:
      'Nichts war vor Anfällen deutlich häufiger als an gewöhnlichen Tagen. Neue Einträge fließen laufend ein.',
  },
  offer: {
    title: 'Sehen Sie, was vor Ihren Anfällen war',
    comparison:
      'Vergleicht Alkohol, rotes Fleisch, Wasser und Lebensmittel mit hohem Risiko mit Ihren Anfällen',
    strength: 'Trennt deutliche Muster von möglichem Zufall',
    report: 'Fasst alles in einem PDF für Ihre Arztpraxis zusammen',
    requirement:
      'Braucht {{requiredCount, number}} erfasste Tage und zwei Anfälle. Kostenlos erfasste Tage zählen mit.',
  },
};
