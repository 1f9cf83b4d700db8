import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app/App';
import { createNativeServices } from './src/native/createNativeServices';

// app.config.ts refuses an EAS release build without this variable.
const services = createNativeServices(process.env.EXPO_PUBLIC_SERVER_URL ?? '');

registerRootComponent(() => createElement(App, { services }));
