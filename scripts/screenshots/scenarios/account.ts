import type { ParseKeys } from 'i18next';
import type { Scenario } from '../scenario';

const FREE_QUERY = 'sample=0&offline';
const SIGNED_IN_QUERY = 'sample=10&offline&premium&signedIn';

/** Opens Settings, then presses the buttons whose labels contain the messages `labelKeys`. */
function createScenario(name: string, query: string, labelKeys: ParseKeys[]): Scenario {
  return {
    name,
    query,
    async openScreen(driver, t) {
      await driver.openTab('Settings');
      for (const labelKey of labelKeys) await driver.pressControl(t(labelKey));
    },
  };
}

export const ACCOUNT_SCENARIOS: Scenario[] = [
  createScenario('account-sign-in', FREE_QUERY, ['account.notSignedIn']),
  createScenario('account-sign-in-errors', FREE_QUERY, ['account.notSignedIn', 'account.sendCode']),
  {
    name: 'account-code',
    async openScreen(driver, t) {
      await driver.page.route('**/auth/code', (route) => route.fulfill({ status: 204 }));
      await driver.openTab('Settings');
      await driver.pressControl(t('account.notSignedIn'));
      await driver.enterText(t('account.email'), 'user@example.com');
      await driver.pressControl(t('account.consent'), 'switch');
      await driver.pressControl(t('account.sendCode'));
      await driver.page.getByText(t('account.checkEmail')).waitFor();
    },
  },
  createScenario('account-signed-in', SIGNED_IN_QUERY, ['account.title']),
  createScenario('account-sync-paused', SIGNED_IN_QUERY, ['account.sync.now']),
  createScenario('account-delete-data', FREE_QUERY, ['account.deleteData.title']),
  createScenario('paywall', FREE_QUERY, ['account.premiumOffer']),
  createScenario('paywall-nothing-to-restore', FREE_QUERY, [
    'account.premiumOffer',
    'paywall.restore',
  ]),
  createScenario('paywall-active', SIGNED_IN_QUERY, ['account.premiumActive']),
];
