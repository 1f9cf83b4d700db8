import '@expo/metro-runtime';
import { createFakeServices, type FakeServices } from '@gout/mobile/dev/createFakeServices';
import { DevApp } from '@gout/mobile/dev/DevApp';
import { createSampleDiary } from '@gout/mobile/dev/sampleDiary';
import { seedDiary, seedPremium, seedSession } from '@gout/mobile/dev/seedDevice';
import { createSettingsStore } from '@gout/mobile/src/state/settingsStore';
import { getToday } from '@gout/mobile/src/state/todayStore';
import { registerRootComponent } from 'expo';
import { BrowserCamera } from './BrowserCamera';
import { createBrowserDatabases } from './browserDatabases';
import { BrowserDocuments } from './BrowserDocuments';
import { hideNativePropWarnings } from './hideNativePropWarnings';

/** docs/architecture.md lists the query parameters. */
async function createPreviewServices(parameters: URLSearchParams): Promise<FakeServices> {
  const services = {
    ...createFakeServices(await createBrowserDatabases()),
    camera: new BrowserCamera(),
    documents: new BrowserDocuments(),
  };
  services.device.languageTag = parameters.get('locale') ?? navigator.language;
  if (!parameters.has('offline')) {
    const serverUrl = `http://${location.hostname}:${parameters.get('serverPort') ?? 3000}`;
    services.network.connectToServer(serverUrl, (url, init) => fetch(url, init));
  }
  if (parameters.has('premium')) seedPremium(services);
  if (parameters.has('signedIn')) await seedSession(services);
  if (parameters.has('sample')) {
    const dayCount = Number(parameters.get('sample') || 365);
    if (dayCount > 0) {
      seedDiary(services, createSampleDiary({ today: getToday(services.clock), dayCount }));
    }
    createSettingsStore(services).setState({ disclaimerAccepted: true });
  }
  return services;
}

hideNativePropWarnings();
void createPreviewServices(new URLSearchParams(location.search)).then((services) => {
  registerRootComponent(() => <DevApp services={services} />);
});
