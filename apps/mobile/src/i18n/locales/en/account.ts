export const account = {
  title: 'Account',
  section: 'Premium and sync',
  premiumActive: 'Active',
  premiumOffer: 'Scan, insights, reports and more',
  signIn: 'Sign in',
  signOut: 'Sign out',
  signOutHint: 'Your diary stays on this phone.',
  signedIn: 'Signed in',
  notSignedIn: 'Not signed in',
  appleAccount: 'Apple Account',
  intro:
    'Sign in to use Premium and your diary on all your devices. Everything else works without an account.',
  consent: 'Store my health data',
  consentDetail:
    'I agree that my diary, including flares, medicines and lab results, is stored on the app’s server for sync. I can delete it at any time.',
  consentRequired: 'To sign in, turn this on.',
  email: 'Email address',
  emailHint: 'We will send you a code. No password is needed.',
  invalidEmail: 'Check the email address.',
  sendCode: 'Send code',
  checkEmail: 'Check your email',
  codeSent: 'We sent a code to {{email}}. It is valid for 10 minutes.',
  code: 'Code',
  invalidCode: 'Enter the {{length}} digits from the email.',
  wrongCode: 'That code is wrong or has expired.',
  resendCode: 'Send a new code',
  codeResent: 'A new code is on its way.',
  changeEmail: 'Use another address',
  errors: {
    unreachable: 'The server could not be reached. Check your connection and try again.',
    rateLimited: 'Too many attempts. Try again later.',
    sessionExpired: 'Please sign in again. Your diary is still on this phone.',
    appleFailed: 'Sign in with Apple did not work. Try again, or use your email address.',
    storageFailed:
      'This phone’s storage could not be read or changed. Check that the Log tab opens and that there is free space.',
    serverFailed: 'The server has a problem. Try again later.',
  },
  otherAccount: {
    title: 'Switch to this account’s diary?',
    message:
      'The diary on this phone is not this account’s. It will be hidden and not uploaded. Export it first to keep a copy.',
    export: 'Export first',
    confirm: 'Switch diary',
  },
  deleteAccount: {
    title: 'Delete account',
    message:
      'This permanently deletes your account and its data on the server. The diary on this phone stays. A subscription continues until you cancel it in the store.',
    done: 'Your account was deleted.',
  },
  deleteData: {
    title: 'Delete all data',
    signedInMessage:
      'This permanently deletes your diary from this phone, the server and your other devices.',
    signedOutMessage:
      'This permanently deletes your diary from this phone. If you have synced it, the server’s copy remains. Sign in to delete that too.',
    serverFailedTitle: 'The server did not confirm the deletion',
    serverFailedMessage:
      '{{cause}} You can also delete from this phone only. That signs you out and leaves the server’s copy.',
    deviceOnly: 'Delete on this phone only',
    inProgress: 'Deleting…',
    done: 'Your data was deleted.',
    doneOnDevice: 'Your data was deleted from this phone.',
  },
  sync: {
    title: 'Sync',
    now: 'Sync now',
    inProgress: 'Syncing…',
    paused: 'Sync paused',
    lastSync: 'Last sync: {{date}}, {{time}}',
    never: 'Not synced yet',
    unsynced_one: '{{count, number}} unsynced change',
    unsynced_other: '{{count, number}} unsynced changes',
    unreachable: 'No connection to the server. Sync resumes by itself.',
    premiumRequired: 'Sync needs Premium. Your changes are kept on this phone.',
  },
};
