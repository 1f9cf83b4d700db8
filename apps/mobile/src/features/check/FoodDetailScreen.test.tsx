import { getFood } from '@gout/catalog';
import { screen } from '@testing-library/react-native';
import { blockDiaryWrites } from '../../../test/createTestServices';
import { renderApp } from '../../../test/renderApp';
import {
  enterText,
  navigateBack,
  openFood,
  openTab,
  pressButton,
  pressControl,
} from '../../../test/userActions';

async function openFoodDetail(query, options = {}) {
  const services = await renderApp(options);
  await openFood(query);
  return services;
}

// Arabesque greenling has 150 mg per 100 g. Its default serving, a 120 g fillet, has 180 mg.
describe('amount', () => {
  it('accepts a decimal comma', async () => {
    await openFoodDetail('arabesque greenling', { languageTag: 'fr-FR' });
    await enterText('Quantité', '1,5');
    expect(screen.getByText('270 mg')).toBeOnTheScreen();
  });

  it('calculates a weight in grams', async () => {
    await openFoodDetail('arabesque greenling');
    await pressControl('radio', 'Grams');
    await enterText('Weight in grams', '50');
    expect(screen.getByText('75 mg')).toBeOnTheScreen();
  });

  it('shows the share of the daily reference', async () => {
    await openFoodDetail('arabesque greenling');
    expect(screen.getByText('45% of the 400 mg daily reference')).toBeOnTheScreen();
  });

  it('shows ounces in the United States', async () => {
    await openFoodDetail('arabesque greenling', { languageTag: 'en-US' });
    expect(screen.getByRole('radio', { name: '1 fillet (4.2 oz)' })).toBeOnTheScreen();
  });

  it('names the limit for an excessive quantity', async () => {
    await openFoodDetail('cherries');
    await enterText('Quantity', '999');
    expect(screen.getByRole('alert')).toHaveTextContent('The most you can enter is 200.');
  });

  it('cannot add a quantity of 0', async () => {
    await openFoodDetail('cherries');
    await enterText('Quantity', '0');
    expect(screen.getByRole('button', { name: 'Add to today' })).toBeDisabled();
  });
});

describe('explanation', () => {
  it('gives the alcohol rule as the reason for beer', async () => {
    await openFoodDetail('beer');
    expect(screen.getByText(/^Beer and spirits are High-risk/)).toBeOnTheScreen();
  });

  it('lists every measurement', async () => {
    const sardine = getFood('sardine-raw');
    await openFoodDetail(sardine.names.en);
    for (const { publishedName } of sardine.measurements) {
      expect(screen.getAllByText(publishedName)).not.toHaveLength(0);
    }
  });

  it('says when the measurements span verdicts', async () => {
    await openFoodDetail(getFood('sardine-raw').names.en);
    expect(screen.getByText(/from Safe to High-risk/)).toBeOnTheScreen();
  });

  it('labels an imputed value as an estimate', async () => {
    await openFoodDetail('coffee');
    expect(screen.getByText(/^Estimated from Green tea/)).toBeOnTheScreen();
  });

  it('shows which ingredients contribute to a calculated food', async () => {
    await openFoodDetail('hummus');
    expect(screen.getByRole('progressbar', { name: /^Chickpeas/ })).toBeOnTheScreen();
  });

  it('offers Safe alternatives to a High-risk food', async () => {
    await openFoodDetail('beer');
    expect(screen.getAllByRole('button', { name: /, Safe, / })).not.toHaveLength(0);
  });
});

it('reports a failed write instead of confirming the entry', async () => {
  blockDiaryWrites(await openFoodDetail('cherries'));
  await pressButton('Add to today');
  expect(screen.getByRole('alert')).toHaveTextContent(/^That change was not saved/);
});

it('adds one entry on a double tap', async () => {
  await openFoodDetail('cherries');
  await pressButton('Add to today');
  await pressButton('Add to today');
  await navigateBack();
  await openTab('Log');
  expect(screen.getAllByRole('button', { name: /^Cherries, Safe/ })).toHaveLength(1);
});
