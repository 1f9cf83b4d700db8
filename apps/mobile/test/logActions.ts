import { renderApp } from './renderApp';
import { openTab, pressButton } from './userActions';

/** Launches the App with the `renderApp` options, opens Log and returns the services. */
export async function openLog(options = {}) {
  const services = await renderApp(options);
  await openTab('Log');
  return services;
}

/** `dateText` is a day of the displayed month, such as "4 March 2026". */
export async function selectCalendarDay(dateText) {
  await pressButton(/^Calendar/);
  await pressButton(new RegExp(` ${dateText}`));
}
