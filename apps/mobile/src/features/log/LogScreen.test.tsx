import { buildDayLog, buildFlareLog, buildFoodEntry } from '@gout/domain/test/builders';
import { act, screen } from '@testing-library/react-native';
import { seedPremium } from '../../../dev/seedDevice';
import { blockDiaryWrites, TODAY } from '../../../test/createTestServices';
import { openLog } from '../../../test/logActions';
import { restartApp } from '../../../test/renderApp';
import { layOutList, openTab, pressButton, pressControl } from '../../../test/userActions';

function finishHistoryLoad() {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

async function selectFebruaryDay(day) {
  await pressButton(/^Calendar/);
  await pressButton('Previous month');
  await pressButton(new RegExp(` ${day} February`));
}

describe('controls', () => {
  it('persists each control across a restart', async () => {
    const controls = [
      ['switch', 'Flare'],
      ['radio', 'Pain 7 of 10'],
      ['switch', 'Warning signs'],
      ['checkbox', 'Warmth'],
      ['checkbox', 'Colchicine'],
      ['switch', 'Red meat'],
    ];
    const services = await openLog();
    await pressButton('Choose a medicine');
    for (const [role, name] of controls) await pressControl(role, name);
    await pressControl('checkbox', 'Left knee');
    await pressButton('Increase: Water');
    await pressButton('Increase: Alcohol');
    await restartApp(services);
    await openTab('Log');

    for (const [role, name] of controls) expect(screen.getByRole(role, { name })).toBeChecked();
    for (const label of ['Joints, Left knee', 'Water: 1', 'Alcohol: 1']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('restores the pain value when the flare is switched off and on', async () => {
    await openLog({ diary: { dayLogs: [buildFlareLog(TODAY, { pain: 8 })] } });
    await pressControl('switch', 'Flare');
    expect(screen.queryByRole('radio')).toBeNull();
    await pressControl('switch', 'Flare');
    expect(screen.getByRole('radio', { name: 'Pain 8 of 10' })).toBeChecked();
  });

  it('shows the fever notice during a flare', async () => {
    await openLog({ diary: { dayLogs: [buildFlareLog(TODAY)] } });
    expect(screen.getByText(/^Fever or chills/)).toBeOnTheScreen();
  });

  it('copies the flare and joints of the previous day with one press', async () => {
    await openLog({
      diary: { dayLogs: [buildFlareLog('2026-03-19', { joints: ['left-ankle'] })] },
    });
    await pressButton('Still in a flare?, Left ankle');
    expect(screen.getByRole('button', { name: 'Joints, Left ankle' })).toBeOnTheScreen();
  });

  it('marks a day as logged after "Nothing to report"', async () => {
    await openLog();
    await pressControl('checkbox', 'Nothing to report');
    await pressButton(/^Calendar/);
    expect(screen.getByLabelText(/20 March 2026, Logged$/)).toBeOnTheScreen();
  });

  it('marks a flare day in the calendar', async () => {
    await openLog({ diary: { dayLogs: [buildFlareLog('2026-03-10')] } });
    await pressButton(/^Calendar/);
    expect(screen.getByLabelText(/10 March 2026, Flare day$/)).toBeOnTheScreen();
  });

  it('stops both steppers at 20', async () => {
    await openLog({ diary: { dayLogs: [{ date: TODAY, waterGlasses: 20, alcoholDrinks: 20 }] } });
    for (const name of ['Increase: Water', 'Increase: Alcohol']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });

  it('returns water from 0 to unrecorded', async () => {
    await openLog({ diary: { dayLogs: [{ date: TODAY, waterGlasses: 0 }] } });
    await pressButton('Decrease: Water');
    expect(screen.getByLabelText('Water: –')).toBeOnTheScreen();
  });

  it('plays a haptic for a stored edit', async () => {
    const { device } = await openLog();
    await pressButton('Increase: Water');
    expect(device.playedHaptics).toEqual(['selection']);
  });

  it('reports a failed write instead of acknowledging it', async () => {
    const services = await openLog();
    blockDiaryWrites(services);
    await pressControl('switch', 'Flare');
    expect(screen.getByRole('alert')).toHaveTextContent(/was not saved/);
    expect(screen.getByRole('switch', { name: 'Flare' })).not.toBeChecked();
    expect(services.device.playedHaptics).toEqual([]);
  });
});

describe('initial load', () => {
  const options = { isPremium: true, diary: { dayLogs: [buildFlareLog('2026-02-02')] } };

  it('persists an edit made before the history has loaded', async () => {
    const services = await openLog(options);
    expect(screen.getByText('Loading your diary…')).toBeOnTheScreen();
    await pressControl('switch', 'Flare');
    await restartApp(services);
    await openTab('Log');
    expect(screen.getByRole('switch', { name: 'Flare' })).toBeChecked();
  });

  it('renders the controls of a day only after it has loaded', async () => {
    await openLog(options);
    await selectFebruaryDay(2);
    expect(screen.queryByRole('switch')).toBeNull();
    await finishHistoryLoad();
    expect(screen.getByRole('switch', { name: 'Flare' })).toBeChecked();
  });
});

describe('free tier, whose first visible day is 18 February', () => {
  const dates = ['2026-01-05', '2026-02-16', '2026-02-18'];
  const diary = { dayLogs: dates.map((date) => buildFlareLog(date)) };

  let services;

  beforeEach(async () => {
    services = await openLog({ diary });
    await finishHistoryLoad();
  });

  it('counts hidden days and episodes', () => {
    expect(screen.getByLabelText(/^Older than 30 days, 2 days, 1 episode/)).toBeOnTheScreen();
  });

  it('opens the Paywall from the hidden history row', async () => {
    await pressButton(/^Older than 30 days/);
    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });

  it('shows the full range of an episode that crosses the limit', () => {
    expect(screen.getByText('16 Feb – 18 Feb 2026')).toBeOnTheScreen();
  });

  it('omits an older episode from the Episodes screen', async () => {
    await pressButton('All episodes');
    await layOutList('episodeList');
    expect(screen.getByText(/ 2026$/)).toHaveTextContent('16 Feb – 18 Feb 2026');
  });

  it('shows the older episode again with premium', async () => {
    seedPremium(services);
    await restartApp(services);
    await openTab('Log');
    await finishHistoryLoad();
    expect(screen.getByText('5 Jan 2026')).toBeOnTheScreen();
  });

  it('renders no controls before the first visible day', async () => {
    await selectFebruaryDay(18);
    expect(screen.getByRole('switch', { name: 'Flare' })).toBeChecked();
    await pressButton('Previous day');
    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('Episode Detail', () => {
  const diary = {
    dayLogs: [
      buildDayLog('2026-03-07', { redMeat: true }),
      buildDayLog('2026-03-09', { warning: true, warningSigns: ['tingle'] }),
      buildFlareLog('2026-03-10', { pain: 8, joints: ['right-bigToe'] }),
      buildFlareLog('2026-03-12', { pain: 3, joints: ['left-knee'], meds: ['colchicine'] }),
    ],
    foodEntries: [buildFoodEntry('2026-03-08', { snapshot: { alcoholType: 'beer' } })],
  };

  beforeEach(async () => {
    await openLog({ diary });
    await pressButton(/^10 Mar – 12 Mar 2026/);
  });

  it('summarizes the pain chart in text', () => {
    const name = 'Pain peaked at 8 of 10 on 10 Mar. Last recorded: 3.';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  it('lists the joints of all days', () => {
    expect(screen.getByText('Right big toe, Left knee')).toBeOnTheScreen();
  });

  it('lists the medications taken', () => {
    expect(screen.getByText('Colchicine')).toBeOnTheScreen();
  });

  it('lists exposures and warning signs of exactly two preceding days', () => {
    expect(screen.getByText('Alcohol')).toBeOnTheScreen();
    expect(screen.getByText('Warning signs: Tingle')).toBeOnTheScreen();
    expect(screen.queryByText('Red meat')).toBeNull();
  });
});
