import { screen } from '@testing-library/react-native';
import { openLog, selectCalendarDay } from '../logActions';
import { pressControl } from '../userActions';

async function logFlares(daysOfMonth) {
  await openLog();
  for (const day of daysOfMonth) {
    await selectCalendarDay(`${day} March 2026`);
    await pressControl('switch', 'Flare');
  }
}

function listEpisodeLabels() {
  return screen
    .getAllByRole('button', { name: /2026, \d+ days?$/ })
    .map(({ props }) => props.accessibilityLabel);
}

it('acceptance check 4: episode grouping', async () => {
  await logFlares([1, 2, 4]);
  expect(listEpisodeLabels()).toEqual(['1 Mar – 4 Mar 2026, 4 days']);
});

it('acceptance check 5: episode split', async () => {
  await logFlares([1, 4]);
  expect(listEpisodeLabels()).toEqual(['4 Mar 2026, 1 day', '1 Mar 2026, 1 day']);
});
