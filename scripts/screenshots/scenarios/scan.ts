import { MS_PER_DAY } from '@gout/domain';
import {
  HTTP_STATUS_BY_ERROR_CODE,
  type EntitlementResponse,
  type ErrorResponse,
  type ScanMode,
  type ScanResponse,
} from '@gout/protocol';
import type { Scenario } from '../scenario';

const PREMIUM_QUERY = 'sample=0&premium';
const PHOTO_PATH = require.resolve('@gout/mobile/assets/icon.png');
const ENTITLEMENT: EntitlementResponse = {
  entitlementToken: 'screenshot-token',
  productId: 'premium_yearly',
  expiresAt: Date.now() + MS_PER_DAY,
};

const openScan: NonNullable<Scenario['openScreen']> = (driver, t) =>
  driver.pressControl(t('check.scanFood'));

/** Without `response`, the scan request stays pending. */
function createPhotoScenario(
  name: string,
  mode: ScanMode,
  response?: ScanResponse | ErrorResponse,
): Scenario {
  const status = response && 'code' in response ? HTTP_STATUS_BY_ERROR_CODE[response.code] : 200;
  return {
    name,
    query: PREMIUM_QUERY,
    async openScreen(driver, t) {
      const { page } = driver;
      await page.route('**/entitlements', (route) => route.fulfill({ json: ENTITLEMENT }));
      await page.route(
        /\/scan\?/,
        (route) => response && route.fulfill({ status, json: response }),
      );
      await openScan(driver, t);
      await driver.pressControl(t(`scan.modes.${mode}`), 'radio');
      page.once('filechooser', (chooser) => chooser.setFiles(PHOTO_PATH));
      await Promise.all([
        page.waitForRequest(/\/scan\?/),
        driver.pressControl(t('scan.takePhoto')),
      ]);
    },
  };
}

function createBarcodeScenario(name: string, code: string): Scenario {
  return {
    name,
    query: `${PREMIUM_QUERY}&offline`,
    async openScreen(driver, t) {
      await openScan(driver, t);
      await driver.page.getByRole('checkbox', { name: t('scan.torch') }).waitFor();
      await driver.page.evaluate((text) => {
        const clipboardData = new DataTransfer();
        clipboardData.setData('text', text);
        document.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
      }, code);
    },
  };
}

export const SCAN_SCENARIOS: Scenario[] = [
  { name: 'scan', query: PREMIUM_QUERY, openScreen: openScan },
  { name: 'scan-offline', query: `${PREMIUM_QUERY}&offline`, openScreen: openScan },
  createPhotoScenario('scan-uploading', 'plate'),
  createPhotoScenario('scan-candidates', 'plate', {
    candidates: [
      { foodId: 'char-siu', name: 'Char siu', confidence: 0.72 },
      { foodId: 'sardine-raw', name: 'Sardine', confidence: 0.14 },
      { foodId: 'hummus', name: 'Hummus', confidence: 0.06 },
    ],
  }),
  createPhotoScenario('scan-no-match', 'plate', { candidates: [] }),
  createPhotoScenario('scan-timeout', 'plate', { code: 'timeout', message: '' }),
  createPhotoScenario('scan-limit', 'plate', { code: 'scanLimitReached', message: '' }),
  createPhotoScenario('scan-label', 'ingredients', {
    candidates: [],
    ingredientsText: 'Ingredients: water, sugar, fructose syrup, quillaia, citric acid',
  }),
  createPhotoScenario('scan-label-no-verdict', 'ingredients', {
    candidates: [],
    ingredientsText: 'Lemon',
  }),
  createBarcodeScenario('scan-product', '3017620422003'),
  createBarcodeScenario('scan-unknown-barcode', '9999999999994'),
  {
    name: 'scan-camera-error',
    query: PREMIUM_QUERY,
    async openScreen(driver, t) {
      await openScan(driver, t);
      // The capture fails because this source file is not an image.
      driver.page.once('filechooser', (chooser) => chooser.setFiles(__filename));
      await driver.pressControl(t('scan.takePhoto'));
      await driver.page.getByText(t('scan.failures.cameraError.title')).waitFor();
    },
  },
];
