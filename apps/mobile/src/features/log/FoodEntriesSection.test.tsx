import { buildFoodEntry, buildRecipe } from '@gout/domain/test/builders';
import { screen } from '@testing-library/react-native';
import { TODAY } from '../../../test/createTestServices';
import { openLog } from '../../../test/logActions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { enterText, openFood, openTab, pressButton } from '../../../test/userActions';

/** The snapshot differs from the catalog in name, weight and purines. */
const CHERRY_ENTRY = buildFoodEntry(TODAY, {
  foodId: 'cherries',
  unitKey: 'cup',
  snapshot: { name: 'Kirschen', grams: 100, purineMgPer100g: 60 },
});

it('adds a food to the displayed past day', async () => {
  await openLog();
  await pressButton('Previous day');
  await pressButton('Add food');
  await openFood('shrimp');
  await pressButton(/^Add to .*19 Mar/);
  expect(screen.getByRole('button', { name: /^Shrimp/ })).toBeOnTheScreen();
  await pressButton('Back to today');
  expect(screen.queryByRole('button', { name: /^Shrimp/ })).toBeNull();
});

it('compares the total with the daily reference', async () => {
  const secondEntry = buildFoodEntry(TODAY, { snapshot: { grams: 100, purineMgPer100g: 240 } });
  await openLog({ diary: { foodEntries: [CHERRY_ENTRY, secondEntry] } });
  expect(screen.getByText('300 mg of purines')).toBeOnTheScreen();
  expect(screen.getByText('75% of the 400 mg daily reference')).toBeOnTheScreen();
});

it('prefers the catalog name to the snapshot name', async () => {
  await openLog({ diary: { foodEntries: [CHERRY_ENTRY] } });
  expect(screen.getByText('Cherries')).toBeOnTheScreen();
});

it('calculates an edited quantity from the snapshot', async () => {
  await openLog({ diary: { foodEntries: [CHERRY_ENTRY] } });
  await pressButton(/^Cherries/);
  await enterText('Quantity', '1,5');
  await pressButton('Save');
  expect(screen.getByLabelText('Cherries, Safe, 1.5 cups, 90 milligrams')).toBeOnTheScreen();
});

it('restores a removed entry with Undo', async () => {
  await openLog({ diary: { foodEntries: [CHERRY_ENTRY] } });
  await pressButton(/^Cherries/);
  await pressButton('Remove from this day');
  expect(screen.queryByText('Cherries')).toBeNull();
  await pressButton('Undo');
  expect(screen.getByText('Cherries')).toBeOnTheScreen();
});

it.each(['Save', 'Delete recipe'])(
  'leaves a past entry unchanged after "%s" in the recipe editor',
  async (buttonName) => {
    const recipe = buildRecipe({ name: 'Sunday pot' });
    const snapshot = { name: 'Sunday pot', grams: 200, purineMgPer100g: 40 };
    const entry = buildFoodEntry('2026-03-19', { foodId: recipe.id, snapshot });
    const services = await renderApp({ diary: { recipes: [recipe], foodEntries: [entry] } });
    await pressButton(/^My recipes/);
    await pressButton(/^Sunday pot/);
    await pressButton('Edit recipe');
    await enterText('Recipe name', 'Monday pot');
    await pressButton('Increase: Portions');
    await pressButton(buttonName);
    await restartApp(services);
    await openTab('Log');
    await pressButton('Previous day');
    expect(screen.getByLabelText('Sunday pot, Safe, 1 portion, 80 milligrams')).toBeOnTheScreen();
  },
);
