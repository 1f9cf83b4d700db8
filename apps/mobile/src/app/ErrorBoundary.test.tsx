import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { addLabResult, getTab, openTab, pressButton } from '../../test/userActions';

/** Opens a date field whose picker throws while rendering. */
async function triggerRenderError(services) {
  services.dialogs.DatePicker = () => {
    throw new Error('DatePicker failed to render');
  };
  await openTab('Labs');
  await pressButton('Add result');
  // React logs the caught error once, which test/setup.ts would treat as a failure.
  jest.mocked(console.error).mockImplementationOnce(() => {});
  await pressButton(/^Date of the test/);
}

it('shows a message when a screen throws while rendering', async () => {
  await triggerRenderError(await renderApp());
  expect(screen.getByRole('header', { name: 'Something went wrong' })).toBeOnTheScreen();
});

it('returns to the first tab on retry', async () => {
  await triggerRenderError(await renderApp());
  await pressButton('Try again');
  expect(getTab('Check')).toBeSelected();
});

it('keeps a record that was saved before the error', async () => {
  const services = await renderApp({ settings: { labUnit: 'mg/dL' } });
  await addLabResult('7.2');
  await triggerRenderError(services);
  await pressButton('Try again');
  await openTab('Labs');
  expect(screen.getByRole('button', { name: /7\.2\smg\/dL/ })).toBeOnTheScreen();
});
