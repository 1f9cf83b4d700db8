import { buildMedication } from '@gout/domain/test/builders';
import { act, renderHookAsync } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { LocaleProvider } from '../../i18n/LocaleProvider';
import { ServicesContext } from '../../services/services';
import { createAppStores } from '../../state/appStores';
import { AppStoresContext } from '../../state/useAppStores';
import { useReminderSchedule } from './useReminderSchedule';

const MEDICATION = buildMedication('febuxostat', {
  doseHistory: [{ date: '2026-03-01', dailyDoseMg: 40 }],
  reminderTime: '16:00',
});

let services;
let stores;

function Providers({ children }) {
  return (
    <ServicesContext value={services}>
      <AppStoresContext value={stores}>
        <LocaleProvider language="en" regionCode="GB" unitSystem="metric">
          {children}
        </LocaleProvider>
      </AppStoresContext>
    </ServicesContext>
  );
}

beforeEach(async () => {
  services = createTestServices({ diary: { medications: [MEDICATION] } });
  stores = createAppStores(services);
  stores.diaryFiles.openActiveFile();
  await renderHookAsync(useReminderSchedule, { wrapper: Providers });
});

it.each(['server', 'import'])('reschedules after merging a record from %s', async (origin) => {
  const record = {
    key: 'medication/febuxostat',
    value: { ...MEDICATION, reminderTime: '18:30' },
    updatedAt: services.clock.getNowMs() + 1,
    deleted: false,
  };
  await act(async () =>
    stores.diary.runTransaction((transaction) => transaction.mergeRecord(record, origin)),
  );
  expect(services.notifications.reminders).toMatchObject([{ hour: 18, minute: 30 }]);
});

it('cancels the reminders when all data is deleted', async () => {
  await act(async () => stores.diaryFiles.deleteAllFiles());
  expect(services.notifications.reminders).toEqual([]);
});

it('keeps the reminders when the diary is closed and its view is empty', async () => {
  await act(async () => {
    stores.diary.closeDatabase();
    stores.diary.view.clearRecords();
  });
  expect(services.notifications.reminders).toMatchObject([{ hour: 16, minute: 0 }]);
});
