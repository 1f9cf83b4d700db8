import { buildRecipe } from '@gout/domain/test/builders';
import { addLabResult, openTab, pressButton, pressControl } from '@gout/mobile/test/userActions';
import { screen } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';
import { addSyncedPhone, findButton, findText, WAIT_OPTIONS, waitForSync } from './systemActions';
import { TestSystem } from './TestSystem';

const system = new TestSystem().registerHooks();

async function addPhonePair() {
  const phoneB = await addSyncedPhone(system, { isPremium: true });
  const phoneA = await addSyncedPhone(system);
  return { phoneA, phoneB };
}

it('acceptance check 11: sync', async () => {
  const { phoneA, phoneB } = await addPhonePair();
  phoneA.network.setOnline(false);
  await addLabResult('420', { unit: 'µmol/L' });
  phoneA.network.setOnline(true);
  await waitForSync();

  await system.selectPhone(phoneB);
  await openTab('Labs');
  expect(await findButton(/^420\sµmol\/L/)).toBeOnTheScreen();
});

it('keeps an offline flare when another phone later logs water on the same day', async () => {
  const { phoneA, phoneB } = await addPhonePair();
  phoneA.network.setOnline(false);
  await openTab('Log');
  await pressControl('switch', 'Flare');
  await pressControl('radio', 'Pain 8 of 10');
  system.advanceTime(60_000);
  await system.selectPhone(phoneB);
  await openTab('Log');
  for (let glassCount = 0; glassCount < 3; glassCount += 1) await pressButton('Increase: Water');
  await waitForSync();
  await system.selectPhone(phoneA);
  phoneA.network.setOnline(true);
  await waitForSync();

  for (const phone of [phoneA, phoneB]) {
    await system.selectPhone(phone);
    await openTab('Log');
    expect(await screen.findByRole('radio', { name: 'Pain 8 of 10' }, WAIT_OPTIONS)).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Flare' })).toBeChecked();
    expect(screen.getByLabelText(/^Water.*3/)).toBeOnTheScreen();
  }
});

it('delivers a recipe to a second phone', async () => {
  const recipes = [buildRecipe({ name: 'Sunday pot' })];
  await addSyncedPhone(system, { isPremium: true, diary: { recipes } });
  await addSyncedPhone(system);
  await openTab('Check');
  await pressButton(/^My recipes/);
  expect(screen.getByRole('button', { name: /^Sunday pot/ })).toBeOnTheScreen();
});

it('shows the cause of a pause, the last sync and the unsynced changes', async () => {
  const phone = await addSyncedPhone(system, { isPremium: true, timeZone: 'Asia/Taipei' });
  phone.network.setOnline(false);
  await addLabResult('420', { unit: 'µmol/L' });
  await openTab('Settings');
  await pressButton('Sync now');

  expect(await findText('Sync paused')).toBeOnTheScreen();
  expect(screen.getByText(/^No connection to the server/)).toBeOnTheScreen();
  expect(screen.getByText('Last sync: 20 Mar 2026, 20:00')).toBeOnTheScreen();
  expect(screen.getByText('1 unsynced change')).toBeOnTheScreen();
});

it('does not count the queue after an edit on another tab', async () => {
  await addSyncedPhone(system, { isPremium: true });
  await openTab('Log');
  const prepareSpy = jest.spyOn(Sqlite.prototype, 'prepare');
  await pressButton('Increase: Water');
  const statements = prepareSpy.mock.calls.flat().join('\n');
  prepareSpy.mockRestore();

  expect(statements).toMatch(/INTO syncQueue/);
  expect(statements).not.toMatch(/count\(\*\)/);
});
