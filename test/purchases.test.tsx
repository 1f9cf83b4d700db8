import { navigateBack, openTab, pressButton, pressControl } from '@gout/mobile/test/userActions';
import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../apps/server/src/time';
import {
  addSyncedPhone,
  findButton,
  findText,
  signIn,
  signOut,
  waitForSync,
} from './systemActions';
import { TestSystem } from './TestSystem';

const ACTIVE_ROW = 'Premium, Active';
const FREE_ROW = /^Premium, Scan/;

const system = new TestSystem().registerHooks();

async function openPaywall() {
  const phone = await system.addPhone();
  await openTab('Settings');
  await pressButton(FREE_ROW);
  return phone;
}

async function subscribeMonthly() {
  await pressControl('radio', /^Monthly/);
  await pressButton('Subscribe for $4.99 per month');
}

async function addSubscribedPhone() {
  const phone = await openPaywall();
  await subscribeMonthly();
  await findText('Premium is active.');
  await navigateBack();
  return phone;
}

function setStoreStatus({ receipt }, status) {
  system.server.store.setStatus(receipt.split(':')[2], status);
}

it('finishes the transaction of a validated purchase once', async () => {
  const { billing } = await addSubscribedPhone();
  expect(billing.finishedPurchases).toMatchObject([{ productId: 'premium_monthly' }]);
});

it('leaves the transaction unfinished until the server is reachable', async () => {
  const { billing, network } = await openPaywall();
  network.setOnline(false);
  await subscribeMonthly();
  await findText(/^We could not confirm your purchase yet/);
  expect(billing.finishedPurchases).toEqual([]);

  network.setOnline(true);
  await findText('Premium is active.');
  expect(billing.finishedPurchases).toHaveLength(1);
});

it('leaves the transaction unfinished when the server refuses the receipt', async () => {
  const { billing } = await openPaywall();
  const purchase = { productId: 'premium_monthly', receipt: 'unknown' };
  billing.purchases.emitEvent({ status: 'purchased', purchase });
  await findText(/^The purchase did not go through/);
  expect(billing.finishedPurchases).toEqual([]);
});

it('completes a pending purchase after the Paywall was closed', async () => {
  const { billing } = await openPaywall();
  billing.nextPurchaseStatus = 'pending';
  await subscribeMonthly();
  await findText(/^Your payment is pending/);
  await navigateBack();
  const purchase = billing.addActivePurchase('premium_monthly');
  billing.purchases.emitEvent({ status: 'purchased', purchase });
  expect(await findButton(ACTIVE_ROW)).toBeOnTheScreen();
});

it('restores a purchase without an account', async () => {
  const { billing } = await openPaywall();
  billing.addActivePurchase('premium_yearly');
  await pressButton('Restore purchases');
  expect(await findText('Premium is active.')).toBeOnTheScreen();
});

it.each([true, false])('keeps a renewed subscription when isOnline is %s', async (isOnline) => {
  const phone = await addSubscribedPhone();
  phone.network.setOnline(isOnline);
  system.advanceTime(31 * DAY_MS);
  await system.restartApp(phone);
  await openTab('Settings');
  expect(await findButton(ACTIVE_ROW)).toBeOnTheScreen();
});

it('stays free after a refund, even offline while the store still lists the purchase', async () => {
  const phone = await addSubscribedPhone();
  setStoreStatus(phone.billing.activePurchases[0], 'refunded');
  await system.selectPhone(phone);
  await findButton(FREE_ROW);
  phone.network.setOnline(false);
  await system.restartApp(phone);
  await openTab('Settings');
  expect(screen.getByRole('button', { name: FREE_ROW })).toBeOnTheScreen();
});

it('keeps the sync queue when the subscription has expired', async () => {
  const phone = await addSubscribedPhone();
  await signIn(system.server);
  await waitForSync();
  setStoreStatus(phone.billing.activePurchases.pop(), 'expired');
  system.advanceTime(31 * DAY_MS);
  await openTab('Log');
  await pressButton('Increase: Water');
  await openTab('Settings');
  await pressButton('Sync now');
  await findText(/^Sync needs Premium/);
  expect(screen.getByText('1 unsynced change')).toBeOnTheScreen();
});

it('gives a second phone premium for as long as it is signed in', async () => {
  await addSyncedPhone(system, { isPremium: true });
  await addSyncedPhone(system);
  expect(screen.getByRole('button', { name: ACTIVE_ROW })).toBeOnTheScreen();
  await signOut();
  expect(await findButton(FREE_ROW)).toBeOnTheScreen();
});
