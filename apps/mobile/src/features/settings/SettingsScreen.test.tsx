import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../../../test/renderApp';
import { openTab, pressButton, pressControl } from '../../../test/userActions';

it('keeps a chosen language after a restart', async () => {
  const services = await renderApp();
  await openTab('Settings');
  await pressButton('Language, English');
  await pressControl('radio', 'Deutsch');
  await restartApp(services);
  expect(screen.getByRole('header', { name: 'Kategorien' })).toBeOnTheScreen();
});

it('keeps the lab unit when the serving units change', async () => {
  await renderApp({ languageTag: 'en-GB' });
  await openTab('Settings');
  await pressControl('radio', 'Ounces');
  expect(screen.getByRole('radio', { name: 'µmol/L' })).toBeChecked();
});

it('applies the theme to system dialogs', async () => {
  const services = await renderApp();
  await openTab('Settings');
  await pressControl('radio', 'Dark');
  expect(services.device.colorScheme).toBe('dark');
});

it('reports a setting that could not be saved', async () => {
  const services = await renderApp();
  services.keyValueStorage.setItem = () => {
    throw new Error('disk full');
  };
  await openTab('Settings');
  await pressControl('radio', 'Dark');
  expect(screen.getByRole('alert')).toHaveTextContent(/^That change was not saved/);
});

it('shows the disclaimer', async () => {
  await renderApp();
  await openTab('Settings');
  await pressButton('Disclaimer');
  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
});

it('credits Open Food Facts', async () => {
  await renderApp();
  await openTab('Settings');
  await pressButton('Sources and licences');
  expect(screen.getByText(/Open Food Facts contributors/)).toBeOnTheScreen();
});
