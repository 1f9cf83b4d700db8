import { createSampleDiary } from '@gout/mobile/dev/sampleDiary';
import { TODAY } from '@gout/mobile/test/createTestServices';
import {
  addLabResult,
  enterText,
  navigateBack,
  openFood,
  openTab,
  pressButton,
  pressControl,
  pressDialogButton,
  searchFood,
} from '@gout/mobile/test/userActions';
import { screen } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '../apps/server/src/time';
import {
  addSyncedPhone,
  downloadRecordKeys,
  findButton,
  findText,
  openAccount,
  signIn,
  waitForSync,
} from './systemActions';
import { TestSystem } from './TestSystem';

const system = new TestSystem().registerHooks();

it('scenario: a new user checks a restaurant meal offline and finds an alternative', async () => {
  const { network } = await system.addPhone({ isFirstLaunch: true });
  network.setOnline(false);
  await pressButton('I understand');

  await searchFood('steak');
  expect(
    screen.getByRole('button', { name: /^Beef steak.*, Moderate, .*Red meat/ }),
  ).toBeOnTheScreen();
  await searchFood('wine');
  expect(screen.getByRole('button', { name: /^Red wine, Moderate, / })).toBeOnTheScreen();
  await searchFood('beer');
  await pressButton(/^Beer, High-risk, /);
  expect(screen.getByRole('header', { name: 'Milder choices' })).toBeOnTheScreen();
  await pressButton(/^Alcohol-free beer, Safe, /);
  expect(screen.getByRole('header', { name: 'Alcohol-free beer' })).toBeOnTheScreen();
});

it('scenario: a flare is logged at 03:00 in two taps and continues for three days', async () => {
  // 19:00 UTC on 20 March is 03:00 on 21 March in Taipei.
  system.advanceTime(7 * HOUR_MS);
  const phone = await system.addPhone({ timeZone: 'Asia/Taipei' });
  await openTab('Log');
  await pressControl('switch', 'Flare');
  await pressControl('radio', 'Pain 9 of 10');
  await pressControl('checkbox', 'Right big toe');

  for (const pain of [7, 4, 2]) {
    system.advanceTime(DAY_MS);
    await system.restartApp(phone);
    await openTab('Log');
    await pressButton('Still in a flare?, Right big toe');
    await pressControl('radio', `Pain ${pain} of 10`);
  }

  await pressButton(/^21 Mar – 24 Mar 2026, 4 days/);
  expect(
    screen.getByLabelText('Pain peaked at 9 of 10 on 21 Mar. Last recorded: 2.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Right big toe')).toBeOnTheScreen();
});

it('scenario: a cook without an account saves a recipe in Traditional Chinese', async () => {
  const phone = await system.addPhone({ isFirstLaunch: true, languageTag: 'zh-TW' });
  await pressButton('我了解了');
  await searchFood('豬肝');
  expect(screen.getByRole('button', { name: /^豬肝（生）, 高風險/ })).toBeOnTheScreen();
  await searchFood('');

  await pressButton(/^我的食譜/);
  await pressButton('新增食譜');
  await enterText('食譜名稱', '阿嬤的清湯');
  for (const name of ['冬瓜', '豆腐']) {
    await pressButton('加入食材');
    await openFood(name);
    await enterText(name, '300');
  }
  await enterText('加水量', '800');
  await pressButton('儲存');

  await system.restartApp(phone);
  await searchFood('阿嬤');
  expect(screen.getByRole('button', { name: /^阿嬤的清湯, 安全/ })).toBeOnTheScreen();
  expect(system.server.log).not.toMatch(/\/(auth|sync)/);
});

it('scenario: a user prepares for an appointment, then deletes the account', async () => {
  const diary = createSampleDiary({ today: TODAY, dayCount: 120, foodEntryCount: 0 });
  const { documents } = await system.addPhone({ diary });
  await openTab('Insights');
  await pressButton(/Premium/);
  await pressButton(/^Subscribe/);
  await findText('Premium is active.');
  await pressButton('Continue');
  expect(await findText('3 of your 3 flares came within 48 hours of alcohol')).toBeOnTheScreen();

  await addLabResult('420', { unit: 'µmol/L' });
  await pressButton(/report/i);
  await pressButton('Share PDF');
  expect(documents.sharedFiles[0].text).toMatch(/420\sµmol\/L/);
  await navigateBack();

  await signIn(system.server);
  await waitForSync();
  await addSyncedPhone(system);
  await openTab('Labs');
  expect(await findButton(/^420\sµmol\/L/)).toBeOnTheScreen();

  await openAccount();
  await pressButton('Delete account');
  await pressDialogButton('Delete');
  await findText('Your account was deleted.');
  expect(await downloadRecordKeys(system.server)).toEqual([]);
});
