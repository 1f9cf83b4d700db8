import { HTTP_STATUS_BY_ERROR_CODE } from '@gout/protocol';
import { act } from '@testing-library/react-native';
import { createTestServices } from './createTestServices';
import { launchApp } from './renderApp';
import { pressButton, pressControl } from './userActions';

/** In `scanBodies`, a request that gets no response. */
export const PENDING = Symbol('pending');

function buildResponse(body) {
  return new Response(JSON.stringify({ message: '', ...body }), {
    status: HTTP_STATUS_BY_ERROR_CODE[body.code] ?? 200,
  });
}

/** Each /scan request takes the next of `scanBodies`. Each /entitlements request gets a new token. */
function connectFakeServer(network, scanBodies) {
  const server = { scanRequests: [], tokenCount: 0, isPurchaseActive: true };
  network.connectToServer('https://server.test', async (url, init) => {
    if (url.endsWith('/entitlements')) {
      if (!server.isPurchaseActive) return buildResponse({ code: 'entitlementRequired' });
      server.tokenCount += 1;
      return buildResponse({
        entitlementToken: `token-${server.tokenCount}`,
        productId: 'premium_yearly',
        expiresAt: Date.parse('2027-01-01'),
      });
    }
    const body = scanBodies[server.scanRequests.length];
    server.scanRequests.push({ url, ...init });
    if (body instanceof Error) throw body;
    if (body !== PENDING) return buildResponse(body);
    return new Promise((_resolve, reject) => init.signal.addEventListener('abort', reject));
  });
  return server;
}

export async function launchPremiumApp({ scanBodies = [], camera = {}, isOnline = true } = {}) {
  const services = createTestServices({ isPremium: true });
  Object.assign(services.camera, camera);
  const server = connectFakeServer(services.network, scanBodies);
  services.network.setOnline(isOnline);
  await launchApp(services);
  return { ...services, server };
}

export async function openScan(options) {
  const services = await launchPremiumApp(options);
  await pressButton('Scan food');
  return services;
}

export async function scanPlate(...scanBodies) {
  const services = await openScan({ scanBodies });
  await pressButton('Take photo');
  return services;
}

export async function scanLabel(ingredientsText) {
  const services = await openScan({ scanBodies: [{ candidates: [], ingredientsText }] });
  await pressControl('radio', 'Ingredient list');
  await pressButton('Take photo');
  return services;
}

export function emitBarcode(camera, code) {
  return act(async () => camera.session.onBarcode(code));
}
