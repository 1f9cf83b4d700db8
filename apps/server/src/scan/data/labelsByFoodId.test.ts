import { findFood } from '@gout/catalog';
import { readModel } from '../plate/readModel';
import labelsByFoodId from './labelsByFoodId.json';

const mappedLabels = Object.values(labelsByFoodId).flat();

it('maps only labels that the model has', async () => {
  const { labels } = await readModel();
  expect(mappedLabels.filter((label) => !labels.includes(label))).toEqual([]);
});

it('maps each label once', () => {
  expect(mappedLabels.filter((label, index) => mappedLabels.indexOf(label) !== index)).toEqual([]);
});

it('maps only to foods in the catalog', () => {
  expect(Object.keys(labelsByFoodId).filter((foodId) => !findFood(foodId))).toEqual([]);
});
