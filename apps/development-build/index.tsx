import { FakeBilling } from '@gout/mobile/dev/FakeBilling';
import { App } from '@gout/mobile/src/app/App';
import { createNativeServices } from '@gout/mobile/src/native/createNativeServices';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

// The dev server runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const services = { ...createNativeServices(`http://${hostname}:3000`), billing: new FakeBilling() };

registerRootComponent(() => <App services={services} />);
