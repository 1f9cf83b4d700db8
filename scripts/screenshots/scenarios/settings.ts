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
];
