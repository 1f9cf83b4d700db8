import type { Scenario } from '../scenario';

/** The length of the sample diary selects the state. */
const QUERIES_BY_STATE = {
  free: 'sample=0',
  progress: 'premium&sample=10',
  'too-few-flares': 'premium&sample=20',
  'no-pattern': 'premium&sample=54',
  cards: 'premium&sample=365',
};

export const INSIGHTS_SCENARIOS: Scenario[] = Object.entries(QUERIES_BY_STATE).map(
  ([state, query]): Scenario => ({
    name: `insights-${state}`,
    query,
    async openScreen(driver, t) {
      await driver.openTab('Insights');
      await driver.page.getByText(t('common.loading')).waitFor({ state: 'hidden' });
    },
  }),
);
