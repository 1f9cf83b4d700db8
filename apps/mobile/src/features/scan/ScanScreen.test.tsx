import { act, screen } from '@testing-library/react-native';
import {
  emitBarcode,
  launchPremiumApp,
  openScan,
  PENDING,
  scanLabel,
  scanPlate,
} from '../../../test/scanActions';
import { openTab, pressButton, pressControl, resumeApp } from '../../../test/userActions';

const KNOWN_BARCODE = '3017620422003';
const UNKNOWN_BARCODE = '9999999999994';
const OFFLINE_TEXT = 'Scan needs a connection — search instead';
const PLATE = {
  candidates: [
    { foodId: 'char-siu', name: 'Char siu', confidence: 0.82 },
    { foodId: 'hummus', name: 'Hummus', confidence: 0.1 },
  ],
};

describe('plate', () => {
  it('uploads the captured photo', async () => {
    const { server, camera } = await scanPlate(PLATE);
    expect(server.scanRequests).toMatchObject([
      { url: 'https://server.test/scan?mode=plate&language=en', body: camera.capturedPhoto },
    ]);
  });

  it('lists each candidate with its verdict and confidence', async () => {
    await scanPlate(PLATE);
    expect(
      screen.getByRole('button', { name: /^Char siu, Moderate.*82%\sconfidence/ }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Hummus, Safe.*10%\sconfidence/ }),
    ).toBeOnTheScreen();
  });

  it('opens Food Detail for a candidate', async () => {
    await scanPlate(PLATE);
    await pressButton(/^Char siu/);
    expect(screen.getByRole('header', { name: 'Char siu' })).toBeOnTheScreen();
  });

  it('passes the date selected in Log to Food Detail', async () => {
    await launchPremiumApp({ scanBodies: [PLATE] });
    await openTab('Log');
    await pressButton('Previous day');
    await pressButton('Add food');
    await pressButton('Scan food');
    await pressButton('Take photo');
    await pressButton(/^Char siu/);
    expect(screen.getByRole('button', { name: /^Add to .*19 Mar/ })).toBeOnTheScreen();
  });

  it('aborts the request on Cancel', async () => {
    const { server } = await scanPlate(PENDING);
    await pressButton('Cancel');
    expect(server.scanRequests[0].signal.aborted).toBe(true);
  });

  it('returns to the live view on Cancel', async () => {
    await scanPlate(PENDING);
    await pressButton('Cancel');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});

describe('failures', () => {
  it.each([
    ["Couldn't recognise this food", { candidates: [] }],
    ['Scan isn’t working right now', { code: 'upstreamError' }],
    ['Daily scan limit reached', { code: 'scanLimitReached' }],
    [OFFLINE_TEXT, new TypeError('Network request failed')],
  ])('shows "%s"', async (expected, body) => {
    await scanPlate(body);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('times out after 15 seconds', async () => {
    await scanPlate(PENDING);
    await act(() => jest.advanceTimersByTimeAsync(14_999));
    expect(screen.getByText('Checking your photo…')).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(1));
    expect(screen.getByText('The scan took too long')).toBeOnTheScreen();
  });

  it('offers Check when offline', async () => {
    await openScan({ isOnline: false });
    expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
    await pressButton('Search by name');
    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  });
});

describe('entitlement', () => {
  it('retries a 401 with a refreshed token', async () => {
    const { server } = await scanPlate({ code: 'invalidToken' }, PLATE);
    expect(server.scanRequests.map(({ headers }) => headers.Authorization)).toEqual([
      'Bearer token-1',
      'Bearer token-2',
    ]);
    expect(screen.getByText('Char siu')).toBeOnTheScreen();
  });

  it('does not retry a second 401', async () => {
    await scanPlate({ code: 'invalidToken' }, { code: 'invalidToken' }, PLATE);
    expect(screen.getByText('Scan isn’t working right now')).toBeOnTheScreen();
  });

  it('opens the Paywall when premium has lapsed', async () => {
    const { server } = await openScan({ scanBodies: [{ code: 'invalidToken' }] });
    server.isPurchaseActive = false;
    await pressButton('Take photo');
    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });
});

describe('ingredient list', () => {
  const text = 'Ingredients: water, sugar, fructose syrup, zorblax';

  it('uploads the photo in ingredients mode', async () => {
    const { server } = await scanLabel(text);
    expect(server.scanRequests[0].url).toContain('mode=ingredients');
  });

  it('shows the verdict with its causes, the unmatched terms and the text', async () => {
    await scanLabel(text);
    for (const expected of ['Moderate', 'Added fructose', 'fructose syrup', 'zorblax', text]) {
      expect(screen.getByText(expected)).toBeOnTheScreen();
    }
  });

  it('shows no verdict for the front of a package', async () => {
    await scanLabel('Lemon');
    expect(screen.getByText('Not enough to tell')).toBeOnTheScreen();
  });
});

describe('barcode', () => {
  it('shows a known product offline', async () => {
    const { camera } = await openScan({ isOnline: false });
    await emitBarcode(camera, KNOWN_BARCODE);
    expect(screen.getByRole('header', { name: 'Nutella' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Hazelnut/ })).toBeOnTheScreen();
    expect(screen.getByText(/Open Food Facts/)).toBeOnTheScreen();
  });

  it('asks for the ingredient list if the barcode is unknown', async () => {
    const { camera } = await openScan();
    await emitBarcode(camera, UNKNOWN_BARCODE);
    await pressButton('Scan the ingredient list');
    expect(screen.getByRole('radio', { name: 'Ingredient list' })).toBeChecked();
  });

  it('ignores barcodes in ingredients mode', async () => {
    const { camera } = await openScan();
    await pressControl('radio', 'Ingredient list');
    await emitBarcode(camera, UNKNOWN_BARCODE);
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('ignores the last barcode until it has been out of view for 3 seconds', async () => {
    const { camera, clock } = await openScan();
    await emitBarcode(camera, KNOWN_BARCODE);
    clock.setTime('2026-03-20T12:01:00Z');
    await pressButton('Scan again');
    await emitBarcode(camera, KNOWN_BARCODE);
    expect(screen.queryByText('Nutella')).toBeNull();
    clock.setTime('2026-03-20T12:01:03Z');
    await emitBarcode(camera, KNOWN_BARCODE);
    expect(screen.getByText('Nutella')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  it('starts the camera once the prompt is accepted', async () => {
    const { camera } = await openScan({ camera: { permission: 'undetermined' } });
    expect(camera.session).not.toBeNull();
  });

  it('offers the system settings once the prompt is refused', async () => {
    const { device } = await openScan({
      camera: { permission: 'undetermined', promptResult: 'denied' },
    });
    await pressButton('Open settings');
    expect(device.openedUrls).toEqual(['app-settings:']);
  });

  it('rechecks the permission on foreground', async () => {
    const services = await openScan({ camera: { permission: 'denied' } });
    services.camera.permission = 'granted';
    await resumeApp(services);
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});

describe('photo library', () => {
  it('scans a chosen photo while the camera is denied', async () => {
    await openScan({ scanBodies: [PLATE], camera: { permission: 'denied' } });
    await pressButton('Choose a photo');
    expect(screen.getByText('Char siu')).toBeOnTheScreen();
  });

  it('returns to the live view if the picker is cancelled', async () => {
    await openScan({ camera: { pickedPhoto: null } });
    await pressButton('Choose a photo');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('reports a photo that cannot be decoded', async () => {
    await openScan({ camera: { pickPhoto: () => Promise.reject(new Error('decode failed')) } });
    await pressButton('Choose a photo');
    expect(screen.getByText('Couldn’t open this photo')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('turns the torch on', async () => {
    const { camera } = await openScan();
    await pressControl('checkbox', 'Light');
    expect(camera.session.isTorchOn).toBe(true);
  });

  it('hides the torch control on a device without a torch', async () => {
    await openScan({ camera: { hasTorch: false } });
    expect(screen.queryByRole('checkbox', { name: 'Light' })).toBeNull();
  });

  it('runs only in the foreground', async () => {
    const services = await openScan();
    await act(async () => services.device.foreground.emitEvent(false));
    expect(services.camera.session).toBeNull();
    await resumeApp(services);
    expect(services.camera.session).not.toBeNull();
  });

  it('stops while a result is shown', async () => {
    const { camera } = await scanPlate(PLATE);
    expect(camera.session).toBeNull();
  });

  it('reports a session failure', async () => {
    const { camera } = await openScan();
    await act(async () => camera.session.onError(new Error('camera in use')));
    expect(screen.getByText('The camera isn’t available')).toBeOnTheScreen();
  });

  it('reports a capture failure', async () => {
    await openScan({ camera: { capturePhoto: () => Promise.reject(new Error('capture failed')) } });
    await pressButton('Take photo');
    expect(screen.getByText('The camera isn’t available')).toBeOnTheScreen();
  });
});
