export const insights = {
  factors: {
    alcohol: 'Alcohol',
    redMeat: 'Red meat',
    lowWater: 'Low water',
    category: '{{category}} (High-risk)',
  },
  exposures: {
    alcohol: 'alcohol',
    redMeat: 'red meat',
    lowWater: 'a day with under {{glassCount, number}} glasses of water',
    category: 'a High-risk food from “{{category}}”',
  },
  sentence:
    '{{flaresAfter, number}} of your {{totalFlares, number}} flares came within {{windowHours, number}} hours of {{exposure}}',
  counts: '{{flaresAfter, number}} of {{totalFlares, number}}',
  comparison:
    'Logged before {{flarePercent, number}}% of flares and {{basePercent, number}}% of ordinary days',
  window: 'Logged in the {{windowHours, number}} hours before:',
  flares: 'Flares',
  ordinaryDays: 'Ordinary days',
  percent: '{{percent, number}}%',
  strength: {
    strong: 'Strong pattern',
    inconclusive: 'Could be chance',
  },
  strengthExplanation: {
    strong: 'Unlikely to be chance, but not proof of a cause.',
    inconclusive: 'Not enough evidence yet. Keep logging to see if it holds.',
  },
  excludedEpisodes_one:
    '{{count, number}} flare is left out because this was not recorded on the two days before it.',
  excludedEpisodes_other:
    '{{count, number}} flares are left out because this was not recorded on the two days before them.',
  progress: {
    title: 'Your patterns start here',
    message: 'Log good days as well as bad ones. Patterns come from comparing the two.',
    loggedDays: '{{loggedDayCount, number}} of {{requiredCount, number}} days logged',
  },
  tooFewFlares: {
    title: 'Fewer than two flares logged',
    message:
      'You have logged enough days. A pattern needs at least two flares to compare. We hope you stay free of them.',
  },
  noPattern: {
    title: 'No pattern so far',
    message:
      'Nothing you logged came clearly more often before flares than on ordinary days. This updates as you log.',
  },
  offer: {
    title: 'See what comes before your flares',
    comparison: 'Compares alcohol, red meat, water and High-risk foods with your flares',
    strength: 'Tells a strong pattern from one that could be chance',
    report: 'Puts the findings in a PDF for your doctor',
    requirement:
      'Needs {{requiredCount, number}} logged days and two flares. Days you log for free count too.',
  },
};
