import { addDays } from '@gout/domain';
import { buildFlareLog, buildLabResult } from '@gout/domain/test/builders';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { blockDiaryWrites, TODAY } from '../../../test/createTestServices';
import { listStoredResults, openLabs } from '../../../test/labActions';
import { renderApp } from '../../../test/renderApp';
import {
  addLabResult,
  enterText,
  navigateBack,
  openTab,
  pressButton,
  pressDialogButton,
  resumeApp,
} from '../../../test/userActions';
import { MESSAGES } from '../../i18n/createI18n';

it.each([
  ['6,8', 'fr', /^6,8\smg\/dL, Au-dessus de l’objectif/],
  ['6.8', 'de', /^6,8\smg\/dL, Über dem Zielwert/],
])('accepts %s in %s and displays a decimal comma', async (text, languageTag, name) => {
  const { common, labs } = MESSAGES[languageTag];
  await renderApp({ languageTag });
  await openTab(common.tabs.Labs);
  await pressButton(labs.addResult);
  await enterText(labs.value, text);
  await pressButton(common.save);
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('asks about the unit of 0.54 mg/dL', async () => {
  await openLabs();
  await addLabResult('0.54');
  expect(screen.getByText('Did you mean 0.54 mmol/L?')).toBeOnTheScreen();
});

it.each([
  ['Save as 0.54 mmol/L', [{ valueMgDl: 9.08 }]],
  ['Save as 0.54 mg/dL', [{ valueMgDl: 0.54 }]],
  ['Keep editing', []],
])('follows the answer "%s" to the unit prompt', async (answer, expected) => {
  const services = await openLabs();
  await addLabResult('0.54');
  await pressDialogButton(answer);
  expect(listStoredResults(services)).toMatchObject(expected);
});

it('explains with a source why 6.4 is above target', async () => {
  await openLabs({ labResults: [buildLabResult(TODAY, 6.4)] });
  expect(screen.getByText(/stricter than a lab’s normal range/)).toBeOnTheScreen();
  expect(screen.getByText('Source: ACR 2020')).toBeOnTheScreen();
});

it('marks a result taken 14 days after a flare, with a source', async () => {
  await openLabs({
    dayLogs: [buildFlareLog('2026-03-01')],
    labResults: [buildLabResult('2026-03-15', 5.2)],
  });
  expect(screen.getByRole('button', { name: /15 Mar 2026, Near a flare/ })).toBeOnTheScreen();
  expect(screen.getByText('Source: NICE NG219')).toBeOnTheScreen();
});

it('edits a result after a tap on its row', async () => {
  const labResult = buildLabResult(TODAY, 7.2);
  const services = await openLabs({ labResults: [labResult] });
  await pressButton(/^7\.2/);
  await enterText('Uric acid value', '5.2');
  await pressButton('Save');
  expect(listStoredResults(services)).toMatchObject([{ id: labResult.id, valueMgDl: 5.2 }]);
});

it('opens the editor after a swipe', async () => {
  await openLabs({ labResults: [buildLabResult(TODAY, 7.2)] });
  await fireEventAsync(screen.getByRole('button', { name: /^7\.2/ }), 'swipeableOpenStartDrag');
  await pressButton('Edit');
  expect(screen.getByDisplayValue('7.2')).toBeOnTheScreen();
});

it('deletes a result after a swipe', async () => {
  await openLabs({ labResults: [buildLabResult(TODAY, 7.2)] });
  await fireEventAsync(screen.getByRole('button', { name: /^7\.2/ }), 'swipeableOpenStartDrag');
  await pressButton('Delete');
  expect(screen.getByText('No lab results yet')).toBeOnTheScreen();
});

it('restores a result that was deleted in the editor', async () => {
  const labResults = [buildLabResult(TODAY, 7.2)];
  const services = await openLabs({ labResults });
  await pressButton(/^7\.2/);
  await pressButton('Delete result');
  expect(listStoredResults(services)).toEqual([]);
  await pressButton('Undo');
  expect(listStoredResults(services)).toEqual(labResults);
});

it('keeps the editor open after a failed write', async () => {
  blockDiaryWrites(await openLabs());
  await addLabResult('6.8');
  expect(screen.getByText(/That change was not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it('treats the second result of a day as the latest', async () => {
  await openLabs({ labResults: [buildLabResult(TODAY, 9, { id: 'z', createdAt: 1 })] });
  await addLabResult('5');
  expect(screen.getAllByRole('button', { name: /20 Mar 2026/ })[0]).toHaveAccessibleName(/^5\.0/);
});

it('closes an unchanged editor without asking after midnight', async () => {
  const services = await openLabs();
  await pressButton('Add result');
  services.clock.setTime(`${addDays(TODAY, 1)}T03:00:00Z`);
  await resumeApp(services);
  await navigateBack();
  expect(screen.queryByTestId('dialog')).toBeNull();
});

it('rates 5.5 as above a personal target of 5', async () => {
  await openLabs({ labResults: [buildLabResult(TODAY, 5.5)] });
  await pressButton(/^Target/);
  await enterText('Target set by your doctor', '5');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: /^5\.5\smg\/dL, Above target/ })).toBeOnTheScreen();
});

describe('a free user with three old results', () => {
  beforeEach(async () => {
    const dates = ['2025-01-10', '2025-06-10', '2025-11-10'];
    await openLabs({ labResults: dates.map((date) => buildLabResult(date, 7)) });
  });

  it('sees only the latest', () => {
    expect(screen.getByRole('button', { name: /^7\.0/ })).toHaveAccessibleName(/10 Nov 2025/);
  });

  it('sees the count of the others', () => {
    expect(screen.getByRole('button', { name: /^2 older results/ })).toBeOnTheScreen();
  });
});

it.each([/^1 older result/, /^Report for your doctor/])(
  'opens the Paywall for a free user from %s',
  async (name) => {
    await openLabs({ labResults: [buildLabResult('2025-01-10', 8), buildLabResult(TODAY, 7)] });
    await pressButton(name);
    expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  },
);

it('tells a free user that a backdated result is saved but hidden', async () => {
  await openLabs({ labResults: [buildLabResult(TODAY, 7)] });
  await addLabResult('8', { date: '2025-01-10' });
  expect(screen.getByText(/^Saved\. Results older than 30 days/)).toBeOnTheScreen();
});

it('shows a premium user the 11th weekly result on request', async () => {
  const labResults = Array.from({ length: 11 }, (_, index) =>
    buildLabResult(addDays(TODAY, -7 * index), 7),
  );
  await openLabs({ isPremium: true, labResults });
  await fireEventAsync.press(screen.getByText('Show older results'));
  expect(screen.getAllByLabelText(/^7\.0/)).toHaveLength(11);
});
