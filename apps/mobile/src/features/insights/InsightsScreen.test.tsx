import { addDays } from '@gout/domain';
import { screen, within } from '@testing-library/react-native';
import { TODAY } from '../../../test/createTestServices';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressControl } from '../../../test/userActions';
import { DiaryView } from '../../state/diary/DiaryView';

const FLARE = { flare: true };
const ALCOHOL = { alcoholDrinks: 2 };
const TWO_FLARES_AFTER_ALCOHOL = { 9: FLARE, 10: ALCOHOL, 16: FLARE, 17: ALCOHOL };

async function openInsights(fieldsByDaysAgo, { dayCount = 20, isPremium = true } = {}) {
  const dayLogs = Array.from({ length: dayCount }, (_, daysAgo) => ({
    date: addDays(TODAY, -daysAgo),
    ...fieldsByDaysAgo[daysAgo],
  }));
  await renderApp({ isPremium, diary: { dayLogs } });
  await openTab('Insights');
}

it('explains a card with its sentence, comparison and strength', async () => {
  await openInsights(TWO_FLARES_AFTER_ALCOHOL);

  const card = within(screen.getByTestId('insightCard'));
  expect(card.getByText('2 of your 2 flares came within 48 hours of alcohol')).toBeOnTheScreen();
  expect(card.getByLabelText(/100% of flares and 13% of ordinary days/)).toBeOnTheScreen();
  expect(card.getByText('Could be chance')).toBeOnTheScreen();
});

it('shows the disclaimer with the cards', async () => {
  await openInsights(TWO_FLARES_AFTER_ALCOHOL);
  expect(screen.getByText(/This is not medical advice/)).toBeOnTheScreen();
});

it.each([
  ['Fewer than two flares logged', { 9: FLARE }],
  ['No pattern so far', { 9: FLARE, 16: FLARE }],
])('shows "%s"', async (name, fieldsByDaysAgo) => {
  await openInsights(fieldsByDaysAgo);
  expect(screen.getByRole('header', { name })).toBeOnTheScreen();
});

it('notes an excluded episode from the history that loads last', async () => {
  await openInsights({ ...TWO_FLARES_AFTER_ALCOHOL, 99: FLARE }, { dayCount: 100 });
  expect(await screen.findByText(/^1 flare is left out/)).toBeOnTheScreen();
});

it('shows a free user the offer instead of the cards', async () => {
  await openInsights(TWO_FLARES_AFTER_ALCOHOL, { isPremium: false });

  expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
  expect(screen.queryByTestId('insightCard')).toBeNull();
});

it('defers reading an edited diary until the tab has focus again', async () => {
  await openInsights(TWO_FLARES_AFTER_ALCOHOL);
  await openTab('Log');
  const listDayLogs = jest.spyOn(DiaryView.prototype, 'listDayLogs');
  await pressControl('switch', /flare/i);
  expect(listDayLogs).not.toHaveBeenCalled();
  listDayLogs.mockRestore();

  await openTab('Insights');
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});
