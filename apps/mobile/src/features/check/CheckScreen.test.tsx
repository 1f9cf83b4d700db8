import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../../../test/renderApp';
import {
  layOutList,
  openFood,
  pressButton,
  pressControl,
  searchFood,
} from '../../../test/userActions';

it('labels a result with its verdict, serving and purines', async () => {
  await renderApp();
  await searchFood('arabesque greenling');
  expect(
    screen.getByRole('button', { name: /, Moderate, 1 fillet, 180 milligrams$/ }),
  ).toBeOnTheScreen();
});

it('names the alias that a result matches', async () => {
  await renderApp();
  await searchFood('houmous');
  expect(screen.getByRole('button', { name: /^Hummus, .*Also for “houmous”$/ })).toBeOnTheScreen();
});

it('tags red meat in the result list', async () => {
  await renderApp();
  await searchFood('beef');
  expect(screen.getAllByText(/· Red meat/)).not.toHaveLength(0);
});

it.each([
  ['an unknown word', 'qxzvw'],
  ['10,000 characters', 'q'.repeat(10_000)],
  ['an emoji', '🛰️'],
  ['a regular expression', '(.*)+['],
])('shows the no-match state for %s', async (_description, query) => {
  await renderApp();
  await searchFood(query);
  expect(screen.getByText('No match — try another name')).toBeOnTheScreen();
});

it('lists a typo match under "Did you mean"', async () => {
  await renderApp();
  await searchFood('asparagsu');
  expect(screen.getByRole('header', { name: 'Did you mean' })).toBeOnTheScreen();
});

it('never writes to the search field during composition', async () => {
  await renderApp({ languageTag: 'zh-CN' });
  await searchFood('dou fu');
  expect(screen.getByRole('searchbox').props.value).toBeUndefined();
});

it('narrows the results to protective foods', async () => {
  await renderApp();
  await pressControl('checkbox', 'Protective foods');
  await searchFood('sardine');
  expect(screen.getByText(/^Only protective foods are shown/)).toBeOnTheScreen();
});

it('lists the protective foods before typing', async () => {
  await renderApp();
  await pressControl('checkbox', 'Protective foods');
  await layOutList();
  expect(screen.getAllByRole('button', { name: /, Safe, .*Protective$/ })).not.toHaveLength(0);
});

it('remembers a recent food after a restart', async () => {
  const services = await renderApp();
  await openFood('cherries');
  await restartApp(services);
  expect(screen.getByRole('button', { name: /^Cherries, Safe/ })).toBeOnTheScreen();
});

it('returns to the categories when the search is cleared', async () => {
  await renderApp();
  await searchFood('beer');
  await pressButton('Clear search');
  expect(screen.getByRole('header', { name: 'Categories' })).toBeOnTheScreen();
});

it('filters a category by verdict', async () => {
  await renderApp();
  await pressButton('Fish');
  await pressControl('radio', 'High-risk');
  await layOutList();
  const rows = screen.getAllByRole('button', { name: /milligram/ });
  expect(screen.getAllByRole('button', { name: /, High-risk, / })).toHaveLength(rows.length);
});
