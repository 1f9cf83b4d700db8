import type { Scenario } from '../scenario';

const SETTINGS_PAGES = [
  ['language', 'settings.language'],
  ['disclaimer', 'settings.disclaimer.title'],
  ['sources', 'settings.sources'],
] as const;

export const SETTINGS_SCENARIOS: Scenario[] = [
  { name: 'settings', openScreen: (driver) => driver.openTab('Settings') },
  ...SETTINGS_PAGES.map(([name, titleKey]): Scenario => ({
    name: `settings-${name}`,
    async openScreen(driver, t) {
      await driver.openTab('Settings');
      await driver.pressControl(t(titleKey));
    },
  })),
  {
    name: 'import-error',
    async openScreen(driver, t) {
      await driver.openTab('Settings');
      const fileChooser = driver.page.waitForEvent('filechooser');
      await driver.pressControl(t('data.import.title'));
      const file = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Notes') };
      await (await fileChooser).setFiles(file);
      await driver.page.getByText(t('data.importFailed')).waitFor();
    },
  },
];
