import type { TFunction } from 'i18next';
import type { PreviewDriver, Scenario } from '../scenario';

function openLabs(driver: PreviewDriver): Promise<void> {
  return driver.openTab('Labs');
}

async function addResult(driver: PreviewDriver, t: TFunction, valueText: string): Promise<void> {
  await openLabs(driver);
  await driver.pressControl(t('labs.addResult'));
  await driver.enterText(t('labs.value'), valueText);
  await driver.pressControl('mg/dL', 'radio');
  await driver.pressControl(t('common.save'));
}

export const LABS_SCENARIOS: Scenario[] = [
  { name: 'labs-empty', openScreen: openLabs },
  { name: 'labs-free', query: 'sample', openScreen: openLabs },
  { name: 'labs-premium', query: 'sample&premium', openScreen: openLabs },
  { name: 'labs-above-target', openScreen: (driver, t) => addResult(driver, t, '6.4') },
  { name: 'labs-invalid-value', openScreen: (driver, t) => addResult(driver, t, '45') },
  { name: 'labs-unit-prompt', openScreen: (driver, t) => addResult(driver, t, '0.54') },
  {
    name: 'labs-edit',
    async openScreen(driver, t) {
      await addResult(driver, t, '5.4');
      await driver.pressControl(t('labs.statuses.withinTarget'));
    },
  },
  {
    name: 'labs-swipe',
    async openScreen(driver, t) {
      await addResult(driver, t, '5.4');
      const row = driver.page.getByRole('button', { name: t('labs.statuses.withinTarget') });
      await row.dragTo(row, {
        sourcePosition: { x: 250, y: 30 },
        targetPosition: { x: 20, y: 30 },
        steps: 10,
      });
    },
  },
  {
    name: 'labs-target',
    async openScreen(driver, t) {
      await openLabs(driver);
      await driver.pressControl(t('labs.target'));
    },
  },
];
