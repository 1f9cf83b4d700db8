import { addDays } from '@gout/domain';
import { screen, within } from '@testing-library/react-native';
import { TODAY } from '../createTestServices';
import { renderApp } from '../renderApp';
import { openTab } from '../userActions';

/** Day `dayCount` is today. */
async function openInsights({ dayCount, alcoholDays = [], flareDays = [] }) {
  const dayLogs = Array.from({ length: dayCount }, (_, index) => ({
    date: addDays(TODAY, index + 1 - dayCount),
    alcoholDrinks: alcoholDays.includes(index + 1) ? 2 : 0,
    flare: flareDays.includes(index + 1),
  }));
  await renderApp({ isPremium: true, diary: { dayLogs } });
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
});
