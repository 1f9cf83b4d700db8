import { buildLabResult } from '@gout/domain/test/builders';
import { TODAY } from '@gout/mobile/test/createTestServices';
import {
  enterText,
  navigateBack,
  openTab,
  pressButton,
  pressDialogButton,
} from '@gout/mobile/test/userActions';
import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../apps/server/src/time';
import {
  addSyncedPhone,
  downloadRecordKeys,
  EMAIL,
  findText,
  giveConsent,
  openAccount,
  requestCode,
  signIn,
  signOut,
  submitCode,
  waitForSync,
} from './systemActions';
import { TestSystem } from './TestSystem';

const OTHER_EMAIL = 'second@example.com';
const LAB_RESULT = buildLabResult(TODAY, 7.2);
const LAB_RESULT_KEY = `labResult/${LAB_RESULT.id}`;

// The real client needs the global fetch. The server's own tests cover token verification.
const appleSignInClient = {
  authenticateUser: jest.fn(async () => ({ subject: 'apple-user', refreshToken: 'refresh' })),
};
const system = new TestSystem().registerHooks({ overrideContext: () => ({ appleSignInClient }) });

function addPhoneWithLabResult() {
  return addSyncedPhone(system, { isPremium: true, diary: { labResults: [LAB_RESULT] } });
}

async function hasLabResult() {
  await openTab('Labs');
  return screen.queryByText('No lab results yet') === null;
}

describe('sign-in', () => {
  it('sends nothing without consent', async () => {
    await system.addPhone();
    await openAccount();
    await enterText('Email address', EMAIL);
    await pressButton('Send code');
    expect(screen.getByRole('alert')).toHaveTextContent('To sign in, turn this on.');
    expect(system.server.log).not.toContain('/auth');
  });

  it('requests no Apple credential without consent', async () => {
    const { appleSignIn } = await system.addPhone();
    appleSignIn.isSupported = true;
    const requestCredential = jest.spyOn(appleSignIn, 'requestCredential');
    await openAccount();
    await pressButton('Sign in with Apple');
    expect(requestCredential).not.toHaveBeenCalled();
  });

  it('accepts the correct code after a wrong one', async () => {
    await system.addPhone();
    await requestCode();
    const code = system.server.mailbox.getLastCode(EMAIL);
    await submitCode(code.replace(/\d$/, (digit) => (Number(digit) + 1) % 10));
    await findText('That code is wrong or has expired.');
    await submitCode(code);
    expect(await findText('Signed in')).toBeOnTheScreen();
  });

  it('normalizes pasted input', async () => {
    await system.addPhone();
    await requestCode(' First@Example.com ');
    const code = system.server.mailbox.getLastCode(EMAIL);
    await submitCode(`${code.slice(0, 4)} ${code.slice(4)}`);
    expect(await findText('Signed in')).toBeOnTheScreen();
  });

  it('accepts an Apple credential', async () => {
    const { appleSignIn } = await system.addPhone();
    appleSignIn.isSupported = true;
    appleSignIn.nextCredential = {
      identityToken: 'token',
      authorizationCode: 'code',
      nonce: 'nonce',
    };
    await openAccount();
    await giveConsent();
    await pressButton('Sign in with Apple');
    expect(await findText('Signed in')).toBeOnTheScreen();
    expect(appleSignInClient.authenticateUser).toHaveBeenCalledWith(appleSignIn.nextCredential);
  });

  it('keeps the diary when the session expires', async () => {
    await addPhoneWithLabResult();
    system.advanceTime(181 * DAY_MS);
    await pressButton('Sync now');
    await findText(/^Please sign in again/);
    expect(await hasLabResult()).toBe(true);
  });
});

describe('a different account', () => {
  async function startAccountSwitch(email) {
    await signOut();
    await requestCode(email);
    await submitCode(system.server.mailbox.getLastCode(email));
    await findText('Switch to this account’s diary?');
  }

  async function switchAccount(email) {
    await startAccountSwitch(email);
    await pressDialogButton('Switch diary');
    await findText('Signed in');
    await navigateBack();
    await waitForSync();
  }

  it('is offered an export of the previous diary first', async () => {
    const phone = await addPhoneWithLabResult();
    await startAccountSwitch(OTHER_EMAIL);
    await pressDialogButton('Export first');
    await findText('Switch diary');
    expect(phone.documents.sharedFiles[0].text).toContain(LAB_RESULT_KEY);
  });

  it('neither displays nor uploads the previous diary', async () => {
    await addPhoneWithLabResult();
    await switchAccount(OTHER_EMAIL);
    expect(await hasLabResult()).toBe(false);
    expect(await downloadRecordKeys(system.server, OTHER_EMAIL)).toEqual([]);
  });
});

describe('deletion', () => {
  async function confirmDataDeletion() {
    system.advanceTime(60_000);
    await openTab('Settings');
    await pressButton('Delete all data');
    await pressDialogButton('Delete');
  }

  it('removes the diary from the server and from both phones', async () => {
    const otherPhone = await addPhoneWithLabResult();
    await addSyncedPhone(system);
    await confirmDataDeletion();
    await findText('Your data was deleted.');
    expect(await hasLabResult()).toBe(false);

    await system.selectPhone(otherPhone);
    await openTab('Labs');
    await findText('No lab results yet');
    expect(await downloadRecordKeys(system.server)).toEqual([]);
  });

  it('tells a signed-out user that the server copy remains', async () => {
    await system.addPhone();
    await openTab('Settings');
    await pressButton('Delete all data');
    expect(screen.getByTestId('dialog')).toHaveTextContent(/server’s copy remains/);
  });

  it('removes the diary of a signed-out free user', async () => {
    await system.addPhone({ diary: { labResults: [LAB_RESULT] } });
    await confirmDataDeletion();
    expect(await hasLabResult()).toBe(false);
  });

  it('keeps the diary if the server is unreachable and the user cancels', async () => {
    const phone = await addPhoneWithLabResult();
    phone.network.setOnline(false);
    await confirmDataDeletion();
    await findText('The server did not confirm the deletion');
    await pressDialogButton('Cancel');
    expect(await hasLabResult()).toBe(true);
  });

  it('removes only the local copy when it is limited to the phone', async () => {
    const phone = await addPhoneWithLabResult();
    phone.network.setOnline(false);
    await confirmDataDeletion();
    await pressDialogButton('Delete on this phone only');
    await findText('Not signed in');
    expect(await hasLabResult()).toBe(false);
    expect(await downloadRecordKeys(system.server)).toEqual([LAB_RESULT_KEY]);
  });

  it('of the account lets a new account adopt the diary', async () => {
    await addPhoneWithLabResult();
    await openAccount();
    await pressButton('Delete account');
    await pressDialogButton('Delete');
    await findText('Your account was deleted.');
    await navigateBack();
    await signIn(system.server, OTHER_EMAIL);
    await waitForSync();
    expect(await downloadRecordKeys(system.server, OTHER_EMAIL)).toEqual([LAB_RESULT_KEY]);
  });

  it('of the account on another device keeps the diary when its address signs in again', async () => {
    await addPhoneWithLabResult();
    const { token } = await system.server.signIn(EMAIL);
    await system.server.sendRequest('DELETE /account', { token });
    await pressButton('Sync now');
    await findText(/^Please sign in again/);
    await signIn(system.server);
    expect(await hasLabResult()).toBe(true);
  });
});
