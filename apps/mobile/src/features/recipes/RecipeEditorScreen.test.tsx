import { getFood } from '@gout/catalog';
import { buildRecipe } from '@gout/domain/test/builders';
import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../../../test/renderApp';
import {
  enterText,
  openFood,
  pressButton,
  pressControl,
  searchFood,
} from '../../../test/userActions';

/** Arabesque greenling has 150 mg per 100 g. A new recipe has 2 portions. */
const FISH_ID = 'arabesque-greenling-raw';

async function startRecipe(foodId, gramsText) {
  const services = await renderApp();
  const name = getFood(foodId).names.en;
  await pressButton(/^My recipes/);
  await pressButton('New recipe');
  await pressButton('Add ingredient');
  await openFood(name);
  await enterText(name, gramsText);
  return services;
}

async function editStoredRecipe() {
  const recipe = buildRecipe({
    name: 'Sunday pot',
    ingredients: [{ foodId: FISH_ID, grams: 400 }],
    portionCount: 2,
  });
  await renderApp({ diary: { recipes: [recipe] } });
  await pressButton(/^My recipes/);
  await pressButton(/^Sunday pot/);
  await pressButton('Edit recipe');
}

it('divides 600 mg of purines by 3 portions', async () => {
  await startRecipe(FISH_ID, '400');
  await pressButton('Increase: Portions');
  expect(screen.getByText('200 mg')).toBeOnTheScreen();
});

it('dilutes the value with added water', async () => {
  await startRecipe(FISH_ID, '400');
  await enterText('Added water', '600');
  expect(screen.getByText('60 mg per 100 g')).toBeOnTheScreen();
});

it('concentrates the value to the finished weight', async () => {
  await startRecipe(FISH_ID, '400');
  await pressControl('radio', 'Finished weight');
  await enterText('Finished weight', '250');
  expect(screen.getByText('High-risk')).toBeOnTheScreen();
});

it('does not reuse the added water as the finished weight', async () => {
  await startRecipe(FISH_ID, '400');
  await enterText('Added water', '100');
  await pressControl('radio', 'Finished weight');
  expect(screen.getByText('150 mg per 100 g')).toBeOnTheScreen();
});

it('rejects a finished weight typed in kilograms', async () => {
  await startRecipe(FISH_ID, '1000');
  await pressControl('radio', 'Finished weight');
  await enterText('Finished weight', '1,2');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter the weight in grams/);
});

it('rejects an amount with an ambiguous separator', async () => {
  await startRecipe(FISH_ID, '1.200');
  expect(screen.getByRole('alert')).toHaveTextContent(/thousands separator/);
});

it('prompts for water when an ingredient is dry', async () => {
  await startRecipe('lentils-dry', '250');
  expect(screen.getByText(/^Dry ingredients soak up water/)).toBeOnTheScreen();
});

it('requires a name', async () => {
  await startRecipe(FISH_ID, '400');
  await pressButton('Save');
  expect(screen.getByText('Give the recipe a name.')).toBeOnTheScreen();
});

it('finds a saved recipe by search after a restart', async () => {
  const services = await startRecipe(FISH_ID, '400');
  await enterText('Recipe name', 'Crème du dimanche');
  await pressButton('Save');
  await restartApp(services);
  await searchFood('dimanche creme');
  expect(
    screen.getByRole('button', { name: 'Crème du dimanche, Moderate, 1 portion, 300 milligrams' }),
  ).toBeOnTheScreen();
});

it('shows an edit on Food Detail', async () => {
  await editStoredRecipe();
  await pressButton('Decrease: Portions');
  await pressButton('Save');
  expect(screen.getByRole('radio', { name: '1 portion (400 g)' })).toBeChecked();
});

it('returns to the list after a deletion', async () => {
  await editStoredRecipe();
  await pressButton('Delete recipe');
  expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
});

it('restores a deleted recipe with Undo', async () => {
  await editStoredRecipe();
  await pressButton('Delete recipe');
  await pressButton('Undo');
  expect(screen.getByRole('button', { name: /^Sunday pot/ })).toBeOnTheScreen();
});
