import { buildDayLog, buildMedication } from '@gout/domain/test/builders';
import { screen } from '@testing-library/react-native';
import { truncateDiaryFile } from '../../../test/createTestServices';
import { openLog, selectCalendarDay } from '../../../test/logActions';
import { launchApp, renderApp, restartApp } from '../../../test/renderApp';
import {
  enterText,
  openTab,
  pickValue,
  pressButton,
  pressControl,
  resumeApp,
} from '../../../test/userActions';

const DOSE_HISTORY = [{ date: '2026-03-01', dailyDoseMg: 50 }];
const LOSARTAN = buildMedication('custom-1', {
  customName: 'Losartan',
  doseHistory: DOSE_HISTORY,
  reminderTime: '16:00',
});
const DIARY = { medications: [LOSARTAN] };
const TAKEN_LOG = buildDayLog('2026-03-10', { meds: [LOSARTAN.id] });

async function openNewMedication() {
  const services = await openLog();
  await pressButton(/^My medicines/);
  await pressButton('Add medicine');
  return services;
}

async function openStoredMedication(dayLogs = []) {
  const services = await openLog({ diary: { ...DIARY, dayLogs } });
  await pressButton(/^My medicines/);
  await pressButton(/^Losartan/);
  return services;
}

describe('chips on Log', () => {
  it('shows no built-in medication until the list is expanded', async () => {
    await openLog({ diary: DIARY });
    expect(screen.queryByText('Colchicine')).toBeNull();
    await pressButton('More');
    expect(screen.getByText('Colchicine')).toBeOnTheScreen();
  });

  it('marks all daily medications as taken with one press', async () => {
    const febuxostat = buildMedication('febuxostat', { doseHistory: DOSE_HISTORY });
    await openLog({ diary: { medications: [LOSARTAN, febuxostat, buildMedication('nsaid')] } });
    await pressButton('Mark daily medicines as taken');
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it('leaves a past day unchanged when a medication is stopped', async () => {
    const services = await openStoredMedication([TAKEN_LOG]);
    await pressControl('radio', 'Stopped');
    await pressButton('Save');
    await restartApp(services);
    await openTab('Log');
    expect(screen.queryByText(/Losartan/)).toBeNull();
    await selectCalendarDay('10 March 2026');
    expect(screen.getByRole('checkbox', { name: 'Losartan 50 mg' })).toBeChecked();
  });
});

describe('editor', () => {
  it('suggests no dose', async () => {
    await openNewMedication();
    await pressControl('radio', 'Allopurinol');
    const input = screen.getByLabelText('Total dose per day');
    expect(input).toHaveDisplayValue('');
    expect(input).not.toHaveProp('placeholder');
  });

  it('shows the rash notice when allopurinol is selected', async () => {
    await openNewMedication();
    await pressControl('radio', 'Allopurinol');
    expect(screen.getByText(/^A rash while taking allopurinol/)).toBeOnTheScreen();
  });

  it('shows the rash notice when allopurinol is typed as a custom name', async () => {
    await openNewMedication();
    await pressControl('radio', 'Other medicine');
    await enterText('Name', 'allopurinol teva');
    expect(screen.getByText(/^A rash while taking allopurinol/)).toBeOnTheScreen();
  });

  it('keeps a corrected dose when the mistyped history entry is removed', async () => {
    await openStoredMedication();
    await enterText('Total dose per day', '100');
    await pressButton('Remove the entry of 1 Mar 2026');
    await pressButton('Save');
    expect(screen.getByText(/^100.mg a day/)).toBeOnTheScreen();
  });

  it('offers no removal of a medication that a day log references', async () => {
    await openStoredMedication([TAKEN_LOG]);
    expect(screen.queryByRole('button', { name: 'Remove medicine' })).toBeNull();
  });
});

describe('reminders', () => {
  it('schedules a reminder without the medication name', async () => {
    const { notifications } = await openNewMedication();
    await pressControl('radio', 'Febuxostat');
    await enterText('Total dose per day', '40');
    await pressControl('switch', 'Daily reminder');
    await pressButton('Save');
    expect(notifications.reminders).toEqual([
      { hour: 8, minute: 0, title: 'Daily reminder', body: 'Have you taken today’s medicine?' },
    ]);
  });

  it('replaces a reminder that is moved from 16:00 to 18:00', async () => {
    const { notifications } = await openStoredMedication();
    await pickValue('Time, 16:00', '18:00');
    await pressButton('Save');
    expect(notifications.reminders).toMatchObject([{ hour: 18, minute: 0 }]);
  });

  it('cancels the reminder of a removed medication', async () => {
    const { notifications } = await openStoredMedication();
    await pressButton('Remove medicine');
    expect(notifications.reminders).toEqual([]);
  });

  it('reschedules in a newly selected language', async () => {
    const { notifications } = await renderApp({ diary: DIARY });
    await openTab('Settings');
    await pressButton('Language, English');
    await pressControl('radio', 'Deutsch');
    expect(notifications.reminders).toMatchObject([{ title: 'Tägliche Erinnerung' }]);
  });

  it('keeps the reminders when the diary is unreadable', async () => {
    const services = await renderApp({ diary: DIARY });
    await screen.unmountAsync();
    truncateDiaryFile(services);
    await launchApp(services);
    await openTab('Log');
    expect(screen.getByText('Your diary could not be opened')).toBeOnTheScreen();
    expect(services.notifications.reminders).toMatchObject([{ hour: 16 }]);
  });

  it('reports a scheduling failure', async () => {
    const services = await renderApp({ diary: DIARY });
    jest.spyOn(services.notifications, 'replaceReminders').mockRejectedValue(new Error('failed'));
    await resumeApp(services);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Your reminders could not be set/);
  });

  it('links to the system settings after a denied permission', async () => {
    const { device, notifications } = await openNewMedication();
    notifications.isPermitted = false;
    await pressControl('switch', 'Daily reminder');
    await pressButton('Open phone settings');
    expect(device.openedUrls).toEqual(['app-settings:']);
  });

  it('removes the permission notice once the permission is granted', async () => {
    const services = await openNewMedication();
    services.notifications.isPermitted = false;
    await pressControl('switch', 'Daily reminder');
    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
    services.notifications.isPermitted = true;
    await resumeApp(services);
    expect(screen.queryByText(/^Notifications are off/)).toBeNull();
  });
});
