import { addDays } from '@gout/domain';
import { screen, within } from '@testing-library/react-native';
import { DiaryView } from '../../src/state/diary/DiaryView';
import { TODAY } from '../createTestServices';
import { renderApp } from '../renderApp';
import { openTab, pressControl } from '../userActions';

/** Day `dayCount` is today. */
async function openInsights({ dayCount, alcoholDays = [], flareDays = [], isPremium = true }) {
  const dayLogs = Array.from({ length: dayCount }, (_, index) => ({
    date: addDays(TODAY, index + 1 - dayCount),
    alcoholDrinks: alcoholDays.includes(index + 1) ? 2 : 0,
    flare: flareDays.includes(index + 1),
  }));
  await renderApp({ isPremium, diary: { dayLogs } });
  await openTab('Insights');
}

it('acceptance check 8: trigger threshold', async () => {
  await openInsights({ dayCount: 10 });

  expect(screen.getByText('10 of 14 days logged')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: '10 of 14 days logged' })).toBeOnTheScreen();
});

it('acceptance check 9: trigger result', async () => {
  await openInsights({ dayCount: 20, alcoholDays: [3, 7, 10, 14, 17], flareDays: [4, 11, 18] });

  const card = within(screen.getByTestId('insightCard'));
  expect(card.getByRole('header', { name: 'Alcohol' })).toBeOnTheScreen();
  expect(card.getByText('3 of 3')).toBeOnTheScreen();
  expect(card.getByText('3 of your 3 flares came within 48 hours of alcohol')).toBeOnTheScreen();
  expect(card.getByLabelText(/100% of flares and 53% of ordinary days/)).toBeOnTheScreen();
  expect(card.getByText('Could be chance')).toBeOnTheScreen();
  expect(screen.getByText(/This is not medical advice/)).toBeOnTheScreen();
});

it.each([
  [[4], 'Fewer than two flares logged'],
  [[4, 11], 'No pattern so far'],
])('with flares on days %j and no exposure shows "%s"', async (flareDays, name) => {
  await openInsights({ dayCount: 14, flareDays });
  expect(screen.getByRole('header', { name })).toBeOnTheScreen();
});

it('notes an excluded episode from the history that loads last', async () => {
  await openInsights({ dayCount: 100, alcoholDays: [79, 89], flareDays: [1, 80, 90] });
  expect(await screen.findByText(/^1 flare is left out/)).toBeOnTheScreen();
});

it('shows a free user the offer instead of the cards', async () => {
  await openInsights({ dayCount: 20, alcoholDays: [3, 10], flareDays: [4, 11], isPremium: false });

  expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
  expect(screen.queryByTestId('insightCard')).toBeNull();
});

it('defers reading an edited diary until the tab has focus again', async () => {
  await openInsights({ dayCount: 20, alcoholDays: [3, 10], flareDays: [4, 11] });
  await openTab('Log');
  const listDayLogs = jest.spyOn(DiaryView.prototype, 'listDayLogs');
  await pressControl('switch', /flare/i);
  expect(listDayLogs).not.toHaveBeenCalled();
  listDayLogs.mockRestore();

  await openTab('Insights');
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});
