import { act, fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';

/** Does not await the handler, which stays pending for as long as a dialog is open. */
export function pressElement(element) {
  return act(async () => void fireEvent.press(element));
}

export function pressControl(role, name) {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressDialogButton(name) {
  return pressElement(within(screen.getByTestId('dialog')).getByRole('button', { name }));
}

export function getTab(name) {
  return within(screen.getByTestId('tabBar')).getByRole(/^(tab|button)$/, { name });
}

export function openTab(name) {
  return pressElement(getTab(name));
}

/** Emits the event of the native back button, which Jest does not render. */
export function navigateBack() {
  return fireEventAsync(screen.getByTestId('screen'), 'dismissed', {
    nativeEvent: { dismissCount: 1 },
  });
}

export function enterText(label, text) {
  return fireEventAsync.changeText(
    screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput'),
    text,
  );
}

/** Opens a date or time field and picks `value`, given as `yyyy-mm-dd` or `HH:mm`. */
export async function pickValue(fieldName, value) {
  await pressButton(fieldName);
  await fireEventAsync.changeText(screen.getByTestId('picker'), value);
}

/** LegendList renders no rows until it has a size. */
export async function layOutList(testId = 'foodList') {
  const list = screen.queryByTestId(testId);
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  if (list) await fireEventAsync(list, 'layout', { nativeEvent: { layout } });
}

export async function searchFood(query) {
  await fireEventAsync.changeText(screen.getByRole('searchbox'), query);
  await layOutList();
}

/** Searches for `query` and opens the first result. */
export async function openFood(query) {
  await searchFood(query);
  await pressElement(within(screen.getByTestId('foodList')).getAllByRole('button')[0]);
}

export async function addLabResult(valueText, { unit = 'mg/dL', date = undefined } = {}) {
  await openTab('Labs');
  await pressButton('Add result');
  await enterText('Uric acid value', valueText);
  await pressControl('radio', unit);
  if (date) await pickValue(/^Date of the test/, date);
  await pressButton('Save');
}

export function resumeApp(services) {
  return act(async () => services.device.foreground.emitEvent(true));
}
