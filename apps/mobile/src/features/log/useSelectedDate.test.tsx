import { act, screen } from '@testing-library/react-native';
import { openLog } from '../../../test/logActions';
import { restartApp } from '../../../test/renderApp';
import { openTab, pressButton, pressControl, resumeApp } from '../../../test/userActions';

function advanceOneMinute() {
  return act(() => jest.advanceTimersByTimeAsync(60_000));
}

it.each([
  ['Asia/Taipei', '2026-03-10T03:00+08:00', '10 Mar 2026'],
  ['America/Los_Angeles', '2026-03-10T18:00-07:00', '10 Mar 2026'],
])('logs a flare in %s at %s to %s', async (timeZone, now, expected) => {
  await openLog({ timeZone, now });
  await pressControl('switch', 'Flare');
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

// Europe/Berlin changes its UTC offset on 29 March and 25 October 2026.
it.each([
  ['2026-03-10T23:50+01:00', '2026-03-11T03:00+01:00', '11 Mar 2026'],
  ['2026-03-29T00:30+01:00', '2026-03-30T00:10+02:00', '30 Mar 2026'],
  ['2026-10-25T00:10+02:00', '2026-10-25T23:30+01:00', '25 Oct 2026'],
])('opened at %s and resumed at %s, logs a flare to %s', async (now, resumeTime, expected) => {
  const services = await openLog({ timeZone: 'Europe/Berlin', now });
  services.clock.setTime(resumeTime);
  await resumeApp(services);
  await pressControl('switch', 'Flare');
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('advances to the new day at midnight in the foreground', async () => {
  const { clock } = await openLog({ now: '2026-03-10T23:59:30Z' });
  clock.setTime('2026-03-11T00:00:30Z');
  await advanceOneMinute();
  expect(screen.getByLabelText(/^Calendar: Today.*11 Mar/)).toBeOnTheScreen();
});

it('keeps a selected past day at midnight in the foreground', async () => {
  const { clock } = await openLog({ now: '2026-03-10T23:59:30Z' });
  await pressButton('Previous day');
  clock.setTime('2026-03-11T00:00:30Z');
  await advanceOneMinute();
  expect(screen.getByLabelText(/^Calendar: Mon,? 9 Mar/)).toBeOnTheScreen();
});

it('resets a selected past day when resumed on a later day', async () => {
  const services = await openLog({ now: '2026-03-10T20:00Z' });
  await pressButton('Previous day');
  services.clock.setTime('2026-03-11T08:00Z');
  await resumeApp(services);
  expect(screen.getByLabelText(/^Calendar: Today.*11 Mar/)).toBeOnTheScreen();
});

it('disables future days that have no record', async () => {
  await openLog({ now: '2026-03-10T12:00Z' });
  await pressButton(/^Calendar/);
  for (const label of ['Next day', 'Next month', /11 March 2026/]) {
    expect(screen.getByLabelText(label)).toBeDisabled();
  }
});

it('keeps a day logged in Auckland visible as a future day in Honolulu', async () => {
  const services = await openLog({ timeZone: 'Pacific/Auckland', now: '2026-05-27T09:00+12:00' });
  await pressControl('switch', 'Flare');
  services.clock.timeZone = 'Pacific/Honolulu';
  await resumeApp(services);
  expect(screen.getByLabelText(/^Calendar: Today.*26 May/)).toBeOnTheScreen();
  await pressButton('Next day');
  expect(screen.getByRole('switch', { name: 'Flare' })).toBeChecked();
  expect(screen.getByLabelText('27 May 2026, 1 day')).toBeOnTheScreen();
});

it('stores 5 November of two years separately', async () => {
  const services = await openLog({ isPremium: true, now: '2025-11-05T12:00Z' });
  await pressControl('switch', 'Flare');
  services.clock.setTime('2026-11-05T09:00Z');
  await restartApp(services);
  await openTab('Log');
  await pressControl('switch', 'Flare');
  await advanceOneMinute();
  expect(screen.getAllByText(/^5 Nov 202[56]$/)).toHaveLength(2);
});
