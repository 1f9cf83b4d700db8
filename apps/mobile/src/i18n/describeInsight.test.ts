import { createI18n } from './createI18n';
import { describeInsight } from './describeInsight';

const INSIGHT = {
  flaresAfter: 7,
  totalFlares: 9,
  windowHours: 48,
  baseRate: 0.244,
  excludedEpisodeCount: 0,
  evidenceStrength: 'strong',
};

it('describes an insight', () => {
  expect(describeInsight(createI18n('en', 'GB').t, { ...INSIGHT, factor: 'alcohol' })).toEqual({
    factorName: 'Alcohol',
    sentence: '7 of your 9 flares came within 48 hours of alcohol',
    counts: '7 of 9',
    flareRate: '78%',
    baseRate: '24%',
    comparison: 'Logged before 78% of flares and 24% of ordinary days',
    strength: 'Strong pattern',
    exclusionNote: null,
  });
});

it.each([
  ['en', 'lowWater', 'of a day with under 4 glasses of water'],
  ['de', 'redMeat', 'nach rotem Fleisch'],
  ['zh-Hant', 'fish', '食用「魚類」中的高風險食物後'],
])('words the exposure in %s for %s', (language, factor, expected) => {
  const { sentence } = describeInsight(createI18n(language, null).t, { ...INSIGHT, factor });
  expect(sentence).toContain(expected);
});
