import { buildDayLog } from '@gout/domain/test/builders';
import { screen } from '@testing-library/react-native';
import { statSync } from 'node:fs';
import {
  createTestServices,
  TODAY,
  TRUNCATED_SIZE_BYTES,
  truncateDiaryFile,
} from '../../test/createTestServices';
import { launchApp } from '../../test/renderApp';
import { openFood, openTab, pressButton, pressDialogButton } from '../../test/userActions';

async function launchWithTruncatedDatabase() {
  const services = createTestServices({ diary: { dayLogs: [buildDayLog(TODAY)] } });
  const filePath = truncateDiaryFile(services);
  await launchApp(services);
  return filePath;
}

it('tells the user that the diary is unreadable', async () => {
  await launchWithTruncatedDatabase();
  await openTab('Log');
  expect(screen.getByRole('header', { name: 'Your diary could not be opened' })).toBeOnTheScreen();
});

it('keeps the food checker working', async () => {
  await launchWithTruncatedDatabase();
  await openFood('cherries');
  expect(screen.getByText('Safe')).toBeOnTheScreen();
});

it('keeps the unreadable file when a new diary is started', async () => {
  const filePath = await launchWithTruncatedDatabase();
  await openTab('Log');
  await pressButton('Start a new diary');
  await pressDialogButton('OK');
  expect(screen.queryByText('Your diary could not be opened')).toBeNull();
  expect(statSync(filePath).size).toBe(TRUNCATED_SIZE_BYTES);
});
