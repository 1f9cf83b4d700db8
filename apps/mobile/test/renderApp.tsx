import { renderAsync, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DevApp } from '../dev/DevApp';
import { createTestServices } from './createTestServices';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

// Navigators and lists set state on timers, which must not fire outside `act`.
beforeEach(() => jest.useFakeTimers());

/** Launches the real App on the phone that `services` simulates. */
export function launchApp(services) {
  return renderAsync(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <DevApp services={services} />
    </SafeAreaProvider>,
  );
}

/** Launches the real App on a new phone and returns its services. */
export async function renderApp(options = {}) {
  const services = createTestServices(options);
  await launchApp(services);
  return services;
}

/** Discards all in-memory state. Only the phone's storage carries over. */
export async function restartApp(services) {
  await screen.unmountAsync();
  await launchApp(services);
}
