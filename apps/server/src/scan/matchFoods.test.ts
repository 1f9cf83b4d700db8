import { indexFoodIdsByLabel, matchFoods } from './matchFoods';

const foodIdsByLabel = indexFoodIdsByLabel({
  pizza: ['Neapolitan pizza', 'Detroit-style pizza'],
  ramen: ['Ramen'],
  udon: ['Udon'],
  pho: ['Pho'],
});

function matchScores(scoresByLabel) {
  const labelScores = Object.entries(scoresByLabel).map(([name, confidence]) => ({
    name,
    confidence,
  }));
  return matchFoods(labelScores, foodIdsByLabel);
}

it('sums the scores of labels that map to one food', () => {
  const matches = matchScores({ 'Neapolitan pizza': 0.25, 'Detroit-style pizza': 0.5 });
  expect(matches).toEqual([{ foodId: 'pizza', confidence: 0.75 }]);
});

it('returns the three best foods in descending order', () => {
  const matches = matchScores({ 'Neapolitan pizza': 0.1, Udon: 0.3, Pho: 0.2, Ramen: 0.4 });
  expect(matches.map(({ foodId }) => foodId)).toEqual(['ramen', 'udon', 'pho']);
});

it('does not redistribute the score of an unmapped label', () => {
  expect(matchScores({ Chaudin: 0.4, Ramen: 0.6 })).toEqual([{ foodId: 'ramen', confidence: 0.6 }]);
});

it('returns no match when an unmapped label outscores the total of the best foods', () => {
  expect(matchScores({ Chaudin: 0.41, Ramen: 0.3, Udon: 0.1 })).toEqual([]);
});

it('matches similar dishes that share the score', () => {
  expect(matchScores({ Ramen: 0.15, Udon: 0.15, Pho: 0.15, Champon: 0.2 })).toHaveLength(3);
});

it('returns no match when the three best foods total less than 0.3', () => {
  expect(matchScores({ Ramen: 0.29, Champon: 0.25, Thukpa: 0.25 })).toEqual([]);
});

it('returns no match when the ten best labels total less than 0.64', () => {
  const minorScores = Array.from({ length: 50 }, (_, index) => [`Label ${index}`, 0.01]);
  expect(matchScores({ ...Object.fromEntries(minorScores), Ramen: 0.5 })).toEqual([]);
});

it('omits a food below 1% confidence', () => {
  expect(matchScores({ Ramen: 0.9, Udon: 0.004 })).toEqual([{ foodId: 'ramen', confidence: 0.9 }]);
});

it('limits a summed confidence to 1', () => {
  const matches = matchScores({ 'Neapolitan pizza': 0.504, 'Detroit-style pizza': 0.5 });
  expect(matches).toEqual([{ foodId: 'pizza', confidence: 1 }]);
});
