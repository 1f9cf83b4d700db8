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

it('maps at least 400 labels', () => {
  expect(mappedLabels.length).toBeGreaterThanOrEqual(400);
});

// The model has two outputs named Sundae: the ice cream and the Korean blood sausage.
it('maps no label that names more than one model output', async () => {
  const { labels } = await readModel();
  const ambiguousLabels = labels.filter((label, index) => labels.indexOf(label) !== index);
  expect(ambiguousLabels.filter((label) => mappedLabels.includes(label))).toEqual([]);
});
