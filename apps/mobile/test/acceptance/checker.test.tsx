import { screen } from '@testing-library/react-native';
import { COLORS } from '../../src/ui/tokens';
import { renderApp } from '../renderApp';
import { openFood, openTab, pressButton, pressControl, searchFood } from '../userActions';

it('acceptance check 1: offline search in French', async () => {
  const services = await renderApp({ isFirstLaunch: true, languageTag: 'fr-FR' });
  await pressButton('J’ai compris');
  await searchFood('cerise');
  await pressButton(/^Cerises, Sûr/);

  expect(await services.network.isOnline()).toBe(false);
  expect(screen.getByText('Sûr')).toBeOnTheScreen();
  expect(screen.getByText('Protecteur')).toBeOnTheScreen();
  expect(screen.getByText(/National Health Commission of China.*Table 1-2/)).toBeOnTheScreen();
});

it('acceptance check 2: serving math', async () => {
  await renderApp();
  await openFood('arabesque greenling');
  await pressControl('radio', '1 fillet (120 g)');
  await pressButton('Increase: Quantity');

  expect(screen.getByText('150 mg per 100 g')).toBeOnTheScreen();
  expect(screen.getByText('360 mg')).toBeOnTheScreen();
  expect(screen.getByText('Moderate')).toBeOnTheScreen();
});

it('acceptance check 12: theme', async () => {
  const tabNames = ['Check', 'Log', 'Insights', 'Labs', 'Settings'];
  await renderApp();
  for (const name of tabNames) await openTab(name);
  await pressControl('radio', 'Dark');

  const tabScreens = screen.getAllByTestId('screen', { includeHiddenElements: true });
  expect(tabScreens).toHaveLength(tabNames.length);
  for (const tabScreen of tabScreens) {
    expect(tabScreen).toHaveStyle({ backgroundColor: COLORS.dark.background });
  }
});
