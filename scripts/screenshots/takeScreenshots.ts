import { LANGUAGES, type Language } from '@gout/domain';
import { createI18n } from '@gout/mobile/src/i18n/createI18n';
import { getMaxFontScale, TYPOGRAPHY } from '@gout/mobile/src/ui/tokens';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { launchChromium } from '../launchChromium';
import { listLayoutFaults, measureHiddenHeight, scaleText } from './pageScripts';
import { PreviewDriver, type Scenario } from './scenario';
import { SCENARIOS } from './scenarios';
import { startPreview } from './startPreview';

const PHONE_HEIGHT_PIXELS = 780;
const RENDER_DELAY_MS = 300;
const REGION_CODES = { en: 'US', fr: 'FR', es: 'ES', de: 'DE', 'zh-Hans': 'CN', 'zh-Hant': 'TW' };

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    languages: { type: 'string', default: 'en' },
    theme: { type: 'string', default: 'light' },
    width: { type: 'string', default: '390' },
    'text-scale': { type: 'string', default: '1' },
    'full-height': { type: 'boolean', default: false },
    'preview-url': { type: 'string' },
  },
});

const SCALE_BY_FONT_SIZE = Object.fromEntries(
  Object.values(TYPOGRAPHY).map(({ fontSize }) => [
    fontSize,
    Math.min(Number(options['text-scale']), getMaxFontScale(fontSize)),
  ]),
);

/** Writes one PNG and returns the faults found on the screen. */
async function takeScreenshot(
  browser: Browser,
  previewUrl: string,
  scenario: Scenario,
  language: Language,
): Promise<string[]> {
  const width = Number(options.width);
  const colorScheme = options.theme === 'dark' ? 'dark' : 'light';
  const i18n = createI18n(language, REGION_CODES[language]);
  const page = await browser.newPage({
    viewport: { width, height: PHONE_HEIGHT_PIXELS },
    deviceScaleFactor: 2,
    colorScheme,
    locale: i18n.language,
  });
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(error.message));
  try {
    // Blocks the hot reloads of a running dev server.
    await page.routeWebSocket(/./, () => {});
    await page.goto(`${previewUrl}/?${scenario.query ?? 'sample=0'}`, { timeout: 180_000 });
    await page.getByTestId('screen').waitFor();
    page.setDefaultTimeout(15_000);
    await page
      .locator('html')
      .evaluate((html, lang) => html.setAttribute('lang', lang), i18n.language);
    await scenario.openScreen?.(new PreviewDriver(page, language, i18n.t), i18n.t);
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.evaluate(scaleText, SCALE_BY_FONT_SIZE);
    if (options['full-height']) {
      await page.setViewportSize({
        width,
        height: PHONE_HEIGHT_PIXELS + (await page.evaluate(measureHiddenHeight)),
      });
    }
    await page.waitForTimeout(RENDER_DELAY_MS);
    faults.push(...(await page.evaluate(listLayoutFaults)));
  } catch (error) {
    faults.push(String(error));
  }
  const variant = [language, colorScheme, width, `x${options['text-scale']}`].join('-');
  await page.screenshot({ path: `output/screenshots/${variant}/${scenario.name}.png` });
  await page.close();
  return faults;
}

async function main(): Promise<void> {
  const previewUrl = options['preview-url'] ?? (await startPreview());
  const languages = LANGUAGES.filter(
    (language) => options.languages === 'all' || options.languages.split(',').includes(language),
  );
  const scenarios = SCENARIOS.filter(
    ({ name }) =>
      namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
  );
  const browser = await launchChromium();
  for (const language of languages) {
    for (const scenario of scenarios) {
      for (const fault of await takeScreenshot(browser, previewUrl, scenario, language)) {
        console.error(`${language} ${scenario.name}: ${fault}`);
        process.exitCode = 1;
      }
    }
  }
  await browser.close();
  console.log(`Wrote ${languages.length * scenarios.length} screenshots to output/screenshots.`);
}

void main();
