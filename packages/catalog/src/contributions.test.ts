import { getFood } from './catalog';
import { listPurineContributions } from './contributions';

function listShares(...ingredients) {
  return listPurineContributions({ valueMethod: 'calculated', ingredients }).map(
    ({ food, share }) => [food.id, share],
  );
}

it('orders ingredients by purine share, not by weight', () => {
  expect(listShares({ foodId: 'water', grams: 500 }, { foodId: 'tofu', grams: 10 })).toEqual([
    ['tofu', 1],
    ['water', 0],
  ]);
});

it('gives a share of 0 in a food without purines', () => {
  expect(listShares({ foodId: 'water', grams: 500 })).toEqual([['water', 0]]);
});

it('lists nothing for a measured food', () => {
  expect(listPurineContributions(getFood('sardine-raw'))).toEqual([]);
});
