import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

it.each([
  ['de-AT', 'Verstanden'],
  ['zh-HK', '我了解了'],
  ['zh-Hans-HK', '我已了解'],
  ['ja-JP', 'I understand'],
])('follows the device language %s', async (languageTag, name) => {
  await renderApp({ isFirstLaunch: true, languageTag });
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('opens on Check once the disclaimer has been accepted', async () => {
  const services = await renderApp({ isFirstLaunch: true });
  await pressButton('I understand');
  await restartApp(services);
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});
