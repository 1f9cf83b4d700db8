import type { TFunction } from 'i18next';
import type { PreviewDriver, Scenario } from '../scenario';

async function openReport(driver: PreviewDriver, t: TFunction): Promise<void> {
  await driver.openTab('Labs');
  await driver.pressControl(t('labs.report'));
}

export const REPORT_SCENARIOS: Scenario[] = [
  { name: 'report', query: 'sample&premium', openScreen: openReport },
  { name: 'report-empty', query: 'sample=0&premium', openScreen: openReport },
];
