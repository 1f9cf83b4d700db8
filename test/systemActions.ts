import {
  enterText,
  navigateBack,
  openTab,
  pressButton,
  pressControl,
} from '@gout/mobile/test/userActions';
import { screen } from '@testing-library/react-native';

export const EMAIL = 'first@example.com';

/** Covers a round trip to the server on a loaded machine. */
export const WAIT_OPTIONS = { timeout: 20_000 };

export function findText(text) {
  return screen.findByText(text, {}, WAIT_OPTIONS);
}

export function findButton(name) {
  return screen.findByRole('button', { name }, WAIT_OPTIONS);
}

export async function openAccount() {
  await openTab('Settings');
  await pressButton(/^Account/);
}

export function giveConsent() {
  return pressControl('switch', 'Store my health data');
}

export async function requestCode(email = EMAIL) {
  await openAccount();
  await enterText('Email address', email);
  await giveConsent();
  await pressButton('Send code');
  await findText('Check your email');
}

export async function submitCode(code) {
  await enterText('Code', code);
  await pressButton('Sign in');
}

/** Signs in with the code that `server` sends over SMTP. Ends on the Settings tab. */
export async function signIn(server, email = EMAIL) {
  await requestCode(email);
  await submitCode(server.mailbox.getLastCode(email));
  await findText('Signed in');
  await navigateBack();
}

export async function signOut() {
  await openAccount();
  await pressButton(/^Sign out/);
  await navigateBack();
}

/** Waits until the queue has been uploaded. Ends on the Settings tab. */
export async function waitForSync() {
  await openTab('Settings');
  await findText(/^Last sync/);
  await findText('0 unsynced changes');
  await findText('Sync now');
}

/** Returns a new phone of `system` that has signed in and finished its first sync. */
export async function addSyncedPhone(system, options = {}) {
  const phone = await system.addPhone(options);
  await signIn(system.server);
  await waitForSync();
  return phone;
}

export async function downloadRecordKeys(server, email = EMAIL) {
  const { token, dataDeletedAt } = await server.signIn(email);
  await server.buyPremium(token);
  return (await server.downloadRecords(token, dataDeletedAt)).map(({ key }) => key);
}
